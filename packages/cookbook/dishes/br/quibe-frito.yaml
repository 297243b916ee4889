home: [BR]
family: fritter
classic: true
serves: 6
prep: 15
aka: [quibe, kibe, kibbeh]
items:
  bulgur: 250 g, core
  water: 400 ml, hot
  meat: ground-beef or ground-lamb 500 g, core
  onion: 1, grated
  garlic: 2 clove, minor, crushed
  mint: 1 bunch, chopped-fine
  allspice: 0.5 tsp, optional
  salt: 1.5 tsp
  oil: for-frying
steps: { swell: 30, shape: 15, heat-frying-oil: "5, 175C, of oil", fry: 5 + 10 }
en:
  title: "Fried kibbeh"
  swell: "Soak {the bulgur} in {the water} for {time}, then squeeze dry in a cloth."
  shape: "Knead with {the meat+onion+garlic+mint+allspice+salt} until sticky. With wet hands, shape into small, firm ovals with pointed ends."
  fry: "Fry a few at a time for about {time}, until dark brown and cooked through, with no pink inside. Drain on a rack."
  tips: "Smooth over any cracks, or the kibbeh will burst in the pan."
es:
  title: "Kibbeh frito"
  aka: [quipe, kepe]
  swell: "Deja {el bulgur} en remojo en {el water} durante {time} y {bulgur=exprímelo} con un paño."
  shape: "{bulgur=Amásalo} con {el meat+onion+garlic+mint+allspice+salt} hasta obtener una masa ligada. Con las manos mojadas, forma óvalos pequeños y compactos, acabados en punta."
  fry: "Fríe los kibbeh por tandas durante {time}, hasta que estén bien dorados y cocidos, sin partes rosadas. Escúrrelos sobre una rejilla."
  tips: "Alisa cualquier grieta para que los kibbeh no se abran al freírlos."
pt:
  title: "Quibe frito"
  aka: [kibe frito]
  swell: "Cubra {o bulgur} com {o water}, deixe de molho por {time} e esprema bem em um pano."
  shape: "Amasse com {o meat+onion+garlic+mint+allspice+salt} até a mistura ficar homogênea. Com as mãos molhadas, molde quibes pequenos e firmes, com as pontas afinadas."
  fry: "Frite poucos quibes de cada vez, por cerca de {time}, até ficarem bem dourados e cozidos, sem partes rosadas. Escorra sobre uma grade."
  tips: "Alise qualquer fenda, para os quibes não se abrirem ao fritar."
pt-PT:
  swell: "Cubra {o bulgur} com {o water}, {bulgur=deixe-o} de molho durante {time} e {bulgur=esprema-o} bem num pano."
  shape: "{bulgur=Amasse-o} com {o meat+onion+garlic+mint+allspice+salt} até a mistura ficar homogénea. Com as mãos molhadas, molde quibes pequenos e firmes, com as pontas afiladas."
fr:
  title: "Kebbés frits"
  aka: [kebbé, kibbé]
  swell: "Faites gonfler {le bulgur} {time} dans {le water}, puis {bulgur=pressez-le} dans un torchon."
  shape: "{bulgur=Pétrissez-le} avec {le meat+onion+garlic+mint+allspice+salt} jusqu'à ce que la farce soit collante. Les mains mouillées, façonnez de petites boulettes ovales bien serrées, aux bouts pointus."
  fry: "Faites frire les kebbés environ {time}, en plusieurs fois, jusqu'à ce qu'ils soient bien dorés et cuits à cœur, sans trace rosée. Égouttez-les sur une grille."
  tips: "Lissez bien les fissures, sinon les kebbés éclatent à la cuisson."
de:
  title: "Frittierte Kibbeh"
  swell: "{Den bulgur} mit {dem water} {time} quellen lassen und in einem Tuch ausdrücken."
  shape: "{Den bulgur} mit {dem meat+onion+garlic+mint+allspice+salt} verkneten, bis die Masse bindet. Mit nassen Händen kleine, feste Klößchen mit spitzen Enden formen."
  fry: "Die Kibbeh portionsweise etwa {time} frittieren, bis sie dunkelbraun und durchgegart sind. Auf einem Gitter abtropfen lassen."
  tips: "Risse glatt streichen, sonst platzen die Kibbeh auf."
it:
  title: "Kibbeh fritti"
  swell: "Lasciate {il bulgur} in ammollo {nel water} per {time}, poi {bulgur=strizzatelo} in un canovaccio."
  shape: "{bulgur=Impastatelo} con {il meat+onion+garlic+mint+allspice+salt} finché il composto è ben legato. Con le mani bagnate formate delle polpettine ovali, compatte e appuntite alle estremità."
  fry: "Friggete pochi kibbeh alla volta per circa {time}, finché sono bruni fuori e ben cotti dentro, senza parti rosa. Scolateli su una gratella."
  tips: "Chiudete bene ogni crepa, altrimenti i kibbeh si apriranno in cottura."
