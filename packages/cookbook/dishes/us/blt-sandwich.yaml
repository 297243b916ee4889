home: [US, CA, GB]
family: sandwich
classic: true
serves: 2
prep: 5
aka: [BLT, BLT sandwich]
items:
  bacon: 6 slice, core
  bread: sandwich-bread 4 slice, core
  tomato: 1, core, sliced-thick
  lettuce: 4 leaf
  mayonnaise: 3 tbsp
  pepper: to-taste
steps: { fry: 10, build: 4 }
en:
  title: "BLT sandwich"
  aka: [bacon lettuce and tomato sandwich, bacon sandwich]
  fry: "Lay {the bacon} in a cold frying pan and cook over a medium heat for {time}, turning, until crisp. Drain."
  build: "Toast {the bread} and spread with {the mayonnaise}. Layer with {the lettuce+tomato+bacon}, season with {pepper}, close and cut diagonally."
  tips: "Put the leaves next to the toast so that it stays crisp."
es:
  title: "Sándwich BLT"
  fry: "Pon {el bacon} en una sartén fría y {bacon=dóralo} {time} a fuego medio, por ambos lados. {bacon=Escúrrelo} sobre papel de cocina."
  build: "Tuesta {el bread} y {bread=úntalo} con {el mayonnaise}. Reparte {el lettuce+tomato+bacon} sobre la mitad de las rebanadas y sazona con {pepper}. Cierra los sándwiches y córtalos en diagonal."
  tips: "Pon {el lettuce} entre el pan y {el tomato} para que el pan no se humedezca."
pt:
  title: "Sanduíche BLT"
  fry: "Ponha {o bacon} na frigideira fria e doure em fogo médio por {time}, virando. Escorra."
  build: "Toste {o bread} e espalhe {o mayonnaise} nas fatias. Recheie com {o lettuce+tomato+bacon}, tempere com {pepper}, feche os sanduíches e corte-os na diagonal."
  tips: "Ponha {o lettuce} entre o pão e {o tomato}, para o sanduíche não ficar encharcado."
pt-PT:
  fry: "Ponha {o bacon} numa frigideira fria e {bacon=aloure-o} em lume médio durante {time}, {bacon=virando-o}. Escorra a gordura."
  build: "Torre {o bread} e barre as fatias com {o mayonnaise}. Recheie com {o lettuce+tomato+bacon}, tempere com {pepper}, feche as sanduíches e corte-as na diagonal."
  tips: "Ponha {o lettuce} entre o pão e {o tomato}, para a sanduíche não ficar ensopada."
fr:
  title: "Sandwich BLT"
  fry: "Posez {le bacon} dans une poêle froide et {bacon=faites-le} dorer {time} à feu moyen, en retournant les tranches. {bacon=Égouttez-le}."
  build: "Faites griller {le bread} et {bread=tartinez-le} {de mayonnaise}. Sur la moitié des tranches, superposez {le lettuce+tomato+bacon}, puis ajoutez {du pepper}. Refermez les sandwichs et coupez-les en diagonale."
  tips: "Placez {le lettuce} directement contre le pain pour qu'il reste croustillant."
de:
  title: "BLT-Sandwich"
  fry: "{Den bacon} in die kalte Pfanne legen und bei mittlerer Hitze {time} unter Wenden knusprig braten. Abtropfen lassen."
  build: "{Den bread} rösten und mit {dem mayonnaise} bestreichen. Mit {dem lettuce+tomato+bacon} belegen, mit {pepper} würzen, zuklappen und diagonal teilen."
  tips: "{Den lettuce} direkt aufs Brot legen, so weicht es nicht durch."
it:
  title: "Sandwich BLT"
  fry: "Mettete {il bacon} in una padella fredda e rosolate per {time} a fuoco medio, girando le fette, finché sono croccanti. Scolatele su carta da cucina."
  build: "Tostate {il bread} e spalmate {il mayonnaise} sulle fette. Farcite con {il lettuce+tomato+bacon}, aggiungete un pizzico di {pepper}, poi chiudete i sandwich e tagliateli in diagonale."
  tips: "Mettete le foglie di {lettuce} a contatto con il pane, così le fette resteranno croccanti."
