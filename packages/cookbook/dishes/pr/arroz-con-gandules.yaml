home: [PR, DO]
family: rice
classic: true
serves: 6
prep: 12
aka: [arroz con gandules, moro de guandules]
items:
  rice: 450 g, core, rinsed
  peas: pigeon-pea 260 g, core, drained
  ham: or bacon 100 g, optional, diced
  onion: 1
  bell: green-pepper or bell-pepper 1
  garlic: 4 clove, minor
  herb: culantro or cilantro 1 handful, minor
  tomato: passata 120 g, minor
  annatto: ground-annatto or paprika 1.5 tsp, minor
  olive: green-olive 50 g, optional
  oil: 4 tbsp
  water: 700 ml
  salt: 1.5 tsp
steps: { sofrito: 8, boil: 8, cook: 25 + 5 }
en:
  title: "Arroz con gandules"
  aka: [Puerto Rican rice, rice with pigeon peas]
  sofrito: "Blend {the onion+bell+garlic+herb} to a rough sofrito. Fry it in {the oil} with {the annatto+ham} in a heavy pot over a medium heat for {time}."
  boil: "Add {the tomato+peas+olive+water+salt} and bring to the boil. Stir in {the rice} and boil uncovered until the surface liquid has gone."
  cook: "Gather the grains into a mound, cover and cook over a low heat for {time}, turning them over once. Leave to rest for {time2}."
  tips: "Scrape the crisp crust, known as pegao, from the bottom of the pot and give everyone a little."
es:
  title: "Arroz con gandules"
  aka: [arroz con guandules]
  sofrito: "Tritura {el onion+bell+garlic+herb} para el sofrito. Cocínalo {time} en un caldero con {el oil+annatto+ham}, a fuego medio."
  boil: "Añade {el tomato+peas+olive+water+salt} y lleva a ebullición. Agrega {el rice} y hierve sin tapa hasta que se seque la superficie."
  cook: "Amontona el arroz, tapa y cuece {time} a fuego suave, volteándolo una vez. Deja reposar {time2}."
  tips: "Raspa el pegao, la costra tostada del fondo, y repártelo entre los platos: es la parte más codiciada."
pt:
  title: "Arroz con gandules"
  aka: [arroz com feijão-guandu, arroz porto-riquenho]
  sofrito: "Triture {o onion+bell+garlic+herb}. Em uma panela de fundo grosso, refogue essa pasta {no oil} com {o annatto+ham} por {time}, em fogo médio."
  boil: "Junte {o tomato+peas+olive+water+salt} e deixe ferver. Acrescente {o rice} e ferva sem tampa até a superfície secar."
  cook: "Junte o arroz no centro da panela, formando um monte, tampe e cozinhe em fogo baixo por {time}, revirando os grãos uma vez. Deixe descansar por {time2}."
  tips: "Raspe a crosta do fundo da panela, chamada pegao, e divida-a entre todos."
pt-PT:
  cook: "Junte o arroz no centro do tacho, formando um monte, tape e cozinhe em lume brando durante {time}, revirando os grãos uma vez. Deixe repousar durante {time2}."
  tips: "Raspe a crosta do fundo do tacho, chamada pegao, e divida-a entre todos."
fr:
  title: "Arroz con gandules"
  aka: [riz aux pois d'Angole, riz portoricain]
  sofrito: "Mixez grossièrement {le onion+bell+garlic+herb}. Dans une cocotte, faites revenir ce mélange {time} à feu moyen avec {le oil+annatto+ham}."
  boil: "Ajoutez {le tomato+peas+olive+water+salt} et portez à ébullition. Versez {le rice} et faites bouillir à découvert jusqu'à ce que la surface soit sèche."
  cook: "Rassemblez le riz en dôme, couvrez et faites cuire {time} à feu doux, en le retournant une fois. Laissez reposer {time2}."
  tips: "Grattez la croûte du fond, le pegao, et partagez-la."
de:
  title: "Arroz con Gandules"
  aka: [puerto-ricanischer Reis]
  sofrito: "{Den onion+bell+garlic+herb} grob mixen. In einem schweren Topf mit {dem oil+annatto+ham} bei mittlerer Hitze {time} anbraten."
  boil: "{Den tomato+peas+olive+water+salt} zugeben und aufkochen. {Den rice} einrühren und offen kochen, bis die Oberfläche trocken ist."
  cook: "Den Reis zur Mitte hin aufhäufen und zugedeckt bei kleiner Hitze {time} garen, einmal wenden. {time2} ruhen lassen."
  tips: "Die Kruste am Boden, den Pegao, abkratzen und mitservieren."
it:
  title: "Arroz con gandules"
  aka: [riso portoricano]
  sofrito: "Frullate grossolanamente {il onion+bell+garlic+herb}. Soffriggete il trito per {time} a fuoco medio in una casseruola con {il oil+annatto+ham}."
  boil: "Unite {il tomato+peas+olive+water+salt} e portate a bollore. Versate {il rice} e fate bollire senza coperchio finché la superficie è asciutta."
  cook: "Raccogliete il riso a cupola al centro della casseruola, coprite e cuocete per {time} a fuoco dolce, rigirandolo una volta. Fate riposare per {time2}."
  tips: "Raschiate la crosta sul fondo, il pegao, e dividetela tra i commensali."
