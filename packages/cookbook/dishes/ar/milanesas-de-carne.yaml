home: [AR, UY, PY, BO]
family: cutlet
classic: true
serves: 4
prep: 10
aka: [milanesa, milanesas, milanesa de carne, milanesas de ternera]
items:
  beef: thin-beef-steak or veal-escalope 600 g, core, pounded
  egg: 2
  garlic: 2 clove, minor, chopped-fine
  parsley: 2 tbsp, optional, chopped-fine
  crumbs: breadcrumbs 200 g, core
  oil: 200 ml
  salt: 1 tsp
steps: { dip: 10, coat: 4, fry: 6 }
en:
  title: "Argentine beef milanesas"
  dip: "Beat {the egg} with {the garlic+parsley+salt}. Turn {the beef} in the mixture and leave for {time}."
  coat: "Coat each piece in {the crumbs}, pressing hard with your palm."
  fry: "Heat {the oil} in two wide pans over a medium-high heat and fry the milanesas for {time}, turning once, until deep golden. Drain on kitchen paper."
  tips: "Snip the edges of the meat so that it does not curl up in the pan."
  serve: "With {lemon.sg} and {mashed-potato}."
es:
  title: "Milanesas de carne"
  dip: "Bate {el egg} con {el garlic+parsley+salt}. Sumerge {el beef} en esta mezcla y {beef=déjalo} reposar {time}."
  coat: "Pasa {el beef} por {el crumbs}, apretando bien con la palma de la mano."
  fry: "Calienta {el oil} en dos sartenes a fuego medio-alto y fríe las milanesas {time}, dándoles la vuelta una sola vez, hasta que se doren bien. Escúrrelas sobre papel."
  tips: "Haz unos cortes en los bordes para que no se arqueen."
  serve: "Con {lemon.sg} y {mashed-potato}."
pt:
  title: "Milanesa argentina"
  aka: [bife à milanesa argentino]
  dip: "Bata {o egg} com {o garlic+parsley+salt}. Mergulhe {o beef} nessa mistura e deixe descansar por {time}."
  coat: "Passe {o beef} {no crumbs}, apertando bem com a palma da mão."
  fry: "Aqueça {o oil} em duas frigideiras, em fogo médio-alto, e frite as milanesas por {time}, virando uma vez, até dourarem bem. Escorra em papel-toalha."
  tips: "Faça pequenos cortes nas bordas, para a carne não encolher."
  serve: "Com {lemon.sg} e {mashed-potato}."
pt-PT:
  coat: "Passe {o beef} {pelo crumbs}, pressionando bem com a palma da mão."
  fry: "Aqueça {o oil} em duas frigideiras, em lume médio-forte, e frite as milanesas durante {time}, virando-as uma vez, até ficarem bem douradas. Escorra-as em papel de cozinha."
fr:
  title: "Milanesas argentines"
  dip: "Battez {le egg} avec {le garlic+parsley+salt}. Plongez-y {le beef} et laissez reposer {time}."
  coat: "Passez chaque tranche dans {le crumbs} en appuyant fort avec la paume."
  fry: "Chauffez {le oil} dans deux poêles à feu assez vif et faites-y bien dorer les tranches {time}, en les retournant une fois. Égouttez-les sur du papier absorbant."
  tips: "Entaillez le bord des tranches pour qu'elles ne se recourbent pas à la cuisson."
  serve: "Avec {du lemon.sg} et {du mashed-potato}."
de:
  title: "Argentinische Milanesas"
  dip: "{Den egg} mit {garlic+parsley+salt} verquirlen. {Den beef} darin {time} ziehen lassen."
  coat: "Jede Scheibe {im crumbs} wenden und die Panade fest andrücken."
  fry: "{Den oil} in zwei Pfannen stark erhitzen und das Fleisch darin {time} goldbraun ausbacken, dabei einmal wenden. Auf Küchenpapier abtropfen lassen."
  tips: "Das Fleisch am Rand einschneiden, damit es sich beim Braten nicht wölbt."
  serve: "Mit {lemon.sg} und {mashed-potato}."
