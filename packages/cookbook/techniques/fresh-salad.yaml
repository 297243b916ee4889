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
    [fruit, sweetcorn],
    [fruit, sun-dried-tomato],
    [fruit, artichoke-heart],
    [apple, olive],
    [pear, olive],
    [grape, olive],
    [strawberry, olive],
    [orchard, bell-pepper],
    [tofu, cheese],
    [tofu, cured],
    [boneless-chicken, halloumi],
    [boiled, halloumi],
    [boiled, brie],
    [boiled, burrata],
    [pickle, pickle],
    [pickle, antipasto],
    [pickle, avocado],
    [pickle, lush],
    [pickle, mozzarella],
    [pickle, halloumi],
    [bell-pepper, roasted-pepper],
    [lush, sweetcorn],
    [lush, palm-heart],
    [asian, cheese],
    [asian, antipasto],
    [asian, pickle],
    [asian, cured],
    [asian, anchovy],
    [asian, sardine],
    [peanut, cheese],
    [peanut, seafood],
    [peanut, cured],
    [peanut, antipasto],
    [peanut, pickle],
    [creamy, lush],
    [creamy, cottage-cheese],
    [creamy, mozzarella],
    [creamy, halloumi],
    [fruit, pickle],
    [fruit, roasted-pepper],
    [asian, yogurt],
    [asian, sour-cream],
    [slaw, sturdy],
    [slaw, carrot],
    [watermelon, sturdy],
    [watermelon, slaw],
    [watermelon, carrot],
    [watermelon, beetroot],
    [watermelon, kohlrabi],
    [watermelon, creamy],
    [watermelon, ham],
    [watermelon, cooked-beef],
    [melon, sturdy],
    [melon, slaw],
    [melon, carrot],
    [melon, beetroot],
    [melon, kohlrabi],
    [strawberry, cabbage],
    [strawberry, slaw],
    [strawberry, carrot],
    [strawberry, kohlrabi],
    [strawberry, celeriac],
    [strawberry, mayonnaise],
    [strawberry, cooked-beef],
    [mango, olive],
    [mango, blue-cheese],
    [mango, parmesan],
    [burrata, cabbage],
    [burrata, slaw],
    [burrata, celeriac],
    [sesame-seed, cheese],
    [sesame-seed, antipasto],
    [sesame-seed, pickle],
    [sesame-seed, cured],
    [nutty, pickle],
    [nutty, tuna],
    [nutty, sardine],
    [cumin, lush],
    [cumin, parmesan],
    [cumin, mozzarella],
    [cumin, ham],
    [cumin, cured],
    [cilantro, parmesan],
    [cilantro, lush],
    [cottage-cheese, cured],
    [cottage-cheese, ham],
    [tofu, mayonnaise],
    [garlic, garlic-powder],
    [shrimp, orchard],
    [shrimp, peach],
    [peach, bell-pepper],
    [peach, sturdy],
    [peach, slaw],
    [peach, carrot],
    [peach, celery],
    [peach, celeriac],
    [peach, kohlrabi],
    [peach, olive],
    [fruit, caper],
    [raisin, cucumber],
    [raisin, avocado],
    [raisin, radish],
    [raisin, zucchini],
    [asian, raisin],
    [asian, fig],
    [asian, grape],
    [asian, strawberry],
    [asian, peach],
    [tofu, raisin],
    [celeriac, watermelon],
    [celeriac, melon],
    [celeriac, tomato],
    [celeriac, avocado],
    [beetroot, bell-pepper],
    [raisin, seafood],
    [raisin, boiled],
    [raisin, salami],
    [raisin, sweetcorn],
    [raisin, antipasto],
    [raisin, pickle],
    [raisin, caper],
    [fruit, garlic-powder],
    [fruit, garlic],
    [raisin, garlic-powder],
    [pickle, spinach],
    [pickle, kale],
    [pickle, rocket],
    [pickle, watercress],
    [celeriac, celery],
    [slaw, smoked-salmon],
    [mint, smoked-salmon],
    [cooked-beef, mozzarella],
    [carrot, salami],
    [lettuce, watermelon],
    [bacon, halloumi],
    [asian, ham],
    [asian, bacon],
    [basil, blue-cheese],
    [tomato, cooked-beetroot],
    [watermelon, cooked-beetroot],
    [melon, cooked-beetroot],
    [cooked-beetroot, bell-pepper],
    [beetroot, cooked-beetroot],
    [salad-leaves, watermelon],
    [basil, radicchio],
    [strawberry, celery],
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
  acid: white-wine-vinegar or lemon-juice or vinegar or lime-juice or balsamic-vinegar or rice-vinegar 2 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  veg:
    pick: 1-2
    role: core
    from:
      lettuce: 300 g, torn, as leaves
      tomato: 700 g, wedges, as partner
      salad-leaves: 200 g, washed, as leaves
      rocket: 200 g, washed, as partner
      spinach: 200 g, washed, as partner
      lambs-lettuce: 200 g, washed, as leaves
      watercress: 200 g, washed, as partner
      cucumber: 600 g, sliced-thin, as partner
      cabbage: 500 g, shredded, as sturdy
      red-cabbage: 500 g, shredded, as sturdy
      coleslaw-mix: 400 g, as slaw
      kale: 250 g, shredded, as sturdy
      carrot: 500 g, peeled-grated, as partner
      avocado: 3, peeled-sliced, as partner
      belgian-endive: 400 g, sliced, as partner
      escarole: 300 g, torn, as leaves
      radicchio: 300 g, shredded, as partner
      fennel: 500 g, sliced-thin, as partner
      beetroot: 450 g, peeled-grated, as partner
      cooked-beetroot: 500 g, diced, as partner
      bell-pepper: 500 g, seeded, sliced-thin, as partner
      radish: or daikon 400 g, sliced-thin, as partner
      kohlrabi: 500 g, peeled-grated, as partner
      celeriac: 400 g, peeled-grated, as partner
      zucchini: 500 g, sliced-thin, as partner
      celery: 400 g, sliced-thin, as partner
      jicama: 500 g, matchsticks, as partner
      palm-heart: 400 g, sliced, as partner
  protein: { pick: 0-1, use: [salad-proteins] }
  second: { pick: 0-1, from: { egg: "3, 10 min, as boiled" } }
  cheese: { pick: 0-1, use: [salad-cheeses] }
  fruit:
    pick: 0-1
    from:
      apple: 1, cored, sliced-thin, as orchard
      pear: 2, cored, sliced-thin, as orchard
      orange: 2, peeled-sliced, as orchard
      mandarin: 3, peeled-segmented, as orchard
      grapefruit: 1, peeled-sliced, as orchard
      grape: 150 g, halved, as orchard
      fig: 4, quartered, as orchard
      strawberry: 200 g, halved, as orchard
      peach: 2, wedges
      mango: 1, peeled-diced
      watermelon: 400 g, cubed
      melon: 400 g, cubed, as orchard
      pomegranate-seed: 80 g
  extra:
    {
      pick: 0-3,
      use: [salad-extras],
      from:
        {
          tomato: "300 g, wedges",
          cucumber: "300 g, sliced-thin",
          bell-pepper: "240 g, seeded, sliced-thin",
          cooked-beetroot: "250 g, diced",
          raisin: "or dried-cranberry 40 g, as orchard",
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
    soften: "10, if sturdy",
    eggs: "10, if boiled, during",
    sear: "seared, if seared",
    dress: 2,
    toss: 1,
    top: "1, if protein boiled cheese nut herb",
  }
en:
  title: "[{?slaw}Coleslaw[ with {protein}// with {cheese}// with {partner+fruit}]//[{?lettuce+salad-leaves}{!partner+sturdy}Green//{?salad-leaves}{partner+sturdy.sg} and leaf//{veg.sg}] salad[ with {protein}// with {fruit+cheese}// with {extra}// with {nut}]]"
  eggs: "[{?sturdy}Meanwhile, ]boil {the boiled} for {time}, cool in cold water, then peel and quarter."
  sear: "[{?boneless-chicken+shrimp+tofu}Season {the seared} with {salt} and fry//Fry {the seared}] in [{?bacon}a dry pan//a little of {the oil}] over a medium-high heat for {time}, turning, until [{?shrimp}pink and opaque//{?bacon}browned and crisp//{?tofu+halloumi}golden on all sides//golden and cooked through]. Leave to cool a little."
  dress: "In a mixing bowl, whisk [{?boneless-chicken+shrimp+tofu+halloumi}the rest of ]{the oil} with {the acid+creamy+accent+salt+pepper}."
  top: "[Top with {the protein+boiled+cheese}[, then scatter with {the nut+herb}// and serve].//Scatter with {the nut+herb} just before serving.]"
  soften: "Massage {the sturdy} with a pinch of {salt} and leave for {time} to soften."
  toss: "Add {the veg+extra+fruit+allium} and toss gently until everything is coated. Taste and adjust the seasoning."
  tips:
    - "[{?leaves+rocket+spinach+watercress+kale+radicchio}Dry the leaves well after washing, and dress them at the last moment so that they do not wilt.//Taste again just before serving: a little more salt often brings a salad to life.]"
    - "[{!allium+accent}A little thinly sliced {onion.sg} or a spoonful of {mustard} in the dressing gives it more bite.]"
  serve: "[{?protein+boiled+cheese}With {bread}, as a light meal.//As a side dish or a starter.]"
es:
  title: "Ensalada de [{?slaw}{cabbage+partner.sg}//{veg}][ con {seafood+seared}// con {protein.sg}// con {fruit+cheese}// con {extra}// con {nut}]"
  eggs: "[{?sturdy}Mientras tanto, ]cuece {el boiled} en agua hirviendo durante {time}. {boiled=Pásalo} a agua fría, {boiled=pélalo} y {boiled=córtalo} en cuartos."
  sear: "[{?boneless-chicken+shrimp+tofu}Sazona {el seared} con {salt} y {seared=saltéalo}//Saltea {el seared}] [{?bacon}en una sartén sin grasa//con un poco {del oil}] durante {time} a fuego medio-alto, hasta que [{?shrimp}{seared=esté rosado}//{?bacon+tofu+halloumi}{seared=esté dorado}//{seared=esté dorado} y bien {seared=hecho} por dentro]. {seared=Déjalo} enfriar un poco."
  dress: "Prepara el aliño en un bol grande: bate [{?boneless-chicken+shrimp+tofu+halloumi}el resto {del oil}//{el oil}] con {el acid+creamy+accent+salt+pepper}."
  top: "[Reparte por encima {el protein+boiled+cheese}[. Termina con {el nut+herb}// justo antes de servir].//Justo antes de servir, reparte por encima {el nut+herb}.]"
  soften: "Masajea {el sturdy} con una pizca de {salt} y {sturdy=déjalo} reposar {time} para que {sturdy=se ablande/ablanden}."
  toss: "Añade al bol {el veg+extra+fruit+allium}. Mezcla con suavidad, prueba y ajusta el punto de sal."
  tips: ["[{?leaves+rocket+spinach+watercress+kale+radicchio}Seca bien las hojas después de lavarlas y aliña la ensalada en el último momento para que no quede aguada.//Vuelve a probar la ensalada justo antes de servirla: una pizca más de sal suele realzar el sabor.]", "[{!allium+accent}Para darle más sabor, añade al aliño un poco de {onion.sg} en tiras finas o una cucharadita de {mustard}.]"]
  serve: "[{?protein+boiled+cheese}Con {bread}, como comida ligera.//Como guarnición o como entrante.]"
pt:
  title: "Salada de [{?slaw}{cabbage+partner.sg}//{veg.sg}][ com {protein.sg}// com {fruit+cheese.sg}// com {extra.sg}// com {nut}]"
  eggs: "[{?sturdy}Enquanto isso, ]cozinhe {o boiled} em água fervente por {time}. {boiled=passe-o} por água fria, {boiled=descasque-o} e {boiled=corte-o} em quartos."
  sear: "[{?boneless-chicken+shrimp+tofu}tempere {o seared} com {salt} e {seared=salteie-o}//salteie {o seared}] em [{?bacon}uma frigideira sem gordura//um pouco {do oil}], em fogo médio-alto, por {time}, virando de vez em quando, até [{?shrimp}{seared=ficar rosado}//{?bacon+tofu+halloumi}{seared=ficar bem dourado}//{seared=ficar dourado} por fora e {seared=cozido} por dentro]. Deixe amornar."
  dress: "Em uma tigela grande, misture bem [{?boneless-chicken+shrimp+tofu+halloumi}o restante {do oil}//{o oil}] com {o acid+creamy+accent+salt+pepper}."
  top: "[Distribua {o protein+boiled+cheese} sobre a salada[. Finalize com {o nut+herb}// e sirva].//Na hora de servir, espalhe {o nut+herb} por cima.]"
  soften: "Massageie {o sturdy} com uma pitada de {salt} e deixe descansar por {time}, para {sturdy=ficar} mais {sturdy=macio}."
  toss: "Junte {o veg+extra+fruit+allium} e misture com delicadeza. Prove e acerte o tempero."
  tips: ["[{?leaves+rocket+spinach+watercress+kale+radicchio}Seque bem as folhas depois de lavá-las e tempere só na hora de servir, para não murcharem.//Prove de novo antes de servir: mais uma pitada de sal costuma realçar o sabor.]", "[{!allium+accent}Para dar mais sabor, junte um pouco de {onion.sg} em fatias finas ou misture uma colherzinha de {mustard} no molho.]"]
  serve: "[{?protein+boiled+cheese}Com {bread}, como refeição leve.//Como acompanhamento ou entrada.]"
fr:
  title: "Salade [{?lettuce+salad-leaves}{?cooked-chicken+boneless-chicken+tuna+shrimp+cooked-shrimp}{de protein} {au partner.sg}//[{?slaw}{de cabbage+partner.sg}//{?lettuce+salad-leaves}{!partner+sturdy}verte//{de veg}][ {au protein}// {au fruit+cheese}// {au extra}// {au nut}]]"
  eggs: "[{?sturdy}Pendant ce temps, ]faites cuire {le boiled} {time} à l'eau bouillante. {boiled=Passez-le} sous l'eau froide, {boiled=écalez-le} et {boiled=coupez-le} en quartiers."
  sear: "[{?boneless-chicken+shrimp+tofu}Assaisonnez {le seared} d'une pincée {de salt}, puis {seared=faites-le} sauter//Faites sauter {le seared}] {time} à la poêle [{?bacon}sans matière grasse//dans un peu {de oil}], à feu assez vif, jusqu'à ce {seared=qu'il soit} [{?shrimp}{seared=rose} et {seared=opaque}//{?bacon+tofu+halloumi}bien {seared=doré}//{seared=cuit} à cœur]. Laissez tiédir."
  dress: "Dans un saladier, fouettez [{?boneless-chicken+shrimp+tofu+halloumi}le reste {du oil}//{le oil}] avec {le acid+creamy+accent+salt+pepper}."
  top: "[Répartissez {le protein+boiled+cheese} sur la salade[, puis parsemez {de nut+herb}//, puis servez].//Parsemez la salade {de nut+herb} au moment de servir.]"
  soften: "Massez {le sturdy} avec une pincée {de salt} pour {sturdy|l'|les }attendrir, puis laissez reposer {time}."
  toss: "Ajoutez {le veg+extra+fruit+allium}, puis mélangez délicatement. Goûtez et rectifiez l'assaisonnement."
  tips: ["[{?leaves+rocket+spinach+watercress+kale+radicchio}Séchez bien les feuilles après les avoir lavées et assaisonnez-les au dernier moment, pour qu'elles ne flétrissent pas.//Goûtez de nouveau juste avant de servir : une pincée de sel suffit souvent à réveiller une salade.]", "[{!allium+accent}Pour relever cette salade, ajoutez un peu {de onion.sg} finement émincé ou une pointe {de mustard} à la vinaigrette.]"]
  serve: "[{?protein+boiled+cheese}Avec {du bread}, pour un repas léger.//En entrée ou en accompagnement.]"
de:
  title: "[{?leaves}[{?lambs-lettuce}{!lettuce+salad-leaves+escarole}{leaves}//Grüner Salat][ mit {partner+sturdy+protein}{?protein}// mit {partner+sturdy+fruit+cheese}// mit {extra}// mit {nut}]//[{?slaw}Coleslaw//{veg~salat}][ mit {protein}// mit {fruit+cheese}// mit {extra}// mit {nut}]]"
  eggs: "[{?sturdy}Inzwischen ]{den boiled} in {time} hart kochen, abschrecken, pellen und vierteln."
  sear: "{Den seared} [{?boneless-chicken+shrimp+tofu}mit {salt} würzen und ][{?bacon}in einer Pfanne ohne Fett//in etwas {oil}] bei mittlerer bis starker Hitze {time} [{?shrimp}rundum rosa braten//{?bacon}knusprig braten//{?tofu+halloumi}rundum goldbraun braten//rundum goldbraun braten und durchgaren]. Etwas abkühlen lassen."
  dress: "Für das Dressing [{?boneless-chicken+shrimp+tofu+halloumi}den Rest {vom oil}//{den oil}] in einer großen Schüssel mit {dem acid+creamy+accent} verquirlen. Mit {salt+pepper} würzen."
  top: "[{Den protein+boiled+cheese} auf dem Salat anrichten[ und alles mit {nut+herb} bestreuen].//Mit {nut+herb} bestreuen und servieren.]"
  soften: "{Den sturdy} mit einer Prise {salt} kräftig durchkneten und {time} ziehen lassen."
  toss: "{Den veg+extra+fruit+allium} in die Schüssel geben und locker mit dem Dressing mischen. Den Salat noch einmal abschmecken."
  tips: ["[{?leaves+rocket+spinach+watercress+kale+radicchio}Die Blätter nach dem Waschen gut trocknen und erst kurz vor dem Essen anmachen, damit sie nicht zusammenfallen.//Kurz vor dem Servieren noch einmal probieren: Oft fehlt nur eine Prise Salz.]", "[{!allium+accent}Würziger wird der Salat mit etwas fein geschnittener {onion.sg} oder einem Löffel {mustard} im Dressing.]"]
  serve: "[{?protein+boiled+cheese}Mit etwas {bread} wird daraus eine leichte Mahlzeit.//Passt als Beilage oder Vorspeise.]"
it:
  title: "Insalata [{?slaw}di {cabbage+partner.sg}//{?lettuce+salad-leaves}{!partner+sturdy}verde//di {veg}][ con {protein}// con {fruit+cheese}// con {extra}// con {nut}]"
  eggs: "[{?sturdy}Nel frattempo ]lessate {il boiled} per {time}, {boiled=raffreddatelo} in acqua fredda, {boiled=sgusciatelo} e {boiled=tagliatelo} a spicchi."
  sear: "[{?boneless-chicken+shrimp+tofu}Insaporite {il seared} con un pizzico di {salt} e {seared=rosolatelo}//Rosolate {il seared}] in padella [{?bacon}senza grassi//con un filo di {oil}] per {time} a fuoco vivace, {seared=girandolo} ogni tanto, finché [{?bacon+tofu+halloumi}{seared=sarà ben dorato}//{?shrimp}{seared=sarà rosato e ben cotto}//{seared=sarà dorato e ben cotto}]. {seared=Lasciatelo} intiepidire."
  dress: "Preparate il condimento: in un'insalatiera emulsionate [{?boneless-chicken+shrimp+tofu+halloumi}il resto {del oil}//{il oil}] con {il acid+creamy+accent+salt+pepper}."
  top: "[Distribuite {il protein+boiled+cheese} sull'insalata[, poi completate con {il nut+herb}// e servite].//Al momento di servire, completate l'insalata con {il nut+herb}.]"
  soften: "Massaggiate {il sturdy} con un pizzico di {salt} e {sturdy=lasciatelo} ammorbidire per {time}."
  toss: "Unite al condimento {il veg+extra+fruit+allium}. Mescolate con delicatezza, poi assaggiate e regolate di sale."
  tips: ["[{?leaves+rocket+spinach+watercress+kale+radicchio}Asciugate bene le foglie dopo averle lavate e conditele solo all'ultimo momento, così non appassiranno.//Assaggiate di nuovo prima di servire: spesso basta un pizzico di sale per ravvivare l'insalata.]", "[{!allium+accent}Per un'insalata più saporita, aggiungete al condimento un po' di {onion.sg} a fettine o un cucchiaino di {mustard}.]"]
  serve: "[{?protein+boiled+cheese}Con un po' di {bread}, per un pasto leggero.//Come contorno o antipasto.]"
es-MX:
  serve: "Con tostadas."
es-419:
  serve: "[{?protein+boiled+cheese}Con {bread}, como comida ligera.//Como guarnición o como entrada.]"
pt-PT:
  title: "Salada de [{?slaw}{cabbage+partner.sg}//{veg}][ com {protein.sg}// com {fruit+cheese.sg}// com {extra}// com {nut}]"
  eggs: "[{?sturdy}Enquanto isso, ]coza {o boiled} em água fervente por {time}. {boiled=passe-o} por água fria, {boiled=descasque-o} e {boiled=corte-o} em quartos."
  sear: "[{?boneless-chicken+shrimp+tofu}tempere {o seared} com {salt} e {seared=salteie-o}//salteie {o seared}] [{?bacon}numa frigideira sem gordura//num fio de {oil}], em fogo médio-alto, por {time}, virando de vez em quando, até [{?shrimp}{seared=ficar rosado}//{?bacon+tofu+halloumi}{seared=ficar bem dourado}//{seared=ficar dourado} por fora e {seared=cozinhado} por dentro]. Deixe amornar."
  dress: "Em uma saladeira, misture bem [{?boneless-chicken+shrimp+tofu+halloumi}o restante {do oil}//{o oil}] com {o acid+creamy+accent+salt+pepper}."
  soften: "Esfregue {o sturdy} com uma pitada de {salt} e deixe descansar por {time}, para {sturdy=ficar} mais {sturdy=tenro}."
  toss: "Junte {o veg+extra+fruit+allium} e envolva com delicadeza. Prove e acerte o tempero."
  tips: ["[{?leaves+rocket+spinach+watercress+kale+radicchio}Seque bem as folhas depois de as lavar e tempere só na hora de servir, para não murcharem.//Volte a provar antes de servir: mais uma pitada de sal costuma realçar o sabor.]", "[{!allium+accent}Para dar mais sabor, junte um pouco de {onion.sg} em fatias finas ou misture uma colherzinha de {mustard} no molho.]"]
