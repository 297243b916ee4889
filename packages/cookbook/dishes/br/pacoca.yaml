home: [BR]
family: sweets
serves: 8
least: 4
prep: 2
aka: [paçoca, paçoquinha, paçoca de amendoim]
items:
  peanut: 250 g, core, toasted
  sugar: 100 g
  flour: cassava-flour 40 g, optional
  salt: 0.25 tsp
steps: { grind: 5, press: 12 }
en:
  title: Paçoca
  aka: [Brazilian peanut candy]
  grind: "Grind {the peanut+sugar+salt+flour} in a food processor for about {time}, scraping down the sides, until the oil starts to come out and the mixture holds together when pinched."
  press: "Press the mixture very firmly into a small round cutter to make cork shapes. Alternatively, press it into a lined tin in a layer {2 cm} deep and cut it into squares."
  tips: "If it crumbles, grind a little longer, but stop before it turns into a paste."
es:
  title: Paçoca
  aka: [dulce de maní brasileño, dulce de cacahuete brasileño]
  grind: "Muele {el peanut+sugar+salt+flour} en el robot de cocina unos {time}, hasta que empiece a salir la grasa y la mezcla se compacte al apretarla."
  press: "Presiónala con fuerza dentro de un aro pequeño para formar cada dulce, o bien compáctala en un molde forrado, en una capa de {2 cm}, y córtala en cuadrados."
  tips: "Si la mezcla se desmorona, muélela un poco más, sin que llegue a convertirse en crema."
pt:
  title: Paçoca de amendoim
  aka: [paçoca caseira, paçoca rolha]
  grind: "Triture {o peanut+sugar+salt+flour} no processador por cerca de {time}, raspando as laterais, até a mistura começar a soltar óleo e dar liga ao ser apertada na mão."
  press: "Aperte a mistura com força em um aro pequeno, para moldar paçocas em formato de rolha. Se preferir, compacte-a em uma forma forrada, em uma camada de {2 cm}, e corte em quadrados."
  tips: "Se a paçoca se esfarelar, triture a mistura um pouco mais, mas pare antes que se forme uma pasta."
pt-PT:
  grind: "Triture {o peanut+sugar+salt+flour} no robô de cozinha durante cerca de {time}, raspando as paredes do copo, até a mistura começar a libertar óleo e ficar ligada quando a aperta na mão."
  press: "Calque bem a mistura num aro pequeno, para moldar paçocas em forma de rolha. Se preferir, calque-a numa forma forrada, numa camada de {2 cm}, e corte-a em quadrados."
fr:
  title: Paçoca
  aka: [confiserie brésilienne aux cacahuètes]
  grind: "Broyez {le peanut+sugar+salt+flour} au robot environ {time}, jusqu'à ce que l'huile commence à sortir et que le mélange s'agglomère entre les doigts."
  press: "Tassez fermement le mélange dans un petit emporte-pièce. Vous pouvez aussi le tasser sur {2 cm} d'épaisseur dans un moule chemisé, puis le couper en carrés."
  tips: "Si le mélange s'effrite, mixez-le encore un peu, sans le réduire en purée."
de:
  title: Paçoca
  aka: [brasilianisches Erdnusskonfekt]
  grind: "{Den peanut+sugar+salt+flour} im Blitzhacker etwa {time} mahlen, bis Öl austritt und die Masse beim Drücken zusammenhält."
  press: "Die Masse sehr fest in einen kleinen Ausstecher pressen oder {2 cm} hoch in eine ausgelegte Form drücken und in Würfel schneiden."
  tips: "Wenn die Masse bröselt, etwas länger mahlen. Sie darf aber nicht zu Mus werden."
it:
  title: Paçoca
  aka: [dolcetti di arachidi brasiliani]
  grind: "Tritate {il peanut+sugar+salt+flour} nel mixer per circa {time}, finché inizia a uscire l'olio e il composto si compatta tra le dita."
  press: "Pressatelo con forza in un piccolo coppapasta, oppure compattatelo in uno stampo foderato, in uno strato di {2 cm}, e tagliatelo a quadretti."
  tips: "Se il composto si sbriciola, tritatelo ancora un po', senza però ridurlo in crema."
