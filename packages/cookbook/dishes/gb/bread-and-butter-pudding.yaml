home: [GB, IE, AU, NZ]
family: pudding
classic: true
serves: 6
prep: 5
aka: [bread and butter pudding]
items:
  bread: sandwich-bread or brioche 8 slice, core, stale
  butter: 50 g, softened
  sultana: or raisin 75 g, optional
  egg: 3, core
  milk: 550 ml, core
  sugar: 70 g
  nutmeg: 1 pinch, optional
steps: { layer: 5, steep: 3 + 30, heat-oven: 170C, bake: 35-40 }
en:
  title: Bread and butter pudding
  layer: "Spread {the bread} with {the butter} and cut into triangles. Overlap the triangles in a {pan 20x25} dish[, tucking {the sultana} between them]."
  steep: "Whisk {the egg+milk+nutmeg} with most of {the sugar}, pour the mixture into the dish and leave for {time2}."
  bake: "Sprinkle with the remaining sugar and bake for {time}, until golden on top and just set."
  tips: "Leave the points of the triangles sticking up, so that they turn crisp."
es:
  title: Bread and butter pudding
  aka: [pudin inglés de pan]
  layer: "Unta {el bread} con {el butter} y {bread=córtalo} en triángulos. Colócalos en una fuente de {pan 20x25}, superponiéndolos un poco[, y reparte {el sultana} entre ellos]."
  steep: "Bate {el egg+milk+nutmeg} con la mayor parte {del sugar}, vierte la mezcla sobre el pan y deja reposar {time2}."
  bake: "Espolvorea con el resto del azúcar y hornea {time}, hasta que la superficie esté dorada y la crema acabe de cuajar."
  tips: "Coloca los triángulos de pan con las puntas hacia arriba para que queden crujientes."
pt:
  title: Bread and butter pudding
  aka: [pudim de pão inglês]
  layer: "Passe {o butter} {no bread}, corte as fatias em triângulos e arrume-os, sobrepostos, em um refratário de {pan 20x25}[, com {o sultana} entre eles]."
  steep: "Bata {o egg+milk+nutmeg} com a maior parte {do sugar}, despeje por cima e espere {time2}."
  bake: "Polvilhe com o resto do açúcar e asse por {time}, até dourar e firmar."
  tips: "Deixe as pontas dos triângulos viradas para cima, para que fiquem crocantes."
pt-PT:
  layer: "Barre {o bread} com {o butter}, corte as fatias em triângulos e disponha-os, sobrepostos, num recipiente de forno de {pan 20x25}[, com {o sultana} entre eles]."
  steep: "Bata {o egg+milk+nutmeg} com a maior parte {do sugar}, deite a mistura por cima e espere {time2}."
  tips: "Deixe as pontas dos triângulos viradas para cima, para que fiquem estaladiças."
fr:
  title: Bread and butter pudding
  layer: "Tartinez {le bread} {de butter} et coupez les tranches en triangles. Disposez-les dans un plat de {pan 20x25} en les faisant se chevaucher[ et en intercalant {le sultana}]."
  steep: "Fouettez {le egg+milk+nutmeg} avec la plus grande partie {du sugar}, versez ce mélange dans le plat et laissez {le bread} s'imbiber {time2}."
  bake: "Saupoudrez du reste de sucre et enfournez pour {time}, jusqu'à ce que le pudding soit doré et juste pris."
  tips: "Laissez dépasser les pointes des triangles : elles deviendront croustillantes."
de:
  title: Bread and Butter Pudding
  layer: "{Den bread} mit {dem butter} bestreichen, in Dreiecke schneiden und[ mit {dem sultana}] überlappend in eine Form ({pan 20x25}) schichten."
  steep: "{Den egg+milk+nutmeg} mit dem größten Teil {vom sugar} verquirlen, darübergießen und {time2} ziehen lassen."
  bake: "Mit dem übrigen Zucker bestreuen und {time} backen, bis alles goldbraun und gerade gestockt ist."
  tips: "Die Spitzen der Dreiecke aus dem Guss ragen lassen, dann werden sie knusprig."
it:
  title: Bread and butter pudding
  layer: "Spalmate {il butter} {sul bread}, ricavate dei triangoli e sovrapponeteli in una pirofila da {pan 20x25}[, distribuendo {il sultana} tra uno strato e l'altro]."
  steep: "Sbattete {il egg+milk+nutmeg} con gran parte {del sugar}, versate il composto {sul bread} e lasciate riposare per {time2}."
  bake: "Cospargete con lo zucchero rimasto e infornate per {time}, finché il dolce è dorato e appena rappreso."
  tips: "Sistemate i triangoli con le punte verso l'alto: in forno diventeranno croccanti."
