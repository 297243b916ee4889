beans:
  contains: []
  covers: [white-bean, black-bean, kidney-bean, pinto-bean, borlotti-bean, butter-bean, flageolet-bean, black-eyed-pea, dried-white-bean, dried-black-bean, dried-kidney-bean, dried-pinto-bean, dried-borlotti-bean]
  cupG: 175
  en: cooked beans p > beans p | beans, canned beans, tinned beans, mixed beans
  es: alubias cocidas fp > alubias fp | alubias, judías, judías cocidas, habichuelas, alubias de bote
  es-419: frijoles cocidos mp > frijoles mp | frijoles, frijol, frijoles de la olla, frijoles de lata
  es-AR: porotos cocidos mp > porotos mp | porotos
  es-CL: porotos cocidos mp > porotos mp | porotos
  es-PE: frejoles cocidos mp > frejoles mp | frejoles, frejol
  pt: feijão cozido m > feijão m | feijão, feijões, feijão pronto, feijão em lata
  fr: haricots cuits mp > haricots mp | haricots, haricots en conserve, haricots en canne
  de: gekochte Bohnen p > Bohnen p | Bohnen, Dosenbohnen, Bohnenkerne
  it: fagioli lessati mp > fagioli mp | fagioli, fagioli in scatola, fagioli precotti
chickpea:
  contains: []
  covers: [dried-chickpea]
  cupG: 165
  en: cooked chickpea/cooked chickpeas > chickpea/chickpeas = chickpea/chickpeas | chickpeas, chick peas, canned chickpeas, tinned chickpeas, garbanzo beans, garbanzos, chana
  es: garbanzo cocido/garbanzos cocidos m > garbanzo/garbanzos m = garbanzo/garbanzos m | garbanzos, garbanzos de bote, garbanzos en conserva, garbanzos de lata
  pt: grão-de-bico cozido m > grão-de-bico m = grão-de-bico m | grão-de-bico, grão-de-bico em conserva, grão-de-bico em lata
  pt-PT: grão-de-bico cozido m > grão m = grão m | grão, grão cozido
  fr: pois chiche cuit/pois chiches cuits m > pois chiche/pois chiches m = pois chiche/pois chiches m | pois chiches, pois chiches en conserve, pois chiches en boîte, pois chiches en canne
  de: gekochte Kichererbse/gekochte Kichererbsen f > Kichererbse/Kichererbsen f = Kichererbse/Kichererbsen f | Kichererbsen, Kichererbsen aus der Dose
  it: cece lessato/ceci lessati m > cece/ceci m = cece/ceci m | ceci, ceci in scatola, ceci precotti, ceci cotti
dried-chickpea:
  contains: []
  cupG: 200
  safety: cook
  en: dried chickpea/dried chickpeas > chickpea/chickpeas = chickpea/chickpeas | dry chickpeas, dried garbanzo beans, raw chickpeas
  es: garbanzo seco/garbanzos secos m > garbanzo/garbanzos m = garbanzo/garbanzos m | garbanzos crudos, garbanzos pedrosillanos
  pt: grão-de-bico seco m > grão-de-bico m = grão-de-bico m | grão-de-bico cru, grão seco
  fr: pois chiche sec/pois chiches secs m > pois chiche/pois chiches m = pois chiche/pois chiches m | pois chiches crus
  de: getrocknete Kichererbse/getrocknete Kichererbsen f > Kichererbse/Kichererbsen f = Kichererbse/Kichererbsen f
  it: cece secco/ceci secchi m > cece/ceci m = cece/ceci m
white-bean:
  contains: []
  covers: [dried-white-bean]
  cupG: 180
  en: cooked white bean/cooked white beans > white bean/white beans = white bean/white beans | white beans, cannellini beans, cannellini, haricot beans, navy beans, great northern beans, canned white beans, white kidney beans
  es: alubia blanca cocida/alubias blancas cocidas f > alubia/alubias f = alubia blanca/alubias blancas f | alubias blancas, judías blancas, pochas, mongetes, habichuelas blancas
  es-419: frijol blanco cocido/frijoles blancos cocidos m > frijol/frijoles m = frijol blanco/frijoles blancos m | frijoles blancos, frijol blanquillo
  es-AR: poroto blanco cocido/porotos blancos cocidos m > poroto/porotos m = poroto blanco/porotos blancos m | porotos blancos, porotos alubia
  es-CL: poroto blanco cocido/porotos blancos cocidos m > poroto/porotos m = poroto blanco/porotos blancos m | porotos blancos, porotos tórtola
  es-PE: frejol blanco cocido/frejoles blancos cocidos m > frejol/frejoles m = frejol blanco/frejoles blancos m | frejol blanco, frejol panamito, frejol canario
  pt: feijão-branco cozido m > feijão m = feijão-branco m | feijão-branco, feijão-branco em lata
  fr: haricot blanc cuit/haricots blancs cuits m > haricot blanc/haricots blancs m = haricot blanc/haricots blancs m | haricots blancs, lingots, mogettes, cocos de Paimpol, haricots cannellini, haricots tarbais
  de: gekochte weiße Bohne/gekochte weiße Bohnen f > Bohne/Bohnen f = weiße Bohne/weiße Bohnen f ^Bohnen | weiße Bohnen, Cannellini-Bohnen, Cannellini, weiße Bohnen aus der Dose
  it: fagiolo cannellino lessato/fagioli cannellini lessati m > cannellino/cannellini m = cannellino/cannellini m | cannellini, fagioli cannellini, fagioli bianchi, cannellini in scatola
