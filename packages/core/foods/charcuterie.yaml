bacon:
  contains: [meat]
  alike: true
  pieceG: 25
  safety: cook
  en: bacon | streaky bacon, back bacon, smoked bacon, unsmoked bacon, bacon rashers, rashers, smoked streaky bacon, thick-cut bacon
  es: beicon m | bacon, beicon ahumado, bacon ahumado, panceta ahumada
  es-419: tocino m | tocino ahumado
  es-AR: panceta f
  es-CO: tocineta f
  pt: bacon m | toucinho defumado, toucinho, toucinho fumado, bacon defumado
  fr: poitrine fumée f = lard m | lard, lard fumé, bacon, tranches de lard
  fr-CA: bacon m
  de: Speck m | Bacon, Frühstücksspeck, Bauchspeck, durchwachsener Speck, Räucherspeck, geräucherter Speck, Dörrfleisch, Bratspeck
  it: pancetta affumicata f > pancetta f | bacon
pancetta:
  is: bacon
  contains: [meat]
  safety: cook
  en: pancetta
  es: panceta curada f > panceta f | pancetta, panceta salada
  pt: pancetta f | panceta curada
  fr: pancetta f | poitrine salée, ventrèche
  de: Pancetta f
  it: pancetta f | pancetta tesa, pancetta dolce, pancetta arrotolata
lardons:
  is: bacon
  contains: [meat]
  safety: cook
  en: lardons p = bacon | bacon lardons, smoked lardons, bacon pieces
  en-US: diced bacon > bacon = bacon
  en-AU: diced bacon > bacon = bacon
  es: taquitos de beicon mp > beicon m | tiras de bacon, taquitos de bacon, bacon en tiras
  es-419: tocino en cubos m > tocino m
  es-AR: panceta en cubos f > panceta f
  es-CO: tocineta en cubos f > tocineta f
  pt: bacon em cubos m > bacon m | cubos de bacon, bacon em cubinhos
  fr: lardon/lardons m | lardons fumés, lardons nature, allumettes de lardons
  de: Speckwürfel p > Speck m | Schinkenwürfel, Baconwürfel, Speckwürfeli, Katenschinkenwürfel
  it: pancetta a cubetti f > pancetta f | cubetti di pancetta, pancetta a dadini
guanciale:
  is: bacon
  contains: [meat]
  safety: cook
  en: guanciale | cured pork jowl
  es: guanciale m | papada curada
  pt: guanciale m
  fr: guanciale m
  de: Guanciale m
  it: guanciale m
salt-pork:
  contains: [meat]
  safety: cook
  en: salt pork | salted pork belly
  es: tocino salado m > tocino m = tocino salado m | tocino, tocino ibérico, tocino blanco
  pt: toucinho salgado m > toucinho m = toucinho salgado m | carne de porco salgada
  fr: petit salé m | lard salé, porc demi-sel, palette demi-sel
  fr-CA: lard salé m
  de: gepökelter Schweinebauch m > Schweinebauch m ^Schweinebauch | Pökelfleisch, Surfleisch
  de-AT: gepökelter Schweinsbauch m > Schweinsbauch m ^Schweinsbauch
  de-CH: gepökelter Schweinsbauch m > Schweinsbauch m ^Schweinsbauch
  it: maiale sotto sale m > maiale m = maiale sotto sale m
ham:
  contains: [meat]
  pieceG: 25
  en: ham | cooked ham, deli ham, smoked ham, honey roast ham, leg ham, boiled ham, leftover ham, ham steak
  es: jamón cocido m > jamón m | jamón york, jamón de york, jamón dulce, lacón, paleta cocida
  es-419: jamón m | jamón de pierna
  es-AR: jamón cocido m > jamón m | jamón
  pt: presunto m | presunto cozido, apresuntado
  pt-PT: fiambre m | fiambre da perna, fiambre da pá
  fr: jambon blanc m > jambon m | jambon, jambon cuit, jambon de Paris, dés de jambon, talon de jambon, jambon fumé, jambon à l'os, jambon supérieur
  fr-CA: jambon cuit m > jambon m
  de: Kochschinken m > Schinken m | Schinken, gekochter Schinken, Hinterschinken, Vorderschinken, Beinschinken, Toastschinken
  it: prosciutto cotto m > prosciutto m = prosciutto cotto m | prosciutto, cubetti di prosciutto cotto, spalla cotta
cured-ham:
  contains: [meat]
  alike: true
  pieceG: 15
  en: cured ham > ham = cured ham | dry-cured ham, air-dried ham, country ham
  es: jamón curado m > jamón m
  es-419: jamón crudo m > jamón m
  es-MX: jamón curado m > jamón m
  pt: presunto cru m > presunto m = presunto cru m | presunto curado
  pt-PT: presunto m
  fr: jambon cru m > jambon m = jambon cru m | jambon sec, jambon de Bayonne, jambon de pays, jambon fumé cru
  de: Rohschinken m > Schinken m = Rohschinken m | roher Schinken, luftgetrockneter Schinken, Landschinken, Lachsschinken
  it: prosciutto crudo m > prosciutto m = prosciutto crudo m | culatello
