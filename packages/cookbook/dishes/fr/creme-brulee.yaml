home: [FR, BE, GB, US, DE, CA]
family: custard
classic: true
serves: 4
difficulty: medium
prep: 3
aka: [crème brûlée]
items:
  cream: 500 ml, core
  yolk: egg-yolk 5, core
  sugar: 70 g
  vanilla: vanilla-paste or vanilla 2 tsp, minor
  top: demerara-sugar or sugar 4 tbsp, minor, for-topping
steps: { heat-oven: 150C, mix: 7, bake: 35-40 + 30, chill: 4h, burn: 5 }
en:
  title: Crème brûlée
  mix: "Heat {the cream+vanilla} until steaming. Mix {the yolk} with {the sugar}, then stir in the hot liquid gently so that it does not froth."
  bake: "Strain into ramekins, stand them in a roasting tin with enough hot water to come halfway up their sides and bake for {time}, until set with a slight wobble. Cool for {time2}."
  burn: "Blot the surface of each custard dry, sprinkle evenly with {the top} for the topping and caramelise with a blowtorch or under a hot grill. Let the crust harden."
  tips: "Caramelise just before serving: the crust softens in the fridge."
es:
  title: Crème brûlée
  aka: [crema brulee]
  mix: "Calienta {el cream} con {el vanilla} sin que llegue a hervir. Mezcla {el yolk} con {el sugar} y añade {el cream} caliente, removiendo sin hacer espuma."
  bake: "Cuela la mezcla, repártela en cazuelitas y hornéala {time} al baño maría, hasta que cuaje pero aún tiemble un poco. Déjala enfriar {time2}."
  burn: "Seca la superficie, espolvoréala con {el top} y caramelízala con un soplete o bajo el gratinador. Deja que la costra se endurezca."
  tips: "Caramelízala justo antes de servir: en la nevera, la costra se ablanda."
pt:
  title: Crème brûlée
  mix: "Aqueça {o cream+vanilla}, sem deixar ferver. Misture {o yolk} com {o sugar} e junte {o cream} quente, mexendo sem fazer espuma."
  bake: "Coe o creme, distribua-o em ramequins e asse em banho-maria por {time}, até ficar firme nas bordas, mas ainda trêmulo no centro. Deixe esfriar por {time2}."
  burn: "Seque a superfície, polvilhe com {o top} {top=reservado} e queime com maçarico ou sob o grill do forno. Espere a crosta endurecer."
  tips: "Só queime a cobertura na hora de servir, porque a crosta amolece na geladeira."
pt-PT:
  mix: "Aqueça {o cream+vanilla}, sem deixar ferver. Misture {o yolk} com {o sugar} e junte {o cream} {cream=quente/quentes}, mexendo sem fazer espuma."
  bake: "Coe o creme, distribua-o por ramequins e leve-os ao forno, em banho-maria, durante {time}, até o creme ficar firme nas bordas, mas ainda a tremer no centro. Deixe arrefecer durante {time2}."
  burn: "Seque a superfície, polvilhe com {o top} {top=reservado} e {top=queime-o} com um maçarico ou no grelhador do forno. Espere que a crosta endureça."
fr:
  title: Crème brûlée
  mix: "Faites chauffer {le cream+vanilla} sans laisser bouillir. Mélangez {le yolk} avec {le sugar}, puis incorporez {le cream} {cream=chaud} sans faire mousser."
  bake: "Filtrez la préparation, répartissez-la dans des ramequins et faites-la cuire {time} au four, au bain-marie : le centre doit être à peine tremblotant. Laissez refroidir {time2}."
  burn: "Épongez la surface des crèmes, saupoudrez-les {de top} et caramélisez-les au chalumeau ou sous le gril. Laissez durcir la croûte."
  tips: "Caramélisez au dernier moment : la croûte ramollit au froid."
de:
  title: Crème brûlée
  mix: "{Den cream+vanilla} erhitzen, aber nicht kochen lassen. {Den yolk} mit {dem sugar} verrühren und die heiße Flüssigkeit langsam einrühren, ohne dass Schaum entsteht."
  bake: "Durch ein Sieb in Förmchen gießen und im heißen Wasserbad im Ofen {time} stocken lassen, bis nur die Mitte leicht wackelt. {time2} abkühlen lassen."
  burn: "Die Oberfläche trocken tupfen, mit {dem top} für die Kruste bestreuen und mit dem Brenner oder unter dem Grill karamellisieren. Fest werden lassen."
  tips: "Erst kurz vor dem Servieren karamellisieren, sonst weicht die Kruste auf."
it:
  title: Crème brûlée
  mix: "Scaldate {il cream+vanilla} senza far bollire. Mescolate {il yolk} con {il sugar} e versatevi sopra {il cream} {cream=caldo}, mescolando piano per non fare schiuma."
  bake: "Filtrate la crema nelle cocotte e cuocetela in forno a bagnomaria per {time}, finché il centro trema appena. Fatela raffreddare per {time2}."
  burn: "Tamponate la superficie della crema, cospargetela con {il top} {top=tenuto} da parte e caramellatela con il cannello o sotto il grill. Lasciate indurire la crosticina."
  tips: "Caramellate all'ultimo: in frigo la crosticina si ammorbidisce."
