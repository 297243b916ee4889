family: pasta
serves: 4
prep: 2
needs: [shape, protein, veg]
apart:
  - [sea, topping]
  - [sea, pumpkin]
  - [tuna, topping]
  - [tuna, pumpkin]
  - [sardine, topping]
  - [sardine, pumpkin]
  - [anchovy, topping]
  - [anchovy, pumpkin]
  - [cooked-shrimp, topping]
  - [cooked-shrimp, pumpkin]
  - [sardine, mushroom]
palettes: [italian, french, spanish, portuguese, greek, american, argentine, brazilian]
items:
  oil: olive-oil or oil or butter 4 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  shape:
    pick: 1
    role: core
    use: [pasta-shapes]
  protein:
    pick: 0-1
    use: [saute-protein]
    from:
      sardine: 180 g, drained, as ready
      anchovy: 6, chopped, as ready
      chickpea: 240 g, drained-rinsed, as ready
      white-bean: 240 g, drained-rinsed, as ready
      canned-clam: 150 g, drained, as ready
      canned-mussel: 150 g, drained, as ready
      cured-ham: 100 g, strips, as ready
      salami: 100 g, diced, 2 min, as seared
  veg:
    pick: 0-2
    use: [saute-veg, saute-veg-pasta]
    from:
      turnip-greens: 400 g, chopped-rough, 8 min, as firm
      cabbage: 400 g, shredded, 10 min, as firm
      radicchio: 250 g, shredded, 5 min, as firm
      tomato: 400 g, diced, 5 min, as quick
      rocket: 100 g, washed, 1 min, as quick
      sun-dried-tomato: 80 g, strips, 1 min, as quick
      broad-bean: 200 g, shelled, 5 min, as quick
  base:
    pick: 0-1
    role: minor
    use: [saute-base]
  aromatic:
    pick: 0-2
    seasoning: true
    usually: 1
    from:
      garlic: 4 clove, sliced-thin, as cloves
      chilli-flakes: 0.5 tsp
      chilli: 1, seeded-chopped
      sage: 6 leaf
      oregano: 1 tsp, dried
  briny:
    pick: 0-2
    role: minor
    from:
      olive: 80 g, pitted
      caper: 2 tbsp, drained
      walnut: 40 g, toasted
      pine-nut: 40 g, toasted
  topping:
    pick: 0-1
    role: minor
    usually: 1
    use: [saute-cheese]
  herb: { pick: 0-1, seasoning: true, use: [soft-herbs] }
  acid: { pick: 0-1, seasoning: true, use: [saute-citrus] }
steps:
  boil-pasta: 15, of shape
  sear: protein, during, if raw seared sea
  fry: firm, during, if firm
  scent: 1, during
  last: quick, during, if quick
  toss: 2
en:
  title: "{shape} with [{veg} and {raw.sg}//{raw.sg}//{protein+veg}//{?cloves}{garlic+oil}//{?topping}{topping+pepper}//{oil+pepper}]"
  sear: "Meanwhile, heat {the oil} in a large frying pan. Fry {the protein} over a medium-high heat for {time}, until [{?raw}golden and cooked through//{?sea}just opaque//lightly browned].[{?firm+quick} Transfer to a plate.]"
  fry: "[{!raw+seared+sea}Meanwhile, heat {the oil} in a large frying pan. ]Fry {the firm} over a medium heat for {time}, until tender[{?veg}, adding a splash of water if the pan gets dry]."
  scent: "[{!raw+seared+sea+firm}Meanwhile, heat {the oil} in a large frying pan. ][Add {the aromatic+briny} and stir over a low heat for a minute, until fragrant.]"
  last: "Add {the quick} and cook for {time}."
  toss: "[{?firm+quick+ready}Add {the protein} and heat through. ]Toss {the shape} in the pan for a minute, with enough of the cooking water to make a glossy sauce. Season with {salt+pepper+acid}.[ Scatter with {the topping+herb}.]"
  tips: "Toss hard: the starch in the cooking water is what binds the sauce."
  serve: "Straight away, in warm bowls."
