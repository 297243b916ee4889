family: cutlet
serves: 4
prep: 4
needs: [star]
apart:
  - [fish, cheese]
  - [halloumi, cheese]
  - [halloumi, soy-sauce]
  - [soy-sauce, cheese]
  - [garlic, garlic-powder]
  - [mixed-herbs, oregano]
  - [mixed-herbs, thyme]
palettes: [italian, french, spanish, portuguese, german, british, greek, american, mexican, argentine, brazilian, japanese]
items:
  egg: 2
  crumbs: breadcrumbs 150 g, for-coating
  oil: 150 ml, for-frying
  sour: lemon or lime 1, optional, wedges
  salt: to-taste
  pepper: to-taste
slots:
  star:
    pick: 1
    role: core
    from:
      boneless-chicken: chicken-breast 600 g, 4 min, as meat
      pork-escalope: 600 g, 3 min, as chop
      pork-loin: or pork-tenderloin 600 g, 3 min, as meat
      pork-chop: 600 g, boneless, 4 min, as chop
      veal-escalope: 550 g, 2 min, as chop
      thin-beef-steak: 550 g, 2 min, as chop
      beef-steak: 550 g, sliced, 2 min, as chop
      white-fish: 600 g, skinless, 3 min, as fish
      salmon: 550 g, skinless, 4 min, as fish
      fresh-sardine: or fresh-anchovy 550 g, cleaned, boneless, 2 min, as fish
      shrimp: 500 g, peeled, 2 min, as fish
      eggplant: 600 g, 4 min, as slab
      zucchini: 600 g, 3 min, as slab
      tofu: or seitan 450 g, 3 min, as slab
      halloumi: 450 g, 2 min, as slab
      celeriac: or kohlrabi 600 g, peeled, 3 min, as root
      mushroom: oyster-mushroom 400 g, cleaned, 3 min
  flour: { pick: 0-1, usually: 1, role: minor, from: { flour: "or cornstarch or gluten-free-flour 50 g, for-dusting" } }
  cheese: { pick: 0-1, role: minor, from: { parmesan: "40 g, grated-fine" } }
  spice: { pick: 0-2, seasoning: true, from: { garlic: "1 clove, grated-fine", parsley: "2 tbsp, chopped-fine", chives: "2 tbsp, chopped-fine", cilantro: "2 tbsp, chopped-fine", paprika: 1 tsp, oregano: "1 tsp, dried", thyme: "1 tsp, leaves", mustard: 2 tsp, garlic-powder: 0.5 tsp, mixed-herbs: 1 tsp, soy-sauce: 2 tsp } }
  side: { pick: 0-1, from: { potato: "800 g, peeled-chunks, as spuds", rice: "280 g, as steamed" } }
  salad: { pick: 0-2, role: minor, from: { lettuce: "or rocket 150 g, to-serve", tomato: "300 g, sliced, to-serve", cucumber: "300 g, sliced, to-serve" } }
steps: { boil-until-tender: "20, of spuds, if spuds", cook-rice: "12 + 5, of steamed, if steamed", parboil: "6, if root, during", prepare: "5, during", coat: "6, during", fry: star, drain: 10 }
en:
  title: "Breaded [{meat.sg} cutlets//{star}][ with {side}]"
  aka: [breaded, crumbed, schnitzel]
  parboil: "Cut {the root} into slices {1 cm} thick and boil for {time}, until nearly tender. Drain."
  prepare: "[{?side}{!root}Meanwhile, ][slice {the meat} into cutlets and pound them to {1 cm} thick.//pound {the chop} to {1 cm} thick.//cut {the slab} into slices {1 cm} thick and pat dry.//pat {the star} dry.] Season[{?halloumi} very lightly] with {salt+pepper}."
  coat: "Beat {the egg}[ with {the spice}] in a shallow dish, and [mix {the crumbs} with {the cheese}//spread {the crumbs}] in another. [Dust each piece with {the flour}, dip it//Dip each piece] in the beaten {egg.sg}, then press it into {the crumbs} to coat."
  fry: "Heat {the oil} in a frying pan until a crumb sizzles at once. Fry the pieces over a medium heat[{!single}, in batches if needed,] for about {time} on each side, until golden and [{?halloumi+tofu+mushroom}crisp//{?slab+root}tender//cooked through]."
  drain: "Drain on a rack or kitchen paper.[ Serve with {the side+salad}[, and {sour.sg} wedges for squeezing].// Serve with {sour.sg} wedges for squeezing.]"
  tips: "Ten minutes in the fridge before frying helps the coating to stay on."
  serve: "{!side+salad}With rice or {potato.pl}, and a green salad."
