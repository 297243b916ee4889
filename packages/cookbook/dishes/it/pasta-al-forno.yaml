home: [IT, US]
family: baked-pasta
serves: 6
least: 3
prep: 10
aka: [pasta al forno, pasta pasticciata]
items:
  pasta: rigatoni or short-pasta 500 g, core
  mince: ground-meat or sausage-meat 400 g
  tomato: passata 900 g, core
  onion: 1, chopped-fine
  mozzarella: or scamorza 300 g, core, diced
  cheese: parmesan or grana-padano 80 g, grated
  egg: 2, optional, hard-boiled
  oil: olive-oil 3 tbsp
  salt: 1 tsp
steps: { sauce: 10 + 30, heat-oven: 200C, boil: "12, during", layer: 6, bake: 25 + 10 }
en:
  title: "Pasta al forno"
  aka: [baked ziti, Italian pasta bake, baked rigatoni]
  sauce: "Fry {the onion+mince} in {the oil} for {time}, until browned with no pink left. Add {the tomato+salt} and simmer for {time2}."
  boil: "Boil {the pasta} in salted water for two-thirds of the time on the packet. Drain and mix with most of the sauce."
  layer: "Spread half in a {pan 23x33} dish and scatter with {the mozzarella.sg}[ and {the egg}, sliced]. Cover with the other half, the remaining sauce and {the cheese}."
  bake: "Bake for {time}, until browned and crisp on top. Rest for {time2}."
  tips: "You can assemble it the day before and bake it straight from the fridge for a little longer."
es:
  title: "Pasta al horno a la italiana"
  aka: [pasta al horno, ziti al horno]
  sauce: "Sofríe {el onion+mince} en {el oil} {time}, hasta que no queden partes rosadas. Añade {el tomato+salt} y cuece {time2}."
  boil: "Hierve {el pasta} en agua con sal durante dos tercios del tiempo que indique el paquete. {pasta=Escúrrelo} y {pasta=mézclalo} con casi toda la salsa."
  layer: "Extiende la mitad de la pasta en una fuente de {pan 23x33} y reparte por encima {el mozzarella.sg}[ y {el egg} en rodajas]. Cubre con la otra mitad, la salsa restante y {el cheese}."
  bake: "Hornea {time}, hasta que la pasta de la superficie esté crujiente. Deja reposar {time2}."
  tips: "Puedes preparar la fuente el día anterior y guardarla en la nevera; en ese caso, hornéala unos minutos más."
pt:
  title: "Massa ao forno à italiana"
  aka: [macarrão de forno, massa no forno]
  sauce: "Refogue {o onion+mince} {no oil} por {time}, até a carne perder a cor rosada. Junte {o tomato+salt} e cozinhe por {time2}."
  boil: "Cozinhe {o pasta} em água com sal por dois terços do tempo indicado na embalagem. Escorra e misture com quase todo o molho."
  layer: "Espalhe metade {do pasta} em uma travessa de {pan 23x33} e distribua por cima {o mozzarella.sg}[ e {o egg} em rodelas]. Cubra com a outra metade, o molho restante e {o cheese}."
  bake: "Asse por {time}, até a superfície ficar crocante. Espere {time2} antes de servir."
  tips: "Pode montar o prato na véspera, guardá-lo na geladeira e assá-lo por mais tempo."
pt-PT:
  title: "Massa no forno à italiana"
  boil: "Coza {o pasta} em água com sal durante dois terços do tempo indicado na embalagem. {pasta=Escorra-o} e {pasta=envolva-o} em quase todo o molho."
  tips: "Pode montar o prato de véspera e guardá-lo no frigorífico; nesse caso, deixe-o mais tempo no forno."
fr:
  title: "Pâtes au four à l'italienne"
  aka: [pâtes au four, gratin de pâtes à l'italienne]
  sauce: "Faites revenir {le onion+mince} {time} dans {le oil}, jusqu'à ce que la viande ne soit plus rosée. Ajoutez {le tomato+salt} et laissez mijoter {time2}."
  boil: "Faites cuire {le pasta} à l'eau salée pendant les deux tiers du temps indiqué. {pasta=Égouttez-le} et {pasta=mélangez-le} avec presque toute la sauce."
  layer: "Étalez-en la moitié dans un plat de {pan 23x33} et répartissez {le mozzarella.sg}[ et {le egg} en rondelles]. Couvrez avec l'autre moitié, la sauce restante et {le cheese}."
  bake: "Enfournez {time}, jusqu'à ce que le dessus croustille. Laissez reposer {time2}."
  tips: "Vous pouvez monter le plat la veille, le garder au frais et le cuire un peu plus longtemps."
de:
  title: "Pasta al forno"
  aka: [italienischer Nudelauflauf, Rigatoni al forno]
  sauce: "{Den onion+mince} {im oil} {time} braten, bis das Fleisch nicht mehr rosa ist. {Den tomato+salt} zugeben und {time2} köcheln lassen."
  boil: "{Den pasta} in Salzwasser zwei Drittel der auf der Packung angegebenen Zeit kochen. Abgießen und mit dem Großteil der Sauce mischen."
  layer: "Die Hälfte {vom pasta} in eine Form ({pan 23x33}) geben und {den mozzarella.sg} darauf verteilen.[ {Den egg} in Scheiben schneiden und darauflegen.] Mit dem Rest {vom pasta}, der übrigen Sauce und {dem cheese} bedecken."
  bake: "{time} backen, bis die Oberfläche knusprig ist. {time2} ruhen lassen."
  tips: "Der Auflauf lässt sich am Vortag schichten und kühlen, er muss dann etwas länger backen."
it:
  title: "Pasta al forno"
  aka: [rigatoni al forno, ziti al forno]
  sauce: "Rosolate {il onion+mince} {nel oil} per {time}, finché non restano parti rosa. Unite {il tomato+salt} e cuocete per {time2}."
  boil: "Lessate {il pasta} in acqua salata per due terzi del tempo indicato. Scolate e condite con quasi tutto il sugo."
  layer: "Distribuite metà della pasta in una teglia da {pan 23x33} e farcite con {il mozzarella.sg}[ e {il egg} a fette]. Coprite con l'altra metà e terminate con il sugo rimasto e {il cheese}."
  bake: "Infornate per {time}, finché la superficie è croccante. Fate riposare per {time2}."
  tips: "Potete comporla il giorno prima, tenerla in frigorifero e cuocerla un po' più a lungo."
