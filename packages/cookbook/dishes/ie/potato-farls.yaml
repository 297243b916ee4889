home: [IE, GB]
family: flatbread
serves: 4
prep: 4
aka: [potato farls, fadge, tattie scones]
items:
  potato: 500 g, core, peeled-diced, keep
  flour: 110 g, core
  butter: 30 g, minor
  salt: 0.5 tsp
steps: { boil-until-tender: "12, of potato", dough: 5, cook: 8 }
en:
  title: Potato farls
  aka: [Irish potato bread, potato scones]
  dough: "Mash {the potato} with {the butter+salt} and work in {the flour} while the mixture is still warm. Roll the dough into rounds {8 mm} thick and cut each one into quarters."
  cook: "Cook in a dry heavy frying pan over a medium heat for {time}, turning once, until browned in patches."
  tips: "They are even better fried the next morning."
es:
  title: Farls irlandeses
  dough: "Aplasta {el potato} con {el butter+salt} e incorpora {el flour} mientras el puré siga caliente. Estira la masa en discos de {8 mm} de grosor y córtalos en cuartos."
  cook: "Cocínalos {time} en una sartén de fondo grueso, sin grasa y a fuego medio, dándoles la vuelta una vez, hasta que se tuesten."
  tips: "Están aún mejor fritos a la mañana siguiente."
pt:
  title: Farls irlandeses de batata
  dough: "Amasse {o potato} com {o butter+salt} e, com a mistura ainda morna, incorpore {o flour}. Abra a massa em discos de {8 mm} de espessura e corte cada um em quatro."
  cook: "Doure os farls em uma frigideira de fundo grosso, sem gordura, em fogo médio, por {time}, virando-os uma vez."
  tips: "Os farls ficam ainda melhores se forem fritos na manhã seguinte."
pt-PT:
  dough: "Esmague {o potato} com {o butter+salt} e, com a mistura ainda morna, incorpore {o flour}. Estenda a massa em discos de {8 mm} de espessura e corte cada um em quatro."
fr:
  title: Farls irlandais à la pomme de terre
  dough: "Écrasez {le potato} avec {le butter+salt}, puis incorporez {le flour} à la purée encore chaude. Étalez la pâte en disques de {8 mm} d'épaisseur et coupez-les en quatre."
  cook: "Faites dorer les farls {time} à sec dans une poêle à fond épais, à feu moyen, en les retournant une fois."
  tips: "Les farls sont encore meilleurs poêlés le lendemain matin."
de:
  title: Irische Potato Farls
  dough: "{Den potato} mit {dem butter+salt} stampfen und {den flour} unter das noch warme Püree arbeiten. Den Teig zu {8 mm} dicken Fladen ausrollen und diese vierteln."
  cook: "Die Viertel in einer schweren Pfanne ohne Fett bei mittlerer Hitze {time} backen, bis sie braune Flecken haben, dabei einmal wenden."
  tips: "Am nächsten Morgen in der Pfanne aufgebraten, schmecken die Farls noch besser."
it:
  title: Farls irlandesi di patate
  dough: "Schiacciate {il potato} con {il butter+salt} e incorporate {il flour} quando la purea è ancora calda. Stendete l'impasto in dischi spessi {8 mm} e tagliateli in quarti."
  cook: "Dorateli in una padella dal fondo spesso, senza grassi, per {time} a fuoco medio, girandoli una volta."
  tips: "Sono ancora più buoni ripassati in padella il mattino dopo."
