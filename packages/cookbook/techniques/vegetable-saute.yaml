family: saute
serves: 4
prep: 1
needs: [veg]
apart:
  - [artichoke, artichoke-heart]
  - [sea, topping]
  - [sea, eggs]
  - [sea, pumpkin]
  - [sea, beetroot]
  - [sea, kraut]
  - [sea, cooked-chestnut]
  - [sea, dark]
  - [sea, red-cabbage]
  - [sea, potato-noodles]
  - [sea, maultaschen]
  - [fishy, topping]
  - [fishy, eggs]
  - [fishy, pumpkin]
  - [fishy, beetroot]
  - [fishy, kraut]
  - [fishy, cooked-chestnut]
  - [fishy, dark]
  - [fishy, red-cabbage]
  - [fishy, potato-noodles]
  - [fishy, maultaschen]
  - [cooked-octopus, topping]
  - [cooked-octopus, eggs]
  - [cooked-octopus, pumpkin]
  - [cooked-octopus, beetroot]
  - [cooked-octopus, kraut]
  - [cooked-octopus, cooked-chestnut]
  - [cooked-octopus, dark]
  - [cooked-octopus, red-cabbage]
  - [cooked-octopus, potato-noodles]
  - [cooked-octopus, maultaschen]
  - [tuna, sweet-potato]
  - [tuna, parsnip]
  - [tuna, swede]
  - [tuna, brussels-sprout]
  - [tuna, plantain]
  - [beetroot, firm]
  - [beetroot, hard]
  - [beetroot, quick]
  - [beetroot, dark]
  - [beetroot, fungi]
  - [beetroot, golden]
  - [golden, golden]
  - [golden, starchy]
  - [leafy, leafy]
  - [potato-noodles, pulse]
  - [potato-noodles, eggplant]
  - [potato-noodles, okra]
  - [potato-noodles, nopal]
  - [potato-noodles, tofu]
  - [potato-noodles, tempeh]
  - [potato-noodles, paneer]
  - [potato-noodles, halloumi]
  - [maultaschen, pulse]
  - [maultaschen, eggplant]
  - [maultaschen, okra]
  - [maultaschen, nopal]
  - [maultaschen, tofu]
  - [maultaschen, tempeh]
  - [maultaschen, paneer]
  - [maultaschen, halloumi]
  - [maultaschen, protein]
  - [plantain, hard]
  - [plantain, fungi]
  - [plantain, asparagus]
  - [plantain, leek]
  - [plantain, belgian-endive]
  - [plantain, artichoke-heart]
  - [plantain, red-cabbage]
  - [asparagus, pumpkin]
  - [asparagus, cabbage]
  - [asparagus, napa-cabbage]
  - [asparagus, red-cabbage]
  - [asparagus, eggplant]
  - [asparagus, swede]
  - [asparagus, turnip]
  - [asparagus, dark]
  - [white-asparagus, pumpkin]
  - [white-asparagus, cabbage]
  - [white-asparagus, napa-cabbage]
  - [white-asparagus, red-cabbage]
  - [white-asparagus, eggplant]
  - [white-asparagus, swede]
  - [white-asparagus, turnip]
  - [white-asparagus, dark]
  - [nopal, parsnip]
  - [nopal, celeriac]
  - [nopal, turnip]
  - [nopal, swede]
  - [nopal, hard]
  - [nopal, asparagus]
  - [nopal, belgian-endive]
  - [nopal, red-cabbage]
  - [okra, parsnip]
  - [okra, celeriac]
  - [okra, turnip]
  - [okra, swede]
  - [okra, hard]
  - [okra, asparagus]
  - [okra, belgian-endive]
  - [okra, red-cabbage]
  - [scarlet-eggplant, parsnip]
  - [scarlet-eggplant, celeriac]
  - [scarlet-eggplant, turnip]
  - [scarlet-eggplant, swede]
  - [scarlet-eggplant, hard]
  - [scarlet-eggplant, asparagus]
  - [scarlet-eggplant, belgian-endive]
  - [scarlet-eggplant, red-cabbage]
  - [red-cabbage, zucchini]
  - [red-cabbage, eggplant]
  - [red-cabbage, tomato]
  - [kraut, quick]
  - [kraut, leafy]
  - [kraut, hard]
  - [kraut, sturdy]
  - [kraut, pulse]
  - [kraut, topping]
  - [kraut, acid]
  - [kraut, zucchini]
  - [kraut, eggplant]
  - [kraut, asparagus]
  - [kraut, okra]
  - [kraut, nopal]
  - [kraut, scarlet-eggplant]
  - [kraut, snow-pea]
  - [kraut, belgian-endive]
  - [kraut, plantain]
  - [kraut, sweet-potato]
  - [kraut, cassava]
  - [kraut, yam]
  - [kraut, paneer]
  - [kraut, halloumi]
  - [cooked-chestnut, pulse]
  - [cooked-chestnut, zucchini]
  - [cooked-chestnut, eggplant]
  - [cooked-chestnut, bell-pepper]
  - [cooked-chestnut, tomato]
  - [cooked-chestnut, sweetcorn]
  - [dark, parsnip]
  - [dark, celeriac]
  - [dark, turnip]
  - [dark, swede]
  - [dark, kohlrabi]
  - [dark, fennel]
  - [dark, artichoke]
  - [dark, artichoke-heart]
  - [dark, belgian-endive]
  - [pulse, blue-cheese]
  - [pulse, reblochon]
  - [pulse, leberkaese]
  - [topping, halloumi]
  - [topping, paneer]
  - [topping, tofu]
  - [topping, tempeh]
  - [topping, ginger]
  - [topping, curry-powder]
  - [topping, garam-masala]
  - [melting, acid]
  - [chilli, chilli-flakes]
  - [chilli, cayenne]
  - [garlic, garlic-powder]
  - [reblochon, red-cabbage]
  - [reblochon, cilantro]
  - [reblochon, mint]
  - [reblochon, okra]
  - [reblochon, plantain]
  - [brussels-sprout, asparagus]
  - [brussels-sprout, white-asparagus]
  - [cassava, potato]
  - [cassava, new-potato]
  - [cassava, andean-yellow-potato]
  - [cassava, sweet-potato]
  - [cassava, parsnip]
  - [cassava, celeriac]
  - [cassava, turnip]
  - [cassava, swede]
  - [yam, potato]
  - [yam, new-potato]
  - [yam, andean-yellow-potato]
  - [yam, sweet-potato]
  - [yam, parsnip]
  - [yam, celeriac]
  - [yam, turnip]
  - [yam, swede]
  - [beetroot, potato]
  - [beetroot, new-potato]
  - [beetroot, andean-yellow-potato]
  - [beetroot, sweet-potato]
  - [beetroot, parsnip]
  - [beetroot, celeriac]
  - [beetroot, turnip]
  - [beetroot, swede]
  - [beetroot, cassava]
  - [beetroot, yam]
  - [cassava, eggplant]
  - [cassava, asparagus]
  - [yam, eggplant]
  - [yam, asparagus]
  - [broccoli, kohlrabi]
  - [broccoli, chayote]
  - [broccoli, artichoke]
  - [broccoli, brussels-sprout]
  - [mixed-vegetables, firm]
  - [mixed-vegetables, hard]
  - [mixed-vegetables, sturdy]
  - [mixed-vegetables, quick]
  - [mixed-vegetables, leafy]
  - [mixed-vegetables, fungi]
  - [red-cabbage, leek]
  - [red-cabbage, cabbage]
  - [red-cabbage, napa-cabbage]
  - [melting, beef-steak]
  - [melting, thin-beef-steak]
  - [melting, pork-tenderloin]
  - [melting, beetroot]
  - [eggs, acid]
  - [eggs, walnut]
  - [eggs, almond]
  - [eggs, hazelnut]
  - [eggs, pine-nut]
  - [sweetcorn, hazelnut]
  - [sweetcorn, walnut]
  - [dark, leek]
  - [nutmeg, acid]
  - [nutmeg, chorizo]
  - [nutmeg, fresh-chorizo]
  - [nutmeg, merguez]
  - [nutmeg, bell-pepper]
  - [nutmeg, dark]
  - [nutmeg, chilli]
  - [nutmeg, chilli-flakes]
  - [beetroot, asparagus]
  - [paprika, cajun-seasoning]
  - [paprika, smoked-paprika]
  - [paprika, taco-seasoning]
  - [garlic-powder, cajun-seasoning]
  - [ginger, ground-ginger]
  - [onion, onion-powder]
  - [shallot, onion-powder]
  - [thyme, mixed-herbs]
  - [thyme, herbes-de-provence]
  - [mixed-herbs, herbes-de-provence]
  - [broad-bean, pulse]
  - [ginger, chorizo]
  - [ginger, bacon]
  - [ginger, black-pudding]
  - [basil, cabbage]
  - [basil, napa-cabbage]
  - [plantain, salmon]
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, american, argentine, brazilian, levantine, maghreb, mexican, andean, caribbean, west-african, indian]
items:
  oil: olive-oil or oil 2.5 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  veg:
    pick: 1-2
    role: core
    from:
      potato: 900 g, peeled-diced, 7 min, as starchy
      new-potato: 800 g, scrubbed, quartered, 8 min, as starchy
      andean-yellow-potato: 800 g, scrubbed, halved, 8 min, as starchy
      sweet-potato: 700 g, peeled-diced, 4 min, as starchy
      cassava: 700 g, peeled-diced, 20 min, as starchy
      yam: 700 g, peeled-diced, 20 min, as starchy
      parsnip: 700 g, peeled-diced, 6 min, as starchy
      celeriac: 700 g, peeled-diced, 6 min, as starchy
      turnip: 700 g, peeled-diced, 6 min, as starchy
      swede: 700 g, peeled-diced, 6 min, as starchy
      kohlrabi: 750 g, peeled-diced, 7 min, as hard
      chayote: 700 g, peeled-diced, 7 min, as hard
      beetroot: 600 g, peeled-diced, 20 min, as starchy
      zucchini: 700 g, half-moons, 8 min, as firm
      mushroom: 600 g, sliced, 9 min, as fungi
      bell-pepper: 600 g, strips, 8 min, as firm
      eggplant: 550 g, diced, 12 min, as firm
      broccoli: 600 g, florets, 3 min, as hard
      cauliflower: 600 g, florets, 5 min, as hard
      green-bean: 600 g, trimmed, 5 min, as hard
      runner-bean: 600 g, trimmed, bite-size, 5 min, as hard
      cabbage: 700 g, shredded, 10 min, as sturdy
      napa-cabbage: 700 g, shredded, 4 min, as sturdy
      red-cabbage: 700 g, shredded, 18 min, as sturdy
      brussels-sprout: 600 g, halved, 6 min, as hard
      carrot: 600 g, peeled-sliced-thin, 4 min, as hard
      leek: 700 g, sliced, 8 min, as sturdy
      fennel: 700 g, sliced-thin, 4 min, as hard
      asparagus: 600 g, trimmed, bite-size, 7 min, as quick
      white-asparagus: 700 g, peeled, bite-size, 5 min, as hard
      pumpkin: 800 g, peeled-diced, 4 min, as hard
      boiled-potato: 800 g, sliced, 12 min, as golden
      kale: 400 g, shredded, 8 min, as leafy
      collard-greens: 400 g, shredded, 4 min, as leafy
      turnip-greens: 450 g, shredded, 10 min, as leafy
      mustard-greens: 450 g, shredded, 8 min, as leafy
      mixed-vegetables: 700 g, 6 min, as sturdy
      okra: 500 g, rounds, 12 min, as firm
      scarlet-eggplant: 500 g, sliced, 15 min, as firm
      snow-pea: 450 g, trimmed, 5 min, as quick
      pak-choi: 600 g, sliced, 5 min, as leafy
      belgian-endive: 800 g, sliced, 14 min, as firm
      escarole: 600 g, sliced, 8 min, as leafy
      plantain: 600 g, peeled-sliced, 8 min, as golden
      artichoke: 8, pared-sliced, 6 min, as hard
      nopal: 600 g, strips, 12 min, as firm
      potato-noodles: 900 g, 8 min, as golden
      maultaschen: 800 g, sliced-thick, 8 min, as golden
      spinach: 600 g, washed, 4 min, as leafy
      chard: 600 g, shredded, 10 min, as leafy
      pea: 500 g, 6 min, as quick
      broad-bean: 500 g, shelled, 4 min, as hard
      sweetcorn: 450 g, drained, 4 min, as quick
      artichoke-heart: 400 g, quartered, 4 min, as quick
  protein:
    pick: 0-1
    use: [saute-protein]
    from:
      cooked-beef: 300 g, diced, as ready
      corned-beef: 300 g, diced, as ready
      cured-ham: 100 g, strips, as ready
      tofu: 300 g, patted-dry, cubed, 8 min, as seared
      halloumi: 225 g, cubed, 4 min, as seared
      paneer: 250 g, cubed, 4 min, as seared
      tempeh: 300 g, cubed, 6 min, as seared
      cooked-octopus: 400 g, chunks, 3 min, as seared
      veggie-sausage: 250 g, sliced, 5 min, as seared
      black-pudding: 250 g, rounds, 5 min, as seared
      leberkaese: 300 g, diced, 5 min, as seared
      luncheon-meat: 250 g, diced, 5 min, as seared
      tuna: 240 g, drained, as fishy
      cooked-shrimp: 250 g, shelled, as fishy
  pulse:
    pick: 0-1
    from:
      chickpea: 400 g, drained-rinsed
      white-bean: 400 g, drained-rinsed
      black-bean: 400 g, drained-rinsed, as dark
      pinto-bean: 400 g, drained-rinsed, as dark
      kidney-bean: 400 g, drained-rinsed, as dark
  more:
    pick: 0-2
    from:
      bell-pepper: 1, strips, 6 min, as firm
      carrot: 1, peeled-sliced-thin, 8 min, as firm
      zucchini: 1, half-moons, 7 min, as firm
      eggplant: 1, diced, 12 min, as firm
      broccoli: 200 g, florets, 3 min, as hard
      cabbage: 200 g, shredded, 8 min, as firm
      mushroom: 150 g, sliced, 6 min, as fungi
      leek: 1, sliced-thin, 6 min, as firm
      tomato: 2, diced, 5 min, as quick
      pea: 120 g, 4 min, as quick
      sweetcorn: 120 g, drained, 3 min, as quick
      spinach: 120 g, washed, 2 min, as leafy
      sauerkraut: 400 g, drained, as kraut
      cooked-chestnut: 200 g, halved, 4 min, as quick
  base:
    pick: 0-1
    role: minor
    usually: 1
    from:
      onion: 1, chopped, 5 min
      shallot: 2, chopped, 3 min
  eggs:
    pick: 0-1
    from:
      egg: 4
  aromatic:
    pick: 0-2
    seasoning: true
    usually: 1
    use: [aromatics]
  grating: { pick: 0-1, seasoning: true, from: { nutmeg: 1 pinch } }
  spice: { pick: 0-2, seasoning: true, use: [spices] }
  topping:
    pick: 0-1
    role: minor
    from:
      feta: 100 g, crumbled, as garnish
      goat-cheese: 100 g, crumbled, as garnish
      fresh-cheese: 100 g, crumbled, as garnish
      mozzarella: 125 g, diced, as melting
      reblochon: 150 g, sliced-thin, as melting
      ricotta-salata: 60 g, crumbled, as garnish
      blue-cheese: 80 g, crumbled, as garnish
      parmesan: 40 g, grated, as garnish
      cheese: 80 g, grated, as melting
      walnut: 40 g, toasted, as garnish
      almond: 40 g, toasted, as garnish
      pine-nut: 40 g, toasted, as garnish
      hazelnut: 40 g, toasted, as garnish
      pumpkin-seed: 40 g, toasted, as garnish
      sunflower-seed: 40 g, toasted, as garnish
  herb: { pick: 0-1, seasoning: true, use: [soft-herbs] }
  acid: { pick: 0-1, seasoning: true, use: [saute-citrus] }
