# Seasonings that many techniques share, in amounts for four servings.

# Fried for a minute before the rest goes in.
aromatics:
  garlic: 2 clove, chopped-fine
  ginger: 20 g, peeled-grated
  chilli: 1, seeded-chopped
  lemongrass: 1 stalk, bruised
  tomato-paste: 1 tbsp
  aji-amarillo-paste: 1 tbsp
  harissa: 2 tsp
  gochujang: 1 tbsp
# Ground spices and hardy herbs, which cook with the dish.
spices:
  paprika: 1 tsp
  smoked-paprika: 1 tsp
  cumin: 1 tsp
  oregano: 1 tsp, dried
  thyme: 1 tsp, leaves
  rosemary: 1 tsp, chopped-fine
  sage: 1 tsp, chopped-fine
  marjoram: 1 tsp, dried
  mixed-herbs: 1 tsp
  herbes-de-provence: 1 tsp
  curry-powder: 2 tsp
  garam-masala: 1.5 tsp
  turmeric: 0.5 tsp
  ground-coriander: 1 tsp
  ras-el-hanout: 2 tsp
  baharat: 1.5 tsp
  chilli-powder: 0.5 tsp
  chilli-flakes: 0.5 tsp
  cayenne: 0.25 tsp
  garlic-powder: 0.5 tsp
  onion-powder: 0.5 tsp
  ground-ginger: 0.5 tsp
  ground-annatto: 1 tsp
  allspice: 0.25 tsp
  caraway: 0.5 tsp
  nutmeg: 1 pinch
  five-spice: 0.5 tsp
  cajun-seasoning: 2 tsp
  taco-seasoning: 1 tbsp
# Scattered on at the end.
soft-herbs:
  parsley: 2 tbsp, chopped
  cilantro: 2 tbsp, chopped
  basil: 1 handful, torn
  chives: 2 tbsp, chopped-fine
  dill: 2 tbsp, chopped
  mint: 1 tbsp, chopped
  tarragon: 1 tbsp, chopped
  spring-onion: 2, sliced-thin
  sesame-seed: 1 tbsp, toasted
