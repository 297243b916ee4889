home: [CO, PE, MX, DO, VE, EC]
family: fried
classic: true
serves: 4
least: 2
prep: 5
aka: [chicharrón, chicharrones, chicharrón colombiano]
items:
  pork: pork-belly 800 g, core, sliced-thick
  soda: baking-soda 0.5 tsp, optional
  water: 400 ml
  salt: 1.5 tsp
  lime: 1, optional, wedges
steps: { score: 5, simmer: 35, fry: 20 }
en:
  title: "Chicharrón (crisp fried pork belly)"
  score: "Cut into the flesh side of {the pork} every {2 cm}, stopping short of the skin. Rub the skin with {the salt+soda}."
  simmer: "Put in a deep, heavy pan with {the water} and simmer uncovered for {time}, until the water has gone."
  fry: "Let the meat fry in its own fat over a medium heat for {time}, turning it now and then, until it is cooked through and the skin has blistered. Drain[ and serve with {the lime}]."
  tips: "The fat spits as the meat fries, so use a splatter guard."
  serve: "With {arepa} or {cassava}."
es:
  title: "Chicharrón casero"
  aka: [chicharrón de cerdo, chicharrón de chancho]
  score: "Haz cortes en {el pork} cada {2 cm} por el lado de la carne, sin llegar a la piel. Frota la piel con {el salt+soda}."
  simmer: "Pon la carne en una olla honda con {el water} y cocina {time} sin tapar, hasta que se evapore el líquido."
  fry: "Deja que la carne se fría en su propia grasa {time} a fuego medio, dándole la vuelta de vez en cuando, hasta que esté bien cocida y la piel se infle. Escúrrela[ y sírvela con {el lime}]."
  tips: "La grasa salpica mucho: cubre la olla con una tapa de malla."
  serve: "Con {arepa} o {cassava}."
pt:
  title: "Chicharrón colombiano"
  score: "Faça cortes {no pork} a cada {2 cm}, sem chegar à pele. Esfregue a pele com {o salt+soda}."
  simmer: "Ponha a carne em uma panela funda com {o water} e cozinhe sem tampa por {time}, até a água secar."
  fry: "Deixe fritar na própria gordura por {time} em fogo médio, virando, até a carne ficar bem cozida e a pele, crocante. Escorra[ e sirva com {o lime}]."
  tips: "A gordura espirra muito, por isso cubra a panela com uma tela antirrespingos."
  serve: "Com {arepa} ou {cassava}."
pt-PT:
  tips: "A gordura salpica muito, por isso tape a panela com uma rede antissalpicos."
fr:
  title: "Chicharrón (porc frit croustillant)"
  score: "Entaillez {le pork} tous les {2 cm} côté chair, sans couper la couenne. Frottez celle-ci avec {le salt+soda}."
  simmer: "Mettez la viande dans une cocotte avec {le water} et laissez frémir {time} à découvert, jusqu'à ce que tout le liquide se soit évaporé."
  fry: "Laissez frire {time} dans la graisse rendue, à feu moyen, en retournant les morceaux, jusqu'à ce que la viande soit cuite à cœur et la couenne soufflée. Égouttez[ et servez avec {le lime}]."
  tips: "Attention aux éclaboussures : couvrez la cocotte d'une grille anti-projections."
  serve: "Avec {du arepa} ou {du cassava}."
de:
  title: "Chicharrón (knuspriger Schweinebauch)"
  score: "{Den pork} auf der Fleischseite alle {2 cm} bis kurz vor die Schwarte einschneiden. Die Schwarte mit {salt+soda} einreiben."
  simmer: "Das Fleisch mit {dem water} in einem hohen Topf offen {time} köcheln lassen, bis die Flüssigkeit verdampft ist."
  fry: "Im eigenen Fett bei mittlerer Hitze {time} braten und wenden, bis das Fleisch durchgegart ist und die Schwarte Blasen wirft. Abtropfen lassen[ und mit {lime} servieren]."
  tips: "Beim Braten spritzt es stark, daher einen Spritzschutz auflegen."
  serve: "Mit {arepa} oder {cassava}."
it:
  title: "Chicharrón (pancia di maiale croccante)"
  score: "Incidete {il pork} ogni {2 cm} dal lato della carne, senza tagliare la cotenna. Strofinate quest'ultima con {salt+soda}."
  simmer: "Mettete la carne in una pentola alta con {il water} e fate sobbollire senza coperchio per {time}, finché il liquido evapora."
  fry: "Fate friggere la carne nel suo grasso per {time} a fuoco medio, girandola, finché è ben cotta e la cotenna si gonfia. Scolatela[ e servitela con {il lime}]."
  tips: "Il grasso schizza molto: usate un paraspruzzi."
  serve: "Con {arepa} o {cassava}."
