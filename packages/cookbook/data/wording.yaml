# Regional rewording of recipe sentences: whole words, longest phrase first, in one pass. A key that
# ends in "-" starts a German compound; one that maps to itself is kept. es-MX, es-AR extend es-419.

en-US:
  frying pan: skillet
  frying pans: skillets
  griddle pan: grill pan
  baking tray: baking sheet
  baking trays: baking sheets
  oven tray: baking sheet
  an oven tray: a baking sheet
  roasting tray: roasting pan
  baking paper: parchment paper
  baking parchment: parchment paper
  greaseproof paper: parchment paper
  cling film: plastic wrap
  clingfilm: plastic wrap
  kitchen paper: paper towels
  kitchen roll: paper towels
  kitchen foil: aluminum foil
  tin foil: aluminum foil
  aluminium: aluminum
  tea towel: kitchen towel
  tea towels: kitchen towels
  cake tin: cake pan
  loaf tin: loaf pan
  roasting tin: roasting pan
  baking tin: baking pan
  tart tin: tart pan
  muffin tin: muffin pan
  sandwich tins: round cake pans
  springform tin: springform pan
  tin: pan
  tins: pans
  from the tin: from the can
  tin of: can of
  tins of: cans of
  loose-bottomed: removable-bottom
  ovenproof dish: baking dish
  an ovenproof dish: a baking dish
  casserole dish: Dutch oven
  flameproof casserole: Dutch oven
  heavy-based: heavy-bottomed
  hob: stove
  hobs: burners
  under the grill: under the broiler
  under a hot grill: under a hot broiler
  oven grill: broiler
  an oven grill: a broiler
  fan oven: convection oven
  oven shelf: oven rack
  middle shelf: middle rack
  top shelf: top rack
  bottom shelf: bottom rack
  oven gloves: oven mitts
  barbecue coals: grill coals
  a sieve: a strainer
  the sieve: the strainer
  fine sieve: fine-mesh strainer
  fish slice: spatula
  palette knife: offset spatula
  stick blender: immersion blender
  a stick blender: an immersion blender
  hand blender: immersion blender
  a hand blender: an immersion blender
  electric whisk: electric mixer
  pestle and mortar: mortar and pestle
  chopping board: cutting board
  cocktail stick: toothpick
  cocktail sticks: toothpicks
  jug: pitcher
  measuring jug: measuring cup
  piping bag: pastry bag
  muslin: cheesecloth
  paper cases: paper liners
  muffin cases: muffin liners
  baking beans: pie weights
  pastry case: pie shell
  worktop: counter
  kitchen string: kitchen twine
  cold tap: cold faucet
  non-stick: nonstick
  stir fry: stir-fry
  deep fry: deep-fry
  shallow-fry: pan-fry
  knock back: punch down
  leave to prove: let rise
  proving: proofing
  leave to cool: let cool
  leave to rest: let rest
  leave to stand: let stand
  blitz: blend
  lengthways: lengthwise
  widthways: crosswise
  crossways: crosswise
  deseed: seed
  a knob of: a pat of
  anticlockwise: counterclockwise
  colour: color
  colours: colors
  coloured: colored
  colouring: coloring
  discolour: discolor
  flavour: flavor
  flavours: flavors
  flavoured: flavored
  flavourful: flavorful
  savoury: savory
  mould: mold
  moulds: molds
  unmould: unmold
  caramelise: caramelize
  caramelises: caramelizes
  caramelised: caramelized
  caramelising: caramelizing
  tenderise: tenderize
  crystallise: crystallize
  sterilise: sterilize
  sterilised: sterilized
  centre: center
  centres: centers
  litre: liter
  litres: liters
  fibres: fibers
  grey: gray
  to the boil: to a boil
  over a low heat: over low heat
  over a very low heat: over very low heat
  over a medium-low heat: over medium-low heat
  over a medium heat: over medium heat
  over a medium-high heat: over medium-high heat
  over a high heat: over high heat
  over a fairly high heat: over fairly high heat
  over a very high heat: over very high heat
  over a fierce heat: over very high heat
  tray: baking sheet
  trays: baking sheets
  traybake: sheet-pan dinner
  prove: proof
  packet: package
  tinned: canned
  bun tin: muffin pan
  ring tin: tube pan
  large pan of: large pot of
  very hot grill: very hot broiler
  a jug blender: a blender
  omelette: omelet
  omelettes: omelets
  pasteurised: pasteurized
  tenderises: tenderizes
  store-cupboard: pantry
  north-west: northwest
  south-west: southwest
  unmoulding: unmolding
  prise: pry
  disc: disk
  discs: disks
  small sieve: small strainer
  cloth-lined sieve: cloth-lined strainer
  damp cloth: damp towel
  floured cloth: floured towel
  top up with: top off with
  barbecue leftovers: leftovers from the grill
  leave covered off the heat: let stand covered off the heat
  leave off the heat: let stand off the heat
  leave covered for: let stand covered for
  leave to rise: let rise
  leave to swell: let swell
  leave to steam: let steam
  leave to set: let set
  leave to firm: let firm
  leave to harden: let harden
  leave to soak: let soak
  leave to drain: let drain
  leave to infuse: let steep
  leave to settle: let settle
  a barbecue: a grill
  the barbecue: the grill
  or barbecue: or grill
  barbecue over: grill over
  barbecued: grilled
  and sieve: and strain
  sieve over: strain over
  sieve into: strain into
  sieve in the: strain in the
  sieve the purée: strain the purée
  a sieve over: a strainer over
  fine sieve over: fine-mesh strainer over
  the cases: the liners
  into the case: into the shell
  a griddle pan or barbecue: a grill pan or grill
  away from the base: away from the bottom
  pan catches: pan scorches
  extractor: exhaust fan
  tin of hot water: pan of hot water
  tin of boiling water: pan of boiling water
  roasting tin of: roasting pan of
  lowest shelf: lowest rack
  towards: toward
  outwards: outward
  upwards: upward
  inwards: inward
  downwards: downward
  straight away: right away
  in a tin or jar: in a can or jar
  pastry cases: pastry shells
  pudding basin: pudding mold
  plait: braid
  plaited: braided
  a casserole over: a Dutch oven over
  with the icing: with the frosting
  nozzle: tip
  topping up with: adding more
  topping up the: replenishing the
  topping up as: adding more as
  topping up if: adding more if
  top up slowly: top off slowly
  top up only: add more only
  mugful: cupful
  airtight tin: airtight container
  plow-disc: plow-disc
  for the icing: for the frosting
  between bowls: among bowls
  between the bowls: among the bowls
  between deep bowls: among deep bowls
  between glasses: among glasses
  between tall glasses: among tall glasses
  between tumblers: among tumblers
  between small baking dishes: among small baking dishes
  between the holes of: among the cups of
  anything catches: anything sticks

