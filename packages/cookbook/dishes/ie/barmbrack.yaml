home: [IE]
family: cake
serves: 10
prep: 5
aka: [barmbrack, tea brack, báirín breac]
items:
  fruit: sultana or raisin 350 g, core
  tea: black-tea 2 tsp, core
  water: 300 ml, boiling
  flour: or gluten-free-flour 225 g, core
  powder: baking-powder 2 tsp, minor
  sugar: brown-sugar 125 g
  spice: mixed-spice or cinnamon 1 tsp, optional
  egg: 1, beaten
steps: { steep: 5 + 8h, heat-oven: 170C, mix: 5, bake: 60-70, cool-in-tin: 15 }
en:
  title: Barmbrack
  aka: [tea loaf]
  steep: "Brew {the tea} in {the water} for {time} and strain over {the fruit}. Cover and leave for {time2}."
  mix: "Stir {the sugar+egg} into the fruit and its liquid, then fold in {the flour+powder+spice}."
  bake: "Scrape into a lined {pan 11x21} loaf tin and bake for {time}, until a skewer comes out clean."
  serve: "Sliced and spread with {butter}."
es:
  title: Barmbrack irlandés
  steep: "Infusiona {el tea} en {el water} {time} y cuela la infusión sobre {el fruit}. Tapa y deja reposar {time2}."
  mix: "Añade {el sugar+egg} a la fruta con su líquido e incorpora {el flour+powder+spice}."
  bake: "Vierte la masa en un molde forrado de {pan 11x21} y hornéala {time}, hasta que al pincharla el palillo salga limpio."
  serve: "En rebanadas con {butter}, como es tradición en Halloween."
pt:
  title: Barmbrack irlandês
  steep: "Deixe {o tea} em infusão {no water} por {time} e coe sobre {o fruit}. Cubra e espere {time2}."
  mix: "Sem escorrer {o fruit}, junte {o sugar+egg}. Em seguida, incorpore {o flour+powder+spice}."
  bake: "Passe para uma forma forrada de {pan 11x21} e asse por {time}, até o palito sair limpo."
  serve: "Em fatias com {butter}, no Halloween."
pt-PT:
  steep: "Deixe {o tea} em infusão {no water} durante {time} e {tea=coe-o} sobre {o fruit}. Tape e deixe repousar durante {time2}."
  bake: "Deite a massa numa forma forrada de {pan 11x21} e leve ao forno durante {time}, até um palito sair limpo."
fr:
  title: Barmbrack irlandais
  steep: "Faites infuser {le tea} {time} dans {le water}, puis versez l'infusion sur {le fruit} en la filtrant. Couvrez et laissez gonfler {time2}."
  mix: "Ajoutez {le sugar+egg} aux fruits et à leur jus, puis incorporez {le flour+powder+spice}."
  bake: "Versez dans un moule à cake chemisé de {pan 11x21} et enfournez {time}, jusqu'à ce qu'une lame ressorte sèche."
  serve: "En tranches avec {du butter}, pour Halloween."
de:
  title: Irisches Barmbrack
  steep: "{Den tea} {time} {im water} ziehen lassen und den Aufguss durch ein Sieb über {den fruit} gießen. Zugedeckt {time2} quellen lassen."
  mix: "{Den sugar+egg} unter die Früchte samt Flüssigkeit rühren und {den flour+powder+spice} unterheben."
  bake: "Den Teig in einer mit Backpapier ausgelegten Kastenform ({pan 11x21}) {time} backen, bis ein Stäbchen sauber bleibt."
  serve: "In Scheiben geschnitten und mit {butter} bestrichen, traditionell zu Halloween."
it:
  title: Barmbrack irlandese
  steep: "Lasciate {il tea} in infusione {nel water} per {time}, poi filtratelo e versatelo {sul fruit}. Coprite e lasciate in ammollo per {time2}."
  mix: "Unite {il sugar+egg} alla frutta con il suo liquido, poi incorporate {il flour+powder+spice}."
  bake: "Versate in uno stampo da plumcake foderato da {pan 11x21} e infornate {time}, finché lo stecchino esce asciutto."
  serve: "A fette con {butter}, per Halloween."
