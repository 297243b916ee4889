family: roast
serves: 4
prep: 3
needs: [protein]
apart:
  - [asparagus, root]
  - [asparagus, firm]
  - [asparagus, eggplant]
  - [asparagus, bell-pepper]
  - [beetroot, tomato]
  - [beetroot, zucchini]
  - [beetroot, broccoli]
  - [beetroot, bell-pepper]
  - [beetroot, eggplant]
  - [beetroot, mushroom]
  - [beetroot, shell]
  - [beetroot, fresh-sardine]
  - [beetroot, salted]
  - [briny, sweet-potato]
  - [briny, pumpkin]
  - [briny, beetroot]
  - [briny, lime-juice]
  - [wine, lime-juice]
  - [garlic, garlic-powder]
  - [mixed-herbs, oregano]
  - [mixed-herbs, thyme]
  - [mixed-herbs, rosemary]
  - [mustard, cajun-seasoning]
  - [mustard, cumin]
  - [mustard, salted]
  - [light, veg]
  - [light, base]
  - [butter, fresh-sardine]
  - [butter, salted]
  - [wine, shell]
  - [paprika, smoked-paprika]
  - [marjoram, mixed-herbs]
  - [marjoram, oregano]
  - [trout, pumpkin]
  - [protein, marjoram]
  - [tuna-steak, basil]
  - [beetroot, chanterelle]
  - [beetroot, broccolini]
  - [cooked-beetroot, tomato]
  - [cooked-beetroot, zucchini]
  - [cooked-beetroot, broccoli]
  - [cooked-beetroot, bell-pepper]
  - [cooked-beetroot, eggplant]
  - [cooked-beetroot, mushroom]
  - [cooked-beetroot, shell]
  - [cooked-beetroot, fresh-sardine]
  - [cooked-beetroot, salted]
  - [briny, cooked-beetroot]
  - [cooked-beetroot, chanterelle]
  - [cooked-beetroot, broccolini]
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, greek, american, argentine, brazilian, levantine, maghreb, mexican, andean, caribbean, west-african]
items:
  salt: to-taste
  pepper: to-taste
slots:
  protein:
    pick: 1
    role: core
    from:
      white-fish: 650 g, 13 min
      salmon: 600 g, 13 min
      whole-fish: 1300 g, cleaned, 25 min, as whole
      trout: 1100 g, cleaned, 20 min, as whole
      mackerel: 1100 g, cleaned, 20 min, as whole
      fresh-sardine: 800 g, cleaned, 12 min
      tuna-steak: 600 g, 10 min
      red-mullet: 600 g, 10 min
      sole: or plaice 650 g, 8 min
      salt-cod: 600 g, desalted, 18 min, as salted
      shrimp: 600 g, deveined, 8 min, as shell
  veg:
    pick: 0-2
    usually: 1
    from:
      potato: 1100 g, peeled-sliced-thin, 30 min, as root
      new-potato: 1000 g, sliced-thin, 25 min, as root
      andean-yellow-potato: 1000 g, sliced, 20 min, as root
      sweet-potato: 900 g, peeled-sliced-thin, 20 min, as root
      pumpkin: 800 g, peeled-sliced-thin, 20 min, as root
      carrot: 600 g, peeled-sliced-thin, 20 min, as root
      beetroot: 500 g, peeled-sliced-thin, 30 min, as root
      cooked-beetroot: 500 g, sliced, 5 min, as tender
      artichoke: 6, pared-sliced, 18 min, as firm
      tomato: 450 g, sliced, 8 min, as tender
      zucchini: 720 g, sliced, 12 min, as tender
      bell-pepper: 600 g, strips, 15 min, as tender
      fennel: 600 g, sliced-thin, 18 min, as firm
      leek: 700 g, sliced, 15 min, as firm
      broccoli: 450 g, florets, 10 min, as tender
      broccolini: 400 g, trimmed, 6 min, as tender
      cauliflower: 450 g, florets, 18 min, as firm
      asparagus: 400 g, trimmed, 6 min, as tender
      green-bean: 350 g, trimmed, 15 min, as firm
      mushroom: 350 g, sliced, 10 min, as tender
      chanterelle: 350 g, cleaned, 6 min, as tender
      eggplant: 450 g, diced, 20 min, as dense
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
    pick: 0-2
    seasoning: true
    usually: 1
    from:
      garlic: 2 clove, chopped-fine
      chilli: 1, seeded-chopped
      mustard: 1 tbsp
  spice:
    pick: 0-2
    seasoning: true
    from:
      paprika: 1 tsp
      smoked-paprika: 1 tsp
      mixed-herbs: 1 tsp
      cajun-seasoning: 1 tsp
      ras-el-hanout: 1 tsp
      oregano: 1 tsp, dried
      thyme: 1 tsp, leaves
      rosemary: 1 tsp, chopped-fine
      marjoram: 0.5 tsp, dried
      cumin: 0.5 tsp
      garlic-powder: 0.5 tsp
  # Fish that is baked alone needs less oil.
  fat:
    pick: 1
    role: minor
    from:
      light: olive-oil or oil 2 tbsp
      olive-oil: or oil 3 tbsp
      butter: 40 g, melted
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
  season: 2, during
  bake: protein
  finish: 1
