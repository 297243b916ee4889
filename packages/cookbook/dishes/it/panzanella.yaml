home: [IT]
family: salad
serves: 4
prep: 10
aka: [panzanella]
items:
  bread: 300 g, core, stale
  tomato: 600 g, core, chunks
  cucumber: 1, optional, half-moons
  onion: red-onion 100 g, sliced-thin
  basil: 1 handful, optional, torn
  vinegar: red-wine-vinegar 3 tbsp, minor
  oil: olive-oil 6 tbsp
  salt: 0.75 tsp
steps: { steep: 8, wet: "5, during", toss: 10 }
en:
  title: "Panzanella"
  aka: [Tuscan bread salad, tomato and bread salad]
  steep: "Steep {the onion} in {the vinegar} for {time}. Toss {the tomato} with {the salt} in a large bowl."
  wet: "Dampen {the bread} with cold water until just soft, squeeze well and crumble coarsely into the bowl."
  toss: "Add {the onion} and the soaking liquid, then {the cucumber+basil+oil}. Toss and leave to stand for at least {time}."
  tips: "Use a firm country loaf, as a soft one turns to paste."
es:
  title: "Panzanella"
  aka: [ensalada toscana de pan]
  steep: "Macera {el onion} en {el vinegar} {time}. Mezcla {el tomato} con {el salt} en un bol grande."
  wet: "Humedece {el bread} con agua fría, {bread=exprímelo} bien y {bread=desmenúzalo} sobre el bol."
  toss: "Añade {el onion} con la marinada y después {el cucumber+basil+oil}. Mezcla y deja reposar al menos {time}."
  tips: "Usa una hogaza de miga firme; si es blanda, se deshace."
pt:
  title: "Panzanella"
  aka: [salada toscana de pão]
  steep: "Deixe {o onion} {no vinegar} por {time}. Misture {o tomato} com {o salt} em uma tigela grande."
  wet: "Molhe {o bread} com água fria, só até amolecer. Esprema bem, desfaça em pedaços e junte à tigela."
  toss: "Junte {o onion} com {o vinegar}. Acrescente {o cucumber+basil+oil}, misture e deixe descansar por pelo menos {time}."
  tips: "Prefira um pão rústico, de miolo firme, pois os pães macios se desmancham."
pt-PT:
  wet: "Molhe {o bread} com água fria, só até amolecer. {bread=Esprema-o} bem, {bread=desfaça-o} em pedaços e {bread=junte-o} à tigela."
  tips: "Prefira um pão rústico, de miolo firme, pois os pães macios desfazem-se."
fr:
  title: "Panzanella"
  aka: [salade de pain toscane]
  steep: "Faites mariner {le onion} {time} dans {le vinegar}. Mélangez {le tomato} avec {le salt} dans un saladier."
  wet: "Humectez {le bread} d'eau froide, {bread=pressez-le} bien entre vos mains et {bread=émiettez-le} grossièrement dans le saladier."
  toss: "Ajoutez {le onion} avec la marinade, puis {le cucumber+basil+oil}. Mélangez et laissez reposer au moins {time}."
  tips: "Choisissez une miche à la mie dense : une mie trop tendre se transformerait en bouillie."
de:
  title: "Panzanella"
  aka: [toskanischer Brotsalat, italienischer Brotsalat, Brotsalat]
  steep: "{Den onion} {time} {im vinegar} ziehen lassen. {Den tomato} in einer großen Schüssel mit {dem salt} mischen."
  wet: "{Den bread} kurz in kaltem Wasser einweichen, gut ausdrücken und grob in die Schüssel zupfen."
  toss: "{Den onion} samt {vinegar} sowie {den cucumber+basil+oil} untermischen. Den Salat mindestens {time} durchziehen lassen."
  tips: "Am besten eignet sich {bread} mit fester Krume, denn weiche Sorten werden breiig."
it:
  title: "Panzanella toscana"
  steep: "Lasciate {il onion} {nel vinegar} per {time}. Condite {il tomato} con {il salt} in un'insalatiera."
  wet: "Bagnate {il bread} con acqua fredda finché la mollica si ammorbidisce, poi strizzatela bene e sbriciolatela grossolanamente nell'insalatiera."
  toss: "Unite {il onion} con la marinata, poi {il cucumber+basil+oil}. Mescolate e fate riposare per almeno {time}."
  tips: "Serve una pagnotta dalla mollica compatta: quella soffice diventa una pappa."