en-AU:
  cling film: plastic wrap
  kitchen paper: paper towel

es-419:
  la nevera: el refrigerador
  una nevera: un refrigerador
  a la nevera: al refrigerador
  de la nevera: del refrigerador
  en la nevera: en el refrigerador
  frigorífico: refrigerador
  un cazo pequeño: una olla pequeña
  olla exprés: olla de presión
  bol: tazón
  boles: tazones
  cuenco: tazón
  cuencos: tazones
  coge: toma
  coger: tomar
  cogiendo: tomando
  coja: tome
  cojan: tomen
  escurridor: colador
  film transparente: plástico de cocina
  papel film: plástico de cocina
  papel de horno: papel para hornear
  papel vegetal: papel para hornear
  papel de cocina: papel absorbente
  papel de aluminio: papel aluminio
  fuente de horno: fuente para horno
  bandeja de horno: bandeja para hornear
  batidora de vaso: licuadora
  batidora de mano: licuadora de inmersión
  batidora de varillas: batidora eléctrica
  robot de cocina: procesador de alimentos
  encimera: mesa de trabajo
  el grifo: la llave
  del grifo: de la llave
  zumo: jugo
  zumos: jugos
  aliña: adereza
  aliñar: aderezar
  aliño: aderezo
  chafa: aplasta
  chafar: aplastar
  a fuego vivo: a fuego alto
  molde de tarta: molde para tarta
  una cazuela: una olla
  la cazuela: la olla
  misma cazuela: misma olla
  una cazuela de barro: una cazuela de barro
  un cazo seco: una olla pequeña seca
  un cazo: una olla pequeña
  remueve: revuelve
  remuevas: revuelvas
  remueves: revuelves
  removiendo: revolviendo
  remover: revolver
  remuévelos: revuélvelos
  rehoga: sofríe
  pocha: sofríe
  deja templar: deja entibiar
  maja: machaca
  deprisa: rápido
  gofrera: waflera
  la barbacoa: la parrilla
  la batidora de mano: la licuadora de inmersión
  en dados: en cubos
  por ración: por porción
  cada ración: cada porción
  raciones: porciones
  film: plástico de cocina
  fuego suave: fuego bajo
  fuego fuerte: fuego alto
  fuego muy fuerte: fuego muy alto
  fuego muy suave: fuego muy bajo
  levar: leudar
  las varillas dejen: el batidor deje
  con varillas: con batidor
  con unas varillas: con un batidor
  con las varillas: con el batidor
  en lonchas: en rebanadas
  el grill: el gratinador
  a la barbacoa: a la barbacoa
  los dados: los cubos
  si leva: si leuda
  funde: derrite
  riega: rocía
  de uno en uno: uno por uno
  meloso: cremoso
  cerilla: fósforo
  una cerilla: un fósforo
  remuévelo: revuélvelo
  remuévela: revuélvela
  remuévelas: revuélvelas
  removiéndolo: revolviéndolo
  removiéndola: revolviéndola
  removiéndolos: revolviéndolos
  removiéndolas: revolviéndolas
  removerlo: revolverlo
  removerla: revolverla
  removerlos: revolverlos
  removerlas: revolverlas
  rehógalo: sofríelo
  rehógala: sofríela
  rehógalos: sofríelos
  rehógalas: sofríelas
  riégalo: rocíalo
  riégala: rocíala
  riégalos: rocíalos
  riégalas: rocíalas
  fúndelo: derrítelo
  fúndela: derrítela
  fúndelos: derrítelos
  fúndelas: derrítelas
  déjalo templar: déjalo entibiar
  déjala templar: déjala entibiar
  déjalos templar: déjalos entibiar
  déjalas templar: déjalas entibiar
  ración: porción
  templar: entibiar

