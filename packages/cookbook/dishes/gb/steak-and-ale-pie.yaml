home: [GB, IE]
family: pie
classic: true
serves: 6
difficulty: medium
prep: 15
aka: [steak and ale pie, steak pie]
items:
  beef: stewing-beef 1 kg, core, cubed
  pastry: puff-pastry 375 g, core
  ale: dark-beer or beer 400 ml, core
  onion: 2, chopped
  mushroom: 250 g, optional, quartered
  flour: 3 tbsp, minor
  stock: beef-stock 300 ml, minor
  egg: 1, minor, beaten
  oil: 3 tbsp
  salt: 1 tsp
steps: { brown: 12 + 6, simmer: 2h + 45, heat-oven: 200C, bake: 35 }
en:
  title: Steak and ale pie
  brown: "Toss {the beef} in {the flour+salt} and brown in batches in {the oil}, about {time} in all. Add {the onion+mushroom} and fry for {time2}."
  simmer: "Add {the ale+stock}, cover and simmer gently for {time}, until the meat is tender, taking off the lid near the end to thicken the sauce. Transfer to a {pan 20x25} pie dish and leave to cool for {time2}."
  bake: "Cover with {the pastry}, crimp the edge, cut a vent and brush with {the egg}. Bake for {time}, until risen and golden."
  tips: "Make the filling the day before: a cold filling gives a crisper lid."
es:
  title: Steak and ale pie
  brown: "Pasa {el beef} por {el flour+salt} y {beef=dóralo} por tandas en {el oil}, {time} en total. Añade {el onion+mushroom} y sofríe {time2}."
  simmer: "Vierte {el ale+stock}, tapa y cuece {time} a fuego suave, hasta que la carne esté tierna; destapa al final para que espese la salsa. Pasa el guiso a una fuente de {pan 20x25} y déjalo enfriar {time2}."
  bake: "Cubre la fuente con {el pastry}, sella el borde, haz un agujero en el centro para que salga el vapor y pinta la superficie con {el egg}. Hornea {time}, hasta que se dore."
  tips: "Haz el relleno la víspera: si está frío, la cubierta queda más crujiente."
pt:
  title: Steak and ale pie
  brown: "Tempere {o beef} com {o salt}, passe {no flour} e doure aos poucos {no oil}, por {time} ao todo. Junte {o onion+mushroom} e refogue por {time2}."
  simmer: "Acrescente {o ale+stock} e cozinhe com tampa, em fogo baixo, por {time}, até a carne ficar macia; no fim, deixe o molho engrossar sem tampa. Passe para um refratário de {pan 20x25} e deixe esfriar por {time2}."
  bake: "Cubra com {o pastry}, aperte a borda, faça um furo no centro e pincele com {o egg}. Asse por {time}, até dourar."
  tips: "Faça o recheio na véspera: com ele bem frio, a massa fica mais crocante."
pt-PT:
  brown: "Tempere {o beef} com {o salt}, {beef=passe-o} {pelo flour} e {beef=aloure-o} {no oil}, por partes, durante {time} ao todo. Junte {o onion+mushroom} e refogue durante {time2}."
  simmer: "Acrescente {o ale+stock}, tape e deixe estufar em lume brando durante {time}, até a carne ficar tenra; no fim, destape e deixe o molho engrossar. Passe para um recipiente de forno de {pan 20x25} e deixe arrefecer durante {time2}."
  tips: "Faça o recheio de véspera: se estiver bem frio, a massa fica mais estaladiça."
fr:
  title: Steak and ale pie
  aka: [tourte au bœuf et à la bière]
  brown: "Roulez {le beef} dans {le flour+salt}. Faites dorer la viande dans {le oil} en plusieurs fois, {time} en tout. Ajoutez {le onion+mushroom}, puis poursuivez la cuisson {time2}."
  simmer: "Versez {le ale+stock}, couvrez et laissez mijoter {time}, jusqu'à ce que la viande soit tendre ; retirez le couvercle en fin de cuisson pour faire épaissir la sauce. Versez cette garniture dans un plat de {pan 20x25} et laissez-la refroidir {time2}."
  bake: "Couvrez le plat avec {le pastry}, pincez le bord et percez une cheminée au centre. Badigeonnez avec {le egg}, puis enfournez pour {time}."
  tips: "Préparez la garniture la veille : la croûte sera plus croustillante."
de:
  title: Steak and Ale Pie
  brown: "{Den beef} in {flour+salt} wenden und portionsweise {im oil} anbraten, insgesamt {time}. {Den onion+mushroom} {time2} mitbraten."
  simmer: "{Den ale+stock} angießen und das Fleisch zugedeckt {time} weich schmoren. Zuletzt die Sauce offen einkochen. Die Füllung in einer Auflaufform ({pan 20x25}) {time2} abkühlen lassen."
  bake: "Die Füllung mit {dem pastry} bedecken, den Rand andrücken, ein Loch für den Dampf hineinschneiden und den Deckel mit {dem egg} bestreichen. {time} goldbraun backen."
  tips: "Die Füllung am Vortag kochen, dann wird der Deckel knuspriger."
it:
  title: Steak and ale pie
  brown: "Passate {il beef} {nel flour+salt} e rosolate la carne in più riprese {nel oil}, {time} in tutto. Unite {il onion+mushroom} e cuocete {time2}."
  simmer: "Versate {il ale+stock}, coprite e fate sobbollire per {time}, finché la carne è tenera; verso la fine togliete il coperchio per far addensare il sugo. Lasciate raffreddare lo spezzatino per {time2} in una pirofila da {pan 20x25}."
  bake: "Coprite con {il pastry}, sigillate il bordo, praticate un foro e spennellate con {il egg}. Infornate {time}, fino a doratura."
  tips: "Preparate il ripieno il giorno prima: la crosta verrà più croccante."
