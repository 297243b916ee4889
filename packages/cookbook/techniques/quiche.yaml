family: quiche
serves: 6
prep: 3
needs: [veg, meat, cheese]
fewest: 4
apart:
  - [fish, strong]
  - [fish, pumpkin]
  - [fish, mushroom]
  - [mixed-herbs, thyme]
  - [mixed-herbs, oregano]
  - [dill, basil]
  - [dill, oregano]
  - [dill, thyme]
  - [fish, eggplant]
  - [chorizo, strong]
  - [mixed-herbs, parsley]
  - [eggplant, pea]
  - [fish, chanterelle]
palettes: [french, italian, spanish, portuguese, german, british, nordic, greek, american, argentine, brazilian]
items:
  pastry: shortcrust-pastry or puff-pastry 1 roll, core
  egg: 3
  dairy: cream or cooking-cream or creme-fraiche or sour-cream or milk or evaporated-milk or yogurt 250 ml
  oil: olive-oil or oil or butter 1 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  veg:
    pick: 0-2
    role: core
    from:
      leek: 500 g, sliced-thin, 10 min, as cooked
      spinach: or chard 400 g, washed, chopped-rough, as leafy
      mushroom: 400 g, sliced, 9 min, as cooked
      chanterelle: 400 g, cleaned, 8 min, as cooked
      zucchini: 450 g, half-moons, 8 min, as cooked
      broccoli: or cauliflower 350 g, chopped-rough, 8 min, as cooked
      asparagus: 350 g, chunks, 5 min, as cooked
      bell-pepper: 400 g, strips, 10 min, as cooked
      tomato: 350 g, sliced, patted-dry, as raw
      pumpkin: or sweet-potato 400 g, peeled, diced-small, 12 min, as cooked
      eggplant: 400 g, diced-small, 12 min, as cooked
      fennel: or belgian-endive 450 g, sliced-thin, 12 min, as cooked
      kale: or cabbage 300 g, shredded, 10 min, as cooked
      carrot: 350 g, peeled-grated, 6 min, as cooked
      onion: 400 g, sliced-thin, 15 min, as cooked
      pea: or sweetcorn 250 g, as raw
      artichoke-heart: or palm-heart 250 g, sliced, as raw
      sun-dried-tomato: 80 g, chopped, as raw
  meat:
    pick: 0-1
    from:
      bacon: 150 g, diced, 5 min, as fried
      ham: 150 g, diced
      smoked-salmon: 150 g, strips, as fish
      salmon: 250 g, skinless, diced, as fish
      tuna: 200 g, drained, as fish
      cooked-chicken: 200 g, pulled
      chorizo: or cured-ham or salami 100 g, diced-small
      smoked-sausage: 150 g, diced, 4 min, as fried
      shrimp: or cooked-shrimp 200 g, peeled, as fish
  cheese:
    pick: 0-1
    usually: 1
    from: { cheese: "100 g, grated", goat-cheese: "120 g, crumbled, as strong", feta: "120 g, crumbled", blue-cheese: "100 g, crumbled, as strong", brie: "or reblochon 125 g, sliced, as strong", parmesan: "50 g, grated", mozzarella: "125 g, diced, patted-dry", ricotta: or cottage-cheese or cream-cheese 150 g }
  spice: { pick: 0-2, seasoning: true, from: { nutmeg: 1 pinch, mustard: 2 tsp, thyme: "1 tsp, leaves", chives: "2 tbsp, chopped-fine", parsley: "2 tbsp, chopped", dill: "1 tbsp, chopped", basil: "1 handful, torn", oregano: "1 tsp, dried", mixed-herbs: 1 tsp } }
