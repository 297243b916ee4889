home: [GB]
family: fried
serves: 4
difficulty: medium
prep: 5
aka: [Scotch eggs, Scotch egg]
items:
  egg: 4, core
  meat: sausage-meat 350 g, core
  flour: or gluten-free-flour 3 tbsp, minor
  wash: egg 1, minor, beaten, for-coating
  crumbs: breadcrumbs 100 g
  oil: for-frying
steps: { boil: 7 + 8, wrap: 12, heat-frying-oil: "5, 170C, of oil", fry: 8 }
en:
  title: Scotch eggs
  boil: "Lower {the egg} into boiling water and cook for {time}, cool in iced water for {time2} and peel."
  wrap: "Flatten {the meat} into thin patties and mould one around each boiled {egg.sg}, leaving no gaps. Roll in {the flour}, dip in the beaten {wash} and coat in {the crumbs}."
  fry: "Fry for {time}, turning, until the crumbs are deep golden and the meat is cooked through."
  serve: "Warm or cold, with {mustard}."
es:
  title: Huevos a la escocesa
  aka: [huevos escoceses]
  boil: "Cuece {el egg} {time} en agua hirviendo, {egg=enfríalo} {time2} en agua helada y {egg=pélalo}."
  wrap: "Aplana {el meat} en discos finos y envuelve cada {egg.sg} sin dejar huecos. Pasa las bolas por {el flour}, báñalas en {el wash} {wash=batido} y cúbrelas con {el crumbs}."
  fry: "Fríe las bolas {time}, dándoles vueltas, hasta que estén bien doradas y la carne esté cocida."
  serve: "Tibios o fríos, con {mustard}."
pt:
  title: Ovos escoceses
  aka: [bolovo]
  boil: "Cozinhe {o egg} em água fervente por {time}, deixe em água gelada por {time2} e descasque."
  wrap: "Achate {o meat} em discos finos e envolva cada {egg.sg} em um disco, sem deixar falhas. Passe as bolas {no flour}, {no wash} {wash=batido} e {no crumbs}."
  fry: "Frite por {time}, virando, até dourar bem e a carne cozinhar por completo."
  serve: "Mornos ou frios, com {mustard}."
pt-PT:
  boil: "Coza {o egg} em água a ferver durante {time}, {egg=deixe-o} em água gelada durante {time2} e {egg=descasque-o}."
  wrap: "Achate {o meat} em discos finos e envolva cada {egg.sg} num disco, sem deixar falhas. Passe as bolas {pelo flour}, {pelo wash} {wash=batido} e {pelo crumbs}."
  fry: "Frite-as durante {time}, virando-as, até ficarem bem douradas e a carne estar bem cozinhada."
fr:
  title: Œufs à l'écossaise
  boil: "Plongez {le egg} {time} dans l'eau bouillante, {egg=faites-le} refroidir {time2} dans de l'eau glacée, puis {egg=écalez-le}."
  wrap: "Aplatissez {le meat} en fines galettes et enveloppez-en entièrement chaque {egg.sg}. Roulez ces boules dans {le flour}, trempez-les dans {le wash} {wash=battu}, puis enrobez-les {de crumbs}."
  fry: "Faites frire les boules {time} en les retournant, jusqu'à ce qu'elles soient bien dorées et que la viande soit cuite à cœur."
  serve: "Tièdes ou froids, avec {du mustard}."
de:
  title: Schottische Eier
  boil: "{Den egg} {time} in sprudelndem Wasser kochen, {time2} in Eiswasser legen und schälen."
  wrap: "{Den meat} zu dünnen Fladen drücken und jedes gekochte {egg.sg} lückenlos damit umhüllen. In {flour} wenden, durch verquirltes {wash.sg} ziehen und mit {dem crumbs} panieren."
  fry: "Die Kugeln {time} unter Wenden frittieren, bis sie goldbraun sind und das Fleisch durchgegart ist."
  serve: "Warm oder kalt mit {mustard}."
it:
  title: Uova alla scozzese
  boil: "Cuocete {il egg} in acqua bollente per {time}, {egg=fatelo} raffreddare in acqua ghiacciata per {time2} e {egg=sgusciatelo}."
  wrap: "Appiattite {il meat} in dischi sottili e avvolgetene uno intorno a ogni {egg.sg}, senza lasciare buchi. Passate le palline così ottenute {nel flour}, {nel wash} {wash=sbattuto} e {nel crumbs}."
  fry: "Friggete le palline per {time}, girandole, finché la panatura è ben dorata e la carne è cotta."
  serve: "Tiepide o fredde, con {mustard}."
