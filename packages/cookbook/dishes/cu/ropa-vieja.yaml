home: [CU, PR, PA]
family: braise
classic: true
serves: 4
prep: 15
aka: [ropa vieja]
items:
  beef: flank-steak or beef-brisket or skirt-steak 750 g, core, keep
  onion: 2, sliced
  bell: bell-pepper 2, core, strips
  garlic: 4 clove, minor, crushed
  tomato: passata or canned-tomato 300 g
  wine: white-wine 100 ml, optional
  cumin: 1 tsp, minor
  oregano: 1 tsp, minor, dried
  bay: bay-leaf 2, minor
  olive: green-olive 50 g, optional
  oil: olive-oil 3 tbsp
  salt: 1.25 tsp
steps: { boil: 2h, shred: 15, sofrito: "10, during", simmer: 20 }
en:
  title: "Cuban ropa vieja"
  aka: [Cuban shredded beef]
  boil: "Cover {the beef} with water, add {the bay} and half of {the salt+onion}, and simmer, covered, for {time}, until tender enough to pull apart."
  shred: "Cool a little and shred along the grain. Keep the broth."
  sofrito: "Soften {the bell} and the remaining {onion} in {the oil} over a medium heat for {time}. Stir in {the garlic+cumin+oregano}."
  simmer: "Add the meat with {the tomato+wine+olive}, then the remaining salt and a little of the broth. Simmer for {time}, until juicy but not soupy."
  tips: "The leftover broth makes a good soup."
  serve: "With {rice} and {black-bean}."
es:
  title: "Ropa vieja cubana"
  boil: "Cubre {el beef} con agua, añade {el bay} y la mitad {del salt+onion} y cuece {time} con tapa, hasta que la carne se deshaga."
  shred: "Deja templar la carne y deshébrala. Guarda el caldo."
  sofrito: "Sofríe {el bell} y el resto {del onion} en {el oil} {time} a fuego medio. Añade {el garlic+cumin+oregano}."
  simmer: "Agrega la carne con {el tomato+wine+olive}, y luego el resto de la sal y un buen cucharón de caldo. Cuece {time}, hasta que quede jugosa pero no caldosa."
  tips: "Aprovecha el caldo que sobre para una sopa."
  serve: "Con {rice} y {black-bean}."
pt:
  title: "Ropa vieja cubana"
  aka: [carne desfiada cubana]
  boil: "Cubra {o beef} com água, junte {o bay} e metade {do salt+onion} e cozinhe com tampa por {time}, até a carne se desfazer."
  shred: "Deixe a carne amornar e desfie-a. Reserve o caldo."
  sofrito: "Refogue {o bell} e o resto {do onion} {no oil} por {time} em fogo médio. Junte {o garlic+cumin+oregano}."
  simmer: "Acrescente a carne, {o tomato+wine+olive}. Junte o resto do sal e uma boa concha do caldo. Cozinhe por {time}, até o líquido ser absorvido e a carne ficar suculenta."
  tips: "Aproveite o resto do caldo em uma sopa."
  serve: "Com {rice} e {black-bean}."
pt-PT:
  boil: "Cubra {o beef} com água, junte {o bay} e metade {do salt+onion}, tape e deixe cozer durante {time}, até a carne se desfazer."
fr:
  title: "Ropa vieja cubaine"
  aka: [bœuf effiloché à la cubaine]
  boil: "Dans un faitout, couvrez {le beef} d'eau, ajoutez {le bay} ainsi que la moitié {du salt+onion}, puis laissez frémir {time} à couvert, jusqu'à ce que la viande se défasse."
  shred: "Laissez tiédir la viande, puis effilochez-la. Réservez le bouillon."
  sofrito: "Faites fondre {le bell} et le reste {du onion} dans {le oil}, {time} à feu moyen. Ajoutez {le garlic+cumin+oregano}."
  simmer: "Ajoutez la viande avec {le tomato+wine+olive}, puis le reste du sel et une bonne louche de bouillon. Laissez mijoter {time}, jusqu'à ce que la sauce ait bien réduit."
  tips: "Le reste du bouillon fera une bonne soupe."
  serve: "Avec {du rice} et {du black-bean}."
de:
  title: "Kubanische Ropa Vieja"
  aka: [kubanisches Rindfleisch]
  boil: "{Den beef} mit Wasser bedecken, {den bay} und jeweils die Hälfte von {salt+onion} zugeben. Zugedeckt {time} köcheln lassen, bis das Fleisch zerfällt."
  shred: "Das Fleisch etwas abkühlen lassen und in Fasern zerzupfen. Den Sud aufheben."
  sofrito: "{Den bell} und den Rest {vom onion} {im oil} bei mittlerer Hitze {time} dünsten. {Den garlic+cumin+oregano} einrühren."
  simmer: "Das Fleisch mit {dem tomato+wine+olive} zugeben, dann das übrige Salz und eine große Kelle Sud. {time} einkochen lassen, das Fleisch soll saftig bleiben."
  tips: "Der übrige Sud ergibt eine gute Suppe."
  serve: "Dazu passen {rice} und {black-bean}."
it:
  title: "Ropa vieja cubana"
  aka: [manzo sfilacciato alla cubana]
  boil: "Coprite {il beef} d'acqua, unite {il bay} e metà {del salt+onion} e fate sobbollire {time} con il coperchio, finché la carne si sfalda."
  shred: "Fate intiepidire la carne e sfilacciatela. Conservate il brodo."
  sofrito: "Fate appassire {il bell} e il resto {del onion} {nel oil} per {time} a fuoco medio. Unite {il garlic+cumin+oregano}."
  simmer: "Aggiungete la carne con {il tomato+wine+olive}, poi il sale rimasto e un bel mestolo di brodo. Cuocete {time}, finché il sugo è ristretto."
  tips: "Il brodo avanzato è ottimo per una minestra."
  serve: "Con {rice} e {black-bean}."
