home: [AU, NZ]
family: cookie
classic: true
serves: 10
prep: 3
aka: [Anzac biscuits, Anzacs]
items:
  oats: 90 g, core
  flour: or gluten-free-flour 150 g
  coconut: desiccated-coconut 70 g, core
  sugar: brown-sugar or sugar 150 g
  butter: 125 g
  syrup: golden-syrup or honey 3 tbsp
  soda: baking-soda 0.5 tsp, minor
  water: 2 tbsp, boiling
steps: { heat-oven: 170C, melt: 3, shape: 4, bake: 12-14 }
en:
  title: Anzac biscuits
  aka: [Anzac cookies]
  melt: "Melt {the butter+syrup} over a low heat. Dissolve {the soda} in {the water} and stir it into the pan; the mixture will froth up."
  shape: "Mix in {the oats+flour+coconut+sugar}. Drop spoonfuls of the mixture {5 cm} apart on lined trays and flatten them slightly."
  bake: "Bake for {time}, until deep golden, and leave to firm up on the trays."
  tips: "Bake for a little less time if you like them chewy, or a little longer if you like them crunchy."
es:
  title: Galletas Anzac
  melt: "Derrite {el butter+syrup} a fuego suave. Disuelve {el soda} en {el water} y viértelo en la mezcla, que hará espuma."
  shape: "Incorpora {el oats+flour+coconut+sugar}. Pon cucharadas de masa en una bandeja con papel de horno, a {5 cm} unas de otras, y aplánalas un poco."
  bake: "Hornea {time}, hasta que se doren bien, y deja que se endurezcan en la bandeja."
  tips: "Si las horneas un poco menos, quedan tiernas; si las dejas un poco más, crujientes."
pt:
  title: Biscoitos Anzac
  melt: "Derreta {o butter} com {o syrup} em fogo baixo. Dissolva {o soda} {no water} e despeje na panela; a mistura vai espumar."
  shape: "Junte {o oats+flour+coconut+sugar} e misture. Disponha colheradas de massa em assadeiras forradas, a {5 cm} umas das outras, e achate-as um pouco."
  bake: "Asse por {time}, até dourar bem, e deixe firmar na assadeira."
  tips: "Com menos tempo de forno, os biscoitos ficam macios; com mais, ficam crocantes."
pt-PT:
  melt: "Derreta {o butter} com {o syrup} num tacho, em lume brando. Dissolva {o soda} {no water} e deite no tacho; a mistura vai fazer espuma."
  bake: "Leve ao forno durante {time}, até os biscoitos ficarem bem dourados, e deixe-os endurecer no tabuleiro."
fr:
  title: Biscuits Anzac
  melt: "Faites fondre {le butter+syrup} à feu doux. Délayez {le soda} dans {le water} et versez le tout dans la casserole : le mélange va mousser."
  shape: "Incorporez {le oats+flour+coconut+sugar}. Déposez des cuillerées de pâte sur des plaques tapissées de papier cuisson, en les espaçant de {5 cm}, et aplatissez-les un peu."
  bake: "Faites dorer les biscuits {time} au four et laissez-les durcir sur la plaque."
  tips: "Écourtez un peu la cuisson pour des biscuits moelleux, ou prolongez-la si vous les aimez croquants."
de:
  title: Anzac-Kekse
  melt: "{Den butter+syrup} bei schwacher Hitze schmelzen. {Den soda} {im water} auflösen und einrühren. Die Mischung schäumt dabei auf."
  shape: "Mit {dem oats+flour+coconut+sugar} mischen. Den Teig löffelweise mit {5 cm} Abstand auf Backpapier setzen und etwas flach drücken."
  bake: "{time} goldbraun backen und auf dem Blech fest werden lassen."
  tips: "Kürzer gebacken bleiben die Kekse weich, länger gebacken werden sie knusprig."
it:
  title: Biscotti Anzac
  melt: "Sciogliete {il butter+syrup} a fuoco dolce. Stemperate {il soda} {nel water} e {soda=unitelo} al composto, che farà la schiuma."
  shape: "Incorporate {il oats+flour+coconut+sugar}. Con un cucchiaio formate dei mucchietti di impasto su teglie foderate di carta forno, a {5 cm} l'uno dall'altro, e appiattiteli un poco."
  bake: "Fate dorare i biscotti in forno per {time} e lasciateli rassodare sulla teglia."
  tips: "Con una cottura più breve restano morbidi, con una più lunga diventano croccanti."
