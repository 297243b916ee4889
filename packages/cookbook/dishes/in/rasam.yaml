home: [IN]
family: soup
serves: 4
prep: 5
aka: [rasam, tomato rasam, saaru, chaaru]
items:
  tomato: 3, core, chopped
  tamarind: tamarind-paste 1 tbsp, core
  garlic: 4 clove, minor
  cumin: cumin-seed 2 tsp, minor
  peppercorn: 1 tsp, minor
  seed: mustard-seed 1 tsp, minor
  leaf: curry-leaf 10, optional
  turmeric: 0.5 tsp, optional
  cilantro: 10 g, optional, chopped
  oil: 1 tbsp
  water: 750 ml
  salt: 1 tsp
steps: { temper: 3, soften: 6, heat: 6 }
en:
  title: Rasam
  temper: "Pound {the peppercorn+cumin+garlic} coarsely. Let {the seed+leaf} crackle in {the oil} over a medium heat, then stir in the pounded spices."
  soften: "Add {the tomato+turmeric+salt} and cook for {time}, crushing everything to a pulp with the spoon."
  heat: "Add {the tamarind+water} and heat for {time}, until frothy. Take off the heat just before it boils[ and add {the cilantro}]."
  tips: "Tamarind pastes vary a lot in strength: add half, taste, then add the rest as needed."
  serve: "Over {rice}, or sipped from a cup."
es:
  title: Rasam
  temper: "Machaca {el peppercorn+cumin+garlic} en un mortero. Fríe {el seed+leaf} en {el oil} a fuego medio hasta que las semillas chisporroteen y añade la mezcla del mortero."
  soften: "Agrega {el tomato+turmeric+salt} y cocina {time}, aplastando con la cuchara, hasta que {el tomato} se {tomato=deshaga/deshagan}."
  heat: "Añade {el tamarind+water} y calienta {time}, hasta que se forme espuma. Retira el rasam del fuego justo antes de que hierva[ y agrega {el cilantro}]."
  tips: "La acidez de la pasta de tamarindo varía mucho: añade la mitad, prueba y ajusta."
  serve: "Sobre {rice} o en taza."
pt:
  title: Rasam
  temper: "Soque {o peppercorn+cumin+garlic} no pilão. Frite {o seed+leaf} {no oil}, em fogo médio, até as sementes estalarem, e junte os temperos socados."
  soften: "Acrescente {o tomato+turmeric+salt} e cozinhe por {time}, esmagando até obter uma polpa."
  heat: "Junte {o tamarind+water} e aqueça por {time}, até espumar. Desligue o fogo antes que ferva[ e adicione {o cilantro}]."
  tips: "A acidez da pasta de tamarindo varia muito: junte metade, prove e ajuste."
  serve: "Sobre {rice} ou em canecas, para beber."
pt-PT:
  temper: "Pise {o peppercorn+cumin+garlic} no almofariz. Frite {o seed+leaf} {no oil}, em lume médio, até as sementes estalarem, e junte os temperos pisados."
fr:
  title: Rasam
  temper: "Pilez grossièrement {le peppercorn+cumin+garlic}. Faites crépiter {le seed+leaf} dans {le oil} à feu moyen, puis ajoutez les épices pilées."
  soften: "Ajoutez {le tomato+turmeric+salt}, puis laissez fondre {time} en écrasant {le tomato} à la cuillère."
  heat: "Ajoutez {le tamarind+water} et chauffez {time}, jusqu'à ce que la surface mousse. Retirez du feu juste avant l'ébullition[ et ajoutez {le cilantro}]."
  tips: "L'acidité des pâtes de tamarin varie beaucoup : commencez par la moitié de la quantité indiquée, puis goûtez et ajustez."
  serve: "Sur {du rice}, ou à boire dans une tasse."
de:
  title: Rasam
  temper: "{Den peppercorn+cumin+garlic} im Mörser grob zerstoßen. {Den seed+leaf} {im oil} bei mittlerer Hitze anbraten, bis es knistert, dann die zerstoßenen Gewürze einrühren."
  soften: "{Den tomato+turmeric+salt} zugeben und {time} weich schmoren, dabei zerdrücken."
  heat: "{Den tamarind+water} zugeben und die Suppe {time} erhitzen, bis sie schäumt. Vom Herd nehmen, kurz bevor sie kocht[, und {den cilantro} zugeben]."
  tips: "Tamarindenpasten sind sehr unterschiedlich sauer: erst die Hälfte zugeben, kosten und nachwürzen."
  serve: "Mit {rice} servieren oder aus der Tasse trinken."
it:
  title: Rasam
  temper: "Pestate {il peppercorn+cumin+garlic}. Fate scoppiettare {il seed+leaf} {nel oil} a fuoco medio e unite le spezie pestate."
  soften: "Aggiungete {il tomato+turmeric+salt} e cuocete {time}, schiacciando bene."
  heat: "Unite {il tamarind+water} e scaldate {time}, finché si forma la schiuma. Spegnete prima del bollore[ e aggiungete {il cilantro}]."
  tips: "L'acidità della pasta di tamarindo varia molto: unitene metà, assaggiate e regolate."
  serve: "Con {rice}, o da bere in tazza."