steps: { heat-oven: 190C, blind: "15 + 5", crisp: "fried, if fried, during", soften: "cooked, by-load, if cooked, during", wilt: "4, if leafy, during", fill: 4, bake: "30-35 + 10" }
en:
  title: "[{?veg}{?meat}{veg+meat.sg}//{veg+meat+cheese.sg}] quiche"
  blind: "Grease a {pan 26} tart tin with [{?cooked}a little of ]{the oil}, line it with {the pastry} and prick the base. Cover with baking paper and baking beans and bake for {time}. Uncover and bake for another {time2}."
  crisp: "Meanwhile, fry {the fried} in a dry frying pan for {time}, until lightly crisp. Lift out."
  soften: "[{!fried}Meanwhile, heat//Heat] the remaining {oil} in [{?fried}the same pan//a frying pan] and cook {the cooked} over a medium heat for {time}, until tender. [{?broccoli+pumpkin+eggplant+fennel+kale}Add a splash of water and keep the pan covered for the first half of the time, then uncover and let//Let] any liquid cook away."
  wilt: "Cook {the leafy} with a splash of water in a covered pan for {time}, until wilted. Drain, cool a little and squeeze dry."
  fill: "Whisk {the egg} with {the dairy} and season with {salt+pepper+spice}. Spread {the veg+meat+cheese} over the base and pour the mixture on top."
  bake: "Bake for {time}, until golden[{?salmon+shrimp}, cooked through] and just set in the centre. Leave to rest for {time2} before slicing."
  tips: "{?cooked+leafy}A wet filling makes a soggy base, so drain or squeeze it well first."
  serve: "Warm or cold, with a green salad."
es:
  title: "Quiche de [{?veg}{veg+meat}//{meat+cheese.sg}]"
  blind: "Engrasa un molde de tarta de {pan 26} con [{?cooked}un poco {del oil}//{el oil}], fórralo con {el pastry} y pincha el fondo con un tenedor. Cubre la base con papel de horno, pon peso encima y hornéala {time}. Retira el peso y el papel y hornéala {time2} más."
  crisp: "Mientras tanto, dora {el fried} durante {time} en una sartén sin grasa y {fried=resérvalo} en un plato."
  soften: "[{!fried}Mientras tanto, calienta//Calienta] el resto {del oil} en una sartén y rehoga {el cooked} durante {time} a fuego medio, hasta que {cooked=esté tierno} y no quede líquido.[{?broccoli+pumpkin+eggplant+fennel+kale} Para que {cooked=se ablande/ablanden} bien, añade un chorrito de agua al empezar y mantén la sartén tapada durante la primera mitad de la cocción.]"
  wilt: "Cocina {el leafy} con un chorrito de agua durante {time} en una olla grande tapada. {leafy=Escúrrelo}, {leafy=déjalo} enfriar un poco y {leafy=apriétalo} bien con las manos para eliminar el líquido."
  fill: "Bate {el egg} con {el dairy} y sazona con {salt+pepper+spice}. Reparte {el veg+meat+cheese} sobre la base y vierte la mezcla encima."
  bake: "Hornea la quiche {time}, hasta que esté dorada y cuajada en el centro. Déjala reposar {time2} antes de cortarla."
  tips: "{?cooked+leafy}Escurre bien el relleno antes de ponerlo en el molde, porque la humedad ablanda la base."
  serve: "Tibia o fría, con una ensalada verde."
pt:
  title: "Quiche de [{?veg}{veg+meat.sg}//{meat+cheese.sg}]"
  blind: "Unte uma forma baixa de {pan 26} com [{?cooked}um pouco {do oil}//{o oil}], forre-a com {o pastry} e fure o fundo com um garfo. Cubra com papel vegetal, ponha um peso por cima e asse por {time}. Retire o peso e o papel e deixe no forno mais {time2}."
  crisp: "Enquanto isso, doure {o fried} em uma frigideira seca por {time}. Retire e reserve."
  soften: "[{!fried}Enquanto isso, aqueça o restante {do oil} em uma frigideira//Aqueça o restante {do oil} na mesma frigideira] e [{?broccoli+pumpkin+eggplant+fennel+kale}junte {o cooked} e um pouco de água. Cozinhe em fogo médio por {time}, com tampa na primeira metade do tempo//refogue {o cooked} em fogo médio por {time}], até {cooked=ficar macio} e todo o líquido evaporar."
  wilt: "Cozinhe {o leafy} com um pouco de água em uma panela grande tampada por {time}, até {leafy=murchar}. Escorra, deixe amornar e {leafy=esprema-o} bem."
  fill: "Bata {o egg} com {o dairy} e tempere com {salt+pepper+spice}. Espalhe {o veg+meat+cheese} sobre a massa e despeje por cima a mistura de {egg.pl}."
  bake: "Asse por {time}, até a quiche ficar dourada e firme no centro. Espere {time2} antes de cortá-la."
  tips: "{?cooked+leafy}Escorra bem os ingredientes do recheio, porque o excesso de líquido amolece a massa."
  serve: "Morna ou fria, com uma salada verde."
