meat:
  contains: [meat]
  covers: [ground-meat, boneless-chicken, stewing-beef, beef-steak, pork-chop, pork-loin]
  safety: done
  en: meat | red meat
  es: carne f | carne roja
  pt: carne f | carne vermelha
  fr: viande f | viande rouge
  de: Fleisch n
  it: carne f | carne rossa
chicken:
  contains: [meat]
  covers: [chicken-breast, chicken-thigh, chicken-leg, chicken-drumstick, whole-chicken]
  safety: done
  en: chicken | chicken meat, poultry, chook, leftover raw chicken, raw leftover chicken, leftover uncooked chicken, raw chicken from yesterday, raw chicken from last night, yesterday's raw chicken, raw chicken leftovers
  es: pollo m | carne de pollo, pollo crudo de ayer, pollo crudo de anoche, sobras de pollo crudo, restos de pollo crudo, pollo crudo que sobró, pollo crudo sobrante
  pt: frango m | carne de frango, galinha, frango cru de ontem, sobra de frango cru, resto de frango cru, frango cru que sobrou
  fr: poulet m | viande de poulet, volaille, restant de poulet cru, reste de poulet cru, poulet cru d'hier, poulet cru de la veille, poulet cru restant
  de: Hähnchen n | Huhn, Hühnchen, Hähnchenfleisch, Hühnerfleisch, Hühnchenfleisch, Geflügel, Geflügelfleisch, rohes Hähnchen von gestern, rohes Hähnchen vom Vortag, Rest rohes Hähnchen, übriges rohes Hähnchen
  de-AT: Huhn n ^Hühner | Hendl
  de-CH: Poulet n | Pouletfleisch
  it: pollo m | carne di pollo, pollame, pollo crudo di ieri, pollo crudo avanzato, pollo crudo rimasto, avanzi di pollo crudo
turkey:
  contains: [meat]
  covers: [turkey-breast, turkey-leg, ground-turkey]
  safety: done
  en: turkey | turkey meat
  es: pavo m | carne de pavo, guajolote
  pt: peru m | carne de peru
  fr: dinde f | viande de dinde, dindon
  de: Pute f ^Puten | Putenfleisch, Truthahn, Truthahnfleisch
  de-CH: Trutenfleisch n ^Truten | Trute
  it: tacchino m | carne di tacchino
beef:
  contains: [meat]
  covers: [beef-steak, stewing-beef, ground-beef, beef-roast]
  safety: cook
  en: beef | beef meat
  es: ternera f | carne de ternera, vacuno, carne de vacuno, buey, carne de buey, añojo
  es-419: carne de res f | res
  es-AR: carne vacuna f | carne de vaca
  es-CL: carne de vacuno f
  pt: carne bovina f | carne de boi, boi, carne de gado
  pt-PT: carne de vaca f | vaca, novilho
  fr: bœuf m | viande de bœuf, viande bovine
  de: Rindfleisch n | Rind
  it: manzo m | carne di manzo, bovino, carne bovina, vitellone, scottona
veal:
  contains: [meat]
  covers: [veal-escalope, stewing-veal, veal-roast, veal-chop]
  safety: cook
  en: veal
  es: ternera blanca f | ternera lechal
  es-419: ternera f | carne de ternera
  pt: vitela f | carne de vitela, vitelo
  fr: veau m | viande de veau
  de: Kalbfleisch n | Kalb
  it: vitello m | carne di vitello, vitella
pork:
  contains: [meat]
  covers: [pork-chop, pork-loin, pork-tenderloin, pork-shoulder]
  safety: done
  en: pork | pork meat
  es: cerdo m | carne de cerdo, puerco, carne de puerco, chancho, carne de chancho, cochino
  pt: carne de porco f | porco, carne suína, suíno
  fr: porc m | viande de porc, cochon
  de: Schweinefleisch n | Schwein
  it: maiale m | carne di maiale, suino, carne suina
lamb:
  contains: [meat]
  covers: [lamb-shoulder, lamb-chop, lamb-leg, ground-lamb]
  safety: cook
  en: lamb | lamb meat, mutton, hogget
  es: cordero m | carne de cordero, borrego, carnero, ternasco, lechazo
  pt: cordeiro m | carne de cordeiro, carneiro
  pt-PT: borrego m | carne de borrego, anho
  fr: agneau m | viande d'agneau, mouton
  de: Lammfleisch n ^Lamm | Lamm, Hammel, Hammelfleisch
  it: agnello m | carne di agnello, abbacchio, castrato, montone
boneless-chicken:
  contains: [meat]
  alike: true
  safety: done
  en: boneless chicken > chicken | diced chicken, chicken strips, skinless boneless chicken, boneless skinless chicken
  es: pollo deshuesado m > pollo m = pollo m | pollo sin hueso, tiras de pollo, dados de pollo
  pt: frango desossado m > frango m | frango sem osso, frango em cubos, iscas de frango
  fr: poulet désossé m > poulet m | émincé de poulet, poulet sans os
  de: Hähnchenfleisch ohne Knochen n > Hähnchen n | Hähnchengeschnetzeltes, Hähnchenstreifen
  de-AT: Hühnerfleisch ohne Knochen n > Hühnerfleisch n ^Hühner
  de-CH: Pouletfleisch ohne Knochen n > Poulet n | Pouletgeschnetzeltes
  it: pollo disossato m > pollo m = pollo m | bocconcini di pollo, straccetti di pollo
chicken-breast:
  is: boneless-chicken
  contains: [meat]
  pieceG: 180
  byWeight: true
  safety: done
  en: chicken breast/chicken breasts > chicken | chicken fillet, chicken breast fillet, boneless chicken breast, skinless chicken breast, boneless skinless chicken breast, chicken tenders, chicken tenderloins, chicken cutlets, chicken mini fillets, chicken escalope
  es: pechuga de pollo/pechugas de pollo f > pollo m | pechuga, filete de pollo, filetes de pollo, filetes de pechuga de pollo, solomillos de pollo, suprema de pollo, milanesa de pollo, pechuga de pollo sin hueso
  pt: filé de peito de frango/filés de peito de frango m > frango m | peito de frango, peitos de frango, filé de frango, filés de frango, sassami, filezinho de frango, peito de frango sem osso, bifinhos de frango
  pt-PT: peito de frango/peitos de frango m > frango m | bifes de frango
  fr: blanc de poulet/blancs de poulet m > poulet m | filet de poulet, filets de poulet, escalope de poulet, escalopes de poulet, aiguillettes de poulet, suprême de poulet, blanc de volaille
  fr-CA: poitrine de poulet/poitrines de poulet f > poulet m
  de: Hähnchenbrustfilet/Hähnchenbrustfilets n > Hähnchen n | Hähnchenbrust, Hähnchenbrüste, Hähnchenfilet, Hühnerbrust, Hühnchenbrust, Hähnchenschnitzel, Hähncheninnenfilet
  de-AT: Hühnerbrustfilet/Hühnerbrustfilets n > Hühnerfleisch n = Hühnerbrust f ^Hühner | Hendlbrust, Hühnerfilet
  de-CH: Pouletbrust/Pouletbrüste f > Poulet n | Pouletbrüstli
  it: petto di pollo/petti di pollo m > pollo m | fettine di pollo, filetti di pollo, fesa di pollo
chicken-thigh:
  is: boneless-chicken
  contains: [meat]
  pieceG: 110
  safety: done
  en: boneless chicken thigh/boneless chicken thighs > chicken | chicken thighs, chicken thigh fillets, boneless skinless chicken thighs, skinless chicken thighs
  es: contramuslo de pollo deshuesado/contramuslos de pollo deshuesados m > pollo m | contramuslos de pollo, contramuslo
  es-419: muslo de pollo deshuesado/muslos de pollo deshuesados m > pollo m
  es-CL: trutro deshuesado/trutros deshuesados m > pollo m
  pt: sobrecoxa de frango desossada/sobrecoxas de frango desossadas f > frango m | sobrecoxa, sobrecoxa de frango, filé de sobrecoxa, filé de coxa
  pt-PT: coxa de frango desossada/coxas de frango desossadas f > frango m
  fr: haut de cuisse de poulet désossé/hauts de cuisse de poulet désossés m > poulet m | hauts de cuisse de poulet, haut de cuisse de poulet, filet de cuisse de poulet
  de: ausgelöste Hähnchenkeule/ausgelöste Hähnchenkeulen f > Hähnchen n ^Hähnchen | Pollo fino, Hähnchenoberkeule, Hähnchenoberschenkel, Hähnchenschenkelfilet
  de-AT: ausgelöste Hühnerkeule/ausgelöste Hühnerkeulen f > Hühnerfleisch n ^Hühner
  de-CH: Pouletschenkelsteak/Pouletschenkelsteaks n > Poulet n
  it: sovracoscia di pollo disossata/sovracosce di pollo disossate f > pollo m | sovracosce di pollo, sovracoscia di pollo, sovracosce
turkey-breast:
  pieceG: 600
  is: boneless-chicken
  contains: [meat]
  safety: done
  en: turkey breast/turkey breasts > turkey | turkey fillet, turkey steaks, turkey breast steaks, turkey cutlets, turkey escalope, turkey tenderloin
  es: pechuga de pavo/pechugas de pavo f > pavo m | filetes de pavo, solomillo de pavo
  pt: filé de peito de peru/filés de peito de peru m > peru m | filé de peru
  pt-PT: peito de peru/peitos de peru m > peru m | bifes de peru
  fr: escalope de dinde/escalopes de dinde f > dinde f | filet de dinde, émincé de dinde, rôti de dinde
  fr-CA: poitrine de dinde/poitrines de dinde f > dinde f
  de: Putenbrust/Putenbrüste f > Putenfleisch n ^Puten | Putenbrustfilet, Putenschnitzel, Putensteak, Putenfilet, Putengeschnetzeltes
  de-CH: Trutenbrust/Trutenbrüste f > Trutenfleisch n ^Truten | Trutenschnitzel
  it: petto di tacchino/petti di tacchino m > tacchino m | fesa di tacchino, fettine di tacchino
chicken-pieces:
  contains: [meat]
  alike: true
  pieceG: 180
  safety: done
  en: bone-in chicken piece/bone-in chicken pieces > chicken | chicken pieces, chicken portions, chicken on the bone, bone-in chicken, bone-in chicken thighs, chicken parts, chicken breasts bone-in, bone-in chicken breasts
  es: trozo de pollo con hueso/trozos de pollo con hueso m > pollo m = pollo m | pollo troceado, pollo con hueso, pollo en trozos
  es-419: presa de pollo/presas de pollo f > pollo m = pollo m
  es-MX: pieza de pollo/piezas de pollo f > pollo m = pollo m
  pt: pedaço de frango com osso/pedaços de frango com osso m > frango m | frango em pedaços, frango a passarinho, frango com osso
  fr: morceau de poulet avec os/morceaux de poulet avec os m > poulet m | morceaux de poulet, poulet découpé
  de: Hähnchenteil/Hähnchenteile n > Hähnchen n | Hähnchen mit Knochen
  de-AT: Hühnerteil/Hühnerteile n > Huhn n ^Hühner
  de-CH: Pouletstück/Pouletstücke n > Poulet n
  it: pezzo di pollo con osso/pezzi di pollo con osso m > pollo m = pollo m | pollo a pezzi, pollo in pezzi
