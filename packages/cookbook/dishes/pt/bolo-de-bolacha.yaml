home: [PT]
family: cake
serves: 10
prep: 5
aka: [bolo de bolacha, bolo de bolacha Maria]
items:
  biscuit: plain-biscuit 400 g, core
  butter: 225 g, core, softened
  sugar: icing-sugar 200 g
  coffee: 350 ml, core, cold
steps: { beat: 8, layer: 18, cover: 6, chill: 4h }
en:
  title: Bolo de bolacha
  aka: [Portuguese biscuit cake]
  beat: "Beat {the butter+sugar} for {time}, until very pale and fluffy, then beat in a little of {the coffee}, drop by drop."
  layer: "Set a few of {the biscuit} aside. Dip the rest, one at a time, in {the coffee} and lay seven in a flower shape on a plate. Spread thinly with the filling and repeat until all the layers are stacked."
  cover: "Coat the top and sides with the remaining filling, and crumble the reserved {biscuit.pl} over the cake."
  tips: "Dip each one for barely a second, or the layers will go soggy and collapse."
en-US:
  layer: "Set a few of {the biscuit} aside. Dip the rest, one at a time, in {the coffee}, and lay two or three side by side on a plate to form the first layer. Spread thinly with the filling and repeat until all the layers are stacked."
es:
  title: Bolo de bolacha
  aka: [tarta de galletas portuguesa]
  beat: "Bate {el butter+sugar} {time}, hasta que la mezcla blanquee, y añade gota a gota dos cucharadas {del coffee}."
  layer: "Reserva una pequeña parte {del biscuit} para decorar. Ve mojando las demás en {el coffee}, una por una, y coloca siete en un plato, en forma de flor. Úntalas con un poco de relleno y sigue alternando capas."
  cover: "Cubre todo con el relleno restante y desmenuza por encima {el biscuit} {biscuit=reservado}."
  tips: "Moja {el biscuit} solo un segundo, o las capas se hundirán."
pt:
  title: Bolo de bolacha
  aka: [bolo de bolacha tradicional]
  beat: "Bata {o butter+sugar} por {time}, até obter um creme claro e fofo, e junte gota a gota duas colheres {do coffee}."
  layer: "Reserve uma pequena parte {do biscuit}. Passe o resto {pelo coffee}, aos poucos, e disponha sete unidades em um prato, formando uma flor. Cubra com uma camada fina de creme e repita as camadas até acabar."
  cover: "Cubra o bolo com o creme restante e esfarele por cima {o biscuit} que reservou."
  tips: "Molhe {o biscuit} {no coffee} só por um segundo, senão as camadas se desfazem."
pt-PT:
  layer: "Reserve uma pequena parte {do biscuit}. Vá passando as restantes {pelo coffee} e disponha sete num prato, em forma de flor. Barre com uma camada fina de creme e repita as camadas até acabarem as bolachas."
  tips: "Molhe {o biscuit} {no coffee} só por um segundo, senão as camadas desfazem-se."
fr:
  title: Bolo de bolacha
  aka: [gâteau de biscuits portugais]
  beat: "Fouettez {le butter+sugar} {time}, jusqu'à ce que le mélange blanchisse, puis ajoutez goutte à goutte deux cuillerées {de coffee}."
  layer: "Réservez quelques {biscuit.pl} pour le décor. Trempez les autres un à un dans {le coffee} et disposez-en sept en forme de fleur sur un plat. Couvrez-les d'une fine couche de garniture et continuez en alternant les couches."
  cover: "Recouvrez le gâteau du reste de garniture et émiettez par-dessus {le biscuit.pl} réservés."
  tips: "Ne trempez {le biscuit.pl} qu'une seconde, sinon le gâteau s'affaissera."
de:
  title: Bolo de bolacha
  aka: [portugiesische Kekstorte]
  beat: "{Den butter+sugar} {time} hell und luftig schlagen, dann zwei Löffel {vom coffee} tropfenweise unterrühren."
  layer: "Einen kleinen Teil {vom biscuit} beiseitelegen. Die übrigen einzeln in {den coffee} tauchen. Sieben davon wie eine Blume auf einer Platte anordnen und dünn mit Creme bestreichen. Auf diese Weise Schicht für Schicht fortfahren."
  cover: "Die Torte mit der übrigen Creme einstreichen und die beiseitegelegten {biscuit.pl} darüberbröseln."
  tips: "{Den biscuit} jeweils nur eine Sekunde eintauchen, sonst sacken die Schichten zusammen."
it:
  title: Bolo de bolacha
  aka: [torta di biscotti portoghese]
  beat: "Montate {il butter+sugar} per {time}, finché la crema è chiara e soffice, poi unite goccia a goccia due cucchiai {del coffee}."
  layer: "Tenete da parte una manciata di {biscuit}. Bagnate gli altri {nel coffee}, uno alla volta, e disponetene sette a fiore su un piatto. Spalmatevi un velo di crema e continuate ad alternare gli strati."
  cover: "Rivestite la torta con la crema rimasta e sbriciolatevi sopra i biscotti tenuti da parte."
  tips: "Inzuppate ogni biscotto solo per un secondo, o gli strati cedono."
