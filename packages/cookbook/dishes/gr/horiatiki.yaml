home: [GR, CY, DE, GB, US, FR, AU, AT]
family: salad
classic: true
serves: 4
prep: 10
aka: [horiatiki, choriatiki, horiatiki salata]
items:
  tomato: 600 g, core, wedges
  cucumber: 1, core, half-moons
  feta: 200 g, core
  onion: red-onion 0.5, sliced-thin
  sweet: green-pepper 1, optional, rings
  olive: black-olive 80 g
  oil: olive-oil 5 tbsp
  vinegar: red-wine-vinegar 1 tbsp, optional
  oregano: 1 tsp, minor, dried
  salt: 0.25 tsp
steps: { toss: 5, top: 2 }
en:
  title: "Greek salad"
  aka: [Greek village salad]
  toss: "Gently toss {the tomato+cucumber+onion+sweet} in a shallow bowl with {the salt+vinegar}. Leave for {time}, until the juices run."
  top: "Add {the olive} and lay {the feta} on top in a slab. Pour over {the oil} and sprinkle with {the oregano}."
  tips: "Use the vegetables at room temperature, never straight from the fridge."
  serve: "With {bread} to mop up the juices."
es:
  title: "Ensalada griega"
  toss: "Mezcla con cuidado {el tomato+cucumber+onion+sweet} con {el salt+vinegar} en una fuente. Deja reposar {time} para que suelten su jugo."
  top: "Añade {el olive} y coloca encima {el feta} en un solo trozo. Riega con {el oil} y espolvorea con {el oregano}."
  tips: "Usa las verduras a temperatura ambiente, nunca frías."
  serve: "Con {bread} para mojar."
pt:
  title: "Salada grega"
  toss: "Em uma travessa, misture com cuidado {o tomato+cucumber+onion+sweet}. Tempere com {o salt+vinegar} e deixe descansar por {time}, para que os legumes soltem um pouco de líquido."
  top: "Junte {o olive} e ponha {o feta} por cima, em um só pedaço. Regue com {o oil} e polvilhe com {o oregano}."
  tips: "Use os legumes em temperatura ambiente, nunca gelados."
  serve: "Com {bread} para aproveitar o molho."
fr:
  title: "Salade grecque"
  toss: "Mélangez délicatement {le tomato+cucumber+onion+sweet} avec {le salt+vinegar} dans un plat creux. Laissez dégorger légèrement pendant {time}."
  top: "Ajoutez {le olive} et posez {le feta} dessus, en un seul morceau. Arrosez avec {le oil} et parsemez {de oregano}."
  tips: "Utilisez des légumes à température ambiante, jamais glacés."
  serve: "Avec {du bread} pour saucer."
de:
  title: "Griechischer Salat"
  aka: [griechischer Bauernsalat, Bauernsalat]
  toss: "{Den tomato+cucumber+onion+sweet} in einer flachen Schüssel vorsichtig mit {dem salt+vinegar} mischen und {time} Saft ziehen lassen."
  top: "{Den olive} zugeben und {den feta} am Stück darauflegen. Mit {dem oil} begießen und mit {dem oregano} bestreuen."
  tips: "Das Gemüse sollte Zimmertemperatur haben."
  serve: "Mit {bread} zum Auftunken."
it:
  title: "Insalata greca"
  toss: "Mescolate delicatamente {il tomato+cucumber+onion+sweet} con {il salt+vinegar} in una ciotola larga. Lasciate insaporire {time}."
  top: "Unite {il olive} e adagiate sopra {il feta} in un solo pezzo. Irrorate con {il oil} e cospargete con {il oregano}."
  tips: "Usate verdure a temperatura ambiente, mai fredde di frigorifero."
  serve: "Con {bread} per la scarpetta."
