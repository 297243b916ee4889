family: salad
serves: 4
prep: 2
needs: [pulse]
apart: [[seafood, cheese], [shrimp, cheese], [salt-cod, cheese], [lentil, potato], [lentil, green-bean], [lentil, broad-bean], [lentil, edamame], [tomato, beetroot]]
palettes:
  [
    italian,
    french,
    spanish,
    portuguese,
    german,
    british,
    greek,
    levantine,
    maghreb,
    american,
    mexican,
    andean,
    argentine,
    brazilian,
  ]
items:
  oil: olive-oil or oil 3 tbsp, minor
  acid: vinegar or lemon-juice or lime-juice or balsamic-vinegar 2 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  pulse:
    pick: 1-2
    role: core
    from:
      chickpea: 500 g, drained-rinsed
      white-bean: 500 g, drained-rinsed
      cooked-lentil: 500 g, drained-rinsed
      black-bean: 500 g, drained-rinsed
      kidney-bean: 500 g, drained-rinsed
      pinto-bean: 500 g, drained-rinsed
      black-eyed-pea: 500 g, drained-rinsed
      lentil: 250 g, rinsed, 25 min, as blanched
      green-bean: 600 g, trimmed, 8 min, as blanched
      broad-bean: 500 g, shelled, 6 min, as blanched
      edamame: 400 g, shelled, 5 min, as blanched
      potato: 800 g, peeled-diced, 12 min, as blanched
      boiled-potato: 750 g, sliced
  protein: { pick: 0-1, use: [salad-proteins], from: { salt-cod: "400 g, desalted, pulled, 5 min, as seared" } }
  second: { pick: 0-1, from: { egg: "3, 10 min, as boiled" } }
  cheese: { pick: 0-1, use: [salad-cheeses] }
  veg: { pick: 0-1, usually: 1, use: [salad-extras] }
  extra: { pick: 0-3, use: [salad-extras], from: { lettuce: "150 g, torn", beetroot: "250 g, peeled-grated" } }
  allium: { pick: 0-1, usually: 1, role: minor, use: [salad-onions] }
  nut: { pick: 0-1, role: minor, use: [salad-nuts] }
  accent: { pick: 0-2, seasoning: true, use: [salad-accents] }
  herb: { pick: 0-1, usually: 1, seasoning: true, use: [salad-herbs] }
steps:
  {
    blanch: "blanched, if blanched",
    hard-boil: "10, of boiled, if boiled",
    sear: "seared, if seared",
    dress: 2,
    steep: 10,
    toss: "1, if veg boiled",
    top: 1,
  }
en:
  title: "{pulse.sg} salad[ with {protein}// with {cheese}// with {veg}]"
  blanch: "Boil {the blanched} in salted water for {time}, until just tender. Cool under cold water and drain well."
  sear: "Fry {the seared} in a little of {the oil} over a medium-high heat for {time}, turning, until golden and cooked through. Leave to cool a little."
  dress: "In a large bowl, whisk [{?seared}the rest of ]{the oil} with {the acid+accent+salt+pepper}."
  top: "[Arrange {the protein+boiled+cheese} on top. ][Scatter with {the nut+herb}. ]Taste for seasoning and serve."
  steep: "Stir in {the pulse+allium} and leave for {time} to soak up the flavour."
  toss: "[Fold in {the veg+extra}. ][Quarter {the boiled}.]"
  tips: "It keeps for two days in the fridge. Take it out a little early, as cold dulls the flavour."
  serve: "With toasted {bread}, or packed for lunch."
es:
  title: "Ensalada de {pulse}[ con {seafood+seared}// con {protein.sg}// con {cheese}// con {veg}]"
  blanch: "Cuece {el blanched} {time} en agua hirviendo con sal, hasta que {blanched=esté tierno}. Enfría con agua y escurre bien."
  sear: "Saltea {el seared} con un poco {del oil} {time} a fuego medio-alto, hasta que {seared=esté dorado} y bien {seared=hecho} por dentro. Deja templar."
  dress: "En un bol grande, bate [{?seared}el resto {del oil}//{el oil}] con {el acid+accent+salt+pepper}."
  top: "[Reparte por encima {el protein+boiled+cheese}. ][Termina con {el nut+herb}. ]Rectifica la sazón y sirve."
  steep: "Añade {el pulse+allium}, mezcla y deja reposar {time} para que todo tome sabor."
  toss: "[Incorpora {el veg+extra}. ][Corta {el boiled} en cuartos.]"
  tips: "Aguanta dos días en la nevera. Sácala un rato antes, porque el frío apaga el sabor."
  serve: "Con {bread}, o para llevar al trabajo."
