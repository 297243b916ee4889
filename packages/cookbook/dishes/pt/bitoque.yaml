home: [PT]
family: steak
classic: true
serves: 2
prep: 5
aka: [bitoque, bife à portuguesa]
items:
  steak: thin-beef-steak 300 g, core
  salt: 0.5 tsp
  oil: olive-oil 3 tbsp
  garlic: 4 clove, minor, bruised
  bay: bay-leaf 1, optional
  wine: white-wine or beer 80 ml
  mustard: 1 tsp, optional
  butter: 20 g
  egg: 2, core
steps: { sear: 1-2 + 2, sauce: 3, fry: 3 }
en:
  title: "Bitoque"
  aka: [Portuguese steak and egg]
  sear: "Season {the steak} with {the salt}. Heat half of {the oil} with {the garlic+bay} in a frying pan over a high heat, sear the meat for {time} on each side and move it to warm plates."
  sauce: "Add {the wine+mustard} to the pan, boil until reduced by half and swirl in {the butter}."
  fry: "In another pan, fry {the egg} in the remaining {oil}. Set on top of the meat and pour the sauce around."
  tips: "The meat cooks in minutes, so have the side dishes ready before you start."
  serve: "With chips and {rice}."
en-US:
  serve: "With {fries} and {rice}."
es:
  title: "Bitoque"
  sear: "Sazona {el steak} con {el salt}. Dora la carne a fuego fuerte en la mitad {del oil} con {el garlic+bay}, {time} por cada lado, y pásala a los platos."
  sauce: "Añade {el wine+mustard} a la sartén, deja que el líquido se reduzca a la mitad y liga la salsa con {el butter}."
  fry: "Fríe {el egg} en el resto {del oil}, {egg=ponlo} sobre la carne y riega con la salsa."
  tips: "Ten lista la guarnición antes de empezar a cocinar la carne."
  serve: "Con {fries} y {rice}."
pt:
  title: "Bitoque"
  aka: [bife a cavalo]
  sear: "Tempere {o steak} com {o salt}. Doure por {time} de cada lado em fogo alto, em metade {do oil}, com {o garlic+bay}, e passe para os pratos."
  sauce: "Na mesma frigideira, junte {o wine+mustard} e deixe reduzir à metade. Acrescente {o butter} e mexa até o molho encorpar."
  fry: "Frite {o egg} no restante {do oil}, ponha sobre a carne e regue com o molho."
  tips: "Tenha os acompanhamentos prontos antes de começar."
  serve: "Com {fries} e {rice}."
pt-PT:
  sear: "Tempere {o steak} com {o salt}. {steak=Frite-o} em metade {do oil}, com {o garlic+bay}, em lume forte, durante {time} de cada lado, e {steak=passe-o} para os pratos."
  fry: "Estrele {o egg} no resto {do oil}, {egg=ponha-o} sobre a carne e regue com o molho."
fr:
  title: "Bitoque"
  aka: [steak à cheval portugais]
  sear: "Assaisonnez {le steak} avec {le salt}, puis {steak=saisissez-le} {time} de chaque côté dans la moitié {du oil}, avec {le garlic+bay}. {steak=Déposez-le} dans les assiettes."
  sauce: "Déglacez la poêle avec {le wine+mustard}, faites réduire de moitié, puis incorporez {le butter} en fouettant."
  fry: "Faites frire {le egg} dans le reste {du oil}, {egg=posez-le} sur la viande et entourez de sauce."
  tips: "Préparez d'abord les accompagnements."
  serve: "Avec {du fries} et {du rice}."
de:
  title: "Bitoque"
  sear: "{Den steak} mit {dem salt} würzen. In der Hälfte {vom oil} mit {dem garlic+bay} auf jeder Seite {time} scharf braten und anrichten."
  sauce: "Den Bratsatz mit {dem wine} ablöschen[, {den mustard} einrühren], auf die Hälfte einkochen und {den butter} einschwenken."
  fry: "{Den egg} im Rest {vom oil} braten, auf das Fleisch setzen und die Sauce angießen."
  tips: "Die Beilagen schon vorher zubereiten, denn das Fleisch ist in wenigen Minuten fertig."
  serve: "Mit {fries} und {rice}."
it:
  title: "Bitoque"
  sear: "Condite {il steak} con {il salt}. Scottate la carne {time} per lato in metà {del oil} con {il garlic+bay} e impiattate."
  sauce: "Unite {il wine+mustard} al fondo di cottura, fate ridurre della metà e legate la salsa con {il butter}."
  fry: "Friggete {il egg} nel resto {del oil}, {egg=adagiatelo} sulla carne e irrorate con la salsa."
  tips: "Preparate prima i contorni."
  serve: "Con {fries} e {rice}."
