home: [ES]
family: stew
serves: 4
prep: 10
aka: [patatas a la riojana, patatas con chorizo]
items:
  potato: 1 kg, core, peeled
  chorizo: 200 g, core, rounds
  onion: 1, chopped-fine
  green-pepper: 1, optional, diced
  garlic: 2 clove, minor, chopped
  paprika: smoked-paprika or paprika 2 tsp, minor
  bay: bay-leaf 1, optional
  oil: olive-oil 3 tbsp
  water: 900 ml
  salt: 1 tsp
steps: { fry: 8 + 2, crack: 4, simmer: 30, rest: 10 }
en:
  title: Rioja potato and chorizo stew
  fry: "Soften {the onion+green-pepper+garlic} in {the oil} for {time}. Add {the chorizo} and fry for {time2}."
  crack: "Cut partway into {the potato} and snap off chunks, as the rough edges will thicken the stew. Add the chunks to the pan and stir in {the paprika}."
  simmer: "Add {the water+bay+salt} and simmer, half covered, for {time}, until very tender."
  rest: "Crush a few of the chunks into the broth, then let the stew rest for {time}."
  serve: "With {pickled-chilli}."
es:
  title: "{potato} a la riojana"
  fry: "Pocha {el onion+green-pepper+garlic} {time} en {el oil}. Añade {el chorizo} y rehoga {time2}."
  crack: "Chasca {el potato}: clava el cuchillo y arranca cada trozo, para que suelte el almidón. {potato=Añádelo} al sofrito con {el paprika} y remueve un momento."
  simmer: "Agrega {el water+bay+salt} y cuece {time} con la olla medio tapada, hasta que todo esté muy tierno."
  rest: "Aplasta unos trozos de {potato.sg} en el caldo y deja reposar {time}."
  serve: "Con {pickled-chilli}."
pt:
  title: Batatas à riojana
  fry: "Refogue {o onion+green-pepper+garlic} {no oil} por {time}. Junte {o chorizo} e frite por {time2}."
  crack: "Parta {o potato} em pedaços irregulares: comece o corte com a faca e termine quebrando, para que soltem mais amido. Junte os pedaços à panela, acrescente {o paprika} e misture."
  simmer: "Acrescente {o water+bay+salt} e cozinhe com a tampa entreaberta por {time}, até {o potato} {potato=ficar/ficarem} bem {potato=macio}."
  rest: "Amasse alguns pedaços de {potato.sg} para engrossar o caldo e deixe descansar por {time}."
  serve: "Com {pickled-chilli}."
pt-PT:
  crack: "Parta {o potato} em pedaços irregulares: comece o corte com a faca e acabe de partir cada pedaço com um estalo, para que larguem mais amido. Junte os pedaços à panela, acrescente {o paprika} e misture."
  simmer: "Acrescente {o water+bay+salt} e deixe cozer com a tampa entreaberta durante {time}, até {o potato} {potato=ficar/ficarem} bem {potato=macio}."
fr:
  title: Pommes de terre à la riojana
  aka: [ragoût de pommes de terre au chorizo]
  fry: "Faites fondre {le onion+green-pepper+garlic} {time} dans {le oil}. Ajoutez {le chorizo} et faites revenir {time2}."
  crack: "Entaillez {le potato} au couteau, puis faites levier pour en détacher des morceaux : l'amidon ainsi libéré liera la sauce. Ajoutez-les avec {le paprika}."
  simmer: "Ajoutez {le water+bay+salt} et laissez mijoter {time} à demi couvert, jusqu'à ce que tout soit fondant."
  rest: "Écrasez quelques morceaux {de potato} dans la sauce et laissez reposer {time}."
  serve: "Avec {du pickled-chilli}."
de:
  title: "Rioja-Eintopf mit {potato} und Chorizo"
  fry: "{Den onion+green-pepper+garlic} {im oil} {time} dünsten. {Den chorizo} {time2} mitbraten."
  crack: "{Den potato} mit dem Messer nur einschneiden und in Stücke brechen, so wird der Eintopf sämiger. Mit {dem paprika} unterrühren."
  simmer: "{Den water+bay+salt} zugeben und halb zugedeckt {time} köcheln lassen, bis alles ganz weich ist."
  rest: "Einen kleinen Teil {vom potato} im Sud zerdrücken und den Eintopf {time} ziehen lassen."
  serve: "Dazu {pickled-chilli} reichen."
it:
  title: Patate alla riojana
  fry: "Fate appassire {il onion+green-pepper+garlic} {nel oil} per {time}. Unite {il chorizo} e rosolate {time2}."
  crack: "Riducete {il potato} a pezzi, affondando il coltello solo in parte e facendo leva per {potato=spezzarlo}: in questo modo si libera più amido. {potato=Unitelo} al soffritto insieme {al paprika}."
  simmer: "Aggiungete {il water+bay+salt} e cuocete {time} con il coperchio socchiuso, finché tutto è tenerissimo."
  rest: "Schiacciate qualche pezzo di {potato.sg} nel sugo e fate riposare per {time}."
  serve: "Con {pickled-chilli}."
