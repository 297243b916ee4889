home: [PT, BR, ES]
family: fish
classic: true
serves: 4
prep: 15
aka: [bacalhau à Brás, bacalhau à Braz, bacalhau dourado]
items:
  cod: salt-cod 400 g, core, desalted
  oil: olive-oil 4 tbsp
  onion: 2, sliced-thin
  garlic: 2 clove, minor, chopped-fine
  sticks: potato-sticks 200 g, core
  egg: 6, core, beaten
  olive: black-olive 50 g, optional
  parsley: 2 tbsp, optional, chopped
  pepper: to-taste
steps: { soften: 8, fish: 4, eggs: 3 }
en:
  title: Bacalhau à Brás
  aka: [Portuguese salt cod with eggs and potatoes]
  soften: "Cook {the onion+garlic} in {the oil} over a medium-low heat for {time}, until soft and translucent. Meanwhile, skin, bone and shred {the cod}."
  fish: "Add {the cod} and cook for {time}, then fold in {the sticks}."
  eggs: "Pour in {the egg} and stir over a low heat for {time}, until just set and still creamy. Season with {pepper}.[ Top with {the olive+parsley}.]"
  tips: "To desalt {salt-cod}, soak it in the fridge for a day or two, changing the water several times."
es:
  title: Bacalao a Brás
  aka: [bacalao dorado, bacalao a la portuguesa]
  soften: "Pocha {el onion+garlic} en {el oil} {time} a fuego medio-bajo. Mientras tanto, quita la piel y las espinas {al cod} y {cod=desmenúzalo}."
  fish: "Añade {el cod}, rehoga {time} e incorpora {el sticks}."
  eggs: "Vierte {el egg} y remueve {time} a fuego suave, hasta que el revuelto esté cuajado, pero aún cremoso. Sazona con {pepper}.[ Termina con {el olive+parsley}.]"
  tips: "Para desalar {el salt-cod}, déjalo en remojo uno o dos días en la nevera y cambia el agua varias veces."
pt:
  title: Bacalhau à Brás
  soften: "Refogue {o onion+garlic} {no oil} em fogo médio-baixo por {time}, sem deixar dourar. Desfie {o cod}, sem pele nem espinhas."
  fish: "Junte {o cod} ao refogado, deixe cozinhar por {time} e misture {o sticks} delicadamente."
  eggs: "Adicione {o egg} e mexa em fogo baixo por {time}, até a mistura firmar, mas continuar cremosa. Tempere com {pepper}.[ Termine com {o olive+parsley}.]"
  tips: "Para dessalgar {o cod}, deixe-o de molho por um ou dois dias na geladeira, trocando a água várias vezes."
pt-PT:
  eggs: "Adicione {o egg} e mexa em lume brando durante {time}, até a mistura ficar ligada, mas ainda cremosa. Tempere com {pepper}.[ Termine com {o olive+parsley}.]"
  tips: "Demolhe {o cod} no frigorífico durante um ou dois dias, mudando a água várias vezes."
fr:
  title: Morue à Brás
  aka: [morue à la Brás, morue à la portugaise]
  soften: "Faites fondre {le onion+garlic} {time} dans {le oil} à feu moyen-doux. Pendant ce temps, effeuillez {le cod} en retirant la peau et les arêtes."
  fish: "Ajoutez {le cod}, faites revenir {time}, puis incorporez {le sticks}."
  eggs: "Versez {le egg} et remuez {time} à feu doux : le mélange doit être juste pris et crémeux. Assaisonnez {de pepper}.[ Terminez avec {le olive+parsley}.]"
  tips: "Pour dessaler le poisson, faites-le tremper un à deux jours au réfrigérateur, en changeant souvent l'eau."
de:
  title: Bacalhau à Brás
  aka: [portugiesischer Stockfisch mit Ei]
  soften: "{Den onion+garlic} {im oil} bei mäßiger Hitze {time} glasig dünsten. Inzwischen {den cod} von Haut und Gräten befreien und zerzupfen."
  fish: "{Den cod} {time} mitbraten, dann {den sticks} unterheben."
  eggs: "{Den egg} zugießen und bei kleiner Hitze {time} rühren, bis die Masse gerade stockt und noch cremig ist. Mit {pepper} würzen.[ Mit {dem olive+parsley} bestreuen.]"
  tips: "{Den salt-cod} ein bis zwei Tage im Kühlschrank wässern und das Wasser mehrmals wechseln."
it:
  title: Baccalà à Brás
  aka: [baccalà alla portoghese]
  soften: "Fate appassire {il onion+garlic} {nel oil} per {time} a fuoco medio-basso. Intanto sfilacciate {il cod}, senza pelle né lische."
  fish: "Unite {il cod}, cuocete {time} e incorporate {il sticks}."
  eggs: "Versate {il egg} e mescolate {time} a fuoco basso, finché il composto è appena rappreso e cremoso. Insaporite con {pepper}.[ Completate con {il olive+parsley}.]"
  tips: "Per dissalare {il salt-cod}, tenetelo in ammollo in frigorifero per uno o due giorni, cambiando spesso l'acqua."
variants:
  vegetarian:
    drop: [cod]
    prep: 10
    aka: [alho-francês à Brás, Brás de legumes, legumes à Brás]
    items:
      leek: 3, core, sliced-thin
      onion: 1, sliced-thin
      salt: 0.5 tsp
    steps: { soften: 4, fish: 8, eggs: 3 }
    en:
      title: Leeks à Brás
      soften: "Soften {the onion+garlic} in {the oil} over a medium heat for {time}."
      fish: "Add {the leek+salt} and cook for {time}, until tender, then fold in {the sticks}."
    es:
      title: "{leek} a Brás"
      soften: "Pocha {el onion+garlic} en {el oil} {time} a fuego medio."
      fish: "Añade {el leek+salt}, rehoga {time} e incorpora {el sticks}."
    pt:
      title: "{leek.sg} à Brás"
      soften: "Refogue {o onion+garlic} {no oil} em fogo médio por {time}."
      fish: "Junte {o leek+salt}, deixe murchar por {time} e misture {o sticks} delicadamente."
    fr:
      title: Poireaux à Brás
      soften: "Faites revenir {le onion+garlic} {time} dans {le oil} à feu moyen."
      fish: "Ajoutez {le leek+salt}, laissez fondre {time}, puis incorporez {le sticks}."
    de:
      title: Lauch à Brás
      soften: "{Den onion+garlic} {im oil} bei mittlerer Hitze {time} dünsten."
      fish: "{Den leek+salt} zugeben, {time} weich dünsten und {den sticks} unterheben."
    it:
      title: Porri à Brás
      soften: "Fate appassire {il onion+garlic} {nel oil} per {time} a fuoco medio."
      fish: "Unite {il leek+salt}, stufate {time} e incorporate {il sticks}."
