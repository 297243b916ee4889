home: [FR, BE]
family: pudding
classic: true
serves: 4
prep: 1
aka: [riz au lait, riz au lait à la vanille]
items:
  rice: short-grain-rice or risotto-rice 120 g, core
  milk: 1 l, core
  sugar: 70 g
  vanilla: vanilla-pod 1, minor, halved-lengthwise
steps: { blanch: 5, simmer: 35, finish: 5 }
en:
  title: "French vanilla rice pudding"
  blanch: "Boil {the rice} in water briefly and drain."
  simmer: "Bring {the milk} to a simmer with {the vanilla}. Add {the rice} and cook very gently for {time}, stirring often, until soft."
  finish: "Stir in {the sugar} and cook for {time} more. Serve warm or chilled."
  tips: "Take the pudding off the heat while it is still runny, as it thickens as it cools."
es:
  title: "Riz au lait francés"
  blanch: "Da un hervor corto {al rice} en agua y {rice=escúrrelo}."
  simmer: "Calienta {el milk} con {el vanilla}. Añade {el rice} y cocina {time} a fuego muy suave, removiendo a menudo, hasta que esté tierno."
  finish: "Incorpora {el sugar} y cocina {time} más. Sirve tibio o frío."
  tips: "Retíralo del fuego cuando aún esté algo líquido, porque espesa al enfriarse."
pt:
  title: "Arroz-doce francês"
  blanch: "Ferva rapidamente {o rice} em água e escorra."
  simmer: "Aqueça {o milk} com {o vanilla}. Junte {o rice} e cozinhe em fogo bem baixo por {time}, mexendo sempre, até os grãos ficarem macios."
  finish: "Misture {o sugar} e cozinhe por mais {time}. Sirva morno ou bem frio."
  tips: "Retire o doce do fogo ainda bem cremoso, pois ele engrossa ao esfriar."
pt-PT:
  blanch: "Dê uma fervura rápida {ao rice} em água e {rice=escorra-o}."
  simmer: "Aqueça {o milk} com {o vanilla}. Junte {o rice} e deixe cozer em lume muito brando durante {time}, mexendo sempre, até os grãos ficarem macios."
  finish: "Junte {o sugar} e deixe cozer mais {time}. Sirva morno ou bem frio."
  tips: "Retire o doce do lume ainda bem cremoso, porque engrossa ao arrefecer."
fr:
  title: "Riz au lait"
  blanch: "Blanchissez {le rice} un instant à l'eau bouillante et égouttez-le."
  simmer: "Faites frémir {le milk} avec {le vanilla}. Versez-y {le rice} et faites-le cuire {time} à tout petit feu, en remuant souvent, jusqu'à ce qu'il soit fondant."
  finish: "Ajoutez {le sugar} et poursuivez la cuisson {time}. Servez tiède ou froid."
  tips: "Arrêtez la cuisson quand la préparation est encore un peu liquide : elle épaissit en refroidissant."
de:
  title: "Französischer Vanille-Milchreis"
  blanch: "{Den rice} kurz in Wasser aufkochen und abgießen."
  simmer: "{Den milk} mit {dem vanilla} erhitzen. {Den rice} zugeben und bei kleinster Hitze {time} weich köcheln, dabei oft umrühren."
  finish: "{Den sugar} einrühren und noch {time} köcheln lassen. Lauwarm oder kalt servieren."
  tips: "Den Milchreis noch flüssig vom Herd nehmen, er dickt nach."
it:
  title: "Riso al latte alla francese"
  blanch: "Sbollentate {il rice} in acqua e {rice=scolatelo}."
  simmer: "Scaldate {il milk} con {il vanilla}. Unite {il rice} e cuocete per {time} a fuoco dolcissimo, mescolando spesso, finché i chicchi sono morbidi."
  finish: "Aggiungete {il sugar} e cuocete altri {time}. Servite tiepido o freddo."
  tips: "Spegnete quando è ancora fluido: raffreddandosi si addensa."
