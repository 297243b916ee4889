home: [MX, US]
family: tamale
classic: true
serves: 6
difficulty: medium
prep: 10
aka: [tamales, tamales verdes]
items:
  masa: masa-harina 400 g, core
  fat: lard or shortening 180 g, softened
  stock: 600 ml, lukewarm
  powder: baking-powder 2 tsp, minor
  filling: cooked-chicken 400 g, core, pulled
  sauce: salsa-verde 350 g
  salt: 1.5 tsp
  husk: corn-husk 18, minor
steps: { husks: 30, beat: "5 + 10, during", wrap: 25, steam: 75, rest: 15 }
en:
  title: Mexican chicken tamales
  husks: "Soak {the husk} in hot water for {time}, or cut squares of baking paper as wrappers instead."
  beat: "Whip {the fat} for {time}, until fluffy. Add {the masa+powder+salt+stock} and beat for {time2}, until a small piece of the dough floats in water."
  wrap: "Spread a heaped spoonful of dough on each wrapper and top with {the filling+sauce}. Fold the sides over the filling, then fold up the bottom."
  steam: "Stand the tamales in a steamer, open end up, cover and steam for {time}, until the wrappers peel away cleanly. Add more boiling water to the steamer as needed."
  rest: "Let the tamales rest for {time} to firm up."
  tips: "They freeze well and can be steamed again from frozen."
es:
  title: Tamales verdes de pollo
  aka: [tamales mexicanos, tamales de pollo]
  husks: "Remoja {el husk} {time} en agua caliente. Si no tienes, puedes usar cuadrados de papel de horno."
  beat: "Bate {el fat} {time}, hasta que {fat=esté esponjoso}. Añade {el masa+powder+salt+stock} y bate {time2}, hasta que una bolita de masa flote en un vaso de agua."
  wrap: "Extiende una cucharada grande de masa en cada hoja y pon en el centro un poco {del filling} y {del sauce}. Dobla los lados de la hoja y luego la punta."
  steam: "Coloca los tamales de pie en una vaporera, tapa y cuécelos {time}, hasta que la masa se despegue de la hoja. Añade más agua hirviendo cuando haga falta."
  rest: "Déjalos reposar {time} para que tomen firmeza."
  tips: "Los tamales se pueden congelar; para recalentarlos, cuécelos de nuevo al vapor."
pt:
  title: Tamales mexicanos de frango
  husks: "Deixe {o husk} de molho em água quente por {time}. Se não {husk=o} encontrar, use quadrados de papel-manteiga."
  beat: "Bata {o fat} por {time}, até obter um creme fofo. Junte {o masa+powder+salt+stock} e bata por {time2}, até uma bolinha de massa flutuar na água."
  wrap: "Espalhe uma colherada de massa em cada palha e recheie com {o filling+sauce}. Dobre as laterais e depois a ponta."
  steam: "Cozinhe os tamales no vapor, em pé e com a panela tampada, por {time}, até a massa se soltar da palha. Junte mais água fervente sempre que for preciso."
  rest: "Deixe firmar por {time}."
  tips: "Os tamales podem ser congelados e reaquecidos no vapor."
pt-PT:
  steam: "Coza os tamales a vapor, ao alto e com a panela tapada, durante {time}, até a massa se soltar da palha. Junte mais água a ferver sempre que for preciso."
  rest: "Deixe-os repousar durante {time}, para ganharem firmeza."
fr:
  title: Tamales mexicains au poulet
  husks: "Faites tremper {le husk} {time} dans l'eau chaude ou, à défaut, découpez des carrés de papier cuisson."
  beat: "Fouettez {le fat} {time} pour l'aérer. Ajoutez {le masa+powder+salt+stock}, puis battez {time2}, jusqu'à ce qu'une boulette de pâte flotte dans un verre d'eau."
  wrap: "Étalez une grosse cuillerée de pâte sur chaque feuille et garnissez-la {de filling+sauce}. Rabattez les côtés de la feuille, puis la pointe."
  steam: "Rangez les tamales debout dans un cuit-vapeur, couvrez et faites-les cuire {time}, jusqu'à ce que la feuille se décolle de la pâte. Rajoutez de l'eau bouillante au besoin."
  rest: "Laissez reposer les tamales {time} pour qu'ils se raffermissent."
  tips: "Les tamales se congèlent bien et se réchauffent à la vapeur."
de:
  title: "Mexikanische Tamales mit {chicken}"
  husks: "{Den husk} {time} in heißem Wasser einweichen oder ersatzweise Backpapier zuschneiden."
  beat: "{Den fat} {time} luftig schlagen. {Den masa+powder+salt+stock} {time2} unterschlagen, bis ein Klümpchen Teig in Wasser schwimmt."
  wrap: "Je einen gehäuften Löffel Teig auf die Blätter streichen und {den filling+sauce} daraufgeben. Die Seiten und das untere Ende der Blätter einschlagen."
  steam: "Die Päckchen aufrecht und zugedeckt {time} dämpfen, bis sich das Blatt sauber löst. Zwischendurch kochendes Wasser nachfüllen."
  rest: "Die Tamales {time} ruhen lassen, damit sie fest werden."
  tips: "Tamales lassen sich gut einfrieren und im Dampf aufwärmen."
it:
  title: Tamales messicani di pollo
  husks: "Ammollate {il husk} in acqua calda per {time} o, in mancanza, ritagliate quadrati di carta forno."
  beat: "Montate {il fat} per {time}. Unite {il masa+powder+salt+stock} e sbattete per {time2}: l'impasto è pronto quando una pallina immersa in acqua resta a galla."
  wrap: "Spalmate una cucchiaiata di impasto su ogni foglia e farcite con {il filling+sauce}. Ripiegate i lati e poi la punta."
  steam: "Sistemate i tamales in verticale nella vaporiera, coprite e cuoceteli per {time}, rabboccando con acqua bollente, finché la foglia si stacca dall'impasto."
  rest: "Lasciateli rassodare per {time} prima di servirli."
  tips: "Si congelano bene e si riscaldano al vapore."
variants:
  vegan:
    items: { filling: "black-bean or pinto-bean 400 g, core, mashed", stock: "vegetable-stock 600 ml, lukewarm", fat: "shortening 180 g, softened" }
    en: { title: Mexican bean tamales }
    es: { title: "Tamales de {filling}" }
    pt: { title: Tamales mexicanos de feijão }
    fr: { title: Tamales mexicains aux haricots }
    de: { title: "Mexikanische Tamales mit {filling}" }
    it: { title: Tamales messicani di fagioli }
