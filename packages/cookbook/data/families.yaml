# General names of kinds of dish, as cooks search for them alone or with a food ("leek soup").
# Names are singular where the language has a singular, and a word may serve two families.
# Any member may answer any of these words, so the name of one kind (calzone) does not belong here.

soup: { en: "soup, cream soup, cream of", es: "sopa, crema, caldo", pt: "sopa, creme, caldo", fr: "soupe, velouté, potage, crème", de: "Suppe, Cremesuppe, Süppchen, Rahmsuppe", it: "zuppa, minestra, vellutata, crema, minestrina, passato" }
stew: { en: "stew, ragout, one-pot", es: "guiso, estofado, guisado, potaje, cazuela", pt: "ensopado, guisado, estufado", fr: "ragoût, mijoté", de: "Eintopf, Topf, Ragout, Schmortopf", it: "stufato, spezzatino, in umido" }
curry: { en: "curry", es: "curry, al curry", pt: "curry, caril, ao curry", fr: "curry, cari, au curry", de: "Curry", it: "curry, al curry" }
chilli: { en: "chilli, chili", es: "chili, chile", pt: "chili, chilli", fr: "chili", de: "Chili", it: "chili" }
beans: { en: "beans, bean stew, pulses", es: "legumbres, potaje, alubias, frijoles, porotos", pt: "feijão, leguminosas", fr: "haricots, légumes secs, légumineuses", de: "Bohnen, Bohneneintopf, Hülsenfrüchte", it: "legumi, fagioli, zuppa di legumi" }
dal: { en: "dal, dhal, daal, dahl", es: "dal, dhal, dahl", pt: "dal, dhal, dahl", fr: "dal, dahl, dhal", de: "Dal, Dhal, Daal", it: "dal, dahl, dhal" }
salad: { en: "salad", es: "ensalada", pt: "salada, saladinha", fr: "salade, salade composée", de: "Salat, Rohkost", it: "insalata, insalatona" }
pasta: { en: "pasta, spaghetti, penne, macaroni, tagliatelle, linguine", es: "pasta, espagueti, macarrones, tallarines, fideos", pt: "macarrão, massa, espaguete, esparguete, macarronada, penne", fr: "pâtes, spaghetti, penne, tagliatelle, macaroni", de: "Nudeln, Pasta, Spaghetti, Penne, Teigwaren", it: "pasta, spaghetti, penne, tagliatelle, linguine, pastasciutta" }
baked-pasta: { en: "pasta bake, baked pasta", es: "pasta al horno, pasta gratinada", pt: "macarrão de forno, massa no forno", fr: "gratin de pâtes, pâtes au four", de: "Nudelauflauf, Nudelgratin", it: "pasta al forno, pasticcio" }
filled-pasta: { en: "filled pasta, stuffed pasta, ravioli", es: "pasta rellena, ravioli, ravioles", pt: "massa recheada, ravióli", fr: "pâtes farcies, ravioli, raviole", de: "gefüllte Nudeln, Ravioli", it: "pasta ripiena, ravioli" }
noodles: { en: "noodles, noodle bowl", es: "fideos, noodles, tallarines", pt: "macarrão oriental, noodles", fr: "nouilles, nouilles sautées", de: "Nudeln, Bratnudeln, gebratene Nudeln, Asia-Nudeln", it: "noodles, spaghetti saltati" }
gnocchi: { en: "gnocchi", es: "ñoqui, gnocchi", pt: "nhoque, gnocchi", fr: "gnocchi", de: "Gnocchi, Nocken, Nockerl", it: "gnocchi, gnocchetti" }
dumpling: { en: "dumpling", es: "dumpling, empanadilla china", pt: "dumpling, bolinho cozido", fr: "ravioli chinois, bouchée vapeur", de: "Knödel, Kloß, Klöße, Teigtasche, Dumpling", it: "ravioli cinesi, dumpling" }
rice: { en: "rice, rice dish, pilaf, pilau, rice bowl", es: "arroz, pilaf", pt: "arroz, pilaf", fr: "riz, pilaf, riz pilaf", de: "Reis, Reisgericht, Reispfanne, Pilaw", it: "riso, pilaf, riso pilaf" }
fried-rice: { en: "fried rice, stir-fried rice", es: "arroz frito, arroz salteado", pt: "arroz frito, arroz chau-chau", fr: "riz sauté, riz frit", de: "gebratener Reis, Bratreis, Reispfanne", it: "riso saltato, riso fritto" }
risotto: { en: "risotto", es: "risotto, arroz cremoso, arroz meloso", pt: "risoto, risotto, arroz cremoso", fr: "risotto", de: "Risotto", it: "risotto" }
paella: { en: "paella", es: "paella, arroz seco", pt: "paella, paelha", fr: "paella", de: "Paella", it: "paella" }
grain: { en: "grain bowl, bowl, grains, pilaf", es: "bowl, cereales, pilaf", pt: "bowl, grãos, cereais", fr: "bowl, céréales, pilaf", de: "Bowl, Getreidepfanne, Pilaw", it: "bowl, cereali, insalata di cereali" }
polenta: { en: "polenta", es: "polenta", pt: "polenta", fr: "polenta", de: "Polenta", it: "polenta" }
porridge: { en: "porridge, oatmeal", es: "gachas, porridge, papilla", pt: "mingau, papa", fr: "porridge, bouillie, gruau", de: "Brei, Porridge, Haferbrei", it: "porridge, pappa" }
omelette: { en: "omelette, omelet, frittata", es: "tortilla, omelette, omelet, frittata", pt: "omelete, omeleta, fritada, tortilha", fr: "omelette, frittata", de: "Omelett, Omelette, Frittata", it: "frittata, omelette" }
scrambled-eggs: { en: "scrambled eggs, scramble", es: "revuelto, huevos revueltos", pt: "ovos mexidos, mexido", fr: "œufs brouillés, brouillade", de: "Rührei, Eierspeise", it: "uova strapazzate" }
eggs: { en: "eggs, egg dish", es: "huevos", pt: "ovos", fr: "œufs", de: "Eier, Eiergericht", it: "uova" }
stir-fry: { en: "stir-fry, stir-fried, wok", es: "salteado, salteada, wok, al wok", pt: "salteado, salteada, wok, no wok", fr: "wok, sauté, sautée, au wok", de: "Wok, Wokpfanne, Asia-Pfanne, aus dem Wok", it: "saltato, saltata, wok, al wok" }
saute: { en: "sauté, sautéed, pan-fried, skillet, seared", es: "salteado, salteada, a la plancha, a la sartén, rehogado, rehogada", pt: "refogado, refogada, salteado, salteada, na frigideira, na chapa", fr: "poêlée, poêlé, sauté, sautée, à la poêle", de: "Pfanne, gebraten, aus der Pfanne", it: "in padella, saltato, saltata, trifolato, trifolata, alla piastra" }
roast: { en: "roast, roasted, baked, oven-baked, traybake, sheet pan", es: "asado, asada, al horno, horneado, horneada, rostizado", pt: "assado, assada, ao forno, no forno, de forno", fr: "rôti, rôtie, au four", de: "Braten, aus dem Ofen, Ofen, vom Blech, gebacken", it: "arrosto, al forno, arrostito, arrostita" }
gratin: { en: "gratin, au gratin, bake", es: "gratinado, gratinada, gratén, gratín", pt: "gratinado, gratinada, gratin", fr: "gratin, gratiné, gratinée", de: "Gratin, Auflauf, überbacken, gratiniert", it: "gratin, gratinato, gratinata" }
casserole: { en: "casserole, bake, hotdish", es: "cazuela", pt: "caçarola, travessa", fr: "cassolette, cocotte, casserole", de: "Auflauf, Kasserolle", it: "sformato, teglia, tortino, pasticcio" }
braise: { en: "braise, braised, slow-cooked", es: "estofado, estofada, braseado, braseada, guisado, guisada, en salsa", pt: "de panela, estufado, estufada, braseado, ao molho", fr: "braisé, braisée, mijoté, en cocotte", de: "Schmorbraten, geschmort, Schmorgericht", it: "brasato, brasata, stracotto, in umido" }
grill: { en: "grill, grilled, barbecue, bbq, chargrilled, griddled", es: "a la parrilla, a la brasa, parrillada, barbacoa, a la plancha", pt: "grelhado, grelhada, churrasco, na brasa, na grelha", fr: "grillade, grillé, grillée, barbecue, à la plancha", de: "gegrillt, Grill, vom Grill, grilliert", it: "alla griglia, grigliato, grigliata, alla brace, ai ferri" }
skewer: { en: "skewer, kabob, brochette", es: "brocheta, pincho, pinchito, brochette", pt: "espetinho, espeto, espetada", fr: "brochette", de: "Spieß, Spießchen", it: "spiedino" }
steak: { en: "steak", es: "filete, bistec, bife", pt: "bife, filé, steak", fr: "steak, pavé, bifteck", de: "Steak", it: "bistecca" }
cutlet: { en: "cutlet, escalope, schnitzel, breaded", es: "escalope, milanesa, empanado, empanizado", pt: "milanesa, à milanesa, escalope, panado, empanado", fr: "escalope, pané, panée", de: "Schnitzel, paniert", it: "cotoletta, impanato, impanata" }
fried: { en: "fried, deep-fried, battered", es: "frito, frita, fritura, rebozado, rebozada", pt: "frito, frita, fritura, empanado", fr: "frit, frite, friture", de: "frittiert, ausgebacken, im Backteig", it: "fritto, fritta, frittura, in pastella" }
fritter: { en: "fritter, patty", es: "buñuelo, tortita", pt: "bolinho", fr: "beignet", de: "Puffer, Bratling, Küchlein, Taler, Laibchen", it: "frittella" }
meatball: { en: "meatball, ball", es: "albóndiga, bolita", pt: "almôndega, bolinha", fr: "boulette", de: "Frikadelle, Bällchen, Hackbällchen, Bulette, Klops, Fleischpflanzerl", it: "polpetta, polpettina" }
meatloaf: { en: "meatloaf, meat loaf", es: "pastel de carne, rollo de carne, pan de carne, albondigón", pt: "bolo de carne, rocambole de carne, rolo de carne", fr: "pain de viande", de: "Hackbraten, faschierter Braten, falscher Hase", it: "polpettone" }
burger: { en: "burger, hamburger, patty", es: "hamburguesa, burger", pt: "hambúrguer, burger", fr: "burger, hamburger", de: "Burger, Hamburger", it: "hamburger, burger" }
sausage: { en: "sausage, banger", es: "salchicha, longaniza", pt: "linguiça, salsicha", fr: "saucisse", de: "Wurst, Würstchen, Bratwurst", it: "salsiccia" }
fish: { en: "fish, fish dish", es: "pescado", pt: "peixe", fr: "poisson", de: "Fisch, Fischgericht", it: "pesce" }
seafood: { en: "seafood, shellfish", es: "marisco, mariscada", pt: "frutos do mar, marisco, mariscada", fr: "fruits de mer, crustacé, coquillage", de: "Meeresfrüchte", it: "frutti di mare, crostacei, molluschi" }
ceviche: { en: "ceviche", es: "ceviche, cebiche", pt: "ceviche", fr: "ceviche", de: "Ceviche", it: "ceviche" }
stuffed: { en: "stuffed, filled", es: "relleno, rellena", pt: "recheado, recheada", fr: "farci, farcie", de: "gefüllt, gefüllte, gefüllter, gefülltes", it: "ripieno, ripiena, farcito, farcita" }
vegetables: { en: "vegetables, veg, veggies, side dish, greens", es: "verdura, vegetales, guarnición", pt: "legumes, verdura, vegetais, acompanhamento", fr: "légumes, accompagnement", de: "Gemüse, Gemüsegericht, Beilage", it: "verdura, contorno, ortaggi" }
potatoes: { en: "potatoes, potato dish", es: "patatas, papas", pt: "batatas", fr: "pommes de terre, patates", de: "Kartoffeln, Kartoffelgericht, Erdäpfel", it: "patate" }
mash: { en: "mash, mashed, purée", es: "puré", pt: "purê, puré", fr: "purée, écrasé, écrasée", de: "Püree, Stampf, Brei, Stock", it: "purè, purea" }
pizza: { en: "pizza", es: "pizza", pt: "pizza, piza", fr: "pizza", de: "Pizza", it: "pizza, pizzetta" }
quiche: { en: "quiche, savoury tart, savory tart, tart", es: "quiche, tarta salada, tarta", pt: "quiche, tarte salgada, torta salgada", fr: "quiche, tarte salée, tarte", de: "Quiche, Tarte, Wähe, herzhafter Kuchen", it: "quiche, torta salata, crostata salata" }
pie: { en: "pie, pot pie, savoury pie, savory pie", es: "pastel salado, pastel, tarta", pt: "torta salgada, torta, empadão", fr: "tourte, feuilleté", de: "Pastete, Pie", it: "torta salata, torta rustica" }
empanada: { en: "empanada, turnover, hand pie", es: "empanada, empanadilla", pt: "empanada", fr: "empanada, chausson", de: "Empanada, Teigtasche", it: "empanada" }
tamale: { en: "tamale, tamal", es: "tamal", pt: "tamal", fr: "tamal, tamale", de: "Tamale, Tamal", it: "tamal, tamale" }
taco: { en: "taco", es: "taco", pt: "taco", fr: "taco", de: "Taco", it: "taco, tacos" }
quesadilla: { en: "quesadilla", es: "quesadilla", pt: "quesadilla, quesadilha", fr: "quesadilla", de: "Quesadilla", it: "quesadilla" }
wrap: { en: "wrap, burrito", es: "wrap, burrito", pt: "wrap, burrito", fr: "wrap, burrito", de: "Wrap, Burrito", it: "wrap, burrito" }
sandwich: { en: "sandwich, toastie, sub, panini, butty", es: "sándwich, bocadillo, bocata, emparedado, sánguche", pt: "sanduíche, sandes, lanche, tosta", fr: "sandwich, croque, panini", de: "Sandwich, belegtes Brot, belegtes Brötchen, Stulle, Panini", it: "panino, sandwich, toast" }
toast: { en: "toast, on toast, bruschetta, crostini", es: "tostada, tosta, montadito, bruschetta", pt: "torrada, tosta, bruschetta", fr: "tartine, toast, bruschetta", de: "Toast, Röstbrot, Bruschetta, Crostini", it: "bruschetta, crostino, crostone" }
bread: { en: "bread, loaf", es: "pan, panecillo, hogaza", pt: "pão, pãozinho", fr: "pain, petit pain, miche", de: "Brot, Brötchen, Semmel, Weckerl", it: "pane, pagnotta, filone" }
flatbread: { en: "flatbread", es: "pan plano", pt: "pão chato, pão de frigideira", fr: "pain plat", de: "Fladenbrot, Fladen", it: "pane piatto" }
sauce: { en: "sauce, salsa", es: "salsa", pt: "molho", fr: "sauce", de: "Soße, Sauce", it: "salsa, sugo" }
dip: { en: "dip, spread, pâté", es: "dip, paté, crema para untar, untable", pt: "patê, pastinha, dip", fr: "dip, tartinade, trempette", de: "Dip, Aufstrich, Creme", it: "salsa, crema spalmabile, paté, dip" }
dressing: { en: "dressing, salad dressing, vinaigrette", es: "aliño, aderezo, vinagreta", pt: "molho para salada", fr: "vinaigrette, sauce salade", de: "Dressing, Salatsoße, Vinaigrette", it: "condimento, vinaigrette, citronette" }
pickle: { en: "pickle, pickled", es: "encurtido, encurtida, en vinagre", pt: "conserva, picles", fr: "pickles, au vinaigre", de: "eingelegt, eingelegte, Pickles", it: "sottaceto, sott'aceto, sott'olio" }
jam: { en: "jam, jelly, preserve", es: "mermelada, confitura, jalea, dulce", pt: "geleia, doce, compota", fr: "confiture, gelée, marmelade", de: "Marmelade, Konfitüre, Gelee, Fruchtaufstrich", it: "marmellata, confettura, composta" }
snack: { en: "snack, nibble, appetiser, appetizer, finger food", es: "aperitivo, tapa, botana, picoteo, snack", pt: "petisco, aperitivo, salgadinho, tira-gosto, lanche", fr: "apéritif, apéro, amuse-bouche, en-cas, collation", de: "Snack, Häppchen, Fingerfood, Knabberei", it: "stuzzichino, spuntino, snack, antipasto, salatino" }
pancake: { en: "pancake, crêpe, hotcake", es: "tortita, crepe, crepa, panqueque, hot cake", pt: "panqueca, crepe", fr: "crêpe, pancake", de: "Pfannkuchen, Eierkuchen, Palatschinke, Pancake, Crêpe", it: "pancake, crêpe, crespella" }
waffle: { en: "waffle", es: "gofre, waffle, wafle", pt: "waffle, gofre", fr: "gaufre", de: "Waffel", it: "waffle, gaufre, cialda" }
cake: { en: "cake, sponge, loaf cake, gateau", es: "bizcocho, tarta, pastel, torta, queque, panqué, budín", pt: "bolo", fr: "gâteau, cake", de: "Kuchen, Torte, Rührkuchen, Blechkuchen", it: "torta, ciambellone, ciambella, plumcake" }
cheesecake: { en: "cheesecake", es: "tarta de queso, pastel de queso, pay de queso, cheesecake", pt: "cheesecake, torta de queijo, tarte de queijo", fr: "cheesecake, gâteau au fromage", de: "Käsekuchen, Cheesecake, Quarkkuchen, Topfentorte", it: "cheesecake, torta al formaggio" }
muffin: { en: "muffin, cupcake, fairy cake", es: "magdalena, muffin, cupcake", pt: "muffin, cupcake, queque, bolinho", fr: "muffin, cupcake, petit gâteau", de: "Muffin, Cupcake, Törtchen", it: "muffin, cupcake, tortina" }
tart: { en: "tart, pie, tartlet", es: "tarta, tartaleta, pay, pie, kuchen", pt: "torta, tarte, tortinha, torta doce", fr: "tarte, tartelette", de: "Tarte, Kuchen, Pie, Wähe, Tartelette", it: "crostata, crostatina, torta" }
crumble: { en: "crumble, crisp", es: "crumble", pt: "crumble", fr: "crumble, croustade", de: "Crumble, Streusel", it: "crumble" }
cookie: { en: "biscuit, cookie, shortbread", es: "galleta, galletita, cookie", pt: "biscoito, bolacha, cookie, biscoitinho", fr: "biscuit, cookie, sablé", de: "Keks, Plätzchen, Cookie, Guetzli", it: "biscotto, frollino, cookie" }
brownie: { en: "brownie", es: "brownie", pt: "brownie", fr: "brownie", de: "Brownie", it: "brownie" }
pastry: { en: "pastry, puff", es: "hojaldre, pastelito, bollería, factura", pt: "folhado, pastel doce, massa folhada", fr: "pâtisserie, feuilleté, viennoiserie", de: "Gebäck, Teilchen, Tasche", it: "pasticcino, sfogliatina, fagottino" }
doughnut: { en: "doughnut, donut", es: "dónut, dona, berlina", pt: "donut", fr: "beignet, donut, beigne", de: "Krapfen, Donut, Berliner, Schmalzgebäck", it: "ciambella, bombolone, krapfen, donut" }
sweet-bread: { en: "sweet bread, bun, sweet roll", es: "pan dulce, bollo", pt: "pão doce", fr: "pain brioché", de: "Hefezopf, Zopf, Hefegebäck, Striezel", it: "pan brioche, pane dolce, treccia" }
pudding: { en: "pudding", es: "pudin, budín", pt: "pudim", fr: "pudding, pouding, entremets", de: "Pudding, Flammeri", it: "budino" }
custard: { en: "custard, crème", es: "crema", pt: "creme", fr: "crème, crème dessert, petit pot", de: "Creme, Pudding", it: "crema, budino" }
mousse: { en: "mousse", es: "mousse, espuma", pt: "mousse, musse", fr: "mousse", de: "Mousse, Creme", it: "mousse, spuma" }
ice-cream: { en: "ice cream, gelato", es: "helado", pt: "sorvete, gelado", fr: "glace, crème glacée", de: "Eis, Eiscreme, Glace", it: "gelato" }
compote: { en: "compote, stewed, poached", es: "compota, en almíbar", pt: "compota, em calda", fr: "compote, compotée, poché, pochée, au sirop", de: "Kompott, Mus, Röster", it: "composta, frutta cotta, sciroppato, sciroppata" }
fruit-salad: { en: "fruit salad", es: "macedonia, ensalada de frutas, cóctel de frutas", pt: "salada de frutas, salada de fruta", fr: "salade de fruits", de: "Obstsalat, Fruchtsalat", it: "macedonia, insalata di frutta" }
dessert: { en: "dessert, pudding, sweet", es: "postre, dulce", pt: "sobremesa, doce", fr: "dessert, entremets, verrine", de: "Dessert, Nachtisch, Nachspeise, Süßspeise", it: "dolce, dessert, dolce al cucchiaio" }
sweets: { en: "sweets, candy, confectionery", es: "dulce, golosina", pt: "docinho, doce", fr: "confiserie, bonbon, friandise", de: "Konfekt, Süßigkeit, Bonbon", it: "dolcetto" }
smoothie: { en: "smoothie, shake, milkshake", es: "batido, licuado, smoothie, malteada", pt: "vitamina, batido, smoothie, milk-shake", fr: "smoothie, milk-shake, frappé", de: "Smoothie, Shake, Milchshake", it: "frullato, smoothie, frappè" }
drink: { en: "drink, beverage", es: "bebida, refresco", pt: "bebida, refresco", fr: "boisson", de: "Getränk, Drink", it: "bevanda, bibita, drink" }
