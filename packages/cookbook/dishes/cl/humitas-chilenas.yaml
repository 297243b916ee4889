home: [CL, EC, PE, BO]
family: tamale
classic: true
serves: 6
least: 4
difficulty: medium
prep: 25
aka: [humitas, humitas chilenas, humitas en chala]
items:
  corn: corn-cob 10, core
  husk: fresh-corn-husk or corn-husk 24
  onion: 1, chopped-fine
  basil: 12 leaf
  fat: lard or oil 60 g, minor
  paprika: 1 tsp, minor
  salt: 2 tsp
steps: { fry: 10, grind: 10, wrap: 20, boil: 40 }
en:
  title: "Chilean humitas"
  fry: "Soften {the onion} in {the fat} for {time} and stir in {the paprika}. Scald {the husk} until supple."
  grind: "Cut the kernels from {the corn} and grind with {the basil} to a thick paste. Mix with the fried onion and {the salt}."
  wrap: "Overlap the husks in pairs and spoon some of the paste onto each pair. Fold in the sides and ends to make parcels and tie them around the middle."
  boil: "Boil the parcels in salted water for {time}, until firm, and drain well."
  tips: "Mature, starchy cobs set best; thicken a runny paste with {polenta}."
es:
  title: "Humitas chilenas"
  fry: "Sofríe {el onion} en {el fat} {time} y añade {el paprika}. Escalda {el husk} para {husk=ablandarlo}."
  grind: "Desgrana {el corn} y muele los granos con {el basil} hasta obtener una pasta espesa. Mézclala con el sofrito y {el salt}."
  wrap: "Superpón las hojas de dos en dos y pon una porción de pasta en el centro. Dobla los lados y las puntas y ata cada humita por la mitad."
  boil: "Hierve las humitas {time} en agua con sal, hasta que estén firmes, y escúrrelas bien."
  tips: "El grano maduro y harinoso cuaja mejor; si la pasta queda líquida, espésala con {polenta}."
pt:
  title: "Humitas chilenas"
  fry: "Refogue {o onion} {no fat} por {time} e junte {o paprika}. Escalde {o husk} para amolecer."
  grind: "Debulhe {o corn} e triture os grãos com {o basil} até formar uma pasta grossa. Misture com o refogado e {o salt}."
  wrap: "Sobreponha as palhas duas a duas e ponha uma porção da pasta no centro. Dobre as laterais e as pontas, formando um pacotinho, e amarre-o no meio."
  boil: "Cozinhe as humitas em água fervente com sal por {time}, até ficarem firmes, e escorra bem."
  tips: "Com grãos bem maduros, as humitas ficam mais firmes. Se a pasta ficar rala, engrosse-a com {polenta}."
pt-PT:
  fry: "Refogue {o onion} {no fat} durante {time} e junte {o paprika}. Escalde {o husk}, para {husk=amolecer/amolecerem}."
  grind: "Debulhe {o corn} e triture os grãos com {o basil} até obter uma pasta espessa. Misture-a com o refogado e {o salt}."
  wrap: "Sobreponha as palhas duas a duas e ponha uma porção da pasta no centro. Dobre os lados e as pontas, formando um pequeno embrulho, e ate-o ao meio."
  boil: "Coza as humitas em água a ferver com sal durante {time}, até ficarem firmes, e escorra-as bem."
  tips: "Com grãos bem maduros, as humitas ficam mais firmes. Se a pasta ficar líquida, engrosse-a com {polenta}."
fr:
  title: "Humitas chiliennes"
  fry: "Faites fondre {le onion} {time} dans {le fat} et ajoutez {le paprika}. Ébouillantez {le husk} pour les assouplir."
  grind: "Égrenez {le corn} et mixez les grains avec {le basil} pour obtenir une pâte épaisse. Incorporez-y l'oignon et {le salt}."
  wrap: "Superposez {le husk} deux par deux et déposez de la pâte au centre. Repliez les côtés, puis les pointes, et ficelez chaque paquet en son milieu."
  boil: "Faites cuire les humitas {time} à l'eau bouillante salée, jusqu'à ce qu'elles soient fermes, puis égouttez-les."
  tips: "La pâte prend mieux avec des grains mûrs et farineux. Si elle est trop liquide, épaississez-la avec {du polenta}."
de:
  title: "Chilenische Humitas"
  fry: "{Den onion} {im fat} {time} dünsten und {den paprika} einrühren. {Den husk} mit kochendem Wasser überbrühen."
  grind: "Die Körner {vom corn} schneiden und mit {dem basil} zu einer dicken Masse pürieren. Mit der Zwiebelmischung und {dem salt} verrühren."
  wrap: "Je zwei Blätter überlappend auslegen und etwas Masse daraufgeben. Die Blätter von allen Seiten darüberschlagen und die Päckchen in der Mitte zusammenbinden."
  boil: "Die Päckchen in Salzwasser {time} kochen, bis sie fest sind, und gut abtropfen lassen."
  tips: "Reife, mehlige Körner binden am besten. Ist die Masse zu dünn, lässt sie sich mit {polenta} andicken."
it:
  title: "Humitas cilene"
  fry: "Fate appassire {il onion} {nel fat} per {time} e unite {il paprika}. Sbollentate {il husk}."
  grind: "Sgranate {il corn} e frullate i chicchi con {il basil} fino a ottenere una crema densa. Mescolatela con il soffritto e {il salt}."
  wrap: "Sovrapponete le foglie a due a due, farcitele con il composto, ripiegate i lati e le punte e legate ogni pacchetto al centro."
  boil: "Lessate le humitas per {time} in acqua salata, finché sono sode, e scolate bene."
  tips: "I chicchi maturi e farinosi legano meglio; se serve, addensate il composto con un po' di {polenta}."
