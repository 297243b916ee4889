home: [BO]
family: soup
classic: true
serves: 6
prep: 15
aka: [sopa de maní]
items:
  peanut: 180 g, core, skinless
  beef: beef-short-rib or chicken-pieces 700 g, optional, chunks
  potato: 600 g, core, peeled
  pasta: macaroni or rice 100 g
  onion: 1, chopped-fine
  carrot: 2, sticks
  pea: 100 g, optional
  garlic: 2 clove, minor, crushed
  cumin: 0.5 tsp, minor
  parsley: 4 sprig, optional, chopped
  water: 2.6 l
  oil: 6 tbsp
  salt: 2.5 tsp
steps: { base: 8, simmer: 60, finish: 18, straws: "8, during" }
en:
  title: Sopa de maní
  aka: [Bolivian peanut soup]
  base: "Fry {the beef+onion+carrot+garlic+cumin} in a third of {the oil} for {time}. Blend {the peanut}, which must be raw and unsalted, with a little of {the water} until milky."
  simmer: "Add the purée, the remaining water and {the salt}. Simmer for {time}, stirring often, as the soup tends to foam up and stick."
  finish: "Cut two thirds of {the potato} into wedges and add with {the pasta+pea}. Cook for {time}, until everything is tender."
  straws: "Cut the rest of {the potato} into matchsticks and fry in the remaining oil until crisp. Ladle the soup into bowls and scatter the matchsticks on top[, along with {the parsley}]."
  tips: "Toast {the macaroni} in a little oil first, as cooks do in Cochabamba."
es:
  title: Sopa de maní
  aka: [sopa de maní boliviana]
  base: "Sofríe {el beef+onion+carrot+garlic+cumin} en un tercio {del oil} {time}. Tritura {el peanut}, {peanut=crudo} y sin sal, con un poco {del water}."
  simmer: "Agrega esta pasta a la olla, junto con el resto del agua y {el salt}. Cocina {time} a fuego bajo, removiendo a menudo, porque la sopa tiende a subir y a pegarse."
  finish: "Corta dos tercios {del potato} en gajos y agrégalos con {el pasta+pea}. Cocina {time}, hasta que todo esté tierno."
  straws: "Corta el resto {del potato} en tiras muy finas y fríelas en el aceite restante hasta que estén crujientes. Repártelas sobre cada plato[ con {el parsley}]."
  tips: "Dora antes {el macaroni} en un poco de aceite, como en Cochabamba."
pt:
  title: Sopa de amendoim boliviana
  base: "Refogue {o beef+onion+carrot+garlic+cumin} em um terço {do oil} por {time}. Triture {o peanut}, ao natural e sem sal, com um pouco {do water}."
  simmer: "Junte à panela {o peanut} {peanut=triturado}, o restante da água e {o salt}. Cozinhe em fogo baixo por {time}, mexendo com frequência, pois a sopa tende a subir e a grudar."
  finish: "Corte dois terços {do potato} em gomos e junte-os à sopa, com {o pasta+pea}. Cozinhe por {time}, até tudo ficar macio."
  straws: "Corte o restante {do potato} em palitos finos e frite-os no óleo que sobrou, até ficarem crocantes. Espalhe-os sobre cada prato de sopa[ e finalize com {o parsley}]."
  tips: "Doure antes {o macaroni} em um pouco de óleo, como em Cochabamba."
fr:
  title: Sopa de maní
  base: "Faites revenir {le beef+onion+carrot+garlic+cumin} {time} dans un tiers {du oil}. Mixez {le peanut}, ni {peanut=grillé} ni {peanut=salé}, avec un peu {de water}."
  simmer: "Ajoutez cette purée, le reste de l'eau et {le salt}. Laissez mijoter {time} en remuant souvent, car la soupe a tendance à mousser et à attacher."
  finish: "Coupez les deux tiers {du potato} en quartiers et ajoutez-les avec {le pasta+pea}. Cuisez {time}, jusqu'à ce que tout soit tendre."
  straws: "Taillez le reste {du potato} en allumettes et faites-les frire dans l'huile restante. Répartissez-les sur les bols de soupe[ et parsemez {de parsley}]."
  tips: "Faites d'abord dorer {le macaroni} dans un peu d'huile, comme à Cochabamba."
de:
  title: Sopa de maní
  aka: [bolivianische Erdnusssuppe]
  base: "{Den beef+onion+carrot+garlic+cumin} in einem Drittel {vom oil} {time} anbraten. Die ungerösteten, ungesalzenen {peanut.pl} mit etwas {water} fein pürieren."
  simmer: "Das Püree, das übrige Wasser und {den salt} zugeben. {time} köcheln lassen und oft rühren, da die Suppe schäumt und ansetzt."
  finish: "Zwei Drittel {vom potato} in Spalten schneiden und mit {dem pasta+pea} {time} mitkochen, bis alles weich ist."
  straws: "Den Rest {vom potato} in feine Stifte schneiden und im übrigen Öl knusprig braten.[ Mit {dem parsley} mischen.] Über die Suppe streuen."
  tips: "In Cochabamba röstet man {den macaroni} vorher in etwas Öl."
it:
  title: Sopa de maní
  base: "Rosolate {il beef+onion+carrot+garlic+cumin} in un terzo {del oil} per {time}. Frullate {il peanut}, non {peanut=tostato}, con un po' {del water}."
  simmer: "Versate in pentola la purea, l'acqua rimasta e {il salt}. Fate sobbollire per {time} mescolando spesso, perché la zuppa tende a fare schiuma e ad attaccarsi."
  finish: "Tagliate a spicchi due terzi {del potato} e aggiungeteli alla zuppa insieme {al pasta+pea}. Cuocete per {time}, finché tutto è tenero."
  straws: "Tagliate a fiammifero il resto {del potato} e friggete i bastoncini nell'olio rimasto. Distribuiteli su ogni piatto[ con {il parsley}]."
  tips: "Tostate prima {il macaroni} in poco olio, come a Cochabamba."
