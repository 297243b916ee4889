family: dip
serves: 4
least: 2
prep: 2
fewest: 3
needs: [star]
palettes: [levantine, greek, french, italian, spanish, portuguese, german, british, nordic, maghreb, american, mexican, brazilian]
apart:
  [
    [basil, dill],
    [basil, cilantro],
    [dill, cilantro],
    [garlic, garlic-powder],
    [chilli, chilli-flakes],
    [chilli, harissa],
    [harissa, chilli-flakes],
    [roasted-pepper, yogurt],
    [roasted-pepper, sour-cream],
    [roasted-pepper, mayonnaise],
    [tahini, cream-cheese],
    [tahini, mayonnaise],
    [tahini, ricotta],
    [tahini, sun-dried-tomato],
    [tahini, olive],
    [tahini, artichoke-heart],
    [mayonnaise, pumpkin],
    [mayonnaise, carrot],
    [mayonnaise, zucchini],
    [mayonnaise, cooked-lentil],
    [mayonnaise, pea],
    [mayonnaise, olive],
    [basil, cumin],
    [basil, harissa],
    [basil, zaatar],
    [mayonnaise, black-bean],
    [mayonnaise, beetroot],
    [quark, black-bean],
    [ricotta, black-bean],
    [tahini, black-bean],
    [mayonnaise, sun-dried-tomato],
    [olive, harissa],
    [olive, sour-cream],
    [mayonnaise, cooked-beetroot],
  ]
items:
  oil: olive-oil or oil 2 tbsp, minor
  acid: lemon-juice or lime-juice or vinegar 1 tbsp, optional
  salt: to-taste
  pepper: to-taste
slots:
  star:
    pick: 1
    role: core
    from:
      chickpea: 250 g, drained-rinsed, as blended
      white-bean: 250 g, drained-rinsed, as blended
      black-bean: or kidney-bean or pinto-bean 250 g, drained-rinsed, as blended
      cooked-lentil: 250 g, drained-rinsed, as blended
      avocado: 2, peeled-diced, as blended
      eggplant: 500 g, peeled-chunks, 35 min, as roasted
      bell-pepper: red-pepper 450 g, seeded, quartered, 35 min, as roasted
      beetroot: 350 g, peeled-diced, 40 min, as roasted
      cooked-beetroot: 300 g, diced, as blended
      carrot: 400 g, peeled-chunks, 35 min, as roasted
      pumpkin: or sweet-potato 400 g, peeled-chunks, 30 min, as roasted
      zucchini: 500 g, chunks, 35 min, as roasted
      pea: or edamame or broad-bean 300 g, 5 min, as blanched
      roasted-pepper: 200 g, drained, patted-dry, as blended
      artichoke-heart: 250 g, drained, as blended
      sun-dried-tomato: 100 g, drained, chopped, as blended
      olive: 120 g, pitted, as blended
  creamy:
    pick: 1-2
    from: { yogurt: greek-yogurt 150 g, cream-cheese: 150 g, quark: 150 g, sour-cream: 120 g, tahini: 3 tbsp, feta: "120 g, crumbled", ricotta: or cottage-cheese 180 g, labneh: 180 g, mayonnaise: 4 tbsp }
  nut: { pick: 0-1, role: minor, from: { walnut: "30 g, chopped", sesame-seed: "2 tsp, toasted", pine-nut: "20 g, toasted" } }
  spice: { pick: 1-2, seasoning: true, from: { garlic: "1 clove, grated-fine", cumin: 0.5 tsp, paprika: 0.5 tsp, chilli-flakes: 0.25 tsp, chilli: "0.5, seeded-chopped", harissa: 1 tsp, zaatar: 1 tsp, oregano: "0.5 tsp, dried", garlic-powder: 0.25 tsp } }
  herb: { pick: 0-2, usually: 1, seasoning: true, use: [salad-herbs] }
