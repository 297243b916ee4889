home: [ES]
family: beans
serves: 6
prep: 5
aka: [fabada, fabada asturiana]
items:
  beans: dried-white-bean 500 g, core
  chorizo: 250 g, core, whole
  black-pudding: 200 g, whole
  pork: pancetta or salt-pork 200 g, whole, keep
  saffron: 1 pinch, optional
  water: 2 l
  salt: to-taste
steps: { soak: "12h, of beans", boil: 10, simmer: 2h, rest: 20 }
en:
  title: Fabada asturiana
  aka: [Asturian bean stew]
  boil: "Put {the beans} in a wide pot with {the water}. Boil hard for {time} and skim."
  simmer: "Add {the chorizo+black-pudding+pork+saffron} and cook at a bare simmer for {time}, until the beans are creamy and the meat is tender. Add a splash of cold water two or three times to keep everything covered."
  rest: "Season with {salt} and rest for {time}. Slice the meats and serve on top."
  tips: "Shake the pot instead of stirring so that the beans stay whole."
es:
  title: Fabada asturiana
  aka: [fabes, alubias con chorizo]
  boil: "Pon {el beans} en una olla ancha con {el water}. Hierve {time} a fuego fuerte y retira la espuma."
  simmer: "Añade {el chorizo+black-pudding+pork+saffron} y cuece {time} a fuego mínimo, hasta que todo esté tierno. Corta el hervor dos o tres veces con un chorrito de agua fría."
  rest: "Ajusta de {salt} y deja reposar {time}. Trocea las carnes (el compango) y sírvelas encima."
  tips: "Mueve la olla en vaivén en lugar de remover, para que nada se rompa."
pt:
  title: Fabada asturiana
  boil: "Ponha {o beans} em uma panela larga com {o water}. Ferva em fogo alto por {time} e retire a espuma."
  simmer: "Junte {o chorizo+black-pudding+pork+saffron} e cozinhe em fogo baixo por {time}, até tudo ficar macio. Acrescente um pouco de água fria duas ou três vezes."
  rest: "Acerte {o salt} e deixe descansar por {time}. Corte as carnes em pedaços e sirva-as sobre {o beans}."
  tips: "Balance a panela em vez de mexer, para os grãos não se desfazerem."
pt-PT:
  simmer: "Junte {o chorizo+black-pudding+pork+saffron} e deixe cozer em lume brando durante {time}, até tudo ficar tenro. Acrescente um pouco de água fria duas ou três vezes."
  tips: "Agite o tacho em vez de mexer, para o feijão não se desfazer."
fr:
  title: Fabada asturienne
  boil: "Mettez {le beans} dans une cocotte avec {le water}. Faites bouillir {time} à gros bouillons et écumez."
  simmer: "Ajoutez {le chorizo+black-pudding+pork+saffron} et laissez à peine frémir {time}, jusqu'à ce que tout soit tendre. Mouillez deux ou trois fois d'un peu d'eau froide."
  rest: "Rectifiez l'assaisonnement en {salt} et laissez reposer {time}. Tranchez les viandes et disposez-les sur le dessus pour servir."
  tips: "Secouez la cocotte au lieu de remuer, pour ne rien écraser."
de:
  title: Fabada asturiana
  aka: [asturischer Bohneneintopf]
  boil: "{Den beans} mit {dem water} in einem weiten Topf {time} sprudelnd kochen und abschäumen."
  simmer: "{Den chorizo+black-pudding+pork+saffron} zugeben und {time} ganz leise köcheln lassen, bis alles weich ist. Ab und zu einen Schuss kaltes Wasser zugießen."
  rest: "Mit {salt} abschmecken und {time} ruhen lassen. Fleisch und Wurst aufschneiden und auf den Bohnen anrichten."
  tips: "Den Topf nur rütteln und nicht umrühren, dann bleiben {der beans} ganz."
it:
  title: Fabada asturiana
  boil: "Mettete {il beans} in una pentola larga con {il water}. Fate bollire {time} a fuoco vivo e schiumate."
  simmer: "Unite {il chorizo+black-pudding+pork+saffron} e fate sobbollire piano per {time}, finché tutto è tenero. Aggiungete due o tre volte un goccio di acqua fredda."
  rest: "Regolate di {salt} e fate riposare per {time}. Affettate i salumi e serviteli {sul beans}."
  tips: "Scuotete la pentola invece di mescolare, per non rompere {il beans}."
