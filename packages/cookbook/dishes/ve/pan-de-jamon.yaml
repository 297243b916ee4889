home: [VE]
family: bread
classic: true
serves: 8
difficulty: medium
prep: 10
aka: [pan de jamón]
items:
  flour: 500 g, core
  milk: 250 ml, lukewarm
  yeast: 7 g
  sugar: 50 g
  butter: 70 g, softened
  egg: 2, beaten
  salt: 1 tsp
  ham: 400 g, core, sliced-thin
  bacon: 100 g, optional
  raisin: 90 g
  olive: stuffed-olive or green-olive 90 g
steps: { knead: 12, rise: 75, roll: 15 + 40, heat-oven: 180C, bake: 40 }
en:
  title: "Pan de jamón (Venezuelan ham bread)"
  knead: "Knead {the flour+milk+yeast+sugar+butter+salt} with half of {the egg} for {time}, until smooth and elastic."
  roll: "[Fry {the bacon} lightly. ]Roll the dough into a rectangle {5 mm} thick and cover with {the ham+bacon+raisin+olive}. Roll up, seal the ends and leave seam down on a lined tray for {time2}."
  bake: "Prick all over, brush with the rest of {the egg} and bake for {time}, until deep golden and cooked through."
  tips: "Let the loaf cool a little before slicing so that the spiral holds together."
es:
  title: "Pan de jamón"
  knead: "Amasa {el flour+milk+yeast+sugar+butter+salt} con la mitad {del egg} durante {time}, hasta obtener una masa lisa y elástica."
  roll: "[Fríe un poco {el bacon}. ]Estira la masa en un rectángulo de {5 mm} de grosor y cúbrela con {el ham+bacon+raisin+olive}. Enróllala, sella los extremos y deja reposar el pan {time2} en una bandeja con papel de horno, con la unión hacia abajo."
  bake: "Pincha el pan, píntalo con el resto {del egg} y hornéalo {time}, hasta que esté dorado y bien cocido."
  tips: "Deja que el pan se entibie antes de cortarlo para que no se deshaga."
pt:
  title: "Pan de jamón venezuelano"
  knead: "Sove {o flour+milk+yeast+sugar+butter+salt} com metade {do egg} por {time}, até a massa ficar lisa e elástica."
  roll: "[Frite de leve {o bacon}. ]Estenda a massa em um retângulo com {5 mm} de espessura e cubra com {o ham+bacon+raisin+olive}. Enrole, feche as pontas e deixe crescer por {time2} em uma assadeira forrada, com a emenda para baixo."
  bake: "Fure a massa com um garfo, pincele com o resto {do egg} e asse por {time}, até o pão ficar dourado e bem assado."
  tips: "Deixe o pão amornar antes de fatiar, para que não se desfaça."
pt-PT:
  bake: "Pique a massa com um garfo, pincele-a com o resto {do egg} e leve ao forno durante {time}, até o pão ficar dourado e bem cozido."
  tips: "Deixe o pão amornar antes de o cortar, para que não se desfaça."
fr:
  title: "Pan de jamón (pain de Noël vénézuélien)"
  knead: "Mélangez {le flour+milk+yeast+sugar+butter+salt} avec la moitié {du egg}, puis pétrissez {time}, jusqu'à obtenir une pâte élastique."
  roll: "[Faites revenir {le bacon}. ]Abaissez la pâte en un rectangle de {5 mm} d'épaisseur et répartissez dessus {le ham+bacon+raisin+olive}. Roulez-la, soudez les extrémités et laissez lever le pain {time2} sur une plaque tapissée de papier cuisson, soudure en dessous."
  bake: "Piquez le pain, badigeonnez-le avec le reste {du egg} et enfournez-le pour {time}, jusqu'à ce qu'il soit doré et cuit à cœur."
  tips: "Laissez tiédir le pain avant de le couper, pour que les tranches se tiennent bien."
de:
  title: "Pan de jamón (Schinkenbrot aus Venezuela)"
  knead: "{Den flour+milk+yeast+sugar+butter+salt} mit der Hälfte {vom egg} {time} zu einem elastischen Teig kneten."
  roll: "[{Den bacon} leicht anbraten. ]Den Teig {5 mm} dick rechteckig ausrollen und mit {ham+bacon+raisin+olive} belegen. Aufrollen, die Enden verschließen und mit der Naht nach unten {time2} auf Backpapier gehen lassen."
  bake: "Die Rolle mehrmals einstechen, mit dem übrigen Ei bestreichen und {time} backen, bis sie goldbraun und durchgebacken ist."
  tips: "Die Rolle vor dem Anschneiden lauwarm abkühlen lassen, dann fallen die Scheiben nicht auseinander."
it:
  title: "Pan de jamón venezuelano"
  knead: "Impastate {il flour+milk+yeast+sugar+butter+salt} con metà {del egg} per {time}, finché l'impasto è elastico."
  roll: "[Rosolate appena {il bacon}. ]Stendete l'impasto in un rettangolo spesso {5 mm} e copritelo con {il ham+bacon+raisin+olive}. Arrotolatelo, sigillate le estremità e lasciatelo lievitare per {time2} su una teglia foderata di carta forno, con la chiusura verso il basso."
  bake: "Bucherellate il rotolo, spennellatelo con il resto {del egg} e infornatelo per {time}, finché è dorato e ben cotto."
  tips: "Fate intiepidire il pane prima di affettarlo, così le fette non si apriranno."