chicken-leg:
  is: chicken-pieces
  contains: [meat]
  pieceG: 260
  safety: done
  en: chicken leg/chicken legs > chicken | chicken leg quarters, chicken quarters
  en-AU: chicken maryland/chicken marylands > chicken
  es: muslo de pollo/muslos de pollo m > pollo m | cuartos traseros de pollo, cuartos de pollo, traseros de pollo, muslos
  es-419: pierna de pollo con muslo/piernas de pollo con muslo f > pollo m | pierna y muslo, pernil de pollo
  es-AR: pata muslo/patas muslo f > pollo m
  es-CL: trutro entero/trutros enteros m > pollo m | trutro, trutro de pollo, tuto de pollo
  pt: coxa com sobrecoxa de frango/coxas com sobrecoxa de frango f > frango m | coxa e sobrecoxa, coxa com sobrecoxa
  pt-PT: perna de frango/pernas de frango f > frango m
  fr: cuisse de poulet/cuisses de poulet f > poulet m
  de: Hähnchenschenkel/Hähnchenschenkel m > Hähnchen n | Hähnchenkeule, Hühnerschenkel, Hühnerbein
  de-AT: Hühnerkeule/Hühnerkeulen f > Huhn n ^Hühner | Hendlhaxerl, Hendlkeule
  de-CH: Pouletschenkel/Pouletschenkel m > Poulet n
  it: coscia di pollo/cosce di pollo f > pollo m | cosciotti di pollo, cosce
chicken-drumstick:
  is: chicken-pieces
  contains: [meat]
  pieceG: 120
  safety: done
  en: chicken drumstick/chicken drumsticks > chicken | drumsticks
  es: jamoncito de pollo/jamoncitos de pollo m > pollo m | muslitos de pollo
  es-419: pierna de pollo/piernas de pollo f > pollo m
  es-AR: pata de pollo/patas de pollo f > pollo m
  es-CL: trutro largo/trutros largos m > pollo m
  pt: coxa de frango/coxas de frango f > frango m | coxa
  pt-PT: perninha de frango/perninhas de frango f > frango m
  fr: pilon de poulet/pilons de poulet m > poulet m | pilons
  de: Hähnchenunterkeule/Hähnchenunterkeulen f > Hähnchen n | Hähnchenunterschenkel, Drumsticks
  de-AT: Hühnerunterkeule/Hühnerunterkeulen f > Huhn n ^Hühner
  de-CH: Pouletunterschenkel/Pouletunterschenkel m > Poulet n
  it: fuso di pollo/fusi di pollo m > pollo m | fuselli di pollo, coscette di pollo
chicken-wing:
  contains: [meat]
  pieceG: 85
  safety: done
  en: chicken wing/chicken wings | drumettes, wingettes, wings
  es: alita de pollo/alitas de pollo f | alitas, alas de pollo
  pt: asa de frango/asas de frango f | asinha de frango, coxinha da asa, meio da asa, tulipa de frango, drumet
  fr: aile de poulet/ailes de poulet f | ailerons de poulet, manchons de poulet
  de: Hähnchenflügel/Hähnchenflügel m | Chicken Wings, Hühnerflügel
  de-CH: Pouletflügeli/Pouletflügeli n
  de-AT: Hühnerflügel/Hühnerflügel m
  it: aletta di pollo/alette di pollo f | ali di pollo
whole-chicken:
  covers: [chicken-pieces]
  contains: [meat]
  pieceG: 1600
  safety: done
  en: whole chicken/whole chickens > chicken | roasting chicken, fryer chicken, spatchcock chicken, capon
  es: pollo entero/pollos enteros m > pollo m = pollo m | pollo de corral, pollo campero, capón
  pt: frango inteiro/frangos inteiros m > frango m | frango caipira, frango do campo, capão
  fr: poulet entier/poulets entiers m > poulet m | poulet fermier, poulet à rôtir, chapon
  de: ganzes Hähnchen/ganze Hähnchen n > Hähnchen n ^Hähnchen | ganzes Huhn, Poularde, Maishähnchen, Kapaun
  de-AT: ganzes Huhn/ganze Hühner n > Huhn n ^Hühner
  de-CH: ganzes Poulet/ganze Poulets n > Poulet n ^Poulet
  it: pollo intero/polli interi m > pollo m = pollo m | pollo ruspante, cappone
stewing-hen:
  contains: [meat]
  pieceG: 1800
  safety: done
  en: boiling fowl/boiling fowls > chicken | hen, boiling chicken
  en-US: stewing hen/stewing hens > hen/hens
  es: gallina/gallinas f
  pt: galinha caipira/galinhas caipiras f > galinha/galinhas f | galinha velha
  pt-PT: galinha do campo/galinhas do campo f > galinha/galinhas f
  fr: poule/poules f | poule à bouillir
  de: Suppenhuhn/Suppenhühner n > Huhn n ^Hühner
  it: gallina/galline f
poussin:
  contains: [meat]
  pieceG: 500
  safety: done
  en: poussin/poussins | spring chicken, baby chicken
  en-US: Cornish hen/Cornish hens | Cornish game hen
  es: picantón/picantones m | pollo picantón
  pt: galeto/galetos m
  pt-PT: franguinho/franguinhos m
  fr: coquelet/coquelets m
  de: Stubenküken/Stubenküken n
  de-CH: Mistkratzerli/Mistkratzerli n
  it: galletto/galletti m
cooked-chicken:
  contains: [meat]
  cupG: 140
  en: cooked chicken > chicken | leftover chicken, roast chicken, rotisserie chicken, shredded chicken, pulled chicken, leftover roast chicken, cooked chicken breast, smoked chicken, yesterday's chicken, chicken from yesterday, last night's chicken, chicken from last night, chicken leftovers, leftover chook, roast chook, hot chook, BBQ chook, barbecue chicken, BBQ chicken, charcoal chicken, cold chicken, boiled chicken, poached chicken, grilled chicken, roasted chicken, baked chicken
  es: pollo cocido m > pollo m = pollo m | pollo asado, sobras de pollo, restos de pollo, pollo desmenuzado, pollo deshebrado, pollo rostizado, pollo de ayer, pollo de anoche, pollo del día anterior, pollo que sobró, pollo sobrante, pollo cocinado, pollo hervido, pechuga de pollo cocida
  pt: frango cozido m > frango m | frango desfiado, frango assado, sobras de frango, frango de ontem, frango do dia anterior, resto de frango, restinho de frango, frango que sobrou, frango grelhado, peito de frango cozido
  fr: poulet cuit m > poulet m | poulet rôti, restes de poulet, reste de poulet, poulet effiloché, restant de poulet, poulet d'hier, poulet de la veille, poulet restant, poulet froid, poulet grillé, poulet BBQ, blanc de poulet cuit
  de: gegartes Hähnchenfleisch n > Hähnchen n ^Hähnchen | Hähnchenreste, Brathähnchen, Grillhähnchen, gekochtes Hähnchen, gekochtes Hühnerfleisch, Hähnchen von gestern, Hähnchen vom Vortag, Rest Hähnchen, Reste vom Hähnchen, Huhn von gestern, Huhn vom Vortag, Hühnchen von gestern, Hendl von gestern, Poulet von gestern, Hühnerreste, Hühnchenreste, Hendlreste, Pouletreste, übriges Hähnchen, restliches Hähnchen, gebratenes Hähnchen, gegartes Hähnchen, gekochtes Huhn, gekochte Hähnchenbrust
  de-AT: gegartes Hühnerfleisch n > Hühnerfleisch n ^Hühner | Brathendl
  de-CH: gegartes Pouletfleisch n > Poulet n ^Poulet
  it: pollo cotto m > pollo m = pollo m | pollo arrosto, avanzi di pollo, pollo lesso, pollo allo spiedo, pollo di ieri, pollo del giorno prima, resti di pollo, pollo avanzato, pollo rimasto, pollo bollito, pollo lessato, petto di pollo cotto
cooked-turkey:
  is: cooked-chicken
  contains: [meat]
  cupG: 140
  en: cooked turkey > turkey | leftover turkey, roast turkey
  es: pavo cocido m > pavo m | pavo cocinado, pavo asado, sobras de pavo
  pt: peru assado m > peru m | sobras de peru, peru desfiado
  fr: dinde cuite f > dinde f | restes de dinde, dinde rôtie, restant de dinde
  de: gegartes Putenfleisch n > Putenfleisch n ^Puten | Putenreste
  de-CH: gegartes Trutenfleisch n > Trutenfleisch n ^Truten
  it: tacchino cotto m > tacchino m | avanzi di tacchino, tacchino avanzato
whole-turkey:
  contains: [meat]
  pieceG: 5000
  safety: done
  en: whole turkey/whole turkeys > turkey | turkey crown
  es: pavo entero/pavos enteros m > pavo m | pavita
  pt: peru inteiro/perus inteiros m > peru m
  fr: dinde entière/dindes entières f > dinde f | dinde fermière
  de: ganze Pute/ganze Puten f > Pute f ^Puten | Babypute, ganzer Truthahn
  it: tacchino intero/tacchini interi m > tacchino m | tacchinella
turkey-leg:
  contains: [meat]
  pieceG: 700
  safety: done
  en: turkey leg/turkey legs > turkey | turkey thigh, turkey drumstick
  es: muslo de pavo/muslos de pavo m > pavo m | pierna de pavo, contramuslo de pavo
  pt: coxa de peru/coxas de peru f > peru m
  pt-PT: perna de peru/pernas de peru f > peru m
  fr: cuisse de dinde/cuisses de dinde f > dinde f | sauté de dinde
  de: Putenkeule/Putenkeulen f | Putenoberkeule, Putenunterkeule
  it: coscia di tacchino/cosce di tacchino f > tacchino m | fuso di tacchino
duck:
  contains: [meat]
  pieceG: 2200
  safety: done
  en: duck/ducks | whole duck, duckling
  es: pato/patos m | pato entero
  pt: pato/patos m | pato inteiro, marreco
  fr: canard/canards m | canette, canard entier
  de: Ente/Enten f | Entenfleisch, Flugente, Barbarie-Ente
  it: anatra/anatre f | anitra, anatra intera
duck-breast:
  contains: [meat]
  pieceG: 300
  byWeight: true
  safety: done
  en: duck breast/duck breasts > duck = duck breast | duck fillet
  es: magret de pato/magrets de pato m > pato m = magret de pato/magrets de pato m | pechuga de pato, magret
  pt: peito de pato/peitos de pato m > pato m = peito de pato/peitos de pato m | magret de pato
  fr: magret de canard/magrets de canard m > magret/magrets m = magret de canard/magrets de canard m | magret, filet de canard, aiguillettes de canard, poitrine de canard
  de: Entenbrust/Entenbrüste f | Entenbrustfilet
  it: petto d'anatra/petti d'anatra m > anatra f = petto d'anatra/petti d'anatra m | petto di anatra
