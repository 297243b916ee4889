home: [US]
family: casserole
serves: 8
prep: 15
aka: [sweet potato casserole]
items:
  potato: sweet-potato 1400 g, core, peeled-chunks
  butter: 70 g
  sugar: brown-sugar 80 g
  milk: 100 ml
  cinnamon: 1 tsp, minor
  salt: 0.5 tsp
  pecan: or walnut 90 g, chopped
  marshmallow: 120 g, optional
steps: { boil-until-tender: "20, of potato", heat-oven: "180C, during", mash: 5, bake: 25 }
en:
  title: "Sweet potato casserole"
  mash: "Mash {the potato} with {the butter+sugar+milk+cinnamon+salt} and spread in a {pan 20x30} dish."
  bake: "Scatter with {the pecan} and bake for {time}, until heated through and toasted on top.[ Add {the marshmallow} for the last few minutes and bake just until browned.]"
  tips: "Let the pieces steam dry before mashing them, or the mash will be watery."
es:
  title: "Cazuela americana de {sweet-potato.sg}"
  mash: "Aplasta {el potato} con {el butter+sugar+milk+cinnamon+salt} y extiende el puré en una fuente de {pan 20x30}."
  bake: "Reparte {el pecan} por encima y hornea {time}, hasta que se tueste la superficie.[ Añade {el marshmallow} en los últimos minutos, solo para que {marshmallow=se dore/doren}.]"
  tips: "Deja que {el potato} {potato=suelte/suelten} el vapor antes de {potato=aplastarlo}, o el puré quedará aguado."
pt:
  title: "Gratinado americano de batata-doce"
  mash: "Amasse {o potato} com {o butter+sugar+milk+cinnamon+salt} e espalhe em um refratário de {pan 20x30}."
  bake: "Espalhe {o pecan} por cima e asse por {time}, até a superfície tostar.[ Junte {o marshmallow} nos últimos minutos, só para {marshmallow=dourar/dourarem}.]"
  tips: "Depois de escorrer {o potato}, espere o vapor sair antes de amassar, senão o purê fica aguado."
pt-PT:
  mash: "Esmague {o potato} com {o butter+sugar+milk+cinnamon+salt} e espalhe o puré num recipiente de forno de {pan 20x30}."
  tips: "Depois de escorrer {o potato}, deixe sair o vapor antes de {potato|o|a|os|as} esmagar, senão o puré fica aguado."
fr:
  title: "Gratin américain de patates douces"
  mash: "Écrasez {le potato} avec {le butter+sugar+milk+cinnamon+salt}, puis étalez la purée dans un plat de {pan 20x30}."
  bake: "Parsemez {de pecan} et enfournez {time}.[ Ajoutez {le marshmallow} quelques minutes avant la fin, juste le temps de {marshmallow|le|la|les|les} faire dorer.]"
  tips: "Laissez la vapeur s'échapper avant d'écraser {le potato.pl}, sinon le gratin rendra de l'eau."
de:
  title: "Amerikanischer Süßkartoffelauflauf"
  mash: "{Den potato} mit {dem butter+sugar+milk+cinnamon+salt} stampfen und in eine Form ({pan 20x30}) streichen."
  bake: "Mit {dem pecan} bestreuen und {time} backen.[ {Den marshmallow} erst in den letzten Minuten darauf verteilen und bräunen lassen.]"
  tips: "{Den potato} vor dem Stampfen gut ausdampfen lassen."
it:
  title: "Sformato americano di patate dolci"
  mash: "Schiacciate {il potato} con {il butter+sugar+milk+cinnamon+salt} e stendete il purè in una pirofila da {pan 20x30}."
  bake: "Cospargete con {il pecan} e infornate per {time}.[ Aggiungete {il marshmallow} negli ultimi minuti, giusto il tempo di dorare la superficie.]"
  tips: "Fate asciugare bene {il potato} prima di {potato=schiacciarlo}, altrimenti lo sformato risulterà acquoso."
