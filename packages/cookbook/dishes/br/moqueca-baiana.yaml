home: [BR]
family: stew
classic: true
serves: 4
prep: 15
aka: [moqueca, moqueca baiana, moqueca de peixe]
items:
  fish: white-fish 700 g, core, chunks
  lime: or lemon 1, minor, juiced
  garlic: 3 clove, minor, crushed
  onion: 1, rings
  pepper: bell-pepper 2, rings
  tomato: 3, rounds
  coconut: coconut-milk 400 ml, core
  oil: palm-oil or olive-oil 3 tbsp
  cilantro: 1 handful, optional, chopped
  salt: 1 tsp
steps: { season: 15, layer: 3, simmer: 18, finish: 2 }
en:
  title: Moqueca baiana
  aka: [Brazilian fish stew, Bahian fish stew]
  season: "Rub {the fish} with {the garlic+salt}, plus the juice of {the lime}. Leave for {time}."
  layer: "Put half of {the oil} in a wide pot and layer in half of {the onion+pepper+tomato}. Lay {the fish} on top and cover with the remaining vegetables."
  simmer: "Pour in {the coconut}, cover and simmer over a medium-low heat for {time}, until everything is tender. Shake the pot instead of stirring, to keep the pieces whole."
  finish: "Add the rest of {the oil} and let it bubble for {time}.[ Scatter with {the cilantro}.]"
  serve: "Straight from the pot, with {rice} and {farofa}."
es:
  title: Moqueca de pescado
  aka: [moqueca bahiana, guiso de pescado brasileño]
  season: "Adoba {el fish} con {el garlic}, {el salt} y el zumo {del lime}. Deja reposar {time}."
  layer: "Pon la mitad {del oil} en una cazuela ancha y haz una cama con la mitad de las verduras: {onion+pepper+tomato}. Coloca encima {el fish} y cubre con el resto de las verduras."
  simmer: "Vierte {el coconut}, tapa y cuece {time} a fuego medio-bajo, hasta que todo esté tierno. Mueve la cazuela en vez de remover, para que {el fish} no {fish=se deshaga/deshagan}."
  finish: "Añade el resto {del oil} y deja hervir {time}.[ Termina con {el cilantro}.]"
  serve: "Con {rice} y {farofa}."
pt:
  title: Moqueca baiana
  aka: [peixada baiana, muqueca]
  season: "Tempere {o fish} com {o garlic}, {o salt} e o suco {do lime}. Deixe marinar por {time}."
  layer: "Ponha metade {do oil} em uma panela larga e faça camadas com metade {do onion+pepper+tomato}. Acomode {o fish} por cima e cubra com o restante dos legumes."
  simmer: "Regue com {o coconut}, tampe e cozinhe em fogo médio-baixo por {time}, até tudo ficar macio. Balance a panela em vez de mexer, para não desmanchar {o fish}."
  finish: "Junte o resto {do oil} e deixe ferver por {time}.[ Finalize com {o cilantro}.]"
  serve: "Na própria panela, com {rice} e {farofa}."
pt-PT:
  layer: "Ponha metade {do oil} num tacho largo e faça camadas com metade {do onion+pepper+tomato}. Disponha {o fish} por cima e cubra com o resto dos legumes."
  simmer: "Regue com {o coconut}, tape e cozinhe em lume médio-brando durante {time}, até tudo ficar macio. Agite o tacho em vez de mexer, para não desfazer {o fish}."
  serve: "No próprio tacho, com {rice} e {farofa}."
fr:
  title: Moqueca de poisson
  aka: [ragoût de poisson brésilien, moqueca de Bahia]
  season: "Frottez {le fish} avec {le garlic+salt}, puis {fish=arrosez-le} du jus {du lime}. Laissez mariner {time}."
  layer: "Versez la moitié {du oil} dans une cocotte et étalez-y la moitié {du onion+pepper+tomato}. Posez {le fish} dessus et couvrez avec le reste des légumes."
  simmer: "Versez {le coconut}, couvrez et laissez mijoter {time}, jusqu'à ce que tout soit tendre. Secouez la cocotte au lieu de remuer, pour garder les morceaux entiers."
  finish: "Ajoutez le reste {du oil} et laissez frémir {time}.[ Parsemez {de cilantro}.]"
  serve: "Avec {du rice} et {du farofa}."
de:
  title: Moqueca baiana
  aka: [brasilianischer Fischeintopf]
  season: "{Den fish} mit {dem garlic+salt} sowie dem Saft {vom lime} einreiben und {time} ziehen lassen."
  layer: "Die Hälfte {vom oil} in einen weiten Topf geben und jeweils die Hälfte {vom onion+pepper+tomato} einschichten. {Den fish} darauflegen und mit dem übrigen Gemüse bedecken."
  simmer: "{Den coconut} angießen und zugedeckt {time} sanft köcheln lassen, bis alles gar ist. Nicht umrühren, sondern den Topf nur rütteln, damit {der fish} nicht {fish=zerfällt/zerfallen}."
  finish: "Den Rest {vom oil} zugeben und {time} köcheln lassen.[ Mit {dem cilantro} bestreuen.]"
  serve: "Mit {rice} und {farofa}."
it:
  title: Moqueca di pesce
  aka: [zuppa di pesce brasiliana]
  season: "Condite {il fish} con {il garlic}, {il salt} e il succo {del lime}. Fate insaporire per {time}."
  layer: "Versate metà {del oil} in un tegame largo e fate uno strato con metà {del onion+pepper+tomato}. Adagiatevi {il fish} e coprite con le verdure rimaste."
  simmer: "Versate {il coconut}, coprite e fate sobbollire per {time}, finché tutto è tenero. Scuotete il tegame invece di mescolare, per non rompere {il fish}."
  finish: "Unite il resto {del oil} e cuocete {time}.[ Completate con {il cilantro}.]"
  serve: "Con {rice} e {farofa}."
variants:
  vegan:
    aka: [moqueca de banana-da-terra, moqueca vegana, moqueca de banana]
    items:
      fish: plantain 3, core, ripe, peeled-chunks
    en:
      title: Plantain moqueca
    es:
      title: "Moqueca de {fish.sg}"
    pt:
      title: "Moqueca de {fish.sg}"
    fr:
      title: Moqueca de banane plantain
    de:
      title: Moqueca mit Kochbananen
    it:
      title: Moqueca di platano
