family: cutlet
serves: 4
prep: 4
needs: [star]
apart: [[fish, cheese]]
palettes: [italian, french, spanish, portuguese, german, british, greek, american, mexican, argentine, brazilian, japanese]
items:
  egg: 2
  crumbs: breadcrumbs 150 g, for-coating
  flour: or cornstarch or gluten-free-flour 50 g, optional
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
      pork-escalope: 600 g, 3 min, as meat
      pork-loin: or pork-tenderloin 600 g, 3 min, as meat
      pork-chop: 600 g, boneless, 4 min, as meat
      veal-escalope: 550 g, 2 min, as meat
      thin-beef-steak: or beef-steak 550 g, 2 min, as meat
      white-fish: 600 g, skinless, 3 min, as fish
      salmon: 550 g, skinless, 3 min, as fish
      fresh-sardine: or fresh-anchovy 550 g, cleaned, boneless, 2 min, as fish
      shrimp: 500 g, peeled, 2 min, as fish
      eggplant: 600 g, 4 min, as slab
      zucchini: 600 g, 3 min, as slab
      tofu: or seitan 450 g, 3 min, as slab
      halloumi: 450 g, 2 min, as slab
      celeriac: or kohlrabi 600 g, peeled, 3 min, as root
      mushroom: oyster-mushroom 400 g, cleaned, 3 min
  cheese: { pick: 0-1, role: minor, from: { parmesan: "40 g, grated-fine" } }
  spice: { pick: 0-2, seasoning: true, from: { garlic: "1 clove, grated-fine", parsley: "2 tbsp, chopped-fine", paprika: 1 tsp, oregano: "1 tsp, dried", thyme: "1 tsp, leaves", mustard: 2 tsp, garlic-powder: 0.5 tsp, mixed-herbs: 1 tsp, soy-sauce: 2 tsp } }
  side: { pick: 0-1, from: { potato: "800 g, peeled-chunks, as spuds", rice: "280 g, as steamed" } }
  salad: { pick: 0-2, role: minor, from: { lettuce: "or rocket 150 g, to-serve", tomato: "300 g, to-serve", cucumber: "300 g, to-serve" } }
steps: { boil-until-tender: "20, of spuds, if spuds", cook-rice: "12 + 5, of steamed, if steamed", prepare: "5, during", parboil: "6, if root", coat: "6, during", fry: star, drain: 10 }
en:
  title: "Breaded {star}[ with {side}]"
  aka: [breaded, crumbed, schnitzel]
  prepare: "[Slice {the meat} into cutlets if needed and pound to {1 cm} thick.//Cut {the slab+root} into slices {1 cm} thick and pat dry.//Pat {the star} dry.] Season with {salt+pepper}."
  parboil: "Boil the slices for {time}, until nearly tender, and dry well."
  coat: "Beat {the egg}[ with {the spice}] in a shallow dish, and spread {the crumbs+cheese} in another. [Dust each piece with {the flour}, then dip//Dip each piece] into the first dish and press into the second to coat."
  fry: "Heat {the oil} in a large frying pan until a crumb sizzles at once. Fry in batches over a medium heat for about {time} on each side, until golden and cooked through."
  drain: "Drain on a rack or kitchen paper while you fry the rest.[ Serve with {the side+salad+sour}.]"
  tips: "Ten minutes in the fridge before frying helps the coating to stay on."
es:
  title: "{star} {star=empanado}[ con {side}]"
  aka: [empanado, empanada, empanizado, apanado, milanesa]
  prepare: "[Filetea {el meat} si hace falta y aplana hasta {1 cm} de grosor.//Corta {el slab+root} en láminas de {1 cm} y seca bien.//Seca bien {el star}.] Sazona con {salt+pepper}."
  parboil: "Cuece las láminas {time}, hasta que estén casi tiernas, y sécalas."
  coat: "Bate {el egg}[ con {el spice}] en un plato hondo y pon {el crumbs+cheese} en otro. Pasa cada pieza [por {el flour}, luego ]por el primer plato y después por el segundo, presionando."
  fry: "Calienta {el oil} en una sartén grande hasta que una miga chisporrotee. Fríe por tandas a fuego medio {time} por lado, hasta que todo esté dorado y bien hecho por dentro."
  drain: "Escurre sobre papel de cocina mientras fríes el resto.[ Sirve con {el side+salad+sour}.]"
  tips: "Diez minutos en la nevera antes de freír ayudan a que la costra no se despegue."
es-419:
  title: "[{?fish}{star} {star=apanado}//Milanesas de {star.sg}][ con {side}]"
es-MX:
  title: "[{?fish}{star} {star=empanizado}//Milanesas de {star.sg}][ con {side}]"
