family: pasta
serves: 4
prep: 2
needs: [shape, tomatoes, protein, veg]
apart:
  - [artichoke, artichoke-heart]
  - [sea, topping]
  - [sea, pumpkin]
  - [sea, filled]
  - [sea, spaetzle]
  - [sea, brussels-sprout]
  - [fishy, topping]
  - [fishy, pumpkin]
  - [fishy, filled]
  - [fishy, spaetzle]
  - [fishy, brussels-sprout]
  - [filled, beef-steak]
  - [filled, thin-beef-steak]
  - [filled, pork-loin]
  - [filled, pork-tenderloin]
  - [filled, pork-escalope]
  - [filled, frankfurter]
  - [leafy, leafy]
  - [anchovy, pumpkin]
  - [anchovy, filled]
  - [anchovy, spaetzle]
  - [sardine, mushroom]
  - [pulse, filled]
  - [pulse, spaetzle]
  - [chilli, chilli-flakes]
  - [anchovy, topping]
  - [sea, mushroom]
  - [meatball, filled]
  - [briny, spaetzle]
  - [briny, blue-cheese]
  - [briny, pumpkin]
  - [garlic, garlic-powder]
  - [asparagus, brussels-sprout]
  - [asparagus, cauliflower]
  - [asparagus, kale]
  - [asparagus, pumpkin]
  - [white-asparagus, brussels-sprout]
  - [white-asparagus, cauliflower]
  - [white-asparagus, kale]
  - [white-asparagus, pumpkin]
  - [tomatoes, white-asparagus]
  - [onion, onion]
  - [onion, shallot]
  - [mixed-vegetables, veg]
  - [asparagus, green-bean]
  - [broccoli, white-asparagus]
  - [filled, ground-lamb]
  - [filled, ground-chicken]
  - [filled, merguez]
  - [fishy, white-asparagus]
  - [paprika, cajun-seasoning]
  - [paprika, smoked-paprika]
  - [paprika, taco-seasoning]
  - [garlic-powder, cajun-seasoning]
  - [tomatoes, turmeric]
  - [tomatoes, ground-annatto]
  - [onion, onion-powder]
  - [shallot, onion-powder]
  - [thyme, mixed-herbs]
  - [thyme, herbes-de-provence]
  - [mixed-herbs, herbes-de-provence]
  - [bell-pepper, roasted-pepper]
  - [blue-cheese, cilantro]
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
      ground-meat: 350 g, 8 min, as stewed
      ground-chicken: 350 g, 8 min, as stewed
      sausage: 350 g, sliced, 8 min, as stewed
      sausage-meat: 300 g, crumbled, 8 min, as stewed
      meatball: 400 g, 10 min, as stewed
      sardine: 180 g, drained, as fishy
      anchovy: 6, chopped, as melting
      chickpea: 240 g, drained-rinsed, as pulse
      white-bean: 240 g, drained-rinsed, as pulse
      cooked-lentil: 240 g, drained-rinsed, as pulse
      salami: 100 g, diced, 2 min, as seared
      plant-mince: 300 g, 5 min, as stewed
      ground-lamb: 350 g, 8 min, as stewed
      tuna: 240 g, drained, as fishy
      cooked-shrimp: 250 g, shelled, as fishy
  veg:
    pick: 0-2
    use: [pasta-greens, saute-veg, saute-veg-pasta]
  # The sauce needs one of these. With garlic here, an onion goes to `base`.
  allium:
    pick: 0-1
    usually: 1
    role: minor
    from:
      garlic: 2 clove, chopped-fine, as cloves
    use: [saute-base]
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
  sear: protein, if raw stewed seared sea
  fry: firm, by-load, if firm
  sauce: 15-20
  blanch: hard, during, if hard
  boil: 15, during
  last: quick, if quick
  wilt: leafy, if leafy
  toss: 2
