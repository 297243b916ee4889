family: fish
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
  - [shell, flour]
  - [mackerel, rich]
  - [fresh-sardine, rich]
  - [herring, rich]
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
      white-fish: 600 g, 3 min, as fillet
      salmon: 600 g, 4 min, as fillet
      red-mullet: 600 g, 2 min, as fillet
      skate: 800 g, 5 min, as fillet
      salt-cod: 600 g, desalted, 4 min, as salted
      trout: 1200 g, cleaned, 6 min, as whole
      whole-fish: 1200 g, cleaned, 6 min, as whole
      mackerel: 1000 g, cleaned, 5 min, as whole
      fresh-sardine: 800 g, cleaned, 3 min, as whole
      herring: 800 g, cleaned, 3 min, as whole
      tuna-steak: 600 g, 2 min, as shell
      shrimp: 600 g, deveined, 2 min, as shell
      scallop: 500 g, 2 min, as shell
      squid: 700 g, cleaned, strips, 2 min, as shell
      cooked-octopus: 500 g, chunks, 2 min, as shell
      seafood-mix: 600 g, thawed, 2 min, as shell
  veg:
    pick: 0-2
    use: [saute-side]
  base:
    pick: 0-1
    role: minor
    from:
      onion: 1, sliced, 8 min
  flour:
    pick: 0-1
    role: minor
    from:
      flour: 3 tbsp
      gluten-free-flour: 3 tbsp
      rice-flour: 3 tbsp
      cornmeal: 3 tbsp
  aromatic:
    pick: 0-2
    seasoning: true
    usually: 1
    from:
      garlic: 2 clove, chopped-fine
      chilli: 1, seeded-chopped
  spice:
    pick: 0-1
    seasoning: true
    from:
      paprika: 1 tsp
      cajun-seasoning: 1 tsp
      oregano: 1 tsp, dried
      thyme: 1 tsp, leaves
      cumin: 0.5 tsp
      garlic-powder: 0.5 tsp
      mixed-herbs: 0.5 tsp
      chilli-flakes: 0.25 tsp
  wine:
    pick: 0-1
    role: minor
    from:
      white-wine: 100 ml
      vermouth: 100 ml
  rich:
    pick: 0-1
    role: minor
    from:
      cream: 150 ml
      cooking-cream: 150 ml
      creme-fraiche: 120 g
  tang:
    pick: 0-1
    role: minor
    from:
      butter: 30 g
      caper: 1 tbsp, drained
      mustard: 2 tsp
  acid:
    pick: 0-1
    role: minor
    usually: 1
    use: [saute-citrus]
  herb:
    pick: 0-1
    seasoning: true
    usually: 1
    use: [soft-herbs]
steps:
  side: veg, if veg
  onions: base, during, if base
  season: 1
  fry: protein + protein
  sauce: 2, if wine rich tang aromatic
  plate: 1
en:
  aka: ["pan-fried", "seared", "fried"]
  title: "Pan-fried {protein}[ with {veg}//{?rich} in a creamy sauce// with {aromatic}]"
  side: "[{?root}{?tender}Heat {the oil} in a large frying pan. Fry {the root+base} over a medium heat for {time}, until tender, adding a splash of water if the pan gets dry. Add {the tender} halfway through.//Heat {the oil} in a large frying pan. Fry {the veg+base} over a medium heat for {time}, until tender, adding a splash of water if the pan gets dry.] Season lightly and keep warm."
  onions: "[{!veg}Heat {the oil} in a large frying pan. Fry {the veg+base} over a medium heat for {time}, until tender, adding a splash of water if the pan gets dry. Season lightly and keep warm.]"
  season: "Pat {the protein} dry and season with [{?salted}{pepper+spice}//{salt+pepper+spice}].[ Dust with {the flour} and shake off the excess.]"
  fry: "[{!veg+base}Heat {the oil} in a large frying pan. //Return the pan to the heat, with a little more fat if it is dry. ]Fry {the protein} over a medium-high heat for about {time} on each side, until golden and [{?shell}just cooked through//easy to flake]. Transfer to a warm plate."
  sauce: "[{?wine+rich+tang}[Add {the aromatic} and stir for a minute. ]Add [{the wine}//a little water] to the pan and boil for {time}, scraping the base.[ Lower the heat and stir in {the rich+tang}.]//Stir {the aromatic} in the pan juices over a low heat for a minute, then loosen with a splash of water.]"
  plate: "Spoon the [{?rich}sauce//pan juices] over {the protein}[ and sprinkle with {the acid+herb}].[ Serve with {the veg+base}.]"
  tips: "A dry surface and a properly hot pan are what stop it sticking. Turn only once."
  serve: "[{?veg}With {bread} and a green salad.//With rice or {bread}, and a green salad.]"
