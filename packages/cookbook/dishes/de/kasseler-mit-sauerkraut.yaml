home: [DE, AT]
family: braise
serves: 4
prep: 5
aka: [Kasseler mit Sauerkraut, Kassler mit Sauerkraut, Kasseler, Kassler]
items:
  pork: smoked-pork-loin 700 g, core, sliced-thick
  kraut: sauerkraut 750 g, core, drained
  onion: 1, chopped
  apple: 1, optional, peeled-diced
  fat: oil or lard 2 tbsp
  juice: apple-juice or water 250 ml
  bay: bay-leaf 2, minor
  juniper: juniper-berry 6, optional
steps: { brown: 4, kraut: 4 + 15, braise: 25 }
en:
  title: Kassler with sauerkraut
  aka: [smoked pork chops with sauerkraut]
  brown: "Brown {the pork} lightly in {the fat} in a wide pot for {time}, then transfer to a plate."
  kraut: "Soften {the onion+apple} in the pot for {time}. Add {the kraut+juice+bay+juniper}, cover and simmer for {time2}."
  braise: "Lay the meat on top, cover and cook over a low heat for {time}, until cooked through. Remove the whole spices."
  tips: "The meat is cured, so taste before adding any {salt}."
  serve: "With {mashed-potato} and {mustard}."
es:
  title: Kassler con chucrut
  aka: [chuletas de Sajonia con chucrut]
  brown: "En una olla ancha, dora ligeramente {el pork} en {el fat} durante {time} y {pork=resérvalo}."
  kraut: "En la misma olla, rehoga {el onion+apple} {time}. Añade {el kraut+juice+bay+juniper}, tapa y cuece {time2}."
  braise: "Coloca la carne encima, tapa y cocina {time} a fuego suave, hasta que esté bien hecha. Retira las especias."
  tips: "La carne ya viene curada: prueba antes de añadir {salt}."
  serve: "Con {mashed-potato} y {mustard}."
pt:
  title: Kassler com chucrute
  brown: "Doure de leve {o pork} {no fat} por {time}, em uma panela larga, e reserve."
  kraut: "Na mesma panela, refogue {o onion+apple} por {time}. Junte {o kraut+juice+bay+juniper}, tampe e cozinhe por {time2}."
  braise: "Ponha a carne por cima, tampe e deixe {time} em fogo baixo, até cozinhar por completo. Retire as especiarias."
  tips: "A carne já é curada: prove antes de juntar {salt}."
  serve: "Com {mashed-potato} e {mustard}."
pt-PT:
  brown: "Aloure ligeiramente {o pork} {no fat} durante {time}, num tacho largo, e {pork=reserve-o}."
  kraut: "No mesmo tacho, refogue {o onion+apple} durante {time}. Junte {o kraut+juice+bay+juniper}, tape e cozinhe durante {time2}."
  braise: "Ponha a carne por cima, tape e deixe cozinhar durante {time} em lume brando, até ficar bem cozinhada. Retire as especiarias."
fr:
  title: Kassler à la choucroute
  brown: "Dans une cocotte, faites légèrement dorer {le pork} {time} dans {le fat}, puis {pork=réservez-le}."
  kraut: "Dans la même cocotte, faites fondre {le onion+apple} {time}. Ajoutez {le kraut+juice+bay+juniper}, couvrez et laissez mijoter {time2}."
  braise: "Posez la viande sur {le kraut}, couvrez et poursuivez la cuisson {time} à feu doux, jusqu'à ce qu'elle soit cuite à cœur. Retirez les aromates avant de servir."
  tips: "La viande est saumurée : goûtez avant d'ajouter {du salt}."
  serve: "Avec {du mashed-potato} et {du mustard}."
de:
  title: Kasseler mit Sauerkraut
  aka: [Geselchtes mit Sauerkraut, Rippchen mit Kraut]
  brown: "{Den pork} in einem weiten Topf {im fat} {time} hell anbraten und herausnehmen."
  kraut: "{Den onion+apple} darin {time} andünsten. {Den kraut+juice+bay+juniper} zugeben und zugedeckt {time2} köcheln lassen."
  braise: "Das Fleisch darauflegen und zugedeckt bei milder Hitze {time} durchgaren. Die Gewürze entfernen."
  tips: "Das Fleisch ist gepökelt, deshalb vor dem Nachsalzen probieren."
  serve: "Mit {mashed-potato} und {mustard}."
it:
  title: Kassler con crauti
  aka: [carré affumicato con crauti]
  brown: "Rosolate appena {il pork} in un tegame largo {nel fat} per {time} e {pork=tenetelo} da parte."
  kraut: "Nello stesso tegame fate appassire {il onion+apple} per {time}. Unite {il kraut+juice+bay+juniper}, coprite e stufate per {time2}."
  braise: "Adagiate sopra la carne, coprite e proseguite per {time} a fuoco dolce, finché è ben cotta. Eliminate le spezie."
  tips: "La carne è già sapida: assaggiate prima di aggiungere {salt}."
  serve: "Con {mashed-potato} e {mustard}."
