home: [GH]
family: beans
classic: true
serves: 4
prep: 5
aka: [red red, gobe]
items:
  beans: black-eyed-pea 600 g, core, drained
  plantain: 3, ripe, peeled-sliced
  palm: palm-oil 6 tbsp, core
  onion: 1, chopped
  ginger: 15 g, optional, grated
  hot: habanero or chilli 1, minor, chopped-fine
  tomato: canned-tomato 300 g
  oil: 4 tbsp
  water: 150 ml
  salt: 1 tsp
steps: { fry: 5 + 8, simmer: 10, brown: "8, during" }
en:
  title: Red red
  aka: [Ghanaian bean stew]
  fry: "Soften {the onion+ginger+hot} in {the palm} over a medium heat for {time}. Add {the tomato+salt} and cook for {time2}, until the oil rises to the surface."
  simmer: "Add {the beans+water} and simmer for {time}, crushing some of the beans to thicken the stew."
  brown: "Meanwhile, fry {the plantain} in {the oil} for {time}, until golden on both sides, and serve alongside."
  tips: "Choose plantain with a mostly black skin: it turns soft and sweet when fried, which balances the spicy stew."
es:
  title: Red red ghanés
  fry: "Sofríe {el onion+ginger+hot} en {el palm} {time} a fuego medio. Añade {el tomato+salt} y cocina {time2}, hasta que el aceite suba a la superficie."
  simmer: "Agrega {el beans+water} y cuece {time}. Aplasta una parte {del beans} para espesar el guiso."
  brown: "Mientras, fríe {el plantain} en {el oil} {time}, hasta que {plantain=se dore/doren} por ambos lados, y {plantain=sírvelo} junto al guiso."
  tips: "Elige {plantain.pl} de piel casi negra: al freírlos quedan blandos y dulces, en contraste con el picante."
pt:
  title: Red red ganês
  fry: "Refogue {o onion+ginger+hot} {no palm} em fogo médio por {time}. Junte {o tomato+salt} e cozinhe por {time2}, até a gordura subir à superfície."
  simmer: "Acrescente {o beans+water} e cozinhe por {time}, amassando parte dos grãos para engrossar o caldo."
  brown: "Enquanto isso, frite {o plantain} {no oil} por {time}, até {plantain=dourar/dourarem} dos dois lados, e sirva como acompanhamento."
  tips: "Escolha {plantain.pl} de casca quase preta: depois de frita, a fruta fica macia e doce, em contraste com o molho picante."
pt-PT:
  brown: "Entretanto, frite {o plantain} {no oil} durante {time}, até {plantain=dourar/dourarem} dos dois lados, e {plantain=sirva-o} como acompanhamento."
fr:
  title: Red red ghanéen
  fry: "Faites revenir {le onion+ginger+hot} {time} dans {le palm} à feu moyen. Ajoutez {le tomato+salt}, puis laissez cuire {time2}, jusqu'à ce que l'huile remonte à la surface."
  simmer: "Ajoutez {le beans+water}, puis laissez mijoter {time}, en écrasant quelques cuillerées {de beans} pour lier la sauce."
  brown: "Pendant ce temps, faites dorer {le plantain} {time} sur les deux faces dans {le oil}. {plantain=Servez-le} en accompagnement."
  tips: "Choisissez {du plantain.pl} à la peau presque noire : une fois frites, elles sont fondantes et adoucissent le piquant du plat."
de:
  title: Red-Red aus Ghana
  fry: "{Den onion+ginger+hot} {im palm} bei mittlerer Hitze {time} dünsten. {Den tomato+salt} zugeben und {time2} einkochen, bis sich das Öl absetzt."
  simmer: "{Den beans+water} zugeben und {time} köcheln lassen, dabei ein paar Löffel Bohnen zerdrücken, damit die Sauce bindet."
  brown: "Inzwischen {den plantain} {im oil} {time} beidseitig goldbraun braten und dazu reichen."
  tips: "Am besten {plantain.pl} mit fast schwarzer Schale wählen: Gebraten sind sie weich und süß und mildern die Schärfe."
it:
  title: Red red ghanese
  fry: "Fate appassire {il onion+ginger+hot} {nel palm} per {time} a fuoco medio. Unite {il tomato+salt} e cuocete per {time2}, finché l'olio affiora."
  simmer: "Aggiungete {il beans+water} e fate sobbollire per {time}, schiacciando qualche cucchiaiata di legumi per addensare il sugo."
  brown: "Intanto friggete {il plantain} {nel oil} per {time}, {plantain=facendolo} dorare da entrambi i lati, e {plantain=servitelo} come contorno."
  tips: "Scegliete {plantain.pl} dalla buccia quasi nera: con la frittura la polpa diventa morbida e dolce e smorza il piccante."
