home: [AR, UY]
family: sauce
classic: true
serves: 4
prep: 10
aka: [tuco, tuco argentino, tuco casero]
items:
  tomato: canned-tomato or passata 800 g, core
  beef: stewing-beef 400 g, optional, chunks
  onion: 1, chopped-fine
  red-pepper: 0.5, optional, chopped-fine
  carrot: 1, grated
  wine: red-wine 100 ml, optional
  oregano: 1 tsp, minor
  bay: bay-leaf 1 leaf, optional
  oil: 3 tbsp
  salt: 1 tsp
steps: { fry: 12, simmer: 90 }
en:
  title: "Tuco (Argentine tomato sauce)"
  fry: "Heat {the oil} in a heavy pan[ and brown {the beef}]. Add {the onion+red-pepper+carrot} and soften over a medium heat for {time}."
  simmer: "[Pour in {the wine} and let it bubble away. ]Add {the tomato+oregano+bay+salt} with a little water. Simmer, partly covered, for {time}, until the sauce is thick[ and {the beef} {beef=falls/fall} apart]."
  tips: "Add a splash of hot water whenever the sauce starts to stick."
  serve: "Over {gnocchi} or {tagliatelle}."
es:
  title: "Tuco casero"
  aka: [salsa tuco]
  fry: "Calienta {el oil} en una olla gruesa[ y dora {el beef}]. Añade {el onion+red-pepper+carrot} y rehoga {time} a fuego medio."
  simmer: "[Vierte {el wine} y deja que se evapore. ]Agrega {el tomato+oregano+bay+salt} con un vaso de agua. Cocina {time} a fuego suave, con la olla medio tapada, hasta que la salsa espese[ y {el beef} se {beef=deshaga/deshagan}]."
  tips: "Añade un poco de agua caliente si la salsa empieza a pegarse."
  serve: "Sobre {gnocchi} o {tagliatelle}."
pt:
  title: "Tuco (molho de tomate argentino)"
  fry: "Aqueça {o oil} em uma panela de fundo grosso[ e doure {o beef}]. Junte {o onion+red-pepper+carrot} e refogue por {time} em fogo médio."
  simmer: "[Regue com {o wine} e deixe evaporar. ]Acrescente {o tomato+oregano+bay+salt} com um copo de água. Cozinhe em fogo baixo por {time}, com a tampa entreaberta, até o molho encorpar[ e {o beef} {beef=desmanchar/desmancharem}]."
  tips: "Se o molho começar a pegar no fundo da panela, junte um pouco de água quente."
  serve: "Sobre {gnocchi} ou {tagliatelle}."
pt-PT:
  simmer: "[Regue com {o wine} e deixe evaporar. ]Acrescente {o tomato+oregano+bay+salt} com um copo de água. Cozinhe em lume brando durante {time}, com a tampa entreaberta, até o molho engrossar[ e {o beef} se {beef=desfazer/desfazerem}]."
  tips: "Se o molho começar a pegar ao fundo do tacho, junte um pouco de água quente."
fr:
  title: "Tuco (sauce tomate argentine)"
  fry: "Chauffez {le oil} dans une cocotte[ et faites dorer {le beef}]. Ajoutez {le onion+red-pepper+carrot} et faites revenir {time} à feu moyen."
  simmer: "[Versez {le wine} et laissez évaporer. ]Ajoutez {le tomato+oregano+bay+salt} avec un verre d'eau. Laissez mijoter {time} à demi couvert, jusqu'à ce que la sauce épaississe[ et que {le beef} {beef=s'effiloche/s'effilochent}]."
  tips: "Ajoutez de l'eau chaude si le fond attache."
  serve: "Sur {du gnocchi} ou {du tagliatelle}."
de:
  title: "Tuco (argentinische Tomatensauce)"
  fry: "{Den oil} in einem schweren Topf erhitzen[ und {den beef} anbraten]. {Den onion+red-pepper+carrot} zugeben und {time} bei mittlerer Hitze dünsten."
  simmer: "[Mit {dem wine} ablöschen. ]{Den tomato+oregano+bay+salt} sowie ein Glas Wasser zugeben. Halb zugedeckt {time} köcheln lassen, bis die Sauce dick ist[ und {der beef} {beef=zerfällt/zerfallen}]."
  tips: "Falls die Sauce ansetzt, etwas heißes Wasser nachgießen."
  serve: "Zu {gnocchi} oder {tagliatelle}."
it:
  title: "Tuco (sugo argentino)"
  fry: "Scaldate {il oil} in una casseruola[ e rosolate {il beef}]. Unite {il onion+red-pepper+carrot} e fate appassire {time} a fuoco medio."
  simmer: "[Sfumate con {il wine}. ]Aggiungete {il tomato+oregano+bay+salt} con un bicchiere d'acqua. Fate sobbollire {time} con il coperchio socchiuso, finché il sugo è denso[ e {il beef} si {beef=sfalda/sfaldano}]."
  tips: "Se il sugo tende ad attaccarsi, aggiungete un po' di acqua calda."
  serve: "Su {gnocchi} o {tagliatelle}."
variants:
  quick:
    least: 1
    prep: 5
    drop: [beef, wine]
    steps: { fry: 7, simmer: 18 }
    en:
      title: "Quick meatless tuco"
    es:
      title: "Tuco rápido sin carne"
    pt:
      title: "Tuco rápido sem carne"
    fr:
      title: "Tuco express sans viande"
    de:
      title: "Schneller Tuco ohne Fleisch"
    it:
      title: "Tuco veloce senza carne"
