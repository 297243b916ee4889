home: [ES]
family: fritter
serves: 4
prep: 8
aka: [tortillitas de camarones]
items:
  gram: chickpea-flour 75 g, core
  flour: or rice-flour 75 g
  water: 280 ml, ice-cold
  salt: 0.5 tsp
  shrimp: 150 g, core, shelled, chopped
  onion: spring-onion 2, chopped-fine
  parsley: 2 tbsp, optional, chopped
  oil: olive-oil, for-frying
steps: { batter: 5, fry: "15, 180C" }
en:
  title: "Tortillitas de camarones"
  aka: [Spanish shrimp fritters]
  batter: "Whisk {the gram+flour+salt} with {the water} to make a thin batter. Stir in {the shrimp+onion+parsley}."
  fry: "Heat {1 cm} of {the oil} to {temp} in a frying pan. Pour in spoonfuls of the batter, spreading them thinly, and fry on both sides until lacy and golden. Drain on a rack."
  tips: "If no holes form, thin the batter with more water."
es:
  title: "Tortillitas de camarones"
  batter: "Bate {el gram+flour+salt} con {el water} hasta tener una masa líquida. Añade {el shrimp+onion+parsley}."
  fry: "Calienta {1 cm} de {oil} a {temp}. Vierte cucharadas de masa, extendiéndolas bien, y fríe las tortillitas por ambos lados hasta que estén doradas y con los bordes crujientes. Escúrrelas."
  tips: "Si no salen agujeritos, aclara la masa con más agua."
pt:
  title: "Tortillitas de camarão"
  batter: "Bata {o gram+flour+salt} com {o water} até obter uma massa rala. Junte {o shrimp+onion+parsley}."
  fry: "Em uma frigideira, aqueça {1 cm} de {oil} a {temp}. Despeje colheradas de massa, espalhando-as bem, e frite dos dois lados, até as tortillitas ficarem rendadas e douradas. Escorra."
  tips: "Se a massa não formar furinhos ao fritar, dilua-a com mais água."
pt-PT:
  batter: "Bata {o gram+flour+salt} com {o water} até obter uma massa fluida. Junte {o shrimp+onion+parsley}."
  fry: "Numa frigideira, aqueça {1 cm} de {oil} a {temp}. Deite nela colheradas de massa, espalhando-as bem, e frite-as dos dois lados, até as tortillitas ficarem rendilhadas e douradas. Escorra-as."
fr:
  title: "Galettes de crevettes de Cadix"
  batter: "Fouettez {le gram+flour+salt} avec {le water} jusqu'à obtenir une pâte fluide. Ajoutez {le shrimp+onion+parsley}."
  fry: "Chauffez {1 cm} {de oil} à {temp}. Versez-y des cuillerées de pâte en les étalant finement, pour obtenir des galettes ajourées comme de la dentelle. Faites-les dorer des deux côtés, puis égouttez-les."
  tips: "Si aucun trou ne se forme dans les galettes, allongez la pâte d'un peu d'eau."
de:
  title: "Tortillitas de camarones"
  batter: "{Den gram+flour+salt} mit {dem water} zu einem dünnen Teig rühren. {Den shrimp+onion+parsley} untermischen."
  fry: "{Den oil} {1 cm} hoch in eine Pfanne gießen und auf {temp} erhitzen. Den Teig löffelweise hineingeben, dünn auseinanderlaufen lassen und von beiden Seiten knusprig ausbacken. Abtropfen lassen."
  tips: "Die Fladen sollen beim Ausbacken dünn und löchrig werden. Gelingt das nicht, den Teig mit etwas Wasser verdünnen."
it:
  title: "Frittelle di gamberetti andaluse"
  batter: "Sbattete {il gram+flour+salt} con {il water} fino a ottenere una pastella fluida. Unite {il shrimp+onion+parsley}."
  fry: "Scaldate {1 cm} di {oil} a {temp}. Versate la pastella a cucchiaiate, allargandola bene, e friggete le frittelle da entrambi i lati finché sono dorate e traforate, poi scolatele."
  tips: "Se non si formano i buchi, allungate la pastella con acqua."