en:
  aka: ["baked", "oven-baked", "roast"]
  title: "Baked {protein}[ with {veg}]"
  bed: "Toss [{?root}{the root+firm+dense+base}//{the veg+base}] with half of {the fat} in an ovenproof dish and season lightly.[{?root+firm} Add just enough water to cover the bottom of the dish.][{?root+firm+dense} Bake for {time}, until almost tender.//{!whole} Bake for {time}.][{?root} Add {the tender} [{?whole}at the end//halfway through].]"
  onions: "[{!veg}Toss {the base} with half of {the fat} in an ovenproof dish, season lightly and bake for {time}, until starting to soften.]"
  season: "Pat {the protein} dry[{?whole}, slash the skin a few times on each side] and season[{?whole} inside and out] with [{?salted}{pepper+spice}//{salt+pepper+spice}]. [{?aromatic}Stir {the aromatic} into [{?veg+base}the rest of ]{the fat} and spoon the mixture over {the protein}.//Brush all over with [{?veg+base}the rest of ]{the fat}.]"
  bake: "Lay {the protein} [on top of {the veg+base}//in an ovenproof dish][ and add {the wine+briny}]. Bake for {time}, until the flesh is opaque[{!shell} and flakes easily]."
  finish: "Spoon the juices over the top[ and sprinkle with {the acid+herb}]."
  tips: ["{!acid}A squeeze of {lemon.sg} at the table brings out the flavour.", "{!shell+whole}The time depends on thickness, so check thin pieces a few minutes early.", "{?white-fish+salmon}If the fish is frozen, defrost it completely before you start."]
  serve: "[{?root}With a green salad.//With rice or {bread}[{!veg}, and a green salad].]"
