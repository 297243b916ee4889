home: [BR]
family: casserole
serves: 4
prep: 8
aka: [fricassê de frango]
items:
  chicken: cooked-chicken 450 g, core, pulled
  corn: sweetcorn 250 g, core
  cream: cooking-cream 200 ml
  spread: requeijao or cream-cheese 180 g
  onion: 1, chopped-fine
  oil: 1 tbsp
  cheese: mozzarella 120 g, optional, grated
  sticks: potato-sticks 80 g, optional
  salt: 0.5 tsp
steps: { heat-oven: 220C, blend: 2, fry: 4 + 4, bake: 15 }
en:
  title: Brazilian chicken and corn fricassee
  aka: [Brazilian chicken fricassee]
  blend: "Blend two thirds of {the corn} with {the cream+spread+salt} until smooth."
  fry: "Soften {the onion} in {the oil} for {time}. Add {the chicken}, the rest of {the corn} and the sauce, and stir over a medium heat for {time2}, until thick."
  bake: "Spread in an ovenproof dish[, cover with {the cheese}] and bake for {time}, until bubbling.[ Top with {the sticks} just before serving so that {sticks=it/they} {sticks=stays/stay} crunchy.]"
  serve: "With {rice}."
es:
  title: Fricasé de pollo brasileño
  blend: "Tritura dos tercios {del corn} con {el cream+spread+salt}."
  fry: "Sofríe {el onion} en {el oil} {time}. Añade {el chicken}, el resto {del corn} y la mezcla triturada, y remueve {time2} a fuego medio, hasta que espese."
  bake: "Pásalo todo a una fuente de horno[, cubre con {el cheese}] y hornea {time}, hasta que burbujee.[ Reparte {el sticks} por encima justo antes de servir.]"
  serve: "Con {rice}."
pt:
  title: Fricassê de frango
  aka: [fricassê, fricassé de frango cremoso]
  blend: "Bata no liquidificador dois terços {do corn} com {o cream+spread+salt}, até obter um creme liso."
  fry: "Refogue {o onion} {no oil} por {time}. Junte {o chicken}, o resto {do corn} e o creme e mexa em fogo médio por {time2}, até engrossar."
  bake: "Passe para uma travessa de forno[, cubra com {o cheese}] e asse por {time}, até borbulhar.[ Espalhe {o sticks} só na hora de servir, para não murchar.]"
  serve: "Com {rice}."
pt-PT:
  title: "Fricassé de frango à brasileira"
  blend: "Triture na liquidificadora dois terços {do corn} com {o cream+spread+salt}, até obter um creme liso."
  bake: "Passe tudo para uma travessa de forno[, cubra com {o cheese}] e leve ao forno durante {time}, até borbulhar.[ Espalhe {o sticks} só no momento de servir, para não {sticks=amolecer/amolecerem}.]"
fr:
  title: Fricassée de poulet brésilienne
  blend: "Mixez les deux tiers {du corn} avec {le cream+spread+salt}."
  fry: "Faites fondre {le onion} {time} dans {le oil}. Ajoutez {le chicken}, le reste {du corn} et la sauce, et laissez épaissir {time2} à feu moyen en remuant."
  bake: "Versez la préparation dans un plat[, couvrez-la {de cheese}] et enfournez pour {time}, jusqu'à ce que la sauce bouillonne.[ Ajoutez {le sticks} au moment de servir.]"
  serve: "Avec {du rice}."
de:
  title: "Brasilianisches Frikassee mit {corn}"
  aka: [brasilianisches Hühnerfrikassee]
  blend: "Zwei Drittel {vom corn} mit {dem cream+spread+salt} glatt pürieren."
  fry: "{Den onion} {im oil} {time} dünsten. {Den chicken}, den Rest {vom corn} und die pürierte Sauce zugeben und bei mittlerer Hitze {time2} unter Rühren eindicken lassen."
  bake: "Das Frikassee in eine Auflaufform füllen[, mit {dem cheese} bestreuen] und {time} backen, bis es blubbert.[ {Den sticks} erst bei Tisch daraufgeben.]"
  serve: "Mit {rice}."
it:
  title: Fricassea di pollo brasiliana
  blend: "Frullate due terzi {del corn} con {il cream+spread+salt}."
  fry: "Fate appassire {il onion} {nel oil} per {time}. Unite {il chicken}, il resto {del corn} e la salsa e fate addensare per {time2} a fuoco medio, mescolando."
  bake: "Versate in una pirofila[, coprite con {il cheese}] e infornate per {time}, finché la salsa sobbolle.[ Aggiungete {il sticks} solo al momento di servire.]"
  serve: "Con {rice}."
