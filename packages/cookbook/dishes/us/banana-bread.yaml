home: [US, AU, CA, GB, NZ, DE]
family: cake
classic: true
serves: 10
prep: 5
aka: [banana bread]
items:
  banana: 3, core, very-ripe
  butter: 100 g, melted
  sugar: brown-sugar or sugar 140 g
  egg: 2
  flour: or gluten-free-flour 250 g, core
  soda: baking-soda 1 tsp, minor
  salt: 0.5 tsp
  cinnamon: 1 tsp, optional
  walnut: or pecan or chocolate-chip 80 g, optional
steps: { heat-oven: 175C, mash: 4, fold: 3, bake: 55-60, cool-in-tin: 15 }
en:
  title: Banana bread
  aka: [banana loaf]
  mash: "Mash {the banana} with a fork and stir in {the butter+sugar+egg}."
  fold: "Fold in {the flour+soda+salt+cinnamon+walnut} just until combined. Scrape into a lined {pan 23x13} loaf tin."
  bake: "Bake for {time}, until a skewer comes out clean. Cover with foil if the top darkens early."
  tips: "The blacker the skins, the sweeter and moister the loaf."
es:
  title: "Pan de {banana.sg} (banana bread)"
  aka: [pan de plátano, pan de banana, budín de banana, panqué de plátano]
  mash: "Aplasta {el banana} con un tenedor y {banana=mézclalo} con {el butter+sugar+egg}."
  fold: "Incorpora {el flour+soda+salt+cinnamon+walnut} sin batir. Vierte la masa en un molde alargado de {pan 23x13} forrado."
  bake: "Hornea {time}, hasta que al pinchar el centro el palillo salga limpio. Si la superficie se dora demasiado, cúbrela con papel de aluminio."
  tips: "Cuanto más negra esté la piel {del banana}, más dulce y jugosa quedará la miga."
pt:
  title: Banana bread
  aka: [pão de banana]
  mash: "Amasse {o banana} com um garfo e misture {o butter+sugar+egg}."
  fold: "Incorpore {o flour+soda+salt+cinnamon+walnut} sem bater. Despeje em uma forma de bolo inglês de {pan 23x13} forrada."
  bake: "Asse por {time}, até um palito sair limpo. Cubra com papel-alumínio se dourar cedo demais."
  tips: "Quanto mais escura a casca da fruta, mais doce e macio fica o bolo."
pt-PT:
  mash: "Esmague {o banana} com um garfo e misture {o butter+sugar+egg}."
  bake: "Leve ao forno durante {time}, até um palito sair limpo. Tape com papel de alumínio se dourar demasiado depressa."
fr:
  title: Banana bread
  aka: [pain aux bananes, cake à la banane]
  mash: "Écrasez {le banana} à la fourchette et ajoutez {le butter+sugar+egg}."
  fold: "Incorporez {le flour+soda+salt+cinnamon+walnut} sans trop travailler la pâte. Versez-la dans un moule à cake chemisé de {pan 23x13}."
  bake: "Enfournez {time}, jusqu'à ce qu'une lame ressorte sèche. Couvrez d'aluminium si le dessus brunit trop vite."
  tips: "Plus la peau des fruits est noire, plus le cake est parfumé."
de:
  title: Bananenbrot
  mash: "{Den banana} mit einer Gabel zerdrücken und mit {dem butter+sugar+egg} verrühren."
  fold: "{Den flour+soda+salt+cinnamon+walnut} kurz unterheben. Den Teig in eine mit Backpapier ausgelegte Kastenform ({pan 23x13}) füllen."
  bake: "{time} backen, bis ein Stäbchen sauber herauskommt. Abdecken, falls die Oberfläche zu dunkel wird."
  tips: "Je dunkler die Schalen, desto süßer und saftiger wird der Kuchen."
it:
  title: Banana bread
  aka: [pane alla banana, plumcake alla banana]
  mash: "Schiacciate {il banana} con una forchetta e unite {il butter+sugar+egg}."
  fold: "Incorporate {il flour+soda+salt+cinnamon+walnut}, mescolando solo finché l'impasto è omogeneo. Versatelo in uno stampo da plumcake da {pan 23x13} foderato di carta forno."
  bake: "Infornate per {time}, finché uno stecchino infilato al centro esce asciutto. Se il dolce scurisce troppo, copritelo con un foglio di alluminio."
  tips: "Più la buccia delle banane è nera, più il dolce sarà profumato e umido."
variants:
  vegan:
    items: { egg: plant-milk 60 ml, banana: "4, core, very-ripe" }
    en: { title: Vegan banana bread }
    es: { title: Banana bread vegano }
    pt: { title: Banana bread vegano }
    pt-PT:
      title: "Banana bread vegan"
    fr: { title: Banana bread végan }
    de: { title: Veganes Bananenbrot }
    it: { title: Banana bread vegano }
