home: [PE, EC]
family: stew
serves: 4
prep: 15
aka: [seco de res, seco de carne, seco a la norteña, seco de cordero]
items:
  beef: stewing-beef or lamb-shoulder 800 g, core, chunks
  cilantro: 2 bunch, core
  onion: red-onion 1, chopped-fine
  garlic: 4 clove, minor, crushed
  paste: aji-amarillo-paste 3 tbsp
  cumin: 1 tsp, minor
  beer: or stock 250 ml
  water: 400 ml
  carrot: 1, sliced
  pea: 120 g, optional
  oil: 3 tbsp
  salt: 1.5 tsp
steps: { brown: 8, base: 8 + 3, stew: 80, finish: 15 }
en:
  title: Seco de res
  aka: [Peruvian green beef stew]
  brown: "Season {the beef} with {the salt}, brown in {the oil} over a high heat for {time} and lift out. Blend {the cilantro} with {the water}."
  base: "Fry {the onion+garlic+paste+cumin} gently in the same pot for {time}. Add {the beer} and boil for {time2}."
  stew: "Add the meat and the green purée. Cover and simmer for {time}, until nearly tender."
  finish: "Add {the carrot+pea} and cook uncovered for {time}, until the meat yields to a spoon and the sauce is thick."
  serve: "With {rice} and creamy {white-bean.pl}."
es:
  title: Seco de res
  brown: "Sazona {el beef} con {el salt}, {beef=dóralo} en una olla con {el oil} {time} a fuego fuerte y {beef=retíralo}. Tritura {el cilantro} con {el water}."
  base: "En la misma olla, sofríe {el onion+garlic+paste+cumin} {time} a fuego bajo. Vierte {el beer} y deja hervir {time2}."
  stew: "Agrega la carne y la mezcla de {cilantro}. Tapa y cocina {time} a fuego bajo, hasta que la carne esté casi tierna."
  finish: "Añade {el carrot+pea} y cocina {time} sin tapar, hasta que la carne se corte con cuchara y la salsa espese."
  serve: "Con {rice} y {white-bean.pl}."
pt:
  title: Seco de res
  brown: "Tempere {o beef} com {o salt}, doure {no oil} em fogo alto por {time} e retire. Triture {o cilantro} com {o water}."
  base: "Refogue {o onion+garlic+paste+cumin} na mesma panela por {time}. Junte {o beer} e ferva por {time2}."
  stew: "Acrescente a carne e {o cilantro} {cilantro=triturado}. Tampe e cozinhe em fogo baixo por {time}."
  finish: "Junte {o carrot+pea} e cozinhe sem tampa por {time}, até a carne ficar bem macia e o molho engrossar."
  serve: "Com {rice} e {white-bean}."
pt-PT:
  brown: "Tempere {o beef} com {o salt}, {beef=aloure-o} {no oil} em lume forte durante {time} e {beef=retire-o}. Triture {o cilantro} com {o water}."
  base: "Refogue {o onion+garlic+paste+cumin} no mesmo tacho durante {time}. Junte {o beer} e ferva durante {time2}."
  finish: "Junte {o carrot+pea} e cozinhe sem tampa durante {time}, até a carne ficar bem tenra e o molho engrossar."
fr:
  title: Seco de res
  brown: "Assaisonnez {le beef} avec {le salt}. Dans une cocotte, {beef=faites-le} dorer {time} à feu vif dans {le oil}, puis {beef=réservez-le}. Mixez {le cilantro} avec {le water}."
  base: "Dans la même cocotte, faites revenir {le onion+garlic+paste+cumin} pendant {time}. Versez {le beer} et faites bouillir {time2}."
  stew: "Ajoutez la viande et la purée {de cilantro}. Couvrez et laissez mijoter {time}."
  finish: "Ajoutez {le carrot+pea}, puis poursuivez la cuisson {time} à découvert, jusqu'à ce que la viande soit fondante et la sauce épaisse."
  serve: "Avec {du rice} et {du white-bean.pl}."
de:
  title: Seco de res
  brown: "{Den beef} mit {dem salt} würzen, {im oil} {time} scharf anbraten und herausnehmen. {Den cilantro} mit {dem water} pürieren."
  base: "{Den onion+garlic+paste+cumin} im selben Topf {time} dünsten. {Den beer} angießen und {time2} kochen."
  stew: "Das Fleisch und das grüne Püree zugeben. Zugedeckt {time} schmoren."
  finish: "{Den carrot+pea} offen {time} mitgaren, bis das Fleisch ganz zart und die Sauce sämig ist."
  serve: "Mit {rice} und {white-bean.pl}."
it:
  title: Seco de res
  brown: "Condite {il beef} con {il salt}, rosolate la carne {nel oil} per {time} a fuoco vivo e toglietela. Frullate {il cilantro} con {il water}."
  base: "Soffriggete {il onion+garlic+paste+cumin} nella stessa pentola per {time}. Versate {il beer} e fate bollire {time2}."
  stew: "Rimettete la carne in pentola e unite {il cilantro} {cilantro=frullato}. Coprite e lasciate stufare per {time}."
  finish: "Aggiungete {il carrot+pea} e cuocete {time} senza coperchio, finché la carne è tenerissima e il sugo denso."
  serve: "Con {rice} e {white-bean.pl}."
