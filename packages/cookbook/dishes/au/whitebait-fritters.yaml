home: [NZ]
family: fritter
serves: 4
prep: 3
aka: [whitebait fritters, whitebait patties]
items:
  whitebait: 300 g, core, patted-dry
  egg: 3, core
  flour: or cornstarch 1 tbsp, optional
  butter: 30 g, minor
  salt: 0.5 tsp
steps: { mix: 3, fry: 2 + 6 }
en:
  title: Whitebait fritters
  mix: "Beat {the egg+flour+salt} until smooth and fold in {the whitebait}."
  fry: "Fry large spoonfuls of the mixture in {the butter} over a medium heat for {time} on each side, until the fritters are set and the fish have turned white."
  tips: "Use tiny, translucent whitebait, no thicker than a matchstick."
es:
  title: Tortitas neozelandesas de pescaditos
  mix: "Bate {el egg+flour+salt} e incorpora {el whitebait}."
  fry: "Calienta {el butter} a fuego medio y ve echando cucharadas de la mezcla. Fríe las tortitas {time} por cada lado, hasta que cuajen y el pescado se vuelva blanco."
  tips: "Usa pescaditos diminutos y translúcidos."
pt:
  title: "Fritada de peixinhos da Nova Zelândia"
  mix: "Bata {o egg+flour+salt}. Junte {o whitebait} e misture com cuidado."
  fry: "Frite colheradas da massa {no butter}, em fogo médio, por {time} de cada lado, até a massa firmar e o peixe ficar branco."
  tips: "Use peixinhos minúsculos e translúcidos."
pt-PT:
  title: "Pataniscas de peixinhos da Nova Zelândia"
  fry: "Frite colheradas da massa {no butter}, em lume médio, durante {time} de cada lado, até a massa prender e o peixe ficar branco."
fr:
  title: Galettes d'éperlans néo-zélandaises
  mix: "Battez {le egg+flour+salt} et incorporez {le whitebait}."
  fry: "Faites chauffer {le butter} dans une poêle à feu moyen et déposez-y de grosses cuillerées de préparation. Faites cuire les galettes {time} de chaque côté, jusqu'à ce qu'elles soient prises et que le poisson soit opaque."
  tips: "Choisissez des poissons minuscules et translucides."
de:
  title: Neuseeländische Whitebait-Puffer
  mix: "{Den egg+flour+salt} verquirlen und {den whitebait} unterheben."
  fry: "Den Teig löffelweise in {dem butter} bei mittlerer Hitze {time} pro Seite braten, bis die Masse fest und der Fisch weiß ist."
  tips: "Nur winzige, durchscheinende Fischchen verwenden."
it:
  title: Frittelle neozelandesi di pesciolini
  mix: "Sbattete {il egg+flour+salt} e incorporate {il whitebait}."
  fry: "Friggete a cucchiaiate {nel butter} a fuoco medio, {time} per lato, finché le frittelle sono rapprese e il pesce è bianco."
  tips: "Usate pesciolini minuscoli e traslucidi."
