fish:
  contains: [fish]
  covers: [white-fish, salmon, whole-fish, trout]
  safety: cook
  en: fish
  es: pescado m
  pt: peixe m | pescado
  fr: poisson m
  de: Fisch m
  it: pesce m
white-fish:
  contains: [fish]
  alike: true
  pieceG: 150
  safety: cook
  en: white fish fillet/white fish fillets > fish | white fish, fish fillet, firm white fish, whitefish, ling, John Dory, gurnard, flathead
  es: filete de pescado blanco/filetes de pescado blanco m > pescado m | pescado blanco, filete de pescado, filetes de pescado, filete de rosada, pez limón
  pt: filé de peixe branco/filés de peixe branco m > peixe m | peixe branco, filé de peixe, filés de peixe, posta de peixe, postas de peixe, maruca, peixe-espada, peixe-espada preto, namorado, tambaqui, pirarucu
  pt-PT: filete de peixe branco/filetes de peixe branco m > peixe m | filetes de peixe
  fr: filet de poisson blanc/filets de poisson blanc m > poisson m | poisson blanc, filet de poisson, filets de poisson, lieu, dos de lieu, lingue, julienne de poisson, saint-pierre
  de: weißes Fischfilet/weiße Fischfilets n > Fisch m ^Fisch | Fischfilet, Weißfisch, weißer Fisch, Weißfischfilet, Hecht, Felchen, Lengfisch
  it: filetto di pesce bianco/filetti di pesce bianco m > pesce m | pesce bianco, filetto di pesce, filetti di pesce, gallinella, ricciola, cefalo, pesce San Pietro
cod:
  is: white-fish
  contains: [fish]
  pieceG: 150
  safety: cook
  en: cod fillet/cod fillets > cod | cod, cod loin
  es: lomo de bacalao fresco/lomos de bacalao fresco m > bacalao m | bacalao fresco, filete de bacalao, lomos de bacalao, skrei
  pt: filé de bacalhau fresco/filés de bacalhau fresco m > bacalhau m | bacalhau fresco
  pt-PT: lombo de bacalhau fresco/lombos de bacalhau fresco m > bacalhau m
  fr: filet de cabillaud/filets de cabillaud m > cabillaud m | cabillaud, dos de cabillaud, morue fraîche
  fr-CA: filet de morue/filets de morue m > morue f | morue
  de: Kabeljaufilet/Kabeljaufilets n > Kabeljau m | Kabeljau, Dorsch, Dorschfilet, Skrei
  it: filetto di merluzzo/filetti di merluzzo m > merluzzo m | merluzzo, cuori di merluzzo
hake:
  is: white-fish
  contains: [fish]
  pieceG: 150
  safety: cook
  en: hake fillet/hake fillets > hake | hake, hoki
  es: filete de merluza/filetes de merluza m > merluza f | merluza, lomos de merluza, pescadilla, rodajas de merluza
  pt: filé de merluza/filés de merluza m > merluza f | merluza, pescada, filé de pescada
  pt-PT: filete de pescada/filetes de pescada m > pescada f | medalhões de pescada, postas de pescada, lombos de pescada
  fr: filet de merlu/filets de merlu m > merlu m | merlu, colin, filet de colin
  de: Seehechtfilet/Seehechtfilets n > Seehecht m | Seehecht, Hoki
  it: filetto di nasello/filetti di nasello m > nasello m | nasello
haddock:
  is: white-fish
  contains: [fish]
  pieceG: 150
  safety: cook
  en: haddock fillet/haddock fillets > haddock | haddock
  es: filete de eglefino/filetes de eglefino m > eglefino m | eglefino
  pt: filé de hadoque/filés de hadoque m > hadoque m | hadoque
  pt-PT: filete de arinca/filetes de arinca m > arinca f | arinca
  fr: filet d'églefin/filets d'églefin m > églefin m | églefin, aiglefin
  de: Schellfischfilet/Schellfischfilets n > Schellfisch m | Schellfisch
  it: filetto di eglefino/filetti di eglefino m > eglefino m | eglefino
pollock:
  is: white-fish
  contains: [fish]
  pieceG: 140
  safety: cook
  en: pollock fillet/pollock fillets > fish | pollock, pollack, coley, saithe, Alaska pollock
  es: filete de abadejo/filetes de abadejo m > abadejo m | abadejo, fogonero, abadejo de Alaska
  pt: filé de polaca/filés de polaca m > peixe m | polaca do Alasca, abadejo, filé de abadejo
  pt-PT: filete de paloco/filetes de paloco m > peixe m | paloco, escamudo
  fr: filet de lieu/filets de lieu m > poisson m | lieu noir, lieu jaune, colin d'Alaska, goberge
  de: Seelachsfilet/Seelachsfilets n > Seelachs m | Seelachs, Alaska-Seelachs, Alaska-Seelachsfilet
  it: filetto di merluzzo d'Alaska/filetti di merluzzo d'Alaska m > merluzzo m | merluzzo d'Alaska, merluzzo carbonaro, pollack
