family: saute
serves: 4
prep: 3
needs: [accent]
apart:
  - [citrus, rich]
  - [red, rich]
  - [stirred, olive]
  - [stirred, basil]
  - [stirred, oregano]
  - [orange, caper]
  - [orange, oregano]
  - [lime, olive]
  - [lime, rosemary]
palettes: [brazilian, italian, french, spanish, greek, british, german]
items:
  oil: olive-oil or oil or butter 2 tbsp, minor
  liquid: water or stock 150 ml, minor
  salt: to-taste
  pepper: to-taste
slots:
  protein:
    pick: 1
    role: core
    from:
      chicken-breast: 600 g, pounded, 3 min
      chicken-thigh: 600 g, 5 min
      pork-escalope: 600 g, pounded, 2 min
      pork-loin: 600 g, sliced, 3 min
      pork-tenderloin: 600 g, sliced-thick, 3 min
      pork-chop: 4, 4 min
      veal-escalope: 600 g, pounded, 2 min
      white-fish: 600 g, 2 min
  accent:
    pick: 1
    role: core
    from:
      lemon: 1, zested-juiced, 2 min, as citrus
      canned-tomato: 500 g, 12 min, as red
      tomato: 600 g, chopped, 15 min, as red
      mustard: 2 tbsp, 2 min, as stirred
      orange: 2, zested-juiced, 3 min, as citrus
      lime: 2, zested-juiced, 2 min, as citrus
  dusting: { pick: 0-1, usually: 1, role: minor, from: { flour: or cornstarch or gluten-free-flour 2 tbsp } }
  rich: { pick: 0-1, usually: 1, role: minor, from: { cream: "or cooking-cream 150 ml, as creamy", creme-fraiche: "or sour-cream 120 g, as soured" } }
  extra: { pick: 0-2, role: minor, from: { butter: 25 g, caper: "1 tbsp, drained", olive: "60 g, pitted" } }
  base: { pick: 0-1, role: minor, use: [simmer-base] }
  aromatic: { pick: 0-2, usually: 1, seasoning: true, from: { garlic: "2 clove, chopped-fine", thyme: "1 tsp, leaves", rosemary: "1 tsp, chopped-fine", oregano: "1 tsp, dried" } }
  herb: { pick: 0-1, usually: 1, seasoning: true, from: { parsley: "2 tbsp, chopped", basil: "1 handful, torn", chives: "2 tbsp, chopped-fine" } }
  grain: { pick: 0-1, role: minor, from: { rice: 280 g } }
steps:
  cook-rice: 12 + 5, of rice, if grain
  season: 2, during
  brown: protein + protein, during
  soften: 5, if base, during, by-load
  sauce: accent, during
  finish: 4, during
en:
  title: "[{protein} in {citrus+stirred.sg} sauce//{protein} in tomato sauce{?accent}]"
  aka: [lemon chicken]
  season: "Pat {the protein} dry and season with {salt+pepper}.[ Dust with {the dusting}, shaking off the excess.]"
  brown: "Heat {the oil} in a frying pan. Brown {the protein} over a medium-high heat for {time} on each side, then transfer to a plate."
  soften: "Soften {the base} in the same pan for {time} over a medium heat."
  sauce: "[{!base}Lower the heat to medium. ][Add {the aromatic} and stir for a minute. ]Pour in {the liquid} and scrape up the browned bits.[ Add the zest and juice of {the citrus}.// Add {the red}.] Simmer for {time}, until [{?red}thick//slightly reduced]."
  finish: "[Stir in {the stirred+creamy+extra}. ]Return {the protein} to the pan and simmer gently for {time}, spooning the sauce over, until cooked through. [Take off the heat and stir in {the soured}. ]Add a splash of water if the sauce gets too thick, and taste for seasoning.[ Scatter with {the herb}.][ Serve with {the grain}.]"
  tips: "Keep the sauce at a bare simmer at the end, so that nothing dries out."
  serve: "{!grain}With rice or {bread} to mop up the sauce."
