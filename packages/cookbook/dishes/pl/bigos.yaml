home: [PL, LT]
family: stew
serves: 6
prep: 15
aka: [bigos]
items:
  kraut: sauerkraut 700 g, core, drained
  cabbage: 500 g, shredded
  pork: pork-shoulder 500 g, cubed
  sausage: smoked-sausage 350 g, core, sliced
  onion: 2, chopped
  porcini: dried-porcini 20 g, optional, rinsed
  prune: 80 g, optional, halved
  paste: tomato-paste 2 tbsp, minor
  bay: bay-leaf 3, minor
  fat: lard or oil 2 tbsp, minor
  water: 700 ml
  salt: to-taste
  pepper: to-taste
steps: { boil: 30, brown: "10 + 6, during", stew: 90, finish: 15 }
en:
  title: Bigos
  aka: [Polish hunter's stew]
  boil: "Simmer {the kraut+cabbage+porcini+bay} in {the water} in a large covered pot for {time}."
  brown: "Meanwhile, brown {the pork} in {the fat} in a frying pan for {time}. Add {the sausage+onion} and fry for {time2}."
  stew: "Tip the contents of the pan into the pot[, add {the prune}] and stew gently for {time}, stirring often, until the meat is cooked through and very tender."
  finish: "Stir in {the paste}, cook uncovered for {time} until thick, and season with {salt+pepper}."
  tips: "Make the stew a day ahead, as it darkens and mellows overnight."
es:
  title: Bigos
  aka: [guiso polaco del cazador]
  boil: "Cuece {el kraut+cabbage+porcini+bay} con {el water} {time} en una olla tapada."
  brown: "Mientras, dora {el pork} en {el fat} {time}. Añade {el sausage+onion} y sofríe {time2}."
  stew: "Pasa este sofrito a la olla[, añade {el prune}] y guisa {time} a fuego suave, removiendo de vez en cuando, hasta que la carne esté bien hecha y muy tierna."
  finish: "Agrega {el paste}, deja espesar {time} sin tapar y sazona con {salt+pepper}."
  tips: "Hazlo la víspera: gana color y suavidad."
pt:
  title: Bigos
  aka: [ensopado polonês do caçador]
  boil: "Cozinhe {o kraut+cabbage+porcini+bay} {no water} por {time}, em uma panela tampada."
  brown: "Enquanto isso, doure {o pork} {no fat} por {time}. Junte {o sausage+onion} e frite por {time2}."
  stew: "Passe tudo para a panela {do kraut}[, junte {o prune}] e cozinhe por {time} em fogo baixo, mexendo de vez em quando, até a carne ficar macia e bem cozida."
  finish: "Misture {o paste}, apure sem tampa por {time} e tempere com {salt+pepper}."
  tips: "Faça o bigos na véspera: fica mais escuro e suave."
pt-PT:
  boil: "Coza {o kraut+cabbage+porcini+bay} {no water} durante {time}, numa panela tapada."
fr:
  title: Bigos
  aka: [choucroute polonaise]
  boil: "Faites mijoter {le kraut+cabbage+porcini+bay} {time} à couvert dans {le water}."
  brown: "Pendant ce temps, faites dorer {le pork} {time} dans {le fat}. Ajoutez {le sausage+onion} et poursuivez la cuisson {time2}."
  stew: "Versez le contenu de la poêle dans la marmite[, ajoutez {le prune}] et laissez mijoter {time} en remuant de temps en temps, jusqu'à ce que la viande soit cuite à cœur et fondante."
  finish: "Ajoutez {le paste}, faites réduire {time} à découvert et assaisonnez avec {le salt+pepper}."
  tips: "Préparez le bigos la veille : sa couleur fonce et son goût s'adoucit."
de:
  title: Bigos
  aka: [polnischer Krauteintopf]
  boil: "{Den kraut+cabbage+porcini+bay} mit {dem water} zugedeckt {time} köcheln lassen."
  brown: "Inzwischen {den pork} in einer Pfanne {im fat} {time} anbraten. {Den sausage+onion} {time2} mitbraten."
  stew: "Den Pfanneninhalt[ und {den prune}] in den Topf geben und alles {time} sanft schmoren, bis das Fleisch durchgegart und sehr weich ist. Öfter umrühren."
  finish: "{Den paste} einrühren, offen {time} einkochen und mit {salt+pepper} abschmecken."
  tips: "Am Vortag kochen, dann wird der Eintopf dunkler und milder."
it:
  title: Bigos
  aka: [stufato polacco del cacciatore]
  boil: "Fate sobbollire {il kraut+cabbage+porcini+bay} {nel water} per {time}, con il coperchio."
  brown: "Intanto rosolate {il pork} {nel fat} per {time}. Unite {il sausage+onion} e cuocete per altri {time2}."
  stew: "Trasferite il tutto nella pentola {del kraut}[, unite {il prune}] e fate stufare per {time}, mescolando ogni tanto, finché la carne è ben cotta e tenerissima."
  finish: "Aggiungete {il paste}, fate restringere {time} senza coperchio e regolate di {salt+pepper}."
  tips: "Preparatelo il giorno prima: diventa più scuro e dolce."
