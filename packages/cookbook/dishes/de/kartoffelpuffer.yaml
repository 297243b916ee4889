home: [DE, AT]
family: fritter
classic: true
serves: 4
prep: 8
aka: [Kartoffelpuffer, Reibekuchen]
items:
  potato: 1 kg, core, peeled-grated
  onion: 120 g, grated
  egg: 2, optional
  flour: or potato-starch 3 tbsp
  salt: 1 tsp
  nutmeg: 1 pinch, optional
  oil: 100 ml, for-frying
steps: { mix: 5, fry: 3-4, drain: 12 }
en:
  title: German potato pancakes
  aka: [potato pancakes, potato fritters]
  mix: "Wring out {the potato} in a cloth, then mix with {the onion+egg+flour+salt+nutmeg}."
  fry: "Heat half of {the oil} in a large frying pan over a medium-high heat. Drop in heaped spoonfuls, flatten and fry for {time} a side, until crisp and golden."
  drain: "Drain on kitchen paper and fry the rest of the mixture in the same way, adding more oil as needed."
  tips: "Save the liquid you wring out and let it settle, then pour it off and stir the starch left behind back into the mixture."
  serve: "With {apple-sauce}."
es:
  title: Kartoffelpuffer
  aka: [tortitas de patata alemanas, tortitas de papa alemanas]
  mix: "Escurre bien {el potato} {potato=apretándolo} en un paño y {potato=mézclalo} con {el onion+egg+flour+salt+nutmeg}."
  fry: "Calienta la mitad {del oil} en una sartén grande a fuego medio-alto. Echa cucharadas colmadas de masa, aplánalas y fríe las tortitas {time} por lado, hasta que estén doradas y crujientes."
  drain: "Escúrrelas sobre papel de cocina y fríe el resto de la masa, añadiendo más aceite cuando haga falta."
  tips: "Recoge el líquido que {potato=suelte/suelten} {el potato}, déjalo reposar y añade a la masa el almidón que quede en el fondo."
  serve: "Con {apple-sauce}."
pt:
  title: Panquecas de batata alemãs
  mix: "Esprema {o potato} em um pano e misture com {o onion+egg+flour+salt+nutmeg}."
  fry: "Aqueça metade {do oil} em uma frigideira grande, em fogo médio-alto. Coloque colheradas cheias de massa, achate-as e frite por {time} de cada lado, até as panquecas ficarem douradas e crocantes."
  drain: "Escorra-as em papel absorvente e frite o restante da massa, juntando mais {oil} conforme for preciso."
  tips: "Deixe assentar o líquido espremido, escorra-o e junte à massa o amido que ficar no fundo."
  serve: "Com {apple-sauce}."
pt-PT:
  mix: "Esprema {o potato} num pano e {potato=misture-o} com {o onion+egg+flour+salt+nutmeg}."
fr:
  title: Galettes de pommes de terre allemandes
  aka: [galettes de pommes de terre, grumbeerekiechle]
  mix: "Pressez {le potato} dans un torchon, puis {potato=mélangez-le} avec {le onion+egg+flour+salt+nutmeg}."
  fry: "Chauffez la moitié {du oil} dans une grande poêle à feu assez vif. Déposez-y de grosses cuillerées de pâte, aplatissez-les et faites-les dorer {time} par face."
  drain: "Égouttez les galettes sur du papier absorbant et faites cuire le reste de la pâte de la même façon, en rajoutant de l'huile."
  tips: "Recueillez le jus {du potato}, laissez-le décanter et incorporez à la pâte l'amidon qui s'est déposé au fond."
  serve: "Avec {du apple-sauce}."
de:
  title: Kartoffelpuffer
  aka: [Reiberdatschi, Erdäpfelpuffer, Rievkooche, Reibeplätzchen]
  mix: "{Den potato} in einem Tuch kräftig ausdrücken und mit {dem onion+egg+flour+salt+nutmeg} vermengen."
  fry: "Die Hälfte {vom oil} in einer großen Pfanne gut erhitzen. Je einen gehäuften Löffel Teig hineinsetzen, flach drücken und pro Seite {time} knusprig goldbraun backen."
  drain: "Auf Küchenpapier abtropfen lassen. Den übrigen Teig ebenso ausbacken und dabei Öl nachgießen."
  tips: "Den ausgedrückten Saft auffangen und kurz stehen lassen. Dann vorsichtig abgießen und die Stärke, die sich am Boden abgesetzt hat, in den Teig rühren."
  serve: "Mit {apple-sauce}."
it:
  title: Frittelle di patate tedesche
  aka: [frittelle di patate]
  mix: "Strizzate {il potato} in un canovaccio e {potato=mescolatelo} con {il onion+egg+flour+salt+nutmeg}."
  fry: "Scaldate metà {del oil} in una padella larga a fuoco medio-alto. Versate cucchiaiate colme di impasto, appiattitele e friggetele {time} per lato, finché sono dorate e croccanti."
  drain: "Scolate le frittelle su carta da cucina e friggete l'impasto rimasto, aggiungendo il resto dell'olio."
  tips: "Quando strizzate {il potato}, raccogliete il liquido, fatelo decantare e unite all'impasto l'amido rimasto sul fondo."
  serve: "Con {apple-sauce}."
