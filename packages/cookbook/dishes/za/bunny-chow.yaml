home: [ZA]
family: curry
classic: true
serves: 4
prep: 15
aka: [bunny chow]
items:
  bread: 600 g, core
  meat: lamb-shoulder 600 g, core, bite-size
  potato: 2, peeled-chunks
  onion: 1, chopped
  tomato: 2, grated
  paste: ginger-garlic-paste 1 tbsp, minor
  curry: curry-powder 2 tbsp
  leaf: curry-leaf 10, optional
  cayenne: 1 tsp, optional
  oil: 3 tbsp
  water: 500 ml
  salt: 1 tsp
steps: { fry: 6 + 5, simmer: 45 + 25, fill: 4 }
en:
  title: Bunny chow
  fry: "Brown {the onion+leaf} in {the oil} for {time}. Stir in {the paste+curry+cayenne}, add {the meat} and fry for {time2}."
  simmer: "Add {the tomato+water+salt}, cover and simmer for {time}. Add {the potato} and cook for {time2}, until everything is tender."
  fill: "Cut {the bread} into one deep block per person and hollow each one out, leaving a base. Fill with the curry and put the scooped-out centre on top for dipping."
  tips: "Use a square white loaf, unsliced."
es:
  title: Bunny chow
  fry: "Dora {el onion+leaf} en {el oil} {time}. Añade {el paste+curry+cayenne}, luego {el meat}, y rehoga {time2}."
  simmer: "Agrega {el tomato+water+salt}, tapa y cuece {time}. Añade {el potato} y sigue cociendo {time2}, hasta que todo esté tierno."
  fill: "Corta {el bread} en trozos grandes, uno por persona, y vacíalos sin llegar al fondo. Rellénalos con el guiso y pon encima la miga, para mojarla en la salsa."
  tips: "Lo ideal es un pan blanco horneado en molde y sin rebanar."
pt:
  title: Bunny chow
  fry: "Doure {o onion+leaf} {no oil} por {time}. Junte {o paste+curry+cayenne}, depois {o meat}, e refogue por {time2}."
  simmer: "Acrescente {o tomato+water+salt}, tampe e cozinhe por {time}. Junte {o potato} e cozinhe por mais {time2}, até tudo ficar macio."
  fill: "Corte {o bread} em pedaços grandes, um por pessoa, e retire o miolo sem furar o fundo. Recheie com o ensopado e ponha o miolo por cima."
  tips: "Use um pão branco inteiro, não fatiado, dos que são assados em forma."
pt-PT:
  fill: "Corte {o bread} em pedaços grandes, um por pessoa, e retire o miolo sem furar o fundo. Recheie-os com o guisado e ponha o miolo por cima."
  tips: "Use um pão branco inteiro, por fatiar, dos que são cozidos em forma."
fr:
  title: Bunny chow
  fry: "Dorez {le onion+leaf} {time} dans {le oil}. Ajoutez {le paste+curry+cayenne}, puis {le meat}, et faites revenir {time2}."
  simmer: "Ajoutez {le tomato+water+salt}, couvrez et laissez mijoter {time}. Ajoutez {le potato} et poursuivez la cuisson {time2}, jusqu'à ce que tout soit tendre."
  fill: "Coupez {le bread} en gros tronçons, à raison d'un par personne, et évidez-les sans percer le fond. Remplissez-les de curry et posez la mie dessus : elle servira à saucer."
  tips: "Choisissez un pain blanc moulé, non tranché."
de:
  title: Bunny Chow
  fry: "{Den onion+leaf} {im oil} {time} bräunen. {Den paste+curry+cayenne} einrühren und {den meat} {time2} mitbraten."
  simmer: "{Den tomato+water+salt} zugeben und zugedeckt {time} schmoren. {Den potato} noch {time2} mitgaren, bis alles weich ist."
  fill: "{Den bread} in dicke Stücke schneiden, eines pro Person, und diese so aushöhlen, dass ein Boden stehen bleibt. Mit dem Curry füllen und die herausgelöste Krume zum Tunken darauflegen."
  tips: "Am besten passt ein ungeschnittenes Kastenweißbrot."
it:
  title: Bunny chow
  fry: "Dorate {il onion+leaf} {nel oil} per {time}. Unite {il paste+curry+cayenne}, poi {il meat}, e rosolate {time2}."
  simmer: "Aggiungete {il tomato+water+salt}, coprite e cuocete {time}. Unite {il potato} e proseguite {time2}, finché tutto è tenero."
  fill: "Tagliate {il bread} in blocchi, uno a persona, e svuotateli lasciando il fondo. Riempiteli di curry e appoggiate sopra la mollica, da intingere."
  tips: "Usate un pane bianco in cassetta intero, non affettato."
variants:
  vegan:
    aka: [beans bunny]
    prep: 10
    items:
      meat: borlotti-bean or butter-bean 500 g, core, drained
    steps: { fry: 6 + 1, simmer: 5 + 20, fill: 4 }
    en: { title: Bean bunny chow }
    es: { title: Bunny chow de legumbres }
    pt: { title: Bunny chow de feijão }
    fr: { title: Bunny chow aux haricots }
    de: { title: Bunny Chow mit Bohnen }
    it: { title: Bunny chow ai fagioli }
