home: [VE, PE]
family: snack
serves: 6
least: 4
prep: 5
aka: [tequeños, tequeño, deditos de queso]
items:
  flour: 300 g, core
  cheese: fresh-cheese or halloumi 400 g, core, sticks
  butter: 60 g, softened
  egg: 1
  water: 80 ml, cold
  sugar: 1 tbsp, minor
  salt: 0.75 tsp
  oil: for-frying
steps: { dough: 8 + 30, wind: 20, heat-frying-oil: "5, 180C, of oil", fry: 3-4 + 8 }
en:
  title: Tequeños
  aka: [Venezuelan cheese sticks]
  dough: "Knead {the flour+sugar+salt+butter+egg+water} for {time}, until smooth. Cover and rest for {time2}."
  wind: "Roll the dough out {2 mm} thick and cut it into strips {2 cm} wide. Wind one strip around each stick of {cheese} in an overlapping spiral, and seal both ends."
  fry: "Fry a few at a time for {time}, until golden and blistered, and drain."
  tips: "Leave no gaps in the dough, or the filling will leak into the oil."
  serve: "With guasacaca."
es:
  title: Tequeños
  dough: "Amasa {el flour+sugar+salt+butter+egg+water} {time}, hasta que la masa esté lisa. Tapa y deja reposar {time2}."
  wind: "Estira la masa hasta que tenga {2 mm} de grosor y córtala en tiras de {2 cm} de ancho. Enrolla una tira en espiral alrededor de cada bastón de {cheese}, solapando los bordes, y sella las puntas."
  fry: "Fríe los tequeños en tandas pequeñas durante {time}, hasta que estén dorados, y escúrrelos."
  tips: "No dejes huecos en la masa, o el queso se saldrá al freír los tequeños."
  serve: "Con guasacaca."
pt:
  title: Tequeños
  dough: "Sove {o flour+sugar+salt+butter+egg+water} por {time}, até a massa ficar lisa. Cubra e deixe descansar por {time2}."
  wind: "Abra a massa com {2 mm} de espessura e corte tiras de {2 cm}. Envolva cada palito de {cheese} com uma tira, em espiral, sobrepondo as bordas, e feche as pontas."
  fry: "Frite poucos tequeños de cada vez, por {time}, até dourarem, e escorra."
  tips: "Não deixe frestas, ou o recheio escapa para o óleo."
  serve: "Com guasacaca."
pt-PT:
  tips: "Não deixe aberturas, senão o recheio sai para o óleo."
fr:
  title: Tequeños
  dough: "Pétrissez {le flour+sugar+salt+butter+egg+water} {time}. Couvrez et laissez reposer {time2}."
  wind: "Étalez la pâte sur {2 mm} d'épaisseur et taillez-y des bandes de {2 cm} de large. Enroulez une bande en spirale autour de chaque bâtonnet {de cheese}, en faisant se chevaucher les tours, et soudez les extrémités."
  fry: "Faites dorer les tequeños {time}, par petites quantités, puis égouttez-les."
  tips: "La pâte doit recouvrir entièrement les bâtonnets, sinon la garniture s'échappera à la friture."
  serve: "Avec de la guasacaca."
de:
  title: Tequeños
  dough: "{Den flour+sugar+salt+butter+egg+water} {time} glatt kneten. Zugedeckt {time2} ruhen lassen."
  wind: "Den Teig {2 mm} dünn ausrollen und in {2 cm} breite Streifen schneiden. {Den cheese} Stück für Stück so mit den Streifen umwickeln, dass sich die Windungen leicht überlappen. Den Teig an beiden Enden gut zudrücken."
  fry: "Die Tequeños portionsweise {time} goldbraun frittieren und abtropfen lassen."
  tips: "Beim Umwickeln keine Lücken lassen, sonst läuft die Füllung ins Öl."
  serve: "Mit Guasacaca."
it:
  title: Tequeños
  dough: "Impastate {il flour+sugar+salt+butter+egg+water} per {time}. Coprite e fate riposare {time2}."
  wind: "Stendete l'impasto a {2 mm} di spessore e tagliatelo a strisce larghe {2 cm}. Avvolgetene una a spirale intorno a ogni bastoncino di {cheese}, sovrapponendo i bordi, e sigillate le estremità."
  fry: "Friggete i tequeños pochi alla volta per {time}, fino a doratura, e scolateli."
  tips: "Non lasciate fessure, o il ripieno cola nell'olio."
  serve: "Con guasacaca."
