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
  build: "Divide {the lettuce} between glasses and pile the mixture on top.[ Dust with {the paprika}.] Serve cold."
es:
  title: "Cóctel de {prawn} con salsa rosa"
  sauce: "Mezcla {el mayonnaise+ketchup+lemon+hot} e incorpora {el prawn}."
  build: "Reparte {el lettuce} en copas y pon la mezcla encima.[ Espolvorea {el paprika}.] Sirve frío."
pt:
  title: Coquetel de camarão
  sauce: "Misture {o mayonnaise+ketchup+lemon+hot} e envolva {o prawn}."
  build: "Distribua {o lettuce} em taças e ponha a mistura por cima.[ Polvilhe {o paprika}.] Sirva gelado."
fr:
  title: Cocktail de crevettes
  sauce: "Mélangez {le mayonnaise+ketchup+lemon+hot} et incorporez {le prawn}."
  build: "Répartissez {le lettuce} dans des coupes et dressez le mélange dessus.[ Poudrez avec {le paprika}.] Servez bien frais."
de:
  title: "{prawn~cocktail}"
  aka: [Krabbencocktail, Shrimpscocktail]
  sauce: "{Den mayonnaise+ketchup+lemon+hot} verrühren und {den prawn} unterheben."
  build: "{Den lettuce} auf Gläser verteilen und die Mischung daraufgeben.[ Mit {dem paprika} bestäuben.] Kalt servieren."
it:
  title: Cocktail di gamberetti
  aka: [cocktail di gamberi]
  sauce: "Mescolate {il mayonnaise+ketchup+lemon+hot} e incorporate {il prawn}."
  build: "Distribuite {il lettuce} nelle coppe e adagiatevi il composto.[ Spolverate con {il paprika}.] Servite freddo."