es-MX:
  bandeja de horno: charola para hornear
  bandeja del horno: charola del horno
  bandeja: charola
  bandejas: charolas
  film transparente: plástico adherente
  papel film: plástico adherente
  paño de cocina: trapo de cocina
  dale la vuelta: dale vuelta
  dales la vuelta: dales vuelta
  bandeja paisa: bandeja paisa
  film: plástico adherente
  pinta: barniza
  píntalos: barnízalos
  pintando: barnizando
  a punto de nieve: a punto de turrón
  tritura: muele
  cerilla: cerillo
  una cerilla: un cerillo
  tritúralo: muélelo
  tritúrala: muélela
  tritúralos: muélelos
  tritúralas: muélelas
  píntalo: barnízalo
  píntala: barnízala
  píntalas: barnízalas
  empanado: empanizado
  empanados: empanizados
  para rebozar: para empanizar

es-AR:
  la nevera: la heladera
  una nevera: una heladera
  a la nevera: a la heladera
  de la nevera: de la heladera
  en la nevera: en la heladera
  el frigorífico: la heladera
  al frigorífico: a la heladera
  del frigorífico: de la heladera
  congelador: freezer
  bol: bol
  boles: boles
  cuenco: bol
  cuencos: boles
  papel de horno: papel manteca
  papel vegetal: papel manteca
  film transparente: papel film
  papel film: papel film
  bandeja de horno: placa para horno
  encimera: mesada
  paño de cocina: repasador
  el grifo: la canilla
  del grifo: de la canilla
  rodillo: palo de amasar
  rehoga: rehoga
  cuece: cocina
  cuecen: cocinan
  un cazo: una cacerolita
  un cazo seco: una cacerolita seca
  film: film
  un paño: un repasador
  el paño: el repasador
  gratinador: grill
  palillo: escarbadientes
  bandeja: placa
  bandejas: placas
  bandeja paisa: bandeja paisa
  bizcocho: bizcochuelo
  en lonchas: en fetas
  al gusto: a gusto
  el grill: el grill
  cuécelo: cocínalo
  cuécela: cocínala
  cuécelos: cocínalos
  cuécelas: cocínalas
  rehógalo: rehógalo
  rehógala: rehógala
  rehógalos: rehógalos
  rehógalas: rehógalas
  a ebullición: a hervor
  papel para hornear: papel manteca
  añade: agrega
  sazona: condimenta
  sazónalo: condiméntalo
  sazónala: condiméntala
  sazónalos: condiméntalos
  sazónalas: condiméntalas
  sazonarlo: condimentarlo
  sazonarla: condimentarla
  añadir: agregar
  añadirlo: agregarlo
  añadirla: agregarla
  añadirle: agregarle
  añadiendo: agregando
  añadas: agregues
  añades: agregas
  añádelo: agrégalo
  añádela: agrégala
  añádelos: agrégalos
  añádelas: agrégalas
  añádele: agrégale
  añádeles: agrégales
  dale la vuelta: dale vuelta
  dales la vuelta: dales vuelta
  dándole la vuelta: dándole vuelta
  dándoles la vuelta: dándoles vuelta
  sándwich caliente: tostado
  un sándwich caliente: un tostado
  el fregadero: la pileta
  batidora de mano: minipimer
  la batidora de mano: la minipimer

es-CL:
  bol: bol
  boles: boles
  cuenco: bol
  cuencos: boles
  papel de horno: papel mantequilla
  papel vegetal: papel mantequilla
  film: film plástico
  film transparente: film plástico
  papel film: film plástico
  bandeja de horno: lata de horno
  rodillo: uslero
  al gusto: a gusto
  gratinador: grill
  el grill: el grill

es-CO:
  la nevera: la nevera
  una nevera: una nevera
  a la nevera: a la nevera
  de la nevera: de la nevera
  en la nevera: en la nevera
  cuece: cocina
  cuecen: cocinan
  cuécelo: cocínalo
  cuécela: cocínala
  cuécelos: cocínalos
  cuécelas: cocínalas

es-PE:
  la nevera: la refrigeradora
  a la nevera: a la refrigeradora
  de la nevera: de la refrigeradora
  en la nevera: en la refrigeradora
  cuece: cocina
  cuecen: cocinan
  papel de horno: papel manteca
  papel vegetal: papel manteca
  cuécelo: cocínalo
  cuécela: cocínala
  cuécelos: cocínalos
  cuécelas: cocínalas

