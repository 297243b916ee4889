seafood:
  contains: [fish]
  covers: [shrimp, mussel, squid, clam, seafood-mix]
  safety: cook
  en: seafood | shellfish
  es: marisco m | frutos del mar
  es-419: mariscos mp
  pt: frutos do mar mp
  pt-PT: marisco m
  fr: fruits de mer mp | crustacés, coquillages
  de: Meeresfrüchte p
  it: frutti di mare mp | crostacei, molluschi
seafood-mix:
  contains: [fish]
  safety: cook
  en: mixed seafood > seafood | seafood mix, seafood medley, seafood cocktail
  en-AU: marinara mix > seafood
  es: mezcla de marisco f > marisco m | preparado para paella, preparado de marisco
  es-419: mezcla de mariscos f > mariscos mp | surtido de mariscos, mixtura de mariscos
  pt: mix de frutos do mar m > frutos do mar mp | kit paella
  pt-PT: mistura de marisco f > marisco m | cocktail de marisco
  fr: cocktail de fruits de mer m > fruits de mer mp | mélange de fruits de mer
  de: Meeresfrüchtemischung f > Meeresfrüchte p | Frutti di Mare, Meeresfrüchte-Mix
  it: misto mare m > frutti di mare mp | misto di mare, misto scoglio
shrimp:
  contains: [fish]
  alike: true
  pieceG: 15
  safety: cook
  en: prawn/prawns | raw prawns, peeled prawns, raw shrimp, peeled shrimp, shrimps
  en-US: shrimp/shrimp
  es: gamba/gambas f | gambas peladas, gambas crudas, colas de gamba
  es-419: camarón/camarones m | camarones pelados
  es-AR: langostino/langostinos m
  es-PE: langostino/langostinos m
  pt: camarão/camarões m = camarão m | camarão descascado, camarão limpo, camarão cinza, miolo de camarão, camarão sete-barbas
  fr: crevette/crevettes f | crevettes crues, crevettes décortiquées, queues de crevettes
  de: Garnele/Garnelen f | Shrimps, rohe Garnelen, Garnelenschwänze
  de-CH: Crevette/Crevetten f | Krevetten
  it: gambero/gamberi m | gamberetti, gamberi sgusciati, code di gambero, gamberetti sgusciati
king-prawn:
  is: shrimp
  contains: [fish]
  pieceG: 30
  safety: cook
  en: king prawn/king prawns > prawn/prawns | tiger prawns, jumbo prawns, raw king prawns
  en-US: jumbo shrimp/jumbo shrimp > shrimp/shrimp | tiger shrimp
  es: langostino/langostinos m | gambón, gambones, carabineros
  es-419: camarón grande/camarones grandes m > camarón/camarones m | camarón jumbo
  es-AR: langostino grande/langostinos grandes m > langostino/langostinos m
  es-PE: langostino grande/langostinos grandes m > langostino/langostinos m
  pt: camarão grande/camarões grandes m > camarão/camarões m = camarão m | camarão-rosa, camarão-tigre, camarão VG, gambas
  fr: gambas/gambas f | grosses crevettes, crevettes tigrées
  fr-CA: grosse crevette/grosses crevettes f > crevette/crevettes f
  de: Riesengarnele/Riesengarnelen f > Garnele/Garnelen f | Gambas, King Prawns, Black-Tiger-Garnelen
  de-CH: Riesencrevette/Riesencrevetten f > Crevette/Crevetten f
  it: gamberone/gamberoni m | mazzancolle, code di mazzancolle
