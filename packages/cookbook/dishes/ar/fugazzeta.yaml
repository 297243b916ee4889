home: [AR]
family: pizza
serves: 4
prep: 10
aka: [fugazzeta, fugazzeta rellena, fugazza con queso]
items:
  dough: pizza-dough 600 g, core
  mozzarella: or cremoso-cheese 500 g, core, sliced
  onion: or red-onion 3, core, sliced-thin, keep
  oregano: 2 tsp, minor, dried
  oil: olive-oil 4 tbsp
  salt: 1 tsp
steps: { steep: 20, heat-oven: 240C, fill: 10, bake: 22-25 + 5 }
en:
  title: Fugazzeta
  aka: [Argentine stuffed onion pizza]
  steep: "Soak {the onion} in hot water with {the salt} for {time}. Drain, pat dry and toss with {the oregano} and half {the oil}."
  fill: "Grease a {pan 30} tin with the remaining oil. Stretch two thirds of {the dough} over it, pile on {the mozzarella}, cover with the rest of the dough, rolled thin, and seal well."
  bake: "Prick the top, spread with {the onion} and bake low in the oven for {time}, until the base is crisp and {the onion} {onion=is/are} charred at the tips. Wait {time2} before slicing."
es:
  title: Fugazzeta rellena
  aka: [fugazeta]
  steep: "Deja {el onion} en agua caliente con {el salt} durante {time}. {onion=Escúrrelo}, {onion=sécalo} y {onion=mézclalo} con {el oregano} y la mitad {del oil}."
  fill: "Engrasa con el aceite restante un molde redondo bajo de {pan 30}. Estira en él dos tercios {del dough}, reparte {el mozzarella}, cubre con la masa restante, estirada bien fina, y sella los bordes."
  bake: "Pincha la masa de arriba, cúbrela con {el onion} y hornea {time} en la parte baja del horno, hasta que la base esté crujiente y {el onion} {onion=empiece/empiecen} a tostarse. Espera {time2} antes de cortar."
pt:
  title: Fugazzeta
  steep: "Deixe {o onion} de molho em água quente com {o salt} por {time}. Escorra, seque e misture com {o oregano} e metade {do oil}."
  fill: "Unte uma forma de {pan 30} com o resto {do oil}. Estenda nela dois terços {do dough} e espalhe {o mozzarella}. Abra a massa restante até ficar bem fina, cubra o recheio e feche as bordas."
  bake: "Fure a massa de cima, cubra com {o onion} e asse na parte baixa do forno por {time}, até a base ficar crocante e as pontas {do onion} tostarem. Espere {time2} para cortar."
pt-PT:
  steep: "Deixe {o onion} de molho em água quente com {o salt} durante {time}. {onion=Escorra-o}, {onion=seque-o} e {onion=misture-o} com {o oregano} e metade {do oil}."
  bake: "Fure a massa de cima, cubra-a com {o onion} e leve à parte de baixo do forno durante {time}, até a base ficar estaladiça e as pontas {do onion} tostarem. Espere {time2} antes de cortar."
fr:
  title: Fugazzeta
  steep: "Faites tremper {le onion} {time} dans de l'eau chaude avec {le salt}. {onion=Égouttez-le}, {onion=séchez-le} et {onion=mélangez-le} avec {le oregano} et la moitié {du oil}."
  fill: "Graissez un moule de {pan 30} avec le reste {de oil}. Étalez-y les deux tiers {du dough} et répartissez {le mozzarella} dessus. Abaissez finement le reste de pâte, couvrez-en la garniture et soudez les bords."
  bake: "Piquez la pâte, garnissez-la avec {le onion} et faites cuire {time} en bas du four, jusqu'à ce que le fond croustille et que le dessus soit légèrement grillé. Attendez {time2} avant de couper."
de:
  title: Fugazzeta
  steep: "{Den onion} mit {dem salt} {time} in heißes Wasser legen. Abtropfen lassen, trocken tupfen und mit {dem oregano} sowie der Hälfte {vom oil} mischen."
  fill: "Ein Blech ({pan 30}) mit dem übrigen Öl fetten. Zwei Drittel {vom dough} darauf ausziehen, mit {dem mozzarella} belegen und mit dem übrigen, dünn ausgerollten Teig verschließen."
  bake: "Den Teigdeckel einstechen, mit {dem onion} bedecken und unten im Ofen {time} backen, bis der Boden knusprig ist und die Zwiebelspitzen bräunen. {time2} ruhen lassen."
it:
  title: Fugazzeta
  steep: "Coprite {il onion} di acqua calda, unite {il salt} e lasciate in ammollo per {time}. {onion=Scolatelo}, {onion=asciugatelo} e {onion=conditelo} con {il oregano} e metà {del oil}."
  fill: "Ungete con l'olio rimasto una teglia da {pan 30}. Stendetevi due terzi {del dough}, distribuite {il mozzarella}, coprite con il resto dell'impasto tirato sottile e sigillate."
  bake: "Bucherellate, coprite con {il onion} e cuocete {time} nella parte bassa del forno, finché il fondo è croccante e la superficie è abbrustolita. Attendete {time2} prima di tagliare."
