home: [CA]
family: soup
serves: 6
prep: 10
aka: [soupe aux pois]
items:
  peas: split-pea 450 g, core, rinsed
  pork: salt-pork or bacon 150 g, optional, diced
  butter: 30 g, minor
  onion: 1, chopped-fine
  carrot: 2, diced-small
  celery: 2 stalk, optional, diced-small
  savory: or thyme 1 tsp, minor
  bay: bay-leaf 1, optional
  water: 2000 ml
  salt: to-taste
  pepper: to-taste
steps: { soften: 8, simmer: 10 + 80, finish: 3 }
en:
  title: Quebec split pea soup
  aka: [French Canadian pea soup, split pea soup, yellow pea soup]
  soften: "Soften {the pork+onion+carrot+celery} in {the butter} over a medium heat for {time}."
  simmer: "Add {the peas+savory+bay+water}. Boil hard for {time}, skim, then half cover and simmer for {time2}, stirring now and then, until the peas are falling apart."
  finish: "[Remove {the bay}. ]Stir vigorously to thicken and season with {salt+pepper}."
  tips: "The soup sets firm overnight, so thin it with water when you reheat it."
es:
  title: "Sopa quebequense de {pea.pl}"
  soften: "Sofríe {el pork+onion+carrot+celery} en {el butter} {time} a fuego medio."
  simmer: "Añade {el peas+savory+bay+water}. Hierve {time} a fuego fuerte, retira la espuma y cuece {time2} a fuego suave, removiendo de vez en cuando, hasta que {el peas} {peas=se deshaga/deshagan}."
  finish: "[Retira {el bay}. ]Remueve con energía para espesar y sazona con {salt+pepper}."
  tips: "La sopa espesa mucho al enfriarse: añade un poco de agua al recalentarla."
pt:
  title: Sopa de ervilha do Quebec
  soften: "Refogue {o pork+onion+carrot+celery} {no butter} por {time}, em fogo médio."
  simmer: "Junte {o peas+savory+bay+water}. Ferva em fogo alto por {time}, retire a espuma e cozinhe em fogo baixo por {time2}, mexendo às vezes, até os grãos desmancharem."
  finish: "[Retire {o bay}. ]Mexa com vigor para engrossar e tempere com {salt+pepper}."
  tips: "A sopa engrossa muito ao esfriar: junte água ao reaquecer."
pt-PT:
  title: "Sopa de ervilhas do Quebeque"
  simmer: "Junte {o peas+savory+bay+water}. Ferva em lume forte durante {time}, retire a espuma e deixe cozer em lume brando durante {time2}, mexendo às vezes, até {o peas} se {peas=desfazer/desfazerem}."
  tips: "A sopa engrossa muito ao arrefecer: junte água quando a reaquecer."
fr:
  title: "Soupe aux pois"
  soften: "Faites suer {le pork+onion+carrot+celery} {time} dans {le butter}, à feu moyen."
  simmer: "Ajoutez {le peas+savory+bay+water}. Faites bouillir {time}, écumez et laissez mijoter {time2} à demi couvert, en remuant parfois, jusqu'à ce que tout se défasse."
  finish: "[Retirez {le bay}. ]Remuez vivement pour lier la soupe et assaisonnez-la {de salt+pepper}."
  tips: "La soupe fige en refroidissant : réchauffez-la avec un peu d'eau."
de:
  title: Erbsensuppe aus Québec
  soften: "{Den pork+onion+carrot+celery} {im butter} bei mittlerer Hitze {time} andünsten."
  simmer: "{Den peas+savory+bay+water} zugeben. {time} sprudelnd kochen, abschäumen und halb zugedeckt {time2} köcheln lassen, bis alles zerfällt. Ab und zu umrühren."
  finish: "[{Den bay} entfernen. ]Die Suppe kräftig durchrühren, bis sie sämig ist, und mit {salt+pepper} abschmecken."
  tips: "Über Nacht dickt die Suppe stark nach, deshalb beim Aufwärmen etwas Wasser zugeben."
it:
  title: Zuppa di piselli del Québec
  soften: "Fate appassire {il pork+onion+carrot+celery} {nel butter} per {time} a fuoco medio."
  simmer: "Unite {il peas+savory+bay+water}. Fate bollire {time}, schiumate e lasciate sobbollire {time2}, mescolando ogni tanto, finché tutto si disfa."
  finish: "[Togliete {il bay}. ]Mescolate con energia per addensare e regolate di {salt+pepper}."
  tips: "Raffreddandosi la zuppa si rassoda: riscaldatela con un po' d'acqua."
