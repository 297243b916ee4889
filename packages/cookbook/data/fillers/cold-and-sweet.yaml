# Fillers that salads, snacks and sweet techniques share.

# Salads, in amounts for four servings.
salad-extras:
  tomato: 300 g, diced
  cucumber: 300 g, diced
  bell-pepper: 240 g, seeded-chopped
  avocado: 2, peeled-diced, as delicate
  carrot: 180 g, peeled-grated
  sweetcorn: 180 g, drained
  olive: 90 g, pitted, as antipasto
  radish: 150 g, sliced-thin
  celery: 3 stalk, sliced-thin
  roasted-pepper: 180 g, strips, as antipasto
  sun-dried-tomato: 60 g, chopped, as antipasto
  artichoke-heart: 180 g, quartered, as antipasto
  palm-heart: 180 g, sliced
  gherkin: 90 g, sliced, as pickle
  pickled-vegetable: 120 g, drained, as pickle
  rocket: 60 g, washed, as delicate
  spinach: 90 g, washed, as delicate
salad-onions:
  onion: red-onion 0.5, sliced-thin
  spring-onion: 3, sliced-thin
salad-proteins:
  tuna: 200 g, drained, as seafood
  cooked-chicken: 300 g, pulled
  boneless-chicken: 400 g, bite-size, 8 min, as seared
  cooked-shrimp: 250 g, as seafood
  shrimp: 300 g, peeled, 4 min, as seared
  smoked-salmon: 150 g, strips, as seafood
  smoked-mackerel: 200 g, skinless, torn, as seafood
  sardine: 180 g, drained, as seafood
  surimi: 200 g, sliced, as seafood
  crab-meat: 200 g, as seafood
  cooked-octopus: 300 g, sliced, as seafood
  ham: 150 g, strips
  cured-ham: 100 g, torn, as cured
  bacon: 150 g, diced, 6 min, as seared
  cooked-beef: 250 g, strips
  salami: 100 g, strips, as cured
  tofu: 300 g, cubed, 8 min, as seared
  anchovy: 40 g, drained, as seafood
  egg: 4, 10 min, as boiled
salad-cheeses:
  feta: 150 g, crumbled
  mozzarella: 200 g, torn
  goat-cheese: 125 g, crumbled
  fresh-cheese: 180 g, cubed
  burrata: 250 g, torn, as lush
  blue-cheese: 100 g, crumbled, as lush
  parmesan: 50 g, shaved
  halloumi: 225 g, cubed, 4 min, as seared
  cheese: 125 g, diced-small
  cottage-cheese: 200 g
  ricotta-salata: 80 g, shaved
  brie: 125 g, sliced, as lush
salad-nuts:
  walnut: 50 g, chopped-rough, as nutty
  almond: or flaked-almond 40 g, toasted, as nutty
  hazelnut: 40 g, chopped-rough, as nutty
  pine-nut: 30 g, toasted, as nutty
  cashew: 40 g, toasted, as nutty
  pistachio: 40 g, chopped-rough, as nutty
  peanut: 40 g, chopped-rough, as nutty
  sunflower-seed: 3 tbsp, toasted
  pumpkin-seed: 3 tbsp, toasted
  sesame-seed: 1 tbsp, toasted
salad-accents:
  mustard: 1 tsp
  garlic: 1 clove, grated-fine
  oregano: 1 tsp, dried
  cumin: 0.5 tsp
  sumac: 1 tsp
  caper: 1 tbsp, chopped
  chilli: 0.5, seeded-chopped
  soy-sauce: 1 tbsp, as asian
  sesame-oil: 2 tsp, as asian
  ginger: 10 g, peeled-grated, as asian
  mixed-herbs: 0.5 tsp
  garlic-powder: 0.5 tsp
salad-herbs:
  parsley: 2 tbsp, chopped
  basil: 1 handful, torn
  cilantro: 2 tbsp, chopped
  chives: 2 tbsp, chopped-fine
  dill: 2 tbsp, chopped
  mint: 1 tbsp, chopped

