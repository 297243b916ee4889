home: [US]
family: casserole
classic: true
serves: 6
prep: 10
aka: [green bean casserole]
items:
  beans: green-bean 700 g, core, trimmed
  mushroom: 250 g, core, sliced
  butter: 40 g
  flour: or gluten-free-flour 3 tbsp, minor
  stock: vegetable-stock 200 ml
  milk: 300 ml
  salt: 0.75 tsp
  onion: crispy-onion 100 g
steps: { heat-oven: 190C, blanch: "5, during", sauce: 8 + 5, bake: 15 + 5 }
en:
  title: "Green bean casserole"
  blanch: "Boil {the beans} for {time}, cool under cold water and drain."
  sauce: "Brown {the mushroom} in {the butter} for {time}. Stir in {the flour}, gradually add {the stock+milk+salt} and simmer for {time2}, until thick."
  bake: "Mix with {the beans} in a baking dish and bake for {time}, until bubbling. Top with {the onion} and bake for {time2} more."
  tips: "You can assemble it a day ahead, without the topping."
es:
  title: "Cazuela americana de {green-bean}"
  blanch: "Hierve {el beans} {time}, {beans=enfríalo} bajo el grifo y {beans=escúrrelo}."
  sauce: "Dora {el mushroom} en {el butter} {time}. Añade {el flour} y, poco a poco, {el stock+milk+salt}; cuece {time2}, hasta que la salsa espese."
  bake: "Mézclala con {el beans} en una fuente y hornea {time}, hasta que burbujee. Cubre con {el onion} y hornea {time2} más."
  tips: "Puedes dejar la fuente preparada la víspera y añadir {el onion} solo al final del horneado."
pt:
  title: "Gratinado americano de {green-bean}"
  blanch: "Ferva {o beans} por {time}, passe por água fria e escorra."
  sauce: "Doure {o mushroom} {no butter} por {time}. Misture {o flour}, junte aos poucos {o stock+milk+salt} e cozinhe por {time2}, até engrossar."
  bake: "Misture o molho com {o beans} em um refratário e asse por {time}, até borbulhar. Cubra com {o onion} e asse por mais {time2}."
  tips: "Pode montar o prato na véspera, sem a cobertura."
pt-PT:
  blanch: "Coza {o beans} durante {time}, {beans=passe-o} por água fria e {beans=escorra-o}."
fr:
  title: "Gratin américain de haricots verts"
  blanch: "Blanchissez {le beans} {time}, {beans=passez-le} sous l'eau froide et {beans=égouttez-le}."
  sauce: "Faites dorer {le mushroom} {time} dans {le butter}. Ajoutez {le flour}, puis peu à peu {le stock+milk+salt}, et laissez épaissir {time2}."
  bake: "Dans un plat à gratin, mélangez cette sauce avec {le beans}, puis enfournez pour {time}. Parsemez {de onion} et poursuivez la cuisson {time2}."
  tips: "Vous pouvez préparer le gratin la veille, mais n'ajoutez {le onion} qu'en fin de cuisson."
de:
  title: "Amerikanischer Bohnenauflauf"
  blanch: "{Den beans} {time} kochen, abschrecken und abtropfen lassen."
  sauce: "{Den mushroom} {im butter} {time} braten. {Den flour} einrühren, nach und nach {den stock+milk+salt} zugeben und {time2} dicklich köcheln."
  bake: "Die Sauce mit {dem beans} in einer Form mischen und {time} backen. Mit {dem onion} bestreuen und noch {time2} backen."
  tips: "Ohne den Belag lässt sich der Auflauf am Vortag vorbereiten."
it:
  title: "Gratin americano di fagiolini"
  blanch: "Lessate {il beans} per {time}, {beans=raffreddatelo} in acqua fredda e {beans=scolatelo}."
  sauce: "Rosolate {il mushroom} {nel butter} per {time}. Unite {il flour}, poi poco alla volta {il stock+milk+salt}, e fate addensare per {time2}."
  bake: "Mescolate la salsa con {il beans} in una pirofila e infornate per {time}. Coprite con {il onion} e cuocete per altri {time2}."
  tips: "Potete comporre il gratin il giorno prima e aggiungere {il onion} solo a fine cottura."
