home: [LB, SY, JO, IL, AE]
family: wrap
classic: true
serves: 4
prep: 12
aka: [shawarma, chawarma, shawarma djaj, shoarma, shwarma]
items:
  chicken: chicken-thigh or chicken-breast 700 g, core
  yogurt: 200 g
  lemon: lemon-juice 3 tbsp, minor
  garlic: 4 clove, minor, grated
  spice: baharat or ras-el-hanout or cumin 1 tbsp, minor
  paprika: 2 tsp, minor
  tahini: 2 tbsp, optional
  bread: pitta or flour-tortilla 4, core
  tomato: 2, sliced
  pickle: gherkin 80 g, optional, sticks
  oil: olive-oil 2 tbsp
  salt: 1 tsp
steps: { marinate: 2h, heat-oven: 220C, roast: 25, crisp: 4, roll: 5 }
en:
  title: "Chicken shawarma"
  marinate: "Coat {the chicken} with {the spice+paprika+oil+salt}, plus half of {the yogurt+lemon+garlic}. Chill for at least {time}. To make the sauce, mix the rest of {the yogurt+lemon+garlic}[ with {the tahini}]."
  roast: "Roast the meat on a tray for {time}, until browned and cooked through."
  crisp: "Slice it thinly and fry in a hot pan with the roasting juices for {time}, until the edges are crisp."
  roll: "Spread {the bread} with sauce, add the meat, then {the tomato+pickle}, and roll up tightly. Toast briefly in the pan."
  tips: "Marinate overnight if you can."
es:
  title: "Shawarma de pollo"
  aka: [shawerma, shawarma árabe]
  marinate: "Mezcla {el spice+paprika+oil+salt} con la mitad {del yogurt+lemon+garlic}. Unta {el chicken} con este adobo y {chicken=refrigéralo} al menos {time}. Para la salsa, mezcla el resto {del yogurt+lemon+garlic}[ con {el tahini}]."
  roast: "Asa la carne {time} en una bandeja, hasta que esté dorada y bien hecha."
  crisp: "Córtala en tiras finas y saltéala {time} a fuego fuerte con el jugo que haya soltado, hasta que los bordes estén crujientes."
  roll: "Unta {el bread} con la salsa, reparte encima la carne con {el tomato+pickle} y {bread=enróllalo}. Tuesta los rollos un momento en la sartén."
  tips: "Si puedes, deja marinar la carne toda la noche."
pt:
  title: "Shawarma de frango"
  marinate: "Tempere {o chicken} com {o spice+paprika+oil+salt}. Junte metade {do yogurt+lemon+garlic}, misture e leve à geladeira por pelo menos {time}. Para o molho, misture a outra metade desses ingredientes[ com {o tahini}]."
  roast: "Ponha {o chicken} em uma assadeira e asse por {time}, até a carne dourar e cozinhar por completo."
  crisp: "Corte a carne em fatias finas e salteie-as em fogo alto por {time}, com o líquido da assadeira, até as bordas tostarem."
  roll: "Espalhe o molho {no bread}, recheie com a carne, {o tomato+pickle} e enrole com firmeza. Toste os shawarmas rapidamente na frigideira."
  tips: "Se puder, deixe a carne marinar de um dia para o outro."
pt-PT:
  roast: "Ponha {o chicken} num tabuleiro e leve ao forno durante {time}, até a carne dourar e ficar bem cozinhada."
  roll: "Barre {o bread} com o molho, {bread=recheie-o} com a carne, {o tomato+pickle} e {bread=enrole-o}, apertando bem. Toste os shawarmas rapidamente na frigideira."
fr:
  title: "Chawarma au poulet"
  aka: [shawarma de poulet]
  marinate: "Mélangez {le chicken} avec {le spice+paprika+oil+salt}, ainsi que la moitié {du yogurt+lemon+garlic}. Laissez mariner au moins {time} au frais. Pour la sauce, mélangez le reste {du yogurt+lemon+garlic}[ avec {le tahini}]."
  roast: "Faites rôtir la viande {time} sur une plaque, jusqu'à ce qu'elle soit dorée et cuite à cœur."
  crisp: "Émincez-la et saisissez-la {time} à la poêle avec son jus de cuisson, jusqu'à ce que les bords croustillent."
  roll: "Tartinez {le bread} de sauce, ajoutez la viande avec {le tomato+pickle}, puis roulez les chawarmas en serrant bien. Faites-les dorer un instant à la poêle."
  tips: "Si possible, faites mariner la viande toute une nuit."
de:
  title: "{Chicken~-Schawarma}"
  aka: [Schawarma, Hähnchen-Shawarma]
  marinate: "{Den chicken} mit {dem spice+paprika+oil+salt} sowie jeweils der Hälfte von {yogurt+lemon+garlic} mischen. Mindestens {time} kalt stellen. Den Rest von {yogurt+lemon+garlic}[ mit {dem tahini}] zu einer Sauce verrühren."
  roast: "Das Fleisch auf einem Blech {time} braten, bis es gebräunt und durchgegart ist."
  crisp: "Dünn aufschneiden und mit dem Bratensaft in einer heißen Pfanne {time} knusprig braten."
  roll: "{Den bread} mit Sauce bestreichen, mit dem Fleisch sowie {dem tomato+pickle} belegen und fest aufrollen. Kurz in der Pfanne rösten."
  tips: "Am besten über Nacht marinieren."
it:
  title: "Shawarma di pollo"
  marinate: "Condite {il chicken} con {il spice+paprika+oil+salt}, unendo metà {del yogurt+lemon+garlic}, e lasciate marinare in frigorifero per almeno {time}. Per la salsa, mescolate il resto {del yogurt+lemon+garlic}[ con {il tahini}]."
  roast: "Arrostite la carne su una teglia per {time}, finché è dorata e ben cotta."
  crisp: "Tagliatela a fettine sottili e saltatela {time} in padella con il fondo, finché i bordi sono croccanti."
  roll: "Spalmate la salsa {sul bread}, unite la carne con {il tomato+pickle} e arrotolate stretto. Tostate un attimo in padella."
  tips: "Se potete, marinate per tutta la notte."
