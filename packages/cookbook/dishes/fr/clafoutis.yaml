home: [FR, BE]
family: pudding
serves: 6
prep: 10
aka: [clafoutis]
items:
  cherry: or plum or apricot 500 g, core, pitted
  egg: 4, core
  milk: 350 ml
  flour: or gluten-free-flour 90 g
  sugar: 100 g
  butter: 30 g, minor, melted
  vanilla: 1 tsp, optional
steps: { heat-oven: 180C, dish: 2, batter: 4, bake: 35-40 + 20 }
en:
  title: "{cherry.sg} clafoutis"
  dish: "Brush a {pan 26} ovenproof dish with half of {the butter} and spread {the cherry} in it."
  batter: "Whisk {the egg} with {the sugar}, add {the flour}, then gradually whisk in {the milk}[, {the vanilla}] and the rest of {the butter}."
  bake: "Pour over the fruit and bake for {time}, until puffed, golden and just set. Cool for {time2} before serving."
  tips: "It sinks as it cools, which is perfectly normal."
es:
  title: "Clafoutis de {cherry.pl}"
  dish: "Unta una fuente de {pan 26} con la mitad {del butter} y reparte {el cherry}."
  batter: "Bate {el egg} con {el sugar}, añade {el flour} y, poco a poco, {el milk}[, {el vanilla}] y el resto {del butter}."
  bake: "Vierte la masa sobre la fruta y hornea {time}, hasta que el clafoutis suba, se dore y cuaje. Déjalo templar {time2}."
  tips: "Es normal que baje al enfriarse."
pt:
  title: "Clafoutis de {cherry.pl}"
  dish: "Unte uma travessa de {pan 26} com metade {do butter} e espalhe {o cherry}."
  batter: "Bata {o egg} com {o sugar}, junte {o flour} e, aos poucos, {o milk}[, {o vanilla}] e o restante {do butter}."
  bake: "Despeje a massa sobre a fruta e asse por {time}, até o clafoutis crescer e ficar dourado e firme. Deixe amornar por {time2}."
  tips: "É normal que o clafoutis murche um pouco ao esfriar."
pt-PT:
  dish: "Unte uma travessa de {pan 26} com metade {do butter} e espalhe nela {o cherry}."
  batter: "Bata {o egg} com {o sugar}, junte {o flour} e, aos poucos, {o milk}[, {o vanilla}] e o resto {do butter}."
  tips: "É normal que o clafoutis abata um pouco ao arrefecer."
fr:
  title: "Clafoutis {au cherry.pl}"
  dish: "Badigeonnez un plat de {pan 26} avec la moitié {du butter} et répartissez-y {le cherry}."
  batter: "Fouettez {le egg} avec {le sugar}, ajoutez {le flour}, puis peu à peu {le milk}[, {le vanilla}] et le reste {du butter}."
  bake: "Versez la pâte sur les fruits et enfournez pour {time}, jusqu'à ce que le clafoutis soit gonflé, doré et juste pris. Laissez-le tiédir {time2}."
  tips: "Il est normal que le clafoutis retombe en refroidissant."
de:
  title: "Clafoutis mit {cherry.pl}"
  aka: [Kirsch-Clafoutis]
  dish: "Eine Form ({pan 26}) mit der Hälfte {vom butter} fetten und {den cherry} darin verteilen."
  batter: "{Den egg} mit {dem sugar} verquirlen, {den flour} und nach und nach {den milk+vanilla} sowie den Rest {vom butter} einrühren."
  bake: "Den Teig über die Früchte gießen und {time} backen, bis er goldbraun und gerade fest ist. {time2} abkühlen lassen."
  tips: "Der Clafoutis sinkt beim Abkühlen etwas ein, das ist ganz normal."
it:
  title: "Clafoutis di {cherry.pl}"
  dish: "Ungete una pirofila da {pan 26} con metà {del butter} e distribuitevi {il cherry}."
  batter: "Sbattete {il egg} con {il sugar}, unite {il flour} e poi, a filo, {il milk}[, {il vanilla}] e il resto {del butter}."
  bake: "Versate sulla frutta e infornate per {time}, finché il dolce è gonfio, dorato e rappreso. Fate intiepidire {time2}."
  tips: "È normale che si sgonfi raffreddandosi."
