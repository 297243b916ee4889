family: salad
serves: 4
prep: 2
needs: [grain]
apart:
  [
    [seafood, cheese],
    [shrimp, cheese],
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
    [pesto, asian],
    [pesto, pickle],
    [pesto, peanut],
    [pesto, cumin],
    [pesto, sumac],
    [pesto, mustard],
    [pesto, cilantro],
    [pesto, dill],
    [pesto, mint],
    [pesto, blue-cheese],
    [pesto, couscous],
    [mayonnaise, couscous],
    [mayonnaise, bulgur],
    [mayonnaise, freekeh],
    [mayonnaise, millet],
    [mayonnaise, buckwheat],
    [mayonnaise, farro],
    [pomegranate-seed, seafood],
    [pomegranate-seed, shrimp],
    [pomegranate-seed, cured],
    [pomegranate-seed, ham],
    [pomegranate-seed, boiled],
    [pomegranate-seed, pickle],
    [pomegranate-seed, creamy],
    [pomegranate-seed, short-pasta],
    [pomegranate-seed, cooked-pasta],
    [pomegranate-seed, sweetcorn],
    [black-bean, lush],
    [black-bean, pesto],
    [black-bean, seafood],
    [ginger, short-pasta],
    [ginger, cooked-pasta],
    [pesto, smoked-salmon],
    [pesto, smoked-mackerel],
    [mayonnaise, goat-cheese],
    [mayonnaise, ricotta-salata],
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
    [mixed-vegetables, carrot],
    [mixed-vegetables, celery],
    [mixed-vegetables, radish],
    [mixed-vegetables, sweetcorn],
    [mixed-vegetables, delicate],
    [bacon, halloumi],
    [asian, ham],
    [asian, bacon],
    [basil, blue-cheese],
    [tomato, cooked-beetroot],
    [cooked-beetroot, bell-pepper],
    [cooked-beetroot, antipasto],
    [cooked-beetroot, pesto],
    [mixed-vegetables, cooked-beetroot],
    [short-pasta, sesame-seed],
    [cooked-pasta, sesame-seed],
    [tomato, peanut],
  ]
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
fewest: 3
items:
  oil: olive-oil or oil 3 tbsp, minor
  acid: lemon-juice or vinegar or lime-juice or balsamic-vinegar 2 tbsp, minor
  salt: to-taste
  pepper: to-taste
slots:
  grain:
    pick: 1
    role: core
    from:
      short-pasta: 300 g, 10 min, as simmered
      rice: 250 g, 14 min, as simmered
      couscous: 250 g, 5 min, as steeped
      quinoa: 220 g, rinsed, 14 min, as simmered
      bulgur: 220 g, 12 min, as simmered
      orzo: 280 g, 8 min, as simmered
      pearl-couscous: 250 g, 9 min, as simmered
      brown-rice: 250 g, 30 min, as simmered
      wild-rice: or black-rice 220 g, 40 min, as simmered
      farro: 250 g, 30 min, as simmered
      pearl-barley: 250 g, 30 min, as simmered
      freekeh: 220 g, 22 min, as simmered
      buckwheat: 220 g, 12 min, as simmered
      millet: 220 g, rinsed, 12 min, as simmered
      cooked-pasta: 650 g, cold
      cooked-rice: 600 g, cold
      cooked-quinoa: 600 g, cold
  protein: { pick: 0-1, use: [salad-proteins] }
  second: { pick: 0-1, from: { egg: "3, 10 min, as boiled" } }
  cheese: { pick: 0-1, use: [salad-cheeses] }
  veg:
    pick: 1
    from:
      tomato: 400 g, diced
      cucumber: 300 g, diced
      bell-pepper: 240 g, seeded-chopped
      pea: 200 g, 3 min, as blanched
      broccoli: 300 g, florets, 4 min, as blanched
      green-bean: 250 g, chunks, 7 min, as blanched
      asparagus: 250 g, chunks, 4 min, as blanched
      zucchini: 300 g, diced, 5 min, as sauteed
      spinach: 120 g, chopped-rough, as delicate
      rocket: 100 g, washed, as delicate
      mixed-vegetables: 300 g, 5 min, as blanched
      avocado: 2, peeled-diced, as delicate
      carrot: 240 g, peeled-grated
      sweetcorn: 240 g, drained
      roasted-pepper: 180 g, strips, as antipasto
      artichoke-heart: 180 g, quartered, as antipasto
      sun-dried-tomato: 80 g, chopped, as antipasto
      olive: 90 g, pitted, as antipasto
      radish: 200 g, sliced-thin
      cooked-beetroot: 300 g, diced
  extra:
    {
      pick: 0-3,
      usually: 1,
      use: [salad-extras],
      from:
        {
          cucumber: "300 g, diced",
          chickpea: "240 g, drained-rinsed",
          black-bean: "or kidney-bean 240 g, drained-rinsed",
          cooked-beetroot: "200 g, diced",
          pomegranate-seed: 90 g,
        },
    }
  allium: { pick: 0-1, usually: 1, role: minor, use: [salad-onions] }
  nut: { pick: 0-1, role: minor, use: [salad-nuts] }
  creamy: { pick: 0-1, role: minor, from: { mayonnaise: 3 tbsp, pesto: 2 tbsp } }
  accent: { pick: 0-2, seasoning: true, use: [salad-accents] }
  herb: { pick: 0-1, usually: 1, seasoning: true, use: [salad-herbs] }
