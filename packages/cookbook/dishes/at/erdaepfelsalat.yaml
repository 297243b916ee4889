home: [AT]
family: salad
serves: 4
prep: 5
aka: [Erdäpfelsalat, Wiener Erdäpfelsalat]
items:
  potato: waxy-potato or potato 800 g, core, unpeeled
  onion: red-onion 1, chopped-fine
  stock: beef-stock 200 ml, hot
  vinegar: 4 tbsp
  sugar: 1 tbsp, minor
  mustard: 1 tsp, minor
  oil: 4 tbsp
  leaves: lambs-lettuce 60 g, optional
  salt: 1 tsp
steps: { boil-until-tender: "22, of potato", slice: 8, dress: 3 + 20, finish: 1 }
en:
  title: Viennese potato salad
  aka: [Austrian potato salad]
  slice: "Peel {the potato} while hot, slice into a bowl and add {the onion}."
  dress: "Whisk {the stock+vinegar+sugar+mustard+salt}, pour over and stir for {time}, until the dressing turns creamy. Leave for {time2}."
  finish: "Stir in {the oil} and serve lukewarm[, on {the leaves}]."
  tips: "It should taste distinctly sweet and sour."
es:
  title: "Ensalada vienesa de {potato}"
  slice: "Pela {el potato} en caliente, {potato=córtalo} en rodajas y añade {el onion}."
  dress: "Bate {el stock+vinegar+sugar+mustard+salt}. Vierte este aliño sobre {el potato} y remueve {time}, hasta que espese un poco. Deja reposar la ensalada {time2}."
  finish: "Incorpora {el oil} y sirve la ensalada tibia[, sobre {el leaves}]."
  tips: "La ensalada debe tener un marcado sabor agridulce."
pt:
  title: Salada de batata vienense
  slice: "Descasque {o potato} ainda {potato=quente}, corte em rodelas e junte {o onion}."
  dress: "Misture {o stock+vinegar+sugar+mustard+salt}, despeje sobre {o potato} e mexa por {time}, até a salada ficar cremosa. Deixe descansar por {time2}."
  finish: "Junte {o oil} e sirva a salada morna[, sobre {o leaves}]."
  tips: "O sabor deve ser bem agridoce."
pt-PT:
  slice: "Descasque {o potato} ainda {potato=quente}, {potato=corte-o} às rodelas e junte {o onion}."
fr:
  title: Salade de pommes de terre viennoise
  slice: "Pelez {le potato} encore {potato=chaud}, {potato=coupez-le} en rondelles et ajoutez {le onion}."
  dress: "Fouettez {le stock+vinegar+sugar+mustard+salt}, versez sur la salade et remuez {time}, jusqu'à ce que la sauce se lie. Laissez reposer {time2}."
  finish: "Incorporez {le oil} et servez tiède[, sur {le leaves}]."
  tips: "Cette salade doit être franchement aigre-douce."
de:
  title: "Wiener {potato~salat}"
  aka: [Erdäpfel-Vogerlsalat]
  slice: "{Den potato} heiß schälen, in Scheiben schneiden und {den onion} zugeben."
  dress: "{Den stock+vinegar+sugar+mustard+salt} verrühren, darübergießen und {time} mischen, bis die Marinade sämig wird. {time2} ziehen lassen."
  finish: "{Den oil} unterrühren und den Salat lauwarm[ auf {dem leaves}] anrichten."
  tips: "Der Salat soll deutlich süßsauer schmecken."
it:
  title: Insalata di patate viennese
  slice: "Pelate {il potato} ancora {potato=caldo}, {potato=affettatelo} e unite {il onion}."
  dress: "Sbattete {il stock+vinegar+sugar+mustard+salt}, versate il tutto sull'insalata e mescolate per {time}, finché il condimento lega. Fate riposare {time2}."
  finish: "Incorporate {il oil} e servite l'insalata tiepida[, {sul leaves}]."
  tips: "L'insalata deve avere un sapore decisamente agrodolce."