duck-leg:
  contains: [meat]
  pieceG: 250
  safety: done
  en: duck leg/duck legs > duck = duck leg/duck legs
  es: muslo de pato/muslos de pato m > pato m = muslo de pato/muslos de pato m | pierna de pato
  pt: coxa de pato/coxas de pato f > pato m = coxa de pato/coxas de pato f | perna de pato
  pt-PT: perna de pato/pernas de pato f > pato m = perna de pato/pernas de pato f
  fr: cuisse de canard/cuisses de canard f > canard m = cuisse de canard/cuisses de canard f
  de: Entenkeule/Entenkeulen f | Entenschenkel
  it: coscia d'anatra/cosce d'anatra f > anatra f = coscia d'anatra/cosce d'anatra f | cosce di anatra
goose:
  contains: [meat]
  pieceG: 4500
  safety: done
  en: goose/geese | goose leg, goose breast
  es: oca/ocas f | ganso
  es-419: ganso/gansos m
  pt: ganso/gansos m
  fr: oie/oies f | cuisse d'oie
  de: Gans/Gänse f ^Gänse | Gänsekeule, Gänsebrust, Gansl
  it: oca/oche f
quail:
  contains: [meat]
  pieceG: 160
  safety: done
  en: quail/quails
  es: codorniz/codornices f
  pt: codorna/codornas f
  pt-PT: codorniz/codornizes f
  fr: caille/cailles f
  de: Wachtel/Wachteln f
  it: quaglia/quaglie f
guinea-fowl:
  contains: [meat]
  pieceG: 1300
  safety: done
  en: guinea fowl/guinea fowls | guinea hen
  es: pintada/pintadas f | gallina de Guinea
  es-419: gallina de Guinea/gallinas de Guinea f
  pt: galinha-d'angola/galinhas-d'angola f
  pt-PT: pintada/pintadas f
  fr: pintade/pintades f
  de: Perlhuhn/Perlhühner n | Perlhuhnbrust
  it: faraona/faraone f
pheasant:
  contains: [meat]
  pieceG: 900
  safety: done
  en: pheasant/pheasants | pheasant breast
  es: faisán/faisanes m
  pt: faisão/faisões m
  fr: faisan/faisans m
  de: Fasan/Fasane m ^Fasanen
  it: fagiano/fagiani m
partridge:
  contains: [meat]
  pieceG: 350
  safety: done
  en: partridge/partridges
  es: perdiz/perdices f
  pt: perdiz/perdizes f
  fr: perdrix/perdrix f | perdreau
  de: Rebhuhn/Rebhühner n
  it: pernice/pernici f
ground-meat:
  contains: [meat]
  alike: true
  safety: done
  en: mince | minced meat
  en-US: ground meat > meat = ground meat
  es: carne picada f | carne para hamburguesa, carne de hamburguesa
  es-419: carne molida f
  es-AR: carne picada f
  pt: carne moída f | carne de hambúrguer
  pt-PT: carne picada f
  fr: viande hachée f
  de: Hackfleisch n | Hack, Gehacktes
  de-AT: Faschiertes n ^Fleisch
  it: carne macinata f > carne f = carne macinata f | macinato, carne trita, carne tritata, macinato di carne, trito di carne
ground-beef:
  is: ground-meat
  contains: [meat]
  safety: done
  en: beef mince > mince = beef | minced beef, lean beef mince, steak mince, lean mince
  en-US: ground beef > beef | hamburger meat, ground chuck, lean ground beef, ground sirloin
  es: carne picada de ternera f > carne picada f | ternera picada, carne picada de vacuno, carne de ternera picada, carne de vacuno picada, carne de res molida, carne de vaca picada, carne de vacuno molida, picadillo de res
  es-419: carne molida de res f > carne molida f | molida de res, res molida
  es-AR: carne picada de vaca f > carne picada f | picada especial
  es-CL: carne molida de vacuno f > carne molida f
  pt: carne bovina moída f > carne moída f | patinho moído, acém moído, carne moída bovina, carne de boi moída, carne moída de boi, carne moída de patinho, carne de vaca moída
  pt-PT: carne de vaca picada f > carne picada f | carne picada de vaca, carne picada de novilho
  fr: bœuf haché m > viande hachée f | viande hachée de bœuf, steak haché, steaks hachés, haché de bœuf, viande de bœuf hachée
  fr-CA: bœuf haché m > viande hachée f = bœuf haché m
  de: Rinderhackfleisch n > Hackfleisch n | Rinderhack, Rindergehacktes, Hackfleisch vom Rind, Rindertatar, Beefhack, gehacktes Rindfleisch, Rindfleisch gehackt
  de-AT: Faschiertes vom Rind n > Faschiertes n ^Rindfleisch | Rinderfaschiertes
  de-CH: Rindshackfleisch n > Hackfleisch n
  it: macinato di manzo m > carne f = carne macinata f | carne macinata di manzo, manzo macinato, macinato di bovino, trita di manzo, carne di manzo macinata, carne di manzo tritata, carne bovina macinata, carne trita di manzo, macinato scelto, manzo tritato
ground-pork:
  is: ground-meat
  contains: [meat]
  safety: done
  en: pork mince = pork | minced pork
  en-US: ground pork > pork
  es: carne picada de cerdo f > carne picada f | cerdo picado, carne de cerdo picada, carne de cerdo molida, carne de puerco molida
  es-419: carne molida de cerdo f > carne molida f | cerdo molido, molida de cerdo, carne molida de puerco
  es-AR: carne picada de cerdo f > carne picada f
  pt: carne de porco moída f > carne moída f | carne suína moída, pernil moído, carne moída de porco, carne moída suína, porco moído
  pt-PT: carne de porco picada f > carne picada f | carne picada de porco
  fr: porc haché m > viande hachée f | viande hachée de porc, haché de porc, viande de porc hachée
  fr-CA: porc haché m > viande hachée f = porc haché m
  de: Schweinehackfleisch n > Hackfleisch n | Schweinehack, Mett, Schweinemett, Hackepeter, Hackfleisch vom Schwein, gehacktes Schweinefleisch, Schweinegehacktes
  de-AT: Faschiertes vom Schwein n > Faschiertes n ^Schweinefleisch | Schweinsfaschiertes
  de-CH: Schweinshackfleisch n > Hackfleisch n
  it: macinato di maiale m > carne f = carne macinata f | carne macinata di maiale, maiale macinato, macinato di suino, carne di maiale macinata, carne di maiale tritata, carne di suino macinata, carne trita di maiale, maiale tritato
ground-mixed:
  is: ground-meat
  contains: [meat]
  safety: done
  en: mixed beef and pork mince > mince | mixed mince, beef and pork mince, pork and beef mince
  en-US: ground beef and pork > meat | meatloaf mix
  es: carne picada mixta f > carne picada f | carne picada de cerdo y ternera
  es-419: carne molida mixta f > carne molida f
  es-AR: carne picada mixta f > carne picada f
  pt: carne moída mista f > carne moída f
  pt-PT: carne picada mista f > carne picada f
  fr: viande hachée de porc et de bœuf f > viande hachée f | viande hachée porc et bœuf, haché porc et bœuf, viande hachée mixte, haché mixte
  de: gemischtes Hackfleisch n > Hackfleisch n ^Hackfleisch | gemischtes Hack, Hackfleisch gemischt, Hackfleisch halb und halb
  de-AT: gemischtes Faschiertes n > Faschiertes n ^Fleisch
  it: macinato misto m > carne f = carne macinata f | carne macinata mista, trita mista
ground-veal:
  is: ground-meat
  contains: [meat]
  safety: done
  en: veal mince > mince | minced veal
  en-US: ground veal > veal
  es: carne picada de ternera blanca f > carne picada f
  es-419: carne molida de ternera f > carne molida f
  es-AR: carne picada de ternera f > carne picada f
  pt: vitela moída f > carne moída f | carne de vitela picada, carne de vitela moída
  pt-PT: vitela picada f > carne picada f
  fr: veau haché m > viande hachée f | haché de veau, viande hachée de veau, viande de veau hachée
  de: Kalbshackfleisch n > Hackfleisch n | Kalbshack, Hackfleisch vom Kalb
  de-AT: Faschiertes vom Kalb n > Faschiertes n ^Kalbfleisch | Kalbsfaschiertes
  it: macinato di vitello m > carne f = carne macinata f | carne macinata di vitello, vitello macinato, carne di vitello macinata
ground-lamb:
  contains: [meat]
  safety: done
  en: lamb mince > lamb | minced lamb, mutton mince
  en-US: ground lamb > lamb
  es: carne picada de cordero f > carne picada f = cordero m | cordero picado, carne de cordero picada, carne de cordero molida
  es-419: carne molida de cordero f > carne molida f = cordero m | cordero molido
  es-AR: carne picada de cordero f > carne picada f = cordero m
  pt: carne de cordeiro moída f > carne moída f = cordeiro m | cordeiro moído, carne moída de cordeiro
  pt-PT: carne de borrego picada f > carne picada f = borrego m | borrego picado
  fr: agneau haché m > viande hachée f = agneau m | viande hachée d'agneau, haché d'agneau, viande d'agneau hachée
  de: Lammhackfleisch n > Hackfleisch n = Lammhack n | Lammhack, Hackfleisch vom Lamm
  de-AT: Faschiertes vom Lamm n > Faschiertes n = faschiertes Lamm n ^Lamm | Lammfaschiertes
  it: macinato di agnello m > carne f = agnello m | agnello macinato, carne macinata di agnello, carne di agnello macinata
ground-chicken:
  contains: [meat]
  alike: true
  safety: done
  en: chicken mince > chicken | minced chicken
  en-US: ground chicken > chicken
  es: carne picada de pollo f > pollo m | pollo picado, carne de pollo picada, carne de pollo molida
  es-419: carne molida de pollo f > pollo m | pollo molido
  es-AR: carne picada de pollo f > pollo m
  pt: frango moído m > frango m | carne moída de frango, carne de frango moída
  pt-PT: carne de frango picada f > frango m | frango picado
  fr: poulet haché m > poulet m | haché de poulet, haché de volaille, viande de poulet hachée, viande hachée de poulet
  de: Hähnchenhackfleisch n > Hackfleisch n = Hähnchenhack n | Hähnchenhack, Geflügelhack, Geflügelhackfleisch
  de-AT: Faschiertes vom Huhn n > Faschiertes n = faschiertes Hühnerfleisch n ^Hühner | Hühnerfaschiertes
  de-CH: Poulethackfleisch n > Hackfleisch n = Poulethack n
  it: macinato di pollo m > macinato di pollo m = pollo m | pollo macinato, carne macinata di pollo, carne di pollo macinata
ground-turkey:
  is: ground-chicken
  contains: [meat]
  safety: done
  en: turkey mince > turkey | minced turkey
  en-US: ground turkey > turkey
  es: carne picada de pavo f > pavo m | pavo picado, carne de pavo picada, carne de pavo molida
  es-419: carne molida de pavo f > pavo m | pavo molido
  es-AR: carne picada de pavo f > pavo m
  pt: peru moído m > peru m | carne de peru moída
  pt-PT: carne de peru picada f > peru m | peru picado
  fr: dinde hachée f > dinde f | haché de dinde, viande de dinde hachée
  de: Putenhackfleisch n > Hackfleisch n = Putenhack n | Putenhack
  de-AT: Faschiertes von der Pute n > Faschiertes n = faschiertes Putenfleisch n ^Puten | Putenfaschiertes
  de-CH: Trutenhackfleisch n > Hackfleisch n = Trutenhack n
  it: macinato di tacchino m > macinato di tacchino m = tacchino m | tacchino macinato, carne di tacchino macinata