steps: { heat-oven: "200C, if roasted", roast: "roasted + 10, if roasted", blanch: "blanched, if blanched", blend: 3, finish: 2 }
en:
  title: "[{?roasted}Roasted ]{star.sg} dip[ with {creamy}]"
  roast: "Toss {the roasted} with half of {the oil} on a baking tray. Roast for {time}, turning once, until soft and browned, then leave to cool for {time2}.[{?bell-pepper} Peel off the skins.]"
  blanch: "Boil {the blanched} in salted water for {time}, until just tender. Cool under cold water and drain well."
  blend: "Blend {the star+creamy+acid+spice} [{?bell-pepper+roasted-pepper+zucchini+eggplant+olive+artichoke-heart}in short bursts to a thick purée that still has some texture//until smooth, adding cold water a spoonful at a time if the mixture is too thick]."
  finish: "Season to taste with {salt+pepper} and spread in a shallow bowl. Drizzle with [{?roasted}the rest of ]{the oil}[ and scatter with {the herb+nut}]."
  tips: "Half an hour in the fridge, well covered, rounds out the flavour."
  serve: "With toasted {bread} or raw vegetable sticks."
es:
  title: "Dip de {star}[ con {creamy}]"
  roast: "En una bandeja de horno, mezcla {el roasted} con la mitad {del oil}. {roasted=Ásalo} durante {time}, hasta que {roasted=esté tierno}, y {roasted=déjalo} enfriar {time2}.[{?bell-pepper} Después, {roasted=pélalo}.]"
  blanch: "Cuece {el blanched} en agua hirviendo con sal durante {time}, hasta que {blanched=esté tierno}. {blanched=Pásalo} por agua fría y {blanched=escúrrelo} bien."
  blend: "Tritura {el star} con {el creamy+acid+spice}[{?bell-pepper+roasted-pepper+zucchini+eggplant+olive+artichoke-heart}, a intervalos cortos, hasta obtener un puré espeso con algo de textura// hasta obtener una crema fina. Si queda muy espesa, añade unas cucharadas de agua fría]."
  finish: "Sazona el dip con {salt+pepper}, extiéndelo en un plato hondo y riégalo con [{?roasted}el resto {del oil}//{el oil}].[ Reparte por encima {el herb+nut}.]"
  tips: "El dip gana sabor si lo dejas reposar media hora en la nevera, bien tapado."
  serve: "Con {bread} o bastones de verduras crudas."
pt:
  title: "Patê de {star.sg}[ com {creamy}]"
  roast: "Em uma assadeira, misture {o roasted} com metade {do oil}. Asse por {time}, até {roasted=ficar macio e dourado}, e deixe amornar por {time2}.[{?bell-pepper} Retire a pele.]"
  blanch: "Cozinhe {o blanched} em água fervente com sal por {time}, até {blanched=ficar macio}. {blanched=passe-o} por água fria e escorra bem."
  blend: "Bata no processador {o star+creamy+acid+spice}[{?bell-pepper+roasted-pepper+zucchini+eggplant+olive+artichoke-heart}, usando a função pulsar, até obter uma pasta espessa e ainda com alguma textura// até obter uma pasta lisa. Se ficar muito espessa, junte água fria, uma colher de cada vez]."
  finish: "Tempere com {salt+pepper} e passe a pasta para um prato fundo. Regue com [{?roasted}o restante {do oil}//{o oil}][ e espalhe por cima {o herb+nut}]."
  tips: "O sabor fica mais apurado depois de meia hora na geladeira, em um recipiente fechado."
  serve: "Com {bread} ou palitos de legumes crus."
pt-PT:
  roast: "Em uma assadeira, misture {o roasted} com metade {do oil}. Asse por {time}, até {roasted=ficar tenro e dourado}, e deixe amornar por {time2}.[{?bell-pepper} Retire a pele.]"
  blanch: "Coza {o blanched} em água fervente com sal por {time}, até {blanched=ficar tenro}. {blanched=passe-o} por água fria e escorra bem."
  blend: "Triture {o star+creamy+acid+spice}[{?bell-pepper+roasted-pepper+zucchini+eggplant+olive+artichoke-heart}, com toques curtos, até obter uma pasta espessa e ainda com alguma textura// até obter uma pasta lisa. Se ficar muito espessa, junte água fria, uma colher de cada vez]."
  finish: "Tempere com {salt+pepper} e passe a pasta para uma taça. Regue com [{?roasted}o restante {do oil}//{o oil}][ e espalhe por cima {o herb+nut}]."
