home: [CN, GB, US, ES, DE, IT, FR, AU]
family: stir-fry
classic: true
serves: 4
difficulty: medium
prep: 12
aka: [gu lao rou, gu lou yuk]
items:
  meat: pork-shoulder or pork-loin or pork-neck or pork-leg 500 g, core, bite-size, keep
  pineapple: canned-pineapple or pineapple 200 g, chunks
  bell: bell-pepper 1, chunks
  onion: 1, chunks
  egg: 1, minor
  starch: cornstarch 90 g
  soy: soy-sauce 2 tbsp, minor
  ketchup: 5 tbsp
  vinegar: rice-vinegar or vinegar 4 tbsp, minor
  sugar: 4 tbsp, minor
  water: 100 ml
  oil: for-frying
steps: { coat: 10, heat-frying-oil: "5, 175C, of oil, during", fry: 5 + 1, sauce: 2 + 2, toss: 30s }
en:
  title: "Sweet and sour pork"
  coat: "Mix {the meat} with {the soy+egg} and leave for {time}. Set aside a little of {the starch} and roll the pieces in the rest."
  fry: "Fry in batches for {time}, until cooked through. Let the oil reheat and fry again for {time2}, until crisp."
  sauce: "Stir-fry {the bell+onion+pineapple} in a little of the oil for {time}. Mix the reserved {starch} with {the water+ketchup+vinegar+sugar}, pour this into the pan and boil for {time2}, until glossy."
  toss: "Toss the meat in the sauce just to coat and serve at once."
  tips: "The second frying keeps the crust crisp under the sauce."
  serve: "With {rice}."
es:
  title: "Cerdo agridulce"
  aka: [cerdo en salsa agridulce]
  coat: "Mezcla {el meat} con {el soy+egg} y deja reposar {time}. Reserva una cucharada {del starch} y reboza los trozos de carne en el resto."
  fry: "Fríe los trozos de carne por tandas durante {time}, hasta que estén bien hechos. Vuelve a calentar el aceite y fríelos otra vez {time2}, hasta que estén crujientes."
  sauce: "Saltea {el bell+onion+pineapple} {time} con una cucharada del aceite. Disuelve la cucharada de {starch} reservada en {el water}, añade {el ketchup+vinegar+sugar}, vierte esta salsa sobre las verduras y déjala hervir {time2}, hasta que esté brillante."
  toss: "Mezcla bien la carne con la salsa y sirve enseguida."
  tips: "La segunda fritura mantiene el rebozado crujiente bajo la salsa."
  serve: "Con {rice}."
pt:
  title: "Porco agridoce"
  aka: [carne de porco agridoce]
  coat: "Misture {o meat} com {o soy+egg} e deixe marinar por {time}. Reserve uma colher {do starch} e use o restante para empanar os pedaços de carne."
  fry: "Frite a carne aos poucos por {time}, até cozinhar por completo. Reaqueça o óleo e frite-a de novo por {time2}, até ficar crocante."
  sauce: "Salteie {o bell+onion+pineapple} por {time} em uma colher do óleo. Misture a colher reservada de {starch} com {o water+ketchup+vinegar+sugar}. Despeje sobre os legumes e ferva por {time2}, até o molho engrossar e ficar brilhante."
  toss: "Envolva a carne no molho e sirva na hora."
  tips: "A segunda fritura mantém a casquinha crocante sob o molho."
  serve: "Com {rice}."
pt-PT:
  sauce: "Salteie {o bell+onion+pineapple} durante {time} numa colher do óleo. Misture a colher reservada de {starch} com {o water+ketchup+vinegar+sugar}. Deite a mistura sobre os legumes e ferva durante {time2}, até o molho engrossar e ficar brilhante."
  tips: "A segunda fritura mantém a crosta crocante sob o molho."
fr:
  title: "Porc à la sauce aigre-douce"
  aka: [porc aigre-doux, porc sauce aigre-douce]
  coat: "Mélangez {le meat} avec {le soy+egg}, puis laissez mariner {time}. Réservez une cuillerée {de starch} et roulez les morceaux de viande dans le reste."
  fry: "Faites frire les morceaux de viande {time}, en plusieurs fois, jusqu'à ce qu'ils soient cuits à cœur. Laissez l'huile remonter en température et replongez-les-y {time2} pour les rendre croustillants."
  sauce: "Faites sauter {le bell+onion+pineapple} {time} dans une cuillerée d'huile. Délayez la cuillerée {de starch} réservée avec {le water+ketchup+vinegar+sugar}, versez cette sauce sur les légumes et faites bouillir {time2}."
  toss: "Enrobez la viande de sauce et servez aussitôt."
  tips: "Grâce à la seconde friture, l'enrobage reste croustillant sous la sauce."
  serve: "Avec {du rice}."
de:
  title: "Schweinefleisch süßsauer"
  aka: [Schwein süß-sauer]
  coat: "{Den meat} mit {dem soy+egg} mischen und {time} ziehen lassen. Einen Löffel {starch} beiseitestellen und das Fleisch im Rest {vom starch} wälzen."
  fry: "Die Fleischstücke portionsweise {time} frittieren, bis sie durchgegart sind. Das Öl wieder erhitzen und das Fleisch nochmals {time2} knusprig frittieren."
  sauce: "{Den bell+onion+pineapple} in einem Löffel Öl {time} anbraten. Den zurückbehaltenen Löffel {starch} mit {dem water+ketchup+vinegar+sugar} verrühren, angießen und {time2} kochen, bis die Sauce glänzt."
  toss: "Das Fleisch kurz in der Sauce schwenken und sofort servieren."
  tips: "Das zweite Frittieren hält die Kruste unter der Sauce knusprig."
  serve: "Mit {rice}."
it:
  title: "Maiale in agrodolce"
  aka: [maiale agrodolce]
  coat: "Mescolate {il meat} con {il soy+egg} e lasciate marinare per {time}. Tenete da parte un cucchiaio di {starch} e usate il resto per infarinare i bocconcini."
  fry: "Friggete i bocconcini pochi per volta per {time}, fino a cottura completa, e scolateli. Riportate l'olio a temperatura e friggeteli ancora per {time2}, finché sono croccanti."
  sauce: "Saltate {il bell+onion+pineapple} per {time} in un cucchiaio d'olio. Stemperate il cucchiaio di {starch} con {il water+ketchup+vinegar+sugar}, versate in padella e fate bollire {time2}."
  toss: "Rigirate la carne nella salsa e servite subito."
  tips: "La seconda frittura mantiene la crosta croccante sotto la salsa."
  serve: "Con {rice}."
variants:
  chicken:
    items:
      meat: boneless-chicken 500 g, core, bite-size
    en: { title: "Sweet and sour chicken" }
    es: { title: "Pollo agridulce" }
    pt: { title: "Frango agridoce" }
    fr: { title: "Poulet à la sauce aigre-douce" }
    de: { title: "Huhn süßsauer" }
    it: { title: "Pollo in agrodolce" }
