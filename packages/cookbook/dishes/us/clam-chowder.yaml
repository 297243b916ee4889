home: [US, CA]
family: soup
serves: 4
prep: 10
aka: [clam chowder]
items:
  clams: canned-clam 300 g, core, drained
  bacon: or salt-pork 100 g, optional, diced
  butter: 30 g
  onion: 1, chopped-fine
  celery: 2 stalk, optional, diced-small
  flour: or gluten-free-flour 3 tbsp, minor
  stock: fish-stock or stock 600 ml
  potato: 500 g, core, peeled-diced
  cream: 250 ml
  salt: to-taste
  pepper: to-taste
steps: { soften: 7, simmer: 15, finish: 3 }
en:
  title: New England clam chowder
  soften: "Cook {the bacon+onion+celery} in {the butter} over a medium heat for {time}, until soft, then stir in {the flour}."
  simmer: "Gradually add {the stock}, then {the potato}, and simmer for {time}, until tender."
  finish: "Add {the cream+clams}, heat for {time} without boiling and season with {salt+pepper}."
  tips: "Use the juice from the can as part of the liquid."
  serve: "With {cracker.pl} crumbled on top."
es:
  title: Clam chowder (crema de almejas)
  aka: [crema de almejas, sopa de almejas]
  soften: "Sofríe {el bacon+onion+celery} en {el butter} {time} a fuego medio y añade {el flour}."
  simmer: "Vierte {el stock} poco a poco, agrega {el potato} y cuece {time}, hasta que las verduras estén tiernas."
  finish: "Añade {el cream+clams}, calienta {time} sin que hierva y sazona con {salt+pepper}."
  tips: "Aprovecha el líquido de la lata para la sopa."
  serve: "Con {cracker.pl} por encima."
pt:
  title: Clam chowder
  aka: [sopa cremosa de vôngole, creme de amêijoas]
  soften: "Refogue {o bacon+onion+celery} {no butter} por {time}, em fogo médio, e misture {o flour}."
  simmer: "Despeje {o stock} aos poucos, junte {o potato} e cozinhe por {time}, até amaciar."
  finish: "Acrescente {o cream+clams}, aqueça por {time} sem ferver e tempere com {salt+pepper}."
  tips: "Não descarte o líquido da conserva: junte-o à sopa."
  serve: "Com {cracker.pl} por cima."
pt-PT:
  soften: "Refogue {o bacon+onion+celery} {no butter} durante {time}, em lume médio, e envolva {o flour}."
  simmer: "Deite {o stock} aos poucos, junte {o potato} e deixe cozer durante {time}, até {potato=ficar/ficarem} {potato=macio}."
  finish: "Acrescente {o cream+clams}, aqueça durante {time}, sem deixar ferver, e tempere com {salt+pepper}."
fr:
  title: Chaudrée de palourdes
  soften: "Faites suer {le bacon+onion+celery} {time} dans {le butter} à feu moyen, puis ajoutez {le flour}."
  simmer: "Délayez avec {le stock}, ajoutez {le potato} et laissez frémir {time}, jusqu'à ce que tout soit tendre."
  finish: "Ajoutez {le cream+clams}, chauffez {time} sans faire bouillir et assaisonnez {de salt+pepper}."
  tips: "Vous pouvez remplacer une partie {du stock} par le jus de la boîte de conserve."
  serve: "Avec {du cracker.pl} à émietter dessus."
de:
  title: Clam Chowder
  aka: [amerikanische Muschelsuppe]
  soften: "{Den bacon+onion+celery} {im butter} bei mittlerer Hitze {time} andünsten und {den flour} einrühren."
  simmer: "Nach und nach {den stock} angießen, {den potato} zugeben und {time} weich köcheln."
  finish: "{Den cream+clams} zugeben und die Suppe {time} erhitzen, aber nicht mehr kochen lassen. Mit {salt+pepper} abschmecken."
  tips: "Die Flüssigkeit der Muscheln auffangen und mit in die Suppe geben."
  serve: "Mit {cracker.pl} zum Darüberbröseln."
it:
  title: Clam chowder
  aka: [zuppa di vongole del New England]
  soften: "Fate appassire {il bacon+onion+celery} {nel butter} per {time} a fuoco medio, poi unite {il flour}."
  simmer: "Versate {il stock} a poco a poco, aggiungete {il potato} e cuocete per {time}, finché tutto è tenero."
  finish: "Unite {il cream+clams}, scaldate per {time} senza far bollire e regolate di {salt+pepper}."
  tips: "Aggiungete alla zuppa anche il liquido di conservazione {del clams}."
  serve: "Con {cracker.pl} da sbriciolare sopra."
