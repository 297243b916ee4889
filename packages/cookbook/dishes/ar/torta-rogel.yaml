home: [AR, UY]
family: cake
serves: 12
difficulty: medium
prep: 10
aka: [rogel, torta rogel, alfajor rogel]
items:
  flour: 300 g, core
  yolk: egg-yolk 5
  butter: 70 g, softened
  water: 60 ml
  filling: dulce-de-leche 800 g, core
  white: egg-white 3
  sugar: 200 g, keep
steps: { knead: 8, chill: 30, heat-oven: 190C, bake: 6-8 + 37, stack: 10, top: 15 }
en:
  title: "Rogel (Argentine layer cake)"
  knead: "Knead {the flour+yolk+butter+water} to a smooth, firm dough."
  bake: "Divide the dough into eight pieces and roll each paper thin. Cut out {pan 22} discs, prick them all over and bake in batches on lined trays for {time}, until pale gold and crisp. Leave to cool."
  stack: "Stack the discs with {the filling} between them."
  top: "Whisk {the white} with {the sugar} over simmering water until very hot, then whisk off the heat until the meringue is stiff and has cooled. Pile it on top of the cake in peaks."
  tips: "Use the thick {filling} sold for baking, which does not run."
es:
  title: "Rogel"
  knead: "Amasa {el flour+yolk+butter+water} hasta tener una masa lisa y firme."
  bake: "Divide la masa en ocho porciones y estíralas hasta dejarlas muy finas. Corta discos de {pan 22}, pínchalos con un tenedor y hornéalos por tandas {time}, hasta que estén crujientes y apenas dorados. Déjalos enfriar."
  stack: "Apila los discos, con una capa de {filling} entre uno y otro."
  top: "Bate {el white} con {el sugar} al baño maría hasta que la mezcla esté muy caliente. Sigue batiendo fuera del fuego hasta que esté firme y fría, y cubre con ella el rogel, formando picos."
  tips: "Usa {el filling} de tipo repostero, que no se escurre."
pt:
  title: "Rogel argentino"
  knead: "Sove {o flour+yolk+butter+water} até obter uma massa lisa e firme."
  bake: "Divida a massa em oito partes e abra-as até ficarem bem finas. Corte discos de {pan 22}, fure-os com um garfo e asse poucos de cada vez, por {time}, até ficarem dourados e crocantes. Deixe esfriar."
  stack: "Empilhe os discos com {o filling} entre eles."
  top: "Bata {o white} com {o sugar} em banho-maria até a mistura ficar bem quente. Tire do fogo e continue a bater até obter um merengue firme e frio. Cubra a torta com o merengue, formando picos."
  tips: "Use {filling} bem firme, do tipo usado em confeitaria, para o recheio não escorrer."
pt-PT:
  bake: "Divida a massa em oito partes e estenda-as até ficarem bem finas. Corte discos de {pan 22}, pique-os com um garfo e leve-os ao forno, poucos de cada vez, durante {time}, até ficarem dourados e estaladiços. Deixe arrefecer."
  top: "Bata {o white} com {o sugar} em banho-maria até a mistura ficar bem quente. Tire do lume e continue a bater até obter um merengue firme e frio. Cubra o bolo com o merengue, formando picos."
  tips: "Use {filling} bem firme, próprio para pastelaria, para o recheio não escorrer."
fr:
  title: "Rogel (millefeuille argentin)"
  knead: "Pétrissez {le flour+yolk+butter+water} en une pâte lisse et ferme."
  bake: "Divisez la pâte en huit pâtons et abaissez-les très finement. Découpez des disques de {pan 22}, piquez-les et faites-les cuire {time} par fournée, jusqu'à ce qu'ils soient secs et légèrement dorés. Laissez refroidir."
  stack: "Empilez les disques en étalant {le filling} entre eux."
  top: "Fouettez {le white} avec {le sugar} au bain-marie jusqu'à ce que le mélange soit très chaud, puis hors du feu jusqu'à ce qu'il soit ferme et froid. Dressez cette meringue en pointes sur le gâteau."
  tips: "Choisissez une garniture épaisse, qui ne coule pas."
de:
  title: "Rogel (argentinische Schichttorte)"
  knead: "{Den flour+yolk+butter+water} zu einem glatten, festen Teig kneten."
  bake: "Den Teig achteln und hauchdünn ausrollen. Kreise ({pan 22}) ausschneiden, einstechen und nacheinander je {time} hell und knusprig backen. Auskühlen lassen."
  stack: "Die Böden mit {dem filling} bestreichen und stapeln."
  top: "{Den white} mit {dem sugar} über dem Wasserbad schlagen, bis die Masse sehr heiß ist. Vom Herd nehmen und weiterschlagen, bis sie steif und kalt ist. In Spitzen auf die Torte setzen."
  tips: "Für die Füllung am besten die festere Sorte zum Backen („repostero“) nehmen, denn sie läuft nicht heraus."
it:
  title: "Torta rogel"
  knead: "Impastate {il flour+yolk+butter+water} fino a ottenere un impasto liscio e sodo."
  bake: "Dividete l'impasto in otto parti e stendetele sottilissime. Ritagliate dei dischi da {pan 22}, bucherellateli e cuoceteli pochi alla volta per {time}, finché sono appena dorati e croccanti. Fateli raffreddare."
  stack: "Impilate i dischi spalmando {il filling} tra l'uno e l'altro."
  top: "Montate {il white} con {il sugar} a bagnomaria finché il composto è molto caldo, poi fuori dal fuoco finché è sodo e freddo. Ricoprite la torta formando dei ciuffi."
  tips: "Usate una farcia densa, da pasticceria, che non cola."
