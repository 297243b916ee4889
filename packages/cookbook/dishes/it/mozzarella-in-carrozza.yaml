home: [IT]
family: sandwich
classic: true
serves: 4
prep: 5
aka: [mozzarella in carrozza]
items:
  bread: sandwich-bread 8 slice, core
  mozzarella: 250 g, core, sliced, patted-dry
  egg: 3, core
  milk: 3 tbsp, minor
  flour: 50 g, minor
  crumbs: breadcrumbs 120 g
  oil: for-frying
steps: { fill: 5, coat: 5, heat-frying-oil: "5, 175C, of oil, during", fry: 8 }
en:
  title: Mozzarella in carrozza
  fill: "Trim the crusts from {the bread}. Sandwich {the mozzarella} between the slices, leaving a border, then press shut and cut into triangles."
  coat: "Beat {the egg} with {the milk}. Dip the triangles in {the flour}, then in the egg mixture and finally in {the crumbs}, sealing every edge."
  fry: "Fry a few at a time, turning once, until golden. Drain and eat hot."
  tips: "Coat the triangles twice so that nothing leaks out."
es:
  title: Mozzarella in carrozza
  fill: "Quita la corteza {al bread}. Pon {el mozzarella} entre las rebanadas, sin que llegue al borde, presiónalas bien y córtalas en triángulos."
  coat: "Bate {el egg} con {el milk}. Pasa los triángulos por {el flour}, la mezcla batida y {el crumbs}, sellando bien los lados."
  fry: "Fríelos por tandas, por ambas caras, hasta que se doren. Escúrrelos y sírvelos calientes."
  tips: "Con un doble rebozado no se escapa el relleno."
pt:
  title: Mozzarella in carrozza
  fill: "Tire a casca {do bread}. Junte as fatias duas a duas, com {o mozzarella} no meio, deixando as bordas livres. Aperte bem e corte em triângulos."
  coat: "Bata {o egg} com {o milk}. Passe os triângulos primeiro {no flour}, depois {no egg} e por fim {no crumbs}, cobrindo bem as laterais."
  fry: "Frite poucos triângulos de cada vez, até dourarem dos dois lados. Escorra-os e sirva-os quentes."
  tips: "Se os triângulos forem empanados duas vezes, o recheio não escapa."
pt-PT:
  fill: "Tire a côdea {do bread}. Junte as fatias duas a duas, com {o mozzarella} no meio, deixando as bordas livres. Aperte bem e corte-as em triângulos."
  coat: "Bata {o egg} com {o milk}. Passe os triângulos primeiro {pelo flour}, depois {pelo egg} e por fim {pelo crumbs}, cobrindo bem os lados."
fr:
  title: Mozzarella in carrozza
  fill: "Retirez la croûte {du bread}. Glissez {le mozzarella} entre les tranches en laissant un bord libre, pressez bien et coupez les sandwichs en triangles."
  coat: "Battez {le egg} avec {le milk}. Passez les triangles dans {le flour}, dans ce mélange, puis dans {le crumbs}, sans oublier les côtés."
  fry: "Faites dorer les triangles par petites quantités, en les retournant une fois. Égouttez-les et servez-les bien chauds."
  tips: "Panez les triangles deux fois pour que la garniture ne s'échappe pas à la cuisson."
de:
  title: Mozzarella in carrozza
  fill: "{Den bread} entrinden. {Den mozzarella} zwischen je zwei Scheiben legen und dabei einen Rand frei lassen. Die Brote zusammendrücken und in Dreiecke schneiden."
  coat: "{Den egg} mit {dem milk} verquirlen. Die Dreiecke zuerst {im flour}, dann in der Eiermilch und zuletzt {im crumbs} wenden, dabei auch die Kanten panieren."
  fry: "Die Dreiecke portionsweise von beiden Seiten goldbraun ausbacken. Abtropfen lassen und heiß essen."
  tips: "Werden die Dreiecke doppelt paniert, läuft der Käse nicht aus."
it:
  title: Mozzarella in carrozza
  fill: "Togliete la crosta {al bread}. Chiudete {il mozzarella} tra le fette lasciando libero il bordo, premete e tagliate a triangoli."
  coat: "Sbattete {il egg} con {il milk}. Passate i triangoli {nel flour}, nel composto e {nel crumbs}, sigillando bene i lati."
  fry: "Friggete i triangoli pochi alla volta, girandoli, finché sono dorati. Scolateli e serviteli caldi."
  tips: "Per evitare che il ripieno esca in cottura, fate una doppia panatura."
