home: [US, CA, GB, AU]
family: fried
serves: 4
prep: 5
aka: [onion rings]
items:
  onion: 3, core, rings
  flour: or gluten-free-flour 180 g, core
  cornstarch: 40 g, optional
  baking-powder: 1 tsp, minor
  paprika: 1 tsp, optional
  salt: 0.75 tsp
  fizz: sparkling-water or beer 280 ml, ice-cold
  oil: for-frying
steps: { heat-frying-oil: "8, 180C, of oil", batter: "5, during", fry: 3 + 9 }
en:
  title: Crispy onion rings
  batter: "Toss {the onion} with a little of {the flour}. Mix the rest with {the cornstarch+baking-powder+paprika+salt} and briefly whisk in {the fizz}."
  fry: "Dip the rings in the batter, let them drip and fry a few at a time for {time}, turning once, until golden. Drain on a rack."
  tips: "The colder the batter, the crisper the coating."
es:
  title: Aros de cebolla
  batter: "Enharina {el onion} con unas cucharadas {del flour}. Mezcla el resto con {el cornstarch+baking-powder+paprika+salt} y añade {el fizz}, batiendo lo justo."
  fry: "Baña los aros en la masa y fríelos en tandas pequeñas {time}, dándoles la vuelta una vez, hasta que se doren. Escúrrelos sobre una rejilla."
  tips: "Cuanto más fría esté la masa, más crujientes quedarán los aros."
pt:
  title: Anéis de cebola empanados
  aka: [anéis de cebola, aros de cebola, cebola empanada]
  batter: "Passe {o onion} em algumas colheradas {do flour}. Misture o restante {do flour} com {o cornstarch+baking-powder+paprika+salt}. Junte {o fizz}, mexendo pouco."
  fry: "Mergulhe os anéis na massa e frite aos poucos por {time}, virando uma vez, até dourar. Escorra sobre uma grade."
  tips: "Quanto mais gelada a massa, mais crocantes ficam os anéis."
pt-PT:
  title: "Aros de cebola fritos"
  batter: "Passe {o onion} por algumas colheradas {do flour}. Misture o restante {do flour} com {o cornstarch+baking-powder+paprika+salt}. Junte {o fizz}, mexendo pouco."
  fry: "Mergulhe os aros no polme e frite-os aos poucos durante {time}, virando-os uma vez, até dourarem. Escorra-os sobre uma grelha."
  tips: "Quanto mais frio estiver o polme, mais estaladiços ficam os aros."
fr:
  title: Onion rings
  aka: [rondelles d'oignon frites, beignets d'oignon]
  batter: "Saupoudrez {le onion} de quelques cuillerées {de flour}. Mélangez le reste {du flour} avec {le cornstarch+baking-powder+paprika+salt}, puis délayez rapidement avec {le fizz}."
  fry: "Trempez les rondelles dans cette pâte et faites-les frire {time}, par petites quantités, en les retournant. Égouttez-les sur une grille quand elles sont dorées."
  tips: "Plus la pâte est froide, plus les anneaux croustillent."
de:
  title: Frittierte Zwiebelringe
  aka: [Zwiebelringe]
  batter: "{Den onion} in einigen Löffeln {flour} wenden. Den Rest {vom flour} mit {dem cornstarch+baking-powder+paprika+salt} mischen und {den fizz} kurz einrühren."
  fry: "Die Ringe in den Teig tauchen und portionsweise {time} goldbraun frittieren, einmal wenden. Auf einem Gitter abtropfen lassen."
  tips: "Je kälter der Teig, desto knuspriger die Hülle."
it:
  title: Anelli di cipolla fritti
  aka: [anelli di cipolla]
  batter: "Infarinate {il onion} con qualche cucchiaio di {flour}. Per la pastella, riunite in una ciotola il resto {del flour}, {il cornstarch+baking-powder+paprika+salt}, poi versate {il fizz}, mescolando velocemente con la frusta."
  fry: "Immergete gli anelli nella pastella e friggeteli pochi alla volta per {time}, girandoli, finché sono dorati. Scolateli su una griglia."
  tips: "Più la pastella è fredda, più gli anelli vengono croccanti."
