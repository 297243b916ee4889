home: [NG]
family: stew
serves: 4
prep: 10
aka: [obe ata, Nigerian stew, Nigerian chicken stew]
items:
  chicken: chicken-pieces 1 kg, core
  tomato: 600 g, core, chopped
  capsicum: red-pepper 2, core, chopped
  hot: habanero 1, minor
  onion: 2, chopped
  curry: curry-powder 2 tsp, minor
  thyme: 3 sprig, minor
  oil: 120 ml
  water: 350 ml
  salt: 1.5 tsp
steps: { boil: 20, brown: 8, fry: 25, finish: 12 }
en:
  title: Nigerian red stew
  boil: "Simmer {the chicken} with {the curry+thyme+salt+water}, covered, for {time}. Meanwhile, blend {the tomato+capsicum+hot+onion}."
  brown: "Lift out the meat, keeping the cooking liquid, and pat dry. Brown in {the oil} for {time} and set aside, leaving the oil in the pan."
  fry: "Carefully pour the purée into the oil and fry over a medium heat for {time}, stirring, until it is dark red and the oil rises to the top."
  finish: "Add the meat and its liquid and simmer for {time}, until cooked through."
  tips: "If the sauce still tastes sour, it needs more frying. Half cover the pot, as it spits."
es:
  title: Obe ata (guiso rojo nigeriano)
  boil: "Cuece {el chicken} con {el curry+thyme+salt+water} durante {time} en una olla tapada. Mientras tanto, tritura {el tomato+capsicum+hot+onion} hasta obtener un puré."
  brown: "Saca la carne y reserva el caldo. Seca la carne, dórala {time} en {el oil} y retírala, dejando la grasa en la olla."
  fry: "Vierte el puré con cuidado en la olla y fríelo {time} a fuego medio, removiendo, hasta que se oscurezca y el aceite suba a la superficie."
  finish: "Añade la carne y el caldo reservado y cuece {time}, hasta que la carne esté bien hecha."
  tips: "Si la salsa sigue ácida, fríela un poco más. Tapa la olla a medias, porque salpica."
pt:
  title: Obe ata (ensopado nigeriano)
  boil: "Cozinhe {o chicken} com {o curry+thyme+salt+water} por {time}, com tampa. Enquanto isso, triture {o tomato+capsicum+hot+onion}."
  brown: "Retire {o chicken} da panela e guarde o líquido do cozimento. Seque bem a carne, doure-a {no oil} por {time} e reserve, deixando a gordura na panela."
  fry: "Despeje com cuidado os legumes triturados no óleo e refogue em fogo médio por {time}, mexendo, até o molho escurecer e o óleo subir à superfície."
  finish: "Junte {o chicken} e o líquido reservado e deixe no fogo por {time}, até a carne cozinhar por completo."
  tips: "Se o molho ainda estiver ácido, refogue-o por mais tempo. Deixe a tampa entreaberta, porque ele espirra."
pt-PT:
  title: "Obe ata (guisado nigeriano)"
  finish: "Junte a carne e o líquido reservado e deixe ao lume durante {time}, até a carne estar bem cozinhada."
  tips: "Se o molho ainda estiver ácido, deixe-o apurar mais tempo. Mantenha a tampa entreaberta, porque salpica."
fr:
  title: Obe ata (ragoût rouge nigérian)
  boil: "Faites mijoter {le chicken} {time} à couvert avec {le curry+thyme+salt+water}. Pendant ce temps, mixez {le tomato+capsicum+hot+onion}."
  brown: "Sortez la viande et épongez-la ; gardez le jus de cuisson à part. Faites dorer la viande {time} dans {le oil}, puis réservez-la en laissant le gras dans la cocotte."
  fry: "Versez prudemment les légumes mixés dans la cocotte et faites réduire {time} à feu moyen en remuant, jusqu'à ce que l'huile remonte à la surface."
  finish: "Ajoutez la viande et son jus de cuisson, puis laissez mijoter {time}, jusqu'à ce qu'elle soit cuite à cœur."
  tips: "Si la sauce reste acide, faites-la réduire encore. Couvrez à demi, car elle éclabousse."
de:
  title: Obe Ata (nigerianischer Schmortopf)
  boil: "{Den chicken} mit {dem curry+thyme+salt+water} zugedeckt {time} köcheln lassen. Inzwischen {den tomato+capsicum+hot+onion} pürieren."
  brown: "Das Fleisch herausheben und trocken tupfen, den Sud beiseitestellen. Das Fleisch {im oil} {time} braun anbraten und herausnehmen, das Fett im Topf lassen."
  fry: "Das Püree vorsichtig ins Öl gießen und bei mittlerer Hitze {time} unter Rühren einkochen, bis sich das Öl absetzt."
  finish: "Fleisch und Sud zugeben und {time} köcheln lassen, bis alles durchgegart ist."
  tips: "Schmeckt die Sauce noch sauer, muss sie länger einkochen. Den Topf dabei halb zudecken, denn sie spritzt."
it:
  title: Obe ata (stufato rosso nigeriano)
  boil: "Lessate {il chicken} {nel water} con {il curry+thyme+salt} per {time}, a pentola coperta. Intanto frullate {il tomato+capsicum+hot+onion}."
  brown: "Prelevate la carne, tenendo da parte il liquido, e asciugatela. Doratela {nel oil} per {time} e toglietela, lasciando il grasso in pentola."
  fry: "Versate con cautela le verdure frullate nella pentola e fatele restringere per {time} a fuoco medio, mescolando, finché l'olio affiora."
  finish: "Unite la carne con il suo liquido di cottura e fatela sobbollire per {time}, finché è ben cotta."
  tips: "Se il sugo è ancora acido, fatelo restringere di più. Tenete la pentola semicoperta, perché schizza."