es:
  aka: ["a la plancha", "a la sartén"]
  title: "{protein} [{?rich+wine}a la sartén//a la plancha][ con {veg}//{?rich} con salsa cremosa// con {aromatic.sg}]"
  side: "[{?root}{?tender}Calienta {el oil} en una sartén grande. Saltea {el root+base} {time} a fuego medio, hasta que {root+base=esté tierno}; añade un chorrito de agua si hace falta. Incorpora {el tender} a media cocción.//Calienta {el oil} en una sartén grande. Saltea {el veg+base} {time} a fuego medio, hasta que {veg+base=esté tierno}; añade un chorrito de agua si hace falta.] Sazona y reserva al calor."
  onions: "[{!veg}Calienta {el oil} en una sartén grande. Saltea {el veg+base} {time} a fuego medio, hasta que {veg+base=esté tierno}; añade un chorrito de agua si hace falta. Sazona y reserva al calor.]"
  season: "Seca {el protein} con papel de cocina y sazona con [{?salted}{pepper+spice}//{salt+pepper+spice}].[ Pasa por {el flour} y sacude el exceso.]"
  fry: "[{!veg+base}Calienta {el oil} en una sartén grande. //Vuelve a calentar la sartén, con algo más de grasa si está seca. ]Cocina {el protein} a fuego medio-alto, más o menos {time} por cada lado, hasta que {protein=esté dorado} y [{?shell}en su punto//{protein=se separe/separen} en lascas]. Pasa a un plato caliente."
  sauce: "[{?wine+rich+tang}[Añade {el aromatic} y remueve un minuto. ]Vierte [{el wine}//un poco de agua] en la sartén y deja reducir {time}, raspando el fondo.[ Baja el fuego e incorpora {el rich+tang}.]//Rehoga {el aromatic} un minuto en la misma sartén, a fuego suave, y añade un chorrito de agua.]"
  plate: "Riega {el protein} con [{?rich}la salsa//los jugos de la sartén][ y termina con {el acid+herb}].[ Sirve con {el veg+base}.]"
  tips: "Para que no se pegue, seca bien la superficie y espera a que la sartén esté muy caliente. Voltea una sola vez."
  serve: "[{?veg}Con {bread} y una ensalada verde.//Con arroz o {bread} y una ensalada verde.]"
pt:
  aka: ["na frigideira", "grelhado", "grelhada"]
  title: "{protein} na frigideira[ com {veg.sg}//{?rich} com molho cremoso// com {aromatic.sg}]"
  side: "[{?root}{?tender}Aqueça {o oil} em uma frigideira grande. Refogue {o root+base} por {time} em fogo médio, até {root+base=ficar macio}, pingando água se secar. Junte {o tender} na metade do tempo.//Aqueça {o oil} em uma frigideira grande. Refogue {o veg+base} por {time} em fogo médio, até {veg+base=ficar macio}, pingando água se secar.] Tempere e reserve em local quente."
  onions: "[{!veg}Aqueça {o oil} em uma frigideira grande. Refogue {o veg+base} por {time} em fogo médio, até {veg+base=ficar macio}, pingando água se secar. Tempere e reserve em local quente.]"
  season: "Seque {o protein} com papel-toalha e tempere com [{?salted}{pepper+spice}//{salt+pepper+spice}].[ Passe {no flour} e retire o excesso.]"
  fry: "[{!veg+base}Aqueça {o oil} em uma frigideira grande. //Volte a aquecer a frigideira, com mais um pouco de gordura se estiver seca. ]Frite {o protein} em fogo médio-alto por cerca de {time} de cada lado, até dourar e [{?shell}chegar ao ponto//se separar em lascas]. Passe para um prato aquecido."
  sauce: "[{?wine+rich+tang}[Junte {o aromatic} e mexa por um minuto. ]Despeje [{o wine}//um pouco de água] na frigideira e deixe reduzir por {time}, raspando o fundo.[ Abaixe o fogo e misture {o rich+tang}.]//Refogue {o aromatic} por um minuto na mesma frigideira, em fogo baixo, e junte um pouco de água.]"
  plate: "Regue {o protein} com o molho da frigideira[ e finalize com {o acid+herb}].[ Sirva com {o veg+base}.]"
  tips: "Para não grudar, seque bem a superfície e espere a frigideira aquecer. Vire uma única vez."
  serve: "Com arroz ou {bread} e uma salada verde."
