home: [DE, AT, CH]
family: meatloaf
serves: 6
least: 4
prep: 10
aka: [Falscher Hase, Hackbraten, Stephaniebraten]
items:
  meat: ground-mixed or ground-beef 800 g, core
  roll: bread-roll 2, stale
  onion: 1, chopped-fine
  egg: 2
  boiled: egg 4, optional, hard-boiled
  mustard: 1 tbsp, minor
  paprika: 1 tsp, minor
  stock: beef-stock 400 ml
  cream: 100 ml, optional
  starch: cornstarch 1 tbsp, minor
  salt: 1.5 tsp
  pepper: to-taste
steps: { heat-oven: 180C, mix: 10, shape: 5, bake: "20 + 40, by-size", sauce: 10 }
en:
  title: German meatloaf
  mix: "Soak {the roll} in water and squeeze dry. Knead with {the meat+onion+egg+mustard+paprika+salt+pepper} until sticky."
  shape: "With wet hands, shape into a smooth loaf in a roasting tin.[ Peel the hard-boiled {boiled} and bury in a row down the middle, sealing well.]"
  bake: "Bake the loaf for {time}, then pour {the stock} around it and bake for {time2} more, basting, until cooked through with no pink inside."
  sauce: "Lift out the loaf and let it rest for {time}. Mix {the starch} with a little cold water, stir it into the juices[ along with {the cream}] and boil until thickened. Cut the loaf into thick slices and serve with the sauce."
  serve: "With {mashed-potato}, {pea} and {carrot.pl}."
es:
  title: Pastel de carne alemán
  aka: [asado alemán]
  mix: "Remoja {el roll} en agua y {roll=exprímelo}. {roll=Amásalo} con {el meat+onion+egg+mustard+paprika+salt+pepper} hasta obtener una masa bien ligada."
  shape: "Con las manos mojadas, forma un rollo liso en una fuente.[ Pela {el boiled} {boiled=duro}, {boiled=introdúcelo} en el centro, a lo largo, y cierra bien el rollo.]"
  bake: "Hornea el rollo {time}, vierte {el stock} alrededor y sigue horneándolo {time2}, bañándolo de vez en cuando con el jugo, hasta que esté bien hecho, sin partes rosadas."
  sauce: "Déjalo reposar {time}. Hierve el jugo de la fuente[ y {el cream}] con {el starch} {starch=disuelto} en agua fría y sirve esta salsa con la carne cortada en rodajas."
  serve: "Con {mashed-potato}, {pea} y {carrot.pl}."
pt:
  title: Bolo de carne alemão
  mix: "Deixe {o roll} de molho em água e esprema. Amasse com {o meat+onion+egg+mustard+paprika+salt+pepper} até a mistura ficar homogênea."
  shape: "Com as mãos molhadas, molde um rolo liso em uma assadeira.[ Descasque {o boiled} {boiled=cozido}, {boiled=disponha-o} em fila no centro do rolo e feche bem a carne por cima.]"
  bake: "Asse por {time}, despeje {o stock} ao redor e asse por mais {time2}, regando, até cozinhar por completo, sem partes rosadas."
  sauce: "Deixe descansar por {time}. Ferva o molho[ e {o cream}] com {o starch} {starch=dissolvido} em água fria e sirva com a carne fatiada."
  serve: "Com {mashed-potato}, {pea} e {carrot.pl}."
pt-PT:
  title: "Rolo de carne alemão"
  mix: "Deixe {o roll} de molho em água e {roll=esprema-o}. {roll=Amasse-o} com {o meat+onion+egg+mustard+paprika+salt+pepper} até a mistura ficar homogénea."
  bake: "Leve ao forno durante {time}, deite {o stock} à volta e deixe assar mais {time2}, regando de vez em quando, até a carne estar bem cozinhada, sem partes rosadas."
  sauce: "Deixe o rolo repousar durante {time}. Ferva o molho[ e {o cream}] com {o starch} {starch=dissolvido} em água fria e sirva-o com a carne cortada em fatias."
fr:
  title: Pain de viande à l'allemande
  mix: "Faites tremper {le roll} dans de l'eau, puis {roll=essorez-le}. {roll=Malaxez-le} avec {le meat+onion+egg+mustard+paprika+salt+pepper} jusqu'à ce que la farce devienne collante."
  shape: "Les mains mouillées, façonnez la farce en un pain bien lisse dans un plat.[ Écalez {le boiled} {boiled=dur}, {boiled=placez-le} au centre et refermez bien la farce par-dessus.]"
  bake: "Enfournez pour {time}, puis versez {le stock} dans le plat et poursuivez la cuisson {time2} en arrosant la viande, jusqu'à ce qu'elle soit cuite à cœur, sans trace rosée."
  sauce: "Laissez reposer la viande {time}. Faites bouillir le jus de cuisson[ et {le cream}] avec {le starch} {starch=délayé} dans de l'eau froide, puis servez cette sauce avec la viande coupée en tranches."
  serve: "Avec {du mashed-potato}, {du pea} et {du carrot.pl}."
de:
  title: Falscher Hase
  aka: [Hackbraten mit Ei, faschierter Braten]
  mix: "{Den roll} in Wasser einweichen und ausdrücken. Mit {dem meat+onion+egg+mustard+paprika+salt+pepper} verkneten, bis die Masse bindet."
  shape: "Die Masse mit nassen Händen in einem Bräter zu einem glatten Laib formen.[ Die hart gekochten {boiled.pl} pellen, in einer Reihe hineindrücken und rundum mit der Masse bedecken.]"
  bake: "{time} backen, {den stock} angießen und weitere {time2} braten, bis der Hackbraten durchgegart und innen nicht mehr rosa ist. Ab und zu begießen."
  sauce: "Den Braten {time} ruhen lassen. {Den starch} kalt anrühren und mit dem Bratensaft[ und {dem cream}] aufkochen. Den Braten in dicke Scheiben schneiden und mit der Sauce servieren."
  serve: "Dazu {mashed-potato}, {pea} und {carrot.pl}."
it:
  title: Polpettone alla tedesca
  mix: "Ammollate {il roll} in acqua e {roll=strizzatelo}. {roll=Impastatelo} con {il meat+onion+egg+mustard+paprika+salt+pepper} finché il composto lega."
  shape: "Con le mani bagnate formate un polpettone ben liscio in una teglia.[ Sgusciate {il boiled} {boiled=sodo}, {boiled=disponetelo} in fila al centro e richiudete bene l'impasto.]"
  bake: "Infornate per {time}, versate intorno {il stock} e proseguite per {time2}, bagnando con il fondo, finché il polpettone è ben cotto e non più rosa all'interno."
  sauce: "Lasciate riposare il polpettone per {time}. Fate bollire il fondo di cottura[ e {il cream}] con {il starch} {starch=sciolto} in acqua fredda, poi servite la salsa con il polpettone a fette."
  serve: "Con {mashed-potato}, {pea} e {carrot.pl}."
