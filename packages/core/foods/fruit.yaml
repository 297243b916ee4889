fruit:
  contains: []
  covers: [apple, pear, banana, orange, mandarin, strawberry, blueberry, raspberry, peach, nectarine, apricot, plum, grape, kiwi, melon, mango, pineapple]
  en: fruit | mixed fruit, seasonal fruit
  es: fruta f | fruta variada, fruta de temporada
  pt: fruta/frutas f | frutas variadas, frutas da estação
  fr: fruit/fruits m | fruits de saison
  de: Obst n | Früchte, gemischtes Obst
  it: frutta f | frutta mista, frutta di stagione
lemon:
  contains: []
  covers: [lemon-juice, lemon-zest]
  pieceG: 110
  en: lemon/lemons | unwaxed lemons, Meyer lemons, lemon wedges, lemon slices
  es: limón/limones m | gajos de limón, rodajas de limón
  es-MX: limón amarillo/limones amarillos m = limón m | limón eureka, limón real
  es-CO: limón amarillo/limones amarillos m = limón m
  es-PE: limón amarillo/limones amarillos m = limón m
  pt: limão-siciliano/limões-sicilianos m | limão amarelo
  pt-PT: limão/limões m
  fr: citron/citrons m | citron jaune, citron non traité, quartiers de citron
  de: Zitrone/Zitronen f | unbehandelte Zitrone, Zitronenspalten, Zitronenscheiben
  it: limone/limoni m | limone non trattato, spicchi di limone
lemon-juice:
  contains: []
  en: lemon juice | juice of a lemon, juice of lemon, bottled lemon juice
  es: zumo de limón m | limón exprimido
  es-419: jugo de limón m
  es-MX: jugo de limón amarillo m > jugo de limón m
  es-CO: jugo de limón amarillo m > jugo de limón m
  es-PE: jugo de limón amarillo m > jugo de limón m
  pt: suco de limão-siciliano m > suco de limão m
  pt-PT: sumo de limão m
  fr: jus de citron m | jus de citron jaune, citron pressé
  de: Zitronensaft m | Saft einer Zitrone
  it: succo di limone m | limone spremuto
lemon-zest:
  contains: []
  en: lemon zest = lemon | lemon peel, lemon rind, zest of a lemon
  es: ralladura de limón f = limón m | piel de limón, cáscara de limón, corteza de limón
  es-MX: ralladura de limón amarillo f > ralladura de limón f = limón m
  es-CO: ralladura de limón amarillo f > ralladura de limón f = limón m
  es-PE: ralladura de limón amarillo f > ralladura de limón f = limón m
  pt: raspas de limão-siciliano fp > raspas de limão fp = limão m | casca de limão-siciliano
  pt-PT: raspa de limão f = limão m | casca de limão
  fr: zeste de citron m = citron m | écorce de citron
  de: Zitronenabrieb m = Zitrone f ^Zitronen | Zitronenschale, Zitronenzeste, abgeriebene Zitronenschale
  it: scorza di limone f = limone m | buccia di limone, zeste di limone
lime:
  contains: []
  covers: [lime-juice, lime-zest]
  pieceG: 65
  en: lime/limes | key limes, Persian limes, lime wedges
  es: lima/limas f | limón verde, gajos de lima
  es-MX: limón/limones m | limón sin semilla, limón persa, limón con semilla
  es-CO: limón/limones m | limón Tahití, limón criollo
  es-PE: limón/limones m
  es-CL: limón sutil/limones sutiles m | limón de Pica
  es-419: limón verde/limones verdes m > limón/limones m
  es-AR: lima/limas f
  pt: limão/limões m | limão-taiti, limão tahiti, limão-galego, limão verde, limão-cravo
  pt-PT: lima/limas f
  fr: citron vert/citrons verts m
  fr-CA: lime/limes f | limette
  de: Limette/Limetten f | Limettenspalten
  it: lime/lime m | limetta
lime-juice:
  contains: []
  en: lime juice | juice of a lime, key lime juice
  es: zumo de lima m
  es-419: jugo de lima m | jugo de limón verde
  es-MX: jugo de limón m
  es-CO: jugo de limón m | zumo de limón
  es-PE: jugo de limón m | zumo de limón
  es-CL: jugo de limón sutil m | jugo de limón de Pica
  pt: suco de limão m | limão espremido, caldo de limão
  pt-PT: sumo de lima m
  fr: jus de citron vert m
  fr-CA: jus de lime m
  de: Limettensaft m | Saft einer Limette
  it: succo di lime m
lime-zest:
  contains: []
  en: lime zest | lime peel, lime rind
  es: ralladura de lima f | piel de lima
  es-MX: ralladura de limón f | cáscara de limón
  es-CO: ralladura de limón f | cáscara de limón
  es-PE: ralladura de limón f | cáscara de limón
  es-CL: ralladura de limón sutil f
  pt: raspas de limão fp | casca de limão
  pt-PT: raspa de lima f
  fr: zeste de citron vert m
  fr-CA: zeste de lime m
  de: Limettenabrieb m | Limettenschale, Limettenzeste
  it: scorza di lime f | buccia di lime
orange:
  contains: []
  covers: [orange-juice, orange-zest]
  pieceG: 180
  en: orange/oranges | navel oranges, Valencia oranges, orange segments
  es: naranja/naranjas f | naranjas de zumo, naranjas de mesa, naranjas para jugo
  pt: laranja/laranjas f | laranja-pera, laranja-baía, laranja-lima
  fr: orange/oranges f = orange f | oranges à jus, orange non traitée
  de: Orange/Orangen f | Apfelsine, Saftorangen, Orangenfilets
  it: arancia/arance f | arancio, arance da spremuta
