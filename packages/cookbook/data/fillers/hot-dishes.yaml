# Fillers that the hot savoury techniques share, in amounts for four servings.

# Proteins for a frying pan: `raw` must cook through, `seared` only browns, `ready` is only warmed.
saute-protein:
  boneless-chicken: 400 g, bite-size, 8 min, as raw
  ground-meat: 350 g, 8 min, as raw
  ground-chicken: 350 g, 8 min, as raw
  sausage: 350 g, sliced, 8 min, as raw
  sausage-meat: 300 g, crumbled, 8 min, as raw
  fresh-chorizo: 250 g, crumbled, 8 min, as raw
  merguez: 350 g, rounds, 8 min, as raw
  ground-lamb: 350 g, 8 min, as raw
  pork-tenderloin: 350 g, strips, 5 min, as raw
  pork-loin: 350 g, strips, 5 min, as raw
  pork-escalope: 350 g, strips, 5 min, as raw
  shrimp: 350 g, deveined, 3 min, as sea
  seafood-mix: 400 g, thawed, 4 min, as sea
  squid: 400 g, strips, 3 min, as sea
  salmon: 350 g, skinless, cubed, 4 min, as sea
  bacon: 150 g, diced, 5 min, as seared
  chorizo: 150 g, diced, 3 min, as seared
  smoked-sausage: 250 g, sliced, 4 min, as seared
  frankfurter: 250 g, sliced, 4 min, as seared
  beef-steak: 400 g, strips, 3 min, as seared
  thin-beef-steak: 400 g, strips, 3 min, as raw
  ham: 150 g, diced, 2 min, as seared
  cooked-chicken: 300 g, pulled, as ready
  tuna: 240 g, drained, as ready
  cooked-shrimp: 250 g, shelled, as ready

# Vegetables for a frying pan: `firm` ones are fried until tender, `quick` ones go in last.
saute-veg:
  mushroom: 350 g, sliced, 8 min, as firm
  zucchini: 400 g, half-moons, 8 min, as firm
  bell-pepper: 300 g, strips, 8 min, as firm
  broccoli: 350 g, florets, 8 min, as firm
  leek: 300 g, sliced-thin, 8 min, as firm
  asparagus: 300 g, bite-size, 6 min, as firm
  white-asparagus: 400 g, peeled, bite-size, 10 min, as firm
  green-bean: 250 g, bite-size, 10 min, as firm
  spinach: 250 g, washed, 2 min, as quick
  pea: 200 g, 4 min, as quick
  chard: 300 g, shredded, 4 min, as quick
saute-veg-pasta:
  eggplant: 400 g, diced, 12 min, as firm
  cauliflower: 400 g, florets, 10 min, as firm
  pumpkin: 400 g, peeled, diced-small, 12 min, as firm
  fennel: 300 g, sliced-thin, 10 min, as firm
  artichoke: 4, pared-sliced, 12 min, as firm
  kale: 200 g, shredded, 7 min, as firm
  brussels-sprout: 350 g, quartered, 10 min, as firm
  mixed-vegetables: 350 g, 6 min, as firm
  artichoke-heart: 200 g, quartered, 2 min, as quick
  roasted-pepper: 180 g, strips, 2 min, as quick
# Vegetables for a pasta sauce: `hard` ones are boiled in the pasta's water, `leafy` ones wilted.
pasta-greens:
  broccoli: 350 g, florets, 4 min, as hard
  spinach: 250 g, washed, 3 min, as leafy
  green-bean: 250 g, bite-size, 6 min, as hard
  asparagus: 300 g, bite-size, 3 min, as hard
  white-asparagus: 400 g, peeled, bite-size, 8 min, as hard
  cauliflower: 400 g, florets, 6 min, as hard
  brussels-sprout: 350 g, quartered, 5 min, as hard
  kale: 200 g, shredded, 4 min, as hard
  mixed-vegetables: 350 g, 4 min, as hard
  chard: 300 g, shredded, 5 min, as leafy
saute-base:
  onion: 1, chopped, 5 min, as firm
  shallot: 2, chopped, 4 min, as firm