es:
  title: "{shape} con [{veg} y {raw.sg}//{raw.sg}//{protein+veg}//{?cloves}{garlic.sg} y {oil}//{?topping}{topping+pepper}//{oil+pepper}]"
  sear: "Mientras tanto, calienta {el oil} en una sartén grande. Saltea {el protein} {time} a fuego medio-alto, hasta que [{?raw}{protein=esté dorado} y bien {protein=hecho} por dentro//{?sea}{protein=esté opaco}//{protein=se dore/doren}].[{?firm+quick} Reserva en un plato.]"
  fry: "[{!raw+seared+sea}Mientras tanto, calienta {el oil} en una sartén grande. ]Sofríe {el firm} {time} a fuego medio, hasta que {firm=esté tierno}[{?veg}; añade un chorrito de agua si hace falta]."
  scent: "[{!raw+seared+sea+firm}Mientras tanto, calienta {el oil} en una sartén grande. ][Añade {el aromatic+briny} y remueve un minuto a fuego suave, sin que nada se queme.]"
  last: "Añade {el quick} y cocina {time}."
  toss: "[{?firm+quick+ready}Agrega {el protein} y calienta bien. ]Mezcla {el shape} en la sartén un minuto, con el agua de cocción necesaria para que todo quede bien ligado. Sazona con {salt+pepper+acid}.[ Termina con {el topping+herb}.]"
  tips: "Remueve con energía: el almidón del agua de cocción es lo que liga la salsa."
  serve: "Al momento, en platos calientes."
pt:
  title: "{shape} com [{protein+veg.sg}//{?cloves}{garlic+oil}//{?topping}{topping+pepper}//{oil+pepper}]"
  sear: "Enquanto isso, aqueça {o oil} em uma frigideira grande. Frite {o protein} por {time} em fogo médio-alto, até [{?raw}dourar e cozinhar por dentro//{?sea}perder a transparência//dourar].[{?firm+quick} Reserve em um prato.]"
  fry: "[{!raw+seared+sea}Enquanto isso, aqueça {o oil} em uma frigideira grande. ]Refogue {o firm} por {time} em fogo médio, até {firm=ficar macio}[{?veg}, pingando um pouco de água se secar]."
  scent: "[{!raw+seared+sea+firm}Enquanto isso, aqueça {o oil} em uma frigideira grande. ][Junte {o aromatic+briny} e mexa por um minuto em fogo baixo, sem deixar queimar.]"
  last: "Acrescente {o quick} e cozinhe por {time}."
  toss: "[{?firm+quick+ready}Junte {o protein} e deixe aquecer bem. ]Misture {o shape} na frigideira por um minuto, com um pouco da água reservada, até o molho envolver tudo. Tempere com {salt+pepper+acid}.[ Finalize com {o topping+herb}.]"
  tips: "Mexa com vigor: é o amido da água que dá liga ao molho."
  serve: "Na hora, em pratos aquecidos."
fr:
  title: "{shape} [{au protein+veg}//{?cloves}{au garlic+oil}//{?topping}{au topping+pepper}//{au oil+pepper}]"
  sear: "Pendant ce temps, faites chauffer {le oil} dans une grande poêle. Faites-y revenir {le protein} {time} à feu assez vif, jusqu'à ce [{?raw}{protein=qu'il soit doré} et {protein=cuit} à cœur//{?sea}{protein=qu'il soit} juste {protein=opaque}//{protein=qu'il soit doré}].[{?firm+quick} Réservez sur une assiette.]"
  fry: "[{!raw+seared+sea}Pendant ce temps, faites chauffer {le oil} dans une grande poêle. ]Faites revenir {le firm} {time} à feu moyen, jusqu'à ce {firm=qu'il soit tendre}[{?veg}, avec un filet d'eau si cela attache]."
  scent: "[{!raw+seared+sea+firm}Pendant ce temps, faites chauffer {le oil} dans une grande poêle. ][Ajoutez {le aromatic+briny} et remuez une minute à feu doux, sans laisser brunir.]"
  last: "Ajoutez {le quick} et laissez cuire {time}."
  toss: "[{?firm+quick+ready}Incorporez {le protein} et réchauffez bien. ]Mélangez {le shape} dans la poêle une minute, avec juste assez d'eau de cuisson pour bien lier. Assaisonnez {de salt+pepper+acid}.[ Parsemez {de topping+herb}.]"
  tips: "Remuez vivement : c'est l'amidon de l'eau de cuisson qui lie la sauce."
  serve: "Sans attendre, dans des assiettes chaudes."