orange-zest:
  contains: []
  en: orange zest | orange peel, orange rind
  es: ralladura de naranja f | piel de naranja, cáscara de naranja
  pt: raspas de laranja fp | casca de laranja
  pt-PT: raspa de laranja f
  fr: zeste d'orange m | écorce d'orange
  de: Orangenabrieb m | Orangenschale, Orangenzeste
  it: scorza d'arancia f | scorza di arancia, buccia d'arancia
blood-orange:
  is: orange
  contains: []
  pieceG: 150
  en: blood orange/blood oranges
  es: naranja sanguina/naranjas sanguinas f | naranja roja
  pt: laranja sanguínea/laranjas sanguíneas f
  fr: orange sanguine/oranges sanguines f = orange sanguine f
  de: Blutorange/Blutorangen f
  it: arancia rossa/arance rosse f | arancia tarocco, arancia sanguinella
bitter-orange:
  contains: []
  pieceG: 150
  en: Seville orange/Seville oranges | bitter oranges
  en-US: sour orange/sour oranges
  es: naranja amarga/naranjas amargas f
  es-419: naranja agria/naranjas agrias f
  pt: laranja-azeda/laranjas-azedas f | laranja-da-terra, laranja amarga
  fr: orange amère/oranges amères f | bigarade
  de: Bitterorange/Bitterorangen f | Pomeranze
  it: arancia amara/arance amare f
mandarin:
  contains: []
  pieceG: 80
  en: mandarin/mandarins | clementines, tangerines, satsumas, mandarin oranges, easy peelers
  es: mandarina/mandarinas f | clementinas
  pt: tangerina/tangerinas f | mexerica, ponkan, poncã, clementina, bergamota
  fr: clémentine/clémentines f | mandarine
  de: Mandarine/Mandarinen f | Clementine, Klementine, Satsuma
  it: mandarino/mandarini m | clementine, mandarancio
grapefruit:
  contains: []
  pieceG: 330
  en: grapefruit/grapefruits = grapefruit | pink grapefruit, ruby grapefruit, red grapefruit
  es: pomelo/pomelos m | pomelo rosa, pomelo rosado
  es-MX: toronja/toronjas f
  es-CO: toronja/toronjas f
  es-PE: toronja/toronjas f
  pt: toranja/toranjas f | grapefruit
  fr: pamplemousse/pamplemousses m = pamplemousse m | pamplemousse rose, pomelo
  de: Grapefruit/Grapefruits f = Grapefruit f | Pampelmuse, rosa Grapefruit
  it: pompelmo/pompelmi m = pompelmo m | pompelmo rosa
kumquat:
  contains: []
  pieceG: 15
  en: kumquat/kumquats
  en-AU: cumquat/cumquats
  es: kumquat/kumquats m | naranja enana
  es-AR: quinoto/quinotos m
  pt: laranja-kinkan/laranjas-kinkan f | kinkan, kumquat
  fr: kumquat/kumquats m
  de: Kumquat/Kumquats f | Zwergorange
  it: kumquat/kumquat m | mandarino cinese
apple:
  contains: []
  pieceG: 170
  en: apple/apples | eating apples, dessert apples, red apples, Gala apples, Braeburn, Golden Delicious, Pink Lady, Fuji apples, Honeycrisp, Cox apples
  es: manzana/manzanas f | manzana golden, manzana roja, manzana fuji, manzana gala
  pt: maçã/maçãs f | maçã gala, maçã fuji, maçã vermelha
  fr: pomme/pommes f | pomme golden, pomme gala, pomme rouge, pink lady
  de: Apfel/Äpfel m | Elstar, Braeburn, Jonagold, roter Apfel, Tafeläpfel
  it: mela/mele f | mela golden, mela rossa, mela fuji, mela annurca
tart-apple:
  is: apple
  contains: []
  pieceG: 190
  en: tart apple/tart apples > apple/apples | cooking apples, Bramley apples, Granny Smith, Granny Smith apples, green apples, baking apples
  es: manzana ácida/manzanas ácidas f > manzana/manzanas f | manzana reineta, manzana granny smith
  es-419: manzana verde/manzanas verdes f > manzana/manzanas f
  pt: maçã verde/maçãs verdes f > maçã/maçãs f | maçã reineta, maçã granny smith
  fr: pomme acidulée/pommes acidulées f > pomme/pommes f | pomme verte, granny smith, reinette, pommes à cuire
  de: säuerlicher Apfel/säuerliche Äpfel m > Apfel/Äpfel m ^Apfel | Boskoop, Boskop, Granny Smith, grüner Apfel
  it: mela acidula/mele acidule f > mela/mele f | mela verde, mela renetta, granny smith
pear:
  contains: []
  pieceG: 170
  en: pear/pears | Conference pears, Bartlett pears, Bosc pears, Williams pears, Anjou pears
  es: pera/peras f | pera conferencia, pera de agua, pera blanquilla
  pt: pera/peras f | pera rocha, pera williams, pera portuguesa
  fr: poire/poires f | poire conférence, poire williams, poire comice
  de: Birne/Birnen f | Abate Fetel, Tafelbirnen
  it: pera/pere f | pera abate, pera williams, pera kaiser
