onion:
  contains: []
  alike: true
  pieceG: 150
  en: onion/onions | yellow onion, brown onion, white onion, sweet onion, Spanish onion, cooking onion, Vidalia onion
  es: cebolla/cebollas f | cebolla blanca, cebolla amarilla, cebolla dulce, cebolla cabezona, cebolla de huevo
  pt: cebola/cebolas f | cebola branca, cebola amarela, cebola doce
  fr: oignon/oignons m | oignon jaune, oignon blanc, oignon doux, ognon
  de: Zwiebel/Zwiebeln f | Speisezwiebel, Gemüsezwiebel, gelbe Zwiebel, weiße Zwiebel, Haushaltszwiebel, Küchenzwiebel
  it: cipolla/cipolle f | cipolla bianca, cipolle bianche, cipolla dorata, cipolle dorate, cipolla ramata
red-onion:
  is: onion
  contains: []
  pieceG: 130
  en: red onion/red onions > onion/onions | purple onion
  es: cebolla morada/cebollas moradas f > cebolla/cebollas f | cebolla roja, cebolla colorada
  es-PE: cebolla roja/cebollas rojas f > cebolla/cebollas f
  pt: cebola roxa/cebolas roxas f > cebola/cebolas f | cebola vermelha
  fr: oignon rouge/oignons rouges m > oignon/oignons m
  de: rote Zwiebel/rote Zwiebeln f > Zwiebel/Zwiebeln f ^Zwiebel
  it: cipolla rossa/cipolle rosse f > cipolla/cipolle f | cipolla di Tropea, cipolle di Tropea
shallot:
  is: onion
  contains: []
  pieceG: 35
  en: shallot/shallots | banana shallot, echalion, eschalot, French shallot
  en-AU: French shallot/French shallots
  es: chalota/chalotas f | escalonia, chalote
  es-AR: echalote/echalotes m
  es-MX: echalote/echalotes m
  pt: chalota/chalotas f | echalota, échalote
  fr: échalote/échalotes f | échalion, échalote grise
  fr-CA: échalote française/échalotes françaises f
  de: Schalotte/Schalotten f | Eschalotte
  it: scalogno/scalogni m = scalogno m
pearl-onion:
  contains: []
  pieceG: 15
  en: baby onion/baby onions | button onions, pickling onions
  en-US: pearl onion/pearl onions
  es: cebollita francesa/cebollitas francesas f > cebollita/cebollitas f | cebolla perla
  pt: cebola pérola/cebolas pérola f | minicebola, cebola pirulito
  fr: oignon grelot/oignons grelots m | petits oignons
  de: Perlzwiebel/Perlzwiebeln f
  it: cipollina/cipolline f | cipolline borettane
spring-onion:
  contains: []
  pieceG: 15
  cupG: 100
  en: spring onion/spring onions | salad onion, green onion
  en-US: scallion/scallions
  es: cebolleta/cebolletas f | cebolla tierna, cebolla verde
  es-MX: cebollita cambray/cebollitas cambray f | cebolla cambray
  es-AR: cebolla de verdeo/cebollas de verdeo f | verdeo
  es-CL: cebollín/cebollines m
  es-CO: cebolla larga/cebollas largas f | cebolla junca, cebolla de rama
  es-PE: cebolla china/cebollas chinas f
  es-419: cebollín/cebollines m
  pt: cebolinha/cebolinhas f > cebolinha f | cebolinha verde
  pt-PT: cebola nova/cebolas novas f | ceboleto
  fr: oignon nouveau/oignons nouveaux m | cébette, cive, oignon botte
  fr-CA: oignon vert/oignons verts m | échalote verte, échalotes vertes
  de: Frühlingszwiebel/Frühlingszwiebeln f | Lauchzwiebel, Bundzwiebel
  de-AT: Jungzwiebel/Jungzwiebeln f
  it: cipollotto/cipollotti m | cipollotto fresco
garlic:
  contains: []
  pieceG: 4
  en: garlic | garlic cloves, clove of garlic, cloves of garlic, garlic bulb, head of garlic, garlic paste, garlic purée
  es: ajo m | ajos, diente de ajo, dientes de ajo, cabeza de ajo, ajo morado, pasta de ajo
  pt: alho m | dente de alho, dentes de alho, cabeça de alho, alho roxo, pasta de alho
  fr: ail m | gousse d'ail, gousses d'ail, tête d'ail, ail rose, ail blanc
  de: Knoblauch m | Knoblauchzehe, Knoblauchzehen, Knoblauchknolle, Knobi, Knofi, Knoblauchpaste
  it: aglio m | spicchio d'aglio, spicchi d'aglio, spicchio di aglio, spicchi di aglio, testa d'aglio
green-garlic:
  contains: []
  pieceG: 15
  en: green garlic | wet garlic, garlic shoots, garlic scapes
  es: ajo tierno/ajos tiernos m | ajetes
  pt: alho verde m | broto de alho
  fr: aillet m | ail vert
  de: junger Knoblauch m ^Knoblauch | Knoblauchsprossen
  it: aglio novello m | aglietto
leek:
  contains: []
  pieceG: 200
  en: leek/leeks | baby leeks
  es: puerro/puerros m | ajo porro
  es-MX: poro/poros m
  es-PE: poro/poros m
  pt: alho-poró/alhos-porós m > alho-poró m | alho-porro
  pt-PT: alho-francês/alhos-franceses m > alho-francês m
  fr: poireau/poireaux m | blanc de poireau, blancs de poireaux
  de: Lauch m | Porree, Lauchstange, Porreestange
  it: porro/porri m
tomato:
  contains: []
  pieceG: 120
  en: tomato/tomatoes | vine tomatoes, plum tomatoes, Roma tomatoes, beef tomatoes, beefsteak tomatoes, salad tomatoes, heirloom tomatoes, toms
  es: tomate/tomates m | tomate pera, tomate de rama, tomate en rama, tomate de ensalada, tomate perita, tomate chonto, tomate raf, tomate rojo
  es-MX: jitomate/jitomates m | jitomate saladet, jitomate bola, jitomate guaje
  pt: tomate/tomates m | tomate italiano, tomate caqui, tomate chucha, tomate rama, tomate débora, tomate carmem
  fr: tomate/tomates f | tomate grappe, tomates en grappe, tomate ronde, tomate cœur de bœuf, tomate Roma, tomate allongée
  de: Tomate/Tomaten f | Rispentomate, Strauchtomate, Fleischtomate, Romatomate, Eiertomate, Ochsenherztomate
  de-AT: Paradeiser/Paradeiser m
  it: pomodoro/pomodori m | pomodori ramati, pomodori a grappolo, pomodori San Marzano, pomodori cuore di bue, pomodori perini, pomodori da insalata
cherry-tomato:
  is: tomato
  contains: []
  pieceG: 15
  cupG: 150
  en: cherry tomato/cherry tomatoes > tomato/tomatoes = cherry tomato/cherry tomatoes | grape tomatoes, baby plum tomatoes, baby tomatoes, cocktail tomatoes
  es: tomate cherry/tomates cherry m > tomate/tomates m = tomate cherry/tomates cherry m | tomatitos, tomate cereza, tomates cherri
  es-MX: jitomate cherry/jitomates cherry m > jitomate/jitomates m = jitomate cherry/jitomates cherry m
  pt: tomate-cereja/tomates-cereja m > tomate/tomates m = tomate-cereja/tomates-cereja m | tomatinho, tomate grape, tomate cherry
  fr: tomate cerise/tomates cerises f > tomate/tomates f = tomate cerise/tomates cerises f | tomates cocktail
  de: Kirschtomate/Kirschtomaten f > Tomate/Tomaten f = Kirschtomate/Kirschtomaten f | Cherrytomate, Cocktailtomate, Datteltomate, Minitomate, Snacktomate
  de-AT: Kirschparadeiser/Kirschparadeiser m > Paradeiser/Paradeiser m = Kirschparadeiser/Kirschparadeiser m
  it: pomodorino/pomodorini m | ciliegini, datterini, pomodori ciliegini, pomodorini ciliegini, pomodori datterini, pachino
green-tomato:
  contains: []
  pieceG: 120
  en: green tomato/green tomatoes | unripe tomatoes
  es: tomate verde/tomates verdes m
  es-MX: jitomate verde/jitomates verdes m
  pt: tomate verde/tomates verdes m
  fr: tomate verte/tomates vertes f
  de: grüne Tomate/grüne Tomaten f
  it: pomodoro verde/pomodori verdi m
tomatillo:
  contains: []
  pieceG: 40
  sold: [MX, US]
  en: tomatillo/tomatillos | husk tomato
  es: tomatillo/tomatillos m | miltomate, tomate de cáscara
  es-MX: tomate verde/tomates verdes m
  pt: tomatillo/tomatillos m | tomatilho
  fr: tomatille/tomatilles f | tomatillo
  de: Tomatillo/Tomatillos f
  it: tomatillo/tomatillo m
potato:
  contains: []
  alike: true
  pieceG: 170
  safety: cook
  en: potato/potatoes | spuds, white potatoes, floury potatoes, russet potatoes, baking potatoes, Maris Piper, King Edward potatoes, Idaho potatoes, jacket potatoes
  es: patata/patatas f | patata agria, patatas para freír, patata blanca
  es-419: papa/papas f | papa blanca, papa negra, papa pastusa, papa sabanera
  pt: batata/batatas f | batata inglesa, batata asterix, batata branca
  fr: pomme de terre/pommes de terre f | patate, pdt, pommes de terre farineuses, bintje
  de: Kartoffel/Kartoffeln f | mehligkochende Kartoffeln, Speisekartoffeln, Grumbeeren, Ofenkartoffeln, Kartoffeln mehligkochend
  de-AT: Erdapfel/Erdäpfel m ^Erdäpfel
  it: patata/patate f | patate a pasta bianca, patate farinose
waxy-potato:
  is: potato
  contains: []
  pieceG: 120
  safety: cook
  en: waxy potato/waxy potatoes > potato/potatoes | salad potatoes, red potatoes, Yukon Gold, Yukon Gold potatoes, Charlotte potatoes
  es: patata para cocer/patatas para cocer f > patata/patatas f | patata roja, patata monalisa
  es-419: papa de pulpa firme/papas de pulpa firme f > papa/papas f | papa roja
  pt: batata de polpa firme/batatas de polpa firme f > batata/batatas f | batata monalisa, batata ágata, batata para cozinhar
  pt-PT: batata para cozer/batatas para cozer f > batata/batatas f
  fr: pomme de terre à chair ferme/pommes de terre à chair ferme f > pomme de terre/pommes de terre f | pommes de terre charlotte, pommes de terre amandine, ratte
  de: festkochende Kartoffel/festkochende Kartoffeln f > Kartoffel/Kartoffeln f ^Kartoffel | vorwiegend festkochende Kartoffeln, Salatkartoffeln, Kartoffeln festkochend, Kartoffeln vorwiegend festkochend
  de-AT: festkochender Erdapfel/festkochende Erdäpfel m > Erdapfel/Erdäpfel m ^Erdäpfel | speckige Erdäpfel, Kipfler
  it: patata a pasta gialla/patate a pasta gialla f > patata/patate f | patate rosse
