home: [BR, US, AU, PT]
family: smoothie
serves: 2
prep: 3
aka: [açaí na tigela, açaí bowl]
items:
  acai: 400 g, core, frozen
  banana: 2, core, ripe
  honey: 2 tbsp, minor
  granola: 60 g, optional
  strawberry: 100 g, optional, sliced
steps: { blend: 3, top: 2 }
en:
  title: Açaí bowl
  blend: "Break up {the acai} and blend, still frozen, with {the honey} and half of {the banana}, pushing it down between pulses, until as thick as sorbet."
  top: "Spoon into cold bowls. Slice the rest of {the banana} on top[, add {the granola+strawberry}] and eat at once."
  tips: "If the blades stick, add water by the spoonful, and no more than you need."
es:
  title: Bol de açaí
  aka: [tazón de açaí]
  blend: "Trocea {el acai} y {acai=tritúralo}, sin descongelar, con {el honey} y la mitad {del banana}, hasta lograr la textura de un sorbete."
  top: "Reparte la crema en cuencos fríos. Cúbrela con el resto {del banana} en rodajas[, añade {el granola+strawberry}] y sirve enseguida."
  tips: "Si las cuchillas se atascan, añade agua a cucharadas, solo la justa."
pt:
  title: Açaí na tigela
  aka: [creme de açaí, açaí com banana]
  blend: "Quebre {o acai} em pedaços e triture, sem descongelar, com {o honey} e metade {do banana}, até ficar bem espesso e cremoso."
  top: "Passe para tigelas geladas. Cubra com o resto {do banana} em rodelas[, junte {o granola+strawberry}] e sirva na hora."
  tips: "Se o liquidificador travar, junte água às colheradas, na menor quantidade possível."
pt-PT:
  title: "Taça de açaí"
  blend: "Parta {o acai} em pedaços e {acai=triture-o}, sem descongelar, com {o honey} e metade {do banana}, até ficar bem espesso e cremoso."
  top: "Distribua por taças bem frias. Cubra com o resto {do banana} em rodelas[, junte {o granola+strawberry}] e sirva de imediato."
  tips: "Se a liquidificadora encravar, junte água às colheradas, na menor quantidade possível."
fr:
  title: Bol d'açaï
  blend: "Cassez {le acai} en morceaux et mixez-les encore surgelés avec {le honey} et la moitié {du banana}, jusqu'à obtenir une texture de sorbet."
  top: "Répartissez la préparation dans des bols froids. Garnissez du reste {du banana} en rondelles[, ajoutez {le granola+strawberry}] et servez aussitôt."
  tips: "Si les lames du mixeur se bloquent, ajoutez le moins d'eau possible, cuillerée par cuillerée."
de:
  title: Açaí-Bowl
  blend: "{Den acai} in Stücke brechen und noch gefroren mit {dem honey} und der Hälfte {vom banana} mixen, bis die Masse so dick wie Sorbet ist."
  top: "In kalte Schalen füllen. Den Rest {vom banana} in Scheiben darauflegen[, {den granola+strawberry} darüberstreuen] und sofort essen."
  tips: "Kommt der Mixer nicht weiter, löffelweise Wasser zugeben, aber nur so viel wie nötig."
it:
  title: Açaí bowl
  aka: [ciotola di açaí]
  blend: "Spezzate {il acai} e {acai=frullatelo}, senza {acai=scongelarlo}, con {il honey} e metà {del banana}, fino a ottenere la consistenza di un sorbetto."
  top: "Dividete in ciotole fredde. Guarnite con il resto {del banana} a rondelle[, aggiungete {il granola+strawberry}] e servite subito."
  tips: "Se le lame si bloccano, unite acqua a cucchiaiate, il meno possibile."
