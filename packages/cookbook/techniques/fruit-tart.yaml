family: tart
serves: 8
prep: 5
needs: [fruit]
apart:
  [
    [banana, rhubarb],
    [banana, plum],
    [banana, fig],
    [banana, grape],
    [banana, apricot],
    [pineapple, plum],
    [pineapple, fig],
    [pineapple, grape],
    [pineapple, rhubarb],
    [banana, blueberry],
  ]
items:
  pastry: shortcrust-pastry or sweet-pastry or puff-pastry 1 roll
  sugar: or brown-sugar 80 g, minor
slots:
  fruit:
    pick: 1-2
    role: core
    from:
      apple: 700 g, peeled-sliced-thin
      pear: 700 g, peeled-sliced
      plum: 700 g, pitted, halved
      apricot: 700 g, pitted, halved
      peach: 700 g, pitted, wedges
      cherry: or sour-cherry 550 g, pitted
      fig: 550 g, quartered
      rhubarb: 550 g, chunks
      blueberry: or blackberry 450 g
      banana: 600 g, sliced-thick
      pineapple: 550 g, peeled-sliced-thin
      grape: 500 g, halved
      canned-peach: or canned-pear or canned-apricot 500 g, drained, sliced
  layer: { pick: 0-1, usually: 1, role: minor, from: { ground-almond: or ground-hazelnut or ground-walnut 50 g, semolina: 2 tbsp, plain-biscuit: "or speculoos or amaretti 50 g, crushed", desiccated-coconut: 3 tbsp } }
  spice: { pick: 0-1, seasoning: true, from: { cinnamon: 0.5 tsp, vanilla-sugar: 2 tsp, cardamom: 0.25 tsp } }
  dots: { pick: 0-1, usually: 1, role: minor, from: { knob: "butter 25 g, cold-cubed" } }
  glaze: { pick: 0-1, role: minor, from: { apricot-jam: 2 tbsp, honey: 2 tbsp } }
steps: { heat-oven: 200C, line: 4, fill: 6, bake: 35-40, cool: 15 }
en:
  title: "{fruit.sg} tart"
  line: "Line a {pan 26} tart tin with {the pastry}, trim the edge and prick the base with a fork.[ Scatter with {the layer} to soak up the juices.]"
  fill: "Arrange {the fruit} on top in a tightly packed layer. Sprinkle with {the sugar+spice}[ and dot with {the dots}]."
  bake: "Bake in the lower third of the oven for {time}, until the crust is deep golden and the fruit is tender."
  cool: "[Warm {the glaze} and brush it over the fruit. ]Leave to cool for {time} before slicing."
  tips: "Stand the tin on a preheated baking tray for a crisp base."
  serve: "Just warm, with {ice-cream}."
es:
  title: "Tarta de {fruit}"
  line: "Forra un molde de tarta de {pan 26} con {el pastry}, recorta lo que sobre y pincha el fondo con un tenedor.[ Reparte {el layer} sobre la base para que {layer=absorba/absorban} la humedad de la fruta.]"
  fill: "Coloca {el fruit} sobre la base, en una sola capa y sin dejar huecos. Espolvorea la fruta con {el sugar+spice}.[ Reparte {el dots} por encima.]"
  bake: "Hornea {time} en la parte baja del horno, hasta que el borde esté bien dorado y la fruta, tierna."
  cool: "[Calienta {el glaze} y pinta con {glaze|él|ella|ellos|ellas} la fruta. ]Deja templar la tarta {time} antes de cortarla."
  tips: "Apoya el molde en una bandeja ya caliente para que la base quede crujiente."
  serve: "Tibia, con {ice-cream}."
pt:
  title: "Torta de {fruit.sg}"
  line: "Forre uma forma baixa de {pan 26} com {o pastry}, apare o excesso e fure o fundo com um garfo.[ Espalhe {o layer} sobre a massa, para absorver o líquido da fruta.]"
  fill: "Arrume {o fruit} por cima, em uma só camada, sem deixar espaços. Polvilhe com {o sugar+spice}[ e distribua {o dots} sobre a fruta]."
  bake: "Asse na parte baixa do forno por {time}, até a borda dourar bem e a fruta ficar macia."
  cool: "[Aqueça {o glaze} e pincele a fruta com {glaze=ele}. ]Deixe a torta amornar por {time} antes de cortá-la."
  tips: "Coloque a forma sobre uma assadeira já quente, para a base ficar crocante."
  serve: "Morna, com {ice-cream}."