serrano-ham:
  is: cured-ham
  contains: [meat]
  pieceG: 15
  en: Serrano ham > ham = Serrano ham | jamón, jamón serrano, Iberico ham, jamón ibérico
  es: jamón serrano m > jamón m | jamón, jamón ibérico, taquitos de jamón, paleta ibérica, jamón de bellota, jamón en tacos, tacos de jamón, virutas de jamón
  pt: presunto serrano m > presunto m | jamón, presunto ibérico, pata negra
  fr: jambon serrano m > jambon m = jambon serrano m | jambon ibérique
  de: Serranoschinken m > Schinken m = Serranoschinken m | Serrano, Ibérico-Schinken
  it: prosciutto serrano m > prosciutto m = prosciutto serrano m | jamón serrano, prosciutto iberico
parma-ham:
  is: cured-ham
  contains: [meat]
  pieceG: 15
  en: Parma ham > ham = Parma ham | prosciutto crudo, prosciutto di Parma
  en-US: prosciutto
  en-AU: prosciutto
  es: jamón de Parma m > jamón m | prosciutto
  pt: presunto de Parma m > presunto m | presunto Parma, prosciutto
  fr: jambon de Parme m > jambon m = jambon de Parme m | jambon italien
  fr-CA: prosciutto m
  de: Parmaschinken m > Schinken m = Parmaschinken m | Prosciutto, San-Daniele-Schinken
  it: prosciutto di Parma m > prosciutto m = prosciutto di Parma m | San Daniele, crudo di Parma, prosciutto San Daniele
speck:
  is: cured-ham
  contains: [meat]
  pieceG: 15
  en: speck | smoked cured ham
  es: speck m | jamón curado ahumado
  pt: speck m | presunto cru defumado
  fr: speck m | jambon cru fumé, jambon de la Forêt-Noire
  de: Schinkenspeck m > Speck m | Südtiroler Speck, Tiroler Speck, Schwarzwälder Schinken, Katenschinken, Räucherschinken
  it: speck m | speck a cubetti
gammon:
  contains: [meat]
  safety: done
  en: gammon | gammon joint, gammon steak, bacon joint
  en-US: uncooked ham > ham
  es: lacón salado m > lacón m | lacón crudo
  es-419: paleta de cerdo salada f > cerdo m = cerdo salado m
  pt: pernil curado m > pernil curado m
  fr: jambon demi-sel m > jambon m | jambon à cuire
  de: gepökelter Schinkenbraten m > Schinken m ^Schinken | Rollschinken, Rollschinkli
  it: prosciutto da cuocere m > prosciutto m
ham-hock:
  contains: [meat]
  pieceG: 700
  safety: done
  en: ham hock/ham hocks | smoked ham hock, ham shank, gammon hock
  es: codillo ahumado/codillos ahumados m > codillo/codillos m | codillo salado
  pt: joelho de porco defumado/joelhos de porco defumados m > joelho de porco m
  pt-PT: pernil fumado/pernis fumados m > pernil/pernis m
  fr: jarret de porc fumé/jarrets de porc fumés m > jarret/jarrets m | jarret demi-sel
  de: geräuchertes Eisbein/geräucherte Eisbeine n > Eisbein n | gepökeltes Eisbein, Surhaxe, Selchstelze
  it: stinco affumicato/stinchi affumicati m > stinco/stinchi m
ham-bone:
  contains: [meat]
  pieceG: 150
  byWeight: true
  safety: cook
  en: ham bone/ham bones
  es: hueso de jamón/huesos de jamón m | punta de jamón
  pt: osso de presunto/ossos de presunto m
  fr: os de jambon/os de jambon m
  de: Schinkenknochen/Schinkenknochen m
  it: osso di prosciutto/ossi di prosciutto m
smoked-pork-loin:
  contains: [meat]
  safety: cook
  en: smoked pork loin > pork = smoked pork loin | kassler, smoked pork chops, Canadian bacon
  es: lomo de Sajonia m > lomo m = lomo de Sajonia m | chuletas de Sajonia, lomo ahumado
  es-419: chuleta ahumada/chuletas ahumadas f > chuleta/chuletas f = chuleta ahumada/chuletas ahumadas f | chuleta kassler
  pt: lombo defumado m > lombo m = lombo defumado m | lombo canadense, kassler
  pt-PT: lombo fumado m > lombo m = lombo fumado m
  fr: filet de porc fumé m > porc m = porc fumé m | kassler, palette fumée
  de: Kasseler n | Kassler, Kasselernacken, Kasseler Kotelett
  de-AT: Selchfleisch n | Geselchtes, Selchkarree
  de-CH: Rippli n
  it: carré di maiale affumicato m > carré m = carré affumicato m | carré affumicato, kassler
