home: [ES]
family: soup
serves: 4
prep: 10
aka: [porrusalda, purrusalda]
items:
  leek: 500 g, core, sliced-thick
  potato: 600 g, core, peeled
  carrot: 2, rounds
  cod: salt-cod 200 g, optional, desalted, pulled
  stock: vegetable-stock 1 l
  oil: olive-oil 3 tbsp
  salt: to-taste
steps: { sweat: 7, simmer: 25, finish: 4 }
en:
  title: Porrusalda
  sweat: "Soften {the leek+carrot} in {the oil} over a low heat for {time}, without browning."
  simmer: "Cut partway into {the potato} and snap off chunks, as the rough edges help to thicken the soup. Add the chunks to the pot with {the stock} and simmer for {time}, until tender."
  finish: "[Add {the cod}. ]Crush a few of the vegetable chunks, simmer for {time} more and season with {salt}."
es:
  title: Porrusalda
  sweat: "Rehoga {el leek+carrot} en {el oil} {time} a fuego suave, sin que se doren."
  simmer: "Trocea {el potato} {potato=chascándolo}, para que el guiso espese. {potato=Añádelo} a la olla con {el stock} y cuece {time}, hasta que todo esté tierno."
  finish: "[Incorpora {el cod}. ]Aplasta unos trozos de {potato.sg}, cuece {time} más y ajusta de {salt}."
pt:
  title: Porrusalda basca
  sweat: "Refogue {o leek+carrot} {no oil} por {time} em fogo baixo, sem dourar."
  simmer: "Parta {o potato} em pedaços irregulares, o que ajuda a engrossar a sopa. {potato=Junte-o} à panela com {o stock} e cozinhe por {time}, até {potato=ficar/ficarem} {potato=macio}."
  finish: "[Acrescente {o cod}. ]Amasse alguns pedaços de {potato.sg}, cozinhe por mais {time} e acerte {o salt}."
fr:
  title: Porrusalda basque
  sweat: "Faites suer {le leek+carrot} {time} à feu doux dans {le oil}."
  simmer: "Entaillez {le potato} au couteau, puis faites levier pour en détacher des morceaux : la soupe sera ainsi mieux liée. Ajoutez-les avec {le stock} et laissez mijoter {time}."
  finish: "[Ajoutez {le cod}. ]Écrasez quelques morceaux {de potato} et laissez frémir encore {time}. Goûtez et ajoutez {du salt} si nécessaire."
de:
  title: Baskische Porrusalda
  sweat: "{Den leek+carrot} {im oil} bei milder Hitze {time} farblos dünsten."
  simmer: "{Den potato} einschneiden und in Stücke brechen, so wird die Porrusalda sämiger. Mit {dem stock} in den Topf geben und {time} weich köcheln."
  finish: "[{Den cod} zugeben. ]Ein paar {potato~stücke} zerdrücken, alles noch {time} köcheln lassen und mit {salt} abschmecken."
it:
  title: Porrusalda basca
  sweat: "Fate appassire {il leek+carrot} {nel oil} per {time} a fuoco dolce."
  simmer: "Incidete {il potato} con il coltello e {potato=spezzatelo} a tocchetti, così la zuppa si addenserà meglio. {potato=Mettetelo} in pentola con {il stock} e fate sobbollire per {time}."
  finish: "[Aggiungete {il cod}. ]Schiacciate qualche pezzo di {potato.sg}, cuocete per altri {time} e regolate di {salt}."
