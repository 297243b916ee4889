home: [ZA, BW, ZW, NA, LS]
family: vegetables
serves: 4
prep: 10
aka: [chakalaka]
items:
  beans: baked-beans or white-bean 400 g, core
  carrot: 3, core, grated-coarse
  bell: bell-pepper 2, diced
  onion: 1, chopped
  tomato: or canned-tomato 300 g, chopped
  garlic: 2 clove, optional, crushed
  chilli: 1, optional, chopped
  curry: curry-powder 1 tbsp, minor
  oil: 3 tbsp
  salt: 0.5 tsp
steps: { base: 4, veg: 4 + 8, finish: 3 }
en:
  title: Chakalaka
  base: "Soften {the onion} in {the oil} over a medium heat, then stir in {the garlic+chilli+curry}."
  veg: "Add {the carrot+bell} and fry for {time}. Add {the tomato+salt} and cook for {time2}, until the relish is thick but the vegetables still have a little crunch."
  finish: "Stir in {the beans} and heat through."
  serve: "Hot or cold, with stiff maize porridge (pap) or {bread}."
es:
  title: Chakalaka
  base: "Sofríe {el onion} en {el oil} a fuego medio e incorpora {el garlic+chilli+curry}."
  veg: "Añade {el carrot+bell} y saltea {time}. Agrega {el tomato+salt} y cocina {time2}, hasta que la salsa espese; las verduras deben quedar algo firmes."
  finish: "Incorpora {el beans} y calienta bien."
  serve: "Caliente o fría, con gachas espesas (pap) o {bread}."
pt:
  title: Chakalaka
  base: "Refogue {o onion} {no oil} em fogo médio. Junte {o garlic+chilli+curry} e misture."
  veg: "Junte {o carrot+bell} e refogue por {time}. Acrescente {o tomato+salt} e cozinhe por {time2}, até o molho engrossar; os legumes devem continuar firmes."
  finish: "Misture {o beans} e aqueça bem."
  serve: "Quente ou frio, com {bread} ou pap, uma papa firme típica da África do Sul."
pt-PT:
  finish: "Envolva {o beans} e aqueça bem."
fr:
  title: Chakalaka
  base: "Faites fondre {le onion} dans {le oil} à feu moyen, puis ajoutez {le garlic+chilli+curry}."
  veg: "Ajoutez {le carrot+bell} et faites revenir {time}. Ajoutez {le tomato+salt} et laissez épaissir {time2} : les légumes doivent rester un peu croquants."
  finish: "Incorporez {le beans} et réchauffez."
  serve: "Chaud ou froid, avec du pap (bouillie épaisse) ou {du bread}."
de:
  title: Chakalaka
  base: "{Den onion} {im oil} bei mittlerer Hitze dünsten, dann {den garlic+chilli+curry} einrühren."
  veg: "{Den carrot+bell} {time} mitbraten. {Den tomato+salt} zugeben und {time2} einkochen, das Gemüse soll noch Biss haben."
  finish: "{Den beans} unterrühren und erhitzen."
  serve: "Warm oder kalt, mit Maisbrei (Pap) oder {bread}."
it:
  title: Chakalaka
  base: "Fate appassire {il onion} {nel oil} a fuoco medio, poi unite {il garlic+chilli+curry}."
  veg: "Aggiungete {il carrot+bell} e saltate {time}. Unite {il tomato+salt} e fate restringere {time2}, lasciando le verdure un po' croccanti."
  finish: "Incorporate {il beans} e scaldate bene."
  serve: "Caldo o freddo, con pap (polenta soda) o {bread}."
