home: [IT]
family: stew
serves: 4
prep: 15
aka: [spezzatino, spezzatino con patate, spezzatino di manzo]
items:
  meat: stewing-beef or stewing-veal 800 g, core, cubed
  potato: 600 g, core, peeled-chunks
  onion: 1, chopped-fine
  carrot: 1, chopped-fine
  celery: 1 stalk, optional, chopped-fine
  flour: or cornstarch 2 tbsp, minor
  wine: red-wine or white-wine 150 ml, optional
  paste: tomato-paste 2 tbsp, minor
  stock: beef-stock 600 ml
  rosemary: 1 sprig, optional
  oil: olive-oil 3 tbsp
  salt: 0.75 tsp
steps: { brown: 10, soften: 8, simmer: 80, finish: 35 }
en:
  title: "Spezzatino (Italian beef stew)"
  aka: [Italian beef stew]
  brown: "Toss {the meat} with {the flour+salt} and brown in batches in {the oil} over a high heat. Lift out."
  soften: "Soften {the onion+carrot+celery} in the same pan over a medium heat, then put the meat back in.[ Add {the wine} and let it boil away.]"
  simmer: "Add {the paste+stock+rosemary}. Cover and simmer over a low heat for {time}."
  finish: "Add {the potato} and cook half covered for {time}, until everything is fork-tender and the sauce is thick."
  tips: "Keep it at the gentlest bubble, as hard boiling dries out the meat."
es:
  title: "Spezzatino (estofado italiano)"
  aka: [estofado italiano]
  brown: "Mezcla {el meat} con {el flour+salt}. Dora la carne por tandas en {el oil} a fuego fuerte y retírala."
  soften: "Sofríe {el onion+carrot+celery} en la misma cazuela a fuego medio e incorpora de nuevo la carne.[ Vierte {el wine} y deja que se evapore.]"
  simmer: "Añade {el paste+stock+rosemary}. Tapa y guisa {time} a fuego suave."
  finish: "Agrega {el potato} y cuece {time} con la cazuela medio tapada, hasta que todo esté muy tierno y la salsa espese."
  tips: "El guiso debe hervir muy suavemente, porque un hervor fuerte reseca la carne."
pt:
  title: "Spezzatino (ensopado italiano)"
  aka: [ensopado italiano de carne]
  brown: "Tempere {o meat} com {o salt}, {meat=passe-o} {no flour} e doure aos poucos {no oil}, em fogo alto. Retire e reserve."
  soften: "Refogue {o onion+carrot+celery} na mesma panela, em fogo médio, e junte a carne.[ Regue com {o wine} e deixe evaporar.]"
  simmer: "Acrescente {o paste+stock+rosemary}. Tampe e cozinhe em fogo baixo por {time}."
  finish: "Junte {o potato} e cozinhe por {time} com a tampa entreaberta, até tudo ficar macio e o molho encorpar."
  tips: "Mantenha a fervura bem branda, para a carne não secar."
pt-PT:
  title: "Spezzatino (guisado italiano)"
  brown: "Tempere {o meat} com {o salt}, {meat=passe-o} {no flour} e {meat=aloure-o} aos poucos {no oil}, em lume forte. Retire a carne e reserve-a."
fr:
  title: "Spezzatino (ragoût italien)"
  aka: [ragoût de bœuf à l'italienne]
  brown: "Mélangez {le meat} avec {le flour+salt}. Dans une cocotte, faites dorer la viande en plusieurs fois dans {le oil}, à feu vif, puis réservez-la."
  soften: "Faites fondre {le onion+carrot+celery} dans la même cocotte à feu moyen, puis remettez la viande.[ Versez {le wine} et {wine=laissez-le} s'évaporer.]"
  simmer: "Ajoutez {le paste+stock+rosemary}. Couvrez et laissez mijoter {time} à feu doux."
  finish: "Ajoutez {le potato} et poursuivez la cuisson {time} en couvrant à demi, jusqu'à ce que tout soit fondant et que la sauce ait épaissi."
  tips: "Gardez un simple frémissement : une forte ébullition dessèche la viande."
de:
  title: "Spezzatino (italienisches Rindsragout)"
  aka: [italienisches Gulasch]
  brown: "{Den meat} mit {dem flour+salt} mischen und portionsweise {im oil} scharf anbraten. Herausnehmen."
  soften: "{Den onion+carrot+celery} im Bratfett bei mittlerer Hitze weich dünsten, dann das Fleisch zugeben.[ Mit {dem wine} ablöschen und einkochen lassen.]"
  simmer: "{Den paste+stock+rosemary} zugeben und zugedeckt bei kleiner Hitze {time} schmoren."
  finish: "{Den potato} zugeben und halb zugedeckt {time} garen, bis alles weich und die Sauce sämig ist."
  tips: "Nur leise köcheln lassen, starkes Kochen macht das Fleisch trocken."
it:
  title: "Spezzatino con patate"
  aka: [spezzatino di vitello, spezzatino in umido]
  brown: "Passate {il meat} {nel flour} con {il salt}. Rosolate i bocconcini {nel oil} a fuoco vivo, pochi alla volta, finché sono ben dorati, e teneteli da parte."
  soften: "Fate appassire {il onion+carrot+celery} nello stesso tegame a fuoco medio, poi rimettete la carne.[ Sfumate con {il wine}.]"
  simmer: "Unite {il paste+stock+rosemary}. Coprite e cuocete per {time} a fuoco dolce."
  finish: "Aggiungete {il potato} e proseguite per {time} con il coperchio socchiuso, finché tutto è tenero e il sugo è denso."
  tips: "Lo spezzatino deve appena sobbollire: un bollore forte asciuga la carne."
