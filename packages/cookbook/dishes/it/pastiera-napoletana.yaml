home: [IT]
family: tart
classic: true
serves: 10
difficulty: medium
prep: 10
aka: [pastiera, pastiera napoletana]
items:
  flour: 330 g, core
  butter: or lard 160 g, cold-cubed
  sugar: 380 g
  egg: 5
  wheat: wheat-berries 110 g, core
  milk: 250 ml
  ricotta: 350 g, core, drained
  peel: candied-peel 70 g, diced-small
  blossom: orange-blossom-water 1 tbsp, minor
  cinnamon: 0.5 tsp, optional
steps: { grain: 90 + 20, dough: "10 + 60, during", fill: 20, heat-oven: "170C, during", bake: 75 + 4h }
en:
  title: "Neapolitan pastiera"
  aka: [Neapolitan Easter pie]
  grain: "Boil {the wheat} in plenty of water for {time}, until burst and soft. Drain, simmer in {the milk} for {time2}, until creamy, and cool."
  dough: "Rub {the butter} into {the flour} with a third of {the sugar}. Beat {the egg} and add just enough of them to bind the dough. Chill for {time2}."
  fill: "Press {the ricotta} through a sieve and mix with the remaining {sugar+egg}. Stir in the cooked grain, then {the peel+blossom+cinnamon}. Line a deep {pan 26} tin with most of the dough, add the filling and lay strips of the remaining dough on top in a diamond lattice."
  bake: "Bake in the lower part of the oven for {time}, until amber and set. Cool in the tin for {time2}."
  tips: "It is best after a day or so in the fridge."
es:
  title: "Pastiera napolitana"
  grain: "Hierve {el wheat} en abundante agua durante {time}, hasta que el grano se abra. {wheat=Escúrrelo}, {wheat=cocínalo} en {el milk} {time2} y {wheat=déjalo} enfriar."
  dough: "Mezcla con los dedos {el butter}, {el flour} y un tercio {del sugar} hasta obtener una textura arenosa. Bate {el egg} y añade solo la cantidad necesaria para unir la masa. Refrigérala {time2}."
  fill: "Tamiza {el ricotta} y {ricotta=mézclalo} con el resto {del sugar+egg}; añade {el wheat} junto con {el peel+blossom+cinnamon}. Forra un molde hondo de {pan 26} con casi toda la masa, vierte el relleno y cruza por encima tiras de la masa restante, formando rombos."
  bake: "Hornea {time} en la parte baja del horno, hasta que el relleno cuaje y tome un color ámbar. Deja enfriar la pastiera {time2} en el molde."
  tips: "Mejora tras un día en la nevera."
pt:
  title: "Pastiera napolitana"
  aka: [pastiera di grano]
  grain: "Cozinhe {o wheat} em bastante água por {time}, até os grãos abrirem. Escorra, cozinhe {no milk} por {time2} e deixe esfriar."
  dough: "Esfarele {o butter} com {o flour} e um terço {do sugar}. Bata {o egg} à parte e junte só o bastante para dar liga à massa. Leve à geladeira por {time2}."
  fill: "Passe {o ricotta} por uma peneira e misture com o restante {do sugar+egg}. Junte {o wheat+peel+blossom+cinnamon}. Forre uma forma funda de {pan 26} com quase toda a massa e despeje o recheio. Corte a massa restante em tiras e cruze-as por cima, formando losangos."
  bake: "Asse na parte baixa do forno por {time}, até firmar e dourar. Deixe esfriar na forma por {time2}."
  tips: "Fica melhor depois de um dia na geladeira."
pt-PT:
  grain: "Coza {o wheat} em bastante água durante {time}, até os grãos abrirem. {wheat=Escorra-o}, {wheat=coza-o} {no milk} durante {time2} e {wheat=deixe-o} arrefecer."
  dough: "Esfarele {o butter} com {o flour} e um terço {do sugar}. Bata {o egg} à parte e junte só o suficiente para ligar a massa. Leve-a ao frigorífico durante {time2}."
  fill: "Passe {o ricotta} por um passador e {ricotta=misture-o} com o restante {do sugar+egg}. Junte {o wheat+peel+blossom+cinnamon}. Forre uma forma funda de {pan 26} com quase toda a massa e deite o recheio. Corte a massa restante em tiras e cruze-as por cima, formando losangos."
  bake: "Leve ao forno, na prateleira de baixo, durante {time}, até ganhar firmeza e dourar. Deixe arrefecer na forma durante {time2}."
fr:
  title: "Pastiera napolitaine"
  grain: "Faites cuire {le wheat} {time} à grande eau, jusqu'à ce que les grains éclatent. Égouttez-les, faites-les mijoter {time2} dans {le milk}, puis laissez refroidir."
  dough: "Sablez {le butter} avec {le flour} et un tiers {du sugar}. Battez {le egg} et ajoutez-en juste assez pour lier. Réservez {time2} au froid."
  fill: "Tamisez {le ricotta} et {ricotta=mélangez-le} avec le reste {du sugar+egg}. Ajoutez {le wheat+peel+blossom+cinnamon}. Foncez un moule haut de {pan 26} avec la plus grande partie de la pâte et versez-y la garniture. Découpez le reste de la pâte en bandes et disposez-les en croisillons sur le dessus."
  bake: "Enfournez {time} en bas du four, jusqu'à ce que la pastiera soit prise et ambrée. Laissez refroidir {time2} dans le moule."
  tips: "La pastiera est meilleure après une journée au réfrigérateur."
de:
  title: "Neapolitanische Pastiera"
  grain: "{Den wheat} in reichlich Wasser {time} kochen, bis die Körner platzen. Abgießen, {time2} {im milk} cremig köcheln und abkühlen lassen."
  dough: "{Den butter} mit {dem flour} und einem Drittel {vom sugar} verreiben. {Den egg} verquirlen und nur so viel davon zugeben, dass der Teig zusammenhält. {time2} kühlen."
  fill: "{Den ricotta} durch ein Sieb streichen und mit dem Rest {vom sugar+egg} verrühren. {Den wheat+peel+blossom+cinnamon} untermischen. Eine hohe Form ({pan 26}) mit dem Großteil des Teigs auskleiden und die Füllung hineingeben. Den übrigen Teig in Streifen schneiden und als Rautengitter darauflegen."
  bake: "Die Pastiera auf der unteren Schiene {time} backen, bis sie goldbraun und die Füllung fest ist. {time2} in der Form auskühlen lassen."
  tips: "Nach einem Tag im Kühlschrank schmeckt die Pastiera am besten."
it:
  title: "Pastiera napoletana"
  grain: "Lessate {il wheat} in acqua abbondante per {time}, finché i chicchi si aprono. Scolate, cuocete {nel milk} per {time2} e fate raffreddare."
  dough: "Lavorate {il butter} con {il flour} e un terzo {del sugar}, finché il composto è sabbioso. Sbattete {il egg} e unitene quanto basta per legare la pasta frolla. Fatela riposare in frigorifero per {time2}."
  fill: "Passate {il ricotta} al setaccio e {ricotta=mescolatelo} con il resto {del sugar+egg}. Unite {il wheat} {wheat=cotto}, poi {il peel+blossom+cinnamon}. Foderate una teglia alta da {pan 26} con gran parte della pasta frolla e versatevi il ripieno. Dalla frolla rimasta ricavate delle strisce e incrociatele sulla superficie per formare delle losanghe."
  bake: "Infornate in basso per {time}, finché la pastiera è ambrata e soda. Fate raffreddare per {time2} nello stampo."
  tips: "Dà il meglio dopo un giorno in frigorifero."
