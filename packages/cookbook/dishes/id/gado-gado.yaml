home: [ID]
family: salad
serves: 4
prep: 10
aka: [gado-gado, gado gado]
items:
  potato: waxy-potato or potato 400 g, peeled-chunks
  bean: green-bean 200 g, halved
  cabbage: or spinach 200 g, shredded
  sprout: bean-sprout 150 g, optional
  tofu: or tempeh 250 g, cubed
  egg: 4, optional, hard-boiled
  peanut: peanut-butter 150 g, core
  garlic: 1 clove, minor, grated
  chilli: chilli-paste 2 tsp, minor
  sugar: palm-sugar or brown-sugar 2 tbsp, minor
  lime: lime-juice or tamarind-paste 2 tbsp, minor
  water: 200 ml, hot
  oil: 3 tbsp
  salt: 0.75 tsp
steps: { boil-until-tender: "15, of potato", blanch: "5 + 1, during", fry: "8, during", sauce: 5 }
en:
  title: "Gado-gado"
  aka: [Indonesian salad with peanut sauce]
  blanch: "Boil {the bean} for {time}, then add {the cabbage+sprout} and boil for {time2} more. Cool under cold running water and drain well."
  fry: "Fry {the tofu} in {the oil} over a medium-high heat for {time}, until golden all over."
  sauce: "Whisk {the peanut+garlic+chilli+sugar+lime+salt} with {the water} to make a thick, pourable sauce. Arrange the vegetables and {the tofu} on plates[ with {the egg}, halved,] and pour the sauce over."
  tips: "The sauce thickens as it stands: loosen it with more hot water."
es:
  title: "Gado-gado"
  aka: [ensalada indonesia]
  blanch: "Hierve {el bean} {time}, añade {el cabbage+sprout} y cuece {time2} más. Pasa las verduras por agua fría y escúrrelas bien."
  fry: "Dora {el tofu} en {el oil} {time} a fuego medio-alto."
  sauce: "Bate {el peanut+garlic+chilli+sugar+lime+salt} con {el water} hasta tener una salsa espesa pero fluida. Reparte en platos las verduras y {el tofu}[, con {el egg} en mitades,] y riega con la salsa."
  tips: "La salsa espesa al reposar: aligérala con más agua caliente."
pt:
  title: "Gado-gado"
  aka: [salada indonésia]
  blanch: "Ferva {o bean} por {time}, junte {o cabbage+sprout} e deixe por mais {time2}. Passe por água fria e escorra bem."
  fry: "Doure {o tofu} {no oil} por {time} em fogo médio-alto."
  sauce: "Triture {o peanut+garlic+chilli+sugar+lime+salt} com {o water} até obter um molho grosso, mas fluido. Disponha nos pratos os legumes e {o tofu}[, com {o egg} em metades,] e regue com o molho."
  tips: "O molho engrossa com o tempo; se precisar, dilua-o com um pouco de água quente."
pt-PT:
  blanch: "Coza {o bean} durante {time}, junte {o cabbage+sprout} e deixe cozer mais {time2}. Passe os legumes por água fria e escorra-os bem."
  sauce: "Triture {o peanut+garlic+chilli+sugar+lime+salt} com {o water} até obter um molho espesso, mas fluido. Disponha nos pratos os legumes e {o tofu}[, com {o egg} {egg=cortado} ao meio,] e regue com o molho."
fr:
  title: "Gado-gado"
  aka: [salade indonésienne]
  blanch: "Faites cuire {le bean} {time} à l'eau bouillante, ajoutez {le cabbage+sprout} et comptez encore {time2}. Passez les légumes sous l'eau froide et égouttez-les."
  fry: "Dorez {le tofu} dans {le oil} {time} à feu assez vif."
  sauce: "Fouettez {le peanut+garlic+chilli+sugar+lime+salt} avec {le water}, jusqu'à obtenir une sauce onctueuse. Disposez les légumes et {le tofu} sur un plat[, avec {le egg} {egg=coupé} en deux], puis nappez le tout de sauce."
  tips: "La sauce épaissit en reposant : détendez-la à l'eau chaude."
de:
  title: "Gado-Gado"
  aka: [indonesischer Gemüsesalat]
  blanch: "{Den bean} {time} kochen, {den cabbage+sprout} zugeben und noch {time2} mitgaren. Abschrecken und gut abtropfen lassen."
  fry: "{Den tofu} {im oil} bei kräftiger Hitze {time} rundum goldbraun braten."
  sauce: "{Den peanut+garlic+chilli+sugar+lime+salt} mit {dem water} zu einer dickflüssigen Sauce rühren. Das Gemüse und {den tofu} anrichten[, {den egg} halbiert dazulegen] und alles mit der Sauce übergießen."
  tips: "Die Sauce dickt nach und lässt sich mit heißem Wasser verdünnen."
it:
  title: "Gado-gado"
  aka: [insalata indonesiana]
  blanch: "Lessate {il bean} per {time}, unite {il cabbage+sprout} e cuocete ancora per {time2}. Raffreddate e scolate bene."
  fry: "Dorate {il tofu} {nel oil} per {time} a fuoco vivace."
  sauce: "Sbattete {il peanut+garlic+chilli+sugar+lime+salt} con {il water} fino a ottenere una salsa densa ma fluida. Disponete nei piatti le verdure e {il tofu}[, con {il egg} {egg=tagliato} a metà,] e condite con la salsa."
  tips: "La salsa si addensa riposando: allungatela con acqua calda."
