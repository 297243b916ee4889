home: [HU, CZ, SK, AT, DE]
family: stew
serves: 4
prep: 7
aka: [lecsó, lecho, lečo, Letscho]
items:
  bell: yellow-pepper or bell-pepper 800 g, core, strips
  tomato: 400 g, core, chopped
  onion: 2, sliced
  paprika: 1 tbsp, minor
  sausage: smoked-sausage 200 g, optional, sliced
  oil: or lard 3 tbsp, minor
  salt: 1 tsp
steps: { fry: 5, soften: 7, stew: 11 }
en:
  title: Hungarian lecsó
  aka: [Hungarian pepper stew]
  fry: "Soften {the onion+sausage} in {the oil} in a wide pot for {time}. Off the heat, stir in {the paprika}."
  soften: "Add {the bell+salt}, cover and cook over a medium heat for {time}."
  stew: "Add {the tomato} and simmer uncovered for {time}, until a thick sauce has formed."
  serve: "With {bread} or {rice}."
es:
  title: Lecsó húngaro
  aka: [pisto húngaro]
  fry: "Sofríe {el onion+sausage} en {el oil} {time}. Fuera del fuego, añade {el paprika}."
  soften: "Agrega {el bell+salt}, tapa y cocina {time} a fuego medio."
  stew: "Añade {el tomato} y cuece {time} sin tapar, hasta que se forme una salsa."
  serve: "Con {bread} o {rice}."
pt:
  title: Lecsó húngaro
  fry: "Refogue {o onion+sausage} {no oil} por {time}. Fora do fogo, misture {o paprika}."
  soften: "Junte {o bell+salt}, tampe e cozinhe por {time} em fogo médio."
  stew: "Acrescente {o tomato} e cozinhe sem tampa por {time}, até formar um molho."
  serve: "Com {bread} ou {rice}."
fr:
  title: Lecsó hongrois
  aka: [ratatouille hongroise]
  fry: "Faites revenir {le onion+sausage} {time} dans {le oil}. Hors du feu, ajoutez {le paprika}."
  soften: "Ajoutez {le bell+salt}, couvrez et laissez cuire {time} à feu moyen."
  stew: "Ajoutez {le tomato} et laissez compoter {time} à découvert."
  serve: "Avec {du bread} ou {du rice}."
de:
  title: Ungarisches Letscho
  fry: "{Den onion+sausage} in einem weiten Topf {im oil} {time} andünsten. Den Topf vom Herd nehmen und {den paprika} einrühren."
  soften: "{Den bell+salt} zugeben und zugedeckt bei mittlerer Hitze {time} dünsten."
  stew: "{Den tomato} zugeben und offen {time} sämig einkochen."
  serve: "Mit {bread} oder {rice}."
it:
  title: Lecsó ungherese
  aka: [peperonata ungherese]
  fry: "Fate appassire {il onion+sausage} {nel oil} per {time}. Fuori dal fuoco unite {il paprika}."
  soften: "Aggiungete {il bell+salt}, coprite e cuocete per {time} a fuoco medio."
  stew: "Unite {il tomato} e fate restringere per {time} senza coperchio."
  serve: "Con {bread} o {rice}."
