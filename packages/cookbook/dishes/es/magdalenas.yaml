home: [ES]
family: muffin
serves: 6
prep: 5
aka: [magdalenas, magdalenas caseras]
items:
  flour: 210 g, core
  egg: 2, core
  sugar: 170 g
  oil: 150 ml
  milk: 80 ml
  powder: baking-powder 2 tsp
  zest: lemon-zest or orange-zest 2 tsp, minor
steps: { whisk: 6, mix: 3, chill: 1h, heat-oven: "210C, during", bake: 14-16 }
en:
  title: Magdalenas
  aka: [Spanish muffins]
  whisk: "Set aside a little of {the sugar}. Whisk the rest with {the egg} for {time}, until pale and tripled in volume."
  mix: "Whisk in {the oil+milk+zest}, then sift in {the flour+powder} and fold until smooth."
  bake: "Fill paper cases in a muffin tin three quarters full and sprinkle with the reserved {sugar}. Bake for {time}, until domed and golden."
  tips: "Putting cold batter into a hot oven is what gives magdalenas their domed tops."
es:
  title: Magdalenas caseras
  whisk: "Aparta una cucharada {del sugar}. Bate el resto con {el egg} {time}, hasta que la mezcla blanquee y triplique su volumen."
  mix: "Añade {el oil+milk+zest}, tamiza encima {el flour+powder} y mezcla con suavidad."
  bake: "Coloca las cápsulas en un molde rígido, llénalas de masa hasta tres cuartos de su altura y espolvorea con {el sugar} que apartaste. Hornea {time}, hasta que las magdalenas suban y se doren."
  tips: "El copete se forma gracias al contraste entre la masa fría y el horno bien caliente."
es-MX:
  bake: "Coloca los capacillos en un molde rígido, llénalos de masa hasta tres cuartos de su altura y espolvorea con {el sugar} que apartaste. Hornea {time}, hasta que las magdalenas suban y se doren."
pt:
  title: Magdalenas espanholas
  whisk: "Reserve uma colher {do sugar}. Bata o restante com {o egg} por {time}, até clarear e triplicar de volume."
  mix: "Junte {o oil+milk+zest}, peneire {o flour+powder} por cima e misture com delicadeza."
  bake: "Encha as forminhas até três quartos da altura e polvilhe com {o sugar} que reservou. Asse por {time}, até os bolinhos crescerem e dourarem."
  tips: "É o choque da massa bem fria com o forno quente que deixa as magdalenas altas no centro."
pt-PT:
  title: "Madalenas espanholas"
  whisk: "Reserve uma colher {do sugar}. Bata o restante com {o egg} durante {time}, até a mistura ficar esbranquiçada e triplicar de volume."
  tips: "É o choque da massa bem fria com o forno quente que deixa as madalenas altas no centro."
fr:
  title: Magdalenas espagnoles
  aka: [madeleines espagnoles]
  whisk: "Réservez une cuillerée {de sugar}. Fouettez le reste avec {le egg} {time}, jusqu'à ce que le mélange triple de volume."
  mix: "Ajoutez {le oil+milk+zest}, tamisez {le flour+powder} dessus et mélangez délicatement."
  bake: "Remplissez aux trois quarts des caissettes posées dans un moule à muffins et saupoudrez du reste {de sugar}. Enfournez {time}, jusqu'à ce que les magdalenas soient bombées et dorées."
  tips: "C'est le choc thermique entre la pâte froide et le four chaud qui fait apparaître la bosse."
de:
  title: Magdalenas
  aka: [spanische Muffins]
  whisk: "Einen Löffel {sugar} beiseitestellen. Den Rest mit {dem egg} {time} hell und dickschaumig schlagen."
  mix: "{Den oil+milk+zest} einrühren, {den flour+powder} darübersieben und unterheben."
  bake: "Papierförmchen im Muffinblech zu drei Vierteln mit Teig füllen und mit dem Rest {vom sugar} bestreuen. {time} goldbraun backen."
  tips: "Die typische Kuppe entsteht, wenn der Teig gut gekühlt in den heißen Ofen kommt."
it:
  title: Magdalenas spagnole
  whisk: "Tenete da parte un cucchiaio di {sugar}. Montate il resto con {il egg} per {time}, finché il composto triplica di volume."
  mix: "Unite {il oil+milk+zest}, setacciate sopra {il flour+powder} e amalgamate con delicatezza."
  bake: "Sistemate i pirottini in uno stampo da muffin, riempiteli per tre quarti e cospargete la superficie con {il sugar} {sugar=tenuto} da parte. Infornate per {time}, finché le magdalenas sono gonfie e dorate."
  tips: "Per ottenere la tipica cupoletta, infornate l'impasto ancora freddo nel forno ben caldo."
