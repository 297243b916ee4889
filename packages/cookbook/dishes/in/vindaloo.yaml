home: [IN, GB]
family: curry
serves: 4
prep: 12
aka: [vindaloo, vindalho]
items:
  pork: pork-shoulder 750 g, core, cubed
  vinegar: 5 tbsp, core
  garlic: 8 clove
  ginger: 25 g, minor
  paprika: 2 tbsp, minor
  cayenne: 1.5 tsp, minor
  cumin: 2 tsp, minor
  cinnamon: 0.5 tsp, optional
  onion: 2, chopped-fine
  sugar: 2 tsp, optional
  oil: 3 tbsp
  water: 300 ml
  salt: 1 tsp
steps: { marinate: 5 + 4h, fry: 10 + 6, simmer: 70 }
en:
  title: Goan pork vindaloo
  aka: [pork vindaloo]
  marinate: "Blend {the garlic+ginger+paprika+cayenne+cumin+cinnamon+salt} with {the vinegar}. Coat {the pork} and chill for {time2}."
  fry: "Brown {the onion} in {the oil} for {time}. Add the meat with its marinade and fry for {time2}."
  simmer: "Add {the water+sugar}, cover and simmer for {time}, until tender, uncovering near the end to thicken the sauce."
  tips: "The curry is even better the next day, as its sharpness mellows overnight."
es:
  title: Vindaloo de Goa
  aka: [cerdo vindaloo]
  marinate: "Tritura {el garlic+ginger+paprika+cayenne+cumin+cinnamon+salt} con {el vinegar}. Unta {el pork} con este adobo y refrigera {time2}."
  fry: "Dora {el onion} en {el oil} {time}. Añade la carne con su adobo y sofríe {time2}."
  simmer: "Agrega {el water+sugar}, tapa y cuece {time}, hasta que la carne esté tierna; destapa al final para que la salsa espese."
  tips: "La acidez se suaviza de un día para otro."
pt:
  title: Vindalho de porco à goesa
  aka: [vindalho de porco]
  marinate: "Triture {o garlic+ginger+paprika+cayenne+cumin+cinnamon+salt} com {o vinegar}. Tempere {o pork} com essa pasta e deixe marinar na geladeira por {time2}."
  fry: "Doure {o onion} {no oil} por {time}. Junte a carne com a marinada e refogue por {time2}."
  simmer: "Acrescente {o water+sugar} e cozinhe com tampa por {time}, até a carne ficar macia; no fim, deixe engrossar sem tampa."
  tips: "A acidez fica mais suave de um dia para o outro."
pt-PT:
  marinate: "Triture {o garlic+ginger+paprika+cayenne+cumin+cinnamon+salt} com {o vinegar}. Tempere {o pork} com essa pasta e {pork=deixe-o} marinar no frigorífico durante {time2}."
fr:
  title: Porc vindaloo de Goa
  marinate: "Mixez {le garlic+ginger+paprika+cayenne+cumin+cinnamon+salt} avec {le vinegar}. Enrobez {le pork} de cette marinade et réservez {time2} au frais."
  fry: "Faites dorer {le onion} {time} dans {le oil}. Ajoutez la viande et sa marinade et faites revenir {time2}."
  simmer: "Ajoutez {le water+sugar}, couvrez et laissez mijoter {time}, jusqu'à ce que la viande soit tendre ; découvrez à la fin pour faire épaissir la sauce."
  tips: "Ce plat est encore meilleur le lendemain, quand son acidité s'est adoucie."
de:
  title: Vindaloo aus Goa
  aka: [Schweine-Vindaloo]
  marinate: "{Den garlic+ginger+paprika+cayenne+cumin+cinnamon+salt} mit {dem vinegar} pürieren. {Den pork} darin {time2} im Kühlschrank marinieren."
  fry: "{Den onion} {time} {im oil} bräunen. Das Fleisch samt Marinade {time2} mitbraten."
  simmer: "{Den water+sugar} zugeben und das Fleisch zugedeckt {time} weich schmoren. Zuletzt die Sauce offen einkochen lassen."
  tips: "Zieht das Vindaloo über Nacht im Kühlschrank durch, wird die Säure milder."
it:
  title: Maiale vindaloo di Goa
  marinate: "Frullate {il garlic+ginger+paprika+cayenne+cumin+cinnamon+salt} con {il vinegar}. Condite {il pork} con questa marinata e lasciate in frigorifero per {time2}."
  fry: "Dorate {il onion} {nel oil} per {time}. Unite la carne con la marinata e rosolate {time2}."
  simmer: "Aggiungete {il water+sugar}, coprite e cuocete per {time}, finché la carne è tenera; verso la fine togliete il coperchio per far addensare il sugo."
  tips: "L'acidità si smorza dopo una notte di riposo."