stewing-beef:
  contains: [meat]
  alike: true
  safety: cook
  en: stewing beef > beef | stewing steak, braising steak, diced beef, casserole steak, beef for stew
  en-US: beef stew meat > beef | stew meat, stew beef
  es: ternera para guisar f > carne f = ternera f | carne para guisar, carne para estofar, carne de guiso, ragú de ternera
  es-419: carne de res para guisar f > carne f | carne para guiso
  es-AR: carne para guiso f > carne f
  es-CL: carne de vacuno para guisar f > carne f
  pt: carne bovina para ensopado f > carne f | carne para panela, carne em cubos, carne de segunda, carne para cozinhar, cupim
  pt-PT: carne de vaca para estufar f > carne f | carne para guisar, carne para estufar
  fr: bœuf à braiser m > bœuf m | bœuf à mijoter, bœuf à bourguignon, viande à bourguignon, viande à pot-au-feu, cubes de bœuf, bœuf à ragoût, pot-au-feu de bœuf
  de: Rindergulasch n > Fleisch n = Rindfleisch n ^Rindfleisch | Gulaschfleisch, Gulasch, Schmorfleisch, Suppenfleisch, Gulasch halb und halb, gemischtes Gulasch
  de-AT: Gulaschfleisch vom Rind n > Fleisch n = Rindfleisch n ^Rindfleisch
  de-CH: Rindsragout n > Fleisch n = Rindfleisch n ^Rindfleisch | Rindsvoressen, Siedfleisch
  it: manzo per spezzatino m > manzo m | spezzatino di manzo, spezzatino, bocconcini di manzo, carne per spezzatino, polpa di manzo
beef-chuck:
  is: stewing-beef
  contains: [meat]
  safety: cook
  en: beef chuck > beef | chuck, chuck roast, blade steak, beef shoulder, feather blade, chuck steak
  es: aguja de ternera f > carne f = ternera f | espaldilla de ternera
  es-419: paleta de res f > carne f
  es-MX: diezmillo m > carne f
  es-AR: roast beef m > carne f | aguja
  es-CL: huachalomo m > carne f | sobrecostilla
  pt: acém m > carne f | paleta bovina, miolo de acém
  fr: paleron de bœuf m > bœuf m | paleron, macreuse, basses côtes, rôti de palette
  de: Rinderschulter f > Fleisch n = Rindfleisch n ^Rindfleisch | Rindernacken, Schaufelbraten, Rinderbug, Schulterscherzel
  de-AT: Rindsschulter f > Fleisch n = Rindfleisch n ^Rindfleisch
  de-CH: Rindsschulter f > Fleisch n = Rindfleisch n ^Rindfleisch
  it: reale di manzo m > manzo m | cappello del prete, spalla di manzo
beef-shin:
  is: stewing-beef
  contains: [meat]
  safety: cook
  en: beef shin > beef | shin of beef
  en-US: beef shank > beef
  en-AU: gravy beef > beef
  es: morcillo de ternera m > carne f = ternera f | morcillo, zancarrón, jarrete de ternera
  es-MX: chambarete m > carne f | chamberete
  es-419: osobuco de res m > carne f
  es-AR: osobuco de vaca m > carne f
  es-CL: osobuco de vacuno m > carne f
  pt: músculo bovino m > carne f | músculo
  pt-PT: chambão m > carne f
  fr: jarret de bœuf m > bœuf m | gîte de bœuf
  de: Rinderwade f > Fleisch n = Rindfleisch n ^Rindfleisch | Rinderhesse, Beinscheibe, Rinderbeinscheibe
  de-AT: Wadschinken m > Fleisch n = Rindfleisch n ^Rindfleisch | Wadschunken
  de-CH: Rindshaxe f > Fleisch n = Rindfleisch n ^Rindfleisch
  it: muscolo di manzo m > manzo m | geretto di manzo
beef-cheek:
  is: stewing-beef
  contains: [meat]
  pieceG: 400
  safety: cook
  en: beef cheek/beef cheeks > beef | ox cheek
  es: carrillera de ternera/carrilleras de ternera f > carne f | carrillada de ternera
  es-419: cachete de res/cachetes de res m > carne f
  es-AR: carrillera de vaca/carrilleras de vaca f > carne f
  pt: bochecha bovina/bochechas bovinas f > carne f | bochecha de boi, bochechas de vaca
  pt-PT: bochecha de vaca/bochechas de vaca f > carne f
  fr: joue de bœuf/joues de bœuf f > bœuf m
  de: Rinderbacke/Rinderbacken f > Fleisch n ^Rindfleisch | Ochsenbäckchen, Rinderbäckchen
  de-AT: Rindsbacke/Rindsbacken f > Fleisch n ^Rindfleisch
  de-CH: Rindsbacke/Rindsbacken f > Fleisch n ^Rindfleisch
  it: guancia di manzo/guance di manzo f > manzo m
beef-brisket:
  contains: [meat]
  safety: cook
  en: beef brisket > beef | brisket
  es: pecho de ternera m > carne f = ternera f | brisket
  es-419: pecho de res m > carne f
  es-AR: tapa de asado f > carne f
  es-CL: tapapecho m > carne f
  pt: peito bovino m > carne f | ponta de peito, peito de boi, peito de vaca
  pt-PT: peito de vaca m > carne f
  fr: poitrine de bœuf f > bœuf m
  de: Rinderbrust f > Fleisch n ^Rindfleisch | Brisket, Brustkern
  de-AT: Rindsbrust f > Fleisch n ^Rindfleisch
  de-CH: Rindsbrust f > Fleisch n ^Rindfleisch
  it: punta di petto di manzo f > manzo m | punta di petto, petto di manzo
beef-short-rib:
  contains: [meat]
  safety: cook
  en: beef short rib/beef short ribs | short ribs, beef ribs, flanken
  es: costilla de ternera/costillas de ternera f > costilla/costillas f = costilla de ternera/costillas de ternera f | churrasco de ternera
  es-419: costilla de res/costillas de res f > costilla/costillas f = costilla de res/costillas de res f
  es-AR: tira de asado/tiras de asado f > carne f = tira de asado/tiras de asado f | asado de tira
  es-CL: asado de tira m > carne f = asado de tira m
  pt: costela bovina f > costela f = costela bovina f | costela, costela de boi, costela ripa, costela minga
  pt-PT: entrecosto de vaca m > carne f = entrecosto de vaca m | costela de vaca, aba de vaca com osso
  fr: plat de côtes m > bœuf m | plat de côtes de bœuf, bouts de côtes de bœuf
  de: Querrippe/Querrippen f > Fleisch n ^Rindfleisch | Rinderrippen, Short Ribs, Beinfleisch
  de-CH: Federstück n > Fleisch n ^Rindfleisch
  de-AT: Beinfleisch n > Fleisch n ^Rindfleisch
  it: biancostato di manzo m > manzo m | biancostato, costine di manzo
oxtail:
  contains: [meat]
  safety: cook
  en: oxtail | ox tail, beef tail
  es: rabo de toro m | rabo de ternera, rabo de buey, rabo de vaca
  es-419: cola de res f | rabo de res
  es-AR: cola de vaca f
  es-CL: cola de vacuno f
  pt: rabada f | rabo bovino
  pt-PT: rabo de boi m
  fr: queue de bœuf f
  de: Ochsenschwanz m
  de-AT: Ochsenschlepp m
  it: coda di bue f | coda di manzo
beef-steak:
  contains: [meat]
  alike: true
  pieceG: 220
  byWeight: true
  safety: cook
  en: beef steak/beef steaks > beef = steak | steak, frying steak, beef strips, stir-fry beef
  es: filete de ternera/filetes de ternera m > carne f = ternera f | bistec de ternera, bistec, tiras de ternera, carne para asar
  es-419: bistec de res/bistecs de res m > carne f = bistec m | bisteces, bisté
  es-AR: bife/bifes m > carne f = bife m | churrasco
  es-CL: bistec de vacuno/bistecs de vacuno m > carne f = bistec m
  pt: bife/bifes m > carne f = bife m | bife bovino, bife de vaca, bifes de vaca, iscas de carne
  pt-PT: bife de vaca/bifes de vaca m > carne f = bife m
  fr: steak de bœuf/steaks de bœuf m > bœuf m | steak, bifteck, pavé de bœuf, émincé de bœuf
  de: Rindersteak/Rindersteaks n > Fleisch n ^Rindfleisch | Steak, Rindergeschnetzeltes, Rindfleischstreifen
  de-CH: Rindssteak/Rindssteaks n > Fleisch n ^Rindfleisch | Rindsgeschnetzeltes
  de-AT: Rindssteak/Rindssteaks n > Fleisch n ^Rindfleisch
  it: bistecca di manzo/bistecche di manzo f > manzo m | bistecca, bistecche, tagliata, straccetti di manzo
sirloin-steak:
  is: beef-steak
  contains: [meat]
  pieceG: 230
  byWeight: true
  safety: cook
  en: sirloin steak/sirloin steaks > steak/steaks = steak | sirloin, striploin
  en-US: strip steak/strip steaks > steak/steaks = steak | New York strip
  en-AU: porterhouse steak/porterhouse steaks > steak/steaks = steak
  es: entrecot/entrecots m > carne f = entrecot m | lomo bajo, entrecot de ternera, lomo de ternera
  es-AR: bife de chorizo/bifes de chorizo m > bife/bifes m = bife de chorizo m | bife angosto
  es-CL: lomo liso m > carne f = lomo liso m
  es-MX: bistec New York/bistecs New York m > carne f = bistec m
  pt: bife de contrafilé/bifes de contrafilé m > bife/bifes m = contrafilé m | contrafilé, contra filé
  pt-PT: bife da vazia/bifes da vazia m > bife/bifes m | vazia
  fr: faux-filet/faux-filets m > steak/steaks m | contre-filet
  de: Rumpsteak/Rumpsteaks n > Fleisch n ^Rindfleisch
  de-AT: Beiriedschnitte/Beiriedschnitten f > Fleisch n ^Rindfleisch | Beiried
  it: controfiletto di manzo m > carne f = controfiletto m | controfiletto
ribeye-steak:
  is: beef-steak
  contains: [meat]
  pieceG: 280
  byWeight: true
  safety: cook
  en: ribeye steak/ribeye steaks > steak/steaks = steak | ribeye, rib eye, rib eye steak
  en-AU: scotch fillet/scotch fillets > steak/steaks = steak
  es: filete de lomo alto/filetes de lomo alto m > carne f = lomo alto m | lomo alto, rib eye
  es-AR: ojo de bife/ojos de bife m > bife/bifes m = ojo de bife m | bife ancho
  es-CL: lomo vetado m > carne f = lomo vetado m
  es-419: bistec de rib eye/bistecs de rib eye m > carne f = rib eye m
  pt: bife ancho/bifes ancho m > bife/bifes m | entrecôte, filé de costela
  pt-PT: bife de entrecôte/bifes de entrecôte m > bife/bifes m
  fr: entrecôte/entrecôtes f
  de: Entrecôte/Entrecôtes n > Fleisch n ^Rindfleisch | Ribeye, Rib-Eye-Steak
  it: entrecôte/entrecôte f > carne f = entrecôte f | cuberoll
