home: [AR, UY]
family: sauce
serves: 6
prep: 12
aka: [salsa criolla]
items:
  onion: 1, core, diced-small
  red: red-pepper 1, core, diced-small
  green: green-pepper 0.5, optional, diced-small
  tomato: 1, seeded-chopped, keep
  vinegar: red-wine-vinegar or vinegar 3 tbsp
  oil: 6 tbsp
  oregano: 1 tsp, optional, dried
  salt: 0.75 tsp
steps: { steep: 5, mix: 10 }
en:
  title: Argentine salsa criolla
  steep: "Toss {the onion} with {the salt+vinegar} and leave for {time} to mellow."
  mix: "Stir in {the red+green+tomato+oregano+oil} and rest for at least {time}."
  serve: "With anything from the barbecue."
es:
  title: Salsa criolla argentina
  aka: [criolla para asado]
  steep: "Mezcla {el onion} con {el salt+vinegar} y {onion=déjalo} reposar {time} para suavizar su sabor."
  mix: "Agrega {el red+green+tomato+oregano+oil} y deja reposar al menos {time}."
  serve: "Con todo lo que salga de la parrilla."
pt:
  title: Salsa criolla argentina
  aka: [molho crioulo]
  steep: "Misture {o onion} com {o salt+vinegar} e espere {time} para tirar o ardor."
  mix: "Junte {o red+green+tomato+oregano+oil} e deixe descansar por pelo menos {time}."
  serve: "Com tudo o que sair da churrasqueira."
pt-PT:
  steep: "Misture {o onion} com {o salt+vinegar} e espere {time}, para suavizar o sabor."
  serve: "Com todo o tipo de grelhados."
fr:
  title: Salsa criolla argentine
  steep: "Mélangez {le onion} avec {le salt+vinegar} et laissez macérer {time}."
  mix: "Ajoutez {le red+green+tomato+oregano+oil} et laissez reposer au moins {time}."
  serve: "Avec toutes les grillades."
de:
  title: Argentinische Salsa criolla
  steep: "{Den onion} mit {dem salt+vinegar} mischen und {time} ziehen lassen."
  mix: "{Den red+green+tomato+oregano+oil} unterrühren und mindestens {time} ruhen lassen."
  serve: "Zu allem vom Grill."
it:
  title: Salsa criolla argentina
  steep: "Mescolate {il onion} con {il salt+vinegar} e lasciate addolcire {time}."
  mix: "Unite {il red+green+tomato+oregano+oil} e fate riposare almeno {time}."
  serve: "Con qualsiasi grigliata."
