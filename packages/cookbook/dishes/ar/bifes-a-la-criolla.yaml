home: [AR, UY]
family: braise
serves: 4
prep: 12
aka: [bifes a la criolla]
items:
  beef: thin-beef-steak 600 g, core
  potato: 600 g, core, peeled-sliced
  onion: 2, rings
  red-pepper: 1, strips
  tomato: 3, sliced
  garlic: 2 clove, minor, chopped
  oregano: 2 tsp, minor
  stock: 250 ml
  pea: 100 g, optional
  oil: 3 tbsp
  salt: 1 tsp
steps: { sear: 5, layer: 5, simmer: 40 }
en:
  title: "Bifes a la criolla"
  sear: "Sear {the beef} quickly in {the oil} in a wide, heavy pan, then transfer to a plate."
  layer: "Layer {the onion+red-pepper} in the pan, then the meat, then {the potato+tomato}, seasoning with {the garlic+oregano+salt} as you go."
  simmer: "Add {the stock}, cover and simmer for {time}, until everything is tender[, adding {the pea} near the end]."
  tips: "Shake the pan instead of stirring, so that the layers stay intact."
es:
  title: "Bifes a la criolla"
  sear: "Calienta {el oil} en una cazuela ancha, sella {el beef} por ambos lados y {beef=retíralo}."
  layer: "Pon en capas {el onion+red-pepper}, la carne y luego {el potato+tomato}, condimentando con {el garlic+oregano+salt}."
  simmer: "Vierte {el stock}, tapa y cocina {time} a fuego suave, hasta que todo esté tierno.[ Añade {el pea} en los últimos minutos.]"
  tips: "Sacude la cazuela en vez de remover, para no deshacer las capas."
pt:
  title: "Bifes a la criolla"
  sear: "Sele {o beef} {no oil} em uma panela larga e retire."
  layer: "Na mesma panela, faça uma camada com {o onion+red-pepper}, outra com a carne e a última com {o potato+tomato}. Tempere cada camada com {o garlic+oregano+salt}."
  simmer: "Regue com {o stock}, tampe e cozinhe em fogo baixo por {time}, até tudo ficar macio.[ Junte {o pea} nos minutos finais.]"
  tips: "Sacuda a panela em vez de mexer, para manter as camadas."
pt-PT:
  sear: "Sele {o beef} {no oil} num tacho largo e {beef=retire-o}."
  layer: "No mesmo tacho, faça uma camada com {o onion+red-pepper}, outra com a carne e a última com {o potato+tomato}. Tempere cada camada com {o garlic+oregano+salt}."
  tips: "Agite o tacho em vez de mexer, para manter as camadas."
fr:
  title: "Bifes a la criolla"
  sear: "Dans une large cocotte, saisissez {le beef} dans {le oil}, puis {beef=réservez-le}."
  layer: "Disposez en couches {le onion+red-pepper}, la viande, puis {le potato+tomato}, en assaisonnant avec {le garlic+oregano+salt}."
  simmer: "Versez {le stock}, couvrez et laissez mijoter {time}, jusqu'à ce que tout soit tendre.[ Ajoutez {le pea} vers la fin de la cuisson.]"
  tips: "Secouez la cocotte au lieu de remuer, pour ne pas mélanger les couches."
de:
  title: "Bifes a la criolla"
  sear: "{Den beef} in einem weiten Topf {im oil} kurz anbraten und herausnehmen."
  layer: "Erst {den onion+red-pepper}, dann das Fleisch, dann {den potato+tomato} einschichten und dabei mit {garlic+oregano+salt} würzen."
  simmer: "{Den stock} angießen und alles zugedeckt {time} weich schmoren[, gegen Ende {den pea} zugeben]."
  tips: "Den Topf nur rütteln und nicht umrühren, so bleiben die Schichten erhalten."
it:
  title: "Bifes a la criolla"
  sear: "In un tegame largo scottate {il beef} {nel oil} e {beef=tenetelo} da parte."
  layer: "Disponete a strati {il onion+red-pepper}, la carne, poi {il potato+tomato}, condendo con {garlic+oregano+salt}."
  simmer: "Versate {il stock}, coprite e stufate per {time}, finché tutto è tenero[, unendo {il pea} verso la fine]."
  tips: "Scuotete il tegame invece di mescolare, per mantenere gli strati."
