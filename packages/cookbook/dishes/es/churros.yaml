home: [ES, MX, AR, UY, CL, PE, CO, FR]
family: doughnut
classic: true
serves: 4
difficulty: medium
prep: 3
aka: [churros]
items:
  flour: 250 g, core
  water: 330 ml
  salt: 0.5 tsp
  sugar: 50 g, minor, for-coating
  cinnamon: 1 tsp, optional
  oil: for-frying
steps: { dough: 5 + 5, heat-frying-oil: "5, 190C, of oil, during", pipe: 4, fry: 3-4 + 6, coat: 1 }
en:
  title: Churros
  dough: "Boil {the water} with {the salt}. Off the heat, add {the flour} all at once and beat to a stiff, smooth dough. Cool for {time2}."
  pipe: "Pack the dough into a churro press or strong piping bag with a star nozzle, squeezing out all the air. Pipe {12 cm} lengths onto a board."
  fry: "Fry a few at a time for {time}, turning once and standing well back, until golden and crisp."
  coat: "Drain on kitchen paper and roll in {the sugar+cinnamon}."
  tips: "Always use a star nozzle: smooth churros trap steam and can burst in the oil."
en-US:
  pipe: "Pack the dough into a churro press or a strong pastry bag fitted with a star tip, squeezing out all the air. Pipe {12 cm} lengths onto a board."
  tips: "Always use a star tip: smooth churros trap steam and can burst in the oil."
es:
  title: Churros
  aka: [churros con chocolate, churros caseros]
  dough: "Hierve {el water} con {el salt}. Fuera del fuego, añade {el flour} de golpe y remueve hasta tener una masa firme y lisa. Deja entibiar {time2}."
  pipe: "Llena con la masa una churrera o una manga resistente con boquilla de estrella, sin dejar aire dentro. Forma tiras de {12 cm} sobre una tabla."
  fry: "Fríe los churros por tandas {time}, dándoles la vuelta una vez, hasta que estén dorados y crujientes. No acerques la cara, porque el aceite puede saltar."
  coat: "Escúrrelos sobre papel de cocina y pásalos por {el sugar+cinnamon}."
  tips: "Usa siempre boquilla de estrella: los churros lisos retienen vapor y pueden estallar."
pt:
  title: Churros espanhóis
  dough: "Ferva {o water} com {o salt}. Fora do fogo, junte {o flour} de uma vez e mexa até ter uma massa firme e lisa. Deixe amornar por {time2}."
  pipe: "Encha com a massa um saco de confeitar resistente com bico estrela, tirando todo o ar. Forme tiras de {12 cm} sobre uma tábua."
  fry: "Frite os churros aos poucos por {time}, virando-os uma vez, até ficarem dourados e crocantes. Mantenha-se longe da panela, pois pode espirrar."
  coat: "Escorra em papel absorvente e passe-os {no sugar+cinnamon}."
  tips: "Use sempre o bico estrela: churros lisos retêm o vapor e podem estourar."
pt-PT:
  dough: "Ferva {o water} com {o salt}. Fora do lume, junte {o flour} de uma vez e mexa até obter uma massa firme e lisa. Deixe amornar durante {time2}."
  fry: "Frite os churros aos poucos durante {time}, virando-os uma vez, até ficarem dourados e estaladiços. Mantenha alguma distância, porque o óleo pode salpicar."
  coat: "Escorra-os em papel absorvente e passe-os {no sugar+cinnamon}."
  tips: "Use sempre o bico de estrela: os churros lisos retêm o vapor e podem rebentar."
fr:
  title: Churros
  aka: [chichis]
  dough: "Faites bouillir {le water} avec {le salt}. Hors du feu, versez {le flour} d'un coup et mélangez jusqu'à obtenir une pâte ferme et lisse. Laissez-la tiédir {time2}."
  pipe: "Tassez la pâte dans une poche solide à douille cannelée, en chassant tout l'air. Formez des bâtons de {12 cm} sur une planche."
  fry: "Faites-les frire {time} par petites quantités, jusqu'à ce qu'ils soient dorés et croustillants. Attention aux projections : tenez-vous à distance."
  coat: "Égouttez-les sur du papier absorbant et roulez-les dans {le sugar+cinnamon}."
  tips: "La douille cannelée est indispensable : un churro lisse peut éclater dans l'huile."
de:
  title: Churros
  dough: "{Den water} mit {dem salt} aufkochen. Vom Herd nehmen, {den flour} auf einmal zugeben und zu einem festen, glatten Teig rühren. {time2} abkühlen lassen."
  pipe: "Den Teig ohne Luftblasen in einen stabilen Spritzbeutel mit Sterntülle füllen. Streifen von {12 cm} auf ein Brett spritzen."
  fry: "Die Churros portionsweise {time} goldbraun und knusprig frittieren, dabei einmal wenden. Abstand zum Topf halten, denn das Öl kann spritzen."
  coat: "Auf Küchenpapier abtropfen lassen und in {sugar+cinnamon} wälzen."
  tips: "Immer eine Sterntülle nehmen: Glatte Churros können im Öl platzen."
it:
  title: Churros
  dough: "Fate bollire {il water} con {il salt}. Fuori dal fuoco versate {il flour} in una sola volta e mescolate fino a ottenere un impasto sodo e liscio. Fate intiepidire per {time2}."
  pipe: "Trasferite l'impasto in una robusta tasca da pasticciere con bocchetta a stella, senza lasciare bolle d'aria. Formate su un tagliere dei bastoncini di {12 cm}."
  fry: "Friggetene pochi alla volta per {time}, tenendovi a distanza, finché sono dorati e croccanti."
  coat: "Scolateli su carta da cucina e passateli {nel sugar+cinnamon}."
  tips: "Usate sempre la bocchetta a stella: i churros lisci possono scoppiare nell'olio."