es:
  title: "{star} {star=empanado}[ con {side}]"
  aka: [empanado, empanada, empanizado, apanado, milanesa]
  parboil: "Corta {el root} en láminas de {1 cm} y cuécelas en agua hirviendo durante {time}, hasta que estén casi tiernas. Escúrrelas bien."
  prepare: "[{?side}{!root}Mientras tanto, ][corta {el meat} en filetes, si hace falta, y aplánalos hasta dejarlos de {1 cm} de grosor. Sazónalos//aplana {el chop} hasta {chop=dejarlo} de {1 cm} de grosor. {chop=Sazónalo}//corta {el slab} en láminas de {1 cm} y sécalas bien. Sazónalas//seca bien {el star} y {star=sazónalo}][{?halloumi} muy ligeramente] con {salt+pepper}."
  coat: "Bate {el egg}[ con {el spice}] en un plato hondo y [mezcla {el crumbs} con {el cheese}//pon {el crumbs}] en otro. Pasa cada pieza primero [por {el flour}, luego ]por {el egg.sg} y después por {el crumbs}, presionando para que {crumbs=se adhiera/adhieran} bien."
  fry: "Calienta {el oil} en una sartén grande hasta que, al echar una miga, esta chisporrotee. Fríe las piezas[{!single} por tandas] a fuego medio, {time} por cada lado, hasta que estén doradas por fuera y bien hechas por dentro."
  drain: "Escúrrelas sobre papel de cocina[ y sírvelas con {el side+salad+sour}]."
  tips: "Si dejas las piezas diez minutos en la nevera antes de freírlas, el rebozado se adhiere mejor."
  serve: "{!side+salad}Con una ensalada verde y una guarnición de arroz o {potato.pl}."
es-419:
  title: "[{?fish}{star} {star=apanado}//Milanesas de {star.sg}][ con {side}]"
es-MX:
  title: "[{?fish}{star} {star=empanizado}//Milanesas de {star.sg}][ con {side}]"
es-AR:
  title: "Milanesas de {star.sg}[ con {side}]"
pt:
  title: "{star} à milanesa[ com {side}]"
  aka: [à milanesa, empanado, empanada, panado]
  parboil: "Corte {o root} em fatias de {1 cm} e cozinhe-as em água fervente por {time}, até ficarem quase macias. Escorra."
  prepare: "[{?side}{!root}Enquanto isso, ][corte {o meat} em bifes, se precisar, e bata-os até ficarem com {1 cm} de espessura.//bata {o chop} com um martelo de cozinha até {chop=ficar} com {1 cm} de espessura.//corte {o slab} em fatias de {1 cm} e seque-as bem.//seque bem {o star} com papel-toalha.] Tempere com[{?halloumi} muito pouco] {salt+pepper}."
  coat: "Bata {o egg}[ com {o spice}] em um prato fundo. Em outro prato, [misture {o crumbs} com {o cheese}//espalhe {o crumbs}]. Passe [{?meat}os bifes//{?slab+root}as fatias//{o star}] [{no flour}, depois {no egg.sg} batido e, por fim,//{no egg.sg} batido e depois] {no crumbs}, apertando para aderir bem."
  fry: "Aqueça bem {o oil} em uma frigideira grande. Frite [{?meat}os bifes//{?slab+root}as fatias//{o star}] em fogo médio,[{!single} sem encher demais a frigideira,] por cerca de {time} de cada lado, até [{?meat}ficarem dourados e cozidos por dentro//{?halloumi+tofu}ficarem douradas e crocantes//{?slab+root}ficarem douradas e macias//{?mushroom}{star=ficar dourado e crocante}//{star=ficar dourado e cozido} por dentro]."
  drain: "Deixe escorrer sobre papel-toalha.[ Sirva com {o side+salad}[, sem esquecer uns gomos de {sour.sg} para espremer].// Sirva com gomos de {sour.sg}.]"
  tips: "Depois de empanar, deixe dez minutos na geladeira: assim, a casquinha não se solta na fritura."
  serve: "{!side+salad}Com arroz ou {potato.pl} e uma salada verde."
