home: [US, CA]
family: dressing
serves: 8
least: 4
prep: 5
aka: [ranch dressing, ranch]
items:
  mayonnaise: 120 g, core
  cream: sour-cream or yogurt 120 g, core
  milk: buttermilk or milk 80 ml, minor
  lemon: lemon-juice or vinegar 2 tsp, minor
  garlic-powder: 0.5 tsp, minor
  onion-powder: 0.5 tsp, optional
  dill: or parsley 1 tbsp, minor, chopped-fine
  chives: 1 tbsp, optional, chopped-fine
  salt: 0.25 tsp
  pepper: to-taste
steps: { mix: 2, herbs: 1, chill: 20 }
en:
  title: Homemade ranch dressing
  mix: "Whisk {the mayonnaise+cream+lemon} until smooth, then thin the mixture with {the milk}."
  herbs: "Stir in {the garlic-powder+onion-powder+dill+chives+salt+pepper}."
  tips: "To make a thick dip instead, add only a splash of {the milk}."
es:
  title: Aderezo ranch casero
  aka: [salsa ranch, aderezo ranch]
  mix: "Bate {el mayonnaise+cream+lemon} y aligera la mezcla con {el milk}."
  herbs: "Incorpora {el garlic-powder+onion-powder+dill+chives+salt+pepper}."
  tips: "Si lo quieres más espeso, como salsa para mojar, añade solo un chorrito de {milk}."
pt:
  title: Molho ranch caseiro
  aka: [molho ranch]
  mix: "Bata {o mayonnaise+cream+lemon} e dilua com {o milk}."
  herbs: "Junte {o garlic-powder+onion-powder+dill+chives+salt+pepper} e misture bem."
  tips: "Para um molho mais espesso, bom para acompanhar petiscos, use só uma parte {do milk}."
fr:
  title: Sauce ranch maison
  aka: [sauce ranch, vinaigrette ranch]
  mix: "Fouettez {le mayonnaise+cream+lemon}, puis détendez le mélange avec {le milk}."
  herbs: "Incorporez {le garlic-powder+onion-powder+dill+chives+salt+pepper}."
  tips: "Pour une sauce plus épaisse où tremper des crudités, ne mettez qu'un trait {de milk}."
de:
  title: Selbstgemachtes Ranch-Dressing
  mix: "{Den mayonnaise+cream+lemon} glatt rühren und mit {dem milk} verdünnen."
  herbs: "{Den garlic-powder+onion-powder+dill+chives+salt+pepper} einrühren."
  tips: "Für einen Dip nur einen Schuss {milk} nehmen, damit er schön dick bleibt."
it:
  title: Salsa ranch fatta in casa
  aka: [salsa ranch]
  mix: "Mescolate {il mayonnaise+cream+lemon} con la frusta finché la salsa è liscia, poi diluitela con {il milk}."
  herbs: "Incorporate {il garlic-powder+onion-powder+dill+chives+salt+pepper}."
  tips: "Per una salsa più densa, in cui intingere le verdure, aggiungete solo un goccio di {milk}."