es:
  aka: ["al horno"]
  title: "{protein} al horno[ con {veg}]"
  bed: "En una fuente de horno, mezcla [{?root}{el root+firm+dense+base}//{el veg+base}] con la mitad {del fat} y sazona ligeramente.[{?root+firm} Añade el agua justa para cubrir el fondo.][{?root+firm+dense} Hornea {time}, hasta que [{!base+tender}{veg=esté} casi {veg=tierno}//las verduras estén casi tiernas].//{!whole} Hornea {time}.][{?root} Incorpora {el tender} [{?whole}al cabo de ese tiempo//a media cocción].]"
  onions: "[{!veg}En una fuente de horno, mezcla {el base} con la mitad {del fat}. {base=Sazónalo} ligeramente y {base=hornéalo} {time}, hasta que {base=empiece/empiecen} a ablandarse.]"
  season: "Seca {el protein} con papel de cocina[{?whole}, {protein|hazle|hazle|hazles|hazles} unos cortes en la piel] y {protein=sazónalo}[{?whole} por dentro y por fuera] con [{?salted}{pepper+spice}//{salt+pepper+spice}]. [Mezcla {el aromatic} con //{protein=Úntalo} con ][{?veg+base}el resto {del fat}//{el fat}][{?aromatic} y unta {el protein} con esta preparación]."
  bake: "Coloca {el protein} [{?veg+base}en la fuente, sobre {el veg+base}//en una fuente de horno].[ Añade {el wine+briny}.] Hornea {time}, hasta que [{!shell}la carne esté opaca y se separe fácilmente con un tenedor//{protein=esté opaco} por dentro]."
  finish: "Riega {el protein} con los jugos de la fuente[ y, justo antes de servir, añade {el acid+herb} por encima// y {protein=sírvelo} enseguida]."
  tips: ["{!acid}Unas gotas de {lemon.sg} al servir realzan el sabor.", "{!shell+whole}El tiempo de horno depende del grosor: si las piezas son finas, comprueba el punto unos minutos antes.", "{?white-fish+salmon}Si el pescado es congelado, descongélalo por completo antes de empezar."]
  serve: "[{?root}Con una ensalada verde.//Con [{!veg}una ensalada verde y un poco de ]arroz o {bread}.]"
pt:
  aka: ["assado", "assada", "ao forno"]
  title: "{protein} {protein=assado}[ com {veg.sg}]"
  bed: "Em um refratário, misture [{?root}{o root+firm+dense+base}//{o veg+base}] com metade {do fat} e tempere com um pouco de {salt}.[{?root+firm} Junte água suficiente para cobrir o fundo.][{?root+firm+dense} Asse por {time}, até [{!base+tender}{o veg} {veg=ficar} quase {veg=macio}//os legumes ficarem quase macios].//{!whole} Asse por {time}.][{?root} Acrescente {o tender} [{?whole}só no fim desse tempo//na metade do tempo].]"
  onions: "[{!veg}Em um refratário, misture {o base} com metade {do fat} e tempere com um pouco de {salt}. Asse por {time}, até {base=começar/começarem} a murchar.]"
  season: "Seque {o protein} com papel-toalha[{?whole}, faça alguns cortes na pele] e {protein=tempere-o}[{?whole} por dentro e por fora] com [{?salted}{pepper+spice}//{salt+pepper+spice}]. {protein=pincele-o} com [{?veg+base}o restante {do fat}//{o fat}][ e espalhe por cima {o aromatic}]."
  bake: "Disponha {o protein} [{?veg+base}por cima [{?root}{do root+firm+dense+base}//{do veg+base}]//em um refratário][, junte {o wine+briny}] e asse por {time}, até {protein=ficar opaco} por dentro[{!shell} e {protein=se separar/separarem} em lascas]."
  finish: "Regue com o molho que se formou[ e com {o acid}][. Salpique {o herb} e sirva//{!acid} e sirva]."
  tips: ["{!acid}Umas gotas de {lemon.sg} na hora de servir realçam o sabor.", "{!shell+whole}O tempo de forno depende da espessura: verifique o ponto das partes mais finas alguns minutos antes.", "{?white-fish+salmon}Se o peixe for congelado, descongele-o por completo antes de começar."]
  serve: "[{?root}Com uma salada verde.//Com arroz ou {bread}[{!veg} e uma salada verde].]"
