home: [PK, IN, GB]
family: curry
classic: true
serves: 4
prep: 5
aka: [keema, qeema, keema matar, kheema]
items:
  meat: ground-lamb or ground-beef or ground-meat 500 g, core
  pea: 150 g, core
  onion: 1, chopped-fine
  tomato: 2, chopped
  garlic: 4 clove, minor, grated
  ginger: 20 g, optional, grated
  hot: green-chilli or chilli 2, optional, chopped-fine
  masala: garam-masala or curry-powder 1 tbsp
  cayenne: 0.5 tsp, optional
  oil: 2 tbsp
  water: 120 ml
  salt: 1 tsp
steps: { fry: 6 + 6, simmer: 13 }
en:
  title: Keema matar
  aka: [mince curry]
  fry: "Brown {the onion} in {the oil} for {time}. Add {the garlic+ginger+hot+meat} and fry over a high heat for {time2}, breaking up the lumps, until no longer pink."
  simmer: "Stir in {the masala+cayenne+salt}, then {the tomato+pea+water}. Simmer for {time}, until the mixture is nearly dry and the fat separates."
  serve: "With {chapati}."
es:
  title: Keema matar
  aka: [curry de carne picada]
  fry: "Dora {el onion} en {el oil} {time}. Añade {el garlic+ginger+hot+meat} y cocina {time2} a fuego fuerte, deshaciendo los grumos, hasta que no quede nada rosado."
  simmer: "Agrega {el masala+cayenne+salt} y, a continuación, {el tomato+pea+water}. Cuece {time}, hasta que el guiso quede casi seco."
  serve: "Con {chapati}."
pt:
  title: Keema matar
  aka: [curry de carne moída]
  fry: "Doure {o onion} {no oil} por {time}. Junte {o garlic+ginger+hot+meat} e frite em fogo alto por {time2}, mexendo para soltar bem a carne, até ela perder o tom rosado."
  simmer: "Acrescente {o masala+cayenne+salt}, depois {o tomato+pea+water}. Cozinhe por {time}, até quase secar."
  serve: "Com {chapati}."
pt-PT:
  fry: "Aloure {o onion} {no oil} durante {time}. Junte {o garlic+ginger+hot+meat} e frite em lume forte durante {time2}, mexendo para soltar bem a carne, até esta perder o tom rosado."
fr:
  title: Keema matar
  aka: [curry de viande hachée]
  fry: "Faites dorer {le onion} {time} dans {le oil}. Ajoutez {le garlic+ginger+hot+meat} et saisissez {time2} en égrenant, jusqu'à ce que la viande ne soit plus rosée."
  simmer: "Ajoutez {le masala+cayenne+salt}, puis {le tomato+pea+water}. Laissez réduire {time}, jusqu'à évaporation presque complète."
  serve: "Avec {du chapati}."
de:
  title: Keema Matar
  aka: [Hackfleisch-Curry]
  fry: "{Den onion} {time} {im oil} bräunen. {Den garlic+ginger+hot+meat} zugeben und {time2} krümelig braten, bis nichts mehr rosa ist."
  simmer: "{Den masala+cayenne+salt} einrühren, dann {den tomato+pea+water} zugeben. {time} köcheln lassen, bis die Flüssigkeit fast verkocht ist."
  serve: "Mit {chapati}."
it:
  title: Keema matar
  aka: [curry di carne macinata]
  fry: "Dorate {il onion} {nel oil} per {time}. Unite {il garlic+ginger+hot+meat} e rosolate per {time2}, sgranando la carne, finché non è più rosa."
  simmer: "Aggiungete {il masala+cayenne+salt}, poi {il tomato+pea+water}. Cuocete {time}, finché il tutto è quasi asciutto."
  serve: "Con {chapati}."
