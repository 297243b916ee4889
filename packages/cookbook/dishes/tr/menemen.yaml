home: [TR, DE]
family: scrambled-eggs
classic: true
serves: 2
prep: 7
aka: [menemen]
items:
  egg: 4, core
  tomato: 3, core, peeled-diced, keep
  bell: green-pepper or bell-pepper 1, diced-small
  onion: 80 g, optional, chopped-fine
  oil: olive-oil or butter 2 tbsp
  flakes: chilli-flakes 0.5 tsp, optional
  salt: 0.5 tsp
steps: { soften: 5, simmer: 8, set: 3 }
en:
  title: "Menemen"
  aka: [Turkish scrambled eggs]
  soften: "Soften {the bell+onion} in {the oil} over a medium heat for {time}."
  simmer: "Add {the tomato+salt} and cook for {time}, until collapsed but still juicy."
  set: "Break in {the egg} and stir slowly over a low heat for {time}, until softly set.[ Sprinkle with {the flakes}.]"
  tips: "Take the pan off the heat a little early, as the menemen will go on cooking in it."
  serve: "Straight from the pan, with {bread}."
es:
  title: "Menemen"
  aka: [huevos revueltos turcos]
  soften: "Sofríe {el bell+onion} en {el oil} {time} a fuego medio."
  simmer: "Añade {el tomato+salt} y cocina {time}, hasta obtener un sofrito jugoso."
  set: "Casca {el egg} sobre el sofrito y remueve despacio {time} a fuego suave, hasta que {egg=cuaje/cuajen} sin secarse.[ Espolvorea con {el flakes}.]"
  tips: "Retira el menemen del fuego un poco antes de que cuaje del todo: terminará de hacerse con el calor de la sartén."
  serve: "En la sartén, con {bread}."
pt:
  title: "Menemen"
  aka: [ovos mexidos turcos]
  soften: "Refogue {o bell+onion} {no oil} por {time} em fogo médio."
  simmer: "Junte {o tomato+salt} e cozinhe por {time}, até obter um molho, sem deixar secar."
  set: "Quebre {o egg} na frigideira e mexa devagar por {time} em fogo baixo, até {egg=começar/começarem} a firmar.[ Polvilhe com {o flakes}.]"
  tips: "Tire o menemen do fogo um pouco antes do ponto: o calor da frigideira termina de cozinhá-lo."
  serve: "Na frigideira, com {bread}."
pt-PT:
  set: "Parta {o egg} para a frigideira e mexa devagar durante {time} em lume brando, até {egg=começar/começarem} a prender.[ Polvilhe com {o flakes}.]"
  tips: "Tire o menemen do lume um pouco antes do ponto: o calor da frigideira acaba de o cozinhar."
fr:
  title: "Menemen"
  aka: [œufs brouillés à la turque]
  soften: "Faites fondre {le bell+onion} dans {le oil} {time} à feu moyen."
  simmer: "Ajoutez {le tomato+salt}, puis laissez compoter {time}, sans laisser tout le jus s'évaporer."
  set: "Cassez-y {le egg} et remuez lentement {time} à feu doux, jusqu'à ce que le mélange soit juste pris.[ Parsemez {de flakes}.]"
  tips: "Retirez la poêle du feu un peu avant la fin : sa chaleur suffira à terminer la cuisson."
  serve: "Dans la poêle, avec {du bread}."
de:
  title: "Menemen"
  aka: [türkisches Rührei]
  soften: "{Den bell+onion} {im oil} bei mittlerer Hitze {time} dünsten."
  simmer: "{Den tomato+salt} zugeben und {time} schmoren, bis das Gemüse weich, aber noch saftig ist."
  set: "{Den egg} hineinschlagen und bei milder Hitze unter langsamem Rühren {time} cremig stocken lassen.[ Mit {dem flakes} bestreuen.]"
  tips: "Das Menemen etwas früher vom Herd nehmen, denn in der heißen Pfanne gart es nach."
  serve: "Aus der Pfanne, mit {bread}."
it:
  title: "Menemen"
  aka: [uova strapazzate alla turca]
  soften: "Fate appassire {il bell+onion} {nel oil} per {time} a fuoco medio."
  simmer: "Unite {il tomato+salt} e cuocete {time}, fino ad avere un sugo morbido."
  set: "Sgusciate {il egg} nel sugo e mescolate piano per {time} a fuoco dolce, finché il composto è appena rappreso.[ Cospargete con {il flakes}.]"
  tips: "Spegnete il fuoco quando le uova sono ancora morbide: il calore della padella completerà la cottura."
  serve: "In padella, con {bread}."
