home: [IT, DE, FR, GB, US, AR, CH]
family: sauce
classic: true
serves: 4
least: 2
prep: 8
aka: [pesto, pesto genovese]
items:
  basil: 2 bunch, core, leaves, keep
  nuts: pine-nut or walnut or cashew 25 g
  cheese: parmesan or hard-cheese 60 g, grated
  sharp: pecorino 20 g, optional, grated
  garlic: 1 clove, minor
  oil: olive-oil 100 ml
  salt: 1 pinch
steps: { pound: 3, leaves: 6, finish: 2 }
en:
  title: "Pesto alla genovese"
  aka: [basil pesto, green pesto, pesto sauce]
  pound: "Pound {the garlic+nuts+salt} to a paste in a mortar, or pulse in a food processor."
  leaves: "Dry {the basil} well and add a handful at a time, grinding or pulsing in short bursts until you have a bright green purée."
  finish: "Stir in {the cheese+sharp}, then {the oil} in a thin stream. Do not heat the pesto."
  tips: "Chill the blade and bowl first, as warmth turns the leaves dark."
es:
  title: "Pesto genovés"
  aka: [pesto de albahaca, salsa pesto]
  pound: "Machaca {el garlic+nuts+salt} en un mortero hasta formar una pasta. También puedes usar la batidora de vaso, con pulsaciones cortas."
  leaves: "Seca bien {el basil} y añade las hojas a puñados. Sigue machacando hasta obtener una crema de color verde vivo."
  finish: "Incorpora {el cheese+sharp} y después {el oil}, en un hilo fino. No calientes el pesto."
  tips: "Si usas la batidora de vaso, enfría antes el vaso y las cuchillas: el calor oscurece las hojas."
pt:
  title: "Pesto genovês"
  aka: [molho pesto, pesto de manjericão]
  pound: "Esmague {o garlic+nuts+salt} em um pilão até formar uma pasta, ou use o processador."
  leaves: "Seque bem {o basil} e junte aos punhados. Continue a esmagar, ou triture na função pulsar, até obter um creme bem verde."
  finish: "Misture {o cheese+sharp} e depois {o oil} em fio. Não aqueça o pesto."
  tips: "Antes de começar, leve a lâmina e o copo do processador à geladeira: o calor escurece as folhas."
pt-PT:
  leaves: "Seque bem {o basil} e {basil=junte-o} aos punhados. Continue a esmagar, ou triture por impulsos, até obter um creme bem verde."
fr:
  title: "Pesto à la génoise"
  aka: [pesto au basilic, sauce pesto, pesto vert]
  pound: "Pilez {le garlic+nuts+salt} au mortier pour obtenir une pâte, ou mixez par à-coups."
  leaves: "Séchez bien {le basil} et ajoutez les feuilles par poignées. Continuez de piler ou de mixer jusqu'à obtenir une crème d'un vert vif."
  finish: "Incorporez {le cheese+sharp}, puis {le oil} en filet. Ne chauffez pas le pesto."
  tips: "Refroidissez le bol et la lame du mixeur : la chaleur noircit les feuilles."
de:
  title: "Pesto alla genovese"
  aka: [Basilikumpesto, grünes Pesto]
  pound: "{Den garlic+nuts+salt} im Mörser zu einer Paste zerstoßen oder im Mixer zerkleinern."
  leaves: "{Den basil} gut trocken tupfen und nach und nach zugeben. Alles zu einer leuchtend grünen Creme zerreiben oder in kurzen Intervallen mixen."
  finish: "{Den cheese+sharp} unterrühren, dann unter Rühren {den oil} in dünnem Strahl zugießen. Das Pesto nicht erhitzen."
  tips: "Mixbecher und Messer vorher kühlen, denn Wärme färbt die Blätter dunkel."
it:
  title: "Pesto alla genovese"
  aka: [pesto di basilico]
  pound: "Pestate {il garlic+nuts+salt} nel mortaio fino a ridurre tutto in crema, o frullate a impulsi."
  leaves: "Asciugate bene {il basil} e unitelo poco alla volta, roteando il pestello fino a ottenere una crema verde brillante."
  finish: "Incorporate {il cheese+sharp}, poi {il oil} a filo. Non scaldate mai il pesto."
  tips: "Se usate il frullatore, raffreddate prima lame e boccale: il calore annerisce le foglie."
variants:
  vegan:
    drop: [sharp]
    items:
      cheese: nutritional-yeast 3 tbsp, minor
      nuts: pine-nut or cashew or almond 60 g
    en:
      title: "Vegan basil pesto"
    es:
      title: "Pesto vegano"
    pt:
      title: "Pesto vegano"
    fr:
      title: "Pesto végétal"
    de:
      title: "Veganes Basilikumpesto"
    it:
      title: "Pesto vegano"