fr:
  aka: ["poêlé", "poêlée", "à la poêle"]
  title: "{protein} {protein=poêlé}[ {au veg}//{?rich} à la crème// {au aromatic}]"
  side: "[{?root}{?tender}Faites chauffer {le oil} dans une grande poêle. Faites-y revenir {le root+base} {time} à feu moyen, jusqu'à ce {root+base=qu'il soit tendre}, avec un filet d'eau si cela attache. Ajoutez {le tender} à mi-cuisson.//Faites chauffer {le oil} dans une grande poêle. Faites-y revenir {le veg+base} {time} à feu moyen, jusqu'à ce {veg+base=qu'il soit tendre}, avec un filet d'eau si cela attache.] Assaisonnez et gardez au chaud."
  onions: "[{!veg}Faites chauffer {le oil} dans une grande poêle. Faites-y revenir {le veg+base} {time} à feu moyen, jusqu'à ce {veg+base=qu'il soit tendre}, avec un filet d'eau si cela attache. Assaisonnez et gardez au chaud.]"
  season: "Épongez {le protein} et assaisonnez [{?salted}{de pepper+spice}//{de salt+pepper+spice}].[ Passez dans {le flour} et tapotez pour ôter l'excédent.]"
  fry: "[{!veg+base}Faites chauffer {le oil} dans une grande poêle. //Remettez la poêle sur le feu, avec un peu de matière grasse si elle est sèche. ]Saisissez {le protein} à feu assez vif, environ {time} par face, jusqu'à ce {protein=qu'il soit doré} et [{?shell}juste {protein=cuit}//que la chair se détache facilement]. Réservez sur une assiette chaude."
  sauce: "[{?wine+rich+tang}[Ajoutez {le aromatic} et remuez une minute. ]Déglacez la poêle avec [{le wine}//un peu d'eau] et laissez réduire {time}.[ Baissez le feu et incorporez {le rich+tang}.]//Faites revenir {le aromatic} une minute dans la poêle, à feu doux, puis déglacez d'un filet d'eau.]"
  plate: "Arrosez {le protein} [{?rich}de sauce//du jus de cuisson][ et terminez par {le acid+herb}].[ Servez avec {le veg+base}.]"
  tips: "Pour que rien n'attache, il faut une surface sèche et une poêle bien chaude. Ne retournez qu'une fois."
  serve: "[{?veg}Avec {du bread} et une salade verte.//Avec du riz ou {du bread}, et une salade verte.]"
