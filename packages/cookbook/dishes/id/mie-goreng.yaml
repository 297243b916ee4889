home: [ID, MY, NL, DE]
family: noodles
serves: 4
prep: 12
aka: [mie goreng, mi goreng, mee goreng, bami goreng, bakmi goreng]
items:
  noodles: egg-noodles or ramen-noodles 300 g, core
  kecap: sweet-soy-sauce 4 tbsp, core
  soy: soy-sauce 2 tbsp, minor
  chicken: boneless-chicken 250 g, optional, strips
  egg: 2, optional, beaten
  cabbage: or pak-choi 250 g, shredded
  carrot: 1, optional, matchsticks
  shallot: 4, sliced-thin
  garlic: 3 clove, minor, chopped-fine
  chilli: chilli-paste 2 tsp, optional
  oil: 3 tbsp
steps: { boil-noodles: "6, of noodles", fry: 6, veg: 3, toss: 3 }
en:
  title: "Mie goreng"
  aka: [Indonesian fried noodles]
  fry: "Toss {the noodles} with {the kecap+soy}. Fry {the shallot+garlic+chilli} in {the oil} in a wok until golden.[ Add {the chicken} and stir-fry until cooked through.]"
  veg: "[Push everything to one side and scramble {the egg}. ]Add {the cabbage+carrot} and stir-fry over a high heat for {time}."
  toss: "Add {the noodles} and toss for {time}, until the sauce caramelises a little."
  tips: "Tossing the noodles in the sauce before they go into the wok colours them evenly."
es:
  title: "Mie goreng"
  aka: [fideos fritos indonesios]
  fry: "Mezcla {el noodles} con {el kecap+soy}. Dora {el shallot+garlic+chilli} en un wok con {el oil}.[ Añade {el chicken} y {chicken=saltéalo} hasta que {chicken=esté hecho} por dentro.]"
  veg: "[Haz un hueco en el centro del wok, vierte {el egg} y {egg=revuélvelo}. ]Agrega {el cabbage+carrot} y saltea {time} a fuego fuerte."
  toss: "Incorpora {el noodles} y saltea {time}, hasta que la salsa se caramelice un poco."
  tips: "Si aderezas la pasta antes de saltearla, toma un color uniforme."
pt:
  title: "Mie goreng"
  aka: [macarrão frito indonésio]
  fry: "Misture {o noodles} com {o kecap+soy}. Doure {o shallot+garlic+chilli} {no oil} em uma wok.[ Junte {o chicken} e salteie até cozinhar por completo.]"
  veg: "[Abra um espaço no centro da panela, despeje {o egg} e mexa até firmar. ]Acrescente {o cabbage+carrot} e salteie por {time} em fogo alto."
  toss: "Junte {o noodles} e mexa por {time}, até o molho caramelizar um pouco."
  tips: "Tempere a massa antes de salteá-la, para que fique com uma cor uniforme."
pt-PT:
  veg: "[Abra um espaço no centro do wok, deite {o egg} e mexa até ganhar firmeza. ]Acrescente {o cabbage+carrot} e salteie durante {time} em lume forte."
  tips: "Tempere a massa antes de a saltear, para que fique com uma cor uniforme."
fr:
  title: "Mie goreng"
  aka: [nouilles sautées indonésiennes]
  fry: "Mélangez {le noodles} avec {le soy+kecap}. Dans un wok, faites revenir {le shallot+garlic+chilli} dans {le oil}.[ Ajoutez {le chicken} et {chicken=faites-le} sauter jusqu'à cuisson complète.]"
  veg: "[Poussez le tout sur un côté du wok et brouillez {le egg} dans l'espace libéré. ]Ajoutez {le cabbage+carrot}, puis faites sauter {time} à feu vif."
  toss: "Ajoutez {le noodles} et remuez {time}, jusqu'à ce que la sauce caramélise un peu."
  tips: "Assaisonnées avant de passer au wok, les nouilles se colorent uniformément."
de:
  title: "Bami Goreng"
  aka: [indonesische Bratnudeln]
  fry: "{Den noodles} mit {dem kecap+soy} mischen. {Den shallot+garlic+chilli} im Wok {im oil} goldgelb braten.[ {Den chicken} zugeben und durchgaren.]"
  veg: "[Alles zur Seite schieben und {den egg} daneben stocken lassen. ]{Den cabbage+carrot} zufügen und bei starker Hitze {time} pfannenrühren."
  toss: "{Den noodles} zugeben und {time} schwenken, bis die Sauce leicht karamellisiert."
  tips: "Mischt man {den noodles} schon vor dem Braten mit den Würzsaucen, färben sie sich schön gleichmäßig."
it:
  title: "Mie goreng"
  aka: [noodles fritti indonesiani]
  fry: "Mescolate {il noodles} con {il kecap+soy}. Dorate {il shallot+garlic+chilli} nel wok con {il oil}.[ Unite {il chicken} e saltate fino a cottura completa.]"
  veg: "[Spostate tutto su un lato del wok e strapazzate {il egg} nello spazio libero. ]Aggiungete {il cabbage+carrot} e saltate per {time} a fuoco vivo."
  toss: "Unite {il noodles} e saltate per {time}, finché la salsa caramella un poco."
  tips: "Se condite {il noodles} prima di {noodles=saltarlo} nel wok, il colore risulterà più uniforme."