asian-pear:
  contains: []
  pieceG: 250
  en: nashi pear/nashi pears | Korean pear, nashi
  en-US: Asian pear/Asian pears
  es: pera nashi/peras nashi f | pera asiática, nashi
  pt: pera asiática/peras asiáticas f | pera nashi
  fr: nashi/nashis m | poire asiatique, poire nashi
  de: Nashi-Birne/Nashi-Birnen f | Nashi
  it: pera nashi/pere nashi f | nashi
quince:
  contains: []
  pieceG: 280
  safety: cook
  en: quince/quinces
  es: membrillo/membrillos m
  pt: marmelo/marmelos m
  fr: coing/coings m
  de: Quitte/Quitten f
  it: mela cotogna/mele cotogne f | cotogna
banana:
  contains: []
  pieceG: 120
  en: banana/bananas = banana | ripe bananas, overripe bananas
  es: plátano/plátanos m | plátano de Canarias, banana, guineo, cambur
  es-AR: banana/bananas f
  es-CO: banano/bananos m
  es-PE: plátano de seda/plátanos de seda m > plátano/plátanos m
  pt: banana/bananas f | banana-prata, banana-nanica, banana-maçã, banana d'água, banana madura
  fr: banane/bananes f = banane f | bananes mûres
  de: Banane/Bananen f | reife Bananen
  it: banana/banane f = banana f | banane mature
berries:
  contains: []
  covers: [strawberry, raspberry, blueberry, blackberry, redcurrant, blackcurrant]
  cupG: 145
  en: mixed berries p > berries p | berry, summer berries, forest fruits, summer fruits, berry mix, red berries
  es: frutos rojos mp | frutos del bosque, frutas del bosque, bayas, berries
  pt: frutas vermelhas fp | mix de frutas vermelhas
  pt-PT: frutos vermelhos mp | frutos silvestres
  fr: fruits rouges mp | fruits des bois, mélange de fruits rouges
  fr-CA: petits fruits mp
  de: gemischte Beeren p > Beeren p | Beerenmischung, Waldbeeren, Waldfrüchte, Beerenmix, TK-Beeren
  it: frutti di bosco mp | frutti rossi, frutti di bosco misti
strawberry:
  contains: []
  pieceG: 15
  cupG: 150
  en: strawberry/strawberries
  es: fresa/fresas f | fresón, fresones
  es-AR: frutilla/frutillas f
  es-CL: frutilla/frutillas f
  pt: morango/morangos m
  fr: fraise/fraises f | gariguette, fraises des bois
  de: Erdbeere/Erdbeeren f ^Erdbeer
  it: fragola/fragole f | fragoline, fragoline di bosco
raspberry:
  contains: []
  cupG: 125
  en: raspberry/raspberries
  es: frambuesa/frambuesas f
  pt: framboesa/framboesas f
  fr: framboise/framboises f
  de: Himbeere/Himbeeren f ^Himbeer
  it: lampone/lamponi m
blueberry:
  contains: []
  cupG: 150
  en: blueberry/blueberries | bilberries, wild blueberries, huckleberries
  es: arándano/arándanos m | arándanos azules, mora azul, blueberries
  pt: mirtilo/mirtilos m | blueberry
  fr: myrtille/myrtilles f
  fr-CA: bleuet/bleuets m
  de: Heidelbeere/Heidelbeeren f ^Heidelbeer | Blaubeeren, Kulturheidelbeeren, Schwarzbeeren
  it: mirtillo/mirtilli m | mirtilli neri
blackberry:
  contains: []
  cupG: 145
  en: blackberry/blackberries | brambles, boysenberries
  es: mora/moras f | mora de Castilla
  es-MX: zarzamora/zarzamoras f
  pt: amora/amoras f | amora-preta
  fr: mûre/mûres f
  de: Brombeere/Brombeeren f ^Brombeer
  it: mora/more f | more di rovo
redcurrant:
  contains: []
  cupG: 115
  en: redcurrant/redcurrants
  en-US: red currant/red currants
  es: grosella/grosellas f | grosellas rojas
  pt: groselha/groselhas f | groselha vermelha
  fr: groseille/groseilles f | groseilles rouges
  de: rote Johannisbeere/rote Johannisbeeren f > Johannisbeere/Johannisbeeren f ^Johannisbeer
  de-AT: Ribisel/Ribiseln f
  it: ribes rosso m > ribes m | ribes rossi
blackcurrant:
  contains: []
  cupG: 115
  en: blackcurrant/blackcurrants
  en-US: black currant/black currants
  es: grosella negra/grosellas negras f
  pt: groselha-negra/groselhas-negras f | cassis
  fr: cassis m | baies de cassis
  de: schwarze Johannisbeere/schwarze Johannisbeeren f ^Johannisbeer | Cassis
  de-AT: schwarze Ribisel/schwarze Ribiseln f ^Ribisel
  it: ribes nero m | ribes neri
gooseberry:
  contains: []
  cupG: 150
  en: gooseberry/gooseberries
  es: grosella espinosa/grosellas espinosas f | uva espina
  pt: groselha-espinhosa/groselhas-espinhosas f
  fr: groseille à maquereau/groseilles à maquereau f
  de: Stachelbeere/Stachelbeeren f ^Stachelbeer
  it: uva spina f
