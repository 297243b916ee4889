family: roast
serves: 4
prep: 3
needs: [protein]
apart:
  - [beetroot, zucchini]
  - [beetroot, tomato]
  - [beetroot, broccoli]
  - [beetroot, bell-pepper]
  - [apple, tomato]
  - [apple, zucchini]
  - [apple, bell-pepper]
  - [apple, eggplant]
  - [apple, broccoli]
  - [apple, asparagus]
  - [apple, green-bean]
  - [apple, artichoke]
  - [apple, chickpea]
  - [apple, merguez]
  - [apple, lamb-chop]
  - [apple, meatball]
  - [apple, pesto]
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, american, argentine, brazilian, levantine, maghreb, mexican, andean, caribbean, west-african, indian]
items:
  oil: olive-oil or oil 3 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  protein:
    pick: 1
    role: core
    from:
      chicken-leg: 1100 g, 45 min, as slow
      chicken-pieces: 1100 g, 45 min, as slow
      whole-chicken: 1500 g, jointed, 50 min, as slow
      chicken-wing: 1100 g, 40 min, as slow
      rabbit: 1200 g, jointed, 50 min, as slow
      pork-belly: 700 g, sliced-thick, 45 min, as slow
      pork-neck: 700 g, sliced-thick, 40 min, as slow
      chicken-thigh: 700 g, 28 min, as fast
      chicken-breast: 650 g, 22 min, as fast
      sausage: 600 g, 28 min, as fast
      merguez: 600 g, 28 min, as fast
      alheira: 4, 22 min, as fast
      fresh-chorizo: 600 g, 28 min, as fast
      smoked-sausage: 450 g, chunks, 20 min, as fast
      veggie-sausage: 450 g, chunks, 20 min, as fast
      pork-chop: 4, 20 min, as fast
      pork-tenderloin: 600 g, 25 min, as fast
      lamb-chop: 8, 18 min, as fast
      meatball: 500 g, 22 min, as fast
  veg:
    pick: 0-2
    role: core
    usually: 1
    from:
      potato: 1000 g, wedges, 20 min, as firm
      sweet-potato: 800 g, peeled-chunks, 20 min, as firm
      pumpkin: 800 g, peeled-chunks, 20 min, as firm
      carrot: 600 g, peeled-chunks, 20 min, as firm
      parsnip: 600 g, peeled-chunks, 20 min, as firm
      celeriac: 600 g, peeled-chunks, 20 min, as firm
      swede: 600 g, peeled-chunks, 20 min, as firm
      turnip: 600 g, peeled-chunks, 20 min, as firm
      beetroot: 600 g, peeled-wedges, 20 min, as firm
      fennel: 600 g, wedges, 20 min, as firm
      cabbage: 600 g, wedges, 20 min, as firm
      eggplant: 900 g, chunks, 20 min, as firm
      cauliflower: 700 g, florets, 20 min, as firm
      artichoke: 8, pared-quartered, 20 min, as firm
      chestnut: 500 g, scalded-peeled, 20 min, as firm
      bell-pepper: 600 g, chunks, as tender
      zucchini: 720 g, chunks, as tender
      broccoli: 500 g, florets, as tender
      brussels-sprout: 500 g, halved, as tender
      mushroom: 500 g, halved, as tender
      tomato: 500 g, halved, as tender
      green-bean: 400 g, trimmed, as tender
      asparagus: 400 g, trimmed, as tender
      leek: 700 g, sliced-thick, as tender
      chickpea: 480 g, drained-rinsed, as tender
  more:
    pick: 0-2
    from:
      onion: 2, peeled-wedges, 20 min, as firm
      carrot: 2, peeled-chunks, 20 min, as firm
      bell-pepper: 1, chunks, as tender
      zucchini: 1, chunks, as tender
      tomato: 200 g, halved, as tender
      mushroom: 200 g, halved, as tender
      apple: 2, cored, wedges, as tender
      cooked-chestnut: 200 g, as tender
  aromatic:
    pick: 0-1
    seasoning: true
    usually: 1
    use: [roast-garlic]
  spice:
    pick: 0-2
    seasoning: true
    usually: 1
    use: [spices]
  glaze:
    pick: 0-1
    role: minor
    from:
      mustard: 1 tbsp
      honey: 1 tbsp
      harissa: 1 tbsp
      barbecue-sauce: 3 tbsp
      pesto: 3 tbsp
  acid: { pick: 0-1, seasoning: true, use: [saute-citrus] }
  herb: { pick: 0-1, seasoning: true, use: [soft-herbs] }
steps:
  heat-oven: 200C
  toss: 3
  head: firm, if fast
  roast: protein
  finish: 3
en:
  aka: ["traybake", "tray bake", "sheet pan", "roast", "baked"]
  title: "[{?veg}{protein+veg.sg} traybake//Baked {protein}]"
  toss: "Mix {the oil+aromatic+spice} with {salt+pepper}. [Toss {the veg+more} with half of it, and coat {the protein} with the rest//Rub all over {the protein}][, along with {the glaze}]."
  head: "[{?fast}Spread {the firm} in a large roasting tin and roast for {time}.]"
  roast: "[{?fast}{?firm}Add {the protein+tender} to the tin//{?fast}Spread {the protein+tender} in a large roasting tin//Spread {the protein+firm} in a large roasting tin] and roast for {time}, turning [{?slow}and adding {the tender} halfway//halfway], until golden and cooked through."
  finish: "Rest for {time}, then spoon the juices over the top.[ Sprinkle with {the acid+herb}.]"
  tips: "Keep everything in one layer, on two trays if needed, so that it browns instead of steaming."
  serve: "With a crisp green salad."
