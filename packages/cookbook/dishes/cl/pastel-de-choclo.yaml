home: [CL, PE]
family: casserole
classic: true
serves: 6
prep: 20
aka: [pastel de choclo]
items:
  corn: sweetcorn 1.2 kg, core
  beef: ground-beef 500 g, core
  onion: 3, chopped-fine
  chicken: cooked-chicken 250 g, optional, pulled
  egg: 3, optional
  olive: black-olive 12, optional
  raisin: 30 g, optional
  basil: 8 leaf, minor
  milk: 150 ml
  butter: 50 g
  paprika: 2 tsp, minor
  cumin: 1 tsp, minor
  sugar: 1 tbsp, minor
  oil: 2 tbsp
  salt: 2 tsp
steps: { pino: 10 + 8, hard-boil: "10, of egg, if egg, during", paste: 15, heat-oven: 200C, bake: 30-35 }
en:
  title: Pastel de choclo
  aka: [Chilean corn pie]
  pino: "Soften {the onion} in {the oil} for {time}. Add {the beef+paprika+cumin} with half {the salt} and fry for {time2}, until cooked through."
  paste: "Blend {the corn+basil+milk} to a coarse purée. Pour it into a pan, add {the butter} and the remaining salt and stir over a medium heat for {time}, until thick."
  bake: "[Cut {the egg} into quarters. ]Spread the filling in a {pan 20x30} dish[ and dot with {the chicken+egg+olive+raisin}]. Cover with the purée, sprinkle with {the sugar} and bake for {time}, until well browned."
  tips: "Sweet varieties of corn make a runny topping: thicken it with a few spoonfuls of {polenta}."
es:
  title: Pastel de choclo
  aka: [pastel de choclo chileno]
  pino: "Para el relleno, o pino, sofríe {el onion} en {el oil} {time}. Agrega {el beef+paprika+cumin} con la mitad {del salt} y cocina {time2}, hasta que todo esté bien cocido."
  paste: "Para la cubierta, o pastelera, muele {el corn+basil+milk} hasta obtener una pasta no muy fina. Cocínala {time} a fuego medio en una olla con {el butter} y el resto de la sal, removiendo, hasta que espese."
  bake: "[Corta {el egg} en cuartos. ]Extiende el pino en una fuente de {pan 20x30}[ y reparte encima {el chicken+egg+olive+raisin}]. Cubre con la pastelera, espolvorea con {el sugar} y hornea {time}, hasta que la superficie esté bien dorada."
  tips: "Si la pastelera queda líquida, espésala con unas cucharadas de {polenta}."
pt:
  title: Pastel de choclo
  aka: [torta de milho chilena]
  pino: "Refogue {o onion} {no oil} por {time}. Junte {o beef+paprika+cumin} com metade {do salt} e frite por {time2}, até cozinhar por completo."
  paste: "Triture {o corn+basil+milk} grosseiramente. Cozinhe com {o butter} e o resto do sal em fogo médio por {time}, mexendo, até engrossar."
  bake: "[Corte {o egg} em quartos. ]Espalhe o recheio em uma travessa de {pan 20x30}[ e distribua por cima {o chicken+egg+olive+raisin}]. Cubra com o creme de {corn}, polvilhe com {o sugar} e asse por {time}, até dourar bem."
  tips: "Se a cobertura ficar rala, engrosse com algumas colheres de {polenta}."
pt-PT:
  paste: "Triture {o corn+basil+milk} grosseiramente. Cozinhe este creme com {o butter} e o resto do sal em lume médio durante {time}, mexendo, até engrossar."
  tips: "Se a cobertura ficar demasiado líquida, engrosse-a com algumas colheres de {polenta}."
fr:
  title: Pastel de choclo
  aka: [gratin de maïs chilien]
  pino: "Faites fondre {le onion} {time} dans {le oil}. Ajoutez {le beef+paprika+cumin} avec la moitié {du salt} et faites revenir {time2}, jusqu'à ce que la farce soit cuite à cœur."
  paste: "Mixez grossièrement {le corn+basil+milk}. Faites épaissir cette purée {time} à feu moyen avec {le butter} et le reste du sel, en remuant."
  bake: "[Coupez {le egg} en quartiers. ]Étalez la farce dans un plat de {pan 20x30}[ et répartissez {le chicken+egg+olive+raisin}]. Couvrez de purée, saupoudrez avec {le sugar} et faites bien dorer {time} au four."
  tips: "Si la purée reste liquide, liez-la avec quelques cuillerées {de polenta}."
de:
  title: Pastel de choclo
  aka: [chilenischer Maisauflauf]
  pino: "Für die Füllung {den onion} {im oil} {time} dünsten. {Den beef+paprika+cumin} sowie die Hälfte {vom salt} zugeben und {time2} braten, bis alles gar ist."
  paste: "{Den corn+basil+milk} grob pürieren. Mit {dem butter} und dem übrigen Salz bei mittlerer Hitze unter Rühren {time} dick einkochen."
  bake: "[{Den egg} vierteln. ]Die Füllung in eine Form ({pan 20x30}) geben[ und {den chicken+egg+olive+raisin} darauf verteilen]. Mit dem Püree bedecken, mit {dem sugar} bestreuen und {time} kräftig braun backen."
  tips: "Bleibt das Püree zu flüssig, lässt es sich mit ein paar Löffeln {polenta} binden."
it:
  title: Pastel de choclo
  aka: [pasticcio di mais cileno]
  pino: "Fate appassire {il onion} {nel oil} per {time}. Unite {il beef+paprika+cumin} con metà {del salt} e rosolate {time2}, finché tutto è ben cotto."
  paste: "Frullate grossolanamente {il corn+basil+milk}. Fate addensare {time} a fuoco medio con {il butter} e il sale rimasto, mescolando."
  bake: "[Tagliate {il egg} in quarti. ]Stendete il ripieno in una pirofila da {pan 20x30}[ e distribuitevi sopra {il chicken+egg+olive+raisin}]. Coprite con la purea, spolverate con {il sugar} e infornate per {time}, finché la superficie è ben dorata."
  tips: "Se la purea resta liquida, addensatela con qualche cucchiaio di {polenta}."
variants:
  vegan:
    drop: [chicken, egg]
    items:
      beef: mushroom 600 g, core, chopped
    en: { title: "Pastel de choclo with {mushroom.pl}" }
    es: { title: "Pastel de choclo con {mushroom.pl}" }
    pt: { title: "Pastel de choclo com {mushroom.pl}" }
    fr: { title: "Pastel de choclo {au mushroom.pl}" }
    de: { title: "Pastel de choclo mit {mushroom.pl}" }
    it: { title: "Pastel de choclo ai funghi" }
