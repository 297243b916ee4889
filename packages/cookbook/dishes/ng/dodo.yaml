home: [NG, GH]
family: fried
serves: 4
prep: 5
aka: [dodo]
items:
  plantain: 3, core, ripe
  oil: 150 ml
  salt: 1 pinch
steps: { cut: 2, fry: 10 }
en:
  title: Dodo (Nigerian fried plantain)
  aka: [Nigerian fried plantain]
  cut: "Peel {the plantain}, cut on the slant into {1 cm} slices and sprinkle with {the salt}."
  fry: "Heat {the oil} over a medium heat and fry in batches for {time} in all, turning once, until deep gold. Drain on kitchen paper."
  tips: "The skins should be yellow with plenty of black patches."
es:
  title: Dodo (plátano frito nigeriano)
  cut: "Pela {el plantain}, {plantain=córtalo} al bies en rodajas de {1 cm} y espolvoréalas con {el salt}."
  fry: "Calienta {el oil} a fuego medio y fríe las rodajas por tandas, {time} en total, hasta dorar bien ambos lados. Escurre sobre papel."
  tips: "La piel debe estar amarilla y con muchas manchas negras."
pt:
  title: Dodo (banana frita nigeriana)
  cut: "Descasque {o plantain}, corte na diagonal em fatias de {1 cm} e polvilhe {o salt}."
  fry: "Aqueça {o oil} em fogo médio e frite aos poucos, por {time} ao todo, até dourar bem dos dois lados. Escorra em papel."
  tips: "A casca deve estar amarela, com muitas manchas pretas."
fr:
  title: Dodo (plantain frit nigérian)
  cut: "Pelez {le plantain}, coupez en biais en tranches de {1 cm} et saupoudrez avec {le salt}."
  fry: "Chauffez {le oil} à feu moyen et faites bien dorer les deux faces, par fournées, {time} en tout. Égouttez sur du papier."
  tips: "La peau doit être jaune et largement tachée de noir."
de:
  title: Dodo (nigerianische Kochbananen)
  cut: "{Den plantain} schälen, schräg in {1 cm} dicke Scheiben schneiden und mit {dem salt} bestreuen."
  fry: "{Den oil} mäßig erhitzen und die Scheiben portionsweise in insgesamt {time} beidseitig goldbraun braten. Abtropfen lassen."
  tips: "Die Schale soll gelb und kräftig schwarz gefleckt sein."
it:
  title: Dodo (platano fritto nigeriano)
  cut: "Sbucciate {il plantain}, tagliate in diagonale a fette di {1 cm} e cospargete con {il salt}."
  fry: "Scaldate {il oil} a fuoco medio e dorate bene le fette sui due lati, poche alla volta, per {time} in tutto. Scolate su carta."
  tips: "La buccia deve essere gialla, con molte macchie nere."
