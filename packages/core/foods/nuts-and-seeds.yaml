nuts:
  contains: []
  covers: [almond, walnut, hazelnut, cashew, pecan, pistachio, peanut, brazil-nut, macadamia]
  cupG: 130
  en: mixed nuts p > nuts p | nut, nut mix
  es: frutos secos mp | frutos secos variados, mezcla de frutos secos, nueces mixtas
  pt: mix de castanhas m | oleaginosas, mix de nuts
  pt-PT: frutos secos mp
  fr: fruits à coque mp | mélange de noix, oléagineux
  fr-CA: noix mélangées fp
  de: gemischte Nüsse p > Nüsse p ^Nuss | Nuss, Nussmischung, Nusskerne, Nussmix, Studentenfutter
  it: frutta secca f | frutta a guscio, frutta secca mista
almond:
  contains: []
  cupG: 140
  en: almond/almonds | blanched almonds, whole almonds, roasted almonds, Marcona almonds
  es: almendra/almendras f | almendras crudas, almendras tostadas, almendra marcona
  pt: amêndoa/amêndoas f | amêndoas sem pele, miolo de amêndoa
  fr: amande/amandes f | amandes émondées, amandes mondées, amandes entières
  de: Mandel/Mandeln f | Mandelkerne, blanchierte Mandeln
  it: mandorla/mandorle f | mandorle pelate, granella di mandorle
flaked-almond:
  contains: []
  cupG: 90
  en: flaked almonds p > almonds p = almond/almonds | almond flakes, slivered almonds
  en-US: sliced almonds p > almonds p = almond/almonds
  es: almendras laminadas fp > almendras fp | almendra laminada
  es-419: almendras fileteadas fp > almendras fp
  pt: amêndoas laminadas fp > amêndoas fp | amêndoas em lascas, lascas de amêndoa
  fr: amandes effilées fp > amandes fp
  de: Mandelblättchen p = Mandel/Mandeln f ^Mandel | gehobelte Mandeln, Mandelstifte, Mandelsplitter
  it: mandorle a lamelle fp > mandorle fp | lamelle di mandorle, mandorle a scaglie
ground-almond:
  contains: []
  cupG: 100
  en: ground almonds p = almond/almonds
  en-US: almond flour = almond/almonds
  en-AU: almond meal = almond/almonds
  es: almendra molida f = almendra/almendras f | harina de almendra, almendras molidas, almendra en polvo
  es-419: harina de almendras f = almendra/almendras f
  pt: farinha de amêndoas f = amêndoa/amêndoas f | farinha de amêndoa
  pt-PT: amêndoa moída f = amêndoa/amêndoas f
  fr: poudre d'amandes f = amande/amandes f | poudre d'amande, amandes en poudre, farine d'amande, amandes moulues
  de: gemahlene Mandeln p = Mandel/Mandeln f ^Mandel | Mandelmehl
  de-AT: geriebene Mandeln p = Mandel/Mandeln f ^Mandel
  it: farina di mandorle f = mandorla/mandorle f | mandorle macinate, mandorle in polvere
walnut:
  contains: []
  cupG: 110
  en: walnut/walnuts | walnut halves, walnut pieces
  es: nuez/nueces f | nueces peladas
  es-MX: nuez de Castilla/nueces de Castilla f > nuez/nueces f
  pt: noz/nozes f = nozes fp | miolo de noz, nozes chilenas
  fr: noix/noix f | cerneaux de noix
  fr-CA: noix de Grenoble/noix de Grenoble f
  de: Walnuss/Walnüsse f | Walnusskerne
  de-CH: Baumnuss/Baumnüsse f | Baumnusskerne
  it: noce/noci f | gherigli di noce, gherigli, noci sgusciate
ground-walnut:
  contains: []
  cupG: 95
  en: ground walnuts p | walnut meal
  es: nueces molidas fp | nuez molida
  pt: nozes moídas fp | farinha de nozes
  fr: poudre de noix f | noix en poudre, noix moulues
  de: gemahlene Walnüsse p ^Walnuss
  de-AT: geriebene Walnüsse p ^Walnuss
  it: farina di noci f | noci macinate
