home: [ES, PE]
family: rice
classic: true
serves: 4
prep: 3
aka: [arroz a la cubana]
items:
  rice: 300 g, core
  water: 600 ml
  salt: 1 tsp
  garlic: 2 clove, minor, sliced
  oil: olive-oil 5 tbsp
  sauce: tomato-sauce 350 g, core
  banana: 2, optional, halved-lengthwise
  egg: 4, core
steps: { cook: 15 + 5, fry: "10, during", plate: 2 }
en:
  title: "Arroz a la cubana"
  aka: [Cuban-style rice]
  cook: "Fry {the garlic} in a little of {the oil}. Stir in {the rice}, add {the water+salt}, cover and cook gently for {time}. Rest for {time2}."
  fry: "Warm {the sauce}. In the remaining {oil},[ brown {the banana}, then] fry {the egg} until set and lacy at the edges."
  plate: "For each serving, pack some of {the rice} into a cup and turn it out onto a plate. Spoon {the sauce} over the top and add {the egg+banana}."
  tips: "Wet the cup so that the rice turns out cleanly."
es:
  title: "Arroz a la cubana"
  cook: "Dora {el garlic} en una cucharada {del oil}. Rehoga {el rice}, añade {el water+salt}, tapa y cuece {time} a fuego suave. Deja reposar {time2}."
  fry: "Calienta {el sauce}. En el resto {del oil},[ dora {el banana} y] fríe {el egg} con puntilla."
  plate: "Moldea {el rice} con una taza, {rice=cúbrelo} con {el sauce} y {rice=sírvelo} con {el egg+banana}."
  tips: "Moja la taza antes de llenarla para que {el rice} no se pegue al desmoldarlo."
pt:
  title: "Arroz à cubana"
  cook: "Doure {o garlic} em uma colher {do oil}. Refogue {o rice}, junte {o water+salt}, tampe e cozinhe em fogo baixo por {time}. Deixe descansar por {time2}."
  fry: "Aqueça {o sauce}. No restante {do oil},[ doure {o banana} e] frite {o egg} até a clara firmar."
  plate: "Molde {o rice} em uma xícara, cubra com {o sauce} e sirva com {o egg+banana}."
  tips: "Molhe a xícara antes de enchê-la, para o arroz se soltar com facilidade."
pt-PT:
  fry: "Aqueça {o sauce}. No resto {do oil},[ aloure {o banana} e] estrele {o egg} até a clara prender."
  tips: "Molhe a chávena antes de a encher, para o arroz se soltar com facilidade."
fr:
  title: "Riz à la cubaine"
  cook: "Faites blondir {le garlic} dans une cuillerée {de oil}. Nacrez {le rice}, ajoutez {le water+salt}, couvrez et cuisez {time} à feu doux. Laissez reposer {time2}."
  fry: "Réchauffez {le sauce}. Dans le reste {du oil},[ dorez {le banana}, puis] faites frire {le egg}."
  plate: "Moulez {le rice} dans une tasse et retournez-la sur l'assiette. Nappez {le rice} {de sauce}, puis ajoutez {le egg+banana}."
  tips: "Mouillez la tasse pour un démoulage net."
de:
  title: "Reis auf kubanische Art"
  cook: "{Den garlic} in etwas {oil} anbraten. {Den rice} einrühren und mit {dem water+salt} zugedeckt {time} sanft garen. {time2} ruhen lassen."
  fry: "{Den sauce} erwärmen. Im Rest {vom oil}[ erst {den banana} bräunen, dann] {den egg} braten, bis der Rand knusprig ist."
  plate: "{Den rice} portionsweise in eine Tasse drücken und auf Teller stürzen. {Den sauce} darübergeben und alles mit {dem egg+banana} anrichten."
  tips: "Die Tasse vor dem Füllen kalt ausspülen, dann löst sich der Reis leichter."
it:
  title: "Riso alla cubana"
  cook: "Dorate {il garlic} in un cucchiaio di {oil}. Tostate {il rice}, unite {il water+salt}, coprite e cuocete piano per {time}. Fate riposare {time2}."
  fry: "Scaldate {il sauce}. Nel resto {del oil}[ dorate {il banana}, poi] friggete {il egg}."
  plate: "Pressate ogni porzione di {rice} in una tazza e capovolgetela sul piatto. Coprite con {il sauce} e servite con {il egg+banana}."
  tips: "Bagnate la tazza prima di riempirla: {il rice} si staccherà più facilmente."
