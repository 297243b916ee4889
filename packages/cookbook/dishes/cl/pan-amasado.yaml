home: [CL]
family: bread
serves: 8
prep: 5
aka: [pan amasado]
items:
  flour: 500 g, core
  yeast: 7 g, core
  fat: lard or butter or shortening 60 g, melted
  water: 280 ml, lukewarm
  sugar: 1 tsp, minor
  salt: 1.75 tsp
steps: { knead: 12, rise: 60, shape: 5 + 20, heat-oven: 200C, bake: 20-25 }
en:
  title: Pan amasado
  aka: [Chilean country rolls]
  knead: "Mix {the flour+yeast+sugar+salt}, add {the water+fat} and knead for {time} to make a firm, smooth dough."
  shape: "Shape the dough into {6 cm} balls, flatten them until {2 cm} thick and prick with a fork. Place on a baking tray, cover and leave for {time2}."
  bake: "Bake for {time}, until the rolls are lightly golden and sound hollow when tapped. Wrap them in a cloth to keep them soft."
  serve: "Warm, with pebre or mashed {avocado.sg}."
es:
  title: Pan amasado
  knead: "Mezcla {el flour+yeast+sugar+salt}, agrega {el water+fat} y amasa {time}, hasta tener una masa firme y lisa."
  shape: "Forma bollos de {6 cm}, aplánalos hasta que tengan {2 cm} de grosor y pínchalos con un tenedor. Déjalos reposar {time2} en una bandeja, cubiertos con un paño."
  bake: "Hornéalos {time}, hasta que estén ligeramente dorados y suenen huecos al golpear la base. Envuélvelos en un paño para que se mantengan blandos."
  serve: "Caliente, con pebre o {avocado.sg}."
pt:
  title: Pan amasado
  aka: [pão caseiro chileno]
  knead: "Misture {o flour+yeast+sugar+salt}, junte {o water+fat} e sove por {time}, até a massa ficar firme e lisa."
  shape: "Faça bolas de {6 cm}, achate-as até ficarem com {2 cm} de espessura e fure-as com um garfo. Disponha-as em uma assadeira, cubra e deixe descansar por {time2}."
  bake: "Asse por {time}, até os pães dourarem de leve e soarem ocos quando se bate na base. Embrulhe-os em um pano, para ficarem macios."
  serve: "Quente, com pebre ou {avocado.sg}."
pt-PT:
  shape: "Faça bolas de {6 cm}, achate-as até ficarem com {2 cm} de espessura e fure-as com um garfo. Disponha-as num tabuleiro, tape-as e deixe-as repousar durante {time2}."
fr:
  title: Pan amasado
  knead: "Mélangez {le flour+yeast+sugar+salt}, ajoutez {le water+fat} et pétrissez {time}, jusqu'à obtenir une pâte ferme et lisse."
  shape: "Formez des boules de {6 cm}, aplatissez-les à {2 cm} et piquez-les à la fourchette. Laissez-les reposer {time2} sur une plaque, sous un linge."
  bake: "Enfournez {time} : les pains doivent être blonds et sonner creux. Enveloppez-les d'un linge pour les garder moelleux."
  serve: "Tiède, avec du pebre ou {du avocado.sg}."
de:
  title: Pan amasado
  knead: "{Den flour+yeast+sugar+salt} mischen, {den water+fat} zugeben und {time} zu einem festen, glatten Teig kneten."
  shape: "Kugeln von {6 cm} formen, auf {2 cm} flach drücken und einstechen. Zugedeckt {time2} auf dem Blech gehen lassen."
  bake: "Die kleinen Brote {time} backen, bis sie goldgelb sind und beim Klopfen hohl klingen. In ein Tuch wickeln, damit sie weich bleiben."
  serve: "Warm, mit Pebre oder {avocado.sg}."
it:
  title: Pan amasado
  knead: "Mescolate {il flour+yeast+sugar+salt}, unite {il water+fat} e lavorate per {time}, finché l'impasto è sodo e liscio."
  shape: "Formate delle palline di {6 cm}, schiacciatele fino a uno spessore di {2 cm} e bucherellatele. Lasciatele riposare coperte sulla teglia per {time2}."
  bake: "Infornate per {time}, finché i panini sono appena dorati e suonano a vuoto. Avvolgeteli in un telo perché restino morbidi."
  serve: "Caldo, con pebre o {avocado.sg}."
