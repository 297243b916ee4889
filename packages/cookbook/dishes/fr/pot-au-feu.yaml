home: [FR, BE, CH]
family: stew
classic: true
serves: 6
prep: 20
aka: [pot-au-feu]
items:
  beef: beef-shin or beef-short-rib or beef-chuck 1300 g, core, keep
  carrot: 6, core, peeled-halved
  leek: 3, trimmed
  turnip: 3, optional, peeled-halved
  potato: 600 g, peeled-halved
  onion: 1, minor, peeled
  clove: 3, optional
  herbs: bouquet-garni 1, optional
  water: 2.5 l
  salt: 3 tsp
steps: { skim: 20, simmer: 150, veg: 45, boil-until-tender: "25, during, of potato", plate: 3 }
en:
  title: Pot-au-feu
  aka: [French boiled beef]
  skim: "Put {the beef} in a large pot with {the water}, bring slowly to the boil and skim until the broth is clear."
  simmer: "Add {the onion+clove+herbs+salt} and keep at a bare simmer, half covered, for {time}."
  veg: "Add {the carrot+leek+turnip} and simmer for {time} more, until the meat is very tender."
  plate: "Slice the meat, arrange with all the vegetables and moisten with broth."
  serve: "In two courses: first the broth, then the meat with {mustard} and {gherkin}."
es:
  title: Pot-au-feu
  aka: [cocido francés, puchero francés]
  skim: "Pon {el beef} en una olla grande con {el water}, lleva despacio a ebullición y retira la espuma hasta que el caldo quede limpio."
  simmer: "Añade {el onion+clove+herbs+salt} y cuece {time} a fuego mínimo, con la olla medio tapada."
  veg: "Agrega {el carrot+leek+turnip} y cuece {time} más, hasta que la carne esté muy tierna."
  plate: "Corta la carne, sírvela rodeada de todas las verduras y báñala con un poco de caldo."
  serve: "Primero el caldo y luego la carne, con {mustard} y {gherkin}."
pt:
  title: Pot-au-feu
  aka: [cozido francês]
  skim: "Coloque {o beef} em uma panela grande com {o water}, deixe ferver devagar e retire toda a espuma."
  simmer: "Junte {o onion+clove+herbs+salt} e cozinhe em fogo baixo por {time}, com a tampa entreaberta."
  veg: "Acrescente {o carrot+leek+turnip} e cozinhe por mais {time}, até a carne ficar bem macia."
  plate: "Fatie a carne, arrume com todos os legumes e regue com caldo."
  serve: "Primeiro o caldo, depois a carne com {mustard} e {gherkin}."
pt-PT:
  simmer: "Junte {o onion+clove+herbs+salt} e deixe cozer em lume brando durante {time}, com a tampa entreaberta."
  veg: "Acrescente {o carrot+leek+turnip} e deixe cozer durante mais {time}, até a carne ficar bem tenra."
  plate: "Corte a carne em fatias, disponha-a numa travessa com todos os legumes e regue com caldo."
fr:
  title: Pot-au-feu
  skim: "Mettez {le beef} dans un faitout avec {le water}, portez lentement à ébullition et écumez avec soin."
  simmer: "Ajoutez {le onion+clove+herbs+salt} et laissez frémir {time} à demi couvert."
  veg: "Ajoutez {le carrot+leek+turnip} et poursuivez {time}, jusqu'à ce que la viande soit très tendre."
  plate: "Tranchez la viande, entourez-la de tous les légumes et arrosez de bouillon."
  serve: "Le bouillon d'abord, puis la viande avec {du mustard} et {du gherkin}."
de:
  title: Pot-au-feu
  aka: [französischer Rindfleischeintopf]
  skim: "{Den beef} mit {dem water} in einem großen Topf langsam aufkochen und gründlich abschäumen."
  simmer: "{Den onion+clove+herbs+salt} zugeben und halb zugedeckt {time} leise sieden lassen."
  veg: "{Den carrot+leek+turnip} einlegen und noch {time} garen, bis das Fleisch sehr weich ist."
  plate: "Das Fleisch aufschneiden, mit allem Gemüse anrichten und mit Sud beträufeln."
  serve: "Zuerst gibt es den Sud als Suppe, dann das Fleisch mit {mustard} und {gherkin}."
it:
  title: Pot-au-feu
  aka: [bollito alla francese]
  skim: "Mettete {il beef} in una pentola con {il water}, portate lentamente a bollore e schiumate con cura."
  simmer: "Unite {il onion+clove+herbs+salt} e fate sobbollire per {time} a pentola semicoperta."
  veg: "Aggiungete {il carrot+leek+turnip} e cuocete ancora per {time}, finché la carne è tenerissima."
  plate: "Affettate la carne, disponetela con tutte le verdure e bagnate con il brodo."
  serve: "Prima il brodo, poi la carne con {mustard} e {gherkin}."
