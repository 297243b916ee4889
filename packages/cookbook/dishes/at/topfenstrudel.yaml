home: [AT, DE, HU]
family: pastry
serves: 6
prep: 5
aka: [Topfenstrudel, Quarkstrudel]
items:
  filo: filo-pastry 150 g, core
  quark: 500 g, core, drained
  egg: 3
  sugar: 100 g
  cream: sour-cream 125 g
  semolina: 2 tbsp
  raisin: 50 g, optional
  zest: lemon-zest 1 tsp, minor
  butter: 60 g, melted
steps: { heat-oven: 180C, mix: 8, roll: 8, bake: 40-45 + 20 }
en:
  title: Austrian quark strudel
  aka: [cheese strudel]
  mix: "Separate {the egg}. Stir the yolks with {the quark+cream+semolina+raisin+zest}. Whisk the whites with {the sugar} until stiff and fold in."
  roll: "Stack {the filo} on a cloth, brushing each layer with {the butter}. Spread the filling over the near third, fold in the sides and roll up loosely."
  bake: "Lay the roll seam side down in a greased baking dish, brush again and bake for {time}, until golden and set. Rest for {time2} before slicing."
  tips: "Do not roll it tightly, as the filling swells."
  serve: "Lukewarm, with {custard}."
es:
  title: "Strudel austriaco de queso"
  aka: [strudel de requesón]
  mix: "Rompe {el egg} y separa las claras de las yemas. Mezcla las yemas con {el quark+cream+semolina+raisin+zest}. Bate las claras a punto de nieve con {el sugar} e incorpóralas a la mezcla."
  roll: "Apila las hojas de {filo} sobre un paño, pintando cada una con {el butter}. Extiende el relleno sobre el primer tercio de la masa, dobla los lados hacia dentro y enrolla sin apretar."
  bake: "Pasa el strudel a una fuente engrasada, con la unión hacia abajo. Píntalo con {butter} y hornéalo {time}, hasta que esté dorado y el relleno haya cuajado. Espera {time2} antes de cortarlo."
  tips: "No enrolles el strudel demasiado apretado, porque el relleno crece en el horno."
  serve: "Tibio, con {custard}."
pt:
  title: Strudel de queijo austríaco
  aka: [strudel de ricota]
  mix: "Separe as claras das gemas {do egg}. Misture as gemas com {o quark+cream+semolina+raisin+zest}. Bata as claras em neve com {o sugar} e incorpore-as ao recheio."
  roll: "Empilhe as folhas {do filo} sobre um pano, pincelando cada uma com {o butter}. Espalhe o recheio sobre o primeiro terço da massa, dobre as laterais para dentro e enrole sem apertar."
  bake: "Ponha o strudel, com a emenda para baixo, em uma travessa untada. Pincele-o de novo e asse por {time}, até ficar dourado e firme. Espere {time2} antes de cortar."
  tips: "Deixe uma folga ao enrolar: o recheio cresce."
  serve: "Morno, com {custard}."
pt-PT:
  mix: "Parta {o egg} e separe as claras das gemas. Misture as gemas com {o quark+cream+semolina+raisin+zest}. Bata as claras em castelo com {o sugar} e envolva-as no recheio."
fr:
  title: Strudel au fromage blanc
  mix: "Séparez les blancs et les jaunes {du egg}. Mélangez les jaunes avec {le quark+cream+semolina+raisin+zest}. Montez les blancs avec {le sugar} et incorporez-les."
  roll: "Superposez les feuilles {de filo} sur un torchon, en badigeonnant chacune {de butter}. Étalez la garniture sur le premier tiers, rabattez les côtés et roulez sans serrer."
  bake: "Posez le strudel dans un plat graissé, soudure en dessous, badigeonnez-le à son tour {de butter} et faites-le dorer {time} au four. Attendez {time2} avant de le trancher."
  tips: "Ne roulez pas le strudel trop serré : la garniture gonfle à la cuisson."
  serve: "Tiède, avec {du custard}."
de:
  title: Topfenstrudel
  aka: [Wiener Topfenstrudel]
  mix: "{Den egg} trennen. Das Eigelb mit {dem quark+cream+semolina+raisin+zest} verrühren. Das Eiweiß mit {dem sugar} steif schlagen und unterheben."
  roll: "{Den filo} Blatt für Blatt auf einem Küchentuch übereinanderlegen und jede Lage mit {butter} bestreichen. Die Füllung auf das untere Drittel geben, die Seiten einschlagen und den Strudel locker aufrollen."
  bake: "Den Strudel mit der Naht nach unten in eine gefettete Form legen, nochmals bestreichen und in {time} goldbraun backen. Vor dem Anschneiden {time2} ruhen lassen."
  tips: "Den Strudel nicht zu straff aufrollen, denn die Füllung geht beim Backen auf."
  serve: "Lauwarm, mit {custard}."
it:
  title: Strudel di quark
  aka: [strudel di ricotta]
  mix: "Sgusciate {il egg} separando i tuorli dagli albumi. Mescolate i tuorli con {il quark+cream+semolina+raisin+zest}. Montate gli albumi con {il sugar} e incorporateli al composto."
  roll: "Sovrapponete i fogli di {filo} su un telo, spennellando ogni strato con {il butter}. Distribuite il ripieno su un terzo della superficie, dalla parte più vicina a voi, ripiegate i lati e arrotolate senza stringere."
  bake: "Adagiate lo strudel in una pirofila unta, con la chiusura verso il basso, spennellatelo ancora e fatelo dorare in forno per {time}. Aspettate {time2} prima di affettare."
  tips: "Non stringete troppo il rotolo: in cottura il ripieno si gonfia."
  serve: "Tiepido, con {custard}."
