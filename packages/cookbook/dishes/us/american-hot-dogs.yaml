home: [US, CA, GB, MX, DE, FR, ES]
family: sandwich
classic: true
serves: 4
prep: 5
aka: [hot dog, hot dogs]
items:
  sausage: frankfurter or veggie-sausage 4, core
  bun: hot-dog-bun 4, core
  onion: 1, sliced-thin
  oil: 1 tbsp
  mustard: 2 tbsp, minor
  ketchup: 2 tbsp, optional
  relish: or sauerkraut 60 g, optional
steps: { soften: 10, brown: 6, build: 3 }
en:
  title: "American hot dogs"
  soften: "Soften {the onion} in {the oil} over a medium heat for {time}, until golden. Push to one side."
  brown: "Add {the sausage} and fry for {time}, turning often, until browned and piping hot."
  build: "Warm {the bun} in the pan, then assemble and top with {the onion+mustard+ketchup+relish}."
  tips: "For crisper edges, make a few shallow slashes in each sausage before frying."
es:
  title: "Hot dogs americanos"
  aka: [perrito caliente, perritos calientes, perro caliente, pancho, jochos]
  soften: "Dora {el onion} en {el oil} {time} a fuego medio y {onion=apártalo} a un lado de la sartén."
  brown: "Añade {el sausage} y {sausage=dóralo} {time}, {sausage=dándole/dándoles} vueltas, hasta que {sausage=esté/estén} bien {sausage=caliente/calientes} por dentro."
  build: "Calienta {el bun} en la sartén, {bun=rellénalo} con {el sausage} y termina con {el onion+mustard+ketchup+relish}."
  tips: "Si haces unos cortes poco profundos en {el sausage}, {sausage=quedará/quedarán} más {sausage=crujiente/crujientes}."
pt:
  title: "Hot dog americano"
  aka: [cachorro-quente, cachorro]
  soften: "Doure {o onion} {no oil} em fogo médio por {time} e afaste para o lado."
  brown: "Junte {o sausage} e doure por {time}, virando, até aquecer bem por dentro."
  build: "Aqueça {o bun} na frigideira, recheie com {o sausage} e cubra com {o onion+mustard+ketchup+relish}."
  tips: "Faça cortes rasos {no sausage} antes de dourar, para que {sausage=fique/fiquem} mais {sausage=tostado}."
pt-PT:
  title: "Cachorro-quente americano"
  soften: "Aloure {o onion} {no oil} em lume médio durante {time} e {onion=afaste-o} para um lado da frigideira."
  brown: "Junte {o sausage} e {sausage=aloure-o} durante {time}, {sausage=virando-o}, até {sausage=estar} bem {sausage=quente} por dentro."
  build: "Aqueça {o bun} na frigideira, {bun=recheie-o} com {o sausage} e cubra com {o onion+mustard+ketchup+relish}."
  tips: "Dê uns golpes superficiais {no sausage} antes de {sausage|o|a|os|as} alourar, para que {sausage=fique/fiquem} mais {sausage=tostado}."
fr:
  title: "Hot-dogs américains"
  soften: "Faites dorer {le onion} {time} dans {le oil} à feu moyen, puis {onion=poussez-le} sur le côté de la poêle."
  brown: "Ajoutez {le sausage} et {sausage=faites-le} dorer {time} sur toutes les faces, jusqu'à ce {sausage=qu'il soit chaud} à cœur."
  build: "Faites tiédir {le bun} dans la poêle, glissez-y {le sausage} et garnissez avec {le onion+mustard+ketchup+relish}."
  tips: "Entaillez légèrement {le sausage} avant la cuisson pour obtenir plus de croustillant."
de:
  title: "Amerikanische Hotdogs"
  aka: [Hotdog]
  soften: "{Den onion} {im oil} bei mittlerer Hitze {time} goldbraun braten und an den Rand schieben."
  brown: "{Den sausage} {time} rundum braun braten und gut erhitzen."
  build: "{Den bun} in der Pfanne erwärmen, {den sausage} hineinlegen und {den onion+mustard+ketchup+relish} daraufgeben."
  tips: "{Den sausage} vor dem Braten ein paarmal flach einschneiden, das sorgt für mehr Röstaroma."
it:
  title: "Hot dog americani"
  soften: "Dorate {il onion} {nel oil} per {time} a fuoco medio e {onion=spostatelo} di lato."
  brown: "Unite {il sausage} e {sausage=rosolatelo} per {time}, {sausage=girandolo} spesso, finché anche l'interno è ben caldo."
  build: "Scaldate {il bun} in padella, {bun=farcitelo} con {il sausage} e completate con {il onion+mustard+ketchup+relish}."
  tips: "Qualche incisione leggera favorisce la formazione della crosticina."
