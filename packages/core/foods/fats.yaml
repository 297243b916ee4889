oil:
  contains: []
  staple: true
  en: vegetable oil > oil | cooking oil, neutral oil, frying oil, salad oil, oil for frying, cooking spray, oil
  es: aceite vegetal m > aceite m | aceite neutro, aceite de semillas, aceite para freír, aceite de cocina, aceite
  pt: óleo m | óleo vegetal, óleo de cozinha, óleo alimentar, óleo para fritar
  fr: huile neutre f > huile f | huile végétale, huile de friture, huile de cuisson, huile
  fr-CA: huile végétale f > huile f
  de: Pflanzenöl n > Öl n | Speiseöl, neutrales Öl, Bratöl, Frittieröl, Distelöl, Öl zum Braten
  it: olio di semi m > olio m | olio vegetale, olio per friggere, olio di semi vari
sunflower-oil:
  is: oil
  staple: true
  contains: []
  en: sunflower oil > oil
  es: aceite de girasol m > aceite m
  es-CL: aceite de maravilla m > aceite m
  pt: óleo de girassol m > óleo m
  fr: huile de tournesol f > huile f
  de: Sonnenblumenöl n > Öl n
  it: olio di semi di girasole m > olio m | olio di girasole
rapeseed-oil:
  is: oil
  staple: true
  contains: []
  en: rapeseed oil > oil
  en-US: canola oil > oil
  en-AU: canola oil > oil
  es: aceite de colza m > aceite m
  es-419: aceite de canola m > aceite m
  pt: óleo de canola m > óleo m
  pt-PT: óleo de colza m > óleo m
  fr: huile de colza f > huile f
  fr-CA: huile de canola f > huile f
  de: Rapsöl n > Öl n
  it: olio di colza m > olio m
corn-oil:
  is: oil
  staple: true
  contains: []
  en: corn oil > oil
  es: aceite de maíz m > aceite m
  pt: óleo de milho m > óleo m
  fr: huile de maïs f > huile f
  de: Maiskeimöl n > Öl n | Maisöl, Keimöl
  it: olio di semi di mais m > olio m | olio di mais
soybean-oil:
  is: oil
  staple: true
  contains: []
  en: soybean oil > oil | soya oil
  es: aceite de soja m > aceite m | aceite de soya
  es-MX: aceite de soya m > aceite m
  pt: óleo de soja m > óleo m
  fr: huile de soja f > huile f
  fr-CA: huile de soya f > huile f
  de: Sojaöl n > Öl n
  it: olio di semi di soia m > olio m | olio di soia
peanut-oil:
  is: oil
  contains: []
  en: groundnut oil > oil
  en-US: peanut oil > oil
  en-AU: peanut oil > oil
  es: aceite de cacahuete m > aceite m
  es-419: aceite de maní m > aceite m
  es-MX: aceite de cacahuate m > aceite m
  pt: óleo de amendoim m > óleo m
  fr: huile d'arachide f > huile f
  de: Erdnussöl n > Öl n
  it: olio di semi di arachide m > olio m | olio di arachidi, olio di arachide
grapeseed-oil:
  is: oil
  staple: true
  contains: []
  en: grapeseed oil > oil
  es: aceite de pepita de uva m > aceite m | aceite de uva
  pt: óleo de semente de uva m > óleo m
  fr: huile de pépins de raisin f > huile f
  de: Traubenkernöl n > Öl n
  it: olio di vinaccioli m > olio m
avocado-oil:
  is: oil
  contains: []
  en: avocado oil > oil
  es: aceite de aguacate m > aceite m | aceite de palta
  es-AR: aceite de palta m > aceite m
  es-CL: aceite de palta m > aceite m
  pt: óleo de abacate m > óleo m
  fr: huile d'avocat f > huile f
  de: Avocadoöl n > Öl n
  it: olio di avocado m > olio m
olive-oil:
  contains: []
  staple: true
  en: olive oil > oil | extra virgin olive oil, virgin olive oil, EVOO, light olive oil
  es: aceite de oliva m > aceite m | aceite de oliva virgen extra, aceite de oliva extra virgen, aceite de oliva virgen, AOVE, aceite de oliva suave, aceite de orujo, aceite de orujo de oliva
  pt: azeite m | azeite de oliva, azeite extravirgem, azeite extra virgem, azeite de oliva extravirgem, azeite virgem extra, óleo de oliva
  fr: huile d'olive f > huile f | huile d'olive vierge extra, huile d'olive extra vierge
  de: Olivenöl n > Öl n | natives Olivenöl extra, natives Olivenöl, Olivenöl extra vergine
  it: olio extravergine d'oliva m > olio m | olio d'oliva, olio di oliva, olio extravergine di oliva, olio extravergine, olio evo, olio extra vergine di oliva