dried-white-bean:
  contains: []
  cupG: 200
  safety: boil
  en: dried white bean/dried white beans > bean/beans = white bean/white beans | dried cannellini beans, dried haricot beans, dried navy beans
  es: alubia blanca seca/alubias blancas secas f > alubia/alubias f = alubia blanca/alubias blancas f | judías blancas secas, fabes
  es-419: frijol blanco seco/frijoles blancos secos m > frijol/frijoles m = frijol blanco/frijoles blancos m
  es-AR: poroto blanco seco/porotos blancos secos m > poroto/porotos m = poroto blanco/porotos blancos m
  es-CL: poroto blanco seco/porotos blancos secos m > poroto/porotos m = poroto blanco/porotos blancos m
  es-PE: frejol blanco seco/frejoles blancos secos m > frejol/frejoles m = frejol blanco/frejoles blancos m
  pt: feijão-branco seco m > feijão m = feijão-branco m | feijão-branco cru
  fr: haricot blanc sec/haricots blancs secs m > haricot/haricots m = haricot blanc/haricots blancs m | lingots secs
  de: getrocknete weiße Bohne/getrocknete weiße Bohnen f > Bohne/Bohnen f = weiße Bohne/weiße Bohnen f ^Bohnen
  it: fagiolo cannellino secco/fagioli cannellini secchi m > fagiolo/fagioli m = cannellino/cannellini m | cannellini secchi, fagioli bianchi secchi
black-bean:
  contains: []
  covers: [dried-black-bean]
  cupG: 172
  en: cooked black bean/cooked black beans > black bean/black beans = black bean/black beans | black beans, canned black beans, turtle beans, black turtle beans
  es: alubia negra cocida/alubias negras cocidas f > alubia/alubias f = alubia negra/alubias negras f | alubias negras, judías negras
  es-419: frijol negro cocido/frijoles negros cocidos m > frijol/frijoles m = frijol negro/frijoles negros m | frijoles negros, caraotas, caraotas negras, habichuelas negras
  es-AR: poroto negro cocido/porotos negros cocidos m > poroto/porotos m = poroto negro/porotos negros m | porotos negros
  es-CL: poroto negro cocido/porotos negros cocidos m > poroto/porotos m = poroto negro/porotos negros m | porotos negros
  es-PE: frejol negro cocido/frejoles negros cocidos m > frejol/frejoles m = frejol negro/frejoles negros m | frejol negro
  pt: feijão-preto cozido m > feijão m = feijão-preto m | feijão-preto, feijão-preto em lata
  fr: haricot noir cuit/haricots noirs cuits m > haricot noir/haricots noirs m = haricot noir/haricots noirs m | haricots noirs
  de: gekochte schwarze Bohne/gekochte schwarze Bohnen f > Bohne/Bohnen f = schwarze Bohne/schwarze Bohnen f ^Bohnen | schwarze Bohnen
  it: fagiolo nero lessato/fagioli neri lessati m > fagiolo/fagioli m = fagiolo nero/fagioli neri m | fagioli neri, fagioli neri in scatola
dried-black-bean:
  contains: []
  cupG: 195
  safety: boil
  en: dried black bean/dried black beans > bean/beans = black bean/black beans | dry black beans
  es: alubia negra seca/alubias negras secas f > alubia/alubias f = alubia negra/alubias negras f | alubias de Tolosa
  es-419: frijol negro seco/frijoles negros secos m > frijol/frijoles m = frijol negro/frijoles negros m | frijol negro crudo
  es-AR: poroto negro seco/porotos negros secos m > poroto/porotos m = poroto negro/porotos negros m
  es-CL: poroto negro seco/porotos negros secos m > poroto/porotos m = poroto negro/porotos negros m
  es-PE: frejol negro seco/frejoles negros secos m > frejol/frejoles m = frejol negro/frejoles negros m
  pt: feijão-preto seco m > feijão m = feijão-preto m | feijão-preto cru
  fr: haricot noir sec/haricots noirs secs m > haricot/haricots m = haricot noir/haricots noirs m
  de: getrocknete schwarze Bohne/getrocknete schwarze Bohnen f > Bohne/Bohnen f = schwarze Bohne/schwarze Bohnen f ^Bohnen
  it: fagiolo nero secco/fagioli neri secchi m > fagiolo/fagioli m = fagiolo nero/fagioli neri m
