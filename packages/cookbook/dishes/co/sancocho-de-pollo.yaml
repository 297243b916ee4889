home: [CO, VE, PA, EC]
family: soup
classic: true
serves: 6
prep: 20
aka: [sancocho, sancocho de pollo, sancocho de gallina, sancocho colombiano]
items:
  chicken: chicken-pieces 1.3 kg, core
  plantain: green-plantain 2, core, peeled-chunks
  cassava: 500 g, core, peeled-chunks
  potato: 500 g, peeled-halved
  corn: corn-cob 3, halved
  scallion: spring-onion 4, chopped
  garlic: 3 clove, minor, crushed
  cumin: 1 tsp, minor
  annatto: ground-annatto 1 tsp, optional
  cilantro: or culantro 0.5 bunch, minor, chopped
  water: 3 l
  salt: 3 tsp
steps: { broth: 10 + 25, roots: 30, finish: 5 }
en:
  title: Colombian sancocho
  broth: "Bring {the water} to the boil with {the chicken+scallion+garlic+cumin+annatto+salt} and skim. Add {the plantain+corn} and simmer for {time2}."
  roots: "Add {the cassava+potato} and simmer half covered for {time}, until the meat is cooked through and the roots are soft and starting to thicken the broth."
  finish: "Stir in {the cilantro}, cover and leave off the heat for {time}."
  tips: "Cut the woody core out of the {cassava} before it goes in."
  serve: "With {rice} and {avocado.sg}."
es:
  title: Sancocho de pollo
  aka: [sancocho valluno]
  broth: "Pon a hervir {el water} con {el chicken+scallion+garlic+cumin+annatto+salt} y retira la espuma. Agrega {el plantain+corn} y cocina {time2} a fuego medio."
  roots: "Añade {el cassava+potato} y cocina {time} con la olla medio tapada, hasta que la carne esté bien cocida, las verduras estén tiernas y el caldo tome cuerpo."
  finish: "Agrega {el cilantro}, tapa y deja reposar {time} fuera del fuego."
  tips: "Quita la fibra dura del centro {del cassava} antes de {cassava=cocinarlo}."
  serve: "Con {rice} y {avocado.sg}."
pt:
  title: Sancocho colombiano
  broth: "Ferva {o water} com {o chicken+scallion+garlic+cumin+annatto+salt} e retire a espuma. Junte {o plantain+corn} e cozinhe por {time2}."
  roots: "Acrescente {o cassava+potato} e cozinhe por {time}, com a tampa entreaberta, até a carne ficar bem cozida, os legumes amolecerem e o caldo encorpar."
  finish: "Junte {o cilantro}, tampe e espere {time} fora do fogo."
  tips: "Retire a fibra dura do centro {do cassava} antes de cozinhar."
  serve: "Com {rice} e {avocado.sg}."
pt-PT:
  broth: "Ferva {o water} com {o chicken+scallion+garlic+cumin+annatto+salt} e retire a espuma. Junte {o plantain+corn} e deixe cozer durante {time2}."
  roots: "Acrescente {o cassava+potato} e deixe cozer durante {time}, com a tampa entreaberta, até a carne ficar bem cozida, os legumes amolecerem e o caldo engrossar."
  tips: "Retire a fibra dura do centro {do cassava} antes de {cassava|o|a|os|as} cozer."
fr:
  title: Sancocho colombien
  broth: "Portez {le water} à ébullition avec {le chicken+scallion+garlic+cumin+annatto+salt}, puis écumez. Ajoutez {le plantain+corn} et laissez frémir {time2}."
  roots: "Ajoutez {le cassava+potato}, puis poursuivez la cuisson {time} en couvrant à demi, jusqu'à ce que la viande soit cuite à cœur et que les légumes soient fondants."
  finish: "Ajoutez {le cilantro}, couvrez et laissez reposer {time} hors du feu."
  tips: "Ôtez la fibre centrale {du cassava} avant cuisson."
  serve: "Avec {du rice} et {du avocado.sg}."
de:
  title: Kolumbianischer Sancocho
  broth: "{Den water} mit {dem chicken+scallion+garlic+cumin+annatto+salt} aufkochen und abschäumen. {Den plantain+corn} zugeben und {time2} köcheln lassen."
  roots: "{Den cassava+potato} halb zugedeckt {time} mitkochen, bis das Fleisch durchgegart und das Gemüse weich ist."
  finish: "{Den cilantro} einrühren und die Suppe zugedeckt auf der ausgeschalteten Herdplatte {time} ziehen lassen."
  tips: "Den holzigen Strang vorher aus {dem cassava} schneiden."
  serve: "Mit {rice} und {avocado.sg}."
it:
  title: Sancocho colombiano
  broth: "Portate a bollore {il water} con {il chicken+scallion+garlic+cumin+annatto+salt} e schiumate. Unite {il plantain+corn} e fate sobbollire {time2}."
  roots: "Aggiungete {il cassava+potato} e cuocete {time} con il coperchio socchiuso, finché la carne è ben cotta e i tuberi sono morbidi."
  finish: "Unite {il cilantro}, coprite e fate riposare {time} a fuoco spento."
  tips: "Prima di cuocere {il cassava}, eliminate il filamento legnoso centrale."
  serve: "Con {rice} e {avocado.sg}."
