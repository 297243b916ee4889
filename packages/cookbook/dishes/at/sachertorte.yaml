home: [AT, DE, IT]
family: cake
classic: true
serves: 12
difficulty: medium
least: 8
prep: 10
aka: [Sachertorte, Sacher]
items:
  chocolate: dark-chocolate 130 g, core, melted
  butter: 130 g, softened
  sugar: 200 g
  egg: 6, core
  flour: or gluten-free-flour 130 g
  jam: apricot-jam 250 g, core, keep
  glaze: dark-chocolate 150 g, for-icing
  syrup: sugar 200 g, for-icing, keep
  water: 125 ml
steps: { heat-oven: 170C, batter: 15, bake: 50-55 + 90, fill: 30, ice: 5 + 3h }
en:
  title: Sachertorte
  aka: [Sacher cake]
  batter: "Beat {the butter} with half of {the sugar} for the cake, then beat in the melted {chocolate} and the {egg.sg} yolks. Whisk the whites with the remaining half of {the sugar} until stiff and fold them into the batter with {the flour}."
  bake: "Bake in a lined {pan 24} springform tin for {time}, until a skewer comes out clean. Cool upside down for {time2}."
  fill: "Split the cake. Warm and sieve {the jam}, use it to fill and coat the cake, and let it dry for {time}."
  ice: "For the icing, boil {the syrup+water} for {time}, cool slightly and stir gradually into {the glaze} until thick and glossy. Pour it over the cake in one go, smooth the sides and leave to set for {time2}."
  serve: "With unsweetened {whipped-cream}."
es:
  title: Tarta Sacher
  aka: [torta Sacher, pastel Sacher]
  batter: "Bate {el butter} con la mitad {del sugar} y añade {el chocolate} {chocolate=derretido} y las yemas {del egg}. Bate las claras a punto de nieve con el resto {del sugar} e incorpóralas a la mezcla junto con {el flour}."
  bake: "Vierte la masa en un molde forrado de {pan 24} y hornéala {time}, hasta que al pincharla el palillo salga limpio. Deja enfriar el bizcocho boca abajo {time2}."
  fill: "Córtalo en dos capas. Calienta y cuela {el jam}, y {jam=úsalo} para rellenar y cubrir la tarta. Déjala secar {time}."
  ice: "Hierve {el syrup+water} {time}. Cuando el almíbar esté tibio, mézclalo poco a poco con {el glaze} hasta obtener un glaseado brillante. Viértelo de una vez sobre la tarta, alisa los lados y deja que se endurezca {time2}."
  serve: "Con {whipped-cream} sin endulzar."
pt:
  title: Torta Sacher
  aka: [bolo Sacher]
  batter: "Bata {o butter} com metade {do sugar}. Junte {o chocolate} {chocolate=derretido} e as gemas {do egg}. Bata as claras em neve com o resto {do sugar} e incorpore-as à massa, com {o flour}."
  bake: "Asse por {time} em uma forma forrada de {pan 24}, até um palito sair limpo. Deixe esfriar o bolo, virado para baixo, por {time2}."
  fill: "Corte o bolo ao meio, na horizontal. Aqueça {o jam}, {jam=passe-o} por uma peneira e use para rechear e cobrir o bolo. Deixe secar por {time}."
  ice: "Ferva {o syrup+water} por {time}. Deixe a calda amornar e misture-a aos poucos {ao glaze}, até obter uma cobertura brilhante. Despeje-a de uma só vez sobre o bolo, alise as laterais e deixe firmar por {time2}."
  serve: "Com {whipped-cream} sem adoçar."
pt-PT:
  title: "Bolo Sacher (Sachertorte)"
  batter: "Separe as gemas das claras {do egg}. Bata {o butter} com metade {do sugar} e junte {o chocolate} {chocolate=derretido} e as gemas. Bata as claras em castelo com o resto {do sugar} e envolva-as na massa, com {o flour}."
  fill: "Corte o bolo ao meio, na horizontal. Aqueça {o jam}, {jam=passe-o} por um passador e {jam=use-o} para rechear e cobrir o bolo. Deixe secar durante {time}."
  ice: "Para a cobertura, ferva {o syrup+water} durante {time}. Deixe a calda amornar e junte-a aos poucos {ao glaze}, até obter um creme liso e brilhante. Deite-o de uma só vez sobre o bolo, alise os lados e deixe solidificar durante {time2}."
  serve: "Com {whipped-cream} sem açúcar."
fr:
  title: Sachertorte
  aka: [gâteau Sacher]
  batter: "Battez {le butter} avec la moitié {du sugar}, puis ajoutez {le chocolate} {chocolate=fondu} et les jaunes {de egg}. Montez les blancs en neige avec le reste {du sugar} et incorporez-les à la pâte avec {le flour}."
  bake: "Versez la pâte dans un moule chemisé de {pan 24} et faites-la cuire {time}, jusqu'à ce que la lame d'un couteau en ressorte sèche. Retournez le gâteau et laissez-le refroidir {time2}."
  fill: "Coupez le gâteau en deux disques. Faites chauffer {le jam} et {jam=passez-le} au tamis. Fourrez-en le gâteau, nappez-en le dessus et les côtés, puis laissez sécher {time}."
  ice: "Faites bouillir {le syrup+water} {time}. Laissez tiédir ce sirop et incorporez-le peu à peu {au glaze}, jusqu'à obtenir un glaçage brillant. Versez-le d'un coup sur le gâteau, lissez les côtés et laissez prendre {time2}."
  serve: "Avec {du whipped-cream} sans sucre."
de:
  title: Sachertorte
  batter: "{Den egg} trennen. {Den butter} mit der halben Menge {sugar} schaumig rühren, die Dotter und die geschmolzene {chocolate} einrühren. Das Eiweiß mit dem übrigen Zucker zu Schnee schlagen und mit {dem flour} unterheben."
  bake: "Die Masse in eine mit Backpapier ausgelegte Springform ({pan 24}) füllen und {time} backen, bis an einem Holzstäbchen nichts mehr haftet. Stürzen und {time2} auskühlen lassen."
  fill: "Den Boden waagerecht halbieren. {Den jam} erwärmen und passieren, die Torte damit füllen und rundum bestreichen. {time} antrocknen lassen."
  ice: "{Den syrup+water} {time} sprudelnd kochen, etwas abkühlen lassen und nach und nach mit {dem glaze} zu einer glänzenden Glasur verrühren. Die Torte in einem Zug damit übergießen, den Rand glatt streichen und die Glasur {time2} fest werden lassen."
  serve: "Dazu {whipped-cream} ohne Zucker."
it:
  title: Torta Sacher
  batter: "Montate {il butter} con metà {del sugar}, poi unite {il chocolate} {chocolate=fuso} e i tuorli {del egg}. Montate gli albumi con l'altra metà {del sugar} e incorporateli al composto insieme {al flour}."
  bake: "Cuocete per {time} in uno stampo da {pan 24} foderato di carta forno, finché uno stecchino esce asciutto. Fate raffreddare la torta capovolta per {time2}."
  fill: "Tagliatela in due dischi. Scaldate e setacciate {il jam}, farcite e rivestite la torta e lasciate asciugare per {time}."
  ice: "Fate bollire {il syrup+water} per {time}. Lasciate intiepidire lo sciroppo e unitelo a filo {al glaze}, mescolando finché la glassa è lucida. Versatela sulla torta in una sola volta, lisciate i lati e fatela rapprendere per {time2}."
  serve: "Con {whipped-cream} senza zucchero."
