home: [MX]
family: salad
classic: true
serves: 4
prep: 10
aka: [ensalada de nopales, ensalada de nopal, nopalitos]
items:
  nopal: 500 g, core, cleaned, strips
  tomato: 2, diced
  onion: 60 g, chopped-fine
  chilli: serrano-chilli 1, optional, chopped-fine
  cilantro: 1 handful, optional, chopped
  cheese: fresh-cheese 80 g, optional, crumbled
  lime: 1, juiced
  oil: olive-oil 2 tbsp
  salt: to-taste
steps: { boil: 12, mix: 3 }
en:
  title: Ensalada de nopales
  aka: [cactus salad]
  boil: "Boil {the nopal} in salted water for {time}, until tender and dull green. Rinse in cold water until no longer slippery, and drain well."
  mix: "Toss with {the tomato+onion+chilli+cilantro}. Dress with {the oil} and the juice of {the lime}, season with {salt}[ and scatter with {the cheese}]."
es:
  title: Ensalada de nopales
  boil: "Hierve {el nopal} {time} en agua con sal, hasta que {nopal=esté tierno} y de un verde apagado. {nopal=Enjuágalo} con agua fría para quitar la baba y {nopal=escúrrelo} bien."
  mix: "{nopal=Mézclalo} con {el tomato+onion+chilli+cilantro}. Adereza con {el lime+oil+salt}[ y esparce {el cheese} por encima]."
pt:
  title: "Salada de nopal"
  boil: "Ferva {o nopal} em água com sal por {time}, até amaciar. Lave em água fria para tirar a baba e escorra bem."
  mix: "Misture com {o tomato+onion+chilli+cilantro}. Tempere com o suco {do lime}, {o oil+salt}[ e espalhe {o cheese} por cima]."
pt-PT:
  boil: "Coza {o nopal} em água com sal durante {time}, até {nopal=ficar/ficarem} {nopal=tenro}. {nopal=Passe-o} por água fria, para retirar a goma, e {nopal=escorra-o} bem."
  mix: "Misture {o nopal} com {o tomato+onion+chilli+cilantro}. Tempere com o sumo {do lime}, {o oil+salt}[ e espalhe {o cheese} por cima]."
fr:
  title: Salade de nopales
  aka: [salade de cactus]
  boil: "Faites cuire {le nopal} {time} à l'eau bouillante salée. Rincez les lanières à l'eau froide jusqu'à ce qu'elles ne soient plus visqueuses, puis égouttez-les."
  mix: "Mélangez-les avec {le tomato+onion+chilli+cilantro}. Assaisonnez la salade avec {le lime+oil+salt}[, puis parsemez-la {de cheese}]."
de:
  title: Mexikanischer Kaktussalat
  boil: "{Den nopal} in Salzwasser {time} weich kochen. Kalt abspülen, bis die Streifen nicht mehr schleimig sind, und gut abtropfen lassen."
  mix: "Mit {dem tomato+onion+chilli+cilantro} mischen. Den Salat mit {lime~saft}, {oil+salt} anmachen[ und mit {dem cheese} bestreuen]."
it:
  title: Insalata di nopales
  boil: "Lessate {il nopal} in acqua salata per {time}. {nopal=Sciacquatelo} sotto l'acqua fredda per eliminare tutta la mucillagine e {nopal=scolatelo} bene."
  mix: "{nopal=Mescolatelo} con {il tomato+onion+chilli+cilantro}. Condite con {il lime+oil+salt}[ e cospargete con {il cheese}]."