kidney-bean:
  contains: []
  covers: [dried-kidney-bean]
  cupG: 177
  en: cooked kidney bean/cooked kidney beans > kidney bean/kidney beans = kidney bean/kidney beans | kidney beans, red kidney beans, red beans, canned kidney beans, rajma
  es: alubia roja cocida/alubias rojas cocidas f > alubia/alubias f = alubia roja/alubias rojas f | alubias rojas, judías rojas
  es-419: frijol rojo cocido/frijoles rojos cocidos m > frijol/frijoles m = frijol rojo/frijoles rojos m | frijoles rojos, frijoles colorados, habichuelas rojas, frijol bola roja
  es-AR: poroto colorado cocido/porotos colorados cocidos m > poroto/porotos m = poroto colorado/porotos colorados m | porotos colorados
  es-CL: poroto rojo cocido/porotos rojos cocidos m > poroto/porotos m = poroto rojo/porotos rojos m | porotos rojos
  es-PE: frejol rojo cocido/frejoles rojos cocidos m > frejol/frejoles m = frejol rojo/frejoles rojos m | frejol rojo
  pt: feijão-vermelho cozido m > feijão m = feijão-vermelho m | feijão-vermelho, feijão-roxo
  pt-PT: feijão-encarnado cozido m > feijão m = feijão-encarnado m | feijão-encarnado
  fr: haricot rouge cuit/haricots rouges cuits m > haricot rouge/haricots rouges m = haricot rouge/haricots rouges m | haricots rouges, haricots rouges en conserve, haricots rouges en canne
  de: gekochte Kidneybohne/gekochte Kidneybohnen f > Kidneybohne/Kidneybohnen f = Kidneybohne/Kidneybohnen f | Kidneybohnen, Kidney Bohnen, rote Bohnen, Indianerbohnen, Kidneybohnen aus der Dose
  it: fagiolo rosso lessato/fagioli rossi lessati m > fagiolo/fagioli m = fagiolo rosso/fagioli rossi m | fagioli rossi, fagioli red kidney
scarlet-runner-bean:
  is: kidney-bean
  contains: []
  cupG: 177
  sold: [AT]
  en: cooked scarlet runner bean/cooked scarlet runner beans > bean/beans | scarlet runner beans
  es: ayocote cocido/ayocotes cocidos m > ayocote/ayocotes m | ayocotes
  pt: feijão-da-espanha cozido m > feijão m | feijão-da-espanha
  fr: haricot d'Espagne cuit/haricots d'Espagne cuits m > haricot/haricots m | haricots d'Espagne
  de: gekochte Käferbohne/gekochte Käferbohnen f > Käferbohne/Käferbohnen f ^Käferbohnen | Käferbohnen, Feuerbohnen
  it: fagiolo scarlatto lessato/fagioli scarlatti lessati m > fagiolo/fagioli m | fagioli scarlatti
dried-kidney-bean:
  contains: []
  cupG: 185
  safety: boil
  en: dried kidney bean/dried kidney beans > bean/beans = kidney bean/kidney beans | dried red kidney beans, dried red beans
  es: alubia roja seca/alubias rojas secas f > alubia/alubias f = alubia roja/alubias rojas f | judías rojas secas
  es-419: frijol rojo seco/frijoles rojos secos m > frijol/frijoles m = frijol rojo/frijoles rojos m
  es-AR: poroto colorado seco/porotos colorados secos m > poroto/porotos m = poroto colorado/porotos colorados m
  es-CL: poroto rojo seco/porotos rojos secos m > poroto/porotos m = poroto rojo/porotos rojos m
  es-PE: frejol rojo seco/frejoles rojos secos m > frejol/frejoles m = frejol rojo/frejoles rojos m
  pt: feijão-vermelho seco m > feijão m = feijão-vermelho m | feijão-vermelho cru
  pt-PT: feijão-encarnado seco m > feijão m = feijão-encarnado m
  fr: haricot rouge sec/haricots rouges secs m > haricot/haricots m = haricot rouge/haricots rouges m
  de: getrocknete Kidneybohne/getrocknete Kidneybohnen f > Bohne/Bohnen f = Kidneybohne/Kidneybohnen f | getrocknete rote Bohnen
  it: fagiolo rosso secco/fagioli rossi secchi m > fagiolo/fagioli m = fagiolo rosso/fagioli rossi m
