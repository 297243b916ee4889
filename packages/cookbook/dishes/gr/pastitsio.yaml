home: [GR, CY]
family: baked-pasta
serves: 6
least: 3
prep: 10
difficulty: medium
aka: [pastitsio, pastichio, pastizio]
items:
  pasta: macaroni or penne 400 g, core
  mince: ground-beef or ground-meat 600 g, core
  onion: 1, chopped-fine
  tomato: canned-tomato 400 g
  cinnamon: 0.5 tsp, minor
  allspice: 1 pinch, optional
  oil: olive-oil 2 tbsp
  butter: 90 g
  flour: or gluten-free-flour 90 g
  milk: 1 l, core
  egg: 2, beaten
  cheese: pecorino or parmesan or hard-cheese or cheese 120 g, grated
  salt: 1.5 tsp
steps: { sauce: 10 + 25, boil-pasta: "15, of pasta, during", heat-oven: 180C, white: 12, layer: 5, bake: 40 + 20 }
en:
  title: "Pastitsio"
  aka: [Greek lasagne, Greek pasta bake]
  sauce: "Fry {the onion+mince} in {the oil} for {time}, until browned with no pink left. Add {the tomato}, {the cinnamon}[, {the allspice}] and half of {the salt}. Simmer for {time2}, until thick."
  white: "Melt {the butter}, stir in {the flour} and gradually whisk in {the milk}. Simmer until thick, cool a little and whisk in {the egg}, the remaining salt and half of {the cheese}."
  layer: "Mix {the pasta} with a ladleful of this sauce. In a {pan 23x33} dish, layer half of the pasta, then the meat, then the remaining pasta. Cover with the rest of the sauce and cheese."
  bake: "Bake for {time}, until set and browned. Rest for {time2} before cutting into squares."
  boil-pasta: "Cook {the pasta} in plenty of boiling salted water for the shortest time given on the packet, then drain well."
  tips: "Cook the meat sauce until it is nearly dry, so that the layers hold together."
es:
  title: "Pastitsio"
  aka: [pasticho griego, lasaña griega]
  sauce: "Sofríe {el onion+mince} en {el oil} {time}, hasta que la carne pierda el color rosado. Añade {el tomato}, {el cinnamon}[, {el allspice}] y la mitad {del salt}. Cuece {time2}, hasta que el sofrito espese."
  white: "Derrite {el butter}, rehoga {el flour} y vierte {el milk} poco a poco, batiendo. Cuando la salsa espese, déjala templar y añade {el egg}, la sal restante y la mitad {del cheese}."
  layer: "Mezcla {el pasta} con un cucharón de esta salsa. En una fuente de {pan 23x33}, pon la mitad {del pasta}, luego la carne y encima la otra mitad. Cubre con el resto de la salsa y del queso."
  bake: "Hornea {time}, hasta que la superficie cuaje y se dore. Deja reposar {time2} antes de cortar."
  boil-pasta: "Cuece {el pasta} en abundante agua hirviendo con sal durante el tiempo mínimo que indique el paquete y {pasta=escúrrelo} bien."
  tips: "Cocina la carne hasta que apenas le quede líquido: así las capas no se desmoronarán al cortar."
pt:
  title: "Pastitsio"
  aka: [lasanha grega, macarrão de forno grego]
  sauce: "Refogue {o onion+mince} {no oil} por {time}, até a carne perder o tom rosado. Junte {o tomato}, {o cinnamon}[, {o allspice}] e metade {do salt}. Cozinhe por {time2}, até o molho encorpar."
  white: "Derreta {o butter}, misture {o flour} e junte {o milk} aos poucos, batendo. Quando engrossar, deixe amornar e acrescente {o egg}, o sal restante e metade {do cheese}."
  layer: "Misture {o pasta} com uma concha desse molho. Em uma travessa de {pan 23x33}, espalhe metade da massa, depois a carne e, por fim, a massa restante. Cubra com o resto do molho e do queijo."
  bake: "Asse por {time}, até firmar e dourar. Espere {time2} antes de cortar."
  boil-pasta: "Cozinhe {o pasta} em bastante água fervente com sal, pelo tempo mínimo indicado na embalagem, e {pasta=escorra-o} bem."
  tips: "Deixe o molho de carne secar bem, para as camadas não se desfazerem."