cooked-shrimp:
  contains: [fish]
  pieceG: 8
  en: cooked prawn/cooked prawns > prawn/prawns | cocktail prawns, cold water prawns, brown shrimp
  en-US: cooked shrimp/cooked shrimp > shrimp/shrimp | salad shrimp, cocktail shrimp
  es: gamba cocida/gambas cocidas f > gamba/gambas f | langostinos cocidos, quisquillas
  es-419: camarón cocido/camarones cocidos m > camarón/camarones m | camarón pacotilla
  pt: camarão cozido/camarões cozidos m > camarão/camarões m = camarão m
  fr: crevette cuite/crevettes cuites f > crevette/crevettes f | crevettes roses, crevettes grises, crevettes nordiques
  de: gekochte Garnele/gekochte Garnelen f > Garnele/Garnelen f ^Garnelen | Krabben, Nordseekrabben, Eismeergarnelen, Cocktailgarnelen, Partygarnelen
  de-CH: gekochte Crevette/gekochte Crevetten f > Crevette/Crevetten f ^Crevetten
  it: gamberetto cotto/gamberetti cotti m > gamberetto/gamberetti m | gamberetti precotti, gamberetti in salamoia
dried-shrimp:
  contains: [fish]
  en: dried shrimp p | dried prawns
  es: gamba seca/gambas secas f
  es-419: camarón seco/camarones secos m
  pt: camarão seco/camarões secos m = camarão seco m | camarão defumado
  fr: crevette séchée/crevettes séchées f
  de: getrocknete Garnele/getrocknete Garnelen f
  de-CH: getrocknete Crevette/getrocknete Crevetten f
  it: gamberetto essiccato/gamberetti essiccati m | gamberetti secchi
langoustine:
  contains: [fish]
  pieceG: 60
  safety: cook
  en: langoustine/langoustines | Dublin Bay prawns, Norway lobster
  es: cigala/cigalas f
  pt: lagostim/lagostins m
  fr: langoustine/langoustines f
  de: Kaisergranat/Kaisergranate m | Scampi
  it: scampo/scampi m
crayfish:
  contains: [fish]
  safety: cook
  en: crayfish/crayfish | crayfish tails
  en-US: crawfish/crawfish | crawfish tails, crawdads
  en-AU: yabby/yabbies
  es: cangrejo de río/cangrejos de río m
  pt: lagostim de água doce/lagostins de água doce m > lagostim/lagostins m
  fr: écrevisse/écrevisses f | queues d'écrevisses
  de: Flusskrebs/Flusskrebse m | Flusskrebsschwänze
  it: gambero di fiume/gamberi di fiume m
lobster:
  contains: [fish]
  pieceG: 600
  safety: cook
  en: lobster/lobsters | lobster tail, lobster meat, rock lobster, spiny lobster
  es: bogavante/bogavantes m | langosta, cola de langosta
  es-419: langosta/langostas f
  pt: lagosta/lagostas f | lavagante, cauda de lagosta
  fr: homard/homards m | langouste, queue de langouste, queue de homard
  de: Hummer/Hummer m | Languste, Hummerschwanz
  it: astice/astici m | aragosta, aragoste
crab:
  contains: [fish]
  pieceG: 700
  safety: cook
  en: crab/crabs | whole crab, crab legs, crab claws, blue crab, king crab, snow crab
  es: cangrejo/cangrejos m | buey de mar, centollo, centolla, nécora, jaiba
  es-CL: jaiba/jaibas f
  pt: caranguejo/caranguejos m | siri, sapateira, santola
  fr: crabe/crabes m | tourteau, araignée de mer, pinces de crabe, étrille
  de: Taschenkrebs/Taschenkrebse m | Königskrabbe
  it: granchio/granchi m | granseola, granchio blu
crab-meat:
  contains: [fish]
  en: crab meat > crab | crabmeat, white crab meat, lump crab meat, tinned crab, canned crab
  es: carne de cangrejo f > cangrejo m | carne de jaiba, pulpa de cangrejo, pulpa de jaiba
  es-CL: carne de jaiba f > jaiba f
  es-MX: pulpa de jaiba f > jaiba f
  pt: carne de siri f > siri m | carne de caranguejo
  pt-PT: miolo de sapateira m > sapateira f
  fr: chair de crabe f > crabe m | miettes de crabe, crabe en boîte, crabe en canne
  de: Krebsfleisch n
  it: polpa di granchio f > granchio m
