home: [BO]
family: cutlet
serves: 4
prep: 15
aka: [silpancho, silpancho cochabambino, sillpancho]
items:
  beef: thin-beef-steak 450 g, core
  breadcrumbs: 120 g, core
  rice: 250 g, core
  potato: 500 g, peeled-halved
  egg: 4
  tomato: 2, diced-small
  onion: red-onion 1, diced-small
  rocoto: or chilli 0.5, optional, seeded-chopped
  oil: 8 tbsp
  salt: 1.25 tsp
steps: { boil-until-tender: "15, of potato", cook-rice: "15 + 5, of rice, during", pound: 10, fry: 1-2 + 18, plate: 3 }
en:
  title: Silpancho
  pound: "Season {the beef} with most of {the salt}. Pound on a bed of {the breadcrumbs}, turning often, until very thin and nearly as wide as a plate."
  fry: "Slice {the potato} and brown in some of {the oil}. Fry the meat in a little more oil over a high heat for {time} a side, then fry {the egg}."
  plate: "Mix {the tomato+onion+rocoto} with the remaining salt to make a relish. Lay the meat over {the rice+potato} and top with {the egg} and the relish."
  tips: "Stuff everything into a bread roll and you have a trancapecho, the street-food version of this dish."
es:
  title: Silpancho
  pound: "Sazona {el beef} con la mayor parte {del salt}. Golpea la carne sobre {el breadcrumbs}, dándole la vuelta a menudo, hasta que quede muy fina y casi del tamaño del plato."
  fry: "Corta {el potato} en rodajas y dóralas en parte {del oil}. Fríe la carne con un poco más de aceite, {time} por lado a fuego fuerte, y después fríe {el egg}."
  plate: "Mezcla {el tomato+onion+rocoto} con la sal restante. Pon la carne sobre {el rice+potato} y corona con {el egg} y la ensalada."
  tips: "Si lo sirves dentro de un pan, tendrás un trancapecho, el sándwich típico de Cochabamba."
pt:
  title: Silpancho
  pound: "Tempere {o beef} com quase todo {o salt}. Ponha a carne sobre {o breadcrumbs} e bata com um martelo, virando várias vezes, até ficar bem fina e quase do tamanho do prato."
  fry: "Fatie {o potato} e doure em parte {do oil}. No óleo restante, frite a carne em fogo alto por {time} de cada lado. Por último, frite {o egg}."
  plate: "Misture {o tomato+onion+rocoto} com o resto do sal. Ponha a carne sobre {o rice+potato} e cubra com {o egg} e a salada."
  tips: "Quando é servido dentro de um pão, o silpancho recebe o nome de trancapecho."
pt-PT:
  pound: "Tempere {o beef} com quase todo {o salt}. Ponha a carne sobre {o breadcrumbs} e bata-a com um martelo, virando-a várias vezes, até ficar bem fina e quase do tamanho do prato."
  fry: "Corte {o potato} em rodelas e aloure-as em parte {do oil}. No óleo restante, frite a carne em lume forte durante {time} de cada lado. Por último, estrele {o egg}."
fr:
  title: Silpancho
  pound: "Assaisonnez {le beef} avec presque tout {le salt}. Aplatissez la viande sur {le breadcrumbs} en la retournant souvent, jusqu'à obtenir des tranches très fines, larges comme l'assiette."
  fry: "Coupez {le potato} en rondelles et faites-les dorer dans une partie {du oil}. Saisissez la viande {time} par face à feu vif, puis cuisez {le egg} au plat."
  plate: "Mélangez {le tomato+onion+rocoto} avec le reste du sel. Posez la viande sur {le rice+potato}, puis ajoutez {le egg} et les crudités."
  tips: "Servi en sandwich, le silpancho prend le nom de trancapecho."
de:
  title: Silpancho
  pound: "{Den beef} mit dem Großteil {vom salt} würzen. Auf {dem breadcrumbs} unter häufigem Wenden hauchdünn und fast tellergroß klopfen."
  fry: "{Den potato} in Scheiben schneiden und in einem Teil {vom oil} goldbraun braten. Im übrigen Öl das Fleisch je Seite {time} scharf braten und herausnehmen. Danach {den egg} in die Pfanne schlagen und braten."
  plate: "{Den tomato+onion+rocoto} mit dem übrigen Salz zu einem Salat mischen. Das Fleisch auf {dem rice+potato} anrichten und {den egg} sowie den Salat daraufgeben."
  tips: "In Bolivien isst man das Gericht auch als Sandwich, dann heißt es Trancapecho."
it:
  title: Silpancho
  pound: "Condite {il beef} con quasi tutto {il salt}. {beef=Battetelo} {sul breadcrumbs}, girando spesso, finché la carne è sottilissima e larga quasi come il piatto."
  fry: "Affettate {il potato} e {potato=doratelo} in una parte {del oil}. Friggete la carne a fuoco vivo, {time} per lato, poi cuocete {il egg} al tegamino."
  plate: "Mescolate {il tomato+onion+rocoto} con il sale rimasto. Adagiate la carne sopra {il rice+potato} e completate con {il egg} e l'insalata."
  tips: "Servito dentro un panino, il silpancho prende il nome di trancapecho."