smoked-pork-rib:
  contains: [meat]
  safety: cook
  en: smoked pork rib/smoked pork ribs
  es: costilla ahumada/costillas ahumadas f = costillas ahumadas fp
  pt: costelinha defumada/costelinhas defumadas f | costela defumada
  pt-PT: entrecosto fumado m
  fr: travers de porc fumé/travers de porc fumés m
  de: geräuchertes Rippchen/geräucherte Rippchen n = geräucherte Rippchen p ^Rippchen | Selchripperl
  it: costina affumicata/costine affumicate f = costine affumicate fp
turkey-ham:
  is: ham
  contains: [meat]
  pieceG: 20
  en: turkey ham | deli turkey, turkey slices, smoked turkey, deli chicken, chicken slices, turkey bacon
  en-US: deli turkey > turkey
  es: fiambre de pavo m > pavo m | pavo en lonchas, fiambre de pollo, pechuga de pavo en lonchas
  es-419: jamón de pavo m > jamón m
  pt: peito de peru defumado m > peito de peru m | peito de peru, blanquet de peru, presunto de peru
  pt-PT: fiambre de peru m > fiambre m | fiambre de frango
  fr: blanc de dinde m | jambon de dinde, jambon de poulet, jambon de volaille
  de: Putenschinken m > Schinken m = Putenschinken m | Putenaufschnitt, Geflügelaufschnitt, Hähnchenaufschnitt, geräucherte Putenbrust, Putenbrustaufschnitt, Hähnchenbrustaufschnitt
  it: affettato di tacchino m > tacchino m | fesa di tacchino arrosto, affettato di pollo
sausage:
  contains: [meat]
  maybe: [gluten]
  alike: true
  pieceG: 70
  safety: done
  en: sausage/sausages | pork sausages, bangers, fresh sausage, chipolatas, Cumberland sausages, breakfast sausage, sausage links, beef sausages, snags, snaggers
  es: salchicha fresca/salchichas frescas f > salchicha/salchichas f | longaniza, longaniza fresca, butifarra, salchichas de cerdo
  es-AR: salchicha parrillera/salchichas parrilleras f > salchicha/salchichas f
  es-CL: longaniza/longanizas f
  pt: linguiça fresca/linguiças frescas f > linguiça/linguiças f = linguiça f | linguiça, linguiça de porco, linguiça de pernil, linguiça suína, linguiça fininha
  pt-PT: salsicha fresca/salsichas frescas f > salsicha/salsichas f
  fr: saucisse/saucisses f | saucisse de Toulouse, saucisses de Toulouse, chipolata, saucisse fraîche, saucisse de porc, diots, crépinettes
  de: Bratwurst/Bratwürste f | Bratwürstchen, Rostbratwurst, Nürnberger, Nürnberger Rostbratwürstchen, Thüringer Rostbratwurst, Grillwurst, grobe Bratwurst, Bratwürstel, Wurst
  it: salsiccia/salsicce f | salsiccia fresca, luganega, salamella, salsiccia di maiale
italian-sausage:
  is: sausage
  contains: [meat]
  pieceG: 100
  safety: done
  en: Italian sausage/Italian sausages > sausage/sausages | sweet Italian sausage, hot Italian sausage, fennel sausage, salsiccia
  es: salchicha italiana/salchichas italianas f > salchicha/salchichas f
  pt: linguiça toscana/linguiças toscanas f > linguiça/linguiças f = linguiça f | toscana
  pt-PT: salsicha toscana/salsichas toscanas f > salsicha/salsichas f
  fr: saucisse italienne/saucisses italiennes f > saucisse/saucisses f | saucisse au fenouil
  de: Salsiccia/Salsiccia f = Salsiccia f | Salsicce, italienische Bratwurst, Fenchelbratwurst
  it: salsiccia al finocchietto/salsicce al finocchietto f > salsiccia/salsicce f | salsiccia al finocchio
chicken-sausage:
  is: sausage
  contains: [meat]
  maybe: [gluten]
  pieceG: 65
  safety: done
  en: chicken sausage/chicken sausages > sausage/sausages | turkey sausage
  es: salchicha de pollo/salchichas de pollo f > salchicha/salchichas f | longaniza de pollo
  pt: linguiça de frango/linguiças de frango f > linguiça/linguiças f = linguiça f
  pt-PT: salsicha fresca de aves/salsichas frescas de aves f > salsicha/salsichas f
  fr: saucisse de volaille/saucisses de volaille f > saucisse/saucisses f | saucisse de poulet
  de: Geflügelbratwurst/Geflügelbratwürste f > Bratwurst/Bratwürste f
  it: salsiccia di pollo/salsicce di pollo f > salsiccia/salsicce f | salsiccia di tacchino
