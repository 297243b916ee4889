home: [IT, BR, PE, AR]
family: sweet-bread
classic: true
serves: 12
least: 12
difficulty: hard
prep: 15
aka: [panettone, panetone, panetón]
items:
  flour: bread-flour 500 g, core
  yeast: 9 g, core
  milk: 160 ml, lukewarm
  egg: 4, core
  sugar: 130 g
  salt: 1 tsp
  butter: 160 g, softened
  zest: orange-zest 1 tbsp, minor
  vanilla: 2 tsp, optional
  raisin: 150 g
  peel: candied-peel 120 g, diced-small
steps: { sponge: 5 + 60, knead: 15 + 12h, shape: 10 + 4h, heat-oven: 170C, bake: 50 + 4h }
en:
  title: "Homemade panettone"
  sponge: "Mix {the yeast+milk} with a third of {the flour}. Cover and leave for {time2}."
  knead: "Add the remaining {flour} with {the egg+sugar+salt} and knead in a mixer for {time}, until elastic. Work in {the butter} bit by bit, then {the zest+vanilla+raisin+peel}. Cover and chill for {time2}."
  shape: "Shape into a tight ball, put in a tall {pan 18} paper mould and leave somewhere warm for about {time2}, until the dough has risen almost to the rim."
  bake: "Cut a cross in the top and bake on the lowest shelf for {time}, until a skewer comes out clean. Push long skewers through the base of the panettone and hang it upside down to cool for {time2}."
  tips: "Cover with foil if the top darkens early."
es:
  title: "Panettone casero"
  aka: [pan dulce navideño]
  sponge: "Mezcla {el yeast+milk} con un tercio {del flour}. Tapa y deja reposar {time2}."
  knead: "Añade el resto {del flour} con {el egg+sugar+salt} y amasa a máquina {time}, hasta que la masa esté elástica. Integra {el butter} poco a poco y luego {el zest+vanilla+raisin+peel}. Tapa y refrigera {time2}."
  shape: "Forma una bola bien tensa, ponla en un molde de papel para panettone de {pan 18} y déjala crecer durante {time2}, hasta que llegue casi al borde."
  bake: "Hazle un corte en cruz y hornea {time} en la parte baja del horno, hasta que al pinchar el centro con un palillo este salga seco. Atraviesa la base con unas agujas largas y deja enfriar el panettone colgado boca abajo durante {time2}."
  tips: "Si el panettone se dora demasiado rápido, cúbrelo con papel de aluminio."
pt:
  title: "Panetone caseiro"
  sponge: "Misture {o yeast+milk} com um terço {do flour}. Cubra e deixe descansar por {time2}."
  knead: "Junte o restante {do flour} com {o egg+sugar+salt} e sove na batedeira por {time}, até a massa ficar elástica. Incorpore {o butter} aos poucos. Acrescente {o zest+vanilla+raisin+peel}, cubra e leve à geladeira por {time2}."
  shape: "Molde uma bola, ponha-a em uma forma alta de papel de {pan 18} e deixe crescer por cerca de {time2}, quase até a borda."
  bake: "Faça um corte em cruz no topo e asse na parte baixa do forno por {time}, até um palito sair seco. Atravesse a base do panetone com espetos e deixe-o pendurado de cabeça para baixo por {time2}."
  tips: "Cubra com papel-alumínio se escurecer cedo demais."
pt-PT:
  knead: "Junte o resto {do flour} com {o egg+sugar+salt} e amasse na batedeira durante {time}, até a massa ficar elástica. Incorpore {o butter} aos poucos. Acrescente {o zest+vanilla+raisin+peel}, tape e leve ao frigorífico durante {time2}."
  shape: "Molde uma bola, ponha-a numa forma alta de papel de {pan 18} e deixe levedar durante cerca de {time2}, até a massa chegar quase à borda."
  tips: "Se o panettone começar a escurecer demasiado cedo, cubra-o com papel de alumínio."
fr:
  title: "Panettone maison"
  sponge: "Mélangez {le yeast+milk} avec un tiers {du flour}. Couvrez et laissez lever {time2}."
  knead: "Ajoutez le reste {du flour} avec {le egg+sugar+salt} et pétrissez {time} au robot. Incorporez {le butter} peu à peu, puis {le zest+vanilla+raisin+peel}. Couvrez et réservez {time2} au froid."
  shape: "Façonnez la pâte en boule, déposez-la dans un moule haut en papier de {pan 18} et laissez-la lever environ {time2}, jusqu'à ce qu'elle atteigne presque le bord."
  bake: "Incisez le dessus en croix et faites cuire {time} dans le bas du four : une pique doit ressortir sèche. Transpercez la base du panettone avec de longues brochettes et suspendez-le à l'envers pendant {time2}."
  tips: "Couvrez le panettone d'aluminium s'il colore trop vite."
de:
  title: "Hausgemachter Panettone"
  sponge: "{Den yeast+milk} mit einem Drittel {vom flour} verrühren. Abgedeckt {time2} gehen lassen."
  knead: "Den Rest {vom flour} mit {dem egg+sugar+salt} zugeben und {time} in der Maschine elastisch kneten. Nach und nach {den butter}, dann {den zest+vanilla+raisin+peel} einarbeiten. Abgedeckt {time2} kühlen."
  shape: "Den Teig zu einer straffen Kugel formen und in einer hohen Papierform ({pan 18}) etwa {time2} bis knapp zum Rand gehen lassen."
  bake: "Die Oberfläche kreuzweise einschneiden und den Panettone unten im Ofen {time} backen, dann die Stäbchenprobe machen. Knapp über dem Boden Spieße hindurchstecken und den Panettone daran {time2} kopfüber aufhängen."
  tips: "Den Panettone mit Alufolie abdecken, wenn er zu früh bräunt."
it:
  title: "Panettone fatto in casa"
  sponge: "Mescolate {il yeast+milk} con un terzo {del flour}. Coprite la ciotola e lasciate lievitare per {time2}."
  knead: "Unite il resto {del flour} con {il egg+sugar+salt} e incordate in planetaria per {time}. Incorporate {il butter} poco alla volta, poi {il zest+vanilla+raisin+peel}. Coprite e tenete per {time2} in frigorifero."
  shape: "Arrotondate l'impasto sul piano di lavoro finché è una palla ben tesa. Mettetelo in un pirottino alto da {pan 18} e fatelo lievitare per circa {time2}, finché arriva quasi al bordo."
  bake: "Incidete la superficie a croce e cuocete nella parte bassa del forno per {time}, finché uno stecco esce asciutto. Infilzate la base con due ferri da calza e appendete il panettone capovolto per {time2}."
  tips: "Copritelo con l'alluminio se scurisce presto."
