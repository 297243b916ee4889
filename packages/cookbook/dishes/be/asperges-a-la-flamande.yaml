home: [BE, NL]
family: vegetables
serves: 4
prep: 8
aka: [asperges à la flamande, asperges op Vlaamse wijze]
items:
  asparagus: white-asparagus 1 kg, core, peeled
  egg: 4, core
  butter: 100 g
  parsley: 3 tbsp, chopped-fine
  nutmeg: 1 pinch, optional
  salt: to-taste
steps: { boil: 15, hard-boil: "10, of egg, during", sauce: 5 }
en:
  title: "Flemish asparagus"
  boil: "Trim {the asparagus} and simmer in salted water for {time}, until a knife slides into the base. Drain on a cloth."
  sauce: "Melt {the butter} gently and crush {the egg} into it with a fork. Add {the parsley+nutmeg+salt} and spoon over the spears, leaving the tips bare."
  tips: "Peel the spears thickly, starting just below the tip."
es:
  title: "Espárragos a la flamenca"
  boil: "Corta la base {del asparagus} y {asparagus=hiérvelo} {time} en agua con sal, hasta que un cuchillo entre con facilidad. {asparagus=Escúrrelo} sobre un paño."
  sauce: "Derrite {el butter} a fuego suave, agrega {el egg} y {egg=aplástalo} con un tenedor. Añade {el parsley+nutmeg+salt} y reparte la salsa sobre {el asparagus}, sin cubrir las puntas."
  tips: "Pela a fondo los espárragos, empezando justo por debajo de la punta."
pt:
  title: "{asparagus} à flamenga"
  boil: "Apare {o asparagus} e cozinhe em água com sal por {time}, até a faca entrar com facilidade na base. Escorra em um pano."
  sauce: "Derreta {o butter} em fogo baixo, junte {o egg} e {egg=amasse-o} com um garfo. Misture {o parsley+nutmeg+salt} e espalhe esse molho sobre {o asparagus}, sem cobrir as pontas."
  tips: "Descasque bem {o asparagus}, começando logo abaixo da ponta."
pt-PT:
  boil: "Apare {o asparagus} e {asparagus=coza-o} em água com sal durante {time}, até a faca entrar com facilidade na base. {asparagus=Escorra-o} sobre um pano."
  sauce: "Derreta {o butter} em lume brando, junte {o egg} e {egg=esmague-o} com um garfo. Junte {o parsley+nutmeg+salt} e espalhe este molho sobre {o asparagus}, sem cobrir as pontas."
fr:
  title: "Asperges à la flamande"
  boil: "Parez {le asparagus} et {asparagus=faites-le} cuire {time} à l'eau salée, jusqu'à ce que la pointe d'un couteau s'enfonce facilement dans le pied. {asparagus=Égouttez-le} sur un linge."
  sauce: "Faites fondre {le butter} à feu doux et écrasez-y {le egg} à la fourchette. Ajoutez {le parsley+nutmeg+salt}, puis nappez {le asparagus} de cette sauce, sans couvrir les pointes."
  tips: "Épluchez {le asparagus} généreusement, en partant juste sous la pointe."
de:
  title: "Spargel auf flämische Art"
  boil: "{Den asparagus} von den holzigen Enden befreien und in Salzwasser {time} weich köcheln. Auf einem Tuch abtropfen lassen."
  sauce: "{Den butter} sanft zerlassen und {den egg} darin mit einer Gabel zerdrücken. {Den parsley+nutmeg+salt} untermischen und alles über die Stangen geben, die Köpfe frei lassen."
  tips: "{Den asparagus} großzügig schälen und dabei knapp unter dem Kopf ansetzen."
it:
  title: "Asparagi alla fiamminga"
  boil: "Eliminate la base dura {del asparagus} e {asparagus=lessatelo} per {time} in acqua salata, finché la punta di un coltello entra facilmente nel gambo. {asparagus=Fatelo} scolare su un telo."
  sauce: "Sciogliete {il butter} a fuoco dolce e schiacciatevi {il egg} con la forchetta. Unite {il parsley+nutmeg+salt} e distribuite il composto sui gambi, lasciando libere le punte."
  tips: "Pelate generosamente i gambi, partendo da sotto la punta."
