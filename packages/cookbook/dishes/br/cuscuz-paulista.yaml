home: [BR]
family: grain
classic: true
serves: 6
least: 4
prep: 15
aka: [cuscuz paulista]
items:
  oil: olive-oil 5 tbsp
  onion: 1, chopped
  tomato: 2, sliced
  sauce: tomato-sauce 300 g
  stock: vegetable-stock 650 ml
  pea: 150 g
  palm: palm-heart 200 g, sliced
  sardine: or tuna 170 g, optional, drained
  egg: 2, optional, hard-boiled
  meal: flaked-cornmeal 250 g, core
  salt: 0.5 tsp
steps: { base: 5 + 5, thicken: 6, mould: 8 + 60 }
en:
  title: "Cuscuz paulista"
  base: "Soften {the onion} in {the oil} for {time}. Add {the sauce+stock+pea+salt}, then most of {the palm+sardine}, and simmer for {time2}."
  thicken: "Gradually stir in {the meal} and cook for {time}, until the mixture comes away from the sides of the pan."
  mould: "Line a greased ring mould with slices of {tomato.sg}[ and {egg.sg}] and with the remaining {palm+sardine}. Press in the mixture, cool for {time2} and turn out."
  tips: "Fill the mould while the mixture is hot, so that the decoration sticks."
es:
  title: "Cuscuz paulista"
  base: "Sofríe {el onion} en {el oil} {time}. Añade {el sauce+stock+pea+salt}, luego la mayor parte {del palm+sardine}, y cuece {time2}."
  thicken: "Agrega {el meal} poco a poco y remueve {time}, hasta que la masa se despegue de la olla."
  mould: "Decora un molde de corona engrasado con rodajas de {tomato.sg}[ y {egg.sg}] y con el resto {del palm+sardine}. Llénalo con la masa, presionando bien, deja enfriar {time2} y desmolda."
  tips: "Llena el molde con la masa aún caliente para que la decoración quede bien adherida."
pt:
  title: "Cuscuz paulista"
  aka: [cuscuz de sardinha]
  base: "Refogue {o onion} {no oil} por {time}. Junte {o sauce+stock+pea+salt}. Acrescente a maior parte {do palm+sardine} e cozinhe por {time2}."
  thicken: "Acrescente {o meal} aos poucos e mexa por {time}, até a massa se soltar da panela."
  mould: "Unte uma forma com furo no meio e decore-a com rodelas de {tomato.sg}[ e de {egg.sg}]. Distribua também o restante {do palm+sardine}. Encha a forma com a massa, apertando bem, deixe esfriar por {time2} e desenforme."
  tips: "Ponha na forma a massa ainda quente, para a decoração aderir."
fr:
  title: "Cuscuz paulista"
  base: "Faites fondre {le onion} {time} dans {le oil}. Ajoutez {le sauce+stock+pea+salt}, puis l'essentiel {du palm+sardine}, et laissez cuire {time2}."
  thicken: "Versez {le meal} en pluie et remuez {time}, jusqu'à ce que la préparation se détache des parois."
  mould: "Tapissez un moule à savarin graissé avec {le tomato+egg} en rondelles et le reste {du palm+sardine}. Remplissez-le de la préparation en tassant, laissez refroidir {time2} et démoulez."
  tips: "Remplissez le moule tant que la préparation est chaude, pour que le décor y adhère."
de:
  title: "Cuscuz paulista"
  base: "{Den onion} {im oil} {time} dünsten. {Den sauce+stock+pea+salt} sowie den Großteil {vom palm+sardine} zugeben und {time2} köcheln lassen."
  thicken: "{Den meal} einrieseln lassen und {time} rühren, bis sich die Masse vom Topf löst."
  mould: "{Den tomato+egg} in Scheiben schneiden und mit dem Rest {vom palm+sardine} dekorativ in eine gefettete Kranzform legen. Die Masse hineindrücken, {time2} abkühlen lassen und stürzen."
  tips: "Die Masse heiß einfüllen, damit die Verzierung haftet."
it:
  title: "Cuscuz paulista"
  base: "Fate appassire {il onion} {nel oil} per {time}. Unite {il sauce+stock+pea+salt}, poi gran parte {del palm+sardine}, e cuocete {time2}."
  thicken: "Versate {il meal} a pioggia e mescolate {time}, finché il tutto si stacca dalla pentola."
  mould: "Rivestite uno stampo a ciambella unto con {il tomato+egg} a fette e con il resto {del palm+sardine}. Riempitelo con il composto, premendo bene, fate raffreddare per {time2} e sformate."
  tips: "Riempite lo stampo quando il composto è ancora caldo, così la decorazione aderisce."