de:
  title: "{shape} mit [{veg} und {raw.sg}//{raw.sg}//{protein+veg}//{?cloves}{garlic+oil}//{?topping}{topping+pepper}//{oil+pepper}]"
  sear: "Inzwischen {den oil} in einer großen Pfanne erhitzen. {Den protein} darin bei kräftiger Hitze {time} [{?raw}goldbraun braten und ganz durchgaren//{?sea}braten, bis nichts mehr glasig ist//anbraten].[{?firm+quick} Herausnehmen.]"
  fry: "[{!raw+seared+sea}Inzwischen {den oil} in einer großen Pfanne erhitzen. ]{Den firm} bei mittlerer Hitze {time} dünsten[{?veg}, bei Bedarf einen Schuss Wasser zugeben]."
  scent: "[{!raw+seared+sea+firm}Inzwischen {den oil} in einer großen Pfanne erhitzen. ][{Den aromatic+briny} zugeben und bei kleiner Hitze eine Minute ziehen lassen.]"
  last: "{Den quick} zugeben und {time} garen."
  toss: "[{?firm+quick+ready}{Den protein} zugeben und heiß werden lassen. ]{Den shape} eine Minute in der Pfanne schwenken und so viel Kochwasser zugeben, dass alles sämig überzogen ist. Mit {salt+pepper+acid} abschmecken.[ Mit {topping+herb} bestreuen.]"
  tips: "Kräftig schwenken: Erst das Kochwasser verbindet alles zu einer Soße."
  serve: "Sofort in vorgewärmten Tellern servieren."
it:
  title: "{shape} con [{veg} e {raw.sg}//{raw.sg}//{protein+veg}//{?cloves}{garlic+oil}//{?topping}{topping+pepper}//{oil+pepper}]"
  sear: "Intanto scaldate {il oil} in una padella ampia. Rosolate {il protein} per {time} a fuoco vivace, finché [{?raw}{protein=è dorato} e ben {protein=cotto} all'interno//{?sea}{protein=è} appena {protein=cotto}//{protein=è dorato}].[{?firm+quick} Tenete da parte in un piatto.]"
  fry: "[{!raw+seared+sea}Intanto scaldate {il oil} in una padella ampia. ]Fate cuocere {il firm} per {time} a fuoco medio, finché {firm=è tenero}[{?veg}, con un goccio d'acqua se serve]."
  scent: "[{!raw+seared+sea+firm}Intanto scaldate {il oil} in una padella ampia. ][Unite {il aromatic+briny} e fate insaporire un minuto a fuoco dolce.]"
  last: "Aggiungete {il quick} e cuocete per {time}."
  toss: "[{?firm+quick+ready}Unite {il protein} e fate scaldare bene. ]Saltate {il shape} in padella per un minuto, con l'acqua di cottura che serve a legare il condimento. Regolate di {salt+pepper}[ e profumate con {il acid}].[ Completate con {il topping+herb}.]"
  tips: "Saltate con energia: è l'amido dell'acqua di cottura a legare il condimento."
  serve: "Subito, in piatti caldi."
pt-PT:
  title: "{shape} com [{veg} e {protein.sg}//{protein.sg}//{veg}//{?cloves}{garlic+oil}//{?topping}{topping+pepper}//{oil+pepper}]"
