home: [IT, US, GB, FR, DE, ES, BR, AR, PT, AT, CH, AU]
family: pizza
classic: true
serves: 4
prep: 10
difficulty: medium
aka: [margherita, pizza margarita, pizza]
items:
  flour: bread-flour or flour 500 g, core, keep
  water: 320 ml, lukewarm
  yeast: 1 tsp
  salt: 2 tsp
  oil: olive-oil 3 tbsp
  tomato: canned-tomato or passata 400 g, core
  mozzarella: 300 g, core, torn
  herb: basil 1 handful, optional
steps: { knead: 10, rise: 2h, shape: 45, heat-oven: 250C, top: 10, bake: 7-8 + 24 }
en:
  title: "Pizza Margherita"
  aka: [margherita pizza, homemade pizza, cheese pizza, cheese and tomato pizza]
  knead: "Mix {the flour+yeast+water}, then add most of {the salt} and a third of {the oil}. Knead for {time}, until smooth and elastic."
  shape: "Divide into one ball per person, cover and rest for {time}. Put an upturned baking tray on the top shelf of the oven."
  top: "Crush {the tomato} with the remaining salt. On baking paper, press each ball out from the centre until {28 cm} across, leaving the rim puffy. Spread thinly with sauce and scatter with {the mozzarella.sg}."
  bake: "Slide the pizzas onto the hot tray, one at a time, and bake for {time}, until the rim is blistered and brown. Finish with the remaining oil[ and {the herb}]."
  tips: "Drain {the mozzarella} well first, or the middle will be wet."
es:
  title: "Pizza margarita"
  aka: [pizza casera, pizza de muzzarella, pizza de queso]
  knead: "Mezcla {el flour+yeast+water} y añade la mayor parte {del salt} y un tercio {del oil}. Amasa {time}, hasta que la masa esté lisa y elástica."
  shape: "Divide la masa en bolas, una por persona, tápalas y déjalas reposar {time}. Coloca una bandeja boca abajo en la parte alta del horno."
  top: "Aplasta {el tomato} con la sal restante. Sobre papel de horno, estira cada bola desde el centro hasta formar un disco de {28 cm}, sin aplastar el borde. Cúbrelo con una capa fina de salsa y {el mozzarella.sg}."
  bake: "Hornea las pizzas de una en una sobre la bandeja caliente {time}, hasta que el borde se infle y se dore. Termina con el aceite restante[ y {el herb}]."
  tips: "Escurre bien {el mozzarella.sg} para que el centro no quede aguado."
pt:
  title: "Pizza margherita"
  aka: [pizza marguerita, pizza caseira, pizza de muçarela]
  knead: "Misture {o flour+yeast+water} e junte quase todo {o salt} e um terço {do oil}. Amasse por {time}, até a massa ficar lisa e elástica."
  shape: "Forme uma bola por pessoa, cubra e deixe descansar por {time}. Ponha uma assadeira de cabeça para baixo na parte alta do forno."
  top: "Esmague {o tomato} com o sal restante. Sobre papel-manteiga, abra cada bola do centro para fora, até obter um disco de {28 cm}, sem achatar a borda. Espalhe uma camada fina de molho e distribua {o mozzarella.sg}."
  bake: "Asse uma pizza de cada vez na assadeira quente por {time}, até a borda crescer e dourar. Finalize com o azeite restante[ e {o herb}]."
  tips: "Escorra bem {o mozzarella.sg} para o centro não ficar encharcado."
pt-PT:
  shape: "Forme uma bola por pessoa, tape e deixe repousar durante {time}. Ponha um tabuleiro virado ao contrário na parte de cima do forno."
  top: "Esmague {o tomato} com o sal restante. Sobre papel vegetal, estenda cada bola do centro para fora, até obter um disco de {28 cm}, sem achatar a borda. Espalhe uma camada fina de molho e distribua {o mozzarella.sg}."
  bake: "Leve ao forno uma pizza de cada vez, no tabuleiro quente, durante {time}, até o rebordo crescer e dourar. Termine com o azeite restante[ e {o herb}]."
fr:
  title: "Pizza margherita"
  aka: [pizza marguerite, pizza maison, pizza tomate mozzarella]
  knead: "Mélangez {le flour+yeast+water}, puis ajoutez presque tout {le salt} et un tiers {du oil}. Pétrissez {time}, jusqu'à ce que la pâte soit lisse et élastique."
  shape: "Formez une boule par personne, couvrez et laissez reposer {time}. Placez une plaque retournée en haut du four."
  top: "Écrasez {le tomato} avec le sel restant. Sur du papier cuisson, étirez chaque boule en un disque de {28 cm}, sans aplatir le bord. Étalez-y une fine couche de sauce et répartissez {le mozzarella.sg} par-dessus."
  bake: "Glissez les pizzas une à une sur la plaque brûlante et faites-les cuire {time}, jusqu'à ce que le bord soit gonflé et doré. Arrosez-les du reste d'huile[ et ajoutez {le herb}]."
  tips: "Égouttez bien {le mozzarella.sg}, sinon le centre sera détrempé."
