home: [AR, UY]
family: pastry
classic: true
serves: 12
difficulty: medium
prep: 10
aka: [medialunas, medialunas de manteca, facturas]
items:
  flour: 500 g, core
  milk: 230 ml, lukewarm
  yeast: 7 g, core
  sugar: 70 g
  honey: 1 tbsp, optional
  egg: 1
  salt: 1 tsp
  butter: 200 g, core, cold, keep
  syrup: sugar 100 g, for-syrup
steps: { knead: 10 + 2h, fold: 100, shape: 15, prove: 90, heat-oven: 200C, bake: 18 }
en:
  title: "Medialunas (Argentine croissants)"
  knead: "For the dough, knead {the flour+milk+yeast+sugar+honey+egg+salt} for {time}, until smooth. Cover and chill for {time2}."
  fold: "Beat {the butter} into a flat square and wrap it in the dough. Roll out into a long rectangle and fold like a letter, three times in all, chilling for half an hour after each fold."
  shape: "Roll out {5 mm} thick and cut into long triangles. Roll up, curve the tips and set close together on a lined tray."
  prove: "Cover the medialunas and leave them to rise for {time}, until doubled in size."
  bake: "Bake for {time}, until golden. Meanwhile, for the syrup, briefly boil {the syrup} with an equal volume of water, and brush it over the pastries as soon as they leave the oven."
  tips: "Do not let the pastries rise anywhere too warm, or the fat between the layers will melt."
es:
  title: "Medialunas de {butter}"
  knead: "Amasa {el flour+milk+yeast+sugar+honey+egg+salt} {time}, hasta obtener una masa lisa. Tápala y refrigérala {time2}."
  fold: "Aplana {el butter} hasta formar un cuadrado y envuélvelo con la masa. Estira la masa a lo largo y pliégala en tres, como una carta. Hazlo tres veces en total, dejándola media hora en la nevera después de cada pliegue."
  shape: "Estira la masa hasta que tenga {5 mm} de grosor y corta triángulos largos. Enróllalos, curva las puntas y coloca las medialunas juntas en una bandeja con papel de horno."
  prove: "Tapa las medialunas y déjalas levar {time}, hasta que doblen su volumen."
  bake: "Hornea las medialunas {time}, hasta que se doren. Mientras tanto, prepara un almíbar hirviendo un momento {el syrup} con el mismo volumen de agua. Pinta con él las medialunas al sacarlas del horno."
  tips: "Deja levar las medialunas en un lugar apenas tibio: con más calor, {el butter} se derrite y se pierden las capas."
pt:
  title: "Medialunas argentinas"
  knead: "Sove {o flour+milk+yeast+sugar+honey+egg+salt} por {time}, até a massa ficar lisa. Cubra e leve à geladeira por {time2}."
  fold: "Achate {o butter} até formar um quadrado e embrulhe-o na massa. Abra a massa em um retângulo comprido e dobre-a em três, como uma carta. Faça isso três vezes ao todo, deixando-a meia hora na geladeira após cada dobra."
  shape: "Estenda a massa com {5 mm} de espessura e corte triângulos longos. Enrole, curve as pontas e disponha as medialunas bem próximas em uma assadeira forrada."
  prove: "Cubra as medialunas e deixe-as crescer por {time}, até dobrarem de volume."
  bake: "Asse por {time}, até dourar. Enquanto isso, faça uma calda, fervendo {o syrup} com o mesmo volume de água. Pincele as medialunas com a calda assim que saírem do forno."
  tips: "Deixe a massa crescer em um lugar apenas morno, senão {o butter} derrete e as camadas se perdem."
pt-PT:
  prove: "Tape as medialunas e deixe-as levedar durante {time}, até duplicarem de volume."
  fold: "Achate {o butter} até formar um quadrado e embrulhe-o na massa. Estenda a massa num retângulo comprido e dobre-a em três, como uma carta. Faça isto três vezes ao todo, deixando-a meia hora no frigorífico após cada dobra."
  shape: "Estenda a massa com {5 mm} de espessura e corte triângulos compridos. Enrole-os, curve as pontas e disponha as medialunas bem próximas num tabuleiro forrado."
  bake: "Leve ao forno durante {time}, até as medialunas dourarem. Entretanto, faça uma calda, fervendo {o syrup} com o mesmo volume de água. Pincele-as com a calda assim que saírem do forno."
  tips: "Deixe a massa levedar num local apenas morno, senão {o butter} derrete e as camadas perdem-se."
fr:
  title: "Medialunas (croissants argentins)"
  knead: "Pétrissez {le flour+milk+yeast+sugar+honey+egg+salt} {time}, jusqu'à obtenir une pâte lisse. Couvrez et réfrigérez {time2}."
  fold: "Aplatissez {le butter} en carré et repliez la pâte par-dessus. Donnez trois tours simples, avec une demi-heure au froid après chacun."
  shape: "Abaissez la pâte sur {5 mm} d'épaisseur et découpez-y de longs triangles. Roulez-les, courbez-en les pointes et rangez-les côte à côte sur une plaque tapissée de papier cuisson."
  prove: "Couvrez les croissants et laissez-les lever {time}, jusqu'à ce qu'ils doublent de volume."
  bake: "Faites dorer les medialunas {time} au four. Portez {le syrup} à ébullition avec le même volume d'eau et badigeonnez les croissants de ce sirop dès la sortie du four."
  tips: "Faites lever les medialunas dans un endroit à peine tiède, sinon {le butter} du feuilletage fondra."
de:
  title: "Medialunas (argentinische Hörnchen)"
  knead: "{Den flour+milk+yeast+sugar+honey+egg+salt} {time} glatt kneten. Zugedeckt {time2} kühlen."
  fold: "{Den butter} zu einer Platte klopfen und in den Teig einschlagen. Den Teig zu einem langen Rechteck ausrollen, wie einen Brief falten und eine halbe Stunde kühlen. Diesen Vorgang noch zweimal wiederholen."
  shape: "Den Teig {5 mm} dick ausrollen und in lange Dreiecke schneiden. Diese aufrollen, zu Hörnchen biegen und dicht nebeneinander auf ein Blech mit Backpapier setzen."
  prove: "Die Hörnchen zugedeckt {time} gehen lassen, bis sich ihr Volumen verdoppelt hat."
  bake: "{time} goldbraun backen. {Den syrup} mit gleich viel Wasser aufkochen und die heißen Hörnchen damit bestreichen."
  tips: "Den Teig nicht zu warm gehen lassen, sonst schmilzt das Fett zwischen den Schichten."
it:
  title: "Medialunas (cornetti argentini)"
  knead: "Impastate {il flour+milk+yeast+sugar+honey+egg+salt} per {time}, finché l'impasto è liscio. Coprite e tenete in frigo per {time2}."
  fold: "Appiattite {il butter} in un quadrato e chiudetelo nell'impasto. Date tre pieghe a tre, con mezz'ora di frigo dopo ciascuna."
  shape: "Stendete l'impasto a uno spessore di {5 mm} e ritagliate dei triangoli allungati. Arrotolateli, curvate le punte e disponeteli vicini su una teglia foderata di carta forno."
  prove: "Coprite i cornetti e lasciateli lievitare per {time}, fino al raddoppio."
  bake: "Infornate per {time}, fino a doratura. Fate bollire {il syrup} con pari volume d'acqua e spennellate le medialunas appena sfornate."
  tips: "Fate lievitare in un luogo appena tiepido, altrimenti il burro tra gli strati si scioglie."
