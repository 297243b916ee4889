home: [IT]
family: steak
classic: true
serves: 3
least: 2
prep: 2
aka: [bistecca alla fiorentina, fiorentina]
items:
  steak: t-bone-steak 1, core, patted-dry
  salt: 1 tsp
  pepper: to-taste
  oil: olive-oil 1 tbsp
steps: { temper: 60, sear: 5 + 5, stand: 5 + 5 }
en:
  title: "Bistecca alla fiorentina"
  aka: [Florentine steak]
  temper: "Take {the steak}, which should be {5 cm} thick, out of the fridge {time} before cooking. Light a wood or charcoal fire and let it burn down to very hot embers."
  sear: "Grill the meat, unseasoned, for {time} without moving it, then turn it with tongs and grill for another {time2}."
  stand: "Stand the meat upright on its bone and cook for {time} more; it should stay rare inside. Let it rest for {time2}, then carve and finish with {the salt+pepper+oil}."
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
pt-PT:
  title: "Costeleta à florentina"
  temper: "Tire {o steak} do frigorífico {time} antes de grelhar; a peça deve ter {5 cm} de espessura. Prepare umas brasas bem fortes."
  sear: "Grelhe a carne, ainda sem tempero, durante {time}, sem lhe mexer. Vire-a com uma pinça e grelhe-a durante mais {time2}."
  stand: "Ponha a carne ao alto, apoiada no osso, e grelhe-a durante {time}; o interior deve continuar vermelho. Deixe-a repousar durante {time2}, corte-a em fatias e tempere-a com {o salt+pepper+oil}."
  tips: "Compre peças grossas para dividir: as finas passam do ponto antes de alourarem."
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
