home: [CA, US]
family: beans
serves: 6
least: 4
prep: 10
aka: [fèves au lard]
items:
  beans: dried-white-bean 450 g, core
  pork: salt-pork or bacon 150 g, diced
  onion: 1, chopped
  syrup: maple-syrup or molasses 150 ml, core
  mustard: mustard-powder or mustard 2 tsp, minor
  water: 1200 ml
  salt: 1 tsp
  pepper: to-taste
steps: { soak: "8h, of beans", boil: 10 + 35, heat-oven: "140C, during", bake: 4h + 45 }
en:
  title: Maple baked beans
  aka: [Boston baked beans, homemade baked beans]
  boil: "Put {the beans+water} in an ovenproof pot and boil hard for {time}, then simmer covered for {time2}, until nearly tender."
  bake: "Stir in {the pork+onion+syrup+mustard+salt+pepper}. Cover and bake for {time}, adding hot water to keep everything just submerged, then bake uncovered for {time2}, until dark and thick."
  tips: "Sweeten only once the beans are nearly tender, or they stay firm."
es:
  title: "{white-bean} al horno con {maple-syrup}"
  boil: "Hierve {el beans} a fuego fuerte en {el water} {time}, en una olla para horno. Tapa y cuece {time2} a fuego suave."
  bake: "Añade {el pork+onion+syrup+mustard+salt+pepper}. Hornea {time} con la olla tapada, añadiendo agua caliente cuando haga falta para que el guiso no se seque. Destapa y hornea {time2} más, hasta que espese."
  tips: "No añadas {el syrup} hasta que {el beans} {beans=esté casi tierno}, o no {beans=terminará/terminarán} de ablandarse."
pt:
  title: Feijão assado do Quebec
  boil: "Ferva {o beans} {no water} em fogo alto por {time}, em uma panela que vá ao forno. Tampe e cozinhe em fogo baixo por {time2}."
  bake: "Junte {o pork+onion+syrup+mustard+salt+pepper}. Tampe e asse por {time}, juntando água quente sempre que preciso, para não secar. Destampe e asse por mais {time2}, até o caldo engrossar."
  tips: "Só junte {o syrup} quando os grãos estiverem quase macios, senão eles ficam duros."
pt-PT:
  title: "Feijão no forno à moda do Quebeque"
  boil: "Ferva {o beans} {no water} em lume forte durante {time}, numa panela que possa ir ao forno. Tape e deixe cozer em lume brando durante {time2}."
  bake: "Junte {o pork+onion+syrup+mustard+salt+pepper}. Tape e leve ao forno durante {time}, juntando água quente sempre que for preciso, para não secar. Destape e deixe no forno durante mais {time2}, até o caldo engrossar."
  tips: "Só junte {o syrup} quando {o beans} {beans=estiver/estiverem} quase {beans=cozido}, senão os grãos ficam rijos."
fr:
  title: "Fèves au lard"
  aka: [bines, fèves au lard à l'érable]
  boil: "Dans une cocotte, faites cuire {le beans} {time} à gros bouillons dans {le water}, puis laissez mijoter {time2} à couvert."
  bake: "Ajoutez {le pork+onion+syrup+mustard+salt+pepper}. Enfournez {time} à couvert, en rajoutant de l'eau chaude à hauteur au besoin, puis poursuivez la cuisson {time2} à découvert pour faire épaissir la sauce."
  tips: "Ne sucrez que lorsque {le beans} sont presque tendres, sinon ils resteront fermes."
de:
  title: Gebackene Bohnen mit Ahornsirup
  boil: "{Den beans} in einem Bräter {im water} {time} sprudelnd kochen, dann zugedeckt {time2} köcheln lassen, bis sie fast weich sind."
  bake: "{Den pork+onion+syrup+mustard+salt+pepper} einrühren. Zugedeckt {time} backen und die Bohnen dabei mit heißem Wasser knapp bedeckt halten, dann offen {time2} eindicken lassen."
  tips: "Erst süßen, wenn die Bohnen fast weich sind, sonst bleiben sie hart."
it:
  title: "Fagioli al forno con sciroppo d'acero"
  boil: "Fate bollire {il beans} a fuoco vivo {nel water} per {time}, in una casseruola da forno, poi lasciate sobbollire per {time2} con il coperchio."
  bake: "Unite {il pork+onion+syrup+mustard+salt+pepper}. Infornate con il coperchio per {time}, aggiungendo acqua calda quando serve per tenere {il beans} appena {beans=coperto}. Togliete il coperchio e proseguite per {time2}, finché il sugo si addensa."
  tips: "Aggiungete {il syrup} solo quando i fagioli sono quasi teneri, altrimenti restano duri."
