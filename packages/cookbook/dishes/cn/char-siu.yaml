home: [CN, HK]
family: roast
serves: 4
prep: 8
aka: [char siu, cha shao, char siew]
items:
  pork: pork-neck or pork-shoulder or pork-leg 800 g, core, keep
  hoisin: hoisin-sauce 3 tbsp, core
  soy: soy-sauce 2 tbsp
  honey: 4 tbsp
  wine: rice-wine or sherry 1 tbsp, optional
  spice: five-spice 1 tsp, minor
  garlic: 3 clove, minor, grated
steps: { marinate: 8h, heat-oven: 200C, roast: 30, glaze: "10, 230C", rest: 10 }
en:
  title: "Char siu"
  aka: [Chinese barbecue pork, Chinese BBQ pork]
  marinate: "Cut {the pork} into long strips {4 cm} thick. Coat with {the hoisin+soy+wine+spice+garlic}, plus half of {the honey}, and chill for {time}."
  roast: "Roast on a rack over a lined tin with a little water in it for {time}, turning halfway. Meanwhile, boil the marinade hard with the remaining {honey} until syrupy."
  glaze: "Raise the oven to {temp}. Roast for {time} more, brushing often with the glaze, until charred at the edges and cooked through."
  rest: "Rest for {time} and slice across the grain."
  tips: "Dice the leftovers for a stir-fry."
  serve: "Over {rice}."
es:
  title: "Char siu"
  aka: [cerdo asado cantonés, cerdo barbacoa chino]
  marinate: "Corta {el pork} en tiras largas de {4 cm} de grosor. Mezcla {el hoisin+soy+wine+spice+garlic} con la mitad {del honey}, unta la carne con esta marinada y refrigérala {time}."
  roast: "Hornea la carne {time} en una rejilla colocada sobre una bandeja con un poco de agua, dándole la vuelta a media cocción. Mientras tanto, hierve bien la marinada con el resto {del honey} hasta obtener un glaseado espeso."
  glaze: "Sube el horno a {temp} y hornea la carne {time} más, pincelándola a menudo con el glaseado, hasta que esté bien hecha y tenga los bordes tostados."
  rest: "Deja reposar la carne {time} y córtala en sentido contrario a la fibra."
  tips: "Si sobra carne, córtala en dados y aprovéchala en un salteado."
  serve: "Sobre {rice}."
pt:
  title: "Char siu"
  aka: [porco assado cantonês]
  marinate: "Corte {o pork} em tiras longas de {4 cm} de espessura. Tempere-as com {o hoisin+soy+wine+spice+garlic}. Junte metade {do honey}, misture e deixe marinar na geladeira por {time}."
  roast: "Ponha a carne em uma grade, sobre uma assadeira com um pouco de água, e asse por {time}, virando na metade do tempo. Enquanto isso, ferva bem a marinada com o restante {do honey}, até engrossar."
  glaze: "Aumente o forno para {temp} e asse por mais {time}, pincelando a carne várias vezes com a marinada fervida, até tostar nas bordas e cozinhar por completo."
  rest: "Deixe descansar por {time} e fatie contra as fibras."
  tips: "As sobras, em cubinhos, dão um ótimo salteado."
  serve: "Sobre {rice}."
pt-PT:
  marinate: "Corte {o pork} em tiras compridas de {4 cm} de espessura. Tempere-as com {o hoisin+soy+wine+spice+garlic}. Junte metade {do honey}, misture e deixe marinar no frigorífico durante {time}."
  roast: "Ponha a carne numa grelha, sobre um tabuleiro com um pouco de água, e asse-a durante {time}, virando-a a meio do tempo. Entretanto, ferva bem a marinada com o restante {do honey}, até engrossar."
  glaze: "Aumente a temperatura do forno para {temp} e deixe assar durante mais {time}, pincelando a carne várias vezes com a marinada fervida, até tostar nas bordas e cozer por completo."
  rest: "Deixe a carne repousar durante {time} e corte-a em fatias, no sentido contrário ao das fibras."
fr:
  title: "Porc laqué char siu"
  aka: [porc laqué]
  marinate: "Coupez {le pork} en longues bandes de {4 cm} d'épaisseur. Enrobez-les avec {le hoisin+soy+wine+spice+garlic}, ainsi que la moitié {du honey}, et laissez mariner {time} au frais."
  roast: "Faites rôtir la viande {time} sur une grille, au-dessus d'un plat contenant un peu d'eau, en la retournant à mi-cuisson. Faites bouillir la marinade avec le reste {du honey} jusqu'à ce qu'elle soit sirupeuse."
  glaze: "Montez le four à {temp} et poursuivez la cuisson {time}, en badigeonnant souvent la viande de marinade, jusqu'à ce qu'elle soit caramélisée et cuite à cœur."
  rest: "Laissez reposer la viande {time}, puis tranchez-la perpendiculairement aux fibres."
  tips: "Coupés en dés, les restes sont parfaits dans un plat sauté au wok."
  serve: "Sur {du rice}."
de:
  title: "Char Siu"
  aka: [kantonesisches Grillfleisch]
  marinate: "{Den pork} in lange, {4 cm} dicke Streifen schneiden. Mit {dem hoisin+soy+wine+spice+garlic} sowie der Hälfte {vom honey} mischen und {time} kalt stellen."
  roast: "Das Fleisch auf den Rost legen, ein Blech mit etwas Wasser darunterschieben und das Fleisch {time} braten, dabei einmal wenden. Inzwischen die Marinade mit dem Rest {vom honey} sprudelnd kochen, bis sie dicklich ist."
  glaze: "Den Ofen auf {temp} stellen. Das Fleisch noch {time} braten und oft mit der Marinade bestreichen, bis die Ränder dunkel sind und das Fleisch durchgegart ist."
  rest: "{time} ruhen lassen und quer zur Faser aufschneiden."
  tips: "Übriges Fleisch kann man würfeln und in Wokgerichten mitbraten."
  serve: "Auf {rice}."
it:
  title: "Char siu"
  aka: [maiale laccato cantonese]
  marinate: "Tagliate {il pork} a lunghe strisce spesse {4 cm}. Conditele con {il hoisin+soy+wine+spice+garlic}, aggiungete metà {del honey} e lasciatele marinare in frigorifero per {time}."
  roast: "Arrostite la carne per {time} su una griglia, sopra una teglia con poca acqua, girandola a metà cottura. Intanto fate bollire bene la marinata con il resto {del honey}, finché è sciropposa."
  glaze: "Alzate il forno a {temp} e proseguite la cottura per {time}, spennellando spesso la carne con la marinata ristretta, finché è caramellata e ben cotta."
  rest: "Fate riposare la carne per {time} e affettatela controfibra."
  tips: "Gli avanzi, a dadini, sono ottimi saltati nel wok."
  serve: "Con {rice}."
