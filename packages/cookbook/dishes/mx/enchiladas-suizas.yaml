home: [MX]
family: wrap
serves: 4
prep: 10
aka: [enchiladas suizas]
items:
  salsa: salsa-verde 500 g, core
  cream: or sour-cream 150 ml
  tortilla: corn-tortilla 12, core
  oil: 4 tbsp
  chicken: cooked-chicken or boiled-potato 400 g
  cheese: chihuahua-cheese or gouda 200 g, core, grated
steps: { heat-oven: 200C, roll: "12, during", bake: 15 }
en:
  title: "Enchiladas suizas"
  roll: "Blend {the salsa+cream} to make the sauce, and shred {the chicken}. Heat {the oil} in a frying pan over a medium heat and soften {the tortilla} in it for a few seconds each. Fill with {the chicken}, roll up and arrange in a baking dish."
  bake: "Cover with the sauce and {the cheese} and bake for {time}, until bubbling and golden."
  tips: "Add the sauce just before baking, or the enchiladas will fall apart."
es:
  title: "Enchiladas suizas"
  roll: "Tritura {el salsa+cream}. Pasa {el tortilla} unos segundos por {el oil} a fuego medio, {tortilla=rellénalo} con {el chicken} en trocitos, {tortilla=enróllalo} y {tortilla=acomódalo} en una fuente."
  bake: "Baña las enchiladas con la salsa, cúbrelas con {el cheese} y gratínalas {time}, hasta que el queso burbujee."
  tips: "Baña las enchiladas con la salsa justo antes de hornearlas para que no se deshagan."
pt:
  title: "Enchiladas suíças"
  roll: "Triture {o salsa+cream}. Passe {o tortilla} por alguns segundos {no oil} em fogo médio, recheie com {o chicken} em pedacinhos, enrole e disponha em um refratário."
  bake: "Cubra com o molho e {o cheese} e gratine por {time}, até borbulhar."
  tips: "Ponha o molho só na hora de assar, para as enchiladas não se desfazerem."
pt-PT:
  roll: "Triture {o salsa+cream}. Passe {o tortilla} {pelo oil} durante alguns segundos, em lume médio, {tortilla=recheie-o} com {o chicken} em pedacinhos, {tortilla=enrole-o} e {tortilla=disponha-o} num recipiente de forno."
  tips: "Deite o molho só no momento de levar ao forno, para as enchiladas não se desfazerem."
fr:
  title: "Enchiladas suizas"
  roll: "Mixez {le salsa+cream}. Passez {le tortilla} quelques secondes dans {le oil} à feu moyen, {tortilla=garnissez-le} avec {le chicken} en petits morceaux, puis {tortilla=roulez-le} et {tortilla=rangez-le} dans un plat."
  bake: "Nappez de sauce, couvrez avec {le cheese} et gratinez {time}."
  tips: "Nappez les enchiladas de sauce juste avant de les enfourner, sinon elles se défont."
de:
  title: "Enchiladas suizas"
  roll: "{Den salsa+cream} zu einer Sauce mixen. {Den chicken} klein schneiden. {Den tortilla} bei mittlerer Hitze kurz {im oil} wenden, mit {dem chicken} belegen, aufrollen und in eine Auflaufform legen."
  bake: "Mit der Sauce und {dem cheese} bedecken und {time} goldbraun überbacken."
  tips: "Die Sauce erst kurz vor dem Backen zugeben, sonst zerfallen die Rollen."
it:
  title: "Enchiladas suizas"
  roll: "Frullate {il salsa+cream}. Passate {il tortilla} per pochi secondi {nel oil} a fuoco medio, farcitele con {il chicken} a pezzetti, arrotolatele e disponetele in una pirofila."
  bake: "Coprite con la salsa e {il cheese} e gratinate {time}."
  tips: "Versate la salsa solo al momento di infornare, o le enchiladas si sfaldano."
