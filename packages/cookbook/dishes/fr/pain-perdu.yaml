home: [FR, BE, CA, US, GB]
family: toast
serves: 4
prep: 2
aka: [pain perdu]
items:
  bread: or brioche 8 slice, core, stale
  egg: 3, core
  milk: 300 ml
  sugar: 50 g, minor
  vanilla: 1 tsp, optional
  butter: 40 g, minor
steps: { mix: 2, dip: 3, fry: 12 }
en:
  title: French toast
  aka: [eggy bread]
  mix: "Whisk {the egg} with {the milk}[, {the vanilla}] and half of {the sugar} in a shallow dish."
  dip: "Lay {the bread} in the mixture and turn once, leaving the slices until they are soaked through but still hold together."
  fry: "Fry in batches in {the butter} over a medium heat, until golden on both sides. Sprinkle with the rest of {the sugar} and turn once more to caramelise."
  tips: "The drier the slices, the longer they need to soak."
es:
  title: Tostadas francesas
  aka: [pan francés dulce, french toast, pan perdido]
  mix: "Bate {el egg} con {el milk}[, {el vanilla}] y la mitad {del sugar} en un plato hondo."
  dip: "Empapa {el bread} en la mezcla por ambos lados, sin que llegue a romperse."
  fry: "Dora las rebanadas por tandas con {el butter} a fuego medio. Espolvoréalas con el resto {del sugar} y dales la vuelta una vez más para caramelizarlas."
  tips: "Cuanto más secas estén las rebanadas, más remojo necesitan."
pt:
  title: Pain perdu
  aka: [french toast, rabanada francesa, torrada francesa]
  mix: "Bata {o egg} com {o milk}[, {o vanilla}] e metade {do sugar} em um prato fundo."
  dip: "Molhe {o bread} nessa mistura, dos dois lados, até as fatias ficarem bem embebidas, mas sem se desmancharem."
  fry: "Doure poucas fatias de cada vez {no butter}, em fogo médio. Polvilhe-as com o restante {do sugar} e vire-as mais uma vez, para caramelizar."
  tips: "Quanto mais secas as fatias, mais tempo precisam ficar de molho."
pt-PT:
  dip: "Molhe {o bread} nessa mistura, dos dois lados, até as fatias ficarem bem embebidas, mas sem se desfazerem."
  tips: "Quanto mais secas estiverem as fatias, mais tempo precisam de ficar de molho."
fr:
  title: Pain perdu
  aka: [pain doré, brioche perdue]
  mix: "Battez {le egg} avec {le milk}[, {le vanilla}] et la moitié {du sugar} dans un plat creux."
  dip: "Trempez-y {le bread} des deux côtés : les tranches doivent être imbibées sans se défaire."
  fry: "Faites-les dorer dans {le butter} à feu moyen, en plusieurs fois. Saupoudrez du reste {du sugar} et retournez-les encore pour les caraméliser."
  tips: "Plus les tranches sont sèches, plus elles doivent tremper."
fr-CA: { title: Pain doré }
de:
  title: French Toast
  mix: "{Den egg} mit {dem milk}[, {dem vanilla}] und der Hälfte {vom sugar} in einer flachen Schale verquirlen."
  dip: "{Den bread} darin von beiden Seiten tränken, ohne dass die Scheiben zerfallen."
  fry: "Portionsweise {im butter} bei mittlerer Hitze goldbraun braten. Mit dem Rest {vom sugar} bestreuen und zum Karamellisieren noch einmal wenden."
  tips: "Je trockener die Brotscheiben sind, desto länger müssen sie einweichen."
it:
  title: French toast
  aka: [toast alla francese]
  mix: "Sbattete {il egg} con {il milk}[, {il vanilla}] e metà {del sugar} in un piatto fondo."
  dip: "Inzuppate {il bread} sui due lati, senza che le fette si rompano."
  fry: "Doratele {nel butter} a fuoco medio, poche alla volta. Cospargete con il resto {del sugar} e giratele ancora per farle caramellare."
  tips: "Più le fette sono secche, più a lungo vanno inzuppate."