pinto-bean:
  contains: []
  covers: [dried-pinto-bean]
  cupG: 172
  en: cooked pinto bean/cooked pinto beans > pinto bean/pinto beans = pinto bean/pinto beans | pinto beans, canned pinto beans, pink beans
  es: alubia pinta cocida/alubias pintas cocidas f > alubia/alubias f = alubia pinta/alubias pintas f | alubias pintas, judías pintas
  es-419: frijol pinto cocido/frijoles pintos cocidos m > frijol/frijoles m = frijol pinto/frijoles pintos m | frijoles pintos, frijoles bayos, frijol flor de mayo, frijol peruano
  es-AR: poroto pinto cocido/porotos pintos cocidos m > poroto/porotos m = poroto pinto/porotos pintos m | porotos pintos
  es-CL: poroto pinto cocido/porotos pintos cocidos m > poroto/porotos m = poroto pinto/porotos pintos m | porotos pintos, porotos hallados
  es-PE: frejol pinto cocido/frejoles pintos cocidos m > frejol/frejoles m = frejol pinto/frejoles pintos m
  pt: feijão-carioca cozido m > feijão m = feijão-carioca m | feijão-carioca, feijão-carioquinha, feijão-mulatinho
  pt-PT: feijão pinto cozido m > feijão m = feijão pinto m
  fr: haricot pinto cuit/haricots pinto cuits m > haricot/haricots m = haricot pinto/haricots pinto m | haricots pinto
  de: gekochte Pintobohne/gekochte Pintobohnen f > Bohne/Bohnen f = Pintobohne/Pintobohnen f | Pintobohnen, Wachtelbohnen
  it: fagiolo pinto lessato/fagioli pinto lessati m > fagiolo/fagioli m = fagiolo pinto/fagioli pinto m | fagioli pinto
dried-pinto-bean:
  contains: []
  cupG: 193
  safety: boil
  en: dried pinto bean/dried pinto beans > bean/beans = pinto bean/pinto beans | dry pinto beans
  es: alubia pinta seca/alubias pintas secas f > alubia/alubias f = alubia pinta/alubias pintas f | judías pintas secas
  es-419: frijol pinto seco/frijoles pintos secos m > frijol/frijoles m = frijol pinto/frijoles pintos m | frijoles bayos secos
  es-AR: poroto pinto seco/porotos pintos secos m > poroto/porotos m = poroto pinto/porotos pintos m
  es-CL: poroto pinto seco/porotos pintos secos m > poroto/porotos m = poroto pinto/porotos pintos m
  es-PE: frejol pinto seco/frejoles pintos secos m > frejol/frejoles m = frejol pinto/frejoles pintos m
  pt: feijão-carioca seco m > feijão m = feijão-carioca m | feijão-carioca cru
  pt-PT: feijão pinto seco m > feijão m = feijão pinto m
  fr: haricot pinto sec/haricots pinto secs m > haricot/haricots m = haricot pinto/haricots pinto m
  de: getrocknete Pintobohne/getrocknete Pintobohnen f > Bohne/Bohnen f = Pintobohne/Pintobohnen f | getrocknete Wachtelbohnen
  it: fagiolo pinto secco/fagioli pinto secchi m > fagiolo/fagioli m = fagiolo pinto/fagioli pinto m
dried-beans:
  contains: []
  covers:
    [dried-white-bean, dried-black-bean, dried-kidney-bean, dried-pinto-bean, dried-borlotti-bean]
  cupG: 195
  safety: boil
  en: dried beans p > beans p | dry beans
  es: alubias secas fp > alubias fp | judías secas
  es-419: frijoles secos mp > frijoles mp | frijoles crudos
  es-AR: porotos secos mp > porotos mp
  es-CL: porotos secos mp > porotos mp
  pt: feijão seco m > feijão m | feijão cru
  fr: haricots secs mp > haricots mp
  de: getrocknete Bohnen p > Bohnen p | Trockenbohnen
  it: fagioli secchi mp > fagioli mp
borlotti-bean:
  is: pinto-bean
  contains: []
  covers: [dried-borlotti-bean]
  cupG: 177
  en: cooked borlotti bean/cooked borlotti beans > borlotti bean/borlotti beans = borlotti bean/borlotti beans | borlotti beans, borlotti, cranberry beans, Roman beans
  en-US: cooked cranberry bean/cooked cranberry beans > cranberry bean/cranberry beans = cranberry bean/cranberry beans
  es: alubia borlotti cocida/alubias borlotti cocidas f > alubia/alubias f = alubia borlotti/alubias borlotti f | alubias borlotti
  es-419: frijol cargamanto cocido/frijoles cargamanto cocidos m > frijol/frijoles m = frijol cargamanto/frijoles cargamanto m | frijol cargamanto
  es-CL: poroto granado cocido/porotos granados cocidos m > poroto/porotos m = poroto granado/porotos granados m
  es-AR: poroto cranberry cocido/porotos cranberry cocidos m > poroto/porotos m = poroto cranberry/porotos cranberry m
  es-MX: frijol flor de mayo cocido/frijoles flor de mayo cocidos m > frijol/frijoles m = frijol flor de mayo/frijoles flor de mayo m
  es-PE: frejol borlotti cocido/frejoles borlotti cocidos m > frejol/frejoles m = frejol borlotti/frejoles borlotti m
  pt: feijão-rajado cozido m > feijão m = feijão-rajado m | feijão-rajado
  pt-PT: feijão-catarino cozido m > feijão m = feijão-catarino m | feijão-catarino, feijão-manteiga
  fr: haricot borlotti cuit/haricots borlotti cuits m > haricot/haricots m = haricot borlotti/haricots borlotti m | haricots borlotti, cocos roses, haricots romains
  fr-CA: haricot romain cuit/haricots romains cuits m > haricot/haricots m = haricot romain/haricots romains m
  de: gekochte Borlottibohne/gekochte Borlottibohnen f > Bohne/Bohnen f = Borlottibohne/Borlottibohnen f | Borlottibohnen, Borlotti
  it: fagiolo borlotto lessato/fagioli borlotti lessati m > borlotto/borlotti m = borlotto/borlotti m | borlotti, fagioli borlotti, borlotti in scatola