whiting:
  is: white-fish
  contains: [fish]
  pieceG: 120
  safety: cook
  en: whiting fillet/whiting fillets > whiting | whiting
  es: filete de merlán/filetes de merlán m > pescado m | merlán, bacaladilla
  pt: filé de badejo/filés de badejo m > badejo m | badejo
  pt-PT: filete de badejo/filetes de badejo m > badejo m
  fr: filet de merlan/filets de merlan m > merlan m | merlan
  de: Wittlingfilet/Wittlingfilets n > Fisch m | Wittling, Merlan
  it: filetto di merlano/filetti di merlano m > pesce m | merlano
tilapia:
  is: white-fish
  contains: [fish]
  pieceG: 130
  safety: cook
  en: tilapia fillet/tilapia fillets > tilapia | tilapia
  es: filete de tilapia/filetes de tilapia m > tilapia f | tilapia, mojarra
  pt: filé de tilápia/filés de tilápia m > tilápia f | tilápia, Saint Peter
  pt-PT: filete de tilápia/filetes de tilápia m > tilápia f
  fr: filet de tilapia/filets de tilapia m > tilapia m | tilapia
  de: Tilapiafilet/Tilapiafilets n > Fisch m | Tilapia
  it: filetto di tilapia/filetti di tilapia m > tilapia f | tilapia
pangasius:
  is: white-fish
  contains: [fish]
  pieceG: 150
  safety: cook
  en: basa fillet/basa fillets > fish | basa, pangasius, river cobbler
  en-US: swai fillet/swai fillets > fish | swai
  es: filete de panga/filetes de panga m > pescado m | panga, basa, pangasius
  pt: filé de panga/filés de panga m > peixe m | panga, pangasius
  pt-PT: filete de panga/filetes de panga m > peixe m
  fr: filet de panga/filets de panga m > poisson m | panga, pangasius
  de: Pangasiusfilet/Pangasiusfilets n > Fisch m | Pangasius
  it: filetto di pangasio/filetti di pangasio m > pesce m | pangasio
catfish:
  is: white-fish
  contains: [fish]
  pieceG: 160
  safety: cook
  en: catfish fillet/catfish fillets > catfish | catfish
  es: filete de bagre/filetes de bagre m > bagre m | bagre, surubí, pez gato
  pt: filé de bagre/filés de bagre m > peixe m | bagre, pintado, surubim, peixe-gato
  pt-PT: filete de bagre/filetes de bagre m > peixe m
  fr: filet de silure/filets de silure m > poisson m | silure, poisson-chat
  de: Welsfilet/Welsfilets n > Wels m | Wels, Waller
  it: filetto di pesce gatto/filetti di pesce gatto m > pesce m | pesce gatto
sea-bass:
  is: white-fish
  contains: [fish]
  pieceG: 130
  safety: cook
  en: sea bass fillet/sea bass fillets > sea bass | sea bass, seabass, branzino, striped bass, barramundi
  es: filete de lubina/filetes de lubina m > lubina f | lubina, róbalo
  es-419: filete de róbalo/filetes de róbalo m > róbalo m
  pt: filé de robalo/filés de robalo m > robalo m | robalo
  pt-PT: filete de robalo/filetes de robalo m > robalo m
  fr: filet de bar/filets de bar m > bar m | loup de mer, bar de ligne
  de: Wolfsbarschfilet/Wolfsbarschfilets n > Wolfsbarsch m | Wolfsbarsch, Loup de mer, Branzino
  it: filetto di branzino/filetti di branzino m > branzino m | branzino, spigola, filetti di spigola
sea-bream:
  is: white-fish
  contains: [fish]
  pieceG: 130
  safety: cook
  en: sea bream fillet/sea bream fillets > sea bream | sea bream, bream, gilthead bream, porgy
  es: filete de dorada/filetes de dorada m > dorada f | dorada, besugo
  pt: filé de dourada/filés de dourada m > dourada f | dourada
  pt-PT: filete de dourada/filetes de dourada m > dourada f | sargo, besugo
  fr: filet de daurade/filets de daurade m > daurade f | daurade, dorade, filet de dorade, daurade royale
  de: Doradenfilet/Doradenfilets n > Dorade f ^Doraden | Dorade, Goldbrasse
  it: filetto di orata/filetti di orata m > orata f | orata, orate, sarago
snapper:
  is: white-fish
  contains: [fish]
  pieceG: 160
  safety: cook
  en: snapper fillet/snapper fillets > snapper | snapper, red snapper
  es: filete de pargo/filetes de pargo m > pargo m | pargo, pargo rojo
  es-MX: filete de huachinango/filetes de huachinango m > huachinango m | huachinango
  pt: filé de pargo/filés de pargo m > pargo m | pargo, cioba
  pt-PT: filete de pargo/filetes de pargo m > pargo m
  fr: filet de vivaneau/filets de vivaneau m > vivaneau m | vivaneau
  de: Red-Snapper-Filet/Red-Snapper-Filets n > Fisch m | Red Snapper, Schnapper
  it: filetto di dentice/filetti di dentice m > dentice m | dentice
