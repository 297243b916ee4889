home: [CA]
family: stir-fry
serves: 4
prep: 15
aka: [Calgary ginger beef]
items:
  beef: flank-steak or rump-steak 500 g, core, strips
  starch: cornstarch 90 g
  egg: 2
  ginger: 40 g, core, matchsticks
  garlic: 3 clove, minor, chopped-fine
  carrot: 1, matchsticks
  capsicum: red-pepper 1, optional, strips
  soy: soy-sauce 4 tbsp
  vinegar: rice-vinegar 3 tbsp, minor
  sugar: 70 g
  flakes: chilli-flakes 1 tsp, optional
  oil: for-frying
steps: { heat-frying-oil: "5, 185C, of oil", fry: 3 + 9, glaze: 2 + 2 }
en:
  title: Calgary ginger beef
  aka: [ginger beef]
  fry: "Beat {the egg+starch} together to make a batter and stir in {the beef}. Fry in batches for {time}, separating the strips, until very crisp. Drain."
  glaze: "Stir-fry {the ginger+garlic+carrot+capsicum} in a little of the oil for {time}. Add {the soy+vinegar+sugar+flakes}, boil until syrupy and toss with the meat."
  tips: "Slice the meat across the grain while it is half frozen, and fry it a second time so that the coating stays crisp in the sauce."
es:
  title: "Carne al {ginger} estilo Calgary"
  fry: "Bate {el egg} con {el starch} y reboza {el beef} en esta mezcla. Fríe la carne por tandas durante {time}, separando las tiras, hasta que estén crujientes, y escúrrelas."
  glaze: "Saltea {el ginger+garlic+carrot+capsicum} {time} en una cucharada del aceite. Añade {el soy+vinegar+sugar+flakes}, deja que la salsa se reduzca hasta que parezca un almíbar y mézclala con la carne."
  tips: "Corta la carne cuando esté medio congelada y en sentido contrario a la fibra. Si la fríes dos veces, seguirá crujiente al mezclarla con la salsa."
pt:
  title: Carne com gengibre de Calgary
  fry: "Bata {o egg+starch} e passe {o beef} nessa massa. Frite aos poucos por {time}, separando as tiras, até ficarem crocantes. Escorra."
  glaze: "Salteie {o ginger+garlic+carrot+capsicum} em uma colher do óleo por {time}. Junte {o soy+vinegar+sugar+flakes}, reduza até encorpar e misture a carne."
  tips: "Corte a carne ainda meio congelada, no sentido contrário ao das fibras. Frite as tiras duas vezes, para que continuem crocantes no molho."
pt-PT:
  fry: "Bata {o egg+starch} e passe {o beef} por este polme. Frite as tiras, poucas de cada vez, durante {time}, separando-as, até ficarem estaladiças. Escorra-as."
  glaze: "Salteie {o ginger+garlic+carrot+capsicum} numa colher do óleo durante {time}. Junte {o soy+vinegar+sugar+flakes}, deixe reduzir até engrossar e envolva a carne no molho."
fr:
  title: Bœuf au gingembre de Calgary
  fry: "Battez {le egg} avec {le starch}, puis enrobez {le beef} de cette pâte. Faites frire les lanières en plusieurs fois, en les séparant bien, {time} à chaque fois, jusqu'à ce qu'elles soient croustillantes. Égouttez-les."
  glaze: "Faites sauter {le ginger+garlic+carrot+capsicum} {time} dans une cuillerée d'huile. Ajoutez {le soy+vinegar+sugar+flakes}, laissez réduire jusqu'à obtenir une sauce sirupeuse et enrobez-en la viande."
  tips: "Tranchez la viande à demi congelée, perpendiculairement aux fibres. Faites-la frire une seconde fois pour qu'elle reste croustillante dans la sauce."
de:
  title: Ginger Beef aus Calgary
  fry: "{Den egg+starch} verquirlen und {den beef} darin wenden. Die Streifen einzeln ins Öl geben und portionsweise {time} kross frittieren. Abtropfen lassen."
  glaze: "{Den ginger+garlic+carrot+capsicum} in einem Löffel Öl {time} braten. {Den soy+vinegar+sugar+flakes} zugeben, sirupartig einkochen und das Fleisch darin schwenken."
  tips: "Das Fleisch lässt sich leicht angefroren am besten quer zur Faser schneiden. Wird es ein zweites Mal frittiert, bleibt es auch in der Sauce kross."
it:
  title: Manzo allo zenzero di Calgary
  fry: "Sbattete {il egg+starch} e unite {il beef}. Friggete poche striscioline alla volta per {time}, separandole, finché sono croccanti. Scolate."
  glaze: "Saltate {il ginger+garlic+carrot+capsicum} per {time} in un cucchiaio d'olio. Unite {il soy+vinegar+sugar+flakes}, fate restringere fino a una consistenza sciropposa e rigiratevi la carne."
  tips: "Tagliate la carne controfibra quando è parzialmente congelata. Perché resti croccante anche nella salsa, friggetela due volte."
