home: [JP]
family: pancake
serves: 2
prep: 10
aka: [okonomiyaki]
items:
  cabbage: 300 g, core, chopped-fine
  flour: or gluten-free-flour 100 g, core
  egg: 2, core
  dashi: or water 100 ml
  bacon: 80 g, optional
  green: spring-onion 2, optional, sliced-thin
  ketchup: 2 tbsp, minor
  worcester: worcestershire-sauce or soy-sauce 1 tbsp, minor
  mayo: mayonnaise 2 tbsp, optional
  oil: 1 tbsp
steps: { mix: 3, fry: 6, flip: 6 + 2, top: 1 }
en:
  title: "Okonomiyaki"
  aka: [Japanese cabbage pancake]
  mix: "Whisk {the flour} with {the dashi}, then fold in {the egg+cabbage+green}."
  fry: "Heat {the oil} in a large frying pan over a medium heat. Shape the mixture into rounds {2 cm} thick[, lay {the bacon} on top] and cook for {time}, until browned underneath."
  flip: "Flip, cover and cook for {time}, until cooked through. Flip back and cook uncovered for {time2}."
  top: "Mix {the ketchup+worcester} and brush over the top.[ Drizzle with {the mayo} in a zigzag.]"
  tips: "Do not press down on the okonomiyaki with the spatula, or they will turn out dense."
es:
  title: "Okonomiyaki"
  aka: [tortilla japonesa de col]
  mix: "Bate {el flour} con {el dashi} e incorpora {el egg+cabbage+green}."
  fry: "Calienta {el oil} a fuego medio en una sartén grande. Vierte la masa formando discos de {2 cm} de grosor[, cúbrelos con {el bacon}] y cocínalos {time}, hasta que se doren por debajo."
  flip: "Dales la vuelta, tapa y cocina {time}, hasta que cuajen por dentro. Gíralos otra vez y déjalos {time2} sin tapa."
  top: "Mezcla {el ketchup+worcester} y pinta los okonomiyakis con esta salsa.[ Dibuja encima un zigzag con {el mayo}.]"
  tips: "No aplastes los okonomiyakis con la espátula, porque quedarían apelmazados."
pt:
  title: "Okonomiyaki"
  aka: [panqueca japonesa de repolho]
  mix: "Bata {o flour} com {o dashi}. Junte {o egg+cabbage+green} e misture delicadamente."
  fry: "Aqueça {o oil} em uma frigideira grande, em fogo médio. Despeje a massa, formando discos de {2 cm} de altura[, cubra com {o bacon}] e cozinhe por {time}, até dourarem por baixo."
  flip: "Vire, tampe e cozinhe por {time}, até firmar por dentro. Vire de novo e deixe por {time2} sem tampa."
  top: "Misture {o ketchup+worcester} e pincele os discos com esse molho.[ Decore com {o mayo}, em zigue-zague.]"
  tips: "Não aperte com a espátula, ou a massa fica pesada."
pt-PT:
  flip: "Vire os discos, tape e cozinhe durante {time}, até ficarem firmes por dentro. Vire-os de novo e deixe-os ao lume durante {time2}, sem tampa."
  tips: "Não calque os discos com a espátula, senão a massa fica pesada."
fr:
  title: "Okonomiyaki"
  aka: [galette japonaise au chou]
  mix: "Fouettez {le flour} avec {le dashi}, puis incorporez {le egg+cabbage+green}."
  fry: "Chauffez {le oil} à feu moyen dans une grande poêle. Formez des galettes de {2 cm} d'épaisseur[, posez {le bacon} dessus] et laissez dorer {time}."
  flip: "Retournez les galettes, couvrez et laissez cuire {time}, jusqu'à ce que le centre soit pris. Retournez-les de nouveau et poursuivez la cuisson {time2} à découvert."
  top: "Mélangez {le ketchup+worcester}, puis badigeonnez les galettes de cette sauce.[ Décorez-les d'un filet {de mayo}.]"
  tips: "N'appuyez pas avec la spatule : les galettes seraient compactes."
de:
  title: "Okonomiyaki"
  aka: [japanischer Kohlpfannkuchen]
  mix: "{Den flour} mit {dem dashi} glatt rühren, dann {den egg+cabbage+green} unterheben."
  fry: "{Den oil} in einer großen Pfanne auf mittlerer Stufe erhitzen. Den Teig hineingeben und zu {2 cm} dicken Fladen formen. Die Fladen[ mit {dem bacon} belegen und] {time} braten, bis die Unterseite gebräunt ist."
  flip: "Wenden und zugedeckt {time} durchgaren. Nochmals wenden und offen {time2} braten."
  top: "{Den ketchup+worcester} verrühren und auf die Fladen streichen.[ {Den mayo} im Zickzack darübergeben.]"
  tips: "Nicht flach drücken, sonst werden die Fladen fest."
it:
  title: "Okonomiyaki"
  aka: [frittata giapponese di cavolo]
  mix: "Sbattete {il flour} con {il dashi}, poi incorporate {il egg+cabbage+green}."
  fry: "Scaldate {il oil} a fuoco medio in un'ampia padella. Versatevi il composto formando dei dischi alti {2 cm}[, copriteli con {il bacon}] e fateli dorare per {time}."
  flip: "Girateli, mettete il coperchio e cuocete per {time}, finché il centro è sodo. Girateli di nuovo e proseguite per {time2} senza coperchio."
  top: "Mescolate {il ketchup+worcester} e spennellate la superficie.[ Decorate a zig-zag con {il mayo}.]"
  tips: "Non schiacciate i dischi con la spatola, o diventano compatti."
