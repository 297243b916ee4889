home: [AR, UY]
family: grill
serves: 4
prep: 2
aka: [provoleta, provolone a la parrilla]
items:
  provolone: 350 g, core, sliced-thick, keep
  flour: or cornstarch 1 tbsp, minor
  oregano: 1 tsp, minor, dried
  chilli-flakes: 0.5 tsp, optional
  oil: olive-oil 1 tbsp
steps: { dust: 3, sear: 3 + 2 }
en:
  title: Provoleta
  aka: [grilled provolone]
  dust: "Pat {the provolone} dry and dust both sides with {the flour}. Get a cast-iron pan very hot."
  sear: "Sear without moving for {time}, until a brown crust forms. Turn, sprinkle with {the oregano+chilli-flakes+oil} and cook for {time2}, until soft inside."
  tips: "Slices {2 cm} thick, left uncovered in the fridge overnight, hold their shape best."
  serve: "Straight from the pan, with {bread}."
es:
  title: Provoleta
  dust: "Seca {el provolone} y espolvorea ambas caras con {el flour}. Calienta muy bien una sartén de hierro."
  sear: "Dora {el provolone} {time} sin moverlo, hasta que se forme una costra. Dale la vuelta, condiméntalo con {el oregano+chilli-flakes+oil} y cocínalo {time2}, hasta que el centro esté blando."
  tips: "Para que las rodajas no se deshagan, córtalas de {2 cm} de grosor y déjalas orear una noche en la nevera."
  serve: "En la misma sartén, con {bread}."
pt:
  title: Provoleta
  dust: "Seque {o provolone} e polvilhe os dois lados com {o flour}. Aqueça bem uma frigideira de ferro."
  sear: "Doure as fatias por {time}, sem mexer, até formarem uma crosta. Vire-as, tempere com {o oregano+chilli-flakes+oil} e deixe por mais {time2}, até amolecerem por dentro."
  tips: "Para o queijo não se desmanchar, corte fatias de {2 cm} e deixe-as descobertas na geladeira de um dia para o outro."
  serve: "Na própria frigideira, com {bread}."
pt-PT:
  tips: "Para o queijo não se desfazer, corte fatias de {2 cm} e deixe-as destapadas no frigorífico de um dia para o outro."
fr:
  title: Provoleta
  dust: "Épongez {le provolone} et {provolone=saupoudrez-le} {de flour} sur les deux faces. Chauffez une poêle en fonte à feu vif."
  sear: "Saisissez {le provolone} {time} sans y toucher, jusqu'à ce qu'une croûte se forme. {provolone=Retournez-le}, ajoutez {le oregano+chilli-flakes+oil}, puis poursuivez la cuisson {time2}, jusqu'à ce que le cœur soit fondant."
  tips: "Coupez des tranches de {2 cm} et laissez-les sécher une nuit au réfrigérateur : elles se tiendront mieux."
  serve: "Dans la poêle, avec {du bread}."
de:
  title: Provoleta
  dust: "{Den provolone} trocken tupfen und beidseitig mit {dem flour} bestäuben. Eine Eisenpfanne stark erhitzen."
  sear: "Den Käse {time} braten, ohne ihn zu bewegen, bis sich eine Kruste bildet. Wenden, mit {dem oregano+chilli-flakes+oil} würzen und {time2} weiterbraten, bis er innen weich ist."
  tips: "Der Käse behält seine Form am besten, wenn die Scheiben {2 cm} dick sind und über Nacht offen im Kühlschrank antrocknen."
  serve: "Direkt aus der Pfanne, mit {bread}."
it:
  title: Provoleta
  dust: "Asciugate {il provolone} e {provolone=spolveratelo} su entrambi i lati con {il flour}. Scaldate molto bene una padella di ghisa."
  sear: "Rosolate le fette per {time} senza toccarle, finché si forma una crosticina. Giratele, conditele con {il oregano+chilli-flakes+oil} e cuocete per {time2}, finché il cuore è morbido."
  tips: "Le fette di {2 cm}, lasciate scoperte una notte in frigorifero, tengono meglio la forma."
  serve: "Direttamente in padella, con {bread}."
