home: [CO]
family: pancake
classic: true
serves: 4
prep: 5
aka: [arepa de choclo, arepas de choclo, arepa de chócolo]
items:
  corn: sweetcorn 450 g, core, drained
  milk: 100 ml
  flour: arepa-flour 100 g, core
  sugar: 2 tbsp, minor
  butter: 30 g, minor
  cheese: fresh-cheese or mozzarella 200 g, optional, sliced
  salt: 0.5 tsp
steps: { blend: 7, cook: 12 }
en:
  title: "Arepas de choclo (sweet corn arepas)"
  blend: "Blend {the corn+milk+sugar+salt} coarsely. Stir in {the flour} and leave to thicken for a few minutes."
  cook: "Melt {the butter} in two frying pans over a medium-low heat. Add ladlefuls of the batter, spread them into rounds {1 cm} thick and cook for {time}, turning once, until well browned.[ Top with {the cheese} while hot.]"
  tips: "Wait until the top looks dry before turning."
es:
  title: "Arepas de choclo"
  blend: "Tritura {el corn+milk+sugar+salt} sin que la mezcla quede del todo fina. Añade {el flour} y deja espesar unos minutos."
  cook: "Derrite {el butter} en dos sartenes a fuego medio-bajo. Vierte un cucharón de masa por arepa, extiéndelo en un disco de {1 cm} de grosor y cocina las arepas {time}, dándoles la vuelta una vez, hasta que se doren bien.[ Ponles {el cheese} encima mientras aún están calientes.]"
  tips: "Espera a que la superficie se vea seca para darles la vuelta."
pt:
  title: "Arepas de choclo"
  blend: "Triture grosseiramente {o corn} com {o milk+sugar+salt}. Junte {o flour} e deixe a massa descansar por alguns minutos, para engrossar."
  cook: "Derreta {o butter} em duas frigideiras, em fogo médio-baixo. Despeje conchas de massa, formando discos de {1 cm} de altura, e doure-os por {time}, virando uma vez.[ Cubra as arepas ainda quentes com {o cheese}.]"
  tips: "Só vire as arepas quando a superfície estiver seca."
fr:
  title: "Arepas de choclo"
  blend: "Mixez grossièrement {le corn+milk+sugar+salt}. Ajoutez {le flour} et laissez épaissir quelques minutes."
  cook: "Faites fondre {le butter} dans deux poêles à feu moyen-doux. Versez-y la pâte à la louche pour former des galettes de {1 cm} d'épaisseur, et faites-les dorer {time} en les retournant une fois.[ Garnissez-les {de cheese} tant qu'elles sont chaudes.]"
  tips: "Attendez que le dessus des arepas soit sec pour les retourner."
de:
  title: "Arepas de choclo (süße Maisfladen)"
  blend: "{Den corn+milk+sugar+salt} grob pürieren. {Den flour} einrühren und einige Minuten quellen lassen."
  cook: "{Den butter} in zwei Pfannen bei mäßiger Hitze zerlassen. Den Teig portionsweise hineingeben, zu {1 cm} dicken Fladen verstreichen und {time} goldbraun backen, dabei einmal wenden.[ Die heißen Fladen mit {dem cheese} belegen.]"
  tips: "Erst wenden, wenn die Oberfläche trocken aussieht."
it:
  title: "Arepas de choclo (arepas di mais dolce)"
  blend: "Frullate grossolanamente {il corn+milk+sugar+salt}. Unite {il flour} e lasciate riposare la pastella per qualche minuto, finché si addensa."
  cook: "Sciogliete {il butter} in due padelle a fuoco medio-basso. Versate la pastella a mestoli, formando frittelle alte {1 cm}, e doratele per {time}, girandole una volta.[ Completatele ancora calde con {il cheese}.]"
  tips: "Giratele solo quando la superficie è asciutta."
