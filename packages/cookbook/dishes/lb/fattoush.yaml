home: [LB, SY]
family: salad
serves: 4
prep: 12
aka: [fattoush, fattush, fatuche]
items:
  bread: pitta 2, core, torn
  lettuce: romaine or lettuce 250 g, chopped-rough
  tomato: 3, core, chunks
  cucumber: 1, half-moons
  radish: 6, optional, sliced-thin
  mint: or parsley 1 handful, minor, leaves
  sumac: 1 tbsp, minor
  lemon: lemon-juice 3 tbsp, minor
  molasses: pomegranate-molasses 1 tbsp, optional
  garlic: 1 clove, minor, grated
  oil: olive-oil 6 tbsp
  salt: 0.5 tsp
steps: { crisp: 5, dress: 2, toss: 2 }
en:
  title: "Fattoush"
  aka: [Lebanese bread salad]
  crisp: "Fry {the bread} in half of {the oil} over a medium heat for {time}, turning, until golden and brittle."
  dress: "Whisk the remaining oil with {the lemon+molasses+garlic+sumac+salt}."
  toss: "Toss {the lettuce+tomato+cucumber+radish+mint} with the dressing and add the crisp fried pieces just before serving so that they stay crunchy."
  tips: "Split the bread into its thin layers first, so that it fries up crisper."
es:
  title: "Fattoush"
  aka: [ensalada libanesa]
  crisp: "Dora {el bread} {time} en la mitad {del oil}, a fuego medio, hasta que {bread=esté crujiente}."
  dress: "Para el aliño, bate el resto del aceite con {el lemon+molasses+garlic+sumac+salt}."
  toss: "Mezcla {el lettuce+tomato+cucumber+radish+mint} con el aliño y añade {el bread} justo antes de servir."
  tips: "Separa las dos capas del pan antes de dorarlo para que quede más crujiente."
pt:
  title: "Fattoush"
  aka: [salada fatuche, salada libanesa]
  crisp: "Doure {o bread} em metade {do oil} por {time}, em fogo médio, até os pedaços ficarem crocantes."
  dress: "Bata o resto do azeite com {o lemon+molasses+garlic+sumac+salt}."
  toss: "Tempere {o lettuce+tomato+cucumber+radish+mint} com o molho. Junte {o bread} {bread=tostado} só na hora de servir."
  tips: "Separe as duas camadas do pão antes de dourá-lo, para que fique mais crocante."
pt-PT:
  tips: "Separe as duas camadas do pão antes de o alourar, para que fique mais crocante."
fr:
  title: "Fattouche"
  aka: [salade libanaise]
  crisp: "Dorez {le bread} {time} dans la moitié {du oil}, à feu moyen, jusqu'à ce que les morceaux croustillent."
  dress: "Fouettez le reste d'huile avec {le lemon+molasses+garlic+sumac+salt}."
  toss: "Versez cette sauce sur {le lettuce+tomato+cucumber+radish+mint}. Mélangez et ajoutez {le bread} {bread=doré} au dernier moment."
  tips: "Séparez d'abord les deux épaisseurs de chaque {bread.sg} : les morceaux seront plus croustillants."
de:
  title: "Fattoush"
  aka: [libanesischer Brotsalat, Fattusch]
  crisp: "{Den bread} in der Hälfte {vom oil} bei mittlerer Hitze {time} goldbraun und kross braten."
  dress: "Das übrige Öl mit {dem lemon+molasses+garlic+sumac+salt} verrühren."
  toss: "{Den lettuce+tomato+cucumber+radish+mint} mit dem Dressing anmachen und {den bread} erst zuletzt zugeben."
  tips: "Das Brot wird knuspriger, wenn man es vor dem Braten in seine beiden dünnen Lagen teilt."
it:
  title: "Fattoush"
  aka: [insalata libanese]
  crisp: "Dorate {il bread} per {time} in metà {del oil}, a fuoco medio, finché {bread=diventa/diventano} {bread=croccante}."
  dress: "Sbattete l'olio rimasto con {il lemon+molasses+garlic+sumac+salt}."
  toss: "Condite {il lettuce+tomato+cucumber+radish+mint} con la salsa e unite {il bread} solo all'ultimo momento."
  tips: "Separate prima gli strati del pane: verrà più croccante."