saute-citrus:
  lemon-juice: 1 tbsp
  lime-juice: 1 tbsp
saute-cheese:
  parmesan: 50 g, grated
  hard-cheese: 50 g, grated
  cheese: 80 g, grated
  feta: 100 g, crumbled
  goat-cheese: 100 g, crumbled
  ricotta-salata: 100 g, crumbled
  blue-cheese: 120 g, crumbled
  mozzarella: 125 g, torn
saute-cream:
  cream: 200 ml
  cooking-cream: 200 ml
  creme-fraiche: 180 g
  sour-cream: 180 g
  cream-cheese: 150 g
  herb-cream-cheese: 150 g
  requeijao: 150 g
  mascarpone: 150 g
  quark: 200 g
  evaporated-milk: 200 ml

# Pasta that is boiled and then sauced.
pasta-shapes:
  pasta: 360 g
  fresh-pasta: 500 g
  tortellini: 500 g, as filled
  ravioli: 500 g, as filled
  gnocchi: 750 g
  spaetzle: 600 g

# Vegetables for a wok: `hard` ones are steamed under a lid first, and `leafy` ones wilted last.
stir-fry-veg:
  bell-pepper: 450 g, strips, 4 min, as firm
  broccoli: 500 g, florets, 2 min, as hard
  carrot: 400 g, matchsticks, 4 min, as firm
  mushroom: 450 g, sliced, 6 min, as firm
  cabbage: 500 g, shredded, 5 min, as firm
  zucchini: 500 g, half-moons, 4 min, as firm
  green-bean: 450 g, bite-size, 4 min, as hard
  mixed-vegetables: 600 g, 5 min, as firm
  snow-pea: 400 g, trimmed, 3 min, as firm
  pak-choi: 600 g, sliced, 3 min, as firm
  asparagus: 450 g, bite-size, 4 min, as firm
  leek: 400 g, sliced-thin, 4 min, as firm
  cauliflower: 500 g, florets, 4 min, as hard
  eggplant: 500 g, sticks, 5 min, as hard
  kale: 300 g, shredded, 5 min, as leafy
  red-cabbage: 450 g, shredded, 5 min, as firm
  brussels-sprout: 450 g, shredded, 5 min, as firm
  coleslaw-mix: 500 g, 3 min, as firm
  baby-corn: 300 g, halved, 4 min, as firm
  spinach: 400 g, washed, 3 min, as leafy
  water-spinach: 400 g, washed, 2 min, as leafy
  chard: 450 g, shredded, 4 min, as leafy
  bean-sprout: 400 g, rinsed, 2 min, as quick
  edamame: 300 g, shelled, 3 min, as quick
stir-fry-extra:
  carrot: 1, matchsticks, 4 min, as firm
  bell-pepper: 1, strips, 4 min, as firm
  mushroom: 120 g, sliced, 4 min, as firm
  cabbage: 150 g, shredded, 4 min, as firm
  zucchini: 150 g, half-moons, 3 min, as firm
  broccoli: 150 g, florets, 2 min, as hard
  celery: 2 stalk, sliced-thin, 3 min, as firm
  snow-pea: 100 g, trimmed, 3 min, as firm
  pea: 100 g, 3 min, as quick
  sweetcorn: 100 g, drained, 2 min, as quick
  bamboo-shoot: 100 g, drained, 2 min, as quick
  water-chestnut: 100 g, drained, 2 min, as quick
  bean-sprout: 100 g, rinsed, 2 min, as quick
  spinach: 100 g, washed, 1 min, as quick
