family: pasta
serves: 4
prep: 2
needs: [shape, protein, veg]
apart:
  - [sea, topping]
  - [sea, pumpkin]
  - [tuna, topping]
  - [tuna, pumpkin]
  - [smoked-salmon, topping]
  - [smoked-salmon, pumpkin]
  - [cooked-shrimp, topping]
  - [cooked-shrimp, pumpkin]
palettes: [italian, french, german, british, nordic, american, argentine, brazilian]
items:
  oil: olive-oil or oil or butter 1 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  shape:
    pick: 1
    role: core
    use: [pasta-shapes]
  rich:
    pick: 1
    role: core
    use: [saute-cream]
    from:
      cream: 200 ml
      ricotta: 250 g
  protein:
    pick: 0-1
    use: [saute-protein]
    from:
      smoked-salmon: 150 g, strips, as ready
      cured-ham: 100 g, strips, as ready
  veg:
    pick: 0-2
    use: [saute-veg]
    from:
      pumpkin: 400 g, peeled-diced, 12 min, as firm
      cauliflower: 400 g, florets, 10 min, as firm
      kale: 200 g, shredded, 7 min, as firm
      radicchio: 250 g, shredded, 5 min, as firm
      mixed-vegetables: 350 g, 6 min, as firm
      sun-dried-tomato: 80 g, strips, 1 min, as quick
      tomato: 300 g, diced, 4 min, as quick
      artichoke-heart: 200 g, quartered, 2 min, as quick
      sweetcorn: 200 g, drained, 2 min, as quick
  base:
    pick: 0-1
    role: minor
    usually: 1
    use: [saute-base]
  aromatic:
    pick: 0-1
    seasoning: true
    from:
      garlic: 2 clove, chopped-fine
  spice: { pick: 0-2, seasoning: true, use: [spices] }
  topping:
    pick: 0-1
    role: minor
    usually: 1
    from:
      parmesan: 50 g, grated
      hard-cheese: 50 g, grated
      blue-cheese: 100 g, crumbled
      goat-cheese: 100 g, crumbled
      cheese: 80 g, grated
  herb: { pick: 0-1, seasoning: true, use: [soft-herbs] }
steps:
  boil-pasta: 15, of shape
  sear: protein, during, if raw seared sea
  fry: firm, during, if firm
  last: quick, during, if quick
  sauce: 3, during
  toss: 2
en:
  aka: ["creamy pasta"]
  title: "{?rich}Creamy {shape}[ with {veg} and {raw.sg}// with {raw.sg}// with {protein+veg}]"
  sear: "Meanwhile, heat {the oil} in a large frying pan. Fry {the protein} over a medium-high heat for {time}, until [{?raw}golden and cooked through//{?sea}just opaque//lightly browned]. Transfer to a plate."
  fry: "[{!raw+seared+sea}Meanwhile, heat {the oil} in a large frying pan. ]Fry {the firm} over a medium heat for {time}, until tender[{?veg}, adding a splash of water if the pan gets dry]."
  last: "[{!raw+seared+sea+firm}Meanwhile, heat {the oil} in a large frying pan. ]Add {the quick} and cook for {time}."
  sauce: "[{!raw+seared+sea+firm+quick}Meanwhile, heat {the oil} in a large frying pan. ][Add {the aromatic+spice} and stir for a minute. ]Lower the heat, stir in {the rich} with a splash of the cooking water and warm for {time}, without boiling.[ Stir in {the topping}.]"
  toss: "[Add {the protein} and heat through. ]Toss {the shape} in the pan for a minute, with enough of the cooking water to make a glossy sauce. Season with {salt+pepper}.[ Scatter with {the herb}.]"
  tips: ["{!aromatic+spice}For more flavour, fry a little {garlic} in the pan first.", "Leave the sauce a little runny: it thickens quickly on the plate."]
  serve: "Straight away, in warm bowls."
