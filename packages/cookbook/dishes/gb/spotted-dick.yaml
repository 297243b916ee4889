home: [GB]
family: pudding
serves: 6
least: 6
prep: 5
aka: [spotted dick]
items:
  flour: 250 g, core
  baking-powder: 3 tsp
  fat: suet or butter 125 g, core, grated
  currant: or raisin 170 g, core
  sugar: 80 g
  zest: lemon-zest 2 tsp, optional
  milk: 160 ml
steps: { mix: 8, steam: 90 }
en:
  title: Spotted dick
  mix: "Stir {the flour+baking-powder+fat+currant+sugar+zest} with {the milk} to make a soft dough. Shape into a fat roll, wrap loosely in pleated baking paper and foil, and tie the ends."
  steam: "Steam, covered, for {time}, topping up the water, until risen and firm. Unwrap and slice thickly."
  tips: "Handle the dough lightly and top up only with boiling water, or the pudding turns heavy."
  serve: "With hot {custard}."
es:
  title: Spotted dick
  mix: "Mezcla {el flour+baking-powder+fat+currant+sugar+zest} con {el milk}. Forma un rollo grueso y envuélvelo sin apretar, primero en papel de horno y luego en papel de aluminio. Ata los extremos."
  steam: "Cuece el rollo al vapor {time} en una olla tapada, reponiendo el agua cuando haga falta, hasta que haya crecido y esté firme. Córtalo en rodajas gruesas."
  tips: "Para que no quede pesado, trabaja poco la masa y, si hay que añadir agua a la olla, que esté hirviendo."
  serve: "Caliente, con {custard}."
pt:
  title: Spotted dick
  mix: "Misture {o flour+baking-powder+fat+currant+sugar+zest} com {o milk}. Modele um rolo grosso, embrulhe-o sem apertar em papel-manteiga e depois em papel-alumínio e amarre as pontas."
  steam: "Cozinhe no vapor por {time}, com a panela tampada, até o rolo crescer e ficar firme; reponha a água quando for preciso. Corte em fatias grossas."
  tips: "Trabalhe pouco a massa e só complete a panela com água fervente, senão o doce fica pesado."
  serve: "Quente, com {custard}."
pt-PT:
  steam: "Coza a vapor durante {time}, com a panela tapada, até o rolo crescer e ficar firme; reponha a água quando for preciso. Corte-o em fatias grossas."
  tips: "Trabalhe pouco a massa e acrescente à panela apenas água a ferver, senão o doce fica pesado."
fr:
  title: Spotted dick
  mix: "Mélangez {le flour+baking-powder+fat+currant+sugar+zest} avec {le milk}. Façonnez la pâte en un gros rouleau, emballez-le sans serrer dans du papier cuisson, puis dans du papier d'aluminium, et ficelez les extrémités."
  steam: "Faites cuire le pudding {time} à la vapeur en rajoutant de l'eau au besoin, jusqu'à ce qu'il soit gonflé et ferme. Coupez-le en tranches épaisses."
  tips: "Travaillez peu la pâte et, si le niveau baisse dans la casserole, ne rajoutez que de l'eau bouillante, sinon le pudding sera lourd."
  serve: "Chaud, avec {du custard}."
de:
  title: Spotted Dick
  mix: "{Den flour+baking-powder+fat+currant+sugar+zest} mit {dem milk} verrühren. Eine dicke Rolle formen, locker in Backpapier und Alufolie wickeln und die Enden zubinden."
  steam: "Die Rolle zugedeckt {time} über kochendem Wasser dämpfen, bis sie aufgegangen und fest ist. Bei Bedarf Wasser nachfüllen. In dicke Scheiben schneiden."
  tips: "Den Teig nicht zu lange bearbeiten und beim Dämpfen nur kochendes Wasser nachfüllen, sonst wird der Pudding zu kompakt."
  serve: "Heiß mit {custard}."
it:
  title: Spotted dick
  mix: "Mescolate {il flour+baking-powder+fat+currant+sugar+zest} con {il milk}. Formate un grosso rotolo, avvolgetelo senza stringere in carta forno e alluminio e legate le estremità."
  steam: "Cuocete a vapore {time}, rabboccando l'acqua, finché il dolce è gonfio e sodo. Tagliate a fette spesse."
  tips: "Lavorate poco l'impasto e rabboccate la pentola solo con acqua bollente, altrimenti il dolce verrà pesante."
  serve: "Caldo, con {custard}."