es:
  title: "{protein} [{al citrus+stirred.sg}//en salsa de {tomato.sg}{?accent}]"
  season: "Seca {el protein} con papel de cocina y {protein=sazónalo} con {salt+pepper}.[ {protein=Pásalo} por {el dusting} y sacude el exceso.]"
  brown: "Calienta {el oil} en una sartén y dora {el protein} a fuego medio-alto, {time} por cada lado. {protein=Resérvalo} en un plato."
  soften: "En la misma sartén, sofríe {el base} a fuego medio durante {time}."
  sauce: "[{!base}Pon la sartén a fuego medio. ][Añade {el aromatic} y remueve durante un minuto. ]Vierte {el liquid} y raspa el fondo de la sartén. [Agrega la ralladura y el zumo {del citrus} y deja//Agrega {el red} y deja//Deja] que la salsa se reduzca durante {time}[{?red}, hasta que espese]."
  finish: "[Incorpora {el stirred+creamy+extra}. ]Devuelve {el protein} a la sartén y {protein=cocínalo} a fuego suave durante {time}, {protein=bañándolo} con la salsa, hasta que {protein=esté} bien {protein=hecho}. [Fuera del fuego, incorpora {el soured}. ]Si la salsa se reduce demasiado, añade un chorrito de agua. Pruébala y ajusta el punto de {salt}.[ Esparce {el herb} por encima.][ Sirve con {el grain}.]"
  tips: "En los últimos minutos la salsa debe hervir muy suavemente, para que {el protein} no {protein=se reseque/resequen}."
  serve: "{!grain}Con arroz, o con {bread} para mojar."
pt:
  title: "{protein} ao molho de [{citrus+stirred.sg}//tomate{?accent}]"
  season: "Seque {o protein} com papel-toalha e {protein=tempere-o} com {salt+pepper}.[ {protein=Passe-o} {no dusting} e sacuda o excesso.]"
  brown: "Aqueça {o oil} em uma frigideira e doure {o protein} em fogo médio-alto por {time} de cada lado. {protein=Passe-o} para um prato e reserve."
  soften: "Na mesma frigideira, refogue {o base} em fogo médio por {time}."
  sauce: "[{!base}Reduza o fogo para médio. ][Junte {o aromatic} e mexa por um minuto. ]Despeje {o liquid} na frigideira e raspe bem o fundo. [Acrescente as raspas e o suco {do citrus} e deixe//Acrescente {o red} e deixe//Deixe] apurar por {time}, até o molho [{?red}encorpar//reduzir um pouco]."
  finish: "[Junte {o stirred+creamy+extra} e misture. ]Devolva {o protein} à frigideira e cozinhe em fogo baixo por {time}, {protein=regando-o} com o molho, até {protein=ficar cozido} por dentro. [Fora do fogo, incorpore {o soured}. ]Se o molho reduzir demais, acrescente um pouco de água. Prove e acerte o tempero.[ Finalize com {o herb}.][ Sirva com {o grain}.]"
  tips: "No final, mantenha o molho em fervura bem suave, para {o protein} não {protein=ressecar/ressecarem}."
  serve: "{!grain}Com arroz, ou com {bread} para aproveitar o molho."
pt-PT:
  title: "{protein} com molho de [{citrus+stirred.sg}//tomate{?accent}]"
  season: "Seque {o protein} com papel de cozinha e {protein=tempere-o} com {salt+pepper}.[ {protein=Passe-o} {pelo dusting} e sacuda o excesso.]"
  sauce: "[{!base}Reduza o lume para médio. ][Junte {o aromatic} e mexa durante um minuto. ]Deite {o liquid} na frigideira e raspe bem o fundo. [Acrescente a raspa e o sumo {do citrus} e deixe//Acrescente {o red} e deixe//Deixe] apurar durante {time}, até o molho [{?red}engrossar//reduzir um pouco]."
  finish: "[Junte {o stirred+creamy+extra} e misture. ]Volte a pôr {o protein} na frigideira e deixe cozinhar em lume brando durante {time}, {protein=regando-o} com o molho, até {protein=ficar cozinhado} por dentro. [Fora do lume, incorpore {o soured}. ]Se o molho reduzir demasiado, acrescente um pouco de água. Prove e retifique o tempero.[ Termine com {o herb}.][ Sirva com {o grain}.]"
  tips: "No final, mantenha o molho em fervura bem suave, para {o protein} não {protein=ficar seco}."
