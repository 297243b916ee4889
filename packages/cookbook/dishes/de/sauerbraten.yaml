home: [DE]
family: braise
classic: true
serves: 6
difficulty: medium
least: 4
prep: 15
aka: [Sauerbraten]
items:
  beef: beef-roast or beef-chuck 1.3 kg, core, keep
  wine: red-wine 500 ml
  vinegar: red-wine-vinegar or vinegar 250 ml, core
  water: 400 ml
  onion: 2, chopped
  carrot: 2, chopped
  bay: bay-leaf 2, minor
  clove: 4, minor
  juniper: juniper-berry 6, optional
  oil: 3 tbsp
  cake: gingerbread or rye-bread 60 g, crumbled
  raisin: 60 g, optional
  sugar: brown-sugar 2 tbsp, minor
  salt: 2 tsp
steps: { marinate: 72h, sear: 10 + 5, braise: "150, by-size", sauce: 10 }
en:
  title: Sauerbraten
  aka: [German pot roast]
  marinate: "Boil {the wine+vinegar+water} with {the onion+carrot+bay+clove+juniper} and cool completely. Pour this marinade over {the beef} and refrigerate for {time}, turning daily."
  sear: "Lift out the meat and strain the marinade, keeping both the liquid and the vegetables. Dry the meat, rub with {the salt} and brown in {the oil} in a heavy pot for {time}. Add the vegetables and fry for {time2}."
  braise: "Pour in enough marinade to come halfway up, cover and braise gently for {time}, turning once, until tender."
  sauce: "Lift out the meat. Strain the liquid and simmer with {the cake+sugar+raisin} for {time}, whisking until thick. Slice the meat and serve in the sauce."
  serve: "With {potato-dumpling.pl} and {red-cabbage}."
es:
  title: Sauerbraten
  aka: [asado agridulce alemán]
  marinate: "Para el adobo, hierve {el wine+vinegar+water} con {el onion+carrot+bay+clove+juniper}. Déjalo enfriar del todo y viértelo sobre {el beef}. Refrigera {time}, dándole la vuelta a la carne cada día."
  sear: "Saca la carne, cuela el adobo y reserva el líquido y las verduras. Seca la carne, frótala con {el salt} y dórala {time} en una olla con {el oil}. Añade las verduras y sofríelas {time2}."
  braise: "Vierte el adobo hasta cubrir la carne por la mitad. Tapa y guísala {time} a fuego suave, dándole la vuelta una vez, hasta que esté tierna."
  sauce: "Saca la carne. Cuela el jugo y cuécelo {time} con {el cake+sugar+raisin}, batiendo hasta que espese. Sirve la carne en rodajas con la salsa."
  serve: "Con {potato-dumpling.pl} y {red-cabbage}."
pt:
  title: Sauerbraten
  aka: [carne marinada alemã]
  marinate: "Ferva {o wine+vinegar+water} com {o onion+carrot+bay+clove+juniper}. Deixe a marinada esfriar, despeje-a sobre {o beef} e leve à geladeira por {time}, virando a carne todos os dias."
  sear: "Coe a marinada e reserve o líquido e os legumes. Seque a carne, esfregue-a com {o salt} e doure-a {no oil} por {time}. Junte os legumes e refogue por {time2}."
  braise: "Despeje a marinada até a metade da altura da carne. Tampe e cozinhe em fogo baixo por {time}, virando uma vez, até a carne ficar macia."
  sauce: "Retire a carne. Coe o líquido e ferva com {o cake+sugar+raisin} por {time}, mexendo até engrossar. Sirva a carne fatiada com o molho."
  serve: "Com {potato-dumpling.pl} e {red-cabbage}."
pt-PT:
  braise: "Deite a marinada até meia altura da carne. Tape e deixe estufar em lume brando durante {time}, virando a carne uma vez, até ficar tenra."
  sauce: "Retire a carne. Coe o líquido e ferva-o com {o cake+sugar+raisin} durante {time}, mexendo até engrossar. Sirva a carne fatiada com o molho."
fr:
  title: Sauerbraten
  aka: [rôti de bœuf mariné à l'allemande]
  marinate: "Faites bouillir {le wine+vinegar+water} avec {le onion+carrot+bay+clove+juniper}, puis laissez refroidir. Versez cette marinade sur {le beef} et réfrigérez {time}, en retournant la viande chaque jour."
  sear: "Égouttez la viande et les légumes en réservant la marinade. Séchez la viande, frottez-la avec {le salt} et saisissez-la {time} dans une cocotte avec {le oil}. Ajoutez les légumes et faites-les revenir {time2}."
  braise: "Mouillez à mi-hauteur avec la marinade, couvrez et laissez mijoter {time} en retournant la viande une fois, jusqu'à ce qu'elle soit tendre."
  sauce: "Sortez la viande de la cocotte. Filtrez le jus et faites-le épaissir {time} avec {le cake+sugar+raisin}, en fouettant. Tranchez la viande et nappez-la de sauce."
  serve: "Avec {du potato-dumpling.pl} et {du red-cabbage}."
de:
  title: Rheinischer Sauerbraten
  marinate: "{Den wine+vinegar+water} mit {dem onion+carrot+bay+clove+juniper} aufkochen und ganz abkühlen lassen. {Den beef} darin {time} im Kühlschrank beizen, täglich wenden."
  sear: "Abgießen und die Beize auffangen. Das Fleisch trocken tupfen, mit {dem salt} einreiben und im Bräter {im oil} {time} anbraten. Das Gemüse {time2} mitrösten."
  braise: "So viel Beize angießen, dass das Fleisch halb bedeckt ist. Zugedeckt bei milder Hitze {time} weich schmoren, dabei einmal wenden."
  sauce: "Das Fleisch herausnehmen. Den Sud durchsieben und mit {dem cake+sugar+raisin} unter Rühren {time} sämig kochen. Das Fleisch aufschneiden und in der Sauce servieren."
  serve: "Mit {potato-dumpling.pl} und {red-cabbage}."
it:
  title: Sauerbraten
  aka: [brasato agrodolce tedesco]
  marinate: "Fate bollire {il wine+vinegar+water} con {il onion+carrot+bay+clove+juniper} e lasciate raffreddare. Versate la marinata {sul beef} e tenete in frigorifero per {time}, girando la carne ogni giorno."
  sear: "Scolate la carne e le verdure, conservando la marinata. Asciugate la carne, strofinatela con {il salt} e rosolatela {nel oil} per {time}. Unite le verdure e cuocete per {time2}."
  braise: "Versate la marinata fino a metà altezza della carne, coprite e stufate per {time} a fuoco dolce, girando la carne una volta, finché è tenera."
  sauce: "Togliete la carne. Filtrate il fondo e fatelo addensare per {time} con {il cake+sugar+raisin}, mescolando. Servite la carne a fette con la salsa."
  serve: "Con {potato-dumpling.pl} e {red-cabbage}."
