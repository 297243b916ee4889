home: [NG, GH, SL, LR, GM, CM, GB]
family: rice
classic: true
serves: 6
prep: 10
aka: [jollof, jollof rice]
items:
  rice: parboiled-rice or rice 500 g, core, rinsed
  tomato: or canned-tomato 400 g, core, chopped
  bell: red-pepper 2, seeded-chopped
  onion: 2, sliced
  chilli: habanero or chilli 1, minor, seeded
  paste: tomato-paste 4 tbsp, minor
  curry: curry-powder 2 tsp, minor
  thyme: 1 tsp, optional
  bay: bay-leaf 2, optional
  stock: chicken-stock 650 ml, minor
  oil: 80 ml
  salt: 1 tsp
steps: { blend: 3, fry: 6, reduce: 15, steam: 30, finish: 3 + 5 }
en:
  title: Jollof rice
  aka: [Nigerian jollof, party rice]
  blend: "Blend {the tomato+bell+chilli} with half of {the onion} until smooth."
  fry: "Soften the rest of {the onion} in {the oil} in a heavy pot. Add {the paste+curry+thyme+bay} and fry until brick red."
  reduce: "Pour in the blended mixture and cook over a medium heat for {time}, until it thickens and the oil rises to the surface."
  steam: "Add {the stock+salt+rice} and bring to the boil. Cover the pot tightly with foil, put the lid on and cook over a low heat for {time}, stirring once, until the grains are tender."
  finish: "Raise the heat for {time} to scorch the bottom lightly, then rest, covered, for {time2}."
  serve: "With fried {plantain}."
es:
  title: Arroz jollof
  blend: "Tritura {el tomato+bell+chilli} con la mitad {del onion}."
  fry: "Sofríe el resto {del onion} con {el oil} en una olla de fondo grueso. Añade {el paste+curry+thyme+bay} y cocina hasta que el sofrito se oscurezca."
  reduce: "Vierte el puré y cocina {time} a fuego medio, hasta que espese y suelte el aceite."
  steam: "Añade {el stock+salt+rice} y lleva a ebullición. Cubre la olla con papel de aluminio, pon la tapa encima y cuece {time} a fuego suave, removiendo una vez, hasta que el grano esté tierno."
  finish: "Sube el fuego {time} para tostar un poco el fondo y deja reposar {time2} sin destapar."
  serve: "Con tajadas fritas de {plantain.sg}."
pt:
  title: Arroz jollof
  blend: "Triture {o tomato+bell+chilli} com metade {do onion} no liquidificador."
  fry: "Em uma panela de fundo grosso, refogue o restante {do onion} {no oil}. Junte {o paste+curry+thyme+bay} e frite até escurecer."
  reduce: "Junte o molho triturado e cozinhe em fogo médio por {time}, até engrossar e o óleo se separar."
  steam: "Junte {o stock+salt+rice} e deixe ferver. Vede a panela com papel-alumínio, tampe e cozinhe em fogo baixo por {time}, mexendo uma vez, até os grãos ficarem macios."
  finish: "Aumente o fogo por {time} para tostar de leve o fundo e deixe descansar por {time2}, com tampa."
  serve: "Com fatias fritas de {plantain.sg}."
pt-PT:
  fry: "Num tacho de fundo grosso, refogue o resto {do onion} {no oil}. Junte {o paste+curry+thyme+bay} e deixe fritar até escurecer."
  steam: "Junte {o stock+salt+rice} e deixe ferver. Cubra bem o tacho com papel de alumínio, ponha a tampa e deixe cozer em lume brando durante {time}, mexendo uma vez, até os grãos ficarem macios."
  finish: "Aumente o lume durante {time} para tostar ligeiramente o fundo e deixe repousar durante {time2}, com o tacho tapado."
fr:
  title: Riz jollof
  aka: [riz wolof, riz au gras]
  blend: "Mixez finement {le tomato+bell+chilli} avec la moitié {du onion}."
  fry: "Dans une cocotte, faites fondre le reste {du onion} dans {le oil}. Ajoutez {le paste+curry+thyme+bay}, puis faites revenir jusqu'à ce que le mélange prenne une couleur rouge brique."
  reduce: "Versez la purée et laissez réduire {time} à feu moyen, jusqu'à ce que l'huile remonte."
  steam: "Ajoutez {le stock+salt+rice}, puis portez à ébullition. Couvrez la cocotte de papier d'aluminium, posez le couvercle et laissez cuire {time} à feu doux, en remuant une fois."
  finish: "Montez le feu pendant {time} pour faire légèrement attacher le fond, puis laissez reposer {time2} à couvert."
  serve: "Avec des tranches {de plantain.sg} frites."
de:
  title: Jollof-Reis
  blend: "{Den tomato+bell+chilli} mit der Hälfte {vom onion} fein pürieren."
  fry: "Den Rest {vom onion} in einem schweren Topf {im oil} dünsten. {Den paste+curry+thyme+bay} mitrösten, bis die Mischung ziegelrot ist."
  reduce: "Das pürierte Gemüse zugießen und bei mittlerer Hitze {time} einkochen, bis sich das Öl absetzt."
  steam: "{Den stock+salt+rice} zugeben und aufkochen. Den Topf mit Alufolie und Deckel verschließen und {den rice} bei kleiner Hitze {time} garen, dabei einmal wenden."
  finish: "Die Hitze für {time} erhöhen, damit {der rice} am Topfboden leicht anröstet. Zugedeckt {time2} ruhen lassen."
  serve: "Mit gebratenen {plantain.pl}."
it:
  title: Riso jollof
  blend: "Frullate {il tomato+bell+chilli} con metà {del onion}."
  fry: "In una casseruola soffriggete il resto {del onion} {nel oil}. Unite {il paste+curry+thyme+bay} e tostate fino a ottenere un color mattone."
  reduce: "Versate le verdure frullate e fate restringere per {time} a fuoco medio, finché l'olio affiora."
  steam: "Unite {il stock+salt+rice} e portate a bollore. Sigillate la casseruola con un foglio di alluminio, mettete il coperchio e cuocete per {time} a fuoco basso, mescolando una sola volta."
  finish: "Alzate la fiamma per {time} per abbrustolire appena il fondo e fate riposare per {time2} con il coperchio."
  serve: "Con fette di {plantain.sg} fritto."
