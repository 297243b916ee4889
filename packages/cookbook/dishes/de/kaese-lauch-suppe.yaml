home: [DE]
family: soup
serves: 4
prep: 7
aka: [Käse-Lauch-Suppe]
items:
  leek: 3, core, sliced
  cheese: cheese-spread or herb-cream-cheese 250 g, core
  meat: ground-mixed or ground-beef or plant-mince 500 g
  cream: cream 100 ml, optional
  stock: vegetable-stock 800 ml
  oil: 1 tbsp
  nutmeg: 1 pinch, optional
  salt: to-taste
  pepper: to-taste
steps: { brown: 7, simmer: 3 + 10, melt: 3 }
en:
  title: German cheese and leek soup
  brown: "Brown {the meat} in {the oil} in a large pot over a high heat for {time}, until crumbly and cooked through."
  simmer: "Add {the leek} and stir for {time}. Pour in {the stock}, cover and simmer for {time2}."
  melt: "Over a low heat, stir in {the cheese+cream} until melted. Season with {salt+pepper+nutmeg}."
  serve: "With slices of {baguette.sg}."
es:
  title: "Sopa alemana de queso y {leek.sg}"
  brown: "Dora {el meat} en una olla con {el oil} {time} a fuego fuerte, hasta que no quede nada rosado."
  simmer: "Añade {el leek} y rehoga {time}. Vierte {el stock}, tapa y cuece {time2}."
  melt: "A fuego suave, incorpora {el cheese+cream} y remueve hasta que todo se funda. Sazona con {salt+pepper+nutmeg}."
  serve: "Con {baguette.sg}."
pt:
  title: "Sopa alemã de queijo e {leek.sg}"
  brown: "Doure {o meat} {no oil} por {time} em fogo alto, até cozinhar por completo."
  simmer: "Junte {o leek} e refogue por {time}. Acrescente {o stock}, tampe e cozinhe por {time2}."
  melt: "Em fogo baixo, junte {o cheese+cream} e mexa até {o cheese} derreter. Tempere com {salt+pepper+nutmeg}."
  serve: "Com {baguette.sg}."
pt-PT:
  brown: "Aloure {o meat} {no oil} durante {time}, em lume forte, até {meat=estar} bem {meat=cozinhado}."
fr:
  title: Soupe allemande aux poireaux et au fromage
  brown: "Faites dorer {le meat} {time} dans {le oil} à feu vif, en {meat|l'émiettant|l'émiettant|les émiettant|les émiettant}, jusqu'à ce {meat=qu'il soit cuit} à cœur."
  simmer: "Ajoutez {le leek} et remuez {time}. Versez {le stock}, couvrez et laissez frémir {time2}."
  melt: "À feu doux, incorporez {le cheese+cream}. Assaisonnez avec {le salt+pepper+nutmeg}."
  serve: "Avec {du baguette.sg}."
de:
  title: Käse-Lauch-Suppe mit Hack
  aka: [Lauch-Käse-Suppe, Käsesuppe, Hack-Lauch-Suppe]
  brown: "{Den meat} in einem großen Topf {im oil} bei starker Hitze {time} krümelig braten und durchgaren."
  simmer: "{Den leek} {time} mitdünsten. {Den stock} angießen und zugedeckt {time2} köcheln lassen."
  melt: "Bei kleiner Hitze {den cheese+cream} einrühren und schmelzen lassen. Mit {salt+pepper+nutmeg} abschmecken."
  serve: "Mit {baguette.sg}."
it:
  title: Zuppa tedesca di porri e formaggio
  brown: "Rosolate {il meat} {nel oil} per {time} a fuoco vivo, {meat=sgranandolo}, fino a completa cottura."
  simmer: "Unite {il leek} e mescolate per {time}. Versate {il stock}, coprite e fate sobbollire per {time2}."
  melt: "Abbassate la fiamma, unite {il cheese+cream} e mescolate finché la zuppa è cremosa. Regolate di {salt+pepper+nutmeg}."
  serve: "Con {baguette.sg}."
