home: [IN, PK, BD]
family: curry
serves: 4
prep: 8
aka: [baingan bharta, baingan ka bharta]
items:
  eggplant: 800 g, core, whole
  onion: 2, chopped-fine
  tomato: 3, core, chopped
  garlic: 4 clove, minor, chopped-fine
  hot: green-chilli or chilli 1, optional, chopped-fine
  cumin: cumin-seed 1 tsp, minor
  masala: garam-masala 1 tsp, optional
  oil: 3 tbsp
  salt: 1 tsp
steps: { char: 20 + 8, fry: 6 + 6, finish: 8 }
en:
  title: Baingan bharta
  aka: [aubergine curry, eggplant curry]
  char: "Prick {the eggplant} and char over a flame or under a hot grill for {time}, turning, until black and collapsed. Cool a little, peel and chop the flesh."
  fry: "Fry {the cumin+onion+garlic+hot} in {the oil} for {time}. Add {the tomato+salt} and cook for {time2}, until pulpy."
  finish: "Add the chopped {eggplant.sg}[ and {the masala}] and fry for {time}, mashing as you stir."
  tips: "The blacker the skin, the smokier the dish."
es:
  title: Baingan bharta
  aka: [curry de berenjena]
  char: "Pincha {el eggplant} y {eggplant=ásalo} {time} sobre la llama o bajo el grill, {eggplant=dándole/dándoles} vueltas, hasta que la piel esté negra. Deja que se {eggplant=entibie/entibien}, {eggplant=pélalo} y pica la pulpa."
  fry: "Sofríe {el cumin+onion+garlic+hot} en {el oil} {time}. Añade {el tomato+salt} y cocina {time2}."
  finish: "Agrega la pulpa[ y {el masala}] y cocina {time}, removiendo y aplastando la mezcla con la cuchara."
  tips: "Cuanto más se queme la piel, más intenso será el sabor ahumado."
pt:
  title: Baingan bharta
  aka: [curry de berinjela]
  char: "Fure {o eggplant} e {eggplant=toste-o} na chama ou no grill por {time}, virando de vez em quando, até a casca ficar preta. Deixe amornar, descasque e pique a polpa."
  fry: "Refogue {o cumin+onion+garlic+hot} {no oil} por {time}. Junte {o tomato+salt} e cozinhe por {time2}."
  finish: "Acrescente a polpa {do eggplant}[ e {o masala}] e refogue por {time}, amassando enquanto mexe."
  tips: "Quanto mais preta a casca, mais intenso o sabor de brasa."
pt-PT:
  char: "Pique {o eggplant} com um garfo e {eggplant=toste-o} na chama ou no grelhador durante {time}, {eggplant=virando-o} de vez em quando, até a casca ficar preta. {eggplant=Deixe-o} amornar, retire a casca e pique a polpa."
  finish: "Acrescente a polpa {do eggplant}[ e {o masala}] e refogue durante {time}, esmagando-a enquanto mexe."
  tips: "Quanto mais preta ficar a casca, mais intenso será o sabor fumado."
fr:
  title: Baingan bharta
  aka: [curry d'aubergines]
  char: "Piquez {le eggplant} et {eggplant=faites-le} griller {time} de tous côtés, sur la flamme ou sous le gril, jusqu'à ce que la peau soit noire. Laissez tiédir, retirez la peau et hachez la chair."
  fry: "Faites revenir {le cumin+onion+garlic+hot} {time} dans {le oil}. Ajoutez {le tomato+salt} et laissez compoter {time2}."
  finish: "Ajoutez la chair {de eggplant.sg}[ et {le masala}], puis faites cuire {time} en écrasant le tout à la cuillère."
  tips: "Plus la peau noircit, plus le goût fumé est prononcé."
de:
  title: Baingan Bharta
  aka: [Auberginencurry]
  char: "{Den eggplant} einstechen und über der Flamme oder unter dem Grill {time} rundum schwarz rösten. Etwas abkühlen lassen, häuten und das Fruchtfleisch hacken."
  fry: "{Den cumin+onion+garlic+hot} {time} {im oil} braten. {Den tomato+salt} zugeben und {time2} einkochen."
  finish: "{Den eggplant}[ und {den masala}] zugeben und {time} unter Rühren braten, dabei alles zu einem Mus zerdrücken."
  tips: "Je schwärzer die Haut, desto rauchiger der Geschmack."
it:
  title: Baingan bharta
  aka: [curry di melanzane]
  char: "Bucherellate {il eggplant} e {eggplant=arrostitelo} sulla fiamma o sotto il grill per {time}, {eggplant=girandolo} ogni tanto, finché la buccia è nera. {eggplant=Fatelo} intiepidire, {eggplant=spellatelo} e tritate la polpa."
  fry: "Soffriggete {il cumin+onion+garlic+hot} {nel oil} per {time}. Unite {il tomato+salt} e cuocete {time2}."
  finish: "Aggiungete la polpa {del eggplant}[ e {il masala}], poi cuocete per {time}, schiacciando con il cucchiaio."
  tips: "Più la buccia è nera, più il sapore è affumicato."