grouper:
  is: white-fish
  contains: [fish]
  pieceG: 170
  safety: cook
  en: grouper fillet/grouper fillets > grouper | grouper
  es: filete de mero/filetes de mero m > mero m | mero, cherna
  pt: filé de garoupa/filés de garoupa m > garoupa f | garoupa, cherne
  pt-PT: filete de garoupa/filetes de garoupa m > garoupa f
  fr: filet de mérou/filets de mérou m > mérou m | mérou
  de: Zackenbarschfilet/Zackenbarschfilets n > Fisch m | Zackenbarsch
  it: filetto di cernia/filetti di cernia m > cernia f | cernia
corvina:
  is: white-fish
  contains: [fish]
  pieceG: 170
  safety: cook
  en: corvina fillet/corvina fillets > fish | corvina, meagre, croaker, stone bass
  es: filete de corvina/filetes de corvina m > corvina f | corvina
  pt: filé de corvina/filés de corvina m > corvina f | corvina
  pt-PT: filete de corvina/filetes de corvina m > corvina f
  fr: filet de maigre/filets de maigre m > poisson m | courbine
  de: Adlerfischfilet/Adlerfischfilets n > Fisch m | Adlerfisch
  it: filetto di ombrina/filetti di ombrina m > ombrina f | ombrina
halibut:
  is: white-fish
  contains: [fish]
  pieceG: 170
  safety: cook
  en: halibut fillet/halibut fillets > halibut | halibut, halibut steak
  es: filete de fletán/filetes de fletán m > fletán m | fletán, halibut
  pt: filé de halibute/filés de halibute m > peixe m | halibute, alabote
  pt-PT: filete de halibute/filetes de halibute m > peixe m
  fr: filet de flétan/filets de flétan m > flétan m | flétan
  de: Heilbuttfilet/Heilbuttfilets n > Heilbutt m | Heilbutt
  it: filetto di halibut/filetti di halibut m > halibut m | halibut, ippoglosso
sole:
  is: white-fish
  contains: [fish]
  pieceG: 100
  safety: cook
  en: sole fillet/sole fillets > sole | sole, Dover sole, lemon sole
  es: filete de lenguado/filetes de lenguado m > lenguado m | lenguado, filetes de gallo
  pt: filé de linguado/filés de linguado m > linguado m | linguado
  pt-PT: filete de linguado/filetes de linguado m > linguado m
  fr: filet de sole/filets de sole m > sole f | sole, limande
  de: Seezungenfilet/Seezungenfilets n > Seezunge f ^Seezungen | Seezunge, Rotzunge
  it: filetto di sogliola/filetti di sogliola m > sogliola f | sogliola, sogliole
plaice:
  is: white-fish
  contains: [fish]
  pieceG: 120
  safety: cook
  en: plaice fillet/plaice fillets > plaice | plaice
  en-US: flounder fillet/flounder fillets > flounder | flounder
  es: filete de platija/filetes de platija m > pescado m | platija, solla
  pt: filé de solha/filés de solha m > solha f | solha
  pt-PT: filete de solha/filetes de solha m > solha f
  fr: filet de carrelet/filets de carrelet m > carrelet m | carrelet, plie
  de: Schollenfilet/Schollenfilets n > Scholle f ^Schollen | Scholle, Flunder
  it: filetto di platessa/filetti di platessa m > platessa f | platessa
turbot:
  is: white-fish
  contains: [fish]
  pieceG: 160
  safety: cook
  en: turbot fillet/turbot fillets > turbot | turbot
  es: filete de rodaballo/filetes de rodaballo m > rodaballo m | rodaballo
  pt: filé de pregado/filés de pregado m > peixe m | pregado, rodovalho
  pt-PT: filete de pregado/filetes de pregado m > peixe m
  fr: filet de turbot/filets de turbot m > turbot m | turbot
  de: Steinbuttfilet/Steinbuttfilets n > Steinbutt m | Steinbutt
  it: filetto di rombo/filetti di rombo m > rombo m | rombo
monkfish:
  is: white-fish
  contains: [fish]
  safety: cook
  en: monkfish | monkfish tail, monkfish fillet
  es: rape m | cola de rape, pixín
  pt: tamboril m | peixe-sapo
  fr: lotte f | queue de lotte, baudroie
  de: Seeteufel m | Seeteufelfilet
  it: coda di rospo f | rana pescatrice
redfish:
  is: white-fish
  contains: [fish]
  pieceG: 140
  safety: cook
  en: redfish fillet/redfish fillets > fish | redfish, ocean perch, rockfish
  es: filete de gallineta/filetes de gallineta m > pescado m | gallineta, cabracho
  pt: filé de cantarilho/filés de cantarilho m > peixe m | cantarilho, red fish
  pt-PT: filete de cantarilho/filetes de cantarilho m > peixe m
  fr: filet de sébaste/filets de sébaste m > poisson m | sébaste, rascasse
  de: Rotbarschfilet/Rotbarschfilets n > Rotbarsch m | Rotbarsch, Goldbarsch
  it: filetto di scorfano/filetti di scorfano m > scorfano m | scorfano
