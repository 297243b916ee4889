home: [IT]
family: steak
classic: true
serves: 4
prep: 5
aka: [carpaccio, carpaccio di manzo]
items:
  beef: beef-fillet 320 g, core, whole, keep
  oil: olive-oil 4 tbsp
  lemon: lemon-juice 2 tbsp, minor
  rocket: 60 g, optional
  cheese: parmesan or hard-cheese 50 g, shaved
  caper: 1 tbsp, optional, drained
  salt: to-taste
  pepper: to-taste
steps: { firm: 45, slice: 10, dress: 3 }
en:
  title: "Beef carpaccio"
  firm: "Wrap {the beef} tightly and freeze for {time}, until firm but not frozen through."
  slice: "Trim off the outside with a clean, sharp knife, then slice the meat as thinly as you can across the grain. Flatten the slices between sheets of baking paper and spread them over cold plates."
  dress: "Whisk {the oil+lemon} with {salt+pepper} and drizzle the dressing over the meat. Scatter with {the rocket+cheese+caper} and serve at once."
  tips: "This dish is eaten raw, so buy the meat on the day you serve it and check that it is suitable for eating raw. Do not serve it to children or to anyone who is pregnant, elderly or frail."
es:
  title: "Carpaccio de ternera"
  aka: [carpaccio de res, carpaccio de carne]
  firm: "Envuelve bien {el beef} y {beef=déjalo} {time} en el congelador, hasta que {beef=esté} firme, sin que llegue a congelarse."
  slice: "Retira la capa exterior con un cuchillo limpio y afilado y corta la carne en láminas muy finas, en sentido contrario a la fibra. Aplánalas entre hojas de papel de horno y extiéndelas en platos fríos."
  dress: "Bate {el oil+lemon} con {salt+pepper} y rocía la carne con la mezcla. Reparte por encima {el rocket+cheese+caper} y sirve al momento."
  tips: "Este plato se come crudo: compra la carne el mismo día, asegúrate de que sea apta para consumir sin cocinar y no lo sirvas a niños, embarazadas, personas mayores ni personas de salud delicada."
es-419:
  title: "Carpaccio de res"
es-AR:
  title: "Carpaccio de lomo"
pt:
  title: "Carpaccio de carne"
  firm: "Embrulhe bem {o beef} e {beef=deixe-o} no congelador por {time}, até ficar firme, sem chegar a congelar."
  slice: "Com uma faca limpa e afiada, retire a camada externa e corte a carne em fatias finíssimas, contra as fibras. Achate-as entre folhas de papel-manteiga e espalhe-as em pratos frios."
  dress: "Bata {o oil+lemon} com {salt+pepper} e regue a carne com esse molho. Distribua por cima {o rocket+cheese+caper} e sirva na hora."
  tips: "Como o prato é servido cru, compre a carne no mesmo dia e confirme que ela é própria para esse consumo. Não o sirva a crianças, grávidas, idosos ou pessoas com imunidade baixa."
pt-PT:
  title: "Carpaccio de novilho"
  firm: "Embrulhe bem {o beef} e {beef=leve-o} ao congelador durante {time}, até ficar firme, sem chegar a congelar."
  slice: "Com uma faca limpa e afiada, retire a camada exterior e corte a carne em fatias muito finas, no sentido contrário ao das fibras. Espalme-as entre folhas de papel vegetal e disponha-as em pratos frios."
  dress: "Bata {o oil+lemon} com {salt+pepper} e regue a carne com este molho. Espalhe por cima {o rocket+cheese+caper} e sirva de imediato."
  tips: "Como o prato é servido cru, compre a carne no mesmo dia e confirme que é própria para comer crua. Não o sirva a crianças, grávidas, idosos ou pessoas com o sistema imunitário debilitado."
fr:
  title: "Carpaccio de bœuf"
  firm: "Emballez bien {le beef} et {beef=placez-le} {time} au congélateur, pour raffermir la viande sans la congeler."
  slice: "Parez la viande sur toutes les faces avec un couteau propre et bien affûté, puis tranchez-la le plus finement possible, perpendiculairement aux fibres. Aplatissez les tranches entre des feuilles de papier cuisson et étalez-les sur des assiettes froides."
  dress: "Fouettez {le oil+lemon} avec {du salt+pepper} et arrosez-en la viande. Répartissez {le rocket+cheese+caper} par-dessus et servez aussitôt."
  tips: "Ce plat se mange cru : achetez le jour même une viande qui s'y prête, et ne le servez pas aux enfants, aux femmes enceintes ni aux personnes âgées ou fragiles."
de:
  title: "Rindercarpaccio"
  aka: [Carpaccio vom Rind]
  firm: "{Den beef} straff einwickeln und {time} anfrieren, bis {beef=er} fest, aber nicht durchgefroren ist."
  slice: "Das Fleisch mit einem sauberen, scharfen Messer rundum parieren und quer zur Faser hauchdünn aufschneiden. Die Scheiben zwischen Backpapier flach drücken und auf kalten Tellern auslegen."
  dress: "{Den oil+lemon} mit {salt+pepper} verquirlen und über das Fleisch träufeln. {Den rocket+cheese+caper} darauf verteilen und sofort servieren."
  tips: "Carpaccio wird roh gegessen. Deshalb zum Rohverzehr geeignetes Fleisch am selben Tag kaufen und das Gericht nicht Kindern, Schwangeren, Älteren oder geschwächten Personen servieren."
it:
  title: "Carpaccio di manzo"
  aka: [carpaccio di carne]
  firm: "Avvolgete bene {il beef} e {beef=mettetelo} nel congelatore per {time}, in modo che la carne si rassodi senza congelarsi."
  slice: "Rifilate la carne su ogni lato con un coltello pulito e affilato, poi tagliatela controfibra a fette sottilissime. Appiattitele tra fogli di carta da forno e stendetele su piatti freddi."
  dress: "Emulsionate {il oil+lemon} con {salt+pepper} e versate il condimento sulla carne. Completate con {il rocket+cheese+caper} e servite subito."
  tips: "Il carpaccio si mangia crudo: comprate in giornata carne adatta al consumo a crudo e non servitelo a bambini, donne incinte, anziani o persone fragili."
