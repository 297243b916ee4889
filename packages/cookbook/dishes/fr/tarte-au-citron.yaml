home: [FR, BE, GB]
family: tart
serves: 8
least: 8
difficulty: medium
prep: 10
aka: [tarte au citron]
items:
  pastry: sweet-pastry or shortcrust-pastry 250 g, core
  lemon: lemon-juice 160 ml, core
  zest: lemon-zest 1 tbsp, minor
  egg: 4, core
  sugar: 160 g
  starch: cornstarch 1 tbsp, minor
  butter: 120 g, cold-cubed
steps: { heat-oven: 180C, blind: 15 + 12, curd: "10, during", fill: 15, chill: 3h }
en:
  title: French lemon tart
  aka: [lemon tart]
  blind: "Line a {pan 24} tart tin with {the pastry} and prick the base. Cover with baking paper, fill with weights and bake for {time}, then remove the paper and weights and bake for {time2} more, until golden."
  curd: "Whisk {the egg+sugar+starch} with {the lemon+zest} in a saucepan. Cook over a medium-low heat, whisking, until thick and just bubbling."
  fill: "Strain, cool a little and whisk in {the butter} until glossy. Pour into the case, level and leave to cool."
  tips: "For a silkier filling, give it a minute with a stick blender before you pour it in."
es:
  title: Tarta de limón francesa
  aka: [tarta de limón]
  blind: "Forra un molde de {pan 24} con {el pastry} y pincha el fondo. Cubre la base con papel de horno, pon peso encima y hornéala {time}. Retira el papel y el peso y hornéala {time2} más, hasta que se dore."
  curd: "Bate {el egg+sugar+starch} con {el lemon+zest}. Cuece la crema a fuego medio-bajo, sin dejar de batir, hasta que espese y empiece a hervir."
  fill: "Cuela la crema, deja que se entibie e incorpora {el butter} sin dejar de batir. Viértela sobre la base, alisa la superficie y deja enfriar la tarta."
  tips: "Para que la crema quede más sedosa, pásale la batidora de mano durante un minuto."
pt:
  title: Torta de limão francesa
  aka: [tarte de limão]
  blind: "Forre uma forma de {pan 24} com {o pastry} e fure o fundo com um garfo. Cubra com papel-manteiga, ponha pesos por cima e asse por {time}. Retire o papel e os pesos e asse por mais {time2}, até dourar."
  curd: "Bata {o egg+sugar+starch} com {o lemon+zest}. Cozinhe em fogo baixo, batendo, até engrossar e começar a borbulhar."
  fill: "Coe o creme, deixe amornar e incorpore {o butter}, batendo. Despeje sobre a massa assada, alise e deixe esfriar."
  tips: "Para um recheio mais sedoso, bata-o por um minuto no liquidificador."
pt-PT: { title: Tarte de limão francesa, blind: "Forre uma forma de {pan 24} com {o pastry} e pique o fundo com um garfo. Cubra com papel vegetal, ponha pesos por cima e leve ao forno durante {time}. Retire o papel e os pesos e deixe no forno durante mais {time2}, até dourar.", fill: "Coe o creme, deixe-o amornar e incorpore {o butter}, batendo. Deite-o sobre a massa cozida, alise-o e deixe arrefecer." }
fr:
  title: Tarte au citron
  blind: "Foncez un moule de {pan 24} avec {le pastry} et piquez le fond. Couvrez de papier cuisson, lestez de billes en céramique et enfournez {time}. Retirez le papier et les billes, puis poursuivez la cuisson {time2}, jusqu'à ce que le fond soit doré."
  curd: "Fouettez {le egg+sugar+starch} avec {le lemon+zest}. Faites épaissir à feu moyen-doux sans cesser de fouetter, jusqu'au premier bouillon."
  fill: "Filtrez la préparation, laissez-la tiédir et incorporez {le butter} au fouet. Versez-la sur la pâte cuite, lissez et laissez refroidir."
  tips: "Passez la garniture une minute au mixeur plongeant : elle sera plus soyeuse."
