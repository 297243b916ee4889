home: [DO, PR]
family: beans
serves: 4
prep: 7
aka: [habichuelas guisadas]
items:
  beans: pinto-bean or kidney-bean 500 g, core, drained
  onion: 1, chopped-fine
  bell: green-pepper or bell-pepper 0.5, diced-small
  garlic: 3 clove, minor, crushed
  paste: tomato-paste 2 tbsp
  pumpkin: or potato 150 g, optional, diced-small
  oregano: 1 tsp, minor, dried
  cilantro: 1 handful, minor, chopped
  vinegar: 1 tsp, optional
  oil: 2 tbsp
  water: 500 ml
  salt: 0.75 tsp
steps: { sofrito: 5, simmer: 15, finish: 3 }
en:
  title: "Habichuelas guisadas"
  aka: [Dominican stewed beans, Puerto Rican beans]
  sofrito: "Soften {the onion+bell+garlic} in {the oil} over a medium heat for {time}, then stir in {the paste+oregano}."
  simmer: "Add {the beans+pumpkin+water+salt} and simmer for {time}, until everything is tender."
  finish: "Mash some of the beans against the side of the pot and simmer until creamy. Stir in {the cilantro+vinegar}."
  tips: "Keep the stew fairly loose, as the sauce is meant to soak into the rice."
  serve: "Over {rice}, with {avocado.sg}."
es:
  title: "Habichuelas guisadas"
  aka: [habichuelas dominicanas, habichuelas rojas guisadas]
  sofrito: "Sofríe {el onion+bell+garlic} en {el oil} {time} a fuego medio y añade {el paste+oregano}."
  simmer: "Agrega {el beans+pumpkin+water+salt} y cuece {time}, hasta que todo esté tierno."
  finish: "Aplasta una parte {del beans} contra la pared de la olla y deja espesar. Incorpora {el cilantro+vinegar}."
  tips: "Deja el guiso caldoso, para que empape el arroz."
  serve: "Sobre {rice}, con {avocado.sg}."
pt:
  title: "Habichuelas guisadas"
  aka: [feijão dominicano]
  sofrito: "Refogue {o onion+bell+garlic} {no oil} por {time} em fogo médio e junte {o paste+oregano}."
  simmer: "Acrescente {o beans+pumpkin+water+salt} e cozinhe por {time}, até tudo ficar macio."
  finish: "Amasse cerca de uma concha {do beans} contra a lateral da panela e deixe o caldo engrossar. Misture {o cilantro+vinegar}."
  tips: "Deixe bastante caldo, para molhar o arroz."
  serve: "Sobre {rice}, com {avocado.sg}."
pt-PT:
  finish: "Esmague cerca de uma concha {do beans} contra a parede do tacho e deixe o caldo engrossar. Envolva {o cilantro+vinegar}."
fr:
  title: "Habichuelas guisadas"
  aka: [haricots à la dominicaine]
  sofrito: "Faites fondre {le onion+bell+garlic} dans {le oil} {time} à feu moyen, puis ajoutez {le paste+oregano}."
  simmer: "Ajoutez {le beans+pumpkin+water+salt} et laissez mijoter {time}, jusqu'à ce que tout soit tendre."
  finish: "Écrasez l'équivalent d'une louche de légumes contre la paroi de la casserole et laissez la sauce épaissir. Incorporez {le cilantro+vinegar}."
  tips: "Gardez beaucoup de sauce, pour imbiber le riz."
  serve: "Sur {du rice}, avec {du avocado.sg}."
de:
  title: "Habichuelas guisadas"
  aka: [dominikanische Bohnen]
  sofrito: "{Den onion+bell+garlic} {im oil} bei mittlerer Hitze {time} dünsten, dann {den paste+oregano} einrühren."
  simmer: "{Den beans+pumpkin+water+salt} zugeben und {time} köcheln lassen, bis alles weich ist."
  finish: "Eine Kelle Bohnen am Topfrand zerdrücken und alles sämig kochen. {Den cilantro+vinegar} einrühren."
  tips: "Die Sauce nicht zu stark einkochen, damit der Reis sie noch aufsaugen kann."
  serve: "Auf {rice}, mit {avocado.sg}."
it:
  title: "Habichuelas guisadas"
  aka: [fagioli alla dominicana]
  sofrito: "Fate appassire {il onion+bell+garlic} {nel oil} per {time} a fuoco medio, poi unite {il paste+oregano}."
  simmer: "Aggiungete {il beans+pumpkin+water+salt} e fate sobbollire {time}, finché tutto è tenero."
  finish: "Schiacciate una parte {del beans} contro la parete della pentola e fate addensare il sugo. Unite {il cilantro+vinegar}."
  tips: "Lasciate i fagioli brodosi, perché bagnino il riso."
  serve: "Con {rice} e {avocado.sg}."
