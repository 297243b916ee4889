family: meatball
serves: 4
least: 2
prep: 3
needs: [meat]
apart:
  - [coconut-milk, boiled]
  - [fish, cheese]
  - [fish, boiled]
  - [fish, creamy]
  - [creamy, cheese]
  - [juices, boiled]
  - [sausage-meat, plenty]
  - [sausage-meat, coconut-milk]
  - [cooked-rice, side]
  - [cheese, ginger]
  - [cheese, curry-powder]
  - [cheese, garam-masala]
  - [coconut-milk, oregano]
  - [coconut-milk, rosemary]
  - [coconut-milk, sage]
  - [coconut-milk, marjoram]
  - [coconut-milk, mixed-herbs]
  - [coconut-milk, herbes-de-provence]
  - [coconut-milk, dill]
  - [fish, soured]
  - [soured, cheese]
  - [garlic, garlic-powder]
  - [ginger, ground-ginger]
  - [onion, onion-powder]
  - [thyme, mixed-herbs]
  - [thyme, herbes-de-provence]
  - [mixed-herbs, herbes-de-provence]
  - [paprika, smoked-paprika]
  - [creamy, boiled]
palettes: [italian, french, spanish, portuguese, german, british, nordic, east-european, greek, levantine, maghreb, indian, american, mexican, argentine, brazilian]
fewest: 3
items:
  oil: olive-oil or oil 2 tbsp, minor
  pepper: to-taste
slots:
  meat:
    pick: 1
    role: core
    from:
      ground-meat: ground-beef 500 g, as plain
      ground-chicken: 500 g, keep, as hen
      ground-turkey: 500 g, keep, as bird
      chicken-thigh: or chicken-breast 500 g, chopped-fine, keep, as hen
      ground-lamb: 500 g, as mutton
      sausage-meat: 500 g, as plain
      plant-mince: 450 g, as meatless
      white-fish: 500 g, skinless, chopped-fine, as fish
  binder: { pick: 1, role: minor, from: { breadcrumbs: "50 g, as crumbs", bread: "60 g, crumbled, as crumbs", oats: "40 g, as crumbs", cracker: "or rusk 40 g, crushed, as crumbs", cooked-rice: 120 g, flour: 2 tbsp, cornmeal: or semolina 3 tbsp } }
  bond: { pick: 0-1, usually: 1, role: minor, from: { egg: 1 } }
  sauce:
    pick: 1
    from:
      water: 100 ml, 6 min, as juices
      canned-tomato: 600 g, 15 min, as red
      tomato: 700 g, chopped-fine, 20 min, as red
      cream: or cooking-cream 250 ml, 8 min, as creamy
      sour-cream: or creme-fraiche 200 g, 8 min, as soured
      coconut-milk: 300 ml, 10 min, as creamy
  # Sausage meat is salted already.
  salting: { pick: 1, role: minor, from: { plenty: salt 0.75 tsp, little: salt 1 pinch } }
  cheese: { pick: 0-1, role: minor, from: { parmesan: "40 g, grated", feta: "80 g, crumbled", cheese: "60 g, grated" } }
  allium: { pick: 0-1, usually: 1, role: minor, from: { onion: "0.5, grated", spring-onion: "2, chopped-fine" } }
  veg: { pick: 0-1, role: minor, from: { zucchini: "150 g, grated, squeezed-dry", carrot: "100 g, grated-fine", spinach: "60 g, chopped-fine" } }
  spice: { pick: 0-3, seasoning: true, use: [spices], from: { garlic: "2 clove, grated-fine", mustard: 2 tsp, ginger: "15 g, peeled-grated", worcestershire-sauce: 2 tsp } }
  herb: { pick: 0-1, usually: 1, seasoning: true, use: [salad-herbs] }
  side: { pick: 0-1, from: { rice: "280 g, as steamed", pasta: "spaghetti 320 g, as boiled", potato: "800 g, peeled-chunks, as spuds" } }
