home: [ES]
family: eggs
serves: 2
prep: 6
aka: [huevos rotos]
items:
  potato: 500 g, core, peeled-sliced, patted-dry
  egg: 4, core
  ham: serrano-ham or cured-ham 60 g, optional, torn
  oil: olive-oil 250 ml
  salt: to-taste
steps: { fry: 12 + 3, eggs: 3, break: 1 }
en:
  title: Huevos rotos
  aka: [Spanish broken eggs]
  fry: "Fry {the potato} in {the oil} in a deep frying pan over a medium heat for {time}, until tender, then over a high heat for {time2} to brown. Lift onto a plate and sprinkle with {salt}."
  eggs: "Carefully pour off most of the oil and fry {the egg} in the rest, until lacy at the edges and still runny in the middle."
  break: "Lay {the egg} on top of {the potato}[, add {the ham}] and cut through everything at the table, so that the runny centres spill out."
  tips: "Warm the plate first, as this dish cools quickly."
es:
  title: Huevos rotos
  aka: [huevos rotos con jamón]
  fry: "Fríe {el potato} en {el oil} {time} a fuego medio, hasta que {potato=esté tierno}, y luego {time2} a fuego fuerte para {potato=dorarlo}. {potato=Pásalo} a una fuente y {potato=sazónalo} con {salt}."
  eggs: "Retira con cuidado casi todo el aceite y fríe {el egg} en el que quede, hasta que la clara tenga puntilla, pero con la yema aún líquida."
  break: "Pon {el egg} sobre {el potato}[ y reparte {el ham} por encima]. Rompe las yemas en la mesa, justo antes de comer."
  tips: "Calienta la fuente de antemano, porque este plato se enfría enseguida."
pt:
  title: "Huevos rotos (ovos com batata frita)"
  fry: "Frite {o potato} {no oil} em fogo médio por {time}, até {potato=ficar macio}. Aumente o fogo e frite por mais {time2}, para dourar. Passe para uma travessa e tempere com {salt}."
  eggs: "Retire com cuidado quase todo o azeite e frite {o egg} no que sobrar, deixando a borda crocante e a gema mole."
  break: "Ponha {o egg} sobre {o potato}[ e junte {o ham}]. À mesa, corte {o egg} em pedaços, para a gema escorrer."
  tips: "Aqueça a travessa antes, pois o prato esfria depressa."
pt-PT:
  eggs: "Retire com cuidado quase todo o azeite e estrele {o egg} no que sobrar, deixando a borda estaladiça e a gema mole."
fr:
  title: Huevos rotos
  aka: [œufs cassés à l'espagnole]
  fry: "Faites frire {le potato} dans {le oil} {time} à feu moyen, puis {time2} à feu vif pour les dorer. Égouttez-les, disposez-les sur un plat et saupoudrez-les {de salt}."
  eggs: "Retirez prudemment presque toute l'huile et faites frire {le egg} dans la même poêle, jusqu'à ce que les bords soient croustillants, en gardant le jaune coulant."
  break: "Déposez {le egg} sur {le potato}[, ajoutez {le ham}] et crevez les jaunes à table."
  tips: "Chauffez le plat, car tout refroidit vite."
de:
  title: Huevos rotos
  fry: "{Den potato} {im oil} bei mittlerer Hitze {time} weich garen, dann bei starker Hitze {time2} bräunen. Auf eine Platte heben und mit {salt} bestreuen."
  eggs: "Das Öl vorsichtig bis auf einen kleinen Rest abgießen und {den egg} darin braten, bis der Rand knusprig, die Mitte aber noch flüssig ist."
  break: "Die Eier auf die Platte setzen[, {den ham} darüber verteilen] und alles bei Tisch grob zerschneiden."
  tips: "Die Platte vorwärmen, das Gericht kühlt schnell aus."
it:
  title: Huevos rotos
  aka: [uova rotte alla spagnola]
  fry: "Friggete {il potato} {nel oil} per {time} a fuoco medio, poi per {time2} a fuoco vivo per {potato=farlo} dorare. {potato=Scolatelo} su un piatto e {potato=cospargetelo} di {salt}."
  eggs: "Togliete con cautela quasi tutto l'olio e friggete {il egg} in quello rimasto, lasciando il bordo croccante e il centro liquido."
  break: "Adagiate {il egg} {sul potato}[ e aggiungete {il ham}]. Rompete i tuorli direttamente in tavola."
  tips: "Scaldate prima il piatto, perché gli huevos rotos si raffreddano in fretta."
