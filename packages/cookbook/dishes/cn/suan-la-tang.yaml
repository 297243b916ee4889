home: [CN, US, DE]
family: soup
serves: 4
prep: 12
aka: [suan la tang]
items:
  stock: chicken-stock 1.2 l
  tofu: 200 g, core, strips
  mushroom: shiitake or mushroom 120 g, core, sliced-thin
  bamboo: bamboo-shoot or carrot 100 g, matchsticks
  egg: 2, optional, beaten
  soy: soy-sauce 3 tbsp, minor
  vinegar: black-vinegar or vinegar 4 tbsp
  white: white-pepper or pepper 0.75 tsp, minor
  starch: cornstarch 3 tbsp, minor
  green: spring-onion 2, optional, sliced-thin
steps: { simmer: 5 + 6, thicken: 3, finish: 1 }
en:
  title: "Hot and sour soup"
  simmer: "Bring {the stock} to the boil. Add {the mushroom+bamboo+tofu+soy} and simmer for {time2}."
  thicken: "Mix {the starch} with a little cold water, stir it in and simmer until silky.[ Pour in {the egg} in a thin stream and let the ribbons set before stirring.]"
  finish: "Off the heat, add {the vinegar+white} and taste: it should be sharp and warming.[ Scatter with {the green}.]"
  tips: "Season at the very end, as boiling dulls both the sourness and the heat."
es:
  title: "Sopa agripicante"
  aka: [sopa agria y picante]
  simmer: "Lleva {el stock} a ebullición. Añade {el mushroom+bamboo+tofu+soy} y cuece {time2}."
  thicken: "Disuelve {el starch} en un poco de agua fría, {starch=añádelo} a la sopa y cuece hasta que espese.[ Vierte {el egg} en forma de hilo y deja que {egg=cuaje/cuajen} antes de remover.]"
  finish: "Fuera del fuego, añade {el vinegar+white} y prueba la sopa: debe quedar ácida y picante.[ Reparte {el green} por encima.]"
  tips: "Sazona la sopa justo al final, porque al hervir pierde acidez y picante."
pt:
  title: "Sopa agripicante"
  aka: [sopa ácida e picante]
  simmer: "Ferva {o stock}. Junte {o mushroom+bamboo+tofu+soy} e cozinhe por {time2}."
  thicken: "Dissolva {o starch} em um pouco de água fria, misture à sopa e deixe engrossar.[ Despeje {o egg} em fio e espere que {egg=firme/firmem} antes de mexer.]"
  finish: "Fora do fogo, junte {o vinegar+white} e prove: a sopa deve ficar ácida e picante.[ Finalize com {o green}.]"
  tips: "Tempere só no fim: a fervura atenua a acidez e o ardor."
pt-PT:
  thicken: "Dissolva {o starch} num pouco de água fria, {starch=junte-o} à sopa e deixe engrossar.[ Deite {o egg} em fio e espere que {egg=coalhe/coalhem} antes de mexer.]"
  tips: "Tempere só no fim: a fervura atenua a acidez e o picante."
fr:
  title: "Potage pékinois"
  aka: [soupe aigre-piquante, soupe pékinoise]
  simmer: "Portez {le stock} à ébullition. Ajoutez {le mushroom+bamboo+tofu+soy} et laissez frémir {time2}."
  thicken: "Délayez {le starch} dans un peu d'eau froide, {starch=versez-le} dans le potage et laissez épaissir.[ Ajoutez {le egg} en filet et {egg=laissez-le} prendre avant de remuer.]"
  finish: "Hors du feu, ajoutez {le vinegar+white} et goûtez : le potage doit être acidulé et relevé.[ Parsemez {de green}.]"
  tips: "N'assaisonnez qu'en toute fin de cuisson : l'ébullition atténue l'acidité et le piquant."
de:
  title: "Sauer-scharf-Suppe"
  aka: [Pekingsuppe]
  simmer: "{Den stock} aufkochen. {Den mushroom+bamboo+tofu+soy} zugeben und {time2} köcheln lassen."
  thicken: "{Den starch} kalt anrühren, zugeben und die Suppe sämig kochen.[ {Den egg} in dünnem Strahl einlaufen lassen und vor dem Umrühren stocken lassen.]"
  finish: "Vom Herd nehmen und mit {dem vinegar+white} kräftig sauer und scharf abschmecken.[ Mit {dem green} bestreuen.]"
  tips: "Die Suppe erst ganz zum Schluss würzen, denn beim Kochen gehen Säure und Schärfe verloren."
it:
  title: "Zuppa agropiccante"
  aka: [zuppa pechinese]
  simmer: "Portate a bollore {il stock}. Unite {il mushroom+bamboo+tofu+soy} e fate sobbollire per {time2}."
  thicken: "Stemperate {il starch} in poca acqua fredda, {starch=versatelo} in pentola e fate addensare la zuppa.[ Aggiungete {il egg} a filo e {egg=lasciatelo} rapprendere prima di mescolare.]"
  finish: "Fuori dal fuoco unite {il vinegar+white} e assaggiate: la zuppa deve essere acidula e piccante.[ Completate con {il green}.]"
  tips: "Condite solo alla fine: il bollore spegne acidità e piccantezza."
