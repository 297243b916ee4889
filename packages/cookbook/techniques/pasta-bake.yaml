family: baked-pasta
serves: 4
prep: 2
apart:
  - [red, milk]
  - [cream, milk]
  - [cooking-cream, milk]
  - [white-sauce, milk]
  - [thickener, red]
  - [thickener, white]
  - [milky, breadcrumbs]
  - [tortellini, tuna]
  - [tortellini, sea]
  - [tortellini, balls]
  - [tortellini, cooked-lentil]
  - [tortellini, frankfurter]
  - [mixed-vegetables, veg]
  - [canned-tomato, tomato]
  - [garlic, garlic-powder]
  - [milky, feta]
  - [milky, goat-cheese]
  - [gnocchi, milky]
  - [spaetzle, milky]
  - [tortellini, milky]
  - [onion, onion-powder]
  - [shallot, onion-powder]
  - [thyme, mixed-herbs]
  - [thyme, herbes-de-provence]
  - [mixed-herbs, herbes-de-provence]
  - [paprika, smoked-paprika]
  - [bell-pepper, roasted-pepper]
  - [protein, vegan-cheese]
palettes: [italian, french, spanish, portuguese, greek, american, argentine, brazilian, german, british]
fewest: 3
items:
  oil: olive-oil or oil or butter 2 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  shape:
    pick: 1
    role: core
    from:
      short-pasta: 350 g, as plain
      tortellini: 500 g
      gnocchi: 700 g
      spaetzle: 600 g
  sauce:
    pick: 1-2
    from:
      canned-tomato: 700 g, 10 min, as red
      tomato: 800 g, chopped-rough, 15 min, as red
      cream: 300 ml, as white
      cooking-cream: 300 ml, as white
      white-sauce: 500 ml, as white
      creme-fraiche: 250 g, as white
      sour-cream: 250 g, as white
      ricotta: 250 g, as white
      cream-cheese: 200 g, as white
      requeijao: 200 g, as white
      milk: 400 ml, as milky
  thickener: { pick: 0-1, role: minor, from: { flour: or gluten-free-flour 2 tbsp } }
  protein:
    pick: 0-1
    from:
      ground-meat: 400 g, 8 min, as raw
      ground-chicken: 400 g, 8 min, as raw
      boneless-chicken: 400 g, bite-size, 7 min, as raw
      sausage: 350 g, sliced, 8 min, as raw
      meatball: 400 g, 10 min, as balls
      bacon: 150 g, diced, 4 min, as seared
      chorizo: 150 g, diced, 4 min, as seared
      salami: 150 g, diced, 4 min, as seared
      smoked-sausage: 250 g, sliced, 4 min, as seared
      frankfurter: 250 g, sliced, 4 min, as seared
      plant-mince: 300 g, 5 min, as seared
      salmon: 350 g, skinless, cubed, 3 min, as sea
      ham: 200 g, diced, as ready
      tuna: 240 g, drained, as ready
      cooked-chicken: 300 g, pulled, as ready
      cooked-lentil: 240 g, drained-rinsed, as ready
  veg:
    pick: 0-2
    use: [saute-veg, saute-veg-pasta]
    from:
      sweetcorn: 200 g, drained, 2 min, as quick
  topping:
    pick: 1-2
    from:
      mozzarella: 200 g, torn
      cheese: 150 g, grated
      parmesan: 80 g, grated
      hard-cheese: 80 g, grated
      feta: 150 g, crumbled
      goat-cheese: 150 g, crumbled
      vegan-cheese: 150 g, grated
      breadcrumbs: 50 g
  base:
    pick: 0-1
    role: minor
    usually: 1
    use: [saute-base]
  aromatic:
    pick: 0-1
    seasoning: true
    usually: 1
    from:
      garlic: 2 clove, chopped-fine
  spice: { pick: 0-2, seasoning: true, use: [spices] }
steps:
  heat-oven: 200C
  boil: 12
  sear: protein, during, if raw balls seared sea
  fry: firm, during, by-load, if firm
  warm: 2, during
  simmer: red, during, if red
  thicken: 5, during, if thickener
  fill: 3
  bake: 20
  stand: 5
