home: [DE, AT, CH]
family: cake
classic: true
serves: 12
least: 8
difficulty: medium
prep: 10
aka: [Bienenstich]
items:
  flour: 300 g, core
  milk: 150 ml, lukewarm
  yeast: 5 g
  sugar: 50 g, for-dough
  butter: 50 g, softened
  salt: 1 pinch
  almond: flaked-almond 150 g, core
  fat: butter 80 g, for-topping
  honey: 100 g
  base: milk 500 ml, for-filling
  powder: custard-powder 50 g
  sweet: sugar 60 g, for-filling
  cream: 200 ml, keep, cold
steps: { knead: 8, rise: 60, top: 4 + 20, heat-oven: 180C, bake: 25-30 + 60, custard: "5, during", fill: 10, chill: 2h }
en:
  title: Bee sting cake
  aka: [German bee sting cake]
  knead: "For the dough, knead {the flour+milk+yeast+sugar+butter+salt} for {time}, until smooth."
  top: "Press the dough into a lined {pan 26} springform tin. For the topping, boil {the fat+honey} briefly and stir in {the almond}. Cool until lukewarm, then spread over the dough. Leave to rise for {time2}."
  bake: "Bake for {time}, until the top is amber. Cool for {time2}."
  custard: "Meanwhile, for the filling, whisk {the base+powder+sweet} over a medium heat until the mixture boils and thickens. Cover the surface and leave until cold."
  fill: "Beat the cold filling until smooth. Whip {the cream} until stiff and fold it in. Split the cake and spread the filling over the bottom half. Cut the top half into wedges and lay them on the filling."
  tips: "Cutting the top into wedges beforehand stops the filling from being squeezed out when you slice the cake."
es:
  title: Bienenstich
  aka: [pastel picadura de abeja]
  knead: "Amasa {el flour+milk+yeast+sugar+butter+salt} durante {time}, hasta que la masa quede lisa."
  top: "Extiende la masa en un molde desmontable forrado de {pan 26}. Para la cobertura, da un hervor {al fat+honey} y añade {el almond}. Cuando la mezcla esté tibia, repártela sobre la masa. Deja levar {time2}."
  bake: "Hornea {time}, hasta que la superficie tome color ámbar. Deja enfriar {time2}."
  custard: "Mientras, prepara el relleno: calienta a fuego medio {el base+powder+sweet}, sin dejar de batir, hasta que la mezcla hierva y espese. Cúbrela con film y déjala enfriar del todo."
  fill: "Bate {el cream} a punto firme, remueve el relleno y une ambas preparaciones. Corta el bizcocho en dos capas y extiende el relleno sobre la de abajo. Corta la de arriba en porciones y colócalas encima."
  tips: "Si cortas la capa de arriba antes de colocarla, el relleno no se saldrá al servir."
pt:
  title: Bienenstich
  aka: [bolo picada de abelha]
  knead: "Para a massa, sove {o flour+milk+yeast+sugar+butter+salt} por {time}, até ficar lisa."
  top: "Estenda a massa em uma forma forrada de {pan 26}. Para a cobertura, ferva rapidamente {o fat+honey}, junte {o almond}, deixe amornar e espalhe por cima. Deixe crescer por {time2}."
  bake: "Asse por {time}, até a cobertura ficar cor de âmbar. Deixe esfriar por {time2}."
  custard: "Enquanto isso, prepare o recheio: leve {o base+powder+sweet} ao fogo médio e mexa até ferver e engrossar. Cubra com filme plástico, encostando-o no creme, e deixe esfriar."
  fill: "Bata {o cream} em ponto firme. Mexa bem o recheio frio e incorpore {o cream}. Corte o bolo ao meio na horizontal e espalhe o recheio sobre a base. Divida a parte de cima em fatias e coloque-as sobre o recheio."
  tips: "Com a parte de cima já cortada, o recheio não escapa na hora de servir."
