home: [BR]
family: sweets
serves: 10
least: 5
prep: 5
aka: [cocada branca, cocada baiana]
items:
  coconut: 300 g, core, grated-coarse
  sugar: 350 g, core
  water: 180 ml
  clove: 3, optional
  oil: 1 tsp, for-greasing
steps: { syrup: 10, cook: 12, set: 45 }
en:
  title: Brazilian cocada
  aka: [Brazilian coconut candy, cocada]
  syrup: "Dissolve {the sugar} in {the water}[ with {the clove}], then boil without stirring for {time}, until the syrup falls from the spoon in a thread."
  cook: "Add {the coconut} and stir over a medium heat for {time}, until the spoon leaves a clear trail on the bottom of the pan and the mixture turns white at the edges."
  set: "Off the heat, beat the mixture for a minute, until it loses its shine. Drop spoonfuls onto a tray greased with {the oil} and leave to harden for {time}."
  tips: "The syrup is scalding and sets fast: have the tray ready, and use two spoons."
es:
  title: Cocada brasileña
  syrup: "Disuelve {el sugar} en {el water}[ con {el clove}] y hierve {time} sin remover, hasta que el almíbar forme un hilo."
  cook: "Añade {el coconut} y remueve {time} a fuego medio, hasta que se vea el fondo de la olla y la mezcla empiece a ponerse blanca por los bordes."
  set: "Fuera del fuego, bate la mezcla un minuto, hasta que pierda el brillo. Repártela a cucharadas en una bandeja untada con {el oil} y deja que las cocadas se endurezcan durante {time}."
  tips: "El almíbar está muy caliente y se endurece enseguida: ten la bandeja lista y forma las cocadas con dos cucharas para no quemarte."
pt:
  title: Cocada branca
  aka: [cocada, cocada caseira, cocada de corte]
  syrup: "Dissolva {o sugar} {no water}[, com {o clove},] e ferva sem mexer por {time}, até o ponto de fio."
  cook: "Junte {o coconut} e mexa em fogo médio por {time}, até aparecer o fundo da panela e as bordas açucararem."
  set: "Fora do fogo, bata o doce por um minuto, até perder o brilho. Ponha colheradas em uma assadeira untada com {o oil} e deixe endurecer por {time}."
  tips: "A calda fica muito quente e endurece depressa: deixe tudo pronto e use duas colheres."
pt-PT:
  syrup: "Dissolva {o sugar} {no water}[, com {o clove},] e deixe ferver sem mexer durante {time}, até atingir o ponto de fio."
  cook: "Junte {o coconut} e mexa em lume médio durante {time}, até se ver o fundo do tacho e o doce começar a cristalizar nas bordas."
fr:
  title: Cocada brésilienne
  syrup: "Faites dissoudre {le sugar} dans {le water}[ avec {le clove}] et faites bouillir {time} sans remuer, jusqu'à ce que le sirop file."
  cook: "Ajoutez {le coconut} et remuez {time} à feu moyen, jusqu'à ce que la préparation se détache du fond de la casserole et blanchisse sur les bords."
  set: "Hors du feu, battez la préparation une minute, jusqu'à ce qu'elle perde son brillant. Déposez-en des cuillerées sur une plaque graissée avec {le oil} et laissez durcir {time}."
  tips: "Le sirop est brûlant et fige vite : préparez la plaque à l'avance et formez les cocadas à l'aide de deux cuillères."
de:
  title: Brasilianische Cocada
  aka: [brasilianisches Kokoskonfekt]
  syrup: "{Den sugar} {im water} auflösen[, {den clove} zugeben] und ohne Rühren {time} kochen, bis der Sirup Fäden zieht."
  cook: "{Den coconut} zugeben und bei mittlerer Hitze {time} rühren, bis dabei der Topfboden sichtbar wird und sich die Masse am Rand weiß färbt."
  set: "Die Masse neben dem Herd eine Minute schlagen, bis sie matt ist. Häufchen auf ein mit {dem oil} gefettetes Blech setzen und {time} fest werden lassen."
  tips: "Der Sirup ist sehr heiß und erstarrt schnell, deshalb das Blech und zwei Löffel vorher bereitlegen."
it:
  title: Cocada brasiliana
  syrup: "Sciogliete {il sugar} {nel water}[ con {il clove}] e fate bollire per {time} senza mescolare, finché lo sciroppo fa il filo."
  cook: "Unite {il coconut} e mescolate per {time} a fuoco medio, finché si vede il fondo della pentola e il composto diventa bianco ai bordi."
  set: "Fuori dal fuoco sbattete un minuto, finché il composto diventa opaco. Mettetelo a cucchiaiate su una teglia unta con {il oil} e fate indurire {time}."
  tips: "Lo sciroppo scotta e indurisce in fretta: tenete a portata di mano la teglia e due cucchiai."
