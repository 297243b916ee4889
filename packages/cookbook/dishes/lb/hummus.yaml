home: [LB, SY, JO, IL, PS, GB, US, FR, DE, ES, TR]
family: dip
classic: true
serves: 6
prep: 4
aka: [hummus, houmous, hummus bi tahini, humus]
items:
  chickpea: 480 g, core, drained
  tahini: 90 g, core
  lemon: lemon-juice 4 tbsp
  garlic: 1 clove, minor
  cumin: 0.5 tsp, optional
  water: 80 ml, ice-cold
  oil: olive-oil 2 tbsp
  salt: 0.5 tsp
steps: { simmer: 15, cream: "2, during", blend: 4, plate: 1 }
en:
  title: "Homemade hummus"
  simmer: "Simmer {the chickpea} in fresh water for {time}, until very soft. Drain and discard any loose skins."
  cream: "Blend {the garlic+lemon+tahini+salt+cumin} with half of {the water}, until pale and creamy."
  blend: "Add {the chickpea} and blend for {time}, trickling in the remaining water, until silky."
  plate: "Spread in a shallow bowl, make a hollow with a spoon and pour in {the oil}."
  tips: "Leave it a little loose, as it firms up when it cools."
  serve: "With warm {pitta.sg}."
es:
  title: "Hummus casero"
  aka: [hummus de garbanzos]
  simmer: "Cuece {el chickpea} {time} en agua limpia, hasta que se puedan aplastar con facilidad. {chickpea=Escúrrelo} y retira las pieles sueltas."
  cream: "Tritura {el garlic+lemon+tahini+salt+cumin} con la mitad {del water}, hasta obtener una crema pálida."
  blend: "Añade {el chickpea} y tritura {time}, agregando poco a poco el resto del agua, hasta que el hummus quede sedoso."
  plate: "Extiende el hummus en un plato hondo, haz un surco con la cuchara y riégalo con {el oil}."
  tips: "Deja el hummus algo ligero, porque espesa al enfriarse."
  serve: "Con {pitta.sg} caliente."
pt:
  title: "Homus caseiro"
  aka: [homus, húmus, pasta de grão-de-bico]
  simmer: "Cozinhe {o chickpea} em água por {time}, até os grãos ficarem bem macios. Escorra e descarte as peles soltas."
  cream: "Triture {o garlic+lemon+tahini+salt+cumin} com metade {do water}, até clarear."
  blend: "Junte {o chickpea} e triture por {time}, acrescentando o resto da água, até ficar bem liso."
  plate: "Espalhe o homus em um prato fundo, faça um sulco com a colher e regue com {o oil}."
  tips: "Deixe o homus um pouco mole, porque firma ao esfriar."
  serve: "Com {pitta.sg} quente."
pt-PT:
  title: "Húmus caseiro"
  simmer: "Coza {o chickpea} em água durante {time}, até {chickpea=ficar/ficarem} bem {chickpea=macio}. {chickpea=Escorra-o} e deite fora as peles soltas."
  cream: "Triture {o garlic+lemon+tahini+salt+cumin} com metade {do water}, até obter um creme claro."
  blend: "Junte {o chickpea} e triture durante {time}, acrescentando o resto da água, até obter uma pasta bem lisa."
  plate: "Espalhe o húmus num prato fundo, faça um sulco com a colher e regue com {o oil}."
  tips: "Deixe o húmus um pouco mole, porque ganha consistência ao arrefecer."
fr:
  title: "Houmous maison"
  aka: [hoummous]
  simmer: "Faites frémir {le chickpea} {time} dans de l'eau, pour bien {chickpea|l'attendrir|l'attendrir|les attendrir|les attendrir}. Égouttez et ôtez les peaux détachées."
  cream: "Mixez {le garlic+lemon+tahini+salt+cumin} avec la moitié {du water}, jusqu'à ce que le mélange pâlisse."
  blend: "Ajoutez {le chickpea} et mixez {time} en versant le reste d'eau, jusqu'à obtenir une texture soyeuse."
  plate: "Étalez le houmous dans une assiette creuse, tracez un sillon et versez-y {le oil}."
  tips: "Gardez le houmous un peu souple : il se raffermit en refroidissant."
  serve: "Avec {du pitta.sg} tiède."
de:
  title: "Selbst gemachter Hummus"
  aka: [Kichererbsenpüree]
  simmer: "{Den chickpea} in frischem Wasser {time} sehr weich kochen. Abgießen und lose Häutchen entfernen."
  cream: "{Den garlic+lemon+tahini+salt+cumin} mit der Hälfte {vom water} hell und cremig mixen."
  blend: "{Den chickpea} zugeben und {time} sehr fein pürieren, dabei das übrige Wasser einlaufen lassen."
  plate: "Den Hummus in eine flache Schale streichen, mit einem Löffel eine Mulde hineindrücken und {den oil} hineingießen."
  tips: "Der Hummus darf ruhig etwas weicher sein, denn beim Abkühlen wird er fester."
  serve: "Mit {pitta.sg}."
it:
  title: "Hummus di ceci"
  simmer: "Fate sobbollire {il chickpea} per {time} in acqua pulita, per {chickpea=ammorbidirlo} bene. Scolate ed eliminate le pellicine."
  cream: "Frullate {il garlic+lemon+tahini+salt+cumin} con metà {del water}, finché il composto schiarisce."
  blend: "Unite {il chickpea} e frullate {time}, versando l'acqua rimasta, finché l'hummus è vellutato."
  plate: "Stendete l'hummus in un piatto fondo, tracciate un solco con il cucchiaio e versatevi {il oil}."
  tips: "Lasciatelo un po' morbido: raffreddandosi si rassoda."
  serve: "Con {pitta.sg}."
