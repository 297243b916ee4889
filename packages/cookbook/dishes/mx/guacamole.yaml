home: [MX, US, ES, GB, FR, DE, CO, BR]
family: dip
classic: true
serves: 4
prep: 8
aka: [guacamole, guac]
items:
  avocado: 3, core, ripe
  onion: 50 g, minor, chopped-fine
  chilli: serrano-chilli or chilli 1, optional, chopped-fine
  cilantro: 1 handful, optional, chopped
  tomato: 120 g, optional, seeded-chopped, keep
  lime: or lemon 1, minor
  salt: 0.5 tsp
steps: { pound: 2, mash: 2, finish: 1 }
en:
  title: Guacamole
  pound: "Pound {the onion+chilli} with {the salt} in a mortar until juicy."
  mash: "Scoop in the flesh of {the avocado} and mash roughly, leaving some chunks."
  finish: "[Fold in {the tomato+cilantro}. ]Squeeze in {the lime} little by little, tasting as you go, and serve at once."
  tips: "If you are not serving it right away, press cling film onto the surface to keep it green."
es:
  title: Guacamole
  pound: "Machaca {el onion+chilli} con {el salt} en un molcajete o mortero hasta que la mezcla suelte jugo."
  mash: "Añade la pulpa {del avocado} y aplástala dejando algunos trozos."
  finish: "[Incorpora {el tomato+cilantro}. ]Añade poco a poco el zumo {del lime}, probando hasta que esté a tu gusto, y sirve enseguida."
  tips: "Si no vas a servirlo enseguida, cúbrelo con film pegado a la superficie para que no se oscurezca."
pt:
  title: Guacamole
  pound: "Em um pilão, soque {o onion+chilli} com {o salt} até obter uma pasta úmida."
  mash: "Junte a polpa {do avocado} e amasse, deixando alguns pedaços."
  finish: "[Misture {o tomato+cilantro}. ]Esprema {o lime} aos poucos, provando, e sirva em seguida."
  tips: "Se não for servir logo, cubra com filme plástico rente à superfície para não escurecer."
pt-PT:
  mash: "Junte a polpa {do avocado} e esmague-a, deixando alguns pedaços."
  finish: "[Misture {o tomato+cilantro}. ]Esprema {o lime} aos poucos, provando, e sirva de imediato."
  tips: "Se não servir logo o guacamole, cubra-o com película aderente rente à superfície, para não escurecer."
fr:
  title: Guacamole
  pound: "Pilez {le onion+chilli} avec {le salt} au mortier pour en faire sortir le jus."
  mash: "Ajoutez la chair {du avocado} et écrasez-la en laissant des morceaux."
  finish: "[Incorporez {le tomato+cilantro}. ]Ajoutez peu à peu le jus {du lime}, en goûtant, et servez aussitôt."
  tips: "Si le guacamole doit attendre, filmez-le au contact pour qu'il reste vert."
de:
  title: Guacamole
  aka: [Avocadodip, Avocadocreme]
  pound: "{Den onion+chilli} mit {dem salt} im Mörser zerstoßen, bis Saft austritt."
  mash: "{Den avocado} aus der Schale lösen, zugeben und stückig zerdrücken."
  finish: "[{Den tomato+cilantro} unterheben. ]{Den lime} auspressen, die Guacamole mit dem Saft abschmecken und sofort servieren."
  tips: "Frischhaltefolie direkt auf der Oberfläche hält die Guacamole grün."
it:
  title: Guacamole
  aka: [salsa guacamole]
  pound: "Pestate {il onion+chilli} con {il salt} in un mortaio, finché rilasciano il loro succo."
  mash: "Unite la polpa {del avocado} e schiacciatela lasciando qualche pezzetto."
  finish: "[Incorporate {il tomato+cilantro}. ]Spremete {il lime} poco alla volta, assaggiando, e servite subito."
  tips: "Se non lo servite subito, coprite il guacamole con pellicola a contatto perché resti verde."