es:
  aka: ["al horno", "asado"]
  title: "{protein} al horno[ con {veg}]"
  toss: "Mezcla {el oil+aromatic+spice} con {salt+pepper}. [Aliña {el veg+more} con la mitad y unta {el protein} con el resto//Unta bien {el protein} con la mezcla][, junto con {el glaze}]."
  head: "[{?fast}Extiende {el firm} en una bandeja de horno y hornea {time}.]"
  roast: "[{?fast}{?firm}Añade {el protein+tender}//{?fast}Reparte {el protein+tender} en una bandeja de horno//Reparte {el protein+firm} en una bandeja de horno] y hornea {time}, hasta que todo esté dorado y bien hecho por dentro. A media cocción, voltea las piezas[{?slow} y añade {el tender}]."
  finish: "Deja reposar {time} y riega con el fondo del asado.[ Termina con {el acid+herb}.]"
  tips: "Coloca todo en una sola capa, sin amontonar, para que se dore en vez de cocerse."
  serve: "Con una ensalada verde."
pt:
  aka: ["assado", "ao forno"]
  title: "{protein} {protein=assado}[ com {veg.sg}]"
  toss: "Misture {o oil+aromatic+spice} com {salt+pepper}. [Envolva {o veg+more} em metade do tempero e passe o restante {no protein}//Passe o tempero {no protein}][, junto com {o glaze}]."
  head: "[{?fast}Espalhe {o firm} em uma assadeira e asse por {time}.]"
  roast: "[{?fast}{?firm}Junte {o protein+tender}//{?fast}Distribua {o protein+tender} em uma assadeira//Distribua {o protein+firm} em uma assadeira] e asse por {time}, até tudo dourar e cozinhar por dentro. Na metade do tempo, vire os pedaços[{?slow} e junte {o tender}]."
  finish: "Deixe descansar por {time} e regue com o molho que se formou.[ Finalize com {o acid+herb}.]"
  tips: "Deixe tudo em uma só camada, sem amontoar, para dourar em vez de cozinhar no vapor."
  serve: "Com uma salada verde."
fr:
  aka: ["au four", "rôti"]
  title: "{protein+veg} au four"
  toss: "Mélangez {le oil+aromatic+spice} avec {du salt+pepper}. [Enrobez {le veg+more} de la moitié, et badigeonnez {le protein} avec le reste[ et {le glaze}]//Badigeonnez {le protein} avec ce mélange[ et {le glaze}]]."
  head: "[{?fast}Étalez {le firm} dans un grand plat et enfournez {time}.]"
  roast: "[{?fast}{?firm}Ajoutez {le protein+tender}//{?fast}Répartissez {le protein+tender} dans un grand plat//Répartissez {le protein+firm} dans un grand plat] et faites rôtir {time}, jusqu'à ce que tout soit doré et cuit à cœur. À mi-cuisson, retournez les morceaux[{?slow} et ajoutez {le tender}]."
  finish: "Laissez reposer {time}, puis arrosez du jus de cuisson.[ Terminez par {le acid+herb}.]"
  tips: "Gardez tout en une seule couche, sur deux plaques au besoin, pour que cela dore bien."
  serve: "Avec une salade verte."
de:
  aka: ["vom Blech", "aus dem Ofen"]
  title: "{protein}[ mit {veg}] vom Blech"
  toss: "{Den oil+aromatic+spice} mit {salt+pepper} verrühren. [{Den veg+more} mit der Hälfte mischen, {den protein} mit dem Rest//{Den protein} mit der Mischung][ und {dem glaze}] einreiben."
  head: "[{?fast}{Den firm} auf einem Blech verteilen und {time} vorbacken.]"
  roast: "[{?fast}{?firm}{Den protein+tender} dazulegen//{?fast}{Den protein+tender} auf einem Blech verteilen//{Den protein+firm} auf einem Blech verteilen] und {time} backen, bis alles goldbraun und durchgegart ist. Nach der Hälfte der Zeit wenden[{?slow} und {den tender} zugeben]."
  finish: "{time} ruhen lassen und mit dem Bratensaft beträufeln.[ Mit {acid+herb} verfeinern.]"
  tips: "Alles in einer Lage verteilen, notfalls auf zwei Blechen, damit es röstet statt zu dünsten."
  serve: "Dazu passt ein grüner Salat."
it:
  aka: ["al forno"]
  title: "{protein} al forno[ con {veg}]"
  toss: "Mescolate {il oil+aromatic+spice} con {salt+pepper}. [Condite {il veg+more} con metà del composto e massaggiate {il protein} con il resto//Massaggiate {il protein} con il composto][ e con {il glaze}]."
  head: "[{?fast}Allargate {il firm} in una teglia e infornate per {time}.]"
  roast: "[{?fast}{?firm}Aggiungete {il protein+tender}//{?fast}Disponete {il protein+tender} in una teglia//Disponete {il protein+firm} in una teglia] e cuocete per {time}, finché tutto è dorato e ben cotto all'interno. A metà cottura girate i pezzi[{?slow} e unite {il tender}]."
  finish: "Fate riposare per {time} e irrorate con il fondo di cottura.[ Completate con {il acid+herb}.]"
  tips: "Tenete tutto in un solo strato, se serve su due teglie, perché si rosoli bene."
  serve: "Con un'insalata verde."
en-US:
  title: "[{?veg}Sheet-pan {protein} with {veg}//Baked {protein}]"
pt-PT:
  title: "{protein} {protein=assado}[ com {veg}]"
