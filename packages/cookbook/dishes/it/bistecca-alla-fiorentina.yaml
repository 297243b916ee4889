home: [IT]
family: steak
classic: true
serves: 3
least: 2
prep: 2
aka: [bistecca alla fiorentina, fiorentina]
items:
  steak: t-bone-steak 1100 g, core, patted-dry
  salt: 1 tsp
  pepper: to-taste
  oil: olive-oil 1 tbsp
steps: { temper: 60, sear: 5 + 5, stand: 5 + 5 }
en:
  title: "Bistecca alla fiorentina"
  aka: [Florentine steak]
  temper: "Take {the steak}, cut {5 cm} thick, out of the fridge {time} ahead. Burn a wood or charcoal fire down to very hot embers."
  sear: "Grill, unseasoned, for {time} without moving it, then turn with tongs and grill for {time2}."
  stand: "Stand the meat on its bone for {time}; it should stay rare inside. Rest for {time2}, carve and finish with {the salt+pepper+oil}."
  tips: "Buy thick cuts to share rather than one each: thin ones overcook before they brown."
es:
  title: "Bistec a la florentina"
  temper: "Saca {el steak} de la nevera {time} antes de cocinar; la pieza debe tener {5 cm} de grosor. Prepara unas brasas muy vivas."
  sear: "Asa la pieza {time} sin sazonarla ni moverla, dale la vuelta con pinzas y ásala {time2} más."
  stand: "Pon la carne de pie, apoyada sobre el hueso, y ásala {time}; debe quedar roja por dentro. Déjala reposar {time2}, córtala y sazónala con {el salt+pepper+oil}."
  tips: "Compra piezas gruesas para compartir: las finas se pasan antes de dorarse."
pt:
  title: "Bisteca à fiorentina"
  temper: "Tire {o steak} da geladeira {time} antes de grelhar; a peça deve ter {5 cm} de espessura. Prepare um braseiro bem forte."
  sear: "Grelhe a carne, ainda sem tempero, por {time}, sem mexer nela. Vire-a com uma pinça e grelhe por mais {time2}."
  stand: "Ponha a carne em pé, apoiada no osso, e grelhe por {time}; o interior deve continuar vermelho. Deixe descansar por {time2}, fatie e finalize com {o salt+pepper+oil}."
  tips: "Compre peças grossas para dividir: as finas passam do ponto antes de dourar."
fr:
  title: "Bifteck à la florentine"
  temper: "Sortez {le steak} du réfrigérateur {time} à l'avance ; la pièce doit faire {5 cm} d'épaisseur. Préparez des braises très vives."
  sear: "Faites griller la viande {time} sans l'assaisonner ni la déplacer, puis retournez-la avec une pince et faites-la griller {time2} de l'autre côté."
  stand: "Faites-la cuire debout sur l'os pendant {time} ; elle doit rester saignante. Laissez reposer {time2}, tranchez et terminez avec {le salt+pepper+oil}."
  tips: "Prenez des pièces épaisses, à partager : trop fines, elles seraient trop cuites avant d'avoir doré."
de:
  title: "Bistecca alla fiorentina"
  aka: [Florentiner Steak]
  temper: "{Den steak} ({5 cm} dick) {time} vor dem Grillen aus dem Kühlschrank nehmen. Eine sehr heiße Glut vorbereiten."
  sear: "Das Fleisch ungewürzt {time} grillen, mit der Zange wenden und {time2} weitergrillen."
  stand: "Das Fleisch hochkant auf den Knochen stellen und noch {time} grillen; innen soll es rot bleiben. {time2} ruhen lassen, aufschneiden, mit {dem salt+pepper} würzen und mit {dem oil} beträufeln."
  tips: "Lieber ein dickes Stück für mehrere Personen kaufen, denn dünne Steaks sind schon durchgegart, bevor sie bräunen."
it:
  title: "Bistecca alla fiorentina"
  temper: "Togliete dal frigorifero {il steak}, {steak=alto} {5 cm}, {time} prima della cottura. Preparate una brace molto viva."
  sear: "Grigliate la carne per {time} senza condirla né muoverla, poi giratela con le pinze e cuocetela per altri {time2}."
  stand: "Mettete la carne in piedi sull'osso per {time}: deve restare al sangue. Fate riposare per {time2}, affettate e condite con {il salt+pepper+oil}."
  tips: "Scegliete un taglio alto, da dividere tra più persone: uno sottile cuocerebbe troppo."