dried-borlotti-bean:
  is: dried-pinto-bean
  contains: []
  cupG: 195
  safety: boil
  en: dried borlotti bean/dried borlotti beans > bean/beans = borlotti bean/borlotti beans | dried cranberry beans
  en-US: dried cranberry bean/dried cranberry beans > bean/beans = cranberry bean/cranberry beans
  es: alubia borlotti seca/alubias borlotti secas f > alubia/alubias f = alubia borlotti/alubias borlotti f
  es-419: frijol cargamanto seco/frijoles cargamanto secos m > frijol/frijoles m = frijol cargamanto/frijoles cargamanto m
  es-CL: poroto coscorrón seco/porotos coscorrón secos m > poroto/porotos m = poroto coscorrón/porotos coscorrón m
  es-AR: poroto cranberry seco/porotos cranberry secos m > poroto/porotos m = poroto cranberry/porotos cranberry m
  es-MX: frijol flor de mayo seco/frijoles flor de mayo secos m > frijol/frijoles m = frijol flor de mayo/frijoles flor de mayo m
  es-PE: frejol borlotti seco/frejoles borlotti secos m > frejol/frejoles m = frejol borlotti/frejoles borlotti m
  pt: feijão-rajado seco m > feijão m = feijão-rajado m
  pt-PT: feijão-catarino seco m > feijão m = feijão-catarino m
  fr: haricot borlotti sec/haricots borlotti secs m > haricot/haricots m = haricot borlotti/haricots borlotti m
  fr-CA: haricot romain sec/haricots romains secs m > haricot/haricots m = haricot romain/haricots romains m
  de: getrocknete Borlottibohne/getrocknete Borlottibohnen f > Bohne/Bohnen f = Borlottibohne/Borlottibohnen f
  it: fagiolo borlotto secco/fagioli borlotti secchi m > fagiolo/fagioli m = borlotto/borlotti m | borlotti secchi
butter-bean:
  is: white-bean
  contains: []
  cupG: 180
  en: cooked butter bean/cooked butter beans > butter bean/butter beans = butter bean/butter beans | butter beans, butterbeans, lima beans, gigantes
  es: judión cocido/judiones cocidos m > judión/judiones m | judiones, garrofón
  es-419: pallar cocido/pallares cocidos m > pallar/pallares m | pallares, porotos pallares, porotos manteca
  es-MX: frijol lima cocido/frijoles lima cocidos m > frijol/frijoles m
  pt: feijão-de-lima cozido m > feijão m | feijão-de-lima, feijão-fava
  pt-PT: feijoca cozida/feijocas cozidas f > feijoca/feijocas f | feijocas
  fr: haricot de Soissons cuit/haricots de Soissons cuits m > haricot/haricots m | haricots de Soissons, haricots de Lima, haricots géants
  de: gekochte Riesenbohne/gekochte Riesenbohnen f > Bohne/Bohnen f ^Bohnen | Riesenbohnen, weiße Riesenbohnen, Limabohnen
  it: fagiolo di Spagna lessato/fagioli di Spagna lessati m > fagiolo/fagioli m | fagioli di Spagna, bianchi di Spagna, fagioli corona, fagioli di Lima
flageolet-bean:
  is: white-bean
  contains: []
  en: cooked flageolet bean/cooked flageolet beans > bean/beans | flageolet beans, flageolets
  es: alubia verdina cocida/alubias verdinas cocidas f > verdina/verdinas f | verdinas, flageolets
  pt: feijão flageolet cozido m > feijão m | feijão flageolet
  fr: flageolet cuit/flageolets cuits m > flageolet/flageolets m | flageolets, flageolets verts
  de: gekochte Flageoletbohne/gekochte Flageoletbohnen f > Bohne/Bohnen f ^Bohnen | Flageolets, Flageoletbohnen
  it: fagiolo flageolet lessato/fagioli flageolet lessati m > fagiolo/fagioli m | fagioli flageolet
