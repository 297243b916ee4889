home: [KR]
family: noodles
serves: 4
prep: 12
aka: [japchae, chapchae]
items:
  noodles: glass-noodles 250 g, core
  spinach: 200 g
  carrot: 1, matchsticks
  onion: 1, sliced-thin
  mushroom: shiitake or mushroom 150 g, sliced-thin
  beef: beef-steak 150 g, optional, strips
  soy: soy-sauce 5 tbsp, core
  sugar: 2 tbsp, minor
  sesame: sesame-oil 2 tbsp, minor
  garlic: 2 clove, minor, grated
  seeds: sesame-seed 1 tbsp, optional
  oil: 2 tbsp
steps: { boil-noodles: "8, of noodles", dress: 2, fry: "10, during", toss: 3 }
en:
  title: "Japchae"
  aka: [Korean glass noodles]
  dress: "Mix {the soy+sugar+sesame+garlic}. Snip {the noodles} into shorter lengths and toss in a large bowl with half of this sauce."
  fry: "Stir-fry {the onion+carrot+mushroom+beef} one at a time in {the oil} over a high heat, until just cooked, adding each to the bowl. Wilt {the spinach} last and squeeze dry."
  toss: "Toss everything with the remaining sauce[ and {the seeds}]. Serve warm or at room temperature."
  tips: "Look for Korean noodles made of sweet potato starch: they stay springy."
es:
  title: "Japchae"
  aka: [fideos coreanos salteados]
  dress: "Para la salsa, mezcla {el soy+sugar+sesame+garlic}. Pon {el noodles} en un bol grande, {noodles=córtalo} un poco con unas tijeras y {noodles=aderézalo} con la mitad de la salsa."
  fry: "Saltea por separado {el onion+carrot+mushroom+beef} en {el oil}, a fuego fuerte, y ve pasándolo todo al bol. Por último, rehoga {el spinach}, {spinach=escúrrelo} bien y {spinach=añádelo} también."
  toss: "Mezcla todo con el resto de la salsa[ y {el seeds}]. Sirve el japchae tibio."
  tips: "Busca los fideos coreanos (dangmyeon): quedan más elásticos."
pt:
  title: "Japchae"
  aka: [macarrão coreano]
  dress: "Misture {o soy+sugar+sesame+garlic}. Ponha {o noodles} em uma tigela grande, corte os fios algumas vezes com uma tesoura e tempere com metade desse molho."
  fry: "Salteie separadamente {o onion+carrot+mushroom+beef} {no oil}, em fogo alto, e passe tudo para a tigela. Por último, refogue {o spinach} até {spinach=murchar/murcharem}, {spinach=esprema-o} e junte à tigela."
  toss: "Misture tudo com o resto do molho[ e {o seeds}]. Sirva morno."
  tips: "Procure a massa coreana (dangmyeon), que fica mais elástica."
pt-PT:
  dress: "Misture {o soy+sugar+sesame+garlic}. Ponha {o noodles} numa tigela grande, corte os fios algumas vezes com uma tesoura e tempere-os com metade desse molho."
  fry: "Salteie separadamente {o onion+carrot+mushroom+beef} {no oil}, em lume forte, e passe tudo para a tigela. Por último, refogue {o spinach} até {spinach=murchar/murcharem}, {spinach=esprema-o} e {spinach=junte-o} à tigela."
fr:
  title: "Japchae"
  aka: [nouilles coréennes sautées]
  dress: "Mélangez {le soy+sugar+sesame+garlic}. Raccourcissez {le noodles} aux ciseaux, {noodles=mettez-le} dans un saladier et {noodles=assaisonnez-le} avec la moitié de cette sauce."
  fry: "Faites sauter séparément {le onion+carrot+mushroom+beef} dans {le oil}, à feu vif, en les versant au fur et à mesure dans le saladier. Faites tomber {le spinach} en dernier, puis {spinach=pressez-le} avant de {spinach|l'ajouter|l'ajouter|les ajouter|les ajouter}."
  toss: "Mélangez le tout avec le reste de sauce[ et {le seeds}]. Servez tiède."
  tips: "Choisissez si possible des nouilles coréennes (dangmyeon) : elles sont plus élastiques."
de:
  title: "Japchae"
  aka: [koreanische Glasnudeln]
  dress: "{Den soy+sugar+sesame+garlic} verrühren. {Den noodles} mit der Schere kürzen und in einer großen Schüssel mit der Hälfte der Sauce mischen."
  fry: "{Den onion+carrot+mushroom+beef} nacheinander {im oil} bei starker Hitze knapp gar braten und in die Schüssel geben. Zuletzt {den spinach} zusammenfallen lassen und ausdrücken."
  toss: "Alles mit der übrigen Sauce[ und {dem seeds}] mischen. Lauwarm servieren."
  tips: "Am besten koreanische {noodles} (Dangmyeon) verwenden, sie bleiben besonders elastisch."
it:
  title: "Japchae"
  aka: [noodles coreani saltati]
  dress: "Mescolate {il soy+sugar+sesame+garlic}. Accorciate {il noodles} con le forbici e {noodles=conditelo} in una ciotola con metà della salsa."
  fry: "Saltate separatamente {il onion+carrot+mushroom+beef} {nel oil}, a fuoco vivo, trasferendo man mano il tutto nella ciotola. Per finire fate appassire {il spinach} e {spinach=strizzatelo}."
  toss: "Mescolate tutto con la salsa rimasta[ e {il seeds}]. Servite tiepido."
  tips: "Se li trovate, usate i dangmyeon coreani, che in cottura restano più elastici."
