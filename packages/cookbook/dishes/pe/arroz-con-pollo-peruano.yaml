home: [PE]
family: rice
serves: 4
prep: 15
aka: [arroz con pollo peruano, arroz con pollo]
items:
  chicken: chicken-pieces 900 g, core
  rice: 350 g, core, rinsed
  cilantro: 2 bunch, core
  onion: red-onion 1, chopped-fine
  garlic: 3 clove, minor, crushed
  paste: aji-amarillo-paste 2 tbsp, minor
  beer: dark-beer or beer 150 ml, optional
  water: 600 ml
  pea: 120 g
  carrot: 1, diced-small
  bell: red-pepper 0.5, optional, strips
  oil: 3 tbsp
  salt: 2 tsp
steps: { brown: 8, base: 7, simmer: 25, steam: 20 + 5 }
en:
  title: Peruvian arroz con pollo
  aka: [Peruvian green rice with chicken]
  brown: "Season {the chicken} with half {the salt}, brown in {the oil} for {time} and lift out. Blend {the cilantro} with a little of {the water}."
  base: "Fry {the onion+garlic+paste} in the same pot for {time}, then add the green purée and let it darken."
  simmer: "Return the meat to the pot with the remaining water and salt.[ Add {the beer}.] Cover and simmer for {time}, until cooked through, then lift the meat out."
  steam: "Add {the rice+carrot+pea+bell}; the liquid should just cover them. Cook covered over a low heat for {time}, lay the meat on top and rest for {time2}."
  serve: "With sarza criolla, the Peruvian relish."
es:
  title: Arroz con pollo peruano
  aka: [arroz verde con pollo]
  brown: "Sazona {el chicken} con la mitad {del salt}, {chicken=dóralo} {time} en una olla con {el oil} y {chicken=retíralo}. Tritura {el cilantro} con un poco {del water}."
  base: "En la misma olla, sofríe {el onion+garlic+paste} durante {time}. Agrega {el cilantro} y cocina hasta que el sofrito se oscurezca."
  simmer: "Vuelve a poner {el chicken} en la olla y añade el resto del agua y de la sal.[ Vierte {el beer}.] Tapa y cocina {time}, hasta que la carne esté bien cocida; después, retírala."
  steam: "Agrega {el rice+carrot+pea+bell}; el líquido apenas debe cubrirlo todo. Tapa y cocina {time} a fuego bajo. Pon {el chicken} encima y deja reposar {time2}."
  serve: "Con sarza criolla."
pt:
  title: "Arroz com frango à peruana"
  brown: "Tempere {o chicken} com metade {do salt}, doure {no oil} por {time} e retire. Triture {o cilantro} com um pouco {do water}."
  base: "Refogue {o onion+garlic+paste} na mesma panela por {time}, junte {o cilantro} {cilantro=triturado} e cozinhe até escurecer."
  simmer: "Devolva a carne à panela com o resto da água e do sal.[ Junte {o beer}.] Tampe, cozinhe por {time}, até a carne estar bem cozida, e retire-a."
  steam: "Acrescente {o rice+carrot+pea+bell}; o líquido deve apenas cobrir os grãos. Tampe e cozinhe em fogo baixo por {time}. Ponha a carne por cima e espere {time2}."
  serve: "Com salsa criolla."
pt-PT:
  title: "Arroz de frango à peruana"
  brown: "Tempere {o chicken} com metade {do salt}, {chicken=aloure-o} {no oil} durante {time} e {chicken=retire-o}. Triture {o cilantro} com um pouco {do water}."
  base: "Refogue {o onion+garlic+paste} no mesmo tacho durante {time}, junte {o cilantro} {cilantro=triturado} e cozinhe até escurecer."
  simmer: "Volte a pôr a carne no tacho com o resto da água e do sal.[ Junte {o beer}.] Tape, cozinhe durante {time}, até a carne estar bem cozida, e retire-a."
fr:
  title: Riz au poulet péruvien
  brown: "Assaisonnez {le chicken} avec la moitié {du salt}. Dans une cocotte, faites dorer la viande {time} dans {le oil}, puis réservez-la. Mixez {le cilantro} avec un peu {de water}."
  base: "Faites revenir {le onion+garlic+paste} {time} dans la cocotte, ajoutez la purée verte et laissez-la foncer."
  simmer: "Remettez la viande avec le reste de l'eau et du sel.[ Versez {le beer}.] Couvrez, laissez mijoter {time}, jusqu'à cuisson à cœur, puis sortez la viande."
  steam: "Ajoutez {le rice+carrot+pea+bell} : le liquide doit tout juste couvrir le tout. Cuisez {time} à couvert et à feu doux, posez la viande dessus et attendez {time2}."
  serve: "Avec de la sarza criolla."
de:
  title: Peruanisches Arroz con pollo
  brown: "{Den chicken} mit der Hälfte {vom salt} würzen, {im oil} {time} anbraten und herausnehmen. {Den cilantro} mit einem kleinen Teil {vom water} pürieren."
  base: "{Den onion+garlic+paste} im selben Topf {time} braten. Das grüne Püree zugeben und mitbraten, bis es dunkler wird."
  simmer: "Das Fleisch mit dem übrigen Wasser und Salz zufügen.[ {Den beer} angießen.] Zugedeckt {time} köcheln lassen, bis das Fleisch durchgegart ist, und es dann herausheben."
  steam: "{Den rice+carrot+pea+bell} zugeben; alles soll knapp mit Sud bedeckt sein. Zugedeckt {time} sanft garen, das Fleisch darauflegen und {time2} ruhen lassen."
  serve: "Mit Salsa criolla, einem peruanischen Zwiebelsalat."
it:
  title: Riso con pollo peruviano
  brown: "Condite {il chicken} con metà {del salt}, rosolate la carne {nel oil} per {time} e toglietela. Frullate {il cilantro} con un po' {del water}."
  base: "Soffriggete {il onion+garlic+paste} nella stessa pentola per {time}, poi unite {il cilantro} {cilantro=frullato} e cuocete finché il colore si scurisce."
  simmer: "Rimettete la carne in pentola con l'acqua e il sale rimasti.[ Versate {il beer}.] Coprite e cuocete per {time}, finché la carne è ben cotta, poi toglietela."
  steam: "Unite {il rice+carrot+pea+bell}: il liquido deve coprirli a filo. Cuocete con il coperchio per {time} a fuoco basso, adagiatevi sopra la carne e lasciate riposare per {time2}."
  serve: "Con sarza criolla."
