home: [MA, DZ, FR, ES]
family: soup
classic: true
serves: 6
prep: 15
aka: [harira]
items:
  lamb: lamb-shoulder or stewing-beef 250 g, optional, diced-small
  tomato: canned-tomato or tomato 800 g, core, crushed
  chickpea: 240 g, core, drained
  lentil: 100 g, rinsed
  onion: 1, chopped-fine
  celery: 2 stalk, optional, chopped-fine
  cilantro: or parsley 40 g, minor, chopped
  ginger: ground-ginger 1 tsp, minor
  turmeric: 1 tsp, optional
  flour: or cornstarch 3 tbsp, minor
  vermicelli: 50 g, optional
  oil: 3 tbsp
  water: 1.8 l
  salt: 2 tsp
steps: { base: 8, simmer: 55, thicken: 8 }
en:
  title: Harira
  aka: [Moroccan lentil soup, Moroccan soup]
  base: "Fry {the lamb+onion+celery} in {the oil} over a medium heat for {time}, then stir in {the ginger+turmeric+salt}."
  simmer: "Add {the tomato}, {the lentil}, {the chickpea}, {the water} and half of {the cilantro}. Cover and simmer for {time}, until everything is tender."
  thicken: "Whisk {the flour} into a little cold water and trickle this into the soup, stirring.[ Add {the vermicelli}.] Simmer for {time}, until velvety, and add the remaining herbs."
  serve: "With {lemon} to squeeze over and {date} on the side."
es:
  title: Harira
  aka: [sopa marroquí]
  base: "Sofríe {el lamb+onion+celery} en {el oil} {time} a fuego medio e incorpora {el ginger+turmeric+salt}."
  simmer: "Añade {el tomato}, {el lentil}, {el chickpea}, {el water} y la mitad {del cilantro}. Tapa y cuece {time}, hasta que todo esté tierno."
  thicken: "Disuelve {el flour} en un vaso de agua fría y vierte la mezcla en la olla en un hilo fino, sin dejar de remover.[ Añade {el vermicelli}.] Cuece {time}, hasta que la sopa espese, y agrega el resto {del cilantro}."
  serve: "Con {date} y unos gajos de {lemon.sg} para exprimir."
pt:
  title: Harira
  aka: [sopa marroquina]
  base: "Refogue {o lamb+onion+celery} {no oil} por {time}, em fogo médio, e misture {o ginger+turmeric+salt}."
  simmer: "Junte {o tomato}, {o lentil}, {o chickpea}, {o water} e metade {do cilantro}. Tampe e cozinhe por {time}, até tudo ficar macio."
  thicken: "Dissolva {o flour} em um copo de água fria e despeje em fio na panela, mexendo sempre.[ Junte {o vermicelli}.] Cozinhe por {time}, até a sopa ficar aveludada, e acrescente o restante {do cilantro}."
  serve: "Com {date} e gomos de {lemon.sg}."
pt-PT:
  thicken: "Dissolva {o flour} num copo de água fria e {flour=deite-o} em fio na panela, mexendo sempre.[ Junte {o vermicelli}.] Deixe cozer durante {time}, até a sopa ficar aveludada, e acrescente o resto {do cilantro}."
fr:
  title: Harira
  aka: [soupe marocaine, harira marocaine]
  base: "Faites revenir {le lamb+onion+celery} {time} à feu moyen dans {le oil}, puis ajoutez {le ginger+turmeric+salt}."
  simmer: "Ajoutez {le tomato}, {le lentil}, {le chickpea}, {le water} et la moitié {du cilantro}. Couvrez et laissez mijoter {time}, jusqu'à ce que tout soit tendre."
  thicken: "Délayez {le flour} dans un verre d'eau froide et versez ce mélange en filet dans la soupe, tout en remuant.[ Ajoutez {le vermicelli}.] Laissez épaissir {time}, puis ajoutez le reste des herbes."
  serve: "Avec un filet {de lemon.sg} et {du date}."
de:
  title: Harira
  aka: [marokkanische Linsensuppe]
  base: "{Den lamb+onion+celery} {im oil} bei mittlerer Hitze {time} anbraten, dann {den ginger+turmeric+salt} einrühren."
  simmer: "{Den tomato}, {den lentil}, {den chickpea}, {den water} und die Hälfte {vom cilantro} zugeben. Zugedeckt {time} köcheln lassen, bis alles weich ist."
  thicken: "{Den flour} in einem Glas mit kaltem Wasser anrühren und langsam in die Suppe gießen.[ {Den vermicelli} zugeben.] Die Suppe {time} sämig kochen und den Rest {vom cilantro} zufügen."
  serve: "Mit {date} und etwas {lemon.sg} zum Beträufeln."
it:
  title: Harira
  aka: [zuppa marocchina]
  base: "Rosolate {il lamb+onion+celery} {nel oil} per {time} a fuoco medio, poi unite {ginger+turmeric+salt}."
  simmer: "Aggiungete {il tomato}, {il lentil}, {il chickpea}, {il water} e metà {del cilantro}. Coprite e cuocete {time}, finché tutto è tenero."
  thicken: "Stemperate {il flour} in un bicchiere di acqua fredda e versate il composto a filo nella zuppa, mescolando.[ Unite {il vermicelli}.] Fate addensare per {time} e aggiungete il resto {del cilantro}."
  serve: "Con {lemon.sg} da spremere e {date}."
