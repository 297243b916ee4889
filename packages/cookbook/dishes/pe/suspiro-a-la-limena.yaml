home: [PE, CL]
family: dessert
serves: 6
difficulty: medium
prep: 5
aka: [suspiro a la limeña, suspiro limeño, suspiro de limeña]
items:
  condensed: condensed-milk 395 g, core
  evaporated: evaporated-milk 400 ml, core, keep
  egg: 4, core
  sugar: 180 g
  port: or water 70 ml
  vanilla: 1 tsp, optional
  cinnamon: 0.5 tsp, optional
steps: { reduce: 30, yolks: 2, top: "6 + 8, 118C", chill: 2h }
en:
  title: Suspiro a la limeña
  reduce: "Stir {the condensed+evaporated} over a low heat for {time}, until the mixture is pale gold and you can see the bottom of the pan as you stir."
  yolks: "Beat the yolks from {the egg} with a spoonful of the hot mixture, pour them into the pan and stir for {time} without boiling.[ Add {the vanilla}.] Divide among small glasses."
  top: "Boil {the sugar+port} for {time}, until the syrup reaches {temp}. Whip half of the whites to soft peaks, pour in the syrup in a thin stream and whisk until cool. Pipe on top.[ Dust with {the cinnamon}.]"
  tips: "This dessert is very sweet, so serve it in small glasses."
es:
  title: Suspiro a la limeña
  reduce: "Cocina {el condensed+evaporated} {time} a fuego bajo, sin dejar de remover, hasta que la mezcla tome color y se vea el fondo de la olla al pasar la cuchara."
  yolks: "Bate las yemas {del egg} con una cucharada de la mezcla, viértelas en la olla y remueve {time} sin que llegue a hervir.[ Agrega {el vanilla}.] Reparte la crema en copas."
  top: "Hierve {el sugar+port} {time}, hasta que el almíbar alcance los {temp}. Bate la mitad de las claras a punto de nieve, agrega el almíbar en un hilo fino y sigue batiendo hasta que el merengue se enfríe. Repártelo sobre las copas.[ Espolvorea con {el cinnamon}.]"
  tips: "Es muy dulce: sírvelo en copas pequeñas."
pt:
  title: Suspiro limenho
  reduce: "Cozinhe {o condensed+evaporated} em fogo baixo por {time}, mexendo sempre, até o doce dourar de leve e você conseguir ver o fundo da panela."
  yolks: "Separe as gemas das claras {do egg}. Bata as gemas com uma colherada do doce, despeje na panela e mexa por {time}, sem deixar ferver.[ Junte {o vanilla}.] Distribua em taças."
  top: "Ferva {o sugar+port} por {time}, até a calda atingir {temp}. Bata metade das claras em neve, despeje a calda em fio e continue batendo até esfriar. Ponha o merengue sobre o creme.[ Polvilhe com {o cinnamon}.]"
  tips: "Como a sobremesa é bem doce, sirva-a em taças pequenas."
pt-PT:
  reduce: "Cozinhe {o condensed+evaporated} em lume brando durante {time}, mexendo sempre, até o doce dourar ligeiramente e se ver o fundo do tacho."
  yolks: "Separe as gemas das claras {do egg}. Bata as gemas com uma colherada do doce, deite-as no tacho e mexa durante {time}, sem deixar ferver.[ Junte {o vanilla}.] Distribua o creme por taças."
  top: "Ferva {o sugar+port} durante {time}, até a calda atingir {temp}. Bata metade das claras em castelo, junte a calda em fio e continue a bater até arrefecer. Ponha o merengue sobre o creme.[ Polvilhe com {o cinnamon}.]"
fr:
  title: Suspiro a la limeña
  aka: [soupir de Lima]
  reduce: "Faites cuire {le condensed+evaporated} {time} à feu doux en remuant, jusqu'à ce que le mélange blondisse et que la cuillère laisse voir le fond de la casserole."
  yolks: "Battez les jaunes {de egg} avec une cuillerée du mélange chaud, versez-les dans la casserole et remuez {time} sans faire bouillir.[ Ajoutez {le vanilla}.] Répartissez la crème dans des verrines."
  top: "Faites bouillir {le sugar+port} {time}, jusqu'à ce que le sirop atteigne {temp}. Montez la moitié des blancs en neige, versez-y le sirop en filet et fouettez jusqu'à refroidissement. Dressez cette meringue à la poche dans les verrines.[ Saupoudrez {de cinnamon}.]"
  tips: "Ce dessert est très sucré : servez-le dans de petits verres."
de:
  title: Suspiro a la limeña
  reduce: "{Den condensed+evaporated} bei milder Hitze {time} rühren, bis die Masse hellgolden ist und der Topfboden sichtbar wird."
  yolks: "{Den egg} trennen. Die Eigelbe mit einem Löffel der heißen Creme verquirlen, in den Topf geben und {time} weiterrühren, ohne die Creme kochen zu lassen.[ {Den vanilla} zufügen.] In Gläser füllen."
  top: "{Den sugar+port} etwa {time} kochen, bis der Sirup {temp} erreicht. Die Hälfte der Eiweiße steif schlagen, den Sirup in dünnem Strahl einlaufen lassen und weiterschlagen, bis die Baisermasse kalt ist. Auf die Creme spritzen.[ Mit {dem cinnamon} bestäuben.]"
  tips: "Das Dessert ist sehr süß, kleine Gläser genügen."
it:
  title: Suspiro a la limeña
  reduce: "Mescolate {il condensed+evaporated} a fuoco basso per {time}, finché il composto imbiondisce e si vede il fondo della pentola."
  yolks: "Sbattete i tuorli {del egg} con un cucchiaio del composto, versateli in pentola e mescolate {time} senza far bollire.[ Unite {il vanilla}.] Dividete in bicchierini."
  top: "Fate bollire {il sugar+port} per {time}, fino a {temp}. Montate metà degli albumi, versatevi lo sciroppo a filo e continuate a montare finché la meringa è fredda. Distribuitela a ciuffi sulla crema.[ Spolverate con {il cinnamon}.]"
  tips: "È molto dolce: bastano porzioni piccole."