surimi:
  contains: [fish]
  maybe: [gluten, egg]
  pieceG: 17
  en: crab stick/crab sticks | surimi, seafood sticks
  en-US: imitation crab stick/imitation crab sticks > imitation crab | imitation crab
  es: palito de surimi/palitos de surimi m > surimi m | surimi, palitos de cangrejo, palitos de mar, kanikama
  pt: kani m | kani kama, kanikama, surimi
  pt-PT: delícia do mar/delícias do mar f
  fr: bâtonnet de surimi/bâtonnets de surimi m > surimi m | surimi, bâtonnets de crabe, simili-crabe
  de: Surimi n | Surimi-Sticks, Krebsfleischimitat
  it: bastoncino di surimi/bastoncini di surimi m > surimi m | surimi
squid:
  contains: [fish]
  alike: true
  pieceG: 150
  safety: cook
  en: squid/squid | calamari, squid rings, squid tubes, baby squid
  es: calamar/calamares m | anillas de calamar, chipirones, chipirón, pota, anillos de calamar, tubo de calamar, puntillitas
  pt: lula/lulas f = lula f | anéis de lula, argolas de lula, pota
  pt-PT: lula/lulas f = lulas fp
  fr: calamar/calamars m | encornet, calmar, anneaux de calamar, chipirons, blanc d'encornet
  de: Tintenfisch/Tintenfische m = Tintenfisch m | Kalmar, Calamari, Tintenfischringe, Tintenfischtuben, Calamares
  it: calamaro/calamari m | totani, totano, anelli di calamaro, calamaretti, anelli di totano
cuttlefish:
  is: squid
  contains: [fish]
  pieceG: 300
  safety: cook
  en: cuttlefish/cuttlefish
  es: sepia/sepias f | choco, jibia
  pt: sépia/sépias f
  pt-PT: choco/chocos m | choquinhos
  fr: seiche/seiches f | blanc de seiche, supions
  de: Sepia/Sepien f = Sepia f
  it: seppia/seppie f | seppioline
octopus:
  contains: [fish]
  pieceG: 1200
  safety: cook
  en: octopus/octopuses | baby octopus, octopus tentacles
  es: pulpo/pulpos m | pulpitos
  pt: polvo/polvos m | tentáculos de polvo
  fr: poulpe/poulpes m | pieuvre
  de: Oktopus/Oktopusse m | Krake, Pulpo, Octopus
  it: polpo/polpi m | polipo, moscardini, piovra, polipetti
cooked-octopus:
  contains: [fish]
  en: cooked octopus > octopus
  es: pulpo cocido m > pulpo m | pata de pulpo cocida
  pt: polvo cozido m > polvo m
  fr: poulpe cuit m > poulpe m
  de: gekochter Oktopus m > Oktopus m ^Oktopus
  it: polpo cotto m > polpo m | polpo precotto
squid-ink:
  contains: [fish]
  en: squid ink | cuttlefish ink
  es: tinta de calamar f > tinta f | tinta de sepia
  pt: tinta de lula f > tinta f
  pt-PT: tinta de choco f > tinta f
  fr: encre de seiche f > encre f
  de: Sepiatinte f | Tintenfischtinte
  it: nero di seppia m
mussel:
  contains: [fish]
  pieceG: 25
  safety: cook
  en: mussel/mussels | live mussels, blue mussels, green-lipped mussels
  es: mejillón/mejillones m | clóchinas
  es-CL: chorito/choritos m | cholgas
  es-PE: choro/choros m
  pt: mexilhão/mexilhões m | sururu, miolo de mexilhão
  fr: moule/moules f | moules de bouchot
  de: Miesmuschel/Miesmuscheln f > Muschel/Muscheln f | Muscheln, Grünschalmuscheln
  it: cozza/cozze f | mitili
canned-mussel:
  contains: [fish]
  en: tinned mussel/tinned mussels > mussel/mussels | pickled mussels, smoked mussels
  en-US: canned mussel/canned mussels > mussel/mussels
  es: mejillón en conserva/mejillones en conserva m > mejillón/mejillones m | mejillones en escabeche, mejillones en lata
  pt: mexilhão em conserva/mexilhões em conserva m > mexilhão/mexilhões m
  fr: moule en conserve/moules en conserve f > moule/moules f | moules à l'escabèche, moules en canne
  de: eingelegte Muschel/eingelegte Muscheln f > Muschel/Muscheln f ^Muschel
  it: cozza in conserva/cozze in conserva f > cozza/cozze f