zander:
  is: white-fish
  contains: [fish]
  pieceG: 150
  safety: cook
  en: zander fillet/zander fillets > fish | zander, pike-perch
  en-US: walleye fillet/walleye fillets > fish | walleye
  es: filete de lucioperca/filetes de lucioperca m > pescado m | lucioperca
  pt: filé de lucioperca/filés de lucioperca m > peixe m | lucioperca
  pt-PT: filete de lucioperca/filetes de lucioperca m > peixe m
  fr: filet de sandre/filets de sandre m > sandre m | sandre
  fr-CA: filet de doré/filets de doré m > doré m
  de: Zanderfilet/Zanderfilets n > Zander m | Zander
  it: filetto di lucioperca/filetti di lucioperca m > pesce m | lucioperca
perch:
  is: white-fish
  contains: [fish]
  pieceG: 100
  safety: cook
  en: perch fillet/perch fillets > perch | perch, Nile perch
  es: filete de perca/filetes de perca m > perca f | perca
  pt: filé de perca/filés de perca m > perca f | perca
  pt-PT: filete de perca/filetes de perca m > perca f
  fr: filet de perche/filets de perche m > perche f | perche, perche du Nil
  de: Barschfilet/Barschfilets n > Barsch m | Barsch, Viktoriabarsch
  de-CH: Eglifilet/Eglifilets n > Egli m | Egli
  it: filetto di persico/filetti di persico m > persico m | persico, pesce persico
mahi-mahi:
  is: white-fish
  contains: [fish]
  pieceG: 170
  safety: cook
  en: mahi-mahi fillet/mahi-mahi fillets > fish | mahi-mahi
  es: filete de lampuga/filetes de lampuga m > pescado m | lampuga, mahi mahi
  es-419: filete de dorado/filetes de dorado m > pescado m
  pt: filé de dourado/filés de dourado m > peixe m | dourado-do-mar
  pt-PT: filete de dourado/filetes de dourado m > peixe m
  fr: filet de mahi-mahi/filets de mahi-mahi m > poisson m | mahi-mahi, dorade coryphène
  de: Mahi-Mahi-Filet/Mahi-Mahi-Filets n > Fisch m | Mahi-Mahi, Goldmakrele
  it: filetto di lampuga/filetti di lampuga m > lampuga f | lampuga
conger:
  is: white-fish
  contains: [fish]
  safety: cook
  en: conger eel > fish | conger
  es: congrio m | congrio dorado, filete de congrio
  pt: congro m | safio, congro-rosa
  fr: congre m
  de: Meeraal m
  it: grongo m
dogfish:
  is: white-fish
  contains: [fish]
  safety: cook
  en: rock salmon > fish | huss
  en-US: dogfish > fish
  es: cazón m
  pt: cação m | posta de cação, postas de cação
  fr: roussette f | saumonette
  de: Dornhai m
  it: palombo m
pomfret:
  is: white-fish
  contains: [fish]
  pieceG: 160
  safety: cook
  en: pomfret fillet/pomfret fillets > fish | pomfret
  es: filete de palometa/filetes de palometa m > palometa f | palometa, japuta
  es-CL: filete de reineta/filetes de reineta m > reineta f | reineta
  pt: filé de xaputa/filés de xaputa m > peixe m | xaputa
  pt-PT: filete de xaputa/filetes de xaputa m > peixe m
  fr: filet de castagnole/filets de castagnole m > poisson m | castagnole
  de: Brachsenmakrelenfilet/Brachsenmakrelenfilets n > Fisch m | Brachsenmakrele
  it: filetto di pesce castagna/filetti di pesce castagna m > pesce m | pesce castagna
red-mullet:
  contains: [fish]
  pieceG: 70
  safety: cook
  en: red mullet fillet/red mullet fillets > red mullet | red mullet
  es: filete de salmonete/filetes de salmonete m > salmonete m | salmonete
  pt: filé de trilha/filés de trilha m > peixe m
  pt-PT: filete de salmonete/filetes de salmonete m > salmonete m | salmonete
  fr: filet de rouget/filets de rouget m > rouget m | rouget, rouget barbet
  de: Rotbarbenfilet/Rotbarbenfilets n > Rotbarbe f ^Rotbarben | Rotbarbe
  it: filetto di triglia/filetti di triglia m > triglia f | triglia, triglie
whole-fish:
  contains: [fish]
  pieceG: 500
  safety: cook
  en: whole fish/whole fish > fish | whole sea bass, whole sea bream, whole snapper, whole branzino
  es: pescado entero/pescados enteros m > pescado m | dorada entera, lubina entera
  pt: peixe inteiro/peixes inteiros m > peixe m | robalo inteiro, dourada inteira, tainha
  fr: poisson entier/poissons entiers m > poisson m | daurade entière, dorade entière, bar entier
  de: ganzer Fisch/ganze Fische m > Fisch m ^Fisch | ganze Dorade, ganzer Wolfsbarsch
  it: pesce intero/pesci interi m > pesce m | orata intera, branzino intero
skate:
  contains: [fish]
  pieceG: 250
  safety: cook
  en: skate wing/skate wings > skate | ray wing
  es: ala de raya/alas de raya f > raya f | raya
  pt: arraia f
  pt-PT: raia f
  fr: aile de raie/ailes de raie f > raie f | raie
  de: Rochenflügel/Rochenflügel m | Rochen
  it: ala di razza/ali di razza f > razza f
