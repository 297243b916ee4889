home: [IT, GB, US]
family: pasta
serves: 4
prep: 5
aka: [puttanesca, putanesca, pasta puttanesca, spaghetti puttanesca]
items:
  pasta: spaghetti or pasta 360 g, core
  tomato: canned-tomato 600 g, core
  olive: black-olive or olive 100 g, core, pitted
  caper: 2 tbsp, rinsed
  anchovy: 5, optional
  garlic: 2 clove, minor, sliced-thin
  chilli: chilli-flakes 0.5 tsp, optional
  oil: olive-oil 4 tbsp
  parsley: 4 sprig, optional, chopped
steps: { sizzle: 3, sauce: 15, boil-pasta: "15, of pasta, during", toss: 2 }
en:
  title: "Spaghetti alla puttanesca"
  sizzle: "Cook {the garlic+chilli+anchovy} in {the oil} over a low heat for {time}, stirring and pressing with the spoon."
  sauce: "Add {the olive+caper}, stir, then add {the tomato}. Simmer over a medium heat for {time}, until thick."
  toss: "Toss {the pasta} in the sauce with a splash of cooking water[ and scatter with {the parsley}]."
  tips: "Salt the pasta water lightly, because the sauce is salty already."
es:
  title: "{pasta} a la puttanesca"
  aka: [pasta a la putanesca, salsa putanesca]
  sizzle: "Sofríe {el garlic+chilli+anchovy} en {el oil} {time} a fuego suave, aplastando con la cuchara."
  sauce: "Añade {el olive+caper}, remueve y agrega {el tomato}. Cuece {time} a fuego medio, hasta que la salsa espese."
  toss: "Saltea {el pasta} en la salsa con un poco del agua de cocción[ y espolvorea con {el parsley}]."
  tips: "Pon poca sal en el agua: la salsa ya es salada."
pt:
  title: "{pasta} à puttanesca"
  aka: [macarrão à putanesca, molho putanesca]
  sizzle: "Refogue {o garlic+chilli+anchovy} {no oil} por {time} em fogo baixo, esmagando com a colher."
  sauce: "Junte {o olive+caper}, mexa e acrescente {o tomato}. Cozinhe em fogo médio por {time}, até encorpar."
  toss: "Salteie {o pasta} no molho com um pouco da água do cozimento[ e polvilhe com {o parsley}]."
  tips: "Ponha pouco sal na água, porque o molho já é salgado."
pt-PT:
  sauce: "Junte {o olive+caper}, mexa e acrescente {o tomato}. Cozinhe em lume médio durante {time}, até o molho engrossar."
fr:
  title: "Spaghettis alla puttanesca"
  aka: [pâtes à la puttanesca]
  sizzle: "Faites revenir {le garlic+chilli+anchovy} dans {le oil} {time} à feu doux, en écrasant le tout à la cuillère."
  sauce: "Ajoutez {le olive+caper}, remuez, puis versez {le tomato}. Laissez épaissir {time} à feu moyen."
  toss: "Faites sauter {le pasta} dans la sauce avec un peu d'eau de cuisson[ et parsemez {de parsley}]."
  tips: "Salez peu l'eau de cuisson : la sauce est déjà bien salée."
de:
  title: "Spaghetti alla puttanesca"
  sizzle: "{Den garlic+chilli+anchovy} {im oil} bei kleiner Hitze {time} dünsten und dabei mit dem Löffel zerdrücken."
  sauce: "{Den olive+caper} einrühren, dann {den tomato} zugeben. Bei mittlerer Hitze {time} dicklich einkochen."
  toss: "{Den pasta} mit etwas Kochwasser in der Sauce schwenken[ und mit {dem parsley} bestreuen]."
  tips: "Das Kochwasser nur leicht salzen, die Sauce ist würzig genug."
it:
  title: "Spaghetti alla puttanesca"
  aka: [pasta alla puttanesca, pasta olive e capperi]
  sizzle: "Soffriggete {il garlic+chilli+anchovy} {nel oil} per {time} a fuoco dolce, schiacciando il tutto con il dorso di un cucchiaio."
  sauce: "Unite {il olive+caper}, mescolate e aggiungete {il tomato}. Fate restringere per {time} a fuoco medio."
  toss: "Saltate {il pasta} nel sugo con poca acqua di cottura[ e cospargete con {il parsley}]."
  tips: "Salate poco l'acqua: il sugo è già saporito."
