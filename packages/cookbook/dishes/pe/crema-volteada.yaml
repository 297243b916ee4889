home: [PE, VE]
family: custard
classic: true
serves: 8
prep: 3
aka: [crema volteada, quesillo, quesillo venezolano]
items:
  condensed: condensed-milk 400 g, core
  evaporated: evaporated-milk or milk 400 ml, core
  egg: 6, core
  vanilla: 1 tsp, minor
  sugar: 150 g, for-caramel
steps: { heat-oven: 160C, caramel: 8, mix: 4, bake: 60 + 45, chill: 4h, turn: 2 }
en:
  title: "Crema volteada"
  caramel: "Melt {the sugar} over a medium heat until amber and swirl it around a {pan 20} tin."
  mix: "Stir {the egg+condensed+evaporated+vanilla} together gently, so that the mixture does not froth, and strain it into the tin."
  bake: "Cover with foil and bake in a hot water bath for {time}, until set with a slight wobble. Cool for {time2}."
  turn: "To serve, run a knife around the edge and turn the dessert out onto a rimmed plate."
es:
  title: "Crema volteada"
  caramel: "Funde {el sugar} a fuego medio hasta que tome color ámbar y baña con el caramelo un molde de {pan 20}."
  mix: "Mezcla {el egg+condensed+evaporated+vanilla} sin hacer espuma y cuela la mezcla sobre el molde."
  bake: "Tapa el molde con papel de aluminio y hornea {time} al baño maría, hasta que la crema cuaje y apenas tiemble. Déjala enfriar {time2}."
  turn: "Para servir, pasa un cuchillo por el borde del molde y vuelca la crema sobre un plato hondo."
pt:
  title: "Crema volteada (pudim peruano)"
  caramel: "Derreta {o sugar} em fogo médio até obter um caramelo cor de âmbar e espalhe-o em uma forma de {pan 20}."
  mix: "Misture {o egg+condensed+evaporated+vanilla} sem fazer espuma e despeje na forma, passando por uma peneira."
  bake: "Cubra com papel-alumínio e asse em banho-maria por {time}, até o pudim ficar firme, tremendo só um pouco no centro. Deixe esfriar por {time2}."
  turn: "Para servir, passe uma faca pela borda e desenforme o pudim em um prato fundo."
pt-PT:
  mix: "Misture {o egg+condensed+evaporated+vanilla} sem fazer espuma e verta o preparado na forma, através de um passador."
  bake: "Tape com papel de alumínio e leve ao forno em banho-maria durante {time}, até o pudim ficar firme, a tremer só um pouco no centro. Deixe arrefecer durante {time2}."
fr:
  title: "Crema volteada (flan péruvien)"
  caramel: "Faites fondre {le sugar} à feu moyen jusqu'à obtenir un caramel ambré et nappez-en un moule de {pan 20}."
  mix: "Mélangez {le egg+condensed+evaporated+vanilla} sans faire mousser, puis versez la préparation dans le moule à travers une passoire fine."
  bake: "Couvrez d'aluminium et enfournez {time} au bain-marie, jusqu'à ce que le flan soit juste pris. Laissez refroidir {time2}."
  turn: "Pour servir, passez une lame sur le pourtour du moule et retournez le flan sur un plat creux."
de:
  title: "Crema volteada (peruanischer Flan)"
  caramel: "{Den sugar} bei mittlerer Hitze bernsteinfarben schmelzen und eine Form ({pan 20}) damit ausschwenken."
  mix: "{Den egg+condensed+evaporated+vanilla} verrühren, ohne dass Schaum entsteht, und durch ein Sieb in die Form gießen."
  bake: "Mit Alufolie bedeckt im heißen Wasserbad {time} backen, bis die Masse gerade fest ist. {time2} abkühlen lassen."
  turn: "Zum Servieren den Flan vom Rand der Form lösen und auf einen tiefen Teller stürzen."
it:
  title: "Crema volteada (flan peruviano)"
  caramel: "Sciogliete {il sugar} a fuoco medio fino a ottenere un caramello ambrato e rivestitene uno stampo da {pan 20}."
  mix: "Mescolate {il egg+condensed+evaporated+vanilla} senza fare schiuma e filtrate nello stampo."
  bake: "Coprite con alluminio e infornate a bagnomaria per {time}, finché la crema è appena rappresa. Fate raffreddare per {time2}."
  turn: "Per servire, passate la lama di un coltello lungo il bordo dello stampo e capovolgete il dolce su un piatto fondo."