pt-PT:
  no pilão: no almofariz
  num pilão: num almofariz
  em um pilão: num almofariz
  empelotar: formar grumos
  empelota: forma grumos
  abra a massa: estenda a massa
  "por {time}": "durante {time}"
  "por cerca de": "durante cerca de"
  "por pelo menos": "durante pelo menos"
  "por um minuto": "durante um minuto"
  "tampe": "tape"
  "tampado": "tapado"
  "tampada": "tapada"
  "semitampada": "semitapada"
  "destampe": "destape"
  "destampar": "destapar"
  "tampar": "tapar"
  "despeje": "deite"
  "salpique": "polvilhe"
  "em uma": "numa"
  "em um": "num"
  "por mais": "durante mais"
  "a pia": "o lava-loiça"
  fogo baixo: lume brando
  fogo bem baixo: lume muito brando
  fogo brando: lume brando
  fogo médio: lume médio
  fogo médio-baixo: lume médio-brando
  fogo médio-alto: lume médio-forte
  fogo alto: lume forte
  fogo bem alto: lume bem forte
  fogo: lume
  pegar fogo: pegar fogo
  abaixe: baixe
  desligue o fogo: apague o lume
  a geladeira: o frigorífico
  à geladeira: ao frigorífico
  na geladeira: no frigorífico
  da geladeira: do frigorífico
  freezer: congelador
  o liquidificador: a liquidificadora
  ao liquidificador: à liquidificadora
  no liquidificador: na liquidificadora
  do liquidificador: da liquidificadora
  um liquidificador: uma liquidificadora
  num liquidificador: numa liquidificadora
  a assadeira: o tabuleiro
  à assadeira: ao tabuleiro
  na assadeira: no tabuleiro
  da assadeira: do tabuleiro
  uma assadeira: um tabuleiro
  numa assadeira: num tabuleiro
  outra assadeira: outro tabuleiro
  a assadeira untada: o tabuleiro untado
  na assadeira untada: no tabuleiro untado
  uma assadeira untada: um tabuleiro untado
  numa assadeira untada: num tabuleiro untado
  a assadeira untada e enfarinhada: o tabuleiro untado e enfarinhado
  na assadeira untada e enfarinhada: no tabuleiro untado e enfarinhado
  uma assadeira untada e enfarinhada: um tabuleiro untado e enfarinhado
  numa assadeira untada e enfarinhada: num tabuleiro untado e enfarinhado
  a assadeira forrada: o tabuleiro forrado
  na assadeira forrada: no tabuleiro forrado
  uma assadeira forrada: um tabuleiro forrado
  numa assadeira forrada: num tabuleiro forrado
  a assadeira rasa: o tabuleiro raso
  na assadeira rasa: no tabuleiro raso
  uma assadeira rasa: um tabuleiro raso
  numa assadeira rasa: num tabuleiro raso
  a assadeira funda: o tabuleiro fundo
  na assadeira funda: no tabuleiro fundo
  uma assadeira funda: um tabuleiro fundo
  numa assadeira funda: num tabuleiro fundo
  a assadeira média: o tabuleiro médio
  na assadeira média: no tabuleiro médio
  uma assadeira média: um tabuleiro médio
  numa assadeira média: num tabuleiro médio
  a assadeira pequena: o tabuleiro pequeno
  na assadeira pequena: no tabuleiro pequeno
  uma assadeira pequena: um tabuleiro pequeno
  numa assadeira pequena: num tabuleiro pequeno
  a assadeira grande untada: o tabuleiro grande untado
  na assadeira grande untada: no tabuleiro grande untado
  uma assadeira grande untada: um tabuleiro grande untado
  numa assadeira grande untada: num tabuleiro grande untado
  a assadeira grande forrada: o tabuleiro grande forrado
  na assadeira grande forrada: no tabuleiro grande forrado
  uma assadeira grande forrada: um tabuleiro grande forrado
  numa assadeira grande forrada: num tabuleiro grande forrado
  duas assadeiras: dois tabuleiros
  as assadeiras: os tabuleiros
  nas assadeiras: nos tabuleiros
  na mesma assadeira: no mesmo tabuleiro
  xícara: chávena
  xícaras: chávenas
  papel-manteiga: papel vegetal
  papel-toalha: papel de cozinha
  papel-alumínio: papel de alumínio
  filme plástico: película aderente
  plástico-filme: película aderente
  o filme plástico: a película aderente
  do filme plástico: da película aderente
  no filme plástico: na película aderente
  um filme plástico: uma película aderente
  o plástico-filme: a película aderente
  pano de prato: pano de cozinha
  suco: sumo
  fouet: batedor de varas
  batedor de arame: batedor de varas
  um mixer: uma varinha mágica
  o mixer: a varinha mágica
  do mixer: da varinha mágica
  um mixer de mão: uma varinha mágica
  o mixer de mão: a varinha mágica
  processador de alimentos: robô de cozinha
  processador: robô de cozinha
  escorredor de macarrão: escorredor
  refratário: recipiente de forno
  refratários: recipientes de forno
  fôrma: forma
  fôrmas: formas
  forma com furo no meio: forma de chaminé
  fundo removível: fundo amovível
  saco de confeitar: saco de pasteleiro
  rolo de massa: rolo da massa
  tábua de corte: tábua de cozinha
  palito de dente: palito
  palitos de dente: palitos
  barbante: fio de cozinha
  grade do forno: grelha do forno
  espremedor de batatas: esmagador de batatas
  amassador de batatas: esmagador de batatas
  preaqueça: pré-aqueça
  preaquecer: pré-aquecer
  preaquecido: pré-aquecido
  preaquecida: pré-aquecida
  úmido: húmido
  úmida: húmida
  úmidos: húmidos
  úmidas: húmidas
  umidade: humidade
  umedeça: humedeça
  umedecer: humedecer
  umedecido: humedecido
  umedecida: humedecida
  umedecidos: humedecidos
  umedecidas: humedecidas
  homogêneo: homogéneo
  homogênea: homogénea
  homogêneos: homogéneos
  homogêneas: homogéneas
  purê: puré
  café da manhã: pequeno-almoço
  o sanduíche: a sanduíche
  um sanduíche: uma sanduíche
  do sanduíche: da sanduíche
  os sanduíches: as sanduíches
  dos sanduíches: das sanduíches
  o cozimento: a cozedura
  ao cozimento: à cozedura
  no cozimento: na cozedura
  do cozimento: da cozedura
  de cozimento: de cozedura
  pelo cozimento: pela cozedura
  grudar: pegar
  grudarem: pegarem
  grude: pegue
  grudem: peguem
  gruda: pega
  grudando: pegando
  grudado: pegado
  grudada: pegada
  grudados: pegados
  grudadas: pegadas
  grudento: pegajoso
  grudenta: pegajosa
  desgrudar: descolar
  desgrude: descole
  sove: amasse
  sovar: amassar
  sovando: amassando
  sove-a: amasse-a
  esfriar: arrefecer
  esfriarem: arrefecerem
  esfrie: arrefeça
  esfriem: arrefeçam
  esfria: arrefece
  esfriam: arrefecem
  esfriando: arrefecendo
  esfriado: arrefecido
  esfriou: arrefeceu
  resfrie: arrefeça
  resfriar: arrefecer
  esquente: aqueça
  esquentar: aquecer
  esquenta: aquece
  esquentando: aquecendo
  requente: reaqueça
  empane: pane
  empanar: panar
  dessalgue: demolhe
  dessalgar: demolhar
  água fervente: água a ferver
  água fervendo: água a ferver
  em temperatura ambiente: à temperatura ambiente
  fogo desligado: lume apagado
  de um dia para outro: de um dia para o outro
  cor marrom: cor castanha
  ralo grosso: ralador grosso
  ralo fino: ralador fino
  por ao menos: durante pelo menos
  ao menos: pelo menos
  por alguns minutos: durante alguns minutos
  por alguns segundos: durante alguns segundos
  por uns minutos: durante uns minutos
  por uns segundos: durante uns segundos
  por dois minutos: durante dois minutos
  por dois dias: durante dois dias
  por quatro dias: durante quatro dias
  por algumas semanas: durante algumas semanas
  soque: pise
  termômetro: termómetro
  grade: grelha
  finalize com: termine com
  acerte: retifique
  acerte o ponto: acerte o ponto
  doure: aloure
  doure-as: aloure-as
  descarte: deite fora
  despejar: deitar
  enxágue: enxague
  gele: refrigere
  defumado: fumado
  defumada: fumada
  filés: filetes
  a carne amaciar: a carne ficar tenra
  as carnes amaciarem: as carnes ficarem tenras
  os legumes amaciarem: os legumes ficarem tenros
  até firmar: até ganhar firmeza
  e firmar: e ganhar firmeza
  clara firmar: clara prender
  centro firmar: centro ficar firme
  recheio firmar: recheio ficar firme
  deixe firmar: deixe solidificar
  firmarem: ficarem firmes
  quase fervendo: quase a ferver
  ainda tremendo: ainda a tremer
  ainda borbulhando: ainda a borbulhar
  estiver abrindo: estiver a abrir
  continue sovando: continue a amassar
  amasse com um garfo: esmague com um garfo
  amasse grosseiramente: esmague grosseiramente
  amasse alguns: esmague alguns
  amasse uma concha: esmague uma concha
  amassando uma: esmagando uma
  amassando um: esmagando um
  amassando parte: esmagando parte
  de liquidificador: de liquidificadora
  de mixer: de varinha mágica
  meio cozimento: meia cozedura
  empanados: panados
  espaguete: esparguete
  panetone: panettone
  molhadinho: húmido
  em uma assadeira: num tabuleiro
  em uma assadeira forrada: num tabuleiro forrado
  em uma assadeira untada: num tabuleiro untado
  assadeira: tabuleiro
  assadeiras: tabuleiros
  assadeira forrada: tabuleiro forrado
  assadeiras forradas: tabuleiros forrados
  assadeira untada: tabuleiro untado
  assadeira molhada: tabuleiro molhado
  uma assadeira justa: um tabuleiro justo
  numa assadeira justa: num tabuleiro justo
  em uma assadeira justa: num tabuleiro justo
  uma assadeira enfarinhada: um tabuleiro enfarinhado
  numa assadeira enfarinhada: num tabuleiro enfarinhado
  em uma assadeira enfarinhada: num tabuleiro enfarinhado
  em um liquidificador: numa liquidificadora
  torta de: tarte de
  torta australiana: tarte australiana
  torta neozelandesa: tarte neozelandesa
  torta suíça: tarte suíça
  torta francesa: tarte francesa
  torta caseira: tarte caseira
  torta de frango de liquidificador: torta de frango de liquidificador
  por vez: de cada vez
  em levas de: em fornadas de
  em duas levas: em duas vezes
  em levas: por partes
  pote: frasco
  em pote raso: num recipiente raso
  em pote fechado: num recipiente fechado
  em pote limpo: num frasco limpo
  monte os espetos: monte as espetadas
  virando na metade: virando a meio do tempo
  enquanto isso: entretanto
  vira água: fica em água
  sirva na hora: sirva de imediato
  amasse à mão: esmague à mão
  amasse cerca de: esmague cerca de
  amasse parte: esmague parte
  distribua em tigelas: distribua por tigelas
  distribua em taças: distribua por taças
  rendem: dão
  panela grossa: panela de fundo grosso
  médio-alto: médio-forte
  assadeira funda: tabuleiro fundo
  assadeira rasa: tabuleiro raso
  em uma assadeira funda: num tabuleiro fundo
  em uma assadeira rasa: num tabuleiro raso
  em uma assadeira pequena: num tabuleiro pequeno
  em uma assadeira média: num tabuleiro médio
  em uma assadeira grande untada: num tabuleiro grande untado
  em uma assadeira grande forrada: num tabuleiro grande forrado
  em uma assadeira untada e enfarinhada: num tabuleiro untado e enfarinhado
  deixe crescer: deixe levedar
  cozinhe em água: coza em água
  de leve: ligeiramente
  volte a carne: junte de novo a carne
  volte as almôndegas: junte de novo as almôndegas
  volte os legumes: junte de novo os legumes
  volte o peixe: junte de novo o peixe
  molho branco: molho béchamel
  sorveteira: máquina de gelados
  dar liga: ligar
  em neve: em castelo
  com a emenda para baixo: com a união virada para baixo
  modele: molde
  na metade do tempo: a meio do tempo
  cozinhar por completo: cozer por completo
  pegar no fundo: pegar ao fundo
  arrume: disponha
  soltinho: solto
  em uma panela de fundo grosso: num tacho de fundo grosso
  em uma panela larga: num tacho largo
  em uma wok: num wok
  as laterais: os lados
  até a metade: até meio
  soltar água: largar água
  em outra: noutra
  risoto: risotto
  "asse por {time}": "leve ao forno durante {time}"
  até o palito sair limpo: até um palito sair limpo
  espumar: fazer espuma
  frigideira seca: frigideira sem gordura
  se desmanchar: se desfizer
  testar; se desmanchar: testar; se se desfizer
  não se desmanchar: não se desfazer
  podem se desmanchar: podem desfazer-se
  sem se desmanchar: sem se desfazer
  a se desmanchar: a desfazer-se
  até se desmanchar: até se desfazer
  na metade do tempo de forno: a meio da cozedura
  aro removível: aro amovível
  tampadas: tapadas
  tampados: tapados
  em lugar morno: num local morno
  em lugar quente: num local quente
  dobrar de volume: duplicar de volume
  pelo tempo: durante o tempo
  no vapor: a vapor
  junto com: juntamente com
  tomando cuidado: tendo cuidado
  "do forno e asse por {time}": "do forno e deixe cozer durante {time}"
  asse na parte baixa do forno: coza na parte de baixo do forno
  na parte baixa do forno: na parte de baixo do forno
  mexendo às vezes: mexendo de vez em quando
  cubra e deixe repousar: tape e deixe repousar
  cubra e deixe descansar: tape e deixe repousar
  cubra e leve: tape e leve
  cubra e deixe crescer: tape e deixe levedar
  levemente: ligeiramente
  se precisar: se for preciso
  na hora de: no momento de
  virando na metade do tempo: virando a meio do tempo
  reduzir à metade: reduzir para metade
  caldo fervente: caldo a ferver
  molho fervente: molho a ferver
  cozinhe no vapor: coza a vapor
  mais da metade: mais de metade
  termine de cozinhar: acabe de cozinhar
  amarre: ate
  trocando a água: mudando a água
  ao redor: à volta
  em volta: à volta
  descansar: repousar
  com delicadeza: delicadamente
  distribua em forminhas: distribua por forminhas
  ao fogo médio: a lume médio
  ao fogo baixo: a lume brando
  a carne ficar macia: a carne ficar tenra
  devolva a carne à panela: volte a pôr a carne na panela
  asse em uma forma: leve ao forno numa forma
  asse em uma assadeira forrada: leve ao forno num tabuleiro forrado
  até formar picos: até obter picos
  o bastante: o suficiente
  o molho encorpar: o molho engrossar
  até encorpar: até engrossar
  em seguida: de seguida
  pelas laterais: pelos lados
  ressecarem: secarem
  dobrarem de tamanho: duplicarem de tamanho
  estourarem: rebentarem
  estourar: rebentar
  cedo demais: demasiado cedo
  bico estrela: bico de estrela
  a carne ficar bem macia: a carne ficar bem tenra
  zigue-zague: ziguezague
  em outros lugares: noutros locais
  soarem ocos: soarem a oco
  até a hora de servir: até ao momento de servir
  espere a crosta endurecer: espere que a crosta endureça
  escurecer demais: escurecer demasiado
  amolecer demais: amolecer demasiado
  faca de serra: faca de serrilha
  no fogo mínimo: em lume mínimo
  em lugar fresco: num local fresco
  as raspas e o suco: a raspa e o sumo
  em uma panela larga e funda: num tacho largo e fundo
  em uma panela larga e pesada: num tacho largo de fundo grosso
  dar liga ao: ligar o
  dar liga à: ligar a
  até as bordas do: até às bordas do
  precisa ser: precisa de ser
  continue batendo: continue a bater
  asse por mais: deixe cozinhar durante mais
  "refratário e asse por {time}": "recipiente de forno e asse durante {time}"
  "vapor, e asse por {time}": "vapor, e deixe cozer durante {time}"
  "até a borda,": "até à borda,"
  até a borda.: até à borda.
  frigideira seca e quente: frigideira quente sem gordura
  se precisar de: se precisar de
  ao fogo médio-alto: a lume médio-forte
  ao fogo médio-baixo: a lume médio-brando
  a wok: o wok
  à wok: ao wok
  na wok: no wok
  da wok: do wok
  uma wok: um wok
  numa wok: num wok
  na mesma wok: no mesmo wok
  na própria wok: no próprio wok
  em uma assadeira molhada: num tabuleiro molhado
  descarte-o: deite-o fora
  descarte-a: deite-a fora
  descarte-os: deite-os fora
  descarte-as: deite-as fora
  um rolo de massa por: um rolo de massa por
  vegano: vegan
  vegana: vegan
  veganos: vegan
  veganas: vegan
  zátar: za'atar
  chantili: chantilly
  uísque: whisky
  # These come before "{do food}", so write "o azeite restante" and never "o restante azeite".
  o restante: o resto
  no restante: no resto
  ao restante: ao resto
  do restante: do resto
  rende cerca de: dá para cerca de
  porções: doses
  # Pieces of dough or meat are not servings.
  em porções: em porções
  as porções: as porções
  pequenas porções: pequenas porções
  porções de: porções de
  porções do: porções do
  bem de leve: muito ligeiramente
  em outro: noutro

