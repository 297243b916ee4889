home: [TH, US, GB, AU]
family: noodles
classic: true
serves: 2
prep: 10
aka: [pad thai, phat thai, padthai]
items:
  noodles: rice-noodles 160 g, core
  shrimp: or boneless-chicken 180 g, deveined
  tofu: 100 g, optional, diced
  egg: 2
  tamarind: tamarind-paste or lime-juice 2 tbsp
  fish: fish-sauce 2 tbsp
  sugar: palm-sugar or sugar 2 tbsp, minor
  shallot: or onion 1, minor, chopped-fine
  sprout: bean-sprout 120 g, optional
  green: garlic-chives or spring-onion 30 g, optional, chunks
  peanut: 30 g, optional, chopped
  oil: 3 tbsp
steps: { steep: 10, fry: "4, during", toss: 3, finish: 3 }
en:
  title: "Pad thai"
  aka: [Thai fried noodles]
  steep: "Soak {the noodles} in hot water for {time}, until pliable but still firm, and drain. For the sauce, mix {the tamarind+fish+sugar} with a few spoonfuls of water."
  fry: "Heat {the oil} in a wok over a high heat. Fry {the shallot+tofu+shrimp} for {time}, until cooked through."
  toss: "Add {the noodles} and the sauce and toss for {time}, until the sauce is absorbed, adding a splash of water if needed."
  finish: "[Push everything to one side, scramble {the egg} in the empty space and mix together. ]Toss once more[ with {the sprout+green}] until piping hot.[ Top with {the peanut}.]"
  tips: "Cook larger amounts in batches, as everything sticks together in a crowded wok."
  serve: "With wedges of {lime.sg} and {chilli-flakes}."
es:
  title: "Pad thai"
  aka: [fideos tailandeses]
  steep: "Remoja {el noodles} {time} en agua caliente, sin que {noodles=se ablande/ablanden} del todo, y {noodles=escúrrelo}. Para la salsa, mezcla {el tamarind+fish+sugar} con unas cucharadas de agua."
  fry: "Calienta {el oil} en un wok a fuego fuerte. Saltea {el shallot+tofu+shrimp} {time}, hasta que todo esté hecho."
  toss: "Añade {el noodles} y la salsa y saltea {time}, hasta que se absorba el líquido; agrega un chorrito de agua si hace falta."
  finish: "[Haz un hueco en el centro, cuaja en él {el egg} removiendo y {egg=mézclalo} con lo demás. ]Saltéalo todo un momento más[ con {el sprout+green}].[ Reparte {el peanut} por encima.]"
  tips: "Si cocinas para más gente, hazlo por tandas: con el wok demasiado lleno, {el noodles} {noodles=se apelmaza/apelmazan}."
  serve: "Con gajos de {lime.sg} y {chilli-flakes}."
pt:
  title: "Pad thai"
  aka: [macarrão tailandês]
  steep: "Deixe {o noodles} de molho em água quente por {time}, sem que {noodles=amoleça/amoleçam} por completo, e escorra. Para o molho, misture {o tamarind+fish+sugar} com algumas colheres de água."
  fry: "Aqueça {o oil} em uma wok em fogo alto. Salteie {o shallot+tofu+shrimp} por {time}, até tudo estar cozido."
  toss: "Junte {o noodles} e o molho e mexa por {time}, até o líquido ser absorvido. Se for preciso, acrescente um pouco de água."
  finish: "[Afaste tudo para um lado, quebre {o egg} no espaço livre, mexa até {egg=firmar/firmarem} e misture. ][Junte {o sprout+green}. ]Salteie por mais alguns instantes.[ Finalize com {o peanut}.]"
  tips: "Para mais gente, prepare uma parte de cada vez: com a panela cheia, a massa fica empapada."
  serve: "Com gomos de {lime.sg} e {chilli-flakes}."