sausage-meat:
  contains: [meat]
  maybe: [gluten]
  safety: done
  en: sausage meat = sausage | sausagemeat, sausage mince
  en-US: bulk sausage > sausage = sausage | ground sausage
  es: carne de salchicha f = salchicha f
  pt: carne de linguiça f = linguiça f | linguiça sem pele
  pt-PT: carne de salsicha fresca f > carne f = salsicha fresca f
  fr: chair à saucisse f | farce de porc
  de: Bratwurstbrät n > Brät n = Bratwurstbrät n | Brät, Wurstbrät
  it: pasta di salsiccia f > salsiccia f | impasto di salsiccia, tastasal
merguez:
  contains: [meat]
  maybe: [gluten]
  pieceG: 60
  safety: done
  en: merguez sausage/merguez sausages > merguez | merguez, lamb sausage
  es: salchicha merguez/salchichas merguez f > merguez/merguez f | merguez
  pt: linguiça merguez/linguiças merguez f > linguiça/linguiças f = linguiça merguez/linguiças merguez f | merguez, linguiça de cordeiro
  fr: merguez/merguez f
  de: Merguez/Merguez f | Lammbratwurst
  it: salsiccia merguez/salsicce merguez f > merguez/merguez f | merguez
smoked-sausage:
  contains: [meat]
  maybe: [gluten, milk]
  alike: true
  pieceG: 150
  byWeight: true
  safety: cook
  en: smoked sausage/smoked sausages > sausage/sausages = smoked sausage | kielbasa, Polish sausage, andouille sausage, kransky, smoked pork sausage
  es: salchicha ahumada/salchichas ahumadas f > salchicha/salchichas f = salchicha ahumada/salchichas ahumadas f | longaniza ahumada, salchicha polaca
  es-CL: longaniza ahumada/longanizas ahumadas f > longaniza/longanizas f = longaniza ahumada/longanizas ahumadas f
  pt: linguiça defumada/linguiças defumadas f > linguiça/linguiças f = linguiça f
  pt-PT: linguiça/linguiças f | salsicha fumada
  fr: saucisse fumée/saucisses fumées f > saucisse/saucisses f = saucisse fumée/saucisses fumées f | saucisse de Morteau, saucisse de Montbéliard, saucisses de Montbéliard, Morteau
  de: geräucherte Wurst/geräucherte Würste f > Wurst/Würste f = Räucherwurst/Räucherwürste f ^Räucherwurst | Räucherwurst, Mettwurst, Mettenden, Mettwürstchen, Krakauer, Cabanossi, Kabanossi, Kochwurst, Debreziner
  de-AT: geräucherte Wurst/geräucherte Würste f > Wurst/Würste f = geräucherte Wurst/geräucherte Würste f ^Wurst
  de-CH: Rauchwurst/Rauchwürste f > Wurst/Würste f = Rauchwurst/Rauchwürste f
  it: salsiccia affumicata/salsicce affumicate f > salsiccia/salsicce f = salsiccia affumicata/salsicce affumicate f
calabresa:
  is: smoked-sausage
  contains: [meat]
  pieceG: 200
  byWeight: true
  safety: cook
  sold: [BR, PT]
  en: calabresa sausage/calabresa sausages > sausage/sausages | calabresa, linguica
  es: longaniza calabresa/longanizas calabresas f > longaniza/longanizas f | calabresa
  pt: linguiça calabresa/linguiças calabresas f > calabresa/calabresas f = calabresa f | calabresa, calabresa defumada
  pt-PT: linguiça calabresa/linguiças calabresas f > linguiça/linguiças f
  fr: saucisse calabresa/saucisses calabresa f > saucisse/saucisses f
  de: Calabresa-Wurst/Calabresa-Würste f > Wurst/Würste f
  it: salsiccia calabresa/salsicce calabresa f > salsiccia/salsicce f
paio:
  is: smoked-sausage
  contains: [meat]
  pieceG: 180
  byWeight: true
  safety: cook
  sold: [BR, PT]
  en: paio sausage/paio sausages > sausage/sausages | paio
  es: embutido paio/embutidos paio m > paio/paios m
  pt: paio/paios m | linguiça paio, salpicão fumado, salpicão
  fr: saucisse paio/saucisses paio f > saucisse/saucisses f
  de: Paio-Wurst/Paio-Würste f > Wurst/Würste f
  it: salsiccia paio/salsicce paio f > salsiccia/salsicce f
