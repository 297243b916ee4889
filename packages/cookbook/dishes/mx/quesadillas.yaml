home: [MX, US, GB, ES]
family: quesadilla
classic: true
serves: 4
prep: 4
aka: [quesadillas, quesadilla]
items:
  tortilla: corn-tortilla or flour-tortilla 8, core
  cheese: oaxaca-cheese or mozzarella or gouda or cheese 280 g, core, pulled
  epazote: 8 leaf, optional
steps: { warm: 2, fill: 2, melt: 2 + 6 }
en:
  title: Quesadillas
  aka: [cheese quesadillas]
  warm: "Warm {the tortilla} in a dry pan over a medium heat, until pliable."
  fill: "Put {the cheese+epazote} on one half of each and fold over."
  melt: "Cook[{?single}// in batches] for {time} on each side, pressing lightly, until the outside is flecked with brown and the filling has melted."
  serve: "With {salsa} or {guacamole}."
es:
  title: Quesadillas
  aka: [quesadillas de queso]
  warm: "Calienta {el tortilla} en un comal o sartén a fuego medio, hasta que estén flexibles."
  fill: "Reparte {el cheese+epazote} sobre una mitad de cada {tortilla.sg} y dóblalas."
  melt: "Cocínalas[{?single}// por tandas] {time} por lado, presionando un poco, hasta que se doren y el relleno se funda."
  serve: "Con {salsa} o {guacamole}."
pt:
  title: Quesadillas
  aka: [quesadilha]
  warm: "Aqueça {o tortilla} em uma frigideira seca, em fogo médio, até ficarem maleáveis."
  fill: "Ponha {o cheese+epazote} sobre metade de cada uma e dobre."
  melt: "Doure as quesadillas[{?single}//, poucas de cada vez,] por {time} de cada lado, apertando de leve, até o recheio derreter."
  serve: "Com {salsa} ou {guacamole}."
fr:
  title: Quesadillas
  aka: [quesadillas au fromage]
  warm: "Chauffez {le tortilla} à sec dans une poêle, à feu moyen, pour les assouplir."
  fill: "Répartissez {le cheese+epazote} sur une moitié de chacune, puis pliez-les en deux."
  melt: "Faites dorer les quesadillas[{?single}// en plusieurs fois,] {time} par face, en appuyant légèrement dessus, jusqu'à ce que la garniture soit fondue."
  serve: "Avec {du salsa} ou {du guacamole}."
de:
  title: Quesadillas
  aka: [Käse-Quesadillas]
  warm: "{Den tortilla} in einer trockenen Pfanne bei mittlerer Hitze erwärmen, bis sie biegsam sind."
  fill: "{Den cheese+epazote} jeweils auf einer Hälfte verteilen und die Fladen zuklappen."
  melt: "[{?single}Je//Portionsweise je] Seite {time} rösten und leicht andrücken, bis die Füllung geschmolzen ist."
  serve: "Mit {salsa} oder {guacamole}."
it:
  title: Quesadillas
  aka: [quesadillas al formaggio]
  warm: "Scaldate {il tortilla} in una padella asciutta a fuoco medio, finché sono flessibili."
  fill: "Distribuite {il cheese+epazote} su metà di ognuna e piegatele."
  melt: "Doratele[{?single}// poche alla volta] {time} per lato, premendo appena, finché il ripieno fonde."
  serve: "Con {salsa} o {guacamole}."
