home: [ES, AR]
family: eggs
serves: 4
prep: 5
aka: [huevos rellenos, huevos rellenos de atún]
items:
  egg: 8, core
  tuna: 160 g, core, drained
  sauce: tomato-sauce 3 tbsp
  mayonnaise: 5 tbsp
  olive: green-olive 30 g, optional, sliced
steps: { hard-boil: "10, of egg", fill: 10 }
en:
  title: "Spanish tuna-stuffed eggs"
  fill: "Halve {the egg} lengthwise and mash most of the yolks with {the tuna}, {sauce} and a little of {the mayonnaise}. Fill the whites with this mixture, coat them with the rest of {the mayonnaise} and grate the remaining yolks on top.[ Finish with {the olive}.]"
  tips: "Shave a sliver off each base so that the halves sit flat."
es:
  title: "Huevos rellenos de atún"
  fill: "Parte {el egg} a lo largo y aplasta casi todas las yemas con {el tuna}, {el sauce} y una cucharada {del mayonnaise}. Rellena las claras con esta mezcla, cúbrelas con el resto {del mayonnaise} y ralla encima las yemas reservadas.[ Decora con {el olive}.]"
  tips: "Corta una lámina fina de la base de cada clara para que no se muevan en el plato."
pt:
  title: "Ovos recheados com atum"
  fill: "Corte {o egg} ao meio, no sentido do comprimento, e retire as gemas. Reserve um pouco delas e amasse o restante com {o tuna}, {o sauce} e uma colher {do mayonnaise}. Recheie as claras, cubra com o restante {do mayonnaise} e rale por cima a gema reservada.[ Decore com {o olive}.]"
  tips: "Corte uma lasquinha da base de cada clara, para que não tombe no prato."
pt-PT:
  fill: "Corte {o egg} ao meio, no sentido do comprimento, e retire as gemas. Reserve um pouco delas e esmague o resto com {o tuna}, {o sauce} e uma colher {do mayonnaise}. Recheie as claras, cubra-as com o restante {do mayonnaise} e rale por cima a gema reservada.[ Decore com {o olive}.]"
fr:
  title: "Œufs farcis au thon"
  fill: "Coupez {le egg} en deux dans la longueur et écrasez presque tous les jaunes avec {le tuna}, {le sauce} et une cuillerée {de mayonnaise}. Garnissez les blancs de cette farce, nappez-les du reste {du mayonnaise} et râpez par-dessus les jaunes restants.[ Décorez avec {le olive}.]"
  tips: "Coupez une fine lamelle sous chaque moitié de blanc pour qu'elle reste stable dans le plat."
de:
  title: "Gefüllte Eier mit Thunfisch"
  fill: "{Den egg} längs halbieren und die Dotter herauslösen. Den Großteil davon mit {dem tuna}, {dem sauce} und einem Löffel {mayonnaise} zerdrücken und in die Eihälften füllen. Den Rest {vom mayonnaise} daraufgeben und die übrigen Dotter darüberreiben.[ Mit {dem olive} garnieren.]"
  tips: "Die Eihälften an der Unterseite etwas flach schneiden, damit sie nicht kippen."
it:
  title: "Uova ripiene al tonno"
  fill: "Tagliate {il egg} per il lungo e schiacciate quasi tutti i tuorli con {il tuna}, {il sauce} e un cucchiaio di {mayonnaise}. Riempite gli albumi, coprite con il resto {del mayonnaise} e grattugiate sopra i tuorli rimasti.[ Decorate con {il olive}.]"
  tips: "Togliete una fettina dalla base di ogni metà, così le uova non si rovesciano nel piatto."
