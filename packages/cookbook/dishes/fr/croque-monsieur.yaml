home: [FR, BE, CH]
family: sandwich
classic: true
serves: 2
prep: 3
aka: [croque-monsieur, croque]
items:
  bread: sandwich-bread 4 slice, core
  ham: 2 slice, core
  cheese: emmental or gouda or cheese 100 g, core, grated
  butter: 15 g, minor
  flour: or gluten-free-flour 15 g, minor
  milk: 150 ml
  pepper: to-taste
steps: { heat-oven: 220C, sauce: 5, build: 3, bake: 10 }
en:
  title: Croque monsieur
  sauce: "Melt {the butter}, stir in {the flour} and gradually whisk in {the milk}. Simmer until thick and season with {pepper}."
  build: "Spread {the bread} with half of the sauce and make sandwiches with {the ham} and half of {the cheese}. Cover the tops with the remaining sauce and cheese."
  bake: "Bake on a lined tray for {time}, until bubbling and golden."
  tips: "Top with a fried {egg.sg} for a croque madame."
es:
  title: Croque monsieur
  sauce: "Derrite {el butter}, incorpora {el flour} y vierte {el milk} poco a poco, sin dejar de batir. Cuece la salsa hasta que espese y sazónala con {pepper}."
  build: "Unta {el bread} con la mitad de la salsa y forma sándwiches con {el ham} y la mitad {del cheese}. Cúbrelos con el resto de la salsa y del queso."
  bake: "Hornea los sándwiches {time} en una bandeja con papel de horno, hasta que estén gratinados."
  tips: "Si le pones un {egg.sg} frito encima, tendrás un croque madame."
pt:
  title: Croque monsieur
  sauce: "Derreta {o butter}, misture {o flour} e junte {o milk} aos poucos, batendo. Cozinhe até engrossar e tempere com {pepper}."
  build: "Passe metade do molho {no bread} e monte sanduíches com {o ham} e metade {do cheese}. Cubra com o restante do molho e do queijo."
  bake: "Asse por {time} em uma assadeira forrada, até gratinar."
  tips: "Com um {egg.sg} frito por cima, o sanduíche se transforma em croque madame."
pt-PT:
  sauce: "Derreta {o butter}, junte {o flour} e adicione {o milk} aos poucos, mexendo sempre. Cozinhe até engrossar e tempere com {pepper}."
  build: "Barre {o bread} com metade do molho e monte sanduíches com {o ham} e metade {do cheese}. Cubra-as com o resto do molho e do queijo."
  bake: "Leve ao forno durante {time}, num tabuleiro forrado, até gratinar."
  tips: "Com um {egg.sg} estrelado por cima, a sanduíche transforma-se num croque madame."
fr:
  title: Croque-monsieur
  sauce: "Faites fondre {le butter}, ajoutez {le flour}, puis versez {le milk} peu à peu en fouettant. Laissez épaissir la béchamel et ajoutez {du pepper}."
  build: "Tartinez {le bread} avec la moitié de la béchamel. Garnissez une tranche sur deux avec {le ham} et la moitié {du cheese}, refermez les croques, puis couvrez-les du reste de béchamel et de fromage."
  bake: "Posez les croques sur une plaque tapissée de papier cuisson et enfournez-les pour {time}, jusqu'à ce que le dessus soit gratiné."
  tips: "Avec un {egg.sg} au plat dessus, c'est un croque-madame."
de:
  title: Croque Monsieur
  sauce: "{Den butter} zerlassen, {den flour} anschwitzen und {den milk} nach und nach einrühren. Dick einkochen und mit {pepper} würzen."
  build: "{Den bread} mit der Hälfte der Sauce bestreichen. Je zwei Scheiben mit {dem ham} und der Hälfte {vom cheese} dazwischen zusammensetzen. Die übrige Sauce und den übrigen Käse daraufgeben."
  bake: "Auf einem Blech mit Backpapier {time} goldbraun überbacken."
  tips: "Mit einem gebratenen {egg.sg} obendrauf wird daraus ein Croque Madame."
it:
  title: Croque monsieur
  sauce: "Sciogliete {il butter}, unite {il flour} e poi {il milk} a filo, mescolando con la frusta. Fate addensare e condite con {pepper}."
  build: "Spalmate {il bread} con metà della salsa, farcite con {il ham} e metà {del cheese} e chiudete. Coprite con la salsa e il formaggio rimasti."
  bake: "Infornate per {time} su una teglia foderata di carta forno, fino a gratinatura."
  tips: "Con sopra un {egg.sg} al tegamino diventa un croque madame."
variants:
  madame:
    aka: [croque-madame]
    items:
      egg: 2, core
      oil: 2 tsp
    steps: { heat-oven: 220C, sauce: 5, build: 3, bake: 10, top: "4, during" }
    en: { title: Croque madame, top: "Fry {the egg} in {the oil} until the whites are set, and lay one on top of each sandwich.", tips: "Keep the yolk runny: it makes a second sauce." }
    es: { title: Croque madame, top: "Fríe {el egg} en {el oil} hasta que cuaje la clara y pon uno sobre cada sándwich.", tips: "Deja la yema líquida: hace de segunda salsa." }
    pt: { title: Croque madame, top: "Frite {o egg} {no oil} até a clara firmar e coloque sobre os sanduíches.", tips: "Deixe a gema mole, para que ela escorra como um segundo molho." }
    pt-PT:
      top: "Estrele {o egg} {no oil} até a clara prender e {egg=coloque-o} sobre as sanduíches."
      tips: "Deixe a gema mole, para que escorra como um segundo molho."
    fr: { title: Croque-madame, top: "Faites cuire {le egg} au plat dans {le oil} et coiffez-en les croques.", tips: "Gardez le jaune coulant : il sert de seconde sauce." }
    de: { title: Croque Madame, top: "{Den egg} {im oil} braten, bis das Eiweiß fest ist, und auf die Brote setzen.", tips: "Das Eigelb flüssig lassen, dann läuft es beim Anschneiden wie eine Sauce über das Brot." }
    it: { title: Croque madame, top: "Cuocete {il egg} al tegamino {nel oil} e adagiatene uno su ogni toast.", tips: "Lasciate il tuorlo morbido: colando, condirà il toast come una salsa." }
