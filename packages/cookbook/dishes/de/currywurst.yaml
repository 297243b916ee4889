home: [DE, AT]
family: sausage
classic: true
serves: 4
prep: 4
aka: [Currywurst]
items:
  sausage: or frankfurter or veggie-sausage 480 g, core
  onion: 1, chopped-fine
  curry: curry-powder 2 tbsp, core
  passata: 300 g
  ketchup: 100 g
  sugar: 1 tbsp, minor
  vinegar: 1 tbsp, minor
  oil: 2 tbsp
steps: { soften: 4, simmer: 15, fry: "12, during", dish: 2 }
en:
  title: Currywurst
  aka: [curry sausage]
  soften: "Soften {the onion} in half of {the oil} for {time}, then stir in most of {the curry} until fragrant."
  simmer: "Add {the passata+ketchup+sugar+vinegar}, simmer for {time} until thick and blend until smooth."
  fry: "Meanwhile fry {the sausage} in the remaining oil over a medium heat for {time}, until browned and cooked through."
  dish: "Slice thickly, cover with the sauce and dust with the rest of {the curry}."
  serve: "With chips."
en-US:
  serve: "With {fries}."
es:
  title: Currywurst
  aka: [salchicha al curry]
  soften: "Sofríe {el onion} {time} en la mitad {del oil}, añade la mayor parte {del curry} y remueve hasta que suelte su aroma."
  simmer: "Agrega {el passata+ketchup+sugar+vinegar} y cuece {time}, hasta que la salsa espese. Después, tritúrala."
  fry: "Mientras, dora {el sausage} en el resto del aceite {time} a fuego medio, hasta que {sausage=esté bien hecho} por dentro, sin partes rosadas."
  dish: "{sausage=Córtalo} en rodajas gruesas, cúbrelas con la salsa y espolvorea el resto {del curry}."
  serve: "Con {fries}."
pt:
  title: Currywurst
  aka: [salsicha com curry]
  soften: "Refogue {o onion} em metade {do oil} por {time}. Junte a maior parte {do curry} e mexa até soltar o aroma."
  simmer: "Acrescente {o passata+ketchup+sugar+vinegar} e cozinhe por {time}, até engrossar. Triture até obter um molho liso."
  fry: "Enquanto isso, doure {o sausage} no restante {do oil} por {time}, em fogo médio, até {sausage=ficar/ficarem} bem {sausage=cozido} por dentro."
  dish: "Corte {o sausage} em rodelas grossas, cubra com o molho e polvilhe com o resto {do curry}."
  serve: "Com {fries}."
pt-PT:
  soften: "Refogue {o onion} em metade {do oil} durante {time}. Junte a maior parte {do curry} e mexa até libertar o aroma."
  fry: "Entretanto, aloure {o sausage} no resto {do oil} durante {time}, em lume médio, até {sausage=ficar/ficarem} bem {sausage=cozinhado} por dentro."
  dish: "Corte {o sausage} em rodelas grossas, cubra-as com o molho e polvilhe com o resto {do curry}."
fr:
  title: Currywurst
  aka: [saucisse au curry]
  soften: "Faites fondre {le onion} {time} dans la moitié {du oil}, puis ajoutez la plus grande partie {du curry} et faites revenir un instant."
  simmer: "Ajoutez {le passata+ketchup+sugar+vinegar}. Laissez épaissir la sauce {time} à feu doux, puis mixez-la."
  fry: "Pendant ce temps, faites dorer {le sausage} {time} à feu moyen dans le reste d'huile, jusqu'à ce {sausage=qu'il soit cuit} à cœur."
  dish: "{sausage=Coupez-le} en tronçons, {sausage=nappez-le} de sauce et saupoudrez du reste {de curry}."
  serve: "Avec {du fries}."
de:
  title: Currywurst
  aka: [Currywurstsoße]
  soften: "{Den onion} in der halben Menge {oil} {time} glasig dünsten. {Den curry} bis auf einen kleinen Rest kurz mitrösten."
  simmer: "{Den passata+ketchup+sugar+vinegar} zugeben, {time} dicklich einkochen und fein pürieren."
  fry: "Inzwischen {den sausage} im übrigen Öl bei mittlerer Hitze {time} rundum bräunen und durchgaren."
  dish: "{Den sausage} in dicke Scheiben schneiden, mit der Sauce übergießen und mit dem Rest {vom curry} bestäuben."
  serve: "Mit {fries}."
it:
  title: Currywurst
  aka: [salsiccia al curry]
  soften: "Fate appassire {il onion} per {time} in metà {del oil}, poi unite gran parte {del curry} e fate tostare per qualche istante."
  simmer: "Unite {il passata+ketchup+sugar+vinegar}, fate addensare {time} e frullate."
  fry: "Intanto rosolate {il sausage} nell'olio rimasto per {time} a fuoco medio, fino a completa cottura."
  dish: "Tagliate {il sausage} a rondelle spesse, copritele di salsa e spolveratele con il resto {del curry}."
  serve: "Con {fries}."
