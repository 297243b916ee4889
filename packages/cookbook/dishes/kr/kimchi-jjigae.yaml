home: [KR]
family: stew
classic: true
serves: 3
prep: 5
aka: [kimchi jjigae, kimchi chigae]
items:
  kimchi: 350 g, core, chopped-rough
  pork: pork-belly or pork-shoulder 200 g, optional, sliced-thin
  tofu: 250 g, sliced-thick
  onion: 0.5, sliced
  garlic: 2 clove, minor, chopped-fine
  chilli: gochugaru or gochujang 1 tbsp, minor
  sugar: 1 tsp, minor
  green: spring-onion 2, optional, sliced
  oil: 1 tbsp
  water: 600 ml
steps: { fry: 5, simmer: 15, finish: 4 }
en:
  title: "Kimchi jjigae"
  aka: [kimchi stew, kimchi soup]
  fry: "Fry {the pork+kimchi+onion} in {the oil} over a medium-high heat for {time}, until softened."
  simmer: "Add {the garlic+chilli+sugar+water}, plus any juice from the jar. Cover and simmer for {time}, until everything is tender."
  finish: "Lay {the tofu+green} on top and simmer for {time}, spooning the broth over."
  tips: "The older and more sour the {kimchi}, the better the stew."
  serve: "Bubbling hot, with {rice}."
es:
  title: "Kimchi jjigae"
  aka: [guiso de kimchi, sopa de kimchi]
  fry: "Sofríe {el pork+kimchi+onion} en {el oil} {time} a fuego medio-alto."
  simmer: "Añade {el garlic+chilli+sugar+water} junto con el líquido {del kimchi}. Tapa y cuece {time}, hasta que todo esté tierno."
  finish: "Coloca encima {el tofu+green} y cuece {time}, echando caldo por encima de vez en cuando."
  tips: "Cuanto más fermentado y ácido esté el {kimchi}, mejor."
  serve: "Muy caliente, con {rice}."
pt:
  title: "Kimchi jjigae"
  aka: [ensopado de kimchi, sopa de kimchi]
  fry: "Refogue {o pork+kimchi+onion} {no oil} por {time} em fogo médio-alto."
  simmer: "Junte {o garlic+chilli+sugar+water}. Acrescente também o líquido {do kimchi}, tampe e cozinhe por {time}, até tudo ficar macio."
  finish: "Disponha {o tofu+green} por cima e cozinhe por {time}, regando com o caldo."
  tips: "Quanto mais fermentado e ácido estiver o {kimchi}, mais saboroso fica o ensopado."
  serve: "Bem quente, com {rice}."
pt-PT:
  tips: "Quanto mais fermentado e ácido estiver o {kimchi}, mais saboroso fica o guisado."
fr:
  title: "Kimchi jjigae"
  aka: [ragoût de kimchi, soupe au kimchi]
  fry: "Faites revenir {le pork+kimchi+onion} dans {le oil} {time} à feu assez vif."
  simmer: "Ajoutez {le garlic+chilli+sugar+water}, ainsi que le jus {du kimchi}. Couvrez et laissez mijoter {time}, jusqu'à ce que tout soit tendre."
  finish: "Déposez {le tofu+green} sur le dessus et laissez frémir {time} en arrosant de jus de cuisson."
  tips: "Plus le {kimchi} est vieux et acide, meilleur est le plat."
  serve: "Bouillant, avec {du rice}."
de:
  title: "Kimchi-Jjigae"
  aka: [Kimchi-Eintopf, Kimchisuppe]
  fry: "{Den pork+kimchi+onion} {im oil} bei kräftiger Hitze {time} anbraten."
  simmer: "{Den garlic+chilli+sugar+water} sowie die Lake {vom kimchi} zugeben. Zugedeckt {time} köcheln lassen, bis alles weich ist."
  finish: "{Den tofu+green} darauflegen, {time} mitköcheln und mit dem Sud begießen."
  tips: "Je älter und saurer das {kimchi}, desto besser."
  serve: "Brodelnd heiß mit {rice}."
it:
  title: "Kimchi jjigae"
  aka: [stufato di kimchi, zuppa di kimchi]
  fry: "Rosolate {il pork+kimchi+onion} {nel oil} per {time} a fuoco vivace."
  simmer: "Unite {il garlic+chilli+sugar+water}, insieme al liquido di conserva {del kimchi}. Coprite e fate sobbollire per {time}, finché tutto è tenero."
  finish: "Adagiate sopra {il tofu+green} e cuocete {time}, irrorando con il brodo."
  tips: "Più il {kimchi} è maturo e acido, più il piatto è buono."
  serve: "Bollente, con {rice}."
