home: [CL]
family: fried
classic: true
serves: 6
prep: 10
aka: [sopaipillas, sopaipilla, sopaipillas chilenas]
items:
  pumpkin: or butternut-squash 300 g, core, peeled-chunks
  flour: 400 g, core
  fat: butter or lard 50 g, melted
  baking-powder: 2 tsp, minor
  salt: 1.25 tsp
  oil: for-frying
steps: { boil-until-tender: "18, of pumpkin", dough: 12, heat-frying-oil: "5, 180C, of oil", fry: 1-2 + 10 }
en:
  title: Chilean sopaipillas
  dough: "Mash {the pumpkin} and work in {the fat+flour+baking-powder+salt} to make a soft dough, adding warm water only if it is dry. Roll out {5 mm} thick, cut {9 cm} rounds and prick with a fork."
  fry: "Fry a few at a time for {time} a side, until puffed and golden. Drain on kitchen paper."
  serve: "Hot, with pebre or {mustard}."
es:
  title: Sopaipillas chilenas
  dough: "Haz un puré con {el pumpkin} y mézclalo con {el fat+flour+baking-powder+salt} hasta obtener una masa suave; agrega agua tibia solo si está seca. Estírala hasta que tenga {5 mm} de grosor, corta discos de {9 cm} y pínchalos con un tenedor."
  fry: "Fríe las sopaipillas por tandas, {time} por cada lado, hasta que se inflen y se doren. Escúrrelas sobre papel absorbente."
  serve: "Calientes, con pebre o {mustard}."
pt:
  title: Sopaipillas chilenas
  dough: "Amasse {o pumpkin}, junte {o fat+flour+baking-powder+salt} e misture até obter uma massa macia; acrescente água morna só se ela estiver seca. Abra a massa com {5 mm} de espessura, corte discos de {9 cm} e fure-os com um garfo."
  fry: "Frite as sopaipillas aos poucos, por {time} de cada lado, até incharem e dourarem. Escorra em papel absorvente."
  serve: "Quentes, com pebre ou {mustard}."
pt-PT:
  dough: "Esmague {o pumpkin}, junte {o fat+flour+baking-powder+salt} e misture até obter uma massa macia; acrescente água morna só se estiver seca. Estenda a massa com {5 mm} de espessura, corte discos de {9 cm} e pique-os com um garfo."
  fry: "Frite as sopaipillas, poucas de cada vez, durante {time} de cada lado, até incharem e dourarem. Escorra-as em papel absorvente."
fr:
  title: Sopaipillas chiliennes
  dough: "Écrasez {le pumpkin} et incorporez {le fat+flour+baking-powder+salt} pour obtenir une pâte souple, avec un peu d'eau tiède si elle est sèche. Étalez-la sur {5 mm}, découpez des disques de {9 cm} et piquez-les."
  fry: "Faites frire les sopaipillas par petites quantités, {time} par face, jusqu'à ce qu'elles soient gonflées et dorées. Égouttez-les."
  serve: "Bien chaudes, avec du pebre ou {du mustard}."
de:
  title: Chilenische Sopaipillas
  dough: "{Den pumpkin} zerstampfen und mit {dem fat+flour+baking-powder+salt} zu einem weichen Teig kneten, bei Bedarf mit etwas warmem Wasser. {5 mm} dick ausrollen, Kreise von {9 cm} ausstechen und mit der Gabel einstechen."
  fry: "Die Fladen portionsweise pro Seite {time} goldgelb frittieren und auf Küchenpapier abtropfen lassen."
  serve: "Heiß, mit Pebre oder {mustard}."
it:
  title: Sopaipillas cilene
  dough: "Schiacciate {il pumpkin} e {pumpkin=impastatelo} con {il fat+flour+baking-powder+salt}, unendo acqua tiepida solo se serve. Stendete l'impasto a uno spessore di {5 mm}, ritagliate dei dischi di {9 cm} e bucherellateli."
  fry: "Friggete poche sopaipillas alla volta, {time} per lato, finché sono gonfie e dorate. Scolatele su carta da cucina."
  serve: "Calde, con pebre o {mustard}."
