home: [TH, LA]
family: salad
serves: 2
prep: 12
aka: [som tam, som tum]
items:
  papaya: green-papaya or kohlrabi 300 g, core, matchsticks
  garlic: 2 clove, minor
  chilli: birds-eye-chilli or chilli 2
  bean: yardlong-bean or green-bean 50 g, optional, chunks
  tomato: cherry-tomato 100 g, halved
  lime: lime-juice 3 tbsp, core
  fish: fish-sauce or soy-sauce 1.5 tbsp
  sugar: palm-sugar or sugar 1.5 tbsp, minor
  peanut: 30 g, optional, toasted
steps: { pound: 7, dress: 1, toss: 2 }
en:
  title: "Som tam"
  aka: [green papaya salad, Thai papaya salad]
  pound: "Pound {the garlic+chilli} roughly in a large mortar.[ Boil {the bean} for a few minutes, then add to the mortar and bruise.]"
  dress: "Work in {the sugar+fish+lime} until dissolved, then add and lightly crush {the tomato}."
  toss: "Add {the papaya} and pound lightly, turning with a spoon, until the shreds are coated in the dressing but still crunchy.[ Scatter with {the peanut}.]"
  tips: "If you do not have a mortar, use a sturdy bowl and the end of a rolling pin."
  serve: "With {glutinous-rice}."
es:
  title: "Som tam"
  aka: [ensalada de papaya verde]
  pound: "Machaca {el garlic+chilli} en un mortero grande.[ Cuece {el bean} unos minutos, {bean=añádelo} al mortero y {bean=golpéalo} un poco.]"
  dress: "Incorpora {el sugar+fish+lime}, mezcla hasta que todo se disuelva y aplasta ligeramente {el tomato}."
  toss: "Agrega {el papaya} y {papaya=golpéalo} con suavidad mientras mezclas con una cuchara, sin que pierda su textura crujiente.[ Reparte {el peanut} por encima.]"
  tips: "Si no tienes mortero, usa un bol y el extremo de un rodillo."
  serve: "Con {glutinous-rice}."
pt:
  title: "Som tam"
  aka: [salada de mamão verde, salada de papaia verde]
  pound: "Soque {o garlic+chilli} em um pilão grande.[ Cozinhe {o bean} por alguns minutos, {bean=ponha-o} no pilão e amasse de leve.]"
  dress: "Junte {o sugar+fish+lime} e mexa até {o sugar} se dissolver. Acrescente {o tomato} e {tomato=amasse-o} um pouco."
  toss: "Junte {o papaya} e soque de leve, virando com uma colher, para manter a textura crocante.[ Salpique {o peanut}.]"
  tips: "Se não tiver pilão, use uma tigela e a ponta de um rolo de massa."
  serve: "Com {glutinous-rice}."
pt-PT:
  pound: "Pise {o garlic+chilli} num almofariz grande.[ Coza {o bean} durante alguns minutos, {bean=ponha-o} no almofariz e {bean=esmague-o} ligeiramente.]"
  dress: "Junte {o sugar+fish+lime} e mexa até {o sugar} se dissolver. Acrescente {o tomato} e {tomato=esmague-o} um pouco."
  toss: "Junte {o papaya} e pise ligeiramente, virando com uma colher, para manter a textura crocante.[ Polvilhe com {o peanut}.]"
  tips: "Se não tiver almofariz, use uma tigela e a ponta de um rolo da massa."
fr:
  title: "Som tam"
  aka: [salade de papaye verte]
  pound: "Pilez {le garlic+chilli} dans un grand mortier.[ Blanchissez {le bean} quelques minutes, {bean=ajoutez-le} et {bean=écrasez-le} un peu.]"
  dress: "Incorporez {le sugar+fish+lime}, puis ajoutez {le tomato} et {tomato=écrasez-le} légèrement."
  toss: "Ajoutez {le papaya} et pilez doucement, en retournant la salade à la cuillère, pour qu'elle reste croquante.[ Parsemez {de peanut}.]"
  tips: "À défaut de mortier, utilisez un saladier et l'extrémité d'un rouleau à pâtisserie."
  serve: "Avec {du glutinous-rice}."
de:
  title: "Som Tam"
  aka: [Papayasalat, grüner Papayasalat]
  pound: "{Den garlic+chilli} in einem großen Mörser grob zerstoßen.[ {Den bean} einige Minuten kochen, zugeben und leicht anstoßen.]"
  dress: "{Den sugar+fish+lime} einarbeiten und {den tomato} leicht zerdrücken."
  toss: "{Den papaya} zugeben, nur leicht stampfen, damit alles knackig bleibt, und dabei mit einem Löffel wenden.[ Mit {dem peanut} bestreuen.]"
  tips: "Eine Schüssel und ein Holzstößel ersetzen den Mörser."
  serve: "Mit {glutinous-rice}."
it:
  title: "Som tam"
  aka: [insalata di papaya verde]
  pound: "Pestate {il garlic+chilli} in un grande mortaio.[ Sbollentate {il bean} per qualche minuto, {bean=unitelo} al trito e {bean=schiacciatelo} appena.]"
  dress: "Incorporate {il sugar+fish+lime}, poi schiacciate leggermente {il tomato}."
  toss: "Aggiungete {il papaya} e {papaya=pestatelo} delicatamente, {papaya=rigirandolo} con un cucchiaio, in modo che resti croccante.[ Cospargete con {il peanut}.]"
  tips: "Se non avete un mortaio, usate una ciotola e l'estremità di un matterello."
  serve: "Con {glutinous-rice}."
