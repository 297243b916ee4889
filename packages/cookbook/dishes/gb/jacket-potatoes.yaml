home: [GB, IE, US, AU, CA, DE]
family: potatoes
classic: true
serves: 4
prep: 3
aka: [jacket potatoes, baked potatoes]
items:
  potato: or waxy-potato 1200 g, core, scrubbed, keep
  oil: 1 tbsp
  salt: 1 tsp
  butter: 40 g, minor
  cheese: cheddar or gouda or cheese 120 g, optional, grated
steps: { heat-oven: 200C, rub: 3, bake: 60-75, fill: 2 }
en:
  title: Jacket potatoes
  aka: [jacket potato, baked potato]
  rub: "Dry {the potato}, prick all over with a fork and rub with {the oil+salt}."
  bake: "Bake directly on the oven shelf for {time}, until the skin is crisp and a knife slides easily into the centre."
  fill: "Cut a deep cross in the top at once, squeeze open and fill with {the butter+cheese}."
  tips: "Choose large, floury potatoes, and do not wrap them: foil makes the skin soft."
  serve: "With {baked-beans} or {tuna}."
en-US:
  title: "Baked potatoes"
  tips: "Choose large, starchy potatoes, and do not wrap them: foil makes the skin soft."
es:
  title: "{Potato.pl} asadas con piel"
  aka: [patatas asadas, papas asadas, patata asada rellena]
  rub: "Seca {el potato}, pincha la piel con un tenedor y frótala con {el oil+salt}."
  bake: "Hornea sobre la rejilla {time}, hasta que la piel esté crujiente y un cuchillo entre sin resistencia."
  fill: "{potato=Hazle/Hazles} enseguida un corte en cruz, {potato=apriétalo} para que {potato=se abra/abran} y {potato=rellénalo} con {el butter+cheese}."
  tips: "Elige {potato.pl} grandes y harinosas, y no las envuelvas en papel de aluminio, porque la piel se ablanda."
  serve: "Con {baked-beans} o {tuna}."
pt:
  title: Batata assada com casca
  aka: [batata recheada, batata assada recheada]
  rub: "Seque {o potato}, fure a casca com um garfo e esfregue com {o oil+salt}."
  bake: "Asse diretamente na grade por {time}, até a casca ficar crocante e a faca entrar com facilidade."
  fill: "Assim que tirar {o potato} do forno, faça um corte em cruz, aperte as laterais para abrir e recheie com {o butter+cheese}."
  tips: "Escolha {potato.pl} grandes e não use papel-alumínio, que amolece a casca."
  serve: "Com {baked-beans} ou {tuna}."
pt-PT:
  title: "Batatas assadas com casca"
  rub: "Seque {o potato}, fure a casca com um garfo e {potato=esfregue-o} com {o oil+salt}."
  bake: "Asse {o potato} diretamente na grelha do forno durante {time}, até a casca ficar estaladiça e a faca entrar com facilidade."
  fill: "Assim que tirar {o potato} do forno, {potato|faça-lhe|faça-lhe|faça-lhes|faça-lhes} um corte em cruz, aperte os lados para {potato=o} abrir e {potato=recheie-o} com {o butter+cheese}."
fr:
  title: Pommes de terre au four en robe des champs
  aka: [pomme de terre au four, pommes de terre en robe des champs]
  rub: "Séchez {le potato}, piquez la peau à la fourchette et frottez-la avec {le oil+salt}."
  bake: "Enfournez {le potato} à même la grille pour {time}, jusqu'à ce que la peau soit croustillante et que la lame d'un couteau s'enfonce sans résistance."
  fill: "{potato=Fendez-le} aussitôt en croix, {potato=pressez-le} légèrement pour dégager la chair et {potato=garnissez-le} {de butter+cheese}."
  tips: "Choisissez de grosses pommes de terre farineuses, et ne les emballez pas : l'aluminium ramollit la peau."
  serve: "Avec {du baked-beans} ou {du tuna}."
de:
  title: "Jacket Potatoes ({potato.pl} aus dem Ofen)"
  aka: [Ofenkartoffel, Backkartoffeln, Folienkartoffeln]
  rub: "{Den potato} abtrocknen, rundum einstechen und mit {dem oil+salt} einreiben."
  bake: "Direkt auf dem Rost {time} backen, bis die Schale knusprig ist und ein Messer leicht hineingleitet."
  fill: "Sofort kreuzweise einschneiden, aufdrücken und mit {dem butter+cheese} füllen."
  tips: "Große, mehligkochende Knollen nehmen und nicht einwickeln: In Folie wird die Schale weich."
  serve: "Mit {baked-beans} oder {tuna}."
it:
  title: Jacket potatoes (patate al forno con la buccia)
  aka: [patate al cartoccio]
  rub: "Asciugate {il potato}, bucherellate la buccia e strofinatela con {il oil+salt}."
  bake: "Infornate sulla griglia per {time}, finché la buccia è croccante e la lama entra senza sforzo."
  fill: "Incidete subito {il potato} a croce, {potato=premetelo} ai lati per {potato=aprirlo} e {potato=farcitelo} con {il butter+cheese}."
  tips: "Sceglietele grandi e farinose e non avvolgetele: l'alluminio ammorbidisce la buccia."
  serve: "Con {baked-beans} o {tuna}."