rump-steak:
  is: beef-steak
  contains: [meat]
  pieceG: 220
  byWeight: true
  safety: cook
  en: rump steak/rump steaks > steak/steaks = steak | rump
  en-US: top sirloin steak/top sirloin steaks > steak/steaks = steak | top sirloin, sirloin steak, sirloin
  es: filete de cadera/filetes de cadera m > carne f = ternera f | cadera de ternera
  es-MX: bistec de aguayón/bistecs de aguayón m > carne f = bistec m | aguayón, sirloin
  es-AR: bife de cuadril/bifes de cuadril m > bife/bifes m = cuadril m | cuadril
  es-419: bistec de cadera/bistecs de cadera m > carne f = bistec m
  es-CL: bistec de asiento/bistecs de asiento m > carne f = bistec m
  pt: bife de alcatra/bifes de alcatra m > bife/bifes m = alcatra f | alcatra, miolo de alcatra
  fr: pavé de rumsteck/pavés de rumsteck m > steak/steaks m | rumsteck, rumsteak, surlonge
  de: Hüftsteak/Hüftsteaks n > Fleisch n ^Rindfleisch | Rinderhüfte, Rinderhüftsteak, Huftsteak
  it: bistecca di scamone/bistecche di scamone f > carne f = manzo m | scamone
flank-steak:
  pieceG: 700
  is: beef-steak
  contains: [meat]
  safety: cook
  en: flank steak/flank steaks > steak/steaks = steak | bavette, bavette steak, beef flank
  es: falda de ternera f > carne f = falda de ternera f | vacío de ternera, carne para deshebrar
  es-419: falda de res f > carne f = falda de res f | falda
  es-AR: vacío m > carne f = vacío m
  es-CO: sobrebarriga f > carne f = sobrebarriga f
  es-CL: tapabarriga f > carne f = tapabarriga f
  pt: fraldinha f > carne f = fraldinha f
  pt-PT: aba de vaca f > carne f = aba de vaca f
  fr: bavette/bavettes f | bavette d'aloyau, bavette de bœuf, bifteck de flanc
  de: Flanksteak/Flanksteaks n > Fleisch n ^Rindfleisch | Flank Steak
  it: bavetta di manzo f > carne f = manzo m
skirt-steak:
  pieceG: 600
  is: beef-steak
  contains: [meat]
  safety: cook
  en: skirt steak/skirt steaks > steak/steaks = steak | beef skirt, hanger steak, onglet
  es: entraña de ternera f > carne f = entraña de ternera f
  es-419: entraña f > carne f = entraña f
  es-MX: arrachera f > carne f = arrachera f
  pt: fraldinha do diafragma f > carne f = fraldinha f | entranha, entranha bovina
  pt-PT: entranha de vaca f > carne f = entranha f
  fr: hampe de bœuf f > bœuf m = hampe de bœuf f | hampe, onglet, onglet de bœuf
  de: Kronfleisch n > Fleisch n = Rindfleisch n ^Rindfleisch | Skirt Steak, Nierenzapfen
  it: diaframma di manzo m > carne f = manzo m | lombatello
t-bone-steak:
  contains: [meat]
  pieceG: 700
  safety: cook
  en: T-bone steak/T-bone steaks > steak/steaks | T-bone, tomahawk steak, bone-in ribeye
  es: chuletón/chuletones m | chuletón de ternera, chuleta de ternera, T-bone
  pt: bisteca bovina/bistecas bovinas f > carne f = bisteca bovina/bistecas bovinas f | chuleta, T-bone
  pt-PT: costeleta de novilho/costeletas de novilho f > carne f = costeleta de novilho/costeletas de novilho f
  fr: côte de bœuf/côtes de bœuf f > viande f = côte de bœuf/côtes de bœuf f | T-bone
  de: T-Bone-Steak/T-Bone-Steaks n > Steak/Steaks n | Porterhouse-Steak, Tomahawk-Steak, Rinderkotelett
  it: costata di manzo/costate di manzo f > costata/costate f | costata, fiorentina, bistecca alla fiorentina
thin-beef-steak:
  contains: [meat]
  pieceG: 130
  safety: cook
  en: thin beef steak/thin beef steaks > steak/steaks = steak | minute steak, sandwich steak, sizzle steak
  en-US: thin round steak/thin round steaks > steak/steaks = steak | round steak, cube steak, top round steak
  es: filete fino de ternera/filetes finos de ternera m > filete/filetes m = ternera f | babilla, tapa de ternera, milanesa de res
  es-MX: bistec delgado de res/bistecs delgados de res m > bistec/bistecs m = bistec m | cecina
  es-419: bistec delgado de res/bistecs delgados de res m > bistec/bistecs m = bistec m | carne para milanesa, pulpa de res, posta negra, posta rosada
  es-AR: bife de nalga/bifes de nalga m > bife/bifes m = carne f | nalga, bola de lomo, cuadrada
  es-CL: bistec delgado de vacuno/bistecs delgados de vacuno m > bistec/bistecs m
  pt: bife de coxão mole/bifes de coxão mole m > bife/bifes m | coxão mole, patinho, bife de patinho, chã de dentro
  pt-PT: bife fino de vaca/bifes finos de vaca m > bife/bifes m | pojadouro
  fr: fine tranche de bœuf/fines tranches de bœuf f > viande f = bœuf m | steak minute, tende de tranche
  de: dünnes Rinderschnitzel/dünne Rinderschnitzel n > Fleisch n = Rindfleisch n ^Rindfleisch | Rouladenfleisch, Rouladen, Rinderoberschale, Rinderroulade
  de-AT: Rindsschnitzel/Rindsschnitzel n > Fleisch n = Rindfleisch n ^Rindfleisch
  de-CH: Rindsplätzli/Rindsplätzli n > Fleisch n = Rindfleisch n ^Rindfleisch
  it: fettina di manzo/fettine di manzo f > fettina/fettine f = fettine di manzo fp | fettine, fesa di manzo
beef-fillet:
  is: beef-steak
  contains: [meat]
  safety: cook
  en: beef fillet > beef | fillet of beef, fillet steak
  en-US: beef tenderloin > beef | filet mignon
  en-AU: beef eye fillet > beef | eye fillet
  es: solomillo de ternera m > solomillo m | solomillo de buey, solomillo de vacuno
  es-419: lomo de res m > carne f = lomo de res m
  es-MX: filete de res m > carne f = filete de res m
  es-AR: lomo m | bife de lomo
  es-CL: filete de vacuno m > carne f = filete m
  es-PE: lomo fino m > lomo m
  pt: filé-mignon m > carne f = filé-mignon m | filé-mignon bovino, medalhão de filé-mignon
  pt-PT: lombo de vaca m > carne f = lombo de vaca m | bife do lombo, lombo de novilho
  fr: filet de bœuf m > bœuf m | tournedos, chateaubriand
  de: Rinderfilet n > Fleisch n ^Rindfleisch | Filetsteak, Rinderlende
  de-AT: Rindslungenbraten m > Fleisch n ^Rindfleisch | Lungenbraten
  de-CH: Rindsfilet n > Fleisch n ^Rindfleisch
  it: filetto di manzo m | filetto
beef-roast:
  pieceG: 1200
  contains: [meat]
  safety: cook
  en: beef roasting joint/beef roasting joints > beef | beef joint, topside, silverside, rib of beef, roasting beef, joint of beef
  en-US: beef roast/beef roasts > beef | rump roast, eye of round, top round roast, bottom round, prime rib, rib roast, tri-tip
  es: redondo de ternera m > carne f | ternera para asar, contra de ternera
  es-419: carne de res para hornear f > carne f
  es-MX: cuete de res m > carne f | cuete
  es-AR: peceto m > carne f | colita de cuadril
  es-CL: pollo ganso m > carne f
  es-CO: muchacho m > carne f
  pt: carne bovina para assar f > carne f | lagarto, maminha, coxão duro, carne para assar
  pt-PT: carne de vaca para assar f > carne f | rabadilha
  fr: rôti de bœuf/rôtis de bœuf m > rôti/rôtis m = bœuf m | rosbif, bœuf à rôtir
  de: Rinderbraten/Rinderbraten m > Fleisch n = Rindfleisch n ^Rindfleisch | Roastbeef, Tafelspitz, Rinderschmorbraten, Rinderkeule, Rindsbraten, Sauerbraten
  de-AT: Rindsbraten/Rindsbraten m > Fleisch n = Rindfleisch n ^Rindfleisch
  de-CH: Rindsbraten/Rindsbraten m > Fleisch n = Rindfleisch n ^Rindfleisch
  it: manzo per arrosto m > carne f = manzo m | arrosto di manzo, girello di manzo, girello, magatello, noce di manzo
picanha:
  is: beef-steak
  contains: [meat]
  safety: cook
  en: picanha > beef | rump cap, sirloin cap
  es: picaña f > carne f | picanha, tapilla
  es-AR: tapa de cuadril f > carne f
  es-CL: punta de ganso f > carne f
  es-CO: punta de anca f > carne f
  pt: picanha f
  fr: picanha f | aiguillette de rumsteck
  de: Picanha f > Fleisch n ^Rindfleisch | Hüftdeckel
  it: picanha f | codone di manzo
cooked-beef:
  contains: [meat]
  cupG: 140
  en: cooked beef > beef | leftover beef, roast beef, leftover roast beef, shredded beef, leftover steak
  es: ternera cocida f > carne f | sobras de carne, carne del cocido, carne mechada, rosbif
  es-419: carne de res cocida f > carne f | carne deshebrada, carne desmechada
  es-AR: carne de vaca cocida f > carne f
  es-CL: carne de vacuno cocida f > carne f
  pt: carne cozida f > carne f | sobras de carne, carne desfiada, carne assada, rosbife
  fr: bœuf cuit m > bœuf m | restes de bœuf, restes de pot-au-feu, restes de rôti, restant de bœuf, restant de rôti
  de: gegartes Rindfleisch n > Fleisch n = Rindfleisch n ^Rindfleisch | Bratenreste, gekochtes Rindfleisch, kalter Braten
  it: manzo cotto m > carne f = manzo m | lesso, bollito, avanzi di bollito, avanzi di arrosto, roast beef
veal-escalope:
  contains: [meat]
  pieceG: 130
  safety: cook
  en: veal escalope/veal escalopes > veal = veal escalope/veal escalopes | veal schnitzel, veal steak
  en-US: veal cutlet/veal cutlets > veal = veal cutlet/veal cutlets | veal scallopini
  es: escalope de ternera/escalopes de ternera m | escalopines de ternera, escalopines
  es-MX: escalopa de ternera/escalopas de ternera f
  pt: escalope de vitela/escalopes de vitela m | bife de vitela, bifes de vitela
  fr: escalope de veau/escalopes de veau f | émincé de veau
  de: Kalbsschnitzel/Kalbsschnitzel n | Kalbsgeschnetzeltes, Kalbsplätzli
  de-CH: Kalbsplätzli/Kalbsplätzli n
  it: fettina di vitello/fettine di vitello f | scaloppine di vitello, scaloppine, fesa di vitello