fr-CA:
  papier sulfurisé: papier parchemin
  papier cuisson: papier parchemin
  papier de cuisson: papier parchemin
  film alimentaire: pellicule plastique
  un film alimentaire: une pellicule plastique
  le film alimentaire: la pellicule plastique
  du film alimentaire: de la pellicule plastique
  papier absorbant: essuie-tout
  du papier absorbant: un essuie-tout
  de papier absorbant: d'essuie-tout
  le papier absorbant: l'essuie-tout
  torchon: linge
  mixeur: mélangeur
  mixeur plongeant: pied-mélangeur
  blender: mélangeur
  cuillère à café: cuillère à thé
  cuillères à café: cuillères à thé
  moule à cake: moule à pain
  plaque de four: plaque à cuisson
  saladier: bol
  faitout: chaudron
  petit-déjeuner: déjeuner
  au goûter: en collation
  une pique: un cure-dent
  du film: de la pellicule plastique
  le film: la pellicule plastique
  filmez: enveloppez de pellicule plastique
  filmez-le au contact: couvrez-le d'une pellicule plastique posée sur la surface
  un pique: un cure-dent
  filmez au contact: couvrez d'une pellicule plastique posée sur la surface
  chaque pique trempée: chaque brochette trempée
  une pique doit ressortir sèche: un cure-dent doit ressortir sec
  une pique ressorte sèche: un cure-dent ressorte sec
  retirez la pique: retirez la brochette
  donuts: beignes
  plaque chemisée: plaque tapissée de papier parchemin
  plaque chemisée de: plaque chemisée de
  du coleslaw: de la salade de chou
  cookies: biscuits
  en chantilly: en crème fouettée
  de chantilly: de crème fouettée
  poêle-gril: poêle striée

