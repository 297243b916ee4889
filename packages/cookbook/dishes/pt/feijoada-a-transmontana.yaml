home: [PT]
family: beans
classic: true
serves: 6
least: 4
prep: 15
aka: [feijoada, feijoada à transmontana, feijoada à portuguesa]
items:
  beans: kidney-bean or white-bean 950 g, core, drained
  pork: pork-rib or pork-belly 800 g, core, chunks
  chorizo: portuguese-chorizo or chorizo 200 g
  blood: black-pudding 150 g, optional
  cabbage: savoy-cabbage or cabbage 500 g, chopped-rough
  carrot: 2, optional, rounds
  onion: 1, chopped
  garlic: 3 clove, minor, chopped-fine
  tomato: passata 150 ml, minor
  bay: bay-leaf 2, optional
  cumin: 0.5 tsp, optional
  oil: olive-oil 3 tbsp
  water: 900 ml
  salt: to-taste
steps: { brown: 10 + 5, simmer: 55, greens: 15, finish: 15 }
en:
  title: Portuguese feijoada
  aka: [Portuguese pork and bean stew]
  brown: "Brown {the pork} in {the oil} in a large pot for {time}. Add {the onion+garlic+bay} and soften for {time2}."
  simmer: "Add {the tomato+water+chorizo}, cover and simmer for {time}, until the meat is tender."
  greens: "Add {the cabbage+carrot+blood} and cook for {time}. Lift out and slice {the chorizo+blood}."
  finish: "Stir in {the beans+cumin} and simmer uncovered for {time}, until the broth thickens. Season with {salt} and lay the slices on top."
  tips: "It is better reheated the next day."
  serve: "With {rice}."
es:
  title: Feijoada portuguesa
  brown: "Dora {el pork} en {el oil} {time}, en una olla grande. Añade {el onion+garlic+bay} y sofríe {time2}."
  simmer: "Agrega {el tomato+water+chorizo}, tapa y cuece {time} a fuego suave, hasta que la carne esté tierna."
  greens: "Añade {el cabbage+carrot+blood} y cuece {time}. Saca {el chorizo+blood} y córtalos en rodajas."
  finish: "Incorpora {el beans+cumin} y cuece {time} sin tapar, hasta que el caldo espese. Ajusta de {salt} y pon las rodajas encima."
  tips: "La feijoada está aún mejor recalentada al día siguiente."
  serve: "Con {rice}."
pt:
  title: Feijoada à transmontana
  aka: [feijoada portuguesa, feijoada transmontana]
  brown: "Doure {o pork} {no oil} por {time}, em uma panela grande. Junte {o onion+garlic+bay} e refogue por {time2}."
  simmer: "Adicione {o tomato+water+chorizo}, tampe e cozinhe em fogo baixo por {time}, até a carne ficar tenra."
  greens: "Junte {o cabbage+carrot+blood} e cozinhe por {time}. Retire {o chorizo+blood} e corte em rodelas."
  finish: "Junte {o beans+cumin} e deixe apurar sem tampa por {time}, até o caldo engrossar. Acerte {o salt} e disponha as rodelas de embutidos por cima."
  tips: "A feijoada fica ainda melhor reaquecida no dia seguinte."
  serve: "Com {rice}."
pt-PT:
  greens: "Junte {o cabbage+carrot+blood} e deixe cozer durante {time}. Retire {o chorizo+blood} e corte em rodelas."
  finish: "Junte {o beans+cumin} e deixe apurar sem tampa durante {time}, até o caldo engrossar. Retifique {o salt} e disponha as rodelas de enchidos por cima."
fr:
  title: Feijoada portugaise
  aka: [cassoulet portugais]
  brown: "Faites dorer {le pork} {time} dans {le oil}, dans un faitout. Ajoutez {le onion+garlic+bay} et laissez fondre {time2}."
  simmer: "Ajoutez {le tomato+water+chorizo}, couvrez et laissez mijoter {time}, jusqu'à ce que la viande soit tendre."
  greens: "Ajoutez {le cabbage+carrot+blood} et laissez cuire {time}. Retirez {le chorizo+blood} pour en faire des rondelles."
  finish: "Incorporez {le beans+cumin} et laissez épaissir {time} à découvert. Rectifiez l'assaisonnement en {salt} et disposez les rondelles dessus."
  tips: "La feijoada est meilleure réchauffée le lendemain."
  serve: "Avec {du rice}."