stir-fry-protein:
  boneless-chicken: 450 g, strips, 6 min, as raw
  pork-tenderloin: 450 g, strips, 5 min, as raw
  pork-loin: 450 g, strips, 5 min, as raw
  pork-escalope: 450 g, strips, 5 min, as raw
  pork-shoulder: 450 g, strips, 5 min, as raw
  pork-belly: 350 g, sliced-thin, 8 min, as raw
  ground-meat: 400 g, 7 min, as raw
  ground-chicken: 400 g, 7 min, as raw
  duck-breast: 400 g, strips, 5 min, as raw
  beef-steak: 400 g, strips, 3 min, as seared
  thin-beef-steak: 400 g, strips, 3 min, as raw
  lamb-fillet: 400 g, strips, 3 min, as seared
  tofu: 400 g, patted-dry, cubed, 8 min, as seared
  tempeh: 300 g, strips, 6 min, as seared
  seitan: 300 g, strips, 6 min, as seared
  shrimp: 400 g, deveined, 3 min, as sea
  squid: 450 g, strips, 3 min, as sea
  seafood-mix: 450 g, thawed, 4 min, as sea
  scallop: 350 g, patted-dry, 3 min, as sea
  salmon: 450 g, skinless, cubed, 4 min, as sea
  cooked-chicken: 300 g, pulled, as ready
  cooked-beef: 300 g, strips, as ready
  cooked-shrimp: 250 g, shelled, as ready
stir-fry-aromatics:
  garlic: 3 clove, chopped-fine
  ginger: 20 g, peeled-grated
  chilli: 1, sliced-thin, as fiery
  chilli-flakes: 0.5 tsp, as fiery
  five-spice: 0.5 tsp
  ground-ginger: 0.5 tsp
  gochugaru: 1 tsp, as fiery
stir-fry-sauces:
  oyster-sauce: 1 tbsp, as salty
  hoisin-sauce: 1 tbsp, as salty
  teriyaki-sauce: 1 tbsp, as salty
  sweet-chilli-sauce: 2 tbsp
  mirin: 2 tbsp
  rice-wine: 2 tbsp
  fish-sauce: 2 tsp, as salty
  gochujang: 1 tbsp, as fiery
  miso: 1 tbsp, as salty
  rice-vinegar: 1 tbsp
  lime-juice: 1 tbsp
  sriracha: 2 tsp, as fiery
  chilli-crisp: 2 tsp, as fiery
  sesame-oil: 2 tsp
stir-fry-garnish:
  spring-onion: 2, sliced-thin, as fresh
  sesame-seed: 1 tbsp, toasted
  cilantro: 2 tbsp, chopped, as fresh
  chives: 2 tbsp, chopped, as fresh
  basil: 1 handful, torn, as fresh
  cashew: 50 g, toasted, as nutty
  peanut: 50 g, toasted, as nutty

# Fillings for egg dishes.
omelette-protein:
  bacon: 120 g, diced, 4 min, as seared
  chorizo: 100 g, diced, 2 min, as seared
  salami: 100 g, diced, 2 min, as seared
  smoked-sausage: 150 g, sliced, 3 min, as seared
  frankfurter: 150 g, sliced, 3 min, as seared
  sausage: 200 g, sliced, 8 min, as raw
  shrimp: 200 g, deveined, 3 min, as sea
  salt-cod: 250 g, desalted, pulled, 4 min, as sea
  ham: 120 g, diced, as ready
  mortadella: 120 g, diced, as ready
  cured-ham: 80 g, strips, as ready
  cooked-chicken: 160 g, pulled, as ready
  tuna: 160 g, drained, as ready
  smoked-salmon: 120 g, strips, as ready
  cooked-shrimp: 150 g, shelled, as ready
  crab-meat: 120 g, chopped, as ready
  surimi: 120 g, chopped, as ready
omelette-veg:
  mushroom: 250 g, sliced, 8 min, as firm
  bell-pepper: 320 g, diced, 8 min, as firm
  zucchini: 350 g, diced, 8 min, as firm
  asparagus: 250 g, bite-size, 7 min, as firm
  white-asparagus: 300 g, peeled, bite-size, 7 min, as hard
  leek: 250 g, sliced-thin, 8 min, as firm
  broccoli: 280 g, chopped, 3 min, as hard
  kale: 120 g, shredded, 5 min, as leafy
  spinach: 200 g, washed, 3 min, as leafy
  tomato: 360 g, diced, 5 min, as quick
  chard: 200 g, shredded, 5 min, as leafy
  pea: 150 g, 4 min, as quick
  sweetcorn: 140 g, drained, 2 min, as quick
  roasted-pepper: 150 g, sliced, 2 min, as quick
  artichoke-heart: 150 g, sliced, 2 min, as quick
  palm-heart: 150 g, sliced, 2 min, as quick
