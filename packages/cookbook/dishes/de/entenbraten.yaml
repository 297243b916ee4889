home: [DE, AT]
family: roast
classic: true
serves: 4
least: 4
difficulty: medium
prep: 15
aka: [Entenbraten]
items:
  duck: 2.2 kg, core, patted-dry
  apple: 2, quartered
  onion: 2, quartered
  marjoram: or thyme 2 tsp, minor
  stock: chicken-stock 500 ml
  starch: cornstarch 1 tbsp, minor
  salt: 2 tsp
steps: { heat-oven: 160C, stuff: 5, roast: "135, by-size", crisp: "15, 220C", gravy: 10 }
en:
  title: German roast duck
  aka: [roast duck]
  stuff: "Rub {the duck} inside and out with {the salt+marjoram}. Fill with {the apple+onion}, skewer shut and prick the skin under the legs. Any leftover filling can go into the roasting tin."
  roast: "Set the bird breast side down in the tin with {the stock}. Roast for {time}, turning halfway and basting, until the legs are tender and the juices run clear."
  crisp: "Pour the juices into a saucepan. Roast {the duck} breast side up at {temp} for {time}, until the skin is crisp, then leave to rest."
  gravy: "Skim the fat from the juices and bring them to the boil. Mix {the starch} with a little cold water and stir it in to thicken the gravy. Carve the bird and serve with the gravy."
  serve: "With {red-cabbage} and {potato-dumpling}."
es:
  title: Pato asado a la alemana
  aka: [pato asado, pato al horno]
  stuff: "Frota {el duck} por dentro y por fuera con {el salt+marjoram}. {duck=Rellénalo} con {el apple+onion}, {duck=ciérralo} con palillos y pincha la piel bajo los muslos. Pon el relleno que no quepa en una fuente de horno."
  roast: "Coloca el ave en la fuente, con la pechuga hacia abajo, y añade {el stock}. Ásala {time}, dándole la vuelta a media cocción y regándola con su jugo, hasta que los muslos estén tiernos y suelten un líquido claro al pincharlos."
  crisp: "Pasa los jugos a un cazo. Asa {el duck} {time} a {temp}, hasta que la piel esté crujiente, y deja reposar."
  gravy: "Desgrasa los jugos, hiérvelos y lígalos con {el starch} {starch=disuelto} en agua fría. Trincha {el duck} y {duck=sírvelo} con la salsa."
  serve: "Con {red-cabbage} y {potato-dumpling}."
pt:
  title: Pato assado à alemã
  aka: [pato assado]
  stuff: "Esfregue {o duck} por dentro e por fora com {o salt+marjoram}. Recheie com {o apple+onion}, feche com palitos e fure a pele sob as coxas. Coloque em uma assadeira o recheio que não couber."
  roast: "Ponha {o duck} na assadeira, com o peito para baixo, e junte {o stock}. Asse por {time}, virando na metade do tempo e regando de vez em quando, até as coxas ficarem macias e soltarem um líquido claro ao serem furadas."
  crisp: "Passe o caldo da assadeira para uma panela. Asse {o duck} a {temp} por {time}, até a pele ficar crocante, e deixe descansar."
  gravy: "Retire a gordura do caldo, ferva-o e engrosse-o com {o starch} {starch=dissolvido} em água fria. Corte {o duck} em pedaços e sirva com o molho."
  serve: "Com {red-cabbage} e {potato-dumpling}."
pt-PT:
  stuff: "Esfregue {o duck} por dentro e por fora com {o salt+marjoram}. {duck=Recheie-o} com {o apple+onion}, {duck=feche-o} com palitos e pique a pele por baixo das coxas. Coloque num tabuleiro o recheio que não couber."
  roast: "Ponha {o duck} no tabuleiro, com o peito para baixo, e junte {o stock}. Asse durante {time}, {duck=virando-o} a meio do tempo e {duck=regando-o} de vez em quando, até as coxas ficarem tenras e largarem um líquido claro quando picadas."
fr:
  title: Canard rôti à l'allemande
  aka: [canard rôti]
  stuff: "Frottez l'intérieur et l'extérieur {du duck} avec {le salt+marjoram}. Garnissez la volaille avec {le apple+onion}, fermez-la avec des cure-dents et piquez la peau sous les cuisses. Mettez le surplus de garniture dans un plat à rôtir."
  roast: "Posez la volaille dans le plat, poitrine vers le bas, et versez {le stock}. Enfournez {time}, en la retournant à mi-cuisson et en l'arrosant, jusqu'à ce que les cuisses soient tendres et que le jus qui s'en écoule soit clair."
  crisp: "Versez le jus dans une casserole. Faites dorer {le duck} {time} à {temp}, jusqu'à ce que la peau croustille, puis laissez reposer."
  gravy: "Dégraissez le jus, portez-le à ébullition et liez-le avec {le starch} {starch=délayé} dans un peu d'eau froide. Découpez la volaille et servez-la avec la sauce."
  serve: "Avec {du red-cabbage} et {du potato-dumpling}."
de:
  title: Entenbraten
  aka: [Weihnachtsente, gebratene Ente, Ente im Ofen]
  stuff: "{Den duck} innen und außen mit {dem salt+marjoram} einreiben. Mit {dem apple+onion} füllen, zustecken und die Haut unter den Keulen einstechen. Was von der Füllung nicht hineinpasst, in den Bräter geben."
  roast: "{Den duck} mit der Brust nach unten in den Bräter legen und {den stock} angießen. {time} braten, bis die Keulen weich sind und klarer Saft austritt. Dabei öfter begießen und nach der Hälfte der Zeit wenden."
  crisp: "Den Bratensaft in einen Topf abgießen. Den Braten bei {temp} {time} knusprig bräunen, dann ruhen lassen."
  gravy: "Den Bratensaft entfetten und aufkochen. {Den starch} mit etwas kaltem Wasser anrühren und die Sauce damit binden. Den Braten tranchieren."
  serve: "Dazu passen {red-cabbage} und {potato-dumpling}."
it:
  title: Anatra arrosto alla tedesca
  aka: [anatra arrosto, anatra al forno]
  stuff: "Strofinate {il duck} dentro e fuori con {il salt+marjoram}. {duck=Farcitelo} con {il apple+onion}, chiudete l'apertura con degli stecchini e bucate la pelle sotto le cosce. Mettete in una teglia il ripieno che avanza."
  roast: "Adagiate {il duck} nella teglia con il petto verso il basso e versate {il stock}. Infornate per {time}, {duck=girandolo} a metà cottura e {duck=bagnandolo} con il fondo, finché le cosce sono tenere e i succhi limpidi."
  crisp: "Versate il fondo in un pentolino. Rosolate {il duck} a {temp} per {time}, finché la pelle è croccante, poi lasciate riposare."
  gravy: "Sgrassate il fondo, portate a bollore e legate con {il starch} {starch=sciolto} in acqua fredda. Tagliate la carne e servitela con la salsa."
  serve: "Con {red-cabbage} e {potato-dumpling}."
