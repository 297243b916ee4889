home: [BR]
family: cutlet
serves: 4
prep: 10
aka: [bife à parmegiana, filé à parmegiana]
items:
  meat: thin-beef-steak 600 g, core
  flour: or cornstarch 50 g, minor
  egg: 2, beaten
  crumbs: breadcrumbs 150 g
  sauce: passata or tomato-sauce 500 ml, core
  garlic: 2 clove, minor, chopped-fine
  cheese: mozzarella 200 g, core, sliced
  oregano: 1 tsp, optional, dried
  oil: 150 ml
  salt: 1 tsp
steps: { sauce: 12, coat: "10, during", heat-oven: 220C, fry: 3 + 8, bake: 10 }
en:
  title: Bife à parmegiana
  aka: [Brazilian steak parmigiana]
  sauce: "Fry {the garlic} in a little of {the oil}, add {the sauce} and a pinch of {the salt}, and simmer for {time}."
  coat: "Pound {the meat} until {1 cm} thick and season with the rest of {the salt}. Coat in {the flour}, then {the egg}, then {the crumbs}."
  fry: "Fry in batches in the rest of {the oil} over a medium-high heat for {time} a side, until golden and cooked through. Drain."
  bake: "Lay in an ovenproof dish on a little of the sauce. Top with the remaining sauce, then {the cheese+oregano}, and bake for {time}, until bubbling."
  serve: "With {rice} and chips."
en-US:
  serve: "With {rice} and {fries}."
es:
  title: Bife a la parmegiana
  aka: [filete a la parmesana brasileño]
  sauce: "Sofríe {el garlic} en una cucharada {del oil}, añade {el sauce} y una pizca {del salt} y cuece {time}."
  coat: "Aplana {el meat} hasta {meat=dejarlo} de {1 cm} de grosor y {meat=sazónalo} con el resto {del salt}. {meat=Pásalo} por {el flour}, {el egg} y {el crumbs}."
  fry: "Fríe {el meat} por tandas en el resto {del oil} a fuego medio-alto, {time} por lado, hasta que {meat=esté dorado} y {meat=hecho} por dentro. {meat=Escúrrelo}."
  bake: "{meat=Colócalo} en una fuente de horno sobre un poco de salsa. {meat=Cúbrelo} con el resto de la salsa, reparte por encima {el cheese+oregano} y hornea {time}, hasta que el queso burbujee."
  serve: "Con {rice} y {fries}."
pt:
  title: Bife à parmegiana
  aka: [parmegiana, parmegiana de carne]
  sauce: "Refogue {o garlic} em uma colher {do oil}, junte {o sauce} e uma pitada {do salt} e apure por {time}."
  coat: "Bata {o meat} até a espessura de {1 cm} e tempere com o resto {do salt}. Passe {no flour}, {no egg} e {no crumbs}."
  fry: "Frite aos poucos no resto {do oil}, em fogo médio-alto, por {time} de cada lado, até dourar e cozinhar por dentro. Escorra."
  bake: "Espalhe um pouco do molho em uma travessa de forno e disponha a carne por cima. Cubra com o restante do molho, distribua {o cheese+oregano} e asse por {time}, até borbulhar."
  serve: "Com {rice} e {fries}."
pt-PT:
  coat: "Bata {o meat} até {meat=ficar/ficarem} com {1 cm} de espessura e {meat=tempere-o} com o resto {do salt}. {meat=Passe-o} {pelo flour}, {pelo egg} e {pelo crumbs}."
  fry: "Frite os panados, poucos de cada vez, no resto {do oil}, em lume médio-forte, durante {time} de cada lado, até ficarem dourados e cozinhados por dentro. Escorra-os."
fr:
  title: Steak à la parmegiana
  sauce: "Faites revenir {le garlic} dans une cuillerée {de oil}, ajoutez {le sauce} et une pincée {de salt} et laissez mijoter {time}."
  coat: "Aplatissez {le meat} à {1 cm} d'épaisseur et {meat=assaisonnez-le} avec le reste {du salt}. Passez les tranches dans {le flour}, puis dans {le egg} et enfin dans {le crumbs}."
  fry: "Faites dorer les tranches panées en plusieurs fois dans le reste {du oil}, {time} par face à feu assez vif, jusqu'à ce qu'elles soient cuites à cœur. Égouttez-les."
  bake: "Rangez-les dans un plat, sur un peu de sauce. Nappez-les du reste de sauce, ajoutez {le cheese+oregano}, puis faites gratiner {time}."
  serve: "Avec {du rice} et {du fries}."
de:
  title: Bife à parmegiana
  aka: [brasilianisches überbackenes Schnitzel]
  sauce: "{Den garlic} in einem Löffel {oil} andünsten, {den sauce} und eine Prise {salt} zugeben und {time} köcheln lassen."
  coat: "{Den meat} {1 cm} dünn klopfen und mit dem Rest {vom salt} würzen. Nacheinander in {flour}, {egg.sg} und {crumbs} wenden."
  fry: "Das Fleisch portionsweise im Rest {vom oil} pro Seite {time} braten, bis es goldbraun und gar ist. Abtropfen lassen."
  bake: "Etwas Sauce in einer Auflaufform verteilen und das Fleisch darauflegen. Mit der übrigen Sauce bedecken, {den cheese+oregano} daraufgeben und {time} überbacken."
  serve: "Mit {rice} und {fries}."
it:
  title: Bife à parmegiana
  aka: [cotoletta alla parmigiana brasiliana]
  sauce: "Soffriggete {il garlic} in un cucchiaio di {oil}, unite {il sauce} e un pizzico di {salt} e cuocete per {time}."
  coat: "Battete {il meat} fino a uno spessore di {1 cm} e {meat=conditelo} con il resto {del salt}. Passate la carne {nel flour}, {nel egg} e {nel crumbs}."
  fry: "Friggete le fette in più riprese nel resto {del oil}, {time} per lato, finché sono dorate e ben cotte, poi scolatele."
  bake: "Disponete le fette in una pirofila su un velo di sugo. Copritele con il sugo rimasto, distribuitevi sopra {il cheese+oregano} e fate gratinare per {time}."
  serve: "Con {rice} e {fries}."
variants:
  chicken:
    aka: [frango à parmegiana, filé de frango à parmegiana]
    items:
      meat: chicken-breast 600 g, core, halved-lengthwise
    en:
      title: Frango à parmegiana
    es:
      title: "Pollo a la parmegiana al estilo brasileño"
    pt:
      title: Frango à parmegiana
    fr:
      title: Poulet à la parmegiana
    de:
      title: Frango à parmegiana
    it:
      title: Frango à parmegiana
