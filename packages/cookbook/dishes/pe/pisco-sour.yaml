home: [PE, CL]
family: drink
serves: 2
prep: 3
aka: [pisco sour]
items:
  pisco: 180 ml, core
  lime: lime-juice 60 ml, core
  sugar: 3 tbsp
  water: 2 tbsp, hot
  white: egg-white 1
  ice: 150 g
  cinnamon: 1 pinch, optional
steps: { syrup: 3, shake: 1 }
en:
  title: Pisco sour
  syrup: "Dissolve {the sugar} in {the water} and cool."
  shake: "Put the syrup in a cocktail shaker with {the pisco+lime+white} and shake hard until frothy. Add {the ice}, shake again until the shaker frosts and strain into cold glasses.[ Dust with {the cinnamon}.] If the shaker would be more than half full, make the drinks in batches."
  tips: "The egg white is not cooked, so use a pasteurised one. In Lima, the foam is finished with a few drops of aromatic bitters."
es:
  title: Pisco sour
  syrup: "Disuelve {el sugar} en {el water} y deja enfriar este almíbar."
  shake: "Agita con fuerza el almíbar en una coctelera con {el pisco+lime+white} hasta que se forme espuma. Agrega {el ice}, agita de nuevo y sirve el cóctel colado en vasos fríos.[ Espolvorea con {el cinnamon}.] Si los ingredientes ocupan más de media coctelera, prepara los cócteles por tandas."
  tips: "La clara queda cruda: úsala pasteurizada. En Perú se termina con unas gotas de amargo de angostura."
pt:
  title: Pisco sour
  syrup: "Dissolva {o sugar} {no water} e deixe esfriar."
  shake: "Agite bem essa calda na coqueteleira com {o pisco+lime+white} até espumar. Junte {o ice}, agite de novo, coe e sirva em copos gelados.[ Polvilhe {o cinnamon}.] Não encha a coqueteleira além da metade: se for preciso, prepare a bebida por etapas."
  tips: "Como a clara não é cozida, prefira a pasteurizada. Em Lima, a bebida é finalizada com gotas de angostura."
pt-PT:
  shake: "Agite bem esta calda no shaker com {o pisco+lime+white} até fazer espuma. Junte {o ice}, agite de novo e coe para copos frios.[ Polvilhe com {o cinnamon}.] Não encha o shaker mais do que até meio: se for preciso, prepare a bebida por etapas."
  tips: "Como a clara não é cozida, prefira a pasteurizada. Em Lima, termina-se a bebida com umas gotas de angostura."
fr:
  title: Pisco sour
  syrup: "Faites dissoudre {le sugar} dans {le water} et laissez refroidir ce sirop."
  shake: "Versez le sirop dans un shaker avec {le pisco+lime+white}, puis secouez énergiquement pour faire mousser. Ajoutez {le ice}, secouez de nouveau et filtrez dans des verres bien froids.[ Saupoudrez {de cinnamon}.] Si le shaker est rempli à plus de la moitié, procédez en plusieurs fois."
  tips: "Comme {le white} {white=reste/restent} {white=cru}, {white=choisissez-le} {white=pasteurisé}. À Lima, on termine ce cocktail par quelques gouttes d'angostura."
de:
  title: Pisco Sour
  syrup: "{Den sugar} {im water} auflösen und abkühlen lassen."
  shake: "Den Sirup mit {dem pisco+lime+white} im Shaker schaumig schütteln. Der Shaker sollte höchstens halb voll sein, größere Mengen daher portionsweise mixen. {Den ice} zugeben, erneut schütteln und den Drink in kalte Gläser abseihen.[ Mit {dem cinnamon} bestäuben.]"
  tips: "Das Eiweiß bleibt roh, daher pasteurisiertes nehmen. In Lima kommen ein paar Tropfen Angostura auf den Schaum."
it:
  title: Pisco sour
  syrup: "Sciogliete {il sugar} {nel water} e fate raffreddare."
  shake: "Agitate con forza lo sciroppo nello shaker con {il pisco+lime+white} finché fa schiuma. Unite {il ice}, agitate ancora e filtrate in bicchieri freddi.[ Spolverate con {il cinnamon}.] Se lo shaker si riempie oltre la metà, procedete in più riprese."
  tips: "L'albume resta crudo: usatelo pastorizzato. A Lima il cocktail si completa con qualche goccia di angostura."