cranberry:
  contains: []
  cupG: 100
  en: cranberry/cranberries
  es: arándano rojo/arándanos rojos m
  pt: cranberry/cranberries m | oxicoco
  pt-PT: arando/arandos m
  fr: canneberge/canneberges f | cranberry, cranberries
  de: Cranberry/Cranberrys f | Cranberries, Moosbeeren
  it: mirtillo rosso/mirtilli rossi m | cranberry
cherry:
  contains: []
  cupG: 150
  en: cherry/cherries | sweet cherries, black cherries, Bing cherries
  es: cereza/cerezas f | picotas
  pt: cereja/cerejas f
  fr: cerise/cerises f | bigarreaux, cerises noires
  de: Kirsche/Kirschen f ^Kirsch | Süßkirschen
  it: ciliegia/ciliegie f | ciliege, duroni
sour-cherry:
  contains: []
  cupG: 155
  en: sour cherry/sour cherries | morello cherries, tart cherries
  es: guinda/guindas f | cerezas ácidas
  pt: cereja ácida/cerejas ácidas f
  pt-PT: ginja/ginjas f
  fr: griotte/griottes f | cerises griottes
  de: Sauerkirsche/Sauerkirschen f ^Sauerkirsch | Schattenmorellen, Sauerkirschen aus dem Glas
  de-AT: Weichsel/Weichseln f
  it: amarena/amarene f | visciole, marasche
grape:
  contains: []
  cupG: 150
  en: grape/grapes | red grapes, green grapes, seedless grapes, black grapes, white grapes
  es: uva/uvas f | uvas blancas, uvas negras, uvas verdes, uvas sin semillas
  pt: uva/uvas f | uva verde, uva roxa, uva sem semente, uva itália
  fr: raisin m | raisin blanc, raisin noir, grains de raisin, raisins verts, raisins rouges
  de: Weintraube/Weintrauben f > Traube/Trauben f | kernlose Trauben, Tafeltrauben, blaue Trauben, helle Trauben
  it: uva f | uva bianca, uva nera, acini d'uva, uva fragola
peach:
  contains: []
  pieceG: 150
  en: peach/peaches | white peaches, yellow peaches, flat peaches
  es: melocotón/melocotones m | paraguayo
  es-419: durazno/duraznos m
  pt: pêssego/pêssegos m
  fr: pêche/pêches f | pêche jaune, pêche blanche, pêche plate
  de: Pfirsich/Pfirsiche m | Plattpfirsich, Weinbergpfirsich
  it: pesca/pesche f | pesca gialla, pesca bianca, percoca, pesca tabacchiera
nectarine:
  is: peach
  contains: []
  pieceG: 140
  en: nectarine/nectarines
  es: nectarina/nectarinas f
  es-AR: pelón/pelones m
  es-CL: nectarín/nectarines m
  pt: nectarina/nectarinas f
  fr: nectarine/nectarines f | brugnon
  de: Nektarine/Nektarinen f
  it: pesca noce/pesche noci f | nettarina, nocepesca
apricot:
  contains: []
  pieceG: 45
  en: apricot/apricots
  es: albaricoque/albaricoques m
  es-MX: chabacano/chabacanos m
  es-AR: damasco/damascos m
  es-CL: damasco/damascos m
  pt: damasco fresco/damascos frescos m > damasco/damascos m
  pt-PT: alperce/alperces m
  fr: abricot/abricots m
  de: Aprikose/Aprikosen f
  de-AT: Marille/Marillen f
  it: albicocca/albicocche f
plum:
  contains: []
  pieceG: 65
  en: plum/plums | damsons, greengages, Victoria plums, red plums, mirabelles
  es: ciruela/ciruelas f | ciruela claudia, ciruela roja
  pt: ameixa/ameixas f | ameixa vermelha
  fr: prune/prunes f | quetsche, mirabelle, reine-claude
  de: Pflaume/Pflaumen f | Zwetschgen, Zwetschen, Mirabellen, Renekloden
  de-AT: Zwetschke/Zwetschken f
  de-CH: Zwetschge/Zwetschgen f
  it: prugna/prugne f | susina, susine
fig:
  contains: []
  pieceG: 50
  en: fig/figs | black figs
  es: higo/higos m | brevas
  pt: figo/figos m | figo roxo
  fr: figue/figues f
  de: Feige/Feigen f
  it: fico/fichi m | fioroni
rhubarb:
  contains: []
  pieceG: 70
  en: rhubarb | rhubarb stalks, forced rhubarb
  es: ruibarbo m
  pt: ruibarbo m
  fr: rhubarbe f
  de: Rhabarber m
  it: rabarbaro m
melon:
  contains: []
  pieceG: 1200
  en: melon/melons | cantaloupe, honeydew, honeydew melon, galia melon, rockmelon, cantaloupe melon
  es: melón/melones m | melón piel de sapo, melón cantalupo, melón galia
  pt: melão/melões m | melão amarelo, meloa, melão cantalupo
  fr: melon/melons m | melon charentais, cantaloup, melon miel
  de: Melone/Melonen f | Honigmelone, Cantaloupe-Melone, Galiamelone, Zuckermelone, Netzmelone
  it: melone/meloni m | melone retato, melone giallo, cantalupo
watermelon:
  contains: []
  pieceG: 3000
  en: watermelon/watermelons
  es: sandía/sandías f | patilla
  pt: melancia/melancias f
  fr: pastèque/pastèques f
  fr-CA: melon d'eau/melons d'eau m
  de: Wassermelone/Wassermelonen f
  it: anguria/angurie f | cocomero
