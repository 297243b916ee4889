home: [PT, BR, IT]
family: cake
classic: true
serves: 10
prep: 5
aka: [pão de ló, pan di Spagna]
items:
  egg: 6, core, room-temperature
  sugar: 180 g, core
  salt: 1 pinch
  flour: or gluten-free-flour 160 g, core
  zest: lemon-zest 1 tsp, optional
steps: { heat-oven: 170C, whisk: "15, during", fold: 3, bake: 35, cool-in-tin: 15 }
en:
  title: "Pão de ló"
  aka: [Portuguese sponge cake, fatless sponge]
  whisk: "Whisk {the egg+sugar+salt+zest} at high speed for {time}, until tripled in volume and thick enough to hold a trail."
  fold: "Sift in {the flour} a little at a time, folding gently. Pour into a lined {pan 24} tin."
  bake: "Bake for {time}, until golden and springy."
  tips: "Keep the oven door shut until the end of baking, or the cake will sink."
es:
  title: "Pão de ló"
  aka: [bizcocho portugués, bizcochuelo]
  whisk: "Bate {el egg+sugar+salt+zest} {time} a velocidad alta, hasta que la mezcla triplique su volumen y alcance el punto de cinta."
  fold: "Tamiza {el flour} sobre la mezcla, en varias tandas, e {flour=incorpóralo} con movimientos envolventes. Vierte la masa en un molde forrado de {pan 24}."
  bake: "Hornea el bizcocho {time}, hasta que esté dorado y elástico al tacto."
  tips: "No abras el horno hasta el final, o el bizcocho se hundirá."
pt:
  title: "Pão de ló"
  whisk: "Bata {o egg+sugar+salt+zest} em velocidade alta por {time}, até a mistura triplicar de volume e cair do batedor em fita."
  fold: "Peneire {o flour} por cima, aos poucos, incorporando com delicadeza. Passe a massa para uma forma forrada de {pan 24}."
  bake: "Asse por {time}, até o bolo ficar dourado, fofo e elástico ao toque."
  tips: "Não abra o forno antes do fim, ou o bolo afunda."
pt-PT:
  fold: "Peneire {o flour} por cima, aos poucos, envolvendo delicadamente. Deite a massa numa forma forrada de {pan 24}."
  tips: "Não abra o forno antes do fim da cozedura, senão o bolo abate."
fr:
  title: "Pão de ló"
  aka: [génoise, génoise portugaise]
  whisk: "Fouettez {le egg+sugar+salt+zest} {time} à grande vitesse, jusqu'à ce que le mélange triple de volume et fasse le ruban."
  fold: "Tamisez {le flour} sur le mélange en plusieurs fois et {flour=incorporez-le} en soulevant délicatement la masse. Versez la pâte dans un moule chemisé de {pan 24}."
  bake: "Enfournez {time}, jusqu'à ce que le gâteau soit doré et souple."
  tips: "N'ouvrez pas le four avant la fin : le gâteau retomberait."
de:
  title: "Pão de ló"
  aka: [Biskuit, Biskuitboden]
  whisk: "{Den egg+sugar+salt+zest} {time} auf höchster Stufe dickschaumig schlagen."
  fold: "{Den flour} nach und nach darübersieben und behutsam unterheben. Den Teig in eine mit Backpapier ausgelegte Form ({pan 24}) füllen."
  bake: "{time} backen, bis der Kuchen goldgelb ist und auf Druck zurückfedert."
  tips: "Die Ofentür bis zum Schluss geschlossen halten, sonst fällt der Kuchen zusammen."
it:
  title: "Pan di Spagna"
  whisk: "Montate {il egg+sugar+salt+zest} per {time} ad alta velocità, finché il composto triplica e scrive."
  fold: "Incorporate {il flour} in più volte, {flour=setacciandolo} sul composto e mescolando dal basso verso l'alto. Versate l'impasto in uno stampo da {pan 24} foderato di carta forno."
  bake: "Infornate per {time}, finché il dolce è dorato ed elastico al tatto."
  tips: "Non aprite il forno prima della fine della cottura, altrimenti il dolce si sgonfierà."