carp:
  contains: [fish]
  safety: cook
  pieceG: 1500
  en: carp | carp fillet
  es: carpa/carpas f
  pt: carpa/carpas f
  fr: carpe/carpes f
  de: Karpfen/Karpfen m | Karpfenfilet
  it: carpa/carpe f
eel:
  contains: [fish]
  safety: cook
  pieceG: 800
  en: eel/eels
  es: anguila/anguilas f
  pt: enguia/enguias f
  fr: anguille/anguilles f
  de: Aal/Aale m
  it: anguilla/anguille f | capitone
salmon:
  contains: [fish]
  pieceG: 140
  byWeight: true
  safety: cook
  en: salmon fillet/salmon fillets > salmon | salmon, salmon steak, side of salmon, wild salmon, sockeye salmon, Atlantic salmon, salmon fillets skin on, skin-on salmon fillets
  es: lomo de salmón/lomos de salmón m > salmón m | salmón, rodajas de salmón, suprema de salmón
  es-419: filete de salmón/filetes de salmón m > salmón m
  pt: filé de salmão/filés de salmão m > salmão m | salmão, posta de salmão, postas de salmão
  pt-PT: lombo de salmão/lombos de salmão m > salmão m
  fr: pavé de saumon/pavés de saumon m > saumon m | saumon, filet de saumon, filets de saumon, darne de saumon, dos de saumon
  fr-CA: filet de saumon/filets de saumon m > saumon m
  de: Lachsfilet/Lachsfilets n > Lachs m | Lachs, Wildlachs, Lachssteak, Wildlachsfilet
  it: filetto di salmone/filetti di salmone m > salmone m | salmone, trancio di salmone, tranci di salmone
trout-fillet:
  is: salmon
  contains: [fish]
  pieceG: 130
  byWeight: true
  safety: cook
  en: trout fillet/trout fillets > trout | sea trout, steelhead, ocean trout, salmon trout, Arctic char
  es: filete de trucha/filetes de trucha m > trucha f | trucha asalmonada
  pt: filé de truta/filés de truta m > truta f | truta salmonada
  pt-PT: filete de truta/filetes de truta m > truta f
  fr: filet de truite/filets de truite m > truite f | pavé de truite, truite saumonée, omble chevalier
  de: Forellenfilet/Forellenfilets n > Forelle f ^Forellen | Lachsforelle, Lachsforellenfilet, Saibling, Saiblingsfilet
  it: filetto di trota/filetti di trota m > trota f | trota salmonata, salmerino
trout:
  contains: [fish]
  pieceG: 300
  safety: cook
  en: trout/trout | rainbow trout, whole trout
  es: trucha/truchas f | trucha arcoíris
  pt: truta/trutas f
  fr: truite/truites f | truite arc-en-ciel
  de: Forelle/Forellen f | Regenbogenforelle, Bachforelle
  it: trota/trote f | trota iridea
tuna-steak:
  contains: [fish]
  pieceG: 160
  byWeight: true
  safety: cook
  en: tuna steak/tuna steaks > tuna | fresh tuna, ahi tuna, tuna loin, yellowfin tuna, tuna fillet
  es: filete de atún/filetes de atún m > atún m | atún fresco, lomo de atún, atún rojo, bonito fresco
  pt: posta de atum/postas de atum f > atum m | atum fresco, lombo de atum, filé de atum
  pt-PT: bife de atum/bifes de atum m > atum m
  fr: steak de thon/steaks de thon m > thon m | thon frais, pavé de thon, thon rouge, darne de thon
  de: Thunfischsteak/Thunfischsteaks n > Thunfisch m | frischer Thunfisch, Thunfischfilet
  it: trancio di tonno/tranci di tonno m > tonno m | tonno fresco, filetto di tonno fresco, tonno rosso
swordfish:
  is: tuna-steak
  contains: [fish]
  pieceG: 170
  safety: cook
  en: swordfish steak/swordfish steaks > swordfish | swordfish
  es: filete de pez espada/filetes de pez espada m > pez espada m | pez espada, emperador
  pt: posta de espadarte/postas de espadarte f > espadarte m | espadarte, meca
  fr: steak d'espadon/steaks d'espadon m > espadon m | espadon
  de: Schwertfischsteak/Schwertfischsteaks n > Schwertfisch m | Schwertfisch
  it: trancio di pesce spada/tranci di pesce spada m > pesce spada m | pesce spada
mackerel:
  contains: [fish]
  pieceG: 300
  safety: cook
  en: mackerel/mackerel | mackerel fillet, fresh mackerel
  es: caballa/caballas f | verdel, filetes de caballa, caballa fresca
  pt: cavalinha/cavalinhas f
  pt-PT: cavala/cavalas f | sarda
  fr: maquereau/maquereaux m | filet de maquereau, maquereau frais
  de: Makrele/Makrelen f | Makrelenfilet
  it: sgombro/sgombri m | sgombro fresco, maccarello