kiwi:
  contains: []
  pieceG: 75
  en: kiwi/kiwis = kiwi | kiwi fruit, kiwifruit, golden kiwi
  es: kiwi/kiwis m
  pt: kiwi/kiwis m | quivi
  fr: kiwi/kiwis m = kiwi m
  de: Kiwi/Kiwis f = Kiwi f
  it: kiwi/kiwi m
pomegranate:
  contains: []
  covers: [pomegranate-seed]
  pieceG: 280
  en: pomegranate/pomegranates
  es: granada/granadas f
  pt: romã/romãs f
  fr: grenade/grenades f
  de: Granatapfel/Granatäpfel m
  it: melagrana/melagrane f | melograno
pomegranate-seed:
  contains: []
  cupG: 170
  en: pomegranate seeds p = pomegranate | pomegranate arils
  es: granos de granada mp = granada f | semillas de granada
  pt: sementes de romã fp = romã f
  pt-PT: bagos de romã mp = romã f
  fr: graines de grenade fp = grenade f | grains de grenade, arilles de grenade
  de: Granatapfelkerne p = Granatapfel m ^Granatapfel
  it: chicchi di melagrana mp = melagrana f | chicchi di melograno
persimmon:
  contains: []
  pieceG: 170
  en: persimmon/persimmons = persimmon | sharon fruit, kaki
  es: caqui/caquis m | kaki, persimón, pérsimo
  pt: caqui/caquis m
  pt-PT: dióspiro/dióspiros m
  fr: kaki/kakis m = kaki m
  de: Kaki/Kakis f = Kaki f | Sharonfrucht, Persimone
  it: caco/cachi m | kaki, cacomela
mango:
  contains: []
  pieceG: 300
  cupG: 165
  en: mango/mangoes = mango | mangos, Alphonso mango, mango chunks
  es: mango/mangos m | mango ataulfo, mango manila
  pt: manga/mangas f | manga palmer, manga tommy, manga rosa
  fr: mangue/mangues f = mangue f
  de: Mango/Mangos f = Mango f | Flugmango
  it: mango/manghi m = mango m
green-mango:
  contains: []
  pieceG: 280
  en: green mango/green mangoes | unripe mango
  es: mango verde/mangos verdes m | mango biche
  pt: manga verde/mangas verdes f
  fr: mangue verte/mangues vertes f
  de: grüne Mango/grüne Mangos f | unreife Mango
  it: mango verde/manghi verdi m | mango acerbo
pineapple:
  contains: []
  pieceG: 1000
  cupG: 165
  en: pineapple/pineapples
  es: piña/piñas f | piña natural
  es-AR: ananá/ananás m
  pt: abacaxi/abacaxis m | abacaxi pérola
  pt-PT: ananás/ananases m
  fr: ananas/ananas m | ananas victoria
  de: Ananas/Ananas f
  it: ananas/ananas m
papaya:
  contains: []
  pieceG: 500
  cupG: 145
  en: papaya/papayas = papaya | pawpaw
  es: papaya/papayas f | lechosa, fruta bomba
  pt: mamão/mamões m | mamão papaia, mamão formosa
  pt-PT: papaia/papaias f
  fr: papaye/papayes f
  de: Papaya/Papayas f
  it: papaya/papaye f | papaia
green-papaya:
  contains: []
  pieceG: 600
  en: green papaya/green papayas | unripe papaya
  es: papaya verde/papayas verdes f
  pt: mamão verde/mamões verdes m
  pt-PT: papaia verde/papaias verdes f
  fr: papaye verte/papayes vertes f
  de: grüne Papaya/grüne Papayas f
  it: papaya verde/papaye verdi f
passion-fruit:
  contains: []
  pieceG: 40
  en: passion fruit/passion fruits = passion fruit | passion fruit pulp
  en-AU: passionfruit/passionfruit = passionfruit
  es: maracuyá/maracuyás m | fruta de la pasión, parchita, chinola, pulpa de maracuyá
  pt: maracujá/maracujás m | polpa de maracujá
  fr: fruit de la passion/fruits de la passion m | maracuja
  de: Passionsfrucht/Passionsfrüchte f = Passionsfrucht f | Maracuja
  it: frutto della passione/frutti della passione m | maracuja, passion fruit
guava:
  contains: []
  pieceG: 100
  en: guava/guavas = guava
  es: guayaba/guayabas f
  pt: goiaba/goiabas f | goiaba vermelha, goiaba branca
  fr: goyave/goyaves f = goyave f
  de: Guave/Guaven f = Guave f ^Guaven
  it: guava/guave f = guava f | guaiava
lychee:
  contains: []
  pieceG: 15
  en: lychee/lychees | litchi
  es: lichi/lichis m
  pt: lichia/lichias f
  pt-PT: líchia/líchias f
  fr: litchi/litchis m | letchi
  de: Litschi/Litschis f | Lychee
  it: litchi/litchi m | lychee
dragon-fruit:
  contains: []
  pieceG: 350
  en: dragon fruit/dragon fruits = dragon fruit | pitaya, dragonfruit
  es: pitahaya/pitahayas f | pitaya, fruta del dragón
  pt: pitaia/pitaias f | pitaya
  fr: fruit du dragon/fruits du dragon m = fruit du dragon m | pitaya
  de: Drachenfrucht/Drachenfrüchte f = Drachenfrucht f | Pitahaya
  it: pitaya/pitaya f | frutto del drago
