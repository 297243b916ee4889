home: [FR, BE, CH, DE, GB]
family: quiche
classic: true
serves: 6
prep: 5
aka: [quiche lorraine]
items:
  pastry: shortcrust-pastry 250 g, core
  lardons: or bacon 200 g, core
  egg: 3, core
  cream: creme-fraiche or cream 200 ml
  milk: 150 ml, minor
  nutmeg: 1 pinch, optional
  pepper: to-taste
steps: { heat-oven: 190C, blind: 5 + 15, fry: "5, during", bake: 30-35 }
en:
  title: Quiche Lorraine
  blind: "Line a {pan 26} tart tin with {the pastry} and prick the base. Cover with baking paper, weigh down and bake for {time2}, then remove the weights and paper."
  fry: "Fry {the lardons} in a dry pan for {time}, until cooked through, and drain. Whisk {the egg} with {the cream+milk+nutmeg+pepper}."
  bake: "Scatter {the lardons} over the base, pour in the mixture and bake for {time}, until golden and just set."
  tips: "The cured pork is salty, so the filling rarely needs more seasoning."
es:
  title: Quiche lorraine
  aka: [quiche lorena]
  blind: "Forra un molde de {pan 26} con {el pastry} y pincha el fondo. Cubre la base con papel de horno, ponle peso encima y hornéala {time2}. Después, retira el peso y el papel."
  fry: "Dora {el lardons} {time} en una sartén sin grasa y {lardons=escúrrelo}. Bate {el egg} con {el cream+milk+nutmeg+pepper}."
  bake: "Reparte {el lardons} sobre la base, vierte la mezcla y hornea {time}, hasta que cuaje y se dore."
  tips: "No hace falta salar el relleno, porque {el lardons} ya {lardons=aporta/aportan} bastante sal."
pt:
  title: Quiche lorraine
  blind: "Forre uma forma de {pan 26} com {o pastry} e fure o fundo. Cubra com papel-manteiga, ponha pesos por cima e asse por {time2}. Retire o papel e os pesos."
  fry: "Doure {o lardons} por {time} em uma frigideira seca e escorra. Bata {o egg} com {o cream+milk+nutmeg+pepper}."
  bake: "Espalhe {o lardons} sobre a base, despeje a mistura e asse por {time}, até firmar e dourar."
  tips: "Não é preciso pôr sal no recheio: {o lardons} já {lardons=tem/têm} o suficiente."
pt-PT:
  blind: "Forre uma tarteira de {pan 26} com {o pastry} e pique o fundo. Cubra com papel vegetal, ponha pesos por cima e leve ao forno durante {time2}. Retire o papel e os pesos."
fr:
  title: Quiche lorraine
  aka: [quiche aux lardons]
  blind: "Foncez un moule de {pan 26} avec {le pastry} et piquez le fond. Couvrez-le de papier cuisson, garnissez-le de billes de cuisson et faites-le cuire à blanc {time2}, puis retirez les billes et le papier."
  fry: "Faites rissoler {le lardons} {time} à sec, puis {lardons=égouttez-le}. Battez {le egg} avec {le cream+milk+nutmeg+pepper}."
  bake: "Répartissez {le lardons} sur le fond de tarte, versez l'appareil et enfournez pour {time}, jusqu'à ce que la quiche soit dorée et juste prise."
  tips: "Inutile de saler l'appareil : la charcuterie s'en charge."
de:
  title: Quiche Lorraine
  aka: [Lothringer Speckkuchen]
  blind: "Eine Tarteform ({pan 26}) mit {dem pastry} auslegen und den Boden mehrmals einstechen. Mit Backpapier belegen, mit Backkugeln beschweren und {time2} blindbacken. Kugeln und Papier entfernen."
  fry: "{Den lardons} ohne Fett {time} anbraten und abtropfen lassen. {Den egg} mit {dem cream+milk+nutmeg+pepper} verquirlen."
  bake: "{Den lardons} auf dem Boden verteilen, den Guss darübergießen und {time} backen, bis er goldbraun und gerade fest ist."
  tips: "Der Belag ist würzig genug, der Guss muss kaum gesalzen werden."
it:
  title: Quiche lorraine
  blind: "Foderate uno stampo da {pan 26} con {il pastry} e bucherellate il fondo. Coprite con carta forno e dei pesi, cuocete {time2} e togliete pesi e carta."
  fry: "Rosolate {il lardons} per {time} senza grassi e {lardons=scolatelo}. Sbattete {il egg} con {il cream+milk+nutmeg+pepper}."
  bake: "Distribuite {il lardons} sul fondo, versate il composto e infornate per {time}, finché il ripieno è dorato e appena rappreso."
  tips: "Non serve salare il ripieno: {il lardons} {lardons=è} già abbastanza {lardons=saporito}."
