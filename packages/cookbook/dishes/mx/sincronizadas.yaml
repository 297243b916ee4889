home: [MX]
family: quesadilla
serves: 2
prep: 3
aka: [sincronizadas, sincronizada]
items:
  tortilla: flour-tortilla 4, core
  ham: or turkey-ham 80 g, core, sliced
  cheese: 120 g, core, grated
  salsa: 60 g, optional
steps: { fill: 2, toast: 3 + 3 }
en:
  title: Sincronizadas
  fill: "Cover half of {the tortilla} with {the cheese+ham} and top with the others."
  toast: "Toast in a dry pan over a medium-low heat for {time} on each side, pressing lightly, until the outside is flecked with brown and the filling has melted. Cut into quarters[ and serve with {the salsa}]."
es:
  title: Sincronizadas
  fill: "Cubre la mitad {del tortilla} con {el cheese+ham} y tapa con las demás."
  toast: "Dóralas en una sartén sin grasa a fuego medio-bajo, {time} por lado y presionando un poco, hasta que se funda el relleno. Córtalas en cuartos[ y sírvelas con {el salsa}]."
pt:
  title: Sincronizadas mexicanas
  fill: "Cubra metade {do tortilla} com {o cheese+ham} e feche com as outras."
  toast: "Doure as sincronizadas em uma frigideira sem gordura, em fogo baixo, por {time} de cada lado, apertando de leve, até o recheio derreter. Corte cada uma em quatro[ e sirva com {o salsa}]."
pt-PT:
  fill: "Cubra metade {do tortilla} com {o cheese+ham} e tape-as com as outras."
  toast: "Aloure as sincronizadas numa frigideira sem gordura, em lume brando, durante {time} de cada lado, pressionando-as ligeiramente, até o recheio derreter. Corte cada uma em quatro[ e sirva com {o salsa}]."
fr:
  title: Sincronizadas
  fill: "Garnissez la moitié {du tortilla} avec {le cheese+ham} et couvrez avec les autres."
  toast: "Faites dorer les sincronizadas dans une poêle sans matière grasse, à feu assez doux, {time} par face, en appuyant un peu, jusqu'à ce que la garniture fonde. Coupez-les en quartiers[ et servez-les avec {le salsa}]."
de:
  title: Sincronizadas
  fill: "Die Hälfte der {tortilla.pl} mit {dem cheese+ham} belegen und mit den übrigen abdecken."
  toast: "Ohne Fett bei mäßiger Hitze pro Seite {time} rösten und leicht andrücken, bis die Füllung schmilzt. Vierteln[ und mit {dem salsa} servieren]."
it:
  title: Sincronizadas
  fill: "Farcite metà {del tortilla} con {il cheese+ham} e coprite con le altre."
  toast: "Fate dorare le sincronizadas in una padella senza grassi a fuoco medio-basso, {time} per lato, premendole un po', finché il ripieno fonde. Tagliatele a spicchi[ e servitele con {il salsa}]."
