family: pasta
serves: 4
prep: 2
needs: [shape, tomatoes, protein, veg]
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
  - [sea, mushroom]
  - [sardine, mushroom]
palettes: [italian, french, spanish, portuguese, greek, american, argentine, brazilian]
items:
  oil: olive-oil or oil or butter 2 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  shape:
    pick: 1
    role: core
    use: [pasta-shapes]
  tomatoes:
    pick: 1
    role: core
    from:
      canned-tomato: 600 g
      tomato: 800 g, chopped-rough
  protein:
    pick: 0-1
    use: [saute-protein]
    from:
      sardine: 180 g, drained, as ready
      anchovy: 6, chopped, as ready
      chickpea: 240 g, drained-rinsed, as ready
      white-bean: 240 g, drained-rinsed, as ready
      cooked-lentil: 240 g, drained-rinsed, as ready
      salami: 100 g, diced, 2 min, as seared
      plant-mince: 300 g, 5 min, as seared
      meatball: 400 g, 10 min, as balls
      ground-lamb: 350 g, 8 min, as raw
  veg:
    pick: 0-2
    use: [saute-veg, saute-veg-pasta]
  base:
    pick: 0-1
    role: minor
    usually: 1
    use: [saute-base]
  soffritto:
    pick: 0-2
    role: minor
    from:
      carrot: 1, diced-small, 7 min, as firm
      celery: 2 stalk, diced-small, 7 min, as firm
  briny:
    pick: 0-2
    role: minor
    from:
      olive: 80 g, pitted
      caper: 2 tbsp, drained
  aromatic: { pick: 0-2, seasoning: true, use: [aromatics] }
  spice: { pick: 0-2, seasoning: true, use: [spices] }
  topping:
    pick: 0-1
    role: minor
    usually: 1
    use: [saute-cheese]
  herb: { pick: 0-1, seasoning: true, use: [soft-herbs] }
steps:
  sear: protein, if raw balls seared sea
  fry: firm, if firm
  sauce: 15
  boil-pasta: 15, during, of shape
  last: quick, if quick
  toss: 2
en:
  title: "{?tomatoes}{shape}[ with {veg} and {raw.sg}// with {raw.sg}// with {protein+veg}] in tomato sauce"
  sear: "Heat {the oil} in a large frying pan. Fry {the protein} over a medium-high heat for {time}, until [{?raw+balls}golden and cooked through//{?sea}just opaque//lightly browned]. Transfer to a plate."
  fry: "[{!raw+balls+seared+sea}Heat {the oil} in a large frying pan. ]Fry {the firm} over a medium heat for {time}, until tender[{?veg}, adding a splash of water if the pan gets dry]."
  sauce: "[{!raw+balls+seared+sea+firm}Heat {the oil} in a large frying pan. ][Add {the aromatic+spice} and stir for a minute. ]Add {the tomatoes+briny} and simmer gently for {time}, stirring now and then, until thick. Season with {salt+pepper}."
  last: "Stir {the quick} into the sauce and cook for {time}."
  toss: "[Add {the protein} and heat through. ]Toss {the shape} in the pan for a minute, with enough of the cooking water to make a glossy sauce.[ Scatter with {the topping+herb}.]"
  tips: ["{!aromatic+spice}For more flavour, fry a little {garlic} in the pan first.", "If the sauce tastes sharp, add a pinch of sugar and simmer a little longer."]
  serve: "With a crisp green salad."
es:
  title: "{shape} en salsa de {tomato.sg}[ con {veg} y {raw.sg}// con {raw.sg}// con {protein+veg}]"
  sear: "Calienta {el oil} en una sartén grande. Saltea {el protein} {time} a fuego medio-alto, hasta que [{?raw+balls}{protein=esté dorado} y bien {protein=hecho} por dentro//{?sea}{protein=esté opaco}//{protein=se dore/doren}]. Reserva en un plato."
  fry: "[{!raw+balls+seared+sea}Calienta {el oil} en una sartén grande. ]Sofríe {el firm} {time} a fuego medio, hasta que {firm=esté tierno}[{?veg}; añade un chorrito de agua si hace falta]."
  sauce: "[{!raw+balls+seared+sea+firm}Calienta {el oil} en una sartén grande. ][Añade {el aromatic+spice} y remueve un minuto. ]Incorpora {el tomatoes+briny} y cocina {time} a fuego suave, removiendo de vez en cuando, hasta que espese. Sazona con {salt+pepper}."
  last: "Añade {el quick} a la salsa y cocina {time}."
  toss: "[Agrega {el protein} y calienta bien. ]Mezcla {el shape} en la sartén un minuto, con el agua de cocción necesaria para que todo quede bien ligado.[ Termina con {el topping+herb}.]"
  tips: ["{!aromatic+spice}Para darle más sabor, sofríe antes un poco de {garlic}.", "Si la salsa queda ácida, añade una pizca de azúcar y cocínala un poco más."]
  serve: "Con una ensalada verde."
pt:
  title: "{shape} ao molho de tomate[ com {protein+veg.sg}]"
  sear: "Aqueça {o oil} em uma frigideira grande. Frite {o protein} por {time} em fogo médio-alto, até [{?raw+balls}dourar e cozinhar por dentro//{?sea}perder a transparência//dourar]. Reserve em um prato."
  fry: "[{!raw+balls+seared+sea}Aqueça {o oil} em uma frigideira grande. ]Refogue {o firm} por {time} em fogo médio, até {firm=ficar macio}[{?veg}, pingando um pouco de água se secar]."
  sauce: "[{!raw+balls+seared+sea+firm}Aqueça {o oil} em uma frigideira grande. ][Junte {o aromatic+spice} e mexa por um minuto. ]Acrescente {o tomatoes+briny} e cozinhe por {time} em fogo baixo, mexendo de vez em quando, até encorpar. Tempere com {salt+pepper}."
  last: "Junte {o quick} ao molho e cozinhe por {time}."
  toss: "[Junte {o protein} e deixe aquecer bem. ]Misture {o shape} na frigideira por um minuto, com um pouco da água reservada, até o molho envolver tudo.[ Finalize com {o topping+herb}.]"
  tips: ["{!aromatic+spice}Para dar mais sabor, refogue antes um pouco de {garlic}.", "Se o molho ficar ácido, junte uma pitada de açúcar e deixe apurar mais um pouco."]
  serve: "Com uma salada verde."
