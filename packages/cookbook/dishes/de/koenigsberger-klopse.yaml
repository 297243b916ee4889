home: [DE]
family: meatball
classic: true
serves: 4
prep: 8
aka: [Königsberger Klopse]
items:
  meat: ground-veal or ground-mixed 500 g, core
  roll: bread-roll 1, stale
  onion: 1, grated
  egg: 1
  anchovy: 4, optional, chopped-fine
  stock: 1 l
  butter: 40 g
  flour: 40 g
  cream: 150 ml
  caper: 50 g, core
  lemon: lemon-juice 1 tbsp, minor
  salt: 0.5 tsp
steps: { shape: 12, poach: 15, sauce: 8, finish: 3 }
en:
  title: Königsberger Klopse
  aka: [meatballs in caper sauce]
  shape: "Soak {the roll} in water and squeeze dry. Knead with {the meat+onion+egg+anchovy+salt} and shape into {5 cm} balls."
  poach: "Poach the meatballs in {the stock} at a bare simmer for {time}, until cooked through, then lift them out."
  sauce: "Cook {the flour} in {the butter} without browning, whisk in a little over half of the poaching liquid and simmer for {time}."
  finish: "Add {the cream+caper+lemon} and warm the meatballs in the sauce."
  tips: "A spoonful of the brine from the jar sharpens the sauce."
es:
  title: Königsberger Klopse
  aka: [albóndigas con alcaparras]
  shape: "Remoja {el roll} en agua y {roll=exprímelo}. {roll=Amásalo} con {el meat+onion+egg+anchovy+salt} y forma albóndigas de {5 cm}."
  poach: "Cuécelas en {el stock} {time} sin que llegue a hervir, hasta que estén bien hechas. Sácalas."
  sauce: "Rehoga {el flour} en {el butter} sin que se dore, añade algo más de la mitad del caldo, batiendo para que no se formen grumos, y cuece {time}."
  finish: "Agrega {el cream+caper+lemon} y calienta las albóndigas en la salsa."
  tips: "Una cucharada del líquido de {el caper} realza el sabor de la salsa."
pt:
  title: Königsberger Klopse
  aka: [almôndegas com alcaparras]
  shape: "Umedeça {o roll} em água e esprema. Amasse com {o meat+onion+egg+anchovy+salt} e faça bolas de {5 cm}."
  poach: "Cozinhe as almôndegas {no stock} por {time}, sem deixar ferver, até estarem cozidas por dentro, e retire-as."
  sauce: "Cozinhe {o flour} {no butter} sem dourar, junte pouco mais de metade do caldo, mexendo sempre, e ferva por {time}."
  finish: "Acrescente {o cream+caper+lemon} e aqueça as almôndegas no molho."
  tips: "Uma colherada do líquido da conserva realça o sabor do molho."
pt-PT:
  shape: "Demolhe {o roll} em água e {roll=esprema-o}. {roll=Amasse-o} com {o meat+onion+egg+anchovy+salt} e molde almôndegas de {5 cm}."
  poach: "Coza as almôndegas {no stock} durante {time}, sem deixar ferver, até estarem cozidas por dentro, e retire-as."
  sauce: "Cozinhe {o flour} {no butter} sem deixar alourar, junte pouco mais de metade do caldo, mexendo sempre, e deixe ferver durante {time}."
fr:
  title: Boulettes de Königsberg
  aka: [boulettes sauce aux câpres]
  shape: "Faites tremper {le roll} dans de l'eau, puis {roll=essorez-le}. {roll=Malaxez-le} avec {le meat+onion+egg+anchovy+salt}, puis formez des boulettes de {5 cm}."
  poach: "Pochez-les {time} dans {le stock} à peine frémissant, jusqu'à ce qu'elles soient cuites à cœur. Égouttez-les et réservez-les."
  sauce: "Préparez un roux blanc avec {le butter+flour}, délayez-le avec une bonne moitié du bouillon et laissez frémir {time}."
  finish: "Ajoutez {le cream+caper+lemon} et réchauffez les boulettes dans la sauce."
  tips: "Pour relever la sauce, ajoutez une cuillerée du jus du bocal {de caper}."
de:
  title: Königsberger Klopse
  aka: [Kochklopse, Kapernklopse]
  shape: "{Den roll} in Wasser einweichen und ausdrücken. Mit {dem meat+onion+egg+anchovy+salt} verkneten und {5 cm} große Klopse formen."
  poach: "Die Klopse {im stock} knapp unter dem Siedepunkt {time} ziehen lassen, bis sie durchgegart sind. Herausheben."
  sauce: "{Den flour} {im butter} hell anschwitzen, gut die Hälfte des Suds einrühren und {time} köcheln lassen."
  finish: "{Den cream+caper+lemon} zugeben und die Klopse in der Sauce erwärmen."
  tips: "Ein Löffel Lake aus dem Glas macht die Sauce pikanter."
it:
  title: Polpette di Königsberg
  aka: [polpette in salsa di capperi]
  shape: "Ammollate {il roll} in acqua e {roll=strizzatelo}. {roll=Impastatelo} con {il meat+onion+egg+anchovy+salt} e formate palline di {5 cm}."
  poach: "Lessatele {nel stock} per {time} a bollore appena accennato, finché sono ben cotte. Scolatele."
  sauce: "Cuocete {il flour} {nel butter} senza {flour=farlo} colorire, stemperate con poco più di metà del brodo e fate sobbollire per {time}."
  finish: "Unite {il cream+caper+lemon} e scaldate le polpette nella salsa."
  tips: "Per ravvivare la salsa, aggiungete un cucchiaio del liquido di conservazione {del caper}."