de:
  title: Tarte au citron
  aka: [Zitronentarte]
  blind: "Eine Tarteform ({pan 24}) mit {dem pastry} auslegen und einstechen. Mit Backpapier belegen, beschweren und {time} blindbacken, dann offen {time2} goldgelb backen."
  curd: "{Den egg+sugar+starch} mit {dem lemon+zest} verquirlen. Bei mäßiger Hitze rühren, bis die Creme dick wird und einmal aufwallt."
  fill: "Durch ein Sieb streichen, etwas abkühlen lassen und {den butter} einrühren. Die Creme auf dem Boden glatt streichen und auskühlen lassen."
  tips: "Die Creme wird noch seidiger, wenn man sie kurz mit dem Stabmixer aufmixt."
it:
  title: "Crostata al limone alla francese"
  aka: [crostata al limone]
  blind: "Foderate uno stampo da {pan 24} con {il pastry} e bucherellate il fondo. Cuocete la base in bianco per {time}, coperta con carta forno e pesi, poi togliete carta e pesi e proseguite per {time2}, fino a doratura."
  curd: "Sbattete {il egg+sugar+starch} con {il lemon+zest}. Fate addensare a fuoco medio-basso, mescolando, fino al primo bollore."
  fill: "Filtrate la crema, fatela intiepidire e incorporate {il butter} con la frusta. Versatela nel guscio, livellatela e fatela raffreddare."
  tips: "Per una crema più vellutata, frullatela per un minuto con il frullatore a immersione."
variants:
  meringue:
    aka: [tarte au citron meringuée]
    items:
      whites: egg-white 3, core
      sweet: sugar 150 g, for-topping
    steps:
      { heat-oven: 180C, blind: 15 + 12, curd: "10, during", fill: 15, chill: 3h, whip: 5 + 6, top: 5 }
    en:
      title: French lemon meringue tart
      aka: [lemon meringue tart]
      whip: "Whisk {the whites+sweet} over simmering water for {time}, until hot and no longer gritty. Beat off the heat for {time2}, until stiff and glossy."
      top: "Pipe the meringue over the tart and brown it with a blowtorch, or briefly under a hot grill."
    es:
      title: Tarta francesa de limón con merengue
      whip: "Bate {el whites+sweet} {time} al baño maría, hasta que la mezcla esté caliente y no se noten los cristales. Retírala del fuego y sigue batiendo {time2}, hasta obtener un merengue firme y brillante."
      top: "Cubre la tarta con el merengue con ayuda de una manga pastelera y dóralo con un soplete o unos instantes bajo el grill."
    pt:
      title: Torta francesa de limão com merengue
      whip: "Mexa {o whites+sweet} em banho-maria por {time}, até a mistura ficar bem quente e {o sweet} se dissolver. Bata fora do fogo por {time2}, até obter um merengue firme e brilhante."
      top: "Espalhe o merengue sobre o recheio, formando picos, e doure-o com um maçarico ou rapidamente sob o grill."
    pt-PT: { title: Tarte de limão merengada, top: "Espalhe o merengue sobre o recheio, formando picos, e aloure-o com um maçarico ou rapidamente no grelhador do forno." }
    fr:
      title: Tarte au citron meringuée
      whip: "Fouettez {le whites+sweet} {time} au bain-marie, jusqu'à ce que le mélange soit chaud et lisse. Continuez de fouetter {time2} hors du feu, pour obtenir une meringue ferme et brillante."
      top: "Pochez-la sur la tarte et dorez-la au chalumeau, ou un instant sous le gril."
    de:
      title: Zitronentarte mit Baiser
      whip: "{Den whites+sweet} über dem Wasserbad {time} rühren, bis die Masse heiß und glatt ist. Vom Herd nehmen und {time2} steif und glänzend schlagen."
      top: "Das Baiser auf die Tarte spritzen und mit dem Brenner oder kurz unter dem Grill bräunen."
    it:
      title: Crostata meringata al limone
      whip: "Mescolate {il whites+sweet} a bagnomaria per {time}, finché il composto è caldo e liscio. Montate per {time2} fuori dal fuoco, finché è sodo e lucido."
      top: "Distribuite la meringa a ciuffi sulla crostata e doratela con il cannello, oppure passandola brevemente sotto il grill."
