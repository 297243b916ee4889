family: salad
serves: 4
prep: 2
needs: [veg, protein, cheese, fruit]
apart:
  [
    [seafood, cheese],
    [shrimp, cheese],
    [seafood, fruit],
    [boiled, fruit],
    [salami, fruit],
    [tomato, orchard],
    [tomato, beetroot],
    [fruit, gherkin],
    [fruit, sweetcorn],
    [fruit, sun-dried-tomato],
    [fruit, artichoke-heart],
    [fruit, pickled-vegetable],
    [apple, olive],
    [pear, olive],
    [grape, olive],
    [strawberry, olive],
    [orchard, bell-pepper],
    [cheese, soy-sauce],
    [cheese, sesame-oil],
    [cheese, ginger],
  ]
palettes:
  [
    french,
    italian,
    spanish,
    portuguese,
    german,
    british,
    nordic,
    east-european,
    greek,
    levantine,
    american,
    mexican,
    andean,
    argentine,
    brazilian,
    japanese,
  ]
items:
  oil: olive-oil or oil 3 tbsp, minor
  acid: vinegar or lemon-juice or lime-juice or balsamic-vinegar or rice-vinegar 2 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  veg:
    pick: 1-2
    role: core
    from:
      lettuce: 300 g, torn, as leaves
      tomato: 700 g, wedges, as partner
      rocket: 200 g, washed, as partner
      spinach: 200 g, washed, as partner
      lambs-lettuce: 200 g, washed, as leaves
      watercress: 200 g, washed, as partner
      cucumber: 600 g, sliced-thin, as partner
      cabbage: 500 g, shredded, as sturdy
      red-cabbage: 500 g, shredded, as sturdy
      coleslaw-mix: 400 g, as sturdy
      kale: 250 g, shredded, as sturdy
      carrot: 500 g, peeled-grated, as partner
      avocado: 3, peeled-sliced, as partner
      belgian-endive: 400 g, sliced, as partner
      escarole: 300 g, torn, as leaves
      radicchio: 300 g, shredded, as partner
      fennel: 500 g, sliced-thin, as partner
      beetroot: 450 g, peeled-grated, as partner
      bell-pepper: 500 g, strips, as partner
      radish: or daikon 400 g, sliced-thin, as partner
      kohlrabi: 500 g, peeled-grated, as partner
      celeriac: 400 g, peeled-grated, as sturdy
      zucchini: 500 g, shaved, as partner
      celery: 400 g, sliced-thin, as partner
      jicama: 500 g, matchsticks, as partner
      palm-heart: 400 g, sliced, as partner
  protein: { pick: 0-1, use: [salad-proteins] }
  second: { pick: 0-1, from: { egg: "3, 10 min, as boiled" } }
  cheese: { pick: 0-1, use: [salad-cheeses] }
  fruit:
    pick: 0-1
    from:
      apple: 1, sliced-thin, as orchard
      pear: 2, sliced-thin, as orchard
      orange: 2, peeled-sliced, as orchard
      mandarin: 3, peeled-wedges, as orchard
      grapefruit: 1, peeled-wedges, as orchard
      grape: 150 g, halved, as orchard
      fig: 4, quartered, as orchard
      strawberry: 200 g, halved, as orchard
      peach: 2, wedges
      mango: 1, peeled-diced
      watermelon: 400 g, cubed
      melon: 400 g, cubed, as orchard
      pomegranate-seed: 80 g
      raisin: or dried-cranberry 40 g, as orchard
  extra:
    {
      pick: 0-3,
      use: [salad-extras],
      from:
        {
          tomato: "300 g, wedges",
          cucumber: "300 g, sliced-thin",
          bell-pepper: "240 g, strips",
        },
    }
  allium: { pick: 0-1, usually: 1, role: minor, use: [salad-onions] }
  nut:
    {
      pick: 0-1,
      role: minor,
      use: [salad-nuts],
      from: { walnut: "50 g, chopped-rough", crouton: 60 g },
    }
  creamy: { pick: 0-1, role: minor, from: { yogurt: 4 tbsp, sour-cream: 3 tbsp, mayonnaise: 2 tbsp } }
  accent: { pick: 0-2, seasoning: true, use: [salad-accents] }
  herb: { pick: 0-1, seasoning: true, use: [salad-herbs] }
steps:
  {
    hard-boil: "10, of boiled, if boiled",
    sear: "seared, if seared",
    soften: "10, if sturdy",
    dress: 2,
    toss: 1,
    top: 1,
  }
en:
  title: "{veg.sg} salad[ with {protein}// with {cheese}// with {fruit}]"
  sear: "Fry {the seared} in a little of {the oil} over a medium-high heat for {time}, turning, until golden and cooked through. Leave to cool a little."
  dress: "In a large bowl, whisk {the oil} with {the acid+creamy+accent+salt+pepper}."
  top: "[Arrange {the protein+boiled+cheese} on top. ][Scatter with {the nut+herb}. ]Taste for seasoning and serve."
  soften: "Scrunch {the sturdy} with a pinch of {salt} and leave for {time} to soften."
  toss: "Add {the veg+extra+fruit+allium} and toss gently until everything is coated.[ Quarter {the boiled}.]"
  tips: "Dry everything well after washing and dress at the last moment, so the salad does not turn watery."
  serve: "With {bread} to mop up the juices."