steps:
  {
    cook: "simmered + 5, if simmered",
    steep: "steeped + 5, if steeped",
    blanch: "blanched, if blanched, during",
    eggs: "10, if boiled, during",
    saute: "sauteed, if sauteed, by-load",
    sear: "seared, if seared, during",
    dress: 2,
    toss: 2,
    top: "1, if protein boiled cheese nut herb",
  }
en:
  title: "{grain.sg} salad with [{protein+veg}{!cheese}//{protein+cheese}{?protein}//{veg+cheese}]"
  blanch: "[{?simmered+steeped}Meanwhile, ]boil {the blanched} in salted water for {time}, until just tender. Cool under cold water and drain well."
  eggs: "[{?simmered+steeped}{!blanched}Meanwhile, ]boil {the boiled} for {time}, cool in cold water, then peel and quarter."
  saute: "Fry {the sauteed} in a little of {the oil} over a high heat for {time}, until golden but still firm. Tip onto a plate to cool."
  sear: "[{?simmered+steeped}{!blanched+boiled+sauteed}Meanwhile, ][{?boneless-chicken+shrimp+tofu}season {the seared} with {salt} and fry//fry {the seared}] in [{?bacon}a dry pan//a little of {the oil}] over a medium-high heat for {time}, turning, until [{?shrimp}pink and opaque//{?bacon}browned and crisp//{?tofu+halloumi}golden on all sides//golden and cooked through]. Leave to cool a little."
  dress: "In a mixing bowl, whisk [{?boneless-chicken+shrimp+tofu+halloumi+sauteed}the rest of ]{the oil} with {the acid+creamy+accent+salt+pepper}."
  top: "[Top with {the protein+boiled+cheese}[, then scatter with {the nut+herb}// and serve].//Scatter with {the nut+herb} just before serving.]"
  cook: "Boil {the simmered} in plenty of salted water for about {time}, until just tender. Rinse under cold water and drain for {time2}."
  steep: "Put {the steeped} in a bowl and pour over the same volume of boiling salted water. Cover and leave for {time}, then fluff with a fork and spread out to cool for {time2}."
  toss: "Add {the grain} and toss well, then fold in {the veg+extra+allium}. Taste and adjust the seasoning."
  tips: "{?simmered+steeped}If you make it ahead, chill it straight away, eat it within a day and freshen it with a little more {oil}."
  serve: "Cold, for a packed lunch or a picnic."
