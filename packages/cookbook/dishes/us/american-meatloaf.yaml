home: [US, CA, AU]
family: meatloaf
classic: true
serves: 6
prep: 10
aka: [meatloaf, meat loaf]
items:
  meat: ground-beef or ground-meat 900 g, core
  breadcrumbs: or oats 80 g
  milk: 120 ml, minor
  egg: 2
  onion: 1, grated
  worcester: worcestershire-sauce 1 tbsp, optional
  salt: 1.25 tsp
  pepper: to-taste
  ketchup: 150 g
  sugar: brown-sugar or sugar 2 tbsp, minor
  mustard: 2 tsp, optional
steps: { heat-oven: 180C, mix: 5 + 3, bake: "40, by-size", glaze: 20 + 10 }
en:
  title: Classic American meatloaf
  mix: "Soak {the breadcrumbs} in {the milk} for {time}. Add {the meat+egg+onion+worcester+salt+pepper} and mix lightly by hand."
  bake: "Shape into a loaf {6 cm} high on a lined baking tray and bake for {time}."
  glaze: "Mix {the ketchup+sugar+mustard} and spread on top. Bake for {time} more, until the loaf is cooked through and the juices run clear, then rest for {time2} before slicing."
  tips: "Shaping the loaf by hand gives it more crust than baking it in a loaf tin."
  serve: "With {mashed-potato} and {green-bean}."
es:
  title: Meatloaf (pastel de carne americano)
  aka: [pan de carne americano]
  mix: "Remoja {el breadcrumbs} en {el milk} {time}. Añade {el meat+egg+onion+worcester+salt+pepper} y mezcla con las manos sin apretar."
  bake: "Pon la mezcla en una bandeja con papel de horno, dale forma de barra de {6 cm} de alto y hornéala {time}."
  glaze: "Mezcla {el ketchup+sugar+mustard} y extiende la salsa por encima. Hornea {time} más, hasta que el pastel esté bien cocido por dentro, y déjalo reposar {time2} antes de cortarlo."
  tips: "Al hornearlo sin molde, el pastel se dora por todos los lados."
  serve: "Con {mashed-potato} y {green-bean}."
pt:
  title: Bolo de carne americano
  mix: "Hidrate {o breadcrumbs} {no milk} por {time}. Junte {o meat+egg+onion+worcester+salt+pepper} e misture com as mãos, sem apertar."
  bake: "Modele um rolo de {6 cm} de altura em uma assadeira forrada e asse por {time}."
  glaze: "Misture {o ketchup+sugar+mustard} e espalhe por cima. Asse por mais {time}, até estar bem cozido por dentro, e espere {time2} para fatiar."
  tips: "Assado fora da forma, o bolo de carne ganha mais crosta."
  serve: "Com {mashed-potato} e {green-bean}."
pt-PT:
  title: "Rolo de carne americano"
  glaze: "Misture {o ketchup+sugar+mustard} e espalhe por cima. Leve ao forno durante mais {time}, até o rolo estar bem cozinhado por dentro, e espere {time2} antes de o cortar em fatias."
  tips: "Assado sem forma, o rolo de carne ganha mais crosta."
fr:
  title: Pain de viande américain
  aka: [pain de viande]
  mix: "Faites gonfler {le breadcrumbs} {time} dans {le milk}. Ajoutez {le meat+egg+onion+worcester+salt+pepper}, puis mélangez à la main, sans tasser."
  bake: "Sur une plaque tapissée de papier cuisson, façonnez la farce en un pain de {6 cm} de haut et enfournez-le pour {time}."
  glaze: "Mélangez {le ketchup+sugar+mustard}, puis nappez le pain de cette sauce. Remettez-le au four {time}, jusqu'à ce qu'il soit cuit à cœur, et attendez {time2} avant de le trancher."
  tips: "Cuit sans moule, le pain de viande dore sur toutes ses faces."
  serve: "Avec {du mashed-potato} et {du green-bean}."
de:
  title: Amerikanischer Hackbraten
  mix: "{Den breadcrumbs} {time} {im milk} quellen lassen. {Den meat+egg+onion+worcester+salt+pepper} locker unterkneten."
  bake: "Die Masse auf einem Blech mit Backpapier zu einem {6 cm} hohen Laib formen und {time} backen."
  glaze: "{Den ketchup+sugar+mustard} verrühren und daraufstreichen. Weitere {time} backen, bis der Braten durchgegart ist, und vor dem Anschneiden {time2} ruhen lassen."
  tips: "Ohne Form gebacken bekommt der Braten mehr Kruste."
  serve: "Mit {mashed-potato} und {green-bean}."
it:
  title: Polpettone americano
  mix: "Ammollate {il breadcrumbs} {nel milk} per {time}. Unite {il meat+egg+onion+worcester+salt+pepper} e mescolate con le mani senza compattare."
  bake: "Formate un filone alto {6 cm} su una teglia foderata e infornate per {time}."
  glaze: "Mescolate {il ketchup+sugar+mustard} e spalmate la glassa sul polpettone. Cuocetelo per altri {time}, finché è ben cotto all'interno, e attendete {time2} prima di affettarlo."
  tips: "Cuocendo senza stampo, il polpettone forma una bella crosticina su tutti i lati."
  serve: "Con {mashed-potato} e {green-bean}."
