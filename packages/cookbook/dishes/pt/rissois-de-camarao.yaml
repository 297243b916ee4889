home: [PT, BR]
family: empanada
classic: true
serves: 6
difficulty: medium
prep: 15
aka: [rissóis, rissóis de camarão, rissol, risoles]
items:
  water: 350 ml
  butter: 70 g
  salt: 1 tsp
  flour: 260 g, core, for-dough
  thick: flour 30 g, minor, for-filling
  onion: 1, chopped-fine
  shrimp: 300 g, core, shelled, chopped
  milk: 250 ml
  parsley: 2 tbsp, optional, chopped
  egg: 2, beaten
  breadcrumbs: 150 g
  oil: for-frying
steps: { dough: 8, filling: 12 + 40, shape: 30, heat-frying-oil: "5, 175C, of oil", fry: 4 + 8 }
en:
  title: "Portuguese rissóis"
  aka: [prawn rissoles]
  dough: "Bring {the water} to the boil with half of {the butter+salt}. Tip in {the flour} for the dough and beat until the mixture forms a ball. Knead it while it is still warm, then cover."
  filling: "Soften {the onion} in the remaining {butter}. Stir in {the thick} for the filling, then {the milk}, and cook until very thick. Add {the shrimp+parsley} with the remaining {salt}, cook until opaque and cool for {time2}."
  shape: "Roll the dough {3 mm} thick, fold it over spoonfuls of filling and cut out half-moons with a glass. Seal and dip in {the egg}, then {the breadcrumbs}."
  fry: "Fry in batches for about {time}, until golden, and drain."
  tips: "They freeze well before frying."
es:
  title: "Rissóis portugueses"
  dough: "Hierve {el water} con la mitad {del butter+salt}. Echa de golpe {el flour} para la masa y remueve hasta formar una bola. Amásala mientras aún esté tibia y tápala."
  filling: "Sofríe {el onion} en el resto {del butter}. Añade {el thick+milk} y deja que la salsa espese bien. Cuece en ella {el shrimp+parsley} con el resto {del salt} y deja enfriar el relleno {time2}."
  shape: "Estira la masa hasta que tenga {3 mm} de grosor. Pon encima cucharadas de relleno, dobla la masa sobre ellas y corta medias lunas con un vaso. Séllalas y pásalas por {el egg+breadcrumbs}."
  fry: "Fríe los rissóis por tandas unos {time}, hasta que se doren, y escúrrelos."
  tips: "Puedes congelar los rissóis antes de freírlos."
pt:
  title: "Rissóis de camarão"
  aka: [risole de camarão]
  dough: "Ferva {o water} com metade {do butter+salt}. Junte de uma vez {o flour} da massa e mexa até formar uma bola. Amasse-a ainda morna e cubra."
  filling: "Refogue {o onion} no restante {do butter}. Junte {o thick+milk} e deixe engrossar bem. Cozinhe nesse molho {o shrimp+parsley} com o restante {do salt} e deixe esfriar por {time2}."
  shape: "Estenda a massa com {3 mm} de espessura e distribua sobre ela colheradas de recheio. Dobre a massa por cima e corte meias-luas com um copo. Aperte bem as bordas e passe os rissóis {no egg} e {no breadcrumbs}."
  fry: "Frite aos poucos, por cerca de {time}, até dourarem, e escorra."
  tips: "Os rissóis podem ser congelados já empanados, antes de fritar."
pt-PT:
  dough: "Ferva {o water} com metade {do butter+salt}. Junte de uma vez {o flour} da massa e mexa até formar uma bola. Amasse-a ainda morna e tape-a."
  fry: "Frite os rissóis aos poucos, durante cerca de {time}, até dourarem, e escorra-os."
  tips: "Os rissóis podem ser congelados já panados, antes de serem fritos."
fr:
  title: "Rissoles portugaises aux crevettes"
  dough: "Faites bouillir {le water} avec la moitié {du butter+salt}. Versez d'un coup {le flour} prévue pour la pâte et remuez jusqu'à ce qu'une boule se forme. Pétrissez-la encore tiède et couvrez-la."
  filling: "Faites fondre {le onion} dans le reste {du butter}. Ajoutez {le thick}, puis {le milk}, et faites bien épaissir. Incorporez {le shrimp+parsley} avec le reste {du salt} et faites cuire le tout, puis laissez refroidir {time2}."
  shape: "Étalez la pâte sur {3 mm} d'épaisseur, déposez-y des cuillerées de farce, repliez-la et découpez des demi-lunes. Soudez les bords, puis passez les rissoles dans {le egg} et dans {le breadcrumbs}."
  fry: "Faites dorer les rissoles environ {time}, en plusieurs fois, puis égouttez-les."
  tips: "Les rissoles se congèlent bien avant friture."
de:
  title: "Portugiesische Rissóis"
  dough: "{Den water} mit der Hälfte {vom butter+salt} aufkochen. {Den flour} für den Teig auf einmal zugeben und rühren, bis sich ein Kloß bildet. Den Teig noch warm kneten und abdecken."
  filling: "{Den onion} im Rest {vom butter} dünsten. {Den thick+milk} einrühren und zu einer dicken Sauce kochen. {Den shrimp+parsley} mit dem Rest {vom salt} darin garen. Die Füllung {time2} abkühlen lassen."
  shape: "Den Teig {3 mm} dünn ausrollen. Jeweils einen Löffel Füllung daraufsetzen, den Teig darüberklappen und einen Halbmond ausstechen. Die Ränder andrücken und die Taschen erst {im egg}, dann {im breadcrumbs} wenden."
  fry: "Die Rissóis portionsweise etwa {time} goldbraun frittieren und abtropfen lassen."
  tips: "Vor dem Frittieren lassen sich die Rissóis gut einfrieren."
it:
  title: "Rissóis di gamberi"
  dough: "Fate bollire {il water} con metà {del butter+salt}. Versate in una sola volta {il flour} per l'impasto e mescolate finché si forma una palla. Lavoratela quando è tiepida e copritela."
  filling: "Fate appassire {il onion} nel resto {del butter}. Unite {il thick+milk} e fate addensare bene. Cuocetevi {il shrimp+parsley} con il resto {del salt} e fate raffreddare {time2}."
  shape: "Stendete l'impasto a uno spessore di {3 mm}, distribuitevi il ripieno a cucchiaiate, ripiegate la sfoglia e ritagliate delle mezzelune. Sigillatele e passatele {nel egg} e {nel breadcrumbs}."
  fry: "Friggete pochi rissóis alla volta per circa {time}, fino a doratura, e scolate."
  tips: "Si possono congelare prima della frittura."
