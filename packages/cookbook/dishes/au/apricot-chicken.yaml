home: [AU, NZ]
family: casserole
serves: 4
prep: 5
aka: [apricot chicken]
items:
  chicken: chicken-pieces 1 kg, core
  apricot: canned-apricot 500 g, core
  mix: onion-soup-mix 40 g
  onion: 1, wedges
  oil: 1 tbsp
  water: 200 ml
steps: { brown: 8 + 3, simmer: 30, reduce: 8 }
en:
  title: Apricot chicken
  brown: "Brown {the chicken} in {the oil} in a flameproof casserole for {time}. Add {the onion} and fry for {time2}."
  simmer: "Drain {the apricot}, keeping the liquid. Blend half of the fruit with that liquid, stir in {the mix+water} and pour over the meat. Cover and simmer for {time}, until cooked through."
  reduce: "Add the remaining fruit and simmer uncovered for {time} to reduce the sauce."
  tips: "If the sauce is too sweet, sharpen it with a few drops of {vinegar}."
  serve: "Over {rice}."
es:
  title: "Pollo australiano con {apricot}"
  brown: "Dora {el chicken} en {el oil} {time} en una cazuela. Añade {el onion} y rehoga {time2}."
  simmer: "Escurre {el apricot} y guarda el almíbar. Tritura la mitad de la fruta con ese almíbar, añade {el mix+water} y vierte la salsa sobre el pollo. Tapa y cuece {time}, hasta que la carne esté bien hecha."
  reduce: "Añade el resto de la fruta y deja reducir la salsa {time} sin tapar."
  tips: "Si la salsa queda muy dulce, corrígela con unas gotas de {vinegar}."
  serve: "Sobre {rice}."
pt:
  title: "Frango australiano com {apricot}"
  brown: "Doure {o chicken} {no oil} por {time}. Junte {o onion} e refogue por {time2}."
  simmer: "Escorra {o apricot} e guarde a calda. Triture metade da fruta com essa calda, junte {o mix+water} e despeje sobre a carne. Tampe e deixe no fogo por {time}, até a carne cozinhar por completo."
  reduce: "Junte o restante da fruta e deixe o molho reduzir, sem tampa, por {time}."
  tips: "Se o molho ficar doce demais, equilibre com gotas de {vinegar}."
  serve: "Sobre {rice}."
pt-PT:
  simmer: "Escorra {o apricot} e guarde a calda. Triture metade da fruta com essa calda, junte {o mix+water} e deite sobre a carne. Tape e deixe ao lume durante {time}, até a carne estar bem cozinhada."
  tips: "Se o molho ficar demasiado doce, corrija-o com umas gotas de {vinegar}."
fr:
  title: Poulet aux abricots à l'australienne
  brown: "Dans une cocotte, faites dorer {le chicken} {time} dans {le oil}. Ajoutez {le onion} et {onion=faites-le} revenir {time2}."
  simmer: "Égouttez {le apricot} en gardant le sirop. Mixez la moitié des fruits avec ce sirop, ajoutez {le mix+water}, puis versez cette sauce dans la cocotte. Couvrez et laissez mijoter {time}, jusqu'à ce que la viande soit cuite à cœur."
  reduce: "Ajoutez le reste des fruits et faites réduire {time}."
  tips: "Si la sauce est trop sucrée, relevez-la de quelques gouttes {de vinegar}."
  serve: "Sur {du rice}."
de:
  title: "Australisches {chicken} mit {apricot}"
  brown: "{Den chicken} {im oil} im Bräter {time} anbraten. {Den onion} {time2} mitbraten."
  simmer: "{Den apricot} abgießen und den Saft auffangen. Die Hälfte der Früchte samt Saft mit {dem mix+water} pürieren und angießen. Zugedeckt {time} schmoren, bis das Fleisch durchgegart ist."
  reduce: "Die übrigen Früchte zugeben und offen {time} einkochen."
  tips: "Ist die Sauce zu süß, mit ein paar Tropfen {vinegar} abschmecken."
  serve: "Mit {rice}."
it:
  title: Pollo alle albicocche australiano
  brown: "Rosolate {il chicken} {nel oil} per {time} in casseruola. Unite {il onion} e cuocete per {time2}."
  simmer: "Scolate {il apricot}, tenendo da parte lo sciroppo. Frullate metà della frutta con lo sciroppo, unite {il mix+water} e versate la salsa {sul chicken}. Coprite e fate sobbollire per {time}, finché la carne è ben cotta."
  reduce: "Unite la frutta rimasta e fate restringere per {time}."
  tips: "Se il sugo è troppo dolce, correggetelo con qualche goccia di {vinegar}."
  serve: "Con {rice}."
