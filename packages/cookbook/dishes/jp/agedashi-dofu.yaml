home: [JP]
family: fried
serves: 2
prep: 3
aka: [agedashi dofu, agedashi tofu, agedashi]
items:
  tofu: silken-tofu or tofu 350 g, core
  starch: potato-starch or cornstarch 4 tbsp, core
  dashi: or vegetable-stock 150 ml
  soy: soy-sauce 1.5 tbsp
  mirin: 1.5 tbsp, minor
  daikon: 60 g, optional, grated
  green: spring-onion 1, optional, sliced-thin
  oil: for-frying
steps: { drain: 15, sauce: "3, during", heat-frying-oil: "5, 175C, of oil, during", fry: 4, bowl: 1 }
en:
  title: "Agedashi tofu"
  aka: [Japanese fried tofu]
  drain: "Wrap {the tofu} in kitchen paper, set a plate on top and drain for {time}. Cut into large cubes."
  sauce: "Bring {the dashi+soy+mirin} to a simmer and keep hot."
  fry: "Coat the cubes in {the starch} and fry at once for {time}, turning gently, until crisp and barely coloured."
  bowl: "Divide the fried cubes among bowls and pour the broth around them.[ Top with {the daikon+green}.]"
  tips: "Keep the pieces apart in the oil, or they stick together."
es:
  title: "Tofu agedashi"
  aka: [tofu frito japonés]
  drain: "Envuelve {el tofu} en papel de cocina, ponle un plato encima y {tofu=déjalo} escurrir {time}. {tofu=Córtalo} en dados grandes."
  sauce: "Lleva a ebullición {el dashi} con {el soy+mirin} y mantén el caldo caliente."
  fry: "Pasa {el tofu} por {el starch} y {tofu=fríelo} enseguida durante {time}, {tofu=girándolo} con cuidado, hasta que {tofu=esté crujiente} y ligeramente {tofu=dorado}."
  bowl: "Reparte {el tofu} en cuencos y vierte el caldo alrededor.[ Pon encima {el daikon+green}.]"
  tips: "Mantén los dados separados en el aceite para que no se peguen."
pt:
  title: "Tofu agedashi"
  aka: [tofu frito japonês]
  drain: "Embrulhe {o tofu} em papel absorvente, ponha um prato por cima e deixe escorrer por {time}. Corte em cubos grandes."
  sauce: "Ferva {o dashi+soy+mirin} e mantenha esse caldo quente."
  fry: "Passe os cubos {no starch} e frite-os em seguida, por {time}, virando com cuidado, até ficarem crocantes, mas ainda claros."
  bowl: "Distribua {o tofu} em tigelas e despeje o caldo em volta.[ Finalize com {o daikon+green}.]"
  tips: "Mantenha os cubos afastados no óleo, para não colarem."
pt-PT:
  fry: "Passe os cubos {pelo starch} e frite-os de imediato durante {time}, virando-os com cuidado, até ficarem estaladiços, mas ainda claros."
  bowl: "Distribua {o tofu} por tigelas e deite o caldo à volta.[ Termine com {o daikon+green}.]"
  tips: "Mantenha os cubos afastados no óleo, para não se colarem."
fr:
  title: "Tofu agedashi"
  aka: [tofu frit japonais]
  drain: "Enveloppez {le tofu} de papier absorbant et {tofu=laissez-le} s'égoutter {time} sous une assiette. {tofu=Coupez-le} en gros cubes."
  sauce: "Faites frémir {le dashi+soy+mirin} et gardez au chaud."
  fry: "Roulez les cubes dans {le starch} et faites-les frire aussitôt {time}, en les tournant délicatement, jusqu'à ce qu'ils croustillent."
  bowl: "Dressez dans des bols et versez le bouillon autour.[ Garnissez {de daikon+green}.]"
  tips: "Espacez les cubes dans l'huile pour qu'ils ne collent pas."
de:
  title: "Agedashi-Tofu"
  aka: [frittierter Tofu]
  drain: "{Den tofu} in Küchenpapier wickeln, mit einem Teller beschweren und {time} abtropfen lassen. In große Würfel schneiden."
  sauce: "{Den dashi+soy+mirin} aufkochen und heiß halten."
  fry: "Die Würfel in {dem starch} wenden und sofort {time} hell und knusprig frittieren, dabei vorsichtig drehen."
  bowl: "{Den tofu} in Schalen anrichten und den heißen Sud angießen.[ Mit {dem daikon+green} garnieren.]"
  tips: "Die Würfel im Öl auf Abstand halten, sonst kleben sie zusammen."
it:
  title: "Tofu agedashi"
  aka: [tofu fritto giapponese]
  drain: "Avvolgete {il tofu} nella carta da cucina, appoggiatevi sopra un piatto e {tofu=lasciatelo} sgocciolare per {time}, poi {tofu=tagliatelo} a cubi grandi."
  sauce: "Portate a bollore {il dashi+soy+mirin} e tenete in caldo."
  fry: "Passate i cubi {nel starch} e friggeteli subito per {time}, girandoli piano, finché sono croccanti e chiari."
  bowl: "Metteteli nelle ciotole e versate il brodo intorno.[ Completate con {il daikon+green}.]"
  tips: "Tenete i cubi distanti nell'olio, perché non si attacchino."
