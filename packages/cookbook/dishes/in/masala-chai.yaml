home: [IN, PK, NP, GB]
family: drink
classic: true
serves: 2
prep: 2
aka: [masala chai, chai, chai latte]
items:
  tea: black-tea 3 tsp, core
  milk: 250 ml, core
  water: 300 ml
  ginger: 15 g, crushed
  cardamom: cardamom-pod 4, minor, crushed
  cinnamon: cinnamon-stick 1, optional
  clove: 2, optional
  sugar: 4 tsp, minor
steps: { spice: 4 + 2, boil: 3 }
en:
  title: Masala chai
  aka: [chai tea]
  spice: "Simmer {the ginger+cardamom+cinnamon+clove} in {the water} for {time}. Add {the tea} and boil for {time2}."
  boil: "Add {the milk+sugar}. Let it rise to the boil, lower the heat and simmer for {time}, then strain into cups."
  tips: "Strong Assam stands up best to the spices."
es:
  title: Masala chai
  aka: [té chai]
  spice: "Cuece {el ginger+cardamom+cinnamon+clove} en {el water} {time}. Añade {el tea} y hierve {time2}."
  boil: "Agrega {el milk+sugar}. Cuando el chai empiece a subir, baja el fuego y déjalo cocer {time}. Cuélalo y sírvelo en tazas."
  tips: "Un té de Assam fuerte es el que mejor combina con las especias."
pt:
  title: Masala chai
  aka: [chá indiano]
  spice: "Ferva {o ginger+cardamom+cinnamon+clove} {no water} por {time}. Junte {o tea} e ferva por mais {time2}."
  boil: "Acrescente {o milk+sugar}. Quando voltar a ferver, abaixe o fogo, cozinhe por {time} e coe."
  tips: "Um chá forte, como o de Assam, é o que melhor combina com as especiarias."
fr:
  title: Masala chaï
  aka: [thé chaï, tchaï]
  spice: "Faites frémir {le ginger+cardamom+cinnamon+clove} {time} dans {le water}. Ajoutez {le tea} et faites bouillir {time2}."
  boil: "Ajoutez {le milk+sugar}. Quand le liquide monte, baissez le feu, laissez frémir {time} et filtrez."
  tips: "Choisissez un assam bien corsé : son goût ne sera pas masqué par les épices."
de:
  title: Masala Chai
  aka: [Chai-Tee]
  spice: "{Den ginger+cardamom+cinnamon+clove} {time} {im water} köcheln lassen. {Den tea} zugeben und {time2} mitkochen."
  boil: "{Den milk+sugar} zugeben, aufwallen und {time} sanft köcheln lassen. Den Chai durch ein Sieb in Tassen gießen."
  tips: "Kräftiger Assam passt am besten zu den Gewürzen."
it:
  title: Masala chai
  aka: [tè chai]
  spice: "Fate sobbollire {il ginger+cardamom+cinnamon+clove} {nel water} per {time}. Unite {il tea} e fate bollire per {time2}."
  boil: "Aggiungete {il milk+sugar}. Quando il liquido sale, abbassate il fuoco, cuocete per {time} e filtrate nelle tazze."
  tips: "Scegliete una varietà di {tea} dal gusto deciso, come l'Assam, che non si lascia coprire dalle spezie."
