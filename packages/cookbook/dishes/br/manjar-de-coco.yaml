home: [BR]
family: pudding
classic: true
serves: 8
prep: 5
aka: [manjar de coco, manjar branco]
items:
  milk: 800 ml
  coconut: coconut-milk 400 ml, core
  starch: cornstarch 110 g, core
  sugar: 250 g, keep
  prune: 150 g, pitted
  water: 300 ml
steps: { cook: 12, syrup: 15, set: 4h, turn: 2 }
en:
  title: "Brazilian coconut manjar"
  aka: [coconut blancmange]
  cook: "Off the heat, whisk {the milk+coconut+starch} with just over half of {the sugar}. Stir over a medium heat until thick, let it bubble for a few minutes and pour into a wet ring mould."
  syrup: "Melt the remaining {sugar} until amber. Stand back, add {the water+prune} and simmer to a thin syrup."
  set: "Cover the pudding and the syrup and chill both for at least {time}."
  turn: "Turn the pudding out onto a plate and spoon the cold syrup over it."
  tips: "Give the mixture its full few minutes of boiling, or the pudding will not set."
es:
  title: "Manjar de coco brasileño"
  cook: "Bate en frío {el milk+coconut+starch} con algo más de la mitad {del sugar}. Cocina la mezcla a fuego medio, removiendo, hasta que espese. Déjala hervir unos minutos y viértela en un molde de corona humedecido con agua."
  syrup: "Funde el resto {del sugar} hasta que se dore. Añade {el water+prune}, con cuidado porque salpica, y cuece hasta tener un almíbar ligero."
  set: "Tapa el molde y el almíbar y refrigéralos al menos {time}."
  turn: "Desmolda el postre y báñalo con el almíbar frío."
  tips: "No acortes el tiempo de hervor, o el postre no cuajará."
pt:
  title: "Manjar de coco"
  aka: [manjar, manjar com calda de ameixa]
  cook: "Ainda fora do fogo, misture {o milk+coconut+starch} com pouco mais da metade {do sugar}. Mexa em fogo médio até engrossar, ferva por alguns minutos e despeje em uma forma com furo no meio, molhada com água."
  syrup: "Derreta o restante {do sugar} até dourar. Junte {o water+prune} com cuidado, pois pode respingar, e cozinhe até formar uma calda leve."
  set: "Cubra o manjar e a calda e leve-os à geladeira por pelo menos {time}."
  turn: "Desenforme o manjar e regue-o com a calda fria."
  tips: "Não encurte a fervura, senão o manjar não fica firme."
pt-PT:
  set: "Tape o manjar e a calda e leve-os ao frigorífico durante pelo menos {time}."
  cook: "Ainda fora do lume, misture {o milk+coconut+starch} com pouco mais de metade {do sugar}. Mexa em lume médio até engrossar, deixe ferver durante alguns minutos e deite o creme numa forma de chaminé, passada por água."
  syrup: "Derreta o resto {do sugar} até obter um caramelo dourado. Junte {o water+prune} com cuidado, porque pode salpicar, e deixe ferver até formar uma calda leve."
fr:
  title: "Blanc-manger coco brésilien"
  cook: "Fouettez à froid {le milk+coconut+starch} avec une bonne moitié {du sugar}. Faites épaissir le mélange à feu moyen, laissez-le bouillir quelques minutes et versez-le dans un moule à savarin mouillé."
  syrup: "Faites blondir le reste {du sugar}. Ajoutez {le water+prune} en prenant garde aux projections, et faites réduire en sirop léger."
  set: "Couvrez le moule et le sirop, puis réservez-les au moins {time} au réfrigérateur."
  turn: "Démoulez le blanc-manger et nappez-le de sirop froid."
  tips: "N'écourtez pas l'ébullition, sinon le blanc-manger ne prendra pas."
de:
  title: "Brasilianischer Kokospudding"
  cook: "{Den milk+coconut+starch} kalt mit gut der Hälfte {vom sugar} verrühren. Unter Rühren einige Minuten dick kochen und in eine nasse Kranzform gießen."
  syrup: "Den Rest {vom sugar} goldbraun schmelzen. {Den water+prune} vorsichtig zugeben (es spritzt) und alles zu dünnem Sirup kochen."
  set: "Den Pudding und den Sirup abdecken und mindestens {time} kalt stellen."
  turn: "Den Pudding stürzen und mit dem kalten Sirup übergießen."
  tips: "Den Pudding lange genug kochen, sonst wird er nicht fest."
it:
  title: "Biancomangiare brasiliano al cocco"
  cook: "Mescolate a freddo {il milk+coconut+starch} con poco più di metà {del sugar}. Fate addensare la crema a fuoco medio, lasciatela bollire per qualche minuto e versatela in uno stampo a ciambella inumidito."
  syrup: "Fate dorare il resto {del sugar}. Unite {il water+prune}, facendo attenzione agli schizzi, e fate restringere fino a ottenere uno sciroppo leggero."
  set: "Coprite il budino e lo sciroppo e lasciateli in frigorifero per almeno {time}."
  turn: "Sformate il dolce e irroratelo con lo sciroppo freddo."
  tips: "Non abbreviate la bollitura, o il dolce non si rassoda."