en:
  title: "{?tomatoes}{shape}[ with {veg} and {raw.sg}// with {raw.sg}// with {protein+veg}] in tomato sauce"
  sear: "Heat {the oil} in a deep frying pan. Fry {the protein} over a medium-high heat for {time}, until [{?raw+stewed}golden and cooked through//{?sea}just opaque//lightly browned].[{?raw+seared+sea+firm} Transfer to a plate.]"
  fry: "[{!raw+stewed+seared+sea}Heat {the oil} in a deep frying pan. ]Fry {the firm} over a medium heat for about {time}, stirring often, until tender and lightly golden."
  sauce: "[{!raw+stewed+seared+sea+firm}Heat {the oil} in a deep frying pan. ][Add {the cloves+aromatic+melting+spice}[{?raw+stewed+seared+sea}{!firm} to the pan] and stir for a minute. ]Add [{?firm}{the tomatoes+stewed+pulse+briny}//{the tomatoes+pulse+briny}][{?raw+stewed+seared+sea}{!firm+cloves+aromatic+melting+spice} to the pan] and simmer gently for {time}, stirring now and then, until thick.[{?single} Add a splash of water if the sauce gets too dry.] Season with {salt+pepper}."
  blanch: "Meanwhile, bring a large pan of salted water to the boil. Cook {the hard} in it until just tender, about {time}, then lift out with a slotted spoon."
  boil: "[{!hard}Meanwhile, bring a large pan of salted water to the boil. ]Cook {the shape}[{?hard} in the same water] for the shortest time on the packet. Save a cup of the cooking water, then drain."
  last: "Stir {the quick} into the sauce and cook for {time}."
  wilt: "Add {the leafy} to the sauce a handful at a time and stir until wilted and tender, about {time}."
  toss: "[Stir {the hard+raw+seared+sea+ready+fishy} into the sauce and heat through. Add {the shape} and toss for a minute, loosening the sauce//Toss {the shape} in the sauce for a minute, loosening it] with a little of the cooking water if needed.[ Scatter with {the topping+herb}.]"
  tips: ["{!cloves+aromatic+spice}For more flavour, fry a little {garlic} in the pan first.", "If the sauce tastes sharp, add a pinch of sugar and simmer a little longer."]
  serve: "With a crisp green salad."
es:
  title: "{shape} en salsa de {tomato.sg}[ con {veg} y {raw.sg}// con {raw.sg}// con {protein+veg}]"
  sear: "Calienta {el oil} en una sartén honda y saltea {el protein} a fuego medio-alto durante {time}, hasta que [{?raw+stewed}{protein=esté dorado} y bien {protein=cocinado} por dentro//{?sea}{protein=cambie/cambien} de color//{protein=se dore/doren}].[{?raw+seared+sea+firm} {protein=Resérvalo} en un plato.]"
  fry: "[{!raw+stewed+seared+sea}Calienta {el oil} en una sartén honda y sofríe//En la misma sartén, sofríe] {el firm} a fuego medio unos {time}, removiendo a menudo, hasta que {firm=esté tierno} y {firm=empiece} a dorarse."
  sauce: "[{!raw+stewed+seared+sea+firm}Calienta {el oil} en una sartén honda. ][Añade {el cloves+aromatic+melting+spice}[{?raw+stewed+seared+sea}{!firm} a la sartén] y remueve durante un minuto. ]Incorpora [{?firm}{el tomatoes+stewed+pulse+briny}//{el tomatoes+pulse+briny}][{?raw+stewed+seared+sea}{!firm+cloves+aromatic+melting+spice} a la sartén] y cocina a fuego suave durante {time}, removiendo de vez en cuando, hasta que la salsa espese.[{?single} Si se seca demasiado, añade un chorrito de agua.] Sazona con {salt+pepper}."
  blanch: "Mientras tanto, pon a hervir abundante agua con sal. Cuece {el hard} unos {time}, hasta que {hard=esté} en su punto, y {hard=sácalo} con una espumadera."
  boil: "[{!hard}Mientras tanto, pon a hervir abundante agua con sal. ]Cuece {el shape}[{?hard} en la misma agua] el tiempo mínimo que indique el paquete. {shape=Escúrrelo}, pero reserva antes una taza del agua de cocción."
  last: "Añade {el quick} a la salsa y {quick=cocínalo} durante {time}."
  wilt: "Agrega {el leafy} a la salsa poco a poco y remueve unos {time}, hasta que {leafy=esté tierno}."
  toss: "[Incorpora {el hard+raw+seared+sea+ready+fishy} a la salsa y deja que {hard+raw+seared+sea+ready+fishy=se caliente/calienten} bien. ]Echa {el shape} en la sartén y remueve durante un minuto; si la salsa está muy espesa, aligérala con un poco del agua de cocción.[ Sirve con {el topping+herb} por encima.]"
  tips: ["{!cloves+aromatic+spice}Para darle más sabor, sofríe un poco de {garlic} al empezar la salsa.", "Si la salsa queda ácida, añade una pizca de azúcar y cocínala un poco más."]
  serve: "Con una ensalada verde."
