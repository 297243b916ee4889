home: [IT]
family: tart
classic: true
serves: 8
prep: 5
aka: [crostata, crostata di marmellata, crostata alla marmellata]
items:
  flour: 300 g, core
  butter: 150 g, core, cold-cubed
  sugar: 110 g
  egg: 1
  yolk: egg-yolk 1
  zest: lemon-zest 1 tsp, optional
  jam: apricot-jam or jam 350 g, core
  salt: 1 pinch
steps: { dough: 8, chill: 1h, heat-oven: 180C, line: 8, lattice: 7, bake: 35-40 + 60 }
en:
  title: "Italian jam crostata"
  aka: [jam crostata, Italian jam tart]
  dough: "Rub {the butter} into {the flour+salt} until sandy. Add {the sugar+egg+yolk+zest} and press together quickly into a disc."
  line: "Roll two-thirds of the dough to {5 mm} thick and line a greased {pan 24} tart tin. Prick the base and spread with {the jam}."
  lattice: "Roll out the rest, cut into strips and lay on top in a diamond lattice, pressing the ends to the rim."
  bake: "Bake in the lower part of the oven for {time}, until golden. Let the tart cool for {time2} before lifting it out of the tin."
  tips: "If the strips go soft, chill them briefly before moving them."
es:
  title: "Crostata de mermelada"
  aka: [tarta italiana de mermelada]
  dough: "Mezcla {el butter} con {el flour+salt}, frotando con los dedos, hasta lograr una textura arenosa. Añade {el sugar+egg+yolk+zest}, une la masa rápidamente y dale forma de disco."
  line: "Estira dos tercios de la masa hasta que tenga {5 mm} de grosor y forra con ella un molde engrasado de {pan 24}. Pincha el fondo y extiende encima {el jam}."
  lattice: "Estira el resto de la masa, córtala en tiras y colócalas en forma de rejilla, pegando los extremos al borde."
  bake: "Hornea la crostata {time} en la parte baja del horno, hasta que se dore. Déjala enfriar {time2} antes de desmoldarla."
  tips: "Si las tiras se ablandan, enfríalas un poco antes de moverlas."
pt:
  title: "Crostata de {jam}"
  aka: [torta italiana de geleia, tarte de compota]
  dough: "Com a ponta dos dedos, misture {o butter} com {o flour+salt} até obter uma textura de areia. Junte {o sugar+egg+yolk+zest}, amasse rapidamente, só até dar liga, e forme um disco."
  line: "Estenda dois terços da massa com {5 mm} de espessura e forre uma forma baixa untada de {pan 24}. Fure o fundo e espalhe {o jam}."
  lattice: "Estenda o restante da massa, corte-o em tiras e disponha-as sobre o recheio, formando um quadriculado. Aperte as pontas contra a borda."
  bake: "Asse na parte baixa do forno por {time}, até dourar. Espere {time2} antes de desenformar."
  tips: "Se as tiras amolecerem, leve-as um pouco à geladeira."
pt-PT:
  dough: "Com a ponta dos dedos, misture {o butter} com {o flour+salt} até obter uma textura de areia. Junte {o sugar+egg+yolk+zest}, amasse rapidamente, só até a massa ligar, e forme um disco."
  line: "Estenda dois terços da massa com {5 mm} de espessura e forre com ela uma forma baixa untada de {pan 24}. Fure o fundo e espalhe {o jam}."
  bake: "Coza na parte de baixo do forno durante {time}, até dourar. Espere {time2} antes de desenformar."
fr:
  title: "Crostata à la confiture"
  aka: [tarte italienne à la confiture, tarte à la confiture]
  dough: "Sablez {le butter} avec {le flour+salt}. Ajoutez {le sugar+egg+yolk+zest}, puis rassemblez rapidement la pâte et aplatissez-la en disque."
  line: "Abaissez les deux tiers de la pâte sur {5 mm} d'épaisseur et foncez-en un moule graissé de {pan 24}. Piquez le fond et étalez-y {le jam}."
  lattice: "Abaissez le reste de la pâte, découpez-y des bandes et disposez-les en croisillons sur la tarte, en les soudant au bord."
  bake: "Faites dorer la tarte {time} dans le bas du four. Laissez-la refroidir {time2} avant de la démouler."
  tips: "Si les bandes ramollissent, passez-les un instant au froid."
de:
  title: "Crostata mit {jam}"
  aka: [italienischer Marmeladenkuchen]
  dough: "{Den butter} mit {dem flour+salt} zu feinen Krümeln verreiben. {Den sugar+egg+yolk+zest} zugeben, rasch zu einem Teig verkneten und diesen zu einer Scheibe flach drücken."
  line: "Zwei Drittel des Teigs {5 mm} dick ausrollen und eine gefettete Tarteform ({pan 24}) damit auslegen. Den Boden einstechen und mit {dem jam} bestreichen."
  lattice: "Den restlichen Teig ausrollen, in Streifen schneiden und als Rautengitter auflegen. Die Enden der Streifen am Rand andrücken."
  bake: "Unten im Ofen in {time} goldgelb backen. {time2} in der Form abkühlen lassen."
  tips: "Weich gewordene Streifen vor dem Auflegen kurz kühlen."
it:
  title: "Crostata alla marmellata"
  aka: [crostata di albicocche, crostata alla confettura]
  dough: "Lavorate {il butter} con {il flour+salt} con la punta delle dita, finché il composto è sabbioso. Unite {il sugar+egg+yolk+zest} e impastate velocemente per formare un panetto piatto."
  line: "Stendete due terzi della pasta frolla a {5 mm} di spessore e foderate uno stampo unto da {pan 24}. Bucherellate il fondo con una forchetta e spalmatevi {il jam}."
  lattice: "Stendete il resto della pasta frolla e ricavatene delle strisce. Incrociatele sulla crostata per formare delle losanghe e saldatele bene al bordo."
  bake: "Cuocete per {time} nella parte bassa del forno, fino a doratura. Fate raffreddare per {time2} prima di sformare."
  tips: "Se le strisce si ammorbidiscono, passatele un momento in frigorifero."
