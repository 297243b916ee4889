home: [GB, IE, AU, NZ]
family: potatoes
classic: true
serves: 4
prep: 10
aka: [roasties]
items:
  potato: 1 kg, core, peeled-chunks
  fat: oil or goose-fat 5 tbsp
  rosemary: 2 sprig, optional
  salt: 1 tsp
steps: { heat-oven: 210C, parboil: 8 + 3, coat: 8, roast: 45-50 }
en:
  title: Crispy roast potatoes
  aka: [roast potatoes]
  parboil: "Boil {the potato} in salted water for {time}, until the edges soften. Drain, leave to steam dry for {time2} and shake hard to roughen the surfaces."
  coat: "Heat {the fat} in a large roasting tin in the oven until shimmering. Carefully add {the potato} and turn to coat, leaving space between the pieces."
  roast: "Roast for {time}, turning twice, until deep golden and crunchy.[ Add {the rosemary} when you turn them for the second time.] Sprinkle with {the salt}."
  tips: "Floury varieties give the thickest crust."
es:
  title: "{Potato.pl} asadas crujientes a la inglesa"
  parboil: "Hierve {el potato} en agua con sal {time}. {potato=Escúrrelo}, deja que {potato=suelte/suelten} el vapor {time2} y {potato=sacúdelo} con fuerza en la olla para que la superficie quede rugosa."
  coat: "Calienta bien {el fat} en una bandeja dentro del horno. Añade {el potato} con cuidado, {potato=muévelo} para que {potato=se impregne/impregnen} de grasa y {potato=repártelo} sin amontonar."
  roast: "{potato=Hornéalo} {time}, {potato=dándole/dándoles} la vuelta un par de veces, hasta que {potato=esté dorado} y {potato=crujiente}.[ Añade {el rosemary} al darles la última vuelta.] Sazona con {el salt}."
  tips: "Las variedades harinosas son las que quedan más crujientes."
pt:
  title: Batatas assadas crocantes à inglesa
  parboil: "Ferva {o potato} em água com sal por {time}. Escorra, deixe secar por {time2} e sacuda bem a panela, para que a superfície dos pedaços fique áspera."
  coat: "Ponha {o fat} em uma assadeira e leve ao forno até aquecer bem. Junte {o potato} com cuidado, vire os pedaços na gordura e deixe espaço entre eles."
  roast: "Asse por {time}, virando de vez em quando, até dourar bem.[ Junte {o rosemary} perto do fim.] Tempere com {o salt}."
  tips: "Quanto mais farinhenta for a variedade de {potato.sg}, mais crocante fica a crosta."
pt-PT:
  title: "Batatas assadas estaladiças à inglesa"
  parboil: "Coza {o potato} em água com sal durante {time}. {potato=Escorra-o}, {potato=deixe-o} secar durante {time2} e sacuda bem a panela, para que a superfície dos pedaços fique áspera."
  coat: "Ponha {o fat} num tabuleiro e leve-o ao forno até aquecer bem. Junte {o potato} com cuidado, vire os pedaços na gordura e deixe espaço entre eles."
  roast: "Asse {o potato} durante {time}, {potato=virando-o} de vez em quando, até {potato=ficar/ficarem} bem {potato=dourado}.[ Junte {o rosemary} perto do fim.] Tempere com {o salt}."
  tips: "Quanto mais farinhenta for a variedade de {potato.sg}, mais estaladiça fica a crosta."
fr:
  title: Pommes de terre rôties à l'anglaise
  parboil: "Faites cuire {le potato} {time} à l'eau bouillante salée. {potato=Égouttez-le}, {potato=laissez-le} sécher {time2}, puis {potato=secouez-le} vivement pour en effriter la surface."
  coat: "Faites bien chauffer {le fat} au four dans un grand plat. Déposez-y {le potato} avec précaution, {potato=enrobez-le} de matière grasse et espacez bien les morceaux."
  roast: "Faites-les rôtir {time} en les retournant de temps en temps, jusqu'à ce qu'ils soient dorés et croustillants.[ Ajoutez {le rosemary} vers la fin de la cuisson.] Saupoudrez {de salt}."
  tips: "Les variétés farineuses donnent la plus belle croûte."
de:
  title: "Knusprige {potato.pl} auf englische Art"
  aka: [Röstkartoffeln, Roast Potatoes]
  parboil: "{Den potato} {time} in Salzwasser vorkochen. Abgießen, {time2} ausdampfen lassen und kräftig schütteln, bis die Oberfläche rau ist."
  coat: "{Den fat} auf einem tiefen Blech im Ofen sehr heiß werden lassen. {Den potato} vorsichtig darin wenden und mit Abstand verteilen."
  roast: "{time} goldbraun und knusprig rösten, ab und zu wenden.[ Gegen Ende {den rosemary} zugeben.] Mit {dem salt} bestreuen."
  tips: "Mehligkochende Sorten bekommen die dickste Kruste."
it:
  title: Patate arrosto croccanti all'inglese
  parboil: "Sbollentate {il potato} in acqua salata per {time}. {potato=Scolatelo}, {potato=fatelo} asciugare per {time2} e {potato=scuotetelo} con forza nello scolapasta per irruvidirne la superficie."
  coat: "Scaldate bene {il fat} in una teglia nel forno. Unite con cautela {il potato}, {potato=rigiratelo} nel condimento e {potato=distanziatelo}."
  roast: "Arrostite {il potato} per {time}, {potato=girandolo} ogni tanto, finché si forma una crosticina dorata e croccante.[ Verso la fine unite {il rosemary}.] Cospargete con {il salt}."
  tips: "Le varietà farinose fanno la crosta migliore."