es:
  title: "Ensalada de {grain} con [{?protein}{?cheese}{protein+cheese}//{veg}[ y {protein}// y {cheese}]]"
  blanch: "[{?simmered+steeped}Mientras tanto, ]cuece {el blanched} en agua hirviendo con sal durante {time}, hasta que {blanched=esté tierno}. {blanched=Pásalo} por agua fría y {blanched=escúrrelo} bien."
  eggs: "[{?simmered+steeped}{!blanched}Mientras tanto, ]cuece {el boiled} en agua hirviendo durante {time}. {boiled=Pásalo} a agua fría, {boiled=pélalo} y {boiled=córtalo} en cuartos."
  saute: "Saltea {el sauteed} con un poco {del oil} durante {time} a fuego fuerte, hasta que {sauteed=esté dorado} pero aún al dente. {sauteed=Pásalo} a un plato y {sauteed=déjalo} enfriar."
  sear: "[{?simmered+steeped}{!blanched+boiled+sauteed}Mientras tanto, ][{?boneless-chicken+shrimp+tofu}sazona {el seared} con {salt} y {seared=saltéalo}//saltea {el seared}] [{?bacon}en una sartén sin grasa//con un poco {del oil}] durante {time} a fuego medio-alto, hasta que [{?shrimp}{seared=esté rosado}//{?bacon+tofu+halloumi}{seared=esté dorado}//{seared=esté dorado} y bien {seared=hecho} por dentro]. {seared=Déjalo} enfriar un poco."
  dress: "Prepara el aliño en un bol grande: bate [{?boneless-chicken+shrimp+tofu+halloumi+sauteed}el resto {del oil}//{el oil}] con {el acid+creamy+accent+salt+pepper}."
  top: "[Reparte por encima {el protein+boiled+cheese}[. Termina con {el nut+herb}// justo antes de servir].//Justo antes de servir, reparte por encima {el nut+herb}.]"
  cook: "Cuece {el simmered} en abundante agua con sal durante {time}, hasta que {simmered=esté} al dente. {simmered=Pásalo} por agua fría y {simmered=déjalo} escurrir {time2}."
  steep: "Cubre {el steeped} con el mismo volumen de agua hirviendo con sal, {steeped=tápalo} y espera {time}. Suelta los granos con un tenedor y deja enfriar {time2}."
  toss: "Añade {el grain} al bol y mezcla bien. Incorpora {el veg+extra+allium}. Prueba y ajusta el punto de sal."
  tips: "{?simmered+steeped}Si preparas la ensalada con antelación, guárdala enseguida en la nevera y consúmela en el plazo de un día. Antes de servirla, añádele un poco más de {oil}."
  serve: "Fría. Es ideal para llevar al trabajo o a una excursión."
