home: [IN]
family: curry
serves: 4
prep: 5
aka: [matar paneer, mutter paneer]
items:
  paneer: or tofu 300 g, core, cubed
  pea: 250 g, core
  onion: 1, chopped-fine
  tomato: passata or canned-tomato 300 g
  paste: ginger-garlic-paste 1 tbsp, minor
  cumin: 1 tsp, minor
  turmeric: 0.5 tsp, optional
  masala: garam-masala 2 tsp, minor
  cream: 3 tbsp, optional
  oil: 3 tbsp
  water: 250 ml
  salt: 1 tsp
steps: { brown: 4, fry: 6 + 5, simmer: 6 + 3 }
en:
  title: Matar paneer
  brown: "Heat {the oil} in a wide pan over a medium heat and brown {the paneer} lightly for {time}. Transfer to a plate."
  fry: "Fry {the onion} in the same pan for {time}. Add {the paste+cumin+turmeric}, then {the tomato+salt}, and cook for {time2}, until the oil separates."
  simmer: "Add {the pea+water} and simmer for {time}. Stir in {the paneer+masala+cream} and heat gently for {time2}."
  tips: "To keep the browned cubes soft, leave them in warm water while you make the sauce."
es:
  title: Matar paneer
  brown: "Dora ligeramente {el paneer} en {el oil} {time} a fuego medio y {paneer=resérvalo}."
  fry: "En la misma sartén, sofríe {el onion} {time}. Añade {el paste+cumin+turmeric} y, a continuación, {el tomato+salt}. Cocina {time2}, hasta que el aceite se separe del sofrito."
  simmer: "Agrega {el pea+water} y cuece {time}. Incorpora {el paneer+masala+cream} y calienta {time2} a fuego suave."
  tips: "Para que {el paneer} siga tierno después de dorarlo, déjalo en agua tibia mientras haces la salsa."
pt:
  title: Matar paneer
  brown: "Doure levemente {o paneer} {no oil} em fogo médio por {time} e reserve."
  fry: "Na mesma panela, refogue {o onion} por {time}. Junte {o paste+cumin+turmeric}, depois {o tomato+salt}, e cozinhe por {time2}, até o óleo se separar."
  simmer: "Acrescente {o pea+water} e cozinhe por {time}. Misture {o paneer+masala+cream} e aqueça por {time2} em fogo baixo."
  tips: "Depois de dourar {o paneer}, {paneer=deixe-o} em água morna enquanto faz o molho, para que fique {paneer=macio}."
pt-PT:
  simmer: "Acrescente {o pea+water} e cozinhe durante {time}. Envolva {o paneer+masala+cream} e aqueça durante {time2} em lume brando."
fr:
  title: Matar paneer
  brown: "Dans une poêle, faites légèrement dorer {le paneer} {time} dans {le oil} à feu moyen, puis {paneer=réservez-le}."
  fry: "Dans la même poêle, faites revenir {le onion} {time}. Ajoutez {le paste+cumin+turmeric}, puis {le tomato+salt}, et cuisez {time2}, jusqu'à ce que l'huile se sépare."
  simmer: "Ajoutez {le pea+water} et laissez mijoter {time}. Incorporez {le paneer+masala+cream} et chauffez {time2} à feu doux."
  tips: "Laissez tremper les cubes {de paneer} dorés dans de l'eau tiède pendant que la sauce cuit : ils resteront moelleux."
de:
  title: Matar Paneer
  brown: "{Den paneer} {im oil} bei mittlerer Hitze {time} leicht bräunen und herausnehmen."
  fry: "{Den onion} im Bratfett {time} braten. {Den paste+cumin+turmeric}, dann {den tomato+salt} zugeben und {time2} einkochen, bis sich das Öl absetzt."
  simmer: "{Den pea+water} zugeben und {time} köcheln lassen. {Den paneer+masala+cream} einrühren und {time2} ziehen lassen."
  tips: "Die gebratenen Würfel in warmes Wasser legen, bis die Sauce fertig ist, so bleiben sie weich."
it:
  title: Matar paneer
  brown: "Dorate appena {il paneer} {nel oil} per {time} a fuoco medio e tenete da parte."
  fry: "Nello stesso fondo rosolate {il onion} per {time}. Unite {il paste+cumin+turmeric}, poi {il tomato+salt}, e cuocete {time2}, finché l'olio affiora."
  simmer: "Aggiungete {il pea+water} e cuocete {time}. Incorporate {il paneer+masala+cream} e scaldate {time2} a fuoco dolce."
  tips: "Lasciate i cubetti dorati in acqua tiepida mentre preparate il sugo: resteranno morbidi."
