# General names of kinds of dish, as cooks search for them alone or with a food ("leek soup").
# Names are singular where the language has a singular, and a word may serve two families.

soup:
  {
    en: "soup, cream soup, cream of, chowder, broth, bisque",
    es: "sopa, crema, caldo, consomé",
    pt: "sopa, creme, caldo, caldinho",
    fr: "soupe, velouté, potage, crème, bouillon",
    de: "Suppe, Cremesuppe, Süppchen, Rahmsuppe",
    it: "zuppa, minestra, vellutata, crema, minestrina, passato",
  }
stew:
  {
    en: "stew, hotpot, ragout, one-pot",
    es: "guiso, estofado, guisado, potaje, caldereta, cazuela",
    pt: "ensopado, guisado, cozido, estufado, picadinho, caldeirada",
    fr: "ragoût, mijoté, potée, fricassée, blanquette",
    de: "Eintopf, Topf, Ragout, Gulasch, Schmortopf",
    it: "stufato, spezzatino, in umido",
  }
curry:
  {
    en: "curry, masala",
    es: "curry, al curry",
    pt: "curry, caril, ao curry",
    fr: "curry, cari, au curry",
    de: "Curry",
    it: "curry, al curry",
  }
chilli:
  {
    en: "chilli, chili",
    es: "chili, chile",
    pt: "chili, chilli",
    fr: "chili",
    de: "Chili",
    it: "chili",
  }
beans:
  {
    en: "beans, bean stew, pulses",
    es: "legumbres, potaje, alubias, frijoles, porotos, menestra",
    pt: "feijão, feijoada, leguminosas",
    fr: "haricots, légumes secs, légumineuses",
    de: "Bohnen, Bohneneintopf, Hülsenfrüchte",
    it: "legumi, fagioli, zuppa di legumi",
  }
dal:
  {
    en: "dal, dhal, daal, dahl",
    es: "dal, dhal, dahl",
    pt: "dal, dhal, dahl",
    fr: "dal, dahl, dhal",
    de: "Dal, Dhal, Daal",
    it: "dal, dahl, dhal",
  }
salad:
  {
    en: "salad, slaw",
    es: "ensalada, ensaladilla, salpicón",
    pt: "salada, saladinha, salpicão",
    fr: "salade, salade composée",
    de: "Salat, Rohkost",
    it: "insalata, insalatona",
  }
pasta:
  {
    en: "pasta, spaghetti, penne, macaroni, tagliatelle, linguine",
    es: "pasta, espagueti, macarrones, tallarines, fideos",
    pt: "macarrão, massa, espaguete, esparguete, macarronada, penne",
    fr: "pâtes, spaghetti, penne, tagliatelle, macaroni",
    de: "Nudeln, Pasta, Spaghetti, Penne, Teigwaren",
    it: "pasta, spaghetti, penne, tagliatelle, linguine, pastasciutta",
  }
baked-pasta:
  {
    en: "pasta bake, baked pasta, lasagne, lasagna, cannelloni",
    es: "pasta al horno, pasta gratinada, lasaña, canelón",
    pt: "macarrão de forno, massa no forno, lasanha, canelone",
    fr: "gratin de pâtes, pâtes au four, lasagne, cannelloni",
    de: "Nudelauflauf, Nudelgratin, Lasagne, Cannelloni",
    it: "pasta al forno, lasagna, cannelloni, timballo, pasticcio",
  }
filled-pasta:
  {
    en: "filled pasta, stuffed pasta, ravioli, tortellini",
    es: "pasta rellena, ravioli, ravioles, tortellini, sorrentino",
    pt: "massa recheada, ravióli, capeletti, tortellini",
    fr: "pâtes farcies, ravioli, raviole, tortellini",
    de: "gefüllte Nudeln, Ravioli, Tortellini, Maultasche",
    it: "pasta ripiena, ravioli, tortelli, tortellini, agnolotti",
  }
noodles:
  {
    en: "noodles, noodle bowl, ramen",
    es: "fideos, noodles, tallarines, ramen",
    pt: "macarrão oriental, noodles, lámen, yakisoba",
    fr: "nouilles, nouilles sautées, ramen",
    de: "Nudeln, Bratnudeln, gebratene Nudeln, Asia-Nudeln, Ramen",
    it: "noodles, spaghetti saltati, ramen",
  }
