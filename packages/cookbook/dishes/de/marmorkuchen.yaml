home: [DE, AT, CH]
family: cake
serves: 12
least: 8
prep: 5
aka: [Marmorkuchen, Marmorgugelhupf]
items:
  butter: 250 g, softened
  sugar: 220 g
  egg: 5, core
  flour: or gluten-free-flour 375 g, core
  powder: baking-powder 1 tbsp, minor
  milk: 150 ml
  cocoa: 30 g, core
  vanilla: 1 tsp, optional
  salt: 1 pinch
steps: { heat-oven: 175C, beat: 5, mix: 3, swirl: 5, bake: 50-60, cool-in-tin: 15 }
en:
  title: German marble cake
  aka: [marble cake]
  beat: "Beat {the butter+sugar+vanilla+salt} for {time}, until fluffy, then beat in {the egg} one by one."
  mix: "Briefly stir in {the flour+powder} with two thirds of {the milk}."
  swirl: "Spoon two thirds of the batter into a greased {pan 24} ring tin. Stir {the cocoa} and the remaining {milk} into the rest of the batter and spread it on top. Swirl a fork through both layers to marble them."
  bake: "Bake for {time}, until a skewer comes out clean."
  tips: "Have everything at room temperature, so the batter does not curdle."
es:
  title: Marmorkuchen
  aka: [bizcocho marmolado, budín marmolado, panqué marmoleado, queque mármol]
  beat: "Bate {el butter+sugar+vanilla+salt} {time}, hasta obtener una mezcla esponjosa, y añade {el egg} de uno en uno."
  mix: "Incorpora {el flour+powder} con dos tercios {del milk}, mezclando lo justo."
  swirl: "Pon dos tercios de la masa en un molde de corona de {pan 24} engrasado. Mezcla la masa restante con {el cocoa} y el resto {del milk}, extiéndela encima y dibuja remolinos con un tenedor."
  bake: "Hornea {time}, hasta que, al pinchar la masa con un palillo, este salga limpio."
  tips: "Ten todo a temperatura ambiente para que la masa no se corte."
pt:
  title: Bolo mármore
  aka: [bolo mesclado]
  beat: "Bata {o butter+sugar+vanilla+salt} por {time}, até obter um creme fofo, e junte {o egg} aos poucos."
  mix: "Acrescente {o flour+powder}, com dois terços {do milk}, e misture rapidamente."
  swirl: "Ponha dois terços da massa em uma forma untada de {pan 24}, com furo no meio. Misture a massa restante com {o cocoa} e o resto {do milk}, espalhe-a por cima e faça movimentos circulares com um garfo, para marmorizar."
  bake: "Asse por {time}, até um palito sair limpo."
  tips: "Use tudo à temperatura ambiente, para a massa não talhar."
pt-PT:
  swirl: "Ponha dois terços da massa numa forma de chaminé de {pan 24}, untada. Misture a massa restante com {o cocoa} e o resto {do milk}, espalhe-a por cima e faça movimentos circulares com um garfo, para criar o efeito marmoreado."
fr:
  title: Marbré allemand
  aka: [gâteau marbré]
  beat: "Battez {le butter+sugar+vanilla+salt} {time} jusqu'à ce que le mélange blanchisse, puis ajoutez {le egg} petit à petit."
  mix: "Incorporez rapidement {le flour+powder}, ainsi que les deux tiers {du milk}."
  swirl: "Versez les deux tiers de la pâte dans un moule à kouglof graissé de {pan 24}. Mélangez le dernier tiers avec {le cocoa} et le reste {du milk}, étalez-le sur la pâte claire et tracez des spirales à la fourchette."
  bake: "Enfournez {time}, jusqu'à ce qu'une lame ressorte sèche."
  tips: "Utilisez des ingrédients à température ambiante pour que la pâte reste bien homogène."
de:
  title: Marmorkuchen
  aka: [Marmorcake]
  beat: "{Den butter+sugar+vanilla+salt} {time} hellcremig schlagen, dann {den egg} einzeln unterrühren."
  mix: "{Den flour+powder} mit zwei Dritteln {vom milk} nur kurz unterrühren."
  swirl: "Zwei Drittel des Teigs in eine gefettete Gugelhupfform ({pan 24}) füllen. Den übrigen Teig mit {dem cocoa} und dem Rest {vom milk} verrühren, daraufgeben und eine Gabel spiralförmig durch beide Schichten ziehen."
  bake: "{time} backen, bis an einem Holzstäbchen nichts mehr klebt."
  tips: "Mit zimmerwarmen Zutaten gerinnt der Teig nicht."
it:
  title: Torta marmorizzata
  aka: [ciambella marmorizzata]
  beat: "Montate {il butter+sugar+vanilla+salt} per {time}, poi unite {il egg} poco per volta."
  mix: "Incorporate brevemente {il flour+powder} con due terzi {del milk}."
  swirl: "Versate due terzi dell'impasto in uno stampo a ciambella da {pan 24} già unto. Incorporate all'impasto rimasto {il cocoa} e il resto {del milk}, distribuitelo su quello chiaro e disegnate delle spirali con una forchetta."
  bake: "Cuocete {time}, finché uno stecchino esce asciutto."
  tips: "Con gli ingredienti a temperatura ambiente l'impasto non si separa."
