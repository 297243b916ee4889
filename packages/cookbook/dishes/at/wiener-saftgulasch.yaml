home: [AT, DE, CH, CZ]
family: stew
classic: true
serves: 4
prep: 20
aka: [Gulasch, goulash, Saftgulasch]
items:
  beef: beef-shin or stewing-beef 800 g, core, chunks
  onion: 700 g, core, chopped-fine
  fat: lard or oil 3 tbsp, minor
  paprika: 3 tbsp, core
  paste: tomato-paste 1 tbsp, minor
  vinegar: 1 tbsp, minor
  garlic: 2 clove, minor, crushed
  caraway: 1 tsp, optional, ground
  marjoram: 1 tsp, optional, dried
  water: 500 ml
  salt: 1.5 tsp
steps: { brown: 25, spice: 1, stew: 150, reduce: 15 }
en:
  title: Viennese beef goulash
  aka: [beef goulash]
  brown: "Fry {the onion} in {the fat} in a heavy pot over a medium heat for {time}, stirring often, until golden brown."
  spice: "Off the heat, stir in {the paste+paprika}, then immediately add {the vinegar+water}."
  stew: "Add {the beef+garlic+caraway+marjoram+salt}. Stew very gently with the lid ajar for {time}, until tender, adding water if it starts to stick."
  reduce: "Simmer uncovered for {time}, until the sauce is thick and a red sheen rises to the top."
  tips: "It is even better reheated the next day."
es:
  title: Gulash vienés
  aka: [gulash, gulash de ternera]
  brown: "Dora {el onion} en una olla con {el fat} {time} a fuego medio, removiendo a menudo."
  spice: "Fuera del fuego, añade {el paste+paprika} y, enseguida, {el vinegar+water}."
  stew: "Agrega {el beef+garlic+caraway+marjoram+salt}. Guisa {time} a fuego muy suave, con la olla medio tapada, hasta que la carne esté tierna; añade agua si el guiso se queda seco."
  reduce: "Destapa y reduce {time}, hasta que la salsa esté espesa y brillante."
  tips: "Recalentado al día siguiente está aún mejor."
pt:
  title: Goulash vienense
  aka: [goulash de carne]
  brown: "Doure {o onion} {no fat} por {time} em fogo médio, mexendo sempre."
  spice: "Fora do fogo, junte {o paste+paprika} e, logo em seguida, {o vinegar+water}."
  stew: "Acrescente {o beef+garlic+caraway+marjoram+salt}. Cozinhe em fogo baixo com a tampa entreaberta por {time}, até a carne ficar macia; junte água se secar."
  reduce: "Destampe e deixe apurar por {time}, até o molho ficar espesso e brilhante."
  tips: "Fica ainda melhor no dia seguinte."
fr:
  title: Goulasch viennois
  aka: [goulasch, goulasch de bœuf, goulache]
  brown: "Dans une cocotte, faites dorer {le onion} {time} dans {le fat}, à feu moyen, en remuant souvent."
  spice: "Hors du feu, ajoutez {le paste+paprika}, puis aussitôt {le vinegar+water}."
  stew: "Ajoutez {le beef+garlic+caraway+marjoram+salt}. Couvrez à demi et laissez mijoter {time}, jusqu'à ce que la viande soit fondante ; ajoutez un peu d'eau si la sauce attache."
  reduce: "Faites réduire {time} à découvert, jusqu'à obtenir une sauce épaisse et brillante."
  tips: "Le goulasch est encore meilleur réchauffé le lendemain."
de:
  title: Wiener Saftgulasch
  aka: [Rindergulasch, Rindsgulasch, Wiener Gulasch]
  brown: "{Den onion} in einem schweren Topf {im fat} bei mittlerer Hitze {time} goldbraun rösten, dabei oft rühren."
  spice: "Vom Herd ziehen, {den paste+paprika} einrühren und sofort mit {dem vinegar+water} ablöschen."
  stew: "{Den beef+garlic+caraway+marjoram+salt} zugeben. Halb zugedeckt bei kleiner Hitze {time} weich schmoren, bei Bedarf Wasser nachgießen."
  reduce: "Offen {time} einkochen, bis die Sauce sämig ist und sich oben ein roter Spiegel bildet."
  tips: "Aufgewärmt schmeckt es am nächsten Tag noch besser."
it:
  title: Gulasch viennese
  aka: [gulasch di manzo]
  brown: "Dorate {il onion} in casseruola {nel fat} per {time} a fuoco medio, mescolando spesso."
  spice: "Fuori dal fuoco unite {il paste+paprika} e subito dopo {il vinegar+water}."
  stew: "Aggiungete {il beef+garlic+caraway+marjoram+salt}. Fate stufare per {time} a fuoco dolce con il coperchio socchiuso, finché la carne è tenera; se il sugo si asciuga troppo, bagnate con poca acqua."
  reduce: "Fate restringere {time} senza coperchio, finché il sugo è denso e lucido."
  tips: "Riscaldato il giorno dopo è ancora più buono."
