home: [IT]
family: fried
classic: true
serves: 6
least: 3
prep: 10
difficulty: hard
aka: [arancini, arancine, arancini di riso, arancini siciliani]
items:
  rice: risotto-rice 400 g, core
  stock: 950 ml
  saffron: 1 pinch, optional
  butter: 30 g
  mince: ground-beef or ground-meat 200 g
  onion: 0.5, chopped-fine
  tomato: passata 200 g
  pea: 80 g, optional
  cheese: caciocavallo or mozzarella 120 g, diced-small
  flour: or gluten-free-flour 120 g
  water: 200 ml
  crumbs: breadcrumbs 200 g, core
  oil: for-frying
  salt: 0.75 tsp
steps: { boil: 18 + 60, filling: "6 + 20, during", shape: 25, coat: 10, heat-frying-oil: "5, 175C, of oil", fry: 5 + 10 }
en:
  title: "Sicilian arancini"
  aka: [Sicilian rice balls, risotto balls]
  boil: "Simmer {the rice} in {the stock}[ with {the saffron}] for {time}, until the liquid is absorbed. Stir in {the butter}, spread on a tray and cool in the fridge for {time2}."
  filling: "Meanwhile, fry {the onion+mince} in a little of {the oil} until no pink is left. Add {the tomato+pea+salt}, simmer for {time2}, until very thick, and cool."
  shape: "With wet hands, take a handful of {the rice} and make a hollow in it. Fill with a spoonful of the sauce and a little of {the cheese}, then close it up and press it into a firm ball. Repeat with the rest."
  coat: "Whisk {the flour+water} to make a smooth batter. Dip each ball in it, then roll in {the crumbs}."
  fry: "Fry a few at a time for {time}, until deep gold and hot right through. Drain on kitchen paper."
  tips: "Seal every crack with batter, or the arancini will burst in the oil."
es:
  title: "Arancini sicilianos"
  aka: [bolas de arroz sicilianas]
  boil: "Cuece {el rice} en {el stock}[ con {el saffron}] {time}, hasta que absorba el líquido. Añade {el butter}, extiende {el rice} en una bandeja y déjalo enfriar {time2} en la nevera."
  filling: "Mientras, sofríe {el onion+mince} en una cucharada {del oil} hasta que no queden partes rosadas. Agrega {el tomato+pea+salt} y cuece {time2}, hasta que la salsa esté muy espesa. Déjala enfriar."
  shape: "Con las manos mojadas, pon un puñado {del rice} en la palma y haz un hueco en el centro. Rellénalo con una cucharada de salsa y un poco {del cheese}, ciérralo y aprieta hasta formar una bola."
  coat: "Bate {el flour+water} hasta que no haya grumos. Baña cada bola en esta mezcla y pásala por {el crumbs}."
  fry: "Fríe las bolas por tandas {time}, hasta que estén doradas y calientes por dentro. Escúrrelas sobre papel de cocina."
  tips: "Sella bien todas las grietas, o se abrirán al freírlas."
pt:
  title: "Arancini sicilianos"
  aka: [bolinho de risoto]
  boil: "Cozinhe {o rice} {no stock}[ com {o saffron}] por {time}, até o líquido secar. Incorpore {o butter}, espalhe {o rice} em uma travessa e leve à geladeira por {time2}."
  filling: "Enquanto isso, refogue {o onion+mince} em uma colher {do oil}, até a carne perder o tom rosado. Junte {o tomato+pea+salt} e cozinhe por {time2}, até o molho ficar bem espesso. Deixe amornar."
  shape: "Com as mãos molhadas, achate um punhado {do rice} na palma da mão. Recheie com uma colher de molho e um pouco {do cheese}, feche e aperte até formar uma bola."
  coat: "Bata {o flour+water} até obter uma massa lisa. Mergulhe nela cada bola e passe-a {no crumbs}."
  fry: "Frite os arancini aos poucos, por {time}, até ficarem bem dourados e quentes por dentro. Escorra."
  tips: "Feche bem todas as fendas, senão as bolas abrem na fritura."
