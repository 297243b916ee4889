home: [PE, CL]
family: stir-fry
classic: true
serves: 4
prep: 15
aka: [lomo saltado]
items:
  beef: beef-fillet or beef-steak 600 g, core, strips
  fries: 500 g
  onion: red-onion 2, core, wedges
  tomato: 3, wedges
  chilli: aji-amarillo 1, optional, strips
  garlic: 2 clove, minor, chopped
  soy-sauce: 4 tbsp
  vinegar: 2 tbsp, minor
  cilantro: 4 sprig, optional, chopped
  oil: 3 tbsp
  pepper: to-taste
steps: { heat-oven: 220C, crisp: 20, sear: "3, during", toss: 2 + 1 }
en:
  title: Lomo saltado
  aka: [Peruvian beef stir-fry]
  crisp: "Bake {the fries} for {time}, until crisp."
  sear: "Meanwhile, season {the beef} with {pepper}. Heat {the oil} in a wok until smoking, sear the meat in small batches for {time} each and lift out."
  toss: "Stir-fry {the onion+chilli+garlic} for {time}. Add {the tomato+vinegar+soy-sauce}, return the meat with its juices and toss for {time2}. Fold in {the fries+cilantro} off the heat."
  tips: "Never crowd the wok: the smoky taste comes from fierce heat."
  serve: "With {rice}."
es:
  title: Lomo saltado
  aka: [lomito saltado]
  crisp: "Hornea {el fries} {time}, hasta que {fries=esté crujiente}."
  sear: "Mientras tanto, sazona {el beef} con {pepper}. Calienta {el oil} en un wok hasta que humee, sella la carne en tandas pequeñas durante {time} y retírala."
  toss: "Saltea {el onion+chilli+garlic} {time}. Agrega {el tomato+vinegar+soy-sauce}, vuelve a poner la carne con su jugo en el wok y saltea {time2} más. Fuera del fuego, incorpora {el fries+cilantro}."
  tips: "No llenes demasiado el wok: el sabor ahumado solo se consigue salteando a fuego muy fuerte."
  serve: "Con {rice}."
pt:
  title: Lomo saltado
  crisp: "Asse {o fries} por {time}, até dourar."
  sear: "Enquanto isso, tempere {o beef} com {pepper}. Aqueça muito bem {o oil} em uma wok e sele a carne em pequenas porções, por {time} cada uma. Retire e reserve."
  toss: "Salteie {o onion+chilli+garlic} por {time}. Junte {o tomato+vinegar+soy-sauce}, devolva a carne à wok, com o líquido que ela soltou, e salteie por mais {time2}. Fora do fogo, misture {o fries+cilantro}."
  tips: "Não encha a wok: o sabor defumado vem do calor forte."
  serve: "Com {rice}."
pt-PT:
  crisp: "Leve {o fries} ao forno durante {time}, até {fries=dourar/dourarem}."
  toss: "Salteie {o onion+chilli+garlic} durante {time}. Junte {o tomato+vinegar+soy-sauce}, volte a pôr a carne no wok, com os sucos que largou, e salteie durante mais {time2}. Fora do lume, envolva {o fries+cilantro}."
  tips: "Não encha o wok: o sabor fumado vem do calor forte."
fr:
  title: Lomo saltado
  aka: [bœuf sauté péruvien]
  crisp: "Faites dorer {le fries} {time} au four."
  sear: "Pendant ce temps, assaisonnez {le beef} {de pepper}. Faites chauffer {le oil} à feu très vif dans un wok, saisissez-y la viande {time}, par petites quantités, puis réservez-la."
  toss: "Faites sauter {le onion+chilli+garlic} {time}. Ajoutez {le tomato+vinegar+soy-sauce}, remettez la viande avec son jus et remuez {time2}. Hors du feu, incorporez {le fries+cilantro}."
  tips: "Ne surchargez pas le wok : le goût fumé vient du feu très vif."
  serve: "Avec {du rice}."
de:
  title: Lomo saltado
  aka: [peruanische Rindfleischpfanne]
  crisp: "{Den fries} in {time} knusprig backen."
  sear: "Inzwischen {den beef} mit {pepper} würzen. {Den oil} im Wok sehr stark erhitzen, das Fleisch portionsweise je {time} anbraten und herausnehmen."
  toss: "{Den onion+chilli+garlic} {time} unter Rühren scharf anbraten. {Den tomato+vinegar+soy-sauce} sowie das Fleisch samt Saft {time2} mitschwenken. Vom Herd nehmen und {den fries+cilantro} unterheben."
  tips: "Den Wok nie überfüllen: Das Raucharoma entsteht durch große Hitze."
  serve: "Mit {rice}."
it:
  title: Lomo saltado
  aka: [manzo saltato peruviano]
  crisp: "Fate dorare {il fries} in forno per {time}."
  sear: "Intanto condite {il beef} con {pepper}. Scaldate molto bene {il oil} nel wok, scottate la carne in più riprese per {time} e toglietela."
  toss: "Saltate {il onion+chilli+garlic} per {time}. Unite {il tomato+vinegar+soy-sauce}, rimettete la carne con il suo fondo e saltate ancora per {time2}. Fuori dal fuoco aggiungete {il fries+cilantro}."
  tips: "Non riempite troppo il wok: il sapore affumicato nasce dalla fiamma alta."
  serve: "Con {rice}."