black-eyed-pea:
  contains: []
  covers: [dried-black-eyed-pea]
  cupG: 170
  en: cooked black-eyed bean/cooked black-eyed beans > black-eyed bean/black-eyed beans = black-eyed bean/black-eyed beans | black-eyed beans, black-eyed peas, cowpeas, lobia
  en-US: cooked black-eyed pea/cooked black-eyed peas > black-eyed pea/black-eyed peas = black-eyed pea/black-eyed peas
  es: alubia carilla cocida/alubias carillas cocidas f > alubia/alubias f = alubia carilla/alubias carillas f | carillas, alubias carillas
  es-419: frijol de carita cocido/frijoles de carita cocidos m > frijol/frijoles m = frijol de carita/frijoles de carita m | frijol de carita, frijol cabecita negra, frejol castilla, caupí
  es-AR: poroto de ojo negro cocido/porotos de ojo negro cocidos m > poroto/porotos m = poroto de ojo negro/porotos de ojo negro m
  es-CL: poroto de ojo negro cocido/porotos de ojo negro cocidos m > poroto/porotos m = poroto de ojo negro/porotos de ojo negro m
  es-PE: frejol castilla cocido/frejoles castilla cocidos m > frejol/frejoles m = frejol castilla/frejoles castilla m
  es-CO: frijol cabecita negra cocido/frijoles cabecita negra cocidos m > frijol/frijoles m = frijol cabecita negra/frijoles cabecita negra m
  pt: feijão-fradinho cozido m > feijão-fradinho m = feijão-fradinho m | feijão-fradinho, feijão-de-corda, feijão-caupi, feijão-macassar
  pt-PT: feijão-frade cozido m > feijão-frade m = feijão-frade m | feijão-frade
  fr: haricot cornille cuit/haricots cornilles cuits m > haricot cornille/haricots cornilles m = haricot cornille/haricots cornilles m | cornilles, haricots cornilles, niébé, doliques à œil noir
  de: gekochte Augenbohne/gekochte Augenbohnen f > Bohne/Bohnen f = Augenbohne/Augenbohnen f | Augenbohnen, Schwarzaugenbohnen
  it: fagiolo dall'occhio lessato/fagioli dall'occhio lessati m > fagiolo/fagioli m = fagiolo dall'occhio/fagioli dall'occhio m | fagioli dall'occhio, fagioli con l'occhio
dried-black-eyed-pea:
  contains: []
  cupG: 170
  safety: cook
  en: dried black-eyed bean/dried black-eyed beans > bean/beans = black-eyed bean/black-eyed beans | dried cowpeas
  en-US: dried black-eyed pea/dried black-eyed peas > black-eyed pea/black-eyed peas = black-eyed pea/black-eyed peas
  es: alubia carilla seca/alubias carillas secas f > alubia/alubias f = alubia carilla/alubias carillas f | carillas secas
  es-419: frijol de carita seco/frijoles de carita secos m > frijol/frijoles m = frijol de carita/frijoles de carita m
  es-AR: poroto de ojo negro seco/porotos de ojo negro secos m > poroto/porotos m = poroto de ojo negro/porotos de ojo negro m | poroto de carita seco
  es-CL: poroto de ojo negro seco/porotos de ojo negro secos m > poroto/porotos m = poroto de ojo negro/porotos de ojo negro m | poroto de carita seco
  pt: feijão-fradinho seco m > feijão m = feijão-fradinho m | feijão-fradinho cru, feijão-de-corda seco
  pt-PT: feijão-frade seco m > feijão m = feijão-frade m
  fr: haricot cornille sec/haricots cornilles secs m > haricot/haricots m = haricot cornille/haricots cornilles m | niébé sec
  de: getrocknete Augenbohne/getrocknete Augenbohnen f > Bohne/Bohnen f = Augenbohne/Augenbohnen f | getrocknete Schwarzaugenbohnen
  it: fagiolo dall'occhio secco/fagioli dall'occhio secchi m > fagiolo/fagioli m = fagiolo dall'occhio/fagioli dall'occhio m
