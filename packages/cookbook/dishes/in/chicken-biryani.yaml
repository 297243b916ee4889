home: [IN, PK, BD, GB, AE]
family: rice
classic: true
serves: 6
difficulty: medium
prep: 15
aka: [biryani, biriyani, murgh biryani, dum biryani]
items:
  main: chicken-thigh 800 g, core, chunks
  rice: basmati-rice 450 g, core, rinsed
  yogurt: 200 g
  onion: 3, sliced-thin
  garlic: 5 clove, minor, grated
  ginger: 30 g, minor, grated
  masala: garam-masala 2 tbsp
  cayenne: 1 tsp, optional
  cardamom: cardamom-pod 6, optional
  mint: or cilantro 1 handful, optional, chopped
  saffron: 1 pinch, optional
  ghee: or oil 6 tbsp
  salt: 2 tsp
steps: { marinate: 60, fry: 18 + 10, parboil: "6, during", dum: 25 + 10 }
en:
  title: Chicken biryani
  marinate: "Mix {the main} with {the yogurt+garlic+ginger+masala+cayenne+salt} and chill for {time}."
  fry: "Fry {the onion} in {the ghee} in a heavy pot for {time}, until deep brown, and lift out half. Add the marinated mixture and cook for {time2}."
  parboil: "Meanwhile, boil {the rice+cardamom} in plenty of salted water for {time}, until still firm in the centre. Drain."
  dum: "Spread {the rice} in the pot and top with the reserved {onion}[ and {the mint}].[ Drizzle with {the saffron}, steeped in a little hot water.] Cover tightly and cook on the lowest heat for {time}, until cooked through. Rest for {time2}."
  tips: "A sheet of foil under the lid keeps the steam in."
es:
  title: Biryani de pollo
  marinate: "Mezcla {el main} con {el yogurt+garlic+ginger+masala+cayenne+salt} y refrigera {time}."
  fry: "En una olla de fondo grueso, fríe {el onion} en {el ghee} {time}, hasta que {onion=esté} bien {onion=dorado}, y reserva la mitad. Añade a la olla {el main} con su marinada y cocina {time2}."
  parboil: "Mientras tanto, hierve {el rice+cardamom} {time} en abundante agua con sal: el grano debe quedar firme. Escurre bien."
  dum: "Extiende {el rice} en la olla y {rice=cúbrelo} con {el onion} que reservaste[ y {el mint}].[ Riega con {el saffron} {saffron=disuelto} en un poco de agua caliente.] Tapa bien y cocina {time} a fuego mínimo, hasta que todo esté cocido. Deja reposar {time2}."
  tips: "Una hoja de papel de aluminio bajo la tapa retiene el vapor."
pt:
  title: Biryani de frango
  marinate: "Misture {o main} com {o yogurt+garlic+ginger+masala+cayenne+salt} e leve à geladeira por {time}."
  fry: "Em uma panela de fundo grosso, frite {o onion} {no ghee} por {time}, até {onion=dourar/dourarem} bem. Retire metade e reserve. Junte à panela {o main} com a marinada e cozinhe por {time2}."
  parboil: "Enquanto isso, ferva {o rice+cardamom} em bastante água com sal por {time}: o grão deve ficar firme. Escorra."
  dum: "Espalhe {o rice} na panela, sobre {o main}, e cubra com {o onion} que reservou[ e {o mint}].[ Regue com {o saffron} diluído em um pouco de água quente.] Tampe bem e deixe em fogo baixo por {time}, até tudo cozinhar por completo. Espere {time2} antes de destampar."
  tips: "Uma folha de papel-alumínio sob a tampa segura o vapor."
pt-PT:
  fry: "Num tacho de fundo grosso, frite {o onion} {no ghee} durante {time}, até {onion=alourar/alourarem} bem. Retire metade e reserve. Junte ao tacho {o main} com a marinada e cozinhe durante {time2}."
  parboil: "Entretanto, coza {o rice+cardamom} em bastante água com sal durante {time}: o bago deve ficar firme. Escorra."
  dum: "Espalhe {o rice} no tacho, sobre {o main}, e cubra com {o onion} que reservou[ e {o mint}].[ Regue com {o saffron} diluído num pouco de água quente.] Tape bem e deixe em lume brando durante {time}, até estar tudo cozido. Espere {time2} antes de destapar."
  tips: "Uma folha de papel de alumínio por baixo da tampa retém o vapor."
