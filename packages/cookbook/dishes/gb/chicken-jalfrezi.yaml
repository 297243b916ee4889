home: [GB, IN, PK]
family: curry
serves: 4
prep: 10
aka: [jalfrezi, chicken jalfrezi]
items:
  chicken: chicken-breast or chicken-thigh 600 g, core, bite-size
  capsicum: bell-pepper 2, core, strips
  onion: 2, wedges
  hot: green-chilli 3, minor, halved-lengthwise
  tomato: canned-tomato 400 g
  paste: ginger-garlic-paste 1 tbsp, minor
  cumin: 2 tsp, minor
  turmeric: 1 tsp, optional
  masala: garam-masala 2 tsp, minor
  oil: 3 tbsp
  salt: 1 tsp
steps: { char: 4, brown: 5, simmer: 9 + 2 }
en:
  title: Chicken jalfrezi
  char: "Stir-fry {the capsicum+onion+hot} in half of {the oil} over a high heat for {time}, until blistered. Transfer to a plate."
  brown: "Brown {the chicken} in the remaining oil for {time}, adding {the paste+cumin+turmeric} for the last minute."
  simmer: "Add {the tomato+salt} and simmer briskly for {time}, until the sauce clings and the meat is cooked through. Return the vegetables to the pan, add {the masala} and toss for {time2}."
  tips: "Use your widest pan and keep it very hot: the vegetables should char and stay crunchy, not stew."
es:
  title: Pollo jalfrezi
  char: "Saltea {el capsicum+onion+hot} {time} a fuego fuerte en la mitad {del oil}. Retira las verduras de la sartén y resérvalas."
  brown: "Dora {el chicken} {time} en el resto del aceite y añade {el paste+cumin+turmeric} en el último minuto."
  simmer: "Agrega {el tomato+salt} y cuece {time}, hasta que la salsa espese y la carne esté bien hecha. Incorpora las verduras y {el masala} y saltea {time2}."
  tips: "Usa la sartén más ancha que tengas y caliéntala muy bien: las verduras deben tostarse sin dejar de estar crujientes."
pt:
  title: Frango jalfrezi
  char: "Salteie {o capsicum+onion+hot} em metade {do oil} em fogo alto por {time} e reserve."
  brown: "Doure {o chicken} no restante do óleo por {time}, juntando {o paste+cumin+turmeric} no último minuto."
  simmer: "Acrescente {o tomato+salt} e ferva por {time}, até o molho encorpar e a carne cozinhar por completo. Junte os legumes e {o masala} e salteie por {time2}."
  tips: "Use a frigideira mais larga que tiver e aqueça-a bem: os legumes devem tostar e continuar crocantes."
fr:
  title: Poulet jalfrezi
  char: "Saisissez {le capsicum+onion+hot} {time} à feu vif dans la moitié {du oil}, puis réservez."
  brown: "Dorez {le chicken} {time} dans le reste d'huile, en ajoutant {le paste+cumin+turmeric} à la dernière minute."
  simmer: "Ajoutez {le tomato+salt}, puis faites réduire {time}, jusqu'à ce que la viande soit cuite à cœur. Remettez les légumes dans la poêle avec {le masala} et faites sauter le tout {time2}."
  tips: "Prenez votre plus grande poêle et faites-la bien chauffer : les légumes doivent griller tout en restant croquants."
de:
  title: Chicken Jalfrezi
  char: "{Den capsicum+onion+hot} in der Hälfte {vom oil} {time} scharf anbraten und herausnehmen."
  brown: "{Den chicken} im übrigen Öl {time} bräunen, in der letzten Minute {den paste+cumin+turmeric} zugeben."
  simmer: "{Den tomato+salt} zugeben und {time} einkochen, bis das Fleisch durchgegart ist. Das Gemüse und {den masala} {time2} darin schwenken."
  tips: "Die größte Pfanne nehmen und stark erhitzen: Das Gemüse soll rösten und knackig bleiben."
it:
  title: Pollo jalfrezi
  char: "Saltate {il capsicum+onion+hot} per {time} a fuoco vivo in metà {del oil}, poi tenete le verdure da parte."
  brown: "Rosolate {il chicken} nell'olio rimasto per {time}, unendo {il paste+cumin+turmeric} all'ultimo minuto."
  simmer: "Aggiungete {il tomato+salt} e fate restringere per {time}, finché la carne è ben cotta. Unite le verdure e {il masala} e saltate per {time2}."
  tips: "Usate la padella più larga che avete e scaldatela finché è rovente: le verdure devono abbrustolirsi ma restare croccanti."