pt-PT:
  title: "Tarte de {fruit.sg}"
  line: "Forre uma tarteira de {pan 26} com {o pastry}, apare o excesso e pique o fundo com um garfo.[ Espalhe {o layer} sobre a massa, para absorver o líquido da fruta.]"
  cool: "[Aqueça {o glaze} e pincele a fruta com {glaze=ele}. ]Deixe a tarte amornar por {time} antes de a cortar."
  tips: "Coloque a tarteira sobre uma assadeira já quente, para a base ficar estaladiça."
fr:
  title: "Tarte {au fruit}"
  line: "Garnissez un moule à tarte de {pan 26} avec {le pastry}, retirez l'excédent et piquez le fond à la fourchette.[ Parsemez-le {de layer} pour absorber le jus des fruits.]"
  fill: "Disposez {le fruit} sur la pâte, en une couche bien serrée. Saupoudrez {de sugar+spice}[, puis répartissez {le dots} par-dessus]."
  bake: "Faites cuire {time} dans le bas du four, jusqu'à ce que la pâte soit bien dorée et les fruits fondants."
  cool: "[Faites tiédir {le glaze} et badigeonnez-en les fruits. ]Laissez reposer la tarte {time} avant de la découper."
  tips: "Pour un fond de tarte croustillant, enfournez le moule sur une plaque déjà chaude."
  serve: "Tiède, avec {du ice-cream}."
de:
  title: "{fruit~tarte}"
  line: "Eine Tarteform ({pan 26}) mit {dem pastry} auslegen und den überstehenden Rand abschneiden. Den Boden mehrmals mit einer Gabel einstechen[ und mit {dem layer} bestreuen, damit er nicht durchweicht]."
  fill: "{Den fruit} dicht an dicht auf den Boden legen und mit {dem sugar+spice} bestreuen.[ {Den dots} in Flöckchen darauf verteilen.]"
  bake: "Die Tarte im unteren Ofendrittel {time} backen, bis der Rand goldbraun und das Obst weich ist."
  cool: "[{Den glaze} erwärmen und das Obst damit bestreichen. ]Die Tarte vor dem Anschneiden {time} abkühlen lassen."
  tips: "Der Boden wird besonders knusprig, wenn die Form beim Backen auf einem vorgeheizten Blech steht."
  serve: "Am besten schmeckt die Tarte lauwarm mit {ice-cream}."
it:
  title: "Crostata di {fruit}"
  line: "Foderate uno stampo da crostata di {pan 26} con {il pastry}, rifilate il bordo e bucherellate il fondo.[ Cospargetelo con {il layer}, che {layer=assorbirà/assorbiranno} il succo della frutta.]"
  fill: "Disponete {il fruit} sulla base, senza lasciare spazi vuoti. Spolverizzate con {il sugar+spice}[, poi distribuite in superficie {il dots}]."
  bake: "Cuocete la crostata nella parte bassa del forno per {time}, finché il bordo sarà ben dorato e la frutta tenera."
  cool: "[Scaldate {il glaze} e {glaze=spennellatelo} sulla frutta. ]Lasciate intiepidire la crostata per {time} prima di tagliarla."
  tips: "Per avere una base croccante, infornate lo stampo su una teglia già calda."
  serve: "Tiepida, con una pallina di {ice-cream}."
