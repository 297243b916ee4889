home: [CN, GB, US, FR, ES, IT, DE, PT]
family: fried-rice
classic: true
serves: 4
prep: 7
aka: [dan chao fan, chao fan, chaofan]
items:
  rice: cooked-rice 700 g, core, cold
  egg: 4, core, beaten
  green: spring-onion 3, sliced-thin
  pea: 120 g
  ham: 100 g, optional, diced-small
  soy: soy-sauce 1.5 tbsp, minor
  oil: 3 tbsp
  salt: 0.5 tsp
steps: { scramble: 1, fry: 4, finish: 1 }
en:
  title: "Egg fried rice"
  aka: [Chinese fried rice, Cantonese rice, Yangzhou fried rice]
  scramble: "Heat half of {the oil} in a wok over a high heat. Scramble {the egg} for {time}, until barely set, and lift out."
  fry: "Add the remaining oil, then {the rice+pea+ham}. Stir-fry for {time}, pressing out lumps, until the grains are separate and piping hot."
  finish: "Return {the egg} to the wok, add {the salt} and pour in {the soy} around the edge. Add {the green} and toss for {time}."
  tips: "Rice that was cooled quickly and chilled overnight fries best."
es:
  title: "Arroz frito tres delicias"
  aka: [arroz tres delicias, arroz chino, arroz frito con huevo, arroz cantonés]
  scramble: "Calienta la mitad {del oil} en un wok a fuego fuerte. Añade {el egg} y {egg=revuélvelo} {time}, sin que {egg=llegue/lleguen} a secarse. {egg=Retíralo} del wok."
  fry: "Añade el resto del aceite y luego {el rice+pea+ham}. Saltea {time}, deshaciendo los grumos, hasta que los granos estén sueltos y muy calientes."
  finish: "Vuelve a poner {el egg} en el wok, añade {el salt} y vierte {el soy} por el borde. Incorpora {el green} y saltea {time}."
  tips: "Queda mejor con arroz del día anterior, enfriado rápidamente y guardado en la nevera."
pt:
  title: "Arroz chau-chau"
  aka: [arroz chop suey, arroz frito chinês, arroz chinês, yakimeshi]
  scramble: "Aqueça metade {do oil} em uma wok, em fogo alto. Junte {o egg} e mexa por {time}, só até firmar. Retire e reserve."
  fry: "Junte o resto do óleo e depois {o rice+pea+ham}. Salteie por {time}, desfazendo os grumos, até os grãos ficarem soltos e bem quentes."
  finish: "Junte de novo {o egg}, acrescente {o salt} e despeje {o soy} pela lateral da wok. Adicione {o green} e salteie por {time}."
  tips: "O prato fica melhor com arroz cozido na véspera e levado à geladeira logo depois de pronto."
pt-PT:
  scramble: "Aqueça metade {do oil} num wok, em lume forte. Junte {o egg} e mexa durante {time}, só até {egg=prender/prenderem}. Retire e reserve."
  finish: "Junte de novo {o egg}, acrescente {o salt} e deite {o soy} pelas paredes do wok. Adicione {o green} e salteie durante {time}."
fr:
  title: "Riz cantonais"
  aka: [riz sauté aux œufs, riz frit chinois]
  scramble: "Faites chauffer la moitié {du oil} dans un wok, à feu vif. Brouillez-y {le egg} {time}, sans trop {egg|le|la|les|les} cuire, puis {egg=réservez-le}."
  fry: "Ajoutez le reste d'huile, puis {le rice+pea+ham}. Faites sauter {time} en égrenant {le rice} à la spatule, jusqu'à ce que les grains soient bien détachés et très chauds."
  finish: "Remettez {le egg}, ajoutez {le salt} et versez {le soy} sur la paroi du wok. Ajoutez {le green} et remuez {time}."
  tips: "Le riz de la veille, vite refroidi et gardé au frais, est celui qui convient le mieux."
de:
  title: "Gebratener Eierreis"
  aka: [Eierreis, gebratener Reis mit Ei, chinesischer Bratreis]
  scramble: "Die Hälfte {vom oil} im Wok stark erhitzen. {Den egg} darin {time} unter Rühren gerade eben stocken lassen und herausnehmen."
  fry: "Das übrige Öl erhitzen und {den rice+pea+ham} zugeben. {time} unter Rühren braten und Klumpen zerdrücken, bis die Körner locker und sehr heiß sind."
  finish: "{Den egg+salt} zufügen und {den soy} am Wokrand angießen. {Den green} zugeben und alles {time} durchschwenken."
  tips: "Am besten gelingt das Gericht mit rasch gekühltem Reis vom Vortag."
it:
  title: "Riso alla cantonese"
  aka: [riso cantonese, riso saltato con uova]
  scramble: "Scaldate metà {del oil} nel wok a fuoco vivo. Strapazzate {il egg} per {time}, senza {egg=farlo} asciugare, e {egg=tenetelo} da parte."
  fry: "Unite l'olio rimasto, poi {il rice+pea+ham}. Saltate per {time}, rompendo i grumi, finché i chicchi sono sgranati e ben caldi."
  finish: "Rimettete {il egg} nel wok, unite {il salt} e versate {il soy} lungo la parete. Aggiungete {il green} e saltate ancora per {time}."
  tips: "Il piatto riesce meglio con riso del giorno prima, raffreddato subito e tenuto in frigorifero."
