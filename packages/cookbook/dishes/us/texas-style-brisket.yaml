home: [US]
family: roast
serves: 10
least: 10
difficulty: medium
prep: 15
aka: [brisket, Texas brisket]
items:
  beef: beef-brisket 2500 g, core
  salt: 4 tsp
  pepper: 2 tbsp
  paprika: smoked-paprika 2 tbsp
  garlic: garlic-powder 2 tsp, optional
steps: { heat-oven: 135C, rub: "5, during", roast: "4h, by-size", wrap: "3h, 95C, by-size", rest: 60 }
en:
  title: "Texas-style oven brisket"
  aka: [beef brisket, BBQ brisket]
  rub: "Trim the fat on {the beef} to {6 mm} and rub all over with {the salt+pepper+paprika+garlic}."
  roast: "Set the meat fat side up on a rack in a roasting tin and roast for {time}, until the crust is dark."
  wrap: "Wrap tightly in foil and cook for about {time}, until the centre reaches {temp} and a skewer meets no resistance."
  rest: "Rest, wrapped, for {time}. Slice across the grain and moisten with the juices."
  tips: "Note which way the grain runs before the crust hides it."
es:
  title: "Brisket texano al horno"
  rub: "Recorta la grasa {del beef} hasta dejar una capa de {6 mm} y frota toda la pieza con {el salt+pepper+paprika+garlic}."
  roast: "Coloca la carne sobre una rejilla, con la grasa hacia arriba y una bandeja debajo, y hornéala {time}, hasta que se forme una costra oscura."
  wrap: "Envuelve bien la carne en papel de aluminio y hornéala {time} más, hasta que el centro llegue a {temp} y un cuchillo entre sin resistencia."
  rest: "Déjala reposar {time} sin desenvolver. Córtala a contrafibra y riégala con el jugo."
  tips: "Fíjate en el sentido de la fibra antes de hornear la carne, porque después la costra no deja verlo."
pt:
  title: "Brisket texano de forno"
  rub: "Apare a gordura {do beef}, deixando uma camada de {6 mm}, e esfregue a carne com {o salt+pepper+paprika+garlic}."
  roast: "Asse em uma grade sobre a assadeira, com a gordura para cima, por {time}, até a crosta escurecer."
  wrap: "Embrulhe bem em papel-alumínio e asse por mais {time}, até o centro chegar a {temp} e um espeto entrar sem resistência."
  rest: "Deixe a carne descansar por {time}, ainda embrulhada. Fatie no sentido contrário ao das fibras e regue com o líquido que ela soltou."
  tips: "Observe o sentido das fibras antes de assar, pois depois a crosta as esconde."
pt-PT:
  title: "Brisket texano no forno"
  rub: "Apare a gordura {do beef}, deixando uma camada de {6 mm}, e esfregue a peça com {o salt+pepper+paprika+garlic}."
  roast: "Asse a carne numa grelha pousada sobre um tabuleiro, com a gordura para cima, durante {time}, até a crosta escurecer."
  wrap: "Embrulhe-a bem em papel de alumínio e deixe-a assar mais {time}, até o centro chegar a {temp} e um espeto entrar sem resistência."
  rest: "Deixe a carne repousar durante {time}, ainda embrulhada. Corte-a em fatias, no sentido contrário ao das fibras, e regue-a com o líquido que largou."
  tips: "Observe o sentido das fibras antes de assar a carne, porque depois ficam escondidas pela crosta."
fr:
  title: "Brisket texan au four"
  rub: "Parez {le beef} en ne laissant que {6 mm} de gras, puis frottez la viande avec {le salt+pepper+paprika+garlic}."
  roast: "Posez la viande sur une grille placée dans un plat, côté gras vers le haut, et enfournez {time}, jusqu'à ce qu'une croûte foncée se forme."
  wrap: "Enveloppez la viande bien serré dans du papier d'aluminium et poursuivez la cuisson {time}, jusqu'à ce qu'elle atteigne {temp} à cœur : une pique doit s'y enfoncer sans résistance."
  rest: "Laissez reposer la viande {time} sans la déballer. Tranchez-la perpendiculairement aux fibres et arrosez-la de son jus."
  tips: "Repérez le sens des fibres avant que la croûte ne le cache."
de:
  title: "Texas-Brisket aus dem Ofen"
  rub: "Die Fettschicht {vom beef} bis auf {6 mm} abschneiden. Das Fleisch rundum mit {dem salt+pepper+paprika+garlic} einreiben."
  roast: "Das Fleisch mit der Fettseite nach oben auf dem Rost über einem Blech {time} garen, bis die Kruste dunkel ist."
  wrap: "Fest in Alufolie wickeln und etwa {time} weitergaren, bis die Kerntemperatur {temp} beträgt und ein Spieß ohne Widerstand hineingleitet."
  rest: "Eingewickelt {time} ruhen lassen. Quer zur Faser aufschneiden und mit dem Saft beträufeln."
  tips: "Am besten merkt man sich schon vor dem Garen, wie die Fasern verlaufen, denn später verdeckt sie die Kruste."
it:
  title: "Brisket texano al forno"
  rub: "Rifilate il grasso {del beef}, lasciandone uno strato di {6 mm}, e massaggiate tutta la carne con {il salt+pepper+paprika+garlic}."
  roast: "Infornate per {time} su una griglia sopra una teglia, con il grasso in alto, finché la crosta è scura."
  wrap: "Avvolgete bene la carne nell'alluminio e cuocetela per altre {time}, finché raggiunge {temp} al cuore e uno stecco entra senza resistenza."
  rest: "Fate riposare la carne nel cartoccio per {time}. Affettatela controfibra e bagnatela con il sugo di cottura."
  tips: "Prima di infornare la carne, osservate il verso delle fibre: dopo la cottura la crosta le nasconde e sarà più difficile capire come affettarla."
