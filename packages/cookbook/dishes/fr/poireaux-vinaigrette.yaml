home: [FR, BE]
family: salad
serves: 4
prep: 6
aka: [poireaux vinaigrette]
items:
  leek: 800 g, core, trimmed
  mustard: dijon-mustard 1 tbsp, minor
  vinegar: red-wine-vinegar 2 tbsp
  oil: 5 tbsp
  shallot: 30 g, optional, chopped-fine
  parsley: 1 tbsp, optional, chopped
  salt: to-taste
steps: { boil: 15, dress: "3, during", finish: 5 }
en:
  title: "Leeks vinaigrette"
  boil: "Wash {the leek} well, tie in a bundle and simmer in salted water for {time}, until a knife slides in."
  dress: "Whisk {the mustard+vinegar+salt}, then slowly whisk in {the oil}[, and add {the shallot}]."
  finish: "Drain the leeks, press them in a cloth to remove the excess water and split them lengthways. Spoon the dressing over them while they are still warm[ and scatter with {the parsley}]."
  tips: "Slim leeks are the most tender."
es:
  title: "{leek} a la vinagreta"
  boil: "Lava bien {el leek}, forma un manojo, átalo y hiérvelo {time} en agua con sal, hasta que el cuchillo entre con facilidad."
  dress: "Para la vinagreta, bate {el mustard+vinegar+salt} y añade {el oil} en un hilo fino[; por último, incorpora {el shallot}]."
  finish: "Escurre {el leek}, {leek=apriétalo} con un paño y {leek=ábrelo} a lo largo. {leek=Báñalo} con la vinagreta antes de que {leek=se enfríe/enfríen}[ y espolvorea con {el parsley}]."
  tips: "Elige {leek.pl} de poco grosor: quedan más tiernos."
pt:
  title: "{leek.sg} ao vinagrete francês"
  boil: "Lave bem {o leek}, amarre em um maço e cozinhe em água com sal por {time}, até a faca entrar com facilidade."
  dress: "Para o vinagrete, bata {o mustard+vinegar+salt}. Junte {o oil} em fio[ e, por último, {o shallot}]."
  finish: "Escorra {o leek}, {leek=aperte-o} de leve em um pano e {leek=corte-o} ao meio, no sentido do comprimento. Regue com o vinagrete antes que {leek=esfrie/esfriem}[ e polvilhe com {o parsley}]."
  tips: "Escolha {leek.pl} de talo fino, que ficam mais macios."
pt-PT:
  title: "{leek.sg} com vinagrete"
  boil: "Lave bem {o leek}, {leek=ate-o} com fio de cozinha e {leek=coza-o} em água com sal durante {time}, até uma faca entrar com facilidade."
  finish: "Escorra {o leek}, {leek=aperte-o} ligeiramente num pano e {leek=corte-o} ao meio, no sentido do comprimento. {leek=Regue-o} com o vinagrete antes que {leek=arrefeça/arrefeçam}[ e polvilhe com {o parsley}]."
  tips: "Escolha {leek.pl} finos, que ficam mais tenros."
fr:
  title: "Poireaux vinaigrette"
  boil: "Lavez bien {le leek}, {leek=ficelez-le} en botte et {leek=faites-le} cuire {time} à l'eau salée, jusqu'à ce qu'une lame s'y enfonce sans résistance."
  dress: "Fouettez {le mustard+vinegar+salt}, versez {le oil} en filet[ et ajoutez {le shallot}]."
  finish: "Égouttez les poireaux, pressez-les dans un linge et fendez-les dans la longueur. Nappez-les encore tièdes[ et parsemez {de parsley}]."
  tips: "Choisissez des poireaux fins : ce sont les plus tendres."
de:
  title: "{leek.sg} in Vinaigrette"
  boil: "{Den leek} gründlich waschen, zu Bündeln binden und in Salzwasser {time} weich kochen."
  dress: "{Den mustard+vinegar+salt} verrühren, {den oil} langsam unterschlagen[ und {den shallot} zugeben]."
  finish: "Die Stangen abgießen, in einem Tuch ausdrücken und längs halbieren. Noch lauwarm mit der Vinaigrette übergießen[ und mit {parsley} bestreuen]."
  tips: "Dünne Stangen sind am zartesten."
it:
  title: "Porri in vinaigrette"
  boil: "Lavate bene {il leek}, {leek=legatelo} a mazzo e {leek=lessatelo} per {time} in acqua salata, finché la punta di un coltello entra facilmente."
  dress: "Sbattete {il mustard+vinegar+salt}, versate {il oil} a filo[ e unite {il shallot}]."
  finish: "Scolate {il leek}, {leek=tamponatelo} bene con un telo e {leek=apritelo} per il lungo. {leek=Conditelo} ancora {leek=caldo} con la vinaigrette[ e cospargete di {parsley}]."
  tips: "Scegliete {leek.pl} sottili: sono i più teneri."
