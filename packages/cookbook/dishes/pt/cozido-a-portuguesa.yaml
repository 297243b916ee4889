home: [PT]
family: stew
classic: true
serves: 8
least: 4
difficulty: medium
prep: 25
aka: [cozido à portuguesa, cozido português]
items:
  beef: beef-shin 800 g, core
  pork: pork-rib or pork-belly 800 g, core
  chorizo: portuguese-chorizo or chorizo 250 g
  blood: black-pudding 200 g, optional
  farinheira: 1, optional
  cabbage: savoy-cabbage or cabbage 1 kg, core, wedges
  potato: 900 g, peeled-halved
  carrot: 4, peeled-halved
  turnip: 2, optional, peeled-halved
  rice: 300 g, optional
  water: 3.5 l
  salt: 3 tsp
steps: { meats: 90, links: 20, veg: 30, finish: 15 }
en:
  title: Cozido à portuguesa
  aka: [Portuguese boiled dinner]
  meats: "Bring {the beef+pork} to the boil in {the water} with {the salt}. Skim, cover and simmer for {time}."
  links: "Prick {the chorizo+blood+farinheira}, add to the pot and simmer for {time}. Lift out each piece of meat as it becomes tender and keep it covered, moistened with a little broth."
  veg: "Cook {the carrot+turnip+potato} in the broth for {time}, adding {the cabbage} halfway through, until tender."
  finish: "[Simmer {the rice}, covered, in twice its volume of the broth for {time}. ]Slice all the meats, warm them in the pot and arrange everything on a platter, moistened with broth."
  tips: "Keep the leftover broth for the next day's soup."
es:
  title: Cocido portugués
  aka: [cocido a la portuguesa]
  meats: "Pon a hervir {el beef+pork} en {el water} con {el salt}. Retira la espuma, tapa y cuece {time} a fuego suave."
  links: "Pincha {el chorizo+blood+farinheira}, añade estos embutidos a la olla y cuece {time}. Saca las carnes a medida que estén tiernas y resérvalas con un poco de caldo."
  veg: "Cuece {el carrot+turnip+potato} en el caldo {time} y añade {el cabbage} a media cocción."
  finish: "[Cuece {el rice} {time}, con tapa, en el doble de su volumen de caldo. ]Corta las carnes, caliéntalas en la olla y sirve todo en una fuente, con algo de caldo."
  tips: "Guarda el caldo que sobre para la sopa del día siguiente."
pt:
  title: Cozido à portuguesa
  aka: [cozido]
  meats: "Ponha {o beef+pork} em uma panela com {o water+salt} e deixe ferver. Retire a espuma, tampe e cozinhe em fogo baixo por {time}."
  links: "Fure {o chorizo+blood+farinheira} com um palito e cozinhe na panela por {time}. Retire as carnes à medida que ficarem tenras e reserve com um pouco de caldo."
  veg: "Cozinhe {o carrot+turnip+potato} no caldo por {time}, juntando {o cabbage} na metade do tempo."
  finish: "[Cozinhe {o rice} por {time}, com tampa, no dobro do volume de caldo. ]Corte as carnes, aqueça-as na panela e disponha tudo em uma travessa, regado com caldo."
  tips: "Guarde o caldo que sobrar para a sopa do dia seguinte."
pt-PT:
  meats: "Ponha {o beef+pork} numa panela com {o water+salt} e deixe levantar fervura. Retire a espuma, tape e deixe cozer em lume brando durante {time}."
  links: "Pique {o chorizo+blood+farinheira} com um palito, junte à panela e deixe cozer durante {time}. Retire as carnes à medida que ficarem tenras e reserve-as com um pouco de caldo."
  veg: "Coza {o carrot+turnip+potato} no caldo durante {time}, juntando {o cabbage} a meio da cozedura."
  finish: "[Coza {o rice} durante {time}, num tacho tapado, no dobro do seu volume de caldo. ]Corte as carnes, aqueça-as na panela e disponha tudo numa travessa, regado com caldo."
fr:
  title: Cozido à portuguesa
  aka: [pot-au-feu portugais]
  meats: "Mettez {le beef+pork} dans une marmite avec {le water+salt}, puis portez à ébullition. Écumez, couvrez et laissez frémir {time}."
  links: "Piquez {le chorizo+blood+farinheira}, puis pochez la charcuterie {time} dans la marmite. Retirez chaque viande dès qu'elle est tendre et réservez-la avec un peu de bouillon."
  veg: "Faites cuire {le carrot+turnip+potato} {time} dans le bouillon, en ajoutant {le cabbage} à mi-cuisson."
  finish: "[Faites cuire {le rice} {time} à couvert dans deux fois son volume de bouillon. ]Tranchez les viandes et réchauffez-les, puis dressez le tout sur un plat et arrosez de bouillon."
  tips: "Gardez le reste du bouillon pour la soupe du lendemain."
de:
  title: Cozido à portuguesa
  aka: [portugiesischer Fleischeintopf]
  meats: "{Den beef+pork} {im water} mit {dem salt} aufkochen, abschäumen und zugedeckt {time} köcheln lassen."
  links: "{Den chorizo+blood+farinheira} einstechen und {time} mitziehen lassen. Jedes Stück herausnehmen, sobald es weich ist, und mit etwas Sud warm halten."
  veg: "{Den carrot+turnip+potato} {time} im Sud garen, {den cabbage} nach der halben Zeit zugeben."
  finish: "[{Den rice} zugedeckt in der doppelten Menge Sud (nach Volumen) {time} garen. ]Das Fleisch aufschneiden, im Topf erwärmen und alles mit etwas Sud auf einer Platte anrichten."
  tips: "Der übrige Sud ergibt die Suppe für den nächsten Tag."
it:
  title: Cozido à portuguesa
  aka: [bollito portoghese]
  meats: "Mettete in una pentola {il beef+pork} con {il water+salt} e portate a bollore. Schiumate, coprite e fate sobbollire per {time}."
  links: "Bucherellate {il chorizo+blood+farinheira}, unite gli insaccati alla carne e cuocete per {time}. Prelevate le carni man mano che sono tenere e tenetele da parte con poco brodo."
  veg: "Lessate {il carrot+turnip+potato} nel brodo per {time}, unendo {il cabbage} a metà cottura."
  finish: "[Cuocete {il rice} per {time}, con il coperchio, nel doppio del suo volume di brodo. ]Affettate le carni, scaldatele e disponete tutto su un vassoio, bagnando con il brodo."
  tips: "Tenete il brodo avanzato per la minestra del giorno dopo."
