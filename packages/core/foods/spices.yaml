salt:
  contains: []
  staple: true
  en: salt | sea salt, coarse salt, table salt, kosher salt, fine salt, flaky salt, sea salt flakes, rock salt, iodised salt, Himalayan salt, Maldon salt, cooking salt
  es: sal f | sal marina, sal gruesa, sal gorda, sal fina, sal de mesa, sal en escamas, sal yodada, sal de grano, sal parrillera, sal de cocina, sal de mar, sal kosher, flor de sal
  pt: sal m | sal grosso, sal marinho, sal fino, sal refinado, flor de sal, sal rosa, sal refinado iodado, sal iodado, sal de cozinha
  fr: sel m | gros sel, sel fin, sel de mer, fleur de sel, sel de Guérande, sel de table, sel marin, sel marin fin, sel gris, sel iodé, sel rose
  de: Salz n | Meersalz, grobes Salz, Jodsalz, Speisesalz, Kochsalz, Steinsalz, Salzflocken, Fleur de Sel, Tafelsalz
  it: sale m | sale grosso, sale fino, sale marino, sale iodato, sale rosa, sale marino integrale, sale marino iodato, sale da cucina
pepper:
  contains: []
  staple: true
  en: black pepper > pepper | ground black pepper, ground pepper, cracked pepper, pepper, cracked black pepper
  es: pimienta negra f > pimienta f | pimienta molida, pimienta negra molida, pimienta en polvo
  pt: pimenta-do-reino f | pimenta-do-reino preta, pimenta-do-reino moída, pimenta negra, pimenta-do-reino em pó
  pt-PT: pimenta-preta f > pimenta f | pimenta preta, pimenta moída
  fr: poivre m | poivre noir, poivre moulu, poivre du moulin, poivre gris, poivre 5 baies, poivre cinq baies
  de: Pfeffer m | schwarzer Pfeffer, gemahlener Pfeffer, Pfeffer aus der Mühle
  it: pepe nero m > pepe m | pepe macinato, pepe nero macinato
peppercorn:
  contains: []
  staple: true
  en: black peppercorn/black peppercorns > peppercorn/peppercorns | whole black pepper, mixed peppercorns
  es: grano de pimienta/granos de pimienta m | pimienta en grano, pimienta negra en grano, pimienta entera
  pt: grão de pimenta-do-reino/grãos de pimenta-do-reino m | pimenta-do-reino em grão
  pt-PT: grão de pimenta/grãos de pimenta m | pimenta em grão, pimenta preta em grão
  fr: grain de poivre/grains de poivre m | poivre en grains, poivre noir en grains
  de: Pfefferkorn/Pfefferkörner n | schwarze Pfefferkörner, bunter Pfeffer
  it: grano di pepe/grani di pepe m | pepe in grani, pepe nero in grani
white-pepper:
  is: pepper
  contains: []
  en: white pepper | ground white pepper
  es: pimienta blanca f
  pt: pimenta-do-reino branca f | pimenta branca
  pt-PT: pimenta branca f
  fr: poivre blanc m
  de: weißer Pfeffer m > Pfeffer m
  it: pepe bianco m
green-peppercorn:
  contains: []
  en: green peppercorns p | green peppercorns in brine
  es: pimienta verde f | pimienta verde en grano
  pt: pimenta verde em grão f
  fr: poivre vert m
  de: grüner Pfeffer m | grüne Pfefferkörner
  it: pepe verde m | pepe verde in salamoia
pink-peppercorn:
  contains: []
  en: pink peppercorns p | pink pepper
  es: pimienta rosa f
  pt: pimenta-rosa f
  fr: baies roses fp | poivre rose
  de: rosa Pfeffer m | rosa Beeren
  it: pepe rosa m
sichuan-pepper:
  contains: []
  en: Sichuan pepper | Sichuan peppercorns, Szechuan pepper, Szechuan peppercorns
  es: pimienta de Sichuan f
  pt: pimenta de Sichuan f
  fr: poivre du Sichuan m | poivre de Sichuan
  de: Szechuanpfeffer m | Sichuanpfeffer
  it: pepe di Sichuan m