horse-mackerel:
  is: mackerel
  contains: [fish]
  pieceG: 200
  safety: cook
  en: horse mackerel/horse mackerel | scad
  es: jurel/jureles m | chicharro
  es-CL: jurel fresco/jureles frescos m > jurel/jureles m
  pt: carapau/carapaus m | chicharro, xixarro
  fr: chinchard/chinchards m
  de: Stöcker/Stöcker m | Bastardmakrele
  it: sugarello/sugarelli m
fresh-sardine:
  contains: [fish]
  pieceG: 70
  safety: cook
  en: fresh sardine/fresh sardines > sardine/sardines | whole sardines
  es: sardina fresca/sardinas frescas f > sardina/sardinas f | parrochas
  pt: sardinha fresca/sardinhas frescas f > sardinha/sardinhas f | petinga
  fr: sardine fraîche/sardines fraîches f > sardine/sardines f
  de: frische Sardine/frische Sardinen f > Sardine/Sardinen f ^Sardinen
  it: sarda/sarde f | sardine fresche, sarde fresche
fresh-anchovy:
  contains: [fish]
  pieceG: 15
  safety: cook
  en: fresh anchovy/fresh anchovies > anchovy/anchovies
  es: boquerón/boquerones m | anchoas frescas, bocartes
  pt: manjuba/manjubas f
  pt-PT: biqueirão/biqueirões m
  fr: anchois frais/anchois frais m > anchois/anchois m
  de: frische Sardelle/frische Sardellen f > Sardelle/Sardellen f ^Sardellen
  it: alice fresca/alici fresche f > alice/alici f | alici, acciughe fresche
herring:
  contains: [fish]
  pieceG: 180
  safety: cook
  en: herring/herrings | fresh herring, herring fillet
  es: arenque/arenques m
  pt: arenque/arenques m
  fr: hareng/harengs m | hareng frais
  de: Hering/Heringe m ^Herings | grüner Hering
  it: aringa/aringhe f
whitebait:
  contains: [fish]
  safety: cook
  en: whitebait | sprats, smelt
  es: pescaditos mp | chanquetes, pescaíto, cornalitos
  pt: peixinhos para fritar mp > peixinhos mp | lambari, jaquinzinhos
  fr: éperlan/éperlans m | petite friture
  de: Stint/Stinte m
  it: latterini mp | bianchetti
fish-bone:
  contains: [fish]
  safety: cook
  en: fish bones p | fish heads, fish trimmings, fish frames
  es: espinas de pescado fp | cabeza de pescado, morralla, pescado de roca
  pt: espinhas de peixe fp | cabeça de peixe, carcaça de peixe
  fr: arêtes de poisson fp | parures de poisson, têtes de poisson
  de: Fischkarkasse/Fischkarkassen f | Fischgräten, Fischabschnitte
  it: lische di pesce fp | teste di pesce, scarti di pesce
smoked-salmon:
  contains: [fish]
  pieceG: 25
  en: smoked salmon > salmon = smoked salmon | lox, gravlax, gravadlax, hot-smoked salmon, smoked salmon trimmings
  es: salmón ahumado m > salmón m = salmón ahumado m | salmón marinado
  pt: salmão defumado m > salmão m = salmão defumado m
  pt-PT: salmão fumado m > salmão m = salmão fumado m
  fr: saumon fumé m > saumon m = saumon fumé m | gravlax, lardons de saumon
  de: Räucherlachs m > Lachs m = Räucherlachs m | geräucherter Lachs, Graved Lachs, Stremellachs
  de-CH: Rauchlachs m > Lachs m = Rauchlachs m
  it: salmone affumicato m > salmone m = salmone affumicato m
smoked-trout:
  is: smoked-salmon
  contains: [fish]
  en: smoked trout > trout = smoked trout
  es: trucha ahumada f > trucha f = trucha ahumada f
  pt: truta defumada f > truta f = truta defumada f
  pt-PT: truta fumada f > truta f = truta fumada f
  fr: truite fumée f > truite f = truite fumée f
  de: Räucherforelle f > Forelle f = Räucherforelle f ^Räucherforellen | geräucherte Forelle, geräuchertes Forellenfilet
  it: trota affumicata f > trota f = trota affumicata f
smoked-mackerel:
  contains: [fish]
  pieceG: 80
  en: smoked mackerel > mackerel = smoked mackerel | smoked mackerel fillets, peppered mackerel
  es: caballa ahumada f > caballa f = caballa ahumada f
  pt: cavalinha defumada f > cavalinha f = cavalinha defumada f
  pt-PT: cavala fumada f > cavala f = cavala fumada f
  fr: maquereau fumé m > maquereau m = maquereau fumé m
  de: Räuchermakrele f > Makrele f = Räuchermakrele f ^Räuchermakrelen | geräucherte Makrele, Pfeffermakrele
  it: sgombro affumicato m > sgombro m = sgombro affumicato m