pt-PT:
  sauce: "Refogue {o onion+mince} {no oil} durante {time}, até a carne perder o tom rosado. Junte {o tomato}, {o cinnamon}[, {o allspice}] e metade {do salt}. Cozinhe durante {time2}, até o molho engrossar."
  white: "Derreta {o butter}, junte {o flour} e adicione {o milk} aos poucos, mexendo sempre. Quando o molho engrossar, deixe-o amornar e acrescente {o egg}, o sal restante e metade {do cheese}."
  boil-pasta: "Coza {o pasta} em bastante água a ferver com sal, durante o tempo mínimo indicado na embalagem, e {pasta=escorra-o} bem."
fr:
  title: "Pastitsio"
  aka: [gratin de pâtes grec, lasagnes grecques]
  sauce: "Faites revenir {le onion+mince} {time} dans {le oil}, jusqu'à ce que la viande ne soit plus rosée. Ajoutez {le tomato+cinnamon+allspice}, ainsi que la moitié {du salt}, et laissez réduire {time2}."
  white: "Faites fondre {le butter}, ajoutez {le flour}, puis versez {le milk} peu à peu en fouettant. Faites épaissir la sauce, laissez-la tiédir et incorporez {le egg}, le sel restant et la moitié {du cheese}."
  layer: "Mélangez {le pasta} avec une louche de cette sauce. Étalez-en la moitié dans un plat de {pan 23x33}, recouvrez de viande, puis ajoutez le reste {du pasta}. Terminez par le reste de sauce et de fromage."
  bake: "Enfournez pour {time}, jusqu'à ce que le dessus soit pris et doré. Laissez reposer le gratin {time2} avant de le découper."
  boil-pasta: "Faites cuire {le pasta} dans un grand volume d'eau bouillante salée pendant le temps minimal indiqué sur le paquet, puis {pasta=égouttez-le} bien."
  tips: "Faites réduire la sauce à la viande presque à sec : les couches se tiendront mieux."
de:
  title: "Pastitsio"
  aka: [griechischer Nudelauflauf]
  sauce: "{Den onion+mince} {im oil} {time} braten, bis nichts mehr rosa ist. {Den tomato+cinnamon+allspice} sowie die Hälfte {vom salt} zugeben und {time2} dick einkochen."
  white: "{Den butter} zerlassen, {den flour} darin anschwitzen und {den milk} nach und nach einrühren. Zu einer dicken Béchamel kochen, etwas abkühlen lassen und {den egg}, das übrige Salz und die Hälfte {vom cheese} unterrühren."
  layer: "{Den pasta} mit einer Kelle Béchamel mischen und die Hälfte davon in eine Form ({pan 23x33}) geben. Zuerst die Fleischsauce, dann den Rest {vom pasta} darauf verteilen. Mit der übrigen Béchamel bedecken und mit dem Rest {vom cheese} bestreuen."
  bake: "Den Auflauf {time} backen, bis er fest und goldbraun ist. Vor dem Anschneiden {time2} ruhen lassen."
  boil-pasta: "{Den pasta} in reichlich kochendem Salzwasser nach Packungsangabe bissfest garen, abgießen und gut abtropfen lassen."
  tips: "Die Fleischsauce einkochen, bis fast keine Flüssigkeit mehr übrig ist, dann halten die Schichten gut zusammen."
it:
  title: "Pastitsio"
  aka: [pasticcio greco, pasta al forno greca]
  sauce: "Rosolate {il onion+mince} {nel oil} per {time}, finché la carne non è più rosa. Unite {il tomato}, {il cinnamon}[, {il allspice}] e metà {del salt}. Fate restringere per {time2}."
  white: "Sciogliete {il butter}, tostatevi {il flour} e versate {il milk} a filo. Fate addensare, lasciate intiepidire e incorporate {il egg}, il sale rimasto e metà {del cheese}."
  layer: "Condite {il pasta} con un mestolo di questa salsa. Distribuitene metà in una pirofila da {pan 23x33}, versatevi sopra il ragù e aggiungete l'altra metà. Coprite con la salsa e il formaggio rimasti."
  bake: "Infornate per {time}, finché la superficie è soda e dorata. Fate riposare {time2} prima di tagliare."
  boil-pasta: "Cuocete {il pasta} in abbondante acqua bollente salata per il tempo minimo indicato sulla confezione, poi {pasta=scolatelo} bene."
  tips: "Se il ragù è ben asciutto, gli strati restano compatti."
