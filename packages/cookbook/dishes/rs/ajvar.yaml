home: [RS, MK, HR, BA]
family: dip
serves: 8
least: 4
prep: 3
aka: [ajvar]
items:
  bell: red-pepper or bell-pepper 1.5 kg, core, keep
  eggplant: 1, optional
  garlic: 2 clove, optional, crushed
  oil: sunflower-oil 100 ml
  vinegar: 1 tbsp, minor
  salt: 1.5 tsp
steps: { heat-oven: 240C, roast: 35 + 20, peel: 30, cook: 45 }
en:
  title: Homemade ajvar
  aka: [Balkan red pepper relish]
  roast: "Pierce {the bell+eggplant} and roast for {time}, turning once, until blackened. Put in a bowl, cover and leave for {time2}."
  peel: "Peel the vegetables and remove the seeds. Leave to drain for {time}, then chop very finely."
  cook: "Cook the chopped vegetables with {the oil+garlic} over a low heat for {time}, stirring often, until a spoon drawn through the mixture leaves a trail. Season with {the vinegar+salt}."
  tips: "Keep it in the fridge and eat it within the week, or freeze it."
es:
  title: Ajvar casero
  roast: "Pincha {el bell+eggplant} y ásalos {time}, dándoles la vuelta una vez, hasta que la piel ennegrezca. Deja reposar las verduras en un bol tapado {time2}."
  peel: "Pélalas, quita las semillas y déjalas escurrir {time}. Pícalas muy finas."
  cook: "Cocínalas con {el oil+garlic} {time} a fuego suave, removiendo, hasta que la cuchara deje un surco. Sazona con {el vinegar+salt}."
  tips: "Guarda el ajvar en la nevera y consúmelo en menos de una semana, o congélalo."
pt:
  title: Ajvar caseiro
  roast: "Fure {o bell+eggplant} e asse por {time}, virando uma vez, até a pele escurecer. Passe para uma tigela, cubra e deixe abafar por {time2}."
  peel: "Tire a pele e as sementes e deixe escorrer por {time}. Pique bem a polpa."
  cook: "Cozinhe a polpa com {o oil+garlic} por {time} em fogo baixo, mexendo, até a colher deixar um rastro no fundo da panela. Tempere com {o vinegar+salt}."
  tips: "Guarde na geladeira e consuma em até uma semana, ou congele."
pt-PT:
  roast: "Fure {o bell+eggplant} e {bell+eggplant=asse-o} durante {time}, {bell+eggplant=virando-o} uma vez, até a pele escurecer. Passe os legumes para uma tigela, tape-a e deixe abafar durante {time2}."
  peel: "Retire-lhes a pele e as sementes e deixe-os escorrer durante {time}. Pique bem a polpa."
  cook: "Cozinhe a polpa com {o oil+garlic} durante {time} em lume brando, mexendo, até a colher deixar um rasto no fundo da panela. Tempere com {o vinegar+salt}."
  tips: "Guarde o ajvar no frigorífico e consuma-o no prazo de uma semana, ou congele-o."
fr:
  title: Ajvar maison
  aka: [caviar de poivrons]
  roast: "Piquez {le bell+eggplant}, puis enfournez-les pour {time} en les retournant une fois, jusqu'à ce que leur peau noircisse. Laissez-les reposer {time2} dans un saladier couvert."
  peel: "Pelez et épépinez les légumes, laissez-les s'égoutter {time}, puis hachez-les très finement."
  cook: "Faites réduire cette purée {time} à feu doux avec {le oil+garlic}, en remuant, jusqu'à ce que la cuillère y laisse un sillon. Assaisonnez avec {le vinegar+salt}."
  tips: "Gardez l'ajvar au frais et mangez-le dans la semaine, ou congelez-le."
de:
  title: Selbst gemachtes Ajvar
  aka: [Aivar]
  roast: "{Den bell+eggplant} einstechen und {time} rösten, bis die Haut schwarz wird, einmal wenden. Zugedeckt {time2} ruhen lassen."
  peel: "Das Gemüse häuten, entkernen, {time} abtropfen lassen und sehr fein hacken."
  cook: "Mit {dem oil+garlic} bei kleiner Hitze {time} einkochen und oft rühren, bis der Löffel am Topfboden eine Spur hinterlässt. Mit {vinegar+salt} würzen."
  tips: "Das Ajvar im Kühlschrank aufbewahren und innerhalb einer Woche verbrauchen oder einfrieren."
it:
  title: Ajvar fatto in casa
  roast: "Bucherellate {il bell+eggplant} e arrostite le verdure in forno per {time}, girandole una volta, finché la pelle annerisce. Lasciatele in una ciotola coperta per {time2}."
  peel: "Spellatele, togliete i semi e fatele scolare per {time}. Tritatele molto finemente."
  cook: "Cuocetele con {il oil+garlic} per {time} a fuoco dolce, mescolando, finché il cucchiaio lascia un solco. Condite con {il vinegar+salt}."
  tips: "Tenetelo in frigorifero e consumatelo entro una settimana, oppure congelatelo."