pt-PT:
  finish: "[Afaste tudo para um lado, parta {o egg} no espaço livre, mexa até {egg=prender/prenderem} e envolva. ][Junte {o sprout+green}. ]Salteie mais uns instantes.[ Termine com {o peanut}.]"
  tips: "Para mais pessoas, prepare uma parte de cada vez: com o wok cheio, a massa fica empapada."
fr:
  title: "Pad thaï"
  aka: [nouilles sautées thaïes]
  steep: "Faites tremper {le noodles} {time} dans de l'eau chaude, juste pour les assouplir, puis égouttez-les. Pour la sauce, mélangez {le tamarind+fish+sugar} avec quelques cuillerées d'eau."
  fry: "Chauffez {le oil} dans un wok, à feu vif. Faites-y sauter {le shallot+tofu+shrimp} {time}, jusqu'à cuisson complète."
  toss: "Ajoutez {le noodles} et la sauce, puis remuez {time}, jusqu'à ce que celle-ci soit absorbée. Versez un filet d'eau au besoin."
  finish: "[Poussez {le noodles} sur un côté du wok, brouillez {le egg} dans l'espace libéré, puis mélangez. ]Faites sauter le tout encore un instant[ avec {le sprout+green}].[ Parsemez {de peanut}.]"
  tips: "Si les convives sont plus nombreux, procédez par fournées : dans un wok trop plein, les nouilles collent."
  serve: "Avec des quartiers {de lime.sg} et {du chilli-flakes}."
de:
  title: "Pad Thai"
  aka: [thailändische Bratnudeln]
  steep: "{Den noodles} {time} in heißem Wasser einweichen, bis sie biegsam sind, und abgießen. Für die Sauce {den tamarind+fish+sugar} mit einigen Löffeln Wasser verrühren."
  fry: "{Den oil} im Wok stark erhitzen. {Den shallot+tofu+shrimp} darin {time} braten, bis alles gar ist."
  toss: "{Den noodles} und die Sauce zugeben und {time} schwenken, bis die Flüssigkeit aufgesogen ist. Bei Bedarf etwas Wasser zufügen."
  finish: "[Alles zur Seite schieben, {den egg} in der Lücke stocken lassen und untermischen. ]Noch einmal[ mit {dem sprout+green}] heiß durchschwenken.[ Mit {dem peanut} bestreuen.]"
  tips: "Größere Mengen portionsweise braten, sonst klebt alles."
  serve: "Mit {lime~spalten} und {chilli-flakes}."
it:
  title: "Pad thai"
  aka: [noodles thailandesi]
  steep: "Ammollate {il noodles} per {time} in acqua calda, senza {noodles=farlo} ammorbidire del tutto, e scolate. Mescolate {il tamarind+fish+sugar} con qualche cucchiaio d'acqua."
  fry: "Scaldate {il oil} nel wok a fuoco vivo. Saltate {il shallot+tofu+shrimp} per {time}, fino a cottura completa."
  toss: "Unite {il noodles} e la salsa e saltate per {time}, finché la salsa si è assorbita; se serve, aggiungete un goccio d'acqua."
  finish: "[Spostate tutto su un lato del wok, strapazzate {il egg} nello spazio libero e mescolate. ]Saltate il tutto ancora per un istante[ con {il sprout+green}].[ Completate con {il peanut}.]"
  tips: "Per più persone procedete in più riprese: nel wok troppo pieno la pasta si incolla."
  serve: "Con spicchi di {lime.sg} e {chilli-flakes}."
variants:
  vegan:
    drop: [shrimp, egg]
    items:
      tofu: 250 g, core, diced
      fish: soy-sauce 3 tbsp
    en:
      title: "Tofu pad thai"
      fry: "Heat {the oil} in a wok over a high heat. Fry {the shallot+tofu} for {time}, until golden."
    es: { title: "Pad thai de tofu" }
    pt: { title: "Pad thai de tofu" }
    fr: { title: "Pad thaï au tofu" }
    de: { title: "Pad Thai mit Tofu" }
    it: { title: "Pad thai al tofu" }
