home: [IE, GB]
family: mash
classic: true
serves: 4
prep: 6
aka: [colcannon]
items:
  potato: 900 g, core, peeled-chunks
  kale: or savoy-cabbage or cabbage 250 g, core, shredded
  spring-onion: 4, optional, sliced-thin
  milk: 150 ml, minor
  butter: 80 g
  salt: to-taste
steps: { boil-until-tender: "20, of potato", greens: "8, during", mash: 4 }
en:
  title: Colcannon
  greens: "Meanwhile, cook {the kale} in a covered pan with a third of {the butter} and a splash of water for {time}, until tender. Add {the milk+spring-onion} and heat through."
  mash: "Mash {the potato}, beat in the greens with their liquid and season with {salt}. Make a hollow in the top and melt the rest of {the butter} in it."
  serve: "With {ham}."
es:
  title: Colcannon
  aka: [puré irlandés]
  greens: "Mientras, cocina {el kale} {time} en una olla tapada, con un tercio {del butter} y un chorrito de agua. Añade {el milk+spring-onion} y calienta."
  mash: "Aplasta {el potato}, incorpora la verdura con su líquido y ajusta de {salt}. Haz un hueco en el centro del puré y pon en él el resto {del butter} para que se derrita."
  serve: "Con {ham}."
pt:
  title: Colcannon
  aka: [purê irlandês]
  greens: "Enquanto isso, cozinhe {o kale} por {time} em uma panela tampada, com um terço {do butter} e um pouco de água. Junte {o milk+spring-onion} e deixe aquecer."
  mash: "Amasse {o potato}, incorpore {o kale} com o líquido da panela e acerte {o salt}. Faça uma cavidade no centro do purê e ponha nela o resto {do butter}, para derreter."
  serve: "Com {ham}."
pt-PT:
  mash: "Esmague {o potato}, envolva {o kale} com o líquido da panela e retifique {o salt}. Faça uma cova no centro do puré e ponha lá o resto {do butter}, para derreter."
fr:
  title: Colcannon
  aka: [purée irlandaise]
  greens: "Pendant ce temps, faites étuver {le kale} {time} à couvert avec un tiers {du butter} et un peu d'eau. Ajoutez {le milk+spring-onion} et faites chauffer."
  mash: "Écrasez {le potato}, incorporez les légumes avec leur liquide de cuisson, puis goûtez et ajoutez {du salt} si nécessaire. Creusez un puits dans la purée et laissez-y fondre le reste {du butter}."
  serve: "Avec {du ham}."
de:
  title: Colcannon
  greens: "Inzwischen {den kale} mit etwas {butter} und einem Schuss Wasser zugedeckt {time} weich dünsten. {Den milk+spring-onion} zugeben und erhitzen."
  mash: "{Den potato} stampfen, das Gemüse samt Flüssigkeit unterrühren und mit {salt} abschmecken. Eine Mulde in das Püree drücken und den Rest {vom butter} darin schmelzen lassen."
  serve: "Zu {ham}."
it:
  title: Colcannon
  aka: [purè irlandese]
  greens: "Intanto stufate {il kale} con il coperchio per {time}, con un terzo {del butter} e un goccio d'acqua. Unite {il milk+spring-onion} e scaldate."
  mash: "Schiacciate {il potato}, incorporate la verdura con il suo liquido e regolate di {salt}. Fate un incavo al centro e fatevi sciogliere il resto {del butter}."
  serve: "Con {ham}."
