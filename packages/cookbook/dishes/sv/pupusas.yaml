home: [SV, HN, GT]
family: flatbread
classic: true
serves: 4
prep: 5
aka: [pupusas, pupusa, pupusas de frijol con queso]
items:
  masa: masa-harina 300 g, core
  water: 450 ml, lukewarm
  beans: refried-beans 220 g, core
  cheese: mozzarella or oaxaca-cheese 220 g, optional, grated
  oil: 1 tbsp
  salt: 0.75 tsp
steps: { dough: 5, shape: 10, cook: 4-5 + 12 }
en:
  title: Pupusas
  dough: "Knead {the masa+salt} with {the water} to make a very soft dough that does not crack. Rest for {time}."
  shape: "Moisten your hands with water and {the oil}. Shape the dough into two balls per person, hollow each into a cup and fill with {the beans+cheese}. Pinch shut and pat into rounds {1 cm} thick."
  cook: "Cook on a griddle over a medium-high heat for {time} on each side, until flecked with brown and slightly puffed."
  serve: "With curtido and a thin {tomato.sg} sauce."
es:
  title: Pupusas
  aka: [pupusas salvadoreñas]
  dough: "Amasa {el masa+salt} con {el water} hasta tener una masa muy suave que no se agriete. Deja reposar {time}."
  shape: "Humedécete las manos con un poco de agua mezclada con {el oil}. Forma dos bolas por persona, ahuécalas y rellénalas con {el beans+cheese}. Ciérralas y aplánalas entre las palmas hasta que tengan {1 cm} de grosor."
  cook: "Cocínalas en un comal a fuego medio-alto, {time} por lado, hasta que tengan manchas doradas y se inflen un poco."
  serve: "Con curtido y una salsa ligera de {tomato.sg}."
pt:
  title: Pupusas
  dough: "Amasse {o masa+salt} com {o water} até obter uma massa bem macia, que não rache. Espere {time}."
  shape: "Umedeça as mãos com água e {o oil}. Faça duas bolas de massa por pessoa, abra uma cavidade em cada uma e recheie com {o beans+cheese}. Feche as bolas e achate-as até ficarem com {1 cm} de espessura."
  cook: "Doure as pupusas na chapa, em fogo médio-alto, por {time} de cada lado, até inflarem um pouco."
  serve: "Com {tomato-sauce} e curtido, a conserva de legumes típica de El Salvador."
pt-PT:
  shape: "Humedeça as mãos com água e {o oil}. Faça duas bolas de massa por pessoa, abra uma cavidade em cada uma e recheie-a com {o beans+cheese}. Feche as bolas e achate-as até ficarem com {1 cm} de espessura."
  cook: "Aloure as pupusas na chapa, em lume médio-forte, durante {time} de cada lado, até incharem um pouco."
fr:
  title: Pupusas
  dough: "Pétrissez {le masa+salt} avec {le water} jusqu'à obtenir une pâte très souple, qui ne se fendille pas. Laissez-la reposer {time}."
  shape: "Enduisez vos mains d'un peu d'eau et {de oil}. Formez deux boules par personne, creusez-les et garnissez-les avec {le beans+cheese}. Refermez-les et aplatissez-les en galettes de {1 cm} d'épaisseur."
  cook: "Faites cuire les pupusas à la poêle à feu assez vif, {time} par face, jusqu'à ce qu'elles soient tachetées et un peu gonflées."
  serve: "Avec du curtido et {du tomato-sauce}."
de:
  title: Pupusas
  dough: "{Den masa+salt} mit {dem water} zu einem sehr weichen Teig kneten, der keine Risse bildet. {time} ruhen lassen."
  shape: "Die Hände mit Wasser und {dem oil} benetzen. Pro Person zwei Kugeln formen, in jede eine Mulde drücken und mit {dem beans+cheese} füllen. Den Teig darüber verschließen und zu {1 cm} dicken Fladen klopfen."
  cook: "Die Fladen in einer heißen Pfanne je Seite {time} backen, bis sie braune Flecken haben und sich leicht wölben."
  serve: "Mit Curtido und {tomato-sauce}."
it:
  title: Pupusas
  dough: "Lavorate {il masa+salt} con {il water} fino a ottenere un impasto molto morbido e liscio. Fate riposare {time}."
  shape: "Inumiditevi le mani e ungetele con {il oil}. Formate due palline a testa, incavatele e farcitele con {il beans+cheese}. Richiudetele e appiattitele a {1 cm} di spessore."
  cook: "Cuocetele sulla piastra a fuoco medio-alto, {time} per lato, finché sono macchiettate e un po' gonfie."
  serve: "Con curtido e {tomato-sauce}."
