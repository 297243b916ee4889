home: [BR, PT]
family: sweets
classic: true
serves: 8
least: 4
prep: 2
aka: [brigadeiro, brigadeiros]
items:
  milk: condensed-milk 395 g, core
  cocoa: or drinking-chocolate 3 tbsp, core
  butter: 15 g
  sprinkles: chocolate-sprinkles 80 g, optional
steps: { cook: 12, cool: 60, roll: 15 }
en:
  title: Brigadeiros
  aka: [Brazilian chocolate truffles, Brazilian fudge balls]
  cook: "Stir {the milk+cocoa+butter} in a heavy pan over a medium-low heat for about {time}, scraping the base, until the mixture slides away in one piece when you tilt the pan."
  cool: "Spread on a greased plate, press cling film onto the surface and leave to cool for {time}."
  roll: "With greased hands, roll into {3 cm} balls[, coat in {the sprinkles}] and set in paper cases."
  tips: "For a soft brigadeiro to eat with a spoon, take the pan off the heat as soon as the spatula leaves a trail."
es:
  title: Brigadeiros
  aka: [trufas brasileñas, brigadeiro de chocolate]
  cook: "Cuece {el milk+cocoa+butter} {time} a fuego medio-bajo en una olla de fondo grueso, sin dejar de remover, hasta que la mezcla se despegue en bloque al inclinar la olla."
  cool: "Extiende la mezcla en un plato engrasado, cúbrela con film transparente y déjala enfriar {time}."
  roll: "Con las manos engrasadas, forma bolitas de {3 cm}[, pásalas por {el sprinkles}] y ponlas en cápsulas de papel."
  tips: "Si prefieres comer el brigadeiro con cuchara, apaga el fuego en cuanto la espátula deje un surco en la mezcla."
pt:
  title: Brigadeiro
  aka: [negrinho, brigadeiro de panela, brigadeiro de colher]
  cook: "Leve {o milk+cocoa+butter} ao fogo médio-baixo em uma panela de fundo grosso. Mexa sem parar por cerca de {time}, até a massa se soltar do fundo ao inclinar a panela."
  cool: "Espalhe em um prato untado, cubra com filme plástico rente ao doce e deixe esfriar por {time}."
  roll: "Com as mãos untadas, enrole bolinhas de {3 cm}[, passe {no sprinkles}] e coloque em forminhas."
  tips: "Para comer com colher, retire do fogo assim que a espátula abrir um caminho no fundo."
pt-PT:
  title: "Brigadeiros"
  cook: "Leve {o milk+cocoa+butter} a lume médio-brando, num tacho de fundo grosso. Mexa sem parar durante cerca de {time}, até a massa se soltar do fundo ao inclinar o tacho."
  cool: "Espalhe a massa num prato untado, cubra-a com película aderente, rente à superfície, e deixe-a arrefecer durante {time}."
  roll: "Com as mãos untadas, molde bolinhas de {3 cm}[, passe-as {no sprinkles}] e coloque-as em forminhas."
  tips: "Para comer o brigadeiro à colher, retire-o do lume assim que a espátula abrir estrada no fundo do tacho."
fr:
  title: Brigadeiros
  aka: [truffes brésiliennes]
  cook: "Faites cuire {le milk+cocoa+butter} environ {time} à feu moyen-doux dans une casserole à fond épais, en remuant sans cesse, jusqu'à ce que la préparation se détache du fond d'un seul bloc."
  cool: "Étalez-la sur une assiette graissée, filmez au contact et laissez refroidir {time}."
  roll: "Les mains graissées, formez des boules de {3 cm}[, roulez-les dans {le sprinkles}] et posez-les dans des caissettes."
  tips: "Pour une version à déguster à la cuillère, arrêtez la cuisson dès que la spatule laisse un sillon."
de:
  title: Brigadeiros
  aka: [brasilianische Schokokugeln, brasilianische Pralinen]
  cook: "{Den milk+cocoa+butter} in einem schweren Topf bei mäßiger Hitze unter ständigem Rühren etwa {time} einkochen, bis sich die Masse beim Neigen des Topfes am Stück vom Boden löst."
  cool: "Die Masse auf einen gefetteten Teller streichen, direkt auf der Oberfläche mit Folie abdecken und {time} abkühlen lassen."
  roll: "Mit gefetteten Händen {3 cm} große Kugeln rollen[, in {dem sprinkles} wälzen] und in Papierförmchen setzen."
  tips: "Wer Brigadeiro als Creme löffeln möchte, nimmt die Masse schon vom Herd, sobald der Spatel darin eine Spur hinterlässt."
it:
  title: Brigadeiros
  aka: [tartufini brasiliani]
  cook: "Cuocete {il milk+cocoa+butter} per circa {time} a fuoco medio-basso in un pentolino dal fondo spesso, mescolando sempre, finché il composto si stacca in blocco dal fondo."
  cool: "Stendete il composto su un piatto unto, copritelo con pellicola a contatto e fatelo raffreddare per {time}."
  roll: "Con le mani unte formate palline di {3 cm}[, passatele {nel sprinkles}] e mettetele nei pirottini."
  tips: "Per gustare il brigadeiro al cucchiaio, spegnete appena la spatola lascia un solco."
