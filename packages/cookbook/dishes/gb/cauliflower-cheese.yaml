home: [GB, IE, AU, NZ]
family: gratin
classic: true
serves: 4
least: 2
prep: 6
aka: [cauliflower cheese]
items:
  cauliflower: 800 g, core, florets
  cheese: cheddar or gouda or cheese 150 g, core, grated
  milk: 500 ml
  butter: 40 g, minor
  flour: or gluten-free-flour 40 g, minor
  mustard: 2 tsp, optional
  salt: to-taste
steps: { heat-oven: 210C, boil: 5, sauce: "2 + 4, during", bake: 18 }
en:
  title: Cauliflower cheese
  aka: [cauliflower cheese bake]
  boil: "Boil {the cauliflower} for {time}, drain well and spread in a {pan 20x25} baking dish."
  sauce: "Melt {the butter}, stir in {the flour} and cook for {time}. Whisk in {the milk} and simmer for {time2}. Off the heat, add[ {the mustard} and] most of {the cheese}, and season with {salt}."
  bake: "Pour over the florets, top with the rest of {the cheese} and bake for {time}, until browned and bubbling."
  tips: "Let the florets steam dry, or they will thin the sauce."
es:
  title: Cauliflower cheese (coliflor con queso a la inglesa)
  boil: "Hierve {el cauliflower} {time}, {cauliflower=escúrrelo} bien y {cauliflower=pásalo} a una fuente de {pan 20x25}."
  sauce: "Derrite {el butter} y cocina {el flour} {time}. Añade {el milk} batiendo y cuece {time2}. Fuera del fuego, agrega[ {el mustard} y] la mayor parte {del cheese}, y ajusta de {salt}."
  bake: "Vierte la salsa en la fuente, cubre con el resto {del cheese} y hornea {time}, hasta que se dore."
  tips: "Deja secar bien los ramilletes para que no suelten agua en la salsa."
pt:
  title: Cauliflower cheese (couve-flor com queijo à inglesa)
  boil: "Ferva {o cauliflower} por {time}, escorra bem e passe para uma travessa de forno de {pan 20x25}."
  sauce: "Derreta {o butter}, junte {o flour} e cozinhe por {time}. Acrescente {o milk}, mexendo sem parar, e deixe engrossar por {time2}. Fora do fogo, misture[ {o mustard} e] a maior parte {do cheese}. Acerte {o salt}."
  bake: "Cubra {o cauliflower} com o molho e o resto {do cheese} e asse por {time}, até dourar."
  tips: "Deixe os floretes secarem bem para o molho não ficar aguado."
pt-PT:
  boil: "Coza {o cauliflower} durante {time}, {cauliflower=escorra-o} bem e {cauliflower=passe-o} para uma travessa de forno de {pan 20x25}."
  tips: "Deixe secar bem os raminhos, para o molho não ficar aguado."
fr:
  title: Cauliflower cheese (chou-fleur gratiné à l'anglaise)
  boil: "Faites cuire {le cauliflower} {time} à l'eau bouillante, {cauliflower=égouttez-le} bien et {cauliflower=disposez-le} dans un plat de {pan 20x25}."
  sauce: "Faites fondre {le butter} et faites-y cuire {le flour} {time}. Versez {le milk} en fouettant et laissez épaissir {time2}. Hors du feu, incorporez[ {le mustard} et] la plus grande partie {du cheese}. Goûtez et ajoutez {du salt} si nécessaire."
  bake: "Nappez {le cauliflower} de sauce, parsemez du reste {du cheese} et faites gratiner {time}."
  tips: "Laissez bien sécher les fleurettes, sinon leur eau rendra la sauce trop liquide."
de:
  title: Cauliflower Cheese
  boil: "{Den cauliflower} {time} vorkochen, gut abtropfen lassen und in eine Auflaufform ({pan 20x25}) geben."
  sauce: "{Den butter} schmelzen und {den flour} darin {time} anschwitzen. {Den milk} einrühren und {time2} köcheln lassen. Die Sauce vom Herd nehmen,[ {den mustard} und] den größten Teil {vom cheese} einrühren und mit {salt} abschmecken."
  bake: "Die Sauce über {den cauliflower} gießen, mit dem Rest {vom cheese} bestreuen und {time} goldbraun überbacken."
  tips: "Die Röschen gut ausdampfen lassen, sonst wird die Sauce wässrig."
it:
  title: Cauliflower cheese (cavolfiore gratinato all'inglese)
  boil: "Lessate {il cauliflower} per {time}, {cauliflower=scolatelo} bene e {cauliflower=disponetelo} in una pirofila da {pan 20x25}."
  sauce: "Sciogliete {il butter} e tostate {il flour} per {time}. Versate {il milk} mescolando e fate addensare {time2}. A fuoco spento unite[ {il mustard} e] gran parte {del cheese} e regolate di {salt}."
  bake: "Coprite {il cauliflower} con la salsa e il resto {del cheese} e fate gratinare in forno per {time}."
  tips: "Fate asciugare bene le cimette, o annacqueranno la salsa."
