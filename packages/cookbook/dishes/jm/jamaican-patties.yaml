home: [JM]
family: empanada
classic: true
serves: 8
least: 4
difficulty: medium
prep: 10
aka: [Jamaican patty, Jamaican patties, beef patties]
items:
  flour: 400 g, core
  butter: 200 g, cold-cubed
  turmeric: 2 tsp, minor
  cold: water 140 ml, ice-cold
  beef: ground-beef 450 g, core
  onion: 1, chopped-fine
  hot: habanero 1, minor, seeded-chopped
  curry: curry-powder 2 tsp, minor
  allspice: 0.5 tsp, optional
  thyme: 1 tsp, optional, dried
  breadcrumbs: 40 g
  stock: 250 ml
  salt: 1.5 tsp
steps: { dough: 10 + 60, filling: "8 + 10, during", heat-oven: 200C, shape: 20, bake: 25 }
en:
  title: Jamaican beef patties
  dough: "Rub {the butter} roughly into {the flour+turmeric} with half of {the salt}. Bind with {the cold} and chill for {time2}."
  filling: "Fry {the beef+onion+hot} for {time}, until no pink remains. Add {the curry+allspice+thyme+breadcrumbs+stock} with the rest of {the salt}, simmer for {time2} until thick, and cool."
  shape: "Roll the dough out to a thickness of {3 mm} and cut out {15 cm} rounds. Spoon some filling onto each, dampen the edges, fold over and seal with a fork."
  bake: "Prick the tops and bake on a lined tray for {time}, until crisp."
  tips: "For a flakier crust, roll the dough out and fold it like a letter a few times before chilling."
es:
  title: Empanadas jamaicanas
  dough: "Mezcla {el flour+turmeric} con la mitad {del salt} e incorpora {el butter} con la punta de los dedos, dejando algunos trocitos enteros. Añade {el cold}, une la masa y refrigérala {time2}."
  filling: "Sofríe {el beef+onion+hot} {time}, hasta que la carne pierda el color rosado. Añade {el curry+allspice+thyme+breadcrumbs+stock} con el resto {del salt} y cocina {time2}, hasta que el relleno espese. Déjalo enfriar."
  shape: "Estira la masa hasta que tenga {3 mm} de grosor y corta discos de {15 cm}. Reparte el relleno, humedece los bordes, dobla los discos por la mitad y séllalos con un tenedor."
  bake: "Pincha las empanadas y hornéalas {time} en una bandeja con papel de horno, hasta que estén crujientes."
  tips: "Para una masa más hojaldrada, estírala y dóblala como una carta varias veces antes de refrigerarla."
pt:
  title: Pastéis de forno jamaicanos
  dough: "Esfarele {o butter} com {o flour+turmeric}, juntando metade {do salt}. Ligue a massa com {o cold} e leve à geladeira por {time2}."
  filling: "Refogue {o beef+onion+hot} por {time}, até a carne perder a cor rosada. Junte {o curry+allspice+thyme+breadcrumbs+stock} com o restante {do salt}, deixe engrossar por {time2} e espere esfriar."
  shape: "Estenda a massa com {3 mm} de espessura e corte discos de {15 cm}. Recheie, umedeça a borda, dobre e feche com um garfo."
  bake: "Fure os pastéis por cima e asse-os em uma assadeira forrada por {time}, até ficarem crocantes."
  tips: "Para uma massa mais folhada, estenda-a e dobre-a em três algumas vezes antes de levá-la à geladeira."
pt-PT:
  dough: "Esfarele {o butter} com {o flour+turmeric}, juntando metade {do salt}. Ligue a massa com {o cold} e leve-a ao frigorífico durante {time2}."
  filling: "Refogue {o beef+onion+hot} durante {time}, até a carne perder a cor rosada. Junte {o curry+allspice+thyme+breadcrumbs+stock} com o restante {do salt}, deixe engrossar durante {time2} e espere que arrefeça."
  shape: "Estenda a massa com {3 mm} de espessura e corte discos de {15 cm}. Recheie-os, humedeça a borda, dobre-os e feche-os com um garfo."
  bake: "Pique os pastéis por cima e leve-os ao forno, num tabuleiro forrado, durante {time}, até ficarem crocantes."
  tips: "Para uma massa mais folhada, estenda-a e dobre-a em três algumas vezes antes de a levar ao frigorífico."
fr:
  title: Pâtés jamaïcains
  dough: "Sablez grossièrement {le butter} avec {le flour+turmeric}, en ajoutant la moitié {du salt}. Liez la pâte avec {le cold} et réfrigérez-la {time2}."
  filling: "Faites revenir {le beef+onion+hot} {time}, jusqu'à ce que la viande ne soit plus rosée. Ajoutez {le curry+allspice+thyme+breadcrumbs+stock} avec le reste {du salt}, laissez épaissir {time2}, puis laissez refroidir."
  shape: "Abaissez la pâte sur {3 mm} d'épaisseur et découpez des disques de {15 cm}. Garnissez-les de farce, humectez-en le bord, puis repliez-les et soudez-les à la fourchette."
  bake: "Posez les pâtés sur une plaque tapissée de papier cuisson, piquez-en le dessus et enfournez-les pour {time}, jusqu'à ce qu'ils soient croustillants."
  tips: "Pour une pâte plus feuilletée, abaissez-la et pliez-la plusieurs fois en portefeuille avant de la réfrigérer."
de:
  title: Jamaikanische Patties
  dough: "{Den butter} grob mit {dem flour+turmeric} sowie der Hälfte {vom salt} verreiben. Mit {dem cold} rasch zu einem Teig verkneten und {time2} kalt stellen."
  filling: "{Den beef+onion+hot} {time} braten, bis das Fleisch nicht mehr rosa ist. {Den curry+allspice+thyme+breadcrumbs+stock} sowie den Rest {vom salt} zugeben. Die Füllung {time2} einkochen und dann abkühlen lassen."
  shape: "Den Teig {3 mm} dünn ausrollen und Kreise von {15 cm} ausstechen. Die Füllung daraufgeben, den Rand anfeuchten, die Kreise zuklappen und mit einer Gabel festdrücken."
  bake: "Die Patties einstechen und auf Backpapier {time} knusprig backen."
  tips: "Blättriger wird der Teig, wenn er vor dem Kühlen mehrmals ausgerollt und wie ein Brief gefaltet wird."
it:
  title: Fagottini giamaicani
  dough: "Lavorate {il butter} con {il flour}, {il turmeric} e metà {del salt}, fino a ottenere un composto sabbioso. Impastate con {il cold} e lasciate in frigorifero per {time2}."
  filling: "Rosolate {il beef+onion+hot} per {time}, finché la carne non è più rosa. Unite {il curry+allspice+thyme+breadcrumbs+stock} con il resto {del salt}, fate addensare per {time2} e lasciate raffreddare."
  shape: "Stendete l'impasto a {3 mm} e ricavate dischi di {15 cm}. Farcite, inumidite il bordo, piegate e sigillate con una forchetta."
  bake: "Bucherellate i fagottini e infornateli su carta forno per {time}, finché sono croccanti."
  tips: "Per un impasto più sfogliato, stendetelo e piegatelo a portafoglio più volte prima del riposo."
