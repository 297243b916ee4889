home: [DE, AT, FR]
family: dumpling
serves: 4
difficulty: medium
prep: 5
aka: [Dampfnudeln, Dampfnudel]
items:
  flour: 350 g, core
  milk: 200 ml, lukewarm
  yeast: 5 g, core
  sugar: 60 g
  butter: 80 g, softened
  salt: 0.5 tsp
  water: 150 ml
steps: { knead: 10, rise: 60, shape: 5 + 20, steam: 25-30 + 5 }
en:
  title: Dampfnudeln
  aka: [German steamed buns]
  knead: "Knead {the flour+milk+yeast+salt} with half of {the butter+sugar} for {time}, until smooth and elastic."
  shape: "Shape into smooth {5 cm} balls and leave under a cloth for {time2}."
  steam: "Bring {the water} to a simmer with the rest of {the butter+sugar} in a wide, heavy pan and place the balls in it. Cover tightly and cook over a low heat for {time}, until you hear the base crackle. Leave covered off the heat for {time2}."
  tips: "Do not lift the lid while the dumplings are cooking, or they will collapse."
  serve: "Crust side up, with warm {custard}."
es:
  title: Dampfnudeln
  aka: [bollos alemanes al vapor]
  knead: "Amasa {el flour+milk+yeast+salt} con la mitad {del butter+sugar} {time}, hasta obtener una masa lisa y elástica."
  shape: "Forma bolas lisas de {5 cm} y déjalas reposar {time2} cubiertas con un paño."
  steam: "Hierve {el water} con el resto {del butter+sugar} en una olla ancha de fondo grueso y coloca dentro las bolas. Tapa bien y cocina {time} a fuego suave, hasta que oigas chisporrotear el fondo. Deja reposar {time2} fuera del fuego, sin destapar."
  tips: "No levantes la tapa durante la cocción, o las bolas se bajarán."
  serve: "Con la costra hacia arriba, acompañados de {custard}."
pt:
  title: Dampfnudeln
  aka: [pãezinhos alemães no vapor]
  knead: "Sove {o flour+milk+yeast+salt} com metade {do butter+sugar} por {time}, até a massa ficar lisa e elástica."
  shape: "Modele bolas lisas de {5 cm}, cubra-as com um pano e deixe crescer por {time2}."
  steam: "Em uma panela larga de fundo grosso, ferva {o water} com o restante {do butter+sugar} e arrume nela as bolas. Tampe bem e cozinhe em fogo baixo por {time}, até ouvir estalos no fundo da panela. Deixe descansar por {time2} fora do fogo, sem destampar."
  tips: "Não levante a tampa durante o cozimento, senão os pãezinhos murcham."
  serve: "Com a crosta virada para cima, acompanhados de {custard}."
pt-PT:
  steam: "Num tacho largo de fundo grosso, ferva {o water} com o resto {do butter+sugar} e disponha lá dentro as bolas. Tape bem e deixe cozer em lume brando durante {time}, até ouvir estalidos no fundo do tacho. Deixe repousar durante {time2} fora do lume, sem destapar."
  tips: "Não levante a tampa durante a cozedura, senão os pãezinhos abatem."
fr:
  title: Dampfnudeln
  aka: [dampfnudle]
  knead: "Pétrissez {le flour+milk+yeast+salt} {time} avec la moitié {du butter+sugar}, jusqu'à obtenir une pâte lisse et élastique."
  shape: "Formez des boules lisses de {5 cm} et laissez gonfler {time2} sous un torchon."
  steam: "Faites frémir {le water} avec le reste {du butter+sugar} dans une large cocotte et rangez-y les boules. Couvrez bien et cuisez {time} à feu doux, jusqu'à ce que le fond grésille. Attendez {time2} hors du feu, sans ouvrir."
  tips: "Ne soulevez pas le couvercle pendant la cuisson : les boules retomberaient."
  serve: "Croûte vers le haut, avec {du custard}."
de:
  title: Dampfnudeln
  aka: [Hefeklöße, bayerische Dampfnudeln, Dampfnudeln mit Vanillesoße]
  knead: "{Den flour+milk+yeast+salt} mit der Hälfte von {butter+sugar} {time} zu einem glatten, elastischen Teig kneten."
  shape: "Glatte Kugeln von {5 cm} formen und unter einem Tuch {time2} gehen lassen."
  steam: "{Den water} mit dem Rest von {butter+sugar} in einem weiten, schweren Topf aufkochen und die Kugeln hineinsetzen. Dicht verschlossen bei kleiner Hitze {time} garen, bis es am Boden knistert. Neben dem Herd {time2} zugedeckt ruhen lassen."
  tips: "Den Deckel beim Garen nicht anheben, sonst fallen die Dampfnudeln zusammen."
  serve: "Mit der Kruste nach oben, dazu {custard}."
it:
  title: Dampfnudeln
  aka: [panini dolci al vapore bavaresi]
  knead: "Impastate {il flour+milk+yeast+salt} con metà {del butter+sugar} per {time}, finché l'impasto è liscio ed elastico."
  shape: "Formate palline lisce di {5 cm} e fatele gonfiare {time2} sotto un telo."
  steam: "Portate a leggero bollore {il water} con il resto {del butter+sugar} in un tegame largo dal fondo spesso e sistematevi le palline. Coprite bene e cuocete {time} a fuoco dolce, finché il fondo sfrigola. Aspettate {time2} a fuoco spento, senza aprire."
  tips: "Non sollevate il coperchio durante la cottura, altrimenti i Dampfnudeln si sgonfiano."
  serve: "Con la crosticina rivolta verso l'alto, accompagnati da {custard}."
