home: [CA]
family: meatball
classic: true
serves: 6
prep: 10
aka: [ragoût de boulettes]
items:
  pork: ground-pork 900 g, core
  onion: 1, grated
  flour: 90 g, core
  cinnamon: 0.5 tsp, minor
  allspice: 0.5 tsp, minor
  nutmeg: 0.25 tsp, optional
  stock: chicken-stock or beef-stock 1.2 l, cold
  butter: 30 g, minor
  salt: 1 tsp
steps: { toast: 12, brown: 10 + 10, simmer: 45 }
en:
  title: Quebec meatball ragoût
  toast: "Stir {the flour} in a dry pan over a medium heat for {time}, until nut brown. Cool."
  brown: "Mix {the pork+onion+cinnamon+allspice+nutmeg+salt}, roll into {3 cm} balls and brown in {the butter} in a flameproof casserole for {time2}."
  simmer: "Whisk {the stock} gradually into {the flour} and pour this over the meatballs. Simmer for {time}, stirring now and then, until the sauce is thick and the meat is cooked through."
  tips: "The darker you toast the flour, the richer but thinner the sauce will be. If black specks appear, start again, as they taste bitter."
  serve: "With boiled {potato} and {pickled-beetroot}."
es:
  title: Guiso de albóndigas de Quebec
  toast: "Tuesta {el flour} en seco {time} a fuego medio, removiendo, hasta que tome un color marrón. Deja enfriar."
  brown: "Mezcla {el pork+onion+cinnamon+allspice+nutmeg+salt}, forma bolas de {3 cm} y dóralas {time2} en una olla con {el butter}."
  simmer: "Deslíe {el flour} en {el stock} y vierte la mezcla en la olla. Cuece {time}, removiendo a ratos, hasta que la salsa espese y la carne esté bien hecha."
  tips: "Cuanto más tuestes {el flour}, más sabrosa y menos espesa quedará la salsa. Si aparecen puntos negros, empieza de nuevo, porque dan un sabor amargo."
  serve: "Con {potato} y {pickled-beetroot}."
pt:
  title: Ensopado de almôndegas do Quebec
  toast: "Toste {o flour} em uma frigideira sem gordura, em fogo médio, por {time}, mexendo sempre, até escurecer. Deixe esfriar."
  brown: "Misture {o pork+onion+cinnamon+allspice+nutmeg+salt}. Modele bolinhas de {3 cm} e doure-as {no butter}, em uma panela, por {time2}."
  simmer: "Dissolva {o flour} {no stock} e despeje na panela. Cozinhe em fogo baixo por {time}, mexendo de vez em quando, até o molho engrossar e a carne cozinhar por completo."
  tips: "Quanto mais tostada a farinha, mais saboroso e menos espesso fica o molho. Se surgirem pontos pretos, recomece, porque a farinha queimada amarga."
  serve: "Com {potato} e {pickled-beetroot}."
pt-PT:
  title: "Guisado de almôndegas do Quebeque"
  brown: "Misture {o pork+onion+cinnamon+allspice+nutmeg+salt}. Molde bolinhas de {3 cm} e aloure-as {no butter}, num tacho, durante {time2}."
  simmer: "Dissolva {o flour} {no stock} e deite a mistura no tacho. Cozinhe em lume brando durante {time}, mexendo de vez em quando, até o molho engrossar e a carne cozer por completo."
fr:
  title: Ragoût de boulettes québécois
  toast: "Faites griller {le flour} à sec {time} à feu moyen, en remuant, jusqu'à obtenir une teinte brun clair. Laissez refroidir."
  brown: "Mélangez {le pork+onion+cinnamon+allspice+nutmeg+salt}, roulez des boulettes de {3 cm} et dorez-les {time2} en cocotte dans {le butter}."
  simmer: "Délayez {le flour} dans {le stock} et versez ce mélange sur les boulettes. Laissez mijoter {time} en remuant de temps en temps, jusqu'à ce que la sauce nappe la cuillère et que la viande soit cuite à cœur."
  tips: "Plus {le flour} est grillée, plus la sauce est corsée et fluide. Si des points noirs apparaissent, recommencez : ils rendraient la sauce amère."
  serve: "Avec {du potato} à l'eau et {du pickled-beetroot}."
de:
  title: Fleischbällchenragout aus Québec
  toast: "{Den flour} ohne Fett bei mittlerer Hitze {time} unter Rühren nussbraun rösten. Abkühlen lassen."
  brown: "{Den pork+onion+cinnamon+allspice+nutmeg+salt} verkneten, Bällchen von {3 cm} rollen und im Bräter mit {dem butter} {time2} anbraten."
  simmer: "{Den flour} mit {dem stock} glatt rühren und angießen. {time} köcheln lassen und ab und zu rühren, bis die Sauce sämig und das Fleisch durchgegart ist."
  tips: "Je dunkler das Mehl geröstet wird, desto kräftiger, aber auch dünner wird die Sauce. Zeigen sich schwarze Punkte, ist es verbrannt und schmeckt bitter. Dann besser neu anfangen."
  serve: "Mit {potato} und {pickled-beetroot}."
it:
  title: Polpette in umido del Québec
  toast: "Tostate {il flour} a secco per {time} a fuoco medio, mescolando, fino a ottenere un colore bruno chiaro. Fate raffreddare."
  brown: "Impastate {il pork+onion+cinnamon+allspice+nutmeg+salt}, formate polpette di {3 cm} e rosolatele {nel butter} per {time2}."
  simmer: "Stemperate {il flour} con {il stock} e versate il tutto sulle polpette. Cuocete per {time}, mescolando ogni tanto, finché il sugo è denso e la carne ben cotta."
  tips: "Più {il flour} è {flour=tostato}, più il sugo sarà saporito e fluido. Se durante la tostatura compaiono dei puntini neri, ricominciate da capo: darebbero un sapore amaro."
  serve: "Con {potato} e {pickled-beetroot}."