fr:
  aka: ["au four"]
  title: "{protein} au four[ {au veg}]"
  bed: "Dans un plat à four, mélangez [{?root}{le root+firm+dense+base}//{le veg+base}] avec la moitié {du fat} et assaisonnez légèrement.[{?root+firm} Versez juste assez d'eau pour couvrir le fond du plat.][{?root+firm+dense} Faites cuire {time} au four, jusqu'à ce [{!base+tender}que {le veg} {veg=soit/soient} presque {veg=tendre}//que tout soit presque tendre].//{!whole} Enfournez pour {time}.][{?root}{?tender} [{?whole}Ajoutez ensuite {le tender}//Ajoutez {le tender} à mi-cuisson].]"
  onions: "[{!veg}Dans un plat à four, mélangez {le base} avec la moitié {du fat}. Assaisonnez légèrement et enfournez pour {time}.]"
  season: "Épongez {le protein}[{?whole}, entaillez la peau de chaque côté], puis {protein=assaisonnez-le} [{?salted}{de pepper+spice}//{de salt+pepper+spice}][{?whole}, à l'intérieur comme à l'extérieur]. [Mélangez {le aromatic} avec [{?veg+base}le reste {du fat}//{le fat}] et badigeonnez-en {le protein}//{protein=Badigeonnez-le} [{?veg+base}avec le reste {du fat}//{de fat}]]."
  bake: "[{?aromatic}{protein=Déposez-le}//Déposez {le protein}] [{?root}{?firm+dense+tender+base}sur les légumes//sur {le veg+base}//dans un plat à four][, puis ajoutez {le wine+briny}]. Enfournez et laissez cuire {time}, jusqu'à ce que la chair soit opaque[{!shell} et se détache facilement]."
  finish: "Arrosez {le protein} de {protein|son|leur} jus de cuisson[, ajoutez {le acid}, puis parsemez {de herb}//, puis ajoutez {le acid}//, puis parsemez {de herb}// et servez aussitôt]."
  tips: ["{!acid}Pour relever le goût, ajoutez un filet de jus {de lemon.sg} au moment de servir.", "{!shell+whole}Le temps de cuisson dépend de l'épaisseur du poisson : s'il est fin, vérifiez la cuisson quelques minutes plus tôt.", "{?white-fish+salmon}Si le poisson est surgelé, faites-le décongeler complètement avant de commencer."]
  serve: "[{?root}Avec une salade verte.//Avec du riz ou {du bread}[{!veg}, et une salade verte].]"
de:
  aka: ["aus dem Ofen", "gebacken"]
  title: "{protein} aus dem Ofen[{?beetroot} mit {veg.sg}// mit {veg}]"
  bed: "[{?root}{Den root+firm+dense+base}//{Den veg+base}] in einer Auflaufform mit der Hälfte {vom fat} mischen und leicht würzen.[{?root+firm} So viel Wasser angießen, dass der Boden der Form gerade bedeckt ist.][{?root+firm+dense} Das Gemüse {time} im Ofen vorgaren, bis es fast weich ist.//{!whole} Das Gemüse {time} im Ofen vorgaren.][{?root} [{?whole}Anschließend//Nach der Hälfte der Zeit] {den tender} untermischen.]"
  onions: "[{!veg}{Den base} in einer Auflaufform mit der Hälfte {vom fat} mischen, leicht würzen und {time} im Ofen vorgaren.]"
  season: "{Den protein} trocken tupfen[{?whole} und die Haut auf beiden Seiten mehrmals einschneiden. Innen und außen// und] mit [{?salted}{pepper+spice}//{salt+pepper+spice}] würzen. [{?aromatic}[{?veg+base}Den Rest {vom fat}//{Den fat}] mit {dem aromatic} verrühren und {den protein} damit bestreichen.//Rundum mit [{?veg+base}dem Rest {vom fat}//{dem fat}] bestreichen.]"
  bake: "{Den protein} [{?veg}auf das Gemüse//auf {den base}//in eine Auflaufform] legen[ und {den wine+briny} zugeben]. Im Ofen {time} garen, bis das Fleisch nicht mehr glasig ist[{!shell} und sich mit einer Gabel leicht zerteilen lässt]."
  finish: "{Den protein} mit dem Sud aus der Form[ und {dem acid}] beträufeln[, mit {herb} bestreuen] und sofort servieren."
  tips: ["{!acid}Ein Spritzer {lemon.sg} kurz vor dem Essen sorgt für Frische.", "{!shell+whole}Die Garzeit hängt von der Dicke ab. Bei dünneren Stücken schon ein paar Minuten früher prüfen, ob sie gar sind.", "{?white-fish+salmon}Tiefgekühlten Fisch vorher vollständig auftauen lassen."]
  serve: "[{?root}Dazu passt ein grüner Salat.//{!veg}Dazu Reis oder {bread} und einen grünen Salat reichen.//Dazu passt Reis oder {bread}.]"
