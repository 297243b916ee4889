home: [FR, BE, ES, IT, DE, GB, BR, AR]
family: sauce
component: true
serves: 6
least: 6
prep: 2
aka: [mayo]
items:
  yolk: egg-yolk 1, core, room-temperature
  mustard: dijon-mustard or mustard 2 tsp
  oil: 200 ml
  vinegar: or lemon-juice 2 tsp, minor
  salt: 0.25 tsp
steps: { start: 1, whisk: 6, finish: 1 }
en:
  title: Homemade mayonnaise
  aka: [mayonnaise]
  start: "Whisk {the yolk} with {the mustard+salt} in a bowl steadied on a damp cloth."
  whisk: "Add {the oil} drop by drop, whisking constantly. Once the sauce thickens, pour in the rest in a thin stream."
  finish: "Whisk in {the vinegar}. Keep chilled and eat within a day."
  tips: ["If it splits, whisk it drop by drop into a spoonful of warm water.", "The sauce is raw: use pasteurised {egg.pl} for young children and anyone pregnant or frail."]
es:
  title: Mayonesa casera
  aka: [mayonesa, mahonesa]
  start: "Bate {el yolk} con {el mustard+salt} en un bol apoyado sobre un paño húmedo."
  whisk: "Añade {el oil} gota a gota, sin dejar de batir. Cuando la salsa espese, vierte el resto en un hilo fino."
  finish: "Incorpora {el vinegar}. Guarda la salsa en la nevera y consúmela el mismo día."
  tips: ["Si se corta, pon una cucharada de agua tibia en otro bol y ve añadiéndole la salsa gota a gota, sin dejar de batir.", "Es una salsa cruda: usa {egg.pl} pasteurizados si es para niños, embarazadas o personas delicadas de salud."]
pt:
  title: Maionese caseira
  aka: [maionese]
  start: "Bata {o yolk} com {o mustard+salt} em uma tigela apoiada em um pano úmido."
  whisk: "Junte {o oil} gota a gota, batendo sempre. Quando engrossar, acrescente o restante em fio."
  finish: "Misture {o vinegar}. Guarde na geladeira e consuma no mesmo dia."
  tips: ["Se a maionese talhar, ponha uma colherada de água morna em outra tigela e junte-a gota a gota, batendo sempre.", "Como o molho não vai ao fogo, use {egg.pl} pasteurizados se for servi-lo a crianças, grávidas ou pessoas de saúde frágil."]
pt-PT:
  tips: ["Se a maionese talhar, ponha uma colherada de água morna noutra taça e junte-lhe a maionese gota a gota, batendo sempre.", "Como o molho não vai ao lume, use {egg.pl} pasteurizados se o for servir a crianças, grávidas ou pessoas de saúde frágil."]
fr:
  title: Mayonnaise maison
  aka: [mayonnaise]
  start: "Fouettez {le yolk} avec {le mustard+salt} dans un bol calé sur un linge humide."
  whisk: "Ajoutez {le oil} goutte à goutte sans cesser de fouetter. Dès que la sauce prend, versez le reste en mince filet."
  finish: "Incorporez {le vinegar}. Gardez au frais et consommez dans la journée."
  tips: ["Si la sauce tourne, rattrapez-la en la versant goutte à goutte sur une cuillerée d'eau tiède, sans cesser de fouetter.", "La sauce est crue : prenez des {egg.pl} pasteurisés pour les jeunes enfants, les femmes enceintes et les personnes fragiles."]
de:
  title: Selbst gemachte Mayonnaise
  aka: [Mayonnaise, Majonäse]
  start: "{Den yolk} mit {mustard+salt} in einer Schüssel verrühren, die auf einem feuchten Tuch steht."
  whisk: "{Den oil} tropfenweise unterschlagen. Sobald die Masse bindet, den Rest in dünnem Strahl einrühren."
  finish: "{Den vinegar} unterrühren. Kühl stellen und am selben Tag verbrauchen."
  tips: ["Ist die Mayonnaise geronnen, einen Löffel warmes Wasser in eine saubere Schüssel geben und die Mayonnaise tropfenweise unterschlagen.", "Die Sauce wird nicht erhitzt. Für Kleinkinder, Schwangere und Menschen mit geschwächtem Immunsystem deshalb pasteurisierte {egg.pl} verwenden."]
it:
  title: Maionese fatta in casa
  aka: [maionese]
  start: "Sbattete {il yolk} con {il mustard+salt} in una ciotola posata su un panno umido."
  whisk: "Unite {il oil} goccia a goccia, senza smettere di sbattere. Quando la salsa lega, versate il resto a filo."
  finish: "Incorporate {il vinegar}. Tenete in frigo e consumate in giornata."
  tips: ["Se la maionese impazzisce, mettete un cucchiaio di acqua tiepida in una ciotola pulita e unitevi la salsa goccia a goccia, sbattendo.", "La salsa è cruda: usate {egg.pl} pastorizzate per bambini, donne incinte e persone fragili."]
