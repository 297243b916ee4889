home: [FR]
family: beans
serves: 6
least: 4
difficulty: medium
prep: 15
aka: [cassoulet]
items:
  beans: dried-white-bean 500 g, core
  duck: duck-confit 800 g
  sausage: 500 g, core
  pork: pork-belly or pork-shoulder 400 g, chunks
  onion: 2, chopped
  carrot: 1, minor, sliced
  garlic: 5 clove, minor, crushed
  paste: tomato-paste 1 tbsp, optional
  herbs: bouquet-garni 1, optional
  water: 2 l
  salt: 1 tsp
steps: { soak: "12h, of beans", simmer: 10 + 60, brown: "20, during", heat-oven: 150C, layer: 5, bake: 150 }
en:
  title: Cassoulet
  simmer: "Boil {the beans} hard in {the water} for {time}. Add {the carrot+herbs} and simmer for {time2}, until almost tender. Drain, keeping the liquid."
  brown: "Warm {the duck} in a frying pan to release the fat and lift out. Brown {the pork+sausage} in the fat, set aside, then soften {the onion+garlic+paste} in the same pan."
  layer: "Mix {the beans} with the contents of the pan and {the salt}. Layer with the meats in a deep dish and barely cover with the liquid."
  bake: "Bake uncovered for {time}, until the meats are tender. Each time a crust forms, push it down into the cassoulet, and add more liquid if the dish looks dry."
  tips: "It improves when reheated the next day with a little more liquid."
es:
  title: Cassoulet
  simmer: "Hierve {el beans} en {el water} durante {time}, a fuego fuerte. Añade {el carrot+herbs} y cuece {time2} a fuego suave. Escurre {el beans} y guarda el caldo."
  brown: "Calienta {el duck} en una sartén para que {duck=suelte/suelten} la grasa y {duck=resérvalo}. Dora en esa grasa {el pork+sausage}, retira las carnes y sofríe {el onion+garlic+paste}."
  layer: "Mezcla {el beans} con el sofrito y {el salt}. En una fuente honda, alterna capas de {beans} y de carne y añade el caldo justo para cubrirlas."
  bake: "Hornea {time} sin tapar, hasta que las carnes estén tiernas. Hunde la costra cada vez que se forme y añade caldo si se seca."
  tips: "Mejora al día siguiente, recalentado con un poco más de caldo."
pt:
  title: Cassoulet
  aka: [feijoada francesa]
  simmer: "Ferva {o beans} {no water} em fogo alto por {time}. Junte {o carrot+herbs} e cozinhe em fogo baixo por {time2}. Escorra e guarde o caldo."
  brown: "Aqueça {o duck} em uma frigideira, para soltar a gordura, e reserve. Doure {o pork+sausage} nessa gordura e retire. Na mesma frigideira, refogue {o onion+garlic+paste}."
  layer: "Misture {o beans} com o refogado e {o salt}. Em uma travessa funda, alterne camadas dessa mistura e das carnes e junte caldo só até cobrir."
  bake: "Asse sem cobrir por {time}, até as carnes ficarem macias. Sempre que se formar uma crosta, afunde-a com uma colher. Se o cassoulet secar, junte mais caldo."
  tips: "Fica melhor no dia seguinte, aquecido com mais um pouco de caldo."
pt-PT:
  simmer: "Ferva {o beans} {no water} em lume forte durante {time}. Junte {o carrot+herbs} e deixe cozer em lume brando durante {time2}. Escorra e guarde o caldo."
  brown: "Aqueça {o duck} numa frigideira, para largar a gordura, e {duck=reserve-o}. Aloure {o pork+sausage} nessa gordura e {pork+sausage=retire-o}. Na mesma frigideira, refogue {o onion+garlic+paste}."
  bake: "Leve ao forno, sem tapar, durante {time}, até as carnes ficarem tenras. Sempre que se formar uma crosta, afunde-a com uma colher. Se o cassoulet secar, junte mais caldo."
fr:
  title: Cassoulet
  aka: [cassoulet toulousain, cassoulet de Castelnaudary]
  simmer: "Faites cuire {le beans} {time} à gros bouillons dans {le water}. Ajoutez {le carrot+herbs}, puis laissez frémir {time2}. Égouttez {le beans} en réservant le jus de cuisson."
  brown: "Chauffez {le duck} à la poêle pour en faire fondre la graisse, puis {duck=réservez-le}. Dans cette graisse, faites dorer {le pork+sausage}. Retirez-les, puis faites revenir {le onion+garlic+paste}."
  layer: "Mélangez {le beans} avec le contenu de la poêle et {le salt}. Disposez-les dans une cassole en couches alternées avec les viandes, et mouillez à hauteur avec le jus de cuisson."
  bake: "Enfournez {time} à découvert, jusqu'à ce que les viandes soient fondantes. Enfoncez la croûte dès qu'elle se forme et rajoutez du jus au besoin."
  tips: "Le cassoulet est encore meilleur le lendemain, réchauffé avec un peu de jus."
de:
  title: Cassoulet
  simmer: "{Den beans} {im water} {time} sprudelnd kochen. {Den carrot+herbs} zugeben und {time2} köcheln lassen. Abgießen und den Sud auffangen."
  brown: "{Den duck} in einer Pfanne erwärmen, bis das Fett austritt, und herausnehmen. {Den pork+sausage} im Fett bräunen und ebenfalls herausnehmen. Dann {den onion+garlic+paste} darin andünsten."
  layer: "{Den beans} mit der {onion~mischung} und {salt} vermengen. Mit dem Fleisch in eine tiefe Form schichten und knapp mit Sud bedecken."
  bake: "Offen {time} backen, bis das Fleisch weich ist. Die Kruste immer wieder hinunterdrücken und bei Bedarf Sud nachgießen."
  tips: "Am nächsten Tag mit etwas Sud aufgewärmt schmeckt das Cassoulet noch besser."
it:
  title: Cassoulet
  simmer: "Fate bollire forte {il beans} {nel water} per {time}. Unite {il carrot+herbs} e fate sobbollire {time2}. Scolate conservando il brodo."
  brown: "Scaldate {il duck} in padella per scioglierne il grasso e {duck=tenetelo} da parte. Nella stessa padella rosolate {il pork+sausage}, togliete le carni e soffriggete {il onion+garlic+paste}."
  layer: "Mescolate {il beans} con il soffritto e {il salt}. {beans=Disponetelo} a strati in una pirofila alta, {beans=alternandolo} con le carni, e coprite a filo con il brodo."
  bake: "Infornate per {time} senza coprire, finché le carni sono tenere. Affondate la crosta ogni volta che si forma e aggiungete brodo se il cassoulet si asciuga."
  tips: "Il giorno dopo, scaldato con poco brodo, è ancora più buono."