new-potato:
  is: potato
  contains: []
  pieceG: 40
  safety: cook
  en: new potato/new potatoes > potato/potatoes | baby potatoes, fingerling potatoes, Jersey Royals, small potatoes
  en-US: baby potato/baby potatoes > potato/potatoes
  es: patata nueva/patatas nuevas f > patata/patatas f | patatas baby, patatas de guarnición, patatitas
  es-419: papa nueva/papas nuevas f > papa/papas f | papines
  es-MX: papa cambray/papas cambray f > papa/papas f
  pt: batata bolinha/batatas bolinha f > batata/batatas f | batatinha, batata calabresa
  pt-PT: batata nova/batatas novas f > batata/batatas f
  fr: pomme de terre nouvelle/pommes de terre nouvelles f > pomme de terre/pommes de terre f | grenailles, pommes de terre grenaille, pommes de terre primeur
  fr-CA: pomme de terre grelot/pommes de terre grelots f > pomme de terre/pommes de terre f
  de: Frühkartoffel/Frühkartoffeln f > Kartoffel/Kartoffeln f | neue Kartoffeln, Drillinge, Babykartoffeln
  de-AT: heuriger Erdapfel/heurige Erdäpfel m > Erdapfel/Erdäpfel m ^Erdäpfel
  it: patata novella/patate novelle f > patata/patate f | patatine novelle
andean-yellow-potato:
  is: potato
  contains: []
  pieceG: 60
  safety: cook
  sold: [CO, PE]
  en: Andean yellow potato/Andean yellow potatoes > potato/potatoes | papa criolla
  es: patata criolla/patatas criollas f > patata/patatas f
  es-419: papa criolla/papas criollas f > papa/papas f
  es-PE: papa amarilla/papas amarillas f > papa/papas f
  pt: batata amarela andina/batatas amarelas andinas f > batata/batatas f
  fr: pomme de terre jaune des Andes/pommes de terre jaunes des Andes f > pomme de terre/pommes de terre f
  de: gelbe Andenkartoffel/gelbe Andenkartoffeln f > Kartoffel/Kartoffeln f ^Kartoffel
  it: patata gialla andina/patate gialle andine f > patata/patate f
sweet-potato:
  contains: []
  pieceG: 250
  safety: cook
  en: sweet potato/sweet potatoes | kumara
  en-US: sweet potato/sweet potatoes | garnet yam, jewel yam
  es: boniato/boniatos m | batata, moniato
  es-419: camote/camotes m
  es-AR: batata/batatas f
  es-CO: batata/batatas f
  pt: batata-doce/batatas-doces f = batata-doce f
  fr: patate douce/patates douces f
  de: Süßkartoffel/Süßkartoffeln f | Batate
  it: patata dolce/patate dolci f | patata americana, patate americane, batata
cassava:
  contains: []
  pieceG: 400
  safety: cook
  en: cassava | yuca, manioc, cassava root
  en-US: yuca
  es: yuca/yucas f | guacamote
  es-AR: mandioca/mandiocas f
  pt: mandioca/mandiocas f = mandioca f | aipim, macaxeira
  fr: manioc m | racine de manioc
  de: Maniok m | Cassava, Yuca, Maniokwurzel
  it: manioca f | cassava, yuca
yam:
  contains: []
  pieceG: 500
  safety: cook
  en: yam/yams = yam | white yam, puna yam, African yam
  es: ñame/ñames m
  pt: cará/carás m = cará m | inhame-da-costa
  pt-PT: inhame africano/inhames africanos m
  fr: igname/ignames f
  de: Yamswurzel/Yamswurzeln f ^Yams | Yams
  it: igname/ignami m
taro:
  contains: []
  pieceG: 150
  safety: cook
  en: taro | eddoes, dasheen, cocoyam, taro root, malanga
  es: malanga/malangas f | taro, yautía, pituca
  pt: inhame/inhames m = inhame m | taro
  fr: taro/taros m | macabo
  de: Taro m | Tarowurzel, Eddo
  it: taro m | colocasia
arracacha:
  contains: []
  pieceG: 120
  safety: cook
  sold: [BR, CO, PE]
  en: arracacha | Peruvian parsnip
  es: arracacha/arracachas f | apio criollo, zanahoria blanca
  pt: mandioquinha/mandioquinhas f = mandioquinha f | batata-baroa, batata-salsa
  fr: arracacha/arracachas f
  de: Arakacha f | Arracacha
  it: arracacha f
ulluco:
  contains: []
  pieceG: 25
  safety: cook
  sold: [PE, CO]
  en: ulluco/ullucos | olluco
  es: olluco/ollucos m | ulluco, papalisa, melloco
  es-CO: chugua/chuguas f
  pt: olluco/ollucos m
  fr: ulluque/ulluques m | olluco
  de: Olluco/Ollucos m
  it: ulluco m
carrot:
  contains: []
  pieceG: 80
  en: carrot/carrots | baby carrots, Chantenay carrots
  es: zanahoria/zanahorias f | zanahorias baby
  pt: cenoura/cenouras f | cenoura baby, minicenoura
  fr: carotte/carottes f | carottes fanes, carottes nouvelles
  de: Karotte/Karotten f | Möhre, Möhren, Mohrrübe, gelbe Rübe, Bundmöhren, Babykarotten, Möhrchen
  de-CH: Rüebli/Rüebli n
  it: carota/carote f | carotine
parsnip:
  contains: []
  pieceG: 130
  en: parsnip/parsnips
  es: chirivía/chirivías f | pastinaca
  pt: pastinaca/pastinacas f | cherovia
  pt-PT: cherovia/cherovias f
  fr: panais/panais m
  de: Pastinake/Pastinaken f
  it: pastinaca/pastinache f
parsley-root:
  contains: []
  pieceG: 80
  en: parsley root/parsley roots | Hamburg parsley
  es: raíz de perejil/raíces de perejil f
  pt: raiz de salsa/raízes de salsa f
  fr: persil tubéreux m | racine de persil
  de: Petersilienwurzel/Petersilienwurzeln f | Wurzelpetersilie
  it: radice di prezzemolo/radici di prezzemolo f
turnip:
  contains: []
  pieceG: 150
  en: turnip/turnips | white turnip, baby turnips
  es: nabo/nabos m
  pt: nabo/nabos m
  fr: navet/navets m | navet boule d'or
  fr-CA: navet blanc/navets blancs m > navet/navets m | rabiole
  de: Mairübe/Mairüben f | Mairübchen, Speiserübe, weiße Rübe, Navette, Teltower Rübchen
  it: rapa/rape f | rapa bianca
swede:
  contains: []
  pieceG: 600
  en: swede/swedes = swede | neeps, yellow turnip
  en-US: rutabaga/rutabagas = rutabaga
  es: colinabo/colinabos m | nabicol, rutabaga
  pt: rutabaga/rutabagas f | couve-nabo
  fr: rutabaga/rutabagas m | chou-navet
  de: Steckrübe/Steckrüben f | Kohlrübe, Wruke
  de-CH: Bodenkohlrabi/Bodenkohlrabi m
  it: rutabaga f | navone
beetroot:
  contains: []
  pieceG: 130
  en: beetroot/beetroot | red beets, golden beets
  en-US: beet/beets
  es: remolacha/remolachas f
  es-MX: betabel/betabeles m
  es-CL: betarraga/betarragas f
  es-PE: beterraga/beterragas f
  pt: beterraba/beterrabas f = beterraba f
  fr: betterave/betteraves f | betterave rouge
  de: rote Bete/rote Bete f > rote Bete f ^Rote-Bete- | Rote Beete
  de-AT: rote Rübe/rote Rüben f ^Rote-Rüben- | Rohnen
  de-CH: Rande/Randen f
  it: barbabietola/barbabietole f | rapa rossa, rape rosse
cooked-beetroot:
  contains: []
  pieceG: 100
  en: cooked beetroot/cooked beetroot > beetroot | boiled beetroot, precooked beetroot, vacuum-packed beetroot
  en-US: cooked beet/cooked beets > beet/beets | boiled beets, roasted beets, canned beets
  es: remolacha cocida/remolachas cocidas f > remolacha f | remolacha hervida
  es-MX: betabel cocido/betabeles cocidos m > betabel m
  es-CL: betarraga cocida/betarragas cocidas f > betarraga f
  es-PE: beterraga cocida/beterragas cocidas f > beterraga f | beterraga sancochada
  pt: beterraba cozida/beterrabas cozidas f > beterraba f
  fr: betterave cuite/betteraves cuites f > betterave/betteraves f | betterave rouge cuite, betterave sous vide
  de: gekochte rote Bete/gekochte rote Bete f > rote Bete f ^Rote-Bete- | vorgegarte Rote Bete, vorgekochte Rote Bete, gekochte Rote Beete
  de-AT: gekochte rote Rübe/gekochte rote Rüben f > rote Rübe/rote Rüben f ^Rote-Rüben- | gekochte Rohnen
  de-CH: gekochte Rande/gekochte Randen f > Rande/Randen f
  it: barbabietola cotta/barbabietole cotte f > barbabietola/barbabietole f | barbabietola precotta, barbabietole precotte, barbabietole lesse, rape rosse cotte
celeriac:
  contains: []
  pieceG: 600
  en: celeriac
  en-US: celery root/celery roots = celery root
  es: apionabo/apionabos m | raíz de apio
  pt: raiz de aipo/raízes de aipo f | aipo-rábano
  pt-PT: aipo-rábano m
  fr: céleri-rave/céleris-raves m | céleri boule
  de: Knollensellerie m > Sellerie m | Sellerie, Sellerieknolle, Zeller
  it: sedano rapa m
celery:
  contains: []
  pieceG: 50
  en: celery | celery stick, celery stalk, celery rib, celery heart, celery leaves
  es: apio m | rama de apio, ramas de apio, tallo de apio, apio verde
  pt: salsão m | talo de salsão, talo de aipo
  pt-PT: aipo m
  fr: céleri-branche m > céleri m | céleri branche, céleri, branche de céleri, branches de céleri
  fr-CA: céleri m
  de: Staudensellerie m | Stangensellerie, Bleichsellerie, Selleriestange
  de-AT: Stangensellerie m > Sellerie m = Stangensellerie m
  de-CH: Stangensellerie m > Sellerie m = Stangensellerie m
  it: sedano m | costa di sedano, coste di sedano, gambo di sedano, gambi di sedano
radish:
  contains: []
  pieceG: 15
  en: radish/radishes | red radish, breakfast radish
  es: rabanito/rabanitos m | rábano
  es-MX: rábano/rábanos m
  es-CO: rábano/rábanos m
  pt: rabanete/rabanetes m
  fr: radis/radis m | radis roses, radis rouges
  de: Radieschen/Radieschen n
  it: ravanello/ravanelli m | rapanelli
daikon:
  contains: []
  pieceG: 400
  en: daikon | mooli, white radish, daikon radish
  es: rábano daikon m > daikon m | rábano blanco, nabo japonés
  pt: nabo japonês m | daikon
  fr: radis blanc/radis blancs m | daïkon
  de: Rettich/Rettiche m | Daikon, weißer Rettich, Radi, Bierrettich
  it: daikon m | ravanello bianco
black-radish:
  contains: []
  pieceG: 300
  en: black radish/black radishes
  es: rábano negro/rábanos negros m
  pt: rábano preto/rábanos pretos m
  fr: radis noir/radis noirs m
  de: schwarzer Rettich/schwarze Rettiche m | Winterrettich
  it: ramolaccio/ramolacci m
horseradish-root:
  contains: []
  en: horseradish root > horseradish | fresh horseradish
  es: raíz de rábano picante f > rábano picante m
  pt: raiz-forte fresca f
  pt-PT: rábano-picante fresco m > rábano-picante m
  fr: racine de raifort f > raifort m | raifort frais
  de: frischer Meerrettich m > Meerrettich m | Meerrettichwurzel
  de-AT: frischer Kren m > Kren m | Krenwurzel
  it: radice di rafano f > rafano m | rafano fresco
kohlrabi:
  contains: []
  pieceG: 300
  en: kohlrabi/kohlrabis = kohlrabi
  es: colirrábano/colirrábanos m
  pt: couve-rábano/couves-rábano f
  fr: chou-rave/choux-raves m = chou-rave m
  de: Kohlrabi/Kohlrabi m
  it: cavolo rapa/cavoli rapa m = cavolo rapa m
