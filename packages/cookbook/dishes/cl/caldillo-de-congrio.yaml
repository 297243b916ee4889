home: [CL]
family: soup
serves: 4
prep: 15
aka: [caldillo de congrio, caldillo de pescado]
items:
  fish: conger or white-fish 700 g, core, chunks
  potato: 500 g, core, peeled-sliced
  onion: 1, sliced-thin
  carrot: 1, rounds
  tomato: 2, peeled-diced, keep
  garlic: 2 clove, minor, crushed
  paprika: 1 tsp, minor
  wine: white-wine 150 ml
  stock: fish-stock 1.1 l
  cream: 60 ml, optional
  cilantro: 4 sprig, optional, chopped
  oil: 2 tbsp
  salt: to-taste
steps: { base: 8 + 3, simmer: 15, poach: 6-8 }
en:
  title: Caldillo de congrio
  aka: [Chilean fish soup]
  base: "Soften {the onion+carrot+garlic} in {the oil} for {time}. Add {the tomato+paprika+wine} and boil for {time2}."
  simmer: "Add {the potato+stock} and simmer for {time}, until almost tender."
  poach: "Season {the fish} with {salt}, slip into the pot and poach gently for {time}, until opaque.[ Finish with {the cream+cilantro}.]"
  tips: "Ask for the head and bones: they make the best broth."
es:
  title: Caldillo de congrio
  base: "Sofríe {el onion+carrot+garlic} en {el oil} {time}. Agrega {el tomato+paprika+wine} y hierve {time2}."
  simmer: "Añade {el potato+stock} y cocina {time}, hasta que todo esté casi blando."
  poach: "Sazona {el fish} con {salt}, {fish=ponlo} en la olla y cocina {time} a fuego suave, hasta que la carne esté opaca.[ Termina con {el cream+cilantro}.]"
  tips: "Pide en la pescadería la cabeza y las espinas del pescado: con ellas se hace el mejor caldo."
pt:
  title: Caldillo de congrio
  base: "Refogue {o onion+carrot+garlic} {no oil} por {time}. Junte {o tomato+paprika+wine} e ferva por {time2}."
  simmer: "Acrescente {o potato+stock} e cozinhe por {time}, até os legumes ficarem quase macios."
  poach: "Tempere {o fish} com {salt}, {fish=ponha-o} na panela e cozinhe em fogo baixo por {time}, até o peixe ficar opaco.[ Finalize com {o cream+cilantro}.]"
  tips: "Peça ao peixeiro a cabeça e as espinhas do peixe: elas rendem um ótimo caldo."
pt-PT:
  base: "Refogue {o onion+carrot+garlic} {no oil} durante {time}. Junte {o tomato+paprika+wine} e deixe ferver durante {time2}."
  simmer: "Acrescente {o potato+stock} e deixe cozer durante {time}, até os legumes ficarem quase macios."
  tips: "Peça ao peixeiro a cabeça e as espinhas do peixe: dão um ótimo caldo."
fr:
  title: Caldillo de congrio
  base: "Faites fondre {le onion+carrot+garlic} dans {le oil} {time}. Ajoutez {le tomato+paprika+wine} et faites bouillir {time2}."
  simmer: "Ajoutez {le potato+stock} et laissez frémir {time}."
  poach: "Assaisonnez {le fish} {de salt} et {fish=pochez-le} {time} dans la soupe, jusqu'à ce que la chair soit opaque.[ Ajoutez enfin {le cream+cilantro}.]"
  tips: "Demandez la tête et les arêtes au poissonnier : elles donnent un excellent fumet."
de:
  title: Caldillo de congrio
  base: "{Den onion+carrot+garlic} {im oil} {time} dünsten. {Den tomato+paprika+wine} zugeben und {time2} kochen."
  simmer: "{Den potato+stock} zufügen und in {time} fast weich köcheln."
  poach: "{Den fish} mit {salt} würzen und {time} in der Suppe gar ziehen lassen.[ Mit {dem cream+cilantro} verfeinern.]"
  tips: "Am besten lässt man sich beim Kauf Kopf und Gräten mitgeben, denn sie ergeben einen besonders guten Fond."
it:
  title: Caldillo de congrio
  base: "Fate appassire {il onion+carrot+garlic} {nel oil} per {time}. Unite {il tomato+paprika+wine} e fate bollire {time2}."
  simmer: "Aggiungete {il potato+stock} e fate sobbollire {time}."
  poach: "Condite {il fish} con {salt} e {fish=cuocetelo} nella zuppa per {time} a fuoco dolce, finché la polpa è opaca.[ Completate con {il cream+cilantro}.]"
  tips: "Fatevi dare dal pescivendolo testa e lische: danno il brodo migliore."
