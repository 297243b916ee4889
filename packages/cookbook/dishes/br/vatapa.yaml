home: [BR]
family: stew
serves: 6
prep: 10
aka: [vatapá, vatapá baiano]
items:
  bread: 250 g, core, stale
  coconut: coconut-milk 600 ml, core
  dried: dried-shrimp 80 g, core, rinsed
  peanut: 60 g, toasted
  cashew: 60 g, optional
  onion: 1, chopped
  ginger: 15 g, minor, grated
  palm: palm-oil 5 tbsp
  water: 400 ml
  salt: to-taste
steps: { steep: 15, blend: 4, cook: 25 }
en:
  title: Vatapá
  aka: [Bahian shrimp and peanut purée]
  steep: "Tear {the bread} into {the coconut+water} and leave for {time}."
  blend: "Grind {the peanut+cashew+dried} finely, add {the onion+ginger} with the soaked mixture, and blend until smooth."
  cook: "Cook in a heavy pan over a medium-low heat for {time}, stirring constantly and adding {the palm} gradually, until the mixture is glossy and pulls away from the base of the pan. Taste before adding {salt}."
  tips: "The mixture spits as it thickens, so use a long-handled spoon."
  serve: "With {rice}, or inside acarajé."
es:
  title: Vatapá
  steep: "Trocea {el bread} y {bread=déjalo} {time} en remojo con {el coconut+water}."
  blend: "Muele {el peanut+cashew+dried}. Añade {el onion+ginger} junto con {el bread} y su líquido, y tritura hasta obtener una crema fina."
  cook: "Cuece la crema {time} a fuego medio-bajo, sin dejar de remover y añadiendo {el palm} poco a poco, hasta que brille y se despegue del fondo. Pruébala antes de añadir {salt}."
  tips: "El vatapá salpica al espesar, así que usa una cuchara larga."
  serve: "Con {rice} o dentro del acarajé."
pt:
  title: Vatapá
  aka: [vatapá de camarão, vatapá de pão]
  steep: "Pique {o bread} e deixe de molho {no coconut}, com {o water}, por {time}."
  blend: "Triture {o peanut+cashew+dried}. Junte {o onion+ginger}, acrescente {o bread} com o líquido em que ficou de molho e triture de novo, até obter um creme liso."
  cook: "Cozinhe o creme em fogo médio-baixo por {time}, mexendo sem parar e juntando {o palm} aos poucos, até ficar brilhante e se soltar do fundo da panela. Prove antes de pôr {salt}."
  tips: "O vatapá espirra ao engrossar, por isso use uma colher de cabo longo."
  serve: "Com {rice} ou no acarajé."
pt-PT:
  steep: "Pique {o bread} e {bread=deixe-o} de molho {no coconut}, com {o water}, durante {time}."
  tips: "O vatapá salpica ao engrossar, por isso use uma colher de cabo comprido."
fr:
  title: Vatapá
  steep: "Déchirez {le bread} en morceaux et faites-les tremper {time} dans {le coconut+water}."
  blend: "Broyez {le peanut+cashew+dried}. Ajoutez {le onion+ginger}, puis {le bread} avec son liquide de trempage, et mixez finement."
  cook: "Faites cuire {time} à feu moyen-doux en remuant sans cesse et en versant {le palm} peu à peu, jusqu'à ce que la préparation soit brillante et se détache des parois. Goûtez avant d'ajouter {du salt}."
  tips: "Le vatapá éclabousse en épaississant : remuez-le avec une cuillère à long manche."
  serve: "Avec {du rice} ou dans un acarajé."
de:
  title: Vatapá
  steep: "{Den bread} zerpflücken und {time} in {dem coconut+water} einweichen."
  blend: "{Den peanut+cashew+dried} im Mixer fein mahlen. {Den onion+ginger} sowie {den bread} samt Einweichflüssigkeit zugeben und alles glatt pürieren."
  cook: "Die Masse in einem Topf bei mäßiger Hitze {time} unter ständigem Rühren kochen, bis sie glänzt und sich vom Boden löst. Dabei nach und nach {den palm} zugeben. Vorsichtig mit {salt} abschmecken."
  tips: "Beim Eindicken spritzt es, also einen langen Löffel nehmen."
  serve: "Mit {rice} oder als Füllung für Acarajé."
it:
  title: Vatapá
  steep: "Spezzettate {il bread} e {bread=lasciatelo} in ammollo per {time} con {il coconut+water}."
  blend: "Macinate {il peanut+cashew+dried}, unite {il onion+ginger}, aggiungete {il bread} con il liquido dell'ammollo e frullate finemente."
  cook: "Cuocete {time} a fuoco medio-basso, mescolando sempre e unendo {il palm} a filo, finché il composto è lucido e si stacca dal fondo. Assaggiate prima di aggiungere {salt}."
  tips: "Mentre si addensa, il vatapá tende a schizzare: usate un cucchiaio dal manico lungo."
  serve: "Con {rice} o nell'acarajé."
