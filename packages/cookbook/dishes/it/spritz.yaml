home: [IT, AT, DE, FR]
family: drink
classic: true
serves: 2
prep: 2
aka: [spritz, spritz veneziano, Aperol spritz]
items:
  wine: sparkling-wine 180 ml, core, cold
  bitter: bitter-aperitif 120 ml, core
  soda: sparkling-water 60 ml, minor
  ice: 250 g, minor
  orange: 0.5, optional, sliced
steps: { pour: 1, stir: 1 }
en:
  title: "Venetian spritz"
  pour: "Fill large glasses with {the ice}. Pour in {the wine}, then {the bitter}."
  stir: "Top with {the soda} and stir once, gently.[ Add {the orange}.]"
  tips: "Pour down the side of the glass to keep the bubbles."
es:
  title: "Spritz veneciano"
  pour: "Reparte {el ice} en copas grandes. Vierte {el wine} y después {el bitter}."
  stir: "Completa con {el soda} y remueve una vez, con suavidad.[ Decora las copas con {el orange}.]"
  tips: "Vierte las bebidas por la pared de la copa para conservar las burbujas."
pt:
  title: "Spritz veneziano"
  pour: "Encha taças grandes com {o ice}. Despeje {o wine} e depois {o bitter}."
  stir: "Complete com {o soda} e mexa uma vez, de leve.[ Junte {o orange}.]"
  tips: "Despeje as bebidas pela parede da taça, para não perder as bolhas."
pt-PT:
  pour: "Encha copos de balão com {o ice}. Deite {o wine} e depois {o bitter}."
  tips: "Deite as bebidas pela parede do copo, para não perderem o gás."
fr:
  title: "Spritz vénitien"
  pour: "Remplissez de grands verres {de ice}. Versez {le wine}, puis {le bitter}."
  stir: "Complétez avec {le soda} et remuez une fois, doucement.[ Ajoutez {le orange}.]"
  tips: "Versez {le wine} le long de la paroi du verre pour préserver les bulles."
de:
  title: "Venezianischer Spritz"
  pour: "Große Gläser mit {dem ice} füllen. Erst {den wine}, dann {den bitter} eingießen."
  stir: "Mit {dem soda} auffüllen und einmal sanft umrühren.[ {Den orange} zugeben.]"
  tips: "Am Glasrand entlang eingießen, so bleibt die Kohlensäure erhalten."
it:
  title: "Spritz"
  pour: "Riempite dei calici con {il ice}. Versate {il wine}, poi {il bitter}."
  stir: "Completate con {il soda} e mescolate una volta, con delicatezza.[ Aggiungete {il orange}.]"
  tips: "Versate lungo la parete del calice per non perdere le bollicine."
