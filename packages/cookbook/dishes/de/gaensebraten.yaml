home: [DE, AT, CZ, PL]
family: roast
classic: true
serves: 8
least: 8
difficulty: medium
prep: 20
aka: [Gänsebraten, Weihnachtsgans, Martinsgans]
items:
  goose: 1, core, patted-dry
  apple: 3, wedges
  onion: 3, wedges
  marjoram: 2 tsp, minor, dried
  stock: chicken-stock 750 ml
  starch: cornstarch 2 tbsp, minor
  salt: 4 tsp
  pepper: to-taste
steps: { heat-oven: 160C, stuff: 10, roast: 60 + 150, crisp: "15-20, 220C", sauce: 15 }
en:
  title: German Christmas goose
  aka: [roast goose]
  stuff: "Remove the giblets and loose fat from {the goose}. Rub inside and out with {the salt+pepper}, fill with {the apple+onion+marjoram} and skewer shut. Prick the skin under the legs."
  roast: "Place breast side down in a deep roasting tin with {the stock} and roast for {time}. Turn and roast for another {time2}, ladling off the fat now and then, until the meat is cooked through and the thigh juices run clear."
  crisp: "Move to a rack over a tray and roast at {temp} for {time}, until the skin is crisp."
  sauce: "Let the bird rest for {time} before carving. Meanwhile, skim the fat from the juices and strain them into a saucepan. Mix {the starch} with a little cold water, stir it in and boil until the gravy is glossy."
  tips: "Keep the fat in a jar for frying {potato.pl}."
  serve: "With {red-cabbage} and {potato-dumpling}."
es:
  title: Ganso asado a la alemana
  aka: [oca asada, ganso de Navidad]
  stuff: "Retira los menudos y la grasa suelta {del goose}. {goose=Frótalo} por dentro y por fuera con {el salt+pepper} y {goose=rellénalo} con {el apple+onion+marjoram}. Cierra la abertura con palillos y pincha la piel por debajo de los muslos."
  roast: "Hornea el ave {time} con la pechuga hacia abajo en una fuente honda con {el stock}. Dale la vuelta y hornéala {time2} más, retirando la grasa de vez en cuando, hasta que la carne esté bien hecha y el jugo salga claro."
  crisp: "Pásala a una rejilla sobre una bandeja y ásala a {temp} durante {time}, hasta que la piel esté crujiente."
  sauce: "Déjala reposar {time} antes de trincharla. Mientras tanto, desgrasa y cuela el jugo y hiérvelo con {el starch} {starch=disuelto} en agua fría."
  tips: "Guarda la grasa para dorar {potato.pl}."
  serve: "Con {red-cabbage} y {potato-dumpling}."
pt:
  title: Ganso assado à alemã
  aka: [ganso de Natal]
  stuff: "Retire os miúdos e a gordura solta {do goose}. Esfregue a ave por dentro e por fora com {o salt+pepper}, recheie com {o apple+onion+marjoram} e feche com palitos. Fure a pele abaixo das coxas."
  roast: "Coloque a ave em uma assadeira, com o peito para baixo, junte {o stock} e asse por {time}. Vire-a e asse por mais {time2}, retirando a gordura de vez em quando, até a carne estar bem cozida e soltar um líquido claro ao ser espetada."
  crisp: "Passe a ave para uma grade sobre outra assadeira e asse a {temp} por {time}, até a pele ficar crocante."
  sauce: "Deixe descansar por {time} antes de trinchar. Enquanto isso, tire a gordura do molho, coe e ferva com {o starch} {starch=dissolvido} em água fria."
  tips: "Guarde a gordura para dourar {potato.pl}."
  serve: "Com {red-cabbage} e {potato-dumpling}."
pt-PT:
  stuff: "Retire os miúdos e a gordura solta {do goose}. Esfregue a ave por dentro e por fora com {o salt+pepper}, recheie-a com {o apple+onion+marjoram} e feche-a com palitos. Pique a pele abaixo das coxas."
  sauce: "Deixe a ave repousar durante {time} antes de a trinchar. Entretanto, retire a gordura do molho, coe-o e ferva-o com {o starch} {starch=dissolvido} em água fria."
fr:
  title: Oie rôtie de Noël
  aka: [oie rôtie aux pommes, oie de la Saint-Martin]
  stuff: "Ôtez les abats et l'excès de gras {du goose}. Frottez l'intérieur et l'extérieur de la volaille avec {le salt+pepper}, garnissez-la avec {le apple+onion+marjoram}, puis fermez-la avec des cure-dents. Piquez la peau sous les cuisses."
  roast: "Enfournez la volaille {time}, dos vers le haut, dans un plat creux avec {le stock}. Retournez-la et faites-la rôtir {time2} en retirant le gras de temps en temps, jusqu'à cuisson à cœur : le jus doit couler clair."
  crisp: "Posez-la sur une grille au-dessus d'une plaque et enfournez-la {time} à {temp}, jusqu'à ce que la peau croustille."
  sauce: "Laissez reposer {time} avant de découper. Dégraissez et filtrez le jus, puis faites-le bouillir avec {le starch} {starch=délayé} à l'eau froide."
  tips: "Gardez le gras pour faire sauter {du potato.pl}."
  serve: "Avec {du red-cabbage} et {du potato-dumpling}."
de:
  title: Gänsebraten
  aka: [Martinigansl, gefüllte Gans, Gans im Ofen]
  stuff: "{Den goose} von Innereien und losem Fett befreien. Innen und außen mit {salt+pepper} einreiben, mit {dem apple+onion+marjoram} füllen und zustecken. Die Haut unter den Keulen einstechen."
  roast: "{Den goose} mit der Brust nach unten in einen Bräter legen, mit {dem stock} übergießen und {time} garen. Wenden und weitere {time2} braten, bis das Fleisch durchgegart ist und klarer Saft austritt. Ab und zu Fett abschöpfen."
  crisp: "Den Braten auf einen Rost über einem Blech setzen und bei {temp} in {time} knusprig braten."
  sauce: "Den Braten vor dem Tranchieren {time} ruhen lassen. Den Bratensaft entfetten, durch ein Sieb gießen und aufkochen. {Den starch} mit etwas kaltem Wasser anrühren und die Sauce damit binden."
  tips: "Das Fett im Glas aufheben und {potato.pl} darin braten."
  serve: "Dazu {red-cabbage} und {potato-dumpling}."
it:
  title: Oca arrosto alla tedesca
  aka: [oca di San Martino, oca di Natale]
  stuff: "Togliete le frattaglie e il grasso in eccesso {dal goose}. {goose=Strofinatelo} dentro e fuori con {il salt+pepper}, {goose=farcitelo} con {il apple+onion+marjoram} e chiudete con stecchini. Bucate la pelle sotto le cosce."
  roast: "{goose=Infornatelo} per {time} con il dorso verso l'alto, in una teglia fonda con {il stock}. {goose=Giratelo} e proseguite la cottura per {time2}, togliendo ogni tanto il grasso, finché la carne è ben cotta e il succo esce limpido."
  crisp: "Trasferite {il goose} su una griglia posta sopra una leccarda e {goose=rimettetelo} in forno a {temp} per {time}, finché la pelle è croccante."
  sauce: "Fate riposare l'arrosto per {time} prima di tagliarlo. Sgrassate il fondo di cottura, filtratelo e fatelo bollire con {il starch} {starch=sciolto} in acqua fredda."
  tips: "Conservate il grasso per rosolare {il potato.pl}."
  serve: "Con {red-cabbage} e {potato-dumpling}."
