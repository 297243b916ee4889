home: [US, CA, GB, AU, FR]
family: cheesecake
classic: true
serves: 12
difficulty: medium
prep: 10
aka: [New York cheesecake, cheesecake, NY cheesecake]
items:
  biscuit: plain-biscuit 200 g, core, crushed
  butter: 90 g, melted
  cheese: cream-cheese 900 g, core, room-temperature
  sugar: 220 g
  starch: cornstarch or flour 2 tbsp, minor
  cream: sour-cream or creme-fraiche or greek-yogurt 200 g
  vanilla: 2 tsp, optional
  zest: lemon-zest 2 tsp, optional
  egg: 4, core
steps: { heat-oven: 175C, base: 10, fill: 8, bake: "65-75 + 60, 140C", chill: 6h }
en:
  title: New York cheesecake
  aka: [baked cheesecake]
  base: "Mix {the biscuit+butter}, press into a greased {pan 24} springform tin and bake for {time}."
  fill: "Beat {the cheese+sugar+starch} on low speed until smooth. Add {the cream+vanilla+zest}, then gradually mix in {the egg} and pour over the base."
  bake: "Lower the oven to {temp} and bake for {time}, until only the centre wobbles. Turn off the oven and leave the cheesecake inside with the door ajar for {time2}, then run a knife around the edge."
  tips: "Beat in as little air as you can, since trapped air makes the top crack."
es:
  title: Cheesecake estilo Nueva York
  aka: [tarta de queso americana, tarta de queso New York]
  base: "Mezcla {el biscuit+butter}, presiona la mezcla sobre la base de un molde desmontable de {pan 24} engrasado y hornea {time}."
  fill: "Bate {el cheese+sugar+starch} a velocidad baja. Añade {el cream+vanilla+zest} y, poco a poco, {el egg}. Vierte la crema sobre la base."
  bake: "Baja el horno a {temp} y hornea {time}, hasta que solo tiemble el centro. Deja reposar {time2} en el horno apagado y entreabierto y pasa un cuchillo por el borde."
  tips: "Bate lo mínimo: el aire es lo que agrieta la superficie."
pt:
  title: Cheesecake de Nova York
  aka: [cheesecake assado, cheesecake de forno]
  base: "Misture {o biscuit+butter}, aperte no fundo de uma forma de aro removível de {pan 24} untada e asse por {time}."
  fill: "Bata {o cheese+sugar+starch} em velocidade baixa. Junte {o cream+vanilla+zest} e, aos poucos, {o egg}. Despeje sobre a base."
  bake: "Reduza a temperatura do forno para {temp} e asse por {time}, até as bordas firmarem e só o centro tremer de leve. Deixe o cheesecake por {time2} no forno desligado, com a porta entreaberta, e depois passe uma faca em volta para soltá-lo da forma."
  tips: "Bata o recheio o mínimo possível: o excesso de ar faz a superfície rachar."
pt-PT: { title: Cheesecake de Nova Iorque, base: "Misture {o biscuit+butter}, calque a mistura no fundo de uma forma de aro amovível de {pan 24} untada e leve ao forno durante {time}.", fill: "Bata {o cheese+sugar+starch} em velocidade baixa. Junte {o cream+vanilla+zest} e, aos poucos, {o egg}. Deite o creme sobre a base.", bake: "Reduza a temperatura do forno para {temp} e deixe cozer durante {time}, até as bordas ficarem firmes e só o centro tremer ligeiramente. Deixe o cheesecake durante {time2} no forno desligado, com a porta entreaberta, e depois passe uma faca à volta para o soltar da forma." }
fr:
  title: Cheesecake new-yorkais
  aka: [gâteau au fromage]
  base: "Mélangez {le biscuit+butter}, tassez ce mélange au fond d'un moule à charnière graissé de {pan 24} et enfournez pour {time}."
  fill: "Battez {le cheese+sugar+starch} à petite vitesse, jusqu'à obtenir un mélange lisse. Ajoutez {le cream+vanilla+zest}, puis peu à peu {le egg}, et versez la préparation dans le moule."
  bake: "Baissez le four à {temp} et faites cuire le cheesecake {time} : seul le centre doit trembloter. Laissez-le reposer {time2} dans le four éteint et entrouvert, puis décollez-en le bord au couteau."
  tips: "Fouettez la préparation le moins possible : c'est l'air incorporé qui fait se fissurer le dessus."
de:
  title: New York Cheesecake
  aka: [amerikanischer Käsekuchen]
  base: "{Den biscuit+butter} mischen, in eine gefettete Springform ({pan 24}) drücken und {time} backen."
  fill: "{Den cheese+sugar+starch} auf kleiner Stufe glatt rühren. {Den cream+vanilla+zest}, dann nach und nach {den egg} einrühren und die Masse auf den Boden gießen."
  bake: "Den Ofen auf {temp} herunterschalten und den Kuchen {time} backen, bis nur noch die Mitte wackelt. Im ausgeschalteten Ofen bei leicht geöffneter Tür {time2} stehen lassen, dann den Rand lösen."
  tips: "Möglichst wenig Luft unterrühren, sonst reißt die Oberfläche."
it:
  title: New York cheesecake
  aka: [cheesecake cotta, cheesecake al forno]
  base: "Mescolate {il biscuit+butter}, pressate il composto sul fondo di uno stampo a cerniera da {pan 24} già unto e infornate per {time}."
  fill: "Lavorate {il cheese+sugar+starch} con le fruste a bassa velocità, finché la crema è liscia. Unite {il cream+vanilla+zest}, poi {il egg} poco alla volta, e versate il composto sulla base."
  bake: "Abbassate la temperatura a {temp} e cuocete per {time}, finché trema solo il centro. Lasciate la torta per {time2} nel forno spento e socchiuso, poi staccatela dal bordo dello stampo con un coltello."
  tips: "Lavorate la crema il meno possibile: se incorpora aria, in cottura la superficie si spacca."
