home: [AR, UY]
family: roast
serves: 6
least: 4
prep: 5
aka: [matambre a la pizza, matambre, matambre tiernizado]
items:
  beef: matambre or flank-steak 1200 g, core, trimmed, keep
  milk: 1 l
  sauce: tomato-sauce or passata 300 g
  cheese: mozzarella 300 g, core, sliced
  oregano: 2 tsp, minor
  olive: green-olive 50 g, optional
  salt: 1.5 tsp
steps: { simmer: 90, heat-oven: 220C, brown: 10, top: 10 }
en:
  title: "Matambre a la pizza"
  simmer: "Put {the beef} in a wide pan with {the milk+salt}, adding water to cover. Simmer gently for {time}, until a fork slides in."
  brown: "Drain the meat, pat it dry and roast it fat side up in a roasting tin for {time}."
  top: "Turn it over, spread with {the sauce} and top with {the cheese+oregano+olive}. Bake for {time}, until bubbling."
  tips: "Slice across the grain."
es:
  title: "Matambre a la pizza"
  simmer: "Pon {el beef} en una olla ancha con {el milk+salt} y añade agua hasta cubrir. Cocina {time} a fuego suave, hasta que el tenedor entre con facilidad."
  brown: "Escurre la carne, sécala y hornéala {time} con la grasa hacia arriba."
  top: "Da la vuelta a la carne, úntala con {el sauce} y cúbrela con {el cheese+oregano+olive}. Hornea {time}, hasta que el queso burbujee."
  tips: "El matambre es la capa fina de carne que cubre el costillar. Al servirlo, córtalo en sentido contrario a la fibra."
pt:
  title: "Matambre a la pizza"
  aka: [matambre à pizzaiolo]
  simmer: "Ponha {o beef} em uma panela larga com {o milk+salt} e junte água até cobrir. Cozinhe em fogo baixo por {time}, até o garfo entrar com facilidade."
  brown: "Escorra e seque a carne. Ponha-a em uma assadeira, com a gordura para cima, e asse por {time}."
  top: "Vire a carne, espalhe {o sauce} por cima e cubra com {o cheese+oregano+olive}. Asse por {time}, até a cobertura borbulhar."
  tips: "Fatie a carne no sentido contrário ao das fibras."
pt-PT:
  tips: "Corte a carne em fatias no sentido contrário ao das fibras."
fr:
  title: "Matambre a la pizza"
  simmer: "Mettez {le beef} dans une large cocotte avec {le milk+salt}, puis versez de l'eau à hauteur. Laissez frémir {time}, jusqu'à ce que la viande soit tendre."
  brown: "Égouttez la viande, épongez-la et enfournez-la {time}, côté gras dessus."
  top: "Retournez la viande, nappez-la {de sauce} et ajoutez {le cheese+oregano+olive}. Faites gratiner {time}."
  tips: "Tranchez la viande perpendiculairement aux fibres."
de:
  title: "Matambre a la pizza"
  simmer: "{Den beef} mit {dem milk+salt} in einen weiten Topf geben und mit Wasser bedecken. {time} sanft köcheln lassen, bis das Fleisch weich ist."
  brown: "Das Fleisch herausnehmen, trocken tupfen und mit der Fettseite nach oben {time} im Ofen bräunen."
  top: "Wenden, mit {dem sauce} bestreichen, mit {cheese+oregano+olive} belegen und {time} überbacken."
  tips: "Das Fleisch zum Servieren quer zur Faser aufschneiden."
it:
  title: "Matambre a la pizza"
  simmer: "Mettete {il beef} in una pentola larga con {il milk+salt}, poi aggiungete acqua a coprire. Fate sobbollire {time}, finché la carne è tenera."
  brown: "Scolate la carne, asciugatela e infornatela per {time} con il grasso verso l'alto."
  top: "Giratela, spalmatevi {il sauce} e copritela con {cheese+oregano+olive}. Fate gratinare per {time}."
  tips: "Al momento di servire, tagliate la carne controfibra."