de-AT:
  den Backofen: das Backrohr
  der Backofen: das Backrohr
  im Backofen: im Backrohr
  in den Backofen: ins Backrohr
  dem Backofen: dem Backrohr
  des Backofens: des Backrohrs
  im vorgeheizten Backofen: im vorgeheizten Backrohr
  im heißen Backofen: im heißen Backrohr
  den Ofen: das Rohr
  der Ofen: das Rohr
  im Ofen: im Rohr
  in den Ofen: ins Rohr
  dem Ofen: dem Rohr
  im vorgeheizten Ofen: im vorgeheizten Rohr
  im heißen Ofen: im heißen Rohr
  dem Nudelholz: dem Nudelwalker
  einem Nudelholz: einem Nudelwalker
  einer Schöpfkelle: einem Schöpfer
  Eischnee: Schnee
  Soße: Sauce
  Soßen: Saucen
  Kloß: Knödel
  Klöße: Knödel
  Klößen: Knödeln
  Gefrierfach: Tiefkühlfach
  Gefrierbeutel: Tiefkühlbeutel
  Kartoffel-: Erdäpfel-
  Quark-: Topfen-
  Aprikosen-: Marillen-
  Sahne-: Obers-
  Blumenkohl-: Karfiol-
  Meerrettich-: Kren-
  Pflaumen-: Zwetschken-
  Auberginen-: Melanzani-
  Hefe-: Germ-
  Puderzucker-: Staubzucker-
  pellen: schälen
  Tomatensoße: Tomatensauce
  Kartoffelklöße: Erdäpfelknödel
  Bratkartoffeln: Braterdäpfel
  Kräuterquark: Kräutertopfen
  im ausgeschalteten Ofen: im ausgeschalteten Rohr
  den heißen Ofen: das heiße Rohr
  einer Kelle: einem Schöpfer
  eine Kelle: einen Schöpfer
  eine kleine Kelle: einen kleinen Schöpfer
  eine große Kelle: einen großen Schöpfer
  eine weitere Kelle: einen weiteren Schöpfer
  kellenweise: schöpferweise
  zugeben: dazugeben
  Kohlrouladen: Krautrouladen
  Butterplätzchen: Butterkekse
  mit Klößchen: mit Nockerln
  Pellkartoffeln: Erdäpfel in der Schale
  jedes Brötchen: jedes Weckerl
  Schweinebauch: Schweinsbauch
  Panade: Panier
  Frikadellen: Fleischlaibchen
  Küchenpapier: Küchenrolle
  vom Küchenpapier: von der Küchenrolle
  unteren Ofendrittel: unteren Drittel des Backrohrs
  unter dem Backofengrill: unter dem Grill im Rohr
  unter dem heißen Backofengrill: unter dem heißen Grill im Rohr

