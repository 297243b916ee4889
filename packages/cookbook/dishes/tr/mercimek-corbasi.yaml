home: [TR, DE]
family: soup
classic: true
serves: 4
prep: 6
aka: [mercimek çorbası, mercimek corbasi, mercimek]
items:
  lentil: red-lentil 250 g, core, rinsed
  onion: 1, chopped
  carrot: 1, grated
  paste: tomato-paste 1 tbsp, minor
  cumin: 0.5 tsp, minor
  stock: vegetable-stock or water 1.4 l
  butter: or olive-oil 40 g
  flakes: chilli-flakes or paprika 1 tsp, minor
  lemon: 1, optional, wedges
  salt: to-taste
steps: { soften: 4, simmer: 18, blend: 2, sizzle: "1, during" }
en:
  title: "Turkish red lentil soup"
  aka: [Turkish lentil soup]
  soften: "Soften {the onion+carrot} in half of {the butter} for {time}, then stir in {the paste+cumin}."
  simmer: "Add {the lentil+stock}. Bring to the boil, skim and simmer for {time}, until the lentils are falling apart."
  blend: "Blend until velvety, thin with hot water if needed and season with {salt}."
  sizzle: "Heat the remaining {butter}, stir in {the flakes} off the heat and drizzle over each bowl.[ Serve with {the lemon}.]"
  tips: "A pinch of dried {mint} in the sizzling fat is traditional too."
es:
  title: "Sopa turca de lentejas rojas"
  aka: [sopa de lentejas turca]
  soften: "Sofríe {el onion+carrot} {time} con la mitad {del butter} e incorpora {el paste+cumin}."
  simmer: "Añade {el lentil+stock}. Lleva a ebullición, retira la espuma y cuece {time}, hasta que todo se deshaga."
  blend: "Tritura la sopa hasta que quede muy fina, aligérala con agua caliente si hace falta y ajusta de {salt}."
  sizzle: "Calienta el resto {del butter} y, fuera del fuego, añade {el flakes}. Vierte un chorrito sobre cada plato de sopa.[ Sirve con {el lemon}.]"
  tips: "También es típico añadir {mint} seca {al butter} caliente."
pt:
  title: "Sopa turca de lentilha vermelha"
  aka: [sopa de lentilha turca]
  soften: "Refogue {o onion+carrot} em metade {do butter} por {time} e misture {o paste+cumin}."
  simmer: "Junte {o lentil+stock}. Ferva, retire a espuma e cozinhe por {time}, até os grãos se desfazerem."
  blend: "Triture até a sopa ficar aveludada, dilua com água quente se precisar e acerte {o salt}."
  sizzle: "Aqueça o resto {do butter}, junte {o flakes} fora do fogo e regue cada prato de sopa com um pouco dessa mistura.[ Sirva com {o lemon}.]"
  tips: "Também é tradicional juntar {mint} seca {ao butter} quente."
pt-PT:
  title: "Sopa turca de lentilhas vermelhas"
fr:
  title: "Soupe turque aux {lentil}"
  aka: [soupe de lentilles turque]
  soften: "Faites fondre {le onion+carrot} {time} dans la moitié {du butter}, puis ajoutez {le paste+cumin}."
  simmer: "Ajoutez {le lentil+stock}. Portez à ébullition, écumez et laissez frémir {time}, jusqu'à ce que tout se défasse."
  blend: "Mixez finement, allongez d'eau chaude au besoin et rectifiez l'assaisonnement en {salt}."
  sizzle: "Faites chauffer le reste {du butter}, ajoutez {le flakes} hors du feu et versez-en un filet sur chaque bol de soupe.[ Servez avec {le lemon}.]"
  tips: "Vous pouvez aussi faire grésiller une pincée {de mint} séchée dans {le butter}."
de:
  title: "Türkische Linsensuppe"
  aka: [türkische rote Linsensuppe]
  soften: "{Den onion+carrot} in der Hälfte {vom butter} {time} dünsten, dann {den paste+cumin} einrühren."
  simmer: "{Den lentil+stock} zugeben. Aufkochen, abschäumen und {time} köcheln, bis alles zerfällt."
  blend: "Samtig pürieren, bei Bedarf mit heißem Wasser verdünnen und mit {salt} abschmecken."
  sizzle: "Den Rest {butter} erhitzen, vom Herd nehmen, {den flakes} einrühren und die Mischung über die Suppe träufeln.[ Mit {dem lemon} servieren.]"
  tips: "Traditionell kommt auch getrocknete {mint} ins heiße Fett."
it:
  title: "Zuppa turca di lenticchie rosse"
  aka: [zuppa di lenticchie turca]
  soften: "Fate appassire {il onion+carrot} per {time} in metà {del butter}, poi unite {il paste+cumin}."
  simmer: "Aggiungete {il lentil+stock}. Portate a bollore, schiumate e cuocete {time}, finché tutto si disfa."
  blend: "Frullate finemente, allungate con acqua calda se serve e regolate di {salt}."
  sizzle: "Scaldate il resto {del butter}, unite {il flakes} fuori dal fuoco e versate questo condimento a filo sulla zuppa, nei piatti.[ Servite con {il lemon}.]"
  tips: "La tradizione vuole che nel condimento si faccia sfrigolare anche un pizzico di {mint} secca."
