home: [HU, AT, SK, CZ]
family: flatbread
serves: 6
prep: 5
aka: [lángos]
items:
  flour: 400 g, core
  yeast: 5 g, core
  water: 280 ml, lukewarm
  sugar: 1 tsp, optional
  salt: 1.25 tsp
  oil: for-frying
  garlic: 3 clove, crushed
  cream: sour-cream 200 g, optional
  cheese: 150 g, optional, grated
steps: { knead: 6, rise: 60, heat-frying-oil: "5, 180C, of oil", stretch: 8, fry: 2, top: 15 }
en:
  title: Hungarian lángos
  aka: [Hungarian fried bread]
  knead: "Knead {the flour+yeast+water+sugar+salt} for {time} to make a soft, sticky dough."
  stretch: "With oiled hands, stretch portions into {18 cm} rounds, thin in the middle with a thicker rim."
  fry: "Fry one at a time for {time} a side, until puffed and golden. Drain."
  top: "Brush with {the garlic} stirred into a little water.[ Top with {the cream+cheese}.]"
  tips: "Eat them straight from the pan, while they are crisp."
es:
  title: Lángos húngaro
  aka: [pan frito húngaro]
  knead: "Amasa {el flour+yeast+water+sugar+salt} {time}, hasta obtener una masa blanda y pegajosa."
  stretch: "Con las manos aceitadas, divide la masa en porciones y estíralas en discos de {18 cm}, finos en el centro y con el borde grueso."
  fry: "Fríelos de uno en uno, {time} por cada lado, hasta que se inflen y se doren, y escúrrelos."
  top: "Mezcla {el garlic} con un poco de agua y pinta los panes con la mezcla.[ Cúbrelos con {el cream+cheese}.]"
  tips: "Cómelos recién hechos, mientras estén crujientes."
pt:
  title: Lángos húngaro
  aka: [pão frito húngaro]
  knead: "Sove {o flour+yeast+water+sugar+salt} por {time}, até obter uma massa mole e pegajosa."
  stretch: "Com as mãos untadas, estenda a massa em discos de {18 cm}, finos no centro e de borda grossa."
  fry: "Frite um disco de cada vez, por {time} de cada lado, até inchar e dourar. Escorra."
  top: "Misture {o garlic} com um pouco de água e pincele os lángos.[ Cubra com {o cream+cheese}.]"
  tips: "Sirva os lángos na hora, enquanto estão crocantes."
pt-PT:
  tips: "Sirva os lángos de imediato, enquanto estão estaladiços."
fr:
  title: Lángos hongrois
  knead: "Pétrissez {le flour+yeast+water+sugar+salt} {time}, jusqu'à obtenir une pâte molle et collante."
  stretch: "Avec les mains huilées, étirez la pâte en disques de {18 cm}, fins au centre et plus épais sur les bords."
  fry: "Faites-les frire un à un, {time} par face, jusqu'à ce qu'ils soient gonflés et dorés. Égouttez-les."
  top: "Délayez {le garlic} dans un peu d'eau et badigeonnez-en les lángos.[ Garnissez avec {le cream+cheese}.]"
  tips: "Mangez-les sans attendre, bien croustillants."
de:
  title: Ungarischer Lángos
  aka: [Langosch]
  knead: "{Den flour+yeast+water+sugar+salt} {time} zu einem weichen, klebrigen Teig kneten."
  stretch: "Den Teig mit geölten Händen zu Fladen von {18 cm} Durchmesser ausziehen, die in der Mitte dünn und am Rand dicker sind."
  fry: "Die Fladen einzeln pro Seite {time} goldbraun ausbacken und abtropfen lassen."
  top: "{Den garlic} mit etwas Wasser verrühren und aufpinseln.[ {Den cream+cheese} darauf verteilen.]"
  tips: "Sofort essen, solange die Fladen knusprig sind."
it:
  title: Lángos ungherese
  knead: "Impastate {il flour+yeast+water+sugar+salt} per {time}, fino a ottenere un impasto morbido e appiccicoso."
  stretch: "Con le mani unte stendete dei dischi di {18 cm}, sottili al centro e spessi al bordo."
  fry: "Friggeteli uno alla volta, {time} per lato, finché sono gonfi e dorati. Scolate."
  top: "Stemperate {il garlic} in poca acqua e spennellate i dischi.[ Completate con {il cream+cheese}.]"
  tips: "Mangiateli subito, finché sono croccanti."
