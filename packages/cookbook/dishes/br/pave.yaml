home: [BR]
family: dessert
serves: 8
least: 4
prep: 5
aka: [pavê, pavê de chocolate, pavê de biscoito]
items:
  biscuit: ladyfinger or plain-biscuit 250 g, core
  condensed: condensed-milk 395 g, core
  milk: 700 ml
  yolk: egg-yolk 2, optional
  starch: cornstarch 3 tbsp, minor
  chocolate: dark-chocolate 170 g, chopped
  cream: cooking-cream or cream 200 ml
steps: { thicken: 10 + 10, layer: 10, top: 5, chill: 5h }
en:
  title: Pavê
  aka: [Brazilian layered dessert, Brazilian trifle]
  thicken: "For the filling, whisk {the starch} into two thirds of {the milk}, add {the condensed+yolk} and stir over a medium heat for {time}, until thick and bubbling. Cool for {time2}."
  layer: "Dip {the biscuit} briefly in the rest of {the milk} and layer with the filling in a {pan 20x20} dish, ending with filling."
  top: "Heat {the cream} until steaming, pour over {the chocolate} and stir until glossy. Spread on top."
  tips: "It slices best after a night in the fridge."
es:
  title: Pavê
  aka: [pavé brasileño, postre de galletas brasileño]
  thicken: "Disuelve {el starch} en dos tercios {del milk}, añade {el condensed+yolk} y remueve {time} a fuego medio, hasta que el relleno espese y hierva. Déjalo templar {time2}."
  layer: "Moja un instante {el biscuit} en el resto {del milk}. En una fuente de {pan 20x20}, alterna capas de {biscuit} y de relleno; la última debe ser de relleno."
  top: "Calienta {el cream}, {cream=viértelo} sobre {el chocolate} y remueve hasta obtener una cobertura lisa y brillante. Extiéndela sobre el postre."
  tips: "Se corta mejor tras una noche en la nevera."
pt:
  title: Pavê
  aka: [pavê tradicional, pavê de bolacha, pavê simples]
  thicken: "Dissolva {o starch} em dois terços {do milk}, junte {o condensed+yolk} e mexa em fogo médio por {time}, até engrossar e ferver. Deixe amornar por {time2}."
  layer: "Molhe rapidamente {o biscuit} no restante {do milk}. Em uma travessa de {pan 20x20}, alterne camadas de {biscuit} e de creme, terminando com o creme."
  top: "Aqueça {o cream}, despeje sobre {o chocolate} e mexa até ficar brilhante. Espalhe por cima."
  tips: "Fica mais fácil de cortar depois de uma noite na geladeira."
pt-PT:
  top: "Aqueça {o cream}, {cream=deite-o} sobre {o chocolate} e mexa até obter um creme brilhante. Espalhe-o por cima do doce."
fr:
  title: Pavê brésilien
  thicken: "Délayez {le starch} dans les deux tiers {du milk}, ajoutez {le condensed+yolk} et faites épaissir {time} à feu moyen en remuant. Laissez tiédir {time2}."
  layer: "Trempez rapidement {le biscuit} dans le reste {du milk}. Dans un plat de {pan 20x20}, alternez les couches {de biscuit} et de crème pâtissière, en terminant par la crème."
  top: "Faites chauffer {le cream}, {cream=versez-le} sur {le chocolate} et remuez pour obtenir une ganache lisse. Étalez-la sur le pavê."
  tips: "Le pavê se découpe mieux après une nuit au frais."
de:
  title: Pavê
  aka: [brasilianisches Schichtdessert]
  thicken: "{Den starch} mit zwei Dritteln {vom milk} anrühren, {den condensed+yolk} zugeben und bei mittlerer Hitze {time} unter Rühren dick kochen. {time2} abkühlen lassen."
  layer: "{Den biscuit} kurz in den Rest {vom milk} tauchen und abwechselnd mit der Creme in eine Form ({pan 20x20}) schichten, mit Creme abschließen."
  top: "{Den cream} erhitzen, über {den chocolate} gießen und glatt rühren. Den Guss auf der Creme verstreichen."
  tips: "Nach einer Nacht im Kühlschrank lässt sich das Dessert am besten schneiden."
it:
  title: Pavê brasiliano
  thicken: "Stemperate {il starch} in due terzi {del milk}, unite {il condensed+yolk} e fate addensare per {time} a fuoco medio, mescolando. Fate intiepidire {time2}."
  layer: "Bagnate appena {il biscuit} nel resto {del milk} e {biscuit=alternatelo} a strati con la crema in una pirofila da {pan 20x20}, finendo con la crema."
  top: "Scaldate {il cream}, {cream=versatelo} {sul chocolate} e mescolate finché la glassa è lucida. Stendetela in superficie."
  tips: "Il dolce si taglia meglio dopo una notte in frigorifero."
