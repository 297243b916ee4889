home: [PT]
family: custard
serves: 6
prep: 5
aka: [leite-creme, leite-creme queimado]
items:
  milk: 1 l, core
  yolk: egg-yolk 6, core
  sugar: 200 g
  starch: cornstarch 40 g
  lemon: 1, minor
  stick: cinnamon-stick 1, optional
steps: { infuse: 8, mix: 3, thicken: 7 + 60, burn: 4 }
en:
  title: Leite-creme
  aka: [Portuguese crème brûlée, Portuguese burnt custard]
  infuse: "Heat {the milk+stick} with a few strips of peel from {the lemon} until steaming, then strain."
  mix: "Whisk {the yolk+starch} with two thirds of {the sugar}, and slowly whisk in the hot liquid."
  thicken: "Return the mixture to the pan and stir over a low heat for {time}, until thick and just starting to bubble. Pour into shallow dishes and cool for {time2}."
  burn: "Sprinkle with the rest of {the sugar} and caramelise with a blowtorch or a traditional caramelising iron."
  tips: "Caramelise the top just before serving, as it softens within the hour."
es:
  title: Leite-creme
  aka: [crema quemada portuguesa]
  infuse: "Calienta {el milk}[ con {el stick}] y añade dos tiras de piel {del lemon}. Cuando empiece a humear, {milk=cuélalo}."
  mix: "Bate {el yolk+starch} con dos tercios {del sugar} y añade poco a poco {el milk} caliente."
  thicken: "Cocina la crema {time} a fuego suave, removiendo, hasta que espese y esté a punto de hervir. Repártela en platos poco hondos y déjala enfriar {time2}."
  burn: "Espolvorea por encima el resto {del sugar} y quémalo con un soplete o un quemador de hierro."
  tips: "Quema la superficie justo antes de servir, porque la costra se ablanda pronto."
pt:
  title: Leite-creme
  aka: [leite creme caseiro]
  infuse: "Aqueça {o milk+stick} com duas tiras de casca {do lemon} até fumegar, e coe."
  mix: "Bata {o yolk+starch} com dois terços {do sugar} e junte {o milk} quente em fio, mexendo sempre."
  thicken: "Leve ao fogo baixo e mexa por {time}, até o creme engrossar e começar a borbulhar. Distribua em taças rasas e deixe repousar por {time2}."
  burn: "Polvilhe com o resto {do sugar} e queime com um ferro quente ou um maçarico."
  tips: "Só queime {o sugar} na hora de servir, porque a crosta amolece depressa."
pt-PT:
  thicken: "Leve a lume brando e mexa durante {time}, até o creme engrossar e começar a borbulhar. Distribua por taças rasas e deixe repousar durante {time2}."
  burn: "Polvilhe com o resto {do sugar} e queime-o com um ferro quente ou um maçarico."
fr:
  title: Leite-creme
  aka: [crème brûlée portugaise]
  infuse: "Prélevez deux rubans de zeste sur {le lemon}. Faites-les chauffer avec {le milk+stick} jusqu'au frémissement, puis filtrez."
  mix: "Fouettez {le yolk+starch} avec les deux tiers {du sugar}, puis versez {le milk} {milk=chaud} en filet."
  thicken: "Faites épaissir la préparation {time} à feu doux en remuant, jusqu'au premier bouillon. Répartissez-la dans des coupelles et laissez-la refroidir {time2}."
  burn: "Saupoudrez la surface du reste {du sugar} et faites-la caraméliser au chalumeau ou au fer."
  tips: "Caramélisez au dernier moment : la croûte ramollit vite."
de:
  title: Leite-creme
  aka: [portugiesische Crème brûlée]
  infuse: "{Den milk+stick} mit zwei Streifen {lemon~schale} bis kurz vor den Siedepunkt erhitzen und durch ein Sieb gießen."
  mix: "{Den yolk+starch} mit zwei Dritteln {vom sugar} verrühren und langsam {den milk} unterschlagen."
  thicken: "Bei kleiner Hitze {time} rühren, bis die Creme dick ist und gerade aufwallt. In flache Schalen füllen und {time2} abkühlen lassen."
  burn: "Mit dem Rest {vom sugar} bestreuen und mit dem Brenner karamellisieren."
  tips: "Die Creme erst kurz vor dem Servieren karamellisieren, denn die Kruste weicht schnell auf."
it:
  title: Leite-creme
  aka: [crema bruciata portoghese]
  infuse: "Scaldate {il milk+stick} con due strisce di scorza di {lemon.sg} fino a sfiorare il bollore, poi filtrate."
  mix: "Sbattete {il yolk+starch} con due terzi {del sugar} e unite a filo {il milk} ancora {milk=caldo}."
  thicken: "Fate addensare per {time} a fuoco basso, mescolando, fino al primo bollore. Versate in cocotte basse e fate raffreddare {time2}."
  burn: "Cospargete con il resto {del sugar} e caramellate con il cannello."
  tips: "Caramellate all'ultimo, perché la crosta si ammorbidisce presto."
