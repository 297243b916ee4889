family: scrambled-eggs
serves: 4
prep: 1
apart:
  - [tuna, green-bean]
  - [sea, topping]
  - [cooked-shrimp, topping]
  - [crab-meat, topping]
  - [surimi, topping]
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, american, argentine, brazilian, mexican, andean, indian, japanese, chinese]
items:
  oil: olive-oil or oil or butter 2 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  eggs:
    pick: 1
    role: core
    from:
      egg: 8
  protein:
    pick: 0-1
    use: [omelette-protein]
    from:
      tofu: 250 g, patted-dry, diced, 6 min, as seared
      alheira: 2, skinless, crumbled, 6 min, as raw
  veg:
    pick: 0-2
    use: [omelette-veg]
    from:
      nopal: 200 g, diced, 10 min, as firm
      green-bean: 200 g, diced, 10 min, as firm
      green-garlic: 150 g, sliced, 4 min, as firm
  topping:
    pick: 0-1
    use: [omelette-cheese]
  base:
    pick: 0-1
    role: minor
    use: [saute-base]
  dairy:
    pick: 0-1
    role: minor
    from:
      milk: 4 tbsp
      cream: 4 tbsp
      cooking-cream: 4 tbsp
  aromatic:
    pick: 0-1
    seasoning: true
    from:
      chilli: 1, seeded-chopped
      garlic: 1 clove, chopped-fine
  spice:
    pick: 0-1
    seasoning: true
    from:
      paprika: 0.5 tsp
      turmeric: 0.5 tsp
      chilli-flakes: 0.25 tsp
      soy-sauce: 2 tsp
      nutmeg: 1 pinch
  herb: { pick: 0-1, seasoning: true, use: [salad-herbs], from: { spring-onion: "2, sliced-thin" } }
steps:
  beat: 1
  sear: protein, if raw seared sea
  fry: firm, if firm
  last: quick, if quick
  stir: 3-4
en:
  title: "Scrambled eggs[ with {protein+veg}// with {topping+base}]"
  beat: "Beat {the eggs+dairy} with {salt+pepper+spice}."
  sear: "Heat {the oil} in a non-stick frying pan. Fry {the protein} over a medium-high heat for {time}, until [{?raw}golden and cooked through//{?sea}just opaque//lightly browned]. Transfer to a plate."
  fry: "[{!raw+seared+sea}Heat {the oil} in a non-stick frying pan. ]Fry {the firm} over a medium heat for {time}, until tender[{?veg}, adding a splash of water if the pan gets dry]."
  last: "[{!raw+seared+sea+firm}Heat {the oil} in a non-stick frying pan. ]Add {the quick} and cook for {time}."
  stir: "[{!raw+seared+sea+firm+quick}Heat {the oil} in a non-stick frying pan. ][Add {the aromatic} and stir for a minute. ]Pour in the egg mixture and stir slowly over a low heat for {time}, until softly set.[ Fold in {the protein+topping}.][ Scatter with {the herb}.]"
  tips: "Take the pan off the heat a moment early, as the eggs keep cooking."
  serve: "With toasted {bread}."
es:
  title: "Huevos revueltos[ con {veg} y {raw.sg}// con {raw.sg}// con {protein+veg}// con {topping+base.sg}]"
  beat: "Bate {el eggs+dairy} con {salt+pepper+spice}."
  sear: "Calienta {el oil} en una sartén antiadherente. Saltea {el protein} {time} a fuego medio-alto, hasta que [{?raw}{protein=esté dorado} y bien {protein=hecho} por dentro//{?sea}{protein=esté opaco}//{protein=se dore/doren}]. Reserva en un plato."
  fry: "[{!raw+seared+sea}Calienta {el oil} en una sartén antiadherente. ]Sofríe {el firm} {time} a fuego medio, hasta que {firm=esté tierno}[{?veg}; añade un chorrito de agua si hace falta]."
  last: "[{!raw+seared+sea+firm}Calienta {el oil} en una sartén antiadherente. ]Añade {el quick} y cocina {time}."
  stir: "[{!raw+seared+sea+firm+quick}Calienta {el oil} en una sartén antiadherente. ][Añade {el aromatic} y remueve un minuto. ]Vierte el huevo batido y remueve despacio {time} a fuego suave, hasta que cuaje sin secarse.[ Incorpora {el protein+topping}.][ Termina con {el herb}.]"
  tips: "Aparta la sartén un momento antes: el huevo sigue cuajando con el calor."
  serve: "Con {bread} tostado."
pt:
  title: "Ovos mexidos[ com {protein+veg.sg}// com {topping+base.sg}]"
  beat: "Bata {o eggs+dairy} com {salt+pepper+spice}."
  sear: "Aqueça {o oil} em uma frigideira antiaderente. Frite {o protein} por {time} em fogo médio-alto, até [{?raw}dourar e cozinhar por dentro//{?sea}perder a transparência//dourar]. Reserve em um prato."
  fry: "[{!raw+seared+sea}Aqueça {o oil} em uma frigideira antiaderente. ]Refogue {o firm} por {time} em fogo médio, até {firm=ficar macio}[{?veg}, pingando um pouco de água se secar]."
  last: "[{!raw+seared+sea+firm}Aqueça {o oil} em uma frigideira antiaderente. ]Acrescente {o quick} e cozinhe por {time}."
  stir: "[{!raw+seared+sea+firm+quick}Aqueça {o oil} em uma frigideira antiaderente. ][Junte {o aromatic} e mexa por um minuto. ]Despeje os ovos batidos e mexa devagar por {time} em fogo baixo, até firmarem sem secar.[ Misture {o protein+topping}.][ Finalize com {o herb}.]"
  tips: "Tire a frigideira do fogo um pouco antes: os ovos continuam a cozinhar."
  serve: "Com {bread} torrado."
