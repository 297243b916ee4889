home: [IN, PK]
family: flatbread
classic: true
serves: 4
prep: 2
aka: [puri, poori]
items:
  flour: wholemeal-flour 250 g, core
  semolina: 1 tbsp, optional
  water: 140 ml
  salt: 0.5 tsp
  oil: for-frying
steps: { knead: 5 + 15, roll: 10, heat-frying-oil: "5, 190C, of oil, during", fry: 10 }
en:
  title: Puri
  knead: "Knead {the flour+semolina+salt+water} for {time} to make a stiff, smooth dough. Cover and rest for {time2}."
  roll: "Shape the dough into small balls and roll each into a {10 cm} round on a greased board, without dusting it."
  fry: "Fry one puri at a time, pressing it gently with a slotted spoon until it puffs up. Turn it over, fry for a few seconds until golden and drain."
  tips: "Test the heat with a scrap of dough, which should rise at once. If it stays at the bottom, the puris will come out flat and greasy."
  serve: "Piping hot, with aloo sabzi or chana masala."
es:
  title: Puri (pan frito indio)
  knead: "Amasa {el flour+semolina+salt+water} {time}, hasta obtener una masa firme y lisa. Tapa y deja reposar {time2}."
  roll: "Forma bolitas y estíralas en discos de {10 cm} sobre una tabla engrasada, sin enharinar."
  fry: "Fríe los puris de uno en uno, presionándolos con la espumadera hasta que se inflen. Dales la vuelta, dóralos unos segundos y escúrrelos."
  tips: "Comprueba la temperatura del aceite con un trocito de masa: debe subir enseguida a la superficie. Si tarda, los puris quedarán planos y grasientos."
  serve: "Al momento, con aloo sabzi o chana masala."
pt:
  title: Puri (pão frito indiano)
  knead: "Sove {o flour+semolina+salt+water} por {time}, até obter uma massa firme e lisa. Cubra e deixe descansar por {time2}."
  roll: "Faça bolinhas e estenda-as em discos de {10 cm} em uma tábua untada, sem enfarinhar."
  fry: "Frite um disco de cada vez, pressionando-o com a escumadeira até inflar. Vire, deixe dourar por alguns segundos e escorra."
  tips: "Teste a temperatura do óleo com um pedacinho de massa, que deve subir logo à superfície. Se demorar, os puris saem achatados e gordurosos."
  serve: "Na hora, com aloo sabzi ou chana masala."
pt-PT:
  fry: "Frite um disco de cada vez, pressionando-o com a escumadeira até inchar. Vire-o, deixe-o dourar durante alguns segundos e escorra-o."
  serve: "Acabados de fritar, com aloo sabzi ou chana masala."
fr:
  title: Puri (pain frit indien)
  knead: "Pétrissez {le flour+semolina+salt+water} {time} jusqu'à obtenir une pâte ferme et lisse. Couvrez et laissez reposer {time2}."
  roll: "Formez de petites boules et étalez-les en disques de {10 cm} sur une planche huilée, sans fariner."
  fry: "Faites frire les disques un à un, en appuyant dessus avec l'écumoire pour qu'ils gonflent. Retournez-les, laissez-les dorer quelques secondes et égouttez-les."
  tips: "Testez la friture avec un bout de pâte : il doit remonter aussitôt. Sinon, les puris seront plats et gras."
  serve: "Aussitôt, avec un aloo sabzi ou un chana masala."
de:
  title: Puri (indisches Ballonbrot)
  knead: "{Den flour+semolina+salt+water} {time} zu einem festen, glatten Teig kneten. Zugedeckt {time2} ruhen lassen."
  roll: "Aus dem Teig kleine Kugeln formen und auf einem geölten Brett zu Fladen von {10 cm} Durchmesser ausrollen."
  fry: "Die Fladen einzeln frittieren und mit dem Schaumlöffel sanft andrücken, bis sie sich aufblähen. Wenden, kurz bräunen und abtropfen lassen."
  tips: "Die Temperatur des Öls mit einem Teigstückchen prüfen: Es muss sofort aufsteigen. In zu kühlem Öl bleiben die Puris flach und werden fettig."
  serve: "Sofort zu Aloo Sabzi oder Chana Masala reichen."
it:
  title: Puri (pane fritto indiano)
  knead: "Lavorate {il flour+semolina+salt+water} per {time} fino a ottenere un impasto sodo e liscio. Coprite e fate riposare per {time2}."
  roll: "Formate delle palline e stendetele in dischi di {10 cm} su un piano unto, senza infarinare."
  fry: "Friggete i puri uno alla volta, premendoli con la schiumarola finché si gonfiano. Girateli, fateli dorare per pochi secondi e scolateli."
  tips: "Controllate la temperatura con un pezzetto di impasto: deve salire subito a galla. Altrimenti i puri verranno piatti e unti."
  serve: "Appena fritti, con aloo sabzi o chana masala."
