home: [CA]
family: bread
serves: 12
difficulty: medium
prep: 5
aka: [Montreal bagels, bagels de Montréal]
items:
  flour: bread-flour 600 g, core
  yeast: 7 g
  sugar: 40 g
  egg: 1
  oil: 3 tbsp
  warm: water 280 ml, lukewarm, for-dough
  honey: 90 g
  water: 2.5 l
  sesame: sesame-seed 100 g, core
  salt: 0.5 tsp
steps: { knead: 12 + 40, shape: 15, heat-oven: 240C, poach: 45s + 10, bake: 16-18 }
en:
  title: Montreal bagels
  knead: "For the dough, knead {the flour+yeast+sugar+egg+oil+warm+salt} for {time}, until firm and smooth. Cover and rest for {time2}."
  shape: "Divide the dough into pieces and roll them into ropes {23 cm} long and {2 cm} thick. Loop each one around your hand and roll the ends together, leaving a large hole."
  poach: "Bring {the water+honey} to the boil in a wide pot. Poach the rings for {time} a side, drain and press both sides into {the sesame}."
  bake: "Bake on a lined tray for {time}, turning halfway, until well browned."
  tips: "They go stale within a day. Slice and freeze any left over, then toast from frozen."
es:
  title: Bagels de Montreal
  knead: "Amasa {el flour+yeast+sugar+egg+oil+warm+salt} {time}, hasta obtener una masa firme. Tapa y deja reposar {time2}."
  shape: "Forma cilindros de masa de {23 cm} de largo y {2 cm} de grosor. Ciérralos en aros con un agujero grande y haz rodar la unión sobre la mesa para sellarla."
  poach: "Hierve {el water+honey}. Escalda los aros {time} por lado, escúrrelos y rebózalos en {el sesame}."
  bake: "Hornea los bagels {time} sobre papel de horno, dándoles la vuelta a media cocción, hasta que estén bien dorados."
  tips: "Se endurecen en un día. Abre por la mitad los que sobren, congélalos y tuéstalos después sin descongelar."
pt:
  title: Bagels de Montreal
  knead: "Sove {o flour+yeast+sugar+egg+oil+warm+salt} por {time}, até obter uma massa firme. Cubra e deixe descansar por {time2}."
  shape: "Faça cordões de massa com {23 cm} de comprimento e {2 cm} de espessura. Una as pontas de cada um e role a emenda sob a mão, formando uma argola com um furo grande."
  poach: "Ferva {o water} com {o honey}. Escalde as argolas por {time} de cada lado, escorra-as e passe-as {no sesame}."
  bake: "Asse os bagels em uma assadeira forrada por {time}, virando-os na metade do tempo, até dourarem bem."
  tips: "Os bagels endurecem de um dia para o outro. Congele os que sobrarem já cortados ao meio e toste-os sem descongelar."
pt-PT:
  shape: "Faça rolos de massa com {23 cm} de comprimento e {2 cm} de espessura. Una as pontas de cada um e role a união sob a palma da mão, formando uma argola com um buraco grande."
  poach: "Ferva {o water} com {o honey}. Escalde as argolas durante {time} de cada lado, escorra-as e passe-as {pelo sesame}."
  bake: "Leve os bagels ao forno num tabuleiro forrado durante {time}, virando-os a meio do tempo, até ficarem bem dourados."
fr:
  title: Bagels de Montréal
  knead: "Pétrissez {le flour+yeast+sugar+egg+oil+warm+salt} {time}, jusqu'à obtenir une pâte ferme. Couvrez et laissez reposer {time2}."
  shape: "Façonnez des boudins de {23 cm} de long et de {2 cm} d'épaisseur. Refermez-les en anneaux, en laissant un grand trou au centre, et soudez les extrémités en les roulant sous la paume."
  poach: "Faites bouillir {le water+honey}. Pochez les anneaux {time} par face, égouttez-les et passez-les dans {le sesame}."
  bake: "Enfournez les bagels {time} sur une plaque chemisée, en les retournant à mi-cuisson, jusqu'à ce qu'ils soient bien dorés."
  tips: "Les bagels rassissent en un jour. Tranchez et congelez ceux qui restent : vous les ferez griller sans les décongeler."
de:
  title: Montreal-Bagels
  knead: "{Den flour+yeast+sugar+egg+oil+warm+salt} {time} zu einem festen Teig kneten. Zugedeckt {time2} ruhen lassen."
  shape: "Den Teig zu Strängen von {23 cm} Länge und {2 cm} Dicke rollen und diese zu Ringen mit großem Loch schließen."
  poach: "{Den water+honey} aufkochen. Die Ringe {time} pro Seite darin sieden, abtropfen lassen und {im sesame} wenden."
  bake: "Auf Backpapier {time} kräftig braun backen, nach der Hälfte der Zeit wenden."
  tips: "Die Bagels werden innerhalb eines Tages hart. Übrige Bagels deshalb aufgeschnitten einfrieren und bei Bedarf unaufgetaut toasten."
it:
  title: Bagel di Montréal
  knead: "Lavorate {il flour+yeast+sugar+egg+oil+warm+salt} per {time} fino a ottenere un impasto sodo. Coprite e fate riposare {time2}."
  shape: "Formate cordoni lunghi {23 cm} e spessi {2 cm} e chiudeteli ad anello, lasciando un foro grande."
  poach: "Fate bollire {il water+honey}. Scottate gli anelli {time} per lato, scolateli e passateli {nel sesame}."
  bake: "Infornateli su carta forno per {time}, girandoli a metà cottura, finché sono ben dorati."
  tips: "Induriscono in un giorno. Congelate quelli avanzati già tagliati e tostateli senza scongelarli."
