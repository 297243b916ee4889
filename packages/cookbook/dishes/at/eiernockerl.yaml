home: [AT]
family: dumpling
serves: 4
prep: 2
aka: [Eiernockerl]
items:
  flour: 400 g, core
  milk: 250 ml
  egg: 2, core, for-dough
  more: egg 6, beaten
  butter: 50 g, minor
  salt: 1 tsp
  chives: 2 tbsp, optional, chopped
  pepper: to-taste
steps: { mix: 3, boil: 3, toss: 12, set: 2 }
en:
  title: Viennese egg dumplings
  mix: "Briefly stir {the flour+milk+salt} with {the egg} for the dough, until the mixture is soft and sticky."
  boil: "Working in batches, scrape small pieces of dough from a wet board into boiling salted water. Cook for {time}, until the dumplings float, then drain and rinse."
  toss: "Toss them in {the butter} in a large frying pan until hot."
  set: "Pour in the beaten {more} and stir over a medium heat for {time}, until softly set. Finish with {the pepper+chives}."
  serve: "With {lettuce} in a sweet-and-sour dressing."
es:
  title: Eiernockerl
  aka: [ñoquis vieneses con huevo]
  mix: "Mezcla brevemente {el flour+milk+egg+salt} hasta obtener una masa blanda y pegajosa."
  boil: "Pon la masa en una tabla mojada y, con un cuchillo, ve echando trocitos en agua hirviendo con sal. Cuécelos por tandas {time}, hasta que floten; después, escúrrelos y enjuágalos."
  toss: "Saltéalos en una sartén grande con {el butter}."
  set: "Vierte {el more} {more=batido} y remueve {time} a fuego medio, hasta que {more=cuaje/cuajen}. Termina con {el pepper+chives}."
  serve: "Con ensalada de {lettuce.sg}."
pt:
  title: Eiernockerl
  aka: [nhoque vienense com ovos]
  mix: "Misture rapidamente {o flour+milk+egg+salt} até obter uma massa mole e pegajosa."
  boil: "Ponha a massa em uma tábua molhada e, com uma faca, deixe cair pedacinhos em água fervente com sal. Cozinhe por {time}, até subirem à superfície, escorra e passe por água fria."
  toss: "Em uma frigideira grande, salteie os Nockerl {no butter}."
  set: "Despeje {o more} e mexa por {time} em fogo médio, até firmar. Finalize com {o pepper+chives}."
  serve: "Com salada de {lettuce.sg}."
pt-PT:
  boil: "Ponha a massa numa tábua molhada e, com uma faca, deixe cair pedacinhos em água a ferver com sal. Coza-os durante {time}, até subirem à superfície, escorra-os e passe-os por água fria."
  set: "Deite {o more} e mexa durante {time} em lume médio, até {more=prender/prenderem}. Termine com {o pepper+chives}."
fr:
  title: Nockerl viennois aux œufs
  mix: "Mélangez brièvement {le flour+milk+egg+salt} en une pâte molle et collante."
  boil: "Posez la pâte sur une planche mouillée et, à l'aide d'un couteau, faites-en tomber de petits morceaux dans de l'eau bouillante salée. Faites cuire les nockerl {time}, en plusieurs fois, puis égouttez-les et rincez-les."
  toss: "Faites sauter les nockerl dans {le butter}, dans une grande poêle."
  set: "Versez {le more} et remuez {time} à feu moyen, jusqu'à ce que tout soit juste pris. Terminez avec {le pepper+chives}."
  serve: "Avec une salade {de lettuce.sg}."
de:
  title: Eiernockerl
  aka: [Eierspätzle]
  mix: "{Den flour+milk+egg+salt} nur kurz zu einem weichen, zähen Teig verrühren."
  boil: "Den Teig portionsweise von einem nassen Brett in kleinen Stücken in kochendes Salzwasser schaben. Die Nockerl {time} kochen, bis sie aufsteigen, dann abseihen und abschrecken."
  toss: "Die Nockerl in einer großen Pfanne {im butter} heiß schwenken."
  set: "{Den more} darübergießen und bei mittlerer Hitze unter Rühren {time} cremig stocken lassen. Mit {pepper+chives} bestreuen."
  serve: "Mit {lettuce} in süßsaurer Marinade."
it:
  title: Gnocchetti viennesi alle uova
  mix: "Mescolate brevemente {il flour+milk+egg+salt} fino a ottenere un impasto morbido e appiccicoso."
  boil: "Mettete l'impasto su un tagliere bagnato e, con un coltello, fatelo cadere a pezzetti in acqua bollente salata, in più riprese. Cuocete gli gnocchetti per {time}, finché vengono a galla, poi scolateli e sciacquateli."
  toss: "Saltate gli gnocchetti {nel butter} in una padella larga."
  set: "Versate {il more} e mescolate {time} a fuoco medio, finché tutto si rapprende. Completate con {il pepper+chives}."
  serve: "Con un'insalata di {lettuce.sg}."