frankfurter:
  contains: [meat]
  maybe: [gluten, milk]
  pieceG: 50
  safety: cook
  en: frankfurter/frankfurters | hot dog sausages, wieners, franks, Vienna sausages, frankfurts, cheerios sausages, saveloys, footy franks
  en-US: hot dog/hot dogs
  es: salchicha de Frankfurt/salchichas de Frankfurt f > salchicha/salchichas f | salchicha, frankfurt, salchichas tipo Frankfurt
  es-419: salchicha/salchichas f | salchicha de Viena, salchichas de Viena, salchicha de pavo
  es-CL: vienesa/vienesas f
  es-MX: salchicha tipo Viena/salchichas tipo Viena f > salchicha/salchichas f
  pt: salsicha/salsichas f | salsicha de cachorro-quente, salsicha Viena, salsicha Frankfurt, vina
  fr: saucisse de Strasbourg/saucisses de Strasbourg f > saucisse/saucisses f = saucisse de Strasbourg/saucisses de Strasbourg f | knack, knacki, saucisse de Francfort, saucisses de Francfort
  fr-CA: saucisse à hot-dog/saucisses à hot-dog f > saucisse/saucisses f = saucisse à hot-dog/saucisses à hot-dog f
  de: Wiener Würstchen/Wiener Würstchen n > Würstchen/Würstchen n | Würstchen, Wiener, Bockwurst, Frankfurter Würstchen, Saitenwürstle, Knackwurst
  de-AT: Frankfurter Würstel/Frankfurter Würstel n > Würstel/Würstel n | Frankfurter, Würstel
  de-CH: Wienerli/Wienerli n
  it: würstel/würstel m | wuerstel, würstel di pollo
chorizo:
  contains: [meat]
  maybe: [milk, gluten]
  pieceG: 200
  byWeight: true
  en: chorizo/chorizos = chorizo | Spanish chorizo, cured chorizo, chorizo sausage, chorizo ring, chourico
  es: chorizo/chorizos m | chorizo curado, chorizo ibérico, chorizo dulce, chorizo picante, chorizo de sarta, chorizo asturiano
  es-CO: chorizo español/chorizos españoles m > chorizo m
  es-MX: chorizo español/chorizos españoles m > chorizo/chorizos m
  es-AR: chorizo colorado/chorizos colorados m > chorizo/chorizos m
  pt: chorizo espanhol/chorizos espanhóis m > chorizo/chorizos m | chorizo
  pt-PT: chouriço/chouriços m | chouriço de carne, chouriça
  fr: chorizo/chorizos m = chorizo m | chorizo doux, chorizo fort
  de: Chorizo/Chorizos f | Paprikawurst
  it: chorizo/chorizo m
portuguese-chorizo:
  is: chorizo
  contains: [meat]
  maybe: [milk, gluten]
  pieceG: 200
  byWeight: true
  sold: [BR]
  en: Portuguese chorizo/Portuguese chorizos > chorizo/chorizos = chorizo
  es: chorizo portugués/chorizos portugueses m > chorizo/chorizos m
  pt: linguiça portuguesa/linguiças portuguesas f > linguiça/linguiças f | chouriço português
  pt-PT: chouriço português/chouriços portugueses m > chouriço/chouriços m
  fr: chorizo portugais/chorizos portugais m > chorizo/chorizos m = chorizo m
  de: portugiesische Chorizo/portugiesische Chorizos f > Chorizo/Chorizos f ^Chorizo
  it: chorizo portoghese/chorizo portoghesi m > chorizo/chorizo m
fresh-chorizo:
  contains: [meat]
  maybe: [gluten]
  pieceG: 90
  byWeight: true
  safety: done
  en: cooking chorizo > chorizo | fresh chorizo, raw chorizo
  en-US: Mexican chorizo > chorizo
  es: chorizo fresco/chorizos frescos m > chorizo/chorizos m | chistorra, picadillo de chorizo, chorizo para freír
  es-MX: chorizo/chorizos m | longaniza
  pt: chorizo fresco/chorizos frescos m > chorizo/chorizos m
  pt-PT: chouriço fresco/chouriços frescos m > chouriço/chouriços m = chouriço fresco m
  fr: chorizo à cuire/chorizos à cuire m > chorizo/chorizos m = chorizo m | chorizo à griller
  de: Bratchorizo/Bratchorizos f > Chorizo/Chorizos f | Chorizo-Bratwurst
  it: chorizo fresco/chorizo freschi m > chorizo/chorizo m
