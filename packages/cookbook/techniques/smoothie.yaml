family: smoothie
serves: 2
prep: 1
needs: [fruit, mild]
apart:
  [
    [sharp, milk],
    [watery, creamy],
    [sharp, flavour],
    [watery, flavour],
    [watery, body],
    [avocado, green],
    [flavour, green],
    [milk, orange-juice],
    [milk, apple-juice],
    [flavour, orange-juice],
    [flavour, apple-juice],
    [flavour, mint],
    [sharp, condensed-milk],
    [cocoa, apple],
    [cocoa, peach],
    [cocoa, apricot],
    [cocoa, mango],
    [cocoa, papaya],
    [watery, banana],
    [watery, avocado],
    [watery, cinnamon],
    [watery, condensed-milk],
    [avocado, mild],
    [kiwi, quark],
  ]
slots:
  fruit:
    pick: 1-2
    role: core
    from:
      banana: 2, sliced
      strawberry: 300 g, hulled
      mango: 350 g, peeled-diced
      blueberry: 250 g
      raspberry: 250 g
      blackberry: 250 g
      peach: or canned-peach 350 g, chunks
      apricot: 300 g, pitted
      papaya: 350 g, peeled-diced
      pineapple: 350 g, peeled-diced, as sharp
      kiwi: 4, peeled, as sharp
      orange: 3, peeled, seeded, as sharp
      mandarin: 5, peeled, seeded, as sharp
      cherry: 300 g, pitted
      avocado: 1, peeled-diced
      melon: 500 g, peeled-diced, as watery
      watermelon: 600 g, seeded-chopped, as watery
      persimmon: 300 g, peeled-diced
      acai: 200 g, frozen, as icy
      dragon-fruit: or cherimoya or soursop 300 g, peeled, seeded
  # Too thin and bland to carry a smoothie alone.
  mild: { pick: 0-1, from: { apple: "1, peeled-diced", pear: "1, peeled-diced" } }
  base:
    pick: 1-2
    from: { milk: "300 ml, as creamy", yogurt: "250 g, as creamy", kefir: "or buttermilk 300 ml, as creamy", fruit-yogurt: "250 g, as creamy", coconut-milk: "200 ml, as creamy", orange-juice: 250 ml, apple-juice: or pineapple-juice 250 ml, coconut-water: 250 ml }
  flavour: { pick: 0-1, role: minor, from: { cocoa: 1 tbsp, peanut-butter: or almond-butter 2 tbsp } }
  green: { pick: 0-1, from: { spinach: "40 g, washed", kale: "30 g, leaves" } }
  body: { pick: 0-2, role: minor, from: { oats: 3 tbsp, chia-seed: 1 tbsp, flaxseed: or ground-flaxseed 1 tbsp, quark: "100 g, as creamy", whey-protein: 30 g, date: "30 g, pitted" } }
  spice: { pick: 0-1, seasoning: true, from: { vanilla: 0.5 tsp, cinnamon: 1 pinch, ginger: "5 g, peeled-grated", mint: 6 leaf } }
  sweet: { pick: 0-1, role: minor, from: { honey: 1 tbsp, sugar: or brown-sugar 1 tbsp, condensed-milk: 2 tbsp } }
steps: { load: 1, blend: 1, taste: "" }
en:
  title: "{fruit+mild+flavour+green.sg} smoothie"
  load: "Put {the base} in a blender, then add {the fruit+mild+green+flavour+body+spice}."
  blend: "Blend on high for {time}, until completely smooth, adding a splash of cold water if it is too thick."
  taste: "[Sweeten to taste with {the sweet} and blend again briefly. //Taste and sweeten if needed. ]Serve straight away."
  tips: ["[{!icy}Freeze the prepared fruit first for a thicker, colder drink.]", "{!single}If the blender would be more than two-thirds full, work in batches."]
es:
  title: "Batido de {fruit+mild+flavour+green.sg}"
  load: "Pon {el base} en la batidora de vaso y añade {el fruit+mild+green+flavour+body+spice}."
  blend: "Tritura todo durante {time} a máxima potencia, hasta que no queden trozos. Si el batido queda demasiado espeso, agrega un chorrito de agua fría."
  taste: "[Endulza el batido al gusto con {el sweet} y tritura unos segundos más. //Prueba el batido y endúlzalo si hace falta. ]Sírvelo enseguida."
  tips: ["[{!icy}Si congelas antes la fruta ya preparada, la bebida quedará más espesa y fría.]", "{!single}No llenes el vaso más de dos tercios; si no cabe todo, hazlo por tandas."]