sesame-oil:
  contains: []
  en: sesame oil | toasted sesame oil
  es: aceite de sésamo m | aceite de sésamo tostado
  es-419: aceite de ajonjolí m
  es-AR: aceite de sésamo m
  es-CL: aceite de sésamo m
  pt: óleo de gergelim m | óleo de gergelim torrado
  pt-PT: óleo de sésamo m
  fr: huile de sésame f | huile de sésame grillé
  de: Sesamöl n | geröstetes Sesamöl
  it: olio di sesamo m | olio di semi di sesamo
coconut-oil:
  contains: []
  cupG: 218
  en: coconut oil | virgin coconut oil
  es: aceite de coco m
  pt: óleo de coco m
  fr: huile de coco f | huile de noix de coco
  de: Kokosöl n | Kokosfett
  it: olio di cocco m
walnut-oil:
  contains: []
  en: walnut oil
  es: aceite de nuez m
  pt: óleo de nozes m | óleo de noz
  fr: huile de noix f
  de: Walnussöl n
  de-CH: Baumnussöl n
  it: olio di noci m | olio di noce
linseed-oil:
  contains: []
  en: flaxseed oil | linseed oil, flax oil
  es: aceite de linaza m | aceite de lino
  pt: óleo de linhaça m
  fr: huile de lin f
  de: Leinöl n | Leinsamenöl
  it: olio di semi di lino m | olio di lino
pumpkin-seed-oil:
  contains: []
  en: pumpkin seed oil
  es: aceite de semillas de calabaza m
  es-AR: aceite de semillas de zapallo m
  es-CL: aceite de semillas de zapallo m
  pt: óleo de semente de abóbora m
  fr: huile de pépins de courge f
  de: Kürbiskernöl n | Kernöl
  it: olio di semi di zucca m
truffle-oil:
  contains: []
  en: truffle oil
  es: aceite de trufa m
  pt: azeite trufado m | azeite de trufa
  fr: huile de truffe f | huile à la truffe
  de: Trüffelöl n
  it: olio al tartufo m | olio tartufato
palm-oil:
  contains: []
  en: red palm oil > palm oil | dendê oil, dendê
  es: aceite de palma rojo m > aceite de palma m | aceite de dendé
  pt: azeite de dendê m > dendê m | óleo de dendê
  pt-PT: óleo de palma m
  fr: huile de palme rouge f > huile de palme f
  de: rotes Palmöl n > Palmöl n | Dendêöl
  it: olio di palma rosso m > olio di palma m
butter:
  contains: [milk]
  soldAs: [lactoseFree, vegan]
  cupG: 227
  en: butter | unsalted butter, salted butter, sweet cream butter, slightly salted butter, Lurpak, Kerrygold, dairy butter
  es: mantequilla f | mantequilla sin sal, mantequilla con sal
  es-AR: manteca f | manteca sin sal
  pt: manteiga f | manteiga sem sal, manteiga com sal, manteiga dos Açores
  fr: beurre m | beurre doux, beurre demi-sel, beurre salé, beurre non salé, beurre pommade, beurre de baratte
  de: Butter f | Süßrahmbutter, Sauerrahmbutter, Markenbutter, Teebutter, gesalzene Butter, ungesalzene Butter, Anke, Kochbutter
  it: burro m | burro salato, burro non salato
margarine:
  is: butter
  contains: []
  maybe: [milk]
  cupG: 227
  en: margarine | marge, baking spread, vegetable spread, sunflower spread, Flora, Stork
  es: margarina f | margarina vegetal, Tulipán
  pt: margarina f | margarina sem sal, margarina culinária, Qualy, Doriana, Becel, Vaqueiro, creme vegetal para barrar
  fr: margarine f | margarine végétale
  de: Margarine f ^Margarine | Pflanzenmargarine, Backmargarine, Rama, Sanella, Lätta, Alsan
  it: margarina f | margarina vegetale
ghee:
  contains: [milk]
  twin: { vegan: oil }
  cupG: 215
  en: ghee | clarified butter
  es: ghee m | mantequilla clarificada, ghi
  pt: manteiga ghee f > ghee m | manteiga clarificada, manteiga de garrafa
  pt-PT: ghee m
  fr: ghee m | beurre clarifié
  de: Butterschmalz n | Ghee, geklärte Butter, Butterreinfett
  de-CH: Bratbutter f
  it: burro chiarificato m | ghee, ghi
