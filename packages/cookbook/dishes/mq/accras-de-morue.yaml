home: [MQ, GP, FR, JM, PR]
family: fritter
classic: true
serves: 6
least: 4
prep: 12
aka: [accras de morue, accras, acras, acras de morue]
items:
  cod: salt-cod 250 g, core
  flour: 200 g, core
  powder: baking-powder 2 tsp, minor
  green: spring-onion 3, chopped-fine
  garlic: 2 clove, minor, grated
  parsley: 1 handful, minor, chopped-fine
  chilli: habanero or chilli 0.5, minor, seeded-chopped
  lime: lime-juice 1 tbsp, optional
  water: 190 ml
  oil: for-frying
steps: { desalt: 12h, poach: 10, batter: 5 + 20, heat-frying-oil: "5, 175C, of oil, during", fry: 4 + 10 }
en:
  title: "Saltfish fritters"
  aka: [Caribbean salt cod fritters, bacalaitos]
  desalt: "Soak {the cod} in cold water in the fridge for {time}, changing the water several times."
  poach: "Simmer in fresh water for {time}. Drain, remove the skin and bones, and flake finely."
  batter: "Whisk {the flour+powder+water} to make a thick batter. Stir in the fish with {the green+garlic+parsley+chilli+lime}, and rest for {time2}."
  fry: "Drop teaspoonfuls into the hot oil, a few at a time, and fry for {time}, turning, until puffed and golden. Drain on kitchen paper."
  tips: "Taste the first fritter before seasoning the batter: the fish may be salty enough."
es:
  title: "Accras de bacalao"
  aka: [buñuelos antillanos de bacalao, bacalaítos]
  desalt: "Deja {el cod} en remojo {time} en la nevera para desalarlo, cambiando el agua varias veces."
  poach: "Cuece el pescado {time} en agua limpia. Escúrrelo, quítale la piel y las espinas y desmígalo bien."
  batter: "Bate {el flour+powder+water} hasta tener una masa espesa. Añade el pescado con {el green+garlic+parsley+chilli+lime}, y deja reposar {time2}."
  fry: "Echa cucharaditas de masa en el aceite y fríe los buñuelos por tandas {time}, dándoles la vuelta, hasta que se inflen y se doren. Escúrrelos sobre papel de cocina."
  tips: "Prueba el primer buñuelo antes de salar la masa: puede que no haga falta."
pt:
  title: "Acras de bacalhau"
  aka: [bolinhos de bacalhau antilhanos]
  desalt: "Dessalgue {o cod} por {time} em água fria, na geladeira, trocando a água várias vezes."
  poach: "Cozinhe o peixe por {time} em água limpa. Escorra, tire a pele e as espinhas e desfie bem."
  batter: "Bata {o flour+powder+water} até obter uma massa grossa. Junte o peixe com {o green+garlic+parsley+chilli+lime} e deixe descansar por {time2}."
  fry: "Frite pequenas colheradas de massa, poucas de cada vez, por {time}, virando, até os bolinhos crescerem e dourarem. Escorra em papel absorvente."
  tips: "Prove o primeiro bolinho antes de salgar a massa: talvez nem seja preciso."
pt-PT:
  poach: "Coza o peixe durante {time} em água limpa. Escorra-o, retire a pele e as espinhas e desfie-o bem."
  batter: "Bata {o flour+powder+water} até obter uma massa espessa. Junte o peixe com {o green+garlic+parsley+chilli+lime} e deixe repousar durante {time2}."
  fry: "Frite pequenas colheradas de massa, poucas de cada vez, durante {time}, virando-as, até os bolinhos crescerem e dourarem. Escorra-os em papel absorvente."
  tips: "Prove o primeiro bolinho antes de juntar sal à massa: talvez nem seja preciso."
fr:
  title: "Accras de morue"
  aka: [accras antillais, beignets de morue]
  desalt: "Dessalez {le cod} {time} à l'eau froide, au réfrigérateur, en changeant l'eau plusieurs fois."
  poach: "Changez l'eau une dernière fois et pochez le poisson {time}. Égouttez-le, ôtez la peau et les arêtes, puis émiettez-le finement."
  batter: "Fouettez {le flour+powder+water} en une pâte épaisse. Ajoutez le poisson avec {le green+garlic+parsley+chilli+lime}, puis laissez reposer {time2}."
  fry: "Déposez quelques petites cuillerées de pâte à la fois dans la friture et faites cuire les accras {time}, jusqu'à ce qu'ils soient gonflés et dorés. Égouttez-les sur du papier absorbant."
  tips: "Goûtez le premier accra avant de saler la pâte : elle est souvent déjà assez salée."
de:
  title: "Karibische Accras"
  aka: [Stockfischbällchen]
  desalt: "{Den cod} im Kühlschrank {time} wässern und das Wasser mehrmals wechseln."
  poach: "Den Fisch in frischem Wasser {time} köcheln lassen. Abgießen, von Haut und Gräten befreien und fein zerzupfen."
  batter: "{Den flour+powder+water} zu einem dicken Teig rühren. Den Fisch mit {dem green+garlic+parsley+chilli+lime} untermischen und {time2} ruhen lassen."
  fry: "Vom Teig mit einem Teelöffel Bällchen abstechen und portionsweise {time} unter Wenden frittieren, bis sie aufgegangen und goldbraun sind. Auf Küchenpapier abtropfen lassen."
  tips: "Das erste Bällchen probieren und den Teig erst dann bei Bedarf salzen: Oft ist der Fisch schon salzig genug."
it:
  title: "Accras di baccalà"
  aka: [frittelle di baccalà antillane]
  desalt: "Dissalate {il cod} {cod=lasciandolo} a bagno in frigorifero per {time} e cambiando più volte l'acqua."
  poach: "{cod=Lessatelo} per {time} in acqua pulita. {cod=Scolatelo}, togliete pelle e lische e sbriciolate finemente la polpa."
  batter: "Sbattete {il flour+powder+water} fino a ottenere una pastella densa. Unite il pesce con {il green+garlic+parsley+chilli+lime} e fate riposare {time2}."
  fry: "Friggete il composto a cucchiaini, pochi alla volta, per {time}, finché gli accras sono gonfi e dorati. Scolate su carta."
  tips: "Prima di salare la pastella, friggete e assaggiate una frittella: spesso è già abbastanza saporita."