fr:
  title: "Œufs brouillés[ {au protein+veg}// {au topping+base}]"
  beat: "Battez {le eggs+dairy} avec {du salt+pepper+spice}."
  sear: "Faites chauffer {le oil} dans une poêle antiadhésive. Faites-y revenir {le protein} {time} à feu assez vif, jusqu'à ce [{?raw}{protein=qu'il soit doré} et {protein=cuit} à cœur//{?sea}{protein=qu'il soit} juste {protein=opaque}//{protein=qu'il soit doré}]. Réservez sur une assiette."
  fry: "[{!raw+seared+sea}Faites chauffer {le oil} dans une poêle antiadhésive. ]Faites revenir {le firm} {time} à feu moyen, jusqu'à ce {firm=qu'il soit tendre}[{?veg}, avec un filet d'eau si cela attache]."
  last: "[{!raw+seared+sea+firm}Faites chauffer {le oil} dans une poêle antiadhésive. ]Ajoutez {le quick} et laissez cuire {time}."
  stir: "[{!raw+seared+sea+firm+quick}Faites chauffer {le oil} dans une poêle antiadhésive. ][Ajoutez {le aromatic} et remuez une minute. ]Versez les œufs battus et remuez doucement {time} à feu doux, jusqu'à ce qu'ils soient pris mais moelleux.[ Incorporez {le protein+topping}.][ Parsemez {de herb}.]"
  tips: "Retirez la poêle du feu un peu tôt : les œufs continuent de cuire."
  serve: "Avec {du bread} grillé."
de:
  title: "Rührei[ mit {veg} und {raw.sg}// mit {raw.sg}// mit {protein+veg}// mit {topping+base}]"
  beat: "{Den eggs+dairy} mit {salt+pepper+spice} verquirlen."
  sear: "{Den oil} in einer beschichteten Pfanne erhitzen. {Den protein} darin bei kräftiger Hitze {time} [{?raw}goldbraun braten und ganz durchgaren//{?sea}braten, bis nichts mehr glasig ist//anbraten]. Herausnehmen."
  fry: "[{!raw+seared+sea}{Den oil} in einer beschichteten Pfanne erhitzen. ]{Den firm} bei mittlerer Hitze {time} dünsten[{?veg}, bei Bedarf einen Schuss Wasser zugeben]."
  last: "[{!raw+seared+sea+firm}{Den oil} in einer beschichteten Pfanne erhitzen. ]{Den quick} zugeben und {time} garen."
  stir: "[{!raw+seared+sea+firm+quick}{Den oil} in einer beschichteten Pfanne erhitzen. ][{Den aromatic} zugeben und eine Minute rühren. ]Die Eimasse hineingießen und bei kleiner Hitze {time} langsam zusammenschieben, bis sie cremig gestockt ist.[ {Den protein+topping} unterheben.][ Mit {herb} bestreuen.]"
  tips: "Die Pfanne etwas früher vom Herd ziehen, denn die Eier garen nach."
  serve: "Mit geröstetem {bread}."
it:
  title: "Uova strapazzate[ con {veg.pl} e {raw.sg}// con {raw.sg}// con {veg.pl} e {protein}// con {protein}// con {veg.pl}// con {topping+base}]"
  beat: "Sbattete {il eggs+dairy} con {salt+pepper+spice}."
  sear: "Scaldate {il oil} in una padella antiaderente. Rosolate {il protein} per {time} a fuoco vivace, finché [{?raw}{protein=è dorato} e ben {protein=cotto} all'interno//{?sea}{protein=è} appena {protein=cotto}//{protein=è dorato}]. Tenete da parte in un piatto."
  fry: "[{!raw+seared+sea}Scaldate {il oil} in una padella antiaderente. ]Fate cuocere {il firm} per {time} a fuoco medio, finché {firm=è tenero}[{?veg}, con un goccio d'acqua se serve]."
  last: "[{!raw+seared+sea+firm}Scaldate {il oil} in una padella antiaderente. ]Aggiungete {il quick} e cuocete per {time}."
  stir: "[{!raw+seared+sea+firm+quick}Scaldate {il oil} in una padella antiaderente. ][Unite {il aromatic} e mescolate per un minuto. ]Versate le uova sbattute e mescolate piano per {time} a fuoco dolce, finché sono rapprese ma morbide.[ Incorporate {il protein+topping}.][ Completate con {il herb}.]"
  tips: "Togliete la padella dal fuoco un attimo prima: le uova continuano a cuocere."
  serve: "Con {bread} tostato."
pt-PT:
  title: "Ovos mexidos[ com {veg} e {protein.sg}// com {protein.sg}// com {veg}// com {topping+base.sg}]"
es-MX:
  serve: "Con tortillas calientes y salsa."
