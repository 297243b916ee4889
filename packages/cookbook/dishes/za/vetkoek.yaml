home: [ZA]
family: bread
serves: 8
prep: 5
aka: [vetkoek, amagwinya, magwinya]
items:
  flour: 500 g, core
  yeast: 7 g, core
  sugar: 2 tbsp, minor
  water: 340 ml, lukewarm
  salt: 1 tsp
  oil: for-frying
steps: { knead: 8, rise: 60, shape: 5 + 15, heat-frying-oil: "5, 170C, of oil, during", fry: 4 + 16 }
en:
  title: Vetkoek
  knead: "Knead {the flour+yeast+sugar+salt} with {the water} for {time}, until soft and elastic."
  shape: "With greased hands, shape the dough into {6 cm} balls and flatten them until they are {2 cm} thick. Leave to rest for {time2}."
  fry: "Fry in batches for {time} a side, until deep gold and hollow-sounding. Drain well."
  tips: "Break the first one open: if it is doughy inside, lower the heat and flatten the rest a little more."
  serve: "Split and filled with curried {ground-beef}, or with {apricot-jam}."
es:
  title: Vetkoek
  knead: "Amasa {el flour+yeast+sugar+salt} con {el water} {time}, hasta obtener una masa blanda y elástica."
  shape: "Con las manos engrasadas, forma bolas de {6 cm} y aplánalas hasta que tengan {2 cm} de grosor. Déjalas reposar {time2}."
  fry: "Fríe los vetkoek por tandas, {time} por cada lado, hasta que estén bien dorados y suenen a hueco. Escúrrelos."
  tips: "Abre el primer vetkoek que frías: si está crudo por dentro, baja el fuego y aplana un poco más los demás."
  serve: "Abiertos y rellenos de {ground-beef} al curry o de {apricot-jam}."
pt:
  title: Vetkoek
  knead: "Sove {o flour+yeast+sugar+salt} com {o water} por {time}, até a massa ficar macia e elástica."
  shape: "Com as mãos untadas, faça bolas de {6 cm} e achate-as até ficarem com {2 cm} de espessura. Deixe descansar por {time2}."
  fry: "Frite os pãezinhos aos poucos, por {time} de cada lado, até dourarem bem e soarem ocos. Escorra."
  tips: "Abra o primeiro que fritar: se estiver cru por dentro, abaixe o fogo e achate um pouco mais os outros."
  serve: "Abertos e recheados com {ground-beef} bem temperada ou com {apricot-jam}."
fr:
  title: Vetkoek
  knead: "Pétrissez {le flour+yeast+sugar+salt} avec {le water} {time}, jusqu'à obtenir une pâte souple et élastique."
  shape: "Les mains huilées, formez des boules de {6 cm} et aplatissez-les à {2 cm} d'épaisseur. Laissez-les reposer {time2}."
  fry: "Faites frire les beignets en plusieurs fois, {time} par face, jusqu'à ce qu'ils soient bien dorés et sonnent creux. Égouttez-les."
  tips: "Ouvrez le premier beignet : s'il est pâteux à cœur, baissez le feu et aplatissez un peu plus les autres."
  serve: "Fendus et garnis {de ground-beef} au curry ou {de apricot-jam}."
de:
  title: Vetkoek
  knead: "{Den flour+yeast+sugar+salt} mit {dem water} {time} zu einem weichen, elastischen Teig kneten."
  shape: "Aus dem Teig mit geölten Händen {6 cm} große Kugeln formen und zu {2 cm} dicken Fladen drücken. {time2} ruhen lassen."
  fry: "Die Teiglinge portionsweise {time} pro Seite frittieren, bis sie goldbraun sind und hohl klingen. Abtropfen lassen."
  tips: "Den ersten Vetkoek zur Probe aufbrechen: Ist er innen noch teigig, die Hitze reduzieren und die übrigen Teiglinge etwas flacher drücken."
  serve: "Aufgeschnitten und mit {ground-beef} in Currysauce oder mit {apricot-jam} gefüllt."
it:
  title: Vetkoek
  knead: "Lavorate {il flour+yeast+sugar+salt} con {il water} per {time}, finché l'impasto è morbido ed elastico."
  shape: "Con le mani unte formate delle palline di {6 cm} e appiattitele fino a uno spessore di {2 cm}. Fatele riposare per {time2}."
  fry: "Friggete pochi vetkoek alla volta, {time} per lato, finché sono ben dorati e suonano vuoti. Scolate."
  tips: "Aprite il primo vetkoek che friggete: se dentro è crudo, abbassate il fuoco e appiattite un po' di più gli altri."
  serve: "Aperti e farciti con {ground-beef} al curry o con {apricot-jam}."
