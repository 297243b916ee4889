home: [CL]
family: potatoes
serves: 4
prep: 10
aka: [chorrillana, chorrillana porteña]
items:
  fries: 800 g, core, frozen
  beef: beef-steak 450 g, core, strips
  onion: 2, core, sliced-thin
  egg: 4
  oil: 3 tbsp
  salt: 1 tsp
steps: { heat-oven: 220C, crisp: 25, soften: "15 + 4, during", pile: 4 }
en:
  title: Chorrillana
  crisp: "Bake {the fries} in a single layer for {time}, until crisp."
  soften: "Meanwhile, cook {the onion} in half {the oil} over a medium heat for {time}, until golden, and set aside. Sear {the beef} in the remaining oil over a high heat for {time2}. Season both with {the salt}."
  pile: "Fry {the egg} in the same pan until the whites are set. Heap {the fries} on one platter and top with {the onion}, the meat and finally {the egg}."
  tips: "In Valparaíso {the egg.pl} are scrambled into {the onion} instead."
es:
  title: Chorrillana
  crisp: "Hornea {el fries} {time} en una sola capa, hasta que {fries=esté crujiente}."
  soften: "Mientras tanto, dora {el onion} en la mitad {del oil} {time} a fuego medio y {onion=resérvalo}. Saltea {el beef} en el resto del aceite {time2} a fuego fuerte. Sazona todo con {el salt}."
  pile: "Fríe {el egg}. Amontona {el fries} en una fuente y pon encima {el onion}, la carne y, por último, {el egg}."
  tips: "En Valparaíso, {el egg.pl} se preparan revueltos con {el onion.sg}."
pt:
  title: Chorrillana
  crisp: "Asse {o fries} em uma só camada por {time}, até dourar."
  soften: "Enquanto isso, doure {o onion} em metade {do oil} por {time} e reserve. Sele {o beef} no restante {do oil}, em fogo alto, por {time2}. Tempere tudo com {o salt}."
  pile: "Frite {o egg}. Empilhe {o fries} em uma travessa e cubra com {o onion}, a carne e, por fim, {o egg}."
  tips: "Em Valparaíso, {o egg.pl} são mexidos com {o onion.sg}."
pt-PT:
  crisp: "Leve {o fries} ao forno, numa só camada, durante {time}, até {fries=dourar/dourarem}."
  pile: "Estrele {o egg}. Amontoe {o fries} numa travessa e cubra com {o onion}, a carne e, por fim, {o egg}."
fr:
  title: Chorrillana
  crisp: "Faites dorer {le fries} {time} au four, en une seule couche."
  soften: "Pendant ce temps, faites blondir {le onion} {time} dans la moitié {du oil} et {onion=réservez-le}. Saisissez {le beef} {time2} à feu vif dans le reste de l'huile. Assaisonnez avec {le salt}."
  pile: "Faites cuire {le egg} au plat. Dressez {le fries} en dôme sur une grande assiette et disposez par-dessus {le onion}, la viande et enfin {le egg}."
  tips: "À Valparaíso, on brouille {le egg.pl} avec {le onion}."
de:
  title: Chorrillana
  crisp: "{Den fries} nebeneinander in {time} knusprig backen."
  soften: "Inzwischen {den onion} in der Hälfte {vom oil} {time} goldbraun braten und herausnehmen. {Den beef} im übrigen Öl {time2} scharf anbraten. Beides mit {dem salt} würzen."
  pile: "{Den egg} in die Pfanne schlagen und braten. {Den fries} auf eine Platte häufen, darauf {den onion}, das Fleisch und zuletzt {den egg} geben."
  tips: "In Valparaíso werden {der egg.pl} mit {dem onion} verrührt."
it:
  title: Chorrillana
  crisp: "Fate dorare {il fries} in forno per {time}, in un solo strato."
  soften: "Intanto rosolate {il onion} in metà {del oil} per {time} e mettete da parte. Scottate {il beef} nell'olio rimasto per {time2} a fuoco vivo. Condite con {il salt}."
  pile: "Friggete {il egg}. Ammucchiate {il fries} su un vassoio e coprite con {il onion}, la carne e infine {il egg}."
  tips: "A Valparaíso {il egg.pl} si strapazzano con {il onion}."
