home: [NZ, AU]
family: pie
serves: 6
prep: 10
aka: [bacon and egg pie]
items:
  pastry: puff-pastry 450 g, core
  bacon: 250 g, core, chopped
  egg: 8, core
  onion: 1, optional, chopped-fine
  pea: 100 g, optional
  milk: 1 tbsp, minor, for-brushing
  pepper: to-taste
steps: { heat-oven: 200C, fill: 8, close: 4, bake: 35-40 + 10 }
en:
  title: "Bacon and egg pie"
  aka: [egg and bacon pie]
  fill: "Line a {pan 20x30} tin with just over half of {the pastry} and scatter in {the bacon+onion+pea}. Crack in {the egg} and prick each yolk, but do not stir. Season with {pepper}."
  close: "Cover with the remaining {pastry}, seal, cut a few slits in the top and brush with {the milk}."
  bake: "Bake in the lower part of the oven for {time}, until the top is deep golden and the filling is set. Rest for {time2}."
  tips: "It travels well, and is traditionally eaten cold at picnics."
es:
  title: "Pastel neozelandés de huevo y {bacon}"
  fill: "Forra un molde de {pan 20x30} con algo más de la mitad {del pastry} y reparte en el fondo {el bacon+onion+pea}. Casca encima {el egg}, pincha las yemas sin batirlas y sazona con {pepper}."
  close: "Cubre el pastel con el resto {del pastry} y sella los bordes. Haz unos cortes en la superficie y píntala con {el milk}."
  bake: "Hornea el pastel {time} en la parte baja del horno, hasta que esté dorado y el relleno haya cuajado. Déjalo reposar {time2}."
  tips: "Este pastel suele comerse frío y es ideal para llevar de excursión."
pt:
  title: Torta neozelandesa de bacon e ovos
  fill: "Forre uma forma de {pan 20x30} com pouco mais da metade {do pastry} e espalhe {o bacon+onion+pea}. Quebre {o egg} por cima, fure as gemas sem mexer e tempere com {pepper}."
  close: "Cubra com o restante {do pastry}, aperte as bordas para fechar, faça alguns cortes na superfície e pincele com {o milk}."
  bake: "Asse na parte de baixo do forno por {time}, até a massa dourar e o recheio firmar. Espere {time2} antes de cortar."
  tips: "Esta torta é fácil de transportar e costuma ser servida fria em piqueniques."
pt-PT:
  fill: "Forre uma forma de {pan 20x30} com pouco mais de metade {do pastry} e espalhe {o bacon+onion+pea}. Parta {o egg} por cima, fure as gemas sem mexer e tempere com {pepper}."
  bake: "Coza na parte de baixo do forno durante {time}, até a massa dourar e o recheio ficar firme. Espere {time2} antes de cortar."
  tips: "Esta tarte é fácil de transportar e costuma ser servida fria em piqueniques."
fr:
  title: "Tourte néo-zélandaise aux œufs et au bacon"
  fill: "Foncez un moule de {pan 20x30} avec une bonne moitié {du pastry} et répartissez {le bacon+onion+pea}. Cassez {le egg} dessus, percez les jaunes sans mélanger et relevez {de pepper}."
  close: "Couvrez du reste {du pastry}, soudez les bords, entaillez le dessus et badigeonnez-le {de milk}."
  bake: "Faites cuire {time} en bas du four, jusqu'à ce que la tourte soit dorée et prise. Laissez reposer {time2}."
  tips: "Facile à transporter, cette tourte se mange aussi très bien froide."
de:
  title: Neuseeländischer Bacon and Egg Pie
  fill: "Eine Form ({pan 20x30}) mit gut der Hälfte {vom pastry} auslegen und {den bacon+onion+pea} darin verteilen. {Den egg} hineinschlagen, die Dotter nur anstechen und mit {pepper} würzen."
  close: "Die Füllung mit dem Rest {vom pastry} bedecken und die Ränder andrücken. Den Teigdeckel einschneiden und mit {dem milk} bestreichen."
  bake: "Unten im Ofen {time} backen, bis der Pie goldbraun und die Füllung gestockt ist. {time2} ruhen lassen."
  tips: "In Neuseeland isst man den Pie gern kalt beim Picknick."
it:
  title: Torta neozelandese di uova e bacon
  fill: "Foderate una teglia da {pan 20x30} con poco più di metà {del pastry} e distribuite {il bacon+onion+pea}. Rompetevi {il egg}, bucate i tuorli senza mescolare e condite con {pepper}."
  close: "Coprite con il resto {del pastry}, sigillate i bordi, incidete la superficie e spennellatela con {il milk}."
  bake: "Cuocete {time} nella parte bassa del forno, finché la torta è dorata e rappresa. Fate riposare {time2}."
  tips: "Si trasporta bene e di solito si mangia fredda."
