home: [BR]
family: sweets
serves: 10
least: 10
prep: 5
aka: [palha italiana]
items:
  condensed: condensed-milk 395 g, core
  cocoa: 30 g, core
  butter: 20 g
  biscuit: plain-biscuit 150 g, core, chopped-rough
  sugar: icing-sugar or sugar 40 g, minor
steps: { cook: 10, press: 3, chill: 3h, cut: 5 }
en:
  title: Palha italiana
  cook: "Stir {the condensed+cocoa+butter} over a medium-low heat for {time}, until the mixture pulls away from the bottom of the pan."
  press: "Off the heat, fold in {the biscuit}. Press the mixture into a lined tin in a layer {2 cm} thick."
  cut: "Cut into squares and toss in {the sugar}."
es:
  title: Palha italiana
  cook: "Cocina {el condensed+cocoa+butter} {time} a fuego medio-bajo, sin dejar de remover, hasta que la mezcla se despegue del fondo."
  press: "Fuera del fuego, incorpora {el biscuit}. Extiende la mezcla en un molde forrado, en una capa de {2 cm} de grosor."
  cut: "Corta en cuadrados y pásalos por {el sugar}."
pt:
  title: Palha italiana
  cook: "Cozinhe {o condensed+cocoa+butter} em fogo baixo por {time}, mexendo sempre, até a massa se soltar do fundo da panela."
  press: "Fora do fogo, misture {o biscuit}. Espalhe em uma forma forrada, em uma camada de {2 cm} de altura."
  cut: "Corte em quadrados e passe-os {no sugar}."
pt-PT:
  cook: "Cozinhe {o condensed+cocoa+butter} em lume brando durante {time}, mexendo sempre, até a massa se soltar do fundo do tacho."
  press: "Fora do lume, misture {o biscuit}. Espalhe o doce numa forma forrada, numa camada de {2 cm} de altura."
  cut: "Corte em quadrados e passe-os {pelo sugar}."
fr:
  title: Palha italiana
  cook: "Dans une casserole, faites chauffer {le condensed+cocoa+butter} {time} à feu assez doux, en remuant, jusqu'à ce que le mélange se détache du fond."
  press: "Hors du feu, incorporez {le biscuit}. Tassez la préparation sur {2 cm} d'épaisseur dans un moule chemisé."
  cut: "Découpez des carrés et roulez-les dans {le sugar}."
de:
  title: Palha italiana
  cook: "{Den condensed+cocoa+butter} bei mäßiger Hitze {time} rühren, bis sich die Masse vom Topfboden löst."
  press: "Vom Herd nehmen und {den biscuit} unterheben. Die Masse {2 cm} hoch in eine mit Backpapier ausgelegte Form drücken."
  cut: "Die Masse in Quadrate schneiden und {im sugar} wenden."
it:
  title: Palha italiana
  cook: "Mescolate {il condensed+cocoa+butter} per {time} a fuoco medio-basso, finché il composto si stacca dal fondo."
  press: "Fuori dal fuoco unite {il biscuit}. Livellate il composto a uno spessore di {2 cm} in uno stampo foderato."
  cut: "Tagliate a quadretti e passateli {nel sugar}."