lentil:
  contains: []
  covers: [red-lentil, cooked-lentil]
  cupG: 190
  safety: cook
  en: dried lentil/dried lentils > lentil/lentils | lentils, brown lentils, green lentils, Puy lentils, beluga lentils, black lentils, French lentils
  es: lenteja/lentejas f | lentejas secas, lentejas pardinas, lentejas castellanas, lentejas verdes, lentejas beluga, lentejones
  pt: lentilha/lentilhas f = lentilha f | lentilha seca, lentilha verde, lentilha marrom, lentilhas castanhas
  pt-PT: lentilha/lentilhas f
  fr: lentille verte/lentilles vertes f > lentille/lentilles f | lentilles, lentilles sèches, lentilles du Puy, lentilles blondes, lentilles brunes, lentilles beluga, lentilles noires
  de: getrocknete Linse/getrocknete Linsen f > Linse/Linsen f ^Linsen | Linsen, Tellerlinsen, Berglinsen, braune Linsen, grüne Linsen, Belugalinsen, Puy-Linsen
  it: lenticchia secca/lenticchie secche f > lenticchia/lenticchie f | lenticchie, lenticchie verdi, lenticchie di Castelluccio, lenticchie nere
red-lentil:
  contains: []
  cupG: 190
  safety: cook
  en: red lentil/red lentils > lentil/lentils = red lentil/red lentils | split red lentils, red split lentils, masoor dal, yellow lentils, orange lentils
  es: lenteja roja/lentejas rojas f > lenteja/lentejas f = lenteja roja/lentejas rojas f | lentejas coral, lentejas peladas, lentejas turcas, lentejas naranjas
  pt: lentilha vermelha/lentilhas vermelhas f > lentilha/lentilhas f = lentilha vermelha f | lentilha rosa, lentilha laranja, lentilha coral
  pt-PT: lentilha vermelha/lentilhas vermelhas f > lentilha/lentilhas f = lentilha vermelha/lentilhas vermelhas f
  fr: lentille corail/lentilles corail f > lentille/lentilles f = lentille corail/lentilles corail f | lentilles rouges, lentilles jaunes
  fr-CA: lentille rouge/lentilles rouges f > lentille/lentilles f = lentille rouge/lentilles rouges f
  de: rote Linse/rote Linsen f > Linse/Linsen f = rote Linse/rote Linsen f ^Linsen | gelbe Linsen
  it: lenticchia rossa/lenticchie rosse f > lenticchia/lenticchie f = lenticchia rossa/lenticchie rosse f | lenticchie decorticate, lenticchie rosse decorticate, lenticchie gialle
cooked-lentil:
  contains: []
  cupG: 200
  en: cooked lentil/cooked lentils > lentil/lentils = lentil/lentils | canned lentils, tinned lentils, ready-to-eat lentils
  es: lenteja cocida/lentejas cocidas f > lenteja/lentejas f = lenteja/lentejas f | lentejas de bote, lentejas en conserva, lentejas de lata, lentejas en lata
  pt: lentilha cozida/lentilhas cozidas f > lentilha/lentilhas f = lentilha f | lentilha em conserva, lentilha em lata
  pt-PT: lentilha cozida/lentilhas cozidas f > lentilha/lentilhas f = lentilha/lentilhas f
  fr: lentille cuite/lentilles cuites f > lentille/lentilles f = lentille/lentilles f | lentilles en conserve, lentilles en boîte, lentilles en canne
  de: gekochte Linse/gekochte Linsen f > Linse/Linsen f = Linse/Linsen f | Linsen aus der Dose, Dosenlinsen
  it: lenticchia lessata/lenticchie lessate f > lenticchia/lenticchie f = lenticchia/lenticchie f | lenticchie in scatola, lenticchie precotte, lenticchie cotte
split-pea:
  contains: []
  cupG: 200
  safety: cook
  en: split pea/split peas | yellow split peas, green split peas, dried peas
  es: guisante seco partido/guisantes secos partidos m > guisante/guisantes m | guisantes secos, guisantes partidos
  es-419: arveja partida/arvejas partidas f > arveja/arvejas f | arvejas secas
  es-MX: chícharo seco/chícharos secos m > chícharo/chícharos m
  pt: ervilha partida/ervilhas partidas f > ervilha/ervilhas f = ervilha partida f | ervilha seca
  pt-PT: ervilha partida/ervilhas partidas f > ervilha/ervilhas f = ervilha partida/ervilhas partidas f
  fr: pois cassé/pois cassés m | pois jaunes, pois secs
  de: Schälerbse/Schälerbsen f > Erbse/Erbsen f = Schälerbse/Schälerbsen f | getrocknete Erbsen, gelbe Erbsen, Spalterbsen, Trockenerbsen
  it: pisello spezzato/piselli spezzati m > pisello/piselli m = pisello spezzato/piselli spezzati m | piselli secchi
chana-dal:
  contains: []
  cupG: 200
  safety: cook
  en: chana dal > dal | split chickpeas, Bengal gram
  es: chana dal m | garbanzos partidos
  pt: chana dal m | grão-de-bico partido
  fr: chana dal m | pois chiches cassés
  de: Chana Dal n | halbe Kichererbsen
  it: chana dal m | ceci spezzati
toor-dal:
  contains: []
  cupG: 200
  safety: cook
  en: toor dal > dal | tuvar dal, arhar dal, split pigeon peas
  es: toor dal m
  pt: toor dal m
  fr: toor dal m
  de: Toor Dal n
  it: toor dal m
