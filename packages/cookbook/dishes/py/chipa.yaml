home: [PY, AR]
family: bread
classic: true
serves: 6
prep: 5
aka: [chipa, chipá, chipitas, chipacitos, chipa almidón]
items:
  starch: tapioca-starch 400 g, core
  cheese: 300 g, core, grated-coarse
  egg: 2
  fat: butter or lard 80 g, softened
  milk: 90 ml
  aniseed: 1 tsp, optional
  baking-powder: 1 tsp, optional
  salt: 1 tsp
steps: { heat-oven: 230C, dough: 8, bake: 12-15 }
en:
  title: Chipa
  aka: [Paraguayan cheese bread]
  dough: "Beat {the fat+egg+cheese+aniseed+salt} together. Work in {the starch+baking-powder}, adding {the milk} little by little, until smooth and not sticky."
  bake: "Shape into {4 cm} balls or small rings and bake on a tray for {time}, until cracked and lightly golden. Eat warm."
  tips: "You can freeze the chipas unbaked and bake them from frozen, allowing a few extra minutes."
es:
  title: Chipa
  aka: [chipa paraguaya, chipá correntino]
  dough: "Bate {el fat+egg+cheese+aniseed+salt}. Incorpora {el starch+baking-powder} y agrega {el milk} poco a poco, hasta tener una masa lisa que no se pegue."
  bake: "Forma bolitas de {4 cm} o rosquitas y hornéalas {time} en una bandeja, hasta que se agrieten y se doren ligeramente. Sírvelas calientes."
  tips: "Puedes congelar las bolitas crudas y hornearlas sin descongelar; solo necesitarán unos minutos más."
pt:
  title: Chipa paraguaia
  dough: "Bata {o fat+egg+cheese+aniseed+salt}. Incorpore {o starch+baking-powder}, juntando {o milk} aos poucos, até a massa ficar lisa e não grudar."
  bake: "Modele bolinhas de {4 cm} ou ferraduras e asse por {time}, até racharem e dourarem de leve. Sirva quente."
  tips: "Você pode congelar as chipas cruas e assá-las sem descongelar, por alguns minutos a mais."
pt-PT:
  bake: "Molde bolinhas de {4 cm} ou ferraduras e leve-as ao forno durante {time}, até racharem e dourarem ligeiramente. Sirva-as quentes."
  tips: "Pode congelar as chipas cruas e levá-las ao forno sem as descongelar, contando com mais alguns minutos de cozedura."
fr:
  title: Chipa
  dough: "Battez {le fat+egg+cheese+aniseed+salt}. Incorporez {le starch+baking-powder} en versant {le milk} peu à peu, jusqu'à obtenir une pâte lisse qui ne colle pas."
  bake: "Façonnez la pâte en boules de {4 cm} ou en anneaux. Enfournez les chipas pour {time}, jusqu'à ce que leur croûte se craquelle et blondisse. Servez chaud."
  tips: "Vous pouvez congeler les chipas avant cuisson et les enfourner sans décongélation, en comptant quelques minutes de plus."
de:
  title: Chipa
  dough: "{Den fat+egg+cheese+aniseed+salt} verrühren. {Den starch+baking-powder} einarbeiten und {den milk} nach und nach zugeben, bis der Teig glatt ist und nicht klebt."
  bake: "Kugeln von {4 cm} oder Kringel formen und {time} backen, bis sie aufreißen und leicht bräunen. Warm essen."
  tips: "Die Chipas lassen sich roh einfrieren. Sie kommen dann unaufgetaut in den Ofen und brauchen nur ein paar Minuten länger."
it:
  title: Chipa
  dough: "Lavorate {il fat+egg+cheese+aniseed+salt}. Incorporate {il starch+baking-powder}, versando {il milk} poco alla volta, finché l'impasto è liscio e non appiccica."
  bake: "Formate palline di {4 cm} o ciambelline e infornate {time}, finché si screpolano e si dorano appena. Servitele calde."
  tips: "Congelatele crude e infornatele senza scongelarle, prolungando la cottura di qualche minuto."
