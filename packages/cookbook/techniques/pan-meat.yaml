family: saute
serves: 4
prep: 2
needs: [protein]
apart:
  - [potato, asparagus]
  - [potato, pea]
  - [potato, pak-choi]
  - [potato, spinach]
  - [sweet-potato, asparagus]
  - [sweet-potato, spinach]
  - [pumpkin, asparagus]
  - [pumpkin, spinach]
  - [carrot, asparagus]
  - [carrot, spinach]
  - [rich, acid]
  - [rich, orange-juice]
  - [rich, balsamic-vinegar]
  - [pink, orchard]
  - [orchard, tomato]
  - [orchard, eggplant]
  - [orchard, zucchini]
  - [orchard, bell-pepper]
  - [orchard, broccoli]
  - [orchard, asparagus]
  - [links, acid]
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, american, argentine, brazilian, levantine, maghreb, mexican, andean, caribbean, west-african]
items:
  oil: olive-oil or oil or butter 3 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  protein:
    pick: 1
    role: core
    from:
      chicken-breast: 600 g, pounded, 4 min, as white
      chicken-thigh: 600 g, 7 min, as white
      pork-chop: 4, 5 min, as white
      pork-loin: 600 g, sliced, 4 min, as white
      pork-neck: 600 g, sliced, 4 min, as white
      pork-tenderloin: 600 g, sliced-thick, 4 min, as white
      pork-escalope: 600 g, pounded, 3 min, as white
      veal-escalope: 600 g, pounded, 3 min, as white
      veal-chop: 4, 6 min, as white
      pork-belly: 600 g, sliced, 6 min, as white
      liver: 500 g, sliced, 3 min, as white
      chicken-liver: 500 g, trimmed, 4 min, as white
      chicken-heart: 500 g, trimmed, 4 min, as white
      beef-steak: 700 g, 3 min, as pink
      thin-beef-steak: 600 g, 1 min, as pink
      t-bone-steak: 1000 g, 4 min, as pink
      lamb-chop: 8, 3 min, as pink
      lamb-fillet: 600 g, 4 min, as pink
      sausage: 600 g, 7 min, as links
      merguez: 600 g, 7 min, as links
      fresh-chorizo: 600 g, 7 min, as links
      boudin-blanc: 600 g, 7 min, as links
      alheira: 4, 5 min, as links
      smoked-sausage: 500 g, halved-lengthwise, 4 min, as links
      gammon: 600 g, sliced, 4 min, as links
      smoked-pork-loin: 600 g, sliced, 4 min, as links
  veg:
    pick: 0-2
    use: [saute-side]
    from:
      apple: 2, cored, wedges, 6 min, as orchard
      pear: 2, cored, wedges, 6 min, as orchard
  base:
    pick: 0-1
    role: minor
    from:
      onion: 1, sliced, 8 min
  aromatic:
    pick: 0-1
    seasoning: true
    usually: 1
    from:
      garlic: 2 clove, chopped-fine
  spice: { pick: 0-2, seasoning: true, use: [spices] }
  wine:
    pick: 0-1
    role: minor
    from:
      white-wine: 120 ml
      marsala: 120 ml
      sherry: 120 ml
      madeira: 120 ml
      port: 120 ml
      red-wine: 120 ml
      cider: 120 ml
      beer: 120 ml
      stock: 120 ml
      orange-juice: 120 ml
      brandy: 3 tbsp
      balsamic-vinegar: 3 tbsp
  rich:
    pick: 0-1
    role: minor
    from:
      cream: 150 ml
      cooking-cream: 150 ml
      creme-fraiche: 120 g
      sour-cream: 120 g
  tang:
    pick: 0-1
    role: minor
    from:
      mustard: 1 tbsp
      green-peppercorn: 1 tbsp, drained
      caper: 1 tbsp, drained
      butter: 25 g
      herb-butter: 25 g
      honey: 1 tbsp
  herb: { pick: 0-1, seasoning: true, use: [soft-herbs] }
  acid: { pick: 0-1, seasoning: true, use: [saute-citrus] }
steps:
  season: 1
  side: veg, if veg
  onions: base, during, if base
  fry: protein + protein
  rest: 4
  sauce: 2, during, if wine rich tang aromatic
  plate: 1
