home: [DE, AT, CH]
family: cheesecake
classic: true
serves: 12
prep: 5
aka: [Käsekuchen]
items:
  flour: 200 g
  butter: 125 g, cold-cubed
  sugar: 70 g, for-dough
  yolk: egg-yolk 1
  quark: 750 g, core
  egg: 4, core
  sweet: sugar 170 g, for-filling
  cream: or sour-cream 200 ml
  starch: custard-powder or cornstarch 40 g
  zest: lemon-zest 1 tsp, optional
steps: { dough: 10, chill: 30, heat-oven: 170C, fill: 5, bake: 60-70, cool: 20 + 3h }
en:
  title: German baked cheesecake
  aka: [German cheesecake, quark cheesecake]
  dough: "For the dough, quickly knead {the flour+butter+sugar+yolk} together. Press it over the base and {4 cm} up the sides of a {pan 26} springform tin."
  fill: "For the filling, stir {the quark+egg+sweet+cream+starch+zest} until just smooth, without beating in air, and pour into the tin."
  bake: "Bake in the lower part of the oven for {time}, until the filling is golden at the edge but still wobbles slightly in the middle."
  cool: "Turn off the oven and leave the cheesecake inside with the door ajar for {time}. Take it out and let it cool for {time2} before removing it from the tin."
  tips: "Run a knife around the edge halfway through baking, and the top will not crack."
es:
  title: Käsekuchen
  aka: [tarta de queso alemana, kuchen de queso]
  dough: "Amasa rápidamente {el flour+butter+sugar+yolk}. Forra con la masa el fondo de un molde desmontable de {pan 26} y las paredes hasta una altura de {4 cm}."
  fill: "Mezcla {el quark+egg+sweet+cream+starch+zest}, procurando no incorporar aire, y vierte el relleno en el molde."
  bake: "Hornea {time} en la parte baja del horno, hasta que el borde se dore y el centro solo tiemble un poco."
  cool: "Deja la tarta {time} en el horno apagado, con la puerta entreabierta. Después, sácala y déjala enfriar {time2} antes de desmoldarla."
  tips: "Para que la tarta no se agriete, pasa un cuchillo por el borde a media cocción."
pt:
  title: Käsekuchen
  aka: [cheesecake alemão, torta de queijo alemã]
  dough: "Amasse rapidamente {o flour+butter+sugar+yolk}. Forre com essa massa o fundo de uma forma de aro removível de {pan 26} e a lateral, até {4 cm} de altura."
  fill: "Misture {o quark+egg+sweet+cream+starch+zest}, sem bater, e despeje o creme sobre a massa."
  bake: "Asse na parte baixa do forno por {time}, até a borda dourar; o centro ainda deve tremer de leve."
  cool: "Deixe o bolo por {time} no forno desligado, com a porta entreaberta. Retire-o e espere mais {time2} antes de desenformar."
  tips: "Na metade do tempo de forno, passe uma faca entre a massa e o recheio, para a superfície não rachar."
pt-PT:
  dough: "Amasse rapidamente {o flour+butter+sugar+yolk}. Forre com esta massa o fundo e os lados de uma forma de aro amovível de {pan 26}, até {4 cm} de altura."
  bake: "Leve a cozer na parte inferior do forno durante {time}, até o rebordo ficar dourado; o centro ainda deve tremer ligeiramente."
fr:
  title: Käsekuchen
  aka: [gâteau au fromage blanc allemand, cheesecake allemand]
  dough: "Pétrissez rapidement {le flour+butter+sugar+yolk}. Foncez un moule à charnière de {pan 26} avec cette pâte, en la faisant remonter de {4 cm} sur les bords."
  fill: "Mélangez {le quark+egg+sweet+cream+starch+zest} sans faire mousser et versez dans le moule."
  bake: "Enfournez {time} en bas du four : le bord doit dorer et le centre rester tremblotant."
  cool: "Laissez le gâteau {time} dans le four éteint et entrouvert, puis faites-le refroidir {time2} avant de le démouler."
  tips: "Passez une lame le long du bord à mi-cuisson pour éviter les fissures."
de:
  title: Käsekuchen
  aka: [Quarkkuchen, Topfentorte, Topfenkuchen]
  dough: "{Den flour+butter+sugar+yolk} rasch verkneten. Eine Springform ({pan 26}) damit auskleiden und einen {4 cm} hohen Rand hochziehen."
  fill: "{Den quark+egg+sweet+cream+starch+zest} nur glatt rühren, nicht schaumig schlagen, und in die Form gießen."
  bake: "Im unteren Drittel {time} backen, bis der Rand goldbraun ist und die Mitte noch leicht wackelt."
  cool: "{time} im ausgeschalteten Ofen bei angelehnter Tür stehen lassen, dann {time2} in der Form auskühlen lassen."
  tips: "Nach der halben Backzeit die Füllung am Rand entlang einschneiden, dann reißt sie nicht."
it:
  title: Käsekuchen
  aka: [cheesecake tedesca, torta al quark]
  dough: "Impastate in fretta {il flour+butter+sugar+yolk}. Rivestite con l'impasto uno stampo a cerniera da {pan 26}, formando un bordo di {4 cm}."
  fill: "Mescolate {il quark+egg+sweet+cream+starch+zest} senza montare e versate nello stampo."
  bake: "Cuocete {time} nella parte bassa del forno, finché il bordo è dorato e il centro trema appena."
  cool: "Lasciate la torta per {time} nel forno spento e socchiuso, poi fate raffreddare {time2} prima di sformare."
  tips: "A metà cottura passate una lama lungo il bordo: la superficie non si creperà."
