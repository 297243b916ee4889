home: [PA]
family: soup
classic: true
serves: 6
least: 3
prep: 15
aka: [sancocho panameño, sancocho de gallina panameño]
items:
  chicken: chicken-pieces 1400 g, core
  yam: 900 g, core, peeled-chunks
  culantro: or cilantro 25 g, chopped
  onion: 1, chopped
  garlic: 4 clove, minor, crushed
  oregano: 2 tsp, minor
  water: 2.3 l
  oil: 1 tbsp
  salt: 3 tsp
steps: { sweat: 12, simmer: 30, finish: 30 }
en:
  title: "Panamanian sancocho"
  sweat: "Rub {the chicken} with {the garlic}, {the salt} and half of {the culantro}. Put in a pot with {the oil+onion}, cover and cook gently for {time}."
  simmer: "Add {the water} and half of {the yam}, skim and simmer for {time}."
  finish: "Add the rest of {the yam} and cook for {time}, until the meat is cooked through and the soup has thickened slightly. Stir in {the oregano} and the rest of {the culantro}."
  tips: "Cut the first batch of yam into small pieces, so that it melts into the soup."
  serve: "With {rice}."
es:
  title: "Sancocho panameño"
  sweat: "Adoba {el chicken} con {el garlic+salt}, más la mitad {del culantro}. Rehoga la carne con {el onion} en {el oil} durante {time}, con la olla tapada."
  simmer: "Añade {el water} y la mitad {del yam}, retira la espuma cuando hierva y cocina {time} a fuego suave."
  finish: "Agrega el resto {del yam} y cocina {time}, hasta que la carne esté bien cocida y la sopa tome cuerpo. Termina con {el oregano} y el resto {del culantro}."
  tips: "Corta la primera mitad {del yam} en trozos pequeños para que se deshaga y espese la sopa."
  serve: "Con {rice}."
pt:
  title: "Sancocho do Panamá"
  sweat: "Tempere {o chicken} com {o garlic+salt} e junte metade {do culantro}. Refogue {no oil} com {o onion} por {time}, com a panela tampada."
  simmer: "Junte {o water} e metade {do yam}, retire a espuma e cozinhe em fogo baixo por {time}."
  finish: "Acrescente o resto {do yam} e cozinhe por {time}, até a carne ficar bem cozida e a sopa encorpar. Finalize com {o oregano} e o resto {do culantro}."
  tips: "Corte a primeira metade {do yam} em pedaços pequenos, para que se desfaçam e engrossem a sopa."
  serve: "Com {rice}."
fr:
  title: "Sancocho panaméen"
  sweat: "Frottez {le chicken} avec {le garlic+salt}, ainsi qu'avec la moitié {du culantro}. Faites suer la viande {time} à couvert dans {le oil}, avec {le onion}."
  simmer: "Ajoutez {le water} et la moitié {du yam}, écumez et laissez frémir {time}."
  finish: "Ajoutez le reste {du yam} et cuisez {time}, jusqu'à ce que la viande soit cuite à cœur et la soupe liée. Terminez avec {le oregano} et le reste des herbes."
  tips: "Coupez la première moitié {du yam} en petits morceaux : ils fondront et lieront la soupe."
  serve: "Avec {du rice}."
de:
  title: "Sancocho aus Panama"
  sweat: "{Den chicken} mit {garlic+salt} sowie der Hälfte {vom culantro} einreiben. Mit {dem onion} {im oil} zugedeckt {time} dünsten."
  simmer: "{Den water} und die Hälfte {vom yam} zugeben. Aufkochen, abschäumen und {time} köcheln lassen."
  finish: "Den Rest {vom yam} zugeben und {time} köcheln, bis das Fleisch durchgegart und die Suppe sämig ist. {Den oregano} und die übrigen Kräuter einrühren."
  tips: "Die erste Hälfte {vom yam} besonders klein schneiden, damit sie zerfällt und die Suppe bindet."
  serve: "Mit {rice}."
it:
  title: "Sancocho panamense"
  sweat: "Condite {il chicken} con {il garlic}, {il salt} e metà {del culantro}. {chicken=Fatelo} stufare {nel oil} con {il onion} per {time}, a pentola coperta."
  simmer: "Unite {il water} e metà {del yam}, schiumate e fate sobbollire {time}."
  finish: "Aggiungete il resto {del yam} e cuocete per {time}, finché la carne è ben cotta e la zuppa è corposa. Completate con {il oregano} e il resto {del culantro}."
  tips: "Tagliate a pezzetti piccoli la prima metà {del yam}: si disferà in cottura e addenserà la zuppa."
  serve: "Con {rice}."
