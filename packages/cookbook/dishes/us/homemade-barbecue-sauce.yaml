home: [US, CA, AU, BR]
family: sauce
component: true
serves: 8
least: 6
prep: 3
aka: [BBQ sauce, barbecue sauce]
items:
  ketchup: 300 g, core
  sugar: brown-sugar or sugar 70 g
  vinegar: cider-vinegar or vinegar 4 tbsp
  worcester: worcestershire-sauce or soy-sauce 1 tbsp, minor
  paprika: smoked-paprika 2 tsp, minor
  mustard: 2 tsp, optional
  garlic-powder: 1 tsp, optional
  water: 80 ml
  pepper: 0.5 tsp
steps: { mix: 3, simmer: 15 }
en:
  title: Homemade barbecue sauce
  mix: "Whisk {the ketchup+sugar+vinegar+worcester+water} in a saucepan, add {the paprika+mustard+garlic-powder+pepper} and bring to a simmer."
  simmer: "Cook over a low heat for {time}, stirring often, until dark and glossy."
  tips: "Brush it on only near the end of cooking, as it burns easily."
es:
  title: "{barbecue-sauce} casera"
  aka: [salsa barbacoa, salsa BBQ]
  mix: "Mezcla {el ketchup+sugar+vinegar+worcester+water} en una olla pequeña, añade {el paprika+mustard+garlic-powder+pepper} y lleva a ebullición."
  simmer: "Cuece {time} a fuego suave, removiendo a menudo, hasta que la salsa esté oscura y brillante."
  tips: "Si la usas para asar, úntala solo al final de la cocción, porque se quema con facilidad."
pt:
  title: Molho barbecue caseiro
  aka: [molho barbecue]
  mix: "Misture {o ketchup+sugar+vinegar+worcester+water} em uma panela, junte {o paprika+mustard+garlic-powder+pepper} e deixe ferver."
  simmer: "Cozinhe em fogo baixo por {time}, mexendo sempre, até o molho ficar escuro e brilhante."
  tips: "No churrasco, pincele o molho só nos últimos minutos, pois ele queima com facilidade."
pt-PT:
  tips: "Nos grelhados, pincele a carne com o molho só nos últimos minutos, pois este queima-se com facilidade."
fr:
  title: Sauce barbecue maison
  aka: [sauce barbecue, sauce BBQ]
  mix: "Fouettez {le ketchup+sugar+vinegar+worcester+water} dans une casserole. Ajoutez {le paprika+mustard+garlic-powder+pepper}, puis portez à frémissement."
  simmer: "Laissez réduire {time} à feu doux en remuant souvent, jusqu'à ce que la sauce soit sombre et brillante."
  tips: "Ne badigeonnez vos grillades de cette sauce qu'en fin de cuisson : elle brûle vite."
de:
  title: Selbstgemachte BBQ-Sauce
  aka: [Barbecuesauce]
  mix: "{Den ketchup+sugar+vinegar+worcester+water} in einem Topf verrühren, {den paprika+mustard+garlic-powder+pepper} zugeben und aufkochen."
  simmer: "Die Sauce bei kleiner Hitze unter häufigem Rühren {time} einkochen, bis sie dunkel ist und glänzt."
  tips: "Die Sauce erst gegen Ende der Garzeit auf das Grillgut streichen, denn sie verbrennt leicht."
it:
  title: Salsa barbecue fatta in casa
  aka: [salsa barbecue, salsa BBQ]
  mix: "Mescolate {il ketchup+sugar+vinegar+worcester+water} in un pentolino, unite {il paprika+mustard+garlic-powder+pepper} e portate a bollore."
  simmer: "Cuocete per {time} a fuoco basso, mescolando spesso, finché la salsa è scura e lucida."
  tips: "Spennellatela solo a fine cottura: brucia facilmente."
