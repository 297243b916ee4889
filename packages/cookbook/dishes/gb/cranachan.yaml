home: [GB]
family: dessert
serves: 4
prep: 2
aka: [cranachan]
items:
  raspberry: 300 g, core
  cream: 300 ml, core, cold
  oats: 50 g, core
  honey: 3 tbsp
  whisky: 2 tbsp, optional
steps: { toast: 5 + 10, whip: "5, during", layer: 4 }
en:
  title: Cranachan
  toast: "Toast {the oats} in a dry pan over a medium heat for {time}, until fragrant, and cool."
  whip: "Whip {the cream} to soft peaks and fold in {the honey+whisky}. Crush half of {the raspberry}."
  layer: "Layer the crushed {raspberry}, {the cream} and {the oats} in glasses, and top with the whole {raspberry}. Serve soon, while there is still some crunch."
  tips: "Stop whipping while the peaks are still soft, as the mixture stiffens further when you fold in the flavourings."
es:
  title: Cranachan
  toast: "Tuesta {el oats} en una sartén sin grasa {time} a fuego medio, hasta que {oats=desprenda/desprendan} su aroma, y {oats=déjalo} enfriar."
  whip: "Bate {el cream} hasta que forme picos suaves e incorpora {el honey+whisky}. Aplasta la mitad {del raspberry}."
  layer: "Reparte en vasos la fruta aplastada, {el cream} y {el oats}, alternando las capas, y decora con la fruta entera. Sirve enseguida para que {el oats} {oats=siga/sigan} {oats=crujiente}."
  tips: "No batas demasiado {el cream}, porque se espesa aún más al añadir los demás ingredientes."
pt:
  title: Cranachan
  toast: "Toste {o oats} em uma frigideira sem gordura, em fogo médio, por {time}, até soltar o aroma. Deixe esfriar."
  whip: "Bata {o cream} até formar picos suaves e incorpore {o honey+whisky}. À parte, amasse metade {do raspberry}."
  layer: "Em taças, alterne camadas de fruta amassada, creme batido e {oats}. Termine com as frutas inteiras. Sirva logo, enquanto {o oats} {oats=está/estão} {oats=crocante}."
  tips: "Não bata demais {o cream}, porque ainda vai encorpar quando receber os outros ingredientes."
pt-PT:
  toast: "Toste {o oats} numa frigideira sem gordura, em lume médio, durante {time}, até libertar o aroma. Deixe arrefecer."
  whip: "Bata {o cream} até obter picos suaves e envolva {o honey+whisky}. À parte, esmague metade {do raspberry}."
  layer: "Em taças, alterne camadas de fruta esmagada, de creme e de {oats}. Termine com a fruta inteira. Sirva logo, enquanto {o oats} {oats=está/estão} {oats=crocante}."
  tips: "Não bata demasiado {o cream}, porque o creme ainda engrossa ao juntar os outros ingredientes."
fr:
  title: Cranachan
  toast: "Faites griller {le oats} à sec {time} à feu moyen, puis {oats=laissez-le} refroidir."
  whip: "Fouettez {le cream} jusqu'à la formation de pics souples, puis incorporez {le honey+whisky}. Écrasez la moitié {du raspberry}."
  layer: "Dans des verres, alternez les fruits écrasés, {le cream} et {le oats}, puis terminez par les fruits entiers. Servez sans attendre, pour garder tout le croquant."
  tips: "Ne fouettez pas trop {le cream}, qui se raffermira encore quand vous incorporerez les autres ingrédients."
de:
  title: Cranachan
  toast: "{Den oats} ohne Fett bei mittlerer Hitze {time} goldbraun rösten und abkühlen lassen."
  whip: "{Den cream} halbsteif schlagen und {den honey+whisky} unterziehen. Die Hälfte {vom raspberry} zerdrücken."
  layer: "Das Fruchtmus, die Creme und {den oats} abwechselnd in Gläser schichten und mit den ganzen Früchten garnieren. Bald servieren, solange {der oats} noch knusprig {oats=ist/sind}."
  tips: "Die Creme lieber zu kurz schlagen, beim Unterziehen wird sie noch fester."
it:
  title: Cranachan
  toast: "Tostate {il oats} a secco per {time} a fuoco medio e fate raffreddare."
  whip: "Montate leggermente {il cream} e incorporate {il honey+whisky}. Schiacciate metà {del raspberry}."
  layer: "Alternate nei bicchieri la frutta schiacciata, {il cream} e {il oats}, poi completate con i frutti interi. Servite subito, prima che {il oats} {oats=perda/perdano} croccantezza."
  tips: "Non montate troppo {il cream}: si rassoderà ancora mentre incorporate gli altri ingredienti."
