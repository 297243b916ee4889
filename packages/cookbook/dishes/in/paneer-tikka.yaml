home: [IN]
family: skewer
serves: 4
prep: 10
aka: [paneer tikka, tandoori paneer]
items:
  paneer: 400 g, core, cubed
  capsicum: bell-pepper 2, chunks
  onion: red-onion 1, wedges
  yogurt: greek-yogurt 150 g, core
  besan: chickpea-flour 2 tbsp, optional, toasted
  paste: ginger-garlic-paste 1 tbsp, minor
  masala: tandoori-masala or garam-masala 1 tbsp, minor
  lemon: lemon-juice 1 tbsp, minor
  oil: 2 tbsp
  salt: 1 tsp
steps: { marinate: 30, heat-oven: 240C, bake: 12-15 }
en:
  title: Paneer tikka
  marinate: "Mix {the yogurt+besan+paste+masala+lemon+salt}. Gently coat {the paneer+capsicum+onion} in it and leave for {time}."
  bake: "Thread onto skewers, lay them across a roasting tin and brush with {the oil}. Roast near the top of the oven for {time}, turning once, until charred at the edges."
  tips: "Keep the heat high and the cooking time short, or the cubes will turn rubbery."
es:
  title: Paneer tikka
  marinate: "Mezcla {el yogurt+besan+paste+masala+lemon+salt}. Incorpora con cuidado {el paneer+capsicum+onion}, hasta que todo quede bien cubierto, y deja marinar {time}."
  bake: "Ensarta los trozos en brochetas, apóyalas sobre una fuente y píntalas con {el oil}. Ásalas {time} en la parte alta del horno, girándolas una vez, hasta que se tuesten los bordes."
  tips: "Asa las brochetas a temperatura alta y durante poco tiempo; de lo contrario, {el paneer} quedará gomoso."
pt:
  title: Paneer tikka
  marinate: "Misture {o yogurt+besan+paste+masala+lemon+salt}. Junte {o paneer+capsicum+onion}, mexa com cuidado e deixe marinar por {time}."
  bake: "Monte os espetos, apoie-os sobre uma assadeira e pincele com {o oil}. Asse no alto do forno por {time}, virando uma vez, até tostar as bordas."
  tips: "Asse em forno bem quente e por pouco tempo, senão {o paneer} fica {paneer=borrachudo}."
pt-PT:
  bake: "Monte as espetadas, apoie-as num tabuleiro e pincele-as com {o oil}. Asse-as na parte de cima do forno durante {time}, virando-as uma vez, até as pontas ficarem tostadas."
  tips: "Asse em forno bem quente e durante pouco tempo, senão {o paneer} fica com textura de borracha."
fr:
  title: Paneer tikka
  marinate: "Mélangez {le yogurt+besan+paste+masala+lemon+salt}. Enrobez délicatement {le paneer+capsicum+onion} de ce mélange, puis laissez mariner {time}."
  bake: "Enfilez {le paneer} et les légumes sur des brochettes, posez-les en travers d'un plat et badigeonnez-les {de oil}. Faites-les rôtir {time} dans le haut du four, en les retournant une fois, jusqu'à ce que les bords soient grillés."
  tips: "La cuisson doit être rapide et le four très chaud, sinon les cubes {de paneer} deviennent caoutchouteux."
de:
  title: Paneer Tikka
  marinate: "{Den yogurt+besan+paste+masala+lemon+salt} verrühren. {Den paneer+capsicum+onion} vorsichtig darin wenden und {time} marinieren."
  bake: "Alles auf Spieße stecken, diese quer über eine Auflaufform legen und mit {dem oil} bestreichen. Auf der obersten Schiene {time} rösten, bis die Ränder dunkel werden, dabei einmal wenden."
  tips: "Die Spieße nur kurz bei starker Hitze garen, sonst wird {der paneer} zäh."
it:
  title: Paneer tikka
  marinate: "Mescolate {il yogurt+besan+paste+masala+lemon+salt}. Unite {il paneer+capsicum+onion}, rigirateli con delicatezza e lasciateli marinare per {time}."
  bake: "Formate gli spiedini, appoggiateli su una teglia e spennellate con {il oil}. Cuocete {time} nella parte alta del forno, girando una volta, finché i bordi sono abbrustoliti."
  tips: "Cuocete ad alta temperatura e per poco tempo, o i cubetti diventano gommosi."