es:
  title: "Ensalada de {veg}[ con {seafood+seared}// con {protein.sg}// con {cheese}// con {fruit}]"
  sear: "Saltea {el seared} con un poco {del oil} {time} a fuego medio-alto, hasta que {seared=esté dorado} y bien {seared=hecho} por dentro. Deja templar."
  dress: "En un bol grande, bate {el oil} con {el acid+creamy+accent+salt+pepper}."
  top: "[Reparte por encima {el protein+boiled+cheese}. ][Termina con {el nut+herb}. ]Rectifica la sazón y sirve."
  soften: "Masajea {el sturdy} con una pizca de {salt} y deja reposar {time} para que {sturdy=se ablande/ablanden}."
  toss: "Añade {el veg+extra+fruit+allium} y mezcla con suavidad.[ Corta {el boiled} en cuartos.]"
  tips: "Seca todo bien después de lavarlo y aliña en el último momento: así no suelta agua."
  serve: "Con {bread} para mojar."
pt:
  title: "Salada de {veg.sg}[ com {protein.sg}// com {cheese}// com {fruit.sg}]"
  sear: "Doure {o seared} em um pouco {do oil} por {time} em fogo médio-alto, virando, até cozinhar por dentro. Deixe amornar."
  dress: "Em uma tigela grande, bata {o oil} com {o acid+creamy+accent+salt+pepper}."
  top: "[Distribua por cima {o protein+boiled+cheese}. ][Finalize com {o nut+herb}. ]Acerte o tempero e sirva."
  soften: "Aperte {o sturdy} com uma pitada de {salt} e deixe descansar por {time} para amaciar."
  toss: "Junte {o veg+extra+fruit+allium} e misture com delicadeza.[ Corte {o boiled} em quartos.]"
  tips: "Seque tudo bem depois de lavar e tempere só na hora de servir, para a salada não soltar água."
  serve: "Com {bread} para aproveitar o molho."
fr:
  title: "Salade {de veg}[ {au protein}// {au cheese}// {au fruit}]"
  sear: "Faites dorer {le seared} {time} à feu assez vif avec un peu {de oil}, en remuant, jusqu'à cuisson à cœur. Laissez tiédir."
  dress: "Dans un saladier, fouettez {le oil} avec {le acid+creamy+accent+salt+pepper}."
  top: "[Répartissez {le protein+boiled+cheese} par-dessus. ][Parsemez {de nut+herb}. ]Rectifiez l'assaisonnement et servez."
  soften: "Malaxez {le sturdy} avec une pincée {de salt} et laissez attendrir {time}."
  toss: "Ajoutez {le veg+extra+fruit+allium} et mélangez délicatement.[ Coupez {le boiled} en quartiers.]"
  tips: "Séchez tout après lavage et assaisonnez au dernier moment, pour que la salade ne rende pas d'eau."
  serve: "Avec {du bread} pour saucer."
de:
  title: "[{?leaves}Grüner Salat[ mit {partner+sturdy+protein}{?protein}// mit {partner+sturdy+cheese}{?cheese}// mit {partner+sturdy+fruit}]//{veg~salat}[ mit {protein}// mit {cheese}// mit {fruit}]]"
  sear: "{Den seared} in etwas {oil} bei mittlerer bis starker Hitze {time} rundum goldbraun braten und durchgaren. Etwas abkühlen lassen."
  dress: "In einer großen Schüssel {den oil} mit {dem acid+creamy+accent} verquirlen und mit {salt+pepper} würzen."
  top: "[{Den protein+boiled+cheese} darauf verteilen. ][Mit {nut+herb} bestreuen. ]Abschmecken und servieren."
  soften: "{Den sturdy} mit einer Prise {salt} kräftig durchkneten und {time} ziehen lassen."
  toss: "{Den veg+extra+fruit+allium} zugeben und locker mischen.[ {Den boiled} vierteln.]"
  tips: "Nach dem Waschen alles gut trocknen und erst kurz vor dem Essen anmachen, dann zieht der Salat kein Wasser."
  serve: "Mit {bread} zum Auftunken."
it:
  title: "Insalata di {veg}[ con {protein}// con {cheese}// con {fruit}]"
  sear: "Rosolate {il seared} con un filo di {oil} per {time} a fuoco vivace, girando, fino a cottura completa. Lasciate intiepidire."
  dress: "In un'insalatiera sbattete {il oil} con {il acid+creamy+accent+salt+pepper}."
  top: "[Distribuite sopra {il protein+boiled+cheese}. ][Completate con {il nut+herb}. ]Assaggiate, regolate di sale e servite."
  soften: "Massaggiate {il sturdy} con un pizzico di {salt} e lasciate ammorbidire per {time}."
  toss: "Unite {il veg+extra+fruit+allium} e mescolate con delicatezza.[ Dividete {il boiled} in spicchi.]"
  tips: "Asciugate tutto bene dopo il lavaggio e condite all'ultimo, perché l'insalata non rilasci acqua."
  serve: "Con {bread} per raccogliere il condimento."
es-MX:
  serve: "Con tostadas."
pt-PT:
  title: "Salada de {veg}[ com {protein.sg}// com {cheese}// com {fruit.sg}]"
