home: [ES]
family: seafood
classic: true
serves: 4
least: 2
prep: 15
aka: [mejillones al vapor]
items:
  mussel: 1.5 kg, core, scrubbed
  wine: white-wine or water 100 ml
  bay: bay-leaf 2, optional
  lemon: 1, wedges
steps: { sort: 3, steam: 5-6 }
en:
  title: Galician steamed mussels
  aka: [steamed mussels]
  sort: "Pull the beards from {the mussel}. Discard any that are cracked, or stay open when tapped."
  steam: "Bring {the wine+bay} to the boil in a wide pot. Add the shellfish, cover and cook over a high heat for {time}, shaking the pot once, until the shells open. Discard any that stay shut, and serve on the half shell with {the lemon}."
es:
  title: "{Mussel.pl} al vapor"
  sort: "Quita las barbas {al mussel}. Desecha los que estén rotos y los que no se cierren al darles un golpecito."
  steam: "Pon a hervir {el wine+bay} en una olla ancha, añade {el mussel}, tapa y cuece {time} a fuego fuerte, sacudiendo la olla una vez. Desecha los que no se abran y sirve los demás en media concha, con {el lemon}."
pt:
  title: Mexilhões ao vapor
  sort: "Retire as barbas {do mussel}. Descarte os que estiverem com a concha quebrada e os que não se fecharem com uma leve batida."
  steam: "Ferva {o wine+bay} em uma panela larga. Junte {o mussel}, tampe e cozinhe por {time} em fogo alto, sacudindo a panela uma vez. Descarte os que não abrirem e sirva com {o lemon}."
pt-PT:
  sort: "Retire as barbas {ao mussel}. Rejeite os que tiverem a concha partida e os que não se fecharem com uma ligeira pancada."
  steam: "Ferva {o wine+bay} num tacho largo. Junte {o mussel}, tape e deixe cozer durante {time} em lume forte, agitando o tacho uma vez. Rejeite os que não abrirem e sirva com {o lemon}."
fr:
  title: Moules à la vapeur
  sort: "Ébarbez {le mussel}. Jetez celles qui sont cassées ou qui restent ouvertes quand on les tapote."
  steam: "Faites bouillir {le wine+bay} dans un faitout, ajoutez {le mussel}, couvrez et faites cuire {time} à feu vif en secouant une fois le récipient. Jetez celles qui sont restées fermées et servez avec {le lemon}."
de:
  title: Gedämpfte Miesmuscheln
  sort: "{Den mussel} entbarten. Beschädigte Muscheln aussortieren, ebenso alle, die sich beim Anklopfen nicht schließen."
  steam: "{Den wine+bay} in einem weiten Topf aufkochen. Die Muscheln darin zugedeckt bei starker Hitze {time} garen und den Topf dabei einmal rütteln. Geschlossene Muscheln wegwerfen, die übrigen mit {dem lemon} servieren."
it:
  title: Cozze al vapore
  sort: "Togliete il bisso {al mussel}. Scartate i molluschi con il guscio rotto e quelli che non si chiudono dopo un colpetto."
  steam: "Fate bollire {il wine+bay} in una pentola larga, unite i molluschi, coprite e cuocete {time} a fuoco vivo, scuotendo una volta. Scartate quelli rimasti chiusi e servite a mezzo guscio con {il lemon}."
