home: [MX]
family: taco
classic: true
serves: 4
prep: 10
aka: [tostadas mexicanas]
items:
  tortilla: corn-tortilla 8, core
  beans: refried-beans 400 g, core
  chicken: cooked-chicken 300 g, optional, pulled
  lettuce: 150 g, shredded
  cream: sour-cream 100 g, optional
  cheese: fresh-cheese or feta 100 g, optional, crumbled
  salsa: or salsa-verde 120 g
  oil: for-frying
steps: { fry: 12, warm: 4, top: 3 }
en:
  title: Mexican tostadas
  aka: [tostadas, bean tostadas, chicken tostadas]
  fry: "Heat {1 cm} of {oil} in a frying pan over a medium-high heat. Fry {the tortilla} one at a time, holding them flat, until golden and crisp on both sides. Drain."
  warm: "Heat {the beans} for {time} with a splash of water, until spreadable."
  top: "Spread the tostadas with {the beans}, top with {the chicken+lettuce+cream+cheese+salsa} and eat at once."
  tips: "Day-old {corn-tortilla} fry up crisper."
es:
  title: Tostadas mexicanas
  aka: [tostadas de frijol, tostadas de pollo]
  fry: "Calienta {1 cm} de {oil} en una sartén a fuego medio-alto. Fríe {el tortilla} de una en una, manteniéndolas planas, hasta que estén doradas y crujientes por ambos lados. Escúrrelas."
  warm: "Calienta {el beans} {time} con un chorrito de agua, hasta obtener una pasta untable."
  top: "Unta las tostadas con {el beans}, reparte encima {el chicken+lettuce+cream+cheese+salsa} y sirve enseguida."
  tips: "Con {corn-tortilla} del día anterior quedan más crujientes."
es-MX: { aka: [tostadas, tostadas de frijol, tostadas de pollo] }
pt:
  title: Tostadas mexicanas
  fry: "Aqueça {1 cm} de {oil} em fogo médio-alto. Frite {o tortilla} uma a uma, mantendo-as planas, até ficarem douradas e crocantes dos dois lados. Escorra."
  warm: "Aqueça {o beans} por {time} com um pouco de água, até obter uma pasta fácil de espalhar."
  top: "Espalhe-a sobre as tostadas, cubra com {o chicken+lettuce+cream+cheese+salsa} e sirva na hora."
  tips: "Com {corn-tortilla} do dia anterior, as tostadas ficam mais crocantes."
pt-PT:
  fry: "Aqueça {1 cm} de {oil} em lume médio-forte. Frite {o tortilla} uma a uma, mantendo-as planas, até ficarem douradas e crocantes dos dois lados. Escorra-as."
  top: "Espalhe-a sobre as tostadas, cubra-as com {o chicken+lettuce+cream+cheese+salsa} e sirva de imediato."
fr:
  title: Tostadas mexicaines
  aka: [tostadas]
  fry: "Chauffez {1 cm} {de oil} à feu assez vif. Faites-y frire {le tortilla} une à une, bien à plat, jusqu'à ce qu'elles soient dorées et croustillantes des deux côtés. Égouttez-les."
  warm: "Réchauffez {le beans} {time} avec un filet d'eau, pour obtenir une consistance facile à tartiner."
  top: "Tartinez-en les tostadas, puis garnissez-les avec {le chicken+lettuce+cream+cheese+salsa}. Servez aussitôt."
  tips: "Utilisez {du corn-tortilla} de la veille : les tostadas seront plus croustillantes."
de:
  title: Mexikanische Tostadas
  aka: [Tostadas]
  fry: "{Oil} {1 cm} hoch in einer Pfanne erhitzen. {Den tortilla} darin einzeln von beiden Seiten goldbraun und knusprig backen, dabei flach drücken. Abtropfen lassen."
  warm: "{Den beans} mit einem Schuss Wasser {time} erwärmen und streichfähig rühren."
  top: "Die Tostadas damit bestreichen, {den chicken+lettuce+cream+cheese+salsa} daraufgeben und sofort essen."
  tips: "{Corn-tortilla} vom Vortag werden knuspriger."
it:
  title: Tostadas messicane
  aka: [tostadas]
  fry: "Scaldate {1 cm} di {oil} a fuoco medio-alto. Friggete {il tortilla} una alla volta, tenendole piatte, finché sono dorate e croccanti sui due lati. Scolate."
  warm: "Scaldate {il beans} per {time} con un goccio d'acqua, fino a ottenere una crema spalmabile."
  top: "Spalmatela sulle tostadas, completate con {il chicken+lettuce+cream+cheese+salsa} e servite subito."
  tips: "Se usate {corn-tortilla} del giorno prima, le tostadas vengono più croccanti."
