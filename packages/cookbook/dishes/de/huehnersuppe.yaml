home: [DE, AT, CH]
family: soup
classic: true
serves: 6
least: 6
prep: 15
aka: [Hühnersuppe, Hühnernudelsuppe]
items:
  chicken: whole-chicken or chicken-leg 1.4 kg, core
  carrot: 3, diced
  celeriac: 200 g, peeled-diced
  leek: 1, sliced
  onion: 1, halved
  pasta: soup-pasta 150 g, optional
  bay: bay-leaf 2, minor
  parsley: 3 tbsp, optional, chopped
  water: 2.5 l
  salt: 3 tsp
  pepper: to-taste
steps: { simmer: "10 + 75, by-size", pick: 10, veg: 12, finish: 3 }
en:
  title: German chicken soup
  simmer: "Put {the chicken+onion+bay+water+salt} in a large pot, bring slowly to the boil and skim. Simmer very gently with the lid ajar for {time2}, until the meat is cooked through and falling from the bone."
  pick: "Lift out the meat and strain the broth. Discard the skin and bones and cut the meat into small pieces."
  veg: "Simmer {the carrot+celeriac+leek} in the broth for {time}, until tender.[ Add {the pasta} halfway through.]"
  finish: "Return the meat to the pot, heat through and finish with {the pepper+parsley}."
  tips: "For a clear broth, start with cold water and never let it boil hard."
es:
  title: Sopa de pollo alemana
  simmer: "Pon en una olla {el chicken+onion+bay+water+salt}, lleva a ebullición lentamente y retira la espuma. Cuece {time2} a fuego mínimo, con la olla medio tapada, hasta que la carne esté bien hecha y se separe del hueso."
  pick: "Saca {el chicken} y cuela el caldo. Retira la piel y los huesos y trocea la carne."
  veg: "Cuece {el carrot+celeriac+leek} en el caldo {time}, hasta que todo esté tierno.[ A media cocción, añade {el pasta}.]"
  finish: "Devuelve la carne a la olla, calienta bien la sopa y termina con {el pepper+parsley}."
  tips: "Empieza la cocción con agua fría y evita que hierva con fuerza: así el caldo quedará claro."
pt:
  title: Sopa de galinha alemã
  simmer: "Leve {o chicken+onion+bay+water+salt} ao fogo até ferver e retire a espuma. Deixe {time2} em fogo baixo, com a tampa entreaberta, até a carne cozinhar por completo e se soltar do osso."
  pick: "Retire {o chicken} da panela e coe o caldo. Descarte a pele e os ossos e desfie a carne."
  veg: "Cozinhe {o carrot+celeriac+leek} no caldo por {time}, até os legumes ficarem macios.[ Na metade do tempo, junte {o pasta}.]"
  finish: "Junte de novo a carne, aqueça bem e finalize com {o pepper+parsley}."
  tips: "Comece com água fria e evite a fervura forte, para o caldo ficar límpido."
pt-PT:
  simmer: "Leve {o chicken+onion+bay+water+salt} ao lume até ferver e retire a espuma. Deixe cozer durante {time2} em lume brando, com a tampa entreaberta, até a carne ficar bem cozida e se soltar do osso."
  veg: "Coza {o carrot+celeriac+leek} no caldo durante {time}, até os legumes ficarem macios.[ A meio do tempo, junte {o pasta}.]"
fr:
  title: Soupe de poule à l'allemande
  simmer: "Mettez {le chicken+onion+bay+water+salt} dans une marmite, portez lentement à ébullition et écumez. Laissez à peine frémir {time2} à demi couvert, jusqu'à ce que la chair soit cuite à cœur et se détache des os."
  pick: "Retirez la viande et filtrez le bouillon. Ôtez la peau et les os et coupez la chair en morceaux."
  veg: "Cuisez {le carrot+celeriac+leek} {time} dans le bouillon, jusqu'à ce que tout soit tendre.[ À mi-cuisson, ajoutez {le pasta}.]"
  finish: "Remettez la viande, réchauffez et terminez avec {le pepper+parsley}."
  tips: "Commencez la cuisson à l'eau froide et évitez les gros bouillons : la soupe restera claire."
de:
  title: Omas Hühnersuppe
  aka: [Hühnersuppe mit Nudeln, Nudelsuppe mit Huhn, Hühnereintopf]
  simmer: "{Den chicken+onion+bay+water+salt} langsam aufkochen und abschäumen. Halb zugedeckt {time2} ganz leise köcheln lassen, bis das Fleisch durchgegart ist und vom Knochen fällt."
  pick: "Das Fleisch herausheben und den Sud durchsieben. Das Fleisch von Haut und Knochen lösen und klein schneiden."
  veg: "{Den carrot+celeriac+leek} im Sud {time} weich garen.[ Nach der halben Zeit {den pasta} zugeben.]"
  finish: "Das Fleisch darin erhitzen und die Suppe mit {pepper+parsley} bestreuen."
  tips: "Die Suppe kalt aufsetzen und nie sprudelnd kochen, dann bleibt der Sud klar."
it:
  title: Minestra di pollo alla tedesca
  simmer: "Mettete {il chicken+onion+bay} in una pentola con {il water+salt}, portate lentamente a bollore e schiumate. Fate sobbollire piano per {time2} con il coperchio socchiuso, finché la carne è ben cotta e si stacca dall'osso."
  pick: "Togliete la carne e filtrate il brodo. Eliminate pelle e ossa e spezzettate la polpa."
  veg: "Cuocete {il carrot+celeriac+leek} nel brodo per {time}, finché tutto è tenero.[ A metà cottura unite {il pasta}.]"
  finish: "Rimettete la carne, scaldate e completate con {il pepper+parsley}."
  tips: "Partite a freddo ed evitate il bollore forte: il brodo resterà limpido."
