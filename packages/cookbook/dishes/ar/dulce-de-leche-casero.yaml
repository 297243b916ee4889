home: [AR, UY, CL, CO, PE, BR]
family: jam
serves: 12
least: 6
prep: 0
aka: [dulce de leche, manjar, arequipe, manjar blanco]
items:
  milk: 2 l, core, keep
  sugar: 500 g, core
  soda: baking-soda 0.5 tsp
  vanilla: 1 tsp, optional
steps: { dissolve: 10, reduce: 90-120, cool: 20 }
en:
  title: Homemade dulce de leche
  dissolve: "Heat {the milk+sugar} in a tall, heavy pot, stirring until {the sugar} {sugar=has/have} dissolved. Just before the mixture boils, add {the soda}; it will foam up."
  reduce: "Simmer uncovered for {time}, stirring now and then at first and constantly once it thickens. It is ready when it is toffee brown and a drop on a cold saucer does not run."
  cool: "Off the heat,[ add {the vanilla} and] stir until lukewarm. Keep in a clean jar in the fridge for up to two weeks."
  tips: "Take it off the heat while it is still pourable, as it thickens a lot as it cools."
es:
  title: "{Dulce-de-leche} casero"
  dissolve: "Calienta {el milk} con {el sugar} en una olla alta de fondo grueso, removiendo hasta que {sugar=se disuelva/disuelvan}. Justo antes de que hierva, agrega {el soda}; verás que se forma espuma."
  reduce: "Cocina {time} a fuego bajo y sin tapar; remueve de vez en cuando al principio y sin parar cuando empiece a espesar. El dulce estará listo cuando tenga color marrón y una gota no se deslice sobre un plato frío."
  cool: "Fuera del fuego,[ agrega {el vanilla} y] remueve hasta que se entibie. Refrigerado en un frasco limpio dura dos semanas."
  tips: "Retíralo cuando aún fluya: espesa mucho al enfriarse."
pt:
  title: Doce de leite argentino
  aka: [doce de leite caseiro]
  dissolve: "Aqueça {o milk+sugar} em uma panela alta de fundo grosso, mexendo até {o sugar} se dissolver. Pouco antes de ferver, junte {o soda}; a mistura vai espumar."
  reduce: "Cozinhe sem tampa em fogo baixo por {time}, mexendo de vez em quando; quando começar a engrossar, mexa sem parar. O doce está pronto quando fica castanho e uma gota posta em um pires frio já não escorre."
  cool: "Fora do fogo,[ junte {o vanilla} e] mexa até amornar. Guardado em um pote limpo, o doce dura duas semanas na geladeira."
  tips: "Retire o doce do fogo ainda um pouco mole, porque ele engrossa muito ao esfriar."
pt-PT:
  tips: "Retire o doce do lume ainda um pouco mole, porque engrossa muito ao arrefecer."
fr:
  title: Dulce de leche maison
  aka: [confiture de lait]
  dissolve: "Faites chauffer {le milk+sugar} dans une casserole haute à fond épais, en remuant. Juste avant l'ébullition, ajoutez {le soda} : le mélange va mousser."
  reduce: "Laissez frémir {time} à découvert en remuant de temps en temps, puis sans arrêt dès que le mélange épaissit. Il est prêt quand il est bien brun et qu'une goutte fige sur une soucoupe froide."
  cool: "Hors du feu,[ ajoutez {le vanilla} et] remuez jusqu'à ce que la préparation soit tiède. Elle se conserve deux semaines au frais dans un bocal propre."
  tips: "Arrêtez la cuisson quand la préparation est encore coulante : elle épaissit beaucoup en refroidissant."
de:
  title: Selbst gemachte Dulce de Leche
  aka: [Milchkaramell]
  dissolve: "{Den milk+sugar} in einem hohen, schweren Topf unter Rühren erhitzen. Kurz vor dem Aufkochen {den soda} zugeben (Vorsicht, es schäumt)."
  reduce: "Offen {time} köcheln lassen, anfangs gelegentlich, später ständig rühren, bis die Masse braun ist und ein Tropfen auf einem kalten Teller nicht verläuft."
  cool: "Vom Herd nehmen[, {den vanilla} zugeben] und weiterrühren, bis die Creme nur noch lauwarm ist. In einem sauberen Glas hält sie sich gekühlt zwei Wochen."
  tips: "Die Creme vom Herd nehmen, solange sie noch fließt, denn sie dickt stark nach."
it:
  title: Dulce de leche fatto in casa
  dissolve: "Scaldate {il milk+sugar} in una pentola alta e pesante, mescolando. Poco prima del bollore unite {il soda}: farà schiuma."
  reduce: "Fate sobbollire per {time} senza coperchio, mescolando prima ogni tanto e poi, quando il composto si addensa, di continuo. È pronto quando è bruno e una goccia versata su un piattino freddo non cola."
  cool: "Fuori dal fuoco[ unite {il vanilla} e] mescolate finché il composto si intiepidisce. In un vasetto pulito si conserva in frigorifero per due settimane."
  tips: "Spegnete quando è ancora fluido: raffreddandosi si addensa molto."
