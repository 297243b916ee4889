home: [AT, DE, CH, CZ]
family: cookie
serves: 10
prep: 5
aka: [Vanillekipferl, Kipferl]
items:
  flour: 250 g, core
  butter: 200 g, core, cold-cubed
  nuts: ground-almond or ground-walnut or ground-hazelnut 100 g, core
  sugar: icing-sugar 70 g, for-dough
  salt: 1 pinch
  coat: icing-sugar 60 g, for-coating
  vanilla: vanilla-sugar 16 g, minor
steps: { knead: 5, chill: 60, heat-oven: 175C, shape: 20, bake: 10-12, toss: 3 }
en:
  title: Vanillekipferl
  aka: [vanilla crescents]
  knead: "Knead {the flour+butter+nuts+sugar+salt} quickly into a smooth dough."
  shape: "Roll walnut-sized pieces into {6 cm} lengths with tapered ends, and bend into crescents on lined trays."
  bake: "Bake for {time}, until only the tips colour."
  toss: "Let them firm up for {time}, then turn gently in {the coat} mixed with {the vanilla}."
  tips: "They are at their most tender after a week in an airtight container."
es:
  title: Vanillekipferl
  aka: [medialunas de vainilla]
  knead: "Amasa rápido {el flour+butter+nuts+sugar+salt} hasta obtener una masa lisa."
  shape: "Forma rollitos de {6 cm} de largo con las puntas finas, cúrvalos en forma de media luna y colócalos en bandejas forradas con papel de horno."
  bake: "Hornea {time}, hasta que solo las puntas tomen color."
  toss: "Déjalos reposar {time} y pásalos con cuidado por una mezcla de {coat+vanilla}."
  tips: "Están aún mejor después de una semana guardados en una lata bien cerrada."
pt:
  title: Vanillekipferl
  aka: [meias-luas de baunilha]
  knead: "Amasse rapidamente {o flour+butter+nuts+sugar+salt} até a massa ficar lisa."
  shape: "Faça rolinhos de {6 cm}, com as pontas finas, e disponha-os em assadeiras forradas, curvando-os em forma de meia-lua."
  bake: "Asse por {time}, só até as pontas começarem a dourar."
  toss: "Espere {time} e passe os biscoitos com cuidado por uma mistura de {coat+vanilla}."
  tips: "Os biscoitos ficam ainda melhores depois de uma semana em uma lata bem fechada."
fr:
  title: Vanillekipferl
  aka: [croissants de lune à la vanille]
  knead: "Pétrissez rapidement {le flour+butter+nuts+sugar+salt} en une pâte lisse."
  shape: "Façonnez de petits boudins effilés de {6 cm}, courbez-les en demi-lune et posez-les sur des plaques chemisées."
  bake: "Enfournez {time} : seules les pointes doivent blondir."
  toss: "Attendez {time}, puis roulez délicatement les kipferl dans un mélange {de coat+vanilla}."
  tips: "Les kipferl sont encore plus fondants après une semaine dans une boîte hermétique."
de:
  title: Vanillekipferl
  aka: [Vanillegipfeli]
  knead: "{Den flour+butter+nuts+sugar+salt} rasch zu einem glatten Teig verkneten."
  shape: "Den Teig zu {6 cm} langen Röllchen mit spitzen Enden formen und gebogen auf Bleche mit Backpapier legen."
  bake: "{time} backen, bis nur die Spitzen Farbe annehmen."
  toss: "{time} abkühlen lassen. {Den coat+vanilla} mischen und das warme Gebäck vorsichtig darin wenden."
  tips: "Nach einer Woche in der Dose sind die Kipferl besonders mürb."
it:
  title: Vanillekipferl
  aka: [cornetti alla vaniglia]
  knead: "Impastate in fretta {il flour+butter+nuts+sugar+salt} fino a ottenere un panetto liscio."
  shape: "Formate dei rotolini lunghi {6 cm}, con le punte sottili, curvateli a mezzaluna e disponeteli su teglie foderate di carta forno."
  bake: "Cuocete per {time}: solo le punte devono colorire."
  toss: "Aspettate {time}, poi passate i biscotti con delicatezza in un misto di {coat+vanilla}."
  tips: "Dopo una settimana in una scatola di latta sono più friabili."
