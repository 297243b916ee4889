home: [CO]
family: drink
serves: 4
prep: 3
aka: [lulada, lulada valluna]
items:
  lulo: 600 g, core, ripe
  lime: 1, juiced
  sugar: 80 g
  water: 600 ml, cold
  ice: 200 g
steps: { crush: 5, stir: 2 }
en:
  title: "Lulada"
  crush: "Halve {the lulo}, scoop the pulp into a jug and crush with a fork, leaving some chunks."
  stir: "Add {the water+sugar} with the juice of {the lime} and stir until {the sugar} {sugar=has/have} dissolved. Add {the ice} and serve in glasses, with spoons."
  tips: "Do not use a blender, as this drink is meant to be chunky."
es:
  title: "Lulada"
  crush: "Parte {el lulo}, saca la pulpa a una jarra y machácala con un tenedor, dejando trozos."
  stir: "Añade {el water+sugar} con el zumo {del lime} y remueve hasta que el azúcar se disuelva. Agrega {el ice} y sirve la lulada en vasos, con una cuchara."
  tips: "No tritures la pulpa: la gracia está en los trozos."
pt:
  title: "Lulada"
  crush: "Corte {o lulo} ao meio, passe a polpa para uma jarra e amasse com um garfo, deixando pedaços."
  stir: "Junte o suco {do lime}, {o water+sugar}. Mexa até {o sugar} se dissolver, acrescente {o ice} e sirva com uma colher."
  tips: "Não bata no liquidificador: a graça desta bebida está nos pedacinhos de fruta."
pt-PT:
  crush: "Corte {o lulo} ao meio, passe a polpa para um jarro e esmague-a com um garfo, deixando pedaços."
  tips: "Não use a liquidificadora: a graça desta bebida está nos pedacinhos de fruta."
fr:
  title: "Lulada"
  crush: "Ouvrez {le lulo}, videz la pulpe dans un pichet et écrasez-la à la fourchette en laissant des morceaux."
  stir: "Ajoutez {le water+sugar} avec le jus {du lime} et remuez jusqu'à dissolution. Ajoutez {le ice} et servez avec une cuillère."
  tips: "Ne mixez pas la pulpe : les morceaux font tout le charme de cette boisson."
de:
  title: "Lulada"
  crush: "{Den lulo} halbieren, das Fruchtfleisch in einen Krug löffeln und mit einer Gabel grob zerdrücken."
  stir: "{Den water+sugar} sowie den {lime~saft} zugeben und rühren, bis sich der Zucker gelöst hat. {Den ice} hineingeben und das Getränk in Gläsern mit einem Löffel servieren."
  tips: "Nicht pürieren, die Stückchen gehören dazu."
it:
  title: "Lulada"
  crush: "Aprite {il lulo}, raccogliete la polpa in una caraffa e schiacciatela con la forchetta, lasciando dei pezzi."
  stir: "Unite {il water+sugar} con il succo {del lime} e mescolate per sciogliere lo zucchero. Aggiungete {il ice} e servite con il cucchiaio."
  tips: "Non frullate la lulada: il bello è proprio sentire i pezzetti di frutta."
