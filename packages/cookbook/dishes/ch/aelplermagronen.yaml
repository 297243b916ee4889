home: [CH, LI]
family: pasta
serves: 4
prep: 8
aka: [Älplermagronen, Älplermakkaronen, Aelplermagronen]
items:
  pasta: macaroni or penne 300 g, core
  potato: 400 g, core, peeled-diced
  cheese: gruyere or alpine-cheese or cheese 180 g, core, grated
  cream: 200 ml
  onion: 2, rings
  butter: 30 g, minor
  nutmeg: 1 pinch, optional
  pepper: to-taste
  apple: apple-sauce 300 g, optional, to-serve
steps: { onions: 18, boil: "16, during", melt: 3 }
en:
  title: "Älplermagronen"
  aka: [Swiss Alpine macaroni, Swiss mac and cheese]
  onions: "Fry {the onion} in {the butter} over a medium heat for {time}, stirring now and then, until deep brown."
  boil: "Meanwhile, boil {the potato} in salted water for a few minutes, add {the pasta} and cook until both are just tender. Drain."
  melt: "Bring {the cream} to a simmer in the same pan with {the pepper+nutmeg}. Fold in {the potato+pasta+cheese}, cover and let the cheese melt. Top with {the onion}[ and serve with {the apple}]."
  tips: "Keep a little cooking water to loosen the sauce."
es:
  title: "Älplermagronen"
  aka: [macarrones alpinos, macarrones suizos]
  onions: "Fríe {el onion} en {el butter} {time} a fuego medio, removiendo de vez en cuando, hasta que {onion=esté bien dorado}."
  boil: "Mientras, hierve {el potato} unos minutos en agua con sal, añade {el pasta} y cuece hasta que todo esté en su punto. Escurre."
  melt: "Calienta {el cream} en la misma olla con {el pepper+nutmeg}. Incorpora {el pasta+potato+cheese} y tapa hasta que el queso se funda. Reparte encima {el onion}[ y sirve con {el apple}]."
  tips: "Guarda un poco del agua de cocción para aligerar la salsa."
pt:
  title: "Älplermagronen"
  aka: [macarrão dos Alpes, macarrão suíço]
  onions: "Frite {o onion} {no butter} por {time} em fogo médio, mexendo de vez em quando, até dourar bem."
  boil: "Enquanto isso, ferva {o potato} por alguns minutos em água com sal, junte {o pasta} e cozinhe até tudo ficar no ponto. Escorra."
  melt: "Aqueça {o cream} na mesma panela com {o pepper+nutmeg}. Junte {o potato+pasta}, misture {o cheese} e deixe a panela tampada até {cheese=ele} derreter. Cubra com {o onion}[ e sirva com {o apple}]."
  tips: "Guarde um pouco da água do cozimento para diluir o molho."
pt-PT:
  onions: "Frite {o onion} {no butter} durante {time} em lume médio, mexendo de vez em quando, até {onion=ficar/ficarem} bem {onion=dourado}."
  boil: "Entretanto, coza {o potato} durante alguns minutos em água com sal, junte {o pasta} e deixe cozer até tudo ficar no ponto. Escorra."
  melt: "Aqueça {o cream} na mesma panela com {o pepper+nutmeg}. Junte {o potato+pasta}, envolva {o cheese} e deixe a panela tapada até o queijo derreter. Cubra com {o onion}[ e sirva com {o apple}]."
fr:
  title: "Macaronis de l'alpage"
  aka: [macaronis du chalet, macaronis de l'armailli]
  onions: "Faites bien brunir {le onion} dans {le butter}, {time} à feu moyen, en remuant de temps en temps."
  boil: "Pendant ce temps, faites cuire {le potato} quelques minutes à l'eau bouillante salée. Ajoutez {le pasta} et poursuivez la cuisson jusqu'à ce que tout soit juste tendre, puis égouttez."
  melt: "Dans la même casserole, faites frémir {le cream} avec {le pepper+nutmeg}. Remettez-y {le pasta+potato}, ajoutez {le cheese}, couvrez et laissez fondre. Garnissez {de onion}[ et servez avec {le apple}]."
  tips: "Gardez un peu d'eau de cuisson pour détendre la sauce."
de:
  title: "Älplermagronen"
  aka: [Älplermakronen, Hörnli mit Kartoffeln und Käse]
  onions: "{Den onion} {im butter} bei mittlerer Hitze in {time} kräftig braun braten, ab und zu rühren."
  boil: "Inzwischen {den potato} einige Minuten in Salzwasser kochen, {den pasta} zugeben und beides knapp weich garen. Abgießen."
  melt: "{Den cream} im selben Topf mit {dem pepper+nutmeg} aufkochen. {Den potato+pasta+cheese} unterheben und zugedeckt ziehen lassen, bis der Käse geschmolzen ist. {Den onion} daraufgeben[ und alles mit {dem apple} servieren]."
  tips: "Etwas Kochwasser aufheben, um die Sauce zu verdünnen."
it:
  title: "Maccheroni dell'alpigiano"
  aka: [maccheroni dell'alpe]
  onions: "Rosolate {il onion} {nel butter} per {time} a fuoco medio, mescolando ogni tanto, fino a ottenere un bel colore bruno."
  boil: "Intanto lessate {il potato} per qualche minuto in acqua salata, unite {il pasta} e portate tutto a cottura. Scolate."
  melt: "Scaldate {il cream} nella stessa pentola con {il pepper+nutmeg}. Rimettete in pentola {il pasta+potato}, unite {il cheese} e tenete coperto finché il formaggio fonde. Guarnite con {il onion}[ e servite con {il apple}]."
  tips: "Tenete un po' di acqua di cottura per allungare la salsa."