pt:
  title: "Salada de {pulse.sg}[ com {protein.sg}// com {cheese}// com {veg.sg}]"
  blanch: "Cozinhe {o blanched} por {time} em água fervente com sal, até {blanched=ficar macio}. Passe por água fria e escorra bem."
  sear: "Doure {o seared} em um pouco {do oil} por {time} em fogo médio-alto, virando, até cozinhar por dentro. Deixe amornar."
  dress: "Em uma tigela grande, bata [{?seared}o restante {do oil}//{o oil}] com {o acid+accent+salt+pepper}."
  top: "[Distribua por cima {o protein+boiled+cheese}. ][Finalize com {o nut+herb}. ]Acerte o tempero e sirva."
  steep: "Junte {o pulse+allium}, misture e deixe descansar por {time} para tomar gosto."
  toss: "[Acrescente {o veg+extra}. ][Corte {o boiled} em quartos.]"
  tips: "Dura dois dias na geladeira. Retire um pouco antes de servir, porque o frio apaga o sabor."
  serve: "Com {bread}, ou na marmita do dia seguinte."
fr:
  title: "Salade {de pulse}[ {au protein}// {au cheese}// {au veg}]"
  blanch: "Faites cuire {le blanched} {time} à l'eau bouillante salée. Rafraîchissez à l'eau froide et égouttez bien."
  sear: "Faites dorer {le seared} {time} à feu assez vif avec un peu {de oil}, en remuant, jusqu'à cuisson à cœur. Laissez tiédir."
  dress: "Dans un saladier, fouettez [{?seared}le reste {de oil}//{le oil}] avec {le acid+accent+salt+pepper}."
  top: "[Répartissez {le protein+boiled+cheese} par-dessus. ][Parsemez {de nut+herb}. ]Rectifiez l'assaisonnement et servez."
  steep: "Ajoutez {le pulse+allium}, mélangez et laissez mariner {time}."
  toss: "[Incorporez {le veg+extra}. ][Coupez {le boiled} en quartiers.]"
  tips: "Elle se garde deux jours au frais. Sortez-la un peu à l'avance, car le froid éteint les saveurs."
  serve: "Avec {du bread}, ou à emporter pour midi."
de:
  title: "{pulse~salat}[ mit {protein}// mit {cheese}// mit {veg}]"
  blanch: "{Den blanched} in kochendem Salzwasser {time} gerade gar kochen, abschrecken und gut abtropfen lassen."
  sear: "{Den seared} in etwas {oil} bei mittlerer bis starker Hitze {time} rundum goldbraun braten und durchgaren. Etwas abkühlen lassen."
  dress: "In einer großen Schüssel {den oil} mit {dem acid+accent} verquirlen und mit {salt+pepper} würzen."
  top: "[{Den protein+boiled+cheese} darauf verteilen. ][Mit {nut+herb} bestreuen. ]Abschmecken und servieren."
  steep: "{Den pulse+allium} untermischen und {time} durchziehen lassen."
  toss: "[{Den veg+extra} unterheben. ][{Den boiled} vierteln.]"
  tips: "Hält sich im Kühlschrank zwei Tage. Rechtzeitig herausnehmen, denn Kälte dämpft den Geschmack."
  serve: "Mit {bread} oder zum Mitnehmen für die Mittagspause."
it:
  title: "Insalata di {pulse}[ con {protein}// con {cheese}// con {veg}]"
  blanch: "Lessate {il blanched} per {time} in acqua bollente salata, passate sotto l'acqua fredda e scolate bene."
  sear: "Rosolate {il seared} con un filo di {oil} per {time} a fuoco vivace, girando, fino a cottura completa. Lasciate intiepidire."
  dress: "In un'insalatiera sbattete [{?seared}il resto {del oil}//{il oil}] con {il acid+accent+salt+pepper}."
  top: "[Distribuite sopra {il protein+boiled+cheese}. ][Completate con {il nut+herb}. ]Assaggiate, regolate di sale e servite."
  steep: "Unite {il pulse+allium}, mescolate e lasciate insaporire per {time}."
  toss: "[Aggiungete {il veg+extra}. ][Dividete {il boiled} in spicchi.]"
  tips: "Si conserva due giorni in frigorifero. Tiratela fuori un po' prima, perché il freddo spegne i sapori."
  serve: "Con {bread}, o da portare al lavoro."
pt-PT:
  title: "Salada de {pulse}[ com {protein.sg}// com {cheese}// com {veg}]"
