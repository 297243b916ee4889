family: mousse
serves: 4
prep: 3
needs: [fruit, flavour]
apart:
  [
    [fruit, flavour],
    [dulce-de-leche, condensed-milk],
    [chocolate-spread, condensed-milk],
    [sweetened, full-sugar],
    [sharp, citrus],
    [sharp, strained],
    [sharp, flavour],
  ]
items:
  cream: 250 ml, core, cold
slots:
  fruit:
    pick: 0-1
    role: core
    from:
      strawberry: 300 g, hulled, as blended
      raspberry: 250 g, as blended
      mango: 300 g, peeled-diced, as blended
      blackberry: or blueberry 250 g, as blended
      peach: 300 g, peeled-diced, as blended
      apricot: 300 g, very-ripe, pitted, as blended
      canned-peach: 250 g, drained, as blended
      canned-pineapple: 250 g, drained, as blended
      banana: 2, ripe, as blended
      passion-fruit: 4, halved, as strained
      lemon: 1, as citrus
      lime: 2, as citrus
      orange: 1, as citrus
  flavour:
    pick: 0-1
    role: core
    from: { cocoa: "25 g, sifted, as powder", instant-coffee: "2 tsp, as powder", coffee: "espresso or coffee 4 tbsp, strong-cold", dulce-de-leche: "120 g, as sweetened", chocolate-spread: "120 g, as sweetened" }
  body:
    pick: 0-1
    usually: 1
    from: { yogurt: greek-yogurt 200 g, quark: 200 g, condensed-milk: "120 g, as sweetened", mascarpone: 150 g, cream-cheese: "150 g, softened", ricotta: 200 g }
  sugar: { pick: 1, role: minor, from: { full-sugar: sugar or icing-sugar 50 g, less-sugar: sugar or icing-sugar 2 tsp } }
  sharp: { pick: 0-1, role: minor, from: { lemon-juice: or lime-juice 2 tsp } }
  spice: { pick: 0-1, seasoning: true, from: { vanilla: 1 tsp } }
  crunch: { pick: 0-1, role: minor, use: [dessert-nuts], from: { plain-biscuit: "or speculoos or amaretti 40 g, crushed", meringue: "30 g, crushed", dark-chocolate: "20 g, grated" } }
steps: { prepare: "3, if fruit", dissolve: "5, if powder", whip: 4, fold: 2, chill: 2h, finish: "1, if crunch" }
en:
  title: "{fruit+flavour.sg} mousse"
  prepare: "[Blend {the blended+sharp} until smooth.][Scoop out the pulp of {the strained} and press it through a sieve.][Finely grate the zest of {the citrus} into a small bowl and squeeze in the juice.]"
  dissolve: "Stir {the powder} with just enough boiling water to make a smooth, runny paste, and leave to cool."
  whip: "Whip {the cream} with {the sugar+spice} until it holds firm peaks."
  fold: "[In another bowl, beat [{?powder}the cooled paste[ and {the body}]//{the body+flavour}]{?body+flavour} with a spoonful of the whipped mixture until smooth, then fold in the rest. ][{?fruit}Add the [{?citrus}zest and juice//purée] a little at a time, folding gently to keep the mousse light. ]Spoon into glasses."
  finish: "Scatter with {the crunch} just before serving."
  tips: "Chill the bowl first, and stop whipping as soon as the peaks stand up, or the mousse will be grainy."
es:
  title: "Mousse de {fruit+flavour.sg}"
  prepare: "[Tritura {el blended+sharp} hasta obtener un puré fino.][Saca la pulpa {del strained} y pásala por un colador.][Ralla la piel {del citrus}, exprime el zumo y mezcla ambos en un bol.]"
  dissolve: "Disuelve {el powder} en un poco de agua hirviendo, la justa para formar una pasta lisa y fluida. Déjala enfriar."
  whip: "Bate {el cream} con {el sugar+spice} hasta que se formen picos firmes."
  fold: "[Mezcla [{el powder} {powder=disuelto}[ y {el body}]//{el body+flavour}]{?body+flavour} con una cucharada {del cream} que acabas de batir, hasta que no queden grumos, y después incorpora el resto con suavidad. ][{?fruit}Añade poco a poco [{?citrus}el zumo con la ralladura//{?strained}la pulpa colada//el puré] y mezcla con movimientos envolventes. ]Reparte la mousse en vasitos."
  finish: "Decora con {el crunch} justo antes de servir."
  tips: "Enfría el bol antes de batir {el cream} y detente en cuanto se formen picos, para que no se corte."
pt:
  title: "Mousse de {fruit+flavour.sg}"
  prepare: "[Triture {o blended+sharp} até obter um purê liso.][Retire a polpa {do strained} e passe-a por uma peneira.][Rale a casca {do citrus} para uma tigela e esprema o suco por cima.]"
  dissolve: "Dissolva {o powder} em um pouco de água fervente, só o bastante para formar uma pasta lisa e fluida, e deixe esfriar."
  whip: "Bata {o cream} com {o sugar+spice} até formar picos firmes."
  fold: "[Em outra tigela, misture [{o powder} {powder=dissolvido}[ e {o body}]//{o body+flavour}]{?body+flavour} com uma colherada {do cream} {cream=batido}, até não haver grumos, e depois incorpore o restante. ][{?fruit}Junte aos poucos [{?citrus}o suco com as raspas//{?strained}a polpa coada//o purê de fruta], mexendo delicadamente de baixo para cima. ]Distribua a mousse em taças."
  finish: "Decore com {o crunch} na hora de servir."
  tips: "Ponha a tigela na geladeira antes de começar e pare de bater assim que se formarem picos, para a mousse não talhar."