it:
  aka: ["al forno"]
  title: "{protein} al forno[ con {veg}]"
  bed: "Mettete [{?root}{il root+firm+dense+base} in una pirofila, {root+firm+dense+base=conditelo}//{il veg+base} in una pirofila, {veg+base=conditelo}] con metà {del fat} e salate leggermente.[{?root+firm} Versate un po' d'acqua, quanto basta a coprire il fondo.][{?root+firm+dense} Infornate per {time}, finché [{!base+tender}{veg=sarà} quasi {veg=tenero}//le verdure saranno quasi tenere].//{!whole} Infornate per {time}.][{?root} [{?whole}Trascorso questo tempo//A metà cottura], unite {il tender}.]"
  onions: "[{!veg}Mettete {il base} in una pirofila, {base=conditelo} con metà {del fat}, salate leggermente e {base=fatelo} appassire in forno per {time}.]"
  season: "Tamponate {il protein} con carta da cucina[{?whole}, incidete la pelle su entrambi i lati] e {protein=insaporitelo}[{?whole} dentro e fuori] con [{?salted}{il pepper+spice}//{salt+pepper+spice}]. [Mescolate [{?veg+base}il resto {del fat}//{il fat}] con {il aromatic} e spennellate {il protein} con questo condimento.//{protein=Spennellatelo} con [{?veg+base}il resto {del fat}//{il fat}].]"
  bake: "Adagiate {il protein} [{?root}{?firm+dense+tender+base}sulle verdure//{?veg+base}{sul veg+base}//in una pirofila].[ Unite {il wine+briny}.] Infornate per {time}, finché la polpa sarà opaca[{!shell} e si sfalderà facilmente]."
  finish: "Irrorate {il protein} con il fondo di cottura[, poi completate con {il acid+herb}// e servite subito]."
  tips: ["{!acid}Qualche goccia di {lemon.sg} al momento di servire esalta il sapore.", "{!shell+whole}Il tempo di cottura dipende dallo spessore del pesce: se è sottile, controllatelo qualche minuto prima.", "{?white-fish+salmon}Se il pesce è surgelato, fatelo scongelare completamente prima di iniziare."]
  serve: "[{?root}Con un'insalata verde.//Con [{!veg}un'insalata verde e ]un po' di riso o di {bread}.]"
pt-PT:
  title: "{protein} {protein=assado} no forno[ com {veg}]"
  bed: "Em um refratário, misture [{?root}{o root+firm+dense+base}//{o veg+base}] com metade {do fat} e tempere com um pouco de {salt}.[{?root+firm} Junte água suficiente para cobrir o fundo.][{?root+firm+dense} Asse por {time}, até [{!base+tender}{o veg} {veg=ficar} quase {veg=tenro}//os legumes ficarem quase tenros].//{!whole} Asse por {time}.][{?root} Acrescente {o tender} [{?whole}só no fim desse tempo//na metade do tempo].]"
  onions: "[{!veg}Em um refratário, misture {o base} com metade {do fat} e tempere com um pouco de {salt}. Asse por {time}, até {base=começar/começarem} a amolecer.]"
  season: "Seque {o protein} com papel-toalha[{?whole}, dê alguns golpes na pele] e {protein=tempere-o}[{?whole} por dentro e por fora] com [{?salted}{pepper+spice}//{salt+pepper+spice}]. {protein=pincele-o} com [{?veg+base}o restante {do fat}//{o fat}][ e espalhe por cima {o aromatic}]."
  bake: "Disponha {o protein} [{?veg+base}por cima [{?root}{do root+firm+dense+base}//{do veg+base}]//em um refratário][, junte {o wine+briny}] e asse por {time}, até {protein=ficar opaco} por dentro[{!shell} e {protein=lascar/lascarem} facilmente]."
  finish: "Regue com o molho que se formou[ e com {o acid}][. Polvilhe com {o herb} e sirva//{!acid} e sirva]."
