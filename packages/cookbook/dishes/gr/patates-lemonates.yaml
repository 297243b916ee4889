home: [GR, CY]
family: potatoes
serves: 4
prep: 10
aka: [patates lemonates, patates sto fourno]
items:
  potato: 1 kg, core, peeled-wedges
  lemon: lemon-juice 80 ml, core
  oil: olive-oil 80 ml
  garlic: 4 clove, minor, crushed
  oregano: 1 tbsp, minor, dried
  mustard: 1 tbsp, optional
  water: 300 ml
  salt: 1.25 tsp
steps: { heat-oven: 200C, dress: 3, cover: 35, brown: 30-35 }
en:
  title: "Greek lemon potatoes"
  aka: [lemon potatoes, Greek potatoes, Greek roast potatoes]
  dress: "Lay {the potato} in a single layer in a roasting tin. Whisk {the lemon+oil+garlic+oregano+mustard+water+salt} and pour over."
  cover: "Cover with foil and bake for {time}, until almost tender."
  brown: "Remove the foil, turn the wedges over and roast for {time}, basting once, until the liquid has cooked down to just the oil and the edges are golden."
  tips: "A metal tin browns better than a ceramic dish."
es:
  title: "{potato.pl} griegas al limón"
  aka: [patatas al limón, papas al limón]
  dress: "Coloca {el potato} en una sola capa en una fuente de horno. Bate {el lemon+oil+garlic+oregano+mustard+water+salt} y vierte la mezcla por encima."
  cover: "Cubre con papel de aluminio y hornea {time}, hasta que un cuchillo entre casi sin resistencia."
  brown: "Destapa la fuente, da la vuelta a los gajos y ásalos {time}, bañándolos una vez con su jugo, hasta que solo quede aceite y los bordes se doren."
  tips: "En una fuente de metal se doran mejor que en una de cerámica."
pt:
  title: "Batatas gregas com limão"
  aka: [batata grega assada, batatas assadas com limão]
  dress: "Arrume {o potato} em uma só camada em uma assadeira. Bata {o lemon+oil+garlic+oregano+mustard+water+salt} e despeje por cima."
  cover: "Cubra com papel-alumínio e asse por {time}, até {o potato} {potato=ficar/ficarem} quase {potato=macio}."
  brown: "Retire o papel, vire {o potato} e asse por mais {time}, regando uma vez, até as bordas dourarem e só restar azeite na assadeira."
  tips: "Prefira uma assadeira de metal, na qual {o potato} {potato=doura/douram} melhor do que na cerâmica."
pt-PT:
  dress: "Disponha {o potato} num tabuleiro, numa só camada. Bata {o lemon+oil+garlic+oregano+mustard+water+salt} e deite este molho por cima."
  brown: "Retire o papel, vire {o potato} e deixe assar mais {time}, regando uma vez, até as bordas dourarem e só restar azeite no tabuleiro."
  tips: "Prefira um tabuleiro de metal, onde {o potato} {potato=aloura/alouram} melhor do que num de cerâmica."
fr:
  title: "Pommes de terre au citron à la grecque"
  aka: [pommes de terre grecques, patates grecques]
  dress: "Rangez {le potato} en une seule couche dans un plat à rôtir. Fouettez {le lemon+oil+garlic+oregano+mustard+water+salt}, puis versez ce mélange dans le plat."
  cover: "Couvrez le plat de papier d'aluminium, puis enfournez pour {time}, jusqu'à ce que {le potato} {potato=soit} presque {potato=tendre}."
  brown: "Retirez le papier, retournez {le potato} et faites-les rôtir {time} en les arrosant une fois, jusqu'à ce qu'il ne reste que l'huile dans le plat et que leurs bords soient dorés."
  tips: "Les pommes de terre dorent mieux dans un plat en métal que dans un plat en céramique."
de:
  title: "Griechische {potato.pl} mit Zitrone"
  aka: [Zitronenkartoffeln, griechische Ofenkartoffeln]
  dress: "{Den potato} nebeneinander in eine Form legen. {Den lemon+oil+garlic+oregano+mustard+water+salt} verrühren und darübergießen."
  cover: "Mit Alufolie bedeckt in {time} fast weich backen."
  brown: "Die Folie abnehmen, {den potato} wenden und {time} weiterbacken, bis in der Form nur noch Öl übrig ist und die Kanten bräunen. Zwischendurch einmal begießen."
  tips: "In einer Metallform bräunen die {potato.pl} besser als in einer Keramikform."
it:
  title: "Patate al limone alla greca"
  aka: [patate greche]
  dress: "Disponete {il potato} in un solo strato in una teglia. Emulsionate {il lemon+oil+garlic+oregano+mustard+water+salt} e versate il condimento nella teglia."
  cover: "Coprite con alluminio e infornate per {time}, finché gli spicchi sono quasi teneri."
  brown: "Togliete l'alluminio, girate gli spicchi e cuoceteli per altri {time}, bagnandoli una volta con il fondo, finché nella teglia resta solo l'olio e i bordi sono dorati."
  tips: "In una teglia di metallo {il potato} {potato=si dora/dorano} meglio che in una di ceramica."
