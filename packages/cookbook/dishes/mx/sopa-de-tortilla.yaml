home: [MX, US]
family: soup
serves: 4
prep: 8
aka: [sopa de tortilla, sopa azteca]
items:
  tortilla: corn-tortilla 8, core, strips
  tomato: 4, core, chunks
  chilli: pasilla-chilli or ancho-chilli 2, minor, seeded
  onion: 0.5, minor
  garlic: 2 clove, minor
  stock: 1.2 l
  avocado: 1, optional, diced
  cheese: fresh-cheese or feta 100 g, optional, diced
  oil: 120 ml
  salt: to-taste
steps: { fry: 6, base: 5, simmer: 10, assemble: 1 }
en:
  title: Tortilla soup
  aka: [Aztec soup]
  fry: "Fry {the tortilla} in {the oil} in batches until crisp, then fry {the chilli} for a few seconds. Drain."
  base: "Blend {the tomato+onion+garlic} with half of {the chilli}. Fry in a little of the oil for {time}, until darker."
  simmer: "Add {the stock}, simmer for {time} and season with {salt}."
  assemble: "Ladle the soup over the fried strips in bowls[, add {the avocado+cheese}] and crumble the rest of {the chilli} on top."
  tips: "Day-old tortillas crisp up better and absorb less oil."
es:
  title: Sopa de tortilla
  fry: "Fríe {el tortilla} por tandas en {el oil}, hasta que las tiras estén crujientes. Después, fríe {el chilli} unos segundos. Escúrrelo todo."
  base: "Licúa {el tomato+onion+garlic} con la mitad {del chilli}. Fríe la salsa {time} en una cucharada del aceite, hasta que oscurezca."
  simmer: "Añade {el stock}, cuece {time} y ajusta de {salt}."
  assemble: "Sirve la sopa sobre las tiras[, añade {el avocado+cheese}] y desmorona encima el resto {del chilli}."
  tips: "Las tortillas del día anterior quedan más crujientes y absorben menos aceite."
pt:
  title: Sopa de tortilha
  aka: [sopa asteca]
  fry: "Frite {o tortilla} {no oil}, aos poucos, até as tiras ficarem crocantes. Em seguida, frite {o chilli} por alguns segundos. Escorra tudo em papel-toalha."
  base: "Triture {o tomato+onion+garlic} com metade {do chilli}. Refogue esse molho em uma colher do óleo da fritura por {time}, até escurecer."
  simmer: "Junte {o stock}, cozinhe por {time} e acerte {o salt}."
  assemble: "Distribua as tiras fritas pelos pratos, despeje a sopa[, junte {o avocado+cheese}] e esfarele por cima o restante {do chilli}."
  tips: "As tiras cortadas na véspera ficam mais crocantes e absorvem menos óleo."
pt-PT:
  fry: "Frite {o tortilla} {no oil}, por partes, até as tiras ficarem estaladiças. Em seguida, frite {o chilli} durante alguns segundos. Escorra tudo em papel de cozinha."
fr:
  title: Soupe aztèque
  aka: [soupe de tortillas]
  fry: "Faites frire {le tortilla} dans {le oil} jusqu'à ce qu'elles croustillent, puis faites frire {le chilli} quelques secondes. Égouttez le tout."
  base: "Mixez {le tomato+onion+garlic} avec la moitié {du chilli}. Faites revenir cette purée {time} dans une cuillerée de l'huile de friture."
  simmer: "Versez {le stock} et laissez frémir {time}. Goûtez et ajoutez {du salt} si nécessaire."
  assemble: "Répartissez {le tortilla} dans des bols et versez la soupe par-dessus.[ Ajoutez {le avocado+cheese}.] Terminez en émiettant le reste {du chilli}."
  tips: "Les tortillas de la veille croustillent mieux et boivent moins d'huile."
de:
  title: Tortillasuppe
  aka: [Aztekensuppe]
  fry: "{Den tortilla} portionsweise {im oil} knusprig braten, dann {den chilli} wenige Sekunden anrösten. Abtropfen lassen."
  base: "{Den tomato+onion+garlic} mit der Hälfte {vom chilli} pürieren und in einem Löffel Öl {time} einkochen."
  simmer: "{Den stock} zugießen, {time} köcheln lassen und mit {salt} abschmecken."
  assemble: "{Den tortilla} auf Teller verteilen und die Suppe darüberschöpfen.[ {Den avocado+cheese} zugeben.] Den Rest {vom chilli} darüberbröseln."
  tips: "{tortilla} vom Vortag werden knuspriger und saugen weniger Öl auf."
it:
  title: Zuppa di tortillas
  aka: [zuppa azteca]
  fry: "Friggete {il tortilla} {nel oil} finché sono croccanti, poi friggete {il chilli} per pochi secondi. Scolate tutto su carta da cucina."
  base: "Frullate {il tomato+onion+garlic} con metà {del chilli}. Soffriggete la salsa per {time} in un cucchiaio dell'olio di frittura."
  simmer: "Unite {il stock}, fate sobbollire {time} e regolate di {salt}."
  assemble: "Mettete {il tortilla} nei piatti e versatevi sopra la zuppa[, aggiungete {il avocado+cheese}] e completate sbriciolandovi il resto {del chilli}."
  tips: "Le tortillas del giorno prima vengono più croccanti e assorbono meno olio."
