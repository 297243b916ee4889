home: [AR, UY]
family: scrambled-eggs
serves: 2
prep: 10
aka: [revuelto gramajo, gramajo]
items:
  potato: or waxy-potato 400 g, core, peeled, matchsticks, keep
  egg: 4, core, beaten
  ham: 100 g, strips
  onion: 80 g, sliced-thin
  pea: 60 g, optional
  oil: 250 ml
  salt: to-taste
steps: { fry: 7 + 7, soften: 5, set: 2 }
en:
  title: "Revuelto Gramajo"
  fry: "Rinse and dry {the potato}. Fry in batches in {the oil} over a high heat for about {time} each, until crisp, and drain."
  soften: "Leave a little oil in the pan and cook {the onion+ham+pea} over a medium heat for {time}."
  set: "Add {the egg} and stir for {time}, until just set. Fold in {the potato} and season with {salt}."
  tips: "Serve at once, while there is still some crunch."
es:
  title: "Revuelto Gramajo"
  fry: "Calienta bien {el oil} en una sartén honda. Enjuaga y seca {el potato} y {potato=fríelo} por tandas a fuego fuerte, unos {time} cada tanda, hasta que {potato=esté crujiente}. {potato=Escúrrelo} bien."
  soften: "Deja una cucharada de aceite en la sartén y saltea {el onion+ham+pea} {time} a fuego medio."
  set: "Añade {el egg} y remueve {time}, hasta que {egg=esté} apenas {egg=cuajado}. Incorpora {el potato} y sazona con {salt}."
  tips: "Sírvelo enseguida, antes de que {el potato} {potato=se ablande/ablanden}."
pt:
  title: "Revuelto Gramajo"
  fry: "Lave e seque {o potato}. {potato=Frite-o} aos poucos {no oil}, em fogo alto, por cerca de {time} de cada vez, até {potato=dourar/dourarem} bem, e escorra."
  soften: "Deixe uma colher de óleo na frigideira e refogue {o onion+ham+pea} por {time} em fogo médio."
  set: "Junte {o egg} e mexa por {time}, só até firmar. Incorpore {o potato} e tempere com {salt}."
  tips: "Sirva na hora, enquanto {o potato} ainda {potato=está/estão} {potato=crocante}."
pt-PT:
  fry: "Lave e seque {o potato}. {potato=Frite-o} aos poucos {no oil}, em lume forte, cerca de {time} de cada vez, até {potato=dourar/dourarem} bem, e {potato=escorra-o}."
  set: "Junte {o egg} e mexa durante {time}, só até {egg=coalhar/coalharem}. Envolva {o potato} e tempere com {salt}."
  tips: "Sirva de imediato, enquanto {o potato} ainda {potato=está/estão} {potato=estaladiço}."
fr:
  title: "Revuelto Gramajo"
  fry: "Rincez et séchez {le potato}. {potato=Faites-le} frire dans {le oil} à feu vif, en plusieurs fois, environ {time} par fournée, puis {potato=égouttez-le}."
  soften: "Gardez une cuillerée d'huile dans la poêle et faites revenir {le onion+ham+pea} {time} à feu moyen."
  set: "Versez {le egg} et remuez {time}, jusqu'à ce {egg=qu'il soit} tout juste {egg|pris|prise|pris|prises}. Incorporez {le potato} et assaisonnez {de salt}."
  tips: "Servez aussitôt, avant que {le potato} ne {potato=ramollisse/ramollissent}."
de:
  title: "Revuelto Gramajo"
  fry: "{Den potato} abspülen und abtrocknen. {Im oil} bei starker Hitze portionsweise je etwa {time} knusprig braten und abtropfen lassen."
  soften: "Einen Löffel Öl in der Pfanne lassen und {den onion+ham+pea} {time} bei mittlerer Hitze dünsten."
  set: "{Den egg} zugeben und {time} unter Rühren stocken lassen. {Den potato} unterheben und mit {salt} würzen."
  tips: "Sofort servieren, solange alles knusprig ist."
it:
  title: "Revuelto Gramajo"
  fry: "Sciacquate e asciugate {il potato}. {potato=Friggetelo} {nel oil} a fuoco vivo in più riprese, per circa {time} ogni volta, fino a doratura, e {potato=scolatelo}."
  soften: "Lasciate un cucchiaio d'olio in padella e rosolate {il onion+ham+pea} per {time} a fuoco medio."
  set: "Versate {il egg} e mescolate {time}, finché tutto si rapprende appena. Unite {il potato} e regolate di {salt}."
  tips: "Servite subito, quando le patate sono ancora croccanti."