jerusalem-artichoke:
  contains: []
  pieceG: 60
  en: Jerusalem artichoke/Jerusalem artichokes | sunchoke
  es: tupinambo/tupinambos m | topinambur, aguaturma, pataca
  pt: tupinambo/tupinambos m | alcachofra-de-jerusalém
  fr: topinambour/topinambours m
  de: Topinambur m
  it: topinambur/topinambur m
salsify:
  contains: []
  pieceG: 100
  safety: cook
  en: salsify | black salsify, scorzonera
  es: salsifí/salsifíes m | escorzonera
  pt: escorcioneira/escorcioneiras f | salsifi
  fr: salsifis/salsifis m | scorsonère
  de: Schwarzwurzel/Schwarzwurzeln f
  it: scorzonera f
jicama:
  contains: []
  pieceG: 500
  sold: [MX, US]
  en: jicama/jicamas = jicama | yam bean root
  es: jícama/jícamas f
  pt: jacatupé/jacatupés m | jicama
  pt-PT: jícama/jícamas f
  fr: jicama/jicamas m
  de: Jicama f | Yambohnenwurzel
  it: jicama f
lotus-root:
  contains: []
  safety: cook
  en: lotus root | renkon
  es: raíz de loto f
  pt: raiz de lótus f
  fr: racine de lotus f
  de: Lotuswurzel f
  it: radice di loto f
ginger:
  cupG: 150
  contains: []
  pieceG: 30
  en: ginger | fresh ginger, root ginger, ginger root, ginger paste
  es: jengibre m | jengibre fresco, raíz de jengibre
  es-PE: kion m
  pt: gengibre m | gengibre fresco, raiz de gengibre
  fr: gingembre m | gingembre frais, racine de gingembre
  de: Ingwer m | frischer Ingwer, Ingwerwurzel, Ingwerknolle
  it: zenzero m | zenzero fresco, radice di zenzero
galangal:
  contains: []
  pieceG: 30
  en: galangal | galanga, Thai ginger
  es: galanga f
  pt: galanga f
  fr: galanga m
  de: Galgant m | Thai-Ingwer
  it: galanga f
turmeric-root:
  contains: []
  pieceG: 10
  en: turmeric root | fresh turmeric
  es: raíz de cúrcuma f | cúrcuma fresca
  pt: raiz de cúrcuma f | cúrcuma fresca
  fr: racine de curcuma f | curcuma frais
  de: Kurkumawurzel/Kurkumawurzeln f | frische Kurkuma
  it: radice di curcuma f | curcuma fresca
lemongrass:
  contains: []
  pieceG: 20
  en: lemongrass | lemon grass, lemongrass stalk, lemongrass paste
  es: hierba limón f | citronela, lemongrass, limoncillo
  es-MX: zacate limón m
  es-CO: limonaria f
  pt: capim-limão m | capim-santo, capim-cidreira
  pt-PT: erva-príncipe f
  fr: citronnelle f | bâton de citronnelle
  de: Zitronengras n | Lemongras
  it: citronella f | lemongrass
bell-pepper:
  contains: []
  alike: true
  pieceG: 160
  en: bell pepper/bell peppers | peppers, sweet pepper, mixed peppers, orange pepper, mini peppers, orange bell pepper
  en-AU: capsicum/capsicums = capsicum
  es: pimiento/pimientos m | pimiento morrón, pimiento dulce, pimientos tricolor
  es-MX: pimiento morrón/pimientos morrones m > pimiento/pimientos m | chile morrón
  es-AR: morrón/morrones m | ají morrón
  es-CL: pimentón/pimentones m
  es-CO: pimentón/pimentones m
  pt: pimentão/pimentões m | pimentões coloridos
  pt-PT: pimento/pimentos m
  fr: poivron/poivrons m | poivrons tricolores, poivron orange
  de: Paprika/Paprika f | Paprikaschote, Gemüsepaprika, Spitzpaprika, Paprika-Mix, bunte Paprika, Snackpaprika
  de-AT: Paprika/Paprika m
  de-CH: Peperoni/Peperoni f
  it: peperone/peperoni m | peperoni dolci, peperoni misti
red-pepper:
  is: bell-pepper
  contains: []
  pieceG: 160
  en: red pepper/red peppers | romano pepper, sweet red pepper, pointed pepper
  en-US: red bell pepper/red bell peppers > bell pepper/bell peppers
  en-AU: red capsicum/red capsicums > capsicum/capsicums = capsicum
  es: pimiento rojo/pimientos rojos m > pimiento/pimientos m | pimiento morrón rojo
  es-AR: morrón rojo/morrones rojos m > morrón/morrones m
  es-CL: pimentón rojo/pimentones rojos m > pimentón/pimentones m
  es-CO: pimentón rojo/pimentones rojos m > pimentón/pimentones m
  pt: pimentão vermelho/pimentões vermelhos m > pimentão/pimentões m
  pt-PT: pimento vermelho/pimentos vermelhos m > pimento/pimentos m
  fr: poivron rouge/poivrons rouges m > poivron/poivrons m
  de: rote Paprika/rote Paprika f > Paprika/Paprika f ^Paprika | rote Paprikaschote, rote Spitzpaprika
  de-AT: roter Paprika/rote Paprika m > Paprika/Paprika m ^Paprika
  de-CH: rote Peperoni/rote Peperoni f > Peperoni/Peperoni f ^Peperoni
  it: peperone rosso/peperoni rossi m > peperone/peperoni m
green-pepper:
  is: bell-pepper
  contains: []
  pieceG: 160
  en: green pepper/green peppers | cubanelle pepper
  en-US: green bell pepper/green bell peppers > bell pepper/bell peppers
  en-AU: green capsicum/green capsicums > capsicum/capsicums = capsicum
  es: pimiento verde/pimientos verdes m > pimiento/pimientos m | pimiento italiano, pimiento verde italiano, pimiento morrón verde
  es-AR: morrón verde/morrones verdes m > morrón/morrones m
  es-CL: pimentón verde/pimentones verdes m > pimentón/pimentones m
  es-CO: pimentón verde/pimentones verdes m > pimentón/pimentones m
  pt: pimentão verde/pimentões verdes m > pimentão/pimentões m
  pt-PT: pimento verde/pimentos verdes m > pimento/pimentos m
  fr: poivron vert/poivrons verts m > poivron/poivrons m
  de: grüne Paprika/grüne Paprika f > Paprika/Paprika f ^Paprika | grüne Paprikaschote
  de-AT: grüner Paprika/grüne Paprika m > Paprika/Paprika m ^Paprika
  de-CH: grüne Peperoni/grüne Peperoni f > Peperoni/Peperoni f ^Peperoni
  it: peperone verde/peperoni verdi m > peperone/peperoni m
yellow-pepper:
  is: bell-pepper
  contains: []
  pieceG: 160
  en: yellow pepper/yellow peppers
  en-US: yellow bell pepper/yellow bell peppers > bell pepper/bell peppers
  en-AU: yellow capsicum/yellow capsicums > capsicum/capsicums = capsicum
  es: pimiento amarillo/pimientos amarillos m > pimiento/pimientos m
  es-AR: morrón amarillo/morrones amarillos m > morrón/morrones m
  es-CL: pimentón amarillo/pimentones amarillos m > pimentón/pimentones m
  es-CO: pimentón amarillo/pimentones amarillos m > pimentón/pimentones m
  pt: pimentão amarelo/pimentões amarelos m > pimentão/pimentões m
  pt-PT: pimento amarelo/pimentos amarelos m > pimento/pimentos m
  fr: poivron jaune/poivrons jaunes m > poivron/poivrons m
  de: gelbe Paprika/gelbe Paprika f > Paprika/Paprika f ^Paprika | gelbe Paprikaschote
  de-AT: gelber Paprika/gelbe Paprika m > Paprika/Paprika m ^Paprika
  de-CH: gelbe Peperoni/gelbe Peperoni f > Peperoni/Peperoni f ^Peperoni
  it: peperone giallo/peperoni gialli m > peperone/peperoni m
padron-pepper:
  contains: []
  pieceG: 10
  en: Padrón pepper/Padrón peppers | shishito peppers
  es: pimiento de Padrón/pimientos de Padrón m
  pt: pimento de Padrón/pimentos de Padrón m | pimentos padrão
  fr: piment de Padrón/piments de Padrón m
  de: Bratpaprika/Bratpaprika f | Pimientos de Padrón, Pimientos
  it: friggitello/friggitelli m | peperoni friggitelli
aji-dulce:
  contains: []
  pieceG: 10
  sold: [BR, CO]
  en: ají dulce | seasoning pepper, cachucha pepper
  es: ají dulce/ajíes dulces m | ají cachucha
  pt: pimenta-de-cheiro/pimentas-de-cheiro f
  fr: piment végétarien/piments végétariens m
  de: Ají dulce m
  it: ají dulce m
chilli:
  contains: []
  alike: true
  pieceG: 15
  en: chilli/chillies | chilli pepper, chili pepper, chile pepper, hot pepper, fresh chilli
  en-US: chile/chiles | chili, chilies
  es: guindilla/guindillas f | guindilla fresca, pimiento picante, chile güero
  es-419: ají/ajíes m | ají picante
  es-MX: chile/chiles m
  pt: pimenta fresca/pimentas frescas f | pimenta ardida, chili, pimenta biquinho
  pt-PT: malagueta/malaguetas f
  fr: piment/piments m = piment m | piment frais, piment fort
  de: Chilischote/Chilischoten f > Chili/Chilis f = Chili f ^Chili | Chili, Peperoni, Pfefferschote, Chilli
  de-CH: Peperoncino/Peperoncini m
  de-AT: Chilischote/Chilischoten f > Chili/Chilis f = Chili f ^Chili | Pfefferoni
  it: peperoncino/peperoncini m = peperoncino m | peperoncino fresco, peperoncino piccante
green-chilli:
  is: chilli
  contains: []
  pieceG: 12
  en: green chilli/green chillies > chilli/chillies | green finger chilli
  en-US: green chile/green chiles > chile/chiles | green chili, green chilies
  es: guindilla verde/guindillas verdes f > guindilla/guindillas f
  es-419: ají verde/ajíes verdes m > ají/ajíes m
  es-MX: chile verde/chiles verdes m > chile/chiles m
  pt: pimenta verde fresca/pimentas verdes frescas f > pimenta verde/pimentas verdes f
  pt-PT: malagueta verde/malaguetas verdes f > malagueta/malaguetas f
  fr: piment vert/piments verts m > piment/piments m = piment m
  de: grüne Chilischote/grüne Chilischoten f > Chili/Chilis f = Chili f ^Chili | grüne Chili, grüne Peperoni
  de-CH: grüner Peperoncino/grüne Peperoncini m > Peperoncino/Peperoncini m ^Peperoncino
  it: peperoncino verde/peperoncini verdi m > peperoncino/peperoncini m = peperoncino m
red-chilli:
  is: chilli
  contains: []
  pieceG: 15
  en: red chilli/red chillies > chilli/chillies | Fresno chilli, long red chilli
  en-US: red chile/red chiles > chile/chiles | red chili, red chilies, Fresno chile
  es: guindilla roja/guindillas rojas f > guindilla/guindillas f
  es-419: ají rojo/ajíes rojos m > ají/ajíes m
  es-MX: chile rojo/chiles rojos m > chile/chiles m
  pt: pimenta dedo-de-moça/pimentas dedo-de-moça f | dedo-de-moça, pimenta vermelha
  pt-PT: malagueta vermelha/malaguetas vermelhas f > malagueta/malaguetas f
  fr: piment rouge/piments rouges m > piment/piments m = piment m
  de: rote Chilischote/rote Chilischoten f > Chili/Chilis f = Chili f ^Chili | rote Chili, rote Peperoni
  de-CH: roter Peperoncino/rote Peperoncini m > Peperoncino/Peperoncini m ^Peperoncino
  it: peperoncino rosso/peperoncini rossi m > peperoncino/peperoncini m = peperoncino m
