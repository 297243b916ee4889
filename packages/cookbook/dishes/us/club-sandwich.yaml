home: [US, CA, GB, MX, FR, IT]
family: sandwich
serves: 2
prep: 5
aka: [club sandwich]
items:
  bread: sandwich-bread 6 slice, core
  bacon: 4 slice
  poultry: cooked-chicken or cooked-turkey or turkey-ham 160 g, core, sliced-thin
  mayonnaise: 3 tbsp
  lettuce: 4 leaf
  tomato: 1, sliced
  pepper: to-taste
steps: { crisp: 7, toast: "4, during", stack: 4 }
en:
  title: Club sandwich
  crisp: "Fry {the bacon} over a medium heat for {time}, until crisp."
  toast: "Toast {the bread} and spread with {the mayonnaise}."
  stack: "For each sandwich, top one slice of toast with {the lettuce+poultry}. Add a second slice, then {the tomato+bacon} and a little {pepper}, and finish with a third slice. Secure with cocktail sticks and cut into triangles."
  tips: "Cut with a serrated knife, without pressing."
es:
  title: Sándwich club
  crisp: "Fríe {el bacon} {time} a fuego medio, hasta que {bacon=esté crujiente}."
  toast: "Tuesta {el bread} y {bread=úntalo} con {el mayonnaise}."
  stack: "Para cada sándwich, cubre una rebanada con {el lettuce+poultry}. Pon encima otra rebanada con {el tomato+bacon}, sazona con un poco de {pepper} y cierra con una tercera. Sujeta los sándwiches con palillos y córtalos en triángulos."
  tips: "Córtalos con un cuchillo de sierra y sin apretar."
pt:
  title: Club sandwich
  aka: [sanduíche club]
  crisp: "Frite {o bacon} em fogo médio por {time}, até ficar crocante."
  toast: "Toste {o bread} e espalhe {o mayonnaise} sobre as fatias."
  stack: "Para montar cada sanduíche, cubra uma fatia de pão com {o lettuce+poultry}. Ponha por cima outra fatia, cubra com {o tomato+bacon}, tempere com um pouco de {pepper} e feche com a terceira fatia. Prenda com palitos e corte em triângulos."
  tips: "Corte com faca de serra, sem apertar."
pt-PT:
  toast: "Torre {o bread} e barre as fatias com {o mayonnaise}."
  tips: "Corte com uma faca de serrilha, sem fazer pressão."
fr:
  title: Club sandwich
  crisp: "Faites griller {le bacon} {time} à la poêle, à feu moyen."
  toast: "Faites griller {le bread} et {bread=tartinez-le} {de mayonnaise}."
  stack: "Pour chaque sandwich, garnissez une tranche {de bread} avec {le lettuce+poultry}. Posez une deuxième tranche, ajoutez {le tomato+bacon}, ainsi qu'un peu {de pepper}, puis couvrez d'une troisième. Maintenez le tout avec des piques et coupez en triangles."
  tips: "Coupez les sandwichs au couteau-scie, sans appuyer."
de:
  title: Clubsandwich
  crisp: "{Den bacon} bei mittlerer Hitze {time} knusprig braten."
  toast: "{Den bread} rösten und mit {dem mayonnaise} bestreichen."
  stack: "Pro Sandwich eine Scheibe {bread} mit {dem lettuce+poultry} belegen und eine zweite Scheibe auflegen. {Den tomato+bacon} sowie etwas {pepper} daraufgeben und mit einer dritten Scheibe abdecken. Die Sandwiches mit Spießchen feststecken und in Dreiecke schneiden."
  tips: "Mit einem Sägemesser ohne Druck schneiden."
it:
  title: Club sandwich
  crisp: "Rosolate {il bacon} a fuoco medio per {time}."
  toast: "Tostate {il bread} finché le fette sono dorate e spalmatevi {il mayonnaise}."
  stack: "Su una fetta disponete {il lettuce+poultry}, coprite con un'altra fetta e aggiungete {il tomato+bacon} con un po' di {pepper}, poi chiudete. Fermate con stecchini e tagliate a triangoli."
  tips: "Tagliate con un coltello seghettato, senza premere."