clam:
  contains: [fish]
  alike: true
  pieceG: 15
  safety: cook
  en: clam/clams | littleneck clams, Manila clams, vongole, pipis
  es: almeja/almejas f | chirlas, coquinas, machas
  pt: vôngole/vôngoles m = vôngole m | lambreta, miolo de amêijoa
  pt-PT: amêijoa/amêijoas f | conquilhas
  fr: palourde/palourdes f | praires, tellines, clams
  de: Venusmuschel/Venusmuscheln f > Muschel/Muscheln f | Vongole
  it: vongola/vongole f | vongole veraci, telline, arselle
cockle:
  is: clam
  contains: [fish]
  pieceG: 10
  safety: cook
  en: cockle/cockles
  es: berberecho/berberechos m
  pt: berbigão/berbigões m
  fr: coque/coques f
  de: Herzmuschel/Herzmuscheln f > Muschel/Muscheln f
  it: cuore di mare/cuori di mare m
canned-clam:
  contains: [fish]
  en: tinned clam/tinned clams > clam/clams | jarred clams
  en-US: canned clam/canned clams > clam/clams
  es: almeja en conserva/almejas en conserva f > almeja/almejas f | almejas en lata
  pt: vôngole em conserva/vôngoles em conserva m > vôngole/vôngoles m
  pt-PT: amêijoa em conserva/amêijoas em conserva f > amêijoa/amêijoas f
  fr: palourde en conserve/palourdes en conserve f > palourde/palourdes f | palourdes en canne
  de: Venusmuschel aus dem Glas/Venusmuscheln aus dem Glas f > Muschel/Muscheln f
  it: vongola al naturale/vongole al naturale f > vongola/vongole f | vongole in barattolo
razor-clam:
  contains: [fish]
  pieceG: 30
  safety: cook
  en: razor clam/razor clams
  es: navaja/navajas f | navajuelas
  pt: lingueirão/lingueirões m
  fr: couteau de mer/couteaux de mer m > couteau/couteaux m
  de: Schwertmuschel/Schwertmuscheln f > Muschel/Muscheln f
  it: cannolicchio/cannolicchi m
scallop:
  contains: [fish]
  pieceG: 30
  safety: cook
  en: scallop/scallops | sea scallops, bay scallops, king scallops, queen scallops
  es: vieira/vieiras f | zamburiñas, volandeiras
  es-MX: callo de hacha/callos de hacha m
  es-CL: ostión/ostiones m
  es-PE: concha de abanico/conchas de abanico f
  pt: vieira/vieiras f
  fr: noix de Saint-Jacques/noix de Saint-Jacques f > Saint-Jacques/Saint-Jacques f | Saint-Jacques, coquilles Saint-Jacques, noix de St-Jacques
  fr-CA: pétoncle/pétoncles m
  de: Jakobsmuschel/Jakobsmuscheln f | Kammmuscheln
  it: capasanta/capesante f | cappesante, canestrelli di mare
oyster:
  contains: [fish]
  pieceG: 80
  en: oyster/oysters
  es: ostra/ostras f
  es-MX: ostión/ostiones m
  pt: ostra/ostras f
  fr: huître/huîtres f
  de: Auster/Austern f ^Austern
  it: ostrica/ostriche f
whelk:
  contains: [fish]
  safety: cook
  en: whelk/whelks | sea snails, winkles
  es: caracol de mar/caracoles de mar m | cañaíllas, bígaros
  pt: búzio/búzios m
  fr: bulot/bulots m | bigorneaux, buccins
  de: Wellhornschnecke/Wellhornschnecken f | Meeresschnecken
  it: lumaca di mare/lumache di mare f
sea-urchin:
  contains: [fish]
  pieceG: 100
  en: sea urchin/sea urchins
  es: erizo de mar/erizos de mar m
  pt: ouriço-do-mar/ouriços-do-mar m
  fr: oursin/oursins m
  de: Seeigel/Seeigel m
  it: riccio di mare/ricci di mare m
