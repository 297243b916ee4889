home: [GB, AU]
family: empanada
serves: 4
difficulty: medium
prep: 15
aka: [Cornish pasty, Cornish pasties, pasty]
items:
  pastry: shortcrust-pastry 600 g, core
  beef: skirt-steak or beef-chuck or flank-steak or beef-steak or rump-steak or sirloin-steak 350 g, core, diced-small, keep
  potato: 300 g, core, peeled-sliced-thin
  swede: or turnip 150 g, diced-small
  onion: 1, chopped-fine
  butter: 20 g, optional
  egg: 1, minor, beaten
  salt: 1 tsp
  pepper: 1 tsp
steps: { heat-oven: 180C, fill: 12, crimp: 8, bake: 50-55 + 10 }
en:
  title: Cornish pasties
  fill: "Roll out {the pastry} to a thickness of {4 mm} and cut out {22 cm} rounds. Layer {the potato+swede+onion+beef} on one half of each, seasoning with {the salt+pepper}.[ Dot with {the butter}.]"
  crimp: "Dampen the edges, fold each round over the filling and crimp along the side to form a rope-like seam. Cut a vent in each pasty and brush with {the egg}."
  bake: "Bake on a lined tray for {time}, until the pasties are golden and the filling is tender. Leave to rest for {time2}."
  tips: "The filling goes in raw and makes its own juices."
es:
  title: Cornish pasty (empanada de Cornualles)
  fill: "Estira {el pastry} hasta que tenga {4 mm} de grosor y corta discos de {22 cm}. Sobre una mitad de cada disco, coloca en capas {el potato+swede+onion+beef}, y sazona con {el salt+pepper}.[ Reparte {el butter} por encima.]"
  crimp: "Humedece los bordes, dobla los discos y ciérralos con un repulgo. Haz un corte en la parte superior de las empanadas y píntalas con {el egg}."
  bake: "Hornéalas {time} en una bandeja con papel de horno, hasta que estén doradas y el relleno, tierno. Déjalas reposar {time2}."
  tips: "El relleno va crudo y se cuece en su propio vapor."
pt:
  title: Cornish pasty
  fill: "Estenda {o pastry} com {4 mm} de espessura e corte discos de {22 cm}. Sobre uma das metades de cada disco, disponha em camadas {o potato+swede+onion+beef}. Tempere com {o salt+pepper}.[ Distribua {o butter} por cima.]"
  crimp: "Umedeça a borda, dobre a massa sobre o recheio e feche, torcendo a borda como uma corda. Faça um pequeno corte na parte de cima e pincele com {o egg}."
  bake: "Asse em uma assadeira forrada por {time}, até a massa dourar e o recheio ficar macio. Espere {time2} antes de servir."
  tips: "Não é preciso refogar o recheio: ele cozinha no próprio vapor, dentro da massa."
pt-PT:
  bake: "Leve ao forno, num tabuleiro forrado, durante {time}, até a massa dourar e o recheio ficar macio. Espere {time2} antes de servir."
  tips: "Não é preciso refogar o recheio, porque coze no próprio vapor, dentro da massa."
fr:
  title: Cornish pasty (chausson de Cornouailles)
  fill: "Étalez {le pastry} sur {4 mm} d'épaisseur et découpez des disques de {22 cm}. Superposez {le potato+swede+onion+beef} sur une moitié de chaque disque, puis assaisonnez avec {le salt+pepper}.[ Parsemez {de butter}.]"
  crimp: "Humectez le bord des disques, repliez-les en chaussons et soudez-les en roulant le bord sur lui-même. Percez le dessus des chaussons et dorez-les avec {le egg}."
  bake: "Posez les chaussons sur une plaque tapissée de papier cuisson et enfournez-les pour {time}, jusqu'à ce que la pâte soit dorée et la garniture tendre. Laissez-les reposer {time2}."
  tips: "Ne précuisez pas la garniture : elle cuit dans son propre jus à l'intérieur du chausson."
de:
  title: Cornish Pasty
  fill: "{Den pastry} {4 mm} dick ausrollen und Kreise von {22 cm} ausschneiden. {Den potato+swede+onion+beef} jeweils auf eine Hälfte schichten und mit {salt+pepper} würzen.[ {Den butter} daraufsetzen.]"
  crimp: "Die Ränder befeuchten, den Teig über die Füllung klappen und die Naht kordelartig einrollen. Die Teigtaschen oben einschneiden und mit {dem egg} bestreichen."
  bake: "Auf Backpapier {time} backen, bis der Teig goldbraun und die Füllung weich ist. {time2} ruhen lassen."
  tips: "Die Füllung kommt roh hinein und gart im eigenen Saft."
it:
  title: Cornish pasty
  fill: "Stendete {il pastry} a {4 mm} e ritagliate dischi di {22 cm}. Su metà di ognuno disponete a strati {il potato+swede+onion+beef} e condite con {il salt+pepper}.[ Aggiungete {il butter} a fiocchetti.]"
  crimp: "Inumidite il bordo dei dischi, ripiegateli a mezzaluna e sigillateli pizzicando il bordo a cordoncino. Praticate un taglietto in superficie e spennellate con {il egg}."
  bake: "Infornate i fagottini su una teglia foderata di carta forno per {time}, finché sono dorati e il ripieno è tenero. Fateli riposare per {time2}."
  tips: "Il ripieno va messo crudo e cuoce nel proprio succo."
