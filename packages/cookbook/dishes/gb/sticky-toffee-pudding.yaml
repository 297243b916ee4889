home: [GB, IE, AU, NZ]
family: pudding
classic: true
serves: 8
least: 4
prep: 10
aka: [sticky toffee pudding, sticky date pudding]
items:
  date: 200 g, core, chopped
  water: 250 ml, boiling
  soda: baking-soda 1 tsp, minor
  butter: 170 g, softened
  sugar: brown-sugar 300 g, core
  egg: 2
  flour: or gluten-free-flour 180 g, core
  powder: baking-powder 2 tsp, minor
  cream: 250 ml
steps: { heat-oven: 180C, soften: 10, mix: 6, bake: 30-35, sauce: "5, during" }
en:
  title: Sticky toffee pudding
  soften: "Pour {the water} over {the date+soda}, leave for {time} and mash."
  mix: "Beat half of {the butter} with half of {the sugar}. Beat in {the egg}, then fold in {the flour}, {the powder} and the mashed fruit."
  bake: "Bake in a greased {pan 20x20} dish for {time}, until springy in the centre."
  sauce: "Melt the rest of {the butter+sugar} with {the cream} and let it bubble for {time}. Prick the hot sponge, pour half of the sauce over it and serve the rest in a jug."
  serve: "Warm, with {ice-cream}."
es:
  title: Sticky toffee pudding
  aka: [pudin de dátiles]
  soften: "Vierte {el water} sobre {el date+soda} y deja reposar {time}. Después, aplasta {el date} con un tenedor."
  mix: "Bate la mitad {del butter} con la mitad {del sugar}. Añade {el egg} e incorpora {el flour}, {el powder} y el puré de {date}."
  bake: "Vierte la masa en un molde engrasado de {pan 20x20} y hornéala {time}, hasta que el centro esté firme."
  sauce: "Para la salsa, derrite el resto {del butter+sugar} con {el cream} y deja hervir {time}. Pincha el bizcocho aún caliente, báñalo con la mitad de la salsa y sirve el resto aparte."
  serve: "Tibio, con {ice-cream}."
pt:
  title: Sticky toffee pudding
  aka: [bolo de tâmaras]
  soften: "Despeje {o water} sobre {o date+soda}, espere {time} e amasse."
  mix: "Bata metade {do butter} com metade {do sugar}. Junte {o egg}. Incorpore {o flour+powder} e, por fim, a pasta de {date.pl}."
  bake: "Despeje a massa em uma forma untada de {pan 20x20} e asse por {time}, até o centro firmar."
  sauce: "Derreta o resto {do butter+sugar} com {o cream} e ferva por {time}. Fure o bolo quente, regue com metade da calda e sirva o resto à parte."
  serve: "Morno, com {ice-cream}."
pt-PT:
  soften: "Deite {o water} sobre {o date+soda}, espere {time} e esmague tudo."
  sauce: "Derreta o resto {do butter+sugar} com {o cream} e ferva durante {time}. Pique o bolo ainda quente, regue-o com metade da calda e sirva o resto à parte."
fr:
  title: Sticky toffee pudding
  aka: [gâteau aux dattes]
  soften: "Versez {le water} sur {le date+soda}, attendez {time}, puis écrasez le tout à la fourchette."
  mix: "Battez la moitié {du butter} avec la moitié {du sugar}. Ajoutez {le egg}, puis {le flour}, {le powder} et la purée {de date}."
  bake: "Versez la pâte dans un moule graissé de {pan 20x20} et enfournez {time}, jusqu'à ce que le centre soit pris."
  sauce: "Faites fondre le reste {du butter+sugar} avec {le cream} et laissez bouillonner {time}. Piquez le gâteau chaud, nappez-le de la moitié de la sauce et servez le reste à part."
  serve: "Tiède, avec {du ice-cream}."
de:
  title: Sticky Toffee Pudding
  soften: "{Den date+soda} mit {dem water} übergießen, {time} quellen lassen und zerdrücken."
  mix: "Jeweils die Hälfte von {butter+sugar} cremig schlagen. {Den egg} einrühren, dann {den flour}, {den powder} und das Fruchtmus unterheben."
  bake: "Den Teig in einer gefetteten Form ({pan 20x20}) {time} backen, bis die Mitte auf leichten Druck zurückfedert."
  sauce: "Den Rest von {butter+sugar} mit {dem cream} {time} köcheln lassen. Den heißen Kuchen einstechen, mit der Hälfte der Sauce tränken und den Rest dazu reichen."
  serve: "Warm mit {ice-cream}."
it:
  title: Sticky toffee pudding
  aka: [dolce ai datteri]
  soften: "Versate {il water} {sul date+soda}, attendete {time} e schiacciate il tutto con una forchetta."
  mix: "Montate metà {del butter} con metà {del sugar}. Unite {il egg}, poi {il flour}, {il powder} e la purea di {date}."
  bake: "Versate l'impasto in uno stampo unto da {pan 20x20} e infornate per {time}, finché il centro è elastico al tatto."
  sauce: "Sciogliete il resto {del butter+sugar} con {il cream} e fate bollire {time}. Bucherellate il dolce caldo, irroratelo con metà della salsa e servite il resto a parte."
  serve: "Tiepido, con {ice-cream}."