seasoned-salt:
  contains: []
  maybe: [gluten]
  en: seasoned salt | seasoning salt, garlic salt, celery salt, all-purpose seasoning, adobo seasoning, lemon pepper, steak seasoning, Old Bay, Old Bay seasoning, chicken seasoning, Tajín
  es: sal con especias f | sal de ajo, sal de apio, sazonador completo, sazón, aliño completo, Tajín
  pt: sal temperado m | tempero completo, tempero pronto, alho e sal, Sazón, lemon pepper, tempero baiano
  fr: sel aromatisé m | sel de céleri
  de: Gewürzsalz n | Selleriesalz, Knoblauchsalz, Brathähnchengewürz, Gyrosgewürz, Steakgewürz, Pommesgewürz
  it: sale aromatizzato m | insaporitore
herb-salt:
  is: seasoned-salt
  contains: []
  en: herb salt
  es: sal de hierbas f
  pt: sal de ervas m
  fr: sel aux herbes m
  de: Kräutersalz n
  it: sale alle erbe m
msg:
  contains: []
  en: MSG | monosodium glutamate
  es: glutamato monosódico m | glutamato, ajinomoto
  pt: glutamato monossódico m | ajinomoto, glutamato
  fr: glutamate m | glutamate monosodique
  de: Glutamat n | Natriumglutamat
  it: glutammato m | glutammato monosodico
paprika:
  contains: []
  alike: true
  en: paprika | sweet paprika, hot paprika, mild paprika, Hungarian paprika, paprika powder
  es: pimentón m | pimentón dulce, pimentón picante, paprika, pimentón molido, pimentón agridulce
  es-MX: paprika f | pimentón en polvo
  es-CL: ají de color m | ají color
  es-CO: paprika f | pimentón en polvo
  es-PE: páprika f
  pt: páprica f | páprica doce, páprica picante, paprika, páprica em pó
  pt-PT: colorau m | pimentão-doce, pimentão em pó
  fr: paprika m | paprika doux, paprika fort, piment doux moulu, paprika en poudre
  de: Paprikapulver n ^Paprika | edelsüßes Paprikapulver, Paprika edelsüß, Paprikapulver edelsüß, Rosenpaprika, Paprika rosenscharf, Paprikagewürz, Paprikapulver rosenscharf
  it: paprika f | paprika dolce, paprika forte, paprica, paprika piccante, paprika in polvere
smoked-paprika:
  is: paprika
  contains: []
  en: smoked paprika > paprika | sweet smoked paprika, hot smoked paprika, Spanish paprika
  es: pimentón ahumado m > pimentón m | pimentón de la Vera
  es-MX: paprika ahumada f > paprika f
  es-CO: paprika ahumada f > paprika f
  es-PE: páprika ahumada f > páprika f
  es-CL: páprika ahumada f > páprika f
  pt: páprica defumada f > páprica f
  pt-PT: paprica fumada f > paprica f | pimentão fumado, colorau fumado
  fr: paprika fumé m > paprika m
  de: geräuchertes Paprikapulver n > Paprikapulver n ^Paprika | Räucherpaprika, Paprikapulver geräuchert, Paprika geräuchert
  it: paprika affumicata f > paprika f
cumin:
  contains: []
  covers: [cumin-seed]
  en: ground cumin > cumin | cumin powder, jeera
  es: comino molido m > comino m | comino en polvo
  pt: cominho em pó m > cominho m | cominho moído
  pt-PT: cominhos moídos mp > cominhos mp
  fr: cumin moulu m > cumin m | cumin en poudre
  de: gemahlener Kreuzkümmel m > Kreuzkümmel m ^Kreuzkümmel | Kumin, Cumin, Kreuzkümmelpulver
  it: cumino in polvere m > cumino m | cumino macinato
