home: [FR]
family: mash
serves: 4
prep: 10
aka: [aligot]
items:
  potato: 1 kg, core, peeled-chunks, keep
  cheese: tomme or cantal or mozzarella 400 g, core, sliced-thin, keep
  cream: creme-fraiche or cream 200 g
  butter: 40 g
  garlic: 1 clove, minor, grated
  salt: to-taste
steps: { boil-until-tender: "20, of potato", mash: 4, stretch: 6 }
en:
  title: "Aligot"
  mash: "Pass {the potato} through a ricer into the pan. Beat in {the butter+cream+garlic} and season with {salt}."
  stretch: "Over a low heat, add {the cheese} by the handful. Beat and lift with a wooden spoon for {time}, until the mash stretches in long ribbons."
  tips: "Tome fraîche is traditional. Otherwise, use the youngest cheese you can find, and stop as soon as the mash stretches."
es:
  title: "Aligot"
  mash: "Pasa {el potato} por el pasapurés sobre la olla. Incorpora {el butter+cream+garlic} y sazona con {salt}."
  stretch: "Con la olla a fuego suave, añade {el cheese} a puñados. Bate el puré con una cuchara de madera durante {time}, levantándolo una y otra vez, hasta que forme hilos largos."
  tips: "Lo tradicional es la tome fraîche. Si no la encuentras, usa un queso muy tierno, y retira el puré del fuego en cuanto forme hilos."
pt:
  title: "Aligot"
  mash: "Passe {o potato} pelo espremedor sobre a panela. Misture {o butter+cream+garlic} e tempere com {salt}."
  stretch: "Em fogo baixo, junte {o cheese} aos punhados. Bata o purê com uma colher de pau por {time}, puxando-o para cima, até formar fios longos."
  tips: "A receita tradicional leva tome fraîche. Na falta dela, use um queijo pouco curado e pare de bater assim que o purê formar fios."
pt-PT:
  mash: "Passe {o potato} pelo passe-vite, para dentro do tacho. Misture {o butter+cream+garlic} e tempere com {salt}."
fr:
  title: "Aligot"
  aka: [aligot de l'Aubrac]
  mash: "Passez {le potato} au presse-purée dans la casserole. Incorporez {le butter+cream+garlic} et assaisonnez {de salt}."
  stretch: "À feu doux, ajoutez {le cheese} par poignées. Travaillez la purée {time} en la soulevant à la spatule, jusqu'à ce qu'elle file en un long ruban."
  tips: "Choisissez de la tome fraîche et arrêtez la cuisson dès que l'aligot file, sinon le ruban se casse."
de:
  title: "Aligot"
  mash: "{Den potato} durch die Presse in den Topf drücken. {Den butter+cream+garlic} einrühren und mit {salt} würzen."
  stretch: "Bei milder Hitze {den cheese} nach und nach zugeben. Das Püree mit dem Holzlöffel {time} schlagen und hochziehen, bis lange Fäden entstehen."
  tips: "Ins Original gehört Tome fraîche. Ersatzweise möglichst jungen Käse nehmen und nicht mehr weiterrühren, sobald das Püree Fäden zieht."
it:
  title: "Aligot"
  mash: "Passate {il potato} allo schiacciapatate nella pentola. Incorporate {il butter+cream+garlic} e regolate di {salt}."
  stretch: "A fuoco dolce unite {il cheese} a manciate. Lavorate per {time} con un cucchiaio di legno, sollevando il composto, finché fila in lunghi nastri."
  tips: "La ricetta tradizionale vuole la tome fraîche. In mancanza, usate un formaggio giovanissimo e smettete di mescolare appena l'aligot fila."