jalapeno:
  is: chilli
  contains: []
  pieceG: 20
  en: jalapeño/jalapeños | jalapeño pepper, jalapeño chilli
  es: jalapeño/jalapeños m | chile cuaresmeño
  es-MX: chile jalapeño/chiles jalapeños m > chile/chiles m
  pt: pimenta jalapeño/pimentas jalapeño f > jalapeño/jalapeños m
  pt-PT: malagueta jalapeño/malaguetas jalapeño f > jalapeño/jalapeños m
  fr: piment jalapeño/piments jalapeños m > jalapeño/jalapeños m
  de: Jalapeño/Jalapeños f
  it: jalapeño/jalapeños m
serrano-chilli:
  is: chilli
  contains: []
  pieceG: 8
  en: serrano chilli/serrano chillies > chilli/chillies | serrano pepper
  en-US: serrano chile/serrano chiles > chile/chiles
  es: chile serrano/chiles serranos m > chile/chiles m
  es-AR: ají serrano/ajíes serranos m > ají/ajíes m
  es-CL: ají serrano/ajíes serranos m > ají/ajíes m
  es-CO: ají serrano/ajíes serranos m > ají/ajíes m
  es-PE: ají serrano/ajíes serranos m > ají/ajíes m
  pt: pimenta serrano/pimentas serrano f
  pt-PT: malagueta serrano/malaguetas serrano f > malagueta/malaguetas f | malagueta serrana
  fr: piment serrano/piments serrano m > piment/piments m = piment m
  de: Serrano-Chili/Serrano-Chilis f > Chili/Chilis f = Chili f
  it: peperoncino serrano/peperoncini serrano m > peperoncino/peperoncini m = peperoncino m
birds-eye-chilli:
  is: chilli
  contains: []
  pieceG: 3
  en: bird's eye chilli/bird's eye chillies > chilli/chillies | Thai chilli, bird eye chilli
  en-US: Thai chile/Thai chiles > chile/chiles | Thai chili
  es: chile ojo de pájaro/chiles ojo de pájaro m > chile/chiles m | chile tailandés, guindilla tailandesa
  es-419: ají ojo de pájaro/ajíes ojo de pájaro m > ají/ajíes m
  es-MX: chile ojo de pájaro/chiles ojo de pájaro m > chile/chiles m | chile tailandés
  pt: pimenta-malagueta/pimentas-malagueta f | pimenta tailandesa
  pt-PT: malagueta piripíri/malaguetas piripíri f > malagueta/malaguetas f | malagueta tailandesa
  fr: piment oiseau/piments oiseaux m > piment/piments m = piment m | piment thaï
  de: Thai-Chili/Thai-Chilis f > Chili/Chilis f = Chili f | Vogelaugenchili
  it: peperoncino thai/peperoncini thai m > peperoncino/peperoncini m = peperoncino m
habanero:
  contains: []
  pieceG: 10
  en: Scotch bonnet/Scotch bonnets | habanero, habanero pepper, Scotch bonnet chilli, Scotch bonnet pepper
  en-US: habanero/habaneros
  es: chile habanero/chiles habaneros m > habanero/habaneros m
  pt: pimenta habanero/pimentas habanero f | habanero
  pt-PT: malagueta habanero/malaguetas habanero f > malagueta/malaguetas f
  fr: piment antillais/piments antillais m | habanero, piment habanero
  de: Habanero/Habaneros f | Scotch Bonnet
  it: habanero/habanero m | peperoncino habanero
poblano:
  contains: []
  pieceG: 100
  sold: [MX, US]
  en: poblano pepper/poblano peppers > poblano/poblanos | poblano chile, Anaheim pepper
  es: chile poblano/chiles poblanos m > poblano/poblanos m
  pt: pimenta poblano/pimentas poblano f
  pt-PT: pimento poblano/pimentos poblano m | malagueta poblano
  fr: piment poblano/piments poblano m
  de: Poblano/Poblanos f
  it: peperoncino poblano/peperoncini poblano m
aji-amarillo:
  contains: []
  pieceG: 40
  sold: [PE, CL]
  en: ají amarillo | Peruvian yellow chilli
  es: ají amarillo/ajíes amarillos m | ají escabeche
  pt: pimenta ají amarillo/pimentas ají amarillo f | ají amarillo
  pt-PT: malagueta ají amarillo/malaguetas ají amarillo f
  fr: piment ají amarillo/piments ají amarillo m | ají amarillo
  de: Ají amarillo m
  it: ají amarillo m
aji-limo:
  is: chilli
  contains: []
  pieceG: 8
  sold: [PE]
  en: ají limo
  es: ají limo/ajíes limo m > ají/ajíes m
  pt: pimenta ají limo/pimentas ají limo f
  pt-PT: malagueta ají limo/malaguetas ají limo f
  fr: piment ají limo/piments ají limo m
  de: Ají limo m
  it: ají limo m
rocoto:
  contains: []
  pieceG: 60
  sold: [PE, MX, CL]
  en: rocoto/rocotos | manzano pepper
  es: rocoto/rocotos m | locoto
  es-MX: chile manzano/chiles manzanos m
  pt: pimenta rocoto/pimentas rocoto f
  pt-PT: malagueta rocoto/malaguetas rocoto f
  fr: piment rocoto/piments rocoto m
  de: Rocoto/Rocotos f
  it: rocoto/rocoto m
zucchini:
  contains: []
  pieceG: 220
  en: courgette/courgettes | summer squash, yellow squash, baby marrow
  en-US: zucchini/zucchini | zucchinis
  en-AU: zucchini/zucchini | zucchinis
  es: calabacín/calabacines m
  es-MX: calabacita/calabacitas f = calabacitas fp | calabaza italiana
  es-AR: zucchini/zucchinis m | zapallito largo
  es-CL: zapallo italiano/zapallos italianos m
  es-PE: zapallito italiano/zapallitos italianos m
  pt: abobrinha/abobrinhas f = abobrinha f | abobrinha italiana, abobrinha verde
  pt-PT: curgete/curgetes f | courgette
  fr: courgette/courgettes f | courgette jaune
  de: Zucchini/Zucchini f
  de-CH: Zucchetto/Zucchetti m ^Zucchetti
  it: zucchina/zucchine f | zucchino, zucchini
round-zucchini:
  is: zucchini
  contains: []
  pieceG: 200
  en: round courgette/round courgettes > courgette/courgettes
  en-US: round zucchini/round zucchini > zucchini/zucchini
  en-AU: round zucchini/round zucchini > zucchini/zucchini
  es: calabacín redondo/calabacines redondos m > calabacín/calabacines m
  es-AR: zapallito/zapallitos m | zapallito redondo, zapallito de tronco
  es-MX: calabacita redonda/calabacitas redondas f > calabacita/calabacitas f
  pt: abobrinha redonda/abobrinhas redondas f > abobrinha/abobrinhas f
  pt-PT: curgete redonda/curgetes redondas f > curgete/curgetes f
  fr: courgette ronde/courgettes rondes f > courgette/courgettes f
  de: runde Zucchini/runde Zucchini f > Zucchini/Zucchini f ^Zucchini | Rondini
  it: zucchina tonda/zucchine tonde f > zucchina/zucchine f
zucchini-flower:
  contains: []
  pieceG: 8
  en: courgette flower/courgette flowers
  en-US: squash blossom/squash blossoms
  en-AU: zucchini flower/zucchini flowers
  es: flor de calabacín/flores de calabacín f
  es-MX: flor de calabaza/flores de calabaza f
  pt: flor de abobrinha/flores de abobrinha f | flor de abóbora
  pt-PT: flor de curgete/flores de curgete f
  fr: fleur de courgette/fleurs de courgette f
  de: Zucchiniblüte/Zucchiniblüten f
  de-CH: Zucchettiblüte/Zucchettiblüten f
  it: fiore di zucca/fiori di zucca m | fiori di zucchina
eggplant:
  contains: []
  pieceG: 300
  safety: cook
  en: aubergine/aubergines = aubergine | brinjal, baby aubergine
  en-US: eggplant/eggplants = eggplant | Japanese eggplant, Chinese eggplant
  en-AU: eggplant/eggplants = eggplant | Japanese eggplant, Chinese eggplant
  es: berenjena/berenjenas f
  pt: berinjela/berinjelas f = berinjela f
  pt-PT: beringela/beringelas f
  fr: aubergine/aubergines f
  de: Aubergine/Auberginen f | Eierfrucht
  de-AT: Melanzani/Melanzani f
  it: melanzana/melanzane f
scarlet-eggplant:
  contains: []
  pieceG: 50
  safety: cook
  sold: [BR]
  en: garden egg/garden eggs | African eggplant, jiló
  es: berenjena africana/berenjenas africanas f
  pt: jiló/jilós m = jiló m
  fr: aubergine africaine/aubergines africaines f
  de: afrikanische Aubergine/afrikanische Auberginen f ^Auberginen
  it: melanzana rossa/melanzane rosse f
cucumber:
  contains: []
  pieceG: 300
  en: cucumber/cucumbers = cucumber | English cucumber, Persian cucumber, Lebanese cucumber, mini cucumber, cukes
  es: pepino/pepinos m | pepino holandés, pepino cohombro
  pt: pepino/pepinos m | pepino japonês, pepino caipira
  fr: concombre/concombres m = concombre m
  de: Gurke/Gurken f = Gurke f ^Gurken | Salatgurke, Schlangengurke, Minigurke, Snackgurke, Landgurke
  it: cetriolo/cetrioli m
pumpkin:
  pieceG: 2000
  contains: []
  alike: true
  en: pumpkin/pumpkins | squash, winter squash, sugar pumpkin, pie pumpkin
  es: calabaza/calabazas f
  es-AR: zapallo/zapallos m | zapallo macre, zapallo camote
  es-CL: zapallo/zapallos m | zapallo macre, zapallo camote
  es-PE: zapallo/zapallos m | zapallo macre, zapallo camote
  es-CO: ahuyama/ahuyamas f | auyama
  es-MX: calabaza de Castilla/calabazas de Castilla f > calabaza/calabazas f
  pt: abóbora/abóboras f | jerimum, moranga, abóbora moranga
  fr: potiron/potirons m | courge, citrouille, courge musquée, giraumon
  fr-CA: citrouille/citrouilles f
  de: Kürbis/Kürbisse m | Muskatkürbis, Speisekürbis
  it: zucca/zucche f | zucca gialla, polpa di zucca
butternut-squash:
  is: pumpkin
  contains: []
  pieceG: 1000
  en: butternut squash/butternut squashes > squash/squashes = butternut squash/butternut squashes | butternut
  en-AU: butternut pumpkin/butternut pumpkins > pumpkin/pumpkins = butternut pumpkin/butternut pumpkins
  es: calabaza cacahuete/calabazas cacahuete f > calabaza/calabazas f | calabaza violín, calabaza butternut
  es-AR: zapallo anco/zapallos anco m > zapallo/zapallos m | anco
  es-MX: calabaza mantequilla/calabazas mantequilla f > calabaza/calabazas f
  es-CL: zapallo butternut/zapallos butternut m > zapallo/zapallos m
  es-PE: zapallo butternut/zapallos butternut m > zapallo/zapallos m
  es-CO: ahuyama butternut/ahuyamas butternut f > ahuyama/ahuyamas f
  pt: abóbora-manteiga/abóboras-manteiga f > abóbora/abóboras f | abóbora butternut, abóbora paulista, abóbora de pescoço
  fr: courge butternut/courges butternut f > courge/courges f = courge butternut f | butternut, doubeurre
  fr-CA: courge musquée/courges musquées f > courge/courges f = courge musquée f
  de: Butternutkürbis/Butternutkürbisse m > Kürbis/Kürbisse m | Butternut, Butternusskürbis
  it: zucca butternut/zucche butternut f > zucca/zucche f | zucca violina