cumin-seed:
  contains: []
  en: cumin seeds p = cumin | whole cumin
  es: comino en grano m > comino m | semillas de comino, comino entero
  pt: sementes de cominho fp > cominho m | cominho em grão
  pt-PT: sementes de cominhos fp > cominhos mp
  fr: graines de cumin fp > cumin m | cumin en grains
  de: Kreuzkümmelsamen p > Kreuzkümmel m | ganzer Kreuzkümmel
  it: semi di cumino mp > cumino m
ground-coriander:
  contains: []
  covers: [coriander-seed]
  en: ground coriander | coriander powder, dhania powder
  es: cilantro molido m | coriandro, cilantro en polvo
  pt: coentro em pó m | coentro moído
  pt-PT: coentros moídos mp | coentros em pó
  fr: coriandre moulue f | coriandre en poudre
  de: gemahlener Koriander m ^Koriander | Korianderpulver, Koriander gemahlen
  it: coriandolo in polvere m | coriandolo macinato
coriander-seed:
  contains: []
  en: coriander seeds p
  es: semillas de cilantro fp | cilantro en grano
  pt: sementes de coentro fp | coentro em grão
  fr: graines de coriandre fp | coriandre en grains
  de: Koriandersamen p | Korianderkörner, Koriandersaat
  it: semi di coriandolo mp
turmeric:
  contains: []
  en: ground turmeric > turmeric | turmeric powder, haldi
  es: cúrcuma f | cúrcuma molida, cúrcuma en polvo
  es-PE: palillo m
  pt: cúrcuma f | açafrão-da-terra, cúrcuma em pó
  pt-PT: curcuma f | açafrão-da-índia, açafrão-das-índias
  fr: curcuma m | curcuma moulu, curcuma en poudre
  de: Kurkuma f | Gelbwurz, Kurkumapulver, Curcuma
  it: curcuma f | curcuma in polvere
curry-powder:
  contains: []
  en: curry powder | mild curry powder, hot curry powder, Madras curry powder, curry
  es: curry en polvo m > curry m | curri, polvo de curry, curry
  pt: curry em pó m > curry m | curry
  pt-PT: caril em pó m > caril m | pó de caril, caril
  fr: curry en poudre m > curry m | poudre de curry, curry Madras, curry, cari
  fr-CA: poudre de cari f > cari m
  de: Currypulver n ^Curry | Curry, Currygewürz
  it: curry in polvere m > curry m | curry
garam-masala:
  contains: []
  en: garam masala
  es: garam masala m
  pt: garam masala m
  fr: garam masala m
  de: Garam Masala n
  it: garam masala m
tandoori-masala:
  contains: []
  en: tandoori masala | tandoori spice, tikka masala spice, tandoori seasoning
  es: especias tandoori fp | tandoori masala
  pt: tempero tandoori m | tandoori masala
  fr: épices tandoori fp | tandoori masala
  de: Tandoori-Gewürz n | Tandoori Masala
  it: spezie tandoori fp | tandoori masala
cinnamon:
  contains: []
  covers: [cinnamon-stick]
  en: ground cinnamon > cinnamon | cinnamon powder
  es: canela molida f > canela f | canela en polvo
  pt: canela em pó f > canela f | canela moída
  fr: cannelle moulue f > cannelle f | cannelle en poudre
  de: Zimt m | Zimtpulver, gemahlener Zimt, Ceylon-Zimt
  it: cannella in polvere f > cannella f | cannella macinata
cinnamon-stick:
  contains: []
  pieceG: 3
  en: cinnamon stick/cinnamon sticks | cinnamon quill, cassia bark
  es: rama de canela/ramas de canela f > canela f | canela en rama, palo de canela, astilla de canela
  es-MX: raja de canela/rajas de canela f > canela f | canela entera
  pt: pau de canela/paus de canela m > canela f | canela em pau, canela em rama
  fr: bâton de cannelle/bâtons de cannelle m > cannelle f | cannelle en bâton
  de: Zimtstange/Zimtstangen f > Zimt m | Zimtrinde, Stangenzimt
  it: stecca di cannella/stecche di cannella f > cannella f | cannella in stecche, bastoncino di cannella