fr:
  title: "Quiche [{?veg}{au veg+meat}//{au meat+cheese}]"
  blind: "Graissez un moule à tarte de {pan 26} avec [{?cooked}un peu {de oil}//{le oil}], garnissez-le avec {le pastry} et piquez le fond à la fourchette. Couvrez de papier sulfurisé et de billes de cuisson, puis enfournez pour {time}. Retirez les billes et le papier, et poursuivez la cuisson {time2}."
  crisp: "Pendant ce temps, faites dorer {le fried} {time} dans une poêle sans matière grasse, puis {fried=réservez-le}."
  soften: "[{!fried}Pendant ce temps, chauffez le reste {du oil} dans une poêle//Chauffez le reste {du oil} dans la même poêle]. [{?broccoli+pumpkin+eggplant+fennel+kale}Ajoutez {le cooked} avec un peu d'eau et laissez cuire {time} à feu moyen, en couvrant pendant la première moitié de la cuisson//Faites-y revenir {le cooked} {time} à feu moyen], jusqu'à ce {cooked=qu'il soit tendre} et que toute l'eau se soit évaporée."
  wilt: "Dans une grande casserole, faites tomber {le leafy} {time} à couvert avec un fond d'eau. {leafy=Égouttez-le}, {leafy=laissez-le} tiédir, puis {leafy=pressez-le} bien."
  fill: "Battez {le egg} avec {le dairy}[, ajoutez {le spice}], puis assaisonnez {de salt+pepper}. Répartissez {le veg+meat+cheese} sur le fond de tarte et versez la préparation par-dessus."
  bake: "Faites cuire la quiche {time} au four, jusqu'à ce qu'elle soit dorée et prise au centre. Laissez-la reposer {time2} avant de la découper."
  tips: "{?cooked+leafy}Égouttez bien les légumes : une garniture trop humide détrempe la pâte."
  serve: "Tiède ou froide, avec une salade verte."
de:
  title: "[{veg~quiche}[ mit {meat}]//Quiche mit {meat+cheese}]"
  blind: "Eine Tarteform ({pan 26}) mit [{?cooked}etwas {oil}//{dem oil}] einfetten und mit {dem pastry} auslegen. Den Boden mehrmals mit einer Gabel einstechen, mit Backpapier belegen, mit Hülsenfrüchten beschweren und {time} blindbacken. Papier und Hülsenfrüchte entfernen und den Boden weitere {time2} backen."
  crisp: "Inzwischen {den fried} in einer Pfanne ohne Fett {time} anbraten und herausnehmen."
  soften: "[{!fried}Inzwischen den Rest {vom oil} in einer//Den Rest {vom oil} in derselben] Pfanne erhitzen. {Den cooked} darin bei mittlerer Hitze {time} dünsten, bis die Flüssigkeit verdampft ist.[{?broccoli+pumpkin+eggplant+fennel+kale} Dabei gleich zu Beginn einen Schuss Wasser zugeben und die Pfanne in der ersten Hälfte der Garzeit zudecken.]"
  wilt: "{Den leafy} mit einem Schuss Wasser in einem großen Topf zugedeckt {time} zusammenfallen lassen. Abgießen, etwas abkühlen lassen und gut ausdrücken."
  fill: "Für den Guss {den egg} mit {dem dairy} verquirlen und mit {salt+pepper+spice} würzen. {Den veg+meat+cheese} auf dem vorgebackenen Boden verteilen und den Guss darübergießen."
  bake: "Die Quiche {time} backen, bis sie goldbraun und auch in der Mitte gestockt ist. Vor dem Anschneiden {time2} ruhen lassen."
  tips: "{?cooked+leafy}Das Gemüse gut abtropfen lassen, sonst weicht der Boden durch."
  serve: "Die Quiche schmeckt warm oder kalt. Dazu passt ein grüner Salat."