en:
  title: "[{?plain}[{protein.sg}//{?red}Tomato//Creamy] pasta bake[ with {veg}]//{shape} bake with {protein+veg}//[{?red}Tomato//Creamy] {shape} bake]"
  boil: "Boil {the shape} in salted water, stopping a little short of the time on the packet. Save a cup of the cooking water, then drain."
  sear: "Meanwhile, heat {the oil} in a deep frying pan. Fry {the protein} over a medium-high heat for {time}, until [{?raw+balls}golden and cooked through//{?sea}just opaque//lightly browned].[{?firm+quick+red+thickener} Transfer to a plate.]"
  fry: "[{!raw+balls+seared+sea}Meanwhile, heat {the oil} in a deep frying pan. ]Fry {the firm}[{?raw+balls+seared+sea} in the same pan] over a medium heat for {time}, until tender[{?veg}, adding a splash of water if the pan gets dry]."
  warm: "[{!raw+balls+seared+sea+firm}{?aromatic+spice+quick}Meanwhile, heat {the oil} in a deep frying pan. ][[{?raw+balls+seared+sea}{!firm}Lower the heat, add {the aromatic+spice} to the same pan//Add {the aromatic+spice}]{?aromatic+spice} and stir for a minute. ][{!firm+aromatic+spice}Add {the quick} to the pan and cook for {time}.//Stir in {the quick} and cook for {time}.]"
  simmer: "[{!raw+balls+seared+sea+firm+aromatic+spice+quick}Meanwhile, heat {the oil} in a deep frying pan. ]Add {the red}[{?raw+balls+seared+sea}{!firm+aromatic+spice+quick} to the same pan] and simmer for {time}."
  thicken: "[{!raw+balls+seared+sea+firm+aromatic+spice+quick}Meanwhile, heat {the oil} in a deep frying pan. ]Stir in {the thickener} and cook for a minute. Gradually pour in {the milky} and simmer for {time}, stirring, until the sauce thickens."
  fill: "[{?sour-cream+ricotta}{?raw+balls+seared+sea+firm+aromatic+spice+quick+red}Take the pan off the heat. ][{!raw+balls+seared+sea+firm+aromatic+spice+quick+red+thickener}Toss {the shape} with {the oil}, then stir in {the white+milky+protein}//{?thickener}Stir in {the shape+protein}//{?raw+balls+seared+sea}{!firm+quick+red}[{!sour-cream+ricotta+aromatic+spice}Lower the heat and stir//Stir] in {the white+milky+shape}//Stir in {the white+milky+shape+protein}][{?milky}, followed by half of {the topping}]. Season with {salt+pepper}, and loosen with some of the saved water if the sauce is thick. Tip into an ovenproof dish and top with [{?milky}the rest of ]{the topping}."
  bake: "Bake for {time}, until golden and bubbling."
  stand: "Leave to stand for {time} before serving."
  tips: "If the top browns too fast, cover it loosely with foil."
  serve: "With a crisp green salad."
es:
  title: "{shape} {shape=gratinado}[ con {veg} y {raw.sg}// con {raw.sg}// con {protein+veg}]"
  boil: "Cuece {el shape} en agua hirviendo con sal algo menos de lo que indique el paquete. {shape=Escúrrelo}, pero reserva antes una taza del agua de cocción."
  sear: "Mientras tanto, calienta {el oil} en una sartén honda y saltea {el protein} a fuego medio-alto durante {time}, hasta que [{?raw+balls}{protein=esté dorado} y bien {protein=cocinado} por dentro//{?sea}{protein=cambie/cambien} de color//{protein=se dore/doren}].[{?firm+quick+red+thickener} {protein=Resérvalo} en un plato.]"
  fry: "[{!raw+balls+seared+sea}Mientras tanto, calienta {el oil} en una sartén honda y sofríe//En la misma sartén, sofríe] {el firm} a fuego medio durante {time}, hasta que {firm=esté tierno}[{?veg}; añade un chorrito de agua si hace falta]."
  warm: "[{!raw+balls+seared+sea+firm}{?aromatic+spice+quick}Mientras tanto, calienta {el oil} en una sartén honda. ][{?aromatic+spice}[{?raw+balls+seared+sea}{!firm}Baja el fuego, añade {el aromatic+spice} a la misma sartén//Añade {el aromatic+spice}] y remueve durante un minuto. ][Echa {el quick} y {quick=cocínalo} durante {time}.]"
  simmer: "[{!raw+balls+seared+sea+firm+aromatic+spice+quick}Mientras tanto, calienta {el oil} en una sartén honda. ]Agrega {el red}[{?raw+balls+seared+sea}{!firm+aromatic+spice+quick} a la misma sartén] y cocina a fuego suave durante {time}."
  thicken: "[{!raw+balls+seared+sea+firm+aromatic+spice+quick}Mientras tanto, calienta {el oil} en una sartén honda. ]Agrega {el thickener} y remueve durante un minuto. Vierte {el milky} poco a poco y cuece durante {time}, sin dejar de remover, hasta que la salsa espese."
  fill: "[{?sour-cream+ricotta}{?raw+balls+seared+sea+firm+aromatic+spice+quick+red}Retira la sartén del fuego. ][{!raw+balls+seared+sea+firm+aromatic+spice+quick+red+thickener}Mezcla {el shape} con {el oil} e incorpora {el white+milky+protein}//{?thickener}Incorpora {el shape+protein} a la salsa//{?raw+balls+seared+sea}{!firm+quick+red}[{!sour-cream+ricotta+aromatic+spice}Baja el fuego. ]Incorpora {el white+milky+shape} y mezcla bien//Incorpora {el white+milky+shape+protein} y mezcla bien].[{?milky} Añade la mitad {del topping}.] Sazona con {salt+pepper} y, si la salsa queda espesa, aligérala con un poco del agua reservada. Pásalo todo a una fuente de horno y reparte por encima [{?milky}el resto {del topping}//{el topping}]."
  bake: "Hornea durante {time}, hasta que la superficie esté dorada y la salsa burbujee."
  stand: "Deja reposar {time} antes de servir."
  tips: "Si la superficie se dora demasiado rápido, cúbrela con papel de aluminio."
  serve: "Con una ensalada verde."