fr:
  title: "{shape}[ {au protein+veg}, sauce tomate// à la tomate]"
  sear: "Faites chauffer {le oil} dans une grande poêle. Faites-y revenir {le protein} {time} à feu assez vif, jusqu'à ce [{?raw+balls}{protein=qu'il soit doré} et {protein=cuit} à cœur//{?sea}{protein=qu'il soit} juste {protein=opaque}//{protein=qu'il soit doré}]. Réservez sur une assiette."
  fry: "[{!raw+balls+seared+sea}Faites chauffer {le oil} dans une grande poêle. ]Faites revenir {le firm} {time} à feu moyen, jusqu'à ce {firm=qu'il soit tendre}[{?veg}, avec un filet d'eau si cela attache]."
  sauce: "[{!raw+balls+seared+sea+firm}Faites chauffer {le oil} dans une grande poêle. ][Ajoutez {le aromatic+spice} et remuez une minute. ]Incorporez {le tomatoes+briny} et laissez mijoter {time} en remuant de temps en temps, jusqu'à épaississement. Assaisonnez {de salt+pepper}."
  last: "Ajoutez {le quick} à la sauce et laissez cuire {time}."
  toss: "[Incorporez {le protein} et réchauffez bien. ]Mélangez {le shape} dans la poêle une minute, avec juste assez d'eau de cuisson pour bien lier.[ Parsemez {de topping+herb}.]"
  tips: ["{!aromatic+spice}Pour plus de goût, faites d'abord revenir un peu {de garlic}.", "Si la sauce est acide, ajoutez une pincée de sucre et prolongez un peu la cuisson."]
  serve: "Avec une salade verte."
de:
  title: "{shape} in [{tomato-sauce}//{tomato~sugo}][ mit {veg} und {raw.sg}// mit {raw.sg}// mit {protein+veg}]"
  sear: "{Den oil} in einer großen Pfanne erhitzen. {Den protein} darin bei kräftiger Hitze {time} [{?raw+balls}goldbraun braten und ganz durchgaren//{?sea}braten, bis nichts mehr glasig ist//anbraten]. Herausnehmen."
  fry: "[{!raw+balls+seared+sea}{Den oil} in einer großen Pfanne erhitzen. ]{Den firm} bei mittlerer Hitze {time} dünsten[{?veg}, bei Bedarf einen Schuss Wasser zugeben]."
  sauce: "[{!raw+balls+seared+sea+firm}{Den oil} in einer großen Pfanne erhitzen. ][{Den aromatic+spice} zugeben und eine Minute rühren. ]{Den tomatoes+briny} einrühren und {time} sanft einkochen lassen, dabei ab und zu umrühren. Mit {salt+pepper} würzen."
  last: "{Den quick} in die Soße geben und {time} garen."
  toss: "[{Den protein} zugeben und heiß werden lassen. ]{Den shape} eine Minute in der Pfanne schwenken und so viel Kochwasser zugeben, dass alles sämig überzogen ist.[ Mit {topping+herb} bestreuen.]"
  tips: ["{!aromatic+spice}Würziger wird es mit etwas {garlic}: kurz in der Pfanne mitdünsten.", "Schmeckt die Soße zu sauer, eine Prise Zucker zugeben und etwas länger köcheln lassen."]
  serve: "Dazu passt ein grüner Salat."
it:
  title: "{shape} al pomodoro[ con {veg} e {raw.sg}// con {raw.sg}// con {protein+veg}]"
  sear: "Scaldate {il oil} in una padella ampia. Rosolate {il protein} per {time} a fuoco vivace, finché [{?raw+balls}{protein=è dorato} e ben {protein=cotto} all'interno//{?sea}{protein=è} appena {protein=cotto}//{protein=è dorato}]. Tenete da parte in un piatto."
  fry: "[{!raw+balls+seared+sea}Scaldate {il oil} in una padella ampia. ]Fate cuocere {il firm} per {time} a fuoco medio, finché {firm=è tenero}[{?veg}, con un goccio d'acqua se serve]."
  sauce: "[{!raw+balls+seared+sea+firm}Scaldate {il oil} in una padella ampia. ][Unite {il aromatic+spice} e mescolate per un minuto. ]Aggiungete {il tomatoes+briny} e fate restringere per {time} a fuoco dolce, mescolando ogni tanto. Regolate di {salt+pepper}."
  last: "Unite {il quick} al sugo e cuocete per {time}."
  toss: "[Unite {il protein} e fate scaldare bene. ]Saltate {il shape} in padella per un minuto, con l'acqua di cottura che serve a legare il condimento.[ Completate con {il topping+herb}.]"
  tips: ["{!aromatic+spice}Per dare più sapore, fate prima soffriggere un po' di {garlic}.", "Se il sugo è acido, aggiungete un pizzico di zucchero e cuocete ancora un po'."]
  serve: "Con un'insalata verde."
pt-PT:
  title: "{shape} em molho de tomate[ com {veg} e {protein.sg}// com {protein.sg}// com {veg}]"
