home: [GB]
family: pudding
serves: 6
least: 6
prep: 5
aka: [jam roly-poly, roly-poly]
items:
  flour: 250 g, core
  baking-powder: 3 tsp
  fat: suet or butter 120 g, core, grated
  jam: raspberry-jam or strawberry-jam 180 g, core
  sugar: 30 g
  milk: 150 ml
steps: { heat-oven: 180C, roll: 12, bake: 60 + 5 }
en:
  title: Jam roly-poly
  roll: "Mix {the flour+baking-powder+fat+sugar+milk} to make a soft dough and roll into a square {25 cm} wide. Spread with {the jam}, leaving a border, roll up and pinch shut."
  bake: "Wrap loosely in greased baking paper and foil. Bake on a rack above a roasting tin filled with boiling water for {time}, until firm. Rest for {time2} and slice."
  tips: "Dampen the border before rolling and bake seam down, so that the filling stays in."
  serve: "With hot {custard}."
es:
  title: Roly-poly de mermelada
  roll: "Amasa {el flour+baking-powder+fat+sugar+milk} y estira la masa hasta formar un cuadrado de {25 cm}. Úntala con {el jam} sin llegar al borde, enróllala y sella los extremos."
  bake: "Envuelve el rollo sin apretar, primero en papel de horno engrasado y luego en papel de aluminio. Hornéalo {time} en la rejilla, sobre una fuente con agua hirviendo, hasta que esté firme. Déjalo reposar {time2} y córtalo en rodajas."
  tips: "Humedece el borde antes de enrollar y hornea con la unión hacia abajo, para que no se salga el relleno."
  serve: "Caliente, con {custard}."
pt:
  title: Roly-poly inglês
  roll: "Amasse {o flour+baking-powder+fat+sugar+milk}. Abra a massa em um quadrado de {25 cm} e espalhe {o jam}, deixando as bordas livres. Enrole e aperte as pontas para fechar."
  bake: "Embrulhe o rolo, sem apertar, em papel-manteiga untado e depois em papel-alumínio. Ponha-o na grade do forno, acima de uma assadeira com água fervente, e asse por {time}, até firmar. Espere {time2} antes de fatiar."
  tips: "Umedeça a borda antes de enrolar e asse com a emenda para baixo, para o recheio não escapar."
  serve: "Quente, com {custard}."
pt-PT:
  roll: "Amasse {o flour+baking-powder+fat+sugar+milk}. Estenda a massa num quadrado de {25 cm} e espalhe {o jam}, deixando as bordas livres. Enrole-a e aperte as pontas para fechar."
  bake: "Embrulhe o rolo, sem apertar, em papel vegetal untado e depois em papel de alumínio. Ponha-o na grelha do forno, acima de um tabuleiro com água a ferver, e deixe cozer durante {time}, até ganhar firmeza. Espere {time2} antes de o cortar em fatias."
  tips: "Humedeça a borda antes de enrolar e leve o rolo ao forno com a união virada para baixo, para o recheio não escapar."
fr:
  title: Roly-poly à la confiture
  roll: "Amalgamez {le flour+baking-powder+fat+sugar+milk}, puis abaissez la pâte en un carré de {25 cm}. Étalez {le jam} dessus en laissant les bords libres, roulez la pâte et soudez-la."
  bake: "Enveloppez le rouleau, sans serrer, de papier graissé puis d'aluminium. Faites-le cuire {time} sur la grille du four, au-dessus d'un plat d'eau bouillante, jusqu'à ce qu'il soit ferme. Attendez {time2} avant de le trancher."
  tips: "Humectez les bords de la pâte avant de la rouler et placez la soudure en dessous pendant la cuisson, pour que la garniture ne coule pas."
  serve: "Chaud, avec {du custard}."
de:
  title: Jam Roly-Poly
  roll: "{Den flour+baking-powder+fat+sugar+milk} verkneten und zu einem Quadrat von {25 cm} ausrollen. Mit {dem jam} bestreichen, dabei einen Rand frei lassen, aufrollen und zudrücken."
  bake: "Die Rolle locker in gefettetes Backpapier und Alufolie wickeln. Auf dem Rost über einer Form mit kochendem Wasser {time} backen, bis sie fest ist. {time2} ruhen lassen und aufschneiden."
  tips: "Den Rand vor dem Aufrollen anfeuchten und die Rolle mit der Naht nach unten backen, dann läuft nichts aus."
  serve: "Heiß mit {custard}."
it:
  title: Roly-poly alla confettura
  roll: "Impastate {il flour+baking-powder+fat+sugar+milk} e stendete l'impasto in un quadrato di {25 cm} di lato. Spalmatevi {il jam} lasciando libero il bordo, poi arrotolate e sigillate."
  bake: "Avvolgete il rotolo, senza stringerlo, prima in carta forno unta e poi in un foglio di alluminio. Cuocetelo per {time} sulla griglia del forno, sopra una teglia piena di acqua bollente, finché è sodo. Attendete {time2} e affettatelo."
  tips: "Inumidite il bordo prima di arrotolare e cuocete con la chiusura in basso, perché il ripieno non esca."
  serve: "Caldo, con {custard}."
