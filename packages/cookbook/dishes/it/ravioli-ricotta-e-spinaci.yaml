home: [IT, AR]
family: filled-pasta
classic: true
serves: 4
prep: 5
difficulty: hard
aka: [ravioli ricotta e spinaci, ravioli, tortelli ricotta e spinaci]
items:
  flour: 300 g, core
  egg: 3
  ricotta: 250 g, core, drained
  spinach: 400 g, core, washed
  cheese: parmesan or hard-cheese 80 g, grated
  nutmeg: 1 pinch, optional
  salt: 0.5 tsp
  butter: 70 g
  sage: 8 leaf, optional
steps: { dough: 10 + 30, filling: "15, during", roll: 20, seal: 15, cook: 4 + 4 }
en:
  title: "Spinach and ricotta ravioli"
  aka: [homemade ravioli]
  dough: "Knead {the flour} with {the egg} for {time}, until smooth and firm. Wrap and rest for {time2}."
  filling: "Meanwhile, wilt {the spinach} in a covered pan, cool, squeeze very dry and chop. Mix with {the ricotta+nutmeg+salt}, plus half of {the cheese}."
  roll: "Roll the dough into long sheets {1 mm} thick. Set teaspoons of filling {4 cm} apart on half of them."
  seal: "Dampen the dough between the mounds and cover with the other sheets. Press out the air around each mound and cut into squares."
  cook: "Simmer the ravioli in salted water for {time}, then drain. Melt {the butter}[ with {the sage}], gently toss the ravioli in it and serve with the rest of {the cheese}."
  tips: "Roll and fill one sheet at a time: once dry, the dough will not seal."
es:
  title: "Raviolis de {ricotta} y {spinach}"
  aka: [raviolis caseros, ravioles de ricota y espinaca, ravioles caseros]
  dough: "Amasa {el flour} con {el egg} {time}, hasta que la masa esté lisa y firme. Envuélvela y déjala reposar {time2}."
  filling: "Mientras tanto, cocina {el spinach} en una olla tapada, {spinach=déjalo} enfriar, {spinach=escúrrelo} bien y {spinach=pícalo}. {spinach=Mézclalo} con {el ricotta+nutmeg+salt} e incorpora la mitad {del cheese}."
  roll: "Estira la masa en láminas largas de {1 mm} de grosor. Sobre la mitad de ellas, pon cucharaditas de relleno cada {4 cm}."
  seal: "Humedece la masa alrededor del relleno y cúbrela con las otras láminas. Presiona con los dedos para sacar el aire y corta cuadrados."
  cook: "Cuécelos {time} en agua con sal que hierva suavemente. Derrite {el butter}[ con {el sage}] en una sartén, añade la pasta escurrida y mezcla con cuidado. Sirve con el resto {del cheese}."
  tips: "Estira y rellena las láminas de una en una: si se secan, no se pegan."
es-419:
  title: "Ravioles de {ricotta} y {spinach}"
pt:
  title: "Ravióli de {ricotta} e espinafre"
  aka: [ravióli caseiro]
  dough: "Amasse {o flour} com {o egg} por {time}, até a massa ficar lisa e firme. Embrulhe e deixe descansar por {time2}."
  filling: "Enquanto isso, cozinhe {o spinach} em uma panela tampada até {spinach=murchar/murcharem}, deixe amornar, esprema bem e pique. Misture com {o ricotta+nutmeg+salt} e junte metade {do cheese}."
  roll: "Estenda a massa em folhas compridas de {1 mm}. Sobre metade delas, ponha montinhos de recheio a cada {4 cm}."
  seal: "Molhe a massa entre os montinhos e cubra com as outras folhas. Aperte em volta do recheio para tirar o ar e corte em quadrados."
  cook: "Cozinhe os raviólis por {time} em água com sal, em fervura branda. Derreta {o butter}[ com {o sage}], envolva a massa nesse molho e sirva com o resto {do cheese}."
  tips: "Estenda e recheie uma folha de cada vez: depois de seca, a massa não cola."