steps: { mix: "4, during", shape: "6, during", cook-rice: "12 + 5, of rice, if steamed", boil-until-tender: "20, of spuds, if spuds", brown: "8, during", finish: "sauce, if juices", simmer: "sauce, if red creamy", enrich: "sauce, if soured", boil: "12, if boiled, during", plate: "1, if side" }
en:
  aka: [pan-fried meatballs]
  title: "[{fish.sg} polpette//{?hen}Chicken meatballs//{?bird}Turkey meatballs//{?mutton}Lamb meatballs//{?meatless}Plant-based meatballs//{?plain}[{?juices}Pan-fried meatballs//Meatballs]][{?red} in tomato sauce//{?creamy+soured} in a creamy sauce][ with {side}]"
  mix: "[Moisten {the crumbs} with a few spoonfuls of water in a bowl//Put {the binder} in a bowl]. Add {the meat+bond+cheese+allium+veg+spice+herb}, season with {salting+pepper} and mix just until it holds together."
  shape: "With wet hands, roll the mixture into balls about {4 cm} across."
  brown: "Heat {the oil} in a large frying pan over a medium-high heat. Fry the [{?fish}polpette//meatballs] for {time}, turning them gently, until browned all over."
  finish: "Lower the heat, add {the juices}, cover and cook for {time}, until cooked through to the centre. Turn them in the pan juices to coat."
  simmer: "Lower the heat, add {the sauce} and simmer gently for {time}, until the sauce has thickened and the [{?fish}polpette//meatballs] are cooked through. Taste for seasoning."
  enrich: "Lower the heat, add a ladleful of water, cover and simmer for {time}, until cooked through to the centre. Take off the heat, stir in {the soured} and taste for seasoning."
  boil: "Meanwhile, cook {the boiled} in plenty of boiling salted water for the time on the packet, and drain."
  plate: "Serve with {the side}."
  tips: "Fry a teaspoon of the mixture and taste it before you shape the rest."
  serve: "{!side}With rice and a green salad."
es:
  title: "Albóndigas[ de {fish.sg}//{?hen} de pollo//{?bird} de pavo//{?mutton} de cordero//{?meatless} vegetales][{?red} en salsa de {tomato.sg}//{?creamy+soured} en salsa cremosa][ con {side}]"
  mix: "[Pon {el crumbs} en un bol y {crumbs=humedécelo} con unas cucharadas de agua//Pon {el binder} en un bol]. Añade {el meat+bond+cheese+allium+veg+spice+herb}, sazona con {salting+pepper} y mezcla lo justo para obtener una masa ligada."
  shape: "Con las manos húmedas, forma albóndigas de unos {4 cm} de diámetro."
  brown: "Calienta {el oil} en una sartén grande y dora las albóndigas por todos lados a fuego medio-alto durante {time}."
  finish: "Baja el fuego, añade {el juices}, tapa y cocina durante {time}, hasta que las albóndigas estén bien cocidas por dentro. Báñalas con el jugo de la sartén."
  simmer: "Agrega {el sauce} y cuece a fuego suave durante {time}, hasta que la salsa espese y las albóndigas estén bien cocidas por dentro. Prueba la salsa y sazónala si hace falta."
  enrich: "Baja el fuego, añade un cucharón de agua, tapa y cuece durante {time}, hasta que las albóndigas estén bien cocidas por dentro. Fuera del fuego, incorpora {el soured}. Prueba la salsa y sazónala si hace falta."
  boil: "Mientras tanto, cuece {el boiled} en abundante agua hirviendo con sal el tiempo que indique el paquete y {boiled=escúrrelo}."
  plate: "Sirve las albóndigas con {el side}."
  tips: "Antes de formar las albóndigas, fríe una cucharadita de la masa y pruébala para ver si está bien sazonada."
  serve: "{!side}Con arroz y una ensalada verde."
