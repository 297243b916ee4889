home: [IN, GB, US, CA, AU, NZ, PK]
family: curry
classic: true
serves: 4
prep: 10
aka: [butter chicken, murgh makhani, chicken makhani]
items:
  main: boneless-chicken 600 g, core, bite-size
  yogurt: 100 g
  masala: garam-masala 1 tbsp
  paprika: 1 tbsp, minor
  garlic: 4 clove, minor, grated
  ginger: 20 g, minor, grated
  butter: 60 g
  tomato: passata or canned-tomato 500 g, core
  cashew: 30 g, optional
  cream: 120 ml
  methi: fenugreek-leaf 1 tbsp, optional
  salt: 1 tsp
steps: { marinate: 60, sear: 7, sauce: 1 + 15, finish: 8 }
en:
  title: Butter chicken
  marinate: "Mix {the main} with {the yogurt}, {the salt} and half of {the masala+paprika+garlic+ginger}. Chill for {time}."
  sear: "Sear the pieces in a third of {the butter} in a wide pan over a high heat for {time}, until charred in spots. Lift out."
  sauce: "Melt the rest of {the butter} in the pan and fry the remaining {masala+paprika+garlic+ginger} for {time}. Add {the tomato}[, {the cashew}] and a splash of water, simmer for {time2} and blend until silky."
  finish: "Return the sauce and the seared pieces to the pan with {the cream+methi}. Simmer gently for {time}, until cooked through."
  serve: "With {naan.sg} or {basmati-rice}."
es:
  title: Butter chicken (murgh makhani)
  aka: [pollo a la mantequilla, pollo con mantequilla]
  marinate: "Mezcla {el main} con {el yogurt}, {el salt} y la mitad {del masala+paprika+garlic+ginger}. Refrigera {time}."
  sear: "Dora {el main} {time} a fuego fuerte en una sartén con un tercio {del butter} y {main=resérvalo}."
  sauce: "Derrite el resto {del butter} y sofríe {time} los condimentos restantes. Añade {el tomato}[, {el cashew}] y un chorrito de agua, cuece {time2} y tritura hasta obtener una salsa muy fina."
  finish: "Devuelve la salsa a la sartén y añade {el main+cream+methi}. Cuece {time} a fuego suave, hasta que {el main} {main=esté hecho} por dentro."
  serve: "Con {naan.sg} o {basmati-rice}."
pt:
  title: Butter chicken (frango na manteiga indiano)
  aka: [frango na manteiga]
  marinate: "Misture {o main} com {o yogurt}, {o salt} e metade {do masala+paprika+garlic+ginger}. Leve à geladeira por {time}."
  sear: "Doure {o main} em um terço {do butter}, em fogo alto, por {time}. Retire e reserve."
  sauce: "Refogue os temperos restantes no resto {do butter} por {time}. Junte {o tomato}[, {o cashew}] e um pouco de água, cozinhe por {time2} e triture até ficar bem liso."
  finish: "Devolva o molho e {o main} à panela. Junte {o cream+methi} e deixe em fogo baixo por {time}, até tudo ficar bem cozido."
  serve: "Com {naan.sg} ou {basmati-rice}."
pt-PT:
  sauce: "Refogue os temperos restantes no resto {do butter} durante {time}. Junte {o tomato}[, {o cashew}] e um pouco de água, cozinhe durante {time2} e triture até obter um molho bem liso."
  finish: "Volte a pôr o molho e {o main} no tacho. Junte {o cream+methi} e deixe em lume brando durante {time}, até tudo ficar bem cozido."
fr:
  title: Butter chicken (poulet au beurre)
  aka: [poulet au beurre, poulet makhani]
  marinate: "Mélangez {le main} avec {le yogurt}, {le salt} et la moitié {du masala+paprika+garlic+ginger}. Réservez {time} au frais."
  sear: "Saisissez {le main} {time} à feu vif dans un tiers {du butter}, puis {main=retirez-le} de la poêle."
  sauce: "Faites revenir les aromates restants {time} dans le reste {du butter}. Ajoutez {le tomato}[, {le cashew}] et un peu d'eau, laissez mijoter {time2} et mixez finement."
  finish: "Remettez la sauce et {le main} dans la poêle avec {le cream+methi}. Laissez frémir {time}, jusqu'à ce que les morceaux soient cuits à cœur."
  serve: "Avec {du naan.sg} ou {du basmati-rice}."
de:
  title: Butter Chicken
  aka: [Butterhähnchen, Butterhuhn]
  marinate: "Jeweils die Hälfte von {masala+paprika+garlic+ginger} mit {dem yogurt+salt} verrühren. {Den main} darin {time} im Kühlschrank marinieren."
  sear: "{Den main} in etwas {butter} bei starker Hitze {time} kräftig anbraten und herausnehmen."
  sauce: "Die übrigen Gewürze im Rest {vom butter} {time} anrösten. {Den tomato+cashew} mit einem Schuss Wasser zugeben, {time2} köcheln lassen und fein pürieren."
  finish: "{Den main} mit {dem cream+methi} in die Sauce geben und {time} sanft köcheln lassen, bis {main=er} gar {main=ist/sind}."
  serve: "Mit {naan.sg} oder {basmati-rice}."
it:
  title: "Butter chicken (pollo al burro all'indiana)"
  aka: [pollo al burro]
  marinate: "Mescolate {il main} con {il yogurt+salt} e metà {del masala+paprika+garlic+ginger}. Lasciate in frigorifero {time}."
  sear: "Rosolate i bocconcini a fuoco vivo per {time} in un terzo {del butter} e toglieteli."
  sauce: "Soffriggete gli aromi rimasti per {time} nel resto {del butter}. Unite {il tomato}[, {il cashew}] e un goccio d'acqua, cuocete {time2} e frullate finemente."
  finish: "Rimettete in padella salsa e bocconcini con {il cream+methi}. Fate sobbollire {time}, fino a cottura completa."
  serve: "Con {naan.sg} o {basmati-rice}."
