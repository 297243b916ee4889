home: [ZA, NA]
family: casserole
classic: true
serves: 6
prep: 10
aka: [bobotie]
items:
  meat: ground-beef or ground-lamb 800 g, core
  onion: 2, chopped
  bread: sandwich-bread 2 slice, minor
  milk: 300 ml
  egg: 3, core
  curry: curry-powder 2 tbsp, core
  chutney: mango-chutney or apricot-jam 3 tbsp
  raisin: 60 g, optional
  vinegar: 1 tbsp, minor
  bay: bay-leaf 4, optional
  oil: 2 tbsp
  salt: 1.5 tsp
steps: { heat-oven: 180C, soften: 3, fry: 15, fill: 3, bake: 35 }
en:
  title: Bobotie
  aka: [South African curried mince bake]
  soften: "Soak {the bread} in {the milk}, then squeeze out the liquid and save it for the topping."
  fry: "Soften {the onion} in {the oil} and stir in {the curry}. Add {the meat} and fry until no longer pink."
  fill: "Mix in {the bread+chutney+raisin+vinegar+salt} and press into an ovenproof dish."
  bake: "Beat {the egg} with the saved liquid and pour over.[ Lay {the bay} on top.] Bake for {time}, until set and golden."
  serve: "With yellow {rice}, cooked with a little {turmeric}."
es:
  title: Bobotie
  aka: [pastel de carne sudafricano]
  soften: "Remoja {el bread} en {el milk} y {bread=escúrrelo} bien con las manos; guarda el líquido."
  fry: "Sofríe {el onion} en {el oil} e incorpora {el curry}. Añade {el meat} y cocina hasta que pierda el color rosado."
  fill: "Mezcla {el meat} con {el bread+chutney+raisin+vinegar+salt}, pásalo todo a una fuente y presiona para compactarlo."
  bake: "Bate {el egg} con {el milk} del remojo y vierte la mezcla por encima.[ Decora con {el bay}.] Hornea {time}, hasta que la cobertura cuaje y se dore."
  serve: "Con {rice} teñido con {turmeric}."
pt:
  title: Bobotie
  aka: [bolo de carne sul-africano]
  soften: "Molhe {o bread} {no milk} e esprema, guardando o líquido."
  fry: "Refogue {o onion} {no oil} e misture {o curry}. Junte {o meat} e frite até perder o tom rosado."
  fill: "Junte {o bread+chutney+raisin+vinegar+salt} ao refogado e misture. Passe para uma travessa, pressionando bem."
  bake: "Bata {o egg} com o líquido reservado e despeje por cima.[ Decore com {o bay}.] Asse por {time}, até firmar e dourar."
  serve: "Com {rice} cozido com {turmeric}."
pt-PT:
  soften: "Demolhe {o bread} {no milk} e {bread=esprema-o}, reservando o líquido."
  bake: "Bata {o egg} com o líquido reservado e deite por cima.[ Decore com {o bay}.] Leve ao forno durante {time}, até a cobertura ficar firme e dourada."
fr:
  title: Bobotie
  aka: [gratin de viande sud-africain]
  soften: "Faites tremper {le bread} dans {le milk}, puis {bread=essorez-le} en réservant {le milk}."
  fry: "Faites fondre {le onion} dans {le oil} et saupoudrez {de curry}. Ajoutez {le meat} et {meat=faites-le} cuire à cœur."
  fill: "Incorporez {le bread+chutney+raisin+vinegar+salt}, puis tassez la préparation dans un plat à gratin."
  bake: "Battez {le egg} avec {le milk} {milk=réservé} et versez ce mélange sur la viande.[ Décorez avec {le bay}.] Enfournez pour {time}, jusqu'à ce que le dessus soit pris et doré."
  serve: "Avec {du rice} {au turmeric}."
de:
  title: Bobotie
  aka: [südafrikanischer Hackauflauf]
  soften: "{Den bread} {im milk} einweichen und ausdrücken. {Den milk} aufbewahren."
  fry: "{Den onion} {im oil} dünsten und {den curry} mitrösten. {Den meat} zugeben und krümelig durchbraten."
  fill: "{Den bread+chutney+raisin+vinegar+salt} untermischen und die Masse in eine Auflaufform drücken."
  bake: "{Den egg} mit {dem milk} verquirlen und darübergießen.[ {Den bay} auflegen.] {time} backen, bis der Guss fest und goldbraun ist."
  serve: "Dazu {rice}, mit {turmeric} gelb gefärbt."
it:
  title: Bobotie
  aka: [polpettone sudafricano]
  soften: "Ammollate {il bread} {nel milk} e {bread=strizzatelo}, conservando il liquido."
  fry: "Soffriggete {il onion} {nel oil} e unite {il curry}. Aggiungete {il meat} e rosolate finché perde il colore rosa."
  fill: "Incorporate {il bread+chutney+raisin+vinegar+salt} e compattate il composto in una pirofila."
  bake: "Sbattete {il egg} con il liquido tenuto da parte e {egg=versatelo} nella pirofila.[ Decorate con {il bay}.] Infornate per {time}, finché la superficie è rappresa e dorata."
  serve: "Con {rice} {al turmeric}."
