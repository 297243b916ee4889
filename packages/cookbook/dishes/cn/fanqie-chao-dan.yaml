home: [CN]
family: scrambled-eggs
classic: true
serves: 2
prep: 5
aka: [fanqie chao dan, xihongshi chao jidan]
items:
  egg: 4, core
  tomato: 3, core, wedges
  green: spring-onion 1, optional, sliced-thin
  sugar: 1 tsp, minor
  salt: 0.5 tsp
  oil: 2 tbsp
steps: { scramble: 1, soften: 4, finish: 1 }
en:
  title: "Chinese {tomato.sg} and egg stir-fry"
  aka: [tomato egg stir-fry, tomato and egg]
  scramble: "Beat {the egg} with half of {the salt}. Heat most of {the oil} in a wok until shimmering, pour in the mixture and cook for {time}, pushing it into large, soft curds. Transfer to a plate."
  soften: "Fry {the tomato} in the remaining oil with {the sugar} and the rest of the salt for {time}, until soft and juicy."
  finish: "Return {the egg} to the wok and cook for {time}, folding gently into the sauce.[ Scatter with {the green}.]"
  tips: "Add a splash of water if the pan looks dry: the juices are the best part."
  serve: "Over {rice}."
es:
  title: "Huevos con {tomato.sg} al estilo chino"
  aka: [huevo con tomate chino]
  scramble: "Bate {el egg} con la mitad {del salt}. Calienta bien casi todo {el oil} en un wok, vierte la mezcla y remueve {time}, hasta que cuaje en trozos grandes y tiernos. Pasa el revuelto a un plato."
  soften: "Saltea {el tomato} {time} en el aceite restante con {el sugar} y el resto de la sal, hasta que se forme una salsa."
  finish: "Incorpora {el egg} y mezcla {time}.[ Reparte {el green} por encima.]"
  tips: "Si el salteado queda seco, añade un chorrito de agua: la salsa es lo mejor del plato."
  serve: "Sobre {rice}."
pt:
  title: "Ovos com tomate à chinesa"
  aka: [ovo com tomate chinês]
  scramble: "Bata {o egg} com metade {do salt}. Aqueça bem a maior parte {do oil} em uma wok, despeje a mistura e mexa por {time}, formando pedaços grandes e macios. Retire."
  soften: "Refogue {o tomato} no óleo restante com {o sugar} e o resto do sal por {time}, até formar um molho."
  finish: "Devolva {o egg} à wok e misture com cuidado por {time}.[ Finalize com {o green}.]"
  tips: "Se o molho secar, junte um pouco de água, pois ele é a melhor parte do prato."
  serve: "Sobre {rice}."
pt-PT:
  finish: "Volte a pôr {o egg} no wok e envolva com cuidado durante {time}.[ Termine com {o green}.]"
  tips: "Se o molho secar, junte um pouco de água, pois é a melhor parte do prato."
fr:
  title: "Œufs sautés à la tomate à la chinoise"
  aka: [œufs à la tomate chinois]
  scramble: "Battez {le egg} avec la moitié {du salt}. Faites bien chauffer la plus grande partie {du oil} dans un wok, versez-y {le egg} et {egg=laissez-le} prendre {time} en remuant peu, pour obtenir de gros morceaux moelleux. Réservez."
  soften: "Faites compoter {le tomato} {time} dans l'huile restante avec {le sugar} et le reste du sel."
  finish: "Remettez {le egg} et mélangez {time}.[ Parsemez {de green}.]"
  tips: "Ajoutez un filet d'eau si le wok est sec : ce plat doit être bien juteux."
  serve: "Sur {du rice}."
de:
  title: "Chinesisches Rührei mit {tomato.pl}"
  aka: [Tomaten mit Ei chinesisch]
  scramble: "{Den egg} mit der Hälfte {vom salt} verquirlen. Den Großteil {vom oil} im Wok stark erhitzen, {den egg} hineingießen und {time} unter Rühren stocken lassen, sodass große, weiche Stücke entstehen. Herausnehmen."
  soften: "{Den tomato} im übrigen Öl mit {dem sugar} und dem restlichen Salz {time} weich und saftig braten."
  finish: "{Den egg} wieder in den Wok geben und {time} mitschwenken.[ Mit {dem green} bestreuen.]"
  tips: "Wirkt das Gericht trocken, einen Schuss Wasser zugeben: Der Saft ist das Beste."
  serve: "Auf {rice}."
it:
  title: "Uova e pomodoro alla cinese"
  aka: [uova saltate con pomodoro]
  scramble: "Sbattete {il egg} con metà {del salt}. Scaldate bene gran parte {del oil} nel wok, versate il composto e fatelo rapprendere per {time} in fiocchi grandi e morbidi. Toglietelo dal wok."
  soften: "Saltate {il tomato} per {time} nell'olio rimasto con {il sugar} e il resto del sale, finché si forma un sughetto."
  finish: "Rimettete {il egg} e mescolate {time}.[ Completate con {il green}.]"
  tips: "Se il fondo si asciuga, unite un goccio d'acqua: il sughetto è la parte migliore."
  serve: "Con {rice}."