smoked-haddock:
  contains: [fish]
  pieceG: 150
  safety: cook
  en: smoked haddock > haddock = smoked haddock | smoked haddock fillet, finnan haddie, smoked cod
  es: bacalao ahumado m > bacalao m = bacalao ahumado m | eglefino ahumado
  es-AR: abadejo ahumado m > abadejo m = abadejo ahumado m
  pt: hadoque defumado m > hadoque m = hadoque defumado m | haddock defumado
  pt-PT: arinca fumada f > arinca f = arinca fumada f
  fr: haddock m | églefin fumé
  fr-CA: aiglefin fumé m > aiglefin m = aiglefin fumé m
  de: geräucherter Schellfisch m > Schellfisch m = geräucherter Schellfisch m ^Schellfisch
  it: eglefino affumicato m > eglefino m = eglefino affumicato m
smoked-herring:
  contains: [fish]
  pieceG: 100
  en: kipper/kippers | smoked herring
  es: arenque ahumado/arenques ahumados m > arenque/arenques m
  pt: arenque defumado/arenques defumados m > arenque/arenques m
  pt-PT: arenque fumado/arenques fumados m > arenque/arenques m
  fr: hareng fumé/harengs fumés m > hareng/harengs m | hareng saur, filets de hareng, hareng doux
  de: Bückling/Bücklinge m | Räucherhering, geräucherter Hering
  it: aringa affumicata/aringhe affumicate f > aringa/aringhe f
pickled-herring:
  contains: [fish]
  pieceG: 60
  en: pickled herring/pickled herrings > herring | rollmops, matjes, soused herring
  es: arenque marinado/arenques marinados m > arenque/arenques m | arenques en vinagre
  pt: arenque em conserva/arenques em conserva m > arenque/arenques m | rollmops
  fr: hareng mariné/harengs marinés m > hareng/harengs m | rollmops, maatjes
  de: Matjesfilet/Matjesfilets n > Matjes m | Matjes, Bismarckhering, Rollmops, Heringsfilet, Salzhering, eingelegter Hering, Brathering
  it: aringa marinata/aringhe marinate f > aringa/aringhe f
salt-cod:
  contains: [fish]
  safety: cook
  en: salt cod > cod = salt cod | salted cod, saltfish, bacalao, bacalhau, baccalà
  es: bacalao salado m > bacalao m = bacalao salado m | bacalao, bacalao desalado, bacalao en salazón, migas de bacalao, bacalao seco
  pt: bacalhau salgado m > bacalhau m | bacalhau, bacalhau dessalgado, bacalhau demolhado, bacalhau desfiado, lombo de bacalhau, postas de bacalhau, bacalhau seco
  fr: morue salée f > morue f | morue, morue dessalée, morue séchée
  de: Klippfisch m | Stockfisch, Bacalhau, gesalzener Kabeljau
  it: baccalà m | baccalà dissalato, baccalà ammollato, stoccafisso, merluzzo salato
tuna:
  contains: [fish]
  en: tinned tuna > tuna | tuna, tuna fish, tuna in oil, tuna in brine, tuna in water, tuna chunks, tuna in olive oil, albacore tuna, tuna in spring water, tuna in sunflower oil
  en-US: canned tuna > tuna
  en-AU: canned tuna > tuna
  es: atún en lata m > atún m | atún, atún en conserva, atún en aceite, atún al natural, atún claro, bonito del norte, bonito, atún en agua, atún enlatado, ventresca, atún en aceite de oliva, atún en aceite de girasol, atún en escabeche
  pt: atum em lata m > atum m | atum, atum em conserva, atum sólido, atum ralado, atum em óleo, atum ao natural, atum enlatado, atum em azeite
  fr: thon en boîte m > thon m | thon, thon au naturel, thon à l'huile, miettes de thon, thon albacore, thon en canne
  fr-CA: thon en conserve m > thon m
  de: Thunfisch aus der Dose m > Thunfisch m | Thunfisch, Dosenthunfisch, Thunfisch in Öl, Thunfisch im eigenen Saft, Tunfisch
  de-CH: Thon aus der Dose m > Thon m | Thon
  it: tonno in scatola m > tonno m | tonno, tonno sott'olio, tonno al naturale, tonno all'olio d'oliva, tonno in olio d'oliva, tonno in olio di oliva
canned-salmon:
  is: tuna
  contains: [fish]
  en: tinned salmon > salmon | pink salmon, red salmon
  en-US: canned salmon > salmon
  en-AU: canned salmon > salmon
  es: salmón en lata m > salmón m | salmón en conserva, salmón al natural
  pt: salmão em lata m > salmão m | salmão em conserva
  fr: saumon en boîte m > saumon m | saumon en conserve, saumon en canne
  fr-CA: saumon en conserve m > saumon m
  de: Lachs aus der Dose m > Lachs m | Dosenlachs
  it: salmone in scatola m > salmone m | salmone al naturale
canned-mackerel:
  is: tuna
  contains: [fish]
  en: tinned mackerel > mackerel | mackerel in oil
  en-US: canned mackerel > mackerel
  en-AU: canned mackerel > mackerel
  es: caballa en lata f > caballa f | caballa en aceite, caballa en conserva, melva
  es-CL: jurel en lata m > jurel m | jurel, jurel en tarro
  pt: cavalinha em lata f > cavalinha f
  pt-PT: cavala em conserva f > cavala f | filetes de cavala
  fr: maquereau en boîte m > maquereau m | maquereau en conserve, maquereaux au vin blanc, maquereau en canne
  fr-CA: maquereau en conserve m > maquereau m
  de: Makrele aus der Dose f > Makrele f ^Makrelen | Makrelenfilets in Öl
  it: sgombro in scatola m > sgombro m | sgombro sott'olio, filetti di sgombro
