family: flatbread
serves: 4
prep: 2
apart:
  - [zaatar, seed]
items:
  flour: or wholemeal-flour or spelt-flour or self-raising-flour 300 g, core
  liquid: water or milk or buttermilk or kefir 180 ml, minor, lukewarm
  salt: 0.75 tsp
slots:
  cheese: { pick: 0-1, from: { cheese: "120 g, grated", mozzarella: "125 g, grated", feta: "120 g, crumbled", parmesan: "50 g, grated" } }
  herb: { pick: 0-1, from: { rosemary: "2 tsp, chopped-fine", garlic: "2 clove, grated-fine", spring-onion: "3, chopped-fine", parsley: "3 tbsp, chopped-fine", chives: "3 tbsp, chopped-fine", cilantro: "3 tbsp, chopped-fine", oregano: "2 tsp, dried", thyme: "2 tsp, leaves", mixed-herbs: 2 tsp, zaatar: 1 tbsp, olive: "50 g, chopped-fine" }, role: minor }
  seed: { pick: 0-1, role: minor, from: { sesame-seed: 2 tbsp, flaxseed: or chia-seed 2 tbsp, nigella-seed: 2 tsp, cumin-seed: 1 tsp, poppy-seed: 1 tbsp, sunflower-seed: 3 tbsp } }
  raising: { pick: 0-1, usually: 1, role: minor, from: { baking-powder: 1 tsp } }
  fat: { pick: 1, role: minor, from: { olive-oil: or oil 2 tbsp, butter: "or ghee or lard 2 tbsp, melted" } }
steps: { knead: 5, rest: 15, roll: 6, cook: 2, repeat: 10 }
en:
  title: "[Pan flatbreads with {cheese+herb}//Pan flatbreads with {seed}//Quick pan flatbreads]"
  knead: "Mix {the flour+raising+salt+herb+seed} in a bowl. Add {the liquid} and half of {the fat}, and knead for {time}, until soft and smooth. If the dough feels dry, add another spoonful of water."
  rest: "Cover the dough and leave it to rest for {time}."
  roll: "Shape the dough into balls about {5 cm} across.[ Flatten each one, put a share of {the cheese} in the middle and pinch it shut.] Roll them out on a floured surface to [{?cheese}{5 mm} thick//{3 mm} thick]."
  cook: "Heat a dry frying pan over a medium-high heat. Cook the flatbreads one at a time for about {time} on each side, until puffed and spotted brown."
  repeat: "As each one is done, brush it with some of the remaining {fat} and keep it warm under a cloth."
  tips: "If the dough springs back as you roll, give it five more minutes of rest."
  serve: "Warm, with soup or a dip."
es:
  title: "Pan de sartén[ con {cheese+herb}// con {seed}]"
  aka: [pan de sartén, pan a la sartén]
  knead: "Mezcla en un bol {el flour+raising+salt+herb+seed}. Añade {el liquid} y la mitad {del fat}, y amasa durante {time}, hasta obtener una masa suave y lisa. Si queda seca, agrega una cucharada de agua."
  rest: "Tapa la masa y déjala reposar {time}."
  roll: "Divide la masa en bolas de unos {5 cm}[, rellénalas con {el cheese} y ciérralas bien]. Estíralas sobre la mesa enharinada hasta obtener discos de [{?cheese}{5 mm}//{3 mm}] de grosor."
  cook: "Calienta una sartén sin grasa a fuego medio-alto. Cocina los discos de uno en uno, {time} por cada lado, hasta que se inflen y tengan manchas doradas."
  repeat: "A medida que los saques, píntalos con el resto {del fat} y apílalos bajo un paño para que no se enfríen."
  tips: "Si la masa se encoge al estirarla, déjala reposar cinco minutos más."
  serve: "Caliente, con una sopa o algo para untar."
pt:
  title: "Pão de frigideira[ com {cheese+herb}// com {seed}]"
  knead: "Em uma tigela, misture {o flour+raising+salt+herb+seed}. Junte {o liquid} e metade {do fat} e sove por {time}, até a massa ficar lisa e macia. Se estiver seca, acrescente uma colher de água."
  rest: "Cubra a massa e deixe-a descansar por {time}."
  roll: "Divida a massa em bolas de cerca de {5 cm}[, recheie-as com {o cheese} e feche-as bem]. Em uma superfície enfarinhada, abra-as em discos de [{?cheese}{5 mm}//{3 mm}] de espessura."
  cook: "Aqueça uma frigideira seca em fogo médio-alto. Cozinhe um disco por vez, por cerca de {time} de cada lado, até estufar e ganhar manchas douradas."
  repeat: "À medida que ficarem prontos, pincele os pães com o restante {do fat} e mantenha-os cobertos com um pano."
  tips: "Se a massa encolher ao ser aberta, deixe-a descansar mais cinco minutos."
  serve: "Quente, com uma sopa ou um molho."
