home: [IN, PK, BD, GB, PT, NP, KE]
family: empanada
classic: true
serves: 6
difficulty: medium
prep: 10
aka: [samosa, samosas, aloo samosa]
items:
  flour: 250 g, core
  fat: oil 4 tbsp, for-dough
  water: 100 ml, cold
  potato: 500 g, core, peeled-chunks
  pea: 100 g, optional
  cumin: cumin-seed 1 tsp, minor
  masala: garam-masala 2 tsp, minor
  ginger: 15 g, optional, grated
  lemon: lemon-juice 1 tbsp, optional
  oil: for-frying
  salt: 1.5 tsp
steps: { dough: 5 + 30, boil-until-tender: "15, during, of potato", fill: 5, shape: 25, heat-frying-oil: "5, 160C, of oil", fry: 10-12 }
en:
  title: Vegetable samosas
  dough: "Rub {the fat} into {the flour} with a third of {the salt}. Add {the water}, knead to a stiff dough and rest, covered, for {time2}."
  fill: "Fry {the cumin+ginger} in a little of {the oil}. Add {the potato}[, {the pea}], {the masala}[, {the lemon}] and the remaining salt, crush roughly and cook for {time}. Cool."
  shape: "Roll the dough out into thin ovals {18 cm} long and cut them in half. Form each half into a cone and fill it, then wet the edges and seal."
  fry: "Fry in batches for {time}, turning, until golden and crisp."
  tips: "Keep the heat moderate, or the crust blisters and goes soft."
es:
  title: Samosas de verduras
  dough: "Mezcla {el flour} con un tercio {del salt} e incorpora {el fat} con la punta de los dedos. Añade {el water} y amasa hasta obtener una masa firme. Tápala y déjala reposar {time2}."
  fill: "Sofríe {el cumin+ginger} en una cucharada de {oil}. Añade {el potato}[, {el pea}], {el masala}[, {el lemon}] y el resto de la sal, aplasta un poco y cocina {time}. Deja enfriar."
  shape: "Divide la masa en bolitas, estíralas en óvalos finos de {18 cm} y córtalos por la mitad. Forma un cono con cada mitad, rellénalo, humedece los bordes y séllalos."
  fry: "Fríe las samosas por tandas {time}, girándolas, hasta que estén doradas y crujientes."
  tips: "Fríe las samosas a fuego moderado; si el aceite está demasiado caliente, a la masa le saldrán ampollas y quedará blanda."
pt:
  title: Samosas de legumes
  aka: [chamuças, chamuça]
  dough: "Com a ponta dos dedos, misture {o fat} com {o flour} e um terço {do salt}. Junte {o water} e sove até obter uma massa firme. Cubra e deixe descansar por {time2}."
  fill: "Frite {o cumin+ginger} em uma colher de {oil}. Junte {o potato}[, {o pea}], {o masala}[, {o lemon}] e o resto do sal, amasse um pouco e cozinhe por {time}. Deixe esfriar."
  shape: "Divida a massa em porções, abra-as em formas ovais finas de {18 cm} e corte cada uma ao meio. Forme um cone com cada metade, recheie, umedeça as bordas e aperte para fechar."
  fry: "Frite as samosas aos poucos por {time}, virando-as, até ficarem douradas e crocantes."
  tips: "Não deixe o óleo aquecer demais, senão a massa cria bolhas e depois amolece."
pt-PT: { title: Chamuças de legumes, fill: "Frite {o cumin+ginger} numa colher de {oil}. Junte {o potato}[, {o pea}], {o masala}[, {o lemon}] e o resto do sal, esmague um pouco e cozinhe durante {time}. Deixe arrefecer.", shape: "Divida a massa em porções, estenda-as em formas ovais finas de {18 cm} e corte cada uma ao meio. Forme um cone com cada metade, recheie-o, humedeça as bordas e aperte para fechar.", fry: "Frite as chamuças, poucas de cada vez, durante {time}, virando-as, até ficarem douradas e estaladiças.", tips: "Não deixe o óleo aquecer demasiado, senão a massa cria bolhas e depois amolece." }
fr:
  title: Samoussas aux légumes
  aka: [samoussa, samossas]
  dough: "Sablez {le flour} avec {le fat} et un tiers {du salt}. Ajoutez {le water} et pétrissez jusqu'à obtenir une pâte ferme. Laissez-la reposer {time2} à couvert."
  fill: "Faites revenir {le cumin+ginger} dans une cuillerée {de oil}. Ajoutez {le potato}[, {le pea}], {le masala}[, {le lemon}] et le reste du sel, écrasez grossièrement et faites cuire {time}. Laissez refroidir."
  shape: "Étalez la pâte en fins ovales de {18 cm} et coupez-les en deux. Roulez chaque moitié en cornet, garnissez-la de farce, puis humectez les bords et soudez-les."
  fry: "Faites frire les samoussas {time}, en plusieurs fois, jusqu'à ce qu'ils soient dorés et croustillants."
  tips: "Gardez un feu modéré, sinon la pâte cloque et ramollit."
de:
  title: Gemüse-Samosas
  dough: "{Den flour} mit {dem fat} und einem Drittel {vom salt} verreiben. Mit {dem water} zu einem festen Teig verkneten und zugedeckt {time2} ruhen lassen."
  fill: "{Den cumin+ginger} in einem Löffel {oil} anrösten. {Den potato}[, {den pea}], {den masala}[, {den lemon}] und das übrige Salz zugeben, grob zerdrücken und {time} braten. Abkühlen lassen."
  shape: "Den Teig portionsweise zu dünnen, {18 cm} langen Ovalen ausrollen und diese halbieren. Die Hälften zu Tüten formen, füllen und die befeuchteten Ränder zudrücken."
  fry: "Die Samosas portionsweise {time} goldbraun und knusprig frittieren."
  tips: "Nicht zu heiß frittieren, sonst wirft der Teig Blasen und wird weich."
it:
  title: Samosa di verdure
  dough: "Sabbiate {il flour} con {il fat} e un terzo {del salt}. Unite {il water}, lavorate fino a ottenere un impasto sodo e lasciatelo coperto per {time2}."
  fill: "Soffriggete {il cumin+ginger} in un cucchiaio di {oil}. Unite {il potato}[, {il pea}], {il masala}[, {il lemon}] e il sale rimasto, schiacciate grossolanamente il tutto e cuocete per {time}. Fate raffreddare il ripieno."
  shape: "Stendete l'impasto in ovali sottili lunghi {18 cm} e tagliateli a metà. Formate dei coni, farciteli, poi inumidite i bordi e sigillateli."
  fry: "Friggete i samosa pochi alla volta per {time}, finché sono dorati e croccanti."
  tips: "Friggete a fuoco moderato, altrimenti la sfoglia si riempie di bolle e perde croccantezza."
