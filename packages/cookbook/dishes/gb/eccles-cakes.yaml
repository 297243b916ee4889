home: [GB]
family: pastry
serves: 8
prep: 5
aka: [Eccles cakes]
items:
  pastry: puff-pastry 400 g, core
  currant: or raisin 180 g, core
  peel: candied-peel 40 g, optional
  butter: 40 g, melted
  sugar: demerara-sugar or brown-sugar 100 g
  spice: mixed-spice 1 tsp, minor
  milk: 2 tbsp, minor, for-brushing
steps: { heat-oven: 210C, mix: 3, shape: 12, bake: 18-20 }
en:
  title: Eccles cakes
  mix: "Mix {the currant+peel+butter+spice} with three quarters of {the sugar}."
  shape: "Roll out {the pastry} thinly and cut out {12 cm} rounds. Put a spoonful of filling on each, gather the edges over it and pinch to seal. Turn the cakes over, roll gently until the fruit just shows through and set on a lined tray."
  bake: "Slash the tops, brush with {the milk} and sprinkle with the rest of {the sugar}. Bake for {time}, until deep gold, and cool before eating."
  tips: "Chill the shaped cakes briefly before baking: they leak less and come out flakier."
es:
  title: Pastelitos de Eccles
  mix: "Mezcla {el currant+peel+butter+spice} con tres cuartos {del sugar}."
  shape: "Corta {el pastry} en discos finos de {12 cm}, rellénalos y ciérralos juntando los bordes. Dales la vuelta y aplánalos hasta que se transparente la fruta."
  bake: "Hazles unos cortes, píntalos con {el milk} y espolvoréalos con el resto {del sugar}. Hornéalos {time}, hasta que se doren, y déjalos enfriar."
  tips: "Refrigéralos un rato antes de hornear: pierden menos relleno y suben mejor."
pt:
  title: Folhados de Eccles
  mix: "Misture {o currant+peel+butter+spice} com três quartos {do sugar}."
  shape: "Estenda {o pastry} até ficar bem {pastry=fino} e corte discos de {12 cm}. Ponha um pouco de recheio no centro de cada um e feche, juntando as bordas. Vire-os com a emenda para baixo e achate-os até o recheio aparecer sob a massa."
  bake: "Faça pequenos cortes nos folhados, pincele-os com {o milk} e polvilhe com o restante {do sugar}. Asse por {time}, até dourarem bem, e deixe esfriar."
  tips: "Deixe os folhados alguns minutos na geladeira antes de assá-los: assim, o recheio escapa menos e a massa fica mais leve."
pt-PT:
  shape: "Estenda {o pastry} até ficar bem {pastry=fino} e corte discos de {12 cm}. Ponha um pouco de recheio no centro de cada um e feche-o, juntando as bordas. Vire-os com a união para baixo e achate-os até o recheio aparecer sob a massa."
  bake: "Faça pequenos cortes nos folhados, pincele-os com {o milk} e polvilhe-os com o restante {do sugar}. Leve-os ao forno durante {time}, até dourarem bem, e deixe-os arrefecer."
  tips: "Deixe os folhados alguns minutos no frigorífico antes de os levar ao forno: assim, o recheio escapa menos e a massa fica mais leve."
fr:
  title: Eccles cakes
  mix: "Mélangez {le currant+peel+butter+spice} avec les trois quarts {du sugar}."
  shape: "Découpez {le pastry} en disques fins de {12 cm}, garnissez-les et fermez-les en bourse. Retournez-les et aplatissez-les jusqu'à ce qu'on devine les fruits."
  bake: "Incisez-les, badigeonnez-les {de milk} et saupoudrez-les du reste {du sugar}. Faites-les dorer {time} au four, puis laissez-les refroidir."
  tips: "Mettez-les au frais avant la cuisson : la garniture coulera moins et le feuilletage lèvera mieux."
de:
  title: Eccles Cakes
  mix: "{Den currant+peel+butter+spice} mit drei Vierteln {vom sugar} mischen."
  shape: "{Den pastry} dünn ausrollen und Kreise von {12 cm} ausstechen. Die Füllung in die Mitte geben und die Ränder darüber zusammendrücken. Die Küchlein umdrehen und flach rollen, bis die Früchte durchscheinen."
  bake: "Die Küchlein oben einschneiden, mit {dem milk} bestreichen und mit dem Rest {vom sugar} bestreuen. {time} goldbraun backen und abkühlen lassen."
  tips: "Vor dem Backen kurz kühlen, dann laufen die Küchlein weniger aus und werden blättriger."
it:
  title: Eccles cakes
  mix: "Mescolate {il currant+peel+butter+spice} con tre quarti {del sugar}."
  shape: "Ricavate {dal pastry} dischi sottili di {12 cm}, farciteli e chiudeteli a fagotto. Capovolgeteli e appiattiteli finché si intravede la frutta."
  bake: "Incidete la superficie dei dolcetti, spennellateli con {il milk} e cospargeteli con il resto {del sugar}. Fateli dorare in forno per {time} e lasciateli raffreddare."
  tips: "Passate i dolcetti in frigorifero prima di infornarli: perderanno meno ripieno e sfoglieranno meglio."
