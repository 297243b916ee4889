home: [IN, PK]
family: ice-cream
serves: 6
prep: 5
aka: [kulfi, malai kulfi, pista kulfi]
items:
  milk: 1.2 l, core, keep
  cream: 150 ml
  sugar: 90 g
  cardamom: 0.5 tsp, minor
  pistachio: or almond 40 g, chopped-fine
  saffron: 1 pinch, optional
steps: { reduce: 45, sweeten: 5 + 40, freeze: 8h }
en:
  title: Kulfi
  reduce: "Simmer {the milk+cream} in a wide, heavy pan for {time}, stirring and scraping the sides, until reduced to about a third."
  sweeten: "Add {the sugar+cardamom+pistachio+saffron}, simmer for {time} and cool completely."
  freeze: "Freeze in covered moulds for {time}. Dip briefly in warm water to turn out."
es:
  title: Kulfi
  reduce: "Cuece {el milk+cream} {time} a fuego suave en una olla ancha, removiendo y raspando los lados, hasta reducir a un tercio."
  sweeten: "Añade {el sugar+cardamom+pistachio+saffron}, cuece {time} y deja enfriar del todo."
  freeze: "Congela {time} en moldes tapados. Para desmoldar, pásalos por agua tibia."
pt:
  title: Kulfi
  reduce: "Ferva {o milk+cream} em fogo baixo por {time} em uma panela larga, mexendo e raspando as laterais, até reduzir a um terço."
  sweeten: "Junte {o sugar+cardamom+pistachio+saffron}, cozinhe por {time} e deixe esfriar."
  freeze: "Congele em forminhas tampadas por {time}. Passe por água morna para soltar."
fr:
  title: Kulfi
  reduce: "Faites frémir {le milk+cream} {time} dans une large casserole, en remuant et en raclant les parois, jusqu'à ce qu'il en reste un tiers."
  sweeten: "Ajoutez {le sugar+cardamom+pistachio+saffron}, cuisez {time} et laissez refroidir."
  freeze: "Congelez {time} dans des moules couverts. Trempez-les dans l'eau tiède pour démouler."
de:
  title: Kulfi
  reduce: "{Den milk+cream} in einem weiten Topf {time} auf ein Drittel einköcheln, dabei rühren und den Rand abschaben."
  sweeten: "{Den sugar+cardamom+pistachio+saffron} {time} mitköcheln, dann ganz abkühlen lassen."
  freeze: "In abgedeckten Förmchen {time} gefrieren lassen. Zum Stürzen kurz in warmes Wasser tauchen."
it:
  title: Kulfi
  reduce: "Fate sobbollire {il milk+cream} per {time} in una pentola larga, mescolando e raschiando i bordi, finché ne resta un terzo."
  sweeten: "Unite {il sugar+cardamom+pistachio+saffron}, cuocete {time} e fate raffreddare."
  freeze: "Congelate {time} in stampini coperti. Per sformare, immergeteli un attimo in acqua tiepida."