physalis:
  contains: []
  en: physalis/physalis | cape gooseberries, goldenberries
  es: physalis/physalis m | alquequenje
  es-CO: uchuva/uchuvas f
  es-PE: aguaymanto/aguaymantos m
  pt: fisális/fisális f | physalis
  fr: physalis/physalis m
  fr-CA: cerise de terre/cerises de terre f
  de: Physalis/Physalis f | Kapstachelbeere
  it: alchechengi/alchechengi m | physalis
cherimoya:
  contains: []
  pieceG: 300
  en: custard apple/custard apples
  en-US: cherimoya/cherimoyas
  es: chirimoya/chirimoyas f
  pt: cherimoia/cherimoias f | atemoia, fruta-do-conde
  pt-PT: anona/anonas f
  fr: chérimole/chérimoles f | anone
  de: Cherimoya/Cherimoyas f
  it: cirimoia/cirimoie f | annona
soursop:
  contains: []
  sold: [BR, MX, CO, PE]
  pieceG: 1000
  en: soursop/soursops
  es: guanábana/guanábanas f | pulpa de guanábana
  pt: graviola/graviolas f | polpa de graviola
  fr: corossol/corossols m
  de: Stachelannone/Stachelannonen f | Sauersack
  it: graviola/graviole f | guanabana
acai:
  contains: []
  en: açaí purée > açaí | açaí pulp
  es: pulpa de açaí f > açaí m | asaí
  pt: polpa de açaí f > açaí m
  fr: purée d'açaï f > açaï m | pulpe d'açaï
  de: Açaí-Püree n = Açaí f | Açaí
  it: polpa di açaí f > açaí m
young-jackfruit:
  contains: []
  en: canned young jackfruit > jackfruit | green jackfruit, young jackfruit, tinned jackfruit
  es: yaca verde en conserva f > yaca f | jackfruit verde en conserva, yaca verde, yaca, jaca
  pt: jaca verde f | carne de jaca
  fr: jacquier vert en conserve m > jacquier m | fruit du jacquier, jackfruit, jacquier vert en canne
  de: junge Jackfruit f > Jackfruit f ^Jackfruit | Jackfrucht
  it: jackfruit verde in scatola m > jackfruit m | giaca
dried-fruit:
  contains: []
  covers: [raisin, dried-apricot, prune, date, dried-fig, dried-cranberry]
  cupG: 150
  en: mixed dried fruit > dried fruit | dried mixed fruit
  es: fruta deshidratada f | fruta desecada, frutas pasas
  pt: frutas secas fp | frutas desidratadas
  pt-PT: fruta desidratada f
  fr: fruits séchés mp | fruits secs, mélange de fruits séchés
  de: Trockenfrüchte p | Trockenobst, Dörrobst, Backobst, getrocknete Früchte
  it: frutta disidratata f | frutta essiccata
raisin:
  contains: []
  alike: true
  cupG: 150
  en: raisin/raisins | seedless raisins, dark raisins
  es: pasa/pasas f | uvas pasas
  es-AR: pasa de uva/pasas de uva f
  es-MX: pasa/pasas f | pasitas
  pt: uva-passa/uvas-passas f > passa/passas f = passas fp | uva-passa preta
  pt-PT: passa/passas f = passas fp
  fr: raisin sec/raisins secs m
  de: Rosine/Rosinen f
  it: uvetta f | uva passa, uva passita
sultana:
  is: raisin
  contains: []
  cupG: 150
  en: sultana/sultanas
  en-US: golden raisin/golden raisins
  es: pasa sultana/pasas sultanas f > pasa/pasas f | sultanas, pasas rubias, pasas doradas
  pt: uva-passa branca/uvas-passas brancas f > passa/passas f = passas fp
  pt-PT: sultana/sultanas f
  fr: raisin sec blond/raisins secs blonds m > raisin sec/raisins secs m | raisins de Smyrne, raisins sultanines
  de: Sultanine/Sultaninen f
  it: uva sultanina f > uvetta f | uvetta sultanina
currant:
  is: raisin
  contains: []
  cupG: 145
  en: currant/currants | Zante currants, dried currants
  es: pasa de Corinto/pasas de Corinto f > pasa/pasas f
  pt: passa de Corinto/passas de Corinto f > passa/passas f = passas fp | corintos
  fr: raisin de Corinthe/raisins de Corinthe m
  de: Korinthe/Korinthen f
  it: uvetta di Corinto f > uvetta f
date:
  contains: []
  pieceG: 12
  cupG: 150
  en: date/dates | Medjool dates, dried dates, Deglet Nour dates
  es: dátil/dátiles m | dátiles medjool
  pt: tâmara/tâmaras f | tâmaras secas, tâmara medjool
  fr: datte/dattes f | dattes medjool, dattes deglet nour
  de: Dattel/Datteln f | Medjool-Datteln, getrocknete Datteln, Softdatteln
  it: dattero/datteri m | datteri medjool, datteri secchi
prune:
  contains: []
  pieceG: 10
  cupG: 170
  en: prune/prunes | dried plums
  es: ciruela pasa/ciruelas pasas f | ciruelas secas
  es-PE: guindón/guindones m
  pt: ameixa seca/ameixas secas f | ameixa-preta
  fr: pruneau/pruneaux m | pruneaux d'Agen
  de: Trockenpflaume/Trockenpflaumen f | Backpflaumen, getrocknete Pflaumen, Dörrpflaumen
  de-AT: Dörrzwetschke/Dörrzwetschken f
  it: prugna secca/prugne secche f
