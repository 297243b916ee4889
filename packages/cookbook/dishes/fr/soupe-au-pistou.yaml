home: [FR]
family: soup
serves: 6
prep: 20
aka: [soupe au pistou]
items:
  beans: white-bean or borlotti-bean 480 g, core, drained
  green: green-bean 250 g, bite-size
  zucchini: 2, diced
  potato: 300 g, peeled-diced
  tomato: 3, minor, chopped
  pasta: soup-pasta or short-pasta 100 g, optional
  basil: 2 bunch, core, leaves
  garlic: 4 clove, minor
  cheese: parmesan or hard-cheese or cheese 60 g, optional, grated
  oil: olive-oil 100 ml
  water: 1.8 l
  salt: 2 tsp
steps: { simmer: 30, pound: "8, during", add: 10, finish: 2 }
en:
  title: Soupe au pistou
  aka: [pistou soup, Provençal vegetable soup]
  simmer: "Simmer {the green+zucchini+potato+tomato} in {the water} with {the salt} for {time}."
  pound: "To make the pistou, pound {the garlic+basil} to a paste, then slowly work in {the oil+cheese}."
  add: "Add {the beans+pasta} to the pot and cook for {time}, until tender. Crush a few of the vegetables to thicken the soup."
  finish: "Off the heat, stir in half of the pistou and serve the rest at the table."
  tips: "Never let the pistou boil, or it will lose its aroma."
es:
  title: Sopa al pistou
  aka: [sopa provenzal]
  simmer: "Cuece {el green+zucchini+potato+tomato} {time} en {el water} con {el salt}."
  pound: "Para el pistou, maja {el garlic+basil} hasta formar una pasta e incorpora poco a poco {el oil+cheese}."
  add: "Añade {el beans+pasta} a la sopa y cuece {time}. Aplasta algunas verduras para espesarla."
  finish: "Fuera del fuego, incorpora la mitad del pistou y sirve el resto en la mesa."
  tips: "El pistou no debe hervir, porque perdería su aroma."
pt:
  title: Sopa ao pistou
  aka: [sopa provençal]
  simmer: "Cozinhe {o green+zucchini+potato+tomato} {no water} com {o salt} por {time}."
  pound: "Para o pistou, esmague {o garlic+basil} até formar uma pasta e incorpore aos poucos {o oil+cheese}."
  add: "Junte {o beans+pasta} à sopa e cozinhe por {time}. Amasse alguns legumes para engrossar."
  finish: "Fora do fogo, misture metade do pistou e sirva o restante à mesa."
  tips: "O pistou não deve ferver, ou perde o perfume."
pt-PT:
  title: "Sopa com pistou"
  simmer: "Coza {o green+zucchini+potato+tomato} {no water} com {o salt} durante {time}."
fr:
  title: Soupe au pistou
  simmer: "Faites mijoter {le green+zucchini+potato+tomato} {time} dans {le water} avec {le salt}."
  pound: "Pilez {le garlic+basil} en pommade, puis incorporez peu à peu {le oil+cheese}."
  add: "Ajoutez {le beans+pasta} à la soupe et laissez cuire {time}. Écrasez quelques légumes pour l'épaissir."
  finish: "Hors du feu, incorporez la moitié du pistou et servez le reste à table."
  tips: "Le pistou ne doit jamais bouillir : il perdrait son parfum."
de:
  title: Soupe au pistou
  aka: [provenzalische Gemüsesuppe]
  simmer: "{Den green+zucchini+potato+tomato} {im water} mit {salt} {time} köcheln lassen."
  pound: "Für das Pistou {den garlic+basil} im Mörser zerreiben und nach und nach {den oil+cheese} einarbeiten."
  add: "{Den beans+pasta} in die Suppe geben und {time} garen. Etwas Gemüse zum Binden zerdrücken."
  finish: "Vom Herd nehmen und die Hälfte des Pistous einrühren, den Rest dazu reichen."
  tips: "Das Pistou nie kochen, sonst verliert es sein Aroma."
it:
  title: Zuppa al pistou
  aka: [minestrone provenzale]
  simmer: "Fate sobbollire {il green+zucchini+potato+tomato} {nel water} con {il salt} per {time}."
  pound: "Per il pistou, pestate nel mortaio {il garlic+basil} e incorporate poco alla volta {il oil+cheese}."
  add: "Unite {il beans+pasta} alla zuppa e cuocete {time}. Schiacciate un po' di verdure per addensare."
  finish: "Fuori dal fuoco incorporate metà del pistou e portate il resto in tavola."
  tips: "Il pistou non deve mai bollire, o perde il profumo."
