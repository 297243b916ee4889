home: [LB, SY, JO, IL, GR]
family: flatbread
serves: 8
prep: 5
aka: [khubz, khubz arabi, pita, pitta]
items:
  flour: bread-flour or flour 500 g, core
  yeast: 7 g, core
  water: 320 ml, lukewarm
  sugar: 1 tsp, minor
  oil: olive-oil 1 tbsp
  salt: 1.5 tsp
steps: { knead: 10, rise: 60, heat-oven: 250C, shape: 10 + 15, bake: 4 + 10 }
en:
  title: "Homemade {pitta.sg}"
  aka: [pita bread, Arabic bread]
  knead: "Mix {the flour+yeast+sugar+salt+water+oil} and knead for {time}, until smooth and elastic."
  shape: "Heat an upturned baking tray in the oven. Shape the dough into one ball per person and roll each one out evenly to a thickness of {5 mm}. Cover and leave to rest for {time2}."
  bake: "Flip a few rounds at a time onto the hot tray and bake for {time}, until puffed up and barely coloured. Wrap them in a cloth to keep them soft."
  tips: "A crease or a thin spot stops the pocket from forming."
es:
  title: "Pan de pita casero"
  aka: [pan de pita, pan árabe]
  knead: "Mezcla {el flour+yeast+sugar+salt+water+oil} y amasa {time}, hasta tener una masa lisa y elástica."
  shape: "Calienta en el horno una bandeja colocada boca abajo. Forma una bola de masa por persona y estira cada una de manera uniforme hasta que tenga {5 mm} de grosor. Tapa los discos y déjalos reposar {time2}."
  bake: "Hornea los panes por tandas en la bandeja caliente durante {time}, hasta que se inflen, casi sin llegar a dorarse. Envuélvelos en un paño."
  tips: "Si la masa tiene pliegues o zonas más finas, el pan no se inflará ni quedará hueco por dentro."
pt:
  title: "{Pitta.sg} caseiro"
  aka: [pão sírio, pão árabe, pão pita]
  knead: "Misture {o flour+yeast+sugar+salt+water+oil} e sove por {time}, até a massa ficar lisa e elástica."
  shape: "Aqueça no forno uma assadeira virada para baixo. Divida a massa em bolas, uma por pessoa, e abra-as em discos uniformes, com {5 mm} de espessura. Cubra e deixe descansar por {time2}."
  bake: "Ponha poucos pães de cada vez na assadeira quente e asse por {time}, até incharem, quase sem dourar. Embrulhe em um pano."
  tips: "Abra a massa por igual: se ficar com dobras ou partes mais finas, o pão não incha."
pt-PT:
  shape: "Aqueça no forno um tabuleiro virado ao contrário. Divida a massa em bolas, uma por pessoa, e estenda-as em discos uniformes, com {5 mm} de espessura. Tape e deixe repousar durante {time2}."
  bake: "Ponha poucos pães de cada vez no tabuleiro quente e coza-os durante {time}, até incharem, quase sem dourar. Embrulhe-os num pano."
fr:
  title: "Pain pita maison"
  aka: [pain pita, pain libanais]
  knead: "Mélangez {le flour+yeast+sugar+salt+water+oil} et pétrissez {time}, jusqu'à obtenir une pâte lisse et élastique."
  shape: "Faites chauffer une plaque retournée dans le four. Formez une boule par personne et étalez chacune régulièrement sur {5 mm} d'épaisseur. Couvrez et laissez reposer {time2}."
  bake: "Déposez quelques pains sur la plaque brûlante et cuisez {time}, jusqu'à ce qu'ils gonflent en colorant à peine. Enveloppez-les d'un linge."
  tips: "Étalez la pâte bien uniformément : un pli ou un endroit trop fin empêcherait le pain de gonfler et de former sa poche."
de:
  title: "Selbst gebackenes Pitabrot"
  aka: [Pitabrot, arabisches Fladenbrot]
  knead: "{Den flour+yeast+sugar+salt+water+oil} mischen und {time} zu einem glatten, elastischen Teig kneten."
  shape: "Ein umgedrehtes Blech im Ofen erhitzen. Aus dem Teig pro Person eine Kugel formen und gleichmäßig {5 mm} dick ausrollen. Zugedeckt {time2} ruhen lassen."
  bake: "Die Fladen portionsweise auf dem heißen Blech {time} backen, bis sie aufgebläht und kaum gebräunt sind. In ein Tuch wickeln."
  tips: "Den Teig sorgfältig ausrollen: Hat er Falten oder dünne Stellen, bildet sich beim Backen keine Tasche."
it:
  title: "Pane pita fatto in casa"
  aka: [pane pita, pane arabo]
  knead: "Mescolate {il flour+yeast+sugar+salt+water+oil} e impastate {time}, fino a ottenere una pasta liscia ed elastica."
  shape: "Scaldate in forno una teglia capovolta. Dividete l'impasto in palline, una per persona, e stendetele in dischi uniformi, spessi {5 mm}. Coprite e fate riposare per {time2}."
  bake: "Posate pochi dischi alla volta sulla teglia rovente e cuocete {time}, finché si gonfiano senza quasi colorire. Avvolgeteli in un telo."
  tips: "Stendete i dischi con cura: basta una piega o un punto troppo sottile perché la tasca interna non si formi."