fr:
  title: "{protein} [{au citrus+stirred.sg}//à la tomate{?accent}]"
  season: "Épongez {le protein} avec du papier absorbant, puis assaisonnez-{protein|le|la|les|les} {de salt+pepper}.[ Passez-{protein|le|la|les|les} dans {le dusting} et tapotez-{protein|le|la|les|les} pour retirer l'excédent.]"
  brown: "Faites chauffer {le oil} dans une poêle. Faites-y dorer {le protein} à feu assez vif, {time} par face, puis réservez-{protein|le|la|les|les} sur une assiette."
  soften: "Dans la même poêle, faites fondre {le base} {time} à feu moyen."
  sauce: "[{!base}Passez à feu moyen. ][Faites revenir {le aromatic} pendant une minute. ]Déglacez la poêle avec {le liquid} en grattant les sucs.[ Ajoutez le zeste et le jus {du citrus}.// Ajoutez {le red}.] Laissez réduire {time}[{?red}, jusqu'à ce que la sauce épaississe]."
  finish: "[Incorporez {le stirred+creamy+extra}. ]Remettez {le protein} dans la poêle et laissez mijoter {time} à feu doux en {protein|l'arrosant|l'arrosant|les arrosant|les arrosant} de sauce, jusqu'à ce {protein=qu'il soit} {protein=cuit} à cœur. [Hors du feu, liez la sauce avec {le soured}. ]Ajoutez un filet d'eau si la sauce réduit trop, puis rectifiez l'assaisonnement.[ Parsemez {de herb}.][ Servez avec {le grain}.]"
  tips: "En fin de cuisson, la sauce doit à peine frémir : une forte ébullition dessécherait la chair."
  serve: "{!grain}Avec du riz, ou {du bread} pour saucer."
de:
  title: "{protein} in [{citrus+stirred~sauce}//Tomatensauce{?accent}]"
  aka: [Zitronenhähnchen, Zitronenhuhn]
  season: "{Den protein} trocken tupfen und mit {salt+pepper} würzen.[ Dann {im dusting} wenden und den Überschuss abklopfen.]"
  brown: "{Den oil} in einer Pfanne erhitzen. {Den protein} darin bei kräftiger Hitze pro Seite {time} anbraten und herausnehmen."
  soften: "{Den base} im Bratfett bei mittlerer Hitze {time} andünsten."
  sauce: "[{!base}Auf mittlere Hitze zurückschalten. ][{Den aromatic} in die Pfanne geben und eine Minute anschwitzen. ]{Den liquid} angießen und den Bratensatz unter Rühren lösen. [Die abgeriebene Schale und den Saft {vom citrus} zugeben und die//{Den red} zugeben und die//Die] Sauce {time}[{?red} sämig] einkochen lassen."
  finish: "[{Den stirred+creamy+extra} einrühren. ]{Den protein} zurück in die Pfanne legen und bei kleiner Hitze {time} ziehen lassen, bis {protein|er|sie|es|sie} durchgegart {protein=ist/sind}. [Die Pfanne vom Herd nehmen und {den soured} unterrühren. ]Die Sauce bei Bedarf mit etwas Wasser verdünnen und abschmecken.[ Alles mit {herb} bestreuen[ und mit {dem grain} servieren].// Alles mit {dem grain} servieren.]"
  tips: "Zum Schluss darf die Sauce nur noch leise köcheln, dann bleibt alles saftig."
  serve: "{!grain}Dazu passt Reis oder {bread} zum Auftunken der Sauce."
it:
  title: "{protein} [{al citrus+stirred.sg}//al pomodoro{?accent}]"
  season: "Tamponate {il protein} con carta da cucina e {protein=insaporitelo} con {salt+pepper}.[ {protein=Passatelo} {nel dusting}, eliminando l'eccesso.]"
  brown: "Scaldate {il oil} in una padella. Rosolate {il protein} a fuoco vivace per {time} per lato, poi {protein=trasferitelo} in un piatto."
  soften: "Nella stessa padella fate appassire {il base} per {time} a fuoco medio."
  sauce: "[{!base}Abbassate un po' la fiamma. ][Unite {il aromatic} e fate insaporire per un minuto. ]Versate {il liquid} in padella e staccate il fondo di cottura con un cucchiaio di legno. [Aggiungete la scorza e il succo di {citrus.sg}, poi fate//Aggiungete {il red} e fate//Fate] restringere per {time}[{?red}, finché il sugo è denso]."
  finish: "[Incorporate {il stirred+creamy+extra}. ]Rimettete {il protein} in padella e {protein=cuocetelo} a fuoco dolce per {time}, {protein=irrorandolo} con [{?red}il sugo//la salsa], finché {protein=è} ben {protein=cotto}. [Fuori dal fuoco, amalgamate alla salsa {il soured}. ]Se [{?red}il sugo//la salsa] si restringe troppo, aggiungete un goccio d'acqua; alla fine regolate di sale.[ Completate con {il herb}.][ Servite con {il grain}.]"
  tips: "Negli ultimi minuti tenete la fiamma molto bassa, così {il protein} non {protein=si asciuga/asciugano}."
  serve: "{!grain}Con del riso, oppure con qualche fetta di {bread} per fare la scarpetta."