de:
  title: "Pizza Margherita"
  aka: [selbstgemachte Pizza, Käsepizza]
  knead: "{Den flour+yeast+water} mischen, dann den Großteil {vom salt} und ein Drittel {vom oil} zugeben. {time} glatt und elastisch kneten."
  shape: "Pro Person eine Kugel formen und zugedeckt {time} ruhen lassen. Ein Blech umgedreht oben in den Ofen schieben."
  top: "{Den tomato} mit dem übrigen Salz zu einer Sauce zerdrücken. Jede Kugel auf Backpapier von der Mitte aus zu einem Fladen von {28 cm} Durchmesser ausziehen, dabei den Rand dicker lassen. Dünn mit der Sauce bestreichen und mit {dem mozzarella.sg} belegen."
  bake: "Die Pizzen nacheinander auf dem heißen Blech je {time} backen, bis der Rand Blasen wirft und bräunt. Das übrige Öl[ und {den herb}] daraufgeben."
  tips: "{Den mozzarella.sg} gut abtropfen lassen, sonst weicht die Mitte durch."
it:
  title: "Pizza margherita"
  aka: [pizza fatta in casa, pizza napoletana]
  knead: "Mescolate {il flour+yeast+water}, poi unite quasi tutto {il salt} e un terzo {del oil}. Impastate per {time}, finché l'impasto è liscio ed elastico."
  shape: "Formate un panetto a testa, coprite e lasciate riposare per {time}. Mettete una teglia capovolta nella parte alta del forno."
  top: "Schiacciate {il tomato} con il sale rimasto. Su carta forno allargate ogni panetto dal centro fino a {28 cm}, senza schiacciare il cornicione. Condite con un velo di pomodoro e {il mozzarella.sg}."
  bake: "Cuocete una pizza alla volta sulla teglia rovente per {time}, finché il cornicione è gonfio e dorato. Completate con l'olio rimasto[ e {il herb}]."
  tips: "Fate scolare bene {il mozzarella.sg}, o il centro resterà bagnato."
variants:
  vegan:
    drop: [mozzarella, herb]
    aka: [pizza marinara]
    items:
      garlic: 3 clove, sliced-thin
      oregano: 2 tsp, minor, dried
    en:
      title: "Pizza marinara"
      top: "Crush {the tomato} with the remaining salt. On baking paper, press each ball out to {28 cm}, keeping a puffy rim. Spread with sauce and scatter with {the garlic+oregano}."
    es:
      title: "Pizza marinara"
      top: "Aplasta {el tomato} con la sal restante. Sobre papel de horno, estira cada bola hasta formar un disco de {28 cm}, sin aplastar el borde. Cúbrelo con la salsa y reparte encima {el garlic+oregano}."
    pt:
      title: "Pizza marinara"
      top: "Esmague {o tomato} com o sal restante. Sobre papel-manteiga, abra cada bola até obter um disco de {28 cm}, sem achatar a borda. Espalhe o molho e distribua {o garlic+oregano}."
    pt-PT:
      top: "Esmague {o tomato} com o sal restante. Sobre papel vegetal, estenda cada bola até obter um disco de {28 cm}, sem achatar a borda. Espalhe o molho e distribua {o garlic+oregano}."
    fr:
      title: "Pizza marinara"
      top: "Écrasez {le tomato} avec le sel restant. Sur du papier cuisson, étirez chaque boule en un disque de {28 cm}, sans aplatir le bord. Étalez-y la sauce et répartissez {le garlic+oregano} par-dessus."
    de:
      title: "Pizza Marinara"
      top: "{Den tomato} mit dem übrigen Salz zu einer Sauce zerdrücken. Jede Kugel auf Backpapier zu einem Fladen von {28 cm} Durchmesser ausziehen, dabei den Rand dicker lassen. Mit der Sauce bestreichen und mit {dem garlic+oregano} bestreuen."
    it:
      title: "Pizza marinara"
      top: "Schiacciate {il tomato} con il sale rimasto. Su carta forno allargate ogni panetto fino a {28 cm}, senza schiacciare il cornicione. Condite con il pomodoro e distribuite {il garlic+oregano}."
