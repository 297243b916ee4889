home: [NG, GH]
family: snack
serves: 10
least: 5
prep: 5
aka: [chin chin, chinchin]
items:
  flour: 500 g, core
  sugar: 100 g, core
  butter: or margarine 80 g, cold-cubed
  milk: 180 ml
  nutmeg: 1 tsp, minor
  powder: baking-powder 0.5 tsp, minor
  oil: for-frying
steps: { dough: 8 + 15, cut: 15, heat-frying-oil: "5, 170C, of oil, during", fry: 4 + 16 }
en:
  title: Chin chin
  dough: "Rub {the butter} into {the flour+sugar+nutmeg+powder}. Work in {the milk} to make a stiff dough, cover and rest for {time2}."
  cut: "Roll out to {5 mm} and cut into {1 cm} squares, keeping them apart."
  fry: "Fry in small batches for about {time} each, stirring, until golden. Spread on kitchen paper: they turn crunchy as they cool."
  tips: "Lift the pieces out when they are a shade lighter than you want, as they go on darkening. Once cold, they keep for weeks in a jar."
es:
  title: Chin chin
  dough: "Mezcla {el flour+sugar+nutmeg+powder} e incorpora {el butter} con la punta de los dedos. Añade {el milk} y forma una masa firme. Tápala y déjala reposar {time2}."
  cut: "Estira la masa hasta que tenga {5 mm} de grosor y córtala en cuadraditos de {1 cm}, procurando que no se peguen entre sí."
  fry: "Fríelos en tandas pequeñas, {time} cada una, removiendo, hasta que se doren. Extiéndelos sobre papel de cocina: se pondrán crujientes al enfriarse."
  tips: "Saca los cuadraditos del aceite cuando aún estén algo claros, porque siguen dorándose. Una vez fríos, se conservan semanas en un frasco."
pt:
  title: Chin chin
  dough: "Esfarele {o butter} com {o flour+sugar+nutmeg+powder}. Junte {o milk}, forme uma massa firme, cubra e deixe descansar por {time2}."
  cut: "Estenda a massa com {5 mm} de espessura e corte-a em quadradinhos de {1 cm}, sem deixar que grudem uns nos outros."
  fry: "Frite um punhado de cada vez, mexendo, por {time}, até os quadradinhos dourarem. Espalhe-os sobre papel absorvente: eles ficam crocantes ao esfriar."
  tips: "Retire os quadradinhos do óleo ainda um pouco claros, pois continuam a dourar. Depois de frios, duram semanas em um recipiente bem fechado."
pt-PT:
  dough: "Esfarele {o butter} com {o flour+sugar+nutmeg+powder}. Junte {o milk}, forme uma massa firme, tape-a e deixe-a repousar durante {time2}."
  cut: "Estenda a massa com {5 mm} de espessura e corte-a em quadradinhos de {1 cm}, sem deixar que se colem uns aos outros."
  fry: "Frite um punhado de cada vez, mexendo, durante {time}, até os quadradinhos dourarem. Espalhe-os sobre papel absorvente: ficam estaladiços ao arrefecer."
fr:
  title: Chin chin
  dough: "Sablez {le butter} avec {le flour+sugar+nutmeg+powder}. Incorporez {le milk} pour obtenir une pâte ferme, couvrez et laissez reposer {time2}."
  cut: "Abaissez la pâte à {5 mm} et détaillez-la en carrés de {1 cm}, bien séparés."
  fry: "Faites dorer les carrés {time}, par petites quantités, en remuant. Égouttez-les sur du papier absorbant : ils durcissent en refroidissant."
  tips: "Sortez-les de l'huile encore un peu pâles, car ils continuent de foncer. Une fois froids, ils se gardent plusieurs semaines dans un bocal."
de:
  title: Chin-Chin
  dough: "{Den butter} mit {dem flour+sugar+nutmeg+powder} verreiben. Mit {dem milk} zu einem festen Teig kneten und zugedeckt {time2} ruhen lassen."
  cut: "Den Teig {5 mm} dick ausrollen und in Quadrate von {1 cm} schneiden."
  fry: "Die Teigstücke in kleinen Portionen je {time} unter Rühren goldgelb frittieren und auf Küchenpapier ausbreiten. Beim Abkühlen werden sie knusprig."
  tips: "Das Gebäck herausnehmen, solange es noch etwas hell ist, denn es dunkelt nach. Abgekühlt hält es sich in einem verschlossenen Glas wochenlang."
it:
  title: Chin chin
  dough: "Sabbiate {il butter} con {il flour+sugar+nutmeg+powder}. Unite {il milk}, formate un impasto sodo, coprite e fate riposare {time2}."
  cut: "Stendete l'impasto a uno spessore di {5 mm} e tagliatelo a quadratini di {1 cm}, tenendoli separati."
  fry: "Friggete i quadratini, pochi alla volta, per {time}, mescolando, finché sono dorati. Allargateli su carta da cucina: raffreddandosi diventano croccanti."
  tips: "Scolate i dolcetti quando sono ancora un po' chiari, perché continuano a scurirsi. Una volta freddi, si conservano per settimane in un barattolo."
