home: [BR]
family: pancake
serves: 4
prep: 10
aka: [panqueca de carne moída, panqueca de carne]
items:
  flour: or gluten-free-flour 150 g, core
  milk: 320 ml
  egg: 2
  meat: ground-beef 400 g, core
  onion: 1, chopped-fine
  garlic: 2 clove, minor, chopped-fine
  sauce: tomato-sauce or passata 450 ml
  cheese: parmesan or mozzarella 50 g, optional, grated
  oil: 3 tbsp
  salt: 1 tsp
steps: { batter: 3, filling: 12, heat-oven: 200C, fry: 18, bake: 15 }
en:
  title: Brazilian meat pancakes
  aka: [panquecas, Brazilian savoury pancakes]
  batter: "Blend {the milk+egg+flour} with a third each of {the oil+salt}, until smooth."
  filling: "Brown {the meat} in a little of {the oil}. Add {the onion+garlic}, the rest of {the salt} and a quarter of {the sauce}, and simmer until thick and cooked through."
  fry: "Grease a {20 cm} frying pan and swirl in a small ladleful of batter. Cook over a medium heat for a minute on each side, then repeat with the remaining batter."
  bake: "Fill the pancakes, roll them up and arrange in an ovenproof dish. Cover with the rest of {the sauce}[ and {the cheese}] and bake for {time}, until bubbling."
  serve: "With {rice}."
es:
  title: Panqueques de carne brasileños
  aka: [panquecas de carne]
  batter: "Bate {el milk+egg+flour} con un tercio {del oil} y un tercio {del salt}, hasta obtener una masa lisa y sin grumos."
  filling: "Dora {el meat} en una cucharada {del oil}. Añade {el onion+garlic}, el resto {del salt} y un cuarto {del sauce}, y cuece hasta que el relleno esté espeso y bien hecho."
  fry: "Engrasa una sartén de {20 cm} y extiende en ella un cucharón pequeño de masa. Cocina el panqueque a fuego medio, un minuto por cada lado, y repite la operación hasta terminar la masa."
  bake: "Rellena los panqueques, enróllalos y colócalos en una fuente de horno. Cúbrelos con el resto {del sauce}[ y {el cheese}] y hornea {time}."
  serve: "Con {rice}."
pt:
  title: Panqueca de carne
  aka: [panqueca, panqueca de liquidificador, panqueca salgada]
  batter: "Bata no liquidificador {o milk+egg+flour} com um terço {do oil+salt}."
  filling: "Doure {o meat} em uma colher {do oil}. Junte {o onion+garlic}. Acrescente o resto {do salt} e um quarto {do sauce} e refogue até o recheio ficar bem cozido e sequinho."
  fry: "Unte uma frigideira de {20 cm} e espalhe uma concha pequena de massa. Doure em fogo médio, um minuto de cada lado, e repita."
  bake: "Recheie as panquecas, enrole-as e disponha-as em uma travessa de forno. Cubra com o resto {do sauce}[ e {o cheese}] e asse por {time}, até borbulhar."
  serve: "Com {rice}."
pt-PT:
  title: "Crepes de carne à brasileira"
  filling: "Aloure {o meat} numa colher {do oil}. Junte {o onion+garlic}. Acrescente o resto {do salt} e um quarto {do sauce} e refogue até o recheio ficar bem cozinhado e sem líquido."
  fry: "Unte uma frigideira de {20 cm} e espalhe nela uma concha pequena de massa. Aloure o crepe em lume médio, um minuto de cada lado, e repita até acabar a massa."
  bake: "Recheie os crepes, enrole-os e disponha-os numa travessa de forno. Cubra-os com o resto {do sauce}[ e {o cheese}] e leve ao forno durante {time}, até borbulhar."
fr:
  title: Panquecas à la viande
  aka: [crêpes brésiliennes à la viande]
  batter: "Mixez {le milk+egg+flour} avec un tiers {du oil+salt}."
  filling: "Faites dorer {le meat} dans une cuillerée {de oil}. Ajoutez {le onion+garlic}, le reste {du salt} et un quart {du sauce}, puis laissez réduire jusqu'à ce que la farce soit bien cuite."
  fry: "Graissez une poêle de {20 cm} et étalez-y une petite louche de pâte. Faites cuire une minute par face à feu moyen, puis recommencez avec le reste de la pâte."
  bake: "Garnissez les panquecas de farce, roulez-les et rangez-les dans un plat. Nappez-les du reste {du sauce}[, parsemez-les {de cheese}] et enfournez {time}."
  serve: "Avec {du rice}."
de:
  title: Panquecas mit Fleischfüllung
  aka: [brasilianische Hackpfannkuchen]
  batter: "{Den milk+egg+flour} mit je einem Drittel {vom oil+salt} glatt mixen."
  filling: "{Den meat} in einem Löffel {vom oil} anbraten. {Den onion+garlic}, den Rest {vom salt} und ein Viertel {vom sauce} zugeben und einkochen, bis alles durchgegart ist."
  fry: "Eine Pfanne ({20 cm}) fetten und eine kleine Kelle Teig darin verteilen. Bei mittlerer Hitze pro Seite eine Minute backen. Mit dem übrigen Teig ebenso verfahren."
  bake: "Die Panquecas füllen, aufrollen und in eine Auflaufform legen. Mit dem Rest {vom sauce}[ und {dem cheese}] bedecken und {time} überbacken."
  serve: "Mit {rice}."
it:
  title: Panquecas di carne
  aka: [crespelle di carne brasiliane]
  batter: "Frullate {il milk+egg+flour} con un terzo {del oil+salt}."
  filling: "Rosolate {il meat} in un cucchiaio di {oil}. Unite {il onion}, {il garlic}, il resto {del salt} e un quarto {del sauce} e fate restringere, finché il ripieno è ben cotto."
  fry: "Ungete una padella da {20 cm} e distribuitevi un mestolino di pastella. Cuocete la crespella a fuoco medio, un minuto per lato, e ripetete fino a esaurire la pastella."
  bake: "Farcite le crespelle, arrotolatele e allineatele in una pirofila. Coprite con il resto {del sauce}[ e {il cheese}] e infornate per {time}."
  serve: "Con {rice}."
