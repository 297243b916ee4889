home: [MX, US]
family: taco
classic: true
serves: 4
prep: 7
aka: [tacos de carne asada, tacos, tacos de bistec]
items:
  steak: skirt-steak or flank-steak or beef-steak 600 g, core
  tortilla: corn-tortilla or flour-tortilla 12, core
  lime: 3, halved
  garlic: 2 clove, minor, crushed
  onion: 1, minor, chopped-fine
  cilantro: 1 handful, optional, chopped
  sauce: salsa or salsa-verde 120 g, optional
  oil: 1 tbsp
  salt: 1 tsp
steps: { season: 10, sear: 3 + 3, rest: 5, fill: 2 }
en:
  title: Carne asada tacos
  aka: [steak tacos, carne asada]
  season: "Rub {the steak} with {the garlic+oil+salt}, then squeeze over a third of the juice from {the lime}. Leave to marinate for {time}."
  sear: "Pat dry and sear over hot coals or in a very hot pan for {time} a side, until well browned."
  rest: "Let the meat rest for {time} while you warm {the tortilla}, then slice it across the grain and chop it."
  fill: "Fill {the tortilla} with the meat, top with {the onion+cilantro+sauce} and squeeze the rest of {the lime} over them."
  serve: "With {guacamole} and charred {spring-onion}."
es:
  title: Tacos de carne asada
  aka: [tacos de asada, tacos de arrachera]
  season: "Frota {el steak} con {el garlic+oil+salt} y exprime encima un tercio {del lime}. Deja reposar {time}."
  sear: "Seca la carne y ásala a las brasas o en una sartén muy caliente {time} por lado, hasta que se dore bien."
  rest: "Deja reposar la carne {time} mientras calientas {el tortilla}. Después, córtala en sentido contrario a la fibra y pícala."
  fill: "Rellena {el tortilla} con la carne, añade {el onion+cilantro+sauce} y exprime por encima el resto {del lime}."
  serve: "Con {guacamole} y {spring-onion} a la parrilla."
pt:
  title: Tacos de carne asada
  aka: [tacos de carne]
  season: "Esfregue {o steak} com {o garlic+oil+salt}. Esprema por cima um terço {do lime} e deixe marinar por {time}."
  sear: "Seque a carne e grelhe na brasa ou em uma frigideira bem quente por {time} de cada lado."
  rest: "Deixe descansar por {time} enquanto aquece {o tortilla}; fatie a carne contra as fibras e pique-a."
  fill: "Recheie {o tortilla} com a carne, {o onion+cilantro+sauce}. Esprema por cima o restante {do lime}."
  serve: "Com {guacamole} e {spring-onion} na brasa."
pt-PT:
  sear: "Seque a carne e grelhe-a nas brasas ou numa frigideira bem quente durante {time} de cada lado."
  rest: "Deixe a carne repousar durante {time}, enquanto aquece {o tortilla}; corte-a em fatias, no sentido contrário ao das fibras, e pique-a."
fr:
  title: Tacos de carne asada
  aka: [tacos au bœuf grillé, tacos mexicains]
  season: "Frottez {le steak} avec {le garlic+oil+salt}, puis pressez un tiers {du lime} par-dessus. Laissez mariner {time}."
  sear: "Épongez la viande et saisissez-la {time} par face, sur la braise ou dans une poêle brûlante."
  rest: "Laissez-la reposer {time} et, pendant ce temps, faites chauffer {le tortilla}. Tranchez ensuite la viande perpendiculairement aux fibres et hachez-la."
  fill: "Garnissez {le tortilla} de viande, ajoutez {le onion+cilantro+sauce}, puis pressez le reste {du lime} par-dessus."
  serve: "Avec {du guacamole} et {du spring-onion} {spring-onion=grillé} sur la braise."
de:
  title: Tacos de carne asada
  aka: [Steak-Tacos]
  season: "{Den steak} mit {dem garlic+oil+salt} einreiben und ein Drittel {vom lime} darüber auspressen. {time} ziehen lassen."
  sear: "Das Fleisch trocken tupfen und über der Glut oder in einer sehr heißen Pfanne je Seite {time} braten."
  rest: "Das Fleisch {time} ruhen lassen und inzwischen {den tortilla} erwärmen. Dann das Fleisch quer zur Faser klein schneiden."
  fill: "{Den tortilla} mit dem Fleisch füllen, {den onion+cilantro+sauce} daraufgeben und den Rest {vom lime} darüber auspressen."
  serve: "Mit {guacamole} und {spring-onion} vom Rost."
it:
  title: Tacos di carne asada
  aka: [tacos di manzo]
  season: "Strofinate {il steak} con {il garlic+oil+salt} e irrorate con il succo di una parte {del lime}. Lasciate marinare per {time}."
  sear: "Asciugate la carne e scottatela sulla brace o in una padella rovente {time} per lato."
  rest: "Fate riposare {time} mentre scaldate {il tortilla}, poi affettate la carne controfibra e sminuzzatela."
  fill: "Farcite {il tortilla} con la carne, completate con {il onion+cilantro+sauce} e spremetevi sopra il resto {del lime}."
  serve: "Con {guacamole} e {spring-onion} alla brace."
