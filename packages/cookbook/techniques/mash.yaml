family: mash
serves: 4
prep: 3
needs: [veg]
apart:
  - [onion, garlic]
  - [bacon, garlic]
  - [swede, quick]
  - [celeriac, broccoli]
  - [carrot, quick]
  - [pumpkin, pea]
  - [sweet-potato, pea]
  - [pumpkin, broccoli]
  - [green-plantain, cheese]
  - [cassava, celeriac]
  - [cassava, parsnip]
  - [cassava, swede]
  - [cassava, jerusalem-artichoke]
  - [cassava, quick]
  - [yam, celeriac]
  - [yam, parsnip]
  - [yam, swede]
  - [yam, jerusalem-artichoke]
  - [yam, quick]
  - [green-plantain, celeriac]
  - [green-plantain, parsnip]
  - [green-plantain, swede]
  - [green-plantain, jerusalem-artichoke]
  - [green-plantain, quick]
  - [coconut-milk, cheese]
  - [coconut-milk, bacon]
  - [coconut-milk, broccoli]
  - [coconut-milk, broad-bean]
  - [coconut-milk, white-bean]
  - [coconut-milk, celeriac]
  - [coconut-milk, swede]
  - [coconut-milk, jerusalem-artichoke]
  - [mint, cheese]
  - [garlic, garlic-powder]
  - [cauliflower, cassava]
  - [cauliflower, yam]
  - [cauliflower, green-plantain]
  - [pumpkin, basil]
  - [cassava, basil]
palettes: [french, italian, spanish, portuguese, german, british, nordic, east-european, american, caribbean, andean, argentine, brazilian]
items:
  fat: olive-oil or butter or oil 3 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  veg:
    pick: 1-2
    role: core
    from:
      potato: 1000 g, peeled-chunks, 20 min, as firm
      sweet-potato: 900 g, peeled-chunks, 15 min, as firm
      pumpkin: 1000 g, peeled-chunks, 15 min, as firm
      carrot: 800 g, peeled-sliced, 22 min, as firm
      celeriac: 900 g, peeled-diced, 20 min, as firm
      parsnip: 800 g, peeled-chunks, 18 min, as firm
      swede: or turnip or kohlrabi 900 g, peeled-diced, 25 min, as firm
      cauliflower: 900 g, florets, 15 min, as firm
      cassava: 800 g, peeled-chunks, 30 min, as firm
      arracacha: 800 g, peeled-chunks, 20 min, as firm
      yam: or taro 800 g, peeled-chunks, 25 min, as firm
      green-plantain: or plantain 800 g, peeled-chunks, 25 min, as firm
      jerusalem-artichoke: 800 g, peeled-chunks, 20 min, as firm
      broccoli: 750 g, florets, 9 min, as quick
      pea: 600 g, 6 min, as quick
      broad-bean: 600 g, shelled, 12 min, as quick
      white-bean: 720 g, drained-rinsed, 4 min, as quick
  dairy: { pick: 0-1, usually: 1, role: minor, from: { milk: 120 ml, cream: or cooking-cream 100 ml, sour-cream: or quark 100 g, cream-cheese: or requeijao 80 g, coconut-milk: 100 ml } }
  cheese: { pick: 0-1, from: { parmesan: "40 g, grated", cheese: "80 g, grated" } }
  crisp: { pick: 0-2, role: minor, from: { bacon: "120 g, diced, 6 min", onion: "2, sliced-thin, 15 min", garlic: "3 clove, sliced-thin, 2 min" } }
  spice: { pick: 0-1, seasoning: true, from: { nutmeg: 1 pinch, garlic-powder: 0.5 tsp, paprika: 0.5 tsp, cumin: 0.5 tsp } }
  herb: { pick: 0-1, seasoning: true, use: [salad-herbs] }
