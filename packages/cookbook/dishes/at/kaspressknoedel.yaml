home: [AT, DE]
family: dumpling
serves: 4
least: 2
prep: 8
aka: [Kaspressknödel, Kaspressknödelsuppe, Pressknödel]
items:
  bread: bread-roll 4, core, stale, diced-small
  cheese: alpine-cheese or gruyere 200 g, core, grated
  milk: 200 ml
  egg: 2
  onion: 1, chopped-fine
  butter: 50 g, minor
  parsley: 2 tbsp, optional, chopped
  salt: 0.5 tsp
  pepper: to-taste
steps: { moisten: 4 + 10, shape: 5, fry: 4-5 + 4 }
en:
  title: Tyrolean cheese dumplings
  aka: [pressed cheese dumplings]
  moisten: "Soften {the onion} in a third of {the butter} for {time}. Warm {the milk} in the pan, pour everything over the diced {bread.pl} and leave for {time2}."
  shape: "Knead in {the cheese+egg+parsley+salt+pepper}. With wet hands, shape the mixture into balls and flatten them until {2 cm} thick."
  fry: "Fry in a wide frying pan in the rest of {the butter} over a medium heat for {time}, turn and fry for {time2}, until crusty and firm."
  serve: "In hot {vegetable-stock} with {chives}, or with {sauerkraut}."
es:
  title: Knödel tiroleses de queso
  moisten: "Sofríe {el onion} {time} en un tercio {del butter}. Añade {el milk} y, cuando esté caliente, viértelo todo sobre {el bread}. Deja reposar {time2}."
  shape: "Amasa la mezcla con {el cheese+egg+parsley+salt+pepper}. Con las manos mojadas, forma bolas y aplánalas hasta que tengan {2 cm} de grosor."
  fry: "Dóralas en una sartén amplia con el resto {del butter} a fuego medio, {time} por un lado y {time2} por el otro, hasta que estén firmes y tengan costra."
  serve: "En {vegetable-stock} caliente con {chives}, o con {sauerkraut}."
pt:
  title: Knödel tirolês de queijo
  moisten: "Refogue {o onion} em um terço {do butter} por {time}. Aqueça {o milk} na mesma panela, despeje sobre {o bread} e espere {time2}."
  shape: "Junte {o cheese+egg+parsley+salt+pepper} e amasse bem. Com as mãos molhadas, faça bolas e achate-as até ficarem com {2 cm} de espessura."
  fry: "Em uma frigideira larga, doure os bolinhos no resto {do butter} por {time}, em fogo médio. Vire-os e deixe por mais {time2}, até ficarem firmes e com uma crosta dourada."
  serve: "Em {vegetable-stock} quente com {chives}, ou com {sauerkraut}."
pt-PT:
  moisten: "Refogue {o onion} num terço {do butter} durante {time}. Aqueça {o milk} no mesmo tacho, deite tudo sobre {o bread} e espere {time2}."
  fry: "Numa frigideira larga, aloure os bolinhos no resto {do butter} durante {time}, em lume médio. Vire-os e deixe-os fritar durante mais {time2}, até ficarem firmes e com uma crosta dourada."
fr:
  title: Knödel tyroliens au fromage
  moisten: "Faites fondre {le onion} {time} dans un tiers {du butter}. Ajoutez {le milk} et faites chauffer, puis versez le tout sur {le bread} et laissez gonfler {time2}."
  shape: "Malaxez cette préparation avec {le cheese+egg+parsley+salt+pepper}. Les mains mouillées, formez des boules et aplatissez-les en galettes de {2 cm} d'épaisseur."
  fry: "Faites-les dorer {time} dans une grande poêle avec le reste {du butter}, à feu moyen, puis {time2} sur l'autre face, jusqu'à obtenir une belle croûte."
  serve: "Dans {du vegetable-stock} avec {du chives}, ou avec {du sauerkraut}."
de:
  title: Tiroler Kaspressknödel
  aka: [Käseknödel, Kasknödel]
  moisten: "{Den onion} in einem Drittel {vom butter} {time} glasig dünsten. {Den milk} darin erwärmen, über {den bread} gießen und {time2} ziehen lassen."
  shape: "{Den cheese+egg+parsley+salt+pepper} unterkneten. Mit nassen Händen Knödel formen und auf {2 cm} Dicke flach drücken."
  fry: "In einer großen Pfanne im Rest {butter} bei mittlerer Hitze {time} braten, wenden und in {time2} knusprig fertig braten."
  serve: "In heißer {vegetable-stock} mit {chives} oder zu {sauerkraut}."
it:
  title: Canederli pressati al formaggio
  aka: [canederli pressati, canederli al formaggio]
  moisten: "Fate appassire {il onion} in un terzo {del butter} per {time}. Scaldate {il milk} nella stessa padella, versate tutto {sul bread} e fate riposare per {time2}."
  shape: "Impastate il tutto con {il cheese+egg+parsley+salt+pepper}. Con le mani bagnate formate delle palline e schiacciatele a uno spessore di {2 cm}."
  fry: "Dorate i canederli in una padella larga con il resto {del butter} a fuoco medio, {time} da un lato e {time2} dall'altro, finché hanno una bella crosticina."
  serve: "In {vegetable-stock} caldo con {chives}, oppure con {sauerkraut}."
