home: [BR]
family: grain
classic: true
serves: 2
prep: 2
aka: [cuscuz nordestino, cuscuz de milho]
items:
  corn: flaked-cornmeal 160 g, core
  water: 140 ml
  salt: 0.25 tsp
  butter: 20 g
steps: { wet: 10, steam: 12, finish: 1 }
en:
  title: Cuscuz nordestino
  aka: [Brazilian corn couscous, Brazilian couscous]
  wet: "Mix {the corn+salt} with {the water} until it feels like damp sand. Leave for {time} to swell."
  steam: "Spoon the mixture loosely into a steamer, or into a cloth-lined sieve set over boiling water, without pressing it down. Cover and steam for {time}, until soft and fragrant."
  finish: "Turn out and top with {the butter} while hot."
  serve: "For breakfast, with {egg} or fried {coalho-cheese}."
es:
  title: Cuscuz nordestino
  aka: [cuscús de maíz brasileño]
  wet: "Mezcla {el corn+salt} con {el water} hasta obtener una textura de arena húmeda. Deja que se hidrate {time}."
  steam: "Pon la mezcla, sin apretar, en una vaporera o en un colador con un paño sobre agua hirviendo. Tapa y cuece al vapor {time}, hasta que esté tierna."
  finish: "Desmolda en caliente y reparte {el butter} por encima."
  serve: "En el desayuno, con {egg} o {coalho-cheese} a la plancha."
pt:
  title: Cuscuz nordestino
  aka: [cuscuz, cuscuz de flocão, cuscuz na cuscuzeira]
  wet: "Misture {o corn+salt} com {o water} até parecer areia molhada. Deixe hidratar por {time}."
  steam: "Ponha água no fundo da cuscuzeira e encha o cesto com a massa, sem apertar. Tampe e cozinhe no vapor por {time}, até a massa ficar macia e perfumada."
  finish: "Desenforme ainda quente e espalhe {o butter} por cima."
  serve: "De manhã, com {egg.sg} ou {coalho-cheese} na chapa."
pt-PT:
  steam: "Ponha água no fundo da cuscuzeira e encha o cesto com a massa, sem apertar. Tape e coza a vapor durante {time}, até a massa ficar macia e perfumada."
fr:
  title: Cuscuz nordestino
  aka: [couscous de maïs brésilien]
  wet: "Mélangez {le corn+salt} avec {le water}, jusqu'à obtenir une texture de sable humide. Laissez gonfler {time}."
  steam: "Versez la préparation, sans la tasser, dans un couscoussier ou dans une passoire garnie d'un linge et posée sur une casserole d'eau bouillante. Couvrez et laissez cuire {time} à la vapeur, jusqu'à ce que le cuscuz soit moelleux."
  finish: "Démoulez le cuscuz et ajoutez aussitôt {le butter}."
  serve: "Le matin, avec {du egg} ou {du coalho-cheese} à la poêle."
de:
  title: Cuscuz nordestino
  aka: [brasilianischer Maiscouscous]
  wet: "{Den corn+salt} mit {dem water} mischen, bis sich alles wie feuchter Sand anfühlt. {time} quellen lassen."
  steam: "Die Masse locker in einen Dämpfeinsatz oder in ein mit einem Tuch ausgelegtes Sieb füllen. Zugedeckt über kochendem Wasser {time} weich dämpfen."
  finish: "Den Cuscuz auf einen Teller stürzen und {den butter} darauf schmelzen lassen."
  serve: "Zum Frühstück, mit {egg} oder {coalho-cheese} aus der Pfanne."
it:
  title: Cuscuz nordestino
  aka: [cuscus di mais brasiliano]
  wet: "Mescolate {il corn+salt} con {il water} fino a ottenere la consistenza della sabbia umida. Fate gonfiare {time}."
  steam: "Versate il composto, senza premerlo, in una couscoussiera oppure in un colino foderato con un telo e posto su una pentola di acqua bollente. Coprite e cuocete a vapore per {time}, finché il cuscuz è soffice."
  finish: "Sformate e condite subito con {il butter}."
  serve: "A colazione, con {egg} o {coalho-cheese} alla piastra."
