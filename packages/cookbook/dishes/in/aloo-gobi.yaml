home: [IN, PK, GB]
family: curry
classic: true
serves: 4
prep: 10
aka: [aloo gobi, alu gobi]
items:
  cauliflower: 600 g, core, florets
  potato: 400 g, core, peeled-diced
  onion: 1, chopped-fine
  tomato: 2, optional, chopped
  ginger: 20 g, minor, grated
  hot: green-chilli or chilli 1, optional, chopped-fine
  cumin: cumin-seed 1 tsp, minor
  turmeric: 1 tsp, minor
  masala: garam-masala 2 tsp, minor
  oil: 4 tbsp
  salt: 1 tsp
steps: { brown: 8, spice: 5 + 3, steam: 15 }
en:
  title: Aloo gobi
  aka: [potato and cauliflower curry, cauliflower curry]
  brown: "Fry {the potato+cauliflower} in half of {the oil} in a wide pan for {time}, until flecked with brown. Transfer to a plate."
  spice: "Fry {the cumin+onion} in the remaining oil for {time}. Add {the ginger+hot+turmeric+tomato+salt} and cook for {time2}."
  steam: "Return the vegetables to the pan, cover and cook over a low heat for {time}, stirring now and then, until tender. Sprinkle with {the masala}."
  tips: "This is a dry curry: add a spoonful of water only if it sticks."
es:
  title: Aloo gobi
  aka: [curry de coliflor]
  brown: "Saltea {el potato+cauliflower} {time} en una sartén amplia con la mitad {del oil}, hasta que tomen color. Pasa las verduras a un plato."
  spice: "Sofríe {el cumin+onion} {time} en el aceite restante. Añade {el ginger+hot+turmeric+tomato+salt} y cocina {time2}."
  steam: "Devuelve las verduras a la sartén, tapa y cocina {time} a fuego suave, removiendo a ratos, hasta que estén tiernas. Espolvorea con {el masala}."
  tips: "Es un curry seco: añade una cucharada de agua solo si se pega."
pt:
  title: Aloo gobi
  aka: [curry de couve-flor]
  brown: "Doure {o potato+cauliflower} em metade {do oil}, em uma frigideira larga, por {time}. Retire."
  spice: "Refogue {o cumin+onion} no óleo restante por {time}. Junte {o ginger+hot+turmeric+tomato+salt} e cozinhe por {time2}."
  steam: "Devolva {o potato+cauliflower} à frigideira, tampe e cozinhe em fogo baixo por {time}, mexendo de vez em quando, até os legumes ficarem macios. Polvilhe com {o masala}."
  tips: "Este é um prato sem molho: só junte uma colher de água se os legumes começarem a pegar no fundo."
pt-PT:
  brown: "Aloure {o potato+cauliflower} em metade {do oil}, numa frigideira larga, durante {time}. Retire os legumes e reserve-os."
  steam: "Volte a pôr {o potato+cauliflower} na frigideira, tape e cozinhe em lume brando durante {time}, mexendo de vez em quando, até os legumes ficarem macios. Polvilhe com {o masala}."
fr:
  title: Aloo gobi
  aka: [curry de chou-fleur]
  brown: "Faites dorer {le potato+cauliflower} {time} dans une sauteuse avec la moitié {du oil}. Réservez."
  spice: "Faites revenir {le cumin+onion} {time} dans le reste d'huile. Ajoutez {le ginger+hot+turmeric+tomato+salt}, puis poursuivez la cuisson {time2}."
  steam: "Remettez les légumes, couvrez et laissez cuire {time} à feu doux en remuant parfois, jusqu'à ce qu'ils soient tendres. Saupoudrez {de masala}."
  tips: "C'est un curry sec : n'ajoutez une cuillerée d'eau que s'il attache."
de:
  title: Aloo Gobi
  aka: [Blumenkohlcurry, Kartoffel-Blumenkohl-Curry]
  brown: "{Den potato+cauliflower} in einer weiten Pfanne in der Hälfte {vom oil} {time} anbraten und herausnehmen."
  spice: "{Den cumin+onion} im übrigen Öl {time} braten. {Den ginger+hot+turmeric+tomato+salt} zugeben und {time2} mitschmoren."
  steam: "Das Gemüse wieder in die Pfanne geben und zugedeckt bei kleiner Hitze {time} weich garen, ab und zu wenden. Mit {dem masala} bestreuen."
  tips: "Aloo Gobi ist ein Gericht ohne Sauce. Nur wenn das Gemüse ansetzt, einen Löffel Wasser zugeben."
it:
  title: Aloo gobi
  aka: [curry di cavolfiore]
  brown: "Rosolate {il potato+cauliflower} per {time} in una padella ampia con metà {del oil}. Mettete da parte."
  spice: "Soffriggete {il cumin+onion} nell'olio rimasto per {time}. Unite {il ginger+hot+turmeric+tomato+salt} e cuocete {time2}."
  steam: "Rimettete le verdure, coprite e cuocete {time} a fuoco basso, mescolando ogni tanto, finché sono tenere. Spolverate con {il masala}."
  tips: "È un curry asciutto: aggiungete un cucchiaio d'acqua solo se si attacca."
