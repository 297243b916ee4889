home: [IN, NP, PK]
family: curry
classic: true
serves: 4
prep: 5
aka: [rajma, rajma masala, rajma chawal]
items:
  beans: kidney-bean 500 g, core, drained-rinsed
  onion: 1, chopped-fine
  tomato: passata or canned-tomato 300 g, core
  garlic: 4 clove, minor, grated
  ginger: 20 g, optional, grated
  cumin: cumin-seed 1 tsp, minor
  masala: garam-masala 2 tsp
  cayenne: 0.5 tsp, optional
  oil: 3 tbsp
  water: 350 ml
  salt: 1 tsp
steps: { fry: 7, reduce: 5, simmer: 13 }
en:
  title: Rajma
  aka: [kidney bean curry]
  fry: "Let {the cumin} sizzle in {the oil}, add {the onion} and brown for {time}."
  reduce: "Stir in {the garlic+ginger+masala+cayenne}, then {the tomato+salt}. Cook for {time}, until the oil separates."
  simmer: "Add {the beans+water} and simmer for {time}, mashing some of the beans against the side of the pan, until the sauce is creamy."
  serve: "Over {basmati-rice}."
es:
  title: Rajma
  aka: [curry de alubias, curry de frijoles]
  fry: "Calienta {el cumin} en {el oil} hasta que chisporrotee, añade {el onion} y {onion=dóralo} {time}."
  reduce: "Agrega {el garlic+ginger+masala+cayenne} y, a continuación, {el tomato+salt}. Cocina {time}, hasta que el aceite se separe del sofrito."
  simmer: "Añade {el beans+water} y cuece {time}, aplastando una parte {del beans}, hasta que la salsa quede cremosa."
  serve: "Sobre {basmati-rice}."
pt:
  title: Rajma
  aka: [curry de feijão]
  fry: "Frite {o cumin} {no oil} até começar a chiar. Junte {o onion} e doure por {time}."
  reduce: "Acrescente {o garlic+ginger+masala+cayenne}, depois {o tomato+salt}. Cozinhe por {time}, até o óleo se separar."
  simmer: "Junte {o beans+water} e cozinhe por {time}, amassando parte dos grãos, até o molho ficar cremoso."
  serve: "Sobre {basmati-rice}."
pt-PT:
  fry: "Frite {o cumin} {no oil} até {cumin=começar/começarem} a crepitar. Junte {o onion} e deixe alourar durante {time}."
fr:
  title: Rajma
  aka: [curry de haricots rouges]
  fry: "Faites grésiller {le cumin} dans {le oil}, ajoutez {le onion} et laissez dorer {time}."
  reduce: "Ajoutez {le garlic+ginger+masala+cayenne}, puis {le tomato+salt}. Laissez réduire {time}, jusqu'à ce que l'huile se sépare."
  simmer: "Ajoutez {le beans+water}, puis laissez mijoter {time}. Écrasez une partie {du beans} pour rendre la sauce onctueuse."
  serve: "Sur {du basmati-rice}."
de:
  title: Rajma
  aka: [Kidneybohnen-Curry, Bohnencurry]
  fry: "{Den cumin} {im oil} anrösten, {den onion} zugeben und {time} bräunen."
  reduce: "{Den garlic+ginger+masala+cayenne} einrühren, dann {den tomato+salt}. {time} einkochen, bis sich das Öl absetzt."
  simmer: "{Den beans+water} zugeben und {time} köcheln lassen, bis die Sauce sämig ist. Dabei etwa eine Kelle Bohnen im Topf zerdrücken."
  serve: "Auf {basmati-rice}."
it:
  title: Rajma
  aka: [curry di fagioli]
  fry: "Fate sfrigolare {il cumin} {nel oil}, unite {il onion} e {onion=fatelo} dorare per {time}."
  reduce: "Aggiungete {il garlic+ginger+masala+cayenne}, poi {il tomato+salt}. Cuocete per {time}, finché l'olio affiora."
  simmer: "Unite {il beans+water} e fate sobbollire per {time}, schiacciando un mestolo di legumi, finché la salsa è cremosa."
  serve: "Su {basmati-rice}."
