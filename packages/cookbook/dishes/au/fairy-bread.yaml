home: [AU, NZ]
family: snack
classic: true
serves: 4
prep: 1
aka: [fairy bread]
items:
  bread: sandwich-bread 4 slice, core
  butter: 40 g, softened
  sprinkles: 60 g, core
steps: { spread: 2, press: 2 }
en:
  title: Fairy bread
  spread: "Spread {the bread} right to the edges with {the butter}."
  press: "Pour {the sprinkles} onto a plate. Press each slice into them, face down, then cut it into triangles."
  tips: "Add {the sprinkles} at the last minute so that the colours do not run."
es:
  title: Pan de hadas australiano
  spread: "Unta {el bread} hasta los bordes con {el butter}."
  press: "Extiende {el sprinkles} en un plato y presiona encima cada rebanada por el lado untado. Corta las rebanadas en triángulos."
  tips: "Prepara las rebanadas en el último momento para que {el sprinkles} no {sprinkles=destiña/destiñan}."
pt:
  title: Pão de fada australiano
  spread: "Passe {o butter} {no bread} até as bordas."
  press: "Espalhe {o sprinkles} em um prato e pressione sobre {sprinkles|ele|ela|eles|elas} o lado untado de cada fatia. Corte em triângulos."
  tips: "Prepare as fatias pouco antes de servir, para que {o sprinkles} não {sprinkles=solte/soltem} a cor."
pt-PT:
  spread: "Barre {o bread} com {o butter} até às bordas."
  press: "Espalhe {o sprinkles} num prato e pressione sobre {sprinkles|ele|ela|eles|elas} o lado barrado de cada fatia. Corte em triângulos."
  tips: "Prepare as fatias pouco antes de servir, para que {o sprinkles} não {sprinkles=largue/larguem} cor."
fr:
  title: Pain des fées australien
  spread: "Tartinez {le bread} jusqu'aux bords avec {le butter}."
  press: "Versez {le sprinkles} dans une assiette, pressez-y la face tartinée de chaque tranche, puis coupez les tranches en triangles."
  tips: "Préparez les tartines au dernier moment, pour que les couleurs ne déteignent pas."
de:
  title: Australisches Feenbrot
  spread: "{Den bread} bis zum Rand mit {dem butter} bestreichen."
  press: "{Den sprinkles} auf einen Teller geben, die Scheiben mit der bestrichenen Seite hineindrücken und in Dreiecke schneiden."
  tips: "Die Brote erst kurz vor dem Servieren bestreuen, sonst verlaufen die Farben."
it:
  title: Pane delle fate australiano
  spread: "Spalmate {il butter} {sul bread} fino ai bordi."
  press: "Versate {il sprinkles} in un piatto e premetevi sopra le fette dal lato imburrato, poi tagliatele a triangoli."
  tips: "Preparate le fette all'ultimo momento, perché i colori stingono in fretta."
