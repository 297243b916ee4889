home: [LB, IL, PS, JO, SY, DE, GB, FR]
family: fritter
classic: true
serves: 4
difficulty: medium
prep: 10
aka: [falafel, falafels, felafel]
items:
  chickpea: dried-chickpea 250 g, core
  onion: 1, chopped-rough
  garlic: 4 clove, minor
  parsley: or cilantro 1 bunch
  cumin: 2 tsp, minor
  coriander: ground-coriander 2 tsp, minor
  powder: baking-powder 1 tsp, optional
  salt: 1.25 tsp
  oil: for-frying
steps: { soak: "18h, of chickpea", grind: 5 + 30, shape: 10, heat-frying-oil: "5, 175C, of oil, during", fry: 5 + 8 }
en:
  title: "Homemade falafel"
  grind: "Dry {the chickpea} well. Grind in a food processor with {the onion+garlic+parsley+cumin+coriander+salt} until the mixture looks like coarse sand and holds together when squeezed. Chill for {time2}."
  shape: "[Mix in {the powder}. ]Shape into small patties {2 cm} thick, without packing them hard."
  fry: "Fry in batches for {time}, turning, until deep brown and cooked through. Drain on a rack."
  tips: "Use the chickpeas soaked but raw: cooked ones fall apart in the oil."
  serve: "In {pitta}, with {tomato} and {tahini}."
es:
  title: "Falafel casero"
  aka: [falafel de garbanzos]
  grind: "Seca bien {el chickpea}. {chickpea=Pícalo} en un robot de cocina con {el onion+garlic+parsley+cumin+coriander+salt} hasta obtener una masa granulosa que se mantenga unida al apretarla. Refrigérala {time2}."
  shape: "[Añade {el powder}. ]Forma discos pequeños de {2 cm} de grosor, sin apretar mucho."
  fry: "Fríe los falafels por tandas durante {time}, girándolos de vez en cuando, hasta que estén bien dorados y hechos por dentro. Escúrrelos en una rejilla."
  tips: "Usa {el chickpea} solo {chickpea=remojado}, sin cocer: con los de lata, los falafels se deshacen en el aceite."
  serve: "En {pitta}, con {tomato.sg} y {tahini}."
pt:
  title: "Falafel caseiro"
  aka: [bolinho de grão-de-bico]
  grind: "Seque bem {o chickpea}. Triture no processador com {o onion+garlic+parsley+cumin+coriander+salt} até obter uma massa granulada, que não se desfaça ao ser apertada na mão. Leve à geladeira por {time2}."
  shape: "[Misture {o powder}. ]Modele discos pequenos de {2 cm} de altura, sem apertar muito."
  fry: "Frite aos poucos por {time}, virando, até dourar bem e cozinhar por dentro. Escorra em uma grade."
  tips: "Use {o chickpea} cru, apenas deixado de molho: com o de conserva, os bolinhos se desmancham no óleo."
  serve: "Em {pitta}, com {tomato.sg} e {tahini}."
pt-PT:
  grind: "Seque bem {o chickpea}. {chickpea=Triture-o} no robô de cozinha com {o onion+garlic+parsley+cumin+coriander+salt} até obter uma massa granulada, que não se desfaça quando apertada na mão. Leve ao frigorífico durante {time2}."
  fry: "Frite os bolinhos, poucos de cada vez, durante {time}, virando-os, até ficarem bem dourados e cozinhados por dentro. Escorra-os numa grelha."
  tips: "Use {o chickpea} cru, apenas demolhado: com o de conserva, os bolinhos desfazem-se no óleo."
fr:
  title: "Falafels maison"
  aka: [boulettes de pois chiches]
  grind: "Séchez bien {le chickpea}. {chickpea=Hachez-le} au robot avec {le onion+garlic+parsley+cumin+coriander+salt}, jusqu'à obtenir une pâte granuleuse qui se tient quand on la presse. Laissez reposer {time2} au frais."
  shape: "[Incorporez {le powder}. ]Formez de petits palets de {2 cm} d'épaisseur, sans trop tasser."
  fry: "Faites frire les falafels {time}, en plusieurs fois et en les retournant, jusqu'à ce qu'ils soient bien dorés et cuits à cœur. Égouttez-les sur une grille."
  tips: "Utilisez {du chickpea} que vous aurez fait tremper, sans cuisson préalable : avec des conserves, les falafels se défont dans l'huile."
  serve: "Dans {du pitta}, avec {du tomato} et {du tahini}."
de:
  title: "Selbst gemachte Falafel"
  aka: [Kichererbsenbällchen]
  grind: "{Den chickpea} gut abtrocknen. Mit {dem onion+garlic+parsley+cumin+coriander+salt} im Mixer körnig zerkleinern, bis die Masse beim Drücken zusammenhält. {time2} kalt stellen."
  shape: "[{Den powder} untermischen. ]Die Masse locker zu kleinen, {2 cm} dicken Talern formen."
  fry: "Die Taler portionsweise {time} unter Wenden frittieren, bis sie tiefbraun und durchgegart sind. Auf einem Gitter abtropfen lassen."
  tips: "{Den chickpea} nur einweichen und nicht kochen. Mit Dosenware zerfallen die Falafel im Öl."
  serve: "In {pitta}, mit {tomato} und {tahini}."
it:
  title: "Falafel di ceci"
  aka: [polpette di ceci]
  grind: "Asciugate bene {il chickpea} e {chickpea=tritatelo} nel mixer con {il onion+garlic+parsley+cumin+coriander+salt}, fino a ottenere un composto granuloso che si compatta se lo stringete. Lasciatelo in frigorifero per {time2}."
  shape: "[Unite {il powder}. ]Formate dei dischetti spessi {2 cm}, senza premere troppo."
  fry: "Friggete i falafel pochi alla volta per {time}, girandoli, finché sono ben dorati fuori e cotti dentro. Scolateli su una griglia."
  tips: "I legumi si usano ammollati ma non lessati: quelli in scatola si sfaldano nell'olio."
  serve: "{Nel pitta.sg}, con {tomato} e {tahini}."
