home: [ES]
family: potatoes
classic: true
serves: 4
prep: 10
aka: [patatas bravas, bravas, papas bravas]
items:
  potato: 800 g, core, peeled-chunks, patted-dry
  paprika: smoked-paprika or paprika 1 tbsp
  cayenne: 0.5 tsp, minor
  onion: 0.5, chopped-fine
  flour: or gluten-free-flour 1 tbsp, minor
  stock: 250 ml
  olive: olive-oil 3 tbsp
  oil: for-frying
  salt: to-taste
steps: { heat-frying-oil: "5, 140C, of oil", poach: 12, sauce: "5 + 6, during", crisp: "4, 190C", dress: 1 }
en:
  title: Patatas bravas
  poach: "Fry {the potato} gently for {time}, until tender but pale. Lift out."
  sauce: "Meanwhile, soften {the onion} in {the olive} in a small saucepan for {time}. Off the heat, stir in {the flour+paprika+cayenne}. Gradually add {the stock}, return to the heat and simmer for {time2}, then blend until smooth."
  crisp: "Heat the frying oil to {temp} and fry {the potato} again for {time}, until crisp and golden."
  dress: "Drain, sprinkle with {salt} and spoon the sauce over."
  tips: "The spices go in off the heat because they scorch and turn bitter in seconds."
es:
  title: "{potato} bravas"
  aka: [salsa brava]
  poach: "Confita {el potato} {time}, hasta que {potato=esté tierno}, pero sin que {potato=tome/tomen} color, y {potato=sácalo}."
  sauce: "Mientras, pocha {el onion} {time} en {el olive}. Fuera del fuego, añade {el flour+paprika+cayenne}. Vierte poco a poco {el stock}, vuelve a poner la sartén al fuego y cuece {time2}. Tritura la salsa."
  crisp: "Sube la temperatura del aceite a {temp} y fríe de nuevo {el potato} {time}, hasta que {potato=esté crujiente}."
  dress: "{potato=Escúrrelo}, {potato=sazónalo} con {salt} y reparte la salsa por encima."
  tips: "Añade las especias fuera del fuego: se queman y amargan en segundos."
pt:
  title: Batatas bravas
  poach: "Frite {o potato} lentamente por {time}, até {potato=ficar/ficarem} {potato=macio}, sem dourar, e {potato=retire-o} do óleo."
  sauce: "Enquanto isso, refogue {o onion} {no olive} por {time}. Fora do fogo, junte {o flour+paprika+cayenne}. Acrescente {o stock} aos poucos, leve de novo ao fogo e cozinhe por {time2}. Triture o molho."
  crisp: "Aqueça o óleo da fritura a {temp} e frite de novo {o potato} por {time}, até {potato=dourar/dourarem} bem."
  dress: "Escorra, tempere com {salt} e cubra com o molho."
  tips: "Junte as especiarias fora do fogo: elas amargam em segundos."
pt-PT:
  dress: "Escorra {o potato}, {potato=tempere-o} com {salt} e {potato=cubra-o} com o molho."
  tips: "Junte as especiarias fora do lume, pois amargam em segundos."
fr:
  title: Patatas bravas
  poach: "Faites frire doucement {le potato} {time}, pour {potato|l'attendrir|l'attendrir|les attendrir|les attendrir} sans coloration, puis {potato=égouttez-le}."
  sauce: "Pendant ce temps, faites suer {le onion} {time} dans {le olive}. Hors du feu, ajoutez {le flour+paprika+cayenne}. Versez peu à peu {le stock}, remettez sur le feu, laissez frémir {time2} et mixez."
  crisp: "Portez la friture à {temp} et replongez-y {le potato} {time}, jusqu'à ce {potato=qu'il soit croustillant}."
  dress: "{potato=Égouttez-le}, {potato=saupoudrez-le} {de salt} et {potato=nappez-le} de sauce."
  tips: "Ajoutez les épices hors du feu : elles brûlent vite et deviennent amères."
de:
  title: Patatas bravas
  poach: "{Den potato} darin {time} weich garen, ohne sie zu bräunen, und herausheben."
  sauce: "Inzwischen {den onion} {im olive} {time} dünsten. Den Topf vom Herd nehmen und {den flour+paprika+cayenne} einrühren. Nach und nach {den stock} zugießen, alles {time2} köcheln lassen und pürieren."
  crisp: "Das Frittieröl auf {temp} erhitzen und {den potato} in {time} knusprig frittieren."
  dress: "Abtropfen lassen, mit {salt} bestreuen und die Sauce darübergeben."
  tips: "Die Gewürze für die Sauce unbedingt abseits vom Herd einrühren, denn bei großer Hitze werden sie schnell bitter."
it:
  title: Patatas bravas
  aka: [patate bravas]
  poach: "Friggete dolcemente {il potato} per {time}, finché sono tenere ma chiare, e scolatele."
  sauce: "Intanto fate appassire {il onion} {nel olive} per {time}. Fuori dal fuoco, unite {il flour+paprika+cayenne}. Versate poco alla volta {il stock}, rimettete sul fuoco, cuocete per {time2} e frullate."
  crisp: "Portate l'olio di frittura a {temp} e friggete di nuovo {il potato} per {time}, finché sono croccanti."
  dress: "Scolate {il potato}, {potato=cospargetelo} di {salt} e {potato=conditelo} con la salsa."
  tips: "Unite le spezie fuori dal fuoco, perché se bruciano diventano amare in un attimo."
