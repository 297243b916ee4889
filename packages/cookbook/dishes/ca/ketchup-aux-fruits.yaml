home: [CA]
family: pickle
serves: 12
least: 6
prep: 25
aka: [ketchup aux fruits, ketchup maison aux fruits]
items:
  tomato: 600 g, core, peeled-diced, keep
  apple: 2, core, peeled-diced
  peach: or pear 2, peeled-diced
  onion: 1, chopped
  celery: 1 stalk, optional, diced-small
  sugar: 180 g
  vinegar: cider-vinegar 180 ml
  allspice: 0.5 tsp, minor
  salt: 1 tsp
steps: { simmer: 75, pot: 60 }
en:
  title: Quebec fruit ketchup
  simmer: "Bring {the tomato+apple+peach+onion+celery+sugar+vinegar+allspice+salt} to the boil. Simmer uncovered for {time}, stirring more often as it thickens, until no liquid pools."
  pot: "Spoon into scalded jars and cool. Keep in the fridge and use within a month."
  tips: "Wait a few days before opening a jar: the sharpness mellows."
  serve: "With tourtière or pâté chinois."
es:
  title: Chutney de frutas de Quebec
  simmer: "Lleva a ebullición {el tomato+apple+peach+onion+celery+sugar+vinegar+allspice+salt}. Cuece {time} sin tapa, removiendo más a menudo hacia el final, hasta que se evapore el líquido."
  pot: "Reparte el chutney en frascos escaldados y déjalo enfriar. Guárdalo en la nevera y consúmelo en el plazo de un mes."
  tips: "Espera unos días antes de probarlo: la acidez se suaviza."
  serve: "Con tourtière o pâté chinois."
pt:
  title: Ketchup de frutas do Quebec
  simmer: "Ponha {o tomato+apple+peach+onion+celery+sugar+vinegar+allspice+salt} em uma panela e deixe ferver. Cozinhe sem tampa por {time}, até o líquido evaporar, mexendo com mais frequência no fim."
  pot: "Passe para potes escaldados e deixe esfriar. Guarde na geladeira por até um mês."
  tips: "Espere alguns dias antes de provar: a acidez diminui com o tempo."
  serve: "Com tourtière ou pâté chinois."
pt-PT:
  title: "Ketchup de fruta do Quebeque"
  pot: "Passe o ketchup para frascos escaldados e deixe-o arrefecer. Guarde-o no frigorífico, onde se conserva até um mês."
fr:
  title: Ketchup aux fruits
  simmer: "Portez à ébullition {le tomato+apple+peach+onion+celery+sugar+vinegar+allspice+salt}. Laissez mijoter {time} à découvert, en remuant surtout à la fin, jusqu'à épaississement."
  pot: "Versez dans des pots ébouillantés et laissez refroidir. Gardez au réfrigérateur un mois au plus."
  tips: "Attendez quelques jours avant d'ouvrir un pot : l'acidité s'atténue avec le temps."
  serve: "Avec la tourtière ou le pâté chinois."
de:
  title: Früchteketchup aus Québec
  simmer: "{Den tomato+apple+peach+onion+celery+sugar+vinegar+allspice+salt} aufkochen. Offen {time} dick einkochen, gegen Ende öfter rühren."
  pot: "In ausgekochte Gläser füllen und abkühlen lassen. Im Kühlschrank höchstens einen Monat aufbewahren."
  tips: "Vor dem Öffnen einige Tage ziehen lassen, dann wird die Säure milder."
  serve: "Zu Tourtière oder Pâté chinois."
it:
  title: Ketchup di frutta del Québec
  simmer: "Riunite in una pentola {il tomato+apple+peach+onion+celery+sugar+vinegar+allspice+salt} e portate a bollore. Fate addensare per {time} senza coperchio, mescolando più spesso verso fine cottura."
  pot: "Versate la salsa in vasetti sterilizzati e fatela raffreddare. Conservatela in frigorifero al massimo per un mese."
  tips: "Aspettate qualche giorno prima di aprire un vasetto: l'acidità si attenua."
  serve: "Con tourtière o pâté chinois."
