home: [IN]
family: fried
serves: 4
prep: 10
aka: [chicken 65]
items:
  chicken: chicken-thigh or chicken-breast 600 g, core, bite-size
  yogurt: 80 g
  paste: ginger-garlic-paste 1 tbsp, minor
  paprika: 1 tbsp, minor
  cayenne: 1 tsp, minor
  masala: garam-masala 1 tsp, optional
  starch: cornstarch or rice-flour 60 g
  leaf: curry-leaf 20, minor
  hot: green-chilli 3, optional, halved-lengthwise
  salt: 1 tsp
  oil: for-frying
steps: { marinate: 60, heat-frying-oil: "5, 175C, of oil", fry: 5 + 5, toss: 2 }
en:
  title: Chicken 65
  marinate: "Mix {the chicken} with {the yogurt+paste+paprika+cayenne+masala+salt} and chill for {time}."
  fry: "Stir {the starch} into the marinated meat to coat every piece. Fry in batches for {time}, until crisp and cooked through, and drain."
  toss: "Crisp {the leaf+hot} in a little of the oil in a frying pan, then toss with the meat."
  tips: "The coating should be a thick paste that clings. If it drips, add a little more {starch}."
es:
  title: Pollo 65
  marinate: "Mezcla {el chicken} con {el yogurt+paste+paprika+cayenne+masala+salt} y refrigera {time}."
  fry: "Añade {el starch} al pollo y mezcla bien. Fríelo por tandas durante {time}, hasta que esté crujiente y bien cocido, y escúrrelo."
  toss: "Fríe {el leaf+hot} en una sartén con una cucharada del aceite y saltea todo con la carne."
  tips: "La cobertura debe ser una pasta espesa que se adhiera. Si gotea, añade un poco más de {starch}."
pt:
  title: Frango 65
  marinate: "Misture {o chicken} com {o yogurt+paste+paprika+cayenne+masala+salt} e leve à geladeira por {time}."
  fry: "Junte {o starch} {ao chicken} e misture bem. Frite aos poucos por {time}, até a carne ficar crocante por fora e cozida por dentro, e escorra."
  toss: "Frite {o leaf+hot} em uma frigideira com uma colherada do óleo, junte {o chicken} e salteie."
  tips: "A marinada deve formar uma pasta grossa, que fique presa à carne. Se escorrer, junte um pouco mais de {starch}."
fr:
  title: Poulet 65
  marinate: "Mélangez {le chicken} avec {le yogurt+paste+paprika+cayenne+masala+salt} et réfrigérez {time}."
  fry: "Enrobez la viande {de starch}. Faites-la frire {time}, par petites quantités, jusqu'à ce qu'elle soit croustillante et cuite à cœur. Égouttez-la."
  toss: "Saisissez {le leaf+hot} à la poêle dans une cuillerée d'huile, puis faites-y sauter la viande."
  tips: "L'enrobage doit former une pâte épaisse qui adhère. S'il coule, ajoutez un peu {de starch}."
de:
  title: Chicken 65
  marinate: "{Den chicken} mit {dem yogurt+paste+paprika+cayenne+masala+salt} mischen und {time} kalt stellen."
  fry: "{Den starch} unter das marinierte Fleisch mischen. Das Fleisch portionsweise {time} frittieren, bis es knusprig und durchgegart ist. Abtropfen lassen."
  toss: "{Den leaf+hot} in einer Pfanne in einem Löffel Öl kross braten und das Fleisch darin schwenken."
  tips: "Die Marinade soll wie eine dicke Paste am Fleisch haften. Tropft sie ab, noch etwas {starch} untermischen."
it:
  title: Pollo 65
  marinate: "Mescolate {il chicken} con {il yogurt+paste+paprika+cayenne+masala+salt} e lasciate {time} in frigorifero."
  fry: "Incorporate {il starch} alla carne marinata. Friggete pochi bocconcini alla volta per {time}, finché sono croccanti e ben cotti, e scolateli."
  toss: "Soffriggete {il leaf+hot} in padella con un cucchiaio d'olio e saltatevi la carne."
  tips: "La pastella deve essere densa e aderire bene. Se cola, aggiungete un po' di {starch}."
