home: [BR]
family: beans
classic: true
serves: 8
least: 4
difficulty: medium
prep: 20
aka: [feijoada, feijoada completa]
items:
  beans: dried-black-bean 500 g, core
  cured: carne-seca 400 g, core, cubed
  ribs: smoked-pork-rib or pork-rib 500 g, core
  sausage: calabresa or paio or smoked-sausage 400 g, sliced-thick
  bacon: 150 g, diced
  bay: bay-leaf 3, minor
  water: 2.5 l
  onion: 2, chopped-fine
  garlic: 6 clove, minor, chopped-fine
  salt: to-taste
steps: { steep: 12h, boil: 10 + 75, meats: 45, fry: 4 + 6, finish: 15 }
en:
  title: Brazilian feijoada
  aka: [black bean and pork stew]
  steep: "Soak {the beans}[ and {the cured} in separate bowls] in plenty of cold water in the fridge for {time}[, changing the water for {the cured} three times]. Drain."
  boil: "Put {the beans+cured+ribs+bay} in a large pot with {the water}. Boil hard for {time}, skim, then simmer half covered for {time2}."
  meats: "Add {the sausage} and simmer for {time} more, until the beans and meat are tender. Top up with hot water whenever they are no longer covered."
  fry: "Fry {the bacon} for {time}, until the fat runs. Add {the onion+garlic} and cook for {time2}, until golden."
  finish: "Add a ladleful of the beans to the frying pan and mash them, then scrape everything into the pot. Simmer uncovered for {time}, until thick, and only then season with {salt}."
  tips: "It is even better the next day."
  serve: "With {rice}, shredded {collard-greens}, {farofa} and slices of {orange.sg}."
es:
  title: Feijoada brasileña
  steep: "Deja {el beans}[ y {el cured}, por separado,] en remojo en abundante agua fría durante {time} en la nevera[, cambiando tres veces el agua {del cured}]. Pasado ese tiempo, escurre bien."
  boil: "Pon {el beans+cured+ribs+bay} en una olla grande con {el water}. Hierve {time} a fuego fuerte, retira la espuma y cuece {time2} a fuego suave con la olla medio tapada."
  meats: "Añade {el sausage} y cuece {time} más, hasta que todo esté tierno. Agrega agua caliente si el caldo deja de cubrir los ingredientes."
  fry: "Fríe {el bacon} {time}, hasta que suelte la grasa. Añade {el onion+garlic} y sofríe {time2}, hasta que se doren."
  finish: "Añade un cucharón de {beans} al sofrito, {beans=aplástalo} y vierte todo en la olla. Cuece {time} sin tapar, hasta que el caldo espese, y solo entonces ajusta de {salt}."
  tips: "Al día siguiente está aún mejor."
  serve: "Con {rice}, {collard-greens} en tiras, {farofa} y rodajas de {orange.sg}."
pt:
  title: Feijoada
  aka: [feijoada brasileira, feijoada à brasileira]
  steep: "Deixe {o beans}[ e {o cured}, em tigelas separadas,] de molho em bastante água fria por {time}, na geladeira[, trocando a água {do cured} três vezes]. Escorra."
  boil: "Coloque {o beans+cured+ribs+bay} em uma panela grande com {o water}. Ferva em fogo alto por {time}, retire a espuma e cozinhe em fogo baixo por {time2}, com a tampa entreaberta."
  meats: "Junte {o sausage} e cozinhe por mais {time}, até o feijão e as carnes ficarem macios. Complete com água quente sempre que o caldo baixar."
  fry: "Frite {o bacon} por {time}, até soltar a gordura. Junte {o onion+garlic} e refogue por {time2}, até dourar."
  finish: "Amasse uma concha de feijão no refogado e despeje tudo na panela. Cozinhe sem tampa por {time}, até o caldo engrossar, e só então acerte {o salt}."
  tips: "No dia seguinte fica ainda melhor."
  serve: "Com {rice}, {collard-greens} refogada, {farofa} e rodelas de {orange.sg}."
pt-PT:
  title: Feijoada à brasileira
  boil: "Coloque {o beans+cured+ribs+bay} numa panela grande com {o water}. Ferva em lume forte durante {time}, retire a espuma e deixe cozer em lume brando durante {time2}, com a tampa entreaberta."
  meats: "Junte {o sausage} e deixe cozer durante mais {time}, até o feijão e as carnes ficarem tenros. Acrescente água quente sempre que o caldo baixar."
fr:
  title: Feijoada brésilienne
  steep: "Faites tremper {le beans}[ et {le cured}, séparément,] {time} au réfrigérateur dans beaucoup d'eau froide[, en changeant trois fois l'eau {du cured}]. Égouttez."
  boil: "Mettez {le beans+cured+ribs+bay} dans un faitout avec {le water}. Faites bouillir {time} à gros bouillons, écumez, puis laissez mijoter {time2} à demi couvert."
  meats: "Ajoutez {le sausage} et laissez mijoter encore {time}, jusqu'à ce que tout soit tendre. Rajoutez de l'eau chaude dès que le liquide ne couvre plus les ingrédients."
  fry: "Dans une poêle, faites rissoler {le bacon} {time}. Ajoutez {le onion+garlic}, puis laissez dorer {time2}."
  finish: "Écrasez une louche de haricots dans la poêle et reversez le tout dans le faitout. Laissez épaissir {time} à découvert. Goûtez à ce moment-là seulement, et ajoutez {du salt} si nécessaire."
  tips: "La feijoada est encore meilleure le lendemain."
  serve: "Avec {du rice}, {du collard-greens} en lanières, {du farofa} et des tranches {de orange.sg}."
