home: [FR]
family: dip
serves: 6
prep: 5
aka: [tapenade]
items:
  olive: black-olive or green-olive 200 g, core, pitted
  caper: 2 tbsp, drained-rinsed
  anchovy: 5, optional
  garlic: 1 clove, minor, chopped
  lemon: lemon-juice 2 tsp, optional
  oil: olive-oil 5 tbsp
steps: { chop: 2, loosen: 2 }
en:
  title: "Tapenade"
  aka: [olive tapenade, olive paste]
  chop: "Pound or pulse {the olive+caper+anchovy+garlic} to a coarse paste."
  loosen: "Work in {the oil+lemon} a little at a time, until spreadable but still grainy."
  serve: "On toasted {bread} or with raw vegetables."
es:
  title: "Tapenade"
  aka: [olivada, paté de aceitunas]
  chop: "Maja o tritura {el olive+caper+anchovy+garlic} hasta obtener una pasta gruesa."
  loosen: "Incorpora {el oil+lemon} poco a poco, hasta obtener una pasta fácil de untar, pero que conserve algo de textura."
  serve: "Sobre {bread} tostado o con verduras crudas."
pt:
  title: "Tapenade"
  aka: [pasta de azeitona, patê de azeitona]
  chop: "Esmague ou triture {o olive+caper+anchovy+garlic} até obter uma pasta grossa."
  loosen: "Incorpore {o oil+lemon} aos poucos, até a pasta ficar fácil de espalhar, mas ainda com pedacinhos."
  serve: "Sobre {bread} torrado ou com legumes crus."
fr:
  title: "Tapenade"
  aka: [tapenade noire, tapenade maison]
  chop: "Pilez ou mixez par à-coups {le olive+caper+anchovy+garlic} en une pâte grossière."
  loosen: "Incorporez peu à peu {le oil+lemon} : la tapenade doit être facile à tartiner tout en restant un peu granuleuse."
  serve: "Sur {du bread} grillé ou avec des crudités."
de:
  title: "Tapenade"
  aka: [Olivenpaste, Oliventapenade]
  chop: "{Den olive+caper+anchovy+garlic} im Mörser oder Mixer grob zerkleinern."
  loosen: "{Den oil+lemon} nach und nach einarbeiten, bis die Paste streichfähig, aber noch körnig ist."
  serve: "Auf geröstetem {bread} oder zu Rohkost."
it:
  title: "Tapenade"
  aka: [patè di olive]
  chop: "Pestate o frullate a impulsi {il olive+caper+anchovy+garlic} fino a ottenere una pasta grossolana."
  loosen: "Incorporate {il oil+lemon} poco alla volta, finché la salsa è spalmabile ma ancora granulosa."
  serve: "Su {bread} tostato o con verdure crude."
