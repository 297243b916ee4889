home: [RU, UA, FR, GB]
family: pancake
serves: 6
prep: 3
aka: [blini, blinis, bliny]
items:
  flour: 100 g, core
  buckwheat: buckwheat-flour or flour 100 g
  milk: 300 ml, core, lukewarm
  yeast: 4 g
  egg: 2, core
  butter: 40 g, melted
  salt: 0.5 tsp
steps: { mix: 4, rise: 60, fold: 4, fry: 2 + 1, repeat: 15 }
en:
  title: Buckwheat blini
  mix: "Whisk {the flour+buckwheat+yeast+salt+milk} with the {egg=yolk/yolks} of {the egg} and half of {the butter}."
  fold: "Beat the {egg=white/whites} to soft peaks and fold into the bubbly batter."
  fry: "Set a frying pan over a medium heat and grease it with some of {the butter}. Drop in spoonfuls of the batter and cook for {time}, until holes appear, then turn and cook for {time2}."
  repeat: "Repeat with the remaining batter, keeping the cooked blini warm under a cloth."
  serve: "With {sour-cream} and {smoked-salmon}, or with {jam}."
es:
  title: Blinis rusos
  mix: "Bate {el flour+buckwheat+yeast+salt+milk} con {egg|la yema|la yema|las yemas|las yemas} {del egg} y la mitad {del butter}."
  fold: "Bate {egg|la clara|la clara|las claras|las claras} a punto de nieve e {egg|incorpórala|incorpórala|incorpóralas|incorpóralas} a la masa."
  fry: "Calienta una sartén a fuego medio y engrásala con parte {del butter}. Vierte la masa a cucharadas y cocina los blinis {time}, hasta que aparezcan agujeros en la superficie; dales la vuelta y déjalos {time2} más."
  repeat: "Haz el resto de los blinis y mantenlos calientes bajo un paño."
  serve: "Con {sour-cream} y {smoked-salmon}, o con {jam}."
pt:
  title: Blinis russos
  mix: "Bata {o flour+buckwheat+yeast+salt+milk} com {egg|a gema|a gema|as gemas|as gemas} e metade {do butter}."
  fold: "Bata {egg|a clara|a clara|as claras|as claras} em neve e {egg|incorpore-a|incorpore-a|incorpore-as|incorpore-as} à massa."
  fry: "Aqueça uma frigideira em fogo médio e unte-a com parte {do butter}. Ponha nela colheradas de massa e cozinhe por {time}, até surgirem furinhos; vire os blinis e deixe por mais {time2}."
  repeat: "Repita com o resto da massa, mantendo os blinis prontos aquecidos sob um pano."
  serve: "Com {sour-cream} e {smoked-salmon}, ou com {jam}."
pt-PT:
  fold: "Bata {egg|a clara|a clara|as claras|as claras} em castelo e {egg|envolva-a|envolva-a|envolva-as|envolva-as} na massa."
fr:
  title: Blinis maison
  mix: "Fouettez {le flour+buckwheat+yeast+salt+milk} avec {egg|le jaune|le jaune|les jaunes|les jaunes} {du egg} et la moitié {du butter}."
  fold: "Montez {egg|le blanc|le blanc|les blancs|les blancs} en neige souple et {egg|incorporez-le|incorporez-le|incorporez-les|incorporez-les} à la pâte."
  fry: "Graissez une poêle avec un peu {de butter} et faites-la chauffer à feu moyen. Déposez-y des cuillerées de pâte et laissez cuire {time}, jusqu'à ce que des trous apparaissent, puis retournez les blinis et poursuivez la cuisson {time2}."
  repeat: "Cuisez le reste de la pâte en gardant les blinis au chaud sous un torchon."
  serve: "Avec {du sour-cream} et {du smoked-salmon}, ou {du jam}."
de:
  title: Russische Blini
  aka: [Buchweizenblini]
  mix: "{Den egg} trennen. Das Eigelb mit {dem flour+buckwheat+yeast+salt+milk} sowie der halben Menge {butter} glatt rühren."
  fold: "Das Eiweiß zu Schnee schlagen und unter den Teig heben."
  fry: "Eine Pfanne auf mittlerer Stufe erhitzen und mit etwas {butter} fetten. Den Teig löffelweise hineingeben und {time} backen, bis sich Löcher bilden. Die Blini wenden und noch {time2} backen."
  repeat: "Den übrigen Teig ebenso backen und die fertigen Blini unter einem Tuch warm halten."
  serve: "Mit {sour-cream} und {smoked-salmon} oder mit {jam}."
it:
  title: Blinis russi
  mix: "Sbattete {il flour+buckwheat+yeast+salt+milk} con {egg|il tuorlo|il tuorlo|i tuorli|i tuorli} {del egg} e metà {del butter}."
  fold: "Montate {egg|l'albume|l'albume|gli albumi|gli albumi} e {egg|incorporatelo|incorporatelo|incorporateli|incorporateli} alla pastella."
  fry: "Scaldate una padella a fuoco medio e ungetela con un po' di {butter}. Versatevi la pastella a cucchiaiate e cuocete i blinis per {time}, finché in superficie si formano dei buchini; girateli e cuoceteli ancora per {time2}."
  repeat: "Proseguite fino a esaurire la pastella, tenendo i blinis in caldo sotto un telo."
  serve: "Con {sour-cream} e {smoked-salmon}, oppure con {jam}."
