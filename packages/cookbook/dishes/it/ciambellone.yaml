home: [IT]
family: cake
serves: 10
least: 8
prep: 5
aka: [ciambellone, ciambellone della nonna]
items:
  flour: or gluten-free-flour 330 g, core
  egg: 4, core
  sugar: 220 g, core
  milk: or yogurt 180 ml
  oil: sunflower-oil 130 ml
  powder: baking-powder 4 tsp, minor
  zest: lemon-zest 2 tsp, optional
  salt: 1 pinch
steps: { heat-oven: 175C, whisk: 8, batter: 4, bake: 40-45, cool-in-tin: 15 }
en:
  title: "Ciambellone"
  aka: [Italian breakfast cake, Italian ring cake]
  whisk: "Whisk {the egg+sugar+salt+zest} for {time}, until pale and tripled in volume."
  batter: "Trickle in {the oil+milk}, still whisking, then sift in {the flour+powder} and fold until smooth."
  bake: "Pour into a well-greased and floured {pan 26} ring tin. Bake for {time}, until a skewer comes out clean."
  tips: "For a marbled cake, stir a little {cocoa} into a third of the batter and swirl it through the rest."
es:
  title: "Ciambellone"
  aka: [rosca italiana, bizcocho italiano de desayuno]
  whisk: "Bate {el egg+sugar+salt+zest} {time}, hasta que la mezcla blanquee y triplique su volumen."
  batter: "Añade {el oil+milk} en hilo sin dejar de batir. Tamiza encima {el flour+powder} y mezcla con suavidad."
  bake: "Vierte la masa en un molde de corona de {pan 26}, engrasado y enharinado. Hornea {time}, hasta que un palillo salga limpio."
  tips: "Para un efecto marmolado, mezcla un poco de {cocoa} con un tercio de la masa."
pt:
  title: "Ciambellone"
  aka: [bolo italiano da nonna]
  whisk: "Bata {o egg+sugar+salt+zest} por {time}, até clarear e triplicar de volume."
  batter: "Junte {o oil+milk} em fio, batendo sempre. Peneire por cima {o flour+powder} e misture delicadamente até a massa ficar lisa."
  bake: "Despeje a massa em uma forma com furo no meio, de {pan 26}, untada e enfarinhada. Asse por {time}, até um palito sair limpo."
  tips: "Para marmorizar, misture um pouco de {cocoa} a um terço da massa."
pt-PT:
  whisk: "Bata {o egg+sugar+salt+zest} durante {time}, até a mistura ficar esbranquiçada e triplicar de volume."
  tips: "Para fazer um bolo mármore, misture um pouco de {cocoa} num terço da massa."
fr:
  title: "Ciambellone"
  aka: [gâteau couronne italien]
  whisk: "Fouettez {le egg+sugar+salt+zest} {time}, jusqu'à ce que le mélange blanchisse et triple de volume."
  batter: "Versez {le oil+milk} en filet sans cesser de fouetter. Tamisez dessus {le flour+powder} et mélangez délicatement."
  bake: "Versez la pâte dans un moule à couronne de {pan 26}, graissé et saupoudré {de flour}. Enfournez {time}, jusqu'à ce que la lame d'un couteau ressorte sèche."
  tips: "Pour un gâteau marbré, ajoutez un peu {de cocoa} à un tiers de la pâte."
de:
  title: "Ciambellone"
  aka: [italienischer Frühstückskuchen]
  whisk: "{Den egg+sugar+salt+zest} {time} schlagen, bis die Masse hell ist und ihr Volumen verdreifacht hat."
  batter: "{Den oil+milk} unter Rühren einlaufen lassen. {Den flour+powder} darübersieben und unterheben, bis der Teig glatt ist."
  bake: "Den Teig in eine gefettete, bemehlte Kranzform ({pan 26}) füllen. {time} backen, bis an einem Holzstäbchen nichts mehr klebt."
  tips: "Zum Marmorieren etwas {cocoa} unter ein Drittel des Teigs rühren."
it:
  title: "Ciambellone soffice"
  aka: [ciambella, ciambella della nonna]
  whisk: "Montate {il egg+sugar+salt+zest} per {time}, finché il composto è chiaro e triplicato."
  batter: "Versate a filo {il oil+milk}, senza smettere di montare. Setacciatevi sopra {il flour+powder} e amalgamate delicatamente, finché l'impasto è liscio."
  bake: "Versate in uno stampo a ciambella da {pan 26}, unto e infarinato. Infornate per {time}, finché uno stecchino esce asciutto."
  tips: "Per farlo marmorizzato, unite un po' di {cocoa} a un terzo dell'impasto."
