home: [DE, AT, CH]
family: toast
classic: true
serves: 2
prep: 3
aka: [Toast Hawaii, Hawaii-Toast, Hawaiitoast]
items:
  bread: sandwich-bread 4 slice, core
  ham: 4 slice
  pineapple: canned-pineapple 160 g, core, sliced, drained
  cheese: gouda or emmental 4 slice, core
  butter: 15 g, softened
  cherry: glace-cherry 20 g, optional
steps: { heat-oven: 200C, build: 5, bake: 8-10 }
en:
  title: Toast Hawaii
  aka: [Hawaiian toast]
  build: "Lightly toast {the bread}, spread with {the butter} and lay on a lined tray. Top each slice with {the ham}, a ring of {pineapple} and {the cheese}."
  bake: "Bake for {time}, until the topping has melted and is lightly browned.[ Set {the cherry} in the centres of the rings.]"
  tips: "Pat the fruit dry, so that the base stays crisp."
es:
  title: Tostada Hawái
  aka: [tostada hawaiana]
  build: "Tuesta un poco {el bread}, {bread=úntalo} con {el butter} y {bread=ponlo} en una bandeja con papel. Cubre cada rebanada con {el ham}, un aro de {pineapple} y {el cheese}."
  bake: "Hornea {time}, hasta que el queso se derrita y empiece a dorarse.[ Coloca {el cherry} en el centro de las tostadas.]"
  tips: "Seca bien la fruta para que el pan se mantenga crujiente."
pt:
  title: Torrada Havaí
  aka: [torrada havaiana]
  build: "Toste de leve {o bread}, passe {o butter} nas fatias e ponha-as em uma assadeira forrada. Cubra cada uma com {o ham}, uma rodela de {pineapple} e {o cheese}."
  bake: "Asse por {time}, até {o cheese} derreter e começar a dourar.[ Decore o centro das torradas com {o cherry}.]"
  tips: "Seque bem a fruta para a base continuar crocante."
pt-PT:
  title: "Tosta havaiana"
  build: "Torre ligeiramente {o bread}, barre as fatias com {o butter} e ponha-as num tabuleiro forrado. Cubra cada uma com {o ham}, uma rodela de {pineapple} e {o cheese}."
  bake: "Leve ao forno durante {time}, até {o cheese} derreter e começar a dourar.[ Decore o centro das tostas com {o cherry}.]"
fr:
  title: Toast Hawaï
  aka: [croque hawaïen, croque Hawaï]
  build: "Faites légèrement griller {le bread}, {bread=tartinez-le} {de butter} et posez les tranches sur une plaque chemisée. Garnissez chacune {de ham}, d'une rondelle {de pineapple} et {de cheese}."
  bake: "Faites gratiner {time} au four.[ Déposez {le cherry} au centre des toasts.]"
  tips: "Épongez bien {le pineapple} pour que les toasts restent croustillants."
de:
  title: Toast Hawaii
  build: "{Den bread} hell vorrösten, mit {dem butter} bestreichen und auf ein Blech mit Backpapier legen. Jede Scheibe mit {ham}, einem Ring {pineapple} und {cheese} belegen."
  bake: "{time} überbacken, bis der Käse geschmolzen und leicht gebräunt ist.[ {Den cherry} jeweils in die Mitte setzen.]"
  tips: "{Den pineapple} gut trocken tupfen, damit der Toast knusprig bleibt."
it:
  title: Toast Hawaii
  aka: [toast hawaiano]
  build: "Tostate appena {il bread}, {bread=spalmatelo} con {il butter} e {bread=disponetelo} su una teglia foderata. Coprite ogni fetta con {il ham}, un anello di {pineapple} e {il cheese}."
  bake: "Fate gratinare in forno per {time}.[ Sistemate {il cherry} al centro.]"
  tips: "Asciugate bene {il pineapple}, così la base resta croccante."
