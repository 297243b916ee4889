home: [ES, FR]
family: paella
classic: true
serves: 4
least: 2
difficulty: medium
prep: 15
aka: [paella de marisco, paella marinera]
items:
  rice: paella-rice or short-grain-rice 360 g, core
  shrimp: 300 g, core
  squid: or cuttlefish 300 g, diced
  mussel: or clam 400 g, optional, scrubbed
  tomato: 2, grated, keep
  garlic: 3 clove, minor, chopped-fine
  paprika: 1 tsp, minor
  saffron: 1 pinch, minor
  stock: fish-stock 1 l, hot
  oil: olive-oil 5 tbsp
  salt: to-taste
steps: { sear: 2, fry: 5 + 5, cook: 10, finish: 8 + 5 }
en:
  title: Seafood paella
  sear: "Heat {the oil} in a wide paella pan, sear {the shrimp} for {time} and lift out."
  fry: "Fry {the squid} for {time}. Stir in {the garlic+paprika}, then {the tomato}, and cook for {time2}, until dark and thick."
  cook: "Stir in {the rice}, add {the stock+saffron} and season with {salt}. Boil for {time} without stirring."
  finish: "Arrange {the shrimp+mussel} on top and cook over a low heat for {time}, until the liquid has been absorbed. Cover with a cloth and leave to rest for {time2}[, then discard any shells that have stayed shut{?mussel}]."
  tips: "Simmer the heads and shells in the stock first for a deeper flavour."
es:
  title: Paella de marisco
  aka: [paella de mariscos, arroz con marisco]
  sear: "Calienta {el oil} en una paellera amplia, dora {el shrimp} {time} y {shrimp=resérvalo}."
  fry: "Sofríe {el squid} {time}. Añade {el garlic+paprika}, luego {el tomato}, y cocina {time2}, hasta tener un sofrito oscuro."
  cook: "Rehoga {el rice}, agrega {el stock+saffron} y ajusta de {salt}. Cuece {time} a fuego vivo sin remover."
  finish: "Coloca encima {el shrimp+mussel} y cuece {time} más a fuego suave, hasta que se absorba el líquido. Deja reposar {time2} bajo un paño[ y desecha {el mussel} que no se {mussel=haya/hayan} abierto]."
  tips: "Hierve antes las cabezas y las cáscaras {del shrimp} en el caldo: ganará mucho sabor."
es-419: { title: Paella de mariscos }
pt:
  title: Paella de frutos do mar
  aka: [paella de camarão]
  sear: "Aqueça {o oil} em uma paellera larga, sele {o shrimp} por {time} e reserve."
  fry: "Refogue {o squid} por {time}. Junte {o garlic+paprika}, depois {o tomato}, e cozinhe por {time2}, até apurar."
  cook: "Misture {o rice}, acrescente {o stock+saffron} e acerte {o salt}. Ferva por {time} sem mexer."
  finish: "Disponha {o shrimp+mussel} por cima e cozinhe em fogo baixo por {time}, até o caldo secar. Deixe descansar por {time2} sob um pano[ e descarte as conchas fechadas{?mussel}]."
  tips: "Para dar mais sabor ao caldo, ferva nele as cabeças e as cascas {do shrimp} antes de começar."
pt-PT: { title: Paella de marisco, sear: "Aqueça {o oil} numa frigideira larga para paella, sele {o shrimp} durante {time} e reserve." }
fr:
  title: Paella aux fruits de mer
  aka: [paella de la mer]
  sear: "Chauffez {le oil} dans une grande poêle à paella, saisissez {le shrimp} {time} et réservez."
  fry: "Faites revenir {le squid} {time}. Ajoutez {le garlic+paprika}, puis {le tomato}, et laissez réduire {time2}."
  cook: "Faites nacrer {le rice}, puis ajoutez {le stock+saffron}. Goûtez, ajoutez {du salt} si nécessaire et laissez bouillir {time} sans remuer."
  finish: "Disposez {le shrimp+mussel} sur le riz et faites cuire {time} à feu doux, jusqu'à ce que le liquide soit absorbé. Laissez reposer {time2} sous un linge[ et jetez les coquillages restés fermés{?mussel}]."
  tips: "Pour corser le fumet, faites-y d'abord frémir les têtes et les carapaces {du shrimp.pl}."
de:
  title: Paella mit Meeresfrüchten
  aka: [Meeresfrüchtepaella]
  sear: "{Den oil} in einer weiten Paellapfanne erhitzen, {den shrimp} {time} anbraten und herausnehmen."
  fry: "{Den squid} {time} braten. {Den garlic+paprika}, dann {den tomato} einrühren und {time2} dick einkochen."
  cook: "{Den rice} unterrühren, {den stock+saffron} zugeben und mit {salt} abschmecken. Ohne Rühren {time} kochen."
  finish: "{Den shrimp+mussel} darauflegen und bei schwacher Hitze {time} garen, bis der Reis die Flüssigkeit aufgesogen hat. Mit einem Tuch abgedeckt {time2} ruhen lassen[, geschlossene Muscheln wegwerfen{?mussel}]."
  tips: "Die {shrimp~köpfe} und die Schalen vorher {im stock} auskochen, das gibt mehr Geschmack."
it:
  title: Paella di pesce
  aka: [paella ai frutti di mare]
  sear: "Scaldate {il oil} in un'ampia paellera, scottate {il shrimp} per {time} e {shrimp=tenetelo} da parte."
  fry: "Rosolate {il squid} per {time}. Unite {il garlic+paprika}, poi {il tomato}, e fate restringere {time2}."
  cook: "Tostate {il rice}, aggiungete {il stock+saffron} e regolate di {salt}. Fate bollire {time} senza mescolare."
  finish: "Disponete {il shrimp+mussel} {sul rice} e cuocete per {time} a fuoco basso, finché il liquido è assorbito. Fate riposare per {time2} sotto un telo[ e scartate i molluschi rimasti chiusi{?mussel}]."
  tips: "Fate prima sobbollire teste e gusci nel brodo: sarà più saporito."
