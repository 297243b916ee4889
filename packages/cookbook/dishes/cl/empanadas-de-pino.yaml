home: [CL]
family: empanada
classic: true
serves: 6
difficulty: medium
prep: 20
aka: [empanadas de pino, empanada de pino, empanadas chilenas, empanadas]
items:
  beef: ground-beef 500 g, core
  onion: 3, core, chopped-fine
  paprika: 2 tsp, minor
  cumin: 1 tsp, minor
  oil: 2 tbsp
  flour: 600 g, core
  fat: lard or butter 120 g, melted
  water: 260 ml, lukewarm
  egg: 3, optional
  olive: black-olive 12, optional
  raisin: 30 g, optional
  glaze: milk 3 tbsp, minor, for-brushing
  salt: 2.5 tsp
steps: { hard-boil: "10, of egg, if egg", pino: 8 + 15, chill: 2h, dough: 8 + 15, heat-oven: 210C, bake: 15 + 25-30 }
en:
  title: Empanadas de pino
  aka: [Chilean empanadas]
  pino: "Brown {the beef} in {the oil} for {time}. Add {the onion+paprika+cumin}, half {the salt} and a splash of water, and simmer for {time2}, until cooked through and juicy."
  dough: "Knead {the flour+fat+water} with the remaining salt for {time}. Divide into two balls per person and roll into {20 cm} rounds."
  bake: "[Cut {the egg} into quarters. ]Spoon the cold filling onto the rounds[ and divide {the egg+olive+raisin} among them]. Dampen the edges, fold each round in half and press to seal, then fold the rim inward on three sides. Set on a lined tray, brush with {the glaze} and bake for {time2}, until golden."
  tips: "The filling is better made the day before."
es:
  title: Empanadas de pino
  aka: [empanadas de horno]
  pino: "Dora {el beef} en {el oil} {time}. Agrega {el onion+paprika+cumin}, la mitad {del salt} y un chorro de agua, y cocina {time2}, hasta que el pino esté bien cocido y jugoso."
  dough: "Amasa {el flour+fat+water} con el resto de la sal {time}. Forma dos bolas por persona y estíralas en discos de {20 cm}."
  bake: "[Corta {el egg} en cuartos. ]Reparte el pino frío entre los discos de masa[ y añade {el egg+olive+raisin}]. Humedece el borde, cierra las empanadas y dobla los tres lados hacia dentro. Pinta la superficie con {el glaze} y hornéalas {time2}, hasta que se doren."
  tips: "El pino queda mejor si lo haces el día anterior."
pt:
  title: Empanadas de pino
  pino: "Doure {o beef} {no oil} por {time}. Junte {o onion+paprika+cumin}, com metade {do salt} e um pouco de água, e cozinhe por {time2}, até o recheio estar bem cozido, mas ainda úmido."
  dough: "Sove {o flour+fat+water} com o resto do sal por {time}. Faça duas bolas por pessoa e estenda-as em discos de {20 cm}."
  bake: "[Corte {o egg} em quartos. ]Distribua o recheio frio pelos discos[ e junte {o egg+olive+raisin}]. Umedeça as bordas, feche as empanadas e dobre os três lados para dentro. Pincele com {o glaze} e asse por {time2}, até dourarem."
  tips: "O recheio fica melhor feito na véspera."
fr:
  title: Empanadas de pino
  aka: [empanadas chiliennes]
  pino: "Faites dorer {le beef} {time} dans {le oil}. Ajoutez {le onion+paprika+cumin}, puis la moitié {du salt} et un filet d'eau. Laissez mijoter {time2}, jusqu'à ce que la farce soit bien cuite."
  dough: "Pétrissez {le flour+fat+water} {time} avec le reste du sel. Formez deux boules par personne et étalez-les en disques de {20 cm}."
  bake: "[Coupez {le egg} en quartiers. ]Garnissez les disques de farce froide[ et répartissez dessus {le egg+olive+raisin}]. Humectez le bord, pliez chaque disque en deux et rabattez les trois côtés. Badigeonnez les empanadas avec {le glaze} et faites-les dorer {time2} au four."
  tips: "La farce est meilleure préparée la veille."
de:
  title: Empanadas de pino
  aka: [chilenische Empanadas]
  pino: "{Den beef} {im oil} {time} anbraten. {Den onion+paprika+cumin}, die Hälfte {vom salt} und einen Schuss Wasser zugeben und {time2} schmoren, bis alles durchgegart ist."
  dough: "{Den flour+fat+water} mit dem übrigen Salz {time} kneten. Aus dem Teig pro Person zwei Kugeln formen und zu Kreisen von {20 cm} Durchmesser ausrollen."
  bake: "[{Den egg} vierteln. ]Die kalte Füllung auf die Teigkreise geben[ und {den egg+olive+raisin} in Stücken darauf verteilen]. Die Ränder anfeuchten, den Teig zuklappen und drei Seiten einschlagen. Mit {dem glaze} bestreichen und {time2} goldbraun backen."
  tips: "Die Füllung am besten schon am Vortag kochen."
it:
  title: Empanadas de pino
  aka: [empanadas cilene]
  pino: "Rosolate {il beef} {nel oil} per {time}. Unite {il onion+paprika+cumin}, metà {del salt} e un goccio d'acqua e stufate {time2}, finché il ripieno è ben cotto."
  dough: "Impastate {il flour+fat+water} con il sale rimasto per {time}. Formate due palline a testa e stendetele in dischi di {20 cm}."
  bake: "[Tagliate {il egg} in quarti. ]Farcite i dischi con il ripieno freddo[ e distribuitevi {il egg+olive+raisin}]. Inumidite il bordo, chiudete le empanadas a mezzaluna e ripiegate l'orlo su tre lati. Spennellatele con {il glaze} e infornatele per {time2}, fino a doratura."
  tips: "Il ripieno è più buono preparato il giorno prima."
