home: [FR, IT, ES, BE, AR, BR, GB]
family: custard
component: true
serves: 6
prep: 2
aka: [crème pâtissière]
items:
  milk: 500 ml, core
  yolk: egg-yolk 4, core
  sugar: 100 g
  starch: cornstarch or flour 45 g
  vanilla: 2 tsp, optional
steps: { warm: 4, whisk: "2, during", cook: 3 + 2, cool: 1h }
en:
  title: Pastry cream
  aka: [creme pat, confectioner's custard]
  warm: "Bring {the milk+vanilla} just to a simmer."
  whisk: "Whisk {the yolk} with {the sugar} until pale, then whisk in {the starch}."
  cook: "Whisk in the hot liquid, return to the pan and bring to the boil over a medium heat, whisking hard. Let it bubble for {time2}, until thick and glossy."
  cool: "Spread in a dish, press cling film onto the surface and chill for {time}. Whisk until smooth before using."
  tips: "Make sure the mixture comes to a full boil, or it will turn runny as it cools."
es:
  title: Crema pastelera
  warm: "Calienta {el milk+vanilla} hasta que el líquido empiece a hervir."
  whisk: "Bate {el yolk} con {el sugar} hasta que la mezcla blanquee e incorpora {el starch}."
  cook: "Vierte {el milk} caliente sobre la mezcla, batiendo, ponlo todo a fuego medio y lleva a ebullición sin dejar de batir. Deja hervir {time2}, hasta que la crema espese y brille."
  cool: "Pásala a una fuente, cúbrela con film pegado a la superficie y déjala enfriar {time}. Bátela antes de usarla."
  tips: "La crema tiene que llegar a hervir; si no, pierde consistencia al enfriarse."
pt:
  title: Creme de confeiteiro
  aka: [creme pasteleiro, creme de pasteleiro]
  warm: "Aqueça {o milk+vanilla} até começar a ferver."
  whisk: "Bata {o yolk} com {o sugar} até clarear e misture {o starch}."
  cook: "Junte {o milk} quente aos poucos, batendo sempre. Devolva tudo à panela e leve ao fogo médio, sem parar de bater, até ferver. Cozinhe por {time2}, até o creme ficar espesso e brilhante."
  cool: "Passe para uma travessa, cubra com filme plástico rente ao creme e leve à geladeira por {time}. Bata antes de usar."
  tips: "O creme precisa mesmo ferver; caso contrário, amolece depois de frio."
pt-PT: { title: Creme de pasteleiro, whisk: "Bata {o yolk} com {o sugar} até obter um creme esbranquiçado e misture {o starch}.", cook: "Junte {o milk} quente aos poucos, batendo sempre. Volte a deitar tudo no tacho e leve a lume médio, sem parar de bater, até ferver. Cozinhe durante {time2}, até o creme ficar espesso e brilhante.", cool: "Passe o creme para uma travessa, cubra-o com película aderente rente à superfície e leve-o ao frigorífico durante {time}. Bata-o antes de o usar.", tips: "O creme tem mesmo de ferver; caso contrário, amolece depois de frio." }
fr:
  title: Crème pâtissière
  warm: "Portez {le milk+vanilla} à frémissement."
  whisk: "Blanchissez {le yolk} avec {le sugar} au fouet, puis incorporez {le starch}."
  cook: "Versez {le milk} {milk=chaud} sur ce mélange en fouettant. Reversez le tout dans la casserole et portez à ébullition à feu moyen, sans cesser de fouetter. Laissez bouillir {time2}, jusqu'à ce que la crème pâtissière soit épaisse et brillante."
  cool: "Étalez-la dans un plat, filmez au contact et réfrigérez {time}. Lissez-la au fouet avant de l'utiliser."
  tips: "La crème pâtissière doit vraiment bouillir, sinon elle redeviendra liquide en refroidissant."
de:
  title: Konditorcreme
  aka: [Vanillecreme, Patisseriecreme]
  warm: "{Den milk+vanilla} bis kurz vor den Siedepunkt erhitzen."
  whisk: "{Den yolk} mit {dem sugar} hell aufschlagen und {den starch} unterrühren."
  cook: "Die heiße Flüssigkeit einrühren, alles zurück in den Topf geben und bei mittlerer Hitze unter kräftigem Rühren aufkochen. {time2} kochen, bis die Creme dick ist und glänzt."
  cool: "Die Creme in eine flache Form füllen, Folie direkt auf die Oberfläche legen und {time} kühlen. Vor Gebrauch glatt rühren."
  tips: "Die Creme muss richtig kochen, sonst wird sie wieder flüssig."
it:
  title: Crema pasticcera
  aka: [crema pasticciera]
  warm: "Scaldate {il milk+vanilla} fino a sfiorare il bollore."
  whisk: "Sbattete {il yolk} con {il sugar} finché il composto schiarisce e incorporate {il starch}."
  cook: "Versate {il milk} {milk=caldo} sul composto mescolando, rimettete tutto sul fuoco, a fiamma media, e portate a bollore lavorando con la frusta. Cuocete per {time2}, finché la crema è densa e lucida."
  cool: "Stendete in una pirofila, coprite con pellicola a contatto e tenete in frigo per {time}. Lisciate con la frusta prima dell'uso."
  tips: "La crema deve arrivare a pieno bollore, altrimenti raffreddandosi torna liquida."
