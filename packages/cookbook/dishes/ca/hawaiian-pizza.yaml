home: [CA, US, AU, GB, DE, MX, CO]
family: pizza
classic: true
serves: 2
prep: 3
aka: [pizza Hawaii]
items:
  dough: pizza-dough 350 g, core
  sauce: passata or tomato-sauce 120 g
  cheese: mozzarella 150 g, grated
  ham: 100 g, core, strips
  pineapple: canned-pineapple or pineapple 120 g, core, diced
  oregano: 0.5 tsp, optional
steps: { heat-oven: 240C, top: 6, bake: 10-12 }
en:
  title: Hawaiian pizza
  aka: [ham and pineapple pizza, pineapple pizza]
  top: "Stretch {the dough} thinly on a lined tray and spread with {the sauce}. Pat {the pineapple} dry, then top the base with {the cheese+ham+pineapple+oregano}."
  bake: "Bake on the lowest shelf for {time}, until the crust is brown and the top bubbles."
  tips: "Sear the fruit in a dry pan first for a sweeter, crisper pizza."
es:
  title: Pizza hawaiana
  aka: [pizza de jamón y piña, pizza con piña, pizza de ananá]
  top: "Estira {el dough} en una bandeja con papel y {dough=úntalo} con {el sauce}. Seca bien {el pineapple} y cubre la base con {el cheese+ham+pineapple+oregano}."
  bake: "Hornea {time} en la parte baja del horno, hasta que el borde se dore y el queso burbujee."
  tips: "Dora antes {el pineapple} en una sartén: la pizza quedará más dulce y crujiente."
pt:
  title: Pizza havaiana
  aka: [pizza de presunto com abacaxi, pizza de ananás]
  top: "Estenda {o dough} em uma assadeira forrada e espalhe {o sauce}. Seque bem {o pineapple} e cubra a base com {o cheese+ham+pineapple+oregano}."
  bake: "Asse na parte baixa do forno por {time}, até a borda dourar e a cobertura borbulhar."
  tips: "Doure {o pineapple} na frigideira antes de montar a pizza: a fruta fica mais doce e a massa, mais crocante."
fr:
  title: Pizza hawaïenne
  aka: [pizza jambon ananas, pizza à l'ananas]
  top: "Étalez finement {le dough} sur une plaque chemisée et {dough=nappez-le} avec {le sauce}. Épongez {le pineapple}, puis garnissez la pizza avec {le cheese+ham+pineapple+oregano}."
  bake: "Faites cuire {time} tout en bas du four, jusqu'à ce que le bord soit doré et que le dessus bouillonne."
  tips: "Poêlez d'abord {le pineapple} à sec : la pizza sera plus croustillante."
de:
  title: Pizza Hawaii
  aka: [Hawaiipizza, Ananaspizza]
  top: "{Den dough} auf einem Blech mit Backpapier dünn ausziehen und mit {dem sauce} bestreichen. {Den pineapple} trocken tupfen und den Boden mit {cheese+ham+pineapple+oregano} belegen."
  bake: "Auf der untersten Schiene {time} backen, bis der Rand braun ist und der Belag Blasen wirft."
  tips: "{Den pineapple} vor dem Belegen ohne Fett anbraten, dann wird die Pizza knuspriger."
it:
  title: Pizza hawaiana
  aka: [pizza all'ananas]
  top: "Stendete {il dough} su una teglia foderata di carta forno e distribuitevi {il sauce}. Asciugate bene {il pineapple}, poi farcite la pizza con {il cheese+ham+pineapple+oregano}."
  bake: "Infornate per {time} sul ripiano più basso, finché il bordo è dorato e {il cheese} fa le bolle."
  tips: "Scottate prima {il pineapple} in padella: la pizza resterà più croccante."
