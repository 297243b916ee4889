home: [US, CA]
family: casserole
serves: 8
prep: 15
aka: [Thanksgiving stuffing, stuffing]
items:
  bread: 500 g, core, cubed
  butter: 115 g
  onion: 2, core, chopped
  celery: 4 stalk, diced
  sage: or thyme 2 tbsp, minor, chopped
  parsley: 4 tbsp, optional, chopped
  stock: chicken-stock 600 ml
  egg: 2, optional, beaten
  salt: 0.5 tsp
  pepper: 0.5 tsp
steps: { heat-oven: 180C, dry: 15, soften: "10, during", mix: 5, bake: 30 + 20 }
en:
  title: Thanksgiving stuffing
  aka: [bread stuffing]
  dry: "Dry {the bread} on trays in the oven for {time}."
  soften: "Soften {the onion+celery} in {the butter} over a medium heat for {time}, then add {the sage+parsley+salt+pepper}."
  mix: "Toss {the bread} with the softened vegetables in a large bowl, gradually adding {the stock+egg}, until moist but not mushy. Spread in a greased {pan 23x33} dish."
  bake: "Cover with foil and bake for {time}, then uncover and bake for another {time2}, until crisp on top."
  tips: "You can assemble it the day before and keep it in the fridge until you are ready to bake."
es:
  title: Relleno de Acción de Gracias
  dry: "Seca {el bread} en el horno {time}."
  soften: "Sofríe {el onion+celery} en {el butter} {time} a fuego medio y añade {el sage+parsley+salt+pepper}."
  mix: "Mezcla el sofrito con {el bread} y agrega {el stock+egg} poco a poco, hasta que el relleno quede húmedo, pero sin deshacerse. Extiéndelo en una fuente engrasada de {pan 23x33}."
  bake: "Cúbrelo con papel de aluminio y hornéalo {time}. Destápalo y hornéalo {time2} más, hasta que se tueste."
  tips: "Puedes dejarlo preparado la víspera, sin hornear, y guardarlo en la nevera."
pt:
  title: Recheio de Ação de Graças
  dry: "Seque {o bread} no forno por {time}."
  soften: "Refogue {o onion+celery} {no butter} por {time}, em fogo médio, e junte {o sage+parsley+salt+pepper}."
  mix: "Misture {o bread} com o refogado e acrescente {o stock+egg} aos poucos, sem encharcar. Espalhe em uma travessa untada de {pan 23x33}."
  bake: "Cubra com papel-alumínio e asse por {time}. Retire o papel e asse por mais {time2}, até tostar."
  tips: "Pode ser montado na véspera e guardado na geladeira."
pt-PT:
  mix: "Misture {o bread} com o refogado e acrescente {o stock+egg} aos poucos, sem ensopar demasiado. Espalhe a mistura numa travessa untada de {pan 23x33}."
fr:
  title: Farce de Thanksgiving
  aka: [farce au pain]
  dry: "Faites sécher {le bread} {time} au four."
  soften: "Faites fondre {le onion+celery} {time} dans {le butter} à feu moyen, puis ajoutez {le sage+parsley+salt+pepper}."
  mix: "Mélangez {le bread} et les légumes en versant peu à peu {le stock+egg}, sans réduire le tout en bouillie. Étalez la farce dans un plat graissé de {pan 23x33}."
  bake: "Enfournez {time} sous une feuille d'aluminium, puis {time2} à découvert pour faire dorer."
  tips: "Assemblez la farce la veille et gardez-la au réfrigérateur."
de:
  title: Thanksgiving-Stuffing
  aka: [Brotfüllung]
  dry: "{Den bread} im Ofen {time} trocknen."
  soften: "{Den onion+celery} {im butter} bei mittlerer Hitze {time} dünsten und {den sage+parsley+salt+pepper} zugeben."
  mix: "{Den bread} mit dem Gemüse mischen und nach und nach {den stock+egg} zugeben, bis die Masse feucht, aber nicht breiig ist. In eine gefettete Form ({pan 23x33}) füllen."
  bake: "{time} unter Alufolie backen, dann offen {time2} knusprig bräunen."
  tips: "Das Stuffing lässt sich am Vortag vorbereiten und bis zum Backen kalt stellen."
it:
  title: Ripieno del Ringraziamento
  dry: "Fate asciugare {il bread} in forno per {time}."
  soften: "Fate appassire {il onion+celery} {nel butter} per {time} a fuoco medio e unite {il sage+parsley+salt+pepper}."
  mix: "Riunite tutto in una ciotola e versate a poco a poco {il stock+egg}, mescolando finché il composto è umido ma non sfatto. Distribuitelo in una pirofila unta da {pan 23x33}."
  bake: "Coprite con un foglio di alluminio e infornate per {time}, poi scoprite e proseguite per {time2}, finché si forma una crosticina."
  tips: "Potete preparare il ripieno il giorno prima e tenerlo in frigorifero."
