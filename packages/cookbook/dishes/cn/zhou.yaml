home: [CN, HK]
family: porridge
serves: 4
prep: 5
aka: [congee, jook, zhou]
items:
  rice: jasmine-rice or rice or basmati-rice 180 g, core, rinsed, keep
  water: 1.8 l
  chicken: boneless-chicken 250 g, optional, sliced-thin
  ginger: 20 g, matchsticks
  green: spring-onion 2, optional, sliced-thin
  soy: soy-sauce 2 tbsp, minor
  sesame: sesame-oil 2 tsp, optional
  salt: 0.75 tsp
steps: { simmer: 60, whisk: 7, bowl: 1 }
en:
  title: "Congee"
  aka: [Chinese rice porridge, chicken congee]
  simmer: "Bring {the water} to the boil with {the rice} and half of {the ginger}. Simmer with the lid ajar for {time}, stirring now and then, until the grains have burst."
  whisk: "Whisk hard until creamy and season with {the salt}.[ Add {the chicken} slice by slice and simmer until cooked through.]"
  bowl: "Ladle into bowls and top with the remaining {ginger}, then {the soy+sesame+green}."
  tips: "Congee thickens as it stands, so thin it with boiling water if needed."
es:
  title: "Congee"
  aka: [gachas chinas de arroz]
  simmer: "Lleva a ebullición {el water} con {el rice} y la mitad {del ginger}. Cuece {time} a fuego suave, con la olla medio tapada y removiendo de vez en cuando, hasta que los granos se abran."
  whisk: "Bate con fuerza hasta obtener una textura cremosa y añade {el salt}.[ Agrega {el chicken}, separando bien las láminas, y cuece hasta que {chicken=esté hecho} por dentro.]"
  bowl: "Sirve en cuencos con el resto {del ginger} y termina con {el soy+sesame+green}."
  tips: "El congee espesa al reposar: aligéralo con agua hirviendo."
pt:
  title: "Congee"
  aka: [mingau de arroz chinês, canja chinesa]
  simmer: "Ferva {o water} com {o rice} e metade {do ginger}. Cozinhe em fogo baixo por {time}, com a tampa entreaberta e mexendo às vezes, até os grãos se abrirem."
  whisk: "Mexa vigorosamente até o congee ficar cremoso e junte {o salt}.[ Acrescente {o chicken}, fatia por fatia, e deixe cozinhar por completo.]"
  bowl: "Sirva em tigelas com o resto {do ginger} e finalize com {o soy+sesame+green}."
  tips: "O congee engrossa com o tempo; se precisar, dilua-o com água fervente."
pt-PT:
  whisk: "Mexa vigorosamente até o congee ficar cremoso e junte {o salt}.[ Acrescente {o chicken}, fatia a fatia, e deixe cozer bem.]"
fr:
  title: "Congee"
  aka: [bouillie de riz chinoise, porridge de riz]
  simmer: "Portez {le water} à ébullition avec {le rice} et la moitié {du ginger}. Laissez frémir {time} à demi couvert, en remuant parfois, jusqu'à ce que les grains éclatent."
  whisk: "Fouettez vivement pour rendre le congee onctueux, puis ajoutez {le salt}.[ Plongez {le chicken} dans la casserole, tranche par tranche, et {chicken=laissez-le} cuire à cœur.]"
  bowl: "Servez dans des bols avec le reste {du ginger}, puis ajoutez {le soy+sesame+green}."
  tips: "Le congee épaissit en reposant : détendez-le à l'eau bouillante."
de:
  title: "Congee"
  aka: [chinesischer Reisbrei]
  simmer: "{Den water} mit {dem rice} und der Hälfte {vom ginger} aufkochen. Halb zugedeckt {time} köcheln lassen und ab und zu rühren, bis die Körner aufplatzen."
  whisk: "Den Brei mit dem Schneebesen cremig schlagen und mit {dem salt} würzen.[ {Den chicken} scheibenweise zugeben und durchgaren.]"
  bowl: "In Schalen füllen und den Rest {ginger} sowie {den soy+sesame+green} daraufgeben."
  tips: "Der Brei dickt nach und lässt sich mit kochendem Wasser verdünnen."
it:
  title: "Congee"
  aka: [porridge di riso cinese]
  simmer: "Portate a bollore {il water} con {il rice} e metà {del ginger}. Fate sobbollire per {time} con il coperchio socchiuso, mescolando ogni tanto, finché i chicchi si aprono."
  whisk: "Sbattete con energia finché il congee è cremoso e unite {il salt}.[ Aggiungete {il chicken} una fettina alla volta e portate a cottura completa.]"
  bowl: "Servite nelle ciotole con il resto {del ginger} e completate con {il soy+sesame+green}."
  tips: "Riposando, il congee si addensa: se serve, allungatelo con acqua bollente."
