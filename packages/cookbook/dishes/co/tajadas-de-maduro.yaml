home: [CO, VE, PA, EC, PE]
family: fried
classic: true
serves: 4
prep: 0
aka: [tajadas de maduro, tajadas, tajadas de plátano maduro, maduros, plátano maduro frito]
items:
  plantain: 2, core, very-ripe
  oil: 120 ml
steps: { cut: 4, fry: 10 }
en:
  title: Tajadas (fried sweet plantain)
  aka: [fried sweet plantains]
  cut: "Peel {the plantain} and cut on the slant into long slices, {1 cm} thick."
  fry: "Heat {the oil} in a frying pan over a medium heat and fry the slices[{?single}// in batches], turning once, until soft and deep golden at the edges. Drain on kitchen paper."
  tips: "The fruit is ready to fry when its skin is mostly black."
es:
  title: Tajadas de maduro
  cut: "Pela {el plantain} y {plantain=córtalo} al sesgo en tajadas largas de {1 cm} de grosor."
  fry: "Calienta {el oil} en una sartén a fuego medio y fríe las tajadas[{?single}// por tandas], dándoles la vuelta una vez, hasta que estén blandas y con los bordes bien dorados. Escúrrelas sobre papel de cocina."
  tips: "Deja madurar {el plantain} hasta que la cáscara esté casi negra."
es-MX:
  title: "Plátanos machos fritos"
  cut: "Pela {el plantain} y {plantain=córtalo} en diagonal, en rebanadas largas de {1 cm} de grosor."
  fry: "Calienta {el oil} en una sartén a fuego medio y fríe las rebanadas, por tandas si hace falta, volteándolas una vez, hasta que estén suaves y con los bordes bien dorados. Escúrrelas sobre papel absorbente."
pt:
  title: Tajadas colombianas
  cut: "Descasque {o plantain} e {plantain=corte-o} na diagonal, em fatias compridas com {1 cm} de espessura."
  fry: "Aqueça {o oil} em uma frigideira, em fogo médio, e frite as fatias[{?single}// aos poucos], virando-as uma vez, até ficarem macias e bem douradas nas bordas. Escorra em papel absorvente."
  tips: "Só use {o plantain} quando a casca estiver quase preta."
pt-PT:
  fry: "Aqueça {o oil} numa frigideira, em lume médio, e frite as fatias[{?single}// aos poucos], virando-as uma vez, até ficarem macias e bem douradas nas bordas. Escorra-as em papel absorvente."
fr:
  title: Tajadas (plantains mûrs frits)
  cut: "Pelez {le plantain} et {plantain=coupez-le} en biais, en longues tranches de {1 cm} d'épaisseur."
  fry: "Chauffez {le oil} dans une poêle à feu moyen et faites frire les tranches[{?single}// en plusieurs fois], en les retournant, jusqu'à ce que les bords caramélisent. Égouttez-les sur du papier absorbant."
  tips: "Laissez mûrir {le plantain.pl} jusqu'à ce que leur peau soit presque noire."
de:
  title: Tajadas (gebratene reife Kochbananen)
  cut: "{Den plantain} schälen und schräg in lange, {1 cm} dicke Scheiben schneiden."
  fry: "{Den oil} in einer Pfanne auf mittlerer Stufe erhitzen und die Scheiben[{?single}// portionsweise] beidseitig weich und goldbraun braten. Auf Küchenpapier abtropfen lassen."
  tips: "Die Früchte reifen lassen, bis die Schale fast schwarz ist."
it:
  title: Tajadas (platano maturo fritto)
  cut: "Sbucciate {il plantain} e {plantain=tagliatelo} di sbieco a fette lunghe, spesse {1 cm}."
  fry: "Scaldate {il oil} in una padella a fuoco medio e friggete [{?single}le fette//poche fette alla volta], girandole, finché sono morbide e ben dorate ai bordi. Scolatele su carta da cucina."
  tips: "Prima di usare {il plantain}, aspettate che la buccia sia quasi nera."
