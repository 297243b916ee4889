home: [PE]
family: stuffed
classic: true
serves: 4
least: 4
difficulty: medium
prep: 20
aka: [rocoto relleno, rocotos rellenos]
items:
  rocoto: 4, core
  beef: ground-beef 350 g, core
  onion: red-onion 1, chopped-fine
  panca: aji-panca-paste 2 tbsp
  peanut: 30 g, optional, ground
  raisin: 30 g, optional
  cheese: fresh-cheese 150 g, sliced
  milk: evaporated-milk 200 ml
  egg: 2
  vinegar: 3 tbsp, minor
  oil: 2 tbsp
  salt: 1 tsp
steps: { blanch: 20, filling: "15, during", heat-oven: 180C, bake: 30 }
en:
  title: "Rocoto relleno"
  blanch: "Slice the top off each of {the rocoto} to make a lid, and scrape out the seeds and veins. Blanch briefly in boiling water with {the vinegar}, then drain. If you are using a hot variety, wear gloves and blanch twice more in fresh water."
  filling: "Soften {the onion+panca} in {the oil}. Add {the beef} and fry until no longer pink, then stir in {the salt+peanut+raisin}."
  bake: "Stand {the rocoto} in an ovenproof dish, fill with the meat, top with {the cheese} and replace the lids. Beat {the egg} with {the milk}, pour the mixture into the dish and bake for {time}, until set and browned."
  tips: "If you are using a hot variety, each extra blanching in fresh water will make the dish milder."
es:
  title: "Rocoto relleno"
  blanch: "Corta la parte superior {del rocoto}, resérvala como tapa y retira las semillas y las venas. Da un hervor corto {al rocoto} en agua con {el vinegar}. Si la variedad es picante, usa guantes y repite el hervor dos veces más, cambiando el agua."
  filling: "Sofríe {el onion+panca} en {el oil}. Añade {el beef}, fríe hasta que todo esté bien cocido e incorpora {el salt+peanut+raisin}."
  bake: "Rellena {el rocoto} con la carne, {rocoto=cúbrelo} con {el cheese}, pon las tapas y {rocoto=colócalo} en una fuente. Bate {el egg} con {el milk}, vierte la mezcla alrededor y hornea {time}, hasta que cuaje y se dore."
  tips: "Cuantas más veces cambies el agua, menos picante quedará el plato."
pt:
  title: "Rocoto relleno"
  blanch: "Corte o topo {do rocoto}, para servir de tampa, e tire as sementes e as nervuras. {rocoto=Escalde-o} em água com {o vinegar}. Se a variedade for picante, use luvas e escalde mais duas vezes, trocando a água."
  filling: "Refogue {o onion+panca} {no oil}. Junte {o beef}, frite até tudo ficar bem cozido e misture {o salt+peanut+raisin}."
  bake: "Recheie {o rocoto} com o refogado, cubra com {o cheese}, recoloque as tampas e arrume em um refratário. Bata {o egg} com {o milk}, despeje em volta e asse por {time}, até o creme firmar e dourar."
  tips: "Quanto mais vezes trocar a água ao escaldar, menos picante fica o prato."
pt-PT:
  blanch: "Corte o topo {do rocoto}, para servir de tampa, e tire as sementes e as nervuras. {rocoto=Escalde-o} em água com {o vinegar}. Se a variedade for picante, use luvas e {rocoto=escalde-o} mais duas vezes, mudando a água."
  bake: "Recheie {o rocoto} com o refogado, {rocoto=cubra-o} com {o cheese}, volte a pôr as tampas e {rocoto=disponha-o} num recipiente de forno. Bata {o egg} com {o milk}, deite a mistura à volta e leve ao forno durante {time}, até o creme prender e dourar."
fr:
  title: "Rocoto relleno"
  blanch: "Découpez un chapeau sur chaque {rocoto.sg} et ôtez les graines et les membranes. Faites blanchir {le rocoto} dans de l'eau additionnée {de vinegar}. S'il s'agit d'une variété piquante, portez des gants et répétez deux fois l'opération en changeant l'eau."
  filling: "Faites revenir {le onion+panca} dans {le oil}. Ajoutez {le beef}, {beef=faites-le} cuire à cœur, puis incorporez {le salt+peanut+raisin}."
  bake: "Farcissez {le rocoto}, couvrez la farce {de cheese} et remettez les chapeaux. Rangez le tout dans un plat. Battez {le egg} avec {le milk}, versez ce mélange dans le plat et faites dorer {time} au four."
  tips: "Avec une variété forte, plus vous changez l'eau, plus le piquant s'atténue."
de:
  title: "Rocoto relleno"
  blanch: "{Vom rocoto} jeweils einen Deckel abschneiden, Kerne und Trennwände entfernen. Die Schoten kurz in Wasser mit {dem vinegar} blanchieren. Bei scharfen Sorten Handschuhe tragen und die Schoten noch zweimal in frischem Wasser blanchieren."
  filling: "{Den onion+panca} {im oil} andünsten. {Den beef} zugeben und braten, bis alles durchgegart ist, dann {den salt+peanut+raisin} einrühren."
  bake: "Die Schoten mit der Masse füllen, mit {dem cheese} belegen, die Deckel aufsetzen und die Schoten in eine Form stellen. {Den egg} mit {dem milk} verquirlen und angießen. Alles {time} goldbraun backen."
  tips: "Je öfter man die Schoten in frischem Wasser blanchiert, desto milder werden sie."
it:
  title: "Rocoto relleno"
  blanch: "Tagliate la calotta {del rocoto} e togliete semi e filamenti. {rocoto=Sbollentatelo} in acqua con {il vinegar}. Se la varietà è piccante, usate i guanti e ripetete due volte cambiando l'acqua."
  filling: "Soffriggete {il onion+panca} {nel oil}. Unite {il beef} e rosolate fino a cottura completa, poi aggiungete {il salt+peanut+raisin}."
  bake: "Farcite {il rocoto} con il ripieno, coprite con {il cheese}, rimettete le calotte e {rocoto=disponetelo} in una pirofila. Sbattete {il egg} con {il milk}, versate il composto tutt'intorno e infornate per {time}, fino a doratura."
  tips: "Ogni cambio d'acqua attenua il piccante."
variants:
  abroad:
    items:
      rocoto: red-pepper 4, core
    en: { title: "Peruvian stuffed {red-pepper.pl}" }
    es: { title: "{red-pepper.pl} rellenos a la arequipeña" }
    pt: { title: "{red-pepper.pl} recheados à moda de Arequipa" }
    fr: { title: "Poivrons farcis à la péruvienne" }
    de: { title: "Gefüllte {red-pepper.pl} auf peruanische Art" }
    it: { title: "Peperoni ripieni alla peruviana" }
