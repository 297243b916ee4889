home: [FR, BE]
family: bread
serves: 6
difficulty: medium
prep: 3
aka: [baguette, baguettes]
items:
  flour: bread-flour or flour 500 g, core, keep
  yeast: 4 g, core
  water: 350 ml, lukewarm
  salt: 1.5 tsp
steps: { mix: 5 + 60, rise: 90, shape: 20 + 45, heat-oven: 250C, bake: 20-24 }
en:
  title: Homemade baguettes
  aka: [French bread, French stick]
  mix: "Mix {the flour+yeast+salt+water} to make a sticky dough. Cover and leave for {time2}, stretching the dough and folding it over itself three times as it rests."
  shape: "Divide the dough into pieces, allowing one for every two people, and let them rest for {time}. Flatten each piece, roll it up tightly, then roll it under your hands to the length of your tray. Lay the loaves in the folds of a floured cloth and leave to rise for {time2}."
  bake: "Move the loaves to a hot baking tray and slash the tops. Pour a cup of hot water into a metal tin on the oven floor, keeping clear of the steam, and bake for {time}, until deep golden. Cool on a rack."
  tips: "For more flavour, give the dough its first rise overnight in the fridge."
es:
  title: Baguette casera
  aka: [pan francés, barra de pan]
  mix: "Mezcla {el flour+yeast+salt+water} y tapa la masa. Déjala reposar {time2} y, en ese tiempo, estírala y pliégala sobre sí misma tres veces."
  shape: "Divide la masa en piezas, una por cada dos raciones, y déjalas reposar {time}. Aplánalas, enróllalas bien apretadas y estíralas hasta que tengan el largo de la bandeja. Déjalas crecer {time2} entre los pliegues de un paño enharinado."
  bake: "Pásalas a una bandeja caliente y hazles unos cortes. Echa una taza de agua caliente en un molde metálico colocado en la base del horno, con cuidado de no quemarte con el vapor, y hornéalas {time}, hasta que se doren bien."
  tips: "Gana sabor si la primera fermentación dura toda la noche en frío."
pt:
  title: Baguete caseira
  aka: [baguete]
  mix: "Misture {o flour+yeast+salt+water} e cubra. Ao longo de {time2}, estique e dobre a massa sobre si mesma três vezes."
  shape: "Divida a massa conforme o número de baguetes (cada uma serve duas pessoas) e deixe descansar por {time}. Achate cada porção, enrole-a bem apertada e alongue-a até o comprimento da assadeira. Deixe crescer por {time2} entre as dobras de um pano enfarinhado."
  bake: "Passe as baguetes para uma assadeira quente e faça cortes na superfície. Despeje uma xícara de água quente em uma forma de metal no fundo do forno, tomando cuidado com o vapor, e asse por {time}, até dourarem bem."
  tips: "A baguete fica mais saborosa se a primeira fermentação for feita na geladeira, de um dia para o outro."
pt-PT:
  mix: "Misture {o flour+yeast+salt+water} e tape. Ao longo de {time2}, estique e dobre a massa sobre si mesma três vezes."
  shape: "Divida a massa conforme o número de baguetes (cada uma serve duas pessoas) e deixe repousar durante {time}. Achate cada porção, enrole-a bem apertada e alongue-a até ao comprimento do tabuleiro. Deixe levedar durante {time2} entre as dobras de um pano enfarinhado."
fr:
  title: Baguettes maison
  aka: [baguette tradition, pain français]
  mix: "Mélangez {le flour+yeast+salt+water}, couvrez et laissez reposer {time2}. Pendant ce repos, étirez la pâte et rabattez-la sur elle-même à trois reprises."
  shape: "Divisez la pâte en pâtons, à raison d'un pour deux personnes, et laissez-les se détendre {time}. Aplatissez-les, roulez-les serré et allongez-les à la taille de la plaque. Laissez-les lever {time2} dans les plis d'un linge fariné."
  bake: "Déposez les baguettes sur une plaque chaude et grignez-les. Versez une tasse d'eau chaude dans un plat en métal au bas du four, en prenant garde à la vapeur, et faites cuire {time}, jusqu'à obtenir une croûte bien dorée."
  tips: "Pour plus de goût, faites la première pousse une nuit au réfrigérateur."
de:
  title: Selbst gebackenes Baguette
  aka: [Stangenbrot]
  mix: "{Den flour+yeast+salt+water} zu einem klebrigen Teig mischen und abdecken. Im Lauf von {time2} dreimal dehnen und falten."
  shape: "Den Teig in Stücke teilen (eines reicht für zwei Portionen) und {time} ruhen lassen. Jedes Stück flach drücken, straff aufrollen und zu einem Strang in Blechlänge formen. In den Falten eines bemehlten Tuchs {time2} gehen lassen."
  bake: "Die Teiglinge auf ein heißes Blech setzen und einschneiden. Eine Tasse heißes Wasser in eine Metallform auf dem Ofenboden gießen (Vorsicht, heißer Dampf) und die Baguettes {time} goldbraun backen."
  tips: "Mehr Aroma gibt es, wenn der Teig über Nacht im Kühlschrank geht."
it:
  title: Baguette fatte in casa
  aka: [pane francese]
  mix: "Mescolate {il flour+yeast+salt+water} e coprite. Nell'arco di {time2} fate tre giri di pieghe."
  shape: "Dividete l'impasto calcolando un pezzo ogni due porzioni e fate riposare per {time}. Appiattite i pezzi, arrotolateli stretti e allungateli quanto la teglia. Fate lievitare per {time2} tra le pieghe di un telo infarinato."
  bake: "Trasferite i filoni su una teglia calda e incideteli. Versate una tazza di acqua calda in un recipiente di metallo sul fondo del forno, facendo attenzione al vapore, e cuocete per {time}, fino a piena doratura."
  tips: "Per un sapore più intenso, fate la prima lievitazione in frigo per tutta la notte."