pt-PT:
  prepare: "[Triture {o blended+sharp} até obter um purê liso.][Retire a polpa {do strained} e passe-a por um passador.][Rale a casca {do citrus} para uma tigela e esprema o suco por cima.]"
  fold: "[Em outra tigela, misture [{o powder} {powder=dissolvido}[ e {o body}]//{o body+flavour}]{?body+flavour} com uma colherada {do cream} {cream=batido}, até não haver grumos, e depois incorpore o restante. ][{?fruit}Junte aos poucos [{?citrus}o suco com a raspa//{?strained}a polpa coada//o purê de fruta], envolvendo delicadamente de baixo para cima. ]Distribua a mousse por taças."
fr:
  title: "Mousse [{au citrus.sg}//{au fruit+flavour.sg}]"
  prepare: "[Mixez {le blended}[ avec {le sharp}] en une purée bien lisse.][Prélevez la pulpe {du strained} et passez-la au tamis.][Râpez le zeste {du citrus}, pressez-en le jus et mélangez les deux dans un bol.]"
  dissolve: "Délayez {le powder} dans juste assez d'eau bouillante pour obtenir une pâte lisse et fluide, puis laissez refroidir."
  whip: "Fouettez {le cream} avec {le sugar+spice} jusqu'à ce {cream=qu'il soit bien ferme}."
  fold: "[[{?powder}Mélangez {le powder} {powder=délayé} avec [{le body} et ]une cuillerée {de cream} {cream=monté}, puis incorporez délicatement le reste. //Détendez {le body+flavour} avec une cuillerée {de cream} {cream=monté}, puis incorporez délicatement le reste. ]][{?fruit}Ajoutez peu à peu [{?citrus}le jus et le zeste//{?strained}la pulpe tamisée//la purée de fruits], en soulevant la préparation à la spatule. ]Répartissez la mousse dans des verrines."
  finish: "Parsemez {de crunch} au moment de servir."
  tips: "Utilisez un saladier bien froid et cessez de fouetter dès que {le cream} est ferme, sinon la mousse sera granuleuse."
de:
  title: "{fruit+flavour~mousse}"
  prepare: "[{Den blended}[ mit {dem sharp}] fein pürieren.][Das Mark aus {dem strained} löffeln und durch ein Sieb streichen.][Die Schale {vom citrus} fein abreiben und den Saft auspressen. Beides in einer Schüssel mischen.]"
  dissolve: "{Den powder} mit gerade so viel kochendem Wasser verrühren, dass eine glatte, dünnflüssige Paste entsteht. Abkühlen lassen."
  whip: "{Den cream} mit {dem sugar+spice} steif schlagen."
  fold: "[[{?powder}Die abgekühlte Paste[ und {den body}]//{Den body+flavour}]{?body+flavour} zunächst mit einem Esslöffel {vom cream} glatt rühren, dann den Rest {vom cream} unterheben. ][{?fruit}[{?citrus}Den Saft samt Schale//Das Fruchtpüree] nach und nach locker [{!body+flavour}unter {den cream} ziehen//unterziehen]. ]Die Mousse in Gläser füllen."
  finish: "Die Mousse kurz vor dem Servieren mit {dem crunch} bestreuen."
  tips: "Die Rührschüssel vorher kalt stellen und {den cream} nur so lange schlagen, bis Spitzen stehen bleiben, sonst wird die Mousse grießig."
de-AT:
  fold: "[[{?powder}Die abgekühlte Paste[ und {den body}]//{Den body+flavour}]{?body+flavour} zunächst mit einem Esslöffel {vom cream} glatt rühren, dann das restliche {cream} unterheben. ][{?fruit}[{?citrus}Den Saft samt Schale//Das Fruchtpüree] nach und nach locker [{!body+flavour}unter {den cream} ziehen//unterziehen]. ]Die Mousse in Gläser füllen."
it:
  title: "Mousse [{al citrus.sg}//{!flavour}{al strained.sg}//{al fruit+flavour}]"
  prepare: "[Frullate {il blended+sharp} fino a ottenere una purea liscia.][Prelevate la polpa {del strained} e passatela al setaccio.][Grattugiate la scorza {del citrus} in una ciotolina, poi {citrus=spremetelo} e unite il succo.]"
  dissolve: "Stemperate {il powder} con poca acqua bollente, quanto basta per ottenere una crema liscia e fluida, e lasciate raffreddare."
  whip: "Montate {il cream} con {il sugar+spice}, finché {cream=sarà ben sodo}."
  fold: "[In un'altra ciotola amalgamate [{il powder} {powder=sciolto}[ e {il body}]//{il body+flavour}]{?body+flavour} con un cucchiaio {del cream} {cream=montato}, poi incorporate delicatamente {cream|quello rimasto|quella rimasta|quelli rimasti|quelle rimaste}. ][{?fruit}Unite poco alla volta [{?citrus}il succo e la scorza//la purea], mescolando dal basso verso l'alto. ]Distribuite la mousse nei bicchierini."
  finish: "Al momento di servire, guarnite la mousse con {il crunch}."
  tips: "Usate una ciotola ben fredda e smettete di montare appena {il cream} {cream=è sodo}, altrimenti la mousse risulterà granulosa."