gnocchi:
  {
    en: "gnocchi",
    es: "ñoqui, gnocchi",
    pt: "nhoque, gnocchi",
    fr: "gnocchi",
    de: "Gnocchi, Nocken, Nockerl",
    it: "gnocchi, gnocchetti",
  }
dumpling:
  {
    en: "dumpling, potsticker",
    es: "dumpling, empanadilla china, gyoza",
    pt: "dumpling, guioza, bolinho cozido",
    fr: "ravioli chinois, bouchée vapeur, quenelle, gyoza",
    de: "Knödel, Kloß, Klöße, Teigtasche, Dumpling",
    it: "ravioli cinesi, canederli, fagottino, dumpling",
  }
rice:
  {
    en: "rice, rice dish, pilaf, pilau, rice bowl",
    es: "arroz, pilaf",
    pt: "arroz, pilaf",
    fr: "riz, pilaf, riz pilaf",
    de: "Reis, Reisgericht, Reispfanne, Pilaw",
    it: "riso, pilaf, riso pilaf",
  }
fried-rice:
  {
    en: "fried rice, stir-fried rice",
    es: "arroz frito, arroz salteado, chaufa",
    pt: "arroz frito, arroz chau-chau, yakimeshi",
    fr: "riz sauté, riz frit",
    de: "gebratener Reis, Bratreis, Reispfanne",
    it: "riso saltato, riso fritto",
  }
risotto:
  {
    en: "risotto",
    es: "risotto, arroz cremoso, arroz meloso",
    pt: "risoto, risotto, arroz cremoso",
    fr: "risotto",
    de: "Risotto",
    it: "risotto",
  }
paella:
  {
    en: "paella",
    es: "paella, arroz seco",
    pt: "paella, paelha",
    fr: "paella",
    de: "Paella",
    it: "paella",
  }
grain:
  {
    en: "grain bowl, bowl, grains, pilaf",
    es: "bowl, cereales, pilaf",
    pt: "bowl, grãos, cereais",
    fr: "bowl, céréales, pilaf",
    de: "Bowl, Getreidepfanne, Pilaw",
    it: "bowl, cereali, insalata di cereali",
  }
polenta:
  {
    en: "polenta, grits",
    es: "polenta",
    pt: "polenta, angu, xerém",
    fr: "polenta",
    de: "Polenta, Sterz",
    it: "polenta",
  }
porridge:
  {
    en: "porridge, oatmeal, overnight oats",
    es: "gachas, porridge, papilla, atole",
    pt: "mingau, papa",
    fr: "porridge, bouillie, gruau",
    de: "Brei, Porridge, Haferbrei",
    it: "porridge, pappa",
  }
omelette:
  {
    en: "omelette, omelet, frittata",
    es: "tortilla, omelette, omelet, frittata",
    pt: "omelete, omeleta, fritada, tortilha",
    fr: "omelette, frittata",
    de: "Omelett, Omelette, Frittata",
    it: "frittata, omelette",
  }
scrambled-eggs:
  {
    en: "scrambled eggs, scramble",
    es: "revuelto, huevos revueltos",
    pt: "ovos mexidos, mexido",
    fr: "œufs brouillés, brouillade",
    de: "Rührei, Eierspeise",
    it: "uova strapazzate",
  }
eggs:
  {
    en: "eggs, egg dish",
    es: "huevos",
    pt: "ovos",
    fr: "œufs",
    de: "Eier, Eiergericht",
    it: "uova",
  }
stir-fry:
  {
    en: "stir-fry, stir-fried, wok",
    es: "salteado, salteada, wok, al wok, saltado",
    pt: "salteado, salteada, wok, no wok",
    fr: "wok, sauté, sautée, au wok",
    de: "Wok, Wokpfanne, Asia-Pfanne, aus dem Wok",
    it: "saltato, saltata, wok, al wok",
  }
