home: [AR, UY, PY, CL, PE]
family: pudding
serves: 8
least: 6
prep: 10
aka: [budín de pan]
items:
  bread: 300 g, core, stale, torn
  milk: 1 l, core, hot
  egg: 5, core
  sugar: 170 g
  burnt: sugar 150 g, for-caramel, keep
  zest: lemon-zest 2 tsp, optional
  vanilla: 2 tsp, minor
  raisin: 60 g, optional
steps: { steep: 20, melt: "7, during", heat-oven: 170C, bake: 60-70, set: 5h }
en:
  title: Argentine budín de pan
  aka: [caramel bread pudding]
  steep: "For the pudding, soak {the bread} in {the milk} for {time}. Mash well and beat in {the egg+sugar+vanilla+zest}.[ Add {the raisin}.]"
  melt: "For the caramel, melt {the burnt} over a medium heat until amber and carefully swirl it around a {pan 24} ring mould."
  bake: "Pour in the pudding mixture, stand the mould in a roasting tin of hot water and bake for {time}, until a knife comes out clean."
  set: "Cool, refrigerate for {time} and turn out onto a deep plate."
  serve: "With a spoonful of {dulce-de-leche}."
es:
  title: Budín de pan
  aka: [budín de pan casero]
  steep: "Remoja {el bread} en {el milk} {time}. Deshaz bien la miga y bátela con {el egg+sugar+vanilla+zest}.[ Agrega {el raisin}.]"
  melt: "Para el caramelo, derrite {el burnt} a fuego medio hasta que tome color ámbar y cubre con él, con cuidado, el interior de una budinera de {pan 24}."
  bake: "Vierte la mezcla en la budinera y hornea al baño maría {time}, hasta que, al pinchar el centro con un cuchillo, este salga limpio."
  set: "Deja enfriar, refrigera {time} y desmolda en un plato hondo."
  serve: "Con una cucharada de {dulce-de-leche}."
pt:
  title: Pudim de pão argentino
  steep: "Deixe {o bread} de molho {no milk} por {time}. Amasse bem e bata com {o egg+sugar+vanilla+zest}.[ Junte {o raisin}.]"
  melt: "Para o caramelo, derreta {o burnt} em fogo médio até ficar cor de âmbar e espalhe-o com cuidado em uma forma com furo no meio, de {pan 24}."
  bake: "Despeje a massa do pudim na forma e asse em banho-maria por {time}, até que uma faca espetada no meio saia limpa."
  set: "Deixe esfriar, leve à geladeira por {time} e desenforme."
  serve: "Com uma colherada de {dulce-de-leche}."
pt-PT:
  steep: "Deixe {o bread} de molho {no milk} durante {time}. {bread=Esmague-o} bem e {bread=bata-o} com {o egg+sugar+vanilla+zest}.[ Junte {o raisin}.]"
  bake: "Deite a massa do pudim na forma e leve ao forno, em banho-maria, durante {time}, até que uma faca espetada no meio saia limpa."
  set: "Deixe arrefecer o pudim, leve-o ao frigorífico durante {time} e desenforme-o."
fr:
  title: Pudding de pain argentin
  steep: "Faites tremper {le bread} {time} dans {le milk}. Écrasez le tout, puis incorporez au fouet {le egg+sugar+vanilla+zest}.[ Ajoutez {le raisin}.]"
  melt: "Pour le caramel, faites fondre {le burnt} à feu moyen jusqu'à obtenir une couleur ambrée et nappez-en prudemment un moule couronne de {pan 24}."
  bake: "Versez l'appareil dans le moule et enfournez {time} au bain-marie : la lame d'un couteau doit ressortir propre."
  set: "Laissez tiédir, réfrigérez {time} et démoulez sur un plat creux."
  serve: "Avec une cuillerée {de dulce-de-leche}."
de:
  title: Argentinischer Brotpudding
  steep: "{Den bread} {time} {im milk} einweichen. Zerdrücken und mit {dem egg+sugar+vanilla+zest} verrühren.[ {Den raisin} zugeben.]"
  melt: "Für den Karamell {den burnt} bei mittlerer Hitze bernsteinfarben schmelzen und eine Kranzform ({pan 24}) vorsichtig damit ausschwenken."
  bake: "Die Masse einfüllen und im Wasserbad {time} backen, bis ein Messer sauber herauskommt."
  set: "Abkühlen lassen, {time} kalt stellen und stürzen."
  serve: "Mit einem Löffel {dulce-de-leche}."
it:
  title: Budino di pane argentino
  steep: "Ammollate {il bread} {nel milk} per {time}. Schiacciate il tutto e sbattetelo con {il egg+sugar+vanilla+zest}.[ Unite {il raisin}.]"
  melt: "Per il caramello, sciogliete {il burnt} a fuoco medio finché è ambrato e usatelo, con cautela, per rivestire uno stampo a ciambella da {pan 24}."
  bake: "Versate il composto nello stampo e cuocetelo in forno a bagnomaria per {time}, finché la lama di un coltello infilata al centro esce pulita."
  set: "Fate intiepidire, tenete in frigorifero per {time} e sformate."
  serve: "Con un cucchiaio di {dulce-de-leche}."
