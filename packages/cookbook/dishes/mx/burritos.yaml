home: [MX, US]
family: wrap
classic: true
serves: 4
prep: 8
aka: [burritos, burrito]
items:
  beef: flank-steak or seitan 450 g, strips
  oil: 2 tbsp
  onion: 1, chopped
  tomato: 2, chopped
  chilli: serrano-chilli or jalapeno 1, minor, chopped
  salt: 0.75 tsp
  tortilla: flour-tortilla 8, core
  beans: refried-beans 350 g, core, hot
  cheese: chihuahua-cheese or gouda 120 g, optional, grated
steps: { fry: 5 + 8, roll: 8 }
en:
  title: "Northern Mexican burritos"
  fry: "Brown {the beef} in {the oil} over a high heat for {time}. Add {the onion+tomato+chilli+salt} and cook for {time2}, until thick."
  roll: "Warm {the tortilla} on a griddle and spread with {the beans}. Add the filling[ and {the cheese}], fold in the ends and roll up. Toast the burritos on the griddle, seam side down."
  tips: "Cook the filling until nearly dry so that it does not leak."
es:
  title: "Burritos norteños"
  fry: "Dora {el beef} en {el oil} {time} a fuego fuerte. Añade {el onion+tomato+chilli+salt} y cocina {time2}, hasta que espese."
  roll: "Calienta {el tortilla} en el comal y {tortilla=úntalo} con {el beans}. Añade el guiso[ y {el cheese}], dobla los extremos, enrolla los burritos y dóralos con el cierre hacia abajo."
  tips: "Deja el guiso casi seco para que no escurra."
pt:
  title: "Burritos mexicanos"
  fry: "Doure {o beef} {no oil} em fogo alto por {time}. Junte {o onion+tomato+chilli+salt} e cozinhe por {time2}, até encorpar."
  roll: "Aqueça {o tortilla} na chapa e espalhe {o beans} por cima. Ponha o recheio[ e {o cheese}], dobre as laterais, enrole e toste os burritos com a emenda para baixo."
  tips: "Deixe o recheio quase seco para não escorrer."
fr:
  title: "Burritos mexicains"
  fry: "Saisissez {le beef} {time} dans {le oil}. Ajoutez {le onion+tomato+chilli+salt} et laissez réduire {time2}."
  roll: "Chauffez {le tortilla} à la poêle et étalez {le beans} dessus. Ajoutez la garniture[ et {le cheese}], rabattez les côtés, puis roulez les burritos et faites-les dorer, jointure en dessous."
  tips: "Faites bien réduire la garniture pour qu'elle ne coule pas."
de:
  title: "Mexikanische Burritos"
  fry: "{Den beef} {im oil} {time} scharf anbraten. {Den onion+tomato+chilli+salt} zugeben und {time2} einkochen."
  roll: "{Den tortilla} in der Pfanne erwärmen und mit {dem beans} bestreichen. Die Füllung[ und {den cheese}] daraufgeben, die Seiten einschlagen, die Burritos aufrollen und mit der Naht nach unten kurz anrösten."
  tips: "Die Füllung einkochen, bis kaum noch Flüssigkeit übrig ist, damit später nichts ausläuft."
it:
  title: "Burritos messicani"
  fry: "Rosolate {il beef} {nel oil} per {time} a fuoco vivo. Unite {il onion+tomato+chilli+salt} e fate restringere {time2}."
  roll: "Scaldate {il tortilla} sulla piastra e spalmatevi {il beans}. Aggiungete il ripieno[ e {il cheese}], poi ripiegate i lati, arrotolate i burritos e tostateli dalla parte della chiusura."
  tips: "Fate asciugare bene il ripieno, così non cola."
