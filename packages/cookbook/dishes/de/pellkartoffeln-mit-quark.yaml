home: [DE]
family: potatoes
serves: 4
prep: 3
aka: [Pellkartoffeln mit Quark, Pellkartoffeln, Kräuterquark]
items:
  potato: 1.2 kg, core, scrubbed
  quark: or greek-yogurt 500 g, core
  milk: 80 ml, optional
  onion: 60 g, optional, chopped-fine
  chives: or parsley 1 bunch, chopped
  oil: linseed-oil 3 tbsp, optional
  salt: 1 tsp
  pepper: to-taste
steps: { boil: 22, stir: "5, during", peel: 4 }
en:
  title: Boiled potatoes with herb quark
  boil: "Boil {the potato} unpeeled in salted water for {time}, until tender."
  stir: "Meanwhile beat {the quark+milk} until creamy and stir in {the onion+chives+salt+pepper}."
  peel: "Drain the potatoes and let them steam dry. Serve them in their skins, to be peeled at the table, with the dip[ and a drizzle of {the oil}]."
  tips: "Choose {potato.pl} of a similar size, so that they cook evenly."
es:
  title: "{Potato.pl} con quark a las hierbas"
  boil: "Hierve {el potato} con piel en agua con sal {time}, hasta que {potato=esté tierno}."
  stir: "Mientras tanto, bate {el quark+milk} hasta obtener una salsa cremosa y añade {el onion+chives+salt+pepper}."
  peel: "Escurre {el potato} y deja que {potato=suelte/suelten} el vapor. {potato=Sírvelo} con la salsa[ y un chorrito de {oil}]; cada comensal {potato|lo|la|los|las} pela en su plato."
  tips: "Elige {potato.pl} del mismo tamaño para que se hagan a la vez."
pt:
  title: Batatas com quark de ervas
  boil: "Cozinhe {o potato} com casca em água com sal por {time}, até que {potato=fique/fiquem} {potato=macio}."
  stir: "Enquanto isso, bata {o quark+milk} até obter um molho cremoso. Junte {o onion+chives+salt+pepper}."
  peel: "Escorra {o potato}, deixe o vapor sair e leve à mesa ainda com casca, para descascar na hora de comer. Sirva com o molho[ e um fio de {oil}]."
  tips: "Escolha {potato.pl} do mesmo tamanho, para cozinharem por igual."
pt-PT:
  boil: "Coza {o potato} com a pele em água com sal durante {time}, até que {potato=fique/fiquem} {potato=macio}."
  peel: "Escorra {o potato}, deixe sair o vapor e {potato=leve-o} à mesa ainda com a pele, que cada um tira no prato. Sirva com o molho[ e um fio de {oil}]."
  tips: "Escolha {potato.pl} do mesmo tamanho, para cozerem por igual."
fr:
  title: Pommes de terre au fromage blanc et aux herbes
  aka: [bibeleskaes]
  boil: "Cuisez {le potato} avec la peau {time} à l'eau salée, jusqu'à ce qu'une lame y entre facilement."
  stir: "Pendant ce temps, battez {le quark+milk} et ajoutez {le onion+chives+salt+pepper}."
  peel: "Égouttez {le potato} et laissez la vapeur s'échapper. Servez-les avec la sauce[ et un filet {de oil}] ; chacun les pèle à table."
  tips: "Choisissez des pommes de terre de même calibre pour une cuisson uniforme."
de:
  title: Pellkartoffeln mit Kräuterquark
  aka: [Kartoffeln mit Quark, Quark mit Leinöl]
  boil: "{Den potato} mit Schale in Salzwasser {time} weich kochen."
  stir: "Inzwischen {den quark+milk} cremig rühren und {den onion+chives+salt+pepper} untermischen."
  peel: "{Den potato} abgießen, ausdampfen lassen und bei Tisch pellen. Mit {dem quark} servieren[ und {den oil} darüberträufeln]."
  tips: "Möglichst gleich große {potato.pl} wählen, damit alle zur selben Zeit gar sind."
it:
  title: Patate lesse con quark alle erbe
  boil: "Lessate {il potato} con la buccia in acqua salata per {time}, finché una lama entra facilmente."
  stir: "Intanto lavorate {il quark+milk} e unite {il onion+chives+salt+pepper}."
  peel: "Scolate {il potato} e lasciate uscire il vapore. {potato=Servitelo} con la salsa[ e un filo di {oil}]: la buccia si toglie direttamente in tavola."
  tips: "Scegliete patate della stessa misura, così cuociono insieme."
