home: [CH, AT, DE, FR]
family: cutlet
classic: true
serves: 4
difficulty: medium
prep: 8
aka: [cordon bleu]
items:
  meat: pork-escalope or veal-escalope or chicken-breast 600 g, core, pounded
  ham: 100 g, core, sliced
  cheese: emmental or gruyere or cheese 120 g, core, sliced
  flour: or gluten-free-flour 40 g, minor
  egg: 2, beaten
  crumbs: breadcrumbs 120 g
  oil: for-frying
  salt: 0.25 tsp
steps: { fill: 5, coat: 5, fry: 6 + 6 }
en:
  title: Cordon bleu
  fill: "Season {the meat} with {the salt}. Wrap {the cheese} in {the ham} and lay one bundle on each piece of meat. Fold the meat over and secure with toothpicks."
  coat: "Coat in {the flour}, then {the egg}, then {the crumbs}, sealing the edges."
  fry: "Fry in {1 cm} of {oil} over a medium heat for {time} a side, until golden and cooked through. Drain and remove the toothpicks."
es:
  title: Cordon bleu
  fill: "Sazona {el meat} con {el salt}. Envuelve {el cheese} en {el ham} y pon un paquetito sobre cada pieza de carne. Dobla la carne por la mitad y ciérrala con palillos."
  coat: "Pasa la carne rellena por {el flour+egg+crumbs}, en ese orden, y sella bien los bordes."
  fry: "Fríela en una sartén con {1 cm} de {oil}, a fuego medio, {time} por lado, hasta que esté dorada y bien hecha. Escúrrela y quita los palillos."
pt:
  title: Cordon bleu
  fill: "Tempere {o meat} com {o salt}. Embrulhe {o cheese} {no ham} e ponha um desses embrulhos sobre cada bife. Dobre a carne ao meio e feche com palitos."
  coat: "Passe os bifes recheados {no flour}, {no egg} e {no crumbs}, cobrindo bem as bordas."
  fry: "Frite em {1 cm} de {oil} em fogo médio, por {time} de cada lado, até dourar e cozinhar por dentro. Escorra e tire os palitos."
pt-PT:
  coat: "Passe os bifes recheados {pelo flour}, {pelo egg} e {pelo crumbs}, cobrindo bem as bordas."
  fry: "Frite-os em {1 cm} de {oil}, em lume médio, durante {time} de cada lado, até ficarem dourados e bem cozinhados por dentro. Escorra-os e retire os palitos."
fr:
  title: Cordon bleu
  fill: "Assaisonnez {le meat} avec {le salt}. Enveloppez {le cheese} dans {le ham} et répartissez le tout sur les escalopes. Repliez-les et fermez-les avec des cure-dents."
  coat: "Passez les cordons bleus dans {le flour+egg+crumbs}, dans cet ordre, en soignant les bords."
  fry: "Faites-les dorer dans {1 cm} {de oil} à feu moyen, {time} par face, jusqu'à ce qu'ils soient cuits à cœur. Égouttez-les et retirez les cure-dents."
de:
  title: Cordon bleu
  fill: "{Den meat} mit {dem salt} würzen. {Den cheese} in {den ham} wickeln und auf die Schnitzel verteilen. Die Schnitzel zuklappen und mit Holzspießchen feststecken."
  coat: "Die gefüllten Schnitzel nacheinander {im flour}, {im egg} und {im crumbs} wenden, dabei auch die Ränder gut panieren."
  fry: "{Den oil} {1 cm} hoch in eine Pfanne gießen und erhitzen. Das Fleisch darin bei mittlerer Hitze pro Seite {time} goldbraun backen, bis es durchgegart ist. Abtropfen lassen und die Spießchen entfernen."
it:
  title: Cordon bleu
  fill: "Condite {il meat} con {il salt}. Avvolgete {il cheese} {nel ham}, mettete un pacchetto su ogni fetta, ripiegate e chiudete con stecchini."
  coat: "Passate i cordon bleu {nel flour}, {nel egg} e {nel crumbs}, sigillando i bordi."
  fry: "Friggete in {1 cm} di {oil} a fuoco medio, {time} per lato, finché la carne è dorata e ben cotta. Scolate e togliete gli stecchini."