stewing-veal:
  contains: [meat]
  safety: cook
  en: stewing veal > veal | diced veal, veal shoulder
  en-US: veal stew meat > veal
  es: ternera blanca para guisar f > ternera f
  pt: vitela para ensopado f > vitela f | vitela em cubos
  pt-PT: vitela para estufar f > vitela f
  fr: sauté de veau m > veau m | épaule de veau, veau pour blanquette, tendron de veau, collier de veau, poitrine de veau
  fr-CA: veau à braiser m > veau m
  de: Kalbsgulasch n > Kalbfleisch n ^Kalbs | Kalbsschulter, Kalbsragout, Kalbsvoressen
  de-CH: Kalbsragout n > Kalbfleisch n ^Kalbs
  it: vitello per spezzatino m > vitello m | spezzatino di vitello, bocconcini di vitello, spalla di vitello
veal-roast:
  pieceG: 1000
  contains: [meat]
  safety: cook
  en: veal roasting joint/veal roasting joints > veal | veal joint, veal loin
  en-US: veal roast/veal roasts > veal
  es: redondo de ternera blanca m > ternera f | aleta de ternera
  es-AR: peceto de ternera m > peceto m
  es-MX: cuete de ternera m > ternera f
  pt: vitela para assar f > vitela f | lombo de vitela
  fr: rôti de veau/rôtis de veau m > rôti/rôtis m | noix de veau, quasi de veau
  de: Kalbsbraten/Kalbsbraten m > Fleisch n ^Kalbs | Kalbsnuss, Kalbsrücken
  it: vitello per arrosto m > vitello m | arrosto di vitello, girello di vitello, magatello di vitello, noce di vitello
veal-chop:
  contains: [meat]
  pieceG: 250
  safety: cook
  en: veal chop/veal chops
  es: chuleta de ternera blanca/chuletas de ternera blanca f > chuleta/chuletas f = chuleta de ternera/chuletas de ternera f
  pt: costeleta de vitela/costeletas de vitela f
  fr: côte de veau/côtes de veau f
  de: Kalbskotelett/Kalbskoteletts n
  it: costoletta di vitello/costolette di vitello f | nodino di vitello, nodini di vitello, lombata di vitello
veal-shank:
  contains: [meat]
  pieceG: 300
  safety: cook
  en: veal shin/veal shins > veal | osso buco, ossobuco
  en-US: veal shank/veal shanks > veal
  es: osobuco m | ossobuco, osobuco de ternera
  pt: ossobuco m | ossobuco de vitela
  fr: jarret de veau/jarrets de veau m > veau m | osso buco
  de: Kalbsbeinscheibe/Kalbsbeinscheiben f > Fleisch n ^Kalbs | Kalbshaxe, Ossobuco, Kalbsstelze
  it: ossobuco/ossibuchi m | ossobuco di vitello, ossibuchi di vitello, stinco di vitello
pork-chop:
  contains: [meat]
  pieceG: 200
  safety: done
  en: pork chop/pork chops | pork loin chop, bone-in pork chop, boneless pork chop, chops
  es: chuleta de cerdo/chuletas de cerdo f | chuletas, chuletas de lomo, chuleta de puerco, chuleta de chancho
  es-AR: costeleta de cerdo/costeletas de cerdo f | costillitas de cerdo
  pt: bisteca de porco/bistecas de porco f | bisteca, bisteca suína, carré suíno
  pt-PT: costeleta de porco/costeletas de porco f | costeletas
  fr: côte de porc/côtes de porc f
  fr-CA: côtelette de porc/côtelettes de porc f
  de: Schweinekotelett/Schweinekoteletts n | Kotelett, Stielkotelett, Schweinskotelett, Koteletts vom Schwein
  de-AT: Schweinskotelett/Schweinskoteletts n
  de-CH: Schweinskotelett/Schweinskoteletts n
  it: braciola di maiale/braciole di maiale f > braciola/braciole f = braciola di maiale/braciole di maiale f | braciole, costolette di maiale
pork-loin:
  contains: [meat]
  safety: done
  en: pork loin > pork = pork loin | pork loin joint, pork roast, pork loin roast, pork joint, loin of pork
  es: lomo de cerdo m > lomo m = lomo de cerdo m | cinta de lomo, lomo, lomo de puerco, lomo de chancho, lomo adobado, cinta de lomo adobada
  es-AR: carré de cerdo m > cerdo m = carré de cerdo m
  pt: lombo de porco m > lombo m = lombo de porco m | lombo, lombo suíno
  fr: longe de porc f > porc m | rôti de porc, filet de porc, carré de porc
  de: Schweinerücken m > Fleisch n ^Schweinefleisch | Schweinelachs, Schweinebraten, Lachsbraten
  de-AT: Schweinskarree n > Fleisch n ^Schweinefleisch | Karree, Schweinsbraten
  de-CH: Schweinsnierstück n > Fleisch n ^Schweinefleisch
  it: lonza di maiale f > lonza f = lonza di maiale f | lonza, arista, arista di maiale, lombo di maiale, carré di maiale
pork-escalope:
  contains: [meat]
  pieceG: 140
  safety: done
  en: pork escalope/pork escalopes > pork = pork escalope/pork escalopes | pork steak, pork loin steak, pork strips
  en-US: pork cutlet/pork cutlets > pork = pork cutlet/pork cutlets
  es: filete de cerdo/filetes de cerdo m | filetes de lomo, escalope de cerdo
  es-419: bistec de cerdo/bistecs de cerdo m
  es-AR: bife de cerdo/bifes de cerdo m
  pt: bife de porco/bifes de porco m | bife de lombo, bife de pernil
  pt-PT: febra de porco/febras de porco f | febras, bifanas, fêveras
  fr: escalope de porc/escalopes de porc f | émincé de porc, grillade de porc
  de: Schweineschnitzel/Schweineschnitzel n | Schnitzel, Schnitzelfleisch, Minutensteak, Schweinesteak, Schweinegeschnetzeltes, Gyrosfleisch
  de-AT: Schweinsschnitzel/Schweinsschnitzel n
  de-CH: Schweinsplätzli/Schweinsplätzli n
  it: fettina di maiale/fettine di maiale f = fettine di maiale fp | fettine di lonza, straccetti di maiale
pork-tenderloin:
  contains: [meat]
  pieceG: 450
  safety: done
  en: pork fillet/pork fillets > pork = pork fillet | pork medallions
  en-US: pork tenderloin/pork tenderloins > pork = pork tenderloin
  es: solomillo de cerdo/solomillos de cerdo m > solomillo m = solomillo de cerdo m | solomillo, solomillo ibérico
  es-MX: filete de cerdo/filetes de cerdo m > cerdo m = filete de cerdo m
  es-CL: filete de cerdo/filetes de cerdo m > cerdo m = filete de cerdo m
  es-CO: solomito de cerdo m > cerdo m = solomito de cerdo m
  es-PE: lomo fino de cerdo m > cerdo m = lomo fino de cerdo m
  pt: filé-mignon suíno/filés-mignons suínos m > carne f = filé-mignon suíno m | filé-mignon de porco, filé suíno
  pt-PT: lombinho de porco/lombinhos de porco m > lombinho/lombinhos m = lombinho de porco m | lombinho
  fr: filet mignon de porc/filets mignons de porc m > filet mignon m = filet mignon de porc m | filet mignon, médaillons de porc
  fr-CA: filet de porc/filets de porc m > porc m = filet de porc m
  de: Schweinefilet/Schweinefilets n > Fleisch n ^Schweinefleisch | Schweinelende, Schweinemedaillons, Schweinelendchen
  de-AT: Schweinslungenbraten/Schweinslungenbraten m > Fleisch n ^Schweinefleisch
  de-CH: Schweinsfilet/Schweinsfilets n > Fleisch n ^Schweinefleisch
  it: filetto di maiale/filetti di maiale m | filetto di suino
pork-shoulder:
  contains: [meat]
  alike: true
  safety: done
  en: pork shoulder > pork | pork butt, Boston butt, diced pork, stewing pork, pork stew meat, shoulder of pork
  es: paleta de cerdo f > cerdo m | magro de cerdo, magro, paletilla de cerdo, cerdo para guisar
  es-MX: espaldilla de cerdo f > carne f = cerdo m | maciza de cerdo
  es-CL: pulpa de cerdo f > cerdo m
  es-CO: brazuelo de cerdo m > cerdo m
  es-PE: brazuelo de cerdo m > cerdo m
  pt: paleta de porco f > carne f = carne de porco f | paleta suína, carne de porco em cubos
  pt-PT: pá de porco f > carne f = carne de porco f | rojões
  fr: épaule de porc f > porc m | sauté de porc, palette de porc
  de: Schweineschulter f > Fleisch n = Schweinefleisch n ^Schweinefleisch | Schweinegulasch, Krustenbraten, Schweinsschulter
  de-AT: Schweinsschulter f > Fleisch n = Schweinefleisch n ^Schweinefleisch
  de-CH: Schweinsschulter f > Fleisch n = Schweinefleisch n ^Schweinefleisch
  it: spalla di maiale f > maiale m | spezzatino di maiale, polpa di maiale
pork-neck:
  is: pork-shoulder
  contains: [meat]
  safety: done
  en: pork neck > pork | pork collar, pork shoulder steak, pork scotch fillet
  es: aguja de cerdo f > cerdo m | cabecero de lomo, presa ibérica, secreto ibérico, pluma ibérica, secreto de cerdo, chuletas de aguja
  es-AR: bondiola de cerdo f > bondiola f | bondiola
  es-419: cabeza de lomo de cerdo f > cerdo m
  es-CO: bondiola de cerdo f > bondiola f
  es-PE: bondiola de cerdo f > bondiola f
  pt: copa-lombo f > carne f = carne de porco f | sobrepaleta, secretos de porco
  pt-PT: cachaço de porco m > carne f = carne de porco f | cachaço
  fr: échine de porc f > porc m | échine
  de: Schweinenacken m > Fleisch n ^Schweinefleisch | Schweinekamm, Nackensteak, Nackenbraten, Schweinehals
  de-AT: Schopfbraten m > Fleisch n ^Schweinefleisch | Schweinsschopf
  de-CH: Schweinshals m > Fleisch n ^Schweinefleisch
  it: coppa di maiale f > maiale m = coppa di maiale f | capocollo di maiale, collo di maiale
pork-leg:
  is: pork-shoulder
  contains: [meat]
  safety: done
  en: pork leg > pork | leg of pork, pork leg joint
  es: pierna de cerdo f > cerdo m | pernil, pernil de cerdo, pulpa de cerdo, pierna de puerco
  pt: pernil de porco m > pernil m | pernil, pernil suíno, carne de leitão
  pt-PT: perna de porco f > carne f
  fr: rouelle de porc f > porc m | cuisse de porc
  de: Schweinekeule f > Fleisch n = Schweinefleisch n ^Schweinefleisch | Schinkenbraten, Schweinsschlögel
  de-AT: Schweinskeule f > Fleisch n = Schweinefleisch n ^Schweinefleisch
  de-CH: Schweinskeule f > Fleisch n = Schweinefleisch n ^Schweinefleisch
  it: coscia di maiale f > maiale m | cosciotto di maiale
