home: [AT, DE]
family: fried
classic: true
serves: 4
difficulty: medium
prep: 10
aka: [Backhendl, Wiener Backhendl, Backhuhn]
items:
  chicken: chicken-pieces 1.2 kg, core, skinless
  flour: or gluten-free-flour 80 g
  egg: 3, beaten
  crumbs: breadcrumbs 200 g, core
  oil: for-frying
  lemon: 1, optional, wedges
  salt: 2 tsp
steps: { season: 20, coat: 8, heat-frying-oil: "5, 160C, of oil", fry: 15-18 + 15 }
en:
  title: Viennese fried chicken
  aka: [Austrian fried chicken]
  season: "Slash the thickest parts of {the chicken} to the bone, rub with {the salt} and leave for {time}."
  coat: "Coat each piece first in {the flour}, then in {the egg} and finally in {the crumbs}."
  fry: "Fry in two batches for {time} each, turning once, until deep golden and cooked through, with no pink at the bone. Drain on a rack.[ Serve with {the lemon}.]"
  tips: "Keep the heat moderate, or the crust will brown before the inside is cooked."
es:
  title: Pollo frito vienés
  aka: [pollo empanado vienés]
  season: "Haz cortes hasta el hueso en las partes gruesas {del chicken}, frota la carne con {el salt} y deja reposar {time}."
  coat: "Pasa cada pieza por {el flour}, luego por {el egg} y al final por {el crumbs}."
  fry: "Fríe las piezas en dos tandas, {time} cada una, dándoles la vuelta una vez, hasta que la carne esté dorada y bien hecha, sin partes rosadas. Escúrrelas en una rejilla.[ Sirve con {el lemon}.]"
  tips: "Mantén el fuego moderado, o el empanado se dorará antes de que la carne se haga por dentro."
pt:
  title: Frango frito vienense
  aka: [frango empanado vienense]
  season: "Faça cortes até o osso nas partes grossas {do chicken}, esfregue {o salt} e deixe descansar por {time}."
  coat: "Passe cada pedaço {no flour}, depois {no egg} e por fim {no crumbs}."
  fry: "Frite {o chicken} em duas levas, por {time} cada uma, virando uma vez, até dourar bem e cozinhar por completo, sem partes rosadas. Escorra sobre uma grade.[ Sirva com {o lemon}.]"
  tips: "Mantenha o calor moderado, ou a crosta doura antes de o interior ficar pronto."
pt-PT:
  season: "Faça golpes até ao osso nas partes mais grossas {do chicken}, {chicken=esfregue-o} com {o salt} e deixe repousar durante {time}."
  coat: "Passe cada pedaço {pelo flour}, depois {pelo egg} e, por fim, {pelo crumbs}."
  fry: "Frite metade {do chicken} de cada vez, durante {time}, virando os pedaços uma vez, até ficarem bem dourados e cozinhados, sem partes rosadas. Escorra-os sobre uma grelha.[ Sirva com {o lemon}.]"
  tips: "Mantenha o lume moderado, senão a crosta aloura antes de o interior estar pronto."
fr:
  title: Poulet frit à la viennoise
  aka: [poulet pané viennois]
  season: "Entaillez jusqu'à l'os les parties épaisses {du chicken}, frottez la viande avec {le salt} et laissez-la reposer {time}."
  coat: "Passez chaque morceau dans {le flour}, puis dans {le egg} et enfin dans {le crumbs}."
  fry: "Faites frire les morceaux panés en deux fois, {time} à chaque fois, en les retournant à mi-cuisson, jusqu'à ce qu'ils soient bien dorés et cuits à cœur. Égouttez-les sur une grille.[ Servez avec {le lemon}.]"
  tips: "Gardez un feu modéré, sinon la panure brunit avant que l'intérieur soit cuit."
de:
  title: Wiener Backhendl
  aka: [steirisches Backhendl, Backhähnchen]
  season: "{Den chicken} an den dicksten Stellen bis zum Knochen einschneiden, mit {dem salt} einreiben und {time} ziehen lassen."
  coat: "Jedes Stück {im flour} wenden, durch {den egg} ziehen und mit {dem crumbs} panieren."
  fry: "Die Stücke in zwei Durchgängen je {time} goldbraun ausbacken, bis das Fleisch durchgegart und am Knochen nicht mehr rosa ist, dabei einmal wenden. Auf einem Gitter abtropfen lassen.[ Mit {dem lemon} servieren.]"
  tips: "Nicht zu heiß backen, sonst ist die Panade braun, bevor das Innere gar ist."
it:
  title: Pollo fritto alla viennese
  season: "Incidete fino all'osso le parti spesse {del chicken}, strofinate la carne con {il salt} e fate riposare {time}."
  coat: "Passate ogni pezzo {nel flour}, poi {nel egg} e infine {nel crumbs}."
  fry: "Friggete i pezzi in due riprese, per {time} ciascuna, girandoli una volta, finché sono dorati e la carne non è più rosa vicino all'osso. Scolateli su una gratella.[ Servite con {il lemon}.]"
  tips: "Tenete il fuoco moderato, o la crosta scurisce prima che l'interno sia cotto."