de:
  title: Brasilianische Feijoada
  aka: [brasilianischer Bohneneintopf]
  steep: "{Den beans}[ und {den cured} getrennt] im Kühlschrank {time} in reichlich kaltem Wasser einweichen[, dabei das Wasser für {den cured} dreimal wechseln]. Abgießen."
  boil: "{Den beans+cured+ribs+bay} mit {dem water} in einen großen Topf geben. {time} sprudelnd kochen, abschäumen und halb zugedeckt {time2} köcheln lassen."
  meats: "{Den sausage} zugeben und weitere {time} köcheln lassen, bis Bohnen und Fleisch weich sind. Heißes Wasser nachgießen, sobald sie nicht mehr bedeckt sind."
  fry: "{Den bacon} in einer Pfanne {time} auslassen. {Den onion+garlic} zugeben und in {time2} goldgelb braten."
  finish: "Eine Kelle Bohnen in die Pfanne geben, zerdrücken und alles in den Topf rühren. Offen {time} sämig einkochen und erst dann mit {salt} abschmecken."
  tips: "Am nächsten Tag schmeckt die Feijoada noch besser."
  serve: "Mit {rice}, {collard-greens} in feinen Streifen, {farofa} und {orange~scheiben}."
it:
  title: Feijoada brasiliana
  steep: "Mettete in ammollo in abbondante acqua fredda {il beans}[ e, a parte, {il cured}]. Lasciate in frigorifero per {time}[, cambiando tre volte l'acqua {del cured}], poi scolate."
  boil: "Mettete {il beans+cured+ribs+bay} in una pentola capiente con {il water}. Fate bollire {time} a fuoco vivo, schiumate e lasciate sobbollire {time2} con il coperchio socchiuso."
  meats: "Unite {il sausage} e cuocete altri {time}, finché fagioli e carne sono teneri. Aggiungete acqua calda quando il liquido non li copre più."
  fry: "Rosolate {il bacon} per {time}. Unite {il onion+garlic} e fate dorare {time2}."
  finish: "Schiacciate un mestolo di fagioli nel soffritto e versate tutto nella pentola. Fate addensare {time} senza coperchio e solo allora regolate di {salt}."
  tips: "Il giorno dopo è ancora più buona."
  serve: "Con {rice}, {collard-greens} a striscioline, {farofa} e fette di {orange.sg}."
variants:
  abroad:
    drop: [cured]
    items:
      ribs: pork-rib or pork-shoulder 900 g, core, chunks
      sausage: smoked-sausage or chorizo 400 g, sliced-thick
    en: { title: Feijoada with pork and smoked sausage }
    es: { title: Feijoada con cerdo y embutido ahumado }
    pt: { title: Feijoada sem carne-seca }
    fr: { title: Feijoada au porc et à la saucisse fumée }
    de: { title: Feijoada mit Rippchen und Räucherwurst }
    it: { title: Feijoada con maiale e salsiccia affumicata }
  quick:
    least: 1
    prep: 5
    difficulty: easy
    drop: [cured, ribs]
    items:
      beans: black-bean 1200 g, core, drained
      sausage: calabresa or smoked-sausage 600 g, core, sliced-thick
      water: 700 ml
    steps: { fry: 4 + 6, quick: 15 }
    en:
      title: Quick feijoada
      quick: "Add {the sausage} and brown lightly, then add {the beans+bay+water}. Simmer for {time}, mashing some of the beans to thicken the stew, and season with {salt}."
    es:
      title: Feijoada rápida
      quick: "Añade {el sausage}, deja que {sausage=tome/tomen} color y agrega {el beans+bay+water}. Cuece {time}, aplastando parte {del beans} para espesar el caldo, y ajusta de {salt}."
    pt:
      title: Feijoada rápida
      quick: "Junte {o sausage}, deixe dourar e acrescente {o beans+bay+water}. Cozinhe por {time}, amassando parte do feijão para engrossar o caldo, e acerte {o salt}."
    fr:
      title: Feijoada express
      quick: "Ajoutez {le sausage} et {sausage=laissez-le} colorer, puis ajoutez {le beans+bay+water}. Laissez mijoter {time} en écrasant une partie des haricots pour lier la sauce. Goûtez et ajoutez {du salt} si nécessaire."
    de:
      title: Schnelle Feijoada
      quick: "{Den sausage} kurz mitbraten, dann {den beans+bay+water} zugeben. {time} köcheln lassen, einen Teil der Bohnen zum Binden zerdrücken und mit {salt} abschmecken."
    it:
      title: Feijoada veloce
      quick: "Unite {il sausage}, fate colorire, poi aggiungete {il beans+bay+water}. Cuocete {time} schiacciando una parte dei fagioli per addensare e regolate di {salt}."
