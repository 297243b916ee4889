family: pastry
serves: 6
prep: 3
apart: [[vanilla, vanilla-sugar]]
items:
  flour: or spelt-flour 250 g
  cream: 240 ml, core, cold
  baking-powder: 3 tsp, minor
  sugar: or brown-sugar 3 tbsp, minor
  salt: 0.25 tsp
slots:
  bits:
    pick: 0-1
    from: { raisin: 80 g, blueberry: 120 g, dried-cranberry: 80 g, dark-chocolate: "or milk-chocolate or white-chocolate 80 g, chopped", date: "or dried-apricot 80 g, chopped", walnut: "or almond or hazelnut 60 g, chopped" }
  spice: { pick: 0-2, seasoning: true, use: [dessert-spices], from: { lemon-zest: or orange-zest 2 tsp } }
  spread: { pick: 0-2, usually: 1, role: minor, from: { jam: "6 tbsp, to-serve", clotted-cream: "120 g, to-serve", butter: "50 g, to-serve" } }
steps: { heat-oven: 220C, mix: 3, shape: 4, bake: 13-16, cool: 5 }
en:
  title: "[{bits.sg} scones//Quick cream scones]"
  aka: [scone]
  mix: "Mix {the flour+baking-powder+sugar+salt+bits} in a bowl. Stir in {the cream+spice} with a fork, just until a shaggy dough forms."
  shape: "Press the dough together without kneading and pat it into a round {3 cm} thick. Cut into wedges and space them out on a lined baking tray."
  bake: "Bake for {time}, until well risen and golden."
  cool: "Cool on a rack for {time} and serve warm[ with {the spread}]."
  tips: "The less you handle the dough, the lighter the scones will be. Eat them on the day they are made."
es:
  title: "Scones [de {bits}//rápidos]"
  aka: [scone, scon]
  mix: "Mezcla en un bol {el flour+baking-powder+sugar+salt+bits}. Añade {el cream+spice} y remueve con un tenedor lo justo para formar una masa irregular."
  shape: "Une la masa sin amasarla y forma un disco de {3 cm} de grosor. Córtalo en triángulos y colócalos, separados, en una bandeja con papel de horno."
  bake: "Hornea los scones {time}, hasta que suban y se doren."
  cool: "Déjalos templar {time} sobre una rejilla[ y sírvelos con {el spread}// antes de servirlos]."
  tips: "Cuanto menos trabajes la masa, más ligeros quedarán los scones. Es mejor comerlos el mismo día."
pt:
  title: "Scones [de {bits}//rápidos]"
  aka: [scone]
  mix: "Em uma tigela, misture {o flour+baking-powder+sugar+salt+bits}. Junte {o cream+spice} e mexa com um garfo, só até formar uma massa grosseira."
  shape: "Una a massa com as mãos, sem sovar, e forme um disco de {3 cm} de espessura. Corte-o em triângulos e disponha-os, afastados, em uma assadeira forrada."
  bake: "Asse por {time}, até os scones crescerem e ficarem dourados."
  cool: "Deixe-os amornar por {time} e sirva[ com {o spread}]."
  tips: "Quanto menos mexer na massa, mais leves ficam os scones. São melhores no mesmo dia em que são feitos."
pt-PT:
  shape: "Ligue a massa com as mãos, sem sovar, e forme um disco de {3 cm} de espessura. Corte-o em triângulos e disponha-os, afastados, em uma assadeira forrada."
  tips: "Quanto menos mexer na massa, mais leves ficam os scones. São melhores no próprio dia."
fr:
  title: "Scones [{au bits}//express]"
  aka: [scone]
  mix: "Mélangez {le flour+baking-powder+sugar+salt+bits}. Ajoutez {le cream+spice}, puis remuez à la fourchette, juste assez pour former une pâte grossière."
  shape: "Rassemblez la pâte sans la pétrir et aplatissez-la en un disque de {3 cm} d'épaisseur. Découpez-le en triangles et disposez-les, bien espacés, sur une plaque recouverte de papier cuisson."
  bake: "Faites cuire les scones {time} au four, jusqu'à ce qu'ils soient gonflés et dorés."
  cool: "Laissez-les tiédir {time} sur une grille[, puis servez-les avec {le spread}// avant de servir]."
  tips: "Moins vous travaillez la pâte, plus les scones sont légers. Dégustez-les le jour même."
de:
  title: "[Scones mit {bits}//Schnelle Scones]"
  aka: [Scone, Scones]
  mix: "{Den flour+baking-powder+sugar+salt+bits} in einer Schüssel mischen. {Den cream+spice} zugeben und alles mit einer Gabel nur so lange verrühren, bis ein grober Teig entsteht."
  shape: "Den Teig nicht kneten, sondern nur zu einem runden, {3 cm} dicken Fladen zusammendrücken. Diesen in Dreiecke schneiden und die Stücke mit etwas Abstand auf ein mit Backpapier belegtes Blech setzen."
  bake: "Die Scones {time} backen, bis sie aufgegangen und goldbraun sind."
  cool: "Auf einem Gitter {time} abkühlen lassen und lauwarm[ mit {dem spread}] servieren."
  tips: "Je weniger der Teig bearbeitet wird, desto lockerer werden die Scones. Am besten schmecken sie noch am selben Tag."
it:
  title: "Scones [con {bits}//veloci]"
  aka: [scone, scones]
  mix: "In una ciotola mescolate {il flour+baking-powder+sugar+salt+bits}. Unite {il cream+spice} e amalgamate con una forchetta, quanto basta per ottenere un impasto grossolano."
  shape: "Compattate l'impasto senza lavorarlo e formate un disco spesso {3 cm}. Tagliatelo a spicchi e disponeteli, ben distanziati, su una teglia foderata di carta forno."
  bake: "Infornate per {time}, finché gli scones saranno gonfi e dorati."
  cool: "Fateli intiepidire per {time} su una gratella e serviteli[ con {il spread}]."
  tips: "Meno lavorate l'impasto, più gli scones saranno soffici. Consumateli in giornata."