pt:
  title: "Salada de {grain} com [{protein+veg.sg}{!cheese}//{protein+cheese}{?protein}//{veg+cheese.sg}]"
  blanch: "[{?simmered+steeped}Enquanto isso, ]cozinhe {o blanched} em água fervente com sal por {time}, até {blanched=ficar macio}. {blanched=passe-o} por água fria e escorra bem."
  eggs: "[{?simmered+steeped}{!blanched}Enquanto isso, ]cozinhe {o boiled} em água fervente por {time}. {boiled=passe-o} por água fria, {boiled=descasque-o} e {boiled=corte-o} em quartos."
  saute: "Salteie {o sauteed} em um pouco {do oil}, em fogo alto, por {time}, até {sauteed=dourar} sem {sauteed=amolecer}. {sauteed=passe-o} para um prato e deixe esfriar."
  sear: "[{?simmered+steeped}{!blanched+boiled+sauteed}Enquanto isso, ][{?boneless-chicken+shrimp+tofu}tempere {o seared} com {salt} e {seared=salteie-o}//salteie {o seared}] em [{?bacon}uma frigideira sem gordura//um pouco {do oil}], em fogo médio-alto, por {time}, virando de vez em quando, até [{?shrimp}{seared=ficar rosado}//{?bacon+tofu+halloumi}{seared=ficar bem dourado}//{seared=ficar dourado} por fora e {seared=cozido} por dentro]. Deixe amornar."
  dress: "Em uma tigela grande, misture bem [{?boneless-chicken+shrimp+tofu+halloumi+sauteed}o restante {do oil}//{o oil}] com {o acid+creamy+accent+salt+pepper}."
  top: "[Distribua {o protein+boiled+cheese} sobre a salada[. Finalize com {o nut+herb}// e sirva].//Na hora de servir, espalhe {o nut+herb} por cima.]"
  cook: "Cozinhe {o simmered} em bastante água com sal por cerca de {time}, até {simmered=ficar} al dente. {simmered=passe-o} por água fria e deixe escorrer por {time2}."
  steep: "Cubra {o steeped} com o mesmo volume de água fervente com sal, tampe e espere {time}. Solte os grãos com um garfo e deixe esfriar por {time2}."
  toss: "Junte {o grain} ao molho e misture bem. Acrescente {o veg+extra+allium}, mexa, prove e acerte o tempero."
  tips: "{?simmered+steeped}Se fizer a salada com antecedência, guarde-a logo na geladeira e consuma-a até o dia seguinte. Antes de servir, regue com mais um fio de {oil}."
  serve: "Fria, na marmita ou em um piquenique."
fr:
  title: "Salade {de grain} [{?protein}{?cheese}{au protein+cheese}//{?blanched+antipasto+tomato}{au protein+veg+cheese}//{au protein} et {au veg.sg}//{au veg.sg} et {au cheese}//{au veg.sg}]"
  blanch: "[{?simmered+steeped}Pendant ce temps, ]plongez {le blanched} {time} dans une casserole d'eau bouillante salée. {blanched=Rafraîchissez-le} sous l'eau froide et {blanched=égouttez-le} bien."
  eggs: "[{?simmered+steeped}{!blanched}Pendant ce temps, ]faites cuire {le boiled} {time} à l'eau bouillante. {boiled=Passez-le} sous l'eau froide, {boiled=écalez-le} et {boiled=coupez-le} en quartiers."
  saute: "Dans une poêle, faites dorer {le sauteed} {time} à feu vif avec un peu {de oil} : {sauteed=il doit/doivent} rester un peu {sauteed=croquant}. {sauteed=Laissez-le} refroidir sur une assiette."
  sear: "[{?simmered+steeped}{!blanched+boiled+sauteed}Pendant ce temps, ][{?boneless-chicken+shrimp+tofu}assaisonnez {le seared} d'une pincée {de salt}, puis {seared=faites-le} sauter//faites sauter {le seared}] {time} à la poêle [{?bacon}sans matière grasse//dans un peu {de oil}], à feu assez vif, jusqu'à ce {seared=qu'il soit} [{?shrimp}{seared=rose} et {seared=opaque}//{?bacon+tofu+halloumi}bien {seared=doré}//{seared=cuit} à cœur]. Laissez tiédir."
  dress: "Dans un saladier, fouettez [{?boneless-chicken+shrimp+tofu+halloumi+sauteed}le reste {du oil}//{le oil}] avec {le acid+creamy+accent+salt+pepper}."
  top: "[Répartissez {le protein+boiled+cheese} sur la salade[, puis parsemez {de nut+herb}//, puis servez].//Parsemez la salade {de nut+herb} au moment de servir.]"
  cook: "Faites cuire {le simmered} environ {time} dans un grand volume d'eau bouillante salée. {simmered=Rincez-le} à l'eau froide et {simmered=laissez-le} s'égoutter {time2}."
  steep: "Versez sur {le steeped} le même volume d'eau bouillante salée, couvrez et laissez gonfler {time}. {steeped=Égrainez-le} à la fourchette et {steeped=laissez-le} refroidir {time2}."
  toss: "Ajoutez {le grain}, mélangez bien, puis incorporez {le veg+extra+allium}. Goûtez et rectifiez l'assaisonnement."
  tips: "{?simmered+steeped}Si vous préparez cette salade à l'avance, mettez-la aussitôt au réfrigérateur et consommez-la dans la journée. Ajoutez un filet {de oil} avant de servir."
  serve: "Bien fraîche, à emporter au bureau ou en pique-nique."
