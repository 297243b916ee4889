home: [DE]
family: dip
serves: 4
prep: 8
aka: [Obatzda, Obazda, Obatzter]
items:
  camembert: or brie 250 g, core, room-temperature
  butter: 40 g, softened
  soft: cream-cheese 80 g
  onion: 0.5, chopped-fine
  paprika: 2 tsp, minor
  caraway: 0.5 tsp, optional, ground
  beer: 2 tbsp, optional
  chives: 1 tbsp, optional, chopped
  salt: to-taste
steps: { mash: 4, season: 10, finish: 1 }
en:
  title: Obatzda
  aka: [Bavarian cheese spread]
  mash: "Mash {the camembert}, rind and all, with a fork, then work in {the butter+soft}, keeping some texture."
  season: "Stir in {the paprika+caraway+beer}, season with {salt} and leave for {time}."
  finish: "Top with {the onion+chives} just before serving."
  tips: "Raw {onion} turns bitter if mixed in too far ahead."
es:
  title: Obatzda
  aka: [crema de queso bávara]
  mash: "Aplasta {el camembert} con un tenedor, sin quitar la corteza, y {camembert=mézclalo} con {el butter+soft}, dejando algunos trocitos."
  season: "Añade {el paprika+caraway+beer}, ajusta de {salt} y deja reposar {time}."
  finish: "Reparte {el onion+chives} por encima justo antes de servir."
  tips: "No añadas {el onion} con antelación, porque {onion=da/dan} un sabor amargo."
pt:
  title: Obatzda
  aka: [pasta de queijo bávara]
  mash: "Com um garfo, amasse {o camembert}, sem tirar a casca. Junte {o butter+soft} e misture, deixando alguns pedacinhos."
  season: "Junte {o paprika+caraway+beer}, acerte {o salt} e deixe descansar por {time}."
  finish: "Espalhe {o onion+chives} por cima na hora de servir."
  tips: "Não junte {o onion} com antecedência, senão a pasta fica amarga."
pt-PT:
  mash: "Com um garfo, esmague {o camembert}, sem tirar a casca. Junte {o butter+soft} e misture, deixando alguns pedacinhos."
fr:
  title: Obatzda
  aka: [tartinade bavaroise au camembert]
  mash: "Écrasez {le camembert} à la fourchette, avec la croûte, puis incorporez {le butter+soft} sans trop lisser."
  season: "Ajoutez {le paprika+caraway+beer}, ainsi qu'un peu {de salt} si nécessaire, puis laissez reposer {time}."
  finish: "Parsemez {de onion+chives} au moment de servir."
  tips: "N'ajoutez pas {le onion} à l'avance : la préparation deviendrait amère."
de:
  title: Obatzda
  aka: [Obazter, Gerupfter]
  mash: "{Den camembert} samt Rinde mit einer Gabel zerdrücken und {den butter+soft} grob untermengen."
  season: "{Den paprika+caraway+beer} einrühren, mit {salt} abschmecken und {time} ziehen lassen."
  finish: "Erst zum Servieren mit {dem onion+chives} bestreuen."
  tips: "{Den onion} nicht vorab untermischen, sonst wird die Masse bitter."
it:
  title: Obatzda
  aka: [crema di formaggio bavarese]
  mash: "Schiacciate {il camembert} con una forchetta, crosta compresa, e amalgamate {il butter+soft} lasciando qualche pezzetto."
  season: "Unite {il paprika+caraway+beer}, regolate di {salt} e fate riposare {time}."
  finish: "Completate con {il onion+chives} solo al momento di servire."
  tips: "Non unite {il onion} in anticipo: darebbe un sapore amaro."
