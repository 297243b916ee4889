family: roast
serves: 4
prep: 3
needs: [protein]
apart: [[potato, asparagus], [sweet-potato, asparagus], [pumpkin, asparagus], [carrot, asparagus], [beetroot, asparagus], [beetroot, tomato], [beetroot, zucchini], [beetroot, broccoli], [beetroot, shell]]
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, american, argentine, brazilian, levantine, maghreb, mexican, andean, caribbean, west-african]
items:
  oil: olive-oil or oil or butter 3 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  protein:
    pick: 1
    role: core
    from:
      white-fish: 650 g, 13 min
      salmon: 600 g, 13 min
      whole-fish: 1300 g, cleaned, 25 min
      trout: 1100 g, cleaned, 20 min
      mackerel: 1100 g, cleaned, 20 min
      fresh-sardine: 800 g, cleaned, 12 min
      tuna-steak: 600 g, 10 min
      red-mullet: 600 g, 10 min
      salt-cod: 600 g, desalted, 18 min, as salted
      shrimp: 600 g, deveined, 8 min, as shell
  veg:
    pick: 0-2
    usually: 1
    from:
      potato: 1000 g, peeled-sliced-thin, 28 min, as root
      sweet-potato: 600 g, peeled-sliced-thin, 20 min, as root
      pumpkin: 600 g, peeled-sliced-thin, 20 min, as root
      carrot: 600 g, peeled-sliced-thin, 20 min, as root
      beetroot: 500 g, peeled-sliced-thin, 28 min, as root
      artichoke: 6, pared-sliced, 18 min
      tomato: 450 g, sliced, 8 min, as tender
      zucchini: 720 g, sliced, 12 min, as tender
      bell-pepper: 600 g, strips, 15 min
      fennel: 450 g, sliced-thin, 18 min
      leek: 450 g, sliced, 15 min, as tender
      broccoli: 450 g, florets, 12 min, as tender
      cauliflower: 450 g, florets, 12 min
      asparagus: 400 g, trimmed, 5 min
      green-bean: 350 g, trimmed, 12 min, as tender
      mushroom: 350 g, sliced, 10 min, as tender
      eggplant: 450 g, diced, 20 min
  base:
    pick: 0-1
    role: minor
    from:
      onion: 1, sliced-thin, 12 min
  briny:
    pick: 0-1
    role: minor
    from:
      olive: 60 g, pitted
      caper: 1 tbsp, drained
  aromatic:
    pick: 0-1
    seasoning: true
    usually: 1
    from:
      garlic: 2 clove, chopped-fine
      chilli: 1, seeded-chopped
  spice:
    pick: 0-2
    seasoning: true
    from:
      paprika: 1 tsp
      mixed-herbs: 1 tsp
      cajun-seasoning: 1 tsp
      ras-el-hanout: 1 tsp
      oregano: 1 tsp, dried
      thyme: 1 tsp, leaves
      rosemary: 1 tsp, chopped-fine
      cumin: 0.5 tsp
      garlic-powder: 0.5 tsp
      mustard: 1 tbsp
  wine:
    pick: 0-1
    role: minor
    from:
      white-wine: 80 ml
  acid:
    pick: 0-1
    role: minor
    usually: 1
    from:
      lemon-juice: 2 tbsp
      lime-juice: 2 tbsp
  herb:
    pick: 0-1
    seasoning: true
    usually: 1
    use: [soft-herbs]
steps:
  heat-oven: 200C
  bed: veg, if veg
  onions: base, during, if base
  season: 2
  bake: protein
  finish: 1
