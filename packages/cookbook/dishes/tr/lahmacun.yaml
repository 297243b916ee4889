home: [TR, DE]
family: flatbread
classic: true
serves: 4
difficulty: medium
prep: 15
aka: [lahmacun, lahmajoun]
items:
  flour: 320 g, core
  yeast: 3 g, minor
  water: 190 ml, lukewarm
  meat: ground-lamb or ground-beef 250 g, core
  onion: 1
  tomato: 2
  bell: red-pepper or bell-pepper 1
  garlic: 2 clove, minor
  parsley: 1 bunch, minor
  paste: red-pepper-paste or tomato-paste 2 tbsp, minor
  flakes: chilli-flakes 1 tsp, minor
  salt: 1.5 tsp
steps: { dough: 8, rise: 45, topping: "10, during", heat-oven: 250C, shape: 15, bake: 6 + 18 }
en:
  title: "Lahmacun"
  aka: [Turkish pizza]
  dough: "Knead {the flour+yeast+water} with half of {the salt} for {time}, until smooth."
  topping: "Chop {the onion+tomato+bell+garlic+parsley} very finely and drain off the juice. Work into {the meat} with {the paste+flakes}, plus the remaining salt, to make a spreadable paste."
  shape: "Heat a baking tray in the oven. Roll egg-sized pieces of dough out to {2 mm} thick on baking paper and spread the topping thinly, right to the edge."
  bake: "Bake in batches on the hot tray for {time} each, until the meat is cooked through and the rim is spotted. Stack under a cloth."
  tips: "Take the lahmacuns out of the oven while they are still soft enough to roll up."
  serve: "Rolled around {parsley}, {onion.sg} and a squeeze of {lemon.sg}."
es:
  title: "Lahmacun"
  aka: [pizza turca]
  dough: "Amasa {el flour+yeast+water} con la mitad {del salt} {time}, hasta tener una masa lisa."
  topping: "Pica finamente {el onion+tomato+bell+garlic+parsley} y escurre el líquido. Añade el resto de la sal y mezcla las verduras con {el meat+paste+flakes} hasta obtener una pasta."
  shape: "Calienta una bandeja en el horno. Divide la masa en bolitas y estíralas sobre papel de horno hasta que tengan {2 mm} de grosor. Cúbrelas hasta el borde con una capa fina de carne."
  bake: "Hornea los lahmacun por tandas durante {time} en la bandeja caliente, hasta que la carne esté bien hecha. Apílalos y cúbrelos con un paño."
  tips: "Sácalos cuando aún se puedan doblar."
  serve: "Enrollado con {parsley}, {onion.sg} y unas gotas de {lemon.sg}."
pt:
  title: "Lahmacun"
  aka: [pizza turca]
  dough: "Sove {o flour+yeast+water} com metade {do salt} por {time}, até a massa ficar lisa."
  topping: "Pique bem fino {o onion+tomato+bell+garlic+parsley} e escorra o líquido. Junte o resto do sal e misture com {o meat+paste+flakes} até formar uma pasta."
  shape: "Aqueça uma assadeira no forno. Sobre papel-manteiga, estenda bolinhas de massa até ficarem com {2 mm} de espessura e espalhe uma camada fina de carne até a borda."
  bake: "Asse poucos discos de cada vez na assadeira quente por {time}, até a carne cozinhar por completo. Empilhe-os e cubra com um pano."
  tips: "Tire os discos do forno enquanto ainda estiverem flexíveis."
  serve: "Enrolado com {parsley}, {onion.sg} e gotas de {lemon.sg}."
pt-PT:
  topping: "Pique finamente {o onion+tomato+bell+garlic+parsley} e escorra o líquido. Junte o resto do sal e misture com {o meat+paste+flakes} até formar uma pasta."
  bake: "Leve ao forno poucos discos de cada vez, no tabuleiro quente, durante {time}, até a carne cozer por completo. Empilhe-os e tape-os com um pano."
fr:
  title: "Lahmacun"
  aka: [pizza turque]
  dough: "Pétrissez {le flour+yeast+water} avec la moitié {du salt} pendant {time}, jusqu'à obtenir une pâte lisse."
  topping: "Hachez très finement {le onion+tomato+bell+garlic+parsley}, puis égouttez ce hachis. Malaxez-le avec {le meat+paste+flakes}, ainsi que le reste du sel, pour obtenir une farce facile à étaler."
  shape: "Faites chauffer une plaque dans le four. Sur du papier cuisson, étalez de petites boules de pâte en galettes de {2 mm} d'épaisseur, puis couvrez-les d'une fine couche de farce jusqu'au bord."
  bake: "Faites cuire les galettes sur la plaque chaude, {time} par fournée, jusqu'à ce que la viande soit bien cuite. Empilez-les sous un linge."
  tips: "Sortez les lahmacuns tant qu'ils sont encore souples."
  serve: "Roulez chaque lahmacun après l'avoir garni {de parsley}, {de onion.sg} et d'un filet {de lemon.sg}."
de:
  title: "Lahmacun"
  aka: [türkische Pizza]
  dough: "{Den flour+yeast+water} mit der Hälfte {vom salt} {time} glatt kneten."
  topping: "{Den onion+tomato+bell+garlic+parsley} sehr fein hacken und abtropfen lassen. Mit {dem meat+paste+flakes} sowie dem übrigen Salz zu einer streichfähigen Masse verkneten."
  shape: "Ein Blech im Ofen erhitzen. Den Teig in kleine Kugeln teilen, auf Backpapier {2 mm} dünn ausrollen und bis zum Rand dünn mit der Masse bestreichen."
  bake: "Die Fladen nacheinander auf dem heißen Blech je {time} backen, bis das Fleisch durchgegart ist. Unter einem Tuch stapeln."
  tips: "Die Fladen aus dem Ofen nehmen, solange sie sich noch biegen lassen."
  serve: "Die Fladen mit {parsley} und {onion.sg} belegen, mit etwas {lemon~saft} beträufeln und aufrollen."
it:
  title: "Lahmacun"
  aka: [pizza turca]
  dough: "Impastate {il flour+yeast+water} con metà {del salt} per {time}, fino a ottenere una pasta liscia."
  topping: "Tritate molto finemente {il onion+tomato+bell+garlic+parsley} ed eliminate il liquido in eccesso. Amalgamate il trito con {il meat+paste+flakes}, poi aggiungete il sale rimasto."
  shape: "Scaldate una teglia in forno. Dividete l'impasto in palline, stendetele su carta forno a {2 mm} di spessore e spalmatevi un velo del composto di carne, fino al bordo."
  bake: "Infornate in più riprese per {time} sulla teglia rovente, finché la carne è ben cotta. Impilate i lahmacun sotto un telo."
  tips: "Sfornateli quando sono ancora flessibili."
  serve: "Arrotolato con {parsley}, {onion.sg} e qualche goccia di {lemon.sg}."
