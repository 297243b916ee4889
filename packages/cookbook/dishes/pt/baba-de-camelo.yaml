home: [PT]
family: mousse
serves: 6
prep: 3
aka: [baba de camelo]
items:
  dulce: dulce-de-leche 400 g, core
  egg: 5, core
  almond: flaked-almond 30 g, optional, toasted
steps: { mix: 10, chill: 4h }
en:
  title: "Baba de camelo"
  aka: [Portuguese caramel mousse]
  mix: "Separate {the egg} and beat the yolks into {the dulce}. Whisk the whites until stiff and gently fold them in, then spoon the mousse into glasses.[ Scatter with {the almond}.]"
  tips: "The dessert is not cooked, so use pasteurised {egg.pl} and eat it within a day."
es:
  title: "Baba de camelo"
  mix: "Separa las yemas {del egg} y bátelas con {el dulce}. Bate las claras a punto de nieve, incorpóralas con suavidad y reparte en copas.[ Decora con {el almond}.]"
  tips: "Este postre no se cocina, así que usa {egg.pl} pasteurizados y consúmelo en un plazo de un día."
pt:
  title: "Baba de camelo"
  mix: "Separe as claras das gemas {do egg} e bata as gemas com {o dulce}. Bata as claras em neve bem firme, incorpore-as ao creme com cuidado e distribua em taças.[ Polvilhe com {o almond}.]"
  tips: "Como o doce não vai ao fogo, use {egg.pl} pasteurizados e consuma-o em até um dia."
pt-PT:
  mix: "Parta {o egg}, separe as claras das gemas e bata as gemas com {o dulce}. Bata as claras em castelo bem firme, envolva-as cuidadosamente no creme e distribua por taças.[ Polvilhe com {o almond}.]"
  tips: "Como o doce não vai ao lume, use {egg.pl} pasteurizados e consuma-o no prazo de um dia."
fr:
  title: "Baba de camelo"
  mix: "Séparez les blancs et les jaunes {du egg}, puis battez les jaunes avec {le dulce}. Montez les blancs en neige ferme, incorporez-les délicatement et répartissez la mousse dans des verrines.[ Parsemez {de almond}.]"
  tips: "Ce dessert ne cuit pas : utilisez des {egg.pl} pasteurisés et servez-le le jour même."
de:
  title: "Baba de camelo"
  mix: "{Den egg} trennen und die Eigelbe mit {dem dulce} verrühren. Das Eiweiß steif schlagen, unterheben und die Masse in Gläser füllen.[ Mit {dem almond} bestreuen.]"
  tips: "Da die Creme nicht erhitzt wird, pasteurisierte {egg.pl} verwenden und das Dessert innerhalb eines Tages essen."
it:
  title: "Baba de camelo"
  mix: "Separate {il egg} e sbattete i tuorli con {il dulce}. Montate gli albumi a neve ferma, incorporateli con delicatezza e distribuite la mousse nelle coppette.[ Decorate con {il almond}.]"
  tips: "Questa mousse non viene cotta: usate {egg.pl} pastorizzate e consumatela entro un giorno."