it:
  title: "Torta salata con [{?veg}{veg+meat}//{meat+cheese}]"
  blind: "Ungete uno stampo da crostata di {pan 26} con [{?cooked}un po' di {oil}//{il oil}], foderatelo con {il pastry} e bucherellate il fondo. Coprite con carta forno, riempite con sfere di ceramica o legumi secchi e infornate per {time}. Togliete la carta e i pesi e cuocete per altri {time2}."
  crisp: "Intanto rosolate {il fried} per {time} in una padella senza grassi, poi {fried=mettetelo} da parte."
  soften: "[{!fried}Intanto cuocete in padella//Nella stessa padella cuocete] {il cooked} con il resto {del oil} per {time} a fuoco medio, finché {cooked=sarà tenero e ben asciutto}.[{?broccoli+pumpkin+eggplant+fennel+kale} Per la prima metà della cottura aggiungete un goccio d'acqua e tenete il coperchio, poi toglietelo e fate evaporare il liquido.]"
  wilt: "Fate appassire {il leafy} per {time} in una pentola coperta, con un goccio d'acqua. {leafy=Scolatelo}, {leafy=lasciatelo} intiepidire e {leafy=strizzatelo} bene."
  fill: "Sbattete {il egg} con {il dairy} e insaporite con {salt+pepper+spice}. Distribuite {il veg+meat+cheese} sulla base precotta e versatevi sopra il composto."
  bake: "Infornate per {time}, finché la torta sarà dorata e il ripieno si sarà rappreso anche al centro. Lasciatela riposare per {time2} prima di tagliarla."
  tips: "{?cooked+leafy}Scolate o strizzate bene le verdure: se sono troppo umide, la base resta molle."
  serve: "Tiepida o fredda, con un'insalata verde."
