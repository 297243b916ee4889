home: [GB, IE, NZ]
family: casserole
classic: true
serves: 4
prep: 12
aka: [fish pie, fisherman's pie]
items:
  fish: white-fish or salmon 400 g, core, chunks
  smoked: smoked-haddock 200 g, optional, chunks
  shrimp: 150 g, optional
  potato: 900 g, core, peeled-chunks
  milk: 550 ml
  butter: 80 g, minor
  flour: or gluten-free-flour 40 g, minor
  parsley: 2 tbsp, optional, chopped
  cheese: cheddar 50 g, optional, grated
  salt: to-taste
steps: { heat-oven: 200C, boil-until-tender: "20, of potato", sauce: "2 + 5, during", top: 6, bake: 30-35 }
en:
  title: Fish pie
  sauce: "Melt half of {the butter}, stir in {the flour} and cook for {time}. Whisk in {the milk}, keeping back a splash, and simmer for {time2}. Season with {salt}."
  top: "Fold {the fish} into the sauce[, followed by {the smoked+shrimp+parsley},] and spread in a {pan 20x25} dish. Mash {the potato} with the rest of {the butter+milk} and spoon on top.[ Scatter with {the cheese}.]"
  bake: "Bake for {time}, until golden, bubbling and cooked through."
  serve: "With {pea.pl}."
es:
  title: Fish pie (gratinado inglés de pescado)
  sauce: "Derrite la mitad {del butter} y cocina {el flour} {time}. Reserva un chorrito {del milk} y añade el resto sin dejar de batir. Cuece la salsa {time2} y ajusta de {salt}."
  top: "Mezcla {el fish} con la salsa en una fuente de {pan 20x25}.[ Incorpora también {el smoked+shrimp+parsley}.] Aplasta {el potato} con el resto {del butter+milk} y extiende el puré por encima.[ Espolvoréalo con {el cheese}.]"
  bake: "Hornea {time}, hasta que se dore y burbujee."
  serve: "Con {pea.pl}."
pt:
  title: Fish pie (gratinado inglês de peixe)
  sauce: "Derreta metade {do butter} e cozinhe nela {o flour} por {time}. Reserve um pouco {do milk} e junte o restante à panela, mexendo sem parar. Deixe engrossar por {time2} e acerte {o salt}."
  top: "Misture {o fish} com o molho em uma travessa de forno de {pan 20x25}.[ Junte também {o smoked+shrimp+parsley}.] Amasse {o potato} com o resto {do butter+milk} e espalhe por cima.[ Polvilhe com {o cheese}.]"
  bake: "Asse por {time}, até dourar e borbulhar."
  serve: "Com {pea.pl}."
pt-PT:
  title: "Fish pie (empadão inglês de peixe)"
  sauce: "Derreta metade {do butter} num tacho e cozinhe nela {o flour} durante {time}. Reserve um pouco {do milk} e junte o resto ao tacho, mexendo sem parar. Deixe engrossar durante {time2} e retifique {o salt}."
  top: "Misture {o fish} com o molho numa travessa de forno de {pan 20x25}.[ Junte também {o smoked+shrimp+parsley}.] Esmague {o potato} com o resto {do butter+milk} e espalhe o puré por cima.[ Polvilhe com {o cheese}.]"
fr:
  title: Fish pie (parmentier de poisson à l'anglaise)
  sauce: "Faites fondre la moitié {du butter} et faites-y cuire {le flour} {time}. Réservez quelques cuillerées {de milk}, versez le reste en fouettant et laissez épaissir {time2}. Goûtez et ajoutez {du salt} si nécessaire."
  top: "Mélangez {le fish} à la sauce dans un plat de {pan 20x25}.[ Incorporez aussi {le smoked+shrimp+parsley}.] Écrasez {le potato} avec le reste {du butter+milk}, puis étalez cette purée par-dessus.[ Parsemez {de cheese}.]"
  bake: "Enfournez {time}, jusqu'à ce que le gratin soit doré et bouillonnant."
  serve: "Avec {du pea.pl}."
de:
  title: Fish Pie (englischer Fischauflauf)
  aka: [englischer Fischauflauf]
  sauce: "Die Hälfte {vom butter} schmelzen und {den flour} darin {time} anschwitzen. {Den milk} bis auf einen Schuss einrühren, die Sauce {time2} köcheln lassen und mit {salt} abschmecken."
  top: "{Den fish} mit der Sauce in eine Auflaufform ({pan 20x25}) geben.[ Auch {den smoked+shrimp+parsley} untermischen.] {Den potato} mit dem Rest {vom butter+milk} stampfen und das Püree daraufstreichen.[ Mit {dem cheese} bestreuen.]"
  bake: "{time} backen, bis der Auflauf goldbraun ist und blubbert."
  serve: "Mit {pea.pl}."
it:
  title: Fish pie (pasticcio inglese di pesce)
  sauce: "Sciogliete metà {del butter} e tostatevi {il flour} per {time}. Tenete da parte un goccio di {milk}, versate il resto mescolando e fate addensare per {time2}. Regolate di {salt}."
  top: "Mescolate {il fish} con la salsa in una pirofila da {pan 20x25}.[ Unite anche {il smoked+shrimp+parsley}.] Schiacciate {il potato} con il resto {del butter+milk} e stendete il purè sul ripieno.[ Cospargete con {il cheese}.]"
  bake: "Infornate per {time}, finché la superficie è dorata e la salsa sobbolle ai bordi."
  serve: "Con {pea.pl}."
