home: [IT]
family: soup
classic: true
serves: 4
prep: 10
aka: [tortellini in brodo, cappelletti in brodo]
items:
  beef: beef-shin 400 g
  chicken: chicken-leg or stewing-hen 500 g
  onion: 1, halved
  carrot: 1
  celery: 1 stalk, optional
  water: 2.5 l
  salt: 1.5 tsp
  tortellini: 400 g, core
  parmesan: 40 g, optional, grated
steps: { broth: 15 + 3h, strain: 5, cook: 3-4 }
en:
  title: "Tortellini in brodo"
  aka: [tortellini in broth, tortellini soup]
  broth: "Bring {the beef+chicken+onion+carrot+celery} slowly to the boil in {the water}. Skim and keep at a bare simmer for {time2}, until the meat is cooked through and falling apart."
  strain: "Strain, skim off most of the fat and add {the salt}."
  cook: "Simmer {the tortellini} in the broth for {time}, until just tender. Ladle into warm bowls.[ Serve with {the parmesan}.]"
  tips: "Serve the boiled meat as the next course."
es:
  title: "Tortellini en caldo"
  broth: "Pon {el beef+chicken+onion+carrot+celery} en una olla con {el water} y lleva a ebullición poco a poco. Retira la espuma y cuece {time2} a fuego mínimo, hasta que la carne esté bien cocida y se deshaga."
  strain: "Cuela el caldo, desgrásalo y añade {el salt}."
  cook: "Cuece {el tortellini} en el caldo {time}, con un hervor suave. Sirve en platos calientes[ con {el parmesan}]."
  tips: "Sirve la carne cocida como segundo plato."
pt:
  title: "Tortellini in brodo"
  aka: [sopa de capeletti, capeletti in brodo]
  broth: "Ponha {o beef+chicken+onion+carrot+celery} em uma panela, cubra com {o water} e aqueça lentamente até ferver. Retire a espuma e cozinhe em fogo bem baixo por {time2}, até a carne ficar bem cozida e se desfazer."
  strain: "Coe o caldo, retire a gordura e junte {o salt}."
  cook: "Cozinhe {o tortellini} no caldo por {time}, em fervura leve. Sirva em pratos quentes[ com {o parmesan}]."
  tips: "Sirva a carne cozida como segundo prato."
pt-PT:
  broth: "Ponha {o beef+chicken+onion+carrot+celery} numa panela, cubra com {o water} e aqueça lentamente até ferver. Retire a espuma e deixe cozer em lume muito brando durante {time2}, até a carne ficar bem cozida e se desfazer."
  cook: "Coza {o tortellini} no caldo durante {time}, em fervura branda. Sirva em pratos aquecidos[, com {o parmesan}]."
fr:
  title: "Tortellini au bouillon"
  broth: "Mettez {le beef+chicken+onion+carrot+celery} dans un faitout avec {le water} et portez lentement à ébullition. Écumez et laissez frémir {time2}, jusqu'à ce que la viande soit cuite à cœur et se défasse."
  strain: "Filtrez le bouillon, dégraissez-le et ajoutez {le salt}."
  cook: "Pochez {le tortellini} {time} dans le bouillon. Servez dans des assiettes chaudes[ avec {le parmesan}]."
  tips: "Servez ensuite la viande bouillie en plat principal."
de:
  title: "Tortellini in brodo"
  aka: [Tortellini in Brühe, Tortellinisuppe]
  broth: "{Den beef+chicken+onion+carrot+celery} {im water} langsam aufkochen. Abschäumen und {time2} sieden lassen, bis das Fleisch durchgegart ist und zerfällt."
  strain: "Den Sud abseihen, entfetten und mit {dem salt} würzen."
  cook: "{Den tortellini} {time} darin sanft garen. In warmen Tellern[ mit {dem parmesan}] servieren."
  tips: "Das gekochte Fleisch als zweiten Gang reichen."
it:
  title: "Tortellini in brodo"
  broth: "Mettete {il beef+chicken+onion+carrot+celery} in una pentola con {il water} e portate lentamente a bollore. Schiumate e fate sobbollire per {time2}, finché la carne è ben cotta e si sfalda."
  strain: "Filtrate il brodo con un colino, eliminate gran parte del grasso di superficie e unite {il salt}."
  cook: "Cuocete {il tortellini} nel brodo per {time}, a bollore leggero. Servite in fondine calde[ con {il parmesan}]."
  tips: "Servite il lesso come secondo."