herb-butter:
  contains: [milk]
  en: garlic and herb butter > herb butter | garlic butter
  es: mantequilla de ajo y hierbas f | mantequilla de ajo, mantequilla de hierbas
  es-AR: manteca de ajo y hierbas f
  pt: manteiga de alho e ervas f | manteiga de alho, manteiga de ervas, manteiga temperada
  fr: beurre persillé m | beurre à l'ail, beurre d'escargot, beurre aux herbes
  de: Kräuterbutter f | Knoblauchbutter
  it: burro alle erbe m | burro all'aglio
shortening:
  contains: []
  cupG: 205
  en: vegetable shortening > shortening | white vegetable fat, Crisco, Trex
  es: grasa vegetal f
  es-419: manteca vegetal f
  es-AR: grasa vegetal f
  pt: gordura vegetal f | gordura vegetal hidrogenada
  fr: graisse végétale f | Végétaline, shortening
  de: Pflanzenfett n | Plattenfett, Palmin
  it: grasso vegetale m
lard:
  contains: [meat]
  twin: { vegetarian: shortening }
  cupG: 205
  en: lard | pork lard, rendered pork fat, pork fat, bacon fat, bacon grease, bacon drippings
  es: manteca de cerdo f > manteca f | manteca de puerco, manteca de chancho, manteca
  es-AR: grasa de cerdo f
  pt: banha f | banha de porco, gordura de porco
  fr: saindoux m | graisse de porc, gras de porc
  de: Schweineschmalz n > Schmalz n | Griebenschmalz, Schweinefett
  it: strutto m | sugna
suet:
  contains: [meat]
  maybe: [gluten]
  cupG: 120
  soldAs: [vegetarian]
  en: suet | beef suet, shredded suet
  es: sebo de vaca m > sebo m
  pt: sebo bovino m > sebo m
  pt-PT: sebo de vaca m > sebo m
  fr: graisse de rognon de bœuf f | suif
  de: Rindernierenfett n | Nierenfett
  de-AT: Rindsnierenfett n
  de-CH: Rindsnierenfett n
  it: grasso di rognone m
beef-dripping:
  contains: [meat]
  cupG: 205
  en: beef dripping > dripping | beef fat
  en-US: beef tallow > tallow
  es: grasa de vaca f | grasa vacuna, grasa de res, grasa de pella
  es-AR: grasa vacuna f
  es-419: grasa de res f
  es-CL: grasa de vacuno f
  pt: gordura bovina f
  pt-PT: gordura de vaca f
  fr: graisse de bœuf f | blanc de bœuf
  de: Rindertalg m | Rinderfett
  de-AT: Rindstalg m
  de-CH: Rindstalg m
  it: sego di bue m | grasso di manzo
duck-fat:
  contains: [meat]
  alike: true
  twin: { vegetarian: oil }
  en: duck fat
  es: grasa de pato f
  pt: gordura de pato f
  fr: graisse de canard f | gras de canard
  de: Entenschmalz n | Entenfett
  it: grasso d'anatra m
goose-fat:
  is: duck-fat
  contains: [meat]
  twin: { vegetarian: oil }
  en: goose fat
  es: grasa de oca f | grasa de ganso
  pt: gordura de ganso f
  fr: graisse d'oie f
  de: Gänseschmalz n | Gänsefett
  it: grasso d'oca m
chicken-fat:
  contains: [meat]
  twin: { vegetarian: oil }
  en: chicken fat | schmaltz
  es: grasa de pollo f
  pt: gordura de frango f | gordura de galinha
  fr: graisse de poulet f | graisse de volaille
  de: Hühnerfett n | Hühnerschmalz
  it: grasso di pollo m
chilli-oil:
  contains: []
  en: chilli oil | chili oil
  es: aceite de chile m | aceite picante, aceite de guindilla
  es-AR: aceite de ají m
  es-CL: aceite de ají m
  pt: óleo de pimenta m | azeite picante
  pt-PT: óleo de malagueta m
  fr: huile pimentée f | huile piquante
  de: Chiliöl n
  it: olio al peperoncino m | olio piccante
hazelnut-oil:
  contains: []
  en: hazelnut oil
  es: aceite de avellana m
  pt: óleo de avelã m
  fr: huile de noisette f
  de: Haselnussöl n
  it: olio di nocciola m
