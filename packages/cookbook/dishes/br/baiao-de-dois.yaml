home: [BR]
family: rice
serves: 4
prep: 10
aka: [baião de dois]
items:
  beans: black-eyed-pea 400 g, core, drained
  rice: 250 g, core
  sausage: calabresa or smoked-sausage 200 g, optional, diced
  cheese: coalho-cheese or halloumi 150 g, optional, diced
  butter: 40 g, minor
  onion: red-onion 1, chopped
  garlic: 3 clove, minor, chopped-fine
  pepper: green-pepper 0.5, optional, diced
  cilantro: 1 handful, optional, chopped
  water: 550 ml, hot
  salt: 0.75 tsp
steps: { fry: 8, cook: 18, rest: 5 }
en:
  title: Baião de dois
  aka: [Brazilian rice and black-eyed peas]
  fry: "Melt {the butter} in a pot over a medium heat[ and brown {the sausage}]. Add {the onion+garlic+pepper} and cook until soft."
  cook: "Stir in {the rice}, then {the beans+water+salt}. Cover and cook over a low heat for {time}, until the grains are tender and still moist."
  rest: "[Fold in {the cheese}. ]Leave covered off the heat for {time}, then loosen with a fork.[ Scatter with {the cilantro}.]"
  tips: "If you cook {the beans} yourself, use their broth in place of the water."
es:
  title: Baião de dois
  aka: [arroz con frijoles del nordeste de Brasil]
  fry: "Derrite {el butter} en una olla a fuego medio[ y dora {el sausage}]. Sofríe {el onion+garlic+pepper}."
  cook: "Agrega {el rice}, rehoga un momento y añade {el beans+water+salt}. Tapa y cuece {time} a fuego suave, hasta que el arroz esté tierno y jugoso."
  rest: "[Incorpora {el cheese}. ]Deja reposar {time} con la olla tapada y suelta los granos con un tenedor.[ Termina con {el cilantro}.]"
  tips: "Si preparas {el beans} en casa, usa su caldo de cocción en lugar del agua."
pt:
  title: Baião de dois
  aka: [baião, baião de dois nordestino]
  fry: "Derreta {o butter} em fogo médio[ e doure {o sausage}]. Junte {o onion+garlic+pepper} e refogue até murchar."
  cook: "Acrescente {o rice}, mexa e junte {o beans+water+salt}. Tampe e cozinhe em fogo baixo por {time}, até os grãos ficarem macios, mas ainda úmidos."
  rest: "[Junte {o cheese} e misture. ]Deixe descansar por {time} fora do fogo, com a panela tampada, e solte os grãos com um garfo.[ Finalize com {o cilantro}.]"
  tips: "Se cozinhar o feijão em casa, use o caldo dele no lugar da água."
pt-PT:
  fry: "Derreta {o butter} em lume médio[ e aloure {o sausage}]. Junte {o onion+garlic+pepper} e refogue até amolecerem."
  rest: "[Junte {o cheese} e misture. ]Deixe repousar durante {time} fora do lume, com o tacho tapado, e solte os grãos com um garfo.[ Termine com {o cilantro}.]"
  tips: "Se cozer o feijão em casa, use o caldo da cozedura em vez da água."
fr:
  title: Baião de dois
  aka: [riz aux haricots du Nordeste]
  fry: "Faites fondre {le butter} à feu moyen dans une cocotte[ et faites-y dorer {le sausage}]. Ajoutez {le onion+garlic+pepper} et faites-les revenir."
  cook: "Versez {le rice}, remuez, puis ajoutez {le beans+water+salt}. Couvrez et laissez cuire {time} à feu doux, jusqu'à ce que {le rice} {rice=soit} tendre."
  rest: "[Incorporez {le cheese}. ]Laissez reposer {time} à couvert, puis égrenez {le rice} à la fourchette.[ Parsemez {de cilantro}.]"
  tips: "Si vous faites cuire vous-même les haricots, utilisez leur jus de cuisson à la place de l'eau."
de:
  title: Baião de dois
  aka: [brasilianischer Bohnenreis]
  fry: "{Den butter} bei mittlerer Hitze zerlassen[ und {den sausage} anbraten]. {Den onion+garlic+pepper} darin weich dünsten."
  cook: "{Den rice} einrühren, dann {den beans+water+salt} zugeben. Zugedeckt bei kleiner Hitze {time} garen, bis die Körner weich und noch saftig sind."
  rest: "[{Den cheese} unterheben. ]Zugedeckt {time} ruhen lassen und auflockern.[ Mit {dem cilantro} bestreuen.]"
  tips: "Wer {den beans} selbst kocht, nimmt statt Wasser den Kochsud."
it:
  title: Baião de dois
  aka: [riso e fagioli del Nordeste]
  fry: "Sciogliete {il butter} a fuoco medio[ e rosolate {il sausage}]. Fate appassire {il onion+garlic+pepper}."
  cook: "Tostate {il rice} e unite {il beans+water+salt}. Coprite e cuocete per {time} a fuoco basso, finché i chicchi sono teneri e ancora umidi."
  rest: "[Incorporate {il cheese}. ]Fate riposare per {time} con il coperchio e sgranate il riso con una forchetta.[ Completate con {il cilantro}.]"
  tips: "Se lessate voi i legumi, usate il loro liquido al posto dell'acqua."