variants:
  homemade:
    drop: [pastry]
    items:
      flour: or spelt-flour or wholemeal-flour 220 g
      butter: 110 g, cold-cubed
      water: 4 tbsp, minor, ice-cold
      salt: 1 pinch
    steps:
      dough: 30 + 8
      heat-oven: 200C
      line: 4
      fill: 6
      bake: 35-40
      cool: 15
    en:
      title: "Homemade {fruit.sg} tart"
      dough: "Rub {the butter} into {the flour} with a pinch of {salt} until sandy. Bind with {the water} without kneading, wrap and chill for {time}, then roll out to {3 mm} thick."
      line: "Line a {pan 26} tart tin with the dough, trim the edge and prick the base with a fork.[ Scatter with {the layer} to soak up the juices.]"
    es:
      title: "Tarta casera de {fruit}"
      dough: "Mezcla con los dedos {el butter}, {el flour} y una pizca de {salt} hasta obtener una textura arenosa. Añade {el water} y une la masa sin amasarla. Envuélvela y refrigérala {time}; después, estírala hasta dejarla de {3 mm} de grosor."
      line: "Forra un molde de tarta de {pan 26} con la masa, recorta lo que sobre y pincha el fondo con un tenedor.[ Reparte {el layer} sobre la base para que {layer=absorba/absorban} la humedad de la fruta.]"
    pt:
      title: "Torta caseira de {fruit.sg}"
      dough: "Com a ponta dos dedos, misture {o butter} com {o flour} e uma pitada de {salt}, até obter uma textura de areia. Junte {o water} e una a massa, sem sovar. Embrulhe-a e leve-a à geladeira por {time}. Depois, abra-a com o rolo até ficar com {3 mm} de espessura."
      line: "Forre uma forma baixa de {pan 26} com a massa, apare o excesso e fure o fundo com um garfo.[ Espalhe {o layer} sobre a massa, para absorver o líquido da fruta.]"
    fr:
      title: "Tarte maison {au fruit}"
      dough: "Du bout des doigts, travaillez {le butter} avec {le flour} et une pincée {de salt} jusqu'à obtenir une texture sableuse. Ajoutez {le water} et formez une boule sans pétrir. Emballez la pâte, laissez-la reposer {time} au réfrigérateur, puis étalez-la sur {3 mm} d'épaisseur."
      line: "Garnissez un moule à tarte de {pan 26} avec la pâte, retirez l'excédent et piquez le fond à la fourchette.[ Parsemez-le {de layer} pour absorber le jus des fruits.]"
    de:
      title: "Hausgemachte {fruit~tarte}"
      dough: "{Den butter} mit {dem flour} und einer Prise {salt} zwischen den Fingern zu Krümeln verreiben. {Den water} zugeben und alles rasch zu einem Teig verkneten. Den Teig in Folie wickeln, {time} kalt stellen und dann {3 mm} dünn ausrollen."
      line: "Eine Tarteform ({pan 26}) mit dem Teig auslegen und den überstehenden Rand abschneiden. Den Boden mehrmals mit einer Gabel einstechen[ und mit {dem layer} bestreuen, damit er nicht durchweicht]."
    it:
      title: "Crostata rustica di {fruit}"
      dough: "Mettete in una ciotola {il butter+flour} con un pizzico di {salt} e lavorateli con la punta delle dita fino a ottenere un composto sabbioso. Unite {il water} e compattate velocemente l'impasto. Avvolgetelo nella pellicola e fatelo riposare in frigorifero per {time}, poi stendetelo a {3 mm} di spessore."
      line: "Foderate uno stampo da crostata di {pan 26} con l'impasto, rifilate il bordo e bucherellate il fondo.[ Cospargetelo con {il layer}, che {layer=assorbirà/assorbiranno} il succo della frutta.]"
    pt-PT:
      title: "Tarte caseira de {fruit.sg}"
      dough: "Com a ponta dos dedos, trabalhe {o butter} com {o flour} e uma pitada de {salt}, até obter uma mistura areada. Junte {o water} e ligue a massa, sem sovar. Embrulhe-a e leve-a à geladeira por {time}. Depois, estenda-a com o rolo até ficar com {3 mm} de espessura."
      line: "Forre uma tarteira de {pan 26} com a massa, apare o excesso e pique o fundo com um garfo.[ Espalhe {o layer} sobre a massa, para absorver o líquido da fruta.]"
en-US:
  line: "Line a {pan 26} tart pan with {the pastry}, trim the edge and prick the bottom with a fork.[ Scatter with {the layer} to soak up the juices.]"
  tips: "Set the pan on a preheated baking sheet for a crisp bottom crust."
