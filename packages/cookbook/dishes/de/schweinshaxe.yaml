home: [DE, AT]
family: roast
classic: true
serves: 4
least: 2
difficulty: medium
prep: 10
aka: [Schweinshaxe, Haxe, Stelze]
items:
  pork: pork-knuckle 2 kg, core
  onion: 2, wedges
  carrot: 2, optional, chunks
  garlic: 3 clove, minor, crushed
  caraway: 2 tsp, minor
  beer: dark-beer or beer 330 ml
  water: 400 ml
  salt: 2.5 tsp
steps: { heat-oven: 160C, rub: 8, roast: 150, crisp: "15-20, 240C", sauce: "8, during" }
en:
  title: Bavarian pork knuckle
  aka: [German pork knuckle, roast pork hock]
  rub: "Score the rind of {the pork} in diamonds and rub in {the salt}. Rub the bare meat with {the garlic+caraway}."
  roast: "Stand the meat upright, with the bone pointing up, in a roasting tin with {the onion+carrot+water}. Roast for {time}, adding {the beer} to the tin a little at a time, until the meat is cooked through and coming away from the bone."
  crisp: "Move the meat to a rack over a tray and roast at {temp} for {time}, until the rind blisters all over."
  sauce: "Meanwhile, strain the juices, skim off the fat and boil them down to make a gravy."
  tips: "Keep the rind dry: basting makes it leathery."
es:
  title: Codillo asado a la bávara
  aka: [codillo alemán, codillo al horno, chamorro alemán]
  rub: "Haz cortes en forma de rombo en la piel {del pork} y frótala con {el salt}. Unta las partes sin piel con {el garlic+caraway}."
  roast: "Coloca la carne con el hueso hacia arriba en una fuente con {el onion+carrot+water}. Ásala {time}, vertiendo {el beer} poco a poco en el fondo de la fuente, hasta que esté bien hecha y se desprenda del hueso."
  crisp: "Pásala a una rejilla sobre una bandeja y ásala a {temp} durante {time}, hasta que la piel se infle."
  sauce: "Mientras, cuela el jugo del asado, desgrásalo y redúcelo."
  tips: "No mojes la piel, o quedará correosa."
pt:
  title: "{pork-knuckle.sg} à bávara"
  aka: [joelho de porco assado, joelho de porco alemão]
  rub: "Faça cortes em losango na pele e esfregue-a com {o salt}. Tempere as partes sem pele {do pork} com {o garlic+caraway}."
  roast: "Ponha a carne em uma assadeira, com o osso para cima, e junte {o onion+carrot+water}. Asse por {time}, despejando {o beer} aos poucos no fundo da assadeira, até a carne cozinhar por completo e se soltar do osso."
  crisp: "Passe a carne para uma grade apoiada sobre outra assadeira e asse a {temp} por {time}, até a pele formar bolhas e ficar crocante."
  sauce: "Enquanto isso, coe o molho, retire a gordura e ferva-o até reduzir."
  tips: "Não regue a pele, ou ela fica dura."
pt-PT:
  roast: "Ponha a carne num tabuleiro, com o osso para cima, e junte {o onion+carrot+water}. Leve ao forno durante {time}, deitando {o beer} aos poucos no fundo do tabuleiro, até a carne estar bem assada e se soltar do osso."
  tips: "Não regue a pele, senão fica dura."
fr:
  title: Jarret de porc rôti à la bavaroise
  aka: [jarret de porc à la bière, jambonneau grillé]
  rub: "Quadrillez la couenne {du pork} et frottez-la avec {le salt}. Enduisez la chair avec {le garlic+caraway}."
  roast: "Placez la viande debout, os vers le haut, dans un plat avec {le onion+carrot+water}. Faites-la rôtir {time} en versant peu à peu {le beer} au fond du plat, jusqu'à ce qu'elle soit cuite à cœur et se détache de l'os."
  crisp: "Posez la viande sur une grille au-dessus d'une plaque et enfournez {time} à {temp}, jusqu'à ce que la couenne souffle."
  sauce: "Pendant ce temps, filtrez le jus, dégraissez-le et faites-le réduire."
  tips: "N'arrosez pas la couenne : elle deviendrait coriace."
de:
  title: "Knusprige {pork-knuckle.sg}"
  aka: [Schweinehaxe, Grillhaxe, Schweinshaxn, Schweinsstelze]
  rub: "Die Schwarte {vom pork} rautenförmig einritzen und mit {dem salt} einreiben. Das Fleisch an den Stellen ohne Schwarte mit {dem garlic+caraway} würzen."
  roast: "{Den pork} mit dem Knochen nach oben in einen Bräter stellen und {den onion+carrot+water} zugeben. {time} braten, bis das Fleisch durchgegart ist und sich vom Knochen löst. Dabei nach und nach {den beer} angießen."
  crisp: "Das Fleisch auf einen Rost über einem Blech setzen und bei {temp} {time} braten, bis die Schwarte rundum Blasen wirft."
  sauce: "Inzwischen den Bratensaft durchsieben, entfetten und einkochen."
  tips: "Die Schwarte nicht begießen, sonst wird sie ledrig."
it:
  title: Stinco di maiale alla bavarese
  aka: [stinco alla birra, stinco di maiale al forno]
  rub: "Incidete a rombi la cotenna {del pork} e strofinatela con {il salt}. Insaporite la polpa scoperta con {il garlic+caraway}."
  roast: "Mettete la carne in teglia, con l'osso verso l'alto, insieme con {il onion+carrot+water}. Arrostite per {time}, versando man mano {il beer} sul fondo, finché la carne è ben cotta e si stacca dall'osso."
  crisp: "Trasferite la carne su una griglia posta sopra una leccarda e infornatela a {temp} per {time}, finché la cotenna fa le bolle."
  sauce: "Intanto filtrate il fondo, sgrassatelo e fatelo restringere."
  tips: "Non bagnate la cotenna, altrimenti resterà gommosa."
