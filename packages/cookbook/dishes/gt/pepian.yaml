home: [GT]
family: stew
classic: true
serves: 6
prep: 15
aka: [pepián, pepián de pollo, pepián guatemalteco]
items:
  chicken: chicken-pieces 1400 g, core
  water: 1.3 l
  potato: 500 g, peeled-chunks
  chayote: or green-bean 300 g, chunks
  tomato: 5
  tomatillo: 150 g, optional
  onion: 1, chunks
  chilli: guajillo-chilli or pasilla-chilli 3, seeded
  pepita: pumpkin-seed 60 g, core
  sesame: sesame-seed 50 g, core
  tortilla: corn-tortilla 2, minor
  salt: 2 tsp
steps: { simmer: 25, char: "20, during", blend: 5, finish: 25 }
en:
  title: "Pepián (Guatemalan chicken stew)"
  simmer: "Simmer {the chicken} in {the water} with {the salt} for {time}, skimming."
  char: "In a dry pan, toast {the pepita+sesame} until golden, then {the chilli+tortilla} briefly. Char {the tomato+tomatillo+onion} until blackened in patches."
  blend: "Blend all the toasted and charred ingredients with some of the cooking liquid until very smooth."
  finish: "Pour the sauce into the pan with the meat and add {the potato+chayote}. Simmer for {time}, until the sauce is thick and the meat is cooked through."
  tips: "Scorched seeds turn bitter, so keep them moving."
  serve: "With {rice}."
es:
  title: "Pepián de pollo"
  simmer: "Cocina {el chicken} en {el water} con {el salt} durante {time}, retirando la espuma que se forme."
  char: "Tuesta en seco {el pepita+sesame} hasta que se doren; después, tuesta {el chilli+tortilla} solo un instante. Asa {el tomato+tomatillo+onion} hasta que aparezcan manchas negras."
  blend: "Tritura los ingredientes tostados y asados con dos cucharones del caldo de cocción, hasta obtener una salsa fina (el recado)."
  finish: "Vierte la salsa en la olla y añade {el potato+chayote}. Cocina {time} a fuego suave, hasta que el guiso espese y la carne esté bien cocida."
  tips: "Remueve las semillas sin parar mientras las tuestas: si se queman, amargan."
  serve: "Con {rice}."
pt:
  title: "Pepián de frango"
  simmer: "Cozinhe {o chicken} {no water} com {o salt} por {time}, retirando a espuma."
  char: "Em uma frigideira seca, toste {o pepita+sesame} até dourar e, em seguida, toste rapidamente {o chilli+tortilla}. Chamusque {o tomato+tomatillo+onion}."
  blend: "Triture tudo o que tostou com duas conchas do caldo do cozimento, até obter um molho bem liso."
  finish: "Despeje o molho na panela e junte {o potato+chayote}. Cozinhe em fogo baixo por {time}, até o molho engrossar e a carne ficar bem cozida."
  tips: "Mexa as sementes sem parar enquanto tostam, pois ficam amargas se queimarem."
  serve: "Com {rice}."
pt-PT:
  simmer: "Coza {o chicken} {no water} com {o salt} durante {time}, retirando a espuma."
  char: "Numa frigideira sem gordura, toste {o pepita+sesame} até {pepita+sesame=alourar/alourarem} e, de seguida, toste rapidamente {o chilli+tortilla}. Chamusque {o tomato+tomatillo+onion}."
  tips: "Mexa as sementes sem parar enquanto tostam, pois ficam amargas quando se queimam."
fr:
  title: "Pepián de poulet"
  simmer: "Dans une marmite, faites cuire {le chicken} {time} à petits frémissements dans {le water} avec {le salt}, en écumant."
  char: "Dans une poêle, faites dorer à sec {le pepita+sesame}, puis passez-y un instant {le chilli+tortilla}. Faites-y ensuite griller {le tomato+tomatillo+onion} jusqu'à ce que des taches noires apparaissent."
  blend: "Mixez finement tous les ingrédients grillés avec deux louches de bouillon de cuisson."
  finish: "Versez cette sauce dans la marmite et ajoutez {le potato+chayote}. Laissez mijoter {time}, jusqu'à ce que la sauce épaississe et que la viande soit cuite à cœur."
  tips: "Remuez les graines sans cesse : si elles brûlent, elles deviennent amères."
  serve: "Avec {du rice}."
de:
  title: "Pepián aus Guatemala"
  simmer: "{Den chicken} mit {dem salt} {im water} {time} köcheln lassen und dabei den Schaum abschöpfen."
  char: "{Den pepita+sesame} ohne Fett goldgelb rösten und herausnehmen. Dann {den chilli+tortilla} kurz anrösten. Zuletzt {den tomato+tomatillo+onion} rösten, bis schwarze Flecken entstehen."
  blend: "Alles Geröstete mit zwei Kellen Sud sehr fein pürieren."
  finish: "Das Püree mit {potato+chayote} in den Topf geben. {time} köcheln, bis die Sauce dick und das Fleisch durchgegart ist."
  tips: "{Den pepita+sesame} beim Rösten ständig rühren, denn verbrannt schmecken sie bitter."
  serve: "Mit {rice}."
it:
  title: "Pepián di pollo"
  simmer: "Fate sobbollire {il chicken} {nel water} con {il salt} per {time}, schiumando."
  char: "Tostate a secco {il pepita+sesame}, poi per un attimo {il chilli+tortilla}. Abbrustolite {il tomato+tomatillo+onion}."
  blend: "Frullate finemente tutti gli ingredienti tostati e abbrustoliti con due mestoli di brodo di cottura."
  finish: "Versate la salsa nella pentola e unite {il potato+chayote}. Cuocete per {time}, finché la salsa è densa e la carne ben cotta."
  tips: "Mentre tostate i semi, mescolateli di continuo: se bruciano diventano amari."
  serve: "Con {rice}."