saute:
  {
    en: "sauté, sautéed, pan-fried, skillet, seared",
    es: "salteado, salteada, a la plancha, a la sartén, rehogado, rehogada",
    pt: "refogado, refogada, salteado, salteada, na frigideira, na chapa",
    fr: "poêlée, poêlé, sauté, sautée, à la poêle",
    de: "Pfanne, gebraten, aus der Pfanne, Geschnetzeltes",
    it: "in padella, saltato, saltata, trifolato, trifolata, alla piastra",
  }
roast:
  {
    en: "roast, roasted, baked, oven-baked, traybake, sheet pan",
    es: "asado, asada, al horno, horneado, horneada, rostizado",
    pt: "assado, assada, ao forno, no forno, de forno",
    fr: "rôti, rôtie, au four",
    de: "Braten, aus dem Ofen, Ofen, vom Blech, gebacken",
    it: "arrosto, al forno, arrostito, arrostita",
  }
gratin:
  {
    en: "gratin, au gratin, bake",
    es: "gratinado, gratinada, gratén, gratín",
    pt: "gratinado, gratinada, gratin",
    fr: "gratin, gratiné, gratinée, tian",
    de: "Gratin, Auflauf, überbacken, gratiniert",
    it: "gratin, gratinato, gratinata, sformato",
  }
casserole:
  {
    en: "casserole, bake, hotdish",
    es: "cazuela, pastel, budín",
    pt: "caçarola, escondidinho, empadão, travessa",
    fr: "cassolette, cocotte, parmentier, casserole",
    de: "Auflauf, Kasserolle",
    it: "sformato, teglia, tortino, pasticcio",
  }
braise:
  {
    en: "braise, braised, pot roast, slow-cooked",
    es: "estofado, estofada, braseado, braseada, guisado, guisada, en salsa",
    pt: "de panela, estufado, estufada, braseado, ao molho",
    fr: "braisé, braisée, mijoté, en cocotte, daube",
    de: "Schmorbraten, geschmort, Schmorgericht",
    it: "brasato, brasata, stracotto, in umido",
  }
grill:
  {
    en: "grill, grilled, barbecue, bbq, chargrilled, griddled",
    es: "a la parrilla, a la brasa, parrillada, barbacoa, a la plancha",
    pt: "grelhado, grelhada, churrasco, na brasa, na grelha",
    fr: "grillade, grillé, grillée, barbecue, à la plancha",
    de: "gegrillt, Grill, vom Grill, grilliert",
    it: "alla griglia, grigliato, grigliata, alla brace, ai ferri",
  }
skewer:
  {
    en: "skewer, kebab, kabob, brochette",
    es: "brocheta, pincho, pinchito, brochette",
    pt: "espetinho, espeto, espetada",
    fr: "brochette",
    de: "Spieß, Spießchen, Schaschlik",
    it: "spiedino",
  }
steak:
  {
    en: "steak",
    es: "filete, bistec, bife, chuletón",
    pt: "bife, filé, steak",
    fr: "steak, pavé, bifteck",
    de: "Steak",
    it: "bistecca, tagliata",
  }
cutlet:
  {
    en: "cutlet, escalope, schnitzel, chop, breaded",
    es: "escalope, milanesa, chuleta, empanado, empanizado",
    pt: "milanesa, à milanesa, escalope, costeleta, panado, empanado",
    fr: "escalope, côtelette, pané, panée",
    de: "Schnitzel, Kotelett, paniert",
    it: "cotoletta, scaloppina, braciola, impanato, impanata",
  }
fried:
  {
    en: "fried, deep-fried, battered, tempura",
    es: "frito, frita, fritura, rebozado, rebozada",
    pt: "frito, frita, fritura, empanado, empanada",
    fr: "frit, frite, friture",
    de: "frittiert, ausgebacken, im Backteig",
    it: "fritto, fritta, frittura, in pastella",
  }
fritter:
  {
    en: "fritter, croquette, patty",
    es: "buñuelo, croqueta, tortita, torreja",
    pt: "bolinho, croquete, patanisca",
    fr: "beignet, croquette, galette, accra",
    de: "Puffer, Bratling, Krokette, Küchlein, Taler, Laibchen",
    it: "frittella, crocchetta",
  }