# Baking, in amounts for about 250 g of flour.
baking-fruit:
  apple: 2, peeled-diced, as pieces
  banana: 2, very-ripe, mashed, as pulp
  pear: 2, peeled-diced, as pieces
  blueberry: 180 g, as pieces
  raspberry: 180 g, as pieces
  strawberry: 180 g, diced, as pieces
  blackberry: 180 g, as pieces
  cherry: or sour-cherry 220 g, pitted, as pieces
  peach: or canned-peach 250 g, diced, as pieces
  apricot: 250 g, diced, as pieces
  plum: 250 g, diced, as pieces
  pineapple: or canned-pineapple 220 g, diced-small, as pieces
  mango: 220 g, peeled-diced, as pieces
  rhubarb: 220 g, diced-small, as pieces
  fig: 200 g, diced, as pieces
  redcurrant: or blackcurrant or cranberry 150 g, as pieces
  carrot: 200 g, peeled-grated, as pulp
  apple-sauce: 150 g, as pulp
  raisin: 100 g, as pieces
  dried-cranberry: 100 g, as pieces
  date: 100 g, chopped, as pieces
  dried-apricot: 100 g, chopped, as pieces
  prune: 100 g, chopped, as pieces
  candied-fruit: or candied-peel 100 g, chopped, as pieces
baking-flavours:
  cocoa: 35 g, as powder
  dark-chocolate: or milk-chocolate 100 g, chopped, as chips
  chocolate-chip: 100 g, as chips
  white-chocolate: 100 g, chopped, as chips
  lemon: 2, zested, as citrus
  orange: 2, zested, as citrus
  lime: 2, zested, as citrus
  mandarin: 2, zested, as citrus
  desiccated-coconut: 50 g, as powder
  instant-coffee: 1 tbsp, as powder
  drinking-chocolate: 50 g, as powder
  poppy-seed: 3 tbsp, as powder
  matcha: 2 tsp, as powder
baking-nuts:
  walnut: 70 g, chopped
  almond: 70 g, chopped
  hazelnut: 70 g, chopped
  flaked-almond: 50 g
  ground-almond: 50 g
  ground-hazelnut: 50 g
  pistachio: 60 g, chopped
  peanut: 70 g, chopped
  cashew: or macadamia or brazil-nut 70 g, chopped
baking-spices:
  vanilla: 1 tsp, as vanillic
  cinnamon: 1 tsp, as spicy
  vanilla-sugar: 2 tsp, as vanillic
  mixed-spice: 1 tsp, as spicy
  ground-ginger: 1 tsp, as spicy
  cardamom: 0.5 tsp, as spicy

# Desserts, in amounts for four servings.
dessert-spices:
  vanilla: 1 tsp, as vanillic
  cinnamon: 0.5 tsp, as spicy
  vanilla-sugar: 2 tsp, as vanillic
  cardamom: 0.25 tsp, as spicy
dessert-sweeteners:
  sugar: or brown-sugar 2 tbsp
  honey: 2 tbsp
  condensed-milk: 3 tbsp
  golden-syrup: or date-syrup 2 tbsp
dessert-nuts:
  almond: 40 g, chopped
  walnut: 40 g, chopped
  hazelnut: 40 g, chopped
  flaked-almond: 30 g, toasted
  pistachio: 30 g, chopped
  cashew: or peanut or brazil-nut 40 g, chopped
  desiccated-coconut: or coconut-flake 3 tbsp
dessert-toppings:
  strawberry: 250 g, sliced
  banana: 2, sliced
  raspberry: 200 g
  blueberry: 200 g
  blackberry: 200 g
  peach: or canned-peach 250 g, sliced
  mango: 250 g, peeled-diced
  cherry: 200 g, pitted
  apricot: 250 g, sliced
  fig: 200 g, quartered
  passion-fruit: 3, pulp-only
