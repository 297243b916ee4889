home: [BR]
family: fried
serves: 4
prep: 10
aka: [mandioca frita, aipim frito, macaxeira frita]
items:
  cassava: 800 g, core, peeled-chunks
  oil: for-frying
  salt: 0.75 tsp
steps: { boil-until-tender: "25, of cassava", cut: 10, heat-frying-oil: "5, 180C, of oil, during", fry: 5 + 5 }
en:
  title: "Brazilian fried {cassava}"
  aka: [cassava fries, fried cassava]
  cut: "Let the pieces steam dry for {time}. Split them lengthways and cut into thick sticks."
  fry: "Fry in batches for {time}, until golden with crisp, ragged edges. Drain on kitchen paper and sprinkle with {the salt}."
  tips: "Boil until the pieces start to split: the cracks become the crunchiest part."
es:
  title: "{cassava} frita a la brasileña"
  cut: "Deja que los trozos de {cassava} se sequen durante {time}. Ábrelos a lo largo y córtalos en bastones gruesos."
  fry: "Fríe los bastones por tandas durante {time}, hasta que estén dorados y crujientes. Escúrrelos sobre papel de cocina y sazónalos con {el salt}."
  tips: "Cuece {el cassava} hasta que empiece a abrirse: las partes agrietadas quedan más crujientes al freírlas."
pt:
  title: Mandioca frita
  aka: [mandioca frita crocante]
  cut: "Deixe {o cassava} secar por {time}. Abra os pedaços ao meio, no sentido do comprimento, e corte-os em palitos grossos."
  fry: "Frite os palitos aos poucos, por {time}, até ficarem dourados e crocantes. Escorra em papel absorvente e tempere com {o salt}."
  tips: "Cozinhe {o cassava} até começar a rachar: as partes rachadas são as que ficam mais crocantes na fritura."
pt-PT:
  tips: "Coza {o cassava} até começar a abrir: as partes abertas são as que ficam mais estaladiças na fritura."
fr:
  title: Manioc frit à la brésilienne
  aka: [frites de manioc]
  cut: "Laissez sécher les morceaux {time}. Fendez-les et coupez-les en gros bâtonnets."
  fry: "Faites frire les bâtonnets {time}, en plusieurs fois, jusqu'à ce qu'ils soient dorés et croustillants. Égouttez-les et saupoudrez-les {de salt}."
  tips: "Laissez cuire les morceaux dans l'eau jusqu'à ce qu'ils se fendillent : ils n'en seront que plus croustillants."
de:
  title: Frittierter Maniok auf brasilianische Art
  aka: [Maniok-Pommes]
  cut: "{Den cassava} {time} ausdampfen lassen. Die Stücke längs teilen und in dicke Stifte schneiden."
  fry: "Portionsweise {time} goldgelb und knusprig frittieren. Auf Küchenpapier abtropfen lassen und mit {dem salt} bestreuen."
  tips: "{Den cassava} so lange kochen, bis die Stücke aufplatzen: An den Rissen werden sie beim Frittieren besonders knusprig."
it:
  title: Manioca fritta alla brasiliana
  cut: "Fate asciugare i pezzi di {cassava} per {time}. Apriteli per il lungo e tagliateli a bastoncini grossi."
  fry: "Friggete i bastoncini in più riprese per {time}, finché sono dorati e croccanti. Scolateli su carta da cucina e cospargeteli con {il salt}."
  tips: "Lessate {il cassava} finché i pezzi iniziano ad aprirsi: friggendo, le crepe diventano la parte più croccante."