es-AR:
  title: "Milanesas de {star.sg}[ con {side}]"
pt:
  title: "{star} à milanesa[ com {side}]"
  aka: [à milanesa, empanado, empanada, panado]
  prepare: "[Corte {o meat} em fatias, se precisar, e bata até {1 cm} de espessura.//Corte {o slab+root} em fatias de {1 cm} e seque bem.//Seque bem {o star}.] Tempere com {salt+pepper}."
  parboil: "Cozinhe as fatias em água por {time}, até quase amaciarem, e seque."
  coat: "Bata {o egg}[ com {o spice}] em um prato fundo e ponha {o crumbs+cheese} em outro. Passe cada pedaço [{pelo flour}, depois ]pelo primeiro prato e em seguida pelo segundo, apertando."
  fry: "Aqueça {o oil} em uma frigideira grande até uma migalha chiar. Frite aos poucos em fogo médio por cerca de {time} de cada lado, até dourar e cozinhar por dentro."
  drain: "Escorra em papel-toalha enquanto frita o restante.[ Sirva com {o side+salad+sour}.]"
  tips: "Dez minutos na geladeira antes de fritar ajudam a crosta a não soltar."
pt-PT:
  title: "Panados de {star.sg}[ com {side}]"
fr:
  title: "{star} {star=pané}[ et {side}]"
  aka: [pané, panée, escalope panée]
  prepare: "[Escalopez {le meat} si besoin et aplatissez à {1 cm} d'épaisseur.//Coupez {le slab+root} en tranches de {1 cm} et épongez.//Épongez {le star}.] Assaisonnez {de salt+pepper}."
  parboil: "Faites blanchir les tranches {time} à l'eau bouillante, puis séchez-les."
  coat: "Battez {le egg}[ avec {le spice}] dans une assiette creuse et étalez {le crumbs+cheese} dans une autre. Passez chaque morceau [dans {le flour}, puis ]dans la première assiette et enfin dans la seconde, en appuyant."
  fry: "Faites chauffer {le oil} dans une grande poêle jusqu'à ce qu'une miette grésille. Faites dorer par fournées à feu moyen, environ {time} par face, jusqu'à cuisson à cœur."
  drain: "Égouttez sur du papier absorbant pendant que le reste cuit.[ Servez avec {le side+salad+sour}.]"
  tips: "Dix minutes au frais avant la cuisson aident la croûte à bien tenir."
de:
  title: "{star} in Knusperpanade[ mit {side}]"
  aka: [paniert, panierte, panierter, paniertes, Schnitzel]
  prepare: "[{Den meat} bei Bedarf in Scheiben schneiden und {1 cm} dünn klopfen.//{Den slab+root} in Scheiben von {1 cm} schneiden und trocken tupfen.//{Den star} trocken tupfen.] Mit {salt+pepper} würzen."
  parboil: "Die Scheiben {time} in Wasser vorkochen und gut abtrocknen."
  coat: "{Den egg}[ mit {dem spice}] in einem tiefen Teller verquirlen, {den crumbs+cheese} in einen zweiten geben. Jedes Stück [in {dem flour} wenden, ]durch den ersten Teller ziehen und im zweiten panieren."
  fry: "{Den oil} in einer großen Pfanne erhitzen, bis ein Krümel sofort zischt. Portionsweise bei mittlerer Hitze je Seite etwa {time} goldbraun ausbacken und durchgaren."
  drain: "Auf Küchenpapier abtropfen lassen, während der Rest brät.[ Mit {dem side+salad+sour} servieren.]"
  tips: "Nach zehn Minuten im Kühlschrank haftet die Panade besser."
it:
  title: "[{?fish}{star} {star=impanato}//Cotolette di {star}][ con {side}]"
  aka: [impanato, impanata, impanate, cotoletta]
  prepare: "[Affettate {il meat} se serve e battete fino a {1 cm} di spessore.//Ricavate {dal slab+root} fette di {1 cm} e asciugatele.//Asciugate {il star}.] Condite con {salt+pepper}."
  parboil: "Sbollentate le fette per {time} e asciugatele bene."
  coat: "Sbattete {il egg}[ con {il spice}] in un piatto fondo e mettete {il crumbs+cheese} in un altro. Passate ogni pezzo [{nel flour}, poi ]nel primo piatto e infine nel secondo, premendo bene."
  fry: "Scaldate {il oil} in una padella ampia finché una briciola sfrigola. Friggete pochi pezzi alla volta a fuoco medio, circa {time} per lato, finché sono dorati e ben cotti."
  drain: "Scolate su carta da cucina mentre friggete il resto.[ Servite con {il side+salad+sour}.]"
  tips: "Dieci minuti in frigorifero prima di friggere aiutano la panatura a non staccarsi."
