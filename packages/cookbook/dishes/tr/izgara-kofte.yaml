home: [TR, DE, GB]
family: meatball
classic: true
serves: 4
prep: 10
aka: [köfte, kofte, kofta, izgara köfte, kafta]
items:
  meat: ground-beef or ground-lamb 500 g, core
  onion: 1, grated
  crumbs: breadcrumbs 40 g, minor
  egg: 1, optional
  garlic: 2 clove, minor, grated
  parsley: 1 handful, minor, chopped-fine
  cumin: 1.5 tsp, minor
  flakes: chilli-flakes 1 tsp, optional
  salt: 1 tsp
  oil: 1 tbsp
steps: { knead: 5, shape: 5 + 30, grill: 8-10 }
en:
  title: "Turkish köfte"
  aka: [Turkish meatballs, lamb kofta, koftas]
  knead: "Squeeze {the onion} dry and discard the juice, then knead with {the meat+crumbs+egg+garlic+parsley+cumin+flakes+salt} for {time}, until sticky."
  shape: "With wet hands, shape into small, flat ovals {1.5 cm} thick. Chill for {time2}."
  grill: "Brush with {the oil} and cook on a hot griddle or barbecue for {time}, turning once, until well browned and cooked through."
  tips: "Thorough kneading makes the köfte springy and stops them from cracking."
  serve: "With {bulgur}, {tomato} and {yogurt}."
es:
  title: "Köfte turco"
  aka: [albóndigas turcas]
  knead: "Exprime bien {el onion} y {onion=mézclalo} con {el meat+crumbs+egg+garlic+parsley+cumin+flakes+salt}. Amasa {time}, hasta que la mezcla esté compacta y pegajosa."
  shape: "Con las manos mojadas, forma óvalos planos de {1.5 cm} de grosor. Refrigéralos {time2}."
  grill: "Píntalos con {el oil} y ásalos {time} en una plancha caliente, dándoles la vuelta una vez, hasta que estén dorados y bien hechos."
  tips: "Un buen amasado los deja elásticos y evita que se agrieten."
  serve: "Con {bulgur}, {tomato.sg} y {yogurt}."
pt:
  title: "Köfte turco"
  aka: [kafta turca, cafta, almôndegas turcas]
  knead: "Esprema bem {o onion}. Junte {o meat+crumbs+egg+garlic+parsley+cumin+flakes+salt} e amasse por {time}, até obter uma mistura homogênea."
  shape: "Com as mãos molhadas, modele bolinhos ovais e achatados, com {1.5 cm} de espessura. Leve à geladeira por {time2}."
  grill: "Pincele os bolinhos com {o oil} e grelhe-os em uma chapa quente por {time}, virando uma vez, até ficarem dourados e bem cozidos por dentro."
  tips: "Amasse bem a mistura, para que os bolinhos fiquem firmes e não rachem."
  serve: "Com {bulgur}, {tomato.sg} e {yogurt}."
pt-PT:
  shape: "Com as mãos molhadas, molde bolinhos ovais e achatados, com {1.5 cm} de espessura. Leve-os ao frigorífico durante {time2}."
  grill: "Pincele os bolinhos com {o oil} e grelhe-os numa chapa quente durante {time}, virando-os uma vez, até ficarem dourados e bem cozinhados por dentro."
fr:
  title: "Köfte"
  aka: [boulettes turques]
  knead: "Pressez bien {le onion} pour en extraire le jus. {onion=Pétrissez-le} {time} avec {le meat+crumbs+egg+garlic+parsley+cumin+flakes+salt}, jusqu'à ce que la farce devienne collante."
  shape: "Avec les mains mouillées, formez de petites galettes ovales de {1.5 cm} d'épaisseur. Laissez-les reposer {time2} au frais."
  grill: "Badigeonnez les köfte {de oil} et faites-les griller {time} à feu vif, en les retournant une fois, jusqu'à ce qu'ils soient dorés et cuits à cœur."
  tips: "Un long pétrissage empêche les köfte de se fendre."
  serve: "Avec {du bulgur}, {du tomato} et {du yogurt}."
de:
  title: "Köfte"
  aka: [türkische Frikadellen, türkische Hackbällchen]
  knead: "{Den onion} gut ausdrücken. Mit {dem meat+crumbs+egg+garlic+parsley+cumin+flakes+salt} {time} kneten, bis die Masse klebt."
  shape: "Die Masse mit nassen Händen zu flachen, {1.5 cm} dicken Ovalen formen und {time2} kalt stellen."
  grill: "Die Köfte mit {dem oil} bestreichen und bei starker Hitze {time} grillen, bis sie gebräunt und durchgegart sind, dabei einmal wenden."
  tips: "Langes Kneten macht die Masse elastisch und verhindert Risse."
  serve: "Mit {bulgur}, {tomato} und {yogurt}."
it:
  title: "Köfte"
  aka: [polpette turche]
  knead: "Strizzate bene {il onion} e {onion=impastatelo} per {time} con {il meat+crumbs+egg+garlic+parsley+cumin+flakes+salt}, finché il composto è ben legato."
  shape: "Con le mani bagnate formate delle polpettine ovali e appiattite, spesse {1.5 cm}. Lasciatele in frigorifero per {time2}."
  grill: "Spennellatele con {il oil} e grigliatele per {time} a fuoco vivo, girandole una volta, finché sono dorate e ben cotte."
  tips: "Lavorate a lungo l'impasto: le polpettine saranno più elastiche e non si spaccheranno."
  serve: "Con {bulgur}, {tomato} e {yogurt}."
