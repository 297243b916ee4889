home: [IT, US]
family: pasta
classic: true
serves: 4
prep: 5
difficulty: medium
aka: [cacio e pepe, spaghetti cacio e pepe, tonnarelli cacio e pepe, pasta cacio e pepe]
items:
  pasta: spaghetti or long-pasta 360 g, core
  cheese: pecorino 180 g, core, grated-fine
  pepper: peppercorn or pepper 2 tsp, minor, crushed
steps: { boil: 13, toast: "2, during", paste: "2, during", toss: 4 }
en:
  title: "Cacio e pepe"
  aka: [cheese and pepper pasta]
  boil: "Boil {the pasta} in half the usual amount of water, very lightly salted, so that the water turns starchy. Drain when just short of al dente, saving the cooking water."
  toast: "Toast {the pepper} in a large dry frying pan over a medium heat for {time}, then add a ladleful of the cooking water."
  paste: "Let another ladleful of the water cool until just warm, then stir enough of it into {the cheese} to make a thick paste."
  toss: "Finish cooking {the pasta} in the frying pan. Take the pan off the heat and wait for the sizzling to stop, then add the paste and toss vigorously, adding more cooking water until the sauce is creamy."
  tips: "If the pan is too hot the sauce will clump, so give it a little time to cool."
es:
  title: "Pasta cacio e pepe"
  aka: [pasta con queso y pimienta]
  boil: "Cuece {el pasta} con la mitad del agua que usarías normalmente, para concentrar el almidón, y con muy poca sal. {pasta=Escúrrelo} un poco antes de que {pasta=esté} al dente y reserva el agua de cocción."
  toast: "Tuesta {el pepper} en una sartén grande {time} a fuego medio y añade un cucharón del agua de cocción."
  paste: "Deja templar otro cucharón de agua de cocción y ve añadiéndola {al cheese}, mezclando, hasta formar una crema espesa."
  toss: "Termina de cocer {el pasta} en la sartén. Aparta la sartén del fuego y espera a que el líquido deje de hervir. Añade la crema y remueve enérgicamente, agregando agua de cocción hasta que la salsa quede ligada."
  tips: "Si la sartén está demasiado caliente se forman grumos: déjala enfriar un momento."
pt:
  title: "Massa cacio e pepe"
  aka: [macarrão cacio e pepe]
  boil: "Cozinhe {o pasta} em metade da quantidade habitual de água, com pouco sal, para concentrar o amido. Retire pouco antes do ponto e guarde a água."
  toast: "Toste {o pepper} em uma frigideira grande por {time}, em fogo médio, e junte uma concha da água do cozimento."
  paste: "Deixe amornar outra concha dessa água e junte-a aos poucos {ao cheese}, só até formar um creme espesso."
  toss: "Termine de cozinhar {o pasta} na frigideira. Tire do fogo, espere parar de chiar e junte o creme de queijo. Mexa vigorosamente, acrescentando água do cozimento até o molho ficar cremoso."
  tips: "Espere a frigideira esfriar um pouco antes de juntar o creme: se ela estiver quente demais, o molho forma grumos."
pt-PT:
  boil: "Coza {o pasta} em metade da quantidade habitual de água, com pouco sal, para concentrar o amido. {pasta=Retire-o} pouco antes de {pasta=estar/estarem} no ponto e guarde a água."
  toss: "Acabe de cozinhar {o pasta} na frigideira. Tire do lume, espere que a frigideira deixe de chiar e junte o creme de queijo. Mexa vigorosamente, acrescentando água da cozedura até o molho ficar cremoso."
  tips: "Deixe a frigideira arrefecer um pouco antes de juntar o creme: se estiver demasiado quente, o molho forma grumos."
fr:
  title: "Pâtes cacio e pepe"
  boil: "Faites cuire {le pasta} dans deux fois moins d'eau que d'habitude, pour concentrer l'amidon, en la salant à peine. {pasta=Égouttez-le} juste avant {pasta=qu'il soit} al dente, en conservant l'eau de cuisson."
  toast: "Torréfiez {le pepper} {time} à feu moyen dans une grande poêle, puis ajoutez une louche d'eau de cuisson."
  paste: "Laissez tiédir une autre louche d'eau de cuisson et versez-en juste assez sur {le cheese} pour former une crème épaisse."
  toss: "Terminez la cuisson {du pasta} dans la poêle. Hors du feu, attendez que le grésillement cesse, puis ajoutez la crème {de cheese} et mélangez vivement, en détendant la sauce avec un peu d'eau de cuisson."
  tips: "Laissez tiédir la poêle un instant : si elle est trop chaude, la sauce fera des grumeaux."
de:
  title: "Cacio e pepe"
  boil: "{Den pasta} in halb so viel Wasser wie sonst und mit wenig Salz knapp bissfest kochen. Das stärkehaltige Wasser aufheben."
  toast: "{Den pepper} in einer großen Pfanne bei mittlerer Hitze {time} rösten und mit einer Kelle Kochwasser ablöschen."
  paste: "Eine weitere Kelle Kochwasser lauwarm abkühlen lassen und so viel davon unter {den cheese} rühren, dass eine dicke Paste entsteht."
  toss: "{Den pasta} in der Pfanne fertig garen. Vom Herd ziehen, kurz abkühlen lassen und kräftig mit der Paste schwenken. Kochwasser zugeben, bis die Sauce cremig ist."
  tips: "In einer zu heißen Pfanne klumpt die Sauce. Deshalb lieber etwas länger warten, bevor die Paste dazukommt."
it:
  title: "Spaghetti cacio e pepe"
  boil: "Lessate {il pasta} in metà dell'acqua che usate di solito, poco salata, perché risulti ricca di amido. {pasta=Scolatelo} molto al dente, conservando l'acqua di cottura."
  toast: "Tostate {il pepper} in una padella larga per {time} a fuoco medio e bagnate con un mestolo di acqua di cottura."
  paste: "Fate intiepidire un altro mestolo di acqua di cottura e versatene {sul cheese} quanto basta per ottenere una crema densa, mescolando bene."
  toss: "Finite di cuocere {il pasta} in padella. Spegnete il fuoco, aspettate che il fondo smetta di sfrigolare e mantecate energicamente con la crema, aggiungendo altra acqua di cottura se serve."
  tips: "Se la padella è troppo calda il formaggio fila: aspettate qualche istante."
