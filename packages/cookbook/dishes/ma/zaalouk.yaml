home: [MA, DZ]
family: dip
serves: 4
prep: 7
aka: [zaalouk, zalouk]
items:
  eggplant: 600 g, core, diced-small
  tomato: or canned-tomato 400 g, core, chopped
  garlic: 3 clove, minor, crushed
  cumin: 1.5 tsp, minor
  paprika: 2 tsp, minor
  cilantro: or parsley 15 g, optional, chopped
  lemon: lemon-juice 1 tbsp, optional
  oil: olive-oil 4 tbsp
  water: 80 ml
  salt: 0.75 tsp
steps: { stew: 15, mash: 8 }
en:
  title: Zaalouk
  aka: [Moroccan aubergine salad, Moroccan eggplant dip]
  stew: "Put {the eggplant+tomato+garlic} in a wide pan with {the cumin+paprika+salt+oil+water}. Cover and cook over a medium heat for {time}, until very soft."
  mash: "Uncover, mash coarsely and fry for {time}, stirring, until no liquid remains.[ Stir in {the cilantro+lemon}.]"
  serve: "Warm or cold, scooped up with {bread}."
es:
  title: Zaalouk
  aka: [ensalada marroquí de berenjena]
  stew: "Pon {el eggplant+tomato+garlic} en una sartén con {el cumin}, {el paprika}, {el salt}, {el oil} y {el water}. Tapa y cocina {time} a fuego medio, hasta que todo esté muy blando."
  mash: "Destapa, aplasta las verduras con un tenedor y sofríelas {time}, removiendo, hasta que no quede líquido.[ Incorpora {el cilantro+lemon}.]"
  serve: "Tibio o frío, con {bread}."
pt:
  title: Zaalouk
  aka: [salada marroquina de berinjela]
  stew: "Coloque {o eggplant+tomato+garlic} em uma panela larga com {o cumin}, {o paprika}, {o salt}, {o oil} e {o water}. Tampe e cozinhe em fogo médio por {time}, até amaciar bem."
  mash: "Tire a tampa, amasse com um garfo e refogue por {time}, mexendo, até secar.[ Misture {o cilantro+lemon}.]"
  serve: "Morno ou frio, com {bread}."
pt-PT:
  stew: "Coloque {o eggplant+tomato+garlic} num tacho largo com {o cumin}, {o paprika}, {o salt}, {o oil} e {o water}. Tape e cozinhe em lume médio durante {time}, até os legumes estarem bem macios."
fr:
  title: Zaalouk
  aka: [zaalouk d'aubergines, caviar d'aubergine marocain]
  stew: "Mettez {le eggplant+tomato+garlic} dans une sauteuse avec {le cumin}, {le paprika}, {le salt}, {le oil} et {le water}. Couvrez et laissez fondre {time} à feu moyen."
  mash: "Découvrez, écrasez à la fourchette et faites revenir {time} en remuant, jusqu'à évaporation complète.[ Ajoutez {le cilantro+lemon}.]"
  serve: "Tiède ou froid, avec {du bread}."
de:
  title: Zaalouk
  aka: [marokkanischer Auberginensalat]
  stew: "{Den eggplant+tomato+garlic} mit {cumin+paprika+salt+oil+water} in eine Pfanne geben. Zugedeckt bei mittlerer Hitze {time} sehr weich garen."
  mash: "Das Gemüse grob zerdrücken und offen unter Rühren {time} braten, bis die Flüssigkeit verdampft ist.[ {Den cilantro+lemon} unterrühren.]"
  serve: "Lauwarm oder kalt mit {bread}."
it:
  title: Zaalouk
  aka: [insalata marocchina di melanzane]
  stew: "Mettete {il eggplant+tomato+garlic} in un tegame con {cumin+paprika+salt+oil+water}. Coprite e cuocete per {time} a fuoco medio, finché tutto è morbidissimo."
  mash: "Togliete il coperchio, schiacciate le verdure con la forchetta e fatele asciugare per {time}, mescolando.[ Unite {il cilantro+lemon}.]"
  serve: "Tiepido o freddo, con {bread}."
