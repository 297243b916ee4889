home: [DE, AT]
family: braise
classic: true
serves: 4
difficulty: medium
prep: 15
aka: [Rinderrouladen, Rouladen]
items:
  beef: thin-beef-steak 700 g, core
  mustard: 3 tbsp
  bacon: 8 slice
  gherkin: 120 g, sticks
  onion: 2, sliced-thin
  carrot: 2, optional, diced
  paste: tomato-paste 1 tbsp, minor
  wine: red-wine 200 ml, optional
  stock: beef-stock 500 ml
  starch: cornstarch 1 tbsp, minor
  oil: 2 tbsp
  salt: 0.5 tsp
  pepper: to-taste
steps: { roll: 10, sear: 8 + 5, braise: 90-105, sauce: 5 }
en:
  title: German beef rouladen
  aka: [beef olives, beef roulades]
  roll: "Pound {the beef} into long, flat slices, season with {the salt+pepper} and spread with {the mustard}. Top with {the bacon+gherkin}, plus half of {the onion}, then roll up tightly and tie with kitchen string."
  sear: "Brown the rolls in {the oil} in a heavy pot over a high heat for {time} and lift out. Fry the rest of {the onion} with {the carrot+paste} for {time2}."
  braise: "Pour in {the wine+stock} and scrape up the browned bits. Return the rolls to the pot, cover and braise gently for {time}, until a fork slides in easily."
  sauce: "Lift out the rolls and untie them. Strain the sauce, whisk in {the starch} mixed with a little cold water and boil until glossy. Serve the rolls in the sauce."
  tips: "Brown the rolls really well: that is where the gravy gets its flavour."
es:
  title: Rouladen alemanes
  aka: [rollos de carne alemanes]
  roll: "Aplana {el beef} hasta que {beef=quede/queden} bien {beef=fino}, {beef=sazónalo} con {el salt+pepper} y {beef=úntalo} con {el mustard}. Reparte por encima {el bacon}, {el gherkin} y la mitad {del onion}. Enrolla la carne y ata los rollos con hilo de cocina."
  sear: "Dora los rollos {time} a fuego fuerte en una olla con {el oil} y sácalos. Sofríe el resto {del onion} con {el carrot+paste} durante {time2}."
  braise: "Desglasa el fondo con {el wine+stock} y vuelve a poner los rollos en la olla. Tapa y guísalos {time} a fuego suave, hasta que estén muy tiernos."
  sauce: "Sácalos y quita el hilo. Cuela la salsa, añade {el starch} {starch=disuelto} en agua fría y hierve hasta que espese. Sirve la carne con la salsa."
  tips: "Dora muy bien los rollos: de ello depende el sabor de la salsa."
pt:
  title: Rouladen alemães
  aka: [bife à rolê alemão]
  roll: "Bata {o beef} até {beef=ficar/ficarem} bem {beef=fino}, tempere com {o salt+pepper} e espalhe {o mustard} por cima. Recheie com metade {do onion} e com {o bacon+gherkin}. Enrole e amarre com barbante."
  sear: "Doure os rolos {no oil} por {time} em fogo alto e retire. Refogue o resto {do onion} com {o carrot+paste} por {time2}."
  braise: "Regue com {o wine+stock}, raspe o fundo, junte de novo os rolos, tampe e cozinhe em fogo baixo por {time}, até ficarem bem macios."
  sauce: "Retire os rolos da panela e desamarre-os. Coe o molho, junte {o starch} {starch=dissolvido} em água fria e ferva até engrossar. Sirva a carne com o molho."
  tips: "Doure muito bem a carne: é daí que vem o sabor do molho."
pt-PT:
  roll: "Bata {o beef} até {beef=ficar/ficarem} bem {beef=fino}, {beef=tempere-o} com {o salt+pepper} e {beef=barre-o} com {o mustard}. Recheie com metade {do onion} e com {o bacon+gherkin}. Enrole e ate os rolos com fio de cozinha."
  sauce: "Retire os rolos da panela e tire-lhes o fio. Coe o molho, junte {o starch} {starch=dissolvido} em água fria e ferva até engrossar. Sirva a carne com o molho."
fr:
  title: Roulades de bœuf à l'allemande
  roll: "Aplatissez {le beef} en longues tranches, assaisonnez-les avec {le salt+pepper} et tartinez-les {de mustard}. Répartissez dessus {le bacon+gherkin}, puis la moitié {du onion}. Roulez les tranches bien serré et ficelez-les."
  sear: "Saisissez les roulades {time} en cocotte dans {le oil}, à feu vif, et réservez. Faites revenir {time2} le reste {du onion} avec {le carrot+paste}."
  braise: "Déglacez avec {le wine+stock}, remettez la viande, couvrez et laissez mijoter {time}, jusqu'à ce qu'elle soit fondante."
  sauce: "Retirez les roulades et déficelez-les. Filtrez la sauce, ajoutez {le starch} {starch=délayé} à l'eau froide et faites bouillir pour lier. Servez les roulades nappées de sauce."
  tips: "Colorez bien la viande : tout le goût de la sauce vient de là."
de:
  title: Rinderrouladen
  aka: [Rindsrouladen, Rinderroulade]
  roll: "{Den beef} flach klopfen, mit {salt+pepper} würzen und mit {dem mustard} bestreichen. Mit {dem bacon+gherkin} sowie der Hälfte {vom onion} belegen, fest aufrollen und mit Küchengarn binden."
  sear: "Die Rouladen in einem Bräter {im oil} bei starker Hitze {time} rundum anbraten und herausnehmen. Den Rest {vom onion} mit {dem carrot+paste} {time2} rösten."
  braise: "Mit {dem wine+stock} ablöschen, das Fleisch einlegen und zugedeckt bei milder Hitze {time} schmoren, bis eine Gabel leicht hineingleitet."
  sauce: "Die Rouladen herausheben und das Garn entfernen. Die Sauce durchsieben, {den starch} kalt anrühren, zugeben und alles aufkochen. Die Rouladen in der Sauce servieren."
  tips: "Die Rouladen richtig dunkel anbraten, davon lebt die Sauce."
it:
  title: Involtini di manzo alla tedesca
  roll: "Battete {il beef} per assottigliare la carne, conditela con {il salt+pepper} e spalmatela con {il mustard}. Distribuitevi sopra {il bacon}, {il gherkin} e metà {del onion}, poi arrotolate gli involtini e legateli."
  sear: "Rosolate gli involtini in casseruola {nel oil} per {time} a fuoco vivo e toglieteli. Soffriggete il resto {del onion} con {il carrot+paste} per {time2}."
  braise: "Bagnate con {il wine+stock}, rimettete la carne, coprite e stufate per {time} a fuoco dolce, finché è tenerissima."
  sauce: "Togliete gli involtini e slegateli. Filtrate il fondo, unite {il starch} {starch=sciolto} in acqua fredda e fate addensare. Servite gli involtini con la salsa."
  tips: "Rosolate molto bene gli involtini: è la rosolatura a dare sapore al sugo."
