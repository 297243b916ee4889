home: [AT, DE]
family: braise
classic: true
serves: 6
least: 4
prep: 10
aka: [Tafelspitz]
items:
  beef: beef-brisket or picanha or beef-roast 1.3 kg, core, keep
  bone: beef-bone 500 g, optional
  onion: 1, halved
  carrot: 3, chunks
  celeriac: 200 g, peeled-chunks
  leek: 1, optional, chunks
  peppercorn: 1 tsp, minor
  water: 2.5 l
  salt: 2 tsp
  apple: 2, peeled-grated
  kren: horseradish-root 40 g, grated-fine
  lemon: lemon-juice 1 tbsp, minor
steps: { char: 5, simmer: "2h, by-size", veg: 45, relish: "5, during", carve: 5 }
en:
  title: Tafelspitz
  aka: [Viennese boiled beef]
  char: "Brown {the onion} until almost black, cut side down, in a large dry pot. Add {the water+bone+peppercorn} and bring to the boil."
  simmer: "Add {the beef} and keep at a bare simmer, uncovered, for {time}, skimming often."
  veg: "Add {the carrot+celeriac+leek+salt} and cook for {time}, until a fork slides easily out of the meat."
  relish: "Mix {the apple+kren+lemon}."
  carve: "Slice the meat across the grain, moisten with the broth and serve with the vegetables and the relish."
  tips: "Serve the strained broth as a first course."
es:
  title: Tafelspitz
  aka: [carne hervida a la vienesa]
  char: "En una olla sin grasa, tuesta bien {el onion} por el lado del corte. Añade {el water+bone+peppercorn} y lleva a ebullición."
  simmer: "Agrega {el beef} y cuece {time} sin tapar, a fuego mínimo, retirando la espuma a menudo."
  veg: "Añade {el carrot+celeriac+leek+salt} y cuece {time}, hasta que la carne esté muy tierna."
  relish: "Para la salsa, mezcla {el apple+kren+lemon}."
  carve: "Corta la carne a contrafibra, mójala con el caldo y sírvela con las verduras y la salsa."
  tips: "Sirve el caldo colado como primer plato."
pt:
  title: Tafelspitz
  aka: [carne cozida à vienense]
  char: "Toste bem {o onion} com o lado cortado para baixo, em uma panela seca. Junte {o water+bone+peppercorn} e deixe ferver."
  simmer: "Acrescente {o beef} e cozinhe sem tampa por {time}, no fogo mínimo, retirando a espuma."
  veg: "Junte {o carrot+celeriac+leek+salt} e cozinhe por {time}, até a carne ficar bem macia."
  relish: "Para o molho, misture {o apple+kren+lemon}."
  carve: "Fatie a carne contra as fibras, regue com o caldo e sirva com os legumes e o molho."
  tips: "Sirva o caldo coado como entrada."
pt-PT:
  veg: "Junte {o carrot+celeriac+leek+salt} e deixe cozer durante {time}, até a carne ficar bem tenra."
  carve: "Corte a carne em fatias, no sentido contrário ao das fibras, regue-a com o caldo e sirva-a com os legumes e o molho."
fr:
  title: Tafelspitz
  aka: [bœuf bouilli à la viennoise]
  char: "Coupez {le onion} en deux et {onion=faites-le} presque noircir à sec dans une marmite, face coupée vers le bas. Ajoutez {le water+bone+peppercorn}, puis portez à ébullition."
  simmer: "Plongez-y {le beef} et laissez à peine frémir {time} à découvert, en écumant."
  veg: "Ajoutez {le carrot+celeriac+leek+salt}, puis poursuivez la cuisson {time}, jusqu'à ce que la viande soit très tendre."
  relish: "Pour le condiment, mélangez {le apple+kren+lemon}."
  carve: "Tranchez la viande perpendiculairement aux fibres, arrosez-la de bouillon et servez-la avec les légumes et le condiment."
  tips: "Servez le bouillon filtré en entrée."
de:
  title: Wiener Tafelspitz
  aka: [Tafelspitz mit Apfelkren, gekochtes Rindfleisch]
  char: "{Den onion} mit der Schnittfläche in einem großen Topf ohne Fett sehr dunkel rösten. {Den water+bone+peppercorn} zugeben und aufkochen."
  simmer: "{Den beef} einlegen und offen {time} knapp unter dem Siedepunkt ziehen lassen, öfter abschäumen."
  veg: "{Den carrot+celeriac+leek+salt} zugeben und {time} garen, bis das Fleisch leicht von der Gabel gleitet."
  relish: "{Den apple+kren+lemon} verrühren."
  carve: "Das Fleisch quer zur Faser aufschneiden, mit etwas Sud begießen und mit Gemüse und Apfelkren servieren."
  tips: "Den durchgesiebten Sud vorweg als Suppe reichen."
it:
  title: Tafelspitz
  aka: [bollito viennese]
  char: "Fate quasi annerire {il onion} dal lato tagliato in una pentola asciutta. Unite {il water+bone+peppercorn} e portate a bollore."
  simmer: "Immergete {il beef} e fate sobbollire appena per {time} senza coperchio, schiumando spesso."
  veg: "Aggiungete {il carrot+celeriac+leek+salt} e cuocete {time}, finché la carne è tenerissima."
  relish: "Mescolate {il apple+kren+lemon}."
  carve: "Affettate la carne controfibra, bagnatela con il brodo e servite con le verdure e la salsa."
  tips: "Servite il brodo filtrato come primo."