de:
  aka: ["gebraten", "aus der Pfanne"]
  title: "{protein} aus der Pfanne[ mit {veg}//{?rich} mit cremiger Soße// mit {aromatic}]"
  side: "[{?root}{?tender}{Den oil} in einer großen Pfanne erhitzen. {Den root+base} darin bei mittlerer Hitze {time} gar braten, bei Bedarf einen Schuss Wasser zugeben. Nach der Hälfte der Zeit {den tender} untermischen.//{Den oil} in einer großen Pfanne erhitzen. {Den veg+base} darin bei mittlerer Hitze {time} gar braten, bei Bedarf einen Schuss Wasser zugeben.] Leicht würzen, herausnehmen und warm halten."
  onions: "[{!veg}{Den oil} in einer großen Pfanne erhitzen. {Den veg+base} darin bei mittlerer Hitze {time} gar braten, bei Bedarf einen Schuss Wasser zugeben. Leicht würzen, herausnehmen und warm halten.]"
  season: "{Den protein} trocken tupfen und mit [{?salted}{pepper+spice}//{salt+pepper+spice}] würzen.[ In {dem flour} wenden und leicht abklopfen.]"
  fry: "[{!veg+base}{Den oil} in einer großen Pfanne erhitzen. //Die Pfanne wieder erhitzen, bei Bedarf etwas Fett nachgeben. ]{Den protein} bei kräftiger Hitze pro Seite etwa {time} goldbraun [{?shell}und gerade eben gar braten//braten, bis das Innere leicht zerfällt]. Auf einen warmen Teller legen."
  sauce: "[{?wine+rich+tang}[{Den aromatic} zugeben und eine Minute rühren. ]Den Bratensatz mit [{dem wine}//etwas Wasser] ablöschen und {time} einkochen.[ Bei kleiner Hitze {den rich+tang} einrühren.]//{Den aromatic} bei kleiner Hitze eine Minute im Bratfett schwenken und mit einem Schuss Wasser ablöschen.]"
  plate: "{Den protein} mit [{?rich}der Soße//dem Bratfond] beträufeln[ und mit {acid+herb} verfeinern].[ Mit {dem veg+base} anrichten.]"
  tips: "Gut abgetrocknet und in einer richtig heißen Pfanne klebt nichts an. Nur einmal wenden."
  serve: "[{?veg}Mit {bread} oder einem grünen Salat.//Mit Reis oder {bread} und grünem Salat.]"
it:
  aka: ["in padella", "alla piastra"]
  title: "{protein} in padella[ con {veg}//{?rich} con salsa cremosa// con {aromatic}]"
  side: "[{?root}{?tender}Scaldate {il oil} in una padella ampia. Cuocete {il root+base} per {time} a fuoco medio, finché {root+base=è tenero}, con un goccio d'acqua se serve. Unite {il tender} a metà cottura.//Scaldate {il oil} in una padella ampia. Cuocete {il veg+base} per {time} a fuoco medio, finché {veg+base=è tenero}, con un goccio d'acqua se serve.] Regolate di sale e tenete in caldo."
  onions: "[{!veg}Scaldate {il oil} in una padella ampia. Cuocete {il veg+base} per {time} a fuoco medio, finché {veg+base=è tenero}, con un goccio d'acqua se serve. Regolate di sale e tenete in caldo.]"
  season: "Tamponate {il protein} e condite con [{?salted}{pepper+spice}//{salt+pepper+spice}].[ Passate {nel flour} e scuotete l'eccesso.]"
  fry: "[{!veg+base}Scaldate {il oil} in una padella ampia. //Rimettete la padella sul fuoco, ungendola ancora se è asciutta. ]Cuocete {il protein} a fuoco vivace per circa {time} per lato, finché {protein=è dorato} e [{?shell}appena {protein=cotto}//la polpa si sfalda facilmente]. Trasferite su un piatto caldo."
  sauce: "[{?wine+rich+tang}[Unite {il aromatic} e mescolate per un minuto. ]Sfumate il fondo con [{il wine}//poca acqua] e fate ridurre per {time}.[ Abbassate la fiamma e incorporate {il rich+tang}.]//Fate insaporire {il aromatic} un minuto nel fondo di cottura, a fuoco dolce, e allungate con un goccio d'acqua.]"
  plate: "Irrorate {il protein} con [{?rich}la salsa//il fondo di cottura][ e completate con {il acid+herb}].[ Servite con {il veg+base}.]"
  tips: "Perché non attacchi servono una superficie asciutta e una padella ben calda. Girate una volta sola."
  serve: "[{?veg}Con {bread} e un'insalata verde.//Con riso o {bread} e un'insalata verde.]"
pt-PT:
  title: "{protein} na frigideira[ com {veg}//{?rich} com molho cremoso// com {aromatic.sg}]"
  serve: "[{?veg}Com {bread} e uma salada verde.//Com arroz ou {bread} e uma salada verde.]"
es-MX:
  serve: "Con arroz y tortillas calientes."