de:
  title: "{grain~salat} mit [{protein+veg}{!cheese}//{protein+cheese}{?protein}//{veg+cheese}]"
  blanch: "[{?simmered+steeped}Inzwischen ]{den blanched} in kochendem Salzwasser {time} bissfest garen, abschrecken und gut abtropfen lassen."
  eggs: "[{?simmered+steeped}{!blanched}Inzwischen ]{den boiled} in {time} hart kochen, abschrecken, pellen und vierteln."
  saute: "{Den sauteed} in etwas {oil} bei starker Hitze {time} goldbraun und bissfest braten. Auf einem Teller abkühlen lassen."
  sear: "[{?simmered+steeped}{!blanched+boiled+sauteed}Inzwischen ]{den seared} [{?boneless-chicken+shrimp+tofu}mit {salt} würzen und ][{?bacon}in einer Pfanne ohne Fett//in etwas {oil}] bei mittlerer bis starker Hitze {time} [{?shrimp}rundum rosa braten//{?bacon}knusprig braten//{?tofu+halloumi}rundum goldbraun braten//rundum goldbraun braten und durchgaren]. Etwas abkühlen lassen."
  dress: "Für das Dressing [{?boneless-chicken+shrimp+tofu+halloumi+sauteed}den Rest {vom oil}//{den oil}] in einer großen Schüssel mit {dem acid+creamy+accent} verquirlen. Mit {salt+pepper} würzen."
  top: "[{Den protein+boiled+cheese} auf dem Salat anrichten[ und alles mit {nut+herb} bestreuen].//Mit {nut+herb} bestreuen und servieren.]"
  cook: "{Den simmered} in reichlich Salzwasser etwa {time} bissfest kochen, kalt abspülen und {time2} abtropfen lassen."
  steep: "{Den steeped} mit der gleichen Menge kochendem Salzwasser übergießen und zugedeckt {time} quellen lassen. Mit einer Gabel auflockern und {time2} abkühlen lassen."
  toss: "{Den grain} gründlich mit dem Dressing mischen, dann {den veg+extra+allium} unterheben. Den Salat noch einmal abschmecken."
  tips: "{?simmered+steeped}Wer den Salat vorbereitet, stellt ihn gleich in den Kühlschrank und isst ihn spätestens am nächsten Tag. Vor dem Servieren noch etwas {oil} untermischen."
  serve: "Der Salat wird kalt gegessen und eignet sich gut fürs Büro oder für ein Picknick."
