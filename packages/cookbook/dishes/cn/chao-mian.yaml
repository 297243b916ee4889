home: [CN, GB, US]
family: noodles
classic: true
serves: 4
prep: 12
aka: [chow mein, chao mian, lo mein]
items:
  noodles: egg-noodles or ramen-noodles 300 g, core
  chicken: boneless-chicken 300 g, optional, strips
  cabbage: or pak-choi 200 g, shredded
  carrot: 1, matchsticks
  sprout: bean-sprout 150 g, optional
  green: spring-onion 4, chunks
  garlic: 2 clove, minor, chopped-fine
  soy: soy-sauce 4 tbsp, core
  oyster: oyster-sauce 1 tbsp, optional
  sugar: 1 tsp, minor
  sesame: sesame-oil 2 tsp, optional
  oil: 3 tbsp
steps: { boil-noodles: "6, of noodles", fry: 7, crisp: 3, toss: 2 }
en:
  title: "Chow mein"
  aka: [chicken chow mein, vegetable chow mein, Chinese fried noodles]
  fry: "Heat half of {the oil} in a wok over a high heat.[ Stir-fry {the chicken} until cooked through.] Add {the garlic+carrot+cabbage}, toss until just wilted and transfer everything to a plate."
  crisp: "Add the remaining oil, spread {the noodles} over the wok and fry for {time}, turning once, until crisp in places."
  toss: "Return everything to the wok with {the sprout+green+soy+oyster+sugar+sesame} and toss for {time}, until evenly coloured and piping hot."
  tips: "Let the noodles steam dry before frying, so that they do not clump."
es:
  title: "Chow mein"
  aka: [fideos chinos salteados, tallarines chinos]
  fry: "Calienta la mitad {del oil} en un wok a fuego fuerte.[ Saltea {el chicken} hasta que {chicken=esté} bien {chicken=cocido}.] Añade {el garlic+carrot+cabbage}, saltea sin que las verduras se ablanden del todo y pasa el salteado a un plato."
  crisp: "Agrega el resto del aceite, extiende {el noodles} y {noodles=fríelo} {time}, {noodles=dándole/dándoles} la vuelta una vez, hasta que {noodles=empiece/empiecen} a tostarse."
  toss: "Devuelve el salteado al wok, añade {el sprout+green+soy+oyster+sugar+sesame} y saltea {time}, hasta que todo tenga un color uniforme."
  tips: "Deja secar la pasta antes de saltearla para que no se apelmace."
pt:
  title: "Chow mein"
  aka: [macarrão chinês, massa chinesa]
  fry: "Aqueça metade {do oil} em uma wok em fogo alto.[ Salteie {o chicken} até cozinhar por completo.] Junte {o garlic+carrot+cabbage} e mexa só até os legumes murcharem. Retire tudo e reserve."
  crisp: "Ponha o resto do óleo, espalhe {o noodles} e frite por {time}, virando uma vez, até tostar em alguns pontos."
  toss: "Devolva o refogado à wok, junte {o sprout+green+soy+oyster+sugar+sesame} e salteie por {time}, até o molho cobrir tudo por igual."
  tips: "Deixe a massa secar antes de fritar, para não grudar."
pt-PT:
  toss: "Volte a pôr no wok o que reservou, junte {o sprout+green+soy+oyster+sugar+sesame} e salteie durante {time}, até o molho envolver tudo por igual."
  tips: "Deixe secar a massa antes de a fritar, para não se pegar."
fr:
  title: "Chow mein"
  aka: [nouilles sautées chinoises, nouilles chinoises]
  fry: "Faites chauffer la moitié {du oil} dans un wok, à feu vif.[ Faites-y sauter {le chicken} jusqu'à ce {chicken=qu'il soit cuit} à cœur.] Ajoutez {le garlic+carrot+cabbage}, faites sauter ces légumes en les gardant croquants, puis réservez le tout."
  crisp: "Versez le reste d'huile dans le wok, étalez-y {le noodles} et {noodles=laissez-le} griller {time} en {noodles|le|la|les|les} retournant une fois."
  toss: "Remettez la garniture dans le wok avec {le sprout+green+soy+oyster+sugar+sesame}, puis faites sauter {time}, jusqu'à ce que tout soit bien enrobé de sauce."
  tips: "Laissez sécher les nouilles avant de les faire sauter : elles ne colleront pas."
de:
  title: "Chow Mein"
  aka: [chinesische Bratnudeln, gebratene Nudeln, Chinanudeln]
  fry: "Die Hälfte {vom oil} im Wok stark erhitzen.[ {Den chicken} darin unter Rühren durchgaren.] {Den garlic+carrot+cabbage} knackig anbraten und alles herausnehmen."
  crisp: "Das übrige Öl zugeben, {den noodles} im Wok verteilen und {time} braten, bis sie stellenweise knusprig sind. Dabei einmal wenden."
  toss: "Alles zurück in den Wok geben, {den sprout+green+soy+oyster+sugar+sesame} zufügen und {time} schwenken, bis die Nudeln gleichmäßig gefärbt sind."
  tips: "Die Nudeln vor dem Braten ausdampfen lassen, dann klumpen sie nicht."
it:
  title: "Chow mein"
  aka: [spaghetti cinesi saltati, noodles cinesi]
  fry: "Scaldate metà {del oil} nel wok a fuoco vivo.[ Saltate {il chicken} fino a cottura completa.] Unite {il garlic+carrot+cabbage}, fate appena appassire le verdure e trasferite tutto in un piatto."
  crisp: "Versate l'olio rimasto, allargate {il noodles} nel wok e {noodles=fatelo} rosolare per {time}, {noodles=girandolo} una volta."
  toss: "Rimettete nel wok gli ingredienti tenuti da parte, unite {il sprout+green+soy+oyster+sugar+sesame} e saltate per {time}, finché il condimento è ben distribuito."
  tips: "Fate asciugare {il noodles} prima di {noodles=saltarlo}, così non si {noodles=incolla/incollano}."