red-kuri-squash:
  is: pumpkin
  contains: []
  pieceG: 1000
  en: red kuri squash/red kuri squashes > squash/squashes | onion squash, Hokkaido pumpkin
  es: calabaza Hokkaido/calabazas Hokkaido f > calabaza/calabazas f | potimarrón
  pt: abóbora Hokkaido/abóboras Hokkaido f > abóbora/abóboras f
  fr: potimarron/potimarrons m
  de: Hokkaidokürbis/Hokkaidokürbisse m > Kürbis/Kürbisse m | Hokkaido
  it: zucca Hokkaido/zucche Hokkaido f > zucca/zucche f
kabocha:
  is: pumpkin
  contains: []
  pieceG: 1200
  en: kabocha squash/kabocha squashes > squash/squashes | kabocha, Japanese pumpkin, Kent pumpkin
  es: calabaza kabocha/calabazas kabocha f > calabaza/calabazas f | cabutia
  pt: abóbora cabotiá/abóboras cabotiá f > abóbora/abóboras f | cabotiá, abóbora japonesa
  pt-PT: abóbora kabocha/abóboras kabocha f > abóbora/abóboras f
  fr: courge kabocha/courges kabocha f > courge/courges f
  de: Kabocha-Kürbis/Kabocha-Kürbisse m > Kürbis/Kürbisse m
  it: zucca Delica/zucche Delica f > zucca/zucche f | zucca mantovana
acorn-squash:
  is: pumpkin
  contains: []
  pieceG: 600
  en: acorn squash/acorn squashes > squash/squashes | delicata squash
  es: calabaza bellota/calabazas bellota f > calabaza/calabazas f
  pt: abóbora-bolota/abóboras-bolota f > abóbora/abóboras f
  fr: courge poivrée/courges poivrées f > courge/courges f
  de: Eichelkürbis/Eichelkürbisse m > Kürbis/Kürbisse m
  it: zucca ghianda/zucche ghianda f > zucca/zucche f
spaghetti-squash:
  contains: []
  pieceG: 1200
  safety: cook
  en: spaghetti squash/spaghetti squashes
  es: calabaza espagueti/calabazas espagueti f
  pt: abóbora-espaguete/abóboras-espaguete f
  fr: courge spaghetti/courges spaghetti f
  de: Spaghettikürbis/Spaghettikürbisse m
  it: zucca spaghetti/zucche spaghetti f
chayote:
  contains: []
  pieceG: 250
  byWeight: true
  en: chayote/chayotes = chayote | chow chow, mirliton, christophene
  en-AU: choko/chokos = choko
  es: chayote/chayotes m | güisquil, papa del aire
  es-CO: guatila/guatilas f | cidra papa
  pt: chuchu/chuchus m = chuchu m
  fr: chayote/chayotes f | christophine
  de: Chayote/Chayoten f
  it: chayote/chayote m | zucchina spinosa
bitter-melon:
  contains: []
  pieceG: 200
  safety: cook
  en: bitter melon/bitter melons | bitter gourd, karela
  es: melón amargo/melones amargos m
  pt: melão-de-são-caetano/melões-de-são-caetano m | nigauri
  fr: margose/margoses f | concombre amer
  de: Bittermelone/Bittermelonen f | Bittergurke
  it: zucca amara/zucche amare f
west-indian-gherkin:
  contains: []
  pieceG: 35
  sold: [BR]
  en: maxixe/maxixes | bur cucumber
  es: pepino antillano/pepinos antillanos m
  pt: maxixe/maxixes m = maxixe m
  fr: concombre des Antilles/concombres des Antilles m
  de: Antillengurke/Antillengurken f
  it: cetriolo delle Antille/cetrioli delle Antille m
okra:
  contains: []
  pieceG: 12
  en: okra | bhindi, okro
  es: okra f | quimbombó, ocra, molondrón
  pt: quiabo m
  pt-PT: quiabo/quiabos m
  fr: gombo/gombos m | okra
  de: Okraschote/Okraschoten f ^Okra | Okra
  it: okra f | gombo
avocado:
  contains: []
  pieceG: 170
  en: avocado/avocados = avocado | avo, Hass avocado
  es: aguacate/aguacates m | aguacate hass
  es-AR: palta/paltas f
  es-CL: palta/paltas f
  es-PE: palta/paltas f
  pt: abacate/abacates m | avocado
  fr: avocat/avocats m = avocat m
  de: Avocado/Avocados f = Avocado f
  it: avocado/avocado m
plantain:
  contains: []
  pieceG: 250
  safety: cook
  en: plantain/plantains = plantain | ripe plantain, cooking banana
  es: plátano macho/plátanos machos m | plátano para freír, plátano macho maduro
  es-CO: plátano maduro/plátanos maduros m > plátano/plátanos m | plátano, plátano hartón
  es-PE: plátano bellaco/plátanos bellacos m | plátano de freír
  pt: banana-da-terra/bananas-da-terra f | banana comprida
  pt-PT: banana-pão/bananas-pão f
  fr: banane plantain/bananes plantains f | plantain
  de: Kochbanane/Kochbananen f
  it: platano/platani m = platano m | banana da cuocere
green-plantain:
  contains: []
  pieceG: 250
  safety: cook
  en: green plantain/green plantains > plantain/plantains = green plantain | unripe plantain
  es: plátano macho verde/plátanos machos verdes m > plátano/plátanos m = plátano macho verde/plátanos machos verdes m | plátano verde
  es-CO: plátano verde/plátanos verdes m > plátano/plátanos m = plátano verde/plátanos verdes m
  es-PE: plátano verde/plátanos verdes m > plátano/plátanos m = plátano verde/plátanos verdes m
  pt: banana-da-terra verde/bananas-da-terra verdes f > banana-da-terra/bananas-da-terra f = banana-da-terra verde/bananas-da-terra verdes f
  pt-PT: banana-pão verde/bananas-pão verdes f > banana-pão/bananas-pão f = banana-pão verde/bananas-pão verdes f
  fr: banane plantain verte/bananes plantains vertes f
  de: grüne Kochbanane/grüne Kochbananen f > Kochbanane/Kochbananen f = grüne Kochbanane/grüne Kochbananen f ^Kochbananen
  it: platano verde/platani verdi m > platano/platani m = platano verde m
nopal:
  contains: []
  pieceG: 80
  sold: [MX, US]
  en: cactus paddle/cactus paddles | nopales, nopal, nopalitos
  es: nopal/nopales m = nopales mp | nopalitos
  pt: folha de nopal/folhas de nopal f = nopal m | palma de cacto, nopal
  fr: nopal/nopals m | nopales, raquette de cactus
  de: Kaktusblatt/Kaktusblätter n | Nopal, Nopales
  it: pala di fico d'India/pale di fico d'India f | nopal
cabbage:
  contains: []
  alike: true
  pieceG: 1000
  en: cabbage/cabbages | white cabbage, green cabbage
  es: repollo/repollos m | col, col blanca, repollo blanco
  es-MX: col/coles f
  es-PE: col/coles f
  pt: repolho/repolhos m | repolho verde, repolho branco
  pt-PT: repolho/repolhos m | couve branca
  fr: chou blanc/choux blancs m > chou/choux m | chou, chou cabus, chou pommé
  de: Weißkohl m > Kohl m = Weißkohl m | Kohl, Kohlkopf, Kappes
  de-AT: Weißkraut n > Kraut n | Kraut
  de-CH: Weisskabis m > Kabis m
  it: cavolo cappuccio/cavoli cappucci m > cavolo/cavoli m = cavolo cappuccio m | cavolo, cavolo bianco
savoy-cabbage:
  is: cabbage
  contains: []
  pieceG: 800
  en: Savoy cabbage/Savoy cabbages > cabbage/cabbages = Savoy cabbage/Savoy cabbages
  es: col rizada/coles rizadas f | col de Milán, repollo rizado
  es-AR: repollo crespo/repollos crespos m > repollo/repollos m = repollo crespo/repollos crespos m
  pt: repolho crespo/repolhos crespos m > repolho/repolhos m = repolho crespo/repolhos crespos m
  pt-PT: couve-lombarda/couves-lombardas f > couve/couves f = couve-lombarda/couves-lombardas f | lombardo
  fr: chou vert/choux verts m > chou/choux m = chou vert/choux verts m | chou de Milan, chou vert frisé
  fr-CA: chou de Savoie/choux de Savoie m > chou/choux m = chou de Savoie/choux de Savoie m
  de: Wirsing m | Wirsingkohl
  de-CH: Wirz m
  it: verza/verze f | cavolo verza
pointed-cabbage:
  is: cabbage
  contains: []
  pieceG: 700
  en: pointed cabbage/pointed cabbages > cabbage/cabbages | sweetheart cabbage, hispi cabbage
  es: col picuda/coles picudas f > col/coles f
  pt: repolho coração-de-boi/repolhos coração-de-boi m > repolho/repolhos m
  pt-PT: couve-coração/couves-coração f > couve/couves f
  fr: chou pointu/choux pointus m > chou/choux m
  de: Spitzkohl m | Spitzkraut
  it: cavolo a punta/cavoli a punta m > cavolo/cavoli m
red-cabbage:
  contains: []
  pieceG: 1000
  en: red cabbage/red cabbages > cabbage/cabbages = red cabbage/red cabbages | purple cabbage
  es: lombarda/lombardas f | col lombarda
  es-419: repollo morado/repollos morados m > repollo/repollos m = repollo morado/repollos morados m
  es-MX: col morada/coles moradas f > col/coles f = col morada/coles moradas f
  es-PE: col morada/coles moradas f > col/coles f = col morada/coles moradas f
  es-AR: repollo colorado/repollos colorados m > repollo/repollos m = repollo colorado/repollos colorados m
  pt: repolho roxo/repolhos roxos m > repolho/repolhos m = repolho roxo/repolhos roxos m
  pt-PT: couve-roxa/couves-roxas f > couve/couves f = couve-roxa/couves-roxas f
  fr: chou rouge/choux rouges m > chou/choux m = chou rouge/choux rouges m
  de: Rotkohl m | Blaukraut, Apfelrotkohl
  de-AT: Rotkraut n
  de-CH: Rotkabis m
  it: cavolo rosso/cavoli rossi m > cavolo/cavoli m = cavolo rosso/cavoli rossi m | cavolo viola, cavolo cappuccio viola, cavolo cappuccio rosso
napa-cabbage:
  is: cabbage
  contains: []
  pieceG: 800
  en: Chinese cabbage/Chinese cabbages > cabbage/cabbages = Chinese cabbage/Chinese cabbages | Chinese leaf
  en-US: napa cabbage/napa cabbages > cabbage/cabbages = napa cabbage/napa cabbages
  en-AU: wombok/womboks
  es: col china/coles chinas f > col/coles f = col china/coles chinas f | repollo chino, akusay
  pt: acelga chinesa/acelgas chinesas f | repolho chinês
  pt-PT: couve-chinesa/couves-chinesas f > couve/couves f = couve-chinesa/couves-chinesas f
  fr: chou chinois/choux chinois m > chou/choux m = chou chinois/choux chinois m | pé-tsaï, chou nappa
  de: Chinakohl m
  it: cavolo cinese/cavoli cinesi m > cavolo/cavoli m = cavolo cinese/cavoli cinesi m
pak-choi:
  contains: []
  pieceG: 130
  en: pak choi | pak choy, choy sum, tatsoi
  en-US: bok choy | baby bok choy, bok choi
  en-AU: bok choy | baby bok choy, bok choi
  es: pak choi m | bok choy
  pt: bok choy m | pak choi
  pt-PT: couve pak choi f
  fr: pak-choï m | bok choy
  fr-CA: bok choy m
  de: Pak Choi m ^Pak-Choi- | Senfkohl
  it: pak choi m | bok choy
