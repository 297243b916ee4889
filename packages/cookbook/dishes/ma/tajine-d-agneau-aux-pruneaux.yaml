home: [MA, DZ, FR]
family: braise
serves: 4
prep: 10
aka: [lham bel barkouk]
items:
  lamb: lamb-shoulder or stewing-beef 900 g, core, chunks
  prune: or dried-apricot 250 g, core
  onion: 2, chopped-fine
  ginger: ground-ginger 1.5 tsp, minor
  turmeric: 1 tsp, optional
  cinnamon: 1 tsp, minor
  honey: or sugar 2 tbsp, minor
  almond: 50 g, optional, toasted
  oil: 3 tbsp
  water: 600 ml
  salt: 1 tsp
steps: { brown: 10, braise: 105, glaze: 15, finish: "10, during" }
en:
  title: Lamb tagine with prunes
  aka: [lamb tagine, Moroccan lamb]
  brown: "Brown {the lamb} in {the oil} in a heavy pot over a medium heat. Stir in {the onion+ginger+turmeric+salt}."
  braise: "Add {the water}, cover and simmer gently for {time}, until the meat is very tender."
  glaze: "Simmer {the prune} in a small pan with {the honey}, {the cinnamon} and a little of the broth for {time}, until plump and syrupy."
  finish: "With the meat still in the pot, boil the sauce until thick, then spoon the fruit on top.[ Scatter with {the almond}.]"
  tips: "Glazing the fruit separately keeps it whole and stops the sauce becoming too sweet."
es:
  title: "Tajine de cordero con {prune}"
  aka: [tajín de cordero, tajine de cordero]
  brown: "Dora {el lamb} con {el oil} en una olla, a fuego medio. Incorpora {el onion+ginger+turmeric+salt}."
  braise: "Añade {el water}, tapa y cuece {time} a fuego suave, hasta que la carne esté muy tierna."
  glaze: "Cuece aparte {el prune} {time} con {el honey}, {el cinnamon} y un cucharón del caldo, hasta formar un almíbar."
  finish: "Reduce la salsa de la carne hasta que espese y coloca {el prune} encima.[ Decora con {el almond}.]"
  tips: "Al glasear la fruta aparte, queda entera y no endulza de más la salsa."
pt:
  title: Tagine de cordeiro com ameixas
  aka: [tagine de cordeiro, tagine de borrego]
  brown: "Em uma panela de fundo grosso, doure {o lamb} {no oil}, em fogo médio. Junte {o onion+ginger+turmeric+salt} e mexa."
  braise: "Junte {o water}, tampe e cozinhe em fogo baixo por {time}, até a carne ficar bem macia."
  glaze: "Cozinhe à parte {o prune} com {o honey}, {o cinnamon} e uma concha do caldo por {time}, até formar uma calda."
  finish: "Deixe o molho da carne reduzir até engrossar e disponha {o prune} por cima.[ Finalize com {o almond}.]"
  tips: "Caramelizada à parte, a fruta fica inteira e não adoça demais o molho."
pt-PT: { title: Tagine de borrego com ameixas, braise: "Junte {o water}, tape e cozinhe em lume brando durante {time}, até a carne ficar bem tenra.", tips: "Caramelizada à parte, a fruta fica inteira e não adoça demasiado o molho." }
fr:
  title: Tajine d'agneau aux pruneaux
  aka: [tajine d'agneau, tajine aux pruneaux]
  brown: "Dans une cocotte, faites dorer {le lamb} dans {le oil} à feu moyen. Ajoutez {le onion+ginger+turmeric+salt}."
  braise: "Versez {le water}, couvrez et laissez mijoter {time}, jusqu'à ce que la viande soit fondante."
  glaze: "À part, faites confire {le prune} {time} avec {le honey}, {le cinnamon} et une louche de bouillon."
  finish: "Faites réduire la sauce de la viande jusqu'à ce qu'elle soit épaisse, puis disposez les fruits dessus.[ Parsemez {de almond}.]"
  tips: "Confits à part, les fruits restent entiers et ne sucrent pas trop la sauce."
de:
  title: Lamm-Tajine mit Backpflaumen
  aka: [Lamm-Tajine]
  brown: "{Den lamb} im Schmortopf {im oil} bei mittlerer Hitze anbraten. {Den onion+ginger+turmeric+salt} unterrühren."
  braise: "{Den water} angießen und zugedeckt {time} sanft schmoren, bis das Fleisch sehr weich ist."
  glaze: "{Den prune} mit {honey}, {cinnamon} und einer Kelle Sud in einem kleinen Topf {time} sirupartig einkochen."
  finish: "Die Sauce im Schmortopf dick einkochen und die Früchte daraufgeben.[ Mit {dem almond} bestreuen.]"
  tips: "Werden die Früchte separat glasiert, bleiben sie ganz, und die Sauce wird nicht zu süß."
it:
  title: Tajine di agnello con prugne
  aka: [tajine di agnello]
  brown: "In una casseruola rosolate {il lamb} {nel oil} a fuoco medio. Unite {il onion+ginger+turmeric+salt}."
  braise: "Versate {il water}, coprite e cuocete per {time} a fuoco dolce, finché la carne è tenerissima."
  glaze: "A parte glassate {il prune} per {time} con {il honey}, {il cinnamon} e un mestolo di brodo."
  finish: "Fate restringere bene il sugo, poi disponete {il prune} sulla carne.[ Cospargete con {il almond}.]"
  tips: "Glassata a parte, la frutta resta intera e non addolcisce troppo il sugo."
