home: [CN, US]
family: soup
serves: 4
prep: 3
aka: [dan hua tang]
items:
  stock: chicken-stock 1 l, core
  egg: 3, core, beaten
  starch: cornstarch 2 tbsp, minor
  green: spring-onion 2, optional, sliced-thin
  sesame: sesame-oil 1 tsp, optional
  white: white-pepper or pepper 1 pinch, minor
  salt: to-taste
steps: { thicken: 7, drop: 1, finish: 1 }
en:
  title: "Egg drop soup"
  aka: [egg flower soup]
  thicken: "Bring {the stock} to a simmer. Mix {the starch} with a little cold water, add it to the pan and stir until the soup thickens slightly."
  drop: "Lower the heat, stir the soup in a slow circle and pour in {the egg} in a thin stream. Leave undisturbed for {time}, until the ribbons have set."
  finish: "Season with {the salt+white+sesame}.[ Scatter with {the green}.]"
  tips: "Stir slowly for wide ribbons and quickly for fine threads."
es:
  title: "Sopa china de huevo"
  aka: [sopa de flor de huevo]
  thicken: "Calienta {el stock} hasta que hierva suavemente. Disuelve {el starch} en un poco de agua fría, {starch=incorpóralo} y remueve hasta que la sopa espese un poco."
  drop: "Baja el fuego, remueve en círculo y vierte {el egg} en un hilo fino. Deja cuajar {time}."
  finish: "Sazona con {el salt+white+sesame}.[ Reparte {el green} por encima.]"
  tips: "Si remueves despacio, el huevo formará hebras anchas; si lo haces deprisa, hilos finos."
pt:
  title: "Sopa chinesa de ovo"
  aka: [sopa de flor de ovo]
  thicken: "Aqueça {o stock} até começar a ferver. Dissolva {o starch} em um pouco de água fria e junte à panela, mexendo até a sopa encorpar."
  drop: "Reduza o fogo, mexa em círculo e despeje {o egg} em fio. Deixe firmar por {time}."
  finish: "Tempere com {o salt+white+sesame}.[ Finalize com {o green}.]"
  tips: "Para que {o egg} {egg=forme/formem} fitas largas, mexa a sopa devagar; para obter fios finos, mexa depressa."
pt-PT:
  thicken: "Aqueça {o stock} até começar a ferver. Dissolva {o starch} num pouco de água fria e {starch=junte-o} à panela, mexendo até a sopa engrossar."
  drop: "Baixe o lume, mexa em círculos e deite {o egg} em fio. Deixe cozer durante {time}."
fr:
  title: "Soupe chinoise aux œufs"
  aka: [soupe aux fleurs d'œuf]
  thicken: "Portez {le stock} à frémissement. Délayez {le starch} dans un peu d'eau froide et {starch=versez-le} dans la casserole en remuant, pour lier légèrement la soupe."
  drop: "Baissez le feu, remuez lentement et versez {le egg} en mince filet. Laissez prendre {time}."
  finish: "Assaisonnez avec {le salt+white+sesame}.[ Parsemez {de green}.]"
  tips: "Remuez lentement pour obtenir de larges rubans, vite pour de fins filaments."
de:
  title: "Eierblumensuppe"
  aka: [chinesische Eiersuppe]
  thicken: "{Den stock} zum Sieden bringen. {Den starch} kalt anrühren und die Suppe damit leicht binden."
  drop: "Die Hitze senken, die Suppe langsam im Kreis rühren und {den egg} in dünnem Strahl einlaufen lassen. {time} stocken lassen."
  finish: "Mit {dem salt+white+sesame} abschmecken.[ Mit {dem green} bestreuen.]"
  tips: "Rührt man langsam, stockt das Ei zu breiten Bändern, rührt man schnell, entstehen feine Fäden."
it:
  title: "Zuppa cinese all'uovo"
  aka: [zuppa di fiori d'uovo]
  thicken: "Portate {il stock} a leggero bollore. Stemperate {il starch} in poca acqua fredda, {starch=versatelo} in pentola e mescolate finché la zuppa si addensa appena."
  drop: "Abbassate il fuoco, mescolate in tondo e versate {il egg} a filo. Lasciate rapprendere {time}."
  finish: "Condite con {il salt+white+sesame}.[ Completate con {il green}.]"
  tips: "Se mescolate lentamente, {il egg} {egg=formerà/formeranno} dei nastri larghi; se mescolate in fretta, dei fili sottili."