en:
  aka: ["baked", "oven-baked", "roast"]
  title: "Baked {protein}[ with {veg}]"
  bed: "[{?root}{?tender}Toss {the root+base} with half of {the oil} in a large ovenproof dish, season lightly, add a small glass of water and bake for {time}. Add {the tender} halfway through.//Toss {the veg+base} with half of {the oil} in a large ovenproof dish, season lightly, add a small glass of water and bake for {time}.]"
  onions: "[{!veg}Toss {the veg+base} with half of {the oil} in a large ovenproof dish, season lightly, add a small glass of water and bake for {time}.]"
  season: "Pat {the protein} dry and season with [{?salted}{pepper+spice}//{salt+pepper+spice}]. Rub with [{?veg+base}the rest of ]{the oil}[ and {the aromatic}]."
  bake: "Lay {the protein} [{?veg+base}on top//in an ovenproof dish][, add {the wine+briny}] and bake for {time}, until the flesh is opaque[{!shell} and flakes easily]."
  finish: "Spoon the juices over the top[ and sprinkle with {the acid+herb}]."
  tips: "The time depends on thickness, so check thin pieces a few minutes early."
  serve: "With {bread} to mop up the juices."
es:
  aka: ["al horno"]
  title: "{protein} al horno[ con {veg}]"
  bed: "[{?root}{?tender}Mezcla {el root+base} con la mitad {del oil} en una fuente de horno amplia, sazona, añade un vaso pequeño de agua y hornea {time}. Incorpora {el tender} a media cocción.//Mezcla {el veg+base} con la mitad {del oil} en una fuente de horno amplia, sazona, añade un vaso pequeño de agua y hornea {time}.]"
  onions: "[{!veg}Mezcla {el veg+base} con la mitad {del oil} en una fuente de horno amplia, sazona, añade un vaso pequeño de agua y hornea {time}.]"
  season: "Seca {el protein} con papel de cocina y sazona con [{?salted}{pepper+spice}//{salt+pepper+spice}]. Unta con [{?veg+base}el resto {del oil}//{el oil}][ y {el aromatic}]."
  bake: "Coloca {el protein} [{?veg+base}encima//en una fuente de horno][, añade {el wine+briny}] y hornea {time}, hasta que el interior esté opaco[{!shell} y se separe en lascas]."
  finish: "Riega con los jugos de la fuente[ y termina con {el acid+herb}]."
  tips: "El tiempo depende del grosor: revisa las piezas finas unos minutos antes."
  serve: "Con {bread} para mojar."
pt:
  aka: ["assado", "assada", "ao forno"]
  title: "{protein} {protein=assado}[ com {veg.sg}]"
  bed: "[{?root}{?tender}Misture {o root+base} com metade {do oil} em um refratário grande, tempere, junte um copo pequeno de água e asse por {time}. Junte {o tender} na metade do tempo.//Misture {o veg+base} com metade {do oil} em um refratário grande, tempere, junte um copo pequeno de água e asse por {time}.]"
  onions: "[{!veg}Misture {o veg+base} com metade {do oil} em um refratário grande, tempere, junte um copo pequeno de água e asse por {time}.]"
  season: "Seque {o protein} com papel-toalha e tempere com [{?salted}{pepper+spice}//{salt+pepper+spice}]. Besunte com [{?veg+base}o restante {do oil}//{o oil}][ e {o aromatic}]."
  bake: "Disponha {o protein} [{?veg+base}por cima//em um refratário][, junte {o wine+briny}] e asse por {time}, até o interior ficar opaco[{!shell} e se separar em lascas]."
  finish: "Regue com o molho que se formou[ e finalize com {o acid+herb}]."
  tips: "O tempo depende da espessura: verifique os pedaços finos alguns minutos antes."
  serve: "Com {bread} para aproveitar o molho."
