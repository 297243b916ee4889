home: [IT, AR]
family: custard
serves: 4
prep: 2
aka: [zabaione, zabaglione, zabajone]
items:
  yolk: egg-yolk 4, core
  sugar: 70 g, core
  marsala: or dessert-wine 90 ml, core
  biscuits: ladyfinger 8, optional, to-serve
steps: { whisk: 3, cook: 8-10, pour: 1 }
en:
  title: "Zabaglione"
  aka: [zabaglione with Marsala]
  whisk: "Whisk {the yolk+sugar} in a heatproof bowl for {time}, until pale, then whisk in {the marsala}."
  cook: "Set the bowl over barely simmering water, making sure that it does not touch the water. Whisk constantly for {time}, until hot, tripled in volume and thick enough to hold a trail."
  pour: "Spoon into glasses and serve warm[, with {the biscuits}]."
  tips: "If it starts to set at the edge, lift the bowl off and keep whisking."
es:
  title: "Zabaione"
  aka: [sabayón, sambayón]
  whisk: "Bate {el yolk+sugar} en un bol resistente al calor {time}, hasta que la mezcla blanquee, y añade {el marsala}."
  cook: "Pon el bol al baño maría, a fuego suave y sin que toque el agua. Bate sin parar {time}, hasta que la crema esté caliente, triplique su volumen y forme una cinta al caer."
  pour: "Reparte el zabaione en copas y sírvelo tibio[, con {el biscuits}]."
  tips: "Si empieza a cuajarse en el borde, retira el bol y sigue batiendo."
es-AR:
  title: "Sambayón"
  pour: "Reparte el sambayón en copas y sírvelo tibio[, con {el biscuits}]."
pt:
  title: "Zabaione"
  aka: [creme zabaione]
  whisk: "Bata {o yolk+sugar} em uma tigela resistente ao calor por {time}, até clarear, e junte {o marsala}."
  cook: "Leve a tigela ao banho-maria, em fogo baixo, sem deixar que o fundo toque na água. Bata sem parar por {time}, até o creme ficar quente, triplicar de volume e cair do batedor em fita."
  pour: "Distribua em taças e sirva morno[, com {o biscuits}]."
  tips: "Se o creme começar a talhar nas bordas, retire a tigela do banho-maria e continue a bater."
pt-PT:
  whisk: "Bata {o yolk+sugar} numa taça resistente ao calor durante {time}, até obter um creme esbranquiçado, e junte {o marsala}."
  cook: "Leve a taça a banho-maria, em lume brando, sem deixar que o fundo toque na água. Bata sem parar durante {time}, até o creme ficar quente, triplicar de volume e cair do batedor em fita."
  tips: "Se o creme começar a talhar nas bordas, retire a taça do banho-maria e continue a bater."
fr:
  title: "Sabayon italien"
  aka: [sabayon, sabayon au marsala]
  whisk: "Fouettez {le yolk+sugar} {time} dans un bol résistant à la chaleur, jusqu'à ce que le mélange blanchisse, puis ajoutez {le marsala}."
  cook: "Posez le bol sur un bain-marie frémissant, sans qu'il touche l'eau. Fouettez sans arrêt {time}, jusqu'à ce que le sabayon soit chaud, triple de volume et fasse le ruban."
  pour: "Versez le sabayon dans des coupes et servez-le tiède[, avec {le biscuits}]."
  tips: "Si le sabayon prend sur les bords, retirez-le du bain-marie et continuez de fouetter."
de:
  title: "Zabaione"
  aka: [italienische Weinschaumcreme, Weinschaumcreme]
  whisk: "{Den yolk+sugar} in einer Metallschüssel {time} hell aufschlagen, dann {den marsala} unterrühren."
  cook: "Die Schüssel über ein leicht siedendes Wasserbad setzen, ohne dass sie das Wasser berührt. {time} ständig schlagen, bis der Schaum heiß und dick ist und sein Volumen verdreifacht hat."
  pour: "In Gläser füllen und warm servieren.[ {Den biscuits} dazu reichen.]"
  tips: "Stockt die Masse am Rand, die Schüssel vom Wasserbad nehmen und weiterschlagen."
it:
  title: "Zabaione"
  aka: [zabaione al marsala, crema allo zabaione]
  whisk: "Montate {il yolk+sugar} in una bastardella per {time}, finché il composto è chiaro, poi unite {il marsala}."
  cook: "Appoggiate la bastardella su una pentola d'acqua che sobbolle appena, senza che il fondo tocchi l'acqua. Montate senza fermarvi per {time}, finché il composto è caldo e triplicato di volume e ricade a nastro dalla frusta."
  pour: "Versate lo zabaione nelle coppette e servitelo ancora tiepido[, con {il biscuits}]."
  tips: "Se lo zabaione si rapprende ai bordi, toglietelo dal bagnomaria e continuate a montare."