nutmeg:
  contains: []
  en: nutmeg | ground nutmeg, whole nutmeg, nutmeg powder
  es: nuez moscada f | nuez moscada molida, nuez moscada en polvo
  pt: noz-moscada f | noz-moscada em pó
  fr: noix de muscade f > muscade f | muscade moulue, noix muscade, muscade en poudre, noix de muscade en poudre
  de: Muskatnuss f > Muskat m | Muskatpulver
  it: noce moscata f | noce moscata in polvere
mace:
  contains: []
  en: ground mace > mace
  es: macis f
  pt: macis m
  fr: macis m
  de: Muskatblüte f | Macis
  it: macis m
clove:
  contains: []
  covers: [ground-clove]
  en: whole clove/whole cloves > clove/cloves | clove
  es: clavo/clavos m | clavo de especia
  es-419: clavo de olor/clavos de olor m
  pt: cravo-da-índia/cravos-da-índia m > cravo/cravos m
  pt-PT: cravinho/cravinhos m
  fr: clou de girofle/clous de girofle m | girofle
  de: Gewürznelke/Gewürznelken f > Nelke/Nelken f
  it: chiodo di garofano/chiodi di garofano m
ground-clove:
  contains: []
  en: ground cloves p | clove powder
  es: clavo molido m > clavo m | clavo en polvo
  es-419: clavo de olor molido m > clavo de olor m | clavo de olor en polvo
  pt: cravo em pó m > cravo m | cravo moído, cravo-da-índia em pó
  pt-PT: cravinho em pó m > cravinho m | cravinho moído
  fr: girofle moulu m > girofle m | girofle en poudre, clou de girofle moulu
  de: gemahlene Nelken p > Nelken p | Nelkenpulver, gemahlene Gewürznelken
  it: chiodi di garofano in polvere mp > chiodi di garofano mp | chiodi di garofano macinati
allspice:
  contains: []
  en: ground allspice > allspice | allspice berries, Jamaica pepper
  es: pimienta de Jamaica f | pimienta dulce, pimienta inglesa
  es-MX: pimienta gorda f
  pt: pimenta-da-jamaica f
  fr: piment de la Jamaïque m | poivre de la Jamaïque, bois d'Inde
  de: Piment m | Pimentkörner, Nelkenpfeffer
  de-AT: Neugewürz n
  it: pimento m | pepe della Giamaica, pepe garofanato
cardamom:
  contains: []
  covers: [cardamom-pod]
  en: ground cardamom > cardamom | cardamon
  es: cardamomo molido m > cardamomo m | cardamomo en polvo
  pt: cardamomo em pó m > cardamomo m
  fr: cardamome moulue f > cardamome f | cardamome en poudre
  de: gemahlener Kardamom m > Kardamom m ^Kardamom | Kardamompulver
  it: cardamomo in polvere m > cardamomo m
cardamom-pod:
  contains: []
  en: cardamom pod/cardamom pods > cardamom | green cardamom, cardamom seeds
  es: vaina de cardamomo/vainas de cardamomo f > cardamomo m | cardamomo verde
  pt: baga de cardamomo/bagas de cardamomo f > cardamomo m | vagem de cardamomo
  fr: capsule de cardamome/capsules de cardamome f > cardamome f | gousse de cardamome, cardamome verte
  de: Kardamomkapsel/Kardamomkapseln f > Kardamom m | grüner Kardamom
  it: bacca di cardamomo/bacche di cardamomo f > cardamomo m | baccello di cardamomo
star-anise:
  contains: []
  en: star anise/star anise
  es: anís estrellado/anises estrellados m | anís estrella
  pt: estrela de anis/estrelas de anis f > anis-estrelado m | anis-estrelado
  fr: étoile de badiane/étoiles de badiane f > badiane f | anis étoilé
  de: Sternanis/Sternanis m > Sternanis m
  it: anice stellato/anici stellati m
