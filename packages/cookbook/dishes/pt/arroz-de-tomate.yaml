home: [PT]
family: rice
serves: 4
prep: 6
aka: [arroz de tomate malandrinho, arroz malandrinho, arroz de tomate]
items:
  rice: short-grain-rice or paella-rice or rice 250 g, core
  tomato: or canned-tomato 450 g, core, chopped
  onion: 120 g, chopped-fine
  garlic: 2 clove, minor, chopped-fine
  bay: bay-leaf 1, optional
  oil: olive-oil 3 tbsp
  water: 800 ml, boiling
  salt: 1 tsp
steps: { soften: 4, sauce: 5, cook: 14 }
en:
  title: Portuguese tomato rice
  aka: [arroz de tomate]
  soften: "Soften {the onion+garlic+bay} in {the oil} over a medium heat for {time}."
  sauce: "Add {the tomato+salt} and cook for {time}, crushing with the spoon, until saucy."
  cook: "Stir in {the rice+water}. Simmer half covered for {time}, stirring now and then, until just tender and still runny. Serve at once."
  tips: "Do not rinse the grains: their starch thickens the broth."
es:
  title: "Arroz con {tomato.sg} a la portuguesa"
  aka: [arroz de tomate]
  soften: "Pocha {el onion+garlic+bay} en {el oil} {time} a fuego medio."
  sauce: "Añade {el tomato+salt} y cocina {time}, aplastando {el tomato} con la cuchara, hasta obtener una salsa."
  cook: "Agrega {el rice+water}. Cuece {time} con la olla medio tapada, removiendo a ratos, hasta que {el rice} esté en su punto, pero aún caldoso. Sirve enseguida."
  tips: "No laves {el rice}: su almidón liga el caldo."
pt:
  title: Arroz de tomate
  aka: [arroz de tomate à portuguesa]
  soften: "Refogue {o onion+garlic+bay} {no oil} em fogo médio por {time}."
  sauce: "Junte {o tomato+salt} e deixe apurar por {time}, esmagando com a colher."
  cook: "Adicione {o rice+water}. Cozinhe em fogo baixo por {time}, mexendo de vez em quando, até {o rice} estar no ponto, mas ainda com bastante caldo. Sirva logo."
  tips: "Não lave o arroz: é o amido dos grãos que deixa o caldo cremoso."
fr:
  title: Riz à la tomate à la portugaise
  aka: [arroz de tomate]
  soften: "Faites revenir {le onion+garlic+bay} {time} dans {le oil} à feu moyen."
  sauce: "Ajoutez {le tomato+salt}, puis laissez compoter {time} en écrasant {le tomato} à la cuillère."
  cook: "Ajoutez {le rice+water}. Couvrez à demi et laissez mijoter {time}, en remuant de temps en temps : les grains doivent être tendres et baigner encore dans le jus. Servez aussitôt."
  tips: "Ne rincez pas {le rice} : c'est l'amidon qui lie la sauce."
de:
  title: "Portugiesischer {tomato~reis}"
  aka: [arroz de tomate]
  soften: "{Den onion+garlic+bay} {im oil} bei mittlerer Hitze {time} dünsten."
  sauce: "{Den tomato+salt} zugeben, zerdrücken und {time} einkochen."
  cook: "{Den rice+water} einrühren. Halb zugedeckt {time} köcheln lassen und ab und zu umrühren, bis {der rice} gar, aber noch leicht suppig ist. Sofort servieren."
  tips: "{Den rice} nicht waschen, denn die Stärke bindet den Sud."
it:
  title: Riso al pomodoro alla portoghese
  aka: [arroz de tomate]
  soften: "Fate appassire {il onion+garlic+bay} {nel oil} per {time} a fuoco medio."
  sauce: "Unite {il tomato+salt} e cuocete {time}, schiacciando con il cucchiaio."
  cook: "Aggiungete {il rice+water}. Fate sobbollire {time}, mescolando ogni tanto, finché i chicchi sono cotti e il tutto è ancora brodoso. Servite subito."
  tips: "Non sciacquate il riso: il suo amido serve a legare il sugo."
