home: [CL]
family: soup
classic: true
serves: 4
prep: 15
aka: [cazuela de vacuno, cazuela chilena, cazuela, cazuela de carne]
items:
  beef: beef-shin or beef-short-rib 800 g, core, chunks
  potato: 4, core, peeled
  pumpkin: 400 g, core, chunks
  corn: corn-cob 2, halved
  carrot: 1, sticks
  onion: 1, quartered
  green: green-bean 120 g, optional, strips
  rice: 50 g
  oregano: 1 tsp, minor, dried
  cilantro: 4 sprig, optional, chopped
  oil: 1 tbsp
  water: 2 l
  salt: 2 tsp
steps: { brown: 6, simmer: 75, veg: 15, finish: 15 }
en:
  title: Chilean cazuela
  aka: [Chilean beef soup]
  brown: "Brown {the beef} in {the oil} in a large pot for {time}, then stir in {the onion+carrot+oregano}."
  simmer: "Add {the water+salt}, bring to the boil and skim. Cover and simmer for {time}, until nearly tender."
  veg: "Add {the potato+pumpkin+corn} and simmer for {time}."
  finish: "Add {the rice+green} and cook for {time}, until tender. Serve in bowls, with a piece of everything and plenty of broth in each.[ Scatter with {the cilantro}.]"
  tips: "Keep to a gentle simmer so that the broth stays clear."
es:
  title: Cazuela de vacuno
  brown: "Dora {el beef} en {el oil} {time} en una olla grande y agrega {el onion+carrot+oregano}."
  simmer: "Añade {el water+salt}, deja que hierva y retira la espuma. Tapa y cocina {time} a fuego bajo, hasta que la carne esté casi blanda."
  veg: "Agrega {el potato+pumpkin+corn} y cocina {time}."
  finish: "Añade {el rice+green} y cocina {time} más, hasta que todo esté tierno. Sirve en cada plato un trozo de carne y uno de cada verdura, con abundante caldo.[ Termina con {el cilantro}.]"
  tips: "Mantén un hervor suave para que el caldo quede claro."
pt:
  title: Cazuela chilena
  brown: "Doure {o beef} {no oil} por {time} em uma panela grande e junte {o onion+carrot+oregano}."
  simmer: "Acrescente {o water+salt}, deixe ferver e retire a espuma. Tampe e cozinhe em fogo baixo por {time}."
  veg: "Junte {o potato+pumpkin+corn} e cozinhe por {time}."
  finish: "Adicione {o rice+green} e cozinhe por mais {time}, até tudo ficar macio. Sirva em cada prato um pedaço de carne e um de cada legume, com bastante caldo.[ Finalize com {o cilantro}.]"
  tips: "Mantenha a fervura branda para o caldo ficar claro."
pt-PT:
  simmer: "Acrescente {o water+salt}, deixe ferver e retire a espuma. Tape e deixe cozer em lume brando durante {time}."
  veg: "Junte {o potato+pumpkin+corn} e deixe cozer durante {time}."
  finish: "Adicione {o rice+green} e deixe cozer durante mais {time}, até tudo ficar macio. Sirva em cada prato um pedaço de carne e um de cada legume, com bastante caldo.[ Termine com {o cilantro}.]"
fr:
  title: Cazuela chilienne
  aka: [pot-au-feu chilien]
  brown: "Dans une marmite, faites dorer {le beef} {time} dans {le oil}, puis ajoutez {le onion+carrot+oregano}."
  simmer: "Ajoutez {le water+salt}, portez à ébullition et écumez. Couvrez et laissez frémir {time}."
  veg: "Ajoutez {le potato+pumpkin+corn} et cuisez {time}."
  finish: "Ajoutez {le rice+green}, puis poursuivez la cuisson {time}, jusqu'à ce que tout soit tendre. Servez dans chaque assiette un morceau de viande et un morceau de chaque légume, avec beaucoup de bouillon.[ Parsemez {de cilantro}.]"
  tips: "Pour que le bouillon reste clair, laissez-le frémir sans bouillir."
de:
  title: Chilenische Cazuela
  brown: "{Den beef} in einem großen Topf {im oil} {time} anbraten, dann {den onion+carrot+oregano} zugeben."
  simmer: "Mit {dem water+salt} aufkochen und abschäumen. Zugedeckt {time} köcheln lassen."
  veg: "{Den potato+pumpkin+corn} {time} mitkochen."
  finish: "{Den rice+green} zufügen und alles in {time} weich garen. Fleisch und Gemüse gleichmäßig auf tiefe Teller verteilen und reichlich Sud darübergeben.[ Mit {dem cilantro} bestreuen.]"
  tips: "Nur leise köcheln lassen, dann bleibt die Suppe klar."
it:
  title: Cazuela cilena
  brown: "Rosolate {il beef} {nel oil} per {time} in una pentola capiente, poi unite {il onion+carrot+oregano}."
  simmer: "Aggiungete {il water+salt}, portate a bollore e schiumate. Coprite e fate sobbollire per {time}."
  veg: "Unite {il potato+pumpkin+corn} e cuocete per {time}."
  finish: "Aggiungete {il rice+green} e proseguite la cottura per {time}, finché tutto è tenero. Mettete in ogni piatto un pezzo di carne e un po' di ogni verdura, con abbondante brodo.[ Completate con {il cilantro}.]"
  tips: "Un bollore leggero mantiene limpido il brodo."
