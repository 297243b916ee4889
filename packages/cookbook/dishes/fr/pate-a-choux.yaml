home: [FR, BE]
family: pastry
serves: 6
difficulty: medium
prep: 3
aka: [pâte à choux, chouquettes, choux]
items:
  water: 250 ml
  butter: 100 g, core, cubed
  flour: 150 g, core
  egg: 4, core, beaten
  salt: 0.5 tsp
  pearl: pearl-sugar 60 g, optional
steps: { heat-oven: 190C, panade: 5 + 2, beat: 8, pipe: 5, bake: 25-30 }
en:
  title: Choux buns
  aka: [choux pastry, cream puffs]
  panade: "Bring {the water+butter+salt} to the boil. Off the heat, tip in {the flour} all at once, then beat over a medium heat for {time2}, until the paste forms a ball."
  beat: "Cool a little, then gradually beat in {the egg}, stopping when the paste is glossy and hangs from the spoon in a point."
  pipe: "Pipe {3 cm} mounds well apart on lined trays.[ For chouquettes, sprinkle with {the pearl}.]"
  bake: "Bake for {time}, until puffed, browned and firm. Cool on a rack."
  tips: "Keep the oven door shut until the buns have browned, or they will collapse."
es:
  title: Pasta choux
  aka: [masa choux, masa bomba, petisús]
  panade: "Lleva a ebullición {el water} con {el butter+salt}. Fuera del fuego, echa {el flour} de golpe; vuelve a poner la mezcla a fuego medio y remueve {time2}, hasta que se forme una bola."
  beat: "Deja entibiar la masa e incorpora {el egg} poco a poco, hasta que quede brillante y caiga de la cuchara formando un pico."
  pipe: "Con una manga pastelera, forma montoncitos de {3 cm}, bien separados, en bandejas con papel de horno.[ Para hacer chouquettes, reparte por encima {el pearl}.]"
  bake: "Hornéalos {time}, hasta que estén inflados, dorados y firmes. Déjalos enfriar sobre una rejilla."
  tips: "No abras el horno hasta que la masa esté dorada, porque se bajaría."
pt:
  title: Massa choux
  aka: [carolinas, massa de carolina]
  panade: "Ferva {o water+butter+salt}. Fora do fogo, junte {o flour} de uma vez; leve de novo ao fogo médio e mexa por {time2}, até formar uma bola."
  beat: "Deixe amornar e incorpore {o egg} aos poucos, até a massa brilhar e cair da colher formando um bico."
  pipe: "Faça montinhos de {3 cm}, bem afastados, em assadeiras forradas.[ Para chouquettes, polvilhe com {o pearl}.]"
  bake: "Asse por {time}, até os choux ficarem crescidos, dourados e firmes. Deixe esfriar sobre uma grade."
  tips: "Não abra o forno antes de a massa dourar, senão ela murcha."
pt-PT:
  panade: "Ferva {o water+butter+salt}. Fora do lume, junte {o flour} de uma vez; leve de novo a lume médio e mexa durante {time2}, até a massa formar uma bola."
  pipe: "Faça montinhos de {3 cm}, bem afastados, em tabuleiros forrados.[ Para fazer chouquettes, polvilhe-os com {o pearl}.]"
  bake: "Leve ao forno durante {time}, até os choux ficarem crescidos, dourados e firmes. Deixe-os arrefecer sobre uma grelha."
  tips: "Não abra o forno antes de a massa dourar, senão os choux abatem."
fr:
  title: "Pâte à choux"
  panade: "Portez {le water+butter+salt} à ébullition. Hors du feu, versez {le flour} d'un coup, puis desséchez la pâte {time2} à feu moyen en remuant, jusqu'à ce qu'elle forme une boule."
  beat: "Laissez tiédir et incorporez {le egg} peu à peu, jusqu'à ce que la pâte soit brillante et forme un bec en tombant de la spatule."
  pipe: "À la poche à douille, dressez des choux de {3 cm}, bien espacés, sur des plaques tapissées de papier cuisson.[ Pour des chouquettes, parsemez-les {de pearl}.]"
  bake: "Enfournez les choux pour {time}, jusqu'à ce qu'ils soient gonflés, dorés et fermes. Laissez-les refroidir sur une grille."
  tips: "N'ouvrez pas le four avant que les choux soient colorés : ils retomberaient."
