home: [US, GB, MX, ES, BR]
family: drink
classic: true
serves: 6
prep: 10
aka: [lemonade]
items:
  sugar: 160 g
  water: 1.2 l
  lemon: 6, core, juiced
  ice: 300 g, optional
  mint: 3 sprig, optional
steps: { syrup: 3 + 10, mix: 2 }
en:
  title: "Homemade lemonade"
  syrup: "Warm {the sugar} with a quarter of {the water} for {time}, until dissolved. Cool for {time2}."
  mix: "Strain the {lemon.sg} juice into a jug and stir in the syrup and the remaining water, which should be very cold.[ Add {the ice+mint}.]"
  tips: "Steep a few strips of zest in the hot syrup for more aroma."
es:
  title: "Limonada casera"
  aka: [limonada, agua de limón]
  syrup: "Calienta {el sugar} con una cuarta parte {del water} {time}, hasta obtener un almíbar ligero. Deja enfriar {time2}."
  mix: "Cuela el jugo {del lemon} en una jarra y mézclalo con el almíbar y el resto del agua, muy fría.[ Añade {el ice+mint}.]"
  tips: "Para darle más aroma, pon unas tiras de cáscara de {lemon.sg} en el almíbar caliente."
pt:
  title: "Limonada caseira"
  aka: [limonada]
  syrup: "Aqueça {o sugar} com um quarto {do water} por {time}, até dissolver. Deixe esfriar por {time2}."
  mix: "Coe o suco {do lemon} para uma jarra e misture-o com a calda e o restante da água, bem gelada.[ Junte {o ice+mint}.]"
  tips: "Para dar mais aroma, ponha algumas tiras da casca {do lemon} na calda ainda quente."
pt-PT:
  syrup: "Aqueça {o sugar} com um quarto {do water} durante {time}, até se dissolver. Deixe arrefecer durante {time2}."
  mix: "Coe o sumo {do lemon} para um jarro e misture-o com a calda e o resto da água, bem gelada.[ Junte {o ice+mint}.]"
fr:
  title: "Citronnade maison"
  aka: [citronnade, limonade]
  syrup: "Faites chauffer {le sugar} {time} avec un quart {du water}, jusqu'à dissolution complète. Laissez refroidir ce sirop {time2}."
  mix: "Filtrez le jus {du lemon} dans une carafe, ajoutez le sirop et le reste de l'eau, bien froide.[ Ajoutez {le ice+mint}.]"
  tips: "Pour une citronnade plus parfumée, faites infuser quelques zestes dans le sirop chaud."
de:
  title: "Hausgemachte Zitronenlimonade"
  aka: [Limonade, Zitronenlimonade]
  syrup: "Ein Viertel {vom water} abnehmen und mit {dem sugar} {time} erwärmen, bis ein klarer Sirup entsteht. {time2} abkühlen lassen."
  mix: "Den Saft {vom lemon} in einen Krug seihen und mit dem Sirup und dem übrigen, sehr kalten Wasser verrühren.[ {Den ice+mint} zugeben.]"
  tips: "Für mehr Aroma etwas {lemon~schale} im heißen Sirup ziehen lassen."
it:
  title: "Limonata fatta in casa"
  aka: [limonata]
  syrup: "Scaldate {il sugar} con un quarto {del water} per {time}, fino a ottenere uno sciroppo limpido. Fate raffreddare per {time2}."
  mix: "Filtrate il succo {del lemon} in una caraffa e unite lo sciroppo e il resto dell'acqua, ben fredda.[ Aggiungete {il ice+mint}.]"
  tips: "Qualche scorza nello sciroppo caldo dà più profumo."