pork-belly:
  contains: [meat]
  safety: done
  en: pork belly > pork = pork belly | belly pork, pork belly slices, side pork
  es: panceta de cerdo f > panceta f = panceta f | panceta, panceta fresca, tocino fresco
  es-MX: panceta de cerdo f > panceta f = panceta f | pork belly
  es-CO: tocino carnudo m > tocino m = tocino carnudo m
  pt: barriga de porco f > carne f = barriga de porco f | panceta, pancetta suína, toucinho fresco
  pt-PT: entremeada f
  fr: poitrine de porc f > porc m = poitrine de porc f | poitrine fraîche, lard frais
  fr-CA: flanc de porc m > porc m = flanc de porc m
  de: Schweinebauch m | Bauchfleisch, Schweinebauchscheiben, Schweinsbauch
  de-AT: Schweinsbauch m | Schweinebauch
  de-CH: Schweinsbauch m | Schweinebauch
  it: pancetta fresca f > maiale m = pancetta fresca f | pancia di maiale
pork-rib:
  contains: [meat]
  safety: done
  en: pork rib/pork ribs | ribs, spare ribs, spareribs, baby back ribs, rack of ribs
  es: costilla de cerdo/costillas de cerdo f | costillas, costillar de cerdo, costillas de puerco
  es-AR: pechito de cerdo m
  pt: costelinha de porco/costelinhas de porco f | costelinha, costela suína, costela de porco, costelinha suína
  pt-PT: entrecosto m | piano de porco
  fr: travers de porc/travers de porc m | ribs de porc, coustellous
  fr-CA: côte levée/côtes levées f
  de: Schweinerippchen/Schweinerippchen n | Rippchen, Spareribs, Schälrippchen, Ripperl
  de-AT: Ripperl/Ripperl n
  de-CH: Schweinsrippchen/Schweinsrippchen n
  it: costina di maiale/costine di maiale f | costine, puntine di maiale, spuntature, costolette di suino
pork-knuckle:
  contains: [meat]
  pieceG: 900
  safety: done
  en: pork knuckle/pork knuckles > pork | pork hock, pork shank
  es: codillo de cerdo/codillos de cerdo m > codillo/codillos m | codillo
  es-MX: chamorro de cerdo/chamorros de cerdo m > chamorro/chamorros m | chamorro
  pt: joelho de porco/joelhos de porco m > carne f | joelho suíno, eisbein
  pt-PT: pernil de porco/pernis de porco m > pernil/pernis m
  fr: jarret de porc/jarrets de porc m > jarret/jarrets m | jambonneau
  de: Schweinshaxe/Schweinshaxen f > Haxe/Haxen f | Haxe, Schweinehaxe, Eisbein
  de-AT: Schweinsstelze/Schweinsstelzen f > Stelze/Stelzen f | Stelze
  it: stinco di maiale/stinchi di maiale m > stinco/stinchi m | stinco
pork-cheek:
  is: pork-shoulder
  contains: [meat]
  pieceG: 100
  safety: done
  en: pork cheek/pork cheeks > pork | pig cheeks
  es: carrillera de cerdo/carrilleras de cerdo f > carrillera/carrilleras f | carrilleras, carrillada, carrillada ibérica
  pt: bochecha de porco/bochechas de porco f > bochecha/bochechas f
  fr: joue de porc/joues de porc f > joue/joues f
  de: Schweinebäckchen/Schweinebäckchen n > Fleisch n ^Schweinefleisch
  de-AT: Schweinsbäckchen/Schweinsbäckchen n > Fleisch n ^Schweinefleisch
  de-CH: Schweinsbäckchen/Schweinsbäckchen n > Fleisch n ^Schweinefleisch
  it: guancia di maiale/guance di maiale f > guancia/guance f
pig-trotter:
  contains: [meat]
  pieceG: 400
  safety: done
  en: pig's trotter/pig's trotters > trotter/trotters | trotters, pork trotters
  en-US: pig's foot/pig's feet | pork feet
  es: manita de cerdo/manitas de cerdo f > manita/manitas f | pies de cerdo, patitas de cerdo, patas de cerdo
  es-CO: pezuña de cerdo/pezuñas de cerdo f > pezuña/pezuñas f
  es-AR: patita de cerdo/patitas de cerdo f > patita/patitas f
  es-CL: patita de cerdo/patitas de cerdo f > patita/patitas f
  es-PE: patita de cerdo/patitas de cerdo f > patita/patitas f
  pt: pé de porco/pés de porco m | pé suíno
  pt-PT: chispe/chispes m | pezinhos de porco
  fr: pied de porc/pieds de porc m | pieds de cochon, pattes de porc
  de: Schweinefuß/Schweinefüße m | Spitzbein
  de-AT: Schweinsfuß/Schweinsfüße m
  de-CH: Schweinsfuß/Schweinsfüße m
  it: piedino di maiale/piedini di maiale m > piedino/piedini m | zampetti di maiale
pig-ear:
  contains: [meat]
  pieceG: 150
  safety: done
  en: pig's ear/pig's ears | pork ears
  es: oreja de cerdo/orejas de cerdo f > oreja/orejas f
  pt: orelha de porco/orelhas de porco f > orelha/orelhas f | orelheira
  fr: oreille de porc/oreilles de porc f | oreilles de cochon
  de: Schweineohr/Schweineohren n
  de-AT: Schweinsohr/Schweinsohren n
  de-CH: Schweinsohr/Schweinsohren n
  it: orecchio di maiale/orecchie di maiale m
pork-skin:
  contains: [meat]
  safety: done
  en: pork skin | raw pork rind
  es: piel de cerdo f | cuero de cerdo, cuerito de cerdo
  pt: pele de porco f | couro de porco, courato
  fr: couenne de porc/couennes de porc f > couenne/couennes f | couenne
  de: Schweineschwarte/Schweineschwarten f > Schwarte/Schwarten f | Schwarte
  de-AT: Schweinsschwarte/Schweinsschwarten f > Schwarte/Schwarten f
  de-CH: Schweinsschwarte/Schweinsschwarten f > Schwarte/Schwarten f
  it: cotenna di maiale/cotenne di maiale f > cotenna/cotenne f | cotenna, cotiche
lamb-shoulder:
  contains: [meat]
  alike: true
  safety: cook
  en: lamb shoulder > lamb | shoulder of lamb, diced lamb, stewing lamb, lamb stew meat
  es: paletilla de cordero f > cordero m | cordero para guisar, espaldilla de cordero
  es-419: paleta de cordero f > cordero m
  pt: paleta de cordeiro f > cordeiro m | cordeiro em cubos
  pt-PT: pá de borrego f > borrego m
  fr: épaule d'agneau f > agneau m | sauté d'agneau
  de: Lammschulter f > Lammfleisch n ^Lamm | Lammgulasch, Lammragout
  it: spalla di agnello f > agnello m | spalla d'agnello, spezzatino di agnello, polpa di agnello
lamb-neck:
  is: lamb-shoulder
  contains: [meat]
  safety: cook
  en: lamb neck > lamb | neck of lamb, lamb neck fillet, scrag end
  es: cuello de cordero m > cordero m
  pt: pescoço de cordeiro m > cordeiro m
  pt-PT: cachaço de borrego m > borrego m
  fr: collier d'agneau m > agneau m
  de: Lammnacken m > Fleisch n ^Lamm | Lammhals
  it: collo di agnello m > agnello m
lamb-chop:
  contains: [meat]
  pieceG: 90
  safety: cook
  en: lamb chop/lamb chops | lamb cutlets, lamb loin chops, rack of lamb, lamb rack
  es: chuleta de cordero/chuletas de cordero f | chuletillas de cordero, chuletillas, costillas de cordero, carré de cordero
  es-AR: costillita de cordero/costillitas de cordero f
  pt: costeleta de cordeiro/costeletas de cordeiro f | carré de cordeiro
  pt-PT: costeleta de borrego/costeletas de borrego f
  fr: côtelette d'agneau/côtelettes d'agneau f | côtes d'agneau, côte d'agneau, carré d'agneau, côtelettes
  de: Lammkotelett/Lammkoteletts n | Lammkarree, Lammrack
  it: costoletta di agnello/costolette di agnello f | costolette d'agnello, carré di agnello
lamb-leg:
  contains: [meat]
  pieceG: 2000
  safety: cook
  en: leg of lamb/legs of lamb > lamb | lamb leg, lamb joint, lamb roast
  es: pierna de cordero/piernas de cordero f > cordero m
  pt: pernil de cordeiro/pernis de cordeiro m > cordeiro m | pernil de carneiro
  pt-PT: perna de borrego/pernas de borrego f > borrego m
  fr: gigot d'agneau/gigots d'agneau m > gigot/gigots m = agneau m | gigot
  de: Lammkeule/Lammkeulen f ^Lamm | Lammbraten, Lammschlögel, Lammgigot
  it: cosciotto di agnello/cosciotti di agnello m > agnello m | cosciotto d'agnello, coscia di agnello
lamb-shank:
  contains: [meat]
  pieceG: 400
  safety: cook
  en: lamb shank/lamb shanks > lamb = lamb shank/lamb shanks
  es: jarrete de cordero/jarretes de cordero m > cordero m = jarrete de cordero/jarretes de cordero m | garrón de cordero
  es-MX: chamorro de cordero/chamorros de cordero m > cordero m = chamorro de cordero/chamorros de cordero m
  pt: jarrete de cordeiro/jarretes de cordeiro m > cordeiro m = jarrete de cordeiro/jarretes de cordeiro m | stinco de cordeiro
  pt-PT: jarrete de borrego/jarretes de borrego m > borrego m = jarrete de borrego/jarretes de borrego m
  fr: souris d'agneau/souris d'agneau f > agneau m = souris d'agneau/souris d'agneau f | jarret d'agneau
  de: Lammhaxe/Lammhaxen f | Lammstelze
  it: stinco di agnello/stinchi di agnello m > agnello m = stinco di agnello/stinchi di agnello m
lamb-fillet:
  contains: [meat]
  safety: cook
  pieceG: 250
  byWeight: true
  en: lamb loin fillet/lamb loin fillets > lamb | lamb fillet, lamb loin, lamb steak
  en-AU: lamb backstrap/lamb backstraps > lamb
  es: lomo de cordero/lomos de cordero m > cordero m
  pt: lombo de cordeiro/lombos de cordeiro m > cordeiro m
  pt-PT: lombo de borrego/lombos de borrego m > borrego m
  fr: filet d'agneau/filets d'agneau m > agneau m | noisettes d'agneau
  de: Lammlachs/Lammlachse m > Fleisch n ^Lamm | Lammfilet, Lammrücken, Lammsteak
  it: lombo di agnello/lombi di agnello m > agnello m | filetto di agnello
goat:
  contains: [meat]
  safety: cook
  en: goat meat > goat | goat, kid goat
  es: cabrito m | chivo, carne de cabra, carne de chivo
  pt: cabrito m | bode, carne de bode, carne de cabra
  fr: chevreau m | cabri, viande de chèvre
  de: Ziegenfleisch n ^Ziegen | Zicklein, Gitzi
  it: capretto m | carne di capra
rabbit:
  contains: [meat]
  pieceG: 1400
  safety: done
  en: rabbit/rabbits | rabbit legs, rabbit meat
  es: conejo/conejos m | carne de conejo
  pt: coelho/coelhos m | carne de coelho
  fr: lapin/lapins m | cuisses de lapin, râble de lapin
  de: Kaninchen/Kaninchen n | Kaninchenkeule, Kaninchenfleisch
  it: coniglio/conigli m | cosce di coniglio
