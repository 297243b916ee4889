home: [TR, DE, GB, FR, AT, CH, IT, ES]
family: sandwich
classic: true
serves: 4
prep: 15
aka: [döner, doner kebab, döner kebap, kebab]
items:
  meat: ground-lamb or ground-beef 600 g, core
  onion: 1, grated
  yogurt: 300 g
  garlic: 3 clove, minor, grated
  cumin: 2 tsp, minor
  paprika: 2 tsp, minor
  oregano: 1 tsp, minor, dried
  bread: pitta 4, core
  tomato: 2, sliced
  lettuce: or red-cabbage 150 g, shredded
  salt: 1.25 tsp
  oil: 1 tbsp
steps: { heat-oven: 180C, knead: 6, bake: "45 + 20, by-size", crisp: 5, fill: 5 }
en:
  title: "Homemade doner kebab"
  aka: [doner]
  knead: "Squeeze {the onion} dry. Knead with {the meat+cumin+paprika+oregano+salt}, a little of {the yogurt} and most of {the garlic} for {time}, until very sticky."
  bake: "Press into a dense log, wrap tightly in foil and bake in a tin for {time}, until cooked through. Rest for {time2}."
  crisp: "Shave the log into thin slices and fry them in {the oil} over a high heat until the edges are crisp."
  fill: "Stir the remaining {garlic} into the rest of {the yogurt}. Warm {the bread} and fill with the meat and the sauce, then {the lettuce+tomato}."
  tips: "Chilled overnight, the log slices even more thinly."
es:
  title: "Döner kebab casero"
  aka: [kebab casero]
  knead: "Exprime bien {el onion} y {onion=mézclalo} con {el meat+cumin+paprika+oregano+salt}. Añade una cucharada {del yogurt} y la mayor parte {del garlic} y amasa {time}, hasta que la mezcla quede pegajosa."
  bake: "Forma un cilindro compacto, envuélvelo en papel de aluminio y hornea {time} en una fuente, hasta que esté bien hecho. Deja reposar {time2}."
  crisp: "Córtalo en láminas finas y dóralas en {el oil} a fuego fuerte, hasta que los bordes estén crujientes."
  fill: "Para la salsa, mezcla el resto {del yogurt+garlic}. Calienta {el bread} y {bread=rellénalo} con la carne y la salsa; termina con {el lettuce+tomato}."
  tips: "Si dejas la carne horneada una noche en la nevera, podrás cortarla aún más fina."
pt:
  title: "Döner kebab caseiro"
  aka: [kebab caseiro, churrasco grego]
  knead: "Esprema {o onion} e {onion=junte-o} {ao meat}. Tempere com {o cumin+paprika+oregano+salt}, acrescente uma colher {do yogurt} e a maior parte {do garlic} e amasse por {time}, até a mistura ficar bem homogênea."
  bake: "Modele um rolo compacto, embrulhe-o em papel-alumínio e asse em uma assadeira por {time}, até a carne cozinhar por completo. Deixe descansar por {time2}."
  crisp: "Corte o rolo em fatias finas e doure-as {no oil}, em fogo alto, até as bordas ficarem crocantes."
  fill: "Para o molho, misture o restante {do yogurt+garlic}. Aqueça {o bread} e {bread=recheie-o} com a carne e o molho. Finalize com {o lettuce+tomato}."
  tips: "Depois de uma noite na geladeira, a carne pode ser cortada em fatias ainda mais finas."
pt-PT:
  bake: "Molde um rolo compacto, embrulhe-o em papel de alumínio e asse-o num tabuleiro durante {time}, até a carne estar bem cozinhada. Deixe repousar durante {time2}."
fr:
  title: "Kebab maison"
  aka: [sandwich kebab]
  knead: "Pressez {le onion} pour en extraire le jus, puis {onion=malaxez-le} {time} avec {le meat+cumin+paprika+oregano+salt}, ainsi qu'une cuillerée {de yogurt} et la plus grande partie {du garlic}, jusqu'à ce que la farce soit collante."
  bake: "Formez un rouleau compact, serrez-le dans de l'aluminium et enfournez {time} dans un plat, jusqu'à ce qu'il soit cuit à cœur. Laissez reposer {time2}."
  crisp: "Taillez-le en fines lamelles et saisissez-les dans {le oil} à feu vif, jusqu'à ce que les bords croustillent."
  fill: "Pour la sauce, mélangez le reste {du yogurt+garlic}. Réchauffez {le bread} et {bread=garnissez-le} de viande et de sauce, puis ajoutez {le lettuce+tomato}."
  tips: "Après une nuit au frais, la viande se tranche encore plus finement."
de:
  title: "Selbst gemachter Döner"
  aka: [Döner selber machen, Dönerfleisch, Kebap]
  knead: "{Den onion} ausdrücken. Mit {dem meat+cumin+paprika+oregano+salt}, einem Löffel {yogurt} und dem Großteil {vom garlic} {time} kneten, bis die Masse klebt."
  bake: "Zu einer festen Rolle formen, straff in Alufolie wickeln und in einer Form {time} backen, bis sie durchgegart ist. {time2} ruhen lassen."
  crisp: "Das Fleisch hauchdünn aufschneiden und {im oil} bei starker Hitze knusprig braten."
  fill: "Den Rest von {yogurt+garlic} zu einer Sauce verrühren. {Den bread} erwärmen und mit dem Fleisch, {dem lettuce+tomato} sowie der Sauce füllen."
  tips: "Über Nacht gekühlt lässt sich das Fleisch noch dünner schneiden."
it:
  title: "Döner kebab fatto in casa"
  aka: [kebab fatto in casa]
  knead: "Strizzate {il onion} e {onion=mettetelo} in una ciotola con {il meat+cumin+paprika+oregano+salt}. Aggiungete un cucchiaio di {yogurt} e gran parte {del garlic}, poi impastate per {time}, finché il composto è ben legato."
  bake: "Formate un cilindro compatto, stringetelo nell'alluminio e infornate in una teglia per {time}, finché il rotolo è ben cotto. Fate riposare {time2}."
  crisp: "Tagliatelo a fettine sottili e rosolatele {nel oil} a fuoco vivo, finché i bordi sono croccanti."
  fill: "Preparate la salsa mescolando il resto {del yogurt+garlic}. Scaldate {il bread} e {bread=farcitelo} con la carne e la salsa, poi aggiungete {il lettuce+tomato}."
  tips: "Dopo una notte in frigorifero, il rotolo si taglia a fette ancora più sottili."