en:
  aka: ["pan-fried", "seared", "steak", "chop"]
  title: "Pan-fried {protein}[ with {veg}//{?rich} in a creamy sauce// with {base.pl}// with {aromatic}]"
  season: "[{!links}Pat {the protein} dry and season with {salt+pepper+spice}.//Pat {the protein} dry and season lightly with {pepper+spice}.]"
  side: "[{?root}{?tender}Heat {the oil} in a large frying pan. Fry {the root+base} over a medium heat for {time}, until tender, adding a splash of water if the pan gets dry. Add {the tender} halfway through.//Heat {the oil} in a large frying pan. Fry {the veg+base} over a medium heat for {time}, until tender, adding a splash of water if the pan gets dry.] Season lightly and keep warm."
  onions: "[{!veg}Heat {the oil} in a large frying pan. Fry {the veg+base} over a medium heat for {time}, until tender, adding a splash of water if the pan gets dry. Season lightly and keep warm.]"
  fry: "[{!veg+base}Heat {the oil} in a large frying pan. //Return the pan to the heat, with a little more fat if it is dry. ]Fry {the protein} [{?links}over a medium heat//over a medium-high heat] for about {time} on each side, until [{?pink}well browned but still pink inside, or longer if you prefer//golden and cooked through]."
  rest: "Transfer to a warm plate and rest for {time}."
  sauce: "[{?wine+rich+tang}[Add {the aromatic} and stir for a minute. ]Add [{the wine}//a little water] to the pan and boil for {time}, scraping the base.[ Lower the heat and stir in {the rich+tang}.]//Stir {the aromatic} in the pan juices over a low heat for a minute, then loosen with a splash of water.]"
  plate: "Spoon the [{?rich}sauce//pan juices] over {the protein}[ and sprinkle with {the acid+herb}].[ Serve with {the veg+base}.]"
  tips: "Leave space between the pieces and don't move them until a crust forms. Cook in batches if needed."
  serve: "[{?veg}With {bread} and a green salad.//With rice or {bread}, and a green salad.]"
es:
  aka: ["a la plancha", "a la sartén", "filete", "bistec"]
  title: "{protein} [{?rich+wine}a la sartén//a la plancha][ con {veg}//{?rich} con salsa cremosa// con {base.sg}// con {aromatic.sg}]"
  season: "[{!links}Seca {el protein} con papel de cocina y sazona con {salt+pepper+spice}.//Seca {el protein} y sazona ligeramente con {pepper+spice}.]"
  side: "[{?root}{?tender}Calienta {el oil} en una sartén grande. Saltea {el root+base} {time} a fuego medio, hasta que {root+base=esté tierno}; añade un chorrito de agua si hace falta. Incorpora {el tender} a media cocción.//Calienta {el oil} en una sartén grande. Saltea {el veg+base} {time} a fuego medio, hasta que {veg+base=esté tierno}; añade un chorrito de agua si hace falta.] Sazona y reserva al calor."
  onions: "[{!veg}Calienta {el oil} en una sartén grande. Saltea {el veg+base} {time} a fuego medio, hasta que {veg+base=esté tierno}; añade un chorrito de agua si hace falta. Sazona y reserva al calor.]"
  fry: "[{!veg+base}Calienta {el oil} en una sartén grande. //Vuelve a calentar la sartén, con algo más de grasa si está seca. ]Cocina {el protein} a fuego [{?links}medio//medio-alto], más o menos {time} por cada lado, hasta que {protein=esté dorado} [{?pink}por fuera y a tu punto por dentro//y bien {protein=hecho} por dentro]."
  rest: "Pasa a un plato caliente y deja reposar {time}."
  sauce: "[{?wine+rich+tang}[Añade {el aromatic} y remueve un minuto. ]Vierte [{el wine}//un poco de agua] en la sartén y deja reducir {time}, raspando el fondo.[ Baja el fuego e incorpora {el rich+tang}.]//Rehoga {el aromatic} un minuto en la misma sartén, a fuego suave, y añade un chorrito de agua.]"
  plate: "Riega {el protein} con [{?rich}la salsa//los jugos de la sartén][ y termina con {el acid+herb}].[ Sirve con {el veg+base}.]"
  tips: "Deja espacio entre las piezas y no las muevas hasta que se doren. Si no caben, hazlas por tandas."
  serve: "[{?veg}Con {bread} y una ensalada verde.//Con arroz o {bread} y una ensalada verde.]"
