home: [ES]
family: custard
serves: 4
prep: 5
aka: [crema catalana, crema cremada]
items:
  milk: 500 ml, core
  yolk: egg-yolk 4, core
  sugar: 110 g
  cornstarch: 20 g
  stick: cinnamon-stick 1, minor
  lemon: or orange 1, minor
steps: { infuse: 5 + 15, whisk: 3, thicken: 6, chill: 3h, burn: 3 }
en:
  title: Crema catalana
  aka: [Catalan cream]
  infuse: "Bring {the milk} to a simmer with {the stick} and strips of peel from {the lemon}. Cover and leave off the heat for {time2}."
  whisk: "Whisk {the yolk+cornstarch} with two thirds of {the sugar}, then strain in the warm liquid."
  thicken: "Stir over a low heat for {time}, until thick, without letting it boil. Pour into shallow dishes."
  burn: "Just before serving, sprinkle with the rest of {the sugar} and caramelise with a blowtorch."
  tips: "For a crisper crust, blot the surface dry before adding the sugar."
es:
  title: Crema catalana
  infuse: "Calienta {el milk} con {el stick} y unas tiras de piel {del lemon}. Cuando vaya a hervir, apaga el fuego, tapa y deja reposar {time2}."
  whisk: "Bate {el yolk+cornstarch} con dos tercios {del sugar} y añade la infusión colada."
  thicken: "Cocina la mezcla {time} a fuego suave, removiendo y sin que hierva, hasta que espese. Repártela en cazuelitas."
  burn: "Justo antes de servir, espolvorea el resto {del sugar} y quémalo con un soplete."
  tips: "Seca antes la superficie con papel y la costra quedará más crujiente."
pt:
  title: Crema catalana
  aka: [creme catalão]
  infuse: "Aqueça {o milk} com {o stick} e tiras da casca {do lemon}. Quando estiver quase fervendo, desligue o fogo, tampe e deixe em infusão por {time2}."
  whisk: "Bata {o yolk+cornstarch} com dois terços {do sugar} e junte a infusão coada."
  thicken: "Mexa em fogo baixo por {time}, sem ferver, até engrossar. Distribua em tigelas rasas."
  burn: "Na hora de servir, polvilhe com o restante {do sugar} e queime com um maçarico."
  tips: "Seque a superfície do creme antes de polvilhar, para a crosta ficar mais crocante."
pt-PT:
  thicken: "Mexa em lume brando durante {time}, sem deixar ferver, até engrossar. Distribua por taças baixas."
  burn: "No momento de servir, polvilhe com o resto {do sugar} e queime com um maçarico."
fr:
  title: Crème catalane
  infuse: "Portez {le milk} à frémissement avec {le stick} et des rubans de zeste {de lemon.sg}. Couvrez et laissez infuser {time2}."
  whisk: "Fouettez {le yolk+cornstarch} avec les deux tiers {du sugar}, puis versez dessus {le milk} en {milk|le|la|les|les} filtrant."
  thicken: "Faites épaissir {time} à feu doux en remuant, sans faire bouillir. Répartissez dans des ramequins plats."
  burn: "Au moment de servir, saupoudrez du reste {de sugar} et caramélisez au chalumeau."
  tips: "Épongez d'abord la surface pour une croûte plus craquante."
de:
  title: Crema catalana
  aka: [katalanische Creme]
  infuse: "{Den milk} mit {dem stick} und Schalenstreifen {vom lemon} aufkochen. Zugedeckt {time2} ziehen lassen."
  whisk: "{Den yolk+cornstarch} mit zwei Dritteln {vom sugar} verquirlen und die warme Flüssigkeit durch ein Sieb zugießen."
  thicken: "Die Creme bei schwacher Hitze {time} unter Rühren eindicken, aber nicht kochen lassen. In flache Schälchen füllen."
  burn: "Kurz vor dem Servieren mit dem Rest {vom sugar} bestreuen und mit dem Brenner karamellisieren."
  tips: "Die Oberfläche vorher trocken tupfen, dann wird die Kruste knackiger."
it:
  title: Crema catalana
  infuse: "Portate quasi a bollore {il milk} con {il stick} e qualche striscia di scorza {del lemon}. Coprite e lasciate in infusione {time2}."
  whisk: "Sbattete {il yolk+cornstarch} con due terzi {del sugar} e versatevi {il milk} {milk=filtrato}."
  thicken: "Fate addensare la crema per {time} a fuoco dolce, mescolando, senza farla bollire. Distribuitela in cocotte basse."
  burn: "Al momento di servire cospargete con il resto {del sugar} e caramellate con il cannello."
  tips: "Prima di zuccherarla, tamponate la superficie con carta da cucina: la crosta sarà più croccante."
