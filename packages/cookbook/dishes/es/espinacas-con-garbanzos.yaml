home: [ES]
family: beans
serves: 4
prep: 5
aka: [espinacas con garbanzos, garbanzos con espinacas]
items:
  chickpea: 500 g, core, drained-rinsed
  spinach: 500 g, core, washed
  bread: 1 slice, minor
  garlic: 4 clove, minor
  cumin: 1 tsp, minor
  paprika: smoked-paprika or paprika 2 tsp, minor
  vinegar: sherry-vinegar or vinegar 1 tbsp, minor
  oil: olive-oil 5 tbsp
  water: 200 ml
  salt: 0.5 tsp
steps: { fry: 4, pound: 3, wilt: 4, simmer: 10 }
en:
  title: Seville spinach with chickpeas
  aka: [Spanish chickpeas and spinach]
  fry: "Fry {the garlic+bread} in {the oil} for {time}, until golden, and lift out."
  pound: "Pound the fried ingredients to a paste with {the cumin}, {vinegar}, {salt} and a little of {the water}."
  wilt: "Stir {the paprika} into the warm oil, add {the spinach} at once and wilt for {time}."
  simmer: "Add {the chickpea}, the paste and the remaining water. Simmer for {time}, until thick and juicy."
  serve: "With fingers of fried {bread}."
es:
  title: "{spinach} con {chickpea} a la sevillana"
  fry: "Dora {el garlic+bread} {time} en {el oil} y sácalos de la sartén."
  pound: "Machácalo todo en el mortero con {el cumin}, {el vinegar}, {el salt} y un poco {del water}."
  wilt: "Echa {el paprika} en el aceite tibio, añade enseguida {el spinach} y rehoga {time}."
  simmer: "Incorpora {el chickpea}, la mezcla del mortero y el resto del agua. Cocina {time}, hasta que el guiso quede ligado y jugoso."
  serve: "Con unas rebanadas de {bread} frito."
es-AR:
  title: "Espinacas con garbanzos a la sevillana"
pt:
  title: Grão-de-bico com espinafre à sevilhana
  fry: "Doure {o garlic+bread} {no oil} por {time} e retire-os da panela."
  pound: "Soque-os no pilão com {o cumin}, {o vinegar}, {o salt} e um pouco {do water}, até obter uma pasta."
  wilt: "Ponha {o paprika} no azeite morno, junte logo {o spinach} e refogue por {time}."
  simmer: "Acrescente {o chickpea}, a pasta e o restante da água. Cozinhe por {time}, até encorpar."
  serve: "Com fatias de {bread} frito."
pt-PT:
  title: "Grão com espinafres à sevilhana"
fr:
  title: Épinards aux pois chiches à la sévillane
  fry: "Faites dorer {le garlic+bread} {time} dans {le oil}, puis retirez-les de la poêle."
  pound: "Pilez le tout au mortier avec {le cumin}, {le vinegar}, {le salt} et un peu {de water}."
  wilt: "Versez {le paprika} dans l'huile tiède, ajoutez aussitôt {le spinach} et {spinach=faites-le} tomber {time}."
  simmer: "Ajoutez {le chickpea}, le contenu du mortier et le reste de l'eau. Laissez mijoter {time}, jusqu'à ce que le jus soit lié."
  serve: "Avec {du bread} frit."
de:
  title: Andalusischer Spinat mit Kichererbsen
  fry: "{Den garlic+bread} {im oil} in {time} goldbraun braten und herausnehmen."
  pound: "Mit {dem cumin}, {dem vinegar}, {dem salt} und etwas {vom water} im Mörser zerstoßen."
  wilt: "{Den paprika} ins warme Öl rühren, sofort {den spinach} zugeben und in {time} zusammenfallen lassen."
  simmer: "{Den chickpea}, die Paste und das übrige Wasser zugeben und {time} sämig einkochen."
  serve: "Mit geröstetem {bread}."
it:
  title: Ceci e spinaci alla sivigliana
  fry: "Dorate {il garlic+bread} {nel oil} per {time} e toglieteli dalla padella."
  pound: "Pestateli nel mortaio con {il cumin}, {il vinegar}, {il salt} e un po' {del water}."
  wilt: "Versate {il paprika} nell'olio tiepido, unite subito {il spinach} e fate appassire {time}."
  simmer: "Aggiungete {il chickpea}, il composto pestato e l'acqua rimasta. Cuocete {time}, finché il fondo è cremoso."
  serve: "Con fette di {bread} fritto."
