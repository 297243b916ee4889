# Seasonings that go together. A technique's seasoning slots take foods from one palette only.
# `signature` is what makes a plain recipe taste of the place.

spanish:
  signature: [smoked-paprika, garlic]
  foods: [smoked-paprika, paprika, garlic, parsley, bay-leaf, thyme, rosemary, oregano, cumin, saffron, cayenne, chilli-flakes, chilli, dried-chilli, nutmeg, lemon, lemon-juice, vinegar, sherry-vinegar, white-wine, tomato-paste, garlic-powder, onion-powder]
portuguese:
  signature: [cilantro, bay-leaf]
  foods: [cilantro, bay-leaf, garlic, paprika, parsley, cumin, chilli, chilli-flakes, hot-sauce, oregano, nutmeg, lemon, lemon-juice, vinegar, white-wine, tomato-paste, red-pepper-paste, mint, garlic-powder]
french:
  signature: [thyme, mustard]
  foods: [thyme, mustard, dijon-mustard, wholegrain-mustard, garlic, parsley, chives, tarragon, chervil, bay-leaf, bouquet-garni, herbes-de-provence, mixed-herbs, rosemary, sage, basil, nutmeg, espelette-pepper, lemon, lemon-juice, vinegar, white-wine, tomato-paste, caper]
italian:
  signature: [parsley, garlic]
  foods: [basil, garlic, oregano, parsley, rosemary, sage, thyme, marjoram, mixed-herbs, bay-leaf, mint, chilli, chilli-flakes, nutmeg, fennel-seed, saffron, lemon, lemon-juice, lemon-zest, vinegar, balsamic-vinegar, white-wine, tomato-paste, caper, garlic-powder]
german:
  signature: [marjoram, chives]
  foods: [marjoram, chives, parsley, caraway, nutmeg, paprika, mustard, dill, lovage, savory, thyme, bay-leaf, mixed-herbs, garlic, wild-garlic, cress, lemon, lemon-juice, vinegar, white-wine, tomato-paste, horseradish-sauce]
british:
  signature: [thyme, parsley]
  foods: [thyme, parsley, mustard, mustard-powder, worcestershire-sauce, rosemary, sage, mint, chives, bay-leaf, mixed-herbs, garlic, nutmeg, cayenne, paprika, lemon, lemon-juice, vinegar, tomato-paste]
nordic:
  signature: [dill, lemon]
  foods: [dill, lemon, lemon-juice, chives, parsley, mustard, allspice, caraway, nutmeg, bay-leaf, thyme, garlic, vinegar, horseradish-sauce, caper]
east-european:
  signature: [paprika, dill]
  foods: [paprika, dill, smoked-paprika, garlic, caraway, marjoram, parsley, chives, bay-leaf, allspice, mustard, vinegar, lemon, lemon-juice, tomato-paste, ajvar]
greek:
  signature: [oregano, lemon]
  foods: [oregano, lemon, lemon-juice, lemon-zest, garlic, dill, mint, parsley, thyme, rosemary, bay-leaf, cumin, cinnamon, paprika, vinegar, white-wine, tomato-paste, caper]
levantine:
  signature: [cumin, mint]
  foods: [cumin, mint, garlic, parsley, cilantro, sumac, zaatar, baharat, allspice, cinnamon, ground-coriander, turmeric, paprika, chilli-flakes, dill, lemon, lemon-juice, tomato-paste, red-pepper-paste, pomegranate-molasses]
maghreb:
  signature: [ras-el-hanout, cilantro]
  foods: [ras-el-hanout, cilantro, cumin, garlic, ginger, ground-ginger, cinnamon, turmeric, paprika, saffron, ground-coriander, caraway, harissa, parsley, mint, lemon, lemon-juice, tomato-paste]
west-african:
  signature: [chilli, ginger]
  foods: [chilli, ginger, habanero, garlic, thyme, curry-powder, cayenne, chilli-flakes, paprika, bay-leaf, nutmeg, ground-ginger, parsley, tomato-paste, lime]
