home: [ES, AR, CL, CO, MX, PE, UY]
family: stew
classic: true
serves: 4
prep: 10
aka: [lentejas, lentejas estofadas]
items:
  lentil: 320 g, core, rinsed
  chorizo: 150 g, optional, rounds
  onion: 1, chopped-fine
  carrot: 2, rounds
  potato: 1, optional, peeled-chunks
  green-pepper: 1, optional, diced-small
  garlic: 2 clove, minor, chopped
  paprika: smoked-paprika or paprika 1 tsp, minor
  bay: bay-leaf 1, optional
  oil: olive-oil 3 tbsp
  water: 1400 ml
  salt: 1 tsp
steps: { fry: 8, start: 20, simmer: 20, rest: 5 }
en:
  title: Spanish lentil stew
  aka: [lentil stew, lentil and chorizo stew]
  fry: "Soften {the onion+green-pepper+garlic+carrot} in {the oil} in a large pan for {time}. Stir in {the paprika} off the heat."
  start: "Add {the lentil+chorizo+bay+water}. Bring to the boil, skim and simmer, half covered, for {time}."
  simmer: "Add {the potato+salt} and simmer for {time} more, until everything is tender. Top up with water if it looks dry."
  rest: "Mash a ladleful of the stew and stir it back in to thicken the rest. Leave to stand for {time} before serving."
  tips: "A few drops of {vinegar} in each bowl lift the flavour."
es:
  title: Lentejas estofadas
  aka:
    [
      lentejas con chorizo,
      guiso de lentejas,
      lentejas con verduras,
      lentejas guisadas,
      potaje de lentejas,
    ]
  fry: "Sofríe {el onion+green-pepper+garlic+carrot} en una olla con {el oil} durante {time}. Añade {el paprika} fuera del fuego."
  start: "Incorpora {el lentil+chorizo+bay+water}. Lleva a ebullición, retira la espuma y cuece {time} a fuego suave, con la olla medio tapada."
  simmer: "Agrega {el potato+salt} y cuece {time} más, hasta que todo esté tierno. Añade agua si el guiso se queda seco."
  rest: "Aplasta un cucharón del guiso, devuélvelo a la olla para espesar el caldo y deja reposar {time}."
  tips: "Unas gotas de {vinegar} en el plato avivan el sabor."
pt:
  title: Lentilhas à espanhola
  aka: [ensopado de lentilha, lentilhas estufadas]
  fry: "Refogue {o onion+green-pepper+garlic+carrot} {no oil} por {time}. Junte {o paprika} fora do fogo."
  start: "Acrescente {o lentil+chorizo+bay+water}. Deixe ferver, retire a espuma e cozinhe em fogo baixo por {time}, com a tampa entreaberta."
  simmer: "Junte {o potato+salt} e cozinhe por mais {time}, até tudo ficar macio. Ponha mais água se secar."
  rest: "Amasse uma concha das lentilhas, junte de novo à panela para engrossar o caldo e deixe descansar por {time}."
  tips: "Umas gotas de {vinegar} no prato realçam o sabor."
pt-PT:
  start: "Acrescente {o lentil+chorizo+bay+water}. Deixe levantar fervura, retire a espuma e coza em lume brando durante {time}, com a tampa entreaberta."
  simmer: "Junte {o potato+salt} e deixe cozer durante mais {time}, até tudo ficar tenro. Acrescente água se começar a secar."
  rest: "Esmague uma concha das lentilhas, volte a juntá-las à panela para engrossar o caldo e deixe repousar durante {time}."
