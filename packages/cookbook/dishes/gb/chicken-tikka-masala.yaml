home: [GB, IN, US, AU, IE, CA]
family: curry
classic: true
serves: 4
prep: 15
aka: [chicken tikka masala, tikka masala]
items:
  main: boneless-chicken 600 g, core, bite-size
  yogurt: 120 g
  masala: garam-masala or tandoori-masala or curry-powder 2 tbsp
  garlic: 4 clove, minor, grated
  ginger: 20 g, optional, grated
  onion: 1, chopped-fine
  paprika: 2 tsp, minor
  tomato: passata or canned-tomato 400 g, core
  cream: 150 ml
  oil: 2 tbsp
  salt: 1 tsp
steps: { marinate: 60, sauce: 8 + 12, char: "10, during", finish: 6 }
en:
  title: Chicken tikka masala
  marinate: "Mix {the main} with {the yogurt}, {the salt} and half of {the masala+garlic+ginger}. Chill for {time}."
  sauce: "Fry {the onion} in {the oil} for {time}, until golden. Stir in {the paprika} and the rest of {the masala+garlic+ginger}, add {the tomato} and simmer for {time2}."
  char: "Meanwhile, spread the marinated pieces on a tray and cook under a very hot grill for {time}, turning once, until charred at the edges."
  finish: "Add them to the sauce with {the cream} and simmer for {time}, until cooked through."
  serve: "With {basmati-rice} or {naan.sg}."
es:
  title: Pollo tikka masala
  marinate: "Mezcla {el main} con {el yogurt}, {el salt} y la mitad {del masala+garlic+ginger}. Refrigera {time}."
  sauce: "Dora {el onion} en {el oil} {time}. Añade {el paprika} y el resto de los condimentos, agrega {el tomato} y cuece {time2} a fuego suave."
  char: "Mientras tanto, extiende {el main} en una bandeja y {main=ásalo} {time} bajo el grill bien caliente, {main=dándole/dándoles} la vuelta una vez, hasta que se tuesten los bordes."
  finish: "Incorpora {el main+cream} a la salsa y cuece {time}, hasta que {el main} {main=esté} bien {main=cocido}."
  serve: "Con {basmati-rice} o {naan.sg}."
pt:
  title: Frango tikka masala
  marinate: "Misture {o main} com {o yogurt}, {o salt} e metade {do masala+garlic+ginger}. Leve à geladeira por {time}."
  sauce: "Doure {o onion} {no oil} por {time}. Junte {o paprika} e o resto dos temperos, acrescente {o tomato} e cozinhe em fogo baixo por {time2}."
  char: "Enquanto isso, espalhe os pedaços marinados em uma assadeira e toste no grill do forno por {time}, virando uma vez."
  finish: "Passe-os para o molho, junte {o cream} e cozinhe por {time}, até ficarem cozidos por dentro."
  serve: "Com {basmati-rice} ou {naan.sg}."
pt-PT:
  char: "Entretanto, espalhe os pedaços marinados num tabuleiro e toste-os no grill do forno durante {time}, virando-os uma vez."
  finish: "Passe-os para o molho, junte {o cream} e cozinhe durante {time}, até ficarem cozinhados por dentro."
fr:
  title: Poulet tikka masala
  marinate: "Mélangez {le main} avec {le yogurt}, {le salt} et la moitié {du masala+garlic+ginger}. Réservez {time} au frais."
  sauce: "Faites dorer {le onion} {time} dans {le oil}. Ajoutez {le paprika} et le reste des aromates, puis {le tomato}, et laissez mijoter {time2}."
  char: "Pendant ce temps, étalez les morceaux {de main} marinés sur une plaque et passez-les {time} sous le gril très chaud, en les retournant une fois."
  finish: "Ajoutez-les à la sauce avec {le cream} et laissez mijoter {time}, jusqu'à ce qu'ils soient cuits à cœur."
  serve: "Avec {du basmati-rice} ou {du naan.sg}."
de:
  title: Chicken Tikka Masala
  aka: [Hähnchen Tikka Masala]
  marinate: "Jeweils die Hälfte von {masala+garlic+ginger} mit {dem yogurt+salt} verrühren. {Den main} darin {time} im Kühlschrank marinieren."
  sauce: "{Den onion} {time} {im oil} goldgelb braten. {Den paprika} und die übrigen Gewürze einrühren, {den tomato} zugeben und {time2} köcheln lassen."
  char: "Inzwischen {den main} auf einem Blech unter dem heißen Backofengrill {time} kräftig bräunen, dabei einmal wenden."
  finish: "{Den main} mit {dem cream} in die Sauce geben und {time} köcheln lassen, bis {main=er} durchgegart {main=ist/sind}."
  serve: "Mit {basmati-rice} oder {naan.sg}."
it:
  title: Pollo tikka masala
  marinate: "Mescolate {il main} con {il yogurt+salt}, poi unite metà {del masala+garlic+ginger}. Lasciate marinare in frigorifero per {time}."
  sauce: "Fate dorare {il onion} {nel oil} per {time}. Unite {il paprika} e gli aromi rimasti, poi {il tomato}, e fate sobbollire {time2}."
  char: "Intanto abbrustolite i bocconcini marinati su una teglia sotto il grill ben caldo per {time}, girandoli una volta."
  finish: "Uniteli alla salsa con {il cream} e fate sobbollire {time}, finché sono cotti all'interno."
  serve: "Con {basmati-rice} o {naan.sg}."
variants:
  vegan:
    items: { main: "tofu 500 g, core, cubed" }
    en: { title: Tofu tikka masala, finish: "Add them to the sauce with {the cream} and simmer for {time}, until hot right through." }
    es: { title: Tofu tikka masala }
    pt: { title: Tofu tikka masala }
    fr: { title: Tofu tikka masala }
    de: { title: Tofu Tikka Masala }
    it: { title: Tofu tikka masala }