de:
  title: Portugiesische Feijoada
  aka: [portugiesischer Bohneneintopf]
  brown: "{Den pork} in einem großen Topf {im oil} {time} anbraten. {Den onion+garlic+bay} {time2} mitdünsten."
  simmer: "{Den tomato+water+chorizo} zugeben und zugedeckt {time} köcheln lassen, bis das Fleisch weich ist."
  greens: "{Den cabbage+carrot+blood} {time} mitgaren. {Den chorizo+blood} herausnehmen und in Scheiben schneiden."
  finish: "{Den beans+cumin} einrühren und offen {time} sämig kochen. Mit {salt} abschmecken und die Wurstscheiben darauflegen."
  tips: "Aufgewärmt schmeckt die Feijoada am nächsten Tag noch besser."
  serve: "Mit {rice}."
it:
  title: Feijoada portoghese
  brown: "Rosolate {il pork} {nel oil} per {time}, in una pentola capiente. Unite {il onion+garlic+bay} e fate appassire {time2}."
  simmer: "Aggiungete {il tomato+water+chorizo}, coprite e fate sobbollire {time}, finché la carne è tenera."
  greens: "Unite {il cabbage+carrot+blood} e cuocete {time}. Prelevate e affettate {il chorizo+blood}."
  finish: "Incorporate {il beans+cumin} e fate addensare per {time} senza coperchio. Regolate di {salt} e disponete sopra i salumi affettati."
  tips: "Riscaldata il giorno dopo è più buona."
  serve: "Con {rice}."
variants:
  vegan:
    drop: [blood]
    least: 1
    aka: [feijoada de cogumelos, feijoada vegetariana, feijoada de legumes]
    items:
      pork: mushroom 600 g, core, quartered
      chorizo: smoked-paprika 2 tsp, minor
      water: 600 ml
    steps: { brown: 8 + 5, greens: 15, finish: 12 }
    en:
      title: Portuguese mushroom feijoada
      greens: "Add {the chorizo+tomato+cabbage+carrot+water}, cover and simmer for {time}, until tender."
      finish: "Stir in {the beans+cumin} and simmer uncovered for {time}, until thick. Season with {salt}."
    es:
      title: "Feijoada portuguesa de {pork}"
      greens: "Añade {el chorizo+tomato+cabbage+carrot+water}, tapa y cuece {time}."
      finish: "Incorpora {el beans+cumin} y cuece {time} sin tapar, hasta que el caldo espese. Ajusta de {salt}."
    pt:
      title: Feijoada de cogumelos
      greens: "Junte {o chorizo+tomato+cabbage+carrot+water}, tampe e cozinhe por {time}."
      finish: "Junte {o beans+cumin} e deixe apurar sem tampa por {time}. Acerte {o salt}."
    pt-PT:
      greens: "Junte {o chorizo+tomato+cabbage+carrot+water}, tape e deixe cozer durante {time}."
      finish: "Junte {o beans+cumin} e deixe apurar sem tampa durante {time}. Retifique {o salt}."
    fr:
      title: Feijoada portugaise aux champignons
      greens: "Ajoutez {le chorizo+tomato+cabbage+carrot+water}, couvrez et laissez mijoter {time}."
      finish: "Incorporez {le beans+cumin} et laissez épaissir {time} à découvert. Rectifiez l'assaisonnement en {salt}."
    de:
      title: Portugiesische Feijoada mit Pilzen
      greens: "{Den chorizo+tomato+cabbage+carrot+water} zugeben und zugedeckt {time} köcheln lassen."
      finish: "{Den beans+cumin} einrühren, offen {time} sämig kochen und mit {salt} abschmecken."
    it:
      title: Feijoada portoghese ai funghi
      greens: "Unite {il chorizo+tomato+cabbage+carrot+water}, coprite e cuocete {time}."
      finish: "Incorporate {il beans+cumin} e fate addensare {time} senza coperchio. Regolate di {salt}."
