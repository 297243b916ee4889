family: salad
serves: 4
prep: 2
needs: [pulse]
apart:
  [
    [seafood, cheese],
    [shrimp, cheese],
    [salt-cod, cheese],
    [lentil, tuber],
    [lentil, green-bean],
    [lentil, broad-bean],
    [lentil, edamame],
    [tomato, beetroot],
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
    [lentil, cooked-lentil],
    [tuber, boiled-potato],
    [tuber, edamame],
    [dark, lush],
    [dark, mozzarella],
    [dark, smoked-salmon],
    [dark, smoked-mackerel],
    [dark, sardine],
    [dark, anchovy],
    [dark, cooked-octopus],
    [dark, creamy],
    [brie, chickpea],
    [brie, white-bean],
    [brie, black-eyed-pea],
    [brie, edamame],
    [creamy, lentil],
    [creamy, cooked-lentil],
    [creamy, edamame],
    [beetroot, avocado],
    [beetroot, bell-pepper],
    [beetroot, antipasto],
    [creamy, goat-cheese],
    [creamy, feta],
    [creamy, parmesan],
    [creamy, ricotta-salata],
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
    [dark, nutty],
    [dark, sesame-seed],
    [dark, caper],
    [creamy, nutty],
    [creamy, sun-dried-tomato],
    [edamame, lush],
    [dark, tuber],
    [dark, boiled-potato],
    [dark, lentil],
    [dark, cooked-lentil],
    [dark, surimi],
    [lentil, surimi],
    [cooked-lentil, surimi],
    [cumin, palm-heart],
    [bacon, halloumi],
    [asian, ham],
    [asian, bacon],
    [basil, blue-cheese],
    [tomato, cooked-beetroot],
    [cooked-beetroot, avocado],
    [cooked-beetroot, bell-pepper],
    [cooked-beetroot, antipasto],
    [beetroot, cooked-beetroot],
    [tuber, tuber],
    [lentil, runner-bean],
    [green-bean, runner-bean],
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
fewest: 4
items:
  oil: olive-oil or oil 3 tbsp, minor
  acid: white-wine-vinegar or lemon-juice or vinegar or lime-juice or balsamic-vinegar 2 tbsp, minor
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
      black-bean: 500 g, drained-rinsed, as dark
      kidney-bean: 500 g, drained-rinsed, as dark
      pinto-bean: 500 g, drained-rinsed, as dark
      black-eyed-pea: 500 g, drained-rinsed
      lentil: 250 g, rinsed, 25 min, as blanched
      green-bean: 600 g, trimmed, 6 min, as blanched
      runner-bean: 600 g, trimmed, chunks, 6 min, as blanched
      broad-bean: 500 g, shelled, 6 min, as blanched
      edamame: 400 g, shelled, 5 min, as blanched
      potato: 800 g, peeled-chunks, 15 min, as tuber
      new-potato: 800 g, scrubbed, halved, 15 min, as tuber
      andean-yellow-potato: 800 g, scrubbed, halved, 12 min, as tuber
      boiled-potato: 750 g, sliced, as leftover
  protein: { pick: 0-1, use: [salad-proteins], from: { salt-cod: "400 g, desalted, pulled, 5 min, as seared" } }
  second: { pick: 0-1, from: { egg: "3, 10 min, as boiled" } }
  cheese: { pick: 0-1, use: [salad-cheeses] }
  veg: { pick: 0-1, usually: 1, use: [salad-extras] }
  extra: { pick: 0-3, use: [salad-extras], from: { lettuce: "150 g, torn, as delicate", beetroot: "250 g, peeled-grated", cooked-beetroot: "250 g, diced" } }
  allium: { pick: 1, role: minor, from: { onion: "red-onion 0.5, sliced-thin", spring-onion: "3, sliced-thin", garlic: "1 clove, grated-fine" } }
  nut: { pick: 0-1, role: minor, use: [salad-nuts] }
  creamy: { pick: 0-1, role: minor, from: { mayonnaise: 3 tbsp } }
  accent: { pick: 0-2, seasoning: true, use: [salad-accents] }
  herb: { pick: 0-1, usually: 1, seasoning: true, use: [salad-herbs] }
steps:
  {
    simmer: "tuber + 5, if tuber",
    blanch: "blanched, if blanched, during",
    eggs: "10, if boiled, during",
    sear: "seared, if seared, during",
    dress: 2,
    steep: 10,
    toss: "1, if veg extra",
    top: "1, if protein boiled cheese nut herb",
  }
en:
  title: "{pulse.sg} salad[ with {protein}// with {cheese}// with {veg}// with {extra.sg}]"
  simmer: "Cover {the tuber} with cold salted water, bring to the boil and simmer for about {time}, until tender but not falling apart. Drain and leave to cool for {time2}."
  blanch: "[{?tuber}Meanwhile, ]boil {the blanched} in salted water for {time}, until just tender. Cool under cold water and drain well."
  eggs: "[{?tuber}{!blanched}Meanwhile, //{?blanched}{!tuber}Meanwhile, ]boil {the boiled} for {time}, cool in cold water, then peel and quarter."
  sear: "[{?tuber}{!blanched+boiled}Meanwhile, //{?blanched}{!tuber+boiled}Meanwhile, ][{?boneless-chicken+shrimp+tofu}season {the seared} with {salt} and fry//fry {the seared}] in [{?bacon}a dry pan//a little of {the oil}] over a medium-high heat for {time}, turning, until [{?shrimp}pink and opaque//{?bacon}browned and crisp//{?tofu+halloumi}golden on all sides//golden and cooked through]. Leave to cool a little."
  dress: "In a mixing bowl, whisk [{?boneless-chicken+shrimp+tofu+halloumi+salt-cod}the rest of ]{the oil} with {the acid+creamy+accent+salt+pepper}."
  top: "[Top with {the protein+boiled+cheese}[, then scatter with {the nut+herb}// and serve].//Scatter with {the nut+herb} just before serving.]"
  steep: "Stir in {the pulse+allium} and leave for {time} to soak up the flavour.[{!veg+extra} Taste and adjust the seasoning.]"
  toss: "Fold in {the veg+extra}. Taste and adjust the seasoning."
  tips: "[{!delicate+seafood+seared}It keeps for two days in the fridge. Take it out a little early, as cold dulls the flavour.]"
  serve: "[{!protein+boiled+cheese}As a side dish or a starter.//{!tuber+leftover}With toasted {bread}, or packed for lunch.//As a light meal, or packed for lunch.]"
es:
  title: "Ensalada de {pulse}[ con {seafood+seared}// con {protein.sg}// con {cheese}// con {veg}// con {extra.sg}]"
  simmer: "Pon {el tuber} en una olla con agua fría y sal. Cuando el agua hierva, {tuber=cuécelo} {time}, hasta que {tuber=esté tierno}, sin que {tuber=llegue/lleguen} a deshacerse. {tuber=Escúrrelo} y {tuber=déjalo} enfriar {time2}."
  blanch: "[{?tuber}Mientras tanto, ]cuece {el blanched} en agua hirviendo con sal durante {time}, hasta que {blanched=esté tierno}. {blanched=Pásalo} por agua fría y {blanched=escúrrelo} bien."
  eggs: "[{?tuber}{!blanched}Mientras tanto, //{?blanched}{!tuber}Mientras tanto, ]cuece {el boiled} en agua hirviendo durante {time}. {boiled=Pásalo} a agua fría, {boiled=pélalo} y {boiled=córtalo} en cuartos."
  sear: "[{?tuber}{!blanched+boiled}Mientras tanto, //{?blanched}{!tuber+boiled}Mientras tanto, ][{?boneless-chicken+shrimp+tofu}sazona {el seared} con {salt} y {seared=saltéalo}//saltea {el seared}] [{?bacon}en una sartén sin grasa//con un poco {del oil}] durante {time} a fuego medio-alto, hasta que [{?shrimp}{seared=esté rosado}//{?bacon+tofu+halloumi}{seared=esté dorado}//{seared=esté dorado} y bien {seared=hecho} por dentro]. {seared=Déjalo} enfriar un poco."
  dress: "Prepara el aliño en un bol grande: bate [{?boneless-chicken+shrimp+tofu+halloumi+salt-cod}el resto {del oil}//{el oil}] con {el acid+creamy+accent+salt+pepper}."
  top: "[Reparte por encima {el protein+boiled+cheese}[. Termina con {el nut+herb}// justo antes de servir].//Justo antes de servir, reparte por encima {el nut+herb}.]"
  steep: "Añade al bol {el pulse+allium}, mezcla y deja reposar la ensalada {time} para que tome sabor.[{!veg+extra} Prueba y ajusta el punto de sal.]"
  toss: "Incorpora {el veg+extra}. Prueba y ajusta el punto de sal."
  tips: "[{!delicate+seafood+seared}La ensalada se conserva dos días en la nevera. Sácala un rato antes de servirla, porque muy fría tiene menos sabor.]"
  serve: "[{!protein+boiled+cheese}Como guarnición o como entrante.//{!tuber+leftover}Con {bread}. También es ideal para llevar al trabajo.//Como plato único o para llevar al trabajo.]"
es-419:
  serve: "[{!protein+boiled+cheese}Como guarnición o como entrada.//{!tuber+leftover}Con {bread}. También es ideal para llevar al trabajo.//Como plato único o para llevar al trabajo.]"
pt:
  title: "Salada de {pulse.sg}[ com {protein.sg}// com {cheese}// com {veg.sg}// com {extra.sg}]"
  simmer: "Cubra {o tuber} com água fria, junte sal e leve ao fogo. Quando ferver, cozinhe por cerca de {time}, até {tuber=ficar macio}, mas ainda {tuber=firme}. Escorra e deixe amornar por {time2}."
  blanch: "[{?tuber}Enquanto isso, ]cozinhe {o blanched} em água fervente com sal por {time}, até {blanched=ficar macio}. {blanched=passe-o} por água fria e escorra bem."
  eggs: "[{?tuber}{!blanched}Enquanto isso, //{?blanched}{!tuber}Enquanto isso, ]cozinhe {o boiled} em água fervente por {time}. {boiled=passe-o} por água fria, {boiled=descasque-o} e {boiled=corte-o} em quartos."
  sear: "[{?tuber}{!blanched+boiled}Enquanto isso, //{?blanched}{!tuber+boiled}Enquanto isso, ][{?boneless-chicken+shrimp+tofu}tempere {o seared} com {salt} e {seared=salteie-o}//salteie {o seared}] em [{?bacon}uma frigideira sem gordura//um pouco {do oil}], em fogo médio-alto, por {time}, virando de vez em quando, até [{?shrimp}{seared=ficar rosado}//{?bacon+tofu+halloumi}{seared=ficar bem dourado}//{seared=ficar dourado} por fora e {seared=cozido} por dentro]. Deixe amornar."
  dress: "Em uma tigela grande, misture bem [{?boneless-chicken+shrimp+tofu+halloumi+salt-cod}o restante {do oil}//{o oil}] com {o acid+creamy+accent+salt+pepper}."
  top: "[Distribua {o protein+boiled+cheese} sobre a salada[. Finalize com {o nut+herb}// e sirva].//Na hora de servir, espalhe {o nut+herb} por cima.]"
  steep: "Junte {o pulse+allium}, misture e deixe descansar por {time}, para pegar o tempero.[{!veg+extra} Prove e acerte o sal.]"
  toss: "Acrescente {o veg+extra} e misture com delicadeza. Prove e acerte o tempero."
  tips: "[{!delicate+seafood+seared}A salada dura dois dias na geladeira. Retire-a um pouco antes de servir, porque muito gelada fica com menos sabor.]"
  serve: "[{!protein+boiled+cheese}Como acompanhamento ou entrada.//{!tuber+leftover}Com {bread}, ou na marmita do dia seguinte.//Como refeição leve, ou na marmita.]"
fr:
  title: "Salade {de pulse}[ {au protein}// {au cheese}// {au veg}// {au extra.sg}]"
  simmer: "Mettez {le tuber} dans une casserole d'eau froide salée, portez à ébullition et laissez cuire environ {time} : {tuber=il doit/doivent} être {tuber=tendre} sans se défaire. {tuber=Égouttez-le} et {tuber=laissez-le} tiédir {time2}."
  blanch: "[{?tuber}Pendant ce temps, ]faites cuire {le blanched} {time} à l'eau bouillante salée. {blanched=Rafraîchissez-le} sous l'eau froide et {blanched=égouttez-le} bien."
  eggs: "[{?tuber}{!blanched}Pendant ce temps, //{?blanched}{!tuber}Pendant ce temps, ]faites cuire {le boiled} {time} à l'eau bouillante. {boiled=Passez-le} sous l'eau froide, {boiled=écalez-le} et {boiled=coupez-le} en quartiers."
  sear: "[{?tuber}{!blanched+boiled}Pendant ce temps, //{?blanched}{!tuber+boiled}Pendant ce temps, ][{?boneless-chicken+shrimp+tofu}assaisonnez {le seared} d'une pincée {de salt}, puis {seared=faites-le} sauter//faites sauter {le seared}] {time} à la poêle [{?bacon}sans matière grasse//dans un peu {de oil}], à feu assez vif, jusqu'à ce {seared=qu'il soit} [{?shrimp}{seared=rose} et {seared=opaque}//{?bacon+tofu+halloumi}bien {seared=doré}//{seared=cuit} à cœur]. Laissez tiédir."
  dress: "Dans un saladier, fouettez [{?boneless-chicken+shrimp+tofu+halloumi+salt-cod}le reste {du oil}//{le oil}] avec {le acid+creamy+accent+salt+pepper}."
  top: "[Répartissez {le protein+boiled+cheese} sur la salade[, puis parsemez {de nut+herb}//, puis servez].//Parsemez la salade {de nut+herb} au moment de servir.]"
  steep: "Ajoutez {le pulse+allium}, mélangez et laissez mariner {time}.[{!veg+extra} Goûtez et rectifiez l'assaisonnement.]"
  toss: "Incorporez délicatement {le veg+extra}. Goûtez et rectifiez l'assaisonnement."
  tips: "[{!delicate+seafood+seared}Cette salade se conserve deux jours au réfrigérateur. Sortez-la un peu avant de servir, car le froid atténue les saveurs.]"
  serve: "[{!protein+boiled+cheese}En entrée ou en accompagnement.//{!tuber+leftover}Avec {du bread}, à la maison ou en pique-nique.//Pour un repas léger, à la maison ou en pique-nique.]"
de:
  title: "{pulse~salat}[ mit {protein}// mit {cheese}// mit {veg}// mit {extra.sg}]"
  simmer: "{Den tuber} in einem Topf mit kaltem Salzwasser bedecken, aufkochen und etwa {time} garen, bis die Stücke weich sind, aber noch nicht zerfallen. Abgießen und {time2} ausdampfen lassen."
  blanch: "[{?tuber}Inzwischen ]{den blanched} in kochendem Salzwasser {time} bissfest garen, abschrecken und gut abtropfen lassen."
  eggs: "[{?tuber}{!blanched}Inzwischen //{?blanched}{!tuber}Inzwischen ]{den boiled} in {time} hart kochen, abschrecken, pellen und vierteln."
  sear: "[{?tuber}{!blanched+boiled}Inzwischen //{?blanched}{!tuber+boiled}Inzwischen ]{den seared} [{?boneless-chicken+shrimp+tofu}mit {salt} würzen und ][{?bacon}in einer Pfanne ohne Fett//in etwas {oil}] bei mittlerer bis starker Hitze {time} [{?shrimp}rundum rosa braten//{?bacon}knusprig braten//{?tofu+halloumi}rundum goldbraun braten//rundum goldbraun braten und durchgaren]. Etwas abkühlen lassen."
  dress: "Für das Dressing [{?boneless-chicken+shrimp+tofu+halloumi+salt-cod}den Rest {vom oil}//{den oil}] in einer großen Schüssel mit {dem acid+creamy+accent} verquirlen. Mit {salt+pepper} würzen."
  top: "[{Den protein+boiled+cheese} auf dem Salat anrichten[ und alles mit {nut+herb} bestreuen].//Mit {nut+herb} bestreuen und servieren.]"
  steep: "{Den pulse+allium} mit dem Dressing mischen und {time} durchziehen lassen.[{!veg+extra} Den Salat noch einmal abschmecken.]"
  toss: "{Den veg+extra} unterheben und den Salat noch einmal abschmecken."
  tips: "[{!delicate+seafood+seared}Der Salat hält sich im Kühlschrank zwei Tage. Vor dem Essen rechtzeitig herausnehmen, denn zimmerwarm schmeckt er aromatischer.]"
  serve: "[{!protein+boiled+cheese}Passt als Beilage oder Vorspeise.//{!tuber+leftover}Dazu passt {bread}. Der Salat lässt sich auch gut für die Mittagspause mitnehmen.//Ideal als leichte Mahlzeit oder für die Mittagspause.]"
it:
  title: "Insalata di {pulse}[ con {protein}// con {cheese}// con {veg}// con {extra.sg}]"
  simmer: "Mettete {il tuber} in una pentola con acqua fredda salata, portate a bollore e cuocete per circa {time}, finché {tuber=sarà tenero} ma ancora {tuber=sodo}. {tuber=Scolatelo} e {tuber=lasciatelo} intiepidire per {time2}."
  blanch: "[{?tuber}Nel frattempo ]lessate {il blanched} in acqua bollente salata per {time}, poi {blanched=passatelo} sotto l'acqua fredda e {blanched=scolatelo} bene."
  eggs: "[{?tuber}{!blanched}Nel frattempo //{?blanched}{!tuber}Nel frattempo ]fate rassodare {il boiled} in acqua bollente per {time}, poi {boiled=raffreddatelo} sotto l'acqua corrente, {boiled=sgusciatelo} e {boiled=tagliatelo} a spicchi."
  sear: "[{?tuber}{!blanched+boiled}Nel frattempo //{?blanched}{!tuber+boiled}Nel frattempo ][{?boneless-chicken+shrimp+tofu}insaporite {il seared} con un pizzico di {salt} e {seared=rosolatelo}//rosolate {il seared}] in padella [{?bacon}senza grassi//con un filo di {oil}] per {time} a fuoco vivace, {seared=girandolo} ogni tanto, finché [{?bacon+tofu+halloumi}{seared=sarà ben dorato}//{?shrimp}{seared=sarà rosato e ben cotto}//{seared=sarà dorato e ben cotto}]. {seared=Lasciatelo} intiepidire."
  dress: "Preparate il condimento: in un'insalatiera emulsionate [{?boneless-chicken+shrimp+tofu+halloumi+salt-cod}il resto {del oil}//{il oil}] con {il acid+creamy+accent+salt+pepper}."
  top: "[Distribuite sull'insalata {il protein+boiled+cheese}[, poi completate con {il nut+herb}//, poi servite].//Al momento di servire, completate l'insalata con {il nut+herb}.]"
  steep: "Unite al condimento {il pulse+allium}, mescolate e lasciate insaporire per {time}.[{!veg+extra} Assaggiate e regolate di sale.]"
  toss: "Aggiungete {il veg+extra}. Mescolate di nuovo, poi assaggiate e regolate di sale."
  tips: "[{!delicate+seafood+seared}L'insalata si conserva in frigorifero per due giorni. Tiratela fuori un po' prima di servirla, perché il freddo attenua i sapori.]"
  serve: "[{!protein+boiled+cheese}Come contorno o antipasto.//{!tuber+leftover}Con un po' di {bread}. È ottima anche da portare al lavoro.//Come piatto unico, anche da portare al lavoro.]"
pt-PT:
  title: "Salada de {pulse}[ com {protein.sg}// com {cheese}// com {veg}// com {extra.sg}]"
  eggs: "[{?tuber}{!blanched}Enquanto isso, //{?blanched}{!tuber}Enquanto isso, ]coza {o boiled} em água fervente por {time}. {boiled=passe-o} por água fria, {boiled=descasque-o} e {boiled=corte-o} em quartos."
  sear: "[{?tuber}{!blanched+boiled}Enquanto isso, //{?blanched}{!tuber+boiled}Enquanto isso, ][{?boneless-chicken+shrimp+tofu}tempere {o seared} com {salt} e {seared=salteie-o}//salteie {o seared}] [{?bacon}numa frigideira sem gordura//num fio de {oil}], em fogo médio-alto, por {time}, virando de vez em quando, até [{?shrimp}{seared=ficar rosado}//{?bacon+tofu+halloumi}{seared=ficar bem dourado}//{seared=ficar dourado} por fora e {seared=cozinhado} por dentro]. Deixe amornar."
  dress: "Em uma saladeira, misture bem [{?boneless-chicken+shrimp+tofu+halloumi+salt-cod}o restante {do oil}//{o oil}] com {o acid+creamy+accent+salt+pepper}."
  simmer: "Cubra {o tuber} com água fria, junte sal e leve ao fogo. Quando ferver, deixe cozer por cerca de {time}, até {tuber=ficar macio}, mas ainda {tuber=firme}. Escorra e deixe amornar por {time2}."
  blanch: "[{?tuber}Enquanto isso, ]coza {o blanched} em água fervente com sal por {time}, até {blanched=ficar tenro}. {blanched=passe-o} por água fria e escorra bem."
  steep: "Junte {o pulse+allium}, envolva e deixe descansar por {time}, para ganhar sabor.[{!veg+extra} Prove e retifique o tempero.]"
  tips: "[{!delicate+seafood+seared}A salada aguenta dois dias na geladeira. Retire-a um pouco antes de servir, porque muito gelada fica com menos sabor.]"
