home: [CO]
family: flatbread
classic: true
serves: 4
prep: 0
aka: [arepas, arepa, arepas de queso]
items:
  meal: arepa-flour 250 g, core
  water: 380 ml, lukewarm
  cheese: fresh-cheese or mozzarella 150 g, optional, grated
  butter: 30 g, softened
  salt: 0.5 tsp
steps: { mix: 5, shape: 6, cook: 6-7 + 10 }
en:
  title: Colombian arepas
  aka: [cheese arepas]
  mix: "Stir {the salt} into {the water}, sprinkle in {the meal} and leave to swell for {time}."
  shape: "Knead in {the butter+cheese} until smooth. Roll into balls, two per person, and press to {1 cm} thick."
  cook: "Cook on a lightly greased griddle over a medium heat for {time} a side, until crusty with toasted patches."
  tips: "If the edges crack, wet your hands and knead again."
es:
  title: Arepas colombianas
  aka: [arepas con queso, arepas asadas]
  mix: "Disuelve {el salt} en {el water}, agrega {el meal} en forma de lluvia y deja reposar {time}."
  shape: "Añade {el butter+cheese} y amasa hasta que no queden grumos. Forma dos bolas por persona y aplánalas hasta que tengan {1 cm} de grosor."
  cook: "Asa las arepas en una plancha ligeramente engrasada, a fuego medio, {time} por lado, hasta que se forme una costra con manchas doradas."
  tips: "Si los bordes se agrietan, mójate las manos y vuelve a amasar."
pt:
  title: Arepas colombianas
  mix: "Dissolva {o salt} {no water}, junte {o meal} aos poucos e deixe hidratar por {time}."
  shape: "Amasse com {o butter+cheese} até obter uma massa lisa. Faça duas bolas por pessoa e achate-as até ficarem com {1 cm} de espessura."
  cook: "Doure as arepas em uma chapa untada, em fogo médio, por {time} de cada lado, até formarem uma casquinha."
  tips: "Se as bordas racharem, molhe as mãos e amasse de novo."
pt-PT:
  cook: "Aloure as arepas numa chapa untada, em lume médio, durante {time} de cada lado, até formarem uma crosta."
fr:
  title: Arepas colombiennes
  mix: "Dissolvez {le salt} dans {le water}, versez {le meal} en pluie et laissez gonfler {time}."
  shape: "Pétrissez avec {le butter+cheese}. Formez deux boules par personne et aplatissez-les à {1 cm}."
  cook: "Cuisez-les à feu moyen dans une poêle à peine graissée, {time} par face, jusqu'à obtenir une croûte tachetée."
  tips: "Si les bords se fendent, mouillez vos mains et pétrissez de nouveau."
de:
  title: Kolumbianische Arepas
  mix: "{Den salt} {im water} auflösen, {den meal} einrühren und {time} quellen lassen."
  shape: "Mit {dem butter+cheese} glatt kneten. Pro Person zwei Kugeln formen und zu {1 cm} dicken Fladen drücken."
  cook: "In einer leicht gefetteten Pfanne bei mittlerer Hitze je Seite {time} backen, bis sich eine gefleckte Kruste bildet."
  tips: "Reißen die Ränder, den Teig mit nassen Händen nachkneten."
it:
  title: Arepas colombiane
  mix: "Sciogliete {il salt} {nel water}, versate {il meal} a pioggia e lasciate gonfiare {time}."
  shape: "Impastate con {il butter+cheese}. Formate due palline a testa e schiacciatele a {1 cm} di spessore."
  cook: "Cuocetele su una piastra appena unta a fuoco medio, {time} per lato, finché si forma una crosticina dorata."
  tips: "Se i bordi si crepano, bagnate le mani e impastate ancora."