es:
  aka: ["pasta cremosa", "pasta con nata", "pasta a la crema"]
  title: "{shape} en salsa cremosa[ con {veg} y {raw.sg}// con {raw.sg}// con {protein+veg}]"
  sear: "Mientras tanto, calienta {el oil} en una sartén grande. Saltea {el protein} {time} a fuego medio-alto, hasta que [{?raw}{protein=esté dorado} y bien {protein=hecho} por dentro//{?sea}{protein=esté opaco}//{protein=se dore/doren}]. Reserva en un plato."
  fry: "[{!raw+seared+sea}Mientras tanto, calienta {el oil} en una sartén grande. ]Sofríe {el firm} {time} a fuego medio, hasta que {firm=esté tierno}[{?veg}; añade un chorrito de agua si hace falta]."
  last: "[{!raw+seared+sea+firm}Mientras tanto, calienta {el oil} en una sartén grande. ]Añade {el quick} y cocina {time}."
  sauce: "[{!raw+seared+sea+firm+quick}Mientras tanto, calienta {el oil} en una sartén grande. ][Añade {el aromatic+spice} y remueve un minuto. ]Baja el fuego, incorpora {el rich} con un poco del agua de cocción y calienta {time} sin que hierva.[ Añade {el topping} y remueve.]"
  toss: "[Agrega {el protein} y calienta bien. ]Mezcla {el shape} en la sartén un minuto, con el agua de cocción necesaria para que todo quede bien ligado. Sazona con {salt+pepper}.[ Termina con {el herb}.]"
  tips: ["{!aromatic+spice}Para darle más sabor, sofríe antes un poco de {garlic}.", "Deja la salsa algo ligera: espesa enseguida en el plato."]
  serve: "Al momento, en platos calientes."
pt:
  aka: ["macarrão cremoso"]
  title: "{shape} ao molho cremoso[ com {protein+veg.sg}]"
  sear: "Enquanto isso, aqueça {o oil} em uma frigideira grande. Frite {o protein} por {time} em fogo médio-alto, até [{?raw}dourar e cozinhar por dentro//{?sea}perder a transparência//dourar]. Reserve em um prato."
  fry: "[{!raw+seared+sea}Enquanto isso, aqueça {o oil} em uma frigideira grande. ]Refogue {o firm} por {time} em fogo médio, até {firm=ficar macio}[{?veg}, pingando um pouco de água se secar]."
  last: "[{!raw+seared+sea+firm}Enquanto isso, aqueça {o oil} em uma frigideira grande. ]Acrescente {o quick} e cozinhe por {time}."
  sauce: "[{!raw+seared+sea+firm+quick}Enquanto isso, aqueça {o oil} em uma frigideira grande. ][Junte {o aromatic+spice} e mexa por um minuto. ]Abaixe o fogo, misture {o rich} com um pouco da água reservada e aqueça por {time}, sem ferver.[ Incorpore {o topping}.]"
  toss: "[Junte {o protein} e deixe aquecer bem. ]Misture {o shape} na frigideira por um minuto, com um pouco da água reservada, até o molho envolver tudo. Tempere com {salt+pepper}.[ Finalize com {o herb}.]"
  tips: ["{!aromatic+spice}Para dar mais sabor, refogue antes um pouco de {garlic}.", "Deixe o molho um pouco mais líquido: ele engrossa depressa no prato."]
  serve: "Na hora, em pratos aquecidos."
fr:
  aka: ["pâtes à la crème"]
  title: "{shape} [{shape|crémeux|crémeuse|crémeux|crémeuses} {au protein+veg}//à la crème]"
  sear: "Pendant ce temps, faites chauffer {le oil} dans une grande poêle. Faites-y revenir {le protein} {time} à feu assez vif, jusqu'à ce [{?raw}{protein=qu'il soit doré} et {protein=cuit} à cœur//{?sea}{protein=qu'il soit} juste {protein=opaque}//{protein=qu'il soit doré}]. Réservez sur une assiette."
  fry: "[{!raw+seared+sea}Pendant ce temps, faites chauffer {le oil} dans une grande poêle. ]Faites revenir {le firm} {time} à feu moyen, jusqu'à ce {firm=qu'il soit tendre}[{?veg}, avec un filet d'eau si cela attache]."
  last: "[{!raw+seared+sea+firm}Pendant ce temps, faites chauffer {le oil} dans une grande poêle. ]Ajoutez {le quick} et laissez cuire {time}."
  sauce: "[{!raw+seared+sea+firm+quick}Pendant ce temps, faites chauffer {le oil} dans une grande poêle. ][Ajoutez {le aromatic+spice} et remuez une minute. ]Baissez le feu, ajoutez {le rich} avec un peu d'eau de cuisson et chauffez {time} sans faire bouillir.[ Incorporez {le topping}.]"
  toss: "[Incorporez {le protein} et réchauffez bien. ]Mélangez {le shape} dans la poêle une minute, avec juste assez d'eau de cuisson pour bien lier. Assaisonnez {de salt+pepper}.[ Parsemez {de herb}.]"
  tips: ["{!aromatic+spice}Pour plus de goût, faites d'abord revenir un peu {de garlic}.", "Gardez la sauce un peu fluide : elle épaissit vite dans l'assiette."]
  serve: "Sans attendre, dans des assiettes chaudes."