pt:
  title: "Almôndegas[ de {fish.sg}//{?hen} de frango//{?bird} de peru//{?mutton} de {lamb}//{?meatless} vegetais][{?red} ao molho de tomate//{?creamy+soured} ao molho cremoso][ com {side}]"
  mix: "[Em uma tigela, umedeça {o crumbs} com algumas colheradas de água. Junte//Coloque {o binder} em uma tigela e junte] {o meat+bond+cheese+allium+veg+spice+herb}. Tempere com {salting+pepper} e misture apenas até dar liga."
  shape: "Com as mãos molhadas, modele almôndegas de cerca de {4 cm} de diâmetro."
  brown: "Aqueça {o oil} em uma frigideira grande e frite as almôndegas em fogo médio-alto por {time}, virando-as com cuidado, até dourarem de todos os lados."
  finish: "Abaixe o fogo, junte {o juices}, tampe e cozinhe por {time}, até as almôndegas ficarem cozidas por dentro. Regue-as com o molho da frigideira."
  simmer: "Acrescente {o sauce} e cozinhe em fogo baixo por {time}, até o molho encorpar e as almôndegas ficarem cozidas por dentro. Prove e acerte o tempero."
  enrich: "Abaixe o fogo, junte uma concha de água, tampe e cozinhe por {time}, até as almôndegas ficarem cozidas por dentro. Fora do fogo, incorpore {o soured} e acerte o tempero."
  boil: "Enquanto isso, cozinhe {o boiled} em bastante água fervente com sal pelo tempo indicado na embalagem e {boiled=escorra-o}."
  plate: "Sirva as almôndegas com {o side}."
  tips: "Antes de modelar as almôndegas, frite um pouquinho da mistura e prove, para conferir o tempero."
  serve: "{!side}Com arroz e uma salada verde."
pt-PT:
  title: "Almôndegas[ de {fish.sg}//{?hen} de frango//{?bird} de peru//{?mutton} de {lamb}//{?meatless} vegetarianas][{?red} em molho de tomate//{?creamy+soured} em molho cremoso][ com {side}]"
  shape: "Com as mãos molhadas, molde almôndegas com cerca de {4 cm} de diâmetro."
  finish: "Baixe o lume, junte {o juices}, tape e deixe cozinhar durante {time}, até as almôndegas ficarem cozinhadas por dentro. Regue-as com o molho da frigideira."
  simmer: "Acrescente {o sauce} e deixe cozinhar em lume brando durante {time}, até o molho engrossar e as almôndegas ficarem cozinhadas por dentro. Prove e retifique o tempero."
  enrich: "Baixe o lume, junte uma concha de água, tape e deixe cozinhar durante {time}, até as almôndegas ficarem cozinhadas por dentro. Fora do lume, envolva {o soured} e retifique o tempero."
  boil: "Entretanto, coza {o boiled} em bastante água a ferver com sal durante o tempo indicado na embalagem e {boiled=escorra-o}."
  tips: "Antes de moldar as almôndegas, frite um pouquinho da mistura e prove, para verificar o tempero."
fr:
  title: "Boulettes[ {de fish}//{?hen} de poulet//{?bird} de dinde//{?mutton} d'agneau//{?meatless} végétales// de viande][{?red} à la sauce tomate//{?creamy+soured} en sauce crémeuse][, accompagnées {de side}]"
  mix: "[Dans un saladier, humidifiez {le crumbs} avec quelques cuillerées d'eau//Mettez {le binder} dans un saladier]. Ajoutez {le meat+bond+cheese+allium+veg+spice+herb}, assaisonnez {de salting+pepper}, puis mélangez sans trop travailler la farce."
  shape: "Avec les mains mouillées, façonnez des boulettes d'environ {4 cm} de diamètre."
  brown: "Faites chauffer {le oil} dans une grande poêle à feu assez vif. Faites-y dorer les boulettes sur toutes les faces pendant {time}."
  finish: "Baissez le feu, ajoutez {le juices}, couvrez et laissez cuire {time}, jusqu'à ce que les boulettes soient cuites à cœur. Roulez-les dans le jus de cuisson."
  simmer: "Baissez le feu, ajoutez {le sauce} et laissez mijoter {time}, jusqu'à ce que la sauce épaississe et que les boulettes soient cuites à cœur. Rectifiez l'assaisonnement."
  enrich: "Baissez le feu, ajoutez une louche d'eau, couvrez et laissez mijoter {time}, jusqu'à ce que les boulettes soient cuites à cœur. Hors du feu, incorporez {le soured} et rectifiez l'assaisonnement."
  boil: "Pendant ce temps, faites cuire {le boiled} à l'eau bouillante salée le temps indiqué sur le paquet, puis égouttez-{boiled|le|la|les|les}."
  plate: "Servez les boulettes avec {le side}."
  tips: "Avant de façonner les boulettes, faites cuire une petite cuillerée de farce et goûtez-la pour vérifier l'assaisonnement."
  serve: "{!side}Avec du riz et une salade verte."