aniseed:
  contains: []
  en: aniseed | anise seeds, anise
  en-US: anise seeds p
  es: anís en grano m | matalahúva, anís verde, semillas de anís
  pt: sementes de erva-doce fp | sementes de anis, erva-doce
  fr: graines d'anis fp | anis vert
  de: Anis m | Anissamen
  it: semi di anice mp | anice verde
fennel-seed:
  contains: []
  en: fennel seeds p | ground fennel
  es: semillas de hinojo fp
  pt: sementes de funcho fp
  fr: graines de fenouil fp
  de: Fenchelsamen p | Fenchelsaat
  it: semi di finocchio mp | semi di finocchietto
mustard-seed:
  contains: []
  en: mustard seeds p | black mustard seeds, yellow mustard seeds, brown mustard seeds
  es: semillas de mostaza fp | granos de mostaza
  pt: sementes de mostarda fp | mostarda em grão
  fr: graines de moutarde fp
  de: Senfkörner p | Senfsaat, Senfsamen
  it: semi di senape mp
mustard-powder:
  contains: []
  maybe: [gluten]
  en: mustard powder | dry mustard, ground mustard, English mustard powder
  es: mostaza en polvo f
  pt: mostarda em pó f
  fr: moutarde en poudre f | moutarde sèche
  de: Senfpulver n | Senfmehl
  it: senape in polvere f
fenugreek:
  contains: []
  en: ground fenugreek > fenugreek | fenugreek seeds
  es: fenogreco m | alholva
  pt: feno-grego m
  fr: fenugrec m
  de: Bockshornklee m | Bockshornkleesamen
  it: fieno greco m
nigella-seed:
  contains: []
  en: nigella seeds p | kalonji, black onion seeds
  es: semillas de nigella fp | ajenuz, comino negro
  pt: sementes de nigela fp | cominho preto
  fr: graines de nigelle fp | nigelle, cumin noir
  de: Schwarzkümmel m
  it: semi di nigella mp | cumino nero
caraway:
  contains: []
  en: caraway seeds p > caraway | ground caraway
  es: alcaravea f | semillas de alcaravea, kümmel
  pt: alcaravia f | kümmel, cariz
  fr: carvi m | graines de carvi, cumin des prés
  de: Kümmel m | Kümmelsamen, gemahlener Kümmel
  it: semi di carvi mp > carvi m | cumino dei prati, kümmel
juniper-berry:
  contains: []
  en: juniper berry/juniper berries | juniper
  es: baya de enebro/bayas de enebro f | enebro
  pt: baga de zimbro/bagas de zimbro f | zimbro
  fr: baie de genièvre/baies de genièvre f | genièvre
  de: Wacholderbeere/Wacholderbeeren f | Wacholder
  it: bacca di ginepro/bacche di ginepro f | ginepro
asafoetida:
  contains: []
  maybe: [gluten]
  en: asafoetida | hing, asafetida
  es: asafétida f
  pt: assa-fétida f
  fr: ase fétide f | asafoetida
  de: Asant m | Asafoetida
  it: assafetida f
saffron:
  contains: []
  en: saffron | saffron threads, saffron strands
  es: azafrán m | hebras de azafrán, azafrán en hebras, azafrán molido
  pt: açafrão em estigmas m > açafrão m | açafrão verdadeiro, pistilos de açafrão, fios de açafrão
  fr: safran m | pistils de safran, filaments de safran, safran en poudre
  de: Safran m | Safranfäden
  it: zafferano m | pistilli di zafferano, zafferano in polvere
sumac:
  contains: []
  en: sumac | sumach
  es: zumaque m | sumac
  pt: sumagre m | sumac
  fr: sumac m
  de: Sumach m | Sumak
  it: sommacco m
ground-ginger:
  contains: []
  en: ground ginger = ginger | ginger powder, dried ginger, powdered ginger
  es: jengibre molido m = jengibre m | jengibre en polvo
  pt: gengibre em pó m = gengibre m | gengibre moído
  fr: gingembre moulu m = gingembre m | gingembre en poudre
  de: gemahlener Ingwer m = Ingwer m | Ingwerpulver, Ingwer gemahlen
  it: zenzero in polvere m = zenzero m | zenzero macinato
