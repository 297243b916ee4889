family: compote
serves: 4
least: 2
prep: 3
needs: [fruit]
apart: [[vanilla, vanilla-sugar], [strawberry, dried], [raspberry, dried], [mango, prune], [pineapple, prune], [mango, plum], [pineapple, plum], [pineapple, fig]]
items:
  water: 5 tbsp, minor
slots:
  fruit:
    pick: 1-3
    role: core
    from:
      pear: 800 g, peeled-diced, 15 min, as firm
      apple: 800 g, peeled-diced, 15 min, as firm
      quince: 700 g, peeled-diced, 40 min, as firm
      pineapple: 700 g, peeled-diced, 15 min, as firm
      guava: 700 g, peeled-chunks, seeded, 20 min, as firm
      plum: 700 g, pitted, quartered, 10 min, as soft
      peach: 700 g, pitted, wedges, 8 min, as soft
      apricot: 700 g, pitted, halved, 8 min, as soft
      rhubarb: 500 g, chunks, 8 min, as soft
      cherry: or sour-cherry 600 g, pitted, 10 min, as soft
      strawberry: 600 g, hulled, halved, 5 min, as soft
      blueberry: 500 g, 6 min, as soft
      blackberry: 500 g, 6 min, as soft
      raspberry: 500 g, 4 min, as soft
      gooseberry: or redcurrant or blackcurrant or cranberry 500 g, 8 min, as soft
      fig: 600 g, quartered, 8 min, as soft
      mango: 600 g, peeled-diced, 8 min, as soft
  sweet: { pick: 1, role: minor, from: { sugar: or brown-sugar 70 g, honey: 3 tbsp, panela: 70 g } }
  dried: { pick: 0-1, role: minor, from: { raisin: 40 g, prune: 60 g, dried-apricot: "60 g, chopped" } }
  splash: { pick: 0-1, usually: 1, role: minor, from: { lemon-juice: or lime-juice 1 tbsp, orange-juice: 4 tbsp, white-wine: or red-wine 5 tbsp, port: or marsala or rum or brandy 2 tbsp } }
  spice: { pick: 0-2, seasoning: true, use: [dessert-spices], from: { ginger: "10 g, peeled-grated" } }
steps: { syrup: 3, stew: "firm, if firm", poach: "soft, if soft", cool: 10 }
en:
  title: "{fruit.sg} compote"
  syrup: "Bring {the water} to a simmer in a saucepan with {the sweet+splash+spice+dried}."
  stew: "Add {the firm}[{?quince} with enough extra water to come halfway up], cover and cook gently for {time}, until [{?soft}almost ]tender, adding a splash of water if the pan gets dry."
  poach: "Add {the soft} and simmer uncovered for {time}, stirring now and then, until soft and juicy."
  cool: "Taste and sweeten a little more if needed. Leave the fruit chunky or crush it with a fork, then let it cool for {time}."
  tips:
    - "It keeps for four days in the fridge and freezes well."
    - "[{!spice}A pinch of {cinnamon} or a few drops of {vanilla} will round out the flavour.]"
  serve: "Warm or cold, on its own or over {yogurt}."
es:
  title: "Compota de {fruit}"
  syrup: "Pon en una olla {el water} con {el sweet+splash+spice+dried}. Calienta hasta que empiece a hervir."
  stew: "Añade {el firm}[{?quince} y más agua, hasta cubrir la fruta a medias]. Tapa la olla y cuece {time} a fuego suave, hasta que [{?soft}{firm=empiece/empiecen} a ablandarse//{firm=esté tierno}]. Si se evapora el líquido, vierte un chorrito de agua."
  poach: "Agrega {el soft} y {soft=cuécelo} {time} con la olla destapada, hasta que {soft=se ablande/ablanden}."
  cool: "Prueba la compota y endúlzala más si hace falta. Puedes dejar la fruta en trozos o aplastarla con un tenedor. Deja templar {time} antes de servir."
  tips: ["La compota se conserva cuatro días en la nevera y también se puede congelar.", "[{!spice}Para darle más aroma, añade una pizca de {cinnamon} o unas gotas de {vanilla}.]"]
  serve: "Tibia o fría, sola o con {yogurt}."
pt:
  title: "Compota de {fruit.sg}"
  syrup: "Em uma panela, leve ao fogo {o water} com {o sweet+splash+spice+dried} e deixe ferver."
  stew: "Junte {o firm}[{?quince} e mais água, até cobrir metade da fruta]. Tampe e cozinhe em fogo baixo por {time}, até [{?soft}{firm=ficar} quase {firm=macio}//{firm=ficar macio}]. Se a calda secar, acrescente um pouco de água."
  poach: "Adicione {o soft} e cozinhe sem tampa por {time}, mexendo de vez em quando, até a fruta ficar macia e envolvida em calda."
  cool: "Prove e adoce mais um pouco, se precisar. Mantenha a fruta em pedaços ou amasse-a com um garfo. Deixe amornar por {time}."
  tips: ["A compota dura quatro dias na geladeira e pode ser congelada.", "[{!spice}Uma pitada de {cinnamon} ou algumas gotas de {vanilla} realçam o sabor.]"]
  serve: "Morna ou fria, pura ou com {yogurt}."
