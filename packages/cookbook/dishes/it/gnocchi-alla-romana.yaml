home: [IT]
family: gnocchi
serves: 4
prep: 5
aka: [gnocchi alla romana, gnocchi di semolino]
items:
  milk: 1 l, core
  butter: 80 g
  salt: 1 tsp
  nutmeg: 1 pinch, optional
  semolina: 250 g, core
  yolk: egg-yolk 2
  parmesan: or hard-cheese or cheese 100 g, grated
steps: { cook: 5 + 6, spread: 5 + 40, heat-oven: "200C, during", bake: 20-25 }
en:
  title: "Gnocchi alla romana"
  aka: [semolina gnocchi]
  cook: "Bring {the milk+salt+nutmeg} to the boil with half of {the butter}. Whisk in {the semolina} and stir over a low heat for {time2}, until very thick."
  spread: "Off the heat, beat in {the yolk} and half of {the parmesan}. Spread the mixture on a wet tray in a layer {1 cm} thick and leave to cool for {time2}."
  bake: "Cut out {5 cm} rounds and overlap in a greased dish. Top with the remaining {butter+parmesan} and bake for {time}, until golden."
  tips: "Tuck the trimmings under the rounds."
es:
  title: "Ñoquis a la romana"
  aka: [ñoquis de sémola]
  cook: "Hierve {el milk+salt+nutmeg} con la mitad {del butter}. Añade {el semolina} en forma de lluvia y remueve {time2} a fuego suave, hasta que espese mucho."
  spread: "Fuera del fuego, incorpora {el yolk} y la mitad {del parmesan}. Extiende la masa en una bandeja humedecida, en una capa de {1 cm} de grosor, y déjala enfriar {time2}."
  bake: "Corta discos de {5 cm} y colócalos en una fuente engrasada, ligeramente superpuestos. Cúbrelos con el resto {del butter+parmesan} y gratínalos {time}."
  tips: "Aprovecha los recortes de masa colocándolos en el fondo de la fuente, debajo de los discos."
pt:
  title: "Nhoque à romana"
  aka: [nhoque de semolina]
  cook: "Ferva {o milk+salt+nutmeg} com metade {do butter}. Junte {o semolina} em chuva e mexa em fogo baixo por {time2}, até engrossar bem."
  spread: "Fora do fogo, misture {o yolk} e metade {do parmesan}. Espalhe a massa com {1 cm} de espessura em uma assadeira molhada e deixe esfriar por {time2}."
  bake: "Corte discos de {5 cm} e sobreponha-os em um refratário untado. Cubra com o restante {do butter+parmesan} e gratine por {time}."
  tips: "Aproveite as aparas de massa: coloque-as no fundo do refratário, por baixo dos discos."
pt-PT:
  title: "Gnocchi à romana"
  spread: "Fora do lume, misture {o yolk} e metade {do parmesan}. Espalhe a massa com {1 cm} de espessura num tabuleiro molhado e deixe arrefecer durante {time2}."
fr:
  title: "Gnocchis à la romaine"
  cook: "Faites bouillir {le milk+salt+nutmeg} avec la moitié {du butter}. Versez {le semolina} en pluie et remuez {time2} à feu doux."
  spread: "Hors du feu, incorporez {le yolk} et la moitié {du parmesan}. Étalez la pâte en une couche de {1 cm} sur une plaque mouillée et laissez refroidir {time2}."
  bake: "Découpez des disques de {5 cm} et faites-les se chevaucher dans un plat graissé. Couvrez du reste {du butter+parmesan} et gratinez {time}."
  tips: "Pour ne rien perdre, glissez les chutes de pâte au fond du plat, sous les disques."
de:
  title: "Gnocchi alla romana"
  aka: [Grießgnocchi]
  cook: "{Den milk+salt+nutmeg} mit der Hälfte {vom butter} aufkochen. {Den semolina} einrieseln lassen und bei schwacher Hitze {time2} zu einem dicken Brei rühren."
  spread: "Vom Herd nehmen, {den yolk} und die Hälfte {vom parmesan} einrühren. Die Masse {1 cm} dick auf ein nasses Blech streichen und {time2} abkühlen lassen."
  bake: "Taler von {5 cm} ausstechen und überlappend in eine gefettete Form legen. Mit dem Rest {vom butter+parmesan} {time} goldbraun überbacken."
  tips: "Die Reste vom Ausstechen zuunterst in die Form legen und mit den Talern bedecken."
it:
  title: "Gnocchi alla romana"
  cook: "Portate a bollore {il milk+salt+nutmeg} con metà {del butter}. Versate {il semolina} a pioggia e mescolate per {time2} a fuoco basso, finché il composto è ben sodo."
  spread: "Fuori dal fuoco unite {il yolk} e metà {del parmesan}. Stendete il composto a uno spessore di {1 cm} su una teglia inumidita e fatelo raffreddare per {time2}."
  bake: "Ritagliate dischi di {5 cm} e accavallateli in una pirofila unta. Coprite con il resto {del butter+parmesan} e gratinate per {time}."
  tips: "Nascondete i ritagli sotto i dischi."