de:
  aka: ["Sahnenudeln", "Rahmnudeln"]
  title: "{shape} in cremiger Soße[ mit {veg} und {raw.sg}// mit {raw.sg}// mit {protein+veg}]"
  sear: "Inzwischen {den oil} in einer großen Pfanne erhitzen. {Den protein} darin bei kräftiger Hitze {time} [{?raw}goldbraun braten und ganz durchgaren//{?sea}braten, bis nichts mehr glasig ist//anbraten]. Herausnehmen."
  fry: "[{!raw+seared+sea}Inzwischen {den oil} in einer großen Pfanne erhitzen. ]{Den firm} bei mittlerer Hitze {time} dünsten[{?veg}, bei Bedarf einen Schuss Wasser zugeben]."
  last: "[{!raw+seared+sea+firm}Inzwischen {den oil} in einer großen Pfanne erhitzen. ]{Den quick} zugeben und {time} garen."
  sauce: "[{!raw+seared+sea+firm+quick}Inzwischen {den oil} in einer großen Pfanne erhitzen. ][{Den aromatic+spice} zugeben und eine Minute rühren. ]Die Hitze reduzieren, {den rich} mit etwas Kochwasser einrühren und {time} erwärmen, nicht kochen.[ {Den topping} unterrühren.]"
  toss: "[{Den protein} zugeben und heiß werden lassen. ]{Den shape} eine Minute in der Pfanne schwenken und so viel Kochwasser zugeben, dass alles sämig überzogen ist. Mit {salt+pepper} würzen.[ Mit {herb} bestreuen.]"
  tips: ["{!aromatic+spice}Würziger wird es mit etwas {garlic}: kurz in der Pfanne mitdünsten.", "Die Soße eher flüssig lassen, sie dickt auf dem Teller schnell nach."]
  serve: "Sofort in vorgewärmten Tellern servieren."
it:
  aka: ["pasta cremosa", "pasta alla panna"]
  title: "{shape} {shape=cremoso}[ con {veg} e {raw.sg}// con {raw.sg}// con {protein+veg}]"
  sear: "Intanto scaldate {il oil} in una padella ampia. Rosolate {il protein} per {time} a fuoco vivace, finché [{?raw}{protein=è dorato} e ben {protein=cotto} all'interno//{?sea}{protein=è} appena {protein=cotto}//{protein=è dorato}]. Tenete da parte in un piatto."
  fry: "[{!raw+seared+sea}Intanto scaldate {il oil} in una padella ampia. ]Fate cuocere {il firm} per {time} a fuoco medio, finché {firm=è tenero}[{?veg}, con un goccio d'acqua se serve]."
  last: "[{!raw+seared+sea+firm}Intanto scaldate {il oil} in una padella ampia. ]Aggiungete {il quick} e cuocete per {time}."
  sauce: "[{!raw+seared+sea+firm+quick}Intanto scaldate {il oil} in una padella ampia. ][Unite {il aromatic+spice} e mescolate per un minuto. ]Abbassate la fiamma, stemperate {il rich} con poca acqua di cottura e scaldate per {time} senza far bollire.[ Incorporate {il topping}.]"
  toss: "[Unite {il protein} e fate scaldare bene. ]Saltate {il shape} in padella per un minuto, con l'acqua di cottura che serve a legare il condimento. Regolate di {salt+pepper}.[ Completate con {il herb}.]"
  tips: ["{!aromatic+spice}Per dare più sapore, fate prima soffriggere un po' di {garlic}.", "Lasciate la salsa un po' fluida: nel piatto si addensa in fretta."]
  serve: "Subito, in piatti caldi."
pt-PT:
  title: "{shape} em molho cremoso[ com {veg} e {protein.sg}// com {protein.sg}// com {veg}]"
