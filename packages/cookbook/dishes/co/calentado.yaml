home: [CO]
family: rice
serves: 2
prep: 5
aka: [calentado, calentao, calentado paisa]
items:
  rice: cooked-rice 300 g, core
  beans: kidney-bean or pinto-bean 300 g, core
  tomato: 2, chopped-fine
  scallion: spring-onion 2, chopped-fine
  cumin: 0.5 tsp, minor
  egg: 2, optional
  oil: 2 tbsp
  salt: to-taste
steps: { hogao: 7, heat: 6 + 3 }
en:
  title: Calentado
  aka: [Colombian breakfast rice and beans]
  hogao: "Fry {the scallion+tomato+cumin} in {the oil} over a medium heat for {time}, until saucy."
  heat: "Add {the beans} with a little of the cooking liquid, then {the rice}. Stir for {time}, until piping hot and still moist, and season with {salt}.[ Fry {the egg} separately and serve on top.]"
  tips: "Use leftovers that were chilled promptly and are no more than a day old."
es:
  title: Calentado paisa
  hogao: "Prepara el hogao: sofríe {el scallion+tomato+cumin} en {el oil} {time} a fuego medio, hasta obtener una salsa espesa."
  heat: "Agrega {el beans} con un poco de su líquido y luego {el rice}. Revuelve {time}, hasta que todo esté muy caliente, pero aún jugoso, y ajusta de {salt}.[ Fríe aparte {el egg} con un poco más de {oil} y {egg=sírvelo} encima.]"
  tips: "Usa sobras que se hayan refrigerado enseguida y que no tengan más de un día."
pt:
  title: Calentado colombiano
  hogao: "Refogue {o scallion+tomato+cumin} {no oil} em fogo médio por {time}, até formar um molho."
  heat: "Junte {o beans}, com um pouco do seu caldo, e depois {o rice}. Mexa por {time}, até tudo ficar bem quente, mas ainda úmido, e acerte {o salt}.[ Frite {o egg} à parte e sirva por cima.]"
  tips: "Use sobras de no máximo um dia, que tenham ido para a geladeira logo depois do preparo."
pt-PT:
  heat: "Junte {o beans}, com um pouco do seu caldo, e depois {o rice}. Mexa durante {time}, até tudo ficar bem quente, mas ainda húmido, e retifique {o salt}.[ Frite {o egg} à parte e {egg=sirva-o} por cima.]"
  tips: "Use sobras com um dia, no máximo, que tenham ido para o frigorífico logo depois de feitas."
fr:
  title: Calentado colombien
  hogao: "Faites compoter {le scallion+tomato+cumin} dans {le oil} {time} à feu moyen."
  heat: "Ajoutez {le beans} avec un peu de leur jus, puis {le rice}. Remuez {time}, jusqu'à ce que tout soit très chaud mais encore moelleux, puis goûtez et ajoutez {du salt} si nécessaire.[ Faites cuire {le egg} au plat et {egg=servez-le} sur le calentado.]"
  tips: "Utilisez des restes de la veille, à condition qu'ils aient été mis rapidement au réfrigérateur."
de:
  title: Kolumbianischer Calentado
  hogao: "{Den scallion+tomato+cumin} {im oil} bei mittlerer Hitze {time} schmoren."
  heat: "{Den beans} mit etwas Kochflüssigkeit zugeben, dann {den rice}. {time} rühren, bis alles dampfend heiß und noch saftig ist, und mit {salt} abschmecken.[ {Den egg} separat braten und daraufsetzen.]"
  tips: "Nur Reste vom Vortag verwenden, die nach dem Kochen rasch gekühlt wurden."
it:
  title: Calentado colombiano
  hogao: "Stufate {il scallion+tomato+cumin} {nel oil} per {time} a fuoco medio."
  heat: "Unite {il beans} con un po' del liquido di cottura, poi {il rice}. Mescolate per {time}, finché tutto è bollente e ancora umido, e regolate di {salt}.[ Friggete a parte {il egg} e {egg=adagiatelo} sopra.]"
  tips: "Usate gli avanzi del giorno prima, purché siano stati riposti subito in frigorifero."
