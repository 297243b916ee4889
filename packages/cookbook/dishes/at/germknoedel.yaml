home: [AT, DE, CZ]
family: dumpling
classic: true
serves: 4
difficulty: medium
prep: 5
aka: [Germknödel]
items:
  flour: 250 g, core
  milk: 150 ml, lukewarm
  yeast: 4 g
  butter: 110 g, melted
  sugar: icing-sugar 70 g
  salt: 1 pinch
  jam: plum-jam 120 g, core
  poppy: poppy-seed 50 g, ground
steps: { knead: 8, rise: 45, fill: 8 + 25, steam: 18-20, top: 2 }
en:
  title: Germknödel
  aka: [Austrian yeast dumplings]
  knead: "Knead {the flour+milk+yeast+salt} with a quarter of {the butter+sugar} for {time}, until smooth."
  fill: "Divide the dough into one piece per person. Flatten each piece, put a spoonful of {the jam} in the middle and pinch it shut. Set the dumplings seam side down on squares of baking paper, cover and leave to rise for {time2}."
  steam: "Place the dumplings, still on their paper, well apart in a steamer. Cover tightly and steam for {time}, until springy and doubled in size. Prick them at once with a skewer so that they do not collapse."
  top: "Pour the rest of {the butter} over the dumplings. Mix {the poppy} with the rest of {the sugar} and sprinkle generously on top."
  tips: "Wrap the lid in a cloth so that no water drips onto the dumplings."
es:
  title: Germknödel
  aka: [bollos austriacos al vapor]
  knead: "Amasa {el flour+milk+yeast+salt} con un cuarto {del butter+sugar} {time}, hasta obtener una masa lisa."
  fill: "Divide la masa en una porción por persona. Aplana cada una, pon en el centro una cucharada {del jam} y ciérrala formando un bollo. Coloca los bollos sobre cuadrados de papel de horno, con el cierre hacia abajo, tápalos y déjalos reposar {time2}."
  steam: "Cuece los bollos al vapor sobre el papel {time}, separados y bien tapados, hasta que estén hinchados y elásticos. Pínchalos enseguida para que no se bajen."
  top: "Baña los bollos con el resto {del butter}. Mezcla {el poppy} con el resto {del sugar} y espolvorea la mezcla por encima."
  tips: "Envuelve la tapa en un paño para que el vapor condensado no gotee sobre los bollos."
pt:
  title: Germknödel
  aka: [bolinhos austríacos no vapor]
  knead: "Sove {o flour+milk+yeast+salt} com um quarto {do butter+sugar} por {time}, até a massa ficar lisa."
  fill: "Divida a massa em porções, uma por pessoa. Achate cada porção, ponha no centro uma colherada {do jam} e feche, formando uma bola. Disponha as bolas sobre quadrados de papel-manteiga, com a emenda para baixo, cubra e deixe crescer por {time2}."
  steam: "Cozinhe os bolinhos no vapor, sobre o papel e afastados uns dos outros, com a panela tampada, por {time}, até crescerem e ficarem firmes. Fure-os logo com um palito, para não murcharem."
  top: "Regue os bolinhos com o restante {do butter}. Misture {o poppy} com o restante {do sugar} e polvilhe por cima."
  tips: "Envolva a tampa em um pano, para que a água não pingue sobre os bolinhos."
pt-PT:
  fill: "Divida a massa em porções, uma por pessoa. Achate cada porção, ponha no centro uma colherada {do jam} e feche-a, formando uma bola. Disponha as bolas sobre quadrados de papel vegetal, com a união virada para baixo, tape-as e deixe-as levedar durante {time2}."
  steam: "Coza os bolinhos a vapor, sobre o papel e afastados uns dos outros, com a panela tapada, durante {time}, até crescerem e ficarem firmes. Fure-os logo com um palito, para não abaterem."
  top: "Regue os bolinhos com o resto {do butter}. Misture {o poppy} com o resto {do sugar} e polvilhe-os com esta mistura."
fr:
  title: Germknödel
  aka: [brioches vapeur au pavot]
  knead: "Pétrissez {le flour+milk+yeast+salt} {time} avec un quart {du butter+sugar}, jusqu'à obtenir une pâte lisse."
  fill: "Divisez la pâte en un pâton par personne. Aplatissez chacun, garnissez-le d'une cuillerée {de jam} et refermez-le. Posez les boules sur des carrés de papier cuisson, soudure en dessous, couvrez-les et laissez-les lever {time2}."
  steam: "Cuisez les knödel {time} à la vapeur sur le papier, à couvert et en les espaçant, jusqu'à ce qu'ils soient gonflés et souples. Piquez-les aussitôt pour qu'ils ne retombent pas."
  top: "Arrosez du reste {du butter}. Mêlez {le poppy} au reste {du sugar} et saupoudrez-en les knödel."
  tips: "Enveloppez le couvercle d'un torchon pour que la condensation ne goutte pas sur la pâte."
de:
  title: Germknödel
  aka: [Germknödel mit Powidl, Hefeknödel]
  knead: "{Den flour+milk+yeast+salt} mit je einem Viertel {vom butter+sugar} {time} zu einem glatten Teig kneten."
  fill: "Pro Person ein Stück Teig flach drücken, einen Löffel {jam} daraufsetzen, den Teig darüber verschließen und zu einem Knödel formen. Mit der Naht nach unten auf Backpapierstücke setzen und zugedeckt {time2} gehen lassen."
  steam: "Die Knödel samt Papier mit Abstand in einen Dämpfeinsatz setzen und zugedeckt {time} dämpfen, bis sie prall sind und federn. Sofort mit einem Spieß einstechen, damit sie nicht zusammenfallen."
  top: "Die Knödel mit dem Rest {vom butter} übergießen. {Den poppy} mit dem Rest {vom sugar} mischen und dick darüberstreuen."
  tips: "Den Deckel in ein Tuch wickeln, damit kein Kondenswasser auf die Knödel tropft."
it:
  title: Germknödel
  aka: [canederli dolci lievitati]
  knead: "Impastate {il flour+milk+yeast+salt} con un quarto {del butter+sugar} per {time}, finché l'impasto è liscio."
  fill: "Dividete l'impasto in tanti pezzi quanti sono i commensali, appiattiteli, farcite ciascuno con un cucchiaio di {jam} e richiudeteli a palla. Disponeteli su quadrati di carta forno con la chiusura verso il basso, copriteli e fateli lievitare per {time2}."
  steam: "Cuoceteli a vapore sulla carta per {time}, distanziati e coperti, finché sono gonfi ed elastici. Bucateli subito, così non si sgonfiano."
  top: "Irrorateli con il resto {del butter}, poi cospargeteli con {il poppy} {poppy=mescolato} con il resto {del sugar}."
  tips: "Avvolgete il coperchio in un telo, così la condensa non gocciola sui Germknödel."