steps:
  parboil: starchy + 5, if starchy
  blanch: hard + 3, if hard
  sear: protein, during, if raw seared sea
  brown: fungi, by-load, if fungi
  crisp: 12, by-load, if starchy
  sizzle: golden, by-load, if golden
  soften: base, by-load, if base
  fry: firm, by-load, if firm
  cover: sturdy, if sturdy
  toss: 4, by-load, if hard
  sour: 8, by-load, if kraut
  last: quick, by-load, if quick
  wilt: leafy, by-load, if leafy
  finish: 3
  nest: 5, if eggs
en:
  aka: ["hash", "sautéed", "skillet"]
  title: "[{?starchy}{!pulse}{veg+kraut+protein.sg} hash[ with {eggs}]//[{?starchy}{veg.sg} hash//Sautéed {veg+kraut}][ with {pulse} and {raw.sg}//{?raw} with {raw+eggs.sg}// with {pulse+protein+eggs}// with {topping}]]"
  parboil: "Bring a pan of salted water to the boil and cook {the starchy} for {time}, until almost tender.[{?hard} Lift out with a slotted spoon and leave to steam dry.// Drain and leave to steam dry.]"
  blanch: "Cook {the hard} in [{?starchy}the same water//boiling salted water] until almost tender, about {time}. Drain well."
  sear: "[{?bacon+chorizo+fresh-chorizo+merguez+sausage-meat+smoked-sausage+ground-lamb}Heat a [{!single}large ]frying pan without any fat.//Heat half of {the oil} in a [{!single}large ]frying pan.] Fry {the protein} over a medium-high heat for {time}, [{?ground-meat+ground-chicken+ground-lamb+sausage-meat}breaking up any lumps, until browned and cooked through//until [{?raw}golden and cooked through//{?sea}just opaque//lightly browned]]. Transfer to a plate[{?bacon+chorizo+fresh-chorizo+merguez+sausage-meat+smoked-sausage+ground-lamb}, spoon off most of the fat and add {the oil} to the pan// and add the rest of {the oil} to the pan]."
  brown: "[{!raw+seared+sea}Heat {the oil} in a [{!single}large ]frying pan. ]Fry {the fungi} over a high heat[{!single}, in batches if the pan is crowded,] until golden and dry, about {time}[{!single} in all].[{?starchy+golden+base+kraut+firm+sturdy+hard+leafy} Transfer to a plate, and add a little more {oil} if the pan is dry.]"
  crisp: "[{!raw+seared+sea+fungi}Heat {the oil} in a [{!single}large ]frying pan. ]Fry {the starchy} over a medium-high heat, turning only now and then, until [{?beetroot}tender and crisp//browned] at the edges, about {time}.[{!single}{!fungi+firm+sturdy+hard+leafy} If the pan is crowded, use two or work in batches, with a little more {oil}.][{?firm+sturdy+hard+leafy} Transfer to a plate, and add a little more {oil} if the pan is dry.]"
  sizzle: "[{!raw+seared+sea+fungi+starchy}Heat {the oil} in a [{!single}large ]frying pan. ]Fry {the golden} over a medium heat, turning now and then, until golden on all sides, about {time}.[{?firm+sturdy+hard+leafy} Transfer to a plate, and add a little more {oil} if the pan is dry.]"
  soften: "[{!raw+seared+sea+fungi+starchy+golden}Heat {the oil} in a [{!single}large ]frying pan. ]Add {the base} and cook over a medium heat for {time}, until softened."
  fry: "[{!raw+seared+sea+fungi+starchy+golden+base}Heat {the oil} in a [{!single}large ]frying pan. ][{?sturdy}Add {the firm} and fry [{?leek}over a medium heat//over a medium-high heat] for a few minutes, until starting to brown.//Add {the firm} and fry [{?leek}over a medium heat//over a medium-high heat], stirring often, until tender, about {time}. Add a splash of water if anything sticks.][{!single}{!fungi+starchy+sturdy} If the pan is crowded, use two or work in batches, with a little more {oil}.][{?nopal} Keep frying until the sticky juices have dried up.]"
  cover: "[{!raw+seared+sea+fungi+starchy+golden+base+firm}Heat {the oil} in a [{!single}large ]frying pan. ]Add {the sturdy} and a good splash of water. Cover and cook over a medium heat until tender, about {time}. Uncover, raise the heat and fry briefly, until the water has gone."
  toss: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy}Heat {the oil} in a [{!single}large ]frying pan. ]Add {the hard} and fry over a medium-high heat until tender and lightly browned, about {time}.[{!single}{!fungi+starchy+firm+sturdy} If the pan is crowded, use two or work in batches, with a little more {oil}.]"
  sour: "Stir in {the kraut} and fry for {time}, until hot and starting to brown."
  last: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy+hard}Heat {the oil} in a [{!single}large ]frying pan. ][Put {the aromatic+spice} in the pan and stir for a minute. ]Add {the quick} and cook over a medium heat for {time}, stirring now and then[{?asparagus+pea+snow-pea}, until just tender]."
  wilt: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy+hard+quick}Heat {the oil} in a [{!single}large ]frying pan. ][{!quick}Put {the aromatic+spice} in the pan and stir for a minute. ]Add {the leafy} a handful at a time, letting each handful wilt, and cook until tender, about {time} in all. Add a splash of water if the pan is dry, and let any liquid cook off."
  finish: "[{!quick+leafy}Add {the aromatic+spice} and fry for a minute. ][{?firm+sturdy+hard+leafy}Stir in {the starchy+golden+fungi+protein+pulse} and heat through. //{?starchy+golden+base+kraut}Stir in {the fungi+protein+pulse} and heat through. //Stir in {the protein+pulse} and heat through. ][{!eggs}Season with {salt+pepper+grating+acid}.[ Top with {the melting}, cover and leave for a couple of minutes to melt.][ Scatter with {the garnish+herb}.]]"
  nest: "Season with {salt+pepper+grating+acid}. Make {eggs|a hollow|a hollow|hollows|hollows} in the mixture and crack in {the eggs}.[ Top with {the melting}.] Cover and cook over a low heat for {time}, until the {eggs|white is|white is|whites are|whites are} set.[ Scatter with {the garnish+herb}.]"
  tips: ["{!aromatic+spice}For more flavour, fry a little {garlic} in the pan for the last minute.", "{!single}{?starchy+golden+fungi}{?firm+hard+sturdy+leafy}Use your widest pan: crowded vegetables steam instead of browning."]
  serve: "[{!starchy+golden+topping}{?tofu+tempeh+paneer+pak-choi}With steamed rice.//{?starchy+golden}{?protein+eggs+pulse+melting}With a green salad.//{?starchy+golden}As a side dish, or as a light meal with a green salad.//{?protein+eggs+pulse}With {bread} and a green salad.//As a side dish, or as a light meal with {bread}.]"