dried-apricot:
  contains: []
  pieceG: 8
  cupG: 130
  en: dried apricot/dried apricots
  es: orejón/orejones m | orejones de albaricoque, albaricoques secos
  es-MX: chabacano seco/chabacanos secos m
  es-AR: damasco seco/damascos secos m
  es-CL: damasco seco/damascos secos m
  pt: damasco seco/damascos secos m
  pt-PT: alperce seco/alperces secos m
  fr: abricot sec/abricots secs m | abricots séchés, abricots moelleux
  de: getrocknete Aprikose/getrocknete Aprikosen f ^Aprikosen | Softaprikosen, Dörraprikosen
  de-AT: getrocknete Marille/getrocknete Marillen f ^Marillen
  it: albicocca secca/albicocche secche f | albicocche disidratate
dried-fig:
  contains: []
  pieceG: 20
  cupG: 150
  en: dried fig/dried figs
  es: higo seco/higos secos m
  pt: figo seco/figos secos m
  fr: figue sèche/figues sèches f | figues séchées
  de: getrocknete Feige/getrocknete Feigen f ^Feigen | Softfeigen
  it: fico secco/fichi secchi m
dried-cranberry:
  contains: []
  cupG: 120
  en: dried cranberry/dried cranberries | craisins
  es: arándano rojo seco/arándanos rojos secos m | arándanos secos, arándanos deshidratados
  pt: cranberry seco/cranberries secos m = cranberry m | cranberry desidratado
  pt-PT: arando seco/arandos secos m = arandos secos mp
  fr: canneberge séchée/canneberges séchées f | cranberries séchées
  de: getrocknete Cranberry/getrocknete Cranberrys f ^Cranberry | getrocknete Cranberries
  it: mirtillo rosso secco/mirtilli rossi secchi m | mirtilli rossi disidratati
dried-apple:
  contains: []
  en: dried apple/dried apples | dried apple rings
  es: manzana deshidratada/manzanas deshidratadas f | manzana seca
  pt: maçã desidratada/maçãs desidratadas f | maçã seca
  fr: pomme séchée/pommes séchées f
  de: getrockneter Apfel/getrocknete Äpfel m | getrocknete Apfelringe, Dörräpfel
  it: mela essiccata/mele essiccate f | mele disidratate
dried-mango:
  contains: []
  en: dried mango
  es: mango deshidratado m | mango seco
  pt: manga desidratada f | manga seca
  fr: mangue séchée f
  de: getrocknete Mango f
  it: mango essiccato m | mango disidratato
goji-berry:
  contains: []
  en: goji berry/goji berries | goji, wolfberries
  es: baya de goji/bayas de goji f | goji
  pt: goji berry/goji berries m | goji, bagas de goji
  fr: baie de goji/baies de goji f | goji
  de: Gojibeere/Gojibeeren f ^Goji | Goji
  it: bacca di goji/bacche di goji f | goji
barberry:
  contains: []
  en: dried barberry/dried barberries > barberry/barberries | zereshk
  es: baya de agracejo/bayas de agracejo f | agracejo, zereshk
  pt: baga de bérberis/bagas de bérberis f | bérberis, zereshk
  fr: baie d'épine-vinette/baies d'épine-vinette f | épine-vinette, zereshk
  de: Berberitze/Berberitzen f | Zereshk
  it: bacca di crespino/bacche di crespino f | crespino, zereshk
candied-peel:
  contains: []
  cupG: 160
  en: mixed peel | candied peel, candied orange peel, candied lemon peel, candied citron
  en-US: candied citrus peel > candied peel
  es: naranja confitada f | piel de naranja confitada, naranja escarchada
  pt: casca de laranja cristalizada f | laranja cristalizada, cidra cristalizada
  fr: écorces d'orange confites fp | orange confite, écorces confites, cédrat confit
  de: Orangeat n | Zitronat, Sukkade, kandierte Orangenschale
  de-AT: Aranzini p
  it: scorza d'arancia candita f | arancia candita, cedro candito
candied-fruit:
  contains: []
  cupG: 160
  en: candied fruit | glacé fruit, crystallised fruit
  es: fruta confitada f | fruta escarchada
  es-MX: fruta cristalizada f
  es-AR: fruta abrillantada f
  pt: frutas cristalizadas fp | fruta cristalizada
  fr: fruits confits mp
  de: kandierte Früchte p ^Früchte
  it: canditi mp | frutta candita
glace-cherry:
  contains: []
  pieceG: 5
  en: glacé cherry/glacé cherries | maraschino cherries, cocktail cherries
  en-US: candied cherry/candied cherries
  es: cereza confitada/cerezas confitadas f | guindas confitadas, cerezas al marrasquino, guindas en almíbar
  pt: cereja cristalizada/cerejas cristalizadas f | cereja em calda, cereja ao marrasquino
  fr: cerise confite/cerises confites f | bigarreaux confits, cerises au marasquin
  de: Belegkirsche/Belegkirschen f | kandierte Kirschen, Cocktailkirschen
  it: ciliegia candita/ciliegie candite f | ciliegine candite
canned-peach:
  contains: []
  en: tinned peaches p > peaches p = peach/peaches | peaches in syrup, peach halves
  en-US: canned peaches p > peaches p = peach/peaches
  es: melocotón en almíbar m > melocotón m | melocotones en almíbar, melocotón en lata
  es-419: duraznos en almíbar mp > duraznos mp = durazno m | duraznos en lata, duraznos en conserva
  pt: pêssego em calda m > pêssego m | pêssego em lata
  fr: pêches au sirop fp > pêches fp | pêches en conserve, pêches en boîte, pêches en canne
  de: Dosenpfirsich/Dosenpfirsiche m > Pfirsich/Pfirsiche m | Pfirsiche aus der Dose, Pfirsichhälften
  it: pesche sciroppate fp > pesche fp | pesche in scatola
