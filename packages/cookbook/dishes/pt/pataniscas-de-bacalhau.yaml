home: [PT]
family: fritter
classic: true
serves: 4
prep: 8
aka: [pataniscas de bacalhau, pataniscas]
items:
  cod: salt-cod 350 g, core, desalted
  flour: 150 g, core
  egg: 3, core
  onion: 1, chopped-fine
  parsley: 3 tbsp, optional, chopped
  water: 150 ml, cold
  oil: for-frying
  pepper: to-taste
steps: { poach: 6, batter: 4, fry: 12 }
en:
  title: Pataniscas de bacalhau
  poach: "Simmer {the cod} in a pan of water for {time}. Drain and flake, removing skin and bones."
  batter: "Whisk {the flour+egg+water} to make a thick batter. Stir in the fish with {the onion+parsley+pepper}."
  fry: "Heat {1 cm} of {oil} in a frying pan over a medium-high heat. Drop in spoonfuls of batter, flatten them and fry in batches until golden on both sides and cooked through. Drain."
  tips: "Taste the first fritter before adding any salt to the batter."
es:
  title: Pataniscas portuguesas
  poach: "Cuece {el cod} {time} en agua a fuego suave. Escúrrelo, quítale la piel y las espinas y desmenúzalo."
  batter: "Bate {el flour+egg+water} hasta tener una masa espesa. Añade el pescado con {el onion+parsley+pepper}."
  fry: "Calienta {1 cm} de {oil} en una sartén a fuego medio-alto. Echa cucharadas de masa, aplánalas y fríe las pataniscas por tandas, hasta que estén doradas por ambos lados. Escúrrelas."
  tips: "Fríe una patanisca y pruébala antes de salar la masa."
pt:
  title: Pataniscas de bacalhau
  poach: "Cozinhe {o cod} em água por {time}, em fogo baixo. Escorra, retire a pele e as espinhas e desfie."
  batter: "Bata {o flour+egg+water} até obter uma massa espessa. Junte o peixe, {o onion+parsley+pepper}."
  fry: "Aqueça {1 cm} de {oil} em fogo médio-alto. Coloque colheradas de massa, achate e frite aos poucos, até dourar dos dois lados. Escorra."
  tips: "Prove a primeira patanisca antes de salgar a massa."
pt-PT:
  poach: "Coza {o cod} em água durante {time}, em lume brando. {cod=Escorra-o}, retire a pele e as espinhas e {cod=desfie-o}."
  fry: "Aqueça {1 cm} de {oil} em lume médio-forte. Deite colheradas de massa, poucas de cada vez, espalme-as e frite-as até dourarem dos dois lados. Escorra as pataniscas."
  tips: "Prove a primeira patanisca antes de juntar sal à massa."
fr:
  title: Pataniscas de morue
  poach: "Pochez {le cod} {time} à l'eau frémissante. {cod=Égouttez-le} et effeuillez la chair en retirant la peau et les arêtes."
  batter: "Fouettez {le flour+egg+water} en une pâte épaisse. Ajoutez le poisson avec {le onion+parsley+pepper}."
  fry: "Chauffez {1 cm} {de oil} à feu assez vif. Déposez-y des cuillerées de pâte, aplatissez-les et faites-les dorer des deux côtés, en plusieurs fois. Égouttez les beignets."
  tips: "Goûtez le premier beignet avant de saler la pâte."
de:
  title: Pataniscas de bacalhau
  poach: "{Den cod} {time} in siedendem Wasser garen und abgießen. Haut und Gräten entfernen und den Fisch zerpflücken."
  batter: "{Den flour+egg+water} zu einem dicken Teig verrühren. Den Fisch mit {dem onion+parsley+pepper} untermischen."
  fry: "{Oil} {1 cm} hoch in einer Pfanne erhitzen. Den Teig löffelweise hineingeben, flach drücken und von beiden Seiten goldbraun ausbacken. Abtropfen lassen."
  tips: "Erst ein Küchlein probieren, dann den Teig nach Bedarf salzen."
it:
  title: Pataniscas di baccalà
  poach: "Lessate {il cod} per {time} a fuoco dolce, poi {cod=scolatelo} e {cod=sfaldatelo}, eliminando pelle e lische."
  batter: "Sbattete {il flour+egg+water} fino a ottenere una pastella densa. Unite il pesce con {il onion+parsley+pepper}."
  fry: "Scaldate {1 cm} di {oil} a fuoco medio-alto. Versate la pastella a cucchiaiate, appiattite le frittelle e friggetele finché sono dorate da entrambi i lati, poi scolatele."
  tips: "Assaggiate la prima frittella e, se serve, salate la pastella."