garlic-powder:
  contains: []
  en: garlic powder = garlic | garlic granules, granulated garlic, dried garlic
  es: ajo en polvo m = ajo m | ajo granulado, ajo molido, ajo deshidratado
  pt: alho em pó m = alho m | alho granulado, alho desidratado
  fr: ail en poudre m = ail m | ail semoule, ail moulu, ail déshydraté
  fr-CA: poudre d'ail f = ail m
  de: Knoblauchpulver n = Knoblauch m | Knoblauchgranulat
  it: aglio in polvere m = aglio m | aglio granulare, aglio disidratato
onion-powder:
  contains: []
  en: onion powder | onion granules, dried onion, onion flakes
  es: cebolla en polvo f | cebolla deshidratada
  pt: cebola em pó f | cebola desidratada
  fr: oignon en poudre m | oignon semoule, oignon déshydraté
  fr-CA: poudre d'oignon f
  de: Zwiebelpulver n | Zwiebelgranulat
  it: cipolla in polvere f | cipolla disidratata
chilli-flakes:
  contains: []
  en: chilli flakes p = chilli | chili flakes, dried chilli flakes, crushed chillies, Aleppo pepper, pul biber
  en-US: red pepper flakes p = chile | crushed red pepper, chile flakes
  es: copos de guindilla mp | guindilla en copos, chile en copos, copos de chile
  es-419: ají en hojuelas m | hojuelas de ají
  es-MX: hojuelas de chile fp | chile quebrado, chile en hojuelas
  es-AR: ají molido m | ají triturado
  pt: pimenta-calabresa f | pimenta em flocos
  pt-PT: malagueta em flocos f | flocos de malagueta
  fr: flocons de piment mp | piment en flocons, piment concassé
  fr-CA: flocons de piment fort mp | piment broyé
  de: Chiliflocken p = Chili m | Pul Biber, geschroteter Chili
  it: peperoncino in fiocchi m > peperoncino m | fiocchi di peperoncino, peperoncino frantumato
chilli-powder:
  contains: []
  en: chilli powder | chili powder, chile powder, ground chilli, hot chilli powder, mild chilli powder, Kashmiri chilli powder
  en-US: chili powder
  es: chile en polvo m | guindilla molida, chile molido
  es-419: ají en polvo m
  es-MX: chile en polvo m | chile piquín en polvo
  pt: pimenta vermelha em pó f | chili em pó
  pt-PT: malagueta em pó f | piripíri em pó, piripíri moído
  fr: piment en poudre m | piment moulu, chili en poudre
  fr-CA: poudre de chili f | assaisonnement au chili
  de: Chilipulver n ^Chili | Chiligewürz, gemahlener Chili
  it: peperoncino in polvere m | peperoncino macinato
cayenne:
  contains: []
  en: cayenne pepper > cayenne | ground cayenne, ground red pepper
  es: cayena molida f > cayena f | pimienta de cayena, pimienta cayena
  es-419: pimienta de cayena f > cayena f
  pt: pimenta-caiena f | pimenta-de-caiena, caiena
  fr: piment de Cayenne m | poivre de Cayenne, cayenne
  fr-CA: poivre de Cayenne m
  de: Cayennepfeffer m | Cayenne
  it: pepe di Caienna m | pepe di Cayenna, peperoncino di Cayenna
espelette-pepper:
  is: chilli-powder
  contains: []
  sold: [FR, BE, CH, CA]
  en: Espelette pepper | piment d'Espelette
  es: pimiento de Espelette m
  pt: pimenta de Espelette f
  fr: piment d'Espelette m | Espelette
  de: Piment d'Espelette m
  it: peperoncino di Espelette m
gochugaru:
  contains: []
  en: gochugaru | Korean chilli flakes, Korean chili flakes
  es: gochugaru m | chile coreano en polvo
  pt: gochugaru m | pimenta coreana em pó
  fr: gochugaru m | piment coréen
  de: Gochugaru n | koreanische Chiliflocken
  it: gochugaru m | peperoncino coreano