canned-pineapple:
  contains: []
  cupG: 180
  en: tinned pineapple > pineapple | pineapple chunks, pineapple rings, crushed pineapple, pineapple in juice
  en-US: canned pineapple > pineapple
  es: piña en conserva f > piña f | piña en almíbar, piña en su jugo, piña en lata
  es-AR: ananá en almíbar m > ananá m | ananá en lata
  pt: abacaxi em calda m > abacaxi m | abacaxi em lata
  pt-PT: ananás em calda m > ananás m
  fr: ananas au sirop m > ananas m | ananas en conserve, ananas en boîte, ananas en canne
  de: Dosenananas f > Ananas f | Ananas aus der Dose, Ananasringe, Ananasstücke
  it: ananas sciroppato m > ananas m | ananas in scatola
canned-pear:
  contains: []
  en: tinned pears p > pears p = pear/pears | pears in syrup, pear halves
  en-US: canned pears p > pears p = pear/pears
  es: peras en almíbar fp > peras fp = pera f
  pt: pera em calda f > pera f
  fr: poires au sirop fp > poires fp | poires en conserve, poires en canne
  de: Dosenbirne/Dosenbirnen f > Birne/Birnen f | Birnen aus der Dose, Birnenhälften
  it: pere sciroppate fp > pere fp
canned-apricot:
  contains: []
  en: tinned apricots p > apricots p = apricot/apricots | apricots in syrup
  en-US: canned apricots p > apricots p = apricot/apricots
  es: albaricoques en almíbar mp > albaricoques mp = albaricoque m | damascos en almíbar, chabacanos en almíbar
  es-MX: chabacanos en almíbar mp > chabacanos mp = chabacano m
  es-AR: damascos en almíbar mp > damascos mp = damasco m
  es-CL: damascos en almíbar mp > damascos mp = damasco m
  pt: damasco em calda m > damasco m
  pt-PT: alperce em calda m > alperce m
  fr: abricots au sirop mp > abricots mp | oreillons d'abricots
  de: Dosenaprikose/Dosenaprikosen f > Aprikose/Aprikosen f | Aprikosen aus der Dose
  de-AT: Dosenmarille/Dosenmarillen f > Marille/Marillen f
  it: albicocche sciroppate fp > albicocche fp
fruit-cocktail:
  contains: []
  en: fruit cocktail | tinned fruit, canned fruit
  es: macedonia en almíbar f | fruta en almíbar, cóctel de frutas
  pt: coquetel de frutas em calda m | frutas em calda
  fr: cocktail de fruits au sirop m | fruits au sirop, macédoine de fruits
  de: Fruchtcocktail m | Dosenobst, Obstkonserve
  it: macedonia sciroppata f | frutta sciroppata
apple-sauce:
  contains: []
  cupG: 250
  en: apple sauce | apple purée, apple compote, stewed apple
  en-US: applesauce | unsweetened applesauce
  es: compota de manzana f
  es-419: puré de manzana m
  pt: purê de maçã m | compota de maçã
  pt-PT: puré de maçã m
  fr: compote de pommes f | compote, compote de pomme, purée de pommes
  de: Apfelmus n | Apfelmark, Apfelkompott, Apfelbrei
  it: purea di mele f | composta di mele, mousse di mela
prickly-pear:
  contains: []
  pieceG: 100
  en: prickly pear/prickly pears | cactus fruit
  es: higo chumbo/higos chumbos m
  es-419: tuna/tunas f
  pt: figo-da-índia/figos-da-índia m
  fr: figue de Barbarie/figues de Barbarie f
  de: Kaktusfeige/Kaktusfeigen f
  it: fico d'India/fichi d'India m
loquat:
  contains: []
  pieceG: 40
  en: loquat/loquats
  es: níspero/nísperos m
  pt: nêspera/nêsperas f
  fr: nèfle/nèfles f
  de: Mispel/Mispeln f
  it: nespola/nespole f
star-fruit:
  contains: []
  pieceG: 100
  en: star fruit/star fruits | carambola
  es: carambola/carambolas f
  pt: carambola/carambolas f
  fr: carambole/caramboles f
  de: Sternfrucht/Sternfrüchte f
  it: carambola/carambole f
tamarillo:
  contains: []
  pieceG: 80
  en: tamarillo/tamarillos
  es: tomate de árbol/tomates de árbol m | tamarillo
  pt: tamarilho/tamarilhos m
  fr: tamarillo/tamarillos m
  de: Tamarillo/Tamarillos f
  it: tamarillo/tamarillo m
lulo:
  contains: []
  pieceG: 80
  sold: [CO, EC]
  en: lulo/lulos
  es: lulo/lulos m | naranjilla
  pt: lulo/lulos m
  fr: narangille/narangilles f
  de: Lulo/Lulos f
  it: lulo/lulo m
acerola:
  contains: []
  sold: [BR]
  en: acerola/acerolas
  es: acerola/acerolas f
  pt: acerola/acerolas f | polpa de acerola
  fr: acérola/acérolas f
  de: Acerola/Acerolas f
  it: acerola/acerole f
