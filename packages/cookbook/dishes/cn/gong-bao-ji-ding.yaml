home: [CN, US, BR]
family: stir-fry
classic: true
serves: 3
prep: 10
aka: [gong bao ji ding, kung pao, gong bao, kung po]
items:
  chicken: boneless-chicken 450 g, core, diced
  peanut: or cashew 70 g, core, toasted
  chilli: dried-chilli 8, minor, halved
  sichuan: sichuan-pepper 1 tsp, optional
  green: spring-onion 4, chunks
  garlic: 3 clove, minor, sliced
  ginger: 15 g, minor, sliced-thin
  soy: soy-sauce 3 tbsp
  vinegar: black-vinegar or vinegar 1.5 tbsp, minor
  sugar: 1.5 tbsp, minor
  starch: cornstarch 1 tbsp, minor
  water: 3 tbsp
  oil: 3 tbsp
steps: { marinate: 10, sizzle: 20s, fry: 5, finish: 1 }
en:
  title: "Kung pao chicken"
  marinate: "Mix {the chicken} with half each of {the soy+starch} and leave for {time}. For the sauce, stir the rest of {the soy+starch} together with {the vinegar+sugar+water}."
  sizzle: "Fry {the chilli+sichuan} in {the oil} in a hot wok for {time}, taking care that nothing burns."
  fry: "Add {the chicken} and stir-fry over a high heat for {time}, until cooked through, adding {the garlic+ginger+green} halfway through."
  finish: "Pour in the sauce, toss until glossy and stir in {the peanut}."
  tips: "Have everything beside the wok before you heat it."
  serve: "With {rice}."
es:
  title: "Pollo kung pao"
  aka: [pollo gong bao]
  marinate: "Mezcla {el chicken} con la mitad {del soy+starch} y {chicken=déjalo} reposar {time}. Para la salsa, mezcla la otra mitad de ambos ingredientes con {el vinegar+sugar+water}."
  sizzle: "Calienta {el oil} en un wok y fríe {el chilli+sichuan} durante {time}, con cuidado de que no se quemen."
  fry: "Añade {el chicken} y {chicken=saltéalo} {time} a fuego fuerte, hasta que {chicken=esté hecho} por dentro; a media cocción, agrega {el garlic+ginger+green}."
  finish: "Vierte la salsa, saltea hasta que brille e incorpora {el peanut}."
  tips: "Ten todo a mano antes de calentar el wok."
  serve: "Con {rice}."
pt:
  title: "Frango kung pao"
  aka: [frango apimentado com amendoim, frango xadrez]
  marinate: "Misture {o chicken} com metade {do soy+starch} e deixe marinar por {time}. Para o molho, misture a outra metade com {o vinegar+sugar+water}."
  sizzle: "Frite {o chilli+sichuan} {no oil} por {time} em uma wok quente, sem queimar."
  fry: "Junte {o chicken} e salteie por {time} em fogo alto, até cozinhar por completo; na metade do tempo, acrescente {o garlic+ginger+green}."
  finish: "Despeje o molho, mexa até ele engrossar e ficar brilhante e misture {o peanut}."
  tips: "Deixe tudo à mão antes de aquecer a panela."
  serve: "Com {rice}."
pt-PT:
  sizzle: "Frite {o chilli+sichuan} {no oil} durante {time} num wok quente, sem deixar queimar."
  finish: "Deite o molho, mexa até engrossar e ficar brilhante e misture {o peanut}."
  tips: "Tenha tudo à mão antes de aquecer o wok."
fr:
  title: "Poulet kung pao"
  aka: [poulet impérial]
  marinate: "Mélangez {le chicken} avec la moitié {du soy+starch}, puis laissez mariner {time}. Pour la sauce, délayez le reste {du starch+soy} avec {le vinegar+sugar+water}."
  sizzle: "Dans un wok, faites grésiller {le chilli+sichuan} {time} dans {le oil}, sans laisser brûler."
  fry: "Ajoutez {le chicken} et faites sauter {time} à feu vif, jusqu'à cuisson complète, en ajoutant {le garlic+ginger+green} à mi-cuisson."
  finish: "Versez la sauce, remuez jusqu'à ce qu'elle brille et ajoutez {le peanut}."
  tips: "Ayez tout sous la main avant de chauffer le wok."
  serve: "Avec {du rice}."
de:
  title: "Kung-Pao-Huhn"
  aka: [Kung Pao Hähnchen, Hühnchen Gong Bao]
  marinate: "{Den chicken} mit jeweils der Hälfte {vom soy+starch} mischen und {time} ziehen lassen. Den Rest {vom soy+starch} mit {dem vinegar+sugar+water} zu einer Sauce verrühren."
  sizzle: "{Den chilli+sichuan} im heißen Wok {time} {im oil} anrösten, nicht verbrennen lassen."
  fry: "{Den chicken} zugeben und bei starker Hitze {time} unter Rühren durchgaren. Nach der halben Zeit {den garlic+ginger+green} zufügen."
  finish: "Die Sauce angießen und alles schwenken, bis sie glänzt. Zuletzt {den peanut} untermischen."
  tips: "Alles bereitstellen, bevor der Wok heiß wird."
  serve: "Mit {rice}."
it:
  title: "Pollo kung pao"
  aka: [pollo gong bao]
  marinate: "Mescolate {il chicken} con metà {del soy+starch} e lasciate marinare per {time}. Per la salsa, stemperate il resto {del starch+soy} con {il vinegar+sugar+water}."
  sizzle: "Scaldate {il oil} nel wok e fatevi sfrigolare {il chilli+sichuan} per {time}, badando che le spezie non brucino."
  fry: "Unite {il chicken} e {chicken=saltatelo} per {time} a fuoco vivo, finché {chicken=è/sono} ben {chicken=cotto}; a metà cottura aggiungete {il garlic+ginger+green}."
  finish: "Versate la salsa, saltate finché diventa lucida e unite {il peanut}."
  tips: "Tenete tutto a portata di mano prima di scaldare il wok."
  serve: "Con {rice}."
