home: [BE, FR, CH]
family: pie
classic: true
serves: 4
difficulty: medium
prep: 10
aka: [vol-au-vent, bouchées à la reine, koninginnenhapje]
items:
  chicken: chicken-thigh or chicken-breast 500 g, core
  mince: ground-veal or ground-pork 200 g
  mushroom: 250 g, quartered
  pastry: puff-pastry 320 g, core
  stock: chicken-stock 800 ml
  butter: 50 g
  flour: 45 g
  cream: 100 ml
  lemon: 0.5, optional, juiced
  salt: to-taste
steps: { heat-oven: 200C, cases: 8 + 20, poach: "25, during", sauce: 15, fill: 3 }
en:
  title: "Chicken vol-au-vent"
  cases: "Cut {10 cm} rounds from {the pastry}, two per person. Cut half of them into rings, stick these onto the other rounds with water and bake for {time2}, until risen and golden."
  poach: "Simmer {the chicken} in {the stock} for {time}. Meanwhile, roll {the mince} into tiny balls and add them to the pan halfway through. When everything is cooked through, strain, keeping the liquid, and shred {the chicken}."
  sauce: "Brown {the mushroom} in {the butter}. Stir in {the flour}, then gradually add the liquid and simmer until thick. Add the meats and {the cream}, and season with {salt}[ and the juice of {the lemon}]."
  fill: "Warm the pastry shells briefly in the oven and spoon the filling generously into and over them."
  tips: "Fill the shells at the last moment, to keep them crisp."
es:
  title: "Volovanes de pollo"
  aka: [volovanes]
  cases: "Corta {el pastry} en discos de {10 cm}, dos por persona. Recorta el centro de la mitad de ellos para formar aros y pégalos con agua sobre los discos enteros. Hornea los volovanes {time2}, hasta que suban y se doren."
  poach: "Cocina {el chicken} en {el stock} {time}. Haz bolitas con {el mince}, añádelas a media cocción y sigue cocinando hasta que todo esté bien hecho. Cuela el caldo, resérvalo y desmenuza {el chicken}."
  sauce: "Dora {el mushroom} en {el butter}. Añade {el flour}, vierte poco a poco el caldo reservado y cuece hasta que la salsa espese. Agrega las carnes y {el cream} y sazona con {salt}[ y el zumo {del lemon}]."
  fill: "Rellena con generosidad los volovanes calientes."
  tips: "Rellena los volovanes justo antes de servirlos para que sigan crujientes."
pt:
  title: "Vol-au-vent de frango"
  cases: "Corte {o pastry} em discos de {10 cm}, dois por pessoa. Recorte o centro de metade deles e cole esses aros sobre os discos inteiros com um pouco de água. Asse por {time2}, até crescerem e dourarem."
  poach: "Cozinhe {o chicken} {no stock} por {time}. Faça bolinhas com {o mince} e junte-as à panela na metade do tempo. Quando tudo estiver bem cozido, coe, guarde o caldo e desfie {o chicken}."
  sauce: "Doure {o mushroom} {no butter}. Junte {o flour} e, aos poucos, o caldo, mexendo até engrossar. Acrescente as carnes e {o cream} e tempere com {salt}[ e o suco {do lemon}]."
  fill: "Recheie generosamente os vol-au-vents ainda quentes."
  tips: "Recheie só no momento de servir, para a massa continuar crocante."
pt-PT:
  poach: "Coza {o chicken} {no stock} durante {time}. Faça bolinhas com {o mince} e junte-as ao tacho a meio do tempo. Quando tudo estiver bem cozido, coe, guarde o caldo e desfie {o chicken}."
fr:
  title: "Vol-au-vent"
  aka: [bouchée à la reine]
  cases: "Découpez dans {le pastry} des disques de {10 cm}, deux par personne. Évidez la moitié des disques pour obtenir des anneaux et collez ceux-ci sur les disques pleins avec un peu d'eau. Faites dorer ces croûtes {time2} au four."
  poach: "Pochez {le chicken} {time} dans {le stock}. Roulez {le mince} en petites boulettes, ajoutez-les à mi-cuisson et laissez frémir jusqu'à ce que tout soit cuit à cœur. Filtrez et réservez {le stock}, puis effilochez {le chicken}."
  sauce: "Faites dorer {le mushroom} dans {le butter}. Ajoutez {le flour}, mouillez peu à peu avec {le stock} et laissez épaissir. Ajoutez les viandes et {le cream}, puis assaisonnez avec {le salt}[ et le jus {du lemon}]."
  fill: "Garnissez généreusement les croûtes chaudes de cette préparation."
  tips: "Garnissez les croûtes au dernier moment pour qu'elles restent croustillantes."
de:
  title: "Königinpastetchen"
  aka: [Königinpastete, Pastetli]
  cases: "Aus {dem pastry} pro Person zwei Kreise von {10 cm} Durchmesser ausstechen. Bei der Hälfte der Kreise die Mitte ausstechen, sodass Ringe entstehen. Die Ringe mit etwas Wasser auf die übrigen Kreise kleben und die Pastetchen {time2} goldbraun backen."
  poach: "{Den chicken} {im stock} {time} köcheln lassen. {Den mince} zu Klößchen rollen, nach der Hälfte der Zeit zugeben und mitkochen, bis alles durchgegart ist. Abgießen, den Sud auffangen und {den chicken} zerpflücken."
  sauce: "{Den mushroom} {im butter} anbraten. {Den flour} einrühren, nach und nach den Sud zugießen und dicklich einkochen. Das Fleisch, die Klößchen und {den cream} zugeben und mit {salt}[ und {lemon~saft}] abschmecken."
  fill: "Das Ragout großzügig in die heißen Pastetchen füllen."
  tips: "Die Pastetchen erst zuletzt füllen, damit sie knusprig bleiben."
de-AT:
  poach: "{Den chicken} {im stock} {time} köcheln lassen. {Den mince} zu kleinen Bällchen rollen, nach der Hälfte der Zeit dazugeben und mitkochen, bis alles durchgegart ist. Abgießen, den Sud auffangen und {den chicken} zerpflücken."
  sauce: "{Den mushroom} {im butter} anbraten. {Den flour} einrühren, nach und nach den Sud zugießen und dicklich einkochen. Das Fleisch, die Bällchen und {den cream} dazugeben und mit {salt}[ und {lemon~saft}] abschmecken."
it:
  title: "Vol-au-vent di pollo"
  cases: "Ritagliate {dal pastry} dischi di {10 cm}, due a testa. Ricavate degli anelli da metà dei dischi, incollateli con acqua sugli altri e infornate per {time2}, fino a doratura."
  poach: "Lessate {il chicken} {nel stock} per {time}. Intanto formate delle polpettine con {il mince}, unitele a metà cottura e proseguite finché tutto è ben cotto. Filtrate {il stock}, {stock=tenetelo} da parte e sfilacciate {il chicken}."
  sauce: "Rosolate {il mushroom} {nel butter}. Unite {il flour}, poi {il stock} poco alla volta, e fate addensare. Aggiungete {il chicken}, le polpettine e {il cream}, quindi regolate di {salt}[ e insaporite con il succo {del lemon}]."
  fill: "Riempite generosamente i vol-au-vent ancora caldi con la farcia."
  tips: "Farciteli all'ultimo, perché restino croccanti."
