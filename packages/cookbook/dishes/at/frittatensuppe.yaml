home: [AT, DE, CH]
family: soup
classic: true
serves: 4
prep: 3
aka: [Frittatensuppe, Flädlesuppe, Pfannkuchensuppe]
items:
  flour: or gluten-free-flour 100 g, core
  milk: 200 ml
  egg: 2, core
  stock: beef-stock 1.2 l, core
  butter: 15 g, minor
  chives: 2 tbsp, optional, chopped
  salt: 1 pinch
steps: { batter: 3 + 5, fry: 10, slice: 4, ladle: "4, during" }
en:
  title: Austrian pancake soup
  aka: [German pancake soup]
  batter: "Whisk {the flour+milk+salt} until smooth, beat in {the egg} and rest for {time2}."
  fry: "Grease a frying pan with a little of {the butter} over a medium-high heat and cook thin pancakes, one after another, until golden on both sides."
  slice: "Let the pancakes cool a little, then roll them up and slice them into ribbons {5 mm} wide. Divide these among soup bowls."
  ladle: "Bring {the stock} to the boil and ladle over.[ Scatter with {the chives}.]"
  tips: "Put the ribbons straight into the bowls rather than into the pot, or they will go soggy."
es:
  title: Sopa austriaca de tiras de crepe
  aka: [sopa de crepes]
  batter: "Bate {el flour+milk+salt} hasta que no queden grumos, añade {el egg} y deja reposar {time2}."
  fry: "Calienta una sartén a fuego medio-alto y engrásala con un poco {del butter}. Haz crepes finas con la masa, una tras otra, dorándolas por ambos lados."
  slice: "Deja templar las crepes, enróllalas y córtalas en tiras de {5 mm}. Repártelas en platos hondos."
  ladle: "Lleva a ebullición {el stock} y {stock=viértelo} sobre las tiras.[ Espolvorea con {el chives}.]"
  tips: "Pon las tiras de crepe directamente en el plato, no en la olla, para que no se ablanden."
pt:
  title: Sopa austríaca de tiras de panqueca
  aka: [sopa de panqueca]
  batter: "Bata {o flour+milk+salt} até obter uma massa lisa, junte {o egg} e deixe descansar por {time2}."
  fry: "Aqueça uma frigideira em fogo médio-alto e unte-a com um pouco {do butter}. Faça panquecas finas, uma de cada vez, dourando-as dos dois lados."
  slice: "Espere as panquecas amornarem, enrole-as e corte-as em tiras de {5 mm}. Distribua nos pratos."
  ladle: "Ferva {o stock} e despeje por cima.[ Polvilhe com {o chives}.]"
  tips: "Junte as tiras só no prato, ou elas amolecem."
pt-PT:
  slice: "Deixe amornar as panquecas, enrole-as e corte-as em tiras de {5 mm}. Distribua-as pelos pratos."
  ladle: "Ferva {o stock} e {stock=deite-o} por cima.[ Polvilhe com {o chives}.]"
  tips: "Junte as tiras só no prato, senão amolecem."
fr:
  title: Consommé célestine à l'autrichienne
  aka: [consommé célestine, soupe aux crêpes]
  batter: "Fouettez {le flour+milk+salt}, ajoutez {le egg} et laissez reposer {time2}."
  fry: "Chauffez une poêle à feu assez vif, graissez-la avec un peu {de butter} et versez-y une fine couche de pâte. Faites dorer la galette sur les deux faces, puis recommencez avec le reste de la pâte."
  slice: "Laissez tiédir les galettes, roulez-les et taillez-les en lanières de {5 mm}. Répartissez-les dans les assiettes."
  ladle: "Portez {le stock} à ébullition et versez-le sur les lanières.[ Parsemez {de chives}.]"
  tips: "N'ajoutez les lanières que dans l'assiette, sinon elles se détrempent."
de:
  title: Frittatensuppe
  aka: [Flädlisuppe, Eierkuchensuppe, Frittaten]
  batter: "{Den flour+milk+salt} glatt rühren, {den egg} unterschlagen und {time2} quellen lassen."
  fry: "Etwas {butter} in einer Pfanne gut erhitzen und aus dem Teig nacheinander hauchdünne Palatschinken backen, bis sie auf beiden Seiten goldgelb sind."
  slice: "Die Palatschinken etwas abkühlen lassen, aufrollen und in {5 mm} breite Streifen schneiden. Auf Teller verteilen."
  ladle: "{Den stock} aufkochen und darüberschöpfen.[ Mit {dem chives} bestreuen.]"
  tips: "Die Frittaten erst kurz vor dem Servieren übergießen, sonst weichen sie auf."
it:
  title: Frittatine in brodo
  aka: [minestra di frittatine]
  batter: "Sbattete {il flour+milk+salt}, unite {il egg} e fate riposare {time2}."
  fry: "Scaldate una padella a fuoco medio-alto e ungetela con un po' di {butter}. Versatevi poca pastella alla volta e cuocete delle frittatine sottili, dorandole sui due lati."
  slice: "Fatele intiepidire, arrotolatele e tagliatele a striscioline di {5 mm}, da distribuire nei piatti."
  ladle: "Portate a bollore {il stock} e {stock=versatelo} sopra.[ Cospargete con {il chives}.]"
  tips: "Unite le striscioline al brodo solo nel piatto, altrimenti diventano molli."
