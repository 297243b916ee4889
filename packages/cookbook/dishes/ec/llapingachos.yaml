home: [EC]
family: potatoes
serves: 4
prep: 12
aka: [llapingachos, llapingacho]
items:
  potato: 1 kg, core, peeled-chunks
  cheese: fresh-cheese or mozzarella 150 g, core, grated
  scallion: spring-onion 4, chopped-fine
  annatto: ground-annatto or paprika 1 tsp, minor
  peanut: peanut-butter 80 g
  milk: 220 ml
  oil: 4 tbsp
  salt: 1.25 tsp
steps: { boil-until-tender: "20, of potato", base: "5 + 5, during", shape: 30 + 8, cook: 5 + 5 }
en:
  title: Llapingachos
  aka: [Ecuadorian potato cakes]
  base: "Soften {the scallion} with {the annatto} in half of {the oil} for {time}, then set half of this mixture aside. Add {the peanut+milk} to the pan and stir for {time2} to make a pourable sauce."
  shape: "Mash {the potato} with the reserved mixture and {the salt}, and cool for {time}. Shape into balls, stuff with {the cheese} and flatten."
  cook: "Cook in the remaining oil over a medium-high heat for {time} a side, until crusty. Serve with the warm sauce."
  tips: "The patties are fragile, so turn them only once."
  serve: "With a fried {egg.sg} and {avocado.sg}."
es:
  title: Llapingachos
  base: "Sofríe {el scallion+annatto} en la mitad {del oil} durante {time} y reserva la mitad de este sofrito. Agrega a la sartén {el peanut+milk} y remueve {time2}, hasta obtener una salsa fluida."
  shape: "Haz un puré con {el potato}, el sofrito reservado y {el salt}, y déjalo enfriar {time}. Forma bolas, rellénalas con {el cheese} y aplánalas."
  cook: "Dóralas en el aceite restante, {time} por lado a fuego medio-alto. Sirve con la salsa tibia."
  tips: "Los llapingachos son frágiles: dales la vuelta una sola vez."
  serve: "Con {egg.sg} frito y {avocado.sg}."
pt:
  title: Llapingachos
  base: "Refogue {o scallion+annatto} em metade {do oil} por {time} e reserve metade do refogado. Junte à frigideira {o peanut+milk} e mexa por {time2}, até formar um molho."
  shape: "Amasse {o potato} com o refogado reservado e {o salt} e deixe esfriar por {time}. Faça bolas, recheie com {o cheese} e achate."
  cook: "Doure os llapingachos no óleo restante, em fogo médio-alto, por {time} de cada lado. Sirva com o molho morno."
  tips: "Os llapingachos são frágeis: vire-os uma só vez."
  serve: "Com {egg.sg} frito e {avocado.sg}."
pt-PT:
  shape: "Esmague {o potato} com o refogado reservado e {o salt} e deixe arrefecer durante {time}. Faça bolas, recheie-as com {o cheese} e achate-as."
  serve: "Com {egg.sg} estrelado e {avocado.sg}."
fr:
  title: Llapingachos
  base: "Faites revenir {le scallion+annatto} {time} dans la moitié {du oil}, puis réservez la moitié de ce mélange. Ajoutez {le peanut+milk} dans la poêle et remuez {time2} pour obtenir une sauce."
  shape: "Écrasez {le potato} avec le mélange réservé et {le salt}, puis laissez refroidir {time}. Formez des boules, fourrez-les {de cheese} et aplatissez-les en galettes."
  cook: "Faites-les dorer {time} par face à feu assez vif dans le reste d'huile. Servez avec la sauce tiède."
  tips: "Les galettes sont fragiles : ne les retournez qu'une fois."
  serve: "Avec un {egg.sg} au plat et {du avocado.sg}."
de:
  title: Llapingachos
  base: "{Den scallion+annatto} in der Hälfte {vom oil} {time} dünsten. Die Hälfte davon herausnehmen und beiseitestellen. {Den peanut+milk} in die Pfanne geben und unter Rühren {time2} zu einer Sauce einkochen."
  shape: "{Den potato} mit der beiseitegestellten Würzmischung und {dem salt} stampfen und {time} abkühlen lassen. Aus dem Püree Kugeln formen, mit {dem cheese} füllen und zu Talern flach drücken."
  cook: "Die Taler im übrigen Öl je Seite {time} knusprig braten. Mit der warmen Sauce servieren."
  tips: "Die Taler zerbrechen leicht, daher nur einmal wenden."
  serve: "Mit Spiegelei und {avocado.sg}."
it:
  title: Llapingachos
  base: "Fate appassire {il scallion} con {il annatto} in metà {del oil} per {time}, poi tenete da parte metà del soffritto. Unite in padella {il peanut+milk} e mescolate per {time2}, fino a ottenere una salsa."
  shape: "Schiacciate {il potato} con il soffritto tenuto da parte e {il salt} e fate raffreddare {time}. Formate delle palline, farcitele con {il cheese} e appiattitele."
  cook: "Dorate i tortini nell'olio rimasto, {time} per lato, a fuoco medio-alto. Servite con la salsa tiepida."
  tips: "Sono fragili: girateli una volta sola."
  serve: "Con un {egg.sg} fritto e {avocado.sg}."
