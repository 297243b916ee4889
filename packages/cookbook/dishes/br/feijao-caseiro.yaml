home: [BR]
family: beans
classic: true
serves: 6
prep: 5
aka: [feijão, feijão caseiro, feijão carioca, feijão temperado]
items:
  beans: dried-pinto-bean or dried-black-bean 400 g, core
  water: 1.8 l
  bay: bay-leaf 2, optional
  oil: 2 tbsp
  onion: 150 g, chopped-fine
  garlic: 4 clove, chopped-fine
  salt: 1.5 tsp
steps: { soak: "8h, of beans", boil: 10 + 60, fry: 6, finish: 10 }
en:
  title: Brazilian everyday beans
  aka: [Brazilian beans, Brazilian rice and beans]
  boil: "Put {the beans+bay} in a pot with {the water}. Boil hard for {time}, then simmer half covered for about {time2}, until soft enough to crush between two fingers."
  fry: "Fry {the onion} in {the oil} over a medium heat for {time}, until golden, adding {the garlic} for the last minute."
  finish: "Add a few of {the beans} to the frying pan and mash them, then scrape everything into the pot and add {the salt}. Simmer uncovered for {time}, until the broth is creamy."
  tips: "A pressure cooker cuts the simmering time to a third."
  serve: "Ladled over {rice}."
es:
  title: "{beans} a la brasileña"
  aka: [frijoles brasileños, feijão brasileño]
  boil: "Pon {el beans+bay} en una olla con {el water}. Hierve {time} a fuego fuerte y cuece {time2} a fuego suave, hasta que {el beans} se {beans=pueda/puedan} aplastar con los dedos."
  fry: "Dora {el onion} en {el oil} {time} a fuego medio y añade {el garlic} en el último minuto."
  finish: "Añade un cucharón de {beans} al sofrito, {beans=aplástalo} y vierte todo en la olla junto con {el salt}. Cuece {time} sin tapar, hasta que el caldo esté cremoso."
  tips: "En olla a presión basta un tercio del tiempo."
  serve: "Sobre {rice}."
pt:
  title: Feijão caseiro
  aka: [arroz e feijão, arroz com feijão, feijão simples, feijão preto, feijão de panela de pressão]
  boil: "Coloque {o beans+bay} na panela com {o water}. Ferva em fogo alto por {time} e cozinhe em fogo baixo por cerca de {time2}, até os grãos se desfazerem entre os dedos."
  fry: "Doure {o onion} {no oil} em fogo médio por {time}, juntando {o garlic} no último minuto."
  finish: "Amasse uma concha de grãos no refogado e passe tudo para a panela, com {o salt}. Ferva sem tampa por {time}, até o caldo encorpar."
  tips: "Na panela de pressão, basta um terço do tempo."
  serve: "Com {rice} soltinho."
pt-PT:
  boil: "Coloque {o beans+bay} na panela com {o water}. Ferva em lume forte durante {time} e depois deixe cozer em lume brando durante cerca de {time2}, até o feijão se desfazer entre os dedos."
  finish: "Esmague uma concha de feijão no refogado e passe tudo para a panela, com {o salt}. Ferva sem tampa durante {time}, até o caldo engrossar."
fr:
  title: Haricots à la brésilienne
  aka: [haricots brésiliens]
  boil: "Mettez {le beans+bay} dans un faitout avec {le water}. Faites bouillir {time} à gros bouillons, puis laissez mijoter {time2}, jusqu'à ce qu'un grain s'écrase entre les doigts."
  fry: "Faites dorer {le onion} {time} dans {le oil} à feu moyen, en ajoutant {le garlic} à la dernière minute."
  finish: "Écrasez une louche {de beans} dans la poêle et reversez le tout dans le faitout avec {le salt}. Laissez mijoter {time} à découvert, jusqu'à ce que le jus soit crémeux."
  tips: "À l'autocuiseur, un tiers du temps suffit."
  serve: "Sur {du rice}."
de:
  title: Brasilianische Bohnen
  aka: [brasilianischer Reis mit Bohnen]
  boil: "{Den beans+bay} mit {dem water} {time} sprudelnd kochen, dann halb zugedeckt etwa {time2} köcheln lassen, bis die Bohnen leicht zu zerdrücken sind."
  fry: "{Den onion} {im oil} bei mittlerer Hitze {time} goldgelb braten, {den garlic} in der letzten Minute zugeben."
  finish: "Eine Kelle {beans} in der Pfanne zerdrücken und alles mit {dem salt} in den Topf geben. Offen {time} sämig einkochen."
  tips: "Im Schnellkochtopf genügt ein Drittel der Zeit."
  serve: "Auf {rice}."
it:
  title: Fagioli alla brasiliana
  aka: [riso e fagioli brasiliano]
  boil: "Mettete {il beans+bay} in pentola con {il water}. Fate bollire per {time} a fuoco vivo, poi lasciate sobbollire per {time2}, finché i legumi si schiacciano facilmente tra le dita."
  fry: "Dorate {il onion} {nel oil} per {time} a fuoco medio, unendo {il garlic} all'ultimo minuto."
  finish: "Schiacciate un mestolo di {beans} nel soffritto, versate il tutto nella pentola e aggiungete {il salt}. Cuocete per {time} senza coperchio, finché il brodo è cremoso."
  tips: "In pentola a pressione basta un terzo del tempo."
  serve: "Con {rice}."
variants:
  quick:
    least: 1
    items:
      beans: pinto-bean or black-bean 950 g, core, drained
      water: 500 ml
      salt: 0.5 tsp
    steps: { fry: 6, finish: 12 }
    en:
      title: Quick Brazilian beans
      tips: "Freeze what is left in portions, broth and all."
      finish: "Add {the beans+bay+water+salt} and simmer for {time}, mashing a ladleful to make the broth creamy."
    es:
      title: "{beans} a la brasileña en versión rápida"
      tips: "Si sobra, congela el guiso en porciones, con su caldo."
      finish: "Añade {el beans+bay+water+salt} y cuece {time}, aplastando parte {del beans} para espesar el caldo."
    pt:
      title: Feijão rápido
      tips: "Congele o que sobrar em porções, com o caldo."
      finish: "Junte {o beans+bay+water+salt} e ferva por {time}, amassando uma concha de grãos para encorpar o caldo."
    pt-PT:
      finish: "Junte {o beans+bay+water+salt} e ferva durante {time}, esmagando uma concha de feijão para engrossar o caldo."
    fr:
      title: Haricots à la brésilienne express
      tips: "Congelez les restes en portions, avec leur jus."
      finish: "Ajoutez {le beans+bay+water+salt}, puis laissez mijoter {time}, en écrasant une louche {de beans} pour lier le jus."
    de:
      title: Schnelle brasilianische Bohnen
      tips: "Reste portionsweise mit dem Sud einfrieren."
      finish: "{Den beans+bay+water+salt} zugeben und {time} köcheln lassen. Dabei einen Teil {vom beans} zerdrücken, damit der Sud sämig wird."
    it:
      title: Fagioli alla brasiliana veloci
      tips: "Congelate gli avanzi in porzioni, con il loro liquido."
      finish: "Unite {il beans+bay+water+salt} e cuocete per {time}, schiacciando un mestolo di {beans} per addensare il fondo."
