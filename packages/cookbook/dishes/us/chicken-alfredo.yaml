home: [US, CA, MX]
family: pasta
classic: true
serves: 4
prep: 5
aka: [chicken alfredo, pasta alfredo, alfredo]
items:
  pasta: tagliatelle or long-pasta 350 g, core
  breast: chicken-breast 400 g, core, halved-lengthwise
  oil: 1 tbsp
  butter: 50 g
  garlic: 2 clove, minor, chopped-fine
  cream: 350 ml, core
  parmesan: 100 g, grated-fine
  salt: to-taste
  pepper: to-taste
steps: { boil-pasta: "15, of pasta", sear: "5 + 5, during", sauce: 4, toss: 2 }
en:
  title: Chicken Alfredo
  sear: "Meanwhile, season {the breast} with {salt} and fry in {the oil} over a medium-high heat for {time} a side, until cooked through. Lift out and slice."
  sauce: "Soften {the garlic} in {the butter} over a low heat. Add {the cream}, simmer for {time}, then stir in {the parmesan} off the heat."
  toss: "Toss with {the pasta} and a splash of cooking water until glossy, and season with {salt+pepper}.[ Top with {the breast}.]"
  tips: "Keep the sauce a little loose: it thickens on the plate."
es:
  title: Pasta Alfredo con pollo
  aka: [pollo Alfredo, fettuccine Alfredo con pollo]
  sear: "Mientras, sazona {el breast} con {salt} y {breast=dóralo} en {el oil} {time} por lado, a fuego medio-alto, hasta que la carne esté bien cocida. Retírala y córtala en tiras."
  sauce: "Sofríe {el garlic} en {el butter} a fuego suave. Añade {el cream}, cuece {time} e incorpora {el parmesan} fuera del fuego."
  toss: "Mezcla la salsa con {el pasta} y un poco de agua de cocción y sazona con {salt+pepper}.[ Sirve con {el breast} encima.]"
  tips: "Deja la salsa algo ligera: espesa en el plato."
pt:
  title: Massa Alfredo com frango
  aka: [macarrão Alfredo com frango]
  sear: "Enquanto isso, tempere {o breast} com {salt} e doure {no oil} por {time} de cada lado, até a carne estar bem cozida. Retire e fatie."
  sauce: "Refogue {o garlic} {no butter} em fogo baixo. Junte {o cream}, deixe apurar por {time} e misture {o parmesan} fora do fogo."
  toss: "Envolva {o pasta} no molho, com um pouco da água do cozimento, e tempere com {salt+pepper}.[ Sirva com {o breast} por cima.]"
  tips: "Deixe o molho um pouco ralo, porque ele engrossa no prato."
pt-PT:
  sear: "Entretanto, tempere {o breast} com {salt} e {breast=aloure-o} {no oil} durante {time} de cada lado, até a carne estar bem cozinhada. Retire-a e corte-a em fatias."
  tips: "Deixe o molho um pouco líquido, porque engrossa no prato."
fr:
  title: Pâtes Alfredo au poulet
  aka: [poulet Alfredo]
  sear: "Pendant ce temps, assaisonnez {le breast} {de salt} et {breast=faites-le} dorer {time} par face dans {le oil}, jusqu'à ce que la viande soit cuite à cœur. Retirez-la et tranchez-la."
  sauce: "Faites suer {le garlic} dans {le butter} à feu doux. Versez {le cream}, laissez frémir {time}, puis ajoutez {le parmesan} hors du feu."
  toss: "Mélangez la sauce avec {le pasta} et un peu d'eau de cuisson, puis assaisonnez {de salt+pepper}.[ Disposez {le breast} dessus.]"
  tips: "Gardez la sauce assez fluide : elle épaissit dans l'assiette."
de:
  title: Chicken Alfredo
  aka: [Pasta Alfredo mit Hähnchen]
  sear: "Inzwischen {den breast} mit {salt} würzen und {im oil} pro Seite {time} braten, bis das Fleisch durchgegart ist. Herausnehmen und aufschneiden."
  sauce: "{Den garlic} {im butter} sanft andünsten. {Den cream} angießen und {time} köcheln lassen. Die Sauce vom Herd nehmen und {den parmesan} einrühren."
  toss: "Die Sauce mit {dem pasta} und etwas Kochwasser mischen und mit {salt+pepper} würzen.[ {Den breast} darauflegen.]"
  tips: "Die Sauce etwas flüssiger lassen, sie dickt auf dem Teller nach."
it:
  title: Pasta Alfredo con pollo
  sear: "Intanto condite {il breast} con {il salt} e {breast=rosolatelo} {nel oil}, {time} per lato, finché la carne è ben cotta. Toglietela dalla padella e affettatela."
  sauce: "Fate appassire {il garlic} {nel butter} a fuoco dolce. Versate {il cream}, fate sobbollire per {time} e unite {il parmesan} fuori dal fuoco."
  toss: "Mantecate {il pasta} nella salsa con un po' d'acqua di cottura e regolate di {salt+pepper}.[ Completate con {il breast}.]"
  tips: "Tenete la salsa un po' fluida: nel piatto si addensa."
variants:
  vegetarian:
    drop: [breast, oil]
    steps: { boil-pasta: "15, of pasta", sauce: "4, during", toss: 2 }
    en: { title: Creamy American pasta Alfredo, aka: [Alfredo sauce] }
    es: { title: Pasta Alfredo a la americana, aka: [salsa Alfredo] }
    pt: { title: Massa Alfredo à americana, aka: [molho Alfredo] }
    fr: { title: Pâtes Alfredo à l'américaine, aka: [sauce Alfredo] }
    de: { title: Amerikanische Pasta Alfredo }
    it: { title: Pasta Alfredo all'americana }
