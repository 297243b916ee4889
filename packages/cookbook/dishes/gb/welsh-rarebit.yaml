home: [GB, FR]
family: toast
serves: 2
prep: 4
aka: [Welsh rarebit, Welsh rabbit, rarebit]
items:
  bread: 4 slice, core, toasted
  cheese: cheddar 180 g, core, grated
  beer: dark-beer or milk 100 ml
  butter: 20 g, minor
  flour: or gluten-free-flour 1 tbsp, minor
  mustard: 2 tsp, minor
  worcester: worcestershire-sauce 2 tsp, optional
steps: { sauce: 1 + 4, toast: 4 }
en:
  title: Welsh rarebit
  sauce: "Melt {the butter}, add {the flour} and cook for {time}, then stir in {the beer}. Add {the cheese+mustard+worcester} and stir over a low heat until it is a thick, smooth paste."
  toast: "Cool a little, spread over {the bread} and cook under a hot grill for {time}, until blistered and brown."
  tips: "Spread it right to the edges so that the crusts do not burn."
es:
  title: Welsh rarebit
  sauce: "Derrite {el butter}, cocina {el flour} {time} y vierte {el beer}. Añade {el cheese+mustard+worcester} y remueve a fuego suave hasta obtener una crema espesa y lisa."
  toast: "Deja templar la mezcla, extiéndela sobre {el bread} y gratina {time}, hasta que burbujee y se dore."
  tips: "Cubre bien los bordes para que la corteza no se queme."
pt:
  title: Welsh rarebit
  sauce: "Derreta {o butter}, junte {o flour} e cozinhe por {time}. Despeje {o beer}, acrescente {o cheese+mustard+worcester} e mexa em fogo baixo até obter um creme grosso e liso."
  toast: "Deixe amornar, espalhe sobre {o bread} e gratine por {time}, até borbulhar e dourar."
  tips: "Espalhe o creme até as bordas, para a casca do pão não queimar."
pt-PT:
  sauce: "Derreta {o butter}, junte {o flour} e cozinhe durante {time}. Deite {o beer}, acrescente {o cheese+mustard+worcester} e mexa em lume brando até obter um creme espesso e liso."
  toast: "Deixe amornar o creme, espalhe-o sobre {o bread} e gratine durante {time}, até borbulhar e dourar."
  tips: "Espalhe o creme até às bordas, para a côdea do pão não se queimar."
fr:
  title: Welsh rarebit
  aka: [welsh]
  sauce: "Faites fondre {le butter}, faites-y cuire {le flour} {time}, puis versez {le beer}. Ajoutez {le cheese+mustard+worcester} et remuez à feu doux jusqu'à ce que tout soit lisse."
  toast: "Laissez tiédir la préparation, étalez-la sur {le bread} et faites gratiner {time} sous le gril."
  tips: "Étalez la préparation jusqu'aux bords des tranches pour que la croûte ne brûle pas."
de:
  title: Welsh Rarebit
  sauce: "{Den butter} schmelzen, {den flour} darin {time} anschwitzen und {den beer} einrühren. {Den cheese+mustard+worcester} bei kleiner Hitze unterrühren, bis eine dicke Creme entsteht."
  toast: "Etwas abkühlen lassen, auf {den bread} streichen und {time} unter dem Grill goldbraun überbacken."
  tips: "Die Creme bis ganz zum Rand streichen, damit die Rinde nicht verbrennt."
it:
  title: Welsh rarebit
  sauce: "Sciogliete {il butter}, tostate {il flour} per {time} e versate {il beer}. Unite {il cheese+mustard+worcester} e mescolate a fuoco dolce finché il composto è denso e liscio."
  toast: "Fate intiepidire il composto, spalmatelo {sul bread} e gratinate sotto il grill per {time}."
  tips: "Spalmate il composto fino ai bordi delle fette, perché la crosta non bruci."
