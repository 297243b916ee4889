home: [FR]
family: pudding
serves: 8
prep: 5
aka: [far breton, far aux pruneaux]
items:
  prune: 250 g, core, pitted
  egg: 4, core
  milk: 750 ml, core
  flour: 200 g
  sugar: 130 g
  rum: 2 tbsp, optional
  butter: 30 g
  salt: 1 pinch
steps: { heat-oven: 180C, mix: 6, bake: 50-55, cool: 45 }
en:
  title: "Far breton (prune flan)"
  mix: "Whisk {the egg+sugar+salt}, add {the flour}, then gradually whisk in {the milk+rum} to make a thin, smooth batter."
  bake: "Grease a {pan 20x30} dish with {the butter}, scatter in {the prune} and pour the batter over the top. Bake for {time}, until browned and just set."
  cool: "Let the flan cool in the dish for {time}; it will sink and firm up."
  tips: "Dust the fruit with flour so that it stays evenly distributed."
es:
  title: "Far bretón"
  mix: "Bate {el egg+sugar+salt}, añade {el flour} y, poco a poco, {el milk+rum}, hasta tener una masa líquida y lisa."
  bake: "Unta una fuente de {pan 20x30} con {el butter}, reparte {el prune} y vierte la masa. Hornea {time}, hasta que se dore y cuaje."
  cool: "Deja templar el far {time} en la fuente: bajará un poco y quedará más firme."
  tips: "Enharina la fruta para que quede bien repartida."
pt:
  title: "Far bretão"
  mix: "Bata {o egg+sugar+salt}. Junte {o flour} e acrescente aos poucos {o milk+rum}, mexendo até obter uma massa rala e lisa."
  bake: "Unte uma travessa de forno de {pan 20x30} com {o butter}, espalhe {o prune} e despeje a massa. Asse por {time}, até dourar e firmar."
  cool: "Deixe amornar por {time}; nesse tempo, o doce murcha um pouco e fica mais firme."
  tips: "Passe {o prune} em um pouco de {flour} antes de usar, para que não se {prune=acumule/acumulem} no fundo."
pt-PT:
  mix: "Bata {o egg+sugar+salt}. Junte {o flour} e acrescente aos poucos {o milk+rum}, mexendo até obter uma massa líquida e lisa."
  cool: "Deixe amornar durante {time}; entretanto, o doce abate um pouco e fica mais firme."
  tips: "Passe {o prune} por um pouco de {flour} antes de {prune|o|a|os|as} usar, para que não se {prune=acumule/acumulem} no fundo."
fr:
  title: "Far breton aux pruneaux"
  aka: [far]
  mix: "Fouettez {le egg+sugar+salt}, ajoutez {le flour}, puis peu à peu {le milk+rum}, pour obtenir une pâte fluide et lisse."
  bake: "Graissez un plat de {pan 20x30} avec {le butter}, répartissez-y {le prune} et versez la pâte. Enfournez pour {time}, jusqu'à ce que le far soit pris et bien doré."
  cool: "Laissez tiédir le far {time} dans son plat : il va retomber et se raffermir."
  tips: "Farinez les fruits pour qu'ils restent bien répartis."
de:
  title: "Far breton"
  mix: "{Den egg+sugar+salt} verquirlen, {den flour} und nach und nach {den milk+rum} einrühren, bis ein dünner Teig entsteht."
  bake: "Eine Form ({pan 20x30}) mit {dem butter} fetten, {den prune} darin verteilen und den Teig angießen. {time} backen, bis er gebräunt und gestockt ist."
  cool: "Den Kuchen {time} in der Form abkühlen lassen, dabei sinkt er ein und wird fest."
  tips: "Die Früchte in Mehl wenden, dann bleiben sie gut verteilt."
it:
  title: "Far bretone"
  mix: "Sbattete {il egg+sugar+salt}, unite {il flour} e poco alla volta {il milk+rum}, fino a ottenere una pastella fluida e liscia."
  bake: "Ungete una pirofila da {pan 20x30} con {il butter}, distribuite {il prune} e versate la pastella. Infornate per {time}, finché il dolce è dorato e rappreso."
  cool: "Fate intiepidire il dolce per {time}: si abbasserà e diventerà più sodo."
  tips: "Infarinate la frutta perché resti ben distribuita."
