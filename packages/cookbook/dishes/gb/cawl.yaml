home: [GB]
family: soup
serves: 6
prep: 20
aka: [cawl, Welsh cawl]
items:
  lamb: lamb-neck or lamb-shoulder 1 kg, core, bone-in
  potato: 600 g, core, peeled-chunks
  swede: 400 g, peeled-chunks
  carrot: 3, sliced-thick
  leek: 2, sliced
  parsley: 10 g, optional, chopped
  water: 2 l
  salt: 2 tsp
steps: { simmer: 100, roots: 25, finish: 10 }
en:
  title: Welsh cawl
  simmer: "Bring {the lamb} to the boil in {the water} with {the salt}. Skim, cover and simmer for {time}, until tender. Lift out and take the meat off the bone."
  roots: "Skim off the fat, add {the potato+swede+carrot} and simmer for {time}."
  finish: "Return the meat to the pot with {the leek+parsley} and cook for {time}."
  tips: "Chill the cawl overnight: the flavour deepens and the fat lifts off in one piece."
  serve: "With {bread} and a wedge of {cheese}, ideally the next day."
es:
  title: Cawl galés
  simmer: "Hierve {el lamb} en {el water} con {el salt}. Retira la espuma, tapa y cuece {time}, hasta que la carne se ablande. Sácala y deshuésala."
  roots: "Desgrasa el caldo, añade {el potato+swede+carrot} y cuece {time}."
  finish: "Devuelve la carne a la olla, añade {el leek+parsley} y cuece {time}."
  tips: "Refrigera el guiso toda la noche: ganará sabor y podrás retirar fácilmente la capa de grasa."
  serve: "Al día siguiente, con {bread} y {cheese}."
pt:
  title: Cawl galês
  simmer: "Ferva {o lamb} {no water} com {o salt}. Retire a espuma, tampe e cozinhe por {time}, até a carne ficar macia. Tire-a da panela e desosse-a."
  roots: "Retire a gordura da superfície do caldo, junte {o potato+swede+carrot} e cozinhe por {time}."
  finish: "Ponha a carne de novo na panela com {o leek+parsley} e cozinhe por {time}."
  tips: "Deixe o cawl na geladeira de um dia para o outro: ele ganha sabor, e a gordura endurece e fica fácil de retirar."
  serve: "No dia seguinte, com {bread} e {cheese}."
pt-PT:
  simmer: "Ferva {o lamb} {no water} com {o salt}. Retire a espuma, tape e deixe cozer durante {time}, até a carne ficar tenra. Tire-a da panela e desosse-a."
  roots: "Retire a gordura da superfície do caldo, junte {o potato+swede+carrot} e deixe cozer durante {time}."
  tips: "Deixe o cawl no frigorífico de um dia para o outro: ganha sabor, e a gordura endurece e fica fácil de retirar."
fr:
  title: Cawl gallois
  simmer: "Portez {le lamb} à ébullition dans {le water} avec {le salt}. Écumez, couvrez et laissez frémir {time}, jusqu'à ce que la viande soit tendre. Sortez-la et désossez-la."
  roots: "Dégraissez le bouillon, ajoutez {le potato+swede+carrot} et laissez cuire {time}."
  finish: "Remettez la viande avec {le leek+parsley} et cuisez {time}."
  tips: "Laissez le cawl une nuit au réfrigérateur : il gagne en goût et la graisse figée se retire facilement."
  serve: "Le lendemain, avec {du bread} et {du cheese}."
de:
  title: Walisischer Cawl
  simmer: "{Den lamb} {im water} mit {dem salt} aufkochen, abschäumen und zugedeckt {time} weich köcheln. Das Fleisch herausheben und vom Knochen lösen."
  roots: "Den Sud entfetten, {den potato+swede+carrot} zugeben und {time} köcheln lassen."
  finish: "Das Fleisch mit {dem leek+parsley} zugeben und {time} garen."
  tips: "Über Nacht kalt stellen: Der Geschmack wird voller, und das Fett lässt sich am Stück abheben."
  serve: "Am besten am nächsten Tag aufwärmen und mit {bread} und {cheese} servieren."
it:
  title: Cawl gallese
  simmer: "Portate a bollore {il lamb} {nel water} con {il salt}. Schiumate, coprite e cuocete {time}, finché la carne è tenera. Prelevatela e disossatela."
  roots: "Sgrassate il brodo, unite {il potato+swede+carrot} e cuocete per {time}."
  finish: "Rimettete la carne con {il leek+parsley} e cuocete {time}."
  tips: "Lasciate il cawl in frigorifero per una notte: acquisterà sapore e potrete togliere facilmente il grasso rappreso."
  serve: "Il giorno dopo, con {bread} e {cheese}."
