home: [DE, AT, CH, DK, NL]
family: vegetables
serves: 6
prep: 15
aka: [Rotkohl, Apfelrotkohl]
items:
  cabbage: red-cabbage 1 kg, core, shredded
  apple: 2, peeled-diced
  onion: 1, chopped
  fat: oil or goose-fat 3 tbsp
  sugar: 2 tbsp, minor
  vinegar: 4 tbsp
  juice: apple-juice or red-wine or water 250 ml
  bay: bay-leaf 2, optional
  clove: 3, minor
  jelly: redcurrant-jelly 2 tbsp, optional
  salt: 1.5 tsp
steps: { knead: 3, fry: 5, braise: 50-60, finish: 5 }
en:
  title: German braised red cabbage
  aka: [braised red cabbage]
  knead: "Scrunch {the cabbage} with {the vinegar+salt} until glossy."
  fry: "Soften {the onion+apple} with {the sugar} in {the fat} in a large pot for {time}."
  braise: "Add {the cabbage+juice+bay+clove}, cover and braise gently for {time}, stirring now and then, until tender."
  finish: "Boil off any liquid and remove the whole spices.[ Stir in {the jelly}.]"
  tips: "It tastes best reheated, and freezes well."
es:
  title: Rotkohl con manzana
  aka: [lombarda con manzana, repollo morado agridulce]
  knead: "Añade {el vinegar+salt} {al cabbage} y {cabbage=estrújalo} con las manos hasta que {cabbage=esté brillante}."
  fry: "Calienta {el fat} en una olla y rehoga {el onion+apple} con {el sugar} durante {time}."
  braise: "Añade {el cabbage+juice+bay+clove}, tapa y cocina {time} a fuego suave, removiendo de vez en cuando, hasta que {el cabbage} {cabbage=esté tierno}."
  finish: "Deja evaporar el líquido y retira las especias.[ Incorpora {el jelly}.]"
  tips: "Esta guarnición está aún mejor recalentada y se puede congelar."
pt:
  title: "{Cabbage} agridoce à alemã"
  aka: [repolho roxo com maçã]
  knead: "Amasse {o cabbage} com {o vinegar+salt} até ganhar brilho."
  fry: "Refogue {o onion+apple} com {o sugar} {no fat} por {time}."
  braise: "Junte {o cabbage+juice+bay+clove}, tampe e cozinhe em fogo baixo por {time}, mexendo às vezes, até amaciar."
  finish: "Deixe o líquido secar e retire as especiarias.[ Misture {o jelly}.]"
  tips: "Este prato fica ainda melhor no dia seguinte e pode ser congelado."
pt-PT:
  braise: "Junte {o cabbage+juice+bay+clove}, tape e cozinhe em lume brando durante {time}, mexendo às vezes, até {o cabbage} {cabbage=ficar/ficarem} {cabbage=tenro}."
fr:
  title: Chou rouge aux pommes
  aka: [chou rouge braisé]
  knead: "Malaxez {le cabbage} avec {le vinegar+salt} pour l'assouplir."
  fry: "Dans une cocotte, faites revenir {le onion+apple} {time} dans {le fat}, avec {le sugar}."
  braise: "Ajoutez {le cabbage+juice+bay+clove}, couvrez et laissez fondre {time} à feu doux, en remuant parfois."
  finish: "Faites évaporer le liquide et retirez les épices.[ Incorporez {le jelly}.]"
  tips: "Ce plat est encore meilleur réchauffé et se congèle bien."
de:
  title: "{Cabbage} mit Äpfeln"
  aka: [Rotkraut, Blaukraut, Rotkabis, Apfelrotkraut]
  knead: "{Den cabbage} mit {dem vinegar+salt} kräftig durchkneten."
  fry: "{Den onion+apple} mit {dem sugar} in einem großen Topf {im fat} {time} andünsten."
  braise: "{Den cabbage+juice+bay+clove} zugeben und zugedeckt bei milder Hitze {time} weich schmoren, ab und zu umrühren."
  finish: "Die Flüssigkeit einkochen lassen und die Gewürze entfernen.[ {Den jelly} unterrühren.]"
  tips: "{Der cabbage} schmeckt aufgewärmt am besten und lässt sich gut einfrieren."
it:
  title: Cavolo rosso stufato alle mele
  knead: "Massaggiate {il cabbage} con {il vinegar+salt} finché le foglie diventano lucide."
  fry: "Fate appassire {il onion+apple} con {il sugar} {nel fat} per {time}."
  braise: "Unite {il cabbage+juice+bay+clove}, coprite e stufate {time} a fuoco dolce, mescolando ogni tanto, finché tutto è tenero."
  finish: "Fate evaporare il liquido ed eliminate le spezie.[ Incorporate {il jelly}.]"
  tips: "Riscaldato è più buono, e si congela bene."
