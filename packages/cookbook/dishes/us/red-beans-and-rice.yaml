home: [US]
family: beans
serves: 4
prep: 6
aka: [red beans and rice]
items:
  beans: kidney-bean 720 g, core, drained-rinsed
  rice: 280 g, core
  sausage: smoked-sausage 250 g, optional, sliced
  oil: 2 tbsp
  onion: 1, chopped
  peppers: green-pepper or bell-pepper 1, diced
  celery: 2 stalk, optional, diced
  garlic: 3 clove, minor, chopped-fine
  spice: cajun-seasoning or smoked-paprika 2 tsp, minor
  thyme: 2 sprig, optional
  stock: or water 450 ml
  salt: to-taste
steps: { fry: 6, simmer: 17, cook-rice: "12 + 5, during, of rice", mash: 1 }
en:
  title: Louisiana red beans and rice
  fry: "Fry {the sausage+onion+peppers+celery} in {the oil} over a medium-high heat for {time}, until lightly browned."
  simmer: "Add {the garlic+spice+thyme+beans+stock} and simmer briskly for {time}, mashing a quarter of the beans against the side of the pot until creamy."
  mash: "Season the stew with {salt} and ladle it over {the rice}."
  tips: "Pass {hot-sauce} at the table."
es:
  title: Red beans and rice de Luisiana
  aka: [frijoles rojos con arroz estilo cajún]
  fry: "Sofríe {el sausage+onion+peppers+celery} en {el oil} {time} a fuego medio-alto."
  simmer: "Añade {el garlic+spice+thyme+beans+stock} y cuece {time}. Aplasta una cuarta parte {del beans} contra la pared de la olla para que el guiso quede cremoso."
  mash: "Ajusta de {salt} y sirve sobre {el rice}."
  tips: "Lleva {hot-sauce} a la mesa."
pt:
  title: Red beans and rice da Louisiana
  aka: [feijão vermelho com arroz cajun]
  fry: "Refogue {o sausage+onion+peppers+celery} {no oil} por {time}, em fogo médio, até dourar de leve."
  simmer: "Junte {o garlic+spice+thyme+beans+stock} e ferva por {time}, amassando um quarto dos grãos para engrossar o caldo."
  mash: "Acerte {o salt} e sirva {o beans} sobre {o rice}."
  tips: "Sirva com {hot-sauce} à parte, para cada um temperar a gosto."
pt-PT:
  title: "Feijão com arroz à moda do Luisiana"
fr:
  title: Riz aux haricots rouges de Louisiane
  fry: "Faites revenir {le sausage+onion+peppers+celery} {time} dans {le oil}, à feu assez vif."
  simmer: "Ajoutez {le garlic+spice+thyme+beans+stock}, puis laissez bouillonner {time}, en écrasant un quart {du beans} pour lier la sauce."
  mash: "Goûtez {le beans}, ajoutez {du salt} si nécessaire et servez-les sur {le rice}."
  tips: "Proposez {du hot-sauce} à table."
de:
  title: Red Beans and Rice aus Louisiana
  aka: [rote Bohnen mit Reis]
  fry: "{Den sausage+onion+peppers+celery} {im oil} bei kräftiger Hitze {time} anbraten."
  simmer: "{Den garlic+spice+thyme+beans+stock} zugeben und {time} kochen. Dabei ein Viertel {vom beans} am Topfrand zerdrücken, damit der Eintopf sämig wird."
  mash: "Den Eintopf mit {salt} abschmecken und auf {dem rice} anrichten."
  tips: "Am Tisch mit {hot-sauce} nachwürzen."
it:
  title: Riso e fagioli rossi della Louisiana
  fry: "Rosolate {il sausage+onion+peppers+celery} {nel oil} per {time} a fuoco medio-alto."
  simmer: "Unite {il garlic+spice+thyme+beans+stock} e fate bollire per {time}, schiacciando un quarto dei legumi per rendere tutto cremoso."
  mash: "Regolate di {salt} e servite {il beans} {sul rice}."
  tips: "Portate in tavola {il hot-sauce}."
