home: [US, CA, GB, AU, FR, BR, DE, ES, MX]
family: cookie
classic: true
serves: 8
prep: 5
aka: [chocolate chip cookies, cookies]
items:
  butter: 115 g, core, softened
  sugar: brown-sugar or sugar 170 g
  egg: 1
  vanilla: 1 tsp, optional
  flour: or gluten-free-flour 190 g, core
  soda: baking-soda 0.5 tsp, minor
  salt: 0.5 tsp
  chips: chocolate-chip or dark-chocolate 170 g, core, chopped
steps: { heat-oven: 180C, cream: 3, mix: 3, bake: 10-12 + 5 }
en:
  title: Chocolate chip cookies
  aka: [choc chip cookies]
  cream: "Beat {the butter+sugar} for {time}, until fluffy, then beat in {the egg+vanilla}."
  mix: "Stir in {the flour+soda+salt}, then {the chips}. Space walnut-sized balls {6 cm} apart on lined baking trays."
  bake: "Bake for {time}, until the edges are golden and the centres still soft. Leave on the tray for {time2} to firm up."
  tips: "Chill the dough overnight for thicker, chewier cookies."
es:
  title: "Galletas con {chocolate-chip}"
  aka:
    [
      galletas con chispas de chocolate,
      galletas con pepitas de chocolate,
      cookies americanas,
      galletitas con chips de chocolate,
    ]
  cream: "Bate {el butter+sugar} {time}, hasta obtener una crema, y añade {el egg+vanilla}."
  mix: "Incorpora {el flour+soda+salt} y después {el chips}. Forma bolas del tamaño de una nuez y colócalas en bandejas con papel de horno, a {6 cm} unas de otras."
  bake: "Hornea las galletas {time}, hasta que el borde esté dorado y el centro, todavía blando. Déjalas {time2} en la bandeja para que se asienten."
  tips: "Si enfrías la masa toda la noche, quedan más gruesas y tiernas."
pt:
  title: "Cookies com {chocolate-chip}"
  aka: [cookies com gotas de chocolate, cookie americano, bolachas com pepitas de chocolate]
  cream: "Bata {o butter+sugar} por {time}, até formar um creme, e junte {o egg+vanilla}."
  mix: "Incorpore {o flour+soda+salt}. Em seguida, misture {o chips}. Faça bolas do tamanho de uma noz e disponha-as em assadeiras forradas, a {6 cm} umas das outras."
  bake: "Asse por {time}, até os cookies ficarem dourados nas bordas, mas ainda macios no centro. Deixe-os na assadeira por {time2}, para firmarem."
  tips: "Se a massa passar a noite na geladeira, os cookies ficam mais altos e macios."
pt-PT:
  cream: "Bata {o butter+sugar} durante {time}, até obter um creme, e junte {o egg+vanilla}."
  mix: "Incorpore {o flour+soda+salt}. De seguida, envolva {o chips}. Faça bolas do tamanho de uma noz e disponha-as em tabuleiros forrados, a {6 cm} umas das outras."
fr:
  title: "Cookies {au chocolate-chip}"
  aka: [cookies aux pépites de chocolat, cookies américains, biscuits aux brisures de chocolat]
  cream: "Battez {le butter+sugar} {time}, jusqu'à obtenir un mélange crémeux, puis ajoutez {le egg+vanilla}."
  mix: "Incorporez {le flour+soda+salt}, puis {le chips}. Déposez des boules de pâte de la taille d'une noix sur des plaques tapissées de papier cuisson, en les espaçant de {6 cm}."
  bake: "Enfournez pour {time} : les bords doivent être dorés et le centre encore mou. Laissez durcir les cookies {time2} sur la plaque."
  tips: "Laissez reposer la pâte une nuit au frais : les cookies seront plus épais et plus moelleux."
de:
  title: Chocolate Chip Cookies
  aka: [amerikanische Cookies, Schokocookies]
  cream: "{Den butter+sugar} {time} cremig schlagen, dann {den egg+vanilla} unterrühren."
  mix: "{Den flour+soda+salt} unterrühren, zuletzt {den chips}. Walnussgroße Kugeln mit {6 cm} Abstand auf Bleche mit Backpapier setzen."
  bake: "{time} backen, bis der Rand goldbraun und die Mitte noch weich ist. {time2} auf dem Blech fest werden lassen."
  tips: "Über Nacht gekühlter Teig ergibt dickere, weichere Cookies."
it:
  title: Cookies con gocce di cioccolato
  aka: [cookies americani, biscotti con gocce di cioccolato]
  cream: "Montate {il butter+sugar} per {time}, poi unite {il egg+vanilla}."
  mix: "Incorporate {il flour+soda+salt}, quindi aggiungete {il chips}. Formate delle palline grandi come noci e disponetele su teglie foderate di carta forno, a {6 cm} di distanza."
  bake: "Infornate per {time}, finché i bordi sono dorati e il centro ancora morbido. Lasciate rassodare per {time2} sulla teglia."
  tips: "Dopo una notte in frigorifero l'impasto dà biscotti più alti e morbidi."
variants:
  vegan:
    items: { egg: plant-milk 3 tbsp }
    en: { title: Vegan chocolate chip cookies }
    es: { title: Cookies veganas con chocolate }
    pt: { title: Cookies veganos }
    pt-PT:
      title: "Cookies vegan"
    fr: { title: Cookies végans }
    de: { title: Vegane Chocolate Chip Cookies }
    it: { title: Cookies vegani con gocce di cioccolato }