pt:
  aka: ["na frigideira", "grelhado", "bife", "filé"]
  title: "{protein} na frigideira[ com {veg.sg}//{?rich} com molho cremoso// com {base.sg}// com {aromatic.sg}]"
  season: "[{!links}Seque {o protein} com papel-toalha e tempere com {salt+pepper+spice}.//Seque {o protein} e tempere levemente com {pepper+spice}.]"
  side: "[{?root}{?tender}Aqueça {o oil} em uma frigideira grande. Refogue {o root+base} por {time} em fogo médio, até {root+base=ficar macio}, pingando água se secar. Junte {o tender} na metade do tempo.//Aqueça {o oil} em uma frigideira grande. Refogue {o veg+base} por {time} em fogo médio, até {veg+base=ficar macio}, pingando água se secar.] Tempere e reserve em local quente."
  onions: "[{!veg}Aqueça {o oil} em uma frigideira grande. Refogue {o veg+base} por {time} em fogo médio, até {veg+base=ficar macio}, pingando água se secar. Tempere e reserve em local quente.]"
  fry: "[{!veg+base}Aqueça {o oil} em uma frigideira grande. //Volte a aquecer a frigideira, com mais um pouco de gordura se estiver seca. ]Frite {o protein} em fogo [{?links}médio//médio-alto] por cerca de {time} de cada lado, até dourar [{?pink}por fora e chegar ao ponto desejado//e cozinhar bem por dentro]."
  rest: "Passe para um prato aquecido e deixe descansar por {time}."
  sauce: "[{?wine+rich+tang}[Junte {o aromatic} e mexa por um minuto. ]Despeje [{o wine}//um pouco de água] na frigideira e deixe reduzir por {time}, raspando o fundo.[ Abaixe o fogo e misture {o rich+tang}.]//Refogue {o aromatic} por um minuto na mesma frigideira, em fogo baixo, e junte um pouco de água.]"
  plate: "Regue {o protein} com o molho da frigideira[ e finalize com {o acid+herb}].[ Sirva com {o veg+base}.]"
  tips: "Deixe espaço entre os pedaços e não mexa até formar uma crosta. Se não couberem, frite aos poucos."
  serve: "Com arroz ou {bread} e uma salada verde."
fr:
  aka: ["poêlé", "à la poêle", "escalope", "pavé"]
  title: "{protein} {protein=poêlé}[ {au veg}//{?rich} à la crème// {au base.pl}// {au aromatic}]"
  season: "[{!links}Épongez {le protein} et assaisonnez {de salt+pepper+spice}.//Épongez {le protein} et relevez légèrement {de pepper+spice}.]"
  side: "[{?root}{?tender}Faites chauffer {le oil} dans une grande poêle. Faites-y revenir {le root+base} {time} à feu moyen, jusqu'à ce {root+base=qu'il soit tendre}, avec un filet d'eau si cela attache. Ajoutez {le tender} à mi-cuisson.//Faites chauffer {le oil} dans une grande poêle. Faites-y revenir {le veg+base} {time} à feu moyen, jusqu'à ce {veg+base=qu'il soit tendre}, avec un filet d'eau si cela attache.] Assaisonnez et gardez au chaud."
  onions: "[{!veg}Faites chauffer {le oil} dans une grande poêle. Faites-y revenir {le veg+base} {time} à feu moyen, jusqu'à ce {veg+base=qu'il soit tendre}, avec un filet d'eau si cela attache. Assaisonnez et gardez au chaud.]"
  fry: "[{!veg+base}Faites chauffer {le oil} dans une grande poêle. //Remettez la poêle sur le feu, avec un peu de matière grasse si elle est sèche. ]Saisissez {le protein} à feu [{?links}moyen//assez vif], environ {time} par face, jusqu'à ce {protein=qu'il soit doré} [{?pink}mais encore {protein=rosé} à cœur, ou plus selon votre goût//et {protein=cuit} à cœur]."
  rest: "Laissez reposer {time} sur une assiette chaude."
  sauce: "[{?wine+rich+tang}[Ajoutez {le aromatic} et remuez une minute. ]Déglacez la poêle avec [{le wine}//un peu d'eau] et laissez réduire {time}.[ Baissez le feu et incorporez {le rich+tang}.]//Faites revenir {le aromatic} une minute dans la poêle, à feu doux, puis déglacez d'un filet d'eau.]"
  plate: "Arrosez {le protein} [{?rich}de sauce//du jus de cuisson][ et terminez par {le acid+herb}].[ Servez avec {le veg+base}.]"
  tips: "Espacez les morceaux et n'y touchez pas avant qu'ils soient dorés. Procédez en deux fois si besoin."
  serve: "[{?veg}Avec {du bread} et une salade verte.//Avec du riz ou {du bread}, et une salade verte.]"
