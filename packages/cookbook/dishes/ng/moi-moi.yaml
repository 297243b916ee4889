home: [NG]
family: beans
classic: true
serves: 6
least: 3
difficulty: medium
prep: 10
aka: [moi moi, moin moin, moimoi, moinmoin]
items:
  beans: dried-black-eyed-pea 350 g, core
  capsicum: red-pepper 2, core, chopped
  onion: 1, chopped
  hot: habanero 1, minor
  shrimp: dried-shrimp 15 g, optional
  egg: 3, optional, hard-boiled, halved
  oil: 100 ml
  water: 550 ml, lukewarm
  salt: 1.5 tsp
steps: { peel: 60 + 15, blend: 8, steam: 55 + 10 }
en:
  title: Moi moi
  peel: "Soak {the beans} for {time}, then rub them hard between your palms to loosen the skins. Rinse in several changes of water, pouring off the skins as they float to the top."
  blend: "Blend with {the capsicum+onion+hot+shrimp+water} until perfectly smooth. Beat in {the oil+salt} and pour into greased ramekins[, tucking in {the egg}]."
  steam: "Cover the ramekins with foil and stand them in a pot with enough boiling water to come a third of the way up their sides. Put on the lid and boil hard for {time2}, then steam for {time}, adding more water as needed, until a knife comes out clean."
  tips: "Leave room in the ramekins for the moi moi to swell, and let it stand a little before turning it out, as it firms up as it cools."
es:
  title: Moi moi
  peel: "Remoja {el beans} {time}, {beans=frótalo} con fuerza entre las manos y retira las pieles cambiando varias veces el agua."
  blend: "Tritura {el beans} con {el capsicum+onion+hot+shrimp+water} hasta obtener una masa muy fina. Incorpora {el oil+salt} y reparte la masa en moldes engrasados[, con {el egg} dentro]."
  steam: "Cubre los moldes con papel de aluminio y ponlos en una olla con agua hirviendo que les llegue a un tercio de la altura. Tapa, hierve {time2} a fuego fuerte y continúa la cocción {time} a fuego medio, reponiendo el agua, hasta que al pinchar la masa el cuchillo salga limpio."
  tips: "Deja espacio en los moldes, porque la masa crece, y espera un poco antes de desmoldar: se vuelve firme al enfriarse."
pt:
  title: Moi moi
  peel: "Deixe {o beans} de molho por {time}, esfregue entre as mãos e retire as cascas, trocando a água várias vezes."
  blend: "Triture {o beans} com {o capsicum+onion+hot+shrimp+water} até obter uma massa bem lisa. Misture {o oil+salt} e distribua em forminhas untadas[, com {o egg} no meio]."
  steam: "Cubra as forminhas com papel-alumínio e ponha-as em uma panela com água fervente até um terço da altura delas. Tampe, ferva em fogo alto por {time2} e cozinhe por mais {time}, repondo a água, até que uma faca espetada no centro saia limpa."
  tips: "Não encha as forminhas até a borda, pois a massa cresce. Espere um pouco antes de desenformar: o moi moi fica mais firme ao amornar."
pt-PT:
  peel: "Deixe {o beans} de molho durante {time}, {beans=esfregue-o} entre as mãos e retire as cascas, trocando a água várias vezes."
  blend: "Triture {o beans} com {o capsicum+onion+hot+shrimp+water} até obter uma massa bem lisa. Misture {o oil+salt} e distribua a massa por forminhas untadas[, com {o egg} no meio]."
  steam: "Cubra as forminhas com papel de alumínio e ponha-as numa panela com água a ferver até um terço da sua altura. Tape, ferva em lume forte durante {time2} e deixe cozer durante mais {time}, repondo a água, até que uma faca espetada no centro saia limpa."
fr:
  title: Moi moi
  peel: "Faites tremper {le beans} {time}, puis {beans=frottez-le} entre vos paumes et {beans=rincez-le} plusieurs fois pour éliminer les peaux."
  blend: "Mixez très finement {le beans} avec {le capsicum+onion+hot+shrimp+water}. Incorporez {le oil+salt}, puis versez la préparation dans des ramequins graissés[, en y glissant {le egg}]."
  steam: "Couvrez les ramequins de papier d'aluminium, placez-les dans un faitout et versez de l'eau bouillante jusqu'au tiers de leur hauteur. Faites cuire à couvert {time2} à feu vif, puis {time} à feu moyen en rajoutant de l'eau au besoin, jusqu'à ce que la lame d'un couteau ressorte propre."
  tips: "Ne remplissez pas les moules à ras, car le moi moi gonfle, et attendez un peu pour démouler : il se raffermit en tiédissant."
de:
  title: Moi-Moi
  peel: "{Den beans} {time} einweichen, kräftig zwischen den Händen reiben und die gelösten Häutchen mit reichlich Wasser abspülen."
  blend: "{Den beans} mit {dem capsicum+onion+hot+shrimp+water} ganz fein pürieren. {Den oil+salt} unterschlagen und die Masse in gefettete Förmchen füllen.[ {Den egg} hineindrücken.]"
  steam: "Die Förmchen mit Alufolie abdecken, in einen Topf stellen und bis zu einem Drittel ihrer Höhe kochendes Wasser angießen. Zugedeckt {time2} sprudelnd kochen, dann {time} dämpfen, bis an einem hineingesteckten Messer nichts mehr haftet. Bei Bedarf Wasser nachfüllen."
  tips: "In den Förmchen Platz zum Aufgehen lassen. Vor dem Stürzen kurz warten, denn beim Abkühlen wird die Masse fester."
it:
  title: Moi moi
  peel: "Ammollate {il beans} per {time}, {beans=strofinatelo} tra le mani ed eliminate le bucce cambiando più volte l'acqua."
  blend: "Frullate molto finemente {il beans} con {il capsicum+onion+hot+shrimp+water}. Incorporate {il oil+salt} e versate il composto in stampini unti[, affondandovi {il egg}]."
  steam: "Coprite gli stampini con alluminio e metteteli in una pentola con acqua bollente fino a un terzo della loro altezza. Cuocete con il coperchio per {time2} a fuoco vivo, poi per {time} a fuoco medio, rabboccando l'acqua, finché la lama di un coltello esce pulita."
  tips: "Lasciate spazio negli stampini, perché il composto cresce, e attendete un po' prima di sformare: intiepidendo si rassoda."