it:
  title: "Insalata di {grain} con [{protein+veg}{!cheese}//{protein+cheese}{?protein}//{veg+cheese}]"
  blanch: "[{?simmered+steeped}Nel frattempo ]cuocete {il blanched} in acqua bollente salata per {time}, poi {blanched=raffreddatelo} sotto l'acqua corrente e {blanched=scolatelo} bene."
  eggs: "[{?simmered+steeped}{!blanched}Nel frattempo ]fate rassodare {il boiled} in acqua bollente per {time}, poi {boiled=passatelo} in acqua fredda, {boiled=sgusciatelo} e {boiled=tagliatelo} a spicchi."
  saute: "Saltate {il sauteed} in padella con un filo di {oil} per {time} a fuoco vivace, finché {sauteed=sarà dorato} ma ancora {sauteed=sodo}. {sauteed=Fatelo} raffreddare su un piatto."
  sear: "[{?simmered+steeped}{!blanched+boiled+sauteed}Nel frattempo ][{?boneless-chicken+shrimp+tofu}insaporite {il seared} con un pizzico di {salt} e {seared=rosolatelo}//rosolate {il seared}] in padella [{?bacon}senza grassi//con un filo di {oil}] per {time} a fuoco vivace, {seared=girandolo} ogni tanto, finché [{?bacon+tofu+halloumi}{seared=sarà ben dorato}//{?shrimp}{seared=sarà rosato e ben cotto}//{seared=sarà dorato e ben cotto}]. {seared=Lasciatelo} intiepidire."
  dress: "Preparate il condimento: in un'insalatiera emulsionate [{?boneless-chicken+shrimp+tofu+halloumi+sauteed}il resto {del oil}//{il oil}] con {il acid+creamy+accent+salt+pepper}."
  top: "[Distribuite {il protein+boiled+cheese} sull'insalata[, poi completate con {il nut+herb}// e servite].//Al momento di servire, completate l'insalata con {il nut+herb}.]"
  cook: "Lessate {il simmered} in abbondante acqua salata per circa {time}. {simmered=Scolatelo} al dente, {simmered=passatelo} sotto l'acqua fredda e {simmered=lasciatelo} sgocciolare per {time2}."
  steep: "Mettete {il steeped} in una ciotola, versate un pari volume di acqua bollente salata, coprite e lasciate gonfiare per {time}. {steeped=Sgranatelo} con una forchetta e {steeped=fatelo} raffreddare per {time2}."
  toss: "Unite {il grain} al condimento e mescolate bene, poi aggiungete {il veg+extra+allium}. Assaggiate e regolate di sale."
  tips: "{?simmered+steeped}Se preparate l'insalata in anticipo, mettetela subito in frigorifero e consumatela entro un giorno. Prima di servirla, ravvivatela con un filo di {oil}."
  serve: "Fredda, per il pranzo in ufficio o per un picnic."
pt-PT:
  title: "Salada de {grain} com [{?protein}{?cheese}{protein+cheese}//{protein+cheese+veg}]"
  eggs: "[{?simmered+steeped}{!blanched}Enquanto isso, ]coza {o boiled} em água fervente por {time}. {boiled=passe-o} por água fria, {boiled=descasque-o} e {boiled=corte-o} em quartos."
  sear: "[{?simmered+steeped}{!blanched+boiled+sauteed}Enquanto isso, ][{?boneless-chicken+shrimp+tofu}tempere {o seared} com {salt} e {seared=salteie-o}//salteie {o seared}] [{?bacon}numa frigideira sem gordura//num fio de {oil}], em fogo médio-alto, por {time}, virando de vez em quando, até [{?shrimp}{seared=ficar rosado}//{?bacon+tofu+halloumi}{seared=ficar bem dourado}//{seared=ficar dourado} por fora e {seared=cozinhado} por dentro]. Deixe amornar."
  dress: "Em uma saladeira, misture bem [{?boneless-chicken+shrimp+tofu+halloumi+sauteed}o restante {do oil}//{o oil}] com {o acid+creamy+accent+salt+pepper}."
  blanch: "[{?simmered+steeped}Enquanto isso, ]coza {o blanched} em água fervente com sal por {time}, até {blanched=ficar tenro}. {blanched=passe-o} por água fria e escorra bem."
  saute: "Salteie {o sauteed} em um fio de {oil}, em fogo alto, por {time}, até {sauteed=dourar} sem {sauteed=amolecer}. {sauteed=passe-o} para um prato e deixe esfriar."
  cook: "Coza {o simmered} em bastante água com sal por cerca de {time}, até {simmered=ficar} al dente. {simmered=passe-o} por água fria e deixe escorrer por {time2}."
  toss: "Junte {o grain} ao molho e misture bem. Acrescente {o veg+extra+allium}, envolva, prove e acerte o tempero."
  tips: "{?simmered+steeped}Se fizer a salada com antecedência, guarde-a logo na geladeira e consuma-a até ao dia seguinte. Antes de servir, regue com mais um fio de {oil}."
