home: [MX]
family: sweet-bread
serves: 8
difficulty: medium
prep: 8
aka: [pan de muerto]
items:
  flour: 500 g, core
  yeast: 9 g, core
  egg: 3, core
  milk: 120 ml, lukewarm
  butter: 150 g, softened
  sugar: 160 g
  zest: orange-zest 1 tbsp, minor
  blossom: orange-blossom-water 2 tsp, optional
  salt: 1 tsp
steps: { knead: 10 + 12, rise: 2h, shape: 15 + 60, heat-oven: "180C, during", bake: 22-25, coat: 15 }
en:
  title: Pan de muerto
  aka: [Day of the Dead bread]
  knead: "Knead {the flour+yeast+egg+milk+zest+blossom+salt} with two thirds of {the sugar} for {time}. Work in three quarters of {the butter} for {time2}, until silky."
  shape: "Set aside a quarter of the dough and shape the rest into two rounds on a lined baking tray. Roll the reserved dough into knobbly ropes and two balls; cross the ropes over each loaf and top with a ball. Prove for {time2}."
  bake: "Bake for {time}, until golden and hollow-sounding underneath."
  coat: "Cool for {time}. Melt the rest of {the butter}, brush it on and cover with the rest of {the sugar}."
  tips: "The dough is sticky at first: keep kneading rather than adding more flour."
es:
  title: Pan de muerto
  knead: "Amasa {el flour+yeast+egg+milk+zest+blossom+salt} con dos tercios {del sugar} durante {time}. Añade tres cuartos {del butter} y sigue amasando {time2}, hasta que la masa esté lisa y elástica."
  shape: "Aparta una cuarta parte de la masa. Forma dos bolas con el resto y ponlas en una bandeja con papel de horno. Con la masa apartada, haz unos huesitos y dos bolitas; cruza los huesitos sobre cada pan y corónalo con una bolita. Deja crecer los panes {time2}."
  bake: "Hornéalos {time}, hasta que estén dorados y suenen huecos al golpearlos por debajo."
  coat: "Deja entibiar {time}. Derrite el resto {del butter}, barniza los panes y cúbrelos con el resto {del sugar}."
  tips: "Al principio la masa se pega: sigue amasando sin añadirle nada."
pt:
  title: Pan de muerto
  aka: [pão dos mortos]
  knead: "Sove {o flour+yeast+egg+milk+zest+blossom+salt} com dois terços {do sugar} por {time}. Junte três quartos {do butter} e sove por {time2}, até a massa ficar lisa."
  shape: "Separe um quarto da massa e faça duas bolas com o restante, na assadeira forrada. Com a parte separada, molde ossinhos e duas bolinhas; cruze os ossinhos sobre os pães e ponha uma bolinha no topo de cada um. Deixe crescer por {time2}."
  bake: "Asse por {time}, até os pães dourarem e soarem ocos quando se bate na base."
  coat: "Deixe amornar por {time}. Derreta o restante {do butter}, pincele os pães e cubra-os com o restante {do sugar}."
  tips: "No começo, a massa gruda nas mãos; continue a sovar, sem acrescentar mais {flour}."
pt-PT:
  shape: "Separe um quarto da massa e faça duas bolas com o resto; ponha-as num tabuleiro forrado. Com a parte separada, molde ossinhos e duas bolinhas; cruze os ossinhos sobre os pães e ponha uma bolinha no topo de cada um. Deixe levedar durante {time2}."
  bake: "Leve ao forno durante {time}, até os pães dourarem e soarem a oco quando se bate na base."
  coat: "Deixe amornar durante {time}. Derreta o resto {do butter}, pincele os pães com {butter=ele} e cubra-os com o resto {do sugar}."
  tips: "No início, a massa cola-se às mãos; continue a amassar, sem acrescentar mais {flour}."
fr:
  title: Pan de muerto
  aka: [pain des morts]
  knead: "Mélangez {le flour+yeast+egg+milk+zest+blossom+salt} avec les deux tiers {du sugar} et pétrissez {time}. Incorporez les trois quarts {du butter} et pétrissez encore {time2}."
  shape: "Réservez un quart de la pâte. Avec le reste, formez deux boules et posez-les sur une plaque tapissée de papier cuisson. Dans la pâte réservée, façonnez des boudins en forme d'os et deux billes. Disposez les boudins en croix sur les pains et posez une bille au sommet de chacun. Laissez lever {time2}."
  bake: "Enfournez {time}, jusqu'à ce que les pains soient dorés et sonnent creux."
  coat: "Laissez tiédir {time}. Faites fondre le reste {du butter}, badigeonnez-en les pains et couvrez-les du reste {de sugar}."
  tips: "La pâte est collante au début : continuez de la pétrir sans ajouter {de flour}."
de:
  title: Pan de muerto
  aka: [mexikanisches Totenbrot]
  knead: "{Den flour+yeast+egg+milk+zest+blossom+salt} mit zwei Dritteln {vom sugar} {time} kneten. Drei Viertel {vom butter} zugeben und {time2} weiterkneten."
  shape: "Ein Viertel des Teigs abnehmen, den Rest auf Backpapier zu zwei runden Laiben formen. Aus dem abgenommenen Teig knochenförmige Stränge und zwei kleine Kugeln rollen. Die Stränge über Kreuz auf die Laibe legen und je eine Kugel obenauf setzen. {time2} gehen lassen."
  bake: "Die Laibe {time} goldbraun backen, bis sie beim Klopfen auf die Unterseite hohl klingen."
  coat: "{time} abkühlen lassen. Den Rest {vom butter} zerlassen, aufpinseln und die Laibe mit dem Rest {vom sugar} bestreuen."
  tips: "Der Teig klebt anfangs. Einfach weiterkneten und kein zusätzliches Mehl zugeben."
it:
  title: Pan de muerto
  aka: [pane dei morti messicano]
  knead: "Impastate {il flour+yeast+egg+milk+zest+blossom+salt} con due terzi {del sugar} per {time}, poi incorporate tre quarti {del butter} e lavorate ancora per {time2}."
  shape: "Con tre quarti dell'impasto formate due pagnotte su una teglia foderata. Con il resto modellate dei cordoni nodosi da incrociare sopra e una pallina da mettere in cima a ciascuna. Fate lievitare {time2}."
  bake: "Infornate le pagnotte per {time}, finché sono dorate e, battute sul fondo, suonano vuote."
  coat: "Fate intiepidire {time}. Sciogliete il resto {del butter}, spennellate le pagnotte e cospargetele con il resto {del sugar}."
  tips: "All'inizio la pasta appiccica: continuate a lavorarla senza aggiungere nulla."
