home: [TR, GR]
family: stuffed
serves: 4
prep: 15
aka: [imam bayıldı, imam bayildi]
items:
  eggplant: 4, core
  onion: 3, core, sliced-thin
  tomato: 4, core, peeled-diced
  garlic: 5 clove, sliced
  parsley: 1 handful, optional, chopped
  oil: olive-oil 120 ml
  sugar: 1 tsp, minor
  salt: 1 tsp
  water: 150 ml
steps: { fry: 12, filling: 12 + 5, simmer: 35, cool: 60 }
en:
  title: "İmam bayıldı"
  aka: [Turkish stuffed aubergines, Turkish stuffed eggplant]
  fry: "Peel {the eggplant} in lengthwise stripes. Fry whole in half of {the oil} over a medium heat for {time}, turning, until golden and softening."
  filling: "Cook {the onion+garlic} gently in the remaining oil for {time}, without browning. Add {the tomato+sugar+salt} and cook for {time2}."
  simmer: "Slit {the eggplant} lengthwise without cutting right through, ease open and spoon in the filling. Set in a wide pan with {the water}, cover and simmer gently for {time}, until completely soft."
  cool: "Leave to cool in the pan and serve at room temperature[, with {the parsley}]."
  tips: "Choose small, slim {eggplant.pl}, and make the dish a day ahead if you can."
es:
  title: "İmam bayıldı"
  aka: [berenjenas rellenas turcas]
  fry: "Pela {el eggplant} a franjas alternas. {eggplant=Fríelo} {eggplant=entero} {time} en la mitad {del oil}, a fuego medio y {eggplant=dándole/dándoles} vueltas, hasta que {eggplant=se dore/doren}."
  filling: "Sofríe {el onion+garlic} {time} en el resto del aceite, sin que tomen color. Añade {el tomato+sugar+salt} y cocina {time2}."
  simmer: "Haz un corte a lo largo en {el eggplant}, {eggplant=ábrelo} y {eggplant=rellénalo} con el sofrito. {eggplant=Colócalo} en una olla ancha con {el water}, tapa y cuece {time} a fuego suave, hasta que {eggplant=esté} muy {eggplant=tierno}."
  cool: "Deja enfriar en la olla y sirve a temperatura ambiente[, con {el parsley}]."
  tips: "Elige {eggplant.pl} pequeñas y alargadas y, si puedes, prepara el plato la víspera."
pt:
  title: "İmam bayıldı"
  aka: [berinjela recheada turca]
  fry: "Descasque {o eggplant} em tiras alternadas. {eggplant=Frite-o} {eggplant=inteiro} em metade {do oil} por {time}, em fogo médio, virando de vez em quando, até {eggplant=dourar/dourarem}."
  filling: "Refogue {o onion+garlic} no resto do azeite por {time}, sem dourar. Junte {o tomato+sugar+salt} e cozinhe por {time2}."
  simmer: "Faça um corte {no eggplant}, no sentido do comprimento, {eggplant=abra-o} e recheie com o refogado. {eggplant=Disponha-o} em uma panela larga com {o water}, tampe e cozinhe em fogo baixo por {time}, até tudo ficar bem macio."
  cool: "Deixe esfriar na panela e sirva em temperatura ambiente[, com {o parsley}]."
  tips: "Escolha {eggplant.pl} pequenas e finas e, se puder, faça o prato na véspera."
pt-PT:
  simmer: "Faça um golpe {no eggplant}, no sentido do comprimento, {eggplant=abra-o} e {eggplant=recheie-o} com o refogado. {eggplant=Disponha-o} num tacho largo com {o water}, tape e cozinhe em lume brando durante {time}, até tudo ficar bem tenro."
  cool: "Deixe arrefecer no tacho e sirva à temperatura ambiente[, com {o parsley}]."
fr:
  title: "İmam bayıldı"
  aka: [aubergines farcies à la turque]
  fry: "Pelez {le eggplant} en retirant une bande de peau sur deux. Sans {eggplant|le|la|les|les} couper, {eggplant=faites-le} dorer {time} de tous côtés dans la moitié {du oil}, à feu moyen."
  filling: "Faites fondre {le onion+garlic} {time} dans le reste d'huile, sans les laisser colorer. Ajoutez {le tomato+sugar+salt}, puis laissez cuire {time2}."
  simmer: "Fendez {le eggplant} dans la longueur, écartez la chair et garnissez l'ouverture de farce. {eggplant=Rangez-le} dans une sauteuse avec {le water}, couvrez et laissez confire {time} à feu doux."
  cool: "Laissez refroidir dans la sauteuse et servez à température ambiante[, avec {le parsley}]."
  tips: "Choisissez de petites {eggplant.pl} bien fines et, si possible, préparez le plat la veille."
de:
  title: "İmam bayıldı"
  aka: [türkische gefüllte Auberginen]
  fry: "{Den eggplant} längs streifenweise schälen und im Ganzen in der Hälfte {vom oil} bei mittlerer Hitze {time} rundum anbraten."
  filling: "{Den onion+garlic} im übrigen Öl {time} glasig dünsten. {Den tomato+sugar+salt} zugeben und {time2} schmoren."
  simmer: "{Den eggplant} längs einschneiden, etwas auseinanderdrücken und mit dem geschmorten Gemüse füllen. Mit {dem water} in einen weiten Topf geben und zugedeckt bei milder Hitze {time} ganz weich schmoren."
  cool: "Im Topf abkühlen lassen und zimmerwarm[ mit {dem parsley}] servieren."
  tips: "Kleine, schlanke {eggplant.pl} wählen und das Gericht möglichst am Vortag zubereiten."
it:
  title: "İmam bayıldı"
  aka: [melanzane ripiene alla turca]
  fry: "Sbucciate {il eggplant} a strisce alterne. {eggplant=Rosolatelo} {eggplant=intero} in metà {del oil} per {time} a fuoco medio, {eggplant=rigirandolo} spesso."
  filling: "Stufate {il onion+garlic} nell'olio rimasto per {time}, senza far colorire. Unite {il tomato+sugar+salt} e cuocete {time2}."
  simmer: "Incidete {il eggplant} per il lungo, allargate il taglio e {eggplant=farcitelo} con le verdure stufate. {eggplant=Disponetelo} in un tegame con {il water}, coprite e cuocete per {time} a fuoco dolce, finché {eggplant=è/sono} molto {eggplant=morbido}."
  cool: "Fate raffreddare nel tegame e servite a temperatura ambiente[, con {il parsley}]."
  tips: "Scegliete {eggplant.pl} piccole e affusolate e, se potete, preparate il piatto il giorno prima."