meatball:
  {
    en: "meatball, ball, kofta",
    es: "albóndiga, bolita",
    pt: "almôndega, bolinha",
    fr: "boulette",
    de: "Frikadelle, Bällchen, Hackbällchen, Bulette, Klops, Fleischpflanzerl",
    it: "polpetta, polpettina",
  }
meatloaf:
  {
    en: "meatloaf, meat loaf",
    es: "pastel de carne, rollo de carne, pan de carne, albondigón",
    pt: "bolo de carne, rocambole de carne, rolo de carne",
    fr: "pain de viande, terrine",
    de: "Hackbraten, faschierter Braten, falscher Hase",
    it: "polpettone",
  }
burger:
  {
    en: "burger, hamburger, patty",
    es: "hamburguesa, burger",
    pt: "hambúrguer, burger",
    fr: "burger, hamburger",
    de: "Burger, Hamburger",
    it: "hamburger, burger",
  }
sausage:
  {
    en: "sausage, banger",
    es: "salchicha, longaniza",
    pt: "linguiça, salsicha",
    fr: "saucisse",
    de: "Wurst, Würstchen, Bratwurst",
    it: "salsiccia",
  }
fish:
  {
    en: "fish, fish dish",
    es: "pescado",
    pt: "peixe",
    fr: "poisson",
    de: "Fisch, Fischgericht",
    it: "pesce",
  }
seafood:
  {
    en: "seafood, shellfish",
    es: "marisco, mariscada",
    pt: "frutos do mar, marisco, mariscada",
    fr: "fruits de mer, crustacé, coquillage",
    de: "Meeresfrüchte",
    it: "frutti di mare, crostacei, molluschi",
  }
ceviche:
  {
    en: "ceviche",
    es: "ceviche, cebiche, tiradito",
    pt: "ceviche",
    fr: "ceviche",
    de: "Ceviche",
    it: "ceviche",
  }
stuffed:
  {
    en: "stuffed, filled",
    es: "relleno, rellena",
    pt: "recheado, recheada",
    fr: "farci, farcie",
    de: "gefüllt, gefüllte, gefüllter, gefülltes",
    it: "ripieno, ripiena, farcito, farcita",
  }
vegetables:
  {
    en: "vegetables, veg, veggies, side dish, greens",
    es: "verdura, vegetales, menestra, guarnición",
    pt: "legumes, verdura, vegetais, acompanhamento",
    fr: "légumes, jardinière, accompagnement",
    de: "Gemüse, Gemüsegericht, Beilage",
    it: "verdura, contorno, ortaggi",
  }
potatoes:
  {
    en: "potatoes, potato dish",
    es: "patatas, papas",
    pt: "batatas",
    fr: "pommes de terre, patates",
    de: "Kartoffeln, Kartoffelgericht, Erdäpfel",
    it: "patate",
  }
mash:
  {
    en: "mash, mashed, purée",
    es: "puré",
    pt: "purê, puré",
    fr: "purée, écrasé, écrasée",
    de: "Püree, Stampf, Brei, Stock",
    it: "purè, purea",
  }
pizza:
  {
    en: "pizza, calzone",
    es: "pizza, calzone",
    pt: "pizza, piza, calzone",
    fr: "pizza, calzone",
    de: "Pizza, Calzone",
    it: "pizza, pizzetta, calzone",
  }
quiche:
  {
    en: "quiche, savoury tart, savory tart, tart, flan",
    es: "quiche, tarta salada, tarta",
    pt: "quiche, tarte salgada, torta salgada",
    fr: "quiche, tarte salée, tarte",
    de: "Quiche, Tarte, Wähe, herzhafter Kuchen",
    it: "quiche, torta salata, crostata salata",
  }
pie:
  {
    en: "pie, pot pie, savoury pie, savory pie",
    es: "pastel salado, pastel, empanada, tarta",
    pt: "torta salgada, torta, empadão, empada",
    fr: "tourte, feuilleté, pâté en croûte",
    de: "Pastete, Pie, Strudel",
    it: "torta salata, torta rustica, rustico",
  }
