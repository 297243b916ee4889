home: [US, CA, GB, AU, DE]
family: braise
classic: true
serves: 8
least: 4
prep: 10
aka: [pulled pork]
items:
  pork: pork-shoulder or pork-neck 1800 g, core
  sugar: brown-sugar or sugar 3 tbsp, minor
  paprika: smoked-paprika or paprika 2 tbsp, minor
  cumin: 2 tsp, optional
  salt: 2.5 tsp
  pepper: 1 tsp
  onion: 2, sliced
  juice: apple-juice or water 250 ml, minor
  vinegar: cider-vinegar or vinegar 3 tbsp, minor
  sauce: barbecue-sauce 250 g
steps: { heat-oven: 150C, rub: 5, braise: "4h + 45, by-size", pull: 20 + 10 }
en:
  title: Pulled pork
  rub: "Rub {the pork} with {the sugar+paprika+cumin+salt+pepper}. Set it on top of {the onion} in a heavy ovenproof pot and pour {the juice+vinegar} around it."
  braise: "Cover and cook in the oven for {time}, then remove the lid and cook for another {time2}, until the meat is dark, cooked through and falling apart."
  pull: "Let the meat rest for {time}, then shred it with two forks. Skim the fat off the cooking juices and stir some of them into the meat, along with {the sauce}."
  tips: "If the meat does not pull apart easily, it simply needs longer in the oven."
  serve: "In {burger-bun}, with coleslaw."
es:
  title: Pulled pork (cerdo desmenuzado)
  aka: [cerdo desmechado, cerdo deshebrado BBQ, bondiola desmenuzada]
  rub: "Frota {el pork} con {el sugar+paprika+cumin+salt+pepper}. Coloca la carne sobre {el onion} en una olla para horno y vierte alrededor {el juice+vinegar}."
  braise: "Hornea {time} con la olla tapada y {time2} más sin tapar, hasta que la carne esté bien cocida, tenga un color oscuro y se deshaga."
  pull: "Deja reposar la carne {time} y desmenúzala con dos tenedores. Desgrasa el líquido de cocción y mezcla una parte con la carne y {el sauce}."
  tips: "Si cuesta desmenuzar la carne con el tenedor, solo necesita un rato más de horno."
  serve: "En {burger-bun}, con coleslaw."
pt:
  title: Pulled pork (porco desfiado)
  aka: [porco desfiado com barbecue]
  rub: "Esfregue {o pork} com {o sugar+paprika+cumin+salt+pepper}. Ponha sobre {o onion} em uma panela que vá ao forno e despeje {o juice+vinegar} em volta."
  braise: "Asse por {time} com tampa e por {time2} sem ela, até a carne ficar escura, bem cozida e desmanchando."
  pull: "Espere {time} e desfie a carne com dois garfos. Retire a gordura do caldo da panela e misture parte dele à carne, junto com {o sauce}."
  tips: "Se a carne não desfiar com facilidade, basta deixá-la mais tempo no forno."
  serve: "Em {burger-bun}, com coleslaw."
pt-PT:
  rub: "Esfregue {o pork} com {o sugar+paprika+cumin+salt+pepper}. {pork=Coloque-o} sobre {o onion}, num tacho que possa ir ao forno, e deite {o juice+vinegar} à volta."
  braise: "Leve ao forno durante {time} com a tampa e mais {time2} sem ela, até a carne ficar escura, bem cozinhada e a desfazer-se."
  pull: "Espere {time} e desfie a carne com dois garfos. Retire a gordura do caldo que ficou no tacho e envolva parte dele na carne, juntamente com {o sauce}."
  tips: "Se a carne não se desfiar com facilidade, basta deixá-la mais tempo no forno."
fr:
  title: Pulled pork (porc effiloché)
  aka: [porc effiloché, effiloché de porc]
  rub: "Frottez {le pork} avec {le sugar+paprika+cumin+salt+pepper}. Posez la viande sur {le onion} dans une cocotte et versez {le juice+vinegar} autour."
  braise: "Enfournez {time} à couvert, puis {time2} à découvert, jusqu'à ce que la viande soit cuite à cœur et se défasse."
  pull: "Laissez reposer la viande {time}, puis effilochez-la à la fourchette. Dégraissez le jus et mélangez-en une partie à la viande, avec {le sauce}."
  tips: "Si la viande résiste à la fourchette, prolongez simplement la cuisson."
  serve: "Dans {du burger-bun}, avec du coleslaw."
de:
  title: Pulled Pork aus dem Ofen
  rub: "{Den pork} mit {dem sugar+paprika+cumin+salt+pepper} einreiben. In einem Bräter auf {den onion} setzen und {den juice+vinegar} angießen."
  braise: "Zugedeckt {time} im Ofen garen, dann offen {time2}, bis das Fleisch dunkel und durchgegart ist und zerfällt."
  pull: "Das Fleisch {time} ruhen lassen und mit zwei Gabeln zerzupfen. Den Sud entfetten und einen Teil davon zusammen mit {dem sauce} unter das Fleisch mischen."
  tips: "Lässt sich das Fleisch schwer zupfen, braucht es einfach noch Zeit."
  serve: "In {burger-bun} mit Coleslaw."
it:
  title: Pulled pork
  aka: [maiale sfilacciato]
  rub: "Massaggiate {il pork} con {il sugar+paprika+cumin+salt+pepper}. Adagiate la carne {sul onion} in una casseruola da forno e versate intorno {il juice+vinegar}."
  braise: "Infornate per {time} con il coperchio e {time2} senza, finché la carne è scura, ben cotta e si sfalda."
  pull: "Fate riposare la carne per {time}, poi sfilacciatela con le forchette. Sgrassate il fondo di cottura e unitene una parte alla carne, insieme {al sauce}."
  tips: "Se la carne resiste alla forchetta, ha solo bisogno di altro tempo."
  serve: "In {burger-bun}, con la coleslaw."