pt-PT:
  title: "Raviólis de {ricotta} e espinafres"
  filling: "Entretanto, cozinhe {o spinach} num tacho tapado até {spinach=murchar/murcharem}, deixe amornar, {spinach=esprema-o} bem e {spinach=pique-o}. Misture com {o ricotta+nutmeg+salt} e junte metade {do cheese}."
  cook: "Coza os raviólis durante {time} em água com sal, a ferver suavemente. Derreta {o butter}[ com {o sage}], envolva a massa neste molho e sirva com o resto {do cheese}."
fr:
  title: "Raviolis ricotta-épinards"
  aka: [raviolis maison]
  dough: "Pétrissez {le flour} avec {le egg} {time}, jusqu'à ce que la pâte soit lisse et ferme. Emballez-la et laissez-la reposer {time2}."
  filling: "Pendant ce temps, faites tomber {le spinach} à couvert. {spinach=Laissez-le} tiédir, {spinach=pressez-le} bien et {spinach=hachez-le}. {spinach=Mélangez-le} avec {le ricotta+nutmeg+salt}, ainsi que la moitié {du cheese}."
  roll: "Abaissez la pâte en longues bandes de {1 mm} d'épaisseur. Sur la moitié d'entre elles, déposez de petits tas de farce tous les {4 cm}."
  seal: "Humectez la pâte entre les tas de farce et recouvrez avec les autres bandes. Chassez l'air autour de la farce et découpez des raviolis carrés."
  cook: "Pochez les raviolis {time} à l'eau salée frémissante. Faites fondre {le butter}[ avec {le sage}], enrobez-en les raviolis et servez avec le reste {du cheese}."
  tips: "Abaissez et garnissez une seule bande à la fois : si la pâte sèche, elle ne se soude plus."
de:
  title: "Ravioli mit Ricotta und Spinat"
  aka: [selbstgemachte Ravioli, Spinat-Ricotta-Ravioli]
  dough: "{Den flour} mit {dem egg} {time} zu einem glatten, festen Teig kneten. Eingewickelt {time2} ruhen lassen."
  filling: "Inzwischen {den spinach} zugedeckt zusammenfallen lassen, abkühlen lassen, gut ausdrücken und hacken. Mit {dem ricotta+nutmeg+salt} sowie der Hälfte {vom cheese} mischen."
  roll: "Den Teig zu {1 mm} dünnen Bahnen ausrollen. Auf die Hälfte der Bahnen im Abstand von {4 cm} kleine Häufchen Füllung setzen."
  seal: "Die Zwischenräume befeuchten und die übrigen Bahnen auflegen. Die Luft herausdrücken und Quadrate ausschneiden."
  cook: "Die Ravioli in siedendem Salzwasser {time} garen. {Den butter}[ mit {dem sage}] zerlassen, die Täschchen darin schwenken und mit dem Rest {vom cheese} servieren."
  tips: "Bahn für Bahn ausrollen und füllen, denn trockener Teig klebt nicht mehr."
it:
  title: "Ravioli ricotta e spinaci"
  aka: [ravioli di magro, ravioli burro e salvia]
  dough: "Impastate {il flour} con {il egg} per {time}, finché il panetto è liscio e sodo. Avvolgete e fate riposare per {time2}."
  filling: "Intanto fate appassire {il spinach} per qualche minuto in un tegame coperto. Lasciate intiepidire, strizzate bene le foglie e tritatele. Mescolatele con {il ricotta+nutmeg+salt}, poi unite metà {del cheese}."
  roll: "Tirate l'impasto in sfoglie lunghe, spesse {1 mm}. Su metà delle sfoglie disponete dei mucchietti di ripieno a {4 cm} di distanza l'uno dall'altro."
  seal: "Inumidite la pasta tra un mucchietto e l'altro e coprite con le altre sfoglie. Premete intorno al ripieno per far uscire l'aria e ritagliate dei quadrati."
  cook: "Lessate i ravioli per {time} in acqua salata a bollore leggero. Sciogliete {il butter} in padella[ con {il sage}], rigiratevi i ravioli e serviteli con il resto {del cheese}."
  tips: "Tirate e farcite una sfoglia alla volta: se si secca non si sigilla più."
