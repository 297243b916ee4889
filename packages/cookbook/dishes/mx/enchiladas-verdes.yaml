home: [MX, US]
family: wrap
classic: true
serves: 4
prep: 10
aka: [enchiladas, enchiladas verdes]
items:
  tortilla: corn-tortilla 12, core
  filling: cooked-chicken 400 g, core, pulled
  tomatillo: or green-tomato 600 g, core
  chilli: serrano-chilli or chilli 2
  garlic: 2 clove, minor
  onion: 1, minor, sliced-thin
  cilantro: 1 handful, optional
  cream: sour-cream or creme-fraiche 120 g, optional
  cheese: fresh-cheese or feta 100 g, optional, crumbled
  oil: 5 tbsp
  salt: 1 tsp
steps: { boil: 8, sauce: 8, soften: "5, during", roll: 4 }
en:
  title: Enchiladas verdes
  aka: [chicken enchiladas, green enchiladas]
  boil: "Simmer {the tomatillo+chilli+garlic} in water for {time}. Blend with {the salt}[, {cilantro}], half of {the onion} and a little of the cooking water."
  sauce: "Fry the sauce in a little of {the oil} for {time}. In another pan, warm {the filling} with a few spoonfuls of the sauce."
  soften: "Fry {the tortilla} in the remaining hot oil for a few seconds a side, so that they bend without tearing."
  roll: "Fill them with {the filling}, roll them up and cover with the hot sauce. Top with[ {the cream+cheese}, then] the rest of {the onion}."
  tips: "Keep the water at a gentle simmer: if {the tomatillo} {tomatillo=bursts/burst}, the sauce will be bitter."
es:
  title: Enchiladas verdes
  aka: [enchiladas de pollo]
  boil: "Cuece {el tomatillo+chilli+garlic} en agua {time}. Tritúralos con {el salt}[, {el cilantro}], la mitad {del onion} y un cucharón del agua de cocción."
  sauce: "Fríe la salsa {time} en una cucharada {del oil}. Aparte, calienta bien {el filling} con un poco de esa salsa."
  soften: "Pasa {el tortilla} por el resto del aceite caliente, unos segundos por lado, para que no se rompan."
  roll: "Rellénalas con {el filling}, enróllalas y báñalas con la salsa caliente. Reparte por encima[ {el cream+cheese}, además de] lo que queda {del onion}."
  tips: "Cuece {el tomatillo} a fuego suave: si {tomatillo=revienta/revientan}, la salsa queda amarga."
pt:
  title: Enchiladas verdes
  aka: [enchiladas de frango]
  boil: "Cozinhe {o tomatillo+chilli+garlic} em água por {time}. Triture com {o salt}[, {o cilantro}], metade {do onion} e uma concha da água do cozimento."
  sauce: "Refogue o molho em uma colher {do oil} por {time}. Aqueça bem {o filling} com um pouco dele."
  soften: "Passe {o tortilla} no restante do óleo quente, por alguns segundos de cada lado, para que não se quebrem ao enrolar."
  roll: "Recheie {o tortilla} com {o filling}, enrole e cubra com o molho quente.[ Espalhe {o cream+cheese} por cima.] Finalize com o restante {do onion}."
  tips: "Cozinhe {o tomatillo} em fogo baixo: se {tomatillo=estourar/estourarem}, o molho fica amargo."
pt-PT:
  boil: "Coza {o tomatillo+chilli+garlic} em água durante {time}. Triture tudo com {o salt}[, {o cilantro}], metade {do onion} e uma concha da água da cozedura."
  soften: "Passe {o tortilla} pelo resto do óleo quente, durante alguns segundos de cada lado, para que não se partam ao enrolar."
  roll: "Recheie {o tortilla} com {o filling}, {tortilla=enrole-o} e {tortilla=cubra-o} com o molho quente.[ Espalhe {o cream+cheese} por cima.] Termine com o resto {do onion}."
  tips: "Coza {o tomatillo} em lume brando: se {tomatillo=rebentar/rebentarem}, o molho fica amargo."
fr:
  title: Enchiladas verdes
  aka: [enchiladas au poulet]
  boil: "Pochez {le tomatillo+chilli+garlic} {time} dans de l'eau. Égouttez-les et mixez-les avec {le salt}[, {le cilantro}], la moitié {du onion} et une louche d'eau de cuisson."
  sauce: "Faites revenir la sauce {time} dans une cuillerée {de oil}. Réchauffez bien {le filling} dans un peu de sauce."
  soften: "Passez {le tortilla} quelques secondes par face dans le reste d'huile chaude, pour les assouplir."
  roll: "Répartissez {le filling} sur {le tortilla}, roulez-les et nappez-les de sauce chaude. Terminez par[ {le cream+cheese}, puis par] le reste {du onion}."
  tips: "L'eau doit à peine frémir : si {le tomatillo} {tomatillo=éclate/éclatent}, la sauce sera amère."
de:
  title: Enchiladas verdes
  aka: [Hähnchen-Enchiladas]
  boil: "{Den tomatillo+chilli+garlic} {time} in Wasser köcheln lassen. Mit {dem salt}[, {dem cilantro}], der Hälfte {vom onion} und einer Kelle Kochwasser pürieren."
  sauce: "Die Sauce in etwas {oil} {time} einkochen. {Den filling} in etwas Sauce gut erhitzen."
  soften: "{Den tortilla} je Seite wenige Sekunden durch das übrige heiße Öl ziehen, damit sie nicht brechen."
  roll: "{Den tortilla} mit {dem filling} füllen, aufrollen und mit der heißen Sauce übergießen. Zuletzt[ {den cream+cheese} sowie] den Rest {vom onion} daraufgeben."
  tips: "{Den tomatillo} nur leise köcheln lassen: Geplatzte Früchte machen die Sauce bitter."
it:
  title: Enchiladas verdes
  aka: [enchiladas di pollo]
  boil: "Lessate {il tomatillo+chilli+garlic} per {time}. Frullate con {il salt}[, {il cilantro}], metà {del onion} e un mestolo dell'acqua di cottura."
  sauce: "Cuocete la salsa {time} in un cucchiaio di {oil}. Scaldate bene {il filling} in un po' di salsa."
  soften: "Passate {il tortilla} nel resto dell'olio caldo, pochi secondi per lato, perché non si spezzino."
  roll: "{tortilla=Farcitelo} con {il filling}, {tortilla=arrotolatelo} e {tortilla=copritelo} di salsa calda. Completate con[ {il cream+cheese}, poi con] il resto {del onion}."
  tips: "Fate sobbollire {il tomatillo} dolcemente: se la buccia si spacca, la salsa diventa amara."
variants:
  vegan:
    drop: [cheese, cream]
    items: { filling: "boiled-potato 500 g, core, diced" }
    en: { title: Potato enchiladas verdes }
    es: { title: "Enchiladas verdes de {potato.sg}" }
    pt: { title: Enchiladas verdes de batata }
    fr: { title: Enchiladas verdes aux pommes de terre }
    de: { title: "Enchiladas verdes mit {potato}" }
    it: { title: Enchiladas verdes di patate }
