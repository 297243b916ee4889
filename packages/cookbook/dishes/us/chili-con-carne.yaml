home: [US, GB, DE, FR, CA, AU]
family: chilli
classic: true
serves: 4
prep: 10
aka: [chili con carne, chilli con carne, chili]
items:
  meat: ground-beef or ground-meat 500 g, core
  oil: 2 tbsp
  onion: 1, chopped
  bell-pepper: 1, optional, diced
  garlic: 3 clove, minor, chopped-fine
  cumin: 2 tsp, minor
  paprika: 1 tbsp, optional
  chilli: chilli-powder or cayenne 1 tsp, minor
  tomato: canned-tomato 800 g, core
  beans: kidney-bean or pinto-bean 480 g, core, drained-rinsed
  water: 200 ml
  salt: 1 tsp
steps: { brown: 7, soften: 5 + 1, simmer: 35, finish: 15 }
en:
  title: Chilli con carne
  aka: [beef chili]
  brown: "Heat {the oil} in a heavy pot and brown {the meat} over a high heat for {time}, stirring to break up any lumps."
  soften: "Add {the onion+bell-pepper} and soften for {time}. Stir in {the garlic+cumin+paprika+chilli} and cook for {time2}."
  simmer: "Add {the tomato+water+salt}, half cover and simmer gently for {time}."
  finish: "Stir in {the beans} and simmer uncovered for {time}, until thick and cooked through."
  tips: "It tastes even better the next day."
  serve: "With {rice} or {tortilla-chips}."
en-US: { title: Chili con carne }
es:
  title: Chili con carne
  aka: [chile con carne]
  brown: "Calienta {el oil} en una olla y dora {el meat} {time} a fuego fuerte, deshaciendo los grumos."
  soften: "Añade {el onion+bell-pepper} y sofríe {time}. Agrega {el garlic+cumin+paprika+chilli} y remueve {time2}."
  simmer: "Incorpora {el tomato+water+salt} y cuece {time} a fuego suave, con la olla medio tapada."
  finish: "Añade {el beans} y cuece {time} sin tapa, hasta que la salsa espese y todo esté bien cocido."
  tips: "Al día siguiente está aún mejor."
  serve: "Con {rice} o {tortilla-chips}."
pt:
  title: Chili com carne
  brown: "Aqueça {o oil} em uma panela de fundo grosso e doure {o meat} em fogo alto por {time}, mexendo para que {meat=fique solto}."
  soften: "Junte {o onion+bell-pepper} e refogue por {time}. Acrescente {o garlic+cumin+paprika+chilli} e mexa por {time2}."
  simmer: "Adicione {o tomato+water+salt} e cozinhe em fogo baixo por {time}, com a tampa entreaberta."
  finish: "Junte {o beans} e deixe apurar sem tampa por {time}, até o molho engrossar e tudo estar bem cozido."
  tips: "Fica ainda melhor no dia seguinte."
  serve: "Com {rice} ou {tortilla-chips}."
pt-PT:
  finish: "Junte {o beans} e deixe apurar sem tampa durante {time}, até o molho engrossar e tudo estar bem cozinhado."
fr:
  title: Chili con carne
  brown: "Chauffez {le oil} dans une cocotte et faites-y dorer {le meat} {time} à feu vif, en {meat|l'|l'|les |les }égrenant à la cuillère."
  soften: "Ajoutez {le onion+bell-pepper} et faites revenir {time}. Ajoutez {le garlic+cumin+paprika+chilli} et remuez {time2}."
  simmer: "Versez {le tomato+water}, ajoutez {le salt} et laissez mijoter {time} à demi couvert."
  finish: "Ajoutez {le beans} et laissez épaissir {time} à découvert, jusqu'à ce que tout soit bien cuit."
  tips: "Ce plat est encore meilleur réchauffé."
  serve: "Avec {du rice} ou {du tortilla-chips}."
de:
  title: Chili con Carne
  brown: "{Den oil} in einem schweren Topf erhitzen und {den meat} darin bei starker Hitze {time} krümelig braten."
  soften: "{Den onion+bell-pepper} {time} mitdünsten. {Den garlic+cumin+paprika+chilli} {time2} mitrösten."
  simmer: "{Den tomato+water+salt} zugeben und halb zugedeckt {time} sanft köcheln lassen."
  finish: "{Den beans} einrühren und offen {time} köcheln, bis alles sämig und durchgegart ist."
  tips: "Aufgewärmt schmeckt es noch besser."
  serve: "Mit {rice} oder {tortilla-chips}."
it:
  title: Chili con carne
  brown: "Scaldate {il oil} in una casseruola e rosolate {il meat} a fuoco vivo per {time}, sgranando con un cucchiaio."
  soften: "Unite {il onion+bell-pepper} e fate appassire per {time}. Aggiungete {il garlic+cumin+paprika+chilli} e mescolate per {time2}."
  simmer: "Unite {il tomato+water+salt} e fate sobbollire per {time} con il coperchio socchiuso."
  finish: "Aggiungete {il beans} e cuocete per {time} senza coperchio, finché il chili è denso e ben cotto."
  tips: "Il giorno dopo è ancora più buono."
  serve: "Con {rice} o {tortilla-chips}."
variants:
  vegan:
    aka: [chili sin carne]
    items: { meat: "plant-mince or tofu 350 g, crumbled" }
    en: { title: Chili sin carne, aka: [vegetarian chili, vegan chili] }
    es: { title: Chili sin carne }
    pt: { title: Chili vegetariano }
    fr: { title: Chili sin carne }
    de: { title: Chili sin Carne }
    it: { title: Chili sin carne }
