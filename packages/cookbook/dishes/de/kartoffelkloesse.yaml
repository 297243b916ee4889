home: [DE, AT]
family: dumpling
serves: 4
prep: 5
aka: [Kartoffelklöße, Kartoffelknödel]
items:
  potato: or andean-yellow-potato 1 kg, core, unpeeled, keep
  starch: potato-starch or cornstarch 150 g, core
  yolk: egg-yolk 2, optional
  butter: 20 g, melted
  nutmeg: 1 pinch, optional
  salt: 1.5 tsp
steps: { boil-until-tender: "25, of potato", press: 15, shape: 8, poach: 20 }
en:
  title: German potato dumplings
  aka: [potato dumplings]
  press: "Peel {the potato} while hot, press through a ricer and spread out to steam dry for {time}."
  shape: "Knead briefly with {the starch+yolk+butter+nutmeg+salt} and shape into smooth {6 cm} balls without cracks."
  poach: "Slide the dumplings into boiling salted water, turn the heat right down and poach uncovered for {time}, until they float."
  tips: "Use a floury variety, and never let the water boil once the dumplings are in."
es:
  title: "Knödel de {potato}"
  press: "Pela {el potato} en caliente y haz un puré fino. Extiéndelo y déjalo reposar {time} para que suelte el vapor."
  shape: "Amásalo brevemente con {el starch+yolk+butter+nutmeg+salt} y forma bolas de {6 cm}, lisas y sin grietas."
  poach: "Échalas en agua hirviendo con sal, baja el fuego al mínimo y déjalas cocer {time} sin tapar, hasta que floten."
  tips: "Usa una variedad harinosa de {potato.sg} y no dejes que el agua vuelva a hervir después de echar las bolas."
pt:
  title: Knödel de batata
  aka: [bolinhos de batata alemães]
  press: "Descasque {o potato} ainda {potato=quente}, passe pelo espremedor, espalhe e deixe o vapor sair por {time}."
  shape: "Junte {o starch+yolk+butter+nutmeg+salt} e amasse rapidamente. Molde bolas lisas de {6 cm}."
  poach: "Ponha as bolas em água fervente com sal, reduza o fogo ao mínimo e cozinhe sem tampa por {time}, até subirem à superfície."
  tips: "Use uma variedade farinhenta de {potato.sg}. Depois de pôr as bolas na panela, não deixe a água voltar a ferver."
pt-PT:
  press: "Descasque {o potato} ainda {potato=quente}, {potato=passe-o} pelo passe-vite, espalhe o puré e deixe o vapor sair durante {time}."
  poach: "Ponha as bolas em água a ferver com sal, reduza o lume para o mínimo e deixe-as cozer sem tampa durante {time}, até subirem à superfície."
fr:
  title: Knödel de pommes de terre
  aka: [quenelles de pommes de terre]
  press: "Pelez {le potato} encore {potato=chaud} et {potato=passez-le} au presse-purée. Étalez la purée et attendez {time} pour laisser la vapeur s'échapper."
  shape: "Pétrissez-la brièvement avec {le starch+yolk+butter+nutmeg+salt}, puis formez des boules bien lisses de {6 cm}."
  poach: "Plongez-les dans de l'eau bouillante salée, baissez le feu au minimum et laissez-les pocher {time} à découvert, jusqu'à ce qu'elles flottent."
  tips: "Choisissez {du potato} à chair farineuse et, une fois les knödel dans la casserole, ne laissez plus l'eau bouillir."
de:
  title: Kartoffelklöße
  aka: [Klöße, Erdäpfelknödel]
  press: "{Den potato} heiß pellen, durch die Presse drücken und ausgebreitet {time} ausdampfen lassen."
  shape: "Kurz mit {dem starch+yolk+butter+nutmeg+salt} verkneten. Aus dem Teig {6 cm} große, glatte Klöße ohne Risse formen."
  poach: "Die Klöße in kochendes Salzwasser legen und bei stark reduzierter Hitze offen {time} ziehen lassen, bis sie aufsteigen."
  tips: "Eine mehligkochende Sorte nehmen und das Wasser nicht mehr kochen lassen."
it:
  title: Canederli di patate
  press: "Pelate {il potato} ancora {potato=caldo} e {potato=passatelo} allo schiacciapatate. Allargate la purea sul piano di lavoro e lasciatela riposare per {time}, perché perda il vapore."
  shape: "Impastate brevemente la purea con {il starch+yolk+butter+nutmeg+salt} e formate delle palle ben lisce di {6 cm}."
  poach: "Tuffatele in acqua bollente salata, abbassate la fiamma al minimo e cuocete per {time} senza coperchio, finché vengono a galla."
  tips: "Scegliete {potato} di una varietà farinosa e, una volta tuffati i canederli, non lasciate che l'acqua riprenda il bollore."
