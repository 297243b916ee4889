home: [DE, AT, CH]
family: bread
serves: 12
least: 8
difficulty: medium
prep: 5
aka: [Bauernbrot, Mischbrot]
items:
  flour: or bread-flour 350 g, core, keep
  rye: rye-flour 250 g, core
  yeast: 5 g
  water: 420 ml, lukewarm
  vinegar: cider-vinegar 1 tbsp, minor
  caraway: 1 tsp, optional, ground
  salt: 2 tsp
steps: { knead: 10, rise: 90, shape: 5 + 45, heat-oven: 240C, bake: "30 + 20, 200C", cool: 2h }
en:
  title: German farmhouse bread
  aka: [German rye bread]
  knead: "Knead {the flour+rye+yeast+water+vinegar+caraway+salt} for {time}. The dough stays sticky."
  shape: "Fold the dough into a tight ball, put it seam side down in a bowl lined with a floured cloth and leave to rise for {time2}. Put a lidded cast-iron pot in the oven."
  bake: "Turn the loaf into the hot pot, seam side up, then cover and bake for {time}. Uncover and bake at {temp} for {time2}, until it is dark and sounds hollow when tapped."
  cool: "Cool on a rack for {time} before slicing."
  tips: "Shape it with wet or floured hands rather than working in more {flour}."
es:
  title: Pan campesino alemán
  aka: [pan alemán de centeno]
  knead: "Amasa {el flour+rye+yeast+water+vinegar+caraway+salt} {time}. La masa queda pegajosa."
  shape: "Forma una bola tensa y déjala reposar {time2}, con el cierre hacia abajo, en un bol forrado con un paño enharinado. Mete en el horno una olla de hierro con tapa."
  bake: "Vuelca la masa en la olla caliente, tapa y hornea {time}. Destapa y sigue horneando a {temp} durante {time2}, hasta que el pan esté oscuro y suene hueco."
  cool: "Déjalo enfriar {time} en una rejilla antes de cortarlo."
  tips: "Trabaja con las manos mojadas en vez de añadir más {flour}."
pt:
  title: Pão camponês alemão
  aka: [pão alemão de centeio]
  knead: "Sove {o flour+rye+yeast+water+vinegar+caraway+salt} por {time}. A massa fica pegajosa."
  shape: "Forme uma bola firme e deixe-a crescer por {time2}, com a emenda para baixo, em uma tigela forrada com um pano enfarinhado. Ponha no forno uma panela de ferro com tampa."
  bake: "Vire a massa para dentro da panela quente, tampe e asse por {time}. Destampe e asse a {temp} por {time2}, até a crosta escurecer e fazer um som oco quando se bate nela."
  cool: "Deixe esfriar sobre uma grade por {time} antes de cortar."
  tips: "Trabalhe com as mãos molhadas em vez de juntar mais {flour}."
pt-PT:
  shape: "Forme uma bola firme e deixe-a levedar durante {time2}, com a união virada para baixo, numa tigela forrada com um pano enfarinhado. Ponha no forno uma panela de ferro com tampa."
  bake: "Vire a massa para dentro da panela quente, tape e leve ao forno durante {time}. Destape e deixe cozer a {temp} durante {time2}, até a crosta escurecer e fazer um som oco quando se bate nela."
fr:
  title: Pain paysan allemand
  aka: [pain de seigle allemand]
  knead: "Pétrissez {le flour+rye+yeast+water+vinegar+caraway+salt} pendant {time}. Il est normal que la pâte reste collante."
  shape: "Formez une boule bien serrée et laissez-la lever {time2}, soudure dessous, dans un saladier garni d'un torchon fariné. Mettez au four une cocotte en fonte couverte."
  bake: "Retournez le pâton dans la cocotte chaude, couvrez et enfournez pour {time}. Retirez le couvercle et poursuivez la cuisson {time2} à {temp}, jusqu'à ce que le pain soit brun et sonne creux."
  cool: "Laissez refroidir le pain {time} sur une grille avant de le trancher."
  tips: "Mouillez-vous les mains plutôt que de rajouter {du flour}."
de:
  title: Bauernbrot
  aka: [Weizenmischbrot, Roggenmischbrot, Graubrot, Krustenbrot, Topfbrot]
  knead: "{Den flour+rye+yeast+water+vinegar+caraway+salt} {time} kneten. Der Teig bleibt klebrig."
  shape: "Den Teig zu einer straffen Kugel wirken und mit dem Schluss nach unten in einer Schüssel mit bemehltem Tuch {time2} gehen lassen. Einen Gusstopf mit Deckel in den Ofen stellen."
  bake: "Den Teigling in den heißen Topf stürzen und zugedeckt {time} backen. Offen bei {temp} noch {time2} backen, bis der Laib dunkel ist und beim Klopfen hohl klingt."
  cool: "Vor dem Anschneiden {time} auf einem Gitter auskühlen lassen."
  tips: "Lieber mit nassen Händen arbeiten, als noch mehr Mehl unterzukneten."
it:
  title: Pane contadino tedesco
  aka: [pane di segale tedesco]
  knead: "Impastate {il flour+rye+yeast+water+vinegar+caraway+salt} per {time}. L'impasto resta appiccicoso."
  shape: "Formate una palla ben tesa e lasciatela lievitare per {time2}, con la chiusura sotto, in una ciotola con un telo infarinato. Mettete in forno una pentola di ghisa con il coperchio."
  bake: "Rovesciate la pagnotta nella pentola calda, coprite e cuocete per {time}. Scoprite e proseguite a {temp} per {time2}, finché il pane è scuro e, battuto sul fondo, suona vuoto."
  cool: "Fate raffreddare {time} su una gratella prima di affettare."
  tips: "Se l'impasto si attacca, lavoratelo con le mani bagnate invece di infarinarlo."