urad-dal:
  contains: []
  cupG: 200
  safety: cook
  en: urad dal > dal | black gram, urid dal
  es: urad dal m
  pt: urad dal m
  fr: urad dal m | haricots urd
  de: Urad Dal n | Urdbohnen
  it: urad dal m
mung-bean:
  contains: []
  cupG: 205
  safety: boil
  en: dried mung bean/dried mung beans > mung bean/mung beans | mung beans, moong dal, mung dal, green gram
  es: judía mungo/judías mungo f | soja verde
  es-419: frijol mungo/frijoles mungo m | porotos mung
  es-AR: poroto mungo/porotos mungo m
  es-CL: poroto mungo/porotos mungo m
  pt: feijão-mungo m | feijão-moyashi
  fr: haricot mungo/haricots mungo m | soja vert
  de: Mungobohne/Mungobohnen f | Mungbohne, Mung Dal
  it: fagiolo mung/fagioli mung m | soia verde, azuki verdi
adzuki-bean:
  contains: []
  cupG: 195
  safety: boil
  en: dried adzuki bean/dried adzuki beans > adzuki bean/adzuki beans | adzuki beans, aduki beans, azuki beans
  es: azuki/azukis m | judías azuki, porotos aduki, frijol adzuki
  pt: feijão-azuki m | azuki
  fr: haricot azuki/haricots azuki m | azukis
  de: Adzukibohne/Adzukibohnen f | Azukibohnen
  it: fagiolo azuki/fagioli azuki m | azuki, soia rossa
pigeon-pea:
  contains: []
  cupG: 170
  en: cooked pigeon pea/cooked pigeon peas > pigeon pea/pigeon peas | pigeon peas, gungo peas, gandules
  es: gandul cocido/gandules cocidos m > gandul/gandules m | gandules, guandules, guandú, frijol de palo
  pt: feijão-guandu cozido m > guandu m | feijão-guandu, guandu, feijão-andu
  fr: pois d'Angole cuit/pois d'Angole cuits m > pois d'Angole/pois d'Angole m | pois d'Angole, ambrevades
  de: gekochte Straucherbse/gekochte Straucherbsen f > Straucherbse/Straucherbsen f ^Straucherbsen | Straucherbsen
  it: pisello d'Angola lessato/piselli d'Angola lessati m > pisello d'Angola/piselli d'Angola m | caiano
dried-fava-bean:
  contains: []
  cupG: 150
  safety: boil
  en: dried fava bean/dried fava beans > fava bean/fava beans | dried broad beans, split fava beans
  es: haba seca/habas secas f > haba/habas f
  pt: fava seca/favas secas f > fava/favas f
  fr: fève sèche/fèves sèches f > fève/fèves f | fèves séchées, fèves cassées
  de: getrocknete Ackerbohne/getrocknete Ackerbohnen f > Bohne/Bohnen f ^Bohnen | getrocknete dicke Bohnen, getrocknete Saubohnen
  it: fava secca/fave secche f > fava/fave f | fave decorticate
dried-soybean:
  contains: []
  cupG: 185
  safety: boil
  en: dried soya bean/dried soya beans > soya bean/soya beans
  en-US: dried soybean/dried soybeans > soybean/soybeans
  es: soja en grano f > soja f | habas de soja secas, porotos de soja
  es-419: soya en grano f > soya f | frijol de soya
  es-AR: soja en grano f > soja f
  pt: soja em grãos f > soja f | grãos de soja
  fr: graine de soja/graines de soja f | soja jaune
  fr-CA: graine de soya/graines de soya f
  de: getrocknete Sojabohne/getrocknete Sojabohnen f > Sojabohne/Sojabohnen f
  it: soia gialla secca f > soia f | soia gialla
lupin-bean:
  contains: []
  en: brined lupin bean/brined lupin beans > lupin bean/lupin beans | lupin beans, lupini beans
  es: altramuz/altramuces m | lupines, tarwi
  pt: tremoço/tremoços m
  fr: lupin en saumure/lupins en saumure m > lupin/lupins m | lupins, graines de lupin
  de: eingelegte Lupine/eingelegte Lupinen f > Lupine/Lupinen f | Lupinen, Lupinenkerne
  it: lupino/lupini m | lupini in salamoia
refried-beans:
  contains: []
  maybe: [meat]
  cupG: 240
  en: refried beans p = refried bean/refried beans | frijoles refritos
  es: frijoles refritos mp | frijoles molidos, frijoles volteados
  pt: feijão refrito m | frijoles refritos, pasta de feijão
  fr: purée de haricots mexicaine f > purée de haricots f | frijoles refritos, haricots frits
  de: Bohnenmus n | Refried Beans, Bohnenpüree
  it: frijoles refritos mp | fagioli rifritti
