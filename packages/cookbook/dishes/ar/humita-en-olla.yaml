home: [AR]
family: stew
serves: 4
prep: 15
aka: [humita en olla, humita, humita a la olla]
items:
  corn: sweetcorn 800 g, core
  pumpkin: 300 g, core, peeled-grated
  onion: 1, chopped-fine
  bell: red-pepper 0.5, optional, diced-small
  milk: 250 ml
  paprika: 2 tsp, minor
  cheese: cremoso-cheese or mozzarella or cheese 150 g, optional, cubed
  basil: 6 leaf, optional
  oil: 3 tbsp
  salt: 1 tsp
steps: { fry: 7, simmer: 25, finish: 2 }
en:
  title: Humita en olla
  aka: [Argentine creamed corn]
  fry: "Soften {the onion+bell} in {the oil} for {time} and stir in {the paprika}. Meanwhile, blend {the corn} with {the milk} to a coarse purée."
  simmer: "Add the purée with {the pumpkin+salt}. Cook over a low heat for {time}, stirring often, until the mixture is thick and no longer tastes raw."
  finish: "Take off the heat[, fold in {the cheese}] and serve in bowls[ with {the basil}]."
  tips: "If you are using fresh cobs, grate them and scrape out all the juice."
es:
  title: Humita en olla
  aka: [humita norteña, humita al plato]
  fry: "Rehoga {el onion+bell} en {el oil} {time} y agrega {el paprika}. Mientras, tritura {el corn} con {el milk} hasta obtener una pasta no demasiado fina."
  simmer: "Añade esa pasta al sofrito, junto con {el pumpkin+salt}. Cocina {time} a fuego bajo, removiendo a menudo, hasta que espese y no sepa a crudo."
  finish: "Retira del fuego[, incorpora {el cheese}] y sirve en platos hondos[ con {el basil}]."
  tips: "Si usas mazorcas enteras, ralla los granos y raspa bien todo el jugo."
pt:
  title: Humita en olla
  aka: [creme de milho argentino]
  fry: "Refogue {o onion+bell} {no oil} por {time} e junte {o paprika}. Enquanto isso, triture grosseiramente {o corn} com {o milk}."
  simmer: "Acrescente esse purê ao refogado, com {o pumpkin+salt}. Cozinhe em fogo baixo por {time}, mexendo sempre, até engrossar e perder o gosto de cru."
  finish: "Tire do fogo[, misture {o cheese}] e sirva em tigelas[ com {o basil}]."
  tips: "Se usar espigas frescas, rale-as e raspe bem o sabugo."
pt-PT:
  tips: "Se usar maçarocas frescas, rale-as e raspe bem o carolo."
fr:
  title: Humita en olla
  fry: "Faites fondre {le onion+bell} dans {le oil} {time} et ajoutez {le paprika}. Mixez grossièrement {le corn} avec {le milk}."
  simmer: "Ajoutez cette purée, puis {le pumpkin+salt}. Cuisez {time} à feu doux en remuant souvent, jusqu'à épaississement."
  finish: "Retirez du feu[, incorporez {le cheese}] et servez dans des bols[ avec {le basil}]."
  tips: "Si vous utilisez des épis frais, râpez-les, puis raclez-les bien pour récupérer tout le jus."
de:
  title: Humita en olla
  aka: [argentinischer Maistopf]
  fry: "{Den onion+bell} {im oil} {time} dünsten und {den paprika} einrühren. Inzwischen {den corn} mit {dem milk} grob pürieren."
  simmer: "Das Püree sowie {den pumpkin+salt} zugeben. Bei milder Hitze unter häufigem Rühren {time} dick einkochen."
  finish: "Vom Herd nehmen[, {den cheese} unterheben] und in Schalen[ mit {dem basil}] servieren."
  tips: "Wer frische Kolben verwendet, reibt die Körner auf einer Reibe ab und schabt auch den Saft gründlich vom Kolben."
it:
  title: Humita en olla
  fry: "Fate appassire {il onion+bell} {nel oil} per {time} e unite {il paprika}. Intanto frullate grossolanamente {il corn} con {il milk}."
  simmer: "Aggiungete al soffritto la purea, poi {il pumpkin+salt}. Cuocete per {time} a fuoco basso, mescolando spesso, finché il composto si addensa."
  finish: "Togliete dal fuoco[, incorporate {il cheese}] e servite in ciotole[ con {il basil}]."
  tips: "Se usate pannocchie fresche, grattugiatele e raschiate bene i tutoli per raccogliere tutto il succo."
