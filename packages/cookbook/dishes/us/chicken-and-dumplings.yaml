home: [US]
family: stew
serves: 6
prep: 15
aka: [chicken and dumplings]
items:
  chicken: chicken-thigh 800 g, core
  butter: 60 g
  onion: 1, chopped
  carrot: 3, sliced
  celery: 2 stalk, optional, sliced
  stock: chicken-stock 1.5 l
  flour: 280 g, core
  powder: baking-powder 1 tbsp, minor
  salt: 0.75 tsp
  milk: 200 ml
steps: { soften: 8, simmer: 25, dough: "5, during", steam: 15 }
en:
  title: "Chicken and dumplings"
  soften: "Soften {the onion+carrot+celery} in half of {the butter} for {time}. Stir in a little of {the flour}."
  simmer: "Stir in {the stock}, add {the chicken} and simmer for {time}, until cooked through. Shred the meat and return it to the pot."
  dough: "Melt the remaining {butter} and stir with {the milk+powder+salt}, plus the rest of {the flour}, just until you have a sticky dough."
  steam: "Drop small spoonfuls of the dough into the pot, cover and simmer gently for {time}, until the dumplings are puffed and dry inside."
  tips: "Keep the lid on, as it is the steam that cooks the tops of the dumplings."
es:
  title: "Guiso de pollo con dumplings"
  soften: "Sofríe {el onion+carrot+celery} en la mitad {del butter} {time}. Añade unas cucharadas {del flour}."
  simmer: "Vierte {el stock}, añade {el chicken} y cuece {time}, hasta que la carne esté bien cocida. Desmenúzala y devuélvela a la olla."
  dough: "Derrite el resto {del butter} y {butter=mézclalo} con {el milk+powder+salt}. Incorpora el resto {del flour} y remueve, sin amasar, hasta formar una masa."
  steam: "Echa cucharaditas de masa sobre el guiso, tapa y cuece {time} a fuego suave, hasta que las bolitas se inflen y estén cocidas por dentro."
  tips: "No destapes la olla mientras se cuecen las bolitas, porque la parte de arriba se hace con el vapor."
pt:
  title: "Ensopado de frango com dumplings"
  soften: "Refogue {o onion+carrot+celery} em metade {do butter} por {time}. Misture algumas colheres {do flour}."
  simmer: "Junte {o stock+chicken} e cozinhe por {time}, até a carne ficar bem cozida. Retire-a, desfie-a e devolva-a à panela."
  dough: "Derreta o restante {do butter}, misture com {o milk+powder+salt} e incorpore o restante {do flour}, sem sovar."
  steam: "Ponha pequenas colheradas de massa sobre o caldo, tampe e cozinhe em fogo baixo por {time}, até os bolinhos crescerem e ficarem cozidos por dentro."
  tips: "Não destampe a panela: é o vapor que cozinha a parte de cima dos bolinhos."
pt-PT:
  title: "Guisado de frango com dumplings"
  soften: "Refogue {o onion+carrot+celery} em metade {do butter} durante {time}. Envolva algumas colheres {do flour}."
  simmer: "Junte {o stock+chicken} e deixe cozer durante {time}, até a carne ficar bem cozida. Retire-a, desfie-a e volte a pô-la na panela."
  dough: "Derreta o resto {do butter}, {butter=misture-o} com {o milk+powder+salt} e incorpore o resto {do flour}, sem amassar."
  tips: "Não destape a panela: é o vapor que coze a parte de cima dos bolinhos."
fr:
  title: "Poulet aux dumplings"
  soften: "Dans une cocotte, faites suer {le onion+carrot+celery} {time} dans la moitié {du butter}. Ajoutez quelques cuillerées {de flour}."
  simmer: "Ajoutez {le stock+chicken}, puis laissez mijoter {time}, jusqu'à ce que la viande soit cuite à cœur. Effilochez-la et remettez-la dans la cocotte."
  dough: "Faites fondre le reste {du butter} et {butter=mélangez-le} avec {le milk+powder+salt}, ainsi que le reste {du flour}, sans pétrir la pâte."
  steam: "Déposez de petites cuillerées de pâte à la surface du bouillon, couvrez et laissez frémir {time}, jusqu'à ce que les dumplings soient gonflés et cuits à cœur."
  tips: "Ne soulevez pas le couvercle : c'est la vapeur qui cuit le dessus des dumplings."
de:
  title: "Hühnereintopf mit Klößchen"
  soften: "{Den onion+carrot+celery} in der Hälfte {vom butter} {time} dünsten. Einige Löffel {flour} einrühren."
  simmer: "{Den stock+chicken} zugeben und {time} köcheln, bis das Fleisch durchgegart ist. Das Fleisch herausnehmen, zerzupfen und wieder in den Topf geben."
  dough: "Den Rest {vom butter} schmelzen und mit {dem milk+powder+salt} sowie dem Rest {vom flour} kurz zu einem Teig verrühren."
  steam: "Vom Teig kleine Nocken abstechen, in den Eintopf setzen und zugedeckt {time} sanft garen, bis sie aufgegangen und innen trocken sind."
  tips: "Den Deckel zwischendurch nicht anheben, denn der Dampf gart die Klößchen von oben."
it:
  title: "Stufato di pollo con dumplings"
  soften: "Fate appassire {il onion+carrot+celery} in metà {del butter} per {time}. Unite qualche cucchiaio di {flour}."
  simmer: "Aggiungete {il stock+chicken} e fate sobbollire per {time}, finché la carne è ben cotta. Sfilacciatela e rimettetela in pentola."
  dough: "Fondete il resto {del butter} e unitevi {il milk+powder+salt}. Aggiungete il resto {del flour} e mescolate solo finché si forma un impasto appiccicoso."
  steam: "Tuffate nel brodo piccole cucchiaiate di impasto, coprite e cuocete piano per {time}, finché i dumplings sono gonfi e asciutti dentro."
  tips: "Non sollevate il coperchio: è il vapore a cuocere la parte superiore dei dumplings."
