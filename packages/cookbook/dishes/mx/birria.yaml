home: [MX, US]
family: stew
serves: 6
prep: 15
aka: [birria, birria de res, tacos de birria]
items:
  meat: beef-chuck or goat or lamb-shoulder 1.4 kg, core, chunks
  guajillo: guajillo-chilli 6, core, seeded
  ancho: ancho-chilli 2, seeded
  tomato: 3
  onion: 1
  garlic: 5 clove, minor
  cumin: 1 tsp, minor
  oregano: 2 tsp, minor
  cinnamon: 0.5 tsp, optional
  vinegar: 3 tbsp, minor
  oil: 2 tbsp
  water: 1.5 l
  salt: 2 tsp
steps: { toast: 10 + 15, blend: 4, brown: 10, simmer: 3h, finish: 5 }
en:
  title: Birria
  aka: [beef birria, birria tacos]
  toast: "Char {the tomato+onion+garlic} in a dry pan for {time}. Toast {the guajillo+ancho} for a few seconds and soak in hot water for {time2}."
  blend: "Drain the soaked pods and blend them with the charred vegetables, {the cumin}, {oregano}, {vinegar}[, {cinnamon}] and a third of {the water}. Pass the sauce through a sieve."
  brown: "Season {the meat} with {the salt} and brown in {the oil} in a large pot for {time}."
  simmer: "Add the sauce and remaining water. Cover and simmer for {time}, until the meat is falling apart."
  finish: "Shred the meat and serve it in bowls with the broth."
  tips: "For tacos, dip {corn-tortilla} in the red fat that rises to the top of the broth, fill them with the meat and fry until crisp."
es:
  title: Birria estilo Jalisco
  aka: [birria de chivo]
  toast: "Asa {el tomato+onion+garlic} {time} en un comal o una sartén. Tuesta {el guajillo+ancho} unos segundos y remójalos {time2} en agua caliente."
  blend: "Escúrrelos y licúalos con las verduras asadas, {el cumin}, {el oregano}, {el vinegar}[, {el cinnamon}] y un tercio {del water}. Cuela este adobo."
  brown: "Sazona {el meat} con {el salt} y {meat=dóralo} {time} en una olla con {el oil}."
  simmer: "Añade el adobo y el resto del agua. Tapa y cuece {time} a fuego suave, hasta que la carne se deshaga."
  finish: "Deshébrala y sírvela en su caldo."
  tips: "Para hacer tacos, moja {el corn-tortilla} en la grasa roja del caldo, rellénalas de carne y dóralas en el comal."
pt:
  title: Birria
  toast: "Toste {o tomato+onion+garlic} em uma frigideira seca por {time}. Toste {o guajillo+ancho} por alguns segundos e deixe de molho em água quente por {time2}."
  blend: "Escorra a água e triture todos os ingredientes tostados com {o cumin}, {o oregano}, {o vinegar}[, {o cinnamon}] e um terço {do water}. Coe o molho."
  brown: "Tempere {o meat} com {o salt} e doure {no oil} por {time}, em uma panela grande."
  simmer: "Junte o molho e o restante da água. Tampe e cozinhe em fogo baixo por {time}, até a carne se desfazer."
  finish: "Desfie a carne e sirva-a no próprio caldo."
  tips: "Para fazer tacos, passe {o corn-tortilla} na gordura vermelha do caldo, recheie com a carne e doure na frigideira."
pt-PT:
  toast: "Toste {o tomato+onion+garlic} numa frigideira sem gordura durante {time}. Toste {o guajillo+ancho} durante alguns segundos e ponha de molho em água quente durante {time2}."
  brown: "Tempere {o meat} com {o salt} e {meat=aloure-o} {no oil} durante {time}, num tacho grande."
  tips: "Para fazer tacos, passe {o corn-tortilla} pela gordura vermelha do caldo, recheie-as com a carne e aloure-as na frigideira."
fr:
  title: Birria
  toast: "Faites griller {le tomato+onion+garlic} à sec pendant {time}. Faites griller {le guajillo+ancho} quelques secondes, puis laissez-les tremper {time2} dans de l'eau chaude."
  blend: "Égouttez-les et mixez-les avec les légumes grillés, {le cumin}, {le oregano}, {le vinegar}[, {le cinnamon}] et un tiers {du water}. Passez cette sauce au tamis."
  brown: "Assaisonnez {le meat} {de salt}. Dans une cocotte, faites dorer la viande {time} dans {le oil}."
  simmer: "Ajoutez la sauce et le reste d'eau. Couvrez et laissez mijoter {time}, jusqu'à ce que la viande se défasse."
  finish: "Effilochez-la et servez-la dans son bouillon."
  tips: "Pour préparer des tacos, trempez {du corn-tortilla} dans la graisse rouge qui surnage, {corn-tortilla=garnissez-le} de viande et {corn-tortilla=faites-le} dorer à la poêle."
de:
  title: Birria
  aka: [Birria-Tacos]
  toast: "{Den tomato+onion+garlic} {time} ohne Fett rösten. {Den guajillo+ancho} wenige Sekunden rösten und {time2} in heißem Wasser einweichen."
  blend: "Das Einweichwasser abgießen. Alle gerösteten Zutaten mit {dem cumin}, {dem oregano}, {dem vinegar}[, {dem cinnamon}] und einem Drittel {vom water} pürieren und durch ein Sieb streichen."
  brown: "{Den meat} mit {dem salt} würzen und in einem Topf {im oil} {time} anbraten."
  simmer: "Die Sauce und das übrige Wasser zugeben. Zugedeckt {time} schmoren, bis das Fleisch zerfällt."
  finish: "Das Fleisch zerzupfen und im Sud servieren."
  tips: "Wer Tacos machen möchte, taucht {corn-tortilla} in das rote Fett auf dem Sud, füllt sie mit dem Fleisch und brät sie knusprig."
it:
  title: Birria
  toast: "Abbrustolite {il tomato+onion+garlic} in padella per {time}. Tostate {il guajillo+ancho} per pochi secondi e lasciateli in ammollo in acqua calda per {time2}."
  blend: "Scolateli e frullateli con le verdure abbrustolite, {il cumin}, {il oregano}, {il vinegar}[, {il cinnamon}] e un terzo {del water}. Passate la salsa al setaccio."
  brown: "Condite {il meat} con {il salt} e {meat=rosolatelo} in una pentola con {il oil} per {time}."
  simmer: "Unite la salsa e l'acqua rimasta. Coprite e cuocete {time} a fuoco basso, finché la carne si sfalda."
  finish: "Sfilacciatela e servitela nel suo brodo."
  tips: "Per preparare i tacos, intingete {il corn-tortilla} nel grasso rosso che affiora sul brodo, farcitele con la carne e doratele in padella."
