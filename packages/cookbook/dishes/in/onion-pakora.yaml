home: [IN, PK, GB, BD]
family: fritter
classic: true
serves: 4
prep: 5
aka: [pakora, pakoras, pakoda, onion bhaji, onion bhajis, kanda bhaji, bhaji, bhajia]
items:
  onion: 3, core, sliced-thin
  flour: chickpea-flour 150 g, core
  cumin: cumin-seed 1 tsp, minor
  turmeric: 0.5 tsp, optional
  hot: green-chilli or chilli 1, optional, chopped-fine
  cilantro: 1 handful, optional, chopped
  water: 70 ml
  oil: for-frying
  salt: 1 tsp
steps: { draw: 10, batter: 3, heat-frying-oil: "5, 175C, of oil", fry: 12 }
en:
  title: Onion pakoras (bhajis)
  draw: "Scrunch {the onion} with {the salt} and leave for {time} to draw out the juice."
  batter: "Mix in {the flour+cumin+turmeric+hot+cilantro} and just enough of {the water} to make a thick coating."
  fry: "Drop loose spoonfuls of the mixture into the oil and fry in batches, turning once, until deep golden. This will take about {time} in all. Drain on a rack."
  tips: "Keep the pakoras loose and ragged, as tightly packed balls stay doughy inside."
es:
  title: Pakoras de cebolla
  draw: "Estruja {el onion} con {el salt} y {onion=déjalo} reposar {time} para que {onion=suelte/suelten} su jugo."
  batter: "Añade {el flour+cumin+turmeric+hot+cilantro} y, poco a poco, {el water}, hasta tener una masa espesa."
  fry: "Echa cucharadas de masa en el aceite y fríe las pakoras por tandas, girándolas una vez, hasta que estén bien doradas; tardarás {time} en total. Escúrrelas en una rejilla."
  tips: "No compactes la masa al formar las pakoras, o quedarán crudas por dentro."
pt:
  title: Pakoras de cebola
  draw: "Misture {o onion} com {o salt}, apertando com as mãos, e espere {time}, para que {onion=solte/soltem} líquido."
  batter: "Junte {o flour+cumin+turmeric+hot+cilantro} e, aos poucos, {o water}, até obter uma massa grossa."
  fry: "Ponha colheradas de massa no óleo, sem compactá-las, e frite poucas de cada vez, até dourarem bem. A fritura leva cerca de {time} ao todo. Escorra sobre uma grade."
  tips: "Não aperte as pakoras, ou ficam cruas por dentro."
pt-PT:
  draw: "Misture {o onion} com {o salt}, apertando com as mãos, e espere {time}, para que {onion=largue/larguem} líquido."
  fry: "Deite colheradas de massa no óleo, sem as compactar, e frite poucas de cada vez, até ficarem bem douradas. A fritura demora cerca de {time} ao todo. Escorra-as sobre uma grelha."
fr:
  title: Pakoras aux oignons
  aka: [beignets d'oignon indiens]
  draw: "Malaxez {le onion} avec {le salt} et laissez dégorger {time}."
  batter: "Ajoutez {le flour+cumin+turmeric+hot+cilantro}, puis {le water} peu à peu, pour obtenir un enrobage épais."
  fry: "Déposez des cuillerées de préparation dans l'huile, sans les tasser, et faites-les frire en plusieurs fois jusqu'à ce qu'elles soient bien dorées ; comptez {time} en tout. Égouttez les pakoras sur une grille."
  tips: "S'ils sont trop compacts, les pakoras restent pâteux à l'intérieur."
de:
  title: Zwiebel-Pakoras
  draw: "{Den onion} mit {dem salt} durchkneten und {time} Saft ziehen lassen."
  batter: "{Den flour+cumin+turmeric+hot+cilantro} untermischen und nur so viel {water} zugeben, dass ein dicker Teig entsteht, der gut haftet."
  fry: "Den Teig in lockeren Häufchen ins Öl geben und portionsweise goldbraun frittieren. Das dauert insgesamt etwa {time}. Auf einem Gitter abtropfen lassen."
  tips: "Die Häufchen nicht zusammendrücken, sonst bleiben sie innen teigig."
it:
  title: Pakora di cipolle
  draw: "Massaggiate {il onion} con {il salt} e lasciate spurgare {time}."
  batter: "Unite {il flour+cumin+turmeric+hot+cilantro} e, poco alla volta, {il water}, fino a ottenere una pastella densa."
  fry: "Friggete il composto a cucchiaiate, poche per volta, finché le frittelle sono ben dorate, {time} in tutto. Scolate su una griglia."
  tips: "Non compattate troppo le frittelle, altrimenti resteranno crude all'interno."
