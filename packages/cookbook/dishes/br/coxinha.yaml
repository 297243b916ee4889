home: [BR]
family: fritter
classic: true
serves: 6
difficulty: medium
prep: 15
aka: [coxinha, coxinha de frango, coxinhas]
items:
  chicken: chicken-breast or boneless-chicken or chicken-thigh 400 g, core, keep
  stock: chicken-stock 650 ml
  butter: 40 g
  onion: 1, chopped-fine
  cheese: requeijao or cream-cheese 80 g, optional
  parsley: 2 tbsp, optional, chopped
  flour: 300 g, core
  egg: 2, beaten
  crumbs: breadcrumbs 150 g
  oil: for-frying
  salt: 0.5 tsp
steps:
  {
    poach: 20,
    filling: 8,
    dough: 5 + 15,
    shape: 25,
    heat-frying-oil: "5, 175C, of oil",
    fry: 4 + 8,
  }
en:
  title: Coxinhas
  aka: [Brazilian chicken croquettes]
  poach: "Simmer {the chicken} in {the stock}, covered, for {time}, until cooked through. Shred finely and keep the liquid."
  filling: "Soften {the onion} in half of {the butter}. Stir in the meat with {the salt+cheese+parsley}, moisten with a little of the liquid and leave to cool."
  dough: "Bring the remaining poaching liquid to the boil with the rest of {the butter}. Add {the flour} all at once and beat over a low heat for {time}, until the dough pulls away from the sides of the pan. Cool for {time2} and knead until smooth."
  shape: "Take pieces of dough the size of a golf ball and flatten them. Put some filling on each and pinch it closed into a teardrop shape. Coat in {the egg}, then in {the crumbs}."
  fry: "Fry a few at a time for {time}, until deep golden, and drain on kitchen paper."
  tips: "Seal every crack in the dough, or the coxinhas will burst as they fry."
es:
  title: Coxinhas de pollo
  aka: [croquetas de pollo brasileñas]
  poach: "Cuece {el chicken} en {el stock} {time} con tapa, hasta que la carne no esté rosada por dentro. Desmenúzala y guarda el líquido."
  filling: "Sofríe {el onion} en la mitad {del butter}. Añade la carne con {el salt+cheese+parsley}, humedece el relleno con un poco del líquido de cocción y déjalo enfriar."
  dough: "Hierve el líquido de cocción que queda con el resto {del butter}. Echa {el flour} de golpe y remueve {time} a fuego suave, hasta que la masa se despegue de la olla. Deja templar la masa {time2} y amásala."
  shape: "Toma porciones de masa del tamaño de una nuez grande, aplánalas, rellénalas y ciérralas en forma de gota. Pásalas por {el egg} y por {el crumbs}."
  fry: "Fríe las coxinhas por tandas {time}, hasta que estén bien doradas, y escúrrelas sobre papel de cocina."
  tips: "Sella bien cualquier grieta, o las coxinhas se abrirán al freírlas."
pt:
  title: Coxinha de frango
  aka: [coxinha de galinha, coxinha com catupiry]
  poach: "Cozinhe {o chicken} {no stock} por {time}, com tampa, até não estar mais rosado. Desfie bem e guarde o líquido."
  filling: "Refogue {o onion} em metade {do butter}. Junte a carne com {o salt+cheese+parsley}, umedeça com um pouco do líquido e deixe esfriar."
  dough: "Ferva o líquido que sobrou do cozimento com o resto {do butter}. Junte {o flour} de uma vez e mexa em fogo baixo por {time}, até a massa se soltar da panela. Deixe amornar por {time2} e sove até a massa ficar lisa."
  shape: "Achate porções de massa na palma da mão, recheie e feche em formato de gota. Passe {no egg} e {no crumbs}."
  fry: "Frite poucas coxinhas de cada vez por {time}, até dourarem bem, e escorra em papel absorvente."
  tips: "Feche bem qualquer fenda, senão as coxinhas abrem ao fritar."
