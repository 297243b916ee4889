home: [FR, BE, CH, CA]
family: dressing
component: true
serves: 4
prep: 2
items:
  mustard: dijon-mustard or mustard 2 tsp, core
  vinegar: red-wine-vinegar or vinegar 2 tbsp, core
  oil: olive-oil or oil 6 tbsp
  shallot: 20 g, optional, chopped-fine
  salt: 0.25 tsp
  pepper: to-taste
steps: { mix: 1, whisk: 2 }
en:
  title: French vinaigrette
  aka: [vinaigrette, French dressing, mustard dressing, salad dressing]
  mix: "Stir {the salt} into {the vinegar} until dissolved, then add {the mustard+shallot+pepper}."
  whisk: "Whisk in {the oil} in a thin stream, until the dressing is creamy."
  tips: "Dry salad leaves well so that the dressing clings, and toss them with it at the last moment."
es:
  title: Vinagreta francesa
  aka: [vinagreta, vinagreta de mostaza, aliño para ensalada, aderezo de mostaza]
  mix: "Disuelve {el salt} en {el vinegar} y añade {el mustard+shallot+pepper}."
  whisk: "Vierte {el oil} en un hilo fino, sin dejar de batir, hasta que la vinagreta emulsione."
  tips: "Seca bien las hojas de la ensalada y mézclalas con la vinagreta justo antes de servir."
pt:
  title: Vinagrete francês
  aka: [molho de mostarda para salada, molho para salada]
  mix: "Dissolva {o salt} {no vinegar} e junte {o mustard+shallot+pepper}."
  whisk: "Acrescente {o oil} em fio, batendo até o molho ficar cremoso."
  tips: "Seque bem as folhas da salada e tempere-as só na hora de servir."
fr:
  title: Vinaigrette classique
  aka: [vinaigrette, vinaigrette à la moutarde, sauce salade]
  mix: "Faites dissoudre {le salt} dans {le vinegar}, puis ajoutez {le mustard+shallot+pepper}."
  whisk: "Versez {le oil} en filet en fouettant, jusqu'à ce que la sauce soit émulsionnée."
  tips: "Essorez bien votre salade et ne l'assaisonnez qu'au dernier moment."
de:
  title: Klassische Vinaigrette
  aka: [Vinaigrette, Senfdressing, Essig-Öl-Dressing, Salatsoße]
  mix: "{Den salt} {im vinegar} auflösen, dann {den mustard+shallot+pepper} einrühren."
  whisk: "{Den oil} in dünnem Strahl unterschlagen, bis das Dressing cremig ist."
  tips: "Die Salatblätter gut trocknen und erst kurz vor dem Essen anmachen."
it:
  title: Vinaigrette classica
  aka: [vinaigrette, vinaigrette alla senape]
  mix: "Sciogliete {il salt} {nel vinegar}, poi unite {il mustard+shallot+pepper}."
  whisk: "Versate {il oil} a filo, sbattendo finché la salsa è emulsionata."
  tips: "Asciugate bene l'insalata e conditela solo all'ultimo momento."
