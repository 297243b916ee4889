home: [ES]
family: braise
serves: 4
prep: 12
aka: [carrilleras, carrillada, carrilleras al vino tinto]
items:
  cheek: pork-cheek or beef-cheek 900 g, core, trimmed
  wine: red-wine 400 ml, core
  onion: 2, chopped
  carrot: 2, rounds
  garlic: 3 clove, minor
  flour: or cornstarch 2 tbsp, minor
  bay: bay-leaf 1, optional
  stock: 400 ml
  oil: olive-oil 4 tbsp
  salt: 1 tsp
steps: { brown: 8, fry: 10 + 5, braise: 120-150, sauce: 10 }
en:
  title: Spanish braised cheeks in red wine
  aka: [braised pork cheeks]
  brown: "Toss {the cheek} in {the flour+salt}, brown in {the oil} for {time} and lift out."
  fry: "Soften {the onion+carrot+garlic} in the same pot for {time}. Add {the wine} and boil for {time2}."
  braise: "Return the meat to the pot with {the stock+bay}. Cover and simmer gently for {time}, until cooked through and tender enough to cut with a spoon."
  sauce: "Lift out {the cheek+bay}, blend the sauce and reduce until glossy. Warm the meat in it."
  serve: "With {mashed-potato}."
es:
  title: Carrilleras al vino tinto
  aka: [carrilleras de cerdo, carrillada en salsa]
  brown: "Sazona {el cheek} con {el salt} y {cheek=pásalo} por {el flour}. {cheek=Dóralo} {time} en una olla con {el oil} y {cheek=resérvalo}."
  fry: "Pocha {el onion+carrot+garlic} {time} en la misma olla. Añade {el wine} y hierve {time2}."
  braise: "Vuelve a poner la carne en la olla y añade {el stock+bay}. Tapa y cuece {time} a fuego suave, hasta que la carne esté tan tierna que se pueda cortar con una cuchara."
  sauce: "Saca {el cheek+bay}, tritura la salsa y redúcela hasta que quede brillante. Calienta la carne en la salsa antes de servir."
  serve: "Con {mashed-potato}."
pt:
  title: Bochechas ao vinho tinto à espanhola
  brown: "Tempere {o cheek} com {o salt} e {cheek=passe-o} {no flour}. Doure {no oil} por {time} e reserve."
  fry: "Refogue {o onion+carrot+garlic} na mesma panela por {time}. Junte {o wine} e ferva por {time2}."
  braise: "Ponha a carne de novo na panela com {o stock+bay}. Tampe e cozinhe em fogo baixo por {time}, até ficar macia a ponto de cortar com colher."
  sauce: "Retire {o cheek+bay}, triture o molho e deixe-o reduzir até ficar brilhante. Aqueça a carne nele."
  serve: "Com {mashed-potato}."
pt-PT:
  title: "Bochechas em vinho tinto à espanhola"
  brown: "Tempere {o cheek} com {o salt} e {cheek=passe-o} {pelo flour}. {cheek=Aloure-o} {no oil} durante {time} e reserve."
  braise: "Volte a pôr a carne na panela, com {o stock+bay}. Tape e deixe estufar em lume brando durante {time}, até ficar tão tenra que se corte com uma colher."
fr:
  title: Joues braisées au vin rouge à l'espagnole
  aka: [joues de porc au vin rouge]
  brown: "Passez {le cheek} dans {le flour+salt}. Dans une cocotte, {cheek=faites-le} dorer {time} dans {le oil}, puis {cheek=réservez-le}."
  fry: "Faites fondre {le onion+carrot+garlic} {time} dans la cocotte. Versez {le wine} et faites bouillir {time2}."
  braise: "Remettez la viande avec {le stock+bay}. Couvrez et laissez mijoter {time}, jusqu'à ce qu'elle se coupe à la cuillère."
  sauce: "Retirez {le cheek+bay}, mixez la sauce et faites-la réduire. Réchauffez-y la viande."
  serve: "Avec {du mashed-potato}."
de:
  title: Spanische Schmorbäckchen in Rotwein
  aka: [Schweinebäckchen in Rotwein]
  brown: "{Den cheek} in {flour+salt} wenden, {im oil} {time} anbraten und herausnehmen."
  fry: "{Den onion+carrot+garlic} im selben Topf {time} dünsten. {Den wine} zugießen und {time2} kochen."
  braise: "Das Fleisch mit {dem stock+bay} zugeben und zugedeckt {time} sanft schmoren, bis es durchgegart und ganz weich ist."
  sauce: "{Den cheek+bay} herausnehmen, die Sauce pürieren und einkochen, bis sie glänzt. Das Fleisch darin erwärmen."
  serve: "Mit {mashed-potato}."
it:
  title: Guance al vino rosso alla spagnola
  brown: "Condite {il cheek} con {il salt}, {cheek=passatelo} {nel flour}, {cheek=rosolatelo} {nel oil} per {time} e {cheek=tenetelo} da parte."
  fry: "Fate appassire {il onion+carrot+garlic} nella stessa pentola per {time}. Versate {il wine} e fate bollire {time2}."
  braise: "Rimettete la carne con {il stock+bay}. Coprite e cuocete {time} a fuoco dolce, finché è così tenera da poterla tagliare con il cucchiaio."
  sauce: "Togliete {il cheek+bay}, frullate il fondo e fatelo restringere. Rimettete la carne nella salsa e fatela scaldare."
  serve: "Con {mashed-potato}."