criollo-sausage:
  is: sausage
  contains: [meat]
  pieceG: 110
  byWeight: true
  safety: done
  en: Argentine sausage/Argentine sausages > sausage/sausages | Argentine chorizo
  es: chorizo criollo/chorizos criollos m > chorizo/chorizos m | chorizo parrillero
  es-AR: chorizo/chorizos m
  es-CO: chorizo/chorizos m
  pt: linguiça argentina/linguiças argentinas f > linguiça/linguiças f
  fr: saucisse argentine/saucisses argentines f > saucisse/saucisses f
  de: argentinische Bratwurst/argentinische Bratwürste f > Bratwurst/Bratwürste f ^Bratwurst
  it: salsiccia argentina/salsicce argentine f > salsiccia/salsicce f
black-pudding:
  contains: [meat]
  maybe: [gluten, milk]
  pieceG: 150
  byWeight: true
  safety: cook
  en: black pudding | morcilla, boudin noir
  en-US: blood sausage/blood sausages = blood sausage
  es: morcilla/morcillas f | morcilla de Burgos, morcilla de arroz, morcilla de cebolla, morcilla asturiana
  es-MX: moronga/morongas f
  es-CL: prieta/prietas f
  pt: morcela/morcelas f | chouriço de sangue, morcilha, chouriço mouro
  fr: boudin noir/boudins noirs m > boudin/boudins m = boudin noir/boudins noirs m | boudin
  de: Blutwurst/Blutwürste f | Rotwurst, Flönz
  de-AT: Blunze/Blunzen f
  it: sanguinaccio salato m > sanguinaccio m = sanguinaccio m | biroldo, sanguinaccio
boudin-blanc:
  contains: [meat, milk, egg]
  maybe: [gluten]
  pieceG: 120
  byWeight: true
  safety: cook
  sold: [FR, BE]
  en: boudin blanc/boudins blancs
  es: boudin blanc/boudins blancs m
  pt: boudin blanc/boudins blancs m
  fr: boudin blanc/boudins blancs m
  de: Boudin blanc/Boudins blancs m
  it: boudin blanc/boudin blanc m
weisswurst:
  contains: [meat]
  pieceG: 70
  safety: cook
  sold: [DE, AT, CH]
  en: weisswurst sausage/weisswurst sausages > sausage/sausages | Bavarian white sausage, weisswurst
  es: salchicha blanca alemana/salchichas blancas alemanas f > salchicha/salchichas f
  pt: salsicha branca/salsichas brancas f > salsicha/salsichas f
  fr: saucisse blanche/saucisses blanches f > saucisse/saucisses f
  de: Weißwurst/Weißwürste f | Münchner Weißwurst
  it: weisswurst/weisswurst m | würstel bianco
alheira:
  contains: [meat, gluten]
  pieceG: 180
  byWeight: true
  safety: done
  sold: [PT, BR]
  en: alheira/alheiras
  es: alheira/alheiras f
  pt: alheira/alheiras f | alheira de Mirandela, alheira de caça
  fr: alheira/alheiras f
  de: Alheira/Alheiras f
  it: salsiccia alheira/salsicce alheira f > salsiccia/salsicce f = alheira f | alheira
farinheira:
  contains: [meat, gluten]
  pieceG: 180
  byWeight: true
  safety: cook
  sold: [PT]
  en: farinheira/farinheiras
  es: farinheira/farinheiras f
  pt: farinheira/farinheiras f
  fr: farinheira/farinheiras f
  de: Farinheira/Farinheiras f
  it: farinheira/farinheira f
cotechino:
  contains: [meat]
  pieceG: 500
  safety: cook
  sold: [IT]
  en: cotechino/cotechinos | zampone
  es: cotechino/cotechinos m
  pt: codeguim/codeguins m | cotechino
  fr: cotechino/cotechinos m
  de: Cotechino/Cotechini m
  it: cotechino/cotechini m | zampone
salami:
  contains: [meat]
  maybe: [milk]
  alike: true
  pieceG: 8
  en: salami | saucisson, Genoa salami, soppressata, dry sausage, hard salami
  es: salami m | salchichón, fuet, longaniza seca
  es-AR: salame m | salamín
  es-CL: salame m
  pt: salame m | salaminho, salame italiano, salsichão seco
  fr: saucisson sec m > saucisson m | saucisson, salami, rosette, saucisse sèche
  de: Salami f | Cervelatwurst, Dauerwurst, Salsiz, Landjäger
  it: salame m | soppressata, cacciatorino, finocchiona, salame Milano, salame Napoli
pepperoni:
  is: salami
  contains: [meat]
  maybe: [milk]
  pieceG: 3
  en: pepperoni | spicy salami
  es: pepperoni m | peperoni, salami picante
  pt: pepperoni m | peperoni
  fr: pepperoni m | salami piquant
  de: Peperonisalami f > Salami f | scharfe Salami, Peperoniwurst
  it: salame piccante m > salame m | salamino piccante, spianata calabra, ventricina
