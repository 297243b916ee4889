home: [GB, IE, AU]
family: seafood
classic: true
serves: 4
prep: 8
aka: [prawn cocktail]
items:
  prawn: cooked-shrimp 350 g, core, patted-dry
  lettuce: little-gem or lettuce 150 g, shredded
  mayonnaise: 6 tbsp, core
  ketchup: 2 tbsp
  lemon: lemon-juice 1 tbsp, minor
  hot: hot-sauce 0.5 tsp, optional
  paprika: 1 pinch, optional
steps: { sauce: 2, build: 4 }
en:
  title: "{prawn.sg} cocktail with Marie Rose sauce"
  sauce: "Stir {the mayonnaise+ketchup+lemon+hot} together and fold in {the prawn}."
  build: "Divide {the lettuce.sg} between glasses and pile the mixture on top.[ Dust with {the paprika}.] Serve cold."
  tips: "Dry everything well and assemble just before serving, or the sauce turns watery."
es:
  title: "Cóctel de {prawn} con salsa rosa"
  sauce: "Mezcla {el mayonnaise+ketchup+lemon+hot} e incorpora {el prawn}."
  build: "Reparte {el lettuce} en copas y pon encima {el prawn} con su salsa.[ Espolvorea con {el paprika}.] Sirve el cóctel frío."
  tips: "Seca bien todo y monta las copas justo antes de servir, o la salsa quedará aguada."
pt:
  title: Coquetel de camarão
  sauce: "Misture {o mayonnaise+ketchup+lemon+hot} e envolva {o prawn} nesse molho."
  build: "Distribua {o lettuce} em taças e ponha {o prawn} por cima.[ Polvilhe com {o paprika}.] Sirva gelado."
  tips: "Seque tudo bem e monte só na hora de servir, ou o molho fica aguado."
pt-PT:
  title: "Cocktail de camarão"
  build: "Distribua {o lettuce} por taças e ponha {o prawn} por cima.[ Polvilhe com {o paprika}.] Sirva bem fresco."
  tips: "Seque tudo bem e monte as taças só no momento de servir, senão o molho fica aguado."
fr:
  title: Cocktail de crevettes
  sauce: "Mélangez {le mayonnaise+ketchup+lemon+hot} et incorporez {le prawn}."
  build: "Répartissez {le lettuce} dans des coupes et dressez le mélange dessus.[ Poudrez avec {le paprika}.] Servez bien frais."
  tips: "Épongez bien {le prawn+lettuce} et dressez les coupes au dernier moment, sinon la sauce devient liquide."
de:
  title: "{prawn~cocktail}"
  aka: [Krabbencocktail, Shrimpscocktail]
  sauce: "{Den mayonnaise+ketchup+lemon+hot} verrühren und {den prawn} unterheben."
  build: "{Den lettuce} auf Gläser verteilen und die Mischung daraufgeben.[ Mit {dem paprika} bestäuben.] Kalt servieren."
  tips: "{Den prawn+lettuce} gut trocken tupfen und den Cocktail erst kurz vor dem Servieren anrichten, sonst verwässert die Sauce."
it:
  title: Cocktail di gamberetti
  aka: [cocktail di gamberi]
  sauce: "Mescolate {il mayonnaise+ketchup+lemon+hot} e incorporate {il prawn}."
  build: "Distribuite {il lettuce} nelle coppe e adagiatevi il composto.[ Spolverate con {il paprika}.] Servite freddo."
  tips: "Asciugate bene tutti gli ingredienti e componete le coppe all'ultimo momento, altrimenti la salsa si annacqua."
