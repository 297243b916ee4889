home: [AR, UY]
family: stuffed
serves: 8
least: 6
difficulty: medium
prep: 20
aka: [matambre arrollado, matambre relleno, matambre casero]
items:
  beef: matambre or flank-steak 1500 g, core, trimmed, keep
  egg: 5, core, hard-boiled
  carrot: 2, grated
  roasted: roasted-pepper 150 g, strips
  garlic: 4 clove, minor, chopped-fine
  parsley: 1 bunch, chopped
  oregano: 2 tsp, minor
  gelatine: 7 g, optional
  salt: 3 tsp
steps: { roll: 15, simmer: "150, by-size", press: 45 + 8h }
en:
  title: "Matambre arrollado (stuffed rolled flank)"
  roll: "Butterfly {the beef} into a thin sheet. Cover with {the salt+oregano+garlic+parsley+gelatine}, then {the carrot+roasted}, and line up {the egg} at one end. Roll tightly and tie at intervals along its length."
  simmer: "Simmer in salted water to cover for {time}, until a skewer slides in."
  press: "Drain and cool for {time}, then chill under a weighted board for {time2}. Untie and slice thinly."
  tips: "Roll with the grain running lengthways, so that the slices cut across it."
es:
  title: "Matambre arrollado"
  roll: "Extiende {el beef} sobre la mesa de modo que quede una capa fina. Reparte por encima {el salt+oregano+garlic+parsley+gelatine}. Cubre con {el carrot+roasted} y coloca {el egg} en fila en un extremo. Enrolla la carne bien apretada y átala con hilo de cocina."
  simmer: "Pon el rollo en una olla, cúbrelo de agua con sal y cocínalo {time} a fuego suave, hasta que se pueda pinchar con facilidad."
  press: "Escurre el rollo, deja que se entibie {time} y refrigéralo {time2} bajo una tabla con peso encima. Quítale el hilo y córtalo en rodajas finas."
  tips: "Pide al carnicero matambre, el corte fino que cubre el costillar, y enróllalo de modo que las fibras queden a lo largo del rollo."
pt:
  title: "Matambre recheado"
  aka: [matambre enrolado]
  roll: "Abra {o beef} em uma manta fina e polvilhe com {o salt+oregano+garlic+parsley+gelatine}. Espalhe {o carrot+roasted} por cima e enfileire {o egg} em uma das pontas. Enrole, apertando bem, e amarre com barbante."
  simmer: "Ponha o rolo em uma panela, cubra-o com água salgada e cozinhe em fogo baixo por {time}, até um espeto entrar com facilidade."
  press: "Escorra o matambre, deixe-o amornar por {time} e leve-o à geladeira por {time2}, sob uma tábua com um peso em cima. Desamarre e corte em fatias finas."
  tips: "Enrole a carne com as fibras no sentido do comprimento do rolo: assim, as fatias ficam mais macias."
pt-PT:
  roll: "Abra {o beef} numa manta fina e polvilhe-a com {o salt+oregano+garlic+parsley+gelatine}. Espalhe {o carrot+roasted} por cima e alinhe {o egg} numa das pontas. Enrole a carne, apertando bem, e ate-a com fio de cozinha."
  simmer: "Ponha o rolo numa panela, cubra-o com água temperada com sal e deixe cozer em lume brando durante {time}, até um espeto entrar com facilidade."
  press: "Escorra o matambre, deixe-o amornar durante {time} e leve-o ao frigorífico durante {time2}, sob uma tábua com um peso em cima. Retire o fio e corte-o em fatias finas."
  tips: "Enrole a carne com as fibras no sentido do comprimento do rolo: assim, as fatias ficam mais tenras."
fr:
  title: "Matambre roulé"
  roll: "Ouvrez {le beef} en portefeuille pour obtenir une grande tranche fine. Répartissez dessus {le salt+oregano+garlic+parsley+gelatine}, puis {le carrot+roasted}, et alignez {le egg} le long d'un bord. Roulez la viande en serrant bien et ficelez-la."
  simmer: "Dans un faitout, couvrez le roulé d'eau salée et laissez frémir {time}, jusqu'à ce qu'une pique s'y enfonce sans résistance."
  press: "Égouttez le roulé, laissez-le tiédir {time}, puis placez-le {time2} au frais sous une planche lestée. Retirez la ficelle et coupez-le en fines tranches."
  tips: "Roulez la viande de façon que les fibres suivent la longueur du roulé : vous pourrez ainsi la trancher perpendiculairement aux fibres."
de:
  title: "Matambre (argentinischer Rollbraten)"
  roll: "{Den beef} so aufschneiden, dass eine große, dünne Scheibe entsteht. Mit {salt+oregano+garlic+parsley+gelatine} bestreuen, dann mit {dem carrot+roasted} belegen und {den egg} an einem Ende aufreihen. Fest aufrollen und mit Küchengarn binden."
  simmer: "Die Rolle mit Salzwasser bedeckt {time} köcheln lassen, bis ein Spieß leicht hineingleitet."
  press: "{time} abkühlen lassen, dann unter einem beschwerten Brett {time2} kühlen. Das Garn entfernen und den Braten dünn aufschneiden."
  tips: "Das Fleisch so aufrollen, dass die Fasern in Längsrichtung der Rolle verlaufen. So wird es später quer zur Faser geschnitten."
it:
  title: "Matambre arrotolato"
  roll: "Aprite {il beef} a libro, in modo da ottenere una fetta larga e sottile. Cospargetela con {salt+oregano+garlic+parsley+gelatine}, distribuitevi {il carrot+roasted} e allineate {il egg} a un'estremità. Arrotolatela ben stretta e legatela."
  simmer: "Coprite il rotolo di acqua salata e fatelo sobbollire per {time}, finché uno spiedino vi entra facilmente."
  press: "Scolate il rotolo, fatelo intiepidire per {time} e tenetelo in frigo per {time2} sotto un peso. Slegatelo e tagliatelo a fette sottili."
  tips: "Arrotolate la carne in modo che le fibre corrano lungo il rotolo: così le fette saranno tagliate controfibra."
