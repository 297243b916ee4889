home: [IN, PK, BD, NP, KE, GB]
family: flatbread
classic: true
serves: 4
prep: 0
aka: [chapati, chapatti, phulka, Indian roti]
items:
  flour: wholemeal-flour 250 g, core
  water: 165 ml, lukewarm
  salt: 0.5 tsp
  ghee: or butter 1 tbsp, optional
steps: { knead: 5 + 15, roll: 5, cook: 12 }
en:
  title: Chapati
  aka: [roti]
  knead: "Knead {the flour+salt} with {the water} for {time} to make a soft dough. Cover and rest for {time2}."
  roll: "Divide the dough into pieces the size of a golf ball and roll each one out on a lightly floured surface to a thickness of {2 mm}."
  cook: "Lay one chapati at a time in a very hot, dry pan and turn it when small bubbles appear. Once the underside has brown spots, turn it again and press with a cloth until it puffs up.[ Brush with {the ghee}.]"
  tips: "Finely milled atta makes the softest chapatis."
es:
  title: Chapati
  knead: "Amasa {el flour+salt} con {el water} {time}, hasta tener una masa blanda. Tapa y deja reposar {time2}."
  roll: "Forma bolas del tamaño de una pelota de golf y estíralas sobre la mesa enharinada en discos de {2 mm} de grosor."
  cook: "Pon cada disco en una sartén muy caliente, sin grasa, y dale la vuelta cuando salgan burbujas. Cuando tenga manchas tostadas, dale la vuelta de nuevo y presiónalo con un paño hasta que se infle.[ Úntalo con {el ghee}.]"
  tips: "Quedan más tiernos si usas atta, una harina india de molienda muy fina."
pt:
  title: Chapati
  knead: "Sove {o flour+salt} com {o water} por {time}, até obter uma massa macia. Cubra e deixe descansar por {time2}."
  roll: "Divida a massa em porções do tamanho de uma bola de golfe e, em uma superfície enfarinhada, abra-as em discos de {2 mm} de espessura."
  cook: "Ponha cada disco em uma frigideira bem quente, sem gordura, e vire-o quando surgirem bolhas. Quando ganhar manchas douradas, vire-o de novo e pressione com um pano até inchar.[ Pincele com {o ghee}.]"
  tips: "Os chapatis ficam mais macios se forem feitos com atta, uma farinha integral indiana de moagem bem fina."
pt-PT:
  roll: "Divida a massa em porções do tamanho de uma bola de golfe e, numa superfície enfarinhada, estenda-as em discos de {2 mm} de espessura."
fr:
  title: Chapatis
  knead: "Pétrissez {le flour+salt} {time} avec {le water} jusqu'à obtenir une pâte souple. Couvrez et laissez reposer {time2}."
  roll: "Formez des boules grosses comme des balles de golf et étalez-les sur un plan de travail fariné, à {2 mm} d'épaisseur."
  cook: "Faites cuire chaque galette à sec dans une poêle très chaude et retournez-la dès les premières bulles. Quand elle est tachetée, retournez-la encore et pressez-la avec un linge pour qu'elle gonfle.[ Badigeonnez-la {de ghee}.]"
  tips: "L'atta, une farine indienne de mouture très fine, donne les galettes les plus souples."
de:
  title: Chapati
  knead: "{Den flour+salt} mit {dem water} {time} weich kneten und zugedeckt {time2} ruhen lassen."
  roll: "Aus dem Teig golfballgroße Kugeln formen und auf bemehlter Fläche {2 mm} dünn ausrollen."
  cook: "Die Fladen einzeln in eine sehr heiße, trockene Pfanne legen und bei den ersten Bläschen wenden. Sobald braune Flecken entstehen, erneut wenden und mit einem Tuch andrücken, bis sich der Fladen aufbläht.[ Mit {dem ghee} bestreichen.]"
  tips: "Mit Atta, dem fein gemahlenen indischen Vollkornmehl, werden die Fladen am weichsten."
it:
  title: Chapati
  knead: "Impastate {il flour+salt} con {il water} per {time}. Coprite e fate riposare {time2}."
  roll: "Formate delle sfere grandi come palline da golf e stendetele a {2 mm} sul piano infarinato."
  cook: "Mettete ogni disco in una padella rovente e giratelo alle prime bolle. Quando è macchiettato giratelo ancora e premete con un telo finché si gonfia.[ Spennellate con {il ghee}.]"
  tips: "Con l'atta, la farina indiana macinata finissima, i chapati vengono più morbidi."
