home: [IT, GB, US, FR, DE, ES, BR, PT, AT, CH, AU, AR, MX]
family: pasta
classic: true
serves: 4
prep: 15
aka: [bolognese, ragù, ragù bolognese, tagliatelle al ragù, spaghetti bolognese, pasta bolognese]
items:
  mince: ground-beef or ground-meat 450 g, core
  pork: pancetta or bacon 100 g, optional, chopped-fine
  onion: 1, chopped-fine
  carrot: 1, chopped-fine
  celery: 1 stalk, optional, chopped-fine
  oil: olive-oil 2 tbsp
  wine: red-wine or white-wine 120 ml, optional
  tomato: passata or canned-tomato 400 g, core
  water: 250 ml
  dairy: milk 100 ml, optional
  salt: 0.75 tsp
  pasta: tagliatelle or spaghetti or pasta 360 g, core
  topping: parmesan 40 g, optional, grated
steps: { soften: 10, brown: 10, simmer: 2h, boil-pasta: "15, of pasta, during", toss: 2 }
en:
  title: "Pasta with Bolognese ragù"
  aka: [spag bol, Bolognese sauce, meat sauce, spaghetti with meat sauce]
  soften: "Heat {the oil} in a heavy pan and cook {the pork+onion+carrot+celery} gently for {time}, until soft."
  brown: "Turn up the heat, add {the mince} and fry for {time}, breaking up any lumps, until browned with no pink left.[ Pour in {the wine} and let it boil away.]"
  simmer: "Add {the tomato+water+salt}. Simmer half covered over a low heat for {time}, until thick, adding water if it sticks.[ Stir in {the dairy} halfway through.]"
  toss: "Toss {the pasta} with the sauce and a splash of the cooking water[, and serve with {the topping}]."
  tips: "Make a double batch: the sauce freezes well."
es:
  title: "Pasta a la boloñesa"
  aka:
    [
      boloñesa,
      salsa boloñesa,
      espaguetis a la boloñesa,
      tallarines a la boloñesa,
      fideos con boloñesa,
    ]
  soften: "Calienta {el oil} en una cazuela y sofríe {el pork+onion+carrot+celery} {time} a fuego suave, hasta que todo esté tierno."
  brown: "Sube el fuego, añade {el mince} y rehoga {time}, deshaciendo los grumos, hasta que la carne se dore y no queden partes rosadas.[ Vierte {el wine} y deja que se evapore.]"
  simmer: "Agrega {el tomato+water+salt}. Cuece {time} a fuego suave y con la cazuela medio tapada, hasta que la salsa espese; si empieza a pegarse, añade un poco de agua.[ A media cocción, incorpora {el dairy}.]"
  toss: "Mezcla {el pasta} con la salsa y un poco del agua de cocción[ y sirve con {el topping}]."
  tips: "Prepara el doble: la salsa se congela muy bien."
pt:
  title: "Massa à bolonhesa"
  aka:
    [
      macarrão à bolonhesa,
      molho à bolonhesa,
      molho bolonhesa,
      bolonhesa,
      espaguete à bolonhesa,
      esparguete à bolonhesa,
    ]
  soften: "Aqueça {o oil} em uma panela de fundo grosso e refogue {o pork+onion+carrot+celery} em fogo baixo por {time}, até os legumes ficarem macios."
  brown: "Aumente o fogo, junte {o mince} e frite por {time}, desfazendo os grumos, até dourar e perder todo o tom rosado.[ Regue com {o wine} e deixe evaporar.]"
  simmer: "Acrescente {o tomato+water+salt}. Cozinhe em fogo baixo por {time}, com a tampa entreaberta, até o molho encorpar; se começar a secar, junte mais água.[ Na metade do tempo, acrescente {o dairy}.]"
  toss: "Envolva {o pasta} no molho com um pouco da água do cozimento[ e sirva com {o topping}]."
  tips: "Faça o dobro da receita, porque o molho pode ser congelado."
fr:
  title: "Pâtes à la bolognaise"
  aka:
    [
      bolognaise,
      sauce bolognaise,
      spaghettis bolognaise,
      spaghetti à la bolognaise,
      sauce à spaghetti,
    ]
  soften: "Chauffez {le oil} dans une cocotte et faites fondre {le pork+onion+carrot+celery} {time} à feu doux."
  brown: "Montez le feu et ajoutez {le mince}. Faites dorer {time} en émiettant la viande à la spatule, jusqu'à ce qu'elle ne soit plus rosée.[ Versez {le wine} et {wine=laissez-le} s'évaporer.]"
  simmer: "Ajoutez {le tomato+water+salt}. Laissez mijoter {time} à feu doux et à demi couvert, en rajoutant de l'eau si la sauce attache.[ Incorporez {le dairy} à mi-cuisson.]"
  toss: "Mélangez {le pasta} à la sauce avec un peu d'eau de cuisson[ et servez avec {le topping}]."
  tips: "Doublez les quantités : la sauce se congèle très bien."
