home: [BE, FR]
family: waffle
classic: true
serves: 6
prep: 5
aka: [gaufres de Bruxelles, Brusselse wafels]
items:
  flour: 250 g, core
  milk: 250 ml, lukewarm
  water: sparkling-water 200 ml
  yeast: 5 g
  egg: 3, core
  butter: 100 g, melted
  salt: 1 pinch
  icing: icing-sugar 2 tbsp, optional
steps: { mix: 10, rise: 45, cook: 25 }
en:
  title: "Brussels waffles"
  mix: "Separate {the egg}. Whisk the yolks with {the flour+yeast+milk+water}, then whisk in {the butter}. Whisk the whites with {the salt} until stiff and fold in."
  cook: "Grease a deep waffle iron and heat it until very hot. Ladle in the batter and cook each waffle for a few minutes, until golden and crisp.[ Dust with {the icing}.]"
  tips: "Set the cooked waffles on a wire rack, as they go soft if stacked."
es:
  title: "Gofres de Bruselas"
  aka: [waffles de Bruselas]
  mix: "Separa las claras y las yemas {del egg}. Bate las yemas con {el flour+yeast+milk+water} y añade {el butter}. Bate las claras a punto de nieve con {el salt} e incorpóralas a la masa."
  cook: "Vierte la masa por tandas en una gofrera honda, engrasada y muy caliente, y cocina unos minutos, hasta que esté dorada y crujiente.[ Espolvorea con {el icing}.]"
  tips: "Ve dejándolos sobre una rejilla, porque se ablandan si los apilas."
es-419:
  title: "Waffles de Bruselas"
pt:
  title: "Waffles de Bruxelas"
  mix: "Separe {egg|a gema da clara|a gema da clara|as gemas das claras|as gemas das claras}. Bata {egg|a gema|a gema|as gemas|as gemas} com {o flour+yeast+milk+water}. Junte {o butter}. Bata {egg|a clara|a clara|as claras|as claras} em neve com {o salt} e incorpore delicadamente à massa."
  cook: "Despeje uma porção de massa na máquina de waffles untada e bem quente e asse por alguns minutos, até o waffle ficar dourado e crocante. Repita com o restante da massa.[ Polvilhe com {o icing}.]"
  tips: "Deixe os waffles prontos sobre uma grade, pois amolecem se ficarem empilhados."
pt-PT:
  mix: "Separe {egg|a gema da clara|a gema da clara|as gemas das claras|as gemas das claras}. Bata {egg|a gema|a gema|as gemas|as gemas} com {o flour+yeast+milk+water}. Junte {o butter}. Bata {egg|a clara|a clara|as claras|as claras} em castelo com {o salt} e {egg|envolva-a|envolva-a|envolva-as|envolva-as} delicadamente na massa."
  cook: "Deite uma porção de massa na máquina de waffles untada e bem quente e deixe cozer durante alguns minutos, até o waffle ficar dourado e estaladiço. Repita com o resto da massa.[ Polvilhe com {o icing}.]"
fr:
  title: "Gaufres de Bruxelles"
  aka: [gaufre bruxelloise]
  mix: "Cassez {le egg} en séparant les blancs des jaunes. Fouettez les jaunes avec {le flour+yeast+milk+water}, puis ajoutez {le butter}. Montez les blancs en neige avec {le salt} et incorporez-les à la pâte."
  cook: "Versez la pâte dans un gaufrier profond, graissé et très chaud, et cuisez chaque gaufre quelques minutes, jusqu'à ce qu'elle soit dorée et croustillante.[ Saupoudrez {de icing}.]"
  tips: "Posez les gaufres sur une grille : empilées, elles ramollissent."
de:
  title: "Brüsseler Waffeln"
  mix: "{Den egg} trennen. Das Eigelb mit {flour+yeast+milk+water} verrühren, dann {den butter} zugeben. Das Eiweiß mit {dem salt} steif schlagen und unterheben."
  cook: "Ein Waffeleisen mit tiefem Muster stark erhitzen und fetten. Die Waffeln darin nacheinander einige Minuten goldbraun und knusprig backen.[ Mit {icing} bestäuben.]"
  tips: "Die Waffeln auf ein Gitter legen, denn gestapelt werden sie weich."
it:
  title: "Gaufre di Bruxelles"
  mix: "Sgusciate {il egg} separando {egg|il tuorlo dall'albume|il tuorlo dall'albume|i tuorli dagli albumi|i tuorli dagli albumi}. Sbattete {egg|il tuorlo|il tuorlo|i tuorli|i tuorli} con {il flour+yeast+milk+water}, poi unite {il butter}. Montate {egg|l'albume|l'albume|gli albumi|gli albumi} con {il salt} e {egg|incorporatelo|incorporatelo|incorporateli|incorporateli} alla pastella."
  cook: "Versate la pastella nella piastra unta e ben calda e cuocete ogni gaufre per qualche minuto, finché è dorata e croccante.[ Spolverate con {il icing}.]"
  tips: "Posate le gaufre su una gratella senza impilarle, altrimenti si ammorbidiscono."
