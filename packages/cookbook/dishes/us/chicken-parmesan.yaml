home: [US, AU, CA]
family: cutlet
classic: true
serves: 4
prep: 10
aka: [chicken parmesan, chicken parm, chicken parmigiana, chicken parma, parmi]
items:
  chicken: chicken-breast 600 g, core, halved-lengthwise
  salt: 0.75 tsp
  flour: or gluten-free-flour 40 g, minor
  egg: 2, beaten
  breadcrumbs: 120 g
  parmesan: or grana-padano 50 g, optional, grated
  oil: 100 ml
  sauce: tomato-sauce or passata 300 g, core
  mozzarella: 200 g, core, grated
  basil: 8 leaf, optional
steps: { heat-oven: 220C, coat: 8, fry: 3 + 6, bake: 10-12 }
en:
  title: Chicken parmesan
  coat: "Pound {the chicken} until {1 cm} thick and season with {the salt}. Coat in {the flour}, then {the egg}, then {the breadcrumbs}[ mixed with {the parmesan}]."
  fry: "Fry in {the oil} over a medium-high heat for {time} a side, until golden, and move to a baking tray."
  bake: "Top with {the sauce+mozzarella} and bake for {time}, until bubbling and cooked through.[ Scatter with {the basil}.]"
  tips: "Keep the sauce away from the edges, so that they stay crisp."
  serve: "With {spaghetti}, or with chips as in an Australian pub."
en-US:
  serve: "With {spaghetti}, or with {fries} as in an Australian pub."
en-AU: { title: Chicken parmigiana }
es:
  title: Pollo a la parmesana
  aka: [pollo parmesano, pechuga a la parmesana]
  coat: "Aplana {el chicken} hasta que {chicken=tenga/tengan} {1 cm} de grosor y {chicken=sazónalo} con {el salt}. {chicken=Pásalo} por {el flour}, luego por {el egg} y, al final, por {el breadcrumbs}[ {breadcrumbs=mezclado} con {el parmesan}]."
  fry: "Fríe {el chicken} en {el oil} a fuego medio-alto, {time} por lado, y {chicken=pásalo} a una bandeja de horno."
  bake: "{chicken=Cúbrelo} con {el sauce+mozzarella} y hornea {time}, hasta que el queso burbujee y la carne esté bien cocida.[ Termina con {el basil}.]"
  tips: "Deja los bordes sin cubrir para que sigan crujientes."
  serve: "Con {spaghetti} o {fries}."
pt:
  title: Chicken parmesan ítalo-americano
  coat: "Bata {o chicken} até {chicken=ficar/ficarem} com {1 cm} de espessura e tempere com {o salt}. Passe {no flour}, {no egg} e {no breadcrumbs}[ com {o parmesan}]."
  fry: "Frite {no oil} bem quente por {time} de cada lado e passe para uma assadeira."
  bake: "Cubra com {o sauce+mozzarella} e asse por {time}, até a cobertura borbulhar e a carne estar bem cozida.[ Finalize com {o basil}.]"
  tips: "Deixe as bordas descobertas para continuarem crocantes."
  serve: "Com {spaghetti} ou {fries}."
pt-PT:
  title: "Frango à parmigiana ítalo-americano"
  coat: "Bata {o chicken} até {chicken=ficar/ficarem} com {1 cm} de espessura e {chicken=tempere-o} com {o salt}. {chicken=Passe-o} {pelo flour}, {pelo egg} e {pelo breadcrumbs}[ com {o parmesan}]."
  fry: "Frite os panados {no oil} bem quente durante {time} de cada lado e passe-os para um tabuleiro."
fr:
  title: Poulet parmigiana
  aka: [poulet parmesan]
  coat: "Aplatissez {le chicken} à {1 cm} d'épaisseur et {chicken=assaisonnez-le} avec {le salt}. Passez la viande dans {le flour}, dans {le egg}, puis dans {le breadcrumbs}[ {breadcrumbs=mélangé} avec {le parmesan}]."
  fry: "Faites dorer les escalopes {time} par face dans {le oil}, à feu assez vif, puis déposez-les sur une plaque."
  bake: "Couvrez avec {le sauce+mozzarella} et enfournez {time}, jusqu'à ce que la viande soit cuite à cœur.[ Parsemez {de basil}.]"
  tips: "Ne couvrez pas de sauce les bords des escalopes : ils resteront croustillants."
  serve: "Avec {du spaghetti} ou {du fries}."
de:
  title: Chicken Parmesan
  aka: [Hähnchen Parmigiana]
  coat: "{Den chicken} {1 cm} dünn klopfen und mit {dem salt} würzen. Nacheinander {im flour}, {im egg} und {im breadcrumbs}[ mit {dem parmesan}] wenden."
  fry: "Die Schnitzel {im oil} bei kräftiger Hitze pro Seite {time} goldbraun braten und auf ein Blech legen."
  bake: "{Den sauce+mozzarella} darauf verteilen und {time} überbacken, bis das Fleisch durchgegart ist.[ Mit {dem basil} bestreuen.]"
  tips: "Die Ränder der Schnitzel nicht belegen, dann bleiben sie knusprig."
  serve: "Mit {spaghetti} oder {fries}."
it:
  title: Pollo alla parmigiana
  coat: "Battete {il chicken} fino a {1 cm} di spessore e {chicken=conditelo} con {il salt}. Passate le fette {nel flour}, poi {nel egg} e infine {nel breadcrumbs}[ {breadcrumbs=mescolato} con {il parmesan}]."
  fry: "Doratele {nel oil} a fuoco medio-alto {time} per lato e trasferitele su una teglia."
  bake: "Coprite con {il sauce+mozzarella} e infornate per {time}, finché la carne è ben cotta.[ Completate con {il basil}.]"
  tips: "Lasciate scoperti i bordi, così restano croccanti."
  serve: "Con {spaghetti} o {fries}."
