home: [BR]
family: salad
serves: 6
prep: 10
aka: [maionese de batata, salada de maionese, maionese de churrasco]
items:
  potato: 800 g, core, peeled-diced
  carrot: 2, peeled-diced
  mayo: mayonnaise 180 g, core
  egg: 2, optional
  corn: sweetcorn 100 g, optional
  onion: 0.25, optional, grated
  vinegar: 1 tbsp, minor
  parsley: 2 tbsp, optional, chopped
  salt: 1 tsp
steps: { boil: 12, cool: 15, mix: 3, chill: 30 }
en:
  title: Brazilian potato salad
  boil: "Boil {the potato+carrot+egg} in water with {the salt} for {time}, until the vegetables are tender but hold their shape."
  cool: "Drain, sprinkle with {the vinegar} and spread out to cool for {time}.[ Peel and chop {the egg}.]"
  mix: "Mash a few spoonfuls of the vegetables into {the mayo}, then fold in the rest of the vegetables[ with {the egg+corn+onion+parsley}]."
  tips: "Let the vegetables cool completely before you dress them, or the dressing will turn oily."
es:
  title: "Ensalada de {potato} brasileña"
  aka: [maionese brasileña]
  boil: "Cuece {el potato+carrot+egg} en agua con {el salt} durante {time}, hasta que las verduras estén tiernas, pero sin que se deshagan."
  cool: "Escurre las verduras, rocíalas con {el vinegar}, extiéndelas en una fuente y déjalas enfriar {time}.[ Pela y pica {el egg}.]"
  mix: "Aplasta unas cucharadas de verdura con {el mayo} y mezcla esta crema con el resto de las verduras.[ Añade {el egg+corn+onion+parsley}.]"
  tips: "Espera a que las verduras estén frías antes de añadir {el mayo}; de lo contrario, se cortará."
pt:
  title: Maionese de batata
  aka: [maionese de legumes, salada de batata com maionese]
  boil: "Cozinhe {o potato+carrot+egg} em água com {o salt} por {time}, até os legumes ficarem macios, sem desmanchar."
  cool: "Escorra os legumes, regue com {o vinegar}, espalhe em uma travessa e deixe esfriar por {time}.[ Descasque e pique {o egg}.]"
  mix: "Amasse algumas colheradas dos legumes com {o mayo} e envolva o restante nesse creme.[ Junte {o egg+corn+onion+parsley}.]"
  tips: "Só junte {o mayo} depois que os legumes esfriarem, senão o molho talha."
pt-PT:
  title: "Salada de batata com maionese"
  boil: "Coza {o potato+carrot+egg} em água com {o salt} durante {time}, até os legumes ficarem macios, sem se desfazerem."
  cool: "Escorra os legumes, regue-os com {o vinegar}, espalhe-os numa travessa e deixe-os arrefecer durante {time}.[ Descasque e pique {o egg}.]"
  mix: "Esmague algumas colheradas dos legumes com {o mayo} e envolva os restantes nesse creme.[ Junte {o egg+corn+onion+parsley}.]"
  tips: "Só junte {o mayo} depois de os legumes arrefecerem, senão o molho talha."
fr:
  title: Salade de pommes de terre brésilienne
  boil: "Faites cuire {le potato+carrot+egg} {time} à l'eau bouillante avec {le salt} : les dés doivent être tendres mais entiers."
  cool: "Égouttez les légumes, arrosez-les {de vinegar}, étalez-les et laissez-les refroidir {time}.[ Écalez et hachez {le egg}.]"
  mix: "Écrasez quelques cuillerées de légumes dans {le mayo}, puis incorporez le reste.[ Ajoutez {le egg+corn+onion+parsley}.]"
  tips: "Attendez que les légumes soient froids pour les mélanger à la sauce, sinon elle risque de tourner."
de:
  title: "Brasilianischer {potato~salat}"
  boil: "{Den potato+carrot+egg} in Wasser mit {dem salt} {time} kochen, bis das Gemüse gar, aber noch fest ist."
  cool: "Abgießen, das Gemüse mit {dem vinegar} beträufeln und ausgebreitet {time} abkühlen lassen.[ {Den egg} pellen und hacken.]"
  mix: "Einige Löffel Gemüse mit {dem mayo} zerdrücken und das übrige Gemüse unterheben.[ {Den egg+corn+onion+parsley} zugeben.]"
  tips: "Das Gemüse erst nach dem Abkühlen mit {dem mayo} mischen, sonst wird der Salat ölig."
it:
  title: Insalata di patate brasiliana
  boil: "Lessate {il potato+carrot+egg} in acqua con {il salt} per {time}, finché le verdure sono tenere ma non sfatte."
  cool: "Scolate le verdure, spruzzatele con {il vinegar}, allargatele su un vassoio e fatele raffreddare per {time}.[ Sgusciate e tritate {il egg}.]"
  mix: "Schiacciate qualche cucchiaiata di verdure con {il mayo} e condite con questa crema le verdure rimaste.[ Unite {il egg+corn+onion+parsley}.]"
  tips: "Condite le verdure solo quando sono fredde, o la salsa si separa."
