home: [BE, FR]
family: gratin
serves: 4
prep: 5
aka: [chicons au gratin, witloof in de oven]
items:
  endive: belgian-endive 8, core, trimmed
  ham: 8 slice, core
  cheese: emmental or gouda or cheese 150 g, grated
  butter: 60 g, minor
  flour: or gluten-free-flour 40 g, minor
  milk: 500 ml
  nutmeg: 1 pinch, optional
  salt: to-taste
steps: { braise: 30, sauce: "10, during", heat-oven: 200C, bake: 25 }
en:
  title: "{endive.sg} and ham gratin"
  aka: [chicory gratin, endives with ham]
  braise: "Brown {the endive} in a third of {the butter}, add a splash of water, cover and braise for {time}, until tender. Drain and press out the liquid."
  sauce: "Cook {the flour} in the rest of {the butter}, whisk in {the milk} and simmer until thick. Add {the salt}[, {the nutmeg}] and half of {the cheese}."
  bake: "Wrap each {endive.sg} in a slice of {ham}, lay them in a baking dish and cover with the sauce and the remaining cheese. Bake for {time}, until browned."
  tips: "Drain the braised vegetables thoroughly, or the sauce will turn watery."
es:
  title: "{endive} gratinadas con jamón"
  braise: "Dora {el endive} con un tercio {del butter}, añade un chorrito de agua, tapa y cocina {time}. {endive=Escúrrelo} presionando bien."
  sauce: "Rehoga {el flour} en el resto {del butter}, vierte {el milk} sin dejar de batir y cuece hasta que la salsa espese. Añade {el salt}[, {el nutmeg}] y la mitad {del cheese}."
  bake: "Envuelve cada {endive.sg} en {ham}, coloca los rollitos en una fuente y cúbrelos con la salsa y el resto del queso. Hornéalos {time}, hasta que estén gratinados."
  tips: "Escurre {el endive} a conciencia, o la salsa quedará aguada."
pt:
  title: "{endive} gratinadas com {ham}"
  braise: "Doure {o endive} em um terço {do butter}, junte um pouco de água, tampe e cozinhe por {time}. Escorra, apertando bem."
  sauce: "Cozinhe {o flour} no restante {do butter}, junte {o milk}, batendo sempre, e deixe engrossar. Misture {o salt}[, {o nutmeg}] e metade {do cheese}."
  bake: "Enrole cada {endive.sg} em uma fatia de {ham}, arrume em uma travessa e cubra com o molho e o queijo restante. Asse por {time}, até gratinar."
  tips: "Escorra muito bem {o endive}, senão o molho fica aguado."
pt-PT:
  braise: "Aloure {o endive} num terço {do butter}, junte um pouco de água, tape e cozinhe durante {time}. {endive=Escorra-o}, espremendo bem."
  bake: "Enrole cada {endive.sg} numa fatia de {ham}, disponha os rolos numa travessa e cubra-os com o molho e o queijo restante. Leve ao forno durante {time}, até gratinar."
fr:
  title: Endives au jambon
  aka: [gratin d'endives, gratin de chicons]
  braise: "Faites dorer {le endive} dans un tiers {du butter}, ajoutez un fond d'eau, couvrez et laissez braiser {time}. {endive=Égouttez-le} en pressant bien."
  sauce: "Faites un roux avec {le flour} et le reste {du butter}, versez {le milk} en fouettant et laissez épaissir. Ajoutez {le salt}[, {le nutmeg}] et la moitié {du cheese}."
  bake: "Roulez chaque {endive.sg} dans une tranche {de ham}. Rangez les rouleaux dans un plat, nappez-les de sauce et couvrez-les du reste de fromage. Faites gratiner {time}."
  tips: "Égouttez longuement {le endive}, sinon la sauce sera trop liquide."
de:
  title: Überbackener Chicorée im Schinkenmantel
  aka: [Chicorée mit Schinken]
  braise: "{Den endive} in einem Drittel {vom butter} anbraten und mit einem Schuss Wasser zugedeckt {time} weich schmoren. Gut ausdrücken."
  sauce: "{Den flour} im Rest {vom butter} anschwitzen, {den milk} einrühren und zu einer dicken Sauce kochen. {Den salt}[, {den nutmeg}] und die Hälfte {vom cheese} zugeben."
  bake: "Jede Staude in eine Scheibe {ham} wickeln und in eine Auflaufform legen. Mit der Sauce und dem übrigen Käse bedecken und {time} überbacken."
  tips: "Die Stauden gründlich abtropfen lassen, sonst wird die Sauce wässrig."
it:
  title: Indivia belga gratinata al prosciutto
  braise: "Dorate {il endive} in un terzo {del butter}, unite un goccio d'acqua, coprite e fate stufare per {time}. Scolate i cespi, premendoli bene per eliminare il liquido."
  sauce: "Tostate {il flour} nel resto {del butter}, versate {il milk} mescolando e fate addensare. Unite {salt}[, {nutmeg}] e metà {del cheese}."
  bake: "Avvolgete ogni cespo in una fetta di {ham}, disponete gli involtini in una pirofila e copriteli con la salsa e il formaggio rimasto. Fate gratinare per {time}."
  tips: "Scolate i cespi a fondo, o la salsa risulterà acquosa."
