home: [IT, US]
family: soup
classic: true
serves: 4
prep: 6
aka: [pasta e fagioli, pasta fagioli, pasta fazool, pasta e fasoi]
items:
  beans: borlotti-bean or white-bean 500 g, core, drained
  pasta: soup-pasta or short-pasta 200 g, core
  pork: pancetta or bacon 70 g, optional, diced
  onion: 120 g, chopped-fine
  carrot: 80 g, optional, chopped-fine
  celery: 60 g, optional, chopped-fine
  tomato: passata or canned-tomato 150 g
  rosemary: 1 sprig, optional
  oil: olive-oil 4 tbsp
  water: 1 l, boiling
  salt: 1 tsp
  pepper: to-taste
steps: { soften: 5, simmer: 8, cook: 10, finish: 1 }
en:
  title: "Pasta e fagioli"
  aka: [pasta and bean soup]
  soften: "Fry {the pork+onion+carrot+celery} in half of {the oil} over a medium heat for {time}, until soft."
  simmer: "Add {the beans+tomato+rosemary+water+salt} and simmer for {time}. [Remove {the rosemary}. ]Blend or mash about a third of the soup and stir it back in."
  cook: "Add {the pasta} and cook for the time given on the packet, stirring often, until al dente. Add hot water if it gets too thick."
  finish: "Serve with the remaining oil and plenty of {pepper}."
  tips: "Take the pan off the heat while the dish is still a little soupy, as it thickens quickly in the bowl."
es:
  title: "Pasta e fagioli"
  aka: [pasta con alubias, sopa de pasta y frijoles]
  soften: "Sofríe {el pork+onion+carrot+celery} en la mitad {del oil} {time} a fuego medio."
  simmer: "Añade {el beans+tomato+rosemary+water+salt} y cuece {time}. [Retira {el rosemary}. ]Tritura un tercio de la sopa y devuélvelo a la olla."
  cook: "Agrega {el pasta} y cuece el tiempo que indique el paquete, removiendo a menudo, hasta que {pasta=esté} al dente. Añade agua caliente si la sopa espesa demasiado."
  finish: "Sirve con el resto del aceite y bastante {pepper}."
  tips: "Déjala algo caldosa: espesa enseguida en el plato."
pt:
  title: "Pasta e fagioli"
  aka: [sopa italiana de feijão com macarrão]
  soften: "Refogue {o pork+onion+carrot+celery} em metade {do oil} por {time}, em fogo médio."
  simmer: "Junte {o beans+tomato+rosemary+water+salt} e cozinhe por {time}. [Retire {o rosemary}. ]Triture um terço da sopa e devolva à panela."
  cook: "Acrescente {o pasta} e cozinhe pelo tempo indicado na embalagem, mexendo, até ficar al dente. Junte água quente se engrossar demais."
  finish: "Sirva com o azeite restante e bastante {pepper}."
  tips: "Deixe a sopa um pouco mais líquida, porque engrossa depressa no prato."
pt-PT:
  simmer: "Junte {o beans+tomato+rosemary+water+salt} e cozinhe durante {time}. [Retire {o rosemary}. ]Triture um terço da sopa e volte a deitá-lo na panela."
  cook: "Acrescente {o pasta} e deixe cozer o tempo indicado na embalagem, mexendo, até {pasta=ficar/ficarem} al dente. Junte água quente se a sopa engrossar demasiado."
fr:
  title: "Pasta e fagioli"
  aka: [soupe de pâtes aux haricots]
  soften: "Faites revenir {le pork+onion+carrot+celery} dans la moitié {du oil}, {time} à feu moyen."
  simmer: "Ajoutez {le beans+tomato+rosemary+water+salt} et laissez mijoter {time}. [Retirez {le rosemary}. ]Mixez un tiers de la soupe et reversez-le dans la casserole."
  cook: "Ajoutez {le pasta} et {pasta=faites-le} cuire al dente, le temps indiqué sur le paquet, en remuant souvent. Allongez d'eau chaude si nécessaire."
  finish: "Servez avec le reste d'huile et beaucoup {de pepper}."
  tips: "Gardez la soupe un peu liquide : elle épaissit vite dans l'assiette."
de:
  title: "Pasta e fagioli"
  aka: [italienische Bohnensuppe mit Nudeln]
  soften: "{Den pork+onion+carrot+celery} in der Hälfte {vom oil} bei mittlerer Hitze {time} andünsten."
  simmer: "{Den beans+tomato+rosemary+water+salt} zugeben und {time} köcheln lassen. [{Den rosemary} entfernen. ]Ein Drittel der Suppe pürieren und wieder einrühren."
  cook: "{Den pasta} zugeben und unter häufigem Rühren nach Packungsangabe bissfest garen. Bei Bedarf heißes Wasser nachgießen."
  finish: "Mit dem übrigen Öl und reichlich {pepper} servieren."
  tips: "Die Suppe eher dünn halten, denn im Teller dickt sie schnell nach."
it:
  title: "Pasta e fagioli"
  soften: "Soffriggete {il pork+onion+carrot+celery} in metà {del oil} per {time} a fuoco medio."
  simmer: "Unite {il beans+tomato+rosemary+water+salt} e fate sobbollire per {time}. [Eliminate {il rosemary}. ]Frullate un terzo della minestra e rimettetelo in pentola."
  cook: "Buttate {il pasta} e cuocete al dente per il tempo indicato sulla confezione, mescolando spesso. Se si asciuga troppo, allungate con acqua calda."
  finish: "Distribuite nei piatti e completate con l'olio rimasto e una generosa macinata di {pepper}."
  tips: "Spegnete il fuoco quando la minestra è ancora un po' brodosa: nel piatto si addensa subito."
