home: [BR]
family: casserole
serves: 6
prep: 20
aka: [escondidinho, escondidinho de carne moída, escondidinho de mandioca]
items:
  root: cassava or potato 1 kg, core, peeled-chunks
  milk: 250 ml, hot
  butter: 40 g
  meat: ground-beef 500 g, core
  onion: 1, chopped-fine
  garlic: 3 clove, minor, chopped-fine
  tomato: 2, chopped
  cheese: mozzarella or coalho-cheese 150 g, optional, grated
  oil: 2 tbsp
  salt: 1.5 tsp
steps: { boil-until-tender: "30, of root", filling: "15, during", heat-oven: 200C, mash: 5, bake: 25 }
en:
  title: Escondidinho
  aka: [Brazilian shepherd's pie, cassava shepherd's pie]
  filling: "Brown {the meat} in {the oil} over a high heat. Add {the onion+garlic+tomato}, plus half of {the salt}, and cook until the filling is thick and cooked through."
  mash: "Mash {the root} while hot, removing any tough fibres. Beat in {the butter+milk}, plus the rest of {the salt}."
  bake: "Spread half of the mash in an ovenproof dish, add the filling and cover with the remaining mash.[ Scatter with {the cheese}.] Bake for {time}, until golden."
  tips: "Keep the mash soft, as it firms up in the oven."
es:
  title: Escondidinho
  aka: [pastel de yuca brasileño]
  filling: "Dora {el meat} en {el oil} a fuego fuerte. Añade {el onion+garlic+tomato}, más la mitad {del salt}, y cocina hasta que el relleno esté espeso y bien hecho."
  mash: "Aplasta {el root} en caliente, retirando las fibras duras. Mezcla el puré con {el butter+milk}, más el resto {del salt}."
  bake: "Extiende la mitad del puré en una fuente de horno, añade el relleno y cúbrelo con el resto del puré.[ Reparte {el cheese} por encima.] Hornea {time}, hasta que la superficie se dore."
  tips: "Deja el puré blando, porque se endurece en el horno."
pt:
  title: Escondidinho de carne
  aka: [escondidinho de macaxeira, escondidinho de aipim, escondidinho de batata]
  filling: "Doure {o meat} {no oil} em fogo alto. Junte {o onion+garlic+tomato} com metade {do salt} e refogue até o recheio ficar bem cozido e sem caldo."
  mash: "Amasse {o root} ainda {root=quente/quentes}, retirando as fibras duras. Misture {o butter+milk} e tempere com o resto {do salt}."
  bake: "Espalhe metade do purê em uma travessa de forno, ponha o recheio e cubra com o purê restante.[ Polvilhe com {o cheese}.] Asse por {time}, até dourar."
  tips: "Deixe o purê bem cremoso, pois fica mais firme no forno."
pt-PT:
  filling: "Aloure {o meat} {no oil} em lume forte. Junte {o onion+garlic+tomato} com metade {do salt} e refogue até o recheio ficar bem cozinhado e sem líquido."
  mash: "Esmague {o root} ainda {root=quente/quentes}, retirando as fibras duras. Envolva {o butter+milk} e tempere com o resto {do salt}."
fr:
  title: Escondidinho
  aka: [parmentier brésilien, parmentier de manioc]
  filling: "Faites dorer {le meat} dans {le oil} à feu vif. Ajoutez {le onion+garlic+tomato} ainsi que la moitié {du salt}, et laissez réduire jusqu'à cuisson complète."
  mash: "Écrasez {le root} à chaud en ôtant les fibres dures. Incorporez {le butter+milk} ainsi que le reste {du salt}."
  bake: "Étalez la moitié de la purée dans un plat, ajoutez la garniture et recouvrez-la avec la purée restante.[ Parsemez {de cheese}.] Faites dorer {time} au four."
  tips: "Gardez la purée souple, elle se raffermit au four."
de:
  title: Escondidinho
  aka: [brasilianischer Maniokauflauf]
  filling: "{Den meat} {im oil} scharf anbraten. {Den onion+garlic+tomato} sowie die Hälfte {vom salt} zugeben und schmoren, bis die Flüssigkeit verdampft und alles gar ist."
  mash: "{Den root} heiß zerstampfen und harte Fasern entfernen. {Den butter+milk} sowie den Rest {vom salt} unterrühren."
  bake: "Die Hälfte des Pürees in eine Auflaufform streichen, die Füllung daraufgeben und mit dem übrigen Püree bedecken.[ Mit {dem cheese} bestreuen.] {time} goldbraun backen."
  tips: "Das Püree sollte eher weich sein, denn im Ofen wird es noch fester."
it:
  title: Escondidinho
  aka: [sformato di manioca brasiliano]
  filling: "Rosolate {il meat} {nel oil} a fuoco vivo. Unite {il onion+garlic+tomato} con metà {del salt} e proseguite finché il ripieno è ben cotto e il sugo si è ristretto."
  mash: "Schiacciate {il root} ancora {root=caldo}, togliendo le fibre dure. Incorporate {il butter}, {il milk} e il resto {del salt}."
  bake: "Stendete metà del purè in una pirofila, aggiungete il ripieno e nascondetelo sotto il purè rimasto.[ Cospargete con {il cheese}.] Infornate per {time}, fino a doratura."
  tips: "Tenete il purè morbido, perché in forno si rassoda."
variants:
  vegan:
    items:
      meat: mushroom 600 g, core, chopped
    en:
      title: Mushroom escondidinho
    es:
      title: "Escondidinho de {meat}"
    pt:
      title: Escondidinho de cogumelos
    fr:
      title: Escondidinho aux champignons
    de:
      title: Escondidinho mit Pilzen
    it:
      title: Escondidinho ai funghi
