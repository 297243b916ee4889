home: [AU, NZ]
family: meatball
serves: 4
prep: 8
items:
  meat: ground-beef or ground-meat 500 g, core
  onion: 1, grated
  carrot: 1, optional, grated-fine
  breadcrumbs: 60 g
  egg: 1
  ketchup: or barbecue-sauce 2 tbsp, minor
  worcester: worcestershire-sauce 2 tsp, optional
  salt: 0.5 tsp
  oil: 2 tbsp
steps: { shape: 7, fry: 6 + 6 }
en:
  title: Aussie beef rissoles
  aka: [rissoles]
  shape: "Mix {the onion+carrot+breadcrumbs}, then work in {the meat+egg+ketchup+worcester+salt}. Shape into small patties {2 cm} thick."
  fry: "Fry in {the oil} over a medium heat for {time} a side, until well browned and cooked through."
  tips: "Press a dent into the centre of each patty, so that it stays flat as it cooks."
  serve: "With {mashed-potato} and {pea}."
es:
  title: Rissoles australianos de carne
  shape: "Mezcla {el onion+carrot+breadcrumbs} y añade {el meat+egg+ketchup+worcester+salt}. Forma discos pequeños de {2 cm} de grosor."
  fry: "Fríelos en {el oil} a fuego medio {time} por lado, hasta que estén dorados y bien cocidos."
  tips: "Hunde un poco el centro de cada disco para que no se abombe al freírlo."
  serve: "Con {mashed-potato} y {pea}."
pt:
  title: Bolinhos de carne australianos
  shape: "Misture {o onion+carrot+breadcrumbs}. Junte {o meat+egg+ketchup+worcester+salt} e amasse. Modele bolinhos achatados, com {2 cm} de altura."
  fry: "Frite os bolinhos {no oil}, em fogo médio, por {time} de cada lado, até ficarem dourados e bem cozidos."
  tips: "Afunde ligeiramente o centro de cada bolinho com o dedo, para que não inche ao fritar."
  serve: "Com {mashed-potato} e {pea}."
fr:
  title: Galettes de bœuf australiennes
  shape: "Mélangez {le onion+carrot+breadcrumbs}, puis incorporez {le meat+egg+ketchup+worcester+salt}. Façonnez des palets de {2 cm} d'épaisseur."
  fry: "Faites-les dorer dans {le oil} à feu moyen, {time} par face, jusqu'à ce qu'ils soient cuits à cœur."
  tips: "Creusez un peu le centre des galettes pour qu'elles restent plates à la cuisson."
  serve: "Avec {du mashed-potato} et {du pea}."
de:
  title: Australische Rissoles
  shape: "{Den onion+carrot+breadcrumbs} mischen und {den meat+egg+ketchup+worcester+salt} unterkneten. Aus der Masse kleine, {2 cm} dicke Taler formen."
  fry: "Die Rissoles {im oil} bei mittlerer Hitze pro Seite {time} braten, bis sie gebräunt und durchgegart sind."
  tips: "Die Rissoles in der Mitte leicht eindrücken, dann bleiben sie beim Braten flach."
  serve: "Mit {mashed-potato} und {pea}."
it:
  title: Rissoles australiane di manzo
  shape: "Mescolate {il onion+carrot+breadcrumbs} e incorporate {il meat+egg+ketchup+worcester+salt}. Formate delle polpette schiacciate, spesse {2 cm}."
  fry: "Rosolatele {nel oil} a fuoco medio, {time} per lato, finché sono dorate e ben cotte."
  tips: "Fate un piccolo incavo al centro di ogni polpetta, perché resti piatta in cottura."
  serve: "Con {mashed-potato} e {pea}."
