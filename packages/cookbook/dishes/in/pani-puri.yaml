home: [IN]
family: snack
classic: true
serves: 6
least: 3
difficulty: hard
prep: 10
aka: [pani puri, golgappa, gol gappe, puchka, panipuri, phuchka]
items:
  semolina: 170 g, core
  warm: water 90 ml, lukewarm, for-dough
  potato: boiled-potato 300 g, core, mashed
  chickpea: 150 g, optional, drained
  mint: 30 g, core
  cilantro: 30 g, optional
  hot: green-chilli 2, minor
  tamarind: tamarind-paste 2 tbsp
  cumin: 2 tsp, minor, toasted
  water: 700 ml, ice-cold, for-sauce
  salt: 1.5 tsp
  oil: for-frying
steps: { knead: 8 + 30, pani: "8, during", roll: 10, heat-frying-oil: "5, 195C, of oil, during", fry: 15, fill: 5 }
en:
  title: Pani puri
  knead: "Knead {the semolina} with the lukewarm {warm} for {time} to make a stiff, elastic dough. Rest under a damp cloth for {time2}."
  pani: "Blend {the mint+cilantro+hot+tamarind+cumin} with the ice-cold {water} and most of {the salt}. Strain and chill."
  roll: "Roll the dough to {1 mm} and cut out {4 cm} rounds."
  fry: "Fry the rounds a few at a time until crisp, pressing them down into the oil so that they puff up. Leave to cool."
  fill: "Mix {the potato+chickpea} with the rest of {the salt}. Crack a hole in each shell, add a little filling, dip in the spiced water and eat whole."
  tips: "Keep the cut rounds under a damp cloth: once dry, they will not puff. Fill each shell only as you eat it."
es:
  title: Pani puri
  knead: "Amasa {el semolina+warm} {time}, hasta obtener una masa firme y elástica. Deja reposar {time2} bajo un paño húmedo."
  pani: "Tritura {el mint+cilantro+hot+tamarind+cumin+water} con dos tercios {del salt}. Cuela esta agua especiada y refrigérala."
  roll: "Estira la masa hasta que tenga {1 mm} de grosor y corta discos de {4 cm}."
  fry: "Fríe los discos en tandas pequeñas, hundiéndolos en el aceite para que se inflen, hasta que estén crujientes. Déjalos enfriar."
  fill: "Mezcla {el potato+chickpea} con el resto {del salt}. Haz un agujero en cada puri, rellénalo con esta mezcla, sumérgelo en el agua especiada y cómelo de un bocado."
  tips: "Guarda los discos de masa bajo un paño húmedo: si se secan, no se inflan. Rellena cada puri justo antes de comerlo."
pt:
  title: Pani puri
  knead: "Sove {o semolina+warm} por {time}, até a massa ficar firme e elástica. Deixe descansar sob um pano úmido por {time2}."
  pani: "Triture {o mint+cilantro+hot+tamarind+cumin+water} com dois terços {do salt}. Coe e leve à geladeira."
  roll: "Estenda a massa com {1 mm} de espessura e corte discos de {4 cm}."
  fry: "Frite poucos discos de cada vez, afundando-os no óleo para que inflem, até ficarem crocantes. Deixe esfriar."
  fill: "Misture {o potato+chickpea} com o restante {do salt}. Abra um furo em cada puri, recheie, mergulhe na água temperada e coma em uma só bocada."
  tips: "Deixe os discos sob um pano úmido: se secarem, não incham. Recheie cada um só na hora de comer."
pt-PT:
  fry: "Frite poucos discos de cada vez, mergulhando-os bem no óleo para que inchem, até ficarem crocantes. Deixe-os arrefecer."
  fill: "Misture {o potato+chickpea} com o restante {do salt}. Abra um buraco em cada puri, recheie-o, mergulhe-o na água temperada e coma-o de uma só vez."
fr:
  title: Pani puri
  knead: "Pétrissez {le semolina+warm} {time} jusqu'à obtenir une pâte ferme et élastique. Laissez reposer {time2} sous un linge humide."
  pani: "Mixez {le mint+cilantro+hot+tamarind+cumin+water} avec les deux tiers {du salt}. Filtrez cette eau épicée et réfrigérez-la."
  roll: "Abaissez la pâte sur {1 mm} d'épaisseur et découpez des disques de {4 cm}."
  fry: "Faites frire les disques en les maintenant immergés pour qu'ils gonflent, jusqu'à ce qu'ils soient croustillants. Laissez-les refroidir."
  fill: "Mélangez {le potato+chickpea} avec le reste {du salt}. Percez chaque puri, garnissez-le de cette farce, plongez-le dans l'eau épicée et mangez-le en une bouchée."
  tips: "Gardez les disques sous un linge humide : secs, ils ne gonflent pas. Garnissez chaque puri au moment de le manger."
de:
  title: Pani Puri
  knead: "{Den semolina} mit dem lauwarmen {warm} {time} zu einem festen, elastischen Teig kneten. Unter einem feuchten Tuch {time2} ruhen lassen."
  pani: "{Den mint+cilantro+hot+tamarind+cumin+water} mit zwei Dritteln {vom salt} mixen. Das Würzwasser abseihen und kalt stellen."
  roll: "Den Teig {1 mm} dünn ausrollen und Kreise von {4 cm} ausstechen."
  fry: "Die Teigkreise portionsweise knusprig frittieren und dabei ins Öl drücken, damit sie sich zu hohlen Kugeln aufblähen. Abkühlen lassen."
  fill: "{Den potato+chickpea} mit dem Rest {vom salt} mischen. Jede Kugel aufstechen, füllen, ins Würzwasser tauchen und im Ganzen essen."
  tips: "Die Teigkreise bis zum Frittieren mit einem feuchten Tuch abdecken, denn ausgetrocknet gehen sie nicht auf. Jede Kugel erst direkt vor dem Essen füllen."
it:
  title: Pani puri
  knead: "Lavorate {il semolina+warm} per {time} fino a ottenere un impasto sodo ed elastico. Fate riposare {time2} sotto un telo umido."
  pani: "Frullate {il mint+cilantro+hot+tamarind+cumin+water} con due terzi {del salt}. Filtrate l'acqua speziata e mettetela al fresco."
  roll: "Stendete l'impasto a uno spessore di {1 mm} e ricavate dei dischi di {4 cm}."
  fry: "Friggete i dischi, tenendoli immersi nell'olio con la schiumarola perché si gonfino, finché sono croccanti. Fateli raffreddare."
  fill: "Mescolate {il potato+chickpea} con il resto {del salt}. Forate ogni sfera, farcitela, tuffatela nell'acqua speziata e mangiatela in un boccone."
  tips: "Tenete i dischi sotto un telo umido: se seccano non si gonfiano. Farciteli solo al momento di mangiarli."
