home: [DE, AT, CH]
family: custard
classic: true
component: true
serves: 4
prep: 2
aka: [Vanillesoße, Vanillesauce]
items:
  milk: 500 ml, core
  yolk: egg-yolk 2, optional
  sugar: 40 g
  starch: cornstarch 15 g
  vanilla: vanilla-paste or vanilla 2 tsp, core
steps: { mix: 2, cook: 5 + 2 }
en:
  title: German vanilla sauce
  aka: [vanilla sauce]
  mix: "Whisk {the starch+sugar+yolk} with a little of {the milk} until smooth."
  cook: "Bring the rest of {the milk} to the boil with {the vanilla}. Off the heat, whisk in the {starch} mixture, then stir over a low heat for {time2}, until it coats the spoon."
  tips: "Stir now and then as it cools, so that no skin forms."
es:
  title: Salsa de vainilla
  mix: "Bate {el starch+sugar+yolk} con unas cucharadas {del milk}, sin dejar grumos."
  cook: "Lleva a ebullición el resto {del milk} con {el vanilla}. Fuera del fuego, incorpora la mezcla anterior. Vuelve a poner la salsa a fuego suave y remueve {time2}, hasta que cubra el dorso de la cuchara."
  tips: "Remueve la salsa de vez en cuando mientras se enfría, para que no se forme una película en la superficie."
pt:
  title: Calda de baunilha
  mix: "Misture {o starch+sugar+yolk} com algumas colheres {do milk}, até ficar liso."
  cook: "Ferva o restante {do milk} com {o vanilla}. Fora do fogo, junte a mistura de {starch}. Volte ao fogo baixo e mexa por {time2}, até a calda cobrir as costas da colher."
  tips: "Mexa de vez em quando enquanto esfria, para não formar película."
pt-PT:
  title: "Molho de baunilha"
  cook: "Ferva o resto {do milk} com {o vanilla}. Fora do lume, junte a mistura de {starch}. Leve de novo a lume brando e mexa durante {time2}, até o molho cobrir as costas da colher."
fr:
  title: Sauce à la vanille
  mix: "Délayez {le starch+sugar+yolk} avec quelques cuillerées {de milk}."
  cook: "Portez le reste {du milk} à ébullition avec {le vanilla}. Hors du feu, incorporez la préparation précédente au fouet, puis remuez {time2} à feu doux, jusqu'à ce que la sauce nappe la cuillère."
  tips: "Remuez la sauce pendant qu'elle refroidit, pour éviter qu'une peau ne se forme."
de:
  title: Vanillesauce
  mix: "{Den starch+sugar+yolk} mit ein paar Löffeln {milk} glatt rühren."
  cook: "Den Rest {vom milk} mit {dem vanilla} aufkochen. Vom Herd nehmen und die angerührte Stärke einrühren. Bei milder Hitze {time2} weiterrühren, bis die Sauce den Löffel überzieht."
  tips: "Beim Abkühlen ab und zu umrühren, damit sich keine Haut bildet."
it:
  title: Salsa alla vaniglia
  mix: "Stemperate {il starch+sugar+yolk} con qualche cucchiaio di {milk}."
  cook: "Portate a bollore il resto {del milk} con {il vanilla}. Fuori dal fuoco unite il composto, poi mescolate per {time2} a fuoco dolce, finché la salsa vela il cucchiaio."
  tips: "Mescolate ogni tanto la salsa mentre si raffredda, così non si forma la pellicina."