es:
  aka: ["salteado", "rehogado"]
  title: "Salteado de {veg+kraut}[ con {pulse} y {raw+seared.sg}//{?raw+seared} con {raw+seared+eggs.sg}// con {pulse+protein+eggs}// con {topping}]"
  parboil: "Cuece {el starchy} en agua hirviendo con sal durante {time}, hasta que {starchy=esté} casi {starchy=tierno}.[{?hard} {starchy=Sácalo} con una espumadera y {starchy=déjalo} escurrir.// {starchy=Escúrrelo} bien.]"
  blanch: "Cuece {el hard} en [{?starchy}la misma agua//agua hirviendo con sal] unos {time}, hasta que {hard=esté} casi {hard=tierno}, y {hard=escúrrelo} bien."
  sear: "[{?bacon+chorizo+fresh-chorizo+merguez+sausage-meat+smoked-sausage+ground-lamb}Calienta una sartén[{!single} grande] sin grasa//Calienta la mitad {del oil} en una sartén[{!single} grande]] y saltea {el protein} a fuego medio-alto durante {time}, hasta que [{?raw}{protein=esté dorado} y bien {protein=cocinado} por dentro//{?sea}{protein=cambie/cambien} de color//{protein=se dore/doren}]. {protein=Resérvalo} en un plato[{?bacon+chorizo+fresh-chorizo+merguez+sausage-meat+smoked-sausage+ground-lamb}, retira casi toda la grasa de la sartén y echa {el oil}// y echa en la sartén el resto {del oil}]."
  brown: "[{!raw+seared+sea}Calienta {el oil} en una sartén[{!single} grande]. ]Saltea {el fungi} a fuego fuerte[{!single}, por tandas si hace falta,] unos {time}[{!single} en total], hasta que {fungi=esté dorado} y no quede líquido.[{?starchy+golden+base+kraut+firm+sturdy+hard+leafy} {fungi=Resérvalo} en un plato y, si la sartén ha quedado seca, añade un poco más de {oil}.]"
  crisp: "[{!raw+seared+sea+fungi}Calienta {el oil} en una sartén[{!single} grande] y saltea//Saltea] {el starchy} a fuego medio-alto unos {time}, removiendo solo de vez en cuando, hasta que [{?beetroot}{starchy=esté tierno}//{starchy=esté dorado}].[{!single}{!fungi+firm+sturdy+hard+leafy} Si la sartén queda muy llena, usa dos o saltea por tandas, con un poco más de {oil}.][{?firm+sturdy+hard+leafy} {starchy=Resérvalo} en un plato y, si la sartén ha quedado seca, añade un poco más de {oil}.]"
  sizzle: "[{!raw+seared+sea+fungi+starchy}Calienta {el oil} en una sartén[{!single} grande] y dora//Dora] {el golden} por todos lados a fuego medio, unos {time}.[{?firm+sturdy+hard+leafy} {golden=Resérvalo} en un plato y, si la sartén ha quedado seca, añade un poco más de {oil}.]"
  soften: "[{!raw+seared+sea+fungi+starchy+golden}Calienta {el oil} en una sartén[{!single} grande] y sofríe {el base}//Sofríe {el base} en la misma sartén] a fuego medio durante {time}, hasta que {base=esté tierno}."
  fry: "[{!raw+seared+sea+fungi+starchy+golden+base}Calienta {el oil} en una sartén[{!single} grande] y saltea {el firm}//Añade {el firm} y {firm=saltéalo}] a fuego [{?leek}medio//medio-alto] [{?sturdy}durante unos minutos, hasta que {firm=tome/tomen} color.//unos {time}, removiendo a menudo, hasta que {firm=esté tierno}. Si {firm=se pega/pegan}, echa un chorrito de agua.][{!single}{!fungi+starchy+sturdy} Si la sartén queda muy llena, usa dos o saltea por tandas, con un poco más de {oil}.][{?nopal} Sigue salteando hasta que se seque la baba.]"
  cover: "[{!raw+seared+sea+fungi+starchy+golden+base+firm}Calienta {el oil} en una sartén[{!single} grande]. ]Agrega {el sturdy} y un buen chorro de agua. Tapa y cocina a fuego medio unos {time}, hasta que {sturdy=esté tierno}. Destapa, sube el fuego y saltea hasta que se evapore el agua."
  toss: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy}Calienta {el oil} en una sartén[{!single} grande] y saltea {el hard}//Incorpora {el hard} y {hard=saltéalo}] a fuego medio-alto unos {time}, hasta que {hard=esté tierno} y {hard=empiece} a dorarse.[{!single}{!fungi+starchy+firm+sturdy} Si la sartén queda muy llena, usa dos o saltea por tandas, con un poco más de {oil}.]"
  sour: "Echa {el kraut} en la sartén y {kraut=saltéalo} durante {time}, hasta que {kraut=empiece/empiecen} a dorarse."
  last: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy+hard}Calienta {el oil} en una sartén[{!single} grande]. ][Añade {el aromatic+spice} y remueve durante un minuto. ]Agrega {el quick} y {quick=cocínalo} a fuego medio durante {time}, removiendo de vez en cuando[{?asparagus+pea+snow-pea}, hasta que {quick=esté tierno}]."
  wilt: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy+hard+quick}Calienta {el oil} en una sartén[{!single} grande]. ][{!quick}Añade {el aromatic+spice} y remueve durante un minuto. ]Ve agregando {el leafy} poco a poco, a medida que {leafy=pierda/pierdan} volumen, con un chorrito de agua si la sartén está seca. {leafy=Cocínalo} unos {time} en total, hasta que {leafy=esté tierno} y no quede líquido."
  finish: "[{!quick+leafy}Añade {el aromatic+spice} y remueve durante un minuto. ][{?firm+sturdy+hard+leafy}Incorpora {el starchy+golden+fungi+protein+pulse} y saltea hasta que todo esté bien caliente. //{?starchy+golden+base+kraut}Incorpora {el fungi+protein+pulse} y saltea hasta que todo esté bien caliente. //Incorpora {el protein+pulse} y saltea hasta que todo esté bien caliente. ][{!eggs}Sazona con {salt+pepper+grating+acid}.[ Reparte por encima {el melting}, tapa la sartén y espera un par de minutos a que {melting=se derrita/derritan}.][ Sirve con {el garnish+herb} por encima.]]"
  nest: "Sazona con {salt+pepper+grating+acid}. Haz {eggs|un hueco|un hueco|unos huecos|unos huecos} en el salteado y casca dentro {el eggs}.[ Reparte {el melting} por toda la sartén.] Tapa y cocina a fuego suave durante {time}, hasta que {eggs|cuaje la clara|cuaje la clara|cuajen las claras|cuajen las claras}.[ Sirve con {el garnish+herb} por encima.]"
  tips: ["{!aromatic+spice}Para darle más sabor, añade un poco de {garlic} a la sartén en el último minuto.", "{!single}{?starchy+golden+fungi}{?firm+hard+sturdy+leafy}Usa la sartén más ancha que tengas: si las verduras quedan amontonadas, sueltan agua y no se doran."]
  serve: "[{!starchy+golden+topping}{?tofu+tempeh+paneer+pak-choi}Con arroz blanco.//{?starchy+golden}{?protein+eggs+pulse+melting}Con una ensalada verde.//{?starchy+golden}Como guarnición o como plato ligero, con una ensalada verde.//{?protein+eggs+pulse}Con {bread} y una ensalada verde.//Como guarnición o como plato ligero, con {bread}.]"
