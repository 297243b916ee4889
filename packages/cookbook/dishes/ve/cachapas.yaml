home: [VE]
family: pancake
serves: 4
least: 2
prep: 3
aka: [cachapas, cachapa, cachapas con queso]
items:
  corn: sweetcorn 700 g, core
  meal: arepa-flour or flour 70 g
  egg: 1
  milk: 80 ml
  sugar: 1 tbsp, minor
  cheese: mozzarella or fresh-cheese 300 g, core, sliced
  butter: 40 g
  salt: 0.75 tsp
steps: { batter: 5, cook: 4-5 + 10, fill: 2 }
en:
  title: Cachapas
  aka: [Venezuelan corn pancakes]
  batter: "Blend {the corn+meal+egg+milk+sugar+salt} briefly to make a thick, coarse batter. Rest for {time}."
  cook: "Grease a pan with a little of {the butter} and set it over a medium heat. For each cachapa, pour in a large ladleful of batter, spread it to a thickness of {1 cm} and cook for {time} on each side, until browned in patches."
  fill: "Spread with the remaining butter, lay {the cheese} on one half and fold over."
  tips: "Wait until the top looks dry before turning a cachapa, or it will break."
es:
  title: Cachapas
  batter: "Licúa brevemente {el corn+meal+egg+milk+sugar+salt}: la mezcla debe quedar espesa y con trocitos. Deja reposar {time}."
  cook: "Calienta una sartén a fuego medio y engrásala con un poco {del butter}. Vierte un cucharón grande de mezcla, extiéndela hasta que tenga {1 cm} de grosor y cocínala {time} por lado, hasta que aparezcan manchas doradas."
  fill: "Unta las cachapas con el resto {del butter}, pon {el cheese} sobre una mitad de cada una y dóblalas."
  tips: "Dale la vuelta a la cachapa solo cuando la superficie se vea seca, o se romperá."
pt:
  title: Cachapas
  batter: "Triture rapidamente {o corn+meal+egg+milk+sugar+salt}, deixando a massa grossa e com pedacinhos. Espere {time}."
  cook: "Aqueça uma frigideira em fogo médio e unte-a com um pouco {do butter}. Espalhe uma concha grande de massa, formando um disco de {1 cm} de espessura, e doure por {time} de cada lado."
  fill: "Passe o restante {do butter} nas cachapas, cubra metade de cada uma com {o cheese} e dobre."
  tips: "Só vire quando a superfície estiver seca, ou a cachapa se parte."
pt-PT:
  batter: "Triture rapidamente {o corn+meal+egg+milk+sugar+salt}, deixando a massa espessa e com pedacinhos. Espere {time}."
  cook: "Aqueça uma frigideira em lume médio e unte-a com um pouco {do butter}. Espalhe nela uma concha grande de massa, formando um disco de {1 cm} de espessura, e aloure-o durante {time} de cada lado."
  fill: "Barre as cachapas com o resto {do butter}, cubra metade de cada uma com {o cheese} e dobre-as."
  tips: "Só vire a cachapa quando a superfície estiver seca, senão parte-se."
fr:
  title: Cachapas
  batter: "Mixez brièvement {le corn+meal+egg+milk+sugar+salt} en une pâte épaisse et granuleuse. Laissez reposer {time}."
  cook: "Faites chauffer une poêle à feu moyen et graissez-la avec un peu {de butter}. Pour chaque galette, étalez une grosse louche de pâte sur {1 cm} d'épaisseur et faites-la dorer {time} par face."
  fill: "Tartinez les galettes avec le reste {du butter}, posez {le cheese} sur une moitié de chacune et repliez-les."
  tips: "Attendez que le dessus soit sec pour retourner la galette, sinon elle casse."
de:
  title: Cachapas
  batter: "{Den corn+meal+egg+milk+sugar+salt} kurz zu einem dicken, groben Teig mixen. {time} ruhen lassen."
  cook: "Eine Pfanne mit etwas {butter} fetten. Pro Fladen eine große Kelle Teig hineingeben, {1 cm} dick verstreichen und bei mittlerer Hitze pro Seite {time} backen."
  fill: "Die Fladen mit dem übrigen Fett bestreichen, jeweils eine Hälfte mit {dem cheese} belegen und zusammenklappen."
  tips: "Erst wenden, wenn die Oberfläche trocken ist, sonst brechen die Fladen."
it:
  title: Cachapas
  batter: "Frullate brevemente {il corn+meal+egg+milk+sugar+salt} fino a ottenere una pastella densa e grossolana. Fate riposare {time}."
  cook: "Scaldate una padella a fuoco medio e ungetela con un po' di {butter}. Stendetevi un mestolo abbondante di pastella allo spessore di {1 cm} e fate dorare la cachapa per {time} per lato."
  fill: "Spalmate ogni cachapa con un po' {del butter} {butter=rimasto}, mettete {il cheese} su una metà e ripiegatela."
  tips: "Girate la cachapa solo quando la superficie è asciutta, o si rompe."