pt-PT:
  boil: "Coza {o rice} {no stock}[ com {o saffron}] durante {time}, até o líquido secar. Incorpore {o butter}, espalhe {o rice} numa travessa e leve ao frigorífico durante {time2}."
  shape: "Com as mãos molhadas, achate um punhado {do rice} na palma da mão. Recheie-o com uma colher de molho e um pouco {do cheese}, feche-o e aperte-o até formar uma bola."
  fry: "Frite os arancini aos poucos, durante {time}, até ficarem bem dourados e quentes por dentro. Escorra-os."
  tips: "Feche bem todas as fendas, senão as bolas abrem-se ao fritar."
fr:
  title: "Arancini siciliens"
  aka: [boulettes de riz siciliennes]
  boil: "Faites cuire {le rice} {time} dans {le stock}[ avec {le saffron}], jusqu'à ce que le liquide soit absorbé. Incorporez {le butter}, étalez la préparation sur un plateau et laissez-la refroidir {time2} au frais."
  filling: "Pendant ce temps, faites revenir {le onion+mince} dans une cuillerée {de oil}, jusqu'à ce que la viande ne soit plus rosée. Ajoutez {le tomato+pea+salt}, faites bien réduire {time2} et laissez refroidir."
  shape: "Avec les mains mouillées, prenez une poignée {de rice} et formez un creux au centre. Déposez-y une cuillerée de sauce et un peu {de cheese}, puis refermez en façonnant une boule bien serrée. Formez les autres boules de la même façon."
  coat: "Fouettez {le flour+water} jusqu'à obtenir une pâte lisse. Trempez-y chaque boule, puis roulez-la dans {le crumbs}."
  fry: "Faites frire les boules {time} en plusieurs fois, jusqu'à ce qu'elles soient dorées et chaudes à cœur. Égouttez sur du papier absorbant."
  tips: "Rebouchez la moindre fissure, sinon les arancini éclateront à la friture."
de:
  title: "Sizilianische Arancini"
  aka: [sizilianische Reisbällchen]
  boil: "{Den rice} {im stock}[ mit {dem saffron}] {time} köcheln lassen, bis die Flüssigkeit aufgesogen ist. {Den butter} einrühren, die Masse flach ausbreiten und {time2} kalt stellen."
  filling: "Inzwischen {den onion+mince} in einem Löffel {oil} braten, bis nichts mehr rosa ist. {Den tomato+pea+salt} zugeben, {time2} sehr dick einkochen und abkühlen lassen."
  shape: "Mit nassen Händen je eine Handvoll {rice} flach drücken und eine Mulde hineinformen. Einen Löffel Sauce und etwas {cheese} hineingeben, die Füllung mit {dem rice} umschließen und eine feste Kugel formen."
  coat: "{Den flour+water} glatt rühren. Jede Kugel hineintauchen und {im crumbs} wälzen."
  fry: "Die Kugeln portionsweise {time} frittieren, bis sie goldbraun und innen heiß sind. Auf Küchenpapier abtropfen lassen."
  tips: "Jeden Riss gut verschließen, sonst platzen die Kugeln im Öl."
it:
  title: "Arancini siciliani"
  aka: [arancini al ragù]
  boil: "Cuocete {il rice} {nel stock}[ con {il saffron}] per {time}, finché il liquido è assorbito. Mantecate con {il butter}, stendete {il rice} su un vassoio e fate raffreddare per {time2} in frigorifero."
  filling: "Intanto rosolate {il onion+mince} in un cucchiaio di {oil}, finché non restano parti rosa. Unite {il tomato+pea+salt}, fate restringere bene per {time2} e lasciate raffreddare."
  shape: "Con le mani bagnate formate nel palmo una conca di {rice}. Farcite con un cucchiaio di ragù e un po' di {cheese}, chiudete e compattate formando una palla."
  coat: "Sbattete {il flour+water} fino a ottenere una pastella liscia. Tuffatevi gli arancini e passateli {nel crumbs}."
  fry: "Friggete pochi arancini alla volta per {time}, finché sono dorati e caldi al cuore. Scolateli su carta da cucina."
  tips: "Sigillate ogni crepa con la pastella, o si apriranno nell'olio."