de:
  title: Windbeutel aus Brandteig
  aka: [Brandteig, Windbeutel]
  panade: "{Den water+butter+salt} aufkochen. Abseits vom Herd {den flour} auf einmal einrühren, dann bei mittlerer Hitze {time2} zu einem Kloß abbrennen."
  beat: "Etwas abkühlen lassen und {den egg} nach und nach einrühren, bis der Teig glänzt und in Spitzen vom Löffel hängt."
  pipe: "Mit Abstand {3 cm} große Tupfen auf Backpapier spritzen.[ Für Chouquettes mit {dem pearl} bestreuen.]"
  bake: "{time} backen, bis die Windbeutel aufgegangen, gebräunt und fest sind. Auf einem Gitter abkühlen lassen."
  tips: "Den Ofen erst öffnen, wenn die Windbeutel gebräunt sind, sonst fallen sie zusammen."
it:
  title: Bignè di pasta choux
  aka: [pasta choux, bignè]
  panade: "Portate a bollore {il water+butter+salt}. Fuori dal fuoco versate {il flour} in un colpo solo, poi mescolate {time2} a fuoco medio, finché si forma una palla."
  beat: "Fate intiepidire e incorporate {il egg} poco alla volta, finché l'impasto è lucido e scende dal cucchiaio formando una punta."
  pipe: "Formate ciuffi di {3 cm}, ben distanziati, su teglie foderate.[ Per le chouquettes cospargete con {il pearl}.]"
  bake: "Infornate per {time}, finché i bignè sono gonfi, dorati e sodi. Fate raffreddare su una griglia."
  tips: "Non aprite il forno prima che siano coloriti, o si sgonfiano."
variants:
  profiteroles:
    aka: [profiteroles]
    drop: [pearl]
    items:
      ice: ice-cream 400 g, core
      chocolate: dark-chocolate 150 g, chopped
      cream: 200 ml
    steps: { heat-oven: 190C, panade: 5 + 2, beat: 8, pipe: 5, bake: 25-30 + 20, fill: 10 }
    en: { title: Profiteroles, pipe: "Pipe {3 cm} mounds well apart on lined trays.", fill: "Heat {the cream} and stir in {the chocolate} until smooth. Split the buns, fill with {the ice} and pour the hot sauce over them." }
    es: { title: Profiteroles, pipe: "Con una manga pastelera, forma montoncitos de {3 cm}, bien separados, en bandejas con papel de horno.", fill: "Calienta {el cream}, añade {el chocolate} y remueve hasta que se derrita. Abre los profiteroles, rellénalos con {el ice} y báñalos con la salsa caliente." }
    pt: { title: Profiteroles, pipe: "Faça montinhos de {3 cm}, bem afastados, em assadeiras forradas.", fill: "Aqueça {o cream} e junte {o chocolate}, mexendo até derreter. Abra os profiteroles, recheie com {o ice} e regue com a calda quente." }
    pt-PT:
      fill: "Aqueça {o cream} e junte {o chocolate}, mexendo até derreter. Abra os profiteroles, recheie-os com {o ice} e regue-os com o molho quente."
    fr: { title: Profiteroles, pipe: "À la poche à douille, dressez des choux de {3 cm}, bien espacés, sur des plaques tapissées de papier cuisson.", fill: "Faites chauffer {le cream} et faites-y fondre {le chocolate}. Ouvrez les choux, garnissez-les {de ice} et nappez-les de sauce chaude." }
    de: { title: Profiteroles, pipe: "Mit Abstand {3 cm} große Tupfen auf Backpapier spritzen.", fill: "{Den cream} erhitzen und {den chocolate} darin schmelzen. Die Windbeutel aufschneiden, mit {dem ice} füllen und mit der heißen Sauce übergießen." }
    it: { title: Profiteroles, pipe: "Formate ciuffi di {3 cm}, ben distanziati, su teglie foderate.", fill: "Scaldate {il cream} e scioglietevi {il chocolate}. Aprite i bignè, farcite con {il ice} e nappate con la salsa calda." }
