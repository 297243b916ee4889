home: [IN, PK]
family: dessert
serves: 6
prep: 15
aka: [gajar ka halwa, gajar halwa, gajrela]
items:
  carrot: 750 g, core, peeled-grated
  milk: 750 ml, core
  sugar: 130 g
  ghee: or butter 4 tbsp
  cardamom: 0.5 tsp, minor
  cashew: or almond 40 g, optional, chopped
  raisin: 30 g, optional
steps: { simmer: 40, fry: 15 }
en:
  title: Gajar ka halwa
  aka: [carrot halwa]
  simmer: "Simmer {the carrot} in {the milk} in a wide heavy pan for {time}, stirring often, until the liquid has gone."
  fry: "Add {the sugar+ghee} and stir over a medium heat for {time}, until glossy and pulling away from the sides. Mix in {the cardamom+cashew+raisin} and serve warm."
  tips: "Grate the carrots coarsely, so that the halwa keeps some texture."
es:
  title: Gajar ka halwa
  aka: [halwa de zanahoria]
  simmer: "Cuece {el carrot} en {el milk} {time} en una cazuela amplia, removiendo a menudo, hasta que no quede líquido."
  fry: "Añade {el sugar+ghee} y remueve {time} a fuego medio, hasta que la mezcla brille y se despegue de la cazuela. Incorpora {el cardamom+cashew+raisin} y sirve tibio."
  tips: "Usa el lado grueso del rallador para que el dulce conserve algo de textura."
pt:
  title: Gajar ka halwa
  aka: [halwa de cenoura]
  simmer: "Cozinhe {o carrot} {no milk}, em uma panela larga, por {time}, mexendo sempre, até o líquido secar."
  fry: "Junte {o sugar+ghee} e mexa em fogo médio por {time}, até o doce ficar brilhante e se soltar da panela. Misture {o cardamom+cashew+raisin} e sirva morno."
  tips: "Use o lado grosso do ralador, para manter alguma textura."
pt-PT:
  simmer: "Coza {o carrot} {no milk}, num tacho largo, durante {time}, mexendo sempre, até o líquido evaporar."
  fry: "Junte {o sugar+ghee} e mexa em lume médio durante {time}, até o doce ficar brilhante e se soltar do tacho. Misture {o cardamom+cashew+raisin} e sirva morno."
fr:
  title: Gajar ka halwa
  aka: [halwa de carottes]
  simmer: "Faites cuire {le carrot} {time} avec {le milk} dans une sauteuse, en remuant souvent, jusqu'à ce que le liquide se soit évaporé."
  fry: "Ajoutez {le sugar+ghee}, puis remuez {time} à feu moyen, jusqu'à ce que la préparation soit brillante et se détache des parois. Incorporez {le cardamom+cashew+raisin}. Servez tiède."
  tips: "Utilisez une râpe à gros trous pour garder de la texture."
de:
  title: Gajar ka Halwa
  aka: [Karotten-Halwa]
  simmer: "{Den carrot} in einem weiten Topf {time} {im milk} köcheln lassen und oft rühren, bis die Flüssigkeit verkocht ist."
  fry: "{Den sugar+ghee} zugeben und bei mittlerer Hitze {time} rühren, bis die Masse glänzt und sich vom Rand löst. {Den cardamom+cashew+raisin} untermischen und warm servieren."
  tips: "{Den carrot} grob raspeln, dann behält das Dessert etwas Biss."
it:
  title: Gajar ka halwa
  aka: [halwa di carote]
  simmer: "Cuocete {il carrot} {nel milk} per {time} in un tegame ampio, mescolando spesso, finché il liquido è evaporato."
  fry: "Unite {il sugar+ghee} e mescolate {time} a fuoco medio, finché il composto è lucido e si stacca dalle pareti. Incorporate {il cardamom+cashew+raisin} e servite tiepido."
  tips: "Usate una grattugia a fori larghi, così il dolce mantiene un po' di consistenza."