fr:
  title: "Tartinade {de star}[ {au creamy}]"
  roast: "Sur une plaque, mélangez {le roasted} avec la moitié {du oil}. {roasted=Faites-le} rôtir {time}, jusqu'à ce {roasted=qu'il soit fondant}, puis {roasted=laissez-le} tiédir {time2}.[{?bell-pepper} {roasted=Pelez-le}.]"
  blanch: "Faites cuire {le blanched} {time} à l'eau bouillante salée. {blanched=Rafraîchissez-le} sous l'eau froide et {blanched=égouttez-le} bien."
  blend: "[{?bell-pepper+roasted-pepper+zucchini+eggplant+olive+artichoke-heart}Mixez par à-coups {le star} avec {le creamy+acid+spice}, pour obtenir une purée épaisse qui garde un peu de texture//Mixez {le star} avec {le creamy+acid+spice} jusqu'à obtenir une purée lisse. Si elle est trop épaisse, ajoutez quelques cuillerées d'eau froide]."
  finish: "Assaisonnez {de salt+pepper}, puis étalez la tartinade dans une assiette creuse. Arrosez-la [{?roasted}avec le reste {du oil}//{de oil}][ et parsemez-la {de herb+nut}]."
  tips: "Pour que les saveurs se développent, couvrez la tartinade et laissez-la reposer une demi-heure au réfrigérateur."
  serve: "Avec {du bread} ou des bâtonnets de légumes crus."
de:
  title: "{star~dip}[ mit {creamy}]"
  roast: "{Den roasted} auf einem Backblech mit der Hälfte {vom oil} mischen und im Ofen in {time} weich garen. Herausnehmen und {time2} abkühlen lassen.[{?bell-pepper} Dann die Haut abziehen.]"
  blanch: "{Den blanched} in kochendem Salzwasser {time} bissfest garen, abschrecken und gut abtropfen lassen."
  blend: "{Den star} mit {dem creamy+acid+spice} [{?bell-pepper+roasted-pepper+zucchini+eggplant+olive+artichoke-heart}nur kurz pürieren, sodass eine dicke, leicht stückige Creme entsteht//fein pürieren. Ist die Creme zu fest, löffelweise kaltes Wasser untermixen]."
  finish: "Den Dip mit {salt+pepper} abschmecken und in einer flachen Schale anrichten. Mit [{?roasted}dem Rest {vom oil}//{dem oil}] beträufeln[ und mit {herb+nut} bestreuen]."
  tips: "Der Dip schmeckt noch besser, wenn er abgedeckt eine halbe Stunde im Kühlschrank durchzieht."
  serve: "Dazu passen {bread} oder Gemüsesticks."
it:
  title: "Salsa cremosa di {star}[ con {creamy}]"
  roast: "Mettete {il roasted} in una teglia e {roasted=conditelo} con metà {del oil}. Infornate per {time}, finché {roasted=sarà tenero}, poi {roasted=lasciatelo} intiepidire per {time2}[{?bell-pepper} e {roasted=spellatelo}]."
  blanch: "Lessate {il blanched} in acqua bollente salata per {time}, poi {blanched=passatelo} sotto l'acqua fredda e {blanched=scolatelo} bene."
  blend: "Frullate [{?bell-pepper+roasted-pepper+zucchini+eggplant+olive+artichoke-heart}a impulsi {il star+creamy+acid+spice}, fino a ottenere una crema densa e non troppo liscia.//{il star+creamy+acid+spice} fino a ottenere una crema liscia. Se è troppo densa, allungatela con qualche cucchiaio di acqua fredda.]"
  finish: "Regolate di {salt+pepper} e trasferite la crema in una ciotola bassa. Irroratela con [{?roasted}il resto {del oil}//{il oil}][, poi completate con {il herb+nut}]."
  tips: "Lasciate riposare la crema in frigorifero per mezz'ora, ben coperta: sarà più saporita."
  serve: "Con crostini di {bread} o bastoncini di verdure crude."
