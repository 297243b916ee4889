home: [DE, RU, UA]
family: soup
serves: 4
prep: 12
aka: [Soljanka, solyanka]
items:
  sausage: bologna or smoked-sausage 350 g, core, strips
  salami: 100 g, optional, strips
  bell: red-pepper 2, strips
  onion: 2, sliced
  gherkin: 200 g, core, strips
  paste: tomato-paste 3 tbsp
  paprika: 2 tsp, minor
  stock: 1 l
  oil: 2 tbsp
  cream: sour-cream 100 g, optional
  sugar: 1 tsp, minor
  salt: to-taste
steps: { brown: 6, fry: 5, simmer: 25, finish: 1 }
en:
  title: East German solyanka
  brown: "Brown {the sausage+salami} in {the oil} in a large pot over a medium-high heat for {time}."
  fry: "Add {the onion+bell} and fry for {time}, stirring in {the paste+paprika} towards the end."
  simmer: "Add {the stock+gherkin} with some of the brine, cover and simmer for {time}."
  finish: "Season with {sugar+salt}, adding more brine until the soup tastes sweet and sour.[ Top with {the cream}.]"
  tips: "You can add any leftover cold cuts to the soup, and it tastes even better the next day."
es:
  title: Solianka alemana
  aka: [solianka]
  brown: "Dora {el sausage+salami} en una olla con {el oil} {time} a fuego medio-alto."
  fry: "Añade {el onion+bell} y sofríe {time}; hacia el final, incorpora {el paste+paprika}."
  simmer: "Agrega {el stock+gherkin} con un cucharón del líquido del frasco, tapa y cuece {time}."
  finish: "Sazona con {sugar+salt} y añade más líquido {del gherkin} hasta que la sopa quede agridulce.[ Sirve con {el cream}.]"
  tips: "Admite cualquier resto de embutido y mejora al día siguiente."
pt:
  title: Solianka alemã
  aka: [solianka]
  brown: "Doure {o sausage+salami} {no oil} por {time}, em uma panela grande, em fogo médio-alto."
  fry: "Junte {o onion+bell} e refogue por {time}; perto do fim, misture {o paste+paprika}."
  simmer: "Acrescente {o stock+gherkin} com uma concha do líquido da conserva, tampe e cozinhe por {time}."
  finish: "Tempere com {sugar+salt} e junte mais líquido da conserva, até a sopa ficar agridoce.[ Sirva com {o cream}.]"
  tips: "Esta sopa é ótima para aproveitar sobras de frios e fica ainda melhor no dia seguinte."
pt-PT:
  tips: "Esta sopa é ótima para aproveitar sobras de charcutaria e fica ainda melhor no dia seguinte."
fr:
  title: Solianka à l'allemande
  aka: [solianka]
  brown: "Dans une marmite, faites dorer {le sausage+salami} {time} dans {le oil}, à feu assez vif."
  fry: "Ajoutez {le onion+bell} et faites revenir {time} ; vers la fin, incorporez {le paste+paprika}."
  simmer: "Ajoutez {le stock+gherkin} avec une louche du jus du bocal, couvrez et laissez frémir {time}."
  finish: "Assaisonnez avec {le sugar+salt}, puis ajoutez un peu de jus du bocal pour obtenir un goût aigre-doux.[ Servez avec {le cream}.]"
  tips: "Cette soupe permet d'utiliser tous les restes de charcuterie, et elle est encore meilleure le lendemain."
de:
  title: Soljanka
  aka: [DDR-Soljanka, Wurstsoljanka]
  brown: "{Den sausage+salami} in einem großen Topf {im oil} bei kräftiger Hitze {time} anbraten."
  fry: "{Den onion+bell} {time} mitbraten, gegen Ende {den paste+paprika} einrühren."
  simmer: "{Den stock+gherkin} sowie eine Kelle Einlegesud aus dem Glas zugeben und alles zugedeckt {time} köcheln lassen."
  finish: "Mit {sugar+salt} sowie etwas Einlegesud süßsauer abschmecken.[ {Den cream} daraufgeben.]"
  tips: "In der Soljanka lassen sich Wurstreste aller Art verwerten. Aufgewärmt schmeckt sie noch besser."
it:
  title: Solianka alla tedesca
  aka: [solianka]
  brown: "Rosolate {il sausage+salami} in pentola {nel oil} per {time} a fuoco medio-alto."
  fry: "Unite {il onion+bell} e soffriggete {time}; verso la fine incorporate {il paste+paprika}."
  simmer: "Aggiungete {il stock+gherkin} con un mestolo del liquido del vasetto, coprite e fate sobbollire {time}."
  finish: "Regolate di {sugar+salt} e aggiungete altro liquido del vasetto, fino a ottenere un gusto agrodolce.[ Servite con {il cream}.]"
  tips: "Potete usare qualsiasi avanzo di salumi. Il giorno dopo la zuppa è ancora più buona."
