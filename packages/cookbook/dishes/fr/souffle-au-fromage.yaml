home: [FR, BE, CH]
family: eggs
serves: 4
least: 2
difficulty: medium
prep: 5
aka: [soufflé au fromage, soufflé]
items:
  egg: 4, core
  cheese: comte or emmental or cheese 130 g, core, grated
  milk: 300 ml
  butter: 50 g, minor
  flour: or gluten-free-flour 40 g, minor
  nutmeg: 1 pinch, optional
  salt: 0.25 tsp
steps: { heat-oven: 190C, base: 8, enrich: 5, fold: 5, bake: 28-32 }
en:
  title: Cheese soufflé
  base: "Grease a {pan 18} soufflé dish with a little of {the butter}. Melt the rest, stir in {the flour}, whisk in {the milk} and boil until very thick."
  enrich: "Separate {the egg}. Off the heat, beat the yolks into the sauce, followed by {the cheese+nutmeg}. Cool until just warm."
  fold: "Whisk the whites with {the salt} to firm peaks. Stir a third of them into the sauce, gently fold in the rest and fill the dish three quarters full."
  bake: "Bake low in the oven for {time}, without opening the door, until tall and browned. Serve at once."
  tips: "Grease the sides of the dish with upward strokes to help the soufflé rise."
es:
  title: Suflé de queso
  aka: [soufflé de queso]
  base: "Unta un molde alto de {pan 18} con un poco {del butter}. Derrite el resto, añade {el flour} y vierte {el milk} sin dejar de batir. Cuece hasta obtener una bechamel muy espesa."
  enrich: "Fuera del fuego, incorpora las yemas {del egg} y después {el cheese+nutmeg}. Deja entibiar."
  fold: "Bate las claras a punto de nieve con {el salt}. Mezcla un tercio con la bechamel e incorpora el resto con movimientos envolventes. Llena el molde hasta tres cuartos de su altura."
  bake: "Hornea el suflé {time} en la parte baja del horno, sin abrir la puerta, hasta que suba y se dore. Sírvelo al momento."
  tips: "Engrasa las paredes del molde de abajo hacia arriba para que el suflé suba mejor."
pt:
  title: Suflê de queijo
  aka: [soufflé de queijo]
  base: "Unte uma forma alta de {pan 18} com um pouco {do butter}. Derreta o restante em uma panela, junte {o flour} e mexa. Acrescente {o milk}, batendo sempre, e cozinhe até engrossar bem."
  enrich: "Fora do fogo, incorpore as gemas {do egg} e depois {o cheese+nutmeg}. Deixe amornar."
  fold: "Bata as claras em neve firme com {o salt}. Misture um terço delas ao creme e incorpore o restante delicadamente. Encha a forma até três quartos da altura."
  bake: "Asse na parte baixa do forno por {time}, sem abrir a porta, até crescer e dourar. Sirva logo."
  tips: "Unte as laterais da forma com pinceladas de baixo para cima: isso ajuda a massa a crescer."
pt-PT: { title: Soufflé de queijo, base: "Unte uma forma alta de {pan 18} com um pouco {do butter}. Derreta o resto num tacho, junte {o flour} e mexa. Acrescente {o milk}, batendo sempre, e cozinhe até engrossar bem.", fold: "Bata as claras em castelo firme com {o salt}. Misture um terço no creme e envolva delicadamente as restantes. Encha a forma até três quartos da altura." }
fr:
  title: Soufflé au fromage
  base: "Graissez un moule à soufflé de {pan 18} avec un peu {de butter}. Préparez un roux avec le reste {du butter} et {le flour}, puis versez {le milk} en fouettant et laissez bien épaissir."
  enrich: "Séparez les blancs et les jaunes {du egg}. Hors du feu, incorporez les jaunes à la sauce, puis ajoutez {le cheese+nutmeg}. Laissez tiédir."
  fold: "Montez les blancs en neige ferme avec {le salt}. Mélangez-en un tiers à la préparation, puis incorporez délicatement le reste. Remplissez le moule aux trois quarts."
  bake: "Faites cuire {time} dans le bas du four, sans ouvrir la porte, jusqu'à ce que le soufflé soit gonflé et doré. Servez aussitôt."
  tips: "Graissez les parois du moule de bas en haut pour aider le soufflé à monter."
de:
  title: Käsesoufflé
  base: "Eine Souffléform ({pan 18}) mit etwas {butter} fetten. Den Rest {vom butter} in einem Topf zerlassen und {den flour} darin anschwitzen. {Den milk} einrühren und zu einer sehr dicken Sauce kochen."
  enrich: "{Den egg} trennen. Den Topf vom Herd nehmen und erst die Eigelbe, dann {den cheese+nutmeg} einrühren. Lauwarm abkühlen lassen."
  fold: "Das Eiweiß mit {salt} steif schlagen. Ein Drittel einrühren, den Rest unterheben und die Form zu drei Vierteln füllen."
  bake: "Das Soufflé auf der untersten Schiene {time} goldbraun backen, ohne die Ofentür zu öffnen. Sofort servieren."
  tips: "Den Rand der Form von unten nach oben einfetten, dann geht das Soufflé besser auf."
it:
  title: Soufflé al formaggio
  base: "Ungete uno stampo a bordi alti da {pan 18} con un po' di {butter}. Sciogliete il resto in un pentolino, unite {il flour}, versate {il milk} mescolando e fate addensare bene."
  enrich: "Fuori dal fuoco incorporate i tuorli {del egg}, poi {il cheese+nutmeg}. Fate intiepidire."
  fold: "Montate gli albumi a neve con {il salt}. Mescolatene un terzo al composto, incorporate il resto con delicatezza e riempite lo stampo per tre quarti."
  bake: "Cuocete {time} nella parte bassa del forno, senza aprire, finché il soufflé è gonfio e dorato. Servite subito."
  tips: "Ungete le pareti dello stampo dal basso verso l'alto, per aiutare il soufflé a crescere."
