home: [IT]
family: cake
serves: 10
prep: 5
aka: [torta caprese]
items:
  chocolate: dark-chocolate 200 g, core, chopped
  almond: ground-almond 220 g, core
  egg: 4, core
  butter: 160 g
  sugar: 160 g
  salt: 1 pinch
  icing: icing-sugar 1 tbsp, optional
steps: { heat-oven: 170C, melt: 10, whisk: 8, fold: 3, bake: 40 + 90 }
en:
  title: "Torta caprese"
  aka: [flourless chocolate almond cake, Capri chocolate cake]
  melt: "Melt {the chocolate+butter} in a bowl over barely simmering water, and let it cool a little."
  whisk: "Separate {the egg}. Whisk the whites with {the salt} and half of {the sugar} to soft peaks. In another bowl, whisk the yolks with the remaining {sugar} until pale."
  fold: "Stir the melted mixture and {the almond} into the yolks, and fold in the whites. Spread in a lined {pan 24} springform tin."
  bake: "Bake for {time}, until the top has a thin crust and a skewer comes out with moist crumbs on it. Cool in the tin for {time2} and turn out upside down.[ Dust with {the icing}.]"
  tips: "It is fragile while warm, so do not hurry it out of the tin."
es:
  title: "Torta caprese"
  aka: [tarta caprese, pastel de chocolate y almendra sin harina]
  melt: "Derrite {el chocolate+butter} al baño maría y deja templar."
  whisk: "Separa las claras de las yemas {del egg}. Bate las claras con {el salt} y la mitad {del sugar} hasta formar picos suaves. Aparte, bate las yemas con el resto {del sugar} hasta que blanqueen."
  fold: "Añade a las yemas la mezcla derretida y {el almond}, e incorpora las claras con suavidad. Vierte la masa en un molde desmontable forrado de {pan 24}."
  bake: "Hornea {time}, hasta que se forme una costra fina y, al pinchar el centro con un palillo, este salga con migas húmedas. Deja enfriar {time2} y desmolda boca abajo.[ Espolvorea con {el icing}.]"
  tips: "En caliente es frágil: no tengas prisa por desmoldar."
pt:
  title: "Torta caprese"
  aka: [bolo caprese, bolo de chocolate e amêndoa sem farinha]
  melt: "Derreta {o chocolate+butter} em banho-maria e deixe amornar."
  whisk: "Separe as claras das gemas {do egg}. Bata as claras com {o salt} e metade {do sugar} até formarem picos moles. À parte, bata as gemas com o restante {do sugar} até obter um creme claro."
  fold: "Junte às gemas {o chocolate} {chocolate=derretido} e {o almond}. Incorpore as claras delicadamente e espalhe a massa em uma forma de aro removível de {pan 24}, forrada."
  bake: "Asse por {time}, até se formar uma crosta fina e o palito sair com algumas migalhas. Espere {time2} e desenforme com o fundo virado para cima.[ Polvilhe com {o icing}.]"
  tips: "Enquanto está quente, a torta é frágil: não tenha pressa de desenformar."
pt-PT:
  title: "Bolo caprese"
  fold: "Junte às gemas {o chocolate} {chocolate=derretido} e {o almond}. Envolva delicadamente as claras e espalhe a massa numa forma de aro amovível de {pan 24}, forrada."
  tips: "Enquanto está quente, o bolo é frágil: não tenha pressa de o desenformar."
fr:
  title: "Torta caprese"
  aka: [gâteau caprese, gâteau chocolat amandes sans farine]
  melt: "Faites fondre {le chocolate+butter} au bain-marie et laissez tiédir."
  whisk: "Cassez {le egg} en séparant les blancs des jaunes. Montez les blancs en neige souple avec {le salt} et la moitié {du sugar}, puis blanchissez les jaunes avec le reste."
  fold: "Ajoutez aux jaunes le mélange fondu et {le almond}, puis incorporez les blancs. Versez dans un moule à charnière chemisé de {pan 24}."
  bake: "Enfournez pour {time}, jusqu'à ce qu'une fine croûte se forme et que la lame d'un couteau ressorte un peu humide. Laissez refroidir le gâteau {time2}, puis démoulez-le en le retournant.[ Saupoudrez-le {de icing}.]"
  tips: "Tiède, la torta est fragile : ne la démoulez pas trop tôt."
de:
  title: "Torta caprese"
  aka: [Schoko-Mandel-Kuchen ohne Mehl]
  melt: "{Den chocolate+butter} über dem Wasserbad schmelzen und etwas abkühlen lassen."
  whisk: "{Den egg} trennen. Das Eiweiß mit {dem salt} und der Hälfte {vom sugar} zu cremigem Schnee schlagen. Das Eigelb mit dem Rest {vom sugar} hell aufschlagen."
  fold: "Die geschmolzene Masse und {den almond} unter das Eigelb rühren, den Eischnee unterheben. In eine mit Backpapier ausgelegte Springform ({pan 24}) füllen."
  bake: "{time} backen, bis sich eine dünne Kruste bildet und am Stäbchen feuchte Krümel hängen. {time2} abkühlen lassen und stürzen.[ Mit {dem icing} bestäuben.]"
  tips: "Warm bricht der Kuchen leicht, deshalb nicht zu früh aus der Form nehmen."
it:
  title: "Torta caprese"
  aka: [caprese al cioccolato]
  melt: "Sciogliete {il chocolate+butter} a bagnomaria e fate intiepidire."
  whisk: "Separate {il egg}. Montate gli albumi a neve morbida con {il salt} e metà {del sugar}, poi montate i tuorli con il resto {del sugar}, finché sono chiari."
  fold: "Unite ai tuorli il composto fuso e {il almond}, poi incorporate gli albumi. Versate in uno stampo a cerniera foderato da {pan 24}."
  bake: "Infornate per {time}, finché si forma una crosticina e uno stecchino infilato al centro esce con qualche briciola umida. Fate raffreddare la torta per {time2} e sformatela capovolgendola su un piatto.[ Spolverate con {il icing}.]"
  tips: "Da calda è fragile: non abbiate fretta di sformarla."