pt:
  aka: ["refogado", "refogada"]
  title: "{veg+kraut} [{?starchy+golden}{veg+kraut=salteado}//{veg+kraut=refogado}][ com {pulse+protein+eggs}// com {topping}]"
  parboil: "Cozinhe {o starchy} em água fervente com sal por {time}, até {starchy=ficar} quase {starchy=macio}.[{?hard} {starchy=Retire-o} com uma escumadeira e deixe escorrer.// Escorra bem.]"
  blanch: "Cozinhe {o hard} [{?starchy}na mesma água//em água fervente com sal] por cerca de {time}, até {hard=ficar} quase {hard=macio}. Escorra bem."
  sear: "[{?bacon+chorizo+fresh-chorizo+merguez+sausage-meat+smoked-sausage+ground-lamb}Aqueça uma frigideira[{!single} grande], sem untar.//Aqueça metade {do oil} em uma frigideira[{!single} grande].] Frite {o protein} em fogo médio-alto por {time}, até [{?raw}{protein=dourar e ficar} bem {protein=cozido}//{?sea}{protein=ficar opaco}//{protein=dourar}]. {protein=Passe-o} para um prato[{?bacon+chorizo+fresh-chorizo+merguez+sausage-meat+smoked-sausage+ground-lamb}, retire quase toda a gordura da frigideira e aqueça {o oil}//, reserve e aqueça o restante {do oil}]."
  brown: "[{!raw+seared+sea}Aqueça {o oil} em uma frigideira[{!single} grande]. ]Frite {o fungi} em fogo alto por cerca de {time}[{!single} no total], até {fungi=dourar} e o líquido evaporar.[{!single} Se a frigideira ficar muito cheia, frite em etapas.][{?starchy+golden+base+kraut+firm+sturdy+hard+leafy} Reserve em um prato e, se a frigideira estiver seca, acrescente mais um pouco de {oil}.]"
  crisp: "[{!raw+seared+sea+fungi}Aqueça {o oil} em uma frigideira[{!single} grande]. ]Frite {o starchy} em fogo médio-alto por cerca de {time}, mexendo só de vez em quando, até [{?beetroot}{starchy=ficar macio}//{starchy=dourar}].[{!single}{!fungi+firm+sturdy+hard+leafy} Se a frigideira ficar muito cheia, use duas ou frite em etapas, com mais um pouco de {oil}.][{?firm+sturdy+hard+leafy} Reserve em um prato e, se a frigideira estiver seca, acrescente mais um pouco de {oil}.]"
  sizzle: "[{!raw+seared+sea+fungi+starchy}Aqueça {o oil} em uma frigideira[{!single} grande]. ]Doure {o golden} de todos os lados em fogo médio, por cerca de {time}.[{?firm+sturdy+hard+leafy} Reserve em um prato e, se a frigideira estiver seca, acrescente mais um pouco de {oil}.]"
  soften: "[{!raw+seared+sea+fungi+starchy+golden}Aqueça {o oil} em uma frigideira[{!single} grande]. ]Junte {o base} e refogue em fogo médio por {time}, até {base=murchar}."
  fry: "[{!raw+seared+sea+fungi+starchy+golden+base}Aqueça {o oil} em uma frigideira[{!single} grande]. ][{?sturdy}Acrescente {o firm} e refogue em fogo [{?leek}médio//médio-alto] por alguns minutos, até {firm=começar/começarem} a dourar.//Acrescente {o firm} e refogue em fogo [{?leek}médio//médio-alto] por cerca de {time}, mexendo com frequência, até {firm=ficar macio}. Se começar a grudar, junte um pouco de água.][{!single}{!fungi+starchy+sturdy} Se a frigideira ficar muito cheia, use duas ou refogue em etapas, com mais um pouco de {oil}.][{?nopal} Continue refogando até a baba secar.]"
  cover: "[{!raw+seared+sea+fungi+starchy+golden+base+firm}Aqueça {o oil} em uma frigideira[{!single} grande]. ]Junte {o sturdy} e um pouco de água. Tampe e cozinhe em fogo médio por cerca de {time}, até {sturdy=ficar macio}. Destampe, aumente o fogo e refogue até a água evaporar."
  toss: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy}Aqueça {o oil} em uma frigideira[{!single} grande]. ]Adicione {o hard} e refogue em fogo médio-alto por cerca de {time}, até {hard=ficar macio} e levemente {hard=dourado}.[{!single}{!fungi+starchy+firm+sturdy} Se a frigideira ficar muito cheia, use duas ou refogue em etapas, com mais um pouco de {oil}.]"
  sour: "Junte {o kraut} e refogue por {time}, até {kraut=começar/começarem} a dourar."
  last: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy+hard}Aqueça {o oil} em uma frigideira[{!single} grande]. ][Junte {o aromatic+spice} e mexa por um minuto. ]Adicione {o quick} e cozinhe em fogo médio por {time}, mexendo de vez em quando[{?asparagus+pea+snow-pea}, até {quick=ficar macio}]."
  wilt: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy+hard+quick}Aqueça {o oil} em uma frigideira[{!single} grande]. ][{!quick}Junte {o aromatic+spice} e mexa por um minuto. ]Adicione {o leafy} aos poucos, à medida que {leafy=for/forem} murchando, e pingue um pouco de água se a frigideira estiver seca. Cozinhe por cerca de {time} no total, até {leafy=ficar macio} e o líquido evaporar."
  finish: "[{!quick+leafy}Junte {o aromatic+spice} e mexa por um minuto. ][{?firm+sturdy+hard+leafy}Acrescente {o starchy+golden+fungi+protein+pulse} e deixe aquecer bem. //{?starchy+golden+base+kraut}Acrescente {o fungi+protein+pulse} e deixe aquecer bem. //Acrescente {o protein+pulse} e deixe aquecer bem. ][{!eggs}Tempere com {salt+pepper+grating+acid}.[ Espalhe {o melting} por cima, tampe e deixe derreter por cerca de dois minutos.][ Finalize com {o garnish+herb}.]]"
  nest: "Tempere com {salt+pepper+grating+acid}. Com uma colher, abra {eggs|uma cavidade|uma cavidade|cavidades|cavidades} no refogado e quebre {o eggs} dentro {eggs|dela|dela|delas|delas}.[ Espalhe {o melting} por cima.] Tampe e cozinhe em fogo baixo por {time}, até {eggs|a clara ficar firme|a clara ficar firme|as claras ficarem firmes|as claras ficarem firmes}.[ Finalize com {o garnish+herb}.]"
  tips: ["{!aromatic+spice}Para dar mais sabor, junte um pouco de {garlic} no último minuto.", "{!single}{?starchy+golden+fungi}{?firm+hard+sturdy+leafy}Use a frigideira mais larga que tiver: se ficarem amontoados, os legumes soltam água em vez de dourar."]
  serve: "[{!starchy+golden+topping}{?tofu+tempeh+paneer+pak-choi}Com arroz branco.//{?starchy+golden}{?protein+eggs+pulse+melting}Com uma salada verde.//{?starchy+golden}Como acompanhamento ou como refeição leve, com uma salada verde.//{?protein+eggs+pulse}Com arroz ou {bread} e uma salada verde.//Como acompanhamento ou como refeição leve, com {bread}.]"
