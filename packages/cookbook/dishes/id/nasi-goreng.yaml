home: [ID, MY, NL, DE]
family: fried-rice
classic: true
serves: 2
prep: 8
aka: [nasi goreng]
items:
  rice: cooked-rice 400 g, core, cold
  kecap: sweet-soy-sauce 2 tbsp, core
  shallot: 3, chopped
  garlic: 2 clove, minor
  chilli: red-chilli or chilli 1, minor
  paste: shrimp-paste 0.5 tsp, optional
  chicken: boneless-chicken 150 g, optional, diced-small
  egg: 2, optional
  oil: 3 tbsp
  salt: 0.25 tsp
steps: { pound: 3, fry: 6, toss: 4, top: 2 }
en:
  title: "Nasi goreng"
  aka: [Indonesian fried rice]
  pound: "Pound or blend {the shallot+garlic+chilli+paste+salt} to a rough paste."
  fry: "Fry it in {the oil} in a wok over a medium heat until fragrant.[ Add {the chicken} and stir-fry until cooked through.]"
  toss: "Turn the heat to high, add {the rice+kecap} and toss for {time}, until evenly brown and piping hot."
  top: "Let the grains brown a little on the bottom of the wok, then pile onto plates.[ Fry {the egg} and serve on top.]"
  tips: "Cold rice from the fridge stays separate; freshly cooked rice turns mushy."
  serve: "With slices of {cucumber.sg} and {tomato.sg}."
es:
  title: "Nasi goreng"
  aka: [arroz frito indonesio]
  pound: "Machaca o tritura {el shallot+garlic+chilli+paste+salt} hasta obtener una pasta."
  fry: "Sofríe esta pasta con {el oil} en un wok a fuego medio, hasta que desprenda su aroma.[ Añade {el chicken} y {chicken=saltéalo} hasta que {chicken=esté} bien {chicken=cocido}.]"
  toss: "Sube el fuego, agrega {el rice+kecap} y saltea {time}, hasta que todo esté muy caliente y de color uniforme."
  top: "Deja que el arroz se tueste un poco y repártelo en los platos.[ Fríe {el egg} y {egg=sírvelo} encima.]"
  tips: "El arroz frío de la nevera queda suelto; el recién hecho se apelmaza."
  serve: "Con rodajas de {cucumber.sg} y {tomato.sg}."
pt:
  title: "Nasi goreng"
  aka: [arroz frito indonésio]
  pound: "Soque ou triture {o shallot+garlic+chilli+paste+salt}."
  fry: "Frite a pasta {no oil} em uma wok, em fogo médio, até perfumar.[ Junte {o chicken} e salteie até cozinhar por completo.]"
  toss: "Aumente o fogo, acrescente {o rice+kecap} e mexa por {time}, até ficar bem quente e de cor uniforme."
  top: "Deixe tostar um pouco e distribua nos pratos.[ Frite {o egg} e sirva por cima.]"
  tips: "Use arroz frio, que fica soltinho; o recém-cozido fica empapado."
  serve: "Com rodelas de {cucumber.sg} e {tomato.sg}."
pt-PT:
  fry: "Frite a pasta {no oil}, num wok, em lume médio, até libertar o aroma.[ Junte {o chicken} e salteie até estar bem {chicken=cozinhado}.]"
  top: "Deixe tostar um pouco e distribua pelos pratos.[ Estrele {o egg} e {egg=sirva-o} por cima.]"
fr:
  title: "Nasi goreng"
  aka: [riz frit indonésien]
  pound: "Pilez ou mixez {le shallot+garlic+chilli+paste+salt}."
  fry: "Dans un wok, faites revenir cette pâte dans {le oil}, à feu moyen, jusqu'à ce qu'elle embaume.[ Ajoutez {le chicken} et {chicken=faites-le} sauter jusqu'à cuisson complète.]"
  toss: "À feu vif, ajoutez {le rice+kecap}, puis remuez {time}, jusqu'à ce que le riz soit uniformément coloré et bien chaud."
  top: "Laissez le riz attacher légèrement, puis répartissez-le dans les assiettes.[ Faites cuire {le egg} au plat et {egg=déposez-le} sur le riz.]"
  tips: "Utilisez du riz bien froid : ses grains se détachent, alors que le riz tout juste cuit s'écrase."
  serve: "Avec des rondelles {de cucumber.sg} et {de tomato.sg}."
de:
  title: "Nasi Goreng"
  aka: [indonesischer Bratreis]
  pound: "{Den shallot+garlic+chilli+paste+salt} zu einer groben Paste mörsern oder mixen."
  fry: "Die Paste im Wok {im oil} bei mittlerer Hitze braten, bis sie duftet.[ {Den chicken} zugeben und durchgaren.]"
  toss: "Bei starker Hitze {den rice+kecap} zufügen und {time} schwenken, bis alles gleichmäßig braun und sehr heiß ist."
  top: "Kurz anrösten lassen und auf Teller häufen.[ {Den egg} braten und daraufsetzen.]"
  tips: "Gekühlter Reis bleibt körnig, frisch gekochter wird matschig."
  serve: "Dazu {cucumber.sg} und {tomato.sg} in Scheiben reichen."
it:
  title: "Nasi goreng"
  aka: [riso fritto indonesiano]
  pound: "Pestate o frullate {il shallot+garlic+chilli+paste+salt}."
  fry: "Soffriggete il trito nel wok con {il oil}, a fuoco medio, finché profuma.[ Unite {il chicken} e saltate fino a cottura completa.]"
  toss: "Alzate la fiamma, aggiungete {il rice+kecap} e saltate per {time}, finché il riso è ben caldo e uniformemente colorito."
  top: "Lasciate tostare un poco e impiattate.[ Friggete {il egg} e {egg=adagiatelo} sopra.]"
  tips: "Usate il riso freddo di frigorifero, che resta sgranato: quello appena cotto diventa colloso."
  serve: "Con fette di {cucumber.sg} e {tomato.sg}."
