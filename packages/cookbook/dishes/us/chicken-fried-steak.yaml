home: [US]
family: cutlet
serves: 4
prep: 10
aka: [chicken fried steak, country fried steak]
items:
  steak: thin-beef-steak 600 g, core, pounded
  flour: 180 g, core
  paprika: 1 tsp, optional
  salt: 1.25 tsp
  pepper: 1.5 tsp
  egg: 2, beaten
  oil: for-frying
  milk: 500 ml
steps: { coat: 8, fry: "12, 175C", gravy: 6 }
en:
  title: "Chicken-fried steak"
  coat: "Mix {the flour+paprika+salt+pepper} and set a little aside for the gravy. Dredge {the steak} in the remaining {flour} mixture, dip in {the egg}, then dredge again, pressing the coating on firmly."
  fry: "Heat {1 cm} of {the oil} to {temp} in a deep frying pan and fry the meat in batches, turning once, until golden and crisp. Drain on a rack."
  gravy: "Pour off all but a thin layer of fat and stir in the reserved dry mixture. Whisk in {the milk} and simmer until thick, then spoon the gravy over the meat."
  tips: "Leave the browned bits in the pan, as they add flavour to the gravy."
es:
  title: "Chicken fried steak"
  coat: "Mezcla {el flour+paprika+salt+pepper} y reserva unas cucharadas para la salsa. Pasa {el steak} por {el flour}, luego por {el egg} y de nuevo por {el flour}, apretando bien."
  fry: "Calienta {1 cm} de {oil} a {temp} y fríe la carne por tandas, unos minutos por cada lado, hasta que esté bien dorada. Escúrrela."
  gravy: "Deja solo una capa fina de grasa en la sartén y tuesta en ella {el flour} que reservaste. Añade {el milk} sin dejar de batir, cuece hasta que espese y sirve la salsa sobre la carne."
  tips: "No limpies la sartén después de freír: los restos tostados del fondo dan sabor a la salsa."
pt:
  title: "Chicken fried steak"
  coat: "Misture {o flour+paprika+salt+pepper} e reserve algumas colheres para o molho. Passe {o steak} na farinha temperada, depois {no egg} e de novo na farinha, apertando bem."
  fry: "Em uma frigideira, aqueça {1 cm} de {oil} a {temp} e frite a carne aos poucos, até dourar dos dois lados. Escorra."
  gravy: "Deixe só uma camada fina de gordura na frigideira e toste nela a farinha reservada. Junte {o milk}, mexendo sem parar, e cozinhe até engrossar. Sirva o molho sobre a carne."
  tips: "Não limpe a crosta dourada do fundo da frigideira: ela dá sabor ao molho."
pt-PT:
  coat: "Misture {o flour+paprika+salt+pepper} e reserve algumas colheres para o molho. Passe {o steak} pela farinha temperada, depois {pelo egg} e de novo pela farinha, pressionando bem."
  tips: "Não limpe a crosta dourada do fundo da frigideira: é o que dá sabor ao molho."
fr:
  title: "Chicken fried steak"
  coat: "Mélangez {le flour+paprika+salt+pepper}, puis réservez quelques cuillerées de ce mélange pour la sauce. Passez {le steak} dans {le flour} assaisonnée, dans {le egg}, puis de nouveau dans {le flour}, en pressant bien."
  fry: "Chauffez {1 cm} {de oil} à {temp} dans une poêle et faites-y dorer la viande des deux côtés, en plusieurs fois. Égouttez-la."
  gravy: "Ne gardez qu'une fine couche d'huile dans la poêle et faites-y blondir {le flour} réservée. Versez {le milk} en fouettant, laissez épaissir et nappez la viande de cette sauce."
  tips: "Gardez les sucs : ils parfument la sauce."
de:
  title: "Chicken Fried Steak"
  coat: "{Den flour+paprika+salt+pepper} mischen und einige Löffel davon für die Sauce beiseitestellen. {Den steak} erst in der Mehlmischung, dann {im egg} und nochmals in der Mehlmischung wenden. Die Panade fest andrücken."
  fry: "{Den oil} {1 cm} hoch in eine Pfanne gießen und auf {temp} erhitzen. Das Fleisch darin portionsweise von beiden Seiten goldbraun ausbacken."
  gravy: "Das Fett bis auf einen dünnen Film abgießen und die beiseitegestellte Mehlmischung darin anschwitzen. {Den milk} einrühren, die Sauce sämig kochen und über das Fleisch geben."
  tips: "Den Bratsatz in der Pfanne lassen, er würzt die Sauce."
it:
  title: "Chicken fried steak"
  coat: "Mescolate {il flour+paprika+salt+pepper} e tenete da parte qualche cucchiaio di questa miscela. Passate {il steak} nella miscela rimasta, poi {nel egg} e di nuovo nella miscela, premendo bene."
  fry: "Scaldate {1 cm} di {oil} a {temp} e friggete poche fette alla volta sui due lati, fino a doratura. Scolate."
  gravy: "Lasciate in padella solo un velo di grasso e tostatevi la miscela tenuta da parte. Versate {il milk} mescolando, fate addensare e servite la salsa sulla carne."
  tips: "Non pulite la padella dopo la frittura: il fondo di cottura dà sapore alla salsa."
