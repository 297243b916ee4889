home: [GB]
family: tart
serves: 8
prep: 10
aka: [treacle tart]
items:
  pastry: shortcrust-pastry 300 g, core
  syrup: golden-syrup 450 g, core
  breadcrumbs: 130 g, core, fresh
  lemon: 1, zested-juiced
  egg: 1, optional, beaten
steps: { heat-oven: 180C, blind: 15 + 5, fill: 5, bake: 30 + 20 }
en:
  title: Treacle tart
  blind: "Line a {pan 23} tart tin with {the pastry}. Cover with baking paper, fill with weights and bake for {time}, then remove the paper and weights and bake for {time2} more."
  fill: "Warm {the syrup} until runny. Off the heat, stir in the zest and juice of {the lemon}, then {the breadcrumbs+egg}."
  bake: "Pour into the case and bake for {time}, until golden and just set. Cool for {time2} before slicing."
  tips: "Make the crumbs from a day-old white loaf, as dried ones from a packet make the filling set hard."
es:
  title: "Tarta de melaza inglesa (treacle tart)"
  aka: [tarta de melaza]
  blind: "Forra un molde de {pan 23} con {el pastry}. Cubre la base con papel de horno, pon peso encima y hornéala {time}. Retira el papel y el peso y hornea {time2} más."
  fill: "Calienta ligeramente {el syrup}. Fuera del fuego, añade la ralladura y el zumo {del lemon} e incorpora {el breadcrumbs+egg}."
  bake: "Vierte el relleno en la base y hornea {time}, hasta que se dore y cuaje. Espera {time2} antes de cortar."
  tips: "Ralla en casa la miga de un pan blanco del día anterior: con el que se vende ya rallado, el relleno queda duro."
pt:
  title: Treacle tart inglesa
  aka: [torta de melaço]
  blind: "Forre uma forma de {pan 23} com {o pastry}. Cubra com papel-manteiga, ponha pesos por cima e asse por {time}. Retire o papel e os pesos e asse por mais {time2}."
  fill: "Aqueça ligeiramente {o syrup}. Fora do fogo, junte as raspas e o suco {do lemon}. Em seguida, misture {o breadcrumbs+egg}."
  bake: "Despeje o recheio sobre a massa e asse por {time}, até ficar dourado e firme. Espere {time2} antes de cortar."
  tips: "Faça {o breadcrumbs} em casa, ralando o miolo de um pão branco da véspera: a versão seca, de pacote, endurece o recheio."
pt-PT:
  blind: "Forre uma tarteira de {pan 23} com {o pastry}. Cubra com papel vegetal, ponha pesos por cima e leve ao forno durante {time}. Retire o papel e os pesos e deixe cozer durante mais {time2}."
  fill: "Aqueça ligeiramente {o syrup}. Fora do lume, junte a raspa e o sumo {do lemon}. De seguida, misture {o breadcrumbs+egg}."
fr:
  title: Tarte anglaise au golden syrup
  aka: [tarte à la mélasse]
  blind: "Foncez un moule de {pan 23} avec {le pastry}. Couvrez de papier cuisson et de billes de cuisson, faites cuire à blanc {time}, puis {time2} à découvert."
  fill: "Tiédissez {le syrup}. Hors du feu, ajoutez le zeste et le jus {du lemon}, puis {le breadcrumbs+egg}."
  bake: "Versez la garniture sur la pâte précuite et enfournez {time}, jusqu'à ce qu'elle soit dorée et juste prise. Attendez {time2} avant de couper la tarte."
  tips: "Préparez vous-même {le breadcrumbs} avec la mie d'un pain blanc de la veille : celle du commerce, trop sèche, durcit la garniture."
de:
  title: Englische Siruptarte
  blind: "Eine Tarteform ({pan 23}) mit {dem pastry} auslegen. Mit Backpapier belegen, mit Backkugeln beschweren und {time} blindbacken. Beides entfernen und den Boden weitere {time2} backen."
  fill: "{Den syrup} erwärmen und vom Herd nehmen. Abrieb und Saft {vom lemon}, dann {den breadcrumbs+egg} einrühren."
  bake: "Die Masse auf den Boden gießen und {time} backen, bis die Füllung goldbraun und gerade fest ist. Vor dem Anschneiden {time2} abkühlen lassen."
  tips: "Die Brösel am besten selbst aus Weißbrot vom Vortag reiben. Mit trockenen Bröseln aus der Packung wird die Füllung hart."
it:
  title: Crostata inglese al golden syrup
  aka: [torta di melassa]
  blind: "Foderate uno stampo da {pan 23} con {il pastry}. Coprite con carta forno e pesi e cuocete in bianco per {time}, poi togliete carta e pesi e proseguite per {time2}."
  fill: "Intiepidite {il syrup}. Fuori dal fuoco unite scorza e succo {del lemon}, poi {il breadcrumbs+egg}."
  bake: "Versate nel guscio e infornate {time}, finché il ripieno è dorato e appena rappreso. Attendete {time2} prima di tagliare."
  tips: "Per preparare {il breadcrumbs} grattugiate la mollica di una pagnotta del giorno prima: il prodotto confezionato è troppo secco e indurisce il ripieno."
