home: [MX, US]
family: flatbread
classic: true
serves: 4
prep: 2
aka: [tortilla, tortillas, tortillas de maíz]
items:
  masa: masa-harina 250 g, core
  water: 350 ml, lukewarm
  salt: 0.5 tsp
steps: { knead: 3 + 5, press: 5, cook: 14, wrap: 1 }
en:
  title: Corn tortillas
  knead: "Knead {the masa+salt} with {the water} for {time}, until soft but not sticky. Cover and rest for {time2}."
  press: "Roll the dough into pieces the size of a golf ball. Put each one between two sheets of plastic and flatten it in a tortilla press or under a pan until {2 mm} thick."
  cook: "Lay each tortilla on a hot, dry griddle and turn it as soon as the edges look dry. Turn it again when brown spots appear underneath, and press lightly so that it puffs up."
  wrap: "Stack the tortillas and wrap them in a cloth so that the steam keeps them soft."
  tips: "If the edges crack as you press, knead in a little more water."
es:
  title: Tortillas de maíz
  aka: [tortillas mexicanas, tortillas hechas a mano]
  knead: "Amasa {el masa+salt} con {el water} durante {time}, hasta que la masa esté suave y no se pegue. Tapa y deja reposar {time2}."
  press: "Forma bolitas del tamaño de una pelota de golf. Aplánalas entre dos plásticos, con una prensa o con el fondo de una olla, hasta que tengan {2 mm} de grosor."
  cook: "Pon las tortillas en un comal o una sartén bien caliente, sin grasa, y dales la vuelta en cuanto se sequen los bordes. Cuando tengan manchitas, dales la vuelta otra vez y presiónalas un poco para que se inflen."
  wrap: "Apílalas dentro de una servilleta de tela para que sigan flexibles."
  tips: "Si los bordes se agrietan al prensar las tortillas, a la masa le falta agua."
pt:
  title: Tortilhas de milho
  aka: [tortilha mexicana]
  knead: "Amasse {o masa+salt} com {o water} por {time}, até a massa ficar macia e se soltar das mãos. Cubra e deixe descansar por {time2}."
  press: "Divida a massa em porções do tamanho de uma bola de golfe. Achate-as entre duas folhas de plástico, com uma prensa ou o fundo de uma panela, até obter discos de {2 mm} de espessura."
  cook: "Ponha cada tortilha em uma frigideira seca e bem quente e vire assim que a borda secar. Vire de novo quando surgirem pintas e aperte de leve para inchar."
  wrap: "Empilhe os discos prontos e embrulhe-os em um pano, para continuarem maleáveis."
  tips: "Se a borda rachar ao prensar, falta água na massa."
pt-PT:
  cook: "Ponha cada tortilha numa frigideira sem gordura e bem quente e vire-a assim que a borda secar. Vire-a de novo quando surgirem pintas e pressione-a ligeiramente para que inche."
fr:
  title: Tortillas de maïs
  aka: [galettes de maïs mexicaines]
  knead: "Pétrissez {le masa+salt} avec {le water} pendant {time} : la pâte doit être souple sans coller. Couvrez et laissez reposer {time2}."
  press: "Formez des boules de la taille d'une balle de golf. Aplatissez-les à {2 mm} d'épaisseur entre deux feuilles de plastique, avec une presse ou le fond d'une casserole."
  cook: "Faites-les cuire à sec dans une poêle bien chaude et retournez-les dès que le bord sèche. Retournez-les de nouveau quand le dessous est tacheté de brun, et appuyez légèrement dessus pour les faire gonfler."
  wrap: "Empilez-les dans un linge pour qu'elles restent souples."
  tips: "Si le bord se fendille, ajoutez un peu d'eau à la pâte."
de:
  title: Maistortillas
  knead: "{Den masa+salt} mit {dem water} {time} zu einem weichen, nicht klebrigen Teig kneten. Zugedeckt {time2} ruhen lassen."
  press: "Aus dem Teig golfballgroße Kugeln formen und zwischen zwei Lagen Folie mit einer Presse oder einem Topf zu {2 mm} dünnen Fladen drücken."
  cook: "Die Fladen in eine heiße, trockene Pfanne legen und wenden, sobald der Rand antrocknet. Zeigen sich braune Flecken, erneut wenden und leicht andrücken, damit sie sich aufblähen."
  wrap: "Die fertigen Fladen stapeln und in ein Tuch einschlagen, so bleiben sie biegsam."
  tips: "Reißt der Rand beim Pressen ein, braucht der Teig mehr Wasser."
it:
  title: Tortillas di mais
  aka: [tortillas messicane]
  knead: "Impastate {il masa+salt} con {il water} per {time}, finché la pasta è morbida e non appiccica. Coprite e fate riposare per {time2}."
  press: "Formate delle sfere grandi come palline da golf. Con una pressa o con il fondo di una pentola, schiacciatele tra due fogli di plastica fino a uno spessore di {2 mm}."
  cook: "Mettetele una alla volta in una padella ben calda, senza grassi, e giratele appena il bordo si asciuga. Quando compaiono delle macchie dorate, giratele di nuovo e premetele delicatamente perché si gonfino."
  wrap: "Impilatele in un canovaccio, così restano morbide."
  tips: "Se il bordo si crepa, l'impasto è troppo asciutto: aggiungete un po' d'acqua."