nduja:
  contains: [meat]
  en: nduja
  es: nduja f
  pt: nduja f
  fr: nduja f
  de: Nduja f
  it: nduja f
sobrasada:
  contains: [meat]
  sold: [ES]
  en: sobrasada | sobrassada
  es: sobrasada f | sobrasada de Mallorca
  pt: sobrasada f
  fr: soubressade f
  de: Sobrasada f
  it: sobrasada f
mortadella:
  contains: [meat]
  maybe: [milk]
  pieceG: 20
  en: mortadella
  es: mortadela f
  pt: mortadela f
  fr: mortadelle f
  de: Mortadella f
  it: mortadella f | mortadella di Bologna
bologna:
  contains: [meat]
  maybe: [gluten, milk]
  en: bologna sausage > sausage = bologna | polony, baloney, devon, fritz
  en-US: bologna
  es: chóped m | chopped de cerdo, salchichón cervecero
  es-419: mortadela de Bolonia f
  es-AR: salchichón primavera m
  pt: salsichão m
  fr: cervelas m | saucisse de Lyon
  de: Fleischwurst f | Lyoner, Jagdwurst, Schinkenwurst, Bierschinken
  de-AT: Extrawurst f | Knacker
  de-CH: Cervelat/Cervelats m
  it: salsiccia Lyoner f | lyoner, cervelat, salsiccia di Lione
leberkaese:
  contains: [meat]
  pieceG: 120
  byWeight: true
  sold: [DE, AT, CH]
  en: leberkäse | Bavarian meatloaf
  es: leberkäse m
  pt: leberkäse m
  fr: leberkäse m | fleischkäse
  de: Leberkäse m | Leberkäs
  de-CH: Fleischkäse m
  it: leberkäse m
coppa:
  is: cured-ham
  contains: [meat]
  pieceG: 10
  en: coppa | capicola, capocollo
  es: coppa f | cabecero curado, bondiola curada
  pt: copa f | coppa, copa curada
  fr: coppa f
  de: Coppa f
  it: coppa f | capocollo
cured-pork-loin:
  is: cured-ham
  contains: [meat]
  pieceG: 8
  en: cured pork loin | lomo
  es: lomo embuchado m > lomo m | caña de lomo, lomo curado
  pt: lombo curado m > lombo m | paio do lombo
  fr: lonzo m | lomo, lonzu
  de: luftgetrockneter Schweinerücken m ^Schinken | Lomo
  de-AT: luftgetrockneter Schweinsrücken m ^Schinken
  de-CH: luftgetrockneter Schweinsrücken m ^Schinken
  it: lonzino m | lonza stagionata
bresaola:
  contains: [meat]
  pieceG: 8
  en: bresaola | air-dried beef
  es: cecina f | bresaola, cecina de León
  es-MX: bresaola f
  pt: bresaola f
  fr: bresaola f | viande des Grisons, viande séchée
  de: Bresaola f | Bündnerfleisch, Rinderschinken, Trockenfleisch
  de-CH: Bündnerfleisch n
  it: bresaola f | carne salada
pastrami:
  contains: [meat]
  pieceG: 20
  en: pastrami | salt beef
  es: pastrami m | pastrón
  pt: pastrami m
  fr: pastrami m | smoked meat
  de: Pastrami n
  it: pastrami m
corned-beef:
  contains: [meat]
  en: corned beef | tinned corned beef, canned corned beef, bully beef
  es: carne en conserva f > carne f = carne en conserva f | corned beef
  pt: carne em conserva f > carne f = carne em conserva f | corned beef, carne enlatada
  fr: corned-beef m
  de: Corned Beef n
  it: carne in scatola f > carne f = carne in scatola f | corned beef
luncheon-meat:
  contains: [meat]
  maybe: [gluten]
  en: luncheon meat | Spam, canned ham, tinned ham
  es: magro de cerdo en lata m > fiambre m | jamonilla
  pt: fiambre enlatado m > fiambre m | presuntada
  fr: jambon en conserve m > jambon m | jambon en canne
  de: Frühstücksfleisch n | Dosenfleisch
  it: carne di maiale in scatola f > carne f = carne in scatola f
carne-seca:
  contains: [meat]
  alike: true
  safety: cook
  sold: [BR]
  en: salted dried beef > beef = dried beef | carne seca, charque
  es: carne seca f > carne f = carne seca f | tasajo, charqui
  pt: carne-seca f | charque, jabá, jerked beef
  fr: bœuf salé séché m > bœuf m = bœuf séché m | carne seca
  de: gesalzenes Trockenfleisch n > Fleisch n = Trockenfleisch n ^Rindfleisch | Carne seca
  it: carne secca salata f > carne f = carne secca f | carne seca
