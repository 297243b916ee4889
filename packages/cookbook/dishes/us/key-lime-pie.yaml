home: [US, GB]
family: tart
serves: 8
prep: 12
aka: [key lime pie]
items:
  biscuit: plain-biscuit 200 g, core, crushed
  butter: 90 g, melted
  yolk: egg-yolk 4
  milk: condensed-milk 400 g, core
  lime: 5, core, zested-juiced
  cream: 200 ml, optional, cold
steps: { heat-oven: 175C, base: 10, fill: 5, bake: 15 + 30, cool: 3h }
en:
  title: Key lime pie
  base: "Mix {the biscuit+butter}, press over the base and sides of a {pan 23} pie dish and bake for {time}."
  fill: "Whisk {the yolk} with a little of the zest until thick. Add {the milk}, then the juice of {the lime}, and pour the filling into the crust."
  bake: "Bake for {time}, until just set, and cool for {time2}."
  cool: "Chill for at least {time}.[ Whip {the cream} and spoon on top.]"
  tips: "Grate only the green skin: the white pith is bitter."
es:
  title: Key lime pie
  aka: [tarta de lima]
  base: "Mezcla {el biscuit} con {el butter}. Cubre con esta mezcla el fondo y las paredes de un molde de {pan 23}, presionando bien, y hornea {time}."
  fill: "Bate {el yolk} con una cucharada de ralladura de {lime.sg}. Añade {el milk} y el zumo {del lime} y vierte el relleno en la base."
  bake: "Hornea {time}, hasta que el relleno esté apenas cuajado, y deja enfriar {time2}."
  cool: "Refrigera al menos {time}.[ Bate {el cream} hasta que espese y decora con {cream|él|ella|ellos|ellas} la superficie.]"
  tips: "Ralla solo la parte verde de la piel, porque la blanca amarga."
pt:
  title: Key lime pie
  aka: [torta de limão americana, tarte de lima]
  base: "Misture {o biscuit+butter}, aperte no fundo e nas laterais de uma forma de {pan 23} e asse por {time}."
  fill: "Bata {o yolk} com uma colherada das raspas. Junte {o milk} e o suco {do lime}, misture e despeje sobre a base."
  bake: "Asse por {time}, só até firmar, e deixe esfriar por {time2}."
  cool: "Leve à geladeira por pelo menos {time}.[ Bata {o cream} até formar picos suaves e use para decorar.]"
  tips: "Rale só a parte verde da casca, pois a branca é amarga."
pt-PT:
  base: "Misture {o biscuit+butter}, calque a mistura no fundo e nos lados de uma tarteira de {pan 23} e leve ao forno durante {time}."
  fill: "Bata {o yolk} com uma colherada da raspa. Junte {o milk} e o sumo {do lime}, misture e deite sobre a base."
  bake: "Leve ao forno durante {time}, só até o recheio ficar firme, e deixe arrefecer durante {time2}."
  cool: "Leve ao frigorífico durante pelo menos {time}.[ Bata {o cream} até obter picos suaves e {cream=use-o} para decorar.]"
fr:
  title: Key lime pie
  aka: [tarte au citron vert, tarte à la lime]
  base: "Mélangez {le biscuit+butter}. Tassez cette préparation sur le fond et les bords d'un moule de {pan 23}, puis enfournez pour {time}."
  fill: "Fouettez {le yolk} avec une cuillerée de zeste. Ajoutez {le milk}, puis le jus {du lime}, et versez cette garniture dans le moule."
  bake: "Faites cuire {time}, jusqu'à ce que la garniture soit tout juste prise, puis laissez refroidir {time2}."
  cool: "Placez la tarte au moins {time} au réfrigérateur.[ Fouettez {le cream} et décorez-en la tarte.]"
  tips: "Ne râpez que la partie verte de l'écorce : la peau blanche est amère."
de:
  title: Key Lime Pie
  aka: [Limettentarte]
  base: "{Den biscuit+butter} mischen, an Boden und Rand einer Pieform ({pan 23}) drücken und {time} backen."
  fill: "{Den yolk} mit einem Löffel {lime~abrieb} dickcremig aufschlagen. {Den milk} und den Saft {vom lime} einrühren und die Masse auf den Boden gießen."
  bake: "{time} backen, bis die Füllung gerade fest ist, und {time2} abkühlen lassen."
  cool: "Mindestens {time} kalt stellen.[ {Den cream} steif schlagen und daraufgeben.]"
  tips: "Nur die grüne Schale abreiben, denn die weiße Haut darunter ist bitter."
it:
  title: Key lime pie
  aka: [torta al lime]
  base: "Mescolate {il biscuit+butter}, pressate il composto sul fondo e sui bordi di uno stampo da {pan 23} e infornate per {time}."
  fill: "Montate {il yolk} con un cucchiaio di scorza di {lime.sg} grattugiata. Unite {il milk} e il succo {del lime} e versate la crema nel guscio."
  bake: "Cuocete per {time}, finché la crema è appena rappresa, e fate raffreddare per {time2}."
  cool: "Lasciate la torta in frigorifero per almeno {time}.[ Prima di servire, montate {il cream} e decorate la superficie.]"
  tips: "Grattugiate solo la parte verde della scorza: quella bianca è amara."
