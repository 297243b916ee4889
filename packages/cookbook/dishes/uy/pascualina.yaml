home: [UY, AR, CL]
family: pie
serves: 6
prep: 15
aka: [pascualina, tarta pascualina, tarta de acelga]
items:
  pastry: puff-pastry or shortcrust-pastry 450 g, core
  chard: or spinach 900 g, core, leaves
  onion: 1, chopped
  bell: red-pepper 0.5, optional, diced-small
  egg: 4, core
  binder: egg 2, beaten, for-filling
  cheese: cheese or hard-cheese 80 g, grated
  nutmeg: 1 pinch, optional
  oil: 2 tbsp
  salt: 1 tsp
steps: { wilt: 3 + 5, mix: 8 + 5, heat-oven: 190C, fill: 8, bake: 40 + 15 }
en:
  title: Uruguayan pascualina
  aka: [chard and egg pie]
  wilt: "Blanch {the chard} for {time}, cool, squeeze very dry and chop."
  mix: "Soften {the onion+bell} in {the oil} for {time}. Off the heat, mix in {the chard+cheese+nutmeg+salt}. Stir in the beaten {binder}."
  fill: "Line a {pan 26} tin with just over half {the pastry} and spoon in the filling. Make hollows and crack the remaining {egg} into them. Cover with the rest of the pastry, crimp and prick."
  bake: "Bake for {time}, until deep golden. Rest for {time2} before cutting."
  tips: "Wring the leaves out in a tea towel, or the bottom of the pie will be soggy."
es:
  title: Pascualina
  aka: [torta pascualina uruguaya, tarta de espinaca]
  wilt: "Blanquea {el chard} {time}, {chard=enfríalo}, {chard=exprímelo} muy bien y {chard=pícalo}."
  mix: "Rehoga {el onion+bell} en {el oil} {time}. Fuera del fuego, mezcla el sofrito con {el chard+cheese+nutmeg+salt} e incorpora {el binder} {binder=batido}."
  fill: "Forra un molde de {pan 26} con algo más de la mitad {del pastry} y extiende el relleno. Haz unos huecos y casca en ellos {el egg} {egg=restante/restantes}. Cubre con el resto de la masa, cierra el borde con un repulgue y pincha la superficie."
  bake: "Hornea la pascualina {time}, hasta que esté bien dorada. Espera {time2} antes de cortarla."
  tips: "Exprime {el chard} dentro de un paño para que la base no se humedezca."
pt:
  title: Pascualina uruguaia
  wilt: "Escalde {o chard} por {time}, deixe esfriar, esprema bem e pique."
  mix: "Refogue {o onion+bell} {no oil} por {time}. Fora do fogo, misture {o chard+cheese+nutmeg+salt} e junte {o binder} {binder=batido}."
  fill: "Forre uma forma de {pan 26} com pouco mais da metade {do pastry} e espalhe o recheio. Abra cavidades com uma colher e quebre nelas {o egg} {egg=restante/restantes}. Cubra com o resto da massa, feche as bordas e fure a superfície com um garfo."
  bake: "Asse por {time}, até dourar bem. Espere {time2} para cortar."
  tips: "Esprema bem {o chard} em um pano, para a massa de baixo não ficar encharcada."
pt-PT:
  wilt: "Escalde {o chard} durante {time}, {chard=deixe-o} arrefecer, {chard=esprema-o} bem e {chard=pique-o}."
  fill: "Forre uma forma de {pan 26} com pouco mais de metade {do pastry} e espalhe o recheio. Abra umas covas com uma colher e parta lá para dentro {o egg} {egg=restante/restantes}. Cubra com o resto da massa, feche as bordas e pique a superfície com um garfo."
  bake: "Leve ao forno durante {time}, até a tarte ficar bem dourada. Espere {time2} antes de a cortar."
fr:
  title: Pascualina uruguayenne
  wilt: "Faites blanchir {le chard} {time}, {chard=passez-le} sous l'eau froide, puis {chard=essorez-le} bien et {chard=hachez-le}."
  mix: "Faites fondre {le onion+bell} dans {le oil} {time}. Hors du feu, incorporez {le chard+cheese+nutmeg+salt}, puis {le binder} {binder=battu}."
  fill: "Foncez un moule de {pan 26} avec un peu plus de la moitié {du pastry} et étalez-y la farce. Creusez des puits dans la farce et cassez-y {le egg} {egg=restant}. Couvrez du reste de pâte, soudez les bords et piquez le dessus."
  bake: "Enfournez {time}, jusqu'à ce que la tourte soit bien dorée. Attendez {time2} avant de la couper."
  tips: "Essorez les feuilles dans un torchon pour ne pas détremper le fond."
de:
  title: Pascualina aus Uruguay
  wilt: "{Den chard} {time} blanchieren, abschrecken, gut ausdrücken und hacken."
  mix: "{Den onion+bell} {im oil} {time} dünsten. Vom Herd nehmen und mit {dem chard+cheese+nutmeg+salt} mischen. {Den binder} für die Füllung unterrühren."
  fill: "Eine Form ({pan 26}) mit gut der Hälfte {vom pastry} auslegen und die Füllung hineingeben. Mulden hineindrücken und den Rest {vom egg} hineinschlagen. Mit dem restlichen Teig bedecken, die Ränder verschließen und den Deckel mehrmals einstechen."
  bake: "{time} goldbraun backen und vor dem Anschneiden {time2} ruhen lassen."
  tips: "{Den chard} in einem Tuch gut ausdrücken, sonst weicht der Boden durch."
it:
  title: Pascualina uruguaiana
  wilt: "Sbollentate {il chard} per {time}, poi raffreddate le foglie, strizzatele bene e tritatele."
  mix: "Fate appassire {il onion+bell} {nel oil} per {time}. Fuori dal fuoco unite {il chard+cheese+nutmeg+salt}, poi {il binder} {binder=sbattuto}."
  fill: "Foderate uno stampo da {pan 26} con poco più di metà {del pastry} e distribuitevi il ripieno. Scavate delle fossette e rompetevi {il egg} {egg=rimasto}. Coprite con il resto della pasta, sigillate i bordi e bucherellate la superficie."
  bake: "Infornate {time}, fino a doratura. Attendete {time2} prima di tagliare."
  tips: "Strizzate le foglie in un canovaccio, o il fondo resta umido."