pt-PT:
  title: "[{?meat}Panados de {star.sg}//{star} {star=panado}][ com {side}]"
  parboil: "Corte {o root} em fatias de {1 cm} e coza-as em água fervente por {time}, até ficarem quase tenras. Escorra."
  coat: "Bata {o egg}[ com {o spice}] em um prato fundo. Noutro prato, [misture {o crumbs} com {o cheese}//espalhe {o crumbs}]. Passe [{?meat}os bifes//{?slab+root}as fatias//{o star}] [{pelo flour}, depois {pelo egg.sg} batido e, por fim,//{pelo egg.sg} batido e depois] {pelo crumbs}, pressionando para aderir bem."
  fry: "Aqueça bem {o oil} em uma frigideira grande. Frite [{?meat}os bifes//{?slab+root}as fatias//{o star}] em fogo médio,[{!single} sem encher demasiado a frigideira,] por cerca de {time} de cada lado, até [{?meat}ficarem dourados e cozinhados por dentro//{?halloumi+tofu}ficarem douradas e estaladiças//{?slab+root}ficarem douradas e tenras//{?mushroom}{star=ficar dourado e estaladiço}//{star=ficar dourado e cozinhado} por dentro]."
  tips: "Deixe os panados dez minutos no frigorífico antes de os fritar, para a crosta não se soltar."
fr:
  title: "{star} {star=pané}[, {star=accompagné} {de side}]"
  aka: [pané, panée, escalope panée]
  parboil: "Coupez {le root} en tranches de {1 cm} d'épaisseur. Faites-les blanchir {time} à l'eau bouillante, puis égouttez-les."
  prepare: "[{?side}{!root}Pendant ce temps, ][détaillez {le meat} en escalopes si besoin, puis aplatissez-les à {1 cm} d'épaisseur. Assaisonnez-les//aplatissez {le chop} à {1 cm} d'épaisseur, puis {chop=assaisonnez-le}//coupez {le slab} en tranches de {1 cm} d'épaisseur. Épongez-les, puis assaisonnez-les//épongez {le star}, puis {star=assaisonnez-le}][{?halloumi} très légèrement] {de salt+pepper}."
  coat: "Battez {le egg}[ avec {le spice}] dans une assiette creuse et [mélangez {le crumbs} avec {le cheese}//étalez {le crumbs}] dans une autre. Passez [{?meat}les escalopes//{?slab+root}les tranches//{le star}] [dans {le flour}, ]dans {le egg.sg} battu, puis dans {le crumbs}, en appuyant pour bien faire adhérer la panure."
  fry: "Chauffez {le oil} dans une grande poêle, jusqu'à ce qu'une pincée de panure y grésille. Faites-y frire [{?meat}les escalopes//{?slab+root}les tranches//{le star}] à feu moyen,[{!single} en plusieurs fois,] environ {time} de chaque côté, jusqu'à ce [{?meat+slab+root}qu'elles soient dorées et cuites//{star=qu'il soit doré et cuit}] à cœur."
  drain: "[{?meat+slab+root}Égouttez-les//{star=Égouttez-le}] sur du papier absorbant.[ Servez avec {le side+salad+sour}.]"
  tips: "La panure tiendra mieux après dix minutes de repos au réfrigérateur, juste avant la cuisson."
  serve: "{!side+salad}Avec du riz ou {du potato.pl}, et une salade verte."