de-CH:
  Pfanne: Bratpfanne
  Pfannen: Bratpfannen
  grillen: grillieren
  gegrillt: grilliert
  gegrillte: grillierte
  gegrillten: grillierten
  gegrillter: grillierter
  gegrilltes: grilliertes
  Nudelholz: Wallholz
  ausrollen: auswallen
  ausgerollt: ausgewallt
  ausgerollten: ausgewallten
  Schneebesen: Schwingbesen
  raspeln: raffeln
  geraspelt: geraffelt
  Pürierstab: Stabmixer
  Frischhaltefolie: Klarsichtfolie
  Küchenpapier: Haushaltpapier
  Geschirrtuch: Küchentuch
  Kastenform: Cakeform
  Auflaufform: Gratinform
  Spritzbeutel: Spritzsack
  Gefrierfach: Tiefkühlfach
  Soße: Sauce
  Soßen: Saucen
  Sahne-: Rahm-
  Hähnchen-: Poulet-
  Karotten-: Rüebli-
  Möhren-: Rüebli-
  Walnuss-: Baumnuss-
  Zucchini-: Zucchetti-
  pellen: schälen
  Tomatensoße: Tomatensauce
  Kelle: Schöpfkelle
  Kellen: Schöpfkellen
  zugeben: beigeben
  weitergrillen: weitergrillieren
  Gegrilltem: Grilliertem
  Karamell: Caramel
  karamellisieren: caramelisieren
  karamellisiert: caramelisiert
  Kartoffelklöße: Kartoffelknödel
  Butterplätzchen: Butterguetzli
  Spätzle: Spätzli
  Brötchen: Brötli
  Schweinebauch: Schweinsbauch
  Plätzchen: Guetzli
  Küchengarn: Küchenschnur
  das Baiser: die Meringue
  mit Baiser: mit Meringue
  das Küchengarn: die Küchenschnur
  dem Küchengarn: der Küchenschnur
  den Karamell: das Caramel
  bis der Karamell: bis das Caramel
  sich der Karamell: sich das Caramel
  Nudelauflauf: Teigwarengratin
  Kekse: Guetzli
