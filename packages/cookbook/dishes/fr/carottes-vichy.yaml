home: [FR, BE]
family: vegetables
serves: 4
prep: 8
aka: [carottes Vichy]
items:
  carrot: 800 g, core, peeled-sliced-thin
  butter: 40 g, minor
  sugar: 2 tsp, minor
  parsley: 10 g, optional, chopped
  water: 300 ml
  salt: 0.5 tsp
steps: { simmer: 12, glaze: 8 }
en:
  title: Vichy carrots
  aka: [glazed carrots]
  simmer: "Put {the carrot} in a wide pan with {the water+butter+sugar+salt}. Simmer, half covered, for {time}, until almost tender."
  glaze: "Uncover and boil for {time}, shaking the pan, until the liquid is a shiny glaze.[ Toss with {the parsley}.]"
  tips: "Watch the pan closely for the last few minutes, as the glaze should turn shiny but not brown."
es:
  title: Zanahorias Vichy
  aka: [zanahorias glaseadas]
  simmer: "Pon {el carrot} en una sartén honda con {el water+butter+sugar+salt}. Cuece {time} con la sartén medio tapada."
  glaze: "Destapa y hierve {time}, moviendo la sartén, hasta que solo quede un glaseado brillante.[ Añade {el parsley}.]"
  tips: "Vigila los últimos minutos de cocción: el glaseado debe brillar sin llegar a dorarse."
pt:
  title: Cenouras Vichy
  aka: [cenoura glaceada]
  simmer: "Coloque {o carrot} em uma panela larga com {o water+butter+sugar+salt}. Cozinhe por {time} com a tampa entreaberta."
  glaze: "Tire a tampa e ferva por {time}, sacudindo a panela, até restar uma calda brilhante.[ Junte {o parsley}.]"
  tips: "Preste atenção nos minutos finais: a calda deve ficar brilhante, sem chegar a dourar."
pt-PT:
  glaze: "Tire a tampa e ferva durante {time}, agitando o tacho, até restar uma calda brilhante.[ Junte {o parsley}.]"
  tips: "Tenha cuidado nos minutos finais: a calda deve ficar brilhante, sem chegar a dourar."
fr:
  title: Carottes Vichy
  aka: [carottes glacées]
  simmer: "Mettez {le carrot} dans une sauteuse avec {le water+butter+sugar+salt}. Laissez frémir {time} à demi couvert."
  glaze: "Découvrez et faites réduire {time} en secouant la sauteuse, jusqu'à ce que le jus enrobe les rondelles.[ Ajoutez {le parsley}.]"
  tips: "Surveillez bien la fin de la cuisson : le glaçage doit briller sans colorer."
de:
  title: "Glasierte {carrot.pl} nach Vichy-Art"
  aka: [Vichy-Karotten, glasierte Möhren]
  simmer: "{Den carrot} mit {dem water+butter+sugar+salt} in einem weiten Topf halb zugedeckt {time} fast weich köcheln."
  glaze: "Die Flüssigkeit offen {time} einkochen und den Topf dabei schwenken, bis {der carrot} glänzend überzogen {carrot=ist/sind}.[ {Den parsley} untermischen.]"
  tips: "Zum Schluss aufpassen: Die Glasur soll glänzen, nicht bräunen."
it:
  title: Carote alla Vichy
  aka: [carote glassate]
  simmer: "Mettete {il carrot} in un tegame con {il water+butter+sugar+salt}. Cuocete {time} a tegame semicoperto."
  glaze: "Scoprite e fate restringere per {time}, scuotendo il tegame, finché resta una glassa lucida.[ Unite {il parsley}.]"
  tips: "Fate attenzione negli ultimi minuti: la glassa deve diventare lucida senza scurirsi."
