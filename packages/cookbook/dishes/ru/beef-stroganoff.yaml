home: [RU, GB, US, DE, AU, FR, SE]
family: saute
classic: true
serves: 4
prep: 10
aka: [beef stroganoff, stroganov, befstroganov]
items:
  beef: beef-steak or beef-fillet 600 g, core, strips
  onion: 1, sliced-thin
  mushroom: 250 g, optional, sliced
  cream: sour-cream or creme-fraiche 200 g, core
  stock: beef-stock 200 ml
  mustard: 2 tsp, minor
  flour: or cornstarch 1 tbsp, minor
  butter: 30 g, minor
  oil: 1 tbsp
  salt: 1 tsp
  pepper: to-taste
steps: { sear: 2, fry: 7, sauce: 4, finish: 1 }
en:
  title: Beef stroganoff
  aka: [stroganoff]
  sear: "Sear {the beef} in {the oil} in batches over a very high heat for {time}. Lift out and season with {the salt+pepper}."
  fry: "Fry {the onion+mushroom} in {the butter} over a medium heat for {time}, until golden."
  sauce: "Stir in {the flour}, then {the stock+mustard}, and simmer for {time}."
  finish: "Lower the heat, add {the cream} and the meat with its juices, and heat for {time} without boiling."
  serve: "With {mashed-potato} or {rice}."
es:
  title: "Stroganoff de carne"
  aka: [ternera stroganoff, lomo strogonoff, solomillo stroganoff]
  sear: "Sella {el beef} por tandas en {el oil} {time} a fuego muy fuerte. Saca la carne y sazónala con {el salt+pepper}."
  fry: "Dora {el onion+mushroom} en {el butter} {time} a fuego medio."
  sauce: "Añade {el flour} y, a continuación, {el stock+mustard}. Cuece la salsa {time}."
  finish: "Baja el fuego, incorpora {el cream} y la carne con su jugo, y calienta {time}, sin que llegue a hervir."
  serve: "Con {mashed-potato} o {rice}."
pt:
  title: Strogonoff de carne à russa
  aka: [strogonoff de carne, estrogonofe de carne]
  sear: "Sele {o beef} aos poucos {no oil} por {time}, em fogo alto. Retire e tempere com {o salt+pepper}."
  fry: "Doure {o onion+mushroom} {no butter} por {time}, em fogo médio."
  sauce: "Junte {o flour}, depois {o stock+mustard}, e cozinhe por {time}."
  finish: "Abaixe o fogo, acrescente {o cream} e a carne e aqueça por {time}, sem deixar ferver."
  serve: "Com {mashed-potato} ou {rice}."
pt-PT:
  title: "Strogonoff de vaca à russa"
  sear: "Sele {o beef} {no oil}, por partes, durante {time}, em lume forte. {beef=Retire-o} e {beef=tempere-o} com {o salt+pepper}."
fr:
  title: Bœuf Stroganoff
  aka: [bœuf strogonoff]
  sear: "Saisissez {le beef} {time} dans {le oil}, en plusieurs fois et à feu très vif. {beef=Réservez-le} et {beef=assaisonnez-le} avec {le salt+pepper}."
  fry: "Faites dorer {le onion+mushroom} {time} dans {le butter}, à feu moyen."
  sauce: "Ajoutez {le flour}, puis {le stock+mustard}, et laissez frémir {time}."
  finish: "Baissez le feu, ajoutez {le cream} et la viande avec son jus, et chauffez {time} sans faire bouillir."
  serve: "Avec {du mashed-potato} ou {du rice}."
de:
  title: Boeuf Stroganoff
  aka: [Stroganoff, Filet Stroganoff]
  sear: "{Den beef} portionsweise {im oil} {time} sehr scharf anbraten. Herausnehmen und mit {salt+pepper} würzen."
  fry: "{Den onion+mushroom} {im butter} bei mittlerer Hitze {time} goldbraun braten."
  sauce: "Mit {dem flour} bestäuben, {den stock+mustard} einrühren und {time} köcheln lassen."
  finish: "Bei kleiner Hitze {den cream} und das Fleisch samt Saft zugeben und {time} erwärmen, nicht mehr kochen."
  serve: "Mit {mashed-potato} oder {rice}."
it:
  title: Manzo alla Stroganoff
  aka: [filetto alla Stroganoff]
  sear: "Scottate {il beef} {nel oil} per {time}, in più riprese e a fuoco molto vivo. Togliete la carne e conditela con {il salt+pepper}."
  fry: "Dorate {il onion+mushroom} {nel butter} per {time} a fuoco medio."
  sauce: "Unite {il flour}, poi {il stock+mustard}, e fate sobbollire {time}."
  finish: "Abbassate il fuoco, aggiungete {il cream} e la carne con il suo succo e scaldate {time} senza far bollire."
  serve: "Con {mashed-potato} o {rice}."