variants:
  homemade:
    drop: [pastry]
    items:
      flour: or spelt-flour or wholemeal-flour 220 g, core
      egg: 3, core
      butter: 110 g, cold-cubed
      oil: olive-oil or oil 1 tbsp, minor
      water: 4 tbsp, minor, ice-cold
    steps:
      dough: 30 + 8
      heat-oven: 190C
      blind: 15 + 5
      crisp: fried, if fried, during
      soften: cooked, by-load, if cooked, during
      wilt: 4, if leafy, during
      fill: 4
      bake: 30-35 + 10
    en:
      title: "Homemade [{?veg}{?meat}{veg+meat.sg}//{veg+meat+cheese.sg}] quiche"
      dough: "Rub {the butter} into {the flour} with a pinch of {salt} until sandy. Bind with {the water} without kneading, wrap and chill for {time}, then roll out to {3 mm} thick."
      blind: "Grease a {pan 26} tart tin with [{?cooked}a little of ]{the oil}, line it with the dough and prick the base. Cover with baking paper and baking beans and bake for {time}. Uncover and bake for another {time2}."
    es:
      title: "Quiche casera de [{?veg}{veg+meat}//{meat+cheese.sg}]"
      dough: "Mezcla con los dedos {el butter}, {el flour} y una pizca de {salt} hasta obtener una textura arenosa. Añade {el water} y une la masa sin amasarla. Envuélvela y refrigérala {time}; después, estírala hasta dejarla de {3 mm} de grosor."
      blind: "Engrasa un molde de tarta de {pan 26} con [{?cooked}un poco {del oil}//{el oil}], fórralo con la masa y pincha el fondo con un tenedor. Cubre la base con papel de horno, pon peso encima y hornéala {time}. Retira el peso y el papel y hornéala {time2} más."
    pt:
      title: "Quiche caseira de [{?veg}{veg+meat.sg}//{meat+cheese.sg}]"
      dough: "Com a ponta dos dedos, misture {o butter} com {o flour} e uma pitada de {salt}, até obter uma textura de areia. Junte {o water} e una a massa, sem sovar. Embrulhe-a e leve-a à geladeira por {time}. Depois, abra-a com o rolo até ficar com {3 mm} de espessura."
      blind: "Unte uma forma baixa de {pan 26} com [{?cooked}um pouco {do oil}//{o oil}], forre-a com a massa e fure o fundo com um garfo. Cubra com papel vegetal, ponha um peso por cima e asse por {time}. Retire o peso e o papel e deixe no forno mais {time2}."
    pt-PT:
      blind: "Unte uma tarteira de {pan 26} com [{?cooked}um pouco {do oil}//{o oil}], forre-a com a massa e pique o fundo com um garfo. Cubra com papel vegetal, ponha um peso por cima e asse por {time}. Retire o peso e o papel e deixe no forno mais {time2}."
      dough: "Com a ponta dos dedos, trabalhe {o butter} com {o flour} e uma pitada de {salt}, até obter uma mistura areada. Junte {o water} e ligue a massa, sem sovar. Embrulhe-a e leve-a à geladeira por {time}. Depois, estenda-a com o rolo até ficar com {3 mm} de espessura."
    fr:
      title: "Quiche maison [{?veg}{au veg+meat}//{au meat+cheese}]"
      dough: "Du bout des doigts, travaillez {le butter} avec {le flour} et une pincée {de salt} jusqu'à obtenir une texture sableuse. Ajoutez {le water} et formez une boule sans pétrir. Emballez la pâte, laissez-la reposer {time} au réfrigérateur, puis étalez-la sur {3 mm} d'épaisseur."
      blind: "Graissez un moule à tarte de {pan 26} avec [{?cooked}un peu {de oil}//{le oil}], garnissez-le avec la pâte et piquez le fond à la fourchette. Couvrez de papier sulfurisé et de billes de cuisson, puis enfournez pour {time}. Retirez les billes et le papier, et poursuivez la cuisson {time2}."
    de:
      title: "Hausgemachte [{veg~quiche}[ mit {meat}]//Quiche mit {meat+cheese}]"
      dough: "{Den butter} mit {dem flour} und einer Prise {salt} zwischen den Fingern zu Krümeln verreiben. {Den water} zugeben und alles rasch zu einem Teig verkneten. Den Teig in Folie wickeln, {time} kalt stellen und dann {3 mm} dünn ausrollen."
      blind: "Eine Tarteform ({pan 26}) mit [{?cooked}etwas {oil}//{dem oil}] einfetten und mit dem Teig auslegen. Den Boden mehrmals mit einer Gabel einstechen, mit Backpapier belegen, mit Hülsenfrüchten beschweren und {time} blindbacken. Papier und Hülsenfrüchte entfernen und den Boden weitere {time2} backen."
    it:
      title: "Torta rustica con [{?veg}{veg+meat}//{meat+cheese}]"
      dough: "Mettete in una ciotola {il butter+flour} con un pizzico di {salt} e lavorateli con la punta delle dita fino a ottenere un composto sabbioso. Unite {il water} e compattate velocemente l'impasto. Avvolgetelo nella pellicola e fatelo riposare in frigorifero per {time}, poi stendetelo a {3 mm} di spessore."
      blind: "Ungete uno stampo da crostata di {pan 26} con [{?cooked}un po' di {oil}//{il oil}], foderatelo con l'impasto e bucherellate il fondo. Coprite con carta forno, riempite con sfere di ceramica o legumi secchi e infornate per {time}. Togliete la carta e i pesi e cuocete per altri {time2}."
pt-PT:
  title: "Quiche de [{?veg}{veg+meat}//{meat+cheese.sg}]"
  blind: "Unte uma tarteira de {pan 26} com [{?cooked}um pouco {do oil}//{o oil}], forre-a com {o pastry} e pique o fundo com um garfo. Cubra com papel vegetal, ponha um peso por cima e asse por {time}. Retire o peso e o papel e deixe no forno mais {time2}."
  soften: "[{!fried}Enquanto isso, aqueça o restante {do oil} em uma frigideira//Aqueça o restante {do oil} na mesma frigideira] e [{?broccoli+pumpkin+eggplant+fennel+kale}junte {o cooked} e um pouco de água. Cozinhe em fogo médio por {time}, com tampa na primeira metade do tempo//refogue {o cooked} em fogo médio por {time}], até {cooked=ficar tenro} e todo o líquido evaporar."
  wilt: "Cozinhe {o leafy} com um pouco de água num tacho grande tapado por {time}, até {leafy=murchar}. Escorra, deixe amornar e {leafy=esprema-o} bem."
  fill: "Bata {o egg} com {o dairy} e tempere com {salt+pepper+spice}. Espalhe {o veg+meat+cheese} sobre a massa e verta por cima a mistura de {egg.pl}."
  bake: "Asse por {time}, até a quiche ficar dourada e firme no centro. Espere {time2} antes de a cortar."