brussels-sprout:
  contains: []
  pieceG: 18
  en: Brussels sprout/Brussels sprouts | brussel sprouts, sprouts
  es: col de Bruselas/coles de Bruselas f
  es-AR: repollito de Bruselas/repollitos de Bruselas m
  es-CL: repollito de Bruselas/repollitos de Bruselas m
  pt: couve-de-bruxelas/couves-de-bruxelas f
  fr: chou de Bruxelles/choux de Bruxelles m
  de: Rosenkohl m
  de-AT: Kohlsprosse/Kohlsprossen f
  it: cavoletto di Bruxelles/cavoletti di Bruxelles m > cavoletto/cavoletti m = cavoletti di Bruxelles mp | cavolini di Bruxelles
kale:
  contains: []
  alike: true
  en: kale | curly kale, baby kale
  es: kale m | col kale, col crespa
  pt: couve-crespa f | couve kale, kale, couve crespa, couve frisada
  pt-PT: couve frisada f > couve f
  fr: chou kale m | chou frisé
  de: Grünkohl m | Kale, Braunkohl
  de-CH: Federkohl m
  it: cavolo riccio m | kale
cavolo-nero:
  is: kale
  contains: []
  en: cavolo nero | black kale, dinosaur kale
  en-US: lacinato kale > kale | Tuscan kale
  es: col negra toscana f | cavolo nero, col toscana
  pt: couve toscana f | cavolo nero
  fr: chou noir de Toscane m | cavolo nero, chou palmier
  de: Schwarzkohl m | Palmkohl, Cavolo nero
  it: cavolo nero m | cavolo toscano
collard-greens:
  is: kale
  contains: []
  en: spring greens p > greens p | sukuma wiki
  en-US: collard greens p > collards p = collard greens p
  es: berza/berzas f | col gallega
  pt: couve f | couve-manteiga, couve mineira, folhas de couve
  pt-PT: couve-galega f > couve f | couve portuguesa, couve para caldo verde
  fr: chou cavalier m | chou vert en feuilles
  de: Blattkohl m
  it: cavolo da foglia m
broccoli:
  contains: []
  pieceG: 400
  en: broccoli | broccoli florets, calabrese, broccoli crown, broc
  es: brócoli/brócolis m | brécol, bróculi
  pt: brócolis m | brócolis ninja, brócolis japonês
  pt-PT: brócolos mp
  fr: brocoli/brocolis m | fleurettes de brocoli
  de: Brokkoli m | Broccoli, Brokkoliröschen
  de-CH: Broccoli m
  it: broccoli mp | cime di broccolo, broccolo
broccolini:
  is: broccoli
  contains: []
  pieceG: 20
  en: long-stem broccoli > broccoli | Tenderstem, Tenderstem broccoli, purple sprouting broccoli, gai lan, Chinese broccoli
  en-US: broccolini
  en-AU: broccolini
  es: bimi m | brocolini
  es-419: broccolini m
  pt: brócolis ramoso m > brócolis m | brócolis de rama
  pt-PT: bimi m
  fr: brocolini/brocolinis m | bimi
  de: Stangenbrokkoli m > Brokkoli m | Bimi, wilder Brokkoli
  it: broccolini mp | bimi
cauliflower:
  contains: []
  pieceG: 700
  en: cauliflower/cauliflowers | cauliflower florets, cauli
  es: coliflor/coliflores f
  pt: couve-flor/couves-flores f
  fr: chou-fleur/choux-fleurs m | fleurettes de chou-fleur
  de: Blumenkohl m | Blumenkohlröschen
  de-AT: Karfiol m
  it: cavolfiore/cavolfiori m | cimette di cavolfiore
romanesco:
  is: cauliflower
  contains: []
  pieceG: 600
  en: romanesco | romanesco broccoli, romanesco cauliflower
  es: romanesco/romanescos m | romanescu
  pt: couve romanesco f | romanesco
  fr: chou romanesco/choux romanesco m > romanesco/romanescos m
  de: Romanesco m
  it: broccolo romanesco/broccoli romaneschi m | cavolo romanesco, broccolo romano
turnip-greens:
  contains: []
  en: turnip tops p | turnip greens, rapini, cime di rapa
  en-US: broccoli rabe
  es: grelos mp | nabizas
  es-MX: rapini m
  pt: folhas de nabo fp
  pt-PT: grelos mp | nabiças
  fr: pousses de navet fp | brocoli-rave, cime di rapa
  fr-CA: rapini m
  de: Stängelkohl m | Rübstiel, Cime di Rapa, Stielmus
  it: cime di rapa fp | friarielli, broccoletti
mustard-greens:
  contains: []
  en: mustard greens p | mustard leaves, mizuna
  es: hojas de mostaza fp | mizuna
  pt: folhas de mostarda fp
  fr: feuilles de moutarde fp | mizuna
  de: Blattsenf m | Mizuna
  it: foglie di senape fp
spinach:
  contains: []
  en: spinach | baby spinach, spinach leaves, leaf spinach, frozen spinach, English spinach, palak
  es: espinacas fp | espinaca, espinacas baby, brotes de espinaca, hojas de espinaca
  es-AR: espinacas fp = espinaca f | espinaca
  es-CO: espinaca f
  es-PE: espinaca f
  es-CL: espinaca f
  pt: espinafre m | folhas de espinafre, espinafre baby
  pt-PT: espinafres mp
  fr: épinards mp | épinard, pousses d'épinard, pousses d'épinards, épinards en branches, jeunes pousses d'épinards
  de: Spinat m | Blattspinat, Babyspinat, junger Spinat, TK-Spinat
  it: spinaci mp | spinacio, spinacini, spinacino, spinaci novelli
chard:
  contains: []
  en: chard | Swiss chard, rainbow chard, beet greens
  en-US: Swiss chard > chard
  en-AU: silverbeet
  es: acelgas fp | acelga
  es-AR: acelga f
  pt: acelga f | acelgas
  fr: blettes fp | blette, bettes, côtes de blettes, poirée
  fr-CA: bette à carde f
  de: Mangold m
  de-CH: Mangold m | Krautstiel
  it: bietole fp | bietola, biete, bieta, coste, erbette
water-spinach:
  contains: []
  safety: cook
  en: water spinach | kangkong, ong choy
  es: espinaca de agua f
  pt: espinafre-d'água m
  fr: liseron d'eau m
  de: Wasserspinat m
  it: spinaci d'acqua mp
amaranth-greens:
  contains: []
  safety: cook
  en: amaranth leaves p | callaloo
  es: quelites mp | quintoniles, hojas de amaranto
  pt: caruru m | bredo
  fr: feuilles d'amarante fp | brèdes
  de: Amarantblätter p
  it: foglie di amaranto fp
jute-leaf:
  contains: []
  safety: cook
  en: jute leaves p | molokhia, ewedu
  es: hojas de yute fp | molokhia
  pt: folhas de juta fp | molokhia
  fr: feuilles de corète fp | mloukhia
  de: Juteblätter p | Molokhia
  it: foglie di iuta fp | molokhia
purslane:
  contains: []
  en: purslane
  es: verdolagas fp | verdolaga
  pt: beldroega/beldroegas f
  fr: pourpier m
  de: Portulak m | Postelein
  it: portulaca f
sorrel:
  contains: []
  en: sorrel
  es: acedera f
  pt: azedinha f
  pt-PT: azedas fp
  fr: oseille f
  de: Sauerampfer m
  it: acetosa f
nettle:
  contains: []
  safety: cook
  en: nettles p | stinging nettles, nettle
  es: ortigas fp
  pt: urtiga/urtigas f
  fr: orties fp
  de: Brennnessel/Brennnesseln f
  it: ortiche fp | ortica
dandelion-greens:
  contains: []
  en: dandelion leaves p | dandelion greens
  es: hojas de diente de león fp | diente de león
  pt: dente-de-leão m
  fr: pissenlit/pissenlits m
  de: Löwenzahn m
  it: tarassaco m
lettuce:
  contains: []
  alike: true
  pieceG: 400
  cupG: 50
  en: lettuce/lettuces = lettuce | lettuce leaves, green lettuce, leaf lettuce, oak leaf lettuce, lollo rosso, batavia
  es: lechuga/lechugas f | hojas de lechuga, lechuga batavia, lechuga hoja de roble, lechuga crespa, lechuga criolla
  pt: alface/alfaces f | alface crespa, alface roxa, folhas de alface, pé de alface
  fr: laitue/laitues f | salade, salade verte, batavia, feuille de chêne, feuilles de salade
  de: grüner Salat/grüne Salate m > Salat/Salate m ^Salat | Salat, Blattsalat, Salatblätter, Eichblattsalat, Lollo rosso, Lollo bionda, Bataviasalat
  it: lattuga/lattughe f | insalata, insalata verde, foglie di lattuga, insalata gentile
romaine:
  is: lettuce
  contains: []
  pieceG: 400
  cupG: 50
  en: romaine lettuce/romaine lettuces > lettuce/lettuces = lettuce | romaine, romaine hearts
  en-AU: cos lettuce/cos lettuces > lettuce/lettuces = lettuce
  es: lechuga romana/lechugas romanas f > lechuga/lechugas f | lechuga orejona, lechuga costina
  pt: alface-romana/alfaces-romanas f > alface/alfaces f
  fr: laitue romaine/laitues romaines f > romaine/romaines f
  de: Römersalat/Römersalate m > Salat/Salate m | Romanasalat, Romana
  de-CH: Lattich m
  it: lattuga romana/lattughe romane f > lattuga/lattughe f
iceberg-lettuce:
  is: lettuce
  contains: []
  pieceG: 500
  cupG: 60
  en: iceberg lettuce/iceberg lettuces > lettuce/lettuces | iceberg
  es: lechuga iceberg/lechugas iceberg f > lechuga/lechugas f | iceberg, lechuga repollada
  pt: alface-americana/alfaces-americanas f > alface/alfaces f | alface iceberg
  fr: laitue iceberg/laitues iceberg f > laitue/laitues f | iceberg, salade iceberg
  de: Eisbergsalat/Eisbergsalate m > Salat/Salate m | Eissalat, Eisberg
  it: lattuga iceberg/lattughe iceberg f > lattuga/lattughe f | iceberg, insalata iceberg
little-gem:
  is: lettuce
  contains: []
  pieceG: 120
  byWeight: true
  en: Little Gem lettuce/Little Gem lettuces > lettuce/lettuces = lettuce | Little Gem, gem lettuce, baby gem
  es: cogollo de lechuga/cogollos de lechuga m > cogollo/cogollos m
  pt: minialface/minialfaces f > alface/alfaces f
  fr: sucrine/sucrines f | cœur de laitue
  de: Salatherz/Salatherzen n ^Salat | Mini-Romana
  it: cuore di lattuga/cuori di lattuga m
butter-lettuce:
  is: lettuce
  contains: []
  pieceG: 250
  en: round lettuce/round lettuces > lettuce/lettuces = lettuce | butterhead lettuce
  en-US: butter lettuce > lettuce | Bibb lettuce, Boston lettuce
  es: lechuga trocadero/lechugas trocadero f > lechuga/lechugas f | lechuga mantecosa, lechuga francesa
  pt: alface lisa/alfaces lisas f > alface/alfaces f | alface manteiga
  fr: laitue pommée/laitues pommées f > laitue/laitues f | laitue beurre, laitue Boston
  de: Kopfsalat/Kopfsalate m > Salat/Salate m
  de-AT: Häuptelsalat/Häuptelsalate m > Salat/Salate m
  it: lattuga cappuccio f > lattuga f