pt:
  title: "{shape} ao molho de tomate[ com {protein+veg}]"
  sear: "Aqueça {o oil} em uma frigideira funda. Frite {o protein} em fogo médio-alto por {time}, até [{?raw+stewed}{protein=dourar e ficar} bem {protein=cozido}//{?sea}{protein=ficar opaco}//{protein=dourar}].[{?raw+seared+sea+firm} Reserve em um prato.]"
  fry: "[{!raw+stewed+seared+sea}Aqueça {o oil} em uma frigideira funda. ]Refogue {o firm} em fogo médio por cerca de {time}, mexendo com frequência, até {firm=ficar macio} e levemente {firm=dourado}."
  sauce: "[{!raw+stewed+seared+sea+firm}Aqueça {o oil} em uma frigideira funda. ][Junte {o cloves+aromatic+melting+spice}[{?raw+stewed+seared+sea}{!firm} à frigideira] e mexa por um minuto. ]Acrescente [{?firm}{o tomatoes+stewed+pulse+briny}//{o tomatoes+pulse+briny}][{?raw+stewed+seared+sea}{!firm+cloves+aromatic+melting+spice} à frigideira] e cozinhe em fogo baixo por {time}, mexendo de vez em quando, até o molho encorpar.[{?single} Se secar demais, pingue um pouco de água.] Tempere com {salt+pepper}."
  blanch: "Enquanto isso, ferva bastante água com sal em uma panela grande. Cozinhe {o hard} por cerca de {time}, até {hard=ficar macio}, e {hard=retire-o} com uma escumadeira."
  boil: "[{!hard}Enquanto isso, ferva bastante água com sal em uma panela grande. ]Cozinhe {o shape}[{?hard} na mesma água] pelo tempo mínimo indicado na embalagem. Escorra, reservando uma xícara da água do cozimento."
  last: "Junte {o quick} ao molho e cozinhe por {time}."
  wilt: "Adicione {o leafy} ao molho, aos poucos, e cozinhe por cerca de {time}, mexendo, até {leafy=murchar e ficar macio}."
  toss: "[Acrescente {o hard+raw+seared+sea+ready+fishy} ao molho e deixe aquecer bem. ]Passe {o shape} para a frigideira e misture por um minuto. Se o molho estiver muito grosso, junte um pouco da água reservada.[ Finalize com {o topping+herb}.]"
  tips: ["{!cloves+aromatic+spice}Para dar mais sabor, refogue um pouco de {garlic} antes de fazer o molho.", "Se o molho ficar ácido, junte uma pitada de açúcar e deixe apurar mais um pouco."]
  serve: "Com uma salada verde."
fr:
  title: "{shape}[ {au protein+veg}, sauce tomate// à la tomate]"
  sear: "Faites chauffer {le oil} dans une poêle à bords hauts. Faites-y revenir {le protein} {time} à feu assez vif, jusqu'à ce [{?raw+stewed}{protein=qu'il soit doré} et {protein=cuit} à cœur//{?sea}{protein=qu'il soit} tout juste {protein=cuit}//{protein=qu'il soit doré}].[{?raw+seared+sea+firm} Réservez-{protein|le|la|les|les} sur une assiette.]"
  fry: "[{!raw+stewed+seared+sea}Faites chauffer {le oil} dans une poêle à bords hauts. ][{?raw+stewed+seared+sea}Dans la même poêle, faites//Faites-y] revenir {le firm} environ {time} à feu moyen, en remuant souvent, jusqu'à ce {firm=qu'il soit tendre} et légèrement {firm=doré}."
  sauce: "[{!raw+stewed+seared+sea+firm}Faites chauffer {le oil} dans une poêle à bords hauts. ][Ajoutez {le cloves+aromatic+melting+spice}[{?raw+stewed+seared+sea}{!firm} dans la poêle], puis faites revenir une minute en remuant. ][{?cloves+aromatic+melting+spice}Incorporez//Ajoutez] [{?firm}{le tomatoes+stewed+pulse+briny}//{le tomatoes+pulse+briny}][{?raw+stewed+seared+sea}{!firm+cloves+aromatic+melting+spice} dans la poêle], puis laissez mijoter {time} en remuant de temps en temps, jusqu'à ce que la sauce épaississe.[{?single} Si elle réduit trop, allongez-la d'un filet d'eau.] Assaisonnez {de salt+pepper}."
  blanch: "Pendant ce temps, portez à ébullition une grande casserole d'eau salée. Faites-y cuire {le hard} environ {time}, jusqu'à ce {hard=qu'il soit} tout juste {hard=tendre}, puis retirez-{hard|le|la|les|les} à l'aide d'une écumoire."
  boil: "[{!hard}Pendant ce temps, portez à ébullition une grande casserole d'eau salée. ][{?hard}Dans la même eau, faites//Faites-y] cuire {le shape} en respectant le temps le plus court indiqué sur le paquet. Égouttez-{shape|le|la|les|les} en réservant une tasse d'eau de cuisson."
  last: "Ajoutez {le quick} à la sauce et laissez cuire {time}."
  wilt: "Ajoutez {le leafy} à la sauce, poignée par poignée, et laissez-{leafy|le|la|les|les} cuire environ {time} en remuant, jusqu'à ce {leafy=qu'il soit tendre}."
  toss: "[Incorporez {le hard+raw+seared+sea+ready+fishy} à la sauce et laissez bien réchauffer. ]Versez {le shape} dans la poêle et mélangez pendant une minute, en ajoutant un peu d'eau de cuisson si la sauce est trop épaisse.[ Parsemez {de topping+herb}.]"
  tips: ["{!cloves+aromatic+spice}Pour plus de goût, faites d'abord revenir un peu {de garlic}.", "Si la sauce est acide, ajoutez une pincée de sucre et prolongez un peu la cuisson."]
  serve: "Avec une salade verte."
