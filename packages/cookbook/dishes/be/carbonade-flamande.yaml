home: [BE, FR, NL]
family: stew
classic: true
serves: 4
prep: 10
aka: [carbonade flamande, carbonnade, stoofvlees, stoverij]
items:
  beef: stewing-beef 900 g, core, chunks
  beer: dark-beer or beer 600 ml, core
  onion: 3, sliced
  bread: gingerbread or bread 2 slice, minor
  mustard: 2 tbsp, minor
  sugar: brown-sugar or sugar 1 tbsp, minor
  herbs: bouquet-garni 1, optional
  vinegar: 1 tbsp, optional
  butter: 40 g, minor
  salt: 1 tsp
steps: { brown: 12, onions: 10, stew: 150, finish: 15 }
en:
  title: Carbonnade flamande
  aka: [Flemish beef stew, Belgian beef and beer stew]
  brown: "Brown {the beef} in batches in {the butter} in a heavy pot, then lift out."
  onions: "Cook {the onion} with {the sugar} in the pot for {time}, until golden. Return the meat to the pot with {the beer+herbs+salt}."
  stew: "Spread {the bread} with {the mustard} and lay on top. Cover and simmer very gently for {time}, stirring now and then, until the meat is tender."
  finish: "Simmer uncovered for {time}, until thick.[ Sharpen with {the vinegar}.]"
  tips: "Choose a malty Belgian brown ale: hoppy ones turn bitter."
es:
  title: Carbonada flamenca
  aka: [estofado a la cerveza, estofado belga]
  brown: "Dora {el beef} por tandas en una olla con {el butter} y {beef=resérvalo}."
  onions: "En la misma olla, rehoga {el onion} con {el sugar} {time}, hasta que {onion=tome/tomen} color. Incorpora de nuevo la carne y añade {el beer+herbs+salt}."
  stew: "Unta {el bread} con {el mustard} y {bread=ponlo} sobre la carne. Tapa y cuece {time} a fuego mínimo, removiendo de vez en cuando, hasta que la carne esté tierna."
  finish: "Cuece {time} sin tapa, hasta que la salsa espese.[ Añade {el vinegar} para realzar el sabor.]"
  tips: "Elige una cerveza tostada belga: las que llevan mucho lúpulo amargan el guiso."
pt:
  title: Carbonnade flamande
  aka: [carne na cerveja belga]
  brown: "Em uma panela de fundo grosso, doure {o beef} {no butter}, aos poucos, e reserve."
  onions: "Na mesma panela, refogue {o onion} com {o sugar} por {time}, até dourar. Devolva a carne à panela e junte {o beer+herbs+salt}."
  stew: "Passe {o mustard} {no bread} e coloque sobre a carne. Tampe e cozinhe em fogo baixo por {time}, mexendo de vez em quando, até a carne ficar macia."
  finish: "Cozinhe sem tampa por {time}, até o molho engrossar.[ Finalize com {o vinegar}.]"
  tips: "Prefira uma cerveja belga maltada, pois as que têm muito lúpulo deixam o molho amargo."
pt-PT:
  brown: "Num tacho de fundo grosso, aloure {o beef} {no butter}, aos poucos, e reserve."
  onions: "No mesmo tacho, refogue {o onion} com {o sugar} durante {time}, até {onion=alourar/alourarem}. Volte a pôr a carne no tacho e junte {o beer+herbs+salt}."
  stew: "Barre {o bread} com {o mustard} e {bread=coloque-o} sobre a carne. Tape e cozinhe em lume brando durante {time}, mexendo de vez em quando, até a carne ficar tenra."
fr:
  title: Carbonade flamande
  aka: [carbonnades à la flamande, bœuf à la bière]
  brown: "Dans une cocotte, saisissez {le beef} dans {le butter}, en plusieurs fois, puis réservez."
  onions: "Dans la même cocotte, faites blondir {le onion} {time} avec {le sugar}. Remettez la viande avec {le beer+herbs+salt}."
  stew: "Tartinez {le bread} avec {le mustard} et déposez le tout sur la viande. Couvrez et laissez mijoter {time} à tout petit feu en remuant de temps en temps, jusqu'à ce que la viande soit fondante."
  finish: "Laissez épaissir {time} à découvert.[ Relevez avec {le vinegar}.]"
  tips: "Choisissez une brune d'abbaye : trop de houblon rendrait la sauce amère."
de:
  title: Flämische Karbonade
  aka: [belgisches Biergulasch]
  brown: "{Den beef} im Schmortopf portionsweise {im butter} anbraten und herausnehmen."
  onions: "{Den onion} mit {dem sugar} im Bratfett {time} bräunen. Das Fleisch mit {dem beer+herbs+salt} zugeben."
  stew: "{Den bread} mit {dem mustard} bestreichen und obenauf legen. Das Fleisch zugedeckt bei kleinster Hitze {time} weich schmoren, dabei ab und zu umrühren."
  finish: "Die Sauce offen {time} sämig einkochen.[ Mit {dem vinegar} abschmecken.]"
  tips: "Am besten ein malziges Bier wählen, denn viel Hopfen macht die Sauce bitter."
it:
  title: Carbonade fiamminga
  aka: [spezzatino alla birra]
  brown: "In una casseruola rosolate {il beef} {nel butter}, in più riprese, e {beef=tenetelo} da parte."
  onions: "Nella stessa casseruola dorate {il onion} con {il sugar} per {time}. Rimettete la carne con {il beer+herbs+salt}."
  stew: "Spalmate {il bread} con {il mustard} e {bread=adagiatelo} sulla carne. Coprite e cuocete {time} al minimo, mescolando ogni tanto, finché la carne è tenera."
  finish: "Fate addensare {time} senza coperchio.[ Ravvivate con {il vinegar}.]"
  tips: "Scegliete una bruna d'abbazia: troppo luppolo rende amaro il sugo."
