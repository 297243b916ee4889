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
  crisp: "Shave into thin slices and fry in {the oil} over a high heat until the edges are crisp."
  fill: "Stir the remaining {garlic} into the rest of {the yogurt}. Warm {the bread} and fill with the meat and the sauce, then {the lettuce+tomato}."
  tips: "Chilled overnight, the log slices even more thinly."
es:
  title: "Döner kebab casero"
  aka: [kebab casero]
  knead: "Exprime {el onion}. Amasa {time} con {el meat+cumin+paprika+oregano+salt}, una cucharada {del yogurt} y la mayor parte {del garlic}, hasta que la mezcla se pegue."
  bake: "Forma un cilindro compacto, envuélvelo en papel de aluminio y hornea {time} en una fuente, hasta que esté bien hecho. Deja reposar {time2}."
  crisp: "Córtalo en láminas finas y dóralas en {el oil} a fuego fuerte, hasta que los bordes estén crujientes."
  fill: "Mezcla el resto {del yogurt+garlic}. Calienta {el bread} y rellena con la carne y la salsa; termina con {el lettuce+tomato}."
  tips: "Tras una noche en la nevera se corta aún más fino."
pt:
  title: "Döner kebab caseiro"
  aka: [kebab caseiro, churrasco grego]
  knead: "Esprema {o onion}. Sove por {time} com {o meat+cumin+paprika+oregano+salt}, uma colher {do yogurt} e a maior parte {do garlic}, até ficar bem homogêneo."
  bake: "Modele um rolo compacto, embrulhe em papel-alumínio e asse por {time} em uma assadeira, até cozinhar por completo. Deixe descansar por {time2}."
  crisp: "Corte em fatias finas e doure {no oil} em fogo alto, até as bordas ficarem crocantes."
  fill: "Misture o resto {do yogurt+garlic}. Aqueça {o bread} e recheie com a carne e o molho; finalize com {o lettuce+tomato}."
  tips: "Depois de uma noite na geladeira, a carne pode ser cortada em fatias ainda mais finas."
fr:
  title: "Kebab maison"
  aka: [sandwich kebab]
  knead: "Pressez {le onion}. Pétrissez {time} avec {le meat+cumin+paprika+oregano+salt}, une cuillerée {de yogurt} et l'essentiel {du garlic}, jusqu'à ce que la farce colle."
  bake: "Formez un rouleau compact, serrez-le dans de l'aluminium et enfournez {time} dans un plat, jusqu'à ce qu'il soit cuit à cœur. Laissez reposer {time2}."
  crisp: "Taillez-le en fines lamelles et saisissez-les dans {le oil} à feu vif, jusqu'à ce que les bords croustillent."
  fill: "Mélangez le reste {du yogurt+garlic}. Réchauffez {le bread} et garnissez avec la viande et la sauce, puis {le lettuce+tomato}."
  tips: "Après une nuit au frais, la viande se tranche encore plus finement."
de:
  title: "Selbst gemachter Döner"
  aka: [Döner selber machen, Dönerfleisch, Kebap]
  knead: "{Den onion} ausdrücken. Mit {dem meat+cumin+paprika+oregano+salt}, einem Löffel {yogurt} und dem Großteil {vom garlic} {time} kneten, bis die Masse klebt."
  bake: "Zu einer festen Rolle formen, straff in Alufolie wickeln und in einer Form {time} backen, bis sie durchgegart ist. {time2} ruhen lassen."
  crisp: "Hauchdünn aufschneiden und {im oil} bei starker Hitze knusprig braten."
  fill: "Den Rest {yogurt+garlic} verrühren. {Den bread} erwärmen und mit dem Fleisch, {dem lettuce+tomato} sowie der Sauce füllen."
  tips: "Über Nacht gekühlt lässt sich das Fleisch noch dünner schneiden."
it:
  title: "Döner kebab fatto in casa"
  aka: [kebab fatto in casa]
  knead: "Strizzate {il onion}. Impastate {time} con {il meat+cumin+paprika+oregano+salt}, un cucchiaio di {yogurt} e gran parte {del garlic}, finché il composto è ben legato."
  bake: "Formate un cilindro compatto, stringetelo nell'alluminio e infornate in una teglia per {time}, finché il rotolo è ben cotto. Fate riposare {time2}."
  crisp: "Tagliatelo a fettine sottili e rosolatele {nel oil} a fuoco vivo, finché i bordi sono croccanti."
  fill: "Mescolate il resto {del yogurt+garlic}. Scaldate {il bread} e farcite con la carne e la salsa, poi con {il lettuce+tomato}."
  tips: "Dopo una notte in frigorifero si affetta ancora più sottile."
