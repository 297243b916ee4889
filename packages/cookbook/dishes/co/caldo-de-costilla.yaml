home: [CO]
family: soup
classic: true
serves: 4
prep: 10
aka: [caldo de costilla, caldo de papa]
items:
  rib: beef-short-rib 800 g, core, chunks
  potato: 700 g, core, peeled-sliced
  onion: spring-onion 4
  garlic: 3 clove, minor, crushed
  cilantro: 4 tbsp, chopped
  water: 2 l
  salt: 2 tsp
steps: { simmer: 90, cook: 25, finish: 2 }
en:
  title: "Caldo de costilla (Colombian beef rib soup)"
  simmer: "Bring {the rib+water} to the boil and skim. Add {the garlic+salt} with half of {the onion}, and simmer covered for {time}."
  cook: "Remove the cooked {onion}, add {the potato} and cook for {time}, until the slices start to break up."
  finish: "Chop the rest of {the onion} finely, put in the bowls with {the cilantro} and ladle the soup over."
  tips: "Cook the meat the night before, and the soup will be quick to finish for breakfast."
  serve: "With {arepa}."
es:
  title: "Caldo de costilla"
  simmer: "Pon a hervir {el rib} en {el water} y retira la espuma. Añade {el garlic+salt} con la mitad {del onion}, tapa y cocina {time} a fuego suave."
  cook: "Retira {el onion}, agrega {el potato} y {potato=cocínalo} {time}, hasta que {potato=empiece/empiecen} a deshacerse."
  finish: "Pica el resto {del onion} y repártelo en los platos con {el cilantro}. Sirve encima el caldo, bien caliente."
  tips: "Si cocinas la carne la víspera, podrás tener el caldo listo para el desayuno."
  serve: "Con {arepa}."
pt:
  title: "Caldo de costilla colombiano"
  aka: [caldo de costela]
  simmer: "Ferva {o rib} {no water} e retire a espuma. Junte {o garlic}, {o salt} e metade {do onion}, tampe e cozinhe em fogo baixo por {time}."
  cook: "Retire {o onion} da panela, acrescente {o potato} e cozinhe por {time}, até {potato=começar/começarem} a se desmanchar."
  finish: "Pique o resto {do onion}, distribua nos pratos com {o cilantro} e sirva a sopa por cima."
  tips: "Cozinhe a carne na véspera para poder servir o caldo logo de manhã."
  serve: "Com {arepa}."
pt-PT:
  cook: "Retire {o onion} da panela, acrescente {o potato} e deixe cozer durante {time}, até {potato=começar/começarem} a desfazer-se."
  finish: "Pique o resto {do onion}, distribua pelos pratos com {o cilantro} e deite a sopa por cima."
  tips: "Coza a carne de véspera, para poder servir o caldo logo de manhã."
fr:
  title: "Caldo de costilla"
  simmer: "Mettez {le rib} dans {le water}, portez à ébullition et écumez. Ajoutez {le garlic+salt} avec la moitié {du onion} et laissez frémir {time} à couvert."
  cook: "Retirez {le onion} du bouillon, ajoutez {le potato} et faites cuire {time}, jusqu'à ce que tout soit fondant."
  finish: "Ciselez le reste {du onion} et répartissez-le dans les bols avec {le cilantro}, puis versez la soupe par-dessus."
  tips: "Cuisez la viande la veille : le bouillon sera prêt pour le petit-déjeuner."
  serve: "Avec {du arepa}."
de:
  title: "Caldo de costilla"
  simmer: "{Den rib} {im water} aufkochen und abschäumen. {Den garlic+salt} sowie die Hälfte {vom onion} zugeben und zugedeckt {time} köcheln lassen."
  cook: "{Den onion} aus dem Topf nehmen, {den potato} zugeben und {time} sehr weich garen."
  finish: "Den Rest {vom onion} fein hacken, mit {dem cilantro} in Schalen geben und die Suppe darüberschöpfen."
  tips: "Das Fleisch am Vorabend kochen, dann ist die Suppe zum Frühstück fertig."
  serve: "Mit {arepa}."
it:
  title: "Caldo de costilla"
  simmer: "Mettete {il rib} in una pentola con {il water}, portate a bollore e schiumate. Unite {il garlic+salt} con metà {del onion} e fate sobbollire con il coperchio per {time}."
  cook: "Togliete {il onion} dal brodo, aggiungete {il potato} e cuocete per {time}, finché tutto è tenerissimo."
  finish: "Tritate il resto {del onion}, {onion=distribuitelo} nelle scodelle con {il cilantro} e versate sopra la zuppa."
  tips: "Cuocete la carne la sera prima: il brodo sarà pronto per colazione."
  serve: "Con {arepa}."