pt-PT:
  title: "Coxinhas de frango"
  poach: "Coza {o chicken} {no stock} durante {time}, com o tacho tapado, até {chicken=perder/perderem} o tom rosado. {chicken=Desfie-o} bem e guarde o líquido."
  dough: "Ferva o líquido que sobrou da cozedura com o resto {do butter}. Junte {o flour} de uma vez e mexa em lume brando durante {time}, até a massa se soltar do tacho. Deixe amornar durante {time2} e amasse até a massa ficar lisa."
  shape: "Achate porções de massa na palma da mão, recheie-as e feche-as em forma de gota. Passe as coxinhas {no egg} e {no crumbs}."
  fry: "Frite poucas coxinhas de cada vez durante {time}, até dourarem bem, e escorra-as em papel absorvente."
  tips: "Feche bem qualquer fenda, senão as coxinhas abrem-se ao fritar."
fr:
  title: Coxinhas au poulet
  aka: [croquettes de poulet brésiliennes]
  poach: "Pochez {le chicken} {time} dans {le stock}, à couvert, jusqu'à ce {chicken=qu'il soit cuit} à cœur. Effilochez la viande et réservez le bouillon."
  filling: "Faites fondre {le onion} dans la moitié {du butter}. Ajoutez la viande, {le salt+cheese+parsley}, ainsi qu'un peu de bouillon, puis laissez refroidir cette farce."
  dough: "Portez le bouillon restant à ébullition avec le reste {du butter}. Versez {le flour} d'un coup et desséchez la pâte {time} à feu doux, en remuant. Laissez-la tiédir {time2}, puis pétrissez-la."
  shape: "Aplatissez de grosses noix de pâte, garnissez-les de farce et refermez-les en forme de goutte. Passez-les dans {le egg}, puis dans {le crumbs}."
  fry: "Faites frire les coxinhas {time}, par petites quantités, jusqu'à ce qu'elles soient bien dorées, puis égouttez-les."
  tips: "Refermez la moindre fissure de la pâte, sinon les coxinhas éclateront dans la friture."
de:
  title: Coxinhas
  aka: [brasilianische Hähnchenkroketten]
  poach: "{Den chicken} {im stock} zugedeckt {time} durchgaren. Fein zerzupfen und den Sud aufheben."
  filling: "{Den onion} in der Hälfte {vom butter} dünsten. Das Fleisch, {den salt+cheese+parsley} sowie etwas Sud unterrühren und abkühlen lassen."
  dough: "Den übrigen Sud mit dem Rest {vom butter} aufkochen. {Den flour} auf einmal zugeben und bei kleiner Hitze {time} rühren, bis sich der Teig vom Topfboden löst. {time2} abkühlen lassen und glatt kneten."
  shape: "Golfballgroße Teigstücke flach drücken, etwas Füllung daraufgeben, verschließen und tropfenförmig modellieren. Erst {im egg}, dann {im crumbs} wenden."
  fry: "Die Coxinhas portionsweise {time} goldbraun frittieren und auf Küchenpapier abtropfen lassen."
  tips: "Alle Risse gut verschließen, sonst platzen die Coxinhas auf."
it:
  title: Coxinhas di pollo
  aka: [crocchette di pollo brasiliane]
  poach: "Lessate {il chicken} {nel stock} per {time} con il coperchio, fino a completa cottura. Sfilacciate la carne e tenete da parte il liquido."
  filling: "Fate appassire {il onion} in metà {del butter}. Unite la carne con {il salt+cheese+parsley}, bagnate con poco liquido, poi fate raffreddare."
  dough: "Portate a bollore il liquido di cottura rimasto con il resto {del butter}. Versate {il flour} in un colpo solo e mescolate per {time} a fuoco basso, finché l'impasto si stacca dalle pareti della pentola. Fatelo intiepidire per {time2} e lavoratelo con le mani."
  shape: "Appiattite porzioni di impasto grandi come una grossa noce, farcitele e chiudetele a goccia. Passatele {nel egg} e poi {nel crumbs}."
  fry: "Friggete poche coxinhas alla volta per {time}, finché sono ben dorate, e scolatele su carta da cucina."
  tips: "Sigillate ogni crepa, altrimenti le coxinhas si apriranno in frittura."
