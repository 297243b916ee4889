home: [IT]
family: flatbread
serves: 4
prep: 3
aka: [piadina, piada, piadina romagnola]
items:
  flour: 350 g, core
  fat: lard or olive-oil 55 g
  water: 170 ml, lukewarm
  soda: baking-soda 2 pinch, optional
  salt: 1 tsp
  ham: parma-ham 120 g, optional
  cheese: stracchino 160 g, optional
  rocket: 50 g, optional
steps: { knead: 6, rest: 30, roll: 6, cook: 2 + 12 }
en:
  title: "Piadina romagnola"
  aka: [Italian flatbread]
  knead: "Rub {the fat} into {the flour+salt+soda}, add {the water} and knead for {time}, until smooth."
  rest: "Shape into one ball per person, cover and rest for {time}."
  roll: "Roll each into a round {2 mm} thick. Heat a wide dry pan over a medium-high heat."
  cook: "Cook for about {time} a side, pricking the bubbles, until spotted brown but still pliable.[ Fill with {the ham+cheese+rocket} and fold in half.]"
  tips: "Stack the cooked piadinas under a cloth as you go to keep them soft."
es:
  title: "Piadina romañola"
  aka: [piadinas]
  knead: "Mezcla {el fat} con {el flour+salt+soda}, frotando con los dedos. Añade {el water} y amasa {time}, hasta que la masa esté lisa."
  rest: "Divide la masa en bolas, una por persona, tápalas y déjalas reposar {time}."
  roll: "Estira cada una en un disco de {2 mm} de grosor. Calienta una sartén amplia sin aceite a fuego medio-alto."
  cook: "Cocina cada disco unos {time} por lado, pinchando las burbujas, hasta que tenga manchas doradas, pero siga flexible.[ Rellena las piadinas con {el ham+cheese+rocket} y dóblalas.]"
  tips: "Apila las piadinas bajo un paño para que no se endurezcan."
pt:
  title: "Piadina romanhola"
  aka: [massa de piadina]
  knead: "Com a ponta dos dedos, misture {o fat} com {o flour+salt+soda}. Junte {o water} e amasse por {time}, até a massa ficar lisa."
  rest: "Forme uma bola por pessoa, cubra e deixe descansar por {time}."
  roll: "Abra cada bola em um disco de {2 mm} de espessura. Aqueça uma frigideira larga, sem untar, em fogo médio-alto."
  cook: "Cozinhe cada disco por cerca de {time} de cada lado, furando as bolhas, até ganhar manchas douradas, sem deixar endurecer.[ Recheie com {o ham+cheese+rocket}. Dobre ao meio.]"
  tips: "Empilhe as piadinas prontas e cubra-as com um pano, para continuarem macias."
pt-PT:
  rest: "Forme uma bola por pessoa, tape-as e deixe-as repousar durante {time}."
  roll: "Estenda cada bola num disco de {2 mm} de espessura. Aqueça uma frigideira larga, sem gordura, em lume médio-forte."
  cook: "Cozinhe cada disco durante cerca de {time} de cada lado, furando as bolhas, até ganhar manchas douradas, sem o deixar endurecer.[ Recheie as piadinas com {o ham+cheese+rocket}. Dobre-as ao meio.]"
fr:
  title: "Piadina romagnole"
  aka: [piadine]
  knead: "Sablez {le fat} avec {le flour+salt+soda}, ajoutez {le water} et pétrissez {time}, jusqu'à ce que la pâte soit lisse."
  rest: "Formez une boule par personne, couvrez et laissez reposer {time}."
  roll: "Abaissez chaque boule en un disque de {2 mm} d'épaisseur. Chauffez une grande poêle à sec, à feu assez vif."
  cook: "Faites cuire chaque galette environ {time} par face en piquant les bulles, jusqu'à ce qu'elle soit tachetée mais encore souple.[ Garnissez-la {de ham+cheese+rocket}, puis pliez-la en deux.]"
  tips: "Empilez les galettes sous un linge pour qu'elles restent souples."
de:
  title: "Piadina romagnola"
  aka: [italienisches Fladenbrot]
  knead: "{Den fat} mit {dem flour+salt+soda} verreiben, {den water} zugeben und {time} glatt kneten."
  rest: "Pro Person eine Kugel formen und zugedeckt {time} ruhen lassen."
  roll: "Jede Kugel zu einem {2 mm} dünnen Fladen ausrollen. Eine weite Pfanne ohne Fett kräftig erhitzen."
  cook: "Jeden Fladen pro Seite etwa {time} backen, bis er braun gefleckt, aber noch biegsam ist, dabei Blasen einstechen.[ Mit {dem ham+cheese+rocket} füllen und zuklappen.]"
  tips: "Unter einem Tuch gestapelt bleiben die Fladen weich."
it:
  title: "Piadina romagnola"
  aka: [piadine, impasto piadina]
  knead: "Lavorate {il fat} con {il flour+salt+soda}, unite {il water} e impastate per {time}, finché il panetto è liscio."
  rest: "Dividete l'impasto in palline, una a testa, copritele e fatele riposare per {time}."
  roll: "Stendetele in dischi spessi {2 mm}. Scaldate un testo o una padella larga a fuoco medio-alto, senza ungere."
  cook: "Cuocete ogni piadina circa {time} per lato, bucando le bolle, finché è macchiettata ma ancora morbida.[ Farcitela con {il ham+cheese+rocket} e piegatela a metà.]"
  tips: "Impilatele sotto un canovaccio, così restano morbide."