pt:
  title: "{shape} [{?plain}de forno//{shape=gratinado}][ com {protein+veg}]"
  boil: "Cozinhe {o shape} em água fervente com sal por um pouco menos de tempo do que o indicado na embalagem. Escorra, reservando uma concha da água do cozimento."
  sear: "Enquanto isso, aqueça {o oil} em uma frigideira funda. Frite {o protein} em fogo médio-alto por {time}, até [{?raw+balls}{protein=dourar e ficar} bem {protein=cozido}//{?sea}{protein=ficar opaco}//{protein=dourar}].[{?firm+quick+red+thickener} Reserve em um prato.]"
  fry: "[{!raw+balls+seared+sea}Enquanto isso, aqueça {o oil} em uma frigideira funda. ]Refogue {o firm} em fogo médio por {time}, até {firm=ficar macio}.[{?veg} Se a frigideira secar, junte um pouco de água.]"
  warm: "[{!raw+balls+seared+sea+firm}{?aromatic+spice+quick}Enquanto isso, aqueça {o oil} em uma frigideira funda. ][{?aromatic+spice}[{?raw+balls+seared+sea}{!firm}Abaixe o fogo, ponha {o aromatic+spice} na mesma frigideira//Junte {o aromatic+spice}] e mexa por um minuto. ][Acrescente {o quick} e cozinhe por {time}.]"
  simmer: "[{!raw+balls+seared+sea+firm+aromatic+spice+quick}Enquanto isso, aqueça {o oil} em uma frigideira funda. ][{?raw+balls+seared+sea}{!firm+aromatic+spice+quick}Ponha {o red} na mesma frigideira//Adicione {o red}] e deixe apurar por {time}."
  thicken: "[{!raw+balls+seared+sea+firm+aromatic+spice+quick}Enquanto isso, aqueça {o oil} em uma frigideira funda. ]Adicione {o thickener} e mexa por um minuto. Despeje {o milky} aos poucos e cozinhe por {time}, mexendo sempre, até o molho engrossar."
  fill: "[{?sour-cream+ricotta}{?raw+balls+seared+sea+firm+aromatic+spice+quick+red}Tire a frigideira do fogo. ][{!raw+balls+seared+sea+firm+aromatic+spice+quick+red+thickener}Regue {o shape} com {o oil}, junte {o white+milky+protein} e misture bem//{?thickener}Junte {o shape+protein} ao molho e misture bem//{?raw+balls+seared+sea}{!firm+quick+red}[{!sour-cream+ricotta+aromatic+spice}Abaixe o fogo. ]Acrescente {o white+milky+shape} e misture bem//Acrescente {o white+milky+shape+protein} e misture bem].[{?milky} Incorpore metade {do topping}.] Tempere com {salt+pepper} e, se o molho estiver muito espesso, adicione um pouco da água reservada. Passe tudo para um refratário e cubra com [{?milky}o restante {do topping}//{o topping}]."
  bake: "Leve ao forno por {time}, até a superfície dourar e o molho borbulhar."
  stand: "Deixe descansar por {time} antes de servir."
  tips: "Se a superfície dourar rápido demais, cubra o refratário com papel-alumínio."
  serve: "Com uma salada verde."
