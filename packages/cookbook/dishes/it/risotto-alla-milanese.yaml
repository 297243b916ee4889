home: [IT, CH]
family: risotto
classic: true
serves: 4
prep: 5
aka: [risotto milanese, risotto alla milanese, risotto allo zafferano]
items:
  rice: risotto-rice 320 g, core
  saffron: 2 pinch, core
  stock: beef-stock or stock 1.2 l, hot
  onion: 0.5, chopped-fine
  butter: 70 g
  wine: white-wine 80 ml, optional
  cheese: parmesan or grana-padano 70 g, optional, grated
  salt: to-taste
steps: { toast: 4 + 2, ladle: 17, finish: 2 }
en:
  title: "Risotto alla milanese"
  aka: [saffron risotto, Milanese risotto]
  toast: "Steep {the saffron} in a little of {the stock}. Soften {the onion} in half of {the butter} over a low heat for {time}, then add {the rice} and stir for {time2}."
  ladle: "[Add {the wine} and let it evaporate. ]Add {the stock} a ladleful at a time, stirring often at a lively simmer, for {time}, until the grains are just tender. Pour in {the saffron} halfway through."
  finish: "Off the heat, beat in the rest of {the butter}[ and {the cheese}]. Season with {salt}, cover and rest for {time}."
  tips: "It should ripple when you shake the pan; if not, add one more splash of liquid."
es:
  title: "Risotto a la milanesa"
  aka: [risotto de azafrán, risotto milanés]
  toast: "Infusiona {el saffron} en un cucharón {del stock}. Sofríe {el onion} en la mitad {del butter} {time} a fuego suave, añade {el rice} y remueve {time2}."
  ladle: "[Vierte {el wine} y deja que se evapore. ]Agrega el caldo cucharón a cucharón durante {time}, a fuego medio y removiendo, hasta que el grano esté al dente. A media cocción, añade {el saffron}."
  finish: "Fuera del fuego, añade el resto {del butter}[ y {el cheese}] y remueve con energía. Ajusta de {salt}, tapa y deja reposar {time}."
  tips: "El risotto debe quedar tan cremoso que forme ondas al mover la olla; si está muy espeso, añade un poco más de caldo."
pt:
  title: "Risoto à milanesa"
  aka: [risoto de açafrão, risoto milanês]
  toast: "Deixe {o saffron} de molho em uma concha {do stock}. Refogue {o onion} em metade {do butter} por {time}, em fogo baixo, junte {o rice} e mexa por {time2}."
  ladle: "[Regue com {o wine} e deixe evaporar. ]Junte o caldo concha a concha por {time}, em fogo médio e mexendo, até o grão ficar al dente. Na metade do tempo, acrescente {o saffron}."
  finish: "Fora do fogo, misture com vigor o resto {do butter}[ e {o cheese}]. Acerte {o salt}, tampe e espere {time}."
  tips: "O risoto deve ondular quando se sacode a panela; se estiver firme demais, junte mais um pouco de caldo."
pt-PT:
  tips: "O risotto deve ondular quando se agita o tacho; se estiver demasiado firme, junte mais um pouco de caldo."
fr:
  title: "Risotto à la milanaise"
  aka: [risotto au safran, risotto milanais]
  toast: "Faites infuser {le saffron} dans une louche {de stock}. Faites fondre {le onion} {time} à feu doux dans la moitié {du butter}, puis nacrez {le rice} {time2}."
  ladle: "[Versez {le wine} et {wine=laissez-le} s'évaporer. ]Ajoutez le bouillon louche par louche pendant {time}, à feu moyen et en remuant, jusqu'à ce que {le rice} soit al dente. Incorporez {le saffron} à mi-cuisson."
  finish: "Hors du feu, incorporez vivement le reste {du butter}[ et {le cheese}]. Goûtez et ajoutez {du salt} si nécessaire, puis couvrez et laissez reposer {time}."
  tips: "Le risotto doit onduler quand on secoue la casserole ; sinon, ajoutez un peu de liquide."
de:
  title: "Risotto alla milanese"
  aka: [Safranrisotto, Mailänder Risotto]
  toast: "{Den saffron} in einer Kelle {stock} ziehen lassen. {Den onion} in der Hälfte {vom butter} {time} glasig dünsten, dann {den rice} {time2} mitdünsten."
  ladle: "[Mit {dem wine} ablöschen. ]{Den stock} kellenweise zugießen und unter häufigem Rühren {time} köcheln lassen, bis die Körner bissfest sind. Nach der halben Zeit {den saffron} zugeben."
  finish: "Vom Herd nehmen und den Rest {vom butter}[ und {den cheese}] kräftig unterrühren. Mit {salt} abschmecken und zugedeckt {time} ruhen lassen."
  tips: "Rüttelt man am Topf, soll das fertige Risotto eine Welle schlagen. Ist es zu fest, noch etwas {stock} zugeben."
it:
  title: "Risotto alla milanese"
  aka: [risotto giallo]
  toast: "Mettete {il saffron} in infusione in un mestolo di {stock}. Fate appassire {il onion} in metà {del butter} per {time} a fuoco dolce, poi tostate {il rice} per {time2}."
  ladle: "[Sfumate con {il wine}. ]Cuocete per {time} a fuoco medio, unendo il brodo un mestolo alla volta e mescolando, finché il chicco è al dente. A metà cottura aggiungete {il saffron}."
  finish: "Fuori dal fuoco mantecate con il resto {del butter}[ e {il cheese}]. Regolate di {salt}, coprite e fate riposare per {time}."
  tips: "Il risotto deve essere all'onda: se è troppo asciutto, aggiungete ancora un goccio di brodo."