merken:
  contains: []
  sold: [CL]
  en: merkén
  es: merkén m | merquén
  pt: merkén m
  fr: merkén m
  de: Merkén n
  it: merkén m
dried-chilli:
  contains: []
  pieceG: 1
  en: dried chilli/dried chillies | dried red chillies, dried chili, arbol chillies
  en-US: dried chile/dried chiles | dried red chiles, chile de arbol
  es: guindilla seca/guindillas secas f | chile seco, chile cascabel, ají mirasol
  es-419: ají seco/ajíes secos m
  es-MX: chile de árbol seco/chiles de árbol secos m > chile de árbol/chiles de árbol m
  pt: pimenta seca/pimentas secas f
  pt-PT: malagueta seca/malaguetas secas f
  fr: piment séché/piments séchés m | piment sec
  de: getrocknete Chilischote/getrocknete Chilischoten f | getrocknete Chili
  de-CH: getrockneter Peperoncino/getrocknete Peperoncini m > Peperoncino/Peperoncini m
  it: peperoncino secco/peperoncini secchi m | peperoncino essiccato
ancho-chilli:
  contains: []
  pieceG: 15
  sold: [MX, US]
  en: ancho chilli/ancho chillies | ancho, mulato chilli
  en-US: ancho chile/ancho chiles | ancho chili
  es: chile ancho/chiles anchos m | chile mulato
  pt: pimenta ancho/pimentas ancho f
  pt-PT: malagueta ancho/malaguetas ancho f
  fr: piment ancho/piments ancho m
  de: Ancho-Chili/Ancho-Chilis f
  it: peperoncino ancho/peperoncini ancho m
guajillo-chilli:
  contains: []
  pieceG: 6
  sold: [MX, US]
  en: guajillo chilli/guajillo chillies | guajillo
  en-US: guajillo chile/guajillo chiles | guajillo chili
  es: chile guajillo/chiles guajillo m | chiles guajillos, guajillo
  pt: pimenta guajillo/pimentas guajillo f
  pt-PT: malagueta guajillo/malaguetas guajillo f
  fr: piment guajillo/piments guajillo m
  de: Guajillo-Chili/Guajillo-Chilis f
  it: peperoncino guajillo/peperoncini guajillo m
pasilla-chilli:
  contains: []
  pieceG: 8
  sold: [MX, US]
  en: pasilla chilli/pasilla chillies | pasilla
  en-US: pasilla chile/pasilla chiles
  es: chile pasilla/chiles pasilla m
  pt: pimenta pasilla/pimentas pasilla f
  pt-PT: malagueta pasilla/malaguetas pasilla f
  fr: piment pasilla/piments pasilla m
  de: Pasilla-Chili/Pasilla-Chilis f
  it: peperoncino pasilla/peperoncini pasilla m > peperoncino/peperoncini m
dried-chipotle:
  contains: []
  pieceG: 4
  en: dried chipotle/dried chipotles | chipotle powder, chipotle flakes, morita chilli
  es: chile chipotle seco/chiles chipotles secos m | chile morita, chipotle seco, chipotle en polvo
  pt: pimenta chipotle seca/pimentas chipotle secas f | chipotle em pó
  pt-PT: malagueta chipotle seca/malaguetas chipotle secas f
  fr: piment chipotle séché/piments chipotle séchés m | chipotle en poudre
  de: getrocknete Chipotle-Chili/getrocknete Chipotle-Chilis f | Chipotlepulver
  it: peperoncino chipotle secco/peperoncini chipotle secchi m | chipotle in polvere
nora-pepper:
  contains: []
  pieceG: 7
  sold: [ES]
  en: ñora pepper/ñora peppers | choricero pepper
  es: ñora/ñoras f | pimiento choricero, carne de pimiento choricero, pulpa de ñora
  pt: pimentão ñora/pimentões ñora m
  pt-PT: pimento ñora/pimentos ñora m
  fr: piment ñora/piments ñora m | ñora
  de: Ñora-Paprika/Ñora-Paprikas f
  it: peperone ñora/peperoni ñora m