fr:
  title: "Gratin {de shape}[ {au protein+veg}]"
  boil: "Faites cuire {le shape} à l'eau bouillante salée, en arrêtant la cuisson un peu avant la fin du temps indiqué sur le paquet. Égouttez-{shape|le|la|les|les} en réservant une louche d'eau de cuisson."
  sear: "Pendant ce temps, faites chauffer {le oil} dans une sauteuse. Faites-y revenir {le protein} {time} à feu assez vif, jusqu'à ce [{?raw+balls}{protein=qu'il soit doré} et {protein=cuit} à cœur//{?sea}{protein=qu'il soit} tout juste {protein=cuit}//{protein=qu'il soit doré}].[{?firm+quick+red+thickener} Réservez-{protein|le|la|les|les} sur une assiette.]"
  fry: "[{!raw+balls+seared+sea}Pendant ce temps, faites chauffer {le oil} dans une sauteuse. ][{?raw+balls+seared+sea}Dans la même sauteuse, faites//Faites-y] revenir {le firm} {time} à feu moyen, jusqu'à ce {firm=qu'il soit tendre}.[{?veg} Versez un filet d'eau si le fond commence à attacher.]"
  warm: "[{!raw+balls+seared+sea+firm}{?aromatic+spice+quick}Pendant ce temps, faites chauffer {le oil} dans une sauteuse. ][{?aromatic+spice}[{?raw+balls+seared+sea}{!firm}Baissez le feu, mettez {le aromatic+spice} dans la même sauteuse//Ajoutez {le aromatic+spice}], puis faites revenir une minute en remuant. ][Incorporez {le quick} et laissez cuire {time}.]"
  simmer: "[{!raw+balls+seared+sea+firm+aromatic+spice+quick}Pendant ce temps, faites chauffer {le oil} dans une sauteuse. ][{?raw+balls+seared+sea}{!firm+aromatic+spice+quick}Versez {le red} dans la même sauteuse//Ajoutez {le red}] et laissez mijoter {time}."
  thicken: "[{!raw+balls+seared+sea+firm+aromatic+spice+quick}Pendant ce temps, faites chauffer {le oil} dans une sauteuse. ]Ajoutez {le thickener} et faites-{thickener|le|la|les|les} cuire une minute en mélangeant. Versez {le milky} petit à petit et laissez épaissir {time} en remuant."
  fill: "[{?sour-cream+ricotta}{?raw+balls+seared+sea+firm+aromatic+spice+quick+red}Retirez la sauteuse du feu. ][{!raw+balls+seared+sea+firm+aromatic+spice+quick+red+thickener}Mélangez {le shape} avec {le oil}, puis incorporez {le white+milky+protein}//{?thickener}Incorporez {le shape+protein}//{?raw+balls+seared+sea}{!firm+quick+red}[{!sour-cream+ricotta+aromatic+spice}Baissez le feu. ]Incorporez {le white+milky+shape}//Incorporez {le white+milky+shape+protein}].[{?milky} Ajoutez la moitié {du topping}.] Assaisonnez {de salt+pepper}. Si la sauce est trop épaisse, détendez-la avec un peu d'eau de cuisson. Versez le tout dans un plat à gratin et parsemez [{?milky}du reste {du topping}//{de topping}]."
  bake: "Enfournez et laissez cuire {time}, jusqu'à ce que le dessus soit bien gratiné."
  stand: "Laissez reposer le gratin {time} avant de servir."
  tips: "Si le dessus colore trop vite, couvrez-le de papier d'aluminium."
  serve: "Avec une salade verte."
