home: [DE, AT, CH]
family: pancake
classic: true
serves: 4
prep: 0
aka: [Pfannkuchen, Eierkuchen]
items:
  flour: or spelt-flour 250 g, core
  milk: 500 ml, core
  egg: 4, core
  sugar: 1 tbsp, optional
  salt: 1 pinch
  butter: or oil 30 g, minor, for-frying
steps: { mix: 3, rest: 10, fry: 1-2 + 1, repeat: 14 }
en:
  title: German pancakes
  mix: "Whisk {the flour+milk+sugar+salt} until smooth, then beat in {the egg}."
  rest: "Let the batter rest for {time}."
  fry: "Heat a little of {the butter} in a large frying pan over a medium heat and swirl in a ladleful of batter. Cook for {time} until the top has set, flip and cook for {time2} more."
  repeat: "Cook the rest in the same way, stacking the pancakes on a plate and covering them to keep them warm."
  tips: "A splash of {sparkling-water} in the batter makes them lighter."
  serve: "With {apple-sauce}, or {sugar} and {cinnamon}."
es:
  title: Pfannkuchen
  aka: [crepes alemanas, panqueques alemanes]
  mix: "Bate {el flour+milk+sugar+salt} hasta que no queden grumos e incorpora {el egg}."
  rest: "Deja reposar la masa {time}."
  fry: "Calienta un poco {del butter} en una sartén grande a fuego medio y reparte un cucharón de masa. Cocina {time}, hasta que cuaje, dale la vuelta y déjala {time2} más."
  repeat: "Haz lo mismo con el resto de la masa. Ve apilando los Pfannkuchen y tápalos con un plato para que no se enfríen."
  tips: "Un chorrito de {sparkling-water} aligera la masa."
  serve: "Con {apple-sauce}, o con {sugar} y {cinnamon}."
pt:
  title: Panquecas alemãs
  mix: "Bata {o flour+milk+sugar+salt} até obter uma massa lisa e incorpore {o egg}."
  rest: "Deixe a massa descansar por {time}."
  fry: "Aqueça um pouco {do butter} em uma frigideira grande, em fogo médio, e espalhe uma concha de massa. Cozinhe por {time}, até firmar, vire e deixe mais {time2}."
  repeat: "Repita com o restante da massa. Empilhe as panquecas prontas e cubra-as com um prato, para mantê-las quentes."
  tips: "Um pouco de {sparkling-water} deixa a massa mais leve."
  serve: "Com {apple-sauce}, ou com {sugar} e {cinnamon}."
pt-PT:
  repeat: "Repita com o resto da massa. Empilhe as panquecas prontas e cubra-as com um prato, para as manter quentes."
fr:
  title: Crêpes allemandes
  mix: "Fouettez {le flour+milk+sugar+salt} en une pâte lisse, puis incorporez {le egg}."
  rest: "Laissez reposer {time}."
  fry: "Chauffez un peu {de butter} dans une grande poêle à feu moyen et étalez-y une louche de pâte. Laissez-la prendre {time}, retournez-la et comptez encore {time2}."
  repeat: "Continuez jusqu'à épuisement de la pâte, en empilant les crêpes et en les couvrant d'une assiette pour les garder au chaud."
  tips: "Un trait {de sparkling-water} allège la pâte."
  serve: "Avec {du apple-sauce}, ou {du sugar} et {du cinnamon}."
de:
  title: Pfannkuchen
  aka: [Eierpfannkuchen, Pfannkuchenteig, Pfannekuchen, Plinsen]
  mix: "{Den flour+milk+sugar+salt} mit dem Schneebesen glatt rühren, dann {den egg} unterschlagen."
  rest: "Den Teig {time} quellen lassen."
  fry: "Etwas {butter} in einer großen Pfanne bei mittlerer Hitze heiß werden lassen und eine Kelle Teig darin verteilen. {time} backen, bis die Oberfläche stockt, wenden und noch {time2} backen."
  repeat: "Den übrigen Teig ebenso ausbacken und die fertigen Pfannkuchen zugedeckt warm halten."
  tips: "Ein Schuss {sparkling-water} macht den Teig lockerer."
  serve: "Mit {apple-sauce} oder mit {cinnamon} und {sugar}."
de-AT:
  title: "Deutsche Palatschinken"
  repeat: "Den übrigen Teig ebenso ausbacken und die fertigen Palatschinken zugedeckt warm halten."
it:
  title: Pfannkuchen
  aka: [crespelle tedesche]
  mix: "Sbattete con la frusta {il flour+milk+sugar+salt} fino a eliminare i grumi, poi incorporate {il egg}."
  rest: "Fate riposare la pastella {time}."
  fry: "Scaldate un po' di {butter} in una padella larga a fuoco medio e distribuitevi un mestolo di pastella. Fate rapprendere {time}, girate e cuocete ancora {time2}."
  repeat: "Proseguite allo stesso modo fino a esaurire la pastella, impilando le crespelle e coprendole con un piatto per tenerle in caldo."
  tips: "Un goccio di {sparkling-water} alleggerisce la pastella."
  serve: "Con {apple-sauce}, oppure con {sugar} e {cinnamon}."
