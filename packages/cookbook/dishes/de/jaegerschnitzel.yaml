home: [DE, AT]
family: cutlet
serves: 4
prep: 8
aka: [Jägerschnitzel]
items:
  pork: pork-escalope 600 g, core, pounded
  mushroom: 400 g, core, sliced
  onion: 1, chopped-fine
  flour: or gluten-free-flour 3 tbsp, minor
  paste: tomato-paste 1 tsp, optional
  stock: beef-stock 250 ml
  cream: 200 ml
  oil: 3 tbsp
  parsley: 1 tbsp, optional, chopped
  salt: 1 tsp
  pepper: to-taste
steps: { sear: 3, brown: 7, sauce: 6, finish: 2 }
en:
  title: Jägerschnitzel
  aka: [hunter's schnitzel, schnitzel with mushroom sauce]
  sear: "Season {the pork} with {the salt+pepper} and dust with {the flour}. Fry in half of {the oil} over a medium-high heat for {time} a side, until cooked through. Keep warm."
  brown: "Brown {the mushroom+onion} in the remaining oil over a high heat for {time}.[ Stir in {the paste}.]"
  sauce: "Add {the stock+cream}, scrape up the browned bits and boil for {time}, until the sauce coats a spoon."
  finish: "Warm the meat and its juices in the sauce.[ Scatter with {the parsley}.]"
  serve: "With {spaetzle} or chips."
en-US:
  serve: "With {spaetzle} or {fries}."
es:
  title: Jägerschnitzel
  aka: [escalope a la cazadora]
  sear: "Sazona {el pork} con {el salt+pepper} y {pork=pásalo} por {el flour}. {pork=Dóralo} en la mitad {del oil} {time} por lado a fuego medio-alto, hasta que la carne esté bien hecha. Reserva."
  brown: "Dora {el mushroom+onion} en el resto del aceite {time} a fuego fuerte.[ Añade {el paste}.]"
  sauce: "Agrega {el stock+cream}, raspa el fondo de la sartén y hierve {time}, hasta que la salsa cubra el dorso de una cuchara."
  finish: "Calienta la carne en la salsa, junto con el jugo que haya soltado.[ Espolvorea con {el parsley}.]"
  serve: "Con {spaetzle} o {fries}."
pt:
  title: Jägerschnitzel
  aka: [escalope à caçadora]
  sear: "Tempere {o pork} com {o salt+pepper} e passe {no flour}. Frite em metade {do oil} por {time} de cada lado, em fogo médio-alto, até cozinhar por completo. Reserve."
  brown: "Doure {o mushroom+onion} no restante {do oil} por {time}, em fogo alto.[ Misture {o paste}.]"
  sauce: "Junte {o stock+cream}, raspe o fundo e ferva por {time}, até encorpar."
  finish: "Aqueça a carne no molho.[ Polvilhe com {o parsley}.]"
  serve: "Com {spaetzle} ou {fries}."
pt-PT:
  sear: "Tempere {o pork} com {o salt+pepper} e {pork=passe-o} {pelo flour}. {pork=Frite-o} em metade {do oil} durante {time} de cada lado, em lume médio-forte, até a carne estar bem cozinhada. Reserve."
fr:
  title: Escalope chasseur à l'allemande
  sear: "Assaisonnez {le pork} avec {le salt+pepper} et {pork=passez-le} dans {le flour}. Poêlez la viande {time} par face dans la moitié {du oil}, à feu assez vif, jusqu'à ce qu'elle soit cuite à cœur. Réservez-la."
  brown: "Faites dorer {le mushroom+onion} {time} à feu vif dans le reste d'huile.[ Ajoutez {le paste}.]"
  sauce: "Déglacez avec {le stock+cream} et faites réduire {time}, jusqu'à ce que la sauce nappe la cuillère."
  finish: "Réchauffez-y la viande avec son jus.[ Parsemez {de parsley}.]"
  serve: "Avec {du spaetzle} ou {du fries}."
de:
  title: Jägerschnitzel
  aka: [Schnitzel mit Jägersoße, Champignonschnitzel]
  sear: "{Den pork} mit {salt+pepper} würzen und {im flour} wenden. In der Hälfte {vom oil} bei kräftiger Hitze pro Seite {time} braten, bis das Fleisch durchgegart ist. Warm stellen."
  brown: "{Den mushroom+onion} im übrigen Öl bei starker Hitze {time} bräunen.[ {Den paste} kurz mitrösten.]"
  sauce: "Mit {dem stock+cream} ablöschen, den Bratensatz lösen und {time} sämig einkochen."
  finish: "Das Fleisch samt Saft in der Sauce erwärmen.[ Mit {dem parsley} bestreuen.]"
  serve: "Dazu {spaetzle} oder {fries}."
it:
  title: Jägerschnitzel
  aka: [scaloppina del cacciatore]
  sear: "Condite {il pork} con {il salt+pepper} e {pork=passatelo} {nel flour}. {pork=Rosolatelo} in metà {del oil}, {time} per lato a fuoco medio-alto, finché la carne è ben cotta, poi {pork=tenetelo} in caldo."
  brown: "Dorate {il mushroom+onion} nell'olio rimasto per {time} a fuoco vivo.[ Unite {il paste}.]"
  sauce: "Versate {il stock+cream}, raschiate bene il fondo della padella e fate restringere la salsa per {time}."
  finish: "Scaldate nella salsa la carne con il suo succo.[ Cospargete con {il parsley}.]"
  serve: "Con {spaetzle} o {fries}."
