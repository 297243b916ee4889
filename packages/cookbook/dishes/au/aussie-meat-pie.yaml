home: [AU, NZ]
family: pie
classic: true
serves: 4
difficulty: medium
prep: 10
aka: [Aussie meat pie]
items:
  meat: ground-beef 500 g, core
  onion: 1, chopped-fine
  oil: 1 tbsp
  flour: or cornstarch 2 tbsp, minor
  stock: beef-stock 350 ml
  paste: tomato-paste 2 tbsp, minor
  worcester: worcestershire-sauce 1 tbsp, minor
  extract: yeast-extract 1 tsp, optional
  pepper: to-taste
  base: shortcrust-pastry 300 g, core
  lid: puff-pastry 200 g, for-topping
  egg: 1, optional, for-brushing
steps: { brown: 8, simmer: 20 + 60, heat-oven: 200C, fill: 12, bake: 28-32 }
en:
  title: Aussie meat pies
  aka: [meat pie, beef mince pie, Australian meat pie]
  brown: "Brown {the onion+meat} in {the oil} over a high heat for {time}, then stir in {the flour}."
  simmer: "Add {the stock+paste+worcester+extract+pepper}. Simmer for {time}, until thick and cooked through, and cool for {time2}."
  fill: "Line greased individual pie tins with {the base} and spoon in the filling. Top with {the lid}, seal with a fork and cut a slit in each pie[, then brush with {the egg}]."
  bake: "Bake in the lower part of the oven for {time}, until puffed and deep golden."
  tips: "Stand the tins on a preheated tray for crisp bases."
  serve: "With {ketchup}."
es:
  title: Pastel de carne australiano
  brown: "Dora {el onion+meat} en {el oil} {time} a fuego fuerte y añade {el flour}."
  simmer: "Agrega {el stock+paste+worcester+extract+pepper}. Cuece {time}, hasta que el relleno esté espeso y bien cocido, y deja enfriar {time2}."
  fill: "Forra moldes individuales engrasados con {el base} y rellénalos. Cúbrelos con {el lid}, sella los bordes con un tenedor y haz un corte en el centro.[ Pinta la superficie con {el egg}.]"
  bake: "Hornea los pasteles {time} en la parte baja del horno, hasta que la masa suba y se dore."
  tips: "Si los horneas sobre una bandeja ya caliente, la base quedará crujiente."
  serve: "Con {ketchup}."
pt:
  title: Torta de carne australiana
  brown: "Doure {o onion+meat} {no oil} por {time}, em fogo alto. Junte {o flour} e mexa."
  simmer: "Junte {o stock+paste+worcester+extract+pepper}. Deixe apurar por {time}, até o recheio ficar espesso e bem cozido. Deixe esfriar por {time2}."
  fill: "Forre forminhas untadas com {o base} e recheie. Cubra com {o lid}, aperte as bordas com um garfo e faça um corte no centro.[ Pincele com {o egg}.]"
  bake: "Asse na parte baixa do forno por {time}, até crescer e dourar."
  tips: "Para a base ficar crocante, ponha as forminhas sobre uma assadeira já quente."
  serve: "Com {ketchup}."
pt-PT: { title: Empada de carne australiana }
fr:
  title: Tourte à la viande australienne
  brown: "Faites dorer {le onion+meat} {time} dans {le oil} à feu vif, puis ajoutez {le flour}."
  simmer: "Ajoutez {le stock+paste+worcester+extract+pepper}. Laissez mijoter {time}, jusqu'à ce que la garniture soit épaisse et bien cuite, puis laissez-la refroidir {time2}."
  fill: "Foncez des moules individuels graissés avec {le base} et répartissez-y la garniture. Couvrez avec {le lid}, soudez les bords à la fourchette et entaillez le dessus[, puis dorez les tourtes avec {le egg}]."
  bake: "Faites cuire {time} en bas du four, jusqu'à ce que le dessus soit gonflé et doré."
  tips: "Posez les moules sur une plaque préchauffée pour un fond croustillant."
  serve: "Avec {du ketchup}."
de:
  title: Australische Meat Pies
  brown: "{Den onion+meat} {im oil} {time} kräftig anbraten und {den flour} einrühren."
  simmer: "{Den stock+paste+worcester+extract+pepper} zugeben. {time} köcheln lassen, bis die Füllung eingedickt und gar ist, dann {time2} abkühlen lassen."
  fill: "Gefettete Förmchen mit {dem base} auslegen und die Füllung hineingeben. Mit {dem lid} bedecken und die Ränder mit einer Gabel andrücken. Die Teigdeckel einschneiden[ und mit {dem egg} bestreichen]."
  bake: "Unten im Ofen {time} goldbraun backen."
  tips: "Auf einem vorgeheizten Blech wird der Boden knusprig."
  serve: "Mit {ketchup}."
it:
  title: Meat pie australiane
  brown: "Rosolate {il onion+meat} {nel oil} per {time} a fuoco vivo e unite {il flour}."
  simmer: "Aggiungete {il stock+paste+worcester+extract+pepper}. Fate sobbollire {time}, finché il ripieno è denso e ben cotto, e lasciatelo raffreddare per {time2}."
  fill: "Foderate degli stampini unti con {il base} e distribuitevi il ripieno. Coprite con {il lid}, sigillate i bordi con la forchetta e incidete la superficie[, poi spennellate con {il egg}]."
  bake: "Cuocete le tortine per {time} nella parte bassa del forno, finché sono gonfie e dorate."
  tips: "Su una teglia già calda la base viene croccante."
  serve: "Con {ketchup}."
