home: [US, CA, AU, GB, ES]
family: snack
classic: true
serves: 4
prep: 8
aka: [nachos, loaded nachos]
items:
  chips: tortilla-chips 250 g, core
  cheese: cheddar or monterey-jack or cheese 220 g, core, grated
  beans: black-bean or pinto-bean 240 g, drained-rinsed
  jalapeno: pickled-chilli 40 g, optional, sliced
  tomato: 2, diced
  onion: red-onion 0.5, optional, chopped-fine
  avocado: 1, optional, diced
  sour-cream: 100 g, optional
steps: { heat-oven: 200C, layer: 4, bake: 7-8, top: 2 }
en:
  title: Loaded nachos
  layer: "Spread half of {the chips} on a lined tray and scatter with half of {the beans+cheese+jalapeno}. Repeat."
  bake: "Bake for {time}, until melted and bubbling."
  top: "Top with {the tomato+onion+avocado+sour-cream} and serve at once."
  tips: "Wet toppings go on after baking, so that nothing turns soggy."
es:
  title: "Nachos tex-mex al horno"
  aka: [nachos con queso]
  layer: "Extiende la mitad {del chips} en una bandeja con papel de horno y reparte por encima la mitad {del beans+cheese+jalapeno}. Forma una segunda capa igual con el resto."
  bake: "Hornea {time}, hasta que {el cheese} se funda y burbujee."
  top: "Reparte por encima {el tomato+onion+avocado+sour-cream} y sirve enseguida."
  tips: "Añade los ingredientes jugosos después de hornear, para que nada se ablande."
pt:
  title: Nachos gratinados
  layer: "Espalhe metade {do chips} em uma assadeira forrada e cubra com metade {do beans+cheese+jalapeno}. Repita as camadas."
  bake: "Asse por {time}, até {o cheese} derreter e borbulhar."
  top: "Cubra com {o tomato+onion+avocado+sour-cream} e sirva na hora."
  tips: "Só junte os ingredientes que soltam líquido depois de tirar os nachos do forno."
pt-PT:
  tips: "Só junte os ingredientes que largam líquido depois de tirar os nachos do forno."
fr:
  title: Nachos gratinés
  layer: "Étalez la moitié {du chips} sur une plaque tapissée de papier cuisson et répartissez dessus la moitié {du beans+cheese+jalapeno}. Formez une seconde couche de la même façon."
  bake: "Faites gratiner {time}."
  top: "Garnissez avec {le tomato+onion+avocado+sour-cream} et servez aussitôt."
  tips: "Ajoutez les garnitures humides après la cuisson, pour que les nachos restent croustillants."
de:
  title: Überbackene Nachos
  layer: "Jeweils die Hälfte {vom chips+beans+cheese+jalapeno} auf einem Blech mit Backpapier verteilen. Die andere Hälfte ebenso daraufschichten."
  bake: "{time} überbacken, bis {der cheese} geschmolzen ist und Blasen wirft."
  top: "{Den tomato+onion+avocado+sour-cream} darauf verteilen und sofort servieren."
  tips: "Feuchter Belag kommt erst nach dem Backen darauf, so bleibt alles knusprig."
it:
  title: Nachos al forno
  aka: [nachos al formaggio]
  layer: "Distribuite metà {del chips} su una teglia foderata di carta forno e coprite con metà {del beans+cheese+jalapeno}. Fate un altro strato allo stesso modo."
  bake: "Infornate per {time}, finché la superficie è filante e ben gratinata."
  top: "Completate con {il tomato+onion+avocado+sour-cream} e servite subito."
  tips: "Gli ingredienti umidi vanno aggiunti dopo la cottura."
