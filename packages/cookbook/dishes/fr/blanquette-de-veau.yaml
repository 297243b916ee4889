home: [FR, BE]
family: stew
classic: true
serves: 4
prep: 15
aka: [blanquette, blanquette de veau]
items:
  veal: stewing-veal 900 g, core, chunks
  carrot: 3, sliced-thick
  onion: 1, quartered
  herbs: bouquet-garni 1, optional
  mushroom: 250 g, optional, quartered
  butter: 40 g, minor
  flour: or gluten-free-flour 40 g, minor
  cream: or creme-fraiche 150 ml
  yolk: egg-yolk 1, optional
  lemon: lemon-juice 1 tbsp, optional
  water: 1.2 l
  salt: 1 tsp
steps: { poach: 10 + 90, sauce: 12, finish: 5 }
en:
  title: Blanquette de veau
  aka: [veal blanquette, creamy veal stew]
  poach: "Bring {the veal} to the boil in {the water} and skim well. Add {the carrot+onion+herbs+salt}, cover and simmer gently for {time2}, until tender. Drain, keeping the broth."
  sauce: "Melt {the butter}, stir in {the flour} without browning and whisk in two thirds of the broth.[ Add {the mushroom}.] Simmer for {time}."
  finish: "[Discard {the herbs}. ]Warm the meat and vegetables in the sauce. Whisk {the cream+yolk+lemon} with a ladleful of the sauce, then stir the mixture into the pan off the heat."
  tips: "Do not let the finished sauce boil, or it may curdle."
  serve: "With {rice}."
es:
  title: Blanquette de ternera
  poach: "Pon a hervir {el veal} en {el water} y retira bien la espuma. Añade {el carrot+onion+herbs+salt}, tapa y cuece {time2} a fuego suave, hasta que la carne esté tierna. Cuela el caldo y resérvalo."
  sauce: "Derrite {el butter}, rehoga {el flour} sin que tome color y vierte dos tercios del caldo, batiendo.[ Añade {el mushroom}.] Cuece {time}."
  finish: "[Retira {el herbs}. ]Calienta la carne y las verduras en la salsa. Bate {el cream+yolk+lemon} con un cucharón de salsa e incorpora la mezcla al guiso fuera del fuego."
  tips: "No dejes que hierva la salsa terminada: puede cortarse."
  serve: "Con {rice}."
pt:
  title: Blanquette de vitela
  poach: "Ferva {o veal} com {o water} e retire a espuma. Junte {o carrot+onion+herbs+salt}, tampe e cozinhe em fogo baixo por {time2}, até a carne ficar macia. Coe e reserve o caldo."
  sauce: "Derreta {o butter}, misture {o flour} sem dourar e junte dois terços do caldo, batendo.[ Acrescente {o mushroom}.] Cozinhe por {time}."
  finish: "[Descarte {o herbs}. ]Aqueça a carne e os legumes no molho. Bata {o cream+yolk+lemon} com uma concha do molho e junte a mistura à panela, fora do fogo."
  tips: "Não ferva o molho pronto, pois pode talhar."
  serve: "Com {rice}."
fr:
  title: Blanquette de veau
  aka: [blanquette à l'ancienne]
  poach: "Mettez {le veal} dans {le water}, portez à ébullition et écumez. Ajoutez {le carrot+onion+herbs+salt}, couvrez et laissez frémir {time2}, jusqu'à ce que la viande soit tendre. Égouttez le tout en réservant le bouillon."
  sauce: "Faites un roux blanc avec {le butter+flour}, puis versez les deux tiers du bouillon en fouettant.[ Ajoutez {le mushroom}.] Laissez cuire {time}."
  finish: "[Retirez {le herbs}. ]Réchauffez la viande et les légumes dans la sauce. Fouettez {le cream+yolk+lemon} avec une louche de sauce, puis incorporez ce mélange hors du feu."
  tips: "Une fois liée, la sauce ne doit plus bouillir."
  serve: "Avec {du rice}."
de:
  title: Kalbsblanquette
  aka: [Kalbsfrikassee, Kalbsblankett]
  poach: "{Den veal} mit {dem water} aufkochen und abschäumen. {Den carrot+onion+herbs+salt} zugeben und zugedeckt {time2} sanft weich köcheln. Abgießen und den Sud auffangen."
  sauce: "{Den butter} zerlassen, {den flour} darin hell anschwitzen und zwei Drittel des Suds einrühren.[ {Den mushroom} zugeben.] {time} köcheln lassen."
  finish: "[{Den herbs} entfernen. ]Fleisch und Gemüse in der Sauce erwärmen. {Den cream+yolk+lemon} mit einer Kelle Sauce verquirlen, den Topf vom Herd nehmen und die Mischung einrühren."
  tips: "Die fertige Sauce nicht mehr kochen, sonst gerinnt sie."
  serve: "Mit {rice}."
it:
  title: Blanquette di vitello
  poach: "Portate a bollore {il veal} con {il water} e schiumate. Unite {il carrot+onion+herbs+salt}, coprite e fate sobbollire {time2}, finché la carne è tenera. Scolate conservando il brodo."
  sauce: "Sciogliete {il butter}, unite {il flour} senza far colorire e versate due terzi del brodo, mescolando con la frusta.[ Aggiungete {il mushroom}.] Cuocete {time}."
  finish: "[Eliminate {il herbs}. ]Scaldate carne e verdure nella salsa. Sbattete {il cream+yolk+lemon} con un mestolo di salsa e incorporate il composto fuori dal fuoco."
  tips: "Una volta legata, la salsa non deve più bollire."
  serve: "Con {rice}."
