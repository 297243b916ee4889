home: [AT]
family: dessert
serves: 3
least: 2
difficulty: medium
prep: 3
aka: [Salzburger Nockerl, Salzburger Nockerln]
items:
  white: egg-white 5, core
  yolk: egg-yolk 3, core
  sugar: 60 g, keep
  flour: or cornstarch 20 g
  vanilla: 1 tsp, minor
  butter: 15 g
  milk: 60 ml
  jam: cranberry-sauce or raspberry-jam 60 g, optional
  icing: icing-sugar 1 tbsp, optional
steps: { heat-oven: 200C, whisk: 5, fold: 2, bake: 10-12 }
en:
  title: Salzburger Nockerl
  aka: [Salzburg soufflé]
  whisk: "Grease a {pan 18x26} baking dish with {the butter} and cover the base with {the milk+jam}. Whisk {the white}, adding {the sugar} gradually, until stiff and glossy."
  fold: "Stir {the yolk+vanilla} together, then fold into the whites with {the flour}, using just a few strokes. Heap the mixture into the dish in three tall peaks."
  bake: "Bake for {time}, until golden outside and creamy within.[ Dust with {the icing}.] Serve at once."
  tips: "Keep the oven door shut, and have everyone ready at the table, as the soufflé sinks within minutes."
es:
  title: Salzburger Nockerl
  aka: [suflé de Salzburgo]
  whisk: "Unta una fuente de {pan 18x26} con {el butter} y cubre el fondo con {el milk+jam}. Bate {el white} a punto de nieve, añadiendo {el sugar} poco a poco."
  fold: "Mezcla {el yolk} con {el vanilla} y añade esta mezcla a las claras junto con {el flour}, con unos pocos movimientos envolventes. Pasa la masa a la fuente formando tres montañas altas."
  bake: "Hornea {time}, hasta que el suflé esté dorado por fuera y cremoso por dentro.[ Espolvoréalo con {el icing}.] Sírvelo al momento."
  tips: "No abras el horno durante la cocción y procura que todos estén ya sentados a la mesa: el suflé se baja en pocos minutos."
pt:
  title: Salzburger Nockerl
  aka: [suflê de Salzburgo]
  whisk: "Unte uma travessa de {pan 18x26} com {o butter} e cubra o fundo com {o milk+jam}. Bata {o white} em neve firme, juntando {o sugar} aos poucos."
  fold: "Misture {o yolk} com {o vanilla}. Incorpore essa mistura e {o flour} {ao white} em neve, com poucos movimentos. Forme três montes altos de massa na travessa."
  bake: "Asse por {time}, até ficar dourado por fora e cremoso por dentro.[ Polvilhe com {o icing}.] Sirva na hora."
  tips: "Não abra o forno enquanto o doce assa e leve-o logo à mesa, pois ele murcha em poucos minutos."
pt-PT:
  tips: "Não abra o forno durante a cozedura e leve o doce logo para a mesa, pois abate em poucos minutos."
  bake: "Leve ao forno durante {time}, até ficar dourado por fora e cremoso por dentro.[ Polvilhe com {o icing}.] Sirva de imediato."
fr:
  title: Soufflé de Salzbourg
  aka: [nockerl de Salzbourg]
  whisk: "Graissez un plat de {pan 18x26} avec {le butter} et couvrez le fond avec {le milk+jam}. Montez {le white} en neige ferme en ajoutant peu à peu {le sugar}."
  fold: "Mélangez {le yolk+vanilla}, puis incorporez rapidement ce mélange aux blancs, avec {le flour}. Déposez la préparation dans le plat en formant trois hauts monticules."
  bake: "Enfournez {time} : le dessus doit être doré et le cœur crémeux.[ Saupoudrez {de icing}.] Servez aussitôt."
  tips: "N'ouvrez pas le four et passez à table avant la fin de la cuisson : le soufflé retombe en quelques minutes."
de:
  title: Salzburger Nockerl
  whisk: "Eine Auflaufform ({pan 18x26}) mit {dem butter} fetten und den Boden mit {dem milk+jam} bedecken. {Den white.sg} steif schlagen, dabei {den sugar} einrieseln lassen."
  fold: "{Den yolk.sg} mit {dem vanilla} verrühren und zusammen mit {dem flour} nur kurz unterheben. Die Masse in drei hohen Nocken in die Form setzen."
  bake: "{time} backen, bis die Nockerl außen goldbraun und innen cremig sind.[ Mit {icing} bestäuben.] Sofort servieren."
  tips: "Die Ofentür geschlossen halten und alle vorher an den Tisch holen, denn die Nockerl fallen schnell zusammen."
de-AT:
  fold: "{Den yolk} mit {dem vanilla} verrühren und zusammen mit {dem flour} nur kurz unterheben. Die Masse in drei hohen Nocken in die Form setzen."
it:
  title: Salzburger Nockerl
  aka: [soufflé di Salisburgo]
  whisk: "Ungete una pirofila da {pan 18x26} con {il butter} e coprite il fondo con {il milk+jam}. Montate a neve ferma {il white}, unendo poco per volta {il sugar}."
  fold: "Mescolate {il yolk+vanilla} e incorporate il composto agli albumi insieme {al flour}, con pochi movimenti delicati. Formate nella pirofila tre montagnette alte."
  bake: "Cuocete {time}, finché sono dorate fuori e cremose dentro.[ Spolverate con {il icing}.] Servite subito."
  tips: "Non aprite il forno durante la cottura e chiamate tutti a tavola per tempo: il dolce si sgonfia in pochi minuti."