venison:
  contains: [meat]
  safety: cook
  en: venison | deer meat, diced venison, venison steak, venison haunch
  es: carne de venado f > venado m | venado, ciervo, corzo, carne de ciervo
  pt: carne de veado f > carne f = veado m | carne de cervo
  fr: viande de cerf f > viande f = cerf m | cerf, chevreuil, biche, venaison
  de: Hirschfleisch n > Fleisch n ^Hirsch | Hirsch, Reh, Rehfleisch, Hirschgulasch, Rehkeule, Rehrücken, Wildfleisch, Wildgulasch
  it: carne di cervo f > cervo m | cervo, capriolo
wild-boar:
  contains: [meat]
  safety: done
  en: wild boar > boar | boar
  es: jabalí m | carne de jabalí
  pt: javali m | carne de javali
  fr: sanglier m | marcassin
  de: Wildschweinfleisch n > Fleisch n ^Wildschwein | Wildschwein, Wildschweingulasch
  it: cinghiale m | polpa di cinghiale
chicken-liver:
  contains: [meat]
  pieceG: 40
  safety: done
  en: chicken liver/chicken livers
  es: higadito de pollo/higaditos de pollo m | hígado de pollo, hígados de pollo, higaditos
  pt: fígado de frango/fígados de frango m | fígado de galinha
  fr: foie de volaille/foies de volaille m | foies de poulet
  de: Hähnchenleber/Hähnchenlebern f = Hähnchenleber f | Hühnerleber, Geflügelleber, Pouletleber
  de-AT: Hühnerleber/Hühnerlebern f = Hühnerleber f
  de-CH: Pouletleber/Pouletlebern f = Pouletleber f
  it: fegatino di pollo/fegatini di pollo m | fegatini
liver:
  contains: [meat]
  alike: true
  safety: done
  en: liver | beef liver, ox liver, lamb's liver, lamb liver, pig's liver, pork liver
  es: hígado m | hígado de res, hígado de cerdo, hígado de cordero
  pt: fígado m | fígado bovino, fígado de boi, bife de fígado, fígado de porco
  fr: foie m | foie de génisse, foie de bœuf, foie de porc, foie d'agneau
  de: Leber f | Rinderleber, Schweineleber, Lammleber
  it: fegato m | fegato di manzo, fegato di maiale
calf-liver:
  is: liver
  contains: [meat]
  safety: done
  en: calf's liver > liver | calves' liver, veal liver, calf liver
  es: hígado de ternera m > hígado m
  pt: fígado de vitela m > fígado m
  fr: foie de veau m > foie m
  de: Kalbsleber f > Leber f
  it: fegato di vitello m > fegato m
kidney:
  contains: [meat]
  safety: done
  en: kidney/kidneys | lamb kidneys, ox kidney, beef kidney, veal kidney
  es: riñón/riñones m | riñones de cordero, riñones de ternera, riñones de cerdo
  pt: rim/rins m | rim bovino, rins de porco
  fr: rognon/rognons m | rognons de veau, rognons de porc, rognons d'agneau
  de: Niere/Nieren f | Nierchen, Kalbsnieren, Schweinenieren, Nierndln
  it: rognone/rognoni m | rognone di vitello
tripe:
  contains: [meat]
  safety: cook
  en: tripe | beef tripe, honeycomb tripe
  es: callos mp | callos de ternera
  es-419: mondongo m
  es-MX: pancita de res f > pancita f | panza de res
  es-CL: guatitas fp
  pt: bucho m | dobradinha, bucho bovino
  pt-PT: dobrada f
  fr: tripes fp | gras-double
  de: Kutteln p | Kaldaunen, Pansen
  it: trippa f
beef-tongue:
  contains: [meat]
  pieceG: 1300
  safety: cook
  en: ox tongue/ox tongues > tongue | tongue
  en-US: beef tongue/beef tongues > tongue
  es: lengua de ternera/lenguas de ternera f > lengua f
  es-419: lengua de res/lenguas de res f > lengua f | lengua de vaca
  es-AR: lengua de vaca/lenguas de vaca f > lengua f
  es-CL: lengua de vacuno/lenguas de vacuno f > lengua f
  pt: língua bovina/línguas bovinas f > língua f | língua de boi, língua de vaca
  pt-PT: língua de vaca/línguas de vaca f > língua f
  fr: langue de bœuf/langues de bœuf f > langue f | langue de veau
  de: Rinderzunge/Rinderzungen f > Zunge f | Kalbszunge, Ochsenzunge
  de-AT: Rindszunge/Rindszungen f > Zunge f
  de-CH: Rindszunge/Rindszungen f > Zunge f
  it: lingua di manzo/lingue di manzo f > lingua f | lingua di vitello
beef-heart:
  contains: [meat]
  safety: cook
  en: ox heart
  en-US: beef heart
  es: corazón de ternera m
  es-419: corazón de res m
  es-AR: corazón de vaca m
  es-CL: corazón de vacuno m
  pt: coração bovino m | coração de boi
  pt-PT: coração de vaca m
  fr: cœur de génisse m
  fr-CA: cœur de bœuf m
  de: Rinderherz n
  de-CH: Rindsherz n
  de-AT: Rindsherz n
  it: cuore di manzo m
chicken-heart:
  contains: [meat]
  safety: done
  en: chicken heart/chicken hearts
  es: corazón de pollo/corazones de pollo m
  pt: coração de frango/corações de frango m | coração de galinha, coraçãozinho
  fr: cœur de poulet/cœurs de poulet m | cœurs de volaille
  de: Hühnerherz/Hühnerherzen n | Hähnchenherzen
  it: cuore di pollo/cuori di pollo m
chicken-gizzard:
  contains: [meat]
  safety: done
  en: chicken gizzard/chicken gizzards > gizzard/gizzards = chicken gizzard/chicken gizzards | gizzards
  es: molleja de pollo/mollejas de pollo f > molleja/mollejas f = molleja de pollo/mollejas de pollo f
  pt: moela de frango/moelas de frango f > moela/moelas f = moela de frango/moelas de frango f | moela
  fr: gésier de volaille/gésiers de volaille m > gésier/gésiers m = gésier de volaille/gésiers de volaille m | gésiers, gésiers de poulet
  de: Hühnermagen/Hühnermägen m ^Hühnermagen | Hähnchenmägen
  it: durello di pollo/durelli di pollo m > durello/durelli m = durello di pollo/durelli di pollo m | ventrigli di pollo
sweetbread:
  contains: [meat]
  safety: cook
  en: sweetbreads p | veal sweetbreads
  es: molleja de ternera/mollejas de ternera f > molleja/mollejas f | mollejas, mollejas de cordero
  pt: molejas fp | timo bovino
  fr: ris de veau m | ris d'agneau
  de: Kalbsbries n | Milken
  it: animella/animelle f
beef-bone:
  contains: [meat]
  safety: cook
  en: beef bone/beef bones | marrow bones, bone marrow, soup bones, veal bones, bones
  es: hueso de ternera/huesos de ternera m | hueso de caña, tuétano, hueso de rodilla, huesos para caldo, huesos
  es-419: hueso de res/huesos de res m | caracú
  es-AR: hueso de vaca/huesos de vaca m
  es-CL: hueso de vacuno/huesos de vacuno m
  pt: osso bovino/ossos bovinos m | osso com tutano, tutano, ossos de boi, ossos
  pt-PT: osso de vaca/ossos de vaca m
  fr: os à moelle/os à moelle m | os de bœuf, os de veau
  de: Rinderknochen/Rinderknochen m | Markknochen, Suppenknochen, Kalbsknochen, Markbein, Knochen
  de-AT: Rindsknochen/Rindsknochen m
  de-CH: Rindsknochen/Rindsknochen m
  it: osso di manzo/ossi di manzo m | ossa di manzo, midollo, midollo di bue
chicken-carcass:
  contains: [meat]
  pieceG: 400
  safety: done
  en: chicken carcass/chicken carcasses > carcass/carcasses | chicken bones, chicken backs, chicken frames
  es: carcasa de pollo/carcasas de pollo f > carcasa/carcasas f | huesos de pollo, esqueleto de pollo, huacal de pollo
  pt: carcaça de frango/carcaças de frango f > carcaça/carcaças f | ossos de frango
  fr: carcasse de poulet/carcasses de poulet f > carcasse/carcasses f | carcasse de volaille
  de: Hühnerkarkasse/Hühnerkarkassen f > Karkasse/Karkassen f | Hühnerklein, Hühnerknochen
  it: carcassa di pollo/carcasse di pollo f > carcassa/carcasse f | ossa di pollo
pork-bone:
  contains: [meat]
  safety: done
  en: pork bone/pork bones | pork neck bones
  es: hueso de cerdo/huesos de cerdo m | espinazo de cerdo, espinazo
  pt: osso de porco/ossos de porco m | suã de porco
  fr: os de porc/os de porc m
  de: Schweineknochen/Schweineknochen m
  de-AT: Schweinsknochen/Schweinsknochen m
  de-CH: Schweinsknochen/Schweinsknochen m
  it: osso di maiale/ossi di maiale m | ossa di maiale
burger-patty:
  contains: [meat]
  maybe: [gluten, egg, milk]
  pieceG: 115
  safety: done
  en: beef patty/beef patties | beef burgers, beefburgers, beef burger patties, hamburger patties
  es: hamburguesa de ternera/hamburguesas de ternera f | hamburguesas de res, hamburguesas de vacuno
  es-419: hamburguesa de carne/hamburguesas de carne f
  pt: hambúrguer bovino/hambúrgueres bovinos m | hambúrguer de carne, hambúrguer de vaca
  pt-PT: hambúrguer de vaca/hambúrgueres de vaca m
  fr: galette de bœuf/galettes de bœuf f | steak à burger
  de: Rinderpatty/Rinderpattys n | Rindfleischpatty
  de-AT: Rindspatty/Rindspattys n
  de-CH: Rindspatty/Rindspattys n
  it: hamburger di manzo/hamburger di manzo m | svizzere
cooked-pork:
  contains: [meat]
  en: cooked pork > pork | roast pork, pulled pork, leftover pork, carnitas
  es: cerdo asado m > cerdo m | carnitas, cerdo cocido, cerdo desmenuzado, sobras de cerdo
  pt: carne de porco assada f > carne f | pernil assado, pernil desfiado
  fr: porc cuit m > porc m | porc effiloché, rôti de porc cuit, restant de porc, reste de porc
  de: gegartes Schweinefleisch n > Fleisch n ^Schweine | Pulled Pork
  it: maiale cotto m > maiale m | porchetta
pigeon:
  contains: [meat]
  pieceG: 350
  safety: done
  en: pigeon/pigeons | squab, wood pigeon
  es: pichón/pichones m
  pt: pombo/pombos m
  fr: pigeon/pigeons m | pigeonneau
  de: Taube/Tauben f
  it: piccione/piccioni m
snail:
  contains: [meat]
  safety: cook
  en: snail/snails | land snail, escargots
  es: caracol de tierra/caracoles de tierra m | caracoles terrestres
  pt: escargot/escargots m | caracoletas
  fr: escargot/escargots m
  de: Weinbergschnecke/Weinbergschnecken f
  it: lumaca di terra/lumache di terra f | lumache di vigna