hazelnut:
  contains: []
  cupG: 135
  en: hazelnut/hazelnuts | filberts, cobnuts, blanched hazelnuts
  es: avellana/avellanas f | avellanas tostadas
  pt: avelã/avelãs f | miolo de avelã
  fr: noisette/noisettes f | avelines
  de: Haselnuss/Haselnüsse f | Haselnusskerne
  it: nocciola/nocciole f | granella di nocciole, nocciole tostate
ground-hazelnut:
  contains: []
  cupG: 100
  en: ground hazelnuts p = hazelnut/hazelnuts
  en-US: hazelnut flour = hazelnut/hazelnuts
  en-AU: hazelnut meal = hazelnut/hazelnuts
  es: avellana molida f = avellana/avellanas f | harina de avellana, avellanas molidas
  pt: farinha de avelã f = avelã/avelãs f | avelã moída
  fr: poudre de noisettes f = noisette/noisettes f | poudre de noisette, noisettes en poudre, noisettes moulues
  de: gemahlene Haselnüsse p = Haselnuss/Haselnüsse f ^Haselnuss | gemahlene Nüsse, Haselnussmehl
  de-AT: geriebene Haselnüsse p = Haselnuss/Haselnüsse f ^Haselnuss
  it: farina di nocciole f = nocciola/nocciole f | nocciole macinate
cashew:
  contains: []
  cupG: 135
  en: cashew/cashews | cashew nuts, roasted cashews
  es: anacardo/anacardos m
  es-MX: nuez de la India/nueces de la India f
  es-AR: castaña de cajú/castañas de cajú f
  es-CL: castaña de cajú/castañas de cajú f
  es-CO: marañón/marañones m
  es-PE: cashew/cashews m
  pt: castanha de caju/castanhas de caju f | xerém de caju
  pt-PT: caju/cajus m
  fr: noix de cajou/noix de cajou f | cajou
  de: Cashewkern/Cashewkerne m ^Cashew | Cashews, Cashewnüsse
  it: anacardo/anacardi m
pecan:
  is: walnut
  contains: []
  cupG: 110
  en: pecan/pecans | pecan nuts, pecan halves
  es: nuez pecana/nueces pecanas f | nuez pecán, pacanas
  es-MX: nuez/nueces f
  es-PE: pecana/pecanas f
  pt: noz-pecã/nozes-pecã f | pecã, noz pecan
  fr: noix de pécan/noix de pécan f | pécan
  fr-CA: pacane/pacanes f
  de: Pekannuss/Pekannüsse f | Pekannusskerne, Pecannüsse
  it: noce pecan/noci pecan f | pecan
pistachio:
  contains: []
  cupG: 125
  en: pistachio/pistachios | pistachio nuts, pistachio kernels
  es: pistacho/pistachos m
  es-MX: pistache/pistaches m
  pt: pistache/pistaches m
  pt-PT: pistácio/pistácios m | pistacho
  fr: pistache/pistaches f
  de: Pistazie/Pistazien f | Pistazienkerne
  it: pistacchio/pistacchi m | granella di pistacchi, granella di pistacchio
pine-nut:
  contains: []
  cupG: 135
  en: pine nut/pine nuts | pine kernels, pignoli
  es: piñón/piñones m
  pt: pinoli/pinoli m | pinhole, snoubar
  pt-PT: pinhão/pinhões m
  fr: pignon de pin/pignons de pin m > pignon/pignons m
  fr-CA: noix de pin/noix de pin f
  de: Pinienkern/Pinienkerne m
  it: pinolo/pinoli m
brazil-nut:
  contains: []
  cupG: 135
  en: Brazil nut/Brazil nuts
  es: nuez de Brasil/nueces de Brasil f | coquitos de Brasil, castaña de Pará
  pt: castanha-do-pará/castanhas-do-pará f | castanha-do-brasil
  fr: noix du Brésil/noix du Brésil f
  de: Paranuss/Paranüsse f | Paranusskerne
  it: noce del Brasile/noci del Brasile f | noci brasiliane