steps: { boil: "firm + 5, if firm", add: "quick, if quick, during", fry: "crisp, if crisp, during", mash: 4, finish: 1 }
en:
  title: "Mashed {veg}[ with {cheese+crisp}]"
  boil: "Cover {the firm} with cold salted water, bring to the boil and simmer for {time}, until completely tender."
  add: "[{?firm}Add {the quick} to the same pan for the last {time} of cooking.//Cook {the quick} in boiling salted water for {time}, until soft.]"
  fry: "Meanwhile, fry {the crisp} in a third of {the fat} over a medium heat for {time}, until golden and crisp at the edges."
  mash: "Drain {the veg}, saving some of the water, and leave to steam dry for a minute. Mash with [{?crisp}the rest of ]{the fat}[, then beat in {the dairy+cheese} over a low heat]. Loosen with the saved water as needed."
  finish: "Season with {salt+pepper+spice}.[ Top with {the crisp+herb}.]"
  tips: ["Mash while everything is still hot, and add liquid only a little at a time.", "{!firm}For a smoother purée, use a stick blender."]
  serve: "As a side dish, with a roast, a stew or anything in a sauce."
es:
  title: "Puré de {veg}[ con {cheese+crisp}]"
  boil: "Pon {el firm} en una olla y {firm=cúbrelo} con agua fría con sal. Lleva a ebullición y cuece durante {time}, hasta que {firm=esté} muy {firm=tierno}."
  add: "[{?firm}Añade {el quick} a la misma olla {time} antes del final de la cocción.//Cuece {el quick} en agua hirviendo con sal durante {time}.]"
  fry: "Mientras tanto, calienta un tercio {del fat} en una sartén y fríe {el crisp} a fuego medio durante {time}, hasta que {crisp=esté dorado}."
  mash: "Reserva un poco del agua de cocción, escurre {el veg} y espera un minuto a que {veg=suelte} el vapor. {veg=Aplástalo} con [{?crisp}el resto {del fat}//{el fat}] hasta obtener un puré[ y, a fuego suave, incorpora {el dairy+cheese}]. Si queda muy espeso, aligéralo con el agua reservada."
  finish: "Sazona el puré con {salt+pepper+spice}.[ Sírvelo con {el crisp+herb} por encima.]"
  tips: ["Haz el puré mientras todo esté aún caliente y añade el líquido poco a poco.", "{!firm}Para un puré más fino, usa la batidora de mano."]
  serve: "Como guarnición de un asado, un guiso o cualquier plato con salsa."
pt:
  title: "Purê de {veg}[ com {cheese+crisp}]"
  boil: "Em uma panela, cubra {o firm} com água fria e junte uma pitada de sal. Leve ao fogo e, quando ferver, cozinhe por {time}, até {firm=ficar} bem {firm=macio}."
  add: "[{?firm}Quando faltarem {time} para o fim do cozimento, acrescente {o quick} à mesma panela.//Cozinhe {o quick} em água fervente com sal por {time}.]"
  fry: "Enquanto isso, aqueça um terço {do fat} em uma frigideira e frite {o crisp} em fogo médio por {time}, até {crisp=dourar}."
  mash: "Escorra {o veg}, reservando um pouco da água do cozimento, e deixe o vapor sair por um minuto. {veg=Amasse-o} com [{?crisp}o restante {do fat}//{o fat}].[ Em fogo baixo, incorpore {o dairy+cheese}.] Se o purê ficar muito firme, junte um pouco da água reservada."
  finish: "Tempere com {salt+pepper+spice}.[ Finalize com {o crisp+herb}.]"
  tips: ["Amasse {o veg} ainda {veg=quente} e junte o líquido aos poucos.", "{!firm}Para um purê mais liso, use um mixer."]
  serve: "Como acompanhamento de assados, ensopados ou qualquer prato com molho."
pt-PT:
  title: "Puré de {veg}[ com {cheese+crisp}]"
  boil: "Numa panela, cubra {o firm} com água fria e junte uma pitada de sal. Leve ao lume e, quando ferver, deixe cozer durante {time}, até {firm=ficar} bem {firm=tenro}."
  add: "[{?firm}Quando faltarem {time} para o fim da cozedura, acrescente {o quick} à mesma panela.//Coza {o quick} em água a ferver com sal durante {time}.]"
  mash: "Escorra {o veg}, reservando um pouco da água da cozedura, e deixe o vapor sair durante um minuto. {veg=Reduza-o} a puré com [{?crisp}o resto {do fat}//{o fat}].[ Em lume brando, incorpore {o dairy+cheese}.] Se o puré ficar muito espesso, junte um pouco da água reservada."
  tips: ["Esmague {o veg} ainda {veg=quente} e junte o líquido aos poucos.", "{!firm}Para um purê mais liso, use um mixer."]
  serve: "Como acompanhamento de assados, estufados ou qualquer prato com molho."
