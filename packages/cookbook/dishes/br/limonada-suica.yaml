home: [BR]
family: drink
classic: true
serves: 4
prep: 3
aka: [limonada suíça]
items:
  lime: 3, core, scrubbed
  water: 1 l, cold
  sugar: 80 g
  condensed: condensed-milk 100 g, optional
  ice: 200 g
steps: { trim: 3, blend: 2 }
en:
  title: Brazilian lemonade
  trim: "Quarter {the lime}, unpeeled. Cut away the ends and the bitter white core."
  blend: "Pulse the pieces in a blender with {the water+sugar} for just a few seconds, then strain.[ Stir in {the condensed}.] Pour over {the ice} and serve at once, since the drink turns bitter if left to stand."
es:
  title: Limonada brasileña
  aka: [limonada suiza]
  trim: "Corta {el lime} en cuartos, sin pelar. Quita las puntas y el centro blanco, que amargan."
  blend: "{lime=Tritúralo} con {el water+sugar} solo unos segundos y cuela la limonada.[ Incorpora {el condensed}.] Sírvela enseguida con {el ice}, porque se vuelve amarga al reposar."
pt:
  title: Limonada suíça
  trim: "Corte {o lime} em quartos, com casca. Retire as pontas e o miolo branco, que amargam."
  blend: "Bata {o lime} no liquidificador com {o water+sugar}, só por alguns segundos, e coe.[ Misture {o condensed}.] Sirva na hora, com {o ice}, pois a limonada amarga com o tempo."
pt-PT:
  trim: "Corte {o lime} em quartos, com casca. Retire as pontas e a parte branca do centro, que amargam."
  blend: "Triture {o lime} na liquidificadora com {o water+sugar}, só durante alguns segundos, e coe.[ Misture {o condensed}.] Sirva de imediato, com {o ice}, pois a limonada amarga com o tempo."
fr:
  title: Limonada suíça
  trim: "Coupez {le lime} en quartiers, en gardant l'écorce. Retirez les extrémités et le cœur blanc, qui sont amers."
  blend: "Mixez les quartiers quelques secondes seulement avec {le water+sugar}, puis filtrez.[ Incorporez {le condensed}.] Servez aussitôt sur {le ice} : la boisson devient amère si elle attend."
de:
  title: Brasilianische Limonade
  trim: "{Den lime} ungeschält vierteln. Die Enden und die bittere weiße Mitte wegschneiden."
  blend: "{Den lime} mit {dem water+sugar} nur wenige Sekunden mixen und die Limonade durch ein Sieb gießen.[ {Den condensed} einrühren.] Sofort mit {dem ice} servieren, denn beim Stehen wird das Getränk bitter."
it:
  title: Limonata brasiliana
  trim: "Tagliate {il lime} in quarti, con la buccia. Eliminate le estremità e il cuore bianco, che sono amari."
  blend: "Frullate {il lime} con {il water+sugar} solo per pochi secondi, poi filtrate.[ Unite {il condensed}.] Servite subito con {il ice}: se riposa, la limonata diventa amara."
