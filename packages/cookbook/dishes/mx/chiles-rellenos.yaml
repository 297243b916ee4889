home: [MX, US]
family: stuffed
classic: true
serves: 4
difficulty: medium
prep: 8
aka: [chiles rellenos, chile relleno]
items:
  poblano: or green-pepper 4, core
  cheese: oaxaca-cheese or mozzarella 280 g, core, strips
  egg: 3, core
  flour: or cornstarch 4 tbsp, minor
  tomato: 500 g, chunks
  onion: 0.5, minor
  garlic: 1 clove, minor
  oil: 250 ml
  salt: 1 tsp
steps: { char: 8 + 15, sauce: "12, during", stuff: 12, whip: 5, fry: 2 + 8 }
en:
  title: Chiles rellenos
  aka: [stuffed poblanos]
  char: "Blacken {the poblano} over a flame or under the grill, then cover and leave for {time2}."
  sauce: "Blend {the tomato+onion+garlic+salt} with a little water and simmer in some of {the oil} for {time}."
  stuff: "Peel {the poblano}, slit one side and remove the seeds. Fill with {the cheese}, close and dust with {the flour}."
  whip: "Separate {the egg}, whisk the whites to stiff peaks and fold in the yolks."
  fry: "Coat the stuffed {poblano.pl} in the batter and fry in the remaining hot oil for {time} a side, until golden. Drain and serve in the sauce."
  tips: "Dry {the poblano} well before coating {poblano=it/them}, or the batter will slide off."
es:
  title: Chiles rellenos de queso
  char: "Asa {el poblano} sobre la llama hasta que la piel se queme y {poblano=déjalo} sudar {time2} en un recipiente tapado."
  sauce: "Licúa {el tomato+onion+garlic+salt} con un vaso de agua y cocina el caldillo {time} en una cucharada {del oil}."
  stuff: "Pela {el poblano}, {poblano=ábrelo} por un lado y quita las semillas. {poblano=Rellénalo} con {el cheese}, {poblano=ciérralo} y {poblano=pásalo} por {el flour}."
  whip: "Separa las claras y las yemas {del egg}. Bate las claras a punto de nieve e incorpora las yemas."
  fry: "Baña {el poblano} en el huevo batido y {poblano=fríelo} en el resto del aceite caliente {time} por lado, hasta que {poblano=se dore/doren}. {poblano=Escúrrelo} y {poblano=sírvelo} con el caldillo."
  tips: "Seca bien {el poblano} antes de {poblano=enharinarlo}; de lo contrario, el huevo batido no se adhiere."
es-AR:
  title: "Chiles rellenos (morrones con queso)"
pt:
  title: Chiles rellenos
  char: "Queime a pele {do poblano} na chama e {poblano=deixe-o} em uma tigela tampada por {time2}."
  sauce: "Triture {o tomato+onion+garlic+salt} com um copo de água. Aqueça uma colher {do oil} em uma panela, junte esse molho e cozinhe por {time}."
  stuff: "Tire a pele {do poblano}, faça um corte lateral e retire as sementes. {poblano=Recheie-o} com {o cheese}, feche e passe {no flour}."
  whip: "Separe as claras {do egg}, bata-as em neve e incorpore as gemas delicadamente."
  fry: "Aqueça o restante do óleo. Passe {o poblano} nessa massa e {poblano=frite-o} por {time} de cada lado, até {poblano=dourar/dourarem}. Escorra e sirva com o molho."
  tips: "Seque bem {o poblano} antes de empanar, senão a massa não adere."
pt-PT:
  stuff: "Tire a pele {do poblano}, faça um corte lateral e retire as sementes. {poblano=Recheie-o} com {o cheese}, {poblano=feche-o} e {poblano=passe-o} {pelo flour}."
  fry: "Aqueça o resto do óleo. Passe {o poblano} por este polme e {poblano=frite-o} durante {time} de cada lado, até {poblano=ficar dourado}. {poblano=Escorra-o} e sirva com o molho."
  tips: "Seque bem {o poblano} antes de {poblano|o|a|os|as} passar pelo polme, senão este não adere."
fr:
  title: Chiles rellenos
  aka: [piments farcis mexicains]
  char: "Faites noircir {le poblano} à la flamme ou sous le gril, puis {poblano=laissez-le} reposer {time2} dans un récipient couvert."
  sauce: "Mixez {le tomato+onion+garlic+salt} avec un verre d'eau. Versez cette sauce dans une casserole avec une cuillerée {de oil} et laissez-la mijoter {time}."
  stuff: "Pelez {le poblano}, {poblano=fendez-le} sur un côté et {poblano=épépinez-le}. {poblano=Farcissez-le} {de cheese}, {poblano=refermez-le} et {poblano=passez-le} dans {le flour}."
  whip: "Séparez les blancs et les jaunes {du egg}. Montez les blancs en neige ferme, puis incorporez les jaunes."
  fry: "Enrobez {le poblano} de cette préparation et {poblano=faites-le} dorer {time} par face dans le reste d'huile chaude. {poblano=Égouttez-le} et {poblano=servez-le} dans la sauce."
  tips: "Séchez bien {le poblano}, sinon l'enrobage n'adhérera pas."
de:
  title: Chiles rellenos
  char: "{Den poblano} über der Gasflamme oder unter dem Grill rösten, bis die Haut schwarz ist, und zugedeckt {time2} ruhen lassen."
  sauce: "{Den tomato+onion+garlic+salt} mit einem Glas Wasser pürieren. Einen Löffel {oil} in einem Topf erhitzen und die Sauce darin {time} köcheln lassen."
  stuff: "Die Schoten häuten, seitlich aufschlitzen und entkernen. Mit {dem cheese} füllen, schließen und {im flour} wenden."
  whip: "{Den egg} trennen, das Eiweiß steif schlagen und das Eigelb unterheben."
  fry: "Die Schoten durch den Eischaum ziehen und im übrigen heißen Öl je Seite {time} goldbraun ausbacken. In der Sauce servieren."
  tips: "Die Schoten gut trocken tupfen, sonst haftet der Eischaum nicht."
it:
  title: Chiles rellenos
  char: "Abbrustolite {il poblano} sulla fiamma o sotto il grill finché la pelle annerisce, poi {poblano=lasciatelo} per {time2} in una ciotola coperta."
  sauce: "Frullate {il tomato+onion+garlic+salt} con un bicchiere d'acqua e cuocete il sugo per {time} in un tegame con un cucchiaio di {oil}."
  stuff: "Spellate {il poblano}, {poblano=incidetelo} su un lato e togliete i semi. {poblano=Farcitelo} con {il cheese}, {poblano=richiudetelo} e {poblano=passatelo} {nel flour}."
  whip: "Separate {il egg}, montate a neve gli albumi e incorporate i tuorli."
  fry: "Passate i chiles nella pastella e friggeteli nel resto dell'olio ben caldo, {time} per lato. Scolateli e serviteli con il sugo."
  tips: "Asciugate bene {il poblano} prima di {poblano=infarinarlo}, altrimenti la pastella scivola via."
