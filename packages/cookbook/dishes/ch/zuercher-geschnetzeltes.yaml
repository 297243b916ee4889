home: [CH, DE, AT, LI]
family: saute
classic: true
serves: 4
prep: 10
aka: [Zürcher Geschnetzeltes, Züri Gschnätzlets, Züricher Geschnetzeltes]
items:
  meat: veal-escalope or pork-tenderloin or chicken-breast 600 g, core, strips
  mushroom: 250 g, sliced
  onion: 1, chopped-fine
  butter: 40 g, minor
  flour: or cornstarch 1 tbsp, minor
  wine: white-wine 100 ml
  stock: beef-stock 150 ml
  cream: 200 ml, core
  parsley: 3 sprig, optional, chopped
  salt: 0.75 tsp
  pepper: to-taste
steps: { sear: 6, soften: 5, reduce: 6, finish: 2 }
en:
  title: "Zürcher Geschnetzeltes"
  aka: [Zurich-style veal, Zurich veal in cream sauce]
  sear: "Dust {the meat} with {the flour+salt}. Brown quickly in batches in half of {the butter} over a high heat, and set aside."
  soften: "Fry {the onion+mushroom} in the rest of {the butter} over a medium heat for {time}."
  reduce: "Add {the wine} and boil down by half. Add {the stock+cream} and simmer until the sauce coats a spoon."
  finish: "Return the meat to the pan with its juices and heat gently for {time}, until just cooked through. Finish with {pepper+parsley}."
  tips: "Do not let the sauce boil once the meat is back in the pan, or the meat will toughen."
  serve: "With rösti."
es:
  title: "Zürcher Geschnetzeltes"
  aka: [ternera a la zuriquesa, ternera al estilo de Zúrich]
  sear: "Espolvorea {el meat} con {el flour+salt}. Dora la carne rápidamente en la mitad {del butter}, por tandas y a fuego fuerte, y resérvala."
  soften: "Sofríe {el onion+mushroom} en el resto {del butter} {time} a fuego medio."
  reduce: "Vierte {el wine} y deja que se reduzca a la mitad. Añade {el stock+cream} y cuece hasta que la salsa cubra el dorso de una cuchara."
  finish: "Devuelve la carne a la sartén con su jugo y caliéntala {time} a fuego suave, hasta que esté hecha por dentro. Termina con {pepper+parsley}."
  tips: "Una vez incorporada la carne, no dejes que la salsa hierva, porque las tiras quedarían duras."
  serve: "Con rösti."
pt:
  title: "Zürcher Geschnetzeltes"
  aka: [vitela à moda de Zurique, picadinho de Zurique]
  sear: "Polvilhe {o meat} com {o flour+salt}. Aqueça metade {do butter} em fogo alto e doure a carne rapidamente, um pouco de cada vez. Reserve."
  soften: "Refogue {o onion+mushroom} no resto {do butter} por {time}, em fogo médio."
  reduce: "Regue com {o wine} e deixe reduzir à metade. Junte {o stock+cream} e cozinhe até o molho cobrir as costas de uma colher."
  finish: "Junte a carne com o líquido que soltou e aqueça em fogo baixo por {time}, até cozinhar por dentro. Finalize com {pepper+parsley}."
  tips: "Depois de juntar a carne, não deixe ferver, senão ela endurece."
  serve: "Com rösti."
pt-PT:
  finish: "Junte a carne com o líquido que largou e aqueça em lume brando durante {time}, até ficar cozinhada por dentro. Termine com {pepper+parsley}."
  tips: "Depois de juntar a carne, não deixe ferver, senão fica rija."
fr:
  title: "Émincé à la zurichoise"
  aka: [émincé de veau à la zurichoise, émincé zurichois]
  sear: "Saupoudrez {le meat} {de flour+salt}. {meat=Saisissez-le} en plusieurs fois à feu vif dans la moitié {du butter}, puis {meat=réservez-le}."
  soften: "Faites revenir {le onion+mushroom} {time} à feu moyen dans le reste {du butter}."
  reduce: "Déglacez avec {le wine} et faites réduire de moitié. Ajoutez {le stock+cream}, puis laissez mijoter jusqu'à ce que la sauce nappe la cuillère."
  finish: "Remettez la viande avec son jus et chauffez {time} à feu doux, jusqu'à ce qu'elle soit cuite à cœur. Terminez avec {le pepper+parsley}."
  tips: "Ne faites plus bouillir la sauce après y avoir remis la viande, car celle-ci durcirait."
  serve: "Avec des röstis."
de:
  title: "Zürcher Geschnetzeltes"
  aka: [Geschnetzeltes Zürcher Art, Kalbsgeschnetzeltes]
  sear: "{Den meat} mit {dem salt} würzen und mit {dem flour} bestäuben. Portionsweise in der Hälfte {vom butter} kurz scharf anbraten und herausnehmen."
  soften: "{Den onion+mushroom} im Rest {vom butter} bei mittlerer Hitze {time} dünsten."
  reduce: "Mit {dem wine} ablöschen und auf die Hälfte einkochen. {Den stock+cream} zugießen und sämig köcheln lassen."
  finish: "Das Fleisch samt Saft zugeben und bei kleiner Hitze {time} ziehen lassen, bis es gerade durchgegart ist. Mit {pepper+parsley} abschmecken."
  tips: "Sobald das Fleisch in der Sauce liegt, darf sie nicht mehr kochen, sonst wird es zäh."
  serve: "Mit Rösti."
it:
  title: "Sminuzzato alla zurighese"
  aka: [spezzatino alla zurighese, vitello alla zurighese]
  sear: "Spolverate {il meat} con {il flour+salt}. Rosolate in fretta la carne, in più riprese e a fuoco vivo, in metà {del butter}, e tenetela da parte."
  soften: "Fate appassire {il onion+mushroom} nel resto {del butter} per {time} a fuoco medio."
  reduce: "Sfumate con {il wine} e riducete della metà. Unite {il stock+cream} e cuocete finché la salsa vela il cucchiaio."
  finish: "Rimettete la carne con il suo succo e scaldate {time} a fuoco dolce, finché è cotta al cuore. Completate con {pepper+parsley}."
  tips: "Dopo aver rimesso la carne in padella non fate più bollire la salsa, altrimenti le listarelle diventano dure."
  serve: "Con il rösti."
