home: [IT]
family: pasta
classic: true
serves: 4
prep: 5
aka: [amatriciana, matriciana, pasta all'amatriciana, spaghetti all'amatriciana, bucatini all'amatriciana]
items:
  pasta: bucatini or spaghetti or rigatoni 360 g, core
  guanciale: or pancetta or bacon 150 g, core, strips
  tomato: canned-tomato 400 g, core
  wine: white-wine 50 ml, optional
  chilli: chilli-flakes 1 pinch, optional
  cheese: pecorino or parmesan 70 g, grated
steps: { crisp: 7, sauce: 15, boil-pasta: "15, of pasta, during", toss: 2 }
en:
  title: "Pasta all'amatriciana"
  crisp: "Fry {the guanciale}[ with {the chilli}] in a dry pan over a medium-low heat for {time}, until crisp. Lift out, leaving the fat behind."
  sauce: "[Pour in {the wine} and let it evaporate. ]Add {the tomato}, crush with a fork and simmer for {time}, until thick and glossy."
  toss: "Toss {the pasta} and {the guanciale} in the sauce with a splash of cooking water. Take off the heat and stir in {the cheese}."
  tips: "Taste before adding salt, as the other ingredients are already salty."
es:
  title: "Pasta a la amatriciana"
  aka: [salsa amatriciana, espaguetis a la amatriciana]
  crisp: "Dora {el guanciale}[ con {el chilli}] sin aceite {time} a fuego medio-bajo, hasta que {guanciale=esté crujiente}. {guanciale=Retíralo} y deja la grasa en la sartén."
  sauce: "[Vierte {el wine} y deja que se evapore. ]Añade {el tomato}, {tomato=aplástalo} con un tenedor y cuece {time}, hasta que la salsa esté espesa y brillante."
  toss: "Saltea {el pasta} y {el guanciale} en la salsa con un poco del agua de cocción. Fuera del fuego, incorpora {el cheese}."
  tips: "Prueba antes de salar: los demás ingredientes ya aportan bastante sal."
pt:
  title: "Massa à amatriciana"
  aka: [macarrão à matriciana, molho amatriciana]
  crisp: "Frite {o guanciale}[ com {o chilli}] em uma frigideira sem óleo por {time}, em fogo médio-baixo, até ficar crocante. Retire e reserve, deixando a gordura na frigideira."
  sauce: "[Regue com {o wine} e deixe evaporar. ]Junte {o tomato}, esmague com um garfo e cozinhe por {time}, até o molho encorpar."
  toss: "Envolva {o pasta} e {o guanciale} no molho com um pouco da água do cozimento. Fora do fogo, misture {o cheese}."
  tips: "Prove antes de salgar: os outros ingredientes já têm bastante sal."
pt-PT:
  crisp: "Frite {o guanciale}[ com {o chilli}] numa frigideira sem óleo durante {time}, em lume médio-brando, até ficar crocante. {guanciale=Retire-o} e reserve, deixando a gordura na frigideira."
  sauce: "[Regue com {o wine} e deixe evaporar. ]Junte {o tomato}, {tomato=esmague-o} com um garfo e cozinhe durante {time}, até o molho engrossar."
  tips: "Prove antes de temperar: os outros ingredientes já têm bastante sal."
fr:
  title: "Pâtes à l'amatriciana"
  aka: [sauce amatriciana]
  crisp: "Dans une poêle sans matière grasse, faites rissoler {le guanciale}[ avec {le chilli}] {time} à feu moyen-doux. {guanciale=Réservez-le} en laissant le gras dans la poêle."
  sauce: "[Déglacez avec {le wine}. ]Ajoutez {le tomato}, {tomato=écrasez-le} à la fourchette et laissez mijoter {time}, jusqu'à ce que la sauce soit épaisse et brillante."
  toss: "Mélangez {le pasta} et {le guanciale} à la sauce avec un peu d'eau de cuisson. Hors du feu, incorporez {le cheese}."
  tips: "Goûtez avant de saler : les autres ingrédients sont déjà salés."
de:
  title: "Pasta all'amatriciana"
  crisp: "{Den guanciale}[ mit {dem chilli}] ohne Fett bei mäßiger Hitze in {time} knusprig braten. Herausnehmen, das Fett in der Pfanne lassen."
  sauce: "[Mit {dem wine} ablöschen. ]{Den tomato} zugeben, zerdrücken und {time} zu einer dicken, glänzenden Sauce einkochen."
  toss: "{Den pasta} und {den guanciale} mit etwas Kochwasser in der Sauce schwenken. Vom Herd nehmen und {den cheese} unterrühren."
  tips: "Vor dem Salzen probieren, die Zutaten bringen schon viel Würze mit."
it:
  title: "Pasta all'amatriciana"
  aka: [sugo all'amatriciana]
  crisp: "Rosolate {il guanciale}[ con {il chilli}] senza grassi per {time} a fuoco medio-basso, fino a {guanciale=renderlo} {guanciale=croccante}. Mettete da parte, lasciando il grasso in padella."
  sauce: "[Sfumate con {il wine}. ]Unite {il tomato}, schiacciate con la forchetta e cuocete per {time}, finché il sugo è denso e lucido."
  toss: "Saltate nel sugo {il pasta} e {il guanciale} con poca acqua di cottura. Fuori dal fuoco mantecate con {il cheese}."
  tips: "Assaggiate prima di salare: gli altri ingredienti sono già sapidi."