omelette-cheese:
  cheese: 100 g, grated
  mozzarella: 100 g, grated
  feta: 100 g, crumbled
  goat-cheese: 100 g, crumbled
  fresh-cheese: 100 g, crumbled
  parmesan: 50 g, grated
  hard-cheese: 50 g, grated
  brie: 100 g, diced
  processed-cheese: 100 g, diced
  blue-cheese: 70 g, crumbled
  ricotta: 100 g
  cottage-cheese: 100 g
  cream-cheese: 100 g
  requeijao: 100 g

# Vegetables for a pot: `firm` ones simmer longest, then `green`, then `quick`.
simmer-veg:
  potato: 600 g, peeled-chunks, 20 min, as firm
  pumpkin: 500 g, peeled-chunks, 18 min, as firm
  sweet-potato: 500 g, peeled-chunks, 18 min, as firm
  carrot: 400 g, peeled-sliced, 20 min, as firm
  cabbage: 450 g, shredded, 18 min, as firm
  leek: 350 g, sliced, 15 min, as firm
  bell-pepper: 350 g, diced, 15 min, as firm
  mushroom: 350 g, quartered, 15 min, as firm
  green-bean: 350 g, bite-size, 15 min, as firm
  turnip: 400 g, peeled-diced, 20 min, as firm
  swede: 400 g, peeled-diced, 20 min, as firm
  parsnip: 400 g, peeled-diced, 20 min, as firm
  celeriac: 400 g, peeled-diced, 20 min, as firm
  kohlrabi: 400 g, peeled-diced, 20 min, as firm
  chayote: 400 g, peeled-diced, 20 min, as firm
  cassava: 500 g, peeled-chunks, 25 min, as firm
  yam: 500 g, peeled-chunks, 25 min, as firm
  taro: 500 g, peeled-chunks, 25 min, as firm
  arracacha: 500 g, peeled-chunks, 25 min, as firm
  fennel: 350 g, sliced, 18 min, as firm
  artichoke: 6, pared-quartered, 20 min, as firm
  soup-greens: 400 g, diced, 20 min, as firm
  zucchini: 400 g, diced, 8 min, as green
  cauliflower: 450 g, florets, 10 min, as green
  kale: 200 g, shredded, 10 min, as green
  turnip-greens: 200 g, shredded, 10 min, as green
  mixed-vegetables: 400 g, 8 min, as green
  spinach: 200 g, washed, 2 min, as quick
  chard: 250 g, shredded, 5 min, as quick
  escarole: 250 g, shredded, 5 min, as quick
  pea: 250 g, 5 min, as quick
simmer-extra:
  carrot: 2, peeled-sliced, 18 min, as firm
  potato: 300 g, peeled-diced, 18 min, as firm
  celery: 2 stalk, sliced, 15 min, as firm
  leek: 1, sliced, 15 min, as firm
  bell-pepper: 1, diced, 15 min, as firm
  cabbage: 200 g, shredded, 15 min, as firm
  pumpkin: 200 g, peeled-diced, 18 min, as firm
  sweet-potato: 200 g, peeled-diced, 18 min, as firm
  parsnip: 200 g, peeled-diced, 18 min, as firm
  turnip: 200 g, peeled-diced, 18 min, as firm
  celeriac: 200 g, peeled-diced, 18 min, as firm
  green-bean: 150 g, bite-size, 15 min, as firm
  mushroom: 150 g, quartered, 12 min, as firm
  zucchini: 200 g, diced, 8 min, as green
  kale: 100 g, shredded, 8 min, as green
  pea: 120 g, 5 min, as quick
  sweetcorn: 140 g, drained, 3 min, as quick
  spinach: 100 g, washed, 2 min, as quick
simmer-base:
  onion: 1, chopped
  shallot: 2, chopped
simmer-tomato:
  canned-tomato: 400 g
  tomato: 350 g, chopped-rough
