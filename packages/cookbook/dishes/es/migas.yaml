home: [ES]
family: saute
serves: 4
prep: 12
aka: [migas, migas de pan, migas extremeñas, migas manchegas]
items:
  bread: 400 g, core, stale, diced-small
  garlic: 6 clove, bruised
  chorizo: 150 g, optional, diced
  pancetta: or bacon 120 g, optional, diced
  paprika: smoked-paprika or paprika 1 tsp, minor
  grape: 150 g, optional
  oil: olive-oil 6 tbsp
  water: 150 ml
  salt: 0.5 tsp
steps: { damp: 60, fry: 7, stir: 20, finish: 2 }
en:
  title: Migas
  aka: [Spanish fried breadcrumbs]
  damp: "Dissolve {the salt} in {the water} and sprinkle over {the bread}, which should be damp, never wet. Leave under a cloth for {time}."
  fry: "Brown {the garlic+pancetta+chorizo} in {the oil} in a deep frying pan for {time}. Lift out, leaving the fat."
  stir: "Off the heat, add {the paprika}, then {the bread}. Cook over a medium-low heat for {time}, turning the pieces and breaking them up with a spatula, until the crumbs are loose and golden."
  finish: "Stir {the garlic+pancetta+chorizo} back in and serve hot[, with {the grape}]."
  tips: "Use a dense country loaf, two or three days old."
es:
  title: Migas de pastor
  aka: [migas del pastor, migas con chorizo]
  damp: "Disuelve {el salt} en {el water} y salpica con ella {el bread}: debe quedar húmedo, no empapado. Déjalo reposar {time} cubierto con un paño."
  fry: "Dora {el garlic+pancetta+chorizo} {time} en una sartén honda con {el oil}. Resérvalo todo y deja la grasa en la sartén."
  stir: "Fuera del fuego, añade {el paprika} y luego {el bread}. Remueve y pica con la espumadera {time} a fuego medio-bajo, hasta que las migas estén sueltas y doradas."
  finish: "Incorpora de nuevo {el garlic+pancetta+chorizo} y sirve bien caliente[, con {el grape}]."
  tips: "Lo mejor es una hogaza de miga prieta, de dos o tres días."
pt:
  title: Migas espanholas
  damp: "Dissolva {o salt} {no water} e borrife sobre {o bread}, só para umedecer. Cubra com um pano e deixe descansar por {time}."
  fry: "Doure {o garlic+pancetta+chorizo} {no oil} por {time}, em uma frigideira funda. Retire e reserve, deixando a gordura na frigideira."
  stir: "Fora do fogo, junte {o paprika} e depois {o bread}. Leve ao fogo baixo e mexa por {time}, desfazendo os pedaços, até as migas ficarem soltas e douradas."
  finish: "Devolva {o garlic+pancetta+chorizo} à frigideira, misture e sirva bem quente[, com {o grape}]."
  tips: "Prefira um pão rústico de miolo denso, de dois ou três dias."
pt-PT:
  damp: "Dissolva {o salt} {no water} e borrife {o bread} com {water=ele}, só para {bread=o} humedecer. Cubra com um pano e deixe repousar durante {time}."
  finish: "Volte a pôr {o garlic+pancetta+chorizo} na frigideira, misture e sirva bem quente[, com {o grape}]."
fr:
  title: Migas espagnoles
  damp: "Dissolvez {le salt} dans {le water} et aspergez-en {le bread}, sans {bread|le|la|les|les} détremper. Laissez reposer {time} sous un linge."
  fry: "Dans une sauteuse, faites dorer {le garlic+pancetta+chorizo} {time} dans {le oil}. Réservez-les en laissant le gras dans la sauteuse."
  stir: "Hors du feu, ajoutez {le paprika}, puis {le bread}. Faites cuire {time} à feu moyen-doux, en remuant et en émiettant les dés, jusqu'à ce que les miettes soient dorées et bien séparées."
  finish: "Remettez {le garlic+pancetta+chorizo} et servez bien chaud[, avec {le grape}]."
  tips: "Prenez une miche à mie serrée, rassise depuis deux ou trois jours."
de:
  title: Spanische Migas
  damp: "{Den salt} {im water} auflösen und {den bread} damit nur anfeuchten. Unter einem Tuch {time} ziehen lassen."
  fry: "{Den garlic+pancetta+chorizo} in einer tiefen Pfanne {im oil} {time} bräunen. Herausheben und das Fett in der Pfanne lassen."
  stir: "Die Pfanne vom Herd nehmen und erst {den paprika}, dann {den bread} zugeben. Bei mäßiger Hitze {time} unter ständigem Wenden braten und die Würfel dabei zerteilen, bis lockere, goldbraune Krümel entstehen."
  finish: "{Den garlic+pancetta+chorizo} wieder untermischen und heiß[ mit {dem grape}] servieren."
  tips: "Am besten eignet sich ein festes Landbrot, zwei bis drei Tage alt."
it:
  title: Migas spagnole
  damp: "Sciogliete {il salt} {nel water} e usatela per inumidire {il bread}, senza {bread=inzupparlo}. Lasciate riposare per {time} sotto un telo."
  fry: "Rosolate {il garlic+pancetta+chorizo} {nel oil} per {time}, in una padella alta. Togliete il tutto, lasciando il grasso sul fondo."
  stir: "Fuori dal fuoco unite {il paprika}, poi {il bread}. Cuocete per {time} a fuoco medio-basso, rigirando e sminuzzando {il bread} con il cucchiaio, finché le briciole sono sgranate e dorate."
  finish: "Rimettete in padella {il garlic+pancetta+chorizo} e servite le migas ben calde[, con {il grape}]."
  tips: "Usate una pagnotta a mollica fitta, di due o tre giorni."
