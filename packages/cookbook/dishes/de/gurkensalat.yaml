home: [DE, AT, CH]
family: salad
serves: 4
prep: 5
aka: [Gurkensalat]
items:
  cucumber: 2, core, sliced-thin
  onion: 60 g, optional, chopped-fine
  dill: 0.5 bunch, chopped
  vinegar: 3 tbsp
  oil: 2 tbsp
  sugar: 2 tsp, minor
  cream: sour-cream 100 g, optional
  salt: 0.75 tsp
  pepper: to-taste
steps: { draw: 10, dress: 2, toss: 5 }
en:
  title: German cucumber salad
  draw: "Toss {the cucumber} with {the salt}, leave for {time} and pour off the liquid."
  dress: "Whisk {the vinegar+sugar+oil+cream+pepper} and stir in {the onion+dill}."
  toss: "Toss the drained slices in the dressing and leave the salad for {time} before serving."
  tips: "Use a mandoline: the slices should be almost see-through."
es:
  title: Ensalada alemana de pepino
  draw: "Mezcla {el cucumber} con {el salt}, {cucumber=déjalo} reposar {time} y desecha el líquido que {cucumber=suelte/suelten}."
  dress: "Bate {el vinegar+sugar+oil+cream+pepper} y añade {el onion+dill}."
  toss: "Mezcla el aliño con {el cucumber} y deja reposar la ensalada {time} antes de servirla."
  tips: "Usa una mandolina: las rodajas deben quedar casi transparentes."
pt:
  title: Salada de pepino alemã
  draw: "Misture {o cucumber} com {o salt}, espere {time} e escorra o líquido."
  dress: "Bata {o vinegar+sugar+oil+cream+pepper}. Junte {o onion+dill}."
  toss: "Misture {o cucumber} com o molho e espere {time} antes de servir."
  tips: "Fatie {o cucumber} com um fatiador de legumes: as rodelas devem ficar quase transparentes."
pt-PT:
  tips: "Corte {o cucumber} com uma mandolina: as rodelas devem ficar quase transparentes."
fr:
  title: Salade de concombre à l'allemande
  draw: "Faites dégorger {le cucumber} {time} avec {le salt}, puis {cucumber=égouttez-le}."
  dress: "Fouettez {le vinegar+sugar+oil+cream+pepper}, puis ajoutez {le onion+dill}."
  toss: "Mélangez cette sauce avec {le cucumber} et laissez reposer {time} avant de servir."
  tips: "Utilisez une mandoline : les rondelles doivent être presque translucides."
de:
  title: Gurkensalat mit Dill
  draw: "{Den cucumber} mit {dem salt} mischen, {time} ziehen lassen und die Flüssigkeit abgießen."
  dress: "{Den vinegar+sugar+oil+cream+pepper} verrühren und {den onion+dill} zugeben."
  toss: "Das Dressing mit den Gurkenscheiben mischen und den Salat vor dem Servieren {time} durchziehen lassen."
  tips: "{Den cucumber} am besten hobeln, denn die Scheiben sollen fast durchsichtig sein."
it:
  title: Insalata di cetrioli alla tedesca
  draw: "Mescolate {il cucumber} con {il salt}, {cucumber=lasciatelo} spurgare per {time} e {cucumber=scolatelo}."
  dress: "Emulsionate {il vinegar+sugar+oil+cream+pepper} e unite {il onion+dill}."
  toss: "Condite {il cucumber} con la salsa e aspettate {time} prima di servire."
  tips: "Usate la mandolina: le fette devono essere quasi trasparenti."
