home: [ES]
family: skewer
serves: 4
prep: 10
aka: [pinchos morunos, pincho moruno, pinchitos]
items:
  pork: pork-neck or chicken-thigh or lamb-leg 700 g, core, cubed
  paprika: 1 tbsp, minor
  cumin: 2 tsp, minor
  turmeric: 0.5 tsp, optional
  oregano: 1 tsp, optional, dried
  garlic: 3 clove, minor, crushed
  lemon: lemon-juice 2 tbsp, minor
  oil: olive-oil 3 tbsp
  salt: 1 tsp
steps: { marinate: 4h, grill: 10-12 }
en:
  title: "Pinchos morunos"
  aka: [Moorish skewers]
  marinate: "Mix {the pork} with {the paprika+cumin+turmeric+oregano+garlic+lemon+oil+salt} and chill for {time}."
  grill: "Thread onto skewers and cook on a hot griddle for {time}, turning, until browned and cooked through."
  tips: "Keep the cubes small so that they cook before the spices burn."
es:
  title: "Pinchos morunos"
  marinate: "Mezcla {el pork} con {el paprika+cumin+turmeric+oregano+garlic+lemon+oil+salt} y refrigera {time}."
  grill: "Ensarta la carne en brochetas y ásalas en la plancha caliente {time}, dándoles la vuelta varias veces, hasta que estén doradas y bien cocidas."
  tips: "Corta la carne en dados pequeños para que se cocine antes de que se queme el adobo."
pt:
  title: "Pinchos morunos"
  marinate: "Misture {o pork} com {o paprika+cumin+turmeric+oregano+garlic+lemon+oil+salt} e leve à geladeira por {time}."
  grill: "Monte os espetos e grelhe em chapa quente por {time}, virando, até a carne ficar dourada e bem cozida."
  tips: "Corte cubos pequenos, para cozinharem antes de o tempero queimar."
pt-PT:
  grill: "Monte as espetadas e grelhe-as numa chapa quente durante {time}, virando-as, até a carne ficar dourada e bem cozida."
  tips: "Corte cubos pequenos, para ficarem cozinhados antes de o tempero se queimar."
fr:
  title: "Pinchos morunos"
  marinate: "Mélangez {le pork} avec {le paprika+cumin+turmeric+oregano+garlic+lemon+oil+salt}. Laissez mariner {time} au frais."
  grill: "Enfilez la viande sur des brochettes et faites-les griller {time} à feu vif en les retournant, jusqu'à ce que la viande soit dorée et cuite à cœur."
  tips: "Coupez la viande en petits cubes : elle sera cuite avant que les épices ne brûlent."
de:
  title: "Pinchos morunos"
  aka: [maurische Spieße]
  marinate: "{Den pork} mit {dem paprika+cumin+turmeric+oregano+garlic+lemon+oil+salt} mischen und {time} kalt stellen."
  grill: "Die Würfel auf Spieße stecken und in der heißen Grillpfanne {time} rundum braten, bis das Fleisch gebräunt und durchgegart ist."
  tips: "Das Fleisch eher klein würfeln, dann ist es gar, bevor die Gewürze verbrennen."
it:
  title: "Pinchos morunos"
  marinate: "Mescolate {il pork} con {il paprika+cumin+turmeric+oregano+garlic+lemon+oil+salt} e tenete in frigorifero per {time}."
  grill: "Infilzate i cubetti sugli spiedini e cuoceteli sulla piastra calda per {time}, girando, finché la carne è dorata e ben cotta."
  tips: "Tagliate la carne a cubetti piccoli: cuocerà prima che le spezie brucino."
