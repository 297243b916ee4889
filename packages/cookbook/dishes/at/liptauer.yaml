home: [AT, HU, SK]
family: dip
serves: 4
prep: 8
aka: [Liptauer, körözött]
items:
  quark: or ricotta 250 g, core
  butter: 80 g, softened
  paprika: 1 tbsp, core
  onion: 0.5, chopped-fine
  gherkin: 50 g, chopped-fine
  caper: 2 tsp, optional, chopped
  mustard: 1 tsp, minor
  caraway: 0.5 tsp, optional, ground
  salt: to-taste
steps: { beat: 3, mix: 15 }
en:
  title: Liptauer
  aka: [Liptauer cheese spread]
  beat: "Beat {the butter} until fluffy, then beat in {the quark+paprika+mustard+caraway}."
  mix: "Fold in {the onion+gherkin+caper}, season with {salt} and chill for {time}."
  serve: "On {rye-bread}, with {chives}."
es:
  title: Liptauer
  aka: [crema de queso con pimentón]
  beat: "Bate {el butter} hasta que {butter=esté cremoso} y añade {el quark+paprika+mustard+caraway}."
  mix: "Incorpora {el onion+gherkin+caper}, ajusta de {salt} y refrigera {time}."
  serve: "Sobre {rye-bread}, con {chives}."
pt:
  title: Liptauer
  aka: [patê de queijo com páprica]
  beat: "Bata {o butter} até ficar leve e junte {o quark+paprika+mustard+caraway}."
  mix: "Misture {o onion+gherkin+caper}, acerte {o salt} e leve à geladeira por {time}."
  serve: "Com {rye-bread} e {chives}."
fr:
  title: Liptauer
  aka: [tartinade au paprika]
  beat: "Fouettez {le butter} en pommade, puis ajoutez {le quark+paprika+mustard+caraway}."
  mix: "Incorporez {le onion+gherkin+caper}, rectifiez l'assaisonnement en {salt} et réfrigérez {time}."
  serve: "Sur {du rye-bread}, avec {du chives}."
de:
  title: Liptauer
  aka: [Liptauer Aufstrich]
  beat: "{Den butter} schaumig rühren, dann {den quark+paprika+mustard+caraway} unterschlagen."
  mix: "{Den onion+gherkin+caper} untermischen, mit {salt} abschmecken und {time} kalt stellen."
  serve: "Auf {rye-bread}, mit {chives}."
it:
  title: Liptauer
  beat: "Montate {il butter}, poi incorporate {il quark+paprika+mustard+caraway}."
  mix: "Unite {il onion+gherkin+caper}, regolate di {salt} e tenete in frigorifero per {time}."
  serve: "Su {rye-bread}, con {chives}."
