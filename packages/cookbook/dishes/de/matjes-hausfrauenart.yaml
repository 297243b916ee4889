home: [DE, NL, PL]
family: fish
serves: 4
prep: 15
aka: [Matjes Hausfrauenart, Matjes nach Hausfrauenart, Matjes, Sahnehering]
items:
  herring: pickled-herring 500 g, core, bite-size
  cream: sour-cream 250 g, core
  yogurt: 150 g
  apple: 2, diced
  onion: 1, sliced-thin
  gherkin: 120 g, sliced
  dill: 2 tbsp, optional, chopped
  sugar: 1 tsp, minor
  pepper: to-taste
steps: { dress: 3, fold: 2, chill: 2h }
en:
  title: Herring in cream with apple
  aka: [creamed herring, German herring salad]
  dress: "Stir {the cream+yogurt+sugar+pepper} with a good splash of the brine from {the gherkin}."
  fold: "Fold in {the herring+apple+onion+gherkin+dill}."
  tips: "If the fillets are very salty, soak them in cold water first."
  serve: "With hot boiled {potato.pl}."
es:
  title: Arenques con manzana a la alemana
  aka: [ensalada alemana de arenque]
  dress: "Mezcla {el cream+yogurt+sugar+pepper} con un buen chorro del líquido {del gherkin}."
  fold: "Incorpora {el herring+apple+onion+gherkin+dill}."
  tips: "Si el pescado está muy salado, remójalo antes en agua fría."
  serve: "Con {potato.pl} cocidas calientes."
pt:
  title: Arenque com maçã à alemã
  aka: [salada de arenque alemã]
  dress: "Misture {o cream+yogurt+sugar+pepper} com um pouco do líquido {do gherkin}."
  fold: "Envolva nesse molho {o herring+apple+onion+gherkin+dill}."
  tips: "Se o peixe estiver muito salgado, deixe-o antes de molho em água fria."
  serve: "Com {potato.pl} cozidas quentes."
fr:
  title: Harengs à la crème et aux pommes
  aka: [harengs à la crème]
  dress: "Mélangez {le cream+yogurt+sugar+pepper} avec un bon trait du jus {du gherkin}."
  fold: "Incorporez {le herring+apple+onion+gherkin+dill}."
  tips: "Si le poisson est très salé, faites-le d'abord tremper à l'eau froide."
  serve: "Avec {du potato.pl} à l'eau, bien chaudes."
de:
  title: Matjes nach Hausfrauenart
  aka: [Matjessalat, Heringsstipp, Heringssalat, Matjestopf]
  dress: "{Den cream+yogurt+sugar+pepper} mit einem guten Schuss Lake {vom gherkin} verrühren."
  fold: "{Den herring+apple+onion+gherkin+dill} unterheben."
  tips: "Sehr salzige Filets vorher in kaltes Wasser legen."
  serve: "Dazu passen heiße gekochte {potato.pl}."
it:
  title: Aringhe con panna e mele
  aka: [insalata di aringhe tedesca]
  dress: "Mescolate {il cream+yogurt+sugar+pepper} con un po' del liquido {del gherkin}."
  fold: "Incorporate {il herring+apple+onion+gherkin+dill}."
  tips: "Se il pesce è molto sapido, lasciatelo prima a bagno in acqua fredda."
  serve: "Con {potato.pl} lesse ancora calde."
