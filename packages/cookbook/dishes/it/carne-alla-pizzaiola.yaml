home: [IT]
family: cutlet
serves: 4
prep: 5
aka: [pizzaiola, carne alla pizzaiola, fettine alla pizzaiola]
items:
  beef: thin-beef-steak 500 g, core
  tomato: canned-tomato 400 g, core
  garlic: 2 clove, minor, sliced
  oregano: 2 tsp, minor, dried
  caper: 1 tbsp, optional
  oil: olive-oil 3 tbsp
  salt: 0.75 tsp
steps: { sauce: 2 + 12, meat: 4 }
en:
  title: "Steak pizzaiola"
  aka: [beef pizzaiola]
  sauce: "Soften {the garlic} in {the oil} in a wide pan. Add {the tomato+oregano+caper+salt} and simmer for {time2}, until thick."
  meat: "Lay {the beef} in the sauce and cook for {time}, turning once, just until no longer red."
  tips: "Nick the edges of the slices so that they lie flat."
es:
  title: "Carne a la pizzaiola"
  sauce: "Calienta {el oil} en una sartén amplia y dora {el garlic}. Añade {el tomato+oregano+caper+salt} y cuece {time2}, hasta que la salsa espese."
  meat: "Pon {el beef} en la salsa y {beef=cocínalo} {time}, {beef=dándole/dándoles} la vuelta una vez, solo hasta que la carne pierda el color rojo."
  tips: "Haz unos cortes en los bordes para que la carne no se encoja."
pt:
  title: "Bife à pizzaiola"
  sauce: "Doure {o garlic} {no oil} em uma frigideira larga. Junte {o tomato+oregano+caper+salt} e cozinhe por {time2}, até o molho encorpar."
  meat: "Ponha {o beef} no molho e cozinhe por {time}, virando uma vez, só até a carne perder o tom vermelho."
  tips: "Faça uns cortes nas bordas para a carne não enrolar."
fr:
  title: "Bœuf à la pizzaiola"
  sauce: "Faites blondir {le garlic} dans {le oil}, dans une grande poêle. Ajoutez {le tomato+oregano+caper+salt} et laissez réduire {time2}."
  meat: "Déposez {le beef} dans la sauce et laissez cuire {time}, en retournant les tranches à mi-cuisson."
  tips: "Entaillez le bord des tranches pour qu'elles restent à plat."
de:
  title: "Rindfleisch alla pizzaiola"
  sauce: "{Den garlic} in einer weiten Pfanne {im oil} andünsten. {Den tomato+oregano+caper+salt} zugeben und {time2} einkochen."
  meat: "{Den beef} in die Sauce legen und {time} garen, dabei einmal wenden."
  tips: "Das Fleisch am Rand einschneiden, damit es sich beim Garen nicht wölbt."
it:
  title: "Carne alla pizzaiola"
  sauce: "Imbiondite {il garlic} {nel oil} in una padella larga. Unite {il tomato+oregano+caper+salt} e fate restringere per {time2}."
  meat: "Adagiate {il beef} nel sugo e cuocete per {time}, girando una volta."
  tips: "Incidete i bordi delle fettine, così non si arricciano."
