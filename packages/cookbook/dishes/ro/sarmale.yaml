home: [RO, RS, BA, HR, BG, MD]
family: stuffed
classic: true
serves: 6
difficulty: medium
prep: 15
aka: [sarmale, sarma]
items:
  cabbage: 1.2 kg, core, leaves
  meat: ground-pork or ground-mixed 700 g, core
  rice: 100 g, rinsed
  onion: 2, chopped-fine
  kraut: sauerkraut 400 g
  bacon: 150 g, optional, chunks
  passata: 300 g
  paprika: 2 tsp, minor
  thyme: or savory 1 tsp, optional, dried
  oil: 2 tbsp
  water: 900 ml
  salt: 1 tsp
steps: { blanch: 4, filling: 6, roll: 25, stew: 150 }
en:
  title: Romanian sarmale
  aka: [Romanian cabbage rolls]
  blanch: "Blanch the leaves of {the cabbage} for {time}, until pliable. Cut out the ribs and cut any large leaves in half."
  filling: "Soften {the onion} in {the oil} for {time}, cool and mix with {the meat+rice+paprika+thyme+salt}."
  roll: "Roll a spoonful of the filling loosely in each leaf, tucking in the ends. Pack into a heavy pot between layers of {the kraut+bacon}."
  stew: "Pour over {the passata+water}, weigh down with a plate, cover and simmer very gently for {time}, until cooked through and meltingly soft."
  serve: "With {polenta} and {sour-cream}."
es:
  title: Sarmale rumanos
  blanch: "Escalda las hojas {del cabbage} {time}. Quítales el nervio central y corta por la mitad las más grandes."
  filling: "Sofríe {el onion} en {el oil} {time}. {onion=Déjalo} enfriar y {onion=mézclalo} con {el meat+rice+paprika+thyme+salt}."
  roll: "Pon una cucharada de relleno en cada hoja y enróllala sin apretar, metiendo los extremos hacia dentro. Acomoda los rollos en una olla entre capas de {kraut+bacon}."
  stew: "Vierte {el passata+water}, pon un plato encima, tapa y cuece {time} a fuego muy suave, hasta que los rollos estén bien hechos y muy tiernos."
  serve: "Con {polenta} y {sour-cream}."
pt:
  title: Sarmale romeno
  blanch: "Escalde as folhas {do cabbage} por {time}. Tire os talos e corte as folhas maiores ao meio."
  filling: "Refogue {o onion} {no oil} por {time}, deixe esfriar e misture com {o meat+rice+paprika+thyme+salt}."
  roll: "Ponha uma colherada de recheio em cada folha e enrole sem apertar, fechando as pontas. Disponha os rolinhos em uma panela, entre camadas de {kraut+bacon}."
  stew: "Despeje {o passata+water}, ponha um prato por cima, tampe e cozinhe em fogo baixo por {time}, até os rolinhos ficarem macios e bem cozidos."
  serve: "Com polenta e {sour-cream}."
pt-PT:
  roll: "Ponha uma colherada de recheio em cada folha e enrole-a sem apertar, fechando as pontas. Disponha os rolinhos num tacho, entre camadas de {kraut+bacon}."
fr:
  title: Sarmale roumains
  blanch: "Blanchissez les feuilles {du cabbage} pendant {time}. Ôtez-en les côtes et coupez les plus grandes feuilles en deux."
  filling: "Faites fondre {le onion} {time} dans {le oil}. {onion=Laissez-le} refroidir, puis {onion=mélangez-le} avec {le meat+rice+paprika+thyme+salt}."
  roll: "Déposez une cuillerée de farce sur chaque feuille et roulez sans serrer, en rentrant les extrémités. Rangez les rouleaux dans une cocotte, entre des couches {de kraut+bacon}."
  stew: "Versez {le passata+water} et posez une assiette sur les rouleaux pour les maintenir. Couvrez et laissez mijoter {time}, jusqu'à ce que la farce soit cuite à cœur."
  serve: "Avec {du polenta} et {du sour-cream}."
de:
  title: Rumänische Sarmale
  aka: [rumänische Krautwickel]
  blanch: "Die Blätter {vom cabbage} {time} blanchieren. Die Rippen herausschneiden und große Blätter halbieren."
  filling: "{Den onion} {im oil} {time} dünsten und abgekühlt mit {dem meat+rice+paprika+thyme+salt} vermengen."
  roll: "Auf jedes Blatt einen Löffel Füllung geben, das Blatt locker aufrollen und die Enden nach innen drücken. Die Röllchen abwechselnd mit {dem kraut+bacon} dicht in einen Topf schichten."
  stew: "{Den passata+water} angießen, die Röllchen mit einem Teller beschweren und zugedeckt {time} ganz leise köcheln lassen, bis sie durchgegart und sehr weich sind."
  serve: "Mit {polenta} und {sour-cream}."
it:
  title: Sarmale rumene
  blanch: "Sbollentate le foglie {del cabbage} per {time}. Eliminate le coste e tagliate a metà le foglie più grandi."
  filling: "Fate appassire {il onion} {nel oil} per {time}, {onion=lasciatelo} raffreddare e {onion=amalgamatelo} con {il meat+rice+paprika+thyme+salt}."
  roll: "Mettete un cucchiaio di ripieno su ogni foglia e arrotolatela senza stringere, chiudendo le estremità. Sistemate le sarmale in pentola tra strati di {kraut+bacon}."
  stew: "Versate {il passata+water}, appoggiate sopra un piatto, coprite e fate sobbollire {time}, finché le sarmale sono ben cotte e tenerissime."
  serve: "Con polenta e {sour-cream}."