de:
  title: "[{fish~bällchen}//{?hen+bird}Geflügelbällchen//{?mutton}Lammbällchen//{?meatless}Veggiebällchen//Fleischbällchen][{?red} in Tomatensauce//{?creamy+soured} in cremiger Sauce][ mit {side}]"
  mix: "[{Den crumbs} in einer Schüssel mit ein paar Löffeln Wasser anfeuchten//{Den binder} in eine Schüssel geben]. {Den meat+bond+cheese+allium+veg+spice+herb} zugeben, mit {salting+pepper} würzen und alles nur kurz verkneten."
  shape: "Aus der Masse mit nassen Händen Bällchen von etwa {4 cm} Durchmesser formen."
  brown: "{Den oil} in einer großen Pfanne erhitzen und die Bällchen darin bei kräftiger Hitze {time} rundum anbraten."
  finish: "Die Hitze reduzieren, {den juices} zugeben und die Bällchen zugedeckt {time} garen, bis sie auch innen ganz durch sind. Zum Schluss im Bratensaft wenden."
  simmer: "Die Hitze reduzieren, {den sauce} zugeben und alles {time} sanft köcheln lassen, bis die Bällchen durchgegart sind und die Sauce sämig ist. Zum Schluss noch einmal abschmecken."
  enrich: "Die Hitze reduzieren, eine Kelle Wasser angießen und die Bällchen zugedeckt {time} köcheln lassen, bis sie durchgegart sind. Die Pfanne vom Herd nehmen, {den soured} einrühren und die Sauce abschmecken."
  boil: "Inzwischen {den boiled} in reichlich Salzwasser nach Packungsangabe kochen und abgießen."
  plate: "Die Bällchen mit {dem side} servieren."
  tips: "Vor dem Formen einen Teelöffel der Masse braten und probieren, ob sie kräftig genug gewürzt ist."
  serve: "{!side}Dazu passen Reis und ein grüner Salat."
it:
  title: "Polpette[ di {fish}//{?hen} di pollo//{?bird} di tacchino//{?mutton} di agnello//{?meatless} vegetali][{?red} al sugo//{?creamy+soured} in salsa cremosa// in padella][ con {side}]"
  mix: "[In una ciotola inumidite {il crumbs} con qualche cucchiaio d'acqua//Mettete {il binder} in una ciotola]. Unite {il meat+bond+cheese+allium+veg+spice+herb}, insaporite con {salting+pepper}, poi impastate quel tanto che basta per ottenere un composto omogeneo."
  shape: "Con le mani bagnate formate delle polpette di circa {4 cm} di diametro."
  brown: "Scaldate {il oil} in una padella ampia e rosolate le polpette a fuoco vivace per {time}, girandole con delicatezza, finché sono dorate su tutti i lati."
  finish: "Abbassate il fuoco, unite {il juices}, coprite e proseguite la cottura per {time}, finché le polpette sono ben cotte anche all'interno. Rigiratele nel fondo di cottura."
  simmer: "Abbassate il fuoco, aggiungete {il sauce} e fate sobbollire per {time}, finché [{?red}il sugo si è addensato//la salsa si è addensata] e le polpette sono ben cotte anche all'interno. Assaggiate e regolate di sale."
  enrich: "Abbassate la fiamma, unite un mestolo d'acqua, coprite e proseguite la cottura per {time}, finché le polpette sono ben cotte anche all'interno. Fuori dal fuoco incorporate {il soured} e regolate di sale."
  boil: "Nel frattempo lessate {il boiled} in abbondante acqua salata per il tempo indicato sulla confezione, poi {boiled=scolatelo}."
  plate: "Servite le polpette con {il side}."
  tips: "Prima di formare le polpette, cuocete un cucchiaino di impasto e assaggiatelo per controllare il sale."
  serve: "{!side}Con un'insalata verde."
