home: [JP]
family: rice
classic: true
serves: 4
least: 2
prep: 3
aka: [onigiri, omusubi]
items:
  rice: sushi-rice or short-grain-rice 300 g, core
  nori: 2, strips
  tuna: 120 g, optional, drained
  mayo: mayonnaise 2 tbsp, optional
  sesame: sesame-seed 1 tbsp, optional, toasted
  salt: 0.75 tsp
  water: 380 ml
steps: { cook: 12 + 10, cool: 5, shape: 10, wrap: 1 }
en:
  title: "Onigiri"
  aka: [Japanese rice balls]
  cook: "Wash {the rice} well and bring to the boil with {the water}. Cover and cook on the lowest heat for {time}, then rest off the heat for {time2}."
  cool: "Fluff the grains[, fold in {the sesame}] and leave until just cool enough to handle.[ Mash {the tuna}[ with {the mayo}].]"
  shape: "Wet your hands and rub them with a little of {the salt}. Take a handful of rice[, bury a spoonful of {tuna} in the middle//, put a dab of {mayo} in the middle] and press gently into a triangle, turning it in your cupped hands."
  wrap: "Wrap each in a band of {nori} just before eating."
  tips: "Shape the rice while it is warm, as cold grains will not stick."
es:
  title: "Onigiri"
  aka: [bolas de arroz japonesas]
  cook: "Lava bien {el rice} y llévalo a ebullición con {el water}. Tapa, cuece {time} a fuego mínimo y deja reposar {time2} fuera del fuego."
  cool: "Suelta los granos[, añade {el sesame}] y deja que el arroz se temple lo justo para poder tocarlo.[ Desmenuza {el tuna}[ y {tuna=mézclalo} con {el mayo}].]"
  shape: "Mójate las manos y frótalas con un poco de {salt}. Toma un puñado de arroz[, esconde en el centro una cucharadita de {tuna}//, pon en el centro un poco de {mayo}] y presiona con suavidad, girándolo, hasta formar un triángulo."
  wrap: "Envuelve cada triángulo con una tira de {nori} justo antes de servir."
  tips: "Dales forma en caliente: el arroz frío no se pega."
pt:
  title: "Onigiri"
  aka: [oniguiri, bolinho de arroz japonês]
  cook: "Lave bem {o rice} e ferva com {o water}. Tampe, cozinhe por {time} em fogo mínimo e deixe descansar por {time2}."
  cool: "Solte os grãos[, junte {o sesame}] e espere até conseguir tocar neles.[ Amasse {o tuna}[ com {o mayo}].]"
  shape: "Molhe as mãos e esfregue nelas um pouco de {salt}. Tire um punhado de arroz[, ponha no centro uma colherinha de {tuna}//, ponha no centro um pouco de {mayo}] e aperte de leve, girando, até formar um triângulo."
  wrap: "Na hora de comer, envolva cada onigiri em uma tira de {nori}."
  tips: "Modele o arroz ainda morno: depois de frio, ele não dá liga."
pt-PT:
  cook: "Lave bem {o rice} e {rice=leve-o} ao lume com {o water}. Quando ferver, tape, deixe cozer durante {time} em lume mínimo e depois repousar durante {time2}."
  cool: "Solte os grãos[, junte {o sesame}] e espere até lhes conseguir tocar.[ Esmague {o tuna}[ com {o mayo}].]"
  shape: "Molhe as mãos e esfregue-as com um pouco de {salt}. Pegue num punhado de arroz[, ponha no centro uma colherzinha de {tuna}//, ponha no centro um pouco de {mayo}] e aperte-o ligeiramente, rodando-o, até formar um triângulo."
  tips: "Molde o arroz ainda morno: depois de frio, já não liga."
fr:
  title: "Onigiri"
  aka: [boulettes de riz japonaises]
  cook: "Lavez bien {le rice} et portez-le à ébullition avec {le water}. Couvrez, faites cuire {time} à feu très doux, puis laissez reposer {time2}."
  cool: "Aérez les grains[, ajoutez {le sesame}] et laissez à peine tiédir.[ Écrasez {le tuna}[ avec {le mayo}].]"
  shape: "Mouillez vos mains et frottez-les d'un peu {de salt}. Prenez une poignée de riz[, glissez au centre une cuillerée {de tuna}//, glissez au centre une pointe {de mayo}] et pressez doucement en tournant pour former un triangle."
  wrap: "Entourez chaque triangle d'une bande {de nori} au dernier moment."
  tips: "Façonnez le riz encore chaud : froid, il ne colle plus."
de:
  title: "Onigiri"
  aka: [japanische Reisbällchen]
  cook: "{Den rice} gründlich waschen und mit {dem water} aufkochen. Zugedeckt bei kleinster Hitze {time} garen und {time2} ruhen lassen."
  cool: "Auflockern[, {den sesame} unterheben] und handwarm abkühlen lassen.[ {Den tuna}[ mit {dem mayo}] zerdrücken.]"
  shape: "Die Hände befeuchten und mit etwas {salt} einreiben. Eine Handvoll Reis nehmen[, einen Löffel {tuna} in die Mitte geben//, einen Klecks {mayo} in die Mitte geben] und den Reis unter Drehen sanft zu einem Dreieck drücken."
  wrap: "Die Onigiri erst kurz vor dem Essen mit je einem Streifen {nori} umwickeln."
  tips: "Den Reis warm formen, denn kalt klebt er nicht mehr."
it:
  title: "Onigiri"
  aka: [polpette di riso giapponesi]
  cook: "Lavate bene {il rice}, {rice=mettetelo} in una pentola con {il water} e portate a bollore. Coprite, cuocete per {time} a fuoco minimo e fate riposare per {time2}."
  cool: "Sgranate il riso[, unite {il sesame}] e fate appena intiepidire.[ Schiacciate {il tuna}[ con {il mayo}].]"
  shape: "Bagnate le mani e strofinatele con poco {salt}. Prendete una manciata di riso[, nascondete al centro un cucchiaino di {tuna}//, mettete al centro una punta di {mayo}] e premete piano, ruotando, fino a formare un triangolo."
  wrap: "Avvolgete ogni triangolo in una striscia di {nori} all'ultimo momento."
  tips: "Modellate il riso ancora caldo: da freddo non si compatta."
