home: [FR]
family: steak
classic: true
serves: 4
prep: 3
aka: [magret de canard, magret de canard au miel, magret]
items:
  duck: duck-breast 700 g, core
  honey: 3 tbsp
  vinegar: balsamic-vinegar 3 tbsp
  salt: to-taste
  pepper: to-taste
steps: { render: 10, turn: 4 + 5, sauce: "3, during" }
en:
  title: "Duck breast with honey"
  render: "Score the skin of {the duck} in a lattice and season with {salt+pepper}. Lay skin down in a cold pan and cook over a medium heat for {time}, pouring off the fat, until crisp."
  turn: "Turn and cook for {time}, or longer for well done. Rest for {time2}."
  sauce: "Pour the fat out of the pan, then add {the honey+vinegar} and boil until syrupy. Slice the meat and spoon the sauce over it."
  tips: "Keep the fat for frying {potato}."
es:
  title: "Magret de pato con miel"
  aka: [magret de pato]
  render: "Haz cortes en forma de rombo en la piel {del duck} y sazona con {salt+pepper}. Pon la carne en una sartén fría, con la piel hacia abajo, y cocínala {time} a fuego medio, retirando la grasa que suelte, hasta que la piel esté crujiente."
  turn: "Dale la vuelta y cocínala {time}, o algo más si la prefieres bien hecha. Sácala y déjala reposar {time2}."
  sauce: "Retira la grasa de la sartén, añade {el honey+vinegar} y deja que se reduzcan. Corta la carne en lonchas y sírvela con la salsa por encima."
  tips: "Guarda la grasa para saltear {potato}."
pt:
  title: "Magret de pato com mel"
  aka: [magret de pato]
  render: "Faça cortes em losango na pele {do duck} e tempere com {salt+pepper}. Ponha em uma frigideira fria, com a pele para baixo, e cozinhe por {time} em fogo médio, escorrendo a gordura, até a pele ficar crocante."
  turn: "Vire e cozinhe por {time}, ou mais se quiser a carne bem cozida. Deixe descansar por {time2}."
  sauce: "Tire a gordura da frigideira, junte {o honey+vinegar} e deixe reduzir. Fatie a carne e regue com esse molho."
  tips: "Guarde a gordura para dourar {potato}."
pt-PT:
  render: "Faça cortes em losango na pele {do duck} e tempere com {salt+pepper}. Ponha a carne numa frigideira fria, com a pele para baixo, e cozinhe-a durante {time} em lume médio, escorrendo a gordura, até a pele ficar estaladiça."
  turn: "Vire a carne e cozinhe-a durante {time}, ou mais, se a preferir bem passada. Deixe-a repousar durante {time2}."
  sauce: "Retire a gordura da frigideira, junte {o honey+vinegar} e deixe reduzir. Corte a carne em fatias e regue-a com este molho."
fr:
  title: "Magret de canard au miel"
  render: "Quadrillez la peau {du duck} et assaisonnez la viande {de salt+pepper}. Posez-la côté peau dans une poêle froide et faites-la cuire {time} à feu moyen, en retirant la graisse au fur et à mesure, jusqu'à ce que la peau soit croustillante."
  turn: "Retournez la viande et faites-la cuire {time}, ou davantage si vous l'aimez bien cuite. Laissez-la reposer {time2} sur une assiette."
  sauce: "Dégraissez la poêle et faites-y réduire {le honey+vinegar} en sirop. Tranchez la viande et nappez-la de sauce."
  tips: "Gardez la graisse pour faire sauter {du potato}."
de:
  title: "Entenbrust mit Honig"
  render: "{Den duck} auf der Hautseite rautenförmig einritzen und mit {salt+pepper} würzen. Mit der Haut nach unten in eine kalte Pfanne legen und bei mittlerer Hitze {time} knusprig braten. Das Fett abgießen."
  turn: "Das Fleisch wenden und {time} weiterbraten. Wer es durchgegart mag, brät es etwas länger. Herausnehmen und {time2} ruhen lassen."
  sauce: "{Den honey+vinegar} in der entfetteten Pfanne sirupartig einkochen. Das Fleisch aufschneiden und damit beträufeln."
  tips: "Das Fett zum Braten von {potato} aufheben."
it:
  title: "Petto d'anatra al miele"
  render: "Incidete a rombi la pelle {del duck} e insaporite con {salt+pepper}. Mettete la carne in una padella fredda dal lato della pelle e cuocete {time} a fuoco medio, scolando il grasso, finché la pelle è croccante."
  turn: "Girate e cuocete {time}, o di più per una carne ben cotta. Fate riposare {time2}."
  sauce: "Sgrassate la padella e fatevi restringere {il honey+vinegar}. Affettate la carne e irroratela con la salsa."
  tips: "Conservate il grasso di cottura: è ottimo per rosolare {il potato}."
