home: [IT]
family: pasta
serves: 4
prep: 5
aka: [pasta al limone, spaghetti al limone]
items:
  pasta: long-pasta 360 g, core
  lemon: 2, core, zested-juiced
  butter: 60 g
  cheese: parmesan 60 g, optional, grated
  pepper: to-taste
steps: { boil-pasta: "15, of pasta", infuse: "3, during", toss: 2 }
en:
  title: Pasta al limone
  aka: [lemon pasta, lemon spaghetti]
  infuse: "Melt {the butter} in a wide pan over a low heat and warm the zest of {the lemon} in it for {time}, without browning."
  toss: "Add {the pasta} and a ladleful of the cooking water, and toss for {time}, until glossy. Off the heat, stir in half of the squeezed juice with {the cheese+pepper}. Taste before adding any more juice."
  tips: "Grate only the yellow zest, as the white pith beneath it is bitter."
es:
  title: Pasta al limón
  infuse: "Funde {el butter} a fuego suave en una sartén amplia, añade la ralladura {del lemon} y caliéntala {time}, sin que se dore."
  toss: "Añade {el pasta} y un cucharón del agua de cocción, y saltea {time}, hasta que la salsa quede cremosa. Fuera del fuego, incorpora la mitad del zumo con {el cheese+pepper}. Prueba la salsa antes de añadir más zumo."
  tips: "Ralla solo la parte amarilla de la piel, porque la blanca amarga."
pt:
  title: Massa ao limão
  aka: [macarrão ao limão, espaguete ao limão]
  infuse: "Derreta {o butter} em fogo baixo em uma frigideira larga e aqueça nela as raspas {do lemon} por {time}, sem dourar."
  toss: "Junte {o pasta} e uma concha da água do cozimento e mexa por {time}, até o molho ficar cremoso. Fora do fogo, acrescente metade do suco {do lemon}, {o cheese+pepper} e misture. Prove e, se quiser, ponha mais suco."
  tips: "Rale só a superfície da casca, pois a parte branca é amarga."
pt-PT:
  title: "Massa com limão"
  infuse: "Derreta {o butter} em lume brando numa frigideira larga e aqueça nela a raspa {do lemon} durante {time}, sem deixar alourar."
fr:
  title: Pâtes au citron
  infuse: "Faites fondre {le butter} à feu doux dans une sauteuse et laissez-y infuser le zeste {du lemon} {time}."
  toss: "Ajoutez {le pasta} et une louche d'eau de cuisson, puis remuez {time} pour lier la sauce. Hors du feu, incorporez la moitié du jus {de lemon.sg} avec {le cheese+pepper}. Goûtez avant d'ajouter davantage de jus."
  tips: "Ne râpez que le jaune de l'écorce : le blanc est amer."
de:
  title: Pasta al limone
  aka: [Zitronenpasta, Zitronenspaghetti, Zitronennudeln]
  infuse: "{Den butter} in einer großen Pfanne bei milder Hitze zerlassen und den {lemon~abrieb} darin {time} ziehen lassen."
  toss: "{Den pasta} und eine Kelle Kochwasser zugeben und {time} schwenken, bis die Sauce cremig ist. Vom Herd nehmen und die Hälfte des {lemon~safts} mit {dem cheese+pepper} unterrühren. Mit dem übrigen Saft abschmecken."
  tips: "Nur die gelbe Schale abreiben, das Weiße ist bitter."
it:
  title: Pasta al limone
  infuse: "Sciogliete {il butter} a fuoco dolce in una padella ampia e scaldatevi la scorza {del lemon} per {time}, senza farla colorire."
  toss: "Unite {il pasta} e un mestolo di acqua di cottura e saltate per {time}. Fuori dal fuoco mantecate con metà del succo e con {il cheese+pepper}. Assaggiate prima di aggiungere altro succo."
  tips: "Grattugiate solo la parte gialla della scorza: quella bianca è amara."