pt-PT:
  rest: "Tape a massa e deixe-a descansar por {time}."
  roll: "Divida a massa em bolas de cerca de {5 cm}[, recheie-as com {o cheese} e feche-as bem]. Em uma superfície enfarinhada, estenda-as em discos de [{?cheese}{5 mm}//{3 mm}] de espessura."
  cook: "Aqueça uma frigideira seca em fogo médio-alto. Cozinhe um disco por vez, por cerca de {time} de cada lado, até empolar e ganhar manchas douradas."
  tips: "Se a massa encolher ao ser estendida, deixe-a descansar mais cinco minutos."
fr:
  title: "Pains plats [{au cheese+herb}//{au seed}//à la poêle]"
  aka: [pain à la poêle]
  knead: "Mélangez {le flour+raising+salt+herb+seed}. Ajoutez {le liquid} et la moitié {du fat}, puis pétrissez {time}, jusqu'à obtenir une pâte souple et lisse. Si elle est sèche, ajoutez une cuillerée d'eau."
  rest: "Couvrez la pâte et laissez-la reposer {time}."
  roll: "Divisez la pâte en boules d'environ {5 cm} de diamètre[, farcissez-les {de cheese} et refermez-les bien]. Sur un plan de travail fariné, étalez-les en disques de [{?cheese}{5 mm}//{3 mm}] d'épaisseur."
  cook: "Chauffez une poêle à feu assez vif, sans matière grasse. Faites-y cuire chaque disque environ {time} de chaque côté, jusqu'à ce qu'il gonfle et se couvre de taches dorées."
  repeat: "Au fur et à mesure, badigeonnez-les avec le reste {du fat} et empilez-les sous un torchon."
  tips: "Si la pâte se rétracte sous le rouleau, laissez-la reposer cinq minutes de plus."
  serve: "Bien chauds, avec une soupe ou une tartinade."
de:
  title: "Pfannenbrot[ mit {cheese+herb}// mit {seed}]"
  aka: [Pfannenbrot]
  knead: "{Den flour+raising+salt+herb+seed} in einer Schüssel mischen. {Den liquid} und die Hälfte {vom fat} zugeben und alles in {time} zu einem weichen, glatten Teig verkneten. Ist er zu trocken, noch einen Esslöffel Wasser unterkneten."
  rest: "Den Teig abdecken und {time} ruhen lassen."
  roll: "Aus dem Teig etwa {5 cm} große Kugeln formen[, diese mit {dem cheese} füllen und gut verschließen]. Die Kugeln auf der bemehlten Arbeitsfläche zu [{?cheese}{5 mm}//{3 mm}] dünnen Fladen ausrollen."
  cook: "Eine Pfanne ohne Fett gut erhitzen. Die Fladen darin nacheinander von jeder Seite etwa {time} backen, bis sie Blasen werfen und braune Flecken bekommen."
  repeat: "Die gebackenen Fladen mit dem Rest {vom fat} bestreichen, stapeln und unter einem Küchentuch warm halten, bis alle fertig sind."
  tips: "Zieht sich der Teig beim Ausrollen wieder zusammen, braucht er noch fünf Minuten Ruhe."
  serve: "Die Fladen schmecken warm zu einer Suppe oder einem Dip."
it:
  title: "Focaccine in padella[ con {cheese+herb}// con {seed}]"
  aka: [pane in padella, focaccina]
  knead: "In una ciotola mescolate {il flour+raising+salt+herb+seed}. Unite {il liquid} e metà {del fat}, poi impastate per {time}, fino a ottenere un panetto morbido e liscio. Se è troppo asciutto, aggiungete un cucchiaio d'acqua."
  rest: "Coprite l'impasto e lasciatelo riposare per {time}."
  roll: "Dividete l'impasto in palline di circa {5 cm}[, farcitele con {il cheese} e richiudetele bene]. Stendetele sul piano infarinato in dischi spessi [{?cheese}{5 mm}//{3 mm}]."
  cook: "Scaldate una padella a fuoco vivace, senza ungerla. Cuocete un disco alla volta, circa {time} per lato, finché si gonfia e si copre di macchioline scure."
  repeat: "Man mano che sono pronte, spennellate le focaccine con il resto {del fat} e impilatele sotto un canovaccio."
  tips: "Se l'impasto si ritira mentre lo stendete, fatelo riposare altri cinque minuti."
  serve: "Calde, con una zuppa o una salsa."
