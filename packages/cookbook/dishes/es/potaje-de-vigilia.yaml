home: [ES]
family: stew
classic: true
serves: 4
prep: 10
aka: [potaje de vigilia]
items:
  chickpea: 720 g, core, drained
  spinach: or chard 300 g, core, washed
  cod: salt-cod 300 g, core, desalted, chunks
  onion: 1, chopped-fine
  garlic: 3 clove, chopped
  bread: 1 slice
  paprika: 2 tsp, minor
  egg: 2, optional, hard-boiled, quartered
  oil: olive-oil 4 tbsp
  water: 900 ml
  salt: to-taste
steps: { fry: 3, simmer: 8 + 15, finish: 5 }
en:
  title: Potaje de vigilia
  aka: [Spanish Lenten stew]
  fry: "Fry {the bread+garlic} in {the oil} in a large pot until golden. Lift out and pound to a paste."
  simmer: "Soften {the onion} in the pot for {time}. Stir in {the paprika}, then immediately add {the water+chickpea}, along with the paste. Simmer for {time2}."
  finish: "Add {the spinach+cod} and cook gently for {time}, until the fish flakes. Taste, then season with {salt}[ and top with {the egg}]."
  tips: "It tastes better the next day."
es:
  title: Potaje de vigilia
  aka: [potaje, potaje de Semana Santa, potaje de garbanzos, garbanzos con bacalao]
  fry: "Dora {el bread+garlic} en una olla con {el oil}. Sácalos y machácalos en el mortero."
  simmer: "Pocha {el onion} {time} en la olla. Añade {el paprika} y, enseguida, {el water+chickpea}, junto con el majado. Cuece {time2} a fuego suave."
  finish: "Incorpora {el spinach+cod} y cuece {time}, hasta que el pescado se separe en lascas. Ajusta de {salt} solo al final[ y sirve con {el egg}]."
  tips: "El potaje está aún mejor de un día para otro."
pt:
  title: Potaje de vigilia
  fry: "Doure {o bread+garlic} {no oil}, em uma panela grande. Retire e amasse até obter uma pasta."
  simmer: "Refogue {o onion} na panela por {time}. Junte {o paprika} e, logo depois, {o water+chickpea}, com a pasta. Cozinhe por {time2} em fogo baixo."
  finish: "Acrescente {o spinach+cod} e cozinhe por {time}, até o peixe se separar em lascas. Só então acerte {o salt}[ e sirva com {o egg}]."
  tips: "Fica melhor no dia seguinte."
pt-PT:
  fry: "Aloure {o bread+garlic} {no oil}, numa panela grande. {bread+garlic=Retire-o} e {bread+garlic=esmague-o} até obter uma pasta."
fr:
  title: Potaje de vigilia
  fry: "Faites dorer {le bread+garlic} dans une cocotte avec {le oil}. Retirez le tout et pilez-le au mortier."
  simmer: "Faites fondre {le onion} {time} dans la cocotte. Ajoutez {le paprika} puis, aussitôt, {le water+chickpea}, avec le contenu du mortier. Laissez mijoter {time2}."
  finish: "Ajoutez {le spinach+cod}, puis laissez frémir {time}, jusqu'à ce que le poisson s'effeuille. Goûtez, ajoutez {du salt} si nécessaire[ et servez avec {le egg}]."
  tips: "Ce plat est encore meilleur le lendemain."
de:
  title: Potaje de vigilia
  aka: [spanischer Fasteneintopf]
  fry: "{Den bread+garlic} in einem Topf {im oil} goldbraun braten. Herausnehmen und im Mörser zu einer Paste zerstoßen."
  simmer: "{Den onion} im Topf {time} dünsten. {Den paprika} einrühren, sofort {den water+chickpea} sowie die Paste zugeben und {time2} köcheln lassen."
  finish: "{Den spinach+cod} zugeben und {time} sanft garen, bis der Fisch blättrig zerfällt. Erst jetzt mit {salt} abschmecken[ und {den egg} darauflegen]."
  tips: "Aufgewärmt schmeckt der Eintopf noch besser."
it:
  title: Potaje de vigilia
  fry: "Dorate {il bread+garlic} in una pentola con {il oil}, poi prelevateli e pestateli nel mortaio."
  simmer: "Fate appassire {il onion} nella pentola per {time}. Unite {il paprika} e subito dopo {il water+chickpea}, insieme al composto pestato. Fate sobbollire {time2}."
  finish: "Aggiungete {il spinach+cod} e cuocete {time}, finché il pesce si sfalda. Solo ora regolate di {salt}[ e servite con {il egg}]."
  tips: "Il giorno dopo è ancora più buono."
