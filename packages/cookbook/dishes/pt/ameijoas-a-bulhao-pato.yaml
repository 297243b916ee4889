home: [PT]
family: seafood
serves: 4
prep: 5
aka: [amêijoas à Bulhão Pato, Bulhão Pato]
items:
  clam: 1 kg, core, scrubbed
  garlic: 5 clove, sliced
  oil: olive-oil 5 tbsp
  cilantro: 1 bunch, chopped
  wine: white-wine 80 ml, optional
  lemon: 0.5, minor
  pepper: to-taste
steps: { check: 4, fry: 2, steam: 5 }
en:
  title: Clams à Bulhão Pato
  aka: [Portuguese clams with garlic]
  check: "Rinse {the clam} in several changes of cold water. Discard any that are cracked or do not close when tapped."
  fry: "Warm {the garlic} in {the oil} in a wide pan for {time}, without browning."
  steam: "Add {the clam+wine}, cover and cook over a high heat for {time}, shaking, until open; discard any that stay shut. Add {the cilantro+pepper} and squeeze in {the lemon}."
  tips: "Unless they were sold purged, soak them first in cold salted water for a couple of hours."
  serve: "With {bread} for the juices."
es:
  title: Almejas a la Bulhão Pato
  aka: [almejas a la portuguesa]
  check: "Lava {el clam} cambiando el agua varias veces. Desecha las que estén rotas y las que no se cierren al darles un golpecito."
  fry: "En una sartén amplia, sofríe {el garlic} en {el oil} durante {time}, sin que {garlic=llegue/lleguen} a dorarse."
  steam: "Añade {el clam+wine}, tapa y cuece {time} a fuego fuerte. Desecha las que no se hayan abierto. Agrega {el cilantro+pepper} y exprime {el lemon} por encima."
  tips: "Si {el clam} no {clam=viene/vienen} {clam=depurado}, {clam=déjalo} antes un par de horas en agua fría con sal."
  serve: "Con {bread} para mojar."
pt:
  title: Amêijoas à Bulhão Pato
  aka: [vôngole à Bulhão Pato]
  check: "Lave {o clam} em várias águas. Descarte as conchas partidas e as que não fecharem ao toque."
  fry: "Aqueça {o garlic} {no oil} por {time}, em uma frigideira larga, sem deixar dourar."
  steam: "Junte {o clam+wine}, tampe e cozinhe em fogo alto por {time}, sacudindo a frigideira; descarte as conchas que não abrirem. Adicione {o cilantro+pepper} e esprema {o lemon} por cima."
  tips: "Se as conchas tiverem areia, deixe-as antes umas duas horas em água fria com sal."
  serve: "Com {bread}, para aproveitar o molho."
pt-PT:
  fry: "Aqueça {o garlic} {no oil} durante {time}, numa frigideira larga, sem {garlic=o} deixar alourar."
fr:
  title: Palourdes à la Bulhão Pato
  aka: [palourdes à la portugaise]
  check: "Lavez {le clam} dans plusieurs eaux. Jetez celles qui sont cassées ou qui ne se referment pas."
  fry: "Dans une sauteuse, faites revenir {le garlic} {time} dans {le oil}, sans le laisser colorer."
  steam: "Ajoutez {le clam+wine}, couvrez et faites cuire {time} à feu vif, jusqu'à ce que les coquillages s'ouvrent ; jetez ceux qui sont restés fermés. Ajoutez {le cilantro+pepper}, puis pressez {le lemon} par-dessus."
  tips: "Si les coquillages sont sableux, faites-les d'abord dégorger deux heures dans l'eau froide salée."
  serve: "Avec {du bread} pour saucer."
de:
  title: Venusmuscheln à Bulhão Pato
  aka: [portugiesische Venusmuscheln]
  check: "{Den clam} mehrmals kalt waschen. Beschädigte Exemplare und solche, die sich beim Anklopfen nicht schließen, wegwerfen."
  fry: "{Den garlic} in einer weiten Pfanne {im oil} {time} erwärmen, aber nicht bräunen."
  steam: "{Den clam+wine} zugeben und zugedeckt bei starker Hitze {time} garen, geschlossene Exemplare wegwerfen. {Den cilantro+pepper} zugeben und {den lemon} darüber auspressen."
  tips: "Sandige Muscheln vorher etwa zwei Stunden in kaltes Salzwasser legen."
  serve: "Mit {bread} zum Tunken."
it:
  title: Vongole alla Bulhão Pato
  aka: [vongole alla portoghese]
  check: "Lavate {il clam} cambiando più volte l'acqua. Scartate i molluschi con il guscio rotto e quelli che non si chiudono al tocco."
  fry: "Scaldate {il garlic} {nel oil} per {time} in una padella larga, senza {garlic=farlo} colorire."
  steam: "Unite {il clam+wine}, coprite e cuocete per {time} a fuoco vivo, finché i molluschi si aprono; scartate quelli rimasti chiusi. Aggiungete {il cilantro+pepper} e irrorate con il succo {del lemon}."
  tips: "Se non sono già spurgate, tenetele prima un paio d'ore in acqua fredda salata."
  serve: "Con {bread} per la scarpetta."
