home: [KR]
family: snack
serves: 3
prep: 5
aka: [tteokbokki, topokki, ddeokbokki, tokbokki, dukbokki]
items:
  cakes: korean-rice-cakes 450 g, core
  paste: gochujang 3 tbsp, core
  chilli: gochugaru 2 tsp, optional
  sugar: 1.5 tbsp, minor
  soy: soy-sauce 1 tbsp, minor
  garlic: 2 clove, minor, grated
  stock: dashi or water 500 ml
  cabbage: 100 g, optional, chopped-rough
  green: spring-onion 2, optional, chunks
steps: { steep: 10, sauce: "4, during", simmer: 10-12 }
en:
  title: "Tteokbokki"
  aka: [spicy Korean rice cakes]
  steep: "Soak {the cakes} in warm water for {time}, separate and drain."
  sauce: "Bring {the stock} to the boil in a wide pan and stir in {the paste+chilli+sugar+soy+garlic}."
  simmer: "Add {the cakes+cabbage} and simmer for {time}, stirring often, until {the cakes} {cakes=is/are} soft and chewy and the sauce is thick and glossy.[ Stir in {the green}.]"
  tips: "Eat the tteokbokki straight away, as it hardens when it cools."
es:
  title: "Tteokbokki"
  aka: [pasteles de arroz picantes]
  steep: "Remoja {el cakes} {time} en agua tibia, {cakes=sepáralo} y {cakes=escúrrelo}."
  sauce: "Hierve {el stock} en una sartén honda, añade {el paste+chilli+sugar+soy+garlic} y mezcla bien."
  simmer: "Añade {el cakes+cabbage} y cuece {time}, removiendo a menudo, hasta que todo esté tierno y la salsa, espesa y brillante.[ Incorpora {el green}.]"
  tips: "Sirve el plato enseguida: {el cakes} {cakes=se endurece/endurecen} al enfriarse."
pt:
  title: "Tteokbokki"
  aka: [bolinhos de arroz coreanos picantes]
  steep: "Deixe {o cakes} de molho em água morna por {time}. Separe os pedaços e escorra."
  sauce: "Ferva {o stock} em uma panela larga. Junte {o paste+chilli+sugar+soy+garlic} e mexa bem."
  simmer: "Junte {o cakes+cabbage} e cozinhe por {time}, mexendo sempre, até tudo ficar macio e o molho, grosso e brilhante.[ Misture {o green}.]"
  tips: "Sirva na hora, pois {o cakes} {cakes=endurece/endurecem} ao esfriar."
pt-PT:
  steep: "Deixe {o cakes} de molho em água morna durante {time}. Separe os pedaços e escorra-os."
  simmer: "Junte {o cakes+cabbage} e cozinhe durante {time}, mexendo sempre, até tudo ficar macio e o molho, espesso e brilhante.[ Envolva {o green}.]"
fr:
  title: "Tteokbokki"
  aka: [gâteaux de riz épicés]
  steep: "Faites tremper {le cakes} {time} dans de l'eau tiède, puis {cakes=séparez-le} et {cakes=égouttez-le}."
  sauce: "Portez {le stock} à ébullition dans une sauteuse et délayez-y {le paste+chilli+sugar+soy+garlic}."
  simmer: "Ajoutez {le cakes+cabbage} et laissez mijoter {time} en remuant souvent, jusqu'à ce que tout soit moelleux et la sauce épaisse.[ Incorporez {le green}.]"
  tips: "Dégustez aussitôt : les tteokbokki durcissent en refroidissant."
de:
  title: "Tteokbokki"
  aka: [scharfe koreanische Reiskuchen]
  steep: "{Den cakes} {time} in warmem Wasser einweichen, trennen und abgießen."
  sauce: "{Den stock} in einer weiten Pfanne aufkochen und {den paste+chilli+sugar+soy+garlic} einrühren."
  simmer: "{Den cakes+cabbage} zugeben und unter häufigem Rühren {time} köcheln, bis alles weich und die Sauce dick ist.[ {Den green} untermischen.]"
  tips: "Die Tteokbokki sofort essen, denn beim Abkühlen werden sie hart."
it:
  title: "Tteokbokki"
  aka: [gnocchi di riso piccanti]
  steep: "Ammollate {il cakes} per {time} in acqua tiepida, poi {cakes=separatelo} e {cakes=scolatelo}."
  sauce: "Portate a bollore {il stock} in un tegame e scioglietevi {il paste+chilli+sugar+soy+garlic}."
  simmer: "Unite {il cakes+cabbage} e cuocete {time}, mescolando spesso, finché tutto è morbido e la salsa densa e lucida.[ Aggiungete {il green}.]"
  tips: "Mangiateli subito: da freddi si induriscono."
