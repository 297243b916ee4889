home: [SN, GM, ML, GN, FR]
family: braise
classic: true
serves: 4
prep: 15
aka: [yassa, poulet yassa, yassa guinar]
items:
  chicken: chicken-pieces 1100 g, core
  onion: 900 g, core, sliced
  lemon: lemon-juice or lime-juice 100 ml, core
  mustard: dijon-mustard or mustard 2 tbsp
  garlic: 4 clove, minor, crushed
  chilli: habanero or chilli 1, optional, whole
  olive: green-olive 60 g, optional
  oil: 5 tbsp
  water: 200 ml
  salt: 1.25 tsp
steps: { marinate: 2h, brown: 12, melt: 20, simmer: 30 }
en:
  title: Chicken yassa
  aka: [Senegalese lemon chicken]
  marinate: "Mix {the chicken+onion} with {the lemon+mustard+garlic+salt} and chill for at least {time}."
  brown: "Lift out the meat, pat dry and brown deeply in {the oil} in a heavy pot. Set aside."
  melt: "Drain {the onion}, keeping the marinade, and cook in the pot over a medium heat for {time}, until soft and golden."
  simmer: "Add the meat and marinade with {the water+chilli+olive}. Bring to the boil, cover and simmer for {time}, until cooked through."
  serve: "With {rice}."
es:
  title: Pollo yassa
  marinate: "Mezcla {el chicken+onion} con {el lemon+mustard+garlic+salt} y deja marinar al menos {time} en la nevera."
  brown: "Saca la carne del adobo, sécala y dórala bien en una olla con {el oil}. Resérvala."
  melt: "Escurre {el onion} y reserva el adobo. {onion=Cocínalo} en la misma olla {time} a fuego medio, hasta que {onion=tome/tomen} color."
  simmer: "Añade la carne y el adobo junto con {el water+chilli+olive}. Lleva a ebullición, tapa y cuece {time}, hasta que la carne esté bien hecha."
  serve: "Con {rice}."
pt:
  title: Frango yassa
  marinate: "Misture {o chicken+onion} com {o lemon+mustard+garlic+salt} e deixe na geladeira por pelo menos {time}."
  brown: "Retire {o chicken} da marinada, seque e doure bem {no oil}, em uma panela de fundo grosso. Reserve."
  melt: "Escorra {o onion}, guardando a marinada, e {onion=refogue-o} na mesma panela por {time}, em fogo médio, até {onion=dourar/dourarem}."
  simmer: "Devolva {o chicken} à panela e junte a marinada, {o water+chilli+olive}. Deixe ferver, tampe e cozinhe por {time}, até a carne ficar cozida por dentro."
  serve: "Com {rice}."
pt-PT:
  brown: "Retire {o chicken} da marinada, {chicken=seque-o} e {chicken=aloure-o} bem {no oil}, num tacho de fundo grosso. Reserve."
  melt: "Escorra {o onion}, guardando a marinada, e {onion=refogue-o} no mesmo tacho durante {time}, em lume médio, até {onion=alourar/alourarem}."
  simmer: "Volte a pôr {o chicken} no tacho e junte a marinada, {o water+chilli+olive}. Deixe levantar fervura, tape e cozinhe durante {time}, até a carne ficar cozida por dentro."
fr:
  title: Poulet yassa
  aka: [yassa au poulet]
  marinate: "Mélangez {le chicken+onion} avec {le lemon+mustard+garlic+salt} et laissez mariner au moins {time} au frais."
  brown: "Sortez la viande, épongez-la et faites-la bien dorer dans {le oil}, en cocotte. Réservez."
  melt: "Égouttez {le onion} en gardant la marinade et {onion=faites-le} fondre {time} dans la cocotte à feu moyen, jusqu'à obtenir une couleur blonde."
  simmer: "Ajoutez la viande et la marinade, ainsi que {le water+chilli+olive}. Portez à ébullition, couvrez et laissez mijoter {time}, jusqu'à ce que la viande soit cuite à cœur."
  serve: "Avec {du rice}."
de:
  title: Yassa mit {chicken}
  aka: [Hähnchen Yassa]
  marinate: "{Den chicken+onion} mit {dem lemon+mustard+garlic+salt} mischen und mindestens {time} kalt stellen."
  brown: "Das Fleisch trocken tupfen, im Schmortopf {im oil} kräftig bräunen und herausnehmen."
  melt: "{Den onion} abtropfen lassen (die Marinade auffangen) und im Topf bei mittlerer Hitze {time} goldgelb schmoren."
  simmer: "Das Fleisch und die Marinade sowie {den water+chilli+olive} zugeben. Aufkochen und zugedeckt {time} schmoren, bis das Fleisch gar ist."
  serve: "Mit {rice}."
it:
  title: Pollo yassa
  marinate: "Mescolate {il chicken+onion} con {il lemon+mustard+garlic+salt} e marinate in frigo almeno {time}."
  brown: "Prelevate la carne, asciugatela e rosolatela bene {nel oil} in una casseruola. Tenete da parte."
  melt: "Scolate {il onion}, conservando la marinata, e {onion=fatelo} stufare nella casseruola per {time} a fuoco medio, fino a doratura."
  simmer: "Unite la carne e la marinata con {il water+chilli+olive}. Portate a bollore, coprite e cuocete {time}, finché la carne è ben cotta."
  serve: "Con {rice}."
