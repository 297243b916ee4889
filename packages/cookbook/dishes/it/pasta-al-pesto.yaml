home: [IT, DE, FR, GB, AR, CH]
family: pasta
serves: 4
prep: 5
aka: [pasta al pesto, trofie al pesto, trenette al pesto, pasta pesto]
items:
  pasta: linguine or pasta 360 g, core
  pesto: 160 g, core
  potato: 200 g, optional, peeled-diced
  beans: green-bean 150 g, optional, trimmed
  cheese: parmesan 30 g, optional, grated
steps: { boil: 17, loosen: "1, during", toss: 2 }
en:
  title: "Pesto pasta"
  aka: [pasta with pesto, Genoese pesto pasta]
  boil: "Bring a large pan of salted water to the boil.[ Add {the potato+beans} and give the vegetables a few minutes' head start.] Add {the pasta} and cook until al dente."
  loosen: "In a serving bowl, loosen {the pesto} with a few spoonfuls of the cooking water."
  toss: "Drain, saving a little more water, and toss everything in the bowl until glossy.[ Serve with {the cheese}.]"
  tips: "Dress the pasta off the heat, so that the sauce keeps its colour and fragrance."
es:
  title: "Pasta al pesto"
  aka: [espaguetis al pesto, fideos con pesto, macarrones al pesto]
  boil: "Pon a hervir abundante agua con sal.[ Echa {el potato+beans} y cuece unos minutos.] Añade {el pasta} y {pasta=cuécelo} hasta que {pasta=esté/estén} al dente."
  loosen: "En una fuente, aligera {el pesto} con unas cucharadas del agua de cocción."
  toss: "Reserva un poco más de agua de cocción, escurre {el pasta} y mézclalo todo en la fuente, añadiendo el agua necesaria para que la salsa quede cremosa.[ Sirve con {el cheese}.]"
  tips: "Añade {el pesto} siempre fuera del fuego para que conserve el color y el aroma."
pt:
  title: "Massa ao pesto"
  aka: [macarrão ao pesto, massa com pesto, espaguete ao pesto]
  boil: "Ferva bastante água com sal.[ Junte {o potato+beans} e cozinhe por alguns minutos.] Acrescente {o pasta} e cozinhe até ficar al dente."
  loosen: "Em uma travessa, dilua {o pesto} com algumas colheres da água do cozimento."
  toss: "Escorra, guardando mais um pouco de água, e misture tudo na travessa até o molho ficar cremoso.[ Sirva com {o cheese}.]"
  tips: "Misture fora do fogo, para manter a cor e o perfume."
pt-PT:
  title: "Massa com pesto"
  boil: "Ferva bastante água com sal.[ Junte {o potato+beans} e deixe cozer durante alguns minutos.] Acrescente {o pasta} e deixe cozer até ficar al dente."
  toss: "Escorra a massa, guardando mais um pouco de água, e misture tudo na travessa até o molho ficar cremoso.[ Sirva com {o cheese}.]"
fr:
  title: "Pâtes au pesto"
  aka: [spaghettis au pesto]
  boil: "Portez à ébullition un grand volume d'eau salée.[ Faites-y cuire {le potato+beans} quelques minutes.] Ajoutez {le pasta} et faites-les cuire al dente."
  loosen: "Dans un saladier, détendez {le pesto} avec quelques cuillerées d'eau de cuisson."
  toss: "Égouttez {le pasta} en gardant encore un peu d'eau de cuisson, versez le tout dans le saladier et mélangez pour bien répartir la sauce.[ Servez avec {le cheese}.]"
  tips: "Ne faites pas chauffer {le pesto} : il perdrait sa couleur et son parfum."
de:
  title: "Pasta mit Pesto"
  aka: [Nudeln mit Pesto, Pestonudeln, Spaghetti mit Pesto]
  boil: "Reichlich Salzwasser aufkochen.[ {Den potato+beans} darin einige Minuten vorgaren.] {Den pasta} zugeben und bissfest kochen."
  loosen: "{Den pesto} in einer Schüssel mit ein paar Löffeln Kochwasser cremig rühren."
  toss: "{Den pasta} abgießen und dabei noch etwas Kochwasser auffangen. Alles in der Schüssel mit {dem pesto} mischen, bis die Sauce glänzt.[ Mit {dem cheese} servieren.]"
  tips: "{Den pesto} nicht auf dem Herd untermischen, so bleiben Farbe und Duft erhalten."
it:
  title: "Pasta al pesto"
  aka: [pasta con pesto patate e fagiolini, linguine al pesto]
  boil: "Portate a bollore abbondante acqua salata.[ Tuffatevi {il potato+beans} e cuocete per qualche minuto.] Buttate {il pasta} e cuocete al dente."
  loosen: "In una zuppiera stemperate {il pesto} con qualche cucchiaio di acqua di cottura."
  toss: "Scolate, tenendo da parte ancora un po' di acqua, e mescolate tutto nella zuppiera finché la pasta è ben condita.[ Servite con {il cheese}.]"
  tips: "Condite la pasta lontano dal fuoco, così {il pesto} non perde colore e profumo."
