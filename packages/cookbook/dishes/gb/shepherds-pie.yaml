home: [GB, IE, AU, NZ, US]
family: casserole
classic: true
serves: 4
prep: 15
aka: [shepherd's pie, shepherds pie]
items:
  meat: ground-lamb 500 g, core
  potato: 900 g, core, peeled-chunks
  onion: 1, chopped
  carrot: 2, diced-small
  paste: tomato-paste 2 tbsp, minor
  worcester: worcestershire-sauce 1 tbsp, optional
  stock: beef-stock 350 ml, minor
  butter: 50 g, minor
  milk: 60 ml, minor
  oil: 1 tbsp
  salt: to-taste
steps: { fry: 5 + 6, simmer: 30, boil-until-tender: "20, during, of potato", heat-oven: 200C, top: 5, bake: 25 }
en:
  title: Shepherd's pie
  fry: "Soften {the onion+carrot} in {the oil} for {time}. Turn up the heat, add {the meat} and fry for {time2}, until no longer pink."
  simmer: "Stir in {the paste+worcester+stock} and simmer for {time}, until thick. Season with {salt}."
  top: "Mash {the potato} with {the butter+milk}. Put the filling in a {pan 20x25} baking dish, cover with the mash and rough it up with a fork."
  bake: "Bake for {time}, until browned and bubbling at the edges."
  tips: "Let the filling cool a little before you add the topping, so that the topping does not sink."
es:
  title: Shepherd's pie (pastel del pastor)
  aka: [pastel de cordero]
  fry: "Sofríe {el onion+carrot} en {el oil} {time}. Sube el fuego, añade {el meat} y cocina {time2}, hasta que la carne pierda el color rosado."
  simmer: "Agrega {el paste+worcester+stock} y cuece {time} a fuego suave, hasta que la salsa espese. Ajusta de {salt}."
  top: "Aplasta {el potato} con {el butter+milk}. Pon el relleno en una fuente de {pan 20x25}, cúbrelo con el puré y marca unos surcos en la superficie con un tenedor."
  bake: "Hornea {time}, hasta que el puré se dore y el relleno burbujee por los bordes."
  tips: "Deja templar el relleno antes de cubrirlo para que el puré no se hunda."
pt:
  title: Shepherd's pie (torta do pastor)
  aka: [empadão de borrego]
  fry: "Refogue {o onion+carrot} {no oil} por {time}. Aumente o fogo, junte {o meat} e frite por {time2}, até perder o tom rosado."
  simmer: "Acrescente {o paste+worcester+stock} e cozinhe em fogo baixo por {time}, até engrossar. Acerte {o salt}."
  top: "Amasse {o potato} com {o butter+milk}. Ponha o recheio em um refratário de {pan 20x25}, cubra com o purê e risque com um garfo."
  bake: "Asse por {time}, até dourar e borbulhar nas bordas."
  tips: "Deixe o recheio amornar, para a cobertura não afundar."
pt-PT:
  title: "Shepherd's pie (empadão inglês)"
  top: "Esmague {o potato} com {o butter+milk}. Ponha o recheio num recipiente de forno de {pan 20x25}, cubra-o com o puré e risque a superfície com um garfo."
  tips: "Deixe o recheio amornar, para a cobertura não se afundar."
fr:
  title: Shepherd's pie (parmentier d'agneau)
  aka: [tourte du berger]
  fry: "Faites revenir {le onion+carrot} {time} dans {le oil}. Ajoutez {le meat} et {meat=faites-le} dorer {time2} à feu vif, jusqu'à ce {meat=qu'il} ne {meat=soit} plus {meat=rosé}."
  simmer: "Ajoutez {le paste+worcester+stock}, puis laissez épaissir {time} à feu doux. Goûtez et ajoutez {du salt} si nécessaire."
  top: "Écrasez {le potato} avec {le butter+milk}. Étalez la garniture dans un plat de {pan 20x25}, couvrez-la de purée et striez la surface à la fourchette."
  bake: "Enfournez {time}, jusqu'à ce que le dessus soit doré."
  tips: "Laissez tiédir la garniture avant d'étaler la purée, pour que celle-ci ne s'y enfonce pas."
de:
  title: Shepherd's Pie
  aka: [Hirtenpastete]
  fry: "{Den onion+carrot} {time} {im oil} andünsten. {Den meat} zugeben und bei starker Hitze {time2} braten, bis nichts mehr rosa ist."
  simmer: "{Den paste+worcester+stock} einrühren und {time} dicklich einkochen. Mit {salt} abschmecken."
  top: "{Den potato} mit {dem butter+milk} stampfen. Die Füllung in eine Auflaufform ({pan 20x25}) geben, das Püree daraufstreichen und mit einer Gabel aufrauen."
  bake: "{time} backen, bis die Oberfläche gebräunt ist und der Rand blubbert."
  tips: "Die Füllung etwas abkühlen lassen, dann sinkt das Püree nicht ein."
it:
  title: Shepherd's pie
  aka: [torta del pastore]
  fry: "Fate appassire {il onion+carrot} {nel oil} per {time}. Unite {il meat} e rosolate per {time2} a fuoco vivo, finché non restano parti rosa."
  simmer: "Aggiungete {il paste+worcester+stock} e fate addensare per {time} a fuoco basso. Regolate di {salt}."
  top: "Schiacciate {il potato} con {il butter+milk}. Mettete il ripieno in una pirofila da {pan 20x25}, coprite con il purè e rigatelo con una forchetta."
  bake: "Infornate per {time}, finché la superficie è dorata."
  tips: "Fate intiepidire il ripieno prima di coprirlo, così il purè non affonderà."
variants:
  beef:
    aka: [cottage pie]
    items: { meat: "ground-beef 500 g, core" }
    en: { title: Cottage pie }
    es: { title: Cottage pie }
    pt: { title: Cottage pie }
    fr: { title: Cottage pie }
    de: { title: Cottage Pie }
    it: { title: Cottage pie }
  vegan:
    drop: [worcester]
    items: { meat: "cooked-lentil 500 g, core, drained", stock: "vegetable-stock 350 ml, minor" }
    steps: { fry: 8, simmer: 15, boil-until-tender: "20, during, of potato", heat-oven: 200C, top: 5, bake: 25 }
    en: { title: Lentil shepherd's pie, fry: "Fry {the onion+carrot} in {the oil} for {time}, until golden, then add {the meat}." }
    es: { title: Shepherd's pie de lentejas, fry: "Dora {el onion+carrot} en {el oil} {time} y añade {el meat}." }
    pt: { title: Shepherd's pie de lentilha, fry: "Doure {o onion+carrot} {no oil} por {time} e junte {o meat}." }
    pt-PT:
      title: "Shepherd's pie de lentilhas"
    fr: { title: Shepherd's pie aux lentilles, fry: "Faites dorer {le onion+carrot} {time} dans {le oil}, puis ajoutez {le meat}." }
    de: { title: Shepherd's Pie mit Linsen, fry: "{Den onion+carrot} {time} {im oil} anbraten, dann {den meat} zugeben." }
    it: { title: Shepherd's pie di lenticchie, fry: "Fate dorare {il onion+carrot} {nel oil} per {time}, poi unite {il meat}." }
