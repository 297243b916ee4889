home: [AR, CL, UY]
family: stew
serves: 6
prep: 20
aka: [carbonada criolla, carbonada, carbonada argentina]
items:
  beef: stewing-beef 700 g, core, cubed
  onion: 1, chopped
  tomato: 2, chopped
  paprika: 2 tsp, minor
  stock: 900 ml
  pumpkin: 500 g, core, peeled-diced
  potato: 300 g, peeled-diced
  sweet: sweet-potato 300 g, peeled-diced
  corn: corn-cob 2, sliced-thick
  peach: dried-peach or dried-apricot 100 g, optional
  oil: 3 tbsp
  salt: to-taste
steps: { brown: 8 + 5, simmer: 50, finish: 30 }
en:
  title: "Carbonada criolla"
  aka: [Argentine beef and pumpkin stew]
  brown: "Brown {the beef} in {the oil} over a high heat for {time}. Add {the onion+tomato+paprika} and cook for {time2}."
  simmer: "Pour in {the stock}, cover and simmer for {time}."
  finish: "Add {the pumpkin+potato+sweet+corn+peach}. Cook for {time}, until everything is tender and the broth thickens, and season with {salt}."
  tips: "For a feast, serve it inside a whole baked {pumpkin.sg}."
es:
  title: "Carbonada criolla"
  brown: "Dora {el beef} en {el oil} {time} a fuego fuerte. Añade {el onion+tomato+paprika} y rehoga {time2}."
  simmer: "Vierte {el stock}, tapa y cocina {time} a fuego suave."
  finish: "Agrega {el pumpkin+potato+sweet+corn+peach}. Cocina {time}, hasta que todo esté tierno y el guiso espese, y ajusta de {salt}."
  tips: "En las fiestas, la carbonada se sirve dentro de {pumpkin.sg|un|una|un|una} {pumpkin.sg} {pumpkin.sg=asado} al horno."
pt:
  title: "Carbonada criolla"
  brown: "Doure {o beef} {no oil} em fogo alto por {time}. Junte {o onion+tomato+paprika} e refogue por {time2}."
  simmer: "Regue com {o stock}, tampe e cozinhe em fogo baixo por {time}."
  finish: "Acrescente {o pumpkin+potato+sweet+corn+peach}. Cozinhe por {time}, até tudo ficar macio e o caldo engrossar, e acerte {o salt}."
  tips: "Em dia de festa, sirva a carbonada dentro de uma {pumpkin.sg} assada."
fr:
  title: "Carbonada criolla"
  aka: [ragoût argentin]
  brown: "Saisissez {le beef} {time} dans {le oil} à feu vif. Ajoutez {le onion+tomato+paprika} et faites revenir {time2}."
  simmer: "Versez {le stock}, couvrez et laissez mijoter {time}."
  finish: "Ajoutez {le pumpkin+potato+sweet+corn+peach}. Laissez cuire {time}, jusqu'à ce que tout soit tendre et que la sauce ait épaissi, puis goûtez et ajoutez {du salt} si nécessaire."
  tips: "Les jours de fête, la carbonada se sert dans {pumpkin.sg|un|une|un|une} {pumpkin.sg} {pumpkin.sg=évidé} et {pumpkin.sg=cuit} au four."
de:
  title: "Carbonada criolla"
  aka: [argentinischer Eintopf]
  brown: "{Den beef} {im oil} {time} scharf anbraten. {Den onion+tomato+paprika} {time2} mitdünsten."
  simmer: "{Den stock} angießen und zugedeckt {time} schmoren."
  finish: "{Den pumpkin+potato+sweet+corn+peach} zugeben. {time} garen, bis alles weich und sämig ist, und mit {salt} abschmecken."
  tips: "An Festtagen wird der Eintopf in einem ausgehöhlten, gebackenen Kürbis serviert."
it:
  title: "Carbonada criolla"
  brown: "Rosolate {il beef} {nel oil} per {time} a fuoco vivo. Unite {il onion+tomato+paprika} e cuocete {time2}."
  simmer: "Versate {il stock}, coprite e fate sobbollire {time}."
  finish: "Aggiungete {il pumpkin+potato+sweet+corn+peach}. Cuocete per {time}, finché le verdure sono tenere e il sugo è denso, poi regolate di {salt}."
  tips: "Nei giorni di festa la carbonada si serve dentro una {pumpkin.sg} svuotata e cotta al forno."
