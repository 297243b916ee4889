home: [GR, CY, DE, AT, FR, GB]
family: dip
classic: true
serves: 4
prep: 7
aka: [tzatziki, tsatsiki, zaziki, satziki]
items:
  yogurt: greek-yogurt 400 g, core
  cucumber: 1, core, grated-coarse
  garlic: 2 clove, grated-fine
  oil: olive-oil 2 tbsp
  vinegar: white-wine-vinegar or lemon-juice 1 tbsp, minor
  dill: 3 sprig, optional, chopped-fine
  salt: 0.5 tsp
steps: { drain: 10, mix: 3, finish: 10 }
en:
  title: "Tzatziki"
  aka: [cucumber yogurt dip, tzatziki sauce]
  drain: "Toss {the cucumber} with {the salt} and drain in a sieve for {time}. Wring as dry as you can in a tea towel."
  mix: "Stir into {the yogurt} with {the garlic}, {the vinegar}[, {the dill}] and half of {the oil}."
  finish: "Chill for at least {time}, then drizzle with the remaining oil."
  tips: "The flavour grows stronger overnight, so go easy on {the garlic} if you make it ahead."
es:
  title: "Tzatziki"
  aka: [salsa tzatziki, salsa griega de yogur y pepino]
  drain: "Mezcla {el cucumber} con {el salt} y {cucumber=déjalo} escurrir {time} en un colador. Después, {cucumber=exprímelo} muy bien con un paño."
  mix: "{cucumber=Mézclalo} con {el yogurt}, {el garlic}, {el vinegar}[, {el dill}] y la mitad {del oil}."
  finish: "Refrigera el tzatziki al menos {time} y, antes de servirlo, rocíalo con el resto del aceite."
  tips: "El sabor se intensifica de un día para otro: si preparas el tzatziki con antelación, pon menos {garlic}."
pt:
  title: "Tzatziki"
  aka: [molho tzatziki, molho grego de iogurte e pepino]
  drain: "Misture {o cucumber} com {o salt} e deixe escorrer por {time} em uma peneira. Esprema muito bem em um pano."
  mix: "Misture {o cucumber} com {o yogurt}, {o garlic}, {o vinegar}[, {o dill}] e metade {do oil}."
  finish: "Leve à geladeira por pelo menos {time} e regue com o azeite restante."
  tips: "O sabor fica mais forte no dia seguinte; se preparar o tzatziki com antecedência, use menos {garlic}."
pt-PT:
  drain: "Misture {o cucumber} com {o salt} e {cucumber=deixe-o} escorrer durante {time} num passador. {cucumber=Esprema-o} muito bem num pano."
fr:
  title: "Tzatziki"
  aka: [sauce tzatziki]
  drain: "Mélangez {le cucumber} avec {le salt} et {cucumber=laissez-le} dégorger {time} dans une passoire. {cucumber=Pressez-le} fortement dans un torchon."
  mix: "Mélangez {le cucumber} avec {le yogurt+garlic+vinegar+dill}, ainsi que la moitié {du oil}."
  finish: "Placez le tzatziki au frais au moins {time}, puis arrosez-le du reste d'huile."
  tips: "Le goût du tzatziki se renforce pendant la nuit : si vous le préparez la veille, mettez moins {de garlic}."
de:
  title: "Tzatziki"
  drain: "{Den cucumber} mit {dem salt} mischen und {time} in einem Sieb abtropfen lassen. In einem Küchentuch kräftig ausdrücken."
  mix: "Mit {dem yogurt+garlic+vinegar+dill} sowie der Hälfte {vom oil} verrühren."
  finish: "Mindestens {time} kalt stellen und mit dem übrigen Öl beträufeln."
  tips: "Über Nacht wird das Aroma kräftiger. Wer das Tzatziki am Vortag zubereitet, braucht deshalb weniger {garlic}."
it:
  title: "Tzatziki"
  aka: [salsa tzatziki, salsa greca]
  drain: "Mescolate {il cucumber} con {il salt} e {cucumber=fatelo} scolare in un colino per {time}, poi {cucumber=strizzatelo} molto bene in un canovaccio."
  mix: "{cucumber=Amalgamatelo} con {il yogurt}, {il garlic}, {il vinegar}[, {il dill}] e metà {del oil}."
  finish: "Lasciate in frigorifero per almeno {time} e completate con l'olio rimasto."
  tips: "Il giorno dopo il sapore è più intenso: se preparate lo tzatziki in anticipo, usate meno {garlic}."
