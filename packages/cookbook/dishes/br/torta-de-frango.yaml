home: [BR]
family: pie
serves: 8
prep: 12
aka: [torta de frango, torta de liquidificador, torta de frango de liquidificador]
items:
  filling: cooked-chicken 450 g, core, keep
  flour: 280 g, core
  egg: 3, core
  milk: 450 ml
  oil: 130 ml
  onion: 1, chopped-fine
  tomato: 2, chopped
  corn: sweetcorn or pea 150 g, optional
  cheese: parmesan 40 g, optional, grated
  powder: baking-powder 1 tbsp, minor
  salt: 1.5 tsp
steps: { heat-oven: 180C, fry: 10, batter: 3, bake: 40 + 10 }
en:
  title: Brazilian blender pie
  aka: [Brazilian chicken pie, blender chicken pie]
  fry: "Soften {the onion+tomato} in a little of {the oil}. Shred {the filling} into the pan, add a pinch of {the salt}[ and {the corn}] and cook until almost dry."
  batter: "Blend {the egg+milk+flour} with the rest of {the oil+salt} until smooth, then pulse in {the powder}."
  bake: "Pour half of the batter into a greased {pan 20x30} tin, spread with the filling and cover with the rest of the batter.[ Sprinkle with {the cheese}.] Bake for {time}, until golden and set, and wait {time2} before cutting."
  tips: "Make sure that the filling is fairly dry, or the middle of the pie will stay doughy."
es:
  title: Torta de frango
  aka: [pastel de pollo de licuadora, pastel salado brasileño]
  fry: "Sofríe {el onion+tomato} en una cucharada {del oil}. Desmenuza {el filling}, {filling=añádelo} a la sartén con una pizca {del salt}[ y {el corn}] y cocina hasta que el relleno esté casi seco."
  batter: "Tritura {el egg+milk+flour} con el resto {del oil+salt} y añade al final {el powder}."
  bake: "Vierte la mitad de la masa en un molde engrasado de {pan 20x30}, reparte el relleno y cúbrelo con el resto de la masa[ y {el cheese}]. Hornea {time}, hasta que la masa esté dorada y cuajada, y espera {time2} antes de cortar."
  tips: "Procura que el relleno quede bien seco; si está húmedo, la masa quedará cruda en el centro."
pt:
  title: Torta de frango de liquidificador
  aka: [torta salgada, torta salgada de liquidificador]
  fry: "Refogue {o onion+tomato} em uma colherada {do oil}. Desfie {o filling} e junte ao refogado[, com {o corn}]. Tempere com uma pitada {do salt} e cozinhe até quase secar."
  batter: "Bata no liquidificador {o egg+milk+flour} com o resto {do oil+salt}. Por último, misture {o powder}."
  bake: "Despeje metade da massa em uma forma untada de {pan 20x30}, espalhe o recheio e cubra com o restante da massa[ e {o cheese}]. Asse por {time}, até dourar e firmar, e espere {time2} para cortar."
  tips: "Recheio com muito caldo deixa a massa crua no centro."
pt-PT:
  title: "Tarte de frango na liquidificadora"
  fry: "Refogue {o onion+tomato} numa colherada {do oil}. Desfie {o filling} e {filling=junte-o} ao refogado[, com {o corn}]. Tempere com uma pitada {do salt} e cozinhe até quase secar."
  batter: "Triture na liquidificadora {o egg+milk+flour} com o resto {do oil+salt}. Por último, misture {o powder}."
  bake: "Deite metade da massa numa forma untada de {pan 20x30}, espalhe o recheio e cubra com o resto da massa[ e {o cheese}]. Leve ao forno durante {time}, até dourar e ganhar firmeza, e espere {time2} antes de cortar."
  tips: "Se o recheio tiver muito líquido, a massa fica crua no centro."
fr:
  title: Torta de frango
  aka: [tourte brésilienne au poulet]
  fry: "Faites fondre {le onion+tomato} dans une cuillerée {de oil}. Émiettez-y {le filling}, ajoutez une pincée {de salt}[ et {le corn}], puis laissez cuire jusqu'à ce qu'il ne reste presque plus de jus."
  batter: "Mixez {le egg+milk+flour} avec le reste {du oil+salt}, puis ajoutez {le powder}."
  bake: "Versez la moitié de la pâte dans un moule graissé de {pan 20x30}, étalez la garniture et couvrez-la du reste de la pâte.[ Parsemez {de cheese}.] Faites dorer {time} au four et attendez {time2} avant de couper."
  tips: "Faites bien réduire la garniture : si elle est trop humide, la pâte cuira mal au centre."
de:
  title: Torta de frango
  aka: [brasilianischer Hähnchenkuchen]
  fry: "Für die Füllung {den onion+tomato} in einem Löffel {oil} dünsten. {Den filling} hineinzupfen, eine Prise {salt}[ und {den corn}] zugeben und köcheln lassen, bis die Flüssigkeit fast verdampft ist."
  batter: "{Den egg+milk+flour} mit dem Rest {vom oil+salt} glatt mixen, zuletzt {den powder} untermischen."
  bake: "Die Hälfte des Teigs in eine gefettete Form ({pan 20x30}) gießen, die Füllung darauf verteilen und mit dem übrigen Teig[ und {dem cheese}] bedecken. {time} goldbraun backen und vor dem Anschneiden {time2} ruhen lassen."
  tips: "Die Füllung darf nicht zu feucht sein, sonst bleibt die Torta in der Mitte teigig."
it:
  title: Torta de frango
  aka: [torta salata di pollo brasiliana]
  fry: "Fate appassire {il onion+tomato} in un cucchiaio di {oil}. Aggiungete {il filling} {filling=sfilacciato}[, {il corn}] e un pizzico di {salt} e cuocete finché il ripieno è quasi asciutto."
  batter: "Frullate {il egg+milk+flour} con il resto {del oil+salt}, poi unite {il powder}."
  bake: "Versate metà della pastella in una teglia unta da {pan 20x30}, distribuite il ripieno e coprite con la pastella rimasta[, poi cospargete con {il cheese}]. Infornate per {time}, fino a doratura, e aspettate {time2} prima di tagliare la torta."
  tips: "Fate asciugare bene il ripieno: se è troppo umido, la torta resta cruda al centro."
