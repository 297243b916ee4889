home: [BR]
family: pudding
serves: 6
prep: 3
aka: [curau, curau de milho, curau de milho verde]
items:
  corn: sweetcorn 650 g, core, fresh
  milk: or coconut-milk 650 ml, core
  sugar: 130 g
  butter: 15 g, optional
  cinnamon: 1 tsp, optional
  salt: 1 pinch
steps: { blend: 7, cook: 18, pour: 2 }
en:
  title: Curau
  aka: [Brazilian sweetcorn pudding]
  blend: "Blend {the corn} with {the milk} until very smooth. Strain through a sieve into a pan, pressing hard on the pulp."
  cook: "Add {the sugar+salt+butter} and stir over a medium-low heat for {time}, until thick and no longer raw-tasting."
  pour: "Pour into bowls[ and dust with {the cinnamon}]. Eat warm, or chill until set."
  tips: "Very sweet or canned kernels contain little starch, so if you use them, add two spoonfuls of {cornstarch} mixed with a little cold water."
es:
  title: Curau
  aka: [crema dulce de maíz brasileña]
  blend: "Tritura muy bien {el corn} con {el milk}. Cuela la mezcla sobre una olla, apretando con fuerza."
  cook: "Añade {el sugar+salt+butter} y cocina {time} a fuego medio-bajo, removiendo, hasta que la mezcla espese y no sepa a crudo."
  pour: "Reparte el curau en cuencos[ y espolvoréalo con {el cinnamon}]. Sírvelo tibio o déjalo cuajar en la nevera."
  tips: "Los granos muy dulces o de lata espesan poco: añade dos cucharadas de {cornstarch} con un poco de agua fría."
pt:
  title: Curau de milho
  aka: [mingau de milho verde, canjica nordestina]
  blend: "Triture muito bem {o corn} com {o milk} no liquidificador. Passe pela peneira para uma panela, apertando o bagaço."
  cook: "Junte {o sugar+salt+butter} e mexa em fogo médio-baixo por {time}, até engrossar e perder o gosto de cru."
  pour: "Distribua em tigelinhas[ e polvilhe com {o cinnamon}]. Sirva morno ou bem frio."
  tips: "Com grãos muito novos ou de lata, o curau engrossa pouco. Nesse caso, dissolva duas colheres de {cornstarch} em um pouco de água fria e junte à panela."
pt-PT:
  blend: "Triture muito bem {o corn} com {o milk} na liquidificadora. Coe para um tacho, espremendo bem a polpa no passador."
  cook: "Junte {o sugar+salt+butter} e mexa em lume médio-brando durante {time}, até o creme engrossar e perder o sabor a cru."
  pour: "Distribua por tacinhas[ e polvilhe com {o cinnamon}]. Sirva morno ou bem frio."
  tips: "Com grãos muito novos ou de lata, o curau engrossa pouco. Nesse caso, dissolva duas colheres de {cornstarch} num pouco de água fria e junte ao creme."
fr:
  title: Curau
  aka: [entremets au maïs brésilien]
  blend: "Mixez très finement {le corn} avec {le milk}. Filtrez au-dessus d'une casserole en pressant bien."
  cook: "Ajoutez {le sugar+salt+butter} et remuez {time} à feu moyen-doux, jusqu'à ce que le mélange épaississe et perde son goût de cru."
  pour: "Versez dans des coupelles[ et saupoudrez {de cinnamon}]. Servez tiède ou bien froid."
  tips: "Si {le corn} est très sucré ou en conserve, le curau épaissira mal : ajoutez deux cuillerées {de cornstarch}, délayées dans un peu d'eau froide."
de:
  title: Curau
  aka: [brasilianischer Maispudding]
  blend: "{Den corn} mit {dem milk} sehr fein pürieren und kräftig durch ein Sieb in einen Topf drücken."
  cook: "{Den sugar+salt+butter} zugeben und bei mäßiger Hitze {time} rühren, bis die Masse dick ist und nicht mehr roh schmeckt."
  pour: "Die Creme in Schälchen füllen[ und mit {dem cinnamon} bestäuben]. Warm servieren oder im Kühlschrank fest werden lassen."
  tips: "Sehr süße Maissorten und Dosenware binden kaum. In diesem Fall zwei Löffel {cornstarch} kalt anrühren und zugeben."
it:
  title: Curau
  aka: [budino di mais brasiliano]
  blend: "Frullate finemente {il corn} con {il milk}. Filtrate in una pentola, premendo bene."
  cook: "Unite {il sugar+salt+butter} e mescolate per {time} a fuoco medio-basso, finché la crema si addensa e non sa più di crudo."
  pour: "Versate in coppette[ e spolverate con {il cinnamon}]. Servite tiepido o freddo."
  tips: "I chicchi molto dolci o in scatola legano poco: in quel caso aggiungete due cucchiai di {cornstarch} stemperati in poca acqua fredda."
