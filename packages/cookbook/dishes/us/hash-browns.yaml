home: [US, CA, GB, AU]
family: potatoes
serves: 2
prep: 7
aka: [hash browns, hashbrowns]
items:
  potato: 500 g, core, peeled-grated
  onion: 60 g, optional, grated
  salt: 0.5 tsp
  pepper: to-taste
  oil: 2 tbsp
steps: { wring: 5, fry: 7 + 6 }
en:
  title: Diner hash browns
  wring: "Rinse {the potato} until the water runs clear. Put {potato=it/them} in a tea towel[ with {the onion}] and wring out as much liquid as you can, then toss with {the salt+pepper}."
  fry: "Heat {the oil} in a wide frying pan over a medium-high heat. Press the mixture into the pan in a layer {1 cm} thick and leave it untouched for {time}, then flip it in sections and fry for another {time2}, until crisp."
  tips: "The drier the shreds, the crisper the crust."
es:
  title: Hash browns
  aka: [papas hash brown, patatas hash brown]
  wring: "Lava {el potato} hasta que el agua salga limpia. Pon {el potato+onion} en un paño y retuércelo con fuerza para eliminar el líquido. Después, sazona con {el salt+pepper}."
  fry: "Calienta {el oil} en una sartén amplia a fuego medio-alto. Extiende {el potato} en una capa de {1 cm}, por tandas si hace falta, y deja que se dore {time} sin tocarla. Divídela en porciones, dales la vuelta y dóralas {time2} más."
  tips: "Cuanto mejor escurras {el potato}, más {potato=crujiente} {potato=quedará/quedarán}."
pt:
  title: Hash browns
  aka: [batata hash brown]
  wring: "Lave {o potato} até a água sair limpa. Coloque {o potato+onion} em um pano, torça com força e misture com {o salt+pepper}."
  fry: "Aqueça bem {o oil} em uma frigideira larga. Espalhe {o potato} em uma camada de {1 cm}, aperte bem e frite por {time} em fogo médio, sem mexer. Divida em porções, vire-as e doure por mais {time2}."
  tips: "Quanto mais você espremer {o potato}, mais crocantes ficam os hash browns."
pt-PT:
  wring: "Lave {o potato} até a água sair limpa. Coloque {o potato+onion} num pano, torça-o com força e depois tempere com {o salt+pepper}."
  fry: "Aqueça bem {o oil} numa frigideira larga. Espalhe {o potato} numa camada de {1 cm}, aperte bem e frite durante {time} em lume médio, sem mexer. Divida em porções, vire-as e deixe-as alourar mais {time2}."
  tips: "Quanto mais espremer {o potato}, mais estaladiços ficam os hash browns."
fr:
  title: Hash browns
  aka: [pommes de terre rissolées à l'américaine]
  wring: "Rincez {le potato} jusqu'à ce que l'eau soit claire. {potato=Essorez-le} fortement dans un torchon[ avec {le onion}], puis assaisonnez {de salt+pepper} et mélangez bien le tout."
  fry: "Chauffez {le oil} dans une grande poêle à feu assez vif. Tassez-y la préparation en une couche de {1 cm} et laissez dorer {time} sans y toucher. Coupez la galette en parts, retournez-les et poursuivez la cuisson {time2}."
  tips: "Plus vous essorez les pommes de terre, plus la croûte croustille."
fr-CA:
  title: Galettes de pommes de terre rissolées
de:
  title: Hash Browns
  wring: "{Den potato} abspülen, bis das Wasser klar bleibt. {Den potato+onion} in einem Tuch kräftig ausdrücken und mit {dem salt+pepper} mischen."
  fry: "{Den oil} in einer großen Pfanne gut erhitzen. Die Masse {1 cm} dick hineindrücken und {time} braten, ohne sie zu bewegen. In Stücke teilen, wenden und weitere {time2} knusprig braten."
  tips: "Je trockener die geriebenen {potato.pl} sind, desto knuspriger wird die Kruste."
it:
  title: Hash browns
  wring: "Sciacquate {il potato} finché l'acqua è limpida. Strizzate con forza {il potato+onion} in un canovaccio e mescolate con {il salt+pepper}."
  fry: "Scaldate {il oil} in una padella larga a fuoco medio-alto. Pressatevi {il potato} in uno strato di {1 cm} e fate dorare per {time} senza mescolare. Dividete in porzioni, giratele una alla volta e cuocete per altri {time2}."
  tips: "Più strizzate {il potato}, più la crosta sarà croccante."
