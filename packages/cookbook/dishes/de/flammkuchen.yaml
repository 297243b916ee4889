home: [DE, FR, CH]
family: pizza
classic: true
serves: 4
prep: 8
aka: [Flammkuchen, flammekueche, tarte flambée]
items:
  flour: 250 g, core
  water: 140 ml
  oil: 2 tbsp
  cream: creme-fraiche or sour-cream 200 g, core
  onion: 2, core, sliced-thin
  bacon: lardons or bacon or smoked-tofu 150 g
  nutmeg: 1 pinch, optional
  salt: 1 tsp
  pepper: to-taste
steps: { knead: 5 + 20, heat-oven: 250C, top: 8, bake: 10-12 + 10 }
en:
  title: Flammkuchen
  aka: [Alsatian tarte flambée]
  knead: "Knead {the flour+water+oil} with half of {the salt} for {time}, until smooth. Cover and rest for {time2}. Put a baking tray in the oven to preheat."
  top: "Divide the dough, allowing one piece for every two people, and roll each piece out {2 mm} thick on baking paper. Season {the cream} with {the pepper+nutmeg}, plus the remaining salt, then spread it thinly over the dough and scatter with {the onion+bacon}."
  bake: "Working with one tart at a time, slide it onto the hot tray and bake on the lowest shelf for {time}, until the edges are dark and the topping is cooked through."
  tips: "Keep the topping sparse, so that the base turns crisp."
es:
  title: Flammkuchen
  aka: [tarta flambeada alsaciana]
  knead: "Amasa durante {time} {el flour+water+oil} con la mitad {del salt}. Tapa la masa y déjala reposar {time2}. Mete una bandeja en el horno."
  top: "Divide la masa en porciones, una por cada dos personas, y estíralas sobre papel de horno hasta que tengan {2 mm} de grosor. Sazona {el cream} con {el pepper+nutmeg} y añade la sal restante. Unta una capa fina sobre cada base y reparte encima {el onion+bacon}."
  bake: "Desliza las bases, de una en una, sobre la bandeja caliente y hornéalas {time} en la parte baja del horno, hasta que el borde se tueste y todo esté bien hecho."
  tips: "No pongas demasiados ingredientes sobre la base, para que quede crujiente."
pt:
  title: Flammkuchen
  aka: [torta flambada alsaciana]
  knead: "Sove {o flour+water+oil} com metade {do salt} por {time}. Cubra e deixe descansar por {time2}. Ponha uma assadeira no forno."
  top: "Divida a massa em porções, uma para cada duas pessoas, e abra cada uma sobre papel-manteiga, até ficar com {2 mm} de espessura. Tempere {o cream} com o sal restante, {o pepper+nutmeg}. Espalhe uma camada fina sobre a massa e distribua por cima {o onion+bacon}."
  bake: "Deslize uma base de cada vez para a assadeira quente e asse na parte baixa do forno por {time}, até a borda tostar e a cobertura cozinhar por completo."
  tips: "Use pouca cobertura, para a base ficar crocante."
pt-PT:
  top: "Divida a massa em porções, uma para cada duas pessoas, e estenda cada uma sobre papel vegetal, até ficar com {2 mm} de espessura. Tempere {o cream} com o sal restante, {o pepper+nutmeg}. Espalhe uma camada fina sobre a massa e distribua por cima {o onion+bacon}."
  bake: "Faça deslizar uma base de cada vez para o tabuleiro quente e leve-a à parte de baixo do forno durante {time}, até as bordas tostarem e a cobertura cozer por completo."
fr:
  title: Tarte flambée
  aka: [flammekueche alsacienne, flamme]
  knead: "Pétrissez {le flour+water+oil} {time} avec la moitié {du salt}. Couvrez et laissez reposer {time2}. Glissez une plaque dans le four."
  top: "Divisez la pâte en comptant un pâton pour deux personnes, et abaissez chaque pâton à {2 mm} sur du papier cuisson. Assaisonnez {le cream} avec {le pepper+nutmeg}, puis ajoutez le reste du sel. Étalez ce mélange en fine couche sur la pâte et répartissez dessus {le onion+bacon}."
  bake: "Enfournez une tarte à la fois, pendant {time}, sur la plaque chaude, en bas du four, jusqu'à ce que le bord brunisse et que la garniture soit cuite à cœur."
  tips: "Garnissez peu, pour que la pâte croustille."
de:
  title: Elsässer Flammkuchen
  aka: [Flammkuchen mit Speck und Zwiebeln, Flammenkuchen]
  knead: "{Den flour+water+oil} mit der halben Menge {salt} {time} glatt kneten. Zugedeckt {time2} ruhen lassen. Ein Blech in den Ofen schieben."
  top: "Den Teig so aufteilen, dass ein Stück für zwei Personen reicht, und auf Backpapier {2 mm} dünn ausrollen. {Den cream} mit {pepper+nutmeg} sowie dem übrigen Salz würzen und dünn auf den Teig streichen. Mit {dem onion+bacon} belegen."
  bake: "Jeweils einen Fladen auf das heiße Blech ziehen und unten im Ofen {time} backen, bis der Rand dunkel und der Belag durchgegart ist."
  tips: "Sparsam belegen, damit der Boden knusprig wird."
it:
  title: Flammkuchen
  aka: [tarte flambée alsaziana]
  knead: "Impastate {il flour+water+oil} con metà {del salt} per {time}. Coprite e fate riposare per {time2}. Mettete una teglia nel forno."
  top: "Dividete l'impasto in panetti, calcolandone uno ogni due persone, e stendeteli su carta forno a uno spessore di {2 mm}. Condite {il cream} con {il pepper}[, {il nutmeg}] e il sale rimasto, spalmatene un velo sulle basi e distribuitevi sopra {il onion+bacon}."
  bake: "Fate scivolare una base alla volta sulla teglia calda e cuocetela per {time} nella parte bassa del forno, finché il bordo è brunito e il condimento ben cotto."
  tips: "Usate poco condimento, così la base diventa croccante."
