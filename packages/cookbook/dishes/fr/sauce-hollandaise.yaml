home: [FR, DE, BE, GB, US, AT, CH]
family: sauce
component: true
serves: 4
least: 2
difficulty: medium
prep: 2
aka: [hollandaise, sauce hollandaise]
items:
  butter: 180 g, core
  yolk: egg-yolk 3, core
  water: 3 tbsp
  lemon: lemon-juice 1 tbsp
  salt: to-taste
steps: { melt: 3, whisk: 5, mount: 5 }
en:
  title: Hollandaise sauce
  melt: "Melt {the butter} gently and skim off the foam."
  whisk: "Whisk {the yolk+water} in a bowl over barely simmering water, until the mixture is thick and the whisk leaves trails."
  mount: "Off the heat, whisk in {the butter} in a thin stream. Season with {the lemon+salt} and serve warm."
  tips: "If it splits, whisk it slowly into a spoonful of warm water in a clean bowl."
  serve: "With {asparagus}."
es:
  title: Salsa holandesa
  melt: "Derrite {el butter} a fuego suave y retira la espuma."
  whisk: "Bate {el yolk+water} al baño maría, a fuego suave, hasta que la mezcla espese y las varillas dejen surcos."
  mount: "Fuera del fuego, vierte {el butter} en hilo, batiendo. Sazona con {el lemon+salt} y sirve la salsa tibia."
  tips: "Si la salsa se corta, pon una cucharada de agua tibia en otro recipiente y ve añadiéndola poco a poco sin dejar de batir."
  serve: "Con {asparagus}."
pt:
  title: Molho holandês
  melt: "Derreta {o butter} em fogo baixo e retire a espuma."
  whisk: "Bata {o yolk} com {o water} em banho-maria, em fogo baixo, até a mistura engrossar e o batedor deixar marcas."
  mount: "Fora do fogo, junte {o butter} em fio, batendo. Tempere com {o lemon+salt} e sirva morno."
  tips: "Se o molho talhar, ponha uma colher de água morna em outra tigela e junte-o aos poucos, batendo sempre."
  serve: "Com {asparagus}."
fr:
  title: Sauce hollandaise
  melt: "Faites fondre {le butter} à feu doux et retirez l'écume."
  whisk: "Fouettez {le yolk+water} au bain-marie, à feu doux, jusqu'à obtenir un sabayon dans lequel le fouet laisse des traces."
  mount: "Hors du feu, versez {le butter} en filet en fouettant. Ajoutez {le lemon+salt} et servez tiède."
  tips: "Si la sauce tourne, rattrapez-la en la versant peu à peu sur une cuillerée d'eau tiède, sans cesser de fouetter."
  serve: "Avec {du asparagus}."
de:
  title: Sauce hollandaise
  aka: [holländische Soße]
  melt: "{Den butter} sanft zerlassen und abschäumen."
  whisk: "{Den yolk.sg} mit {dem water} in einer Schüssel über einem nicht zu heißen Wasserbad dickschaumig aufschlagen."
  mount: "Die Schüssel vom Wasserbad nehmen und {den butter} in dünnem Strahl unterschlagen. Die Sauce mit {lemon+salt} abschmecken und warm servieren."
  tips: "Ist die Sauce geronnen, einen Löffel warmes Wasser in eine saubere Schüssel geben und die Sauce nach und nach unterschlagen."
  serve: "Zu {asparagus}."
de-AT:
  whisk: "{Den yolk} mit {dem water} in einer Schüssel über einem nicht zu heißen Wasserbad dickschaumig aufschlagen."
it:
  title: Salsa olandese
  melt: "Sciogliete {il butter} a fuoco dolce e schiumate."
  whisk: "Montate {il yolk} con {il water} a bagnomaria, a fuoco dolce, finché la frusta lascia il segno."
  mount: "Fuori dal fuoco versate {il butter} a filo, sbattendo. Condite con {lemon+salt} e servite la salsa tiepida."
  tips: "Se la salsa impazzisce, mettete un cucchiaio di acqua tiepida in una ciotola pulita e versatevela poco alla volta, sbattendo con la frusta."
  serve: "Con {asparagus}."
