home: [AU, NZ, GB]
family: pancake
serves: 4
prep: 2
aka: [pikelets, drop scones, Scotch pancakes]
items:
  flour: 150 g, core
  baking-powder: 2 tsp
  milk: 180 ml, core
  egg: 1
  sugar: 2 tbsp
  butter: 15 g, minor, for-frying
steps: { mix: 3, fry: 12 }
en:
  title: Pikelets
  mix: "Whisk {the egg+milk} into {the flour+baking-powder+sugar} to make a thick, smooth batter."
  fry: "Set a pan over a medium heat, grease it with {the butter} and drop in spoonfuls of the batter. Turn the pikelets when bubbles burst on top, then cook until golden underneath."
  tips: "Drop the batter from the tip of the spoon for neat rounds, and wrap the cooked ones in a cloth to keep them soft."
  serve: "With {strawberry-jam} and {whipped-cream}."
es:
  title: Pikelets
  mix: "Bate {el egg+milk+flour+baking-powder+sugar} hasta obtener una masa espesa y lisa."
  fry: "Calienta una sartén a fuego medio, úntala con {el butter} y echa la masa a cucharadas. Da la vuelta a las tortitas cuando revienten las burbujas y dóralas por el otro lado."
  tips: "Deja caer la masa desde la punta de la cuchara para que las tortitas salgan redondas, y tápalas con un paño para que no se sequen."
  serve: "Con {strawberry-jam} y {whipped-cream}."
pt:
  title: Pikelets
  mix: "Bata {o egg+milk+flour+baking-powder+sugar} até obter uma massa grossa e lisa."
  fry: "Aqueça uma frigideira em fogo médio, unte-a com {o butter} e ponha nela colheradas de massa. Quando as bolhas estourarem, vire os pikelets e doure o outro lado."
  tips: "Para os pikelets ficarem redondos, deixe a massa cair da ponta da colher. Cubra com um pano os que já estiverem prontos, para não ressecarem."
  serve: "Com {strawberry-jam} e {whipped-cream}."
pt-PT:
  mix: "Bata {o egg+milk+flour+baking-powder+sugar} até obter uma massa espessa e lisa."
fr:
  title: Pikelets
  mix: "Fouettez {le egg+milk+flour+baking-powder+sugar} en une pâte épaisse et lisse."
  fry: "Chauffez une poêle à feu moyen, graissez-la avec {le butter} et déposez-y des cuillerées de pâte. Retournez les pikelets quand les bulles éclatent et faites dorer l'autre face."
  tips: "Versez la pâte par la pointe de la cuillère pour obtenir des pikelets bien ronds, et gardez-les sous un linge pour qu'ils restent moelleux."
  serve: "Avec {du strawberry-jam} et {du whipped-cream}."
de:
  title: Pikelets
  mix: "{Den egg+milk+flour+baking-powder+sugar} zu einem dicken, glatten Teig verquirlen."
  fry: "Eine Pfanne auf mittlerer Stufe erhitzen, mit {dem butter} fetten und den Teig löffelweise hineinsetzen. Sobald an der Oberfläche Bläschen aufplatzen, die Küchlein wenden und goldgelb fertig backen."
  tips: "Den Teig von der Löffelspitze in die Pfanne laufen lassen, so werden die Pikelets rund. Mit einem Tuch abgedeckt bleiben sie weich."
  serve: "Mit {strawberry-jam} und {whipped-cream}."
it:
  title: Pikelets
  mix: "Sbattete {il egg+milk+flour+baking-powder+sugar} fino a ottenere una pastella densa e liscia."
  fry: "Scaldate una padella a fuoco medio, ungetela con {il butter} e versatevi la pastella a cucchiaiate. Girate i pikelets quando le bollicine in superficie scoppiano e fateli dorare dall'altro lato."
  tips: "Fate cadere la pastella dalla punta del cucchiaio perché i pikelets vengano tondi. Una volta cotti, copriteli con un telo per mantenerli morbidi."
  serve: "Con {strawberry-jam} e {whipped-cream}."
