home: [US, GB]
family: drink
classic: true
serves: 2
prep: 2
aka: [milkshake, milk shake]
items:
  icecream: ice-cream 350 g, core
  milk: 180 ml, core, cold
  vanilla: 1 tsp, minor
  top: whipped-cream 40 g, optional
steps: { soften: 5, blend: 1 }
en:
  title: "Vanilla milkshake"
  soften: "Let {the icecream} soften for {time} while the glasses chill in the freezer."
  blend: "Blend briefly with {the milk+vanilla}, until just pourable, and fill the glasses.[ Top with {the top}.]"
  tips: "Do not blend for too long, or the milkshake will warm up and turn thin."
es:
  title: "Batido de vainilla"
  aka: [malteada, malteada de vainilla]
  soften: "Deja ablandar {el icecream} {time} mientras enfrías los vasos en el congelador."
  blend: "Bate {el icecream} con {el milk+vanilla} unos segundos en la batidora de vaso y sirve enseguida.[ Decora con {el top}.]"
  tips: "No lo batas de más, porque se calienta y queda demasiado líquido."
pt:
  title: "Milk-shake de baunilha"
  aka: [batido de baunilha]
  soften: "Deixe {o icecream} amolecer por {time} enquanto os copos gelam no congelador."
  blend: "Bata {o icecream} rapidamente no liquidificador com {o milk+vanilla} e distribua pelos copos.[ Cubra com {o top}.] Sirva em seguida."
  tips: "Não bata demais, ou a bebida perde a cremosidade e fica rala."
pt-PT:
  title: "Batido de baunilha"
  blend: "Bata {o icecream} rapidamente na liquidificadora com {o milk+vanilla} e distribua pelos copos.[ Cubra com {o top}.] Sirva de imediato."
  tips: "Não bata demasiado, senão o batido perde a cremosidade e fica líquido."
fr:
  title: "Milk-shake à la vanille"
  soften: "Laissez ramollir {le icecream} {time} et placez les verres au congélateur."
  blend: "Mixez brièvement {le icecream} avec {le milk+vanilla}, puis versez le milk-shake dans les verres.[ Garnissez {de top}.] Servez aussitôt."
  tips: "Trop mixé, le milk-shake se réchauffe et devient liquide."
de:
  title: "Vanille-Milchshake"
  aka: [Milchshake]
  soften: "{Den icecream} {time} antauen lassen und die Gläser ins Gefrierfach stellen."
  blend: "{Den icecream} kurz mit {dem milk+vanilla} mixen und sofort einschenken.[ Mit {dem top} krönen.]"
  tips: "Langes Mixen macht den Shake warm und dünn."
it:
  title: "Milkshake alla vaniglia"
  aka: [frappè]
  soften: "Fate ammorbidire {il icecream} per {time} e mettete i bicchieri nel congelatore."
  blend: "Frullate {il icecream} con {il milk+vanilla} per pochi secondi, finché il composto è cremoso, e versatelo subito nei bicchieri.[ Completate con {il top}.]"
  tips: "Se frullate a lungo, il milkshake si scalda e diventa liquido."
