home: [DE]
family: saute
serves: 4
prep: 8
aka: [Leber Berliner Art, Berliner Leber]
items:
  liver: calf-liver or liver 600 g, core, sliced
  apple: 2, core, cored, rings
  onion: 3, core, rings
  flour: or gluten-free-flour 3 tbsp
  butter: 40 g, minor
  oil: 2 tbsp
  salt: 0.75 tsp
  pepper: to-taste
steps: { onions: 10, apples: 4, fry: 3, finish: 1 }
en:
  title: Berlin-style liver
  aka: [liver with apples and onions]
  onions: "Fry {the onion} in half of {the butter} over a medium heat for {time}, until golden brown. Keep warm."
  apples: "Fry {the apple} in the rest of {the butter} for {time}, turning once, until just soft. Keep warm too."
  fry: "Pat {the liver} dry, dust with {the flour} and fry in {the oil} over a medium heat for {time} a side, until just cooked through."
  finish: "Once the meat is cooked, season it with {the salt+pepper} and top with {the apple+onion}."
  serve: "With {mashed-potato}."
es:
  title: Hígado a la berlinesa
  aka: [hígado con manzana y cebolla]
  onions: "Dora {el onion} en la mitad {del butter} {time} a fuego medio. {onion=Resérvalo} en un lugar caliente."
  apples: "Dora {el apple} en el resto {del butter} {time}, {apple=dándole/dándoles} la vuelta una vez, y {apple=resérvalo} también."
  fry: "Seca {el liver}, {liver=pásalo} por {el flour} y {liver=fríelo} en {el oil} {time} por lado a fuego medio, hasta que la carne esté bien hecha pero jugosa."
  finish: "Una vez frita la carne, sazónala con {el salt+pepper} y cúbrela con {el apple+onion}."
  serve: "Con {mashed-potato}."
pt:
  title: Fígado à berlinense
  aka: [fígado com maçã e cebola]
  onions: "Doure {o onion} em metade {do butter} por {time}, em fogo médio. Reserve em lugar quente."
  apples: "Doure {o apple} no resto {do butter} por {time}, virando uma vez, e reserve também."
  fry: "Seque {o liver}, passe {no flour} e frite {no oil} por {time} de cada lado, em fogo médio, só até cozinhar por completo."
  finish: "Tempere só agora com {o salt+pepper} e cubra com {o apple+onion}."
  serve: "Com {mashed-potato}."
pt-PT:
  apples: "Aloure {o apple} no resto {do butter} durante {time}, {apple=virando-o} uma vez, e {apple=reserve-o} também."
  fry: "Seque {o liver}, {liver=passe-o} {pelo flour} e {liver=frite-o} {no oil} durante {time} de cada lado, em lume médio, apenas até {liver=estar cozinhado} por dentro."
fr:
  title: Foie à la berlinoise
  aka: [foie de veau aux pommes et aux oignons]
  onions: "Faites dorer {le onion} {time} dans la moitié {du butter}, à feu moyen. Gardez au chaud."
  apples: "Poêlez les anneaux {de apple.sg} {time} dans le reste {du butter}, en les retournant une fois, et gardez-les également au chaud."
  fry: "Épongez les tranches {de liver}, passez-les dans {le flour} et poêlez-les {time} par face dans {le oil}, à feu moyen, jusqu'à ce qu'elles soient tout juste cuites à cœur."
  finish: "Une fois la viande cuite, assaisonnez-la avec {le salt+pepper}, puis garnissez-la avec {le apple+onion}."
  serve: "Avec {du mashed-potato}."
de:
  title: Leber Berliner Art
  aka: [Leber mit Apfel und Zwiebeln, Kalbsleber Berliner Art, gebratene Leber]
  onions: "{Den onion} in der halben Menge {butter} bei mittlerer Hitze {time} goldbraun braten. Warm stellen."
  apples: "{Den apple} im Rest {vom butter} {time} nicht zu weich braten, dabei einmal wenden. Ebenfalls warm stellen."
  fry: "{Den liver} trocken tupfen, {im flour} wenden und {im oil} bei mittlerer Hitze pro Seite {time} braten, bis sie gerade durchgegart ist."
  finish: "Erst jetzt mit {salt+pepper} würzen und mit {dem apple+onion} belegen."
  serve: "Mit {mashed-potato}."
it:
  title: Fegato alla berlinese
  aka: [fegato con mele e cipolle]
  onions: "Dorate {il onion} in metà {del butter} per {time} a fuoco medio. Tenete in caldo."
  apples: "Rosolate {il apple} nel resto {del butter} per {time}, {apple=girandolo} una volta, e {apple=tenetelo} da parte."
  fry: "Asciugate {il liver}, {liver=passatelo} {nel flour} e {liver=rosolatelo} {nel oil}, {time} per lato a fuoco medio, finché la carne è ben cotta ma morbida."
  finish: "Condite solo ora con {il salt+pepper} e coprite con {il apple+onion}."
  serve: "Con {mashed-potato}."
