home: [AU, NZ]
family: quiche
classic: true
serves: 6
prep: 12
aka: [zucchini slice]
items:
  zucchini: 400 g, core, grated-coarse
  egg: 5, core
  flour: or gluten-free-flour 150 g
  baking-powder: 2 tsp, minor
  oil: 60 ml
  onion: 1, chopped-fine
  bacon: 150 g, optional, diced
  cheese: cheddar or gouda or cheese 120 g, grated
  salt: 0.5 tsp
steps: { heat-oven: 180C, mix: 6, bake: 35-40 + 10 }
en:
  title: "Australian {zucchini.sg} slice"
  mix: "Whisk {the egg+flour+baking-powder+oil+salt} until smooth. Squeeze {the zucchini} dry and stir in with {the onion+bacon+cheese}."
  bake: "Pour into a lined {pan 20x30} tin and bake for {time}, until golden and firm in the middle. Wait {time2} before cutting into squares."
  tips: "It is just as good cold, and freezes well for lunchboxes."
es:
  title: "Pastel australiano de {zucchini.sg}"
  mix: "Bate {el egg+flour+baking-powder+oil+salt}. Escurre {el zucchini} {zucchini=apretándolo} con las manos e {zucchini=incorpóralo} junto con {el onion+bacon+cheese}."
  bake: "Vierte la mezcla en un molde forrado de {pan 20x30} y hornea {time}, hasta que el pastel esté dorado y firme. Déjalo reposar {time2} y córtalo en cuadrados."
  tips: "Este pastel está igual de bueno frío y, además, se puede congelar."
pt:
  title: "Torta australiana de {zucchini.sg}"
  mix: "Bata {o egg+flour+baking-powder+oil+salt}. Esprema bem {o zucchini} e misture à massa com {o onion+bacon+cheese}."
  bake: "Despeje em uma forma forrada de {pan 20x30} e asse por {time}, até dourar e firmar. Espere {time2} e corte em quadrados."
  tips: "Também fica ótima servida fria e pode ser congelada."
pt-PT:
  mix: "Bata {o egg+flour+baking-powder+oil+salt}. Esprema bem {o zucchini} e {zucchini=envolva-o} na massa, com {o onion+bacon+cheese}."
fr:
  title: Carrés australiens aux courgettes
  mix: "Fouettez {le egg+flour+baking-powder+oil+salt}. Pressez bien {le zucchini} et {zucchini=incorporez-le} à la pâte avec {le onion+bacon+cheese}."
  bake: "Versez dans un moule chemisé de {pan 20x30} et enfournez {time}, jusqu'à ce que le centre soit ferme. Attendez {time2} et coupez en carrés."
  tips: "Ces carrés sont tout aussi bons froids et se congèlent bien."
de:
  title: "Australische {zucchini~schnitten}"
  mix: "{Den egg+flour+baking-powder+oil+salt} glatt rühren. {Den zucchini} gut ausdrücken und mit {dem onion+bacon+cheese} unterheben."
  bake: "Die Masse in einer mit Backpapier ausgelegten Form ({pan 20x30}) {time} backen, bis die Mitte fest ist. {time2} abkühlen lassen und in Quadrate schneiden."
  tips: "Die Schnitten schmecken auch kalt und lassen sich gut einfrieren."
it:
  title: Quadrotti australiani di zucchine
  mix: "Sbattete {il egg+flour+baking-powder+oil+salt}. Strizzate bene {il zucchini} e {zucchini=incorporatelo} insieme con {il onion+bacon+cheese}."
  bake: "Versate in una teglia foderata da {pan 20x30} e infornate per {time}, finché il centro è sodo. Attendete {time2} e tagliate a quadrotti."
  tips: "Sono buoni anche freddi e si congelano bene."
