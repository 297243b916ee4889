home: [AR, UY, CL]
family: pancake
serves: 4
prep: 0
aka: [panqueques con dulce de leche, panqueques, panqueques con manjar]
items:
  flour: or gluten-free-flour 150 g, core
  egg: 2, core
  milk: 350 ml
  butter: 25 g, melted
  dulce: dulce-de-leche 300 g, core
  salt: 1 pinch
steps: { batter: 10, cook: 1 + 14, roll: 3 }
en:
  title: Dulce de leche pancakes
  aka: [Argentine pancakes]
  batter: "Whisk {the egg+flour+salt}, adding {the milk} little by little, then half {the butter}. Rest for {time}."
  cook: "Heat a frying pan about {22 cm} wide over a medium heat and grease it with the remaining butter. Swirl in a small ladleful of batter and cook for about {time} a side, until freckled. Repeat."
  roll: "Spread the pancakes with {the dulce} while they are still warm and roll them up."
  tips: "In restaurants, the pancakes are sprinkled with {sugar}, which is then caramelised with a blowtorch."
es:
  title: "Panqueques con {dulce-de-leche}"
  aka: [panqueques celestinos]
  batter: "Bate {el egg+flour+salt} y ve agregando {el milk} poco a poco. Al final, añade la mitad {del butter}. Deja reposar la masa {time}."
  cook: "Calienta una sartén de {22 cm} a fuego medio y engrásala con el resto {del butter}. Extiende un cucharón pequeño de masa y cocina el panqueque {time} por lado, hasta que tenga manchas doradas. Repite la operación hasta terminar la masa."
  roll: "Unta los panqueques tibios con {el dulce} y enróllalos."
  tips: "En los restaurantes se espolvorean con {sugar} y se caramelizan con un soplete."
pt:
  title: Panquecas de doce de leite
  batter: "Bata {o egg+flour+salt}, juntando {o milk} aos poucos e, por fim, metade {do butter}. Deixe descansar por {time}."
  cook: "Aqueça uma frigideira de {22 cm} em fogo médio e unte-a com o restante {do butter}. Espalhe uma concha pequena de massa e doure por {time} de cada lado. Repita até a massa acabar."
  roll: "Recheie as panquecas ainda mornas com {o dulce} e enrole."
  tips: "Nos restaurantes, as panquecas são polvilhadas com {sugar} e caramelizadas com um maçarico."
pt-PT:
  title: "Crepes de doce de leite"
  roll: "Recheie os crepes ainda mornos com {o dulce} e enrole-os."
  tips: "Nos restaurantes, os crepes são polvilhados com {sugar} e caramelizados com um maçarico."
fr:
  title: "Crêpes {au dulce-de-leche}"
  aka: [crêpes argentines]
  batter: "Fouettez {le egg+flour+salt} en versant {le milk} peu à peu, puis la moitié {du butter}. Laissez reposer {time}."
  cook: "Chauffez une poêle de {22 cm} à feu moyen et graissez-la avec le reste {du butter}. Étalez-y une petite louche de pâte et faites dorer la crêpe {time} par face. Recommencez jusqu'à épuisement de la pâte."
  roll: "Tartinez les crêpes encore tièdes avec {le dulce} et roulez-les."
  tips: "Au restaurant, on saupoudre ces crêpes {de sugar} avant de les caraméliser au chalumeau."
de:
  title: Panqueques mit Dulce de Leche
  aka: [argentinische Pfannkuchen]
  batter: "{Den egg+flour+salt} verrühren, nach und nach {den milk} zugießen, dann die Hälfte {vom butter} unterrühren. Den Teig {time} ruhen lassen."
  cook: "Eine Pfanne ({22 cm}) mit der übrigen Butter fetten. Je eine kleine Kelle Teig darin verteilen und bei mittlerer Hitze pro Seite {time} backen."
  roll: "Die Panqueques noch warm mit {dem dulce} bestreichen und aufrollen."
  tips: "Im Restaurant werden die Panqueques mit {sugar} bestreut und mit dem Brenner karamellisiert."
it:
  title: Crêpe al dulce de leche
  batter: "Sbattete {il egg+flour+salt} versando {il milk} poco alla volta, poi metà {del butter}. Fate riposare per {time}."
  cook: "Scaldate a fuoco medio una padella da {22 cm} e ungetela con il resto {del butter}. Distribuitevi un mestolino di pastella e fate dorare la crêpe {time} per lato. Ripetete fino a esaurire la pastella."
  roll: "Spalmate le crêpe ancora tiepide con {il dulce} e arrotolatele."
  tips: "Al ristorante le crêpe vengono cosparse di {sugar} e caramellate con il cannello."
