home: [CR, NI]
family: rice
classic: true
serves: 4
prep: 8
aka: [gallo pinto, gallopinto]
items:
  rice: cooked-rice 550 g, core, cold
  beans: black-bean or kidney-bean 450 g, core
  onion: 1, chopped-fine
  bell: red-pepper 0.5, diced-small
  garlic: 2 clove, optional, crushed
  sauce: worcestershire-sauce 2 tbsp, optional
  cilantro: 6 sprig, minor, chopped
  oil: 2 tbsp
  salt: to-taste
steps: { base: 5, warm: 4, toss: 5 }
en:
  title: Gallo pinto
  aka: [Costa Rican rice and beans]
  base: "Soften {the onion+bell+garlic} in {the oil} over a medium heat for {time}."
  warm: "Add {the beans} with a ladleful of their liquid. [Stir in {the sauce} and simmer//Simmer] for {time}, until nearly dry."
  toss: "Fold in {the rice} and fry for {time}, until evenly coated and piping hot. Season with {salt} and stir in {the cilantro}."
  serve: "For breakfast, with fried {plantain.sg} and {egg.pl}."
es:
  title: Gallo pinto
  aka: [pinto tico]
  base: "Sofríe {el onion+bell+garlic} en {el oil} {time} a fuego medio."
  warm: "Agrega {el beans} con un cucharón de su caldo de cocción[ y {el sauce}]. Cocina {time}, hasta que el líquido se haya evaporado casi por completo."
  toss: "Incorpora {el rice} y sofríe {time}, hasta que tome un color parejo y esté muy caliente. Ajusta de {salt} y agrega {el cilantro}."
  serve: "En el desayuno, con {plantain.sg} frito y {egg.pl}."
pt:
  title: Gallo pinto
  base: "Refogue {o onion+bell+garlic} {no oil} em fogo médio por {time}."
  warm: "Junte {o beans+sauce} com uma concha do caldo {do beans} e cozinhe por {time}, até quase secar."
  toss: "Misture {o rice} e frite por {time}, até ficar com cor uniforme e bem quente. Acerte {o salt} e junte {o cilantro}."
  serve: "De manhã, com {plantain.sg} frita e {egg.pl}."
fr:
  title: Gallo pinto
  base: "Faites fondre {le onion+bell+garlic} dans {le oil} {time} à feu moyen."
  warm: "Ajoutez {le beans+sauce} avec une louche du jus de cuisson {du beans}. Laissez réduire {time}, jusqu'à ce qu'il ne reste presque plus de liquide."
  toss: "Incorporez {le rice} et faites sauter {time}, jusqu'à ce que les grains soient uniformément colorés et bien chauds. Rectifiez l'assaisonnement avec {du salt} et ajoutez {le cilantro}."
  serve: "Le matin, avec {du plantain.sg} {plantain.sg=frit} et {du egg.pl}."
de:
  title: Gallo pinto
  base: "{Den onion+bell+garlic} {im oil} bei mittlerer Hitze {time} dünsten."
  warm: "{Den beans+sauce} mit einer Kelle Bohnensud zugeben und {time} köcheln lassen, bis die Flüssigkeit fast verdampft ist."
  toss: "{Den rice} {time} mitbraten, bis alles gleichmäßig gefärbt und dampfend heiß ist. Mit {salt} abschmecken und {den cilantro} unterheben."
  serve: "Zum Frühstück, mit gebratener {plantain.sg} und {egg.sg}."
it:
  title: Gallo pinto
  base: "Fate appassire {il onion+bell+garlic} {nel oil} per {time} a fuoco medio."
  warm: "Unite {il beans+sauce} con un mestolo del liquido di cottura dei legumi e cuocete per {time}, finché il fondo è quasi asciutto."
  toss: "Incorporate {il rice} e saltate {time}, finché il colore è uniforme e tutto è bollente. Regolate di {salt} e unite {il cilantro}."
  serve: "A colazione, con {plantain.sg} fritto e {egg.pl}."
