home: [DE, AT, NO]
family: waffle
serves: 4
prep: 2
aka: [Waffeln, Herzwaffeln]
items:
  flour: or spelt-flour 250 g, core
  butter: 125 g, softened
  sugar: 80 g
  egg: 3, core
  milk: 250 ml
  powder: baking-powder 2 tsp, minor
  vanilla: 1 tsp, optional
  salt: 1 pinch
  oil: 1 tsp, for-greasing
steps: { beat: 4, mix: 2, bake: 2-3, repeat: 18 }
en:
  title: German heart waffles
  aka: [German waffles]
  beat: "Beat {the butter+sugar+vanilla+salt} until fluffy, then beat in {the egg} one by one."
  mix: "Stir in {the flour+powder} alternately with {the milk}, to make a thick batter."
  bake: "Brush a hot waffle iron with {the oil}, add a small ladleful of batter and cook for {time}, until golden."
  repeat: "Cook the rest, laying them side by side on a rack so that they stay crisp."
  serve: "With {icing-sugar}, or hot {sour-cherry.pl} and {whipped-cream}."
es:
  title: Waffles alemanes
  aka: [gofres alemanes, wafles alemanes]
  beat: "Bate {el butter+sugar+vanilla+salt} hasta obtener una crema esponjosa y añade {el egg} de uno en uno."
  mix: "Incorpora {el flour+powder} alternando con {el milk}, hasta obtener una masa espesa."
  bake: "Unta la gofrera caliente con {el oil}, vierte un cucharón pequeño de masa y cocínala {time}, hasta que se dore."
  repeat: "Haz el resto de los waffles y colócalos en una rejilla, sin apilar, para que sigan crujientes."
  serve: "Con {icing-sugar}, o con {sour-cherry.pl} calientes y {whipped-cream}."
pt:
  title: Waffles alemães
  beat: "Bata {o butter+sugar+vanilla+salt} até obter um creme fofo. Junte {o egg} aos poucos."
  mix: "Acrescente {o flour+powder}, alternando com {o milk}, e misture até obter uma massa espessa."
  bake: "Aqueça a máquina de waffles e unte-a com {o oil}. Despeje uma concha pequena de massa e deixe dourar por {time}."
  repeat: "Repita com o resto da massa e deixe os waffles sobre uma grade, sem empilhar, para não amolecerem."
  serve: "Com {icing-sugar}, ou com {sour-cherry.pl} quentes e {whipped-cream}."
fr:
  title: "Gaufres allemandes en forme de cœur"
  beat: "Battez {le butter+sugar+vanilla+salt} jusqu'à ce que le mélange blanchisse, puis ajoutez {le egg} petit à petit."
  mix: "Incorporez {le flour+powder} en alternant avec {le milk}, pour obtenir une pâte épaisse."
  bake: "Graissez le gaufrier chaud avec {le oil}, versez-y une petite louche de pâte et faites dorer {time}."
  repeat: "Cuisez le reste de la pâte et posez les gaufres côte à côte sur une grille pour qu'elles restent croustillantes."
  serve: "Avec {du icing-sugar}, ou {du sour-cherry.pl} et {du whipped-cream}."
de:
  title: Klassische Waffeln
  aka: [Waffelteig, Omas Waffeln]
  beat: "{Den butter+sugar+vanilla+salt} schaumig schlagen, dann {den egg} einzeln unterrühren."
  mix: "{Den flour+powder} abwechselnd mit {dem milk} unterrühren, bis ein dickflüssiger Teig entsteht."
  bake: "Das heiße Waffeleisen mit {dem oil} fetten, eine kleine Kelle Teig einfüllen und in {time} goldbraun backen."
  repeat: "Den übrigen Teig ebenso backen und die Waffeln nebeneinander auf ein Gitter legen, damit sie knusprig bleiben."
  serve: "Mit {icing-sugar} oder mit heißen {sour-cherry.pl} und {whipped-cream}."
it:
  title: Waffel tedeschi a cuore
  beat: "Montate {il butter+sugar+vanilla+salt}, poi unite {il egg} poco per volta."
  mix: "Incorporate {il flour+powder}, alternandoli {al milk}, fino a ottenere una pastella densa."
  bake: "Ungete la piastra calda con {il oil}, versatevi un mestolino di pastella e fate dorare il waffel per {time}."
  repeat: "Cuocete gli altri waffel e allineateli su una gratella, così restano croccanti."
  serve: "Con {icing-sugar}, oppure con {sour-cherry.pl} e {whipped-cream}."
