home: [FR, BE, NL, GB]
family: seafood
serves: 2
prep: 15
aka: [moules marinières, moules marinière, moules-frites]
items:
  mussel: 1500 g, core
  shallot: or onion 100 g, chopped-fine
  wine: white-wine 150 ml
  butter: 30 g, minor
  parsley: 15 g, optional, chopped
  pepper: to-taste
steps: { clean: 3, sweat: 4, steam: 5-6 }
en:
  title: Moules marinières
  aka: [mussels in white wine, steamed mussels]
  clean: "Scrub and debeard {the mussel}. Throw away any that are broken or stay open when tapped."
  sweat: "Soften {the shallot} in {the butter} in a large pot, add {the wine} and bring to the boil.[{?single}// If the shellfish would fill more than half of the pot, divide everything between two pots.]"
  steam: "Add {the mussel}, cover and cook over a high heat for {time}, shaking the pot, until open. Discard any that stay shut and add {the parsley+pepper}."
  serve: "In the cooking juices, with frites."
es:
  title: "{mussel} a la marinera francesa"
  aka: [mejillones al vino blanco]
  clean: "Limpia {el mussel} y {mussel=quítale/quítales} las barbas. Desecha {mussel|los|las|los|las} que tengan la concha rota o no se cierren al darles un golpecito."
  sweat: "Rehoga {el shallot} con {el butter} en una olla grande, vierte {el wine} y lleva a ebullición.[{?single}// Si las conchas van a llenar más de media olla, reparte todo en dos ollas.]"
  steam: "Añade {el mussel}, tapa y cuece {time} a fuego fuerte, sacudiendo la olla, hasta que se abran. Desecha {mussel|los|las|los|las} que no se hayan abierto y añade {el parsley+pepper}."
  serve: "Con su caldo y {potato.pl} fritas."
pt:
  title: Mexilhões à marinière
  aka: [mexilhões ao vinho branco]
  clean: "Raspe {o mussel} e tire as barbas. Descarte as conchas quebradas e as que não se fecharem com uma leve batida."
  sweat: "Refogue {o shallot} {no butter} em uma panela grande, junte {o wine} e deixe ferver.[{?single}// Se as conchas forem ocupar mais de metade da panela, divida tudo em duas panelas.]"
  steam: "Junte {o mussel}, tampe e cozinhe em fogo alto por {time}, sacudindo a panela, até as conchas se abrirem. Descarte as que continuarem fechadas e acrescente {o parsley+pepper}."
  serve: "No próprio caldo, com batata frita."
pt-PT:
  clean: "Raspe {o mussel} e {mussel=retire-lhe/retire-lhes} as barbas. Deite fora as conchas partidas e as que não se fecharem com um ligeiro toque."
  sweat: "Refogue {o shallot} {no butter} num tacho grande, junte {o wine} e deixe ferver.[{?single}// Se as conchas forem ocupar mais de metade do tacho, divida tudo por dois tachos.]"
  steam: "Junte {o mussel}, tape e cozinhe em lume forte durante {time}, agitando o tacho, até as conchas se abrirem. Deite fora as que continuarem fechadas e acrescente {o parsley+pepper}."
  serve: "No próprio caldo, com batatas fritas."
fr:
  title: Moules marinières
  aka: [moules au vin blanc]
  clean: "Grattez et ébarbez {le mussel}. Jetez celles qui sont cassées ou qui ne se referment pas quand on les tapote."
  sweat: "Dans un faitout, faites suer {le shallot} dans {le butter}, versez {le wine} et portez à ébullition.[{?single}// Si les coquillages doivent remplir plus de la moitié du faitout, répartissez le tout dans deux faitouts.]"
  steam: "Ajoutez {le mussel}, couvrez et faites-les cuire {time} à feu vif en secouant le faitout, jusqu'à ce qu'elles s'ouvrent. Jetez celles qui sont restées fermées, puis ajoutez {le parsley+pepper}."
  serve: "Dans leur jus, avec {du fries}."
de:
  title: Miesmuscheln in Weißwein
  aka: [Muscheln in Weißweinsud]
  clean: "{Den mussel} abbürsten und entbarten. Beschädigte Muscheln und solche, die sich beim Klopfen nicht schließen, wegwerfen."
  sweat: "{Den shallot} in einem großen Topf {im butter} glasig dünsten, {den wine} angießen und aufkochen.[{?single}// Würden die Muscheln den Topf mehr als zur Hälfte füllen, alles auf zwei Töpfe verteilen.]"
  steam: "{Den mussel} zugeben und zugedeckt bei starker Hitze {time} garen, dabei den Topf rütteln. Geschlossene Muscheln wegwerfen und {den parsley+pepper} zugeben."
  serve: "Im Sud, mit {fries}."
it:
  title: "Cozze alla marinière"
  aka: [cozze al vino bianco]
  clean: "Raschiate {il mussel} e togliete il bisso. Scartate i molluschi con il guscio rotto e quelli che non si chiudono dopo un colpetto."
  sweat: "In una pentola fate appassire {il shallot} {nel butter}, versate {il wine} e portate a bollore.[{?single}// Se i molluschi occupano più di metà della pentola, dividete tutto in due pentole.]"
  steam: "Unite {il mussel}, coprite e {mussel=fatelo} aprire per {time} a fuoco vivo, scuotendo la pentola. Scartate i molluschi rimasti chiusi e aggiungete {il parsley+pepper}."
  serve: "Nel loro sugo, con patatine fritte."
