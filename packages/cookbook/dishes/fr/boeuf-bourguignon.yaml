home: [FR, BE, CH, CA]
family: stew
classic: true
serves: 6
least: 4
prep: 20
aka: [bœuf bourguignon, boeuf bourguignon, bourguignon]
items:
  beef: stewing-beef 1200 g, core, chunks
  wine: red-wine 750 ml, core
  lardons: or bacon 150 g, optional
  onion: 2, chopped
  carrot: 3, sliced-thick
  mushroom: 300 g, halved
  garlic: 2 clove, minor, crushed
  herbs: bouquet-garni 1, optional
  flour: or gluten-free-flour 2 tbsp, minor
  oil: 3 tbsp
  water: 250 ml
  salt: 1 tsp
  pepper: to-taste
steps: { brown: 15, soften: 6, stew: 165, garnish: "10, during", finish: 15 }
en:
  title: Beef bourguignon
  aka: [beef Burgundy, beef stew in red wine]
  brown: "Brown {the beef} in batches in {the oil} in a heavy pot over a high heat, then lift out."
  soften: "Fry {the onion+carrot+garlic} in the pot for {time}. Return the meat to the pot and stir in {the flour}."
  stew: "Add {the wine+water+herbs+salt}. Cover and simmer very gently for {time}, until the meat is tender."
  garnish: "Fry {the lardons+mushroom} in a frying pan for {time}, until golden and cooked through, and add to the pot."
  finish: "Simmer uncovered for {time}, until the sauce coats a spoon. Season with {pepper}."
  tips: "It is even better reheated the next day."
es:
  title: Boeuf bourguignon
  aka: [ternera a la borgoñona, estofado borgoñón, carne al vino tinto]
  brown: "Dora {el beef} por tandas en una olla con {el oil}, a fuego fuerte, y {beef=resérvalo}."
  soften: "En la misma olla, rehoga {el onion+carrot+garlic} {time}. Vuelve a añadir la carne e incorpora {el flour}."
  stew: "Añade {el wine+water+herbs+salt}. Tapa y cuece {time} a fuego mínimo, hasta que la carne esté tierna."
  garnish: "Dora bien {el lardons+mushroom} {time} en una sartén y pasa todo a la olla."
  finish: "Cuece {time} sin tapa, hasta que la salsa cubra la cuchara. Sazona con {pepper}."
  tips: "Está aún mejor de un día para otro."
pt:
  title: Boeuf bourguignon
  aka: [carne à borgonhesa, carne ao vinho tinto]
  brown: "Em uma panela de fundo grosso, doure {o beef} aos poucos {no oil}, em fogo alto, e reserve."
  soften: "Na mesma panela, refogue {o onion+carrot+garlic} por {time}. Devolva a carne à panela e misture {o flour}."
  stew: "Junte {o wine+water+herbs+salt}. Tampe e cozinhe em fogo baixo por {time}, até a carne ficar macia."
  garnish: "Doure bem {o lardons+mushroom} em uma frigideira por {time} e junte à panela."
  finish: "Cozinhe sem tampa por {time}, até o molho cobrir a colher. Tempere com {pepper}."
  tips: "Fica ainda melhor no dia seguinte."
pt-PT:
  brown: "Num tacho de fundo grosso, aloure {o beef} {no oil}, por partes, em lume forte, e reserve."
  soften: "No mesmo tacho, refogue {o onion+carrot+garlic} durante {time}. Junte de novo a carne e envolva {o flour}."
  garnish: "Aloure bem {o lardons+mushroom} numa frigideira durante {time} e junte tudo ao tacho."
fr:
  title: Bœuf bourguignon
  aka: [bœuf à la bourguignonne, bœuf au vin rouge]
  brown: "Dans une cocotte, saisissez {le beef} à feu vif dans {le oil}, en plusieurs fois, puis {beef=réservez-le}."
  soften: "Dans la même cocotte, faites revenir {le onion+carrot+garlic} {time}. Remettez la viande, saupoudrez-la {de flour} et remuez."
  stew: "Ajoutez {le wine+water+herbs+salt}. Couvrez et laissez mijoter {time} à tout petit feu, jusqu'à ce que la viande soit fondante."
  garnish: "Faites dorer {le lardons+mushroom} {time} à la poêle, puis versez cette garniture dans la cocotte."
  finish: "Laissez réduire {time} à découvert : la sauce doit napper la cuillère. Ajoutez {du pepper}."
  tips: "Ce plat est encore meilleur réchauffé le lendemain."
de:
  title: Boeuf bourguignon
  aka: [Burgundergulasch, Rindfleisch in Burgunder]
  brown: "{Den beef} im Schmortopf portionsweise {im oil} scharf anbraten und herausnehmen."
  soften: "{Den onion+carrot+garlic} im Bratfett {time} andünsten. Das Fleisch wieder in den Topf geben und {den flour} unterrühren."
  stew: "{Den wine+water+herbs+salt} zugeben. Zugedeckt bei kleinster Hitze {time} weich schmoren."
  garnish: "{Den lardons+mushroom} in einer Pfanne {time} goldbraun braten und in den Topf geben."
  finish: "Offen {time} sämig einkochen und mit {pepper} abschmecken."
  tips: "Aufgewärmt schmeckt es noch besser."
it:
  title: Boeuf bourguignon
  aka: [manzo alla borgognona]
  brown: "In una casseruola rosolate {il beef} {nel oil} a fuoco vivo, in più riprese, e {beef=tenetelo} da parte."
  soften: "Nella stessa casseruola soffriggete {il onion+carrot+garlic} per {time}. Rimettete la carne e incorporate {il flour}."
  stew: "Unite {il wine+water+herbs+salt}. Coprite e cuocete per {time} a fuoco minimo, finché la carne è tenera."
  garnish: "Dorate {il lardons+mushroom} in padella per {time} e trasferite il tutto nella casseruola."
  finish: "Fate restringere per {time} senza coperchio, finché il sugo vela il cucchiaio. Completate con {pepper}."
  tips: "Riscaldato il giorno dopo è ancora più buono."
