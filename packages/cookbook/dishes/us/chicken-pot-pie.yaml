home: [US, CA]
family: pie
serves: 6
least: 3
prep: 15
aka: [chicken pot pie, pot pie]
items:
  filling: cooked-chicken or cooked-turkey 450 g, core, bite-size
  pastry: shortcrust-pastry 460 g, core
  butter: 60 g
  onion: 1, chopped
  carrot: 2, diced
  celery: 2 stalk, optional, diced
  flour: or gluten-free-flour 50 g, minor
  stock: chicken-stock 400 ml
  milk: 180 ml
  pea: 150 g, optional
  salt: 0.75 tsp
  pepper: to-taste
steps: { soften: 8, sauce: 5 + 20, heat-oven: "200C, during", fill: 8, bake: 35-40 + 15 }
en:
  title: Chicken pot pie
  soften: "Soften {the onion+carrot+celery} in {the butter} over a medium heat for {time}, then stir in {the flour}."
  sauce: "Gradually add {the stock+milk} and simmer for {time}, until thick. Stir in {the filling+pea+salt+pepper} and cool for {time2}."
  fill: "Line a {pan 23} pie dish with half of {the pastry} and spoon in the filling. Cover with the remaining {pastry}, crimp the edge and cut a few steam vents."
  bake: "Bake on the bottom shelf for {time}, until golden and bubbling. Rest for {time2} before cutting."
  tips: "Let the filling cool before you add it, or it will make the base soggy."
es:
  title: Chicken pot pie (pastel de pollo americano)
  aka: [pay de pollo]
  soften: "Sofríe {el onion+carrot+celery} en {el butter} {time} a fuego medio y añade {el flour}."
  sauce: "Vierte {el stock+milk} poco a poco y deja que la salsa espese {time}. Incorpora {el filling+pea+salt+pepper} y deja enfriar el relleno {time2}."
  fill: "Forra un molde de {pan 23} con la mitad {del pastry}. Añade el relleno, cúbrelo con el resto de la masa, sella el borde y haz unos cortes en la superficie."
  bake: "Hornea {time} en la parte baja del horno, hasta que la masa se dore y el relleno burbujee. Espera {time2} antes de cortar."
  tips: "El relleno caliente reblandece la base: déjalo enfriar."
pt:
  title: Torta de frango americana
  soften: "Refogue {o onion+carrot+celery} {no butter} por {time}, em fogo médio, e misture {o flour}."
  sauce: "Junte {o stock+milk} aos poucos e deixe engrossar por {time}. Misture {o filling+pea+salt+pepper} e deixe esfriar por {time2}."
  fill: "Forre uma forma de {pan 23} com metade {do pastry}. Espalhe o recheio, cubra com o restante {do pastry}, aperte a borda e faça alguns cortes na superfície."
  bake: "Asse na parte de baixo do forno por {time}, até a massa dourar e o recheio borbulhar. Espere {time2} antes de cortar."
  tips: "Espere o recheio esfriar antes de montar a torta: se estiver quente, ele amolece a massa de baixo."
pt-PT: { title: Empada de frango americana, soften: "Refogue {o onion+carrot+celery} {no butter} durante {time}, em lume médio, e envolva {o flour}.", sauce: "Junte {o stock+milk} aos poucos e deixe engrossar durante {time}. Envolva {o filling+pea+salt+pepper} e deixe arrefecer durante {time2}.", bake: "Coza na parte de baixo do forno durante {time}, até a massa dourar e o recheio borbulhar. Espere {time2} antes de cortar.", tips: "Deixe arrefecer o recheio antes de montar a empada: se estiver quente, amolece a massa de baixo." }
fr:
  title: Tourte au poulet américaine
  aka: [pâté au poulet, tourte au poulet]
  soften: "Faites suer {le onion+carrot+celery} {time} dans {le butter} à feu moyen, puis ajoutez {le flour}."
  sauce: "Délayez avec {le stock+milk} et laissez épaissir {time}. Ajoutez {le filling+pea+salt+pepper} et laissez tiédir {time2}."
  fill: "Foncez un moule de {pan 23} avec la moitié {du pastry}. Versez-y la garniture et couvrez-la du reste de la pâte. Pincez le bord et entaillez le dessus."
  bake: "Faites dorer {time} en bas du four. Attendez {time2} avant de couper."
  tips: "Laissez tiédir la garniture : trop chaude, elle détremperait la pâte."
de:
  title: Chicken Pot Pie
  aka: [amerikanische Hühnerpastete]
  soften: "{Den onion+carrot+celery} {im butter} bei mittlerer Hitze {time} dünsten und {den flour} einrühren."
  sauce: "Nach und nach {den stock+milk} angießen und {time} einkochen. {Den filling+pea+salt+pepper} unterrühren und {time2} abkühlen lassen."
  fill: "Eine Pieform ({pan 23}) mit der Hälfte {vom pastry} auslegen. Die Füllung hineingeben, mit dem übrigen Teig bedecken, den Rand andrücken und den Deckel einschneiden."
  bake: "Unten im Ofen {time} goldbraun backen. Vor dem Anschneiden {time2} ruhen lassen."
  tips: "Die Füllung gut abkühlen lassen, sonst weicht sie den Boden auf."
it:
  title: Chicken pot pie
  aka: [torta salata di pollo americana]
  soften: "Fate appassire {il onion+carrot+celery} {nel butter} per {time} a fuoco medio, poi unite {il flour}."
  sauce: "Versate {il stock+milk} a poco a poco e fate addensare per {time}. Unite {il filling+pea+salt+pepper} e lasciate intiepidire per {time2}."
  fill: "Foderate uno stampo da {pan 23} con metà {del pastry}. Versate il ripieno, coprite con il resto della pasta e sigillate il bordo. Fate qualche taglio in superficie, per far uscire il vapore."
  bake: "Fate dorare nella parte bassa del forno per {time}. Attendete {time2} prima di tagliare."
  tips: "Lasciate intiepidire il ripieno prima di versarlo nello stampo: da caldo renderebbe molle la base."
variants:
  vegan:
    items: { filling: "chickpea or white-bean 480 g, core, drained-rinsed" }
    en: { title: Vegetable pot pie }
    es: { title: Pot pie de verduras }
    pt: { title: "Torta americana de legumes" }
    pt-PT:
      title: "Empada de legumes americana"
    fr: { title: "Tourte américaine aux légumes" }
    de: { title: Gemüse-Pot-Pie }
    it: { title: Pot pie di verdure }
