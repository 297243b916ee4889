home: [CL]
family: drink
classic: true
serves: 8
prep: 2
aka: [cola de mono, colemono]
items:
  milk: 1 l, core
  sugar: 130 g
  coffee: instant-coffee 2 tbsp, core
  cinnamon: cinnamon-stick 1, minor
  clove: 4, minor
  vanilla: 1 tsp, optional
  pisco: or brandy 200 ml, core
steps: { heat: 10 + 45, mix: 2, set: 4h }
en:
  title: "Cola de mono"
  heat: "Heat {the milk+sugar+cinnamon+clove} gently for {time}, without letting the mixture boil. Stir in {the coffee} until dissolved and leave to cool completely."
  mix: "Strain, stir in {the pisco+vanilla} and pour into a bottle."
  set: "Close the bottle and chill for at least {time}."
  tips: "Add the spirit only once the mixture is cold, or it may curdle."
es:
  title: "Cola de mono"
  heat: "Calienta {el milk+sugar+cinnamon+clove} {time} a fuego suave, sin que la mezcla llegue a hervir. Disuelve en ella {el coffee} y déjala enfriar del todo."
  mix: "Cuélala, añade {el pisco+vanilla} y pásala a una botella."
  set: "Cierra la botella y refrigérala al menos {time}."
  tips: "Añade el licor solo cuando la mezcla esté fría; si no, puede cortarse."
pt:
  title: "Cola de mono"
  heat: "Aqueça {o milk+sugar+cinnamon+clove} em fogo baixo por {time}, sem ferver. Dissolva {o coffee} e deixe esfriar."
  mix: "Coe, junte {o pisco+vanilla} e engarrafe."
  set: "Feche a garrafa e leve-a à geladeira por pelo menos {time}."
  tips: "Só junte {o pisco} quando a mistura estiver fria, senão ela pode talhar."
pt-PT:
  set: "Feche a garrafa e leve-a ao frigorífico durante pelo menos {time}."
  tips: "Junte {o pisco} só quando a mistura estiver fria, senão pode talhar."
fr:
  title: "Cola de mono"
  heat: "Chauffez {le milk+sugar+cinnamon+clove} {time} à feu doux, sans faire bouillir. Dissolvez-y {le coffee} et laissez refroidir."
  mix: "Filtrez, ajoutez {le pisco+vanilla} et mettez en bouteille."
  set: "Fermez la bouteille et placez-la au moins {time} au réfrigérateur."
  tips: "N'ajoutez l'alcool qu'à froid, sinon le mélange peut tourner."
de:
  title: "Cola de mono"
  heat: "{Den milk+sugar+cinnamon+clove} {time} sanft erhitzen, nicht kochen. {Den coffee} darin auflösen und erkalten lassen."
  mix: "Abseihen, {den pisco+vanilla} einrühren und in eine Flasche füllen."
  set: "Die Flasche verschließen und mindestens {time} kalt stellen."
  tips: "Den Schnaps erst nach dem Abkühlen zugeben, sonst kann die Milch gerinnen."
it:
  title: "Cola de mono"
  heat: "Scaldate {il milk+sugar+cinnamon+clove} per {time} a fuoco dolce, senza far bollire. Scioglietevi {il coffee} e fate raffreddare."
  mix: "Filtrate, unite {il pisco+vanilla} e imbottigliate."
  set: "Chiudete la bottiglia e lasciatela in frigorifero per almeno {time}."
  tips: "Unite il distillato solo a freddo, o la bevanda può cagliare."