ground-annatto:
  contains: []
  sold: [BR, MX, CO, PE, EC, VE, BO, PR, DO, CR, GT, HN, NI, PA, SV, CU, US, PH]
  en: ground annatto > annatto | annatto powder, annatto seeds, achiote powder
  es: achiote molido m | achiote en polvo, onoto, bija, semillas de achiote
  pt: colorau m | urucum, colorífico
  pt-PT: urucum em pó m > urucum m
  fr: roucou en poudre m > roucou m | rocou
  de: Annattopulver n | Annatto
  it: annatto in polvere m > annatto m
five-spice:
  contains: []
  en: five-spice powder > five-spice | Chinese five spice, 5 spice
  es: cinco especias chinas fp | cinco especias, polvo de cinco especias
  pt: tempero cinco especiarias m | cinco especiarias chinesas, cinco especiarias
  fr: cinq-épices m | 5 épices, cinq parfums
  de: Fünf-Gewürze-Pulver n | 5-Gewürze-Pulver
  it: cinque spezie cinesi fp | cinque spezie
mixed-spice:
  contains: []
  en: mixed spice | gingerbread spice, apple pie spice
  en-US: pumpkin pie spice | pumpkin spice
  es: especias para repostería fp | especias para pan de jengibre
  pt: especiarias para bolo fp = especiarias fp
  fr: épices à pain d'épices fp | mélange pour pain d'épices, épices à spéculoos
  de: Lebkuchengewürz n | Spekulatiusgewürz
  it: spezie per dolci fp | spezie per pan di zenzero, pisto napoletano
quatre-epices:
  contains: []
  en: quatre épices | four spice
  es: cuatro especias fp
  pt: quatro especiarias fp
  fr: quatre-épices m | 4 épices
  de: Quatre-épices n | Viergewürz
  it: quattro spezie fp
ras-el-hanout:
  contains: []
  en: ras el hanout | Moroccan seasoning, Moroccan spice mix
  es: ras el hanout m | especias morunas
  pt: ras el hanout m
  fr: ras el-hanout m | épices à couscous, épices à tajine
  de: Ras el-Hanout n
  it: ras el hanout m
baharat:
  contains: []
  en: baharat | Lebanese seven spice
  es: baharat m | siete especias
  pt: pimenta-síria f | baharat, tempero sírio
  pt-PT: baharat m
  fr: baharat m | sept épices
  de: Baharat n
  it: baharat m
zaatar:
  contains: []
  maybe: [gluten]
  en: za'atar | zaatar, zatar
  es: zaatar m | za'atar
  pt: zátar m | zaatar
  pt-PT: za'atar m
  fr: zaatar m | za'atar
  de: Zatar n | Za'atar, Zaatar
  it: za'atar m | zaatar
cajun-seasoning:
  contains: []
  en: Cajun seasoning | Cajun spice, Creole seasoning
  es: especias cajún fp | sazonador cajún
  pt: tempero cajun m
  fr: épices cajun fp | mélange cajun
  de: Cajun-Gewürz n
  it: spezie cajun fp
taco-seasoning:
  contains: []
  maybe: [gluten, milk]
  en: taco seasoning | fajita seasoning, Mexican seasoning, fajita spice mix
  es: sazonador para tacos m | sazonador para fajitas, especias mexicanas
  pt: tempero para tacos m | tempero mexicano
  fr: épices mexicaines fp | épices pour fajitas, assaisonnement à tacos
  de: Taco-Gewürz n | Fajita-Gewürz
  it: spezie per tacos fp | spezie messicane
jerk-seasoning:
  contains: []
  maybe: [gluten]
  en: jerk seasoning | jerk spice, jerk paste
  es: sazonador jerk m
  pt: tempero jerk m
  fr: épices jerk fp
  de: Jerk-Gewürz n
  it: spezie jerk fp
