home: [AR, UY, PY]
family: tart
serves: 8
prep: 5
aka: [pastafrola, pasta frola, pastafrola de membrillo]
items:
  flour: 300 g, core
  butter: 150 g, softened
  sugar: 110 g
  egg: 2
  baking-powder: 2 tsp, minor
  zest: lemon-zest 1 tsp, optional
  quince: quince-paste or guava-paste 500 g, core, cubed
  water: 4 tbsp, hot
  coconut: desiccated-coconut 2 tbsp, optional
steps: { dough: 8, chill: 45, heat-oven: 180C, fill: 12, bake: 30-35, cool: 45 }
en:
  title: Pastafrola
  aka: [Argentine quince tart]
  dough: "Beat {the butter+sugar+zest} until pale and mix in {the egg}. Add {the flour+baking-powder} and bring together without kneading."
  fill: "Mash {the quince} with {the water} until spreadable. Line a greased {pan 26} tart tin with two thirds of the dough and spread the filling over it."
  bake: "Roll out the remaining dough, cut it into thin strips and lay them on top in a lattice. Bake for {time}, until lightly golden.[ Sprinkle the rim with {the coconut}.]"
  cool: "Leave to cool in the tin for at least {time} before slicing."
  tips: "If the strips break, chill the dough again and cut them on baking paper."
es:
  title: Pastafrola
  aka: [pasta frola de membrillo]
  dough: "Bate {el butter+sugar+zest} y agrega {el egg}. Incorpora {el flour+baking-powder} y une los ingredientes sin amasar."
  fill: "Aplasta {el quince} con {el water} hasta obtener una pasta untable. Forra un molde engrasado de {pan 26} con dos tercios de la masa y extiende encima el relleno."
  bake: "Haz tiras finas con el resto de la masa y colócalas encima formando un enrejado. Hornea {time}, hasta que la pastafrola esté ligeramente dorada.[ Decora el borde con {el coconut}.]"
  cool: "Deja enfriar en el molde al menos {time} antes de cortar."
  tips: "Si las tiras se rompen, enfría de nuevo la masa y córtalas sobre papel de horno."
pt:
  title: Pastafrola
  dough: "Bata {o butter+sugar+zest} e junte {o egg}. Acrescente {o flour+baking-powder} e misture sem sovar."
  fill: "Amasse {o quince} com {o water} até obter uma pasta fácil de espalhar. Forre uma forma untada de {pan 26} com dois terços da massa e recheie com essa pasta."
  bake: "Faça tiras finas com o restante da massa e disponha-as sobre o recheio, formando um quadriculado. Asse por {time}, até dourar de leve.[ Polvilhe a borda com {o coconut}.]"
  cool: "Deixe esfriar na forma por pelo menos {time} antes de cortar."
  tips: "Se as tiras quebrarem, leve a massa de novo à geladeira."
pt-PT:
  fill: "Esmague {o quince} com {o water} até obter uma pasta fácil de espalhar. Forre uma forma untada de {pan 26} com dois terços da massa e recheie com essa pasta."
  tips: "Se as tiras se partirem, leve a massa de novo ao frigorífico."
fr:
  title: Pastafrola
  dough: "Battez {le butter+sugar+zest} en crème, puis ajoutez {le egg}. Incorporez {le flour+baking-powder} sans pétrir."
  fill: "Écrasez {le quince} avec {le water}. Foncez un moule graissé de {pan 26} avec les deux tiers de la pâte à tarte et étalez-y cette garniture."
  bake: "Étalez le reste de la pâte, découpez-y des bandes et disposez-les en croisillons sur la tarte. Enfournez pour {time}, jusqu'à ce qu'elle soit légèrement dorée.[ Parsemez le bord {de coconut}.]"
  cool: "Laissez refroidir la tarte dans le moule au moins {time} avant de la découper."
  tips: "Si les bandes cassent, remettez la pâte au frais."
de:
  title: Pastafrola
  aka: [argentinischer Quittenkuchen]
  dough: "{Den butter+sugar+zest} cremig schlagen, {den egg} einrühren. {Den flour+baking-powder} nur kurz unterarbeiten."
  fill: "{Den quince} mit {dem water} zu einer streichfähigen Masse zerdrücken. Eine gefettete Form ({pan 26}) mit zwei Dritteln des Teigs auslegen und die Masse darauf verstreichen."
  bake: "Den übrigen Teig in Streifen schneiden und als Gitter auflegen. {time} goldgelb backen.[ Den Rand mit {dem coconut} bestreuen.]"
  cool: "Vor dem Anschneiden mindestens {time} in der Form abkühlen lassen."
  tips: "Brechen die Streifen, den Teig noch einmal kühlen."
it:
  title: Pastafrola argentina
  dough: "Montate {il butter+sugar+zest} e unite {il egg}. Incorporate {il flour+baking-powder} senza lavorare troppo."
  fill: "Schiacciate {il quince} con {il water}. Foderate uno stampo unto da {pan 26} con due terzi dell'impasto e spalmatevi la crema ottenuta."
  bake: "Stendete l'impasto rimasto, tagliatelo a strisce e disponetele a griglia sul ripieno. Infornate per {time}, fino a leggera doratura.[ Cospargete il bordo con {il coconut}.]"
  cool: "Fate raffreddare nello stampo per almeno {time} prima di tagliare."
  tips: "Se le strisce si spezzano, rimettete l'impasto al freddo."