empanada:
  {
    en: "empanada, pasty, turnover, hand pie",
    es: "empanada, empanadilla",
    pt: "empanada, pastel, rissole, rissol, esfirra",
    fr: "empanada, chausson, friand",
    de: "Empanada, Teigtasche",
    it: "empanada, panzerotto, fagottino",
  }
tamale:
  {
    en: "tamale, tamal",
    es: "tamal, humita",
    pt: "tamal, pamonha",
    fr: "tamal, tamale",
    de: "Tamale, Tamal",
    it: "tamal, tamale",
  }
taco:
  {
    en: "taco, tostada",
    es: "taco, taquito, tostada",
    pt: "taco",
    fr: "taco",
    de: "Taco",
    it: "taco, tacos",
  }
quesadilla:
  {
    en: "quesadilla",
    es: "quesadilla, sincronizada",
    pt: "quesadilla, quesadilha",
    fr: "quesadilla",
    de: "Quesadilla",
    it: "quesadilla",
  }
wrap:
  {
    en: "wrap, burrito, fajita, roll",
    es: "wrap, burrito, fajita, rollito",
    pt: "wrap, burrito, fajita, rolinho",
    fr: "wrap, burrito, fajita, rouleau",
    de: "Wrap, Burrito, Fajita, Rolle",
    it: "wrap, burrito, piadina, rotolo",
  }
sandwich:
  {
    en: "sandwich, toastie, sub, panini, butty",
    es: "sándwich, bocadillo, bocata, emparedado, torta, sánguche",
    pt: "sanduíche, sandes, lanche, tosta",
    fr: "sandwich, croque, panini",
    de: "Sandwich, belegtes Brot, belegtes Brötchen, Stulle, Panini",
    it: "panino, tramezzino, sandwich, toast",
  }
toast:
  {
    en: "toast, on toast, bruschetta, crostini",
    es: "tostada, tosta, montadito, bruschetta",
    pt: "torrada, tosta, bruschetta",
    fr: "tartine, toast, bruschetta",
    de: "Toast, Röstbrot, Bruschetta, Crostini",
    it: "bruschetta, crostino, crostone",
  }
bread:
  {
    en: "bread, loaf, roll, bun",
    es: "pan, panecillo, hogaza",
    pt: "pão, pãozinho, broa",
    fr: "pain, petit pain, miche",
    de: "Brot, Brötchen, Semmel, Weckerl",
    it: "pane, pagnotta, panino, filone",
  }
flatbread:
  {
    en: "flatbread, focaccia",
    es: "pan plano, focaccia, torta, coca",
    pt: "pão chato, pão de frigideira, focaccia",
    fr: "pain plat, galette, focaccia, fougasse",
    de: "Fladenbrot, Fladen, Focaccia",
    it: "focaccia, piadina, schiacciata",
  }
sauce:
  {
    en: "sauce, gravy, salsa",
    es: "salsa, mojo",
    pt: "molho",
    fr: "sauce, coulis",
    de: "Soße, Sauce",
    it: "salsa, sugo, ragù",
  }
dip:
  {
    en: "dip, spread, pâté",
    es: "dip, paté, crema para untar, untable",
    pt: "patê, pasta, pastinha, dip",
    fr: "dip, tartinade, trempette, rillettes",
    de: "Dip, Aufstrich, Creme",
    it: "salsa, crema spalmabile, paté, dip",
  }
dressing:
  {
    en: "dressing, salad dressing, vinaigrette",
    es: "aliño, aderezo, vinagreta",
    pt: "molho para salada, vinagrete",
    fr: "vinaigrette, sauce salade",
    de: "Dressing, Salatsoße, Vinaigrette",
    it: "condimento, vinaigrette, citronette",
  }
pickle:
  {
    en: "pickle, pickled, chutney, relish",
    es: "encurtido, encurtida, escabeche, en vinagre, chutney",
    pt: "conserva, picles, escabeche, chutney",
    fr: "pickles, au vinaigre, chutney, marinade",
    de: "eingelegt, eingelegte, Pickles, Chutney",
    it: "sottaceto, sott'aceto, sott'olio, in agrodolce, chutney",
  }
