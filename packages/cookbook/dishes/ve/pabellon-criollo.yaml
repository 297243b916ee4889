home: [VE]
family: braise
classic: true
serves: 4
difficulty: medium
prep: 15
aka: [pabellón criollo, pabellón, carne mechada venezolana, carne mechada]
items:
  beef: flank-steak or beef-brisket 600 g, core
  beans: black-bean 480 g, core, drained
  rice: 280 g, core
  plantain: 2, ripe, peeled
  onion: 2, chopped-fine
  bell: red-pepper 1, diced-small
  garlic: 4 clove, minor, crushed
  tomato: 3, chopped
  cumin: 1 tsp, minor
  oil: 5 tbsp
  salt: 2 tsp
steps: { boil: 120, base: 8, stew: 20, cook-rice: "15 + 5, of rice, during", plate: 2 + 4 }
en:
  title: Pabellón criollo
  aka: [Venezuelan shredded beef]
  boil: "Cover {the beef} with water, add half {the salt} and simmer for {time}, until it pulls apart. Shred, keeping the broth."
  base: "Soften {the onion+bell+garlic+cumin} with the remaining salt in half of {the oil} for {time}. Transfer a third of this mixture to a small pan."
  stew: "Add the meat, {the tomato} and some of the broth to the larger pan, and {the beans} with a little more broth to the small one. Simmer both for {time}, until thick."
  plate: "Cut {the plantain} into long, slanting slices and fry these in the remaining oil for {time} a side, until caramelised. Serve everything side by side."
  tips: "Topped with a fried {egg.sg}, the dish is known as “pabellón a caballo”."
es:
  title: Pabellón criollo
  aka: [pabellón venezolano]
  boil: "Cubre {el beef} con agua, agrega la mitad {del salt} y cocina {time} a fuego bajo, hasta que la carne esté muy tierna. Deshiláchala y guarda el caldo."
  base: "En una sartén, sofríe {el onion+bell+garlic+cumin} durante {time} con la mitad {del oil} y el resto de la sal. Pasa un tercio del sofrito a una olla pequeña."
  stew: "Agrega a la sartén la carne, {el tomato} y dos cucharones de caldo. Pon en la olla {el beans} con otro cucharón de caldo. Cocina los dos guisos {time}, hasta que espesen."
  plate: "Corta {el plantain} en tajadas largas y fríelas en el aceite restante, {time} por cada lado. Sirve todas las preparaciones en el mismo plato, sin mezclarlas."
  tips: "Con un {egg.sg} frito encima se llama «a caballo»."
pt:
  title: Pabellón criollo
  boil: "Cubra {o beef} com água, junte metade {do salt} e cozinhe por {time}, até a carne se desfazer. Desfie e guarde o caldo."
  base: "Refogue {o onion+bell+garlic+cumin} com o resto do sal em metade {do oil} por {time}. Passe um terço do refogado para uma panela pequena."
  stew: "Na panela maior, junte a carne, {o tomato} e duas conchas do caldo. Na menor, junte {o beans} e uma concha do caldo. Deixe as duas no fogo por {time}, até os molhos engrossarem."
  plate: "Corte {o plantain} em fatias compridas e doure-as no óleo restante por {time} de cada lado. Sirva tudo lado a lado."
  tips: "Com um {egg.sg} frito por cima, o prato passa a se chamar “pabellón a caballo”."
pt-PT:
  boil: "Cubra {o beef} com água, junte metade {do salt} e deixe cozer durante {time}, até a carne se desfazer. Desfie-a e guarde o caldo."
  base: "Refogue {o onion+bell+garlic+cumin} com o resto do sal em metade {do oil} durante {time}. Passe um terço do refogado para um tacho pequeno."
  stew: "No tacho maior, junte a carne, {o tomato} e duas conchas do caldo. No mais pequeno, junte {o beans} e uma concha do caldo. Deixe os dois ao lume durante {time}, até os molhos engrossarem."
  tips: "Com um {egg.sg} estrelado por cima, o prato passa a chamar-se “pabellón a caballo”."
fr:
  title: Pabellón criollo
  boil: "Couvrez {le beef} d'eau, ajoutez la moitié {du salt} et laissez frémir {time}. Effilochez la viande et gardez le bouillon."
  base: "Faites fondre {le onion+bell+garlic+cumin} {time} avec le reste du sel dans la moitié {du oil}. Mettez-en un tiers dans une petite casserole."
  stew: "Ajoutez aux deux tiers restants la viande, {le tomato} et deux louches de bouillon. Dans la petite casserole, ajoutez {le beans} et une louche de bouillon. Laissez mijoter les deux préparations {time}."
  plate: "Coupez {le plantain} en longues tranches et faites-les dorer dans le reste d'huile, {time} par face. Disposez les différentes préparations côte à côte dans les assiettes."
  tips: "Surmonté d'un {egg.sg} au plat, le pabellón est dit « a caballo »."
de:
  title: Pabellón criollo
  boil: "{Den beef} mit Wasser bedecken und mit der Hälfte {vom salt} {time} köcheln lassen, bis {beef=er} zerfällt. Das Fleisch zerzupfen und den Sud aufbewahren."
  base: "{Den onion+bell+garlic+cumin} mit dem übrigen Salz in einer Pfanne in der Hälfte {vom oil} {time} dünsten. Ein Drittel davon in einen kleinen Topf umfüllen."
  stew: "Das Fleisch, {den tomato} und zwei Kellen Sud in die Pfanne geben. {Den beans} und eine Kelle Sud in den kleinen Topf geben. Beides {time} einkochen."
  plate: "{Den plantain} in lange Scheiben schneiden und im restlichen Öl je Seite {time} braun braten. Alles nebeneinander anrichten."
  tips: "Mit einem Spiegelei obendrauf heißt das Gericht „Pabellón a caballo“."
it:
  title: Pabellón criollo
  boil: "Coprite {il beef} d'acqua, unite metà {del salt} e fate sobbollire {time}. Sfilacciate la carne e tenete da parte il brodo."
  base: "Fate appassire {il onion+bell+garlic+cumin} con il sale rimasto in metà {del oil} per {time}. Trasferite un terzo del soffritto in un pentolino."
  stew: "Al soffritto rimasto unite la carne, {il tomato} e due mestoli di brodo; nel pentolino mettete {il beans} e un mestolo di brodo. Fate restringere entrambi i sughi per {time}."
  plate: "Tagliate {il plantain} a fette lunghe e doratele nell'olio rimasto, {time} per lato. Servite tutto nello stesso piatto."
  tips: "Con un {egg.sg} fritto sopra si chiama «a caballo»."