de:
  title: "Pasta mit Ragù Bolognese"
  aka:
    [Bolognesesauce, Sauce Bolognese, Nudeln Bolognese, Nudeln mit Hackfleischsoße, Pasta asciutta]
  soften: "{Den oil} in einem schweren Topf erhitzen und {den pork+onion+carrot+celery} darin bei milder Hitze {time} andünsten."
  brown: "{Den mince} zugeben und bei starker Hitze {time} krümelig braun braten, bis nichts mehr rosa ist.[ Mit {dem wine} ablöschen und einkochen lassen.]"
  simmer: "{Den tomato+water+salt} zugeben. Halb zugedeckt bei kleiner Hitze {time} dicklich einkochen, bei Bedarf Wasser nachgießen.[ Nach der Hälfte der Zeit {den dairy} einrühren.]"
  toss: "{Den pasta} mit der Sauce und etwas Kochwasser mischen[ und mit {dem topping} servieren]."
  tips: "Gleich die doppelte Menge kochen: Die Sauce lässt sich gut einfrieren."
it:
  title: "Pasta al ragù alla bolognese"
  aka: [ragù di carne, pasta al ragù, sugo di carne]
  soften: "Scaldate {il oil} in una casseruola e fate appassire {il pork+onion+carrot+celery} per {time} a fuoco dolce."
  brown: "Alzate la fiamma, unite {il mince} e rosolate per {time}, sgranando bene, finché la carne non è più rosa.[ Sfumate con {il wine}.]"
  simmer: "Aggiungete {il tomato+water+salt}. Fate sobbollire per {time} con il coperchio socchiuso, bagnando con altra acqua se asciuga troppo.[ A metà cottura unite {il dairy}.]"
  toss: "Condite {il pasta} con il ragù e poca acqua di cottura[ e servite con {il topping}]."
  tips: "Preparatene il doppio: il ragù si congela benissimo."
variants:
  vegan:
    drop: [mince, pork, dairy, topping]
    items:
      lentil: 200 g, core, rinsed
      water: 700 ml
      pasta: spaghetti or pasta 360 g, core
    steps: { soften: 10, toast: 3, simmer: 40, boil-pasta: "15, of pasta, during", toss: 2 }
    en:
      title: "Lentil Bolognese"
      toast: "Stir in {the lentil} and cook for {time}.[ Pour in {the wine} and let it boil away.]"
    es:
      title: "Boloñesa de lentejas"
      toast: "Añade {el lentil} y rehoga {time}.[ Vierte {el wine} y deja que se evapore.]"
    pt:
      title: "Bolonhesa de lentilha"
      toast: "Junte {o lentil} e refogue por {time}.[ Regue com {o wine} e deixe evaporar.]"
    pt-PT:
      title: "Bolonhesa de lentilhas"
    fr:
      title: "Bolognaise de lentilles"
      toast: "Ajoutez {le lentil} et remuez {time}.[ Versez {le wine} et {wine=laissez-le} s'évaporer.]"
    de:
      title: "Linsenbolognese"
      toast: "{Den lentil} {time} mitdünsten.[ Mit {dem wine} ablöschen und einkochen lassen.]"
    it:
      title: "Pasta al ragù di lenticchie"
      toast: "Unite {il lentil} e fate insaporire per {time}.[ Sfumate con {il wine}.]"
  quick:
    prep: 5
    drop: [pork, dairy, water]
    steps: { soften: 4, brown: 5, bubble: 15, boil-pasta: "15, of pasta, during", toss: 1 }
    en:
      title: "Quick Bolognese"
      bubble: "Add {the tomato+salt} and simmer uncovered over a medium heat for {time}, until thick."
    es:
      title: "Boloñesa rápida"
      bubble: "Agrega {el tomato+salt} y cuece {time} a fuego medio sin tapar, hasta que la salsa espese."
    pt:
      title: "Bolonhesa rápida"
      bubble: "Acrescente {o tomato+salt} e cozinhe sem tampa por {time}, em fogo médio, até o molho encorpar."
    fr:
      title: "Bolognaise express"
      bubble: "Ajoutez {le tomato+salt} et laissez épaissir {time} à découvert, à feu moyen."
    de:
      title: "Schnelle Bolognese"
      bubble: "{Den tomato+salt} zugeben und offen bei mittlerer Hitze {time} einkochen."
    it:
      title: "Pasta al ragù veloce"
      bubble: "Aggiungete {il tomato+salt} e fate restringere per {time} a fuoco medio, senza coperchio."
