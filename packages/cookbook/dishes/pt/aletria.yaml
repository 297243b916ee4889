home: [PT]
family: pudding
classic: true
serves: 6
prep: 3
aka: [aletria, aletria doce]
items:
  milk: 900 ml, core
  sugar: 150 g
  zest: lemon-zest 1 tsp, minor
  butter: 25 g
  pasta: vermicelli 150 g, core
  yolk: egg-yolk 3, optional
  cinnamon: 1 tsp, minor
steps: { cook: 6 + 8, finish: 3 + 60 }
en:
  title: "Aletria"
  aka: [Portuguese vermicelli pudding]
  cook: "Bring {the milk+sugar+zest+butter} to a simmer. Break {the pasta} into the pan and stir over a low heat for {time2}, until soft and creamy."
  finish: "[Whisk {the yolk} with a ladleful of the hot liquid, stir the mixture into the pan and let it thicken without boiling. ]Spread the pudding on a platter, leave to cool for {time2} and decorate with {the cinnamon}."
  tips: "Take the pudding off the heat while it is still runny, as it sets as it cools."
es:
  title: "Aletria portuguesa"
  cook: "Calienta {el milk+sugar+zest+butter} hasta que la mezcla empiece a hervir. Añade {el pasta} en trozos y remueve {time2} a fuego suave, hasta obtener una textura cremosa."
  finish: "[Mezcla {el yolk} con un cucharón del líquido caliente, {yolk=viértelo} en la olla y deja que la crema espese sin hervir. ]Extiende la aletria en una fuente, déjala enfriar {time2} y decórala con {el cinnamon}."
  tips: "Apártala del fuego cuando aún esté algo líquida, porque cuaja al enfriarse."
pt:
  title: "Aletria"
  cook: "Ferva {o milk+sugar+zest+butter}. Junte {o pasta} em pedaços e mexa em fogo baixo por {time2}, até ficar cremoso."
  finish: "[Misture {o yolk} com uma concha do líquido quente, despeje na panela e mexa até engrossar, sem deixar ferver. ]Espalhe a aletria em uma travessa, deixe esfriar por {time2} e decore com {o cinnamon}."
  tips: "Tire a aletria do fogo ainda com um pouco de líquido, pois ela fica mais firme ao esfriar."
pt-PT:
  cook: "Leve ao lume {o milk+sugar+zest+butter}. Quando ferver, junte {o pasta} {pasta=partido} e deixe cozer em lume brando durante {time2}, mexendo, até ficar {pasta=cremoso}."
  finish: "[Misture {o yolk} com uma concha do líquido quente, verta para o tacho e mexa até engrossar, sem deixar ferver. ]Espalhe a aletria numa travessa, deixe-a arrefecer durante {time2} e decore com {o cinnamon}."
  tips: "Tire a aletria do lume ainda com um pouco de líquido, pois fica mais firme ao arrefecer."
fr:
  title: "Aletria"
  aka: [vermicelles au lait portugais]
  cook: "Faites frémir {le milk+sugar+zest+butter}. Brisez {le pasta} au-dessus de la casserole et faites cuire {time2} à feu doux, en remuant."
  finish: "[Délayez {le yolk} avec une louche de liquide chaud, versez ce mélange dans la casserole et faites épaissir sans laisser bouillir. ]Étalez la préparation dans un plat, laissez refroidir {time2} et décorez {de cinnamon}."
  tips: "Arrêtez la cuisson quand la préparation est encore fluide : elle prend en refroidissant."
de:
  title: "Aletria"
  cook: "{Den milk+sugar+zest+butter} aufkochen. {Den pasta} in Stücke brechen, zugeben und bei schwacher Hitze {time2} unter Rühren garen, bis die Masse cremig ist."
  finish: "[{Den yolk} mit einer Kelle der Flüssigkeit verrühren, zugeben und die Masse damit binden, ohne sie kochen zu lassen. ]Auf eine Platte streichen, {time2} abkühlen lassen und mit {cinnamon} verzieren."
  tips: "Die Aletria noch flüssig vom Herd nehmen, sie wird beim Abkühlen fest."
it:
  title: "Aletria"
  cook: "Portate a bollore {il milk} con {il sugar+zest+butter}. Unite {il pasta} {pasta=spezzettato} e cuocete per {time2} a fuoco dolce, mescolando."
  finish: "[Stemperate {il yolk} con un mestolo del liquido di cottura, {yolk=versatelo} in pentola e fate addensare senza far bollire. ]Stendete l'aletria su un vassoio, fatela raffreddare per {time2} e decoratela con {il cinnamon}."
  tips: "Spegnete il fuoco quando l'aletria è ancora fluida: si rassoderà raffreddandosi."
