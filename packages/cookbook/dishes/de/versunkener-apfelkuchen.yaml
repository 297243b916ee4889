home: [DE, AT, CH]
family: cake
classic: true
serves: 12
prep: 10
aka: [Apfelkuchen, versunkener Apfelkuchen]
items:
  apple: 700 g, core, peeled, quartered
  butter: 125 g, softened
  sugar: 125 g
  egg: 3, core
  flour: or gluten-free-flour 200 g, core
  powder: baking-powder 2 tsp, minor
  milk: 2 tbsp, optional
  zest: lemon-zest 1 tsp, optional
  salt: 1 pinch
steps: { heat-oven: 180C, beat: 5, mix: 3, top: 5, bake: 40-45, cool-in-tin: 15 }
en:
  title: German sunken apple cake
  aka: [German apple cake]
  beat: "Beat {the butter+sugar+zest+salt} for {time}, until pale, then beat in {the egg} one by one."
  mix: "Stir in {the flour+powder+milk} and spread in a greased {pan 26} springform tin."
  top: "Core {the apple} and make several closely spaced cuts in the rounded side of each piece. Press the pieces lightly into the batter, scored side up."
  bake: "Bake for {time}, until the cake is golden and a skewer comes out clean."
  tips: "Brush the cake with warm {apricot-jam} for a glossy finish."
es:
  title: "Tarta de manzana alemana"
  aka: [kuchen de manzana, tarta de manzana alemana]
  beat: "Bate {el butter+sugar+zest+salt} {time}, hasta que la mezcla blanquee, y añade {el egg} de uno en uno."
  mix: "Incorpora {el flour+powder+milk} y extiende la masa en un molde engrasado de {pan 26}."
  top: "Quita el corazón {al apple}, haz unos cortes finos en el lado curvo de cada trozo y húndelos un poco en la masa, con los cortes hacia arriba."
  bake: "Hornea {time}, hasta que la masa esté dorada y, al pincharla con un palillo, este salga limpio."
  tips: "Pinta la superficie con {apricot-jam} caliente para darle brillo."
es-419:
  title: "Kuchen de manzana alemán"
pt:
  title: Bolo de maçã alemão
  beat: "Bata {o butter+sugar+zest+salt} por {time}, até clarear, e junte {o egg} aos poucos."
  mix: "Junte {o flour+powder+milk} e misture. Espalhe a massa em uma forma untada de {pan 26}."
  top: "Tire o miolo {do apple} e faça vários cortes finos no lado arredondado de cada pedaço. Afunde os pedaços de leve na massa, com os cortes para cima."
  bake: "Asse por {time}, até dourar e um palito sair limpo."
  tips: "Pincele com {apricot-jam} quente para dar brilho."
pt-PT:
  top: "Retire o caroço {do apple} e faça vários cortes finos no lado arredondado de cada quarto. Enterre ligeiramente os quartos na massa, com os cortes virados para cima."
  bake: "Leve ao forno durante {time}, até o bolo estar dourado e um palito sair limpo."
fr:
  title: Gâteau aux pommes allemand
  beat: "Battez {le butter+sugar+zest+salt} {time} jusqu'à ce que le mélange blanchisse, puis ajoutez {le egg} petit à petit."
  mix: "Incorporez {le flour+powder+milk}, puis étalez la pâte dans un moule graissé de {pan 26}."
  top: "Épépinez {le apple}, striez le côté bombé des quartiers et enfoncez-les légèrement dans la pâte, stries vers le haut."
  bake: "Enfournez {time}, jusqu'à ce qu'une lame ressorte sèche."
  tips: "Pour faire briller le gâteau, badigeonnez-le {de apricot-jam} tiède."
de:
  title: Versunkener Apfelkuchen
  aka: [Omas Apfelkuchen, Apfelkuchen sehr fein]
  beat: "{Den butter+sugar+zest+salt} {time} hellcremig schlagen, dann {den egg} einzeln unterrühren."
  mix: "{Den flour+powder+milk} kurz unterrühren und den Teig in eine gefettete Springform ({pan 26}) streichen."
  top: "{Den apple} entkernen, auf der runden Seite dicht einritzen und mit der Wölbung nach oben leicht in den Teig drücken."
  bake: "{time} goldbraun backen, bis ein Holzstäbchen sauber bleibt."
  tips: "Den noch warmen Kuchen mit {apricot-jam} bestreichen, dann glänzt er schön."
it:
  title: Torta di mele tedesca
  beat: "Montate {il butter+sugar+zest+salt} per {time}, poi unite {il egg} poco per volta."
  mix: "Incorporate {il flour+powder+milk}, versate l'impasto in uno stampo unto da {pan 26} e livellatelo."
  top: "Togliete il torsolo {al apple}, praticate tanti tagli ravvicinati sul dorso di ogni spicchio e affondate appena gli spicchi nell'impasto, con i tagli verso l'alto."
  bake: "Cuocete {time}, finché la torta è dorata e uno stecchino esce asciutto."
  tips: "Lucidate la torta con un velo di {apricot-jam} tiepida."
