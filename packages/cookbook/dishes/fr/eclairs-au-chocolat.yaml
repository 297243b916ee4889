home: [FR, BE, CH]
family: pastry
classic: true
serves: 10
difficulty: medium
prep: 10
aka: [éclairs au chocolat, éclair, éclairs]
items:
  water: 200 ml
  butter: 80 g
  flour: 120 g, core
  egg: 3, core, beaten
  milk: 500 ml
  yolk: egg-yolk 4
  sugar: 90 g
  starch: cornstarch 35 g
  chocolate: dark-chocolate 220 g, core, chopped
  cream: 100 ml
steps: { custard: 10, heat-oven: 180C, choux: 10, bake: 35 + 60, fill: 20 }
en:
  title: "Chocolate éclairs"
  custard: "For the filling, whisk {the yolk+sugar+starch} in a pan, add {the milk} and bring to the boil, whisking until thick. Stir in half of {the chocolate} until melted, cover the surface and chill."
  choux: "Bring {the water} to the boil with {the butter}. Off the heat, add {the flour} all at once, then return to the heat and stir until the paste forms a ball. Cool a little and gradually beat in {the egg}."
  bake: "Pipe the paste onto a lined tray in strips {12 cm} long. Bake for {time} without opening the oven door, until brown and firm, then leave to cool for {time2}."
  fill: "Pierce the underside of each éclair and pipe in the filling. Heat {the cream}, melt the remaining chocolate in it and dip the tops of the éclairs in this glaze."
  tips: "Keep chilled and eat the same day."
es:
  title: "Éclairs de chocolate"
  aka: [palos de crema]
  custard: "Bate {el yolk+sugar+starch}, añade {el milk} y lleva a ebullición, sin dejar de batir, hasta que la crema espese. Funde en ella la mitad {del chocolate}, cúbrela con film pegado a la superficie y refrigérala."
  choux: "Hierve {el water} con {el butter}. Echa {el flour} de golpe y remueve al fuego hasta formar una bola. Deja templar e incorpora {el egg} poco a poco."
  bake: "Con una manga pastelera, forma tiras de masa de {12 cm} en una bandeja forrada con papel de horno. Hornéalas {time} sin abrir el horno, hasta que estén doradas y firmes, y déjalas enfriar {time2}."
  fill: "Haz unos agujeros en la base de los éclairs y rellénalos de crema pastelera con la manga. Calienta {el cream}, añade el chocolate restante, remueve hasta que se funda y baña con este glaseado la parte de arriba de cada éclair."
  tips: "Guárdalos en frío y cómelos en el día."
pt:
  title: "Éclair de chocolate"
  aka: [bomba de chocolate]
  custard: "Bata {o yolk+sugar+starch}, junte {o milk} e ferva, mexendo, até engrossar. Acrescente metade {do chocolate} e mexa até derreter. Cubra o creme com filme plástico, rente à superfície, e leve à geladeira."
  choux: "Ferva {o water} com {o butter}. Junte {o flour} de uma vez e mexa no fogo até formar uma bola. Deixe amornar e incorpore {o egg} aos poucos."
  bake: "Com o saco de confeitar, faça tiras de massa de {12 cm} em uma assadeira forrada. Asse por {time} sem abrir o forno, até ficarem douradas e firmes, e deixe esfriar por {time2}."
  fill: "Fure a base de cada éclair e recheie com o creme. Aqueça {o cream}, junte o chocolate restante e mexa até derreter. Mergulhe a parte de cima de cada éclair nessa cobertura."
  tips: "Guarde na geladeira e coma no mesmo dia."
