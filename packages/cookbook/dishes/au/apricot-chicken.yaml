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
steps: { brown: 8 + 3, simmer: 30 + 8 }
en:
  title: Apricot chicken
  brown: "Brown {the chicken} in {the oil} in a casserole for {time}. Add {the onion} and fry for {time2}."
  simmer: "Blend half of {the apricot} with the liquid from the can, {the mix+water}, and pour in. Cover and simmer for {time}, until the meat is cooked through. Add the remaining fruit and reduce uncovered for {time2}."
  tips: "If the sauce is too sweet, sharpen it with a few drops of {vinegar}."
  serve: "Over {rice}."
es:
  title: "Pollo australiano con {apricot}"
  brown: "Dora {el chicken} en {el oil} {time} en una cazuela. Añade {el onion} y rehoga {time2}."
  simmer: "Tritura la mitad {del apricot} con su almíbar, {el mix+water}, y vierte. Tapa y cuece {time}, hasta que la carne esté bien hecha. Añade el resto de la fruta y reduce {time2} sin tapa."
  tips: "Si la salsa queda muy dulce, corrígela con unas gotas de {vinegar}."
  serve: "Sobre {rice}."
pt:
  title: "Frango australiano com {apricot}"
  brown: "Doure {o chicken} {no oil} por {time}. Junte {o onion} e refogue por {time2}."
  simmer: "Bata metade {do apricot} com a calda, {o mix+water}, e despeje. Tampe e deixe por {time}, até a carne cozinhar por completo. Junte o restante da fruta e reduza sem tampa por {time2}."
  tips: "Se o molho ficar doce demais, equilibre com gotas de {vinegar}."
  serve: "Sobre {rice}."
fr:
  title: Poulet aux abricots à l'australienne
  brown: "Dorez {le chicken} {time} en cocotte dans {le oil}. Ajoutez {le onion} et faites revenir {time2}."
  simmer: "Mixez la moitié {du apricot} avec le sirop, {le mix+water}, et versez. Couvrez et laissez mijoter {time}, jusqu'à ce que la viande soit cuite à cœur. Ajoutez le reste des fruits et faites réduire {time2}."
  tips: "Si la sauce est trop sucrée, relevez-la de quelques gouttes {de vinegar}."
  serve: "Sur {du rice}."
de:
  title: "Australisches {chicken} mit {apricot}"
  brown: "{Den chicken} {im oil} im Bräter {time} anbraten. {Den onion} {time2} mitbraten."
  simmer: "{Den apricot} zur Hälfte samt Saft mit {dem mix+water} pürieren und angießen. Zugedeckt {time} schmoren, bis das Fleisch durchgegart ist. Die übrigen Früchte zugeben und offen {time2} einkochen."
  tips: "Ist die Sauce zu süß, mit ein paar Tropfen {vinegar} abschmecken."
  serve: "Mit {rice}."
it:
  title: Pollo alle albicocche australiano
  brown: "Rosolate {il chicken} {nel oil} per {time} in casseruola. Unite {il onion} per {time2}."
  simmer: "Frullate metà {del apricot} con lo sciroppo, {il mix+water}, e versate. Coprite e cuocete {time}, finché la carne è ben cotta. Unite la frutta rimasta e fate restringere {time2}."
  tips: "Se il sugo è troppo dolce, correggetelo con qualche goccia di {vinegar}."
  serve: "Con {rice}."
