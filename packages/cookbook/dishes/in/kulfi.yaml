home: [IN, PK]
family: ice-cream
serves: 6
least: 3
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
  tips: "Small cups work as moulds. Push in the sticks when the mixture is half frozen."
es:
  title: Kulfi
  reduce: "Cuece {el milk+cream} {time} a fuego suave en una olla ancha, removiendo y raspando los lados, hasta que el líquido se reduzca a un tercio."
  sweeten: "Añade {el sugar+cardamom+pistachio+saffron}, cuece {time} y deja enfriar del todo."
  freeze: "Reparte la mezcla en moldes, tápalos y congélalos {time}. Para desmoldar los kulfis, pasa los moldes por agua tibia."
  tips: "Puedes usar vasitos como moldes. Clava los palitos cuando la mezcla esté medio congelada."
pt:
  title: Kulfi
  reduce: "Ferva {o milk+cream} em fogo baixo por {time} em uma panela larga, mexendo e raspando as laterais, até reduzir a um terço."
  sweeten: "Junte {o sugar+cardamom+pistachio+saffron}, cozinhe por {time} e deixe esfriar."
  freeze: "Congele em forminhas tampadas por {time}. Passe-as por água morna para desenformar."
  tips: "Se não tiver forminhas, use copinhos. Espete os palitos quando a mistura estiver meio congelada."
pt-PT:
  reduce: "Ferva {o milk+cream} num tacho largo, em lume brando, durante {time}, mexendo e raspando as paredes do tacho, até reduzir a um terço."
fr:
  title: Kulfi
  reduce: "Faites frémir {le milk+cream} {time} dans une large casserole, en remuant et en raclant les parois, jusqu'à ce que le mélange ait réduit des deux tiers."
  sweeten: "Ajoutez {le sugar+cardamom+pistachio+saffron}, cuisez {time} et laissez refroidir."
  freeze: "Versez la préparation dans des moules, couvrez-les et placez-les {time} au congélateur. Trempez-les dans l'eau tiède pour démouler les kulfis."
  tips: "De petits gobelets font de bons moules. Plantez les bâtonnets quand le mélange est à demi pris."
de:
  title: Kulfi
  reduce: "{Den milk+cream} in einem weiten Topf {time} auf ein Drittel einkochen. Dabei oft rühren und immer wieder abschaben, was sich am Topfrand absetzt."
  sweeten: "{Den sugar+cardamom+pistachio+saffron} {time} mitköcheln, dann ganz abkühlen lassen."
  freeze: "Die Masse in abgedeckten Förmchen {time} gefrieren lassen. Zum Stürzen kurz in warmes Wasser tauchen."
  tips: "Kleine Becher eignen sich als Förmchen. Die Stiele einstecken, wenn die Masse halb gefroren ist."
it:
  title: Kulfi
  reduce: "Fate sobbollire {il milk+cream} per {time} in una pentola larga, mescolando e raschiando i bordi, finché ne resta un terzo."
  sweeten: "Unite {il sugar+cardamom+pistachio+saffron}, cuocete per {time} e fate raffreddare."
  freeze: "Versate il composto negli stampini, copriteli e metteteli in congelatore per {time}. Per sformare i kulfi, immergete un attimo gli stampini in acqua tiepida."
  tips: "Come stampi vanno bene anche dei bicchierini. Infilate gli stecchi quando il composto è congelato a metà."
