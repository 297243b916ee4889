home: [JM, GB]
family: rice
classic: true
serves: 6
prep: 4
aka: [rice and peas]
items:
  rice: 400 g, core, rinsed
  beans: kidney-bean 240 g, core, drained
  coconut: coconut-milk 400 ml, core
  green: spring-onion 3, bruised
  garlic: 3 clove, minor, crushed
  thyme: 4 sprig, minor
  allspice: 0.5 tsp, minor
  chilli: habanero 1, optional, whole
  water: 400 ml
  salt: 1.25 tsp
steps: { infuse: 5, cook: 18, rest: 8 }
en:
  title: "Jamaican rice and peas"
  infuse: "Simmer {the beans+coconut+water+green+garlic+thyme+allspice+salt} for {time}."
  cook: "Stir in {the rice}[ and sit {the chilli} on top, unbroken]. Cover tightly and cook on the lowest heat for {time}, until the liquid is absorbed."
  rest: "Rest off the heat for {time}. Remove the aromatics and fluff with a fork."
  tips: "Use the liquid from the tin as part of the water for a deeper colour."
es:
  title: "Arroz jamaicano con {beans}"
  aka: [arroz jamaicano]
  infuse: "Cuece {el beans+coconut+water+green+garlic+thyme+allspice+salt} {time} a fuego suave."
  cook: "Añade {el rice}[ y coloca encima {el chilli}, sin {chilli=romperlo}]. Tapa bien y cuece {time} a fuego mínimo, hasta que se absorba el líquido."
  rest: "Deja reposar {time} fuera del fuego. Retira los condimentos que hayan quedado enteros y separa los granos de arroz con un tenedor."
  tips: "Para darle más color al arroz, sustituye parte del agua por el líquido {del beans}."
pt:
  title: "Arroz jamaicano com feijão e coco"
  aka: [arroz jamaicano]
  infuse: "Ferva {o beans+coconut+water+green+garlic+thyme+allspice+salt} por {time} em fogo baixo."
  cook: "Junte {o rice}[ e ponha {o chilli} por cima, sem {chilli=furá-lo}]. Tampe bem e cozinhe em fogo mínimo por {time}, até o líquido secar."
  rest: "Deixe descansar por {time} fora do fogo. Retire os temperos inteiros e solte o arroz com um garfo."
  tips: "Para dar mais cor ao arroz, troque parte da água pelo caldo {do beans}."
pt-PT:
  cook: "Junte {o rice}[ e ponha {o chilli} por cima, sem {chilli|o|a|os|as} furar]. Tape bem e deixe cozer em lume mínimo durante {time}, até o líquido secar."
fr:
  title: "Riz jamaïcain aux haricots rouges"
  aka: [riz jamaïcain]
  infuse: "Faites frémir {le beans+coconut+water+green+garlic+thyme+allspice+salt} pendant {time}."
  cook: "Ajoutez {le rice}[ et posez {le chilli} dessus, sans {chilli=le} percer]. Couvrez bien et faites cuire {time} à feu très doux, jusqu'à ce que le liquide soit absorbé."
  rest: "Laissez reposer {time} hors du feu. Retirez les aromates et égrenez {le rice} à la fourchette."
  tips: "Pour une plus belle couleur, remplacez une partie de l'eau par le jus de la boîte {de beans}."
de:
  title: "Jamaikanischer Reis mit Bohnen"
  aka: [jamaikanischer Reis]
  infuse: "{Den beans+coconut+water+green+garlic+thyme+allspice+salt} {time} köcheln lassen."
  cook: "{Den rice} einrühren[ und {den chilli} im Ganzen darauflegen]. Gut zugedeckt bei kleinster Hitze {time} garen, bis die Flüssigkeit aufgesogen ist."
  rest: "Vom Herd nehmen und {time} ruhen lassen. Die Würzzutaten entfernen und den Reis auflockern."
  tips: "Für mehr Farbe einen Teil des Wassers durch die Flüssigkeit aus der Bohnendose ersetzen."
it:
  title: "Riso e fagioli alla giamaicana"
  aka: [riso giamaicano]
  infuse: "Fate sobbollire {il beans+coconut+water+green+garlic+thyme+allspice+salt} per {time}."
  cook: "Unite {il rice}[ e posate sopra {il chilli}, senza {chilli=romperlo}]. Coprite bene e cuocete {time} al minimo, finché il liquido è assorbito."
  rest: "Fate riposare per {time} a fuoco spento. Togliete gli aromi e sgranate il riso con una forchetta."
  tips: "Per dare colore al riso, sostituite parte dell'acqua con il liquido di conservazione {del beans}."