salad-leaves:
  is: lettuce
  contains: []
  cupG: 30
  en: mixed salad leaves p > salad leaves p | salad, mixed leaves, mixed salad, mesclun, bagged salad, baby leaves
  en-US: mixed greens p > greens p | salad greens, spring mix
  es: mezcla de lechugas f = lechugas variadas fp | mézclum, brotes tiernos, ensalada de bolsa, hojas verdes
  pt: mix de folhas m = folhas verdes fp | folhas verdes, salada verde
  pt-PT: mistura de alfaces f = alface f
  fr: mesclun m | jeunes pousses, salade mélangée, salade en sachet
  de: Salatmischung f > Salat m | Pflücksalat, Salatmix, gemischter Salat
  it: misticanza f | insalata mista, insalata in busta, lattughino
rocket:
  contains: []
  cupG: 20
  en: rocket | wild rocket, rocket leaves
  en-US: arugula | baby arugula
  es: rúcula f | rúgula, roqueta
  es-MX: arúgula f
  pt: rúcula f
  fr: roquette f
  de: Rucola m | Rauke, Rukola
  it: rucola f | rughetta, ruchetta
lambs-lettuce:
  contains: []
  cupG: 30
  en: lamb's lettuce | corn salad
  en-US: mâche
  es: canónigos mp
  pt: alface-de-cordeiro f
  pt-PT: canónigos mp
  fr: mâche f | doucette
  de: Feldsalat m | Ackersalat, Rapunzelsalat
  de-AT: Vogerlsalat m
  de-CH: Nüsslisalat m
  it: valerianella f | songino, soncino
watercress:
  contains: []
  cupG: 35
  en: watercress
  es: berros mp | berro
  pt: agrião m | agriões
  fr: cresson m | cresson de fontaine
  de: Brunnenkresse f
  it: crescione m
cress:
  contains: []
  en: cress | garden cress, salad cress, mustard cress
  es: mastuerzo m | berro de jardín
  pt: agrião-de-jardim m
  fr: cresson alénois m
  de: Kresse f ^Kresse | Gartenkresse
  it: crescione inglese m
belgian-endive:
  contains: []
  pieceG: 120
  en: chicory | witloof, chicory heads
  en-US: Belgian endive/Belgian endives > endive/endives
  en-AU: witlof
  es: endibia/endibias f | endivia
  pt: endívia/endívias f
  fr: endive/endives f | chicon
  de: Chicorée m
  it: indivia belga f | indivie belghe, insalata belga
escarole:
  contains: []
  pieceG: 400
  en: escarole | frisée, curly endive
  es: escarola/escarolas f
  pt: escarola/escarolas f | chicória
  fr: scarole/scaroles f | frisée, chicorée frisée, salade frisée
  de: Endiviensalat m ^Endivien | Endivie, Frisée, Friséesalat
  it: scarola/scarole f | indivia, indivia riccia
radicchio:
  contains: []
  pieceG: 250
  en: radicchio | red chicory
  es: radicchio m | achicoria roja
  pt: radicchio m
  fr: trévise f | radicchio, chicorée rouge
  de: Radicchio m
  de-CH: Cicorino rosso m
  it: radicchio m | radicchio rosso, radicchio trevigiano
leaf-chicory:
  contains: []
  en: catalogna chicory | puntarelle
  es: achicoria f
  es-AR: radicheta f
  pt: almeirão m | catalônia
  fr: chicorée de Catalogne f
  de: Blattzichorie f | Catalogna
  it: cicoria f | catalogna, puntarelle
fennel:
  contains: []
  pieceG: 250
  en: fennel bulb/fennel bulbs > fennel | fennel, Florence fennel
  es: bulbo de hinojo/bulbos de hinojo m > hinojo m | hinojo
  pt: bulbo de erva-doce/bulbos de erva-doce m > erva-doce f | funcho
  pt-PT: bolbo de funcho/bolbos de funcho m > funcho m
  fr: bulbe de fenouil/bulbes de fenouil m > fenouil m | fenouil
  de: Fenchelknolle/Fenchelknollen f > Fenchel m | Fenchel
  it: finocchio/finocchi m
asparagus:
  contains: []
  pieceG: 20
  en: asparagus | green asparagus, asparagus spears, asparagus tips
  es: espárrago verde/espárragos verdes m > espárrago/espárragos m | espárragos, espárragos trigueros, trigueros
  pt: aspargo/aspargos m = aspargos mp | aspargos verdes
  pt-PT: espargo/espargos m = espargos mp
  fr: asperge verte/asperges vertes f > asperge/asperges f | asperges, pointes d'asperges
  de: grüner Spargel m > Spargel m ^Spargel | Grünspargel, Spargelspitzen
  it: asparago/asparagi m | asparagi verdi, punte di asparagi, asparagina
white-asparagus:
  contains: []
  pieceG: 45
  safety: cook
  en: white asparagus > asparagus = white asparagus
  es: espárrago blanco/espárragos blancos m > espárrago/espárragos m = espárragos blancos mp
  pt: aspargo branco/aspargos brancos m > aspargo/aspargos m = aspargos brancos mp
  pt-PT: espargo branco/espargos brancos m > espargo/espargos m = espargos brancos mp
  fr: asperge blanche/asperges blanches f > asperge/asperges f = asperge blanche/asperges blanches f
  de: weißer Spargel m > Spargel m = weißer Spargel m ^Spargel | Spargel, Bleichspargel
  it: asparago bianco/asparagi bianchi m > asparago/asparagi m = asparago bianco/asparagi bianchi m
artichoke:
  contains: []
  pieceG: 200
  en: artichoke/artichokes | globe artichoke, baby artichoke
  es: alcachofa/alcachofas f
  es-AR: alcaucil/alcauciles m
  pt: alcachofra/alcachofras f
  fr: artichaut/artichauts m | artichaut poivrade, artichaut violet
  de: Artischocke/Artischocken f
  it: carciofo/carciofi m | mammole
cardoon:
  contains: []
  safety: cook
  pieceG: 1000
  en: cardoon/cardoons
  es: cardo m
  pt: cardo/cardos m
  fr: cardon/cardons m
  de: Kardone/Kardonen f | Kardy
  it: cardo/cardi m
borage:
  contains: []
  safety: cook
  en: borage
  es: borraja/borrajas f
  pt: borragem f
  fr: bourrache f
  de: Borretsch m
  it: borragine f
agretti:
  contains: []
  safety: cook
  sold: [IT]
  en: agretti | monk's beard
  es: agretti mp | barba de fraile
  pt: agretti m
  fr: agretti mp
  de: Mönchsbart m
  it: agretti mp | barba di frate
pea:
  contains: []
  cupG: 145
  en: pea/peas | frozen peas, garden peas, green peas, petits pois, sweet peas
  es: guisante/guisantes m | guisantes congelados, guisantes finos
  es-419: arveja/arvejas f | alverjas, arvejitas
  es-MX: chícharo/chícharos m
  pt: ervilha/ervilhas f = ervilha f | ervilha congelada, ervilha fresca
  pt-PT: ervilha/ervilhas f
  fr: petit pois/petits pois m | petits pois surgelés, pois verts, pois
  de: Erbse/Erbsen f | TK-Erbsen, grüne Erbsen, junge Erbsen, Tiefkühlerbsen, Erbsen aus der Dose
  it: pisello/piselli m | pisellini, piselli surgelati
snow-pea:
  contains: []
  en: mangetout | mange tout
  en-US: snow pea/snow peas
  en-AU: snow pea/snow peas
  es: tirabeque/tirabeques m | bisaltos
  es-MX: chícharo chino/chícharos chinos m
  es-PE: holantao m
  pt: ervilha-torta/ervilhas-tortas f = ervilha-torta f
  pt-PT: ervilha-torta/ervilhas-tortas f
  fr: pois gourmand/pois gourmands m | pois mange-tout
  fr-CA: pois mange-tout/pois mange-tout m
  de: Zuckerschote/Zuckerschoten f | Kaiserschoten
  de-CH: Kefe/Kefen f
  it: taccola/taccole f
sugar-snap-pea:
  is: snow-pea
  contains: []
  en: sugar snap pea/sugar snap peas > sugar snap/sugar snaps | snap peas
  es: guisante dulce en vaina/guisantes dulces en vaina m
  pt: ervilha-de-quebrar/ervilhas-de-quebrar f
  fr: pois croquant/pois croquants m | pois sucrés
  de: Zuckererbse/Zuckererbsen f | Knackerbsen
  it: pisello mangiatutto/piselli mangiatutto m
green-bean:
  contains: []
  safety: cook
  en: green bean/green beans | French beans, string beans, fine beans, haricots verts, wax beans
  es: judía verde/judías verdes f | vainas, judías verdes redondas, habichuelas verdes
  es-MX: ejote/ejotes m
  es-AR: chaucha/chauchas f
  es-CL: poroto verde/porotos verdes m
  es-CO: habichuela/habichuelas f
  es-PE: vainita/vainitas f
  es-419: habichuela/habichuelas f
  pt: vagem f | vagem macarrão, vagens
  pt-PT: feijão-verde m
  fr: haricot vert/haricots verts m | haricots beurre, haricots verts extra-fins
  fr-CA: haricot vert/haricots verts m | fèves vertes, fèves jaunes, petites fèves
  de: grüne Bohne/grüne Bohnen f > Bohne/Bohnen f = grüne Bohne/grüne Bohnen f ^Bohnen | Brechbohnen, Prinzessbohnen, Buschbohnen, Keniabohnen, Wachsbohnen
  de-AT: Fisole/Fisolen f
  it: fagiolino/fagiolini m | cornetti verdi, tegoline
runner-bean:
  is: green-bean
  contains: []
  safety: cook
  en: runner bean/runner beans | flat beans, helda beans
  en-US: Romano bean/Romano beans
  es: judía verde plana/judías verdes planas f > judía verde/judías verdes f | bajoqueta, ferraura
  es-MX: ejote plano/ejotes planos m > ejote/ejotes m
  es-AR: chaucha plana/chauchas planas f > chaucha/chauchas f
  es-CL: poroto verde plano/porotos verdes planos m
  es-CO: habichuela plana/habichuelas planas f > habichuela/habichuelas f
  es-PE: vainita plana/vainitas planas f > vainita/vainitas f
  pt: vagem-manteiga f > vagem f = vagem-manteiga f
  pt-PT: feijão-verde largo m > feijão-verde m = feijão-verde largo m
  fr: haricot plat/haricots plats m | cocos plats
  de: Stangenbohne/Stangenbohnen f > Bohne/Bohnen f = Stangenbohne/Stangenbohnen f | breite Bohnen, Schnittbohnen
  de-AT: breite Fisole/breite Fisolen f > Fisole/Fisolen f | Stangenfisole
  it: fagiolino piatto/fagiolini piatti m | piattoni, fagioli corallo
yardlong-bean:
  is: green-bean
  contains: []
  safety: cook
  en: yardlong bean/yardlong beans | long beans, snake beans
  es: judía de metro/judías de metro f
  es-AR: chaucha larga/chauchas largas f > chaucha/chauchas f
  es-MX: ejote chino/ejotes chinos m > ejote/ejotes m
  es-CL: poroto verde chino/porotos verdes chinos m
  es-CO: habichuela larga/habichuelas largas f > habichuela/habichuelas f
  es-PE: vainita china/vainitas chinas f > vainita/vainitas f
  pt: feijão-de-metro m
  fr: haricot kilomètre/haricots kilomètre m
  de: Schlangenbohne/Schlangenbohnen f
  it: fagiolino serpente/fagiolini serpente m
broad-bean:
  contains: []
  cupG: 150
  safety: cook
  en: broad bean/broad beans | baby broad beans
  en-US: fava bean/fava beans | favas
  es: haba/habas f | habitas, habas tiernas, habas verdes
  pt: fava/favas f = fava f | fava verde
  pt-PT: fava/favas f
  fr: fève/fèves f | févettes, fèves vertes
  fr-CA: gourgane/gourganes f
  de: dicke Bohne/dicke Bohnen f ^Bohnen | Saubohnen, Ackerbohnen, Puffbohnen
  it: fava/fave f | favette
