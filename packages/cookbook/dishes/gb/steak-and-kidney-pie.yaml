home: [GB]
family: pie
serves: 5
prep: 20
aka: [steak and kidney pie]
items:
  beef: stewing-beef 750 g, core, cubed
  kidney: 250 g, core, trimmed, diced
  pastry: puff-pastry 320 g, core
  onion: 2, chopped
  flour: or gluten-free-flour 35 g, minor
  stock: beef-stock 600 ml
  sauce: worcestershire-sauce 1 tbsp, optional
  egg: 1, optional, beaten
  oil: 2 tbsp
  salt: to-taste
steps: { brown: 12 + 5, stew: 2h + 45, heat-oven: 200C, bake: 35 }
en:
  title: Steak and kidney pie
  brown: "Brown {the beef+kidney} in batches in {the oil} for {time}. Add {the onion} and fry for {time2}."
  stew: "Stir in {the flour}, then {the stock+sauce}. Simmer half covered for {time}, until tender. Season with {salt} and cool in a pie dish for {time2}."
  bake: "Cover the filling with {the pastry}, crimp the edge and cut a steam vent in the top.[ Brush with {the egg}.] Bake for {time}, until golden and bubbling."
  tips: "For a milder taste, cut all the white core out of {the kidney} and soak {kidney=it/them} in cold water before cooking."
es:
  title: Pastel inglés de carne y riñones
  brown: "Dora {el beef+kidney} por tandas en {el oil} {time}. Añade {el onion} y rehoga {time2}."
  stew: "Agrega {el flour} y luego {el stock+sauce}. Cuece {time} con la olla medio tapada, hasta que la carne esté tierna. Ajusta de {salt}, pasa el guiso a una fuente de horno y déjalo enfriar {time2}."
  bake: "Cubre la fuente con {el pastry}, sella los bordes y haz un corte en el centro.[ Pinta la superficie con {el egg}.] Hornea {time}, hasta que la masa se dore y el relleno burbujee."
  tips: "Para que {el kidney} {kidney=tenga/tengan} un sabor más suave, {kidney=quítale/quítales} toda la parte blanca y {kidney=déjalo} en remojo en agua fría antes de {kidney=cocinarlo}."
pt:
  title: Torta inglesa de carne e rim
  brown: "Doure {o beef+kidney} aos poucos {no oil} por {time}. Junte {o onion} e refogue por {time2}."
  stew: "Misture {o flour} e depois {o stock+sauce}. Cozinhe com a panela semitampada por {time}, até a carne ficar macia. Acerte {o salt} e deixe esfriar em um refratário por {time2}."
  bake: "Cubra com {o pastry}, aperte a borda e faça um corte no centro.[ Pincele com {o egg}.] Asse por {time}, até a massa dourar e o recheio borbulhar."
  tips: "Para um sabor mais suave, retire toda a parte branca {do kidney} e {kidney=deixe-o} de molho em água fria antes de cozinhar."
pt-PT:
  title: "Empada inglesa de vaca e rim"
  brown: "Aloure {o beef+kidney} {no oil}, por partes, durante {time}. Junte {o onion} e refogue durante {time2}."
  stew: "Misture {o flour} e depois {o stock+sauce}. Deixe estufar com o tacho meio tapado durante {time}, até a carne ficar tenra. Retifique {o salt} e deixe arrefecer num recipiente de forno durante {time2}."
  tips: "Para um sabor mais suave, retire toda a parte branca {do kidney} e {kidney=deixe-o} de molho em água fria antes de {kidney|o|a|os|as} cozinhar."
fr:
  title: Tourte au bœuf et aux rognons
  brown: "Faites dorer {le beef+kidney} {time} dans {le oil}, en plusieurs fois. Ajoutez {le onion} et faites revenir {time2}."
  stew: "Ajoutez {le flour}, puis {le stock+sauce}. Laissez mijoter {time} en couvrant à demi, jusqu'à ce que la viande soit tendre. Goûtez et ajoutez {du salt} si nécessaire, puis versez le ragoût dans un plat à four et laissez-le refroidir {time2}."
  bake: "Couvrez le plat avec {le pastry}, soudez les bords et percez une cheminée au centre.[ Badigeonnez avec {le egg}.] Enfournez pour {time}, jusqu'à ce que la pâte soit bien dorée."
  tips: "Pour un goût plus doux, ôtez toute la partie blanche {du kidney} et faites d'abord dégorger les morceaux à l'eau froide."
de:
  title: Steak and Kidney Pie
  brown: "{Den beef+kidney} portionsweise {im oil} {time} anbraten. {Den onion} {time2} mitbraten."
  stew: "{Den flour}, dann {den stock+sauce} einrühren. Halb zugedeckt {time} weich schmoren. Mit {salt} würzen und in einer Form {time2} abkühlen lassen."
  bake: "Die Füllung mit {dem pastry} bedecken, den Rand andrücken und den Deckel einschneiden.[ Mit {dem egg} bestreichen.] {time} goldbraun backen."
  tips: "{Den kidney} vor dem Anbraten von allen weißen Teilen befreien und in kaltes Wasser legen, dann wird der Geschmack milder."
it:
  title: Pasticcio di manzo e rognone
  brown: "Rosolate {il beef+kidney} {nel oil} in più riprese, per {time}. Unite {il onion} e cuocete per {time2}."
  stew: "Aggiungete {il flour}, poi {il stock+sauce}. Cuocete {time} con il coperchio socchiuso, finché tutto è tenero. Regolate di {salt} e fate raffreddare {time2} in una pirofila."
  bake: "Coprite con {il pastry}, sigillate e incidete al centro.[ Spennellate con {il egg}.] Infornate per {time}, finché il pasticcio è ben dorato."
  tips: "Per un gusto più delicato, eliminate tutta la parte bianca {dal kidney} e {kidney=lasciatelo} prima a bagno in acqua fredda."
