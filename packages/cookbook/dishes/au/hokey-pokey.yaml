home: [NZ, AU, GB]
family: sweets
serves: 6
least: 6
prep: 2
aka: [hokey pokey, honeycomb toffee, cinder toffee]
items:
  sugar: 150 g, core, keep
  syrup: golden-syrup 80 g, core
  soda: baking-soda 2 tsp, core, sifted
steps: { boil: "4 + 4, 150C", foam: 45 }
en:
  title: Hokey pokey
  boil: "Line a tray with baking paper. Melt {the sugar+syrup} in a deep pan over a low heat, then boil until the mixture reaches {temp}. It should be amber, and a drop should turn brittle in cold water."
  foam: "Off the heat, quickly stir in {the soda}: it foams up and is scalding hot. Pour it onto the paper without spreading it, leave for {time} and break it into pieces."
  tips: "Store the pieces in an airtight container, or they will turn sticky."
es:
  title: Hokey pokey
  boil: "Forra una bandeja con papel de horno. Funde {el sugar+syrup} a fuego suave en una olla honda y deja hervir el caramelo hasta que alcance {temp} o hasta que, al echar una gota en agua fría, quede dura y quebradiza."
  foam: "Fuera del fuego, incorpora rápidamente {el soda}; ten cuidado, porque el caramelo sube mucho y está muy caliente. Viértelo en la bandeja sin extenderlo, deja que se endurezca {time} y trocéalo."
  tips: "Guárdalo en un recipiente hermético o se vuelve pegajoso."
pt:
  title: Hokey pokey
  boil: "Forre uma assadeira. Em uma panela funda, derreta {o sugar} com {o syrup} em fogo baixo. Deixe ferver até a calda chegar a {temp}: nesse ponto, uma gota pingada em água fria fica dura e quebradiça."
  foam: "Fora do fogo, misture rapidamente {o soda}, com cuidado, pois a calda sobe e está muito quente. Despeje na assadeira, sem espalhar, deixe endurecer por {time} e quebre em pedaços."
  tips: "Guarde o doce em um recipiente bem fechado, para que não fique pegajoso."
pt-PT:
  boil: "Forre um tabuleiro. Num tacho fundo, derreta {o sugar} com {o syrup} em lume brando. Deixe ferver até a calda chegar a {temp}: nesse ponto, uma gota deitada em água fria fica dura e quebradiça."
  foam: "Fora do lume, misture rapidamente {o soda}, com cuidado, pois a calda sobe e está muito quente. Deite-a no tabuleiro, sem a espalhar, deixe-a endurecer durante {time} e parta-a em pedaços."
fr:
  title: Hokey pokey
  boil: "Tapissez une plaque de papier cuisson. Faites fondre {le sugar+syrup} à feu doux dans une casserole haute, puis faites bouillir le sirop jusqu'à ce qu'il atteigne {temp} : une goutte plongée dans l'eau froide doit devenir cassante."
  foam: "Hors du feu, incorporez rapidement {le soda} : attention, le sirop brûlant gonfle beaucoup. Versez-le sur la plaque sans l'étaler, laissez-le durcir {time}, puis cassez-le en morceaux."
  tips: "Conservez le hokey pokey dans une boîte hermétique, sinon il devient collant."
de:
  title: Hokey Pokey
  boil: "Ein Blech mit Backpapier auslegen. {Den sugar+syrup} in einem hohen Topf sanft schmelzen und auf {temp} erhitzen, bis ein Tropfen in kaltem Wasser hart und spröde wird."
  foam: "Den Topf vom Herd nehmen und rasch {den soda} einrühren. Vorsicht, die Masse schäumt und ist sehr heiß. Auf das Blech gießen, ohne sie zu verstreichen. {time} fest werden lassen und in Stücke brechen."
  tips: "Das Hokey Pokey luftdicht lagern, sonst wird es klebrig."
it:
  title: Hokey pokey
  boil: "Foderate una teglia con carta forno. Sciogliete {il sugar+syrup} a fuoco basso in una pentola alta e portate il composto a {temp}: è pronto quando una goccia, versata in acqua fredda, indurisce e si spezza."
  foam: "Fuori dal fuoco unite in fretta {il soda}, facendo attenzione: il composto si gonfia ed è rovente. Versatelo sulla teglia senza stenderlo, fatelo indurire per {time} e spezzatelo."
  tips: "Conservatelo in un contenitore ermetico, altrimenti diventa appiccicoso."