de:
  title: "{shape} in [{tomato-sauce}//{tomato~sugo}][ mit {veg} und {raw.sg}// mit {raw.sg}// mit {protein+veg}]"
  sear: "{Den oil} in einer tiefen Pfanne erhitzen. {Den protein} darin bei kräftiger Hitze {time} [{?raw+stewed}braten, bis {protein|er|sie|es|sie} gebräunt und durchgegart {protein=ist/sind}//{?sea}braten, bis {protein|er|sie|es|sie} gerade gar {protein=ist/sind}//anbraten].[{?raw+seared+sea+firm} Herausnehmen und beiseitestellen.]"
  fry: "[{!raw+stewed+seared+sea}{Den oil} in einer tiefen Pfanne erhitzen. ]{Den firm} [{!raw+stewed+seared+sea}darin//in derselben Pfanne] bei mittlerer Hitze etwa {time} unter Rühren braten, bis {firm|er|sie|es|sie} weich und leicht gebräunt {firm=ist/sind}."
  sauce: "[{!raw+stewed+seared+sea+firm}{Den oil} in einer tiefen Pfanne erhitzen. ][{Den cloves+aromatic+melting+spice} [{?raw+stewed+seared+sea}{!firm}in die Pfanne geben//zugeben] und eine Minute unter Rühren anschwitzen. ][{?firm}{Den tomatoes+stewed+pulse+briny}//{Den tomatoes+pulse+briny}] hinzufügen und die Sauce unter gelegentlichem Rühren {time} sanft einkochen lassen.[{?single} Wird sie zu dick, einen Schuss Wasser angießen.] Mit {salt+pepper} würzen."
  blanch: "Inzwischen reichlich Salzwasser aufkochen. {Den hard} darin etwa {time} bissfest garen und mit einem Schaumlöffel herausheben."
  boil: "[{!hard}Inzwischen reichlich Salzwasser aufkochen. ]{Den shape} [{?hard}im selben Wasser//darin] nach Packungsangabe knapp gar kochen. Abgießen und dabei eine Tasse Kochwasser auffangen."
  last: "{Den quick} in die Sauce geben und {time} garen."
  wilt: "{Den leafy} nach und nach unter die Sauce rühren und etwa {time} mitgaren."
  toss: "[{Den hard+raw+seared+sea+ready+fishy} in die Sauce geben und heiß werden lassen. ]{Den shape} eine Minute in der Sauce schwenken und bei Bedarf etwas Kochwasser unterrühren.[ Mit {topping+herb} bestreuen.]"
  tips: ["{!cloves+aromatic+spice}Wer es würziger mag, dünstet für die Sauce etwas {garlic} mit an.", "Schmeckt die Sauce zu sauer, eine Prise Zucker zugeben und etwas länger köcheln lassen."]
  serve: "Dazu passt ein grüner Salat."
