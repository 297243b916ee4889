home: [IN, PK, GB]
family: roast
classic: true
serves: 4
prep: 10
aka: [tandoori chicken, tandoori murgh]
items:
  chicken: chicken-leg or chicken-drumstick 1 kg, core, skinless
  yogurt: greek-yogurt 200 g, core
  masala: tandoori-masala or garam-masala 2 tbsp
  paprika: 1 tbsp, minor
  lemon: lemon-juice 2 tbsp, minor
  garlic: 4 clove, minor, grated
  ginger: 20 g, minor, grated
  oil: 2 tbsp
  salt: 1.25 tsp
steps: { rub: 5, marinate: 4h, heat-oven: 230C, roast: 35-40 }
en:
  title: Tandoori chicken
  rub: "Slash {the chicken} to the bone and rub with {the lemon+salt}."
  marinate: "Mix {the yogurt+masala+paprika+garlic+ginger+oil}. Rub this marinade all over the meat and into the cuts, then chill for at least {time}."
  roast: "Roast on a rack over a lined tray for {time}, turning once, until the edges are charred and the juices run clear."
  serve: "With {naan.sg} and rings of {red-onion.sg}."
es:
  title: Pollo tandoori
  rub: "Haz cortes hasta el hueso en {el chicken} y {chicken=frótalo} con {el lemon+salt}."
  marinate: "Mezcla {el yogurt+masala+paprika+garlic+ginger+oil}. Unta bien la carne con este adobo y refrigérala al menos {time}."
  roast: "Asa la carne {time} en una rejilla colocada sobre una bandeja, dándole la vuelta una vez, hasta que los bordes se tuesten y los jugos salgan claros."
  serve: "Con {naan.sg} y aros de {red-onion.sg}."
pt:
  title: Frango tandoori
  rub: "Faça cortes profundos {no chicken} e esfregue com {o lemon+salt}."
  marinate: "Misture {o yogurt+masala+paprika+garlic+ginger+oil}, espalhe bem na carne e leve à geladeira por pelo menos {time}."
  roast: "Asse em uma grade sobre uma assadeira por {time}, virando uma vez, até as pontas tostarem e a carne perder o tom rosado por dentro."
  serve: "Com {naan.sg} e rodelas de {red-onion.sg}."
pt-PT:
  rub: "Dê golpes fundos {no chicken} e {chicken=esfregue-o} com {o lemon+salt}."
fr:
  title: Poulet tandoori
  rub: "Entaillez {le chicken} jusqu'à l'os et frottez la viande avec {le lemon+salt}."
  marinate: "Mélangez {le yogurt+masala+paprika+garlic+ginger+oil}, enrobez-en la viande et réservez au moins {time} au frais."
  roast: "Posez la viande sur une grille, au-dessus d'une plaque, et faites-la rôtir {time} en la retournant une fois, jusqu'à ce que les bords noircissent et que le jus qui s'en écoule soit clair."
  serve: "Avec {du naan.sg} et des rondelles {de red-onion.sg}."
de:
  title: Tandoori Chicken
  aka: [Tandoori-Hähnchen, Tandoori-Huhn]
  rub: "{Den chicken} bis zum Knochen einschneiden und mit {dem lemon+salt} einreiben."
  marinate: "{Den yogurt+masala+paprika+garlic+ginger+oil} verrühren, ins Fleisch einmassieren und mindestens {time} kalt stellen."
  roast: "Das Fleisch auf einem Rost über einem Blech {time} braten, bis die Ränder dunkel sind und klarer Saft austritt, dabei einmal wenden."
  serve: "Mit {naan.sg} und {onion~ringen}."
it:
  title: Pollo tandoori
  rub: "Incidete {il chicken} fino all'osso e strofinate la carne con {il lemon+salt}."
  marinate: "Mescolate {il yogurt+masala+paprika+garlic+ginger+oil}, massaggiate la carne con questa marinata e lasciatela in frigorifero per almeno {time}."
  roast: "Arrostite la carne per {time} su una griglia posata sopra una teglia, girandola una volta, finché i bordi sono abbrustoliti e i succhi escono limpidi."
  serve: "Con {naan.sg} e anelli di {red-onion.sg}."
