home: [IT, DE, GB, US, FR, BR, AU]
family: toast
classic: true
serves: 4
prep: 8
aka: [bruschetta, bruschette, bruschetta al pomodoro]
items:
  bread: 8 slice, core
  tomato: 450 g, core, diced-small
  garlic: 1 clove, minor, halved
  oil: olive-oil 4 tbsp
  basil: 10 leaf, optional, torn
  salt: 0.5 tsp
steps: { dress: 10, toast: "4, during", top: 3 }
en:
  title: "Tomato bruschetta"
  aka: [classic bruschetta]
  dress: "Mix {the tomato+basil} with {the salt} and half of {the oil}. Leave for {time}."
  toast: "Toast {the bread} on a hot griddle pan until crisp and lightly charred, and rub with {the garlic} while hot."
  top: "Spoon on the topping, leaving most of the juice behind. Drizzle with the remaining oil and eat at once."
  tips: "Cut the slices thick, so that they stay soft in the middle."
es:
  title: "Bruschetta de {tomato.sg}"
  aka: [brusqueta, bruschettas]
  dress: "Mezcla {el tomato+basil} con {el salt} y la mitad {del oil}. Deja reposar {time}."
  toast: "Tuesta {el bread} en una plancha caliente hasta que {bread=esté crujiente} y frota enseguida las rebanadas con {el garlic}."
  top: "Escurre un poco {el tomato} y {tomato=repártelo} sobre las tostadas. Riega con el resto del aceite y sirve al momento."
  tips: "Corta rebanadas gruesas para que el centro quede tierno."
pt:
  title: "Bruschetta de tomate"
  aka: [brusqueta, bruschettas]
  dress: "Misture {o tomato+basil} com {o salt} e metade {do oil}. Deixe descansar por {time}."
  toast: "Toste {o bread} em uma grelha quente até ficar crocante e esfregue logo com {o garlic}."
  top: "Distribua {o tomato} sobre as torradas, sem o excesso de líquido. Regue com o azeite restante e sirva na hora."
  tips: "Corte fatias grossas, para o miolo continuar macio."
pt-PT:
  toast: "Toste {o bread} numa grelha quente até {bread=ficar/ficarem} {bread=estaladiço} e {bread=esfregue-o} logo com {o garlic}."
fr:
  title: "Bruschetta à la tomate"
  aka: [bruschettas]
  dress: "Mélangez {le tomato+basil} avec {le salt} et la moitié {du oil}. Laissez reposer {time}."
  toast: "Faites dorer {le bread} sur un gril bien chaud et {bread=frottez-le} aussitôt avec {le garlic}."
  top: "Répartissez la garniture sur les tartines, en l'égouttant un peu. Arrosez du reste d'huile et servez aussitôt."
  tips: "Coupez {le bread} en tranches épaisses pour que le cœur reste moelleux."
de:
  title: "Bruschetta mit {tomato.pl}"
  aka: [Tomatenbruschetta]
  dress: "{Den tomato+basil} mit {dem salt} und der Hälfte {vom oil} mischen und {time} ziehen lassen."
  toast: "Die {bread~scheiben} in einer heißen Grillpfanne knusprig rösten und sofort mit {dem garlic} einreiben."
  top: "{Den tomato} etwas abtropfen lassen und auf den Scheiben verteilen. Mit dem übrigen Öl beträufeln und gleich servieren."
  tips: "Die Scheiben nicht zu dünn schneiden, dann bleiben sie beim Rösten innen weich."
it:
  title: "Bruschetta al pomodoro"
  dress: "Condite {il tomato+basil} con {il salt} e metà {del oil}. Lasciate insaporire per {time}."
  toast: "Abbrustolite {il bread} su una griglia ben calda, finché la superficie è croccante, poi strofinate subito le fette con {il garlic}."
  top: "Distribuite il condimento sulle fette, lasciando nella ciotola il liquido in eccesso. Completate con l'olio rimasto e servite subito."
  tips: "Tagliate fette spesse, così restano morbide al centro."
