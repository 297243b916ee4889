home: [CN, TW]
family: flatbread
serves: 4
difficulty: medium
prep: 5
aka: [cong you bing]
items:
  flour: 300 g, core
  water: 180 ml, hot
  green: spring-onion 6, core, sliced-thin
  oil: 6 tbsp
  salt: 1 tsp
steps: { dough: 6 + 30, coil: 12, flatten: 10, fry: 5 + 15 }
en:
  title: "Chinese {green.sg} pancakes"
  aka: [scallion pancakes, spring onion pancakes]
  dough: "Stir {the water} into {the flour}. When cool enough to touch, knead for {time}, until smooth, then cover and rest for {time2}."
  coil: "Divide the dough into one piece per person and roll each piece out very thinly. Brush with half of {the oil} and scatter with {the salt+green}, then roll each one up into a rope and coil it into a spiral."
  flatten: "Rest the coils for {time}, then roll out to {5 mm} thick."
  fry: "Fry one at a time in the remaining oil over a medium heat for {time} each, turning once, until crisp and golden."
  tips: "Wrap each cooked pancake in a cloth and scrunch it between your hands to loosen the layers."
es:
  title: "Tortas chinas de {green.sg}"
  aka: [panqueques chinos de cebollín]
  dough: "Mezcla {el water} con {el flour}. Cuando la masa ya no queme, amásala {time}, tápala y déjala reposar {time2}."
  coil: "Divide la masa en una porción por persona y estíralas hasta que queden muy finas. Píntalas con la mitad {del oil} y reparte por encima {el salt+green}. Enrolla cada una y enrosca el rollo en espiral."
  flatten: "Deja reposar las espirales {time} y estíralas hasta que tengan {5 mm} de grosor."
  fry: "Fríe las tortas de una en una en el resto del aceite, {time} a fuego medio y dándoles la vuelta una vez, hasta que estén doradas y crujientes."
  tips: "Una vez fritas, envuelve las tortas en un paño y apriétalas un poco por los lados para separar las capas."
pt:
  title: "Panqueca chinesa de {green.sg}"
  aka: [pão chinês de cebolinha]
  dough: "Misture {o water} com {o flour}. Quando amornar, sove por {time}, cubra e deixe descansar por {time2}."
  coil: "Divida a massa em uma porção por pessoa e estenda cada uma até ficar bem fina. Pincele com metade {do oil} e espalhe {o salt+green}. Enrole como um charuto e depois em espiral, formando um caracol."
  flatten: "Deixe descansar por {time} e estenda cada espiral até ficar com {5 mm} de espessura."
  fry: "Frite uma panqueca de cada vez no resto do óleo por {time} em fogo médio, virando-a na metade do tempo, até dourar."
  tips: "Aperte de leve as panquecas prontas dentro de um pano, para soltar as camadas."
fr:
  title: "Galettes chinoises à la ciboule"
  aka: [crêpes chinoises aux oignons verts]
  dough: "Mélangez {le water} et {le flour}. Laissez tiédir, pétrissez {time}, couvrez et laissez reposer {time2}."
  coil: "Formez un pâton par personne et étalez chacun très finement. Badigeonnez-les de la moitié {du oil} et répartissez dessus {le salt+green}. Roulez chaque abaisse en boudin, puis enroulez celui-ci en spirale."
  flatten: "Laissez reposer les spirales {time} et étalez-les sur {5 mm} d'épaisseur."
  fry: "Dorez les galettes une à une dans le reste d'huile, {time} à feu moyen, en les retournant une fois."
  tips: "Froissez les galettes chaudes dans un linge pour détacher les feuillets."
de:
  title: "Chinesische {green~fladen}"
  aka: [Frühlingszwiebelpfannkuchen]
  dough: "{Den water} unter {den flour} rühren. Den Teig etwas abkühlen lassen, {time} glatt kneten und zugedeckt {time2} ruhen lassen."
  coil: "Pro Person ein Stück Teig sehr dünn ausrollen. Mit der Hälfte {vom oil} bestreichen, mit {dem salt+green} bestreuen, aufrollen und zur Spirale legen."
  flatten: "Die Spiralen {time} ruhen lassen, dann zu {5 mm} dicken Fladen ausrollen."
  fry: "Die Fladen nacheinander im übrigen Öl bei mittlerer Hitze je {time} goldbraun braten, einmal wenden."
  tips: "Die fertigen Fladen in einem Tuch kurz von den Seiten her zusammendrücken, damit sich die Schichten lösen."
it:
  title: "Focaccine cinesi al cipollotto"
  aka: [pancake cinesi al cipollotto]
  dough: "Mescolate {il water} con {il flour}. Fate intiepidire, impastate {time}, coprite e lasciate riposare {time2}."
  coil: "Dividete l'impasto in pezzi, uno per persona, e stendeteli in sfoglie sottilissime. Spennellatele con metà {del oil}, cospargetele con {il salt+green}, arrotolatele e avvolgete ogni rotolo a spirale."
  flatten: "Fate riposare le spirali per {time} e stendetele a uno spessore di {5 mm}."
  fry: "Friggete le focaccine una alla volta nell'olio rimasto per {time} a fuoco medio, girandole una volta, finché sono dorate."
  tips: "Appena cotte, avvolgete le focaccine in un telo e stropicciatele leggermente per separare gli strati."
