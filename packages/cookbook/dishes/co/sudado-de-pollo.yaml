home: [CO]
family: stew
serves: 4
prep: 15
aka: [sudado de pollo, pollo sudado]
items:
  chicken: chicken-pieces 1 kg, core, skinless
  potato: 600 g, core, peeled-halved
  cassava: 300 g, optional, peeled-chunks
  tomato: 3, core, chopped
  onion: 1, chopped
  garlic: 3 clove, minor, crushed
  cumin: 1 tsp, minor
  annatto: ground-annatto or turmeric 0.5 tsp, optional
  cilantro: 5 sprig, optional, chopped
  oil: 2 tbsp
  water: 450 ml
  salt: 1.5 tsp
steps: { base: 10, turn: 5, simmer: 35 }
en:
  title: Sudado de pollo
  aka: [Colombian chicken stew]
  base: "Cook {the onion+garlic+tomato+cumin+annatto} in {the oil} over a medium heat for {time}, until saucy."
  turn: "Add {the chicken+salt} and turn in the sauce for {time}."
  simmer: "Tuck in {the potato+cassava} and pour in {the water}. Cover and simmer for {time}, until the meat is cooked through and everything is tender.[ Finish with {the cilantro}.]"
  serve: "With {rice} and {avocado.sg}."
es:
  title: Sudado de pollo
  base: "Sofríe {el onion+garlic+tomato+cumin+annatto} en {el oil} {time} a fuego medio, hasta obtener un sofrito espeso."
  turn: "Agrega {el chicken+salt} y cocina {time}, dando vueltas a la carne para que se impregne del sofrito."
  simmer: "Reparte encima {el potato+cassava} y vierte {el water}. Tapa y cocina {time} a fuego bajo, hasta que la carne esté bien cocida y las verduras, tiernas.[ Termina con {el cilantro}.]"
  serve: "Con {rice} y {avocado.sg}."
pt:
  title: Sudado de pollo
  aka: [frango ensopado colombiano]
  base: "Refogue {o onion+garlic+tomato+cumin+annatto} {no oil} em fogo médio por {time}, até formar um molho."
  turn: "Junte {o chicken+salt} e refogue por {time}, virando os pedaços no molho."
  simmer: "Acrescente {o potato+cassava} e despeje {o water}. Tampe e cozinhe em fogo baixo por {time}, até a carne ficar bem cozida e os legumes, macios.[ Finalize com {o cilantro}.]"
  serve: "Com {rice} e {avocado.sg}."
fr:
  title: Sudado de pollo
  aka: [ragoût de poulet colombien]
  base: "Faites compoter {le onion+garlic+tomato+cumin+annatto} dans {le oil} {time} à feu moyen."
  turn: "Ajoutez {le chicken+salt}, puis remuez pendant {time} pour bien enrober la viande de sauce."
  simmer: "Ajoutez {le potato+cassava+water}. Couvrez et laissez mijoter {time}, jusqu'à ce que la viande soit cuite à cœur et que les légumes soient tendres.[ Parsemez {de cilantro}.]"
  serve: "Avec {du rice} et {du avocado.sg}."
de:
  title: Sudado de pollo
  base: "{Den onion+garlic+tomato+cumin+annatto} {im oil} bei mittlerer Hitze {time} zu einer Sauce schmoren."
  turn: "{Den chicken+salt} zugeben und {time} darin wenden."
  simmer: "{Den potato+cassava+water} zufügen. Zugedeckt {time} köcheln lassen, bis das Fleisch durchgegart und das Gemüse weich ist.[ Mit {dem cilantro} bestreuen.]"
  serve: "Mit {rice} und {avocado.sg}."
it:
  title: Sudado de pollo
  base: "Stufate {il onion+garlic+tomato+cumin+annatto} {nel oil} per {time} a fuoco medio."
  turn: "Unite {il chicken+salt} e fate insaporire {time}."
  simmer: "Aggiungete {il potato+cassava+water}. Coprite e cuocete {time} a fuoco basso, finché la carne è ben cotta e tutto è tenero.[ Completate con {il cilantro}.]"
  serve: "Con {rice} e {avocado.sg}."