macadamia:
  contains: []
  cupG: 135
  en: macadamia/macadamias | macadamia nuts
  es: nuez de macadamia/nueces de macadamia f | macadamias
  pt: macadâmia/macadâmias f | noz-macadâmia
  fr: noix de macadamia/noix de macadamia f | macadamia
  de: Macadamianuss/Macadamianüsse f ^Macadamia | Macadamia, Macadamias
  it: noce di macadamia/noci di macadamia f | macadamia
peanut:
  contains: []
  cupG: 145
  en: peanut/peanuts | groundnuts, roasted peanuts, salted peanuts, unsalted peanuts, monkey nuts
  es: cacahuete/cacahuetes m | cacahuetes tostados
  es-419: maní m | maníes, maní tostado
  es-MX: cacahuate/cacahuates m
  pt: amendoim m | amendoim torrado, amendoins
  fr: cacahuète/cacahuètes f | cacahouètes, cacahuètes grillées
  fr-CA: arachide/arachides f
  de: Erdnuss/Erdnüsse f | Erdnusskerne, geröstete Erdnüsse, gesalzene Erdnüsse
  it: arachide/arachidi f | noccioline, noccioline americane
chestnut:
  contains: []
  pieceG: 12
  safety: cook
  en: chestnut/chestnuts | sweet chestnuts
  es: castaña/castañas f
  pt: castanha portuguesa/castanhas portuguesas f
  pt-PT: castanha/castanhas f
  fr: châtaigne/châtaignes f
  de: Esskastanie/Esskastanien f = Maronen p | Kastanien, Edelkastanien
  de-AT: Maroni/Maroni f
  de-CH: Marroni/Marroni f
  it: castagna/castagne f | marroni
cooked-chestnut:
  contains: []
  cupG: 145
  en: cooked chestnut/cooked chestnuts > chestnut/chestnuts | vacuum-packed chestnuts, roasted chestnuts
  es: castaña cocida/castañas cocidas f > castaña/castañas f | castañas asadas
  pt: castanha portuguesa cozida/castanhas portuguesas cozidas f > castanha/castanhas f
  pt-PT: castanha cozida/castanhas cozidas f > castanha/castanhas f
  fr: marron cuit/marrons cuits m > marron/marrons m | châtaignes cuites, marrons sous vide, marrons en bocal
  de: gegarte Marone/gegarte Maronen f > Marone/Maronen f ^Maronen | vorgegarte Maronen, Maroni, Marroni
  it: castagna lessata/castagne lessate f > castagna/castagne f | castagne cotte, castagne precotte, caldarroste
coconut:
  contains: []
  pieceG: 400
  cupG: 80
  en: fresh coconut > coconut | coconut flesh, coconut meat
  es: coco fresco m > coco m | pulpa de coco
  pt: coco fresco m > coco m | polpa de coco
  fr: noix de coco fraîche f > noix de coco f | chair de coco
  de: Kokosnuss/Kokosnüsse f ^Kokos | Kokosfleisch
  it: cocco fresco m > cocco m | noce di cocco, polpa di cocco
desiccated-coconut:
  contains: []
  cupG: 85
  en: desiccated coconut > coconut | dried coconut, dessicated coconut
  en-US: unsweetened shredded coconut > shredded coconut | shredded coconut
  es: coco rallado m > coco m | coco deshidratado
  pt: coco ralado m > coco m | coco ralado seco
  fr: noix de coco râpée f > noix de coco f | coco râpée, coco râpé, poudre de coco, noix de coco en poudre, coco en poudre
  de: Kokosraspel p = Kokos n ^Kokos | Kokosraspeln, Kokosflocken, Kokos
  de-AT: Kokosette n ^Kokos
  it: cocco rapé m > cocco m | cocco grattugiato, cocco disidratato, farina di cocco, cocco in polvere, cocco rapè
coconut-flake:
  contains: []
  cupG: 60
  en: coconut flakes p | coconut chips, flaked coconut
  es: coco en láminas m | coco en escamas, chips de coco, hojuelas de coco
  pt: coco em flocos m | lascas de coco, coco em lascas
  fr: copeaux de noix de coco mp | copeaux de coco, chips de coco
  de: Kokoschips p ^Kokos
  it: scaglie di cocco fp | cocco in scaglie, chips di cocco
