home: [EG, SD, LB, SY, JO]
family: beans
classic: true
serves: 4
prep: 8
aka: [ful medames, foul medames, ful mudammas, foul moudammas, ful]
items:
  beans: cooked-fava-bean or borlotti-bean or pinto-bean 720 g, core, drained
  water: 200 ml
  garlic: 2 clove, crushed
  cumin: 1.5 tsp, minor
  lemon: lemon-juice 3 tbsp
  oil: olive-oil 4 tbsp
  tomato: 2, optional, diced-small
  parsley: 2 tbsp, optional, chopped
  salt: 0.5 tsp
steps: { simmer: 10, mash: 3 }
en:
  title: Ful medames
  aka: [Egyptian fava beans]
  simmer: "Simmer {the beans} with {the water+cumin+salt} for {time}, until very soft."
  mash: "Off the heat, mash roughly with {the garlic+lemon}. Spoon into bowls and top with {the oil+tomato+parsley}."
  tips: "Leave the ful a little runny, as it thickens on standing."
  serve: "For breakfast, with warm {pitta.sg}."
es:
  title: Ful medames
  simmer: "Cuece {el beans} en {el water}, con {el cumin+salt}, durante {time} a fuego suave, hasta que {beans=esté} muy {beans=tierno}."
  mash: "Fuera del fuego, añade {el garlic+lemon} y aplasta {el beans} sin {beans=deshacerlo} del todo. Reparte en platos hondos y termina con {el oil+tomato+parsley}."
  tips: "Déjalo algo caldoso, porque se espesa al reposar."
  serve: "En el desayuno, con {pitta.sg}."
pt:
  title: Ful medames
  simmer: "Cozinhe {o beans} com {o water+cumin+salt} em fogo baixo por {time}, até os grãos ficarem bem macios."
  mash: "Fora do fogo, amasse grosseiramente com {o garlic+lemon}. Distribua em tigelas e finalize com {o oil+tomato+parsley}."
  tips: "Deixe o ful bem cremoso, pois ele engrossa ao descansar."
  serve: "De manhã, com {pitta.sg}."
pt-PT:
  simmer: "Cozinhe {o beans} com {o water+cumin+salt} em lume brando durante {time}, até {beans=ficar/ficarem} bem {beans=macio}."
  mash: "Fora do lume, esmague grosseiramente {o beans} com {o garlic+lemon}. Distribua por tigelas e termine com {o oil+tomato+parsley}."
  tips: "Deixe o ful bem cremoso, porque engrossa ao repousar."
fr:
  title: Foul medames
  aka: [foul égyptien]
  simmer: "Faites mijoter {le beans} {time} avec {le water+cumin+salt}, jusqu'à ce que tout soit fondant."
  mash: "Hors du feu, écrasez grossièrement {le beans} avec {le garlic+lemon}. Répartissez dans des bols et garnissez avec {le oil+tomato+parsley}."
  tips: "Le foul épaissit en reposant : ne le faites pas trop réduire."
  serve: "Le matin, avec {du pitta}."
de:
  title: Ful medames
  simmer: "{Den beans} mit {water+cumin+salt} {time} sehr weich köcheln."
  mash: "{Den beans} vom Herd nehmen und mit {garlic+lemon} grob zerdrücken. In Schalen füllen und {den oil+tomato+parsley} darübergeben."
  tips: "Das Mus dickt noch nach und sollte deshalb etwas flüssiger vom Herd kommen."
  serve: "Zum Frühstück, mit {pitta.sg}."
it:
  title: Ful medames
  simmer: "Fate sobbollire {il beans} con {il water+cumin+salt} per {time}, finché tutto è morbidissimo."
  mash: "Fuori dal fuoco schiacciate grossolanamente {il beans} con {il garlic+lemon}. Distribuite il ful nelle ciotole e completate con {il oil+tomato+parsley}."
  tips: "Riposando, il ful si addensa: lasciatelo piuttosto morbido."
  serve: "A colazione, con {pitta.sg}."