fruit-salad-fruit:
  strawberry: 750 g, hulled, halved
  banana: 750 g, sliced
  apple: 750 g, cored, diced
  orange: 750 g, peeled-diced
  kiwi: 750 g, peeled-diced
  mango: 750 g, peeled-diced
  pineapple: 750 g, peeled-diced
  melon: 750 g, peeled-diced
  watermelon: 750 g, cubed
  papaya: 750 g, peeled-diced
  grape: 750 g, halved
  peach: 750 g, diced
  pear: 750 g, cored, diced
  mandarin: 750 g, peeled-segmented
  blueberry: 420 g
  raspberry: 420 g
  blackberry: 420 g
  apricot: 750 g, diced
  plum: 750 g, diced
  cherry: 750 g, pitted
  fig: 750 g, quartered
  grapefruit: 750 g, peeled-diced
  persimmon: 750 g, diced
  pomegranate-seed: 420 g
  guava: 750 g, peeled-diced
  lychee: 750 g, peeled, pitted
  dragon-fruit: 750 g, peeled-diced
  canned-peach: 750 g, drained, diced
  canned-pineapple: 750 g, drained, diced
fruit-salad-more:
  strawberry: 300 g, hulled, halved
  banana: 300 g, sliced
  apple: 300 g, cored, diced
  orange: 300 g, peeled-diced
  kiwi: 300 g, peeled-diced
  mango: 300 g, peeled-diced
  pineapple: 300 g, peeled-diced
  melon: 300 g, peeled-diced
  watermelon: 300 g, cubed
  papaya: 300 g, peeled-diced
  grape: 300 g, halved
  peach: 300 g, diced
  pear: 300 g, cored, diced
  mandarin: 300 g, peeled-segmented
  blueberry: 200 g
  raspberry: 200 g
  blackberry: 200 g
  apricot: 300 g, diced
  plum: 300 g, diced
  cherry: 300 g, pitted
  fig: 300 g, quartered
  grapefruit: 300 g, peeled-diced
  persimmon: 300 g, diced
  pomegranate-seed: 200 g
  guava: 300 g, peeled-diced
  lychee: 300 g, peeled, pitted
  dragon-fruit: 300 g, peeled-diced
  canned-peach: 300 g, drained, diced
  canned-pineapple: 300 g, drained, diced

# Tacos, in amounts for four servings.
tacos-fillings:
  boneless-chicken: 500 g, strips, 8 min, as seared
  ground-meat: ground-beef 450 g, 9 min, as seared
  beef-steak: or thin-beef-steak 450 g, strips, 4 min, as seared
  pork-loin: or pork-tenderloin or pork-escalope 450 g, strips, 7 min, as seared
  ground-chicken: or ground-lamb 450 g, 9 min, as seared
  shrimp: 400 g, peeled, 4 min, as seafood
  white-fish: 500 g, skinless, chunks, 6 min, as seafood
  salmon: 450 g, skinless, chunks, 6 min, as seafood
  fresh-chorizo: 300 g, crumbled, 8 min, as seared
  tofu: or tempeh or seitan 400 g, strips, 8 min, as seared
  plant-mince: 350 g, 6 min, as seared
  black-bean: 480 g, drained-rinsed, 4 min, as warmed
  pinto-bean: or kidney-bean 480 g, drained-rinsed, 4 min, as warmed
  chickpea: 480 g, drained-rinsed, 6 min, as warmed
  mushroom: 500 g, sliced, 9 min, as browned
tacos-seasonings:
  cumin: 1 tsp
  garlic: 2 clove, chopped-fine
  paprika: 1 tsp
  oregano: 1 tsp, dried
  taco-seasoning: 1 tbsp
  chilli: 1, seeded-chopped
  chilli-powder: or chilli-flakes 0.5 tsp
  garlic-powder: 0.5 tsp