fr:
  aka: ["poêlée"]
  title: "Poêlée {de veg+kraut}[ {au pulse+protein+eggs}// {au topping}]"
  parboil: "Faites cuire {le starchy} {time} à l'eau bouillante salée, jusqu'à ce {starchy=qu'il soit} presque {starchy=tendre}.[{?hard} Retirez-{starchy|le|la|les|les} à l'aide d'une écumoire et laissez-{starchy|le|la|les|les} égoutter.// Égouttez-{starchy|le|la|les|les} bien.]"
  blanch: "[{?starchy}Dans la même eau, faites cuire {le hard}//Faites cuire {le hard} à l'eau bouillante salée] pendant environ {time}, jusqu'à ce {hard=qu'il soit} presque {hard=tendre}, puis égouttez-{hard|le|la|les|les} bien."
  sear: "[{?bacon+chorizo+fresh-chorizo+merguez+sausage-meat+smoked-sausage+ground-lamb}Faites chauffer une [{!single}grande ]poêle à sec.//Faites chauffer la moitié {du oil} dans une [{!single}grande ]poêle.] Faites-y revenir {le protein} {time} à feu assez vif, jusqu'à ce [{?raw}{protein=qu'il soit doré} et {protein=cuit} à cœur//{?sea}{protein=qu'il soit} tout juste {protein=cuit}//{protein=qu'il soit doré}]. Réservez-{protein|le|la|les|les} sur une assiette[{?bacon+chorizo+fresh-chorizo+merguez+sausage-meat+smoked-sausage+ground-lamb}, retirez l'essentiel du gras, puis faites chauffer {le oil}//, puis faites chauffer le reste {du oil}]."
  brown: "[{!raw+seared+sea}Faites chauffer {le oil} dans une [{!single}grande ]poêle. ]Ajoutez {le fungi}[{!single}, en plusieurs fois si besoin,] et faites-{fungi|le|la|les|les} sauter à feu vif environ {time}[{!single} en tout], jusqu'à ce {fungi=qu'il soit doré} et que {fungi|son|son|leur|leur} eau se soit évaporée.[{?starchy+golden+base+kraut+firm+sturdy+hard+leafy} Réservez-{fungi|le|la|les|les} sur une assiette et remettez un peu {de oil} si la poêle est sèche.]"
  crisp: "[{!raw+seared+sea+fungi}Faites chauffer {le oil} dans une [{!single}grande ]poêle. ]Ajoutez {le starchy} et faites-{starchy|le|la|les|les} sauter environ {time} à feu assez vif, sans trop remuer, jusqu'à ce [{?beetroot}{starchy=qu'il soit tendre}//{starchy=qu'il soit doré}].[{!single}{!fungi+firm+sturdy+hard+leafy} Si la poêle est trop pleine, prenez-en deux ou procédez en plusieurs fois, avec un peu plus {de oil}.][{?firm+sturdy+hard+leafy} Réservez-{starchy|le|la|les|les} sur une assiette et remettez un peu {de oil} si la poêle est sèche.]"
  sizzle: "[{!raw+seared+sea+fungi+starchy}Faites chauffer {le oil} dans une [{!single}grande ]poêle. ]Ajoutez {le golden} et faites-{golden|le|la|les|les} dorer environ {time} à feu moyen, en {golden|le|la|les|les} retournant de temps en temps.[{?firm+sturdy+hard+leafy} Réservez-{golden|le|la|les|les} sur une assiette et remettez un peu {de oil} si la poêle est sèche.]"
  soften: "[{!raw+seared+sea+fungi+starchy+golden}Faites chauffer {le oil} dans une [{!single}grande ]poêle. ]Ajoutez {le base} et faites-{base|le|la|les|les} fondre {time} à feu moyen."
  fry: "[{!raw+seared+sea+fungi+starchy+golden+base}Faites chauffer {le oil} dans une [{!single}grande ]poêle. ][{?sturdy}Ajoutez {le firm}, puis faites-{firm|le|la|les|les} dorer quelques minutes à feu [{?leek}moyen//assez vif].//Ajoutez {le firm}, puis faites-{firm|le|la|les|les} revenir environ {time} à feu [{?leek}moyen//assez vif], en remuant souvent, jusqu'à ce {firm=qu'il soit tendre}. Versez un filet d'eau si le fond de la poêle commence à attacher.][{!single}{!fungi+starchy+sturdy} Si la poêle est trop pleine, prenez-en deux ou procédez en plusieurs fois, avec un peu plus {de oil}.][{?nopal} Poursuivez la cuisson jusqu'à ce que le jus visqueux se soit évaporé.]"
  cover: "[{!raw+seared+sea+fungi+starchy+golden+base+firm}Faites chauffer {le oil} dans une [{!single}grande ]poêle. ]Ajoutez {le sturdy} avec un bon filet d'eau. Couvrez et laissez cuire environ {time} à feu moyen, jusqu'à ce {sturdy=qu'il soit tendre}. Retirez le couvercle, augmentez le feu et faites sauter le tout jusqu'à ce que l'eau se soit évaporée."
  toss: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy}Faites chauffer {le oil} dans une [{!single}grande ]poêle. ]Ajoutez {le hard}, puis faites-{hard|le|la|les|les} sauter environ {time} à feu assez vif, jusqu'à ce {hard=qu'il soit tendre} et légèrement {hard=doré}.[{!single}{!fungi+starchy+firm+sturdy} Si la poêle est trop pleine, prenez-en deux ou procédez en plusieurs fois, avec un peu plus {de oil}.]"
  sour: "Incorporez {le kraut} et faites-{kraut|le|la|les|les} revenir {time}, jusqu'à ce {kraut=qu'il soit} légèrement {kraut=doré}."
  last: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy+hard}Faites chauffer {le oil} dans une [{!single}grande ]poêle. ][Ajoutez {le aromatic+spice}, puis faites revenir une minute en remuant. ][{?aromatic+spice}Incorporez//Ajoutez] {le quick}, puis laissez cuire {time} à feu moyen, en remuant de temps en temps[{?asparagus+pea+snow-pea}, jusqu'à ce {quick=qu'il soit tendre}]."
  wilt: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy+hard+quick}Faites chauffer {le oil} dans une [{!single}grande ]poêle. ][{!quick}Ajoutez {le aromatic+spice}, puis faites revenir une minute en remuant. ][{!quick}{?aromatic+spice}Incorporez//Ajoutez] {le leafy} poignée par poignée, avec un filet d'eau si la poêle est sèche. Laissez-{leafy|le|la|les|les} cuire environ {time} en tout, jusqu'à ce {leafy=qu'il soit tendre} et que le liquide se soit évaporé."
  finish: "[{!quick+leafy}Ajoutez {le aromatic+spice}, puis faites revenir une minute en remuant. ][{?firm+sturdy+hard+leafy}Incorporez {le starchy+golden+fungi+protein+pulse}, puis laissez bien réchauffer. //{?starchy+golden+base+kraut}Incorporez {le fungi+protein+pulse}, puis laissez bien réchauffer. //Incorporez {le protein+pulse}, puis laissez bien réchauffer. ][{!eggs}Assaisonnez {de salt+pepper+grating+acid}.[ Répartissez {le melting} sur le dessus, couvrez et laissez-{melting|le|la|les|les} fondre deux minutes.][ Parsemez {de garnish+herb}.]]"
  nest: "Assaisonnez {de salt+pepper+grating+acid}. Creusez {eggs|un puits|un puits|des puits|des puits} dans la poêlée et cassez-y {le eggs}.[ Parsemez {de melting}.] Couvrez et laissez cuire {time} à feu doux, jusqu'à ce que {eggs|le blanc soit pris|le blanc soit pris|les blancs soient pris|les blancs soient pris}.[ Parsemez {de garnish+herb}.]"
  tips: ["{!aromatic+spice}Pour plus de goût, ajoutez un peu {de garlic} à la dernière minute de cuisson.", "{!single}{?starchy+golden+fungi}{?firm+hard+sturdy+leafy}Prenez une poêle aussi large que possible : entassés, les légumes rendent de l'eau au lieu de dorer."]
  serve: "[{!starchy+golden+topping}{?tofu+tempeh+paneer+pak-choi}Avec du riz nature.//{?starchy+golden}{?protein+eggs+pulse+melting}Avec une salade verte.//{?starchy+golden}En accompagnement, ou en plat léger avec une salade verte.//{?protein+eggs+pulse}Avec {du bread} et une salade verte.//En accompagnement, ou en plat léger avec {du bread}.]"
de:
  aka: ["Pfanne"]
  title: "{veg+kraut~pfanne}[ mit {raw.sg} und {pulse}//{?raw} mit {raw+eggs.sg}// mit {pulse+protein+eggs}// mit {topping}]"
  parboil: "{Den starchy} in kochendem Salzwasser {time} vorgaren.[{?hard} Mit einem Schaumlöffel herausheben und ausdampfen lassen.// Abgießen und ausdampfen lassen.]"
  blanch: "{Den hard} [{?starchy}im selben Wasser//in kochendem Salzwasser] etwa {time} bissfest garen und gut abtropfen lassen."
  sear: "[{?bacon+chorizo+fresh-chorizo+merguez+sausage-meat+smoked-sausage+ground-lamb}Eine [{!single}große ]Pfanne ohne Fett erhitzen.//Die Hälfte {vom oil} in einer [{!single}großen ]Pfanne erhitzen.] {Den protein} darin bei kräftiger Hitze {time} [{?raw}braten, bis {protein|er|sie|es|sie} gebräunt und durchgegart {protein=ist/sind}//{?sea}braten, bis {protein|er|sie|es|sie} gerade gar {protein=ist/sind}//anbraten]. Herausnehmen und beiseitestellen[{?bacon+chorizo+fresh-chorizo+merguez+sausage-meat+smoked-sausage+ground-lamb}, dann das meiste Fett abgießen und {den oil} erhitzen//, dann den Rest {vom oil} erhitzen]."
  brown: "[{!raw+seared+sea}{Den oil} in einer [{!single}großen ]Pfanne erhitzen. ]{Den fungi} bei starker Hitze[{!single} insgesamt] etwa {time} goldbraun braten, bis die Flüssigkeit verdampft ist.[{!single} Ist die Pfanne zu voll, portionsweise arbeiten.][{?starchy+golden+base+kraut+firm+sturdy+hard+leafy} Herausnehmen, beiseitestellen und bei Bedarf noch etwas {oil} in die Pfanne geben.]"
  crisp: "[{!raw+seared+sea+fungi}{Den oil} in einer [{!single}großen ]Pfanne erhitzen. ]{Den starchy} bei kräftiger Hitze etwa {time} braten und dabei nur ab und zu wenden, damit sich eine Kruste bildet.[{!single}{!fungi+firm+sturdy+hard+leafy} Wird die Pfanne zu voll, eine zweite nehmen oder portionsweise mit etwas mehr {oil} braten.][{?firm+sturdy+hard+leafy} Herausnehmen, beiseitestellen und bei Bedarf noch etwas {oil} in die Pfanne geben.]"
  sizzle: "[{!raw+seared+sea+fungi+starchy}{Den oil} in einer [{!single}großen ]Pfanne erhitzen. ]{Den golden} bei mittlerer Hitze etwa {time} rundum goldbraun braten.[{?firm+sturdy+hard+leafy} Herausnehmen, beiseitestellen und bei Bedarf noch etwas {oil} in die Pfanne geben.]"
  soften: "[{!raw+seared+sea+fungi+starchy+golden}{Den oil} in einer [{!single}großen ]Pfanne erhitzen. ]{Den base} [{?raw+seared+sea+fungi+starchy+golden}in die Pfanne geben//hineingeben] und bei mittlerer Hitze {time} glasig dünsten."
  fry: "[{!raw+seared+sea+fungi+starchy+golden+base}{Den oil} in einer [{!single}großen ]Pfanne erhitzen. ][{?sturdy}{Den firm} [{?raw+seared+sea+fungi+starchy+golden}{!base}in die Pfanne geben//zugeben] und bei [{?leek}mittlerer//kräftiger] Hitze einige Minuten anbraten.//{Den firm} [{?raw+seared+sea+fungi+starchy+golden}in die Pfanne geben//hineingeben] und bei [{?leek}mittlerer//kräftiger] Hitze etwa {time} unter häufigem Wenden braten. Falls etwas ansetzt, einen Schuss Wasser angießen.][{!single}{!fungi+starchy+sturdy} Wird die Pfanne zu voll, eine zweite nehmen oder portionsweise mit etwas mehr {oil} braten.][{?nopal} Weiterbraten, bis der zähe Saft verdampft ist.]"
  cover: "[{!raw+seared+sea+fungi+starchy+golden+base+firm}{Den oil} in einer [{!single}großen ]Pfanne erhitzen. ]{Den sturdy} mit einem guten Schuss Wasser [{?raw+seared+sea+fungi+starchy+golden}{!base+firm}in die Pfanne geben//zugeben] und zugedeckt bei mittlerer Hitze etwa {time} weich dünsten. Dann ohne Deckel bei stärkerer Hitze kurz weiterbraten, bis das Wasser verdampft ist."
  toss: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy}{Den oil} in einer [{!single}großen ]Pfanne erhitzen. ]{Den hard} [{?raw+seared+sea+fungi+starchy+golden}{!base+firm+sturdy}in die Pfanne geben//zugeben] und bei kräftiger Hitze etwa {time} braten, bis {hard|er|sie|es|sie} gar und leicht gebräunt {hard=ist/sind}.[{!single}{!fungi+starchy+firm+sturdy} Wird die Pfanne zu voll, eine zweite nehmen oder portionsweise mit etwas mehr {oil} braten.]"
  sour: "{Den kraut} untermischen und {time} mitbraten, bis alles heiß und leicht gebräunt ist."
  last: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy+hard}{Den oil} in einer [{!single}großen ]Pfanne erhitzen. ][{Den aromatic+spice} [{?raw+seared+sea+fungi+starchy+golden}{!base+firm+sturdy+hard}in die Pfanne geben//zugeben] und eine Minute unter Rühren anschwitzen. ]{Den quick} hinzufügen und bei mittlerer Hitze unter gelegentlichem Rühren {time}[{?asparagus+pea+snow-pea} bissfest] dünsten."
  wilt: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy+hard+quick}{Den oil} in einer [{!single}großen ]Pfanne erhitzen. ][{!quick}{Den aromatic+spice} [{?raw+seared+sea+fungi+starchy+golden}{!base+firm+sturdy+hard}in die Pfanne geben//zugeben] und eine Minute unter Rühren anschwitzen. ]{Den leafy} nach und nach in die Pfanne geben, zusammenfallen lassen und insgesamt etwa {time} dünsten. Bei Bedarf einen Schuss Wasser angießen und die Flüssigkeit zum Schluss verdampfen lassen."
  finish: "[{!quick+leafy}{Den aromatic+spice} zugeben und eine Minute unter Rühren anschwitzen. ][{?firm+sturdy+hard+leafy}{Den starchy+golden+fungi+protein+pulse} untermischen und heiß werden lassen. //{?starchy+golden+base+kraut}{Den fungi+protein+pulse} untermischen und heiß werden lassen. //{Den protein+pulse} untermischen und heiß werden lassen. ][{!eggs}Alles mit {salt+pepper+grating+acid} abschmecken.[ {Den melting} darauf verteilen und zugedeckt kurz schmelzen lassen.][ Zum Schluss mit {garnish+herb} bestreuen.]]"
  nest: "Alles mit {salt+pepper+grating+acid} abschmecken. Mit einem Löffel {eggs|eine Mulde|eine Mulde|eine Mulde|Mulden} hineindrücken und {den eggs} hineinschlagen.[ {Den melting} darauf verteilen.] Zugedeckt bei kleiner Hitze {time} garen, bis {der eggs} gestockt {eggs=ist/sind}.[ Zum Schluss mit {garnish+herb} bestreuen.]"
  tips: ["{!aromatic+spice}Wer es würziger mag, brät in der letzten Minute etwas {garlic} mit.", "{!single}{?starchy+golden+fungi}{?firm+hard+sturdy+leafy}Am besten eine möglichst große Pfanne verwenden: Liegt das Gemüse zu dicht, zieht es Wasser und bräunt nicht."]
  serve: "[{!starchy+golden+topping}{?tofu+tempeh+paneer+pak-choi}Dazu passt Reis.//{?starchy+golden}{?protein+eggs+pulse+melting}Dazu passt ein grüner Salat.//{?starchy+golden}Schmeckt als Beilage oder mit einem grünen Salat als leichtes Hauptgericht.//{?protein+eggs+pulse}Dazu passen {bread} und ein grüner Salat.//Schmeckt als Beilage oder mit {bread} als leichtes Hauptgericht.]"
it:
  aka: ["in padella"]
  title: "{veg+kraut} in padella[ con {raw.sg} e {pulse}// con {raw.sg}// con {pulse+protein+eggs}// con {topping}]"
  parboil: "Lessate {il starchy} in acqua bollente salata per {time}, finché {starchy=è} quasi {starchy=tenero}[{?hard}, poi {starchy=prelevatelo} con una schiumarola e {starchy=lasciatelo} asciugare//, poi {starchy=scolatelo} bene]."
  blanch: "Lessate {il hard} [{?starchy}nella stessa acqua//in acqua bollente salata] per circa {time}, finché {hard=è} quasi {hard=tenero}, poi {hard=scolatelo} bene."
  sear: "[{?bacon+chorizo+fresh-chorizo+merguez+sausage-meat+smoked-sausage+ground-lamb}Scaldate una padella[{!single} capiente] senza ungerla.//Scaldate metà {del oil} in una padella[{!single} capiente].] Rosolate {il protein} per {time} a fuoco vivace, finché [{?raw}{protein=è dorato} e ben {protein=cotto}//{?sea}{protein=è cotto} al punto giusto//{protein=è dorato}]. {protein=Trasferitelo} in un piatto[{?bacon+chorizo+fresh-chorizo+merguez+sausage-meat+smoked-sausage+ground-lamb}, eliminate quasi tutto il grasso e versate in padella {il oil}// e aggiungete in padella il resto {del oil}]."
  brown: "[{!raw+seared+sea}Scaldate {il oil} in una padella[{!single} capiente]. ]Rosolate {il fungi} a fuoco alto[{!single}, se necessario in più riprese,] per circa {time}[{!single} in tutto], finché {fungi=ha/hanno} perso l'acqua e {fungi=è dorato}.[{?starchy+golden+base+kraut+firm+sturdy+hard+leafy} {fungi=Trasferitelo} in un piatto e, se la padella è asciutta, ungetela di nuovo.]"
  crisp: "[{!raw+seared+sea+fungi}Scaldate {il oil} in una padella[{!single} capiente]. ]Fate rosolare {il starchy} a fuoco vivace per circa {time}, mescolando solo ogni tanto, finché [{?beetroot}{starchy=è tenero}//{starchy=è dorato}].[{!single}{!fungi+firm+sturdy+hard+leafy} Se la padella è troppo piena, usatene due o procedete in più riprese, con un altro po' di {oil}.][{?firm+sturdy+hard+leafy} {starchy=Mettetelo} da parte e, se la padella è asciutta, ungetela di nuovo.]"
  sizzle: "[{!raw+seared+sea+fungi+starchy}Scaldate {il oil} in una padella[{!single} capiente]. ]Fate dorare {il golden} su tutti i lati a fuoco medio per circa {time}.[{?firm+sturdy+hard+leafy} {golden=Mettetelo} da parte e, se la padella è asciutta, ungetela di nuovo.]"
  soften: "[{!raw+seared+sea+fungi+starchy+golden}Scaldate {il oil} in una padella[{!single} capiente] e fatevi appassire {il base}//Mettete in padella {il base} e {base=fatelo} appassire] per {time} a fuoco medio."
  fry: "[{!raw+seared+sea+fungi+starchy+golden+base}Scaldate {il oil} in una padella[{!single} capiente]. ][{?sturdy}[{?raw+seared+sea+fungi+starchy+golden}{!base}Mettete in padella//Aggiungete] {il firm} e {firm=fatelo} rosolare per qualche minuto a fuoco [{?leek}medio//vivace].//[{?raw+seared+sea+fungi+starchy+golden}{!base}Mettete in padella//Unite] {il firm} e {firm=cuocetelo} a fuoco [{?leek}medio//vivace] per circa {time}, mescolando spesso, finché {firm=è tenero}. Se {firm=tende/tendono} ad attaccarsi, bagnate con un goccio d'acqua.][{!single}{!fungi+starchy+sturdy} Se la padella è troppo piena, usatene due o procedete in più riprese, con un altro po' di {oil}.][{?nopal} Proseguite la cottura finché il liquido vischioso si è asciugato.]"
  cover: "[{!raw+seared+sea+fungi+starchy+golden+base+firm}Scaldate {il oil} in una padella[{!single} capiente]. ][{?fungi+starchy+golden}{!base+firm}Mettete in padella//Unite] {il sturdy}, bagnate con un po' d'acqua, coprite e cuocete a fuoco medio per circa {time}, finché {sturdy=è tenero}. Togliete il coperchio, alzate la fiamma e fate evaporare l'acqua rimasta, mescolando."
  toss: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy}Scaldate {il oil} in una padella[{!single} capiente]. ][{?raw+seared+sea+fungi+starchy+golden}{!base+firm+sturdy}Mettete in padella//Aggiungete] {il hard} e {hard=fatelo} saltare a fuoco vivace per circa {time}, finché {hard=è tenero} e leggermente {hard=dorato}.[{!single}{!fungi+starchy+firm+sturdy} Se la padella è troppo piena, usatene due o procedete in più riprese, con un altro po' di {oil}.]"
  sour: "Aggiungete {il kraut} e {kraut=fatelo} rosolare per {time}, finché {kraut=comincia/cominciano} a dorarsi."
  last: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy+hard}Scaldate {il oil} in una padella[{!single} capiente]. ][[{?raw+seared+sea+fungi+starchy+golden}{!base+firm+sturdy+hard}Mettete in padella//Unite] {il aromatic+spice} e fate insaporire per un minuto. ]Aggiungete {il quick} e cuocete a fuoco medio per {time}, mescolando ogni tanto[{?asparagus+pea+snow-pea}, finché {quick=è tenero}]."
  wilt: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy+hard+quick}Scaldate {il oil} in una padella[{!single} capiente]. ][{!quick}[{?raw+seared+sea+fungi+starchy+golden}{!base+firm+sturdy+hard}Mettete in padella//Unite] {il aromatic+spice} e fate insaporire per un minuto. ][{?quick}Unite anche//Aggiungete] {il leafy} una manciata alla volta e {leafy=fatelo} appassire, bagnando con un goccio d'acqua se la padella è asciutta. Cuocete per circa {time} in tutto, finché {leafy=è tenero} e il liquido è evaporato."
  finish: "[{!quick+leafy}Unite {il aromatic+spice} e fate insaporire per un minuto. ][{?firm+sturdy+hard+leafy}[Rimettete in padella {il starchy+golden+fungi+raw+seared+sea}[, aggiungete {il pulse}][{!raw+seared+sea}, unite {il protein}] e fate scaldare bene. //Aggiungete {il protein+pulse} e fate scaldare bene. ]//{?starchy+golden+base+kraut}[Rimettete in padella {il fungi+raw+seared+sea}[, aggiungete {il pulse}][{!raw+seared+sea}, unite {il protein}] e fate scaldare bene. //Aggiungete {il protein+pulse} e fate scaldare bene. ]//Rimettete in padella {il raw+seared+sea}[, aggiungete {il pulse}] e fate scaldare bene. //Aggiungete {il protein+pulse} e fate scaldare bene. ][{!eggs}Regolate di {salt+pepper}[, poi profumate con {il grating+acid}].[ Distribuite in superficie {il melting}, coprite e {melting=lasciatelo} fondere per un paio di minuti.][ Completate con {il garnish+herb}.]]"
  nest: "Regolate di {salt+pepper}[, poi profumate con {il grating+acid}]. Con un cucchiaio formate {eggs|un incavo|un incavo|degli incavi|degli incavi} tra le verdure e rompetevi dentro {il eggs}.[ Distribuite in superficie {il melting}.] Coprite e cuocete per {time} a fuoco basso, finché l'albume è rappreso.[ Completate con {il garnish+herb}.]"
  tips: ["{!aromatic+spice}Per dare più sapore, unite un po' di {garlic} nell'ultimo minuto di cottura.", "{!single}{?starchy+golden+fungi}{?firm+hard+sturdy+leafy}Usate la padella più larga che avete: se sono troppo ammassate, le verdure si lessano invece di dorarsi."]
  serve: "[{!starchy+golden+topping}{?tofu+tempeh+paneer+pak-choi}Con del riso in bianco.//{?starchy+golden}{?protein+eggs+pulse+melting}Con un'insalata verde.//{?starchy+golden}Come contorno oppure, con un'insalata verde, come piatto leggero.//{?protein+eggs+pulse}Con qualche fetta di {bread} e un'insalata verde.//Come contorno oppure, con qualche fetta di {bread}, come piatto leggero.]"
pt-PT:
  title: "{veg+kraut} {veg+kraut=salteado}[ com {pulse+protein+eggs}// com {topping}]"
  serve: "[{!starchy+golden+topping}{?tofu+tempeh+paneer+pak-choi}Com arroz branco.//{?starchy+golden}{?protein+eggs+pulse+melting}Com uma salada verde.//{?starchy+golden}Como acompanhamento ou como refeição leve, com uma salada verde.//{?protein+eggs+pulse}Com {bread} e uma salada verde.//Como acompanhamento ou como refeição leve, com {bread}.]"
  parboil: "Coza {o starchy} em água a ferver com sal durante {time}, até {starchy=ficar} quase {starchy=tenro}.[{?hard} {starchy=Retire-o} com uma escumadeira e deixe escorrer.// Escorra bem.]"
  blanch: "Coza {o hard} [{?starchy}na mesma água//em água a ferver com sal] durante cerca de {time}, até {hard=ficar} quase {hard=tenro}. Escorra bem."
  sear: "[{?bacon+chorizo+fresh-chorizo+merguez+sausage-meat+smoked-sausage+ground-lamb}Aqueça uma frigideira[{!single} grande], sem gordura.//Aqueça metade {do oil} numa frigideira[{!single} grande].] Frite {o protein} em lume médio-forte durante {time}, até [{?raw}{protein=dourar e ficar} bem {protein=cozinhado}//{?sea}{protein=ficar opaco}//{protein=dourar}]. {protein=Passe-o} para um prato[{?bacon+chorizo+fresh-chorizo+merguez+sausage-meat+smoked-sausage+ground-lamb}, retire quase toda a gordura da frigideira e aqueça {o oil}//, reserve e aqueça o resto {do oil}]."
  brown: "[{!raw+seared+sea}Aqueça {o oil} numa frigideira[{!single} grande]. ]Frite {o fungi} em lume forte durante cerca de {time}[{!single} no total], até {fungi=dourar} e o líquido evaporar.[{!single} Se a frigideira ficar muito cheia, frite por partes.][{?starchy+golden+base+kraut+firm+sturdy+hard+leafy} Reserve num prato e, se a frigideira estiver seca, acrescente mais um pouco de {oil}.]"
  crisp: "[{!raw+seared+sea+fungi}Aqueça {o oil} numa frigideira[{!single} grande]. ]Salteie {o starchy} em lume médio-forte durante cerca de {time}, mexendo só de vez em quando, até [{?beetroot}{starchy=ficar tenro}//{starchy=dourar}].[{!single}{!fungi+firm+sturdy+hard+leafy} Se a frigideira ficar muito cheia, use duas ou salteie por partes, com mais um pouco de {oil}.][{?firm+sturdy+hard+leafy} Reserve num prato e, se a frigideira estiver seca, acrescente mais um pouco de {oil}.]"
  soften: "[{!raw+seared+sea+fungi+starchy+golden}Aqueça {o oil} numa frigideira[{!single} grande]. ]Junte {o base} e refogue em lume médio durante {time}, até {base=amolecer}."
  fry: "[{!raw+seared+sea+fungi+starchy+golden+base}Aqueça {o oil} numa frigideira[{!single} grande]. ][{?sturdy}Acrescente {o firm} e salteie em lume [{?leek}médio//médio-forte] durante alguns minutos, até {firm=começar/começarem} a dourar.//Acrescente {o firm} e salteie em lume [{?leek}médio//médio-forte] durante cerca de {time}, mexendo com frequência, até {firm=ficar macio}. Se começar a pegar ao fundo, junte um pouco de água.][{!single}{!fungi+starchy+sturdy} Se a frigideira ficar muito cheia, use duas ou salteie por partes, com mais um pouco de {oil}.][{?nopal} Continue a saltear até o líquido viscoso secar.]"
  cover: "[{!raw+seared+sea+fungi+starchy+golden+base+firm}Aqueça {o oil} numa frigideira[{!single} grande]. ]Junte {o sturdy} e um pouco de água. Tape e deixe cozinhar em lume médio durante cerca de {time}, até {sturdy=ficar macio}. Destape, aumente o lume e salteie até a água evaporar."
  toss: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy}Aqueça {o oil} numa frigideira[{!single} grande]. ]Adicione {o hard} e salteie em lume médio-forte durante cerca de {time}, até {hard=ficar macio} e ligeiramente {hard=dourado}.[{!single}{!fungi+starchy+firm+sturdy} Se a frigideira ficar muito cheia, use duas ou salteie por partes, com mais um pouco de {oil}.]"
  sour: "Junte {o kraut} e salteie durante {time}, até {kraut=começar/começarem} a dourar."
  last: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy+hard}Aqueça {o oil} numa frigideira[{!single} grande]. ][Junte {o aromatic+spice} e mexa durante um minuto. ]Adicione {o quick} e deixe cozinhar em lume médio durante {time}, mexendo de vez em quando[{?asparagus+pea+snow-pea}, até {quick=ficar tenro}]."
  wilt: "[{!raw+seared+sea+fungi+starchy+golden+base+firm+sturdy+hard+quick}Aqueça {o oil} numa frigideira[{!single} grande]. ][{!quick}Junte {o aromatic+spice} e mexa durante um minuto. ]Adicione {o leafy} aos poucos, à medida que {leafy=for/forem} murchando, e deite um pouco de água se a frigideira estiver seca. Deixe cozinhar durante cerca de {time} no total, até {leafy=ficar macio} e o líquido evaporar."
  nest: "Tempere com {salt+pepper+grating+acid}. Com uma colher, abra {eggs|uma cavidade|uma cavidade|cavidades|cavidades} no salteado e parta {o eggs} lá para dentro.[ Espalhe {o melting} por cima.] Tape e deixe cozinhar em lume brando durante {time}, até {eggs|a clara ficar firme|a clara ficar firme|as claras ficarem firmes|as claras ficarem firmes}.[ Termine com {o garnish+herb}.]"
  tips: ["{!aromatic+spice}Para dar mais sabor, junte um pouco de {garlic} no último minuto.", "{!single}{?starchy+golden+fungi}{?firm+hard+sturdy+leafy}Use a frigideira mais larga que tiver: se ficarem amontoados, os legumes largam água em vez de dourar."]
es-MX:
  title: "Salteado de {veg+kraut}[ con {pulse} y {raw+seared.sg}//{?raw+seared} con {raw+seared+eggs.sg}// con {pulse+protein+eggs}// con {topping}]"
  serve: "Con tortillas calientes y salsa."
es-419:
  nest: "Sazona con {salt+pepper+grating+acid}. Haz {eggs|un hueco|un hueco|unos huecos|unos huecos} en el salteado y rompe {eggs|ahí el huevo|ahí el huevo|un huevo en cada uno|un huevo en cada uno}.[ Reparte {el melting} por toda la sartén.] Tapa y cocina a fuego bajo durante {time}, hasta que {eggs|cuaje la clara|cuaje la clara|cuajen las claras|cuajen las claras}.[ Sirve con {el garnish+herb} por encima.]"
