home: [MX]
family: saute
serves: 4
prep: 5
aka: [rajas con crema, rajas poblanas]
items:
  poblano: or green-pepper 5, core
  onion: 1, sliced-thin
  oil: 2 tbsp
  corn: sweetcorn 150 g, optional
  cream: or sour-cream 200 ml, core
  cheese: oaxaca-cheese or mozzarella 80 g, optional, pulled
  salt: 0.75 tsp
steps: { char: 8 + 8, soften: "6, during", finish: 6 }
en:
  title: "Rajas con crema"
  char: "Char {the poblano} over a flame for {time}, turning often, then leave to steam in a covered bowl for {time2}. Peel, remove the seeds and cut into strips."
  soften: "Soften {the onion+corn} in {the oil} for {time}."
  finish: "Add the strips with {the cream+salt} and simmer gently for {time}.[ Stir in {the cheese} until melted.]"
  tips: "Rub the skins off without rinsing, to keep the smoky taste."
es:
  title: "Rajas con crema"
  char: "Asa {el poblano} sobre la llama {time} y {poblano=déjalo} sudar {time2} en un recipiente tapado. {poblano=Pélalo}, {poblano=quítale/quítales} las semillas y las venas y {poblano=córtalo} en tiras (las rajas)."
  soften: "Sofríe {el onion+corn} en {el oil} {time}."
  finish: "Añade las rajas con {el cream+salt} y cocina {time} a fuego suave.[ Reparte {el cheese} por encima y deja que se funda.]"
  tips: "No enjuagues {el poblano} al {poblano=pelarlo}, para conservar el sabor ahumado."
pt:
  title: "Rajas con crema"
  char: "Toste {o poblano} diretamente na chama por {time} e {poblano=deixe-o} em uma tigela tampada por {time2}. Tire a pele e as sementes e corte em tiras."
  soften: "Refogue {o onion+corn} {no oil} por {time}."
  finish: "Junte {o poblano+cream+salt} e cozinhe em fogo baixo por {time}.[ Espalhe {o cheese} por cima e deixe derreter.]"
  tips: "Tire a pele {do poblano} sem usar água, para manter o sabor defumado."
pt-PT:
  char: "Toste {o poblano} diretamente na chama durante {time} e {poblano=deixe-o} numa tigela tapada durante {time2}. Retire a pele e as sementes e {poblano=corte-o} em tiras."
fr:
  title: "Rajas con crema"
  char: "Faites griller {le poblano} {time} sur la flamme, puis {poblano=laissez-le} reposer {time2} à couvert. {poblano=Pelez-le}, {poblano=épépinez-le} et {poblano=coupez-le} en lanières."
  soften: "Faites revenir doucement {le onion+corn} {time} dans {le oil}."
  finish: "Ajoutez les lanières {de poblano.sg} avec {le cream+salt} et laissez frémir {time}.[ Faites fondre {le cheese} dans la sauce.]"
  tips: "Pelez {le poblano.pl} sans les rincer, pour préserver leur goût fumé."
de:
  title: "Rajas con crema"
  char: "{Den poblano} {time} über der Flamme rösten und {time2} abgedeckt ruhen lassen. Häuten, entkernen und in Streifen schneiden."
  soften: "{Den onion+corn} {im oil} {time} dünsten."
  finish: "{Den poblano} mit {dem cream+salt} zugeben und {time} sanft köcheln lassen.[ {Den cheese} darin schmelzen.]"
  tips: "Die Schoten beim Häuten nicht abspülen, so bleibt das Röstaroma erhalten."
it:
  title: "Rajas con crema"
  char: "Abbrustolite {il poblano} sulla fiamma per {time} e {poblano=lasciatelo} riposare in una ciotola coperta per {time2}. {poblano=Spellatelo}, togliete i semi e {poblano=tagliatelo} a strisce."
  soften: "Fate appassire {il onion+corn} {nel oil} per {time}."
  finish: "Unite {il poblano+cream+salt} e cuocete a fuoco dolce per {time}.[ Aggiungete {il cheese} e {cheese=fatelo} fondere.]"
  tips: "Spellate {il poblano} senza {poblano=sciacquarlo}, per non perdere il sapore affumicato."