fr:
  title: Biryani au poulet
  aka: [poulet biryani]
  marinate: "Mélangez {le main} avec {le yogurt+garlic+ginger+masala+cayenne+salt} et réservez {time} au frais."
  fry: "Dans une cocotte, faites brunir {le onion} {time} dans {le ghee} et réservez-en la moitié. Ajoutez {le main} et la marinade, puis faites cuire {time2}."
  parboil: "Pendant ce temps, faites cuire {le rice+cardamom} {time} dans un grand volume d'eau bouillante salée : les grains doivent rester fermes. Égouttez."
  dum: "Étalez {le rice} dans la cocotte et ajoutez le reste {du onion}[, ainsi que {le mint}].[ Arrosez avec {le saffron} {saffron=infusé} dans un peu d'eau chaude.] Fermez bien la cocotte et laissez-la {time} sur feu très doux, jusqu'à ce que tout soit cuit à cœur. Laissez reposer {time2}."
  tips: "Une feuille d'aluminium sous le couvercle retient la vapeur."
de:
  title: Chicken Biryani
  aka: [Hähnchen-Biryani]
  marinate: "{Den main} mit {dem yogurt+garlic+ginger+masala+cayenne+salt} mischen und {time} kalt stellen."
  fry: "{Den onion} in einem schweren Topf {im ghee} {time} tiefbraun braten und die Hälfte herausnehmen. {Den main} samt Marinade in den Topf geben und {time2} garen."
  parboil: "Inzwischen {den rice+cardamom} in reichlich Salzwasser {time} vorkochen, der Kern soll fest bleiben. Abgießen."
  dum: "{Den rice} im Topf verteilen und die zweite Hälfte der {onion.pl}[ und {den mint}] daraufgeben.[ {Den saffron} in etwas heißem Wasser lösen und darüberträufeln.] Den Topf fest verschließen und das Biryani bei kleinster Hitze {time} fertig garen, dann {time2} ruhen lassen."
  tips: "Alufolie unter dem Deckel hält den Dampf im Topf."
it:
  title: Biryani di pollo
  aka: [pollo biryani]
  marinate: "Mescolate {il main} con {il yogurt+garlic+ginger+masala+cayenne+salt} e lasciate in frigorifero per {time}."
  fry: "Fate brunire {il onion} {nel ghee} per {time} in una pentola dal fondo spesso e tenetene da parte metà. Unite {il main} con la marinata e cuocete per {time2}."
  parboil: "Intanto lessate {il rice+cardamom} in abbondante acqua salata per {time}: il chicco deve restare sodo. Scolate."
  dum: "Stendete {il rice} nella pentola e coprite con il resto {del onion}[ e {il mint}].[ Irrorate con {il saffron} {saffron=sciolto} in poca acqua calda.] Chiudete bene e lasciate sul fuoco al minimo per {time}, fino a cottura completa. Fate riposare per {time2}."
  tips: "Un foglio di alluminio sotto il coperchio trattiene il vapore."
variants:
  vegetarian:
    aka: [veg biryani]
    items: { main: "mixed-vegetables 800 g, core" }
    steps: { marinate: 10, fry: 18 + 6, parboil: "6, during", dum: 20 + 10 }
    en:
      title: Vegetable biryani
      marinate: "Mix {the main} with {the yogurt+garlic+ginger+masala+cayenne+salt} and leave for {time}."
    es:
      title: Biryani de verduras
      marinate: "Mezcla {el main} con {el yogurt+garlic+ginger+masala+cayenne+salt} y deja reposar {time}."
    pt:
      title: Biryani de legumes
      marinate: "Misture {o main} com {o yogurt+garlic+ginger+masala+cayenne+salt} e deixe descansar por {time}."
    fr:
      title: Biryani aux légumes
      marinate: "Mélangez {le main} avec {le yogurt+garlic+ginger+masala+cayenne+salt} et laissez reposer {time}."
    de:
      title: Gemüse-Biryani
      marinate: "{Den main} mit {dem yogurt+garlic+ginger+masala+cayenne+salt} mischen und {time} ziehen lassen."
    it:
      title: Biryani di verdure
      marinate: "Mescolate {il main} con {il yogurt+garlic+ginger+masala+cayenne+salt} e lasciate riposare per {time}."
