home: [CO]
family: bread
serves: 6
prep: 5
aka: [pandebono, pan de bono, pandebonos]
items:
  starch: sour-tapioca-starch or tapioca-starch 200 g, core
  meal: arepa-flour 40 g
  cheese: fresh-cheese or feta 350 g, core, grated-fine
  egg: 1
  butter: 30 g, softened
  sugar: 1 tbsp, minor
  milk: 4 tbsp
steps: { heat-oven: 220C, dough: 7, bake: 15-18 }
en:
  title: Pandebono
  aka: [Colombian cheese bread]
  dough: "Knead {the starch+meal+cheese+sugar+butter+egg}, adding {the milk} by the spoonful until soft and smooth. Shape into {4 cm} balls or small rings."
  bake: "Space out on a lined tray and bake for {time}, until puffed and speckled with gold. Eat warm."
  tips: "For a sweet version, tuck a cube of {guava-paste} into each ball before baking."
es:
  title: Pandebono
  aka: [pandebono valluno]
  dough: "Amasa {el starch+meal+cheese+sugar+butter+egg} y ve agregando {el milk} a cucharadas hasta obtener una masa suave. Forma bolas de {4 cm} o roscas pequeñas."
  bake: "Coloca los pandebonos bien separados en una bandeja con papel de horno y hornéalos {time}, hasta que crezcan y tengan manchitas doradas. Sírvelos calientes."
  tips: "Puedes rellenar cada bola con un trocito de {guava-paste}."
pt:
  title: Pandebono
  dough: "Amasse {o starch+meal+cheese+sugar+butter+egg}, juntando {o milk} às colheradas, até obter uma massa macia. Molde bolas de {4 cm} ou roscas pequenas."
  bake: "Asse-as bem espaçadas, em assadeira forrada, por {time}, até crescerem e ganharem pintas douradas. Sirva quente."
  tips: "Para variar, recheie cada bola com um cubo de {guava-paste}."
pt-PT:
  bake: "Leve-as ao forno, bem espaçadas, num tabuleiro forrado, durante {time}, até crescerem e ganharem pintas douradas. Sirva-as quentes."
fr:
  title: Pandebono
  dough: "Pétrissez {le starch+meal+cheese+sugar+butter+egg} en ajoutant {le milk} par cuillerées, jusqu'à obtenir une pâte souple. Formez des boules de {4 cm} ou de petites couronnes."
  bake: "Espacez-les sur une plaque chemisée et enfournez {time}, jusqu'à ce qu'elles soient gonflées et tachetées. Servez chaud."
  tips: "Cachez un dé {de guava-paste} dans chaque boule."
de:
  title: Pandebono
  dough: "{Den starch+meal+cheese+sugar+butter+egg} verkneten und {den milk} löffelweise zugeben, bis der Teig weich ist. Kugeln von {4 cm} oder kleine Ringe formen."
  bake: "Die Pandebonos mit Abstand auf Backpapier setzen und {time} backen, bis sie aufgegangen sind und goldbraune Flecken haben. Warm essen."
  tips: "Nach Belieben jede Kugel vor dem Backen mit einem Würfel {guava-paste} füllen."
it:
  title: Pandebono
  dough: "Impastate {il starch+meal+cheese+sugar+butter+egg}, unendo {il milk} a cucchiaiate finché l'impasto è morbido. Formate palline di {4 cm} o ciambelline."
  bake: "Disponetele ben distanziate su una teglia foderata di carta forno e infornatele per {time}, finché sono gonfie e dorate qua e là. Servitele calde."
  tips: "Nascondete un cubetto di {guava-paste} in ogni pallina."