jam:
  {
    en: "jam, jelly, marmalade, preserve",
    es: "mermelada, confitura, jalea, dulce",
    pt: "geleia, doce, compota",
    fr: "confiture, gelée, marmelade",
    de: "Marmelade, Konfitüre, Gelee, Fruchtaufstrich",
    it: "marmellata, confettura, composta",
  }
snack:
  {
    en: "snack, nibble, appetiser, appetizer, finger food",
    es: "aperitivo, tapa, botana, picoteo, snack",
    pt: "petisco, aperitivo, salgadinho, tira-gosto, lanche",
    fr: "apéritif, apéro, amuse-bouche, en-cas, collation",
    de: "Snack, Häppchen, Fingerfood, Knabberei",
    it: "stuzzichino, spuntino, snack, antipasto, salatino",
  }
pancake:
  {
    en: "pancake, crêpe, hotcake",
    es: "tortita, crepe, crepa, panqueque, hot cake",
    pt: "panqueca, crepe",
    fr: "crêpe, pancake, galette",
    de: "Pfannkuchen, Eierkuchen, Palatschinke, Pancake, Crêpe",
    it: "pancake, crêpe, crespella",
  }
waffle:
  {
    en: "waffle",
    es: "gofre, waffle, wafle",
    pt: "waffle, gofre",
    fr: "gaufre",
    de: "Waffel",
    it: "waffle, gaufre, cialda",
  }
cake:
  {
    en: "cake, sponge, loaf cake, gateau",
    es: "bizcocho, tarta, pastel, torta, queque, panqué, budín",
    pt: "bolo",
    fr: "gâteau, cake, moelleux, fondant",
    de: "Kuchen, Torte, Rührkuchen, Blechkuchen, Gugelhupf",
    it: "torta, ciambellone, ciambella, plumcake",
  }
cheesecake:
  {
    en: "cheesecake",
    es: "tarta de queso, pastel de queso, pay de queso, cheesecake",
    pt: "cheesecake, torta de queijo, tarte de queijo",
    fr: "cheesecake, gâteau au fromage",
    de: "Käsekuchen, Cheesecake, Quarkkuchen, Topfentorte",
    it: "cheesecake, torta al formaggio",
  }
muffin:
  {
    en: "muffin, cupcake, fairy cake",
    es: "magdalena, muffin, cupcake, mantecada",
    pt: "muffin, cupcake, queque, bolinho",
    fr: "muffin, cupcake, petit gâteau",
    de: "Muffin, Cupcake, Törtchen",
    it: "muffin, cupcake, tortina",
  }
tart:
  {
    en: "tart, pie, tartlet, galette",
    es: "tarta, tartaleta, pay, pie, kuchen",
    pt: "torta, tarte, tortinha, torta doce",
    fr: "tarte, tartelette",
    de: "Tarte, Kuchen, Pie, Wähe, Tartelette",
    it: "crostata, crostatina, torta",
  }
crumble:
  {
    en: "crumble, crisp, cobbler",
    es: "crumble",
    pt: "crumble",
    fr: "crumble, croustade",
    de: "Crumble, Streusel",
    it: "crumble, sbriciolata",
  }
cookie:
  {
    en: "biscuit, cookie, shortbread",
    es: "galleta, galletita, cookie",
    pt: "biscoito, bolacha, cookie, biscoitinho",
    fr: "biscuit, cookie, sablé",
    de: "Keks, Plätzchen, Cookie, Guetzli",
    it: "biscotto, frollino, cookie",
  }
brownie:
  {
    en: "brownie, blondie, bar, square",
    es: "brownie, blondie",
    pt: "brownie, blondie",
    fr: "brownie, blondie, carré",
    de: "Brownie, Blondie, Schnitte",
    it: "brownie, blondie",
  }
pastry:
  {
    en: "pastry, turnover, strudel, puff",
    es: "hojaldre, pastelito, bollería, factura",
    pt: "folhado, pastel doce, massa folhada",
    fr: "pâtisserie, feuilleté, viennoiserie, chausson",
    de: "Gebäck, Teilchen, Strudel, Tasche, Plunder",
    it: "pasticcino, sfogliatina, strudel, fagottino",
  }
