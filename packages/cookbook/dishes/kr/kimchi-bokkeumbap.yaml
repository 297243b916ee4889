home: [KR]
family: fried-rice
serves: 2
prep: 5
aka: [kimchi bokkeumbap]
items:
  rice: cooked-rice 400 g, core, cold
  kimchi: 200 g, core, chopped
  paste: gochujang 1 tbsp, optional
  soy: soy-sauce 2 tsp, minor
  green: spring-onion 2, optional, sliced-thin
  sesame: sesame-oil 2 tsp, minor
  egg: 2, optional
  nori: 1, optional, crumbled
  oil: 2 tbsp
steps: { fry: 4, toss: 4, crust: 3 }
en:
  title: "Kimchi fried rice"
  fry: "Fry {the kimchi+green} in {the oil} over a medium-high heat for {time}, until the edges darken."
  toss: "Stir in {the soy+paste}, plus a little of the juice from the jar. Add {the rice} and stir-fry for {time}, until evenly red and piping hot."
  crust: "Mix in {the sesame}, press flat and cook undisturbed for {time} to form a crust.[ Fry {the egg} separately and set on top.][ Scatter with {the nori}.]"
  tips: "A pinch of {sugar} balances kimchi that is very sour."
es:
  title: "Arroz frito con kimchi"
  fry: "Sofríe {el kimchi+green} en {el oil} {time} a fuego medio-alto, hasta que los bordes se tuesten."
  toss: "Añade {el soy+paste} junto con unas cucharadas del líquido {del kimchi}. Incorpora {el rice} y {rice=saltéalo} {time}, hasta que esté rojo y muy caliente."
  crust: "Agrega {el sesame}, aplana {el rice} y {rice=déjalo} {time} sin remover, para que se forme una costra.[ Fríe aparte {el egg} y {egg=sírvelo} encima.][ Termina con {el nori}.]"
  tips: "Una pizca de {sugar} suaviza el exceso de acidez."
pt:
  title: "Arroz frito com kimchi"
  fry: "Refogue {o kimchi+green} {no oil} por {time} em fogo médio-alto, até {o kimchi} começar a tostar nas bordas."
  toss: "Junte {o soy+paste} com algumas colheres do líquido da conserva. Acrescente {o rice} e salteie por {time}, até ficar vermelho e bem quente."
  crust: "Misture {o sesame}, aperte o arroz contra o fundo da frigideira e deixe por {time} sem mexer, para formar uma crosta.[ Frite {o egg} à parte e sirva por cima.][ Finalize com {o nori}.]"
  tips: "Uma pitada de {sugar} equilibra o excesso de acidez."
pt-PT:
  crust: "Misture {o sesame}, calque o arroz contra o fundo da frigideira e deixe-o durante {time} sem mexer, para formar uma crosta.[ Frite {o egg} à parte e {egg=sirva-o} por cima.][ Termine com {o nori}.]"
fr:
  title: "Riz sauté au kimchi"
  aka: [riz frit au kimchi]
  fry: "Faites revenir {le kimchi+green} dans {le oil} {time} à feu assez vif, jusqu'à ce que les bords colorent."
  toss: "Ajoutez {le soy+paste}, ainsi que quelques cuillerées de jus du bocal. Faites-y sauter {le rice} {time}, jusqu'à ce qu'il soit rouge et brûlant."
  crust: "Ajoutez {le sesame}, tassez {le rice} et laissez cuire {time} sans remuer, pour qu'une croûte se forme.[ Faites cuire {le egg} au plat et garnissez-en chaque assiette.][ Parsemez {de nori}.]"
  tips: "Une pincée {de sugar} corrige un excès d'acidité."
de:
  title: "Gebratener Kimchi-Reis"
  aka: [Kimchi-Bratreis]
  fry: "{Den kimchi+green} {im oil} bei kräftiger Hitze {time} braten, bis die Ränder bräunen."
  toss: "{Den soy+paste} sowie einige Löffel Saft aus dem Glas einrühren. {Den rice} {time} mitbraten, bis er rot und sehr heiß ist."
  crust: "{Den sesame} untermischen, alles flach drücken und {time} braten, bis sich eine Kruste bildet.[ {Den egg} separat braten und daraufsetzen.][ Mit {dem nori} bestreuen.]"
  tips: "Schmeckt das Gericht zu sauer, hilft eine Prise {sugar}."
it:
  title: "Riso saltato al kimchi"
  aka: [riso fritto al kimchi]
  fry: "Rosolate {il kimchi+green} {nel oil} per {time} a fuoco vivace, finché i bordi scuriscono."
  toss: "Unite {il soy+paste} con qualche cucchiaio del liquido {del kimchi}. Aggiungete {il rice} e saltate per {time}, finché il tutto è rosso e ben caldo."
  crust: "Aggiungete {il sesame}, compattate {il rice} e cuocete per {time} senza mescolare, perché sul fondo si formi una crosticina.[ Friggete a parte {il egg} e {egg=adagiatelo} sopra.][ Cospargete con {il nori}.]"
  tips: "Un pizzico di {sugar} smorza l'acidità."
