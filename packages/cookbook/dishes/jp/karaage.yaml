home: [JP]
family: fried
serves: 4
prep: 10
aka: [karaage, tori no karaage]
items:
  chicken: chicken-thigh or chicken-breast 600 g, core, bite-size
  soy: soy-sauce 3 tbsp
  sake: 2 tbsp, optional
  ginger: 20 g, grated
  garlic: 2 clove, minor, grated
  starch: potato-starch or cornstarch 100 g, core
  oil: for-frying
steps: { marinate: 30, heat-frying-oil: "5, 160C, of oil", fry: 4 + 4, crisp: "1, 190C" }
en:
  title: "Chicken karaage"
  aka: [Japanese fried chicken]
  marinate: "Mix {the chicken} with {the soy+sake+ginger+garlic} and marinate in the fridge for {time}."
  fry: "Drain the meat and roll each piece in {the starch}. Fry in batches for {time}, until pale gold, then rest on a rack for {time2}."
  crisp: "Heat the oil to {temp} and fry again for {time}, until deep golden and cooked through."
  tips: "Coat the pieces just before frying, so that the crust stays light."
  serve: "With wedges of {lemon.sg}."
es:
  title: "Pollo karaage"
  aka: [pollo frito japonés]
  marinate: "Mezcla {el chicken} con {el soy+sake+ginger+garlic} y deja marinar {time} en la nevera."
  fry: "Escurre los trozos de pollo y pásalos por {el starch}. Fríelos por tandas {time}, sin dorarlos mucho, y déjalos reposar {time2} en una rejilla."
  crisp: "Sube la temperatura del aceite a {temp} y fríelos de nuevo {time}, hasta que estén dorados y bien hechos."
  tips: "Reboza justo antes de freír para que la costra quede ligera."
  serve: "Con gajos de {lemon.sg}."
pt:
  title: "Frango karaage"
  aka: [frango frito japonês, karaguê]
  marinate: "Misture {o chicken} com {o soy+sake+ginger+garlic} e deixe marinar por {time} na geladeira."
  fry: "Escorra {o chicken} e passe cada pedaço {no starch}. Frite aos poucos por {time}, sem dourar muito, e deixe descansar por {time2} em uma grade."
  crisp: "Aqueça o óleo a {temp} e frite de novo por {time}, até dourar e cozinhar por completo."
  tips: "Empane só na hora de fritar, para a crosta ficar leve."
  serve: "Com gomos de {lemon.sg}."
pt-PT:
  fry: "Escorra {o chicken} e passe os pedaços {pelo starch}. Frite-os, poucos de cada vez, durante {time}, sem alourar muito, e deixe-os repousar durante {time2} sobre uma grelha."
  crisp: "Aqueça o óleo a {temp} e frite-os de novo durante {time}, até ficarem dourados e bem cozinhados."
  tips: "Passe os pedaços {pelo starch} só no momento de os fritar, para a crosta ficar leve."
fr:
  title: "Poulet karaage"
  aka: [poulet frit japonais]
  marinate: "Mélangez {le chicken} avec {le soy+sake+ginger+garlic} et laissez mariner {time} au frais."
  fry: "Égouttez les morceaux et roulez-les dans {le starch}. Faites-les frire {time}, en plusieurs fois, puis laissez-les reposer {time2} sur une grille."
  crisp: "Montez l'huile à {temp} et replongez-y la viande {time}, jusqu'à ce qu'elle soit dorée et cuite à cœur."
  tips: "Enrobez les morceaux au dernier moment pour une croûte légère."
  serve: "Avec des quartiers {de lemon.sg}."
de:
  title: "Karaage"
  aka: [japanisches frittiertes Hähnchen]
  marinate: "{Den chicken} mit {dem soy+sake+ginger+garlic} mischen und {time} im Kühlschrank marinieren."
  fry: "Das Fleisch abtropfen lassen und in {dem starch} wälzen. Portionsweise {time} hell frittieren, dann {time2} auf einem Gitter ruhen lassen."
  crisp: "Das Öl auf {temp} erhitzen und das Fleisch nochmals {time} frittieren, bis es goldbraun und durchgegart ist."
  tips: "Das Fleisch erst kurz vor dem Frittieren in {dem starch} wälzen, so wird die Kruste schön leicht."
  serve: "Mit {lemon~spalten}."
it:
  title: "Pollo karaage"
  aka: [pollo fritto giapponese]
  marinate: "Mescolate {il chicken} con {il soy+sake+ginger+garlic} e fate marinare per {time} in frigorifero."
  fry: "Sgocciolate i bocconcini e passateli {nel starch}. Friggeteli pochi alla volta per {time}, poi fateli riposare per {time2} su una griglia."
  crisp: "Portate l'olio a {temp} e friggete di nuovo i bocconcini per {time}, finché sono dorati e ben cotti."
  tips: "Impanate all'ultimo momento: la crosta resta leggera."
  serve: "Con spicchi di {lemon.sg}."
