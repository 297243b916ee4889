home: [GB, IE]
family: cake
classic: true
serves: 10
prep: 8
aka: [lemon drizzle cake, lemon drizzle]
items:
  lemon: 2, core, zested-juiced
  butter: 175 g, softened
  sugar: 260 g
  egg: 3, core
  flour: or gluten-free-flour 190 g, core
  powder: baking-powder 2 tsp, minor
steps: { heat-oven: 180C, mix: 4 + 3, bake: 45-50, drizzle: 45 }
en:
  title: Lemon drizzle cake
  mix: "Set aside a third of {the sugar}. Beat the rest with {the butter} and the zest of {the lemon} for {time}. Beat in {the egg} gradually and fold in {the flour+powder}."
  bake: "Bake in a lined {pan 11x21} loaf tin for {time}, until a skewer comes out clean."
  drizzle: "Stir the juice into the reserved sugar. Prick the hot cake all over, spoon the mixture over it and let the cake cool in the tin for {time}."
  tips: "Do not let the sugar dissolve: it is what makes the crunchy top."
es:
  title: Lemon drizzle cake
  mix: "Reserva un tercio {del sugar}. Bate el resto con {el butter} y la ralladura {del lemon} durante {time}. Añade {el egg} poco a poco e incorpora {el flour+powder}."
  bake: "Vierte la masa en un molde de {pan 11x21} forrado con papel de horno y hornéala {time}, hasta que al pincharla con un palillo este salga limpio."
  drizzle: "Exprime {el lemon} y mezcla el zumo con el azúcar reservado. Pincha el bizcocho aún caliente, báñalo con esta mezcla y déjalo enfriar {time} en el molde."
  tips: "No dejes que el azúcar se disuelva en el zumo: es lo que forma la costra crujiente."
pt:
  title: Lemon drizzle cake
  aka: [bolo inglês de limão]
  mix: "Reserve um terço {do sugar}. Bata o resto com {o butter} e as raspas {do lemon} por {time}. Junte {o egg} aos poucos e incorpore {o flour+powder}."
  bake: "Asse em uma forma forrada de {pan 11x21} por {time}, até o palito sair limpo."
  drizzle: "Esprema {o lemon} sobre o açúcar reservado. Fure o bolo quente, regue com a mistura e deixe esfriar na forma por {time}."
  tips: "Não deixe o açúcar se dissolver na calda: são os cristais que formam a casquinha."
pt-PT:
  mix: "Reserve um terço {do sugar}. Bata o resto com {o butter} e a raspa {do lemon} durante {time}. Junte {o egg} aos poucos e envolva {o flour+powder}."
  bake: "Leve ao forno numa forma forrada de {pan 11x21} durante {time}, até um palito sair limpo."
  drizzle: "Esprema {o lemon} sobre o açúcar reservado. Pique o bolo ainda quente, regue-o com esta calda e deixe-o arrefecer na forma durante {time}."
  tips: "Não deixe que o açúcar se dissolva na calda: são os cristais que formam a crosta."
fr:
  title: Lemon drizzle cake
  aka: [cake anglais au citron]
  mix: "Réservez un tiers {du sugar}. Battez le reste {time} avec {le butter} et le zeste {du lemon}. Ajoutez peu à peu {le egg}, puis {le flour+powder}."
  bake: "Enfournez {time} dans un moule à cake chemisé de {pan 11x21}, jusqu'à ce qu'une lame ressorte sèche."
  drizzle: "Mélangez le jus {du lemon} avec le sucre réservé. Piquez le gâteau encore chaud, arrosez-le de ce mélange et laissez-le refroidir {time} dans le moule."
  tips: "Ne laissez pas le sucre se dissoudre dans le jus : c'est lui qui forme la croûte sur le gâteau."
de:
  title: Lemon Drizzle Cake
  aka: [englischer Zitronenkuchen]
  mix: "Ein Drittel {vom sugar} beiseitestellen. Den Rest mit {dem butter} und der {lemon~schale} {time} cremig schlagen. Nach und nach {den egg} einrühren, {den flour+powder} unterheben."
  bake: "Den Teig in einer mit Backpapier ausgelegten Kastenform ({pan 11x21}) {time} backen, bis ein Stäbchen sauber bleibt."
  drizzle: "Den {lemon~saft} mit dem übrigen Zucker verrühren. Den heißen Kuchen mehrmals einstechen, mit der Mischung tränken und {time} in der Form abkühlen lassen."
  tips: "Der Zucker soll sich im Saft nicht auflösen, denn er bildet später die Kruste."
it:
  title: Lemon drizzle cake
  aka: [plumcake inglese al limone]
  mix: "Tenete da parte un terzo {del sugar}. Montate il resto con {il butter} e la scorza {del lemon} per {time}. Unite {il egg} poco alla volta, poi {il flour+powder}."
  bake: "Versate l'impasto in uno stampo da plumcake da {pan 11x21} foderato di carta forno e infornate per {time}, finché uno stecchino infilato al centro esce asciutto."
  drizzle: "Mescolate il succo {del lemon} con lo zucchero rimasto. Bucherellate il dolce ancora caldo, irroratelo con il composto e fatelo raffreddare nello stampo per {time}."
  tips: "Non fate sciogliere del tutto lo zucchero nel succo: sono i granelli a formare la crosticina."
