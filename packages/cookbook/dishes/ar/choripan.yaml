home: [AR, UY, CL]
family: sandwich
classic: true
serves: 4
prep: 5
aka: [choripán, chori, choripanes]
items:
  sausage: criollo-sausage or fresh-chorizo or sausage 4, core
  roll: bread-roll 4, core
  chimichurri: 80 g
steps: { grill: 18, split: 2, fill: 2 }
en:
  title: Choripán
  grill: "Cook {the sausage} on a barbecue or griddle over a medium-low heat for {time}, turning often, until cooked through with no pink inside."
  split: "Split lengthways, open out flat and sear the cut side for {time}. Halve {the roll} and toast alongside."
  fill: "Tuck the meat into the bread, spoon {the chimichurri} over it and eat at once."
  tips: "Do not prick the skins, or the juices run out."
es:
  title: Choripán
  grill: "Asa {el sausage} a la parrilla o a la plancha {time} a fuego medio-bajo, {sausage=girándolo} a menudo, hasta que el centro esté bien cocido y no quede rosado."
  split: "{sausage=Ábrelo} a lo largo, en mariposa, y {sausage=dóralo} {time} por el lado del corte. Mientras tanto, abre {el roll} y {roll=tuéstalo} por el lado de la miga."
  fill: "Rellena {el roll} con {el sausage}, añade {el chimichurri} por encima y sirve los choripanes enseguida."
  tips: "No pinches {el sausage} durante la cocción, para que no se escape el jugo."
pt:
  title: Choripán
  grill: "Asse {o sausage} na grelha ou na chapa, em fogo moderado, por {time}, virando sempre, até {sausage=ficar/ficarem} bem {sausage=cozido}, sem partes rosadas."
  split: "{sausage=Abra-o} ao meio, ao comprido, e doure o lado do corte por {time}. Enquanto isso, abra {o roll} e {roll=toste-o} na grelha."
  fill: "Recheie {o roll} com {o sausage}, regue com {o chimichurri} e sirva na hora."
  tips: "Não fure {o sausage} ao grelhar, para que não {sausage=fique/fiquem} {sausage=seco}."
pt-PT:
  grill: "Asse {o sausage} na grelha ou na chapa, em lume moderado, durante {time}, {sausage=virando-o} com frequência, até {sausage=ficar/ficarem} bem {sausage=cozido}, sem partes rosadas."
fr:
  title: Choripán
  grill: "Faites griller {le sausage} {time} à feu modéré, en {sausage|le|la|les|les} retournant souvent, jusqu'à ce que la chair soit cuite à cœur, sans trace rosée."
  split: "{sausage=Fendez-le} en portefeuille et {sausage=saisissez-le} {time} côté chair. Ouvrez {le roll} et {roll=faites-le} griller en même temps, côté mie."
  fill: "Glissez {le sausage} dans {le roll}, arrosez {de chimichurri} et servez aussitôt."
  tips: "Ne piquez pas la peau : le jus s'échapperait."
de:
  title: Choripán
  grill: "{Den sausage} bei mäßiger Hitze {time} grillen und oft wenden, bis {sausage=er} durchgegart und innen nicht mehr rosa {sausage=ist/sind}."
  split: "Jede Wurst längs einschneiden, aufklappen und auf der Schnittfläche {time} bräunen. {Den roll} aufschneiden und daneben anrösten."
  fill: "{Den sausage} in {den roll} legen, mit {dem chimichurri} beträufeln und sofort servieren."
  tips: "Die Haut nicht einstechen, sonst läuft der Saft aus."
it:
  title: Choripán
  grill: "Grigliate {il sausage} per {time} a calore moderato, girando spesso, finché l'interno è ben cotto e non più rosa."
  split: "{sausage=Apritelo} a libro e {sausage=rosolatelo} per {time} dal lato del taglio. Tagliate a metà {il roll} e {roll=tostatelo} sulla griglia dalla parte della mollica."
  fill: "Farcite {il roll} con {il sausage}, condite con {il chimichurri} e servite subito."
  tips: "Non bucate il budello, o i succhi escono."
