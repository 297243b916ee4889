home: [BR, PT]
family: grill
classic: true
serves: 6
least: 4
prep: 5
aka: [picanha, picanha na brasa, churrasco brasileiro]
items:
  meat: picanha 1.2 kg, core
  salt: 1 tbsp
steps: { fire: 30, cut: "5, during", grill: 3 + 4, rest: 5 }
en:
  title: Barbecued picanha
  aka: [Brazilian barbecue, grilled picanha, picanha steak]
  fire: "Light the barbecue and wait about {time}, until the coals are white with ash. Keep one side cooler."
  cut: "Score the fat on {the meat} without cutting into the flesh. Cut along the grain into steaks {4 cm} thick and sprinkle them with {the salt}, preferably coarse."
  grill: "Brown the fat edge for {time} on the cooler side. Then grill over the coals for {time2} a side, for a dark crust and a rosy centre."
  rest: "Rest for {time}, knock off any excess salt and slice thinly across the grain, with a rim of fat on every slice."
  tips: "Dripping fat flares up: move the steaks aside until the flames die down."
  serve: "With {farofa} and {rice}."
es:
  title: "{picanha} a la parrilla"
  aka: [picaña, picanha a la brasa, asado brasileño]
  fire: "Enciende la parrilla y espera unos {time}, hasta que las brasas se cubran de ceniza. Deja una zona con menos calor."
  cut: "Haz unos cortes superficiales en la capa de grasa {del meat}. Divide la pieza en trozos de {4 cm} de grosor, siguiendo la fibra, y sazónalos con {el salt}, de preferencia gruesa."
  grill: "Dora el borde de grasa {time} en la zona de menos calor. Después, asa la carne sobre las brasas {time2} por lado, hasta que esté bien dorada por fuera y rosada en el centro."
  rest: "Deja reposar {time}, sacude el exceso de sal y corta la carne en lonchas finas, contra la fibra."
  tips: "Si la grasa gotea y aviva las llamas, aparta la carne hasta que bajen."
  serve: "Con {farofa} y {rice}."
pt:
  title: Picanha na brasa
  aka: [churrasco, picanha na churrasqueira, picanha grelhada, picanha assada]
  fire: "Acenda a churrasqueira e espere cerca de {time}, até a brasa se cobrir de cinza. Deixe um lado com menos calor."
  cut: "Faça cortes na gordura {do meat} sem atingir a carne. Corte postas de {4 cm} no sentido da fibra e tempere com {o salt}, de preferência grosso."
  grill: "Doure a capa de gordura por {time} no lado menos quente da churrasqueira. Depois, grelhe a carne sobre a brasa por {time2} de cada lado, até ficar tostada por fora e rosada no centro."
  rest: "Deixe descansar por {time}, sacuda o excesso de sal e fatie fino, contra a fibra."
  tips: "A gordura que pinga na brasa levanta labaredas; afaste a carne até que elas baixem."
  serve: "Com {farofa} e {rice}."
pt-PT:
  fire: "Acenda o grelhador a carvão e espere cerca de {time}, até as brasas se cobrirem de cinza. Deixe um lado com menos calor."
  cut: "Faça cortes na gordura {do meat} sem atingir a carne. Corte fatias de {4 cm} no sentido da fibra e tempere-as com {o salt}, de preferência grosso."
  grill: "Aloure a capa de gordura durante {time} no lado menos quente do grelhador. Depois, grelhe a carne sobre as brasas durante {time2} de cada lado, até ficar tostada por fora e rosada no centro."
  rest: "Deixe a carne repousar durante {time}, sacuda o excesso de sal e corte-a em fatias finas, no sentido contrário ao das fibras."
  tips: "A gordura que pinga nas brasas levanta labaredas; afaste a carne até baixarem."
fr:
  title: Picanha au barbecue
  aka: [picanha grillée, barbecue brésilien]
  fire: "Allumez le barbecue et attendez environ {time}, jusqu'à ce que les braises blanchissent. Gardez une zone moins chaude."
  cut: "Quadrillez le gras {du meat} sans entamer la chair. Coupez des pavés de {4 cm} dans le sens des fibres et frottez-les avec {le salt} (du gros sel, de préférence)."
  grill: "Faites dorer les pavés {time} côté gras sur la zone la moins chaude, puis faites-les griller {time2} par face au-dessus des braises, pour un cœur rosé."
  rest: "Laissez reposer la viande {time}, ôtez l'excès de sel et tranchez-la finement, perpendiculairement aux fibres."
  tips: "Le gras ravive les flammes : écartez la viande le temps qu'elles retombent."
  serve: "Avec {du farofa} et {du rice}."
de:
  title: Picanha vom Grill
  aka: [brasilianisches Churrasco, gegrillte Picanha]
  fire: "Den Grill anzünden und etwa {time} warten, bis die Glut weiß ist. Eine kühlere Zone frei lassen."
  cut: "Die Fettschicht {vom meat} einritzen. Das Fleisch längs zur Faser in {4 cm} dicke Stücke schneiden und mit {dem salt} bestreuen. Am besten eignet sich grobes Salz."
  grill: "Den Fettrand in der kühleren Zone {time} bräunen. Dann das Fleisch über der Glut pro Seite {time2} grillen. Innen soll es rosa bleiben."
  rest: "{time} ruhen lassen, überschüssiges Salz abklopfen und das Fleisch quer zur Faser dünn aufschneiden."
  tips: "Wenn Fett in die Glut tropft und Flammen hochschlagen, das Fleisch kurz zur Seite ziehen."
  serve: "Mit {farofa} und {rice}."
it:
  title: Picanha alla brace
  aka: [picanha alla griglia, churrasco]
  fire: "Accendete il barbecue e aspettate circa {time}, finché la brace si vela di cenere. Lasciate una zona meno calda."
  cut: "Incidete il grasso {del meat} senza toccare la polpa. Tagliate tranci di {4 cm} lungo la fibra e cospargeteli con {il salt}, meglio se grosso."
  grill: "Dorate il bordo di grasso per {time} nella zona meno calda, poi grigliate sulla brace {time2} per lato, lasciando il cuore rosato."
  rest: "Fate riposare {time}, scuotete via il sale in eccesso e tagliate a fette sottili, controfibra."
  tips: "Il grasso che cola può provocare delle fiammate: spostate la carne finché non si spengono."
  serve: "Con {farofa} e {rice}."
