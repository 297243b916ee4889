home: [BR]
family: fritter
classic: true
serves: 6
least: 4
difficulty: hard
prep: 40
aka: [acarajé]
items:
  beans: dried-black-eyed-pea 400 g, core
  onion: 2, chopped
  salt: 1 tsp
  palm: palm-oil 500 ml, core, for-frying
  shrimp: dried-shrimp 100 g, optional
  tomato: 2, diced-small
  cilantro: 1 handful, optional, chopped
steps: { peel: 8h, beat: 15, filling: 5, fry: "5 + 15, 170C" }
en:
  title: "Acarajé"
  aka: [black-eyed pea fritters]
  peel: "Pulse {the beans} in a food processor just until cracked, then soak in plenty of water for {time} in the fridge. Rub off the skins and skim them away as they float to the surface, then drain well."
  beat: "Grind to a smooth paste with {the salt} and half of {the onion}, then beat hard until light and fluffy."
  filling: "[Fry {the shrimp} briefly in a little of {the palm}. ]Mix the remaining {onion} with {the tomato+cilantro}."
  fry: "Heat {the palm} to {temp}. Shape the batter into ovals with a large spoon and fry in batches for about {time}, turning once, until deep orange and cooked through. Split and fill with the salad[ and {the shrimp}]."
  tips: "Beat the batter again before each batch to keep it airy."
es:
  title: "Acarajé"
  peel: "Tritura {el beans} unos segundos en el robot de cocina, solo para {beans=partirlo}, y {beans=déjalo} en remojo {time} en la nevera. {beans=Frótalo} entre las manos, retira las pieles que se desprendan y escurre bien."
  beat: "Muele {el beans} con {el salt} y la mitad {del onion} hasta obtener una masa lisa, y bátela con fuerza hasta que esté esponjosa."
  filling: "[Saltea {el shrimp} en una cucharada {del palm}. ]Mezcla el resto {del onion} con {el tomato+cilantro}."
  fry: "Calienta {el palm} a {temp}. Echa cucharadas de masa y fríe los buñuelos por tandas unos {time}, dándoles la vuelta, hasta que estén dorados y cocidos por dentro. Ábrelos y rellénalos con la ensalada[ y {el shrimp}]."
  tips: "Vuelve a batir la masa antes de cada tanda."
pt:
  title: "Acarajé"
  aka: [acarajé baiano]
  peel: "Quebre {o beans} no processador e deixe de molho por {time} na geladeira. Esfregue para soltar as cascas, retire-as e escorra bem."
  beat: "Triture {o beans} com {o salt} e metade {do onion} até obter uma massa lisa. Bata-a com força até ficar bem aerada."
  filling: "[Refogue {o shrimp} em uma colher {do palm}. ]Para a salada, misture o restante {do onion} com {o tomato+cilantro}."
  fry: "Aqueça {o palm} a {temp}. Frite colheradas de massa, poucas de cada vez, por cerca de {time}, virando, até dourarem e cozinharem por dentro. Abra os acarajés ao meio e recheie-os com a salada[ e {o shrimp}]."
  tips: "Bata a massa de novo antes de cada fritura. Para o acarajé completo, recheie também com vatapá."
pt-PT:
  peel: "Parta {o beans} no robô de cozinha e {beans=deixe-o} de molho no frigorífico durante {time}. Esfregue os grãos para soltar as peles, retire-as e escorra bem."
  beat: "Triture {o beans} com {o salt} e metade {do onion} até obter uma massa lisa. Bata-a energicamente até ficar bem fofa."
  fry: "Aqueça {o palm} a {temp}. Frite colheradas de massa, poucas de cada vez, durante cerca de {time}, virando-as, até ficarem douradas e cozidas por dentro. Abra os acarajés ao meio e recheie-os com a salada[ e {o shrimp}]."
fr:
  title: "Acarajé"
  aka: [beignets de Bahia]
  peel: "Concassez {le beans} au robot et laissez-les tremper {time} au réfrigérateur. Frottez-les pour détacher les peaux, retirez celles-ci et égouttez bien."
  beat: "Mixez {le beans} avec {le salt} et la moitié {du onion} pour obtenir une pâte lisse, puis battez-la vivement pour l'aérer."
  filling: "[Faites revenir {le shrimp} dans une cuillerée {de palm}. ]Mélangez le reste {du onion} avec {le tomato+cilantro}."
  fry: "Chauffez {le palm} à {temp}. Faites frire des quenelles de pâte par fournées, environ {time}, en les retournant, jusqu'à ce qu'elles soient dorées et cuites à cœur. Fendez-les et garnissez-les avec la salade[ et {le shrimp}]."
  tips: "Battez de nouveau la pâte avant chaque tournée de friture."
de:
  title: "Acarajé"
  peel: "{Den beans} im Mixer grob schroten und {time} im Kühlschrank in Wasser einweichen. Die Häutchen abreiben und mit reichlich Wasser abspülen. {Den beans} gut abtropfen lassen."
  beat: "Mit {dem salt} und der Hälfte {vom onion} glatt pürieren, dann kräftig schlagen, bis die Masse luftig ist."
  filling: "[{Den shrimp} in etwas {palm} anbraten. ]Den Rest {vom onion} mit {dem tomato+cilantro} zu einer Salsa mischen."
  fry: "{Den palm} auf {temp} erhitzen. Vom Teig Nocken abstechen und portionsweise etwa {time} unter Wenden ausbacken, bis sie goldbraun und durchgegart sind. Aufschneiden und mit der Salsa[ und {dem shrimp}] füllen."
  tips: "Den Teig vor dem Ausbacken jeder Portion noch einmal aufschlagen."
it:
  title: "Acarajé"
  peel: "Spezzettate {il beans} nel mixer e {beans=lasciatelo} in ammollo per {time} in frigorifero. {beans=Strofinatelo} tra le mani per staccare le bucce, eliminate queste ultime e scolate bene."
  beat: "Frullate {il beans} con {il salt} e metà {del onion} fino a ottenere un impasto liscio, poi sbattetelo finché è soffice."
  filling: "[Saltate {il shrimp} in un cucchiaio di {palm}. ]Preparate un'insalata mescolando il resto {del onion} con {il tomato+cilantro}."
  fry: "Scaldate {il palm} a {temp}. Tuffatevi l'impasto a cucchiaiate, poche alla volta, e cuocete le frittelle per circa {time}, girandole, finché sono dorate fuori e cotte dentro. Apritele e farcitele con l'insalata[ e {il shrimp}]."
  tips: "Sbattete di nuovo l'impasto prima di ogni frittura."
