home: [PT, ES]
family: grill
classic: true
serves: 4
prep: 10
aka: [sardinhas assadas, sardinha assada]
items:
  sardine: fresh-sardine 1000 g, core, whole
  salt: 2 tsp
  pepper: green-pepper 2
  onion: 1, optional, sliced-thin
  oil: olive-oil 3 tbsp
  vinegar: 1 tbsp, minor
  bread: broa or bread 4 slice, optional
steps: { season: 20, char: "18, during", grill: 3-4 + 3 }
en:
  title: "Portuguese grilled sardines"
  aka: [grilled sardines]
  season: "Sprinkle {the sardine} with {the salt} and leave for {time}."
  char: "For the salad, char {the pepper} on the barbecue, then peel and cut into strips. Toss with {the onion+oil+vinegar}."
  grill: "Grill the fish over hot embers, with no flames, for {time}, then turn and grill for {time2}, until the flesh lifts from the bone. Serve[ on {the bread}] with the salad."
  tips: "Leave the scales on: they stop the fish from sticking."
es:
  title: "Sardinas asadas"
  aka: [sardinas a la brasa]
  season: "Espolvorea {el sardine} con {el salt} y deja reposar {time}."
  char: "Asa {el pepper} en la parrilla, {pepper=pélalo} y {pepper=córtalo} en tiras. {pepper=Mézclalo} con {el onion+oil+vinegar} para hacer la ensalada."
  grill: "Asa el pescado sobre brasas sin llama {time} por un lado y {time2} por el otro, hasta que se despegue de la espina. Sirve[ sobre {el bread}] con la ensalada."
  tips: "No quites las escamas: evitan que el pescado se pegue."
pt:
  title: "Sardinhas assadas"
  aka: [sardinha na brasa, sardinhas grelhadas]
  season: "Tempere {o sardine} com {o salt} e deixe por {time}."
  char: "Asse {o pepper} na brasa, tire a pele e corte em tiras. Misture com {o onion+oil+vinegar}."
  grill: "Asse o peixe sobre brasas sem chama, por {time} de um lado e {time2} do outro, até se soltar da espinha. Sirva[ sobre {o bread},] com a salada."
  tips: "Não tire as escamas: elas evitam que o peixe grude na grelha."
pt-PT:
  season: "Tempere {o sardine} com {o salt} e {sardine=deixe-o} repousar durante {time}."
  char: "Asse {o pepper} na brasa, retire a pele e {pepper=corte-o} em tiras. Faça uma salada, misturando as tiras com {o onion+oil+vinegar}."
  tips: "Não tire as escamas, porque evitam que o peixe se pegue à grelha."
fr:
  title: "Sardines grillées à la portugaise"
  aka: [sardines grillées]
  season: "Saupoudrez {le sardine} {de salt} et {sardine=laissez-le} reposer {time}."
  char: "Faites griller {le pepper} au barbecue, {pepper=pelez-le} et {pepper=coupez-le} en lanières. {pepper=Mélangez-le} avec {le onion+oil+vinegar}."
  grill: "Faites griller {le sardine} sur des braises sans flamme, {time} d'un côté et {time2} de l'autre, jusqu'à ce que la chair se détache de l'arête. {sardine=Servez-le}[ sur {le bread}] avec la salade."
  tips: "Gardez les écailles : elles empêchent la peau d'attacher."
de:
  title: "Portugiesische gegrillte Sardinen"
  aka: [gegrillte Sardinen]
  season: "{Den sardine} mit {dem salt} bestreuen und {time} ziehen lassen."
  char: "{Den pepper} auf dem Grill rösten, häuten und in Streifen schneiden. Mit {dem onion+oil+vinegar} mischen."
  grill: "Die Fische über der Glut (ohne offene Flamme) {time} grillen, wenden und {time2} weitergrillen, bis sich das Fleisch von den Gräten löst. Mit dem Salat[ auf {dem bread}] servieren."
  tips: "Die Schuppen nicht entfernen, so klebt nichts am Rost."
it:
  title: "Sarde alla brace alla portoghese"
  aka: [sarde alla griglia]
  season: "Cospargete {il sardine} con {il salt} e lasciate riposare per {time}."
  char: "Arrostite {il pepper} sulla griglia, {pepper=spellatelo} e {pepper=tagliatelo} a strisce. {pepper=Conditelo} in insalata con {il onion+oil+vinegar}."
  grill: "Grigliate il pesce sulla brace senza fiamma, {time} da un lato e {time2} dall'altro, finché si stacca dalla lisca. Servite[ {sul bread}] con l'insalata."
  tips: "Non squamate il pesce: così non si attacca."