pt-PT:
  title: "Compota rápida de {fruit.sg}"
  syrup: "Num tacho, leve ao fogo {o water} com {o sweet+splash+spice+dried} e deixe levantar fervura."
  stew: "Junte {o firm}[{?quince} e mais água, até cobrir metade da fruta]. Tampe e deixe cozer em fogo baixo por {time}, até [{?soft}{firm=ficar} quase {firm=macio}//{firm=ficar macio}]. Se a calda secar, acrescente um pouco de água."
  poach: "Adicione {o soft} e deixe cozer sem tampa por {time}, mexendo de vez em quando, até a fruta ficar macia e envolvida em calda."
  cool: "Prove e adoce mais um pouco, se precisar. Mantenha a fruta em pedaços ou esmague-a com um garfo. Deixe amornar por {time}."
  tips: ["A compota conserva-se quatro dias na geladeira e pode ser congelada.", "[{!spice}Uma pitada de {cinnamon} ou algumas gotas de {vanilla} realçam o sabor.]"]
  serve: "Morna ou fria, simples ou com {yogurt}."
fr:
  title: "Compote {de fruit}"
  syrup: "Dans une casserole, portez à frémissement {le water} avec {le sweet+splash+spice+dried}."
  stew: "Ajoutez {le firm}[{?quince}, puis versez de l'eau jusqu'à mi-hauteur]. Couvrez et laissez cuire {time} à feu doux, en ajoutant un peu d'eau si les fruits attachent."
  poach: "Ajoutez [{?firm}ensuite ]{le soft}, puis laissez compoter {time} à découvert."
  cool: "Goûtez et sucrez davantage si besoin. Gardez les fruits en morceaux ou écrasez-les à la fourchette, puis laissez tiédir la compote {time}."
  tips: ["Cette compote se conserve quatre jours au réfrigérateur et se congèle très bien.", "[{!spice}Pour parfumer la compote, ajoutez une pincée {de cinnamon} ou un peu {de vanilla}.]"]
  serve: "Tiède ou froide, seule ou avec {du yogurt}."
de:
  title: "{fruit~kompott}"
  syrup: "{Den water} mit {dem sweet+splash+spice+dried} in einem Topf aufkochen."
  stew: "{Den firm} zugeben[{?quince} und so viel Wasser angießen, dass das Obst zur Hälfte bedeckt ist. Zugedeckt// und zugedeckt] bei schwacher Hitze {time} [{?soft}fast ]weich dünsten. Bei Bedarf etwas Wasser nachgießen."
  poach: "{Den soft} [{?firm}untermischen//zugeben] und ohne Deckel {time} köcheln lassen, bis das Obst weich ist."
  cool: "Das Kompott probieren und bei Bedarf nachsüßen. Die Früchte nach Belieben stückig lassen oder mit einer Gabel zerdrücken. Vor dem Servieren {time} abkühlen lassen."
  tips: ["Das Kompott hält sich im Kühlschrank vier Tage und lässt sich gut einfrieren.", "[{!spice}Eine Prise {cinnamon} oder etwas {vanilla} rundet den Geschmack ab.]"]
  serve: "Schmeckt warm oder kalt, pur oder zu {yogurt}."
it:
  title: "Composta di {fruit}"
  syrup: "In una casseruola portate a bollore {il water} con {il sweet+splash+spice+dried}."
  stew: "Unite {il firm}[{?quince} e versate altra acqua, fino a metà altezza della frutta]. Coprite e cuocete a fuoco dolce per {time}, finché [{?soft}{firm=sarà} quasi {firm=tenero}//{firm=sarà tenero}]. Se il fondo si asciuga troppo, aggiungete un goccio d'acqua."
  poach: "Aggiungete {il soft} e fate sobbollire per {time} senza coperchio."
  cool: "Assaggiate la composta e, se serve, dolcificatela ancora un po'. Schiacciate la frutta con una forchetta, oppure lasciatela così com'è, e fate intiepidire per {time}."
  tips: ["La composta si conserva in frigorifero per quattro giorni e si può anche congelare.", "[{!spice}Per una composta più profumata, aggiungete un pizzico di {cinnamon} o un po' di {vanilla}.]"]
  serve: "Tiepida o fredda, da sola o con un po' di {yogurt}."
