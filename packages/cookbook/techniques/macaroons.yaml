family: cookie
serves: 6
prep: 3
needs: [nut]
items:
  white: egg-white 2, core
  sugar: or icing-sugar 130 g
  salt: 1 pinch
slots:
  nut:
    pick: 1
    role: core
    from:
      ground-almond: 200 g
      desiccated-coconut: 160 g
      coconut: 180 g, grated-fine
      ground-hazelnut: 200 g
      almond: 200 g, ground
      hazelnut: 200 g, ground
      walnut: 200 g, ground
  spice: { pick: 0-1, usually: 1, seasoning: true, use: [dessert-spices], from: { lemon-zest: or orange-zest 1 tsp } }
steps: { heat-oven: 160C, whip: "4, during", fold: "5, during", bake: 16-20, cool: 15 }
en:
  title: "{nut.sg} macaroons"
  aka: [macaroon]
  whip: "Whisk {the white} with {the salt} to soft peaks. Add {the sugar} a spoonful at a time and whisk until thick and glossy."
  fold: "Fold in {the nut+spice}. Spoon mounds {3 cm} across onto a lined baking tray, leaving space between them."
  bake: "Bake for {time}, until pale gold and dry outside but still soft within."
  cool: "Leave on the tray for {time} to firm up."
  tips: "They stay chewy for a week in an airtight box."
es:
  title: "Bocaditos de {nut.sg}"
  whip: "Bate {el white} con {el salt} a punto de nieve. Añade {el sugar} a cucharadas y sigue batiendo hasta obtener un merengue brillante."
  fold: "Incorpora {el nut+spice} con movimientos envolventes. Forma montoncitos de {3 cm}, separados entre sí, en una bandeja con papel de horno."
  bake: "Hornéalos {time}, hasta que estén ligeramente dorados por fuera y aún tiernos por dentro."
  cool: "Déjalos enfriar {time} sin moverlos para que se endurezcan un poco."
  tips: "Se mantienen tiernos una semana en un recipiente hermético."
pt:
  title: "Biscoitinhos de {nut.sg}"
  whip: "Bata {o white} em neve com {o salt}. Junte {o sugar}, uma colher de cada vez, e continue batendo até obter um merengue brilhante."
  fold: "Incorpore com delicadeza {o nut+spice}. Em uma assadeira forrada, faça montinhos de {3 cm}, afastados uns dos outros."
  bake: "Asse por {time}, até os biscoitinhos ficarem levemente dourados por fora, mas ainda macios por dentro."
  cool: "Deixe-os esfriar na assadeira por {time}, para ficarem firmes."
  tips: "Guardados em um pote bem fechado, continuam macios por uma semana."
pt-PT:
  fold: "Envolva com delicadeza {o nut+spice}. Em uma assadeira forrada, faça montinhos de {3 cm}, afastados uns dos outros."
  tips: "Guardados numa caixa bem fechada, mantêm-se macios durante uma semana."
fr:
  title: "Rochers {au nut}"
  aka: [rocher]
  whip: "Montez {le white} en neige avec {le salt}. Ajoutez {le sugar} cuillerée par cuillerée et fouettez jusqu'à obtenir une meringue brillante."
  fold: "Incorporez délicatement {le nut+spice}. Sur une plaque recouverte de papier cuisson, formez de petits tas de {3 cm}, bien espacés."
  bake: "Faites cuire les rochers {time} au four, jusqu'à ce qu'ils soient légèrement dorés et encore moelleux à cœur."
  cool: "Laissez-les raffermir {time} sur la plaque."
  tips: "Ces rochers restent moelleux une semaine dans une boîte hermétique."
de:
  title: "{nut~makronen}"
  aka: [Makronen]
  whip: "{Den white} mit {dem salt} steif schlagen. {Den sugar} löffelweise einrieseln lassen und weiterschlagen, bis die Masse glänzt."
  fold: "{Den nut+spice} unterheben. Von der Masse etwa {3 cm} große Häufchen mit etwas Abstand auf ein mit Backpapier belegtes Blech setzen."
  bake: "Die Makronen {time} backen, bis sie außen leicht gebräunt und innen noch weich sind."
  cool: "Auf dem Blech {time} abkühlen und fest werden lassen."
  tips: "In einer gut schließenden Dose bleiben die Makronen eine Woche saftig."
it:
  title: "Dolcetti morbidi {al nut}"
  aka: [dolcetti]
  whip: "Montate a neve {il white} con {il salt}. Unite {il sugar} un cucchiaio alla volta e montate ancora, fino a ottenere una meringa lucida."
  fold: "Incorporate {il nut+spice}, mescolando dal basso verso l'alto. Con il composto formate dei mucchietti di {3 cm}, ben distanziati, su una teglia foderata di carta forno."
  bake: "Infornate per {time}, finché i dolcetti saranno appena dorati fuori e ancora morbidi dentro."
  cool: "Lasciateli rassodare sulla teglia per {time}."
  tips: "Chiusi in una scatola di latta, i dolcetti restano morbidi per una settimana."