de:
  title: "[{?plain}Nudelauflauf//{shape~auflauf}][ mit {veg} und {raw.sg}// mit {raw.sg}// mit {protein+veg}]"
  boil: "{Den shape} in Salzwasser etwas kürzer kochen, als auf der Packung angegeben. Abgießen und dabei eine Tasse Kochwasser auffangen."
  sear: "Inzwischen {den oil} in einer tiefen Pfanne erhitzen. {Den protein} darin bei kräftiger Hitze {time} [{?raw+balls}braten, bis {protein|er|sie|es|sie} gebräunt und durchgegart {protein=ist/sind}//{?sea}braten, bis {protein|er|sie|es|sie} gerade gar {protein=ist/sind}//anbraten].[{?firm+quick+red+thickener} Herausnehmen und beiseitestellen.]"
  fry: "[{!raw+balls+seared+sea}Inzwischen {den oil} in einer tiefen Pfanne erhitzen. ]{Den firm} [{!raw+balls+seared+sea}darin//in derselben Pfanne] bei mittlerer Hitze {time} dünsten.[{?veg} Bei Bedarf einen Schuss Wasser angießen.]"
  warm: "[{!raw+balls+seared+sea+firm}{?aromatic+spice+quick}Inzwischen {den oil} in einer tiefen Pfanne erhitzen. ][{?aromatic+spice}[{?raw+balls+seared+sea}{!firm}Die Hitze reduzieren, {den aromatic+spice} in dieselbe Pfanne geben//{Den aromatic+spice} zugeben] und eine Minute unter Rühren anschwitzen. ][{Den quick} hinzufügen und {time} garen.]"
  simmer: "[{!raw+balls+seared+sea+firm+aromatic+spice+quick}Inzwischen {den oil} in einer tiefen Pfanne erhitzen. ]{Den red} [{?raw+balls+seared+sea}{!firm+aromatic+spice+quick}in dieselbe Pfanne geben//hinzufügen] und {time} köcheln lassen."
  thicken: "[{!raw+balls+seared+sea+firm+aromatic+spice+quick}Inzwischen {den oil} in einer tiefen Pfanne erhitzen. ]{Den thickener} einrühren und eine Minute anschwitzen. Nach und nach {den milky} zugießen und die Sauce unter Rühren {time} köcheln lassen, bis sie sämig ist."
  fill: "[{?sour-cream+ricotta}{?raw+balls+seared+sea+firm+aromatic+spice+quick+red}Die Pfanne vom Herd nehmen. ][{!raw+balls+seared+sea+firm+aromatic+spice+quick+red+thickener}{Den shape} mit {dem oil} mischen, dann {den white+milky+protein} unterheben//{?thickener}{Den shape+protein} untermischen//{?raw+balls+seared+sea}{!firm+quick+red}[{!sour-cream+ricotta+aromatic+spice}Die Hitze reduzieren. ]{Den white+milky+shape} in die Pfanne geben und alles gut vermengen//{Den white+milky+shape+protein} in die Pfanne geben und alles gut vermengen].[{?milky} Die Hälfte {vom topping} unterrühren.] Mit {salt+pepper} würzen und etwas Kochwasser zugeben, falls die Sauce zu dick ist. Die Mischung in eine Auflaufform füllen. [{?milky}Den Rest {vom topping}//{Den topping}] gleichmäßig darauf verteilen."
  bake: "Den Auflauf im Ofen {time} goldbraun überbacken."
  stand: "Vor dem Servieren {time} ruhen lassen."
  tips: "Bräunt die Oberfläche zu schnell, den Auflauf locker mit Alufolie abdecken."
  serve: "Dazu passt ein grüner Salat."
de-CH:
  bake: "Den Gratin im Ofen {time} goldbraun überbacken."
  tips: "Bräunt die Oberfläche zu schnell, den Gratin locker mit Alufolie abdecken."
