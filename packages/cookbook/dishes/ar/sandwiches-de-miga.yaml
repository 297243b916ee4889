home: [AR, UY]
family: sandwich
classic: true
serves: 4
prep: 3
aka: [sándwiches de miga, sándwich de miga, triples de miga]
items:
  bread: sandwich-bread or wholemeal-bread 12 slice, core, keep
  ham: 150 g, core, sliced-thin
  cheese: 150 g, sliced-thin
  mayo: mayonnaise 4 tbsp
  butter: 30 g, optional, softened
steps: { spread: 6, stack: 6 }
en:
  title: "Sándwiches de miga (Argentine tea sandwiches)"
  spread: "Cut the crusts from {the bread} and roll each slice thin. Spread right to the edges with {the mayo+butter}."
  stack: "Make sandwiches of three slices each, with {the ham} in one layer and {the cheese} in the other. Press gently, trim the edges and cut in half."
  tips: "Keep the sandwiches in the fridge under a barely damp cloth until you serve them."
es:
  title: "Sándwiches de miga"
  spread: "Quita la corteza {al bread} y aplana las rebanadas con el rodillo. Úntalas hasta los bordes con {el mayo+butter}."
  stack: "Arma sándwiches de tres rebanadas, con {el ham} en un piso y {el cheese} en el otro. Presiónalos, iguala los bordes y córtalos por la mitad."
  tips: "Guárdalos en frío bajo un paño apenas húmedo."
pt:
  title: "Sanduíches de miga"
  spread: "Tire a casca {do bread} e achate cada fatia com um rolo. Espalhe {o mayo+butter} nas fatias, até as bordas."
  stack: "Monte cada sanduíche com três fatias, pondo {o ham} entre a primeira e a segunda e {o cheese} entre a segunda e a terceira. Aperte de leve, apare as bordas e corte ao meio."
  tips: "Até a hora de servir, guarde os sanduíches na geladeira, cobertos com um pano levemente úmido."
pt-PT:
  spread: "Tire a côdea {do bread} e achate cada fatia com um rolo. Barre as fatias com {o mayo+butter}, até às bordas."
  stack: "Monte cada sanduíche com três fatias, pondo {o ham} entre a primeira e a segunda e {o cheese} entre a segunda e a terceira. Aperte-a ligeiramente, apare as bordas e corte-a ao meio."
  tips: "Até ao momento de servir, guarde as sanduíches no frigorífico, tapadas com um pano ligeiramente húmido."
fr:
  title: "Sandwichs de miga"
  spread: "Retirez la croûte {du bread} et aplatissez chaque tranche au rouleau. Tartinez les tranches jusqu'aux bords avec {le mayo+butter}."
  stack: "Empilez les tranches par trois, avec {le ham} à un étage et {le cheese} à l'autre. Pressez les sandwichs, égalisez les bords et coupez-les en deux."
  tips: "Gardez les sandwichs au frais sous un linge à peine humide."
de:
  title: "Sándwiches de miga"
  spread: "{Den bread} entrinden und jede Scheibe mit dem Nudelholz flach rollen. Bis zum Rand mit {mayo+butter} bestreichen."
  stack: "Je drei Scheiben zu einem Sandwich stapeln, dabei die untere mit {dem ham} und die mittlere mit {dem cheese} belegen. Andrücken, die Ränder gerade schneiden und die Sandwiches halbieren."
  tips: "Die Sandwiches bis zum Servieren mit einem leicht feuchten Tuch abdecken und kühl stellen."
it:
  title: "Sándwiches de miga (tramezzini argentini)"
  spread: "Togliete la crosta {al bread} e assottigliate le fette con il matterello. Spalmatele fino ai bordi con {il mayo+butter}."
  stack: "Impilatele a tre a tre, con {il ham} in uno strato e {il cheese} nell'altro. Premete i tramezzini, rifilate i bordi e tagliateli a metà."
  tips: "Teneteli in frigo sotto un telo appena umido."