indian:
  signature: [garam-masala, turmeric]
  foods: [garam-masala, turmeric, cumin, cumin-seed, ground-coriander, curry-powder, ginger, ground-ginger, garlic, ginger-garlic-paste, chilli, chilli-powder, chilli-flakes, cayenne, paprika, mustard-seed, cardamom, cinnamon, clove, curry-leaf, bay-leaf, cilantro, mint, lemon, lemon-juice, lime, tomato-paste, indian-curry-paste]
chinese:
  signature: [soy-sauce, ginger]
  foods: [soy-sauce, ginger, tamari, garlic, spring-onion, sesame-oil, sesame-seed, oyster-sauce, hoisin-sauce, rice-vinegar, rice-wine, five-spice, star-anise, chilli, chilli-flakes, chilli-crisp, sriracha, ground-ginger, cilantro, chives, garlic-powder]
japanese:
  signature: [soy-sauce, sesame-seed]
  foods: [soy-sauce, sesame-seed, tamari, ginger, garlic, spring-onion, miso, mirin, sake, rice-vinegar, sesame-oil, teriyaki-sauce, nori, chives]
korean:
  signature: [gochujang, sesame-oil]
  foods: [gochujang, sesame-oil, soy-sauce, tamari, garlic, ginger, spring-onion, gochugaru, chilli, chilli-flakes, sesame-seed, rice-vinegar]
thai:
  signature: [lime, chilli]
  foods: [lime, chilli, lime-juice, fish-sauce, soy-sauce, oyster-sauce, garlic, ginger, galangal, lemongrass, spring-onion, cilantro, thai-basil, basil, mint, turmeric, chilli-flakes, sriracha, sweet-chilli-sauce, thai-curry-paste]
american:
  signature: [paprika, garlic-powder]
  foods: [paprika, garlic-powder, onion-powder, smoked-paprika, garlic, cayenne, chilli-powder, chilli-flakes, cumin, cajun-seasoning, thyme, oregano, rosemary, sage, basil, parsley, chives, dill, bay-leaf, mixed-herbs, mustard, hot-sauce, worcestershire-sauce, barbecue-sauce, lemon, lemon-juice, vinegar, tomato-paste]
mexican:
  signature: [chilli, cilantro]
  foods: [chilli, cilantro, jalapeno, serrano-chilli, garlic, cumin, oregano, chilli-powder, chilli-flakes, cayenne, paprika, smoked-paprika, chipotle-in-adobo, taco-seasoning, epazote, bay-leaf, lime, lime-juice, lemon, hot-sauce, salsa, tomato-paste, garlic-powder, onion-powder]
caribbean:
  signature: [allspice, thyme]
  foods: [allspice, thyme, garlic, ginger, habanero, chilli, spring-onion, jerk-seasoning, curry-powder, cumin, oregano, cilantro, culantro, bay-leaf, lime, lime-juice, hot-sauce, tomato-paste]
andean:
  signature: [cumin, cilantro]
  foods: [cumin, cilantro, garlic, aji-amarillo-paste, aji-panca-paste, chilli, ground-annatto, paprika, oregano, parsley, bay-leaf, thyme, spring-onion, lime, lime-juice, lemon, vinegar, tomato-paste]
argentine:
  signature: [oregano, paprika]
  foods: [oregano, paprika, garlic, parsley, chilli-flakes, cumin, merken, bay-leaf, basil, rosemary, thyme, nutmeg, chimichurri, lemon, lemon-juice, vinegar, white-wine, tomato-paste]
brazilian:
  signature: [garlic, parsley]
  foods: [garlic, parsley, chives, spring-onion, cilantro, oregano, bay-leaf, cumin, paprika, ground-annatto, turmeric, nutmeg, chilli, chilli-flakes, hot-sauce, basil, mustard, lime, lime-juice, lemon, vinegar, tomato-paste]
