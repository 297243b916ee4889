home: [CO, VE, DO, PR, PA, NI]
family: soup
classic: true
serves: 6
least: 4
prep: 20
aka: [mondongo, sopa de mondongo]
items:
  tripe: 700 g, core, cleaned
  lime: 1, juiced
  pork: pork-shoulder 350 g, diced
  water: 2.5 l
  onion: spring-onion 4, chopped
  tomato: 2, chopped
  cumin: 1 tsp, minor
  potato: 600 g, core, peeled-diced
  carrot: 1, diced
  cilantro: 3 tbsp, optional, chopped
  oil: 2 tbsp
  salt: 2 tsp
steps: { boil: 120, fry: "10, during", simmer: 45 }
en:
  title: "Mondongo (Colombian tripe soup)"
  boil: "Rub {the tripe} with the juice of {the lime} and rinse. Simmer covered in {the water} for {time}, until tender, then dice finely and return to the pan."
  fry: "In a frying pan, cook {the onion+tomato+cumin} in {the oil} for {time}, until soft, then add the mixture to the soup."
  simmer: "Add {the pork+potato+carrot+salt}. Simmer for {time}, until the meat is cooked through and the soup thickens.[ Finish with {the cilantro}.]"
  tips: "A pressure cooker will cut the first simmering time by two thirds."
  serve: "With {rice}, {avocado.sg} and {banana.sg}."
es:
  title: "Sopa de mondongo"
  boil: "Frota {el tripe} con el zumo {del lime} y {tripe=enjuágalo}. {tripe=Cocínalo} {time} en {el water}, con tapa, hasta que {tripe=esté tierno}. {tripe=Córtalo} en cubitos y {tripe=devuélvelo} a la olla."
  fry: "Sofríe {el onion+tomato+cumin} en {el oil} {time} y añade este sofrito a la olla."
  simmer: "Agrega {el pork+potato+carrot+salt}. Cocina {time}, hasta que la carne esté bien cocida y la sopa espese.[ Termina con {el cilantro}.]"
  tips: "En olla a presión, la primera cocción se reduce a un tercio."
  serve: "Con {rice}, {avocado.sg} y {banana.sg}."
pt:
  title: "Sopa de mondongo colombiana"
  boil: "Esfregue {o tripe} com o suco {do lime} e enxágue. {tripe=Cozinhe-o} {no water} por {time}, com a panela tampada, até {tripe=ficar macio}. {tripe=Corte-o} em cubinhos e {tripe=devolva-o} à panela."
  fry: "Refogue {o onion+tomato+cumin} {no oil} por {time} e junte à panela."
  simmer: "Acrescente {o pork+potato+carrot+salt}. Cozinhe por {time}, até a carne ficar bem cozida e a sopa engrossar.[ Finalize com {o cilantro}.]"
  tips: "Na panela de pressão, o primeiro cozimento leva um terço do tempo."
  serve: "Com {rice}, {avocado.sg} e {banana.sg}."
pt-PT:
  boil: "Esfregue {o tripe} com o sumo {do lime} e {tripe=passe-o} por água. {tripe=Coza-o} {no water} durante {time}, com a panela tapada, até {tripe=ficar tenro}. {tripe=Corte-o} em cubinhos e volte a {tripe|pô-lo|pô-la|pô-los|pô-las} na panela."
  tips: "Na panela de pressão, a primeira cozedura demora um terço do tempo."
fr:
  title: "Mondongo (soupe de tripes colombienne)"
  boil: "Frottez {le tripe} avec le jus {du lime} et {tripe=rincez-le}. Dans une marmite, {tripe=faites-le} cuire {time} à couvert dans {le water} frémissante, puis {tripe=coupez-le} en petits dés et {tripe=remettez-le} dans le bouillon."
  fry: "Faites fondre {le onion+tomato+cumin} {time} dans {le oil}, puis versez le tout dans la marmite."
  simmer: "Ajoutez {le pork+potato+carrot+salt}. Laissez mijoter {time}, jusqu'à ce que la viande soit cuite à cœur et la soupe liée.[ Parsemez {de cilantro}.]"
  tips: "À l'autocuiseur, la première cuisson est trois fois plus courte."
  serve: "Avec {du rice}, {du avocado.sg} et {du banana.sg}."
de:
  title: "Mondongo (kolumbianische Kuttelsuppe)"
  boil: "{Den tripe} mit {lime~saft} abreiben und abspülen. {Im water} zugedeckt {time} weich köcheln, klein würfeln und zurück in den Topf geben."
  fry: "{Den onion+tomato+cumin} {im oil} {time} dünsten und in den Topf rühren."
  simmer: "{Den pork+potato+carrot+salt} zugeben. {time} köcheln lassen, bis das Fleisch durchgegart und die Suppe sämig ist.[ Mit {cilantro} bestreuen.]"
  tips: "Im Schnellkochtopf {tripe=braucht/brauchen} {der tripe} nur ein Drittel der Garzeit."
  serve: "Mit {rice}, {avocado.sg} und {banana.sg}."
it:
  title: "Mondongo (zuppa di trippa colombiana)"
  boil: "Strofinate {il tripe} con il succo {del lime} e {tripe=sciacquatelo}. {tripe=Fatelo} sobbollire {nel water} per {time} con il coperchio, poi {tripe=tagliatelo} a dadini e {tripe=rimettetelo} in pentola."
  fry: "Fate appassire {il onion+tomato+cumin} {nel oil} per {time} e versate il soffritto nella pentola."
  simmer: "Unite {il pork+potato+carrot+salt}. Cuocete {time}, finché la carne è ben cotta e la zuppa è densa.[ Completate con {il cilantro}.]"
  tips: "Con la pentola a pressione il tempo della prima cottura si riduce a un terzo."
  serve: "Con {rice}, {avocado.sg} e {banana.sg}."
