home: [FR, BE]
family: eggs
serves: 4
prep: 2
aka: [œufs mimosa, oeufs mimosa]
items:
  egg: 6, core
  mayo: mayonnaise 4 tbsp, core
  mustard: dijon-mustard 1 tsp, optional
  chives: 1 tbsp, optional, chopped-fine
  salt: to-taste
steps: { hard-boil: "10, of egg", mix: 5, fill: 5 }
en:
  title: "Eggs mimosa"
  mix: "Halve the eggs lengthways and lift out the yolks. Mash two thirds of them with {the mayo+mustard+salt}."
  fill: "Fill the whites and press the remaining yolks over them through a sieve[, then scatter with {the chives}]."
  tips: "Trim a sliver from each base so that the halves sit flat."
es:
  title: "Huevos mimosa"
  mix: "Corta los huevos por la mitad a lo largo y saca las yemas. Aplasta dos tercios de las yemas con {el mayo+mustard+salt}."
  fill: "Rellena las claras con la mezcla. Pasa el resto de las yemas por un colador, dejándolas caer sobre el relleno[, y decora con {el chives}]."
  tips: "Recorta un poco la base de las claras para que se mantengan estables en el plato."
pt:
  title: "Ovos mimosa"
  mix: "Corte os ovos ao comprido e retire as gemas. Amasse dois terços delas com {o mayo+mustard+salt}."
  fill: "Recheie as claras com esse creme. Passe as gemas restantes por uma peneira, deixando-as cair sobre o recheio[, e polvilhe com {o chives}]."
  tips: "Corte uma lasca fina da base de cada clara, para que não tombe no prato."
pt-PT:
  mix: "Corte os ovos ao comprido e retire as gemas. Esmague dois terços delas com {o mayo+mustard+salt}."
  fill: "Recheie as claras com esse creme. Passe as gemas restantes por um passador, deixando-as cair sobre o recheio[, e polvilhe com {o chives}]."
fr:
  title: "Œufs mimosa"
  mix: "Coupez les œufs en deux dans la longueur et retirez les jaunes. Écrasez-en les deux tiers avec {le mayo+mustard+salt}."
  fill: "Garnissez les blancs de cette farce et passez le reste des jaunes au tamis par-dessus[, puis parsemez {de chives}]."
  tips: "Coupez une fine lamelle sous chaque blanc pour qu'il tienne bien sur le plat."
de:
  title: "Mimosa-Eier"
  mix: "Die Eier längs halbieren und die Dotter herauslösen. Zwei Drittel davon mit {mayo+mustard+salt} zerdrücken."
  fill: "Die Eihälften mit der Masse füllen und die übrigen Dotter durch ein Sieb darüberdrücken.[ Mit {chives} bestreuen.]"
  tips: "Die Eihälften unten etwas flach schneiden, dann kippen sie nicht um."
it:
  title: "Uova mimosa"
  mix: "Tagliate le uova per il lungo ed estraete i tuorli. Schiacciatene due terzi con {mayo+mustard+salt}."
  fill: "Riempite gli albumi e setacciatevi sopra i tuorli rimasti[, poi cospargete di {chives}]."
  tips: "Tagliate una fettina sottile alla base degli albumi, così resteranno fermi nel piatto."
