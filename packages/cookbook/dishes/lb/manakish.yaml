home: [LB, SY, JO, PS]
family: flatbread
serves: 6
prep: 5
aka: [manakish, manakeesh, manoushe, man'ouché]
items:
  flour: 400 g, core
  yeast: 5 g
  water: 250 ml, lukewarm
  zaatar: 6 tbsp, core
  oil: olive-oil 120 ml
  sugar: 1 tsp, minor
  salt: 1 tsp
steps: { knead: 8, rise: 60, heat-oven: 250C, top: 12, bake: 6 + 8 }
en:
  title: "Za'atar manakish"
  aka: [za'atar flatbread, zaatar bread]
  knead: "Knead {the flour+yeast+sugar+salt+water} with a little of {the oil} for {time}, until soft and elastic."
  top: "Heat a baking tray in the oven. Roll the dough into rounds {5 mm} thick, one per person, and dimple with your fingertips. Mix {the zaatar} with the remaining oil and spread it on."
  bake: "Bake in batches on the hot tray for {time}, until the rim is pale gold and the bread still folds."
  tips: "The dimples stop the rounds from ballooning and shedding their topping."
  serve: "Folded around {tomato}, {cucumber.sg} and {mint}."
es:
  title: "Manakish de zaatar"
  aka: [pan con zaatar]
  knead: "Amasa {el flour+yeast+sugar+salt+water} con una cucharada {del oil} {time}, hasta tener una masa suave y elástica."
  top: "Calienta una bandeja en el horno. Divide la masa en una porción por persona, estíralas en discos de {5 mm} de grosor y marca unos hoyuelos con los dedos. Mezcla {el zaatar} con el resto del aceite y unta los discos con la mezcla."
  bake: "Hornéalos por tandas durante {time} en la bandeja caliente, hasta que tengan el borde dorado, pero aún se puedan doblar."
  tips: "Los hoyuelos evitan que los panes se inflen y pierdan la cobertura."
  serve: "Doblado, con {tomato.sg}, {cucumber.sg} y {mint}."
pt:
  title: "Manakish de zátar"
  aka: [esfiha de zátar, pão com zátar]
  knead: "Sove {o flour+yeast+sugar+salt+water} com uma colher {do oil} por {time}, até a massa ficar macia e elástica."
  top: "Aqueça uma assadeira no forno. Divida a massa em porções, uma por pessoa, abra-as em discos de {5 mm} de espessura e faça covinhas com a ponta dos dedos. Misture {o zaatar} com o restante do azeite e espalhe por cima."
  bake: "Asse poucos discos de cada vez na assadeira quente, por {time}, até a borda dourar de leve; a massa deve continuar flexível."
  tips: "As marcas dos dedos impedem que a massa inche."
  serve: "Dobrado, com {tomato.sg}, {cucumber.sg} e {mint}."
pt-PT:
  top: "Aqueça um tabuleiro no forno. Divida a massa em porções, uma por pessoa, estenda-as em discos de {5 mm} de espessura e faça covinhas com a ponta dos dedos. Misture {o zaatar} com o resto do azeite e espalhe a mistura por cima."
  bake: "Coza poucos discos de cada vez no tabuleiro quente, durante {time}, até as bordas dourarem ligeiramente; a massa deve continuar flexível."
fr:
  title: "Manouché au zaatar"
  aka: [galette au zaatar]
  knead: "Pétrissez {le flour+yeast+sugar+salt+water} avec une cuillerée {de oil} pendant {time}, jusqu'à obtenir une pâte souple."
  top: "Faites chauffer une plaque dans le four. Étalez la pâte en disques de {5 mm} d'épaisseur, à raison d'un par personne, et creusez-y de petits trous du bout des doigts. Mélangez {le zaatar} au reste d'huile et tartinez-en les disques."
  bake: "Faites cuire les galettes sur la plaque chaude, {time} par fournée : elles doivent blondir sur les bords tout en restant souples."
  tips: "Les creux faits du bout des doigts empêchent la pâte de gonfler comme un ballon."
  serve: "Pliée, avec {du tomato}, {du cucumber.sg} et {du mint}."
de:
  title: "Manakisch mit Zatar"
  aka: [Zatar-Fladen]
  knead: "{Den flour+yeast+sugar+salt+water} mit einem Löffel {oil} {time} zu einem weichen, elastischen Teig kneten."
  top: "Ein Blech im Ofen erhitzen. Pro Person einen {5 mm} dicken Fladen ausrollen und mit den Fingerspitzen Dellen hineindrücken. {Den zaatar} mit dem übrigen Öl verrühren und auf die Fladen streichen."
  bake: "Die Fladen nacheinander auf dem heißen Blech je {time} backen, bis der Rand goldgelb und der Teig noch biegsam ist."
  tips: "Die Dellen verhindern, dass sich die Fladen aufblähen."
  serve: "Mit {tomato}, {cucumber.sg} und {mint} belegen und zusammenklappen."
it:
  title: "Manakish allo zaatar"
  aka: [focaccia libanese]
  knead: "Impastate {il flour+yeast+sugar+salt+water} con un cucchiaio di {oil} per {time}, fino a ottenere una pasta morbida ed elastica."
  top: "Scaldate una teglia in forno. Stendete la pasta in dischi spessi {5 mm}, uno a persona, e formate delle fossette con i polpastrelli. Mescolate {il zaatar} con l'olio rimasto e spalmate il composto sui dischi."
  bake: "Infornate in più riprese per {time} sulla teglia rovente, finché il bordo è appena dorato."
  tips: "Le fossette impediscono ai dischi di gonfiarsi."
  serve: "Piegato a metà e farcito con {tomato}, {cucumber.sg} e {mint}."
