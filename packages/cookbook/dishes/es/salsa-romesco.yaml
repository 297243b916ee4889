home: [ES]
family: sauce
serves: 6
prep: 5
aka: [romesco, salsa romesco]
items:
  nora: nora-pepper or ancho-chilli 2, seeded
  tomato: 3, core, keep
  garlic: 5 clove, unpeeled
  almond: 60 g, core, toasted
  hazelnut: 30 g, optional, toasted
  bread: 1 slice, optional, toasted
  vinegar: sherry-vinegar 1 tbsp, minor
  oil: olive-oil 120 ml
  salt: 0.5 tsp
steps: { heat-oven: 200C, roast: 25, blend: 8 }
en:
  title: "Romesco sauce"
  roast: "Soak {the nora} in hot water. Meanwhile, roast {the tomato+garlic} for {time}, until soft, then peel."
  blend: "Scrape the flesh from {the nora} and blend with {the tomato+garlic+almond+hazelnut+bread+vinegar+salt}. Trickle in {the oil} as you blend, stopping while the sauce still has a little texture."
  tips: "It is better after a few hours in the fridge."
es:
  title: "Salsa romesco"
  aka: [salsa de calçots]
  roast: "Remoja {el nora} en agua caliente. Mientras, asa {el tomato+garlic} {time} y quítales la piel."
  blend: "Raspa la pulpa {del nora} y tritúrala con {el tomato+garlic+almond+hazelnut+bread+vinegar+salt}. Añade {el oil} en un hilo fino y sigue triturando, sin que la salsa llegue a quedar del todo lisa."
  tips: "Mejora tras unas horas en la nevera."
pt:
  title: "Molho romesco"
  roast: "Hidrate {o nora} em água quente. Enquanto isso, asse {o tomato+garlic} por {time} e tire a pele."
  blend: "Raspe a polpa {do nora} e triture com {o tomato+garlic+almond+hazelnut+bread+vinegar+salt}. Junte {o oil} em fio, sem deixar o molho ficar totalmente liso."
  tips: "Fica melhor depois de algumas horas na geladeira."
pt-PT:
  roast: "Hidrate {o nora} em água quente. Entretanto, asse {o tomato+garlic} durante {time} e retire-lhes a pele."
  blend: "Raspe a polpa {do nora} e triture-a com {o tomato+garlic+almond+hazelnut+bread+vinegar+salt}. Junte {o oil} em fio, sem deixar o molho ficar totalmente liso."
fr:
  title: "Sauce romesco"
  roast: "Faites tremper {le nora} dans l'eau chaude. Faites rôtir {le tomato+garlic} {time} au four, puis pelez-les."
  blend: "Raclez la pulpe {du nora} et mixez-la avec {le tomato+garlic+almond+hazelnut+bread+vinegar+salt}. Incorporez {le oil} en filet, sans trop mixer : la sauce doit rester légèrement granuleuse."
  tips: "Elle est meilleure après quelques heures au frais."
de:
  title: "Romesco-Sauce"
  roast: "{Den nora} in heißem Wasser einweichen. {Den tomato+garlic} im Ofen {time} weich rösten und häuten."
  blend: "Das Mark {vom nora} abschaben und mit {dem tomato+garlic+almond+hazelnut+bread+vinegar+salt} mixen. {Den oil} einlaufen lassen, die Sauce soll etwas körnig bleiben."
  tips: "Nach einigen Stunden im Kühlschrank schmeckt die Sauce noch runder."
it:
  title: "Salsa romesco"
  roast: "Ammollate {il nora} in acqua calda. Intanto arrostite {il tomato+garlic} per {time} ed eliminate le bucce."
  blend: "Raschiate la polpa {del nora} e frullatela con {il tomato+garlic+almond+hazelnut+bread+vinegar+salt}. Versate {il oil} a filo, lasciando la salsa un po' granulosa."
  tips: "La salsa è ancora più buona dopo qualche ora in frigorifero."
