home: [BR]
family: pancake
serves: 2
prep: 3
aka: [tapioca recheada, beiju, tapioca de frigideira]
items:
  starch: tapioca-starch 120 g, core
  water: 70 ml
  salt: 1 pinch
  cheese: coalho-cheese or mozzarella 80 g, grated
  coconut: or desiccated-coconut 40 g, optional, grated
  butter: 10 g, minor
steps: { wet: 5, set: 2, fill: 1 + 3 }
en:
  title: Brazilian tapioca crêpes
  aka: [tapioca crepes, tapioca pancakes, Brazilian tapioca]
  wet: "Rub {the water} into {the starch+salt} a little at a time, until the mixture clumps when squeezed but crumbles at a touch."
  set: "Heat a dry non-stick frying pan over a medium heat. Sift in enough of the mixture to make an even {4 mm} layer and cook for {time}, until it holds together and the edge lifts."
  fill: "Flip[, scatter with {the cheese+coconut}] and fold in half. Warm for {time}, brush with {the butter} and repeat with the rest."
  tips: "The crêpe should stay white, as it turns hard if it browns. If you use {hydrated-tapioca}, leave out the water."
es:
  title: Tapioca brasileña
  aka: [crepe de tapioca, tortilla de tapioca]
  wet: "Frota {el starch+salt} con {el water}, añadiéndola poco a poco, hasta que la mezcla se compacte al apretarla y se desmigue al tocarla."
  set: "Calienta una sartén antiadherente sin grasa a fuego medio. Tamiza sobre ella parte de la mezcla, formando una capa de {4 mm}, y espera {time}, hasta que se una y el borde se levante."
  fill: "Dale la vuelta[, reparte encima {el cheese+coconut}] y dóblala por la mitad. Caliéntala {time}, úntala con {el butter} y repite con el resto de la mezcla."
  tips: "Debe quedar blanca: si se dora, se endurece. Con {hydrated-tapioca} no hace falta el agua."
pt:
  title: Tapioca recheada
  aka: [tapioca, tapioca de queijo, tapioca de coco]
  wet: "Junte {o water} aos poucos {ao starch+salt}, esfregando com os dedos, até a mistura formar um torrão quando apertada e se esfarelar ao toque."
  set: "Aqueça uma frigideira antiaderente, sem untar, em fogo médio. Peneire a goma sobre ela, em uma camada de {4 mm}, e espere {time}, até os grãos se unirem e a borda se soltar."
  fill: "Vire[, recheie com {o cheese+coconut}] e dobre ao meio. Aqueça por {time}, passe {o butter} e repita com o restante."
  tips: "A tapioca deve ficar branquinha: se dourar, endurece. Com {hydrated-tapioca} pronta, dispense a água."
pt-PT:
  fill: "Vire a tapioca[, recheie-a com {o cheese+coconut}] e dobre-a ao meio. Aqueça-a durante {time}, barre-a com {o butter} e repita com o resto da goma."
  tips: "A tapioca deve ficar branquinha: se alourar, endurece. Se usar {hydrated-tapioca} pronta, não precisa de juntar água."
fr:
  title: Crêpes de tapioca brésiliennes
  aka: [crêpe de tapioca]
  wet: "Versez peu à peu {le water} sur {le starch+salt} en frottant du bout des doigts : le mélange doit s'agglomérer quand on le presse, puis s'émietter facilement."
  set: "Faites chauffer une poêle antiadhésive à sec, à feu moyen. Tamisez-y le mélange en une couche de {4 mm} et laissez cuire {time}, jusqu'à ce que la crêpe se tienne et que le bord se soulève."
  fill: "Retournez la crêpe[, garnissez-la {de cheese+coconut}] et pliez-la en deux. Laissez-la chauffer {time} et badigeonnez-la {de butter}. Préparez les autres crêpes de la même façon."
  tips: "La crêpe doit rester blanche, car elle durcit en dorant. Si vous utilisez {du hydrated-tapioca}, n'ajoutez pas d'eau."
de:
  title: Brasilianische Tapioka-Crêpes
  aka: [Tapioka-Fladen]
  wet: "{Den starch+salt} nach und nach mit {dem water} verreiben, bis sich die Masse in der Hand zusammendrücken lässt, aber leicht wieder zerkrümelt."
  set: "Eine beschichtete Pfanne ohne Fett auf mittlerer Stufe erhitzen. Eine Portion der Masse {4 mm} hoch hineinsieben und {time} backen, bis ein zusammenhängender Fladen entsteht und sich der Rand hebt."
  fill: "Wenden[, mit {dem cheese+coconut} bestreuen] und zusammenklappen. {time} erwärmen, mit {dem butter} bestreichen und die übrigen Fladen ebenso backen."
  tips: "Der Fladen soll weiß bleiben, sonst wird er hart. Wer {hydrated-tapioca} verwendet, lässt das Wasser weg."
it:
  title: Crêpe di tapioca brasiliane
  aka: [tapioca brasiliana]
  wet: "Lavorate con le dita {il starch+salt}, versando {il water} poco alla volta, finché il composto si compatta se lo stringete nel pugno ma si sbriciola appena lo toccate."
  set: "Scaldate a fuoco medio una padella antiaderente, senza ungerla. Setacciatevi il composto in uno strato di {4 mm} e aspettate {time}, finché si compatta e il bordo si solleva."
  fill: "Girate la crêpe[, farcitela con {il cheese+coconut}] e piegatela a metà. Scaldatela per {time} e spennellatela con {il butter}. Preparate le altre allo stesso modo."
  tips: "La crêpe deve restare bianca: se prende colore, diventa dura. Se usate {il hydrated-tapioca}, l'acqua non serve."