carne-de-sol:
  is: carne-seca
  contains: [meat]
  safety: cook
  sold: [BR]
  en: carne de sol > beef = carne de sol
  es: carne de sol f > carne f = carne de sol f
  pt: carne de sol f
  fr: carne de sol f > viande f = carne de sol f
  de: Carne de Sol f > Fleisch n ^Rindfleisch
  it: carne de sol f > carne f = carne de sol f
pate:
  contains: [meat]
  maybe: [gluten, milk, egg]
  en: pâté | liver pâté, chicken liver pâté, liverwurst, liver sausage, rillettes
  es: paté m | paté de hígado, paté de campaña, leberwurst
  pt: patê de fígado m > patê m | patê
  fr: pâté m | pâté de campagne, pâté de foie, terrine de campagne, mousse de foie, rillettes, rillettes de porc
  de: Leberwurst f | Leberpastete, Kalbsleberwurst, Leberstreichwurst, Teewurst, Streichwurst
  it: pâté di fegato m > pâté m | pâté
foie-gras:
  contains: [meat]
  en: foie gras
  es: foie gras m | foie, micuit
  pt: foie gras m
  fr: foie gras m | foie gras de canard, foie gras d'oie
  de: Foie gras f | Stopfleber, Gänsestopfleber
  it: foie gras m | fegato grasso
duck-confit:
  contains: [meat]
  pieceG: 200
  byWeight: true
  en: confit duck leg/confit duck legs > duck | duck confit, confit duck
  es: confit de pato/confits de pato m > pato m | pato confitado
  pt: coxa de pato confitada/coxas de pato confitadas f > pato m | confit de pato
  pt-PT: perna de pato confitada/pernas de pato confitadas f > pato m
  fr: cuisse de canard confite/cuisses de canard confites f > canard m | confit de canard, canard confit
  de: confierte Entenkeule/confierte Entenkeulen f > Ente f ^Enten | Entenconfit
  it: coscia d'anatra confit/cosce d'anatra confit f > anatra f | confit d'anatra
pork-crackling:
  contains: [meat]
  en: pork scratchings p | pork crackling, chicharrón, cracklings
  en-US: pork rinds p
  es: chicharrón/chicharrones m | cortezas de cerdo, torreznos, chicharrón de cerdo
  pt: torresmo/torresmos m | pururuca
  fr: grattons mp | fritons
  de: Grieben p
  de-AT: Grammeln p
  it: ciccioli mp
chinese-sausage:
  contains: [meat]
  maybe: [gluten]
  pieceG: 40
  safety: cook
  en: Chinese sausage/Chinese sausages > sausage/sausages | lap cheong
  es: salchicha china/salchichas chinas f > salchicha/salchichas f
  pt: linguiça chinesa/linguiças chinesas f > linguiça/linguiças f
  fr: saucisse chinoise/saucisses chinoises f > saucisse/saucisses f
  de: chinesische Wurst/chinesische Würste f > Wurst/Würste f ^Wurst | Lap Cheong
  it: salsiccia cinese/salsicce cinesi f > salsiccia/salsicce f
sucuk:
  contains: [meat]
  safety: cook
  en: sucuk | sujuk, Turkish sausage
  es: sucuk m
  pt: sucuk m
  fr: soudjouk m | sucuk
  de: Sucuk f | türkische Knoblauchwurst
  it: sucuk m
cured-meat:
  contains: [meat]
  maybe: [gluten, milk]
  covers: [ham, cured-ham, salami, mortadella]
  en: cured meats p | cured meat, cold cuts, deli meat, charcuterie, lunch meat
  es: embutidos mp | embutido, fiambres, fiambre, carnes frías, charcutería
  pt: embutidos mp | frios sortidos, tábua de frios, enchidos, charcutaria
  fr: charcuterie f | charcuteries
  de: Aufschnitt m | Wurstaufschnitt, Wurstwaren
  it: salumi mp | affettati misti, insaccati
lardo:
  contains: [meat]
  en: lardo | cured pork fat, fatback, back fat
  es: lardo m | grasa de jamón
  pt: lardo m
  fr: lard gras m | lard de Colonnata, barde de lard
  de: fetter Speck m | Lardo, Rückenspeck, grüner Speck
  it: lardo m | lardo di Colonnata
andouillette:
  contains: [meat]
  pieceG: 150
  byWeight: true
  safety: done
  sold: [FR, BE]
  en: andouillette/andouillettes
  es: andouillette/andouillettes f
  pt: andouillette/andouillettes f
  fr: andouillette/andouillettes f | andouille
  de: Andouillette/Andouillettes f
  it: andouillette/andouillette f
haggis:
  contains: [meat, gluten]
  soldAs: [vegetarian]
  safety: cook
  sold: [GB, IE]
  en: haggis
  es: haggis m
  pt: haggis m
  fr: haggis m
  de: Haggis m
  it: haggis m
