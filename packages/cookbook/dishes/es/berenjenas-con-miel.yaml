home: [ES]
family: fried
serves: 4
prep: 5
aka: [berenjenas con miel]
items:
  eggplant: 500 g, core, sliced-thin
  flour: or chickpea-flour 100 g
  syrup: molasses or honey 3 tbsp, core, keep
  oil: for-frying
  salt: 0.5 tsp
steps: { steep: 15, heat-frying-oil: "5, 180C, of oil, during", fry: 9 }
en:
  title: Berenjenas con miel
  steep: "Soak {the eggplant} in cold water with {the salt} for {time} so that the slices absorb less fat when fried. Pat dry, toss in {the flour} and shake off the excess."
  fry: "Fry a few slices at a time until golden and crisp on both sides. Drain, drizzle with {the syrup} and serve at once."
es:
  title: Berenjenas con miel
  aka: [berenjenas fritas, berenjenas con miel de caña]
  steep: "Deja {el eggplant} {time} en agua fría con {el salt}, para que {eggplant=absorba/absorban} menos grasa. Seca las rodajas, pásalas por {el flour} y sacude el exceso."
  fry: "Fríelas en tandas pequeñas, hasta que estén doradas y crujientes. Escúrrelas, riégalas con {el syrup} y sírvelas enseguida."
pt:
  title: Berenjenas con miel
  steep: "Deixe {o eggplant} de molho em água fria com {o salt} por {time}, para que as fatias não encharquem na fritura. Seque-as, passe {no flour} e sacuda o excesso."
  fry: "Frite poucas fatias de cada vez, até ficarem douradas e crocantes. Escorra, regue com {o syrup} e sirva na hora."
pt-PT:
  steep: "Deixe {o eggplant} de molho em água fria com {o salt} durante {time}, para que as fatias não fiquem ensopadas em gordura ao fritar. Seque-as, passe-as {pelo flour} e sacuda o excesso."
  fry: "Frite poucas fatias de cada vez, até ficarem douradas e crocantes. Escorra-as, regue-as com {o syrup} e sirva de imediato."
fr:
  title: Aubergines frites à l'andalouse
  aka: [aubergines au miel]
  steep: "Faites tremper {le eggplant} {time} dans de l'eau froide avec {le salt}. Séchez les tranches, passez-les dans {le flour} et secouez l'excédent."
  fry: "Faites frire quelques tranches à la fois, jusqu'à ce qu'elles soient dorées et croustillantes. Égouttez-les, arrosez-les {de syrup} et servez aussitôt."
de:
  title: Berenjenas con miel
  steep: "{Den eggplant} mit {dem salt} {time} in kaltes Wasser legen. Trocken tupfen, {im flour} wenden und abklopfen."
  fry: "Die Scheiben portionsweise goldbraun und knusprig ausbacken. Abtropfen lassen, mit {dem syrup} beträufeln und sofort servieren."
it:
  title: Melanzane fritte all'andalusa
  aka: [melanzane al miele]
  steep: "Lasciate {il eggplant} in acqua fredda con {il salt} per {time}. Asciugate le fette, passatele {nel flour} e scuotete via l'eccesso."
  fry: "Friggete poche fette alla volta, finché sono dorate e croccanti. Scolate, irrorate con {il syrup} e servite subito."
