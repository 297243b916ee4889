home: [PE]
family: roast
classic: true
serves: 4
least: 4
prep: 10
aka: [pollo a la brasa, pollo a las brasas]
items:
  chicken: whole-chicken 1.7 kg, core
  panca: aji-panca-paste or paprika 2 tbsp
  soy-sauce: 3 tbsp
  beer: dark-beer 100 ml, optional
  vinegar: 2 tbsp
  garlic: 6 clove, crushed
  cumin: 2 tsp, minor
  oregano: 2 tsp, minor, dried
  rosemary: or huacatay 1 sprig, optional, chopped-fine
  oil: 2 tbsp
  salt: 1.5 tsp
steps: { marinate: 12h, heat-oven: 200C, roast: "70-80, by-size", rest: 10 }
en:
  title: Pollo a la brasa
  aka: [Peruvian roast chicken]
  marinate: "Blend {the panca+soy-sauce+beer+vinegar+garlic+cumin+oregano+rosemary+oil+salt}. Rub this marinade all over {the chicken}, including inside the cavity and under the breast skin, and refrigerate for {time}."
  roast: "Set the bird on a rack over a roasting tin with some water in it. Roast for {time}, turning and basting halfway through, until the skin is mahogany brown and the juices run clear at the thigh."
  rest: "Rest for {time} and cut into quarters."
  tips: "If the skin darkens too fast, cover it loosely with foil."
  serve: "With chips and a salad."
en-US:
  serve: "With {fries} and a salad."
es:
  title: Pollo a la brasa
  aka: [pollo a la brasa peruano]
  marinate: "Tritura {el panca+soy-sauce+beer+vinegar+garlic+cumin+oregano+rosemary+oil+salt}. Unta {el chicken} con este adobo por fuera, por dentro y bajo la piel, y {chicken=refrigéralo} {time}."
  roast: "Hornea {el chicken} {time} en una rejilla colocada sobre una bandeja con agua; a media cocción, dale la vuelta y {chicken=báñalo} con su jugo. Estará {chicken=listo} cuando la piel esté bien tostada y el jugo del muslo salga transparente."
  rest: "{chicken=Déjalo} reposar {time} y {chicken=córtalo} en cuartos."
  tips: "Si la piel se oscurece muy rápido, cúbrela con papel de aluminio."
  serve: "Con {potato.pl} fritas y ensalada."
pt:
  title: Pollo a la brasa
  aka: [frango assado peruano]
  marinate: "Triture {o panca+soy-sauce+beer+vinegar+garlic+cumin+oregano+rosemary+oil+salt}. Esfregue esse tempero {no chicken}, por fora, por dentro e sob a pele, e leve à geladeira por {time}."
  roast: "Asse em uma grade sobre uma assadeira com água por {time}, virando e regando na metade do tempo, até dourar bem e o líquido da coxa sair transparente."
  rest: "Deixe descansar por {time} e corte em quartos."
  tips: "Se a pele escurecer depressa demais, cubra com papel-alumínio."
  serve: "Com {potato.pl} fritas e salada."
pt-PT:
  marinate: "Triture {o panca+soy-sauce+beer+vinegar+garlic+cumin+oregano+rosemary+oil+salt}. Esfregue {o chicken} com este tempero, por fora, por dentro e sob a pele, e {chicken=leve-o} ao frigorífico durante {time}."
  roast: "Asse {o chicken} durante {time}, numa grelha pousada sobre um tabuleiro com água, {chicken=virando-o} e {chicken=regando-o} a meio do tempo, até a pele ficar bem dourada e o líquido da coxa sair transparente."
  rest: "Deixe repousar {o chicken} durante {time} e {chicken=corte-o} em quartos."
  tips: "Se a pele escurecer demasiado depressa, cubra-a com papel de alumínio."
fr:
  title: Pollo a la brasa
  aka: [poulet rôti péruvien]
  marinate: "Mixez {le panca+soy-sauce+beer+vinegar+garlic+cumin+oregano+rosemary+oil+salt}. Enduisez-en {le chicken}, y compris à l'intérieur et sous la peau, et réfrigérez {time}."
  roast: "Faites rôtir la volaille {time} sur une grille, au-dessus d'un plat rempli d'eau, en la retournant et en l'arrosant à mi-cuisson. Le jus qui s'écoule de la cuisse doit être clair."
  rest: "Laissez-la reposer {time}, puis découpez-la en quatre."
  tips: "Si la peau fonce trop vite, couvrez-la d'aluminium."
  serve: "Avec {du potato.pl} frites et une salade."
de:
  title: Pollo a la brasa
  aka: [peruanisches Brathähnchen]
  marinate: "{Den panca+soy-sauce+beer+vinegar+garlic+cumin+oregano+rosemary+oil+salt} pürieren. {Den chicken} außen, innen und unter der Haut damit einreiben und {time} kalt stellen."
  roast: "Ein Blech mit Wasser unter den Rost schieben. {Den chicken} auf dem Rost {time} braten, nach der Hälfte der Zeit wenden und begießen. Das Fleisch ist gar, wenn beim Einstechen an der Keule klarer Saft austritt."
  rest: "{time} ruhen lassen und vierteln."
  tips: "Bräunt die Haut zu schnell, locker mit Alufolie abdecken."
  serve: "Mit {fries} und Salat."
it:
  title: Pollo a la brasa
  aka: [pollo arrosto peruviano]
  marinate: "Frullate {il panca+soy-sauce+beer+vinegar+garlic+cumin+oregano+rosemary+oil+salt}. Massaggiate {il chicken} con la marinata all'esterno, all'interno e sotto la pelle e {chicken=tenetelo} in frigorifero per {time}."
  roast: "Arrostite {il chicken} per {time} su una griglia posta sopra una teglia con un po' d'acqua, {chicken=girandolo} e {chicken=bagnandolo} con il fondo a metà cottura, finché dalla coscia esce un succo limpido."
  rest: "Fate riposare {time} e tagliate in quarti."
  tips: "Se la pelle scurisce troppo in fretta, copritela con alluminio."
  serve: "Con {potato.pl} fritte e insalata."
