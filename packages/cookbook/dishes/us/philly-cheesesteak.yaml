home: [US]
family: sandwich
serves: 4
prep: 10
aka: [Philly cheesesteak, cheesesteak, Philly cheese steak]
items:
  steak: beef-steak or ribeye-steak 550 g, core, sliced-thin
  roll: bread-roll or hot-dog-bun 4, core
  cheese: provolone or processed-cheese or cheese 8 slice, core
  onion: 2, sliced-thin
  oil: 2 tbsp
  salt: 0.75 tsp
  pepper: to-taste
steps: { soften: 10, sear: 3, melt: 2 }
en:
  title: Philly cheesesteak
  soften: "Fry {the onion} in half of {the oil} over a medium heat for {time}, until golden, and push aside."
  sear: "Turn the heat to high, add the remaining {oil} and sear {the steak} for {time}, chopping with a spatula. Season with {the salt+pepper} and mix everything together."
  melt: "Divide into piles, cover with {the cheese} and leave to melt for {time}. Split {the roll} and scoop a pile into each."
  tips: "Partly freeze the meat first, so that you can slice it paper-thin."
es:
  title: Philly cheesesteak
  aka: [sándwich de carne y queso estilo Filadelfia]
  soften: "Dora {el onion} en la mitad {del oil} {time} a fuego medio y {onion=apártalo} a un lado."
  sear: "Sube el fuego, añade el resto {del oil} y saltea {el steak} {time}, {steak=troceándolo} con la espátula. Sazona con {el salt+pepper} y mézclalo todo."
  melt: "Divide la carne en montones, uno por persona, cúbrelos con {el cheese} y deja que se funda durante {time}. Abre {el roll} y {roll=rellénalo}."
  tips: "Con la carne medio congelada es fácil cortarla finísima."
pt:
  title: Philly cheesesteak
  soften: "Doure {o onion} em metade {do oil} por {time}, em fogo médio, e afaste para o lado."
  sear: "Aumente o fogo, junte o restante {do oil} e sele {o steak} por {time}, picando com a espátula. Tempere com {o salt+pepper} e misture tudo."
  melt: "Divida em montinhos, cubra com {o cheese} e deixe derreter por {time}. Abra {o roll} e recheie."
  tips: "A carne meio congelada é mais fácil de cortar em fatias finas."
pt-PT:
  soften: "Aloure {o onion} em metade {do oil} durante {time}, em lume médio, e {onion=afaste-o} para o lado."
  sear: "Aumente o lume, junte o restante {do oil} e sele {o steak} durante {time}, {steak=picando-o} com a espátula. Tempere com {o salt+pepper} e misture tudo."
  melt: "Divida a carne em montinhos, cubra-os com {o cheese} e deixe derreter durante {time}. Abra {o roll} e {roll=recheie-o}."
fr:
  title: Philly cheesesteak
  soften: "Faites dorer {le onion} {time} à feu moyen dans la moitié {du oil}, puis {onion=poussez-le} sur le côté de la poêle."
  sear: "Montez le feu, ajoutez le reste {du oil} et saisissez {le steak} {time}, en morcelant la viande avec la spatule. Assaisonnez {de salt+pepper}, puis mélangez le tout."
  melt: "Dans la poêle, divisez la viande en autant de portions que de sandwichs. Posez {le cheese} dessus et {cheese=laissez-le} fondre {time}. Fendez {le roll} et {roll=garnissez-le} de cette préparation."
  tips: "La viande est plus facile à trancher finement quand elle est à demi congelée."
de:
  title: Philly Cheesesteak
  soften: "{Den onion} in der Hälfte {vom oil} bei mittlerer Hitze {time} goldbraun braten und an den Rand schieben."
  sear: "Die Hitze erhöhen, den Rest {vom oil} zugeben und {den steak} {time} scharf braten, dabei mit dem Pfannenwender zerteilen. Mit {dem salt+pepper} würzen und mit {dem onion} mischen."
  melt: "Das Fleisch in der Pfanne zu Häufchen zusammenschieben, mit {dem cheese} belegen und {time} weiterbraten, bis {der cheese} {cheese=schmilzt/schmelzen}. {Den roll} aufschneiden und mit dem Fleisch füllen."
  tips: "Angefroren lässt sich das Fleisch hauchdünn schneiden."
it:
  title: Philly cheesesteak
  soften: "Dorate {il onion} in metà {del oil} per {time} a fuoco medio e {onion=spostatelo} di lato."
  sear: "Alzate la fiamma, unite il resto {del oil} e scottate {il steak} per {time}, {steak=spezzettandolo} con la paletta. Condite con {il salt+pepper} e mescolate."
  melt: "Dividete la carne in mucchietti, uno per panino, copriteli con {il cheese} e lasciate fondere per {time}. Aprite {il roll} e {roll=farcitelo} con la carne."
  tips: "Se è semicongelata, la carne si taglia meglio a fette sottilissime."