pt-PT:
  knead: "Amasse {o flour+milk+yeast+sugar+butter+salt} durante {time}, até obter uma massa lisa."
  top: "Estenda a massa numa forma forrada de {pan 26}. Para a cobertura, ferva rapidamente {o fat+honey}, junte {o almond}, deixe amornar e espalhe a mistura sobre a massa. Deixe levedar durante {time2}."
  custard: "Entretanto, prepare o recheio: leve {o base+powder+sweet} a lume médio e mexa até ferver e engrossar. Cubra o creme com película aderente, rente à superfície, e deixe-o arrefecer."
  fill: "Bata {o cream} até {cream=ficar/ficarem} {cream=firme}. Mexa bem o recheio frio e envolva nele {o cream}. Corte o bolo ao meio na horizontal e espalhe o recheio sobre a base. Divida a parte de cima em fatias e coloque-as sobre o recheio."
fr:
  title: Nid d'abeille
  aka: [gâteau nid d'abeille]
  knead: "Pour la pâte, pétrissez {le flour+milk+yeast+sugar+butter+salt} {time}, jusqu'à ce qu'elle soit lisse."
  top: "Étalez-la dans un moule chemisé de {pan 26}. Faites bouillir un instant {le fat+honey} pour le dessus, ajoutez {le almond} et répartissez ce mélange tiède sur la pâte. Laissez lever {time2}."
  bake: "Enfournez {time}, jusqu'à obtenir une couleur ambrée. Laissez refroidir {time2}."
  custard: "Pendant ce temps, préparez la garniture : portez {le base+powder+sweet} à ébullition à feu moyen, en fouettant. Filmez au contact et laissez refroidir."
  fill: "Lissez la garniture au fouet. Montez {le cream} et {cream=incorporez-le} délicatement. Coupez le gâteau en deux disques et étalez la garniture sur celui du dessous. Découpez l'autre en parts et posez-les par-dessus."
  tips: "En découpant le disque du dessus à l'avance, vous éviterez d'écraser la garniture au moment de servir."
de:
  title: Bienenstich
  aka: [Bienenstichkuchen, Bienenstich mit Hefeteig]
  knead: "{Den flour+milk+yeast+sugar+butter+salt} für den Teig {time} glatt kneten."
  top: "Den Teig in eine ausgelegte Springform ({pan 26}) drücken. {Den fat+honey} für den Belag kurz aufkochen, {den almond} einrühren und die Masse lauwarm aufstreichen. {time2} gehen lassen."
  bake: "{time} backen, bis der Belag bernsteinfarben ist. {time2} auskühlen lassen."
  custard: "Inzwischen {den base+powder+sweet} für die Füllung verrühren und unter Rühren aufkochen, bis eine dicke Creme entsteht. Folie direkt auf die Oberfläche legen und die Creme kalt werden lassen."
  fill: "{Den cream} steif schlagen und unter die glatt gerührte Creme heben. Den Kuchen waagerecht teilen und füllen. Den Deckel in Stücke schneiden und auflegen."
  tips: "Ist der Deckel vorgeschnitten, quillt die Füllung nicht heraus."
it:
  title: Bienenstich
  aka: [torta puntura d'ape]
  knead: "Per l'impasto, lavorate {il flour+milk+yeast+sugar+butter+salt} per {time}, finché il composto è liscio."
  top: "Stendete l'impasto in uno stampo da {pan 26} foderato di carta forno. Per la copertura, fate bollire per un attimo {il fat+honey}, unite {il almond}, lasciate intiepidire e distribuite il composto sull'impasto. Fate lievitare per {time2}."
  bake: "Cuocete {time}, finché la superficie è ambrata. Fate raffreddare {time2}."
  custard: "Intanto mescolate a fuoco medio {il base+powder+sweet} per il ripieno, finché il composto bolle e si addensa. Coprite con pellicola a contatto e fate raffreddare."
  fill: "Lavorate la crema fredda con la frusta, poi montate {il cream} e {cream=incorporatelo}. Tagliate la torta in due dischi, spalmate la crema su quello inferiore e appoggiatevi sopra l'altro, già diviso in fette."
  tips: "Dividete in fette il disco superiore prima di appoggiarlo: così la crema non uscirà quando taglierete la torta."
