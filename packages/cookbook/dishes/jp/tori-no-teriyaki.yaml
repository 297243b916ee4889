home: [JP, US]
family: saute
classic: true
serves: 4
prep: 5
aka: [tori no teriyaki, teriyaki chicken, teriyaki]
items:
  chicken: chicken-thigh or chicken-breast 600 g, core, patted-dry
  soy: soy-sauce 4 tbsp, core
  mirin: or sake or white-wine 4 tbsp
  sugar: 1.5 tbsp, minor
  ginger: 10 g, optional, grated
  oil: 1 tbsp
steps: { mix: 2, fry: 6 + 4, glaze: 4 }
en:
  title: "Teriyaki chicken"
  aka: [chicken teriyaki]
  mix: "Stir together {the soy+mirin+sugar+ginger}. Slash the thick parts of {the chicken} so that the meat lies flat."
  fry: "Fry the meat in {the oil} in a single layer[{?single}//, in two pans if need be,] over a medium-high heat for {time}, until well browned. Turn, cover and cook for {time2} more, until no longer pink inside."
  glaze: "Wipe the fat out of the pan, add the sauce and let it bubble for {time}, basting the meat, until thick and glossy. Slice the meat and spoon the glaze over it."
  tips: "Watch closely for the last minute: the glaze burns quickly."
  serve: "With {rice} and shredded {cabbage}."
es:
  title: "Pollo teriyaki"
  mix: "Mezcla {el soy+mirin+sugar+ginger}. Haz unos cortes en las partes gruesas {del chicken} para igualar el grosor."
  fry: "Dora la carne en {el oil} {time} a fuego medio-alto, en una sola capa[{?single}// (usa dos sartenes si hace falta)]. Dale la vuelta, tapa y cocina {time2} más, hasta que no quede rosada por dentro."
  glaze: "Retira la grasa, vierte la salsa y redúcela {time}, bañando la carne, hasta que espese y brille. Corta la carne en tiras y riégala con el glaseado."
  tips: "Vigila el último minuto: el glaseado se quema enseguida."
  serve: "Con {rice} y {cabbage} en juliana."
pt:
  title: "Frango teriyaki"
  mix: "Misture {o soy+mirin+sugar+ginger}. Faça cortes nas partes grossas {do chicken} para igualar a espessura."
  fry: "Doure a carne {no oil} por {time} em fogo médio-alto, em uma só camada[{?single}// (use duas frigideiras, se precisar)]. Vire, tampe e cozinhe por mais {time2}, até não estar mais rosada por dentro."
  glaze: "Retire a gordura da frigideira, junte o molho e deixe-o reduzir por {time}, regando a carne, até ficar espesso e brilhante. Fatie a carne e cubra-a com o molho."
  tips: "Atenção ao último minuto: o molho queima depressa."
  serve: "Com {rice} e {cabbage} em tiras finas."
pt-PT:
  fry: "Aloure a carne {no oil} durante {time} em lume médio-forte, numa só camada[{?single}// (use duas frigideiras, se for preciso)]. Vire-a, tape e cozinhe durante mais {time2}, até deixar de estar rosada por dentro."
fr:
  title: "Poulet teriyaki"
  mix: "Mélangez {le soy+mirin+sugar+ginger}. Entaillez les parties les plus charnues {du chicken} pour obtenir une épaisseur régulière."
  fry: "Faites dorer la viande {time} dans {le oil}, à feu assez vif et en une seule couche[{?single}// (prenez deux poêles au besoin)]. Retournez-la, couvrez et poursuivez la cuisson {time2}, jusqu'à ce qu'elle ne soit plus rosée à cœur."
  glaze: "Épongez le gras de la poêle, versez la sauce et faites-la réduire {time} en arrosant la viande, jusqu'à obtenir un sirop brillant. Tranchez la viande et nappez-la de sauce."
  tips: "Surveillez bien la fin de la cuisson : la sauce brûle vite."
  serve: "Avec {du rice} et {du cabbage} en fines lanières."
de:
  title: "Teriyaki-{chicken}"
  aka: [Teriyaki-Hähnchen, Hähnchen Teriyaki]
  mix: "{Den soy+mirin+sugar+ginger} verrühren. {Den chicken} an den dicken Stellen einschneiden und flach drücken."
  fry: "Das Fleisch {im oil} bei kräftiger Hitze {time} bräunen[{?single}//, bei Platzmangel in zwei Pfannen]. Wenden und zugedeckt {time2} durchgaren, bis es innen nicht mehr rosa ist."
  glaze: "Das Fett mit Küchenpapier aus der Pfanne tupfen. Die Sauce angießen und {time} einkochen, bis sie dick ist und glänzt, dabei das Fleisch immer wieder damit begießen. Das Fleisch in Streifen schneiden."
  tips: "In der letzten Minute aufpassen: Die Glasur brennt schnell an."
  serve: "Mit {rice} und {cabbage} in feinen Streifen."
it:
  title: "Pollo teriyaki"
  mix: "Mescolate {il soy+mirin+sugar+ginger}. Incidete le parti più spesse {del chicken} per pareggiare lo spessore."
  fry: "Rosolate la carne {nel oil} per {time} a fuoco vivace, in un solo strato[{?single}// (se serve, usate due padelle)]. Girate, coprite e cuocete altri {time2}, finché non è più rosa all'interno."
  glaze: "Asciugate il grasso rimasto in padella, versate la salsa e fatela ridurre per {time}, irrorando spesso la carne, finché la glassa è densa e lucida. Affettate la carne e nappatela con la glassa."
  tips: "Fate attenzione verso la fine: la glassa brucia in fretta."
  serve: "Con {rice} e {cabbage} a julienne."
