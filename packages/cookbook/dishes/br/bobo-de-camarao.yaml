home: [BR]
family: seafood
serves: 4
prep: 15
aka: [bobó de camarão, bobó]
items:
  main: shrimp 600 g, core, peeled
  cassava: 600 g, core, peeled-chunks
  coconut: coconut-milk 400 ml, core
  onion: 1, chopped
  garlic: 3 clove, minor, chopped-fine
  pepper: red-pepper 1, optional, diced
  tomato: 2, chopped
  oil: palm-oil or olive-oil 3 tbsp
  cilantro: 1 handful, optional, chopped
  salt: 1 tsp
steps: { boil-until-tender: "30, of cassava", blend: 4, sear: 3 + 7, finish: 6 }
en:
  title: Bobó de camarão
  aka: [Brazilian shrimp and cassava stew, shrimp bobó]
  blend: "Remove and discard the woody cores from {the cassava}, then blend the flesh with {the coconut} and enough hot water to make a thick purée."
  sear: "Sear {the main} in {the oil} over a high heat for {time}, then transfer to a plate. Add {the onion+garlic+pepper+tomato} to the pan and cook for {time2}, until very soft."
  finish: "Add the purée and {the salt} and stir until bubbling. Return {the main} to the pan and simmer gently until cooked through.[ Finish with {the cilantro}.]"
  tips: "It thickens as it stands, so loosen it with hot water."
  serve: "With {rice}."
es:
  title: Bobó de camarão
  aka: [bobó de camarón, bobó de gambas]
  blend: "Quita la fibra central {del cassava} y {cassava=tritúralo} con {el coconut} y un vaso de agua caliente hasta obtener un puré fino."
  sear: "Saltea {el main} en {el oil} {time} a fuego fuerte y {main=resérvalo}. En la misma olla, sofríe {el onion+garlic+pepper+tomato} {time2}."
  finish: "Añade el puré y {el salt} y remueve hasta que hierva. Incorpora {el main} y termina la cocción a fuego suave.[ Añade {el cilantro}.]"
  tips: "El bobó espesa al reposar; si hace falta, aligéralo con agua caliente."
  serve: "Con {rice}."
pt:
  title: Bobó de camarão
  aka: [bobó baiano]
  blend: "Retire o fio central {do cassava} e triture com {o coconut} e um copo de água quente até obter um creme grosso."
  sear: "Sele {o main} {no oil} em fogo alto por {time} e reserve. Na mesma panela, refogue {o onion+garlic+pepper+tomato} por {time2}, até os legumes se desfazerem."
  finish: "Junte o creme e {o salt} e mexa até ferver. Ponha {o main} de novo na panela e termine de cozinhar em fogo baixo.[ Finalize com {o cilantro}.]"
  tips: "O bobó engrossa ao descansar: acerte o ponto com água quente."
  serve: "Com {rice}."
pt-PT:
  blend: "Retire o fio central {do cassava} e {cassava=triture-o} com {o coconut} e um copo de água quente até obter um creme espesso."
  sear: "Sele {o main} {no oil} em lume forte durante {time} e {main=reserve-o}. No mesmo tacho, refogue {o onion+garlic+pepper+tomato} durante {time2}, até os legumes se desfazerem."
  finish: "Junte o creme e {o salt} e mexa até ferver. Volte a pôr {o main} no tacho e deixe acabar de cozinhar em lume brando.[ Polvilhe com {o cilantro}.]"
  tips: "O bobó engrossa ao repousar: retifique a consistência com água quente."
fr:
  title: Bobó de crevettes
  aka: [crevettes au manioc]
  blend: "Ôtez la fibre centrale {du cassava}, puis mixez la chair avec {le coconut} et un verre d'eau chaude pour obtenir une purée lisse."
  sear: "Saisissez {le main} {time} dans {le oil} à feu vif et réservez. Faites compoter {le onion+garlic+pepper+tomato} {time2}."
  finish: "Ajoutez la purée et {le salt} et remuez jusqu'à ébullition. Remettez {le main} et terminez la cuisson à feu doux.[ Parsemez {de cilantro}.]"
  tips: "Le bobó épaissit en reposant : détendez-le avec un peu d'eau chaude."
  serve: "Avec {du rice}."
de:
  title: Bobó de camarão
  aka: [brasilianischer Garneleneintopf]
  blend: "{Den cassava} vom holzigen Kern befreien und mit {dem coconut} und einem Glas heißem Wasser zu einem dicken Püree mixen."
  sear: "{Den main} {im oil} {time} scharf anbraten und herausnehmen. {Den onion+garlic+pepper+tomato} im Bratfett {time2} weich schmoren."
  finish: "Das Püree und {den salt} zugeben und unter Rühren aufkochen. {Den main} darin sanft gar ziehen lassen.[ Mit {dem cilantro} bestreuen.]"
  tips: "Der Eintopf dickt nach und lässt sich mit heißem Wasser verdünnen."
  serve: "Mit {rice}."
it:
  title: Bobó di gamberi
  blend: "Togliete la fibra centrale {al cassava} e {cassava=frullatelo} con {il coconut} e un bicchiere d'acqua calda fino a ottenere una crema densa."
  sear: "Scottate {il main} {nel oil} per {time} a fuoco vivo e {main=tenetelo} da parte. Stufate {il onion+garlic+pepper+tomato} per {time2}."
  finish: "Unite la crema e {il salt} e mescolate fino al bollore. Rimettete {il main} e finite la cottura a fuoco basso.[ Completate con {il cilantro}.]"
  tips: "Riposando, il bobó si addensa: allungatelo con un po' di acqua calda."
  serve: "Con {rice}."
variants:
  vegan:
    aka: [bobó de cogumelos, bobó vegano]
    items:
      main: oyster-mushroom or mushroom 500 g, core, torn
    en:
      title: Mushroom bobó
    es:
      title: "Bobó de {main}"
    pt:
      title: Bobó de cogumelos
    fr:
      title: Bobó aux champignons
    de:
      title: Bobó mit Pilzen
    it:
      title: Bobó ai funghi
