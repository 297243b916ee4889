home: [AU, NZ]
family: pancake
serves: 4
prep: 2
aka: [pikelets, drop scones, Scotch pancakes]
items:
  flour: self-raising-flour 150 g, core
  milk: 180 ml, core
  egg: 1
  sugar: 2 tbsp
  butter: 15 g, for-frying
steps: { mix: 3, fry: 12 }
en:
  title: Pikelets
  mix: "Whisk {the egg+milk} into {the flour+sugar} to make a thick, smooth batter."
  fry: "Grease a pan with {the butter} over a medium heat and drop in spoonfuls. Turn when bubbles burst on top, and cook until golden underneath."
  serve: "With {strawberry-jam} and {whipped-cream}."
es:
  title: Pikelets
  mix: "Bate {el egg+milk+flour+sugar} hasta obtener una masa espesa y lisa."
  fry: "Unta una sartén con {el butter} a fuego medio y echa la masa a cucharadas. Voltea cuando revienten las burbujas y dora el otro lado."
  serve: "Con {strawberry-jam} y {whipped-cream}."
pt:
  title: Pikelets
  mix: "Bata {o egg+milk+flour+sugar} até obter uma massa grossa e lisa."
  fry: "Unte uma frigideira com {o butter} em fogo médio e pingue colheradas de massa. Vire quando as bolhas estourarem e doure o outro lado."
  serve: "Com {strawberry-jam} e {whipped-cream}."
fr:
  title: Pikelets
  mix: "Fouettez {le egg+milk+flour+sugar} en une pâte épaisse et lisse."
  fry: "Graissez une poêle avec {le butter} à feu moyen et déposez des cuillerées de pâte. Retournez quand les bulles éclatent et dorez l'autre face."
  serve: "Avec {du strawberry-jam} et {du whipped-cream}."
de:
  title: Pikelets
  mix: "{Den egg+milk+flour+sugar} zu einem dicken, glatten Teig verquirlen."
  fry: "Eine Pfanne bei mittlerer Hitze mit {dem butter} fetten und den Teig löffelweise hineinsetzen. Wenden, sobald Blasen platzen, und goldgelb backen."
  serve: "Mit {strawberry-jam} und {whipped-cream}."
it:
  title: Pikelets
  mix: "Sbattete {il egg+milk+flour+sugar} in una pastella densa e liscia."
  fry: "Ungete una padella con {il butter} a fuoco medio e versate la pastella a cucchiaiate. Girate quando le bolle scoppiano e dorate l'altro lato."
  serve: "Con {strawberry-jam} e {whipped-cream}."