it:
  title: "Milanesas argentine"
  dip: "Sbattete {il egg} con {garlic+parsley+salt}. Immergetevi {il beef} per {time}."
  coat: "Passate ogni fetta {nel crumbs}, premendo bene con il palmo."
  fry: "Scaldate {il oil} in due padelle a fuoco medio-alto e friggete le fette per {time}, girandole una volta, fino a doratura. Scolate su carta."
  tips: "Incidete i bordi delle fettine, perché non si arriccino in cottura."
  serve: "Con {lemon.sg} e {mashed-potato}."
variants:
  vegetarian:
    aka: [milanesas de berenjena]
    drop: [beef]
    items:
      eggplant: 2, core, sliced
    steps: { sweat: 10, dip: 6, sizzle: 8 }
    en:
      title: "{Eggplant.sg} milanesas"
      sweat: "Sprinkle {the eggplant} with {the salt}, leave for {time} and pat dry."
      dip: "Beat {the egg} with {the garlic+parsley}. Dip each slice and press into {the crumbs}."
      sizzle: "Fry in {the oil} over a medium heat for {time}, turning once, until golden and soft inside."
      tips: "Keep the slices thin, so that they soften before the coating burns."
    es:
      title: "Milanesas de berenjena"
      sweat: "Espolvorea {el eggplant} con {el salt}, deja reposar {time} y seca las rodajas."
      dip: "Bate {el egg} con {el garlic+parsley}. Moja cada rodaja en esta mezcla y pásala por {el crumbs}, apretando bien."
      sizzle: "Fríelas en {el oil} {time} a fuego medio, dándoles la vuelta una vez, hasta que estén doradas y tiernas."
      tips: "Corta las rodajas finas para que se ablanden a tiempo."
    pt:
      title: "Milanesas argentinas de {eggplant.sg}"
      sweat: "Polvilhe {o eggplant} com {o salt}, deixe por {time} e seque."
      dip: "Bata {o egg} com {o garlic+parsley}. Mergulhe cada fatia nessa mistura e passe-a {no crumbs}, apertando bem."
      sizzle: "Frite as fatias {no oil}, em fogo médio, por {time}, virando uma vez, até ficarem douradas e macias."
      tips: "Corte fatias finas, para que fiquem macias antes de a crosta escurecer."
    pt-PT:
      sweat: "Polvilhe {o eggplant} com {o salt}, deixe repousar durante {time} e seque as fatias."
      dip: "Bata {o egg} com {o garlic+parsley}. Mergulhe cada fatia nessa mistura e passe-a {pelo crumbs}, pressionando bem."
    fr:
      title: "Milanesas d'aubergine"
      sweat: "Faites dégorger {le eggplant} {time} avec {le salt}, puis {eggplant=épongez-le}."
      dip: "Battez {le egg} avec {le garlic+parsley}. Trempez-y chaque tranche et pressez-la dans {le crumbs}."
      sizzle: "Faites dorer les tranches {time} dans {le oil} à feu moyen, en les retournant une fois, jusqu'à ce qu'elles soient fondantes à cœur."
      tips: "Taillez des tranches fines pour qu'elles soient cuites avant que la panure ne brûle."
    de:
      title: "Milanesas aus {eggplant.pl}"
      sweat: "{Den eggplant} mit {dem salt} bestreuen, {time} ziehen lassen und trocken tupfen."
      dip: "{Den egg} mit {garlic+parsley} verquirlen. Jede Scheibe durch die Mischung ziehen und {im crumbs} wenden."
      sizzle: "Die panierten Scheiben {im oil} bei mittlerer Hitze {time} goldbraun und weich braten, dabei einmal wenden."
      tips: "{Den eggplant} in dünne Scheiben schneiden, damit sie weich sind, bevor die Panade zu dunkel wird."
    it:
      title: "Milanesas di melanzane"
      sweat: "Cospargete {il eggplant} con {il salt}, {eggplant=lasciatelo} spurgare per {time} e {eggplant=asciugatelo}."
      dip: "Sbattete {il egg} con {il garlic+parsley}. Immergetevi ogni fetta e passatela {nel crumbs}, premendo bene."
      sizzle: "Friggete le fette {nel oil} per {time} a fuoco medio, girandole una volta, finché sono dorate e tenere."
      tips: "Tagliate fette sottili, così saranno cotte prima che la panatura si scurisca."
