home: [VN, FR]
family: fried
classic: true
serves: 4
difficulty: medium
prep: 20
aka: [cha gio, chả giò, nem ran, nems, nem]
items:
  paper: rice-paper 16, core
  pork: ground-pork or ground-chicken 300 g, core
  noodles: glass-noodles 40 g
  ear: wood-ear 10 g, optional
  carrot: 1, grated
  shallot: or onion 1, minor, chopped-fine
  egg: 1, minor
  fish: fish-sauce 4 tbsp
  lime: lime-juice 3 tbsp, minor
  sugar: 2 tbsp, minor
  water: 120 ml, lukewarm
  pepper: 0.5 tsp
  oil: for-frying
steps: { fill: 15, roll: 20, heat-frying-oil: "5, 160C, of oil, during", fry: 7, crisp: "2, 185C" }
en:
  title: "Vietnamese fried spring rolls"
  aka: [Vietnamese spring rolls]
  fill: "Soak {the noodles+ear} in hot water for {time}, drain well and chop. Mix with {the pork+carrot+shallot+egg+pepper}, plus a little of {the fish}."
  roll: "Barely dampen {the paper.pl}, one at a time. Add a finger-sized line of filling, fold in the sides and roll up tightly."
  fry: "Fry the rolls in batches for {time}, keeping them well apart, until pale gold and cooked through. For the dipping sauce, stir the remaining {fish} with {the sugar+water+lime}."
  crisp: "Heat the oil to {temp} and fry the rolls again for {time}, until crisp."
  tips: "Let the rolls dry a little before frying and they will blister less."
  serve: "Wrapped in {lettuce} with {mint}."
es:
  title: "Nems vietnamitas"
  aka: [rollitos vietnamitas fritos]
  fill: "Remoja {el noodles+ear} {time} en agua caliente, escúrrelos y pícalos. Mézclalos con una cucharada {del fish}, {el pork+carrot+shallot+egg+pepper}."
  roll: "Humedece ligeramente {el paper.pl}, de una en una. Pon una tira de relleno en cada una, dobla los lados hacia dentro y enróllala bien apretada."
  fry: "Fríe los rollitos por tandas {time}, sin que se toquen, hasta que estén bien hechos. Prepara la salsa para mojar mezclando el resto {del fish} con {el sugar+water+lime}."
  crisp: "Sube la temperatura del aceite a {temp} y fríe los rollitos otra vez durante {time}, hasta que estén crujientes."
  tips: "Deja secar un poco los rollitos antes de freírlos: así les saldrán menos burbujas."
  serve: "Envueltos en {lettuce} con {mint}."
pt:
  title: "Rolinhos vietnamitas fritos"
  aka: [crepes vietnamitas]
  fill: "Hidrate {o noodles+ear} em água quente por {time}, escorra e pique. Misture com {o pork+carrot+shallot+egg+pepper} e junte uma colher {do fish}."
  roll: "Umedeça de leve {o paper.pl}, uma de cada vez. Ponha uma faixa de recheio em cada uma, dobre as laterais para dentro e enrole com firmeza."
  fry: "Frite poucos rolinhos de cada vez por {time}, sem que se toquem, até cozinharem por completo. Para o molho, misture o resto {do fish} com {o sugar+water+lime}."
  crisp: "Aqueça o óleo a {temp} e frite os rolinhos de novo por {time}, até ficarem crocantes."
  tips: "Deixe os rolinhos secar um pouco antes de os fritar, para formarem menos bolhas."
  serve: "Enrolados em {lettuce} com {mint}."
pt-PT:
  title: "Crepes vietnamitas fritos"
  fill: "Demolhe {o noodles+ear} em água quente durante {time}, escorra e pique tudo. Misture com {o pork+carrot+shallot+egg+pepper} e junte uma colher {do fish}."
  roll: "Humedeça ligeiramente {o paper.pl}, uma de cada vez. Ponha uma tira de recheio em cada uma, dobre os lados para dentro e enrole bem apertado."
  fry: "Frite os rolinhos, poucos de cada vez e sem que se toquem, durante {time}, até estarem bem cozinhados. Para o molho, misture o resto {do fish} com {o sugar+water+lime}."
fr:
  title: "Nems au porc"
  aka: [nems vietnamiens, pâtés impériaux]
  fill: "Faites tremper {le noodles+ear} {time} dans de l'eau chaude, puis égouttez-les et hachez-les. Mélangez-les avec {le pork+carrot+shallot+egg+pepper}, ainsi qu'une cuillerée {de fish}."
  roll: "Humectez à peine {le paper.pl}, une à une. Déposez sur chacune un petit boudin de farce, repliez les côtés et roulez en serrant bien."
  fry: "Faites frire les nems {time}, en plusieurs fois et sans qu'ils se touchent, jusqu'à ce qu'ils soient cuits à cœur. Pour la sauce, mélangez le reste {du fish} avec {le sugar+water+lime}."
  crisp: "Montez l'huile à {temp} et replongez-y les nems {time}, jusqu'à ce qu'ils croustillent."
  tips: "Laissez les nems sécher un peu avant la friture : ils cloqueront moins."
  serve: "Roulés dans {du lettuce} avec {du mint}."
de:
  title: "Vietnamesische Frühlingsrollen"
  fill: "{Den noodles+ear} {time} in heißem Wasser einweichen, abgießen und hacken. Mit {dem pork+carrot+shallot+egg+pepper} sowie einem Löffel {fish} mischen."
  roll: "{Den paper.pl} einzeln leicht anfeuchten. Einen fingerdicken Streifen Füllung auflegen, die Seiten einschlagen und fest aufrollen."
  fry: "Die Rollen portionsweise {time} frittieren, bis sie durchgegart sind. Sie sollten sich dabei nicht berühren. Den Rest {fish} mit {dem sugar+water+lime} zu einem Dip verrühren."
  crisp: "Das Öl auf {temp} erhitzen und die Rollen nochmals {time} knusprig frittieren."
  tips: "Die Rollen vor dem Frittieren kurz antrocknen lassen, dann werfen sie weniger Blasen."
  serve: "Die Rollen zum Essen mit etwas {mint} in Salatblätter wickeln."
it:
  title: "Nem vietnamiti"
  aka: [involtini vietnamiti fritti]
  fill: "Ammollate {il noodles+ear} per {time} in acqua calda, poi scolate e tritate il tutto. Mescolate con {il pork+carrot+shallot+egg+pepper}, unendo un cucchiaio di {fish}."
  roll: "Inumidite appena {il paper.pl}, uno alla volta. Disponete su ciascuno un cordone di ripieno grosso come un dito, ripiegate i lati e arrotolate ben stretto."
  fry: "Friggete pochi involtini alla volta per {time}, ben distanti, finché sono cotti all'interno. Mescolate il resto {del fish} con {il sugar+water+lime} per la salsa."
  crisp: "Portate l'olio a {temp} e friggete di nuovo gli involtini per {time}, finché sono croccanti."
  tips: "Fate asciugare un po' gli involtini prima di friggerli: si formeranno meno bolle in superficie."
  serve: "Avvolti in foglie di {lettuce}, con un po' di {mint}."
