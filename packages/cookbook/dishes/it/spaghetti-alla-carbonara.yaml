home: [IT, GB, US, FR, DE, ES, BR, PT, AT, CH, AU]
family: pasta
classic: true
serves: 4
prep: 8
aka: [carbonara, spaghetti carbonara, pasta carbonara, pasta alla carbonara]
items:
  pasta: spaghetti or rigatoni 360 g, core
  guanciale: or pancetta or bacon 150 g, core, strips
  yolk: egg-yolk 6, core
  cheese: pecorino or parmesan 80 g, grated-fine
  pepper: 1 tsp
steps: { boil-pasta: "15, of pasta", crisp: "8, during", beat: "2, during", toss: 3 }
en:
  title: "Spaghetti carbonara"
  crisp: "Meanwhile, fry {the guanciale} in a dry frying pan over a medium-low heat for {time}, until crisp. Take off the heat and keep the fat in the pan."
  beat: "Beat {the yolk} with {the cheese+pepper} to a thick paste, then loosen with a little of the pasta water."
  toss: "Toss {the pasta} in the pan. Pour in the egg mixture and a splash of pasta water, and stir constantly over the lowest heat until the sauce is hot and creamy. Serve at once."
  tips: "Lift the pan off the heat as soon as the sauce coats the pasta, or the egg will scramble."
es:
  title: "{pasta} a la carbonara"
  aka: [espaguetis carbonara, pasta a la carbonara, tallarines a la carbonara]
  crisp: "Mientras, dora {el guanciale} en una sartén sin aceite {time} a fuego medio-bajo, hasta que {guanciale=esté crujiente}. Aparta del fuego sin retirar la grasa."
  beat: "Bate {el yolk} con {el cheese+pepper} hasta formar una crema espesa y aligérala con una cucharada del agua de la pasta."
  toss: "Saltea {el pasta} en la sartén. Vierte la crema y un chorrito del agua de cocción y remueve sin parar a fuego mínimo, hasta que la salsa esté caliente y cremosa. Sirve enseguida."
  tips: "Retira la sartén del fuego en cuanto la salsa envuelva la pasta; si no, las yemas se cuajarán."
pt:
  title: "Espaguete à carbonara"
  aka: [macarrão à carbonara, macarrão carbonara, massa carbonara]
  crisp: "Enquanto isso, frite {o guanciale} em uma frigideira sem óleo por {time}, em fogo médio-baixo, até ficar crocante. Tire do fogo, sem descartar a gordura."
  beat: "Bata {o yolk} com {o cheese+pepper} até formar uma pasta e dilua com uma colher da água do cozimento."
  toss: "Passe {o pasta} para a frigideira. Junte o creme de {yolk.pl} e um pouco da água do cozimento e mexa sem parar em fogo bem baixo, até o molho ficar quente e cremoso. Sirva na hora."
  tips: "Tire do fogo assim que o molho envolver a massa, para não talhar."
pt-PT:
  title: "Esparguete à carbonara"
  crisp: "Entretanto, frite {o guanciale} numa frigideira sem óleo durante {time}, em lume médio-brando, até ficar {guanciale=estaladiço}. Tire do lume, sem deitar fora a gordura."
  beat: "Bata {o yolk} com {o cheese+pepper} até obter uma pasta e dilua-a com uma colher da água da cozedura."
fr:
  title: "Spaghettis à la carbonara"
  aka: [pâtes carbonara, pâtes à la carbonara, pâtes carbo]
  crisp: "Pendant ce temps, faites rissoler {le guanciale} à sec dans une poêle, {time} à feu moyen-doux. Retirez la poêle du feu, sans jeter le gras."
  beat: "Battez {le yolk} avec {le cheese+pepper} en une pâte épaisse, puis détendez-la d'une cuillerée d'eau de cuisson."
  toss: "Versez {le pasta} dans la poêle. Ajoutez le mélange et un filet d'eau de cuisson, puis remuez sans arrêt à feu très doux, jusqu'à ce que la sauce soit chaude et crémeuse. Servez aussitôt."
  tips: "Retirez la poêle du feu dès que la sauce nappe les pâtes, sinon elle risque de coaguler."
de:
  title: "Spaghetti Carbonara"
  aka: [Nudeln Carbonara]
  crisp: "Inzwischen {den guanciale} in einer Pfanne ohne Fett bei mäßiger Hitze in {time} knusprig auslassen. Vom Herd ziehen, das Fett in der Pfanne lassen."
  beat: "{Den yolk} mit {dem cheese+pepper} zu einer dicken Creme verrühren und mit einem Löffel Nudelwasser lockern."
  toss: "{Den pasta} in der Pfanne schwenken. Die Creme und einen Schuss Nudelwasser zugeben und bei kleinster Hitze rühren, bis die Sauce heiß und cremig ist. Sofort servieren."
  tips: "Die Pfanne vom Herd nehmen, sobald die Sauce bindet, sonst stockt sie."
it:
  title: "Spaghetti alla carbonara"
  aka: [rigatoni alla carbonara]
  crisp: "Intanto rosolate {il guanciale} in padella senza grassi per {time} a fuoco medio-basso, fino a {guanciale=renderlo} croccante. Spegnete e lasciate il grasso in padella."
  beat: "Sbattete {il yolk} con {il cheese+pepper} fino a ottenere una crema densa e stemperatela con un cucchiaio di acqua di cottura."
  toss: "Saltate {il pasta} in padella. Versate la crema e poca acqua di cottura e mantecate a fuoco bassissimo, senza fermarvi, finché la salsa è calda e vellutata. Servite subito."
  tips: "Togliete dal fuoco appena la crema vela la pasta, o diventerà una frittata."
