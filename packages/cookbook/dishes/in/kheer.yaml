home: [IN, PK, BD, NP]
family: pudding
classic: true
serves: 4
prep: 3
aka: [kheer, chawal ki kheer, payasam, payesh]
items:
  rice: basmati-rice or rice or jasmine-rice 60 g, core, rinsed, keep
  milk: 1 l, core
  sugar: 80 g
  cardamom: 0.5 tsp, minor
  saffron: 1 pinch, optional
  nuts: pistachio or almond 30 g, optional, chopped
steps: { simmer: 35-40, sweeten: 5 }
en:
  title: Kheer
  aka: [Indian rice pudding]
  simmer: "Bring {the milk} to the boil in a heavy pan and add {the rice}. Simmer gently for {time}, scraping the base and sides often, until the grains are very soft."
  sweeten: "Add {the sugar+cardamom+saffron} and cook for {time}. Serve warm or chilled[, topped with {the nuts}]."
  tips: "Take the kheer off the heat while it is still pourable, as it thickens as it cools."
es:
  title: Kheer (arroz con leche indio)
  aka: [arroz con leche indio]
  simmer: "Lleva {el milk} a ebullición en una olla de fondo grueso y añade {el rice}. Cuece {time} a fuego suave, raspando a menudo el fondo y las paredes, hasta que el grano esté muy tierno."
  sweeten: "Agrega {el sugar+cardamom+saffron} y cuece {time}. Sirve tibio o frío[, con {el nuts} por encima]."
  tips: "Retíralo del fuego cuando aún esté algo líquido, porque espesa al enfriarse."
pt:
  title: Kheer (arroz-doce indiano)
  aka: [arroz-doce indiano]
  simmer: "Ferva {o milk} em uma panela de fundo grosso e junte {o rice}. Cozinhe em fogo baixo por {time}, raspando com frequência o fundo e as laterais, até os grãos ficarem bem macios."
  sweeten: "Acrescente {o sugar+cardamom+saffron} e cozinhe por {time}. Sirva morno ou frio[, com {o nuts} por cima]."
  tips: "Retire o doce do fogo ainda um pouco ralo, porque ele engrossa ao esfriar."
pt-PT:
  tips: "Retire o doce do lume ainda um pouco líquido, porque engrossa ao arrefecer."
fr:
  title: Kheer (riz au lait indien)
  aka: [riz au lait indien]
  simmer: "Portez {le milk} à ébullition et ajoutez {le rice}. Laissez frémir {time} en raclant souvent le fond et les parois, jusqu'à ce que les grains soient fondants."
  sweeten: "Ajoutez {le sugar+cardamom+saffron} et poursuivez {time}. Servez tiède ou froid[, parsemé {de nuts}]."
  tips: "Arrêtez la cuisson quand le kheer est encore coulant : il épaissit en refroidissant."
de:
  title: Kheer (indischer Milchreis)
  aka: [indischer Milchreis]
  simmer: "{Den milk} aufkochen, {den rice} zugeben und {time} sanft köcheln lassen, bis die Körner sehr weich sind. Dabei oft umrühren und den Löffel über Boden und Rand des Topfs ziehen, damit nichts ansetzt."
  sweeten: "{Den sugar+cardamom+saffron} {time} mitkochen. Warm oder kalt[ mit {dem nuts}] servieren."
  tips: "Den Milchreis noch flüssig vom Herd nehmen, beim Abkühlen dickt er nach."
it:
  title: Kheer (budino di riso indiano)
  simmer: "Portate a bollore {il milk} e unite {il rice}. Fate sobbollire {time}, raschiando spesso fondo e pareti, finché i chicchi sono tenerissimi."
  sweeten: "Aggiungete {il sugar+cardamom+saffron} e cuocete {time}. Servite tiepido o freddo[, con {il nuts}]."
  tips: "Spegnete il fuoco quando il kheer è ancora fluido: raffreddandosi si addensa."
