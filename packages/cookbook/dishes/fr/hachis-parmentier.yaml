home: [FR, BE]
family: casserole
classic: true
serves: 4
prep: 15
aka: [hachis parmentier]
items:
  potato: 1 kg, core, peeled-chunks
  meat: ground-beef or ground-meat 500 g, core
  onion: 2, chopped-fine
  garlic: 2 clove, optional, chopped
  stock: beef-stock 150 ml, minor
  milk: 200 ml
  butter: 60 g, minor
  nutmeg: 1 pinch, optional
  cheese: emmental or gouda or cheese 60 g, optional, grated
  salt: to-taste
  pepper: to-taste
steps: { boil-until-tender: "25, of potato", meat: "12 + 5, during", heat-oven: 200C, mash: 5, bake: 25 }
en:
  title: Hachis Parmentier
  aka: [French cottage pie]
  meat: "Soften {the onion+garlic} in a third of {the butter}. Add {the meat} and fry until no longer pink, then add {the stock}, simmer for {time2} and season with {salt+pepper}."
  mash: "Warm {the milk} and mash into {the potato} with the rest of {the butter}. Season with {salt+nutmeg}."
  bake: "Spread the meat in an ovenproof dish, cover with the mash and rough up the surface with a fork.[ Scatter with {the cheese}.] Bake for {time}, until golden."
  tips: "This dish was invented to use up leftovers: chopped meat from a stew or roast works very well."
es:
  title: Hachis parmentier
  aka: [pastel de carne francés, parmentier de carne]
  meat: "Sofríe {el onion+garlic} con un tercio {del butter}. Añade {el meat} y cocina hasta que pierda el color rosado. Vierte {el stock}, cuece {time2} y sazona con {salt+pepper}."
  mash: "Calienta {el milk} y haz un puré con {el potato} y el resto {del butter}. Sazona con {salt+nutmeg}."
  bake: "Extiende la carne en una fuente, cúbrela con el puré y marca unas líneas con un tenedor.[ Reparte {el cheese} por encima.] Hornea {time}, hasta que la superficie se dore."
  tips: "Queda muy bien con las sobras de un guiso o un asado, picadas a cuchillo."
pt:
  title: Hachis parmentier
  aka: [escondidinho francês, empadão francês]
  meat: "Refogue {o onion+garlic} em um terço {do butter}. Junte {o meat} e frite até perder o tom rosado. Acrescente {o stock}, cozinhe por {time2} e tempere com {salt+pepper}."
  mash: "Aqueça {o milk}. Amasse {o potato} com {o milk} e o restante {do butter}, até obter um purê. Tempere com {salt+nutmeg}."
  bake: "Espalhe a carne em uma travessa, cubra com o purê e risque com um garfo.[ Polvilhe com {o cheese}.] Asse por {time}, até dourar."
  tips: "Fica ótimo com sobras de carne cozida ou assada, picadas com a faca."
pt-PT:
  meat: "Refogue {o onion+garlic} num terço {do butter}. Junte {o meat} e {meat=deixe-o} fritar até perder o tom rosado. Acrescente {o stock}, cozinhe durante {time2} e tempere com {salt+pepper}."
  mash: "Aqueça {o milk}. Esmague {o potato} com {o milk} e o resto {do butter}, até obter um puré. Tempere com {salt+nutmeg}."
  bake: "Espalhe a carne numa travessa, cubra-a com o puré e risque a superfície com um garfo.[ Polvilhe com {o cheese}.] Leve ao forno durante {time}, até dourar."
  tips: "Fica ótimo com sobras de carne cozida ou assada, picadas à faca."
fr:
  title: Hachis parmentier
  aka: [parmentier de bœuf]
  meat: "Faites fondre {le onion+garlic} dans un tiers {du butter}. Ajoutez {le meat} et {meat=faites-le} cuire complètement. Mouillez avec {le stock}, laissez mijoter {time2} et assaisonnez {de salt+pepper}."
  mash: "Chauffez {le milk} et écrasez-y {le potato} avec le reste {du butter}. Assaisonnez avec {du salt+nutmeg}."
  bake: "Étalez la viande dans un plat, couvrez de purée et striez à la fourchette.[ Répartissez {le cheese}.] Faites gratiner {time} au four."
  tips: "C'est le plat idéal pour un reste de pot-au-feu ou de rôti, haché au couteau."
de:
  title: Hachis Parmentier
  aka: [französischer Hackauflauf]
  meat: "{Den onion+garlic} in einem Drittel {vom butter} dünsten. {Den meat} darin krümelig durchbraten, {den stock} angießen, {time2} köcheln lassen und mit {salt+pepper} würzen."
  mash: "{Den milk} erwärmen und mit {dem potato} und dem Rest {vom butter} zu Püree stampfen. Mit {salt+nutmeg} würzen."
  bake: "Das Fleisch in eine Auflaufform geben, das Püree daraufstreichen und mit einer Gabel Rillen ziehen.[ Mit {dem cheese} bestreuen.] {time} goldbraun backen."
  tips: "Gelingt auch mit klein gehackten Bratenresten."
it:
  title: Hachis parmentier
  aka: [parmentier di carne]
  meat: "Fate appassire {il onion+garlic} in un terzo {del butter}. Unite {il meat} e {meat=rosolatelo} finché perde il colore rosa. Bagnate con {il stock}, cuocete per {time2} e regolate di {salt+pepper}."
  mash: "Scaldate {il milk} e schiacciatevi {il potato} con il resto {del butter}. Condite con {salt+nutmeg}."
  bake: "Stendete la carne in una pirofila, copritela con il purè e rigate la superficie con la forchetta.[ Cospargete con {il cheese}.] Infornate per {time}, fino a doratura."
  tips: "È ottimo con avanzi di bollito o arrosto tritati al coltello."
