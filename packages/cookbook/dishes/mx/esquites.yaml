home: [MX, US]
family: snack
serves: 4
prep: 5
aka: [esquites, elote en vaso]
items:
  corn: sweetcorn 600 g, core
  onion: 0.5, minor, chopped-fine
  chilli: serrano-chilli or chilli 1, optional, chopped-fine
  epazote: 1 sprig, optional
  butter: 30 g, minor
  mayonnaise: 4 tbsp, optional
  cheese: cotija or feta 60 g, optional, crumbled
  lime: 2, halved
  powder: chilli-powder 0.5 tsp, minor
  water: 300 ml
  salt: 0.5 tsp
steps: { fry: 3 + 5, simmer: 10, dress: 2 }
en:
  title: Esquites
  aka: [Mexican street corn salad, street corn salad]
  fry: "Soften {the onion+chilli} in {the butter} for {time}. Add {the corn} and fry for {time2}."
  simmer: "Add {the water+epazote+salt}, cover and simmer for {time}, until tender."
  dress: "Spoon into cups with a little broth. Top with {the mayonnaise+cheese+powder} and squeeze {the lime} over."
  tips: "Starchy white kernels are traditional, but they take three times as long to cook."
es:
  title: Esquites
  fry: "Sofríe {el onion+chilli} {time} en {el butter}. Añade {el corn} y fríe {time2}."
  simmer: "Agrega {el water+epazote+salt}, tapa y cuece {time}, hasta que el grano esté tierno."
  dress: "Sirve los esquites en vasos con un poco de su caldo. Pon encima {el mayonnaise+cheese+powder} y termina exprimiendo {el lime}."
  tips: "Lo tradicional es usar {corn} de la variedad blanca, que tarda el triple en cocerse."
pt:
  title: Esquites
  aka: [milho mexicano no copo]
  fry: "Refogue {o onion+chilli} {no butter} por {time}. Junte {o corn} e frite por {time2}."
  simmer: "Acrescente {o water+epazote+salt}, tampe e cozinhe por {time}, até amaciar."
  dress: "Sirva em copos com um pouco do caldo. Cubra com {o mayonnaise+cheese+powder} e esprema {o lime} por cima."
  tips: "A receita tradicional é feita com grãos brancos, que levam o triplo do tempo para cozinhar."
pt-PT:
  simmer: "Acrescente {o water+epazote+salt}, tape e cozinhe durante {time}, até {o corn} {corn=ficar/ficarem} {corn=tenro}."
  tips: "A receita tradicional é feita com grãos brancos, que demoram o triplo do tempo a cozer."
fr:
  title: Esquites
  aka: [maïs à la mexicaine]
  fry: "Faites suer {le onion+chilli} {time} dans {le butter}. Ajoutez {le corn} et faites revenir {time2}."
  simmer: "Ajoutez {le water+epazote+salt}, couvrez et laissez frémir {time}."
  dress: "Répartissez {le corn} dans des gobelets avec un peu de jus de cuisson. Garnissez avec {le mayonnaise+cheese+powder}, puis pressez {le lime} par-dessus."
  tips: "La recette traditionnelle utilise une variété à grains blancs, qui demande une cuisson trois fois plus longue."
de:
  title: Esquites
  aka: [mexikanischer Maissalat]
  fry: "{Den onion+chilli} {im butter} {time} dünsten. {Den corn} {time2} mitbraten."
  simmer: "{Den water+epazote+salt} zugeben und zugedeckt {time} weich köcheln."
  dress: "{Den corn} mit etwas Sud in Becher füllen. {Den mayonnaise+cheese+powder} daraufgeben und {den lime} darüber auspressen."
  tips: "Die weißen Maiskörner, die man in Mexiko traditionell verwendet, müssen dreimal so lange garen."
it:
  title: Esquites
  aka: [mais alla messicana]
  fry: "Fate appassire {il onion+chilli} {nel butter} per {time}. Unite {il corn} e rosolate {time2}."
  simmer: "Aggiungete {il water+epazote+salt}, coprite e cuocete {time}."
  dress: "Servite in bicchieri con un po' di brodo. Completate con {il mayonnaise+cheese+powder} e spremete {il lime}."
  tips: "Se usate {il corn} a chicchi bianchi, come vuole la tradizione, triplicate il tempo di cottura."
