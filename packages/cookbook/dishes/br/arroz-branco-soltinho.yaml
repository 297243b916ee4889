home: [BR, PT]
family: rice
classic: true
serves: 4
least: 2
prep: 3
aka: [arroz soltinho, arroz branco soltinho]
items:
  rice: 300 g, core
  oil: 1.5 tbsp
  onion: 80 g, optional, chopped-fine
  garlic: 2 clove, chopped-fine
  water: 650 ml, boiling
  salt: 1 tsp
steps: { fry: 4, cook: 15, rest: 5 }
en:
  title: Brazilian garlic rice
  aka: [Brazilian rice, Brazilian white rice]
  fry: "Soften {the onion+garlic} in {the oil} over a medium heat. Add {the rice} and stir until the grains are glossy and turning chalky white."
  cook: "Add {the water+salt} and stir once. Cook half covered over a low heat for {time}, until no liquid shows when you part the grains."
  rest: "Cover, leave off the heat for {time} and fluff with a fork."
  tips: "Stirring while it cooks makes it sticky."
es:
  title: Arroz blanco a la brasileña
  aka: [arroz brasileño]
  fry: "Sofríe {el onion+garlic} en {el oil} a fuego medio. Añade {el rice} y remueve hasta que los granos brillen y se vuelvan opacos."
  cook: "Agrega {el water+salt} y remueve una vez. Cuece {time} a fuego suave, medio tapado, hasta que no quede líquido en el fondo."
  rest: "Tapa, deja reposar {time} fuera del fuego y suelta los granos con un tenedor."
  tips: "No remuevas {el rice} durante la cocción, porque se apelmaza."
pt:
  title: Arroz soltinho
  aka: [arroz branco, arroz simples, arroz refogado]
  fry: "Refogue {o onion+garlic} {no oil} em fogo médio. Junte {o rice} e mexa até os grãos ficarem brilhantes e esbranquiçados."
  cook: "Acrescente {o water+salt} e mexa uma vez. Cozinhe em fogo baixo por {time}, com a tampa entreaberta, até não haver líquido no fundo."
  rest: "Tampe, deixe descansar por {time} fora do fogo e solte os grãos com um garfo."
  tips: "Mexer durante o cozimento é o que deixa o arroz empapado."
fr:
  title: Riz à la brésilienne
  aka: [riz brésilien]
  fry: "Faites revenir {le onion+garlic} dans {le oil} à feu moyen. Ajoutez {le rice} et remuez jusqu'à ce que les grains soient nacrés."
  cook: "Ajoutez {le water+salt} et remuez une fois. Laissez cuire {time} à feu doux, à demi couvert, jusqu'à absorption complète."
  rest: "Couvrez, laissez reposer {time} hors du feu et égrainez à la fourchette."
  tips: "Ne remuez pas pendant la cuisson, les grains colleraient."
de:
  title: Brasilianischer Knoblauchreis
  aka: [brasilianischer Reis]
  fry: "{Den onion+garlic} {im oil} bei mittlerer Hitze andünsten. {Den rice} zugeben und rühren, bis die Körner glänzen und weiß werden."
  cook: "{Den water+salt} zugeben und einmal umrühren. Halb zugedeckt bei kleiner Hitze {time} garen, bis am Boden keine Flüssigkeit mehr steht."
  rest: "Zugedeckt neben dem Herd {time} ruhen lassen und mit einer Gabel auflockern."
  tips: "Beim Garen nicht rühren, sonst kleben die Körner."
it:
  title: Riso bianco alla brasiliana
  aka: [riso brasiliano]
  fry: "Soffriggete {il onion+garlic} {nel oil} a fuoco medio. Unite {il rice} e tostatelo finché i chicchi sono lucidi e bianchi."
  cook: "Aggiungete {il water+salt} e mescolate una volta. Cuocete per {time} a fuoco basso, con il coperchio socchiuso, finché sul fondo non resta liquido."
  rest: "Coprite, fate riposare per {time} a fuoco spento e sgranate con una forchetta."
  tips: "Non mescolate in cottura, altrimenti i chicchi si incollano."
