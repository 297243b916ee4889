home: [IN]
family: rice
serves: 2
prep: 6
aka: [kanda poha, poha, pohe]
items:
  poha: flattened-rice 150 g, core
  onion: 1, core, chopped-fine
  peanut: 30 g, optional
  mustard: mustard-seed 1 tsp, minor
  leaf: curry-leaf 8, optional
  hot: green-chilli or chilli 1, optional, chopped-fine
  turmeric: 0.5 tsp, minor
  lemon: lemon-juice 1 tbsp, minor
  oil: 2 tbsp
  salt: 0.5 tsp
steps: { rinse: 5, fry: 2 + 4, steam: 3 }
en:
  title: Kanda poha
  rinse: "Rinse {the poha} briefly in a sieve, sprinkle with {the salt} and leave for {time} to soften."
  fry: "Fry {the mustard+peanut} in {the oil} until the seeds pop. Add {the onion+leaf+hot} and soften for {time2}."
  steam: "Stir in {the turmeric}, fold in {the poha}, cover and steam over a low heat for {time}. Finish with {the lemon}."
  tips: "Buy the thick variety of {poha}, as the thin kind turns to paste."
es:
  title: Kanda poha
  rinse: "Enjuaga {el poha} en un colador, añade {el salt} y deja que se {poha=ablande/ablanden} durante {time}."
  fry: "Fríe {el mustard+peanut} en {el oil} hasta que las semillas salten. Añade {el onion+leaf+hot} y sofríe {time2}."
  steam: "Agrega {el turmeric+poha}, tapa y cocina {time} a fuego suave. Por último, rocía con {el lemon}."
  tips: "Elige {poha} de la variedad gruesa, porque la fina se deshace."
pt:
  title: Kanda poha
  rinse: "Lave rapidamente {o poha} em uma peneira, junte {o salt} e deixe descansar por {time}, para amolecer."
  fry: "Frite {o mustard+peanut} {no oil} até as sementes estalarem. Junte {o onion+leaf+hot} e refogue por {time2}."
  steam: "Acrescente {o turmeric+poha}, misture, tampe e cozinhe em fogo baixo por {time}. Finalize com {o lemon}."
  tips: "Prefira {o poha} de flocos grossos, pois os finos se desmancham."
pt-PT:
  rinse: "Lave rapidamente {o poha} num passador, junte {o salt} e deixe repousar durante {time}, para amolecer."
  tips: "Prefira {o poha} de flocos grossos, porque os finos se desfazem."
fr:
  title: Kanda poha
  rinse: "Rincez brièvement {le poha} dans une passoire, ajoutez {le salt} et laissez ramollir {time}."
  fry: "Faites revenir {le mustard+peanut} dans {le oil} jusqu'à ce que les graines éclatent. Ajoutez {le onion+leaf+hot} et laissez fondre {time2}."
  steam: "Ajoutez {le turmeric} et les flocons, couvrez et laissez cuire {time} à feu doux. Terminez par {le lemon}."
  tips: "Choisissez des flocons épais : trop fins, ils se délitent."
de:
  title: Kanda Poha
  rinse: "{Den poha} im Sieb kurz abspülen, mit {dem salt} bestreuen und {time} quellen lassen."
  fry: "{Den mustard+peanut} {im oil} rösten, bis es in der Pfanne knistert. {Den onion+leaf+hot} {time2} mitdünsten."
  steam: "{Den turmeric+poha} unterheben und zugedeckt bei kleiner Hitze {time} dämpfen. Mit {dem lemon} beträufeln."
  tips: "Am besten dicke {poha} kaufen, denn dünne werden breiig."
it:
  title: Kanda poha
  rinse: "Sciacquate {il poha} in un colino, unite {il salt} e lasciate ammorbidire {time}."
  fry: "Soffriggete {il mustard+peanut} {nel oil} finché i semi scoppiettano. Unite {il onion+leaf+hot} e fate appassire {time2}."
  steam: "Aggiungete {il turmeric+poha}, coprite e cuocete per {time} a fuoco basso. Completate con {il lemon}."
  tips: "Scegliete fiocchi spessi: quelli sottili si disfano."
