home: [DE]
family: cookie
serves: 12
prep: 5
aka: [Nussecken]
items:
  flour: 200 g, core
  butter: 230 g, cold-cubed
  sugar: 200 g
  baking: baking-powder 0.5 tsp, minor
  milk: 3 tbsp
  jam: apricot-jam 80 g
  hazelnut: 280 g, core, chopped-fine
  water: 3 tbsp
  chocolate: dark-chocolate 120 g, melted
steps: { heat-oven: 175C, base: 10, top: 6, bake: 25-30 + 20, dip: 10 + 30 }
en:
  title: Nussecken
  aka: [German nut corners]
  base: "Knead {the flour+baking+milk} with half of {the butter} and a third of {the sugar}. Press into a lined {pan 20x30} tin and spread with {the jam}."
  top: "Boil the rest of {the butter+sugar} briefly with {the water}, stir in {the hazelnut} and spread evenly on top."
  bake: "Bake for {time}, until golden brown. Cool for {time2}, then cut into squares and halve these into triangles."
  dip: "Once cold, dip the sharp corners in {the chocolate} and leave on baking paper for {time2}."
  tips: "Cut them while lukewarm: when cold, the topping splinters."
es:
  title: Nussecken
  aka: [triángulos alemanes de avellana]
  base: "Amasa {el flour+baking+milk} con la mitad {del butter} y un tercio {del sugar}. Extiende la masa en un molde forrado de {pan 20x30}, presionándola bien, y úntala con {el jam}."
  top: "Hierve un momento el resto {del butter+sugar} con {el water}, añade {el hazelnut} y extiende la mezcla sobre la masa."
  bake: "Hornea {time}, hasta que se dore. Deja templar {time2}, corta cuadrados y pártelos en triángulos."
  dip: "Cuando estén fríos, baña las puntas en {el chocolate} y déjalos {time2} sobre papel de horno."
  tips: "Corta los triángulos cuando aún estén tibios, porque en frío la cobertura se quiebra."
pt:
  title: Nussecken
  aka: [triângulos alemães de avelã]
  base: "Amasse {o flour+baking+milk} com metade {do butter} e um terço {do sugar}. Pressione a massa no fundo de uma forma forrada de {pan 20x30} e espalhe {o jam} por cima."
  top: "Ferva rapidamente o restante {do butter+sugar} com {o water}, junte {o hazelnut} e espalhe essa cobertura sobre {o jam}."
  bake: "Asse por {time}, até dourar. Deixe amornar por {time2}, corte em quadrados e depois em triângulos."
  dip: "Quando os triângulos estiverem frios, mergulhe as pontas {no chocolate} e deixe-os secar sobre papel-manteiga por {time2}."
  tips: "Corte com a massa ainda morna: depois de fria, a cobertura racha."
pt-PT:
  top: "Ferva rapidamente o restante {do butter+sugar} com {o water}, junte {o hazelnut} e espalhe esta cobertura sobre {o jam}."
  tips: "Corte os triângulos com a massa ainda morna: depois de fria, a cobertura racha."
fr:
  title: Nussecken
  aka: [triangles aux noisettes]
  base: "Pétrissez {le flour+baking+milk} avec la moitié {du butter} et un tiers {du sugar}. Tassez la pâte dans un moule chemisé de {pan 20x30} et tartinez-la {de jam}."
  top: "Faites bouillir un instant le reste {du butter+sugar} avec {le water}, ajoutez {le hazelnut} et étalez le mélange sur la pâte."
  bake: "Faites dorer {time} au four. Laissez tiédir {time2}, puis coupez en carrés et recoupez-les en triangles."
  dip: "Quand ils sont froids, trempez-en les pointes dans {le chocolate} et laissez prendre {time2} sur du papier cuisson."
  tips: "Découpez les nussecken encore tièdes : une fois froid, le dessus se brise."
de:
  title: Nussecken
  base: "{Den flour+baking+milk} mit der halben Menge {butter} und einem Drittel {vom sugar} verkneten. Den Teig in eine mit Backpapier ausgelegte Form ({pan 20x30}) drücken und mit {dem jam} bestreichen."
  top: "Den Rest von {butter+sugar} mit {dem water} kurz aufkochen, {den hazelnut} einrühren und die Masse gleichmäßig aufstreichen."
  bake: "In {time} goldbraun backen. {time2} abkühlen lassen, in Quadrate und diese in Dreiecke schneiden."
  dip: "Nach dem Erkalten die spitzen Ecken in {den chocolate} tauchen und auf Backpapier {time2} fest werden lassen."
  tips: "Die Nussecken lauwarm schneiden, denn kalt splittert der Belag."
it:
  title: Nussecken
  aka: [triangoli alle nocciole]
  base: "Impastate {il flour+baking+milk} con metà {del butter} e un terzo {del sugar}. Premete l'impasto in una teglia foderata da {pan 20x30} e spalmate con {il jam}."
  top: "Fate bollire per un attimo il resto {del butter+sugar} con {il water}, unite {il hazelnut} e livellate il composto sulla base."
  bake: "Dorate in forno per {time}. Fate intiepidire {time2} e tagliate a quadrati, poi a triangoli."
  dip: "Quando sono freddi, tuffatene le punte {nel chocolate} e lasciateli asciugare per {time2} su carta forno."
  tips: "Tagliateli tiepidi: da fredda la copertura si spezza."
