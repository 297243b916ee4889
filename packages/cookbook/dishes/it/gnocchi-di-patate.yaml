home: [IT, AR, UY, BR]
family: gnocchi
classic: true
serves: 4
prep: 5
difficulty: medium
aka: [gnocchi, gnocchi di patate]
items:
  potato: or andean-yellow-potato 1 kg, core, unpeeled, keep
  flour: or gluten-free-flour 250 g, core
  egg: 1, optional
  salt: 1 tsp
  nutmeg: 1 pinch, optional
steps: { boil-until-tender: "40, of potato", rice: 10, dough: 5, shape: 20, cook: 10 }
en:
  title: "Potato gnocchi"
  aka: [homemade gnocchi]
  rice: "Peel {the potato} while hot and press through a ricer onto the worktop. Spread out and let the steam escape for {time}."
  dough: "Add {the egg+salt+nutmeg}, plus most of {the flour}. Bring together quickly into a soft dough, without kneading."
  shape: "Dust the worktop with the rest of {the flour}, roll the dough into ropes {2 cm} thick and cut them into short pieces. Roll each piece down the back of a fork."
  cook: "Drop the gnocchi in batches into gently boiling salted water, and lift out shortly after they float."
  tips: "Old, floury {potato.pl} make the lightest dough."
  serve: "With {butter} and {sage}, or with {tomato-sauce}."
es:
  title: "Ñoquis de {potato.sg}"
  aka: [ñoquis, ñoquis caseros, ñoquis de papa]
  rice: "Pela {el potato} en caliente y pasa la pulpa por el pasapurés sobre la mesa. Extiéndela y deja que salga el vapor {time}."
  dough: "Añade {el egg+salt+nutmeg}, más la mayor parte {del flour}. Mezcla deprisa, sin amasar, hasta obtener una masa blanda."
  shape: "Espolvorea la mesa con el resto {del flour}, forma rollos de masa de {2 cm} de grosor y córtalos en trocitos. Márcalos con un tenedor."
  cook: "Cuécelos por tandas en agua con sal que hierva suavemente y sácalos poco después de que floten."
  tips: "Con {potato.pl} viejas y harinosas quedan más ligeros."
  serve: "Con {butter} y {sage}, o con {tomato-sauce}."
pt:
  title: "Nhoque de batata"
  aka: [nhoque, nhoque caseiro]
  rice: "Descasque {o potato} ainda {potato=quente} e passe pelo espremedor. Espalhe e deixe o vapor sair por {time}."
  dough: "Junte {o egg+salt+nutmeg} e, em seguida, quase toda {o flour}. Misture depressa, sem sovar, até obter uma massa macia."
  shape: "Com o resto {do flour}, faça rolos de {2 cm} de espessura e corte em pedacinhos. Marque cada um com um garfo."
  cook: "Cozinhe os nhoques aos poucos em água com sal, em fervura branda, e retire-os assim que subirem à superfície."
  tips: "Batatas mais secas deixam a massa mais leve."
  serve: "Com {butter} e {sage}, ou com {tomato-sauce}."
pt-PT:
  title: "Gnocchi de batata"
  rice: "Descasque {o potato} ainda {potato=quente} e {potato=passe-o} pelo passe-vite. Espalhe o puré e deixe sair o vapor durante {time}."
  shape: "Com a ajuda do resto {do flour}, faça rolos de {2 cm} de espessura e corte-os em pedacinhos. Marque cada um com um garfo."
  cook: "Coza os gnocchi, poucos de cada vez, em água com sal a fervilhar e retire-os assim que subirem à superfície."
fr:
  title: "Gnocchis de pommes de terre"
  aka: [gnocchis, gnocchis maison]
  rice: "Pelez {le potato} encore chaudes et passez-les au presse-purée au-dessus du plan de travail. Étalez la purée et laissez la vapeur s'échapper pendant {time}."
  dough: "Ajoutez {le egg+salt+nutmeg}, ainsi que presque toute {le flour}. Rassemblez rapidement le tout en une pâte souple, sans pétrir."
  shape: "Saupoudrez le plan de travail du reste {du flour}, roulez la pâte en boudins de {2 cm} d'épaisseur et coupez-les en tronçons. Striez-les sur le dos d'une fourchette."
  cook: "Pochez-les en plusieurs fois dans de l'eau salée frémissante et retirez-les peu après qu'ils sont remontés à la surface."
  tips: "Choisissez {du potato.pl} farineuses : la pâte sera plus légère."
  serve: "Avec {du butter} et {du sage}, ou {du tomato-sauce}."
de:
  title: "{potato~gnocchi}"
  aka: [selbstgemachte Gnocchi]
  rice: "{Den potato} heiß pellen und durch die Presse auf die Arbeitsfläche drücken. Ausbreiten und {time} ausdampfen lassen."
  dough: "{Den egg+salt+nutmeg} sowie den Großteil {vom flour} zugeben. Rasch zu einem weichen Teig zusammenfügen, nicht kneten."
  shape: "Die Arbeitsfläche mit dem Rest {vom flour} bestäuben. Den Teig darauf zu {2 cm} dicken Rollen formen und in kurze Stücke schneiden. Jedes Stück über einen Gabelrücken rollen."
  cook: "Die Gnocchi portionsweise in siedendes Salzwasser geben und herausheben, kurz nachdem sie an die Oberfläche gestiegen sind."
  tips: "Eine mehligkochende Sorte macht den Teig locker."
  serve: "Mit {butter} und {sage} oder mit {tomato-sauce}."
it:
  title: "Gnocchi di patate"
  aka: [gnocchi fatti in casa]
  rice: "Pelate {il potato} ancora {potato=caldo} e {potato=passatelo} allo schiacciapatate sulla spianatoia. {potato=Allargatelo} e lasciate uscire il vapore per {time}."
  dough: "Unite {il egg+salt+nutmeg}, poi quasi tutta {il flour}. Impastate in fretta, solo finché il composto sta insieme."
  shape: "Infarinate la spianatoia con il resto {del flour}, formate dei filoncini spessi {2 cm} e tagliateli a tocchetti. Rigateli sui rebbi di una forchetta."
  cook: "Tuffate gli gnocchi, pochi alla volta, in acqua salata a leggero bollore e scolateli poco dopo che sono venuti a galla."
  tips: "Le patate vecchie e farinose danno un impasto più leggero."
  serve: "Con {butter} e {sage}, o con {tomato-sauce}."
