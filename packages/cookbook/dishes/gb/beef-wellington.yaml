home: [GB, US, IE, ES]
family: roast
serves: 6
least: 4
difficulty: hard
prep: 15
aka: [beef Wellington, Wellington]
items:
  beef: beef-fillet 900 g, core, whole, keep
  pastry: puff-pastry 400 g, core
  mushroom: 400 g, core, chopped-fine
  ham: cured-ham 100 g
  mustard: 1 tbsp, minor
  egg: 1, minor, beaten
  oil: 2 tbsp
  salt: 0.75 tsp
steps: { sear: 5, paste: 15 + 20, roll: 8 + 30, heat-oven: 210C, wrap: 10, bake: "35-40 + 10" }
en:
  title: Beef Wellington
  sear: "Season {the beef} with {the salt} and sear all over in {the oil} over a high heat for {time}. Brush with {the mustard}."
  paste: "Fry {the mushroom} in the same pan for {time}, until quite dry. Cool for {time2}."
  roll: "Overlap {the ham} on cling film and spread with the mushroom paste. Roll tightly around the meat and chill for {time2}."
  wrap: "Unwrap the roll and enclose it in {the pastry}, sealing well. Set it seam side down on a lined tray, brush with {the egg} and score lightly."
  bake: "Bake for {time}, until deep golden; this will leave the meat pink in the centre. Rest for {time2}, then slice thickly."
  tips: "Any moisture left in the paste makes the base soggy."
es:
  title: Solomillo Wellington
  aka: [filete Wellington, lomo Wellington]
  sear: "Sazona {el beef} con {el salt} y {beef=séllalo} por todos lados en {el oil} {time} a fuego fuerte. {beef=Píntalo} con {el mustard}."
  paste: "Saltea {el mushroom} {time} en la misma sartén, hasta que no quede líquido. Deja enfriar {time2}."
  roll: "Extiende {el ham} sobre una lámina de film y reparte encima {el mushroom}. Coloca la carne en el centro, forma un rollo bien apretado y refrigéralo {time2}."
  wrap: "Quita el film y envuelve la carne en {el pastry}, sellando bien los bordes. Pon el rollo en una bandeja con la unión hacia abajo y píntalo con {el egg}."
  bake: "Hornea {time}, hasta que esté bien dorado, con el centro rosado. Deja reposar {time2} antes de cortar."
  tips: "Si queda humedad en el relleno, la base se ablanda."
es-419: { title: Filete Wellington }
pt:
  title: Bife Wellington
  aka: [filé Wellington]
  sear: "Tempere {o beef} com {o salt} e sele de todos os lados {no oil}, em fogo alto, por {time}. Pincele com {o mustard}."
  paste: "Refogue {o mushroom} na mesma frigideira por {time}, até todo o líquido secar. Deixe esfriar por {time2}."
  roll: "Estenda {o ham} sobre filme plástico e cubra com o refogado. Ponha a carne por cima, enrole apertando bem e leve à geladeira por {time2}."
  wrap: "Tire o filme e embrulhe a carne {no pastry}, fechando bem. Ponha em uma assadeira, com a emenda para baixo, e pincele com {o egg}."
  bake: "Asse por {time}, até a massa dourar bem; a carne deve ficar rosada no centro. Espere {time2} antes de cortar."
  tips: "Deixe o refogado bem seco, porque qualquer líquido que sobre amolece a massa."
pt-PT:
  sear: "Tempere {o beef} com {o salt} e {beef=sele-o} de todos os lados {no oil}, em lume forte, durante {time}. {beef=Pincele-o} com {o mustard}."
  roll: "Estenda {o ham} sobre película aderente e {ham=cubra-o} com o refogado. Ponha a carne por cima, enrole, apertando bem, e leve o rolo ao frigorífico durante {time2}."
  wrap: "Retire a película e embrulhe a carne {no pastry}, fechando bem. Ponha o rolo num tabuleiro, com a união virada para baixo, e pincele-o com {o egg}."
fr:
  title: Bœuf Wellington
  aka: [filet de bœuf en croûte]
  sear: "Assaisonnez {le beef} avec {le salt} et {beef=saisissez-le} {time} sur toutes ses faces dans {le oil}. {beef=Badigeonnez-le} {de mustard}."
  paste: "Dans la même poêle, faites revenir {le mushroom} {time}, jusqu'à ce que toute l'eau se soit évaporée. Laissez refroidir cette duxelles {time2}."
  roll: "Étalez {le ham} sur du film alimentaire et {ham=couvrez-le} de duxelles. Enroulez le tout autour de la viande en serrant bien et réservez {time2} au frais."
  wrap: "Ôtez le film et enveloppez le rôti dans {le pastry} en soudant bien les bords. Posez-le sur une plaque, soudure en dessous, et dorez-le avec {le egg}."
  bake: "Faites cuire {time} au four, pour obtenir une croûte dorée et un cœur rosé. Laissez reposer le rôti {time2} avant de le trancher."
  tips: "La duxelles doit être bien sèche, sinon elle détrempera la pâte."
de:
  title: Beef Wellington
  aka: [Filet Wellington]
  sear: "{Den beef} mit {dem salt} würzen und {im oil} {time} rundum scharf anbraten. Mit {dem mustard} bestreichen."
  paste: "{Den mushroom} in derselben Pfanne {time} braten, bis alle Flüssigkeit verdampft ist, und {time2} abkühlen lassen."
  roll: "{Den ham} überlappend auf Frischhaltefolie legen und {den mushroom} darauf verteilen. Das Fleisch straff darin einrollen und {time2} kalt stellen."
  wrap: "Die Rolle ohne Folie in {den pastry} einschlagen und gut verschließen. Mit der Naht nach unten auf ein Blech legen und mit {dem egg} bestreichen."
  bake: "{time} backen, bis der Teig goldbraun ist. Das Fleisch soll im Kern rosa bleiben. Vor dem Anschneiden {time2} ruhen lassen."
  tips: "{Den mushroom} wirklich trocken braten, sonst weicht der Teig unten durch."
it:
  title: Filetto alla Wellington
  aka: [filetto in crosta]
  sear: "Condite {il beef} con {il salt} e {beef=rosolatelo} su ogni lato {nel oil} per {time} a fuoco vivo. Spennellate con {il mustard}."
  paste: "Saltate {il mushroom} nella stessa padella per {time}, finché non resta liquido. Fate raffreddare {time2}."
  roll: "Stendete {il ham} su un foglio di pellicola e distribuitevi sopra {il mushroom}. Adagiatevi la carne, arrotolate ben stretto e lasciate in frigorifero per {time2}."
  wrap: "Togliete la pellicola e chiudete bene il rotolo {nel pastry}. Mettetelo su una teglia con la giuntura sotto e spennellate con {il egg}."
  bake: "Infornate per {time}, finché la crosta è dorata e il cuore ancora rosa. Fate riposare {time2} prima di affettare."
  tips: "Fate asciugare bene {il mushroom} in padella, altrimenti la base della crosta si inzupperà."
