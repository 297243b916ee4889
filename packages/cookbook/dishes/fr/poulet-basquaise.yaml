home: [FR]
family: braise
serves: 4
prep: 15
aka: [poulet basquaise]
items:
  chicken: chicken-pieces 1100 g, core
  bell: bell-pepper 4, core, strips
  tomato: or canned-tomato 500 g, chopped
  onion: 2, sliced
  garlic: 3 clove, minor, chopped
  ham: cured-ham 80 g, optional, diced
  wine: white-wine 150 ml, optional
  spice: espelette-pepper or paprika 1 tsp, minor
  oil: olive-oil 3 tbsp
  salt: 1 tsp
steps: { brown: 10, soften: 10, braise: 35 + 10 }
en:
  title: Basque chicken
  aka: [chicken basquaise]
  brown: "Season {the chicken} with {the salt} and brown all over in {the oil} in a heavy pot. Transfer to a plate."
  soften: "Cook {the onion+bell+garlic+ham} in the pot over a medium heat for {time}, then add {the wine+tomato+spice}."
  braise: "Return the meat to the pot, cover and simmer for {time}, until cooked through. Uncover and reduce the sauce for {time2}."
  serve: "With {rice}."
es:
  title: Pollo a la vasca
  brown: "Sazona {el chicken} con {el salt}, {chicken=dóralo} por todos lados con {el oil} en una olla y {chicken=resérvalo}."
  soften: "En la misma olla, sofríe {el onion+bell+garlic+ham} {time} a fuego medio y añade {el wine+tomato+spice}."
  braise: "Incorpora de nuevo el pollo, tapa y cuece {time}, hasta que esté bien hecho. Destapa y deja reducir la salsa {time2}."
  serve: "Con {rice}."
pt:
  title: Frango à basca
  brown: "Tempere {o chicken} com {o salt}, doure bem {no oil}, em uma panela de fundo grosso, e reserve."
  soften: "Na mesma panela, refogue {o onion+bell+garlic+ham} por {time}, em fogo médio, e junte {o wine+tomato+spice}."
  braise: "Devolva {o chicken} à panela, tampe e cozinhe por {time}, até a carne ficar macia. Tire a tampa e reduza o molho por {time2}."
  serve: "Com {rice}."
pt-PT:
  brown: "Tempere {o chicken} com {o salt}, {chicken=aloure-o} bem {no oil}, num tacho de fundo grosso, e {chicken=reserve-o}."
  soften: "No mesmo tacho, refogue {o onion+bell+garlic+ham} durante {time}, em lume médio, e junte {o wine+tomato+spice}."
  braise: "Volte a pôr {o chicken} no tacho, tape e cozinhe durante {time}, até a carne ficar tenra. Tire a tampa e deixe o molho apurar durante {time2}."
fr:
  title: Poulet basquaise
  brown: "Assaisonnez {le chicken} avec {le salt}. Dans une cocotte, {chicken=faites-le} dorer dans {le oil}, puis {chicken=réservez-le}."
  soften: "Dans la même cocotte, faites fondre {le onion+bell+garlic+ham} {time} à feu moyen, puis ajoutez {le wine+tomato+spice}."
  braise: "Remettez la viande, couvrez et laissez mijoter {time}, jusqu'à ce qu'elle soit cuite à cœur. Découvrez et faites réduire la sauce {time2}."
  serve: "Avec {du rice}."
de:
  title: "{chicken} auf baskische Art"
  aka: [baskisches Hähnchen]
  brown: "{Den chicken} mit {salt} würzen, im Schmortopf {im oil} rundum anbraten und herausnehmen."
  soften: "{Den onion+bell+garlic+ham} darin bei mittlerer Hitze {time} dünsten, dann {den wine+tomato+spice} zugeben."
  braise: "Das Fleisch zurück in den Topf geben und zugedeckt {time} schmoren, bis es durchgegart ist. Die Sauce offen {time2} einkochen."
  serve: "Mit {rice}."
it:
  title: Pollo alla basca
  brown: "Condite {il chicken} con {il salt}, {chicken=rosolatelo} {nel oil} in una casseruola e {chicken=tenetelo} da parte."
  soften: "Nella stessa casseruola fate appassire {il onion+bell+garlic+ham} per {time} a fuoco medio, poi unite {il wine+tomato+spice}."
  braise: "Rimettete la carne, coprite e cuocete {time}, finché è ben cotta. Scoprite e fate restringere {time2}."
  serve: "Con {rice}."
