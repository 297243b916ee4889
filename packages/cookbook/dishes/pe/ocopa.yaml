home: [PE]
family: potatoes
serves: 4
prep: 8
aka: [ocopa, ocopa arequipeña, papa con ocopa]
items:
  potato: 800 g, core
  aji: aji-amarillo 3, core, seeded-chopped
  huacatay: 3 tbsp
  onion: red-onion 0.5, chopped
  garlic: 2 clove, minor
  peanut: 50 g, toasted
  cheese: fresh-cheese 120 g
  milk: evaporated-milk 200 ml
  cracker: 25 g, minor
  olive: black-olive 30 g, optional
  oil: 3 tbsp
  salt: to-taste
steps: { boil-until-tender: "22, of potato", fry: "7, during", blend: "3, during", plate: 5 }
en:
  title: "Ocopa"
  fry: "Brown {the aji+onion+garlic} in {the oil} over a medium heat for {time}. Stir in {the huacatay} off the heat."
  blend: "Blend with {the peanut+cheese+milk+cracker} to a thick, smooth sauce and season with {salt}."
  plate: "Peel and slice {the potato} and cover with the sauce[, then top with {the olive}]."
  tips: "Use only the leaves of the herb, as the stalks are bitter."
es:
  title: "Ocopa arequipeña"
  fry: "Dora {el aji+onion+garlic} en {el oil} {time} a fuego medio. Añade {el huacatay} fuera del fuego."
  blend: "Tritura el sofrito con {el peanut+cheese+milk+cracker} hasta obtener una crema espesa y ajusta de {salt}."
  plate: "Pela {el potato}, {potato=córtalo} en rodajas y cúbrelas con la salsa[; decora con {el olive}]."
  tips: "Usa solo las hojas {del huacatay}, porque los tallos amargan."
pt:
  title: "Ocopa"
  fry: "Doure {o aji+onion+garlic} {no oil} por {time} em fogo médio. Junte {o huacatay} fora do fogo."
  blend: "Triture o refogado com {o peanut+cheese+milk+cracker} até obter um molho grosso e liso. Acerte {o salt}."
  plate: "Descasque {o potato}, corte em rodelas e cubra com o molho[; decore com {o olive}]."
  tips: "Use só as folhas {do huacatay}, pois os talos deixam o molho amargo."
pt-PT:
  plate: "Descasque {o potato}, {potato=corte-o} às rodelas e {potato=cubra-o} com o molho[; decore com {o olive}]."
fr:
  title: "Ocopa"
  fry: "Faites dorer {le aji+onion+garlic} {time} dans {le oil} à feu moyen. Ajoutez {le huacatay} hors du feu."
  blend: "Mixez le contenu de la poêle avec {le peanut+cheese+milk+cracker} pour obtenir une sauce épaisse et lisse. Goûtez et ajoutez {du salt} si nécessaire."
  plate: "Pelez {le potato}, {potato=coupez-le} en rondelles et nappez-les de sauce[, puis décorez avec {le olive}]."
  tips: "N'utilisez que les feuilles {du huacatay} : les tiges sont amères."
de:
  title: "Ocopa"
  fry: "{Den aji+onion+garlic} {im oil} bei mittlerer Hitze {time} bräunen. Vom Herd nehmen und {den huacatay} einrühren."
  blend: "Die Mischung mit {dem peanut+cheese+milk+cracker} zu einer dicken Sauce pürieren und mit {salt} abschmecken."
  plate: "{Den potato} pellen, in Scheiben schneiden und mit der Sauce überziehen.[ Mit {dem olive} garnieren.]"
  tips: "Nur die Blätter {vom huacatay} verwenden, denn die Stiele sind bitter."
it:
  title: "Ocopa"
  fry: "Dorate {il aji+onion+garlic} {nel oil} per {time} a fuoco medio. Unite {il huacatay} fuori dal fuoco."
  blend: "Frullate il soffritto con {il peanut+cheese+milk+cracker} fino a ottenere una salsa densa e liscia, poi regolate di {salt}."
  plate: "Pelate {il potato}, {potato=tagliatelo} a fette e {potato=copritelo} di salsa[, poi guarnite con {il olive}]."
  tips: "Usate solo le foglie di {huacatay}: i gambi sono amari."
