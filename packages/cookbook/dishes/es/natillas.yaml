home: [ES, MX]
family: custard
serves: 4
prep: 3
aka: [natillas, natillas caseras]
items:
  milk: 600 ml, core
  yolk: egg-yolk 4, core
  sugar: 70 g
  cornstarch: 15 g
  vanilla: 1 tsp, minor
  biscuit: plain-biscuit 4, optional
  cinnamon: 0.5 tsp, minor
steps: { warm: 5, whisk: 3, thicken: 8, top: 2, chill: 2h }
en:
  title: Natillas
  aka: [Spanish custard]
  warm: "Heat {the milk+vanilla} until steaming."
  whisk: "Whisk {the yolk+sugar+cornstarch} until smooth, then whisk in the hot liquid little by little."
  thicken: "Return the mixture to the pan and stir over a low heat for {time}, without letting it boil, until it thickly coats the spoon."
  top: "Pour into bowls[, lay {the biscuit} on top] and dust with {the cinnamon}."
  tips: "If lumps form, smooth them out with a hand blender."
es:
  title: Natillas caseras
  warm: "Calienta {el milk} con {el vanilla} hasta que empiece a humear."
  whisk: "Bate {el yolk} con {el sugar+cornstarch} y añade {el milk} caliente poco a poco, sin dejar de batir."
  thicken: "Cocina la crema {time} a fuego suave, removiendo y sin dejar que hierva, hasta que cubra el dorso de una cuchara."
  top: "Reparte la crema en cuencos[, pon encima {el biscuit}] y espolvorea con {el cinnamon}."
  tips: "Si se forman grumos, pasa la crema unos segundos por la batidora."
pt:
  title: Natillas
  warm: "Aqueça {o milk+vanilla} até soltar vapor."
  whisk: "Bata {o yolk+sugar+cornstarch}. Junte {o milk} quente aos poucos, sem parar de mexer."
  thicken: "Leve ao fogo baixo e mexa por {time}, sem deixar ferver, até o creme cobrir bem as costas da colher."
  top: "Distribua em tigelas[, ponha {o biscuit} por cima] e polvilhe com {o cinnamon}."
  tips: "Se o creme formar grumos, passe-o por uma peneira."
pt-PT:
  warm: "Aqueça {o milk+vanilla} até começar a fumegar."
  top: "Distribua o creme por taças[, ponha {o biscuit} por cima] e polvilhe com {o cinnamon}."
  tips: "Se o creme formar grumos, passe-o por um passador."
fr:
  title: Natillas
  warm: "Chauffez {le milk+vanilla} sans faire bouillir."
  whisk: "Fouettez {le yolk+sugar+cornstarch}, puis versez peu à peu {le milk} {milk=chaud} sans cesser de fouetter."
  thicken: "Reversez le tout dans la casserole et remuez {time} à feu doux, sans laisser bouillir, jusqu'à ce que la crème nappe bien la cuillère."
  top: "Répartissez la crème dans des coupelles[, posez {le biscuit} dessus] et saupoudrez {de cinnamon}."
  tips: "En cas de grumeaux, donnez un coup de mixeur."
de:
  title: Natillas
  aka: [spanische Vanillecreme]
  warm: "{Den milk+vanilla} bis kurz vor den Siedepunkt erhitzen."
  whisk: "{Den yolk+sugar+cornstarch} glatt rühren und nach und nach {den milk} unterschlagen."
  thicken: "Bei schwacher Hitze {time} rühren, bis die Creme den Löffel dick überzieht. Nicht kochen."
  top: "In Schälchen füllen[, {den biscuit} auflegen] und mit {dem cinnamon} bestäuben."
  tips: "Klümpchen in der Creme lassen sich mit dem Stabmixer beseitigen."
it:
  title: Natillas
  warm: "Scaldate {il milk+vanilla} senza far bollire."
  whisk: "Sbattete {il yolk+sugar+cornstarch} e versatevi a poco a poco {il milk} {milk=caldo}, mescolando."
  thicken: "Mescolate {time} a fuoco dolce, senza far bollire, finché la crema vela bene il cucchiaio."
  top: "Distribuite la crema nelle coppette[, appoggiatevi sopra {il biscuit}] e spolverate con {il cinnamon}."
  tips: "Se si formano grumi, basta un colpo di frullatore."
