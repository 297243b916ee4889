home: [IT]
family: pasta
classic: true
serves: 4
prep: 5
difficulty: medium
aka: [spaghetti vongole, vongole, linguine alle vongole, pasta alle vongole]
items:
  pasta: spaghetti or linguine 360 g, core
  clam: or cockle 1 kg, core
  garlic: 3 clove, minor, sliced-thin
  oil: olive-oil 5 tbsp
  wine: white-wine 100 ml, optional
  chilli: chilli-flakes 1 pinch, optional
  parsley: 6 sprig, minor, chopped-fine
steps: { purge: 60, boil: 13, open: "2 + 4, during", toss: 3 }
en:
  title: "Spaghetti alle vongole"
  aka: [spaghetti with clams, linguine with clams, clam pasta]
  purge: "Soak {the clam} in cold, well-salted water for {time} to release the sand, then rinse. Discard any that are broken or stay open when tapped."
  boil: "Boil {the pasta} in lightly salted water until just short of al dente. Drain, saving a cup of the water."
  open: "Meanwhile, sizzle {the garlic+chilli} in {the oil} for {time}. Add {the clam+wine}, cover and cook over a high heat for {time2}, until the shells open. Lift them out, discarding any that stay shut."
  toss: "Finish cooking {the pasta} in the pan juices, tossing with a little of the cooking water until the sauce is creamy. Return {the clam} to the pan and add {the parsley}."
  tips: "If the juices look gritty, pour them through a fine sieve first."
es:
  title: "{pasta} alle vongole"
  aka: [espaguetis con almejas, pasta con almejas]
  purge: "Deja {el clam} {time} en agua fría bien salada para que {clam=suelte/suelten} la arena y {clam=enjuágalo}. Desecha {clam|los|las|los|las} que tengan la concha rota o no se cierren al darles un golpecito."
  boil: "Cuece {el pasta} en agua con poca sal hasta que {pasta=esté} casi al dente. {pasta=Escúrrelo} y reserva una taza del agua de cocción."
  open: "Mientras tanto, sofríe {el garlic+chilli} en {el oil} {time}. Añade {el clam+wine}, tapa y cocina {time2} a fuego fuerte, hasta que se abran las conchas. Sácalas de la sartén y desecha las que sigan cerradas."
  toss: "Termina de cocer {el pasta} en el jugo de la sartén, {pasta=salteándolo} con un poco del agua reservada hasta que la salsa quede ligada. Incorpora {el clam+parsley}."
  tips: "Si ves arena en el jugo, pásalo antes por un colador fino."
pt:
  title: "{pasta} com {clam}"
  aka: [espaguete ao vôngole, macarrão com vôngole, esparguete com amêijoas]
  purge: "Deixe {o clam} em água fria bem salgada por {time}, para soltar a areia, e lave. Descarte as conchas partidas e as que não fecharem ao toque."
  boil: "Cozinhe {o pasta} em água com pouco sal até ficar quase no ponto. Reserve uma concha da água do cozimento e escorra."
  open: "Enquanto isso, refogue {o garlic+chilli} {no oil} por {time}, em uma frigideira grande. Junte {o clam+wine}, tampe e cozinhe em fogo alto por {time2}, até as conchas se abrirem. Retire-as e descarte as que ficarem fechadas."
  toss: "Termine de cozinhar {o pasta} no líquido da frigideira, salteando com um pouco da água reservada até o molho ficar cremoso. Junte {o clam+parsley}."
  tips: "Se houver areia no líquido da frigideira, passe-o por uma peneira fina antes de juntar a massa."
pt-PT:
  purge: "Deixe {o clam} em água fria bem salgada durante {time}, para {clam=largar/largarem} a areia, e {clam=lave-o}. Deite fora as conchas partidas e as que não fecharem ao toque."
  boil: "Coza {o pasta} em água com pouco sal até ficar quase no ponto. Reserve uma concha da água da cozedura e escorra."
  toss: "Acabe de cozinhar {o pasta} no líquido da frigideira, {pasta=salteando-o} com um pouco da água reservada até o molho ficar cremoso. Junte {o clam+parsley}."
  tips: "Se houver areia no líquido da frigideira, passe-o por um passador fino antes de juntar a massa."
fr:
  title: "Spaghettis alle vongole"
  aka: [spaghettis aux palourdes, pâtes aux palourdes, linguine aux coques]
  purge: "Faites dégorger {le clam} {time} dans de l'eau froide bien salée, puis {clam=rincez-le}. Jetez les coquillages qui sont cassés ou qui ne se referment pas."
  boil: "Faites cuire {le pasta} dans de l'eau bouillante peu salée, en arrêtant la cuisson juste avant {pasta=qu'il soit} al dente. {pasta=Égouttez-le} en réservant une louche d'eau de cuisson."
  open: "Pendant ce temps, faites revenir {le garlic+chilli} {time} dans {le oil}. Ajoutez {le clam+wine}, couvrez et faites cuire {time2} à feu vif pour que les coquillages s'ouvrent. Sortez-les de la poêle et jetez ceux qui sont restés fermés."
  toss: "Terminez la cuisson {du pasta} dans le jus des coquillages, en remuant et en ajoutant un peu d'eau de cuisson pour lier la sauce. Ajoutez {le clam+parsley}."
  tips: "Si le jus des coquillages contient du sable, filtrez-le avant de l'utiliser."
de:
  title: "Spaghetti alle vongole"
  aka: [Spaghetti mit Venusmuscheln, Spaghetti mit Muscheln]
  purge: "{Den clam} {time} in kaltem, kräftig gesalzenem Wasser entsanden und abspülen. Beschädigte Exemplare und solche, die sich beim Anklopfen nicht schließen, wegwerfen."
  boil: "{Den pasta} in leicht gesalzenem Wasser knapp bissfest kochen. Abgießen und eine Kelle Wasser aufheben."
  open: "Inzwischen {den garlic+chilli} {time} {im oil} dünsten. {Den clam+wine} zugeben und zugedeckt bei starker Hitze {time2} garen, bis sich die Schalen öffnen. Die Muscheln herausheben und ungeöffnete wegwerfen."
  toss: "{Den pasta} im Sud fertig garen und mit etwas Kochwasser cremig schwenken. {Den clam+parsley} untermischen."
  tips: "Sandigen Sud vorher durch ein feines Sieb gießen."
it:
  title: "Spaghetti alle vongole"
  aka: [spaghetti con le vongole]
  purge: "Fate spurgare {il clam} per {time} in acqua fredda ben salata, poi {clam=sciacquatelo}. Scartate i molluschi con il guscio rotto e quelli che non si chiudono se li battete."
  boil: "Lessate {il pasta} in acqua poco salata e {pasta=scolatelo} molto al dente, tenendo da parte un mestolo d'acqua di cottura."
  open: "Intanto soffriggete {il garlic+chilli} {nel oil} per {time}. Unite {il clam+wine}, coprite e cuocete per {time2} a fuoco vivo, finché i molluschi si aprono. Toglieteli dalla padella e scartate quelli rimasti chiusi."
  toss: "Risottate {il pasta} nel fondo con poca acqua di cottura, finché si forma una cremina. Unite {il clam+parsley}."
  tips: "Se il fondo è sabbioso, filtratelo prima con un colino fitto."
