home: [TH]
family: dessert
serves: 4
prep: 5
aka: [khao niao mamuang, mango sticky rice]
items:
  rice: glutinous-rice 250 g, core
  coconut: coconut-milk 400 ml, core
  mango: 2, core, ripe, peeled-sliced
  sugar: 80 g
  salt: 0.5 tsp
  starch: cornstarch 1 tsp, optional
  seeds: sesame-seed 2 tsp, optional, toasted
steps: { soak: "4h, of rice", steam: 25, warm: "4, during", absorb: 20, plate: 4 }
en:
  title: "Mango sticky rice"
  aka: [sticky rice with mango]
  steam: "Steam {the rice} in a cloth-lined steamer for {time}, until translucent and tender."
  warm: "Warm {the coconut} with {the sugar+salt}, without letting it boil, until {the sugar} {sugar=has/have} dissolved. Set a little of this liquid aside for the sauce."
  absorb: "Stir the rest of the liquid into the hot rice, cover and leave for {time}, until it has been absorbed."
  plate: "[Mix {the starch} with a little water, stir it into the reserved sauce and simmer until thickened. ]Serve the rice with {the mango} and spoon the sauce over.[ Sprinkle with {the seeds}.]"
  tips: "Serve it just warm: chilling turns the grains hard."
es:
  title: "Arroz glutinoso con mango"
  aka: [arroz pegajoso con mango]
  steam: "Cuece {el rice} al vapor sobre un paño {time}, hasta que esté translúcido y tierno."
  warm: "Calienta {el coconut} con {el sugar+salt} sin que hierva. Reserva un cucharón para la salsa."
  absorb: "Mezcla el resto con el arroz caliente, tapa y deja reposar {time} para que lo absorba."
  plate: "[Disuelve {el starch} en un poco de agua, {starch=añádelo} a la salsa reservada y calienta hasta que espese. ]Sirve el arroz con {el mango} y riega con la salsa.[ Espolvorea con {el seeds}.]"
  tips: "Sírvelo tibio: el frío endurece los granos."
pt:
  title: "Arroz glutinoso com manga"
  aka: [arroz doce tailandês com manga]
  steam: "Cozinhe {o rice} no vapor, sobre um pano, por {time}, até ficar translúcido e macio."
  warm: "Aqueça {o coconut} com {o sugar+salt} sem ferver. Reserve uma concha para a calda."
  absorb: "Misture o restante {do coconut} com o arroz quente, tampe e deixe descansar por {time}, até o líquido ser absorvido."
  plate: "[Dissolva {o starch} em um pouco de água, junte à calda reservada e leve ao fogo até engrossar. ]Sirva o arroz com {o mango} e regue com a calda.[ Polvilhe com {o seeds}.]"
  tips: "Sirva morno: o frio endurece os grãos."
pt-PT:
  steam: "Coza {o rice} a vapor, sobre um pano, durante {time}, até ficar translúcido e macio."
  warm: "Aqueça {o coconut} com {o sugar+salt}, sem deixar ferver. Reserve uma concha para a calda."
  plate: "[Dissolva {o starch} num pouco de água, {starch=junte-o} à calda reservada e leve ao lume até engrossar. ]Sirva o arroz com {o mango} e regue-o com a calda.[ Polvilhe com {o seeds}.]"
fr:
  title: "Riz gluant à la mangue"
  aka: [riz gluant mangue coco]
  steam: "Cuisez {le rice} {time} à la vapeur dans un linge, jusqu'à ce qu'il soit translucide et tendre."
  warm: "Chauffez {le coconut} avec {le sugar+salt} sans faire bouillir. Réservez-en une louche pour la sauce."
  absorb: "Mélangez le reste {du coconut} au riz chaud, couvrez et laissez reposer {time}, le temps qu'il soit absorbé."
  plate: "[Délayez {le starch} dans un peu d'eau, {starch=ajoutez-le} à la sauce et faites épaissir sur le feu. ]Servez le riz avec {le mango} et nappez-le de sauce.[ Parsemez {de seeds}.]"
  tips: "Servez tiède : le froid durcit les grains."
de:
  title: "Klebreis mit Mango"
  aka: [Mango-Klebreis]
  steam: "{Den rice} in einem Tuch {time} dämpfen, bis er glasig und weich ist."
  warm: "{Den coconut} mit {dem sugar+salt} erwärmen, aber nicht kochen lassen. Eine Kelle davon für die Sauce abnehmen."
  absorb: "Den Rest {vom coconut} unter den heißen Reis rühren und diesen zugedeckt {time} ziehen lassen."
  plate: "[{Den starch} mit wenig kaltem Wasser anrühren, in die Sauce geben und kurz aufkochen. ]Den Reis mit {dem mango} anrichten und mit der Sauce übergießen.[ Mit {dem seeds} bestreuen.]"
  tips: "Lauwarm servieren, denn Kälte macht die Körner hart."
it:
  title: "Riso glutinoso al mango"
  aka: [riso al cocco e mango]
  steam: "Cuocete {il rice} a vapore in un telo per {time}, finché è traslucido e tenero."
  warm: "Scaldate {il coconut} con {il sugar+salt} senza far bollire. Tenetene da parte un mestolo per la salsa."
  absorb: "Versate sul riso caldo il resto {del coconut}, coprite e lasciate assorbire per {time}."
  plate: "[Stemperate {il starch} in poca acqua e fate addensare la salsa sul fuoco. ]Servite il riso con {il mango} e nappate con la salsa.[ Cospargete con {il seeds}.]"
  tips: "Servite tiepido: il freddo indurisce i chicchi."
