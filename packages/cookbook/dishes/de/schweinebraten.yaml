home: [DE, AT]
family: roast
classic: true
serves: 6
difficulty: medium
least: 4
prep: 15
aka: [Schweinebraten, Schweinsbraten, Krustenbraten]
items:
  pork: pork-shoulder or pork-belly or pork-leg 1.5 kg, core, keep
  onion: 2, wedges
  carrot: 2, chunks
  garlic: 3 clove, minor, crushed
  caraway: 2 tsp, minor
  beer: dark-beer or beer 330 ml, optional
  stock: 500 ml
  salt: 2.5 tsp
steps: { heat-oven: 160C, start: 45, roast: "90, by-size", crisp: "15-20, 230C", gravy: 10 }
en:
  title: Bavarian roast pork
  aka: [German roast pork with crackling]
  start: "Rub {the pork} with {the garlic+caraway}, along with half of {the salt}. Lay it rind side down in a roasting tin, add {the onion+carrot+stock} and roast for {time}."
  roast: "Turn the meat over, score the softened rind in a diamond pattern and rub in the remaining salt. Roast for {time}, until tender and cooked through[, adding {the beer} to the tin a little at a time]."
  crisp: "Raise the heat to {temp} and roast for {time}, until the rind crackles."
  gravy: "Rest the meat uncovered for {time}. Strain and skim the juices, and boil them down for gravy."
  tips: "Ask for a piece with the rind on, and never baste the top, or it will not crisp."
es:
  title: Asado de cerdo bávaro
  start: "Frota {el pork} con {el garlic}[, {el caraway}] y la mitad {del salt}. Coloca la carne con la piel hacia abajo en una fuente con {el onion+carrot+stock} y hornea {time}."
  roast: "Voltea la carne, haz cortes en forma de rombo en la piel y frótala con la sal restante. Hornea {time}, hasta que la carne esté tierna y bien hecha[; durante la cocción, ve añadiendo {el beer} a la fuente poco a poco]."
  crisp: "Sube el horno a {temp} y hornea {time}, hasta que la piel esté crujiente."
  gravy: "Deja reposar la carne {time} sin tapar. Mientras tanto, cuela el jugo de la fuente, desgrásalo y redúcelo al fuego."
  tips: "Pide la carne con piel y no la bañes con el jugo mientras se hornea, para que la piel quede crujiente."
pt:
  title: Assado de porco bávaro
  start: "Esfregue {o pork} com metade {do salt}, {o garlic+caraway}. Ponha a peça em uma assadeira, com a pele para baixo, e junte {o onion+carrot+stock}. Asse por {time}."
  roast: "Vire a carne, faça cortes em losango na pele e esfregue-a com o sal restante. Asse por {time}, até a carne ficar macia e bem cozida[, juntando {o beer} à assadeira aos poucos]."
  crisp: "Aumente a temperatura do forno para {temp} e asse por {time}, até a pele ficar crocante."
  gravy: "Deixe a carne descansar por {time}, sem cobrir. Coe o molho, retire a gordura e ferva-o até reduzir."
  tips: "Compre a peça com pele e evite molhá-la ao regar o assado, para que fique crocante."
pt-PT:
  title: "Porco assado à bávara"
  roast: "Vire a carne, faça golpes em losango na pele e esfregue-a com o sal restante. Asse durante {time}, até a carne ficar tenra e bem passada[, juntando {o beer} ao tabuleiro aos poucos]."
  crisp: "Aumente a temperatura do forno para {temp} e asse durante {time}, até a pele ficar estaladiça."
  gravy: "Deixe a carne repousar durante {time}, sem a tapar. Coe o molho, retire a gordura e ferva-o até reduzir."
fr:
  title: Porc rôti à la bavaroise
  start: "Frottez {le pork} avec {le garlic+caraway}, puis avec la moitié {du salt}. Posez le rôti dans un plat, couenne vers le bas, avec {le onion+carrot+stock}. Enfournez {time}."
  roast: "Retournez le rôti, quadrillez la couenne et frottez-la avec le reste du sel. Poursuivez la cuisson {time}[, en versant peu à peu {le beer} dans le plat], jusqu'à ce que la viande soit cuite à cœur."
  crisp: "Montez le four à {temp} pendant {time}, pour faire souffler la couenne."
  gravy: "Laissez reposer {time} à découvert. Filtrez le jus, dégraissez-le et faites-le réduire."
  tips: "Demandez au boucher un morceau avec sa couenne, et n'arrosez pas celle-ci pendant la cuisson."
de:
  title: Bayerischer Schweinebraten
  start: "{Den pork} mit {dem garlic+caraway} sowie der Hälfte {vom salt} einreiben. Mit der Schwarte nach unten in einen Bräter legen, {den onion+carrot+stock} zugeben und im Ofen {time} garen."
  roast: "Wenden, die weiche Schwarte rautenförmig einschneiden und mit dem übrigen Salz einreiben. {time} braten, bis das Fleisch weich und durchgegart ist[, dabei nach und nach {den beer} angießen]."
  crisp: "Den Ofen auf {temp} hochschalten und das Fleisch noch {time} braten, bis die Schwarte knusprig aufplatzt."
  gravy: "Offen {time} ruhen lassen. Den Bratensaft durchsieben, entfetten und einkochen."
  tips: "Ein Stück mit Schwarte kaufen und die Kruste nicht begießen."
it:
  title: Arrosto di maiale alla bavarese
  start: "Strofinate {il pork} con {il garlic}[, {il caraway}] e metà {del salt}. Mettete la carne in una teglia con la cotenna verso il basso, insieme {al onion+carrot+stock}, e infornate per {time}."
  roast: "Girate, incidete la cotenna a rombi e cospargetela con il sale rimasto. Arrostite {time}, finché la carne è tenera e ben cotta[, versando man mano {il beer} nella teglia]."
  crisp: "Alzate il forno a {temp} e proseguite la cottura per {time}, finché la cotenna è croccante."
  gravy: "Fate riposare {time} senza coprire. Filtrate il fondo, sgrassatelo e fatelo restringere."
  tips: "Chiedete al macellaio un pezzo con la cotenna e non bagnatela mai mentre arrostisce."
