home: [EC, CO, PA]
family: ceviche
classic: true
serves: 4
prep: 12
aka: [ceviche de camarón, ceviche ecuatoriano, ceviche de camarones]
items:
  shrimp: 600 g, core, shelled
  lime: 6, core
  onion: red-onion 1, sliced-thin
  tomato: 3, diced-small
  orange: orange-juice 150 ml
  ketchup: 3 tbsp, minor
  mustard: 1 tsp, optional
  cilantro: 6 sprig, minor, chopped
  oil: 1 tbsp
  salt: 1.25 tsp
steps: { pickle: 8, poach: "2-3, during", mix: 10 }
en:
  title: "Ecuadorian {shrimp.sg} ceviche"
  aka: [prawn ceviche, shrimp ceviche]
  pickle: "Rinse {the onion}, toss with {the salt} and the juice of {the lime} and leave for {time}."
  poach: "Meanwhile, simmer {the shrimp} in a little water for {time}, until pink and opaque. Cool quickly, keeping a little of the cooking liquid."
  mix: "Add {the shrimp} to {the onion} with {the tomato+orange+ketchup+mustard+cilantro+oil}, then stir in the cooled liquid. Refrigerate for at least {time}."
  serve: "In bowls, with patacones or {popcorn}."
es:
  title: "Ceviche ecuatoriano de {shrimp.pl}"
  aka: [ceviche de gambas]
  pickle: "Enjuaga {el onion}, agrega {el salt}, exprime encima {el lime} y deja encurtir {time}."
  poach: "Mientras tanto, hierve {el shrimp} en poca agua {time}, hasta que {shrimp=esté opaco}. {shrimp=Enfríalo} enseguida y guarda un cucharón del agua de cocción."
  mix: "Mezcla {el shrimp+onion} con {el tomato+orange+ketchup+mustard+cilantro+oil}. Agrega el agua de cocción ya fría y refrigera al menos {time}."
  serve: "En plato hondo, con patacones o {popcorn}."
es-419:
  title: "Ceviche ecuatoriano de {shrimp.sg}"
pt:
  title: Ceviche equatoriano de camarão
  pickle: "Lave {o onion}, junte {o salt}, esprema {o lime} por cima e espere {time}."
  poach: "Enquanto isso, ferva {o shrimp} em pouca água por {time}, até {shrimp=ficar/ficarem} {shrimp=opaco}. Escorra, reservando uma concha da água do cozimento, e deixe esfriar."
  mix: "Misture {o shrimp+onion} com {o tomato+orange+ketchup+mustard+cilantro+oil}. Junte a água reservada, já fria. Leve à geladeira por pelo menos {time}."
  serve: "Em tigelas, com patacones ou {popcorn}."
pt-PT:
  serve: "Em taças, com patacones ou {popcorn}."
fr:
  title: Ceviche de crevettes équatorien
  pickle: "Rincez {le onion}, ajoutez {le salt} et le jus {du lime}, et laissez mariner {time}."
  poach: "Pendant ce temps, pochez {le shrimp} {time} dans un peu d'eau, jusqu'à ce que la chair soit opaque. {shrimp=Faites-le} refroidir rapidement et gardez une louche d'eau de cuisson."
  mix: "Mélangez {le shrimp+onion} avec {le tomato+orange+ketchup+mustard+cilantro+oil}, puis ajoutez l'eau de cuisson refroidie. Réfrigérez au moins {time}."
  serve: "Dans des bols, avec des patacones ou {du popcorn}."
de:
  title: "Ecuadorianisches Ceviche mit {shrimp}"
  pickle: "{Den onion} abspülen, mit {dem salt} mischen, {den lime} darüber auspressen und {time} ziehen lassen."
  poach: "Inzwischen {den shrimp} in wenig Wasser {time} rosa garen. Rasch abkühlen lassen und eine Kelle Sud aufheben."
  mix: "{Den shrimp+onion} mit {dem tomato+orange+ketchup+mustard+cilantro+oil} sowie dem kalten Sud mischen. Mindestens {time} kalt stellen."
  serve: "In Schalen, mit Patacones oder {popcorn}."
it:
  title: Ceviche di gamberi ecuadoriano
  pickle: "Sciacquate {il onion}, {onion=conditelo} con {il salt} e il succo {del lime} e lasciate marinare per {time}."
  poach: "Intanto lessate {il shrimp} in poca acqua per {time}, finché la polpa è opaca. {shrimp=Raffreddatelo} subito e tenete da parte un mestolo del liquido di cottura."
  mix: "Mescolate {il shrimp+onion} con {il tomato+orange+ketchup+mustard+cilantro+oil}, poi unite il liquido di cottura ormai freddo. Tenete in frigorifero per almeno {time}."
  serve: "In ciotole, con patacones o {popcorn}."
