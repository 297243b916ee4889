home: [US]
family: salad
serves: 6
prep: 14
aka: [cowboy caviar, Texas caviar]
items:
  beans: black-bean 240 g, core, drained-rinsed
  peas: black-eyed-pea or pinto-bean 240 g, drained-rinsed
  corn: sweetcorn 200 g, core, drained
  tomato: 2, diced-small
  peppers: bell-pepper 1, diced-small
  onion: red-onion 0.5, minor, chopped-fine
  jalapeno: 1, optional, seeded-chopped
  avocado: 1, optional, diced
  cilantro: 4 tbsp, optional, chopped
  lime: lime-juice or red-wine-vinegar 4 tbsp, minor
  oil: olive-oil 4 tbsp
  cumin: 0.5 tsp, optional
  salt: 0.5 tsp
steps: { dress: 2, toss: 10 }
en:
  title: Cowboy caviar
  dress: "Whisk {the lime+oil+cumin+salt} in a large bowl."
  toss: "Add {the beans+peas+corn+tomato+peppers+onion+jalapeno}, toss and leave for {time}.[ Fold in {the avocado+cilantro} last.]"
  tips: "Dice all the vegetables to about the size of the kernels, so that the salad is easy to scoop up."
  serve: "With {tortilla-chips}."
es:
  title: Cowboy caviar (ensalada texana)
  dress: "Bate {el lime+oil+cumin+salt} en un bol grande."
  toss: "Añade {el beans+peas+corn+tomato+peppers+onion+jalapeno}, mezcla y deja reposar {time}.[ Incorpora al final {el avocado+cilantro}.]"
  tips: "Corta las verduras muy pequeñas, más o menos del tamaño de las legumbres."
  serve: "Con {tortilla-chips}."
pt:
  title: Cowboy caviar (salada texana)
  dress: "Misture {o lime+oil+cumin+salt} em uma tigela grande."
  toss: "Junte {o beans+peas+corn+tomato+peppers+onion+jalapeno}, misture bem e deixe descansar por {time}.[ Por último, acrescente {o avocado+cilantro}.]"
  tips: "Corte tudo do tamanho dos grãos."
  serve: "Com {tortilla-chips}."
fr:
  title: Cowboy caviar (salade texane)
  dress: "Fouettez {le lime+oil+cumin+salt} dans un saladier."
  toss: "Ajoutez {le beans+peas+corn+tomato+peppers+onion+jalapeno}, mélangez et laissez reposer {time}.[ Incorporez en dernier {le avocado+cilantro}.]"
  tips: "Coupez tous les légumes en dés de la taille des grains {de corn}."
  serve: "Avec {du tortilla-chips}."
de:
  title: Cowboy Caviar (texanischer Bohnensalat)
  dress: "{Den lime+oil+cumin+salt} in einer großen Schüssel verrühren."
  toss: "{Den beans+peas+corn+tomato+peppers+onion+jalapeno} untermischen und {time} ziehen lassen.[ Zuletzt {den avocado+cilantro} unterheben.]"
  tips: "Das Gemüse sehr fein würfeln, damit sich alle Zutaten gut mischen."
  serve: "Mit {tortilla-chips}."
it:
  title: Cowboy caviar (insalata texana)
  dress: "Emulsionate {il lime+oil+cumin+salt} in una ciotola capiente."
  toss: "Unite {il beans+peas+corn+tomato+peppers+onion+jalapeno}, mescolate e fate riposare per {time}.[ Aggiungete alla fine {il avocado+cilantro}.]"
  tips: "Tagliate tutte le verdure a dadini grandi quanto i chicchi di {corn}."
  serve: "Con {tortilla-chips}."
