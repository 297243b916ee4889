home: [AT, DE]
family: dumpling
serves: 4
prep: 5
aka: [Mohnnudeln]
items:
  potato: 500 g, core, peeled-chunks, keep
  flour: 150 g, core
  semolina: 30 g, minor
  yolk: egg-yolk 1
  poppy: poppy-seed 100 g, core, ground
  butter: 70 g
  sugar: icing-sugar 60 g
  salt: 1 pinch
steps: { boil-until-tender: "18, of potato", dough: 15 + 10, poach: 4, toss: 3 }
en:
  title: Mohnnudeln
  aka: [poppy seed noodles]
  dough: "Mash {the potato} finely and cool for {time}. Knead briefly with {the flour+semolina+yolk+salt}, and roll small pieces into tapered fingers."
  poach: "Simmer the dumplings in lightly salted water for {time}, until they float, then lift them out with a slotted spoon."
  toss: "Melt {the butter}, stir in {the poppy} and half of {the sugar}, and toss the dumplings in it. Dust with the remaining sugar."
  tips: "Cook them straight away, since the dough softens as it stands."
es:
  title: Mohnnudeln
  dough: "Aplasta bien {el potato} y deja enfriar el puré {time}. Amásalo brevemente con {el flour+semolina+yolk+salt} y forma rollitos del grosor de un dedo, con las puntas finas."
  poach: "Cuécelos {time} en agua con poca sal, hasta que floten. Sácalos."
  toss: "Funde {el butter} en una sartén, añade {el poppy} y la mitad {del sugar} y saltea los rollitos. Espolvoréalos con el resto {del sugar}."
  tips: "Hierve los rollitos en cuanto los formes, porque la masa se ablanda con el reposo."
pt:
  title: Mohnnudeln
  dough: "Esprema {o potato} e deixe esfriar por {time}. Amasse rapidamente com {o flour+semolina+yolk+salt} e faça rolinhos do tamanho de um dedo, com as pontas finas."
  poach: "Cozinhe os rolinhos em água com pouco sal por {time}, até subirem à superfície. Retire-os da água."
  toss: "Derreta {o butter}, junte {o poppy} e metade {do sugar} e passe os rolinhos nessa mistura. Polvilhe com o restante {do sugar}."
  tips: "Cozinhe os rolinhos logo depois de modelados, pois a massa amolece com o tempo."
pt-PT:
  dough: "Reduza {o potato} a puré e deixe-o arrefecer durante {time}. Amasse-o rapidamente com {o flour+semolina+yolk+salt} e faça rolinhos do tamanho de um dedo, com as pontas finas."
  poach: "Coza os rolinhos em água com pouco sal durante {time}, até subirem à superfície. Retire-os da água."
  toss: "Derreta {o butter}, junte {o poppy} e metade {do sugar} e envolva os rolinhos nesta mistura. Polvilhe com o resto {do sugar}."
  tips: "Coza os rolinhos logo depois de os moldar, pois a massa amolece com o tempo."
fr:
  title: Mohnnudeln
  dough: "Écrasez finement {le potato} et laissez refroidir {time}. Pétrissez brièvement cette purée avec {le flour+semolina+yolk+salt}, puis façonnez la pâte en petits fuseaux."
  poach: "Pochez-les {time} dans de l'eau légèrement salée, jusqu'à ce qu'ils remontent à la surface. Égouttez-les."
  toss: "Faites fondre {le butter}, ajoutez {le poppy} et la moitié {du sugar}, puis roulez les fuseaux dans ce mélange. Saupoudrez-les du reste {de sugar}."
  tips: "Pochez les fuseaux sans attendre : la pâte ramollit vite."
de:
  title: Waldviertler Mohnnudeln
  dough: "{Den potato} durchpressen und {time} abkühlen lassen. Rasch mit {dem flour+semolina+yolk+salt} verkneten und fingerdicke, spitze Röllchen formen."
  poach: "Die Röllchen in leicht gesalzenem Wasser {time} sieden lassen, bis sie aufsteigen, dann herausheben."
  toss: "{Den butter} zerlassen, {den poppy} und die Hälfte {vom sugar} einrühren und die Röllchen darin schwenken. Mit dem übrigen Zucker bestäuben."
  tips: "Den Teig sofort verarbeiten und garen, denn er wird beim Liegen weich."
it:
  title: Mohnnudeln
  aka: [gnocchi al papavero]
  dough: "Schiacciate {il potato} e fate raffreddare {time}. Impastate brevemente con {il flour+semolina+yolk+salt} e formate dei rotolini affusolati."
  poach: "Lessateli {time} in acqua poco salata, finché vengono a galla. Scolateli."
  toss: "Sciogliete {il butter}, unite {il poppy} e metà {del sugar} e saltatevi i rotolini. Spolverateli con il resto {del sugar}."
  tips: "Cuocete i rotolini appena formati: se riposa, l'impasto diventa molle."
