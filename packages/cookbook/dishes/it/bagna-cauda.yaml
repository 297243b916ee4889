home: [IT, AR]
family: dip
serves: 4
prep: 15
aka: [bagna cauda, bagna caoda]
items:
  garlic: 16 clove, core, sliced-thin
  milk: 250 ml
  anchovy: 120 g, core, drained
  oil: olive-oil 200 ml
steps: { poach: 15, melt: 20 }
en:
  title: Bagna cauda
  poach: "Simmer {the garlic} in {the milk} for {time}, until soft. Drain and mash."
  melt: "Add {the anchovy+oil} and stir over the lowest heat for {time}, until everything has melted into a smooth sauce. Do not let it sizzle. Keep it hot at the table."
  serve: "With {bell-pepper+celery+boiled-potato+bread} for dipping."
es:
  title: Bagna cauda
  aka: [baña cauda]
  poach: "Cuece {el garlic} en {el milk} {time} a fuego suave, hasta que {garlic=esté} muy {garlic=tierno}. {garlic=Escúrrelo} y {garlic=aplástalo} con un tenedor."
  melt: "Añade {el anchovy+oil} y remueve {time} a fuego mínimo, sin que {el garlic} {garlic=llegue/lleguen} a freírse, hasta obtener una salsa. Mantenla caliente en la mesa."
  serve: "Con {bell-pepper+celery+boiled-potato+bread} para mojar."
pt:
  title: Bagna cauda
  poach: "Cozinhe {o garlic} {no milk} por {time}, em fogo baixo, até ficar macio. Escorra e amasse."
  melt: "Junte {o anchovy+oil} e mexa por {time} em fogo mínimo, sem deixar fritar, até obter um molho. Mantenha quente à mesa."
  serve: "Com {bell-pepper+celery+boiled-potato+bread} para mergulhar."
pt-PT:
  poach: "Coza {o garlic} {no milk} durante {time}, em lume brando, até ficar macio. {garlic=Escorra-o} e {garlic=esmague-o}."
  melt: "Junte {o anchovy+oil} e mexa durante {time} em lume mínimo, sem deixar fritar, até obter um molho. Mantenha-o quente à mesa."
  serve: "Com {bell-pepper+celery+boiled-potato+bread}, para mergulhar no molho."
fr:
  title: Bagna cauda
  poach: "Faites frémir {le garlic} {time} dans {le milk}. {garlic=Égouttez-le} et {garlic=écrasez-le}."
  melt: "Ajoutez {le anchovy+oil} et remuez {time} à feu très doux, sans jamais laisser frire, jusqu'à obtenir une sauce homogène. Gardez-la au chaud pendant le repas."
  serve: "Avec {du bell-pepper}, {du celery}, {du boiled-potato} et {du bread}, à tremper dans la sauce."
de:
  title: Bagna cauda
  poach: "{Den garlic} {im milk} {time} weich köcheln. Abgießen und zerdrücken."
  melt: "{Den anchovy+oil} zugeben und bei kleinster Hitze {time} rühren, bis eine glatte Sauce entsteht. Sie darf dabei nicht so heiß werden, dass sie brutzelt. Am Tisch warm halten."
  serve: "Zum Eintunken {bell-pepper+celery+boiled-potato+bread} reichen."
it:
  title: Bagna cauda
  poach: "Fate sobbollire {il garlic} {nel milk} per {time}, poi {garlic=scolatelo} e {garlic=schiacciatelo}."
  melt: "Unite {il anchovy+oil} e cuocete per {time} a fuoco bassissimo, mescolando e senza mai far friggere, fino a ottenere una salsa omogenea. Portatela in tavola e tenetela in caldo."
  serve: "Con {bell-pepper+celery+boiled-potato+bread} da intingere."
