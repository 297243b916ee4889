home: [IN, PK, GB, BD, NP]
family: rice
classic: true
serves: 4
least: 2
prep: 3
aka: [pulao, pilau, pilaf, pulav, matar pulao, veg pulao]
items:
  rice: basmati-rice or rice 300 g, core, rinsed
  onion: 1, sliced-thin
  pea: or mixed-vegetables 150 g, optional
  ghee: or oil 2 tbsp
  cumin: cumin-seed 1 tsp, minor
  cardamom: cardamom-pod 4, optional
  cinnamon: cinnamon-stick 1, optional
  water: 550 ml
  salt: 1 tsp
steps: { fry: 6, toast: 2, steam: 12 + 5 }
en:
  title: Pulao (Indian pilaf)
  aka: [pilau rice, rice pilaf, vegetable pulao]
  fry: "Heat {the ghee} in a heavy pan and let {the cumin+cardamom+cinnamon} sizzle. Add {the onion} and fry for {time}, until golden."
  toast: "Add {the rice+pea} and stir gently for {time}, until every grain is coated."
  steam: "Add {the water+salt} and bring to the boil. Cover tightly and cook on the lowest heat for {time}. Rest off the heat for {time2}, still covered, then fluff with a fork."
  tips: "Rinse the grains until the water runs clear, so that they stay separate."
es:
  title: Pulao (arroz pilaf indio)
  aka: [arroz pilaf, arroz pilau]
  fry: "Calienta {el ghee} en una cazuela y fríe {el cumin+cardamom+cinnamon} hasta que chisporroteen. Añade {el onion} y {onion=dóralo} {time}."
  toast: "Agrega {el rice+pea} y remueve con cuidado {time}, hasta que los granos brillen."
  steam: "Añade {el water+salt} y lleva a ebullición. Tapa bien y cuece {time} a fuego mínimo. Deja reposar {time2} sin destapar y suelta los granos con un tenedor."
  tips: "Para que {el rice} quede suelto, lávalo hasta que el agua salga clara."
pt:
  title: Pulao (arroz pilaf indiano)
  aka: [arroz pilaf, arroz indiano]
  fry: "Aqueça {o ghee} em uma panela e frite {o cumin+cardamom+cinnamon} até as especiarias chiarem. Junte {o onion} e doure por {time}."
  toast: "Acrescente {o rice+pea} e mexa com cuidado por {time}, até os grãos brilharem."
  steam: "Junte {o water+salt} e deixe ferver. Tampe bem e cozinhe em fogo baixo por {time}. Deixe descansar por {time2} sem abrir e solte com um garfo."
  tips: "Lave os grãos até a água sair limpa, para ficarem soltos."
fr:
  title: Pulao (riz pilaf indien)
  aka: [riz pilaf, riz indien]
  fry: "Chauffez {le ghee} dans une casserole et faites-y grésiller {le cumin+cardamom+cinnamon}. Ajoutez {le onion} et laissez dorer {time}."
  toast: "Ajoutez {le rice+pea} et remuez délicatement {time} pour nacrer les grains."
  steam: "Ajoutez {le water+salt} et portez à ébullition. Couvrez et faites cuire {time} à feu très doux. Laissez reposer {time2} à couvert, puis égrainez à la fourchette."
  tips: "Rincez {le rice} jusqu'à ce que l'eau soit claire : les grains se détacheront mieux."
de:
  title: Pulao (indischer Pilaw)
  aka: [Pilaw, Pilawreis, indischer Gewürzreis]
  fry: "{Den ghee} in einem Topf erhitzen und {den cumin+cardamom+cinnamon} kurz anrösten. {Den onion} zugeben und in {time} goldgelb braten."
  toast: "{Den rice+pea} zugeben und {time} behutsam rühren, bis alle Körner glänzen."
  steam: "Mit {dem water+salt} aufkochen und zugedeckt bei kleinster Hitze {time} garen. Vom Herd nehmen, {time2} nachziehen lassen und mit einer Gabel auflockern."
  tips: "Den Reis waschen, bis das Wasser klar bleibt, dann klebt er nicht."
it:
  title: Pulao (riso pilaf indiano)
  aka: [riso pilaf]
  fry: "Scaldate {il ghee} in una casseruola e fate sfrigolare {il cumin+cardamom+cinnamon}. Unite {il onion} e fate dorare per {time}."
  toast: "Aggiungete {il rice+pea} e tostate per {time}, mescolando con delicatezza."
  steam: "Unite {il water+salt} e portate a bollore. Coprite e cuocete per {time} a fuoco minimo. Lasciate riposare per {time2} senza togliere il coperchio, poi sgranate con una forchetta."
  tips: "Sciacquate {il rice} finché l'acqua è limpida: i chicchi resteranno ben separati."
