home: [PT, BR]
family: casserole
serves: 4
prep: 10
aka: [bacalhau à Gomes de Sá, Gomes de Sá]
items:
  cod: salt-cod 500 g, core, desalted
  potato: 800 g, core, unpeeled
  onion: 2, rings
  garlic: 3 clove, minor, sliced
  oil: olive-oil 120 ml
  milk: 300 ml, optional, hot
  egg: 3
  olive: black-olive 60 g, optional
  parsley: 2 tbsp, optional, chopped
  pepper: to-taste
steps: { scald: 20 + 30, boil-until-tender: "25, of potato, during", hard-boil: "10, of egg, during", heat-oven: 200C, onions: 10, bake: 15 }
en:
  title: Bacalhau à Gomes de Sá
  aka: [Portuguese salt cod and potato bake]
  scald: "Cover {the cod} with boiling water and leave off the heat, lid on, for {time}. Skin, bone and flake the fish.[ Steep in {the milk} for {time2} and drain.]"
  onions: "Cook {the onion+garlic} gently in {the oil} for {time}, until pale gold. Peel and slice {the potato} and fold in with {the cod} and some {pepper}."
  bake: "Transfer to an ovenproof dish and bake for {time}, until sizzling. Slice {the egg} and arrange on top[ with {the olive+parsley}]."
  tips: "Never let the fish boil, or the flakes turn dry and stringy."
es:
  title: Bacalao a la Gomes de Sá
  scald: "Cubre {el cod} con agua hirviendo, tapa y deja reposar {time} fuera del fuego. Quita la piel y las espinas y separa el pescado en lascas.[ Déjalas {time2} en {el milk} y escúrrelas.]"
  onions: "Pocha {el onion+garlic} en {el oil} {time}. Pela {el potato}, {potato=córtalo} en rodajas y añádelas con {el cod} y algo de {pepper}."
  bake: "Pasa todo a una fuente y hornea {time}, hasta que el aceite chisporrotee. Decora con {el egg} en rodajas[ y termina con {el olive+parsley}]."
  tips: "No dejes hervir el pescado, o quedará seco."
pt:
  title: Bacalhau à Gomes de Sá
  scald: "Cubra {o cod} com água fervente e deixe tampado, fora do fogo, por {time}. Separe em lascas, sem pele nem espinhas.[ Deixe-as {no milk} por {time2} e escorra.]"
  onions: "Doure de leve {o onion+garlic} {no oil} por {time}. Descasque {o potato}, corte em rodelas e misture ao refogado, junto com {o cod} e um pouco de {pepper}."
  bake: "Asse em um refratário por {time}, até borbulhar. Decore com {o egg} em rodelas[ e finalize com {o olive+parsley}]."
  tips: "Não deixe o peixe ferver, ou as lascas ficam secas."
pt-PT:
  scald: "Cubra {o cod} com água a ferver e {cod=deixe-o} tapado, fora do lume, durante {time}. {cod=Limpe-o} de pele e espinhas e {cod=desfaça-o} em lascas.[ Deixe-as {no milk} durante {time2} e escorra-as.]"
  onions: "Aloure ligeiramente {o onion+garlic} {no oil} durante {time}. Descasque {o potato}, {potato=corte-o} em rodelas e envolva-as no refogado, juntamente com {o cod} e um pouco de {pepper}."
  bake: "Leve ao forno numa travessa refratária durante {time}, até borbulhar. Decore com {o egg} às rodelas[ e termine com {o olive+parsley}]."
  tips: "Não deixe o peixe ferver, senão as lascas ficam secas."
fr:
  title: Morue à la Gomes de Sá
  scald: "Couvrez {le cod} d'eau bouillante et {cod=laissez-le} reposer {time} à couvert, hors du feu. Effeuillez la chair en retirant la peau et les arêtes.[ Laissez-la tremper {time2} dans {le milk}, puis égouttez-la.]"
  onions: "Faites blondir {le onion+garlic} {time} dans {le oil}. Pelez {le potato}, {potato=coupez-le} en rondelles et ajoutez-les avec {le cod} et un peu {de pepper}."
  bake: "Versez le tout dans un plat et enfournez pour {time}, jusqu'à ce que la préparation grésille. Garnissez avec {le egg} en rondelles[, puis ajoutez {le olive+parsley}]."
  tips: "Ne faites jamais bouillir le poisson, il deviendrait sec."
de:
  title: Bacalhau à Gomes de Sá
  aka: [Stockfisch mit Kartoffeln]
  scald: "{Den cod} mit kochendem Wasser übergießen und zugedeckt {time} ziehen lassen. Haut und Gräten entfernen und den Fisch zerpflücken.[ Anschließend {time2} {im milk} ziehen lassen und abgießen.]"
  onions: "{Den onion+garlic} {im oil} {time} hellgelb dünsten. {Den potato} pellen, in Scheiben schneiden und mit {dem cod} und etwas {pepper} unterheben."
  bake: "Alles in einer Auflaufform {time} backen, bis es brutzelt. {Den egg} in Scheiben schneiden und[ mit {dem olive+parsley}] darauf verteilen."
  tips: "Den Fisch nie kochen lassen, sonst wird er trocken."
it:
  title: Baccalà alla Gomes de Sá
  scald: "Coprite {il cod} di acqua bollente e {cod=lasciatelo} riposare per {time} con il coperchio, a fuoco spento. Sfaldate la polpa, eliminando pelle e lische.[ Tenetela in ammollo {nel milk} per {time2} e scolatela.]"
  onions: "Fate imbiondire {il onion+garlic} {nel oil} per {time}. Pelate e affettate {il potato} e unite le fette al soffritto con {il cod} e poco {pepper}."
  bake: "Infornate {time} in una pirofila, finché il tutto sfrigola. Guarnite con {il egg} a fette[ e completate con {il olive+parsley}]."
  tips: "Non fate bollire il pesce, o diventa stopposo."
