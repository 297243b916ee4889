home: [US]
family: rice
classic: true
serves: 4
prep: 15
aka: [jambalaya]
items:
  sausage: smoked-sausage or chorizo 250 g, core, sliced
  chicken: chicken-thigh or chicken-breast 350 g, bite-size
  oil: 1 tbsp
  onion: 1, chopped
  peppers: green-pepper or bell-pepper 1, diced
  celery: 2 stalk, optional, diced
  garlic: 3 clove, minor, chopped-fine
  spice: cajun-seasoning or paprika 1 tbsp, minor
  rice: 300 g, core
  tomato: canned-tomato 400 g
  stock: chicken-stock 550 ml
  shrimp: 250 g, optional, peeled
  salt: to-taste
steps: { brown: 7, soften: 6, simmer: 22, finish: 5 + 5 }
en:
  title: Jambalaya
  brown: "Brown {the sausage+chicken} in {the oil} in a heavy pot over a high heat for {time}."
  soften: "Add {the onion+peppers+celery} and cook for {time}, scraping up the browned bits. Stir in {the garlic+spice+rice}."
  simmer: "Add {the tomato+stock}, bring to the boil, cover and cook over a low heat for {time}."
  finish: "[Tuck in {the shrimp} and cover again. ]Cook for {time} more, until everything is cooked through. Rest for {time2}, fluff up and season with {salt}."
  tips: "Do not stir once the lid is on, or the jambalaya will turn gluey."
es:
  title: Jambalaya
  aka: [arroz cajún]
  brown: "Dora {el sausage+chicken} en {el oil} {time}, en una olla gruesa a fuego fuerte."
  soften: "Añade {el onion+peppers+celery} y sofríe {time}, raspando el fondo. Incorpora {el garlic+spice+rice}."
  simmer: "Agrega {el tomato+stock}, lleva a ebullición, tapa y cuece {time} a fuego suave."
  finish: "[Incorpora {el shrimp} al arroz y vuelve a tapar. ]Cuece {time} más, hasta que todo esté bien cocido. Deja reposar {time2}, separa los granos con un tenedor y ajusta de {salt}."
  tips: "No remuevas el arroz después de tapar la olla, o quedará pastoso."
pt:
  title: Jambalaya
  brown: "Em uma panela de fundo grosso, doure {o sausage+chicken} {no oil} por {time}, em fogo alto."
  soften: "Junte {o onion+peppers+celery} e refogue por {time}, raspando o fundo da panela. Acrescente {o garlic+spice+rice} e misture."
  simmer: "Acrescente {o tomato+stock}, deixe ferver, tampe e cozinhe em fogo baixo por {time}."
  finish: "[Junte {o shrimp}, afundando-{shrimp|o|a|os|as} {no rice}, e tampe de novo. ]Cozinhe por mais {time}, até tudo estar bem cozido. Espere {time2}, solte os grãos com um garfo e acerte {o salt}."
  tips: "Não mexa depois de tampar, senão o arroz fica empapado."
pt-PT:
  brown: "Num tacho de fundo grosso, aloure {o sausage+chicken} {no oil} durante {time}, em lume forte."
  soften: "Junte {o onion+peppers+celery} e refogue durante {time}, raspando o fundo do tacho. Acrescente {o garlic+spice+rice} e misture."
fr:
  title: Jambalaya
  brown: "Faites dorer {le sausage+chicken} {time} dans {le oil}, en cocotte, à feu vif."
  soften: "Ajoutez {le onion+peppers+celery} et faites revenir {time} en grattant les sucs. Ajoutez {le garlic+spice+rice}."
  simmer: "Versez {le tomato+stock}, portez à ébullition, couvrez et laissez cuire {time} à feu doux."
  finish: "[Enfouissez {le shrimp} dans {le rice} et couvrez de nouveau. ]Poursuivez la cuisson {time}, jusqu'à ce que tout soit cuit à cœur. Laissez reposer {time2}, égrenez à la fourchette et rectifiez l'assaisonnement en {salt}."
  tips: "Ne remuez plus une fois la cocotte couverte."
de:
  title: Jambalaya
  brown: "{Den sausage+chicken} in einem schweren Topf {im oil} {time} kräftig anbraten."
  soften: "{Den onion+peppers+celery} {time} mitbraten und den Bratsatz lösen. {Den garlic+spice+rice} einrühren."
  simmer: "{Den tomato+stock} zugeben, aufkochen und zugedeckt bei kleiner Hitze {time} garen."
  finish: "[{Den shrimp} in den Reis drücken und den Topf wieder zudecken. ]Noch {time} auf dem Herd lassen, bis alles gar ist. {time2} ruhen lassen, auflockern und mit {salt} abschmecken."
  tips: "Nach dem Zudecken nicht mehr rühren, sonst wird das Jambalaya klebrig."
it:
  title: Jambalaya
  brown: "Rosolate {il sausage+chicken} {nel oil} per {time}, in una casseruola a fuoco vivo."
  soften: "Unite {il onion+peppers+celery} e cuocete per {time}, raschiando il fondo. Aggiungete {il garlic+spice+rice}."
  simmer: "Versate {il tomato+stock}, portate a bollore, coprite e cuocete per {time} a fuoco basso."
  finish: "[Unite {il shrimp}, {shrimp=affondandolo} {nel rice}, e coprite di nuovo. ]Proseguite la cottura per {time}, finché tutto è ben cotto. Fate riposare per {time2}, sgranate {il rice} e regolate di {salt}."
  tips: "Non mescolate dopo aver coperto, o il piatto diventa colloso."
variants:
  vegan:
    items:
      sausage: veggie-sausage or smoked-tofu 250 g, core, sliced
      chicken: mushroom 250 g, quartered
      shrimp: kidney-bean 240 g, drained-rinsed
      oil: 3 tbsp
    en: { title: Vegan jambalaya }
    es: { title: Jambalaya vegana }
    pt: { title: Jambalaya vegana }
    fr: { title: Jambalaya végan }
    de: { title: "Veganes Jambalaya" }
    it: { title: Jambalaya vegana }
