home: [MX, US, CO, PE, CL]
family: cake
classic: true
serves: 12
difficulty: medium
prep: 8
aka: [tres leches, pastel de tres leches, torta tres leches]
items:
  egg: 5, core
  sugar: 170 g
  flour: or gluten-free-flour 160 g
  powder: baking-powder 1.5 tsp, minor
  vanilla: 1 tsp, minor
  condensed: condensed-milk 395 g, core
  evaporated: evaporated-milk 350 ml, core
  cream: 500 ml, cold
  cinnamon: 0.5 tsp, optional
steps: { heat-oven: 180C, whisk: 8, bake: 25 + 20, drench: 5, chill: 6h, top: 5 }
en:
  title: Tres leches cake
  whisk: "Whisk the whites from {the egg} to soft peaks, then whisk in {the sugar} until glossy. Add the yolks and {the vanilla}, and fold in {the flour+powder}."
  bake: "Bake in a lined {pan 23x33} tin for {time}, until springy. Cool for {time2} and prick all over."
  drench: "Mix {the condensed+evaporated} with a third of {the cream} and pour the mixture slowly over the cake, right to the edges."
  top: "Whip the rest of {the cream} and spread on top[, then dust with {the cinnamon}]."
  tips: "Fold gently, as the cake needs to be airy to soak up the liquid."
es:
  title: Pastel de tres leches
  aka: [tarta tres leches, torta de tres leches]
  whisk: "Bate las claras {del egg} a punto de nieve y añade {el sugar} poco a poco. Agrega las yemas y {el vanilla}, e incorpora {el flour+powder} con movimientos envolventes."
  bake: "Vierte la masa en un molde forrado de {pan 23x33} y hornea {time}, hasta que el pastel esté esponjoso. Déjalo templar {time2} y pincha toda la superficie."
  drench: "Mezcla {el condensed+evaporated} con un tercio {del cream} y vierte la mezcla despacio sobre el pastel, también por las orillas."
  top: "Bate el resto {del cream} hasta que forme picos y cubre el pastel[; espolvorea con {el cinnamon}]."
  tips: "Mezcla con suavidad: el aire de la masa es lo que retiene el líquido."
pt:
  title: Bolo três leites
  whisk: "Bata as claras em neve e junte {o sugar} aos poucos. Acrescente as gemas {do egg} e {o vanilla}. Por fim, incorpore delicadamente {o flour+powder}."
  bake: "Despeje a massa em uma forma forrada de {pan 23x33} e asse por {time}, até o bolo ficar fofo. Deixe amornar por {time2} e fure toda a superfície."
  drench: "Misture {o condensed+evaporated} com um terço {do cream} e regue o bolo devagar, incluindo as bordas."
  top: "Bata o restante {do cream} até formar picos e cubra o bolo[; polvilhe {o cinnamon}]."
  tips: "Misture a massa com delicadeza: quanto mais aerado ficar o bolo, mais calda ele absorve."
pt-PT:
  title: "Bolo de três leites"
  bake: "Deite a massa numa forma forrada de {pan 23x33} e leve ao forno durante {time}, até o bolo ficar fofo. Deixe amornar durante {time2} e pique toda a superfície."
  top: "Bata o restante {do cream} até obter picos e cubra o bolo[; polvilhe com {o cinnamon}]."
  tips: "Envolva a massa delicadamente: quanto mais fofo ficar o bolo, mais calda absorve."
fr:
  title: Gâteau tres leches
  aka: [gâteau aux trois laits]
  whisk: "Séparez les blancs et les jaunes {du egg}. Montez les blancs en neige et serrez-les avec {le sugar}. Ajoutez les jaunes et {le vanilla}, puis incorporez {le flour+powder}."
  bake: "Versez la pâte dans un moule chemisé de {pan 23x33} et enfournez pour {time}, jusqu'à ce que le gâteau soit souple sous le doigt. Laissez-le tiédir {time2} et piquez-en toute la surface."
  drench: "Mélangez {le condensed+evaporated} avec un tiers {du cream}, puis versez lentement ce mélange sur le gâteau, sans oublier les bords."
  top: "Fouettez le reste {du cream} et recouvrez-en le gâteau[, puis saupoudrez {de cinnamon}]."
  tips: "Mélangez la pâte délicatement : plus elle est aérée, mieux le gâteau s'imbibe."
de:
  title: Tres-Leches-Kuchen
  whisk: "{Den egg} trennen, das Eiweiß steif schlagen und {den sugar} einrieseln lassen. Das Eigelb und {den vanilla} einrühren, {den flour+powder} unterheben."
  bake: "Die Masse in einer mit Backpapier ausgelegten Form ({pan 23x33}) {time} backen, bis der Biskuit auf leichten Druck zurückfedert. {time2} abkühlen lassen und mit einer Gabel dicht an dicht einstechen."
  drench: "{Den condensed+evaporated} mit einem Drittel {vom cream} mischen und langsam über den ganzen Kuchen gießen, auch über die Ränder."
  top: "Den Rest {vom cream} steif schlagen und auf den Kuchen streichen.[ Mit {dem cinnamon} bestäuben.]"
  tips: "{Den flour} behutsam unterheben: Nur ein luftiger Biskuit saugt die ganze Flüssigkeit auf."
it:
  title: Torta tres leches
  whisk: "Separate {il egg} e montate gli albumi unendo {il sugar} poco alla volta. Aggiungete i tuorli e {il vanilla}, poi incorporate {il flour+powder}."
  bake: "Versate l'impasto in una teglia foderata da {pan 23x33} e infornate per {time}, finché la torta è elastica al tatto. Fatela intiepidire per {time2} e bucherellatela."
  drench: "Mescolate {il condensed+evaporated} con un terzo {del cream} e versate lentamente questa bagna sulla torta, anche lungo i bordi."
  top: "Montate il resto {del cream} e {cream=spalmatelo} sulla torta[, poi spolverate con {il cinnamon}]."
  tips: "Mescolate con delicatezza: è l'aria dell'impasto a trattenere la bagna."