de:
  aka: ["gebraten", "Steak", "Schnitzel natur"]
  title: "{protein} aus der Pfanne[ mit {veg}//{?rich} mit cremiger Soße// mit {base.pl}// mit {aromatic}]"
  season: "[{!links}{Den protein} trocken tupfen und mit {salt+pepper+spice} würzen.//{Den protein} trocken tupfen und leicht mit {pepper+spice} würzen.]"
  side: "[{?root}{?tender}{Den oil} in einer großen Pfanne erhitzen. {Den root+base} darin bei mittlerer Hitze {time} gar braten, bei Bedarf einen Schuss Wasser zugeben. Nach der Hälfte der Zeit {den tender} untermischen.//{Den oil} in einer großen Pfanne erhitzen. {Den veg+base} darin bei mittlerer Hitze {time} gar braten, bei Bedarf einen Schuss Wasser zugeben.] Leicht würzen, herausnehmen und warm halten."
  onions: "[{!veg}{Den oil} in einer großen Pfanne erhitzen. {Den veg+base} darin bei mittlerer Hitze {time} gar braten, bei Bedarf einen Schuss Wasser zugeben. Leicht würzen, herausnehmen und warm halten.]"
  fry: "[{!veg+base}{Den oil} in einer großen Pfanne erhitzen. //Die Pfanne wieder erhitzen, bei Bedarf etwas Fett nachgeben. ]{Den protein} bei [{?links}mittlerer//kräftiger] Hitze pro Seite etwa {time} [{?pink}braten, bis der Kern noch rosa ist, nach Wunsch auch länger//goldbraun braten und ganz durchgaren]."
  rest: "Auf einem warmen Teller {time} ruhen lassen."
  sauce: "[{?wine+rich+tang}[{Den aromatic} zugeben und eine Minute rühren. ]Den Bratensatz mit [{dem wine}//etwas Wasser] ablöschen und {time} einkochen.[ Bei kleiner Hitze {den rich+tang} einrühren.]//{Den aromatic} bei kleiner Hitze eine Minute im Bratfett schwenken und mit einem Schuss Wasser ablöschen.]"
  plate: "{Den protein} mit [{?rich}der Soße//dem Bratensaft] beträufeln[ und mit {acid+herb} verfeinern].[ Mit {dem veg+base} anrichten.]"
  tips: "Die Stücke mit Abstand einlegen und erst wenden, wenn sie eine Kruste haben. Notfalls portionsweise braten."
  serve: "[{?veg}Mit {bread} oder einem grünen Salat.//Mit Reis oder {bread} und grünem Salat.]"
it:
  aka: ["in padella", "alla piastra", "scaloppina", "bistecca"]
  title: "{protein} in padella[ con {veg}//{?rich} con salsa cremosa// con {base.pl}// con {aromatic}]"
  season: "[{!links}Tamponate {il protein} e condite con {salt+pepper+spice}.//Tamponate {il protein} e insaporite leggermente con {pepper+spice}.]"
  side: "[{?root}{?tender}Scaldate {il oil} in una padella ampia. Cuocete {il root+base} per {time} a fuoco medio, finché {root+base=è tenero}, con un goccio d'acqua se serve. Unite {il tender} a metà cottura.//Scaldate {il oil} in una padella ampia. Cuocete {il veg+base} per {time} a fuoco medio, finché {veg+base=è tenero}, con un goccio d'acqua se serve.] Regolate di sale e tenete in caldo."
  onions: "[{!veg}Scaldate {il oil} in una padella ampia. Cuocete {il veg+base} per {time} a fuoco medio, finché {veg+base=è tenero}, con un goccio d'acqua se serve. Regolate di sale e tenete in caldo.]"
  fry: "[{!veg+base}Scaldate {il oil} in una padella ampia. //Rimettete la padella sul fuoco, ungendola ancora se è asciutta. ]Cuocete {il protein} a fuoco [{?links}medio//vivace] per circa {time} per lato, finché {protein=è dorato} [{?pink}fuori e ancora {protein=rosato} dentro, o di più se preferite//e ben {protein=cotto} all'interno]."
  rest: "Fate riposare per {time} su un piatto caldo."
  sauce: "[{?wine+rich+tang}[Unite {il aromatic} e mescolate per un minuto. ]Sfumate il fondo con [{il wine}//poca acqua] e fate ridurre per {time}.[ Abbassate la fiamma e incorporate {il rich+tang}.]//Fate insaporire {il aromatic} un minuto nel fondo di cottura, a fuoco dolce, e allungate con un goccio d'acqua.]"
  plate: "Irrorate {il protein} con [{?rich}la salsa//il fondo di cottura][ e completate con {il acid+herb}].[ Servite con {il veg+base}.]"
  tips: "Distanziate i pezzi e non muoveteli finché non si forma la crosticina. Se serve, cuoceteli in più riprese."
  serve: "[{?veg}Con {bread} e un'insalata verde.//Con riso o {bread} e un'insalata verde.]"
pt-PT:
  title: "{protein} na frigideira[ com {veg}//{?rich} com molho cremoso// com {base.sg}// com {aromatic.sg}]"
  serve: "[{?veg}Com {bread} e uma salada verde.//Com arroz ou {bread} e uma salada verde.]"
es-MX:
  serve: "Con arroz y tortillas calientes."