edamame:
  contains: []
  cupG: 155
  safety: cook
  en: edamame | edamame beans, green soybeans
  es: edamame m
  pt: edamame m
  fr: edamames mp | edamame, fèves edamame
  de: Edamame-Bohnen p = Edamame f ^Edamame | Edamame
  it: edamame mp
sweetcorn:
  contains: []
  cupG: 160
  en: sweetcorn | sweet corn, corn kernels, canned corn, tinned sweetcorn, frozen corn
  en-US: corn kernels p > corn | corn
  en-AU: corn kernels p > corn | corn
  es: maíz dulce m > maíz m | maíz, maíz en grano, maíz en lata, granos de maíz
  es-MX: granos de elote mp > elote m | elote desgranado, elotitos, elote en lata, elote de lata
  es-AR: choclo en granos m > choclo m | granos de choclo, choclo en lata, choclo desgranado
  es-CL: choclo en granos m > choclo m | granos de choclo, choclo en lata, choclo desgranado
  es-PE: choclo en granos m > choclo m | granos de choclo, choclo en lata, choclo desgranado
  es-CO: maíz tierno m > maíz m
  pt: milho-verde m > milho m | milho, milho em lata, milho em conserva
  pt-PT: milho doce m > milho m
  fr: maïs doux m > maïs m | maïs, maïs en grains, maïs en boîte
  fr-CA: maïs en grains m > maïs m | blé d'Inde en canne, blé d'Inde en grains, blé d'Inde en conserve, maïs en canne
  de: Mais m | Zuckermais, Maiskörner, Dosenmais, Gemüsemais, Mais aus der Dose
  de-AT: Mais m | Kukuruz
  de-CH: Maiskörner p > Mais m
  it: mais m | mais dolce, mais in scatola, chicchi di mais
corn-cob:
  contains: []
  covers: [sweetcorn]
  pieceG: 250
  en: corn cob/corn cobs > corn | corn on the cob, cob of corn
  en-US: ear of corn/ears of corn > corn
  es: mazorca de maíz/mazorcas de maíz f > mazorca/mazorcas f
  es-MX: elote/elotes m
  es-AR: choclo/choclos m
  es-CL: choclo/choclos m
  es-PE: choclo/choclos m
  pt: espiga de milho/espigas de milho f > espiga/espigas f
  pt-PT: maçaroca de milho/maçarocas de milho f > maçaroca/maçarocas f
  fr: épi de maïs/épis de maïs m
  fr-CA: épi de maïs/épis de maïs m | blé d'Inde
  de: Maiskolben/Maiskolben m
  it: pannocchia/pannocchie f | pannocchia di mais
baby-corn:
  contains: []
  pieceG: 10
  en: baby corn | baby sweetcorn
  es: mazorquita/mazorquitas f | maíz baby, minimazorcas
  pt: minimilho/minimilhos m
  fr: mini-épi de maïs/mini-épis de maïs m | mini maïs
  de: Babymais m | Minimais
  it: pannocchietta/pannocchiette f
bean-sprout:
  contains: []
  cupG: 100
  safety: cook
  en: beansprouts p = beansprout/beansprouts | bean sprouts, mung bean sprouts, soybean sprouts
  en-US: bean sprouts p = bean sprout/bean sprouts
  en-AU: bean sprouts p = bean sprout/bean sprouts
  es: brotes de soja mp | germinados de soja, brotes de judía mungo
  es-419: brotes de soya mp
  es-AR: brotes de soja mp
  es-MX: germinado de soya m
  es-CL: dientes de dragón mp
  es-PE: frejolito chino m
  es-CO: raíces chinas fp
  pt: broto de feijão m | moyashi
  pt-PT: rebentos de soja mp
  fr: pousses de haricot mungo fp | pousses de soja, germes de soja
  fr-CA: fèves germées fp
  de: Mungobohnensprossen p > Sprossen p | Sojasprossen, Sprossen, Mungobohnenkeimlinge
  it: germogli di soia mp
alfalfa-sprout:
  contains: []
  cupG: 35
  en: alfalfa sprouts p | alfalfa, broccoli sprouts, radish sprouts
  es: brotes de alfalfa mp | germinados, germinado de alfalfa
  pt: broto de alfafa m
  fr: pousses de luzerne fp | graines germées, alfalfa
  de: Alfalfasprossen p | Radieschensprossen, Brokkolisprossen
  it: germogli di alfalfa mp | germogli di erba medica
pea-shoot:
  contains: []
  en: pea shoots p | pea tendrils
  es: brotes de guisante mp
  es-419: brotes de arveja mp
  pt: brotos de ervilha mp
  fr: pousses de pois fp
  de: Erbsensprossen p
  it: germogli di pisello mp
vegetables:
  is: mixed-vegetables
  contains: []
  covers: [carrot, zucchini, bell-pepper, broccoli, cauliflower, green-bean, pea, spinach, cabbage, eggplant, leek, mixed-vegetables]
  en: vegetables p | veg, veggies, vegetable, seasonal vegetables
  es: verduras fp | verdura, vegetales, hortalizas, verduras de temporada
  pt: legumes mp | verduras, vegetais, hortaliças
  fr: légumes mp | légume, légumes de saison
  de: Gemüse n | Gemüsereste, Saisongemüse
  it: verdure fp | verdura, ortaggi, verdure di stagione
mixed-vegetables:
  contains: []
  cupG: 140
  safety: cook
  en: frozen mixed vegetables p > vegetables p = vegetable/vegetables | mixed vegetables, mixed veg, frozen vegetables, frozen veg, peas and carrots
  es: menestra de verduras f > verduras fp | menestra, verduras congeladas, mezcla de verduras
  es-419: verduras mixtas fp > verduras fp | verduras mixtas congeladas
  pt: seleta de legumes f > legumes mp | seleta, legumes congelados, mix de legumes, jardineira de legumes
  pt-PT: macedónia de legumes f > legumes mp
  fr: mélange de légumes m > légumes mp = légumes variés mp | légumes surgelés, macédoine de légumes, jardinière de légumes, poêlée de légumes, petits pois carottes, mélange de légumes surgelés
  de: Gemüsemischung f > Gemüse n | Mischgemüse, TK-Gemüse, Tiefkühlgemüse, Kaisergemüse, Erbsen und Möhren, TK-Gemüsemischung
  it: verdure miste surgelate fp > verdure fp | verdure miste, verdure surgelate, minestrone surgelato
stir-fry-vegetables:
  is: mixed-vegetables
  contains: []
  safety: cook
  en: stir-fry vegetables p > vegetables p = vegetable/vegetables | stir-fry veg, stir-fry mix
  es: verduras para wok fp > verduras fp | salteado de verduras
  pt: legumes para yakisoba mp > legumes mp | legumes para wok
  fr: légumes pour wok mp > légumes mp | mélange wok
  de: Wokgemüse n > Gemüse n | Asiagemüse, Pfannengemüse
  it: verdure per wok fp > verdure fp
soup-greens:
  contains: []
  pieceG: 500
  en: soup vegetables p > vegetables p = vegetable/vegetables | soup greens, soup mix vegetables, mirepoix, stew pack
  es: verduras para caldo fp > verduras fp | verduras para sopa, verduras para cocido
  pt: legumes para sopa mp > legumes mp
  fr: légumes pour pot-au-feu mp > légumes mp | légumes pour soupe, légumes pour potage, mirepoix
  de: Suppengrün n = Gemüse n | Suppengemüse, Wurzelwerk
  it: misto per soffritto m = verdure fp | soffritto, verdure per brodo, odori
coleslaw-mix:
  contains: []
  cupG: 70
  en: coleslaw mix = cabbage | slaw mix
  es: mezcla de col con zanahoria f = col f | mezcla de col y zanahoria
  pt: mix de repolho e cenoura m = repolho m
  pt-PT: mistura de couve e cenoura f = couve f
  fr: mélange pour salade de chou m = chou m | mélange chou et carotte
  de: Coleslaw-Mischung f = Weißkohl m
  de-AT: Coleslaw-Mischung f = Kraut n
  de-CH: Coleslaw-Mischung f = Kabis m
  it: misto di cavolo e carote m = cavolo m
nori:
  contains: []
  pieceG: 3
  en: nori sheet/nori sheets > nori | nori, seaweed, seaweed sheets, sushi nori
  es: hoja de alga nori/hojas de alga nori f > nori m | alga nori, nori, algas
  pt: folha de nori/folhas de nori f > nori m | alga nori, nori, algas
  fr: feuille de nori/feuilles de nori f > nori m | nori, algue nori, algues
  de: Noriblatt/Noriblätter n > Nori n | Nori, Nori-Algen, Algenblätter, Algen
  it: foglio di alga nori/fogli di alga nori m > alga nori f | alga nori, nori, alghe
kombu:
  contains: []
  en: kombu | kelp, dried kelp
  es: alga kombu f > kombu m
  pt: alga kombu f > kombu m
  fr: kombu m | algue kombu
  de: Kombu m | Seetang
  it: alga kombu f | kombu
wakame:
  contains: []
  en: dried wakame > wakame | wakame
  es: alga wakame f > wakame m
  pt: alga wakame f > wakame m
  fr: wakamé m | algue wakamé
  de: Wakame f ^Wakame | Wakame-Algen
  it: alga wakame f | wakame
dulse:
  contains: []
  en: dulse | dillisk
  es: alga dulse f
  pt: alga dulse f
  fr: dulse f
  de: Dulse f | Lappentang
  it: alga dulse f
cochayuyo:
  contains: []
  safety: cook
  sold: [CL, PE]
  en: cochayuyo | bull kelp
  es: cochayuyo m
  pt: cochayuyo m
  fr: cochayuyo m
  de: Cochayuyo m
  it: cochayuyo m
samphire:
  contains: []
  en: samphire | sea beans, sea asparagus
  es: salicornia f | espárrago de mar
  pt: salicórnia f
  fr: salicorne f
  de: Queller m | Meeresspargel
  it: salicornia f | asparagi di mare
banana-leaf:
  contains: []
  en: banana leaf/banana leaves | plantain leaves
  es: hoja de plátano/hojas de plátano f
  es-AR: hoja de banano/hojas de banano f
  pt: folha de bananeira/folhas de bananeira f
  fr: feuille de bananier/feuilles de bananier f
  de: Bananenblatt/Bananenblätter n
  it: foglia di banano/foglie di banano f
corn-husk:
  contains: []
  pieceG: 3
  en: dried corn husk/dried corn husks > corn husk/corn husks | tamale husks
  es: hoja de maíz/hojas de maíz f | hojas de tamal, hojas para tamal, totomoxtle, hojas de choclo
  pt: palha de milho/palhas de milho f
  pt-PT: folha de milho/folhas de milho f
  fr: feuille de maïs/feuilles de maïs f
  de: Maisblatt/Maisblätter n
  it: foglia di mais/foglie di mais f
fresh-corn-husk:
  contains: []
  pieceG: 8
  en: fresh corn husk/fresh corn husks > corn husk/corn husks
  es: hoja de maíz fresca/hojas de maíz frescas f > hoja de maíz/hojas de maíz f
  es-AR: chala fresca/chalas frescas f > chala/chalas f
  es-CL: hoja de choclo fresca/hojas de choclo frescas f > hoja de choclo/hojas de choclo f
  es-PE: panca fresca/pancas frescas f > panca/pancas f
  pt: palha de milho fresca/palhas de milho frescas f > palha de milho/palhas de milho f
  pt-PT: folha de milho fresca/folhas de milho frescas f > folha de milho/folhas de milho f
  fr: feuille de maïs fraîche/feuilles de maïs fraîches f > feuille de maïs/feuilles de maïs f
  de: frisches Maisblatt/frische Maisblätter n > Maisblatt/Maisblätter n
  it: foglia di mais fresca/foglie di mais fresche f > foglia di mais/foglie di mais f
