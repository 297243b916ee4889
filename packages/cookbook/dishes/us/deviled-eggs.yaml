home: [US, CA]
family: eggs
serves: 4
prep: 5
aka: [deviled eggs, devilled eggs]
items:
  egg: 6, core
  mayonnaise: 3 tbsp, core
  mustard: 2 tsp, minor
  vinegar: 1 tsp, minor
  salt: to-taste
  paprika: 0.25 tsp, optional
steps: { hard-boil: "11, of egg", mash: 5, fill: 5 }
en:
  title: Devilled eggs
  mash: "Halve {the egg} lengthwise. Scoop out the yolks and mash until smooth with {the mayonnaise+mustard+vinegar+salt}."
  fill: "Pipe or spoon the mixture back into the hollows[ and dust with {the paprika}]. Keep cold."
  tips: "Push the filling through a sieve to make it silky."
en-US: { title: Deviled eggs }
es:
  title: Huevos a la diabla
  aka: [huevos endiablados]
  mash: "Corta {el egg} por la mitad a lo largo. Saca las yemas y aplástalas con {el mayonnaise+mustard+vinegar+salt} hasta obtener una crema lisa."
  fill: "Rellena las claras con la crema, con ayuda de una manga pastelera o una cuchara[, y espolvoréalas con {el paprika}]. Guárdalas en la nevera hasta el momento de servir."
  tips: "Pasa el relleno por un colador para que quede sedoso."
pt:
  title: Ovos recheados à americana
  aka: [ovos à diabo]
  mash: "Corte {o egg} ao meio, no sentido do comprimento. Retire as gemas e amasse-as com {o mayonnaise+mustard+vinegar+salt} até obter um creme liso."
  fill: "Com uma colher, recheie as claras com esse creme[ e polvilhe com {o paprika}]. Mantenha na geladeira até a hora de servir."
  tips: "Passe o recheio por uma peneira para ficar sedoso."
pt-PT:
  mash: "Corte {o egg} ao meio, no sentido do comprimento. Retire as gemas e esmague-as com {o mayonnaise+mustard+vinegar+salt} até obter um creme liso."
  fill: "Com uma colher, recheie as claras com este creme[ e polvilhe com {o paprika}]. Guarde no frigorífico até ao momento de servir."
  tips: "Passe o recheio por um passador, para ficar aveludado."
fr:
  title: Œufs à la diable
  aka: [œufs farcis]
  mash: "Coupez {le egg} en deux dans la longueur. Retirez les jaunes et écrasez-les finement avec {le mayonnaise+mustard+vinegar+salt}."
  fill: "Garnissez les blancs de cette farce, à la poche à douille ou à la cuillère[, et saupoudrez-les {de paprika}]. Réservez au frais."
  tips: "Passez la farce au tamis pour la rendre soyeuse."
de:
  title: Deviled Eggs (Teufelseier)
  aka: [Teufelseier]
  mash: "{Den egg} längs halbieren. Das Eigelb herauslösen und mit {dem mayonnaise+mustard+vinegar+salt} fein zerdrücken."
  fill: "Die Creme mit einem Spritzbeutel oder Löffel in die Eihälften füllen[ und mit {dem paprika} bestäuben]. Kalt stellen."
  tips: "Durch ein Sieb gestrichen wird die Füllung besonders fein."
it:
  title: Uova alla diavola
  aka: [uova ripiene americane]
  mash: "Tagliate {il egg} a metà per il lungo. Prelevate i tuorli e schiacciateli finemente con {il mayonnaise+mustard+vinegar+salt}."
  fill: "Con una tasca da pasticciere o un cucchiaino, riempite gli albumi con la crema[ e spolverate con {il paprika}]. Tenete in frigorifero fino al momento di servire."
  tips: "Passate il ripieno al setaccio per renderlo vellutato."