fr:
  title: Lentilles à l'espagnole
  aka: [lentilles au chorizo, ragoût de lentilles]
  fry: "Dans une cocotte, faites revenir {le onion+green-pepper+garlic+carrot} {time} dans {le oil}. Ajoutez {le paprika} hors du feu."
  start: "Ajoutez {le lentil+chorizo+bay+water}. Portez à ébullition, écumez et laissez mijoter {time} à demi couvert."
  simmer: "Ajoutez {le potato+salt}, puis poursuivez la cuisson {time}, jusqu'à ce que tout soit tendre. Rajoutez de l'eau au besoin."
  rest: "Écrasez une louche de ragoût et reversez-la dans la cocotte pour lier la sauce. Laissez reposer {time}."
  tips: "Quelques gouttes {de vinegar} dans l'assiette relèvent le goût."
de:
  title: Spanischer Linseneintopf
  aka: [Linsen mit Chorizo]
  fry: "{Den onion+green-pepper+garlic+carrot} in einem Topf {im oil} {time} andünsten. Den Topf kurz vom Herd ziehen und {den paprika} einrühren."
  start: "{Den lentil+chorizo+bay+water} zugeben. Aufkochen, abschäumen und halb zugedeckt {time} köcheln lassen."
  simmer: "{Den potato+salt} zugeben und weitere {time} köcheln lassen, bis alles weich ist. Bei Bedarf Wasser nachgießen."
  rest: "Eine Kelle Eintopf zerdrücken, zum Binden wieder einrühren und {time} ziehen lassen."
  tips: "Ein paar Tropfen {vinegar} im Teller runden den Geschmack ab."
it:
  title: Lenticchie alla spagnola
  aka: [lenticchie con chorizo]
  fry: "Soffriggete {il onion+green-pepper+garlic+carrot} {nel oil} per {time}. Unite {il paprika} fuori dal fuoco."
  start: "Aggiungete {il lentil+chorizo+bay+water}. Portate a bollore, schiumate e cuocete per {time} a fuoco basso con il coperchio socchiuso."
  simmer: "Unite {il potato+salt} e cuocete per altri {time}, finché tutto è tenero. Se la zuppa si asciuga troppo, aggiungete un po' d'acqua."
  rest: "Per addensare la zuppa, prelevatene un mestolo, schiacciatelo e rimettetelo in pentola. Fate riposare per {time}."
  tips: "Qualche goccia di {vinegar} nel piatto ravviva il sapore."
variants:
  quick:
    prep: 7
    drop: [potato]
    items:
      lentil: cooked-lentil 800 g, core, drained-rinsed
      carrot: 2, diced-small
      water: 600 ml
    steps: { fry: 8, warm: 12 }
    en:
      {
        title: Quick Spanish lentil stew,
        warm: "Add {the lentil+chorizo+bay+water} and simmer for {time}. Mash a ladleful of the stew, stir it back in to thicken the rest and season with {the salt}.",
      }
    es:
      {
        title: Lentejas rápidas,
        warm: "Añade {el lentil+chorizo+bay+water} y cuece {time}. Aplasta un cucharón del guiso, devuélvelo a la olla para espesar el caldo y sazona con {el salt}.",
      }
    pt:
      {
        title: Lentilhas rápidas à espanhola,
        warm: "Junte {o lentil+chorizo+bay+water} e cozinhe por {time}. Amasse uma concha {do lentil} para engrossar o caldo e tempere com {o salt}.",
      }
    fr:
      {
        title: Lentilles express à l'espagnole,
        warm: "Ajoutez {le lentil+chorizo+bay+water}, puis laissez mijoter {time}. Écrasez une louche {de lentil} pour lier la sauce et ajoutez {le salt}.",
      }
    de:
      {
        title: Schneller spanischer Linseneintopf,
        warm: "{Den lentil+chorizo+bay+water} zugeben und {time} köcheln lassen. Einen kleinen Teil {vom lentil} zum Binden zerdrücken und den Eintopf mit {dem salt} würzen.",
      }
    it:
      {
        title: Lenticchie veloci alla spagnola,
        warm: "Unite {il lentil+chorizo+bay+water} e cuocete per {time}. Schiacciate un mestolo di legumi per addensare la zuppa e aggiungete {il salt}.",
      }
