home: [GB, IE]
family: mash
serves: 4
prep: 2
aka: [mushy peas]
items:
  pea: 500 g, core, frozen
  butter: 30 g, minor
  mint: 2 tbsp, optional, chopped
  lemon: lemon-juice 2 tsp, optional
  salt: 0.5 tsp
steps: { boil: 6, mash: 3 }
en:
  title: Quick mushy peas
  boil: "Boil {the pea} for {time}, until soft. Drain, keeping some of the cooking water."
  mash: "Mash roughly with {the butter+mint+lemon+salt}, adding a little of the cooking water until the mixture drops easily from a spoon."
  tips: "Blend half and stir it back in for a creamier texture."
es:
  title: Mushy peas
  aka: [puré de guisantes]
  boil: "Hierve {el pea} {time}. {pea=Escúrrelo} y guarda una taza del agua de cocción."
  mash: "Aplasta {el pea} con {el butter+mint+lemon+salt}, añadiendo poco a poco el agua reservada, hasta obtener un puré rústico."
  tips: "Tritura la mitad del puré si lo quieres más cremoso."
pt:
  title: Mushy peas
  aka: [purê de ervilha]
  boil: "Ferva {o pea} por {time}. Escorra e guarde um pouco da água."
  mash: "Amasse {o pea} com {o butter+mint+lemon+salt}, juntando aos poucos a água reservada, até obter um purê rústico."
  tips: "Se quiser um purê mais cremoso, triture metade {do pea}."
pt-PT:
  boil: "Coza {o pea} em água a ferver durante {time}. {pea=Escorra-o} e reserve um pouco da água."
  mash: "Esmague {o pea} com {o butter+mint+lemon+salt}, juntando aos poucos a água reservada, até obter um puré rústico."
fr:
  title: Mushy peas
  aka: [écrasée de petits pois]
  boil: "Faites cuire {le pea} {time} à l'eau bouillante. {pea=Égouttez-le} en réservant une tasse d'eau de cuisson."
  mash: "Écrasez grossièrement {le pea} avec {le butter+mint+lemon+salt}, en détendant la purée avec l'eau réservée."
  tips: "Pour plus d'onctuosité, mixez la moitié de la purée."
de:
  title: Mushy Peas
  aka: [englisches Erbsenpüree]
  boil: "{Den pea} {time} weich kochen. Abgießen und eine Tasse Kochwasser auffangen."
  mash: "Mit {dem butter+mint+lemon+salt} grob stampfen und mit Kochwasser geschmeidig rühren."
  tips: "Das Püree wird cremiger, wenn man die Hälfte {vom pea} fein mixt."
it:
  title: Mushy peas
  aka: [purè di piselli]
  boil: "Lessate {il pea} per {time} e {pea=scolatelo}, tenendo da parte una tazza d'acqua di cottura."
  mash: "{pea=Schiacciatelo} grossolanamente con {il butter+mint+lemon+salt}, ammorbidendo la purea con l'acqua tenuta da parte."
  tips: "Frullate metà del composto per un risultato più cremoso."
