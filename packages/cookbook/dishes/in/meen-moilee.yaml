home: [IN]
family: curry
serves: 4
prep: 8
aka: [meen moilee, fish molee, fish moilee, meen molee, Kerala fish curry]
items:
  fish: white-fish 600 g, core, chunks
  milk: coconut-milk 400 ml, core
  onion: 1, sliced-thin
  tomato: 1, wedges
  ginger: 20 g, minor, matchsticks
  hot: green-chilli 3, minor, halved-lengthwise
  leaf: curry-leaf 12, optional
  turmeric: 1 tsp, minor
  lime: lime-juice 1 tbsp, minor
  oil: coconut-oil or oil 2 tbsp, minor
  salt: 1 tsp
steps: { rub: 2, fry: 6, poach: 3 + 7 }
en:
  title: Kerala fish moilee
  rub: "Rub {the fish} with {the turmeric+lime+salt}."
  fry: "Soften {the onion+ginger+hot+leaf} in {the oil} over a medium heat for {time}, without browning."
  poach: "Add {the milk} and bring to a bare simmer. Slip in {the fish+tomato} and poach for {time2}, swirling the pan instead of stirring, until the flesh flakes."
  tips: "Choose firm, thick fillets, and never let the sauce boil hard, or it splits."
es:
  title: Moilee de pescado de Kerala
  rub: "Frota {el fish} con {el turmeric+lime+salt}."
  fry: "Sofríe {el onion+ginger+hot+leaf} en {el oil} {time} a fuego medio, sin que se doren."
  poach: "Añade {el milk} y calienta hasta que hierva suavemente. Agrega {el fish+tomato} y cuece {time2}, moviendo la olla con suavidad en lugar de remover, hasta que el pescado se separe en lascas."
  tips: "Elige un pescado de carne gruesa y firme, y no dejes que la salsa hierva con fuerza, o se cortará."
pt:
  title: Moilee de peixe de Kerala
  rub: "Tempere {o fish} com {o turmeric+lime+salt}."
  fry: "Refogue {o onion+ginger+hot+leaf} {no oil} em fogo médio por {time}, sem dourar."
  poach: "Junte {o milk} e aqueça até quase ferver. Acrescente {o fish+tomato} e cozinhe por {time2}, agitando a panela sem mexer, até o peixe se separar em lascas."
  tips: "Escolha pedaços de peixe grossos e firmes. Não deixe o molho ferver com força, pois ele pode talhar."
pt-PT:
  fry: "Refogue {o onion+ginger+hot+leaf} {no oil} em lume médio durante {time}, sem deixar alourar."
  poach: "Junte {o milk} e aqueça até quase ferver. Acrescente {o fish+tomato} e cozinhe durante {time2}, agitando o tacho sem mexer, até o peixe se separar em lascas."
  tips: "Escolha pedaços de peixe grossos e firmes. Não deixe o molho ferver com força, porque pode talhar."
fr:
  title: Moilee de poisson du Kerala
  rub: "Frottez {le fish} avec {le turmeric+lime+salt}."
  fry: "Faites suer {le onion+ginger+hot+leaf} {time} dans {le oil} à feu moyen, sans coloration."
  poach: "Versez {le milk} et portez à frémissement. Pochez-y {le fish+tomato} pendant {time2}, en secouant la sauteuse au lieu de remuer, jusqu'à ce que la chair {du fish} s'effeuille."
  tips: "Choisissez des filets épais et fermes, et ne laissez pas la sauce bouillir fort : elle trancherait."
de:
  title: Fisch-Moilee aus Kerala
  rub: "{Den fish} mit {dem turmeric+lime+salt} einreiben."
  fry: "{Den onion+ginger+hot+leaf} {im oil} bei mittlerer Hitze {time} glasig dünsten."
  poach: "{Den milk} angießen und bis zum Siedepunkt erhitzen. {Den fish+tomato} darin {time2} gar ziehen lassen. Dabei nicht umrühren, sondern nur den Topf schwenken."
  tips: "Dicke, feste Filets wählen und die Sauce nie sprudelnd kochen lassen, sonst gerinnt sie."
it:
  title: Moilee di pesce del Kerala
  rub: "Massaggiate {il fish} con {il turmeric+lime+salt}."
  fry: "Fate appassire {il onion+ginger+hot+leaf} {nel oil} per {time} a fuoco medio, senza far colorire."
  poach: "Versate {il milk} e portate a leggero bollore. Unite {il fish+tomato} e cuocete per {time2}, scuotendo il tegame senza mescolare, finché il pesce si sfalda facilmente."
  tips: "Scegliete filetti spessi e sodi e non fate bollire forte la salsa, o si separa."
