home: [ES]
family: meatball
classic: true
serves: 4
prep: 12
aka: [albóndigas en salsa, albóndigas]
items:
  meat: ground-meat 500 g, core
  breadcrumbs: 40 g
  egg: 1
  garlic: 2 clove, minor, chopped-fine
  parsley: 2 tbsp, optional, chopped
  flour: or gluten-free-flour 3 tbsp, minor
  onion: 1, chopped
  carrot: 1, optional, diced-small
  wine: white-wine 120 ml, minor
  stock: 400 ml
  oil: olive-oil 5 tbsp
  salt: 1 tsp
steps: { shape: 10, brown: 6, sauce: 10 + 3, simmer: 20 }
en:
  title: Spanish meatballs
  shape: "Mix {the meat+breadcrumbs+egg+garlic+parsley+salt}. Shape into walnut-sized balls and roll in {the flour}."
  brown: "Brown all over in {the oil} for {time}, then lift out."
  sauce: "Soften {the onion+carrot} in the same pan for {time}. Add {the wine}, boil for {time2}, pour in {the stock} and blend until smooth."
  simmer: "Return the meatballs to the pan and simmer, covered, for {time}, until cooked through."
  serve: "With chips or {rice}."
en-US:
  serve: "With {fries} or {rice}."
es:
  title: Albóndigas en salsa española
  aka: [albóndigas de la abuela, albóndigas caseras]
  shape: "Mezcla {el meat+breadcrumbs+egg+garlic+parsley+salt}. Forma bolas del tamaño de una nuez y pásalas por {el flour}."
  brown: "Dóralas {time} en {el oil} y resérvalas."
  sauce: "Pocha {el onion+carrot} {time} en la misma grasa. Añade {el wine}, deja que se reduzca {time2}, agrega {el stock} y tritura la salsa."
  simmer: "Devuelve las albóndigas a la salsa y cuécelas {time} tapadas, a fuego suave, hasta que estén bien cocidas por dentro."
  serve: "Con {fries} o {rice}."
pt:
  title: Almôndegas à espanhola
  shape: "Misture {o meat+breadcrumbs+egg+garlic+parsley+salt}. Faça bolas do tamanho de uma noz e passe-as {no flour}."
  brown: "Doure as almôndegas {no oil} por {time} e reserve."
  sauce: "Refogue {o onion+carrot} na mesma panela por {time}. Junte {o wine} e ferva por {time2}. Acrescente {o stock} e triture tudo, até obter um molho liso."
  simmer: "Junte as almôndegas ao molho, tampe e cozinhe por {time}, até ficarem bem cozidas por dentro."
  serve: "Com {fries} ou {rice}."
pt-PT:
  shape: "Misture {o meat+breadcrumbs+egg+garlic+parsley+salt}. Faça bolas do tamanho de uma noz e passe-as {pelo flour}."
fr:
  title: Albóndigas à l'espagnole
  aka: [boulettes espagnoles]
  shape: "Mélangez {le meat+breadcrumbs+egg+garlic+parsley+salt}. Formez des boulettes grosses comme une noix et roulez-les dans {le flour}."
  brown: "Dans une sauteuse, faites-les dorer {time} dans {le oil}, puis réservez-les."
  sauce: "Faites fondre {le onion+carrot} {time} dans la même sauteuse. Ajoutez {le wine}, laissez réduire {time2}, versez {le stock} et mixez la sauce."
  simmer: "Remettez les boulettes et laissez mijoter {time} à couvert, jusqu'à ce qu'elles soient cuites à cœur."
  serve: "Avec {du fries} ou {du rice}."
de:
  title: Spanische Albóndigas
  aka: [spanische Hackbällchen]
  shape: "{Den meat+breadcrumbs+egg+garlic+parsley+salt} verkneten. Walnussgroße Bällchen formen und {im flour} wenden."
  brown: "Die Bällchen {im oil} {time} rundum anbraten und herausnehmen."
  sauce: "{Den onion+carrot} im Bratfett {time} dünsten. Mit {dem wine} ablöschen, {time2} einkochen, {den stock} zugießen und die Sauce pürieren."
  simmer: "Die Bällchen einlegen und zugedeckt {time} köcheln lassen, bis sie durchgegart sind."
  serve: "Mit {fries} oder {rice}."
it:
  title: Albóndigas alla spagnola
  aka: [polpette spagnole]
  shape: "Impastate {il meat+breadcrumbs+egg+garlic+parsley+salt}. Formate polpette grandi come noci e passatele {nel flour}."
  brown: "Rosolatele {nel oil} per {time} e tenetele da parte."
  sauce: "Fate appassire {il onion+carrot} nello stesso tegame per {time}. Sfumate con {il wine}, lasciate evaporare per {time2}, unite {il stock} e frullate."
  simmer: "Rimettete le polpette e cuocete {time} con il coperchio, finché sono ben cotte al centro."
  serve: "Con {fries} o {rice}."
