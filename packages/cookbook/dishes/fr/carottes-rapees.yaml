home: [FR, BE, CH]
family: salad
classic: true
serves: 4
prep: 10
aka: [carottes râpées]
items:
  carrot: 500 g, core, grated-fine
  lemon: lemon-juice 2 tbsp
  mustard: dijon-mustard 1 tsp, minor
  oil: olive-oil 3 tbsp
  parsley: 2 tbsp, optional, chopped
  salt: 0.5 tsp
steps: { dress: 2, toss: 10 }
en:
  title: French grated carrot salad
  dress: "Whisk {the lemon+mustard+salt} in a salad bowl, then whisk in {the oil}."
  toss: "Toss with {the carrot+parsley} and leave for {time} to soften."
  tips: "The finer the shreds, the juicier the salad."
es:
  title: Ensalada francesa de zanahoria rallada
  dress: "Bate {el lemon+mustard+salt} en una ensaladera y añade {el oil}, sin dejar de batir, hasta que el aliño emulsione."
  toss: "Añade {el carrot+parsley}, mezcla bien y deja reposar {time}."
  tips: "Cuanto más {carrot=fino} ralles {el carrot}, más jugosa quedará la ensalada."
pt:
  title: Salada francesa de cenoura ralada
  dress: "Bata {o lemon+mustard+salt} em uma saladeira e incorpore {o oil}."
  toss: "Misture o molho com {o carrot+parsley} e deixe descansar por {time}."
  tips: "Quanto mais fino ralar, mais suculenta fica a salada."
pt-PT:
  tips: "Quanto mais finamente ralar {o carrot}, mais suculenta fica a salada."
fr:
  title: Carottes râpées
  aka: [salade de carottes râpées]
  dress: "Fouettez {le lemon+mustard+salt} dans un saladier, puis émulsionnez avec {le oil}."
  toss: "Mélangez avec {le carrot+parsley} et laissez reposer {time}."
  tips: "Plus la râpe est fine, plus la salade est juteuse."
de:
  title: "Französischer {carrot~salat}"
  dress: "{Den lemon+mustard+salt} in einer Schüssel verrühren und {den oil} unterschlagen."
  toss: "Mit {carrot+parsley} mischen und {time} ziehen lassen."
  tips: "Je feiner die Reibe, desto saftiger der Salat."
it:
  title: Insalata di carote alla francese
  dress: "Sbattete {il lemon+mustard+salt} in un'insalatiera ed emulsionate con {il oil}."
  toss: "Unite {il carrot+parsley} al condimento, mescolate e lasciate riposare per {time}."
  tips: "Più finemente grattugiate {il carrot}, più l'insalata risulterà succosa."
