home: [US]
family: stew
serves: 6
difficulty: medium
prep: 20
aka: [gumbo]
items:
  oil: 120 ml
  flour: 100 g
  onion: 2, chopped
  peppers: green-pepper or bell-pepper 1, diced
  celery: 3 stalk, diced
  garlic: 4 clove, minor, chopped-fine
  spice: cajun-seasoning or paprika 1 tbsp, minor
  stock: chicken-stock 1500 ml
  chicken: chicken-thigh 700 g, core
  sausage: smoked-sausage 350 g, core, sliced
  okra: 200 g, optional, sliced
  salt: to-taste
steps: { roux: 25-30, soften: 6, simmer: 50, finish: 20 }
en:
  title: Chicken and sausage gumbo
  aka: [Cajun gumbo]
  roux: "Stir {the oil+flour} in a heavy pot over a medium-low heat for {time}, without stopping, until deep brown."
  soften: "Carefully add {the onion+peppers+celery} and stir for {time}, then add {the garlic+spice}."
  simmer: "Gradually whisk in {the stock}. Add {the chicken+sausage} and simmer for {time}, until cooked through, skimming off the fat."
  finish: "Shred {the chicken} and return to the pot[ with {the okra}]. Simmer for {time} and season with {salt}."
  tips: "If you see black specks, the roux has burned and you will need to start again."
  serve: "Ladled over {rice}."
es:
  title: Gumbo de Luisiana
  roux: "Prepara un roux: cocina {el oil+flour} en una olla de fondo grueso durante {time}, a fuego medio-bajo y removiendo sin parar, hasta que la mezcla tome un color marrón oscuro."
  soften: "Añade con cuidado {el onion+peppers+celery}, remueve {time} y agrega {el garlic+spice}."
  simmer: "Vierte {el stock} poco a poco. Añade {el chicken+sausage} y cuece {time}, retirando la grasa, hasta que la carne esté bien cocida."
  finish: "Desmenuza {el chicken} y devuelve la carne a la olla[ con {el okra}]. Cuece {time} y ajusta de {salt}."
  tips: "Si ves puntos negros, el roux se ha quemado: empieza de nuevo."
  serve: "Sobre {rice}."
pt:
  title: Gumbo da Louisiana
  roux: "Em uma panela de fundo grosso, cozinhe {o flour} {no oil} por {time}, em fogo baixo e mexendo sem parar, até obter um roux bem escuro."
  soften: "Junte com cuidado {o onion+peppers+celery}, mexa por {time} e acrescente {o garlic+spice}."
  simmer: "Despeje {o stock} aos poucos. Junte {o chicken+sausage} e cozinhe por {time}, retirando a gordura, até a carne estar bem cozida."
  finish: "Desfie {o chicken} e devolva à panela[ com {o okra}]. Cozinhe por {time} e acerte {o salt}."
  tips: "Se aparecerem pontinhos pretos, o roux queimou e é preciso começar de novo."
  serve: "Sobre {rice}."
pt-PT:
  finish: "Desfie {o chicken} e volte a {chicken|pô-lo|pô-la|pô-los|pô-las} no tacho[ com {o okra}]. Cozinhe durante {time} e retifique {o salt}."
fr:
  title: Gumbo de Louisiane
  aka: [gombo louisianais]
  roux: "Dans une cocotte, faites cuire {le oil+flour} {time} à feu moyen-doux, sans cesser de remuer, jusqu'à obtenir un roux brun foncé."
  soften: "Ajoutez prudemment {le onion+peppers+celery}, remuez {time}, puis ajoutez {le garlic+spice}."
  simmer: "Délayez peu à peu avec {le stock}. Ajoutez {le chicken+sausage} et laissez mijoter {time} en dégraissant, jusqu'à ce que la viande soit cuite à cœur."
  finish: "Effilochez {le chicken} et remettez la viande dans la cocotte[ avec {le okra}]. Laissez mijoter {time}, puis goûtez et ajoutez {du salt} si nécessaire."
  tips: "Si des points noirs apparaissent dans le roux, c'est qu'il a brûlé : il faut le recommencer."
  serve: "Sur {du rice}."
de:
  title: Gumbo aus Louisiana
  roux: "{Den oil+flour} in einem schweren Topf bei mäßiger Hitze {time} unter ständigem Rühren anschwitzen, bis eine dunkelbraune Mehlschwitze entsteht."
  soften: "Vorsichtig {den onion+peppers+celery} zugeben, {time} rühren, dann {den garlic+spice} zufügen."
  simmer: "Nach und nach {den stock} einrühren. {Den chicken+sausage} darin {time} köcheln, bis das Fleisch durchgegart ist, dabei das Fett abschöpfen."
  finish: "{Den chicken} zerzupfen und[ mit {dem okra}] zurück in den Topf geben. {time} köcheln und mit {salt} abschmecken."
  tips: "Zeigen sich schwarze Pünktchen, ist die Mehlschwitze verbrannt und muss neu angesetzt werden."
  serve: "Auf {rice}."
it:
  title: Gumbo della Louisiana
  roux: "Mescolate senza sosta {il oil+flour} in una casseruola a fuoco medio-basso per {time}, finché il roux è di un bruno scuro."
  soften: "Unite con cautela {il onion+peppers+celery}, mescolate per {time} e aggiungete {il garlic+spice}."
  simmer: "Versate {il stock} a poco a poco. Unite {il chicken+sausage} e fate sobbollire per {time}, sgrassando, finché la carne è ben cotta."
  finish: "Sfilacciate {il chicken} e {chicken=rimettetelo} in pentola[ con {il okra}]. Cuocete per {time} e regolate di {salt}."
  tips: "Se vedete puntini neri il roux è bruciato: ricominciate."
  serve: "Con {rice}."
