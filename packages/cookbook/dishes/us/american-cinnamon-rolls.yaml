home: [US, CA]
family: sweet-bread
classic: true
serves: 12
difficulty: medium
prep: 5
aka: [cinnamon rolls, cinnamon buns]
items:
  flour: 500 g, core
  yeast: 7 g, core
  milk: 240 ml, lukewarm
  eggs: egg 1
  salt: 1 tsp
  sugar: brown-sugar or sugar 200 g
  butter: 150 g, softened
  cinnamon: 2 tbsp, core
  icing: icing-sugar 120 g, minor
  frosting: cream-cheese 100 g, optional
steps: { knead: 12, rise: 75, roll: 12 + 40, heat-oven: "180C, during", bake: 22-25, ice: 10 }
en:
  title: American cinnamon rolls
  knead: "Mix {the flour+yeast+milk+eggs+salt} with a quarter of {the sugar}. Work in half of {the butter} and knead for {time}, until soft and elastic."
  roll: "Roll into a rectangle {5 mm} thick, spread with the remaining {butter+sugar} and dust with {the cinnamon}. Roll up, cut into {4 cm} slices and leave, covered, in a greased {pan 23x33} tin for {time2}."
  bake: "Bake for {time}, until lightly golden."
  ice: "Beat {the icing} with [{the frosting}//a few drops of water] until smooth and spread over the warm rolls."
  tips: "Slice the log with a loop of thread rather than a knife so that you do not squash the spiral."
es:
  title: Rollos de canela americanos
  aka: [rollos de canela, roles de canela]
  knead: "Mezcla {el flour+yeast+milk+eggs+salt} con un cuarto {del sugar}. Añade la mitad {del butter} y amasa {time}, hasta que la masa esté elástica."
  roll: "Estira la masa en un rectángulo de {5 mm} de grosor, úntala con el resto {del butter} y espolvoréala con {el cinnamon} y el resto {del sugar}. Enróllala, córtala en rodajas de {4 cm} y colócalas en un molde engrasado de {pan 23x33}. Tapa los rollos y déjalos levar {time2}."
  bake: "Hornéalos {time}, hasta que estén ligeramente dorados."
  ice: "Bate {el icing} con [{el frosting}//unas gotas de agua] y extiende el glaseado sobre los rollos tibios."
  tips: "Córtalos con un hilo para no aplastar la espiral."
pt:
  title: Cinnamon rolls (rolinhos de canela)
  aka: [rolinhos de canela, rolos de canela]
  knead: "Misture {o flour+yeast+milk+eggs+salt} com um quarto {do sugar}. Junte metade {do butter} e sove por {time}, até a massa ficar elástica."
  roll: "Abra a massa em um retângulo de {5 mm} de espessura, espalhe por cima o restante {do butter+sugar} e polvilhe com {o cinnamon}. Enrole, corte fatias de {4 cm} e deixe-as crescer por {time2}, cobertas, em uma forma untada de {pan 23x33}."
  bake: "Asse por {time}, até dourar de leve."
  ice: "Bata {o icing} com [{o frosting}//umas gotas de água] e espalhe sobre os rolinhos mornos."
  tips: "Corte as fatias com um fio de linha, para não achatar a espiral."
pt-PT:
  roll: "Estenda a massa num retângulo de {5 mm} de espessura, espalhe por cima o restante {do butter+sugar} e polvilhe com {o cinnamon}. Enrole-a, corte fatias de {4 cm} e deixe-as levedar durante {time2}, tapadas, numa forma untada de {pan 23x33}."
  ice: "Bata {o icing} com [{o frosting}//umas gotas de água] e espalhe esta cobertura sobre os rolinhos mornos."
  tips: "Corte as fatias com uma linha, para não achatar a espiral."
fr:
  title: Cinnamon rolls
  aka: [roulés à la cannelle, brioches à la cannelle]
  knead: "Mélangez {le flour+yeast+milk+eggs+salt} avec le quart {du sugar}. Ajoutez la moitié {du butter} et pétrissez {time}, jusqu'à obtenir une pâte souple."
  roll: "Étalez-la en un rectangle de {5 mm} d'épaisseur, couvrez-la du reste {de butter+sugar}, puis saupoudrez-la {de cinnamon}. Roulez-la et coupez-la en tronçons de {4 cm}. Rangez-les dans un moule graissé de {pan 23x33}, couvrez et laissez lever {time2}."
  bake: "Enfournez {time}, jusqu'à ce que les roulés soient légèrement dorés."
  ice: "Battez {le icing} avec [{le frosting}//quelques gouttes d'eau] et nappez de ce glaçage les roulés encore tièdes."
  tips: "Tranchez le rouleau de pâte avec un fil pour ne pas écraser la spirale."
de:
  title: Cinnamon Rolls
  aka: [amerikanische Zimtschnecken]
  knead: "{Den flour+yeast+milk+eggs+salt} mit einem Viertel {vom sugar} mischen. Die Hälfte {vom butter} zugeben und alles {time} zu einem geschmeidigen Teig kneten."
  roll: "Den Teig {5 mm} dick zu einem Rechteck ausrollen, mit dem Rest {vom butter} bestreichen und mit dem Rest {vom sugar} sowie {dem cinnamon} bestreuen. Aufrollen, in {4 cm} dicke Scheiben schneiden und in einer gefetteten Form ({pan 23x33}) abgedeckt {time2} gehen lassen."
  bake: "Die Schnecken {time} goldgelb backen."
  ice: "{Den icing} mit [{dem frosting}//wenigen Tropfen Wasser] glatt rühren und auf die warmen Schnecken streichen."
  tips: "Die Rolle mit einem Faden schneiden, dann bleiben die Scheiben rund."
it:
  title: Cinnamon rolls
  aka: [girelle alla cannella]
  knead: "Mescolate {il flour+yeast+milk+eggs+salt} con un quarto {del sugar}. Unite metà {del butter} e lavorate per {time}, finché l'impasto è elastico."
  roll: "Stendete l'impasto in un rettangolo spesso {5 mm}, spalmatelo con il resto {del butter} e cospargetelo con {il cinnamon} e il resto {del sugar}. Arrotolatelo e tagliatelo a fette di {4 cm}. Disponetele in una teglia unta da {pan 23x33}, copritele e fatele lievitare per {time2}."
  bake: "Infornate per {time}, fino a leggera doratura."
  ice: "Lavorate {il icing} con [{il frosting}//poche gocce d'acqua] e spalmate la glassa sulle girelle tiepide."
  tips: "Tagliate il rotolo con un filo da cucina, per non schiacciare le girelle."
variants:
  vegan:
    drop: [eggs, frosting]
    items: { milk: "plant-milk 290 ml, lukewarm" }
    en: { title: Vegan cinnamon rolls }
    es: { title: Rollos de canela veganos }
    pt: { title: Cinnamon rolls veganos }
    pt-PT:
      title: "Cinnamon rolls vegan"
    fr: { title: Cinnamon rolls végans }
    de: { title: Vegane Cinnamon Rolls }
    it: { title: Cinnamon rolls vegani }