it:
  title: "{shape} al pomodoro[ con {veg} e {raw.sg}// con {raw.sg}// con {protein+veg}]"
  sear: "Scaldate {il oil} in una padella dai bordi alti. Rosolate {il protein} per {time} a fuoco vivace, finché [{?raw+stewed}{protein=è dorato} e ben {protein=cotto}//{?sea}{protein=è cotto} al punto giusto//{protein=è dorato}].[{?raw+seared+sea+firm} {protein=Trasferitelo} in un piatto.]"
  fry: "[{!raw+stewed+seared+sea}Scaldate {il oil} in una padella dai bordi alti e fatevi//Nella stessa padella fate] cuocere {il firm} a fuoco medio per circa {time}, mescolando spesso, finché {firm=è tenero} e leggermente {firm=dorato}."
  sauce: "[{!raw+stewed+seared+sea+firm}Scaldate {il oil} in una padella dai bordi alti. ][Unite {il cloves+aromatic+melting+spice}[{?raw+stewed+seared+sea}{!firm} in padella] e fate insaporire per un minuto. ]Aggiungete [{?firm}{il tomatoes+stewed+pulse+briny}//{il tomatoes+pulse+briny}][{?raw+stewed+seared+sea}{!firm+cloves+aromatic+melting+spice} in padella] e lasciate restringere il sugo per {time} a fuoco dolce, mescolando ogni tanto.[{?single} Se si asciuga troppo, allungatelo con un goccio d'acqua.] Regolate di {salt+pepper}."
  blanch: "Intanto portate a bollore abbondante acqua salata e lessatevi {il hard} per circa {time}, finché {hard=è tenero} ma ancora {hard=sodo}. {hard=Prelevatelo} con una schiumarola."
  boil: "[{!hard}Intanto portate a bollore abbondante acqua salata e cuocetevi {il shape}//Nella stessa acqua cuocete {il shape}] per il tempo minimo indicato sulla confezione. {shape=Scolatelo}, tenendo da parte una tazza di acqua di cottura."
  last: "Unite {il quick} al sugo e cuocete per {time}."
  wilt: "Aggiungete {il leafy} al sugo, una manciata alla volta, e mescolate per circa {time}, finché {leafy=è tenero}."
  toss: "[Trasferite nel sugo {il hard+raw+seared+sea+ready+fishy} e fate scaldare bene. ]Versate {il shape} in padella e {shape=fatelo} saltare per un minuto, aggiungendo un po' di acqua di cottura se il sugo è troppo denso.[ Completate con {il topping+herb}.]"
  tips: ["{!cloves+aromatic+spice}Per dare più sapore, iniziate il condimento facendo soffriggere un po' di {garlic}.", "Se il sugo risulta acido, aggiungete un pizzico di zucchero e lasciatelo cuocere ancora un po'."]
  serve: "Con un'insalata verde."
pt-PT:
  title: "{shape}[ com {protein+veg} em// com] molho de tomate"
  sear: "Aqueça {o oil} numa frigideira funda. Frite {o protein} em lume médio-forte durante {time}, até [{?raw+stewed}{protein=dourar e ficar} bem {protein=cozinhado}//{?sea}{protein=ficar opaco}//{protein=dourar}].[{?raw+seared+sea+firm} Reserve num prato.]"
  sauce: "[{!raw+stewed+seared+sea+firm}Aqueça {o oil} numa frigideira funda. ][Junte {o cloves+aromatic+melting+spice}[{?raw+stewed+seared+sea}{!firm} à frigideira] e mexa durante um minuto. ]Acrescente [{?firm}{o tomatoes+stewed+pulse+briny}//{o tomatoes+pulse+briny}][{?raw+stewed+seared+sea}{!firm+cloves+aromatic+melting+spice} à frigideira] e deixe cozinhar em lume brando durante {time}, mexendo de vez em quando, até o molho engrossar.[{?single} Se secar demasiado, deite um pouco de água.] Tempere com {salt+pepper}."
  blanch: "Entretanto, ponha a ferver uma panela com bastante água e sal. Coza {o hard} durante cerca de {time}, até {hard=ficar tenro}, e {hard=retire-o} com uma escumadeira."
  boil: "[{!hard}Entretanto, ponha a ferver uma panela com bastante água e sal. ]Coza {o shape}[{?hard} na mesma água] durante o tempo mínimo indicado na embalagem. Escorra, reservando uma chávena da água da cozedura."
  last: "Junte {o quick} ao molho e deixe cozinhar durante {time}."
  wilt: "Adicione {o leafy} ao molho, aos poucos, e deixe cozinhar durante cerca de {time}, mexendo, até {leafy=murchar e ficar macio}."
  toss: "[Acrescente {o hard+raw+seared+sea+ready+fishy} ao molho e deixe aquecer bem. ]Passe {o shape} para a frigideira e envolva durante um minuto. Se o molho estiver muito espesso, junte um pouco da água reservada.[ Termine com {o topping+herb}.]"