de:
  title: "{star|Panierter|Panierte|Paniertes|Panierte} {star}[ mit {side}]"
  aka: [paniert, panierte, panierter, paniertes, Schnitzel]
  parboil: "{Den root} in {1 cm} dicke Scheiben schneiden, {time} in Wasser vorkochen und abgießen."
  prepare: "[{?side}{!root}Inzwischen ][{den meat} bei Bedarf in Scheiben schneiden und etwa {1 cm} dünn klopfen.//{den chop} etwa {1 cm} dünn klopfen.//{den slab} in {1 cm} dicke Scheiben schneiden und trocken tupfen.//{den star} trocken tupfen.] [{?halloumi}Nur ganz leicht mit//Von beiden Seiten mit] {salt+pepper} würzen."
  coat: "{Den egg}[ mit {dem spice}] in einem tiefen Teller verquirlen. {Den crumbs+cheese} in einen zweiten Teller geben. [{?meat}Die Schnitzel//{?slab+root}Die Scheiben//{Den star}] zuerst [in {flour} wenden, dann ]durch {den egg.sg} ziehen und anschließend {im crumbs} wälzen."
  fry: "{Den oil} in einer großen Pfanne so stark erhitzen, dass ein Krümel Panade darin sofort brutzelt. [{?pork-chop}Die Koteletts//{?meat+chop}Die Schnitzel//{?slab+root}Die Scheiben//Die panierten Stücke][{!single} portionsweise] bei mittlerer Hitze von jeder Seite etwa {time} ausbacken, bis sie goldbraun und gar sind."
  drain: "Herausnehmen, auf Küchenpapier abtropfen lassen und[ mit {dem side+salad+sour}// sofort] servieren."
  tips: "Die Panade haftet besser, wenn die panierten Stücke vor dem Ausbacken zehn Minuten im Kühlschrank ruhen."
  serve: "{!side+salad}Dazu passen Reis oder {potato.pl} und ein grüner Salat."
it:
  title: "[{?meat+slab+root}Cotolette di {star}//{star} {star=impanato}][ con {side}]"
  aka: [impanato, impanata, impanate, cotoletta]
  parboil: "Tagliate {il root} a fette spesse {1 cm}, sbollentatele per {time} e scolatele."
  prepare: "[{?side}{!root}Intanto ][tagliate {il meat} a fette e battetele con il batticarne fino a uno spessore di {1 cm}. Insaporitele//battete {il chop} con il batticarne fino a uno spessore di {1 cm}. {chop=Insaporitelo}//tagliate {il slab} a fette spesse {1 cm} e asciugatele bene. Insaporitele//{?root}asciugate bene le fette e insaporitele//asciugate bene {il star} e {star=insaporitelo}] con [{?halloumi}appena un pizzico di ]{salt+pepper}."
  coat: "Sbattete {il egg}[ con {il spice}] in un piatto fondo; in un altro [mescolate {il crumbs} con {il cheese}//mettete {il crumbs}]. Passate [{?meat+slab+root}le fette//{il star}] prima [{nel flour}, poi {nel egg.sg} e infine//{nel egg.sg} e poi] {nel crumbs}, premendo bene per far aderire la panatura."
  fry: "Scaldate {il oil} in una padella ampia: è pronto quando una briciola sfrigola subito. Friggete [{?meat+slab+root}le cotolette//{il star}] a fuoco medio[{!single}, in più riprese se serve,] per circa {time} per lato, finché [{?meat+slab+root}saranno dorate e ben cotte//{star=sarà dorato e ben cotto}]."
  drain: "[{?meat+slab+root}Scolatele//{star=Scolatelo}] su carta da cucina e [{?meat+slab+root}servitele//{star=servitelo}] [con {il side+salad+sour}//subito]."
  tips: "Dopo l'impanatura, un riposo di dieci minuti in frigorifero evita che la crosta si stacchi durante la frittura."
  serve: "{!side+salad}Con un'insalata verde e un contorno di riso o di {potato.pl}."
