home: [PE]
family: potatoes
classic: true
serves: 6
prep: 15
aka: [causa, causa limeña, causa rellena, causa de pollo, causa de atún]
items:
  potato: andean-yellow-potato or potato 1 kg, core, scrubbed
  paste: aji-amarillo-paste 4 tbsp, core
  lime: 2
  oil: 4 tbsp
  filling: cooked-chicken or tuna 300 g, pulled
  mayonnaise: 100 g
  avocado: 300 g, sliced
  olive: black-olive 6, optional
  salt: 1.5 tsp
steps: { boil-until-tender: "25, of potato", mash: 20, layer: 10, set: 30 }
en:
  title: Causa limeña
  aka: [Peruvian layered potato]
  mash: "Peel {the potato} and press through a ricer while hot. Cool, then knead with {the paste+oil+salt}, squeezing in {the lime}, until smooth and pliable."
  layer: "Mix {the filling} with {the mayonnaise}. Press half the mash into an oiled {pan 20} ring, add {the avocado}, then the filling, and cover with the rest of the mash."
  set: "Refrigerate for {time} and unmould.[ Garnish with {the olive}.]"
  tips: "Never use a blender for the mash, or it turns to glue."
es:
  title: Causa limeña
  aka: [causa peruana]
  mash: "Pela y prensa {el potato} en caliente. Deja enfriar el puré y amásalo con {el paste+oil+salt}. Exprime {el lime} por encima y sigue amasando hasta obtener una masa lisa."
  layer: "Para el relleno, mezcla {el filling} con {el mayonnaise}. Extiende la mitad de la masa en un aro aceitado de {pan 20}, reparte encima {el avocado} y el relleno, y cubre con el resto de la masa."
  set: "Refrigera {time} y desmolda.[ Decora con {el olive}.]"
  tips: "No tritures nunca la masa a máquina, porque se vuelve gomosa."
pt:
  title: Causa limeña
  aka: [causa peruana]
  mash: "Descasque {o potato} ainda {potato=quente/quentes} e {potato=passe-o} pelo espremedor. Quando o purê estiver frio, junte {o paste+oil+salt}, esprema {o lime} por cima e amasse até obter uma massa lisa."
  layer: "Para o recheio, misture {o filling} com {o mayonnaise}. Pressione metade da massa dentro de um aro untado de {pan 20}. Distribua {o avocado} por cima, espalhe o recheio e cubra com o resto da massa."
  set: "Leve à geladeira por {time} e desenforme.[ Decore com {o olive}.]"
  tips: "Nunca bata {o potato} no processador, senão a massa fica pegajosa."
pt-PT:
  mash: "Descasque {o potato} ainda {potato=quente/quentes} e {potato=passe-o} pelo passe-vite. Quando o puré estiver frio, junte {o paste+oil+salt}, esprema {o lime} por cima e amasse até obter uma massa lisa."
  tips: "Nunca triture {o potato} no robô de cozinha, senão a massa fica pegajosa."
fr:
  title: Causa limeña
  aka: [causa péruvienne]
  mash: "Pelez {le potato} et passez la chair encore chaude au presse-purée. Laissez refroidir la purée, puis travaillez-la avec {le paste+oil+salt}. Incorporez le jus {du lime}."
  layer: "Mélangez {le filling} et {le mayonnaise}. Tassez la moitié de la purée dans un cercle huilé de {pan 20}, ajoutez {le avocado}, puis la garniture, et couvrez avec la purée restante."
  set: "Réfrigérez {time} et démoulez.[ Décorez avec {le olive}.]"
  tips: "Ne mixez jamais la purée : elle deviendrait collante."
de:
  title: Causa limeña
  mash: "{Den potato} pellen, heiß durchpressen und abkühlen lassen. Mit {dem paste+oil+salt} glatt kneten und {den lime} darüber auspressen."
  layer: "Für die Füllung {den filling} mit {dem mayonnaise} mischen. Die Hälfte {vom potato} in einen geölten Ring ({pan 20}) drücken, {den avocado} und die Füllung daraufgeben und mit dem Rest {vom potato} bedecken."
  set: "Die Causa {time} kalt stellen und den Ring abziehen.[ Mit {dem olive} garnieren.]"
  tips: "{Den potato} nie im Mixer pürieren, sonst wird die Masse zäh."
it:
  title: Causa limeña
  aka: [causa peruviana]
  mash: "Pelate e schiacciate {il potato} ancora {potato=caldo}. Fate raffreddare la purea e impastatela con {il paste+oil+salt}, poi unite il succo {del lime}."
  layer: "Per il ripieno, mescolate {il filling} con {il mayonnaise}. Pressate metà dell'impasto in un anello unto da {pan 20}, disponetevi sopra {il avocado}, poi il ripieno, e coprite con l'impasto rimasto."
  set: "Tenete in frigorifero per {time} e sformate.[ Decorate con {il olive}.]"
  tips: "Non frullate mai l'impasto: diventa colloso."
variants:
  vegan:
    items:
      filling: palm-heart 300 g, chopped
    en: { title: "Causa with {palm-heart}" }
    es: { title: "Causa de {palm-heart}" }
    pt: { title: "Causa de {palm-heart.sg}" }
    fr: { title: "Causa {au palm-heart}" }
    de: { title: "Causa mit {palm-heart}" }
    it: { title: "Causa con {palm-heart}" }