simmer-sausage:
  chorizo: 150 g, sliced
  smoked-sausage: 250 g, sliced
  frankfurter: 250 g, sliced
  bacon: 150 g, diced
  salt-pork: 150 g, diced
  sausage: 300 g, rounds
  fresh-chorizo: 300 g, rounds
  merguez: 300 g, rounds
  smoked-pork-loin: 250 g, diced
  gammon: 250 g, diced
  black-pudding: 200 g, rounds
  ham: 150 g, diced
  cured-ham: 100 g, diced
  ground-meat: 300 g

# Vegetables for a hot oven: `firm` ones get a head start on `tender` ones.
roast-veg:
  potato: 1100 g, wedges, 20 min, as firm
  sweet-potato: 1100 g, peeled-chunks, 10 min, as firm
  pumpkin: 1100 g, peeled-chunks, 10 min, as firm
  carrot: 900 g, peeled, sticks, 15 min, as firm
  parsnip: 900 g, peeled, sticks, 15 min, as firm
  celeriac: 900 g, peeled-diced, 20 min, as firm
  swede: 900 g, peeled-diced, 20 min, as firm
  turnip: 900 g, peeled-diced, 20 min, as firm
  kohlrabi: 900 g, peeled-diced, 20 min, as firm
  beetroot: 900 g, peeled-wedges, 25 min, as firm
  jerusalem-artichoke: 900 g, scrubbed, halved, 15 min, as firm
  fennel: 900 g, wedges, 10 min, as firm
  artichoke: 8, pared-quartered, 10 min, as firm
  eggplant: 1100 g, cubed, 10 min, as firm
  cauliflower: 900 g, florets, 5 min, as firm
  brussels-sprout: 900 g, halved, 5 min, as firm
  cabbage: 900 g, wedges, 10 min, as firm
  bell-pepper: 900 g, chunks, as tender
  zucchini: 1100 g, chunks, as tender
  broccoli: 750 g, florets, as tender
  mushroom: 900 g, halved, as tender
  tomato: 900 g, halved, as tender
  green-bean: 750 g, trimmed, as tender
  asparagus: 700 g, trimmed, as brief

# Vegetables beside meat or fish: `root` and `hard` ones are boiled before they are fried.
saute-side:
  mushroom: 400 g, sliced, 10 min, as tender
  bell-pepper: 600 g, strips, 10 min, as tender
  zucchini: 720 g, half-moons, 10 min, as tender
  potato: 900 g, peeled-diced, 7 min, as root
  new-potato: 800 g, scrubbed, quartered, 8 min, as root
  andean-yellow-potato: 800 g, scrubbed, halved, 8 min, as root
  boiled-potato: 700 g, sliced, as boiled
  green-bean: 500 g, trimmed, 5 min, as hard
  runner-bean: 500 g, trimmed, bite-size, 5 min, as hard
  broccoli: 500 g, florets, 3 min, as hard
  cauliflower: 500 g, florets, 4 min, as hard
  asparagus: 500 g, trimmed, bite-size, 7 min, as quick
  spinach: 500 g, washed, 4 min, as leafy
  chard: 450 g, shredded, 7 min, as leafy
  kale: 300 g, shredded, 7 min, as leafy
  collard-greens: 300 g, shredded, 3 min, as leafy
  cabbage: 500 g, shredded, 12 min, as tender
  napa-cabbage: 500 g, shredded, 6 min, as tender
  brussels-sprout: 500 g, halved, 5 min, as hard
  leek: 600 g, sliced-thin, 10 min, as tender
  fennel: 500 g, sliced-thin, 12 min, as tender
  artichoke: 6, pared-sliced, 5 min, as hard
  carrot: 500 g, peeled-sliced, 5 min, as hard
  turnip: 600 g, peeled-diced, 6 min, as root
  sweet-potato: 900 g, peeled-diced, 4 min, as root
  pumpkin: 700 g, peeled-diced, 3 min, as root
  tomato: 500 g, wedges, 4 min, as quick
  pea: 400 g, 5 min, as quick
  mixed-vegetables: 500 g, 3 min, as hard
  eggplant: 500 g, diced, 15 min, as tender
  pak-choi: 500 g, sliced, 4 min, as leafy
  turnip-greens: 400 g, chopped-rough, 3 min, as hard
  poblano: 350 g, strips, 10 min, as tender
