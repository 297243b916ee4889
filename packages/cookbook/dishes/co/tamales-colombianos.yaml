home: [CO]
family: tamale
classic: true
serves: 8
least: 4
difficulty: medium
prep: 40
aka: [tamales colombianos, tamal colombiano, tamal antioqueño]
items:
  pork: pork-belly or pork-shoulder 500 g, core, chunks
  chicken: chicken-thigh 500 g, chunks
  onion: spring-onion 6, chopped
  garlic: 4 clove, minor
  cumin: 2 tsp, minor
  annatto: ground-annatto or turmeric 2 tsp, minor
  flour: arepa-flour 400 g, core
  stock: 1 l, lukewarm
  potato: 300 g, peeled-sliced
  carrot: 2, rounds
  pea: 150 g, optional
  leaf: banana-leaf 8, core
  salt: 2 tsp
steps: { marinate: 8h, dough: 5, wrap: 30, steam: 120 }
en:
  title: "Colombian tamales"
  marinate: "Blend {the onion+garlic+cumin+annatto+salt} with a little water. Coat {the pork+chicken} in two thirds of this marinade and chill for {time}."
  dough: "Stir {the flour} into {the stock} with the remaining marinade to make a soft, spreadable dough."
  wrap: "Pass {the leaf} over a flame until supple. Spread some dough on each piece, add some meat with {the potato+carrot+pea}, cover with more dough, fold into a tight parcel and tie."
  steam: "Steam the parcels in a covered pot for {time}, adding more water as needed, until the dough is firm and the meat is cooked through."
  tips: "If a parcel splits, wrap it in a layer of foil."
es:
  title: "Tamales colombianos"
  marinate: "Tritura {el onion+garlic+cumin+annatto+salt} con un poco de agua. Adoba {el pork+chicken} con dos tercios de este aliño y refrigera {time}."
  dough: "Mezcla {el flour} con {el stock} y el aliño reservado hasta tener una masa blanda."
  wrap: "Pasa {el leaf} por la llama para {leaf=ablandarlo}. Extiende una porción de masa en cada hoja, reparte encima la carne, {el potato+carrot+pea} y cubre con más masa. Cierra bien los tamales y amárralos."
  steam: "Cocina los tamales al vapor {time} en una olla tapada, reponiendo el agua cuando haga falta, hasta que la masa esté firme y la carne, bien cocida."
  tips: "Si un envoltorio se rompe, refuérzalo con papel de aluminio."
pt:
  title: "Tamales colombianos"
  marinate: "Triture {o onion+garlic+cumin+annatto+salt} com um pouco de água. Tempere {o pork+chicken} com dois terços dessa pasta e deixe na geladeira por {time}."
  dough: "Misture {o flour} com {o stock} e o tempero reservado, até obter uma massa mole."
  wrap: "Passe {o leaf} pela chama para amolecer. Espalhe um pouco de massa em cada folha, ponha por cima uma porção das carnes, {do potato+carrot+pea} e cubra com mais massa. Feche bem e amarre."
  steam: "Cozinhe no vapor por {time}, com tampa e repondo a água, até a massa firmar e a carne ficar bem cozida."
  tips: "Se alguma folha rasgar, reforce o embrulho com papel-alumínio."
pt-PT:
  wrap: "Passe {o leaf} pela chama para {leaf=amolecer/amolecerem}. Espalhe um pouco de massa em cada folha, ponha por cima uma porção das carnes, {do potato+carrot+pea} e cubra com mais massa. Feche bem os embrulhos e ate-os."
  steam: "Coza os tamales a vapor durante {time}, com tampa e repondo a água, até a massa ficar firme e a carne ficar bem cozida."
  tips: "Se alguma folha se rasgar, reforce o embrulho com papel de alumínio."
fr:
  title: "Tamales colombiens"
  marinate: "Mixez {le onion+garlic+cumin+annatto+salt} avec un peu d'eau. Enrobez {le pork+chicken} des deux tiers de ce mélange et laissez mariner {time} au frais."
  dough: "Délayez {le flour} avec {le stock} et le reste de la marinade, jusqu'à obtenir une pâte molle."
  wrap: "Assouplissez {le leaf} au-dessus d'une flamme. Étalez de la pâte sur chaque feuille, ajoutez de la viande ainsi qu'un peu {de potato+carrot+pea}, puis couvrez de pâte. Repliez les feuilles en paquets bien serrés et ficelez-les."
  steam: "Faites cuire les tamales {time} à la vapeur, à couvert, en rajoutant de l'eau au besoin, jusqu'à ce que la pâte soit ferme et la viande cuite à cœur."
  tips: "Si une feuille se fend, enveloppez le paquet de papier d'aluminium."
de:
  title: "Kolumbianische Tamales"
  marinate: "{Den onion+garlic+cumin+annatto+salt} mit etwas Wasser zu einer Marinade pürieren. {Den pork+chicken} mit zwei Dritteln davon mischen und {time} im Kühlschrank ziehen lassen."
  dough: "{Den flour} mit {dem stock} und der zurückbehaltenen Marinade zu einem weichen Teig rühren."
  wrap: "{Den leaf} kurz über einer Flamme erhitzen, bis {leaf|er|sie|es|sie} geschmeidig {leaf=ist/sind}. Jeweils etwas Teig und Fleisch daraufgeben und {den potato+carrot+pea} darauf verteilen. Mit Teig bedecken, fest einschlagen und verschnüren."
  steam: "Die Päckchen zugedeckt {time} dämpfen, bis der Teig fest und das Fleisch durchgegart ist. Zwischendurch Wasser nachfüllen."
  tips: "Eingerissene Päckchen zusätzlich in Alufolie wickeln."
it:
  title: "Tamales colombiani"
  marinate: "Frullate {il onion+garlic+cumin+annatto+salt} con poca acqua. Condite {il pork+chicken} con due terzi di questa marinata e tenete in frigo per {time}."
  dough: "Mescolate {il flour} con {il stock} e la marinata tenuta da parte, fino a ottenere un impasto morbido."
  wrap: "Ammorbidite {il leaf} sulla fiamma. Stendete un po' di impasto su ogni foglia, unite la carne con {potato+carrot+pea}, coprite con altro impasto, chiudete bene e legate."
  steam: "Cuocete i tamales a vapore per {time} con il coperchio, rabboccando l'acqua quando serve, finché l'impasto è sodo e la carne ben cotta."
  tips: "Se un fagotto si rompe, avvolgetelo nell'alluminio."