peanut-butter:
  contains: []
  cupG: 255
  en: peanut butter | smooth peanut butter, crunchy peanut butter, creamy peanut butter, natural peanut butter, groundnut paste, peanut paste, nut butter
  es: crema de cacahuete f | mantequilla de cacahuete, pasta de cacahuete
  es-419: mantequilla de maní f | crema de maní, pasta de maní
  es-MX: crema de cacahuate f | mantequilla de cacahuate
  es-AR: manteca de maní f
  pt: pasta de amendoim f | creme de amendoim
  pt-PT: manteiga de amendoim f
  fr: beurre de cacahuète m | pâte d'arachide, purée de cacahuète, beurre de cacahuètes
  fr-CA: beurre d'arachide m
  de: Erdnussbutter f ^Erdnuss | Erdnussmus, Erdnusscreme, Erdnusspaste
  it: burro di arachidi m | burro d'arachidi, crema di arachidi
almond-butter:
  contains: []
  cupG: 250
  en: almond butter
  es: crema de almendras f | mantequilla de almendras
  pt: pasta de amêndoas f | manteiga de amêndoa
  fr: purée d'amandes f | purée d'amande, beurre d'amande
  de: Mandelmus n ^Mandel | Mandelbutter, weißes Mandelmus
  it: burro di mandorle m | crema di mandorle
cashew-butter:
  contains: []
  cupG: 250
  en: cashew butter
  es: crema de anacardos f | mantequilla de anacardos
  pt: pasta de castanha de caju f | manteiga de caju
  fr: purée de noix de cajou f | purée de cajou, beurre de cajou
  de: Cashewmus n | Cashewbutter
  it: burro di anacardi m | crema di anacardi
hazelnut-butter:
  contains: []
  cupG: 250
  en: hazelnut butter | hazelnut paste
  es: pasta de avellanas f | mantequilla de avellanas
  pt: pasta de avelã f | manteiga de avelã
  fr: purée de noisettes f | purée de noisette
  de: Haselnussmus n
  it: pasta di nocciole f | burro di nocciole
tahini:
  contains: []
  cupG: 240
  en: tahini | tahina, sesame paste, tahini paste, sesame butter
  es: tahini m | tahina, tahín, pasta de sésamo, pasta de ajonjolí
  pt: tahine m | tahini, pasta de gergelim, pasta de sésamo
  fr: tahini m | tahin, tahiné, purée de sésame, crème de sésame, pâte de sésame
  de: Tahin n | Tahini, Tahina, Sesammus, Sesampaste
  it: tahina f | tahini, tahin, crema di sesamo, pasta di sesamo
seeds:
  contains: []
  covers: [sunflower-seed, pumpkin-seed, sesame-seed, flaxseed, chia-seed, hemp-seed]
  cupG: 140
  en: mixed seeds p > seeds p | seed mix
  es: semillas variadas fp > semillas fp | mezcla de semillas, mix de semillas
  pt: mix de sementes m > sementes fp
  fr: mélange de graines m > graines fp
  de: Kernemix m | Kerne, Saaten, Saatenmischung, Salatkerne
  it: semi misti mp > semi mp | mix di semi
sesame-seed:
  contains: []
  cupG: 145
  en: sesame seeds p = sesame | white sesame seeds, toasted sesame seeds
  es: semillas de sésamo fp > sésamo m | sésamo tostado, sésamo blanco
  es-MX: ajonjolí m | semillas de ajonjolí
  es-CO: ajonjolí m
  es-PE: ajonjolí m
  pt: gergelim m | sementes de gergelim, gergelim branco, gergelim torrado
  pt-PT: sementes de sésamo fp > sésamo m
  fr: graines de sésame fp > sésame m | sésame blond, sésame doré, sésame grillé
  de: Sesam m | Sesamsamen, Sesamkörner, Sesamsaat, heller Sesam
  it: semi di sesamo mp > sesamo m | sesamo tostato
