home: [FR, MC, IT, GB]
family: salad
serves: 4
prep: 12
aka: [salade niçoise, niçoise]
items:
  tomato: 600 g, core, wedges
  egg: 4, core
  tuna: 200 g, drained
  anchovy: 8, optional
  olive: black-olive 80 g
  bell: green-pepper 1, optional, sliced-thin
  onion: spring-onion 3, optional, sliced-thin
  radish: 8, optional, sliced-thin
  garlic: 1 clove, optional, halved
  basil: 8 leaf, optional
  oil: olive-oil 5 tbsp
  salt: to-taste
steps: { hard-boil: "10, of egg", drain: "10, during", arrange: 5 }
en:
  title: Salade niçoise
  aka: [niçoise salad, tuna niçoise]
  drain: "Sprinkle {the tomato} with {salt} and leave to drain.[ Rub a wide dish with {the garlic}.]"
  arrange: "Quarter {the egg}. Arrange {the tomato+bell+onion+radish} in the dish, top with {the tuna+egg+anchovy+olive+basil} and drizzle with {the oil}."
  tips: "In Nice the vegetables are all raw; elsewhere cooks add boiled {green-bean} and {potato}."
es:
  title: Ensalada nizarda
  aka: [ensalada niçoise]
  drain: "Sazona {el tomato} con {salt} y {tomato=déjalo} escurrir.[ Frota una fuente con {el garlic}.]"
  arrange: "Corta {el egg} en cuartos. Coloca {el tomato+bell+onion+radish} en la fuente y reparte por encima {el tuna+egg+anchovy+olive+basil}. Riega con {el oil}."
  tips: "En Niza, todas las verduras van crudas; en otros lugares, la ensalada también lleva {green-bean} y {potato}, que se cuecen antes."
pt:
  title: Salada niçoise
  drain: "Tempere {o tomato} com {salt} e deixe escorrer.[ Esfregue uma travessa com {o garlic}.]"
  arrange: "Corte {o egg} em quartos. Arrume {o tomato+bell+onion+radish} na travessa. Cubra com {o tuna+egg+anchovy+olive+basil}. Por fim, regue com {o oil}."
  tips: "Em Nice, a salada só leva legumes crus; em outros lugares, é comum levar também {green-bean} e {potato} {potato=cozido}."
pt-PT:
  drain: "Tempere {o tomato} com {salt} e {tomato=deixe-o} escorrer.[ Esfregue uma travessa com {o garlic}.]"
fr:
  title: Salade niçoise
  drain: "Faites dégorger {le tomato} avec {du salt}.[ Frottez un grand plat avec {le garlic}.]"
  arrange: "Coupez {le egg} en quartiers. Disposez {le tomato+bell+onion+radish} dans le plat, puis ajoutez {le tuna+egg+anchovy+olive+basil}. Arrosez la salade {de oil}."
  tips: "À Nice, tous les légumes sont crus ; ailleurs, on ajoute {du green-bean} et {du potato} cuits à l'eau."
de:
  title: Salade niçoise
  aka: [Nizzasalat, Salat Nizza]
  drain: "{Den tomato} mit {salt} bestreuen und abtropfen lassen.[ Eine Platte mit {dem garlic} ausreiben.]"
  arrange: "{Den egg} vierteln. {Den tomato+bell+onion+radish} auf der Platte anrichten, mit {dem tuna+egg+anchovy+olive+basil} belegen und mit {dem oil} beträufeln."
  tips: "In Nizza kommt nur rohes Gemüse in den Salat, anderswo gibt man auch gekochte {green-bean.pl} und {potato.pl} dazu."
it:
  title: Insalata nizzarda
  aka: [nizzarda]
  drain: "Cospargete {il tomato} di {salt} e {tomato=fatelo} sgocciolare.[ Strofinate un piatto da portata con {il garlic}.]"
  arrange: "Tagliate {il egg} in quarti. Disponete {il tomato+bell+onion+radish} nel piatto, aggiungete {il tuna+egg+anchovy+olive+basil} e condite con {il oil}."
  tips: "A Nizza le verdure sono tutte crude; altrove si aggiungono {green-bean} e {potato} lessati."
