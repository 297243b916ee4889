home: [IT]
family: pastry
classic: true
serves: 8
prep: 5
aka: [chiacchiere, frappe di carnevale, crostoli, bugie, cenci, galani]
items:
  flour: 300 g, core
  egg: 2, core
  sugar: 40 g
  butter: 30 g, softened
  grappa: or white-wine 3 tbsp
  zest: lemon-zest 1 tsp, optional
  oil: for-frying
  icing: icing-sugar 30 g, minor
steps: { knead: 10 + 30, roll: 20, heat-frying-oil: "5, 175C, of oil", fry: 1 + 11 }
en:
  title: "Chiacchiere"
  aka: [Italian carnival fritters, angel wings]
  knead: "Knead {the flour+egg+sugar+butter+grappa+zest} for {time}, until smooth. Cover and rest for {time2}."
  roll: "Roll out the dough, fold it and roll it out again until {1 mm} thick. Cut it into rectangles {5 cm} wide with a fluted wheel and cut a slit down the middle of each."
  fry: "Fry a few at a time for about {time}, turning once, until blistered and pale gold. Drain, cool and dust with {the icing}."
  tips: "The thinner the dough, the more it blisters."
es:
  title: "Chiacchiere de carnaval"
  knead: "Amasa {el flour+egg+sugar+butter+grappa+zest} {time}, hasta que la masa quede lisa. Tapa y deja reposar {time2}."
  roll: "Estira la masa, pliégala y vuelve a estirarla hasta que tenga {1 mm} de grosor. Córtala en rectángulos de {5 cm} de ancho y haz una incisión en el centro de cada uno."
  fry: "Fríelos por tandas {time}, dándoles la vuelta, hasta que se inflen y se doren apenas. Escúrrelos, déjalos enfriar y espolvoréalos con {el icing}."
  tips: "Cuanto más fina estires la masa, más burbujas se formarán al freírla."
pt:
  title: "Chiacchiere"
  aka: [grostoli]
  knead: "Sove {o flour+egg+sugar+butter+grappa+zest} por {time}, até a massa ficar lisa. Cubra e deixe descansar por {time2}."
  roll: "Estenda a massa, dobre-a e estenda-a de novo, até ficar com {1 mm} de espessura. Corte retângulos com {5 cm} de largura e faça um talho no meio de cada um."
  fry: "Frite poucos retângulos de cada vez, por {time}, virando-os, até formarem bolhas e dourarem de leve. Escorra, deixe esfriar e polvilhe com {o icing}."
  tips: "Quanto mais fina ficar a massa, mais bolhas se formam na fritura."
pt-PT:
  roll: "Estenda a massa, dobre-a e estenda-a de novo, até ficar com {1 mm} de espessura. Corte retângulos com {5 cm} de largura e faça um golpe no meio de cada um."
  fry: "Frite poucos retângulos de cada vez, durante {time}, virando-os, até formarem bolhas e dourarem ligeiramente. Escorra-os, deixe-os arrefecer e polvilhe-os com {o icing}."
fr:
  title: "Chiacchiere"
  aka: [oreillettes, bugnes italiennes]
  knead: "Pétrissez {le flour+egg+sugar+butter+grappa+zest} {time}. Couvrez et laissez reposer {time2}."
  roll: "Étalez la pâte, pliez-la et étalez-la de nouveau sur {1 mm} d'épaisseur. Découpez à la roulette des rectangles de {5 cm} de large et fendez-les au milieu."
  fry: "Faites frire les rectangles de pâte {time}, par petites quantités et en les retournant, jusqu'à ce qu'ils cloquent et blondissent. Égouttez-les, laissez-les refroidir et saupoudrez-les {de icing}."
  tips: "Plus la pâte est fine, plus elle cloque."
de:
  title: "Chiacchiere"
  knead: "{Den flour+egg+sugar+butter+grappa+zest} {time} glatt kneten. Abgedeckt {time2} ruhen lassen."
  roll: "Den Teig ausrollen, falten und erneut {1 mm} dünn ausrollen. Mit einem Teigrädchen {5 cm} breite Rechtecke ausschneiden und jeweils in der Mitte einschneiden."
  fry: "Die Teigstreifen portionsweise etwa {time} unter Wenden ausbacken, bis sie Blasen werfen und goldgelb sind. Abtropfen und abkühlen lassen, dann mit {dem icing} bestäuben."
  tips: "Je dünner der Teig ausgerollt ist, desto mehr Blasen wirft er beim Ausbacken."
it:
  title: "Chiacchiere di Carnevale"
  knead: "Impastate {il flour+egg+sugar+butter+grappa+zest} per {time}. Coprite e fate riposare per {time2}."
  roll: "Stendete l'impasto, ripiegatelo e tiratelo di nuovo in una sfoglia spessa {1 mm}. Ritagliate con la rotella dei rettangoli larghi {5 cm} e incideteli al centro."
  fry: "Friggete poche chiacchiere alla volta per {time}, girandole, finché sono piene di bolle e appena dorate. Scolatele, fatele raffreddare e spolveratele con {il icing}."
  tips: "Più la sfoglia è sottile, più bolle farà."