pt-PT:
  title: "Éclairs de chocolate"
  custard: "Bata {o yolk+sugar+starch}, junte {o milk} e ferva, mexendo, até engrossar. Acrescente metade {do chocolate} e mexa até derreter. Cubra o creme com película aderente, rente à superfície, e leve-o ao frigorífico."
  choux: "Ferva {o water} com {o butter}. Junte {o flour} de uma vez e mexa ao lume até formar uma bola. Deixe amornar e incorpore {o egg} aos poucos."
  bake: "Com o saco de pasteleiro, faça tiras de massa de {12 cm} num tabuleiro forrado. Leve-as ao forno durante {time}, sem abrir a porta, até ficarem douradas e firmes, e deixe-as arrefecer durante {time2}."
  fill: "Fure a base de cada éclair e recheie-o com o creme. Aqueça {o cream}, junte o chocolate restante e mexa até derreter. Mergulhe a parte de cima de cada éclair nessa cobertura."
  tips: "Guarde os éclairs no frigorífico e coma-os no próprio dia."
fr:
  title: "Éclairs au chocolat"
  aka: [éclair au chocolat]
  custard: "Fouettez {le yolk+sugar+starch}, ajoutez {le milk} et faites épaissir sur le feu en fouettant, jusqu'à ébullition. Faites fondre la moitié {du chocolate} dans cette crème pâtissière, filmez-la au contact et réfrigérez-la."
  choux: "Portez {le water+butter} à ébullition. Versez {le flour} d'un coup et desséchez la pâte sur le feu jusqu'à ce qu'elle forme une boule. Laissez-la tiédir, puis incorporez {le egg} peu à peu."
  bake: "À la poche à douille, dressez des bâtons de pâte de {12 cm} sur une plaque tapissée de papier cuisson. Faites-les cuire {time} sans ouvrir le four, jusqu'à ce qu'ils soient dorés et fermes, puis laissez-les refroidir {time2}."
  fill: "Percez le dessous des éclairs et garnissez-les de crème pâtissière à la poche. Faites chauffer {le cream}, faites-y fondre le reste du chocolat et trempez le dessus des éclairs dans ce glaçage."
  tips: "Gardez les éclairs au frais et dégustez-les le jour même."
de:
  title: "Schokoladen-Éclairs"
  aka: [Liebesknochen]
  custard: "{Den yolk+sugar+starch} mit {dem milk} verquirlen und unter Rühren zu einer dicken Creme kochen. Die Hälfte {vom chocolate} darin schmelzen. Frischhaltefolie direkt auf die Oberfläche legen und die Creme kalt stellen."
  choux: "{Den water} mit {dem butter} aufkochen. {Den flour} auf einmal zugeben und rühren, bis sich eine Kugel bildet. Etwas abkühlen lassen und {den egg} nach und nach einarbeiten."
  bake: "Aus dem Teig Streifen von {12 cm} auf Backpapier spritzen. {time} braun und fest backen, ohne den Ofen zu öffnen, dann {time2} auskühlen lassen."
  fill: "Die Éclairs von unten einstechen und mit der Creme füllen. {Den cream} erhitzen, die übrige Schokolade darin schmelzen und die Éclairs mit der Oberseite hineintauchen."
  tips: "Kühl stellen und am selben Tag essen."
it:
  title: "Éclair al cioccolato"
  custard: "Sbattete {il yolk+sugar+starch}, unite {il milk} e portate a bollore mescolando, finché la crema si addensa. Scioglietevi metà {del chocolate}, coprite con pellicola a contatto e mettete in frigo."
  choux: "Fate bollire {il water} con {il butter}. Versate {il flour} in un colpo solo e mescolate sul fuoco fino a formare una palla. Fate intiepidire e incorporate {il egg} poco alla volta."
  bake: "Con una tasca da pasticciere formate dei bastoncini di {12 cm} su una teglia foderata. Cuoceteli per {time} senza aprire il forno, finché sono dorati e sodi, e fateli raffreddare per {time2}."
  fill: "Forate la base degli éclair e farciteli con la crema. Scaldate {il cream}, scioglietevi il cioccolato rimasto e intingete nella glassa la parte superiore degli éclair."
  tips: "Teneteli in frigo e mangiateli in giornata."
