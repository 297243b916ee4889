home: [IE]
family: braise
classic: true
serves: 6
least: 4
prep: 10
aka: [bacon and cabbage, Irish bacon and cabbage]
items:
  joint: gammon 1200 g, core
  cabbage: savoy-cabbage or cabbage 800 g, core, shredded
  butter: 40 g
  flour: or gluten-free-flour 30 g
  milk: 350 ml
  parsley: 25 g, chopped-fine
steps: { simmer: "10 + 75, by-size", greens: 8, sauce: "8, during" }
en:
  title: Irish bacon and cabbage
  simmer: "Cover {the joint} with cold water, bring to the boil and drain. Cover with fresh water and simmer for {time2}, until cooked through. Lift out to rest."
  greens: "Boil {the cabbage} in the same water for {time} and drain, keeping a little of the water."
  sauce: "Cook {the flour} briefly in {the butter}, whisk in {the milk} and the reserved water, and simmer until thick. Add {the parsley} and pour over the sliced meat."
  tips: "If the meat is very salty, soak it overnight in the fridge. Always taste the cooking water before adding it to the sauce."
es:
  title: "Lacón irlandés con {cabbage.sg}"
  simmer: "Cubre {el joint} con agua fría, dale un hervor y {joint=escúrrelo}. Cuece la carne {time2} a fuego suave en agua limpia, hasta que esté bien hecha, y sácala."
  greens: "Hierve {el cabbage} {time} en esa misma agua y {cabbage=escúrrelo}. Reserva una taza del líquido de cocción."
  sauce: "Rehoga {el flour} en {el butter}. Añade {el milk} y el líquido reservado, sin dejar de batir, y deja que la salsa espese. Agrega {el parsley}. Corta la carne en lonchas y sírvela con la salsa por encima."
  tips: "Si la pieza es muy salada, remójala en agua fría toda la noche, y prueba el agua de cocción antes de añadirla a la salsa."
pt:
  title: "Porco curado irlandês com {cabbage.sg}"
  simmer: "Cubra {o joint} com água fria, deixe ferver e escorra. Cubra de novo com água limpa e cozinhe em fogo baixo por {time2}, até a carne ficar bem cozida. Retire-a da panela."
  greens: "Cozinhe {o cabbage} na mesma água por {time} e escorra, reservando uma concha do líquido."
  sauce: "Cozinhe {o flour} {no butter}, junte {o milk} e o líquido reservado, batendo, e deixe engrossar. Misture {o parsley} e sirva o molho sobre a carne fatiada, com {o cabbage} ao lado."
  tips: "Se a carne for muito salgada, deixe-a de molho na geladeira durante a noite. Prove a água do cozimento antes de usá-la no molho."
pt-PT:
  simmer: "Cubra {o joint} com água fria, deixe ferver e escorra. Cubra de novo com água limpa e coza em lume brando durante {time2}, até a carne ficar bem cozida. Retire-a da panela."
  greens: "Coza {o cabbage} na mesma água durante {time} e {cabbage=escorra-o}, reservando uma concha do líquido."
  tips: "Se a carne for muito salgada, deixe-a de molho no frigorífico durante a noite. Prove a água da cozedura antes de a usar no molho."
fr:
  title: Porc salé au chou à l'irlandaise
  simmer: "Couvrez {le joint} d'eau froide, portez à ébullition, puis jetez l'eau. Couvrez de nouveau la viande d'eau et laissez-la frémir {time2}, jusqu'à ce qu'elle soit cuite à cœur, puis réservez-la."
  greens: "Faites cuire {le cabbage} {time} dans la même eau, puis {cabbage=égouttez-le} en réservant une louche d'eau de cuisson."
  sauce: "Préparez un roux avec {le butter+flour}, versez {le milk} et l'eau réservée en fouettant, puis laissez épaissir. Ajoutez {le parsley}. Tranchez la viande et nappez-la de cette sauce."
  tips: "Si la viande est très salée, faites-la dessaler une nuit au frais, et goûtez l'eau de cuisson avant de l'ajouter à la sauce."
de:
  title: Irisches Pökelfleisch mit Kohl
  simmer: "{Den joint} in kaltem Wasser aufsetzen, aufkochen und abgießen. In frischem Wasser {time2} köcheln lassen, bis das Fleisch durchgegart ist, dann herausheben."
  greens: "{Den cabbage} im Sud {time} kochen und abgießen, dabei eine Kelle Sud aufheben."
  sauce: "{Den flour} {im butter} anschwitzen, {den milk} und den Sud einrühren und sämig köcheln lassen. {Den parsley} zugeben. Das Fleisch aufschneiden, mit {dem cabbage} anrichten und mit der Sauce übergießen."
  tips: "Ein sehr salziges Stück über Nacht im Kühlschrank wässern und den Sud kosten, bevor er in die Sauce kommt."
it:
  title: Maiale salato e cavolo all'irlandese
  simmer: "Coprite {il joint} di acqua fredda, portate a bollore e scolate. Coprite di nuovo la carne con acqua pulita e fatela sobbollire per {time2}, finché è ben cotta, poi toglietela dalla pentola."
  greens: "Lessate {il cabbage} per {time} nella stessa acqua e scolate, tenendo da parte un mestolo di liquido."
  sauce: "Tostate {il flour} {nel butter}, unite {il milk} e l'acqua tenuta da parte e fate addensare. Aggiungete {il parsley}, versate la salsa sulla carne affettata e servite con {il cabbage}."
  tips: "Se la carne è molto salata, lasciatela in ammollo per una notte in frigorifero. Assaggiate l'acqua di cottura prima di unirla alla salsa."
