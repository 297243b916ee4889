home: [BR]
family: grain
classic: true
serves: 6
prep: 8
aka: [farofa, farofa caseira]
items:
  flour: cassava-flour 250 g, core
  butter: 60 g
  bacon: 100 g, optional, diced-small
  onion: 1, chopped-fine
  garlic: 2 clove, minor, chopped-fine
  egg: 2, optional, beaten
  parsley: 2 tbsp, optional, chopped
  salt: 0.5 tsp
steps: { fry: 8, toast: 6, finish: 1 }
en:
  title: Brazilian farofa
  aka: [toasted cassava flour]
  fry: "Melt {the butter} in a wide frying pan over a medium heat[ and fry {the bacon} until crisp]. Add {the onion+garlic} and cook until golden.[ Add {the egg} and scramble until set.]"
  toast: "Lower the heat, sprinkle in {the flour} and stir for {time}, until sandy, crisp and nutty-smelling."
  finish: "Season with {the salt}[, stir in {the parsley}] and tip into a bowl at once, or the hot pan will scorch it."
  serve: "Sprinkled over {rice} and {beans}."
es:
  title: Farofa brasileña
  aka: [harina de mandioca tostada]
  fry: "Derrite {el butter} en una sartén amplia a fuego medio[ y dora {el bacon}]. Sofríe {el onion+garlic} hasta que tomen color.[ Añade {el egg} y remueve hasta que {egg=cuaje/cuajen}.]"
  toast: "Baja el fuego, echa {el flour} en forma de lluvia y remueve {time}, hasta que la mezcla esté suelta y crujiente y huela a tostado."
  finish: "Añade {el salt+parsley} y pasa enseguida la farofa a un bol para que no se queme."
  serve: "Sobre {rice} y {beans}."
pt:
  title: Farofa caseira
  aka: [farofa de bacon, farofa de ovo, farofa simples, farofa de cebola]
  fry: "Derreta {o butter} em uma frigideira larga, em fogo médio[, e frite {o bacon}]. Junte {o onion+garlic} e deixe dourar.[ Acrescente {o egg} e mexa até firmar.]"
  toast: "Reduza o fogo, junte {o flour} aos poucos e mexa por {time}, até a farofa ficar solta, crocante e com aroma tostado."
  finish: "Junte {o salt+parsley}, misture e passe logo a farofa para uma tigela, para que não queime com o calor da frigideira."
  serve: "Com {rice} e {beans}."
fr:
  title: Farofa brésilienne
  aka: [farine de manioc grillée]
  fry: "Faites fondre {le butter} à feu moyen dans une grande poêle[ et faites-y rissoler {le bacon}]. Ajoutez {le onion+garlic} et laissez dorer.[ Versez {le egg} et remuez jusqu'à ce {egg=qu'il soit} {egg|pris|prise|pris|prises}.]"
  toast: "Baissez le feu, versez {le flour} en pluie et remuez {time}, jusqu'à ce que la farofa soit sableuse, croustillante et sente bon le grillé."
  finish: "Ajoutez {le salt+parsley}, puis versez aussitôt la farofa dans un plat pour qu'elle ne brûle pas."
  serve: "Sur {du rice} et {du beans}."
de:
  title: Brasilianische Farofa
  aka: [geröstetes Maniokmehl]
  fry: "{Den butter} in einer großen Pfanne bei mittlerer Hitze zerlassen[ und {den bacon} knusprig braten]. {Den onion+garlic} darin goldgelb braten.[ {Den egg} zugeben und unter Rühren stocken lassen.]"
  toast: "Die Hitze reduzieren, {den flour} einrieseln lassen und {time} rühren, bis alles sandig ist und nussig duftet."
  finish: "{Den salt+parsley} untermischen und sofort umfüllen, damit nichts anbrennt."
  serve: "Über {rice} und {beans} gestreut."
it:
  title: Farofa brasiliana
  aka: [farina di manioca tostata]
  fry: "Sciogliete {il butter} in una padella larga a fuoco medio[ e rosolate {il bacon}]. Fate dorare {il onion+garlic}.[ Unite {il egg} e {egg=strapazzatelo} finché {egg=si rapprende/rapprendono}.]"
  toast: "Abbassate la fiamma, versate {il flour} a pioggia e mescolate per {time}, finché il composto è sabbioso e profuma di tostato."
  finish: "Unite {il salt+parsley} e trasferite subito la farofa in una ciotola, perché non bruci."
  serve: "Su {rice} e {beans}."
