home: [ES]
family: sauce
serves: 6
least: 6
prep: 3
aka: [alioli, allioli, ajoaceite]
items:
  garlic: 2 clove, core, chopped
  egg: 1, core, room-temperature
  oil: 200 ml
  lemon: lemon-juice or vinegar 2 tsp, minor
  salt: 0.5 tsp
steps: { load: 1, blend: 20s, lift: 1 }
en:
  title: Spanish alioli
  aka: [garlic mayonnaise]
  load: "Put {the egg+garlic+lemon+salt} in a tall, narrow container and pour {the oil} on top."
  blend: "Rest a hand blender on the base of the container and blend, holding it still, for {time}, until the mixture at the bottom turns white."
  lift: "Slowly raise the blender to draw in the rest of the oil. Keep the alioli chilled and use it within a day."
  tips: "The sauce is not cooked, so use pasteurised {egg.pl} for children and anyone who is pregnant or frail."
es:
  title: Alioli
  aka: [mayonesa de ajo, alioli casero]
  load: "Pon {el egg+garlic+lemon+salt} en un vaso alto y estrecho y vierte encima {el oil}."
  blend: "Apoya la batidora de mano en el fondo y bate {time} sin moverla, hasta que emulsione."
  lift: "Súbela despacio para ligar el resto del aceite. Guarda el alioli en frío y consúmelo en el día."
  tips: "Como el alioli no se cocina, usa {egg.pl} pasteurizados si es para niños, embarazadas o personas de salud delicada."
pt:
  title: Alioli espanhol
  aka: [maionese de alho]
  load: "Ponha {o egg+garlic+lemon+salt} em um copo alto e estreito e despeje {o oil} por cima."
  blend: "Apoie o mixer no fundo do copo e bata por {time}, sem movê-lo, até a mistura emulsionar."
  lift: "Levante o mixer devagar, sem parar de bater, para incorporar o restante do óleo. Guarde na geladeira e use no mesmo dia."
  tips: "Como o molho não vai ao fogo, use {egg.pl} pasteurizados se for servi-lo a crianças, grávidas ou pessoas de saúde frágil."
pt-PT:
  blend: "Apoie a varinha mágica no fundo do copo e triture durante {time}, sem a mover, até a mistura emulsionar."
  tips: "Como o molho não vai ao lume, use {egg.pl} pasteurizados se o for servir a crianças, grávidas ou pessoas de saúde frágil."
fr:
  title: Allioli espagnol
  aka: [mayonnaise à l'ail]
  load: "Mettez {le egg+garlic+lemon+salt} dans un récipient haut et étroit, puis versez {le oil}."
  blend: "Posez le mixeur plongeant au fond et mixez {time} sans le bouger, jusqu'à ce que la sauce prenne."
  lift: "Remontez-le lentement pour incorporer le reste d'huile. Gardez au frais et consommez dans la journée."
  tips: "Cette sauce n'est pas cuite : prenez {du egg.pl} pasteurisés pour les enfants, les femmes enceintes et les personnes fragiles."
de:
  title: Alioli
  aka: [Knoblauchmayonnaise]
  load: "{Den egg+garlic+lemon+salt} in einen hohen, schmalen Becher geben und {den oil} daraufgießen."
  blend: "Den Stabmixer auf den Becherboden stellen und {time} laufen lassen, ohne ihn zu bewegen."
  lift: "Den Mixer langsam hochziehen, bis das gesamte Öl gebunden ist. Die Sauce kalt stellen und am selben Tag verbrauchen."
  tips: "Die Sauce wird nicht erhitzt. Für Kinder, Schwangere und Menschen mit geschwächtem Immunsystem deshalb pasteurisierte {egg.pl} verwenden."
it:
  title: "Salsa alioli spagnola"
  aka: [maionese all'aglio]
  load: "Mettete {il egg+garlic+lemon+salt} in un bicchiere alto e stretto e versate sopra {il oil}."
  blend: "Appoggiate il frullatore a immersione sul fondo e azionatelo per {time} senza muoverlo."
  lift: "Sollevatelo lentamente per emulsionare il resto dell'olio. Tenete la salsa in frigo e consumatela in giornata."
  tips: "La salsa non viene cotta: usate {egg.pl} pastorizzate per bambini, donne incinte e persone fragili."
