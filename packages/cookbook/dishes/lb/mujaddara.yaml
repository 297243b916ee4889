home: [LB, SY, JO, PS, BR]
family: rice
serves: 4
prep: 8
aka: [mujaddara, mujadara, mejadra, mjadra, mdardara]
items:
  lentil: 200 g, core, rinsed
  rice: 150 g, core, rinsed
  onion: 4, core, sliced-thin
  cumin: 1.5 tsp, minor
  oil: olive-oil 90 ml
  water: 900 ml
  salt: 1.25 tsp
steps: { simmer: 15, fry: "25, during", cook: 18, rest: 10 }
en:
  title: "Mujaddara"
  aka: [lentils and rice, Lebanese lentils and rice]
  simmer: "Simmer {the lentil} in {the water}, covered, for {time}, until half cooked."
  fry: "Meanwhile, fry {the onion} in {the oil} over a medium heat for {time}, stirring often, until deep brown. Lift out half and drain on kitchen paper."
  cook: "Add the other half to the pot, along with the frying oil, then stir in {the rice+cumin+salt}. Cover and cook over a low heat for {time}, until everything is tender and the liquid is absorbed."
  rest: "Rest, covered, for {time}. Fluff and top with the reserved {onion}."
  tips: "Fry the onions until deep brown, not just golden, as they give the dish most of its flavour."
  serve: "With {yogurt} and {cucumber.sg}."
es:
  title: "Mujaddara"
  aka: [arroz con lentejas libanés]
  simmer: "Cuece {el lentil} en {el water} {time} con la olla tapada, hasta que {lentil=esté} a medio cocer."
  fry: "Mientras tanto, fríe {el onion} en {el oil} {time} a fuego medio, removiendo, hasta que {onion=tome/tomen} un color dorado oscuro. Escurre la mitad sobre papel de cocina."
  cook: "Añade a la olla la otra mitad con su aceite, y luego {el rice+cumin+salt}. Tapa y cuece {time} a fuego suave, hasta que todo esté tierno y seco."
  rest: "Deja reposar {time}, separa los granos con un tenedor y reparte por encima el resto {del onion}."
  tips: "No temas dorar mucho {el onion}: de ahí sale todo el sabor del plato."
  serve: "Con {yogurt} y {cucumber.sg}."
pt:
  title: "Mjadra"
  aka: [arroz com lentilha, arroz com lentilha e cebola]
  simmer: "Cozinhe {o lentil} {no water} por {time}, com tampa, até os grãos começarem a amolecer."
  fry: "Enquanto isso, frite {o onion} {no oil} por {time} em fogo médio, mexendo, até {onion=dourar/dourarem} bem. Retire metade e deixe escorrer em papel absorvente."
  cook: "Junte a outra metade {ao lentil}, com o azeite da fritura. Acrescente {o rice+cumin+salt}, tampe e cozinhe em fogo baixo por {time}, até os grãos ficarem macios e a água secar."
  rest: "Deixe descansar por {time}, solte com um garfo e cubra com o resto {do onion}."
  tips: "Deixe o refogado escurecer bem: é dele que vem o sabor."
  serve: "Com {yogurt} e {cucumber.sg}."
pt-PT:
  simmer: "Coza {o lentil} {no water} durante {time}, num tacho tapado, até {lentil=começar/começarem} a amolecer."
fr:
  title: "Moujaddara"
  aka: [riz aux lentilles libanais]
  simmer: "Faites cuire {le lentil} {time} dans {le water}, à couvert et à petits bouillons, jusqu'à ce {lentil=qu'il soit} à moitié {lentil=cuit}."
  fry: "Pendant ce temps, faites brunir {le onion} {time} dans {le oil}, à feu moyen, en remuant. Égouttez-en la moitié sur du papier absorbant."
  cook: "Versez l'autre moitié dans la casserole avec l'huile de cuisson, puis ajoutez {le rice+cumin+salt}. Couvrez et laissez cuire {time} à feu doux, jusqu'à ce que le liquide soit absorbé."
  rest: "Laissez reposer {time}, égrenez à la fourchette et garnissez avec le reste {du onion}."
  tips: "N'hésitez pas à bien faire brunir {le onion} : tout le goût du plat vient de là."
  serve: "Avec {du yogurt} et {du cucumber.sg}."
de:
  title: "Mudschaddara"
  aka: [Linsenreis, Linsen mit Reis]
  simmer: "{Den lentil} {im water} zugedeckt {time} halb gar köcheln."
  fry: "Inzwischen {den onion} {im oil} bei mittlerer Hitze unter Rühren {time} tiefbraun braten. Die Hälfte auf Küchenpapier abtropfen lassen."
  cook: "Den Rest {vom onion} samt Öl mit {dem rice+cumin+salt} zu {dem lentil} geben. Zugedeckt bei milder Hitze {time} garen, bis alles weich und die Flüssigkeit aufgesogen ist."
  rest: "{time} ruhen lassen und auflockern, dann {den onion} vom Küchenpapier nehmen und darüberstreuen."
  tips: "{Den onion} ruhig richtig dunkel braten, denn das Gericht lebt von den Röstaromen."
  serve: "Mit {yogurt} und {cucumber.sg}."
it:
  title: "Mujaddara"
  aka: [riso e lenticchie alla libanese]
  simmer: "Fate sobbollire {il lentil} {nel water} per {time} con il coperchio, fino a metà cottura."
  fry: "Intanto friggete {il onion} {nel oil} per {time} a fuoco medio, mescolando, fino a ottenere un colore bruno intenso. Scolatene metà su carta."
  cook: "Versate l'altra metà nella pentola con l'olio di cottura, poi unite {il rice+cumin+salt}. Coprite e cuocete per {time} a fuoco dolce, finché tutto è tenero e il liquido è stato assorbito."
  rest: "Fate riposare {time}, sgranate e completate con il resto {del onion}."
  tips: "Friggete {il onion} ben oltre la doratura: è questo che dà sapore al piatto."
  serve: "Con {yogurt} e {cucumber.sg}."