sardine:
  contains: [fish]
  pieceG: 25
  en: tinned sardine/tinned sardines > sardine/sardines | sardines, sardines in oil, pilchards, sardines in tomato sauce
  en-US: canned sardine/canned sardines > sardine/sardines
  en-AU: canned sardine/canned sardines > sardine/sardines
  es: sardina en lata/sardinas en lata f > sardina/sardinas f | sardinas, sardinas en aceite, sardinillas, sardinas en conserva
  pt: sardinha em lata/sardinhas em lata f > sardinha/sardinhas f = sardinha f | sardinha, sardinha em conserva, sardinha em óleo, sardinha enlatada
  pt-PT: sardinha em lata/sardinhas em lata f > sardinha/sardinhas f
  fr: sardine à l'huile/sardines à l'huile f > sardine/sardines f | sardines, sardines en boîte, sardines en conserve, sardines en canne
  de: Ölsardine/Ölsardinen f > Sardine/Sardinen f | Sardinen, Sardinen aus der Dose, Sardinen in Öl
  it: sardina sott'olio/sardine sott'olio f > sardina/sardine f | sardine, sardine in scatola
anchovy:
  contains: [fish]
  pieceG: 4
  en: anchovy fillet/anchovy fillets > anchovy/anchovies | anchovy, anchovies, anchovies in oil, salted anchovies, tinned anchovies, canned anchovies, anchovy paste
  es: filete de anchoa/filetes de anchoa m > anchoa/anchoas f | anchoas, anchoas en aceite, anchoas en salazón, anchoas en lata
  pt: filé de anchova/filés de anchova m > anchova/anchovas f | anchovas, aliche, anchovas em conserva
  pt-PT: filete de anchova/filetes de anchova m > anchova/anchovas f
  fr: filet d'anchois/filets d'anchois m > anchois/anchois m | anchois, anchois à l'huile, anchois au sel, crème d'anchois
  de: Sardellenfilet/Sardellenfilets n > Sardelle/Sardellen f | Sardellen, Anchovis, Sardellen in Öl, Sardellenpaste
  it: filetto di acciuga/filetti di acciuga m > acciuga/acciughe f | acciuga, acciughe, acciughe sott'olio, alici sott'olio, filetti di alici, acciughe sotto sale, filetti d'acciuga, pasta d'acciughe, pasta di acciughe
marinated-anchovy:
  contains: [fish]
  pieceG: 6
  en: marinated anchovy/marinated anchovies > anchovy/anchovies | white anchovies, boquerones
  es: boquerón en vinagre/boquerones en vinagre m > boquerón/boquerones m
  pt: anchova marinada/anchovas marinadas f > anchova/anchovas f
  fr: anchois mariné/anchois marinés m > anchois/anchois m
  de: marinierte Sardelle/marinierte Sardellen f > Sardelle/Sardellen f
  it: alice marinata/alici marinate f > alice/alici f
fish-roe:
  contains: [fish]
  alike: true
  en: fish roe > roe | roe, lumpfish roe, tobiko, masago, caviar
  es: huevas de pescado fp > huevas fp | huevas, caviar, huevas de lumpo, sucedáneo de caviar
  pt: ovas de peixe fp > ovas fp | ovas, caviar, massago
  fr: œufs de poisson mp | œufs de lump, caviar, tobiko
  de: Fischrogen m > Rogen m | Rogen, Kaviar, Seehasenrogen
  it: uova di pesce fp | caviale, uova di lompo
salmon-roe:
  is: fish-roe
  contains: [fish]
  en: salmon roe > roe | ikura, trout roe, salmon caviar
  es: huevas de salmón fp > huevas fp | huevas de trucha
  pt: ovas de salmão fp > ovas fp | ikura
  fr: œufs de saumon mp | œufs de truite
  de: Lachskaviar m > Kaviar m | Forellenkaviar, Lachsrogen, Ketakaviar
  it: uova di salmone fp | uova di trota
bottarga:
  contains: [fish]
  en: bottarga
  es: botarga f | hueva de mújol, hueva seca
  pt: butarga f | bottarga
  fr: poutargue f | boutargue
  de: Bottarga f
  it: bottarga f | bottarga di muggine, bottarga di tonno
bonito-flakes:
  contains: [fish]
  en: bonito flakes p | katsuobushi, dried bonito
  es: copos de bonito seco mp | katsuobushi, copos de bonito, hojuelas de bonito
  pt: flocos de bonito mp | katsuobushi
  fr: bonite séchée f | katsuobushi, flocons de bonite
  de: Bonitoflocken p | Katsuobushi
  it: katsuobushi m | fiocchi di bonito, scaglie di tonnetto
mojama:
  contains: [fish]
  sold: [ES, PT]
  en: mojama
  es: mojama f | mojama de atún
  pt: muxama f
  fr: mojama f
  de: Mojama f
  it: mosciame m
