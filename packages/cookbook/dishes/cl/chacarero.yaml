home: [CL]
family: sandwich
serves: 2
prep: 8
aka: [chacarero, churrasco chacarero]
items:
  beef: thin-beef-steak 250 g, core
  bean: green-bean 150 g, core, strips
  roll: bread-roll 2, core
  tomato: 1, sliced, keep
  chilli: green-chilli 1, optional, sliced-thin
  mayo: mayonnaise 2 tbsp, optional
  oil: 1 tbsp
  salt: to-taste
steps: { boil: 8, sear: 3, build: 3 }
en:
  title: "Chacarero"
  boil: "Boil {the bean} in salted water until just tender, cool in cold water and drain."
  sear: "Sear {the beef} in {the oil} over a high heat for {time}, turning once, and season with {salt}."
  build: "Split and warm {the roll}. Fill with the meat, then {the tomato+bean+chilli+mayo}."
  tips: "Dry the vegetables well so that the bread stays crisp."
es:
  title: "Chacarero"
  boil: "Hierve {el bean} en agua con sal hasta que {bean=esté tierno}, {bean=enfríalo} en agua y {bean=escúrrelo}."
  sear: "Dora {el beef} en {el oil} {time} a fuego fuerte, {beef=dándole/dándoles} la vuelta una vez, y sazona con {salt}."
  build: "Abre y calienta {el roll}. {roll=Rellénalo} primero con la carne y luego con {el tomato+bean+chilli+mayo}."
  tips: "Seca bien las verduras para no mojar el pan."
pt:
  title: "Chacarero"
  boil: "Cozinhe {o bean} em água com sal até {bean=ficar/ficarem} {bean=macio}, passe por água fria e escorra."
  sear: "Sele {o beef} {no oil} em fogo alto por {time}, virando uma vez, e tempere com {salt}."
  build: "Abra e aqueça {o roll}. Recheie com a carne e depois com {o tomato+bean+chilli+mayo}."
  tips: "Seque bem os legumes para não molhar o pão."
pt-PT:
  boil: "Coza {o bean} em água com sal até {bean=ficar/ficarem} {bean=tenro}, {bean=passe-o} por água fria e {bean=escorra-o}."
  build: "Abra e aqueça {o roll}. {roll=Recheie-o} com a carne e depois com {o tomato+bean+chilli+mayo}."
fr:
  title: "Chacarero"
  boil: "Faites cuire {le bean} à l'eau bouillante salée, puis {bean=rafraîchissez-le} et {bean=égouttez-le}."
  sear: "Saisissez {le beef} {time} dans {le oil} à feu vif, en retournant les tranches une fois, et assaisonnez {de salt}."
  build: "Ouvrez et réchauffez {le roll}. {roll=Garnissez-le} de viande, puis ajoutez {le tomato+bean+chilli+mayo}."
  tips: "Séchez bien les légumes pour ne pas détremper le pain."
de:
  title: "Chacarero"
  boil: "{Den bean} in Salzwasser knapp weich kochen, abschrecken und abtropfen lassen."
  sear: "{Den beef} {im oil} {time} scharf braten, einmal wenden und mit {salt} würzen."
  build: "{Den roll} aufschneiden und erwärmen. Zuerst mit dem Fleisch, dann mit {dem tomato+bean+chilli+mayo} belegen."
  tips: "Das Gemüse gut abtrocknen, damit nichts durchweicht."
it:
  title: "Chacarero"
  boil: "Lessate {il bean} in acqua salata, {bean=passatelo} in acqua fredda e {bean=scolatelo}."
  sear: "Scottate {il beef} {nel oil} per {time} a fuoco vivo, girando una volta, e condite con {salt}."
  build: "Aprite e scaldate {il roll}. Farcite con la carne, poi con {tomato+bean+chilli+mayo}."
  tips: "Asciugate bene le verdure per non bagnare il pane."