doughnut:
  {
    en: "doughnut, donut",
    es: "dónut, dona, rosquilla, buñuelo, berlina",
    pt: "donut, sonho, rosquinha, filhó",
    fr: "beignet, donut, beigne",
    de: "Krapfen, Donut, Berliner, Schmalzgebäck",
    it: "ciambella, bombolone, frittella, krapfen, donut",
  }
sweet-bread:
  {
    en: "sweet bread, bun, brioche, sweet roll",
    es: "pan dulce, bollo, brioche, rosca, roscón",
    pt: "pão doce, rosca, brioche, folar",
    fr: "brioche, pain brioché, pain au lait",
    de: "Hefezopf, Zopf, Hefegebäck, Schnecke, Brioche, Striezel",
    it: "pan brioche, brioche, pane dolce, treccia",
  }
pudding:
  {
    en: "pudding",
    es: "pudin, budín",
    pt: "pudim, manjar",
    fr: "pudding, pouding, entremets",
    de: "Pudding, Flammeri",
    it: "budino",
  }
custard:
  {
    en: "custard, flan, crème",
    es: "natillas, flan, crema",
    pt: "creme, leite-creme, flã, pudim",
    fr: "crème, flan, crème dessert, petit pot",
    de: "Creme, Flan, Pudding",
    it: "crema, budino, flan",
  }
mousse:
  {
    en: "mousse, fool",
    es: "mousse, espuma",
    pt: "mousse, musse",
    fr: "mousse",
    de: "Mousse, Creme",
    it: "mousse, spuma",
  }
ice-cream:
  {
    en: "ice cream, sorbet, gelato, ice lolly, popsicle",
    es: "helado, sorbete, nieve, polo, paleta",
    pt: "sorvete, gelado, picolé, sorbet",
    fr: "glace, crème glacée, sorbet",
    de: "Eis, Eiscreme, Sorbet, Glace, Parfait",
    it: "gelato, sorbetto, semifreddo, granita, ghiacciolo",
  }
compote:
  {
    en: "compote, stewed, poached",
    es: "compota, en almíbar",
    pt: "compota, em calda",
    fr: "compote, compotée, poché, pochée, au sirop",
    de: "Kompott, Mus, Grütze, Röster",
    it: "composta, frutta cotta, sciroppato, sciroppata",
  }
fruit-salad:
  {
    en: "fruit salad",
    es: "macedonia, ensalada de frutas, cóctel de frutas",
    pt: "salada de frutas, salada de fruta",
    fr: "salade de fruits",
    de: "Obstsalat, Fruchtsalat",
    it: "macedonia, insalata di frutta",
  }
dessert:
  {
    en: "dessert, pudding, sweet",
    es: "postre, dulce",
    pt: "sobremesa, doce",
    fr: "dessert, entremets, verrine",
    de: "Dessert, Nachtisch, Nachspeise, Süßspeise",
    it: "dolce, dessert, dolce al cucchiaio",
  }
sweets:
  {
    en: "sweets, candy, truffle, fudge, confectionery",
    es: "dulce, golosina, bombón, trufa, caramelo",
    pt: "docinho, doce, bombom, trufa, bala",
    fr: "confiserie, bonbon, truffe, friandise",
    de: "Konfekt, Praline, Süßigkeit, Bonbon, Kugel",
    it: "dolcetto, cioccolatino, tartufino, caramella, pralina",
  }
smoothie:
  {
    en: "smoothie, shake, milkshake",
    es: "batido, licuado, smoothie, malteada",
    pt: "vitamina, batido, smoothie, milk-shake",
    fr: "smoothie, milk-shake, frappé",
    de: "Smoothie, Shake, Milchshake",
    it: "frullato, smoothie, frappè",
  }
drink:
  {
    en: "drink, beverage, juice, lemonade, punch",
    es: "bebida, refresco, zumo, jugo, agua fresca, ponche",
    pt: "bebida, suco, sumo, refresco, ponche",
    fr: "boisson, jus, limonade, punch",
    de: "Getränk, Drink, Saft, Limonade, Punsch",
    it: "bevanda, bibita, succo, spremuta, drink",
  }
