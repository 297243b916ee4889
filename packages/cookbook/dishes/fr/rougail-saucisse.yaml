home: [RE, FR]
family: stew
classic: true
serves: 4
prep: 10
aka: [rougail saucisse, rougail saucisses]
items:
  sausage: smoked-sausage or sausage 600 g, core
  tomato: 500 g, core, diced
  onion: 2, sliced-thin
  garlic: 3 clove, minor, crushed
  ginger: 15 g, minor, grated
  turmeric: 1 tsp, minor
  chilli: 1, optional, chopped-fine
  thyme: 2 sprig, optional
  oil: 2 tbsp
steps: { blanch: 10, brown: 5 + 5, simmer: 25 }
en:
  title: "Rougail saucisse"
  aka: [Réunion sausage stew]
  blanch: "Prick {the sausage}, simmer in water for {time}, drain and slice thickly."
  brown: "Brown in {the oil} over a medium-high heat for {time}. Add {the onion+garlic+ginger+chilli+turmeric+thyme} and fry for {time2}."
  simmer: "Add {the tomato}, cover and simmer for {time}, until the meat is cooked through. Remove the lid for the last few minutes so that the sauce thickens."
  tips: "Taste before adding any salt."
  serve: "With {rice} and {lentil}."
es:
  title: "Rougail saucisse de Reunión"
  blanch: "Pincha {el sausage}, {sausage=hiérvelo} {time}, {sausage=escúrrelo} y {sausage=córtalo} en rodajas gruesas."
  brown: "Dóralas en {el oil} {time} a fuego medio-alto. Añade {el onion+garlic+ginger+chilli+turmeric+thyme} y sofríe {time2}."
  simmer: "Agrega {el tomato}, tapa y guisa {time} a fuego suave, hasta que la carne esté bien cocida. Destapa al final para reducir la salsa."
  tips: "Prueba el guiso antes de salarlo: {el sausage} ya {sausage=aporta/aportan} bastante sal."
  serve: "Con {rice} y {lentil}."
pt:
  title: "Rougail de linguiça da Ilha da Reunião"
  blanch: "Fure {o sausage}, ferva por {time}, escorra e corte em rodelas grossas."
  brown: "Doure as rodelas {no oil} por {time} em fogo médio-alto. Junte {o onion+garlic+ginger+chilli+turmeric+thyme} e refogue por {time2}."
  simmer: "Acrescente {o tomato}, tampe e cozinhe em fogo baixo por {time}, até a carne ficar bem cozida. Destampe no fim para apurar."
  tips: "Prove antes de salgar."
  serve: "Com {rice} e {lentil}."
pt-PT:
  blanch: "Pique {o sausage} com um garfo, {sausage=ferva-o} durante {time}, {sausage=escorra-o} e {sausage=corte-o} em rodelas grossas."
  tips: "Prove antes de juntar sal."
fr:
  title: "Rougail saucisse"
  aka: [rougail]
  blanch: "Piquez {le sausage} et {sausage=faites-le} blanchir {time}. {sausage=Égouttez-le} et {sausage=coupez-le} en tronçons."
  brown: "Faites roussir les morceaux {time} dans {le oil} à feu assez vif. Ajoutez {le onion+garlic+ginger+chilli+turmeric+thyme} et faites revenir {time2}."
  simmer: "Ajoutez {le tomato}, couvrez et laissez mijoter {time}, jusqu'à ce que la viande soit cuite à cœur. Découvrez à la fin pour faire réduire la sauce."
  tips: "Goûtez avant de saler."
  serve: "Avec {du rice} et {du lentil}."
de:
  title: "Rougail saucisse"
  blanch: "{Den sausage} einstechen, {time} in Wasser köcheln lassen und in dicke Scheiben schneiden."
  brown: "Die Scheiben {im oil} {time} kräftig anbraten. {Den onion+garlic+ginger+chilli+turmeric+thyme} {time2} mitbraten."
  simmer: "{Den tomato} zugeben und zugedeckt {time} schmoren, bis alles durchgegart ist. Zuletzt offen einkochen."
  tips: "Vor dem Salzen probieren, denn {der sausage} {sausage=bringt/bringen} schon viel Würze mit."
  serve: "Mit {rice} und {lentil}."
it:
  title: "Rougail di salsiccia della Riunione"
  blanch: "Bucherellate {il sausage}, {sausage=sbollentatelo} per {time}, {sausage=scolatelo} e {sausage=tagliatelo} a tocchi."
  brown: "Rosolate {il sausage} {nel oil} per {time} a fuoco vivace. Unite {il onion+garlic+ginger+chilli+turmeric+thyme} e soffriggete per {time2}."
  simmer: "Aggiungete {il tomato}, coprite e stufate {time}, finché la carne è ben cotta. Scoprite alla fine per far restringere il sugo."
  tips: "Assaggiate prima di salare."
  serve: "Con {rice} e {lentil}."
