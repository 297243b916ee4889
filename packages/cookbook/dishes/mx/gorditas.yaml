home: [MX]
family: flatbread
classic: true
serves: 4
prep: 3
aka: [gorditas, gorditas de maíz, gorditas de frijol]
items:
  masa: masa-harina 300 g, core
  water: 400 ml, lukewarm
  salt: 0.5 tsp
  beans: refried-beans 350 g
  cheese: fresh-cheese 120 g, optional, crumbled
  salsa: salsa-verde or salsa 120 g
steps: { dough: 5, shape: 5, cook: 12, fill: 4 }
en:
  title: Gorditas
  dough: "Knead {the masa+salt} with {the water} to make a soft dough that does not crack when pressed."
  shape: "Divide the dough into two balls per person and pat each into a round {8 mm} thick."
  cook: "Cook in a wide dry pan over a medium heat for {time}, turning a few times, until speckled and slightly puffed. Meanwhile heat {the beans}."
  fill: "While the gorditas are hot, slit each one halfway around its edge to make a pocket, and fill with {the beans+cheese+salsa}."
  tips: "Keep the cooked gorditas wrapped in a cloth so that they open without breaking."
es:
  title: Gorditas
  aka: [gorditas de masa, gorditas rellenas]
  dough: "Amasa {el masa+salt} con {el water} hasta tener una masa suave que no se agriete al apretarla."
  shape: "Haz dos bolas por persona y aplánalas hasta que tengan {8 mm} de grosor."
  cook: "Cuécelas {time} en un comal a fuego medio, dándoles la vuelta varias veces, hasta que tengan manchitas y se inflen un poco. Mientras, calienta {el beans}."
  fill: "Mientras aún están calientes, abre las gorditas por un costado y rellénalas con {el beans+cheese+salsa}."
  tips: "Guárdalas envueltas en un paño para que se abran sin romperse."
pt:
  title: Gorditas mexicanas
  dough: "Amasse {o masa+salt} com {o water} até obter uma massa macia, que não rache ao apertar."
  shape: "Faça duas bolas por pessoa e achate-as até ficarem com {8 mm} de espessura."
  cook: "Asse as gorditas em uma chapa sem gordura, em fogo médio, por {time}, virando-as algumas vezes, até ganharem manchas douradas e incharem um pouco. Enquanto isso, aqueça {o beans}."
  fill: "Abra as gorditas ainda quentes pela lateral e recheie-as com {o beans+cheese+salsa}."
  tips: "Mantenha as gorditas embrulhadas em um pano, para que não rachem na hora de abrir."
pt-PT:
  cook: "Cozinhe as gorditas numa chapa sem gordura, em lume médio, durante {time}, virando-as algumas vezes, até ganharem manchas douradas e incharem um pouco. Entretanto, aqueça {o beans}."
  fill: "Abra de lado as gorditas ainda quentes e recheie-as com {o beans+cheese+salsa}."
  tips: "Mantenha as gorditas embrulhadas num pano, para que não rachem quando as abrir."
fr:
  title: Gorditas mexicaines
  dough: "Pétrissez {le masa+salt} avec {le water} jusqu'à obtenir une pâte souple, qui ne se fendille pas sous le doigt."
  shape: "Formez deux boules par personne et aplatissez-les en galettes de {8 mm} d'épaisseur."
  cook: "Faites-les cuire {time} à sec dans une grande poêle à feu moyen, en les retournant, jusqu'à ce qu'elles soient tachetées et un peu gonflées. Réchauffez {le beans}."
  fill: "Fendez les galettes encore chaudes sur le côté et garnissez-les avec {le beans+cheese+salsa}."
  tips: "Gardez les galettes au chaud dans un torchon : elles s'ouvriront sans se casser."
de:
  title: Mexikanische Gorditas
  dough: "{Den masa+salt} mit {dem water} zu einem weichen Teig kneten, der beim Drücken nicht reißt."
  shape: "Aus dem Teig pro Person zwei Kugeln formen und zu {8 mm} dicken Fladen flach drücken."
  cook: "Die Fladen in einer großen Pfanne ohne Fett bei mittlerer Hitze {time} unter mehrmaligem Wenden backen, bis sie Flecken bekommen und leicht aufgehen. Inzwischen {den beans} erhitzen."
  fill: "Die Gorditas noch heiß seitlich aufschneiden und mit {beans+cheese+salsa} füllen."
  tips: "In ein Tuch gewickelt lassen sich die Gorditas öffnen, ohne zu brechen."
it:
  title: Gorditas messicane
  dough: "Impastate {il masa+salt} con {il water} fino a ottenere un impasto morbido, che non si crepi quando lo premete."
  shape: "Formate due palline a testa e appiattitele a {8 mm}."
  cook: "Cuocetele per {time} in una padella larga senza grassi, a fuoco medio, girandole più volte, finché sono dorate a chiazze e un po' gonfie. Intanto scaldate {il beans}."
  fill: "Apritele di lato ancora calde e farcitele con {il beans+cheese+salsa}."
  tips: "Appena cotte, avvolgete le gorditas in un canovaccio: si apriranno senza rompersi."