fr:
  title: "Purée {de veg}[ {au cheese+crisp}]"
  boil: "Mettez {le firm} dans une casserole et couvrez-{firm|le|la|les|les} d'eau froide salée. Portez à ébullition et laissez cuire {time}, jusqu'à ce {firm=qu'il soit tendre}."
  add: "[{?firm}Ajoutez {le quick} dans la casserole {time} avant la fin de la cuisson.//Faites cuire {le quick} à l'eau bouillante salée {time}.]"
  fry: "Pendant ce temps, faites chauffer un tiers {du fat} dans une poêle et faites-y dorer {le crisp} {time} à feu moyen."
  mash: "Égouttez {le veg} en réservant un peu d'eau de cuisson, puis laissez la vapeur s'échapper. Écrasez-{veg|le|la|les|les} avec [{?crisp}le reste {du fat}//{le fat}][, puis incorporez {le dairy+cheese} à feu doux]. Si la purée est trop épaisse, détendez-la avec l'eau réservée."
  finish: "Assaisonnez la purée {de salt+pepper+spice}.[ Répartissez {le crisp+herb} sur le dessus.]"
  tips: ["Écrasez les légumes pendant qu'ils sont encore bien chauds et ajoutez le liquide petit à petit.", "{!firm}Pour une purée plus lisse, utilisez un mixeur plongeant."]
  serve: "En accompagnement d'un mijoté ou d'un plat en sauce."
de:
  title: "{veg~stampf}[ mit {cheese+crisp}]"
  boil: "{Den firm} mit kaltem Salzwasser bedecken, aufkochen und {time} köcheln lassen, bis {firm|er|sie|es|sie} ganz weich {firm=ist/sind}."
  add: "[{?firm}{Den quick} {time} vor Ende der Garzeit mit in den Topf geben.//{Den quick} in kochendem Salzwasser {time} weich garen.]"
  fry: "Inzwischen {den crisp} in einem Drittel {vom fat} bei mittlerer Hitze {time} goldbraun braten."
  mash: "{Den veg} abgießen und dabei etwas Kochwasser auffangen. Kurz ausdampfen lassen, dann mit [{?crisp}dem Rest {vom fat}//{dem fat}] zerstampfen.[ Bei kleiner Hitze {den dairy+cheese} unterrühren.] Ist der Stampf zu fest, etwas von dem Kochwasser zugeben."
  finish: "Den Stampf mit {salt+pepper+spice} abschmecken[ und {den crisp+herb} darauf verteilen]."
  tips: ["Am besten stampfen, solange alles noch heiß ist, und die Flüssigkeit nur nach und nach zugeben.", "{!firm}Wer es feiner mag, püriert den Stampf mit dem Stabmixer."]
  serve: "Passt als Beilage zu Braten, Schmorgerichten und allem mit viel Sauce."
it:
  title: "Purè di {veg}[ con {cheese+crisp}]"
  boil: "Mettete {il firm} in una pentola e {firm=copritelo} di acqua fredda salata. Portate a bollore e cuocete per {time}, finché {firm=è} molto {firm=tenero}."
  add: "[{?firm}A {time} dalla fine della cottura aggiungete {il quick} nella stessa pentola.//Lessate {il quick} in acqua bollente salata per {time}.]"
  fry: "Intanto rosolate {il crisp} in padella con un terzo {del fat} per {time} a fuoco medio, finché {crisp=è dorato}."
  mash: "Scolate {il veg}, tenendo da parte un po' di acqua di cottura, e {veg=lasciatelo} asciugare per un minuto. {veg=Schiacciatelo} e {veg=amalgamatelo} con [{?crisp}il resto {del fat}//{il fat}][, poi incorporate {il dairy+cheese} a fuoco basso]. Se il purè è troppo sodo, ammorbiditelo con l'acqua tenuta da parte."
  finish: "Insaporite il purè con {salt+pepper+spice}.[ Completate con {il crisp+herb}.]"
  tips: ["Schiacciate {il veg} quando {veg=è} ancora {veg=caldo} e aggiungete i liquidi poco per volta.", "{!firm}Per un purè più liscio, usate il frullatore a immersione."]
  serve: "Come contorno per un arrosto, uno stufato o qualsiasi piatto ricco di sugo."
