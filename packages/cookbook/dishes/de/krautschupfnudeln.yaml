home: [DE, AT]
family: gnocchi
serves: 4
prep: 5
aka: [Krautschupfnudeln, Schupfnudeln mit Sauerkraut, Schupfnudeln]
items:
  noodles: potato-noodles or gnocchi 800 g, core
  kraut: sauerkraut 500 g, core, drained
  onion: 1, chopped
  bacon: 125 g, optional, diced
  oil: 3 tbsp
  stock: vegetable-stock 150 ml
  caraway: 0.5 tsp, optional
  pepper: to-taste
steps: { brown: 8, fry: 4 + 8, toss: 2 }
en:
  title: Schupfnudeln with sauerkraut
  brown: "Fry {the noodles} in most of {the oil} over a medium-high heat for {time}, until golden all over. Lift out."
  fry: "Fry {the onion+bacon} in the remaining oil for {time}. Add {the kraut+stock+caraway} and cook for {time2}, until dry and starting to brown."
  toss: "Toss everything together over the heat for {time} and season with {pepper}."
  tips: "For a milder dish, rinse {the kraut} first."
es:
  title: Schupfnudeln con chucrut
  brown: "Dora {el noodles} en la mayor parte {del oil} {time} a fuego medio-alto. Reserva."
  fry: "Sofríe {el onion+bacon} {time} en el resto del aceite. Añade {el kraut+stock+caraway} y cocina {time2}, hasta que el líquido se evapore y {el kraut} empiece a dorarse."
  toss: "Saltéalo todo junto {time} y sazona con {pepper}."
  tips: "Para un sabor más suave, enjuaga antes {el kraut}."
pt:
  title: Schupfnudeln com chucrute
  brown: "Doure {o noodles} na maior parte {do oil} por {time}, em fogo médio-alto. Reserve."
  fry: "Refogue {o onion+bacon} no restante {do oil} por {time}. Junte {o kraut+stock+caraway} e cozinhe por {time2}, até o líquido secar e tudo começar a dourar."
  toss: "Devolva {o noodles} à frigideira, salteie por {time} e tempere com {pepper}."
  tips: "Para um sabor mais suave, lave antes {o kraut}."
pt-PT:
  toss: "Volte a pôr {o noodles} na frigideira, salteie durante {time} e tempere com {pepper}."
fr:
  title: "{noodles} à la choucroute"
  brown: "Faites dorer {le noodles} {time} à feu assez vif dans la plus grande partie {du oil}, puis {noodles=réservez-le}."
  fry: "Faites revenir {le onion+bacon} {time} dans le reste d'huile. Ajoutez {le kraut+stock+caraway}, puis laissez cuire {time2}, jusqu'à ce que le liquide se soit évaporé."
  toss: "Remettez {le noodles} dans la poêle, faites sauter le tout {time} et assaisonnez {de pepper}."
  tips: "Pour plus de douceur, rincez d'abord {le kraut}."
de:
  title: Schupfnudeln mit Sauerkraut
  aka: [Schupfnudelpfanne, Bubespitzle]
  brown: "{Den noodles} im Großteil {vom oil} bei kräftiger Hitze {time} rundum goldbraun braten. Herausnehmen."
  fry: "{Den onion+bacon} im übrigen Öl {time} anbraten. {Den kraut+stock+caraway} zugeben und {time2} schmoren, bis die Flüssigkeit verkocht ist."
  toss: "Alles zusammen {time} durchschwenken und mit {pepper} würzen."
  tips: "Wer es milder mag, spült {den kraut} vorher kurz ab."
it:
  title: Schupfnudeln con crauti
  brown: "Dorate {il noodles} in gran parte {del oil} per {time} a fuoco medio-alto. Tenete da parte."
  fry: "Rosolate {il onion+bacon} nell'olio rimasto per {time}. Unite {il kraut+stock+caraway} e fate asciugare {time2}."
  toss: "Rimettete in padella {il noodles}, saltate tutto insieme per {time} e completate con {pepper}."
  tips: "Per un gusto più delicato, sciacquate prima {il kraut}."
