home: [NG, GH, CM, CI, CD]
family: doughnut
serves: 6
prep: 3
aka: [puff-puff, bofrot, mikate]
items:
  flour: 350 g, core
  sugar: 90 g
  yeast: 7 g, core
  nutmeg: 0.5 tsp, optional
  water: 320 ml, lukewarm
  salt: 0.5 tsp
  oil: for-frying
steps: { mix: 4, rise: 60, heat-frying-oil: "6, 170C, of oil", fry: 20 }
en:
  title: Puff-puff
  aka: [Nigerian doughnuts]
  mix: "Beat {the flour+sugar+yeast+nutmeg+salt} with {the water} to make a thick, smooth, stretchy batter."
  fry: "With a wet spoon, drop small balls of batter into the oil from just above the surface. Fry in batches, turning often, until golden brown and cooked in the centre. Drain."
  tips: "Make sure that the oil is deep enough for the balls to float, or they will come out flat."
es:
  title: Puff-puff
  aka: [buñuelos africanos]
  mix: "Bate {el flour+sugar+yeast+nutmeg+salt} con {el water} hasta obtener una masa espesa, lisa y elástica."
  fry: "Con una cuchara húmeda, echa bolitas de masa en el aceite, desde poca altura. Fríelas por tandas, girándolas, hasta que estén doradas y hechas por dentro, y escúrrelas."
  tips: "Usa aceite suficiente para que las bolitas floten; si no, quedarán planas."
pt:
  title: Puff-puff
  aka: [micates, bolinho frito africano]
  mix: "Bata {o flour+sugar+yeast+nutmeg+salt} com {o water} até obter uma massa grossa, lisa e elástica."
  fry: "Com uma colher úmida, coloque bolinhas de massa no óleo, soltando-as bem perto da superfície. Frite poucas de cada vez, virando sempre, até dourarem e cozinharem por dentro. Escorra."
  tips: "As bolinhas devem flutuar no óleo, senão ficam achatadas."
pt-PT:
  fry: "Com uma colher húmida, deite bolinhas de massa no óleo, largando-as bem perto da superfície. Frite poucas de cada vez, virando-as sempre, até ficarem douradas e cozidas por dentro. Escorra-as."
fr:
  title: Puff-puff
  aka: [beignets africains, gbofloto]
  mix: "Battez {le flour+sugar+yeast+nutmeg+salt} avec {le water}, jusqu'à obtenir une pâte épaisse, lisse et élastique."
  fry: "Avec une cuillère humide, faites glisser délicatement de petites boules de pâte dans l'huile. Faites-les frire en plusieurs fois en les retournant, jusqu'à ce qu'elles soient dorées et cuites à cœur. Égouttez-les."
  tips: "Les boules doivent flotter dans l'huile, sinon elles s'aplatissent."
de:
  title: Puff-Puff
  aka: [afrikanische Teigbällchen]
  mix: "{Den flour+sugar+yeast+nutmeg+salt} mit {dem water} zu einem dicken, glatten, zähen Teig schlagen."
  fry: "Mit einem feuchten Löffel kleine Kugeln vom Teig abstechen und aus geringer Höhe ins Öl gleiten lassen. Portionsweise unter Wenden ausbacken, bis sie goldbraun und gar sind. Abtropfen lassen."
  tips: "Die Bällchen müssen im Öl schwimmen, sonst werden sie flach."
it:
  title: Puff-puff
  aka: [frittelle africane]
  mix: "Sbattete {il flour+sugar+yeast+nutmeg+salt} con {il water} fino a ottenere una pastella densa, liscia ed elastica."
  fry: "Con un cucchiaio umido prelevate delle palline di pastella e fatele scivolare nell'olio da poca altezza, per evitare schizzi. Friggetene poche alla volta, girandole, finché sono dorate e cotte al centro, poi scolatele."
  tips: "Le frittelle devono poter galleggiare nell'olio, altrimenti restano piatte."