black-sesame-seed:
  is: sesame-seed
  contains: []
  en: black sesame seeds p = black sesame
  es: sésamo negro m | ajonjolí negro, semillas de sésamo negro
  pt: gergelim preto m
  pt-PT: sésamo preto m
  fr: graines de sésame noir fp > sésame noir m
  de: schwarzer Sesam m ^Sesam
  it: semi di sesamo nero mp > sesamo nero m
sunflower-seed:
  contains: []
  cupG: 140
  en: sunflower seeds p = sunflower seed/sunflower seeds | sunflower kernels
  es: pipas de girasol fp | pipas, pipas peladas
  es-419: semillas de girasol fp
  es-CL: semillas de maravilla fp
  pt: sementes de girassol fp | semente de girassol
  fr: graines de tournesol fp
  de: Sonnenblumenkerne p ^Sonnenblumenkern
  it: semi di girasole mp
pumpkin-seed:
  contains: []
  cupG: 130
  en: pumpkin seeds p = pumpkin seed/pumpkin seeds | pepitas
  es: pipas de calabaza fp
  es-419: semillas de calabaza fp | semillas de zapallo
  es-MX: pepitas de calabaza fp > pepitas fp
  es-AR: semillas de zapallo fp
  es-CL: semillas de zapallo fp
  pt: sementes de abóbora fp | semente de abóbora, pevides
  fr: graines de courge fp | graines de potiron
  fr-CA: graines de citrouille fp
  de: Kürbiskerne p ^Kürbiskern
  it: semi di zucca mp
flaxseed:
  contains: []
  cupG: 165
  en: linseed | flax, flax seeds, golden linseed
  en-US: flaxseed
  es: semillas de lino fp | lino dorado
  es-419: linaza f | semillas de linaza
  pt: linhaça f | sementes de linhaça, linhaça dourada
  fr: graines de lin fp
  de: Leinsamen m | Leinsaat, Goldleinsamen
  it: semi di lino mp
ground-flaxseed:
  contains: []
  cupG: 110
  en: ground linseed | milled flaxseed, flaxseed meal, flax meal, ground flax
  en-US: ground flaxseed
  es: lino molido m | semillas de lino molidas, harina de lino
  es-419: linaza molida f | harina de linaza
  pt: farinha de linhaça f | linhaça moída
  fr: graines de lin moulues fp | lin moulu
  de: geschroteter Leinsamen m | Leinsamenschrot, gemahlener Leinsamen, Leinmehl
  it: semi di lino macinati mp | farina di semi di lino
chia-seed:
  contains: []
  cupG: 170
  en: chia seeds p > chia
  es: semillas de chía fp > chía f
  pt: sementes de chia fp > chia f | semente de chia
  fr: graines de chia fp > chia m
  de: Chiasamen p ^Chia | Chia
  it: semi di chia mp = chia f
hemp-seed:
  contains: []
  cupG: 160
  en: hemp seeds p | hemp hearts, hulled hemp seeds
  es: semillas de cáñamo fp
  pt: sementes de cânhamo fp
  fr: graines de chanvre fp
  de: Hanfsamen p ^Hanf | geschälte Hanfsamen
  it: semi di canapa mp
poppy-seed:
  contains: []
  cupG: 140
  en: poppy seeds p = poppy seed/poppy seeds | poppyseed
  es: semillas de amapola fp
  pt: sementes de papoula fp
  pt-PT: sementes de papoila fp
  fr: graines de pavot fp > pavot m | pavot bleu
  de: Mohn m | Mohnsamen, Blaumohn, Graumohn, gemahlener Mohn
  it: semi di papavero mp
egusi:
  contains: []
  safety: cook
  cupG: 120
  en: ground egusi > egusi | egusi seeds, melon seeds, agushi
  es: egusi molido m > egusi m | semillas de egusi
  pt: egusi moído m > egusi m | sementes de egusi
  fr: égousi moulu m > égousi m | egusi, pistache africaine
  de: gemahlenes Egusi n > Egusi n | Egusi-Samen, Melonenkerne
  it: egusi macinato m > egusi m | semi di egusi
