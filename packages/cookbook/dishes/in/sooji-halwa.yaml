home: [IN, PK]
family: pudding
serves: 4
prep: 2
aka: [sooji halwa, suji ka halwa, sheera, rava kesari]
items:
  semolina: 120 g, core
  ghee: or butter 80 g, core
  sugar: 120 g
  water: 450 ml
  cardamom: 0.5 tsp, minor
  saffron: 1 pinch, optional
  cashew: 25 g, optional
  raisin: 25 g, optional
steps: { roast: 8, syrup: "4, during", cook: 3 + 5 }
en:
  title: Sooji halwa
  roast: "Stir {the semolina+cashew} in {the ghee} over a medium-low heat for {time}, until sandy gold and fragrant."
  syrup: "Meanwhile, bring {the water+sugar+cardamom+saffron+raisin} to the boil."
  cook: "Slowly pour the hot syrup over the toasted mixture, taking care, as it will spit. Stir for {time}, until the halwa comes away from the sides of the pan. Cover and leave to rest for {time2}."
  tips: "Do not rush the toasting, or the halwa will turn gluey. Take it off the heat while it is still soft, as it firms up on standing."
es:
  title: Sooji halwa
  roast: "Tuesta {el semolina+cashew} en {el ghee} {time} a fuego medio-bajo, removiendo, hasta que la mezcla se dore y desprenda su aroma."
  syrup: "Mientras tanto, prepara el almíbar: hierve {el water} con {el sugar+cardamom+saffron+raisin}."
  cook: "Vierte el almíbar sobre {el semolina} despacio, porque salpica. Remueve {time}, hasta que la mezcla se despegue de las paredes. Tapa y deja reposar {time2}."
  tips: "Tuesta bien {el semolina} para que el halwa no quede pegajoso. Retíralo del fuego cuando aún esté blando, porque se endurece al reposar."
pt:
  title: Sooji halwa
  roast: "Toste {o semolina+cashew} {no ghee} em fogo baixo por {time}, mexendo, até a mistura ficar dourada e perfumada."
  syrup: "Enquanto isso, faça uma calda, fervendo {o water} com {o sugar+cardamom+saffron+raisin}."
  cook: "Despeje a calda sobre {o semolina}, devagar, pois pode respingar. Mexa por {time}, até o doce se soltar da panela. Tampe e deixe descansar por {time2}."
  tips: "Toste {o semolina} sem pressa, senão o doce fica pegajoso. Retire-o do fogo ainda mole, pois ele endurece ao descansar."
pt-PT:
  cook: "Deite a calda sobre {o semolina}, devagar, pois pode salpicar. Mexa durante {time}, até o doce se descolar do tacho. Tape e deixe repousar durante {time2}."
  tips: "Toste {o semolina} sem pressa, senão o doce fica pegajoso. Retire-o do lume ainda mole, pois endurece ao repousar."
fr:
  title: Sooji halwa
  roast: "Faites blondir {le semolina+cashew} {time} dans {le ghee} à feu moyen-doux, en remuant."
  syrup: "Pendant ce temps, préparez un sirop en faisant bouillir {le water} avec {le sugar+cardamom+saffron+raisin}."
  cook: "Versez lentement le sirop sur {le semolina}, en prenant garde aux projections. Remuez {time}, jusqu'à ce que le halwa se détache des parois. Couvrez et laissez reposer {time2}."
  tips: "Prenez le temps de bien torréfier {le semolina}, sinon le halwa sera collant. Retirez-le du feu quand il est encore souple : il se raffermit en reposant."
de:
  title: Sooji Halwa
  roast: "{Den semolina+cashew} {im ghee} bei mäßiger Hitze {time} unter Rühren goldgelb rösten."
  syrup: "Inzwischen {den water+sugar+cardamom+saffron+raisin} aufkochen."
  cook: "Den Sirup langsam zugießen (Vorsicht, es spritzt). {time} rühren, bis sich die Masse vom Rand löst. Zugedeckt {time2} ruhen lassen."
  tips: "Das Rösten nicht abkürzen, sonst wird die Masse klebrig. Vom Herd nehmen, solange sie noch weich ist, denn sie dickt nach."
it:
  title: Sooji halwa
  roast: "Tostate {il semolina+cashew} {nel ghee} per {time} a fuoco medio-basso, mescolando, fino a doratura."
  syrup: "Intanto portate a bollore {il water+sugar+cardamom+saffron+raisin}."
  cook: "Versate lentamente lo sciroppo {sul semolina}, facendo attenzione agli schizzi. Mescolate per {time}, finché il composto si stacca dalle pareti. Coprite e fate riposare per {time2}."
  tips: "Non accorciate la tostatura, o il dolce diventa colloso. Spegnete quando è ancora morbido: riposando si rassoda."
