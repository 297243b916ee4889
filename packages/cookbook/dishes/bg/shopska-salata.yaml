home: [BG, RS, MK]
family: salad
serves: 4
prep: 12
aka: [shopska salata, šopska salata, shopska]
items:
  tomato: 500 g, core, chunks
  cucumber: 1, core, diced
  bell: green-pepper or roasted-pepper 150 g, diced
  onion: 0.5, chopped-fine
  feta: 150 g, core, cold
  oil: sunflower-oil 3 tbsp
  vinegar: 1 tbsp, minor
  parsley: 2 tbsp, optional, chopped
  salt: to-taste
steps: { toss: 2, top: 2 }
en:
  title: Shopska salad
  aka: [Bulgarian salad]
  toss: "Toss {the tomato+cucumber+bell+onion} with {the oil+vinegar}, plus a little {salt}, and heap into bowls."
  top: "Grate {the feta} over the top in a thick white layer, and do not stir.[ Top with {the parsley}.]"
  tips: "Dress the salad at the last moment, or it will turn watery."
es:
  title: Ensalada shopska
  aka: [ensalada búlgara]
  toss: "Mezcla {el tomato+cucumber+bell+onion} con {el oil+vinegar}, más un poco de {salt}, y reparte en platos."
  top: "Ralla {el feta} por encima en una capa gruesa, sin remover.[ Decora con {el parsley}.]"
  tips: "Adereza la ensalada en el último momento para que no suelte agua."
pt:
  title: Salada shopska
  aka: [salada búlgara]
  toss: "Misture {o tomato+cucumber+bell+onion} com {o oil+vinegar}, tempere com um pouco de {salt} e distribua em tigelas."
  top: "Rale {o feta} por cima, em camada grossa, sem mexer.[ Decore com {o parsley}.]"
  tips: "Tempere só na hora de servir, para a salada não soltar água."
fr:
  title: Salade chopska
  aka: [salade bulgare]
  toss: "Mélangez {le tomato+cucumber+bell+onion} avec {le oil+vinegar}, ajoutez un peu {de salt}, puis dressez en dôme."
  top: "Râpez {le feta} dessus en couche épaisse, sans remuer.[ Parsemez {de parsley}.]"
  tips: "Assaisonnez la salade au dernier moment, sinon elle rend de l'eau."
de:
  title: Schopska-Salat
  aka: [Schopskasalat, bulgarischer Salat]
  toss: "{Den tomato+cucumber+bell+onion} mit {dem oil+vinegar} sowie wenig {salt} mischen und in Schalen häufen."
  top: "{Den feta} als dicke Haube darüberreiben, nicht unterrühren.[ Mit {dem parsley} bestreuen.]"
  tips: "Erst im letzten Moment anmachen, sonst zieht der Salat Wasser."
it:
  title: Insalata shopska
  aka: [insalata bulgara]
  toss: "Condite {il tomato+cucumber+bell+onion} con {il oil+vinegar}, aggiungete poco {salt} e distribuite nelle ciotole."
  top: "Grattugiate sopra {il feta} in uno strato spesso, senza mescolare.[ Completate con {il parsley}.]"
  tips: "Condite l'insalata all'ultimo momento, altrimenti le verdure rilasceranno acqua."