es-MX:
  title: "Licuado de {fruit+mild+flavour+green.sg}"
es-AR:
  title: "Licuado de {fruit+mild+flavour+green.sg}"
es-419:
  blend: "Licúa todo durante {time} a máxima potencia, hasta que no queden trozos. Si la mezcla queda demasiado espesa, agrega un chorrito de agua fría."
  taste: "[Endulza al gusto con {el sweet} y licúa unos segundos más. //Prueba y endulza si hace falta. ]Sirve enseguida."
pt:
  title: "[{?creamy}Vitamina//Smoothie] de {fruit+mild+flavour+green.sg}"
  load: "Coloque {o base} no liquidificador e junte {o fruit+mild+green+flavour+body+spice}."
  blend: "Bata na velocidade máxima por {time}, até obter uma bebida homogênea. Se ficar grossa demais, junte um pouco de água fria."
  taste: "[Adoce a gosto com {o sweet} e bata mais alguns segundos. //Prove e adoce, se precisar. ]Sirva na hora."
  tips: ["[{!icy}Para uma bebida mais cremosa e gelada, congele antes a fruta já preparada.]", "{!single}Não encha mais de dois terços do liquidificador; se for preciso, bata em etapas."]
pt-PT:
  title: "Batido de {fruit+mild+flavour+green.sg}"
  blend: "Triture na velocidade máxima por {time}, até obter uma bebida homogênea. Se ficar demasiado espessa, junte um pouco de água fria."
  tips: ["[{!icy}Para uma bebida mais cremosa e fresca, congele antes a fruta já preparada.]", "{!single}Não encha mais de dois terços do liquidificador; se for preciso, triture por partes."]
fr:
  title: "Smoothie {au fruit+mild+flavour+green.sg}"
  load: "Mettez {le base} dans le blender, puis ajoutez {le fruit+mild+green+flavour+body+spice}."
  blend: "Mixez {time} à pleine puissance, jusqu'à obtenir une texture bien lisse. Si le smoothie est trop épais, allongez-le avec un peu d'eau froide."
  taste: "[Ajoutez {le sweet} selon votre goût et mixez encore quelques secondes. //Goûtez et sucrez si besoin. ]Servez aussitôt."
  tips: ["[{!icy}Pour un smoothie plus épais et plus frais, congelez les fruits à l'avance.]", "{!single}Ne remplissez pas le blender à plus des deux tiers : procédez en plusieurs fois si nécessaire."]
fr-CA:
  title: "Smoothie {au fruit+mild+flavour+green}"
  blend: "Mélangez {time} à puissance maximale, jusqu'à obtenir une texture bien lisse. Si le smoothie est trop épais, ajoutez un peu d'eau froide."
  taste: "[Ajoutez {le sweet}, au goût, et mélangez encore quelques secondes. //Goûtez et sucrez au besoin. ]Servez aussitôt."
de:
  title: "[{?green}Grüner Smoothie mit {fruit+mild+green}//{?mild}{?flavour}{fruit~smoothie} mit {mild+flavour.sg}//{fruit+mild~smoothie}[ mit {flavour}]]"
  load: "{Den base} in den Mixer füllen, dann {den fruit+mild+green+flavour+body+spice} zugeben."
  blend: "Alles auf höchster Stufe {time} fein pürieren. Ist der Smoothie zu dickflüssig, etwas kaltes Wasser untermixen."
  taste: "[Nach Geschmack mit {dem sweet} süßen und noch einmal kurz mixen. //Probieren und bei Bedarf süßen. ]Den Smoothie sofort servieren."
  tips: ["[{!icy}Wer das vorbereitete Obst vorher einfriert, bekommt einen besonders cremigen, eiskalten Smoothie.]", "{!single}Den Mixer höchstens zu zwei Dritteln füllen und größere Mengen portionsweise pürieren."]
it:
  title: "Frullato [{?orange+mandarin}{al fruit+mild+flavour+green.sg}//di {fruit+mild+flavour+green}]"
  load: "Mettete nel frullatore {il base}, poi unite {il fruit+mild+green+flavour+body+spice}."
  blend: "Frullate alla massima velocità per {time}, fino a ottenere un composto liscio e omogeneo. Se è troppo denso, aggiungete un goccio di acqua fredda."
  taste: "[Dolcificate a piacere con {il sweet} e frullate ancora per qualche secondo. //Assaggiate il frullato e, se serve, dolcificatelo. ]Servite subito."
  tips: ["[{!icy}Per un frullato più denso e fresco, congelate prima la frutta già pulita.]", "{!single}Non riempite il frullatore oltre i due terzi: se serve, frullate in più riprese."]