fr:
  aka: ["au four"]
  title: "{protein+veg} au four"
  bed: "[{?root}{?tender}Mélangez {le root+base} avec la moitié {du oil} dans un grand plat, assaisonnez, versez un petit verre d'eau et enfournez {time}. Ajoutez {le tender} à mi-cuisson.//Mélangez {le veg+base} avec la moitié {du oil} dans un grand plat, assaisonnez, versez un petit verre d'eau et enfournez {time}.]"
  onions: "[{!veg}Mélangez {le veg+base} avec la moitié {du oil} dans un grand plat, assaisonnez, versez un petit verre d'eau et enfournez {time}.]"
  season: "Épongez {le protein} et assaisonnez [{?salted}{de pepper+spice}//{de salt+pepper+spice}]. Badigeonnez avec [{?veg+base}le reste {de oil}//{le oil}][ et {le aromatic}]."
  bake: "Déposez {le protein} [{?veg+base}dessus//dans un plat à four][, ajoutez {le wine+briny}] et enfournez {time}, jusqu'à ce que la chair soit opaque[{!shell} et se détache facilement]."
  finish: "Arrosez du jus de cuisson[ et terminez par {le acid+herb}]."
  tips: "Le temps dépend de l'épaisseur : vérifiez les morceaux fins quelques minutes plus tôt."
  serve: "Avec {du bread} pour saucer."
de:
  aka: ["aus dem Ofen", "gebacken"]
  title: "{protein} aus dem Ofen[ mit {veg}]"
  bed: "[{?root}{?tender}{Den root+base} in einer großen Auflaufform mit der Hälfte {vom oil} mischen, leicht würzen, ein kleines Glas Wasser angießen und {time} vorbacken. Nach der Hälfte der Zeit {den tender} untermischen.//{Den veg+base} in einer großen Auflaufform mit der Hälfte {vom oil} mischen, leicht würzen, ein kleines Glas Wasser angießen und {time} vorbacken.]"
  onions: "[{!veg}{Den veg+base} in einer großen Auflaufform mit der Hälfte {vom oil} mischen, leicht würzen, ein kleines Glas Wasser angießen und {time} vorbacken.]"
  season: "{Den protein} trocken tupfen und mit [{?salted}{pepper+spice}//{salt+pepper+spice}] würzen. Mit [{?veg+base}dem Rest {vom oil}//{dem oil}][ und {dem aromatic}] einreiben."
  bake: "{Den protein} [{?veg+base}darauflegen//in eine Auflaufform legen][, {den wine+briny} zugeben] und {time} backen, bis das Innere nicht mehr glasig ist[{!shell} und leicht zerfällt]."
  finish: "Mit dem Sud beträufeln[ und mit {acid+herb} verfeinern]."
  tips: "Die Garzeit hängt von der Dicke ab: Dünne Stücke ein paar Minuten früher prüfen."
  serve: "Mit {bread} zum Auftunken."
it:
  aka: ["al forno"]
  title: "{protein} al forno[ con {veg}]"
  bed: "[{?root}{?tender}Condite {il root+base} con metà {del oil} in una pirofila ampia, salate, versate mezzo bicchiere d'acqua e infornate per {time}. Unite {il tender} a metà cottura.//Condite {il veg+base} con metà {del oil} in una pirofila ampia, salate, versate mezzo bicchiere d'acqua e infornate per {time}.]"
  onions: "[{!veg}Condite {il veg+base} con metà {del oil} in una pirofila ampia, salate, versate mezzo bicchiere d'acqua e infornate per {time}.]"
  season: "Tamponate {il protein} e condite con [{?salted}{pepper+spice}//{salt+pepper+spice}]. Ungete con [{?veg+base}il resto {del oil}//{il oil}][ e {il aromatic}]."
  bake: "Adagiate {il protein} [{?veg+base}sopra//in una pirofila][, unite {il wine+briny}] e infornate per {time}, finché la polpa è opaca[{!shell} e si sfalda facilmente]."
  finish: "Irrorate con il fondo di cottura[ e completate con {il acid+herb}]."
  tips: "Il tempo dipende dallo spessore: controllate i pezzi sottili qualche minuto prima."
  serve: "Con {bread} per fare la scarpetta."
pt-PT:
  title: "{protein} {protein=assado}[ com {veg}]"
