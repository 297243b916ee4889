home: [CO]
family: fritter
serves: 6
least: 4
difficulty: medium
prep: 5
aka: [buñuelos colombianos, buñuelos, buñuelos de queso]
items:
  cheese: fresh-cheese or feta 250 g, core, grated-fine
  cornstarch: 150 g, core
  tapioca: tapioca-starch 50 g
  egg: 1
  sugar: 2 tbsp, minor
  baking-powder: 0.5 tsp, minor
  milk: 4 tbsp
  oil: for-frying
steps: { dough: 10, heat-frying-oil: "5, 160C, of oil", fry: 8-10 + 10 }
en:
  title: Colombian buñuelos
  aka: [Colombian cheese fritters]
  dough: "Mix {the cheese+cornstarch+tapioca+sugar+baking-powder} with {the egg}. Add {the milk} by the spoonful, just until the dough is soft and free of cracks, and roll into {3 cm} balls."
  fry: "Fry a few at a time for {time}, until round and golden; they turn over by themselves. Drain."
  tips: "Keep the temperature steady and stand back, as the buñuelos can burst if the oil is too hot. A test ball should sink, then rise after a slow count of ten."
es:
  title: Buñuelos colombianos
  aka: [buñuelos navideños]
  dough: "Mezcla {el cheese+cornstarch+tapioca+sugar+baking-powder} con {el egg}. Agrega {el milk} a cucharadas, solo hasta tener una masa suave y sin grietas, y forma bolas de {3 cm}."
  fry: "Fríe los buñuelos en tandas pequeñas durante {time}, hasta que estén redondos y dorados; se darán la vuelta solos. Sácalos y escúrrelos."
  tips: "Vigila la temperatura y no te acerques demasiado: si el aceite está muy caliente, los buñuelos pueden estallar. Haz la prueba con una bolita de masa: debe hundirse y subir a la superficie en lo que tardas en contar hasta diez."
pt:
  title: Buñuelos colombianos
  dough: "Misture {o cheese+cornstarch+tapioca+sugar+baking-powder} com {o egg}. Junte {o milk} às colheradas, só até a massa ficar macia e sem fendas, e faça bolas de {3 cm}."
  fry: "Frite poucos bolinhos de cada vez, por {time}, até dourarem; eles giram sozinhos no óleo. Retire-os e deixe escorrer."
  tips: "Controle a temperatura e mantenha distância, pois os bolinhos estouram em óleo muito quente. Faça um teste com uma bolinha de massa: ela deve afundar e subir em cerca de dez segundos."
pt-PT:
  fry: "Frite poucos bolinhos de cada vez, durante {time}, até dourarem; viram-se sozinhos no óleo. Retire-os e deixe-os escorrer."
  tips: "Controle a temperatura e mantenha distância, pois os bolinhos rebentam em óleo muito quente. Faça um teste com uma bolinha de massa: deve ir ao fundo e subir ao fim de cerca de dez segundos."
fr:
  title: Buñuelos colombiens
  dough: "Mélangez {le cheese+cornstarch+tapioca+sugar+baking-powder} avec {le egg}. Ajoutez {le milk} par cuillerées, juste pour obtenir une pâte souple et sans fissure, et roulez des boules de {3 cm}."
  fry: "Faites dorer les beignets {time} par petites quantités ; ils se retournent tout seuls. Égouttez."
  tips: "Surveillez la température et gardez vos distances : dans une huile trop chaude, les beignets éclatent. Faites un essai avec une boule de pâte : elle doit couler, puis remonter au bout d'une dizaine de secondes."
de:
  title: Kolumbianische Buñuelos
  dough: "{Den cheese+cornstarch+tapioca+sugar+baking-powder} mit {dem egg} mischen. {Den milk} löffelweise zugeben, bis der Teig weich und rissfrei ist, und Kugeln von {3 cm} rollen."
  fry: "Die Kugeln portionsweise {time} goldbraun frittieren. Sie drehen sich dabei von selbst. Abtropfen lassen."
  tips: "Auf die Temperatur achten und Abstand halten: In zu heißem Öl platzen die Kugeln. Eine Probekugel soll erst sinken und wieder aufsteigen, wenn man bis zehn gezählt hat."
it:
  title: Buñuelos colombiani
  dough: "Mescolate {il cheese+cornstarch+tapioca+sugar+baking-powder} con {il egg}. Unite {il milk} a cucchiaiate, finché l'impasto è morbido e liscio, e formate palline di {3 cm}."
  fry: "Friggete poche palline alla volta per {time}, finché sono dorate: si gireranno da sole. Scolatele su carta da cucina."
  tips: "Controllate la temperatura e tenetevi a distanza: nell'olio troppo caldo i buñuelos scoppiano. Fate una prova con una pallina: deve affondare e tornare a galla in una decina di secondi."