it:
  title: "{shape} al forno[ con {veg} e {raw.sg}// con {raw.sg}// con {protein+veg}]"
  boil: "Lessate {il shape} in acqua bollente salata e {shape=scolatelo} un po' prima del tempo indicato sulla confezione, tenendo da parte un mestolo di acqua di cottura."
  sear: "Intanto scaldate {il oil} in un tegame. Rosolate {il protein} per {time} a fuoco vivace, finché [{?raw+balls}{protein=è dorato} e ben {protein=cotto}//{?sea}{protein=è cotto} al punto giusto//{protein=è dorato}].[{?firm+quick+red+thickener} {protein=Trasferitelo} in un piatto.]"
  fry: "[{!raw+balls+seared+sea}Intanto scaldate {il oil} in un tegame e fatevi//Nello stesso tegame fate] cuocere {il firm} per {time} a fuoco medio, finché {firm=è tenero}[{?veg}, aggiungendo un goccio d'acqua se serve]."
  warm: "[{!raw+balls+seared+sea+firm}{?aromatic+spice+quick}Intanto scaldate {il oil} in un tegame. ][{?aromatic+spice}[{?raw+balls+seared+sea}{!firm}Abbassate la fiamma, mettete nello stesso tegame {il aromatic+spice}//Unite {il aromatic+spice}] e fate insaporire per un minuto. ][Aggiungete {il quick} e cuocete per {time}.]"
  simmer: "[{!raw+balls+seared+sea+firm+aromatic+spice+quick}Intanto scaldate {il oil} in un tegame. ]Versate {il red}[{?raw+balls+seared+sea}{!firm+aromatic+spice+quick} nello stesso tegame] e fate sobbollire per {time}."
  thicken: "[{!raw+balls+seared+sea+firm+aromatic+spice+quick}Intanto scaldate {il oil} in un tegame. ]Aggiungete {il thickener} e mescolate per un minuto. Versate {il milky} poco alla volta e fate addensare la salsa per {time}, continuando a mescolare."
  fill: "[{?sour-cream+ricotta}{?raw+balls+seared+sea+firm+aromatic+spice+quick+red}Spegnete il fuoco. ][{!raw+balls+seared+sea+firm+aromatic+spice+quick+red+thickener}Condite {il shape} con {il oil}, poi incorporate {il white+milky+protein}//{?thickener}Unite alla salsa {il shape+protein} e mescolate bene//{?raw+balls+seared+sea}{!firm+quick+red}[{!sour-cream+ricotta+aromatic+spice}Abbassate la fiamma. ]Mettete nel tegame {il white+milky+shape}, poi mescolate bene//Mettete nel tegame {il white+milky+shape+protein}, poi mescolate bene].[{?milky} Aggiungete metà {del topping}.] Regolate di {salt+pepper}; se il condimento è troppo denso, allungatelo con un po' dell'acqua tenuta da parte. Trasferite il tutto in una pirofila e distribuite in superficie [{?milky}il resto {del topping}//{il topping}]."
  bake: "Cuocete in forno per {time}, finché si forma una crosticina dorata."
  stand: "Fate riposare per {time} prima di servire."
  tips: "Se la superficie si scurisce troppo in fretta, coprite la pirofila con un foglio di alluminio."
  serve: "Con un'insalata verde."
pt-PT:
  title: "{shape} {shape=gratinado}[ com {protein+veg}]"
  boil: "Coza {o shape} em água a ferver com sal durante um pouco menos de tempo do que o indicado na embalagem. Escorra, reservando uma concha da água da cozedura."
  sear: "Entretanto, aqueça {o oil} numa frigideira funda. Frite {o protein} em lume médio-forte durante {time}, até [{?raw+balls}{protein=dourar e ficar} bem {protein=cozinhado}//{?sea}{protein=ficar opaco}//{protein=dourar}].[{?firm+quick+red+thickener} Reserve num prato.]"
  warm: "[{!raw+balls+seared+sea+firm}{?aromatic+spice+quick}Entretanto, aqueça {o oil} numa frigideira funda. ][{?aromatic+spice}[{?raw+balls+seared+sea}{!firm}Baixe o lume, ponha {o aromatic+spice} na mesma frigideira//Junte {o aromatic+spice}] e mexa durante um minuto. ][Acrescente {o quick} e deixe cozinhar durante {time}.]"
  thicken: "[{!raw+balls+seared+sea+firm+aromatic+spice+quick}Entretanto, aqueça {o oil} numa frigideira funda. ]Adicione {o thickener} e mexa durante um minuto. Deite {o milky} aos poucos e deixe cozinhar durante {time}, mexendo sempre, até o molho engrossar."
  fill: "[{?sour-cream+ricotta}{?raw+balls+seared+sea+firm+aromatic+spice+quick+red}Retire a frigideira do lume. ][{!raw+balls+seared+sea+firm+aromatic+spice+quick+red+thickener}Regue {o shape} com {o oil}, junte {o white+milky+protein} e envolva bem//{?thickener}Junte {o shape+protein} ao molho e envolva bem//{?raw+balls+seared+sea}{!firm+quick+red}[{!sour-cream+ricotta+aromatic+spice}Baixe o lume. ]Acrescente {o white+milky+shape} e envolva bem//Acrescente {o white+milky+shape+protein} e envolva bem].[{?milky} Incorpore metade {do topping}.] Tempere com {salt+pepper} e, se o molho estiver muito espesso, adicione um pouco da água reservada. Passe tudo para um recipiente de forno e cubra com [{?milky}o resto {do topping}//{o topping}]."
  tips: "Se a superfície dourar demasiado depressa, cubra o recipiente com papel de alumínio."
