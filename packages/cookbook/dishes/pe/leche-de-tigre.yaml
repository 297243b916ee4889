home: [PE, CL, EC]
family: ceviche
classic: true
serves: 4
prep: 12
aka: [leche de tigre]
items:
  fish: white-fish 300 g, core, diced-small
  lime: lime-juice 180 ml, core
  stock: fish-stock 150 ml, cold
  celery: 0.5 stalk, chopped
  garlic: 1 clove
  ginger: 5 g, minor
  onion: red-onion 0.5, chopped-fine
  chilli: aji-limo or red-chilli 1, seeded-chopped
  cilantro: 2 tbsp, chopped
  salt: 1 tsp
steps: { blend: 3, mix: 5 }
en:
  title: Leche de tigre
  aka: [tiger's milk]
  blend: "Blend a quarter of {the fish} briefly with {the lime+stock+celery+garlic+ginger+salt}, and strain."
  mix: "Stir in the rest of {the fish}, then {the onion+chilli+cilantro}. Chill for {time} and serve in glasses, with spoons."
  tips: "The fish is not cooked, so buy fish that has been previously frozen and is suitable for eating raw."
es:
  title: Leche de tigre
  blend: "Tritura unos segundos la cuarta parte {del fish} con {el lime+stock+celery+garlic+ginger+salt}. Cuela el líquido."
  mix: "Añade el resto {del fish} y luego {el onion+chilli+cilantro}. Refrigera {time} y sirve en copas, con una cuchara."
  tips: "El pescado no se cocina, así que debe ser apto para consumir en crudo y haberse congelado previamente."
pt:
  title: Leche de tigre
  aka: [leite de tigre]
  blend: "Triture rapidamente um quarto {do fish} com {o lime+stock+celery+garlic+ginger+salt} e coe."
  mix: "Junte ao líquido coado o restante {do fish} e depois {o onion+chilli+cilantro}. Leve à geladeira por {time} e sirva em copos, para comer de colher."
  tips: "Como o peixe não vai ao fogo, compre um que seja próprio para consumo cru e que tenha sido previamente congelado."
pt-PT:
  mix: "Junte ao líquido coado o restante {do fish} e depois {o onion+chilli+cilantro}. Leve ao frigorífico durante {time} e sirva em copos, para comer à colher."
fr:
  title: Leche de tigre
  aka: [lait de tigre]
  blend: "Mixez brièvement un quart {du fish} avec {le lime+stock+celery+garlic+ginger+salt}, puis filtrez."
  mix: "Ajoutez le reste {du fish}, puis {le onion+chilli+cilantro}. Laissez reposer {time} au frais et servez dans des verres, avec une cuillère."
  tips: "Le poisson reste cru : choisissez-le de qualité sashimi et préalablement congelé."
de:
  title: Leche de tigre
  aka: [Tigermilch]
  blend: "Ein Viertel {vom fish} mit {lime+stock+celery+garlic+ginger+salt} kurz pürieren und durch ein Sieb gießen."
  mix: "Den Rest {vom fish} einrühren, dann {den onion+chilli+cilantro}. {time} kühlen und in Gläsern mit Löffeln servieren."
  tips: "Der Fisch bleibt roh, deshalb nur Ware kaufen, die für den Rohverzehr geeignet ist und zuvor tiefgefroren war."
it:
  title: Leche de tigre
  aka: [latte di tigre]
  blend: "Frullate brevemente un quarto {del fish} con {il lime+stock+celery+garlic+ginger+salt} e filtrate."
  mix: "Unite il resto {del fish}, poi {il onion+chilli+cilantro}. Tenete in frigo {time} e servite nei bicchieri, con il cucchiaio."
  tips: "Il pesce resta crudo: compratelo abbattuto e adatto al consumo a crudo."
